import type { DirectLink, DirectLinks } from "./direct-links";

export function createLink(foreign: string, overrides: Partial<DirectLink> = {}): DirectLink {
  return { foreign, termClass: "noun", weight: 1, registerFactor: 1, ...overrides };
}

export function createLinks(linksByKey: Record<string, DirectLink[]>): DirectLinks {
  return new Map(Object.entries(linksByKey));
}
