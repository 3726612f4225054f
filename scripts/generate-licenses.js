/**
 * Writes assets/licenses.json for the Licenses screen: the fonts, the direct dependencies, every
 * other package that has a module in a release bundle, and the native libraries.
 */
const {readdirSync, writeFileSync} = require('node:fs');

const {dependencies} = require('../package.json');
const {buildBundle, findPackageDirectories} = require('./check-release/bundle');
const {readText, resolvePath} = require('./check-release/repository');
const {
  META_COPYRIGHT,
  NATIVE_LIBRARIES,
} = require('./licenses/native-libraries');

const FONT_DIRECTORY = 'assets/fonts';
const FONT_LICENSE_SUFFIX = '-OFL.txt';
const FONT_NAME_PATTERN = /The (.+?) Project Authors/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)\b/i;

/** The packages that are published without a license file. */
const NOTICES_BY_PACKAGE_NAME = {
  '@react-native-async-storage/async-storage': [
    'Copyright (c) 2025 Krzysztof Borowy',
  ],
  '@react-native/asset-utils': [META_COPYRIGHT],
  '@react-native/js-polyfills': [META_COPYRIGHT],
  '@react-native/normalize-colors': [META_COPYRIGHT],
  '@react-native/virtualized-lists': [META_COPYRIGHT],
  'metro-runtime': [META_COPYRIGHT],
};

/** Drops horizontal rules and joins each paragraph's lines, so that the text wraps on a phone. */
function unwrapText(text) {
  return text
    .replace(/^[-=]{3,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');
}

function readFontLicenses() {
  return readdirSync(resolvePath(FONT_DIRECTORY))
    .filter((fileName) => fileName.endsWith(FONT_LICENSE_SUFFIX))
    .map((fileName) => unwrapText(readText(FONT_DIRECTORY, fileName)))
    .map((text) => ({
      name: text.match(FONT_NAME_PATTERN)[1],
      license: 'OFL-1.1',
      text,
    }));
}

/** The entry is labelled with the first license of the expression, and has the text of each. */
function composeLicense({name, license, notices}) {
  const licenseIds = license.split(/ AND | WITH /);
  const texts = licenseIds.map((id) =>
    unwrapText(readText(`scripts/licenses/${id}.txt`)),
  );
  return {
    name,
    license: licenseIds[0],
    text: [...notices, ...texts].join('\n\n'),
  };
}

function readPackageLicense(directory) {
  const {name, license} = JSON.parse(readText(directory, 'package.json'));
  const text = readdirSync(resolvePath(directory))
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => unwrapText(readText(directory, fileName)))
    .join('\n\n');
  if (text) {
    return {name, license, text};
  }
  const notices = NOTICES_BY_PACKAGE_NAME[name];
  if (!notices) {
    throw new Error(
      `${name} has no license file and no entry in NOTICES_BY_PACKAGE_NAME`,
    );
  }
  return composeLicense({name, license, notices});
}

function listPackageDirectories() {
  const bundledDirectories = ['android', 'ios'].flatMap((platform) =>
    findPackageDirectories(buildBundle(platform).modules),
  );
  const directDirectories = Object.keys(dependencies).map(
    (name) => `node_modules/${name}`,
  );
  return [...new Set([...bundledDirectories, ...directDirectories])];
}

const licensesByName = new Map(
  [
    ...listPackageDirectories().map(readPackageLicense),
    ...NATIVE_LIBRARIES.map(composeLicense),
  ]
    .sort((first, second) => first.name.localeCompare(second.name, 'en'))
    .map((license) => [license.name, license]),
);
const licenses = [...readFontLicenses(), ...licensesByName.values()];

writeFileSync(
  resolvePath('assets/licenses.json'),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
console.log(`Wrote ${licenses.length} licenses.`);
