import {useCallback, useState} from 'react';

/** The pages on each side of the current one that hold an image. It bounds the memory. */
const PRELOADED_PAGE_COUNT = 3;

/**
 * A page that has an image or has failed.
 * @typedef {object} SettledPage
 * @property {import('../../project/types').Project | null} project `null` after a failure.
 * @property {() => void} retryJob
 */

/**
 * A step is an offset from `index`.
 * @typedef {object} Feed
 * @property {number} index Of the current page.
 * @property {SettledPage} [currentPage] Missing until it has settled.
 * @property {number[]} pageIndices The pages to mount.
 * @property {-1 | 0 | 1} pendingStep The requested step whose page has not settled.
 * @property {(step: number) => boolean} hasSettledPage
 * @property {(step: -1 | 0 | 1) => void} requestStep Takes `step` as soon as its page has settled.
 *   It replaces `pendingStep`, so 0 cancels that.
 * @property {(pageIndex: number, page: SettledPage) => () => void} registerPage Returns the function
 *   that removes `page` again.
 */

/** @returns {Feed} */
export function useFeed() {
  const [index, setIndex] = useState(0);
  const [pendingStep, setPendingStep] = useState(0);
  const [pagesByIndex, setPagesByIndex] = useState({});
  const hasSettledPage = (step) => index + step in pagesByIndex;

  if (pendingStep !== 0 && hasSettledPage(pendingStep)) {
    setIndex(index + pendingStep);
    setPendingStep(0);
  }

  const registerPage = useCallback((pageIndex, page) => {
    setPagesByIndex((pages) => ({...pages, [pageIndex]: page}));
    return () => setPagesByIndex(({[pageIndex]: _, ...others}) => others);
  }, []);

  const firstIndex = Math.max(0, index - PRELOADED_PAGE_COUNT);
  return {
    index,
    currentPage: pagesByIndex[index],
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
