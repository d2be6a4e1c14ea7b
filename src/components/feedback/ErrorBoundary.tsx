import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState} from './EmptyState';

function CrashNotice({onContinue}: {onContinue(): void}): ReactElement {
  const {t} = useTranslation();
  return (
    <View className="flex-1 justify-center">
      <EmptyState
        icon="bandage-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{label: t('common.crash.continue'), onPress: onContinue}}
      />
    </View>
  );
}

/** Reports a rendering error, and lets the user continue from the first tab. */
export class ErrorBoundary extends Component<
  PropsWithChildren<{onError(error: unknown): void}>,
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashNotice onContinue={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
