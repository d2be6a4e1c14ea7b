import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionTiles, DetailRow, Section} from '../../../components';
import type {SupplierWithBalance} from '../../../services/parties/supplier.service';
import {CustomerContacts} from '../../customers/components/CustomerContacts';
import {TotalHeading} from '../../finance/components/TotalHeading';
import {SummaryCard} from '../../purchases/components/SummaryCard';

interface SupplierHeaderProps {
  supplier: SupplierWithBalance;
  onPay(): void;
  onSetOpeningBalance(): void;
}

/** Everything on a supplier's profile above its orders. */
export function SupplierHeader({
  supplier,
  onPay,
  onSetOpeningBalance,
}: SupplierHeaderProps): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {
    name,
    isProcessor,
    archived,
    balance,
    dueBasis,
    dueDays,
    leadTimeDays,
    phone,
    address,
    note,
  } = supplier;
  const party = {partyType: 'supplier', partyId: supplier.id} as const;
  const formatDayCount = (count: number): string =>
    t('purchases.suppliers.dayCount', {count});
  return (
    <>
      <SummaryCard
        title={name}
        caption={t(
          isProcessor
            ? 'purchases.suppliers.processor'
            : 'purchases.suppliers.supplier',
        )}
        badge={archived && {label: t('common.archived')}}>
        <TotalHeading
          label={t(
            balance < 0
              ? 'purchases.suppliers.advance'
              : 'purchases.suppliers.payable',
          )}
          amount={Math.abs(balance)}
          tone={balance < 0 ? 'success' : 'default'}
        />
        <DetailRow
          label={t('purchases.suppliers.terms')}
          value={t(`purchases.suppliers.dueTerms.${dueBasis}`, {
            days: formatDayCount(dueDays),
          })}
        />
        <DetailRow
          label={t('purchases.suppliers.leadTime')}
          value={formatDayCount(leadTimeDays)}
        />
        {address !== '' && (
          <DetailRow label={t('common.address')} value={address} />
        )}
        {note !== '' && <DetailRow label={t('common.note')} value={note} />}
      </SummaryCard>
      <ActionTiles
        actions={[
          {
            icon: 'cash-outline',
            tone: 'success',
            label: t('purchases.pay'),
            onPress: onPay,
          },
          {
            icon: 'list-outline',
            label: t('purchases.suppliers.ledger'),
            onPress: () => navigate('PartyLedger', party),
          },
          {
            icon: 'document-text-outline',
            label: t('purchases.suppliers.statement'),
            onPress: () => navigate('StatementForm', party),
          },
          {
            icon: 'flag-outline',
            label: t('purchases.suppliers.openingBalance'),
            onPress: onSetOpeningBalance,
          },
        ]}
      />
      <CustomerContacts customer={{phone, email: ''}} />
      <Section title={t('common.history')} />
    </>
  );
}
