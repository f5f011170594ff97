export type Replacement = [pattern: RegExp, replacement: string];

/** Applies `replacements` to `text` in their order. */
export function applyReplacements(text: string, replacements: Replacement[]): string {
  return replacements.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text
  );
}
