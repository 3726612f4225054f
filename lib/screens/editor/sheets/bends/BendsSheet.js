import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';

import {selectSelectedTargetId} from '../../../../store/editor';
import BendList from './BendList';

/** Chooses and tunes the bends of the selected Move or the Lens. */
export default function BendsSheet({onSearchingChange, onCollapse}) {
  const targetId = useSelector(selectSelectedTargetId);
  const [query, setQuery] = useState(null);
  const isSearching = query !== null;

  useEffect(() => {
    onSearchingChange(isSearching);
    return () => onSearchingChange(false);
  }, [isSearching, onSearchingChange]);

  return (
    <BendList
      targetId={targetId}
      query={query}
      onQueryChange={setQuery}
      onOpenBend={onCollapse}
    />
  );
}
