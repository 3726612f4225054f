import {TAU} from '../../../math/scalar';

/** @type {import('..').BendDefinition} */
export default {
  type: 'starblur',
  label: 'Star blur',
  summary: 'Paints a solid star.',
  description:
    'Replaces the picture with a star of light, which the other Moves repeat in every size. A lower Fullness makes its points thinner.',
  defaultAmount: 0.5,
  parameters: [
    {
      name: 'power',
      label: 'Points',
      min: 2,
      max: 12,
      defaultValue: 5,
      flameDefault: 5,
      isInteger: true,
    },
    {
      name: 'range',
      label: 'Fullness',
      min: 0,
      max: 1,
      defaultValue: 0.4,
      flameDefault: 0.4016228317,
    },
  ],
  isStochastic: true,
  isOffset: true,
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount, params, random}) {
    const {PI, abs, cos, sin, sqrt, trunc} = Math;
    const {x: outputX, y: outputY} = output;
    const {power: tipCount, range: notchRadius} = params;
    // The edge from the tip at (1, 0) to the next notch.
    const edgeX = abs(1 - notchRadius * cos(PI / tipCount));
    const edgeY = notchRadius * sin(PI / tipCount);
    for (let index = start; index < end; index++) {
      const edgePosition = 2 * tipCount * random();
      const edgeIndex = trunc(edgePosition);
      const fraction = edgePosition - edgeIndex;
      const x = 1 - fraction * edgeX;
      const y = fraction * (edgeIndex & 1 ? edgeY : -edgeY);
      const angle = (TAU * trunc(edgeIndex / 2)) / tipCount - PI / 2;
      const scale = amount * sqrt(random());
      const sine = scale * sin(angle);
      const cosine = scale * cos(angle);
      outputX[index] += x * cosine - y * sine;
      outputY[index] += x * sine + y * cosine;
    }
  },
};
