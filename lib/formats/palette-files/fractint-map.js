import {assertWellFormed} from '../assertions';
import {CHANNEL_RANGE} from '../color-table';

/** Red, green and blue. The rest of the line is a comment. */
const COLOR_LINE_PATTERN =
  /^(\d{1,3})[\s,]+(\d{1,3})[\s,]+(\d{1,3})(?![.,]?\d)/;

/** Matches a line that starts with a number, except a title such as "256 colors". */
const DATA_LINE_PATTERN = /^-?\d+\b(?!\s*[a-z])/i;

const MIN_COLOR_COUNT = 2;

/** The characters that `isMapText` examines, which bounds its time on a large file. */
const DETECTION_LENGTH = 64 * 1024;

/** Returns the lines that are not comments. */
function listDataLines(text) {
  return text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => DATA_LINE_PATTERN.test(line));
}

/**
 * @param {string} text
 * @returns {boolean} Whether the first data lines of `text` are colors of a .map file.
 */
export function isMapText(text) {
  const lines = listDataLines(text.slice(0, DETECTION_LENGTH)).slice(
    0,
    MIN_COLOR_COUNT,
  );
  return (
    lines.length === MIN_COLOR_COUNT &&
    lines.every((line) => COLOR_LINE_PATTERN.test(line))
  );
}

function parseColorLine(line, index) {
  const color = line.match(COLOR_LINE_PATTERN)?.slice(1).map(Number);
  assertWellFormed(
    color?.every((value) => value <= CHANNEL_RANGE.max),
    `color ${index} must be three integers from 0 to 255, got "${line}"`,
  );
  return {index, color};
}

/**
 * @param {import('.').GradientSource} source `isMapText(source.text)` must be true.
 * @returns {import('.').Gradient}
 * @throws An error with the code `MALFORMED_FILE`.
 */
export function parseMapGradient({text}) {
  const entries = listDataLines(text).map(parseColorLine);
  return {name: '', entries, period: entries.length};
}
