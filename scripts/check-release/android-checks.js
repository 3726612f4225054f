const assert = require('node:assert/strict');
const {readdirSync} = require('node:fs');
const {describe, it} = require('node:test');

const {
  findCaptures,
  getAutolinkedLibraries,
  readText,
} = require('./repository');

const BUILD_SCRIPT = 'android/app/build.gradle';
const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const BACKUP_RULES = 'android/app/src/main/res/xml/data_extraction_rules.xml';

/** Returns the elements named `tagName` in the XML files at `filePaths`. */
async function readElements(tagName, ...filePaths) {
  // htmlparser2 is published only as an ES module.
  const {DomUtils, parseDocument} = await import('htmlparser2');
  return filePaths.flatMap((filePath) =>
    DomUtils.getElementsByTagName(
      tagName,
      parseDocument(readText(filePath), {xmlMode: true}),
    ),
  );
}

function findLibraryManifests() {
  return Object.values(getAutolinkedLibraries()).flatMap(({platforms}) => {
    const directory = `${platforms.android.sourceDir}/src/main`;
    return readdirSync(directory)
      .filter((fileName) => fileName.startsWith('AndroidManifest'))
      .map((fileName) => `${directory}/${fileName}`);
  });
}

const getName = ({attribs}) => attribs['android:name'];
const isRemoval = ({attribs}) => attribs['tools:node'] === 'remove';

describe('Android release', () => {
  it('requests only legacy storage and vibration, libraries included', async () => {
    const permissions = await readElements(
      'uses-permission',
      MAIN_MANIFEST,
      RELEASE_MANIFEST,
      ...findLibraryManifests(),
    );

    assert.deepEqual(
      new Set(
        permissions.filter((element) => !isRemoval(element)).map(getName),
      ),
      new Set([
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.VIBRATE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  it('removes the network and referrer permissions of Maven dependencies', async () => {
    const permissions = await readElements('uses-permission', RELEASE_MANIFEST);

    assert.deepEqual(permissions.filter(isRemoval).map(getName), [
      'android.permission.INTERNET',
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.ACCESS_WIFI_STATE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ]);
  });

  it('excludes the install referrer library', () => {
    assert.match(
      readText(BUILD_SCRIPT),
      /^\s*exclude group: "com\.android\.installreferrer"/m,
    );
  });

  it("has the GIF decoder of React Native's Fresco version", () => {
    const catalog = readText(
      'node_modules/react-native/gradle/libs.versions.toml',
    );

    assert.deepEqual(
      findCaptures(readText(BUILD_SCRIPT), /fresco:animated-gif:(.*)"/g),
      findCaptures(catalog, /^fresco = "(.*)"/gm),
    );
  });

  it('disables backup', async () => {
    const [{attribs}] = await readElements('application', MAIN_MANIFEST);

    assert.equal(attribs['android:allowBackup'], 'false');
    assert.equal(
      attribs['android:dataExtractionRules'],
      '@xml/data_extraction_rules',
    );
  });

  it("excludes the app's files from both kinds of data extraction", async () => {
    const exclusions = await readElements('exclude', BACKUP_RULES);

    assert.deepEqual(
      exclusions
        .filter(({attribs}) => attribs.domain === 'file')
        .map(({parent}) => parent.name),
      ['cloud-backup', 'device-transfer'],
    );
  });
});
