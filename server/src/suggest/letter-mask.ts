const FIRST_LETTER_CODE = "a".charCodeAt(0);
const LAST_LETTER_CODE = "z".charCodeAt(0);

export const ALL_LETTERS_MASK = (1 << 26) - 1;

/** Returns the mask of the character `code` alone, or 0 if that is not one of a to z. */
export function getLetterBit(code: number): number {
  return code >= FIRST_LETTER_CODE && code <= LAST_LETTER_CODE
    ? 1 << (code - FIRST_LETTER_CODE)
    : 0;
}

/** Returns the set of the letters a to z in `text` from `startIndex` on, as one bit per letter. */
export function getLetterMask(text: string, startIndex: number): number {
  let mask = 0;
  for (let index = startIndex; index < text.length; index++) {
    mask |= getLetterBit(text.charCodeAt(index));
  }
  return mask;
}

/** Returns the number of letters in `requiredMask` that `availableMask` lacks. */
export function countMissingLetters(requiredMask: number, availableMask: number): number {
  let count = 0;
  // Each iteration clears the lowest set bit.
  for (let mask = requiredMask & ~availableMask; mask !== 0; mask &= mask - 1) {
    count++;
  }
  return count;
}
