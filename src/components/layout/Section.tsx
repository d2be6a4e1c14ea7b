import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useDisclosure} from '../../hooks/useDisclosure';
import {AppText} from '../display/AppText';
import {Icon} from '../display/Icon';

export function Section({
  title,
  action,
  children,
}: PropsWithChildren<{title: string; action?: ReactNode}>): ReactElement {
  return (
    <View className="mt-1 gap-3">
      <View className="flex-row items-center justify-between px-1">
        <AppText variant="label" role="heading" className="flex-1">
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

interface CollapsibleProps {
  title: string;
  isInitiallyOpen?: boolean;
  /** Shows the content regardless, as when it holds an error. */
  isForcedOpen?: boolean;
}

/** Folds away fields that most entries do not need. */
export function Collapsible({
  title,
  isInitiallyOpen,
  isForcedOpen = false,
  children,
}: PropsWithChildren<CollapsibleProps>): ReactElement {
  const disclosure = useDisclosure(isInitiallyOpen);
  const isOpen = disclosure.isOpen || isForcedOpen;
  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isOpen}
        onPress={disclosure.toggle}
        className="min-h-11 flex-row items-center gap-1 px-1 active:opacity-70">
        <AppText variant="strong" tone="accent">
          {title}
        </AppText>
        <Icon
          name={isOpen ? 'chevron-up' : 'chevron-down'}
          tone="accent"
          size={16}
        />
      </Pressable>
      {isOpen && <View className="gap-3">{children}</View>}
    </View>
  );
}
