// A whole line such as `第1条（目的）` or `Article 1 Purpose`. A line with a sentence is body text.
const ARTICLE_HEADING = /^((?:第[\d０-９一二三四五六七八九十]+条|Article \d+\.?)[^。.\n]{0,30})$/m;

interface TermsBlock {
  type: 'subheading' | 'paragraph';
  text: string;
}

/** Splits contract terms into article headings and the text between them, for screen and PDF. */
export function parseTerms(terms: string): TermsBlock[] {
  // `split` puts the captured headings at the odd indexes.
  const blocks = terms.split(ARTICLE_HEADING).map((part, index): TermsBlock => ({
    type: index % 2 === 1 ? 'subheading' : 'paragraph',
    text: part.replace(/^\n+/, '').trimEnd(),
  }));
  return blocks.filter(({ text }) => text !== '');
}
