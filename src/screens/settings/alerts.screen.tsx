import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  Badge,
  EmptyState,
  type IconName,
  IconTile,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  type Tone,
} from '../../components';
import {shopApi} from '../../features/shop/shopApi';
import type {AlertKind} from '../../services/alerts.service';

export function AlertsScreen({
  navigation: {navigate},
}: ScreenProps<'Alerts'>): ReactElement {
  const {t} = useTranslation();
  const query = shopApi.useListAlertsQuery();
  const links: Record<
    AlertKind,
    {icon: IconName; tone: Tone; onPress(): void}
  > = {
    rejectedChanges: {
      icon: 'cloud-offline-outline',
      tone: 'danger',
      onPress: () => navigate('RejectedChanges'),
    },
    pendingApprovals: {
      icon: 'checkmark-done-outline',
      tone: 'accent',
      onPress: () => navigate('Drafts'),
    },
    approvedDrafts: {
      icon: 'checkmark-circle-outline',
      tone: 'success',
      onPress: () => navigate('Drafts'),
    },
    dueReminders: {
      icon: 'alarm-outline',
      tone: 'warning',
      onPress: () => navigate('Reminders'),
    },
    disputedStatements: {
      icon: 'chatbubble-ellipses-outline',
      tone: 'warning',
      onPress: () => navigate('Statements', {signState: 'disputed'}),
    },
    similarPayments: {
      icon: 'copy-outline',
      tone: 'warning',
      onPress: () => navigate('SimilarPayments'),
    },
    negativeStock: {
      icon: 'layers-outline',
      tone: 'danger',
      onPress: () => navigate('FilteredStock', {filter: 'negative'}),
    },
  };
  return (
    <Screen title={t('settings.alerts.title')}>
      <QueryView query={query}>
        {alerts => (
          <ScrollBody>
            {alerts.length === 0 && (
              <EmptyState
                icon="checkmark-circle-outline"
                tone="success"
                title={t('settings.alerts.empty')}
                message={t('settings.alerts.emptyHint')}
              />
            )}
            <RowGroup>
              {alerts.map(({kind, count}) => {
                const {icon, tone, onPress} = links[kind];
                return (
                  <Row
                    key={kind}
                    title={t(`settings.alerts.kinds.${kind}`)}
                    isCompact
                    hasChevron
                    leading={<IconTile name={icon} tone={tone} />}
                    trailing={<Badge label={String(count)} tone={tone} />}
                    onPress={onPress}
                  />
                );
              })}
            </RowGroup>
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
