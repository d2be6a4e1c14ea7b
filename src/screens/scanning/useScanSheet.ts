import {Keyboard} from 'react-native';
import {useCapabilities} from '../../context/runtimeContext';
import {AppError} from '../../domain/errors';
import {useAction} from '../../hooks/useAction';
import {type Disclosure, useDisclosure} from '../../hooks/useDisclosure';
import {useSettingsPrompt} from '../../hooks/useSettingsPrompt';

/** The open state of a `ScanSheet`. It opens only with the camera permission. */
export function useScanSheet(): Omit<Disclosure, 'toggle'> {
  const {requestCameraPermission} = useCapabilities();
  const promptForSettings = useSettingsPrompt();
  const {isOpen, open, close} = useDisclosure();
  const opening = useAction(async () => {
    Keyboard.dismiss();
    const status = await requestCameraPermission();
    if (status === 'unavailable') {
      throw new AppError('scannerUnavailable');
    }
    if (status === 'denied') {
      await promptForSettings('camera');
    } else {
      open();
    }
  });
  return {isOpen, open: opening.run, close};
}
