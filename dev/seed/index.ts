import { DAY_MS } from '../../src/domain/api';
import { type Account, createAccount } from '../client';
import { backdateThreads } from './backdate';
import { seedDesignChat } from './chats';
import { seedLaunchPlan, seedWeeklyNotes } from './documents';
import { seedHiringPipeline, seedTripBudget } from './spreadsheets';
import { seedGroceries, seedOfficeMove } from './taskLists';
import { type Team, TEST_LOGINS } from './team';

const MINUTE_MS = 60_000;

type SeedThreadName = 'launchPlan' | 'groceries' | 'tripBudget' | 'designChat';

export interface Seed {
  team: Team;
  threadIds: Record<SeedThreadName, string>;
}

type GetAccount = (login: { email: string; displayName: string }) => Promise<Account>;

/** Creates four people and their threads. By default their addresses are new and unique. */
export async function seedSampleData(
  getAccount: GetAccount = ({ displayName }) => createAccount(displayName),
): Promise<Seed> {
  const team: Team = {
    alex: await getAccount(TEST_LOGINS.alex),
    maya: await getAccount(TEST_LOGINS.maya),
    tom: await getAccount(TEST_LOGINS.tom),
    ines: await getAccount(TEST_LOGINS.ines),
  };
  const launchPlan = await seedLaunchPlan(team);
  const groceries = await seedGroceries(team);
  const tripBudget = await seedTripBudget(team);
  const designChat = await seedDesignChat(team, launchPlan);
  await backdateThreads({
    [launchPlan]: 3 * MINUTE_MS,
    [groceries]: 29 * MINUTE_MS,
    [tripBudget]: 54 * MINUTE_MS,
    [designChat]: DAY_MS,
    [await seedWeeklyNotes(team)]: 2 * DAY_MS,
    [await seedOfficeMove(team)]: 5 * DAY_MS,
    [await seedHiringPipeline(team)]: 9 * DAY_MS,
  });
  return { team, threadIds: { launchPlan, groceries, tripBudget, designChat } };
}
