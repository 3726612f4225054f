/**
 * Thin shapes that a slow flow sweeps into translucent sheets.
 * @type {import('./create-preset').PresetDefinition[]}
 */
export default [
  {
    name: 'Incense',
    moves: [
      {
        affine: [0.006, 0, 0.034, 0, 0.35, -1],
        weight: 0.2,
        color: [1, 1],
        bends: [{type: 'blur_linear', amount: 2, length: 2}],
        post: [0.997, -0.081, 0, 0.081, 0.997, 0],
      },
      {
        affine: [0.9982, 0.0295, 0.0035, -0.0295, 0.9982, -0.0183],
        weight: 10,
        color: [0, 0.02],
        bends: [
          {
            type: 'waves2',
            scalex: 0.0471,
            scaley: -0.0286,
            freqx: 2.73,
            freqy: 3.48,
          },
        ],
      },
    ],
    lens: {
      bend: {
        type: 'waves2',
        scalex: 0.454,
        scaley: 0.4283,
        freqx: 2.24,
        freqy: 2.67,
      },
    },
    camera: {zoom: 0.85},
    paletteName: 'Koi',
    background: '#020b0d',
    brightness: 1.74,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Veil',
    moves: [
      {
        affine: [0.024, 0, 0.091, 0, 0.35, -1],
        weight: 0.22,
        color: [1, 1],
        bends: [{type: 'blur_linear', amount: 2, length: 2}],
        post: [0.997, -0.074, 0, 0.074, 0.997, 0],
      },
      {
        affine: [1.0011, 0.0019, -0.003, -0.0019, 1.0011, 0.0078],
        weight: 10,
        color: [0, 0.02],
        bends: [
          {
            type: 'waves2',
            scalex: 0.0401,
            scaley: -0.0401,
            freqx: 3.47,
            freqy: 3.47,
          },
        ],
      },
    ],
    lens: {
      bend: {
        type: 'waves2',
        scalex: 0.4199,
        scaley: 0.4192,
        freqx: 3.05,
        freqy: 3.05,
      },
    },
    camera: {zoom: 1},
    paletteName: 'Dusk',
    background: '#04050d',
    brightness: 1.63,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Northern Lights',
    moves: [
      {
        affine: [0.006, 0, -0.14, 0, 0.35, -1],
        weight: 0.2,
        color: [1, 1],
        bends: [{type: 'blur_linear', amount: 2, length: 2}],
        post: [0.942, 0.336, 0, -0.336, 0.942, 0],
      },
      {
        affine: [0.9946, 0.0031, -0.0097, -0.0031, 0.9946, 0.0138],
        weight: 10,
        color: [0, 0.02],
        bends: [
          {
            type: 'waves2',
            scalex: 0.027,
            scaley: -0.0472,
            freqx: 3.22,
            freqy: 2.78,
          },
        ],
      },
    ],
    lens: {
      bend: {
        type: 'waves2',
        scalex: 0.3695,
        scaley: 0.4347,
        freqx: 2.7,
        freqy: 3.4,
      },
    },
    symmetry: 2,
    camera: {zoom: 0.85},
    paletteName: 'Aurora',
    background: '#06020d',
    brightness: 1.9,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Spinnaker',
    moves: [
      {
        affine: [0.009, 0, -0.095, 0, 0.35, -1],
        weight: 0.22,
        color: [1, 1],
        bends: [{type: 'blur_linear', amount: 2, length: 2}],
        post: [0.986, -0.165, 0, 0.165, 0.986, 0],
      },
      {
        affine: [0.997, -0.0016, 0.0037, 0.0016, 0.997, 0.0099],
        weight: 10,
        color: [0, 0.02],
        bends: [
          {
            type: 'waves2',
            scalex: 0.0365,
            scaley: -0.0365,
            freqx: 3.13,
            freqy: 3.13,
          },
        ],
      },
    ],
    lens: {
      affine: [1, 0, 0, 0, 1, 0.563],
      bend: {
        type: 'waves2',
        scalex: 0.4515,
        scaley: 0.464,
        freqx: 2.71,
        freqy: 2.71,
      },
    },
    camera: {cy: 0.563, zoom: 1},
    paletteName: 'Lapis',
    background: '#02030d',
    brightness: 1.61,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Maelstrom',
    moves: [
      {
        affine: [-0.6319, -0.7239, 0, 0.7239, -0.6319, 0],
        weight: 10,
        color: [0, 0.05],
      },
      {
        affine: [0.265, 0.033, 1, -0.033, 0.265, 0],
        weight: 0.805,
        color: [1, 0.6],
        bends: [{type: 'heart'}],
      },
    ],
    camera: {zoom: 2.2},
    paletteName: 'Fire and Ice',
    background: '#01040d',
    brightness: 0.97,
    contrast: 1.7,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
];
