const assert = require('node:assert/strict');
const {readdirSync} = require('node:fs');
const {describe, it} = require('node:test');

const {version} = require('../../package.json');
const {
  findCaptures,
  getAutolinkedLibraries,
  readText,
  resolvePath,
} = require('./repository');

const XCODE_PROJECT = 'ios/Filigree.xcodeproj/project.pbxproj';

function findFileNames(directory, pattern) {
  return readdirSync(resolvePath(directory)).filter((name) =>
    pattern.test(name),
  );
}

/** Returns the required reason API categories of every privacy manifest under `directory`. */
function findPrivacyCategories(directory) {
  return readdirSync(resolvePath(directory), {recursive: true})
    .filter((filePath) => filePath.endsWith('.xcprivacy'))
    .flatMap((filePath) =>
      findCaptures(
        readText(directory, filePath),
        /NSPrivacyAccessedAPICategory(\w+)/g,
      ),
    );
}

/** Asserts that the distinct captures of `pattern` in a file are exactly `expectedValues`. */
function assertCaptures(filePath, pattern, expectedValues) {
  assert.deepEqual(
    new Set(findCaptures(readText(filePath), pattern)),
    new Set(expectedValues),
  );
}

describe('iOS release', () => {
  const fontNames = findFileNames('assets/fonts', /\.ttf$/);

  it('compiles every source file', () => {
    assertCaptures(
      XCODE_PROJECT,
      /(\S+) in Sources \*\/,/g,
      findFileNames('ios/Filigree', /\.(m|mm|swift)$/),
    );
  });

  it('bundles the fonts, the asset catalog and the privacy manifest', () => {
    assertCaptures(XCODE_PROJECT, /(\S+) in Resources \*\/,/g, [
      ...fontNames,
      'Images.xcassets',
      'PrivacyInfo.xcprivacy',
    ]);
  });

  it('registers every font', () => {
    assertCaptures('ios/Filigree/Info.plist', /<string>(.*\.ttf)</g, fontNames);
  });

  it('has the version of package.json', () => {
    assertCaptures(XCODE_PROJECT, /MARKETING_VERSION = (.*);/g, [version]);
  });

  it("has the Podfile's deployment target", () => {
    assertCaptures(
      XCODE_PROJECT,
      /IPHONEOS_DEPLOYMENT_TARGET = (.*);/g,
      findCaptures(readText('ios/Podfile'), /platform :ios, '(.*)'/g),
    );
  });

  it('declares the required reason APIs of every linked library', () => {
    const libraryDirectories = [
      'node_modules/react-native',
      ...Object.values(getAutolinkedLibraries()).map(({root}) => root),
    ];

    assert.deepEqual(
      new Set(findPrivacyCategories('ios/Filigree')),
      new Set(libraryDirectories.flatMap(findPrivacyCategories)),
    );
  });

  it('excludes Documents and Application Support from backup', () => {
    assertCaptures(
      'ios/Filigree/AppDelegate.swift',
      /^\s*excludeFromBackup\(\.(\w+)\)/gm,
      ['documentDirectory', 'applicationSupportDirectory'],
    );
  });
});
