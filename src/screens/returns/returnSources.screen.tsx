import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {ScreenProps} from '../../../models/navigation';
import {
  AppText,
  CardRow,
  EmptyState,
  PagedList,
  Screen,
  SearchBar,
  SegmentedControl,
} from '../../components';
import {useShop} from '../../context/shopContext';
import type {ReturnKind} from '../../domain/enums';
import {listPermittedKinds} from '../../domain/goodsReturn';
import {returnsApi} from '../../features/returns/returnsApi';
import {joinParts} from '../../utils/text';

/** Picks the kind of a new return, and its source document. */
export function ReturnSourcesScreen({
  navigation,
  route,
}: ScreenProps<'ReturnSources'>): ReactElement {
  const {t} = useTranslation();
  const {session, formatter} = useShop();
  const kinds = listPermittedKinds(session.role);
  const [kind, setKind] = useState(route.params.kind);
  const [search, setSearch] = useState('');
  const query = returnsApi.useListReturnSourcesInfiniteQuery({kind, search});
  return (
    <Screen title={t('returns.new')}>
      <PagedList
        query={query}
        controls={
          <View className="gap-2">
            {kinds.length > 1 && (
              <SegmentedControl<ReturnKind>
                value={kind}
                onChange={setKind}
                options={kinds.map(value => ({
                  value,
                  label: t(`returns.kinds.${value}`),
                }))}
              />
            )}
            <SearchBar
              placeholder={t('returns.search')}
              value={search}
              onChange={setSearch}
            />
            <AppText variant="caption" className="px-1">
              {t(`returns.sources.${kind}`)}
            </AppText>
          </View>
        }
        isFiltered={search !== ''}
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('returns.noSources')}
            message={t('returns.noSourcesHint')}
          />
        }
        getKey={source => source.id}
        renderItem={source => (
          <CardRow
            title={source.partyName ?? t('customers.walkIn')}
            subtitle={joinParts(
              source.documentNumber,
              formatter.formatDate(source.businessDate),
            )}
            value={formatter.formatMoney(source.amount)}
            onPress={() =>
              navigation.replace('ReturnForm', {
                kind: source.kind,
                sourceId: source.id,
              })
            }
          />
        )}
      />
    </Screen>
  );
}
