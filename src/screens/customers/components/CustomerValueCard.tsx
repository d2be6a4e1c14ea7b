import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card, DetailRow, ProgressBar} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {CustomerSegment} from '../../../database/schema/analysisCaches';
import {MAX_RFM_SCORE} from '../../../domain/rfm';
import {analysisApi} from '../../../features/analysis/analysisApi';
import {joinParts} from '../../../utils/text';
import {SegmentBadge} from './SegmentBadge';

function SegmentDetails({scores}: {scores: CustomerSegment}): ReactElement {
  const {t} = useTranslation();
  const {formatDate, formatMoney} = useFormatter();
  const measures = [
    {name: 'recencyScore', text: formatDate(scores.lastOrderDate)},
    {
      name: 'frequencyScore',
      text: t('analysis.rfm.orderCount', {count: scores.orderCount}),
    },
    {name: 'monetaryScore', text: formatMoney(scores.netSales)},
  ] as const;
  return (
    <>
      <AppText>{t(`analysis.rfm.segments.${scores.segment}.advice`)}</AppText>
      {measures.map(({name, text}) => (
        <View key={name} className="gap-1">
          <DetailRow
            label={joinParts(
              t(`analysis.rfm.${name}`),
              `${scores[name]}/${MAX_RFM_SCORE}`,
            )}
            value={text}
          />
          <ProgressBar ratio={scores[name] / MAX_RFM_SCORE} />
        </View>
      ))}
      <AppText variant="caption">
        {t('analysis.rfm.scored', {date: formatDate(scores.scoredDate)})}
      </AppText>
    </>
  );
}

export function CustomerValueCard({
  customerId,
}: {
  customerId: string;
}): ReactElement | null {
  const {t} = useTranslation();
  const {data: scores} = analysisApi.useFindCustomerSegmentQuery(customerId);
  return scores === undefined ? null : (
    <Card>
      <View className="flex-row items-center gap-2">
        <AppText variant="heading" className="flex-1">
          {t('analysis.rfm.title')}
        </AppText>
        {scores && <SegmentBadge segment={scores.segment} />}
      </View>
      {scores ? (
        <SegmentDetails scores={scores} />
      ) : (
        <AppText tone="muted">{t('analysis.rfm.unranked')}</AppText>
      )}
    </Card>
  );
}
