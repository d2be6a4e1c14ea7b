import {useState} from 'react';
import {useCapabilities} from '../../context/runtimeContext';
import {useAction} from '../../hooks/useAction';
import type {PrinterDevice, PrinterResult} from '../../platform/printer';
import type {PrinterAction} from './usePrinting';

interface PrinterSearch extends PrinterAction {
  /** Grows while the search runs. */
  devices: PrinterDevice[];
  isCompleted: boolean;
}

export function usePrinterSearch(): PrinterSearch {
  const {printer} = useCapabilities();
  const [devices, setDevices] = useState<PrinterDevice[]>([]);
  const [result, setResult] = useState<PrinterResult | null>(null);
  const action = useAction(async () => {
    setDevices([]);
    setResult(null);
    setResult(
      await printer.scanDevices(device =>
        setDevices(foundDevices => [...foundDevices, device]),
      ),
    );
  });
  return {
    ...action,
    devices,
    isCompleted: result?.status === 'completed',
    failureCode: result?.status === 'failed' ? result.code : null,
  };
}
