import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Button, Card, QueryView} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {auditApi} from '../../../features/sync/auditApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import type {MutationSummary} from '../../../services/audit/mutationSummary';
import {joinParts} from '../../../utils/text';
import {useMutationText} from '../useMutationText';
import {MutationContent} from './MutationContent';

export function RejectedChangeCard({
  entry,
}: {
  entry: MutationSummary;
}): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const {getActionText, getAuthorText} = useMutationText();
  const {id, source} = entry;
  // The list recycles its cards, so `data` can still be the previous entry's.
  const {currentData, error, refetch} = auditApi.useGetMutationDetailsQuery({
    id,
    source,
  });
  const remedy = currentData?.remedy;
  const retryChange = useCommand(auditApi.endpoints.retryRejectedChange);
  const discard = useAction(
    useCommand(auditApi.endpoints.discardRejectedChange),
  );
  const retry = useAction(async () => {
    await retryChange(id);
    showToast(t('sync.rejected.resubmitted'));
  });
  return (
    <Card>
      <View className="gap-0.5">
        <AppText variant="heading">
          {joinParts(getActionText(entry), entry.subjectTitle)}
        </AppText>
        <AppText variant="caption">{getAuthorText(entry)}</AppText>
      </View>
      <QueryView query={{data: currentData, error, refetch}}>
        {details => details && <MutationContent details={details} />}
      </QueryView>
      {remedy && (
        <AppText variant="caption">
          {t(`sync.rejected.remedies.${remedy}`)}
        </AppText>
      )}
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Button
            variant={
              remedy === 'alreadyAccepted' ? 'secondary' : 'secondaryDanger'
            }
            label={
              remedy === 'alreadyAccepted'
                ? t('common.done')
                : t('sync.rejected.discard')
            }
            onPress={() => discard.run(id)}
          />
        </View>
        {remedy === 'retry' && (
          <View className="flex-1">
            <Button
              variant="secondary"
              label={t('sync.rejected.retry')}
              isBusy={retry.isRunning}
              onPress={retry.run}
            />
          </View>
        )}
      </View>
    </Card>
  );
}
