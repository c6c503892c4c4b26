import {keepLocalCopy, pick} from '@react-native-documents/picker';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import {files} from '@recado/native/files';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: {CacheDir: '/cache'},
    readFile: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));
jest.mock('react-native-share', () => ({open: jest.fn()}));

const {fs} = BlobUtil;

beforeEach(() => {
  jest.resetAllMocks();
  pick.mockResolvedValue([{uri: 'content://documents/1', size: 2}]);
  keepLocalCopy.mockResolvedValue([
    {status: 'success', localUri: 'file:///cache/a%20b/import.json'},
  ]);
});

test('tells the size before it copies anything', async () => {
  expect(await files.pick()).toMatchObject({size: 2});
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

test('reads a copy and deletes it', async () => {
  fs.readFile.mockResolvedValue('{}');
  const file = await files.pick();

  expect(await file.read()).toBe('{}');
  expect(fs.readFile).toHaveBeenCalledWith('/cache/a b/import.json', 'utf8');
  expect(fs.unlink).toHaveBeenCalledWith('/cache/a b');
});

test('deletes a copy that it cannot read', async () => {
  fs.readFile.mockRejectedValue(new Error('unreadable'));
  const file = await files.pick();

  await expect(file.read()).rejects.toThrow('unreadable');
  expect(fs.unlink).toHaveBeenCalledWith('/cache/a b');
});

test('a failed copy is an error', async () => {
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'disk full'}]);
  const file = await files.pick();

  await expect(file.read()).rejects.toThrow('disk full');
});

test('an empty file, which the picker cannot copy, reads as empty', async () => {
  pick.mockResolvedValue([{uri: 'content://documents/1', size: 0}]);
  keepLocalCopy.mockResolvedValue([{status: 'error', copyError: 'No data'}]);
  const file = await files.pick();

  expect(await file.read()).toBe('');
});

test('reads a file whose provider wrongly calls it empty', async () => {
  pick.mockResolvedValue([{uri: 'content://documents/1', size: 0}]);
  fs.readFile.mockResolvedValue('{}');
  const file = await files.pick();

  expect(await file.read()).toBe('{}');
});

test('a cancelled pick is no error, unlike a failed one', async () => {
  pick.mockRejectedValue({code: 'OPERATION_CANCELED'});
  expect(await files.pick()).toBeNull();

  pick.mockRejectedValue(new Error('no picker'));
  await expect(files.pick()).rejects.toThrow('no picker');
});

test('shares a file from the cache, and lets the owner cancel', async () => {
  await files.share('backup.json', '{}');

  expect(fs.writeFile).toHaveBeenCalledWith('/cache/backup.json', '{}', 'utf8');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/backup.json',
    type: 'application/json',
    failOnCancel: false,
  });
});
