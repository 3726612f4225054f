import Share from 'react-native-share';

import {convertPathToUri} from './file-uri';

/** @type {import('../service-types').ShareSheet} */
export const shareSheet = {
  async shareFile({path, mimeType}) {
    const {success} = await Share.open({
      url: convertPathToUri(path),
      type: mimeType,
      failOnCancel: false,
    });
    return success;
  },
};
