import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, CardRow} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {Stocktake} from '../../../database/schema/stocktakes';
import {joinParts} from '../../../utils/text';

const TONE_BY_STATE = {
  counting: 'accent',
  review: 'warning',
  posted: 'success',
  cancelled: 'neutral',
} as const;

interface StocktakeRowProps {
  stocktake: Stocktake;
  authorName?: string | null;
  onPress?(): void;
}

export function StocktakeRow({
  stocktake,
  authorName,
  onPress,
}: StocktakeRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const {category, productIds, mode, state} = stocktake;
  return (
    <CardRow
      title={joinParts(
        productIds
          ? t('stocktakes.productCount', {count: productIds.length})
          : (category ?? t('stocktakes.scopes.all')),
        t(`audit.choices.stocktakeMode.${mode}`),
      )}
      subtitle={joinParts(
        formatDate(stocktake.businessDate),
        stocktake.documentNumber,
        authorName,
      )}
      statusTone={TONE_BY_STATE[state]}
      trailing={
        <Badge
          tone={TONE_BY_STATE[state]}
          label={t(`stocktakes.states.${state}`)}
        />
      }
      onPress={onPress}
    />
  );
}
