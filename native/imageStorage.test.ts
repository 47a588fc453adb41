import {installFakeBlobUtilModule} from '../test/installFakeBlobUtilModule';

const files = installFakeBlobUtilModule();
// The library reads its native module on import.
const {imageStorage} = require('./imageStorage');

beforeEach(() => files.clear());

test('writeImage writes the decoded JPEG to the private images directory', async () => {
  await imageStorage.writeImage('a.jpg', '/9j/4AAQ');

  expect([...files]).toEqual([['/app/files/images/a.jpg', '/9j/4AAQ']]);
});

test('getImageUri returns a file URI', () => {
  expect(imageStorage.getImageUri('a.jpg')).toBe(
    'file:///app/files/images/a.jpg',
  );
});

test('listFileNames is empty before the directory exists', async () => {
  expect(await imageStorage.listFileNames()).toEqual([]);
});

test('deleteImage deletes only the named image', async () => {
  await imageStorage.writeImage('a.jpg', '/9j/4AAQ');
  await imageStorage.writeImage('b.jpg', '/9j/4AAQ');

  await imageStorage.deleteImage('a.jpg');

  expect(await imageStorage.listFileNames()).toEqual(['b.jpg']);
});

test('deleteImage resolves when the image does not exist', async () => {
  await expect(imageStorage.deleteImage('a.jpg')).resolves.toBeUndefined();
});
