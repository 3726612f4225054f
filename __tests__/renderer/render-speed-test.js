import {measureRenderSpeed} from '../../lib/renderer/measure-render-speed';
import {getImageWorkSize} from '../../lib/renderer/render-image';
import {buildProject} from '../../test/builders/project';

const SLOW_PROJECT = buildProject({moveCount: 12});
const OPTIONS = {};

/** Two workers that make 1,000 samples in 1 ms, or in 4 ms for `SLOW_PROJECT`. */
function createFixedRatePool(closeSession = () => {}) {
  const sendRequest = async ({project, stream}) => ({
    streams: [{sampleCount: 0}],
    stream: stream && {sampleCount: stream.sampleCount + 1000},
    durationMs: project === SLOW_PROJECT ? 4 : 1,
  });
  return {
    workerCount: 2,
    openSession: () => ({sendRequest, close: closeSession}),
  };
}

it('sums the rates of all workers, whatever the project', async () => {
  const {workRate} = await measureRenderSpeed(
    createFixedRatePool(),
    SLOW_PROJECT,
    OPTIONS,
  );

  expect(workRate).toBe(2e6);
});

it('gives a project that samples four times slower four times the cost', async () => {
  const pool = createFixedRatePool();

  const fast = await measureRenderSpeed(pool, buildProject(), OPTIONS);
  const slow = await measureRenderSpeed(pool, SLOW_PROJECT, OPTIONS);

  expect(slow.sampleCost / fast.sampleCost).toBeCloseTo(4);
});

it('frees the histograms of both measurements on both workers', async () => {
  const closeSession = jest.fn();

  await measureRenderSpeed(
    createFixedRatePool(closeSession),
    SLOW_PROJECT,
    OPTIONS,
  );

  expect(closeSession).toHaveBeenCalledTimes(4);
});

it("applies the sample cost to an image's samples, not to its encoding", () => {
  const image = {width: 100, height: 100, passes: 10};

  const addedWorkSize =
    getImageWorkSize({...image, sampleCost: 3}) -
    getImageWorkSize({...image, sampleCost: 1});

  expect(addedWorkSize).toBe(2 * 100 * 100 * 10);
});
