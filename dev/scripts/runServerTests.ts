import { createDatabase, DATABASE_URL, runServerScript } from "./packServer";

void createDatabase(DATABASE_URL).then(() => runServerScript({ DATABASE_URL }, "test"));
