import type { LexicalGraph } from "../evidence/lexical-graph";
import { getRegister } from "../labels/register";
import type { OffensiveTerms } from "../lexicon/offensive-terms";
import { ExclusionRules } from "../selection/exclusions";
import { BOLD_ROW_COUNT } from "../selection/bold-rows";
import { selectSuggestions } from "../selection/select-suggestions";
import type { SelectedCandidate } from "../selection/selected-candidate";
import { formatGloss } from "../senses/gloss";
import { mergeSimilarGroups } from "../senses/merge-groups";
import { mergeSenses, type SenseCluster } from "../senses/merge-senses";
import type { SenseGroup } from "../senses/sense-group";
import { getUsageWeight } from "../vocabulary/entry-frequencies";
import type { Entry } from "../vocabulary/vocabulary";
import { HeadwordAnalyzer } from "../ranking/headword-analyzer";
import type { Network } from "../ranking/network";
import { scoreSenses } from "../ranking/score-senses";

/** Runs the stages from candidates to labelled sense groups, for one entry at a time. */
export class EntryRanker {
  private readonly analyzer: HeadwordAnalyzer;
  private readonly exclusionRules: ExclusionRules;

  constructor(
    private readonly graph: LexicalGraph,
    private readonly network: Network,
    private readonly offensiveTerms: OffensiveTerms
  ) {
    this.analyzer = new HeadwordAnalyzer(graph);
    this.exclusionRules = new ExclusionRules(graph, offensiveTerms);
  }

  private findClusters(headword: Entry): SenseCluster<SelectedCandidate>[] {
    const analysis = this.analyzer.analyzeHeadword(headword);
    const senses = scoreSenses(analysis, this.network);
    return selectSuggestions(
      headword,
      mergeSenses(senses),
      this.exclusionRules.createTest(analysis)
    );
  }

  rankEntry(headword: Entry): SenseGroup[] {
    const groups = this.findClusters(headword)
      .filter((cluster) => cluster.candidates.length > 0)
      .map((cluster) => this.labelCluster(headword, cluster));
    return mergeSimilarGroups(groups);
  }

  private labelCluster(headword: Entry, cluster: SenseCluster<SelectedCandidate>): SenseGroup {
    const { synset } = cluster.seeds[0];
    const leadingCandidates = cluster.candidates.slice(0, BOLD_ROW_COUNT);
    const registerContext = {
      synsets: this.graph.synsets,
      offensiveTerms: this.offensiveTerms,
      headword,
      leadingIds: new Set(leadingCandidates.map(({ candidate }) => candidate.entry.id)),
    };
    return {
      headword: headword.term,
      pos: headword.pos,
      key: String(synset.offset),
      gloss: formatGloss(synset.definition),
      synsetIds: cluster.seeds.filter((seed) => !seed.isBorrowed).map((seed) => seed.synset.id),
      usageWeight: getUsageWeight(headword) * cluster.probability,
      terms: cluster.candidates.map((scored) => ({
        term: scored.candidate.entry.term,
        displayText: scored.candidate.entry.displayText,
        fit: scored.fit,
        relation: scored.relation,
        register: getRegister(scored, registerContext),
      })),
    };
  }
}
