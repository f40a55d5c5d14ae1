import type {
  PublishOutcome,
  PublishResult,
  ReleaseWithStatus,
} from "../publishing/publishing.service.js";
import { formatReleaseKey } from "../releases/release.js";

const OUTCOME_MESSAGES: Record<PublishOutcome, string> = {
  published: "published",
  superseded: "published, but the manifest lists a higher version",
  unchanged: "already published, nothing changed",
  withdrawn: "already published and withdrawn, nothing changed",
  restored: "already published, missing or corrupt file restored",
};

const TABLE_HEADER = ["dictId", "version", "status", "sizeBytes", "publishedAt", "sha256"];
const COLUMN_WIDTHS = [9, 10, 10, 9, 24];

export function formatPublishResult({ release, outcome }: PublishResult): string {
  return `${formatReleaseKey(release)}: ${OUTCOME_MESSAGES[outcome]}`;
}

function formatRow(cells: (string | number)[]): string {
  return cells.map((cell, index) => String(cell).padEnd(COLUMN_WIDTHS[index] ?? 0)).join("  ");
}

export function formatReleaseTable(releases: ReleaseWithStatus[]): string {
  if (releases.length === 0) {
    return "No releases.";
  }
  const rows = releases.map((release) => [
    release.dictId,
    release.version,
    release.status,
    release.sizeBytes,
    release.publishedAt.toISOString(),
    release.sha256,
  ]);
  return [TABLE_HEADER, ...rows].map(formatRow).join("\n");
}
