export { button, checkScreen, eventually, phoneOf, signIn } from './steps.js';
export { startWorld } from './world.js';
