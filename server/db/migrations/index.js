import * as tables from './001-tables.js';
import * as immutability from './002-immutability.js';
import * as fullerRecord from './003-fuller-record.js';
import * as accounts from './004-accounts.js';
import * as upkeep from './005-upkeep.js';
import * as limits from './006-limits.js';
import * as links from './007-links.js';

/** Run in the order of their names. A released one never changes: add another. */
export const MIGRATIONS = {
  '001-tables': tables,
  '002-immutability': immutability,
  '003-fuller-record': fullerRecord,
  '004-accounts': accounts,
  '005-upkeep': upkeep,
  '006-limits': limits,
  '007-links': links,
};
