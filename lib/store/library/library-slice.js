import {
  createEntityAdapter,
  createSelector,
  createSlice,
} from '@reduxjs/toolkit';

/** Orders by the latest edit, then by name. */
function compareEntries({project: first}, {project: second}) {
  const timeDifference =
    Date.parse(second.updatedAt) - Date.parse(first.updatedAt);
  return timeDifference || (first.name < second.name ? -1 : 1);
}

const entryAdapter = createEntityAdapter({
  selectId: (entry) => entry.project.id,
  sortComparer: compareEntries,
});

const librarySlice = createSlice({
  name: 'library',
  initialState: entryAdapter.getInitialState({
    status: 'loading',
    corruptFiles: [],
    /** The names of the new projects whose first save has not finished. */
    reservedNames: [],
    lastAddedProjectId: null,
  }),
  reducers: {
    setLibraryStatus(library, {payload: status}) {
      library.status = status;
    },
    setListing(library, {payload: {entries, corruptFiles}}) {
      entryAdapter.setAll(library, entries);
      library.corruptFiles = corruptFiles;
    },
    reserveNames(library, {payload: names}) {
      library.reservedNames = library.reservedNames.concat(names);
    },
    releaseNames(library, {payload: names}) {
      const nameSet = new Set(names);
      library.reservedNames = library.reservedNames.filter(
        (name) => !nameSet.has(name),
      );
    },
    upsertProjects(library, {payload: projects}) {
      library.lastAddedProjectId =
        projects.find(({id}) => !library.entities[id])?.id ??
        library.lastAddedProjectId;
      const entries = projects.map((project) => ({
        project,
        thumbnail: library.entities[project.id]?.thumbnail ?? null,
      }));
      entryAdapter.setMany(library, entries);
    },
    setThumbnail(library, {payload: {id, thumbnail}}) {
      entryAdapter.updateOne(library, {id, changes: {thumbnail}});
    },
    removeEntry(library, {payload: id}) {
      entryAdapter.removeOne(library, id);
      library.corruptFiles = library.corruptFiles.filter(
        (file) => file.id !== id,
      );
    },
  },
});

/** These change only the state; the thunks also call the `ProjectStore`. */
export const {
  releaseNames,
  removeEntry,
  reserveNames,
  setLibraryStatus,
  setListing,
  setThumbnail,
  upsertProjects,
} = librarySlice.actions;

/** Mirrors the `ProjectStore`. */
export const libraryReducer = librarySlice.reducer;

/** Every `LibraryEntry`, the latest edit first, and the entry of one project id. */
export const {selectAll: selectLibraryEntries, selectById: selectLibraryEntry} =
  entryAdapter.getSelectors((state) => state.library);

/** `loading`, `ready` or `failed`. A large library has its first entries while it is loading. */
export const selectLibraryStatus = (state) => state.library.status;

/** The id of the project that was created, duplicated or imported last since launch, or `null`. */
export const selectLastAddedProjectId = (state) =>
  state.library.lastAddedProjectId;

/** The project files that did not open. */
export const selectCorruptFiles = (state) => state.library.corruptFiles;

/** The project files that did not open, but whose bytes can be copied. */
export const selectExportableCorruptFiles = createSelector(
  [selectCorruptFiles],
  (files) => files.filter(({reason}) => reason !== 'readFailure'),
);

/** The stored projects, the latest edit first. */
export const selectStoredProjects = createSelector(
  [selectLibraryEntries],
  (entries) => entries.map(({project}) => project),
);

/** The names of the stored projects. */
export const selectProjectNames = createSelector(
  [selectStoredProjects],
  (projects) => projects.map(({name}) => name),
);

/** The names that a new project cannot take. Returns a new array on each call. */
export const selectUsedNames = (state) => [
  ...selectProjectNames(state),
  ...state.library.reservedNames,
];

/** The path of the project's thumbnail, which can be stale, or `null`. */
export const selectThumbnailPath = (state, id) =>
  selectLibraryEntry(state, id)?.thumbnail?.path ?? null;
