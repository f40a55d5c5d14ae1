import { registerAs } from "@nestjs/config";

import { parseEnvironment } from "./environment.js";

export const environmentConfig = registerAs("environment", () => parseEnvironment(process.env));
