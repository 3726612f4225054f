import {createProject} from '../../../project/create-project';
import {assertWellFormed} from '../../assertions';
import {readEmbeddedProject} from '../embedded-project';
import {createWarningLog} from '../warning-log';
import {convertCamera} from './convert-camera';
import {convertLens} from './convert-lens';
import {convertMoves} from './convert-moves';
import {convertPalette} from './convert-palette';
import {createFlameSource} from './flame-source';
import {foldRotatingLens} from './fold-symmetry';
import {convertBackground, matchTone} from './match-tone';
import {readTone} from './read-tone';
import {reportFlameFeatures} from './unsupported-features';

/**
 * Converts one flame to a project. It runs a short render, so call it in a worker.
 * @param {import('./read-elements').FlameElement} flame
 * @param {string} name A valid project name.
 * @returns {{project: import('../../../project/types').Project,
 *   warnings: import('../../../project/types').Warning[]}}
 * @throws An error with the code `MALFORMED_FILE`.
 */
export function convertFlame(flame, name) {
  assertWellFormed(flame.isComplete, '<flame> has no end tag');
  assertWellFormed(!flame.isGarbled, '<flame> holds a garbled element');
  const embeddedResult = readEmbeddedProject(flame, name);
  if (embeddedResult) {
    return embeddedResult;
  }
  const {addWarning, getWarnings} = createWarningLog();
  const source = createFlameSource(flame, addWarning);
  const {moves, ...group} = convertMoves(source);
  const {lens: flameLens, finalColorMap} = convertLens(source);
  const {lens, ...symmetryFields} = foldRotatingLens(
    flameLens,
    group,
    source.reader,
  );
  const appearance = readTone(source.reader);
  reportFlameFeatures(source.reader, addWarning);
  const baseProject = createProject({
    name,
    moves,
    ...symmetryFields,
    ...convertCamera(source.reader, lens),
    background: convertBackground(appearance),
  });
  const palette = convertPalette(source, {
    project: baseProject,
    finalColorMap,
    appearance,
  });
  const project = {...baseProject, palette};
  return {
    project: {...project, ...matchTone(project, appearance, addWarning)},
    warnings: getWarnings(),
  };
}
