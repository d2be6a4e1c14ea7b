import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {sumBy} from '../../utils/collections';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useStockText} from '../../hooks/useStockText';
import {getProductTitle, joinParts} from '../../utils/text';
import {IconButton} from '../controls/IconButton';
import {AppText} from '../display/AppText';
import {Badge} from '../display/Badge';
import {ColourSwatch} from '../display/ColourSwatch';
import {Icon} from '../display/Icon';
import {LineOptionsSheet} from './LineOptionsSheet';
import type {StockLineProps} from './lineProps';

function StockBadge({stock, allocation}: StockLineProps): ReactElement | null {
  const {t} = useTranslation();
  const getStockText = useStockText();
  if (!allocation) {
    return null;
  }
  const quantity = getStockText(stock.product, allocation.availableQuantity);
  if (!allocation.isShort) {
    return <Badge tone="success" label={t('lines.inStock', {quantity})} />;
  }
  const isQuantityShort =
    sumBy(allocation.parts, part => part.stockQuantity) >
    allocation.availableQuantity;
  return (
    <Badge
      tone="danger"
      label={
        isQuantityShort
          ? t('lines.onlyInStock', {quantity})
          : t('lines.rollUnavailable')
      }
    />
  );
}

/** The product, colour, batch and stock of a line. A press opens its options. */
export function LineHeader({
  onRemove,
  ...props
}: StockLineProps & {onRemove?(): void}): ReactElement {
  const {t} = useTranslation();
  const options = useDisclosure();
  const {line, stock, allocation} = props;
  const title = joinParts(getProductTitle(stock.product), line.colour);
  const batchIds = [
    line.batchId,
    ...(allocation?.parts ?? []).map(part => part.batchId),
  ];
  const batchNumbers = stock.batches
    .filter(batch => batchIds.includes(batch.id) && batch.batchNumber)
    .map(batch => batch.batchNumber);
  return (
    <View className="-mr-2 -mt-1 flex-row items-start">
      <Pressable
        role="button"
        accessibilityHint={t('lines.changeBatch')}
        onPress={options.open}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 active:opacity-70">
        <ColourSwatch colour={line.colour} />
        <View className="flex-1 gap-1">
          <View className="flex-row items-center gap-1">
            <AppText variant="heading" className="shrink">
              {title}
            </AppText>
            <Icon name="chevron-down" size={16} />
          </View>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <StockBadge {...props} />
            {batchNumbers.length > 0 && (
              <AppText variant="caption">
                {t('lines.numberedBatch', {number: batchNumbers.join(' + ')})}
              </AppText>
            )}
          </View>
        </View>
      </Pressable>
      {onRemove && (
        <IconButton
          icon="trash-outline"
          label={t('lines.removeLine', {product: title})}
          onPress={onRemove}
        />
      )}
      {options.isOpen && (
        <LineOptionsSheet {...props} onClose={options.close} />
      )}
    </View>
  );
}
