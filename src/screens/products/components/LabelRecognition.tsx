import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import {useDisclosure} from '../../../hooks/useDisclosure';
import type {ValidatedForm} from '../../../hooks/useValidatedForm';
import {MESSAGES} from '../../../i18n/messages';
import {joinParts} from '../../../utils/text';
import {
  type FabricLabel,
  LABEL_FIELDS,
  LabelSheet,
} from '../../recognition/components/LabelSheet';
import {
  type ProductOutput,
  type ProductValues,
  createProductValues,
} from '../product.validation';

const LABEL_KEY_BY_FIELD = {
  name: 'common.name',
  code: 'products.code',
  composition: 'products.composition',
  widthCm: 'products.width',
  gsm: 'products.gsm',
  yarnCount: 'products.yarnCount',
  density: 'products.density',
  photoKey: 'media.photo',
} as const;

/** Fills the form from a photo of the fabric's label. A name or a code that is already typed stays. */
export function LabelRecognition({
  form: {getValues, setValue},
}: {
  form: ValidatedForm<ProductValues, ProductOutput>;
}): ReactElement {
  const {t} = useTranslation();
  const {language, scales} = useFormatter();
  const sheet = useDisclosure();
  const [filledFieldNames, setFilledFieldNames] = useState('');

  function applyLabel(label: FabricLabel, photoKey: string): void {
    const fibreNames: Record<string, string> =
      MESSAGES[language].recognition.fibres;
    const composition = label.composition
      ?.map(({fibre, percent}) => `${percent}% ${fibreNames[fibre] ?? fibre}`)
      .join(' ');
    const readFields = LABEL_FIELDS.filter(
      field =>
        label[field] !== null &&
        !((field === 'name' || field === 'code') && getValues(field)),
    );
    const values = createProductValues(
      {
        ...Object.fromEntries(readFields.map(field => [field, label[field]])),
        composition,
        photoKey,
        unit: getValues('unit'),
      },
      scales,
    );
    const fields = [...readFields, 'photoKey'] as const;
    fields.forEach(field =>
      setValue(field, values[field], {shouldDirty: true, shouldValidate: true}),
    );
    setFilledFieldNames(
      joinParts(...fields.map(field => t(LABEL_KEY_BY_FIELD[field]))),
    );
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="camera-outline"
        label={t('recognition.label.action')}
        onPress={sheet.open}
      />
      {filledFieldNames !== '' && (
        <Banner
          tone="warning"
          text={t('recognition.label.filled', {fields: filledFieldNames})}
        />
      )}
      {sheet.isOpen && <LabelSheet onRead={applyLabel} onClose={sheet.close} />}
    </>
  );
}
