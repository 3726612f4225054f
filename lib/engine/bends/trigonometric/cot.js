import {createQuotientFormula} from './complex-quotient';

/** @type {import('..').BendDefinition} */
export default {
  type: 'cot',
  label: 'Cot',
  summary: 'Turns it inside out between two poles.',
  description:
    'Throws the middle of the picture outward and draws the rest toward one pole above the center and one below it.',
  defaultAmount: 0.5,
  parameters: [],
  applyBend: createQuotientFormula('cosine', 'sine'),
};
