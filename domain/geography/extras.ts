export type Country = {
  /** The name of an image in the pack. Absent when the territory has no flag of its own there. */
  flagAsset?: string;
  flagDescription?: string;
  /** The name of the locator map. Its background is transparent, so it suits both colour schemes. */
  mapAsset: string;
  capital: string;
  currency: string;
  languages: string[];
  highestPoint: string;
  demonyms: string[];
  neighbourIds: string[];
  flagHistory: string;
  formerNames: string[];
  disputedBorders?: string;
};

export const KEY_FIGURE_KINDS = ["length", "area", "elevation", "depth", "population"] as const;

/** `value` includes its unit: « 2 850 km ». */
export type KeyFigure = { kind: (typeof KEY_FIGURE_KINDS)[number]; value: string };

export type GeographyExtras = { country?: Country; keyFigures?: KeyFigure[] };
