import {waitForDuration} from '../../lib/cancellation';
import {createCodedError} from '../../lib/errors';

/** Long enough to see the `encoding` state. */
const DEFAULT_ENCODING_DURATION_MS = 1000;

/**
 * Creates an encoder that renders no frame. It reports `encoding`, writes a stub file, and then
 * resolves or fails.
 * @param {object} options
 * @param {import('../../lib/service-types').FileSystem} options.fileSystem
 * @param {string | null} [options.failureCode] The `code` of the error to reject with.
 * @param {number} [options.encodingDurationMs]
 * @returns {import('../../lib/exporter/clip-encoder').ClipEncoder}
 */
export function createFakeClipEncoder({
  fileSystem,
  failureCode = null,
  encodingDurationMs = DEFAULT_ENCODING_DURATION_MS,
}) {
  return {
    async encodeClip({width, height, fps, frameCount}, options) {
      const {format, outputPath, signal, onEncoding} = options;
      onEncoding();
      await fileSystem.writeText(
        outputPath,
        JSON.stringify({format, width, height, fps, frameCount}),
      );
      await waitForDuration(encodingDurationMs, signal);
      if (failureCode) {
        throw createCodedError(failureCode, `failureCode is ${failureCode}`);
      }
    },
  };
}
