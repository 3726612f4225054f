/** @type {import('..').BendDefinition} */
export default {
  type: 'linearT',
  label: 'Linear T',
  summary: 'Squeezes it toward the axes.',
  description:
    'Stretches the picture more and more away from each axis. Above 1 a Curve gathers it into a cross, and below 1 it pushes it into the corners.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'powX',
      label: 'Curve x',
      min: 0.1,
      max: 3,
      defaultValue: 1.3,
      flameDefault: 1,
    },
    {
      name: 'powY',
      label: 'Curve y',
      min: 0.1,
      max: 3,
      defaultValue: 0.7,
      flameDefault: 1,
    },
  ],
  flame: {
    isPlugin: true,
    aliases: [{name: 'linearT3D'}],
    parameterPrefix: 'lt_',
    ignoredParams: ['powz'],
  },
  applyBend(input, output, start, end, {amount, params}) {
    const {abs, sign} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {powX: exponentX, powY: exponentY} = params;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      outputX[index] += amount * sign(x) * abs(x) ** exponentX;
      outputY[index] += amount * sign(y) * abs(y) ** exponentY;
    }
  },
};
