import { sendMessage } from '../client';
import { createSharedThread, markAsRead, type Team } from './team';

export async function seedDesignChat(team: Team, launchPlanId: string): Promise<string> {
  const { alex, maya, tom, ines } = team;
  const threadId = await createSharedThread([alex, ines, maya, tom], 'chat', 'Design team');
  await sendMessage(ines, threadId, 'New icons are ready to look at');
  await sendMessage(alex, threadId, 'These are lovely. The second set, I think.');
  await sendMessage(maya, threadId, 'Agreed, they read better at small sizes.');
  await sendMessage(tom, threadId, '@Alex can you add them to the plan before Friday?', [alex]);
  await sendMessage(tom, threadId, `sheaf://thread/${launchPlanId}`);
  await sendMessage(alex, threadId, 'On the train, will do it now');
  await markAsRead(alex, threadId);
  return threadId;
}
