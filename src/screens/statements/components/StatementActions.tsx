import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../../models/navigation';
import {ActionTiles} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {
  statementSharingApi,
  statementsApi,
} from '../../../features/statements/statementsApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {StatementDetails} from '../../../services/statements/statementDetails.service';
import {PeriodSheet} from './PeriodSheet';

export function StatementActions({
  statement,
  signState,
  content,
}: StatementDetails): ReactElement {
  const {t} = useTranslation();
  const navigation =
    useNavigation<ScreenProps<'StatementDetail'>['navigation']>();
  const {askConfirmation, showToast} = useFeedback();
  const periodSheet = useDisclosure();
  const sharePdf = useCommand(statementSharingApi.endpoints.shareStatementPdf);
  const withdrawRequest = useCommand(
    statementSharingApi.endpoints.withdrawSignRequest,
  );
  const archiveStatement = useCommand(statementsApi.endpoints.archiveStatement);

  const sharing = useAction(() =>
    sharePdf({statementId: statement.id, language: content.language}),
  );
  const withdrawal = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('statements.signature.withdraw'),
      message: t('statements.signature.withdrawHint'),
      confirmLabel: t('statements.signature.withdraw'),
    });
    if (isConfirmed) {
      await withdrawRequest(statement.id);
    }
  });
  const removal = useAction(async () => {
    await archiveStatement(statement.id);
    showToast(t('statements.removed'));
    navigation.goBack();
  });
  const isEditable = signState === 'none';

  return (
    <>
      <ActionTiles
        actions={[
          {
            icon: sharing.isRunning ? 'hourglass-outline' : 'share-outline',
            label: t('statements.sharePdf'),
            onPress: sharing.run,
          },
          isEditable && {
            icon: 'calendar-outline',
            label: t('statements.editPeriod'),
            onPress: periodSheet.open,
          },
          isEditable && {
            icon: 'trash-outline',
            tone: 'danger',
            label: t('common.remove'),
            onPress: removal.run,
          },
          !isEditable &&
            signState !== 'signed' && {
              icon: 'arrow-undo-outline',
              tone: 'warning',
              label: t('statements.signature.withdraw'),
              onPress: withdrawal.run,
            },
        ]}
      />
      {periodSheet.isOpen && (
        <PeriodSheet
          statement={statement}
          onReplace={statementId => navigation.setParams({statementId})}
          onClose={periodSheet.close}
        />
      )}
    </>
  );
}
