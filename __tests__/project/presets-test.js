import {serializeFlame} from '../../lib/formats/flame';
import {BUILT_IN_PALETTES} from '../../lib/project/built-in-palettes';
import {PRESETS} from '../../lib/project/presets';
import {paletteSchema} from '../../lib/project/schema';
import {measureVisibleFraction} from '../../test/drivers/visible-pixels';

const countDistinctValues = (items, key) =>
  new Set(items.map((item) => JSON.stringify(item[key]))).size;

describe('PRESETS', () => {
  it('has at least 24 projects', () => {
    expect(PRESETS.length).toBeGreaterThanOrEqual(24);
  });

  it('starts with Elliptic Flower, Elliptic Bloom and Spiral', () => {
    expect(PRESETS.slice(0, 3).map(({name}) => name)).toEqual([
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

    it('exports as a flame without a warning', () => {
      expect(serializeFlame(preset).warnings).toEqual([]);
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
