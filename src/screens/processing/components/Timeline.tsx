import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card, Icon} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {BusinessDate} from '../../../domain/dates';
import {
  PROCESSING_STATES,
  type ProcessingState,
} from '../../../domain/processing';
import type {ProcessingDetails} from '../../../services/processing/orderDetails.service';
import {TONE_BY_PROCESSING_STATE} from './ProcessingStateBadge';

function getStateDates({
  order,
  inputs,
  lots,
}: ProcessingDetails): Record<
  ProcessingState,
  BusinessDate | null | undefined
> {
  return {
    draft: null,
    sent: inputs.length > 0 ? order.businessDate : null,
    inProcess: order.startedDate,
    partReceived: lots.at(0)?.lot.businessDate,
    completed: order.closedDate ?? lots.at(-1)?.lot.businessDate,
    cancelled: order.closedDate,
  };
}

/** The states that the order has passed, with their dates, and those still ahead. */
export function Timeline(details: ProcessingDetails): ReactElement {
  const {t} = useTranslation();
  const {formatDate} = useFormatter();
  const dates = getStateDates(details);
  const states = PROCESSING_STATES.filter(state =>
    details.state === 'cancelled'
      ? state === 'draft' || (state !== 'completed' && dates[state])
      : state !== 'cancelled',
  );
  const currentIndex = states.indexOf(details.state);
  return (
    <Card>
      <View>
        {states.map((state, index) => {
          const isReached = index <= currentIndex;
          const isCurrent = index === currentIndex;
          const reachedTone = isCurrent
            ? TONE_BY_PROCESSING_STATE[state]
            : 'accent';
          const reachedIcon = isCurrent
            ? 'radio-button-on'
            : 'checkmark-circle';
          const date = isReached && dates[state];
          return (
            <View key={state}>
              {index > 0 && (
                <View
                  className={`ml-[9px] h-2.5 w-0.5 ${isReached ? 'bg-accent' : 'bg-chip'}`}
                />
              )}
              <View className="flex-row items-center gap-3">
                <Icon
                  name={isReached ? reachedIcon : 'ellipse-outline'}
                  tone={isReached ? reachedTone : 'muted'}
                />
                <AppText
                  variant={isCurrent ? 'heading' : 'body'}
                  tone={isReached ? 'default' : 'muted'}
                  className="flex-1">
                  {t(`processing.states.${state}`)}
                </AppText>
                {date ? (
                  <AppText variant="caption">{formatDate(date)}</AppText>
                ) : null}
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
