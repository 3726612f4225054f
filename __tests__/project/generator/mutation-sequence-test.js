import fc from 'fast-check';

import {createBend} from '../../../lib/engine/bends';
import {createRandomSource} from '../../../lib/math/random-source';
import {mutateBends} from '../../../lib/project/generator/mutations/mutate-bends';
import {mutateColor} from '../../../lib/project/generator/mutations/mutate-color';
import {mutateShape} from '../../../lib/project/generator/mutations/mutate-shape';
import {PRESETS} from '../../../lib/project/presets';
import {projectSchema} from '../../../lib/project/schema';
import {buildProject} from '../../../test/builders/project';
import {buildProjectWithMoveFields, CLIP} from '../../../test/drivers/mutation';

describe('a long sequence of mutations', () => {
  const sequenceArbitrary = fc.array(
    fc.constantFrom(mutateShape, mutateBends, mutateColor),
    {minLength: 40, maxLength: 80},
  );

  function applySequence(project, sequence, seed) {
    const randomSource = createRandomSource(seed);
    return sequence.reduce(
      (current, mutateFields, index) => ({
        ...current,
        ...mutateFields(current, 1, randomSource, index),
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
