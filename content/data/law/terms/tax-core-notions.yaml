- headword: Cour des comptes
  domain: tax
  minLevel: 4
  plain: Institution nationale indépendante qui vérifie comment l'argent public est utilisé et publie des rapports.
  licence: Juridiction financière nationale qui contrôle l'emploi des fonds publics, certifie la comptabilité de l'État et assiste le Parlement et le Gouvernement.
  master: Juridiction financière créée en 1807, chargée de juger, contrôler, certifier et évaluer, à égale distance du Parlement et du Gouvernement. Depuis 2023, sa chambre du contentieux sanctionne par des amendes les gestionnaires publics, ordonnateurs comme comptables, sous le contrôle de la Cour d'appel financière puis du Conseil d'État.
  articles: [const 47-2]
  related: [chambre régionale des comptes]
- headword: taxe
  domain: tax
  minLevel: 3
  plain: Somme obligatoire réclamée à l'occasion d'un service public, même si l'on s'en sert peu ou pas.
  licence: Prélèvement fiscal perçu à l'occasion du fonctionnement d'un service public, sans équivalence avec son coût. Beaucoup de prélèvements ainsi nommés, comme la TVA, sont en réalité des impôts.
  master: Prélèvement lié à un service offert, exigible même de l'usager potentiel et sans proportion nécessaire avec la prestation. Catégorie surtout doctrinale, elle appartient aux impositions de toute nature et relève donc du législateur. Le juge qualifie le prélèvement sans s'arrêter à sa dénomination.
  articles: [const 34]
  contrasts: [redevance]
  related: [impôt, impositions de toute nature]
- headword: impôt direct
  domain: tax
  minLevel: 4
  plain: Prélèvement sur ce qu'une personne gagne ou possède, établi à son nom et supporté par elle.
  licence: Prélèvement frappant une situation durable, revenu ou patrimoine, et supporté par celui que la loi désigne comme débiteur, sans répercussion organisée sur un tiers.
  master: Prélèvement assis sur le revenu ou la détention d'un capital, censé peser définitivement sur son débiteur légal. Ses critères sont fragiles, l'incidence économique étant incertaine et le recouvrement par rôle n'étant pas général. La qualification commande pourtant la compétence du juge administratif.
  articles: [lpf L199]
  contrasts: [impôt indirect]
  related: [impôt, impôt sur le revenu, impôt personnel]
- headword: foyer fiscal
  domain: tax
  minLevel: 4
  plain: Ensemble des personnes dont les revenus figurent sur une même déclaration, par exemple un couple marié et ses enfants.
  licence: Unité d'imposition des revenus, formée du contribuable, de son conjoint ou partenaire de pacs et des personnes à charge. Les concubins sont imposés séparément.
  master: Unité d'imposition dont les revenus sont cumulés puis soumis au quotient familial. Époux et partenaires sont solidaires du paiement, sauf décharge. L'imposition devient distincte notamment pour les époux séparés de biens qui ne vivent pas ensemble. Son effet sur le second revenu du couple nourrit le débat sur l'individualisation.
  articles: [cgi 6]
  related: [quotient familial, impôt sur le revenu]
- headword: consentement à l'impôt
  domain: tax
  minLevel: 4
  plain: Principe voulant que les citoyens, par leurs élus, acceptent les sommes que l'État leur prélève.
  licence: Principe politique et constitutionnel selon lequel les contributions publiques doivent être acceptées par les citoyens ou leurs représentants. L'autorisation de les percevoir est renouvelée chaque année.
  master: Exigence d'acceptation des prélèvements par la représentation nationale, née en Angleterre et proclamée en 1789. Matrice du parlementarisme, elle fonde la légalité fiscale et l'autorisation annuelle de perception. Le Conseil constitutionnel refuse qu'elle soit invoquée à l'appui d'une question prioritaire de constitutionnalité.
  articles: [ddhc 14]
  related: [légalité de l'impôt, nullum tributum sine lege]
- headword: contrôle fiscal
  domain: tax
  minLevel: 4
  plain: Vérification par l'administration que quelqu'un a bien déclaré et payé ce qu'il devait comme impôts.
  licence: Ensemble des procédures par lesquelles l'administration s'assure de l'exactitude des déclarations et répare les insuffisances d'imposition. Il s'exerce sur pièces ou sur place.
  master: Pouvoir de vérifier et de rectifier les bases d'imposition, contrepartie du système déclaratif. Borné par le délai de reprise, il s'accompagne, sous ses formes approfondies, d'un avis préalable, du droit à un conseil et d'un débat contradictoire. Une irrégularité privant le contribuable d'une garantie entraîne la décharge.
  articles: [lpf L10, lpf L47]
  related: [vérification de comptabilité, examen contradictoire de la situation fiscale personnelle]
- headword: ordonnateur
  domain: tax
  minLevel: 5
  plain: Responsable public, comme un maire ou un ministre, qui décide d'une dépense sans manier lui-même l'argent.
  licence: Autorité qui prescrit l'exécution des recettes et des dépenses publiques. Elle engage et liquide la dépense puis donne l'ordre de payer, sans détenir les fonds.
  master: Autorité prescrivant les recettes et dépenses publiques, à titre principal ou secondaire, selon le décret du 7 novembre 2012. Le maniement des deniers lui est interdit. Depuis 2023, elle relève du régime unifié de responsabilité des gestionnaires publics, auquel échappent les ministres et, sauf exceptions, les élus locaux.
  contrasts: [comptable public]
  related: [ordonnancement]
- headword: annualité budgétaire
  domain: tax
  minLevel: 5
  plain: Règle selon laquelle les recettes et les dépenses publiques sont votées pour douze mois seulement.
  licence: Principe limitant à un exercice l'autorisation de percevoir les recettes et d'effectuer les dépenses publiques. Il assure la régularité du contrôle parlementaire.
  master: Principe enfermant l'autorisation financière dans un exercice, qui coïncide avec l'année civile, et impliquant un vote préalable. Reports de crédits, autorisations d'engagement et lois rectificatives l'assouplissent. Les lois de programmation tracent une trajectoire pluriannuelle sans lier juridiquement le législateur financier.
  contrasts: [unité budgétaire]
  related: [loi de finances]
- headword: redevance
  domain: tax
  minLevel: 5
  plain: Prix demandé aux seules personnes qui utilisent réellement un service ou un équipement public.
  licence: Somme exigée de l'usager en contrepartie directe d'un service rendu ou de l'utilisation d'un ouvrage ou du domaine public. Elle n'a pas de caractère fiscal.
  master: Rémunération non fiscale trouvant sa contrepartie directe dans une prestation fournie à l'usager (Syndicat national des transporteurs aériens, 1958), et relevant du pouvoir réglementaire. Depuis 2007, le Conseil d'État admet que son tarif dépasse le coût du service pour refléter sa valeur économique pour le bénéficiaire.
  otherSenses: [{ domain: business, text: "Somme versée périodiquement en échange du droit d'exploiter un brevet, une marque ou un fonds de commerce." }]
  contrasts: [taxe, impôt]
  related: [service public]
- headword: contribution sociale généralisée
  domain: tax
  minLevel: 4
  acronym: CSG
  plain: Prélèvement sur presque tous les revenus, salaires, retraites ou placements, qui sert surtout à financer la Sécurité sociale.
  licence: Imposition essentiellement proportionnelle sur les revenus d'activité, de remplacement et du capital, affectée à la protection contre la maladie et les autres risques. Elle n'ouvre aucun droit à prestation.
  master: Prélèvement à large assiette créé par la loi de finances pour 1991 et affecté à la protection sociale. Imposition de toute nature pour le Conseil constitutionnel, il relève pourtant, selon la Cour de justice, de la coordination européenne de sécurité sociale, même sur les revenus du patrimoine (de Ruyter, 2015).
  articles: [css L136-1]
  contrasts: [cotisation sociale]
  related: [impositions de toute nature]
- headword: comptable public
  domain: tax
  minLevel: 5
  plain: Agent chargé d'encaisser, de garder et de verser l'argent de l'État ou d'une collectivité.
  licence: Agent ayant la charge exclusive de manier les fonds d'une personne administrative, de recouvrer ses recettes et de payer ses dépenses après en avoir contrôlé la régularité.
  master: Agent investi du monopole du maniement des deniers publics, qui contrôle la régularité des ordres reçus sans juger de leur opportunité. Sa responsabilité personnelle et pécuniaire a disparu en 2023, au profit d'un régime répressif commun aux gestionnaires, centré sur la faute grave causant un préjudice financier significatif.
  contrasts: [ordonnateur]
  related: [gestion de fait, trésor public]
- headword: plus-value
  domain: tax
  minLevel: 4
  plain: Gain obtenu quand on revend un bien plus cher qu'on ne l'avait acheté.
  licence: Différence positive entre le prix de cession d'un bien et son prix d'acquisition ou sa valeur comptable. Elle n'est en principe imposée qu'une fois réalisée.
  master: Gain en capital, imposable en principe lors de la cession et non tant qu'il reste latent. Les régimes diffèrent selon qu'il est professionnel, mobilier ou immobilier. Pour les immeubles des particuliers jouent un abattement pour durée de détention et l'exonération de la résidence principale.
  related: [report d'imposition, impôt sur le revenu]
- headword: égalité devant l'impôt
  domain: tax
  minLevel: 4
  plain: Principe voulant que des contribuables dans la même situation paient pareil, et que chacun contribue selon ses moyens.
  licence: Principe constitutionnel exigeant un même traitement fiscal des situations semblables et une répartition de la charge selon les facultés de chacun.
  master: Exigence constitutionnelle à deux branches. Devant la loi fiscale, elle admet les différences justifiées par la situation ou l'intérêt général, en rapport avec l'objet du texte. Devant les charges publiques, elle impose des critères objectifs et rationnels et prohibe toute rupture caractérisée, notamment un prélèvement confiscatoire.
  articles: [ddhc 6, ddhc 13]
  related: [faculté contributive, égalité devant les charges publiques]
- headword: rescrit
  domain: tax
  minLevel: 5
  plain: Réponse officielle de l'administration à quelqu'un qui demande comment une règle s'applique à son cas, et qui l'engage.
  licence: Prise de position formelle de l'administration sur la situation d'un demandeur de bonne foi, qui lui est ensuite opposable. Elle protège notamment contre un rehaussement d'impôt.
  master: Position individuelle formelle par laquelle l'administration se lie, au nom de la sécurité juridique, fût-ce contre la loi fiscale. La garantie suppose un exposé sincère et complet, ne profite qu'au demandeur et cesse pour l'avenir si le droit, les faits ou la position changent. Parfois, le silence vaut accord.
  related: [doctrine administrative, sécurité juridique]
