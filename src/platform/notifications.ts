/** `denied` includes a permission that has not been requested yet. */
export type NotificationPermission = 'granted' | 'denied';

export interface ScheduledNotification {
  id: string;
  title: string;
  body: string;
  /** The delivery time in epoch milliseconds. */
  timestamp: number;
  /** Returned in the `NotificationPress`. */
  data?: Record<string, string>;
}

export interface NotificationSchedule {
  /** The translated channel name that Android shows in its settings. */
  channelName: string;
  notifications: ScheduledNotification[];
}

export interface NotificationPress {
  id: string;
  data: Record<string, string>;
}

export type NotificationPressListener = (press: NotificationPress) => void;

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Prompts if the system still allows it, and returns the resulting state. */
  requestPermission(): Promise<NotificationPermission>;
  /**
   * Replaces every pending notification with those of `schedule`. Past ones are
   * skipped, and only the earliest 50 are kept, which both systems accept.
   */
  replaceScheduled(schedule: NotificationSchedule): Promise<void>;
  /**
   * Calls `listener` for each press, including one that launched the app before
   * the subscription. Returns the function that unsubscribes.
   */
  subscribeToPress(listener: NotificationPressListener): () => void;
}
