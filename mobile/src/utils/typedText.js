const TYPED_FIELDS = [
  'name',
  'title',
  'email',
  'address',
  'addressNote',
  'instruction',
  'naReason',
  'note',
];

/** The words in a form's values or an op's payload, which could not be had again if they were lost. */
export const typedTextOf = (values) =>
  TYPED_FIELDS.map((field) => values?.[field])
    .filter(Boolean)
    .join('\n');

/** Their text and then mine. If mine only adds to the `earlier` text, just the addition follows. */
export const joinEdits = ({ earlier, theirs, mine }, separator) => {
  const addition = earlier && mine.startsWith(earlier) ? mine.slice(earlier.length) : '';
  return [theirs, (/^\s/.test(addition) ? addition : mine).trim()].join(separator);
};
