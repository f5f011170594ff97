import { createEditorProgram } from "../editor/editor-program";
import { runCommand } from "./run-command";

await runCommand(() => createEditorProgram(process.env, console.log).parseAsync());
