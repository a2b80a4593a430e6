export * from './description.js';
export * from './fileNames.js';
export * from './formats/index.js';
export * from './lastApproved.js';
export * from './record.js';
export * from './texts/index.js';
export { formatEvidenceTime, zonedTime } from './time.js';
export * from './words.js';
