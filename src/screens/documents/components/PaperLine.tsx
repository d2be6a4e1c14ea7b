import type {ReactElement} from 'react';
import {View} from 'react-native';
import {
  type PrintedBatch,
  type PrintedLine,
  listChargeFields,
} from '../../../services/printing/documentModel';
import {PaperField, PaperText, usePaperPalette} from './PaperText';

function PaperBatch({caption, quantity, rolls}: PrintedBatch): ReactElement {
  const {raised, surface} = usePaperPalette();
  return (
    <View className="gap-0.5">
      <PaperField label={caption} value={quantity} />
      <View className="flex-row flex-wrap">
        {rolls.map((roll, index) => (
          // Five cells of exactly 20% can wrap after rounding to pixels.
          <View
            key={index}
            className="min-w-[19.9%] border px-1.5 py-0.5"
            style={{backgroundColor: raised, borderColor: surface}}>
            <PaperText className="text-right">{roll}</PaperText>
          </View>
        ))}
      </View>
    </View>
  );
}

export function PaperLine({line}: {line: PrintedLine}): ReactElement {
  return (
    <>
      <PaperText variant="strong">{line.title}</PaperText>
      {line.batches.map((batch, index) => (
        <PaperBatch key={index} {...batch} />
      ))}
      {listChargeFields(line).map(field => (
        <PaperField key={field.label} {...field} />
      ))}
    </>
  );
}
