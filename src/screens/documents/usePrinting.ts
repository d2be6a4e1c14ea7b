import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useFeedback} from '../../context/feedbackContext';
import {useCapabilities} from '../../context/runtimeContext';
import {preferencesSlice} from '../../features/preferences/preferencesSlice';
import {type Action, useAction} from '../../hooks/useAction';
import type {PaperWidth, PrinterFailureCode} from '../../platform/printer';

export interface PrinterAction extends Action {
  /** Why the last run failed. */
  failureCode: PrinterFailureCode | null;
}

/** Sends the output of `renderBytes` to this phone's printer, or opens the Printer screen when none is chosen. */
export function usePrinting(
  renderBytes: (paperWidth: PaperWidth) => Uint8Array,
): PrinterAction {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {showToast} = useFeedback();
  const {printer} = useCapabilities();
  const {printerDevice, paperWidth} = useSelector(preferencesSlice.selectSlice);
  const [failureCode, setFailureCode] = useState<PrinterFailureCode | null>(
    null,
  );
  const action = useAction(async () => {
    setFailureCode(null);
    if (!printerDevice) {
      navigate('Printer');
      return;
    }
    const result = await printer.writeBytes(
      printerDevice.id,
      renderBytes(paperWidth),
    );
    if (result.status === 'failed') {
      setFailureCode(result.code);
    } else {
      showToast(t('documents.printer.sent'));
    }
  });
  return {...action, failureCode};
}
