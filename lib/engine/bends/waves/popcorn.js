/** @type {import('..').BendDefinition} */
export default {
  type: 'popcorn',
  label: 'Popcorn',
  summary: 'Roughens it with crackles.',
  description:
    'Shakes the picture along a grid of crackling seams. The farther the frame is from the center, the rougher it gets; at the center nothing changes.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount, affine}) {
    const {sin, tan} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {c: amplitudeX, f: amplitudeY} = affine;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] += amount * (x + amplitudeX * sin(tan(3 * y)));
      outputY[index] += amount * (y + amplitudeY * sin(tan(3 * x)));
    }
  },
};
