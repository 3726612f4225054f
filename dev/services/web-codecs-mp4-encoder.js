import {
  BufferTarget,
  Mp4OutputFormat,
  Output,
  Quality,
  VideoSample,
  VideoSampleSource,
} from 'mediabunny';

import {getBitRate} from '../../lib/exporter/bit-rate';

/**
 * Encodes H.264 with the browser's WebCodecs.
 * @param {import('../../lib/service-types').FileSystem} fileSystem
 * @returns {import('../../lib/service-types').Mp4Encoder}
 */
export function createWebCodecsMp4Encoder(fileSystem) {
  let encoding = null;
  return {
    async startEncoding({outputPath, width, height, fps}) {
      const output = new Output({
        format: new Mp4OutputFormat(),
        target: new BufferTarget(),
      });
      const source = new VideoSampleSource({
        codec: 'avc',
        quality: new Quality({bitrate: getBitRate({width, height, fps})}),
      });
      output.addVideoTrack(source, {frameRate: fps});
      encoding = {output, source, outputPath, fps, frameCount: 0};
      await output.start();
    },

    async appendFrame({width, height, pixels}) {
      const sample = new VideoSample(pixels, {
        format: 'RGBX',
        codedWidth: width,
        codedHeight: height,
        timestamp: encoding.frameCount++ / encoding.fps,
        duration: 1 / encoding.fps,
      });
      try {
        await encoding.source.add(sample);
      } finally {
        sample.close();
      }
    },

    async finishEncoding() {
      const {output, outputPath} = encoding;
      encoding = null;
      await output.finalize();
      await fileSystem.writeBytes(
        outputPath,
        new Uint8Array(output.target.buffer),
      );
    },

    async cancelEncoding() {
      await encoding?.output.cancel();
      encoding = null;
    },
  };
}
