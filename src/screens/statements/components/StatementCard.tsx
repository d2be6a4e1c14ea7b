import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {AppText, Banner, Card, DetailRow, Divider} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {listBalanceParts} from '../../../domain/statement';
import {useMediaUri} from '../../../hooks/useMediaUri';
import type {StatementDetails} from '../../../services/statements/statementDetails.service';
import {formatPeriod} from '../../../services/statements/statementLocale';
import {SignStateBadge, TONE_BY_SIGN_STATE} from './SignStateBadge';

const SIGNATURE_STYLE = {
  width: 160,
  height: 80,
  borderRadius: 12,
  alignSelf: 'center',
} as const;

/** The party, the period, the balances and the state of the signature. */
export function StatementCard({
  statement,
  signState,
  content,
}: StatementDetails): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const signatureUri = useMediaUri(statement.signatureKey);
  const {signerName, signedAt, linkExpiresAt, disputeComment} = statement;
  return (
    <Card>
      <View className="gap-0.5">
        <View className="flex-row items-start gap-3">
          <AppText variant="title" className="flex-1">
            {content.partyName}
          </AppText>
          <SignStateBadge signState={signState} />
        </View>
        <AppText variant="caption">{formatPeriod(formatter, content)}</AppText>
      </View>
      {listBalanceParts(content).map(({name, amount}) => (
        <DetailRow
          key={name}
          label={t(`statements.${name}`)}
          value={formatter.formatAmount(amount)}
        />
      ))}
      <Divider />
      <DetailRow
        label={t('statements.closingBalance')}
        value={formatter.formatMoney(content.closingBalance)}
        isTotal
      />
      {signState !== 'none' && (
        <Banner
          tone={TONE_BY_SIGN_STATE[signState]}
          text={t(`statements.signature.${signState}`, {
            name: signerName,
            comment: disputeComment,
            time: formatter.formatInstant(signedAt ?? linkExpiresAt ?? 0),
          })}
        />
      )}
      {signatureUri ? (
        <Image
          source={{uri: signatureUri}}
          aria-label={signerName}
          style={SIGNATURE_STYLE}
        />
      ) : null}
    </Card>
  );
}
