import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, type Tone} from '../../../components';
import type {RfmSegment} from '../../../domain/rfm';

const TONE_BY_SEGMENT: Record<RfmSegment, Tone> = {
  champion: 'success',
  loyal: 'success',
  growing: 'accent',
  recent: 'accent',
  regular: 'accent',
  cooling: 'warning',
  mustKeep: 'danger',
  atRisk: 'danger',
  dormant: 'neutral',
  lost: 'neutral',
};

export function SegmentBadge({segment}: {segment: RfmSegment}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`analysis.rfm.segments.${segment}.name`)}
      tone={TONE_BY_SEGMENT[segment]}
    />
  );
}
