import {useMemo, useState} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import useLatestCallback from 'use-latest-callback';

import {useSetting} from '../../../../hooks';
import {
  addBend,
  removeBend,
  selectBends,
  setCurrentBend,
} from '../../../../store/editor';
import {usePreviewEdits} from '../../use-preview-edits';
import {addCurrentBend} from './add-bend';
import {createBendListItems} from './bend-list';
import {getAddDisabledReason} from './bend-text';

/** @typedef {import('./bend-list').BendListItem} BendListItem */

/**
 * Holds the list of bends for one target, with at most one open item. The canvas previews the bend
 * of an item that was unused when it opened, until that bend is added.
 * @param {string} targetId
 * @param {string} query
 * @returns {{
 *   items: BendListItem[],
 *   usedTypes: string[],
 *   openItem?: BendListItem,
 *   isPreviewing: boolean,
 *   toggleItem: (item: BendListItem) => void,
 *   addOpenBend: (createEdit?: (bendIndex: number) => object) => void,
 *   removeOpenBend: () => void,
 * }}
 */
export function useBendList(targetId, query) {
  const dispatch = useDispatch();
  const usedTypes = useSelector(
    (state) => selectBends(state, targetId).map(({type}) => type),
    shallowEqual,
  );
  const [storedRecentTypes] = useSetting('recentBendTypes');
  // The setting is read once for each target, since a change would shift the rows during a drag.
  const [recentTypes, setRecentTypes] = useState(storedRecentTypes);
  const [panel, setTargetPanel] = useState({targetId});
  const setPanel = (fields) => setTargetPanel({targetId, ...fields});
  if (panel.targetId !== targetId) {
    setPanel({});
    setRecentTypes(storedRecentTypes);
  }
  const {openKey, pinnedKey, hasPreview} = panel;
  const items = useMemo(
    () => createBendListItems({usedTypes, recentTypes, query, pinnedKey}),
    [pinnedKey, query, recentTypes, usedTypes],
  );
  const openItem = items.find(({key}) => key === openKey);
  const openType = openItem?.definition.type;
  const isPreviewing =
    Boolean(hasPreview && openItem) &&
    openItem.bendIndex === undefined &&
    !getAddDisabledReason(usedTypes);

  usePreviewEdits(
    useMemo(
      () => (isPreviewing ? [addBend({targetId, type: openType})] : null),
      [isPreviewing, openType, targetId],
    ),
  );

  function toggleItem({key, definition, bendIndex}) {
    if (key === openKey) {
      setPanel({});
    } else if (bendIndex === undefined) {
      setPanel({openKey: key, hasPreview: true});
    } else {
      setPanel({openKey: key});
      dispatch(setCurrentBend({targetId, type: definition.type}));
    }
  }

  const addOpenBend = useLatestCallback((createEdit) => {
    // A bend that its own slider adds stays under the pointer until its panel closes.
    setPanel(createEdit ? {openKey, pinnedKey: openKey} : {openKey: openType});
    dispatch(addCurrentBend({targetId, type: openType}, createEdit));
  });

  const removeOpenBend = useLatestCallback(() => {
    setPanel({});
    dispatch(removeBend({targetId, bendIndex: openItem.bendIndex}));
  });

  return {
    items,
    usedTypes,
    openItem,
    isPreviewing,
    toggleItem,
    addOpenBend,
    removeOpenBend,
  };
}
