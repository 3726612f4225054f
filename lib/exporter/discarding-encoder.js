import {createClipEncoder} from './clip-encoder';

const discardOutput = async () => {};

/** For timing a clip: encodes a GIF but writes no file, and discards the frames of an MP4. */
export const discardingClipEncoder = createClipEncoder({
  fileSystem: {writeBytes: discardOutput, appendBytes: discardOutput},
  mp4Encoder: {
    startEncoding: discardOutput,
    appendFrame: discardOutput,
    finishEncoding: discardOutput,
    cancelEncoding: discardOutput,
  },
});
