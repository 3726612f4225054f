import fc from 'fast-check';

import {createBend} from '../../../lib/engine/bends';
import {createRandomSource} from '../../../lib/math/random-source';
import {mutateProject} from '../../../lib/project/generator';
import {mutateBends} from '../../../lib/project/generator/mutations/mutate-bends';
import {mutateColor} from '../../../lib/project/generator/mutations/mutate-color';
import {mutateShape} from '../../../lib/project/generator/mutations/mutate-shape';
import {PRESETS} from '../../../lib/project/presets';
import {projectSchema} from '../../../lib/project/schema';
import generatorHandlers from '../../../lib/workers/handlers/generator-handlers';
import {buildProject} from '../../../test/builders/project';
import {
  measureVisibleFraction,
  renderVisibilityMask,
} from '../../../test/drivers/visible-pixels';

const ASPECTS = ['shape', 'bends', 'color'];
const SEEDS = [1, 2, 3, 4, 5, 6];

const CLIP = {
  changes: [
    {
      targetId: 'move-1',
      param: 'bendAmount',
      bendType: 'swirl',
      from: 0,
      to: 1,
    },
  ],
  durationSec: 3,
  fps: 24,
  format: 'gif',
};

function buildProjectWithMoveFields(moveFields, fields) {
  const moves = buildProject().moves.map((move) => ({...move, ...moveFields}));
  return buildProject({moves, ...fields});
}

function mutateWithEachSeed(project, options) {
  return SEEDS.map((seed) => mutateProject(project, {seed, ...options}));
}

/** Returns, for each seed, how many pixels a mutation of the default project lights or darkens. */
function countChangedPixels(options) {
  const project = buildProject();
  const originalMask = renderVisibilityMask(project);
  return mutateWithEachSeed(project, options).map(
    (mutated) =>
      renderVisibilityMask(mutated).filter(
        (isVisible, index) => isVisible !== originalMask[index],
      ).length,
  );
}

describe.each(ASPECTS)('mutateProject with aspect %s', (aspect) => {
  const options = {seed: 1, strength: 1, aspect};

  it('keeps the id, the name, the Move ids and the clip', () => {
    const project = buildProjectWithMoveFields(
      {bends: [createBend('swirl')]},
      {clip: CLIP},
    );

    expect(mutateProject(project, options)).toMatchObject({
      id: 'project-1',
      name: 'Test piece',
      moves: [{id: 'move-1'}, {id: 'move-2'}, {id: 'move-3'}],
      clip: CLIP,
    });
  });

  it('does not modify its argument', () => {
    const project = buildProject();

    mutateProject(project, options);

    expect(project).toEqual(buildProject());
  });

  it('returns the same project for the same seed on a worker', () => {
    const project = buildProject();

    expect(generatorHandlers.mutateProject({project, ...options})).toEqual(
      mutateProject(project, options),
    );
  });

  it.each([
    ['plots nothing', {opacity: 0}],
    ['is a dot', {a: 0, b: 0, c: 0, d: 0, e: 0, f: 0}],
    ['diverges', {a: 50, e: 50}],
  ])('returns a valid project when the original %s', (_, moveFields) => {
    const mutated = mutateProject(
      buildProjectWithMoveFields(moveFields),
      options,
    );

    expect(projectSchema.parse(mutated)).toEqual(mutated);
  });
});

describe.each(['shape', 'bends'])(
  'the image after a mutation of %s',
  (aspect) => {
    it('differs visibly at strength 0', () => {
      const changedPixelCounts = countChangedPixels({strength: 0, aspect});

      expect(Math.min(...changedPixelCounts)).toBeGreaterThan(40);
    });

    it('is neither empty nor a dot at strength 1', () => {
      const visibleFractions = PRESETS.slice(0, 12).map((preset, seed) =>
        measureVisibleFraction(
          mutateProject(preset, {seed, strength: 1, aspect}),
        ),
      );

      expect(Math.min(...visibleFractions)).toBeGreaterThan(0.08);
    });

    it('is brought back into view', () => {
      const project = buildProject({camera: {cx: 40, cy: 0, zoom: 1}});

      const mutated = mutateProject(project, {seed: 1, strength: 0, aspect});

      expect(measureVisibleFraction(mutated)).toBeGreaterThan(0.08);
    });
  },
);

describe('mutateProject', () => {
  it('keeps a camera that crops the image', () => {
    const spiral = PRESETS.find(({id}) => id === 'spiral');
    const camera = {cx: 0, cy: 0, zoom: 3, rotation: 20};

    const mutated = mutateProject(
      {...spiral, camera},
      {seed: 1, strength: 0, aspect: 'shape'},
    );

    expect(mutated.camera).toEqual(camera);
  });

  it('changes more pixels at a higher strength', () => {
    const [lowTotal, highTotal] = [0, 1].map((strength) =>
      countChangedPixels({strength, aspect: 'shape'}).reduce(
        (sum, count) => sum + count,
      ),
    );

    expect(highTotal).toBeGreaterThan(1.2 * lowTotal);
  });

  it('changes only the palette and the colors of the Moves for aspect color', () => {
    const project = buildProject();

    const mutated = mutateProject(project, {
      seed: 1,
      strength: 0,
      aspect: 'color',
    });

    expect(mutated).toEqual({
      ...project,
      palette: expect.not.objectContaining({stops: project.palette.stops}),
      moves: project.moves.map((move) => ({
        ...move,
        colorIndex: expect.any(Number),
        colorSpeed: expect.any(Number),
      })),
    });
  });

  it('replaces a gray palette, which has no hue to rotate', () => {
    const stops = [
      {pos: 0, color: '#404040'},
      {pos: 1, color: '#ffffff'},
    ];

    const mutations = mutateWithEachSeed(buildProject({palette: {stops}}), {
      strength: 0,
      aspect: 'color',
    });

    expect(mutations.map(({palette}) => palette.stops)).not.toContainEqual(
      stops,
    );
  });

  it.each([
    [{aspect: 'size'}, 'aspect must be shape, bends or color, got size'],
    [{strength: 1.5}, 'strength must be from 0 to 1, got 1.5'],
    [{strength: NaN}, 'strength must be from 0 to 1, got NaN'],
  ])('rejects %o', (invalidOptions, message) => {
    const options = {
      seed: 1,
      strength: 0.5,
      aspect: 'shape',
      ...invalidOptions,
    };

    expect(() => mutateProject(buildProject(), options)).toThrow(
      new RangeError(message),
    );
  });
});

describe('a long sequence of mutations', () => {
  const sequenceArbitrary = fc.array(
    fc.constantFrom(mutateShape, mutateBends, mutateColor),
    {minLength: 40, maxLength: 80},
  );

  function applySequence(project, sequence, seed) {
    const randomSource = createRandomSource(seed);
    return sequence.reduce(
      (current, mutateFields) => ({
        ...current,
        ...mutateFields(current, 1, randomSource),
      }),
      project,
    );
  }

  it('keeps a project valid', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...PRESETS),
        sequenceArbitrary,
        fc.integer(),
        (preset, sequence, seed) => {
          const mutated = applySequence(preset, sequence, seed);

          expect(projectSchema.parse(mutated)).toEqual(mutated);
        },
      ),
      {seed: 1, numRuns: 60},
    );
  });

  it('never repeats a bend within a Move', () => {
    const {moves} = applySequence(
      buildProject(),
      Array(200).fill(mutateBends),
      1,
    );

    expect(
      moves.map(({bends}) => new Set(bends.map(({type}) => type)).size),
    ).toEqual([4, 4, 4]);
  });

  it.each([
    ['by its type', 'swirl'],
    ['as the first bend', undefined],
  ])('keeps a bend that the clip animates %s', (_, bendType) => {
    const project = buildProjectWithMoveFields(
      {bends: [{type: 'swirl', amount: 0.01}, createBend('linear')]},
      {clip: {...CLIP, changes: [{...CLIP.changes[0], bendType}]}},
    );

    const {moves} = applySequence(project, Array(200).fill(mutateBends), 1);

    expect(moves[0].bends[0].type).toBe('swirl');
  });
});
