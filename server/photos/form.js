import { ensure, invalidField, LIMITS, Refusal } from '#core';

export const FORM_LIMITS = { fileSize: LIMITS.photoBytes, files: 1, fields: 10, fieldSize: 1024 };

const FORM_OVERHEAD_BYTES = 64 * 1024;

export const throwAsRefusal = (error) => {
  // A failing disk is the server's fault, not the form's.
  if (error instanceof Refusal || (error.syscall && error.code !== 'ECONNRESET')) throw error;
  const cutShort = /terminated early|unexpected end|premature|aborted/i.test(error.message);
  throw new Refusal(cutShort ? 'upload_incomplete' : 'malformed_request');
};

// Stops at the limit, where the parser alone would read an endless file to its end.
const refusePastLimit = (stream) => {
  const refuse = () => stream.destroy(new Refusal('photo_too_large'));
  if (stream.truncated) refuse();
  return stream.once('limit', refuse);
};

/** An upload's form, read in two steps around its file. `fields` holds those that have come so far. */
export const openForm = (request) => {
  const declaredBytes = Number(request.headers['content-length'] ?? 0);
  ensure(declaredBytes <= LIMITS.photoBytes + FORM_OVERHEAD_BYTES, 'photo_too_large');
  const parts = request.parts({ throwFileSizeLimit: false });
  const fields = {};

  const readFields = async () => {
    for (;;) {
      const { value: part } = await parts.next().catch(throwAsRefusal);
      if (part?.type !== 'field') return part;
      fields[part.fieldname] = part.value;
    }
  };

  return {
    fields,
    async readUpToFile() {
      const part = await readFields();
      if (part?.fieldname !== 'file') throw invalidField('file', 'required');
      return refusePastLimit(part.file);
    },
    readToEnd: readFields,
  };
};
