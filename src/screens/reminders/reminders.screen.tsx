import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  PagedList,
  Screen,
  SegmentedControl,
} from '../../components';
import {remindersApi} from '../../features/reminders/remindersApi';
import {
  REMINDER_FILTERS,
  type ReminderFilter,
} from '../../services/reminders/reminder.service';
import {PermissionBanner} from './components/PermissionBanner';
import {ReminderCard} from './components/ReminderCard';

export function RemindersScreen(): ReactElement {
  const {t} = useTranslation();
  const [filter, setFilter] = useState<ReminderFilter>('due');
  const query = remindersApi.useListRemindersInfiniteQuery({filter});
  return (
    <Screen title={t('reminders.title')}>
      <PagedList
        query={query}
        controls={
          <SegmentedControl
            value={filter}
            onChange={setFilter}
            options={REMINDER_FILTERS.map(value => ({
              value,
              label: t(`reminders.filters.${value}`),
            }))}
          />
        }
        header={<PermissionBanner />}
        empty={
          <EmptyState
            icon="alarm-outline"
            title={t(`reminders.empty.${filter}`)}
            message={t('reminders.emptyHint')}
          />
        }
        getKey={reminder => reminder.customerId}
        renderItem={reminder => (
          <ReminderCard reminder={reminder} canDismiss={filter === 'due'} />
        )}
      />
    </Screen>
  );
}
