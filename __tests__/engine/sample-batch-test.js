import {sampleImage} from '../../lib/engine/frame-render';
import {createBand} from '../../lib/engine/histogram';
import {plotSamples} from '../../lib/engine/sampling/plotter';
import {sampleBatch} from '../../lib/engine/sampling/sample-batch';
import {createStreams} from '../../lib/engine/sampling/stream';
import {WALKER_COUNT} from '../../lib/engine/sampling/walkers';
import {IDENTITY_AFFINE} from '../../lib/math/affine';
import {createMove} from '../../lib/project/create-project';
import {
  buildDotMove,
  buildPalette,
  buildProject,
} from '../../test/builders/project';

const BAND = createBand({width: 16, height: 16});

function takeSamples(
  sampleCount,
  {project = buildProject(), stream, ...options} = {},
) {
  return sampleBatch({
    project,
    stream: stream ?? createStreams(project, options)[0],
    band: BAND,
    sampleCount,
  });
}

it('moves the walkers of a distant project onto the attractor before the first sample', () => {
  const buildDot = (c) => buildProject({moves: [createMove({c})]});
  const [stream] = createStreams(buildDot(100));

  const [{state}] = createStreams(buildDot(0), {stream});

  expect(Math.max(...state.walkers.x)).toBeLessThan(0.001);
});

it('yields the same samples however they are divided into batches', () => {
  const first = takeSamples(22 * WALKER_COUNT);
  const second = takeSamples(3 * WALKER_COUNT, {stream: first.stream});

  const {batch} = takeSamples(25 * WALKER_COUNT);

  expect([...batch.image.records]).toEqual([
    ...first.batch.image.records,
    ...second.batch.image.records,
  ]);
});

it.each([
  [10, false],
  [1, true],
])(
  'yields %i of 10 symmetric copies for each iteration if isSingleCopy is %p',
  (copyCount, isSingleCopy) => {
    const project = buildProject({symmetry: 5, isMirrored: true});

    const {batch, iterationCount} = takeSamples(1, {project, isSingleCopy});

    expect(batch.image.records).toHaveLength(copyCount * iterationCount);
  },
);

it('gives the streams of one burn-in different walkers', () => {
  const streams = createStreams(buildProject(), {streamCount: 2});

  const positions = streams.flatMap((stream) => [
    ...takeSamples(1, {stream}).stream.state.walkers.x,
  ]);

  expect(new Set(positions).size).toBeGreaterThan(0.99 * positions.length);
});

it('continues a stream after one of its linked Moves is deleted', () => {
  const [stream] = createStreams(buildProject({moveCount: 4}));
  const moves = buildProject().moves.map((move) => ({
    ...move,
    transitionWeights: {[move.id]: 0},
  }));

  const {visibleFraction} = sampleImage(buildProject({moves}), {
    ...BAND,
    sampleCount: 1,
    stream,
  });

  expect(visibleFraction).toBe(1);
});

it('plots a point just inside the right edge in the last column', () => {
  const samples = {
    points: {x: [16 - 2e-15], y: [8]},
    affine: IDENTITY_AFFINE,
    color: [0],
    isHidden: [0],
    start: 0,
    end: 1,
  };
  const records = new Int32Array(1);

  plotSamples(samples, {...BAND, affine: IDENTITY_AFFINE}, records, 0);

  expect(records[0] / 256).toBe(8 * 16 + 15);
});

it('accumulates a pixel whose index needs all 24 bits of a record', () => {
  const project = buildProject({
    moves: [buildDotMove({x: 0.0005, y: 0.9995})],
    camera: {cx: 0, cy: 0, zoom: 1},
  });

  const {sums} = sampleImage(project, {
    width: 4096,
    height: 2050,
    sampleCount: WALKER_COUNT,
  });

  expect(sums[4 * (4096 * 2049 + 2048) + 3]).toBe(WALKER_COUNT);
});

it('plots the palette after its hue rotation', () => {
  const project = buildProject({
    palette: buildPalette('#ff0000', '#ff0000'),
    paletteHue: 120,
  });

  const [red, green, blue, count] = sampleImage(project, {
    width: 1,
    height: 1,
    sampleCount: 1,
  }).sums;

  expect([red, green / count, blue]).toEqual([0, 255, 0]);
});

it('tests all symmetric copies equally often against the exposure grid', () => {
  const project = buildProject({
    moves: [buildDotMove({x: 5, y: 0})],
    symmetry: 4,
    camera: {cx: 5, cy: 0, zoom: 1},
  });

  const {records, sampleCount} = takeSamples(200000, {project}).batch.exposure;

  expect(records.length / sampleCount).toBe(1 / 4);
});
