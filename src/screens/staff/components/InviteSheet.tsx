import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {FormSheet, useField} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {ROLES} from '../../../domain/enums';
import {staffApi} from '../../../features/staff/staffApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {requiredTextSchema} from '../../../utils/validation';
import {LoginField} from '../../auth/components/credentialFields';
import {CodeSheet, type IssuedCode} from './CodeSheet';
import {RoleInput} from './RoleInput';

const schema = v.object({login: requiredTextSchema, role: v.picklist(ROLES)});

export function InviteSheet({onClose}: {onClose(): void}): ReactElement {
  const {t} = useTranslation();
  const {shop, formatter} = useShop();
  const [issuedCode, setIssuedCode] = useState<IssuedCode>();
  const createInvite = useCommand(staffApi.endpoints.createInvite);
  const form = useValidatedForm({
    schema,
    defaultValues: {login: '', role: 'sales'},
    async onSubmit(invite) {
      const {code, expiresAt} = await createInvite(invite);
      setIssuedCode({
        code,
        instructions: t('staff.invite.instructions', {
          shop: shop.name,
          login: invite.login,
          code,
          time: formatter.formatInstant(expiresAt),
        }),
      });
    },
  });
  const [roleField] = useField({control: form.control, name: 'role'});
  if (issuedCode) {
    return (
      <CodeSheet
        title={t('staff.invite.code')}
        {...issuedCode}
        onClose={onClose}
      />
    );
  }
  return (
    <FormSheet
      form={form}
      title={t('staff.invite.action')}
      icon="person-add-outline"
      submitLabel={t('staff.invite.create')}
      onClose={onClose}>
      <LoginField control={form.control} name="login" />
      <RoleInput {...roleField} />
    </FormSheet>
  );
}
