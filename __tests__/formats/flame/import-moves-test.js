import {
  buildXform,
  importBuiltFlame,
  importFlameText,
  readFixtureText,
} from '../../../test/builders/flame';
import {importXform} from '../../../test/drivers/flame-import';

const buildWeightedXforms = (weights) =>
  weights.map((weight) => buildXform(`linear="1" weight="${weight}"`));
const getWeights = (project) => project.moves.map((move) => move.weight);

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

  it('keeps the ratio of weights that are too far apart through transition weights', async () => {
    const {project, warningText} = await importBuiltFlame({
      children: buildWeightedXforms([1, 5000]),
    });

    const transitionWeights = {'move-1': expect.closeTo(0.2, 9)};
    expect(project.moves).toMatchObject([
      {weight: 0.01, transitionWeights},
      {weight: 10, transitionWeights},
    ]);
    expect(warningText).toBe('');
  });

  it('gives a transform without a weight the mean of the others, with a warning', async () => {
    const [{project, warnings}] = await importFlameText(
      readFixtureText('missing-weight.flame'),
    );

    expect(getWeights(project)).toEqual([0.5, 0.5]);
    expect(warnings).toMatchObject([{title: 'A weight was missing'}]);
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

describe('garbled markup', () => {
  it('leaves out only the affected flame of a pack', async () => {
    const entries = await importFlameText(
      readFixtureText('garbled-pack.flame'),
    );

    expect(entries.map(({project}) => project.moves.length)).toEqual([3, 3]);
  });

  it.each([
    ['a misspelled tag', '<xform', '<xfor3'],
    ['a lost <', '<xform', 'xform'],
    ['a lost />', '/>', ''],
    ['a lost quotation mark', 'linear', 'name="a linear'],
  ])('fails a flame with %s', async (_, validText, garbledText) => {
    const children = [
      buildXform().replace(validText, garbledText),
      buildXform(),
    ];

    await expect(importBuiltFlame({children})).rejects.toMatchObject({
      code: 'MALFORMED_FILE',
    });
  });
});

describe('xaos', () => {
  async function importTransitionWeights(attributeLists, ...otherChildren) {
    const xforms = attributeLists.map((attributes) =>
      buildXform(`linear="1" ${attributes}`),
    );
    const {project} = await importBuiltFlame({
      children: [...xforms, ...otherChildren],
    });
    return project.moves.map((move) => move.transitionWeights);
  }

  it('becomes transition weights, without a warning', async () => {
    const [{project, warnings}] = await importFlameText(
      readFixtureText('xaos.flame'),
    );

    expect(project.moves.map((move) => move.transitionWeights)).toEqual([
      {'move-2': 0, 'move-3': 0.1},
      {'move-2': 0, 'move-3': 0},
      {},
    ]);
    expect(warnings).toEqual([]);
  });

  it.each([
    ['reads missing factors as 1', ['chaos="0"', ''], [{'move-1': 0}, {}]],
    ['ignores surplus factors', ['chaos="1 2 0"', ''], [{'move-2': 2}, {}]],
    [
      'skips the factor of a transform of weight 0',
      ['chaos="1 5 0.5"', 'weight="0"', ''],
      [{'move-2': 0.5}, {}],
    ],
    [
      'scales factors beyond 10 together',
      ['chaos="40 2"', ''],
      [{'move-1': 10, 'move-2': 0.5}, {}],
    ],
  ])('%s', async (_, attributeLists, expected) => {
    expect(await importTransitionWeights(attributeLists)).toEqual(expected);
  });

  it('does not restrict the transforms that <symmetry> adds', async () => {
    expect(
      await importTransitionWeights(['chaos="0"'], '<symmetry kind="2"/>'),
    ).toEqual([{'move-1': 0}, {}]);
  });

  it('follows its transforms when the lightest of 13 is left out', async () => {
    const [transitionWeights] = await importTransitionWeights([
      'weight="0.5"',
      'chaos="3 1 0"',
      ...new Array(11).fill(''),
    ]);

    expect(transitionWeights).toEqual({'move-2': 0});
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
