import {traceOrbit} from '../../lib/engine/trace-orbit';
import {createLens, createMove} from '../../lib/project/create-project';
import {buildProject} from '../../test/builders/project';
import {matchApproximately} from '../../test/drivers/matchers';

const matchSegment = (from, to) => ({
  from: matchApproximately(from),
  to: matchApproximately(to),
});

/** The only Move has the fixed point (0.4, 0), and the Lens adds 0.3 to x. */
const buildDotProject = (fields) =>
  buildProject({
    moves: [createMove({c: 0.2})],
    lens: createLens({c: 0.3}),
    ...fields,
  });

it('ends each segment of a Move at the image of its start', () => {
  const [segments] = traceOrbit(buildProject()).moveSegments;

  const offsets = segments.map(({from, to}) => ({
    x: to.x - from.x / 2,
    y: to.y - from.y / 2,
  }));

  expect(offsets).toEqual(Array(5).fill(matchApproximately({x: 0.4, y: 0})));
});

it('has no segments if every point escapes', () => {
  const project = buildProject({moves: [createMove({a: 100, e: 100})]});

  expect(traceOrbit(project).moveSegments).toEqual([[]]);
});

it('has no segments for a disabled Lens', () => {
  const project = buildDotProject({lens: createLens({enabled: false})});

  expect(traceOrbit(project).lensSegments).toEqual([]);
});

it('starts the segments inside a view that is zoomed in on the first Move', () => {
  // The view spans x from 0.55 to 1.05, and the other Moves plot only at x ≤ 0.2.
  const project = buildProject({camera: {cx: 0.8, cy: 0, zoom: 4}});

  const [segments] = traceOrbit(project).moveSegments;

  expect(segments.map(({from}) => from.x >= 0.55)).toEqual(Array(5).fill(true));
});

describe('with transition weights that make two Moves alternate', () => {
  // The Moves halve x and add 0.4 or −0.4, so the orbit alternates between ±0.8 / 3.
  const project = buildProject({moveCount: 2});
  project.moves[0].transitionWeights = {'move-1': 0};
  project.moves[1].transitionWeights = {'move-2': 0};

  it('picks the Moves of the orbit by them', () => {
    const lengths = traceOrbit(project).orbitSegments.map(({from, to}) =>
      Math.abs(to.x - from.x),
    );

    expect(lengths).toEqual(Array(5).fill(expect.closeTo(1.6 / 3)));
  });

  it('starts the segments of a Move at results of the other', () => {
    const [segments] = traceOrbit(project).moveSegments;

    expect(segments.map(({from}) => from.x)).toEqual(
      Array(5).fill(expect.closeTo(-0.8 / 3)),
    );
  });
});

describe('with plotted symmetry', () => {
  const project = buildDotProject({symmetry: 2, symmetryMode: 'plotted'});

  it('applies a Move to the walker, and not to a symmetric copy of it', () => {
    const [segments] = traceOrbit(project).moveSegments;

    expect(segments).toMatchObject(
      Array(5).fill(matchSegment({x: 0.4, y: 0}, {x: 0.4, y: 0})),
    );
  });

  it('copies the point after the Lens', () => {
    const [{from, to}] = traceOrbit(project).symmetrySegments;

    expect(Math.abs(to.x - from.x)).toBeCloseTo(2 * 0.7);
  });
});
