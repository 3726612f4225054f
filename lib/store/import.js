import {importFile} from '../importer';
import {discardPath} from '../storage/output-files';
import {waitForLibrary} from './library';

/**
 * Reads an `IncomingFile` and deletes it. Resolves with its `ImportResult` once the library has
 * loaded, so that the preview can compare the two. `signal` cancels the conversion of flames.
 */
export const readIncomingFile =
  (file, signal) => async (dispatch, _, services) => {
    const workerPool = {
      sendRequest: (request) =>
        services.workerPool.sendRequest(request, signal),
    };
    try {
      const result = await importFile({...services, workerPool}, file);
      await dispatch(waitForLibrary());
      return result;
    } finally {
      await discardPath(services.fileSystem, file.path);
    }
  };
