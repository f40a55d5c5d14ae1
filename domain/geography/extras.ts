export type GeographyExtras = { country?: { flagAsset: string } };
