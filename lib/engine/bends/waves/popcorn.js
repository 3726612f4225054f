import popcorn2 from './popcorn2';

/** @type {import('..').BendDefinition} */
export default {
  type: 'popcorn',
  label: 'Popcorn',
  summary: 'Roughens it with crackles.',
  description:
    'Shakes the picture along a grid of crackling seams. The farther the frame is from the center, the rougher it gets; at the center nothing changes.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount, affine}) {
    const params = {x: affine.c, y: affine.f, c: 3};
    popcorn2.applyBend(input, output, start, end, {amount, params});
  },
};
