/** Probability that a point maps to the border of its cell rather than the interior. */
const BORDER_PROBABILITY = 0.75;

/** @type {import('..').BendDefinition} */
export default {
  type: 'boarders',
  label: 'Borders',
  summary: 'Sets it in bordered tiles.',
  description:
    'Cuts the picture into square tiles, shrinks each one and draws a border around it from its own colors. A larger frame makes more tiles.',
  defaultAmount: 1,
  parameters: [],
  isStochastic: true,
  applyBend(input, output, start, end, {amount, random}) {
    const {abs, max, round} = Math;
    const {x: inputX, y: inputY} = input;
    const {x: outputX, y: outputY} = output;
    for (let index = start; index < end; index++) {
      const x = inputX[index];
      const y = inputY[index];
      const centerX = round(x);
      const centerY = round(y);
      const offsetX = x - centerX;
      const offsetY = y - centerY;
      const scale =
        random() < BORDER_PROBABILITY
          ? 0.5 + 0.25 / max(abs(offsetX), abs(offsetY))
          : 0.5;
      outputX[index] += amount * (centerX + scale * offsetX);
      outputY[index] += amount * (centerY + scale * offsetY);
    }
  },
};
