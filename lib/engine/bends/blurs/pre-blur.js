import gaussianBlur from './gaussian-blur';

/** @type {import('..').BendDefinition} */
export default {
  type: 'pre_blur',
  label: 'Pre-blur',
  summary: 'Softens it before the other bends.',
  description:
    'Blurs the picture before this Move’s other bends shape it, so their outlines stay crisp and their insides turn smooth. With Bubble it makes pearls.',
  defaultAmount: 0.25,
  parameters: [],
  isPreBend: true,
  isStochastic: true,
  needsLinearBase: true,
  applyBend: gaussianBlur.applyBend,
};
