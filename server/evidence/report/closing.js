import { space, stack, text } from './boxes.js';
import { muted, TEXT } from './style.js';

/** The end of a short or damage report: its small print, and then `identifiers`. */
export const closing = (paragraphs, identifiers, { t }, undrawable) => {
  const caveats = [t('check.times'), t('check.copies'), t('check.limits')];
  const all = [...paragraphs, caveats.join(' '), undrawable && t('check.undrawable')];
  return stack(
    [
      space(2),
      text(t('check.about'), TEXT.item),
      ...all.filter(Boolean).map((words) => text(words, muted(TEXT.small))),
      identifiers,
    ],
    3,
  );
};
