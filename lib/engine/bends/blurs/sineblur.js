import {TAU} from '../../../math/scalar';
import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'sineblur',
  label: 'Sine blur',
  summary: 'Paints a soft-edged ball.',
  description:
    'Replaces the picture with a ball of light that fades toward its edge. A higher Hollow moves the light out into a halo.',
  defaultAmount: 0.4,
  parameters: [
    {
      name: 'power',
      label: 'Hollow',
      min: 0,
      max: 10,
      defaultValue: 1.2,
      flameDefault: 1,
    },
  ],
  isStochastic: true,
  isOffset: true,
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount, params, random}) {
    const {PI, acos, max} = Math;
    const {x: outputX, y: outputY} = output;
    const exponent = max(0, params.power);
    for (let index = start; index < end; index++) {
      const angle = TAU * random();
      const radius = (amount * acos(2 * random() ** exponent - 1)) / PI;
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  },
};
