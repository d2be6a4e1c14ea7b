import {FINAL_STATE, START_STATE, TRANSITIONS} from './grammar.js';
import {SILENCE_PHONE} from './phones.js';
import {LANGUAGE_WEIGHT} from './phrases.js';
import type {Vocabulary} from './vocabulary.js';
import type {VocabularyEntry} from './vocabularyEntries.js';

/**
 * The decoder models the first phone of a word with only one of the phones that can precede its state, which turns
 * "eighty metres" into "eighteen metres". Each grammar state therefore has one node per group of preceding phones.
 */
interface GrammarNode {
  state: string;
  leftContext: string;
}

interface Arc {
  target: GrammarNode;
  /** Empty for a transition without a word. */
  word: string;
  cost: number;
}

/** The phones of one group affect the next phone alike. */
const CONTEXT_GROUPS =
  `IY Y, EY AY OY IH EH AE, AH AA AO, OW AW UW UH W, L, ER R, N NG, M, D T, G K, B P, F V TH DH,
  S Z, SH ZH CH JH`.split(/,\s*/);

function getFinalContext({wordClass, phones}: VocabularyEntry): string {
  // One neutral context keeps the syllable loop, which is the slowest part of the search, to one node.
  const lastPhone = wordClass === 'syllable' ? 'AH' : phones.split(' ').at(-1);
  return (
    CONTEXT_GROUPS.find(group =>
      group.split(' ').some(phone => phone === lastPhone),
    ) ?? SILENCE_PHONE
  );
}

/** Returns the grammar for `vocabulary` in the decoder's FSG format. */
export function compileGrammar(vocabulary: Vocabulary): string {
  const entries = [...vocabulary].map(([word, entry]) => ({
    ...entry,
    word,
    finalContext: getFinalContext(entry),
  }));
  const nodes = new Map<string, GrammarNode & {id: number}>();

  function registerNode({state, leftContext}: GrammarNode): number {
    const key = state === FINAL_STATE ? state : `${state} ${leftContext}`;
    const node = nodes.get(key) ?? {id: nodes.size, state, leftContext};
    nodes.set(key, node);
    return node.id;
  }

  function listArcs({state, leftContext}: GrammarNode): Arc[] {
    const transitions = TRANSITIONS.filter(([source]) => source === state);
    return transitions.flatMap(([, wordClass, target, cost = 0]) => {
      if (wordClass === null) {
        return {target: {state: target, leftContext}, word: '', cost};
      }
      return entries
        .filter(entry => entry.wordClass === wordClass)
        .map(entry => ({
          target: {state: target, leftContext: entry.finalContext},
          word: entry.word,
          cost: cost + entry.cost,
        }));
    });
  }

  const lines = [
    `START_STATE ${registerNode({state: START_STATE, leftContext: SILENCE_PHONE})}`,
    `FINAL_STATE ${registerNode({state: FINAL_STATE, leftContext: SILENCE_PHONE})}`,
  ];
  // The loop also visits the nodes that it registers.
  for (const node of nodes.values()) {
    for (const {target, word, cost} of listArcs(node)) {
      const probability = Math.exp(-cost / LANGUAGE_WEIGHT);
      lines.push(
        `TRANSITION ${node.id} ${registerNode(target)} ${probability} ${word}`,
      );
    }
  }
  return `FSG_BEGIN order\nNUM_STATES ${nodes.size}\n${lines.join('\n')}\nFSG_END\n`;
}

export function compileDictionary(vocabulary: Vocabulary): string {
  return (
    [...vocabulary]
      // The acoustic model's own dictionary defines the pauses.
      .filter(([, {wordClass}]) => wordClass !== 'pause')
      .map(([word, {phones}]) => `${word} ${phones}\n`)
      .join('')
  );
}
