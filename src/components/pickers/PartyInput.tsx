import {skipToken} from '@reduxjs/toolkit/query/react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {PartyType} from '../../domain/enums';
import {pickersApi} from '../../features/pickers/pickersApi';
import {useDisclosure} from '../../hooks/useDisclosure';
import {SelectInput} from '../forms/SelectInput';
import {PartyPickerSheet} from './PartyPickerSheet';

interface PartyInputProps {
  partyType: PartyType;
  label?: string;
  /** Replaces the placeholder and the picker's title. */
  prompt?: string;
  /** The party's id, or an empty string. */
  value: string;
  onChange(partyId: string): void;
  error?: string;
}

/** Bind it to a form with `useField`. */
export function PartyInput({
  partyType,
  label,
  prompt,
  value,
  onChange,
  error,
}: PartyInputProps): ReactElement {
  const {t} = useTranslation();
  const picker = useDisclosure();
  const {currentData: name} = pickersApi.useGetPartyNameQuery(
    value ? {partyType, partyId: value} : skipToken,
  );
  return (
    <>
      <SelectInput
        label={label ?? t(`common.pickers.${partyType}.label`)}
        icon={partyType === 'customer' ? 'person-outline' : 'business-outline'}
        text={name}
        placeholder={prompt ?? t(`common.pickers.${partyType}.choose`)}
        error={error}
        onPress={picker.open}
      />
      {picker.isOpen && (
        <PartyPickerSheet
          partyType={partyType}
          title={prompt}
          onPick={onChange}
          onClose={picker.close}
        />
      )}
    </>
  );
}
