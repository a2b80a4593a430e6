import * as z from 'zod';
import { fields } from '#core';

/** A query's field, as `read(text)` takes it. A form sends the fields that were left empty, too. */
export const optional = (schema, read = (text) => text) =>
  z.preprocess((value) => (value && read(String(value))) || undefined, schema.optional());

/** It may name a region too, as `pt-BR` does. */
export const lang = optional(fields.language, (tag) => tag.toLowerCase().split(/[-_]/)[0]);
