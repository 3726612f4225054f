/** @type {import('..').BendDefinition} */
export default {
  type: 'blur_zoom',
  label: 'Zoom blur',
  summary: 'Streaks it away from a point.',
  description:
    'Smears the picture outward from one point, as if the camera rushed toward it. Length sets how long the streaks are.',
  defaultAmount: 1,
  parameters: [
    {name: 'length', label: 'Length', min: -1, max: 2, defaultValue: 0.25},
    {name: 'x', label: 'Center x', min: -2, max: 2, defaultValue: 0},
    {name: 'y', label: 'Center y', min: -2, max: 2, defaultValue: 0},
  ],
  isStochastic: true,
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount, params, random}) {
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {length} = params;
    const centerX = params.x;
    const centerY = -params.y;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const stretch = length * random();
      outputX[index] += amount * (x + stretch * (x - centerX));
      outputY[index] += amount * (y + stretch * (y - centerY));
    }
  },
};
