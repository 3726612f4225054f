import {useEffect, useState} from 'react';

/** @returns {boolean} False in the first render. Paper fades a modal in only when `visible` changes. */
export function useHasMounted() {
  const [hasMounted, setHasMounted] = useState(false);
  useEffect(() => setHasMounted(true), []);
  return hasMounted;
}
