import type { UsageLabel } from "../tables/dictionary-table";

/** The markers of each label in all sources, lowercase and without full stops. */
const MARKERS_BY_LABEL: Record<UsageLabel, string> = {
  colloquial:
    "coll, colloq, collog, colloquial, colloquialism, informal, familiar, familiar language, " +
    "children’s speech, children's language, ugs, kindersprache, nieform, potocznie, pospolicie, " +
    "hovor, šnek, k dili, puhekieltä, अनौपचारिक",
  slang: "slang, manga slang, cant, slangowo, argo",
  vulgar: "vulg, vulgar, vulgar expression or word, low, wulg, wulgarnie, kaba",
  pejorative:
    "pej, pejorative, derogatory, offensive, disparaging, disapproving, contemptuous, " +
    "pogardliwie, obraźliwie, lekceważąco, hanl, aşağ",
  formal: "formal, geh, form, urzędowy, oficjalnie",
  literary:
    "literary, poet, poetic, poetical, poetical term, książkowy, podniośle, poetycki, bás, şiir",
  archaic:
    "archaic, archaism, obs, obsolete, obsolete term, obsoles, obsolescent, dated, veraltet, " +
    "veraltend, altertümlich, alt, przest, przestarzałe, dawniej, zast, eski",
  rare: "rare, obscure term, selten, rzadki",
  technical:
    "techn, tech, termin, med, chem, biochem, pharm, anat, biol, bio, bot, zool, ornith, myc, " +
    "min, geol, phys, math, mat, electr, comp, komp, jur, law, ling, gram, naut, mach, eko, " +
    "medicine, computing, mathematics, computer terminology, medycyna, chemia, fizyka, " +
    "matematyka, informatyka, tıb, huk, kim, fiz, biyol, jeol, den, mak",
  figurative: "fig, figurative, figuratively, übtr, przen, przenośnie, přen, perk, mec",
  british: "br, brit, british, chiefly brit, eng, uk, i̇ng, ing",
  american: "am, amer, us, u s, a b d",
  regional:
    "dialect, dial, prov eng, local, scot, sc, ir, austr, australia, nz, can, northern english, " +
    "ös, schw, bayr, norddt, süddt, mitteldt, westdt, ostdt, nordostdt, nordwestdt, " +
    "mittelwestdt, südtirol, bw, regionalizm, gwara, leh",
};

const LABELS_BY_MARKER = new Map(
  Object.entries(MARKERS_BY_LABEL).flatMap(([label, markers]) =>
    markers.split(", ").map((marker) => [marker, label as UsageLabel] as const)
  )
);

const ANNOTATION = /\[([^\]]*)\]|\(([^)]*)\)/g;
const MARKER_SEPARATOR = /[,;&/]| or | and /;

function parseMarker(text: string): UsageLabel[] {
  const marker = text.toLowerCase().replace(/[. ]+/g, " ").trim();
  const label = LABELS_BY_MARKER.get(marker);
  if (label !== undefined) {
    return [label];
  }
  // Markers can be stacked ("BR nieform"), but one marker among other words is ordinary text.
  const wordLabels = marker.split(" ").map((word) => LABELS_BY_MARKER.get(word));
  return wordLabels.every((wordLabel) => wordLabel !== undefined) ? wordLabels : [];
}

export function mergeLabels(...labelLists: UsageLabel[][]): UsageLabel[] {
  return [...new Set(labelLists.flat())].sort();
}

/** Returns the labels of a list of markers such as "Obs. or Colloq.". */
export function parseMarkers(markers: string): UsageLabel[] {
  return mergeLabels(parseMarker(markers), ...markers.split(MARKER_SEPARATOR).map(parseMarker));
}

/** Returns the labels of all markers that `text` has in brackets or parentheses. */
export function extractLabels(text: string): UsageLabel[] {
  const annotations = [...text.matchAll(ANNOTATION)];
  return mergeLabels(...annotations.map((match) => parseMarkers(match[1] ?? match[2])));
}
