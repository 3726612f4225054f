import {createRootFormula} from './complex-root';

/** @type {import('..').BendDefinition} */
export default {
  type: 'julian',
  label: 'Julian',
  summary: 'Repeats it in a ring of petals.',
  description:
    'Squeezes the picture into a slice and repeats it around the center. Copies sets how many slices there are; a negative Spread turns the ring inside out.',
  defaultAmount: 1,
  parameters: [
    {
      name: 'power',
      label: 'Copies',
      min: -12,
      max: 12,
      defaultValue: 5,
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
  flame: {aliases: [{name: 'julia3Dz'}, {name: 'julia3D', match: 'flat'}]},
  applyBend: createRootFormula({isOddRootMirrored: false}),
};
