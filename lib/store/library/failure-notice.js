import {ERROR_CODES} from '../../errors';
import {showNotice} from '../notice-slice';

/**
 * @param {string} message One sentence that says what failed.
 * @param {{code?: string}} error Chooses the advice that follows `message`.
 * @returns {object} An action.
 */
export function showFailureNotice(message, error) {
  const advice =
    error.code === ERROR_CODES.NO_SPACE
      ? 'Not enough space. Free some up, then try again.'
      : 'Try again.';
  return showNotice(`${message} ${advice}`);
}
