import { existsSync } from 'node:fs';
import { join } from 'node:path';

import plist from 'plist';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import xcode from 'xcode';

import { APP, APP_ID, APP_JSON, LINK_SCHEME, read, VERSION } from './project';

const DIR = `ios/${APP_JSON.name}`;
const info = plist.parse(read(`${DIR}/Info.plist`));
const delegate = read(`${DIR}/AppDelegate.swift`);
const project = xcode.project(join(APP, `${DIR}.xcodeproj/project.pbxproj`)).parseSync();

const objectsIn = (section: object) =>
  Object.values(section).filter((value) => typeof value === 'object');
const unquoted = (text: string) => text.replaceAll('"', '');
const targetSettings = objectsIn(project.pbxXCBuildConfigurationSection())
  .map(({ buildSettings }) => buildSettings)
  .filter((settings) => settings.INFOPLIST_FILE);

test('has the name, id and version of the app', () => {
  expect(info.CFBundleDisplayName).toBe(APP_JSON.displayName);
  expect(delegate).toContain(`withModuleName: "${APP_JSON.name}"`);
  expect(read('ios/Podfile')).toContain(`target '${APP_JSON.name}'`);
  const identity = { PRODUCT_BUNDLE_IDENTIFIER: APP_ID, MARKETING_VERSION: VERSION };
  expect(targetSettings).toMatchObject([identity, identity]);
});

test('every file that the project names is there', () => {
  const paths = [
    ...objectsIn(project.pbxFileReferenceSection())
      .map(({ path }) => unquoted(path))
      .filter((path) => path.startsWith(`${APP_JSON.name}/`)),
    ...targetSettings.flatMap((settings) =>
      [settings.CODE_SIGN_ENTITLEMENTS, settings.SWIFT_OBJC_BRIDGING_HEADER].map(unquoted),
    ),
  ];
  expect(paths.length).toBeGreaterThan(8);
  expect(paths.filter((path) => !existsSync(join(APP, 'ios', path)))).toEqual([]);
  expect(read('ios/.xcode.env')).toContain('export ENTRY_FILE=index.ts');
});

test('React Native starts from a scene, which also takes links', () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(scene.UISceneDelegateClassName).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate');
  const [beforeScene, sceneDelegate] = delegate.split('class SceneDelegate');
  expect(beforeScene).not.toContain('startReactNative');
  expect(sceneDelegate).toMatch(
    /UIWindow\(windowScene:.*launchOptions\[\.url\].*startReactNative.*RCTLinkingManager/s,
  );
  expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([LINK_SCHEME]);
});

test('asks only for location in use, notifications and saving a picture, in both languages', () => {
  const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  expect(asked).toEqual([
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ]);
  const { strings } = JSON.parse(read(`${DIR}/InfoPlist.xcstrings`));
  for (const key of asked) {
    expect(strings[key].localizations.en.stringUnit.value).toBe(info[key]);
    expect(strings[key].localizations.fil.stringUnit.value).toMatch(/\w+ \w+/);
  }
  expect(read('ios/Podfile')).toContain(
    "setup_permissions(['LocationWhenInUse', 'Notifications'])",
  );
});

test('background fetch is its only background mode', () => {
  expect(info.UIBackgroundModes).toEqual(['fetch']);
  expect(info.BGTaskSchedulerPermittedIdentifiers).toEqual(['com.transistorsoft.fetch']);
});

test('the push token reaches JavaScript, and taps are left to Notifee', () => {
  expect(Object.keys(plist.parse(read(`${DIR}/${APP_JSON.name}.entitlements`)))).toEqual([
    'aps-environment',
    'com.apple.developer.usernotifications.time-sensitive',
  ]);
  expect(read(`${DIR}/Bridging-Header.h`)).toContain('RNCPushNotificationIOS.h');
  expect(delegate).toContain('RNCPushNotificationIOS.didRegisterForRemoteNotifications');
  expect(delegate).toContain('RNCPushNotificationIOS.didFailToRegisterForRemoteNotifications');
  expect(delegate).toContain('willPresent notification');
  expect(delegate).not.toContain('didReceive response');
});

test('plain HTTP is refused beyond the local network', () => {
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
});

test('the icon is 1024 px with no alpha channel', async () => {
  const set = `${DIR}/Images.xcassets/AppIcon.appiconset`;
  const [{ filename }] = JSON.parse(read(`${set}/Contents.json`)).images;
  expect(await sharp(join(APP, set, filename)).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
});
