import {mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {chromium} from '@playwright/test';
import which from 'which';

import {createClipEncoder} from '../../lib/exporter/clip-encoder';
import {getFrameProject} from '../../lib/project/clip';
import {renderClip} from '../../lib/renderer/render-clip';
import {renderFrame} from '../../lib/renderer/render-frame';
import {renderTimeLapse} from '../../lib/renderer/render-time-lapse';
import {writeClip} from '../../scripts/node/write-clip';
import {buildClipProject} from '../../test/builders/clip';
import {createInProcessPool} from '../../test/fakes/in-process-worker';
import {createChromiumMp4Encoder} from '../../test/reference/chromium-mp4-encoder';
import {decodeClipFrame, probeClip} from '../../test/reference/ffmpeg';

const SIZE = {width: 96, height: 64};

const workerPool = createInProcessPool();
const directory = mkdtempSync(path.join(tmpdir(), 'filigree-clips-'));

const buildOptions = (fileName) => ({
  ...SIZE,
  passes: 4,
  outputPath: path.join(directory, fileName),
});

/** Returns the mean difference of a channel between a frame of the file and its source. */
async function measureFrameError(project, options, frameIndex) {
  const frameProject = getFrameProject(project, frameIndex);
  const {pixels} = await renderFrame(workerPool, frameProject, options);
  const decoded = decodeClipFrame(options.outputPath, frameIndex);
  const errorSum = pixels.reduce(
    (sum, value, index) => sum + Math.abs(value - decoded[index]),
    0,
  );
  return errorSum / pixels.length;
}

afterAll(() => rmSync(directory, {recursive: true}));

describe('GIF', () => {
  const options = buildOptions('clip.gif');

  it.each([15, 24, 30])(
    'has delays that add up to 2 s at %d fps',
    async (fps) => {
      await writeClip(
        workerPool,
        buildClipProject({fps, durationSec: 2}),
        options,
      );

      expect(probeClip(options.outputPath)).toEqual({
        codec: 'gif',
        ...SIZE,
        frameCount: 2 * fps,
        durationSec: 2,
      });
    },
  );

  it('loops forever', async () => {
    await writeClip(workerPool, buildClipProject(), options);

    expect(readFileSync(options.outputPath, 'latin1')).toContain(
      'NETSCAPE2.0\x03\x01\x00\x00',
    );
  });

  it('decodes to the rendered colors', async () => {
    const project = buildClipProject();

    await writeClip(workerPool, project, options);

    expect(await measureFrameError(project, options, 5)).toBeLessThan(1);
  });

  it('keeps the exact background of a clip that shows nothing else', async () => {
    const camera = {cx: 100, cy: 0, zoom: 1};
    const project = buildClipProject({}, {camera, background: '#123456'});

    await writeClip(workerPool, project, options);

    expect(new Set(decodeClipFrame(options.outputPath, 5))).toEqual(
      new Set([0x12, 0x34, 0x56, 255]),
    );
  });
});

describe('MP4, through the encoder of the preview', () => {
  const options = buildOptions('clip.mp4');
  let browser;
  let clipEncoder;

  beforeAll(async () => {
    browser = await chromium.launch({executablePath: which.sync('chromium')});
    const mp4Encoder = await createChromiumMp4Encoder(browser);
    clipEncoder = createClipEncoder({mp4Encoder});
  });

  afterAll(() => browser.close());

  it('holds every frame of a clip', async () => {
    const project = buildClipProject({fps: 24, durationSec: 2});

    await renderClip(workerPool, project, {...options, clipEncoder});

    expect(probeClip(options.outputPath)).toEqual({
      codec: 'h264',
      ...SIZE,
      frameCount: 48,
      durationSec: 2,
    });
  });

  it('holds a time-lapse of 10 s at 30 fps', async () => {
    await renderTimeLapse(workerPool, buildClipProject(), {
      ...options,
      clipEncoder,
      durationSec: 10,
    });

    expect(probeClip(options.outputPath)).toEqual({
      codec: 'h264',
      ...SIZE,
      frameCount: 300,
      durationSec: 10,
    });
  });
});
