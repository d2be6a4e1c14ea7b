import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, CardRow} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {Product} from '../../../database/schema/catalogue';
import {useOpenDocument} from '../../../hooks/useOpenDocument';
import {useStockText} from '../../../hooks/useStockText';
import type {StockHistoryRow} from '../../../services/stock/stockHistory.service';
import {joinParts} from '../../../utils/text';

export function MoveRow({
  product,
  move,
  colour,
  batchNumber,
  rollNumber,
  documentNumber,
  adjustmentType,
  balance,
}: StockHistoryRow & {product: Product}): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const getStockText = useStockText();
  const getOpenHandler = useOpenDocument();
  const documentName = adjustmentType
    ? t(`audit.choices.adjustmentType.${adjustmentType}`)
    : t(`common.documentTypes.${move.documentType}`);
  const goodsText = joinParts(
    colour,
    batchNumber,
    rollNumber !== null && t('lines.roll', {number: rollNumber}),
  );
  const isInbound = move.quantity > 0;
  return (
    <CardRow
      title={
        move.reversesId
          ? t('stock.reversal', {document: documentName})
          : documentName
      }
      statusTone={isInbound ? 'success' : 'accent'}
      subtitle={`${joinParts(formatDate(move.businessDate), documentNumber)}\n${goodsText}`.trim()}
      value={getStockText(product, move.quantity, {isSigned: true})}
      valueTone={isInbound ? 'success' : 'default'}
      trailing={
        <AppText variant="caption">
          {t('stock.balance', {quantity: getStockText(product, balance)})}
        </AppText>
      }
      onPress={getOpenHandler(move)}
    />
  );
}
