import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  Banner,
  Card,
  DocumentLine,
  EmptyState,
  ItemList,
  QueryView,
  Screen,
  Section,
} from '../../components';
import {usePermission} from '../../context/shopContext';
import {traceApi} from '../../features/trace/traceApi';
import {useStockText} from '../../hooks/useStockText';
import type {
  BatchTrace,
  TraceStep,
} from '../../services/trace/batchTrace.service';
import {BatchCostRows} from './components/BatchCostRows';
import {TraceStepRow} from './components/TraceStepRow';
import {useBatchText} from './useBatchText';

const DIRECTIONS = ['origins', 'destinations'] as const;

interface TraceItem {
  direction: (typeof DIRECTIONS)[number];
  /** Within the direction. */
  index: number;
  step: TraceStep;
}

function listItems(trace: BatchTrace): TraceItem[] {
  return DIRECTIONS.flatMap(direction =>
    trace[direction].map((step, index) => ({direction, index, step})),
  );
}

function TraceHeader({
  trace,
  onShowBatch,
}: {
  trace: BatchTrace;
  onShowBatch(): void;
}): ReactElement {
  const {t} = useTranslation();
  const canViewCost = usePermission('viewCost');
  const getStockText = useStockText();
  const getBatchText = useBatchText();
  const {product, batch, roll, quantityOnHand} = trace;
  return (
    <>
      <Card>
        <DocumentLine
          product={product}
          colour={batch.colour}
          caption={getBatchText(batch)}
          value={getStockText(product, quantityOnHand)}
        />
        {canViewCost && <BatchCostRows {...trace} />}
      </Card>
      {roll && (
        <Banner
          text={t('processing.trace.roll', {
            number: roll.rollNumber,
            quantity: getStockText(product, roll.quantityOnHand),
          })}
          action={{
            label: t('processing.trace.wholeBatch'),
            onPress: onShowBatch,
          }}
        />
      )}
    </>
  );
}

export function BatchTraceScreen({
  navigation,
  route,
}: ScreenProps<'BatchTrace'>): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen title={t('processing.trace.title')}>
      <QueryView query={traceApi.useGetBatchTraceQuery(route.params)}>
        {trace => (
          <ItemList
            header={
              <TraceHeader
                trace={trace}
                onShowBatch={() => navigation.setParams({rollId: undefined})}
              />
            }
            items={listItems(trace)}
            getKey={({direction, index}) => direction + index}
            renderItem={({direction, index, step}) =>
              index === 0 ? (
                <Section title={t(`processing.trace.${direction}`)}>
                  <TraceStepRow step={step} />
                </Section>
              ) : (
                <TraceStepRow step={step} />
              )
            }
            empty={
              <EmptyState
                icon="git-branch-outline"
                title={t('processing.trace.empty')}
                message={t('processing.trace.emptyHint')}
              />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
