import {createBend} from '../../lib/engine/bends';
import {createAddedBend, getPhaseFields} from '../../lib/project/bend-edits';

const JULIA = createBend('julia');

it.each([
  ['no other bend', [], 1],
  ['a summed bend', [JULIA], 0.15],
  ['a bend of another phase', [{...JULIA, phase: 'pre'}], 1],
])('chooses the initial amount beside %s', (_, otherBends, expectedAmount) => {
  expect(createAddedBend('swirl', otherBends).amount).toBe(expectedAmount);
});

it('restores the full amount of an unedited bend that leaves the sum', () => {
  const bend = createAddedBend('swirl', [JULIA]);

  expect(getPhaseFields(bend, [JULIA], 'post')).toEqual({
    phase: 'post',
    amount: 1,
  });
});

it('keeps an edited amount when the phase changes', () => {
  const bend = {...createBend('swirl'), amount: 0.4};

  expect(getPhaseFields(bend, [JULIA], 'post')).toEqual({phase: 'post'});
});
