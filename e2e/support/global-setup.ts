import { startFullStack, type FullStackUrls } from "@akin/dev/tools/full-stack";
import type { TestProject } from "vitest/node";

declare module "vitest" {
  export interface ProvidedContext {
    urls: FullStackUrls;
  }
}

export default async function setUpFullStack(project: TestProject): Promise<() => Promise<void>> {
  const { urls, stop } = await startFullStack();
  project.provide("urls", urls);
  return stop;
}
