import {createSlice} from '@reduxjs/toolkit';

import {getPaletteKey} from '../project/content-keys';
import {describeCounts} from '../project/describe-project';
import {createNameAllocator, createValidName} from '../project/names';
import {showFailureNotice, showNotice} from './notice-slice';

/** @typedef {import('../project/types').Palette} Palette */

const palettesSlice = createSlice({
  name: 'palettes',
  initialState: [],
  reducers: {setPalettes: (_, {payload: palettes}) => palettes},
});

const {setPalettes} = palettesSlice.actions;

/** Mirrors the `PaletteStore`: a palette is listed only after it has been stored. */
export const palettesReducer = palettesSlice.reducer;

/** @returns {Palette[]} The saved palettes, the latest addition first. Their names are unique. */
export const selectSavedPalettes = (state) => state.palettes;

/** Reads the saved palettes, with a notice if their file was corrupt. */
export const loadPalettes =
  () =>
  async (dispatch, _, {paletteStore}) => {
    const {palettes, isSalvaged} = await paletteStore.loadPalettes();
    dispatch(setPalettes(palettes));
    if (isSalvaged) {
      const count = describeCounts({palette: palettes.length}) || 'none';
      dispatch(
        showNotice(
          `The file with your saved palettes was damaged. Filigree recovered ${count}.`,
        ),
      );
    }
  };

/** Stores `update(savedPalettes)`. Resolves with `false`, after a notice, if that fails. */
const changePalettes =
  (update, failureMessage) =>
  async (dispatch, _, {paletteStore}) => {
    try {
      dispatch(setPalettes(await paletteStore.updatePalettes(update)));
      return true;
    } catch (error) {
      dispatch(showFailureNotice(failureMessage, error));
      return false;
    }
  };

/** Stores `selectAdditions(savedPalettes)` under unique names. Resolves with them, or `null`. */
const insertPalettes =
  (selectAdditions, failureMessage) => async (dispatch) => {
    let additions;
    function prependAdditions(savedPalettes) {
      const allocateName = createNameAllocator(
        savedPalettes.map(({name}) => name),
      );
      additions = selectAdditions(savedPalettes).map(({name, stops}) => ({
        name: allocateName(createValidName(name)),
        stops,
      }));
      return additions.concat(savedPalettes);
    }
    const isStored = await dispatch(
      changePalettes(prependAdditions, failureMessage),
    );
    return isStored ? additions : null;
  };

/** Saves `palette` under a unique name. Resolves with the saved palette, or `null`. */
export const savePalette = (palette) => async (dispatch) => {
  const additions = await dispatch(
    insertPalettes(() => [palette], 'The palette couldn’t be saved.'),
  );
  return additions && additions[0];
};

/**
 * Saves those of `palettes` that are not saved yet, under unique names: all of them or none.
 * Resolves with the palettes that were added, or `null` if the save failed.
 */
export const addPalettes = (palettes) =>
  insertPalettes(
    (savedPalettes) => {
      const savedKeys = new Set(savedPalettes.map(getPaletteKey));
      return palettes.filter((item) => !savedKeys.has(getPaletteKey(item)));
    },
    `The ${palettes.length === 1 ? 'palette' : 'palettes'} couldn’t be saved.`,
  );

/** Gives the saved palette `name` other `stops`. Resolves with whether they were stored. */
export const updatePalette = ({name, stops}) =>
  changePalettes(
    (palettes) =>
      palettes.map((saved) => (saved.name === name ? {name, stops} : saved)),
    'The palette couldn’t be saved.',
  );

/** Deletes the saved palette `name`. Resolves with whether it was deleted. */
export const deletePalette = (name) =>
  changePalettes(
    (palettes) => palettes.filter((saved) => saved.name !== name),
    'The palette couldn’t be deleted.',
  );
