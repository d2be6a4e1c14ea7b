import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button, TotalBar} from '../../../components';
import {AppError} from '../../../domain/errors';
import {useAction} from '../../../hooks/useAction';
import type {CountEntry} from '../useCountEntry';

interface CountFooterProps {
  entry: CountEntry;
  label: string;
  value: string;
  finishLabel: string;
  /** Runs once every typed count is saved. */
  onFinish(): unknown;
}

export function CountFooter({
  entry,
  label,
  value,
  finishLabel,
  onFinish,
}: CountFooterProps): ReactElement {
  const finish = useAction(async () => {
    if (!(await entry.savePendingCount()) || entry.hasErrors) {
      throw new AppError('unsavedCounts');
    }
    await onFinish();
  });
  return (
    <View className="px-4 pb-3 pt-2">
      <TotalBar label={label} value={value}>
        <Button
          label={finishLabel}
          isBusy={finish.isRunning}
          onPress={finish.run}
        />
      </TotalBar>
    </View>
  );
}
