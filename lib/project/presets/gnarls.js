/**
 * Rippled or twisted rotations that stretch an image into fibers.
 * @type {import('./create-preset').PresetDefinition[]}
 */
export default [
  {
    name: 'Nocturne',
    moves: [
      {
        affine: [-0.3346, -0.9106, -0.0423, 0.9106, -0.3346, -0.0781],
        weight: 10,
        color: [0, 0.025],
        bends: [
          {
            type: 'waves2',
            scalex: 0.0415,
            scaley: 0.0415,
            freqx: 8.16,
            freqy: 8.16,
          },
        ],
      },
      {
        affine: [-0.33, 0.107, 3, -0.107, -0.33, 0],
        weight: 0.2,
        color: [1, 0.9],
      },
    ],
    camera: {zoom: 0.95},
    paletteName: 'Kingfisher',
    background: '#01050d',
    brightness: 3.93,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Supernova',
    moves: [
      {
        affine: [0.424, -0.8743, 0.198, 0.8743, 0.424, -0.1794],
        weight: 10,
        color: [0, 0.025],
        bends: [
          {
            type: 'waves2',
            scalex: 0.0737,
            scaley: 0.0737,
            freqx: 7.54,
            freqy: 7.54,
          },
        ],
      },
      {
        affine: [0.269, -0.052, 2.7, 0.052, 0.269, 0],
        weight: 0.22,
        color: [1, 0.9],
      },
    ],
    camera: {zoom: 1},
    paletteName: 'Bismuth',
    background: '#05020d',
    brightness: 3.3,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Undertow',
    moves: [
      {
        affine: [0.4666, -0.8596, 0.1875, 0.8596, 0.4666, -0.2364],
        weight: 10,
        color: [0, 0.025],
        bends: [
          {
            type: 'waves2',
            scalex: 0.0592,
            scaley: -0.0592,
            freqx: 8.86,
            freqy: 8.86,
          },
        ],
      },
      {
        affine: [0.205, 0.108, 2.7, -0.108, 0.205, 0],
        weight: 0.22,
        color: [1, 0.9],
      },
    ],
    camera: {zoom: 1},
    paletteName: 'Tidewater',
    background: '#01050d',
    brightness: 2.63,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Golden Nest',
    moves: [
      {
        affine: [-0.793, 0.61, 0, -0.61, -0.793, 0],
        weight: 1,
        color: [1, 0.8],
        bends: [{type: 'julian', amount: 1.75, power: 8, dist: -1}],
      },
      {
        affine: [0.18, 0.857, 0.237, -0.857, 0.18, 0],
        weight: 8,
        color: [0, 0.1],
        bends: [{type: 'lazysusan', spin: 1.981, twist: 0.186, space: 0}],
      },
    ],
    camera: {zoom: 1},
    paletteName: 'Tiger’s Eye',
    background: '#0d0602',
    brightness: 2.19,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Thunderhead',
    moves: [
      {
        affine: [0.3318, -0.9217, -0.1895, 0.9217, 0.3318, -0.289],
        weight: 10,
        color: [0, 0.025],
        bends: [
          {
            type: 'waves2',
            scalex: -0.0652,
            scaley: -0.0652,
            freqx: 6.19,
            freqy: 6.19,
          },
        ],
      },
      {
        affine: [-0.24, -0.109, 2.7, 0.109, -0.24, 0],
        weight: 0.22,
        color: [1, 0.9],
      },
    ],
    camera: {zoom: 1},
    paletteName: 'Wisteria',
    background: '#06040d',
    brightness: 2.05,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
  {
    name: 'Kelp Forest',
    moves: [
      {
        affine: [0.791, 0.418, 0.56, -0.418, 0.791, 0],
        weight: 8,
        color: [0, 0.1],
        bends: [{type: 'lazysusan', spin: -1.592, twist: -0.495, space: 0}],
      },
      {
        affine: [-0.05, -0.999, 0, 0.999, -0.05, 0],
        weight: 1,
        color: [1, 0.8],
        bends: [{type: 'julian', amount: 1.79, power: 9, dist: -1}],
      },
    ],
    camera: {zoom: 1},
    paletteName: 'Aurora',
    background: '#06020d',
    brightness: 1.91,
    contrast: 1.5,
    saturation: 1.3,
    bloom: 0.25,
    vignette: 0.25,
  },
];
