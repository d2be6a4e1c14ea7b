import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {IconTile, Row, RowGroup} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import type {Customer} from '../../../database/schema/parties';
import {buildEmailUrl, buildPhoneUrl} from '../../../utils/contactUrls';

export function CustomerContacts({
  customer: {phone, email},
}: {
  customer: Pick<Customer, 'phone' | 'email'>;
}): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const openUrl = (url: string): Promise<void> =>
    Linking.openURL(url).catch(() =>
      showToast(t('customers.noContactApp'), 'warning'),
    );
  return (
    <RowGroup>
      {phone !== '' && (
        <Row
          isCompact
          title={phone}
          subtitle={t('customers.call')}
          leading={<IconTile name="call-outline" tone="success" />}
          onPress={() => openUrl(buildPhoneUrl(phone))}
        />
      )}
      {email !== '' && (
        <Row
          isCompact
          title={email}
          subtitle={t('customers.sendEmail')}
          leading={<IconTile name="mail-outline" />}
          onPress={() => openUrl(buildEmailUrl(email))}
        />
      )}
    </RowGroup>
  );
}
