import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '../../context/languageContext';
import {useCapabilities, useRuntime} from '../../context/runtimeContext';
import {usePermission, useShop} from '../../context/shopContext';
import {getNotificationTime} from '../../domain/reminders';
import {remindersApi} from '../../features/reminders/remindersApi';
import {useCommand} from '../../hooks/useCommand';

/** Keeps one pending notification for each day on which an open bill falls due. Signing out cancels them. */
function useNotificationSchedule(): void {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {notifications} = useCapabilities();
  const {
    shop: {timeZone},
    formatter: {formatMoney},
  } = useShop();
  const {data: dueDays} = remindersApi.useListDueDaysQuery();
  useEffect(() => {
    if (!dueDays) {
      return;
    }
    const replaceSchedule = (days: typeof dueDays): Promise<void> =>
      notifications
        .replaceScheduled({
          channelName: t('reminders.notification.channel'),
          notifications: days.map(
            ({dueDate, amount, customerCount, customerName}) => ({
              id: `reminder-${dueDate}`,
              title: t('reminders.notification.title'),
              body: t(
                `reminders.notification.${customerCount === 1 ? 'single' : 'several'}`,
                {
                  name: customerName,
                  customerCount,
                  amount: formatMoney(amount),
                },
              ),
              timestamp: getNotificationTime(dueDate, timeZone),
            }),
          ),
        })
        .catch(error => runtime.reportIfUnexpected(error));
    replaceSchedule(dueDays);
    return () => {
      // Android also unmounts the app when the user leaves it, and the notifications must outlive that.
      if (!runtime.client.getSession()) {
        replaceSchedule([]);
      }
    };
  }, [dueDays, formatMoney, notifications, runtime, t, timeZone]);
}

function useNotificationPress(isEnabled: boolean): void {
  const navigation = useNavigation();
  const {notifications} = useCapabilities();
  // The navigator is ready by the time a query has run, so the press that launched the app is not lost.
  const {isLoading} = remindersApi.useListDueDaysQuery();
  useEffect(() => {
    if (isEnabled && !isLoading) {
      return notifications.subscribeToPress(() =>
        navigation.navigate('Reminders'),
      );
    }
  }, [isEnabled, isLoading, navigation, notifications]);
}

/** Asks for the permission after the first sale on credit since the app started, when its purpose is plain. */
function usePermissionRequest(isEnabled: boolean): void {
  const runtime = useRuntime();
  const {notifications} = useCapabilities();
  const [startTime] = useState(Date.now);
  const [isRequested, setIsRequested] = useState(false);
  const {data: hasCreditSale} = remindersApi.useHasNewCreditSaleQuery(
    startTime,
    {skip: !isEnabled || isRequested},
  );
  useEffect(() => {
    if (hasCreditSale) {
      setIsRequested(true);
      notifications
        .requestPermission()
        .catch(error => runtime.reportIfUnexpected(error));
    }
  }, [hasCreditSale, notifications, runtime]);
}

function useEmailSchedule(isEnabled: boolean): void {
  const runtime = useRuntime();
  const language = useLanguage();
  const scheduleReminderEmails = useCommand(
    remindersApi.endpoints.scheduleReminderEmails,
  );
  const {data: changes} = remindersApi.useListEmailScheduleChangesQuery(
    language,
    {skip: !isEnabled},
  );
  useEffect(() => {
    if (changes?.length) {
      scheduleReminderEmails(language).catch(error =>
        runtime.reportIfUnexpected(error),
      );
    }
  }, [changes, language, runtime, scheduleReminderEmails]);
}

/** The reminder work that goes on whichever screen is open. */
export function useReminderTasks(): void {
  const canSell = usePermission('sell');
  useNotificationSchedule();
  useNotificationPress(canSell);
  usePermissionRequest(canSell);
  useEmailSchedule(canSell);
}
