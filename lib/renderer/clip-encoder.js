import {createTaskQueue} from '../storage/task-queue';
import {runPipeline} from './pipeline';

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
 * @property {() => Promise<import('../formats/gif').GifPalette>} [createPalette] For a GIF.
 */

/**
 * @typedef {object} EncodeOptions
 * @property {'gif' | 'mp4'} format
 * @property {string} outputPath The caller deletes the partial file after a rejection.
 * @property {import('./worker-pool').WorkerPool} workerPool
 * @property {import('./job-control').JobControl} control
 * @property {(frame: Frame, frameIndex: number) => void} onFrame Follows each written frame.
 * @property {() => void} onEncoding Called when no frame remains to be rendered.
 */

/**
 * @typedef {object} ClipEncoder
 * @property {(source: FrameSource, options: EncodeOptions) => Promise<void>} encodeClip Resolves
 *   when the file is complete.
 */

async function encodeGif(fileSystem, source, options) {
  const {width, height, fps, frameCount, concurrency} = source;
  const {outputPath, workerPool, control, onFrame, onEncoding} = options;
  const palette = await source.createPalette();
  const format = {width, height, fps, frameCount, palette};

  // Two requests instead of one, because a running request delays a cancellation.
  async function encodeFrame(frameIndex) {
    const frame = await source.getFrame(frameIndex);
    const {indices} = await workerPool.sendRequest(
      {type: 'mapToGifPalette', pixels: frame.pixels, palette},
      control,
    );
    const {bytes} = await workerPool.sendRequest(
      {type: 'encodeGifFrame', indices, frameIndex, format},
      control,
    );
    return {frame, bytes};
  }

  await fileSystem.writeBytes(outputPath, new Uint8Array(0));
  await runPipeline({
    count: frameCount,
    concurrency,
    control,
    produceItem: encodeFrame,
    async consumeItem({frame, bytes}, frameIndex) {
      await fileSystem.appendBytes(outputPath, bytes);
      onFrame(frame, frameIndex);
    },
  });
  onEncoding();
}

async function encodeMp4(mp4Encoder, source, options) {
  const {width, height, fps, frameCount, concurrency} = source;
  const {outputPath, control, onFrame, onEncoding} = options;
  await control.waitUntilRunnable();
  try {
    await mp4Encoder.startEncoding({outputPath, width, height, fps});
    await runPipeline({
      count: frameCount,
      concurrency,
      control,
      produceItem: source.getFrame,
      async consumeItem(frame, frameIndex) {
        await mp4Encoder.appendFrame(frame);
        onFrame(frame, frameIndex);
      },
    });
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
  const encodeMp4Serially = createTaskQueue()(encodeMp4);
  return {
    encodeClip: (source, options) =>
      options.format === 'gif'
        ? encodeGif(fileSystem, source, options)
        : encodeMp4Serially(mp4Encoder, source, options),
  };
}
