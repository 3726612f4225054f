import {ERROR_CODES} from '../../errors';
import {convertFlame} from '../../formats/flame';

export default {
  /** Returns `{project, warnings}`, or `{errorMessage}` for a malformed flame. */
  convertFlame({flame, name}) {
    try {
      return convertFlame(flame, name);
    } catch (error) {
      // A thrown error would fail the worker, and with it the other flames of the pack.
      if (error.code === ERROR_CODES.MALFORMED_FILE) {
        return {errorMessage: error.message};
      }
      throw error;
    }
  },
};
