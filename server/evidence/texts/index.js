import de from './de.js';
import en from './en.js';
import es from './es.js';
import fr from './fr.js';
import it from './it.js';
import pt from './pt.js';

/** Wording that only the PDF and the ZIP's README use. The rest is core's EVIDENCE_TEXTS. */
export const REPORT_TEXTS = { en, es, fr, de, it, pt };
