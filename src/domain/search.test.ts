import fc from 'fast-check';
import { createPassage, matchesTerms, normalizeText, parseTerms } from './search';

function isMatch(text: string, query: string) {
  return matchesTerms(normalizeText(text), parseTerms(query));
}

function formatPassage(text: string, query: string) {
  return createPassage(text, parseTerms(query))
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');
}

describe('matchesTerms', () => {
  it.each([
    ['Café com Inês', 'CAFE ines'],
    ['cafe', 'café'],
    ['Hauptstraße', 'strasse'],
    ['Łódź', 'lodz'],
    ['İstanbul', 'istanbul'],
    ['ΟΔΟΣ', 'οδοσ'],
    ['Maya’s list', "maya's"],
    ['Total (net) $5.00', '(net) $5.'],
    ['明日の会議', '会議'],
  ])('finds in %j the query %j', (text, query) => {
    expect(isMatch(text, query)).toBe(true);
  });

  it('requires every term', () => {
    expect(isMatch('Spring launch plan', 'launch budget')).toBe(false);
  });
});

describe('createPassage', () => {
  it('highlights each term in the original spelling', () => {
    expect(formatPassage('Straße zum Café', 'cafe strasse')).toBe('[Straße] zum [Café]');
  });

  it('keeps a combining accent with its letter', () => {
    expect(formatPassage('Cafe\u0301 Lisboa', 'cafe')).toBe('[Cafe\u0301] Lisboa');
  });

  it('starts at a word shortly before a distant match', () => {
    expect(formatPassage(`${'filler '.repeat(50)}needle`, 'needle')).toBe(
      '…filler filler filler [needle]',
    );
  });

  it('keeps short text intact', () => {
    const shortText = fc.string({ unit: 'binary', maxLength: 20 });
    fc.assert(
      fc.property(shortText, shortText, (text, query) => {
        const passage = createPassage(text, parseTerms(query));
        expect(passage.map((segment) => segment.text).join('')).toBe(
          text.replace(/\s+/g, ' ').trim(),
        );
      }),
      { seed: 1 },
    );
  });
});
