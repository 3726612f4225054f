import {buildXform, importBuiltFlame} from '../../../test/builders/flame';
import {importXform} from '../../../test/drivers/flame-import';

const buildBend = (type, amount, params = {}, phase = 'sum') => ({
  type,
  amount,
  params,
  phase,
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

describe('phases', () => {
  it('reads pre_ and post_ variations in their order, with their own parameters', async () => {
    const {move, warningText} = await importXform(
      'post_curl="1" post_curl_c2="2" curl="0.5" curl_c2="3" post_swirl="1" pre_spherical="0.2"',
    );

    expect(move.bends).toEqual([
      buildBend('curl', 1, {c1: 1, c2: 2}, 'post'),
      buildBend('curl', 0.5, {c1: 1, c2: 3}),
      buildBend('swirl', 1, {}, 'post'),
      buildBend('spherical', 0.2, {}, 'pre'),
    ]);
    expect(warningText).toBe('');
  });

  it('fits linear with one post variation into the Lens', async () => {
    const {project, warningText} = await importBuiltFlame({
      children: [buildXform(), '<finalxform linear="1" post_crop="1"/>'],
    });

    expect(project.lens.bend).toMatchObject({type: 'crop', phase: 'post'});
    expect(warningText).toBe('');
  });
});

describe('other spellings', () => {
  it.each([
    ['pie="1"', {type: 'pie', params: {slices: 6, thickness: 0.5}}],
    ['blur_circle="1"', {type: 'circleblur'}],
    [
      'post_bwraps2="1" post_bwraps2_gain="3"',
      {type: 'bwraps', phase: 'post', params: {gain: 3}},
    ],
    [
      'oscilloscope="1" oscope_damping="2"',
      {params: {damping: 2, separation: 1}},
    ],
    ['linearT="1" lT_powX="2"', {params: {powX: 2}}],
    ['elliptic="1" elliptic_mode="0"', {type: 'elliptic'}],
    ['elliptic="1" elliptic_mode="1"', {type: 'elliptic2'}],
    ['elliptic="1" elliptic_mode="2"', {type: 'elliptic'}],
    ['pre_blur="1" pre_blur_fx_priority="-1"', {phase: 'pre'}],
    ['log="1" log_base="2.718281828"', {type: 'log'}],
    ['auger="1" auger_half_scale="0.5"', {type: 'auger'}],
  ])('reads %s without a warning', async (attributes, expectedFields) => {
    const {move, warningText} = await importXform(attributes);

    expect(move.bends[0]).toMatchObject(expectedFields);
    expect(warningText).toBe('');
  });

  it.each([
    ['crackle="1" crackle_distort="1"', '“crackle”'],
    ['linear="1" post_curl="0.5"', '“post_curl”'],
    ['log="1" log_base="10"', '“log_base”'],
    ['curl3D="1" curl3D_cz="1"', '“curl3D_cz”'],
  ])('warns that %s is not exact', async (attributes, expectedText) => {
    expect((await importXform(attributes)).warningText).toContain(expectedText);
  });
});

describe('3D variations', () => {
  it.each([
    ['spherical3D="1"', {type: 'spherical'}],
    ['julia3D="1" julia3D_power="3" zscale="1"', {params: {power: 3, dist: 1}}],
    [
      'julia3Dz="1" julia3Dz_power="3" zcone="1"',
      {params: {power: 3, dist: 1}},
    ],
    [
      'curl3D="1" curl3D_cy="2"',
      {type: 'mobius', params: {re_a: 1, re_c: 0, im_c: 2, re_d: 1}},
    ],
    ['spherical3D="1" bubble="1" flatten="1"', {type: 'spherical'}],
  ])(
    'reads the flat view of %s without a warning',
    async (attributes, expectedFields) => {
      const {move, warningText} = await importXform(attributes);

      expect(move.bends[0]).toMatchObject(expectedFields);
      expect(warningText).toBe('');
    },
  );

  it('warns when another transform moves points off the plane', async () => {
    const {warningText} = await importBuiltFlame({
      children: [buildXform('spherical3D="1"'), buildXform('bubble="1"')],
    });

    expect(warningText).toContain('Spherical for “spherical3D”');
  });
});
