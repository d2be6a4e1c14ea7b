import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {DetailRow, RowGroup} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {CreditAllocation} from '../../../domain/billAllocation';
import type {OpenBill} from '../../../services/finance/openBills.service';
import {sumBy} from '../../../utils/collections';
import {joinParts} from '../../../utils/text';
import {useLedgerText} from '../useLedgerText';

const MAX_LISTED_BILL_COUNT = 4;

/** Shows which bills a payment settles, and what it leaves as an advance. `children` is a last row. */
export function AllocationCard({
  allocation: {shares, advance},
  children,
}: PropsWithChildren<{allocation: CreditAllocation<OpenBill>}>): ReactElement {
  const {t} = useTranslation();
  const {formatAmount, formatDate} = useFormatter();
  const {getBillTitle} = useLedgerText();
  const unlistedShares = shares.slice(MAX_LISTED_BILL_COUNT);
  return (
    <RowGroup>
      <View className="gap-2 px-4 py-3">
        {shares.slice(0, MAX_LISTED_BILL_COUNT).map(({bill, amount}) => (
          <DetailRow
            key={String(bill.billId)}
            label={joinParts(getBillTitle(bill), formatDate(bill.businessDate))}
            value={formatAmount(amount)}
          />
        ))}
        {unlistedShares.length > 0 && (
          <DetailRow
            label={t('finance.payment.moreBills', {
              count: unlistedShares.length,
            })}
            value={formatAmount(sumBy(unlistedShares, share => share.amount))}
          />
        )}
        {advance > 0 && (
          <DetailRow
            label={t('finance.payment.advance')}
            value={formatAmount(advance)}
            tone="accent"
          />
        )}
      </View>
      {children}
    </RowGroup>
  );
}
