import { normalizeLink } from './normalizeLink';

it.each([
  ['example.com/plan?a=1', 'https://example.com/plan?a=1'],
  ['http://example.com', 'http://example.com'],
  ['maya@example.com', 'mailto:maya@example.com'],
  ['sheaf://thread/abc', 'sheaf://thread/abc'],
  ['javascript:alert(1)', null],
  ['data:text/html,a.b', null],
  ['two words', null],
])('completes the typed link %s to %s', (text, expected) => {
  expect(normalizeLink(text)).toBe(expected);
});
