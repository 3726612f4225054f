import {createQuotientFormula} from './complex-quotient';

/** @type {import('..').BendDefinition} */
export default {
  type: 'csc',
  label: 'Csc',
  summary: 'Turns it inside out between two lobes.',
  description:
    'Throws the middle of the picture outward, as Spherical does, and gathers the rest into lobes on the left and the right.',
  defaultAmount: 0.5,
  parameters: [],
  applyBend: createQuotientFormula('one', 'sine'),
};
