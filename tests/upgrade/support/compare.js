import assert from 'node:assert/strict';
import { inspect } from 'node:util';

/** Deep equality, except that any object in `now` may have gained keys: new tables and fields. */
export const assertKept = (now, then, path = 'it') => {
  if (!(then instanceof Object && now instanceof Object)) {
    if (now !== then) assert.fail(`${path} is ${inspect(now)}, not ${inspect(then)}`);
    return;
  }
  for (const key of [...(Array.isArray(then) ? ['length'] : []), ...Object.keys(then)]) {
    assertKept(now[key], then[key], `${path}.${key}`);
  }
};
