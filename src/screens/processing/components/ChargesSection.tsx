import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  IconTile,
  Row,
  RowGroup,
  Section,
} from '../../../components';
import {useFormatter, usePermission} from '../../../context/shopContext';
import type {LedgerEntry} from '../../../database/schema/ledger';
import {EXTRA_CATEGORIES, isOperationAllowed} from '../../../domain/processing';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {ProcessingDetails} from '../../../services/processing/orderDetails.service';
import {joinParts} from '../../../utils/text';
import {ExtraSheet} from './ExtraSheet';

function FeeRow({
  order,
  outputProduct,
  inputProducts,
  netFee,
}: ProcessingDetails): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatUnitPrice} = useFormatter();
  const price = {
    perOutputUnit: formatUnitPrice(order.feeRate, outputProduct.unit),
    perInputUnit: formatUnitPrice(order.feeRate, inputProducts.at(0)?.unit),
    lumpSum: formatMoney(order.lumpSumFee),
  }[order.feeBasis];
  return (
    <Row
      isCompact
      leading={<IconTile name="color-fill-outline" />}
      title={t('processing.feeSoFar')}
      subtitle={t(`processing.feeTerms.${order.feeBasis}`, {price})}
      value={formatMoney(netFee)}
    />
  );
}

interface ExtraRowProps {
  entry: LedgerEntry;
  isReversed: boolean;
  onPress?(): void;
}

function ExtraRow({entry, isReversed, onPress}: ExtraRowProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney, formatDate} = useFormatter();
  const category =
    EXTRA_CATEGORIES.find(name => name === entry.category) ?? 'other';
  return (
    <Row
      isCompact
      leading={<IconTile name="car-outline" />}
      title={t(`processing.extra.categories.${category}`)}
      subtitle={joinParts(
        formatDate(entry.businessDate),
        entry.paymentMethod
          ? t(`common.paymentMethods.${entry.paymentMethod}`)
          : t('processing.extra.owed'),
        entry.note,
      )}
      value={formatMoney(entry.amount - entry.cashAmount)}
      valueTone={isReversed ? 'muted' : undefined}
      trailing={isReversed && <Badge label={t('processing.extra.reversed')} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

export function ChargesSection(details: ProcessingDetails): ReactElement {
  const {t} = useTranslation();
  const extraSheet = useDisclosure();
  const canOpenEntry = usePermission('manageFinance');
  const {navigate} = useNavigation();
  const {state, entries} = details;
  return (
    <Section
      title={t('processing.charges')}
      action={
        isOperationAllowed(state, 'addExtra') && (
          <Button
            variant="link"
            label={t('processing.extra.title')}
            onPress={extraSheet.open}
          />
        )
      }>
      <RowGroup>
        <FeeRow {...details} />
        {entries
          .filter(
            entry => entry.kind === 'processingExtra' && !entry.reversesId,
          )
          .map(entry => (
            <ExtraRow
              key={entry.id}
              entry={entry}
              isReversed={entries.some(
                ({reversesId}) => reversesId === entry.id,
              )}
              onPress={
                canOpenEntry
                  ? () => navigate('LedgerEntry', {entryId: entry.id})
                  : undefined
              }
            />
          ))}
      </RowGroup>
      {extraSheet.isOpen && (
        <ExtraSheet details={details} onClose={extraSheet.close} />
      )}
    </Section>
  );
}
