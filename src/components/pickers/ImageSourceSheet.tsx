import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useCapabilities} from '../../context/runtimeContext';
import {AppError} from '../../domain/errors';
import {useAction} from '../../hooks/useAction';
import {useSettingsPrompt} from '../../hooks/useSettingsPrompt';
import type {LocalFile} from '../../platform/files';
import type {ImageMimeType, ImageSource} from '../../platform/imagePicker';
import {IconTile} from '../display/Icon';
import {RowGroup} from '../layout/Card';
import {Sheet, type SheetProps} from '../layout/Sheet';
import {Row} from '../lists/Row';

interface ImageSourceSheetProps extends SheetProps {
  onPick(file: LocalFile<ImageMimeType>): Promise<void>;
}

/** Offers the camera and the gallery. It stays open after a pick, until the caller closes it. */
export function ImageSourceSheet({
  onPick,
  children,
  ...sheetProps
}: PropsWithChildren<ImageSourceSheetProps>): ReactElement {
  const {t} = useTranslation();
  const {imagePicker} = useCapabilities();
  const promptForSettings = useSettingsPrompt();
  const pick = useAction(async (source: ImageSource) => {
    const result = await imagePicker.pickImage(source);
    switch (result.status) {
      case 'picked':
        return onPick(result.file);
      case 'denied':
        return promptForSettings('camera');
      case 'unavailable':
        throw new AppError('cameraUnavailable');
      case 'unsupported':
        throw new AppError('unsupportedImage');
    }
  });
  return (
    <Sheet {...sheetProps} opensSystemUi>
      {children}
      <RowGroup>
        <Row
          title={t('media.camera')}
          isCompact
          leading={<IconTile name="camera-outline" />}
          onPress={() => pick.run('camera')}
        />
        <Row
          title={t('media.gallery')}
          isCompact
          leading={<IconTile name="images-outline" />}
          onPress={() => pick.run('gallery')}
        />
      </RowGroup>
    </Sheet>
  );
}
