import { ALL_LETTERS_MASK, getLetterBit, getLetterMask } from "./letter-mask";

/**
 * The cost of each kind of error, in hundredths of a Zipf unit: an error of cost 200 is offset by
 * a term that is 100 times as frequent. With integers, the search allocates no numbers.
 */
export const EDIT_COSTS = {
  vowelSubstitution: 190,
  similarSoundSubstitution: 170,
  adjacentKeySubstitution: 290,
  otherSubstitution: 410,
  transposition: 160,
  /** A double letter typed once, or a single letter typed twice. */
  doubling: 60,
  omittedVowel: 120,
  omittedConsonant: 160,
  extraVowel: 190,
  extraConsonant: 300,
  /** A space, hyphen or apostrophe, omitted or added. */
  separator: 110,
  /** Added to an error in the first letter, which people seldom get wrong. */
  firstLetter: 90,
  /** The query is misspelled and also stops before the end of the term. */
  truncation: 300,
  /** The right stem with a wrong or needless suffix, as in "braveness" for "bravery". */
  wrongSuffix: 400,
};

/** Above every cost limit. Unlike Infinity, it keeps the search in integer arithmetic. */
export const UNREACHABLE_COST = 10_000;

const VOWELS = "aeiouy";
export const SEPARATORS = " '";
const SIMILAR_SOUNDS = [
  "csz",
  "ckq",
  "cxs",
  "ct",
  "st",
  "gj",
  "gk",
  "dt",
  "bp",
  "bv",
  "fv",
  "fp",
  "vw",
  "uw",
  "mn",
  "lr",
];
const KEYBOARD_ROWS = ["qwertyuiop", "asdfghjkl", "zxcvbnm"];
/** How far each row of a phone keyboard is shifted to the right, in key widths. */
const KEYBOARD_ROW_OFFSETS = [0, 0.5, 1.5];

function areAdjacentKeys(first: string, second: string): boolean {
  const [firstKey, secondKey] = [first, second].map((letter) => {
    const row = KEYBOARD_ROWS.findIndex((letters) => letters.includes(letter));
    return row === -1
      ? null
      : { row, column: KEYBOARD_ROWS[row].indexOf(letter) + KEYBOARD_ROW_OFFSETS[row] };
  });
  return (
    firstKey !== null &&
    secondKey !== null &&
    Math.abs(firstKey.row - secondKey.row) <= 1 &&
    Math.abs(firstKey.column - secondKey.column) <= 1
  );
}

function computeSubstitutionCost(typed: string, intended: string): number {
  if (typed === intended) {
    return 0;
  }
  if (VOWELS.includes(typed) && VOWELS.includes(intended)) {
    return EDIT_COSTS.vowelSubstitution;
  }
  if (SIMILAR_SOUNDS.some((letters) => letters.includes(typed) && letters.includes(intended))) {
    return EDIT_COSTS.similarSoundSubstitution;
  }
  return areAdjacentKeys(typed, intended)
    ? EDIT_COSTS.adjacentKeySubstitution
    : EDIT_COSTS.otherSubstitution;
}

const ASCII_CODE_COUNT = 128;
/** By the code of the typed character, then by that of the intended one. */
const ASCII_SUBSTITUTION_COSTS = Array.from({ length: ASCII_CODE_COUNT }, (_, typedCode) =>
  Int16Array.from({ length: ASCII_CODE_COUNT }, (_, intendedCode) =>
    computeSubstitutionCost(String.fromCharCode(typedCode), String.fromCharCode(intendedCode))
  )
);

/** Returns the cost of typing the character `typedCode` in place of `intendedCode`. */
export function getSubstitutionCost(typedCode: number, intendedCode: number): number {
  if (typedCode < ASCII_CODE_COUNT && intendedCode < ASCII_CODE_COUNT) {
    return ASCII_SUBSTITUTION_COSTS[typedCode][intendedCode];
  }
  return typedCode === intendedCode ? 0 : EDIT_COSTS.otherSubstitution;
}

const VOWEL_MASK = getLetterMask(VOWELS, 0);

/** Returns the cost of leaving out the character `intendedCode` after `previousCode` of the term. */
export function getOmissionCost(intendedCode: number, previousCode: number): number {
  const letterBit = getLetterBit(intendedCode);
  if (letterBit === 0 && SEPARATORS.includes(String.fromCharCode(intendedCode))) {
    return EDIT_COSTS.separator;
  }
  if (intendedCode === previousCode) {
    return EDIT_COSTS.doubling;
  }
  return (letterBit & VOWEL_MASK) === 0 ? EDIT_COSTS.omittedConsonant : EDIT_COSTS.omittedVowel;
}

/**
 * Returns the mask of the letters that may follow `previousCode` in a term and be left out at a
 * cost of at most `costLimit`.
 */
export function getOmittableLetters(previousCode: number, costLimit: number): number {
  return (
    (costLimit >= EDIT_COSTS.doubling ? getLetterBit(previousCode) : 0) |
    (costLimit >= EDIT_COSTS.omittedVowel ? VOWEL_MASK : 0) |
    (costLimit >= EDIT_COSTS.omittedConsonant ? ALL_LETTERS_MASK : 0)
  );
}

/** Returns the cost of adding `typed`, which follows `previous` in the query. */
export function getInsertionCost(typed: string, previous: string): number {
  if (SEPARATORS.includes(typed)) {
    return EDIT_COSTS.separator;
  }
  if (typed === previous) {
    return EDIT_COSTS.doubling;
  }
  return VOWELS.includes(typed) ? EDIT_COSTS.extraVowel : EDIT_COSTS.extraConsonant;
}
