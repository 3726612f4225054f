import {parseProject} from '../../lib/project/parse-project';

/**
 * Creates a `ProjectStore` that holds its projects in memory.
 * @param {import('../../lib/service-types').FileSystem} fileSystem Holds the thumbnails, which the
 *   app reads by path.
 * @returns {import('../../lib/storage/project-store').ProjectStore}
 */
export function createMemoryProjectStore(fileSystem) {
  const entriesById = new Map();
  let openProjectId = null;

  async function saveThumbnail({id, updatedAt}, pngBytes) {
    const revision = Date.parse(updatedAt);
    const thumbnail = {
      path: `${fileSystem.cachesDirectory}/${id}.${revision}.png`,
      revision,
    };
    await fileSystem.writeBytes(thumbnail.path, pngBytes);
    entriesById.set(id, {project: entriesById.get(id).project, thumbnail});
    return thumbnail;
  }

  return {
    listProjects: async () => ({
      entries: [...entriesById.values()],
      corruptFiles: [],
    }),
    async saveProject(fields) {
      const {project} = parseProject(fields);
      entriesById.set(project.id, {
        thumbnail: null,
        ...entriesById.get(project.id),
        project,
      });
      return project;
    },
    async deleteProject(id) {
      entriesById.delete(id);
    },
    saveThumbnail,
    copyThumbnail: async (project, {path}) =>
      saveThumbnail(project, await fileSystem.readBytes(path)),
    async setOpenProjectId(id) {
      openProjectId = id;
    },
    loadOpenProject: async () =>
      entriesById.get(openProjectId)?.project ?? null,
  };
}
