/** Names and trade names, by generic name. */
const NAMES_BY_FIBRE: Record<string, string> = {
  cotton: 'coton cotone algodon baumwolle cott ctn 棉 棉花 丝光棉',
  polyester:
    'poly polyster poliester poliestere terylene dacron rpet pbt 涤 滌 涤纶 滌綸 涤丝 聚酯 聚脂',
  viscose:
    'rayon viscosa visc vis 粘 黏 粘胶 黏胶 粘纤 黏纤 人棉 人造棉 人造丝 人丝 嫘縈',
  nylon: 'polyamide polyamid poliammide 锦 錦 锦纶 錦綸 尼龙 尼龍 聚酰胺',
  spandex:
    'elastane elastan elasthane elastic lycra span spdx spx 弹 弹力丝 弹力纤维 氨 氨纶 氨綸 莱卡 萊卡 拉架 弹性纤维 彈性纖維',
  wool: 'merino lambswool lana 毛 羊毛',
  cashmere: '羊绒 羊絨',
  silk: 'seta 丝 絲 真丝 真絲 蚕丝 蠶絲 桑蚕丝 绢丝',
  linen: 'flax lino 麻 亚麻 亞麻',
  ramie: '苎麻 苧麻',
  hemp: '大麻 汉麻',
  jute: '黄麻',
  acrylic: 'acryl polyacrylic 腈 腈纶 腈綸 晴纶 亚克力',
  modacrylic: '改性腈纶 腈氯纶',
  lyocell: 'tencel 天丝 天絲 莱赛尔 萊賽爾',
  modal: 'micromodal 莫代尔 莫代爾 木代尔',
  acetate: '醋酸 醋酯 醋纤',
  triacetate: '三醋酸 三醋酯',
  cupro: 'bemberg 铜氨 铜氨丝',
  bamboo: '竹 竹纤维',
  mohair: '马海毛',
  alpaca: '羊驼 羊驼毛',
  angora: '兔毛',
  polyurethane: '聚氨酯',
  polypropylene: '丙纶',
  pvc: '聚氯乙烯',
  aramid: '芳纶',
  elastomultiester: 't400',
  cellulose: '再生纤维素',
  metallic: 'lurex metal 金属 金属丝 金银丝 金银线',
  other: 'others 其他 其它',
};

/** Mill abbreviations and European textile codes, by generic name. */
const ABBREVIATIONS_BY_FIBRE: Record<string, string> = {
  cotton: 'c co jc cot',
  polyester: 't p pl pes pet pe',
  viscose: 'r v vi cv',
  nylon: 'n ny pa',
  spandex: 'sp ea el op e',
  wool: 'w wo',
  cashmere: 'ws',
  silk: 'se',
  linen: 'l li',
  acrylic: 'a pan',
  lyocell: 'cly',
  modal: 'md cmd',
  polyurethane: 'pu',
  polypropylene: 'pp',
};

/** The fibres of each blend, in the order of its ratio. */
const FIBRES_BY_BLEND: Record<string, string[]> = {
  tc: ['polyester', 'cotton'],
  pc: ['polyester', 'cotton'],
  polycotton: ['polyester', 'cotton'],
  cvc: ['cotton', 'polyester'],
  tr: ['polyester', 'viscose'],
  pv: ['polyester', 'viscose'],
  polyviscose: ['polyester', 'viscose'],
  tw: ['polyester', 'wool'],
  nc: ['nylon', 'cotton'],
  cn: ['cotton', 'nylon'],
  nr: ['nylon', 'viscose'],
  rn: ['viscose', 'nylon'],
  tcr: ['polyester', 'cotton', 'viscose'],
  trw: ['polyester', 'viscose', 'wool'],
  trs: ['polyester', 'viscose', 'spandex'],
  't/r/s': ['polyester', 'viscose', 'spandex'],
  trsp: ['polyester', 'viscose', 'spandex'],
  tcsp: ['polyester', 'cotton', 'spandex'],
};

function listTermEntries(
  termsByFibre: Record<string, string>,
): [string, string[]][] {
  return Object.entries(termsByFibre).flatMap(([fibre, terms]) =>
    [fibre, ...terms.split(' ')].map((term): [string, string[]] => [
      term,
      [fibre],
    ]),
  );
}

/** Maps a lower-case printed term to the generic names that it stands for. */
export const FIBRES_BY_TERM: ReadonlyMap<string, string[]> = new Map([
  ...listTermEntries(NAMES_BY_FIBRE),
  ...listTermEntries(ABBREVIATIONS_BY_FIBRE),
  ...Object.entries(FIBRES_BY_BLEND),
  ['bamboo viscose', ['viscose']],
  ['bamboo rayon', ['viscose']],
  ['tencel modal', ['modal']],
]);

/** A regular expression source that matches the longest term, and a Latin one only as a whole word. */
export const FIBRE_TERM = [...FIBRES_BY_TERM.keys()]
  .sort((first, second) => second.length - first.length)
  .map(term => (/^[a-z]/.test(term) ? `(?<![a-z])${term}(?![a-z])` : term))
  .join('|');
