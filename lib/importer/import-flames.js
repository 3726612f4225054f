import {assertWellFormed} from '../formats/assertions';
import {readFlameElements, readFlameName} from '../formats/flame';
import {createValidName} from '../project/names';
import {requestConvertFlame} from '../workers/requests';

/** Tells the user why no flame opened. */
function describeFailure({skippedFlameNames, isTruncated}) {
  if (isTruncated) {
    return 'It ends early. It may not have finished copying.';
  }
  return skippedFlameNames.length > 0
    ? `A value in “${skippedFlameNames[0]}” is missing or not allowed.`
    : undefined;
}

/**
 * Opens a .flame or .flam3 file. The workers convert the flames.
 * @param {string} text
 * @param {import('./import-text').ConversionOptions} options
 * @returns {Promise<Pick<import('./import-result').ImportResult,
 *   'entries' | 'skippedFlameNames' | 'isTruncated'>>}
 * @throws An error with the code `MALFORMED_FILE` if no flame opens, or `FILE_TOO_LARGE`.
 */
export async function importFlames(text, {workerPool, defaultName}) {
  async function requestConversion(flame) {
    const name = createValidName(readFlameName(flame) ?? defaultName);
    const reply = await requestConvertFlame(workerPool, {flame, name});
    return {name, ...reply};
  }

  const results = [];
  const {isTruncated} = await readFlameElements(text, async (flames) => {
    results.push(...(await Promise.all(flames.map(requestConversion))));
  });

  const conversions = results.filter((result) => result.project);
  const failures = results.filter((result) => !result.project);
  const corruption = {
    skippedFlameNames: failures.map((failure) => failure.name),
    isTruncated,
  };
  assertWellFormed(
    conversions.length > 0,
    failures[0]?.errorMessage ?? 'text has no <flame> element',
    describeFailure(corruption),
  );
  const entries = conversions.map(({project, warnings}) => ({
    project,
    warnings,
  }));
  return {entries, ...corruption};
}
