import {TAU} from '../../../math/scalar';
import mobius from '../curvilinear/mobius';
import {getNeighborRadius, TILING_PARAMETERS} from './hyperbolic-tiling';

/** @type {import('..').BendDefinition} */
export default {
  type: 'hypertile',
  label: 'Hypertile',
  summary: 'Slides it toward the rim of a disc.',
  description:
    'Moves the picture one tile across a disc whose tiles shrink toward the rim, as in Escher’s Circle Limit. Give several Moves a different Neighbor each.',
  defaultAmount: 1,
  parameters: [
    ...TILING_PARAMETERS,
    {
      name: 'n',
      label: 'Neighbor',
      min: 0,
      max: 11,
      defaultValue: 1,
      isInteger: true,
    },
  ],
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount, params: {p, q, n}}) {
    const radius = getNeighborRadius({p, q});
    const x = radius * Math.cos((TAU * n) / p);
    const y = radius * Math.sin((TAU * n) / p);
    const params = {
      re_a: 1,
      im_a: 0,
      re_b: x,
      im_b: -y,
      re_c: x,
      im_c: y,
      re_d: 1,
      im_d: 0,
    };
    mobius.applyBend(input, output, start, end, {amount, params});
  },
};
