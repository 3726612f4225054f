import {tapControl} from './touch';

/** Taps a control whose stand-in downloads the file, and resolves with that download. */
export async function tapForDownload(page, name) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapControl(page, name),
  ]);
  return download;
}

/** Resolves with the number of complete and partial output files in the caches. */
export function countOutputFiles(page) {
  return page.evaluate(async () => {
    const {fileSystem} = window.services;
    const outputRoot = `${fileSystem.cachesDirectory}/output`;
    return (await fileSystem.listDirectory(outputRoot)).length;
  });
}
