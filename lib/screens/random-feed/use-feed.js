import {useCallback, useState} from 'react';

/** The pages on each side of the current one that hold an image. It bounds the memory. */
const PRELOADED_PAGE_COUNT = 3;

/**
 * A page is settled once it has an image or has failed. A step is an offset from `index`.
 * @typedef {object} Feed
 * @property {number} index Of the current page.
 * @property {import('../../project/types').Project | null} project Of the current page.
 * @property {number[]} pageIndices The pages to mount.
 * @property {-1 | 0 | 1} pendingStep The requested step whose page has not settled.
 * @property {(step: number) => boolean} hasSettledPage
 * @property {(step: -1 | 0 | 1) => void} requestStep Takes `step` as soon as its page has settled.
 *   It replaces `pendingStep`, so 0 cancels that.
 * @property {(pageIndex: number, project: import('../../project/types').Project | null) =>
 *   () => void} registerPage Marks a page as settled until the returned function is called.
 *   `project` is `null` after a failure.
 */

/** @returns {Feed} */
export function useFeed() {
  const [index, setIndex] = useState(0);
  const [pendingStep, setPendingStep] = useState(0);
  const [projectsByIndex, setProjectsByIndex] = useState({});
  const hasSettledPage = (step) => index + step in projectsByIndex;

  if (pendingStep !== 0 && hasSettledPage(pendingStep)) {
    setIndex(index + pendingStep);
    setPendingStep(0);
  }

  const registerPage = useCallback((pageIndex, project) => {
    setProjectsByIndex((projects) => ({...projects, [pageIndex]: project}));
    return () => setProjectsByIndex(({[pageIndex]: _, ...others}) => others);
  }, []);

  const firstIndex = Math.max(0, index - PRELOADED_PAGE_COUNT);
  return {
    index,
    project: projectsByIndex[index] ?? null,
    pageIndices: Array.from(
      {length: index + PRELOADED_PAGE_COUNT + 1 - firstIndex},
      (_, offset) => firstIndex + offset,
    ),
    pendingStep,
    hasSettledPage,
    requestStep: (step) => setPendingStep(index + step >= 0 ? step : 0),
    registerPage,
  };
}
