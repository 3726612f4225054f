import {isSensitiveTarget} from '../../lib/project/targets';
import {detectOverflow} from '../../lib/renderer/detect-overflow';
import {buildProject} from '../../test/builders/project';
import {buildVersion1Preset} from '../../test/builders/version-1-presets';
import {createInProcessPool} from '../../test/fakes/in-process-worker';

// Marigold's first Move has the x axis (0.75, 0.623), and 40 points span 0.27 units on a phone.
it.each([
  ['an outward drag of 40 points', {a: 1.02}, true],
  ['the same drag at a tenth', {a: 0.777}, false],
  ['an inward drag', {a: 0.48}, false],
  ['hiding the Move', {opacity: 0}, false],
])('tells whether %s scatters Marigold', async (_, fields, expected) => {
  const previousProject = buildVersion1Preset('Marigold');
  const [firstMove, secondMove] = previousProject.moves;
  const project = {
    ...previousProject,
    moves: [{...firstMove, ...fields}, secondMove],
  };

  const hasOverflowed = await detectOverflow(createInProcessPool(), {
    previousProject,
    project,
  });

  expect(hasOverflowed).toBe(expected);
});

it.each([
  ["Marigold's spiral", buildVersion1Preset('Marigold'), 0, true],
  ["Marigold's petal", buildVersion1Preset('Marigold'), 1, false],
  ["Orrery's frequent but bent Move", buildVersion1Preset('Orrery'), 0, false],
  ['a half-size Move', buildProject({moveCount: 1}), 0, false],
])('tells whether %s is sensitive', (_, project, moveIndex, expected) => {
  expect(isSensitiveTarget(project, project.moves[moveIndex].id)).toBe(
    expected,
  );
});
