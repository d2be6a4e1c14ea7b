import {distance} from 'fastest-levenshtein';

/** Parses comma-separated `spelling=PHONES` pairs. */
export function parsePhoneTable(table: string): Map<string, string> {
  return new Map(
    table.split(/,\s*/).map(row => row.split('=') as [string, string]),
  );
}

const PHONES_BY_IPA = parsePhoneTable(
  `aʊ=AW, aɪ=AY, eɪ=EY, oʊ=OW, ɔɪ=OY, tʃ=CH, dʒ=JH, ɑ=AA, a=AA, æ=AE, ʌ=AH, ə=AH, ɔ=AO, ɛ=EH, e=EH, ɝ=ER, ɚ=ER,
   ɪ=IH, i=IY, o=OW, ʊ=UH, u=UW, b=B, d=D, ð=DH, f=F, ɡ=G, g=G, h=HH, k=K, l=L, ɫ=L, m=M, n=N, ŋ=NG, p=P, ɹ=R, r=R,
   s=S, ʃ=SH, t=T, θ=TH, v=V, w=W, j=Y, z=Z, ʒ=ZH`,
);
const IPA_PATTERN = new RegExp([...PHONES_BY_IPA.keys()].join('|'), 'g');

/** The ARPAbet phones of the acoustic model. */
export const PHONES = [...new Set(PHONES_BY_IPA.values())];

export const SILENCE_PHONE = 'SIL';

export function isVowel(phone: string): boolean {
  return /^[AEIOU]/.test(phone);
}

export function convertIpaToPhones(ipa: string): string {
  return (ipa.match(IPA_PATTERN) ?? [])
    .map(symbol => PHONES_BY_IPA.get(symbol))
    .join(' ');
}

function encodeAsCharacters(phones: string): string {
  return String.fromCharCode(
    ...phones.split(' ').map(phone => PHONES.indexOf(phone)),
  );
}

/** Returns the edit distance of two pronunciations, in phones. */
export function getPhoneDistance(
  leftPhones: string,
  rightPhones: string,
): number {
  return distance(
    encodeAsCharacters(leftPhones),
    encodeAsCharacters(rightPhones),
  );
}
