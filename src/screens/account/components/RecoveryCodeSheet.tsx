import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {FormSheet} from '../../../components';
import {accountApi} from '../../../features/auth/accountApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {passwordSchema} from '../../auth/auth.validation';
import {PasswordField} from '../../auth/components/credentialFields';
import {CodeSheet} from '../../staff/components/CodeSheet';

const schema = v.object({password: passwordSchema});

export function RecoveryCodeSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const [code, setCode] = useState<string>();
  const issueRecoveryCode = useCommand(accountApi.endpoints.issueRecoveryCode);
  const form = useValidatedForm({
    schema,
    defaultValues: {password: ''},
    onSubmit: async request => setCode((await issueRecoveryCode(request)).code),
  });
  const title = t('staff.account.recoveryCode');
  return (
    <FormSheet
      form={form}
      title={title}
      icon="key-outline"
      submitLabel={t('staff.invite.create')}
      onClose={onClose}>
      <PasswordField control={form.control} name="password" />
      {code !== undefined && (
        <CodeSheet
          title={title}
          code={code}
          instructions={t('staff.account.recoveryInstructions')}
          canShare={false}
          onClose={onClose}
        />
      )}
    </FormSheet>
  );
}
