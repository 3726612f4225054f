import {DomUtils, parseDocument} from 'htmlparser2';

import {createBend} from '../../../lib/engine/bends';
import {serializeFlame} from '../../../lib/formats/flame';
import {createLens, createMove} from '../../../lib/project/create-project';
import {buildProject} from '../../../test/builders/project';

function findAttributes(text, tag) {
  const document = parseDocument(text, {xmlMode: true});
  return DomUtils.getElementsByTagName(tag, document).map(
    (element) => element.attribs,
  );
}

const serializeMove = (fields) =>
  serializeFlame(
    buildProject({moves: [createMove({id: 'move-1', ...fields})]}),
  );

describe('serializeFlame', () => {
  it('writes a Move in the terms of flam3', () => {
    const {text, warnings} = serializeMove({
      ...{a: 1, b: 2, c: 3, d: 4, e: 5, f: 6},
      colorSpeed: 0.25,
      opacity: 0.1,
      bends: [{type: 'julian', amount: 0.5, params: {power: 3, dist: -1}}],
    });

    expect(findAttributes(text, 'xform')).toEqual([
      {
        weight: '1',
        color: '0',
        symmetry: '0.5',
        color_speed: '0.25',
        julian: '0.5',
        julian_power: '3',
        julian_dist: '-1',
        coefs: '1 4 2 5 3 6',
        opacity: '0.5',
      },
    ]);
    expect(warnings).toEqual([]);
  });

  it('scales the view to the shorter side', () => {
    const project = buildProject({
      camera: {cx: 1, cy: -2, zoom: 3, rotation: 45},
    });

    const {text} = serializeFlame(project, {width: 300, height: 200});

    expect(findAttributes(text, 'flame')).toMatchObject([
      {size: '300 200', center: '1 -2', scale: '300', rotate: '45'},
    ]);
  });

  it.each([
    ['escapes markup', '"/><a>&', '&quot;/&gt;&lt;a&gt;&amp;'],
    ['replaces what XML cannot hold', 'a\u0001🌸', 'a 🌸'],
  ])('%s in the name', (_, name, expectedValue) => {
    const {text} = serializeFlame(buildProject({name}));

    expect(text).toContain(`name="${expectedValue}"`);
  });

  it('omits a disabled Lens', () => {
    const {text} = serializeFlame(
      buildProject({lens: createLens({enabled: false})}),
    );

    expect(findAttributes(text, 'finalxform')).toEqual([]);
  });

  it('adds the linear bend that a lone pre-bend implies', () => {
    const {text} = serializeMove({
      bends: [{type: 'gaussian_blur', amount: 0.5, phase: 'pre'}],
    });

    expect(findAttributes(text, 'xform')).toMatchObject([
      {pre_blur: '0.5', linear: '1'},
    ]);
  });

  it('writes a phase as a prefix, and warns that flam3 lacks it', () => {
    const {text, warnings} = serializeMove({
      bends: [{type: 'rings2', amount: 1, params: {val: 3}, phase: 'post'}],
    });

    expect(findAttributes(text, 'xform')).toMatchObject([
      {post_rings2: '1', post_rings2_val: '3'},
    ]);
    expect(warnings).toMatchObject([
      {message: expect.stringContaining('“Rings 2” after the other bends')},
    ]);
  });

  it('multiplies an amount by its amountScale', () => {
    const {text} = serializeMove({
      bends: [{type: 'loonie', amount: 2, amountScale: 4}],
    });

    expect(findAttributes(text, 'xform')).toMatchObject([{loonie: '8'}]);
  });

  it('writes transition weights as xaos, except those that allow no Move', () => {
    const moves = [
      createMove({id: 'first', transitionWeights: {second: 0.5}}),
      createMove({id: 'second', transitionWeights: {first: 0, second: 0}}),
    ];

    const {text} = serializeFlame(buildProject({moves}));

    expect(findAttributes(text, 'xform').map(({chaos}) => chaos)).toEqual([
      '1 0.5',
      undefined,
    ]);
  });

  it('applies the shift and the hue to the palette', () => {
    const stops = [
      {pos: 0, color: '#0000ff'},
      {pos: 1, color: '#ff0000'},
    ];

    const {text} = serializeFlame(
      buildProject({palette: {stops}, paletteShift: 0.5, paletteHue: 120}),
    );

    expect(text).toMatch(/format="RGB">\s+00FF00[\s\w]+FF0000\s+<\/palette>/);
  });

  it('warns of the effects that other editors lack', () => {
    const {warnings} = serializeFlame(
      buildProject({bloom: 0.5, vignette: 0.5, blendMode: 'subtractive'}),
    );

    expect(warnings).toMatchObject([
      {message: expect.stringContaining('Glow, Vignette and Ink')},
    ]);
  });

  it('sums a bend that is repeated with equal parameters', () => {
    const bend = {type: 'swirl', amount: 1.5};

    const {text, warnings} = serializeMove({bends: [bend, bend]});

    expect(findAttributes(text, 'xform')).toMatchObject([{swirl: '3'}]);
    expect(warnings).toEqual([]);
  });

  it.each([
    [['split'], 'nothing like “Split”'],
    [['hemisphere'], 'flam3 doesn’t'],
    [['julia', 'julia'], 'repeats of “Julia”'],
  ])('warns of the bends %j', (types, expectedText) => {
    const {warnings} = serializeMove({bends: types.map(createBend)});

    expect(warnings).toMatchObject([
      {message: expect.stringContaining(expectedText)},
    ]);
  });

  it('warns that plotted symmetry cannot follow a Lens with a bend', () => {
    const project = buildProject({
      symmetry: 3,
      symmetryMode: 'plotted',
      lens: createLens({bend: createBend('polar')}),
    });

    const {warnings} = serializeFlame(project);

    expect(warnings).toMatchObject([
      {message: expect.stringContaining('Lens')},
    ]);
  });
});
