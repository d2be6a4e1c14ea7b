import {describe, expect, it} from 'vitest';
import {
  ENGLISH_CATALOGUE,
  formatDraft,
  parseSentence,
  parseTable,
} from './support.js';

function readOrder(sentence) {
  return formatDraft(parseSentence(sentence, ENGLISH_CATALOGUE));
}

describe('wordings of one order', () => {
  const rows = parseTable(`
    Customer Lin, 30 metres navy twill at 22
    customer lin thirty meters navy twill at twenty-two
    CUSTOMER LIN 30M NAVY TWILL @22
    Navy twill, 30 m, 22 per metre, for Lin.
    At 22 a metre, thirty metres of twill in navy for Mr. Lin
    Lin wants thirty metres of the navy twill at $22 please
    Sell Lin 30 mtrs navy twill, price 22.00
    lin navy twill thirty metres twenty two
    lin navy twill 30 22
    Lin navy twill 30m x 22
    Lin, navy twill, 30 m at ¥22/m
    30 metres navy twill to Lin for 22 yuan
    30 metres of navy twill for 22 for Lin
    Lynn, 30 metres navy blue twill at 22
    Lin, 30 metres navy twil at 22
    Lin, code 8012, navy, 30 metres at 22
    Lin eight oh one two navy thirty metres at twenty two
    Lin, 30 metres of 8012 navy at 22
    Lin's order: twill (navy), quantity 30, unit price 22
    Lin, price 22, quantity 30, navy twill
    Um, okay, so Lin would like 30 metres of navy twill at 22 each, thanks
    Lin, 30 metres navy twill at 22, total 660
    Lin, 30 metres navy twill at 22, deliver on the 15th
    Lin, 30 metres navy twill at 22, pay in 30 days
    Lin, 30 metres navy twill 150 cm wide, 220 gsm, at 22
    Lin, 30 metres navy twill at 22, 5% discount
    Lin, 30 metres navy twill at 22, phone 13800138000
    Lin 22 a metre 30 metres navy twill
    navy twill at twenty two thirty metres lin
    Lin, 30 metres navy twill, price per metre 22
    Lin, 30 yards, no, metres, navy twill at 22
    Lin, 40 metres navy twill at 20, no, make it 30 metres at 22
    Lin, eighty twelve, navy, thirty metres, twenty two
    Lin, 30 metres navy twill, 22, tax included
    Lin 30 metres navy twill 22 tax included
    Lin, 30 metres 58" navy twill at 22
  `);

  it.each(rows)('reads %s', sentence => {
    expect(readOrder(sentence)).toBe('Lin: 30 m Navy Twill @ 22');
  });
});

describe('spoken numbers', () => {
  const rows = parseTable(`
    Two hundred yards of white poplin for Chen, eight fifty a yard => Chen: 200 yd White Poplin @ 8.5
    two hundred yards of white poplin for chen eight fifty a yard => Chen: 200 yd White Poplin @ 8.5
    200 yards of white poplin for Chen 8:50 a yard => Chen: 200 yd White Poplin @ 8.5
    Chen, ten metres grey cashmere at eight fifty => Chen: 10 m Grey Cashmere @ 850
    Chen white poplin at eight fifty two hundred yards => Chen: 200 yd White Poplin @ 8.5
    Chen, a hundred and five yards white poplin at eight point two five => Chen: 105 yd White Poplin @ 8.25
    Chen, twelve hundred yards white poplin at eight oh five => Chen: 1200 yd White Poplin @ 8.05
    Chen, 1,250 yds white poplin at 8,50 => Chen: 1250 yd White Poplin @ 8.5
    Chen, two thousand five hundred yards white poplin at eight and a half => Chen: 2500 yd White Poplin @ 8.5
    Chen, one twenty yards white poplin at eight dollars and fifty cents => Chen: 120 yd White Poplin @ 8.5
    Chen, thirty and a half metres gray twill at nineteen ninety-nine => Chen: 30.5 m Grey Twill @ 19.99
    Chen, two metres and a half of grey twill at 22 => Chen: 2.5 m Grey Twill @ 22
    Chen, half a metre of red satin at fifteen => Chen: 0.5 m Red Satin @ 15
    Chen, 500 metres red twill at 22 => Chen: 500 m Red Twill @ 22
    Chen, five dozen black buttons at 3.5 cents each => Chen: 60 pcs Black Button @ 0.035
    Chen, 2000 black buttons at 0.035 => Chen: 2000 pcs Black Button @ 0.035
    Chen, 1.5 tonnes black jersey at 32 a kilo => Chen: 1500 kg Black Jersey @ 32
    Chen, 100 yards navy twill at 22 a metre => Chen: 100 yd Navy Twill @ 20.1168
    Chen two fifty yards white poplin eight fifty => Chen: 250 yd White Poplin @ 8.5
    Chen 1.2k metres navy twill at 22 paid 5k => Chen: 1200 m Navy Twill @ 22; paid 5000
    Wang, 25,5 kg black jersey at 32 => Wang: 25.5 kg Black Jersey @ 32
    Wang, 1/2 m navy twill at 22 => Wang: 0.5 m Navy Twill @ 22
    Wang, 2½ m navy twill at 22 => Wang: 2.5 m Navy Twill @ 22
    Wang, 2 1/2 m navy twill at 22 => Wang: 2.5 m Navy Twill @ 22
    Wang, 50 lbs black jersey at 32 a kilo => Wang: 22.68 kg Black Jersey @ 32
  `);

  it.each(rows)('reads %s', (sentence, expected) => {
    expect(readOrder(sentence)).toBe(expected);
  });
});

describe('a roll list', () => {
  const rows = parseTable(`
    Wang, three rolls black jersey, 25.3, 24.8, 26.1, thirty-two a kilo => Wang: 25.3+24.8+26.1 kg Black Jersey @ 32
    wang three rolls black jersey 25.3 24.8 26.1 32 a kilo => Wang: 25.3+24.8+26.1 kg Black Jersey @ 32
    wang three rolls black jersey twenty five point three twenty four point eight twenty six point one thirty two a kilo => Wang: 25.3+24.8+26.1 kg Black Jersey @ 32
    Wang, black jersey, 25.3 kg, 24.8 kg and 26.1 kg at 32 => Wang: 25.3+24.8+26.1 kg Black Jersey @ 32
    Wang black jersey 25.3+24.8+26.1 @32 => Wang: 25.3+24.8+26.1 kg Black Jersey @ 32
    Wang, 3 rolls black jersey 25.3/24.8/26.1 at 32 => Wang: 25.3+24.8+26.1 kg Black Jersey @ 32
    Wang, 2 rolls navy twill 50,48 at 22 => Wang: 50+48 m Navy Twill @ 22
    Wang, 3 rolls navy twill 98,102,100 at 22 => Wang: 98+102+100 m Navy Twill @ 22
    Wang, two rolls of navy twill, fifty and forty-eight metres, at 22 => Wang: 50+48 m Navy Twill @ 22
    Wang, three rolls of navy twill, 50 metres each, at 22 => Wang: 50+50+50 m Navy Twill @ 22
    Wang, three rolls navy twill, 150 metres in total, at 22 => Wang: 150 m Navy Twill @ 22
    Wang, three rolls black jersey at 32 => Wang: ? kg Black Jersey @ 32
    Wang, a roll of black jersey, 25.3 kilos, at 32 => Wang: 25.3 kg Black Jersey @ 32
    Wang, three rolls black jersey, 25.3, 24.8, no, 24.9, 26.1, at 32 => Wang: 25.3+24.9+26.1 kg Black Jersey @ 32
    wang navy twill 50 48 52 at 22 => Wang: 50+48+52 m Navy Twill @ 22
    Wang 2 rolls jersey black 25 kg and 26 kg 32 per kg and 2 rolls white 20, 21 at 30 => Wang: 25+26 kg Black Jersey @ 32; 20+21 kg White Jersey @ 30
    Wang black jersey 25.3, 24.8, 26.1, three rolls, at 32 => Wang: 25.3+24.8+26.1 kg Black Jersey @ 32
    Wang, 3 rolls x 50 m navy twill at 22 => Wang: 50+50+50 m Navy Twill @ 22
    Wang, three rolls of 50 metres navy twill at 22 => Wang: 50+50+50 m Navy Twill @ 22
    Wang, 3 x 50 m navy twill at 22 => Wang: 50+50+50 m Navy Twill @ 22
    Wang, two 50 metre rolls of navy twill at 22 => Wang: 50+50 m Navy Twill @ 22
  `);

  it.each(rows)('reads %s', (sentence, expected) => {
    expect(readOrder(sentence)).toBe(expected);
  });
});

describe('a correction', () => {
  const rows = parseTable(`
    Chen, forty, no, make it sixty metres red satin at fifteen, paid five hundred => Chen: 60 m Red Satin @ 15; paid 500
    chen forty no make it sixty metres red satin at fifteen paid five hundred => Chen: 60 m Red Satin @ 15; paid 500
    Chen, 40 metres red satin at 15, actually make that 60 metres => Chen: 60 m Red Satin @ 15
    Chen, 60 metres red satin at 16, sorry, 15 => Chen: 60 m Red Satin @ 15
    Chen, 200 yards white poplin at nine, no, make it eight fifty => Chen: 200 yd White Poplin @ 8.5
    Chen, 60 metres black, I mean red satin at 15 => Chen: 60 m Red Satin @ 15
    Lin, no, Chen, 60 metres red satin at 15 => Chen: 60 m Red Satin @ 15
    Chen, 60 metres navy twill, no wait, red satin, at 15 => Chen: 60 m Red Satin @ 15
    Chen, 60 metres, not 40, red satin at 15 => Chen: 60 m Red Satin @ 15
    Chen, 60 metres red satin at 16, change the price to 15 => Chen: 60 m Red Satin @ 15
    Chen, 40 metres red satin at 15, change the quantity to 60 => Chen: 60 m Red Satin @ 15
    Chen, 60 metres red satin at 15, paid 400, no, 500 => Chen: 60 m Red Satin @ 15; paid 500
    Chen, 60 metres red satin, no discount, 15 => Chen: 60 m Red Satin @ 15
  `);

  it.each(rows)('reads %s', (sentence, expected) => {
    expect(readOrder(sentence)).toBe(expected);
  });
});

describe('several lines', () => {
  const rows = parseTable(`
    Lin, 30 metres navy twill at 22 and 50 yards white poplin at 8.5 => Lin: 30 m Navy Twill @ 22; 50 yd White Poplin @ 8.5
    lin 30 metres navy twill at 22 50 yards white poplin at 8.5 => Lin: 30 m Navy Twill @ 22; 50 yd White Poplin @ 8.5
    Lin navy twill 30 m 22 red satin 40 m 15 => Lin: 30 m Navy Twill @ 22; 40 m Red Satin @ 15
    lin navy twill 30 22 red satin 40 15 => Lin: 30 m Navy Twill @ 22; 40 m Red Satin @ 15
    lin navy twill thirty metres twelve fifty forty metres red satin fifteen => Lin: 30 m Navy Twill @ 12.5; 40 m Red Satin @ 15
    Lin, twill, navy 30 metres, black 40, all at 22 => Lin: 30 m Navy Twill @ 22; 40 m Black Twill @ 22
    Lin, 30 metres navy and 40 metres black twill, both at 22 => Lin: 30 m Navy Twill @ 22; 40 m Black Twill @ 22
    Lin, navy and black twill, 30 metres each, at 22 => Lin: 30 m Navy Twill @ 22; 30 m Black Twill @ 22
    Lin, 30 metres each of navy and black twill at 22 => Lin: 30 m Navy Twill @ 22; 30 m Black Twill @ 22
    Lin, 30 metres navy twill and 40 metres red satin at 15 => Lin: 30 m Navy Twill; 40 m Red Satin @ 15
    Lin, 30 metres navy twill and 100 black buttons at 0.05 each => Lin: 30 m Navy Twill; 100 pcs Black Button @ 0.05
    Lin, 10 m black denim at 30, 20 m black stretch denim at 35 => Lin: 10 m Black Denim @ 30; 20 m Black Stretch Denim @ 35
    Chen 30 metres navy twill at twenty two two hundred yards white poplin at eight => Chen: 30 m Navy Twill @ 22; 200 yd White Poplin @ 8
    Wang twill 30 navy 20 black 10 red at 22 => Wang: 30 m Navy Twill @ 22; 20 m Black Twill @ 22; 10 m Red Twill @ 22
    Wang twill at 22: navy 30, black 20, red 10 => Wang: 30 m Navy Twill @ 22; 20 m Black Twill @ 22; 10 m Red Twill @ 22
  `);

  it.each(rows)('reads %s', (sentence, expected) => {
    expect(readOrder(sentence)).toBe(expected);
  });
});

describe('a payment', () => {
  const rows = parseTable(`
    Lin paid 500, 30 metres navy twill at 22 => Lin: 30 m Navy Twill @ 22; paid 500
    Lin, 30 metres navy twill at 22, deposit of $200.50 => Lin: 30 m Navy Twill @ 22; paid 200.5
    Lin, 30 metres navy twill at 22, 300 paid => Lin: 30 m Navy Twill @ 22; paid 300
    Lin, 30 metres navy twill at 22, paid six fifty in cash => Lin: 30 m Navy Twill @ 22; paid 650
    Lin, 30 metres navy twill at 22, he gave me 500 => Lin: 30 m Navy Twill @ 22; paid 500
    Lin, 30 metres navy twill at 22, 500 cash => Lin: 30 m Navy Twill @ 22; paid 500
    Lin, 30 metres navy twill at 22, paid by bank transfer 500 => Lin: 30 m Navy Twill @ 22; paid 500
    Lin, 30 metres navy twill at 22, paid 500, owes 160 => Lin: 30 m Navy Twill @ 22; paid 500
    Lin, 30 metres navy twill at 22, will pay 500 tomorrow => Lin: 30 m Navy Twill @ 22
    Lin, 30 metres navy twill at 22 cash => Lin: 30 m Navy Twill @ 22
    Chen paid five hundred thirty metres navy twill at 22 => Chen: 30 m Navy Twill @ 22; paid 500
    Wang, 30 metres navy twill at 22, paid half => Wang: 30 m Navy Twill @ 22
    Wang, 30 metres navy twill at 22, 30% deposit => Wang: 30 m Navy Twill @ 22
  `);

  it.each(rows)('reads %s', (sentence, expected) => {
    expect(readOrder(sentence)).toBe(expected);
  });
});

describe('a name', () => {
  const rows = parseTable(`
    Golden Needle, 30 metres sky blue twill at 22 => Golden Needle Garments: 30 m Sky Blue Twill @ 22
    Mrs Smith, 30 metres off white twill at 22 => Mary Smith: 30 m Off-white Twill @ 22
    Brown, 30 metres brown twill at 22 => Brown: 30 m Brown Twill @ 22
    30 metres brown twill for Brown at 22 => Brown: 30 m Brown Twill @ 22
    oneil 30 yards pp200 colour 32 at 8 => O'Neil: 30 yd 32 Poplin @ 8
  `);

  it.each(rows)('reads %s', (sentence, expected) => {
    expect(readOrder(sentence)).toBe(expected);
  });
});

describe('an order with a blank field', () => {
  const rows = parseTable(`
    Lin, fifty metres navy twill => Lin: 50 m Navy Twill
    Customer Zhao, 30 metres navy twill at 22 => ?: 30 m Navy Twill @ 22
    John Smith, 30 metres navy twill at 22 => ?: 30 m Navy Twill @ 22
    Mary Jones, 30 metres navy twill at 22 => ?: 30 m Navy Twill @ 22
    Lin, 30 metres navy velvet at 22 => Lin: 30 m Navy ? @ 22
    Lin, 30 metres navy twill at 22 and 10 metres red velvet => Lin: 30 m Navy Twill @ 22; 10 m Red ?
    Lin, navy twill at 22 => Lin: ? m Navy Twill @ 22
    Lin, 30 metres navy twill, total 660 => Lin: 30 m Navy Twill
    Lin, 30 metres navy twill, 660 yuan in total => Lin: 30 m Navy Twill
    Lin, 30 metres navy twill, deliver at 3 pm => Lin: 30 m Navy Twill
    Lin, 30 metres navy twill, deliver to stall 25 => Lin: 30 m Navy Twill
    Wang, 0 m navy twill at 22 => Wang: ? m Navy Twill @ 22
  `);

  it.each(rows)('reads %s', (sentence, expected) => {
    expect(readOrder(sentence)).toBe(expected);
  });
});
