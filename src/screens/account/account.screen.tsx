import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  CardRow,
  IconTile,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../components';
import {usePermission, useShop} from '../../context/shopContext';
import {accountApi} from '../../features/auth/accountApi';
import {joinParts} from '../../utils/text';
import {ChangePasswordSheet} from './components/ChangePasswordSheet';
import {DeleteAccountSheet} from './components/DeleteAccountSheet';
import {RecoveryCodeSheet} from './components/RecoveryCodeSheet';

export function AccountScreen(): ReactElement {
  const {t} = useTranslation();
  const {userName, session} = useShop();
  const isOwner = usePermission('manageShop');
  const [openSheet, setOpenSheet] = useState<
    'password' | 'recovery' | 'deletion'
  >();
  const closeSheet = (): void => setOpenSheet(undefined);
  const query = accountApi.useGetAccountQuery();
  return (
    <Screen title={t('settings.links.Account')}>
      <QueryView query={query}>
        {({login, hasRecoveryCode}) => (
          <ScrollBody>
            <CardRow
              title={userName}
              subtitle={joinParts(login, t(`common.roles.${session.role}`))}
              leading={<IconTile name="person-outline" size={48} />}
            />
            {isOwner && !hasRecoveryCode && !login.includes('@') && (
              <Banner tone="warning" text={t('staff.account.recoveryAdvice')} />
            )}
            <RowGroup>
              <Row
                title={t('staff.account.changePassword')}
                subtitle={t('staff.account.changePasswordHint')}
                isCompact
                hasChevron
                leading={<IconTile name="lock-closed-outline" />}
                onPress={() => setOpenSheet('password')}
              />
              {isOwner && (
                <Row
                  title={t('staff.account.recoveryCode')}
                  subtitle={t(
                    hasRecoveryCode
                      ? 'staff.account.hasRecoveryCode'
                      : 'staff.account.noRecoveryCode',
                  )}
                  isCompact
                  hasChevron
                  leading={<IconTile name="key-outline" />}
                  onPress={() => setOpenSheet('recovery')}
                />
              )}
              <Row
                title={t('staff.account.delete')}
                subtitle={t('staff.account.deleteHint')}
                isCompact
                hasChevron
                leading={<IconTile name="trash-outline" tone="danger" />}
                onPress={() => setOpenSheet('deletion')}
              />
            </RowGroup>
          </ScrollBody>
        )}
      </QueryView>
      {openSheet === 'password' && <ChangePasswordSheet onClose={closeSheet} />}
      {openSheet === 'recovery' && <RecoveryCodeSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && query.data && (
        <DeleteAccountSheet
          isLastOwner={query.data.isLastOwner}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
