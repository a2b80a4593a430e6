import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';

/** Starts tests/phone/hostProcess.js. `ask(call, input)` runs one of its calls. */
export const startHost = async () => {
  const script = join(__dirname, '../../tests/phone/hostProcess.js');
  const child = fork(script, { execArgv: [] });
  const exited = once(child, 'exit');
  const answerTo = (id) =>
    new Promise((resolve, reject) => {
      child.on('message', (message) => message.id === id && resolve(message.answer));
      exited.then(([code]) => reject(new Error(`The server exited with ${code}.`)));
    });
  child.setMaxListeners(0);
  await answerTo('ready');

  return {
    ask(call, input) {
      const id = randomUUID();
      child.send({ id, call, input });
      return answerTo(id);
    },
    stop() {
      child.disconnect();
      return exited;
    },
  };
};
