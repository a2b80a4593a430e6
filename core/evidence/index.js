export * from './describe.js';
export * from './fileNames.js';
export * from './formats/index.js';
export * from './record.js';
export * from './texts/index.js';
export { formatEvidenceTime, zonedTime } from './time.js';
