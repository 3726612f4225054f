import {errorCodes, pick} from '@react-native-documents/picker';
import {Linking, Platform} from 'react-native';

import NativeContentMetadata from '../../specs/NativeContentMetadata';
import {assertSizeLimit} from '../formats/assertions';
import {createIncomingFile} from '../importer/incoming-file';
import {IMPORT_LIMITS} from '../importer/limits';
import {getBaseName} from '../storage/paths';
import {fileSystem} from './file-system';
import {convertUriToPath} from './file-uri';

const ARCHIVE_NAME_PATTERN = /\.(loci|zip)$/i;

/** iOS has already copied the file into an inbox directory of this app. */
async function moveInboxFile(uri, destinationPath) {
  const sourcePath = convertUriToPath(uri);
  await fileSystem.moveFile(sourcePath, destinationPath);
  return getBaseName(sourcePath);
}

/** Android grants temporary read access to the sender's own file. */
async function copyProviderFile(uri, destinationPath) {
  const {name, size} = await NativeContentMetadata.getMetadata(uri);
  // The importer checks the copy too; this avoids copying a whole video first.
  if (!ARCHIVE_NAME_PATTERN.test(name)) {
    assertSizeLimit('size', size ?? 0, IMPORT_LIMITS.fileSize);
  }
  // react-native-fs opens a `content:` source through the ContentResolver.
  await fileSystem.copyFile(uri, destinationPath);
  return name ?? '';
}

function receiveFile(uri) {
  const transferFile = Platform.OS === 'ios' ? moveInboxFile : copyProviderFile;
  return createIncomingFile(fileSystem, (path) => transferFile(uri, path));
}

async function pickFile() {
  try {
    // Providers label .loci and .flame files with arbitrary types, so every type is offered.
    const [{uri}] = await pick({mode: 'import'});
    return await receiveFile(uri);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

/** @returns {import('../service-types').FileImportSource} */
export function createFileImportSource() {
  let hasReadInitialUri = false;

  function subscribeToFiles({onFile, onError}) {
    let isSubscribed = true;
    const reportFile = (uri) => receiveFile(uri).then(onFile, onError);
    const subscription = Linking.addEventListener('url', ({url}) =>
      reportFile(url),
    );
    Linking.getInitialURL().then((uri) => {
      if (!isSubscribed || hasReadInitialUri) {
        return;
      }
      hasReadInitialUri = true;
      if (uri) {
        reportFile(uri);
      }
    }, onError);

    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  }

  return {pickFile, subscribeToFiles};
}
