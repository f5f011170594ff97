import { addToTotal, appendToList } from "../../utils/collections";
import { getOrderWeight } from "../../utils/order-weight";
import type { BridgeDictionary } from "./bridge-dictionaries";
import type { DirectLinks } from "./direct-links";
import type { BridgeLink, Route } from "./triangulate";

const SENSE_DECAY_RATE = 0.3;

function reverseDictionary({
  sourceLanguage,
  targetLanguage,
  pairs,
}: BridgeDictionary): BridgeDictionary {
  return {
    sourceLanguage: targetLanguage,
    targetLanguage: sourceLanguage,
    pairs: pairs.map((pair) => ({ ...pair, source: pair.target, target: pair.source })),
  };
}

/** Returns the `dictionaries` that have `language`, reversed where needed to make it the target. */
export function selectDictionariesTo(
  language: string,
  dictionaries: BridgeDictionary[]
): BridgeDictionary[] {
  return [
    ...dictionaries.filter(({ targetLanguage }) => targetLanguage === language),
    ...dictionaries
      .filter(({ sourceLanguage }) => sourceLanguage === language)
      .map(reverseDictionary),
  ];
}

/** Returns one route for each intermediate language. All `dictionaries` have the same target. */
export function buildRoutes(
  dictionaries: BridgeDictionary[],
  directLinksByLanguage: Map<string, DirectLinks>
): Route[] {
  return [...directLinksByLanguage].map(([language, directLinks]) => {
    const bridgeLinks = new Map<string, BridgeLink[]>();
    for (const { pairs } of dictionaries.filter(
      ({ sourceLanguage }) => sourceLanguage === language
    )) {
      for (const { source, target, pos, senseIndex } of pairs) {
        appendToList(bridgeLinks, source, {
          target,
          pos,
          weight: getOrderWeight(senseIndex, SENSE_DECAY_RATE),
        });
      }
    }
    return { directLinks, bridgeLinks };
  });
}

/** Returns the number of `dictionaries` that have each target term. */
export function countTargetTerms(dictionaries: BridgeDictionary[]): Map<string, number> {
  const dictionaryCounts = new Map<string, number>();
  for (const { pairs } of dictionaries) {
    for (const term of new Set(pairs.map((pair) => pair.target))) {
      addToTotal(dictionaryCounts, term, 1);
    }
  }
  return dictionaryCounts;
}
