import gaussianBlur from './gaussian-blur';

/** @type {import('..').BendDefinition} */
export default {
  type: 'pre_blur',
  label: 'Pre-blur',
  summary: 'Softens it before the other bends.',
  description:
    'Blurs the picture before this Move’s other bends shape it, so their outlines stay crisp and their insides turn smooth. With Bubble it makes pearls. It needs another bend beside it.',
  defaultAmount: 0.5,
  parameters: [],
  isPreBend: true,
  isStochastic: true,
  applyBend: gaussianBlur.applyBend,
};
