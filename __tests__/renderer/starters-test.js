import {renderFrameSync} from '../../lib/engine/frame-render';
import {
  DEFAULT_CLIP,
  getFrameProject,
  listStarterCandidates,
} from '../../lib/project/clip';
import {measureMotion} from '../../lib/project/clip/measure-motion';
import {parseProject} from '../../lib/project/parse-project';
import {PRESETS} from '../../lib/project/presets';
import {findStarters} from '../../lib/renderer/find-starters';
import {buildPalette, buildProject} from '../../test/builders/project';
import {createInProcessPool} from '../../test/fakes/in-process-worker';
import SPIRAL_DATA from '../../test/fixtures/version-1-spiral.json';

const {project: SPIRAL} = parseProject(SPIRAL_DATA);

const workerPool = createInProcessPool();

/** Returns the mean difference of a channel, from 0 to 255. */
const measureDifference = (first, second) =>
  first.reduce(
    (sum, value, index) => sum + Math.abs(value - second[index]),
    0,
  ) / first.length;

it.each(PRESETS)(
  'offers $name only starters that move, and that loop without a jump',
  async (preset) => {
    const starters = await findStarters(workerPool, preset);

    const results = starters.map((change) => {
      const clip = {...DEFAULT_CLIP, changes: [change], loopMode: 'seamless'};
      const [last, first, ...laterFrames] = [95, 0, 1, 29, 47].map(
        (index) =>
          renderFrameSync(getFrameProject({...preset, clip}, index), {
            width: 32,
            height: 32,
            sampleCount: 10000,
          }).frame.pixels,
      );
      const [firstStep, ...distances] = laterFrames.map((frame) =>
        measureDifference(first, frame),
      );
      return {
        param: change.param,
        hasMotion: Math.max(...distances) > 1,
        hasJump: measureDifference(last, first) > 2 * firstStep + 1,
      };
    });

    expect(starters.length).toBeGreaterThanOrEqual(3);
    expect(results).toEqual(
      starters.map(({param}) => ({param, hasMotion: true, hasJump: false})),
    );
  },
);

it('offers no palette shift for a palette of one color', async () => {
  const project = buildProject({palette: buildPalette('#ff8800', '#ff8800')});

  const starters = await findStarters(workerPool, project);

  expect(starters.map(({param}) => param)).not.toContain('paletteShift');
});

it('offers no size at which the Moves of Spiral overlap into a fog', async () => {
  const spiral = PRESETS.find(({name}) => name === 'Spiral');
  const [widestChange] = listStarterCandidates(spiral, 'size');

  expect(await findStarters(workerPool, spiral)).not.toContainEqual(
    widestChange,
  );
});

describe('measureMotion', () => {
  const measureChange = (param, from, to) =>
    measureMotion(SPIRAL, {targetId: 'move-1', param, from, to});

  it('finds none in the orbit of a centered Move', () => {
    expect(measureChange('direction', 0, 360).distance).toBe(0);
  });

  it.each([
    ['flickers', 'rotation', 0, 360],
    ['collapses', 'size', 0.958, 0.5],
  ])('finds that an image that %s is not steady', (_, param, from, to) => {
    expect(measureChange(param, from, to).isSteady).toBe(false);
  });
});
