import { Driver, Options, ServiceBuilder } from 'selenium-webdriver/firefox.js';
import { findProgram } from '../browser.js';

export const launch = async (profile, preferences = {}) => {
  const options = new Options()
    .setBinary(findProgram('firefox-esr', 'firefox'))
    .addArguments('-headless', '-profile', profile)
    .setPreference('media.navigator.streams.fake', true)
    .setPreference('media.navigator.permission.disabled', true)
    .enableBidi();
  for (const preference of Object.entries(preferences)) options.setPreference(...preference);
  const service = new ServiceBuilder(findProgram('geckodriver')).build();
  const driver = Driver.createSession(options, service);

  // The window itself will not shrink to a phone's width.
  const context = await driver.getWindowHandle();
  const bidi = await driver.getBidi();
  await bidi.send({
    method: 'browsingContext.setViewport',
    params: { context, viewport: { width: 390, height: 844 } },
  });
  return driver;
};
