const MAX_TEXT_LENGTH = 80;

/** Bounds the work for a hostile value while leaving room for removed characters. */
const MAX_INPUT_LENGTH = 1024;

const removedCodePointRanges = [
  [0x0000, 0x001f], // C0 controls
  [0x007f, 0x009f], // Delete and C1 controls
  [0x061c, 0x061c], // Arabic letter mark
  [0x200b, 0x200b], // Zero-width space; the joiners stay for Persian and emoji
  [0x200e, 0x200f], // Direction marks
  [0x202a, 0x202e], // Direction embeddings and overrides
  [0x2060, 0x206f], // Invisible operators and direction isolates
  [0xd800, 0xdfff], // Unpaired surrogates
  [0xfff9, 0xfffd], // Annotation and replacement characters
] as const;

const isAllowedCharacter = (character: string): boolean => {
  const codePoint = character.codePointAt(0) ?? 0;
  return !removedCodePointRanges.some(
    ([first, last]) => codePoint >= first && codePoint <= last,
  );
};

/** Returns one line of at most `MAX_TEXT_LENGTH` code points. */
export const sanitizeText = (text: string): string =>
  Array.from(text.slice(0, MAX_INPUT_LENGTH).replace(/\s+/g, ' ').trim())
    .filter(isAllowedCharacter)
    .slice(0, MAX_TEXT_LENGTH)
    .join('')
    .trim();
