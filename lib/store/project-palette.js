import {createSelector} from '@reduxjs/toolkit';
import tinycolor from 'tinycolor2';

import {createProjectColorTable, rotateHues} from '../engine/palette';
import {createSeed} from '../math/random';
import {createRandomSource} from '../math/random-source';
import {getPaletteFields, sampleColorFields} from '../project/palette-edits';
import {createEvenStops} from '../project/stop-edits';
import {requestExtractStops} from '../workers/requests';
import {selectProject, updateProject} from './editor';
import {showNotice} from './notice-slice';

/** Divides 255, so that the last entry of the color table is a stop. */
const COLOR_TABLE_STRIDE = 3;

const selectField = (name) => (state) => selectProject(state)[name];

/** The open project's palette with its `paletteHue` applied to the stops. */
export const selectDisplayedPalette = createSelector(
  [selectField('palette'), selectField('paletteHue')],
  (palette, paletteHue) =>
    paletteHue === 0
      ? palette
      : {...palette, stops: rotateHues({palette, paletteHue})},
);

/** A gradient of the colors that the open project plots for the color indices from 0 to 1. */
export const selectColorIndexStops = createSelector(
  [
    selectDisplayedPalette,
    selectField('paletteShift'),
    selectField('paletteRepeat'),
  ],
  (palette, paletteShift, paletteRepeat) =>
    createEvenStops(
      createProjectColorTable({
        ...getPaletteFields(palette),
        paletteShift,
        paletteRepeat,
      })
        .filter((_, index) => index % COLOR_TABLE_STRIDE === 0)
        .map((rgb) => tinycolor(rgb).toHexString()),
    ),
);

/** Gives the open project a random palette, shift and repeat. */
export const shufflePalette = () => (dispatch, getState) => {
  const {palette} = selectProject(getState());
  dispatch(
    updateProject(sampleColorFields(palette, createRandomSource(createSeed()))),
  );
};

/** Gives the open project the colors of a photo that the user picks. A failure shows a notice. */
export const applyPhotoPalette =
  () =>
  async (dispatch, getState, {photoPicker, workerPool}) => {
    const {id} = selectProject(getState());
    try {
      const photo = await photoPicker.pickPhoto();
      if (!photo) {
        return;
      }
      const {stops} = await requestExtractStops(workerPool, {photo});
      // The system can still be downloading a photo long after its picker has closed.
      if (selectProject(getState())?.id === id) {
        dispatch(
          stops
            ? updateProject(getPaletteFields({name: 'Photo', stops}))
            : showNotice('That photo has too few colors. Try another.'),
        );
      }
    } catch {
      dispatch(showNotice('That photo couldn’t be opened. Try another.'));
    }
  };
