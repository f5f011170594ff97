import { normalizeQuery, type Register, REGISTERS, type Relation, RELATIONS } from "@akin/contract";
import { Command, Option } from "commander";

import { type Environment, readDatabaseUrl } from "../config";
import { auditActiveCorrections } from "../corrections/audit-corrections";
import type { SuggestionChange } from "../corrections/correction";
import { correctSense } from "../corrections/correction-overlay";
import { type Database, withDatabase } from "../database/database";
import { dismissReports, findOpenReportGroups } from "../reports/report-repository";
import { findSensesByQuery } from "../search-index/index-repository";
import { parseSenseRecord } from "../search-index/serialized-sense";
import { parseCorrectionId, parseScore, parseSenseId, parseTerm } from "./argument-parsers";
import { recordCorrection, revertCorrection } from "./editor-actions";
import { describeChange, formatCorrections } from "./format-corrections";
import { formatReportGroups } from "./format-reports";
import { formatSenses } from "./format-senses";
import { formatJson } from "./terminal-output";

/** Runs `action` on the database and prints the text that it returns. */
type RunAction = (action: (database: Database) => Promise<string>) => Promise<void>;

interface OutputOptions {
  json?: boolean;
}

interface Labels {
  relation: Relation;
  register: Register;
}

function createJsonOption(): Option {
  return new Option("--json", "print JSON instead of a table");
}

function createRelationOption(): Option {
  return new Option("--relation <relation>").choices(RELATIONS);
}

function createRegisterOption(): Option {
  return new Option("--register <register>").choices(REGISTERS);
}

function addSuggestionCommand(program: Command, name: string, description: string): Command {
  return program
    .command(name)
    .description(description)
    .argument("<sense-id>", "the id that `reports` or `show` prints", parseSenseId)
    .argument("<term>", "the suggestion; quote an expression", parseTerm);
}

function addReviewCommands(program: Command, runAction: RunAction): void {
  program
    .command("reports")
    .description("list the open reports, grouped by suggestion")
    .addOption(createJsonOption())
    .action(({ json }: OutputOptions) =>
      runAction(async (database) => {
        const groups = await findOpenReportGroups(database);
        return json ? formatJson(groups) : formatReportGroups(groups);
      })
    );

  program
    .command("show")
    .description("list the senses of a query with their ids and corrected suggestions")
    .argument("<query>", "a word or a quoted expression", parseTerm)
    .action((query: string) =>
      runAction(async (database) => {
        const { overlay } = await auditActiveCorrections(database);
        const senses = await findSensesByQuery(database, normalizeQuery(query));
        return formatSenses(senses.map((sense) => correctSense(parseSenseRecord(sense), overlay)));
      })
    );

  addSuggestionCommand(program, "dismiss", "close the reports of a suggestion unchanged").action(
    (senseId: string, term: string) =>
      runAction(async (database) => {
        const reportCount = await dismissReports(database, senseId, term);
        if (reportCount === 0) {
          throw new Error(`"${term}" in ${senseId} has no open reports.`);
        }
        return `Reports dismissed: ${reportCount}.`;
      })
  );
}

function addChangeCommands(program: Command, runAction: RunAction): void {
  function recordChange(change: SuggestionChange): Promise<void> {
    return runAction(async (database) => {
      const { correctionId, resolvedReportCount } = await recordCorrection(database, change);
      return `Correction ${correctionId}: ${describeChange(change)}. Reports closed: ${resolvedReportCount}.`;
    });
  }

  addSuggestionCommand(program, "remove", "remove a suggestion from a sense").action(
    (senseId: string, term: string) => recordChange({ kind: "remove", senseId, term })
  );

  addSuggestionCommand(program, "add", "add a suggestion to a sense")
    .option("--score <score>", "the relevance, from 0 to 1", parseScore, 0.5)
    .addOption(createRelationOption().default("synonym"))
    .addOption(createRegisterOption().default("neutral"))
    .action((senseId: string, term: string, options: Labels & { score: number }) =>
      recordChange({ kind: "add", senseId, term, ...options })
    );

  addSuggestionCommand(program, "respell", "change the spelling of a suggestion")
    .argument("<new-term>", "the correct spelling", parseTerm)
    .action((senseId: string, term: string, newTerm: string) =>
      recordChange({ kind: "respell", senseId, term, newTerm })
    );

  addSuggestionCommand(program, "relabel", "change the relation or register of a suggestion")
    .addOption(createRelationOption())
    .addOption(createRegisterOption())
    .action((senseId: string, term: string, labels: Partial<Labels>) => {
      if (labels.relation === undefined && labels.register === undefined) {
        throw new Error("relabel requires --relation, --register or both.");
      }
      return recordChange({ kind: "relabel", senseId, term, ...labels });
    });

  program
    .command("block")
    .description("remove a term from every sense and from autocomplete")
    .argument("<term>", "a word or a quoted expression", parseTerm)
    .action((term: string) => recordChange({ kind: "block", term }));
}

function addCorrectionCommands(program: Command, runAction: RunAction): void {
  program
    .command("corrections")
    .description("list the active corrections and whether each applies to the loaded index")
    .addOption(createJsonOption())
    .action(({ json }: OutputOptions) =>
      runAction(async (database) => {
        const { corrections } = await auditActiveCorrections(database);
        return json ? formatJson(corrections) : formatCorrections(corrections);
      })
    );

  program
    .command("revert")
    .description("undo a correction and reopen the reports that it closed")
    .argument("<correction-id>", "the id that `corrections` prints", parseCorrectionId)
    .action((correctionId: number) =>
      runAction(async (database) => {
        const reportCount = await revertCorrection(database, correctionId);
        return `Correction ${correctionId} reverted. Reports reopened: ${reportCount}.`;
      })
    );
}

export function createEditorProgram(
  environment: Environment,
  printText: (text: string) => void
): Command {
  const runAction: RunAction = async (action) =>
    printText(await withDatabase(readDatabaseUrl(environment), action));

  const program = new Command("npm run editor --").description(
    "Review reports and correct the index in the database at DATABASE_URL."
  );
  addReviewCommands(program, runAction);
  addChangeCommands(program, runAction);
  addCorrectionCommands(program, runAction);
  return program;
}
