import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApiRequest} from '../../../../models';
import {Button} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {accountApi} from '../../../features/auth/accountApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';

export type Credentials = ApiRequest<'deleteInactiveAccount'>;

/** Lets a deactivated member, who cannot sign in, free their login for another shop. */
export function DeleteInactiveAccountButton({
  credentials,
  onDelete,
}: {
  credentials: Credentials;
  onDelete(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {askConfirmation, showToast} = useFeedback();
  const deleteAccount = useCommand(accountApi.endpoints.deleteInactiveAccount);
  const label = t('staff.account.delete');
  const deletion = useAction(async () => {
    if (
      await askConfirmation({
        title: label,
        message: t('staff.account.deleteMessage'),
        confirmLabel: label,
        isDestructive: true,
      })
    ) {
      await deleteAccount(credentials);
      showToast(t('staff.account.deleted'));
      onDelete();
    }
  });
  return (
    <Button
      variant="secondaryDanger"
      label={label}
      onPress={deletion.run}
      isBusy={deletion.isRunning}
    />
  );
}
