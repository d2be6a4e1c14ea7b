import {useTranslation} from 'react-i18next';
import type {ServerError} from '../../../models';
import {useFormatter} from '../../context/shopContext';
import {useErrorText} from '../../hooks/useErrorText';
import {MESSAGES} from '../../i18n/messages';
import type {MutationAuthor} from '../../services/audit/mutationSummary';
import {joinParts} from '../../utils/text';

interface MutationText {
  getActionText(mutation: MutationAuthor): string;
  /** Mei · phone A1 · 3 Mar 2027, 14:05 */
  getAuthorText(mutation: MutationAuthor): string;
  getRejectionText(error: ServerError): string;
}

export function useMutationText(): MutationText {
  const {t} = useTranslation();
  const {language, formatInstant} = useFormatter();
  const getErrorText = useErrorText();
  return {
    getActionText({action}) {
      // A newer app can log an action that this version has no label for.
      const label: unknown = Reflect.get(MESSAGES[language].actions, action);
      return typeof label === 'string' ? label : t('audit.unknownAction');
    },
    getAuthorText: ({userName, deviceCode, occurredAt}) =>
      joinParts(
        userName ?? t('audit.automatic'),
        deviceCode && t('audit.device', {code: deviceCode}),
        formatInstant(occurredAt),
      ),
    getRejectionText: ({code, details = {}}) =>
      code === 'forbidden' || code === 'memberInactive'
        ? t(`audit.reasons.${code}`)
        : getErrorText({code, details}),
  };
}
