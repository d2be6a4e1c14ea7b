import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, FieldRow, Sheet} from '../../../components';
import {useCapabilities} from '../../../context/runtimeContext';
import {type ScanHandler, useScanQueue} from '../useScanQueue';

interface ScanSheetProps {
  onScan: ScanHandler;
  onClose(): void;
}

/** Scans continuously, and shows the outcome of the last scan. Open it with `useScanSheet`. */
export function ScanSheet({onScan, onClose}: ScanSheetProps): ReactElement {
  const {t} = useTranslation();
  const {Scanner} = useCapabilities();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const {enqueueScan, lastMessage, acceptedCount} = useScanQueue(
    onScan,
    onClose,
  );
  return (
    <Sheet
      isFullHeight
      icon="scan-outline"
      title={t('common.scan')}
      subtitle={
        acceptedCount > 0
          ? t('documents.scanning.acceptedCount', {count: acceptedCount})
          : undefined
      }
      onClose={onClose}
      footer={
        <FieldRow>
          <Button
            variant="secondary"
            icon="flashlight-outline"
            label={t(
              isTorchOn
                ? 'documents.scanning.torchOff'
                : 'documents.scanning.torchOn',
            )}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
          <Button
            variant="secondary"
            icon="checkmark"
            label={t('common.done')}
            onPress={onClose}
          />
        </FieldRow>
      }>
      <View className="mx-4 mt-3 flex-1 overflow-hidden rounded-[20px]">
        <Scanner onScan={enqueueScan} isTorchOn={isTorchOn} />
      </View>
      <View className="min-h-24 justify-center px-4 py-2">
        <Banner {...(lastMessage ?? {text: t('documents.scanning.hint')})} />
      </View>
    </Sheet>
  );
}
