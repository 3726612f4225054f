// @flow
import type {TurboModule} from 'react-native';
import {TurboModuleRegistry} from 'react-native';

/**
 * Writes one H.264 MP4 file at a time. Rejections carry the code `E_ENCODER_INTERRUPTED` if the
 * system reclaimed the encoder, `E_NO_SPACE` if iOS reports a full disk, and `E_ENCODER_FAILED`
 * otherwise. A rejection or `cancelEncoding` ends the encoding; the caller deletes the partial file.
 */
export interface Spec extends TurboModule {
  startEncoding(
    outputPath: string,
    width: number,
    height: number,
    fps: number,
    bitRate: number,
  ): Promise<void>;
  /** `pixels` holds `width` × `height` RGBA pixels, top row first. */
  appendFrame(pixels: ArrayBuffer): Promise<void>;
  finishEncoding(): Promise<void>;
  cancelEncoding(): Promise<void>;
}

export default (TurboModuleRegistry.getEnforcing<Spec>(
  'NativeMp4Encoder',
): Spec);
