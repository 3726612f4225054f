// eslint-disable-next-line import/extensions -- The package exports this name.
import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';

import {ERROR_CODES} from '../../errors';
import {serializeFlame} from '../../formats/flame/export/serialize-flame';
// The directory's index would also load the XML parser, which workers do not need.
import {convertFlame} from '../../formats/flame/import/convert-flame';
import {convertGradient} from '../../formats/palette-files';
import {extractStops} from '../../project/extract-stops';

/** A thrown error would fail the worker, and with it the other items of the pack. */
function catchMalformedFile(convertItem) {
  try {
    return convertItem();
  } catch (error) {
    if (error.code === ERROR_CODES.MALFORMED_FILE) {
      return {errorMessage: error.message};
    }
    throw error;
  }
}

/** Worker requests that convert from and to the files of other apps. */
export default {
  /**
   * Returns `{text}`: `bytes` as UTF-8, or as UTF-16 after its byte order mark. Each invalid
   * sequence becomes U+FFFD.
   */
  decodeText: ({bytes}) => ({text: legacyHookDecode(bytes)}),

  /** Returns `{project, warnings}`, or `{errorMessage}` for a malformed flame. */
  convertFlame: ({flame, name}) =>
    catchMalformedFile(() => convertFlame(flame, name)),

  /** Returns `{text, warnings}`. */
  serializeFlame: ({project}) => serializeFlame(project),

  /** Returns `{palette}`, or `{errorMessage}` for a malformed gradient. */
  convertGradient: ({source, defaultName}) =>
    catchMalformedFile(() => ({palette: convertGradient(source, defaultName)})),

  /** Returns `{stops}`, which is `null` if `photo` has too few colors. */
  extractStops: ({photo}) => ({stops: extractStops(photo)}),
};
