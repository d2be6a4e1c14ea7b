import {formatAmountInWords} from './amountInWords';

describe('formatAmountInWords', () => {
  it.each([
    [600714, 'CNY', '陆仟零柒元壹角肆分'],
    [640000, 'CNY', '陆仟肆佰元整'],
    [347508, 'CNY', '叁仟肆佰柒拾伍元零捌分'],
    [1000, 'CNY', '壹拾元整'],
    [10000500000, 'CNY', '壹亿零伍仟元整'],
    [5, 'CNY', '伍分'],
    [0, 'CNY', '零元整'],
    [-30000, 'CNY', '负叁佰元整'],
    [1500, 'JPY', 'JPY 壹仟伍佰元整'],
    [1234, 'KWD', 'KWD 壹元贰角叁分肆厘'],
  ])('spells %i %s in Chinese as %s', (amount, currency, expected) => {
    expect(formatAmountInWords(amount, currency, 'zh')).toBe(expected);
  });

  it.each([
    [600714, 'CNY', 'CNY six thousand seven and 14/100'],
    [640000, 'USD', 'USD six thousand four hundred only'],
    [2150, 'USD', 'USD twenty-one and 50/100'],
    [0, 'USD', 'USD zero only'],
    [-5, 'USD', 'USD minus zero and 05/100'],
    [1500, 'JPY', 'JPY one thousand five hundred only'],
    [1230, 'KWD', 'KWD one and 230/1000'],
  ])('spells %i %s in English as %s', (amount, currency, expected) => {
    expect(formatAmountInWords(amount, currency, 'en')).toBe(expected);
  });
});
