import { ApiProperty, ApiSchema } from "@nestjs/swagger";

@ApiSchema({ name: "ManifestEntry" })
export class ManifestEntryDto {
  @ApiProperty({ description: "Clients ignore ids that they do not know.", example: "latin" })
  readonly dictId: string;

  @ApiProperty({
    type: "integer",
    format: "int64",
    minimum: 1,
    description: "Higher is newer. Normally a Unix time in seconds.",
    example: 1_799_366_400,
  })
  readonly version: number;

  @ApiProperty({ type: "integer", minimum: 1, example: 18_400_000 })
  readonly sizeBytes: number;

  @ApiProperty({
    format: "uri",
    description: "Absolute URL whose content never changes.",
    example: "https://packs.example/packs/latin-1799366400.db",
  })
  readonly url: string;

  @ApiProperty({ pattern: "^[0-9a-f]{64}$", description: "SHA-256 of the pack file." })
  readonly sha256: string;
}
