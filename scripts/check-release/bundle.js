const path = require('node:path');
const {parseSync, traverse} = require('@babel/core');

const {
  OUTPUT_DIRECTORY,
  readText,
  resolvePath,
  runReactNative,
} = require('./repository');

/**
 * @typedef {object} BundledModule
 * @property {string} sourcePath Relative to the repository's root.
 * @property {string} code After transformation.
 * @property {number | undefined} id Metro's module id; a polyfill has none.
 * @property {number[]} dependencyIds
 */

/** Metro ends each module with `},id);` or `},id,[dependencyIds]);`. */
const MODULE_FOOTER = /^\},(-?\d+(,\[.*\])?)\);$/m;

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/**
 * Builds an unminified release bundle, as the Xcode and Gradle builds do.
 * @param {'android' | 'ios'} platform
 * @returns {{bundlePath: string, modules: BundledModule[]}}
 */
function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative('bundle', {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
  });

  const lines = readText(bundlePath).split('\n');
  const {sections} = JSON.parse(readText(sourceMapPath));
  const modules = sections.map(({offset, map}, index) => {
    const code = lines
      .slice(offset.line, sections[index + 1]?.offset.line)
      .join('\n');
    const [id, dependencyIds = []] = JSON.parse(
      `[${code.match(MODULE_FOOTER)?.[1] ?? ''}]`,
    );
    // Bundle Mode moves each worklet into a virtual module beside its source file.
    const absolutePath = resolvePath(map.sources[0].replace(/^virtual:/, ''));
    const sourcePath = path
      .relative(resolvePath(), absolutePath)
      .replaceAll(path.sep, '/');
    return {
      sourcePath,
      code,
      id,
      // An optional dependency that is not installed has the id null.
      dependencyIds: dependencyIds.filter(Number.isInteger),
    };
  });
  return {bundlePath, modules};
}

/**
 * @param {BundledModule[]} modules
 * @param {BundledModule} entryModule
 * @returns {BundledModule[]} `entryModule` and everything that it requires, transitively.
 */
function findReachableModules(modules, entryModule) {
  const modulesById = new Map(modules.map((module) => [module.id, module]));
  const reachableModules = new Set([entryModule]);
  // Iteration of a Set also visits the values that are added meanwhile.
  for (const {dependencyIds} of reachableModules) {
    dependencyIds.forEach((id) => reachableModules.add(modulesById.get(id)));
  }
  return [...reachableModules];
}

/**
 * @param {BundledModule[]} modules
 * @returns {string[]} The directory of each package that has one of `modules`.
 */
function findPackageDirectories(modules) {
  const directories = modules.flatMap(
    ({sourcePath}) => sourcePath.match(PACKAGE_DIRECTORY_PATTERN)?.[0] ?? [],
  );
  return [...new Set(directories)];
}

/**
 * @param {string} code
 * @param {string[]} names
 * @returns {string[]} Those of `names` that `code` references without declaring them.
 */
function findGlobalReferences(code, names) {
  let referencedNames = names.filter((name) =>
    new RegExp(`\\b${name}\\b`).test(code),
  );
  if (referencedNames.length > 0) {
    traverse(parseSync(code, {configFile: false, sourceType: 'script'}), {
      Program({scope}) {
        referencedNames = referencedNames.filter((name) =>
          scope.hasGlobal(name),
        );
      },
    });
  }
  return referencedNames;
}

module.exports = {
  buildBundle,
  findGlobalReferences,
  findPackageDirectories,
  findReachableModules,
};
