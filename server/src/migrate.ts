import { reportFailure } from "./common/errors.js";
import { parseDatabaseUrl } from "./config/environment.js";
import { applyMigrations } from "./database/apply-migrations.js";

try {
  await applyMigrations(parseDatabaseUrl(process.env));
  console.log("The database schema is up to date.");
} catch (error) {
  reportFailure(error);
}
