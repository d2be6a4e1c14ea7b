import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  Card,
  DetailRow,
  Divider,
  DocumentLine,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {ReceiptDetails} from '../../../services/purchases/receiptDetails.service';
import type {ReceiptLineDetails} from '../../../services/purchases/receiptLines';
import {joinParts} from '../../../utils/text';
import {PriceCorrectionSheet} from './PriceCorrectionSheet';

function ReceivedLine({
  line,
  canCorrect,
}: {
  line: ReceiptLineDetails;
  canCorrect: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatAmount, formatQuantity, formatUnitPrice} = useFormatter();
  const correction = useDisclosure();
  return (
    <View>
      <DocumentLine
        product={line.product}
        colour={line.colour}
        rolls={line.rolls}
        value={formatAmount(line.billedAmount)}
        caption={joinParts(
          line.batchNumber,
          line.rolls.length > 0 &&
            t('lines.rollCount', {count: line.rolls.length}),
          `${formatQuantity(line.quantity - line.returnedQuantity, line.unit)} × ${formatUnitPrice(line.currentUnitPrice)}`,
          line.currentUnitPrice !== line.unitPrice &&
            t('purchases.correction.original', {
              price: formatUnitPrice(line.unitPrice),
            }),
          line.returnedQuantity > 0 &&
            t('purchases.receipt.returned', {
              quantity: formatQuantity(line.returnedQuantity, line.unit),
              amount: formatAmount(line.returnedAmount),
            }),
        )}
      />
      <View className="flex-row flex-wrap justify-end gap-x-4">
        <Button
          variant="link"
          label={t('purchases.receipt.trace')}
          onPress={() => navigate('BatchTrace', {batchId: line.batchId})}
        />
        {canCorrect && (
          <Button
            variant="link"
            label={t('purchases.correction.title')}
            onPress={correction.open}
          />
        )}
      </View>
      <Divider />
      {correction.isOpen && (
        <PriceCorrectionSheet line={line} onClose={correction.close} />
      )}
    </View>
  );
}

export function ReceiptLinesCard({
  receipt,
  lines,
  billedAmount,
}: ReceiptDetails): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  return (
    <Card>
      {lines.map(line => (
        <ReceivedLine
          key={line.id}
          line={line}
          canCorrect={receipt.state === 'confirmed'}
        />
      ))}
      <DetailRow
        label={t('common.total')}
        value={formatMoney(billedAmount)}
        isTotal
      />
      {receipt.note !== '' && (
        <DetailRow label={t('common.note')} value={receipt.note} />
      )}
    </Card>
  );
}
