import {createClipEncoder} from '../../lib/exporter/clip-encoder';
import {createMemoryFileSystem} from '../../scripts/services/memory-file-system';
import {createInProcessPool} from '../fakes/in-process-worker';
import {createRecordingMp4Encoder} from '../fakes/recording-mp4-encoder';

const SIZE = {width: 48, height: 48};

export function setUpEncoder() {
  const fileSystem = createMemoryFileSystem();
  const mp4Encoder = createRecordingMp4Encoder(fileSystem);
  const options = {
    ...SIZE,
    passes: 4,
    clipEncoder: createClipEncoder({fileSystem, mp4Encoder}),
    outputPath: `${fileSystem.cachesDirectory}/clip`,
  };
  return {mp4Encoder, options};
}

export async function recordFrames(
  renderJob,
  project,
  {workerCount, ...overrides} = {},
) {
  const {mp4Encoder, options} = setUpEncoder();
  await renderJob(createInProcessPool(workerCount), project, {
    ...options,
    ...overrides,
  });
  return mp4Encoder.frames;
}

export const measureDifference = (first, second) =>
  first.pixels.reduce(
    (sum, value, index) => sum + Math.abs(value - second.pixels[index]),
    0,
  );

/** The first step is the one from the last frame back to the first. */
export const measureSteps = (frames) =>
  frames.map((frame, index) => measureDifference(frame, frames.at(index - 1)));
