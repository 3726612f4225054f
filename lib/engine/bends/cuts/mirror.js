/** @type {import('..').BendDefinition} */
export default {
  type: 'mirror',
  label: 'Mirror',
  summary: 'Adds its mirror image.',
  description:
    'Shows the picture beside its own reflection. Amount sets how far apart the two are, and Lean tilts them toward each other like wings.',
  defaultAmount: 0.3,
  parameters: [
    {
      name: 'axis',
      label: 'Top to bottom',
      min: 0,
      max: 1,
      defaultValue: 0,
      isInteger: true,
    },
    {
      name: 'rotation',
      label: 'Lean',
      min: -180,
      max: 180,
      defaultValue: 15,
      flameDefault: 30,
    },
    {
      name: 'centre_x',
      label: 'Center x',
      min: -2,
      max: 2,
      defaultValue: 0,
      flameDefault: 0.25,
    },
    {
      name: 'centre_y',
      label: 'Center y',
      min: -2,
      max: 2,
      defaultValue: 0,
      flameDefault: 0.5,
    },
  ],
  isNonlinearInAmount: true,
  isStochastic: true,
  flame: {
    name: 'axis_symmetry_wf',
    isPlugin: true,
    ignoredParams: ['centre_z'],
    // JWildfire has it only in the phase `post`, and there also mirrors along z.
    isApproximate: ({phase, params}) => phase !== 'post' || params.axis > 1,
  },
  applyBend(input, output, start, end, {amount, params, random}) {
    const {PI, cos, sin} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const {centre_x: centerX, centre_y: centerY} = params;
    const isHorizontal = params.axis === 0;
    const originX = isHorizontal ? centerX - amount / 2 : centerX;
    const originY = isHorizontal ? centerY : centerY - amount / 2;
    const sine = sin((params.rotation * PI) / 180);
    const cosine = cos((params.rotation * PI) / 180);
    for (let index = start; index < end; index++) {
      const x = inputX[index] - originX;
      const y = inputY[index] - originY;
      const side = random() < 0.5 ? 1 : -1;
      outputX[index] +=
        centerX + (isHorizontal ? side : 1) * (x * cosine + y * sine);
      outputY[index] +=
        centerY + (isHorizontal ? 1 : side) * (y * cosine - x * sine);
    }
  },
};
