- headword: dette
  domain: contract
  minLevel: 2
  plain: Ce que l'on doit à quelqu'un, le plus souvent une somme d'argent à rembourser.
  licence: Obligation envisagée du côté de celui qui doit l'exécuter. Elle figure au passif de son patrimoine et se transmet à ses héritiers acceptants.
  contrasts: [créance]
  related: [obligation, débiteur]
- headword: créance
  domain: contract
  minLevel: 4
  plain: Droit de réclamer à quelqu'un ce qu'il doit, le plus souvent une somme d'argent.
  licence: Droit personnel d'exiger d'autrui une prestation. Face active de l'obligation, elle constitue un bien que son titulaire peut céder ou nantir.
  contrasts: [dette, droit réel]
  related: [obligation, créancier, droit personnel]
- headword: terme
  domain: contract
  minLevel: 5
  plain: Date ou événement qui arrivera à coup sûr et qui marque le début ou la fin d'un engagement.
  licence: Événement futur et certain dont dépend l'exigibilité ou l'extinction d'une obligation. Sa date peut être inconnue, comme celle d'un décès.
  articles: [civ 1305]
  contrasts: [condition suspensive]
  related: [terme suspensif, terme extinctif, échéance]
- headword: terme suspensif
  domain: contract
  minLevel: 5
  plain: Moment à venir, dont l'arrivée est sûre, avant lequel on ne peut pas réclamer ce qui est dû.
  licence: Événement futur et certain qui retarde l'exigibilité d'une obligation déjà née. Ce qui est payé d'avance ne peut pas être réclamé en retour.
  articles: [civ 1305, civ 1305-2]
  contrasts: [terme extinctif, condition suspensive]
  related: [terme, échéance]
- headword: terme extinctif
  domain: contract
  minLevel: 5
  plain: Moment fixé d'avance où un contrat s'arrêtera, comme le dernier jour d'une location de vacances.
  licence: Événement futur et certain dont l'arrivée met fin à une obligation, sans rétroactivité. Il caractérise le contrat à durée déterminée, dont nul ne peut exiger le renouvellement.
  articles: [civ 1212]
  contrasts: [terme suspensif, condition résolutoire]
  related: [terme, échéance]
- headword: échéance
  domain: contract
  minLevel: 4
  plain: Date à laquelle il faut payer une somme ou faire ce que l'on a promis.
  licence: Date à laquelle une obligation doit être exécutée, par l'arrivée du terme. Par extension, le mot désigne chaque versement périodique d'un remboursement.
  related: [terme, exigibilité]
- headword: exigibilité
  domain: contract
  minLevel: 5
  plain: État d'une somme dont on peut réclamer le paiement tout de suite, sans attendre.
  licence: Caractère d'une obligation dont le créancier peut demander l'exécution immédiate, aucun terme ne la différant plus. Elle conditionne la saisie et la compensation légale.
  related: [échéance, terme suspensif]
- headword: déchéance du terme
  domain: contract
  minLevel: 5
  plain: Perte des délais accordés, qui oblige par exemple un emprunteur à tout rembourser d'un coup.
  licence: Sanction rendant une dette immédiatement exigible avant la date prévue. Elle frappe le débiteur qui diminue les sûretés ou, si une clause le prévoit, celui qui cesse de payer.
  articles: [civ 1305-4]
  related: [terme suspensif, exigibilité]
- headword: délai de grâce
  domain: contract
  minLevel: 5
  plain: Temps supplémentaire qu'un juge accorde à une personne en difficulté pour payer ce qu'elle doit.
  licence: Report ou échelonnement d'une dette accordé par le juge, pour deux ans au plus. Il suspend les procédures d'exécution et ne peut être exclu par contrat.
  articles: [civ 1343-5]
  related: [moratoire, terme]
- headword: moratoire
  domain: contract
  minLevel: 5
  plain: Pause dans les paiements accordée à toute une catégorie de personnes, par exemple pendant une guerre ou une crise.
  licence: Suspension temporaire des paiements ou des poursuites, décidée par la loi pour une catégorie de débiteurs. Le mot s'emploie aussi pour un report consenti par les créanciers.
  related: [délai de grâce, surendettement]
- headword: condition résolutoire
  domain: contract
  minLevel: 5
  plain: Événement incertain qui, s'il arrive, efface après coup un engagement qui s'appliquait déjà.
  licence: Événement futur et incertain dont la survenance anéantit une obligation jusque-là pleinement efficace. L'effet est en principe rétroactif, sans atteindre les actes d'administration.
  articles: [civ 1304, civ 1304-7]
  contrasts: [condition suspensive, terme extinctif]
  related: [restitution, clause résolutoire]
- headword: condition potestative
  domain: contract
  minLevel: 5
  plain: Formule du type « je paierai si je veux », qui fait dépendre une promesse du bon plaisir de son auteur.
  licence: Modalité dont la réalisation est au pouvoir d'une partie. L'obligation est nulle lorsqu'elle dépend de la seule volonté du débiteur, sauf exécution en connaissance de cause.
  articles: [civ 1304-2]
  related: [condition suspensive, condition résolutoire]
- headword: obligation alternative
  domain: contract
  minLevel: 6
  plain: Engagement de fournir une chose ou une autre, placées à égalité, une seule suffisant pour être quitte.
  licence: Dette ayant pour objet plusieurs prestations de même rang, dont une seule est à fournir. Le choix revient en principe au débiteur.
  articles: [civ 1307, civ 1307-1]
  contrasts: [obligation cumulative, obligation facultative]
  related: [obligation]
- headword: obligation facultative
  domain: contract
  minLevel: 6
  plain: Engagement portant sur une seule chose, avec la permission d'en fournir une autre à la place.
  licence: Dette ayant un objet unique, dont le débiteur peut se libérer par une prestation de remplacement. Elle s'éteint si l'objet convenu devient impossible par force majeure.
  articles: [civ 1308]
  contrasts: [obligation alternative, obligation cumulative]
  related: [obligation, dation en paiement]
- headword: obligation cumulative
  domain: contract
  minLevel: 6
  plain: Engagement de fournir plusieurs choses, dont on n'est quitte qu'après les avoir toutes fournies.
  licence: Dette portant sur plusieurs prestations qui sont toutes dues. Le débiteur qui n'en accomplit qu'une partie n'est pas libéré envers son créancier.
  articles: [civ 1306]
  synonyms: [obligation conjonctive]
  contrasts: [obligation alternative]
  related: [obligation]
- headword: obligation naturelle
  domain: contract
  minLevel: 5
  plain: Devoir moral que personne ne peut imposer, mais sur lequel on ne peut plus revenir une fois accompli.
  licence: Devoir de conscience dépourvu de contrainte, dont l'exécution volontaire ne donne pas lieu à restitution. La promesse de l'accomplir le rend juridiquement exigible.
  articles: [civ 1100, civ 1302]
  related: [obligation, paiement de l'indu]
- headword: obligation de faire
  domain: contract
  minLevel: 5
  plain: Engagement d'accomplir un travail ou de rendre un service, comme repeindre une pièce.
  licence: Dette ayant pour objet une action positive autre qu'un transfert de propriété. Cette catégorie du code de 1804 n'a pas été reprise en 2016.
  contrasts: [obligation de ne pas faire, obligation de donner]
  related: [obligation]
- headword: obligation de ne pas faire
  domain: contract
  minLevel: 5
  plain: Engagement de s'abstenir de quelque chose, par exemple d'ouvrir un commerce concurrent.
  licence: Dette ayant pour objet une abstention, telle la non-concurrence ou la confidentialité. Le juge peut autoriser la destruction de ce qui a été réalisé en violation.
  articles: [civ 1222]
  contrasts: [obligation de faire]
  related: [obligation]
- headword: obligation de donner
  domain: contract
  minLevel: 5
  plain: Ancien nom de l'engagement de rendre quelqu'un propriétaire d'une chose, même contre paiement.
  licence: Dette ayant pour objet le transfert de la propriété d'un bien. La réforme de 2016 a abandonné la notion, ce transfert étant un effet du contrat lui-même.
  contrasts: [obligation de faire]
  related: [transfert de propriété, obligation]
- headword: obligation in solidum
  domain: contract
  minLevel: 5
  plain: Devoir, pour chacun des responsables d'un même dommage, d'indemniser entièrement la victime avant de se retourner contre les autres.
  licence: Dette au tout que la jurisprudence impose à chacun des coauteurs d'un même dommage, sans texte ni clause. Elle ne produit pas les effets secondaires de la solidarité.
  contrasts: [obligation conjointe]
  related: [solidarité passive, contribution à la dette, solidarité]
- headword: obligation conjointe
  domain: contract
  minLevel: 5
  plain: Dette à plusieurs où chacun ne doit que sa part, sans payer pour les autres.
  licence: Dette ou créance qui se divise entre ses sujets, chacun ne devant ou ne réclamant que sa part. Cette division est le principe en matière civile.
  articles: [civ 1309]
  contrasts: [solidarité passive, obligation indivisible]
  related: [codébiteur]
- headword: obligation indivisible
  domain: contract
  minLevel: 6
  plain: Engagement impossible à exécuter par morceaux, comme la livraison d'un cheval promis par deux vendeurs.
  licence: Dette dont la prestation ne peut être fractionnée, par nature ou par convention. Chacun en est tenu pour le tout, y compris chaque héritier d'un débiteur.
  articles: [civ 1320]
  contrasts: [obligation conjointe]
  related: [solidarité]
- headword: solidarité active
  domain: contract
  minLevel: 5
  plain: Situation où chacune de plusieurs personnes peut réclamer seule toute la somme, comme sur un compte joint.
  licence: Modalité permettant à chacun des créanciers d'exiger et de recevoir la totalité du paiement. Le versement fait à l'un libère le débiteur envers tous.
  articles: [civ 1311]
  contrasts: [solidarité passive]
  related: [solidarité]
- headword: solidarité passive
  domain: contract
  minLevel: 5
  plain: Situation où l'on peut réclamer toute une dette à n'importe laquelle des personnes qui la doivent.
  licence: Modalité, légale ou convenue, obligeant chacun des codébiteurs à la totalité de la dette. Celui qui paie au-delà de sa part a un recours divisé contre les autres.
  articles: [civ 1313, civ 1317]
  contrasts: [solidarité active, obligation conjointe]
  related: [solidarité, obligation in solidum]
- headword: contribution à la dette
  domain: contract
  minLevel: 5
  plain: Règlement des comptes entre ceux qui devaient ensemble une somme, après que l'un a payé pour tous.
  licence: Répartition de la charge définitive d'un paiement entre coobligés, une fois le créancier désintéressé. La part d'un insolvable se répartit entre les autres.
  articles: [civ 1317]
  related: [solidarité passive, action récursoire]
- headword: codébiteur
  domain: contract
  minLevel: 5
  plain: Personne qui doit une même somme avec une ou plusieurs autres, comme deux emprunteurs d'un prêt commun.
  licence: Personne tenue à titre principal, avec d'autres, d'une même obligation. Elle ne doit que sa part, sauf solidarité ou indivisibilité.
  articles: [civ 1309]
  contrasts: [caution]
  related: [débiteur, solidarité passive]
- headword: quittance
  domain: contract
  minLevel: 4
  plain: Papier remis à celui qui a payé, par exemple son loyer, pour le prouver.
  licence: Écrit par lequel le créancier atteste avoir reçu un paiement. Le bailleur d'un logement doit le remettre gratuitement au locataire qui le demande.
  contrasts: [reconnaissance de dette]
  related: [paiement]
- headword: reconnaissance de dette
  domain: contract
  minLevel: 4
  plain: Papier signé par lequel une personne admet devoir une somme d'argent à une autre.
  licence: Écrit par lequel une personne se déclare tenue de payer une somme à une autre. Sous signature privée, il porte le montant en lettres et en chiffres, inscrit par elle.
  articles: [civ 1376]
  contrasts: [quittance]
  related: [dette, preuve]
- headword: sommation de payer
  domain: contract
  minLevel: 5
  plain: Demande officielle de régler une dette, apportée par un commissaire de justice avant tout jugement.
  licence: Acte de commissaire de justice enjoignant au débiteur de s'acquitter, sans qu'un titre exécutoire soit nécessaire. Il vaut mise en demeure mais ne permet aucune saisie.
  articles: [civ 1344]
  related: [mise en demeure, commandement de payer]
- headword: remise de dette
  domain: contract
  minLevel: 5
  plain: Accord par lequel on dispense quelqu'un de payer tout ou partie de ce qu'il doit.
  licence: Contrat par lequel le créancier abandonne son droit et libère le débiteur sans être payé. La libération du débiteur principal profite aux cautions.
  articles: [civ 1350, civ 1350-2]
  related: [dette, libéralité]
- headword: confusion
  domain: contract
  minLevel: 5
  plain: Disparition d'une dette quand on finit par se la devoir à soi-même, par exemple en héritant de son prêteur.
  licence: Extinction d'une obligation lorsqu'une même personne en devient à la fois créancière et débitrice, notamment par succession ou fusion. Les droits des tiers sont réservés.
  articles: [civ 1349]
  contrasts: [compensation]
  related: [obligation]
- headword: délégation
  domain: contract
  minLevel: 6
  plain: Fait de demander à quelqu'un de s'engager à payer une troisième personne, qui accepte ce nouveau débiteur.
  licence: Opération par laquelle une personne fait souscrire à une autre un engagement nouveau envers une troisième. Elle n'est novatoire que si le débiteur initial est expressément déchargé.
  otherSenses: [{ domain: administrative, text: "Acte par lequel une autorité, si un texte le permet, confie à une autre sa signature ou une partie de ses pouvoirs." }]
  articles: [civ 1336, civ 1337]
  contrasts: [cession de dette]
  related: [novation, inopposabilité des exceptions]
- headword: action directe
  domain: contract
  minLevel: 5
  plain: Droit de se faire payer par celui qui doit de l'argent à son débiteur, comme l'assureur du responsable.
  licence: Droit pour un créancier d'agir en son nom et à son seul profit contre le débiteur de son débiteur. La loi l'ouvre notamment au sous-traitant et à la victime contre l'assureur.
  articles: [civ 1341-3]
  contrasts: [action oblique]
  related: [sous-traitance, chaîne de contrats]
- headword: anatocisme
  domain: contract
  minLevel: 6
  plain: Fait que des intérêts non payés s'ajoutent à la dette et en produisent à leur tour.
  licence: Capitalisation des intérêts échus, qui deviennent eux-mêmes productifs. Elle suppose une clause ou un jugement, et des intérêts dus pour une année entière au moins.
  articles: [civ 1343-2]
  related: [intérêts moratoires]
- headword: intérêts moratoires
  domain: contract
  minLevel: 5
  plain: Somme qui s'ajoute à une dette d'argent parce qu'elle est payée en retard.
  licence: Indemnité réparant le retard de paiement d'une somme d'argent. Elle court dès la mise en demeure, sans que le créancier ait à prouver une perte.
  articles: [civ 1231-6]
  related: [intérêt légal, mise en demeure]
- headword: intérêt légal
  domain: contract
  minLevel: 5
  plain: Pourcentage fixé par l'État pour calculer le coût d'un retard de paiement quand rien n'a été prévu.
  licence: Revenu d'une somme due, calculé au taux que l'autorité publique fixe chaque semestre et qui s'applique faute de taux convenu. Ce taux diffère si le créancier est un particulier.
  articles: [civ 1231-6, civ 1231-7]
  related: [intérêts moratoires]
- headword: cession de dette
  domain: contract
  minLevel: 5
  plain: Fait de transmettre à quelqu'un d'autre ce que l'on doit, avec l'accord de celui qui attend le paiement.
  licence: Transfert écrit d'une obligation à un nouveau débiteur, avec l'accord du créancier. Faute de décharge expresse, le débiteur d'origine reste en principe solidairement tenu.
  articles: [civ 1327, civ 1327-2]
  contrasts: [cession de créance, délégation]
  related: [cession de contrat]
- headword: cédant
  domain: contract
  minLevel: 5
  plain: Personne qui transmet à une autre un droit, un contrat ou des parts de société.
  licence: Partie qui se dessaisit, entre vifs, d'un droit ou d'une position contractuelle. Celui qui vend une créance en garantit l'existence, non la solvabilité du débiteur, sauf engagement.
  articles: [civ 1326]
  contrasts: [cessionnaire]
  related: [cession de créance]
- headword: cessionnaire
  domain: contract
  minLevel: 5
  plain: Personne qui reçoit d'une autre un droit, un contrat ou des parts de société.
  licence: Partie qui acquiert, entre vifs, un droit ou une position contractuelle. Elle recueille la créance avec ses accessoires, mais aussi avec les exceptions qui l'affectent.
  articles: [civ 1321]
  contrasts: [cédant]
  related: [cession de créance, ayant cause]
- headword: droit de gage général
  domain: contract
  minLevel: 5
  plain: Possibilité, pour celui qui n'est pas payé, de faire saisir n'importe quel bien saisissable de son débiteur.
  licence: Prérogative de tout créancier de se payer sur l'ensemble des biens présents et futurs du débiteur. Elle ne confère ni préférence ni droit de suite.
  articles: [civ 2284, civ 2285]
  related: [patrimoine, créancier chirographaire]
- headword: dation en paiement
  domain: contract
  minLevel: 5
  plain: Fait de régler une dette en remettant autre chose que prévu, comme un tableau au lieu d'argent.
  licence: Extinction d'une obligation par la remise d'une chose différente de celle qui était due. Elle exige l'accord du créancier, toujours libre de refuser.
  articles: [civ 1342-4]
  related: [paiement, novation]
- headword: imputation des paiements
  domain: contract
  minLevel: 6
  plain: Façon de décider quelle dette est réglée quand on en a plusieurs et que l'on verse trop peu.
  licence: Affectation d'un versement insuffisant à l'une des dettes existant envers un même créancier. Le débiteur choisit ; à défaut, priment les dettes échues qu'il avait le plus intérêt à acquitter.
  articles: [civ 1342-10]
  related: [paiement]
- headword: nominalisme monétaire
  domain: contract
  minLevel: 6
  plain: Règle selon laquelle cent euros dus restent cent euros, même si les prix ont beaucoup monté.
  licence: Principe selon lequel le débiteur d'une somme d'argent ne doit que le chiffre convenu, quelle que soit l'inflation. L'indexation et la dette de valeur le corrigent.
  articles: [civ 1343]
  contrasts: [dette de valeur]
  related: [clause d'indexation]
- headword: dette de valeur
  domain: contract
  minLevel: 6
  plain: Somme due dont le montant n'est calculé qu'au moment de régler, pour suivre l'évolution des prix.
  licence: Obligation payable en argent dont le montant n'est fixé qu'à la liquidation, d'après un bien ou un besoin. Les récompenses et le rapport successoral en relèvent.
  articles: [civ 1343]
  contrasts: [nominalisme monétaire]
  related: [profit subsistant]
- headword: dettes connexes
  domain: contract
  minLevel: 6
  plain: Sommes que deux personnes se doivent l'une à l'autre à cause d'une même affaire.
  licence: Obligations réciproques nées d'un même contrat ou d'un même ensemble contractuel. Leur compensation est facilitée et reste possible malgré l'ouverture d'une procédure collective.
  articles: [civ 1348-1]
  related: [compensation]
- headword: inopposabilité des exceptions
  domain: contract
  minLevel: 6
  plain: Règle qui empêche de refuser de payer quelqu'un en invoquant un désaccord que l'on a avec un autre.
  licence: Règle interdisant au débiteur d'invoquer contre le créancier les moyens de défense tirés d'un autre rapport. Elle caractérise la délégation, la garantie autonome et les effets de commerce.
  articles: [civ 1336]
  related: [délégation, garantie autonome, lettre de change]
- headword: retrait litigieux
  domain: contract
  minLevel: 7
  plain: Droit de se libérer d'une dette contestée en justice en remboursant à son acheteur le prix qu'il a payé.
  licence: Faculté pour celui contre qui un droit contesté en justice a été cédé d'éteindre le procès en remboursant au cessionnaire le prix réel, les frais et les intérêts.
  articles: [civ 1699, civ 1700]
  related: [cession de créance]
- headword: insolvabilité
  domain: contract
  minLevel: 4
  plain: Situation d'une personne qui ne possède pas assez de biens pour payer tout ce qu'elle doit.
  licence: État du débiteur dont l'ensemble de l'actif est inférieur au passif. Il se distingue de la cessation des paiements, qui compare actif disponible et passif exigible.
  related: [surendettement, cessation des paiements]
- headword: sûreté personnelle
  domain: contract
  minLevel: 5
  plain: Garantie qui consiste à avoir une deuxième personne à qui réclamer de l'argent en cas d'impayé.
  licence: Garantie ajoutant à l'engagement du débiteur celui d'un tiers, tenu sur son propre patrimoine. Le Code civil cite le cautionnement, la garantie autonome et la lettre d'intention.
  articles: [civ 2287-1]
  contrasts: [sûreté réelle]
  related: [cautionnement, garantie autonome, lettre d'intention]
- headword: caution
  domain: contract
  minLevel: 4
  plain: Personne qui promet de payer à la place d'une autre si celle-ci ne le fait pas.
  licence: Personne qui s'oblige envers un créancier à acquitter la dette d'autrui en cas de défaillance. Le langage courant appelle ainsi, à tort, le dépôt de garantie.
  articles: [civ 2288]
  contrasts: [dépôt de garantie]
  related: [cautionnement, caution simple, caution solidaire]
- headword: caution simple
  domain: contract
  minLevel: 5
  plain: Garant qui peut exiger que l'on réclame d'abord l'argent à la personne qui le doit.
  licence: Garant tenu à titre subsidiaire, qui conserve les bénéfices de discussion et de division. Ce régime s'applique en matière civile à défaut de solidarité stipulée.
  articles: [civ 2305, civ 2306]
  contrasts: [caution solidaire]
  related: [caution, bénéfice de discussion]
- headword: caution solidaire
  domain: contract
  minLevel: 5
  plain: Garant à qui l'on peut réclamer tout l'impayé directement, sans poursuivre d'abord la personne qui le doit.
  licence: Garant privé du bénéfice de discussion, que le créancier peut poursuivre sans agir d'abord contre le débiteur principal. Son engagement demeure accessoire à la dette.
  articles: [civ 2290, civ 2305]
  contrasts: [caution simple]
  related: [caution, cautionnement]
- headword: bénéfice de discussion
  domain: contract
  minLevel: 5
  plain: Droit pour un garant de demander que l'on saisisse d'abord les biens de celui qui doit l'argent.
  licence: Moyen permettant à la caution simple de contraindre le créancier à poursuivre d'abord le débiteur principal. Elle doit l'invoquer dès les premières poursuites et indiquer des biens saisissables.
  articles: [civ 2305, civ 2305-1]
  contrasts: [bénéfice de division]
  related: [caution simple]
- headword: bénéfice de division
  domain: contract
  minLevel: 5
  plain: Droit, quand plusieurs personnes garantissent la même dette, de ne payer chacune que sa part.
  licence: Moyen permettant à l'une des cautions d'une même dette de faire réduire les poursuites à sa part. Il est refusé aux cautions solidaires entre elles.
  articles: [civ 2306]
  contrasts: [bénéfice de discussion]
  related: [caution simple]
- headword: bénéfice de subrogation
  domain: contract
  minLevel: 6
  plain: Libération du garant lorsque le créancier a laissé perdre, par sa faute, une protection qui l'aurait aidé à être remboursé.
  licence: Décharge de la caution, à hauteur de son préjudice, lorsque la faute du créancier l'empêche de recueillir les droits de celui-ci. Toute clause contraire est réputée non écrite.
  articles: [civ 2314]
  synonyms: [bénéfice de cession d'actions]
  related: [cautionnement, subrogation]
- headword: sous-cautionnement
  domain: contract
  minLevel: 6
  plain: Promesse de rembourser un garant s'il doit un jour payer à la place du débiteur.
  licence: Contrat garantissant le recours du garant contre le débiteur principal. Celui qui le souscrit est engagé envers le garant seul, non envers le créancier.
  articles: [civ 2291-1]
  related: [cautionnement]
- headword: obligation de couverture
  domain: contract
  minLevel: 7
  plain: Engagement d'un garant qui délimite quelles dettes futures il prendra en charge, et jusqu'à quand.
  licence: Engagement de la caution délimitant dans le temps les dettes futures garanties, selon l'analyse de Christian Mouly. Son extinction laisse subsister le règlement des dettes déjà nées.
  articles: [civ 2316]
  related: [cautionnement]
- headword: garantie autonome
  domain: contract
  minLevel: 6
  plain: Promesse, souvent d'une banque, de verser une somme dès qu'on la réclame, sans discuter du contrat principal.
  licence: Sûreté par laquelle un tiers promet une somme, souvent à première demande, sans pouvoir opposer les exceptions du contrat de base. L'abus ou la fraude manifestes font obstacle à l'appel.
  articles: [civ 2321]
  contrasts: [cautionnement]
  related: [sûreté personnelle, inopposabilité des exceptions]
- headword: lettre d'intention
  domain: contract
  minLevel: 6
  plain: Document par lequel une société promet à une banque de soutenir sa filiale pour qu'elle puisse rembourser.
  licence: Sûreté personnelle par laquelle un tiers promet un comportement de soutien au débiteur, sans s'obliger à payer sa dette. Selon ses termes, l'obligation est de moyens ou de résultat.
  articles: [civ 2322]
  synonyms: [lettre de confort]
  contrasts: [cautionnement]
  related: [sûreté personnelle]
