/**
 * Motifs repeated over the plane by translations and inversions.
 * @type {import('./create-preset').PresetDefinition[]}
 */
export default [
  {
    name: 'Orrery',
    moves: [
      {
        affine: [0.569, -0.569, 0.377, 0.569, 0.569, 0],
        weight: 6,
        color: [0, 0.3],
        bends: [{type: 'julian', power: 2, dist: -1}],
      },
      {
        affine: [-0.928, -0.372, 0.074, 0.372, -0.928, 0],
        weight: 1,
        color: [1, 0.8],
        bends: [{type: 'julian', amount: 0.467, power: 10, dist: -1}],
      },
      {
        affine: [0.074, 0.997, 0, -0.997, 0.074, 0],
        weight: 0.8,
        color: [0.6, 0.8],
        bends: [{type: 'juliascope', amount: 0.268, dist: -1}],
      },
      {
        weight: 0.4,
        color: [0.85, 0.9],
        bends: [
          {type: 'gaussian_blur', phase: 'pre'},
          {type: 'bubble', amount: 0.131},
        ],
      },
    ],
    camera: {zoom: 0.939, rotation: 90},
    paletteName: 'Kingfisher',
    background: '#01050d',
    brightness: 1.9,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Basilica',
    moves: [
      {
        affine: [1.868, 0, 0, 0, 1.868, 0],
        weight: 1,
        color: [1, 0.7],
        bends: [{type: 'bubble', amount: 0.304}],
      },
      {
        affine: [-1, 0, 0, 0, -1, 0],
        weight: 2.968,
        color: [0, 0.25],
        bends: [{type: 'hypertile2', p: 5, q: 4}],
      },
    ],
    lens: {
      affine: [0.809, -0.588, 0, 0.588, 0.809, 0],
      bend: {type: 'bipolar', amount: 2, shift: 1},
    },
    camera: {zoom: 1.1, rotation: 90},
    paletteName: 'Porcelain',
    background: '#02030d',
    brightness: 1.79,
    contrast: 1.35,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Halo',
    moves: [
      {
        affine: [0.479, -0.479, 0, 0.479, 0.479, 0],
        weight: 0.7,
        color: [1, 0.7],
        bends: [{type: 'sinusoidal'}],
      },
      {
        affine: [1, 0, 2, 0, 1, 0],
        weight: 1,
        color: [0, 0.15],
        transitionWeights: {'move-3': 0.3},
      },
      {
        affine: [1, 0, -2, 0, 1, 0],
        weight: 1,
        color: [0.6, 0.15],
        transitionWeights: {'move-2': 0.3},
      },
      {
        affine: [1, 0, 0, 0, 1, 2],
        weight: 1,
        color: [0.2, 0.15],
        transitionWeights: {'move-5': 0.3},
      },
      {
        affine: [1, 0, 0, 0, 1, -2],
        weight: 1,
        color: [0.4, 0.15],
        transitionWeights: {'move-4': 0.3},
      },
    ],
    lens: {
      affine: [0.124, -0.273, 0, 0.273, 0.124, 0],
      bend: {type: 'julian', dist: -2},
    },
    camera: {zoom: 1.05},
    paletteName: 'Ember',
    background: '#0d0105',
    brightness: 1.38,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Paisley',
    moves: [
      {
        affine: [-0.895, 0.222, 0, -0.222, -0.895, 0],
        weight: 10,
        color: [0, 0.04],
      },
      {
        affine: [-0.899, 1.245, 0, -1.245, -0.899, 0],
        weight: 0.4,
        color: [1, 0.9],
        bends: [{type: 'bubble'}],
        post: [1.979, 0, 7, 0, 1.979, 0],
      },
    ],
    lens: {
      bend: {type: 'mobius', re_b: -1, re_c: 1, im_c: 0},
      post: [-0.258, 0.966, 0, -0.966, -0.258, 0],
    },
    camera: {zoom: 0.85},
    paletteName: 'Bismuth',
    background: '#05020d',
    brightness: 2.41,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Radiolarian',
    moves: [
      {
        affine: [0.085, 0.408, 0.045, -0.408, 0.085, 0],
        weight: 1.2,
        color: [0, 0.5],
      },
      {
        weight: 1,
        color: [1, 1],
        bends: [
          {
            type: 'crackle',
            amount: 2,
            cellsize: 0.281,
            scale: 0.96,
            power: 0.108,
            distort: 0.7,
          },
        ],
      },
    ],
    lens: {
      affine: [1, 0, 0.137, 0, 1, 0],
      bend: {type: 'spherical', amount: 0.7},
    },
    camera: {zoom: 1, rotation: 90},
    paletteName: 'Deep Sea',
    background: '#01030d',
    brightness: 1.17,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
];
