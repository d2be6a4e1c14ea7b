import {useNavigation} from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';
import {View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {ScreenAction} from '../controls/ActionTiles';
import {FloatingActions} from '../controls/FloatingActions';
import {Header, type HeaderProps} from './Header';

interface ScreenFrameProps extends HeaderProps {
  floatingActions?: ScreenAction[];
}

/** The frame of a screen. Its child is a `PagedList`, a `ScrollBody`, or a `QueryView` of either. */
export function Screen({
  floatingActions = [],
  children,
  ...headerProps
}: PropsWithChildren<ScreenFrameProps>): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const bottomInset = useNavigation().getState()?.type === 'tab' ? 0 : bottom;
  return (
    <View className="flex-1 bg-background" style={{paddingBottom: bottomInset}}>
      <Header {...headerProps} />
      <View className="flex-1">
        {children}
        <FloatingActions actions={floatingActions} />
      </View>
    </View>
  );
}

const FOCUSED_FIELD_MARGIN = 40;

/** Scrolling content. The `footer` holds the main action, and stays above the keyboard. */
export function ScrollBody({
  footer,
  children,
}: PropsWithChildren<{footer?: ReactNode}>): ReactElement {
  const {bottom} = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View className="flex-1">
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled">
        <View className={`gap-3 px-4 pt-4 ${footer ? 'pb-4' : 'pb-24'}`}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{opened: bottom}}>
          <View
            className="gap-2 bg-background px-4 pb-3 pt-2"
            onLayout={event =>
              setFooterHeight(event.nativeEvent.layout.height)
            }>
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
