import { describeNotification } from '../../utils/describeNotification';
import { createListenerSet } from './listenerSet';
import type { SystemNotifier } from './types';

export function createBrowserNotifier(): SystemNotifier {
  const openListeners = createListenerSet();
  return {
    async requestPermission() {
      return 'Notification' in window && (await Notification.requestPermission()) === 'granted';
    },

    async showNotification(notification) {
      const { title, body } = describeNotification(notification);
      const systemNotification = new Notification(title, { body, tag: notification.id });
      systemNotification.addEventListener('click', () => {
        window.focus();
        systemNotification.close();
        openListeners.notify(notification);
      });
    },

    onOpen: openListeners.add,
  };
}
