import fc from 'fast-check';
import {DomUtils, parseDocument} from 'htmlparser2';

import {BEND_DEFINITIONS, createBend} from '../../../lib/engine/bends';
import {serializeFlame} from '../../../lib/formats/flame';
import {createLens, createMove} from '../../../lib/project/create-project';
import {importFlameText} from '../../../test/builders/flame';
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

describe('export followed by import', () => {
  const createHundredthsArbitrary = (min, max) =>
    fc.integer({min, max}).map((value) => value / 100);
  const fractionArbitrary = createHundredthsArbitrary(0, 100);
  const bendTypes = BEND_DEFINITIONS.filter(
    ({flame}) => flame?.name !== null && !flame?.isApproximate,
  ).map(({type}) => type);
  const moveArbitrary = fc.record({
    ...Object.fromEntries(
      [...'abcdef'].map((key) => [key, createHundredthsArbitrary(-100, 100)]),
    ),
    weight: createHundredthsArbitrary(1, 1000),
    colorIndex: fractionArbitrary,
    colorSpeed: fractionArbitrary,
    opacity: fractionArbitrary,
    bends: fc
      .subarray(bendTypes, {minLength: 1, maxLength: 4})
      .map((types) => types.map(createBend)),
  });
  const projectArbitrary = fc
    .record({
      moves: fc
        .array(moveArbitrary, {minLength: 1, maxLength: 12})
        .map((moves) =>
          moves.map((move, index) => ({...move, id: `move-${index + 1}`})),
        ),
      symmetry: fc.integer({min: 1, max: 12}),
      mode: fc.constantFrom(
        {isMirrored: false},
        {isMirrored: true},
        {isMirrored: true, symmetryMode: 'plotted'},
      ),
    })
    .map(({mode, ...fields}) => buildProject({...fields, ...mode}));

  it('restores the Moves, the symmetry and the camera', async () => {
    const property = fc.asyncProperty(projectArbitrary, async (original) => {
      const [{project, warnings}] = await importFlameText(
        serializeFlame(original).text,
      );

      const {moves, symmetry, symmetryMode, isMirrored, camera} = original;
      expect(project).toMatchObject({
        symmetry,
        symmetryMode,
        isMirrored,
        camera,
      });
      expect(project.moves).toEqual(
        moves.map((move) => ({
          ...move,
          opacity: expect.closeTo(move.opacity, 6),
        })),
      );
      expect(warnings).toEqual([]);
    });

    await fc.assert(property, {seed: 1, numRuns: 25});
  });
});
