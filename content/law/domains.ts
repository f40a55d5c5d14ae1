import type { LocalizedText } from "../../domain/packMetadata";

export const DOMAIN_TITLES = {
  civil: { fr: "Droit civil", en: "Civil law" },
  contract: { fr: "Droit des contrats", en: "Contract law" },
  property: { fr: "Droit des biens", en: "Property law" },
  family: { fr: "Droit de la famille", en: "Family law" },
  criminal: { fr: "Droit pénal", en: "Criminal law" },
  procedure: { fr: "Procédure", en: "Procedure" },
  administrative: { fr: "Droit administratif", en: "Administrative law" },
  constitutional: { fr: "Droit constitutionnel", en: "Constitutional law" },
  business: { fr: "Droit des affaires", en: "Business law" },
  labour: { fr: "Droit social", en: "Labour law" },
  tax: { fr: "Droit fiscal", en: "Tax law" },
  european: { fr: "Droit européen", en: "European law" },
  international: { fr: "Droit international", en: "International law" },
} satisfies Record<string, LocalizedText>;

export type LawDomain = keyof typeof DOMAIN_TITLES;

export function getDomainLabel(domain: LawDomain): string {
  return DOMAIN_TITLES[domain].fr.toLowerCase();
}
