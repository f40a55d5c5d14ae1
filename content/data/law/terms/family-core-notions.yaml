- headword: divorce par consentement mutuel
  domain: family
  minLevel: 4
  plain: Fin du mariage décidée par deux époux d'accord sur tout, le plus souvent sans juge.
  licence: Dissolution du mariage reposant sur l'accord des époux quant à la rupture et à tous ses effets. La convention, contresignée par deux avocats, est déposée chez un notaire.
  master: Rupture conventionnelle du mariage, déjudiciarisée depuis 2017. Chaque époux a son avocat et quinze jours de réflexion ; le dépôt notarié donne force exécutoire sans contrôle du fond. Le juge intervient si un enfant mineur demande à être entendu.
  articles: [civ 229-1, civ 229-2, civ 229-4]
  contrasts: [divorce accepté]
  related: [divorce, convention de divorce]
- headword: possession d'état
  domain: family
  minLevel: 5
  plain: Fait d'être élevé, traité et connu de tous comme l'enfant d'une certaine personne.
  licence: Faisceau de faits révélant un lien de filiation vécu, tenant au traitement, à la réputation et au nom. Elle doit être continue, paisible, publique et non équivoque.
  master: Apparence d'une filiation vécue, résumée par la trilogie tractatus, fama, nomen. Constatée par acte de notoriété ou par jugement, elle établit le lien. Conforme au titre pendant cinq ans, elle ferme la contestation, sauf au ministère public.
  articles: [civ 311-1, civ 317, civ 333]
  related: [filiation, acte de notoriété]
- headword: divorce pour faute
  domain: family
  minLevel: 4
  plain: Fin du mariage prononcée parce qu'un époux s'est très mal conduit envers l'autre.
  licence: Dissolution du mariage fondée sur des manquements graves ou répétés d'un époux aux devoirs conjugaux, qui rendent la vie commune intolérable.
  master: Rupture-sanction du mariage, prononcée aux torts exclusifs ou partagés. La loi du 26 mai 2004 a largement dissocié les torts des conséquences financières. La réconciliation interdit d'invoquer les faits antérieurs, sauf griefs nouveaux.
  articles: [civ 242, civ 244]
  contrasts: [divorce accepté]
  related: [divorce, adultère]
- headword: obligation alimentaire
  domain: family
  minLevel: 4
  plain: Devoir d'aider un proche de sa famille qui n'a pas de quoi vivre, par exemple un parent âgé.
  licence: Devoir légal et réciproque de fournir de quoi subsister à un parent ou allié en ligne directe dans le besoin.
  master: Dette de solidarité familiale, mesurée aux besoins du créancier et aux ressources du débiteur, donc toujours révisable. Elle n'existe pas entre frères et sœurs. Le juge peut en décharger celui envers qui le créancier a gravement manqué à ses devoirs.
  articles: [civ 205, civ 207, civ 208]
  related: [pension alimentaire, devoir de secours]
- headword: prestation compensatoire
  domain: family
  minLevel: 4
  plain: Somme versée après un divorce à l'ancien époux dont le niveau de vie baisse à cause de la rupture.
  licence: Versement forfaitaire corrigeant la disparité de niveau de vie que le divorce crée entre les époux. Il prend en principe la forme d'un capital.
  master: Créance forfaitaire, à la fois indemnitaire et alimentaire, corrigeant la disparité née du divorce. La rente viagère reste exceptionnelle. Indépendante des torts en principe, elle peut être refusée en équité, notamment à l'époux aux torts exclusifs.
  articles: [civ 270, civ 271]
  contrasts: [devoir de secours]
  related: [divorce]
- headword: intérêt supérieur de l'enfant
  domain: family
  minLevel: 3
  plain: Idée que le bien d'un mineur doit compter avant tout dans les décisions qui le concernent.
  licence: Standard faisant du bien-être et du développement du mineur une considération primordiale dans toute décision, publique ou privée, qui le concerne.
  master: Standard de protection du mineur posé par l'article 3 de la Convention de New York de 1989. Son effet direct est admis par le Conseil d'État depuis 1997 et par la Cour de cassation depuis 2005 ; il constitue aussi une exigence constitutionnelle.
  articles: [civ 371-1]
  related: [autorité parentale, Convention internationale des droits de l'enfant]
- headword: adoption plénière
  domain: family
  minLevel: 4
  plain: Jugement qui donne à un enfant une nouvelle famille en effaçant ses liens avec la première.
  licence: Création judiciaire d'une filiation irrévocable qui remplace celle d'origine. Elle vise en principe un enfant de moins de quinze ans accueilli depuis six mois.
  master: Filiation élective substitutive et irrévocable, ouverte depuis 2022 aux couples non mariés. Seuls les empêchements à mariage survivent envers la famille d'origine, sauf lorsqu'on adopte l'enfant de l'autre membre du couple, dont le lien est maintenu.
  articles: [civ 345, civ 356]
  contrasts: [adoption simple]
  related: [adoption, filiation]
- headword: émancipation
  domain: family
  minLevel: 3
  plain: Décision qui permet à un jeune d'au moins seize ans d'agir seul, presque comme un adulte.
  licence: Acte affranchissant un mineur de l'autorité parentale et lui donnant la capacité civile d'un majeur. Le juge la prononce dès seize ans, pour de justes motifs.
  master: Accès anticipé à la capacité civile, par jugement ou par l'effet du mariage. Les parents cessent de répondre de plein droit des dommages causés. L'intéressé reste traité en mineur pour se marier ou être adopté, et ne devient commerçant que sur autorisation.
  articles: [civ 413-2, civ 413-6, civ 413-7]
  related: [autorité parentale, mineur]
- headword: adoption simple
  domain: family
  minLevel: 4
  plain: Jugement qui donne de nouveaux parents à une personne tout en gardant ses liens avec sa première famille.
  licence: Création judiciaire d'une filiation qui s'ajoute à celle d'origine. Possible à tout âge, elle peut être révoquée pour des motifs graves.
  master: Filiation élective additive, fréquente dans les familles recomposées. L'adopté hérite dans ses deux familles, sans être réservataire des ascendants de l'adoptant. L'autorité parentale passe à ce dernier, sauf partage lorsqu'il adopte l'enfant de l'autre membre du couple.
  articles: [civ 360, civ 365]
  contrasts: [adoption plénière]
  related: [adoption, filiation]
- headword: héritier
  domain: family
  minLevel: 2
  plain: Membre de la famille qui reçoit les biens d'une personne après sa mort.
  licence: Parent ou conjoint que la loi appelle à recueillir le patrimoine d'un défunt. Au sens large, le mot couvre tout successeur universel.
  master: Successeur désigné par la loi, qui continue la personne du défunt et se trouve saisi de plein droit de ses biens et actions. Il doit exister au décès, ou être conçu et naître viable, et ne pas être indigne.
  articles: [civ 724, civ 725, civ 731]
  related: [succession, successible, héritier réservataire]
- headword: assistance médicale à la procréation
  acronym: AMP
  domain: family
  minLevel: 4
  plain: Ensemble des techniques par lesquelles des soignants aident un couple ou une femme seule à concevoir un enfant.
  licence: Ensemble des pratiques cliniques et biologiques, telles l'insémination et la fécondation in vitro, mises au service d'un projet parental de conception.
  master: Conception médicalisée, ouverte par la loi du 2 août 2021 aux couples de femmes et aux femmes non mariées, sans condition d'infertilité. Le recours à un donneur exige un consentement notarié et ne crée aucune filiation à son égard.
  variants: [PMA]
  articles: [civ 342-9, civ 342-10]
  related: [don de gamètes, reconnaissance conjointe anticipée]
- headword: legs
  domain: family
  minLevel: 4
  plain: Cadeau fait par testament, que le bénéficiaire ne reçoit qu'après la mort de son auteur.
  licence: Libéralité contenue dans un testament, qui ne produit effet qu'au décès. Elle peut être universelle, à titre universel ou à titre particulier.
  master: Disposition testamentaire à titre gratuit, unilatérale et révocable jusqu'à la mort. Caduque si le gratifié décède le premier, elle est présumée faite hors part successorale et se réduit avant les donations en cas d'atteinte à la réserve.
  articles: [civ 1002, civ 1039]
  contrasts: [donation]
  related: [libéralité, testament, légataire]
- headword: gestation pour autrui
  acronym: GPA
  domain: family
  minLevel: 4
  plain: Fait, pour une femme, de porter un enfant afin de le remettre à d'autres personnes à la naissance.
  licence: Pratique par laquelle une femme mène une grossesse en s'engageant à remettre l'enfant à des parents d'intention. La convention est nulle en droit français.
  master: Maternité de substitution, condamnée par l'Assemblée plénière en 1991 puis frappée de nullité d'ordre public en 1994. Depuis l'arrêt Mennesson de 2014, la vie privée de l'enfant né à l'étranger impose toutefois une voie de reconnaissance de sa filiation.
  articles: [civ 16-7]
  related: [parent d'intention, filiation]
- headword: libéralité
  domain: family
  minLevel: 5
  plain: Acte par lequel on transmet un bien sans rien recevoir en retour, de son vivant ou par testament.
  licence: Disposition de biens ou de droits à titre gratuit, réalisée par donation entre vifs ou par testament au profit d'autrui.
  master: Acte gratuit réunissant un appauvrissement du disposant et l'intention de gratifier, laquelle doit être prouvée. Le transfert patrimonial le distingue du service gratuit. Il exige d'être sain d'esprit et s'expose au rapport comme à la réduction.
  articles: [civ 893, civ 901]
  related: [donation, legs, intention libérale]
- headword: conjoint survivant
  domain: family
  minLevel: 4
  plain: Veuf ou veuve, à qui la loi donne une part de l'héritage de son époux.
  licence: Époux non divorcé du défunt, appelé par la loi à sa succession. Ni le partenaire de pacs ni le concubin n'ont cette vocation.
  master: Époux du défunt, promu par la loi du 3 décembre 2001. Face à des enfants tous communs, il choisit entre l'usufruit du tout et le quart en propriété ; sinon, il reçoit ce quart. Sans descendant, il est réservataire d'un quart.
  articles: [civ 732, civ 757, civ 914-1]
  related: [conjoint, héritier, droit viager d'usage et d'habitation]
- headword: quotité disponible
  domain: family
  minLevel: 5
  plain: Part de ses biens que l'on peut donner à qui l'on veut, même quand on a des enfants.
  licence: Fraction du patrimoine dont une personne peut librement gratifier autrui. Elle est de la moitié avec un enfant, du tiers avec deux, du quart au-delà.
  master: Portion de la succession laissée à la liberté du disposant, complément de la réserve. Elle se calcule au décès sur les biens existants, diminués des dettes et augmentés fictivement des donations. Les libéralités qui la dépassent sont réductibles.
  articles: [civ 912, civ 913, civ 922]
  contrasts: [réserve héréditaire]
  related: [action en réduction, réunion fictive]
- headword: option successorale
  domain: family
  minLevel: 5
  plain: Choix entre prendre un héritage, le refuser, ou le prendre sans payer les dettes qui le dépassent.
  licence: Faculté pour l'héritier d'accepter purement et simplement, d'accepter à concurrence de l'actif net ou de renoncer. Elle se prescrit par dix ans.
  master: Choix indivisible et rétroactif ouvert à l'héritier par le décès. Passé quatre mois, il peut être sommé de prendre parti et son silence vaut alors acceptation pure et simple ; sans sommation, dix ans d'inaction valent renonciation.
  articles: [civ 768, civ 771, civ 780]
  related: [renonciation à succession, acceptation à concurrence de l'actif net]
- headword: partage
  domain: family
  minLevel: 4
  plain: Répartition de biens possédés à plusieurs, par exemple un héritage, pour que chacun ait son lot.
  licence: Opération mettant fin à une indivision en attribuant à chacun des biens privatifs à hauteur de ses droits. Elle est amiable ou judiciaire.
  master: Acte déclaratif substituant des droits privatifs aux quotes-parts indivises, que chacun peut en principe provoquer à tout moment. Depuis la réforme de 2006, l'égalité s'entend en valeur et la lésion de plus du quart n'ouvre qu'un complément de part.
  articles: [civ 815, civ 826, civ 883]
  related: [indivision, soulte, effet déclaratif du partage]
- headword: rapport des libéralités
  domain: family
  minLevel: 5
  plain: Prise en compte, au moment d'hériter, de ce que chacun a déjà reçu du défunt, pour rétablir l'égalité.
  licence: Opération par laquelle un héritier réintègre dans la masse à partager la valeur des dons reçus du défunt. Elle assure l'égalité entre cohéritiers.
  master: Réintégration des avances successorales dans la masse partageable, due seulement entre cohéritiers. Elle est présumée pour les donations, non pour les legs. Le bien s'évalue en principe au partage, dans son état au jour de la donation.
  articles: [civ 843, civ 860]
  contrasts: [action en réduction]
  related: [avancement de part successorale, partage]
- headword: assistance éducative
  domain: family
  minLevel: 4
  plain: Mesures décidées par un juge pour protéger un enfant en danger et aider ses parents.
  licence: Protection civile ordonnée par le juge des enfants lorsqu'un mineur est en danger ou que son développement est gravement compromis.
  master: Intervention du juge des enfants fondée sur le danger, non sur la faute des parents. Le maintien dans le milieu actuel prime le placement et l'adhésion de la famille est recherchée. Les parents gardent les attributs de l'autorité parentale conciliables avec la mesure.
  articles: [civ 375, civ 375-2, civ 375-7]
  related: [juge des enfants, aide sociale à l'enfance]
- headword: communauté légale
  domain: family
  minLevel: 5
  plain: Règles des époux mariés sans contrat, selon lesquelles ce qu'ils gagnent pendant le mariage appartient aux deux.
  licence: Régime matrimonial applicable à défaut de contrat, qui réunit les acquêts en une masse à partager et laisse à chacun ses biens antérieurs, donnés ou hérités.
  master: Régime supplétif réduit aux acquêts depuis la loi du 13 juillet 1965. Il distingue trois masses, dont les transferts se règlent par récompenses. Salaires et revenus des propres sont communs ; la gestion est égalitaire depuis la réforme de 1985.
  articles: [civ 1400, civ 1401]
  contrasts: [régime de séparation de biens, communauté universelle]
  related: [régime matrimonial, acquêts, récompense]
- headword: régime de séparation de biens
  domain: family
  minLevel: 5
  plain: Choix d'époux qui gardent chacun pour soi ce qu'ils possèdent, gagnent et achètent, sans rien partager à la fin.
  licence: Statut matrimonial sans masse commune ni partage des gains, où chaque époux reste seul propriétaire, gestionnaire et débiteur de ce qui le concerne.
  master: Statut matrimonial d'indépendance patrimoniale, tempéré par le régime primaire et les achats indivis. Ce dont nul ne prouve la propriété est réputé indivis par moitié. La contribution aux charges du mariage neutralise souvent les créances nées du remboursement du logement.
  articles: [civ 1536, civ 1538]
  contrasts: [communauté légale]
  related: [régime matrimonial, contrat de mariage]
- headword: reconnaissance
  domain: family
  minLevel: 4
  plain: Déclaration, souvent faite en mairie, par laquelle on affirme être le père ou la mère d'un enfant.
  licence: Acte unilatéral et solennel par lequel une personne établit volontairement sa paternité ou sa maternité. Il peut précéder ou suivre la naissance.
  master: Aveu de filiation reçu en la forme authentique, déclaratif et irrévocable, qui ne vaut qu'à l'égard de son auteur. Aucune preuve biologique n'est demandée, mais son inexactitude permet une contestation. Une filiation contraire déjà établie le prive d'effet.
  articles: [civ 316, civ 320]
  contrasts: [présomption de paternité]
  related: [filiation]
