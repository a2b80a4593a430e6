import { useLayoutEffect, useRef } from 'react';

// A field is given only its form's `control`.
const clashesByControl = new WeakMap();

/** `{earlier, theirs, mine, settle(value)}` while this field and the stored one have both changed. */
export const clashOf = (control, name) => clashesByControl.get(control)?.[name];

/**
 * Keeps a form in step with the row that it edits. The form's default values are the stored ones
 * that the user has seen, so a field is theirs just where it differs from its default.
 */
export const useStoredValues = (form, schema, stored) => {
  const seen = form.formState.defaultValues;
  const lastSaved = useRef({});

  /** Gives fields these values, and counts their stored ones as seen. */
  const settle = (values) => {
    const names = Object.keys(values);
    for (const name of names) form.setValue(name, values[name]);
    form.resetDefaultValues({
      ...seen,
      ...Object.fromEntries(names.map((name) => [name, stored[name]])),
    });
  };

  const followed = {};
  const clashes = {};
  for (const name of stored ? Object.keys(seen) : []) {
    const [earlier, theirs] = [seen[name], stored[name]];
    if (theirs === earlier) continue;
    const mine = form.watch(name);
    const tidied = schema.shape[name].safeParse(mine).data;
    if (mine === earlier || tidied === earlier || tidied === theirs) followed[name] = theirs;
    // The user has typed on since a save of their own.
    else if (theirs === lastSaved.current[name]) followed[name] = mine;
    else clashes[name] = { earlier, theirs, mine, settle: (value) => settle({ [name]: value }) };
  }
  clashesByControl.set(form.control, clashes);
  useLayoutEffect(() => {
    if (Object.keys(followed).length > 0) settle(followed);
  });

  return {
    clashing: Object.keys(clashes),
    /** What a save of these values may carry. */
    takeChanges(values) {
      const changed = ([name, value]) => !stored || value !== seen[name];
      lastSaved.current = Object.fromEntries(Object.entries(values).filter(changed));
      return lastSaved.current;
    },
  };
};
