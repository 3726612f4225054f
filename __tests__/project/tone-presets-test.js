import {renderFrameSync} from '../../lib/engine/frame-render';
import {
  getBackgroundFields,
  getTonePresetFields,
  hasTonePreset,
  TONE_PRESETS,
} from '../../lib/project/tone-presets';
import {buildPalette, buildProject} from '../../test/builders/project';

const applyPreset = (project, preset) =>
  buildProject({...project, ...getTonePresetFields(project, preset)});

describe.each(TONE_PRESETS)('$name', (preset) => {
  it.each([0.1, 1.234, 10])(
    'is the only match after it is applied at brightness %p',
    (brightness) => {
      const project = applyPreset(buildProject({brightness, gamma: 5}), preset);

      expect(
        TONE_PRESETS.filter((item) => hasTonePreset(project, item)),
      ).toEqual([preset]);
    },
  );

  it('keeps the white point', () => {
    // At brightness 4, the normalized density 0.25 has alpha 1.
    const {brightness, contrast} = applyPreset(
      buildProject({brightness: 4, gamma: 2}),
      preset,
    );

    expect(0.5 * (2 * Math.sqrt(0.25 * brightness)) ** contrast).toBeCloseTo(1);
  });
});

it('keeps a white palette visible on a white background', () => {
  const project = buildProject({
    palette: buildPalette('#ffffff', '#fffbe0'),
    ...getBackgroundFields('#ffffff'),
  });

  const {frame} = renderFrameSync(project, {
    width: 32,
    height: 32,
    sampleCount: 20000,
    seed: 1,
  });

  expect(Math.min(...frame.pixels)).toBeLessThan(150);
});
