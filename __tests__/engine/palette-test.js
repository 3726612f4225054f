import {createColorTable, getProjectColor} from '../../lib/engine/palette';
import {buildPalette, buildProject} from '../../test/builders/project';

it.each([
  [{}, 1, '#0000ff'],
  [{paletteShift: 0.5}, 0, '#0000ff'],
  [{paletteShift: 1}, 0, '#ff0000'],
  [{paletteRepeat: 2}, 1, '#ff0000'],
  [{paletteHue: 120}, 0, '#00ff00'],
])(
  'with %j, maps the color index %d to %s',
  (fields, colorIndex, expectedColor) => {
    const project = buildProject({
      palette: buildPalette('#ff0000', '#0000ff'),
      ...fields,
    });

    expect(getProjectColor(project, colorIndex)).toBe(expectedColor);
  },
);

it('interpolates a palette to 256 steps', () => {
  const table = createColorTable(buildPalette('#000000', '#ff0000').stops);

  expect(table.map(({r}) => r)).toEqual([...Array(256).keys()]);
});
