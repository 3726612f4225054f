/**
 * @param {import('../project/types').Project} project
 * @returns {object} The fields of `project` that its image depends on.
 */
export function getImageFields(project) {
  const {
    id,
    name,
    createdAt,
    updatedAt,
    thumbnailPath,
    clip,
    framings,
    ...imageFields
  } = project;
  return imageFields;
}
