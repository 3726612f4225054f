import {createQuotientFormula} from './complex-quotient';

/** @type {import('..').BendDefinition} */
export default {
  type: 'cos',
  label: 'Cos',
  summary: 'Folds it over into a kite.',
  description:
    'Doubles the picture over around a point on the right and flares the rest out to the left. A wide frame wraps it around a second point.',
  defaultAmount: 0.8,
  parameters: [],
  applyBend: createQuotientFormula('cosine', 'one'),
};
