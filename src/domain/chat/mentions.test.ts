import { findMentionQuery, getShortNames, insertMention, listMentionIds } from './mentions';

const MEMBERS = [
  { userId: 'tom', displayName: 'Tom Okafor' },
  { userId: 'mayaC', displayName: 'Maya Chen' },
  { userId: 'mayaL', displayName: 'Maya Lind' },
  { userId: 'zoe', displayName: 'Zoë (ops)' },
];

describe('listMentionIds', () => {
  it.each([
    ['a first name', 'Thanks @Tom!', ['tom']],
    ['a name in any case', '@tom and @ZOË', ['tom', 'zoe']],
    ['a full name', 'Ask @Maya Lind.', ['mayaL']],
    ['a repeated mention once', '@Tom @Tom Okafor', ['tom']],
    ['a name with punctuation', '@Zoë (ops) knows', ['zoe']],
  ])('finds %s', (_name, text, expectedIds) => {
    expect(listMentionIds(text, MEMBERS)).toEqual(expectedIds);
  });

  it.each([
    ['a longer word', '@Tomorrow'],
    ['an email address', 'me@tom.example'],
    ['a first name that two members share', '@Maya hello'],
  ])('ignores %s', (_name, text) => {
    expect(listMentionIds(text, MEMBERS)).toEqual([]);
  });

  it('never matches a member who has no name yet', () => {
    expect(listMentionIds('@ hello', [{ userId: 'new', displayName: '' }])).toEqual([]);
  });
});

it('uses the full name where a first name is shared', () => {
  expect([...getShortNames(MEMBERS).values()]).toEqual(['Tom', 'Maya Chen', 'Maya Lind', 'Zoë']);
});

describe('findMentionQuery', () => {
  it('reads the word between "@" and the caret', () => {
    expect(findMentionQuery('Hi @To, see this', 6)).toEqual({ start: 3, end: 6, prefix: 'To' });
  });

  it.each(['me@example', '@Tom ', 'no mention'])('finds none at the end of "%s"', (text) => {
    expect(findMentionQuery(text, text.length)).toBeNull();
  });
});

it('inserts a mention in the middle of a text with one space after it', () => {
  const text = 'Hi @T please';
  expect(insertMention(text, findMentionQuery(text, 5)!, 'Tom')).toBe('Hi @Tom please');
});
