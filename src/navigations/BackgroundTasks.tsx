import {useRuntime} from '../context/runtimeContext';
import {useDateRefresh} from '../hooks/useDateRefresh';
import {useForegroundEffect} from '../hooks/useForegroundEffect';
import {useReminderTasks} from '../screens/reminders/useReminderTasks';

/** The work that goes on whichever screen is open. */
export function BackgroundTasks(): null {
  const runtime = useRuntime();
  useForegroundEffect(() => runtime.getSyncEngine().requestSync());
  useDateRefresh();
  useReminderTasks();
  return null;
}
