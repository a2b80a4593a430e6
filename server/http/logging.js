// A query can hold an invite code, and a shared link's path is its secret.
const pathOf = (url) => url.split(/[?#;]/)[0].replace(/(\/shared\b).+/i, '$1/:token');

/** Fastify's `logger` option. Only listed facts are logged. */
export const withoutSecrets = (options) => ({
  ...options,
  serializers: {
    req: ({ method, url }) => ({ method, path: pathOf(url) }),
    // A database error's other fields quote the row.
    err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
  },
});
