import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, Card, ScrollBody} from '../../../components';

const styles = StyleSheet.create({
  logo: {width: 72, height: 72, borderRadius: 36},
});

interface AuthLayoutProps {
  /** The main action. */
  footer: ReactNode;
  /** Link buttons under the card. */
  links?: ReactNode;
}

/** The logo and name above one card. */
export function AuthLayout({
  footer,
  links,
  children,
}: PropsWithChildren<AuthLayoutProps>): ReactElement {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{paddingBottom: bottom}}>
      <View className="bg-accentFill" style={{height: top}} />
      <ScrollBody footer={footer}>
        <View className="items-center gap-1 pb-3 pt-6">
          <Image
            source={require('../../../assets/logo.png')}
            style={styles.logo}
            aria-hidden
          />
          <AppText variant="display" role="heading">
            {t('common.appName')}
          </AppText>
          <AppText variant="caption" className="text-center">
            {t('auth.tagline')}
          </AppText>
        </View>
        <Card>{children}</Card>
        <View>{links}</View>
      </ScrollBody>
    </View>
  );
}
