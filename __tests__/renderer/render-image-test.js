import {ERROR_CODES} from '../../lib/errors';
import * as imageSize from '../../lib/renderer/image-size';
import {buildProject} from '../../test/builders/project';
import {buildVersion1Preset} from '../../test/builders/version-1-presets';
import {getMeanBrightness, getPixel} from '../../test/drivers/frame-metrics';
import {renderPng, renderProject} from '../../test/drivers/render-project';

// `jest.spyOn` needs writable exports.
jest.mock('../../lib/renderer/image-size', () => ({
  __esModule: true,
  ...jest.requireActual('../../lib/renderer/image-size'),
}));

const SMALL_IMAGE = {width: 96, height: 80, passes: 10};

const mockBandCount = (bandCount) =>
  jest.spyOn(imageSize, 'getBandCount').mockReturnValue(bandCount);

const renderMeanBrightness = async (project, passes) =>
  getMeanBrightness(
    await renderProject(project, {width: 96, height: 96, passes}),
  );

it.each([
  [16, 16],
  [8192, 16],
  [16, 8192],
  [1001, 777],
])('writes a PNG of exactly %i × %i', async (width, height) => {
  const frame = await renderProject(buildProject(), {width, height, passes: 1});

  expect([frame.width, frame.height]).toEqual([width, height]);
});

it.each([15, 8193, 100.5])('rejects the width %p', async (width) => {
  await expect(
    renderPng(buildProject(), {...SMALL_IMAGE, width}),
  ).rejects.toThrow(`width must be an integer from 16 to 8192, got ${width}`);
});

it('writes the same bytes with 1 worker and with 4', async () => {
  const expected = await renderPng(buildVersion1Preset('Orrery'), {
    ...SMALL_IMAGE,
    workerCount: 1,
  });

  const actual = await renderPng(buildVersion1Preset('Orrery'), {
    ...SMALL_IMAGE,
    workerCount: 4,
  });

  expect(actual.equals(expected)).toBe(true);
});

it('writes the same bytes for a project with another id', async () => {
  const expected = await renderPng(buildProject({id: 'first'}), SMALL_IMAGE);

  const actual = await renderPng(buildProject({id: 'second'}), SMALL_IMAGE);

  expect(actual.equals(expected)).toBe(true);
});

it('gives the same pixels in three bands as in one, so there is no seam', async () => {
  const expected = await renderProject(
    buildVersion1Preset('Crossing'),
    SMALL_IMAGE,
  );
  mockBandCount(3);

  const actual = await renderProject(
    buildVersion1Preset('Crossing'),
    SMALL_IMAGE,
  );

  expect(actual).toEqual(expected);
});

it.each([
  ['bloom and a vignette', {bloom: 1, vignette: 1}],
  ['a nearly empty view', {camera: {cx: 0.1, cy: 0, zoom: 5, rotation: 0}}],
])(
  'leaves no seam between the bands of a tall image with %s',
  async (_, fields) => {
    const project = {...buildVersion1Preset('Crossing'), ...fields};
    const options = {width: 200, height: 570, passes: 2};
    const expected = await renderProject(project, options);
    mockBandCount(3);

    const {pixels} = await renderProject(project, options);

    expect(
      pixels.filter(
        (value, index) => Math.abs(value - expected.pixels[index]) > 1,
      ),
    ).toHaveLength(0);
  },
);

it('splits the largest image into bands whose pixels a 24-bit index can address', () => {
  const bandCount = imageSize.getBandCount({width: 8192, height: 8192});

  expect(8192 ** 2 / bandCount).toBeLessThan(2 ** 24);
});

it('writes the same bytes on a slow device, whose batches are smaller', async () => {
  // With this many passes, the exposure grid reaches its quota part-way through a batch.
  const options = {...SMALL_IMAGE, passes: 320};
  const expected = await renderPng(buildProject(), options);
  let time = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => 1000 * time++);

  const actual = await renderPng(buildProject(), options);

  expect(actual.equals(expected)).toBe(true);
});

it.each([
  ['Elliptic Flower', {}],
  ['Spiral', {}],
  ['Orrery', {}],
  ['Crossing', {}],
  ['Orrery', {gamma: 5, brightness: 1}],
  ['Crossing', {gamma: 2, camera: {cx: 0, cy: 0, zoom: 1.4, rotation: 0}}],
])(
  'keeps the mean brightness of %s with %j within 12%% from 10 to 300 passes',
  async (name, fields) => {
    const preset = {...buildVersion1Preset(name), ...fields};
    const project = {...preset, exposureView: preset.camera};

    const early = await renderMeanBrightness(project, 10);
    const late = await renderMeanBrightness(project, 300);

    expect(Math.abs(early / late - 1)).toBeLessThan(0.12);
  },
);

it('leaves the background transparent on request', async () => {
  const frame = await renderProject(buildProject({background: '#ffffff'}), {
    ...SMALL_IMAGE,
    isTransparent: true,
  });

  expect(getPixel(frame, 0, 0)).toEqual([0, 0, 0, 0]);
});

it('ends with a preview that equals the file', async () => {
  const onPreview = jest.fn();
  mockBandCount(2);

  const frame = await renderProject(buildProject(), {
    ...SMALL_IMAGE,
    onPreview,
  });

  expect(onPreview).toHaveBeenLastCalledWith(frame);
});

it('ends with a progress of 1', async () => {
  const onProgress = jest.fn();

  await renderPng(buildProject(), {...SMALL_IMAGE, onProgress});

  expect(onProgress).toHaveBeenLastCalledWith({progress: 1, isEncoding: true});
});

it('rejects with CANCELLED once it is cancelled', async () => {
  const controller = new AbortController();

  const job = renderPng(buildProject(), {
    ...SMALL_IMAGE,
    passes: 1e6,
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(job).rejects.toMatchObject({code: ERROR_CODES.CANCELLED});
});
