- headword: actori incumbit probatio
  kind: maxim
  domain: procedure
  minLevel: 5
  plain: Celui qui fait un procès doit démontrer ce qu'il avance.
  licence: La charge de la preuve pèse sur le demandeur. Celui qui réclame l'exécution d'une obligation doit donc en établir l'existence, sauf présomption en sa faveur.
  articles: [civ 1353]
  related: [charge de la preuve, "ei incumbit probatio qui dicit, non qui negat", "actore non probante, reus absolvitur"]
- headword: reformatio in pejus judici appellato non licet
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: Celui qui est seul à contester un jugement ne peut pas en ressortir plus mal traité.
  licence: Le juge du second degré ne peut aggraver le sort de l'appelant sur son seul recours. Un appel incident de l'adversaire ou du ministère public lève cette interdiction.
  related: [appel incident, effet dévolutif]
- headword: reus in excipiendo fit actor
  kind: maxim
  domain: procedure
  minLevel: 6
  plain: La personne attaquée qui avance un argument pour se défendre doit à son tour le prouver.
  licence: Le défendeur devient demandeur lorsqu'il soulève une exception. Celui qui se prétend libéré doit ainsi établir le paiement ou le fait qui a éteint sa dette.
  articles: [civ 1353]
  related: [actori incumbit probatio, charge de la preuve]
- headword: audi alteram partem
  kind: maxim
  domain: procedure
  minLevel: 5
  plain: Avant de décider, il faut écouter aussi l'autre camp.
  licence: Nul ne doit être jugé sans avoir été entendu ou appelé. La formule exprime l'exigence de contradiction, qui s'impose aux parties comme au juge.
  articles: [cpc 14]
  variants: [audiatur et altera pars]
  related: [principe du contradictoire, droits de la défense]
- headword: actor sequitur forum rei
  kind: maxim
  domain: procedure
  minLevel: 5
  plain: Celui qui attaque doit aller devant le tribunal du lieu où habite son adversaire.
  licence: Le demandeur doit saisir le tribunal du défendeur. Cette règle de principe connaît des options et des exceptions, notamment en matière contractuelle, délictuelle et immobilière.
  articles: [cpc 42]
  related: [compétence territoriale]
- headword: jura novit curia
  kind: maxim
  domain: procedure
  minLevel: 5
  plain: Le tribunal connaît les lois, si bien qu'on n'a pas à lui en prouver l'existence.
  licence: Le juge est censé connaître le droit. Les parties n'ont donc pas à prouver la règle applicable, contrairement aux faits qu'elles allèguent.
  related: ["da mihi factum, dabo tibi jus", office du juge]
- headword: da mihi factum, dabo tibi jus
  kind: maxim
  domain: procedure
  minLevel: 5
  plain: Racontez au juge ce qui s'est passé, il se chargera de trouver la règle.
  licence: Donne-moi le fait, je te donnerai le droit. L'adage répartit les rôles entre les parties et le juge, bien qu'elles doivent aujourd'hui souvent présenter leurs moyens juridiques.
  related: [jura novit curia, office du juge]
- headword: nemo judex in causa sua
  kind: maxim
  domain: procedure
  minLevel: 5
  plain: Personne ne peut trancher une affaire qui le concerne lui-même.
  licence: Nul ne peut être à la fois juge et partie. L'intérêt personnel à la contestation oblige le magistrat à se déporter et permet de le récuser.
  related: [impartialité, récusation]
- headword: res judicata pro veritate habetur
  kind: maxim
  domain: procedure
  minLevel: 5
  plain: Ce qu'un tribunal a décidé est considéré comme vrai.
  licence: La chose jugée est tenue pour la vérité. Ce qui a été tranché ne peut être remis en cause entre les parties que par les voies de recours.
  articles: [civ 1355]
  related: [autorité de la chose jugée, bis de eadem re ne sit actio]
- headword: de minimis non curat praetor
  kind: maxim
  domain: procedure
  minLevel: 5
  plain: Le juge ne s'occupe pas des affaires insignifiantes, qui ne méritent pas un procès.
  licence: Le magistrat ne se soucie pas des vétilles. Sans portée générale en droit français, l'idée inspire la condition de préjudice important devant la Cour européenne des droits de l'homme.
  related: [intérêt à agir]
- headword: electa una via, non datur recursus ad alteram
  kind: maxim
  domain: procedure
  minLevel: 6
  plain: La victime qui a choisi le juge civil ne peut plus porter la même demande devant le juge pénal.
  licence: Une voie étant choisie, on ne peut revenir à l'autre. La règle ne joue qu'à sens unique, contre la victime qui a d'abord saisi la juridiction civile compétente.
  articles: [cpp 5]
  variants: [electa una via]
  related: [action civile]
- headword: fiat justitia, ruat caelum
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: Il faut rendre la bonne décision quelles qu'en soient les conséquences.
  licence: Que justice soit faite, le ciel dût-il s'écrouler. La formule, sans valeur normative, refuse que l'opportunité ou la crainte des suites l'emporte sur le droit.
  related: [justice]
- headword: tantum devolutum quantum appellatum
  kind: maxim
  domain: procedure
  minLevel: 6
  plain: La cour ne rejuge que les points du jugement qui sont contestés devant elle.
  licence: Le juge du second degré n'est saisi que dans la mesure du recours. Il ne connaît que des chefs critiqués et de ceux qui en dépendent.
  articles: [cpc 562]
  related: [effet dévolutif]
- headword: testis unus, testis nullus
  kind: maxim
  domain: procedure
  minLevel: 6
  plain: Selon une règle ancienne, la parole d'une seule personne ne suffit pas à prouver un fait.
  licence: Un témoin unique ne vaut pas preuve. Issue du système des preuves légales, la règle est abandonnée, le juge appréciant librement chaque déposition.
  related: [témoin, "testimonia ponderantur, non numerantur"]
- headword: nemo tenetur se ipsum accusare
  kind: maxim
  domain: procedure
  minLevel: 6
  plain: Personne n'est obligé de se dénoncer ni d'aider à sa propre condamnation pénale.
  licence: Nul n'est tenu de s'incriminer lui-même. Le Conseil constitutionnel rattache ce principe à la présomption d'innocence et en déduit le droit de se taire.
  related: [droit au silence, nemo tenetur edere contra se]
- headword: lata sententia, judex desinit esse judex
  kind: maxim
  domain: procedure
  minLevel: 6
  plain: Une fois sa décision rendue, le tribunal ne peut plus changer d'avis.
  licence: Le prononcé de la décision épuise le pouvoir de celui qui l'a rendue. Il conserve seulement, hors recours en rétractation, la faculté de l'interpréter, de la rectifier ou de la compléter.
  articles: [cpc 481]
  related: [dessaisissement du juge]
- headword: ubi acceptum est semel judicium, ibi et finem accipere debet
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: Un procès doit se terminer devant le tribunal où il a commencé.
  licence: L'instance doit s'achever là où elle a été engagée. La compétence s'apprécie au jour de la demande, un déménagement ultérieur du défendeur étant indifférent.
  related: [compétence territoriale]
- headword: actore non probante, reus absolvitur
  kind: maxim
  domain: procedure
  minLevel: 6
  plain: Si celui qui attaque ne démontre rien, son adversaire gagne le procès.
  licence: Faute de preuve par le demandeur, le défendeur est mis hors de cause. L'adage attribue le risque de la preuve, le doute nuisant à celui qui en avait la charge.
  related: [actori incumbit probatio, charge de la preuve]
- headword: ne eat judex ultra petita partium
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: Le tribunal ne doit pas accorder plus que ce qu'on lui réclame.
  licence: Le juge ne doit pas aller au-delà des demandes des parties. Leurs prétentions fixent l'objet du litige et bornent sa décision.
  articles: [cpc 5]
  related: [ultra-petita, principe dispositif]
- headword: nemo judex sine actore
  kind: maxim
  domain: procedure
  minLevel: 6
  plain: Un tribunal n'intervient pas de lui-même, il faut que quelqu'un s'adresse à lui.
  licence: Pas de juge sans demandeur. L'initiative du procès appartient aux parties ou au ministère public, la saisine d'office restant exceptionnelle au regard de l'impartialité.
  related: [saisine, principe dispositif]
- headword: confessio est regina probationum
  kind: maxim
  domain: procedure
  minLevel: 6
  plain: Selon une idée ancienne, rien ne démontre mieux la culpabilité qu'un aveu.
  licence: L'aveu est la reine des preuves. L'adage marquait l'ancienne procédure inquisitoire ; en matière pénale, l'aveu est aujourd'hui laissé à la libre appréciation des juges.
  related: [aveu, confessus pro judicato habetur]
- headword: judex secundum allegata et probata judicare debet
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: Le tribunal décide d'après ce que les parties ont affirmé et démontré, pas d'après ce qu'il sait par ailleurs.
  licence: Le juge doit statuer d'après ce qui a été allégué et prouvé. Il ne peut se fonder sur sa connaissance privée de faits étrangers au débat.
  articles: [cpc 7]
  related: [principe dispositif, quod non est in actis non est in mundo]
- headword: sententia facit jus inter partes
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: Un jugement s'impose comme une loi à ceux qui étaient au procès, et à eux seuls.
  licence: Le jugement fait droit entre les plaideurs. Son autorité est relative, car il ne crée ni droit ni obligation pour les tiers, auxquels il est seulement opposable.
  related: [autorité de la chose jugée, res judicata pro veritate habetur]
- headword: quod non est in actis non est in mundo
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: Pour le tribunal, ce qui ne figure pas dans le dossier n'existe pas.
  licence: Ce qui n'est pas dans les pièces n'est pas dans le monde. L'adage caractérise la procédure écrite, où la décision ne repose que sur le dossier.
  related: [judex secundum allegata et probata judicare debet]
- headword: notoria non egent probatione
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: On n'a pas à démontrer ce que tout le monde sait.
  licence: Les faits connus de tous n'ont pas besoin de preuve. Cette connaissance commune se distingue du savoir personnel du juge, sur lequel il ne peut se fonder.
  related: [preuve]
- headword: negativa non sunt probanda
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: On n'aurait pas à démontrer qu'une chose ne s'est pas produite.
  licence: L'inexistence d'un fait n'a pas à être prouvée. Sans valeur générale en droit positif, l'idée explique certains renversements de charge, comme en matière d'obligation d'information.
  related: ["ei incumbit probatio qui dicit, non qui negat", charge de la preuve]
- headword: frustra probatur quod probatum non relevat
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: Il est inutile de démontrer un fait qui ne changerait rien à la décision.
  licence: On établit en vain ce qui, une fois établi, reste sans incidence. Le juge peut donc refuser une offre de preuve portant sur un fait dépourvu de pertinence.
  related: [mesure d'instruction]
- headword: contumax non appellat
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: Autrefois, celui qui refusait de venir à son procès perdait le droit de contester le jugement.
  licence: Le défaillant n'est pas admis au recours devant le juge supérieur. Cette règle romano-canonique, qui punissait le refus de comparaître, n'a plus de portée générale.
  related: [contumace]
- headword: nemo tenetur edere contra se
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: Selon une règle ancienne, personne n'a à fournir les documents qui lui feraient perdre son procès civil.
  licence: Nul n'est tenu de produire des pièces contre lui-même. L'adage est abandonné en procédure civile, où le juge peut ordonner une production forcée sous astreinte.
  related: [nemo tenetur se ipsum accusare, communication des pièces]
- headword: interest rei publicae ut sit finis litium
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: Il est bon pour toute la société que les procès se terminent un jour.
  licence: Le bien commun exige que les contestations aient un terme. L'idée justifie la prescription, les délais de recours et l'autorité des jugements.
  related: [autorité de la chose jugée, bis de eadem re ne sit actio]
- headword: bis de eadem re ne sit actio
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: On ne peut pas faire deux fois un procès civil pour la même affaire.
  licence: Une même affaire ne peut donner lieu deux fois à une demande. Cette règle romaine annonce la fin de non-recevoir tirée de la chose jugée.
  related: [autorité de la chose jugée, non bis in idem]
- headword: dies a quo non computatur in termino
  kind: maxim
  domain: procedure
  minLevel: 6
  plain: Pour calculer un délai, on ne compte pas le jour où il est déclenché.
  licence: Le jour du point de départ n'entre pas dans le délai. Exprimé en jours, celui-ci se décompte à partir du lendemain de l'acte ou de l'événement.
  articles: [cpc 641]
  related: [dies a quo, jour franc]
- headword: judici fit probatio
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: Dans un procès, il faut convaincre le tribunal et non son adversaire.
  licence: La preuve s'adresse au juge. Destinataire des éléments produits, il en apprécie la valeur, sauf lorsque la loi la fixe elle-même.
  related: [preuve]
- headword: tempus regit actum
  kind: maxim
  domain: procedure
  minLevel: 6
  plain: Une démarche se juge d'après les règles qui existaient le jour où elle a été faite.
  licence: Un acte est régi par la loi en vigueur lors de son accomplissement. La loi de procédure nouvelle s'applique donc aux instances en cours sans invalider les formalités déjà accomplies.
  related: [non-rétroactivité, effet immédiat de la loi nouvelle]
- headword: nulla executio sine titulo
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: On ne peut pas faire vendre les biens de quelqu'un sans un document officiel qui le permet.
  licence: Aucun recouvrement forcé n'est possible sans un acte doté de la force exécutoire. Le créancier qui n'en a pas peut seulement recourir à des mesures conservatoires.
  related: [titre exécutoire]
- headword: confessus pro judicato habetur
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: Celui qui reconnaît sa dette devant le tribunal est traité comme s'il était déjà condamné.
  licence: Celui qui avoue en justice est tenu pour condamné. Cette règle romaine trouve un écho dans la pleine foi attachée à l'aveu judiciaire en matière civile.
  related: [aveu, confessio est regina probationum]
- headword: res ipsa loquitur
  kind: maxim
  domain: procedure
  minLevel: 6
  plain: Les circonstances d'un accident suffisent parfois à montrer que quelqu'un a été négligent.
  licence: La chose parle d'elle-même. En common law, la formule permet d'inférer une négligence d'un dommage qui ne survient normalement pas sans faute de celui qui avait le contrôle.
  related: [présomption]
- headword: stare decisis et non quieta movere
  kind: maxim
  domain: procedure
  minLevel: 6
  plain: Dans les pays de tradition anglaise, les juges doivent suivre les solutions déjà données.
  licence: Il faut s'en tenir aux décisions rendues et ne pas troubler ce qui est établi. La formule fonde le précédent obligatoire de la common law, inconnu du droit français.
  variants: [stare decisis]
  related: [ratio decidendi, quieta non movere, common law]
- headword: testimonia ponderantur, non numerantur
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: La qualité des récits entendus par le juge compte plus que leur quantité.
  licence: Les dépositions se pèsent et ne se comptent pas. Le juge en apprécie souverainement la crédibilité et peut en préférer une seule à plusieurs.
  related: ["testis unus, testis nullus", témoin]
- headword: nullus idoneus testis in re sua intelligitur
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: Personne ne peut servir de témoin dans sa propre affaire.
  licence: Nul n'est un témoin valable dans sa propre cause. Les déclarations d'une partie sont recueillies sous d'autres formes, telle la comparution personnelle.
  related: [témoin, comparution personnelle]
- headword: pendente lite nihil innovetur
  kind: maxim
  domain: procedure
  minLevel: 7
  plain: Tant que le procès dure, il faut laisser les choses comme elles sont.
  licence: Rien ne doit être changé pendant l'instance. D'origine romano-canonique, l'adage invite à préserver l'objet du litige jusqu'à la décision.
  related: [mesure conservatoire, effet suspensif]
- headword: ei incumbit probatio qui dicit, non qui negat
  kind: maxim
  domain: procedure
  minLevel: 6
  plain: Il revient à celui qui affirme de démontrer, et non à celui qui conteste.
  licence: La preuve pèse sur celui qui allègue, non sur celui qui dénie. Tirée du Digeste, la règle vaut pour chaque affirmation, quelle que soit la position procédurale de son auteur.
  articles: [cpc 9]
  related: [actori incumbit probatio, charge de la preuve, reus in excipiendo fit actor]
- headword: pas d'intérêt, pas d'action
  kind: maxim
  domain: procedure
  minLevel: 5
  plain: On ne peut pas faire un procès quand on n'a rien à y gagner.
  licence: Nul n'est recevable à saisir le juge s'il ne peut tirer aucun avantage de sa demande. L'avantage peut être moral aussi bien que pécuniaire.
  articles: [cpc 31]
  related: [intérêt à agir]
- headword: pas de nullité sans grief
  kind: maxim
  domain: procedure
  minLevel: 5
  plain: Une erreur de forme ne fait tomber un acte que si elle a vraiment gêné l'adversaire.
  licence: Un vice de forme n'invalide un acte de procédure que si celui qui l'invoque prouve un préjudice. La règle vaut même pour une formalité substantielle ou d'ordre public.
  articles: [cpc 114]
  related: [grief, irrégularité de fond]
- headword: nul ne plaide par procureur
  kind: maxim
  domain: procedure
  minLevel: 6
  plain: On ne peut pas mener un procès en se cachant derrière le nom de son représentant.
  licence: Le plaideur représenté doit figurer sous son propre nom dans les actes du procès. L'adage n'interdit pas la représentation, mais la dissimulation du véritable intéressé.
  related: [qualité pour agir, mandat ad litem]
- headword: le criminel tient le civil en l'état
  kind: maxim
  domain: procedure
  minLevel: 5
  plain: Le juge chargé d'indemniser la victime doit attendre la fin du procès pénal.
  licence: Le juge saisi de la réparation d'une infraction doit surseoir tant que l'action publique engagée n'est pas définitivement jugée. Depuis 2007, le sursis n'est plus obligatoire pour les autres demandes.
  articles: [cpp 4]
  related: [sursis à statuer, action civile]
- headword: la plume est serve mais la parole est libre
  kind: maxim
  domain: procedure
  minLevel: 5
  plain: Un procureur doit obéir à ses chefs par écrit, mais peut dire ce qu'il pense à l'audience.
  licence: Le magistrat du parquet suit les instructions hiérarchiques dans ses réquisitions écrites, mais développe oralement les observations qu'il croit utiles au bien de la justice.
  articles: [cpp 33]
  related: [ministère public]
- headword: estoppel
  domain: procedure
  minLevel: 6
  plain: Interdiction de changer de position en cours de procès d'une façon qui trompe son adversaire.
  licence: Fin de non-recevoir sanctionnant le plaideur qui se contredit au détriment d'autrui. Venue de la common law, elle suppose en droit français des positions incompatibles au cours d'une même instance.
  related: [fin de non-recevoir, bonne foi]
- headword: amicus curiae
  kind: latin
  domain: procedure
  minLevel: 6
  plain: Personnalité extérieure à un procès, invitée par les juges à les éclairer sur une question générale.
  licence: Ami de la cour, tiers qualifié dont une juridiction recueille les observations d'ordre général. Il n'est ni partie, ni témoin, ni expert.
  related: [expertise judiciaire]
- headword: obiter dictum
  kind: latin
  domain: procedure
  minLevel: 5
  plain: Remarque qu'un juge glisse dans sa décision sans qu'elle serve à trancher l'affaire.
  licence: Opinion dite en passant, étrangère aux motifs nécessaires à la solution. Les cours suprêmes s'en servent pour préciser une règle ou annoncer une évolution.
  contrasts: [ratio decidendi]
  related: [motif surabondant]
- headword: ratio decidendi
  kind: latin
  domain: procedure
  minLevel: 6
  plain: Raison essentielle sur laquelle repose la solution donnée par un juge.
  licence: Motif de droit déterminant d'un jugement, sans lequel la solution serait différente. En common law, lui seul a valeur de précédent obligatoire.
  contrasts: [obiter dictum]
  related: [motifs]
- headword: in limine litis
  kind: latin
  domain: procedure
  minLevel: 5
  plain: Au tout début du procès, avant de discuter de qui a raison.
  licence: Au seuil du procès, avant toute défense au fond ou fin de non-recevoir. Les exceptions de procédure doivent en principe être soulevées à ce moment.
  articles: [cpc 74]
  related: [exception de procédure]
- headword: mandat ad litem
  domain: procedure
  minLevel: 6
  plain: Pouvoir donné à un avocat d'agir au nom de son client pendant un procès.
  licence: Pouvoir de représentation en justice, obligeant à accomplir les actes de la procédure au nom d'une partie. L'avocat est dispensé d'en justifier.
  articles: [cpc 411]
  related: [postulation, constitution d'avocat, mandat]
- headword: dies a quo
  kind: latin
  domain: procedure
  minLevel: 5
  plain: Jour qui sert de point de départ à un délai.
  licence: Jour de l'acte ou de l'événement à partir duquel court un délai. Il n'est pas compté lorsque ce délai est exprimé en jours.
  contrasts: [dies ad quem]
  related: [dies a quo non computatur in termino]
- headword: dies ad quem
  kind: latin
  domain: procedure
  minLevel: 5
  plain: Dernier jour d'un délai, après lequel il est trop tard pour agir.
  licence: Jour où un délai vient à échéance, à vingt-quatre heures. En procédure civile, s'il tombe un samedi, un dimanche ou un jour férié, l'échéance passe au premier jour ouvrable suivant.
  articles: [cpc 642]
  contrasts: [dies a quo]
  related: [forclusion]
- headword: ultra-petita
  kind: latin
  domain: procedure
  minLevel: 5
  plain: Se dit quand un juge accorde plus que ce qu'on lui réclamait.
  licence: Au-delà de ce qui a été demandé. Le jugement ainsi rendu méconnaît l'objet du litige et peut faire l'objet d'une requête en retranchement.
  articles: [cpc 5, cpc 464]
  contrasts: [omission de statuer]
  related: [ne eat judex ultra petita partium]
