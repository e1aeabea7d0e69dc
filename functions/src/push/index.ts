export type { CommittedBatch } from './pushEvents';
export { sendPushNotifications } from './sendPushNotifications';
