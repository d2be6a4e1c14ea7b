/** Regular expression sources for the captions that introduce each field. */
interface CaptionPatterns {
  chinese: string;
  english: string;
  /** Words that also occur in values. They are captions only before a colon. */
  ambiguous: string;
}

const NUMBER_SUFFIX = String.raw`\.? ?(?:no|nr|number|code|#)`;

/** `ignored` lists captions whose values resemble a specification, such as a roll's weight. */
const PATTERNS_BY_FIELD = {
  ignored: {
    chinese:
      '[颜顏]色(?:名称|编号)?|(?:色|缸|批|卷|匹|[订訂]?[单單])[号號]|[净淨毛卷匹总]重量?|[长長]度|匹长|出米率?|[一每]公斤|米数|码数|[数數]量|[单單][价價]|价格|日期|[电電][话話]|手机|传真|地址|缩水率?|缩率|[备備][注註]|花回|尺寸|(?:公司|客户|厂家|订单)(?:名称|编号)|用途|产地|等级|组织|后整理',
    english: String.raw`(?:colou?r|col|lot|batch|roll|order|po|hs|shade)(?:${NUMBER_SUFFIX}| name)|(?:net|gross|roll|total) ?(?:weight|wt)|[ng]\. ?w|(?:company|customer|buyer|supplier|mill|brand) name|length|quantity|qty|moq|price|date|tel|phone|fax|shrinkage|repeat|remarks?`,
    ambiguous:
      'colou?r|col|shade|lot|batch|roll|size|finish(?:ing)?|weave|usage|origin|grade|address|customer|supplier',
  },
  code: {
    chinese: '(?:[产產]品|面料)?(?:[货貨编編品款型布][号號]|[编編代][码碼])',
    english: String.raw`(?:article|art|item|style|product|fabric|quality|model|design|ref)${NUMBER_SUFFIX}|(?:article|art|item|style|quality)(?=[.: ]{1,3}[a-z-]{0,6}\d{3}[\w-]*(?<!\d[td])(?![\w%]))|code|sku|ref`,
    ambiguous: '^no',
  },
  composition: {
    chinese: '(?:面料|纤维)?(?:成[分份]|含量)|材[质質]|原料',
    english: '(?:fib(?:re|er) |fabric )?(?:composition|contents?)|compo?',
    ambiguous: 'material|fib(?:re|er)s?|blend',
  },
  width: {
    chinese:
      '(?:有效)?(?:[门門]幅|幅[宽寬]|布[宽寬幅封]|[宽寬][度幅]|封度|[宽寬](?=:? ?\\d))',
    english:
      '(?:fabric |cuttable |usable |finished |full )?(?<!open )width|wdth',
    ambiguous: 'width|wd|w(?=: ?[\\d./-]+ ?(?:cm|in|"))',
  },
  linearWeight: {
    // In "1.8米克重", 米 is the unit of the previous value.
    chinese: String.raw`(?<!\d|(?<!\d)\d{1,3} )米克重|(?<!\d)[米码碼]重(?!量)`,
    english: 'linear weight',
    ambiguous: 'glm',
  },
  weight: {
    chinese: '(?:平方米?)?克重|重量|布重',
    english: String.raw`(?:fabric )?(?<!(?:light|heavy|mid|medium)[ -])weight|wt|wgt|(?<!\d ?)gsm|gsm(?= \d{2,3} ?$)`,
    ambiguous: 'gsm',
  },
  yarnCount: {
    chinese: '[纱紗][支织]|支[数數]',
    english: 'yarn ?counts?',
    ambiguous: 'yarn|(?<!thread )counts?',
  },
  density: {
    chinese: '(?:[经經][纬緯])?密度|经纬密',
    english: 'density|thread count|epi ?[x×*/] ?ppi',
    ambiguous: 'dens',
  },
  construction: {
    chinese: '[规規]格',
    english: 'construction|specifications?|specs?',
    ambiguous: 'constr?',
  },
  name: {
    chinese: '(?:[产產商]品|面料)?名[称稱]|品名|布名',
    english: '(?:(?:product|item|fabric|article) ?)?name|description',
    ambiguous: 'product|item|fabric|article|quality|commodity|desc',
  },
} satisfies Record<string, CaptionPatterns>;

export type Field = keyof typeof PATTERNS_BY_FIELD;
const FIELDS = Object.keys(PATTERNS_BY_FIELD) as Field[];

/** Matches any caption, in a group named after its field. */
export const CAPTION_PATTERN = new RegExp(
  Object.entries(PATTERNS_BY_FIELD)
    .map(
      ([field, {chinese, english, ambiguous}]) =>
        String.raw`(?<${field}>${chinese}|(?<![a-z])(?:(?:${english})(?:(?<=#)|(?![a-z]))|(?:${ambiguous})(?=\.? ?:)))`,
    )
    .join('|'),
  'gim',
);

/** `match` must come from `CAPTION_PATTERN`. */
export function getCaptionField(match: RegExpMatchArray): Field {
  return FIELDS.find(field => match.groups?.[field]) as Field;
}

export function listCaptionFields(text: string): Field[] {
  return [...text.matchAll(CAPTION_PATTERN)].map(getCaptionField);
}
