/** Checks what can be known about a release build without Xcode or the Android SDK. */
const {mkdirSync, rmSync} = require('node:fs');

const {OUTPUT_DIRECTORY} = require('./repository');

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(OUTPUT_DIRECTORY, {recursive: true});

require('./native-module-checks');
require('./android-checks');
require('./ios-checks');
require('./bundle-checks');
