import {readFile} from 'node:fs/promises';

import {tapForDownload} from './output';
import {tapControl} from './touch';

/** Taps the control `label`, and resolves with the content of the file that it shares. */
export async function receiveSharedFile(page, label) {
  const download = await tapForDownload(page, label);
  return readFile(await download.path());
}

/** Taps Import in the Menu, and picks the file `name` with the content `bytes`. */
export async function importFile(page, bytes, name = 'received.loci') {
  const fileChooserEvent = page.waitForEvent('filechooser');
  await tapControl(page, 'Import');
  await tapControl(page, 'Choose a file');
  const fileChooser = await fileChooserEvent;
  await fileChooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(bytes),
  });
}
