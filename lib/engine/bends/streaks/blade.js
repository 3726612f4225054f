/** @type {import('..').BendDefinition} */
export default {
  type: 'blade',
  label: 'Blade',
  summary: 'Sweeps it into a propeller.',
  description:
    'Flattens the picture onto a diagonal and sweeps its two ends around the center, like spinning blades. A larger frame sweeps them farther.',
  defaultAmount: 0.8,
  parameters: [],
  isNonlinearInAmount: true,
  isStochastic: true,
  applyBend(input, output, start, end, {amount, random}) {
    const {cos, sin, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const angle = amount * random() * sqrt(x * x + y * y);
      const sine = sin(angle);
      const cosine = cos(angle);
      outputX[index] += amount * x * (cosine + sine);
      outputY[index] += amount * x * (cosine - sine);
    }
  },
};
