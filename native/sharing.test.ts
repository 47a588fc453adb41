import {NativeModules} from 'react-native';
import {installFakeBlobUtilModule} from '../test/installFakeBlobUtilModule';

const files = installFakeBlobUtilModule();
const open = jest.fn();
// The library reads its native module on import.
NativeModules.RNShare = {getConstants: () => ({}), open};
const {sharing} = require('./sharing');

const report = {
  fileName: 'Room #12.pdf',
  mimeType: 'application/pdf',
  base64: 'JVBERi0x',
};

beforeEach(() => {
  files.clear();
  open.mockReset().mockResolvedValue({success: true});
});

test('share sends a message without an attachment', async () => {
  await sharing.share({message: 'Nothing flagged'});

  expect(open).toHaveBeenCalledWith({
    message: 'Nothing flagged',
    failOnCancel: false,
  });
});

test('share writes the attachment to the cache directory', async () => {
  await sharing.share({message: 'Report', file: report});

  expect([...files]).toEqual([['/app/cache/shared/Room #12.pdf', 'JVBERi0x']]);
});

test('share passes the attachment as a percent-encoded file URI', async () => {
  await sharing.share({message: 'Report', file: report});

  expect(open.mock.lastCall[0]).toMatchObject({
    urls: ['file:///app/cache/shared/Room%20%2312.pdf'],
    type: 'application/pdf',
  });
});

test('share resolves when the user cancels', async () => {
  open.mockResolvedValue({success: false});

  await expect(sharing.share({message: 'Report'})).resolves.toBeUndefined();
});

test('deleteSharedFiles deletes the attachments and no other file', async () => {
  files.set('/app/cache/other.bin', 'AAAA');
  await sharing.share({message: 'Report', file: report});

  await sharing.deleteSharedFiles();

  expect([...files.keys()]).toEqual(['/app/cache/other.bin']);
});

test('deleteSharedFiles resolves when nothing was shared', async () => {
  await expect(sharing.deleteSharedFiles()).resolves.toBeUndefined();
});
