import { engine } from '../src/store';
import { setServerUrl, signIn } from '../src/store/actions';
import { startHost } from './host';

/** Signs a cleaner in for all tests of a file. The result asks their host, like `startHost`'s. */
export const signInCleaner = () => {
  let host;
  beforeAll(async () => {
    host = await startHost();
    const { url, email, password } = await host.ask('signInDetails');
    await engine.start();
    await setServerUrl(url);
    await signIn({ email, password });
  });
  afterAll(async () => {
    await engine.stop();
    await host.stop();
  });
  return { ask: (call, input) => host.ask(call, input) };
};
