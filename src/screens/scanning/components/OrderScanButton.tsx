import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components';
import type {OrderForm} from '../../sales/hooks/useOrderForm';
import {useOrderScan} from '../useOrderScan';
import {useScanSheet} from '../useScanSheet';
import {ScanSheet} from './ScanSheet';

export function OrderScanButton({form}: {form: OrderForm}): ReactElement {
  const {t} = useTranslation();
  const sheet = useScanSheet();
  const addScannedGoods = useOrderScan(form);
  return (
    <>
      <Button
        variant="secondary"
        icon="scan-outline"
        label={t('common.scan')}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <ScanSheet onScan={addScannedGoods} onClose={sheet.close} />
      )}
    </>
  );
}
