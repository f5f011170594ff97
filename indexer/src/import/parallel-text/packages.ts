import { readdirSync } from "node:fs";
import path from "node:path";

const WESNOTH_PARTS = "data did dm dw ei httt l low nr sof sota sotbe thot trow tsg ttb utbs";

const PACKAGE_NAMES = [
  "cataclysm-dda-data",
  "debian-handbook",
  "flare-game",
  "freeciv-data",
  "freedroidrpg-data",
  "gbrainy",
  "naev-data",
  "supertux-data",
  "unknown-horizons",
  "warzone2100-data",
  "widelands-data",
  ...WESNOTH_PARTS.split(" ").map((part) => `wesnoth-1.16-${part}`),
];

/** Throws if a source package is missing, because the tables would silently lose its text. */
export function assertPackagesAreUnpacked(packageDirectory: string): void {
  // Every Debian package has an entry under its own name in this directory.
  const unpackedNames = readdirSync(path.join(packageDirectory, "usr/share/doc"));
  const missingNames = PACKAGE_NAMES.filter((name) => !unpackedNames.includes(name));
  if (missingNames.length > 0) {
    throw new Error(
      `Parallel text is missing: unpack ${missingNames.join(" ")} into ${packageDirectory}`
    );
  }
}
