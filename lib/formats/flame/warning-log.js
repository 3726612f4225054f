import {joinPhrases} from '../../project/describe-project';

const MAX_LISTED_SUBJECT_COUNT = 12;

/**
 * Builds one kind of warning.
 * @callback WarningTemplate
 * @param {string} subjectList The subjects that were logged with it, as "a, b and c".
 * @returns {import('../../project/types').Warning}
 */

/** @typedef {(template: WarningTemplate, subject?: string) => void} AddWarning */

function formatList(subjects) {
  const omittedCount = subjects.length - MAX_LISTED_SUBJECT_COUNT;
  const items = subjects.slice(0, MAX_LISTED_SUBJECT_COUNT);
  return joinPhrases(
    omittedCount > 0 ? [...items, `${omittedCount} more`] : items,
  );
}

/**
 * Creates a log that yields one warning for each template, listing its distinct subjects.
 * @returns {{addWarning: AddWarning, getWarnings: () => import('../../project/types').Warning[]}}
 */
export function createWarningLog() {
  const subjectsByTemplate = new Map();
  return {
    addWarning(template, subject = '') {
      const subjects = subjectsByTemplate.get(template) ?? new Set();
      subjectsByTemplate.set(template, subjects.add(subject));
    },
    getWarnings: () =>
      Array.from(subjectsByTemplate, ([template, subjects]) =>
        template(formatList(Array.from(subjects))),
      ),
  };
}
