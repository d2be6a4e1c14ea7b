import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components';
import type {ScanHandler} from '../useScanQueue';
import {useScanSheet} from '../useScanSheet';
import {ScanSheet} from './ScanSheet';

export function ScanIconButton({onScan}: {onScan: ScanHandler}): ReactElement {
  const {t} = useTranslation();
  const sheet = useScanSheet();
  return (
    <>
      <IconButton
        icon="scan-outline"
        isTinted
        label={t('common.scan')}
        onPress={sheet.open}
      />
      {sheet.isOpen && <ScanSheet onScan={onScan} onClose={sheet.close} />}
    </>
  );
}
