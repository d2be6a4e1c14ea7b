import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {useShop} from '../../../context/shopContext';
import type {PrintedField} from '../../../services/printing/documentModel';
import {
  type ColorName,
  type Palette,
  createPalette,
} from '../../../utils/theme';

const VARIANT_CLASSES = {
  title: 'text-[18px] font-extrabold',
  strong: 'text-[14px] font-bold',
  body: 'text-[13px]',
};

const styles = StyleSheet.create({tabular: {fontVariant: ['tabular-nums']}});

/** Paper is light in both themes. */
export function usePaperPalette(): Palette {
  return createPalette('light', useShop().shop.accent);
}

interface PaperTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  className?: string;
}

export function PaperText({
  variant = 'body',
  color = 'foreground',
  className = '',
  children,
}: PropsWithChildren<PaperTextProps>): ReactElement {
  const palette = usePaperPalette();
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[styles.tabular, {color: palette[color]}]}>
      {children}
    </Text>
  );
}

export function PaperField({
  label,
  value,
  isEmphasized,
}: PrintedField): ReactElement {
  const variant = isEmphasized ? 'strong' : 'body';
  return (
    <View className="flex-row items-baseline gap-3">
      <PaperText
        variant={variant}
        color={isEmphasized ? 'foreground' : 'chipText'}
        className="max-w-[58%]">
        {label}
      </PaperText>
      <PaperText variant={variant} className="flex-1 text-right">
        {value}
      </PaperText>
    </View>
  );
}
