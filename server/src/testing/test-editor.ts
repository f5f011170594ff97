import { createEditorProgram } from "../editor/editor-program";

/** Runs the editor's command with `args` and returns what it prints. */
export async function runEditor(databaseUrl: string, ...args: string[]): Promise<string> {
  const printedTexts: string[] = [];
  const program = createEditorProgram({ DATABASE_URL: databaseUrl }, (text) =>
    printedTexts.push(text)
  );
  for (const command of program.commands) {
    command.exitOverride().configureOutput({ writeErr: () => {} });
  }
  await program.parseAsync(args, { from: "user" });
  return printedTexts.join("\n");
}
