import type { PackDescriptor } from "../../domain/packMetadata";

// `npm run content -- build french` writes both files.
export const BUNDLED_PACK_ASSET_ID: number = require("../../content/dist/french.db");
export const BUNDLED_PACK: PackDescriptor = require("../../content/dist/french.json");
