/** Renders the launcher icons of both platforms with the app's own engine. */
import {mkdir} from 'node:fs/promises';
import path from 'node:path';

import {createSimilarity} from '../lib/math/affine';
import {createMove, createProject} from '../lib/project/create-project';
import {runWithWorkerPool} from './node/worker-pool';
import {writeImage} from './node/write-image';

const COLOR_STOPS = [
  {pos: 0, color: '#247ba0'},
  {pos: 0.35, color: '#70c1b3'},
  {pos: 0.68, color: '#f3ffbd'},
  {pos: 1, color: '#ff1654'},
];
const WHITE_STOPS = [
  {pos: 0, color: '#ffffff'},
  {pos: 1, color: '#ffffff'},
];

/** The image has radius 1, so `zoom` is the fraction of the icon's width that it spans. */
const OPAQUE_STYLE = {stops: COLOR_STOPS, zoom: 0.82, isTransparent: false};
/** Launchers can mask everything outside the central 66 of a layer's 108 dp. */
const LAYER_STYLE = {stops: COLOR_STOPS, zoom: 0.56, isTransparent: true};

const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const ANDROID_ICONS = [
  {name: 'ic_launcher', sizeDp: 48, style: OPAQUE_STYLE},
  {name: 'ic_launcher_foreground', sizeDp: 108, style: LAYER_STYLE},
  {
    name: 'ic_launcher_monochrome',
    sizeDp: 108,
    style: {...LAYER_STYLE, stops: WHITE_STOPS},
  },
];

const ICONS = [
  {
    outputPath: 'ios/Filigree/Images.xcassets/AppIcon.appiconset/AppIcon.png',
    size: 1024,
    style: OPAQUE_STYLE,
  },
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) =>
    ANDROID_ICONS.map(({name, sizeDp, style}) => ({
      outputPath: `android/app/src/main/res/mipmap-${density}/${name}.png`,
      size: sizeDp * scale,
      style,
    })),
  ),
];

/** Six spiral arms, each a row of small copies of the whole. */
function createIconProject({stops, zoom}) {
  return createProject({
    moves: [
      createMove({
        id: 'move-1',
        ...createSimilarity({scale: 0.78, angle: -0.3}),
        weight: 2,
        colorSpeed: 0.3,
      }),
      createMove({
        id: 'move-2',
        ...createSimilarity({scale: 0.24, angle: 0.5, y: -0.76}),
        colorIndex: 1,
        colorSpeed: 0.8,
      }),
    ],
    symmetry: 6,
    palette: {name: 'Icon', stops},
    camera: {cx: 0, cy: 0, zoom},
    background: '#090c0e',
    gamma: 1,
    brightness: 1.5,
  });
}

runWithWorkerPool(async (workerPool) => {
  for (const {outputPath, size, style} of ICONS) {
    await mkdir(path.dirname(outputPath), {recursive: true});
    await writeImage(workerPool, createIconProject(style), {
      outputPath,
      width: size,
      height: size,
      passes: 300,
      isTransparent: style.isTransparent,
    });
  }
});
