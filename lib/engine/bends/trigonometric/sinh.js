import {createQuotientFormula} from './complex-quotient';

/** @type {import('..').BendDefinition} */
export default {
  type: 'sinh',
  label: 'Sinh',
  summary: 'Folds it into an upright eye.',
  description:
    'Leaves the middle of the picture as it is and folds its top and bottom around two points. A tall frame closes the folds into nested ovals.',
  defaultAmount: 1,
  parameters: [],
  applyBend: createQuotientFormula('sine', 'one', {isHyperbolic: true}),
};
