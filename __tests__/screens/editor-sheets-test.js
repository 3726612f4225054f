import {screen} from '@testing-library/react-native';

import {createLens} from '../../lib/project/create-project';
import {getSheetLayout} from '../../lib/screens/editor/sheets/sheet-layout';
import {buildVersion1Preset} from '../../test/builders/version-1-presets';
import {expectSavedProject} from '../../test/drivers/app-state';
import {getCornerPosition, renderEditor} from '../../test/drivers/editor';
import {
  dragHorizontally,
  dragPointers,
  pressControl,
} from '../../test/drivers/touch';

async function renderSheet(tabLabel, fields) {
  const services = await renderEditor({moveCount: 2, ...fields});
  await pressControl(tabLabel);
  return services;
}

it('keeps an expanded sheet below the header', () => {
  const {bottom, maxHeight} = getSheetLayout(
    {width: 360, height: 640},
    {topInset: 24, tabBarHeight: 58},
  );

  // The header ends 84 points below the top of the screen.
  expect(640 - bottom - maxHeight).toBeGreaterThanOrEqual(84);
});

describe('Symmetry', () => {
  it('follows a drag that returns to its start', async () => {
    await renderSheet('Symmetry');

    await dragHorizontally('slider-Symmetry', 12, 12, 200);

    expect(
      screen.getByRole('slider', {name: 'Symmetry'}),
    ).toHaveAccessibilityValue({text: '1'});
  });

  it.each([
    ['Increase Symmetry', 'button', {symmetry: 2}],
    ['Copies', 'radio', {symmetryMode: 'plotted'}],
    ['Mirror', 'switch', {isMirrored: true}],
  ])('saves %s', async (label, role, expected) => {
    const services = await renderSheet('Symmetry');

    await pressControl(label, role);

    await expectSavedProject(services, expected);
  });

  it('aligns the mirror with a rotated camera', async () => {
    const services = await renderSheet(
      'Symmetry',
      buildVersion1Preset('Rose Window'),
    );

    await pressControl('Mirror', 'switch');

    await expectSavedProject(services, {isMirrored: true, mirrorAngle: 90});
  });

  it('restores the mode and the view when it is switched off again', async () => {
    const project = buildVersion1Preset('Fern');
    const services = await renderSheet('Symmetry', project);
    await pressControl('Increase Symmetry');
    await screen.findByRole('radio', {name: 'Copies', checked: true});

    await pressControl('Decrease Symmetry');

    await expectSavedProject(services, {
      symmetryMode: 'iterated',
      camera: project.camera,
    });
  });

  it('keeps the mode that the user chose', async () => {
    const services = await renderSheet('Symmetry', buildVersion1Preset('Fern'));
    await pressControl('Woven', 'radio');

    await pressControl('Increase Symmetry');

    await expectSavedProject(services, {
      symmetryMode: 'iterated',
      camera: {cx: 0, cy: 0},
    });
  });
});

describe('Lens', () => {
  it('takes a bend', async () => {
    const services = await renderSheet('Lens');
    await pressControl('Use the Lens', 'switch');
    await pressControl('Lens bend');
    await pressControl('Julia');

    await pressControl('Add Julia');

    await expectSavedProject(services, {
      lens: {enabled: true, bend: {type: 'julia'}},
    });
  });

  it('opens its own bends from the corner of its affine', async () => {
    await renderSheet('Lens', {lens: createLens()});

    await dragPointers('canvas', [getCornerPosition()]);

    expect(await screen.findByRole('radio', {name: 'Lens'})).toBeChecked();
  });

  it.each(['Moves', 'Color'])(
    'is selected again after %s closes',
    async (tabLabel) => {
      await renderSheet('Lens', {lens: createLens()});
      await pressControl('Lens bend');
      await pressControl(tabLabel);

      await pressControl(tabLabel);
      await pressControl('Bends');

      expect(screen.getByRole('radio', {name: 'Lens'})).toBeChecked();
    },
  );
});
