/** @type {import('..').BendDefinition} */
export default {
  type: 'blob',
  label: 'Blob',
  summary: 'Gives it a scalloped outline.',
  description:
    'Pushes the picture in and out as it goes around the center, like a starfish. Valleys and Peaks set how far the lobes reach.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'waves',
      label: 'Lobes',
      min: 1,
      max: 12,
      defaultValue: 6,
      flameDefault: 1,
      isInteger: true,
    },
    {name: 'low', label: 'Valleys', min: 0, max: 2, defaultValue: 0.6},
    {
      name: 'high',
      label: 'Peaks',
      min: 0,
      max: 2,
      defaultValue: 1.2,
      flameDefault: 1,
    },
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {atan2, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {waves, low, high} = params;
    const meanScale = (amount * (high + low)) / 2;
    const amplitude = (amount * (high - low)) / 2;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const scale = meanScale + amplitude * sin(waves * atan2(x, y));
      outputX[index] += scale * x;
      outputY[index] += scale * y;
    }
  },
};
