import boarders2 from './boarders2';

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
    const params = {c: 0.5, left: 0.5, right: 0.5};
    boarders2.applyBend(input, output, start, end, {amount, params, random});
  },
};
