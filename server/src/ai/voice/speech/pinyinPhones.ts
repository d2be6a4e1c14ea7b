import {parsePhoneTable} from './phones.js';

const INITIALS = parsePhoneTable(
  `zh=JH, ch=CH, sh=SH, b=B, p=P, m=M, f=F, d=D, t=T, n=N, l=L, g=G, k=K, h=HH,
   j=JH, q=CH, x=SH, r=R, z=Z, c=T S, s=S, y=Y, w=W`,
);
const FINALS = parsePhoneTable(
  `iang=Y AA NG, iong=Y UH NG, uang=W AA NG, ang=AA NG, eng=AH NG, ing=IH NG, ong=UH NG, ian=Y EH N, iao=Y AW,
   uai=W AY, uan=W AA N, ai=AY, an=AA N, ao=AW, ei=EY, en=AH N, er=ER, ia=Y AA, ie=Y EH, in=IH N, iu=Y OW, ou=OW,
   ua=W AA, ue=W EH, ui=W EY, un=UH N, uo=W AO, ve=W EH, a=AA, e=AH, i=IY, o=AO, u=UW, v=Y UW`,
);

const SYLLABLE_PATTERN = new RegExp(
  `(${[...INITIALS.keys()].join('|')}|^)(${[...FINALS.keys()].join('|')})(?![aeiou])`,
  'gy',
);

function getFinalPhones(initial: string, final: string): string | undefined {
  const isSyllabicConsonant = final === 'i' && /^[zcsr]/.test(initial);
  return isSyllabicConsonant ? 'ER' : FINALS.get(final);
}

/** Returns the English phones nearest to a pinyin word such as "jianguo", or null for a word that is not pinyin. */
export function convertPinyinToPhones(word: string): string | null {
  const syllables = [...word.matchAll(SYLLABLE_PATTERN)];
  if (syllables.map(([syllable]) => syllable).join('') !== word) {
    return null;
  }
  return syllables
    .flatMap(([, initial = '', final = '']) =>
      [
        INITIALS.get(initial) ?? [],
        getFinalPhones(initial, final) ?? [],
      ].flat(),
    )
    .join(' ');
}
