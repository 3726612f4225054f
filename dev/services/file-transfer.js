import {createIncomingFile} from '../../lib/importer/incoming-file';
import {getBaseName} from '../../lib/storage/paths';

/**
 * Stands in for the share sheet, the photo library and the wallpaper chooser.
 * @param {import('../../lib/service-types').FileSystem} fileSystem
 * @param {string} path
 * @returns {Promise<true>} A download cannot be dismissed.
 */
export async function downloadFile(fileSystem, path) {
  const link = document.createElement('a');
  link.href = fileSystem.getFileUri(path);
  link.download = getBaseName(path);
  link.click();
  return true;
}

/**
 * @param {string} [accept] The file input's `accept` attribute.
 * @returns {Promise<File | null>} `null` if the user cancels.
 */
export function pickBrowserFile(accept = '') {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = accept;
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/**
 * A file input stands in for the picker, and a file dropped on the page for one that another app
 * opens with this one.
 * @param {import('../../lib/service-types').FileSystem} fileSystem
 * @returns {import('../../lib/service-types').FileImportSource}
 */
export function createFileImportSource(fileSystem) {
  const copyToCaches = (file) =>
    createIncomingFile(fileSystem, async (path) => {
      await fileSystem.writeBytes(
        path,
        new Uint8Array(await file.arrayBuffer()),
      );
      return file.name;
    });

  return {
    async pickFile() {
      const file = await pickBrowserFile();
      return file && copyToCaches(file);
    },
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
