export { button, checkScreen, phoneOf, signIn } from './steps.js';
export { startWorld } from './world.js';
