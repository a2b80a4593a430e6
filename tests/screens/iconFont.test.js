import assert from 'node:assert/strict';
import { test } from 'node:test';
import { create } from 'fontkit';
import { iconFontFor, readIconCodes } from '../../scripts/lib/iconFont.js';

test("the web build's font holds the icons that the sources name, and their outlines", async () => {
  const font = create(await iconFontFor(['<Icon name="chevron-down" />', "{ icon: 'home' }"]));
  const kept = Object.entries(readIconCodes())
    .filter(([, code]) => font.hasGlyphForCodePoint(code))
    .map(([name]) => name);
  assert.deepEqual(kept.sort(), ['chevron-down', 'chevron-down-outline', 'home', 'home-outline']);
});
