/** @type {import('..').BendDefinition} */
export default {
  type: 'blur_linear',
  label: 'Motion blur',
  summary: 'Streaks it in one direction.',
  description:
    'Drags the picture along a straight line, like wind or falling rain. Length sets how far, and Direction which way.',
  defaultAmount: 1,
  parameters: [
    {name: 'length', label: 'Length', min: 0, max: 2, defaultValue: 0.2},
    {
      name: 'angle',
      label: 'Direction',
      min: -3.14,
      max: 3.14,
      defaultValue: 1.57,
    },
  ],
  isStochastic: true,
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount, params, random}) {
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const streakX = params.length * Math.cos(params.angle);
    const streakY = params.length * Math.sin(params.angle);
    for (let index = start; index < end; index++) {
      const fraction = random();
      outputX[index] += amount * (inputX[index] + fraction * streakX);
      outputY[index] += amount * (inputY[index] + fraction * streakY);
    }
  },
};
