import {screen, waitFor} from '@testing-library/react-native';

import {BUILT_IN_PALETTES} from '../../lib/project/built-in-palettes';
import PaletteScreen from '../../lib/screens/palette/PaletteScreen';
import {buildPalette, buildProject} from '../../test/builders/project';
import {expectSavedProject} from '../../test/drivers/app-state';
import {listStoredPalettes} from '../../test/drivers/library';
import {renderScreen} from '../../test/drivers/render-screen';
import {
  dragHorizontally,
  emitGestureEvent,
  enterText,
  pressControl,
} from '../../test/drivers/touch';

const PALETTE = buildPalette('#ff0000', '#00c800', '#0000c8');
const SAVED_PALETTE = {...buildPalette('#111111', '#eeeeee'), name: 'Ash'};

/** The gradient runs from x = 42 to x = 348. */
const getBarX = (position) => 42 + 306 * position;

function renderPalette({palette = PALETTE, savedPalettes, ...settings} = {}) {
  return renderScreen(PaletteScreen, {
    openProject: buildProject({palette}),
    savedPalettes,
    settings,
  });
}

async function typeColor(text) {
  await pressControl(/^Type color/);
  await enterText('Value', text);
  await pressControl('Set');
}

const tapBar = (position) =>
  emitGestureEvent('stop-bar-tap', 'onActivate', {x: getBarX(position)});

const touchMarker = (position) =>
  emitGestureEvent('stop-markers', 'onBegin', {x: getBarX(position)});

const dragMarker = (startPosition, endPosition) =>
  dragHorizontally(
    'stop-markers',
    getBarX(startPosition),
    getBarX(endPosition),
  );

const expectSavedStops = (services, stops) =>
  expectSavedProject(services, {palette: {stops}});

describe('stops', () => {
  it('adds a stop where the bar is tapped', async () => {
    const services = await renderPalette();

    await tapBar(0.75);

    await expectSavedStops(services, [
      {},
      {},
      {pos: 0.75, color: '#006464'},
      {},
    ]);
  });

  it('adds a stop between seven others', async () => {
    await renderPalette({palette: buildPalette(...Array(7).fill('#ffffff'))});

    await tapBar(0.45);

    expect(
      screen.getByRole('slider', {name: 'Position'}),
    ).toHaveAccessibilityValue({text: '0.45'});
  });

  it('selects an inner stop as soon as its marker is touched', async () => {
    await renderPalette();

    await touchMarker(0.5);

    expect(screen.getByRole('radio', {name: 'Stop 2'})).toBeChecked();
  });

  it.each([[['Undo']], [['Undo', 'Redo']]])(
    'keeps a stop that was dragged past its neighbor selected after %p',
    async (labels) => {
      await renderPalette({
        palette: buildPalette('#000000', '#ff0000', '#00ff00', '#ffffff'),
      });
      await dragMarker(1 / 3, 0.9);

      for (const label of labels) {
        await pressControl(label);
      }

      expect(screen.getByText('#FF0000')).toBeOnTheScreen();
    },
  );

  it('says why a 33rd stop cannot be added', async () => {
    await renderPalette({palette: buildPalette(...Array(32).fill('#ffffff'))});

    expect(
      screen.getByHintText('A palette can have up to 32 stops.'),
    ).toBeDisabled();
  });

  it('drags an inner stop', async () => {
    const services = await renderPalette();

    await dragMarker(0.5, 0.2);

    await expectSavedStops(services, [{pos: 0}, {pos: 0.2}, {pos: 1}]);
  });

  it('does not drag an edge stop', async () => {
    await renderPalette();

    await dragHorizontally('stop-bar', getBarX(1), getBarX(0.7));

    expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
  });

  it('gives the edge stops enlarged touch targets', async () => {
    await renderPalette();

    expect(screen.getByRole('radio', {name: 'End stop'})).toHaveStyle({
      width: 56,
      height: 56,
    });
  });

  it('reverses the stops', async () => {
    const services = await renderPalette();

    await pressControl('Reverse palette');

    await expectSavedStops(services, [
      {color: '#0000c8'},
      {},
      {color: '#ff0000'},
    ]);
  });

  it('deletes an inner stop', async () => {
    const services = await renderPalette();
    await touchMarker(0.5);

    await pressControl('Delete stop');

    await expectSavedStops(services, [{pos: 0}, {pos: 1}]);
  });

  it('does not delete an edge stop', async () => {
    await renderPalette();

    expect(screen.getByRole('button', {name: 'Delete stop'})).toBeDisabled();
  });
});

describe('the color picker', () => {
  it.each(['#0FF', '00ffff', 'rgb(0, 255, 255)', 'hsl(180, 100%, 50%)'])(
    'recolors the stop to the typed %s',
    async (text) => {
      const services = await renderPalette();

      await typeColor(text);

      await expectSavedStops(services, [{pos: 0, color: '#00ffff'}, {}, {}]);
    },
  );

  it('applies a hue rotation to the other stops when one is recolored', async () => {
    const services = await renderScreen(PaletteScreen, {
      openProject: buildProject({palette: PALETTE, paletteHue: 120}),
    });

    await typeColor('#ff0000');

    await expectSavedProject(services, {
      paletteHue: 0,
      palette: buildPalette('#ff0000', '#0000c8', '#c80000'),
    });
  });

  it('shows the value in the chosen format', async () => {
    await renderPalette();

    await pressControl('RGB', 'radio');

    expect(screen.getByText('rgb(255, 0, 0)')).toBeOnTheScreen();
  });

  it('keeps the hue while the color is black', async () => {
    await renderPalette();
    await touchMarker(0.5);

    await dragHorizontally('slider-Lightness', 20, 0);

    expect(screen.getByRole('slider', {name: 'Hue'})).toHaveAccessibilityValue({
      text: '120°',
    });
  });

  it.each([
    ['Hue', '#000000'],
    ['Hue', '#FFFFFF'],
    ['Hue', '#808080'],
    ['Saturation', '#000000'],
    ['Saturation', '#FFFFFF'],
  ])('changes the color when %s is dragged on %s', async (label, color) => {
    await renderPalette({
      palette: buildPalette(color.toLowerCase(), '#123456'),
    });

    await dragHorizontally(`slider-${label}`, 100, 200);

    expect(
      screen.getByRole('button', {name: /^Type color/}),
    ).not.toHaveTextContent(/^#(..)\1\1$/);
  });

  it('adds the color of a released slider to the recent colors', async () => {
    await renderPalette();

    await dragHorizontally('slider-Lightness', 370, 390);

    expect(
      screen.getByRole('radio', {name: 'Recent color #ffffff'}),
    ).toBeOnTheScreen();
  });
});

describe('the library', () => {
  async function renderLibrary() {
    const services = await renderPalette({savedPalettes: [SAVED_PALETTE]});
    await pressControl('Library');
    return services;
  }

  it.each([BUILT_IN_PALETTES[1], SAVED_PALETTE])(
    'applies $name',
    async (palette) => {
      const services = await renderLibrary();

      await pressControl(palette.name, 'radio');

      await expectSavedProject(services, {palette});
    },
  );

  it('saves the palette without replacing one of the same name', async () => {
    await renderLibrary();
    await pressControl('Save this palette');
    await enterText('Name', 'Ash');

    await pressControl('Save');

    expect(screen.getByRole('radio', {name: 'Ash (2)'})).toBeChecked();
  });

  it('updates a saved palette with its edited copy', async () => {
    const services = await renderPalette({
      palette: SAVED_PALETTE,
      savedPalettes: [SAVED_PALETTE],
    });
    await typeColor('#ff0000');
    await pressControl('Library');
    await pressControl('Update Ash');

    await pressControl('Update');

    await waitFor(async () =>
      expect(await listStoredPalettes(services)).toEqual([
        {...buildPalette('#ff0000', '#eeeeee'), name: 'Ash'},
      ]),
    );
  });

  it('deletes a saved palette after a confirmation', async () => {
    await renderLibrary();
    await pressControl('Delete Ash');

    await pressControl('Delete');

    expect(screen.queryByRole('radio', {name: 'Ash'})).toBeNull();
  });
});
