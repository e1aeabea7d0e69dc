import { parseHostMessage, parsePageMessage } from './protocol';

it.each([
  ['text that is not JSON', '{'],
  ['an unknown type', '{"type":"run"}'],
  ['a link with a script scheme', '{"type":"openLink","href":"javascript:alert(1)"}'],
  ['a link to a local file', '{"type":"openLink","href":"file:///notes.txt"}'],
  [
    'a field that blocks do not have',
    '{"type":"edit","sequence":1,"saves":[{"id":"a","fields":{"role":"owner"}}],"deletions":[]}',
  ],
])('refuses %s from the page', (_, data) => {
  expect(parsePageMessage(data)).toBeNull();
});

it('refuses an unknown command from the host', () => {
  expect(parseHostMessage('{"type":"command","command":{"name":"evaluate"}}')).toBeNull();
});
