import {readFile} from 'node:fs/promises';

import {PNG} from 'pngjs';

import {getControl, tapControl} from './touch';

/** Chooses a size on the Render screen that renders at once. */
export async function chooseSmallSize(page) {
  await tapControl(page, 'Custom', 'radio');
  await getControl(page, 'Width', 'textbox').fill('101');
  await getControl(page, 'Height', 'textbox').fill('100');
  await tapControl(page, 'Set');
}

/** Taps a control whose stand-in downloads the file, and resolves with that download. */
export async function tapForDownload(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapControl(page, name),
  ]);
  return download;
}

/** Resolves with the `width`, `height` and `data` of a downloaded PNG. */
export async function readPng(download) {
  return PNG.sync.read(await readFile(await download.path()));
}

/** Resolves with the number of complete and partial output files in the caches. */
export function countOutputFiles(page) {
  return page.evaluate(async () => {
    const {fileSystem} = window.services;
    const outputRoot = `${fileSystem.cachesDirectory}/output`;
    return (await fileSystem.listDirectory(outputRoot)).length;
  });
}
