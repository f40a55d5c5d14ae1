import { writeFile } from "node:fs/promises";

import { OPENAPI_PATH, renderOpenApi } from "./render-openapi.js";

await writeFile(OPENAPI_PATH, await renderOpenApi());
console.log(`Wrote ${OPENAPI_PATH}.`);
