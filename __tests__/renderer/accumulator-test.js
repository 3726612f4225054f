import {ERROR_CODES} from '../../lib/errors';
import {createAccumulator} from '../../lib/renderer/accumulator';
import {buildProject} from '../../test/builders/project';
import {getMeanBrightness} from '../../test/drivers/frame-metrics';
import {renderPasses} from '../../test/drivers/render-passes';
import {createInProcessPool} from '../../test/fakes/in-process-worker';

/** The image is read in two groups of rows. */
const IMAGE = {width: 405, height: 301, passes: 2};
const SAMPLE_COUNT = IMAGE.width * IMAGE.height * IMAGE.passes;
const PROJECT = buildProject({moveCount: 7});
const TONE_EDIT = {gamma: 2, contrast: 1.2, bloom: 0.5, vignette: 0.5};

let accumulator;

beforeEach(async () => {
  accumulator = createAccumulator(createInProcessPool(), PROJECT, {
    streamCount: 1,
  });
  await accumulator.start(IMAGE);
  await accumulator.sampleUntil(SAMPLE_COUNT);
});

afterEach(() => accumulator.close());

const countDifferences = (first, second) =>
  first.pixels.filter((value, index) => value !== second.pixels[index]).length;

it('reads a new tone, in groups of rows, exactly as one whole render of that tone', async () => {
  const project = {...PROJECT, ...TONE_EDIT};
  await accumulator.readFrame();

  const {frame} = await accumulator.readFrame({project});

  expect(countDifferences(frame, renderPasses(project, IMAGE))).toBe(0);
});

it.each([
  [2, 203, 151],
  [4, 102, 76],
  [16, 26, 19],
])(
  'reads at a reduction of %i with the same brightness',
  async (reduction, width, height) => {
    const project = {...PROJECT, bloom: 0.5, vignette: 0.5};
    const full = await accumulator.readFrame({project});

    const {frame} = await accumulator.readFrame({project, reduction});

    expect([frame.width, frame.height]).toEqual([width, height]);
    expect(
      getMeanBrightness(frame) / getMeanBrightness(full.frame),
    ).toBeCloseTo(1, 0.7);
  },
);

it('repeats the last read if a stale one is allowed', async () => {
  const first = await accumulator.readFrame({reduction: 4});
  await accumulator.sampleUntil(2 * SAMPLE_COUNT);

  const stale = await accumulator.readFrame({
    reduction: 4,
    isStaleAllowed: true,
  });
  const fresh = await accumulator.readFrame({reduction: 4});

  expect(countDifferences(stale.frame, first.frame)).toBe(0);
  expect(countDifferences(fresh.frame, first.frame)).toBeGreaterThan(0);
});

it('stops sampling early on request', async () => {
  const shouldStop = jest.fn().mockReturnValueOnce(false).mockReturnValue(true);

  await accumulator.sampleUntil(1e12, {shouldStop});

  expect(shouldStop).toHaveBeenCalledTimes(2);
});

it('stays usable after a read is cancelled', async () => {
  await expect(
    accumulator.readFrame({signal: AbortSignal.abort()}),
  ).rejects.toMatchObject({code: ERROR_CODES.CANCELLED});

  expect((await accumulator.readFrame()).coverage).toBe('normal');
});
