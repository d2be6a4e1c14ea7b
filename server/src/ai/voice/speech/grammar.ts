import {ONES, TEENS, TENS} from '../numbers/numberWords.js';
import {type VocabularyEntry, WORD_CLASSES} from './vocabulary.js';

/** The cost of each grammar path, as a negative power of ten. */
export const COSTS = {
  teen: 4,
  phone: 8,
  unknownName: 8,
  unknownWords: 14,
  unmarkedNumber: 8,
  unmarkedCustomer: 20,
  rare: 12,
  phrase: 3,
  name: 1,
};

function formatWeight(cost: number): string {
  return `/${(10 ** -cost).toFixed(cost)}/`;
}

/** Returns a JSGF grammar that accepts the phrases of an order in any sequence. A loop of phones absorbs other speech. */
export function buildGrammar(vocabulary: VocabularyEntry[]): string {
  const classRules = WORD_CLASSES.map(wordClass => {
    const words = vocabulary
      .filter(entry => entry.wordClass === wordClass)
      .map(entry => entry.word);
    return `<${wordClass}> = ${words.join(' | ') || '<unknown>'};`;
  });
  const rare = formatWeight(COSTS.rare);
  return `#JSGF V1.0;
grammar order;
public <order> = [/1/ <name> | ${rare} <verb> <name>] <phrase>+;
<phrase> = /1/ <product> | /1/ <colour> | /1/ <quantity> | /1/ <price> | /1/ <payment> | /0.01/ and
  | /1/ (/1/ customer | /1/ for [customer] | /0.001/ to | /0.001/ client) <name>
  | ${formatWeight(COSTS.unmarkedNumber)} <number> [<priceSuffix>]
  | ${formatWeight(COSTS.unmarkedNumber)} <correction>
  | ${rare} <code> | ${rare} (color | shade) [number] <belowHundred> | ${rare} <verb> | ${rare} <filler>
  | ${formatWeight(COSTS.unknownWords)} <unknown>;

<name> = (/1/ <NULL> | ${rare} (mister | missus | miss | boss)) (/1/ <customer> | ${formatWeight(COSTS.unknownName)} <unknown>);
<quantity> = <number> (meters | yards | kilos | kilograms | pieces | rolls | <rareUnit>) [of];
<rareUnit> = /1/ bolts | ${rare} (meter | yard | kilo | roll | dozen | pounds);
<price> = (/1/ at | /0.001/ price [is] | /0.0001/ (all | both) at) <number> (/1/ <NULL> | /0.0001/ <cents>) [<priceSuffix>];
<cents> = <teen> | <tens> [<ones>] | oh <ones>;
<priceSuffix> = /1/ <perUnit> | ${formatWeight(COSTS.unmarkedNumber)} (each | <currency> [<perUnit>]);
<perUnit> = (a | per) (meter | yard | kilo | kilogram | piece);
<currency> = yuan | dollars | euros | cents;
<payment> = (paid | deposit [of]) <number>;
<code> = (/1/ (code | item) | /0.01/ <NULL> | /0.01/ <codeLetters>) <digit> <digit>+;
<correction> = no | sorry | actually | [no] make (it | that) | i mean | change (it | that) to;
<verb> = sell | send | give | [new] order | wants | needs | takes | bought | ordered | would like;
<filler> = please | thanks | okay | plus | also | cash | in;
<unknown> = (/1/ unintelligible | ${formatWeight(COSTS.phone)} <phone>)+;

<number> = <integer> [point <digit> [<digit>] | and a half];
<integer> = <belowHundred> [<multiple>] | a <multiple>;
<multiple> = (hundred | thousand [<ones> hundred]) [[and] <belowHundred>];
<belowHundred> = <ones> | <teen> | <tens> [<ones>];
<teen> = /1/ (${TEENS.slice(0, 3).join(' | ')}) | ${formatWeight(COSTS.teen)} (${TEENS.slice(3).join(' | ')});
<tens> = ${TENS.join(' | ')};
<ones> = ${ONES.join(' | ')};
<digit> = /1/ <ones> | /1/ zero | /0.0001/ oh;
${classRules.join('\n')}
`;
}
