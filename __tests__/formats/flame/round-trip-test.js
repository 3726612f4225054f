import fc from 'fast-check';

import {BEND_DEFINITIONS, createBend} from '../../../lib/engine/bends';
import {getTransitionProbabilities} from '../../../lib/engine/transitions';
import {serializeFlame} from '../../../lib/formats/flame';
import {createLens, createMove} from '../../../lib/project/create-project';
import {BEND_PHASES} from '../../../lib/project/limits';
import {importFlameText, readFixtureText} from '../../../test/builders/flame';
import {buildProject} from '../../../test/builders/project';
import {removeEmbeddedProject} from '../../../test/drivers/flame-import';

const EXACT_BEND_TYPES = BEND_DEFINITIONS.filter(
  ({flame}) => flame?.name !== null && !flame?.isApproximate,
).map(({type}) => type);

async function reimportAttributes(project) {
  const [entry] = await importFlameText(
    removeEmbeddedProject(serializeFlame(project).text),
  );
  return entry;
}

describe('the project that an export embeds', () => {
  const original = buildProject({
    moves: [
      createMove({id: 'first', weight: 3, bends: [createBend('split')]}),
      createMove({id: 'second', c: 0.5}),
    ],
    lens: createLens({enabled: false}),
    paletteRepeat: 3,
    saturation: 0.5,
    bloom: 0.4,
    blendMode: 'subtractive',
  });
  const {id, createdAt, updatedAt, ...expectedFields} = original;
  const {text} = serializeFlame(original);

  it('restores the fields that other editors lack', async () => {
    expect(await importFlameText(text)).toMatchObject([
      {project: expectedFields, warnings: []},
    ]);
  });

  it('survives a new name and rewrapped lines', async () => {
    const pastedText = text
      .replace(original.name, 'Renamed')
      .replace(/\s+/g, ' ')
      .replace(/\S{76}/g, '$&\r\n');

    expect(await importFlameText(pastedText)).toMatchObject([
      {project: {...expectedFields, name: 'Renamed'}},
    ]);
  });

  it('is ignored once the flame has been edited', async () => {
    const [{project}] = await importFlameText(
      text.replace('weight="3"', 'weight="4"'),
    );

    expect(project.moves[0].weight).toBe(4);
  });

  it.each([
    ['is corrupt', text.replace(/(filigree_project="\d+ ).{8}/, '$1')],
    [
      'comes from a later release',
      serializeFlame({...original, fileVersion: 99}).text,
    ],
  ])('is ignored if it %s', async (_, flameText) => {
    const [{project}] = await importFlameText(flameText);

    expect(project.moves[0]).toMatchObject({
      weight: 3,
      bends: [{type: 'linear'}],
    });
  });
});

describe('the attributes of an export', () => {
  const createHundredthsArbitrary = (min, max) =>
    fc.integer({min, max}).map((value) => value / 100);
  const fractionArbitrary = createHundredthsArbitrary(0, 100);
  const moveArbitrary = fc.record({
    ...Object.fromEntries(
      [...'abcdef'].map((key) => [key, createHundredthsArbitrary(-100, 100)]),
    ),
    weight: createHundredthsArbitrary(1, 1000),
    colorIndex: fractionArbitrary,
    colorSpeed: fractionArbitrary,
    opacity: fractionArbitrary,
    transitionWeights: fc.constantFrom(
      {},
      {'move-2': 0},
      {'move-1': 0.5, 'move-3': 4},
    ),
    bends: fc
      .subarray(EXACT_BEND_TYPES, {minLength: 1, maxLength: 4})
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
      isMirrored: fc.boolean(),
      symmetryMode: fc.constantFrom('iterated', 'plotted'),
    })
    .filter(
      ({symmetry, isMirrored, symmetryMode}) =>
        symmetry > 1 || isMirrored || symmetryMode === 'iterated',
    )
    .map(buildProject);

  const matchNumber = (value) => expect.closeTo(value, 6);
  const describeMove = ({transitionWeights, ...fields}, index, moves) => ({
    ...fields,
    probabilities: getTransitionProbabilities(moves, moves[index]),
  });

  it('restore the Moves, their transitions, the symmetry and the camera', async () => {
    const property = fc.asyncProperty(projectArbitrary, async (original) => {
      const {project, warnings} = await reimportAttributes(original);

      const {moves, symmetry, symmetryMode, isMirrored, camera} = original;
      expect(project).toMatchObject({
        symmetry,
        symmetryMode,
        isMirrored,
        camera,
        lens: null,
      });
      expect(project.moves.map(describeMove)).toEqual(
        moves.map(describeMove).map((move) => ({
          ...move,
          opacity: matchNumber(move.opacity),
          probabilities: move.probabilities.map(matchNumber),
        })),
      );
      expect(warnings).toEqual([]);
    });

    await fc.assert(property, {seed: 1, numRuns: 25});
  });

  it.each(BEND_PHASES)('restore every bend in the phase %s', async (phase) => {
    const allMoves = EXACT_BEND_TYPES.map((type) =>
      createMove({bends: [createBend('curl'), {...createBend(type), phase}]}),
    );
    const listBends = (moves) => moves.map((move) => move.bends);

    while (allMoves.length > 0) {
      const moves = allMoves.splice(0, 12);
      const {project} = await reimportAttributes(buildProject({moves}));

      expect(listBends(project.moves)).toEqual(listBends(moves));
    }
  });

  it.each(['iterated', 'plotted'])(
    'restore the mirror angle of %s symmetry',
    async (symmetryMode) => {
      const fields = {
        symmetry: 3,
        symmetryMode,
        isMirrored: true,
        mirrorAngle: 25,
      };

      const {project} = await reimportAttributes(buildProject(fields));

      expect(project).toMatchObject(fields);
    },
  );

  it('keep a Lens that only resembles exported symmetry', async () => {
    const lens = createLens({
      bend: {...createBend('cpow'), params: {r: 3, i: 0, power: 3}},
    });

    const {project} = await reimportAttributes(buildProject({lens}));

    expect(project).toMatchObject({lens, symmetry: 1});
  });
});

it('reads the exports of release 1.0.0', async () => {
  const moves = [
    {a: 0.3, e: 0.2, weight: 1, opacity: 1, post: null},
    {
      weight: 0.5,
      opacity: expect.closeTo(0.5, 6),
      bends: [
        {type: 'gaussian_blur', phase: 'pre', amount: 0.5},
        {type: 'bubble'},
      ],
    },
  ];

  const entries = await importFlameText(
    readFixtureText('version-1-exports.flame'),
  );

  expect(entries.map(({project}) => project)).toMatchObject([
    {moves, symmetry: 3, symmetryMode: 'iterated', isMirrored: true},
    {moves, symmetry: 5, symmetryMode: 'plotted', lens: {b: 0.5, bend: null}},
    {moves, symmetry: 2, symmetryMode: 'plotted', isMirrored: true},
  ]);
  expect(entries.flatMap(({warnings}) => warnings)).toEqual([]);
});
