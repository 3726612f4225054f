import {createQuotientFormula} from './complex-quotient';

/** @type {import('..').BendDefinition} */
export default {
  type: 'csch',
  label: 'Csch',
  summary: 'Turns it inside out into an hourglass.',
  description:
    'Throws the middle of the picture outward, as Spherical does, and gathers the rest into lobes above and below the center.',
  defaultAmount: 0.5,
  parameters: [],
  applyBend: createQuotientFormula('one', 'sine', {isHyperbolic: true}),
};
