import {createRootFormula} from './complex-root';

/** @type {import('..').BendDefinition} */
export default {
  type: 'juliascope',
  label: 'Juliascope',
  summary: 'Mirrors it like a kaleidoscope.',
  description:
    'Repeats the picture in slices around the center and mirrors every other slice, so that their edges meet. An even number of Copies gives a seamless ring.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'power',
      label: 'Copies',
      min: -12,
      max: 12,
      defaultValue: 6,
      flameDefault: 1,
      isInteger: true,
    },
    {
      name: 'dist',
      label: 'Spread',
      min: -4,
      max: 4,
      defaultValue: 1,
      flameDefault: 1,
    },
  ],
  isStochastic: true,
  applyBend: createRootFormula({isOddRootMirrored: true}),
};
