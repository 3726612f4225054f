import {createQuotientFormula} from './complex-quotient';

/** @type {import('..').BendDefinition} */
export default {
  type: 'sech',
  label: 'Sech',
  summary: 'Curls its sides into a pair of loops.',
  description:
    'Doubles the picture over and curls its left and right ends into the center. A tall frame adds a second loop opposite the first.',
  defaultAmount: 0.8,
  parameters: [],
  applyBend: createQuotientFormula('one', 'cosine', {isHyperbolic: true}),
};
