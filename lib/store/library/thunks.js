import {addListener} from '@reduxjs/toolkit';
import {nanoid} from 'nanoid/non-secure';

import {throwIfCancelled} from '../../cancellation';
import {createNameAllocator} from '../../project/names';
import {hasCurrentThumbnail} from '../../storage/thumbnail-files';
import {showFailureNotice, showNotice} from '../notice-slice';
import {
  releaseNames,
  removeEntry,
  reserveNames,
  selectLibraryEntry,
  selectLibraryStatus,
  selectUsedNames,
  setLibraryStatus,
  setListing,
  setThumbnail,
  upsertProjects,
} from './library-slice';

/** Reads the stored projects. Never rejects. */
export const loadLibrary =
  () =>
  async (dispatch, _, {projectStore}) => {
    const showListing = (listing) => dispatch(setListing(listing));
    dispatch(setLibraryStatus('loading'));
    try {
      showListing(await projectStore.listProjects({onFirstBatch: showListing}));
      dispatch(setLibraryStatus('ready'));
    } catch {
      dispatch(setLibraryStatus('failed'));
    }
  };

/** Reads the library again after a failed read of the project `id`, with a notice if it fails too. */
export const reloadProject = (id) => async (dispatch, getState) => {
  await dispatch(loadLibrary());
  if (!selectLibraryEntry(getState(), id)) {
    dispatch(
      showNotice(
        'The piece still can’t be loaded. Try restarting your device.',
      ),
    );
  }
};

/** Resolves when the whole library is in the store, and rejects if it failed to load. */
export const waitForLibrary = () => async (dispatch, getState) => {
  const getStatus = () => selectLibraryStatus(getState());
  if (getStatus() === 'loading') {
    await new Promise((resolve) => {
      dispatch(
        addListener({
          predicate: () => getStatus() !== 'loading',
          effect(_, {unsubscribe}) {
            unsubscribe();
            resolve();
          },
        }),
      );
    });
  }
  if (getStatus() !== 'ready') {
    throw new Error(`Library status must be ready, got ${getStatus()}`);
  }
};

/** Stores a new version of a project, dated now. Rejects if the save fails. */
export const storeEditedProject =
  (project) =>
  async (dispatch, _, {projectStore}) => {
    const updatedAt = new Date().toISOString();
    const storedProject = await projectStore.saveProject({
      ...project,
      updatedAt,
    });
    dispatch(upsertProjects([storedProject]));
  };

/** Reserves and returns the name under which `addProjects` stores each of `templates`. */
const reserveUniqueNames =
  (templates, {isRestore}) =>
  (dispatch, getState) => {
    const usedNames = new Set(selectUsedNames(getState()));
    const templateNames = templates.map(({name}) => name);
    const keptNames = new Set(
      isRestore ? templateNames.filter((name) => !usedNames.has(name)) : [],
    );
    const allocateName = createNameAllocator([...usedNames, ...keptNames]);
    const names = templateNames.map((name) =>
      keptNames.has(name) ? name : allocateName(name),
    );
    dispatch(reserveNames(names));
    return names;
  };

/**
 * Stores each of `templates` under a new id and a unique name, dated now. With `isRestore`, they
 * keep their dates, and every name that the library does not use yet, even if it repeats.
 * Stops with a notice at the first failure. Resolves with the projects that were stored.
 */
export const addProjects =
  (templates, {isRestore = false} = {}) =>
  async (dispatch, getState, {projectStore}) => {
    const now = new Date().toISOString();
    const dates = isRestore ? {} : {createdAt: now, updatedAt: now};
    const projects = [];
    let names = [];
    try {
      await dispatch(waitForLibrary());
      names = dispatch(reserveUniqueNames(templates, {isRestore}));
      for (const [index, template] of templates.entries()) {
        const fields = {...dates, id: nanoid(), name: names[index]};
        projects.push(await projectStore.saveProject({...template, ...fields}));
      }
    } catch (error) {
      const subject = templates.length === 1 ? 'The piece' : 'Some pieces';
      dispatch(showFailureNotice(`${subject} couldn’t be saved.`, error));
    }
    dispatch(upsertProjects(projects));
    dispatch(releaseNames(names));
    return projects;
  };

/** Stores `template` as `addProjects` does. Resolves with the stored project, or `null`. */
export const addProject = (template) => async (dispatch) => {
  const [project = null] = await dispatch(addProjects([template]));
  return project;
};

/** Stores a copy of the project `id`. */
export const duplicateProject =
  (id) =>
  async (dispatch, getState, {projectStore}) => {
    const entry = selectLibraryEntry(getState(), id);
    const copy = await dispatch(addProject(entry.project));
    if (copy && hasCurrentThumbnail(entry)) {
      // A thumbnail that fails to copy is rendered instead.
      const thumbnail = await projectStore
        .copyThumbnail(copy, entry.thumbnail)
        .catch(() => null);
      dispatch(setThumbnail({id: copy.id, thumbnail}));
    }
  };

/** Gives the project `id` a valid `name`. Resolves with whether `name` is stored. */
export const renameProject = (id, name) => async (dispatch, getState) => {
  const {project} = selectLibraryEntry(getState(), id);
  if (name === project.name) {
    return true;
  }
  try {
    await dispatch(storeEditedProject({...project, name}));
    return true;
  } catch (error) {
    dispatch(showFailureNotice('The piece couldn’t be renamed.', error));
    return false;
  }
};

/**
 * Deletes the project or the corrupt file `id`. A project leaves the library at once, so that it
 * cannot be opened meanwhile, and returns if the deletion fails.
 */
export const deleteProject =
  (id) =>
  async (dispatch, getState, {projectStore}) => {
    const entry = selectLibraryEntry(getState(), id);
    if (entry) {
      dispatch(removeEntry(id));
    }
    try {
      await projectStore.deleteProject(id);
      dispatch(removeEntry(id));
    } catch (error) {
      dispatch(upsertProjects(entry ? [entry.project] : []));
      dispatch(showFailureNotice('The piece couldn’t be deleted.', error));
    }
  };

/**
 * Renders and stores the thumbnail of the project `id` if it is missing or stale.
 * Resolves with the current thumbnail, or `null` if the render failed or was cancelled.
 * @param {string} id
 * @param {AbortSignal} [signal]
 */
export const refreshThumbnail =
  (id, signal) =>
  async (dispatch, getState, {projectStore, renderer}) => {
    const entry = selectLibraryEntry(getState(), id);
    if (!entry || hasCurrentThumbnail(entry)) {
      return entry?.thumbnail ?? null;
    }
    try {
      throwIfCancelled(signal);
      const pngBytes = await renderer.renderThumbnail(entry.project, signal);
      if (selectLibraryEntry(getState(), id)?.project !== entry.project) {
        return null;
      }
      const thumbnail = await projectStore.saveThumbnail(
        entry.project,
        pngBytes,
      );
      dispatch(setThumbnail({id, thumbnail}));
      return thumbnail;
    } catch {
      return null;
    }
  };
