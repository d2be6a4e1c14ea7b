import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {CardRow, IconTile, PartyPickerSheet} from '../../../components';

/** Picks a customer, or null for a walk-in. */
export function CustomerPickerSheet({
  onPick,
  onClose,
}: {
  onPick(customerId: string | null): void;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <PartyPickerSheet
      partyType="customer"
      onPick={onPick}
      onClose={onClose}
      extraChoice={
        <CardRow
          title={t('customers.walkIn')}
          leading={<IconTile name="walk-outline" />}
          onPress={() => {
            onClose();
            onPick(null);
          }}
        />
      }
    />
  );
}
