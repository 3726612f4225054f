import {useState} from 'react';

/**
 * Holds a selected index for each version of the stops. An edit can reorder them, so Undo and Redo
 * must restore the index together with the array.
 * @param {import('../../engine/palette').PaletteStop[]} stops
 * @returns {[number, (selection: import('../../project/stop-edits').StopEdit) => void]} The
 *   selected index in `stops`, and the function that selects a stop of any version.
 */
export function useStopSelection(stops) {
  const [{indexesByStops}, setSelection] = useState(() => ({
    indexesByStops: new WeakMap(),
  }));
  const selectStop = (selection) =>
    setSelection({
      indexesByStops: indexesByStops.set(selection.stops, selection.stopIndex),
    });
  return [indexesByStops.get(stops) ?? 0, selectStop];
}
