import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge, type Tone} from '../../../components';
import type {OrderState} from '../../../domain/salesOrder';

export const TONE_BY_ORDER_STATE: Record<OrderState, Tone> = {
  draft: 'neutral',
  confirmed: 'accent',
  partPaid: 'warning',
  paid: 'success',
  voided: 'danger',
};

export function OrderStateBadge({state}: {state: OrderState}): ReactElement {
  const {t} = useTranslation();
  return (
    <Badge
      label={t(`sales.states.${state}`)}
      tone={TONE_BY_ORDER_STATE[state]}
    />
  );
}
