import {assertWellFormed} from '../formats/assertions';
import {isFlameText} from '../formats/flame';
import {isPaletteText} from '../formats/palette-files';
import {requestDecodeText} from '../workers/requests';

/** The bytes at the start of a file that decide whether it is text. */
const HEAD_LENGTH = 16 * 1024;

/** Text has U+0000 only as padding at its end. */
const BINARY_PATTERN = /\0[^\0]/;

const MEDIA_NAME_PATTERN = /\.(jpe?g|png|gif|hei[cf]|avif|webp|dng|mp4|mov)$/i;
const MEDIA_DETAIL =
  'It is a picture or a video. To edit a piece, Filigree needs its .loci or .flame file.';

/**
 * Decodes a file in a worker.
 * @param {import('./import-file').ImportServices} services
 * @param {import('../service-types').IncomingFile} file
 * @returns {Promise<string>} Rejects with `MALFORMED_FILE` after `HEAD_LENGTH` bytes of a binary
 *   file.
 */
export async function readTextFile({fileSystem, workerPool}, {path, name}) {
  const decodeBytes = async (bytes) =>
    (await requestDecodeText(workerPool, {bytes})).text;

  const headBytes = await fileSystem.readBytes(path, {length: HEAD_LENGTH});
  assertWellFormed(
    headBytes.length > 0,
    'The file has 0 bytes',
    'It is empty. It may not have finished downloading.',
  );
  const head = await decodeBytes(headBytes);
  assertWellFormed(
    !BINARY_PATTERN.test(head) || isFlameText(head) || isPaletteText(head),
    `The first ${headBytes.length} bytes are not text`,
    MEDIA_NAME_PATTERN.test(name) ? MEDIA_DETAIL : undefined,
  );
  return headBytes.length < HEAD_LENGTH
    ? head
    : decodeBytes(await fileSystem.readBytes(path));
}
