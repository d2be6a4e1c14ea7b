import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {AppText, Card, Divider, Row} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {StatementLine, StatementRow} from '../../../domain/statement';
import {useOpenDocument} from '../../../hooks/useOpenDocument';
import {joinParts} from '../../../utils/text';

function EntryLine({
  description,
  quantityText,
  unitPriceText,
  amount,
}: StatementLine): ReactElement {
  const {formatAmount} = useFormatter();
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        <AppText variant="caption" tone="default">
          {description}
        </AppText>
        {quantityText !== '' && (
          <AppText variant="caption">
            {[quantityText, unitPriceText].filter(Boolean).join(' × ')}
          </AppText>
        )}
      </View>
      <AppText variant="caption">{formatAmount(amount)}</AppText>
    </View>
  );
}

export function StatementEntryCard({row}: {row: StatementRow}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatAmount, formatDate} = useFormatter();
  const getDocumentOpener = useOpenDocument();
  return (
    <Card isPadded={false}>
      <Row
        isCompact
        title={row.title}
        subtitle={joinParts(
          formatDate(row.businessDate),
          row.isPriorPeriod && t('statements.priorPeriod'),
        )}
        statusTone={row.isPriorPeriod ? 'warning' : undefined}
        value={formatAmount(row.amount)}
        valueTone={row.amount < 0 ? 'success' : 'default'}
        trailing={
          <AppText variant="caption">
            {t('finance.ledger.balanceAfter', {
              amount: formatAmount(row.balance),
            })}
          </AppText>
        }
        onPress={
          getDocumentOpener(row) ??
          (() => navigate('LedgerEntry', {entryId: row.id}))
        }
      />
      {row.lines.length > 0 && (
        <View className="gap-2 px-4 pb-3">
          <Divider />
          {row.lines.map((line, index) => (
            <EntryLine key={index} {...line} />
          ))}
        </View>
      )}
    </Card>
  );
}
