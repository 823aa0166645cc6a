import { toHiragana, toRomaji } from 'wanakana';

// Old and new forms of one character, which people mix freely in names.
const PLAIN_FORMS: Record<string, string> = {
  應: '応',
  學: '学',
  國: '国',
  澤: '沢',
  櫻: '桜',
  藝: '芸',
  廣: '広',
  濱: '浜',
  龍: '竜',
  獨: '独',
  實: '実',
  髙: '高',
  﨑: '崎',
  鷗: '鴎',
  麴: '麹',
  惠: '恵',
  眞: '真',
  舘: '館',
  穎: '頴',
  附: '付',
  ヶ: 'ケ',
  ヵ: 'ケ',
};
const OLD_FORM = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'gu');
// 自由が丘 is also written 自由ヶ丘.
const JOINING_GA = /(?<=\p{Script=Han})[がガ]|[がガ](?=\p{Script=Han})/gu;

/** A name without what people vary in writing it: width, case, spaces, marks, old characters and the kind of kana. */
export function spellingKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(OLD_FORM, (character) => PLAIN_FORMS[character] ?? character)
    .replace(JOINING_GA, 'ケ')
    .replace(/[\s\p{P}]/gu, '')
    .replace(/[ァ-ヴ]+/gu, (katakana) => toHiragana(katakana));
}

/** Kana or romaji as it sounds, so that とうきょう, Tōkyō and tokyo agree. Kanji stay as they are. */
export function soundKey(name: string): string {
  const unaccented = spellingKey(name)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/gu, '')
    .normalize('NFC');
  return toRomaji(toHiragana(unaccented.replace(/m(?=[bmp])/g, 'n')))
    .replace(/['-]/g, '')
    .replace(/o[ou]+/g, 'o')
    .replace(/([aeiun])\1+/g, '$1');
}

const NOT_FOUND = 4;

/**
 * Prepares a search of things by any of their names. Whole matches come first, then beginnings, then
 * other parts, then names that hold each word of the query somewhere.
 */
export function nameSearch<Item>(
  items: readonly Item[],
  namesOf: (item: Item) => (string | null)[],
): (query: string) => Item[] {
  const entries = items.map((item) => {
    const names = namesOf(item).filter((name) => name !== null);
    return { spellings: names.map(spellingKey), sounds: names.map(soundKey) };
  });

  function ranksOf(word: string): number[] {
    const spelling = spellingKey(word);
    // Kana is matched as written. Only romaji is loose about long vowels.
    const sound = /\p{Script=Latin}/u.test(spelling) ? soundKey(word) : '';
    return entries.map(({ spellings, sounds }) => Math.min(rankOf(spellings, spelling), rankOf(sounds, sound)));
  }

  return (query) => {
    const words = query.match(/\S+/g) ?? [];
    if (words.length === 0) return [...items];
    const asOneWord = ranksOf(query);
    const wordByWord = words.length > 1 ? words.map(ranksOf) : [asOneWord];
    return items
      .map((item, index) => ({ item, rank: asOneWord[index] ?? NOT_FOUND }))
      .filter(({ rank }, index) => rank !== NOT_FOUND || wordByWord.every((ranks) => ranks[index] !== NOT_FOUND))
      .sort((a, b) => a.rank - b.rank)
      .map(({ item }) => item);
  };
}

function rankOf(keys: readonly string[], wanted: string): number {
  if (wanted === '' || !keys.some((key) => key.includes(wanted))) return NOT_FOUND;
  if (keys.includes(wanted)) return 1;
  return keys.some((key) => key.startsWith(wanted)) ? 2 : 3;
}
