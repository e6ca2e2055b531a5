import { readFileSync } from 'node:fs';
import { name } from '../../../app.json';
import { APP_ID } from '../../../contracts/billing';
import { version } from '../../../package.json';

const valuesIn = (file, pattern) => [
  ...new Set(
    [...readFileSync(file, 'utf8').matchAll(pattern)].map(match => match[1]),
  ),
];
const GRADLE = 'android/app/build.gradle';
const XCODE = 'ios/Goldrung.xcodeproj/project.pbxproj';

test('both apps have the id that receipts are checked against', () => {
  expect(valuesIn(GRADLE, /applicationId "(.+)"/g)).toEqual([APP_ID]);
  expect(valuesIn(XCODE, /PRODUCT_BUNDLE_IDENTIFIER = "?([^";]+)/g)).toEqual([
    APP_ID,
  ]);
});

test('both apps have the version of package.json', () => {
  expect(valuesIn(GRADLE, /versionName "(.+)"/g)).toEqual([version]);
  expect(valuesIn(XCODE, /MARKETING_VERSION = (.+);/g)).toEqual([version]);
});

test('both apps start the component that index.js registers', () => {
  expect([
    ...valuesIn(
      'android/app/src/main/java/app/goldrung/MainActivity.kt',
      /getMainComponentName.*"(.+)"/g,
    ),
    ...valuesIn('ios/Goldrung/SceneDelegate.swift', /withModuleName: "(.+)"/g),
  ]).toEqual([name, name]);
});

test('the App Store icon has no alpha channel', () => {
  const COLOUR_TYPE_OFFSET = 25;
  const RGB = 2;
  const icon = readFileSync(
    'ios/Goldrung/Images.xcassets/AppIcon.appiconset/icon.png',
  );
  expect(icon[COLOUR_TYPE_OFFSET]).toBe(RGB);
});
