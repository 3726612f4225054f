import {createBend} from '../../lib/engine/bends';
import {serializeFlame} from '../../lib/formats/flame';
import {createLens, createMove} from '../../lib/project/create-project';
import {PRESETS} from '../../lib/project/presets';
import {importFlameText, readFixtureText} from '../../test/builders/flame';
import {buildProject} from '../../test/builders/project';
import {renderProject} from '../../test/drivers/render-project';
import {correlateFrames} from '../../test/reference/correlation';
import {renderWithFlam3} from '../../test/reference/flam3';

const SIZE = {width: 96, height: 96};
const PASS_COUNT = 60;
const MIN_CORRELATION = 0.95;

/** flam3 has no bloom, vignette or subtractive blending. */
const PLAIN_FINISH = {
  bloom: 0,
  vignette: 0,
  blendMode: 'additive',
  background: '#000000',
};

/** The presets whose export does not warn of a bend that flam3 lacks. */
const FLAM3_PRESETS = PRESETS.map((preset) => ({
  ...preset,
  ...PLAIN_FINISH,
})).filter((preset) => serializeFlame(preset).warnings.length === 0);

/** Has no symmetry of its own, so that a missing or misplaced copy lowers the correlation. */
const ASYMMETRIC_MOVES = [
  createMove({id: 'move-1', a: 0.3, e: 0.2, c: 0.55, f: 0.2, colorIndex: 0.3}),
  createMove({
    id: 'move-2',
    a: 0.2,
    b: 0.1,
    e: 0.3,
    c: 0.1,
    f: 0.35,
    colorIndex: 0.7,
  }),
  createMove({
    id: 'move-3',
    weight: 0.5,
    bends: [{type: 'blur', amount: 0.1}],
    post: {a: 1, b: 0, c: 0.8, d: 0, e: 0.5, f: -0.25},
  }),
];

/** The second Move never repeats, and the third rarely follows the first. */
const XAOS_MOVES = ASYMMETRIC_MOVES.map((move, index) => ({
  ...move,
  transitionWeights: [
    {'move-1': 3, 'move-3': 0.1},
    {'move-2': 0},
    {'move-1': 0},
  ][index],
}));

async function compareWithFlam3(project, flameText, settings) {
  const expectedFrame = renderWithFlam3(flameText, settings);
  const {width, height} = expectedFrame;
  const frame = await renderProject(project, {
    width,
    height,
    passes: PASS_COUNT,
  });
  const sumChannel = ({pixels}, channel) =>
    pixels.reduce(
      (sum, value, index) => (index % 4 === channel ? sum + value : sum),
      0,
    );
  const channelErrors = [0, 1, 2].map((channel) =>
    Math.abs(
      sumChannel(frame, channel) / sumChannel(expectedFrame, channel) - 1,
    ),
  );
  return {
    correlation: correlateFrames(frame, expectedFrame),
    maxChannelError: Math.max(...channelErrors),
  };
}

async function compareExport(project) {
  const {text, warnings} = serializeFlame(project, SIZE);
  return {warnings, ...(await compareWithFlam3(project, text, {qs: 0.4}))};
}

describe('flam3 draws the image of an exported project', () => {
  it.each(FLAM3_PRESETS)('preset $name', async (preset) => {
    const {correlation} = await compareExport(preset);

    expect(correlation).toBeGreaterThan(MIN_CORRELATION);
  });

  it.each([
    ['a concentrated picture', {camera: {cx: 0, cy: 0, zoom: 0.2}}],
    ['contrast and saturation', {contrast: 1.5, saturation: 0.4}],
    [
      'a shifted, repeated and rotated palette',
      {paletteShift: 0.3, paletteRepeat: 2, paletteHue: 90},
    ],
    ['a high gamma', {gamma: 4, brightness: 0.5}],
    [
      'symmetric copies',
      {symmetry: 8, symmetryMode: 'plotted', isMirrored: true},
    ],
  ])('at the same brightness, with %s', async (_, fields) => {
    const {maxChannelError} = await compareExport(buildProject(fields));

    expect(maxChannelError).toBeLessThan(0.15);
  });

  it.each([
    ['xaos', {moves: XAOS_MOVES}],
    ['xaos and iterated symmetry', {moves: XAOS_MOVES, symmetry: 3}],
    [
      'xaos and mirrored plotted symmetry',
      {
        moves: XAOS_MOVES,
        symmetry: 2,
        symmetryMode: 'plotted',
        isMirrored: true,
        mirrorAngle: 20,
      },
    ],
    ['iterated symmetry', {symmetry: 5}],
    ['mirrored iterated symmetry', {symmetry: 3, isMirrored: true}],
    [
      'plotted symmetry after a Lens',
      {
        symmetry: 5,
        symmetryMode: 'plotted',
        lens: createLens({b: 0.5, c: -0.2}),
      },
    ],
    [
      'mirrored plotted symmetry',
      {symmetry: 3, symmetryMode: 'plotted', isMirrored: true},
    ],
    [
      'a Lens with a bend',
      {symmetry: 2, lens: createLens({c: 0.2, bend: createBend('swirl')})},
    ],
    ['a rotated camera', {camera: {cx: 0.5, cy: 0.1, zoom: 1.5, rotation: 50}}],
    [
      'opacity',
      {
        moves: ASYMMETRIC_MOVES.map((move, index) => ({
          ...move,
          opacity: 0.1 ** index,
        })),
      },
    ],
  ])('with %s', async (_, fields) => {
    const {correlation, warnings} = await compareExport(
      buildProject({moves: ASYMMETRIC_MOVES, ...fields}),
    );

    expect(warnings).toEqual([]);
    expect(correlation).toBeGreaterThan(MIN_CORRELATION);
  });
});

it('does not match the image of a flame with xaos without its transition weights', async () => {
  const {text} = serializeFlame(buildProject({moves: XAOS_MOVES}), SIZE);

  const {correlation} = await compareWithFlam3(
    buildProject({moves: ASYMMETRIC_MOVES}),
    text,
    {qs: 0.4},
  );

  expect(correlation).toBeLessThan(MIN_CORRELATION);
});

/** flam3's estimator blurs by a fixed number of pixels, which adds a wide halo to a small image. */
const disableDensityEstimation = (text) =>
  text
    .replace(/ estimator_radius="[^"]*"/, '')
    .replace('<flame ', '<flame estimator_radius="0" ');

describe('an imported flame looks as it does in flam3', () => {
  it.each([
    ['apophysis-pack.flame', 0],
    ['apophysis-pack.flame', 1],
    ['sheep.flam3', 0],
    ['xaos.flame', 0],
    ['low-gamma.flame', 0],
    ['highlight-power.flame', 0],
  ])('%s, flame %d', async (fileName, index) => {
    const flameText =
      readFixtureText(fileName).match(/<flame .*?<\/flame>/gs)[index];
    const [{project}] = await importFlameText(flameText);

    const {correlation, maxChannelError} = await compareWithFlam3(
      project,
      disableDensityEstimation(flameText),
    );

    expect(correlation).toBeGreaterThan(MIN_CORRELATION);
    expect(maxChannelError).toBeLessThan(0.15);
  });
});
