/** Renders the preset thumbnails and the Menu's illustration, and writes their index module. */
import {mkdir, rm, writeFile} from 'node:fs/promises';

import {PRESETS} from '../lib/project/presets';
import {runWithWorkerPool} from './node/worker-pool';
import {writeImage} from './node/write-image';

const OUTPUT_DIRECTORY = 'assets/presets';
const ILLUSTRATION_PRESET_ID = 'elliptic-bloom';

const getImportName = (id) =>
  id.replace(/-(\w)/g, (_, letter) => letter.toUpperCase());

function createIndexSource(ids) {
  return [
    '// Written by `npm run generate:thumbnails`.',
    ...ids.map((id) => `import ${getImportName(id)} from './${id}.png';`),
    '',
    '/** The image source of each preset, by id. */',
    'export const PRESET_THUMBNAILS = new Map([',
    ...ids.map((id) => `  ['${id}', ${getImportName(id)}],`),
    ']);',
    '',
  ].join('\n');
}

runWithWorkerPool(async (workerPool) => {
  await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
  await mkdir(OUTPUT_DIRECTORY);
  for (const preset of PRESETS) {
    await writeImage(workerPool, preset, {
      outputPath: `${OUTPUT_DIRECTORY}/${preset.id}.png`,
      width: 480,
      height: 480,
      passes: 120,
    });
  }
  await writeFile(
    `${OUTPUT_DIRECTORY}/index.js`,
    createIndexSource(PRESETS.map(({id}) => id)),
  );

  const illustration = PRESETS.find(({id}) => id === ILLUSTRATION_PRESET_ID);
  await writeImage(workerPool, illustration, {
    outputPath: 'assets/menu-illustration.png',
    width: 900,
    height: 900,
    passes: 200,
    isTransparent: true,
  });
});
