/** Mocks the MP4 TurboModule. Its output file is JSON: `{width, height, fps, frameCount}`. */
import {isArrayBuffer} from 'node:util/types';

import {createNativeError, device} from './device';

let encoding = null;

function failEncoding() {
  encoding = null;
  throw createNativeError('E_ENCODER_FAILED');
}

export default {
  startEncoding: jest.fn(async (outputPath, width, height, fps) => {
    if (width % 2 !== 0 || height % 2 !== 0) {
      failEncoding();
    }
    encoding = {outputPath, width, height, fps, frameCount: 0};
  }),

  appendFrame: jest.fn(async (pixels) => {
    const expectedLength = encoding && encoding.width * encoding.height * 4;
    if (!isArrayBuffer(pixels) || pixels.byteLength !== expectedLength) {
      failEncoding();
    }
    encoding.frameCount++;
  }),

  finishEncoding: jest.fn(async () => {
    const {outputPath, ...summary} = encoding ?? failEncoding();
    encoding = null;
    await device.disk.writeText(outputPath, JSON.stringify(summary));
  }),

  cancelEncoding: jest.fn(async () => {
    encoding = null;
  }),
};
