import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {AppText} from '../display/AppText';
import {Icon, type IconName} from '../display/Icon';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

interface SelectInputProps extends FieldFrameProps {
  /** The chosen value's name. */
  text: string | undefined;
  placeholder?: string;
  caption?: string;
  icon?: IconName;
  trailing?: ReactNode;
  onPress(): void;
}

/** A field that opens a picker. */
export function SelectInput({
  text,
  placeholder,
  caption,
  icon,
  trailing,
  onPress,
  ...frameProps
}: SelectInputProps): ReactElement {
  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={`${frameProps.label}: ${text ?? placeholder}`}
        onPress={() => onPress()}
        className={`min-h-[58px] flex-row items-center gap-2.5 rounded-xl border bg-surface px-3.5 py-2 active:opacity-70 ${frameProps.error ? 'border-dangerText' : 'border-border'}`}>
        {icon && <Icon name={icon} />}
        <View className="flex-1">
          <AppText
            variant={text ? 'heading' : 'body'}
            tone={text ? 'default' : 'muted'}
            numberOfLines={2}>
            {text ?? placeholder}
          </AppText>
          {caption ? <AppText variant="caption">{caption}</AppText> : null}
        </View>
        {trailing}
        <Icon name="chevron-down" size={16} />
      </Pressable>
    </FieldFrame>
  );
}
