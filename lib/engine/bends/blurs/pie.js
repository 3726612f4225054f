import {TAU} from '../../../math/scalar';
import {addPolarPoint} from '../add-polar-point';

/** @type {import('..').BendDefinition} */
export default {
  type: 'pie',
  label: 'Pie',
  summary: 'Paints a wheel of slices.',
  description:
    'Replaces the picture with slices of light around a bright hub. Thin slices look like a sparkle, and thick ones like a windmill.',
  defaultAmount: 0.6,
  parameters: [
    {
      name: 'slices',
      label: 'Slices',
      min: 1,
      max: 24,
      defaultValue: 7,
      flameDefault: 6,
      isInteger: true,
    },
    {
      name: 'thickness',
      label: 'Thickness',
      min: 0,
      max: 1,
      defaultValue: 0.4,
      flameDefault: 0.5,
    },
    {name: 'rotation', label: 'Turn', min: -3.14, max: 3.14, defaultValue: 0},
  ],
  isStochastic: true,
  isOffset: true,
  applyBend(input, output, start, end, {amount, params, random}) {
    const {trunc} = Math;
    const {x: outputX, y: outputY} = output;
    const {slices: sliceCount, thickness, rotation} = params;
    for (let index = start; index < end; index++) {
      const sliceIndex = trunc(sliceCount * random() + 0.5);
      const angle =
        rotation + (TAU * (sliceIndex + thickness * random())) / sliceCount;
      const radius = amount * random();
      addPolarPoint(outputX, outputY, index, radius, angle);
    }
  },
};
