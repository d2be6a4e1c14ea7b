import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable} from 'react-native';
import {AppText, Card} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {PartyType} from '../../../domain/enums';
import type {Ageing} from '../../../services/finance/ageing.service';
import {AgeingBar} from './AgeingBar';
import {TotalHeading} from './TotalHeading';

/** The total of the receivables or the payables. The receivables' bar opens the overdue ones. */
export function AgeingCard({
  partyType,
  total,
  buckets,
  credit,
}: Ageing & {partyType: PartyType}): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {formatMoney} = useFormatter();
  const bar = total > 0 && <AgeingBar total={total} buckets={buckets} />;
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
      {bar && partyType === 'customer' ? (
        <Pressable
          role="button"
          onPress={() => navigate('OverdueReceivables')}
          className="active:opacity-70">
          {bar}
        </Pressable>
      ) : (
        bar
      )}
      {credit > 0 && (
        <AppText variant="caption">
          {t(`finance.${partyType}.credit`, {amount: formatMoney(credit)})}
        </AppText>
      )}
    </Card>
  );
}
