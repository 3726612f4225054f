/** @type {import('..').BendDefinition} */
export default {
  type: 'flower',
  label: 'Flower',
  summary: 'Brushes it into a daisy.',
  description:
    'Smears the picture from the center outward into soft petals. An even number of Petals gives twice as many, and Hollow moves the light along them.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'petals',
      label: 'Petals',
      min: 1,
      max: 12,
      defaultValue: 5,
      isInteger: true,
    },
    {name: 'holes', label: 'Hollow', min: -1, max: 1, defaultValue: -0.2},
  ],
  isStochastic: true,
  applyBend(input, output, start, end, {amount, params, random}) {
    const {atan2, cos, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {petals, holes} = params;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const scale =
        (amount * (random() - holes) * cos(petals * atan2(y, x))) /
        sqrt(x * x + y * y);
      outputX[index] += scale * x;
      outputY[index] += scale * y;
    }
  },
};
