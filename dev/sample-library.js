import {PRESET_THUMBNAILS} from '../assets/presets';
import {PRESETS} from '../lib/project/presets';
import {createProjectStore} from '../lib/storage/project-store';

const HOUR_MS = 3600000;

/**
 * @param {number} projectCount
 * @returns {import('../lib/project/types').Project[]} Numbered copies of the presets, the oldest
 *   first.
 */
function createSampleProjects(projectCount) {
  return Array.from({length: projectCount}, (_, index) => {
    const preset = PRESETS[index % PRESETS.length];
    const copyNumber = Math.floor(index / PRESETS.length) + 1;
    const timestamp = new Date(
      Date.now() - 2 * index ** 1.5 * HOUR_MS,
    ).toISOString();
    return {
      ...preset,
      ...(copyNumber > 1 && {
        id: `${preset.id}-${copyNumber}`,
        name: `${preset.name} ${copyNumber}`,
      }),
      createdAt: timestamp,
      updatedAt: timestamp,
    };
  }).reverse();
}

/** Resolves with the central square of the portrait image at `url`, as the bytes of a PNG. */
async function loadSquarePng(url) {
  const response = await fetch(url);
  const image = await createImageBitmap(await response.blob());
  const canvas = new OffscreenCanvas(image.width, image.width);
  canvas.getContext('2d').drawImage(image, 0, (image.width - image.height) / 2);
  const png = await canvas.convertToBlob();
  return new Uint8Array(await png.arrayBuffer());
}

/**
 * Fills an empty library. The first copy of each preset gets its thumbnail; the Menu renders the
 * others.
 * @param {import('../lib/service-types').FileSystem} fileSystem
 * @param {number} projectCount
 */
export async function writeSampleLibrary(fileSystem, projectCount) {
  if (await fileSystem.hasPath(`${fileSystem.documentsDirectory}/projects`)) {
    return;
  }
  const projectStore = createProjectStore(fileSystem);
  for (const project of createSampleProjects(projectCount)) {
    await projectStore.saveProject(project);
    if (PRESET_THUMBNAILS.has(project.id)) {
      await projectStore.saveThumbnail(
        project,
        await loadSquarePng(PRESET_THUMBNAILS.get(project.id)),
      );
    }
  }
}
