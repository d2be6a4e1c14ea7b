import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, type Tone} from '../../../components';
import type {ProcessingState} from '../../../domain/processing';

export const TONE_BY_PROCESSING_STATE: Record<ProcessingState, Tone> = {
  draft: 'neutral',
  sent: 'accent',
  inProcess: 'accent',
  partReceived: 'warning',
  completed: 'success',
  cancelled: 'danger',
};

export function ProcessingStateBadge({
  state,
}: {
  state: ProcessingState;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`processing.states.${state}`)}
      tone={TONE_BY_PROCESSING_STATE[state]}
    />
  );
}
