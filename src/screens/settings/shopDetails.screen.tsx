import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import * as v from 'valibot';
import type {ScreenProps} from '../../../models/navigation';
import {
  Chip,
  ChipRow,
  FieldFrame,
  FormBody,
  ImageField,
  Screen,
  TextField,
  useField,
} from '../../components';
import {useFeedback} from '../../context/feedbackContext';
import {useShop} from '../../context/shopContext';
import {ACCENTS, type Accent} from '../../domain/enums';
import {shopApi} from '../../features/shop/shopApi';
import {useCommand} from '../../hooks/useCommand';
import {useValidatedForm} from '../../hooks/useValidatedForm';
import {ACCENT_COLORS} from '../../utils/theme';
import {
  noteSchema,
  requiredTextSchema,
  textSchema,
} from '../../utils/validation';
import {timeZoneSchema} from '../auth/auth.validation';

const schema = v.object({
  name: requiredTextSchema,
  phone: textSchema,
  address: noteSchema,
  timeZone: timeZoneSchema,
  billTerms: noteSchema,
  accent: v.picklist(ACCENTS),
  logoKey: v.nullable(v.string()),
  paymentQrKey: v.nullable(v.string()),
});

function AccentInput({
  value,
  onChange,
}: {
  value: Accent;
  onChange(accent: Accent): void;
}): ReactElement {
  const {t} = useTranslation();
  return (
    <FieldFrame label={t('staff.shop.accent')}>
      <ChipRow isWrapped>
        {ACCENTS.map(accent => (
          <Chip
            key={accent}
            label={t(`staff.shop.accents.${accent}`)}
            isSelected={accent === value}
            onPress={() => onChange(accent)}
            leading={
              <View
                className="h-4 w-4 rounded-full border border-onFill"
                style={{backgroundColor: ACCENT_COLORS[accent].fill}}
              />
            }
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}

export function ShopDetailsScreen({
  navigation,
}: ScreenProps<'ShopDetails'>): ReactElement {
  const {t} = useTranslation();
  const {showToast} = useFeedback();
  const updateShop = useCommand(shopApi.endpoints.updateShop);
  const form = useValidatedForm({
    schema,
    defaultValues: useShop().shop,
    async onSubmit(_details, editedFields) {
      await updateShop(editedFields);
      showToast(t('common.saved'));
      navigation.goBack();
    },
  });
  const {control} = form;
  const [accentField] = useField({control, name: 'accent'});
  return (
    <Screen title={t('settings.links.ShopDetails')}>
      <FormBody form={form}>
        <ImageField
          control={control}
          name="logoKey"
          label={t('staff.shop.logo')}
        />
        <TextField control={control} name="name" label={t('auth.shopName')} />
        <TextField
          control={control}
          name="phone"
          label={t('common.phone')}
          isOptional
          keyboardType="phone-pad"
        />
        <TextField
          control={control}
          name="address"
          label={t('common.address')}
          isOptional
        />
        <AccentInput {...accentField} />
        <TextField
          control={control}
          name="billTerms"
          label={t('staff.shop.billTerms')}
          isOptional
          hint={t('staff.shop.billTermsHint')}
          multiline
        />
        <ImageField
          control={control}
          name="paymentQrKey"
          label={t('staff.shop.paymentQr')}
        />
        <TextField
          control={control}
          name="timeZone"
          label={t('settings.timeZone')}
          autoCorrect={false}
        />
      </FormBody>
    </Screen>
  );
}
