import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {ErrorState} from '../components';
import {useRuntime} from '../context/runtimeContext';
import {ShopProvider} from '../context/shopContext';
import type {Session} from '../domain/session';
import {authSlice} from '../features/auth/authSlice';
import {shopApi} from '../features/shop/shopApi';
import {selectIsRestored} from '../features/sync/syncSlice';
import {RestoringScreen} from '../screens/auth/restoring.screen';
import {authStack} from './auth/stack';
import {ShopNavigator} from './ShopNavigator';
import {listScreens} from './stackDefinition';
import {StackNavigator} from './StackNavigator';

function StartupError(props: {error: unknown; onRetry(): void}): ReactElement {
  return (
    <View className="flex-1 justify-center">
      <ErrorState {...props} />
    </View>
  );
}

function ShopGate({session}: {session: Session}): ReactElement | null {
  const {data: profile, error, refetch} = shopApi.useGetShopProfileQuery();
  if (!profile) {
    return error ? <StartupError error={error} onRetry={refetch} /> : null;
  }
  return (
    <ShopProvider profile={profile} session={session}>
      <ShopNavigator />
    </ShopProvider>
  );
}

/** Shows the shop only when the user is signed in and the phone holds all of its records. */
export function SessionGate(): ReactElement | null {
  const runtime = useRuntime();
  const auth = useSelector(authSlice.selectSlice);
  const isRestored = useSelector(selectIsRestored);
  switch (auth.status) {
    case 'opening':
      return null;
    case 'failed':
      return (
        <StartupError error={auth.error} onRetry={() => runtime.start()} />
      );
    case 'signedOut':
      return <StackNavigator screens={listScreens(authStack)} />;
    case 'signedIn':
      return isRestored ? (
        <ShopGate session={auth.session} />
      ) : (
        <RestoringScreen />
      );
  }
}
