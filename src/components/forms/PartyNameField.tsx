import {skipToken} from '@reduxjs/toolkit/query/react';
import type {ReactElement} from 'react';
import {type FieldValues, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {PartyType} from '../../domain/enums';
import {pickersApi} from '../../features/pickers/pickersApi';
import {normalizeText} from '../../utils/text';
import {Banner} from '../feedback/Banner';
import {type FieldBinding, TextField} from './fields';

interface PartyNameFieldProps {
  partyType: PartyType;
  /** The party being edited. */
  partyId: string | undefined;
}

/** Warns when another party has the typed name, because a second record would split its account. */
export function PartyNameField<Values extends FieldValues, Output>({
  partyType,
  partyId,
  ...binding
}: FieldBinding<Values, Output> & PartyNameFieldProps): ReactElement {
  const {t} = useTranslation();
  const name = normalizeText(useWatch(binding));
  const {isSubmitting, isSubmitSuccessful} = useFormState(binding);
  // After a save, the search would find the new party itself.
  const {currentData} = pickersApi.useListPartyChoicesInfiniteQuery(
    name === '' || isSubmitting || isSubmitSuccessful
      ? skipToken
      : {partyType, search: name},
  );
  const isDuplicate = currentData?.pages[0].items.some(
    party => party.id !== partyId && normalizeText(party.name) === name,
  );
  return (
    <>
      <TextField {...binding} label={t('common.name')} autoCapitalize="words" />
      {isDuplicate && (
        <Banner tone="warning" text={t('common.duplicateName')} />
      )}
    </>
  );
}
