// The rule passes in silence when it cannot resolve a path, so it is shown to refuse.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { inRoot } from '../../scripts/lib/paths.js';

const eslint = new ESLint({ cwd: inRoot('.') });

const REFUSED = [
  ['screens/team/TeamScreen.js', '../../navigation/links'],
  ['screens/team/TeamScreen.js', '../run/CaptureScreen'],
  ['components/review/ReviewList.js', '../evidence/CheckPill'],
  ['components/camera/Shutter.js', '../run/runState'],
  ['components/common/Page.js', '../photos/Photo'],
  ['store/hooks.js', '../components/common/Icon'],
  ['queries/run.js', '../store'],
  ['sync/engine.js', '../services/apiService.js'],
  ['services/apiService.js', '../sync/engine'],
  ['utils/dates.js', '../services/apiService'],
];

for (const [file, source] of REFUSED) {
  test(`${file} may not import ${source}`, async () => {
    const filePath = inRoot(`mobile/src/${file}`);
    const [{ messages }] = await eslint.lintText(`import '${source}';`, { filePath });
    assert.equal(messages[0]?.ruleId, 'import/no-restricted-paths');
  });
}
