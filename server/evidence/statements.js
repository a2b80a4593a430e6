import { isHost } from '#core';
import { readRows } from '../db/rows.js';

/** What a report prints on someone's word alone: what `member` typed, and today's address. */
export const readStatements = async (db, propertyId, { reservation, checkIn, cost }, member) => {
  const [property] = await readRows(db, 'properties', 'id', [propertyId]);
  return {
    statement: { reservation, checkIn, cost, byHost: isHost(member), memberId: member.id },
    todaysAddress: property.address,
  };
};
