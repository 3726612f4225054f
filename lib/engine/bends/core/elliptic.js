import {createEllipticFormula} from '../elliptic-formula';

/** @type {import('..').BendDefinition} */
export default {
  type: 'elliptic',
  label: 'Elliptic',
  summary: 'Draws arches and petals.',
  description:
    'Bends the picture around two points into a band of smooth arches. Add symmetry for petals, or pair it with Gap on another Move for rows of lace.',
  defaultAmount: 1,
  parameters: [],
  flame: {neutralParams: {mode: 2}},
  applyBend: createEllipticFormula({isSignRandom: false}),
};
