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

/** A dossier's sentences, times and names in one language, as core's words take them. */
export const wordingFor = ({ evidence, home = evidence.turnover, members }, language) => {
  const t = i18n.getFixedT(language);
  // A report is laid out several times, and a time is slow to write.
  const times = {};
  return {
    t,
    timeOf: (iso) => (times[iso] ??= formatEvidenceTime(iso, home.timezone, language)),
    nameOf: (id) => evidenceName(members.get(id), t),
    language,
  };
};
