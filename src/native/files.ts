import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type {Files} from '@recado/lib/ports';

/** Goes through a copy, because blob-util misreads `content://` addresses. */
async function readDocument(uri: string, size: number | null): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'import.json'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // The picker counts a copy of no bytes as a failure.
    if (size === 0) {
      return '';
    }
    throw new Error(copy.copyError);
  }
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  try {
    return await BlobUtil.fs.readFile(path, 'utf8');
  } finally {
    // The picker makes a folder for each copy.
    await BlobUtil.fs.unlink(path.slice(0, path.lastIndexOf('/')));
  }
}

export const files: Files = {
  async pick() {
    try {
      // No type filter: many providers label JSON as a plain stream of bytes.
      const [{uri, size}] = await pick();
      return {size, read: () => readDocument(uri, size)};
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },

  async share(name, text) {
    // The file stays in the cache, since the chosen app may read it much later.
    const path = `${BlobUtil.fs.dirs.CacheDir}/${name}`;
    await BlobUtil.fs.writeFile(path, text, 'utf8');
    await Share.open({
      url: `file://${path}`,
      type: 'application/json',
      failOnCancel: false,
    });
  },
};
