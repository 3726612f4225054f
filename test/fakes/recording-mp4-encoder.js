/**
 * Creates an `Mp4Encoder` of Jest mocks that keeps the frames of its latest file in `frames`, and
 * writes one byte to that file for each.
 * @param {import('../../lib/service-types').FileSystem} fileSystem
 * @returns {import('../../lib/service-types').Mp4Encoder & {
 *   frames: import('../../lib/service-types').Frame[],
 * }}
 */
export function createRecordingMp4Encoder(fileSystem) {
  const frames = [];
  let path;
  return {
    frames,
    startEncoding: jest.fn(async ({outputPath}) => {
      path = outputPath;
      frames.length = 0;
    }),
    appendFrame: jest.fn(async (frame) => {
      frames.push(frame);
      await fileSystem.appendBytes(path, Uint8Array.of(0));
    }),
    finishEncoding: jest.fn(async () => {}),
    cancelEncoding: jest.fn(async () => {}),
  };
}
