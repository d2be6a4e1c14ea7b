import {createRequire} from 'node:module';
import type {Decoder} from 'soundswallower';
import {convertToPinyin} from '../catalogue/nameKeys.js';
import {TENS} from '../numbers/numberWords.js';
import {isChinese} from '../tokens.js';
import {SILENCE_PHONE, convertIpaToPhones, parsePhoneTable} from './phones.js';
import {convertPinyinToPhones} from './pinyinPhones.js';

// The ES module build of phonemize imports JSON without an import attribute, which Node rejects.
const {toIPA}: {toIPA(text: string): string} = createRequire(import.meta.url)(
  'phonemize',
);

const MAX_PRONUNCIATION_COUNT = 4;

/** Fabric terms whose spelling misleads the letter-to-sound rules, and common variants that the dictionary lacks. */
const EXTRA_PRONUNCIATIONS = parsePhoneTable(
  `jacquard=JH AE K AA R D, pique=P IY K EY, ponte=P AA N T IY, boucle=B UW K L EY, voile=V W AA L, ecru=EH K R UW,
   seersucker=S IH R S AH K ER, lyocell=L AY OW S EH L, tulle=T UW L, chambray=SH AE M B R EY,
   charmeuse=SH AA R M UW Z, kilo=K IY L OW, kilos=K IH L OW Z, forty=F AO R D IY, eighty=EY D IY,
   ninety=N AY N D IY, meters=M EH T ER Z, at=AH T, point=P AO IH N T`,
);

/** Many speakers sound the silent last letter of a French word, such as "tricot". Returns null for other words. */
function restoreFinalConsonant(word: string, phones: string): string | null {
  const endsInVowel = / [AEIOU][^R]$/.test(phones);
  return endsInVowel && /[st]$/.test(word)
    ? `${phones} ${word.slice(-1).toUpperCase()}`
    : null;
}

/** Derives pronunciations, as space-separated phones, for the words of a catalogue. */
export class Lexicon {
  private readonly cache = new Map<string, string[]>();

  constructor(private readonly decoder: Decoder) {}

  listPronunciations(words: string[]): string[] {
    return words
      .reduce(
        (prefixes, word) =>
          prefixes
            .flatMap(prefix =>
              this.getWordPronunciations(word).map(phones =>
                `${prefix} ${phones}`.trim(),
              ),
            )
            .slice(0, MAX_PRONUNCIATION_COUNT),
        [''],
      )
      .filter(phones => phones !== '');
  }

  private getWordPronunciations(word: string): string[] {
    const pronunciations =
      this.cache.get(word) ??
      [...new Set(this.derivePronunciations(word))].filter(
        phones => phones !== null,
      );
    this.cache.set(word, pronunciations);
    return pronunciations;
  }

  private derivePronunciations(word: string): (string | null)[] {
    if (word.endsWith(',')) {
      return this.getWordPronunciations(word.slice(0, -1)).map(
        phones => `${phones} ${SILENCE_PHONE}`,
      );
    }
    if (isChinese(word)) {
      return [convertPinyinToPhones(convertToPinyin(word))];
    }
    const dictionaryEntries = [word, `${word}(2)`, `${word}(3)`].flatMap(
      entry => this.decoder.lookup_word(entry) ?? [],
    );
    const isInDictionary = dictionaryEntries.length > 0;
    const isMonosyllable = /^[^aeiou]*[aeiou]+[^aeiou]*$/.test(word);
    const isAbbreviation =
      !isInDictionary && /^[b-df-hj-np-tv-xz]{2,4}$/.test(word);
    return [
      ...dictionaryEntries,
      ...dictionaryEntries.map(phones => restoreFinalConsonant(word, phones)),
      ...(isAbbreviation ? this.listPronunciations([...word]) : []),
      isMonosyllable || !isInDictionary ? convertPinyinToPhones(word) : null,
      EXTRA_PRONUNCIATIONS.get(word) ?? null,
      convertIpaToPhones(toIPA(word)),
      // Some accents end "fifty" with a lax vowel, which would otherwise be heard as "fifty eight".
      TENS.includes(word)
        ? this.decoder.lookup_word(word).replace(/IY$/, 'IH')
        : null,
    ];
  }
}
