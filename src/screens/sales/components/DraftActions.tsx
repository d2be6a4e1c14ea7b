import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, FieldRow} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useFormatter, usePermission} from '../../../context/shopContext';
import {salesApi} from '../../../features/sales/salesApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import type {DraftDetails} from '../../../services/sales/draftList.service';

export function DraftActions({
  draft,
  content,
  depositAmount,
}: DraftDetails): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {askConfirmation, showToast} = useFeedback();
  const {formatMoney} = useFormatter();
  const canApprove =
    usePermission('manageCredit') &&
    draft.needsApproval &&
    draft.approvedBy === null;
  const approveSalesDraft = useCommand(salesApi.endpoints.approveSalesDraft);
  const discardSalesDraft = useCommand(salesApi.endpoints.discardSalesDraft);

  const approval = useAction(async () => {
    await approveSalesDraft(draft.id);
    showToast(t('sales.approval.approved'));
  });
  const discarding = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('sales.drafts.discardTitle'),
      message:
        depositAmount > 0
          ? t('sales.drafts.discardDepositMessage', {
              amount: formatMoney(depositAmount),
            })
          : t('sales.drafts.discardMessage'),
      confirmLabel: t('sales.drafts.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await discardSalesDraft(draft.id);
      navigation.goBack();
    }
  });
  const openForm = (): void =>
    navigation.dispatch(
      StackActions.replace('OrderForm', {
        prefill: {...content, id: draft.id, customerId: draft.customerId},
      }),
    );

  return (
    <>
      <FieldRow>
        <Button
          variant="secondaryDanger"
          label={t('sales.drafts.discard')}
          onPress={discarding.run}
        />
        {canApprove && (
          <Button
            variant="secondary"
            label={t('sales.drafts.open')}
            onPress={openForm}
          />
        )}
      </FieldRow>
      {canApprove ? (
        <Button
          label={t('sales.approval.approve')}
          isBusy={approval.isRunning}
          onPress={approval.run}
        />
      ) : (
        <Button label={t('sales.drafts.open')} onPress={openForm} />
      )}
    </>
  );
}
