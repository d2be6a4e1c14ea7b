import type {PropsWithChildren, ReactElement} from 'react';
import {Pressable} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {usePermittedItems} from '../../context/shopContext';
import type {ScreenAction} from '../controls/ActionTiles';
import {AppText} from '../display/AppText';
import {IconTile} from '../display/Icon';

/** Reveals `actions` on a swipe to the left. Each must also be reachable from the screen that the row opens. */
export function SwipeableRow({
  actions: allActions,
  children,
}: PropsWithChildren<{actions: (ScreenAction | false)[]}>): ReactElement {
  const actions = usePermittedItems(
    allActions.filter(action => action !== false),
  );
  return (
    <Swipeable
      enabled={actions.length > 0}
      overshootRight={false}
      renderRightActions={(_progress, _translation, {close}) =>
        actions.map(({icon, label, tone, onPress}) => (
          <Pressable
            key={label}
            aria-hidden
            tabIndex={-1}
            onPress={() => {
              close();
              onPress();
            }}
            className="w-24 items-center justify-center gap-1 active:opacity-70">
            <IconTile name={icon} tone={tone} />
            <AppText variant="small" numberOfLines={1}>
              {label}
            </AppText>
          </Pressable>
        ))
      }>
      {children}
    </Swipeable>
  );
}
