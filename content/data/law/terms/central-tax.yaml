- headword: impôt
  domain: tax
  minLevel: 1
  plain: Argent que chacun verse à l'État pour payer les écoles, les routes et la police.
  licence: Prélèvement pécuniaire obligatoire, perçu à titre définitif et sans contrepartie directe, pour couvrir les charges publiques.
  master: Prélèvement d'autorité qui relève des impositions de toutes natures, dont la loi fixe l'assiette, le taux et le recouvrement. Distinct de la redevance et de la cotisation sociale, il doit être réparti selon les facultés contributives, ce qui lui interdit d'être confiscatoire.
  articles: [ddhc 13, ddhc 14, const 34]
  related: [contribuable, assiette, taxe sur la valeur ajoutée]
- headword: impôt sur le revenu
  domain: tax
  minLevel: 3
  plain: Somme versée à l'État par un foyer selon ce qu'il a gagné dans l'année, avec un taux qui monte quand on gagne plus.
  licence: Prélèvement direct, annuel et progressif, assis sur l'ensemble des gains nets d'un foyer fiscal.
  master: Imposition personnelle et globale, qui additionne des revenus catégoriels et tempère son barème par le quotient familial. Prélevé à la source depuis 2019, il reste déclaratif ; sa progressivité est entamée par l'imposition forfaitaire des revenus mobiliers et par les dépenses fiscales.
  articles: [cgi 1 A, cgi 197]
  acronym: IR
  contrasts: [impôt sur les sociétés, taxe sur la valeur ajoutée]
  related: [impôt]
- headword: impôt sur les sociétés
  domain: tax
  minLevel: 4
  plain: Part de leurs bénéfices que beaucoup d'entreprises doivent verser chaque année à l'État.
  licence: Prélèvement direct et en principe proportionnel sur les bénéfices des groupements de capitaux et des autres personnes morales à activité lucrative.
  master: Imposition des personnes morales fiscalement opaques, limitée en principe aux bénéfices des entreprises exploitées en France. Le résultat fiscal dérive du résultat comptable ; les régimes mère-fille et d'intégration atténuent les doubles impositions dans les groupes.
  articles: [cgi 205, cgi 206, cgi 209]
  acronym: IS
  related: [impôt, société]
- headword: taxe sur la valeur ajoutée
  domain: tax
  minLevel: 3
  plain: Somme comprise dans le prix de presque tout ce que l'on achète, et que le vendeur reverse à l'État.
  licence: Impôt indirect sur la consommation, collecté à chaque stade par les entreprises et supporté par le client final.
  master: Impôt général sur la dépense, conçu par Maurice Lauré en 1954 et harmonisé par le droit de l'Union. Sa neutralité tient au droit à déduction, chaque assujetti ne reversant que la différence entre la taxe facturée et celle qui a grevé ses achats.
  articles: [cgi 256, cgi 271]
  acronym: TVA
  related: [impôt]
- headword: assiette
  domain: tax
  minLevel: 4
  plain: Montant sur lequel on calcule un impôt, par exemple un revenu ou le prix d'un bien.
  licence: Base à laquelle s'applique le taux d'un prélèvement. Le mot désigne aussi les opérations qui recensent et évaluent la matière imposable.
  master: Matière imposable évaluée, de façon réelle, forfaitaire ou indiciaire, avant liquidation et recouvrement. Le législateur doit la définir lui-même, selon des critères objectifs et rationnels ; son contentieux, qui porte sur le bien-fondé de l'impôt, commence par une réclamation préalable.
  articles: [const 34]
  synonyms: [base d'imposition]
  related: [impôt]
- headword: contribuable
  domain: tax
  minLevel: 3
  plain: Personne ou entreprise qui doit payer des impôts.
  licence: Personne au nom de laquelle une dette d'impôt est établie. Elle se distingue du redevable, qui verse la somme au Trésor, parfois pour autrui.
  master: Sujet passif de l'obligation fiscale, dont les déclarations sont présumées sincères. Face au contrôle, il bénéficie en principe d'une procédure contradictoire, de l'assistance d'un conseil et du droit d'opposer à l'administration sa propre doctrine.
  articles: [lpf L80 A]
  related: [impôt]
- headword: fraude fiscale
  domain: tax
  minLevel: 3
  plain: Fait de tricher exprès pour payer moins d'impôts, par exemple en cachant des revenus.
  licence: Délit consistant à se soustraire intentionnellement à l'établissement ou au paiement de l'impôt, notamment par omission déclarative ou dissimulation.
  master: Violation délibérée de la loi fiscale, à distinguer de l'optimisation, licite, et de l'abus de droit. Sanctions pénales et majorations se cumulent dans les cas les plus graves ; la loi du 23 octobre 2018 a desserré le verrou de Bercy en imposant d'en dénoncer certains au parquet.
  articles: [cgi 1741]
  related: [impôt, abus de droit]
- headword: loi de finances
  domain: tax
  minLevel: 4
  plain: Texte voté chaque année par le Parlement pour fixer les recettes et les dépenses de l'État.
  licence: Acte du Parlement qui prévoit et autorise, pour une année civile, les ressources et les charges de l'État.
  master: Loi au domaine et à la procédure fixés par la loi organique du 1er août 2001, soumise aux principes d'annualité, d'unité, d'universalité, de spécialité et de sincérité. Le Parlement dispose de soixante-dix jours ; les dispositions étrangères à son objet sont censurées comme cavaliers.
  articles: [const 34, const 47]
  related: [loi, impôt]
