import { FIRST_RELEASE_OPS, KNOWN_OPS, TABLES, OPS } from '@rental-checklist/core';
import { withDependants } from './dependants.js';

export const NEEDS_NEWER_SERVER = ['unknown_op', 'unknown_field'];

/** What the server that gave this pull's reply knows. The first release's names no release. */
export const opsKnownTo = ({ release, knownOps = KNOWN_OPS }) =>
  release ? knownOps : FIRST_RELEASE_OPS;

/** The payload without each newer field that has its default, and had it in the row `before`. */
export const withoutNewDefaults = ({ op, payload }, before) => {
  const defaults = TABLES[OPS[op].subject] ?? {};
  const isNew = (field) => FIRST_RELEASE_OPS[op]?.includes(field) === false;
  const saysNothing = ([field, value]) =>
    isNew(field) && value === defaults[field] && value === (before ?? defaults)[field];
  return Object.fromEntries(Object.entries(payload).filter((entry) => !saysNothing(entry)));
};

const unknownFields = (serverOps, { op, payload }) =>
  Object.keys(payload).filter((field) => !serverOps[op].includes(field));

/** The op without the hints that this server would not understand. */
export const fittedTo = (serverOps, op) => {
  const payload = { ...op.payload };
  for (const field of unknownFields(serverOps, op)) delete payload[field];
  return { ...op, payload };
};

/** The ops that wait until the server has been updated. */
export const tooNewFor = (serverOps, ops) =>
  withDependants(
    ops,
    (op) =>
      serverOps &&
      (!serverOps[op.op] ||
        unknownFields(serverOps, op).some((field) => !OPS[op.op].hints?.includes(field))),
  );
