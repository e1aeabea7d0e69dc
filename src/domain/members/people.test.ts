import { suggestPeople } from './people';

const INES = { name: 'Inês Silva', email: 'silva@example.com', userId: 'ines' };
const TOM = { name: 'Tom Okafor', email: 'tom@example.com', userId: 'tom' };

it.each(['ines', 'SILVA IN', 'silva@ex'])('finds a person by "%s"', (query) => {
  expect(suggestPeople([INES, TOM], query, [])).toEqual([INES]);
});

it('leaves out people who are already there', () => {
  expect(suggestPeople([INES, TOM], '', [TOM.email])).toEqual([INES]);
});

it('lists a collaborator who is also a contact once', () => {
  expect(suggestPeople([TOM, { name: 'Tommy', email: TOM.email }], 'tom', [])).toEqual([TOM]);
});

it('offers an unknown address in normalized form', () => {
  expect(suggestPeople([TOM], ' Sam@Example.com ', [])).toEqual([
    { name: '', email: 'sam@example.com' },
  ]);
});

it('offers nothing for an incomplete address', () => {
  expect(suggestPeople([TOM], 'sam@example', [])).toEqual([]);
});
