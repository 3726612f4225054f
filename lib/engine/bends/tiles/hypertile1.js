import {createTilingFormula, TILING_PARAMETERS} from './hyperbolic-tiling';

/** @type {import('..').BendDefinition} */
export default {
  type: 'hypertile1',
  label: 'Hypertile 1',
  summary: 'Tiles a disc without end.',
  description:
    'Slides a copy of the picture onto each neighboring tile of a disc, smaller and smaller toward the rim. The tiles meet exactly with a centered, full-size frame that is turned half way around.',
  defaultAmount: 1,
  parameters: TILING_PARAMETERS,
  isStochastic: true,
  flame: {isPlugin: true},
  applyBend: createTilingFormula({isTranslation: true}),
};
