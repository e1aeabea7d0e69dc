import { readFileSync } from 'node:fs';
import path from 'node:path';
import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, type Firestore, setLogLevel, writeBatch } from 'firebase/firestore';
import { LOOPBACK_HOST, PORTS } from '../../dev/settings';
import { DEFAULT_NOTIFICATION_SETTINGS } from '../../src/domain/api';

let environment: RulesTestEnvironment;
const clients = new Map<string | null, Firestore>();

beforeAll(async () => {
  // The SDK logs every refused write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    // A project of its own keeps these documents from triggering functions.
    projectId: 'demo-sheaf-rules',
    firestore: {
      host: LOOPBACK_HOST,
      port: PORTS.firestore,
      rules: readFileSync(path.join(__dirname, '../../firestore.rules'), 'utf8'),
    },
  });
});

afterAll(() => environment.cleanup());

/** Returns a client that is signed in as `userId`, or signed out for `null`. */
export function getClient(userId: string | null) {
  if (!clients.has(userId)) {
    const context = userId
      ? environment.authenticatedContext(userId)
      : environment.unauthenticatedContext();
    clients.set(userId, context.firestore() as unknown as Firestore);
  }
  return clients.get(userId)!;
}

/** Writes documents by path, as the server would. */
export function seedDocuments(documents: Record<string, object>) {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore() as unknown as Firestore;
    const batch = writeBatch(firestore);
    for (const [documentPath, data] of Object.entries(documents)) {
      batch.set(doc(firestore, documentPath), data);
    }
    await batch.commit();
  });
}

export function createUser(id: string) {
  return {
    id,
    email: `${id}@example.com`,
    displayName: '',
    avatarUrl: null,
    notificationSettings: DEFAULT_NOTIFICATION_SETTINGS,
    createdAt: 1,
  };
}

/** Resolves to false when the rules refuse `request`. Any other failure rejects. */
export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}
