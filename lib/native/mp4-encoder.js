import NativeMp4Encoder from '../../specs/NativeMp4Encoder';
import {ERROR_CODES} from '../errors';
import {getBitRate} from '../exporter/bit-rate';
import {convertNativeError} from './native-error';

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
    return NativeMp4Encoder.startEncoding(
      outputPath,
      width,
      height,
      fps,
      getBitRate({width, height, fps}),
    ).catch(rethrowEncoderError);
  },
  appendFrame: ({pixels}) =>
    NativeMp4Encoder.appendFrame(pixels.buffer).catch(rethrowEncoderError),
  finishEncoding: () =>
    NativeMp4Encoder.finishEncoding().catch(rethrowEncoderError),
  cancelEncoding: () => NativeMp4Encoder.cancelEncoding(),
};
