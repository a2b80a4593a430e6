import { sealWords } from '#core';
import { AFTER_SEAL_FOLDER, FILES, PHOTO_FOLDER } from './format.js';
import { issuerFacts } from './issuer.js';

const opensslCheck = (file, signature, key) =>
  `openssl pkeyutl -verify -rawin -pubin -inkey ${key} -in ${file} -sigfile ${signature}`;

const indented = (lines) =>
  lines
    .filter(Boolean)
    .map((line) => `    ${line}`)
    .join('\n');

/** The ZIP's README, for someone who has never seen the app. */
export const writeReadme = (dossier, wording) => {
  const { evidence, issuer, files, signature, earlierKeyPem } = dossier;
  const sealKey = earlierKeyPem ? FILES.sealKey : FILES.publicKey;
  const { t } = wording;
  const seal = sealWords(evidence, wording);
  const leftOut = files.filter(({ intact }) => !intact);
  const listing = (name, key) => `${name.padEnd(15)} ${t(key)}`;
  const paragraphs = [
    `${t('title')}: ${evidence.turnover.propertyName}`,
    issuerFacts(issuer, wording)
      .map((fact) => fact.join(': '))
      .join('\n'),
    `${seal.title.toUpperCase()}. ${seal.body}`,
    indented([
      listing(FILES.report, 'readme.report'),
      listing(`${PHOTO_FOLDER}/`, 'readme.photos'),
      files.some(({ afterSeal }) => afterSeal) &&
        listing(`${AFTER_SEAL_FOLDER}/`, 'trail.later.body'),
      listing(FILES.manifest, 'readme.manifest'),
      signature && listing(FILES.manifestSignature, 'readme.seal'),
      earlierKeyPem && listing(FILES.sealKey, 'readme.sealKey'),
      listing(FILES.sums, 'readme.sums'),
    ]),
    leftOut.length > 0 && t('readme.leftOut'),
    indented(leftOut.map(({ file, status }) => `${file}: ${t(`trail.check.${status}`)}`)),
    t('readme.commands'),
    indented([
      signature && opensslCheck(FILES.manifest, FILES.manifestSignature, sealKey),
      opensslCheck(FILES.sums, FILES.sumsSignature, FILES.publicKey),
      `sha256sum -c ${FILES.sums}`,
    ]),
    t('readme.key', issuer),
    signature && t('check.limits'),
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
};
