/** Fastify's `logger` option. Only listed facts are logged: a query can hold an invite code. */
export const withoutSecrets = (options) => ({
  ...options,
  serializers: {
    req: ({ method, url }) => ({ method, path: url.split(/[?#;]/)[0] }),
    // A database error's other fields quote the row.
    err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
  },
});
