import de from './de.js';
import en from './en.js';
import es from './es.js';
import fr from './fr.js';
import it from './it.js';
import pt from './pt.js';

/** i18next resources shared by the Evidence View and the PDF, to be mounted under `trail`. */
export const EVIDENCE_TEXTS = { en, es, fr, de, it, pt };
