import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {View} from 'react-native';
import type {ScreenProps} from '../../../models/navigation';
import {
  QueryView,
  Screen,
  ScrollBody,
  SegmentedControl,
} from '../../components';
import {useLanguage} from '../../context/languageContext';
import {documentsApi} from '../../features/documents/documentsApi';
import {DocumentActions} from './components/DocumentActions';
import {PaperDocument} from './components/PaperDocument';
import {PrinterSettingsButton} from './components/PrinterSettingsButton';

export function DocumentPreviewScreen({
  route,
}: ScreenProps<'DocumentPreview'>): ReactElement {
  const {entity, id, intent} = route.params;
  const {t} = useTranslation();
  const language = useLanguage();
  const paperRef = useRef<View>(null);
  const [hasPrices, setHasPrices] = useState(true);
  const query = documentsApi.useGetPrintedDocumentQuery({
    entity,
    id,
    language,
    hasPrices,
  });
  return (
    <Screen
      title={t('documents.preview')}
      headerAction={<PrinterSettingsButton />}>
      {/* `data` would keep the priced document shareable while the unpriced one loads. */}
      <QueryView query={{...query, data: query.currentData}}>
        {printedDocument => (
          <ScrollBody
            footer={
              <DocumentActions
                printedDocument={printedDocument}
                paperRef={paperRef}
                intent={intent}
              />
            }>
            <SegmentedControl
              value={hasPrices}
              onChange={setHasPrices}
              options={[
                {value: true, label: t('documents.withPrices')},
                {value: false, label: t('documents.withoutPrices')},
              ]}
            />
            <PaperDocument ref={paperRef} printedDocument={printedDocument} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
