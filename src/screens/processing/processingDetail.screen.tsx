import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {Button, QueryView, Screen, ScrollBody} from '../../components';
import {usePermission} from '../../context/shopContext';
import {isOperationAllowed} from '../../domain/processing';
import {processingApi} from '../../features/processing/processingApi';
import {useDisclosure} from '../../hooks/useDisclosure';
import type {ProcessingDetails} from '../../services/processing/orderDetails.service';
import {ChargesSection} from './components/ChargesSection';
import {CostSection} from './components/CostSection';
import {
  CancelOrderButton,
  CloseOrderButton,
} from './components/EndOrderButtons';
import {IncomingGoodsSheet} from './components/IncomingGoodsSheet';
import {InputsSection} from './components/InputsSection';
import {LotsSection} from './components/LotsSection';
import {OrderActionTiles} from './components/OrderActionTiles';
import {ProgressCard} from './components/ProgressCard';
import {Timeline} from './components/Timeline';

function DetailBody(details: ProcessingDetails): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const canViewCost = usePermission('viewCost');
  const incomingGoodsSheet = useDisclosure();
  const {order, state, inputs, lots} = details;
  const wasSent = inputs.length > 0;
  const mainButton =
    state === 'draft' ? (
      <Button
        label={t('processing.reviewAndSend')}
        onPress={() => navigate('ProcessingForm', {orderId: order.id})}
      />
    ) : (
      <Button
        variant={state === 'completed' ? 'secondary' : 'primary'}
        label={t('processing.receive.title')}
        onPress={incomingGoodsSheet.open}
      />
    );
  return (
    <ScrollBody footer={state !== 'cancelled' && mainButton}>
      <ProgressCard {...details} />
      {wasSent && <OrderActionTiles {...details} />}
      <Timeline {...details} />
      {lots.length > 0 && <LotsSection {...details} />}
      <InputsSection {...details} />
      <ChargesSection {...details} />
      {wasSent && canViewCost && <CostSection {...details} />}
      {isOperationAllowed(state, 'close') && <CloseOrderButton {...details} />}
      {isOperationAllowed(state, 'cancel') && (
        <CancelOrderButton {...details} />
      )}
      {incomingGoodsSheet.isOpen && (
        <IncomingGoodsSheet
          details={details}
          onClose={incomingGoodsSheet.close}
        />
      )}
    </ScrollBody>
  );
}

export function ProcessingDetailScreen({
  route,
}: ScreenProps<'ProcessingDetail'>): ReactElement {
  const {t} = useTranslation();
  const query = processingApi.useGetProcessingDetailsQuery(
    route.params.documentId,
  );
  return (
    <Screen title={query.data?.order.documentNumber ?? t('processing.title')}>
      <QueryView query={query}>
        {details => <DetailBody {...details} />}
      </QueryView>
    </Screen>
  );
}
