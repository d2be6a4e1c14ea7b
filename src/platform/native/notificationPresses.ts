import notifee, {
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import {Platform} from 'react-native';
import type {
  NotificationPress,
  NotificationPressListener,
  Notifications,
} from '../notifications';

function parsePress({id = '', data = {}}: Notification): NotificationPress {
  const entries = Object.entries(data).map(([key, value]) => [
    key,
    String(value),
  ]);
  return {id, data: Object.fromEntries(entries)};
}

/**
 * Registers Notifee's event handlers and returns the subscribe function.
 * A press that arrives before any listener is kept for the first one.
 */
export function listenForPresses(): Notifications['subscribeToPress'] {
  const listeners = new Set<NotificationPressListener>();
  let pendingPress: NotificationPress | null = null;
  let hasReceivedPress = false;

  function emitPress(notification: Notification): void {
    const press = parsePress(notification);
    hasReceivedPress = true;
    pendingPress = listeners.size === 0 ? press : null;
    listeners.forEach(listener => listener(press));
  }

  async function handleEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) {
      emitPress(detail.notification);
    }
  }

  // iOS reports a cold start as an event. Android stores it in the activity's
  // intent, which exists only once the UI runs, and may emit an event as well.
  async function emitLaunchPress(): Promise<void> {
    const launch = await notifee.getInitialNotification();
    if (launch && !hasReceivedPress) {
      emitPress(launch.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    if (pendingPress) {
      listener(pendingPress);
      pendingPress = null;
    } else if (Platform.OS === 'android') {
      emitLaunchPress();
    }
    return () => {
      listeners.delete(listener);
    };
  };
}
