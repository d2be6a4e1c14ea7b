import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components';
import type {
  DoubtfulLineField,
  DoubtfulOrderField,
} from '../../../domain/orderPrefill';
import {joinParts} from '../../../utils/text';

interface DoubtBannerProps {
  fields: (DoubtfulLineField | DoubtfulOrderField)[];
  onConfirm(): void;
}

/** Names the prefilled fields that the user should check. */
export function DoubtBanner({
  fields,
  onConfirm,
}: DoubtBannerProps): ReactElement | null {
  const {t} = useTranslation();
  return fields.length === 0 ? null : (
    <Banner
      tone="warning"
      text={t('sales.doubtful.message', {
        fields: joinParts(
          ...fields.map(field => t(`sales.doubtful.fields.${field}`)),
        ),
      })}
      action={{label: t('sales.doubtful.confirm'), onPress: onConfirm}}
    />
  );
}
