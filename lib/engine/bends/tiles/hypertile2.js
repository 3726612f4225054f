import {createTilingFormula, TILING_PARAMETERS} from './hyperbolic-tiling';

/** @type {import('..').BendDefinition} */
export default {
  type: 'hypertile2',
  label: 'Hypertile 2',
  summary: 'Tiles a disc like a rose window.',
  description:
    'Tiles a disc as Hypertile 1 does, and turns each copy to face the center, so the result is symmetric with any frame.',
  defaultAmount: 1,
  parameters: TILING_PARAMETERS,
  isStochastic: true,
  flame: {isPlugin: true},
  applyBend: createTilingFormula({isTranslation: false}),
};
