import {nanoid} from 'nanoid/non-secure';

import {getBaseName, getIncomingDirectory} from '../../lib/storage/paths';

/**
 * Stands in for the share sheet, the photo library and the wallpaper chooser.
 * @param {import('../../lib/service-types').FileSystem} fileSystem
 * @param {string} path
 */
export async function downloadFile(fileSystem, path) {
  const link = document.createElement('a');
  link.href = fileSystem.getFileUri(path);
  link.download = getBaseName(path);
  link.click();
}

/**
 * A file input stands in for the picker, and a file dropped on the page for one that another app
 * opens with this one.
 * @param {import('../../lib/service-types').FileSystem} fileSystem
 * @returns {import('../../lib/service-types').FileImportSource}
 */
export function createFileImportSource(fileSystem) {
  async function copyToCaches(file) {
    const directory = getIncomingDirectory(fileSystem);
    const path = `${directory}/${nanoid()}`;
    await fileSystem.makeDirectory(directory);
    await fileSystem.writeBytes(path, new Uint8Array(await file.arrayBuffer()));
    return {path, name: file.name};
  }

  return {
    pickFile: () =>
      new Promise((resolve) => {
        const input = document.createElement('input');
        input.type = 'file';
        input.onchange = () => resolve(copyToCaches(input.files[0]));
        input.oncancel = () => resolve(null);
        input.click();
      }),
    subscribeToFiles({onFile, onError}) {
      window.ondragover = (event) => event.preventDefault();
      window.ondrop = (event) => {
        event.preventDefault();
        copyToCaches(event.dataTransfer.files[0]).then(onFile, onError);
      };
      return () => {
        window.ondrop = null;
      };
    },
  };
}
