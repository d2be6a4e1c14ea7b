import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {authApi} from '../../../features/auth/authApi';
import {syncApi} from '../../../features/sync/syncApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';

export function SignOutButton(): ReactElement {
  const {t} = useTranslation();
  const {askConfirmation} = useFeedback();
  const count = syncApi.useGetOutboxCountsQuery().data?.pendingCount ?? 0;
  const signOut = useCommand(authApi.endpoints.signOut);
  const action = useAction(async () => {
    const message =
      count > 0
        ? t('settings.signOutPending', {count})
        : t('settings.signOutMessage');
    if (
      await askConfirmation({
        title: t('settings.signOutQuestion'),
        message,
        confirmLabel: t('settings.signOut'),
        isDestructive: true,
      })
    ) {
      await signOut();
    }
  });
  return (
    <Button
      variant="secondaryDanger"
      icon="log-out-outline"
      label={t('settings.signOut')}
      onPress={action.run}
      isBusy={action.isRunning}
    />
  );
}
