/** Counts the words of `text`, which has single spaces between them. */
export function countWords(text: string): number {
  return text.includes(" ") ? text.split(" ").length : 1;
}
