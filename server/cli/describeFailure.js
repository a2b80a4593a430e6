const NETWORK_CALLS = ['connect', 'getaddrinfo', 'read'];

const FILE_PROBLEMS = {
  EACCES: 'permission denied',
  EPERM: 'permission denied',
  EROFS: 'the disk is read-only',
  ENOSPC: 'the disk is full',
  ENOTDIR: 'a file is in the way',
  EEXIST: 'a file is in the way',
  ENOENT: 'no such file or folder',
};

const describe = (error, { host, port, dataDir, databaseUrl } = {}) => {
  const { code, syscall, path, message } = error;
  if (code === 'EADDRINUSE') {
    return `Port ${port} is taken on ${host}. Stop what uses it, or set another PORT.`;
  }
  if (syscall === 'listen' || (syscall === 'getaddrinfo' && error.hostname === host)) {
    return `Cannot listen on ${host}, port ${port} (${code}). Check HOST and PORT.`;
  }
  if (path && code in FILE_PROBLEMS) {
    const hint = dataDir.startsWith(path) || path.startsWith(dataDir) ? ' Check DATA_DIR.' : '';
    return `Cannot use ${path}: ${FILE_PROBLEMS[code]}.${hint}`;
  }
  if (`${code}`.startsWith('SQLITE_')) {
    return `Cannot use the database in ${dataDir}: ${message}. Check DATA_DIR.`;
  }
  // The address itself is never printed, because it holds the password.
  const isFromPostgres =
    error.severity ||
    code === 'ERR_INVALID_URL' ||
    NETWORK_CALLS.includes(syscall) ||
    /^(Connection terminated|SASL|timeout expired)|SSL|certificate/.test(message);
  if (databaseUrl && isFromPostgres) return `Cannot use the database at DATABASE_URL: ${message}.`;
  return message;
};

/** One line that says what stopped a command, and which setting to look at. */
export const describeFailure = (error, settings) =>
  // A host name with several addresses fails once for each.
  describe(error.errors?.[0] ?? error, settings).replace(/\s*\n\s*/g, ' ');
