import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  AppText,
  Button,
  type ButtonProps,
  type Tone,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {Money} from '../../../domain/numbers';

interface TotalHeadingProps {
  label: string;
  amount: Money;
  tone?: Tone;
  link?: ButtonProps | false;
}

/** The main figure of a card. */
export function TotalHeading({
  label,
  amount,
  tone,
  link,
}: TotalHeadingProps): ReactElement {
  const {formatMoney} = useFormatter();
  return (
    <View className={link ? '-mt-3' : ''}>
      <View className="flex-row items-center justify-between gap-2">
        <AppText variant="label" className="shrink">
          {label}
        </AppText>
        {link && <Button variant="link" {...link} />}
      </View>
      <AppText
        variant="display"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit>
        {formatMoney(amount)}
      </AppText>
    </View>
  );
}
