import tinycolor from 'tinycolor2';

import {createRandomSource} from '../../../lib/math/random-source';
import {generateRandomProject} from '../../../lib/project/generator';
import {applyRandomColorScheme} from '../../../lib/project/generator/color-schemes';
import {
  measureDistance,
  measureImage,
} from '../../../lib/project/generator/measure-image';
import {RECIPES} from '../../../lib/project/generator/recipes';
import {selectCandidate} from '../../../lib/project/generator/select-candidate';
import {projectSchema} from '../../../lib/project/schema';
import generatorHandlers from '../../../lib/workers/handlers/generator-handlers';
import {buildProject} from '../../../test/builders/project';
import {measureVisibleFraction} from '../../../test/drivers/visible-pixels';

const createSeeds = (length) => Array.from({length}, (_, index) => index + 1);

describe('generateRandomProject', () => {
  let projects;

  beforeAll(() => {
    projects = createSeeds(32).map((seed) => generateRandomProject(seed));
  });

  it('returns projects that the schema leaves unchanged', () => {
    expect(projects.map((project) => projectSchema.parse(project))).toEqual(
      projects,
    );
  });

  it('returns clearly visible images', () => {
    const visibleFractions = projects.map(measureVisibleFraction);

    expect(Math.min(...visibleFractions)).toBeGreaterThan(0.25);
  });

  it.each([
    ['cover much of a portrait screen', 'coverage', 0.4],
    ['are no featureless clouds', 'detail', 0.05],
    ['waste few samples outside a portrait screen', 'visibleFraction', 0.35],
  ])('returns images that %s', (_, metricName, min) => {
    const values = projects.map(
      (project) => measureImage(project, {width: 32, height: 64})[metricName],
    );

    expect(Math.min(...values)).toBeGreaterThan(min);
  });

  it('uses every recipe once for consecutive seeds, and ends the name with a noun of it', () => {
    const recipes = projects
      .slice(0, RECIPES.length)
      .map(({name}) =>
        RECIPES.find(({nouns}) => nouns.includes(name.split(' ')[1])),
      );

    expect(new Set(recipes)).toEqual(new Set(RECIPES));
  });

  it('returns different Moves for each seed', () => {
    const movesAsJson = projects.map(({moves}) => JSON.stringify(moves));

    expect(new Set(movesAsJson).size).toBe(projects.length);
  });

  it('varies the name', () => {
    expect(new Set(projects.map(({name}) => name)).size).toBeGreaterThan(20);
  });

  it('varies the palette', () => {
    expect(
      new Set(projects.map(({palette}) => palette.name)).size,
    ).toBeGreaterThan(10);
  });

  it('returns the same project for the same seed on a worker', () => {
    expect(generatorHandlers.generateRandomProject({seed: 1})).toEqual(
      projects[0],
    );
  });
});

describe('applyRandomColorScheme', () => {
  function sampleProjects(recipeFields) {
    const randomSource = createRandomSource(1);
    const project = buildProject();
    return Array.from({length: 400}, () =>
      applyRandomColorScheme(
        project,
        {nouns: ['Orbit'], ...recipeFields},
        randomSource,
      ),
    );
  }

  it('names a project after its palette', () => {
    const paletteNames = sampleProjects()
      .filter(({name}) => name === 'Emerald Orbit')
      .map(({palette}) => palette.name);

    expect(new Set(paletteNames)).toEqual(new Set(['Malachite']));
  });

  it.each([
    [false, ['additive on dark']],
    [true, ['additive on dark', 'subtractive on light']],
  ])(
    'with isSubtractiveAllowed %s, blends %j',
    (isSubtractiveAllowed, expected) => {
      const descriptions = sampleProjects({isSubtractiveAllowed}).map(
        ({blendMode, background}) =>
          `${blendMode} on ${tinycolor(background).isLight() ? 'light' : 'dark'}`,
      );

      expect(new Set(descriptions)).toEqual(new Set(expected));
    },
  );
});

describe('recipes', () => {
  it.each(RECIPES)(
    '$nouns.0 stays within the limits of the schema',
    ({sampleFields}) => {
      const randomSource = createRandomSource(1);
      const project = buildProject();

      const issues = Array.from({length: 100}, () =>
        sampleFields(randomSource),
      ).flatMap((fields) => {
        const camera = {...project.camera, ...fields.camera};
        return (
          projectSchema.safeParse({...project, ...fields, camera}).error
            ?.issues ?? []
        );
      });

      expect(issues).toEqual([]);
    },
  );
});

describe('measureImage', () => {
  /** Fills the square from −1 to 1 uniformly. */
  function buildSquare(camera) {
    const {moves} = buildProject({moveCount: 4});
    return buildProject({
      moves: moves.map((move, index) => ({
        ...move,
        c: index % 2 ? 0.5 : -0.5,
        f: index < 2 ? 0.5 : -0.5,
        colorIndex: index % 2,
        colorSpeed: 1,
      })),
      camera: {cx: 0, cy: 0, zoom: 1, ...camera},
    });
  }

  it('finds no detail in a uniform image', () => {
    expect(Math.abs(measureImage(buildSquare()).detail)).toBeLessThan(0.02);
  });

  it('finds detail in a Sierpinski triangle', () => {
    expect(measureImage(buildProject()).detail).toBeGreaterThan(0.3);
  });

  it('measures the coverage of a half-size square as a quarter', () => {
    expect(measureImage(buildSquare({zoom: 0.5})).coverage).toBeCloseTo(0.25);
  });

  it('measures the visible fraction of a double-size square as a quarter', () => {
    expect(measureImage(buildSquare({zoom: 2})).visibleFraction).toBeCloseTo(
      0.25,
      1,
    );
  });

  it('measures the color spread of two halves at the ends of the palette as 0.5', () => {
    expect(measureImage(buildSquare()).colorSpread).toBeCloseTo(0.5);
  });

  it('returns null when the image is outside the view', () => {
    expect(measureImage(buildSquare({cx: 10}))).toBeNull();
  });

  it.each([
    [-1, 0],
    [1, 1],
  ])(
    'measures the distance between squares seen from x = -1 and x = %d as %d',
    (cx, expected) => {
      const first = measureImage(buildSquare({cx: -1, zoom: 0.5}));
      const second = measureImage(buildSquare({cx, zoom: 0.5}));

      expect(measureDistance(first, second)).toBeCloseTo(expected);
    },
  );
});

describe('selectCandidate', () => {
  const OPTIONS = {
    minMetrics: {coverage: 0.5, detail: 0.2},
    maxAttemptCount: 3,
  };
  const EMPTY = {metrics: null};
  const UNIFORM = {metrics: {coverage: 1, detail: 0.01}};
  const SPARSE = {metrics: {coverage: 0.4, detail: 0.9}};
  const ACCEPTABLE = {metrics: {coverage: 0.5, detail: 0.3}};

  it('stops at the first candidate that meets every bound', () => {
    const candidates = [UNIFORM, ACCEPTABLE, SPARSE];

    const selected = selectCandidate(() => candidates.shift(), OPTIONS);

    expect(selected).toBe(ACCEPTABLE);
    expect(candidates).toEqual([SPARSE]);
  });

  it('returns the nearest candidate after maxAttemptCount attempts', () => {
    const candidates = [EMPTY, SPARSE, UNIFORM, ACCEPTABLE];

    expect(selectCandidate(() => candidates.shift(), OPTIONS)).toBe(SPARSE);
  });
});
