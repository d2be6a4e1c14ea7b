import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, DetailRow, Divider, DocumentLine} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {ReturnDetails} from '../../../services/returns/returnDetails.service';
import {joinParts} from '../../../utils/text';

export function ReturnLinesCard({
  goodsReturn: {refundAmount, note},
  lines,
}: ReturnDetails): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatAmount, formatQuantity} = useFormatter();
  return (
    <Card>
      {lines.map(
        ({id, product, colour, batchNumber, unit, quantity, rolls, amount}) => (
          <DocumentLine
            key={id}
            product={product}
            colour={colour}
            rolls={rolls}
            value={formatAmount(amount)}
            caption={joinParts(
              batchNumber,
              rolls.length > 0 && t('lines.rollCount', {count: rolls.length}),
              formatQuantity(quantity, unit),
            )}
          />
        ),
      )}
      <Divider />
      <DetailRow
        label={t('returns.credit')}
        value={formatMoney(refundAmount)}
        isTotal
      />
      {note !== '' && <DetailRow label={t('common.reason')} value={note} />}
    </Card>
  );
}
