import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {type ErrorCode, describeError} from '../../../domain/errors';
import {useErrorText} from '../../../hooks/useErrorText';
import type {RequestFailure} from '../../../hooks/useRetryableRequest';

const INPUT_ERROR_CODES: ErrorCode[] = [
  'silentRecording',
  'unreadableFile',
  'limitExceeded',
];

export function FailureBanner({error, retry}: RequestFailure): ReactElement {
  const {t} = useTranslation();
  const getErrorText = useErrorText();
  return (
    <Banner
      tone="danger"
      text={getErrorText(error)}
      action={
        !INPUT_ERROR_CODES.includes(describeError(error).code) && {
          label: t('common.retry'),
          onPress: retry,
        }
      }
    />
  );
}
