// Sentry's own JavaScript, with a stand-in for its native SDK, against a server that listens.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { NativeModules, Platform } from 'react-native';

jest.unmock('@sentry/react-native');

test('the native SDK, which knows no filter, never starts, and reports still arrive', async () => {
  const sentry = createServer().listen(0, '127.0.0.1');
  await once(sentry, 'listening');
  NativeModules.RNSentry = {
    initNativeSdk: jest.fn(async () => true),
    disableNativeFramesTracking() {},
  };
  // The SDK starts one as it loads, which would keep Jest running.
  jest.spyOn(global, 'setInterval').mockReturnValue(0);
  const dsn = `http://key@127.0.0.1:${sentry.address().port}/1`;
  require('../src/services/webAppService').default.sentryDsn = () => dsn;
  const crashReportService = require('../src/services/crashReportService').default;

  try {
    crashReportService.start();
    expect(NativeModules.RNSentry.initNativeSdk).not.toHaveBeenCalled();
    crashReportService.reportError(new RangeError('No room called Secret'));
    const [request, reply] = await once(sentry, 'request');
    const envelope = await text(request);
    reply.end();
    await require('@sentry/react-native').flush();
    expect(envelope).not.toMatch(/Secret/);
    expect(JSON.parse(envelope.split('\n')[2])).toMatchObject({
      exception: { values: [{ type: 'RangeError', value: '(message withheld)' }] },
      contexts: { os: { name: Platform.OS } },
    });
  } finally {
    sentry.close();
  }
});
