import { Command } from "commander";

import { runList, runPublish, runWithdraw } from "./cli/commands.js";
import { reportFailure } from "./common/errors.js";

const program = new Command("palier-packs")
  .description("Manages the published dictionary packs. Reads DATABASE_URL and PACK_DIRECTORY.")
  .showHelpAfterError();

program
  .command("publish")
  .description("verify, store and record packs")
  .argument("<file...>", "path of a <dictId>.db with its <dictId>.json beside it")
  .action(runPublish);

program.command("list").description("list every release and its status").action(runList);

program
  .command("withdraw")
  .description("remove a release from the manifest and delete its stored file")
  .argument("<dictId>", "dictionary id, such as latin")
  .argument("<version>", "version, as shown by list")
  .action(runWithdraw);

await program.parseAsync().catch(reportFailure);
