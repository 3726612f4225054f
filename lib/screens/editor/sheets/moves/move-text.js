import {getBendDefinition} from '../../../../engine/bends';
import {getEffectiveAmount} from '../../../../engine/transform';
import {roundToDecimals} from '../../../../math/scalar';
import {describeTarget} from '../../../../project/describe-target';
import {LIMITS} from '../../../../project/limits';
import {findLinkedMove} from '../../../../project/move-edits';
import {getTargetLabel} from '../../../../project/targets';

const getStrength = (bend) => Math.abs(getEffectiveAmount(bend));

function formatBendName({type, params}) {
  const {label} = getBendDefinition(type);
  return params.power === undefined
    ? label
    : `${label} ×${roundToDecimals(params.power, 1)}`;
}

/**
 * @param {import('../../../../project/types').Move} move
 * @returns {string} Its bends other than Linear, strongest first, such as "Julian ×6 + Swirl".
 */
export function getMoveName({bends}) {
  const names = bends
    .filter(({type}) => type !== 'linear')
    .sort((first, second) => getStrength(second) - getStrength(first))
    .map(formatBendName);
  return names.join(' + ') || getBendDefinition('linear').label;
}

/**
 * @param {import('../../../../project/types').Project} project
 * @param {import('../../../../project/types').Move} move
 * @returns {string} The Move's link or hidden state, else a summary such as "Turns and shrinks".
 */
export function getMoveCaption(project, move) {
  const linkedMove = findLinkedMove(project.moves, move);
  if (linkedMove) {
    return `Goes to ${getTargetLabel(project, linkedMove.id)}`;
  }
  if (move.opacity === 0) {
    return 'Hidden';
  }
  const {summary} = describeTarget(move);
  return summary.includes(' ')
    ? summary[0].toUpperCase() + summary.slice(1)
    : `Only ${summary}`;
}

/**
 * @param {number} moveCount
 * @returns {string | false} The `disabledReason` of a command that adds a Move.
 */
export function getMoveLimitReason(moveCount) {
  const {max} = LIMITS.moveCount;
  return moveCount === max && `A piece can have up to ${max} Moves.`;
}
