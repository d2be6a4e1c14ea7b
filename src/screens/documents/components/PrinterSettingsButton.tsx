import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../../components';

export function PrinterSettingsButton(): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (
    <IconButton
      icon="settings-outline"
      tone="onFill"
      label={t('documents.printer.title')}
      onPress={() => navigate('Printer')}
    />
  );
}
