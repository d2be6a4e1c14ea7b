import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Routes} from '../../../models/navigation';
import type {ScreenAction} from '../../components';

/** Returns the Share and Print actions of a document's detail screen. */
export function usePreviewActions(
  entity: Routes['DocumentPreview']['entity'],
  id: string,
): ScreenAction[] {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  return (['share', 'print'] as const).map(intent => ({
    icon: `${intent}-outline`,
    label: t(`common.${intent}`),
    onPress: () => navigate('DocumentPreview', {entity, id, intent}),
  }));
}
