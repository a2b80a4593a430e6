import { readRows } from '../db/rows.js';

const PRODUCT = 'Rental Checklist';

/** `PUBLIC_URL`, or without it the address that the request came to. It has no closing slash. */
const publicAddressOf = ({ server, protocol, host }) => {
  const asked = `${protocol}://${host}`;
  // Of a Host header, which is the caller's text, only a well-formed origin is kept.
  return server.publicUrl ?? (URL.canParse(asked) ? new URL(asked).origin : '');
};

/** Who issues an export: `{workspace, product, keyUrl}`. */
export const readIssuer = async (request, workspaceId) => {
  const [{ name }] = await readRows(request.server.db, 'workspaces', 'id', [workspaceId]);
  return { workspace: name, product: PRODUCT, keyUrl: `${publicAddressOf(request)}/evidence-key` };
};

/** `[label, text]` pairs. `t` is from `wordingFor`. */
export const issuerFacts = (issuer, { t }) => [
  [t('issuer.by'), t('issuer.name', issuer)],
  [t('issuer.key'), issuer.keyUrl],
];
