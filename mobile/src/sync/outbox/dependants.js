import { OPS } from '@rental-checklist/core';

const dependsOn = ({ op, payload, turnoverId }, earlier) => {
  const named = earlier.about.creates
    ? [turnoverId, ...Object.values(payload).flat()]
    : [payload.id];
  return (
    (earlier.payload.id && named.includes(earlier.payload.id)) ||
    OPS[op].follows?.(payload, { ...earlier.about, turnoverId: earlier.turnoverId })
  );
};

/** The ops for which `isRoot` holds, and the later ones that change their rows or build on them. */
export const withDependants = (ops, isRoot) => {
  const chosen = [];
  for (const op of ops) {
    if (isRoot(op) || chosen.some((earlier) => dependsOn(op, earlier))) chosen.push(op);
  }
  return chosen;
};
