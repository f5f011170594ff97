import type { Locator, Page } from "playwright-core";

import type { StubBehavior } from "../../stub-server/stub-server";

export interface SceneContext {
  page: Page;
  setBehavior: (behavior: StubBehavior) => void;
}

/** One screen in one state. */
export interface Scene {
  name: string;
  path: string;
  /** Uses the real backend instead of the stub server. */
  needsIndex?: boolean;
  /** Is also captured at 320 pt and with large text. */
  isMain?: boolean;
  /** The stub server's behavior from the first request. */
  behavior?: StubBehavior;
  /** Device storage at launch, by key. */
  storage?: Record<string, string>;
  /** Brings the page to the state, after it has loaded `path`. */
  prepare?: (context: SceneContext) => Promise<unknown>;
  /** Text that is visible only once the state is reached. */
  expectedText: string | RegExp;
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true }).last();
}

export function getSuggestionRow(page: Page, term: string): Locator {
  return page.getByRole("button", { name: new RegExp(`^${term}(,(?! details)|$)`) });
}
