import { existsSync } from "node:fs";
import path from "node:path";

import { Option, program } from "commander";

import { IMPORT_STEPS } from "./import-steps";

async function runImportSteps(directory: string, options: { only?: string[] }): Promise<void> {
  const packageDirectory = path.resolve(directory);
  if (!existsSync(path.join(packageDirectory, "usr/share"))) {
    throw new Error(`${packageDirectory} has no usr/share: unpack the packages with dpkg-deb -x`);
  }
  for (const [name, runStep] of Object.entries(IMPORT_STEPS)) {
    if (options.only === undefined || options.only.includes(name)) {
      console.log(`Importing ${name}`);
      await runStep(packageDirectory);
    }
  }
}

program
  .name("npm run sources:import --")
  .description("Regenerates the tables in indexer/data from unpacked Debian packages.")
  .argument("<directory>", "the directory into which dpkg-deb -x unpacked the packages")
  .addOption(new Option("--only <steps...>", "the steps to run").choices(Object.keys(IMPORT_STEPS)))
  .action(runImportSteps);

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${error instanceof Error ? error.message : String(error)}`);
}
