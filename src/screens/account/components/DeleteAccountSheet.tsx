import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as v from 'valibot';
import {Banner, FormSheet, RowGroup, SwitchField} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {AppError} from '../../../domain/errors';
import {accountApi} from '../../../features/auth/accountApi';
import {useCommand} from '../../../hooks/useCommand';
import {useValidatedForm} from '../../../hooks/useValidatedForm';
import {passwordSchema} from '../../auth/auth.validation';
import {PasswordField} from '../../auth/components/credentialFields';

const schema = v.object({password: passwordSchema, deleteShop: v.boolean()});

export function DeleteAccountSheet({
  isLastOwner,
  onClose,
}: {
  isLastOwner: boolean;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {shop} = useShop();
  const deleteAccount = useCommand(accountApi.endpoints.deleteAccount);
  const form = useValidatedForm({
    schema,
    defaultValues: {password: '', deleteShop: false},
    async onSubmit(request) {
      if (isLastOwner && !request.deleteShop) {
        throw new AppError('shopDeletionUnconfirmed');
      }
      await deleteAccount(request);
    },
  });
  const title = t('staff.account.delete');
  return (
    <FormSheet
      form={form}
      title={title}
      icon="trash-outline"
      submitLabel={title}
      isDestructive
      onClose={onClose}>
      <Banner
        tone="danger"
        text={t(
          isLastOwner
            ? 'staff.account.deleteShopMessage'
            : 'staff.account.deleteMessage',
        )}
      />
      <PasswordField control={form.control} name="password" />
      <RowGroup>
        {isLastOwner && (
          <SwitchField
            control={form.control}
            name="deleteShop"
            label={t('staff.account.deleteShop', {shop: shop.name})}
          />
        )}
      </RowGroup>
    </FormSheet>
  );
}
