import { createInstance } from 'i18next';
import { EVIDENCE_TEXTS, evidenceName, formatEvidenceTime, LANGUAGES } from '#core';
import { REPORT_TEXTS } from './texts/index.js';

const i18n = createInstance();
await i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [
      language,
      { translation: { ...REPORT_TEXTS[language], trail: EVIDENCE_TEXTS[language] } },
    ]),
  ),
  // The output is PDF and plain text, never HTML.
  interpolation: { escapeValue: false },
});

/** A dossier's sentences, times and names in one language. */
export const wordingFor = ({ record, members }, language) => {
  const t = i18n.getFixedT(language);
  return {
    language,
    t,
    time: (iso) => formatEvidenceTime(iso, record.turnover.timezone, language),
    nameOf: (id) => evidenceName(members.get(id), t),
  };
};

/** The state of the seal as a title and sentences, with the reasons if it is broken. */
export const describeSeal = ({ sealState, record, signatureValid, recordMatches }, { t, time }) => {
  const sealedAt = sealState === 'sealed' && time(record.turnover.sealedAt);
  const sentences = [
    t(`trail.seal.${sealState}.body`, { time: sealedAt }),
    sealedAt && t('allIntact'),
    signatureValid === false && t('trail.check.badSignature'),
    recordMatches === false && t('trail.check.recordChanged'),
  ];
  return { title: t(`trail.seal.${sealState}.title`), body: sentences.filter(Boolean).join(' ') };
};
