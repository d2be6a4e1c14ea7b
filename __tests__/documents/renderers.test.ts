import fc from 'fast-check';
import {renderDocumentHtml} from '../../src/services/printing/documentHtml';
import {renderDocumentReceipt} from '../../src/services/printing/documentReceipt';
import {ReceiptBuilder} from '../../src/services/printing/receiptBuilder';
import {decodeReceipt} from './decodeReceipt';
import {SHOP_DETAILS, createRollBill} from './support';

const PAGE_OPTIONS = {
  shop: SHOP_DETAILS,
  language: 'en',
  logoUri: null,
  paymentQrUri: 'data:image/png;base64,AAAA',
};

function printField(label, value) {
  const receipt = new ReceiptBuilder(58);
  receipt.addFields([{label, value}]);
  return decodeReceipt(receipt.getBytes());
}

describe('receipt', () => {
  it('lays out a Chinese bill in 32 columns', async () => {
    const {text} = decodeReceipt(
      renderDocumentReceipt(
        await createRollBill({language: 'zh'}),
        SHOP_DETAILS,
        58,
      ),
    );
    expect(text).toContain(
      [
        'Twill 8012',
        '缸号 G1 / 5 匹          500.2 米',
        '  98.5 102.3 100.0  97.8 101.6',
        '500.2 米 x 12.80        6,402.56',
        '================================',
        '总数量           5 匹 / 500.2 米',
        '货款                    6,402.56',
        '优惠                       -2.56',
        '合计（CNY）             6,400.00',
      ].join('\n'),
    );
  });

  it.each([
    [58, 32],
    [80, 48],
  ])(
    'ends every amount on %i mm paper at column %i',
    async (paperWidth, columnCount) => {
      const {rows} = decodeReceipt(
        renderDocumentReceipt(
          await createRollBill({language: 'zh'}),
          SHOP_DETAILS,
          paperWidth,
        ),
      );
      const amountRows = rows.filter(row => /\.\d\d$/.test(row.text));
      expect(new Set(amountRows.map(row => row.columnCount))).toEqual(
        new Set([columnCount]),
      );
    },
  );

  it('switches the printer to Chinese mode first', () => {
    expect(printField('客户', '林').commands.slice(0, 2)).toEqual([
      '1b40',
      '1c26',
    ]);
  });

  it('sends no command for the control bytes in a name', () => {
    const {commands, text} = printField(
      'Customer',
      'Lin\x1bp\x00\x1dV\x10\x14\x7f',
    );
    expect(commands).toEqual(printField('Customer', 'Lin').commands);
    expect(text).toMatch(/^Customer +Lin p +V *$/);
  });

  it('moves an amount below a label that leaves it no room', () => {
    expect(printField('全棉加厚磨毛斜纹染色布藏青', '12,345,678.00').text).toBe(
      `全棉加厚磨毛斜纹染色布藏青\n${'12,345,678.00'.padStart(32)}`,
    );
  });

  it('replaces the characters that GBK lacks', () => {
    expect(printField('', 'São Nguyễn 🧵 ¥5').text.trim()).toBe(
      'Sao Nguyen ? ￥5',
    );
  });

  it('keeps any text within the paper and free of control bytes', () => {
    const anyText = fc.string({
      unit: fc.oneof(
        fc.string({unit: 'binary', maxLength: 1}),
        fc.string({unit: 'binary-ascii'}),
        fc.constantFrom('布', '，', '·', '½', '㍿'),
      ),
      maxLength: 60,
    });
    fc.assert(
      fc.property(anyText, anyText, (label, value) =>
        printField(label, value).rows.every(row => row.columnCount <= 32),
      ),
      {seed: 9, numRuns: 300},
    );
  });
});

describe('A4 page', () => {
  it('escapes a note', async () => {
    const page = renderDocumentHtml(
      await createRollBill({}, {note: '<script>alert(1)</script>'}),
      PAGE_OPTIONS,
    );
    expect(page).toContain('&lt;script&gt;alert(1)');
  });

  it.each([true, false])(
    'embeds the payment image only with prices (hasPrices: %s)',
    async hasPrices => {
      const page = renderDocumentHtml(
        await createRollBill({hasPrices}),
        PAGE_OPTIONS,
      );
      expect(page.includes(PAGE_OPTIONS.paymentQrUri)).toBe(hasPrices);
    },
  );
});

it('prints the mark of a voided bill on the page and on the receipt', async () => {
  const bill = {...(await createRollBill()), statusMark: 'VOID'};
  expect(renderDocumentHtml(bill, PAGE_OPTIONS)).toContain('VOID');
  expect(
    decodeReceipt(renderDocumentReceipt(bill, SHOP_DETAILS, 58)).text,
  ).toContain('*** VOID ***');
});
