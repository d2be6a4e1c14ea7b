import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, TONE_COLORS} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {useTheme} from '../../../context/themeContext';
import type {Ageing} from '../../../services/finance/ageing.service';
import {BUCKET_TONES} from '../useLedgerText';

/** Each bucket's share of a positive `total`, above its amount. */
export function AgeingBar({
  total,
  buckets,
}: Pick<Ageing, 'total' | 'buckets'>): ReactElement {
  const {t} = useTranslation();
  const {palette} = useTheme();
  const {formatAmount} = useFormatter();
  const filledBuckets = buckets.filter(({amount}) => amount > 0);
  return (
    <View className="gap-2">
      <View aria-hidden className="flex-row gap-0.5">
        {filledBuckets.map(({bucket, amount}) => (
          <View
            key={bucket}
            className="h-2 w-1 rounded-full"
            style={{
              flexGrow: amount / total,
              backgroundColor: palette[TONE_COLORS[BUCKET_TONES[bucket]].solid],
            }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-2">
        {filledBuckets.map(({bucket, amount}) => (
          <View key={bucket}>
            <AppText variant="small" tone={BUCKET_TONES[bucket]}>
              {t(`finance.buckets.${bucket}`)}
            </AppText>
            <AppText variant="caption" tone="default">
              {formatAmount(amount)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
