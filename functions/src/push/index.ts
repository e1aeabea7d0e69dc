export { sendPushNotifications } from './sendPushNotifications';
