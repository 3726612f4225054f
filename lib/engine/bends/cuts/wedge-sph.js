import {createWedgeFormula, WEDGE_PARAMETERS} from './wedge-formula';

/** @type {import('..').BendDefinition} */
export default {
  type: 'wedge_sph',
  label: 'Wedge sphere',
  summary: 'Slices it and turns it inside out.',
  description:
    'Swaps near and far as Spherical does, then cuts the result into slices with gaps between them. Swirl curves the slices like a pinwheel.',
  defaultAmount: 0.5,
  parameters: WEDGE_PARAMETERS,
  applyBend: createWedgeFormula({isRadiusInverted: true}),
};
