import {convertToPinyin} from '../catalogue/nameKeys.js';
import {isChinese, tokenizeText} from '../tokens.js';
import {type Term, type TermReading, hasKind} from './terms.js';
import {UNIT_WORDS} from './units.js';

const KEYWORDS = {
  customerMarker:
    'customer|client|buyer|for|to|客户|客戶|客人|给|給|卖给|发给|帮',
  codeMarker:
    'code|item|article|style|product|sku|item no|article no|style no|货号|编号|款号|型号|编码',
  colourMarker: 'colour|color|shade|col|colour no|color no|shade no|色号|颜色',
  colourSuffix: '号色|號色|#色|色|号',
  numberSign: '#',
  quantityMarker: 'quantity|qty|length|数量|數量|米数',
  priceMarker:
    'at|@|price|priced|unit price|rate|cost|costs|costing|单价|單價|价格|价钱|价|按|算',
  paidMarker:
    'paid|gave|transferred|pays|pay|paying|payment|prepaid|deposit|down payment|down|received|upfront|up front|advance|付|已付|付款|支付|预付|收|已收|实收|收款|收到|定金|订金|给了|先给|转了',
  paymentMethod:
    'cash|card|cheque|transfer|bank transfer|wechat|alipay|现金|現金|微信|支付宝|转账|刷卡',
  total:
    'total|totals|totalling|total price|altogether|comes to|makes|=|一共|总共|總共|共|合计|总计|总价|金额',
  otherMarker:
    'discount|owes|owing|balance|freight|shipping|tax|phone|tel|stall|room|width|lot|batch|invoice|po|order number|order no|net|will pay|to pay|欠|还欠|尾款|余款|优惠|便宜|抹零|运费|电话|手机|门幅|幅宽|克重|缸号|批号|单号|档口|明天付|下次付|月底付|月结',
  otherMeasure:
    '%|percent|off|cm|mm|inch|inches|wide|g|gsm|gram|grams|oz|ounce|denier|d|s|day|days|week|weeks|month|months|hours|minutes|am|pm|oclock|st|nd|rd|th|折|克|公分|厘米|寸|英寸|支|天|日|月|个月|周|点|点钟|点半|小时|分钟|楼|号送|号发|号交|号前|号到|号提|号档',
  returnMarker: 'return|returns|returned|refund|退|退货|退回',
  currencySymbol: '$|¥|€|£|₹',
  currency:
    'yuan|kuai|rmb|cny|usd|dollar|dollars|buck|bucks|euro|euros|rupee|rupees|yen|quid|块|塊|元|圆|块钱|塊錢',
  tenth: 'mao|毛|角|毛钱',
  hundredth: 'cent|cents|pence|fen|分|分钱',
  per: 'per|/|每',
  article: 'a|an|the',
  each: 'each|apiece|各|每条|每匹|每卷|per roll',
  all: 'all|both|everything|都|全部|一律|统一|均',
  roll: 'roll|rolls|bolt|bolts|条|條|匹|卷|疋',
  correction:
    'nope|sorry|change|should be|cancel that|actually|wait|rather|oops|correction|i mean|i meant|make it|make that|change to|change it to|change that to|scratch that|不对|不對|错了|说错了|改|改成|改为|换成|应该是',
  denial: 'no|不',
  negation: 'not|instead of|不是|不要',
  conjunction:
    'and|plus|also|then|another|+|和|跟|再|还有|还要|另外|加|以及|然后',
  rollsOf: 'rolls of|bolts of',
  times: 'x|×|*|乘',
  separator: ',',
  filler:
    'of|or|in|is|are|it|that|i|we|he|she|they|him|her|them|me|has|have|will|would|like|want|wants|need|needs|take|takes|took|buy|buys|bought|sell|sold|send|give|get|add|put|order|orders|ordered|new|number|please|thanks|thank you|ok|okay|um|uh|er|oh|so|about|with|by|already|lets|do|say|be|was|just|some|more|this|today|requires|requested|asked|gets|purchased|fabric|cloth|material|instead|coloured|colored|weighing|book|on credit|unpaid|not paid|的|了|是|要|想|开|開|开单|下单|拿|来|买|卖|发|订|先|请|麻烦|帮我|那个|嗯|啊|哦|呃|吧|布|他|她|谢谢|未付|没付|赊账|分别|开一下|记一下|一起|一会|一会儿|一块儿|一半|一样|一些|来一单|下一单|开个单|开一单|今天|需要|就|那边|这次|面料|布料',
};

export type KeywordKind = keyof typeof KEYWORDS;

const MAX_KEYWORD_WORD_COUNT = 3;

function listEntries(term: Term, alternatives: string): [string, Term][] {
  return alternatives.split('|').map(keyword => [
    tokenizeText(keyword)
      .map(token => token.text)
      .join(' '),
    term,
  ]);
}

const TERMS_BY_KEYWORD = new Map([
  ...Object.entries(KEYWORDS).flatMap(([kind, alternatives]) =>
    listEntries({kind: kind as KeywordKind}, alternatives),
  ),
  ...UNIT_WORDS.flatMap(([unit, alternatives]) =>
    alternatives
      .split('|')
      .flatMap(word =>
        listEntries({kind: 'unit', unit, isChinese: isChinese(word)}, word),
      ),
  ),
]);

export function readKeyword(words: string[]): TermReading | null {
  for (
    let wordCount = Math.min(words.length, MAX_KEYWORD_WORD_COUNT);
    wordCount > 0;
    wordCount--
  ) {
    const term = TERMS_BY_KEYWORD.get(words.slice(0, wordCount).join(' '));
    if (term) {
      return {term, wordCount};
    }
  }
  return null;
}

const MEASURE_WORDS_BY_PINYIN = new Map(
  [...'米码斤块毛条匹'].map(word => [convertToPinyin(word), word]),
);

/** Reads a character that dictation wrote for a measure word, such as 马 for 码. */
export function readMeasureHomophone(word: string): TermReading | null {
  const measureWord = MEASURE_WORDS_BY_PINYIN.get(convertToPinyin(word));
  return measureWord ? readKeyword([measureWord]) : null;
}

/** Whether `words` starts with a word that makes the preceding number a quantity or a price. */
export function startsWithMeasureWord(words: string[]): boolean {
  const isBeige =
    words[0] === '米' && /[色白黄]/.test(words[1] ?? '') && words[2] !== '色';
  return (
    !isBeige &&
    hasKind(readKeyword(words)?.term, 'unit', 'roll', 'rollsOf', 'currency')
  );
}
