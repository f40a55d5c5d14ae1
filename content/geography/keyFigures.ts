import { KEY_FIGURE_KINDS, type KeyFigure } from "../../domain/geography/extras";

const UNIT_BY_KIND: Record<KeyFigure["kind"], string> = {
  length: "km",
  area: "km²",
  elevation: "m",
  depth: "m",
  population: "hab. (agglomération)",
};

const NUMBER_FORMAT = new Intl.NumberFormat("fr");

export function formatFigure(kind: KeyFigure["kind"], value: number): string {
  const digits = NUMBER_FORMAT.format(value).replace(/\s/g, "\u00A0").replace("-", "−");
  return `${digits}\u00A0${UNIT_BY_KIND[kind]}`;
}

export function createKeyFigures(values: Partial<Record<KeyFigure["kind"], number>>): KeyFigure[] {
  return KEY_FIGURE_KINDS.flatMap((kind) => {
    const value = values[kind];
    return value === undefined ? [] : [{ kind, value: formatFigure(kind, value) }];
  });
}
