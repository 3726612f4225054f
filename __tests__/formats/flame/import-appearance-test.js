import {getGradientColor} from '../../../lib/engine/palette';
import {buildXform, importBuiltFlame} from '../../../test/builders/flame';

const importFinalXforms = (...attributeLists) =>
  importBuiltFlame({
    children: [
      buildXform(),
      ...attributeLists.map((attributes) => `<finalxform ${attributes}/>`),
    ],
  });

const getEdgeColors = ({palette}) =>
  [0, 1].map((position) => getGradientColor(palette.stops, position));

describe('camera', () => {
  it.each([
    ['size="800 400" scale="100" center="1 -2"', {cx: 1, cy: -2, zoom: 0.5}],
    ['size="400 800" scale="100" zoom="3"', {zoom: 4}],
    ['rotate="30" angle="1"', {rotation: 30}],
    [`angle="${Math.PI / 2}"`, {rotation: -90}],
  ])('reads %s', async (attributes, expectedCamera) => {
    const {project} = await importBuiltFlame({attributes});

    expect(project.camera).toMatchObject(expectedCamera);
  });

  it('folds a zoom beyond the limit into the Lens', async () => {
    const {project, warningText} = await importBuiltFlame({
      attributes: 'size="200 200" scale="40000" center="1 2"',
    });

    expect(project.camera).toMatchObject({cx: 4, cy: 8, zoom: 100});
    expect(project.lens).toMatchObject({enabled: true, post: {a: 4, e: 4}});
    expect(warningText).toBe('');
  });
});

describe('final transform', () => {
  it('becomes the Lens', async () => {
    const {project} = await importFinalXforms(
      'julia="0.5" coefs="2 0 0 3 0 0"',
    );

    expect(project.lens).toMatchObject({
      enabled: true,
      a: 2,
      e: 3,
      bend: {type: 'julia', amount: 0.5},
    });
  });

  it('applies its color to the palette', async () => {
    const {project} = await importFinalXforms(
      'linear="1" color="1" color_speed="0.5"',
    );

    expect(getEdgeColors(project)).toEqual(['#808080', '#ffffff']);
  });

  it('changes nothing when it is disabled', async () => {
    const {project} = await importFinalXforms(
      'enabled="0" julia="1" color="1"',
    );

    expect(project.lens.enabled).toBe(false);
    expect(getEdgeColors(project)).toEqual(['#000000', '#ffffff']);
  });

  it.each([
    [['julia="1" disc="0.5"'], '“disc”'],
    [['julia="1" opacity="0.5"'], 'opacity'],
    [['julia="1"', 'disc="1"'], 'final transforms'],
  ])('warns of %j', async (attributeLists, expectedText) => {
    const {project, warningText} = await importFinalXforms(...attributeLists);

    expect(project.lens.bend.type).toBe('julia');
    expect(warningText).toContain(expectedText);
  });
});

describe('palette', () => {
  it.each([
    '<palette count="2" format="RGB">\n ff00\n00 0000FF\n</palette>',
    '<palette count="2" format="RGBA">FF0000FF0000FFFF</palette>',
    '<colors count="2" data="00FF0000 000000FF"/>',
    '<color index="255" rgba="0 0 255 255"/><color index="0" rgb="255.0 0 0"/>',
  ])('reads %j', async (palette) => {
    const {project, warningText} = await importBuiltFlame({palette});

    expect(project.palette.stops).toEqual([
      {pos: 0, color: '#ff0000'},
      {pos: 1, color: '#0000ff'},
    ]);
    expect(warningText).toBe('');
  });

  it('applies gamma to the colors at a vibrancy of 0', async () => {
    const {project} = await importBuiltFlame({
      attributes: 'vibrancy="0" gamma="2"',
      palette: '<color index="0" rgb="10.2 0 255"/>',
    });

    expect(getEdgeColors(project)).toEqual(['#3300ff', '#3300ff']);
  });

  it.each([
    [
      'a library number',
      {attributes: 'palette="15"', palette: ''},
      'number 15',
    ],
    ['no colors', {palette: ''}, 'missing or damaged'],
    [
      'too few colors',
      {palette: '<palette count="256">FF0000</palette>'},
      'missing or damaged',
    ],
    [
      'invalid digits',
      {palette: '<palette count="1">FF00ZZ</palette>'},
      'missing or damaged',
    ],
  ])('warns of %s', async (_, parts, expectedText) => {
    const {warningText} = await importBuiltFlame(parts);

    expect(warningText).toContain(expectedText);
  });

  it('warns of more stripes than the stops can hold', async () => {
    const {warningText} = await importBuiltFlame({
      children: [
        buildXform('linear="1" color="0"'),
        buildXform('linear="1" color="1"'),
      ],
      palette: `<palette count="256">${'000000FFFFFF'.repeat(128)}</palette>`,
    });

    expect(warningText).toContain('stripes');
  });
});

describe('unsupported features', () => {
  it.each([
    ['cam_pitch="0.5"', '3D'],
    ['background_ul="0 0 0" background_lr="1 0 0"', 'background gradients'],
    ['mixer_mode="RGB"', 'channel mixer'],
    ['post_symmetry_type="X_AXIS"', 'post symmetry'],
  ])('warns of %s', async (attributes, expectedText) => {
    const {warningText} = await importBuiltFlame({attributes});

    expect(warningText).toContain(expectedText);
  });

  it.each(['curves="0 0 1 0.5 0.5 NAN"', 'red_curve="0 0 0.25 0.25 1 1 "'])(
    'opens the neutral %s without a warning',
    async (attributes) => {
      const {warningText} = await importBuiltFlame({attributes});

      expect(warningText).toBe('');
    },
  );

  it('keeps the first visible layer', async () => {
    const {project, warningText} = await importBuiltFlame({
      children: [
        `<layer visible="0">${buildXform('disc="1"')}</layer>`,
        `<layer>${buildXform('heart="1"')}</layer>`,
        `<layer>${buildXform('polar="1"')}</layer>`,
      ],
    });

    expect(project.moves).toMatchObject([{bends: [{type: 'heart'}]}]);
    expect(warningText).toContain('layers');
  });
});
