import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  EmptyState,
  FieldFrame,
  ItemList,
  QueryView,
  Screen,
  SegmentedControl,
} from '../../components';
import {useLanguage} from '../../context/languageContext';
import {listStatementRows} from '../../domain/statement';
import {statementsApi} from '../../features/statements/statementsApi';
import {LANGUAGES} from '../../i18n/messages';
import {SignatureButton} from './components/SignatureButton';
import {StatementActions} from './components/StatementActions';
import {StatementCard} from './components/StatementCard';
import {StatementEntryCard} from './components/StatementEntryCard';

export function StatementDetailScreen({
  route,
}: ScreenProps<'StatementDetail'>): ReactElement {
  const {t} = useTranslation();
  const [language, setLanguage] = useState(useLanguage());
  const query = statementsApi.useGetStatementDetailsQuery({
    statementId: route.params.statementId,
    language,
  });
  const languageControl = (
    <FieldFrame label={t('statements.language')}>
      <SegmentedControl
        value={language}
        onChange={setLanguage}
        options={LANGUAGES.map(value => ({
          value,
          label: t(`settings.languages.${value}`),
        }))}
      />
    </FieldFrame>
  );
  return (
    <Screen title={t('statements.statement')}>
      <QueryView query={query}>
        {details => (
          <>
            <ItemList
              items={listStatementRows(details.content)}
              header={
                <>
                  <StatementCard {...details} />
                  <StatementActions {...details} />
                  {details.signState === 'none' && languageControl}
                </>
              }
              empty={
                <EmptyState
                  icon="book-outline"
                  title={t('statements.noEntries')}
                />
              }
              getKey={row => row.id}
              renderItem={row => <StatementEntryCard row={row} />}
            />
            {details.signState !== 'signed' && <SignatureButton {...details} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
