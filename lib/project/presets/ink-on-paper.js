/**
 * Presets with subtractive blending on a light background.
 * @type {import('./create-preset').PresetDefinition[]}
 */
export default [
  {
    name: 'Delft',
    moves: [
      {
        affine: [-0.5917, -0.7497, 0, 0.7497, -0.5917, 0],
        weight: 10,
        color: [0, 0.05],
      },
      {
        affine: [0.253, -0.034, 1, 0.034, 0.253, 0],
        weight: 0.767,
        color: [1, 0.6],
        bends: [{type: 'spherical'}],
      },
    ],
    camera: {zoom: 2.3},
    paletteName: 'Deep Sea',
    background: '#f4efe4',
    blendMode: 'subtractive',
    brightness: 1.35,
    contrast: 1.2,
    saturation: 1.1,
  },
  {
    name: 'Sumi',
    moves: [
      {
        affine: [0.007, 0, -0.067, 0, 0.35, -1],
        weight: 0.22,
        color: [1, 1],
        bends: [{type: 'blur_linear', amount: 2, length: 2}],
        post: [0.974, -0.225, 0, 0.225, 0.974, 0],
      },
      {
        affine: [0.9996, -0.0149, 0.0068, 0.0149, 0.9996, -0.0028],
        weight: 10,
        color: [0, 0.02],
        bends: [
          {
            type: 'waves2',
            scalex: 0.0254,
            scaley: -0.0254,
            freqx: 3.39,
            freqy: 3.39,
          },
        ],
      },
    ],
    lens: {
      bend: {
        type: 'waves2',
        scalex: 0.4663,
        scaley: 0.4581,
        freqx: 2.76,
        freqy: 2.76,
      },
    },
    camera: {zoom: 1},
    paletteName: 'Moonlight',
    background: '#f4efe4',
    blendMode: 'subtractive',
    brightness: 1.91,
    contrast: 1.7,
    saturation: 0,
  },
  {
    name: 'Pressed Leaves',
    moves: [
      {
        affine: [0, -1.452, 0, 1.452, 0, 0.167],
        weight: 1,
        color: [1, 0.45],
        bends: [{type: 'elliptic'}],
      },
      {
        affine: [0, -0.983, 0, 0.983, 0, 0],
        weight: 1.783,
        color: [0, 0.3],
        bends: [{type: 'splits', x: 1.099}],
      },
      {
        weight: 0.12,
        color: [0.7, 1],
        bends: [
          {type: 'gaussian_blur', amount: 2, phase: 'pre'},
          {type: 'cylinder'},
        ],
        post: [0.392, 0, 0, 0, 2, 0],
      },
    ],
    lens: {
      affine: [0.243, -0.222, 0.702, 0.222, 0.243, 0],
      bend: {type: 'spherical', amount: 1.2},
    },
    camera: {zoom: 1.037, rotation: 90},
    paletteName: 'Autumn',
    background: '#f4efe4',
    blendMode: 'subtractive',
    brightness: 1.81,
    contrast: 1.2,
    saturation: 1.1,
  },
  {
    name: 'Great Wave',
    moves: [
      {
        affine: [0.4411, -0.8632, 0.1856, 0.8632, 0.4411, 0.025],
        weight: 10,
        color: [0, 0.025],
        bends: [
          {
            type: 'waves2',
            scalex: 0.0889,
            scaley: 0.0889,
            freqx: 7.74,
            freqy: 7.74,
          },
        ],
      },
      {
        affine: [-0.283, 0.195, 3, -0.195, -0.283, 0],
        weight: 0.2,
        color: [1, 0.9],
      },
    ],
    camera: {zoom: 0.95},
    paletteName: 'Deep Sea',
    background: '#f4efe4',
    blendMode: 'subtractive',
    brightness: 2.12,
    contrast: 1.5,
    saturation: 1.1,
  },
  {
    name: 'Marbled Paper',
    moves: [
      {
        affine: [0.007, 0, 0.042, 0, 0.35, -1],
        weight: 0.5,
        color: [1, 1],
        bends: [{type: 'blur_linear', amount: 2, length: 2}],
        post: [-0.624, -0.781, 0, 0.781, -0.624, 0],
        opacity: 0,
      },
      {
        affine: [-0.5049, -0.854, 0.2926, 0.854, -0.5049, 0.0174],
        weight: 10,
        color: [0, 0.06],
        bends: [
          {
            type: 'waves2',
            scalex: -0.0897,
            scaley: 0.0897,
            freqx: 4.29,
            freqy: 4.29,
          },
        ],
      },
    ],
    camera: {zoom: 0.95},
    paletteName: 'Saffron',
    background: '#f4efe4',
    blendMode: 'subtractive',
    brightness: 1.57,
    contrast: 1.2,
    saturation: 1.1,
  },
];
