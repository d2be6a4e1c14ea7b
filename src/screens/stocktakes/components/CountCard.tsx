import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card, FieldError, NumberInput} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useFormatter} from '../../../context/shopContext';
import type {Product} from '../../../database/schema/catalogue';
import type {
  Stocktake,
  StocktakeLine,
} from '../../../database/schema/stocktakes';
import type {Quantity} from '../../../domain/numbers';
import {sumCounts} from '../../../domain/stocktake';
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
  const {askConfirmation} = useFeedback();
  const getErrorText = useErrorText();
  const isStockHidden = useStockHiding();
  const isBlind = stocktake.mode === 'blind' || isStockHidden(product);
  const line = lines.find(({rollId}) => rollId === target.rollId);
  const typedCount = entry.findTypedCount(target);
  const {
    text = formatFieldValue(line?.countedQuantity, QUANTITY_SCALE),
    error,
  } = typedCount ?? {};
  const isCountedByRoll =
    target.rollId === null && !line && !typedCount && lines.length > 0;
  const enterQuantity = (countedQuantity: Quantity): void =>
    entry.changeText(target, formatFieldValue(countedQuantity, QUANTITY_SCALE));

  async function replaceRollCounts(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('stocktakes.replaceRolls.title'),
      message: t('stocktakes.replaceRolls.message'),
      confirmLabel: t('stocktakes.replaceRolls.confirm'),
    });
    if (isConfirmed) {
      enterQuantity(sumCounts(lines));
    }
  }

  const action = isCountedByRoll
    ? {label: t('stocktakes.replaceRolls.action'), onPress: replaceRollCounts}
    : !isBlind &&
      text === '' &&
      quantity > 0 && {
        label: t('stocktakes.same'),
        onPress: () => enterQuantity(quantity),
      };
  return (
    <Card
      isPadded={false}
      isInvalid={Boolean(error)}
      className="py-2.5 pl-4 pr-2.5">
      <View className="flex-row items-center gap-2.5">
        {leading}
        <View className="flex-1 gap-0.5">
          <AppText variant="strong">{title}</AppText>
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
            label={t('stocktakes.countOf', {name: joinParts(title, subtitle)})}
            isLabelHidden
            suffix={isCountedByRoll ? undefined : formatUnit(product.unit)}
            readOnly={isCountedByRoll}
            action={action}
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
