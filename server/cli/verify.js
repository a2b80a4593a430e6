import { checkArchive } from '../evidence/checkArchive.js';
import { readPublicKeys } from './publicKeys.js';

// Names come from a stranger's ZIP, and must not be able to redraw the terminal.
const printable = (text) => text.replace(/[\p{Cc}\p{Cf}]/gu, '?');

const describeKey = (fingerprint, keyFile) => {
  if (!fingerprint) return [];
  if (keyFile) return [`Key:       ${fingerprint} (from ${keyFile})`];
  return [
    `Key:       ${fingerprint}`,
    '           This key came from the ZIP itself, so it does not show who signed. Compare it with',
    "           the server's /evidence-key, or pass that file with --key.",
  ];
};

const describeSeal = ({ manifest: { turnover, photos }, afterSeal, earlierFingerprint }) => [
  `Property:  ${turnover.propertyName}`,
  `Turnover:  ${turnover.id}`,
  `Sealed:    ${turnover.sealedAt}`,
  ...(earlierFingerprint ? [`           with the earlier key ${earlierFingerprint}`] : []),
  `Photos:    ${photos.filter(({ file }) => file).length} intact`,
  ...photos
    .filter(({ file }) => !file)
    .map(
      ({ id, damagedAtSeal }) =>
        `           ${id} ${damagedAtSeal ? 'was damaged at the approval' : 'never arrived'}`,
    ),
  ...afterSeal.map((file) => `           ${file} came after the seal and is not part of it`),
];

const verify = async (file, { key: keyFile }) => {
  const result = await checkArchive(file, keyFile && (await readPublicKeys(keyFile)));
  const verified = result.failures.length === 0;
  const lines = [
    ...(verified ? describeSeal(result) : []),
    ...describeKey(result.fingerprint, keyFile),
    ...result.failures.map((failure) => `FAILED     ${failure.file}: ${failure.problem}`),
    verified ? 'Verified: every file is as it was signed.' : 'NOT VERIFIED.',
  ];
  console.log(lines.map(printable).join('\n'));
  if (!verified) process.exitCode = 1;
};

export const addVerifyCommand = (program) =>
  program
    .command('verify')
    .description('check an evidence ZIP against its seal; needs no server')
    .argument('<file>', 'the evidence ZIP')
    .option('--key <file>', "the server's public key (default: the one in the ZIP)")
    .action((file, options) =>
      verify(file, options).catch((error) => program.error(printable(error.message))),
    );
