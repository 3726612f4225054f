import {createBend} from '../../../lib/engine/bends';
import {createRandomSource} from '../../../lib/math/random-source';
import {mutateProject} from '../../../lib/project/generator';
import {mutateBends} from '../../../lib/project/generator/mutations/mutate-bends';
import {appendLinkedMove} from '../../../lib/project/move-edits';
import {PRESETS} from '../../../lib/project/presets';
import {projectSchema} from '../../../lib/project/schema';
import generatorHandlers from '../../../lib/workers/handlers/generator-handlers';
import {buildProject} from '../../../test/builders/project';
import {
  buildProjectWithMoveFields,
  CLIP,
  mutateWithEachSeed,
} from '../../../test/drivers/mutation';
import {
  measureVisibleFraction,
  renderVisibilityMask,
} from '../../../test/drivers/visible-pixels';

const ASPECTS = ['shape', 'bends', 'color'];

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

  it('keeps the transition weights of a linked Move', () => {
    const {moves} = buildProject();
    const project = buildProject({
      moves: appendLinkedMove(moves, moves[0], 'linked'),
    });

    expect(mutateProject(project, options).moves).toMatchObject(
      project.moves.map(({transitionWeights}) => ({transitionWeights})),
    );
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

describe.each(ASPECTS)('a mutation of %s of one Move', (aspect) => {
  const buildSingleMoveProject = (moveFields) =>
    buildProject({moves: [{...buildProject().moves[0], ...moveFields}]});

  it.each([
    ['contracts to a dot', {}],
    ['is the identity', {a: 1, c: 0, e: 1, f: 0}],
    ['diverges', {a: 3, e: 3}],
  ])('is visible when the Move %s', (_, moveFields) => {
    const mutations = mutateWithEachSeed(buildSingleMoveProject(moveFields), {
      strength: 0.3,
      aspect,
    });

    expect(Math.min(...mutations.map(measureVisibleFraction))).toBeGreaterThan(
      0.08,
    );
  });

  it('adds no Move when the Move fills the view', () => {
    const project = buildSingleMoveProject({
      bends: [{type: 'blur', amount: 1}],
    });

    const {moves} = mutateProject(project, {seed: 1, strength: 0, aspect});

    expect(moves).toHaveLength(1);
  });
});

describe('mutateBends', () => {
  function sampleBendLists(project) {
    const randomSource = createRandomSource(1);
    return Array.from({length: 200}, () =>
      mutateBends(project, 1, randomSource),
    ).flatMap(({moves}) => moves.map(({bends}) => bends));
  }

  it('adds plugin bends too', () => {
    const types = sampleBendLists(buildProject())
      .flat()
      .map(({type}) => type);

    expect(types).toEqual(
      expect.arrayContaining(['auger', 'bwraps', 'lazysusan']),
    );
  });

  it('never replaces a pre bend', () => {
    const project = buildProjectWithMoveFields({
      bends: [{type: 'gaussian_blur', amount: 0.01, phase: 'pre'}],
    });

    const firstTypes = sampleBendLists(project).map(([{type}]) => type);

    expect(new Set(firstTypes)).toEqual(new Set(['gaussian_blur']));
  });
});

describe('mutateProject', () => {
  it.each([
    ['shape', []],
    ['bends', []],
    ['color', ['0.46']],
  ])('for aspect %s leaves the framings %j', (aspect, expectedKeys) => {
    const project = buildProject({framings: {0.46: {cx: 1, cy: 1, zoom: 5}}});

    const {framings} = mutateProject(project, {seed: 1, strength: 0, aspect});

    expect(Object.keys(framings)).toEqual(expectedKeys);
  });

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

  it('changes only the colors and the brightness for aspect color', () => {
    const project = buildProject();

    const mutated = mutateProject(project, {
      seed: 1,
      strength: 0,
      aspect: 'color',
    });

    expect(mutated).toEqual({
      ...project,
      paletteHue: expect.any(Number),
      paletteShift: expect.any(Number),
      brightness: expect.any(Number),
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
