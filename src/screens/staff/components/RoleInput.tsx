import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FieldFrame, SegmentedControl} from '../../../components';
import {ROLES, type Role} from '../../../domain/enums';

export function RoleInput({
  value,
  onChange,
}: {
  value: Role;
  onChange(role: Role): void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <FieldFrame label={t('staff.role')} hint={t(`staff.roleHints.${value}`)}>
      <SegmentedControl
        value={value}
        onChange={onChange}
        options={ROLES.map(role => ({
          value: role,
          label: t(`common.roles.${role}`),
        }))}
      />
    </FieldFrame>
  );
}
