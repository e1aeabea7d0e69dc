import { createChange, type Change } from '../domain/changes';
import { describeChange, describeThreadEvent, type ChangeEvent } from './describeChange';

function createEvent(change: Change, details: Partial<ChangeEvent> = {}): ChangeEvent {
  const actor = { actorId: 'maya', actorName: 'Maya Chen' };
  return {
    type: 'change',
    ...actor,
    at: 0,
    change,
    count: 1,
    subjectName: 'Tom Okafor',
    cellLabel: null,
    ...details,
  };
}

it.each<[string, Change, Partial<ChangeEvent>?]>([
  ['Maya finished “Oat milk”', createChange('checked', 'tasks', 't', { excerpt: 'Oat milk' })],
  ['Maya checked “Pricing”', createChange('checked', 'blocks', 'b', { excerpt: 'Pricing' })],
  [
    'Maya edited “We open the beta on 3 March to the first 200…”',
    createChange('edited', 'blocks', 'b', {
      excerpt: 'We open the beta on 3 March to the first 200 teams.',
    }),
  ],
  ['You edited 4 cells', createChange('edited', 'cells', 'c'), { actorId: 'alex', count: 4 }],
  ['Maya commented on C4', createChange('commented', 'cellComments', 'c'), { cellLabel: 'C4' }],
  [
    'Maya replaced your edit to a paragraph',
    createChange('conflict', 'blocks', 'b', { subjectId: 'alex' }),
  ],
  [
    'Maya replaced Tom’s edit to a task',
    createChange('conflict', 'tasks', 't', { subjectId: 'tom' }),
  ],
  ['Maya assigned a task to you', createChange('assigned', 'tasks', 't', { subjectId: 'alex' })],
  [
    'Maya added Tom as a commenter',
    createChange('memberJoined', 'memberships', 'tom', { subjectId: 'tom', role: 'commenter' }),
  ],
  [
    'Maya deleted 2 rows in Costs',
    createChange('rowsDeleted', 'sheets', 's', { excerpt: 'Costs', lineIds: ['1', '2'] }),
  ],
  ['A former member edited the document', createChange('edited', 'blocks', 'b'), { actorName: '' }],
])('says "%s"', (expected, change, details = {}) => {
  expect(describeChange(createEvent(change, details), 'alex')).toBe(expected);
});

it('keeps interpolation syntax in a message as text', () => {
  const excerpt = '{{actor}} $t(title)';
  const event = {
    type: 'message',
    actorId: 'maya',
    actorName: 'Maya Chen',
    at: 0,
    excerpt,
  } as const;

  expect(describeThreadEvent(event, 'alex')).toBe(`Maya: ${excerpt}`);
});
