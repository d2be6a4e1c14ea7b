import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  AppText,
  Card,
  ColourSwatch,
  DetailRow,
  ProgressBar,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {ProcessingDetails} from '../../../services/processing/orderDetails.service';
import {getProductTitle, joinParts} from '../../../utils/text';
import {useDueText} from '../useDueText';
import {ProcessingStateBadge} from './ProcessingStateBadge';

export function ProgressCard({
  order,
  state,
  processorName,
  outputProduct,
  receivedQuantity,
  shrinkage,
}: ProcessingDetails): ReactElement {
  const {t} = useTranslation();
  const {formatQuantity, formatPercent} = useFormatter();
  const getDueText = useDueText();
  const {unit} = outputProduct;
  return (
    <Card>
      <View className="flex-row items-start gap-2.5">
        <ColourSwatch colour={order.outputColour} />
        <View className="flex-1 gap-0.5">
          <AppText variant="heading">
            {joinParts(getProductTitle(outputProduct), order.outputColour)}
          </AppText>
          <AppText variant="caption">
            {joinParts(
              processorName,
              order.process,
              getDueText(state, order.expectedDate),
            )}
          </AppText>
        </View>
        <ProcessingStateBadge state={state} />
      </View>
      <View>
        <AppText variant="label">{t('processing.received')}</AppText>
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <AppText variant="display">
            {formatQuantity(receivedQuantity, unit)}
          </AppText>
          <AppText tone="muted">
            {t('processing.ofExpected', {
              quantity: formatQuantity(order.expectedQuantity, unit),
            })}
          </AppText>
        </View>
      </View>
      <ProgressBar
        tone="success"
        ratio={receivedQuantity / order.expectedQuantity}
      />
      {shrinkage !== null && (
        <DetailRow
          label={t(shrinkage < 0 ? 'processing.gain' : 'processing.shrinkage')}
          value={formatPercent(Math.abs(shrinkage))}
        />
      )}
      {order.note !== '' && (
        <DetailRow label={t('common.note')} value={order.note} />
      )}
    </Card>
  );
}
