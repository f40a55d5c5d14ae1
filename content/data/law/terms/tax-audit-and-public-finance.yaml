- headword: budget de l'État
  domain: tax
  minLevel: 3
  plain: Prévision de tout ce que le pays va encaisser et dépenser pour ses ministères pendant un an.
  licence: Ensemble des recettes et des dépenses de l'administration centrale, prévues et autorisées pour un exercice par la loi de finances. Celles des collectivités et de la sécurité sociale en sont distinctes.
  related: [loi de finances, budget annexe]
- headword: dette publique
  domain: tax
  minLevel: 3
  plain: Total de l'argent emprunté par l'État, les collectivités et la Sécurité sociale, et pas encore remboursé.
  licence: Encours des emprunts de l'ensemble des administrations à une date donnée. La valeur de référence européenne est de 60 % du produit intérieur brut.
  articles: [tfue 126]
  contrasts: [déficit public]
  related: [finances publiques]
- headword: déficit public
  domain: tax
  minLevel: 3
  plain: Somme qui manque quand, sur une année, les administrations dépensent plus qu'elles ne reçoivent.
  licence: Solde annuel négatif des comptes de l'ensemble des administrations. La valeur de référence européenne est de 3 % du produit intérieur brut.
  articles: [tfue 126]
  contrasts: [dette publique]
  related: [équilibre budgétaire]
- headword: finances publiques
  domain: tax
  minLevel: 4
  plain: Argent de l'État, des collectivités et de la Sécurité sociale, et règles qui en organisent la gestion.
  licence: Discipline étudiant les ressources, les charges et les comptes de l'État, des collectivités territoriales et des organismes sociaux. Elle englobe le droit budgétaire et la comptabilité des administrations.
  related: [budget de l'État, droit fiscal]
- headword: trésor public
  domain: tax
  minLevel: 4
  plain: Nom donné à l'État quand il encaisse les impôts et paie ses dépenses.
  licence: L'État considéré dans ses fonctions de caissier et de banquier, sans personnalité distincte. Son réseau comptable relève depuis 2008 de la direction générale des finances publiques.
  related: [comptable public, fisc]
- headword: flagrance fiscale
  domain: tax
  minLevel: 6
  plain: Procédure d'urgence qui permet de bloquer les biens d'un fraudeur pris sur le fait, avant même sa déclaration.
  licence: Procédure constatant une fraude en cours qui menace le recouvrement, avant l'échéance déclarative. Elle permet des mesures conservatoires sans autorisation préalable d'un juge.
  related: [contrôle fiscal, mesure conservatoire]
- headword: solve et repete
  kind: maxim
  domain: tax
  minLevel: 7
  plain: Il faut payer d'abord, et réclamer ensuite si l'on n'est pas d'accord.
  licence: Paie, puis demande restitution. La contestation de l'impôt n'en suspend pas par elle-même l'exigibilité, rigueur que tempère le sursis de paiement.
  related: [sursis de paiement, privilège du préalable]
- headword: fiscus semper solvendo censetur
  kind: maxim
  domain: tax
  minLevel: 7
  plain: On considère que l'État a toujours de quoi payer ses dettes.
  licence: Le Trésor est toujours réputé solvable. Cette présomption traditionnelle a servi à justifier que l'État soit dispensé de fournir des garanties.
  related: [trésor public]
- headword: acte anormal de gestion
  domain: tax
  minLevel: 6
  plain: Dépense ou cadeau d'une entreprise contraire à son propre intérêt, que le fisc refuse de prendre en compte.
  licence: Opération par laquelle une entreprise s'appauvrit délibérément à des fins étrangères à son intérêt. L'administration, qui doit en principe le prouver, rectifie le bénéfice en conséquence.
  contrasts: [abus de droit fiscal]
  related: [résultat fiscal]
- headword: abus de droit fiscal
  domain: tax
  minLevel: 5
  plain: Montage fictif ou artificiel conçu pour échapper à l'impôt, que l'administration peut écarter.
  licence: Recours à des actes fictifs, ou détournant un texte de ses objectifs dans un but exclusivement ou principalement d'économie d'impôt. L'administration peut les tenir pour inopposables.
  articles: [lpf L64]
  related: [évasion fiscale, abus de droit, fraude à la loi]
- headword: activité occulte
  domain: tax
  minLevel: 6
  plain: Métier exercé en cachette, sans être enregistré ni déclaré aux impôts.
  licence: Entreprise exercée sans déclaration fiscale, par une personne qui ne s'est pas fait connaître ou dont l'objet est illicite. Elle entraîne un délai de reprise de dix ans et une majoration de 80 %.
  articles: [lpf L169, cgi 1728]
  related: [délai de reprise, travail dissimulé]
- headword: taxation d'office
  domain: tax
  minLevel: 5
  plain: Calcul de l'impôt par l'administration seule, quand le contribuable n'a rien déclaré ou refuse de répondre.
  licence: Établissement unilatéral des bases d'imposition, notamment faute de déclaration ou de réponse à une demande de justifications. Le contribuable doit alors prouver leur exagération.
  articles: [lpf L66, lpf L69]
  related: [contrôle fiscal]
- headword: vérification de comptabilité
  domain: tax
  minLevel: 5
  plain: Visite du fisc dans une entreprise pour comparer ses livres avec ce qu'elle a déclaré.
  licence: Contrôle, en principe sur place, des écritures d'une entreprise, confrontées à ses déclarations. Il suppose un avis préalable et la possibilité d'un débat oral et contradictoire.
  articles: [lpf L13, lpf L47]
  contrasts: [examen contradictoire de la situation fiscale personnelle, droit de communication]
  related: [contrôle fiscal]
- headword: examen contradictoire de la situation fiscale personnelle
  domain: tax
  minLevel: 6
  acronym: ESFP
  plain: Contrôle approfondi d'un particulier, qui compare ses revenus déclarés à ses comptes et à son train de vie.
  licence: Contrôle de la cohérence entre les revenus déclarés par un foyer et son patrimoine, sa trésorerie et son train de vie. Il dure en principe un an au plus.
  articles: [lpf L12]
  contrasts: [vérification de comptabilité]
  related: [contrôle fiscal]
- headword: recouvrement
  domain: tax
  minLevel: 4
  plain: Ensemble des démarches faites pour encaisser un impôt ou une autre somme due.
  licence: Ensemble des opérations tendant à obtenir le paiement, amiable ou forcé, d'une créance. Celui de l'impôt incombe aux comptables publics.
  contrasts: [liquidation de l'impôt]
  related: [avis de mise en recouvrement]
- headword: droit de communication
  domain: tax
  minLevel: 5
  plain: Pouvoir du fisc d'obtenir des documents auprès des banques, des employeurs ou d'autres organismes.
  licence: Prérogative permettant à l'administration fiscale de prendre connaissance de documents détenus par des entreprises ou des organismes, sans examen critique de comptabilité. Le refus est puni d'amende.
  articles: [lpf L81]
  contrasts: [vérification de comptabilité]
  related: [contrôle fiscal]
- headword: proposition de rectification
  domain: tax
  minLevel: 5
  plain: Lettre par laquelle le fisc annonce qu'il compte augmenter un impôt et explique pourquoi.
  licence: Acte motivé informant le contribuable des rehaussements envisagés et interrompant le délai de reprise. Son destinataire dispose de trente jours, prorogeables d'autant, pour répondre.
  articles: [lpf L57]
  variants: [notification de redressement]
  related: [contrôle fiscal]
- headword: remise gracieuse
  domain: tax
  minLevel: 5
  plain: Abandon d'un impôt ou d'une pénalité, accordé par bienveillance à une personne qui ne peut pas payer.
  licence: Abandon discrétionnaire d'un impôt direct régulièrement établi, en cas de gêne ou d'indigence, ou de pénalités. Il est exclu pour les droits de TVA et d'enregistrement.
  articles: [lpf L247]
  contrasts: [réclamation contentieuse, admission en non-valeur]
  related: [dégrèvement]
- headword: délai de reprise
  domain: tax
  minLevel: 5
  plain: Temps dont dispose le fisc pour corriger un impôt trop faible ou oublié.
  licence: Période pendant laquelle l'administration peut réparer les omissions ou insuffisances d'imposition. Pour les revenus et les bénéfices, elle expire en principe à la fin de la troisième année suivante.
  articles: [lpf L169]
  related: [droit de reprise, proposition de rectification]
- headword: intérêt de retard
  domain: tax
  minLevel: 5
  plain: Supplément calculé par mois quand un impôt n'a pas été payé à temps.
  licence: Somme mensuelle réparant le préjudice causé au Trésor par l'encaissement tardif d'une créance fiscale. N'étant pas une sanction, elle est due même de bonne foi.
  articles: [cgi 1727]
  related: [intérêts moratoires, manquement délibéré]
- headword: sursis de paiement
  domain: tax
  minLevel: 5
  plain: Droit d'attendre pour régler un impôt tant que sa contestation n'est pas tranchée.
  licence: Suspension de l'exigibilité d'une imposition contestée, obtenue sur demande jointe à la réclamation et valable jusqu'au jugement de première instance. Des garanties sont requises au-delà d'un seuil.
  articles: [lpf L277]
  related: [réclamation contentieuse]
- headword: manquement délibéré
  domain: tax
  minLevel: 6
  plain: Erreur ou oubli commis exprès dans une déclaration d'impôt.
  licence: Inexactitude ou omission déclarative intentionnelle, autrefois appelée mauvaise foi. Prouvée par l'administration, elle entraîne une majoration de 40 % des droits éludés.
  articles: [cgi 1729]
  related: [fraude fiscale]
- headword: doctrine administrative
  domain: tax
  minLevel: 5
  plain: Explications officielles du fisc sur le sens des textes, dont le contribuable peut se prévaloir.
  licence: Interprétation des textes fiscaux publiée par les services de l'État, notamment au BOFiP. Le contribuable qui l'a appliquée peut la leur opposer, même si elle est contraire à la loi.
  related: [rescrit, circulaire]
- headword: réclamation contentieuse
  domain: tax
  minLevel: 5
  plain: Demande adressée au fisc pour faire corriger un impôt que l'on estime mal établi.
  licence: Recours adressé à l'administration pour obtenir la décharge ou la réduction d'une imposition jugée illégale. Il est un préalable obligatoire à la saisine du juge.
  articles: [lpf L190]
  contrasts: [remise gracieuse]
  related: [dégrèvement]
- headword: avis de mise en recouvrement
  domain: tax
  minLevel: 6
  acronym: AMR
  plain: Document par lequel le fisc constate officiellement une somme impayée, comme de la TVA, pour pouvoir l'exiger.
  licence: Titre exécutoire individuel authentifiant une créance fiscale non acquittée à l'échéance et non perçue par voie de rôle. Sa notification ouvre le délai de réclamation.
  articles: [lpf L256]
  related: [recouvrement, avis d'imposition, titre exécutoire]
- headword: saisie administrative à tiers détenteur
  domain: tax
  minLevel: 5
  acronym: SATD
  plain: Moyen pour le fisc de se faire payer directement par la banque ou l'employeur d'un débiteur, sans juge.
  licence: Acte par lequel un comptable public s'attribue immédiatement les sommes qu'une autre personne doit au redevable. Il a unifié en 2019 plusieurs procédures antérieures.
  articles: [lpf L262]
  variants: [avis à tiers détenteur]
  related: [saisie-attribution, saisie]
- headword: verrou de Bercy
  domain: tax
  minLevel: 6
  plain: Règle selon laquelle le procureur ne poursuit la fraude à l'impôt que si l'administration lui transmet l'affaire.
  licence: Subordination des poursuites pour fraude fiscale à une initiative de l'administration. Depuis la loi du 23 octobre 2018, celle-ci doit dénoncer au parquet les dossiers les plus graves.
  articles: [lpf L228]
  related: [fraude fiscale]
- headword: secret fiscal
  domain: tax
  minLevel: 5
  plain: Interdiction pour les agents des impôts de révéler ce qu'ils savent des contribuables.
  licence: Obligation de silence, pénalement sanctionnée, pesant sur ceux qui participent à l'assiette, au contrôle, au recouvrement ou au contentieux de l'impôt. La loi y prévoit de nombreuses dérogations.
  articles: [lpf L103]
  related: [secret professionnel]
- headword: non-affectation des recettes
  domain: tax
  minLevel: 5
  plain: Règle qui verse tout l'argent public dans une caisse commune, sans réserver tel impôt à telle dépense.
  licence: Règle interdisant de réserver une ressource déterminée au financement d'une dépense déterminée. Budgets annexes, comptes spéciaux et fonds de concours y dérogent.
  related: [universalité budgétaire, taxe affectée]
- headword: crédits évaluatifs
  domain: tax
  minLevel: 6
  plain: Sommes inscrites au budget à titre d'estimation, que l'État peut dépasser si nécessaire.
  licence: Dotations pouvant être dépassées sans autorisation préalable du Parlement, parce qu'elles couvrent des dépenses inéluctables. Elles concernent notamment la charge de la dette et les dégrèvements.
  contrasts: [crédits limitatifs]
  related: [loi de finances]
- headword: crédits limitatifs
  domain: tax
  minLevel: 6
  plain: Sommes inscrites au budget comme un maximum que l'administration ne doit pas dépasser.
  licence: Dotations formant un plafond au-delà duquel aucune dépense ne peut être engagée ni ordonnancée. Ce caractère est le principe dans le budget de l'État.
  contrasts: [crédits évaluatifs]
  related: [décret d'avance, crédit de paiement, autorisation d'engagement]
- headword: unité budgétaire
  domain: tax
  minLevel: 5
  plain: Règle voulant que toutes les recettes et dépenses figurent dans un seul document.
  licence: Principe imposant de présenter l'ensemble des ressources et des charges d'une personne publique dans un même acte, afin que l'assemblée en ait une vue complète.
  contrasts: [annualité budgétaire, spécialité budgétaire]
  related: [universalité budgétaire]
- headword: universalité budgétaire
  domain: tax
  minLevel: 5
  plain: Règle qui oblige à inscrire en entier recettes et dépenses, sans les compenser ni les lier entre elles.
  licence: Principe combinant l'inscription des recettes et des dépenses pour leur montant brut et l'interdiction de les affecter les unes aux autres.
  contrasts: [spécialité budgétaire]
  related: [non-affectation des recettes, unité budgétaire]
- headword: spécialité budgétaire
  domain: tax
  minLevel: 5
  plain: Règle selon laquelle l'argent voté pour un objet ne peut pas être dépensé pour un autre.
  licence: Principe selon lequel les crédits sont ouverts pour une destination déterminée, qui lie l'exécutif. Pour l'État, elle s'apprécie par programme, sous réserve de virements et transferts limités.
  contrasts: [universalité budgétaire]
  related: [programme budgétaire]
- headword: sincérité budgétaire
  domain: tax
  minLevel: 5
  plain: Obligation de présenter des prévisions de recettes et de dépenses honnêtes.
  licence: Principe exigeant une évaluation loyale des ressources et des charges, compte tenu des informations disponibles. Pour une loi de finances initiale, il interdit l'intention de fausser les grandes lignes de l'équilibre.
  related: [loi de finances, Haut Conseil des finances publiques]
- headword: équilibre budgétaire
  domain: tax
  minLevel: 4
  plain: Situation où les recettes prévues suffisent à couvrir les dépenses.
  licence: Égalité entre les ressources et les charges d'un exercice. Juridiquement imposée aux collectivités territoriales, elle ne l'est pas à l'État, dont la loi de finances peut prévoir un déficit.
  related: [déficit public]
- headword: loi organique relative aux lois de finances
  domain: tax
  minLevel: 5
  acronym: LOLF
  plain: Texte de 2001 qui fixe la façon de préparer, de voter et de contrôler le budget de l'État.
  licence: Texte du 1er août 2001 régissant le contenu, le vote et l'exécution du budget de l'État. Remplaçant l'ordonnance de 1959, il organise les crédits par missions et programmes, dans une logique de performance.
  related: [loi de finances, loi organique]
- headword: loi de finances rectificative
  domain: tax
  minLevel: 5
  acronym: LFR
  plain: Texte voté en cours d'année pour corriger le budget de l'État.
  licence: Texte modifiant en cours d'exercice les prévisions et autorisations du budget initial de l'État, pour suivre la conjoncture ou traduire un changement de politique.
  synonyms: [collectif budgétaire]
  contrasts: [loi de règlement]
  related: [loi de finances]
- headword: loi de règlement
  domain: tax
  minLevel: 5
  plain: Texte voté une fois l'année finie pour constater ce que l'État a réellement encaissé et dépensé.
  licence: Texte arrêtant, après la clôture de l'exercice, le montant définitif des recettes et des dépenses de l'État. La réforme organique de 2021 l'a rebaptisé.
  synonyms: [loi relative aux résultats de la gestion et portant approbation des comptes de l'année]
  contrasts: [loi de finances rectificative]
  related: [loi de finances]
- headword: loi de financement de la sécurité sociale
  domain: tax
  minLevel: 5
  acronym: LFSS
  plain: Texte voté chaque année pour prévoir les recettes et les dépenses de santé, de retraite et d'aide aux familles.
  licence: Texte annuel, institué en 1996, prévoyant les recettes des régimes obligatoires de base et fixant leurs objectifs de dépenses. Ces objectifs ne sont pas des plafonds limitatifs.
  articles: [const 34, const 47-1]
  contrasts: [loi de finances]
  related: [sécurité sociale]
- headword: budget annexe
  domain: tax
  minLevel: 6
  plain: Compte séparé d'un service public qui se finance en vendant ses prestations.
  licence: Cadre retraçant à part les opérations d'un service sans personnalité morale qui produit des biens ou des prestations contre paiement. Ses recettes sont affectées à ses dépenses.
  related: [compte d'affectation spéciale, budget de l'État]
- headword: compte d'affectation spéciale
  domain: tax
  minLevel: 6
  acronym: CAS
  plain: Partie du budget de l'État où certaines recettes sont réservées à des dépenses précises, comme les pensions.
  licence: Cadre ouvert par une loi de finances pour retracer des dépenses financées par des recettes particulières en relation directe, par nature, avec elles.
  related: [non-affectation des recettes, budget annexe]
- headword: budget primitif
  domain: tax
  minLevel: 5
  plain: Premier document voté par une commune pour prévoir ses recettes et ses dépenses de l'année.
  licence: Acte initial par lequel l'assemblée d'une collectivité prévoit et autorise les recettes et dépenses de l'exercice. Ses sections de fonctionnement et d'investissement doivent être en équilibre réel.
  related: [équilibre budgétaire]
- headword: mission budgétaire
  domain: tax
  minLevel: 6
  plain: Grand bloc de dépenses de l'État, comme la défense ou la justice, sur lequel vote le Parlement.
  licence: Ensemble de programmes concourant à une même politique publique, relevant d'un ou de plusieurs ministères. Elle constitue l'unité de vote des crédits.
  contrasts: [programme budgétaire]
  related: [loi organique relative aux lois de finances]
- headword: programme budgétaire
  domain: tax
  minLevel: 6
  plain: Enveloppe confiée à un responsable dans un ministère, avec des objectifs à atteindre.
  licence: Unité de spécialité des crédits, regroupant des actions cohérentes d'un même ministère, assorties d'objectifs et d'indicateurs. Un responsable en pilote l'exécution.
  contrasts: [mission budgétaire]
  related: [spécialité budgétaire]
- headword: autorisation d'engagement
  domain: tax
  minLevel: 6
  acronym: AE
  plain: Montant maximal des commandes que l'État peut signer, même si elles seront réglées sur plusieurs années.
  licence: Plafond des obligations juridiques que l'administration peut contracter, même si leur règlement s'étale sur plusieurs exercices. Elle est consommée à la signature de l'acte.
  contrasts: [crédit de paiement]
  related: [annualité budgétaire]
- headword: crédit de paiement
  domain: tax
  minLevel: 6
  plain: Montant maximal que l'État peut réellement verser dans l'année pour régler ses commandes.
  licence: Plafond des dépenses pouvant être ordonnancées ou décaissées pendant l'exercice pour honorer les obligations contractées, la même année ou auparavant.
  contrasts: [autorisation d'engagement]
  related: [ordonnancement]
- headword: fongibilité asymétrique
  domain: tax
  minLevel: 6
  plain: Liberté de déplacer l'argent à l'intérieur d'une enveloppe, sauf pour augmenter les dépenses de personnel.
  licence: Faculté de redéployer les crédits au sein d'un programme, ceux de personnel pouvant financer d'autres dépenses sans pouvoir eux-mêmes être abondés.
  related: [programme budgétaire]
- headword: décret d'avance
  domain: tax
  minLevel: 6
  plain: Décision du gouvernement qui débloque de l'argent en urgence, avant que le Parlement la confirme.
  licence: Acte réglementaire ouvrant en urgence des crédits supplémentaires, en principe sans dégrader l'équilibre voté. Sa ratification est demandée dans le plus prochain projet de loi de finances de l'année.
  contrasts: [loi de finances rectificative]
  related: [crédits limitatifs]
- headword: régie d'avances
  domain: tax
  minLevel: 6
  plain: Petite caisse confiée à un agent public pour payer directement des dépenses courantes ou urgentes.
  licence: Dispositif habilitant un agent à payer certaines dépenses pour le compte et sous le contrôle du comptable public, au moyen de fonds mis à sa disposition.
  related: [comptable public]
- headword: fonds de concours
  domain: tax
  minLevel: 6
  plain: Argent versé volontairement à l'État ou à une collectivité pour aider à financer un projet précis.
  licence: Contribution non fiscale versée par un tiers pour participer à une dépense d'intérêt public. Son emploi doit respecter l'intention de celui qui la verse.
  related: [non-affectation des recettes, subvention]
- headword: cavalier budgétaire
  domain: tax
  minLevel: 5
  plain: Mesure glissée dans une loi de finances alors qu'elle n'a rien à y faire.
  licence: Disposition insérée dans une loi de finances bien qu'étrangère à son domaine. Le Conseil constitutionnel la censure, au besoin d'office, sans en juger le fond.
  related: [cavalier législatif, loi de finances]
- headword: séparation des ordonnateurs et des comptables
  domain: tax
  minLevel: 5
  plain: Règle selon laquelle celui qui décide d'une dépense publique n'est pas celui qui la paie.
  licence: Principe rendant incompatibles la fonction de prescrire les recettes et dépenses publiques et celle de manier les fonds. Il organise un contrôle mutuel et prévient les détournements.
  related: [ordonnateur, comptable public, gestion de fait]
- headword: ordonnancement
  domain: tax
  minLevel: 5
  plain: Instruction donnée à celui qui tient la caisse publique de payer une dépense.
  licence: Acte prescrivant au comptable de payer une dépense publique préalablement engagée et liquidée. Dans les collectivités territoriales, on parle de mandatement.
  related: [ordonnateur]
- headword: gestion de fait
  domain: tax
  minLevel: 6
  plain: Maniement d'argent public par quelqu'un qui n'y est pas autorisé.
  licence: Immixtion sans titre dans le recouvrement, la détention ou le maniement de deniers publics. Son auteur doit en rendre compte et encourt une amende devant le juge financier.
  related: [comptable public, séparation des ordonnateurs et des comptables]
- headword: service fait
  domain: tax
  minLevel: 5
  plain: Règle selon laquelle l'administration ne paie qu'après avoir reçu ce qu'elle a commandé.
  licence: Exécution constatée de la prestation, condition préalable du paiement d'une dépense publique, sauf avances autorisées. Son absence justifie aussi une retenue sur le traitement des agents.
  related: [ordonnancement]
- headword: débet
  domain: tax
  minLevel: 6
  plain: Somme manquant dans une caisse publique, que son responsable était condamné à rembourser de sa poche.
  licence: Somme mise à la charge personnelle d'un comptable public à raison d'un déficit ou d'une opération irrégulière. Ce régime a pris fin avec la réforme entrée en vigueur en 2023.
  related: [comptable public]
- headword: chambre régionale des comptes
  domain: tax
  minLevel: 5
  acronym: CRC
  plain: Institution qui vérifie comment les communes, les départements et les autres collectivités utilisent leur argent.
  licence: Juridiction financière créée en 1982, qui examine la gestion des collectivités territoriales et concourt au contrôle de leurs budgets. Depuis 2023, elle ne juge plus les comptables publics.
  contrasts: [Cour des comptes]
  related: [budget primitif]
- headword: admission en non-valeur
  domain: tax
  minLevel: 6
  plain: Retrait des comptes publics d'une somme impossible à récupérer, sans effacer la dette.
  licence: Mesure d'apurement comptable d'une créance publique irrécouvrable. Elle ne libère pas le débiteur, qui peut être poursuivi s'il revient à meilleure fortune.
  contrasts: [remise gracieuse]
  related: [recouvrement]
- headword: Haut Conseil des finances publiques
  domain: tax
  minLevel: 6
  acronym: HCFP
  plain: Organisme indépendant qui dit si les prévisions économiques du budget sont réalistes.
  licence: Organisme consultatif indépendant placé auprès de la Cour des comptes, créé en 2012. Il apprécie les prévisions macroéconomiques du gouvernement et la cohérence des textes budgétaires avec la trajectoire pluriannuelle.
  related: [sincérité budgétaire, Cour des comptes]
- headword: dotation globale de fonctionnement
  domain: tax
  minLevel: 5
  acronym: DGF
  plain: Principale somme que l'État verse chaque année aux communes et aux départements, qui l'utilisent librement.
  licence: Principal concours financier de l'État aux collectivités, libre d'emploi et prélevé sur ses recettes. Créé en 1979, il comprend une part forfaitaire et une part de péréquation.
  related: [péréquation financière]
- headword: subvention
  domain: tax
  minLevel: 3
  plain: Aide en argent qu'une mairie ou l'État choisit d'accorder à un projet, par exemple à un club sportif.
  licence: Contribution facultative d'une autorité publique, justifiée par l'intérêt général, à un projet dont le bénéficiaire a l'initiative. Elle ne rémunère pas une prestation répondant aux besoins de cette autorité.
  contrasts: [marché public]
  related: [aide d'État]
- headword: péréquation financière
  domain: tax
  minLevel: 5
  plain: Redistribution d'argent pour réduire les écarts entre collectivités riches et pauvres.
  licence: Mécanisme redistributif destiné à favoriser l'égalité entre collectivités territoriales. Il est vertical lorsqu'il passe par les dotations de l'État, horizontal lorsqu'il opère entre elles.
  articles: [const 72-2]
  related: [dotation globale de fonctionnement]
- headword: autonomie financière
  domain: tax
  minLevel: 5
  plain: Garantie pour les collectivités d'avoir leurs propres ressources et de les dépenser librement.
  licence: Principe constitutionnel assurant aux collectivités la libre disposition de leurs ressources et une part déterminante de ressources propres. Consacré en 2003, il n'emporte pas de pouvoir fiscal autonome.
  articles: [const 72-2]
  related: [libre administration des collectivités territoriales, péréquation financière]
