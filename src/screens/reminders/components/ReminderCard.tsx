import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import {Badge, Button, Row, RowGroup} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useCapabilities} from '../../../context/runtimeContext';
import {useShop} from '../../../context/shopContext';
import {remindersApi} from '../../../features/reminders/remindersApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import type {CustomerReminder} from '../../../services/reminders/reminder.service';
import {buildPhoneUrl} from '../../../utils/contactUrls';
import {useLedgerText} from '../../finance/useLedgerText';

interface ReminderCardProps {
  reminder: CustomerReminder;
  canDismiss: boolean;
}

export function ReminderCard({
  reminder,
  canDismiss,
}: ReminderCardProps): ReactElement {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {showToast} = useFeedback();
  const {sharing} = useCapabilities();
  const {shop, formatter} = useShop();
  const dismissReminders = useCommand(remindersApi.endpoints.dismissReminders);
  const {customerId, name, phone, isEmailed} = reminder;
  const amount = formatter.formatMoney(reminder.amount);
  const due = useLedgerText().describeDueDate(reminder.earliestDueDate);

  const call = useAction(() =>
    Linking.openURL(buildPhoneUrl(phone)).catch(() =>
      showToast(t('customers.noContactApp'), 'warning'),
    ),
  );
  const share = useAction(() =>
    sharing.shareText(
      t('reminders.message', {
        name,
        shopName: shop.name,
        amount,
        date: formatter.formatFullDate(reminder.latestDueDate),
      }),
    ),
  );
  const dismissal = useAction(async () => {
    await dismissReminders(customerId);
    showToast(t('reminders.dismissed'));
  });
  return (
    <RowGroup>
      <Row
        title={name}
        subtitle={due.text}
        statusTone={due.tone}
        value={amount}
        trailing={isEmailed && <Badge label={t('reminders.emailed')} />}
        onPress={() =>
          navigate('PartyLedger', {partyType: 'customer', partyId: customerId})
        }
      />
      <View className="flex-row flex-wrap justify-between px-4">
        {phone !== '' && (
          <Button
            variant="link"
            icon="call-outline"
            label={t('reminders.call')}
            onPress={call.run}
          />
        )}
        <Button
          variant="link"
          icon="chatbubble-outline"
          label={t('reminders.share')}
          onPress={share.run}
        />
        {canDismiss && (
          <Button
            variant="link"
            icon="notifications-off-outline"
            label={t('reminders.dismiss')}
            onPress={dismissal.run}
          />
        )}
      </View>
    </RowGroup>
  );
}
