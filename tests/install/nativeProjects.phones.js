// What can be checked of the phone apps without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { LANGUAGES } from '#core';
import { EXPO_ENV, makeExportFolder, resolveInMobile } from '../../scripts/lib/mobile.js';
import { inRoot } from '../../scripts/lib/paths.js';

const expo = (args, cwd, env) =>
  promisify(execFile)(process.execPath, [resolveInMobile('expo/bin/cli'), ...args], {
    cwd,
    env: { ...process.env, ...EXPO_ENV, CI: '1', ...env },
  });

describe('expo prebuild', () => {
  const SETTINGS = {
    APP_ID: 'com.example.turnovers',
    SERVER_URL: 'https://checklist.example.com',
    SENTRY_DSN: 'https://key@sentry.example.com/1',
  };
  const project = fs.mkdtempSync(join(tmpdir(), 'rental-checklist-prebuild-'));
  const read = (path) => fs.readFileSync(join(project, path), 'utf8');
  const readIos = (path) => read(`ios/RentalChecklist/${path}`);
  const manifest = () => read('android/app/src/main/AndroidManifest.xml');

  before(async () => {
    for (const name of ['app.json', 'app.config.js', 'assets', 'package.json']) {
      fs.cpSync(inRoot('mobile', name), join(project, name), { recursive: true });
    }
    fs.symlinkSync(inRoot('node_modules'), join(project, 'node_modules'));
    await expo(['prebuild', '--no-install'], project, SETTINGS);
  });
  after(() => fs.rmSync(project, { recursive: true }));

  test('Android keeps only the permissions in use, counting those of libraries', async () => {
    const { dependencies } = JSON.parse(read('package.json'));
    const libraryManifests = Object.keys(dependencies)
      .map((name) => inRoot('node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter((file) => fs.existsSync(file))
      .map((file) => fs.readFileSync(file, 'utf8'));
    const tags = [manifest(), ...libraryManifests].join('').match(/<uses-permission[^>]+>/g);
    const nameOf = (tag) => tag.match(/permission\.(\w+)/)[1];
    const removed = tags.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
    const kept = new Set(tags.map(nameOf).filter((name) => !removed.includes(name)));

    assert.deepEqual([...kept].sort(), [
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('iOS asks for the camera and the photo library only, in every language', () => {
    const prompts = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
    const translations = LANGUAGES.map((language) =>
      readIos(`Supporting/${language}.lproj/InfoPlist.strings`),
    );
    for (const file of [readIos('Info.plist'), ...translations]) {
      assert.deepEqual(file.match(/NS\w+UsageDescription/g), prompts);
    }
    assert.equal(new Set(translations).size, LANGUAGES.length);
    assert.doesNotMatch(readIos('RentalChecklist.entitlements'), /<key>/);
  });

  test('both take the identifier, the link scheme, icons and Sentry', () => {
    const gradle = read('android/app/build.gradle');
    const xcode = read('ios/RentalChecklist.xcodeproj/project.pbxproj');
    for (const file of [gradle, xcode]) {
      assert.ok(file.includes(SETTINGS.APP_ID));
      assert.ok(file.includes('@sentry/react-native'));
    }
    assert.match(manifest(), /android:scheme="rentalchecklist"/);
    assert.match(readIos('Info.plist'), /<string>rentalchecklist<\/string>/);
    assert.match(readIos('Images.xcassets/AppIcon.appiconset/Contents.json'), /\.png/);
    assert.match(readIos('SplashScreen.storyboard'), /SplashScreenLogo/);
    assert.match(read('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'), /monochrome/);
  });

  test('iOS starts through the scene life cycle, without which an Xcode 27 build stops', () => {
    assert.match(readIos('Info.plist'), /UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s);
    assert.match(readIos('AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(readIos('AppDelegate.swift'), /UIWindow\(frame/);
  });

  test('iOS may run the background sync, and Android keeps photos out of cloud backups', () => {
    assert.match(readIos('Info.plist'), /<string>processing<\/string>/);
    assert.match(manifest(), /android:allowBackup="false"/);
  });

  test('the server address and the DSN reach the app', async () => {
    const { stdout } = await expo(['config', '--type', 'public', '--json'], project, SETTINGS);
    const { serverUrl, sentryDsn } = JSON.parse(stdout).extra;
    assert.deepEqual([serverUrl, sentryDsn], [SETTINGS.SERVER_URL, SETTINGS.SENTRY_DSN]);
  });
});

for (const platform of ['ios', 'android']) {
  test(`expo export bundles the app for ${platform}, with one icon font`, async () => {
    const output = makeExportFolder();
    // Hermes ships no compiler for Linux on Arm.
    const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
    await expo(['export', '-p', platform, '--output-dir', output, ...flags], inRoot('mobile'));

    const metadata = JSON.parse(fs.readFileSync(join(output, 'metadata.json')));
    const { bundle, assets } = metadata.fileMetadata[platform];
    const code = fs.readFileSync(join(output, bundle), 'latin1');
    assert.ok(code.includes('/sync/push'));
    assert.ok(!code.includes('SKIP_WAITING'), 'a .web.js file is in the phone bundle');
    assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, 1);
  });
}
