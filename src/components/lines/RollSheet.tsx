import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {useFormatter} from '../../context/shopContext';
import type {Unit} from '../../domain/enums';
import {
  type LineRoll,
  MAX_ROLLS_PER_LINE,
  parseRollList,
} from '../../domain/rolls';
import {sumQuantities} from '../../domain/stockAllocation';
import {useDiscardConfirmation} from '../../hooks/useDiscardConfirmation';
import {QUANTITY_SCALE} from '../../utils/scales';
import {joinParts} from '../../utils/text';
import {formatFieldValue} from '../../utils/validation';
import {Button} from '../controls/Button';
import {Input, useDecimalMarkConversion} from '../forms/Input';
import {RowGroup} from '../layout/Card';
import {FieldRow} from '../layout/FieldRow';
import {Section} from '../layout/Section';
import {Sheet} from '../layout/Sheet';
import {parsePartialDecimal} from './stockLine.validation';
import {type PickableRoll, StockRollRow, formatWholeRoll} from './StockRollRow';

interface RollSheetProps {
  unit: Unit;
  rolls: LineRoll[];
  /** The tracked rolls that can be picked, in `unit`. */
  pickableRolls?: PickableRoll[];
  /** What `onEntryChange` last reported, to continue from after the app was killed. */
  unsavedEntry?: RollEntry;
  onEntryChange?(entry: RollEntry): void;
  onSave(rolls: LineRoll[]): void;
  onClose(): void;
}

export interface RollEntry {
  typedText: string;
  /** The quantity taken from each picked roll, by its id. */
  pickedTexts: Record<string, string | undefined>;
}

function createRollEntry(
  rolls: LineRoll[],
  pickableRolls: PickableRoll[],
): RollEntry {
  const entry: RollEntry = {typedText: '', pickedTexts: {}};
  for (const {rollId, quantity} of rolls) {
    const text = formatFieldValue(quantity, QUANTITY_SCALE);
    if (
      rollId &&
      !entry.pickedTexts[rollId] &&
      pickableRolls.some(roll => roll.id === rollId)
    ) {
      entry.pickedTexts[rollId] = text;
    } else {
      entry.typedText += `${text} `;
    }
  }
  return entry;
}

/** Takes a roll list in one go. The decimal pad has no space or `*` key, so two buttons above it supply them. */
export function RollSheet({
  unit,
  rolls: initialRolls,
  pickableRolls = [],
  unsavedEntry,
  onEntryChange,
  onSave,
  onClose,
}: RollSheetProps): ReactElement {
  const {t} = useTranslation();
  const {formatQuantity} = useFormatter();
  const convertDecimalMark = useDecimalMarkConversion();
  const confirmDiscard = useDiscardConfirmation();
  const inputRef = useRef<TextInput>(null);
  const [initialEntry] = useState(() =>
    createRollEntry(initialRolls, pickableRolls),
  );
  const [entry, setEntry] = useState(unsavedEntry ?? initialEntry);
  const {typedText, pickedTexts} = entry;

  const {quantities, invalidEntry} = parseRollList(typedText);
  const pickedRolls = Object.entries(pickedTexts).flatMap(([rollId, text]) =>
    text === undefined
      ? []
      : {rollId, quantity: parsePartialDecimal(text, QUANTITY_SCALE)},
  );
  const emptyRollIds = pickedRolls
    .filter(roll => roll.quantity === 0)
    .map(roll => roll.rollId);
  const rolls = [
    ...pickedRolls,
    ...quantities.map(quantity => ({rollId: null, quantity})),
  ];

  function changeEntry(nextEntry: RollEntry): void {
    setEntry(nextEntry);
    onEntryChange?.(nextEntry);
  }

  function pickAllRolls(): void {
    changeEntry({
      ...entry,
      pickedTexts: Object.fromEntries(
        pickableRolls.map(roll => [
          roll.id,
          pickedTexts[roll.id] ?? formatWholeRoll(roll),
        ]),
      ),
    });
  }

  function appendText(suffix: string): void {
    changeEntry({...entry, typedText: typedText.trimEnd() + suffix});
    inputRef.current?.focus();
  }

  return (
    <Sheet
      title={t('lines.rolls')}
      subtitle={joinParts(
        t('lines.rollCount', {count: rolls.length}),
        formatQuantity(sumQuantities(rolls), unit),
      )}
      onClose={() => confirmDiscard(entry !== initialEntry, onClose)}
      footer={
        <>
          <FieldRow>
            <Button
              variant="secondary"
              label={t('lines.repeatRoll')}
              onPress={() => appendText('*')}
            />
            <Button
              variant="secondary"
              label={t('lines.nextRoll')}
              onPress={() => appendText(' ')}
            />
          </FieldRow>
          <Button
            label={t('common.done')}
            isDisabled={invalidEntry !== null || emptyRollIds.length > 0}
            onPress={() => {
              onClose();
              onSave(rolls);
            }}
          />
        </>
      }>
      <Input
        ref={inputRef}
        label={t('lines.rollList')}
        hint={t('lines.rollListHint')}
        keyboardType="decimal-pad"
        multiline
        autoFocus={pickableRolls.length === 0}
        value={typedText}
        onChange={text =>
          changeEntry({...entry, typedText: convertDecimalMark(text)})
        }
        error={
          invalidEntry === null || typedText.endsWith('*')
            ? undefined
            : t('lines.invalidRoll', {
                entry: invalidEntry,
                limit: MAX_ROLLS_PER_LINE,
              })
        }
      />
      {pickableRolls.length > 0 && (
        <Section
          title={t('lines.rollsInStock')}
          action={
            <Button
              variant="link"
              label={t('common.selectAll')}
              onPress={pickAllRolls}
            />
          }>
          <RowGroup>
            {pickableRolls.map(roll => (
              <StockRollRow
                key={roll.id}
                roll={roll}
                value={pickedTexts[roll.id]}
                error={
                  emptyRollIds.includes(roll.id)
                    ? t('errors.mustBePositive')
                    : undefined
                }
                onChange={text =>
                  changeEntry({
                    ...entry,
                    pickedTexts: {...pickedTexts, [roll.id]: text},
                  })
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
