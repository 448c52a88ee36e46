const ABBREVIATIONS = new Map([
  ['sta', 'santa'],
  ['sto', 'santo'],
  ['sn', 'san'],
  ['st', 'saint'],
  ['gen', 'general'],
  ['pres', 'president'],
  ['sen', 'senator'],
  ['mt', 'mountain'],
]);

/** Lower-case words with no accents or punctuation. An apostrophe does not end a word. */
export const plainWords = (text: string): string[] => {
  const plain = /[^ -z]|[`']/.test(text)
    ? text
        .replace(/['`´‘’ʼ]/g, '')
        .normalize('NFKD')
        .replace(/[\u0300-\u036f\u00ad\u200b-\u200d]/g, '')
    : text;
  return plain.toLowerCase().match(/[a-z0-9]+/g) ?? [];
};

export const spellOut = (word: string): string => ABBREVIATIONS.get(word) ?? word;

const TITLES = new Set(['city', 'municipality', 'lungsod', 'bayan', 'province']);

/** Drops "City", "City of", "Lungsod ng" and the like, which people add or leave out freely. */
export const withoutTitles = (words: readonly string[]): string[] => {
  const kept: string[] = [];
  for (let i = 0; i < words.length; i += 1) {
    const word = words[i];
    if (TITLES.has(word) && (words[i + 1] === 'of' || words[i + 1] === 'ng')) i += 1;
    else if (word !== 'city') kept.push(word.endsWith('city') ? word.slice(0, -4) : word);
  }
  return kept;
};

export const nameWords = (text: string): string[] => withoutTitles(plainWords(text)).map(spellOut);

/**
 * The form in which place names are compared: "City of Sto. Tomás" gives "santo tomas". "Quezon
 * City" and the six towns of Quezon fold alike, so the province must tell them apart.
 */
export const foldName = (text: string): string => nameWords(text).join(' ');

/** `foldName` without its spaces, for sources that disagree on them: Lapu-Lapu, Lapulapu. */
export const nameKey = (text: string): string => nameWords(text).join('');
