- headword: droit international public
  domain: international
  minLevel: 4
  plain: Ensemble des règles qui organisent les relations des pays entre eux, dans la paix comme dans la guerre.
  licence: Ensemble des normes régissant les rapports entre États et organisations intergouvernementales. Ses sources principales sont les traités, la coutume et les principes généraux.
  master: Ordre juridique décentralisé, sans législateur ni juge obligatoire, dont les États sont à la fois auteurs et sujets. Au volontarisme de l'arrêt Lotus de 1927 s'opposent les thèses objectivistes, que confortent le jus cogens et la place croissante de l'individu.
  contrasts: [droit international privé]
  related: [traité, organisation internationale]
- headword: pacta sunt servanda
  kind: maxim
  domain: international
  minLevel: 5
  plain: La parole donnée doit être tenue, par les pays comme par les particuliers.
  licence: Les conventions doivent être respectées. Tout traité en vigueur oblige ses parties, qui doivent l'appliquer de bonne foi ; l'adage vaut aussi pour les contrats.
  master: Principe coutumier de la force obligatoire des traités, codifié à Vienne en 1969. Un État ne peut s'abriter derrière son droit interne pour s'y soustraire. Le Conseil constitutionnel le rattache au quatorzième alinéa du Préambule de 1946.
  articles: [cvdt 26, cvdt 27]
  contrasts: [rebus sic stantibus]
  related: [force obligatoire, traité]
- headword: ratification
  domain: international
  minLevel: 4
  plain: Acte solennel par lequel un pays confirme qu'il s'engage pour de bon dans un traité déjà signé.
  licence: Acte par lequel l'autorité compétente d'un État exprime, après la signature, son consentement définitif à un traité. En France, il relève du président de la République.
  master: Expression solennelle et discrétionnaire du consentement à être lié. Une loi doit l'autoriser pour les traités énumérés à l'article 53 de la Constitution, ce que le Conseil d'État vérifie depuis l'arrêt SARL du parc d'activités de Blotzheim de 1998.
  otherSenses: [{ domain: contract, text: "Approbation après coup d'un acte qu'une autre personne a conclu pour soi sans en avoir le pouvoir." }, { domain: constitutional, text: "Vote exprès par lequel le Parlement donne valeur de loi à une ordonnance du Gouvernement." }]
  articles: [const 52, const 53, cvdt 14]
  related: [traité, adhésion à un traité]
- headword: droit international privé
  domain: international
  minLevel: 5
  plain: Règles qui disent quel juge saisir et quelle loi appliquer quand une affaire entre particuliers touche plusieurs pays.
  licence: Discipline régissant les rapports entre particuliers qui présentent un élément d'extranéité. Elle détermine le juge compétent, la loi applicable et l'effet des jugements étrangers.
  master: Discipline des conflits de lois et de juridictions, à laquelle la tradition française joint la nationalité et la condition des étrangers. Longtemps jurisprudentielle et dominée par la méthode bilatérale de Savigny, elle relève aujourd'hui largement de règlements européens.
  articles: [civ 3]
  contrasts: [droit international public]
  related: [conflit de lois, conflit de juridictions, règle de conflit]
- headword: nationalité
  domain: international
  minLevel: 2
  plain: Lien officiel qui fait d'une personne un membre d'un pays, par exemple un Français ou un Italien.
  licence: Lien juridique et politique rattachant une personne à un État. Il est attribué à la naissance ou acquis ensuite, notamment par déclaration ou naturalisation.
  master: Lien d'appartenance à un État, dont chacun fixe souverainement les conditions. L'arrêt Nottebohm de 1955 subordonne à un rattachement effectif son opposabilité pour la protection diplomatique. En France, les contestations sur cette qualité relèvent du juge civil.
  articles: [civ 18, civ 29]
  related: [droit du sang, droit du sol, allégeance]
- headword: réfugié
  domain: international
  minLevel: 3
  plain: Personne protégée par un autre pays parce qu'elle risque d'être persécutée dans le sien.
  licence: Personne qui a quitté son pays et craint avec raison d'y être persécutée pour sa race, sa religion, sa nationalité, son groupe social ou ses opinions politiques.
  master: Étranger exposé à des persécutions au sens de la Convention de Genève du 28 juillet 1951. La qualité, reconnue en France par l'OFPRA sous le contrôle de la CNDA, est déclarative. Les auteurs de certains crimes graves en sont exclus.
  related: [demandeur d'asile, non-refoulement, protection subsidiaire]
- headword: Organisation des Nations unies
  acronym: ONU
  domain: international
  minLevel: 2
  plain: Grande association de presque tous les pays du monde, créée en 1945 pour préserver la paix.
  licence: Institution à vocation universelle fondée en 1945 pour maintenir la paix, développer la coopération entre États et promouvoir les droits de l'homme.
  master: Institution universelle de sécurité collective issue de la Charte de San Francisco et dotée de six organes principaux. L'avis de 1949 sur la réparation des dommages subis à son service lui reconnaît une personnalité internationale objective et des pouvoirs implicites.
  articles: [onu 1, onu 7]
  contrasts: [Société des Nations]
  related: [organisation internationale, Charte des Nations unies]
- headword: Conseil de sécurité
  domain: international
  minLevel: 3
  plain: Organe de l'ONU où quinze pays peuvent décider de sanctions ou autoriser une intervention armée.
  licence: Organe de l'ONU principalement responsable du maintien de la paix. Il compte quinze membres, dont cinq permanents disposant d'un droit de veto.
  master: Organe restreint de l'ONU habilité, par le chapitre VII, à qualifier une menace contre la paix, imposer des sanctions et autoriser la force. Ses décisions de fond exigent neuf voix sans veto ; l'abstention d'un membre permanent n'y fait pas obstacle.
  articles: [onu 23, onu 24, onu 27]
  contrasts: [Assemblée générale des Nations unies]
  related: [sécurité collective]
- headword: Cour internationale de justice
  acronym: CIJ
  domain: international
  minLevel: 4
  plain: Tribunal de l'ONU, installé à La Haye, qui tranche les disputes entre pays.
  licence: Organe judiciaire principal des Nations unies, qui règle les différends entre États et rend des avis consultatifs. Ses quinze juges sont élus pour neuf ans.
  master: Juridiction interétatique des Nations unies, dont la compétence contentieuse repose sur le consentement, donné notamment par compromis, clause conventionnelle ou déclaration facultative. Ses arrêts ne lient que les parties ; ses mesures conservatoires sont obligatoires selon l'arrêt LaGrand de 2001.
  articles: [onu 92, onu 94]
  contrasts: [Cour pénale internationale]
  related: [avis consultatif, juge ad hoc]
- headword: immunité diplomatique
  domain: international
  minLevel: 4
  plain: Protection qui empêche d'arrêter ou de juger un ambassadeur dans le pays où il est en poste.
  licence: Privilège soustrayant l'agent d'une ambassade aux tribunaux et aux mesures de contrainte de l'État d'accueil, pour garantir le libre exercice de ses fonctions.
  master: Protection de l'agent accrédité, codifiée par la Convention de Vienne de 1961. Totale au pénal, elle connaît quelques exceptions civiles. Seul l'État d'envoi peut y renoncer ; après la mission, elle ne subsiste que pour les actes officiels.
  related: [immunité de juridiction, persona non grata, mission diplomatique]
- headword: Cour pénale internationale
  acronym: CPI
  domain: international
  minLevel: 3
  plain: Tribunal permanent de La Haye qui juge les personnes accusées des pires crimes, comme le génocide.
  licence: Juridiction permanente créée par le Statut de Rome de 1998 pour juger les individus auteurs de génocide, de crimes contre l'humanité, de guerre ou d'agression.
  master: Juridiction répressive conventionnelle, en fonction depuis 2002 et complémentaire des tribunaux nationaux. Elle connaît des crimes commis sur le territoire ou par un national d'un État ayant accepté sa compétence, ou déférés par le Conseil de sécurité. La qualité officielle n'exonère pas.
  articles: [const 53-2]
  contrasts: [Cour internationale de justice]
  related: [principe de complémentarité, Tribunal pénal international]
- headword: organisation internationale
  domain: international
  minLevel: 4
  plain: Groupement durable créé par plusieurs pays pour agir ensemble, avec ses propres organes et son budget.
  licence: Association d'États fondée par traité, dotée d'organes permanents et d'une personnalité juridique distincte de celle de ses membres, pour poursuivre des buts communs.
  master: Sujet dérivé du droit des gens, institué par traité. Le principe de spécialité borne ses compétences aux buts assignés, pouvoirs implicites compris. On oppose les structures de coopération à celles d'intégration, dont les actes atteignent directement les particuliers.
  contrasts: [organisation non gouvernementale]
  related: [institution spécialisée, Organisation des Nations unies]
- headword: jus cogens
  kind: latin
  domain: international
  minLevel: 5
  plain: Règles si fondamentales qu'aucun pays ne peut les écarter, même par traité, comme l'interdiction du génocide.
  licence: Droit impératif, reconnu par l'ensemble des États comme ne souffrant aucune dérogation. Un traité qui le contredit est frappé de nullité.
  master: Ensemble des normes indérogeables, qui introduit une hiérarchie dans l'ordre international. Sa consécration explique que la France soit restée hors de la Convention de Vienne de 1969. La Cour internationale de justice y range l'interdiction du génocide et de la torture.
  articles: [cvdt 53, cvdt 64]
  related: [convention de Vienne sur le droit des traités]
- headword: loi de police
  domain: international
  minLevel: 5
  plain: Règle si importante pour un pays qu'elle s'applique même quand l'affaire relève d'un droit étranger.
  licence: Disposition jugée cruciale pour l'organisation politique, sociale ou économique d'un État, qui s'impose quel que soit le droit désigné par la règle de conflit.
  master: Norme d'application immédiate, théorisée par Francescakis et définie à l'article 9 du règlement Rome I. Elle intervient avant le raisonnement conflictuel. Celle du for s'impose au juge, qui peut seulement donner effet à celle du lieu d'exécution du contrat.
  articles: [civ 3]
  related: [ordre public international, règle de conflit]
- headword: mer territoriale
  domain: international
  minLevel: 4
  plain: Bande d'eau d'environ vingt-deux kilomètres le long des côtes, où un pays est chez lui.
  licence: Zone s'étendant jusqu'à douze milles des lignes de base, soumise à la souveraineté de l'État côtier sous réserve du passage inoffensif.
  master: Espace maritime de souveraineté, limité à douze milles par la Convention de Montego Bay de 1982. Le pouvoir du riverain couvre le fond, le sous-sol et l'air surjacent. Les navires étrangers y jouissent du passage inoffensif, non les aéronefs.
  contrasts: [zone économique exclusive, haute mer]
  related: [ligne de base, passage inoffensif]
- headword: responsabilité internationale
  domain: international
  minLevel: 5
  plain: Devoir, pour un pays qui a violé ses engagements envers un autre, de réparer le tort causé.
  licence: Obligation pour un État ou une organisation de répondre d'un fait illicite qui lui est attribuable, en y mettant fin et en le réparant.
  master: Relation née d'un fait illicite attribuable à un sujet du droit des gens. Les articles de la Commission du droit international de 2001 n'exigent ni faute ni dommage. La réparation, intégrale, prend la forme d'une restitution, d'une indemnisation ou d'une satisfaction.
  related: [fait internationalement illicite, contre-mesure]
- headword: réserve à un traité
  domain: international
  minLevel: 5
  plain: Déclaration d'un pays qui accepte un accord international tout en refusant certains de ses articles.
  licence: Déclaration unilatérale par laquelle un État, en s'engageant, entend écarter ou modifier à son égard l'effet de certaines dispositions d'une convention.
  master: Déclaration modulant l'engagement d'un État, qui favorise l'universalité d'une convention au prix de son intégrité. Depuis l'avis de 1951 relatif à la convention sur le génocide, son admissibilité dépend de sa compatibilité avec l'objet et le but du texte.
  articles: [cvdt 19]
  contrasts: [déclaration interprétative]
  related: [traité multilatéral]
- headword: ordre public international
  domain: international
  minLevel: 5
  plain: Valeurs essentielles au nom desquelles le juge français refuse une loi ou une décision étrangère choquante.
  licence: Ensemble des principes fondamentaux du for permettant d'évincer la loi étrangère normalement compétente ou de refuser effet à un jugement étranger.
  master: Mécanisme d'éviction des normes étrangères dont le résultat heurte les valeurs essentielles du for. Plus étroit que son homologue interne, il s'apprécie au jour où le juge statue et varie selon la proximité avec la France et le lieu d'acquisition des droits.
  related: [ordre public, effet atténué de l'ordre public, loi de police]
- headword: compétence universelle
  domain: international
  minLevel: 5
  plain: Pouvoir de juger certains crimes très graves commis à l'étranger, par des étrangers et contre des étrangers.
  licence: Aptitude des tribunaux d'un État à juger une infraction sans égard au lieu des faits ni à la nationalité de l'auteur ou de la victime.
  master: Titre de poursuite détaché de tout lien territorial ou national avec les faits. La France l'admet sur le fondement de conventions énumérées, si le suspect se trouve sur son sol ; pour les crimes du Statut de Rome, il doit y résider habituellement.
  articles: [cpp 689-1, cpp 689-11]
  contrasts: [compétence personnelle active]
  related: [aut dedere aut judicare]
