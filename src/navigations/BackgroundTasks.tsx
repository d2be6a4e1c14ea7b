import {useRuntime} from '../context/runtimeContext';
import {useShop} from '../context/shopContext';
import {useDateRefresh} from '../hooks/useDateRefresh';
import {useForegroundEffect} from '../hooks/useForegroundEffect';
import {useMediaUri} from '../hooks/useMediaUri';
import {useDailyScoring} from '../screens/analysis/useDailyScoring';
import {useReminderTasks} from '../screens/reminders/useReminderTasks';

/** The work that goes on whichever screen is open. */
export function BackgroundTasks(): null {
  const runtime = useRuntime();
  useForegroundEffect(() => runtime.getSyncEngine().requestSync());
  useDateRefresh();
  // Bills show these two pictures, also offline.
  const {logoKey, paymentQrKey} = useShop().shop;
  useMediaUri(logoKey);
  useMediaUri(paymentQrKey);
  useReminderTasks();
  useDailyScoring();
  return null;
}
