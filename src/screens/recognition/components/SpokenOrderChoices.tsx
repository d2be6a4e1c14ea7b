import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ChipChoice,
  FieldFrame,
  ProductPickerSheet,
} from '../../../components';
import {useFormatter} from '../../../context/shopContext';
import type {SpokenOrder} from '../../../domain/spokenOrder';
import {getProductTitle, joinParts} from '../../../utils/text';

type SpokenLine = SpokenOrder['lines'][number];

/** Asks which customer or product was meant, where the sentence matched several or none. */
export function SpokenOrderChoices({
  order,
  onChange,
}: {
  order: SpokenOrder;
  onChange(order: SpokenOrder): void;
}): ReactElement {
  const {t} = useTranslation();
  const {formatQuantity} = useFormatter();
  const [searchedLine, setSearchedLine] = useState<SpokenLine>();

  function chooseProduct(
    chosenLine: SpokenLine,
    choice: Partial<SpokenLine>,
  ): void {
    const doubtfulFields = chosenLine.doubtfulFields.filter(
      field => field !== 'productId',
    );
    onChange({
      ...order,
      lines: order.lines.map(line =>
        line === chosenLine ? {...line, ...choice, doubtfulFields} : line,
      ),
    });
  }

  return (
    <>
      {order.customerCandidates.length > 0 && (
        <FieldFrame label={t('recognition.voice.whichCustomer')}>
          <ChipChoice
            isWrapped
            value={order.customerId}
            options={order.customerCandidates.map(({id, name}) => ({
              value: id,
              label: name,
            }))}
            onChange={customerId =>
              onChange({
                ...order,
                customerId,
                doubtfulFields: order.doubtfulFields.filter(
                  field => field !== 'customerId',
                ),
              })
            }
          />
        </FieldFrame>
      )}
      {order.lines.map(
        (line, index) =>
          (line.productId === null || line.productCandidates.length > 0) && (
            <FieldFrame
              key={index}
              label={t('recognition.voice.whichProduct', {number: index + 1})}
              hint={joinParts(
                line.colour,
                line.quantity !== null &&
                  formatQuantity(line.quantity, line.unit ?? undefined),
              )}>
              <ChipChoice
                isWrapped
                value={line.productId}
                options={line.productCandidates.map(product => ({
                  value: product.id,
                  label: getProductTitle(product),
                }))}
                onChange={productId => chooseProduct(line, {productId})}
              />
              <Button
                variant="secondary"
                icon="search-outline"
                label={t(
                  line.productCandidates.length > 0
                    ? 'recognition.voice.otherProduct'
                    : 'common.pickers.product.choose',
                )}
                onPress={() => setSearchedLine(line)}
              />
            </FieldFrame>
          ),
      )}
      {searchedLine && (
        <ProductPickerSheet
          onPick={(product, colour) =>
            chooseProduct(searchedLine, {
              productId: product.id,
              productCandidates: [product],
              colour,
            })
          }
          onClose={() => setSearchedLine(undefined)}
        />
      )}
    </>
  );
}
