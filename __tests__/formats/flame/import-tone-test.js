import {renderFrameSync} from '../../../lib/engine/frame-render';
import {serializeFlame} from '../../../lib/formats/flame';
import {parseProject} from '../../../lib/project/parse-project';
import {
  buildXform,
  importBuiltFlame,
  importFlameText,
  readFixtureText,
} from '../../../test/builders/flame';
import {removeEmbeddedProject} from '../../../test/drivers/flame-import';

/** Four quadrant maps, which fill the default view evenly at a density of 1/4. */
const SQUARE_XFORMS = ['-0.5 -0.5', '-0.5 0.5', '0.5 -0.5', '0.5 0.5'].map(
  (origin) => buildXform(`linear="1" coefs="0.5 0 0 0.5 ${origin}"`),
);

const MAX_CHANNEL_ERROR = 8;

const importSquare = (attributes) =>
  importBuiltFlame({
    attributes,
    children: SQUARE_XFORMS,
    palette: '<color index="0" rgb="200 100 50"/>',
  });

function measureMeanColor(project) {
  const {pixels} = renderFrameSync(project, {
    width: 32,
    height: 32,
    sampleCount: 2 ** 17,
  }).frame;
  return [0, 1, 2].map(
    (channel) =>
      pixels.reduce(
        (sum, value, index) => (index % 4 === channel ? sum + value : sum),
        0,
      ) /
      32 ** 2,
  );
}

// flam3's intensity is brightness · 268/256 · ln(1 + 1/4), which is 0.2336 · brightness.
it.each([
  ['gamma="1" brightness="2"', [93, 47, 23]],
  ['gamma="1" brightness="4"', [187, 93, 47]],
  ['gamma="4" brightness="1"', [139, 70, 35]],
  ['gamma="1" brightness="4" contrast="0.25"', [145, 73, 36]],
  [
    'gamma="4" brightness="1" balancing_red="0.5" balancing_blue="2"',
    [70, 70, 70],
  ],
  ['gamma="4" brightness="1" overall_curve="0 0 1 0.5"', [70, 35, 17]],
  ['gamma="4" brightness="1" green_curve="0 0 1 0.82"', [139, 57, 35]],
  [
    'gamma="4" brightness="1" curves="0 0 1 0.3 0.2 1 0.7 0.4 1 1 0.6 1"',
    [83, 42, 21],
  ],
])(
  'draws %s in the color %j, without a warning',
  async (attributes, expectedColor) => {
    const {project, warningText} = await importSquare(attributes);

    measureMeanColor(project).forEach((value, channel) =>
      expect(Math.abs(value - expectedColor[channel])).toBeLessThan(
        MAX_CHANNEL_ERROR,
      ),
    );
    expect(warningText).toBe('');
  },
);

it('raises the gamma with that of the original', async () => {
  const lowGamma = await importSquare('gamma="3"');
  const highGamma = await importSquare('gamma="8"');

  expect(highGamma.project.gamma).toBeGreaterThan(lowGamma.project.gamma);
});

it('leaves contrast and saturation neutral for an ordinary flame', async () => {
  const {project} = await importSquare('gamma="4" brightness="4"');

  expect(project).toMatchObject({contrast: 1, saturation: 1});
});

it('reads a saturation of 0 as gray', async () => {
  const {project, warningText} = await importSquare('saturation="0"');

  expect(project.saturation).toBe(0);
  expect(warningText).toBe('');
});

it('whitens overexposed colors with the highlight power', async () => {
  const measureBlue = async (power) =>
    measureMeanColor(
      (await importSquare(`brightness="100" highlight_power="${power}"`))
        .project,
    )[2];

  expect(await measureBlue(1)).toBeGreaterThan((await measureBlue(0)) + 50);
});

it.each(['red_curve="0 1 1 0"', 'overall_curve="0 1 1 0"'])(
  'warns of the inverted %s',
  async (attributes) => {
    expect((await importSquare(attributes)).warningText).toContain(
      'color curves',
    );
  },
);

it.each(['1 0.2 0', '255 51 0'])(
  'reads the background %s',
  async (channels) => {
    const {project} = await importSquare(`background="${channels}"`);

    expect(project.background).toBe('#ff3300');
  },
);

it.each([
  'brightness="0"',
  'brightness="1e30" gamma="0"',
  'contrast="0" balancing_red="-1" vibrancy="1e30"',
  'gamma_threshold="-1" highlight_power="1e30"',
  'curves="0 1 -9 5 5 1"',
])('imports %s as a valid project', async (attributes) => {
  const {project} = await importSquare(attributes);

  expect(parseProject(project).project).toEqual(project);
});

it('keeps the brightness of a concentrated image through the attributes of an export', async () => {
  const original = parseProject(
    JSON.parse(readFixtureText('flame-round-trip-brightness.json')),
  ).project;
  const measureBrightness = (project) =>
    Math.hypot(...measureMeanColor(project));

  const [{project}] = await importFlameText(
    removeEmbeddedProject(serializeFlame(original).text),
  );

  expect(measureBrightness(project) / measureBrightness(original)).toBeCloseTo(
    1,
    1,
  );
});
