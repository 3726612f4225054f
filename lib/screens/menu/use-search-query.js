import {useState} from 'react';
import {useSelector} from 'react-redux';

import {selectLastAddedProjectId} from '../../store/library';

/**
 * Holds the Menu's search query. It clears when a project is added, which the query could hide.
 * @returns {[string, (query: string) => void]}
 */
export function useSearchQuery() {
  const projectId = useSelector(selectLastAddedProjectId);
  const [search, setSearch] = useState({query: '', projectId});
  return [
    search.projectId === projectId ? search.query : '',
    (query) => setSearch({query, projectId}),
  ];
}
