import {clampToRange} from '../../../math/scalar';

/** @type {import('..').BendDefinition} */
export default {
  type: 'circlecrop',
  label: 'Circle crop',
  summary: 'Trims it to a circle.',
  description:
    'Keeps what lies inside a circle and presses the rest onto its rim as a bright ring. Scatter widens the ring. With Drop the rest at 1, the rest shrinks to a dot instead.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'radius',
      label: 'Radius',
      min: 0,
      max: 2,
      defaultValue: 0.6,
      flameDefault: 1,
    },
    {name: 'x', label: 'Center x', min: -2, max: 2, defaultValue: 0},
    {name: 'y', label: 'Center y', min: -2, max: 2, defaultValue: 0},
    {
      name: 'scatter_area',
      label: 'Scatter',
      min: -1,
      max: 1,
      defaultValue: 0.08,
    },
    {
      name: 'zero',
      label: 'Drop the rest',
      min: 0,
      max: 1,
      defaultValue: 0,
      flameDefault: 1,
      isInteger: true,
    },
  ],
  isNonlinearInAmount: true,
  isStochastic: true,
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount, params, random}) {
    const {sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {radius: maxRadius, x: centerX, y: centerY, zero} = params;
    const scatter = clampToRange(params.scatter_area, {min: -1, max: 1}) / 2;
    for (let index = start; index < end; index++) {
      const offsetX = inputX[index] - centerX;
      const offsetY = inputY[index] - centerY;
      const radius = sqrt(offsetX * offsetX + offsetY * offsetY);
      const isOutside = radius > maxRadius;
      if (!isOutside || zero === 0) {
        const scale = isOutside
          ? (amount * (maxRadius + scatter * random())) / radius
          : amount;
        outputX[index] += centerX + scale * offsetX;
        outputY[index] += centerY + scale * offsetY;
      }
    }
  },
};
