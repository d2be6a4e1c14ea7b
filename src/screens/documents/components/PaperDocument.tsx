import type {PropsWithChildren, ReactElement, Ref} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useShop} from '../../../context/shopContext';
import {useMediaUri} from '../../../hooks/useMediaUri';
import type {
  PrintedDocument,
  PrintedField,
} from '../../../services/printing/documentModel';
import {PaperLine} from './PaperLine';
import {PaperField, PaperText, usePaperPalette} from './PaperText';

const styles = StyleSheet.create({
  logo: {width: 44, height: 44, borderRadius: 8},
  paymentQr: {width: 180, height: 180},
});

function PaperSection({children}: PropsWithChildren): ReactElement {
  const {chip} = usePaperPalette();
  return (
    <View className="gap-1 border-t pt-2.5" style={{borderColor: chip}}>
      {children}
    </View>
  );
}

function FieldSection({fields}: {fields: PrintedField[]}): ReactElement | null {
  return fields.length === 0 ? null : (
    <PaperSection>
      {fields.map(field => (
        <PaperField key={field.label} {...field} />
      ))}
    </PaperSection>
  );
}

function PaperHeader(): ReactElement {
  const {name, address, phone, logoKey} = useShop().shop;
  const {accentFill} = usePaperPalette();
  const logoUri = useMediaUri(logoKey);
  return (
    <View
      className="flex-row items-center gap-2.5 border-b-2 pb-2.5"
      style={{borderColor: accentFill}}>
      {logoUri ? (
        <Image
          source={{uri: logoUri}}
          aria-label={name}
          resizeMode="contain"
          style={styles.logo}
        />
      ) : null}
      <View className="flex-1">
        <PaperText variant="title">{name}</PaperText>
        {address !== '' && <PaperText color="chipText">{address}</PaperText>}
        {phone !== '' && <PaperText color="chipText">{phone}</PaperText>}
      </View>
    </View>
  );
}

interface PaperDocumentProps {
  printedDocument: PrintedDocument;
  /** Receives the view to capture as an image. */
  ref: Ref<View>;
}

export function PaperDocument({
  printedDocument,
  ref,
}: PaperDocumentProps): ReactElement {
  const {
    title,
    documentNumber,
    statusMark,
    fields,
    lines,
    totals,
    balances,
    notes,
    paymentCaption,
    signatures,
  } = printedDocument;
  const palette = usePaperPalette();
  const paymentQrUri = useMediaUri(useShop().shop.paymentQrKey);
  return (
    <View
      ref={ref}
      collapsable={false}
      className="gap-2.5 border p-4"
      style={{backgroundColor: palette.surface, borderColor: palette.chip}}>
      <PaperHeader />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <PaperText variant="title" color="accentFill">
          {title}
        </PaperText>
        <PaperText variant="strong">{documentNumber}</PaperText>
      </View>
      {statusMark ? (
        <View
          className="items-center border-2 p-1"
          style={{borderColor: palette.dangerText}}>
          <PaperText variant="title" color="dangerText">
            {statusMark}
          </PaperText>
        </View>
      ) : null}
      <FieldSection fields={fields} />
      {lines.map((line, index) => (
        <PaperSection key={index}>
          <PaperLine line={line} />
        </PaperSection>
      ))}
      <FieldSection fields={totals} />
      <FieldSection fields={balances} />
      {notes.map(({label, value}) => (
        <PaperSection key={label}>
          <PaperText color="chipText">{label}</PaperText>
          <PaperText>{value}</PaperText>
        </PaperSection>
      ))}
      {paymentCaption && paymentQrUri ? (
        <View className="items-center gap-1">
          <Image
            source={{uri: paymentQrUri}}
            aria-label={paymentCaption}
            resizeMode="contain"
            style={styles.paymentQr}
          />
          <PaperText>{paymentCaption}</PaperText>
        </View>
      ) : null}
      <View className="flex-row gap-5 pt-2">
        {signatures.map(signature => (
          <View
            key={signature}
            className="min-h-14 flex-1 border-b"
            style={{borderColor: palette.muted}}>
            <PaperText color="chipText">{signature}</PaperText>
          </View>
        ))}
      </View>
    </View>
  );
}
