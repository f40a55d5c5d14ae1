import { z } from "zod";

export const dictIdSchema = z.enum(["french", "latin", "greek", "law", "geography", "ai"]);

/** Parses a key given as text, in a URL or on the command line. Each version has one spelling. */
export const releaseKeySchema = z.object({
  dictId: dictIdSchema,
  version: z
    .string()
    .regex(/^[1-9]\d*$/, "Expected a positive integer")
    .transform(Number)
    .pipe(z.int()),
});

export type DictId = z.infer<typeof dictIdSchema>;

export type ReleaseKey = z.infer<typeof releaseKeySchema>;

export interface PackMetadata extends ReleaseKey {
  sizeBytes: number;
  sha256: string;
}

export interface Release extends PackMetadata {
  publishedAt: Date;
  withdrawnAt: Date | null;
}

export function getPackFileName({ dictId, version }: ReleaseKey): string {
  return `${dictId}-${version}.db`;
}

export function formatReleaseKey({ dictId, version }: ReleaseKey): string {
  return `dictId=${dictId} version=${version}`;
}
