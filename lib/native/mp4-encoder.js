import NativeMp4Encoder from '../../specs/NativeMp4Encoder';
import {ERROR_CODES} from '../errors';
import {clampToRange} from '../math/scalar';
import {convertNativeError} from './native-error';

/** Thin filaments and noise need more bits than camera footage. */
const BITS_PER_PIXEL = 0.3;
/** `max` is the limit of H.264 level 4, the lowest level that carries 1080 × 1920 at 30 fps. */
const BIT_RATE_RANGE = {min: 1e6, max: 20e6};

const ERROR_CODES_BY_NATIVE_CODE = {
  E_ENCODER_INTERRUPTED: ERROR_CODES.ENCODER_INTERRUPTED,
  E_NO_SPACE: ERROR_CODES.NO_SPACE,
};

function rethrowEncoderError(error) {
  throw convertNativeError(error, ERROR_CODES_BY_NATIVE_CODE);
}

/** @type {import('../service-types').Mp4Encoder} */
export const mp4Encoder = {
  startEncoding({outputPath, width, height, fps}) {
    const bitRate = clampToRange(
      Math.round(width * height * fps * BITS_PER_PIXEL),
      BIT_RATE_RANGE,
    );
    return NativeMp4Encoder.startEncoding(
      outputPath,
      width,
      height,
      fps,
      bitRate,
    ).catch(rethrowEncoderError);
  },
  appendFrame: ({pixels}) =>
    NativeMp4Encoder.appendFrame(pixels.buffer).catch(rethrowEncoderError),
  finishEncoding: () =>
    NativeMp4Encoder.finishEncoding().catch(rethrowEncoderError),
  cancelEncoding: () => NativeMp4Encoder.cancelEncoding(),
};
