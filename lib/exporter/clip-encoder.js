import {limitFunction} from 'p-limit';
import {pMapIterable} from 'p-map';

import {
  requestEncodeGifFrame,
  requestMapToGifPalette,
} from '../workers/requests';

/** @typedef {import('../service-types').Frame} Frame */

/**
 * The frames of a clip, rendered on demand.
 * @typedef {object} FrameSource
 * @property {number} width
 * @property {number} height
 * @property {number} fps
 * @property {number} frameCount
 * @property {number} concurrency Calls of `getFrame` that can be pending at once.
 * @property {(frameIndex: number) => Promise<Frame>} getFrame Called once for each index, in order.
 * @property {() => Promise<import('../formats/gif').GifPalette>} [createPalette] Only a GIF
 *   needs it.
 */

/**
 * @typedef {object} EncodeOptions
 * @property {'gif' | 'mp4'} format
 * @property {string} outputPath The caller deletes the partial file after a rejection.
 * @property {import('../workers/worker-pool').WorkerPool} workerPool
 * @property {AbortSignal} signal
 * @property {(frame: Frame, frameIndex: number) => void} onFrame Follows each written frame.
 * @property {() => void} onEncoding Called when no frame remains to be rendered.
 */

/**
 * @typedef {object} ClipEncoder
 * @property {(source: FrameSource, options: EncodeOptions) => Promise<void>} encodeClip Resolves
 *   when the file is complete.
 */

/** Maps each frame index in parallel, at most `concurrency` frames ahead of the consumer. */
const mapFrames = ({frameCount, concurrency}, mapFrame) =>
  pMapIterable(Array(frameCount).keys(), mapFrame, {concurrency});

async function encodeGif(fileSystem, source, options) {
  const {width, height, fps, frameCount} = source;
  const {outputPath, workerPool, signal, onFrame, onEncoding} = options;
  const palette = await source.createPalette();
  const format = {width, height, fps, frameCount, palette};

  // Two requests instead of one, because a running request delays a cancellation.
  async function encodeFrame(frameIndex) {
    const frame = await source.getFrame(frameIndex);
    const {indices} = await requestMapToGifPalette(
      workerPool,
      {frame, palette},
      signal,
    );
    const {bytes} = await requestEncodeGifFrame(
      workerPool,
      {indices, frameIndex, format},
      signal,
    );
    return {frame, frameIndex, bytes};
  }

  await fileSystem.writeBytes(outputPath, new Uint8Array(0));
  for await (const {frame, frameIndex, bytes} of mapFrames(
    source,
    encodeFrame,
  )) {
    await workerPool.waitUntilResumed(signal);
    await fileSystem.appendBytes(outputPath, bytes);
    onFrame(frame, frameIndex);
  }
  onEncoding();
}

async function encodeMp4(mp4Encoder, source, options) {
  const {width, height, fps} = source;
  const {outputPath, workerPool, signal, onFrame, onEncoding} = options;
  await workerPool.waitUntilResumed(signal);
  try {
    await mp4Encoder.startEncoding({outputPath, width, height, fps});
    let frameIndex = 0;
    for await (const frame of mapFrames(source, source.getFrame)) {
      await workerPool.waitUntilResumed(signal);
      await mp4Encoder.appendFrame(frame);
      onFrame(frame, frameIndex++);
    }
    onEncoding();
    await mp4Encoder.finishEncoding();
  } catch (error) {
    await mp4Encoder.cancelEncoding();
    throw error;
  }
}

/**
 * Encodes GIF on the workers, and MP4 with the system's encoder.
 * @param {object} services
 * @param {import('../service-types').FileSystem} services.fileSystem
 * @param {import('../service-types').Mp4Encoder} [services.mp4Encoder] Not needed for GIF.
 * @returns {ClipEncoder}
 */
export function createClipEncoder({fileSystem, mp4Encoder}) {
  // An export must not start the encoder before a cancelled preview has released it.
  const encodeMp4Serially = limitFunction(encodeMp4, {concurrency: 1});
  return {
    encodeClip: (source, options) =>
      options.format === 'gif'
        ? encodeGif(fileSystem, source, options)
        : encodeMp4Serially(mp4Encoder, source, options),
  };
}
