import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../../models/navigation';
import {
  ChipChoice,
  EmptyState,
  PagedList,
  Screen,
  SearchBar,
} from '../../components';
import {useShop} from '../../context/shopContext';
import type {ReturnKind} from '../../domain/enums';
import {listPermittedKinds} from '../../domain/goodsReturn';
import {REFUND_STATES, type RefundState} from '../../domain/refund';
import {returnsApi} from '../../features/returns/returnsApi';
import {ReturnRow} from './components/ReturnRow';

export function ReturnsScreen({
  navigation,
}: ScreenProps<'Returns'>): ReactElement {
  const {t} = useTranslation();
  const kinds = listPermittedKinds(useShop().session.role);
  const [search, setSearch] = useState('');
  const [kind, setKind] = useState<ReturnKind | null>(null);
  const [state, setState] = useState<RefundState | null>(null);
  const query = returnsApi.useListReturnsInfiniteQuery({search, kind, state});
  return (
    <Screen
      title={t('returns.title')}
      floatingActions={[
        {
          icon: 'add',
          label: t('returns.new'),
          onPress: () =>
            navigation.navigate('ReturnSources', {kind: kind ?? kinds[0]}),
        },
      ]}>
      <PagedList
        query={query}
        controls={
          <>
            <SearchBar
              placeholder={t('returns.search')}
              value={search}
              onChange={setSearch}
            />
            {kinds.length > 1 && (
              <ChipChoice<ReturnKind | null>
                value={kind}
                onChange={setKind}
                options={[
                  {value: null, label: t('returns.allKinds')},
                  ...kinds.map(value => ({
                    value,
                    label: t(`returns.kinds.${value}`),
                  })),
                ]}
              />
            )}
            <ChipChoice<RefundState | null>
              value={state}
              onChange={setState}
              options={[
                {value: null, label: t('common.all')},
                ...REFUND_STATES.map(value => ({
                  value,
                  label: t(`returns.states.${value}`),
                })),
              ]}
            />
          </>
        }
        isFiltered={search !== '' || kind !== null || state !== null}
        empty={
          <EmptyState
            icon="return-down-back-outline"
            title={t('returns.empty')}
            message={t('returns.emptyHint')}
          />
        }
        getKey={({goodsReturn}) => goodsReturn.id}
        renderItem={summary => <ReturnRow {...summary} />}
      />
    </Screen>
  );
}
