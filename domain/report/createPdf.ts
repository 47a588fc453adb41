import {Buffer} from 'buffer';
import {PageSizes, PDFDocument} from 'pdf-lib';

interface PdfMetadata {
  title: string;
  creator: string;
  timeMs: number;
}

/** An A4 document with one image per page. Images print every script, which the standard fonts cannot. */
export const createPdf = async ({title, creator, timeMs}: PdfMetadata) => {
  const document = await PDFDocument.create({updateMetadata: false});
  document.setTitle(title);
  document.setCreator(creator);
  document.setCreationDate(new Date(timeMs));

  return {
    addPage: async (jpegBase64: string) => {
      const [width, height] = PageSizes.A4;
      const image = await document.embedJpg(jpegBase64);
      document.addPage([width, height]).drawImage(image, {width, height});
    },

    save: async () => {
      const bytes = await document.save();
      // pdf-lib's own encoder concatenates one character at a time, which is slow for megabytes.
      const base64 = Buffer.from(
        bytes.buffer,
        bytes.byteOffset,
        bytes.length,
      ).toString('base64');
      return {base64, byteCount: bytes.length};
    },
  };
};
