import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Card, TONE_COLORS} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {useTheme} from '../../../context/themeContext';
import type {PartyType} from '../../../domain/enums';
import type {Ageing} from '../../../services/finance/ageing.service';
import {BUCKET_TONES} from '../useLedgerText';
import {TotalHeading} from './TotalHeading';

export function AgeingCard({
  partyType,
  total,
  buckets,
  credit,
}: Ageing & {partyType: PartyType}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {palette} = useTheme();
  const {formatAmount, formatMoney} = useFormatter();
  const filledBuckets = buckets.filter(({amount}) => amount > 0);
  return (
    <Card>
      <TotalHeading
        label={t(`finance.${partyType}.total`)}
        amount={total}
        link={{
          label: t('finance.monthlyStatements'),
          onPress: () => navigate('MonthlyStatements', {partyType}),
        }}
      />
      {total > 0 && (
        <>
          <View aria-hidden className="flex-row gap-0.5">
            {filledBuckets.map(({bucket, amount}) => (
              <View
                key={bucket}
                className="h-2 w-1 rounded-full"
                style={{
                  flexGrow: amount / total,
                  backgroundColor:
                    palette[TONE_COLORS[BUCKET_TONES[bucket]].solid],
                }}
              />
            ))}
          </View>
          <View className="flex-row flex-wrap justify-between gap-2">
            {filledBuckets.map(({bucket, amount}) => (
              <View key={bucket} accessible>
                <AppText variant="small" tone={BUCKET_TONES[bucket]}>
                  {t(`finance.buckets.${bucket}`)}
                </AppText>
                <AppText variant="strong">{formatAmount(amount)}</AppText>
              </View>
            ))}
          </View>
        </>
      )}
      {credit > 0 && (
        <AppText variant="caption">
          {t(`finance.${partyType}.credit`, {amount: formatMoney(credit)})}
        </AppText>
      )}
    </Card>
  );
}
