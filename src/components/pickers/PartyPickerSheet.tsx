import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter, usePermission} from '../../context/shopContext';
import type {PartyType} from '../../domain/enums';
import {pickersApi} from '../../features/pickers/pickersApi';
import {useAction} from '../../hooks/useAction';
import {useCommand} from '../../hooks/useCommand';
import {normalizeText} from '../../utils/text';
import {SearchBar} from '../controls/SearchBar';
import {IconTile} from '../display/Icon';
import {EmptyState} from '../feedback/EmptyState';
import {Sheet} from '../layout/Sheet';
import {PagedList} from '../lists/PagedList';
import {CardRow} from '../lists/Row';

interface PartyPickerSheetProps {
  partyType: PartyType;
  title?: string;
  /** A choice above the list, such as "Walk-in". */
  extraChoice?: ReactNode;
  onPick(partyId: string): void;
  onClose(): void;
}

/** Searches the customers or suppliers, recent choices first, and can create one from the typed name. */
export function PartyPickerSheet({
  partyType,
  title,
  extraChoice,
  onPick,
  onClose,
}: PartyPickerSheetProps): ReactElement {
  const {t} = useTranslation();
  const {formatMoney} = useFormatter();
  const canManage = usePermission(
    partyType === 'customer' ? 'sell' : 'managePurchases',
  );
  const [search, setSearch] = useState('');
  const query = pickersApi.useListPartyChoicesInfiniteQuery({
    partyType,
    search,
  });
  const createParty = useCommand(pickersApi.endpoints.createParty);
  const recordRecentChoice = useCommand(
    pickersApi.endpoints.recordRecentChoice,
  );
  const name = search.trim();
  const isNewName =
    name !== '' &&
    !query.data?.pages[0].items.some(
      party => normalizeText(party.name) === normalizeText(name),
    );

  const pick = useAction(async (existingId?: string) => {
    const id = existingId ?? (await createParty({partyType, name}));
    await recordRecentChoice({entity: partyType, id});
    onClose();
    onPick(id);
  });

  return (
    <Sheet
      title={title ?? t(`common.pickers.${partyType}.choose`)}
      isFullHeight
      onClose={onClose}>
      <PagedList
        query={query}
        controls={
          <SearchBar
            placeholder={t(
              canManage
                ? 'common.pickers.partySearchOrCreate'
                : 'common.pickers.partySearch',
            )}
            value={search}
            onChange={setSearch}
          />
        }
        header={
          name === ''
            ? extraChoice
            : canManage &&
              isNewName && (
                <CardRow
                  title={t('common.pickers.create', {name})}
                  leading={<IconTile name="person-add-outline" />}
                  onPress={pick.run}
                />
              )
        }
        isFiltered={name !== ''}
        empty={
          <EmptyState
            icon="people-outline"
            title={t(`common.pickers.${partyType}.empty`)}
            message={t(`common.pickers.${partyType}.emptyHint`)}
          />
        }
        getKey={party => party.id}
        renderItem={party => (
          <CardRow
            title={party.name}
            subtitle={party.phone}
            value={
              canManage && party.balance !== 0
                ? formatMoney(party.balance)
                : undefined
            }
            onPress={() => pick.run(party.id)}
          />
        )}
      />
    </Sheet>
  );
}
