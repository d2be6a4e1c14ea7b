import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView, Screen, ScrollBody} from '../../components';
import {shopApi} from '../../features/shop/shopApi';
import {SetupSteps} from './components/SetupSteps';

export function DashboardScreen(): ReactElement {
  const {t} = useTranslation();
  const query = shopApi.useGetSetupProgressQuery();
  return (
    <Screen title={t('common.tabs.Dashboard')}>
      <QueryView query={query}>
        {progress => (
          <ScrollBody>
            <SetupSteps progress={progress} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
