/**
 * Presets with few Moves, which are the easiest to edit.
 * @type {import('./create-preset').PresetDefinition[]}
 */
export default [
  {
    name: 'Elliptic Flower',
    moves: [
      {
        affine: [0, -1.141, 0, 1.141, 0, 0],
        weight: 3.545,
        color: [0, 0.25],
        bends: [{type: 'elliptic', amount: 1.283}],
      },
      {
        affine: [0.136, 0, 1.251, 0, 0.136, 0],
        weight: 0.586,
        color: [1, 0.9],
        bends: [{type: 'elliptic', amount: 0.936}],
      },
    ],
    symmetry: 8,
    camera: {zoom: 0.858},
    paletteName: 'Orchid',
    background: '#000000',
    brightness: 1.9,
    saturation: 1.2,
  },
  {
    name: 'Elliptic Bloom',
    moves: [
      {
        affine: [1.422, 0, 0, 0, 1.422, 0],
        weight: 3.884,
        color: [0, 0.25],
        bends: [{type: 'elliptic', amount: 1.072}],
      },
      {
        affine: [0.229, 0, 1.096, 0, 0.229, 0],
        weight: 0.87,
        color: [1, 0.9],
        bends: [{type: 'linear', amount: 0.801}],
      },
    ],
    symmetry: 7,
    camera: {zoom: 0.765},
    paletteName: 'Peacock',
    background: '#000000',
    brightness: 1.45,
    contrast: 1.5,
    saturation: 1.4,
  },
  {
    name: 'Spiral',
    moves: [
      {
        affine: [0.339, -0.896, 0, 0.896, 0.339, 0],
        weight: 9.14,
        color: [0, 0.06],
        bends: [{type: 'linear'}],
      },
      {
        affine: [-0.04, 0.306, 0.737, -0.306, -0.04, 0],
        weight: 0.605,
        color: [1, 0.9],
        bends: [{type: 'linear'}],
      },
    ],
    camera: {cx: 0.07, cy: 0.033, zoom: 0.934},
    paletteName: 'Koi',
    background: '#000000',
    brightness: 1.23,
    contrast: 1.5,
    saturation: 1.3,
  },
  {
    name: 'Hoarfrost',
    moves: [
      {
        affine: [0.729, -0.643, 0, 0.643, 0.729, 0],
        weight: 7.618,
        color: [0, 0.06],
        bends: [{type: 'linear'}],
      },
      {
        affine: [0.273, 0.226, 1.196, -0.226, 0.273, 0],
        weight: 0.956,
        color: [1, 0.9],
        bends: [{type: 'spherical'}],
      },
    ],
    camera: {zoom: 1.6, rotation: -80},
    paletteName: 'Glacier',
    background: '#05020d',
    brightness: 1.46,
    contrast: 1.7,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Medallions',
    moves: [
      {
        affine: [-0.617, -0.03, 0.402, 0.03, -0.617, 0],
        weight: 4.923,
        color: [0, 0.25],
        bends: [{type: 'julian', power: 2, dist: -1}],
      },
      {
        weight: 1,
        color: [1, 0.8],
        bends: [{type: 'julian', amount: 0.349, power: 6, dist: -1}],
      },
      {weight: 0.35, color: [0.7, 0.9], bends: [{type: 'blur', amount: 0.139}]},
    ],
    camera: {zoom: 0.8, rotation: 90},
    paletteName: 'Brocade',
    background: '#0d0209',
    brightness: 2.13,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.4,
    vignette: 0.25,
  },
  {
    name: 'Rose Window',
    moves: [
      {
        weight: 1,
        color: [1, 0.8],
        bends: [{type: 'julian', amount: 0.398, power: 2, dist: 3.635}],
      },
      {
        affine: [-1, 0, 0, 0, -1, 0],
        weight: 2.935,
        color: [0, 0.4],
        bends: [{type: 'mobius', re_b: 0.687, re_c: 0.687, im_c: 0}],
      },
    ],
    symmetry: 5,
    camera: {zoom: 0.97, rotation: -90},
    paletteName: 'Jewel',
    background: '#02030d',
    brightness: 1.96,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.4,
    vignette: 0.25,
  },
];
