import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Card, DetailRow, ProgressBar} from '../../../components';
import type {MonthlyRun} from '../../../services/statements/monthlyRun.service';

export function MonthlyRunCard({
  partyCount,
  pendingPartyIds,
}: MonthlyRun): ReactElement {
  const {t} = useTranslation();
  if (partyCount === 0) {
    return <Banner text={t('statements.monthly.nobody')} />;
  }
  const statementCount = partyCount - pendingPartyIds.length;
  return (
    <Card>
      <DetailRow
        label={t('statements.monthly.eligible')}
        value={String(partyCount)}
      />
      <DetailRow
        label={t('statements.monthly.existing')}
        value={String(statementCount)}
      />
      <ProgressBar ratio={statementCount / partyCount} />
      {statementCount === partyCount && (
        <Banner tone="success" text={t('statements.monthly.done')} />
      )}
    </Card>
  );
}
