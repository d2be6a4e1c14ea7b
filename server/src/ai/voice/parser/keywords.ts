import {tokenizeText} from '../tokens.js';
import type {Term, TermReading} from './terms.js';
import {UNIT_WORDS} from './units.js';

const KEYWORDS = {
  customerMarker:
    'customer|client|buyer|for|to|客户|客戶|客人|给|給|卖给|发给|帮',
  codeMarker:
    'code|item|article|style|product|sku|item no|article no|style no|货号|编号|款号|型号|编码',
  colourMarker: 'colour|color|shade|col|colour no|color no|shade no|色号|颜色',
  colourSuffix: '号色|號色|#色|色|号',
  numberSign: '#',
  priceMarker: 'at|@|price|priced|unit price|rate|单价|單價|价格|价钱|价|按|算',
  paidMarker:
    'paid|pays|pay|paying|payment|prepaid|deposit|down payment|down|received|upfront|up front|advance|付|已付|付款|支付|预付|收|已收|实收|收款|收到|定金|订金|给了|先给|转了',
  currencySymbol: '$|¥|€|£|₹',
  currency:
    'yuan|kuai|rmb|cny|usd|dollar|dollars|buck|bucks|euro|euros|rupee|rupees|yen|quid|块|塊|元|块钱',
  tenth: 'mao|毛|角|毛钱',
  hundredth: 'cent|cents|pence|fen|分|分钱',
  per: 'per|/|每',
  article: 'a|an|the',
  each: 'each|apiece|各|每条|每匹|每卷|per roll',
  all: 'all|both|everything|都|全部|一律|统一|均',
  roll: 'roll|rolls|bolt|bolts|条|條|匹|卷|疋|支',
  correction:
    'no|nope|sorry|actually|wait|rather|oops|correction|i mean|i meant|make it|make that|change to|change it to|change that to|scratch that|不|不对|不對|错了|说错了|改|改成|改为|换成|应该是',
  negation: 'not|instead of|不是|不要',
  conjunction:
    'and|plus|also|then|another|+|和|跟|再|还有|还要|另外|加|以及|然后',
  separator: ',|x|×|*|=',
  filler:
    'of|or|in|is|are|it|that|i|we|he|she|they|him|her|them|me|has|have|will|would|like|want|wants|need|needs|take|takes|took|buy|buys|bought|sell|sold|send|give|get|add|put|order|orders|ordered|new|number|please|thanks|thank you|ok|okay|um|uh|er|oh|so|about|with|by|already|cash|on credit|unpaid|not paid|的|了|是|要|想|开|開|开单|下单|拿|来|买|卖|发|订|先|请|麻烦|帮我|那个|嗯|啊|哦|呃|吧|布|他|她|谢谢|现金|微信|支付宝|转账|未付|没付|赊账|一共|总共|共|分别|一下|一单',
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
    listEntries({kind: 'unit', unit}, alternatives),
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

/** Whether `words` starts with a word that makes the preceding number a quantity or a price. */
export function startsWithMeasureWord(words: string[]): boolean {
  const kind = readKeyword(words)?.term.kind;
  const isBeige =
    words[0] === '米' && /[色白黄]/.test(words[1] ?? '') && words[2] !== '色';
  return (
    !isBeige && (kind === 'unit' || kind === 'roll' || kind === 'currency')
  );
}
