import {createQuotientFormula} from './complex-quotient';

/** @type {import('..').BendDefinition} */
export default {
  type: 'sec',
  label: 'Sec',
  summary: 'Curls it into a level figure eight.',
  description:
    'Doubles the picture over and curls its top and bottom into the center. A large frame makes two round lobes side by side.',
  defaultAmount: 0.8,
  parameters: [],
  applyBend: createQuotientFormula('one', 'cosine'),
};
