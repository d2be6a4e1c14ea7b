import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {usePermittedItems} from '../../context/shopContext';
import {useDisclosure} from '../../hooks/useDisclosure';
import {SHADOWS} from '../../utils/theme';
import {AppText} from '../display/AppText';
import {Icon, IconTile} from '../display/Icon';
import type {ScreenAction} from './ActionTiles';

const styles = StyleSheet.create({overlay: {pointerEvents: 'box-none'}});

/** The round action button. It runs a single action at once, and fans out several. */
export function FloatingActions({
  actions: allActions,
}: {
  actions: ScreenAction[];
}): ReactElement | null {
  const {t} = useTranslation();
  const menu = useDisclosure();
  const actions = usePermittedItems(allActions);
  if (actions.length === 0) {
    return null;
  }
  const mainAction: ScreenAction =
    actions.length === 1
      ? actions[0]
      : {
          icon: menu.isOpen ? 'close' : 'add',
          label: t('common.newEntry'),
          onPress: menu.toggle,
        };
  return (
    <View
      className="absolute inset-0 items-end justify-end gap-2.5 p-4"
      style={styles.overlay}>
      {menu.isOpen && (
        <Pressable
          accessible={false}
          onPress={menu.close}
          className="absolute inset-0 bg-scrim"
        />
      )}
      {menu.isOpen &&
        actions.map(({icon, label, tone, onPress}) => (
          <Pressable
            key={label}
            role="button"
            onPress={() => {
              menu.close();
              onPress();
            }}
            className="flex-row items-center gap-3 rounded-2xl bg-surface py-2 pl-4 pr-3 active:opacity-70">
            <AppText variant="strong">{label}</AppText>
            <IconTile name={icon} tone={tone} />
          </Pressable>
        ))}
      <Pressable
        role="button"
        aria-label={mainAction.label}
        onPress={() => mainAction.onPress()}
        className="h-[60px] w-[60px] items-center justify-center rounded-full bg-accentFill active:opacity-70"
        style={SHADOWS.floating}>
        <Icon name={mainAction.icon} tone="onFill" size={30} />
      </Pressable>
    </View>
  );
}
