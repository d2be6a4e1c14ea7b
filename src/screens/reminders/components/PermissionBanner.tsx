import {type ReactElement, useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useCapabilities} from '../../../context/runtimeContext';
import {useAction} from '../../../hooks/useAction';
import {useForegroundEffect} from '../../../hooks/useForegroundEffect';
import type {NotificationPermission} from '../../../platform/notifications';

/** Offers to turn notifications on while they are not allowed. */
export function PermissionBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {askConfirmation} = useFeedback();
  const {notifications, openSettings} = useCapabilities();
  const [permission, setPermission] = useState<NotificationPermission>();
  const refreshPermission = useCallback(() => {
    notifications.getPermission().then(setPermission);
  }, [notifications]);
  useEffect(refreshPermission, [refreshPermission]);
  useForegroundEffect(refreshPermission);

  const request = useAction(async () => {
    const result = await notifications.requestPermission();
    setPermission(result);
    const opensSettings =
      result === 'denied' &&
      (await askConfirmation({
        title: t('reminders.permission.title'),
        message: t('reminders.permission.message'),
        confirmLabel: t('common.openSettings'),
      }));
    if (opensSettings) {
      await openSettings();
    }
  });
  return permission === 'denied' ? (
    <Banner
      text={t('reminders.permission.off')}
      action={{label: t('reminders.permission.turnOn'), onPress: request.run}}
    />
  ) : null;
}
