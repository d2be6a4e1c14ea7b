import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ApiResponse} from '../../../../models';
import {AppText, Banner, ImageSourceSheet} from '../../../components';
import {mediaApi} from '../../../features/media/mediaApi';
import {recognitionApi} from '../../../features/recognition/recognitionApi';
import {useCommand} from '../../../hooks/useCommand';
import {useRetryableRequest} from '../../../hooks/useRetryableRequest';
import type {LocalFile} from '../../../platform/files';
import type {ImageMimeType} from '../../../platform/imagePicker';
import {FailureBanner} from './FailureBanner';

export type FabricLabel = ApiResponse<'recognizeFabricPhoto'>;

export const LABEL_FIELDS = [
  'name',
  'code',
  'composition',
  'widthCm',
  'gsm',
  'yarnCount',
  'density',
] as const;

interface LabelSheetProps {
  onRead(label: FabricLabel, photoKey: string): void;
  onClose(): void;
}

/** Takes a photo of a fabric label, and has the server read it. */
export function LabelSheet({onRead, onClose}: LabelSheetProps): ReactElement {
  const {t} = useTranslation();
  const [isLabelMissing, setIsLabelMissing] = useState(false);
  const storeImage = useCommand(mediaApi.endpoints.storeImage);
  const {run, isRunning, failure} = useRetryableRequest<
    LocalFile<ImageMimeType>,
    FabricLabel
  >(useCommand(recognitionApi.endpoints.readLabel), async (label, photo) => {
    if (LABEL_FIELDS.every(field => label[field] === null)) {
      setIsLabelMissing(true);
      return;
    }
    onRead(label, await storeImage(photo));
    onClose();
  });
  return (
    <ImageSourceSheet
      title={t('recognition.label.action')}
      icon="scan-outline"
      onPick={run}
      onClose={onClose}>
      <AppText tone="muted" className="px-1">
        {t('recognition.label.advice')}
      </AppText>
      {isRunning && <Banner text={t('recognition.label.working')} />}
      {failure && <FailureBanner {...failure} />}
      {isLabelMissing && !isRunning && !failure && (
        <Banner tone="warning" text={t('recognition.label.notFound')} />
      )}
    </ImageSourceSheet>
  );
}
