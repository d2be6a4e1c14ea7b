import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import {Mutex} from 'async-mutex';
import type {
  NotificationPermission,
  Notifications,
  NotificationSchedule,
} from '../notifications';
import {listenForPresses} from './notificationPresses';

const CHANNEL_ID = 'reminders';

/** Notifee allows 50 pending notifications on Android, and iOS keeps 64. */
const MAX_PENDING_COUNT = 50;

/** Notifee throws for a timestamp that passes while the batch is scheduled. */
const MIN_LEAD_TIME_MS = 5000;

function parsePermission({
  authorizationStatus,
}: NotificationSettings): NotificationPermission {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED
    ? 'granted'
    : 'denied';
}

async function replaceScheduled({
  channelName,
  notifications,
}: NotificationSchedule): Promise<void> {
  const upcomingNotifications = notifications
    .filter(({timestamp}) => timestamp > Date.now())
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_PENDING_COUNT);

  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    sound: 'default',
  });
  await notifee.cancelTriggerNotifications();
  for (const {id, title, body, data = {}, timestamp} of upcomingNotifications) {
    await notifee.createTriggerNotification(
      {
        id,
        title,
        body,
        data,
        android: {
          channelId: CHANNEL_ID,
          smallIcon: 'ic_notification',
          // Without a press action, a press does not open the app.
          pressAction: {id: 'default'},
        },
        ios: {sound: 'default'},
      },
      {
        type: TriggerType.TIMESTAMP,
        timestamp: Math.max(timestamp, Date.now() + MIN_LEAD_TIME_MS),
      },
    );
  }
}

export function createNativeNotifications(): Notifications {
  const scheduleMutex = new Mutex();
  return {
    getPermission: async () =>
      parsePermission(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      parsePermission(await notifee.requestPermission()),
    replaceScheduled: schedule =>
      scheduleMutex.runExclusive(() => replaceScheduled(schedule)),
    subscribeToPress: listenForPresses(),
  };
}
