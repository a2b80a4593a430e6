export { checkScreen, signIn } from './steps.js';
export { startWorld } from './world.js';
