/** @type {import('..').BendDefinition} */
export default {
  type: 'super_shape',
  label: 'Supershape',
  summary: 'Turns circles into stars and shells.',
  description:
    'Presses the picture into a star, a flower or a shell. Roundness and the two Sides shape each point, and Fill brushes the picture into a solid shape.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'm',
      label: 'Points',
      min: 1,
      max: 12,
      defaultValue: 5,
      isInteger: true,
    },
    {
      name: 'n1',
      label: 'Roundness',
      min: 0.2,
      max: 10,
      defaultValue: 2,
      flameDefault: 1,
    },
    {
      name: 'n2',
      label: 'Side 1',
      min: 0,
      max: 10,
      defaultValue: 4,
      flameDefault: 1,
    },
    {
      name: 'n3',
      label: 'Side 2',
      min: 0,
      max: 10,
      defaultValue: 4,
      flameDefault: 1,
    },
    {name: 'holes', label: 'Hollow', min: -1, max: 1, defaultValue: 0},
    {name: 'rnd', label: 'Fill', min: 0, max: 1, defaultValue: 0},
  ],
  isStochastic: true,
  applyBend(input, output, start, end, {amount, params, random}) {
    const {PI, abs, atan2, cos, sin, sqrt} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {m, n1, n2, n3, holes, rnd: randomFraction} = params;
    const exponent = -1 / n1;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const radius = sqrt(x * x + y * y);
      const angle = (m * atan2(y, x) + PI) / 4;
      const outlineRadius =
        (abs(cos(angle)) ** n2 + abs(sin(angle)) ** n3) ** exponent;
      const blendedRadius = radius + randomFraction * (random() - radius);
      const scale = (amount * (blendedRadius - holes) * outlineRadius) / radius;
      outputX[index] += scale * x;
      outputY[index] += scale * y;
    }
  },
};
