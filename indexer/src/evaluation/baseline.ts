import { appendToList } from "../utils/collections";
import type { Thesaurus } from "./metrics";

/**
 * Parses LibreOffice's thesaurus (MyThes format): a line `term|meaning count`, then one line a
 * meaning, `(pos)|term|term (relation)|…`. Terms keep their file order; antonyms are dropped.
 */
export function parseBaseline(text: string): Thesaurus {
  const groupsByKey = new Map<string, string[][]>();
  let lemma = "";
  for (const line of text.toLowerCase().split("\n").slice(1)) {
    const [firstField, ...fields] = line.split("|");
    const pos = /^\((noun|verb|adj|adv)\)$/.exec(firstField)?.[1];
    if (pos === undefined) {
      lemma = firstField;
      continue;
    }
    const terms = fields
      .filter((field) => !field.endsWith("(antonym)"))
      .map((field) => field.replace(/ \(.*\)$/, ""))
      .filter((term) => term !== lemma);
    appendToList(groupsByKey, `${lemma}.${pos}`, [...new Set(terms)]);
  }
  return (queryLemma, pos) => {
    const groups = (groupsByKey.get(`${queryLemma}.${pos}`) ?? []).filter(
      (terms) => terms.length > 0
    );
    return { groups, merged: [...new Set(groups.flat())] };
  };
}
