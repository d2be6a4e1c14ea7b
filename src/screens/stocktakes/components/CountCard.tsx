import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card, FieldError, NumberInput} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {Product} from '../../../database/schema/catalogue';
import type {
  Stocktake,
  StocktakeLine,
} from '../../../database/schema/stocktakes';
import type {Quantity} from '../../../domain/numbers';
import {useErrorText} from '../../../hooks/useErrorText';
import {useStockHiding} from '../../../hooks/useStockText';
import {QUANTITY_SCALE} from '../../../utils/scales';
import {joinParts} from '../../../utils/text';
import {formatFieldValue} from '../../../utils/validation';
import type {CountEntry, CountTarget} from '../useCountEntry';

interface CountCardProps {
  stocktake: Stocktake;
  entry: CountEntry;
  product: Product;
  target: CountTarget;
  /** The counted lines of the target's batch. */
  lines: StocktakeLine[];
  /** The current system quantity. */
  quantity: Quantity;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
}

/** The count field of one batch or roll. */
export function CountCard({
  stocktake,
  entry,
  product,
  target,
  lines,
  quantity,
  title,
  subtitle,
  leading,
  children,
}: PropsWithChildren<CountCardProps>): ReactElement {
  const {t} = useTranslation();
  const {formatQuantity, formatUnit} = useFormatter();
  const getErrorText = useErrorText();
  const isStockHidden = useStockHiding();
  const isBlind = stocktake.mode === 'blind' || isStockHidden(product);
  const line = lines.find(({rollId}) => rollId === target.rollId);
  const {
    text = formatFieldValue(line?.countedQuantity, QUANTITY_SCALE),
    error,
  } = entry.findTypedCount(target) ?? {};
  const name = joinParts(title, subtitle);
  const isCountedByRoll = target.rollId === null && !line && lines.length > 0;
  return (
    <Card
      isPadded={false}
      isInvalid={Boolean(error)}
      className="py-2.5 pl-4 pr-2.5">
      <View className="flex-row items-center gap-2.5">
        {leading}
        <View className="flex-1 gap-0.5">
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
          {!isBlind && (
            <AppText variant="caption" tone="default">
              {t('stocktakes.books', {
                quantity: formatQuantity(
                  line?.systemQuantity ?? quantity,
                  product.unit,
                ),
              })}
            </AppText>
          )}
        </View>
        <View className="w-36">
          <NumberInput
            // A recycled field would keep the focus, and take the next digits for another batch.
            key={target.rollId ?? target.batchId}
            label={t('stocktakes.countOf', {name})}
            isLabelHidden
            suffix={formatUnit(product.unit)}
            action={
              !isBlind &&
              !isCountedByRoll &&
              text === '' &&
              quantity > 0 && {
                label: t('stocktakes.same'),
                onPress: () =>
                  entry.changeText(
                    target,
                    formatFieldValue(quantity, QUANTITY_SCALE),
                  ),
              }
            }
            value={text}
            onChange={nextText => entry.changeText(target, nextText)}
            onBlur={entry.savePendingCount}
          />
        </View>
      </View>
      <FieldError error={error ? getErrorText(error) : undefined} />
      {children}
    </Card>
  );
}
