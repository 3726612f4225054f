/**
 * Packings of spheres that each hold a copy of the image.
 * @type {import('./create-preset').PresetDefinition[]}
 */
export default [
  {
    name: 'Paperweight',
    moves: [
      {
        affine: [2.071, 0, 0, 0, 2.071, 0],
        weight: 1,
        color: [1, 0.7],
        bends: [{type: 'bubble', amount: 0.266}],
      },
      {
        affine: [-1, 0, 0, 0, -1, 0],
        weight: 3,
        color: [0, 0.25],
        bends: [{type: 'hypertile2', p: 7, q: 3}],
      },
    ],
    lens: {bend: {type: 'mobius', re_b: 1, re_c: -1, im_c: 0}},
    camera: {cx: 1.2, zoom: 1.8, rotation: -90},
    paletteName: 'Bismuth',
    background: '#05020d',
    brightness: 1.39,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Moons',
    moves: [
      {
        affine: [-0.05, 1.09, 0.47, -1.09, -0.05, 0],
        weight: 6,
        color: [0, 0.25],
        bends: [{type: 'cpow', r: -1.32, i: 0.266, power: 2}],
      },
      {
        affine: [1.318, 0, 0, 0, 1.318, 0],
        weight: 1,
        color: [1, 0.85],
        bends: [
          {type: 'gaussian_blur', amount: 0, phase: 'pre'},
          {type: 'bubble', amount: 0.314},
        ],
      },
    ],
    camera: {zoom: 1.2},
    paletteName: 'Wisteria',
    background: '#06040d',
    brightness: 1.57,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Fire and Water',
    moves: [
      {
        affine: [-0.1592, -0.9514, 0, 0.9514, -0.1592, 0],
        weight: 10,
        color: [0, 0.011],
      },
      {
        affine: [1.318, 0.132, 0.665, -0.132, 1.318, 0],
        weight: 0.089,
        color: [1, 0.7],
        bends: [{type: 'bubble', amount: 0.257}],
        post: [14, 0, 14, 0, 14, 0],
      },
    ],
    lens: {bend: {type: 'mobius', re_b: -1, re_c: 1, im_c: 0}},
    camera: {zoom: 1.1, rotation: -102},
    paletteName: 'Koi',
    background: '#020b0d',
    brightness: 2.01,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Dewdrops',
    moves: [
      {
        affine: [-0.7139, -0.654, 0, 0.654, -0.7139, 0],
        weight: 10,
        color: [1, 0.025],
      },
      {
        affine: [-2.241, 1.815, 0.418, -1.815, -2.241, 0],
        weight: 0.382,
        color: [0, 0.75],
        bends: [{type: 'bubble', amount: 0.245}],
        post: [1, 0, 1, 0, 1, 0],
      },
    ],
    camera: {cy: 0.131, zoom: 2.4},
    paletteName: 'Agate',
    background: '#0d0403',
    brightness: 1.46,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Champagne',
    moves: [
      {
        affine: [-0.162, -0.864, 0.546, 0.864, -0.162, 0],
        weight: 6,
        color: [0, 0.25],
        bends: [{type: 'cpow', r: -1.366, i: 0.412, power: 2}],
      },
      {
        affine: [1.771, 0, 0, 0, 1.771, 0],
        weight: 1,
        color: [1, 0.85],
        bends: [
          {type: 'gaussian_blur', amount: 0.4, phase: 'pre'},
          {type: 'bubble', amount: 0.337},
        ],
      },
    ],
    camera: {zoom: 1.15},
    paletteName: 'Tiger’s Eye',
    background: '#0d0602',
    brightness: 1.62,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
];
