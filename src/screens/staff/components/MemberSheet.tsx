import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Sheet} from '../../../components';
import {useFeedback} from '../../../context/feedbackContext';
import {useShop} from '../../../context/shopContext';
import type {Member} from '../../../database/schema/shop';
import type {Role} from '../../../domain/enums';
import {staffApi} from '../../../features/staff/staffApi';
import {useAction} from '../../../hooks/useAction';
import {useCommand} from '../../../hooks/useCommand';
import {CodeSheet, type IssuedCode} from './CodeSheet';
import {RoleInput} from './RoleInput';

export function MemberSheet({
  member,
  onClose,
}: {
  member: Member;
  onClose(): void;
}): ReactElement {
  const {t} = useTranslation();
  const {askConfirmation} = useFeedback();
  const {session, formatter} = useShop();
  const [issuedCode, setIssuedCode] = useState<IssuedCode>();
  const updateMember = useCommand(staffApi.endpoints.updateMember);
  const issueResetCode = useCommand(staffApi.endpoints.issueResetCode);
  const {id, name, login, active} = member;

  const changeRole = useAction(async (role: Role) => {
    const question = {
      title: t('staff.changeRole.title', {
        name,
        role: t(`common.roles.${role}`),
      }),
      message: t(`staff.roleHints.${role}`),
      confirmLabel: t('staff.changeRole.confirm'),
    };
    if (role !== member.role && (await askConfirmation(question))) {
      await updateMember({id, role});
    }
  });
  const toggleActive = useAction(async () => {
    const question = {
      title: t('staff.deactivate.title', {name}),
      message: t('staff.deactivate.message'),
      confirmLabel: t('staff.deactivate.action'),
      isDestructive: true,
    };
    if (!active || (await askConfirmation(question))) {
      await updateMember({id, active: !active});
    }
  });
  const resetPassword = useAction(async () => {
    const {code, expiresAt} = await issueResetCode(id);
    setIssuedCode({
      code,
      instructions: t('staff.resetCode.instructions', {
        login,
        code,
        time: formatter.formatInstant(expiresAt),
      }),
    });
  });

  if (issuedCode) {
    return (
      <CodeSheet
        title={t('staff.resetCode.code')}
        {...issuedCode}
        onClose={() => setIssuedCode(undefined)}
      />
    );
  }
  return (
    <Sheet
      title={name}
      subtitle={login ?? undefined}
      icon="person-outline"
      onClose={onClose}>
      {active && <RoleInput value={member.role} onChange={changeRole.run} />}
      {active && member.role !== 'owner' && (
        <Button
          variant="secondary"
          icon="key-outline"
          label={t('staff.resetCode.action')}
          onPress={resetPassword.run}
          isBusy={resetPassword.isRunning}
        />
      )}
      {id !== session.userId && (
        <Button
          variant={active ? 'secondaryDanger' : 'secondary'}
          label={t(active ? 'staff.deactivate.action' : 'staff.reactivate')}
          onPress={toggleActive.run}
          isBusy={toggleActive.isRunning}
        />
      )}
    </Sheet>
  );
}
