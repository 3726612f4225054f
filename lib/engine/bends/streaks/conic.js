/** @type {import('..').BendDefinition} */
export default {
  type: 'conic',
  label: 'Conic',
  summary: 'Brushes it into a headlight beam.',
  description:
    'Smears the picture from the center out to an oval. From a Stretch of 1 on, the oval opens into an endless beam.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'eccentricity',
      label: 'Stretch',
      min: 0,
      max: 2,
      defaultValue: 0.6,
      flameDefault: 1,
    },
    {name: 'holes', label: 'Hollow', min: -1, max: 1, defaultValue: -0.3},
  ],
  isStochastic: true,
  applyBend(input, output, start, end, {amount, params, random}) {
    const {sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {eccentricity, holes} = params;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const scale =
        (amount * eccentricity * (random() - holes)) /
        (sqrt(x * x + y * y) + eccentricity * x);
      outputX[index] += scale * x;
      outputY[index] += scale * y;
    }
  },
};
