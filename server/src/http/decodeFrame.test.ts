import assert from 'node:assert/strict';
import {test} from 'node:test';
import sharp from 'sharp';
import {decodeFrame} from './decodeFrame';

const createImage = (width = 64, height = 32) =>
  sharp({create: {width, height, channels: 3, background: 'white'}});

const decodeShape = async pipeline => {
  const {width, height, pixels} = await decodeFrame(await pipeline.toBuffer());
  return [width, height, pixels.length / (width * height)];
};

for (const [description, pipeline] of [
  ['progressive', createImage().jpeg({progressive: true})],
  ['greyscale', createImage().toColourspace('b-w').jpeg()],
  ['CMYK', createImage().toColourspace('cmyk').jpeg()],
]) {
  test(`a ${description} JPEG decodes to three channels`, async () => {
    assert.deepEqual(await decodeShape(pipeline), [64, 32, 3]);
  });
}

test('an EXIF-rotated JPEG decodes upright', async () => {
  const rotated = createImage().withMetadata({orientation: 6}).jpeg();
  assert.deepEqual(await decodeShape(rotated), [32, 64, 3]);
});

test('a JPEG of 4096 px is reduced to 1024 px', async () => {
  assert.deepEqual(
    await decodeShape(createImage(4096, 64).jpeg()),
    [1024, 16, 3],
  );
});

test('a JPEG of 4097 px is refused with 413', async () => {
  await assert.rejects(decodeShape(createImage(8, 4097).jpeg()), {
    statusCode: 413,
  });
});

test('the size limit applies to the header, before any pixel is decoded', async () => {
  const jpeg = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(60_000, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(60_000, frameHeaderOffset + 7);
  await assert.rejects(decodeFrame(jpeg), {
    statusCode: 413,
    message: 'The JPEG is 60000 × 60000 px; the limit is 4096 px a side.',
  });
});

test('a PNG is refused with 415', async () => {
  await assert.rejects(decodeShape(createImage().png()), {statusCode: 415});
});

test('a JPEG with a corrupt header is refused with 400', async () => {
  await assert.rejects(decodeFrame(Buffer.from([0xff, 0xd8, 0xff, 1, 2, 3])), {
    statusCode: 400,
  });
});

test('a truncated JPEG is refused with 400', async () => {
  const jpeg = await createImage(640, 480).jpeg().toBuffer();
  await assert.rejects(decodeFrame(jpeg.subarray(0, jpeg.length / 2)), {
    statusCode: 400,
  });
});
