export const libraryReducer = () => null;
export const addProject = (project) => async () => project;
export const selectThumbnailPath = () => null;
