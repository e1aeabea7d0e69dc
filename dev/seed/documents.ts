import { createId } from '../../src/domain/ids';
import { sendMessage, shareThread, submitOperations } from '../client';
import {
  createCellComment,
  createChecklistItem,
  createHeading,
  createListItem,
  createParagraph,
  listBlockOperations,
  listTableOperations,
} from './content';
import { createSharedThread, markAsRead, type Team } from './team';

export async function seedLaunchPlan({ alex, maya, tom, ines }: Team): Promise<string> {
  const sheetId = createId();
  const amountColumn = { width: 112, numberFormat: '$#,##0' };
  const threadId = await createSharedThread([alex, maya, tom], 'document', 'Spring launch plan', [
    ...listTableOperations(
      { id: sheetId, name: 'Launch costs', columns: [{ width: 112 }, amountColumn, amountColumn] },
      [
        ['Item', 'Planned', 'Spent'],
        ['Video', '4000', '4350'],
        ['Ads', '6500', '1200'],
        ['Total', '=SUM(B2:B3)', '=SUM(C2:C3)'],
      ],
    ),
    ...listBlockOperations([
      createParagraph([
        { text: 'We open the beta on ' },
        { text: '3 March', bold: true },
        { text: ' to the first 200 teams, then widen it each week.' },
      ]),
      createHeading('Before the beta'),
      createChecklistItem('Finish the welcome emails', true),
      createChecklistItem('Agree on pricing'),
      createChecklistItem('Record the demo'),
      createHeading('Budget'),
      { kind: 'sheetEmbed', sheetId },
    ]),
  ]);
  await shareThread(alex, threadId, ines, 'commenter');
  await submitOperations(ines, threadId, [
    createCellComment(`${sheetId}-C2`, 'The subtitles put us $350 over.'),
  ]);
  await markAsRead(alex, threadId);
  await sendMessage(tom, threadId, 'The welcome emails are done and tested.');
  await sendMessage(maya, threadId, 'The waiting list just passed 600 teams.');
  await sendMessage(maya, threadId, 'Can we move the beta up a week?');
  return threadId;
}

export async function seedWeeklyNotes({ alex, maya, tom }: Team): Promise<string> {
  const threadId = await createSharedThread([tom, alex, maya], 'document', 'Weekly notes');
  const blocks = listBlockOperations([
    createHeading('Updates'),
    createListItem('Support answered 94% of questions within a day'),
    createListItem('The new onboarding is with the translators'),
    createHeading('Decisions'),
    createParagraph('We keep the free plan, and review it after the beta.'),
    createChecklistItem('Share the survey results', true),
    createChecklistItem('Book a room for the retrospective'),
  ]);
  await submitOperations(tom, threadId, blocks);
  await markAsRead(alex, threadId);
  return threadId;
}
