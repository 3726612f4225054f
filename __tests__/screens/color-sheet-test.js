import {screen, waitFor} from '@testing-library/react-native';

import {BUILT_IN_PALETTES} from '../../lib/project/built-in-palettes';
import {buildStripedImage} from '../../test/builders/image';
import {buildPalette} from '../../test/builders/project';
import {expectSavedProject} from '../../test/drivers/app-state';
import {renderEditor} from '../../test/drivers/editor';
import {
  emitGestureEvent,
  pressControl,
  typeNumber,
} from '../../test/drivers/touch';

const CUSTOM_PALETTE = buildPalette('#ff0000', '#0000ff');
const [, BUILT_IN_PALETTE] = BUILT_IN_PALETTES;

async function renderColorSheet(tabLabel, fields, options) {
  const services = await renderEditor(
    {moveCount: 2, palette: CUSTOM_PALETTE, ...fields},
    options,
  );
  await pressControl('Color');
  await pressControl(tabLabel, 'radio');
  return services;
}

const getRadio = (name) => screen.getByRole('radio', {name});

const expectTile = ({renderer}, fields) =>
  expect(renderer.renderTile).toHaveBeenCalledWith(
    expect.objectContaining(fields),
    expect.anything(),
  );

describe('Palette', () => {
  it('shows the project in another palette', async () => {
    const services = await renderColorSheet('Palette', {symmetry: 5});

    expectTile(services, {symmetry: 5, palette: BUILT_IN_PALETTE});
  });

  it('applies a palette without the hue rotation of the previous one', async () => {
    const services = await renderColorSheet('Palette', {paletteHue: 90});

    await pressControl(BUILT_IN_PALETTE.name, 'radio');

    await expectSavedProject(services, {
      palette: BUILT_IN_PALETTE,
      paletteHue: 0,
    });
  });

  it('offers the saved palettes', async () => {
    const palette = {...buildPalette('#111111', '#eeeeee'), name: 'Ash'};
    const services = await renderColorSheet(
      'Palette',
      {},
      {savedPalettes: [palette]},
    );

    await pressControl('Ash', 'radio');

    await expectSavedProject(services, {palette});
  });

  it('still offers an unsaved palette after another was applied', async () => {
    await renderColorSheet('Palette');

    await pressControl(BUILT_IN_PALETTE.name, 'radio');

    expect(getRadio('Custom')).not.toBeChecked();
  });

  it('shuffles to another palette', async () => {
    await renderColorSheet('Palette');

    await pressControl('Shuffle');

    expect(getRadio('Custom')).not.toBeChecked();
  });

  it('requests no tile during a drag', async () => {
    const {renderer} = await renderColorSheet('Palette');
    renderer.renderTile.mockClear();

    await emitGestureEvent('slider-Shift', 'onActivate', {x: 200});

    expect(screen.getByRole('button', {name: 'Undo'})).toBeEnabled();
    expect(renderer.renderTile).not.toHaveBeenCalled();
  });
});

describe('From photo', () => {
  async function pickPhoto(getPhoto) {
    const services = await renderColorSheet('Palette');
    services.photoPicker.pickPhoto.mockImplementation(getPhoto);
    await pressControl('From photo');
    await waitFor(() => expect(screen.queryByLabelText('Working')).toBeNull());
    return services;
  }

  it("applies the photo's colors", async () => {
    const services = await pickPhoto(async () =>
      buildStripedImage('#ffff00', '#ff00ff'),
    );

    await expectSavedProject(services, {
      palette: {stops: [{color: '#ff00ff'}, {color: '#ffff00'}]},
    });
  });

  it('edits nothing when the picker is cancelled', async () => {
    await pickPhoto(async () => null);

    expect(screen.getByRole('button', {name: 'Undo'})).toBeDisabled();
  });

  it('says that a photo of one color has too few', async () => {
    await pickPhoto(async () => buildStripedImage('#336699'));

    expect(await screen.findByText(/too few colors/)).toBeOnTheScreen();
  });

  it('says that a corrupt photo could not be opened', async () => {
    await pickPhoto(() => Promise.reject(new Error('Decoding failed')));

    expect(await screen.findByText(/couldn’t be opened/)).toBeOnTheScreen();
  });
});

it.each([
  ['Color', '0,75', {colorIndex: 0.75}],
  ['Color speed', '0.2', {colorSpeed: 0.2}],
])("saves a Move's %s", async (label, text, expectedFields) => {
  const services = await renderColorSheet('Moves');

  await typeNumber(label, text);

  await expectSavedProject(services, {moves: [expectedFields, {}]});
});

it.each([
  ['Palette', 'Shift', 'paletteShift', 0.25],
  ['Palette', 'Repeat', 'paletteRepeat', 3],
  ['Palette', 'Hue', 'paletteHue', -45],
  ['Light', 'Brightness', 'brightness', 4],
  ['Light', 'Gamma', 'gamma', 2.2],
  ['Light', 'Contrast', 'contrast', 1.5],
  ['Light', 'Saturation', 'saturation', 0.5],
  ['Light', 'Glow', 'bloom', 0.4],
  ['Light', 'Vignette', 'vignette', 0.6],
])('saves %s > %s as %s', async (tabLabel, label, name, value) => {
  const services = await renderColorSheet(tabLabel);
  await pressControl(label, 'radio');

  await typeNumber(label, String(value));

  await expectSavedProject(services, {[name]: value});
});

describe('Light', () => {
  it('shows the project with each tone preset', async () => {
    const services = await renderColorSheet('Light', {symmetry: 5});

    expectTile(services, {symmetry: 5, blendMode: 'subtractive'});
  });

  it('applies Ink on paper', async () => {
    const services = await renderColorSheet('Light');

    await pressControl('Ink', 'radio');

    await expectSavedProject(services, {
      blendMode: 'subtractive',
      background: '#f4efe4',
    });
  });

  it('keeps a background that suits the tone preset', async () => {
    await renderColorSheet('Light', {background: '#0a1030'});

    await pressControl('Radiant', 'radio');

    expect(getRadio('Radiant')).toBeChecked();
    expect(getRadio('Midnight')).toBeChecked();
  });

  it('deselects the tone preset when one of its fields changes', async () => {
    await renderColorSheet('Light');
    await pressControl('Glow', 'radio');

    await pressControl('Increase Glow');

    expect(getRadio('Natural')).not.toBeChecked();
  });

  it.each([
    ['White', 'additive', {background: '#ffffff', blendMode: 'subtractive'}],
    ['Plum', 'subtractive', {background: '#24091f', blendMode: 'additive'}],
  ])(
    'switches the blend mode with the background %s',
    async (label, blendMode, expectedFields) => {
      const services = await renderColorSheet('Light', {blendMode});

      await pressControl(label, 'radio');

      await expectSavedProject(services, expectedFields);
    },
  );
});
