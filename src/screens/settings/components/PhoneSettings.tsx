import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {FieldFrame, Section, SegmentedControl} from '../../../components';
import {
  preferencesSlice,
  updatePreferences,
} from '../../../features/preferences/preferencesSlice';
import {LANGUAGES} from '../../../i18n/messages';

const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
const THEME_CHOICES = ['system', 'light', 'dark'] as const;

export function PhoneSettings(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const preferences = useSelector(preferencesSlice.selectSlice);
  return (
    <Section title={t('settings.thisPhone')}>
      <FieldFrame label={t('settings.language')}>
        <SegmentedControl
          value={preferences.language}
          onChange={language => dispatch(updatePreferences({language}))}
          options={LANGUAGE_CHOICES.map(value => ({
            value,
            label: t(`settings.languages.${value}`),
          }))}
        />
      </FieldFrame>
      <FieldFrame label={t('settings.theme')}>
        <SegmentedControl
          value={preferences.theme}
          onChange={theme => dispatch(updatePreferences({theme}))}
          options={THEME_CHOICES.map(value => ({
            value,
            label: t(`settings.themes.${value}`),
          }))}
        />
      </FieldFrame>
    </Section>
  );
}
