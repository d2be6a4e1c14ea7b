import {useTranslation} from 'react-i18next';
import {useFeedback} from '../context/feedbackContext';
import {useCapabilities} from '../context/runtimeContext';

/** Returns the function that explains a denied permission and offers the system settings. */
export function useSettingsPrompt(): (
  permission: 'camera' | 'microphone' | 'bluetooth',
) => Promise<void> {
  const {t} = useTranslation();
  const {askConfirmation} = useFeedback();
  const {openSettings} = useCapabilities();
  return async permission => {
    const isConfirmed = await askConfirmation({
      title: t(`common.deniedPermissions.${permission}.title`),
      message: t(`common.deniedPermissions.${permission}.message`),
      confirmLabel: t('common.openSettings'),
    });
    if (isConfirmed) {
      await openSettings();
    }
  };
}
