import { createEmitter } from '../../sync/emitter';
import { describeNotification } from '../../utils/describeNotification';
import type { SystemNotifier, PushListener } from './types';

export function createBrowserNotifier(): SystemNotifier {
  const openEmitter = createEmitter<Parameters<PushListener>>();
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
        openEmitter.emit(notification);
      });
    },

    onOpen: openEmitter.subscribe,
  };
}
