/**
 * Elliptic splits, most of them seen through a conformal Lens.
 * @type {import('./create-preset').PresetDefinition[]}
 */
export default [
  {
    name: 'Firebird',
    moves: [
      {
        affine: [0, -1.573, 0, 1.573, 0, 0.159],
        weight: 1,
        color: [1, 0.4],
        bends: [{type: 'elliptic'}],
      },
      {
        affine: [0, -1.179, 0, 1.179, 0, 0],
        weight: 1.351,
        color: [0, 0.3],
        bends: [{type: 'splits', x: 1.043}],
      },
      {
        weight: 0.15,
        color: [0.7, 1],
        bends: [
          {type: 'gaussian_blur', amount: 2, phase: 'pre'},
          {type: 'cylinder'},
        ],
        post: [0.728, 0, 0, 0, 2, 0],
      },
    ],
    lens: {
      affine: [-0.273, -0.221, 0.015, 0.221, -0.273, 0],
      bend: {type: 'spherical'},
    },
    camera: {zoom: 0.942, rotation: 90},
    paletteName: 'Bismuth',
    background: '#05020d',
    brightness: 1.35,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Kingfisher',
    moves: [
      {
        affine: [0, -1.015, 0, 1.015, 0, -0.153],
        weight: 1,
        color: [1, 0.4],
        bends: [{type: 'elliptic'}],
      },
      {
        affine: [0, -1.052, 0, 1.052, 0, 0],
        weight: 1.505,
        color: [0, 0.3],
        bends: [{type: 'splits', x: 1.079}],
      },
      {
        weight: 0.15,
        color: [0.7, 1],
        bends: [
          {type: 'gaussian_blur', amount: 2, phase: 'pre'},
          {type: 'cylinder'},
        ],
        post: [0.602, 0, 0, 0, 2, 0],
      },
    ],
    lens: {
      affine: [0.611, 0, 0, 0, 0.611, 0],
      bend: {type: 'bipolar', amount: 2},
    },
    camera: {zoom: 1, rotation: 90},
    paletteName: 'Kingfisher',
    background: '#01050d',
    brightness: 1.52,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Wisteria',
    moves: [
      {
        affine: [0, -1.253, 0, 1.253, 0, 0.04],
        weight: 1,
        color: [1, 0.45],
        bends: [{type: 'elliptic'}],
      },
      {
        affine: [0, -1.08, 0, 1.08, 0, 0],
        weight: 1.631,
        color: [0, 0.3],
        bends: [{type: 'splits', x: 1.032}],
      },
      {
        weight: 0.12,
        color: [0.7, 1],
        bends: [
          {type: 'gaussian_blur', amount: 2, phase: 'pre'},
          {type: 'cylinder'},
        ],
        post: [0.435, 0, 0, 0, 2, 0],
      },
    ],
    lens: {
      affine: [0.17, -0.244, 0.638, 0.244, 0.17, 0],
      bend: {type: 'spherical', amount: 1.2},
    },
    camera: {zoom: 1.017, rotation: 90},
    paletteName: 'Wisteria',
    background: '#06040d',
    brightness: 1.45,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Acanthus',
    moves: [
      {
        affine: [1.345, 0, 0, 0, 1.345, 0.117],
        weight: 1,
        color: [1, 0.4],
        bends: [{type: 'elliptic'}],
      },
      {
        affine: [0, -1.133, 0, 1.133, 0, 0],
        weight: 1.662,
        color: [0, 0.3],
        bends: [{type: 'splits', x: 0.966}],
      },
      {
        weight: 0.15,
        color: [0.7, 1],
        bends: [
          {type: 'gaussian_blur', amount: 2, phase: 'pre'},
          {type: 'cylinder'},
        ],
        post: [0.51, 0, 0, 0, 2, 0],
      },
    ],
    lens: {
      affine: [0.574, 0, 0, 0, 0.574, 0],
      bend: {type: 'bipolar', amount: 2},
    },
    camera: {zoom: 1.3, rotation: 90},
    paletteName: 'Tiger’s Eye',
    background: '#0d0602',
    brightness: 1.41,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Plumage',
    moves: [
      {
        affine: [0.965, 0, 0, 0, 0.965, -0.043],
        weight: 1,
        color: [1, 0.45],
        bends: [{type: 'elliptic'}],
      },
      {
        affine: [0, -1.192, 0, 1.192, 0, 0],
        weight: 1.505,
        color: [0, 0.3],
        bends: [{type: 'splits', x: 1.01}],
      },
      {
        weight: 0.12,
        color: [0.7, 1],
        bends: [
          {type: 'gaussian_blur', amount: 2, phase: 'pre'},
          {type: 'cylinder'},
        ],
        post: [0.512, 0, 0, 0, 2, 0],
      },
    ],
    lens: {
      affine: [0.217, -0.218, 0.527, 0.218, 0.217, 0],
      bend: {type: 'spherical', amount: 1.2},
    },
    camera: {zoom: 1.015, rotation: 90},
    paletteName: 'Glacier',
    background: '#05020d',
    brightness: 1.16,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Cathedral',
    moves: [
      {
        affine: [0, -1.067, -0.054, 1.067, 0, 0],
        weight: 1,
        color: [1, 0.45],
        bends: [{type: 'elliptic'}],
      },
      {
        affine: [0, -0.935, 0, 0.935, 0, 0],
        weight: 2.013,
        color: [0, 0.25],
        bends: [{type: 'splits', x: 1}],
      },
      {
        weight: 0.15,
        color: [0.8, 1],
        bends: [
          {type: 'gaussian_blur', amount: 2, phase: 'pre'},
          {type: 'cylinder'},
        ],
        post: [0.233, 0, 0, 0, 1, 0],
      },
    ],
    camera: {zoom: 0.42, rotation: 90},
    paletteName: 'Peacock',
    background: '#04020d',
    brightness: 1.67,
    contrast: 1.35,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
];
