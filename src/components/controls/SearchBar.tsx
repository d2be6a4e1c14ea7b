import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TextInput, View} from 'react-native';
import {useTheme} from '../../context/themeContext';
import {Icon} from '../display/Icon';
import {IconButton} from './IconButton';

interface SearchBarProps {
  placeholder: string;
  value: string;
  onChange(value: string): void;
  /** A tinted `IconButton` beside the bar. */
  action?: ReactNode;
}

export function SearchBar({
  placeholder,
  value,
  onChange,
  action,
}: SearchBarProps): ReactElement {
  const {t} = useTranslation();
  const {palette} = useTheme();
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1 flex-row items-center rounded-xl border border-border bg-surface pl-3">
        <Icon name="search-outline" />
        <TextInput
          aria-label={placeholder}
          placeholder={placeholder}
          placeholderTextColor={palette.muted}
          value={value}
          onChangeText={onChange}
          maxLength={200}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          className="min-h-11 min-w-0 flex-1 px-2 text-[15px] text-foreground"
        />
        {value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )}
      </View>
      {action}
    </View>
  );
}
