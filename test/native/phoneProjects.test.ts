import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { version } from '../../app.json';
import { COLORS } from '../../src/styles/colors';

// The phone projects repeat these values, because they cannot import them.

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

function findMatches(filePath: string, pattern: RegExp) {
  const text = readFileSync(path.join(ROOT_DIRECTORY, filePath), 'utf8');
  return [...text.matchAll(pattern)].map(match => match[1]).sort();
}

test('both iOS configurations have the version of app.json', () => {
  expect(
    findMatches(
      'ios/Siegelpost.xcodeproj/project.pbxproj',
      /MARKETING_VERSION = (.+);/g,
    ),
  ).toEqual([version, version]);
});

test('iOS registers every font file', () => {
  const fontNames = readdirSync(
    path.join(ROOT_DIRECTORY, 'assets/fonts'),
  ).filter(name => name.endsWith('.ttf'));

  expect(findMatches('ios/Siegelpost/Info.plist', />fonts\/(.+)</g)).toEqual(
    fontNames.sort(),
  );
});

test.each(['en', 'de'])('every iOS permission has a text in %s', language => {
  const pattern = /(NS\w+UsageDescription)/g;

  expect(
    findMatches(`ios/Siegelpost/${language}.lproj/InfoPlist.strings`, pattern),
  ).toEqual(findMatches('ios/Siegelpost/Info.plist', pattern));
});

test('every translatable Android string has a German text', () => {
  const pattern = /<string name="(\w+)">/g;

  expect(
    findMatches('android/app/src/main/res/values-de/strings.xml', pattern),
  ).toEqual(
    findMatches('android/app/src/main/res/values/strings.xml', pattern),
  );
});

test.each([
  ['light', 'values'],
  ['dark', 'values-night'],
] as const)(
  "Android's %s launch screen has the theme's surface colour",
  (scheme, directory) => {
    expect(
      findMatches(
        `android/app/src/main/res/${directory}/colors.xml`,
        /"surface">(#\w+)/g,
      ),
    ).toEqual([COLORS[scheme].surface]);
  },
);
