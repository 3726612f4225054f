import {createQuotientFormula} from './complex-quotient';

/** @type {import('..').BendDefinition} */
export default {
  type: 'sin',
  label: 'Sin',
  summary: 'Folds it into a level eye.',
  description:
    'Leaves the middle of the picture as it is and folds its left and right ends around two points. A wide frame closes the folds into nested ovals.',
  defaultAmount: 1,
  parameters: [],
  applyBend: createQuotientFormula('sine', 'one'),
};
