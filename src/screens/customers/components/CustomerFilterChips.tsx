import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipChoice, type ChoiceProps} from '../../../components';
import type {RfmSegment} from '../../../domain/rfm';
import {analysisApi} from '../../../features/analysis/analysisApi';
import {joinParts} from '../../../utils/text';

export type CustomerGroup = 'active' | 'archived' | RfmSegment;

export function CustomerFilterChips(
  props: Omit<ChoiceProps<CustomerGroup>, 'options'>,
): ReactElement {
  const {t} = useTranslation();
  const {data: segmentCounts = []} = analysisApi.useListSegmentCountsQuery();
  return (
    <ChipChoice<CustomerGroup>
      {...props}
      options={[
        {value: 'active', label: t('common.active')},
        ...segmentCounts.map(({segment, customerCount}) => ({
          value: segment,
          label: joinParts(
            t(`analysis.rfm.segments.${segment}.name`),
            String(customerCount),
          ),
        })),
        {value: 'archived', label: t('common.archived')},
      ]}
    />
  );
}
