import type {ReactElement} from 'react';
import {Badge, type Tone} from '../../../components';
import type {CreditRating} from '../../../domain/enums';

const TONE_BY_RATING: Record<CreditRating, Tone> = {
  A: 'success',
  B: 'accent',
  C: 'warning',
  D: 'danger',
};

export function RatingBadge({rating}: {rating: CreditRating}): ReactElement {
  return <Badge label={rating} tone={TONE_BY_RATING[rating]} />;
}
