import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components';
import type {SalesDraft} from '../../../database/schema/sales';
import {OrderStateBadge} from './OrderStateBadge';

export function DraftBadge({draft}: {draft: SalesDraft}): ReactElement {
  const {t} = useTranslation();
  if (draft.approvedBy) {
    return <Badge tone="success" label={t('sales.approval.approved')} />;
  }
  return draft.needsApproval ? (
    <Badge tone="warning" label={t('sales.approval.pending')} />
  ) : (
    <OrderStateBadge state="draft" />
  );
}
