import {createWedgeFormula, WEDGE_PARAMETERS} from './wedge-formula';

/** @type {import('..').BendDefinition} */
export default {
  type: 'wedge',
  label: 'Wedge',
  summary: 'Opens gaps like a sliced pie.',
  description:
    'Cuts the picture into slices and opens a gap between them. Hole pushes the slices away from the center, and Swirl curves them like a pinwheel.',
  defaultAmount: 1,
  parameters: WEDGE_PARAMETERS,
  applyBend: createWedgeFormula({isRadiusInverted: false}),
};
