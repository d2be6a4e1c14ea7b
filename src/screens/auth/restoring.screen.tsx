import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button, EmptyState, ErrorState, ProgressBar} from '../../components';
import {useRuntime} from '../../context/runtimeContext';
import {authApi} from '../../features/auth/authApi';
import {syncSlice} from '../../features/sync/syncSlice';
import {useAction} from '../../hooks/useAction';
import {useCommand} from '../../hooks/useCommand';
import {AuthLayout} from './components/AuthLayout';

/** Shown until the first pull is complete, because partial records would give wrong figures. */
export function RestoringScreen(): ReactElement {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const {errorCode, pulledRatio} = useSelector(syncSlice.selectSlice);
  const signOut = useAction(useCommand(authApi.endpoints.signOut));
  return (
    <AuthLayout
      footer={
        <Button
          variant="secondary"
          label={t('settings.signOut')}
          onPress={signOut.run}
          isBusy={signOut.isRunning}
        />
      }>
      {errorCode ? (
        <ErrorState
          error={{code: errorCode, details: {}}}
          onRetry={() => runtime.getSyncEngine().requestSync()}
        />
      ) : (
        <EmptyState
          icon="cloud-download-outline"
          title={t('auth.restoring.title')}
          message={t('auth.restoring.progress', {
            percent: Math.floor(pulledRatio * 100),
          })}
        />
      )}
      <ProgressBar ratio={pulledRatio} />
    </AuthLayout>
  );
}
