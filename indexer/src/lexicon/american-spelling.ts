import { AMERICAN_WORDS, BRITISH_WORDS, SHARED_WORDS } from "./word-list";

const BRITISH_PATTERNS: [RegExp, string][] = [
  [/([iy])s(?=e|a|i)(?!.*[iy]s[eai])/, "$1z"],
  [/our/, "or"],
  [/(?<=[^aeiou])re(?=s?$|[a-z]{4})/, "er"],
  [/red$/, "ered"],
  [/ence/, "ense"],
  [/ll(?=[eio])/, "l"],
  [/(?<=[aeiou])l(?=$|s$|ment|ful)/, "ll"],
  [/[ao]e(?=[a-z])/, "e"],
  [/ogue/, "og"],
  [/mme/, "m"],
  [/ough/, "ow"],
  [/aught/, "aft"],
  [/que/, "ck"],
  [/grey/, "gray"],
  [/ey$/, "y"],
  [/e(?=ment|able|ing)/, ""],
  [/ou(?=[ls])/, "o"],
  [/ph/, "f"],
  [/^sc/, "sk"],
  [/^k/, "c"],
  [/ise$/, "ice"],
  [/y(?=re)/, "i"],
  [/^py/, "pa"],
  [/os(?=[iy])/, "oz"],
  [/ium$/, "um"],
  [/ellery$/, "elry"],
  [/^aero/, "air"],
];

function applyPatterns(word: string): string[] {
  return BRITISH_PATTERNS.map(([pattern, replacement]) =>
    word.replace(pattern, replacement)
  ).filter((rewrite) => rewrite !== word);
}

function findAmericanSpelling(britishWord: string): string | undefined {
  const singleRewrites = applyPatterns(britishWord);
  return (
    singleRewrites.find((word) => AMERICAN_WORDS.has(word)) ??
    singleRewrites.flatMap(applyPatterns).find((word) => AMERICAN_WORDS.has(word)) ??
    singleRewrites.find((word) => SHARED_WORDS.has(word))
  );
}

function buildAmericanSpellings(): Map<string, string> {
  const spellings = new Map<string, string>();
  for (const word of BRITISH_WORDS.keys()) {
    const isBritishOnly = !AMERICAN_WORDS.has(word) && !SHARED_WORDS.has(word);
    const americanWord = isBritishOnly ? findAmericanSpelling(word) : undefined;
    if (americanWord !== undefined) {
      spellings.set(word, americanWord);
    }
  }
  return spellings;
}

/** Maps each British-only word form to its American spelling. */
export const AMERICAN_SPELLINGS = buildAmericanSpellings();

/** Respells each British word of `term`: "off-colour" gives "off-color". */
export function convertToAmerican(term: string): string {
  return term.replace(/[a-z]+/g, (word) => AMERICAN_SPELLINGS.get(word) ?? word);
}
