- headword: droit
  domain: civil
  minLevel: 1
  plain: Ensemble des règles pour vivre ensemble ; c'est aussi ce que chacun a la permission de faire.
  licence: Ensemble des règles de conduite sanctionnées par l'autorité publique ou, au sens subjectif, prérogative que ces règles reconnaissent à une personne.
  related: [droit objectif, droit subjectif, règle de droit]
- headword: justice
  domain: civil
  minLevel: 1
  plain: Ensemble des juges et des tribunaux, qui règlent les disputes et punissent ceux qui désobéissent aux lois.
  licence: Idéal commandant de rendre à chacun son dû ; par extension, fonction de trancher les litiges et ensemble des institutions qui l'exercent. Aristote la dit distributive ou corrective.
  related: [équité, autorité judiciaire, juridiction]
- headword: norme
  domain: civil
  minLevel: 4
  plain: Énoncé qui dit ce que l'on doit, peut ou ne doit pas faire.
  licence: Proposition, générale ou individuelle, qui prescrit, interdit, permet ou habilite. Elle est juridique lorsqu'elle tient sa validité d'un ordre de droit.
  otherSenses: [{ domain: business, text: "Spécification technique établie par un organisme reconnu, d'application en principe volontaire." }]
  related: [règle de droit, hiérarchie des normes]
- headword: usage
  domain: civil
  minLevel: 4
  plain: Habitude suivie depuis longtemps dans un lieu ou un métier, et dont le juge peut tenir compte.
  licence: Pratique constante d'un milieu local ou professionnel, qui tire sa force d'un renvoi de la loi ou de la volonté présumée des parties.
  otherSenses: [{ domain: property, text: "Droit réel de se servir de la chose d'autrui et d'en percevoir les fruits dans la limite de ses besoins." }]
  articles: [civ 1194]
  related: [coutume, usage de commerce]
- headword: droit naturel
  domain: civil
  minLevel: 4
  plain: Règles de justice qui vaudraient partout et toujours, même si aucune loi ne les a écrites.
  licence: Ensemble de principes tenus pour supérieurs aux lois humaines, parce que tirés de l'ordre des choses ou de la raison. Il sert à fonder ou à critiquer les règles en vigueur.
  contrasts: [droit positif]
  related: [droits de l'homme, jusnaturalisme]
- headword: droit public
  domain: civil
  minLevel: 4
  plain: Ensemble des règles sur l'organisation de l'État et des collectivités, et sur leurs rapports avec les personnes.
  licence: Ensemble des règles relatives aux gouvernants, aux administrations et à leurs relations avec les particuliers. Il comprend notamment les matières constitutionnelle, administrative et financière.
  contrasts: [droit privé]
  related: [droit administratif, summa divisio]
- headword: droit privé
  domain: civil
  minLevel: 4
  plain: Ensemble des règles qui s'appliquent aux relations des particuliers et des entreprises entre eux.
  licence: Ensemble des règles gouvernant les rapports entre particuliers, personnes physiques ou morales. Il comprend notamment les matières civile, commerciale et sociale, et relève du juge judiciaire.
  contrasts: [droit public]
  related: [droit civil, droit commercial]
- headword: droit commun
  domain: civil
  minLevel: 5
  plain: Règles qui s'appliquent normalement, chaque fois qu'aucun texte particulier ne prévoit autre chose.
  licence: Ensemble des règles ayant vocation à régir toutes les situations d'une catégorie, à défaut de disposition spéciale. Il comble les lacunes des régimes particuliers.
  related: [specialia generalibus derogant, dérogation]
- headword: équité
  domain: civil
  minLevel: 4
  plain: Recherche de la solution la plus juste dans un cas précis, au-delà de l'application stricte des règles.
  licence: Justice du cas particulier, qui tempère ou complète la règle générale. Le juge ne peut s'y fonder que si la loi ou les parties l'y autorisent.
  articles: [civ 1194, cpc 12]
  related: [justice, amiable composition]
- headword: code
  domain: civil
  minLevel: 2
  plain: Gros livre qui rassemble, dans l'ordre, les lois et les règlements portant sur un même sujet.
  licence: Corps ordonné de dispositions législatives et souvent réglementaires relatives à une matière. Chaque disposition y conserve la valeur du texte dont elle est issue.
  related: [codification, code civil]
- headword: article
  domain: civil
  minLevel: 2
  plain: Petit passage numéroté d'une loi ou d'un contrat, qui énonce une règle.
  licence: Division élémentaire et numérotée d'un texte juridique. Dans de nombreux codes, les lettres L, R et D signalent une origine législative, un décret en Conseil d'État ou un décret simple.
  related: [alinéa, code]
- headword: alinéa
  domain: civil
  minLevel: 4
  plain: Chacun des paragraphes d'un article de loi, marqué par un retour à la ligne.
  licence: Subdivision d'un article délimitée par un passage à la ligne. Généralement dépourvue de numéro apparent, elle se cite par son rang.
  related: [article]
- headword: loi impérative
  domain: civil
  minLevel: 5
  plain: Règle que personne ne peut écarter, même si tous les intéressés sont d'accord.
  licence: Disposition à laquelle les volontés privées ne peuvent déroger, parce qu'elle protège l'intérêt général ou une partie faible. La clause contraire est nulle ou réputée non écrite.
  articles: [civ 6]
  contrasts: [loi supplétive]
  related: [ordre public]
- headword: loi supplétive
  domain: civil
  minLevel: 5
  plain: Règle qui ne s'applique que si les intéressés n'ont pas décidé autre chose.
  licence: Disposition applicable à défaut de volonté contraire des intéressés, tel le régime matrimonial légal. Faute d'avoir été écartée, elle est pleinement obligatoire.
  contrasts: [loi impérative]
  related: [liberté contractuelle]
- headword: loi interprétative
  domain: civil
  minLevel: 5
  plain: Texte voté pour éclaircir le sens d'un texte plus ancien, sans rien y ajouter.
  licence: Texte qui se borne à préciser, sans innover, le sens controversé d'une disposition antérieure. Faisant corps avec elle, il s'applique rétroactivement.
  related: [non-rétroactivité des lois, ejus est interpretari legem cujus est condere]
- headword: droit transitoire
  domain: civil
  minLevel: 5
  plain: Règles qui indiquent, quand un texte change, s'il faut appliquer l'ancien ou le nouveau.
  licence: Ensemble des règles résolvant les conflits de lois dans le temps. À défaut de dispositions spéciales, il repose sur la non-rétroactivité et l'effet immédiat, systématisés par Roubier.
  articles: [civ 2]
  related: [non-rétroactivité des lois, effet immédiat de la loi nouvelle, survie de la loi ancienne]
- headword: effet immédiat de la loi nouvelle
  domain: civil
  minLevel: 5
  plain: Principe selon lequel un texte récent s'applique tout de suite, y compris à la suite des situations déjà commencées.
  licence: Principe soumettant à un texte, dès son entrée en vigueur, les situations à naître et les conséquences futures des situations non contractuelles en cours.
  articles: [civ 2]
  contrasts: [survie de la loi ancienne]
  related: [droit transitoire]
- headword: survie de la loi ancienne
  domain: civil
  minLevel: 5
  plain: Principe selon lequel un contrat reste soumis aux règles du jour de sa signature, même si elles changent ensuite.
  licence: Maintien des contrats en cours sous l'empire du texte en vigueur à leur conclusion. Il cède devant la volonté du législateur, un ordre public impérieux ou pour les effets légaux du contrat.
  contrasts: [effet immédiat de la loi nouvelle]
  related: [droit transitoire]
- headword: entrée en vigueur
  domain: civil
  minLevel: 3
  plain: Moment à partir duquel une loi commence à s'appliquer et doit être respectée.
  licence: Moment où un texte devient obligatoire, soit à la date qu'il fixe, soit le lendemain de sa publication. Il est reporté pour les dispositions qui exigent des mesures d'application.
  articles: [civ 1]
  contrasts: [abrogation]
  related: [promulgation, Journal officiel]
- headword: Journal officiel
  domain: civil
  minLevel: 3
  plain: Publication de l'État où paraissent les nouvelles lois et les décrets, pour que chacun puisse les connaître.
  licence: Publication de l'État assurant la publicité des lois, ordonnances et décrets, condition de leur entrée en vigueur. Elle est exclusivement électronique depuis 2016.
  articles: [civ 1]
  acronym: JO
  related: [entrée en vigueur]
- headword: désuétude
  domain: civil
  minLevel: 5
  plain: État d'une règle que plus personne n'applique depuis longtemps, sans qu'elle ait été supprimée.
  licence: Inapplication prolongée d'une règle. Elle éteint une coutume, mais n'abroge pas la loi, qui peut toujours être invoquée.
  contrasts: [abrogation]
  related: [contra legem]
- headword: codification
  domain: civil
  minLevel: 4
  plain: Travail qui consiste à rassembler et à ordonner dans un seul recueil toutes les règles d'un domaine.
  licence: Réunion, par l'autorité publique, des règles d'une matière en un corps unique et ordonné. Elle peut réformer le fond ou se borner à compiler l'existant.
  related: [code, codification à droit constant]
- headword: codification à droit constant
  domain: civil
  minLevel: 6
  plain: Rangement de textes dispersés dans un seul recueil, sans changer ce qu'ils disent.
  licence: Regroupement ordonné des textes en vigueur sans modification de fond, hormis celles qu'exigent la cohérence rédactionnelle et la hiérarchie des normes. Il s'opère souvent par ordonnance.
  related: [codification]
- headword: adage
  domain: civil
  minLevel: 4
  plain: Courte formule ancienne, souvent en latin, qui résume une règle de façon facile à retenir.
  licence: Formule concise, transmise par la tradition, qui énonce une règle ou une directive d'interprétation. Certaines ont valeur de droit positif par la consécration du juge.
  synonyms: [brocard]
  related: [coutume]
- headword: bonnes mœurs
  domain: civil
  minLevel: 5
  plain: Règles de morale que la société juge essentielles à une époque, et qu'un accord privé ne peut pas contredire.
  licence: Exigences de morale sociale auxquelles les conventions ne peuvent déroger. En net déclin, la notion n'a pas été reprise par la réforme des contrats de 2016, mais demeure au titre préliminaire du code civil.
  articles: [civ 6]
  related: [ordre public, moralité publique]
- headword: fraude
  domain: civil
  minLevel: 3
  plain: Tricherie destinée à échapper à une règle ou à obtenir un avantage auquel on n'a pas droit.
  licence: Agissement de mauvaise foi destiné à éluder une obligation ou à porter atteinte aux droits d'autrui. Sa sanction civile ordinaire est l'inopposabilité de l'acte.
  related: [fraude à la loi, fraus omnia corrumpit, fraude fiscale]
- headword: fraude à la loi
  domain: civil
  minLevel: 5
  plain: Utilisation d'un moyen permis dans le seul but d'échapper à une règle obligatoire.
  licence: Emploi d'un procédé licite en soi afin d'éluder une règle impérative. En droit international privé, elle consiste à manipuler le rattachement, comme dans l'affaire Princesse de Bauffremont (1878).
  related: [fraude, abus de droit]
- headword: théorie de l'apparence
  domain: civil
  minLevel: 5
  plain: Protection de celui qui a cru, pour de bonnes raisons, à une situation qui s'est révélée fausse.
  licence: Construction prétorienne faisant produire effet à une situation contraire à la réalité juridique, au profit du tiers qui y a légitimement cru. Elle vaut notamment pour le mandat et la propriété.
  related: [error communis facit jus, mandat apparent]
- headword: fiction juridique
  domain: civil
  minLevel: 5
  plain: Procédé par lequel le droit fait comme si une chose était vraie, en sachant qu'elle est fausse.
  licence: Technique tenant délibérément pour vrai un fait contraire à la réalité afin d'en tirer des effets de droit, comme la rétroactivité de l'annulation.
  contrasts: [présomption simple]
  related: [nul n'est censé ignorer la loi]
- headword: standard juridique
  domain: civil
  minLevel: 6
  plain: Notion volontairement floue, comme le délai raisonnable, que le juge précise selon chaque affaire.
  licence: Notion à contenu variable renvoyant à un modèle de normalité, dont la loi confie l'appréciation au juge. La bonne foi et l'intérêt de l'enfant en sont des exemples.
  related: [personne raisonnable, bonne foi]
- headword: syllogisme juridique
  domain: civil
  minLevel: 4
  plain: Raisonnement en trois temps, qui rappelle la règle, la compare aux faits, puis en tire la solution.
  licence: Raisonnement déductif dont la majeure est la règle de droit, la mineure les faits qualifiés et la conclusion la solution. Il structure le jugement et le cas pratique.
  related: [qualification]
- headword: qualification
  domain: civil
  minLevel: 4
  plain: Fait de donner à une situation son nom juridique exact, comme vol ou vente, pour savoir quelles règles appliquer.
  licence: Opération consistant à ranger un fait ou un acte dans une catégorie juridique pour en déduire le régime. Le juge n'est pas lié, en principe, par la dénomination choisie par les parties.
  articles: [cpc 12]
  related: [syllogisme juridique, qualification juridique des faits]
- headword: exégèse
  domain: civil
  minLevel: 5
  plain: Façon d'expliquer un texte en suivant de près ses mots et l'intention de ceux qui l'ont écrit.
  licence: Méthode d'interprétation attachée à la lettre du texte et à la volonté de son auteur. Elle a donné son nom à l'école des commentateurs du code civil au XIXe siècle.
  contrasts: [libre recherche scientifique]
  related: [travaux préparatoires]
- headword: libre recherche scientifique
  domain: civil
  minLevel: 6
  plain: Méthode qui invite le juge, quand les textes sont muets, à bâtir la solution à partir des réalités sociales.
  licence: Méthode proposée par Gény en 1899, selon laquelle l'interprète, une fois les sources formelles épuisées, élabore la règle comme le ferait un législateur, à partir de données objectives.
  contrasts: [exégèse]
  related: [source du droit]
- headword: interprétation téléologique
  domain: civil
  minLevel: 5
  plain: Façon de lire un texte en choisissant le sens qui sert le mieux son but.
  licence: Méthode déterminant le sens d'une disposition d'après sa finalité, au besoin au-delà de sa lettre. La Cour de justice de l'Union y recourt largement.
  related: [ratio legis]
- headword: raisonnement par analogie
  domain: civil
  minLevel: 5
  plain: Méthode qui applique à un cas oublié par les textes la règle prévue pour un cas ressemblant.
  licence: Extension d'une règle à une situation qu'elle ne vise pas, en raison de leur similitude. Il est exclu pour les exceptions et, contre la personne poursuivie, en matière pénale.
  related: [a pari, "ubi eadem ratio, ibi idem jus"]
- headword: travaux préparatoires
  domain: civil
  minLevel: 5
  plain: Rapports et débats qui ont précédé le vote d'une loi et aident à comprendre ce que voulaient ses auteurs.
  licence: Ensemble des documents retraçant l'élaboration d'un texte, tels l'exposé des motifs, les rapports et les débats. Sans force obligatoire, ils éclairent une disposition obscure.
  related: [exposé des motifs, ratio legis]
- headword: vide juridique
  domain: civil
  minLevel: 4
  plain: Situation pour laquelle aucun texte ne semble avoir prévu de règle.
  licence: Absence, réelle ou supposée, de règle propre à une situation. Elle ne dispense pas le juge de statuer, au besoin à l'aide des principes généraux ou de l'analogie.
  articles: [civ 4]
  synonyms: [lacune du droit]
  contrasts: [antinomie]
  related: [déni de justice]
- headword: antinomie
  domain: civil
  minLevel: 6
  plain: Contradiction entre deux règles qu'il est impossible de respecter en même temps.
  licence: Incompatibilité entre deux normes d'un même système applicables à une même situation. Elle se résout par les critères de la hiérarchie, de la spécialité et de la date.
  contrasts: [vide juridique]
  related: [lex posterior derogat priori]
- headword: dérogation
  domain: civil
  minLevel: 4
  plain: Permission exceptionnelle de ne pas suivre une règle, qui continue de valoir pour les autres.
  licence: Mise à l'écart d'une règle dans un cas déterminé, par un texte, une décision ou une convention. La règle subsiste pour toutes les autres situations.
  contrasts: [abrogation]
  related: [droit commun]
- headword: ordre juridique
  domain: civil
  minLevel: 5
  plain: Ensemble organisé des règles et des institutions d'un pays ou d'une communauté.
  licence: Système cohérent de normes et d'institutions propre à une collectivité, qui règle lui-même leur création et leur sanction. On distingue notamment les systèmes interne, européen et international.
  related: [droit positif, droit objectif, hiérarchie des normes]
- headword: positivisme juridique
  domain: civil
  minLevel: 5
  plain: Courant de pensée pour lequel le droit se limite aux règles posées par les hommes, qu'elles soient justes ou non.
  licence: Doctrine qui ne reconnaît comme droit que les normes effectivement édictées ou appliquées, et sépare leur validité de leur valeur morale.
  contrasts: [droit naturel]
  related: [normativisme, réalisme juridique, droit positif]
- headword: normativisme
  domain: civil
  minLevel: 6
  plain: Théorie qui voit le droit comme une pyramide, où chaque règle tire sa valeur de celle du dessus.
  licence: Théorie de Kelsen selon laquelle chaque règle tient sa validité d'une règle supérieure, jusqu'à une règle fondamentale supposée. Elle veut une science du droit pure de toute morale.
  contrasts: [réalisme juridique]
  related: [positivisme juridique, hiérarchie des normes]
- headword: réalisme juridique
  domain: civil
  minLevel: 6
  plain: Courant de pensée pour lequel le droit est ce que les juges décident vraiment, plus que ce que disent les textes.
  licence: Doctrine identifiant le droit aux décisions effectives des organes qui l'appliquent. Dans sa version française, due à Michel Troper, l'interprète est le véritable auteur de la norme.
  contrasts: [normativisme]
  related: [positivisme juridique]
- headword: pluralisme juridique
  domain: civil
  minLevel: 6
  plain: Idée que l'État n'est pas le seul à créer du droit, et que d'autres groupes ont aussi le leur.
  licence: Thèse admettant la coexistence, dans un même espace, de plusieurs systèmes de droit, étatiques ou non. Elle est défendue notamment par Santi Romano et Gurvitch.
  related: [ordre juridique, sociologie juridique]
- headword: analyse économique du droit
  domain: civil
  minLevel: 6
  plain: Étude des règles d'après leurs coûts, leurs avantages et les comportements qu'elles encouragent.
  licence: Courant évaluant les règles selon leur efficience et les incitations qu'elles créent. Il s'est développé aux États-Unis avec Coase, Calabresi et Posner.
  related: [doctrine]
- headword: sociologie juridique
  domain: civil
  minLevel: 5
  plain: Étude de la façon dont les règles naissent, sont vécues et sont réellement suivies par la population.
  licence: Discipline observant le droit de l'extérieur, comme un fait collectif, pour en étudier la genèse et l'effectivité. Carbonnier l'a mise au service des réformes de la famille.
  related: [pluralisme juridique]
- headword: légistique
  domain: civil
  minLevel: 6
  plain: Art de bien concevoir et de bien écrire les lois et les décrets.
  licence: Ensemble des méthodes de conception et de rédaction des textes normatifs, visant leur nécessité, leur cohérence et leur clarté.
  related: [accessibilité et intelligibilité de la loi]
- headword: législateur
  domain: civil
  minLevel: 3
  plain: Nom donné à ceux qui font les lois, c'est-à-dire surtout les députés et les sénateurs.
  licence: Auteur de la loi, envisagé abstraitement, qu'il s'agisse du Parlement ou du peuple consulté par référendum. Au sens large, toute autorité qui pose des règles générales.
  related: [Parlement, pouvoir législatif]
- headword: prétorien
  kind: adjective
  domain: civil
  minLevel: 5
  plain: Se dit d'une règle créée par les juges et non par un texte.
  licence: Se dit d'une règle ou d'une construction d'origine jurisprudentielle. Le mot rappelle le magistrat romain dont l'édit complétait et corrigeait le droit civil.
  related: [jurisprudence, préteur]
- headword: droit souple
  domain: civil
  minLevel: 5
  plain: Recommandations, chartes ou guides qui orientent les conduites sans être obligatoires.
  licence: Ensemble d'instruments formalisés qui visent à orienter les comportements sans créer d'obligations. Ceux qui produisent des effets notables peuvent être déférés au juge administratif (CE, Fairvesta, 2016).
  related: [lignes directrices, soft law]
- headword: déontologie
  domain: civil
  minLevel: 4
  plain: Ensemble des devoirs que doivent respecter ceux qui exercent un métier, comme les médecins ou les avocats.
  licence: Ensemble des devoirs propres à une profession, envers ses clients, ses membres et le public. Leur violation expose à des sanctions disciplinaires.
  related: [ordre professionnel]
- headword: arrêt de principe
  domain: civil
  minLevel: 5
  plain: Décision d'une haute juridiction qui pose une solution destinée à servir dans toutes les affaires semblables.
  licence: Décision tranchant une question de droit par une formule générale, appelée à guider la jurisprudence. La formation de jugement, la motivation et la publication en signalent la portée.
  contrasts: [arrêt d'espèce]
  related: [jurisprudence, arrêt de règlement]
- headword: arrêt d'espèce
  domain: civil
  minLevel: 5
  plain: Décision de justice qui s'explique par les détails d'une affaire et n'a pas vocation à servir de modèle.
  licence: Décision juridictionnelle dont la solution tient aux circonstances particulières du litige, sans énoncer de règle nouvelle ni prétendre à une portée générale.
  contrasts: [arrêt de principe]
  related: [jurisprudence]
- headword: arrêt de règlement
  domain: civil
  minLevel: 5
  plain: Décision par laquelle une cour d'autrefois fixait une règle obligatoire pour tous, ce qui est aujourd'hui interdit aux juges.
  licence: Décision par laquelle un parlement d'Ancien Régime édictait une disposition générale et obligatoire dans son ressort. Le code civil prohibe cette pratique au nom de la séparation des pouvoirs.
  articles: [civ 5]
  related: [jurisprudence, arrêt de principe]
- headword: droit comparé
  domain: civil
  minLevel: 5
  plain: Étude des ressemblances et des différences entre les règles de plusieurs pays.
  licence: Discipline confrontant les systèmes juridiques ou leurs institutions, afin de mieux les comprendre, de les réformer ou de les harmoniser.
  related: [common law, système romano-germanique]
- headword: common law
  domain: civil
  minLevel: 5
  plain: Système juridique venu d'Angleterre, où les décisions passées des juges forment une grande partie des règles.
  licence: Famille de droits d'origine anglaise, construite par les juges et fondée sur l'autorité du précédent. Au sens étroit, le droit des cours royales, par opposition à l'equity.
  contrasts: [système romano-germanique]
  related: [droit comparé]
- headword: système romano-germanique
  domain: civil
  minLevel: 5
  plain: Famille de droits d'Europe continentale, dont celui de la France, où les règles se trouvent surtout dans des codes.
  licence: Famille de droits issue de l'étude des compilations de Justinien, caractérisée par la primauté de la loi écrite, la codification et la distinction du public et du privé.
  synonyms: [droit continental]
  contrasts: [common law]
  related: [droit romain]
- headword: droit romain
  domain: civil
  minLevel: 4
  plain: Règles nées dans l'Antiquité latine, qui ont inspiré une grande partie de nos lois sur les contrats et la propriété.
  licence: Système juridique développé de la loi des Douze Tables aux compilations de Justinien. Redécouvert à la fin du XIe siècle, il a fourni ses concepts à l'Europe continentale.
  related: [Corpus juris civilis, loi des Douze Tables]
- headword: droit canonique
  domain: civil
  minLevel: 5
  plain: Ensemble des règles que l'Église catholique se donne pour son organisation et pour ses fidèles.
  licence: Ordre juridique de l'Église catholique, aujourd'hui contenu pour l'Église latine dans le code de 1983. Il a marqué le mariage, la procédure et le respect de la parole donnée.
  variants: [droit canon]
  related: [officialité]
- headword: ancien droit
  domain: civil
  minLevel: 5
  plain: Règles qui s'appliquaient en France avant la Révolution et changeaient d'une province à l'autre.
  licence: Système juridique de la France antérieur à 1789, marqué par la diversité territoriale et l'inégalité des statuts. Il mêlait coutumes, règles romaines et canoniques, et ordonnances royales.
  contrasts: [droit intermédiaire]
  related: [pays de coutumes, pays de droit écrit]
- headword: droit intermédiaire
  domain: civil
  minLevel: 5
  plain: Règles adoptées en France entre le début de la Révolution et le code de Bonaparte.
  licence: Législation de la période allant de 1789 au code civil de 1804. Elle a aboli la féodalité, laïcisé l'état civil, admis le divorce et imposé l'égalité successorale.
  contrasts: [ancien droit]
  related: [code civil]
- headword: droit local alsacien-mosellan
  domain: civil
  minLevel: 5
  plain: Règles particulières gardées par trois départements de l'Est depuis leur retour à la France, après la Première Guerre mondiale.
  licence: Régime propre aux trois départements annexés par l'Allemagne en 1871, maintenu après 1918. Il concerne notamment les cultes, les associations, la publicité foncière et l'assurance maladie.
  related: [Concordat]
- headword: pays de coutumes
  domain: civil
  minLevel: 5
  plain: Provinces du nord de la France où l'on suivait, avant la Révolution, des traditions locales d'abord transmises oralement.
  licence: Partie septentrionale de l'ancienne France, régie par des usages territoriaux dont la rédaction officielle fut ordonnée en 1454. Le droit romain n'y valait que comme raison écrite.
  contrasts: [pays de droit écrit]
  related: [ancien droit, coutume]
- headword: pays de droit écrit
  domain: civil
  minLevel: 5
  plain: Provinces du sud de la France où l'on suivait, avant la Révolution, surtout les règles héritées de Rome.
  licence: Partie méridionale de l'ancienne France, où les règles romaines s'appliquaient à titre de coutume générale. Le régime dotal et la liberté de tester y dominaient.
  contrasts: [pays de coutumes]
  related: [ancien droit, droit romain]
- headword: glossateur
  domain: civil
  minLevel: 6
  plain: Savant du Moyen Âge qui expliquait les textes juridiques romains par des notes écrites dans les marges.
  licence: Juriste de l'école née à Bologne avec Irnerius, qui annotait mot à mot les compilations de Justinien. Accurse en a synthétisé les travaux au XIIIe siècle.
  related: [Corpus juris civilis]
- headword: Corpus juris civilis
  domain: civil
  minLevel: 5
  plain: Grand ensemble de textes de droit romain réunis au VIe siècle sur l'ordre de l'empereur Justinien.
  licence: Nom donné à l'ensemble de la compilation de Justinien, formée du Code, du Digeste, des Institutes et des Novelles.
  related: [Digeste, institutes, droit romain]
- headword: Digeste
  domain: civil
  minLevel: 5
  plain: Recueil d'extraits des plus grands juristes romains, composé à la demande de l'empereur Justinien.
  licence: Compilation en cinquante livres de fragments des jurisconsultes classiques, réalisée sous la direction de Tribonien et promulguée en 533.
  synonyms: [Pandectes]
  contrasts: [institutes]
  related: [Corpus juris civilis]
- headword: institutes
  domain: civil
  minLevel: 6
  plain: Manuel destiné aux étudiants qui commençaient à apprendre le droit romain.
  licence: Manuel élémentaire de droit romain. Celui de Gaius, repris par Justinien en 533, a légué le plan distinguant les personnes, les choses et les actions.
  contrasts: [Digeste]
  related: [Corpus juris civilis]
- headword: loi des Douze Tables
  domain: civil
  minLevel: 5
  plain: Premières règles écrites de Rome, affichées sur le Forum vers 450 avant notre ère.
  licence: Premier corps de droit écrit romain, rédigé par les décemvirs au milieu du Ve siècle avant notre ère, à la demande de la plèbe selon la tradition.
  related: [droit romain]
- headword: préteur
  domain: civil
  minLevel: 6
  plain: Magistrat de la Rome antique chargé d'organiser les procès avant de les confier à un juge.
  licence: Magistrat romain qui organisait l'instance et annonçait dans son édit annuel les actions qu'il accorderait. Il a ainsi complété et corrigé le vieux droit civil.
  related: [prétorien, droit romain]
- headword: pérégrin
  domain: civil
  minLevel: 7
  plain: Homme libre qui vivait dans le monde romain sans en être citoyen.
  licence: Homme libre dépourvu de la citoyenneté romaine, régi par le droit de sa cité et le droit des gens. L'édit de Caracalla, en 212, a presque fait disparaître cette condition.
  related: [droit romain]
- headword: mancipation
  domain: civil
  minLevel: 7
  plain: Cérémonie romaine, avec une balance et des témoins, qui servait à transmettre les biens les plus précieux.
  licence: Mode solennel de transfert de la propriété romaine, accompli par l'airain et la balance devant cinq témoins. Il concernait notamment les fonds italiques, les esclaves et les bêtes de trait.
  related: [droit romain]
- headword: manumission
  domain: civil
  minLevel: 7
  plain: Acte par lequel un maître rendait libre son esclave ou son serf.
  licence: Affranchissement d'un esclave par son maître, opéré à Rome par la baguette, le recensement ou le testament. Le mot a désigné ensuite la libération des serfs.
  related: [servage, droit romain]
- headword: loi salique
  domain: civil
  minLevel: 4
  plain: Vieux texte des Francs, invoqué plus tard pour interdire aux femmes de monter sur le trône de France.
  licence: Recueil de droit franc attribué au règne de Clovis, surtout fait de tarifs de compositions. Une de ses règles successorales a justifié après coup l'exclusion des femmes de la Couronne.
  related: [lois fondamentales du royaume, wergeld]
- headword: wergeld
  domain: civil
  minLevel: 7
  plain: Somme que le meurtrier payait, chez les peuples germaniques, à la famille de sa victime pour éviter la vengeance.
  licence: Composition pécuniaire des lois barbares, tarifée selon le rang de la victime, par laquelle l'auteur d'un homicide rachetait le droit de vengeance de la famille.
  related: [loi salique]
- headword: personnalité des lois
  domain: civil
  minLevel: 6
  plain: Système où chacun est jugé selon les règles de son peuple d'origine, et non celles du lieu où il vit.
  licence: Système soumettant chaque individu au droit de son groupe ethnique ou religieux. Pratiqué dans les royaumes barbares, il a cédé la place aux coutumes territoriales.
  related: [loi salique]
- headword: ordalie
  domain: civil
  minLevel: 5
  plain: Épreuve du Moyen Âge, par le feu ou par l'eau, censée montrer grâce à Dieu si un accusé était coupable.
  licence: Épreuve physique dont l'issue était tenue pour un jugement divin. Ce mode de preuve a décliné après que le concile de Latran de 1215 eut interdit aux clercs d'y concourir.
  related: [duel judiciaire]
- headword: duel judiciaire
  domain: civil
  minLevel: 5
  plain: Combat organisé au Moyen Âge entre deux adversaires d'un procès, dont le vainqueur était censé avoir raison.
  licence: Ordalie bilatérale opposant par les armes les plaideurs ou leurs champions. Saint Louis a voulu lui substituer l'enquête par témoins dans le domaine royal.
  related: [ordalie]
- headword: féodalité
  domain: civil
  minLevel: 3
  plain: Organisation du Moyen Âge où des seigneurs donnaient terres et protection à des hommes qui leur juraient fidélité.
  licence: Ordre politique et social fondé sur le lien vassalique, la concession de terres et le morcellement de la puissance publique. Ses vestiges ont été abolis entre 1789 et 1793.
  related: [fief, servage]
- headword: fief
  domain: civil
  minLevel: 3
  plain: Terre qu'un seigneur confiait à son vassal en échange de sa fidélité et de son aide à la guerre.
  licence: Tenure noble concédée par un seigneur à son vassal, à charge de fidélité, d'aide et de conseil. D'abord viagère, elle est devenue héréditaire et aliénable.
  contrasts: [alleu]
  related: [féodalité]
- headword: alleu
  domain: civil
  minLevel: 6
  plain: Au Moyen Âge, terre que l'on possédait librement, sans dépendre d'aucun seigneur.
  licence: Terre détenue en pleine propriété, hors de toute concession seigneuriale et franche de services et de redevances. Elle était surtout répandue dans le Midi.
  contrasts: [fief]
  related: [féodalité]
- headword: cens
  domain: civil
  minLevel: 5
  plain: Somme fixe qu'un paysan payait chaque année à son seigneur pour la terre qu'il occupait.
  licence: Redevance annuelle et fixe due par le tenancier d'une terre roturière, en reconnaissance du domaine éminent du seigneur.
  otherSenses: [{ domain: constitutional, text: "Montant d'impôt autrefois exigé pour être électeur ou éligible." }]
  contrasts: [champart]
  related: [féodalité, suffrage censitaire]
- headword: champart
  domain: civil
  minLevel: 7
  plain: Portion de sa récolte qu'un paysan devait remettre à son seigneur.
  licence: Redevance seigneuriale en nature, proportionnelle à la récolte, due par le tenancier d'une terre. Sa quotité variait selon les coutumes.
  contrasts: [cens]
  related: [féodalité]
- headword: servage
  domain: civil
  minLevel: 3
  plain: Condition des paysans du Moyen Âge qui dépendaient d'un seigneur et ne pouvaient pas quitter librement sa terre.
  licence: Condition héréditaire de dépendance envers un seigneur, marquée par des charges et incapacités comme le chevage, le formariage et la mainmorte. Elle laissait subsister la personnalité juridique.
  related: [mainmorte, féodalité]
- headword: mainmorte
  domain: civil
  minLevel: 7
  plain: Droit qu'avait le seigneur de prendre les biens de son serf à son décès.
  licence: Incapacité du serf de transmettre librement ses biens à son décès, au profit du seigneur. Le mot qualifie aussi les biens des communautés, qui échappent aux mutations successorales.
  related: [servage]
- headword: lois fondamentales du royaume
  domain: civil
  minLevel: 5
  plain: Règles que même le roi de France ne pouvait pas changer, comme l'ordre de succession au trône.
  licence: Règles essentiellement coutumières formant le statut de la Couronne et s'imposant au monarque. Elles comprenaient hérédité, primogéniture, masculinité, catholicité, indisponibilité de la Couronne et inaliénabilité du domaine.
  related: [loi salique, monarchie absolue]
- headword: ordonnance de Villers-Cotterêts
  domain: civil
  minLevel: 4
  plain: Texte de François Ier qui a imposé le français à la place du latin dans les actes de justice.
  licence: Texte royal d'août 1539 réformant la justice, qui impose la langue française dans les actes, organise des registres de baptêmes et renforce la procédure criminelle secrète.
  related: [ancien droit, état civil]
- headword: lettre de cachet
  domain: civil
  minLevel: 4
  plain: Ordre du roi qui permettait, avant la Révolution, de faire enfermer ou exiler quelqu'un sans procès.
  licence: Ordre particulier du roi, transmis sous pli fermé, prescrivant notamment un internement ou un exil sans jugement. Manifestation de la justice retenue, elle a été abolie en 1790.
  related: [justice retenue]
- headword: droit de remontrance
  domain: civil
  minLevel: 5
  plain: Possibilité qu'avaient les grandes cours de justice de présenter au roi leurs critiques avant d'enregistrer ses lois.
  licence: Faculté des cours souveraines d'Ancien Régime d'adresser au roi leurs objections avant d'enregistrer un texte. Il pouvait passer outre par des lettres de jussion.
  contrasts: [lit de justice]
  related: [ancien droit]
- headword: lit de justice
  domain: civil
  minLevel: 5
  plain: Séance solennelle où le roi venait en personne obliger un parlement à accepter une de ses lois.
  licence: Séance d'un parlement tenue en présence du roi, qui, reprenant l'autorité déléguée à la cour, pouvait imposer l'enregistrement d'un texte.
  contrasts: [droit de remontrance]
  related: [justice retenue]
- headword: vénalité des offices
  domain: civil
  minLevel: 5
  plain: Système d'autrefois dans lequel on achetait sa fonction de juge ou d'agent du roi.
  licence: Régime faisant des charges publiques des biens cessibles à prix d'argent, dont la paulette de 1604 a consolidé l'hérédité. Il a été aboli en 1789.
  related: [ancien droit]
- headword: états généraux
  domain: civil
  minLevel: 3
  plain: Assemblée de représentants du clergé, de la noblesse et du reste du peuple, que le roi réunissait en cas de crise.
  licence: Assemblée des députés des trois ordres, convoquée à la discrétion du roi pour le conseiller et consentir des subsides. Elle ne s'est pas réunie entre 1615 et 1789.
  related: [assemblée constituante, mandat impératif]
- headword: prévôté
  domain: civil
  minLevel: 6
  plain: Petit territoire où un agent du roi rendait la justice ordinaire et percevait ses revenus.
  licence: Circonscription et juridiction royale du degré inférieur dans l'ancienne France. Le mot désigne aujourd'hui la gendarmerie chargée de la police judiciaire auprès des armées à l'étranger.
  contrasts: [présidial]
  related: [bailliage]
- headword: bailliage
  domain: civil
  minLevel: 6
  plain: Territoire et tribunal confiés autrefois à un représentant du roi, qui surveillait les juges locaux.
  licence: Circonscription et juridiction royale placée entre les prévôtés et le parlement, appelée sénéchaussée dans le Midi. Elle a servi de cadre aux élections de 1789.
  related: [prévôté, présidial]
- headword: présidial
  domain: civil
  minLevel: 7
  plain: Tribunal royal créé au XVIe siècle pour juger définitivement les affaires modestes et soulager les parlements.
  licence: Juridiction instituée par Henri II en 1552 dans certains bailliages, statuant en dernier ressort sur les litiges de faible valeur.
  related: [bailliage]
- headword: officialité
  domain: civil
  minLevel: 6
  plain: Tribunal de l'Église catholique, qui juge au nom de l'évêque.
  licence: Juridiction ecclésiastique tenue par un délégué de l'évêque. Compétente au Moyen Âge pour les clercs et le mariage, elle rend aujourd'hui des décisions sans effet civil en France.
  related: [droit canonique]
- headword: Code noir
  domain: civil
  minLevel: 3
  plain: Texte de Louis XIV qui organisait l'esclavage dans les colonies françaises et traitait des êtres humains comme des biens.
  licence: Nom donné à l'ordonnance de mars 1685 sur les esclaves des îles d'Amérique, qui les déclarait meubles et fixait leurs châtiments. L'esclavage a été définitivement aboli en 1848.
  related: [ancien droit]
- headword: mort civile
  domain: civil
  minLevel: 5
  plain: Ancienne sanction qui faisait traiter un condamné bien vivant comme s'il était décédé.
  licence: Privation de la personnalité juridique attachée aux peines perpétuelles, qui ouvrait la succession du condamné et dissolvait son mariage. Elle a été abolie en 1854.
  related: [personnalité juridique, fiction juridique]
- headword: référé législatif
  domain: civil
  minLevel: 6
  plain: Ancienne procédure qui obligeait les juges à demander aux députés le sens d'une loi discutée.
  licence: Renvoi de l'interprétation d'une loi à son auteur, institué en 1790 par méfiance envers les juges. Sa dernière forme a disparu en 1837.
  related: [ejus est interpretari legem cujus est condere]
