import type { PartOfSpeech } from "@akin/contract";

import { addToTotal, computeSum, findMaximum, raiseToMaximum } from "../../utils/collections";
import type { DirectLink, DirectLinks, TermClass } from "./direct-links";

/** A translation on which at least two intermediate languages agree. */
export interface TriangulatedTranslation {
  foreign: string;
  termClass: TermClass | null;
  /** The sum over the intermediate languages of their best path's weight, which is at most 1. */
  support: number;
}

/** By translation key. */
export type Triangulations = Map<string, TriangulatedTranslation[]>;

export interface BridgeLink {
  target: string;
  pos: PartOfSpeech | null;
  weight: number;
}

/** The links from English to one intermediate language, and from its terms to the target. */
export interface Route {
  directLinks: DirectLinks;
  bridgeLinks: Map<string, BridgeLink[]>;
}

interface Agreement {
  weightsByRoute: Map<Route, number>;
  weightsByClass: Map<TermClass, number>;
}

// A translation through one intermediate language is mostly of another sense of its word.
const MIN_LANGUAGE_COUNT = 2;

function haveConflictingPos({ termClass }: DirectLink, { pos }: BridgeLink): boolean {
  return termClass !== null && termClass !== "name" && pos !== null && termClass !== pos;
}

function collectAgreements(key: string, routes: Route[]): Map<string, Agreement> {
  const agreements = new Map<string, Agreement>();
  for (const route of routes) {
    for (const directLink of route.directLinks.get(key) ?? []) {
      const bridgeLinks = route.bridgeLinks.get(directLink.foreign) ?? [];
      for (const bridgeLink of bridgeLinks.filter(
        (link) => !haveConflictingPos(directLink, link)
      )) {
        const agreement = agreements.get(bridgeLink.target) ?? {
          weightsByRoute: new Map(),
          weightsByClass: new Map(),
        };
        agreements.set(bridgeLink.target, agreement);
        const weight =
          Math.min(1, directLink.weight) * directLink.registerFactor * bridgeLink.weight;
        raiseToMaximum(agreement.weightsByRoute, route, weight);
        const termClass = directLink.termClass ?? bridgeLink.pos;
        if (termClass !== null) {
          addToTotal(agreement.weightsByClass, termClass, weight);
        }
      }
    }
  }
  return agreements;
}

/** Returns the target terms that two or more `routes` reach from `key`, best supported first. */
export function triangulateTranslations(key: string, routes: Route[]): TriangulatedTranslation[] {
  return [...collectAgreements(key, routes)]
    .filter(([, { weightsByRoute }]) => weightsByRoute.size >= MIN_LANGUAGE_COUNT)
    .map(([foreign, { weightsByRoute, weightsByClass }]) => ({
      foreign,
      termClass: findMaximum(weightsByClass, ([, weight]) => weight)?.[0] ?? null,
      support: computeSum(weightsByRoute.values()),
    }))
    .sort((first, second) => second.support - first.support);
}
