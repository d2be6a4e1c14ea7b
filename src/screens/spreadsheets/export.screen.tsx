import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type IconName,
  Banner,
  IconTile,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
} from '../../components';
import {usePermittedItems, useShop} from '../../context/shopContext';
import {
  EXPORT_DEFINITIONS,
  EXPORT_KINDS,
  type ExportKind,
} from '../../services/exports/exportKinds';
import {ExportSheet} from './components/ExportSheet';

const ICON_BY_KIND: Record<ExportKind, IconName> = {
  stock: 'layers-outline',
  salesLines: 'receipt-outline',
  receivables: 'arrow-down-circle-outline',
  payables: 'arrow-up-circle-outline',
  cashBook: 'wallet-outline',
  customers: 'people-outline',
  suppliers: 'business-outline',
  shop: 'storefront-outline',
};

const EXPORTS = EXPORT_KINDS.map(kind => ({kind, ...EXPORT_DEFINITIONS[kind]}));

export function ExportScreen(): ReactElement {
  const {t} = useTranslation();
  const {hiddenScopes} = useShop();
  const permittedExports = usePermittedItems(EXPORTS);
  const [selectedKind, setSelectedKind] = useState<ExportKind | null>(null);
  return (
    <Screen title={t('settings.links.Export')}>
      <ScrollBody>
        {hiddenScopes.length > 0 && (
          <Banner tone="warning" text={t('spreadsheets.export.blindCount')} />
        )}
        <RowGroup>
          {permittedExports.map(({kind}) => (
            <Row
              key={kind}
              title={t(`spreadsheets.sheets.${kind}`)}
              subtitle={t(`spreadsheets.export.hints.${kind}`)}
              leading={<IconTile name={ICON_BY_KIND[kind]} />}
              isCompact
              hasChevron
              onPress={() => setSelectedKind(kind)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
      {selectedKind && (
        <ExportSheet
          kind={selectedKind}
          icon={ICON_BY_KIND[selectedKind]}
          onClose={() => setSelectedKind(null)}
        />
      )}
    </Screen>
  );
}
