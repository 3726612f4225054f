/** @type {import('..').BendDefinition} */
export default {
  type: 'auger',
  label: 'Auger',
  summary: 'Adds waves that grow outward.',
  description:
    'Ripples the picture more strongly the farther it is from the middle, like flames. Both ways adds the same ripples from side to side.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'freq',
      label: 'Ripples',
      min: 0,
      max: 20,
      defaultValue: 6,
      flameDefault: 1,
    },
    {
      name: 'weight',
      label: 'Sway',
      min: -1,
      max: 1,
      defaultValue: 0.25,
      flameDefault: 0.5,
    },
    {
      name: 'scale',
      label: 'Center sway',
      min: -2,
      max: 2,
      defaultValue: 0.3,
      flameDefault: 1,
    },
    {name: 'sym', label: 'Both ways', min: 0, max: 1, defaultValue: 0.3},
  ],
  flame: {ignoredParams: ['half_scale']},
  applyBend(input, output, start, end, {amount, params}) {
    const {abs, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {freq: frequency, weight: amplitudeY} = params;
    const amplitudeX = amplitudeY * params.sym;
    const base = params.scale / 2;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] +=
        amount * (x + amplitudeX * (base + abs(x)) * sin(frequency * y));
      outputY[index] +=
        amount * (y + amplitudeY * (base + abs(y)) * sin(frequency * x));
    }
  },
};
