- headword: commande publique
  domain: administrative
  minLevel: 5
  plain: Ensemble des contrats par lesquels les administrations font appel à des entreprises pour leurs achats, leurs travaux ou leurs services.
  licence: Ensemble formé par les marchés et les concessions, codifié depuis 2019. Il est régi par la liberté d'accès, l'égalité de traitement des candidats et la transparence des procédures.
  articles: [ccp L2, ccp L3]
  related: [marché public, contrat de concession]
- headword: marché de travaux
  domain: administrative
  minLevel: 5
  plain: Contrat par lequel une administration paie une entreprise pour construire ou rénover un bâtiment, une route ou un pont.
  licence: Contrat par lequel un acheteur fait exécuter, ou concevoir et exécuter, contre un prix, un ouvrage ou des opérations de bâtiment ou de génie civil.
  articles: [ccp L1111-2]
  related: [marché public, travail public]
- headword: régie directe
  domain: administrative
  minLevel: 5
  plain: Gestion d'un service par la collectivité elle-même, avec ses propres agents et son propre argent.
  licence: Mode de gestion dans lequel une personne publique assure elle-même un service, sans lui donner ni personnalité morale ni autonomie financière.
  synonyms: [régie simple]
  contrasts: [régie intéressée, délégation de service public]
  related: [service public]
- headword: régie intéressée
  domain: administrative
  minLevel: 6
  plain: Gestion d'un service par une entreprise que la collectivité paie elle-même, avec une prime qui dépend des résultats.
  licence: Contrat par lequel un tiers exploite un service pour le compte d'une collectivité, qui le rémunère en fonction des résultats. Il est une concession ou un marché selon le risque transféré.
  contrasts: [régie directe]
  related: [délégation de service public, affermage]
- headword: affermage
  domain: administrative
  minLevel: 5
  plain: Contrat par lequel une entreprise exploite des installations construites par la collectivité, se fait payer par les usagers et lui reverse une somme.
  licence: Contrat confiant l'exploitation d'un service à un opérateur rémunéré par les usagers, la personne publique finançant les ouvrages et percevant une redevance.
  related: [délégation de service public, contrat de concession]
- headword: contrat de concession
  domain: administrative
  minLevel: 5
  plain: Accord qui confie à une entreprise un équipement ou un service, comme une autoroute, qu'elle exploite à ses risques pour se rémunérer.
  licence: Convention confiant des travaux ou un service à un opérateur qui supporte un risque d'exploitation, en contrepartie du droit d'exploiter, assorti ou non d'un prix.
  articles: [ccp L1121-1]
  contrasts: [marché public]
  related: [commande publique, délégation de service public]
- headword: quasi-régie
  domain: administrative
  minLevel: 6
  plain: Relation entre une administration et un organisme qu'elle contrôle étroitement, à qui elle peut passer commande sans mise en concurrence.
  licence: Relation dispensée de mise en concurrence, parce que l'acheteur contrôle son cocontractant comme ses propres services et que celui-ci travaille essentiellement pour lui (CJCE, Teckal, 1999).
  articles: [ccp L2511-1]
  synonyms: [in house]
  related: [société publique locale, commande publique]
- headword: marché de partenariat
  domain: administrative
  minLevel: 6
  plain: Contrat par lequel une entreprise finance et construit un équipement public, que l'administration lui paie ensuite par des loyers.
  licence: Contrat global confiant à un opérateur la réalisation d'un ouvrage, sa maîtrise d'ouvrage et tout ou partie de son financement, contre un paiement public étalé dans le temps.
  articles: [ccp L1112-1]
  contrasts: [contrat de concession]
  related: [marché public]
- headword: appel d'offres
  domain: administrative
  minLevel: 4
  plain: Mise en compétition d'entreprises, à l'issue de laquelle l'administration retient la meilleure proposition sans la négocier.
  licence: Procédure formalisée, ouverte ou restreinte, par laquelle l'acheteur retient sans négociation la proposition économiquement la plus avantageuse, selon des critères annoncés à l'avance.
  articles: [ccp L2124-2]
  contrasts: [dialogue compétitif]
  related: [procédure formalisée, marché public]
- headword: dialogue compétitif
  domain: administrative
  minLevel: 6
  plain: Procédure où l'administration discute avec plusieurs entreprises pour trouver la solution à un projet complexe, avant de recevoir leurs offres.
  licence: Procédure formalisée dans laquelle l'acheteur échange avec les candidats admis pour définir les solutions répondant à ses besoins, puis les invite à remettre une offre.
  articles: [ccp L2124-4]
  contrasts: [appel d'offres]
  related: [procédure formalisée]
- headword: centrale d'achat
  domain: administrative
  minLevel: 6
  plain: Organisme qui passe des commandes groupées pour le compte de plusieurs administrations ou entreprises, afin d'obtenir de meilleurs prix.
  licence: Organisme qui, de façon permanente, acquiert des fournitures ou des services ou passe des marchés pour d'autres. Ceux qui y recourent sont réputés avoir respecté leurs obligations de mise en concurrence.
  related: [marché public, pouvoir adjudicateur]
- headword: allotissement
  domain: administrative
  minLevel: 6
  plain: Découpage d'une grosse commande publique en plusieurs parts, pour que de petites entreprises puissent aussi se porter candidates.
  licence: Division d'un marché en prestations distinctes attribuées séparément. Obligatoire en principe, elle favorise la concurrence et l'accès des petites entreprises.
  otherSenses: [{ domain: family, text: "Attribution à chaque copartageant des biens qui composent sa part." }]
  articles: [ccp L2113-10]
  related: [marché public]
- headword: offre anormalement basse
  domain: administrative
  minLevel: 6
  plain: Proposition d'une entreprise dont le prix est si faible qu'on doute qu'elle puisse faire correctement le travail.
  licence: Proposition dont le prix, manifestement sous-évalué, risque de compromettre l'exécution du marché. L'acheteur doit demander des justifications, puis la rejeter si elles sont insuffisantes.
  articles: [ccp L2152-5]
  related: [marché public, soumissionnaire]
- headword: décompte général et définitif
  domain: administrative
  minLevel: 7
  plain: Document qui arrête une fois pour toutes les sommes dues à la fin d'un chantier public.
  licence: Acte fixant irrévocablement le solde d'un marché de travaux, une fois accepté expressément ou tacitement. Unique et intangible, il interdit en principe toute réclamation financière ultérieure.
  acronym: DGD
  related: [marché de travaux]
- headword: biens de retour
  domain: administrative
  minLevel: 6
  plain: Équipements indispensables à un service confié à une entreprise, qui reviennent gratuitement à la collectivité à la fin du contrat.
  licence: Meubles et immeubles nécessaires au service concédé, réputés appartenir dès l'origine à la personne publique et qui lui sont remis en principe gratuitement au terme (CE, Commune de Douai, 2012).
  contrasts: [biens de reprise]
  related: [contrat de concession]
- headword: biens de reprise
  domain: administrative
  minLevel: 6
  plain: Équipements utiles mais non indispensables à un service confié à une entreprise, que la collectivité peut racheter à la fin du contrat.
  licence: Éléments appartenant au concessionnaire, utiles au service sans lui être indispensables, que l'autorité concédante peut choisir d'acquérir à l'expiration de la convention.
  contrasts: [biens de retour]
  related: [contrat de concession]
- headword: fait du prince
  domain: administrative
  minLevel: 5
  plain: Décision d'une administration qui, en usant de ses autres pouvoirs, rend plus coûteux un contrat qu'elle a signé et doit dédommager son partenaire.
  licence: Mesure imprévue prise par la personne publique contractante, à un autre titre que celui de partie, qui aggrave les conditions d'exécution. Elle ouvre droit à une indemnisation intégrale.
  otherSenses: [{ domain: contract, text: "Décision de l'autorité publique qui empêche d'exécuter une obligation et peut constituer un cas de force majeure." }]
  contrasts: [sujétions imprévues]
  related: [équilibre financier du contrat, imprévision]
- headword: sujétions imprévues
  domain: administrative
  minLevel: 6
  plain: Difficultés matérielles exceptionnelles découvertes sur un chantier, comme une roche inattendue, qui donnent droit à un supplément de prix.
  licence: Difficultés matérielles exceptionnelles, extérieures aux parties et impossibles à anticiper, rencontrées dans l'exécution d'un marché. Le surcoût est indemnisé ; dans un forfait, il doit bouleverser l'économie du contrat.
  contrasts: [fait du prince]
  related: [imprévision, marché de travaux]
- headword: bail emphytéotique administratif
  domain: administrative
  minLevel: 6
  plain: Location de très longue durée d'un terrain d'une collectivité à quelqu'un qui y réalise un projet utile à tous.
  licence: Contrat de dix-huit à quatre-vingt-dix-neuf ans par lequel une collectivité territoriale confère un droit réel sur son bien, même du domaine public, notamment pour une opération d'intérêt général.
  articles: [cgct L1311-2]
  acronym: BEA
  related: [bail emphytéotique, domaine public]
- headword: pouvoir de modification unilatérale
  domain: administrative
  minLevel: 5
  plain: Droit pour l'administration de changer seule ce qu'un contrat demande à son partenaire, à condition de le dédommager.
  licence: Prérogative permettant à la personne publique, même sans clause, d'imposer dans l'intérêt général de nouvelles conditions d'exécution, sans bouleverser le contrat. Le cocontractant est intégralement indemnisé.
  articles: [ccp L6]
  related: [contrat administratif, équilibre financier du contrat, fait du prince]
- headword: résiliation pour motif d'intérêt général
  domain: administrative
  minLevel: 5
  plain: Fin anticipée d'un contrat, décidée par l'administration pour le bien de tous alors que son partenaire n'a commis aucune faute.
  licence: Rupture unilatérale d'un contrat administratif, ouverte même sans clause et en l'absence de faute du cocontractant. Celui-ci est en principe indemnisé de ses pertes et de son manque à gagner.
  articles: [ccp L6]
  related: [contrat administratif, résiliation]
- headword: équilibre financier du contrat
  domain: administrative
  minLevel: 6
  plain: Rapport entre les charges et les gains prévu au départ, que l'administration doit rétablir si elle alourdit la tâche de son partenaire.
  licence: Rapport initial entre les charges et les avantages du cocontractant de l'administration, dont la rupture par celle-ci ouvre droit à compensation. Il est la contrepartie des prérogatives de la personne publique.
  synonyms: [équation financière]
  related: [pouvoir de modification unilatérale, fait du prince]
- headword: loyauté des relations contractuelles
  domain: administrative
  minLevel: 6
  plain: Exigence qui empêche l'administration ou son partenaire d'invoquer une petite irrégularité pour échapper à ses engagements.
  licence: Exigence imposant au juge administratif, saisi par une partie, d'appliquer la convention malgré ses irrégularités, sauf contenu illicite ou vice d'une particulière gravité. Elle vient de l'arrêt Commune de Béziers de 2009.
  related: [contrat administratif, bonne foi]
- headword: acte détachable
  domain: administrative
  minLevel: 6
  plain: Décision que l'on peut séparer d'une opération plus large, comme un contrat, afin de la contester à part.
  licence: Décision isolable d'une opération, notamment contractuelle ou diplomatique, et susceptible à ce titre d'un recours pour excès de pouvoir. Son rôle en matière de contrats est résiduel depuis 2014.
  related: [recours pour excès de pouvoir, recours en contestation de la validité du contrat]
- headword: référé précontractuel
  domain: administrative
  minLevel: 6
  plain: Recours rapide d'une entreprise écartée, avant la signature d'un marché, pour faire corriger une mise en concurrence irrégulière.
  licence: Procédure ouverte jusqu'à la signature d'un marché ou d'une concession au candidat susceptible d'être lésé par un manquement aux obligations de publicité et de mise en concurrence. La saisine suspend la signature.
  articles: [cja L551-1, cja L551-4]
  contrasts: [référé contractuel]
  related: [référé, commande publique]
- headword: référé contractuel
  domain: administrative
  minLevel: 6
  plain: Recours rapide d'une entreprise écartée, après la signature d'un marché, réservé aux atteintes les plus graves à la mise en concurrence.
  licence: Procédure rapide ouverte après la signature d'un marché ou d'une concession pour quelques manquements graves, comme l'absence de toute publicité. Le juge peut annuler, résilier, réduire la durée ou infliger une pénalité.
  articles: [cja L551-13, cja L551-18]
  contrasts: [référé précontractuel]
  related: [référé, recours en contestation de la validité du contrat]
- headword: recours en contestation de la validité du contrat
  domain: administrative
  minLevel: 6
  plain: Action permettant à une personne lésée par un accord de l'administration, sans l'avoir signé, de l'attaquer directement devant le juge.
  licence: Action de pleine juridiction ouverte contre une convention administrative à tout tiers lésé de façon suffisamment directe et certaine. Le préfet et les élus concernés peuvent aussi l'exercer (CE, Tarn-et-Garonne, 2014).
  synonyms: [recours Tarn-et-Garonne]
  related: [recours de plein contentieux, acte détachable]
- headword: pouvoir adjudicateur
  domain: administrative
  minLevel: 6
  plain: Nom donné à l'État, aux collectivités et aux organismes qui en dépendent lorsqu'ils doivent mettre leurs achats ordinaires en concurrence.
  licence: Acheteur soumis au régime général de la commande publique. La catégorie comprend les personnes publiques et les organismes privés d'intérêt général non industriel ou commercial qu'elles financent ou contrôlent.
  articles: [ccp L1211-1]
  related: [entité adjudicatrice, commande publique]
- headword: entité adjudicatrice
  domain: administrative
  minLevel: 6
  plain: Gestionnaire d'un réseau d'eau, d'énergie, de transport ou de poste, dont les achats suivent des règles de concurrence assouplies.
  licence: Acheteur exerçant une activité d'opérateur de réseaux dans l'eau, l'énergie, les transports ou les services postaux, et soumis pour celle-ci à des règles de passation plus souples.
  articles: [ccp L1212-1]
  related: [pouvoir adjudicateur]
- headword: accord-cadre
  domain: administrative
  minLevel: 6
  plain: Contrat par lequel une administration choisit à l'avance ses fournisseurs et les conditions des commandes qu'elle passera pendant une période.
  licence: Technique d'achat présélectionnant un ou plusieurs opérateurs et fixant les règles des commandes d'une période donnée. Il s'exécute par bons de commande ou par marchés subséquents.
  articles: [ccp L2125-1]
  related: [marché public, contrat-cadre]
- headword: marché à procédure adaptée
  domain: administrative
  minLevel: 6
  plain: Achat public d'un montant modéré, pour lequel l'administration organise elle-même, plus simplement, la mise en concurrence.
  licence: Contrat dont l'acheteur fixe librement les modalités de passation, dans le respect des principes de la commande publique, notamment en dessous des seuils européens.
  articles: [ccp L2123-1]
  acronym: MAPA
  contrasts: [procédure formalisée]
  related: [marché public]
- headword: procédure formalisée
  domain: administrative
  minLevel: 6
  plain: Mise en concurrence aux étapes strictement fixées, obligatoire pour les achats publics les plus importants.
  licence: Mode de passation entièrement réglé par les textes, imposé lorsque le besoin atteint les seuils européens. Il s'agit de l'appel d'offres, de la procédure avec négociation ou du dialogue compétitif.
  articles: [ccp L2124-1]
  contrasts: [marché à procédure adaptée]
  related: [appel d'offres, dialogue compétitif]
- headword: commission d'appel d'offres
  domain: administrative
  minLevel: 6
  plain: Groupe d'élus locaux qui choisit l'entreprise gagnante pour les achats les plus importants de la collectivité.
  licence: Organe collégial d'une collectivité territoriale, élu à la proportionnelle, qui choisit le titulaire des marchés passés selon une procédure formalisée et atteignant les seuils européens.
  articles: [cgct L1414-2]
  acronym: CAO
  related: [procédure formalisée]
- headword: soumissionnaire
  domain: administrative
  minLevel: 6
  plain: Entreprise qui a remis une proposition chiffrée dans l'espoir d'obtenir un contrat public.
  licence: Opérateur économique qui a présenté une offre dans une procédure de passation. Il se distingue du simple candidat, qui demande à participer, et de l'attributaire, qui est retenu.
  related: [appel d'offres, marché public]
- headword: ordre de service
  domain: administrative
  minLevel: 6
  plain: Instruction écrite adressée à l'entreprise pendant un marché public, par exemple pour démarrer ou modifier les travaux.
  licence: Décision notifiée au titulaire d'un marché pour préciser les modalités d'exécution des prestations. Il doit en principe s'y conformer, quitte à formuler des réserves.
  related: [marché de travaux]
- headword: cahier des clauses administratives générales
  domain: administrative
  minLevel: 6
  plain: Document type qui fixe les règles habituelles d'une catégorie de marchés publics, comme les délais, les paiements et les pénalités.
  licence: Document type approuvé par arrêté, fixant les stipulations juridiques et financières communes à une catégorie de marchés. Il ne s'applique que si le contrat s'y réfère.
  acronym: CCAG
  related: [marché public]
- headword: domanialité publique virtuelle
  domain: administrative
  minLevel: 7
  plain: Idée qu'un terrain de l'administration est déjà spécialement protégé dès que son aménagement pour un service est décidé de façon certaine.
  licence: Théorie soumettant par anticipation un bien au régime des dépendances affectées, dès que son affectation et son aménagement sont prévus avec certitude. Depuis le code de 2006, l'aménagement doit pouvoir être regardé comme entrepris.
  related: [domaine public, aménagement indispensable]
- headword: aisance de voirie
  domain: administrative
  minLevel: 7
  plain: Droit pour celui qui habite au bord d'une rue d'y accéder, d'y avoir vue et d'y laisser couler l'eau de pluie.
  licence: Droit d'accès, de vue ou d'écoulement des eaux reconnu au riverain d'une route ou d'une rue publique. Sa suppression peut ouvrir droit à indemnité.
  related: [domaine public routier]
- headword: contravention de grande voirie
  domain: administrative
  minLevel: 6
  plain: Fait d'abîmer ou d'occuper sans droit un port, un rivage ou une voie ferrée, puni par le juge administratif.
  licence: Atteinte à l'intégrité ou à l'affectation du domaine public non routier, réprimée par le juge administratif en vertu d'un texte. Elle expose à une amende et à la remise en état.
  articles: [cgppp L2132-2]
  related: [domaine public]
- headword: domaine public routier
  domain: administrative
  minLevel: 5
  plain: Ensemble des rues et des grandes voies de circulation de l'État et des collectivités, avec leurs trottoirs et leurs ponts.
  licence: Ensemble des biens des personnes publiques affectés à la circulation terrestre, hormis les voies ferrées. Les atteintes qui y sont portées sont réprimées par le juge judiciaire.
  articles: [cgppp L2111-14]
  related: [domaine public, plan d'alignement]
- headword: domaine public maritime
  domain: administrative
  minLevel: 5
  plain: Rivages, fonds de la mer proches des côtes et ports, qui appartiennent à la collectivité et ne peuvent pas être vendus.
  licence: Ensemble comprenant le rivage, le sol et le sous-sol de la mer territoriale et les lais et relais, ainsi que des ouvrages artificiels tels que les ports.
  articles: [cgppp L2111-4]
  contrasts: [domaine public fluvial]
  related: [domaine public]
- headword: domaine public fluvial
  domain: administrative
  minLevel: 6
  plain: Grands cours d'eau, lacs et canaux qui appartiennent à l'État ou à une collectivité et ne peuvent pas être vendus.
  licence: Ensemble des cours d'eau et lacs classés appartenant à une personne publique, ainsi que des canaux, ports intérieurs et ouvrages de navigation.
  articles: [cgppp L2111-7]
  contrasts: [domaine public maritime]
  related: [domaine public]
- headword: déclassement
  domain: administrative
  minLevel: 5
  plain: Décision officielle qui retire à un bien de l'administration sa protection spéciale, ce qui permet ensuite de le vendre.
  licence: Acte formel qui fait sortir un bien du domaine public pour le ranger dans le domaine privé. Il suppose en principe une désaffectation préalable.
  articles: [cgppp L2141-1]
  contrasts: [désaffectation]
  related: [domaine public, domaine privé]
- headword: désaffectation
  domain: administrative
  minLevel: 5
  plain: Fait qu'un bien de l'administration cesse réellement de servir à tous, comme une école qui a fermé.
  licence: Cessation effective de l'utilisation d'un bien par le public ou par un service public. Elle ne suffit pas à le rendre aliénable.
  contrasts: [déclassement]
  related: [domaine public]
- headword: aménagement indispensable
  domain: administrative
  minLevel: 6
  plain: Adaptation d'un lieu sans laquelle un service ne pourrait pas y fonctionner, et qui lui vaut une protection spéciale.
  licence: Condition d'entrée dans le domaine public d'un bien affecté à un service, tenant à son adaptation nécessaire aux missions de celui-ci. Elle a remplacé en 2006 le critère plus lâche de l'aménagement spécial.
  articles: [cgppp L2111-1]
  related: [domaine public]
- headword: autorisation d'occupation temporaire
  domain: administrative
  minLevel: 5
  plain: Permission, limitée dans le temps et en général payante, d'utiliser pour soi un espace appartenant à tous.
  licence: Titre personnel, précaire et révocable permettant l'usage privatif d'une dépendance du domaine public. Sa délivrance en vue d'une exploitation économique suppose en principe une sélection préalable.
  articles: [cgppp L2122-1]
  acronym: AOT
  related: [permission de voirie, permis de stationnement, redevance domaniale]
- headword: permission de voirie
  domain: administrative
  minLevel: 6
  plain: Autorisation d'installer dans la rue quelque chose qui est fixé au sol ou enterré, comme un kiosque ou une canalisation.
  licence: Titre unilatéral d'occupation privative du domaine public avec emprise, c'est-à-dire modification de son assiette. Il est délivré par l'autorité gestionnaire du domaine.
  contrasts: [permis de stationnement]
  related: [autorisation d'occupation temporaire]
- headword: permis de stationnement
  domain: administrative
  minLevel: 6
  plain: Autorisation d'occuper un bout de trottoir ou de place sans rien fixer au sol, par exemple avec des tables de café.
  licence: Titre d'occupation privative du domaine public sans emprise dans le sol. Il est délivré par l'autorité chargée de la police de la circulation.
  contrasts: [permission de voirie]
  related: [autorisation d'occupation temporaire]
- headword: plan d'alignement
  domain: administrative
  minLevel: 6
  plain: Document qui trace la limite entre une rue et les terrains voisins, et permet de l'élargir peu à peu.
  licence: Document fixant, après enquête, la limite entre une voie publique et les propriétés riveraines. Il transfère les terrains non bâtis qu'il englobe et frappe les autres d'une servitude de reculement.
  related: [domaine public routier, servitude administrative]
- headword: redevance domaniale
  domain: administrative
  minLevel: 6
  plain: Somme versée à une collectivité par celui qui utilise pour lui seul un espace public, comme une terrasse.
  licence: Contrepartie financière de l'occupation privative d'une dépendance publique, fixée en tenant compte des avantages de toute nature procurés à l'occupant. La gratuité est l'exception.
  articles: [cgppp L2125-1]
  related: [autorisation d'occupation temporaire, redevance]
- headword: servitude administrative
  domain: administrative
  minLevel: 5
  plain: Contrainte imposée à un terrain privé pour le bien de tous, comme laisser passer une ligne électrique.
  licence: Charge grevant un immeuble dans un but d'intérêt général, en vertu de la loi et sans fonds dominant. Elle peut imposer de s'abstenir, de supporter ou même de faire.
  synonyms: [servitude d'utilité publique]
  related: [servitude]
- headword: déclaration d'utilité publique
  domain: administrative
  minLevel: 5
  plain: Décision de l'État reconnaissant qu'un projet est assez important pour obliger des propriétaires à céder leurs terrains.
  licence: Acte de l'État, pris après enquête, qui reconnaît l'intérêt général d'une opération et autorise le recours à l'expropriation. Il ne transfère pas lui-même la propriété.
  acronym: DUP
  contrasts: [arrêté de cessibilité, ordonnance d'expropriation]
  related: [expropriation, théorie du bilan]
- headword: arrêté de cessibilité
  domain: administrative
  minLevel: 6
  plain: Décision du préfet qui dresse la liste exacte des terrains à prendre pour un projet et de leurs propriétaires.
  licence: Acte préfectoral désignant, après enquête parcellaire, les immeubles ou droits réels à exproprier. Il clôt la phase administrative de la procédure.
  contrasts: [déclaration d'utilité publique]
  related: [expropriation]
- headword: ordonnance d'expropriation
  domain: administrative
  minLevel: 6
  plain: Décision d'un juge qui fait passer un terrain à la collectivité lorsque son propriétaire ne l'a pas cédé à l'amiable.
  licence: Décision du juge judiciaire transférant la propriété d'un immeuble déclaré cessible et éteignant les droits qui le grèvent. La prise de possession suppose le paiement ou la consignation de l'indemnité.
  contrasts: [déclaration d'utilité publique]
  related: [expropriation, juge de l'expropriation]
- headword: juge de l'expropriation
  domain: administrative
  minLevel: 5
  plain: Magistrat qui fixe la somme due au propriétaire obligé de céder son bien pour un projet d'intérêt collectif.
  licence: Magistrat du tribunal judiciaire qui prononce le transfert forcé d'un immeuble pour cause d'utilité publique et fixe l'indemnité à défaut d'accord.
  related: [expropriation, ordonnance d'expropriation]
- headword: droit de rétrocession
  domain: administrative
  minLevel: 6
  plain: Possibilité pour un ancien propriétaire de racheter le bien qu'on lui a pris, si le projet annoncé n'a pas été réalisé.
  licence: Faculté pour l'exproprié de racheter son immeuble lorsqu'il n'a pas reçu dans les cinq ans la destination prévue, ou l'a perdue.
  contrasts: [droit de délaissement]
  related: [expropriation]
- headword: droit de délaissement
  domain: administrative
  minLevel: 6
  plain: Possibilité pour un propriétaire, dont le terrain est bloqué par un projet public, d'exiger que la collectivité l'achète.
  licence: Faculté pour le propriétaire d'un bien grevé par une réserve ou un projet de mettre la collectivité en demeure de l'acquérir. Faute d'accord, le juge de l'expropriation fixe le prix.
  contrasts: [droit de rétrocession]
  related: [emplacement réservé]
- headword: déclaration d'intention d'aliéner
  domain: administrative
  minLevel: 6
  plain: Formulaire qui prévient la mairie d'une vente immobilière, pour qu'elle puisse acheter le bien en priorité.
  licence: Notification par laquelle le vendeur informe le titulaire d'un droit de préemption du prix et des conditions de la vente. Le silence gardé deux mois vaut en principe renonciation.
  acronym: DIA
  related: [droit de préemption]
- headword: réserve foncière
  domain: administrative
  minLevel: 6
  plain: Ensemble de terrains qu'une collectivité achète à l'avance et garde pour de futurs projets.
  licence: Immeubles acquis par une personne publique, au besoin par expropriation ou préemption, en prévision d'une opération d'aménagement. Ils relèvent de son domaine privé.
  articles: [cgppp L2211-1]
  contrasts: [emplacement réservé]
  related: [domaine privé]
- headword: emplacement réservé
  domain: administrative
  minLevel: 6
  plain: Terrain que la commune destine à un futur équipement, comme une route, et où son propriétaire ne peut plus bâtir librement.
  licence: Servitude par laquelle un plan local d'urbanisme gèle un terrain en vue d'une voie, d'un ouvrage, d'un espace vert ou de logements. Le propriétaire dispose d'un droit de délaissement.
  related: [droit de délaissement, plan local d'urbanisme]
- headword: enquête publique
  domain: administrative
  minLevel: 4
  plain: Période pendant laquelle chacun peut consulter le dossier d'un projet et donner son avis à une personne indépendante, avant la décision.
  licence: Procédure d'information et de recueil des observations sur un projet arrêté, conduite avant son autorisation par un commissaire indépendant, qui rend des conclusions motivées.
  contrasts: [débat public]
  related: [principe de participation, déclaration d'utilité publique]
- headword: débat public
  domain: administrative
  minLevel: 4
  plain: Grande discussion ouverte à tous, organisée très tôt, pour savoir s'il faut réaliser un projet important pour l'environnement.
  licence: Procédure de participation menée en amont, sous l'égide d'une commission nationale indépendante, sur l'opportunité, les objectifs et les caractéristiques d'un grand projet.
  contrasts: [enquête publique]
  related: [principe de participation, démocratie participative]
- headword: autorisation d'urbanisme
  domain: administrative
  minLevel: 5
  plain: Nom général des accords à obtenir de la mairie avant de bâtir, de transformer ou de détruire un bâtiment.
  licence: Catégorie de décisions contrôlant au préalable la conformité d'un projet aux règles d'utilisation des sols. Elle comprend les permis de construire, d'aménager et de démolir et la non-opposition à déclaration préalable.
  related: [permis de construire, permis d'aménager, permis de démolir]
- headword: plan local d'urbanisme
  domain: administrative
  minLevel: 4
  plain: Document d'une commune ou d'un groupement qui dit, zone par zone, ce que l'on peut construire et selon quelles règles.
  licence: Document communal ou intercommunal qui exprime un projet d'aménagement et fixe un règlement propre à chaque zone, urbaine, à urbaniser, agricole ou naturelle. Il a succédé au plan d'occupation des sols.
  acronym: PLU
  contrasts: [carte communale]
  related: [schéma de cohérence territoriale]
- headword: carte communale
  domain: administrative
  minLevel: 6
  plain: Document simple par lequel un village indique seulement où l'on peut bâtir et où l'on ne peut pas.
  licence: Document d'urbanisme simplifié qui délimite les secteurs constructibles sans édicter de règlement propre. Les règles nationales continuent de s'y appliquer.
  contrasts: [plan local d'urbanisme]
  related: [règlement national d'urbanisme]
- headword: règlement national d'urbanisme
  domain: administrative
  minLevel: 6
  plain: Ensemble des règles de construction fixées par l'État, qui s'appliquent surtout là où la commune n'a pas écrit les siennes.
  licence: Ensemble des prescriptions étatiques sur la localisation, la desserte et l'aspect des constructions, applicables à défaut de plan local. Certaines, d'ordre public, valent sur tout le territoire.
  acronym: RNU
  related: [carte communale, plan local d'urbanisme]
- headword: schéma de cohérence territoriale
  domain: administrative
  minLevel: 6
  plain: Document qui fixe pour vingt ans les grandes orientations d'un bassin de vie en matière de logement, de transports et de commerces.
  licence: Document de planification stratégique établi à l'échelle d'un bassin de vie ou d'emploi, avec lequel les plans locaux d'urbanisme doivent être compatibles.
  acronym: SCoT
  related: [plan local d'urbanisme]
- headword: certificat d'urbanisme
  domain: administrative
  minLevel: 5
  plain: Document de la mairie qui renseigne sur les règles applicables à un terrain, sans donner le droit d'y construire.
  licence: Acte indiquant les règles, servitudes et taxes applicables à un terrain et, sur demande, la faisabilité d'une opération. Il cristallise en principe ces règles pendant dix-huit mois.
  contrasts: [permis de construire]
  related: [plan local d'urbanisme]
- headword: déclaration préalable de travaux
  domain: administrative
  minLevel: 4
  plain: Formalité simplifiée à accomplir en mairie avant un petit chantier, comme un abri de jardin ou une nouvelle fenêtre.
  licence: Formalité d'urbanisme applicable aux projets de faible importance dispensés de permis. L'absence d'opposition dans le délai d'instruction, d'un mois en principe, permet de les réaliser.
  related: [autorisation d'urbanisme, permis de construire]
- headword: permis d'aménager
  domain: administrative
  minLevel: 6
  plain: Autorisation nécessaire pour transformer fortement un terrain, par exemple pour créer un camping ou un lotissement avec ses rues.
  licence: Autorisation d'urbanisme requise pour les opérations modifiant substantiellement l'utilisation du sol, tels certains lotissements, terrains de camping ou grandes aires de stationnement.
  related: [autorisation d'urbanisme, lotissement]
- headword: permis de démolir
  domain: administrative
  minLevel: 5
  plain: Autorisation à obtenir, dans certains lieux, avant de détruire tout ou partie d'un bâtiment.
  licence: Autorisation d'urbanisme préalable à la destruction d'une construction, exigée lorsque celle-ci est protégée, se trouve en secteur protégé ou que le conseil municipal l'a instituée.
  related: [autorisation d'urbanisme]
- headword: lotissement
  domain: administrative
  minLevel: 4
  plain: Découpage d'un grand terrain en plusieurs parcelles destinées à recevoir des constructions.
  licence: Division en propriété ou en jouissance d'une unité foncière afin de créer un ou plusieurs terrains à bâtir. Elle relève d'un permis d'aménager ou d'une déclaration préalable.
  related: [permis d'aménager]
- headword: zone d'aménagement concerté
  domain: administrative
  minLevel: 6
  plain: Secteur où une collectivité fait préparer et équiper des terrains pour créer un nouveau quartier, puis les revend à des constructeurs.
  licence: Périmètre dans lequel une personne publique décide de réaliser ou de faire réaliser l'équipement de terrains, en vue de les céder ou de les concéder à des utilisateurs.
  acronym: ZAC
  related: [lotissement]
- headword: zéro artificialisation nette
  domain: administrative
  minLevel: 5
  plain: Objectif de ne plus bétonner de terres sans en rendre autant à la nature.
  licence: Objectif d'équilibre entre les sols dont les fonctions écologiques sont altérées et les sols renaturés, fixé pour 2050 par la loi Climat et résilience de 2021.
  acronym: ZAN
  related: [plan local d'urbanisme, développement durable]
- headword: autorisation environnementale
  domain: administrative
  minLevel: 6
  plain: Accord unique donné par le préfet à un projet qui présente des dangers importants pour la nature, l'eau ou le voisinage.
  licence: Décision unique regroupant depuis 2017 les permissions requises pour les principales installations classées et opérations relevant de la police de l'eau. Elle relève d'un contentieux de pleine juridiction.
  related: [installation classée pour la protection de l'environnement, étude d'impact]
- headword: installation classée pour la protection de l'environnement
  domain: administrative
  minLevel: 5
  plain: Usine, élevage ou dépôt surveillé par l'État parce qu'il peut polluer ou mettre le voisinage en danger.
  licence: Exploitation inscrite dans une nomenclature en raison de ses dangers ou nuisances, et soumise selon leur gravité à déclaration, enregistrement ou autorisation. Le préfet en exerce la police.
  acronym: ICPE
  variants: [installation classée]
  related: [autorisation environnementale, police spéciale]
- headword: étude d'impact
  domain: administrative
  minLevel: 5
  plain: Rapport qui examine à l'avance les effets d'un projet sur la nature et la santé, et les moyens de les limiter.
  licence: Document par lequel le maître d'ouvrage évalue les incidences d'un projet sur l'environnement et présente les mesures pour les éviter, les réduire ou les compenser.
  otherSenses: [{ domain: constitutional, text: "Document joint à un projet de loi pour en exposer les objectifs et en évaluer les conséquences." }]
  related: [principe de prévention, enquête publique]
- headword: site classé
  domain: administrative
  minLevel: 4
  plain: Paysage ou lieu remarquable que l'on ne peut ni détruire ni transformer sans une autorisation spéciale de l'État.
  licence: Espace ou monument naturel protégé pour son intérêt artistique, historique, scientifique, légendaire ou pittoresque, dont toute modification exige une autorisation spéciale. Son régime vient de la loi du 2 mai 1930.
  related: [monument historique, servitude administrative]
- headword: monument historique
  domain: administrative
  minLevel: 2
  plain: Bâtiment ou objet protégé par l'État parce qu'il est précieux pour l'art ou pour la mémoire du pays.
  licence: Immeuble ou meuble classé ou inscrit en raison de son intérêt patrimonial, et dont les travaux sont contrôlés par l'État. La protection d'un édifice s'étend à ses abords.
  related: [site classé, servitude administrative]
- headword: Natura 2000
  domain: administrative
  minLevel: 5
  plain: Réseau européen de lieux où l'on protège des animaux, des plantes et leurs milieux, sans y interdire toute activité humaine.
  licence: Réseau écologique européen de sites désignés en application des directives Oiseaux et Habitats. Les projets susceptibles de les affecter significativement font l'objet d'une évaluation des incidences.
  related: [espèce protégée, réserve naturelle]
- headword: zone humide
  domain: administrative
  minLevel: 4
  plain: Terrain souvent gorgé d'eau, comme un marais ou une tourbière, que la loi protège pour sa richesse naturelle.
  licence: Terrain habituellement inondé ou gorgé d'eau, ou dont la végétation est dominée par des plantes hygrophiles. Son assèchement ou son remblai relève de la police de l'eau.
  related: [autorisation environnementale]
- headword: parc national
  domain: administrative
  minLevel: 2
  plain: Très grand espace naturel, comme la Vanoise, que l'État protège par des règles strictes en son centre.
  licence: Vaste espace protégé créé par décret et géré par un établissement public, composé d'un cœur strictement réglementé et d'une aire d'adhésion régie par une charte.
  related: [réserve naturelle]
- headword: réserve naturelle
  domain: administrative
  minLevel: 2
  plain: Lieu délimité où des activités sont interdites pour sauvegarder des animaux, des plantes ou des roches rares.
  licence: Territoire classé par l'État, une région ou la Corse pour conserver une faune, une flore ou un patrimoine géologique d'importance particulière. Toute activité nuisible peut y être réglementée ou interdite.
  related: [parc national, espèce protégée]
- headword: espèce protégée
  domain: administrative
  minLevel: 1
  plain: Sorte d'animal ou de plante sauvage qu'il est interdit de tuer, de capturer ou de cueillir.
  licence: Catégorie d'animaux ou de végétaux sauvages inscrite sur une liste qui en interdit la destruction, la capture et le commerce. Une dérogation suppose notamment l'absence d'autre solution satisfaisante.
  related: [réserve naturelle, Natura 2000]
- headword: principe pollueur-payeur
  domain: administrative
  minLevel: 3
  plain: Règle selon laquelle celui qui abîme l'environnement doit supporter le coût de la prévention et du nettoyage.
  licence: Règle imputant à l'auteur d'une atteinte à l'environnement les frais engagés pour la prévenir, la réduire ou la combattre. Elle inspire la fiscalité et la responsabilité environnementales.
  articles: [tfue 191]
  related: [préjudice écologique]
- headword: principe de prévention
  domain: administrative
  minLevel: 5
  plain: Règle qui impose d'agir à l'avance contre des dangers pour l'environnement que l'on connaît déjà avec certitude.
  licence: Règle imposant d'éviter, par priorité à la source, les atteintes à l'environnement dont le risque est avéré, ou à défaut de les réduire et de les compenser.
  contrasts: [principe de précaution]
  related: [étude d'impact, Charte de l'environnement]
- headword: principe de non-régression
  domain: administrative
  minLevel: 6
  plain: Règle selon laquelle la protection de l'environnement ne doit pas reculer, mais seulement s'améliorer.
  licence: Règle selon laquelle la protection de l'environnement ne peut faire l'objet que d'une amélioration constante. Issue d'une loi de 2016, elle lie le pouvoir réglementaire, mais non le législateur.
  related: [effet cliquet]
- headword: principe de participation
  domain: administrative
  minLevel: 5
  plain: Droit pour chacun de donner son avis avant qu'une décision publique touchant l'environnement soit prise.
  licence: Droit de toute personne d'être associée à l'élaboration des décisions publiques ayant une incidence sur l'environnement. Il est garanti par l'article 7 de la Charte de l'environnement.
  related: [enquête publique, débat public]
- headword: développement durable
  domain: administrative
  minLevel: 3
  plain: Façon de répondre à nos besoins d'aujourd'hui sans empêcher les générations futures de répondre aux leurs.
  licence: Objectif commandant aux politiques publiques de concilier protection de l'environnement, essor économique et progrès social. Popularisé par le rapport Brundtland de 1987, il figure dans la Charte de l'environnement.
  related: [Charte de l'environnement]
- headword: changement de destination
  domain: administrative
  minLevel: 6
  plain: Transformation de l'utilisation d'un bâtiment, par exemple d'une grange en logement, qui demande l'accord de la mairie.
  licence: Passage d'une construction de l'une à l'autre des catégories d'affectation définies par le droit de l'urbanisme. Il est soumis au moins à déclaration préalable, même en l'absence de travaux.
  related: [déclaration préalable de travaux, autorisation d'urbanisme]
