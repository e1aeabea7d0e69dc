import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { z } from 'zod';
import { cellIdSchema, idSchema } from '../domain/ids';
import { THREAD_PATH } from '../utils/threadLinks';
import type { RootStackParamList, ThreadTarget } from './routes';

const targetSchema = z.union([
  z.object({ collection: z.literal('cells'), id: cellIdSchema }),
  z.object({
    collection: z.enum(['blocks', 'tasks', 'sheets', 'messages', 'blockComments', 'cellComments']),
    id: idSchema,
  }),
]);

function parseTarget(text: string): ThreadTarget | undefined {
  const [collection, id] = text.split('.');
  return targetSchema.safeParse({ collection, id }).data;
}

function stringifyTarget(target: ThreadTarget | undefined): string {
  // React Navigation omits a query parameter whose value is "undefined".
  return target ? `${target.collection}.${target.id}` : 'undefined';
}

const targetParam = { parse: { target: parseTarget }, stringify: { target: stringifyTarget } };

/** DeleteData has no path, so that neither a link nor a reload can open it. */
export const linkingConfig: LinkingOptions<RootStackParamList>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: { screens: { Inbox: '', MyTasks: 'tasks', Contacts: 'contacts', Settings: 'settings' } },
    Thread: { path: `${THREAD_PATH}/:threadId`, ...targetParam },
    EmbeddedSheet: { path: `${THREAD_PATH}/:threadId/sheet/:sheetId`, ...targetParam },
    History: `${THREAD_PATH}/:threadId/history`,
    Members: `${THREAD_PATH}/:threadId/members`,
    NewChat: 'new-chat',
    Import: 'import',
    ImportContacts: 'contacts/import',
    Trash: 'settings/trash',
    EditProfile: 'settings/profile',
  },
};

export function createLinking(): LinkingOptions<RootStackParamList> {
  return { prefixes: [createURL('/')], config: linkingConfig };
}
