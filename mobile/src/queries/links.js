/** A turnover's links, newest first. None of them works while `propertyDeleted`. */
export const linksQuery = async (db, { id: turnoverId, propertyId }) => ({
  links: await db.find('links', { where: { turnoverId }, orderBy: 'createdAt desc' }),
  propertyDeleted: Boolean((await db.get('properties', propertyId))?.deletedAt),
});
