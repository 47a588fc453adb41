/** About a third of a page of the widest script. */
const MAX_PART_LENGTH = 800;

// The longest run that ends at a space; without spaces, as in Japanese, the longest run of code points.
const PART_PATTERN = new RegExp(
  `.{1,${MAX_PART_LENGTH}}(?:\\s|$)|.{1,${MAX_PART_LENGTH}}`,
  'gu',
);

/** Splits a note into its paragraphs, and a long paragraph into parts, so that a page can end between them. */
export const splitNote = (note: string): string[] =>
  note
    .split(/[\r\n\u2028\u2029]+/)
    .flatMap(paragraph => paragraph.match(PART_PATTERN) ?? [])
    .map(part => part.trim())
    .filter(part => part !== '');
