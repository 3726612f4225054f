import {importFile} from '../importer';
import {
  createUniqueName,
  createValidName,
  removeNumberSuffix,
} from '../project/names';
import {discardPath} from '../storage/output-files';
import {waitForLibrary} from './library';
import {selectSettings, updateSettings} from './settings';

/**
 * Reads an `IncomingFile` and deletes it. Resolves with its `ImportResult` once the library has
 * loaded, so that the preview can compare the two. `signal` cancels the conversion of flames.
 */
export const readIncomingFile =
  (file, signal) => async (dispatch, _, services) => {
    const workerPool = {
      sendRequest: (request) =>
        services.workerPool.sendRequest(request, signal),
    };
    try {
      const result = await importFile({...services, workerPool}, file);
      await dispatch(waitForLibrary());
      return result;
    } finally {
      await discardPath(services.fileSystem, file.path);
    }
  };

/** Equal for an imported palette and its saved copy, which can have a numbered name. */
const getPaletteKey = ({name, stops}) =>
  JSON.stringify([removeNumberSuffix(createValidName(name)), stops]);

/**
 * Adds `palettes` to the saved palettes under unique names, except for those that are already
 * saved. Resolves with whether they were stored.
 */
export const addPalettes = (palettes) => (dispatch, getState) => {
  const savedPalettes = [...selectSettings(getState()).savedPalettes];
  const savedKeys = new Set(savedPalettes.map(getPaletteKey));
  for (const palette of palettes) {
    if (!savedKeys.has(getPaletteKey(palette))) {
      const usedNames = savedPalettes.map(({name}) => name);
      const name = createUniqueName(createValidName(palette.name), usedNames);
      savedPalettes.push({...palette, name});
    }
  }
  return dispatch(updateSettings({savedPalettes}));
};
