import { sumBy } from "../../../domain/collections";
import { foldText } from "../../../domain/search/foldText";
import type { LawDomain } from "../domains";
import type { ImportedSense } from "./importedSense";

const DEFAULT_DOMAIN = "civil";
const HEADWORD_WEIGHT = 4;
const LABEL_WEIGHT = 4;
const TEXT_WEIGHT = 2;
const TOPIC_WEIGHT = 1;

/** `keywords` are folded word beginnings, separated by white space. A dot stands for a space. */
function createKeywordPattern(keywords: string): RegExp {
  return new RegExp(`\\b(?:${keywords.split(/\s+/).join("|")})`, "g");
}

/** A tie goes to the earlier domain, so the narrow ones come first. */
const DOMAIN_KEYWORDS: [LawDomain, string][] = [
  ["european", "europe communautaire schengen etats?.membre"],
  [
    "tax",
    String.raw`impot imposab imposition fisc (?:de|sur)?tax[ea] tva\b contribuable douan budget plus.value accise`,
  ],
  [
    "labour",
    String.raw`salari salaire employeur travail licenciement syndical chomage retraite cotisation
    securite.sociale prud.hom remuneration assurance.maladie emploi allocation`,
  ],
  [
    "family",
    String.raw`mariage marie epoux epouse conjoint conjugal divorc filiation parent adoption
    heriti successi?o succed testa legs\b legat donat matrimonial tutelle tuteur curat defunt
    famil pacs enfant liberalite dot\b`,
  ],
  [
    "international",
    String.raw`internationa diplomat traites?\b ambassad consula asile refugie apatride
    extrad nationalite ressortissant sejour visa\b belligeran (?:pays|etat).etranger conflits?.arme`,
  ],
  [
    "constitutional",
    String.raw`constitutionnel parlement electora electeur election scrutin suffrage depute senat
    legislati referendum gouvernement liberte.d projet.de.loi assemblee.nationale`,
  ],
  [
    "criminal",
    String.raw`pena(?:le?s?|ux)\b crim delit delict delinqu infraction peines?\b prison emprisonn
    amende condamne penitentiaire detenu incarcer meurtre homicide vols?\b violence fraud illicite
    illegal escroquer coupable assassin genocide harcel sexuel cyber accuse acquitt armes?\b terroris`,
  ],
  [
    "administrative",
    String.raw`administrati fonctionnaire collectivite prefe municip communes?\b urbanisme mairie
    (?:fonction|service|agent|marche|domaine|etablissement)s?.publi departement decret environnement`,
  ],
  [
    "business",
    String.raw`societe entrepr commerc associes?\b actionnaire capital banca banque financ brevet
    marque concurrence faillite comptab dirigeant cheque actions\b dividende lettre.de.change`,
  ],
  [
    "property",
    String.raw`propriet coproprie immeuble immobili meuble fonci usufruit servitude hypothe possess
    indivis terrain cadastr mitoyen fief seigneur feodal`,
  ],
  [
    "contract",
    String.raw`contra[ct] clause obligation creanc debiteur dette bail baux locat loyer vente vendeur
    acheteur prets?\b emprunt caution assureur assurance consommateur paiement convention`,
  ],
  [
    "procedure",
    String.raw`procedur proces\b juge tribuna juridiction judiciaire justice cour\b audience avocat
    magistrat plaid litige instance appel\b cassation saisie huissier greff temoin preuve contradictoire enquete recours`,
  ],
  ["civil", "droit.civil etat.civil responsabilite dommage prejudice juridique notai domicile"],
];

const DOMAIN_PATTERNS = DOMAIN_KEYWORDS.map(([domain, keywords]) => ({
  domain,
  pattern: createKeywordPattern(keywords),
}));

const LEGAL_VOCABULARY_PATTERN = createKeywordPattern(
  String.raw`droits?\b lois?\b legal legaux legisl juri juge judici justice tribuna reglement decret
  arrete code\b acte contra[ct] clause oblig autoris interdi sanction infraction penal peine delit
  amende recours litige procedur decision notai officiel statut mandat convention accord declar
  indemni responsab garanti creanc debiteur dette caution bail locataire loyer proprietaire propriete
  coproprie usufruit biens?\b patrimoine succes heriti defunt donat epoux mariage filiation parent
  mineur tutelle impot impos[ai] fisc taxe tva\b douan cotisation salari employeur licenci remuner
  societe associe actionnaire capital.social commercant cession administrati fonctionnaire
  (?:fonction|agent|marche|etablissement|service)s?.publi collectivite prefe autorite elect vote
  nationalite sejour etat.civil traite`
);

function countKeywords(foldedText: string, pattern: RegExp): number {
  return new Set(foldedText.match(pattern)).size;
}

export function hasLegalVocabulary(text: string): boolean {
  return countKeywords(foldText(text), LEGAL_VOCABULARY_PATTERN) > 0;
}

/** No source uses the thirteen domains, so the domain is the one with the most keywords. */
export function classifySenses(senses: ImportedSense[]): LawDomain {
  const fields = senses.flatMap(({ headword, labels, text, topic }) => [
    { weight: HEADWORD_WEIGHT, foldedText: foldText(headword) },
    { weight: LABEL_WEIGHT, foldedText: foldText(labels.join(" ")) },
    { weight: TEXT_WEIGHT, foldedText: foldText(text) },
    { weight: TOPIC_WEIGHT, foldedText: foldText(topic) },
  ]);
  const scores = DOMAIN_PATTERNS.map(({ domain, pattern }) => ({
    domain,
    score: sumBy(fields, ({ weight, foldedText }) => weight * countKeywords(foldedText, pattern)),
  }));
  const [best] = scores
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score);
  return best?.domain ?? DEFAULT_DOMAIN;
}
