import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {
  Banner,
  Button,
  CardRow,
  EmptyState,
  IconTile,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  SegmentedControl,
} from '../../components';
import {
  preferencesSlice,
  updatePreferences,
} from '../../features/preferences/preferencesSlice';
import {PAPER_WIDTHS, type PrinterDevice} from '../../platform/printer';
import {renderTestReceipt} from '../../services/printing/documentReceipt';
import {PrinterFailureBanner} from './components/PrinterFailureBanner';
import {usePrinterSearch} from './usePrinterSearch';
import {usePrinting} from './usePrinting';

function ChosenPrinter({device}: {device: PrinterDevice}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {paperWidth} = useSelector(preferencesSlice.selectSlice);
  const testPrint = usePrinting(width =>
    renderTestReceipt(
      {
        title: t('documents.printer.test'),
        hint: t('documents.printer.testHint'),
      },
      width,
    ),
  );
  return (
    <>
      <CardRow
        leading={<IconTile name="print" tone="success" />}
        title={device.name}
        subtitle={t('documents.printer.chosen')}
        trailing={
          <Button
            variant="link"
            label={t('documents.printer.forget')}
            onPress={() => dispatch(updatePreferences({printerDevice: null}))}
          />
        }
      />
      <Section title={t('documents.printer.paperWidth')}>
        <SegmentedControl
          value={paperWidth}
          onChange={width => dispatch(updatePreferences({paperWidth: width}))}
          options={PAPER_WIDTHS.map(width => ({
            value: width,
            label: t('documents.printer.millimetres', {width}),
          }))}
        />
      </Section>
      <Button
        variant="secondary"
        icon="print-outline"
        label={t('documents.printer.test')}
        isBusy={testPrint.isRunning}
        onPress={testPrint.run}
      />
      <PrinterFailureBanner action={testPrint} />
    </>
  );
}

export function PrinterScreen(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {printerDevice} = useSelector(preferencesSlice.selectSlice);
  const search = usePrinterSearch();
  const otherDevices = search.devices.filter(
    device => device.id !== printerDevice?.id,
  );
  return (
    <Screen title={t('documents.printer.title')}>
      <ScrollBody
        footer={
          <>
            <PrinterFailureBanner action={search} />
            <Button
              icon="bluetooth"
              variant={printerDevice ? 'secondary' : 'primary'}
              label={t('documents.printer.search')}
              isBusy={search.isRunning}
              onPress={search.run}
            />
          </>
        }>
        {printerDevice ? (
          <ChosenPrinter key={printerDevice.id} device={printerDevice} />
        ) : (
          otherDevices.length === 0 && (
            <EmptyState
              icon="print-outline"
              title={t('documents.printer.none')}
              message={t('documents.printer.noneHint')}
            />
          )
        )}
        {search.isCompleted && search.devices.length === 0 && (
          <Banner tone="warning" text={t('documents.printer.nothingFound')} />
        )}
        {otherDevices.length > 0 && (
          <Section title={t('documents.printer.nearby')}>
            <RowGroup>
              {otherDevices.map(device => (
                <Row
                  key={device.id}
                  isCompact
                  hasChevron
                  leading={<IconTile name="bluetooth" />}
                  title={device.name}
                  onPress={() =>
                    dispatch(updatePreferences({printerDevice: device}))
                  }
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
