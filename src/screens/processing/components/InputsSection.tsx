import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Card,
  DetailRow,
  DocumentLine,
  Section,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {
  OPEN_STATES,
  estimateInputAtProcessor,
  isOperationAllowed,
} from '../../../domain/processing';
import {sumQuantities} from '../../../domain/stockAllocation';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {ProcessingDetails} from '../../../services/processing/orderDetails.service';
import type {SentInput} from '../../../services/processing/orderStatus';
import {useBatchText} from '../../trace/useBatchText';
import {UnusedInputSheet} from './UnusedInputSheet';

function SentInputCard({
  details,
  input,
}: {
  details: ProcessingDetails;
  input: SentInput;
}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatQuantity} = useFormatter();
  const getBatchText = useBatchText();
  const {order, state, receivedQuantity} = details;
  const {product, batch, quantity} = input;
  const sentInputs = order.inputs.filter(({batchId}) => batchId === batch.id);
  const sentQuantity = sumQuantities(sentInputs);
  return (
    <Card onPress={() => navigate('BatchTrace', {batchId: batch.id})}>
      <DocumentLine
        product={product}
        colour={batch.colour}
        caption={getBatchText(batch)}
        value={formatQuantity(sentQuantity, product.unit)}
        rolls={sentInputs.flatMap(({rolls}) => rolls)}
      />
      {quantity < sentQuantity && (
        <DetailRow
          label={t('processing.cameBackUnused')}
          value={formatQuantity(sentQuantity - quantity, product.unit)}
        />
      )}
      {OPEN_STATES.includes(state) && (
        <DetailRow
          label={t('processing.atProcessor')}
          value={formatQuantity(
            estimateInputAtProcessor(
              input,
              receivedQuantity,
              order.expectedQuantity,
            ),
            product.unit,
          )}
        />
      )}
      {state === 'cancelled' && quantity > 0 && (
        <DetailRow
          label={t('processing.writtenOff')}
          value={formatQuantity(quantity, product.unit)}
          tone="danger"
        />
      )}
    </Card>
  );
}

function PlannedInputsCard({
  order,
  inputProducts,
}: ProcessingDetails): ReactElement {
  const {t} = useTranslation();
  const {formatQuantity} = useFormatter();
  return (
    <Card>
      {order.draftLines.map(
        ({productId, colour, quantity, unit, rolls}, index) => {
          const product = inputProducts.find(({id}) => id === productId);
          return (
            product && (
              <DocumentLine
                key={index}
                product={product}
                colour={colour}
                caption={t('processing.notSent')}
                value={formatQuantity(quantity, unit)}
                rolls={rolls}
              />
            )
          );
        },
      )}
    </Card>
  );
}

export function InputsSection(details: ProcessingDetails): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const {state, inputs} = details;
  if (inputs.length === 0) {
    return (
      <Section title={t('processing.form.inputs')}>
        <PlannedInputsCard {...details} />
      </Section>
    );
  }
  return (
    <Section
      title={t('processing.inputs')}
      action={
        isOperationAllowed(state, 'returnInput') && (
          <Button
            variant="link"
            label={t('processing.unused.title')}
            onPress={sheet.open}
          />
        )
      }>
      {inputs.map(input => (
        <SentInputCard key={input.batch.id} details={details} input={input} />
      ))}
      {sheet.isOpen && (
        <UnusedInputSheet details={details} onClose={sheet.close} />
      )}
    </Section>
  );
}
