import { Inject, Injectable, Logger, type OnApplicationShutdown } from "@nestjs/common";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { Pool } from "pg";

import { environmentConfig } from "../config/environment.config.js";
import type { Environment } from "../config/environment.js";

// Their sum is below the app's 15 s manifest timeout, so a stalled database yields a 503.
const CONNECTION_TIMEOUT_MS = 5000;
const QUERY_TIMEOUT_MS = 5000;

@Injectable()
export class DatabaseService implements OnApplicationShutdown {
  readonly db: NodePgDatabase;
  private readonly pool: Pool;
  private readonly logger = new Logger(DatabaseService.name);

  constructor(@Inject(environmentConfig.KEY) environment: Environment) {
    this.pool = new Pool({
      connectionString: environment.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    // The pool replaces a lost connection, but an "error" event with no listener ends the process.
    this.pool.on("error", (error) => this.logger.warn(`Idle connection lost: ${error.message}`));
    this.db = drizzle(this.pool);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
