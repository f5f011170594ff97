const MARKUP_PATTERNS = [
  // Context prefixes: "female^Archer" (Wesnoth), "?unit:Workers" (Freeciv).
  /^[^^\n]{1,40}\^|^\?[\w ]+:/,
  /\b(?:https?|ftp):\/\/\S+/g,
  // Attributes between Wesnoth's help tags: <ref>dst='abilities' text='ability'</ref>.
  /\b(?:dst|src|align|float)=\S+|\btext=/g,
  /<[^<>]*>|&#?\w+;/g,
  // Placeholders: "{name}", "$unit.name|", "%1$s", "%(count)d", "%1%".
  /\{[^{}]*\}/g,
  /%(?:\d+\$|\(\w+\))?[-+#0]*\d*(?:\.\d+)?(?:ll?|z)?[a-zA-Z]|%\d+%/g,
  /\$[a-zA-Z_][\w.[\]]*\|?/g,
  // Emphasis and colour codes: "[b]" (FreedroidRPG), escape plus a letter (Naev).
  /\[\/?[a-z]\]|(?![\t\n\r])\p{Cc}\w?/gu,
];

/** Replaces the tags, placeholders, URLs and context prefixes in `text` with spaces. */
export function removeMarkup(text: string): string {
  return MARKUP_PATTERNS.reduce((result, pattern) => result.replace(pattern, " "), text);
}
