import {openProject} from '../editor';

export const autosaveReducer = () => 'saved';
export const selectSaveStatus = (state) => state.autosave;
export const startAutosave = () => {};
export const flushAutosave = () => async () => true;
export const startEditing = (project) => openProject(project);
export const stopEditing = () => async () => true;
