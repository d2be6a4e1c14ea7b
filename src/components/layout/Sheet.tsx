import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import Animated, {FadeInDown} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton} from '../controls/IconButton';
import {AppText} from '../display/AppText';
import {type IconName, IconTile} from '../display/Icon';
import {FeedbackHost} from '../feedback/FeedbackHost';
import {Overlay, type OverlayProps} from './Overlay';
import {ThemeView} from './ThemeView';

export interface SheetProps extends OverlayProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  footer?: ReactNode;
  /** Takes the full height and leaves scrolling to the child, such as a `PagedList`. */
  isFullHeight?: boolean;
}

const ENTERING_ANIMATION = FadeInDown.duration(160);
const styles = StyleSheet.create({fill: {flex: 1}, shrink: {flexShrink: 1}});

/** A bottom sheet, shown while it is mounted. */
export function Sheet({
  title,
  subtitle,
  icon,
  footer,
  isFullHeight,
  opensSystemUi,
  onClose,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const {t} = useTranslation();
  const {top, bottom} = useSafeAreaInsets();
  const sizeStyle = isFullHeight ? styles.fill : styles.shrink;
  return (
    <Overlay opensSystemUi={opensSystemUi} onClose={onClose}>
      <ThemeView className="flex-1 bg-scrim">
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={styles.fill}>
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={onClose}
            className={isFullHeight ? '' : 'grow'}
            style={{height: top + 24}}
          />
          <Animated.View entering={ENTERING_ANIMATION} style={sizeStyle}>
            <View
              className="rounded-t-[30px] bg-background"
              style={[sizeStyle, {paddingBottom: bottom}]}>
              <View className="mt-2.5 h-1.5 w-11 self-center rounded-full bg-border" />
              <View className="flex-row items-center gap-3 pl-5 pr-2 pt-2">
                {icon && <IconTile name={icon} size={44} />}
                <View className="flex-1">
                  <AppText variant="title" role="heading" numberOfLines={2}>
                    {title}
                  </AppText>
                  {subtitle ? (
                    <AppText variant="caption">{subtitle}</AppText>
                  ) : null}
                </View>
                <IconButton
                  icon="close"
                  label={t('common.close')}
                  onPress={onClose}
                />
              </View>
              {isFullHeight ? (
                <View className="flex-1">{children}</View>
              ) : (
                <ScrollView keyboardShouldPersistTaps="handled">
                  <View className="gap-3 p-4">{children}</View>
                </ScrollView>
              )}
              {footer ? (
                <View className="gap-2 px-4 pb-3 pt-1">{footer}</View>
              ) : null}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
        <FeedbackHost />
      </ThemeView>
    </Overlay>
  );
}
