import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../controls/IconButton';
import {AppText} from '../display/AppText';

/** The accent bar with a title. Its `children` are shown at the right. */
export function HeaderBar({
  title,
  hasBackButton,
  children,
}: PropsWithChildren<{title: string; hasBackButton: boolean}>): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {top} = useSafeAreaInsets();
  return (
    <View className="bg-accentFill" style={{paddingTop: top}}>
      <View
        className={`min-h-14 flex-row items-center pr-2 ${hasBackButton ? 'pl-1' : 'pl-4'}`}>
        {hasBackButton && (
          <IconButton
            icon="arrow-back"
            tone="onFill"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <AppText
          variant="header"
          tone="onFill"
          role="heading"
          numberOfLines={2}
          className="flex-1">
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}
