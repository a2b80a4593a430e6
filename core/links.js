/** `now` is ISO text. A live link still shows nothing while its property or workspace is deleted. */
export const isLinkLive = (link, now) => !link.revokedAt && link.expiresAt > now;

/** The fields of a link that has been revoked. */
export const linkRevocation = (revokedAt, revokedFor = null) => ({
  token: null,
  revokedAt,
  revokedFor,
});
