import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Badge,
  IconTile,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '../../components';
import {useShop} from '../../context/shopContext';
import {membersApi} from '../../features/staff/staffApi';
import {useDisclosure} from '../../hooks/useDisclosure';
import {joinParts} from '../../utils/text';
import {DeviceList} from './components/DeviceList';
import {InviteList} from './components/InviteList';
import {InviteSheet} from './components/InviteSheet';
import {MemberSheet} from './components/MemberSheet';

export function StaffScreen(): ReactElement {
  const {t} = useTranslation();
  const {userId} = useShop().session;
  const invitation = useDisclosure();
  const [selectedId, setSelectedId] = useState<string>();
  const query = membersApi.useListStaffQuery();
  const selectedMember = query.data?.find(member => member.id === selectedId);
  return (
    <Screen
      title={t('settings.links.Staff')}
      floatingActions={[
        {
          icon: 'person-add',
          label: t('staff.invite.action'),
          onPress: invitation.open,
        },
      ]}>
      <QueryView query={query}>
        {members => (
          <ScrollBody>
            <Section title={t('staff.members')}>
              <RowGroup>
                {members.map(({id, name, login, role, active}) => (
                  <Row
                    key={id}
                    title={joinParts(name, id === userId && t('staff.you'))}
                    subtitle={login ?? undefined}
                    leading={
                      <IconTile
                        name="person-outline"
                        tone={active ? 'accent' : 'neutral'}
                      />
                    }
                    trailing={
                      <Badge
                        tone={active ? 'accent' : 'neutral'}
                        label={t(
                          active ? `common.roles.${role}` : 'staff.deactivated',
                        )}
                      />
                    }
                    onPress={() => setSelectedId(id)}
                  />
                ))}
              </RowGroup>
            </Section>
            <InviteList memberIds={members.map(member => member.id)} />
            <DeviceList members={members} />
          </ScrollBody>
        )}
      </QueryView>
      {invitation.isOpen && <InviteSheet onClose={invitation.close} />}
      {selectedMember && (
        <MemberSheet
          member={selectedMember}
          onClose={() => setSelectedId(undefined)}
        />
      )}
    </Screen>
  );
}
