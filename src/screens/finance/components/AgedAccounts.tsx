import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components';
import type {PartyType} from '../../../domain/enums';
import {financeApi} from '../../../features/finance/financeApi';
import {AccountList} from './AccountList';
import {AgeingCard} from './AgeingCard';

export function AgedAccounts({
  partyType,
}: {
  partyType: PartyType;
}): ReactElement {
  const {t} = useTranslation();
  const {data: ageing} = financeApi.useGetAgeingQuery(partyType);
  return (
    <AccountList
      partyType={partyType}
      header={ageing && <AgeingCard {...ageing} partyType={partyType} />}
      empty={
        <EmptyState
          icon="checkmark-circle-outline"
          tone="success"
          title={t(`finance.${partyType}.empty`)}
          message={t(`finance.${partyType}.emptyHint`)}
        />
      }
    />
  );
}
