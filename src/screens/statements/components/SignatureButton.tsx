import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Button} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {statementSharingApi} from '../../../features/statements/statementsApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import type {StatementDetails} from '../../../services/statements/statementDetails.service';

export function SignatureButton({
  statement,
  signState,
  content,
}: StatementDetails): ReactElement {
  const {t} = useTranslation();
  const {askConfirmation} = useFeedback();
  const shareLink = useCommand(
    statementSharingApi.endpoints.shareSignatureLink,
  );
  const isFirstRequest = signState === 'none';
  const label = t(
    `statements.signature.${isFirstRequest ? 'request' : 'renew'}`,
  );
  const request = useAction(async () => {
    const isConfirmed =
      isFirstRequest ||
      signState === 'expired' ||
      (await askConfirmation({
        title: label,
        message: t('statements.signature.renewHint'),
        confirmLabel: label,
      }));
    if (isConfirmed) {
      await shareLink({statementId: statement.id, language: content.language});
    }
  });
  return (
    <View className="gap-1.5 px-4 pb-3 pt-2">
      {isFirstRequest && (
        <AppText variant="caption" className="text-center">
          {t('statements.signature.requestHint')}
        </AppText>
      )}
      <Button label={label} onPress={request.run} isBusy={request.isRunning} />
    </View>
  );
}
