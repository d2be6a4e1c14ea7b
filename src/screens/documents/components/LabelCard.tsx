import {type ReactElement, useMemo} from 'react';
import {Pressable, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText, Card, Icon} from '../../../components';
import type {PrintedLabel} from '../../../services/printing/labelRenderers';
import {createQrPath} from '../../../services/printing/qrCode';
import {usePaperPalette} from './PaperText';

const QR_CODE_SIZE = 74;

interface LabelCardProps {
  label: PrintedLabel;
  isSelected: boolean;
  onPress(): void;
}

export function LabelCard({
  label: {code, title, subtitle, details},
  isSelected,
  onPress,
}: LabelCardProps): ReactElement {
  const {surface, foreground} = usePaperPalette();
  const {viewBox, path} = useMemo(() => createQrPath(code), [code]);
  return (
    <Card isPadded={false}>
      <Pressable
        role="checkbox"
        aria-checked={isSelected}
        onPress={onPress}
        className="flex-row items-center gap-2.5 p-3 active:opacity-70">
        <View className="rounded-lg" style={{backgroundColor: surface}}>
          <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={viewBox}>
            <Path d={path} fill={foreground} />
          </Svg>
        </View>
        <View className="flex-1">
          <AppText variant="strong">{title}</AppText>
          {subtitle !== '' && <AppText variant="strong">{subtitle}</AppText>}
          <AppText variant="caption">{details.join('\n')}</AppText>
        </View>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          tone={isSelected ? 'accent' : 'muted'}
          size={24}
        />
      </Pressable>
    </Card>
  );
}
