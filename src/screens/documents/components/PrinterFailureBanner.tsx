import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import {useCapabilities} from '../../../context/runtimeContext';
import type {PrinterAction} from '../usePrinting';

export function PrinterFailureBanner({
  action: {failureCode, run},
}: {
  action: PrinterAction;
}): ReactElement | null {
  const {t} = useTranslation();
  const {openSettings} = useCapabilities();
  return (
    failureCode && (
      <Banner
        tone="danger"
        text={t(`documents.printer.failures.${failureCode}`)}
        action={
          failureCode === 'permissionDenied'
            ? {label: t('common.openSettings'), onPress: openSettings}
            : {label: t('common.retry'), onPress: run}
        }
      />
    )
  );
}
