import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, type Tone} from '../../../components';
import type {SignState} from '../../../domain/statement';

export const TONE_BY_SIGN_STATE = {
  none: 'neutral',
  requested: 'accent',
  signed: 'success',
  disputed: 'danger',
  expired: 'warning',
} as const satisfies Record<SignState, Tone>;

export function SignStateBadge({
  signState,
}: {
  signState: SignState;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`statements.states.${signState}`)}
      tone={TONE_BY_SIGN_STATE[signState]}
    />
  );
}
