import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Row, RowGroup, Section} from '../../../components';
import {useShop} from '../../../context/shopContext';
import {useOpenDocument} from '../../../hooks/useOpenDocument';
import type {OpenBill} from '../../../services/finance/openBills.service';
import {joinParts} from '../../../utils/text';
import {useLedgerText} from '../useLedgerText';

const INITIAL_BILL_COUNT = 3;
const BILL_COUNT_STEP = 30;

export function OpenBills({bills}: {bills: OpenBill[]}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {
    today,
    formatter: {formatAmount, formatDate},
  } = useShop();
  const {describeDueDate, getBillTitle} = useLedgerText();
  const getDocumentOpener = useOpenDocument();
  const [shownCount, setShownCount] = useState(INITIAL_BILL_COUNT);
  return (
    <Section title={t('finance.ledger.openBills')}>
      <RowGroup>
        {bills.slice(0, shownCount).map(bill => {
          const due = describeDueDate(bill.dueDate);
          return (
            <Row
              key={String(bill.billId)}
              isCompact
              title={getBillTitle(bill)}
              subtitle={joinParts(
                bill.dueDate < today &&
                  t('finance.due.later', {date: formatDate(bill.dueDate)}),
                due.text,
              )}
              statusTone={due.tone}
              value={formatAmount(bill.openAmount)}
              onPress={
                getDocumentOpener(bill) ??
                (() => navigate('LedgerEntry', {entryId: bill.entryId}))
              }
            />
          );
        })}
        {bills.length > shownCount && (
          <Button
            variant="link"
            label={t('finance.ledger.moreBills', {
              count: bills.length - shownCount,
            })}
            onPress={() => setShownCount(shownCount + BILL_COUNT_STEP)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
