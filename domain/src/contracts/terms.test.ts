import { expect, test } from 'vitest';
import { parseTerms } from './terms';

test.each(['第1条（目的）', '第十二条 解約', 'Article 1. Purpose'])(
  '%s is a heading',
  (heading) => {
    expect(parseTerms(`前文。\n\n${heading}\n本文。`)).toEqual([
      { type: 'paragraph', text: '前文。' },
      { type: 'subheading', text: heading },
      { type: 'paragraph', text: '本文。' },
    ]);
  },
);

test('a sentence that starts with an article number is body text', () => {
  const text = '第3条の利用料は、月末に支払う。';

  expect(parseTerms(text)).toEqual([{ type: 'paragraph', text }]);
});
