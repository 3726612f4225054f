/**
 * Writes assets/licenses.json for the Licenses screen: the fonts, the direct dependencies and every
 * other package that has a module in the release bundle.
 */
const {readdirSync, writeFileSync} = require('node:fs');

const {dependencies} = require('../package.json');
const {buildBundle} = require('./check-release/bundle');
const {readText, resolvePath} = require('./check-release/repository');

const FONT_DIRECTORY = 'assets/fonts';
const FONT_LICENSE_SUFFIX = '-OFL.txt';
const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice)\b/i;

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
    .map((fileName) => ({
      name: fileName.replace(FONT_LICENSE_SUFFIX, ''),
      license: 'OFL-1.1',
      text: unwrapText(readText(FONT_DIRECTORY, fileName)),
    }));
}

function readPackageLicense(directory) {
  const {name, license} = JSON.parse(readText(directory, 'package.json'));
  const text = readdirSync(resolvePath(directory))
    .filter((fileName) => LICENSE_FILE_PATTERN.test(fileName))
    .map((fileName) => unwrapText(readText(directory, fileName)))
    .join('\n\n');
  return {
    name,
    license,
    text: text || `Published under the ${license} license.`,
  };
}

function listPackageDirectories() {
  const bundledDirectories = buildBundle('android').modules.flatMap(
    ({sourcePath}) => sourcePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
  );
  const directDirectories = Object.keys(dependencies).map(
    (name) => `node_modules/${name}`,
  );
  return [...new Set([...bundledDirectories, ...directDirectories])];
}

const licensesByName = new Map(
  listPackageDirectories()
    .map(readPackageLicense)
    .sort((first, second) => first.name.localeCompare(second.name, 'en'))
    .map((license) => [license.name, license]),
);
const licenses = [...readFontLicenses(), ...licensesByName.values()];

writeFileSync(
  resolvePath('assets/licenses.json'),
  `${JSON.stringify(licenses, null, 2)}\n`,
);
console.log(`Wrote ${licenses.length} licenses.`);
