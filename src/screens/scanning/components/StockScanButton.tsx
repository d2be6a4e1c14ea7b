import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useFeedback} from '../../../context/feedbackContext';
import {useStockText} from '../../../hooks/useStockText';
import {joinParts} from '../../../utils/text';
import type {ScanOutcome} from '../useScanQueue';
import {useScanResolver} from '../useScanResolver';
import {ScanIconButton} from './ScanIconButton';

export function StockScanButton(): ReactElement {
  const {navigate} = useNavigation();
  const {showToast} = useFeedback();
  const resolveScan = useScanResolver();
  const getStockText = useStockText();

  async function openStock(code: string): Promise<ScanOutcome> {
    const {product, batch, roll, description} = await resolveScan(code);
    navigate('StockHistory', {productId: product.id, batchId: batch?.id});
    if (roll) {
      showToast(joinParts(description, getStockText(product, roll.quantity)));
    }
    return 'finished';
  }

  return <ScanIconButton onScan={openStock} />;
}
