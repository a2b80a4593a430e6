import { formatOf } from './formats/index.js';

/**
 * A turnover's `{record, laterPhotos}`. `rows` is `{turnover, turnoverItems, photos, events, issues}`,
 * where `photos` holds the turnover's own rows and its items' reference photos, and no others.
 *
 * `record` is what the seal signs, and once sealed it depends on nothing that can still change.
 * `laterPhotos` are those whose files the server has had only since the approval.
 */
export const buildEvidence = (rows) => formatOf(rows.turnover).buildRecord(rows);

export const photoNotes = (photo, turnover) => formatOf(turnover).photoNotes(photo, turnover);
