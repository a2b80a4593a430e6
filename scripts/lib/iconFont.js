import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import subsetFont from 'subset-font';
import { resolveInMobile } from './mobile.js';
import { inRoot } from './paths.js';

const readVendorFile = (name) =>
  readFileSync(
    resolveInMobile(`@expo/vector-icons/build/vendor/react-native-vector-icons/${name}`),
  );

export const readIconCodes = () => JSON.parse(readVendorFile('glyphmaps/Ionicons.json'));

/**
 * Ionicons with only the icons that these texts name in quotes. Each brings its outline, whose
 * name the tab bar puts together.
 */
export const iconFontFor = (texts) => {
  const codes = readIconCodes();
  const characters = texts
    .flatMap((text) => text.match(/(?<=['"])[a-z-]+(?=['"])/g) ?? [])
    .filter((name) => Object.hasOwn(codes, name))
    .flatMap((name) => [codes[name], codes[`${name}-outline`] ?? []].flat());
  const font = readVendorFile('Fonts/Ionicons.ttf');
  return subsetFont(font, String.fromCodePoint(...new Set(characters)));
};

/** Writes the font that these source files need where Metro finds it, and resolves to its path. */
export const writeIconFont = async (files) => {
  const scripts = files.filter((file) => file.endsWith('.js'));
  const font = await iconFontFor(scripts.map((file) => readFileSync(inRoot(file), 'utf8')));
  const path = inRoot('mobile/dist/Ionicons.ttf');
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, font);
  return path;
};
