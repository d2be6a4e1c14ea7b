import type {
  NotificationPermission,
  NotificationPress,
  NotificationPressListener,
  Notifications,
  NotificationSchedule,
  ScheduledNotification,
} from '../../../src/platform/notifications';
import {ResultQueue} from './resultQueue';

export class FakeNotifications implements Notifications {
  permission: NotificationPermission = 'granted';
  /** Answers to `requestPermission`. By default `permission` is unchanged. */
  readonly permissionResults = new ResultQueue<NotificationPermission>(
    () => this.permission,
  );
  permissionRequestCount = 0;
  /** The unfiltered notifications of the last `replaceScheduled` call. */
  scheduled: ScheduledNotification[] = [];
  private readonly listeners = new Set<NotificationPressListener>();
  private pendingPress: NotificationPress | null = null;

  /** Without a listener, `press` is kept for the first one, as on a cold start. */
  emitPress(press: NotificationPress): void {
    this.pendingPress = this.listeners.size === 0 ? press : null;
    this.listeners.forEach(listener => listener(press));
  }

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<NotificationPermission> {
    this.permissionRequestCount += 1;
    this.permission = this.permissionResults.dequeue();
    return this.permission;
  }

  async replaceScheduled({notifications}: NotificationSchedule): Promise<void> {
    this.scheduled = notifications;
  }

  subscribeToPress(listener: NotificationPressListener): () => void {
    this.listeners.add(listener);
    if (this.pendingPress) {
      this.emitPress(this.pendingPress);
    }
    return () => {
      this.listeners.delete(listener);
    };
  }
}
