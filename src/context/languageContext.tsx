import {type PropsWithChildren, type ReactElement, useMemo} from 'react';
import {I18nextProvider} from 'react-i18next';
import {useSelector} from 'react-redux';
import {preferencesSlice} from '../features/preferences/preferencesSlice';
import {createTranslator} from '../i18n';
import {LANGUAGES, type Language} from '../i18n/messages';
import {useRuntime} from './runtimeContext';

export function useLanguage(): Language {
  const {language} = useSelector(preferencesSlice.selectSlice);
  const {languageCode} = useRuntime().dependencies.deviceLocale;
  return language === 'system'
    ? (LANGUAGES.find(candidate => candidate === languageCode) ?? 'en')
    : language;
}

export function LanguageProvider({children}: PropsWithChildren): ReactElement {
  const language = useLanguage();
  const translator = useMemo(() => createTranslator(language), [language]);
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>;
}
