import { Presets, SingleBar } from "cli-progress";
import { program } from "commander";

import { buildIndex } from "../build-index";

const { output } = program
  .name("npm run index:build --")
  .description("Builds the index files from the sources.")
  .option("--output <directory>", "the directory for the index files", "build/index")
  .parse()
  .opts<{ output: string }>();

const progressBar = new SingleBar(
  { format: "{bar} {percentage}% {stage}" },
  Presets.shades_classic
);
progressBar.start(100, 0, { stage: "" });
const manifest = await buildIndex(output, (stage, fraction) =>
  progressBar.update(Math.floor(100 * fraction), { stage })
);
progressBar.update(100, { stage: "Done" });
progressBar.stop();
console.log(
  `Built index ${manifest.version} with ${manifest.recordCounts.senses} senses in ${output}`
);
