import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  IconButton,
  IconTile,
  Row,
  RowGroup,
  Section,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {staffApi} from '../../../features/staff/staffApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import {joinParts} from '../../../utils/text';

/** An invite has the id of the member who joins with it, so `memberIds` hides those that were just used. */
export function InviteList({
  memberIds,
}: {
  memberIds: string[];
}): ReactElement | null {
  const {t} = useTranslation();
  const {formatInstant} = useFormatter();
  const invites =
    staffApi
      .useListInvitesQuery()
      .data?.invites.filter(({id}) => !memberIds.includes(id)) ?? [];
  const cancelInvite = useAction(useCommand(staffApi.endpoints.cancelInvite));
  return invites.length === 0 ? null : (
    <Section title={t('staff.invite.open')}>
      <RowGroup>
        {invites.map(({id, login, role, expiresAt, isLocked}) => (
          <Row
            key={id}
            title={login}
            isCompact
            leading={
              <IconTile
                name={isLocked ? 'lock-closed-outline' : 'mail-outline'}
                tone={isLocked ? 'danger' : 'warning'}
              />
            }
            subtitle={joinParts(
              t(`common.roles.${role}`),
              isLocked
                ? t('staff.invite.locked')
                : t('staff.invite.expires', {time: formatInstant(expiresAt)}),
            )}
            trailing={
              <IconButton
                icon="trash-outline"
                label={t('staff.invite.cancel', {login})}
                onPress={() => cancelInvite.run(id)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
