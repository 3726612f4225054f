import {createCodedError, ERROR_CODES} from '../errors';
import {describeImportError, importFile, importPastedText} from '../importer';
import {discardPath} from '../storage/output-files';
import {waitForLibrary} from './library';

/** Returns a rejection handler that gives `code` to every error but a cancellation. */
const rethrowWithCode = (code) => (error) => {
  throw error.code === ERROR_CODES.CANCELLED
    ? error
    : createCodedError(code, error.message, error);
};

/** Resolves once the library has loaded too, so that the preview can compare the two. */
const runImporter =
  (importInput, input, signal) => async (dispatch, _, services) => {
    const workerPool = {
      sendRequest: (request) =>
        services.workerPool
          .sendRequest(request, signal)
          .catch(rethrowWithCode(ERROR_CODES.WORKER_FAILED)),
    };
    const result = await importInput({...services, workerPool}, input);
    await dispatch(waitForLibrary()).catch(
      rethrowWithCode(ERROR_CODES.LIBRARY_UNAVAILABLE),
    );
    return result;
  };

/** Resolves with the `ImportResult` of `text`. `signal` cancels the import. */
export const readPastedText = (text, signal) =>
  runImporter(importPastedText, text, signal);

/**
 * Resolves with the `ImportResult` of an `IncomingFile`, and deletes the file unless a failure can be
 * retried. `signal` cancels the import.
 */
export const readIncomingFile =
  (file, signal) =>
  async (dispatch, _, {fileSystem}) => {
    try {
      const result = await dispatch(runImporter(importFile, file, signal));
      await discardPath(fileSystem, file.path);
      return result;
    } catch (error) {
      if (signal?.aborted || !describeImportError(error).isRetryable) {
        await discardPath(fileSystem, file.path);
      }
      throw error;
    }
  };
