import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, Banner, Button, DetailRow} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {MutationDetails} from '../../../services/audit/mutationDetails.service';
import {joinParts} from '../../../utils/text';
import {formatFieldValue} from '../formatFieldValue';
import {useMutationText} from '../useMutationText';
import {useOpenRecord} from '../useOpenRecord';

interface MutationContentProps {
  details: MutationDetails;
  /** Runs before the linked record's screen opens. */
  onLeave?(): void;
}

/** What a mutation holds, why it was rejected, and a link to its record. */
export function MutationContent({
  details,
  onLeave,
}: MutationContentProps): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {getActionText, getAuthorText, getRejectionText} = useMutationText();
  const {error, winner, standingPayment, records, omittedCount, link} = details;
  const openRecord = useOpenRecord(link);
  const winnerText =
    winner &&
    t('sync.rejected.winner', {
      description: joinParts(getActionText(winner), getAuthorText(winner)),
    });
  return (
    <>
      {error && <Banner tone="danger" text={getRejectionText(error)} />}
      {winnerText && <Banner text={winnerText} />}
      {details.status === 'deferred' && (
        <Banner tone="warning" text={t('sync.rejected.deferred')} />
      )}
      {standingPayment > 0 && (
        <Banner
          tone="warning"
          text={t('sync.rejected.standingPayment', {
            amount: formatter.formatMoney(standingPayment),
          })}
        />
      )}
      {records.map(({entity, title, fields}, index) => (
        <View key={index} className="gap-2">
          {index > 0 && title ? (
            <AppText variant="label">{title}</AppText>
          ) : null}
          {fields.map(description => (
            <DetailRow
              key={description.field}
              label={t(`audit.fields.${description.field}`)}
              value={formatFieldValue(formatter, entity, description)}
            />
          ))}
        </View>
      ))}
      {omittedCount > 0 && (
        <AppText variant="caption">
          {t('audit.omitted', {count: omittedCount})}
        </AppText>
      )}
      {link && openRecord && (
        <Button
          variant="link"
          icon="open-outline"
          label={t('audit.open', {title: link.title})}
          onPress={() => {
            onLeave?.();
            openRecord();
          }}
        />
      )}
    </>
  );
}
