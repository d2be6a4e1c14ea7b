import {
  type PropsWithChildren,
  type ReactElement,
  useLayoutEffect,
} from 'react';
import {Keyboard, Modal, Platform, View} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

export interface OverlayProps {
  /**
   * Required if the content opens a system picker or the share sheet, which iOS would otherwise show underneath. Such
   * an overlay must not open over another one.
   */
  opensSystemUi?: boolean;
  onClose(): void;
}

function WindowOverlay({children}: PropsWithChildren): ReactElement {
  // As `Modal` does, it ends the editing underneath and keeps its touches from its ancestors.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <View className="absolute" onStartShouldSetResponder={() => true}>
      <FullWindowOverlay>{children}</FullWindowOverlay>
    </View>
  );
}

/**
 * Covers the app while it is mounted. On iOS, a `Modal` cannot open beside another, and one that closes together with
 * its child stays presented and blocks every touch. A window overlay has neither limit.
 */
export function Overlay({
  opensSystemUi,
  onClose,
  children,
}: PropsWithChildren<OverlayProps>): ReactElement {
  if (Platform.OS === 'ios' && !opensSystemUi) {
    return <WindowOverlay>{children}</WindowOverlay>;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
