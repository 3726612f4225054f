import {useState} from 'react';

/**
 * Holds a selected index for each version of the stops. An edit can reorder them, so Undo and Redo
 * must restore the index together with the array.
 * @param {import('../../engine/palette').PaletteStop[]} stops
 * @returns {[number, (selection: import('../../project/stop-edits').StopEdit) => void]} The
 *   selected index in `stops`, and the function that selects a stop of any version.
 */
export function useStopSelection(stops) {
  const [{indicesByStops}, setSelection] = useState(() => ({
    indicesByStops: new WeakMap(),
  }));
  const selectStop = (selection) =>
    setSelection({
      indicesByStops: indicesByStops.set(selection.stops, selection.stopIndex),
    });
  return [indicesByStops.get(stops) ?? 0, selectStop];
}
