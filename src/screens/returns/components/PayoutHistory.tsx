import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, RowGroup, Section} from '../../../components';
import {useFormatter, usePermission} from '../../../context/shopContext';
import type {LedgerEntry} from '../../../database/schema/ledger';
import {returnsApi} from '../../../features/returns/returnsApi';
import {useCommand} from '../../../hooks/useCommand';
import {HistoryRow} from '../../purchases/components/HistoryRow';
import {ReasonSheet} from '../../purchases/components/ReasonSheet';

/** The money that a return refunded. The owner can reverse a mistaken payout here. */
export function PayoutHistory({
  payouts,
}: {
  payouts: LedgerEntry[];
}): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const canManageFinance = usePermission('manageFinance');
  const reversePayout = useCommand(returnsApi.endpoints.reversePayout);
  const [selectedPayout, setSelectedPayout] = useState<LedgerEntry | null>(
    null,
  );
  const reversedIds = payouts.map(entry => entry.reversesId);
  return (
    <Section title={t('common.history')}>
      <RowGroup>
        {payouts.map(entry =>
          canManageFinance &&
          !entry.reversesId &&
          !reversedIds.includes(entry.id) ? (
            <HistoryRow
              key={entry.id}
              entry={entry}
              trailing={
                <AppText variant="small" tone="accent">
                  {t('returns.payout.reverse')}
                </AppText>
              }
              onPress={() => setSelectedPayout(entry)}
            />
          ) : (
            <HistoryRow key={entry.id} entry={entry} />
          ),
        )}
      </RowGroup>
      {selectedPayout && (
        <ReasonSheet
          title={t('returns.payout.reverse')}
          subtitle={formatMoney(selectedPayout.amount)}
          effect={t('returns.payout.reverseHint')}
          onSubmit={reason =>
            reversePayout({entryId: selectedPayout.id, reason})
          }
          onClose={() => setSelectedPayout(null)}
        />
      )}
    </Section>
  );
}
