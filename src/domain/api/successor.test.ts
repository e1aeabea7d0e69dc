import { findSuccessor } from './successor';

const owner = { userId: 'owner', role: 'owner', joinedAt: 0 };
const firstCommenter = { userId: 'c1', role: 'commenter', joinedAt: 1 };
const secondCommenter = { userId: 'c2', role: 'commenter', joinedAt: 2 };
const firstEditor = { userId: 'e1', role: 'editor', joinedAt: 3 };
const secondEditor = { userId: 'e2', role: 'editor', joinedAt: 4 };

it('prefers the editor who joined first', () => {
  expect(findSuccessor([owner, secondEditor, firstCommenter, firstEditor])).toBe(firstEditor);
});

it('falls back to the member who joined first', () => {
  expect(findSuccessor([owner, secondCommenter, firstCommenter])).toBe(firstCommenter);
});

it('breaks a tie by user id, so that the device and the server agree', () => {
  const tiedEditor = { ...secondEditor, joinedAt: firstEditor.joinedAt };
  expect(findSuccessor([tiedEditor, firstEditor])).toBe(firstEditor);
  expect(findSuccessor([firstEditor, tiedEditor])).toBe(firstEditor);
});

it('finds nobody when the owner is alone', () => {
  expect(findSuccessor([owner])).toBeUndefined();
});
