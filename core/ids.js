import { parse, v5 } from 'uuid';

const NAMESPACE = parse('6f1d2c1e-8a43-4b7e-9d55-3c0a7e5b9f12');

/** The id of a row that an op makes by itself: the same on the device and on the server. */
export const deriveId = (...parts) => v5(parts.join('/'), NAMESPACE);

export const turnoverItemIdFor = (turnoverId, itemId) => deriveId(turnoverId, itemId);
export const flagIssueIdFor = (turnoverItemId) => deriveId(turnoverItemId, 'flag');
