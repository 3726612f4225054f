/** @type {import('..').BendDefinition} */
export default {
  type: 'ex',
  label: 'Ex',
  summary: 'Pinches it into a bow tie.',
  description:
    'Gathers the picture into long loops that cross at the center and flare out to the left and the right.',
  defaultAmount: 1,
  parameters: [],
  applyBend(input, output, start, end, {amount}) {
    const {cos, sin, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const radius = sqrt(x * x + y * y);
      const sine = sin(radius);
      const cosine = cos(radius);
      // radius · sin(θ + radius) and radius · cos(θ − radius), for θ = atan2(x, y).
      const sumSine = x * cosine + y * sine;
      const differenceCosine = y * cosine + x * sine;
      const sineCubed = sumSine * sumSine * sumSine;
      const cosineCubed =
        differenceCosine * differenceCosine * differenceCosine;
      const scale = amount / (radius * radius);
      outputX[index] += scale * (sineCubed + cosineCubed);
      outputY[index] += scale * (sineCubed - cosineCubed);
    }
  },
};
