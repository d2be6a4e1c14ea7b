import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {FormSheet} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {accountApi} from '../../../features/auth/accountApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {newPasswordSchema, passwordSchema} from '../../auth/auth.validation';
import {PasswordField} from '../../auth/components/credentialFields';

const schema = v.object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordSheet({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const changePassword = useCommand(accountApi.endpoints.changePassword);
  const form = useValidatedForm({
    schema,
    defaultValues: {password: '', newPassword: ''},
    async onSubmit(passwords) {
      await changePassword(passwords);
      showToast(t('staff.account.passwordChanged'));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('staff.account.changePassword')}
      icon="lock-closed-outline"
      onClose={onClose}>
      <PasswordField
        control={form.control}
        name="password"
        label={t('staff.account.currentPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label={t('staff.account.newPassword')}
        isNew
      />
    </FormSheet>
  );
}
