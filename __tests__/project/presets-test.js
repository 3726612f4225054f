import {existsSync} from 'node:fs';

import {serializeFlame} from '../../lib/formats/flame';
import {translateAffine} from '../../lib/math/affine';
import {BUILT_IN_PALETTES} from '../../lib/project/built-in-palettes';
import {measureImage} from '../../lib/project/generator/measure-image';
import {PRESET_GROUPS, PRESETS} from '../../lib/project/presets';
import {paletteSchema} from '../../lib/project/schema';
import {measureVisibleFraction} from '../../test/drivers/visible-pixels';

const PORTRAIT_GRID_SIZE = {width: 32, height: 64};

/** The width of a phone, in points, which spans 2 / zoom world units. */
const SCREEN_WIDTH = 390;

/** These warnings mean that the flame file holds the whole shape, but an editor lacks a feature. */
const EDITOR_SUPPORT_TITLES = [
  'A bend isn’t in every editor',
  'A bend differs in other editors',
  'Some effects show only in Filigree',
];

function dragFirstMove(project, [x, y]) {
  const [firstMove, ...otherMoves] = project.moves;
  const scale = 2 / (project.camera.zoom * SCREEN_WIDTH);
  const affine = translateAffine(firstMove, {x: scale * x, y: scale * y});
  return {...project, moves: [{...firstMove, ...affine}, ...otherMoves]};
}

const countDistinctValues = (items, key) =>
  new Set(items.map((item) => JSON.stringify(item[key]))).size;

describe('PRESETS', () => {
  it('has at least 24 projects', () => {
    expect(PRESETS.length).toBeGreaterThanOrEqual(24);
  });

  it('has at least 16 that cover most of a portrait screen', () => {
    const fullScreenPresets = PRESETS.filter(
      (preset) => measureImage(preset, PORTRAIT_GRID_SIZE).coverage > 0.6,
    );

    expect(fullScreenPresets.length).toBeGreaterThanOrEqual(16);
  });

  it('starts its first group with Elliptic Flower, Elliptic Bloom and Spiral', () => {
    const [{title, presets}] = PRESET_GROUPS;

    expect(title).toBe('Start here');
    expect(presets.slice(0, 3).map(({name}) => name)).toEqual([
      'Elliptic Flower',
      'Elliptic Bloom',
      'Spiral',
    ]);
  });

  it.each(['id', 'name'])('has no repeated %s', (key) => {
    expect(countDistinctValues(PRESETS, key)).toBe(PRESETS.length);
  });

  describe.each(PRESETS)('$name', (preset) => {
    it('is visible after ten passes', () => {
      expect(measureVisibleFraction(preset)).toBeGreaterThan(0.12);
    });

    it('uses a built-in palette', () => {
      expect(BUILT_IN_PALETTES).toContainEqual(preset.palette);
    });

    it('has a thumbnail', () => {
      expect(existsSync(`assets/presets/${preset.id}.jpg`)).toBe(true);
    });

    it('plots at least 40% of its samples on a portrait screen', () => {
      expect(
        measureImage(preset, PORTRAIT_GRID_SIZE).visibleFraction,
      ).toBeGreaterThan(0.4);
    });

    it('keeps its coverage and detail after a 40-point drag of its first Move', () => {
      const original = measureImage(preset);

      const results = [
        [40, 0],
        [-40, 0],
        [0, 40],
        [0, -40],
      ].map((offset) => measureImage(dragFirstMove(preset, offset)));

      results.forEach(({coverage, detail, hitCounts}) => {
        expect(hitCounts).not.toEqual(original.hitCounts);
        expect(coverage).toBeGreaterThan(original.coverage / 2);
        expect(detail).toBeGreaterThan(original.detail / 4);
      });
    });

    it('exports its whole shape as a flame', () => {
      const {warnings} = serializeFlame(preset);

      expect(
        warnings.filter(({title}) => !EDITOR_SUPPORT_TITLES.includes(title)),
      ).toEqual([]);
    });
  });
});

describe('BUILT_IN_PALETTES', () => {
  it('has at least 24 palettes', () => {
    expect(BUILT_IN_PALETTES.length).toBeGreaterThanOrEqual(24);
  });

  it.each(['name', 'stops'])('has no repeated %s', (key) => {
    expect(countDistinctValues(BUILT_IN_PALETTES, key)).toBe(
      BUILT_IN_PALETTES.length,
    );
  });

  it('has palettes that the schema leaves unchanged', () => {
    expect(
      BUILT_IN_PALETTES.map((palette) => paletteSchema.parse(palette)),
    ).toEqual(BUILT_IN_PALETTES);
  });
});
