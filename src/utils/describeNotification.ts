import type { PushNotification } from '../domain/api';
import { i18n } from '../locales';

/** The wording shared by the in-app banner and the system notification. */
export function describeNotification({ kind, threadTitle, actorName, text }: PushNotification): {
  title: string;
  body: string;
} {
  return { title: threadTitle, body: i18n.t(`notifications:body.${kind}`, { actorName, text }) };
}
