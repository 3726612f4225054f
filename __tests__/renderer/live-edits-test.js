import {waitForDuration} from '../../lib/cancellation';
import {TONE_FIELDS} from '../../lib/engine/tone';
import {classifyChange} from '../../lib/renderer/live/scene-change';
import {handleRequest} from '../../lib/workers/handle-request';
import {getPixel} from '../../test/drivers/frame-metrics';
import {
  advanceUntil,
  editScene,
  SMALL_SCENE,
  startLiveRender,
} from '../../test/drivers/live-render';

const TONE_EDITS = {
  background: '#102030',
  blendMode: 'subtractive',
  bloom: 0.5,
  brightness: 3,
  contrast: 1.5,
  gamma: 4,
  saturation: 0.5,
  vignette: 0.5,
};

const moveCamera = (fields) =>
  editScene(SMALL_SCENE, {camera: {...SMALL_SCENE.project.camera, ...fields}});

/** Returns a converged live render, with no recorded frames or requests, and its `sharpFrame`. */
async function convergeScene(scene = SMALL_SCENE) {
  const live = startLiveRender(scene);
  await advanceUntil(live.hasConverged);
  live.sendRequest.mockClear();
  return {...live, sharpFrame: live.frames.splice(0).at(-1)};
}

beforeEach(() => jest.useFakeTimers());

it.each(
  [
    ...TONE_FIELDS.map((field) => [{[field]: TONE_EDITS[field]}, 'tone']),
    [{name: 'Renamed', moves: [...SMALL_SCENE.project.moves]}, 'none'],
    [{camera: {cx: 1, cy: 0, zoom: 2, rotation: 0}}, 'view'],
    [{camera: {cx: 1, cy: 0, zoom: 2, rotation: 0}, gamma: 4}, 'samples'],
    [{paletteShift: 0.5}, 'samples'],
    [{symmetry: 3}, 'samples'],
  ].map(([fields, change]) => [
    Object.keys(fields).join(' and '),
    change,
    fields,
  ]),
)('classifies an edit of %s as %s', (_, expectedChange, fields) => {
  expect(classifyChange(SMALL_SCENE, editScene(SMALL_SCENE, fields))).toBe(
    expectedChange,
  );
});

it('keeps the sharp frame after an edit that changes no value', async () => {
  const {liveRender, frames, hasConverged} = await convergeScene();

  liveRender.start(moveCamera({}));
  await advanceUntil(hasConverged);

  expect(frames).toEqual([]);
});

it('continues the stream of the last draft after a pause', async () => {
  const {liveRender, getRequests, hasConverged} = await convergeScene();

  liveRender.start(editScene(SMALL_SCENE, {symmetry: 3}));
  await advanceUntil(hasConverged);

  expect(getRequests('renderFrameSync')).toMatchObject([
    {options: {stream: expect.any(Object), isSmallChange: false}},
  ]);
});

describe('a tone edit', () => {
  async function editBackground() {
    const live = await convergeScene();
    live.liveRender.start(editScene(SMALL_SCENE, {background: '#102030'}));
    await advanceUntil(live.hasConverged);
    return live;
  }

  it('shows at reduced sizes, and then at the full size', async () => {
    const {frames} = await editBackground();

    expect(
      frames.map((frame) => [frame.width, ...getPixel(frame, 0, 0)]),
    ).toEqual([
      [5, 0x10, 0x20, 0x30, 255],
      [10, 0x10, 0x20, 0x30, 255],
      [40, 0x10, 0x20, 0x30, 255],
    ]);
  });

  it.each([
    ['fine', 0, 10],
    ['coarse', 50, 5],
  ])(
    'gets a %s preview after one that took %d ms',
    async (_, delayMs, expectedWidth) => {
      const {liveRender, frames, sendRequest} = await convergeScene();
      sendRequest.mockImplementationOnce(async (request) => {
        await waitForDuration(delayMs);
        return handleRequest(request);
      });

      for (const gamma of [3, 4]) {
        liveRender.start(editScene(SMALL_SCENE, {gamma}));
        await jest.advanceTimersByTimeAsync(60);
      }

      expect(frames[1].width).toBe(expectedWidth);
    },
  );

  it('takes no new samples', async () => {
    const {getRequests} = await editBackground();

    expect(
      ['renderFrameSync', 'createHistogram', 'sampleBatch'].flatMap(
        getRequests,
      ),
    ).toEqual([]);
  });

  it('restores the same pixels when it is undone', async () => {
    const {liveRender, frames, hasConverged, sharpFrame} =
      await editBackground();

    liveRender.start(SMALL_SCENE);
    await advanceUntil(hasConverged);

    expect(frames.at(-1).pixels).toEqual(sharpFrame.pixels);
  });

  it('lets an unfinished image go on sharpening in the same histogram', async () => {
    const {liveRender, frames, getRequests, hasConverged} =
      startLiveRender(SMALL_SCENE);
    await advanceUntil(() => frames.length >= 2);

    liveRender.start(editScene(SMALL_SCENE, {gamma: 4}));
    await advanceUntil(hasConverged);

    expect(frames.at(-1).sampleCount).toBeGreaterThan(
      2 * frames[1].sampleCount,
    );
    expect(getRequests('createHistogram')).toHaveLength(1);
  });
});

it('renders nothing until a camera gesture rests, and then only its last view', async () => {
  const {liveRender, getRequests, hasConverged} = await convergeScene();

  for (let step = 1; step <= 30; step++) {
    liveRender.start(moveCamera({cx: step / 100}));
    await jest.advanceTimersByTimeAsync(16);
  }
  await advanceUntil(hasConverged);

  const requests = ['renderFrameSync', 'createHistogram'].flatMap(getRequests);
  expect(requests.map(({project}) => project.camera.cx)).toEqual([0.3, 0.3]);
});

describe.each([
  ['camera', moveCamera({cx: 0.3})],
  [
    'viewport',
    {
      ...SMALL_SCENE,
      size: {...SMALL_SCENE.size, viewport: {top: 0, bottom: 0.7}},
    },
  ],
])('after a change of the %s, the sharp frame', (_, scene) => {
  async function changeView() {
    const live = await convergeScene();
    live.liveRender.start(scene);
    await advanceUntil(() => live.frames.length >= 2);
    return live;
  }

  it('is retained over the coarser frames', async () => {
    const {onRetainedFrame, sharpFrame} = await changeView();

    expect(onRetainedFrame.mock.lastCall[0].frame.pixels).toBe(
      sharpFrame.pixels,
    );
  });

  it('is released once the new view has converged', async () => {
    const {onRetainedFrame, hasConverged} = await changeView();

    await advanceUntil(hasConverged);

    expect(onRetainedFrame).toHaveBeenLastCalledWith(null);
  });

  it('is released by the first frame of an edit', async () => {
    const {liveRender, onRetainedFrame} = await changeView();

    liveRender.start(editScene(scene, {gamma: 4}));
    await jest.advanceTimersByTimeAsync(0);

    expect(onRetainedFrame).toHaveBeenLastCalledWith(null);
  });
});

it('lets background requests run before the refinement of a retained frame', async () => {
  const {liveRender, frames, workerPool} = await convergeScene();
  liveRender.start(moveCamera({cx: 0.3}));

  const frameCount = workerPool.background
    .sendRequest({type: 'loadModules'})
    .then(() => frames.length);
  await advanceUntil(() => frames.length >= 2);

  expect(await frameCount).toBe(1);
});

it('releases a strongly magnified frame at the first draft', async () => {
  const {liveRender, frames, onRetainedFrame} = await convergeScene();

  liveRender.start(moveCamera({zoom: 20}));
  await advanceUntil(() => frames.length >= 1);

  expect(onRetainedFrame).toHaveBeenLastCalledWith(null);
});
