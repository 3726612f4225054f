/** @type {import('..').BendDefinition} */
export default {
  type: 'popcorn2',
  label: 'Popcorn 2',
  summary: 'Adds crackles that you can tune.',
  description:
    'Shakes the picture along a grid of crackling seams. Shake sets how rough it gets in each direction, and Seams how close together they are.',
  defaultAmount: 1,
  parameters: [
    {name: 'x', label: 'Shake x', min: -1, max: 1, defaultValue: 0.08},
    {name: 'y', label: 'Shake y', min: -1, max: 1, defaultValue: 0.08},
    {name: 'c', label: 'Seams', min: 0, max: 10, defaultValue: 4},
  ],
  applyBend(input, output, start, end, {amount, params}) {
    const {sin, tan} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {x: amplitudeX, y: amplitudeY, c: frequency} = params;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] += amount * (x + amplitudeX * sin(tan(frequency * y)));
      outputY[index] += amount * (y + amplitudeY * sin(tan(frequency * x)));
    }
  },
};
