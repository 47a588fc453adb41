import fc from 'fast-check';
import {sanitizeText} from './sanitizeText';

test.each([
  ['removes control characters', 'Living\u0000 \u001broom', 'Living room'],
  ['removes direction characters', '\u202eVT\u2066 room\u200f', 'VT room'],
  ['joins lines', ' Living\r\n\troom ', 'Living room'],
  ['keeps right-to-left letters', 'تلفزيون', 'تلفزيون'],
  ['keeps markup as text', '<b>TV</b>', '<b>TV</b>'],
  [
    'cuts at 80 characters without splitting an emoji',
    '📺'.repeat(81),
    '📺'.repeat(80),
  ],
])('sanitizeText %s', (_behavior, text, expected) => {
  expect(sanitizeText(text)).toBe(expected);
});

test('sanitizeText returns short text without control or direction characters for any input', () => {
  const codeUnit = fc.oneof(
    fc.nat(0xff),
    fc.integer({min: 0x2000, max: 0x206f}),
    fc.nat(0xffff),
  );
  fc.assert(
    fc.property(
      fc.array(codeUnit, {maxLength: 300, size: 'max'}),
      codeUnits => {
        const text = sanitizeText(String.fromCharCode(...codeUnits));

        expect([...text].length).toBeLessThanOrEqual(80);
        expect(text).not.toMatch(/[\p{Cc}\p{Cs}\p{Bidi_Control}]/u);
      },
    ),
    {seed: 1},
  );
});
