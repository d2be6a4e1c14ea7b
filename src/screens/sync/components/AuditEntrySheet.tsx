import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, Button, QueryView, Sheet} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {auditApi} from '../../../features/sync/auditApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import type {MutationSummary} from '../../../services/audit/mutationSummary';
import {useMutationText} from '../useMutationText';
import {MutationContent} from './MutationContent';

export function AuditEntrySheet({
  entry,
  onClose,
}: {
  entry: MutationSummary;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {getActionText, getAuthorText} = useMutationText();
  const {id, source, userName} = entry;
  const query = auditApi.useGetMutationDetailsQuery({id, source});
  const acceptableCount = query.data?.acceptableCount ?? 0;
  const acceptChange = useCommand(auditApi.endpoints.acceptRejectedChange);
  const accept = useAction(async (includesAll: boolean) => {
    await acceptChange({id, includesAll});
    onClose();
    showToast(t('sync.rejected.resubmitted'));
  });
  const acceptButtons = (
    <>
      <AppText variant="caption">{t('audit.acceptHint')}</AppText>
      <Button
        label={t('audit.accept')}
        isBusy={accept.isRunning}
        onPress={() => accept.run(false)}
      />
      {acceptableCount > 1 && (
        <Button
          variant="link"
          label={t('audit.acceptAll', {total: acceptableCount, name: userName})}
          onPress={() => accept.run(true)}
        />
      )}
    </>
  );
  return (
    <Sheet
      title={getActionText(entry)}
      subtitle={getAuthorText(entry)}
      footer={acceptableCount > 0 && acceptButtons}
      onClose={onClose}>
      <QueryView query={query}>
        {details =>
          details && <MutationContent details={details} onLeave={onClose} />
        }
      </QueryView>
    </Sheet>
  );
}
