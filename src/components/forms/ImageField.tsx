import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {mediaApi} from '../../features/media/mediaApi';
import {useCommand} from '../../hooks/useCommand';
import {useDisclosure} from '../../hooks/useDisclosure';
import {Button} from '../controls/Button';
import {IconTile} from '../display/Icon';
import {MediaImage} from '../display/MediaImage';
import {CardRow} from '../lists/Row';
import {ImageSourceSheet} from '../pickers/ImageSourceSheet';
import {type FieldBinding, useField} from './fields';

interface ImageInputProps {
  label: string;
  value: string | null;
  onChange(mediaKey: string | null): void;
}

const IMAGE_SIZE = 56;

function ImageInput({label, value, onChange}: ImageInputProps): ReactElement {
  const {t} = useTranslation();
  const sheet = useDisclosure();
  const storeImage = useCommand(mediaApi.endpoints.storeImage);
  function changeImage(mediaKey: string | null): void {
    onChange(mediaKey);
    sheet.close();
  }
  return (
    <>
      <CardRow
        title={label}
        subtitle={t(value ? 'media.change' : 'media.add')}
        isCompact
        hasChevron
        onPress={sheet.open}
        leading={
          <MediaImage
            mediaKey={value}
            label={label}
            size={IMAGE_SIZE}
            fallback={<IconTile name="image-outline" size={IMAGE_SIZE} />}
          />
        }
      />
      {sheet.isOpen && (
        <ImageSourceSheet
          title={label}
          onPick={async file => changeImage(await storeImage(file))}
          onClose={sheet.close}
          footer={
            value !== null && (
              <Button
                variant="secondaryDanger"
                label={t('media.remove')}
                onPress={() => changeImage(null)}
              />
            )
          }
        />
      )}
    </>
  );
}

/** A field whose value is a media key, or null. */
export function ImageField<Values extends FieldValues, Output>({
  label,
  ...binding
}: FieldBinding<Values, Output> & {label: string}): ReactElement {
  const [field] = useField(binding);
  return <ImageInput label={label} {...field} />;
}
