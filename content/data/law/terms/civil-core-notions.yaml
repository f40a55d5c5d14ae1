- headword: droit civil
  domain: civil
  minLevel: 3
  plain: Ensemble des règles sur la vie des particuliers entre eux, comme la famille, la propriété, les contrats et les héritages.
  licence: Branche régissant les personnes, la famille, les biens et les obligations. Elle s'applique aux rapports entre particuliers à défaut de règle spéciale.
  master: Droit commun des rapports privés, dont se sont détachés notamment le droit du travail et celui de la consommation. Il fournit leurs concepts aux autres disciplines et comble leurs lacunes. Centré sur le code de 1804, il est aujourd'hui remodelé par les droits fondamentaux et les sources européennes.
  related: [droit privé, code civil, droit commun]
- headword: règle de droit
  domain: civil
  minLevel: 4
  plain: Conduite imposée à tous dans une société, et que l'État peut faire respecter, au besoin par la force.
  licence: Prescription générale, abstraite et obligatoire qui régit la vie sociale et dont le respect est sanctionné par l'autorité publique.
  master: Proposition générale attachant un effet juridique à une hypothèse. La sanction étatique, critère classique qui la sépare de la morale, est discutée, car elle suppose déjà la juridicité qu'elle prétend révéler. Carbonnier lui préférait l'éventualité d'un jugement ; le droit souple brouille encore la frontière.
  related: [norme, droit objectif, loi]
- headword: droit positif
  domain: civil
  minLevel: 4
  plain: Ensemble des règles réellement en vigueur dans un pays à un moment donné, qu'on les trouve justes ou non.
  licence: Ensemble des normes effectivement en vigueur dans un ordre juridique à une date donnée, telles que les autorités compétentes les ont posées ou reconnues.
  master: Droit posé et en vigueur, identifié par ses sources. Pour les positivistes, sa validité tient à son seul mode de production et il épuise l'objet de la science juridique. Les jusnaturalistes le subordonnent à une justice supérieure, dont les droits fondamentaux ont intégré une partie des exigences.
  contrasts: [droit naturel]
  related: [droit objectif, positivisme juridique, droit]
- headword: code civil
  domain: civil
  minLevel: 3
  plain: Grand recueil de lois créé sous Bonaparte, en 1804, qui traite des personnes, de la famille, des biens et des contrats.
  licence: Recueil législatif promulgué le 21 mars 1804, qui a unifié le droit privé français. Son projet fut rédigé par Portalis, Tronchet, Bigot de Préameneu et Maleville.
  master: Codification de 1804, transaction entre coutumes, droit romain et acquis révolutionnaires, où Carbonnier voyait la constitution civile de la France. Sa matière a été profondément récrite, pour la famille à partir des années 1960, les contrats en 2016 et les sûretés en 2006 puis 2021.
  synonyms: [code Napoléon]
  related: [code, droit civil, codification]
- headword: source du droit
  domain: civil
  minLevel: 4
  plain: Origine d'où viennent les règles juridiques, comme la Constitution, les traités, les lois, la coutume ou les décisions des juges.
  licence: Mode de création des règles juridiques, tel que la loi, le traité, le règlement ou la coutume. On distingue ces procédés formels des facteurs sociaux qui inspirent les règles.
  master: Procédé par lequel une norme accède à la juridicité. Contre le monopole légal défendu par l'Exégèse, Gény a réhabilité la coutume, tout en tenant jurisprudence et doctrine pour de simples autorités. L'essor des juges européens et du droit souple conduit certains à préférer l'image du réseau à la pyramide.
  related: [loi, coutume, jurisprudence]
- headword: non-rétroactivité des lois
  domain: civil
  minLevel: 4
  plain: Principe selon lequel un texte nouveau vaut pour l'avenir et ne change pas ce qui s'est passé avant lui.
  licence: Principe interdisant d'appliquer un texte nouveau à la formation et aux effets passés d'une situation juridique antérieure à son entrée en vigueur.
  master: Principe de droit transitoire qui lie le juge, mais ne s'impose absolument au législateur que pour les textes répressifs plus sévères. Ailleurs, la rétroactivité exige un intérêt général suffisant, et un motif impérieux si elle influe sur des procès en cours (CEDH, Zielinski, 1999).
  articles: [civ 2, ddhc 8]
  related: [droit transitoire, effet immédiat de la loi nouvelle, "lex prospicit, non respicit"]
- headword: personne physique
  domain: civil
  minLevel: 4
  plain: Être humain considéré comme ayant des droits et des devoirs, de sa naissance jusqu'à sa mort.
  licence: Être humain envisagé comme sujet de droit. Sa personnalité juridique commence à la naissance, s'il naît vivant et viable, et prend fin au décès.
  master: Individu doté de la personnalité juridique, reconnue à tout être humain depuis l'abolition de l'esclavage (1848) et de la mort civile (1854). L'embryon et le cadavre n'ont pas cette qualité, mais sont protégés au nom du respect de l'être humain et de sa dignité.
  articles: [civ 16]
  contrasts: [personne morale]
  related: [sujet de droit, personnalité juridique]
- headword: droits de la personnalité
  domain: civil
  minLevel: 5
  plain: Protections dont chacun bénéficie pour ce qui fait son identité intime, comme sa vie privée, son image, sa voix ou son honneur.
  licence: Prérogatives inhérentes à tout individu, qui protègent son intégrité physique et morale contre les atteintes d'autrui. Elles sont en principe incessibles, insaisissables et imprescriptibles.
  master: Droits subjectifs extrapatrimoniaux protégeant les attributs de l'individu, construits par les juges avant la loi du 17 juillet 1970. La seule constatation de l'atteinte à la vie privée ouvre droit à réparation. L'exploitation commerciale de l'image et du nom nourrit le débat sur leur patrimonialisation.
  articles: [civ 9, civ 16-1]
  related: [droit extrapatrimonial, droit à l'image, vie privée]
- headword: droit à l'image
  domain: civil
  minLevel: 3
  plain: Possibilité pour chacun de refuser d'être photographié ou filmé, et de s'opposer à ce qu'on diffuse son portrait.
  licence: Prérogative permettant à une personne identifiable de s'opposer à la captation, à la conservation et à la diffusion de ses traits sans son accord.
  master: Maîtrise de la représentation de ses traits, déduite par la jurisprudence du respect de la vie privée. L'autorisation donnée s'interprète strictement. Ce droit cède devant l'illustration pertinente d'un événement d'actualité ou d'un débat d'intérêt général, sous réserve de la dignité de la personne.
  articles: [civ 9]
  related: [droits de la personnalité, vie privée]
- headword: domicile
  domain: civil
  minLevel: 2
  plain: Lieu où une personne est installée à titre principal et qui lui sert d'adresse officielle.
  licence: Lieu du principal établissement d'une personne, auquel la loi la rattache pour l'exercice de ses droits. Il détermine notamment la juridiction territorialement compétente.
  master: Siège légal de la personne, en principe nécessaire et unique, dont le changement suppose une habitation réelle et l'intention de s'y fixer. La résidence habituelle le concurrence. En matière pénale, il désigne plus largement tout lieu où l'on a le droit de se dire chez soi.
  articles: [civ 102, civ 103]
  related: [résidence, élection de domicile]
- headword: dommage corporel
  domain: civil
  minLevel: 4
  plain: Blessure ou atteinte à la santé subie par une personne, par exemple lors d'un accident.
  licence: Atteinte à l'intégrité physique ou psychique d'une personne. Elle engendre des préjudices patrimoniaux, comme les frais de soins, et extrapatrimoniaux, comme les souffrances endurées.
  master: Lésion de l'intégrité de la personne, source de préjudices ventilés poste par poste selon la nomenclature Dintilhac. Il bénéficie d'un régime de faveur, avec une prescription de dix ans à compter de la consolidation et plusieurs fonds d'indemnisation, signe d'une hiérarchie des intérêts protégés.
  articles: [civ 2226]
  variants: [préjudice corporel]
  related: [dommage, préjudice, nomenclature Dintilhac]
- headword: perte de chance
  domain: civil
  minLevel: 5
  plain: Tort subi quand on est privé, par la faute d'autrui, d'une possibilité de réussir, de gagner ou de guérir.
  licence: Préjudice consistant dans la disparition actuelle et certaine d'une éventualité favorable. Sa réparation ne représente qu'une fraction de l'avantage espéré.
  master: Préjudice autonome né de la disparition d'une probabilité favorable, évalué en appliquant celle-ci au gain manqué ou au dommage final. Fréquente dans la responsabilité de l'avocat et le défaut d'information, elle est critiquée en matière médicale lorsqu'elle masque une incertitude sur le lien causal.
  articles: [civ 1240]
  related: [préjudice, dommage, réparation intégrale]
- headword: état civil
  domain: civil
  minLevel: 3
  plain: Service de la mairie qui enregistre les naissances, les mariages et les décès ; par extension, l'identité officielle de chacun.
  licence: Situation d'une personne dans la famille et la société, et service public qui la constate sur des registres, de la naissance au décès.
  master: Mode officiel de constatation de l'état des personnes, laïcisé en 1792 et tenu dans les communes au nom de l'État, sous le contrôle du procureur. Institution de police civile, il fait une place croissante à la volonté individuelle, pour le prénom, le nom et la mention du sexe.
  articles: [civ 34, civ 34-1]
  related: [acte d'état civil, identité, indisponibilité de l'état des personnes]
- headword: préjudice écologique
  domain: civil
  minLevel: 4
  plain: Tort causé à la nature elle-même, par exemple par une marée noire, et que le responsable doit réparer.
  licence: Atteinte non négligeable aux écosystèmes ou aux avantages collectifs que l'homme retire de l'environnement. Elle se répare par priorité en nature.
  master: Atteinte à l'environnement réparable indépendamment de toute répercussion sur les personnes, admise dans l'affaire de l'Erika (Crim., 2012) puis par la loi du 8 août 2016. Dérogeant au caractère personnel du préjudice, elle ouvre une action attitrée dont le produit est affecté à la restauration du milieu.
  articles: [civ 1246, civ 1247, civ 1249]
  related: [préjudice, dommage, réparation en nature]
- headword: réparation intégrale
  domain: civil
  minLevel: 5
  plain: Principe selon lequel la victime doit être dédommagée de tout ce qu'elle a subi, ni plus ni moins.
  licence: Principe imposant de replacer la victime dans la situation où elle serait sans le fait dommageable, sans perte ni profit. La gravité de la faute est indifférente.
  master: Règle d'équivalence entre l'indemnité et le préjudice, évalué au jour du jugement. Elle interdit l'évaluation forfaitaire et les dommages punitifs, et la victime n'est pas tenue de limiter son préjudice (Civ. 2e, 19 juin 2003). En matière contractuelle, seul le dommage prévisible est normalement dû.
  articles: [civ 1240, civ 1231-2]
  contrasts: [dommages et intérêts punitifs]
  related: [réparation, responsabilité civile]
- headword: garde de la chose
  domain: civil
  minLevel: 5
  plain: Fait d'avoir la maîtrise d'un objet, ce qui rend responsable des dégâts qu'il provoque.
  licence: Pouvoir d'usage, de direction et de contrôle exercé sur un bien, qui désigne le responsable du dommage causé par celui-ci. Le propriétaire est présumé le détenir.
  master: Critère d'imputation de la responsabilité du fait des choses, entendu matériellement depuis l'arrêt Franck (Ch. réunies, 1941), qui libère le propriétaire volé. Alternative et incompatible avec la qualité de préposé, elle n'exige aucun discernement (Ass. plén., Gabillet, 1984).
  articles: [civ 1242]
  related: [responsabilité du fait des choses, garde de la structure, garde du comportement]
- headword: doctrine
  domain: civil
  minLevel: 4
  plain: Ensemble des opinions que les professeurs et autres spécialistes du droit publient dans leurs livres et leurs articles.
  licence: Ensemble des travaux des auteurs qui exposent, systématisent et critiquent le droit, et communauté de ces auteurs. Sans force obligatoire, elle influence le juge et le législateur.
  master: Pensée publiée des juristes, généralement tenue pour une autorité plutôt que pour une source formelle. Elle façonne pourtant le droit positif en forgeant ses catégories, comme le patrimoine chez Aubry et Rau ou la distinction des obligations de moyens et de résultat chez Demogue.
  contrasts: [jurisprudence]
  related: [source du droit]
- headword: responsabilité du commettant
  domain: civil
  minLevel: 5
  plain: Obligation pour un employeur de réparer les dégâts que son salarié cause à d'autres par une faute commise au travail.
  licence: Obligation de répondre de plein droit du dommage causé par la faute d'un préposé dans ses fonctions. Elle suppose un lien de subordination.
  master: Responsabilité du fait d'autrui fondée sur le lien de préposition, que n'écarte pas la preuve d'une absence de faute. L'abus de fonctions exonératoire est entendu strictement (Ass. plén., 19 mai 1988). Simple garantie à l'origine, elle fait peser la charge définitive sur l'entreprise depuis l'arrêt Costedoat (2000).
  articles: [civ 1242]
  related: [responsabilité du fait d'autrui, abus de fonctions, immunité du préposé]
- headword: responsabilité des parents
  domain: civil
  minLevel: 4
  plain: Obligation pour le père et la mère de réparer les dégâts causés par leur enfant de moins de dix-huit ans.
  licence: Obligation pesant de plein droit sur les père et mère, en tant qu'ils exercent l'autorité sur leur enfant mineur, de réparer le dommage causé par son fait.
  master: Responsabilité objective attachée à l'autorité parentale, qui ne cède que devant la force majeure ou la faute de la victime (Civ. 2e, Bertrand, 1997). Un fait simplement causal du mineur suffit (Levert, 2001). Depuis 2024, elle pèse sur les deux parents séparés qui exercent conjointement cette autorité.
  articles: [civ 1242]
  related: [responsabilité du fait d'autrui, autorité parentale]
- headword: présomption
  domain: civil
  minLevel: 4
  plain: Raisonnement qui fait tenir pour vrai un fait non prouvé, à partir d'un autre fait qui est connu.
  licence: Conséquence que la loi ou le juge tire d'un fait connu pour établir un fait inconnu. Lorsqu'elle est légale, elle est simple, mixte ou irréfragable.
  master: Induction qui déplace l'objet de la preuve vers un fait plus accessible. Judiciaire, elle est un mode de preuve ; légale, elle allège ou renverse la charge probatoire. Irréfragable, elle dissimule une règle de fond, qu'un contrat sur la preuve ne peut ni contredire ni créer.
  articles: [civ 1354, civ 1356, civ 1382]
  related: [présomption légale, présomption judiciaire, présomption simple]
- headword: accident de la circulation
  domain: civil
  minLevel: 4
  plain: Événement imprévu où une voiture, une moto ou un camion joue un rôle, et dont les victimes sont indemnisées selon une loi spéciale.
  licence: Événement dommageable fortuit dans lequel est impliqué un véhicule terrestre à moteur, en mouvement ou en stationnement. Son indemnisation relève de la loi Badinter du 5 juillet 1985.
  master: Fait générateur du régime autonome d'indemnisation de la loi du 5 juillet 1985, où force majeure et fait du tiers sont inopposables. Pour ses atteintes corporelles, le non-conducteur ne se voit opposer, au plus, que sa faute inexcusable, cause exclusive, ou sa recherche volontaire du dommage.
  related: [implication du véhicule, véhicule terrestre à moteur]
- headword: revirement de jurisprudence
  domain: civil
  minLevel: 5
  plain: Changement d'avis d'une haute juridiction, qui abandonne la solution qu'elle donnait jusque-là à une question de droit.
  licence: Abandon par une juridiction, surtout suprême, d'une interprétation qu'elle retenait auparavant, au profit d'une solution différente. Il s'applique en principe aux faits antérieurs.
  master: Changement d'interprétation, rétroactif par nature, nul n'ayant de droit acquis à une jurisprudence figée. Dans le sillage du rapport Molfessis, la Cour de cassation en module exceptionnellement les effets, notamment pour préserver l'accès au juge (Ass. plén., 21 décembre 2006), comme le Conseil d'État (Tropic, 2007).
  related: [jurisprudence, sécurité juridique, arrêt de principe]
- headword: charge de la preuve
  domain: civil
  minLevel: 4
  plain: Obligation, dans un procès, de démontrer ce que l'on affirme, sous peine de perdre si le doute demeure.
  licence: Nécessité pour un plaideur d'établir les faits qui fondent sa prétention. Le créancier démontre l'obligation, puis le débiteur qui se dit libéré en démontre l'extinction.
  master: Attribution du fardeau probatoire, qui désigne surtout la partie contre laquelle le juge tranchera si le doute subsiste. Pesant sur l'auteur de l'allégation, elle est déplacée par les présomptions, par les conventions et par l'aptitude à la preuve, ainsi pour le débiteur d'une obligation d'information (Civ. 1re, Hédreul, 1997).
  articles: [civ 1353, cpc 9]
  related: [preuve, présomption, actori incumbit probatio]
- headword: sécurité juridique
  domain: civil
  minLevel: 5
  plain: Idée que les règles doivent être claires, stables et prévisibles, pour que chacun sache à quoi s'en tenir.
  licence: Exigence d'accessibilité, de stabilité et de prévisibilité du droit, qui protège les situations acquises. Elle inspire la non-rétroactivité, la prescription et les mesures transitoires.
  master: Exigence de fiabilité du droit, principe général en droit de l'Union et en droit administratif (CE, KPMG, 2006). Le Conseil constitutionnel en protège la substance par la garantie des droits. Elle peut jouer contre le justiciable, dont elle enferme le recours dans un délai raisonnable (Czabaj, 2016).
  articles: [ddhc 16]
  related: [non-rétroactivité des lois, accessibilité et intelligibilité de la loi, confiance légitime]
- headword: acte authentique
  domain: civil
  minLevel: 4
  plain: Document établi par un officier public, comme un notaire, et dont les constatations sont très difficiles à contester.
  licence: Écrit reçu dans les formes requises par un officier public compétent. Ce que celui-ci a personnellement accompli ou constaté fait foi jusqu'à inscription de faux.
  master: Écrit dressé par un délégataire de la puissance publique, qui lui confère date certaine et force probante renforcée. Celle-ci ne couvre que ses constatations, la sincérité des déclarations des parties souffrant la preuve contraire. Irrégulier en la forme, il vaut comme écrit privé si les parties l'ont signé.
  articles: [civ 1369, civ 1370, civ 1371]
  contrasts: [acte sous signature privée]
  related: [acte notarié, preuve littérale]
- headword: acte sous signature privée
  domain: civil
  minLevel: 4
  plain: Document que des personnes établissent et signent entre elles, sans notaire, pour garder la preuve de leur accord.
  licence: Écrit établi par les parties elles-mêmes ou leur mandataire, sans intervention d'un officier public. Une fois reconnu, il fait foi entre elles jusqu'à preuve contraire.
  master: Preuve littérale dont la signature est la seule condition générale, complétée par la pluralité d'originaux ou la mention de la somme selon l'engagement. Un simple désaveu impose la vérification d'écriture. Sa date n'est opposable aux tiers qu'une fois devenue certaine.
  articles: [civ 1372, civ 1373]
  synonyms: [acte sous seing privé]
  contrasts: [acte authentique]
  related: [preuve littérale, acte d'avocat, date certaine]
- headword: préjudice moral
  domain: civil
  minLevel: 4
  plain: Tort qui touche les sentiments, l'honneur ou la réputation d'une personne plutôt que son argent ou ses biens.
  licence: Lésion d'un intérêt extrapatrimonial, tel que l'honneur, l'affection ou la vie privée. L'indemnité allouée compense une souffrance qu'elle ne peut effacer.
  master: Atteinte extrapatrimoniale, réparée par le juge judiciaire depuis le XIXe siècle et, pour la douleur morale, par le Conseil d'État depuis l'arrêt Letisserand (1961). Une société peut l'invoquer (Com., 15 mai 2012). Faute de mesure objective, son indemnisation prend parfois l'allure d'une peine privée.
  articles: [civ 1240]
  contrasts: [préjudice matériel]
  related: [préjudice, dommage, préjudice d'affection]
- headword: abrogation
  domain: civil
  minLevel: 4
  plain: Suppression d'une loi ou d'un règlement pour l'avenir, sans effacer les effets déjà produits.
  licence: Suppression d'une norme pour l'avenir seulement, par un texte de valeur au moins égale. Elle est expresse, ou tacite lorsque la règle nouvelle est incompatible avec l'ancienne.
  master: Sortie de vigueur non rétroactive d'une norme, à la différence du retrait et de l'annulation. Elle ne résulte pas de la désuétude et ne ranime pas, en principe, le texte antérieur. Saisi d'une QPC, le Conseil constitutionnel la prononce lui-même et peut en différer la date.
  articles: [const 62, crpa L240-1]
  contrasts: [retrait d'une décision]
  related: [désuétude, entrée en vigueur]
