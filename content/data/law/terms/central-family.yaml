- headword: mariage
  domain: family
  minLevel: 1
  plain: Union de deux adultes qui se disent oui devant le maire et promettent de s'entraider.
  licence: Union de deux personnes célébrée publiquement par l'officier de l'état civil. Elle crée des devoirs de respect, de fidélité, de secours, d'assistance et de communauté de vie.
  master: Acte solennel qui tient du contrat par le consentement et de l'institution par son statut impératif. Ouvert aux couples de même sexe par la loi du 17 mai 2013, il est le seul mode de conjugalité à emporter vocation successorale légale et présomption de paternité.
  articles: [civ 143, civ 146, civ 212]
  contrasts: [pacte civil de solidarité, concubinage]
  related: [divorce, régime matrimonial]
- headword: pacte civil de solidarité
  domain: family
  minLevel: 3
  plain: Contrat que deux adultes font enregistrer pour organiser leur vie de couple sans se marier.
  licence: Contrat par lequel deux majeurs organisent leur vie commune, enregistré en mairie ou par un notaire. Les partenaires se doivent une aide matérielle et une assistance réciproques.
  master: Union contractuelle créée par la loi du 15 novembre 1999 et rapprochée depuis du mariage. Soumis par défaut à la séparation des biens, il se rompt unilatéralement, sans prestation compensatoire, et ne produit ni effet sur la filiation ni vocation successorale légale.
  articles: [civ 515-1, civ 515-4]
  acronym: PACS
  contrasts: [concubinage]
- headword: concubinage
  domain: family
  minLevel: 3
  plain: Situation de deux personnes qui vivent durablement en couple sans avoir rien signé.
  licence: Union de fait entre deux personnes qui mènent en couple une vie commune stable et continue. Elle ne crée entre elles aucun devoir légal.
  master: Situation de fait définie par la loi depuis 1999, mais dépourvue de statut civil d'ensemble. Sa rupture est libre, sauf circonstances fautives ; les comptes se règlent par le droit commun de l'indivision, de la société créée de fait ou de l'enrichissement injustifié.
  articles: [civ 515-8]
  synonyms: [union libre]
- headword: divorce
  domain: family
  minLevel: 1
  plain: Séparation officielle de deux personnes mariées, qui ne sont alors plus des époux.
  licence: Dissolution du mariage du vivant des époux, pour l'avenir. Elle intervient par consentement mutuel, acceptation de la rupture, altération définitive du lien conjugal ou faute.
  master: Rupture d'un mariage valable, admise en 1792, supprimée en 1816 et rétablie en 1884. Ses effets pécuniaires sont largement détachés des torts ; depuis 2017, le consentement mutuel se passe en principe du juge, par une convention contresignée par avocats et déposée chez un notaire.
  articles: [civ 229, civ 229-1]
  related: [mariage, régime matrimonial]
- headword: filiation
  domain: family
  minLevel: 3
  plain: Lien officiel qui rattache un enfant à chacun de ses parents.
  licence: Lien de droit qui unit un enfant à son père ou à sa mère. Il s'établit par l'effet de la loi, la reconnaissance, la possession d'état ou un jugement.
  master: Lien de parenté au premier degré, dont le régime arbitre entre vérité biologique, volonté et vécu. L'ordonnance du 4 juillet 2005 a effacé la distinction entre enfants légitimes et naturels ; la loi du 2 août 2021 a créé la reconnaissance conjointe pour les couples de femmes.
  articles: [civ 310-1]
  related: [adoption, autorité parentale]
- headword: adoption
  domain: family
  minLevel: 1
  plain: Décision du juge qui donne à un enfant de nouveaux parents pour la vie.
  licence: Création par jugement d'un lien de filiation qui ne repose pas sur la procréation. Plénière, elle remplace la filiation d'origine ; simple, elle s'y ajoute.
  master: Filiation élective, prononcée si elle sert l'intérêt de l'adopté, et ouverte depuis la loi du 21 février 2022 aux partenaires et aux concubins. La forme plénière est irrévocable ; la forme simple, possible à tout âge, peut être révoquée pour motifs graves.
  articles: [civ 343, civ 356, civ 360]
  related: [filiation]
- headword: autorité parentale
  domain: family
  minLevel: 2
  plain: Le droit et le devoir qu'ont le père et la mère de protéger leur enfant, de l'élever et de décider pour lui.
  licence: Ensemble des droits et des devoirs confiés aux père et mère pour protéger et éduquer leur enfant jusqu'à sa majorité ou son émancipation.
  master: Fonction d'ordre public finalisée par l'intérêt de l'enfant, substituée en 1970 à la puissance paternelle et exercée sans violences. Son exercice reste en principe conjoint après la séparation ; le juge peut l'encadrer par l'assistance éducative, la déléguer ou la retirer.
  articles: [civ 371-1, civ 372]
  related: [mineur, filiation, tutelle]
- headword: mineur
  domain: family
  minLevel: 1
  plain: Enfant ou adolescent qui n'a pas encore dix-huit ans.
  licence: Personne âgée de moins de dix-huit ans. Sauf émancipation, elle est frappée d'une incapacité d'exercice et agit par ses représentants légaux.
  master: Sujet de droit protégé en raison de son âge, dont l'autonomie croît avec le discernement. Il accomplit seul les actes courants, annulables pour lésion, et peut être entendu en justice. Sa responsabilité civile ne dépend pas du discernement, à la différence de sa responsabilité pénale.
  articles: [civ 388, civ 388-1]
  related: [capacité, autorité parentale]
- headword: tutelle
  domain: family
  minLevel: 3
  plain: Protection d'une personne qui ne peut pas gérer ses affaires, où quelqu'un d'autre agit à sa place.
  licence: Régime de protection dans lequel un mineur sans parent pour le protéger, ou un majeur aux facultés altérées, est représenté de manière continue dans les actes de la vie civile.
  master: Mesure de représentation, la plus lourde des protections du majeur, soumise aux principes de nécessité, de subsidiarité et de proportionnalité. Le tuteur administre seul et dispose sur autorisation ; les actes strictement personnels échappent à toute représentation.
  otherSenses:
    - domain: administrative
      text: Contrôle que l'État exerce, dans les cas prévus par un texte, sur les organes et les actes d'un établissement public.
  articles: [civ 390, civ 440]
  contrasts: [curatelle]
  related: [capacité]
- headword: curatelle
  domain: family
  minLevel: 4
  plain: Protection d'un adulte fragile qui continue d'agir lui-même, mais doit être accompagné pour les décisions importantes.
  licence: Régime de protection du majeur qui, sans être hors d'état d'agir, a besoin d'être assisté ou contrôlé de façon continue dans les actes importants.
  master: Mesure d'assistance, prononcée si la sauvegarde de justice ne suffit pas. Le majeur administre seul, mais ne dispose qu'avec la signature du curateur ; dans la forme renforcée, celui-ci perçoit les revenus et règle les dépenses.
  articles: [civ 440, civ 467]
  related: [capacité]
- headword: régime matrimonial
  domain: family
  minLevel: 4
  plain: Règles qui disent à qui appartiennent les biens d'un couple marié et qui doit payer les dettes.
  licence: Ensemble des règles qui gouvernent les rapports pécuniaires des époux, entre eux et avec les tiers. À défaut de contrat s'applique la communauté réduite aux acquêts.
  master: Statut patrimonial des époux, qui répartit propriété, pouvoirs et passif. Librement choisi et modifiable par acte notarié dans l'intérêt de la famille, il se superpose à un régime primaire impératif qui protège le logement familial et l'autonomie de chacun.
  articles: [civ 1387, civ 1400]
  related: [mariage, divorce]
- headword: succession
  domain: family
  minLevel: 2
  plain: Passage des biens d'une personne morte à ceux qui en héritent.
  licence: Transmission du patrimoine d'une personne décédée à ses héritiers ou légataires. Le mot désigne aussi les biens transmis.
  master: Transmission universelle à cause de mort, fondée sur la continuation de la personne. Sans testament, la dévolution suit l'ordre et le degré, sous réserve des droits du conjoint ; l'héritier peut accepter purement et simplement, accepter à concurrence de l'actif net ou renoncer.
  articles: [civ 720, civ 734, civ 768]
  related: [testament, réserve héréditaire, indivision]
- headword: testament
  domain: family
  minLevel: 1
  plain: Lettre où une personne écrit à qui iront ses affaires après sa mort.
  licence: Acte unilatéral et révocable par lequel une personne dispose de ses biens pour le temps qui suivra son décès.
  master: Acte solennel de dernière volonté, olographe, authentique, mystique ou international, qui porte des legs universels, à titre universel ou particuliers. Strictement personnel, il ne peut être conjonctif ; la forme olographe exige qu'il soit écrit en entier, daté et signé de la main de son auteur.
  articles: [civ 895, civ 970]
  contrasts: [donation]
  related: [succession, réserve héréditaire]
- headword: donation
  domain: family
  minLevel: 3
  plain: Cadeau définitif d'un bien ou d'une somme, qu'une personne fait de son vivant.
  licence: Contrat par lequel une personne se dépouille de son vivant, irrévocablement et sans contrepartie, d'un bien au profit d'une autre qui l'accepte.
  master: Libéralité entre vifs qui unit un appauvrissement et une intention libérale. Notariée à peine de nullité, elle est pourtant admise sous forme manuelle, indirecte ou déguisée. Faite à un héritier, elle est présumée rapportable ; elle est réductible si elle entame la réserve.
  articles: [civ 894, civ 931]
  related: [réserve héréditaire, contrat]
- headword: réserve héréditaire
  domain: family
  minLevel: 4
  plain: Part des biens d'un défunt qui revient forcément à ses enfants, même s'il voulait les en priver.
  licence: Fraction de la succession que la loi garantit aux descendants ou, à défaut, au conjoint, contre les libéralités du défunt. Le surplus forme la quotité disponible.
  master: Limite d'ordre public à la liberté de disposer à titre gratuit, égale à la moitié des biens pour un enfant, aux deux tiers pour deux, aux trois quarts au-delà. Depuis 2006, la réduction s'opère en valeur et l'héritier peut y renoncer par anticipation.
  articles: [civ 912, civ 913]
  related: [succession, testament, donation]
