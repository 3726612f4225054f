import {buildXform, importBuiltFlame} from '../../../test/builders/flame';

async function importXform(attributes, flameAttributes) {
  const {project, warningText} = await importBuiltFlame({
    attributes: flameAttributes,
    children: buildXform(attributes),
  });
  return {move: project.moves[0], warningText};
}

const buildWeightedXforms = (weights) =>
  weights.map((weight) => buildXform(`linear="1" weight="${weight}"`));
const getWeights = (project) => project.moves.map((move) => move.weight);
const buildBend = (type, amount, params = {}, phase = 'sum') => ({
  type,
  amount,
  params,
  phase,
});

describe('transforms', () => {
  it('reads coefs and post in the order a d b e c f', async () => {
    const {move} = await importXform(
      'linear="1" coefs="1 2 3 4 5 6" post="6 5 4 3 2 1"',
    );

    expect(move).toMatchObject({a: 1, d: 2, b: 3, e: 4, c: 5, f: 6});
    expect(move.post).toEqual({a: 6, d: 5, b: 4, e: 3, c: 2, f: 1});
  });

  it.each([
    ['symmetry="0.5"', {colorSpeed: 0.25}],
    ['color_speed="0.1" symmetry="0.1"', {colorSpeed: 0.1}],
    ['color="0.75 0"', {colorIndex: 0.75}],
    ['color="0,75"', {colorIndex: 0.75}],
    ['plotmode="off"', {opacity: 0}],
    ['post="1 0 0 1 0 0" chaos=""', {post: null}],
  ])('reads %s', async (attributes, expectedFields) => {
    const {move, warningText} = await importXform(`linear="1" ${attributes}`);

    expect(move).toMatchObject(expectedFields);
    expect(warningText).toBe('');
  });

  it.each([
    ['Apophysis 7x', 0.5],
    ['FLAM3-LNX-v3.1.1', 0.1],
  ])(
    'reads an opacity of 0.5 from %s as %d',
    async (version, expectedOpacity) => {
      const {move} = await importXform(
        'linear="1" opacity="0.5"',
        `version="${version}"`,
      );

      expect(move.opacity).toBeCloseTo(expectedOpacity, 6);
    },
  );

  it('hides every transform but the solo one', async () => {
    const {project} = await importBuiltFlame({
      attributes: 'soloxform="1"',
      children: buildWeightedXforms([1, 2, 3]),
    });

    expect(project.moves.map((move) => move.opacity)).toEqual([0, 1, 0]);
  });

  it.each([
    [
      [0.5, 0, 2],
      [0.5, 2],
    ],
    [
      [50, 100],
      [5, 10],
    ],
    [
      [0.001, 0.004],
      [0.01, 0.04],
    ],
  ])('converts the weights %j to %j', async (weights, expectedWeights) => {
    const {project, warningText} = await importBuiltFlame({
      children: buildWeightedXforms(weights),
    });

    expect(getWeights(project)).toEqual(expectedWeights);
    expect(warningText).toBe('');
  });

  it('warns of weights that are too far apart', async () => {
    const {project, warningText} = await importBuiltFlame({
      children: buildWeightedXforms([1, 5000]),
    });

    expect(getWeights(project)).toEqual([0.01, 10]);
    expect(warningText).toContain('weight');
  });

  it('keeps the 12 of 13 transforms with the largest weights', async () => {
    const largestWeights = new Array(12).fill(2);

    const {project, warningText} = await importBuiltFlame({
      children: buildWeightedXforms([1, ...largestWeights]),
    });

    expect(getWeights(project)).toEqual(largestWeights);
    expect(warningText).toContain('13 transforms');
  });

  it.each([
    ['chaos="0.5"', 'xaos'],
    ['yzCoefs="0 1 1 0 0 0"', '3D'],
    ['symmetry="3"', 'color speed'],
    ['color_type="TARGET"', 'coloring modes'],
    ['mod_hue="0.2"', 'color modifiers'],
    ['wfield_type="PERLIN_NOISE"', 'weighting fields'],
    ['linear_fx_priority="1"', '“linear_fx_priority”'],
    ['splits="1" splits_lshear="0.2"', '“splits_lshear”'],
    ['blur="0" blur_maze="1"', '“blur_maze”'],
  ])('warns of %s', async (attributes, expectedText) => {
    const {warningText} = await importXform(`linear="1" ${attributes}`);

    expect(warningText).toContain(expectedText);
  });
});

describe('variations', () => {
  it.each([
    ['linear="0.25" linear3D="0.5" flatten="1"', [buildBend('linear', 0.75)]],
    ['Spherical="1" swirl="0" crackle="0"', [buildBend('spherical', 1)]],
    ['disc="1" julian_power="2" blob_low="0.2"', [buildBend('disc', 1)]],
    ['curl="1"', [buildBend('curl', 1, {c1: 1, c2: 0})]],
    [
      'julian="1" julian_power="-100"',
      [buildBend('julian', 1, {power: -100, dist: 1})],
    ],
    [
      'pre_gaussian_blur="1"',
      [buildBend('gaussian_blur', 1, {}, 'pre'), buildBend('linear', 0)],
    ],
    [
      'split="1" split_xsize="2"',
      [buildBend('split2', 1, {xsize: 2, ysize: 0})],
    ],
    ['var1="3"', [buildBend('swirl', 1)]],
    ['var="0 0.5"', [buildBend('sinusoidal', 0.5)]],
    ['name="7"', [buildBend('linear', 0)]],
  ])('reads %s exactly', async (attributes, expectedBends) => {
    const {move, warningText} = await importXform(attributes);

    expect(move.bends).toEqual(expectedBends);
    expect(warningText).toBe('');
  });

  it.each(['Re_B', 'Mobius_Re_B'])(
    'reads the mobius parameter %s',
    async (name) => {
      const {move, warningText} = await importXform(`mobius="1" ${name}="0.3"`);

      expect(move.bends).toMatchObject([{params: {re_a: 0, re_b: 0.3}}]);
      expect(warningText).toBe('');
    },
  );

  it.each([
    [
      'glynnSim1="0.5" glynnSim1_radius="2"',
      buildBend('linear', 0.5),
      'glynnSim1',
    ],
    ['maze="0.5" maze_Line Width="2"', buildBend('linear', 0.5), 'maze'],
    [
      'disc="1" post_maze="1" post_maze_size="2"',
      buildBend('disc', 1),
      'post_maze',
    ],
    [
      'julia3D="1" julia3D_power="4" zcone="1"',
      buildBend('julian', 1, {power: 4, dist: 1}),
      'julia3D',
    ],
  ])(
    'names only the missing variation in %s',
    async (attributes, expectedBend, expectedName) => {
      const {move, warningText} = await importXform(attributes);

      expect(move.bends).toEqual([expectedBend]);
      expect(warningText.match(/“.*?”/g)).toEqual([`“${expectedName}”`]);
    },
  );

  it.each([
    ['pre_blur="10" bubble="1"', {amount: 2, amountScale: 5}],
    ['spherical="-6"', {amount: -2, amountScale: 3}],
    ['loonie="3"', {amount: 2, amountScale: 1.5}],
  ])('keeps the amount beyond 2 in %s', async (attributes, expectedFields) => {
    const {move, warningText} = await importXform(attributes);

    expect(move.bends[0]).toMatchObject(expectedFields);
    expect(warningText).toBe('');
  });

  it('keeps the four of five variations with the largest amounts', async () => {
    const {move, warningText} = await importXform(
      'polar="1" heart="0.1" disc="-1" ex="1" bent="1"',
    );

    expect(move.bends.map((bend) => bend.type)).toEqual([
      'polar',
      'disc',
      'ex',
      'bent',
    ]);
    expect(warningText).toContain('“heart”');
  });
});

describe('symmetry', () => {
  const importSymmetry = (kind) =>
    importBuiltFlame({children: [buildXform(), `<symmetry kind="${kind}"/>`]});

  it('adds a reflection and a half turn as Moves for kind -2', async () => {
    const {project, warningText} = await importSymmetry(-2);

    expect(project.moves.slice(1)).toMatchObject([
      {a: -1, e: 1, weight: 1, colorSpeed: 0},
      {a: -1, e: -1, weight: 1, colorSpeed: 0},
    ]);
    expect(warningText).toBe('');
  });

  it('uses iterated symmetry when the added Moves would not fit', async () => {
    const {project, warningText} = await importSymmetry(-12);

    expect(project).toMatchObject({
      moves: [{a: 0.5}],
      symmetry: 12,
      isMirrored: true,
    });
    expect(warningText).toContain('symmetry');
  });

  it('keeps one rotation of an order above 12', async () => {
    const {project, warningText} = await importSymmetry(20);

    expect(project.moves).toHaveLength(2);
    expect(project.moves[1].d).toBeCloseTo(Math.sin(Math.PI / 10), 6);
    expect(warningText).toContain('symmetry');
  });

  it('reads point post symmetry as plotted symmetry', async () => {
    const {project, warningText} = await importBuiltFlame({
      attributes: 'post_symmetry_type="POINT" post_symmetry_order="5"',
    });

    expect(project).toMatchObject({symmetry: 5, symmetryMode: 'plotted'});
    expect(warningText).toBe('');
  });
});
