import type {PropsWithChildren, ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {FormBody, type FormBodyProps, HeaderBar} from '../../../components';

/** A form screen that is opened from Sign in. It has no sync state, because no shop is open yet. */
export function AuthForm({
  title,
  ...bodyProps
}: PropsWithChildren<FormBodyProps & {title: string}>): ReactElement {
  const {bottom} = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-background" style={{paddingBottom: bottom}}>
      <HeaderBar title={title} hasBackButton />
      <FormBody {...bodyProps} />
    </View>
  );
}
