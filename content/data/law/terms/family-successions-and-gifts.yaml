- headword: de cujus
  kind: latin
  domain: family
  minLevel: 5
  plain: Nom que les juristes donnent à la personne morte dont on règle l'héritage.
  licence: Défunt dont la succession est en cause. L'expression abrège la formule « is de cujus successione agitur », celui de la succession duquel il s'agit.
  related: [succession, testateur]
- headword: ab intestat
  kind: phrase
  domain: family
  minLevel: 5
  plain: Se dit d'un héritage réparti selon la loi, parce que le défunt n'a pas écrit ses volontés.
  licence: Se dit d'une succession dévolue selon les règles légales, faute de dispositions de dernière volonté. L'expression qualifie aussi l'héritier appelé à ce titre.
  articles: [civ 721]
  related: [dévolution successorale, testament]
- headword: ouverture de la succession
  domain: family
  minLevel: 5
  plain: Moment, celui de la mort, où les biens d'une personne commencent à passer à ses héritiers.
  licence: Point de départ de la transmission du patrimoine, fixé à l'instant du décès et au dernier domicile du défunt. Il détermine les héritiers et le tribunal compétent.
  articles: [civ 720]
  related: [succession]
- headword: dévolution successorale
  domain: family
  minLevel: 5
  plain: Façon de désigner qui hérite d'une personne, et pour quelle part chacun.
  licence: Détermination des personnes appelées à recueillir le patrimoine du défunt et de leurs droits. Légale, elle suit l'ordre et le degré, en tenant compte du conjoint.
  articles: [civ 731, civ 734]
  related: [ordre des héritiers, ab intestat]
- headword: successible
  domain: family
  minLevel: 5
  plain: Personne qui a le droit d'hériter, mais qui n'a pas encore dit si elle accepte.
  licence: Personne ayant vocation à recueillir le patrimoine d'un défunt, considérée avant l'exercice de son option. Elle peut accomplir des actes conservatoires sans être réputée acceptante.
  related: [héritier, option successorale, héritier présomptif]
- headword: héritier présomptif
  domain: family
  minLevel: 6
  plain: Personne qui recevrait les biens d'un proche encore vivant si celui-ci mourait aujourd'hui.
  licence: Personne qui, du vivant d'une autre, est en rang utile pour lui succéder. Elle n'a qu'une espérance, mais peut bénéficier d'une donation-partage.
  contrasts: [héritier apparent]
  related: [successible, donation-partage]
- headword: héritier apparent
  domain: family
  minLevel: 6
  plain: Personne que tout le monde croit, à tort, être celle qui doit recevoir les biens d'un défunt.
  licence: Personne qui passe aux yeux de tous pour le successeur sans l'être. Les tiers de bonne foi ayant traité avec elle sous l'empire d'une erreur commune sont protégés.
  contrasts: [héritier présomptif]
  related: [pétition d'hérédité, théorie de l'apparence]
- headword: héritier réservataire
  domain: family
  minLevel: 4
  plain: Proche, en général un enfant, que l'on ne peut pas priver de toute part de sa succession.
  licence: Successeur auquel la loi garantit une part minimale malgré les libéralités du défunt. Ont cette qualité les descendants et, à défaut, le conjoint non divorcé.
  articles: [civ 912, civ 913, civ 914-1]
  related: [réserve héréditaire, héritier]
- headword: ordre des héritiers
  domain: family
  minLevel: 5
  plain: Classement des membres de la famille en groupes, pour savoir lesquels passent avant les autres dans une succession.
  licence: Classement des parents du défunt en quatre catégories, dont chacune exclut les suivantes. Viennent les descendants, puis les père, mère, frères et sœurs, les autres ascendants, enfin les autres collatéraux.
  articles: [civ 734]
  related: [dévolution successorale, degré de parenté]
- headword: collatéral privilégié
  domain: family
  minLevel: 5
  plain: Frère, sœur, neveu ou nièce d'un défunt, qui hérite avant les oncles et les cousins.
  licence: Frère ou sœur du défunt, ou descendant de ceux-ci. Il appartient au deuxième ordre, avec les père et mère, mais le conjoint survivant l'écarte en principe.
  articles: [civ 734, civ 757-2]
  related: [collatéral, ordre des héritiers]
- headword: fente
  domain: family
  minLevel: 6
  plain: Division d'un héritage en deux moitiés, l'une pour la famille du père, l'autre pour celle de la mère.
  licence: Division par moitié d'une succession entre les branches paternelle et maternelle, lorsqu'elle revient à des ascendants ou à des collatéraux ordinaires. Le plus proche hérite dans chaque branche.
  articles: [civ 747, civ 749]
  related: [dévolution successorale]
- headword: souche
  domain: family
  minLevel: 6
  plain: Groupe formé par un enfant du défunt et ses propres descendants, qui compte pour une seule part d'héritage.
  licence: Ensemble constitué par un successible et sa descendance, pris comme unité de partage en cas de représentation. La part se divise ensuite par tête en son sein.
  articles: [civ 753]
  related: [représentation successorale]
- headword: représentation successorale
  domain: family
  minLevel: 5
  plain: Règle qui permet à des petits-enfants d'hériter à la place de leur parent déjà mort.
  licence: Fiction appelant les descendants d'un héritier prédécédé, renonçant ou indigne à recueillir sa part. Elle joue en ligne descendante et pour la postérité des frères et sœurs.
  articles: [civ 751, civ 752, civ 754]
  related: [souche, prédécès]
- headword: prédécès
  domain: family
  minLevel: 5
  plain: Mort d'une personne avant une autre, par exemple d'un fils avant son père.
  licence: Mort survenue avant celle d'une autre personne prise pour référence. Elle rend caduc le legs fait au disparu et peut ouvrir la représentation à ses descendants.
  related: [représentation successorale, comourants]
- headword: comourants
  domain: family
  minLevel: 6
  plain: Proches qui perdent la vie dans un même accident, alors que l'un devait hériter de l'autre.
  licence: Personnes décédées dans un même événement, dont l'une avait vocation à succéder à l'autre. Si l'ordre des décès reste inconnu, aucune n'est appelée à la succession de l'autre.
  articles: [civ 725-1]
  related: [prédécès]
- headword: indignité successorale
  domain: family
  minLevel: 5
  plain: Perte du droit d'hériter pour celui qui a gravement mal agi envers le défunt, par exemple en le tuant.
  licence: Peine privée excluant de l'héritage l'auteur de certaines fautes graves envers le défunt, de plein droit ou sur décision du juge. Ses enfants peuvent le représenter.
  articles: [civ 726, civ 727, civ 729-1]
  contrasts: [ingratitude, exhérédation]
  related: [héritier]
- headword: déshérence
  domain: family
  minLevel: 6
  plain: Situation d'un héritage qui revient à l'État parce qu'il n'y a personne pour le recevoir.
  licence: Situation d'une succession que l'État recueille, faute de successeur ou par suite d'abandon. Il doit pour cela demander l'envoi en possession au tribunal.
  articles: [civ 539, civ 811]
  related: [succession vacante]
- headword: succession vacante
  domain: family
  minLevel: 6
  plain: Héritage dont personne ne s'occupe, et qu'un juge confie à l'administration pour payer les dettes.
  licence: Patrimoine d'un défunt placé sous la curatelle du service des domaines parce que nul ne le réclame, que tous ont renoncé ou que personne n'a opté dans les six mois.
  articles: [civ 809, civ 809-1]
  related: [déshérence]
- headword: saisine héréditaire
  domain: family
  minLevel: 6
  plain: Droit des proches d'un défunt de prendre tout de suite ses biens en main, sans demander d'autorisation.
  licence: Habilitation légale à appréhender les biens du défunt et à exercer ses actions dès le décès, sans contrôle préalable. Le légataire universel n'en bénéficie qu'en l'absence de réservataire.
  articles: [civ 724, civ 1006]
  contrasts: [envoi en possession]
  related: [le mort saisit le vif]
- headword: envoi en possession
  domain: family
  minLevel: 6
  plain: Autorisation donnée par un juge à certaines personnes avant qu'elles puissent prendre les biens d'un défunt.
  licence: Décision judiciaire autorisant un successeur à appréhender l'héritage après contrôle de son titre. Elle s'impose à l'État et, en cas d'opposition, au légataire universel institué par testament olographe ou mystique.
  articles: [civ 724, civ 1007]
  contrasts: [saisine héréditaire]
  related: [legs universel, déshérence]
- headword: pétition d'hérédité
  domain: family
  minLevel: 7
  plain: Procès par lequel on réclame une succession à celui qui la détient en se disant successeur.
  licence: Action par laquelle une personne fait reconnaître sa vocation successorale contre celui qui détient les biens en invoquant la même qualité, afin d'en obtenir restitution.
  related: [héritier apparent]
- headword: acceptation à concurrence de l'actif net
  domain: family
  minLevel: 5
  plain: Façon de prendre un héritage sans risquer de payer les dettes du défunt avec son propre argent.
  licence: Option limitant l'obligation de l'héritier au passif à la valeur des biens recueillis et évitant la confusion des patrimoines. Elle exige une déclaration publiée et un inventaire.
  articles: [civ 787, civ 791]
  contrasts: [renonciation à succession, ultra vires successionis]
  related: [option successorale, inventaire]
- headword: renonciation à succession
  domain: family
  minLevel: 4
  plain: Refus d'un héritage, qui fait qu'on ne reçoit rien et qu'on ne paie pas les dettes.
  licence: Option par laquelle l'appelé refuse l'héritage et est censé n'avoir jamais été héritier. Elle ne se présume pas et reste révocable, dans le délai d'option, tant qu'un autre n'a pas accepté.
  articles: [civ 804, civ 805, civ 807]
  contrasts: [acceptation à concurrence de l'actif net]
  related: [option successorale]
- headword: ultra vires successionis
  kind: latin
  domain: family
  minLevel: 6
  plain: Se dit de l'obligation de payer toutes les dettes d'un défunt, même si elles dépassent ce qu'il laisse.
  licence: Au-delà des forces de l'héritage. L'acceptant pur et simple répond ainsi des dettes sur son propre patrimoine, mais ne doit les legs de sommes d'argent qu'à hauteur de l'actif net.
  articles: [civ 785]
  contrasts: [acceptation à concurrence de l'actif net]
  related: [passif successoral]
- headword: actif successoral
  domain: family
  minLevel: 5
  plain: Tout ce que possédait une personne au moment de sa mort, comme sa maison et ses économies.
  licence: Ensemble des biens et droits transmissibles laissés par le défunt. Les droits viagers et, en principe, le capital d'une assurance vie avec bénéficiaire désigné n'y figurent pas.
  contrasts: [passif successoral]
  related: [succession, inventaire]
- headword: passif successoral
  domain: family
  minLevel: 5
  plain: Tout ce qu'une personne devait à sa mort, auquel s'ajoutent des frais comme ceux de l'enterrement.
  licence: Ensemble des dettes du défunt et des charges nées du décès. Les cohéritiers y contribuent chacun en proportion de ce qu'ils recueillent.
  articles: [civ 870]
  contrasts: [actif successoral]
  related: [ultra vires successionis]
- headword: inventaire
  domain: family
  minLevel: 4
  plain: Liste détaillée des biens et des dettes d'une personne, avec leur valeur, dressée par exemple après un décès.
  licence: État descriptif et estimatif des éléments d'un patrimoine. Il est notamment exigé de l'héritier acceptant à concurrence de l'actif net, du tuteur et de l'usufruitier.
  articles: [civ 789, civ 503, civ 600]
  related: [actif successoral, état liquidatif]
- headword: recel successoral
  domain: family
  minLevel: 5
  plain: Fait de cacher un bien du défunt ou l'existence d'un proche pour toucher une plus grosse part d'héritage.
  licence: Fraude de l'héritier qui dissimule des biens ou un cohéritier pour rompre l'égalité du partage. Réputé acceptant pur et simple, il perd toute part dans ce qu'il a caché.
  articles: [civ 778]
  contrasts: [recel de communauté]
  related: [partage]
- headword: rapport des dettes
  domain: family
  minLevel: 6
  plain: Fait de déduire de la part d'un héritier ce qu'il devait encore au défunt.
  licence: Mode de règlement consistant à placer dans le lot d'un copartageant ce qu'il doit à la masse, si bien qu'il prend moins. Les autres échappent ainsi à son insolvabilité.
  articles: [civ 864]
  contrasts: [rapport des libéralités]
  related: [partage]
- headword: pacte sur succession future
  domain: family
  minLevel: 5
  plain: Accord portant sur l'héritage d'une personne encore en vie, normalement interdit par la loi.
  licence: Convention créant ou abandonnant des droits sur l'héritage d'une personne encore vivante. Elle est nulle, hors les cas de plus en plus nombreux où la loi l'autorise.
  articles: [civ 722]
  related: [renonciation anticipée à l'action en réduction, nulla est viventis hereditas]
- headword: renonciation anticipée à l'action en réduction
  acronym: RAAR
  domain: family
  minLevel: 6
  plain: Acte par lequel un enfant accepte, du vivant de son parent, de ne pas réclamer sa part minimale d'héritage.
  licence: Pacte par lequel un réservataire présomptif s'interdit de contester les libéralités faites à des personnes déterminées. Créé en 2006, il est reçu par deux notaires.
  articles: [civ 929, civ 930]
  contrasts: [renonciation à succession]
  related: [action en réduction, pacte sur succession future]
- headword: action en réduction
  domain: family
  minLevel: 5
  plain: Recours d'un enfant qui n'a pas sa part minimale d'héritage parce que le défunt a trop donné à d'autres.
  licence: Demande d'un réservataire contre les libéralités excédant la quotité disponible. Elle aboutit en principe à une indemnité et frappe les legs, puis les donations en commençant par la plus récente.
  articles: [civ 921, civ 923, civ 924]
  contrasts: [rapport des libéralités]
  related: [réserve héréditaire, quotité disponible]
- headword: réunion fictive
  domain: family
  minLevel: 6
  plain: Calcul qui ajoute aux biens du défunt tout ce qu'il a donné, pour vérifier la part minimale des enfants.
  licence: Opération comptable ajoutant toutes les donations à l'actif net existant au décès, afin de calculer la réserve et le disponible. Elle n'oblige par elle-même à aucune restitution.
  articles: [civ 922]
  related: [quotité disponible, action en réduction, rapport des libéralités]
- headword: quotité disponible spéciale entre époux
  domain: family
  minLevel: 6
  plain: Part plus large de ses biens que l'on peut laisser à son mari ou sa femme malgré les enfants.
  licence: Maximum dont on peut gratifier son conjoint en présence de descendants. Il couvre le disponible ordinaire, ou un quart en propriété et trois quarts en usufruit, ou tout l'usufruit.
  articles: [civ 1094-1]
  related: [quotité disponible, donation au dernier vivant]
- headword: droit de retour légal
  domain: family
  minLevel: 6
  plain: Règle qui rend automatiquement aux parents une part de ce qu'ils avaient donné à leur enfant mort sans descendant.
  licence: Vocation successorale, accordée par la loi, à reprendre des biens en raison de leur origine familiale. Elle profite notamment aux père et mère donateurs d'un défunt sans postérité.
  articles: [civ 738-2, civ 757-3]
  contrasts: [droit de retour conventionnel]
  related: [dévolution successorale]
- headword: droit de retour conventionnel
  domain: family
  minLevel: 6
  plain: Clause d'une donation prévoyant que le bien reviendra à celui qui l'offre si le bénéficiaire meurt avant lui.
  licence: Stipulation résolvant une donation en cas de prédécès du gratifié, seul ou avec ses descendants. Elle ne peut profiter qu'au donateur lui-même.
  articles: [civ 951]
  contrasts: [droit de retour légal]
  related: [donation, condition résolutoire]
- headword: droit temporaire au logement
  domain: family
  minLevel: 6
  plain: Possibilité pour un veuf ou une veuve de rester gratuitement un an dans la maison du couple.
  licence: Jouissance gratuite de la résidence principale et de son mobilier, garantie au conjoint pendant l'année suivant le décès. Effet direct du mariage, elle est d'ordre public.
  articles: [civ 763]
  contrasts: [droit viager d'usage et d'habitation]
  related: [conjoint survivant]
- headword: droit viager d'usage et d'habitation
  domain: family
  minLevel: 6
  plain: Possibilité pour un veuf ou une veuve de rester jusqu'à sa mort dans la maison du couple.
  licence: Prérogative successorale permettant au conjoint d'occuper sa vie durant la résidence principale, s'il le demande dans l'année du décès. Seul un testament authentique peut l'en priver.
  articles: [civ 764, civ 765-1]
  contrasts: [droit temporaire au logement]
  related: [conjoint survivant]
- headword: mandat à effet posthume
  domain: family
  minLevel: 6
  plain: Acte par lequel on charge quelqu'un de gérer, après sa mort, ses biens pour le compte de ses héritiers.
  licence: Contrat notarié confiant à une personne l'administration de tout ou partie de sa future succession, pour des héritiers identifiés. Il exige un intérêt sérieux et légitime.
  articles: [civ 812, civ 812-1-1]
  contrasts: [mandat de protection future]
  related: [exécuteur testamentaire]
- headword: attribution préférentielle
  domain: family
  minLevel: 6
  plain: Droit de recevoir en priorité, dans un partage, la maison où l'on vit ou l'entreprise où l'on travaille.
  licence: Faculté pour un copartageant de faire placer dans son lot un bien déterminé, tel un logement ou une entreprise, à charge de soulte s'il y a lieu.
  articles: [civ 831, civ 831-2]
  related: [partage, soulte]
- headword: soulte
  domain: family
  minLevel: 5
  plain: Somme versée aux autres par celui qui reçoit, dans un partage, un bien valant plus que sa part.
  licence: Somme d'argent compensant l'inégalité de valeur des lots dans un partage ou des biens dans un échange. Elle est due par celui qui reçoit davantage.
  articles: [civ 826]
  related: [partage, échange]
- headword: effet déclaratif du partage
  domain: family
  minLevel: 6
  plain: Règle selon laquelle chaque héritier est considéré comme propriétaire de son lot depuis le jour du décès.
  licence: Fiction réputant chaque indivisaire propriétaire de son lot dès l'origine, et étranger aux autres biens. Les droits consentis par un seul sur un bien échu à un autre tombent.
  articles: [civ 883]
  related: [partage, indivision]
- headword: action en complément de part
  domain: family
  minLevel: 6
  plain: Recours de celui qui a reçu beaucoup moins que son dû dans la répartition d'un héritage.
  licence: Demande du copartageant lésé de plus du quart, tendant à obtenir la différence en argent ou en nature. Prescrite par deux ans, elle a remplacé la rescision.
  articles: [civ 889]
  related: [lésion, partage]
- headword: salaire différé
  domain: family
  minLevel: 6
  plain: Somme due, à la mort d'un agriculteur, à son enfant qui a travaillé à la ferme sans être payé.
  licence: Créance légale du descendant qui, après dix-huit ans, a participé sans rémunération à l'exploitation agricole familiale. Elle s'exerce contre la succession de l'exploitant, pour dix années au plus.
  related: [passif successoral]
- headword: primogéniture
  domain: family
  minLevel: 6
  plain: Fait d'être né le premier, qui donnait autrefois un avantage pour hériter ou pour régner.
  licence: Priorité de naissance, source dans l'ancien droit de privilèges successoraux pour l'aîné. Abolis sous la Révolution, ceux-ci sont expressément exclus par le Code civil.
  articles: [civ 735]
  related: [dévolution successorale, droit d'aînesse]
- headword: testateur
  domain: family
  minLevel: 4
  plain: Personne qui écrit ses dernières volontés pour dire à qui iront ses biens après sa mort.
  licence: Auteur d'un acte de dernière volonté. Il doit être sain d'esprit et capable, et conserve jusqu'à sa mort la liberté de révoquer ses dispositions.
  articles: [civ 895]
  contrasts: [légataire, donateur]
  related: [testament]
- headword: légataire
  domain: family
  minLevel: 4
  plain: Personne qui reçoit des biens parce qu'un défunt l'a choisie dans son testament.
  licence: Bénéficiaire d'une disposition testamentaire à titre gratuit. Il tient ses droits de la volonté du défunt et non de la loi, et reste libre de renoncer.
  contrasts: [donataire, testateur]
  related: [legs, héritier]
- headword: legs universel
  domain: family
  minLevel: 5
  plain: Fait de laisser par testament la totalité de ses biens à une ou plusieurs personnes.
  licence: Disposition testamentaire donnant vocation à la totalité de la succession. Elle garde ce caractère même si la réserve ou d'autres libéralités en réduisent l'émolument.
  articles: [civ 1003]
  contrasts: [legs à titre universel, legs particulier]
  related: [legs]
- headword: legs à titre universel
  domain: family
  minLevel: 5
  plain: Fait de laisser par testament une fraction de ses biens, comme la moitié, ou tous ses immeubles.
  licence: Disposition testamentaire portant sur une quote-part de la succession, sur tous les meubles ou tous les immeubles, ou sur une fraction de ceux-ci. Le bénéficiaire contribue aux dettes.
  articles: [civ 1010, civ 1012]
  contrasts: [legs universel, legs particulier]
  related: [legs]
- headword: legs particulier
  domain: family
  minLevel: 5
  plain: Fait de laisser par testament un bien précis, comme un bijou ou une somme d'argent.
  licence: Disposition testamentaire portant sur un ou plusieurs biens déterminés. Son bénéficiaire n'est pas tenu des dettes de la succession et doit demander la délivrance.
  articles: [civ 1014, civ 1024]
  contrasts: [legs universel, legs à titre universel]
  related: [legs]
- headword: délivrance de legs
  domain: family
  minLevel: 6
  plain: Accord des héritiers pour que la personne choisie dans un testament prenne ce qui lui a été laissé.
  licence: Reconnaissance, par les successeurs saisis ou par le juge, du titre d'un gratifié testamentaire, qui l'autorise à entrer en possession. Elle ne transfère pas la propriété, acquise dès le décès.
  articles: [civ 1004, civ 1011, civ 1014]
  related: [saisine héréditaire, légataire, envoi en possession]
- headword: testament olographe
  domain: family
  minLevel: 5
  plain: Dernières volontés que l'on écrit entièrement à la main, avec la date et sa signature.
  licence: Acte de dernière volonté entièrement manuscrit, daté et signé par son auteur, sans autre formalité. Un texte dactylographié est nul, même signé.
  articles: [civ 970]
  contrasts: [testament authentique]
  related: [testament]
- headword: testament authentique
  domain: family
  minLevel: 5
  plain: Dernières volontés que l'on dicte à un notaire, devant deux témoins ou un second notaire.
  licence: Acte de dernière volonté dicté à un notaire assisté d'un confrère ou de deux témoins, puis lu à son auteur. Il a la force probante d'un acte public.
  articles: [civ 971, civ 972]
  contrasts: [testament olographe, testament mystique]
  related: [testament]
- headword: testament mystique
  domain: family
  minLevel: 6
  plain: Dernières volontés remises à un notaire dans une enveloppe fermée, pour qu'elles restent secrètes.
  licence: Acte de dernière volonté présenté clos et scellé à un notaire devant deux témoins, et constaté par un acte de suscription. Cette forme est très peu pratiquée.
  articles: [civ 976]
  contrasts: [testament authentique]
  related: [testament]
- headword: testament conjonctif
  domain: family
  minLevel: 6
  plain: Dernières volontés écrites par deux personnes dans un seul document, ce que la loi française interdit.
  licence: Acte unique contenant les dernières volontés de plusieurs personnes. Il est prohibé, même entre époux, afin de préserver la liberté de révocation de chacun.
  articles: [civ 968]
  related: [testament]
- headword: codicille
  domain: family
  minLevel: 6
  plain: Petit texte ajouté plus tard à un testament pour le compléter ou le corriger.
  licence: Acte postérieur qui modifie ou complète un testament sans le remplacer. Il doit lui-même respecter l'une des formes testamentaires prévues par la loi.
  related: [testament]
- headword: exhérédation
  domain: family
  minLevel: 6
  plain: Fait de priver un proche de sa part de succession en l'écrivant dans son testament.
  licence: Disposition testamentaire privant un successible de ses droits légaux, directement ou en gratifiant autrui. Elle ne peut porter atteinte à la réserve.
  contrasts: [indignité successorale]
  related: [réserve héréditaire, testament]
- headword: exécuteur testamentaire
  domain: family
  minLevel: 5
  plain: Personne de confiance choisie par un défunt pour veiller au respect de ses dernières volontés.
  licence: Personne chargée par le défunt de veiller ou de procéder à l'accomplissement de ses dernières volontés. Sa mission, en principe gratuite, est limitée dans le temps.
  articles: [civ 1025]
  related: [testament, mandat à effet posthume]
- headword: donateur
  domain: family
  minLevel: 4
  plain: Personne qui offre de son vivant un bien ou de l'argent, sans rien recevoir en échange.
  licence: Auteur d'une libéralité entre vifs, qui se dépouille actuellement et irrévocablement d'un bien. Il doit être sain d'esprit et capable de disposer.
  articles: [civ 894]
  contrasts: [donataire, testateur]
  related: [donation]
- headword: donataire
  domain: family
  minLevel: 5
  plain: Personne qui reçoit gratuitement un bien de quelqu'un qui est encore en vie.
  licence: Bénéficiaire d'une libéralité entre vifs, dont l'acceptation est nécessaire à la formation de l'acte. Il est tenu d'exécuter les charges éventuellement stipulées.
  articles: [civ 932]
  contrasts: [donateur, légataire]
  related: [donation]
- headword: don manuel
  domain: family
  minLevel: 5
  plain: Cadeau important fait sans notaire, en remettant directement un objet ou de l'argent.
  licence: Libéralité entre vifs réalisée par la seule remise d'un meuble, y compris par chèque ou virement. Valable sans acte notarié, elle reste soumise au rapport et à la réduction.
  contrasts: [présent d'usage]
  related: [donation]
- headword: présent d'usage
  domain: family
  minLevel: 5
  plain: Cadeau raisonnable offert pour une occasion, comme un anniversaire, et qui ne compte pas dans l'héritage.
  licence: Cadeau fait lors d'un événement où la coutume le veut, et modique au regard de la fortune de son auteur. Il échappe au rapport et aux droits de mutation.
  articles: [civ 852]
  contrasts: [don manuel]
  related: [rapport des libéralités]
- headword: donation déguisée
  domain: family
  minLevel: 5
  plain: Cadeau caché derrière une fausse vente, dont le prix n'est en réalité jamais payé.
  licence: Libéralité dissimulée sous l'apparence mensongère d'un acte à titre onéreux. Elle est valable si elle respecte les formes de l'acte apparent et les règles de fond des libéralités.
  contrasts: [donation indirecte]
  related: [simulation, donation]
- headword: donation indirecte
  domain: family
  minLevel: 6
  plain: Cadeau fait par un moyen détourné mais sans mensonge, par exemple en payant la dette de quelqu'un.
  licence: Libéralité réalisée sans simulation au moyen d'un acte qui n'en révèle pas la gratuité, telle une renonciation ou une remise de dette. Elle échappe à la forme notariée.
  contrasts: [donation déguisée]
  related: [donation]
- headword: donation-partage
  domain: family
  minLevel: 5
  plain: Acte par lequel des parents répartissent de leur vivant leurs biens entre leurs enfants.
  licence: Acte notarié par lequel une personne distribue de son vivant des biens entre ses héritiers présomptifs. Les lots échappent au rapport et, sous conditions, leur valeur est figée au jour de l'acte.
  articles: [civ 1075, civ 1076, civ 1078]
  related: [donation, partage]
- headword: donation au dernier vivant
  domain: family
  minLevel: 5
  plain: Acte signé chez le notaire pour augmenter ce que son époux recevra si l'on meurt le premier.
  licence: Libéralité entre époux portant sur les biens que le disposant laissera à son décès. Consentie pendant le mariage, elle reste toujours librement révocable.
  articles: [civ 1094-1, civ 1096]
  related: [quotité disponible spéciale entre époux, conjoint survivant]
- headword: donation rémunératoire
  domain: family
  minLevel: 7
  plain: Cadeau fait pour remercier quelqu'un de services qu'il a rendus sans être payé.
  licence: Transfert consenti en récompense de services rendus. Dans la mesure où il correspond à leur valeur, la jurisprudence le soustrait au régime des libéralités.
  related: [donation, intention libérale]
- headword: avancement de part successorale
  domain: family
  minLevel: 6
  plain: Cadeau fait à un futur héritier comme un acompte, qui sera déduit de ce qui lui reviendra.
  licence: Caractère d'une donation qui anticipe sur les droits de l'héritier sans l'avantager, et doit donc être rapportée. Faite à un réservataire, elle s'impute d'abord sur sa réserve.
  articles: [civ 843, civ 919-1]
  synonyms: [avancement d'hoirie]
  related: [rapport des libéralités]
- headword: intention libérale
  domain: family
  minLevel: 5
  plain: Volonté de faire un vrai cadeau, en s'appauvrissant sans rien attendre en retour.
  licence: Volonté de gratifier autrui sans contrepartie, élément moral de la donation et du legs. Elle ne se déduit pas du seul déséquilibre de l'acte.
  synonyms: [animus donandi]
  related: [libéralité]
- headword: ingratitude
  domain: family
  minLevel: 5
  plain: Très mauvaise conduite envers celui qui vous a fait une donation, et qui lui permet de la reprendre.
  licence: Cause de révocation judiciaire d'une donation, tenant à un attentat à la vie du donateur, à des sévices, délits ou injures graves, ou à un refus d'aliments.
  articles: [civ 955, civ 957]
  contrasts: [indignité successorale]
  related: [donation]
- headword: libéralité graduelle
  domain: family
  minLevel: 6
  plain: Cadeau fait à une personne qui doit garder le bien pour le laisser, à sa mort, à une autre déjà choisie.
  licence: Donation ou legs obligeant le premier gratifié à conserver les biens et à les transmettre à son décès à un second. Celui-ci est réputé les tenir du disposant.
  articles: [civ 1048, civ 1051]
  contrasts: [libéralité résiduelle]
  related: [fidéicommis]
- headword: libéralité résiduelle
  domain: family
  minLevel: 6
  plain: Cadeau fait à une personne libre de vendre le bien, mais dont le reste ira, à sa mort, à une autre.
  licence: Donation ou legs appelant un second gratifié à recueillir ce qui subsistera des biens au décès du premier, lequel n'est pas tenu de les conserver.
  articles: [civ 1057, civ 1058]
  contrasts: [libéralité graduelle]
  related: [libéralité]
- headword: fidéicommis
  domain: family
  minLevel: 7
  plain: Ancienne façon de laisser un bien à quelqu'un en lui faisant confiance pour le remettre à un autre.
  licence: Disposition d'origine romaine priant le gratifié de remettre les biens reçus à un tiers. Les substitutions qui en dérivent, largement prohibées en 1804, ont été réadmises en 2006.
  related: [libéralité graduelle, libéralité résiduelle]
