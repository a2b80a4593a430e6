/** The manifest format that an approval is sealed in. */
export const CURRENT_SEAL_FORMAT = 1;
