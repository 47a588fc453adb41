import {splitNote} from './splitNote';

test('a note is split into its paragraphs', () => {
  expect(splitNote('One.\r\n\n  Two words. \n')).toEqual([
    'One.',
    'Two words.',
  ]);
});

test('a blank note has no parts', () => {
  expect(splitNote(' \n ')).toEqual([]);
});

test('a long paragraph is split between words', () => {
  const parts = splitNote('camera '.repeat(120));

  expect(parts.map(part => part.length)).toEqual([797, 41]);
});

test('a paragraph without spaces is split between code points', () => {
  expect(splitNote('𠮷'.repeat(801))).toEqual(['𠮷'.repeat(800), '𠮷']);
});
