import type {
  NotificationPermission,
  NotificationPressListener,
  Notifications,
  ScheduledNotification,
} from '../../../src/platform/notifications';

/** `setTimeout` fires immediately for a longer delay. */
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

function parsePermission(permission: string): NotificationPermission {
  return permission === 'granted' ? 'granted' : 'denied';
}

/** Shows browser notifications for as long as the page stays open. */
export function createPreviewNotifications(): Notifications {
  const listeners = new Set<NotificationPressListener>();
  let timerIds: number[] = [];

  function showNotification(scheduled: ScheduledNotification): void {
    const {id, title, body, data = {}} = scheduled;
    const notification = new Notification(title, {body, tag: id});
    notification.addEventListener('click', () =>
      listeners.forEach(listener => listener({id, data})),
    );
  }

  return {
    getPermission: async () => parsePermission(Notification.permission),

    requestPermission: async () =>
      parsePermission(await Notification.requestPermission()),

    async replaceScheduled({notifications}) {
      timerIds.forEach(timerId => window.clearTimeout(timerId));
      timerIds = [];
      for (const notification of notifications) {
        const delayMs = notification.timestamp - Date.now();
        if (delayMs > 0 && delayMs <= MAX_TIMER_DELAY_MS) {
          timerIds.push(
            window.setTimeout(() => showNotification(notification), delayMs),
          );
        }
      }
    },

    subscribeToPress(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
