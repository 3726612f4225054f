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

/** App Store Connect refuses a binary that references one of these APIs and lacks its key. */
const PURPOSE_KEYS_BY_API = {
  AVCaptureDevice: 'NSCameraUsageDescription',
  PHAccessLevelAddOnly: 'NSPhotoLibraryAddUsageDescription',
  PHPhotoLibrary: 'NSPhotoLibraryUsageDescription',
  requestRecordPermission: 'NSMicrophoneUsageDescription',
  requestWhenInUseAuthorization: 'NSLocationWhenInUseUsageDescription',
};

function findFileNames(directory, pattern) {
  return readdirSync(resolvePath(directory)).filter((name) =>
    pattern.test(name),
  );
}

/** Returns the text of every file under `directory` whose path matches `pattern`. */
function readMatchingFiles(directory, pattern) {
  return readdirSync(resolvePath(directory), {recursive: true})
    .filter((filePath) => pattern.test(filePath))
    .map((filePath) => readText(directory, filePath));
}

/** Returns the required reason API categories of every privacy manifest under `directory`. */
function findPrivacyCategories(directory) {
  return readMatchingFiles(directory, /\.xcprivacy$/).flatMap((text) =>
    findCaptures(text, /NSPrivacyAccessedAPICategory(\w+)/g),
  );
}

/** Returns the Info.plist keys that the source files under `directory` require. */
function findPurposeKeys(directory) {
  const sources = readMatchingFiles(directory, /\.(m|mm|swift)$/);
  return Object.entries(PURPOSE_KEYS_BY_API)
    .filter(([api]) => sources.some((source) => source.includes(api)))
    .map(([, key]) => key);
}

const listLibraryDirectories = () =>
  Object.values(getAutolinkedLibraries()).map(({root}) => root);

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
      ...listLibraryDirectories(),
    ];

    assert.deepEqual(
      new Set(findPrivacyCategories('ios/Filigree')),
      new Set(libraryDirectories.flatMap(findPrivacyCategories)),
    );
  });

  it('has a purpose string for each protected API of a linked library', () => {
    assertCaptures(
      'ios/Filigree/Info.plist',
      /<key>(\w+UsageDescription)</g,
      listLibraryDirectories().flatMap(findPurposeKeys),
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
