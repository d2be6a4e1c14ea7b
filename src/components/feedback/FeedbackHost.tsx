import {type ReactElement, useEffect, useId} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  type OpenConfirmation,
  type ToastMessage,
  useFeedbackState,
} from '../../context/feedbackContext';
import {useTheme} from '../../context/themeContext';
import {SHADOWS} from '../../utils/theme';
import {Button} from '../controls/Button';
import {AppText} from '../display/AppText';
import {Overlay} from '../layout/Overlay';
import {ThemeView} from '../layout/ThemeView';

const styles = StyleSheet.create({
  toast: {...SHADOWS.floating, pointerEvents: 'none'},
});

function Toast({text, tone}: ToastMessage): ReactElement {
  const {palette} = useTheme();
  const {top} = useSafeAreaInsets();
  return (
    <View
      role="alert"
      aria-live="polite"
      className="absolute left-4 right-4 flex-row overflow-hidden rounded-xl bg-surface"
      style={[styles.toast, {top: top + 6}]}>
      <View className="w-1.5" style={{backgroundColor: palette[tone]}} />
      <AppText variant="strong" className="flex-1 p-3.5">
        {text}
      </AppText>
    </View>
  );
}

function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  isDestructive,
  onAnswer,
}: OpenConfirmation): ReactElement {
  const {t} = useTranslation();
  return (
    <Overlay onClose={() => onAnswer(false)}>
      <ThemeView className="flex-1 justify-center bg-scrim p-6">
        <View aria-modal className="gap-3 rounded-3xl bg-surface p-5">
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          <AppText tone="muted" className="pb-2">
            {message}
          </AppText>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={() => onAnswer(false)}
          />
        </View>
      </ThemeView>
    </Overlay>
  );
}

/** Shows the toast and the dialog. The app and each sheet have a host, and only the topmost one renders. */
export function FeedbackHost(): ReactElement | null {
  const hostId = useId();
  const {toast, confirmation, topHostId, registerHost} = useFeedbackState();
  useEffect(() => registerHost(hostId), [registerHost, hostId]);
  return hostId === topHostId ? (
    <>
      {toast && <Toast {...toast} />}
      {confirmation && <ConfirmationDialog {...confirmation} />}
    </>
  ) : null;
}
