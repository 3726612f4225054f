import {readFile} from 'node:fs/promises';

import {tapForDownload} from './output';
import {tapControl} from './touch';

/** Taps the control `label`, and resolves with the content of the file that it shares. */
export async function receiveSharedFile(page, label) {
  const download = await tapForDownload(page, label);
  return readFile(await download.path());
}

/** Taps Import in the Menu, and picks a `.loci` file with the content `bytes`. */
export async function importLoci(page, bytes) {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await tapControl(page, 'Import');
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({
    name: 'received.loci',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}
