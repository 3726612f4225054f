/** Renders the preset thumbnails and the images of the start screens, and writes their index module. */
import {mkdir, rm, writeFile} from 'node:fs/promises';

import sharp from 'sharp';

import {PRESETS} from '../lib/project/presets';
import {renderImage} from '../lib/renderer/render-image';
import {runWithWorkerPool} from './node/worker-pool';

const OUTPUT_DIRECTORY = 'assets/presets';
const THUMBNAIL_SIZE = {width: 420, height: 560};
const PASS_COUNT = 120;

/** Chroma subsampling would dull thin, saturated lines. */
const JPEG_OPTIONS = {quality: 82, chromaSubsampling: '4:4:4', mozjpeg: true};

/** Each is a preset, with the fields of `camera` replaced. */
const ILLUSTRATIONS = [
  {
    exportName: 'WELCOME_IMAGE',
    fileName: 'welcome',
    presetId: 'firebird',
    size: {width: 1080, height: 2340},
    camera: {},
  },
  {
    exportName: 'RANDOM_PROJECT_BANNER',
    fileName: 'random-project-banner',
    presetId: 'nocturne',
    size: {width: 1260, height: 540},
    camera: {rotation: 90},
  },
];

const getImportName = (id) =>
  id.replace(/-(\w)/g, (_, letter) => letter.toUpperCase());

function createIndexSource(ids) {
  return [
    '// Written by `npm run generate:thumbnails`.',
    ...ids
      .toSorted()
      .map((id) => `import ${getImportName(id)} from './${id}.jpg';`),
    '',
    ...ILLUSTRATIONS.map(
      ({exportName, fileName}) =>
        `export {default as ${exportName}} from './${fileName}.jpg';`,
    ).sort(),
    '',
    '/** The image source of each preset, by id. */',
    'export const PRESET_THUMBNAILS = new Map([',
    ...ids.map((id) => `  ['${id}', ${getImportName(id)}],`),
    ']);',
    '',
  ].join('\n');
}

async function writeJpeg(workerPool, project, {fileName, size}) {
  const pngChunks = [];
  await renderImage(workerPool, project, {
    ...size,
    passes: PASS_COUNT,
    writeBytes: (bytes) => pngChunks.push(bytes),
  });
  await sharp(Buffer.concat(pngChunks))
    .jpeg(JPEG_OPTIONS)
    .toFile(`${OUTPUT_DIRECTORY}/${fileName}.jpg`);
}

runWithWorkerPool(async (workerPool) => {
  await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
  await mkdir(OUTPUT_DIRECTORY);
  for (const preset of PRESETS) {
    await writeJpeg(workerPool, preset, {
      fileName: preset.id,
      size: THUMBNAIL_SIZE,
    });
  }
  for (const {presetId, camera, ...options} of ILLUSTRATIONS) {
    const preset = PRESETS.find(({id}) => id === presetId);
    await writeJpeg(
      workerPool,
      {...preset, camera: {...preset.camera, ...camera}},
      options,
    );
  }
  await writeFile(
    `${OUTPUT_DIRECTORY}/index.js`,
    createIndexSource(PRESETS.map(({id}) => id)),
  );
});
