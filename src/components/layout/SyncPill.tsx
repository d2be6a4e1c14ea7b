import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useRuntime} from '../../context/runtimeContext';
import {syncApi} from '../../features/sync/syncApi';
import {syncSlice} from '../../features/sync/syncSlice';
import {useAction} from '../../hooks/useAction';
import type {SyncStatus} from '../../sync/syncEngine';
import {joinParts} from '../../utils/text';
import {AppText} from '../display/AppText';
import {Icon} from '../display/Icon';

const ICON_BY_STATE = {
  synced: 'cloud-done-outline',
  syncing: 'sync-outline',
  offline: 'cloud-offline-outline',
  failed: 'alert-circle-outline',
} as const;

function getSyncState(
  {errorCode, isSyncing}: SyncStatus,
  pendingCount: number,
): keyof typeof ICON_BY_STATE {
  if (errorCode) {
    return errorCode === 'needsNetwork' ? 'offline' : 'failed';
  }
  return isSyncing || pendingCount > 0 ? 'syncing' : 'synced';
}

/** Shows the sync state with the number of unsent changes. A press syncs now. */
export function SyncPill(): ReactElement {
  const {t} = useTranslation();
  const runtime = useRuntime();
  const pendingCount =
    syncApi.useGetOutboxCountsQuery().data?.pendingCount ?? 0;
  const state = getSyncState(useSelector(syncSlice.selectSlice), pendingCount);
  const sync = useAction(() => runtime.getSyncEngine().syncNow());
  return (
    <Pressable
      role="button"
      onPress={sync.run}
      className="min-h-11 justify-center px-1 active:opacity-70">
      <View className="flex-row items-center gap-1 rounded-full bg-fillShade px-2.5 py-1">
        <Icon name={ICON_BY_STATE[state]} tone="onFill" size={15} />
        <AppText variant="small" tone="onFill">
          {joinParts(
            t(`common.syncStates.${state}`),
            pendingCount > 0 && String(pendingCount),
          )}
        </AppText>
      </View>
    </Pressable>
  );
}
