import {createQuotientFormula} from './complex-quotient';

/** @type {import('..').BendDefinition} */
export default {
  type: 'cosh',
  label: 'Cosh',
  summary: 'Folds it over into a crescent.',
  description:
    'Doubles the picture over around a point on the right, and bends upright lines into ovals. A tall frame wraps it around a second point.',
  defaultAmount: 0.8,
  parameters: [],
  applyBend: createQuotientFormula('cosine', 'one', {isHyperbolic: true}),
};
