export * from './client.js';
export * from './drawPhoto.js';
export * from './inspect.js';
export * from './postgres.js';
export * from './replica.js';
export * from './server.js';
export * from './stories.js';
export * from './times.js';
