import {useTranslation} from 'react-i18next';
import {useFeedback} from '../context/feedbackContext';

/** Returns a function that calls `onDiscard`, after asking the user when `hasUnsavedInput`. */
export function useDiscardConfirmation(): (
  hasUnsavedInput: boolean,
  onDiscard: () => void,
) => Promise<void> {
  const {t} = useTranslation();
  const {askConfirmation} = useFeedback();
  return async (hasUnsavedInput, onDiscard) => {
    const question = {
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    };
    if (!hasUnsavedInput || (await askConfirmation(question))) {
      onDiscard();
    }
  };
}
