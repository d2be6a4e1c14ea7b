import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  AppText,
  Banner,
  Button,
  Card,
  ProgressBar,
  QueryView,
  Screen,
  ScrollBody,
  Section,
} from '../../components';
import {useFeedback} from '../../context/feedbackContext';
import {useRuntime} from '../../context/runtimeContext';
import {useFormatter} from '../../context/shopContext';
import {syncApi} from '../../features/sync/syncApi';
import {useAction} from '../../hooks/useAction';
import {
  BACKUP_STEPS,
  type BackupStep,
  type VerifiedBackup,
  runBackup,
} from '../../sync/backup';
import {formatDecimal} from '../../utils/decimal';

function BackupCard({backup}: {backup: VerifiedBackup | null}): ReactElement {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {formatInstant} = useFormatter();
  const {showToast} = useFeedback();
  const [step, setStep] = useState<BackupStep>('upload');
  const backUp = useAction(async () => {
    await runBackup({
      workspace: runtime.getWorkspace(),
      client: runtime.client,
      syncNow: () => runtime.getSyncEngine().syncNow(),
      onStep: setStep,
    });
    showToast(t('sync.backup.verified'));
  });
  return (
    <Card>
      <AppText variant="label">{t('sync.backup.lastBackup')}</AppText>
      <AppText variant="title" tone={backup ? 'success' : 'default'}>
        {backup ? formatInstant(backup.verifiedAt) : t('sync.backup.never')}
      </AppText>
      {backup && (
        <AppText variant="strong">
          {t('sync.backup.counts', {
            records: formatDecimal(backup.recordCount, 0, {isGrouped: true}),
            media: formatDecimal(backup.mediaCount, 0, {isGrouped: true}),
          })}
        </AppText>
      )}
      <AppText tone="muted">{t('sync.backup.explanation')}</AppText>
      {backUp.isRunning && (
        <ProgressBar
          ratio={(BACKUP_STEPS.indexOf(step) + 0.5) / BACKUP_STEPS.length}
        />
      )}
      <Button
        icon="cloud-upload-outline"
        label={
          backUp.isRunning
            ? t(`sync.backup.steps.${step}`)
            : t('sync.backup.backUpNow')
        }
        isBusy={backUp.isRunning}
        onPress={backUp.run}
      />
    </Card>
  );
}

function RestoreCard(): ReactElement {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {askConfirmation, showToast} = useFeedback();
  const restore = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('sync.backup.restoreQuestion'),
      message: t('sync.backup.restoreMessage'),
      confirmLabel: t('sync.backup.restore'),
    });
    if (isConfirmed) {
      await runtime.getSyncEngine().restoreRecords();
      showToast(t('sync.backup.restored'));
    }
  });
  return (
    <Card>
      <AppText tone="muted">{t('sync.backup.restoreExplanation')}</AppText>
      <Button
        variant="secondary"
        icon="cloud-download-outline"
        label={t('sync.backup.restoreNow')}
        isBusy={restore.isRunning}
        onPress={restore.run}
      />
    </Card>
  );
}

export function BackupScreen({
  navigation,
}: ScreenProps<'Backup'>): ReactElement {
  const {t} = useTranslation();
  const {pendingCount = 0, rejectedCount = 0} =
    syncApi.useGetOutboxCountsQuery().data ?? {};
  return (
    <Screen title={t('sync.backup.title')}>
      <QueryView query={syncApi.useGetLastBackupQuery()}>
        {backup => (
          <ScrollBody>
            {pendingCount > 0 && (
              <Banner
                tone="warning"
                text={t('sync.backup.pending', {count: pendingCount})}
              />
            )}
            {rejectedCount > 0 && (
              <Banner
                tone="danger"
                text={t('sync.backup.rejected', {count: rejectedCount})}
                action={{
                  label: t('sync.backup.review'),
                  onPress: () => navigation.navigate('RejectedChanges'),
                }}
              />
            )}
            <BackupCard backup={backup} />
            <Section title={t('sync.backup.restore')}>
              <RestoreCard />
            </Section>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
