import {createQuotientFormula} from './complex-quotient';

/** @type {import('..').BendDefinition} */
export default {
  type: 'coth',
  label: 'Coth',
  summary: 'Turns it inside out into a pair of eyes.',
  description:
    'Throws the middle of the picture outward and draws the rest toward one pole on the left and one on the right.',
  defaultAmount: 0.5,
  parameters: [],
  // flam3 defines the variation as the conjugate of coth z.
  applyBend: createQuotientFormula('cosine', 'sine', {
    isHyperbolic: true,
    isConjugated: true,
  }),
};
