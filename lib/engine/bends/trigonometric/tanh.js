import {createQuotientFormula} from './complex-quotient';

/** @type {import('..').BendDefinition} */
export default {
  type: 'tanh',
  label: 'Tanh',
  summary: 'Gathers it at the left and right.',
  description:
    'Pulls the two sides of the picture into bright poles and swells the top and the bottom, like a wrapped sweet.',
  defaultAmount: 0.9,
  parameters: [],
  applyBend: createQuotientFormula('sine', 'cosine', {isHyperbolic: true}),
};
