import {ERROR_CODES} from '../../errors';
// The directory's index would also load the XML parser, which workers do not need.
import {convertFlame} from '../../formats/flame/import/convert-flame';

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
