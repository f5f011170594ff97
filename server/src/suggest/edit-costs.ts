/**
 * The cost of each kind of error, in Zipf units: an error of cost 2 is offset by a term that is
 * 100 times as frequent.
 */
export const EDIT_COSTS = {
  vowelSubstitution: 1.9,
  similarSoundSubstitution: 1.7,
  adjacentKeySubstitution: 2.9,
  otherSubstitution: 4.1,
  transposition: 1.6,
  /** A double letter typed once, or a single letter typed twice. */
  doubling: 0.6,
  omittedVowel: 1.2,
  omittedConsonant: 1.6,
  extraVowel: 1.9,
  extraConsonant: 3,
  /** A space, hyphen or apostrophe, omitted or added. */
  separator: 1.1,
  /** Added to an error in the first letter, which people seldom get wrong. */
  firstLetter: 0.9,
  /** The query is misspelled and also stops before the end of the term. */
  truncation: 3,
  /** The right stem with a wrong or needless suffix, as in "braveness" for "bravery". */
  wrongSuffix: 4,
};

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
  Float64Array.from({ length: ASCII_CODE_COUNT }, (_, intendedCode) =>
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

/** Returns the cost of leaving out `intended`, which follows `previous` in the term. */
export function getOmissionCost(intended: string, previous: string): number {
  if (SEPARATORS.includes(intended)) {
    return EDIT_COSTS.separator;
  }
  if (intended === previous) {
    return EDIT_COSTS.doubling;
  }
  return VOWELS.includes(intended) ? EDIT_COSTS.omittedVowel : EDIT_COSTS.omittedConsonant;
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
