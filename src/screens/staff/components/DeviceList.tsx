import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  Button,
  IconTile,
  QueryView,
  Row,
  RowGroup,
  Section,
} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useShop} from '../../../context/shopContext';
import type {Member} from '../../../database/schema/shop';
import {staffApi} from '../../../features/staff/staffApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import {joinParts} from '../../../utils/text';

export function DeviceList({members}: {members: Member[]}): ReactElement {
  const {t} = useTranslation();
  const {askConfirmation} = useFeedback();
  const {session, formatter} = useShop();
  const query = staffApi.useListDevicesQuery();
  const revokeDevice = useCommand(staffApi.endpoints.revokeDevice);
  const revoke = useAction(async (id: string, device: string) => {
    if (
      await askConfirmation({
        title: t('staff.devices.question', {device}),
        message: t('staff.devices.message'),
        confirmLabel: t('staff.devices.revoke'),
        isDestructive: true,
      })
    ) {
      await revokeDevice(id);
    }
  });
  return (
    <Section title={t('staff.devices.title')}>
      <QueryView query={query}>
        {({devices}) => (
          <RowGroup>
            {devices.map(({id, userId, code, name, lastSeenAt}) => {
              const title = joinParts(
                members.find(member => member.id === userId)?.name,
                name || t('staff.devices.unnamed'),
              );
              return (
                <Row
                  key={id}
                  title={title}
                  isCompact
                  leading={
                    <IconTile name="phone-portrait-outline" tone="neutral" />
                  }
                  subtitle={joinParts(
                    code,
                    t('staff.devices.lastSeen', {
                      time: formatter.formatInstant(lastSeenAt),
                    }),
                  )}
                  trailing={
                    id === session.deviceId ? (
                      <Badge
                        tone="success"
                        label={t('staff.devices.current')}
                      />
                    ) : (
                      <Button
                        variant="link"
                        label={t('staff.devices.revoke')}
                        onPress={() => revoke.run(id, title)}
                      />
                    )
                  }
                />
              );
            })}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
