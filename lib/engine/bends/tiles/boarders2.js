/** @type {import('..').BendDefinition} */
export default {
  type: 'boarders2',
  label: 'Borders 2',
  summary: 'Sets it in tiles that you can tune.',
  description:
    'Cuts the picture into square tiles with borders. Tile size shrinks the middle of each, Border offset moves its border outward, and Border light brightens it.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'c',
      label: 'Tile size',
      min: 0,
      max: 1,
      defaultValue: 0.4,
      flameDefault: 0.5,
    },
    {
      name: 'left',
      label: 'Border offset',
      min: 0,
      max: 2,
      defaultValue: 0.65,
      flameDefault: 0.5,
    },
    {
      name: 'right',
      label: 'Border light',
      min: 0,
      max: 2,
      defaultValue: 0.35,
      flameDefault: 0.5,
    },
  ],
  isStochastic: true,
  flame: {isPlugin: true},
  applyBend(input, output, start, end, {amount, params, random}) {
    const {abs, max, round} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    const interiorScale = abs(params.c);
    const borderOffset = interiorScale * abs(params.left);
    const borderProbability = interiorScale * (1 + abs(params.right));
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const centerX = round(x);
      const centerY = round(y);
      const offsetX = x - centerX;
      const offsetY = y - centerY;
      const scale =
        random() < borderProbability
          ? interiorScale + borderOffset / max(abs(offsetX), abs(offsetY))
          : interiorScale;
      outputX[index] += amount * (centerX + scale * offsetX);
      outputY[index] += amount * (centerY + scale * offsetY);
    }
  },
};
