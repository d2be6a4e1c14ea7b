import {FREQUENCIES} from './phrases.js';
import {type Vocabulary, buildBaseWord} from './vocabulary.js';
import {WORD_CLASSES, type WordClass} from './vocabularyEntries.js';

function formatWeight(exponent: number): string {
  return `/${(10 ** exponent).toFixed(-exponent)}/`;
}

/** Far below the real probabilities, because they compete with acoustic scores that count every frame as independent. */
const WEIGHTS = {
  common: formatWeight(0),
  occasional: formatWeight(-3),
  uncommon: formatWeight(-9),
  unknownProduct: formatWeight(-14),
  rare: formatWeight(-18),
};

function buildClassRule(wordClass: WordClass, vocabulary: Vocabulary): string {
  const alternatives = FREQUENCIES.flatMap(frequency => {
    const word = buildBaseWord({wordClass, frequency});
    return vocabulary.has(word) ? `${WEIGHTS[frequency]} ${word}` : [];
  });
  // A rule cannot be empty, so a class without names gets a word that no order contains.
  return `<${wordClass}> = ${alternatives.join(' | ') || 'unintelligible'};`;
}

/** Returns a JSGF grammar that accepts the fields of an order in any sequence. */
export function buildGrammar(vocabulary: Vocabulary): string {
  const {occasional, uncommon, unknownProduct, rare} = WEIGHTS;
  return `#JSGF V1.0;
grammar order;
public <order> = (/1/ <nameFirst> | ${uncommon} <nameLater>) <phrase>* (/1/ <NULL> | ${uncommon} <number> | ${rare} <closing>);
<nameFirst> = [<opening>] <name> [<verb>];
<nameLater> = (/1/ <NULL> | ${uncommon} <command>) <phrase>+
  (/1/ (/1/ <customerMarker> | ${rare} <NULL>) <name> | ${occasional} <NULL>);
<phrase> = (/1/ <NULL> | ${occasional} <conjunction> | ${uncommon} <correction>) <field>;
<field> = /1/ <item> | /1/ <amount> | /1/ <price>
  | ${occasional} <paidMarker> <integer> (/1/ <NULL> | ${uncommon} <currency>)
  | ${uncommon} <colourMarker> <number>
  | ${uncommon} (/1/ <codeMarker> | ${uncommon} <codeLetters> | ${uncommon} <digit>) <digit> <digit>+;
<name> = /1/ <customer> (/1/ <NULL> | ${uncommon} <correction> <name>) | ${uncommon} <firstPhone> <unknown>;
<item> = /1/ (/1/ <colour> | ${uncommon} <NULL>) (<product> | <productWord>+)
  | ${uncommon} [in] <colour> (/1/ <NULL> | ${unknownProduct} <unknown>);
<amount> = <integer> (/1/ <unit> | /1/ <decimals> [<unit> | <priceSuffix>] | /1/ <correction>
  | ${occasional} (/1/ <NULL> | ${occasional} <cents>) <priceSuffix> | ${rare} [<remainder> [<unit>]]);
<price> = <priceMarker> <integer> (/1/ <NULL> | /1/ <decimals> | ${occasional} <cents>) [<priceSuffix>];
<priceSuffix> = /1/ <priceUnit> | ${uncommon} <currency> [<priceUnit>];
<integer> = <number> [<multiplier> [<remainder>]];
<decimals> = <fraction> (/1/ <NULL> | ${rare} <digit>);
<unknown> = <phone> (/1/ <NULL> | /0.1/ <unknown>);
${WORD_CLASSES.map(wordClass => buildClassRule(wordClass, vocabulary)).join('\n')}
`;
}
