import {createQuotientFormula} from './complex-quotient';

/** @type {import('..').BendDefinition} */
export default {
  type: 'tan',
  label: 'Tan',
  summary: 'Gathers it at the top and bottom.',
  description:
    'Pulls the top and the bottom of the picture into two bright poles and swells the sides, like the lines on a globe.',
  defaultAmount: 0.7,
  parameters: [],
  applyBend: createQuotientFormula('sine', 'cosine'),
};
