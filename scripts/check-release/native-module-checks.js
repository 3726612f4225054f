const assert = require('node:assert/strict');
const {readdirSync} = require('node:fs');
const path = require('node:path');
const {before, describe, it} = require('node:test');

const {codegenConfig, dependencies} = require('../../package.json');
const {
  OUTPUT_DIRECTORY,
  findCaptures,
  getAutolinkedLibraries,
  readText,
  resolvePath,
  runReactNative,
} = require('./repository');

const CODEGEN_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'codegen');
// The CLI always uses this Java package; Gradle uses the one in `codegenConfig`.
const JAVA_SPEC_DIRECTORY = `${CODEGEN_DIRECTORY}/android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs`;
const IOS_SPEC_DIRECTORY = `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen`;
const KOTLIN_DIRECTORY = resolvePath('android/app/src/main/java/app/filigree');

const MODULE_NAMES = readdirSync(resolvePath('specs')).map((fileName) =>
  path.basename(fileName, '.js'),
);

function hasPodspec(packageName) {
  return readdirSync(resolvePath('node_modules', packageName)).some(
    (fileName) => fileName.endsWith('.podspec'),
  );
}

/** Converts `name(double fps)` to `override fun name(fps: Double)`. */
function convertToKotlinSignature(javaSignature) {
  const signature = javaSignature.replace(
    /(\w)(\w*) (\w+)/g,
    (_, initial, rest, name) => `${name}: ${initial.toUpperCase()}${rest}`,
  );
  return `override fun ${signature}`;
}

/** Asserts that `source` contains every signature, ignoring white space and commas. */
function assertSignatures(source, signatures) {
  const normalizeCode = (code) => code.replace(/[\s,]/g, '');
  assert.notEqual(signatures.length, 0, 'Codegen produced no methods');
  assert.deepEqual(
    signatures.filter(
      (signature) => !normalizeCode(source).includes(normalizeCode(signature)),
    ),
    [],
  );
}

describe('autolinking', () => {
  it('links every native dependency on both platforms', () => {
    const linkedNames = Object.values(getAutolinkedLibraries())
      .filter(({platforms}) => platforms.android && platforms.ios)
      .map(({name}) => name);

    const expectedNames = Object.keys(dependencies).filter(
      (name) => name !== 'react-native' && hasPodspec(name),
    );
    assert.deepEqual(linkedNames.sort(), expectedNames.sort());
  });
});

describe('codegen', () => {
  before(() => {
    runReactNative('codegen', {platform: 'all', outputPath: CODEGEN_DIRECTORY});
  });

  for (const moduleName of MODULE_NAMES) {
    it(`matches the Kotlin implementation of ${moduleName}`, () => {
      const spec = readText(JAVA_SPEC_DIRECTORY, `${moduleName}Spec.java`);
      const source = readdirSync(KOTLIN_DIRECTORY, {recursive: true})
        .filter((fileName) => fileName.endsWith('.kt'))
        .map((fileName) => readText(KOTLIN_DIRECTORY, fileName))
        .find((text) => text.includes(`: ${moduleName}Spec(`));

      assert.ok(source, `No Kotlin class extends ${moduleName}Spec`);
      assertSignatures(
        source,
        findCaptures(spec, /public abstract void (.*);/g).map(
          convertToKotlinSignature,
        ),
      );
    });

    it(`has ${moduleName} registered on Android`, () => {
      assert.match(
        readText(KOTLIN_DIRECTORY, 'FiligreePackage.kt'),
        new RegExp(`${moduleName}Spec.NAME to`),
      );
    });
  }

  for (const [moduleName, className] of Object.entries(
    codegenConfig.ios.modulesProvider,
  )) {
    it(`matches the Objective-C++ implementation of ${moduleName}`, () => {
      const header = readText(
        IOS_SPEC_DIRECTORY,
        codegenConfig.name,
        `${codegenConfig.name}.h`,
      );
      const [protocol] = header.match(
        new RegExp(`@protocol ${moduleName}Spec.*?@end`, 's'),
      );

      assertSignatures(
        readText(`ios/Filigree/${className}.mm`),
        findCaptures(protocol, /^(- [^;]*);/gm),
      );
    });

    it(`has ${moduleName} registered on iOS`, () => {
      assert.match(
        readText(IOS_SPEC_DIRECTORY, 'RCTModuleProviders.mm'),
        new RegExp(`@"${moduleName}": @"${className}"`),
      );
    });
  }
});
