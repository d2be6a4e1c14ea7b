import type {ReactElement} from 'react';
import {Button, type ButtonProps} from '../../../components';
import {useCapabilities} from '../../../context/runtimeContext';
import {useAction} from '../../../hooks/useAction';
import {useIsMounted} from '../../../hooks/useIsMounted';
import type {LocalFile} from '../../../platform/files';

interface ShareFileButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  fileName: string;
  createFile(): Promise<LocalFile>;
}

export function ShareFileButton({
  fileName,
  createFile,
  ...buttonProps
}: ShareFileButtonProps): ReactElement {
  const {sharing} = useCapabilities();
  const isMounted = useIsMounted();
  const sharingAction = useAction(async () => {
    const file = await createFile();
    if (isMounted()) {
      await sharing.shareFile(file, fileName);
    }
  });
  return (
    <Button
      {...buttonProps}
      isBusy={sharingAction.isRunning}
      onPress={sharingAction.run}
    />
  );
}
