- headword: élection
  domain: constitutional
  minLevel: 1
  plain: Moment où l'on vote pour choisir une personne, comme un délégué de classe ou un président.
  licence: Désignation par le suffrage des titulaires d'un mandat ou d'une fonction. Elle n'est démocratique que si elle est libre, pluraliste et périodique.
  articles: [const 3]
  contrasts: [référendum]
  related: [vote, élection partielle]
- headword: vote
  domain: constitutional
  minLevel: 1
  plain: Façon de décider à plusieurs, où chacun donne son choix, puis où l'on compte les voix.
  licence: Acte par lequel un électeur ou le membre d'une assemblée exprime son choix en vue d'une décision collective. Dans les scrutins politiques, il est personnel, égal et secret.
  articles: [const 3]
  related: [élection, droit de vote]
- headword: droit de vote
  domain: constitutional
  minLevel: 2
  plain: Possibilité pour chaque citoyen, à partir de dix-huit ans, de participer aux élections.
  licence: Faculté de prendre part aux scrutins politiques, reconnue aux nationaux majeurs qui n'en ont pas été privés. Les citoyens de l'Union en disposent aux élections municipales et européennes.
  articles: [const 3, const 88-3]
  contrasts: [éligibilité]
  related: [suffrage universel, droits civiques]
- headword: droits civiques
  domain: constitutional
  minLevel: 3
  plain: Ce que l'on peut faire en tant que citoyen, comme voter, être candidat ou être juré.
  licence: Prérogatives permettant de participer à la vie publique, notamment l'électorat et l'éligibilité. Le juge pénal peut en priver un condamné pour une durée limitée.
  articles: [const 34, pen 131-26]
  related: [citoyenneté, droit de vote, éligibilité]
- headword: vote blanc
  domain: constitutional
  minLevel: 3
  plain: Fait de participer à une élection sans choisir personne, avec une enveloppe vide ou un papier sans nom.
  licence: Dépôt d'une enveloppe vide ou d'un bulletin vierge. Décompté séparément depuis 2014, il n'entre pas dans les suffrages exprimés.
  contrasts: [vote nul, abstention]
  related: [suffrages exprimés]
- headword: vote nul
  domain: constitutional
  minLevel: 3
  plain: Bulletin qui ne compte pas parce qu'il est, par exemple, déchiré ou couvert d'inscriptions.
  licence: Bulletin écarté au dépouillement en raison d'une irrégularité, tel un signe de reconnaissance ou une mention injurieuse. Son auteur compte néanmoins parmi les votants.
  contrasts: [vote blanc, abstention]
  related: [suffrages exprimés]
- headword: abstention
  domain: constitutional
  minLevel: 3
  plain: Fait de ne pas aller voter alors qu'on est inscrit sur les listes.
  licence: Non-participation d'un électeur inscrit à un scrutin. Elle est licite en France, le vote n'étant obligatoire que pour les grands électeurs sénatoriaux.
  contrasts: [vote blanc]
  related: [liste électorale]
- headword: vote par procuration
  domain: constitutional
  minLevel: 3
  plain: Possibilité de charger un autre électeur de mettre un bulletin dans l'urne à sa place.
  licence: Modalité permettant à un électeur de faire exprimer son suffrage par un mandataire, dans son propre bureau. Aucun motif n'a plus à être justifié.
  related: [vote, procuration]
- headword: suffrages exprimés
  domain: constitutional
  minLevel: 4
  plain: Voix qui comptent pour le résultat d'une élection, une fois retirés les bulletins blancs et nuls.
  licence: Nombre des votants diminué des bulletins blancs et nuls. Il sert de base au calcul de la majorité et à la répartition des sièges.
  related: [vote blanc, majorité absolue]
- headword: scrutateur
  domain: constitutional
  minLevel: 4
  plain: Électeur volontaire qui ouvre les enveloppes et compte les bulletins à la fin du vote.
  licence: Électeur chargé du dépouillement sous la surveillance du bureau de vote. Les candidats peuvent en désigner pour chaque table.
  related: [sincérité du scrutin]
- headword: liste électorale
  domain: constitutional
  minLevel: 3
  plain: Registre des personnes qui ont le droit de voter dans une commune.
  licence: Registre des citoyens admis à voter dans une commune, extrait d'un répertoire unique tenu par l'INSEE. L'inscription, automatique pour les jeunes majeurs recensés, conditionne l'exercice du suffrage.
  related: [droit de vote]
- headword: majorité absolue
  domain: constitutional
  minLevel: 3
  plain: Plus de la moitié des voix, par exemple au moins cinquante et une sur cent.
  licence: Nombre de voix supérieur à la moitié des suffrages exprimés ou, selon les textes, des membres d'une assemblée. Elle est requise pour élire le chef de l'État.
  articles: [const 7]
  contrasts: [majorité simple]
  related: [suffrages exprimés]
- headword: majorité simple
  domain: constitutional
  minLevel: 3
  plain: Fait d'obtenir plus de voix que chacun des autres, même sans en avoir la moitié.
  licence: Règle donnant la victoire au candidat ou à l'option qui recueille le plus de voix, sans seuil à atteindre. Elle suffit au second tour des élections législatives.
  synonyms: [majorité relative]
  contrasts: [majorité absolue]
  related: [scrutin majoritaire]
- headword: quorum
  domain: constitutional
  minLevel: 4
  plain: Nombre minimal de membres qui doivent être là pour qu'une assemblée puisse décider.
  licence: Proportion de membres présents, ou parfois représentés, exigée pour qu'un organe collégial délibère valablement. À défaut, une nouvelle convocation permet souvent de s'en dispenser.
  contrasts: [majorité absolue]
  related: [délibération]
- headword: scrutin majoritaire
  domain: constitutional
  minLevel: 4
  plain: Façon d'élire où celui qui arrive en tête remporte tout, et les autres rien.
  licence: Mode d'élection attribuant le ou les sièges au candidat ou à la liste qui obtient le plus de voix, en un ou deux tours. Il amplifie la victoire du camp dominant.
  contrasts: [représentation proportionnelle]
  related: [scrutin uninominal, ballottage]
- headword: représentation proportionnelle
  domain: constitutional
  minLevel: 4
  plain: Façon d'élire où chaque liste reçoit un nombre de sièges correspondant à sa part des voix.
  licence: Mode d'élection répartissant les sièges entre les listes selon leur part des suffrages, souvent au-delà d'un seuil. Fidèle à la diversité des opinions, il favorise les coalitions.
  synonyms: [scrutin proportionnel]
  contrasts: [scrutin majoritaire]
  related: [scrutin de liste, quotient électoral]
- headword: scrutin de liste
  domain: constitutional
  minLevel: 4
  plain: Élection où l'on vote pour une équipe de candidats et non pour une seule personne.
  licence: Mode d'élection dans lequel des candidats se présentent groupés pour pourvoir plusieurs sièges d'une circonscription. Il peut être majoritaire, proportionnel ou mixte.
  contrasts: [scrutin uninominal]
  related: [représentation proportionnelle, panachage]
- headword: scrutin uninominal
  domain: constitutional
  minLevel: 4
  plain: Élection où l'on vote pour une seule personne, parce qu'il n'y a qu'une place à prendre.
  licence: Mode d'élection dans lequel chaque circonscription pourvoit un siège unique, l'électeur choisissant un seul candidat. Il s'applique aux députés.
  contrasts: [scrutin de liste]
  related: [scrutin majoritaire]
- headword: quotient électoral
  domain: constitutional
  minLevel: 5
  plain: Nombre de voix qu'une liste doit réunir pour gagner un siège dans une élection à la proportionnelle.
  licence: Résultat de la division des suffrages exprimés par le nombre de sièges à pourvoir. Chaque liste obtient d'abord autant de sièges qu'elle l'atteint de fois.
  related: [plus forte moyenne, plus fort reste]
- headword: plus forte moyenne
  domain: constitutional
  minLevel: 5
  plain: Calcul qui donne chaque siège restant à la liste qui aurait alors le plus de voix par élu.
  licence: Méthode attribuant chaque siège non pourvu à la liste dont le rapport entre ses voix et ses sièges, augmentés d'un, est le plus élevé. Elle avantage les grandes formations.
  contrasts: [plus fort reste]
  related: [représentation proportionnelle]
- headword: plus fort reste
  domain: constitutional
  minLevel: 5
  plain: Calcul qui donne les derniers sièges aux listes ayant le plus de voix encore inutilisées.
  licence: Méthode attribuant les sièges non pourvus au quotient aux listes qui conservent le plus de suffrages inemployés. Elle avantage les petites formations.
  contrasts: [plus forte moyenne]
  related: [représentation proportionnelle]
- headword: prime majoritaire
  domain: constitutional
  minLevel: 5
  plain: Bonus de sièges donné à la liste arrivée en tête, pour qu'elle puisse gouverner.
  licence: Fraction des sièges attribuée d'emblée à la liste victorieuse, le reste étant réparti à la proportionnelle. Elle est en principe de la moitié aux élections municipales et du quart aux régionales.
  related: [scrutin de liste]
- headword: panachage
  domain: constitutional
  minLevel: 5
  plain: Possibilité de rayer des noms sur un bulletin et de les remplacer par ceux d'autres candidats.
  licence: Faculté pour l'électeur de composer son bulletin avec des candidats de listes différentes. Longtemps pratiquée dans les petites communes, elle s'oppose au système des listes bloquées.
  related: [scrutin de liste]
- headword: ballottage
  domain: constitutional
  minLevel: 4
  plain: Situation où personne n'a assez de voix pour gagner au premier tour, ce qui oblige à en organiser un second.
  licence: Résultat d'un premier tour où aucun candidat ne remplit les conditions pour être élu, notamment la majorité absolue. Un second tour départage ceux qui peuvent se maintenir.
  related: [scrutin majoritaire, majorité absolue]
- headword: suffrage censitaire
  domain: constitutional
  minLevel: 3
  plain: Ancien système où seuls les hommes assez riches pour payer un certain impôt pouvaient voter.
  licence: Régime réservant l'électorat aux citoyens acquittant un montant minimal d'impôt direct. Justifié par la théorie de l'électorat-fonction, il a disparu en France en 1848.
  contrasts: [suffrage universel]
  related: [cens]
- headword: suffrage indirect
  domain: constitutional
  minLevel: 4
  plain: Système où les citoyens élisent des personnes qui, à leur tour, choisissent les élus.
  licence: Mode de désignation à plusieurs degrés, dans lequel l'élu est choisi par un collège lui-même issu de l'élection. Il s'applique aux sénateurs.
  articles: [const 3, const 24]
  related: [grand électeur, suffrage universel]
- headword: grand électeur
  domain: constitutional
  minLevel: 4
  plain: Personne, le plus souvent un conseiller municipal, qui a le droit de voter pour choisir les sénateurs.
  licence: Membre du collège chargé d'une désignation au suffrage indirect. Pour le Sénat, les délégués des conseils municipaux en forment environ 95 %, et leur vote est obligatoire.
  related: [suffrage indirect, sénateur]
- headword: circonscription électorale
  domain: constitutional
  minLevel: 3
  plain: Partie du territoire dont les habitants votent ensemble pour choisir leur député ou d'autres représentants.
  licence: Cadre territorial dans lequel sont pourvus un ou plusieurs sièges. Sa délimitation doit reposer sur des bases essentiellement démographiques.
  related: [découpage électoral, canton]
- headword: découpage électoral
  domain: constitutional
  minLevel: 4
  plain: Tracé des limites des territoires dans lesquels chaque député ou conseiller est choisi.
  licence: Délimitation des circonscriptions, qui doit respecter l'égalité devant le suffrage et exclure l'arbitraire. Pour les députés, une commission indépendante rend un avis public.
  articles: [const 25]
  related: [circonscription électorale]
- headword: élection partielle
  domain: constitutional
  minLevel: 5
  plain: Vote organisé dans un seul endroit, en cours de mandat, pour occuper un siège devenu libre.
  licence: Scrutin tenu entre deux renouvellements généraux pour pourvoir un siège vacant, notamment après une annulation ou une démission. L'élu achève seulement le mandat en cours.
  related: [élection, suppléant]
- headword: éligibilité
  domain: constitutional
  minLevel: 4
  plain: Fait de remplir les conditions pour pouvoir être candidat à un mandat.
  licence: Aptitude juridique à briguer un mandat. Elle suppose la qualité d'électeur et, selon le scrutin, un âge minimal ou une attache locale.
  contrasts: [inéligibilité]
  related: [droits civiques]
- headword: inéligibilité
  domain: constitutional
  minLevel: 4
  plain: Interdiction d'être candidat à un mandat, par exemple après une condamnation.
  licence: Situation faisant obstacle à une candidature, en raison de certaines fonctions, d'une peine ou d'un manquement aux règles de financement. Elle entraîne l'annulation du scrutin ou la perte du mandat.
  articles: [pen 131-26]
  contrasts: [incompatibilité, éligibilité]
  related: [droits civiques]
- headword: incompatibilité
  domain: constitutional
  minLevel: 5
  plain: Interdiction d'occuper deux fonctions à la fois, comme ministre et député, qui oblige à choisir.
  licence: Interdiction d'exercer simultanément un mandat et certaines fonctions ou activités. Elle n'empêche pas d'être candidat, mais impose d'abandonner l'un d'eux après l'élection.
  articles: [const 23]
  contrasts: [inéligibilité]
  related: [cumul des mandats]
- headword: parité
  domain: constitutional
  minLevel: 3
  plain: Présence d'autant de femmes que d'hommes parmi les candidats ou les élus.
  licence: Égale représentation des femmes et des hommes dans les mandats et les responsabilités. Depuis la révision de 1999, la loi la favorise par des listes alternées ou des pénalités financières.
  articles: [const 1]
  related: [principe d'égalité, discrimination positive]
- headword: parrainage
  domain: constitutional
  minLevel: 4
  plain: Signature d'un élu en faveur d'une personne qui veut se présenter à l'élection présidentielle ; il en faut cinq cents.
  licence: Présentation d'un candidat à l'élection présidentielle par un élu habilité. Il en faut cinq cents, issues d'au moins trente départements ou collectivités, que le Conseil constitutionnel vérifie et publie.
  related: [président de la République, éligibilité]
- headword: compte de campagne
  domain: constitutional
  minLevel: 5
  plain: Document où un candidat indique tout l'argent reçu et dépensé pour se faire élire.
  licence: État des recettes et des dépenses électorales d'un candidat, contrôlé par une commission nationale. Son rejet prive du remboursement public et peut conduire à l'inéligibilité.
  related: [inéligibilité]
- headword: sincérité du scrutin
  domain: constitutional
  minLevel: 5
  plain: Exigence que le résultat d'une élection reflète le vrai choix des électeurs, sans fraude ni pression.
  licence: Principe exigeant que le résultat traduise la volonté libre des électeurs. Le juge n'annule en principe que si les irrégularités ont pu le modifier, compte tenu de l'écart des voix.
  related: [élection]
- headword: parti politique
  domain: constitutional
  minLevel: 3
  plain: Organisation de personnes qui partagent les mêmes idées sur le pays et présentent des candidats aux élections.
  licence: Groupement durable visant à conquérir et à exercer le pouvoir. Il concourt à l'expression du suffrage et se forme librement, dans le respect de la souveraineté nationale et de la démocratie.
  articles: [const 4]
  related: [pluralisme, groupe parlementaire]
- headword: bipartisme
  domain: constitutional
  minLevel: 5
  plain: Vie politique dominée par deux grandes formations qui gouvernent tour à tour, comme aux États-Unis.
  licence: Système dans lequel deux formations ont seules vocation à exercer le pouvoir, en alternance. Selon Duverger, le scrutin majoritaire à un tour le favorise.
  contrasts: [multipartisme]
  related: [parti politique]
- headword: multipartisme
  domain: constitutional
  minLevel: 4
  plain: Vie politique où de nombreuses formations comptent et doivent souvent s'allier pour gouverner.
  licence: Système dans lequel plus de deux formations pèsent sur la dévolution du pouvoir, ce qui appelle des coalitions. La représentation proportionnelle le favorise.
  contrasts: [bipartisme]
  related: [parti politique, pluralisme]
- headword: pluralisme
  domain: constitutional
  minLevel: 3
  plain: Existence de plusieurs opinions, partis et journaux qui peuvent tous s'exprimer librement.
  licence: Diversité des courants d'idées et d'opinions, garantie dans la vie politique et les médias. Le Conseil constitutionnel y voit un fondement de la démocratie.
  articles: [const 4]
  related: [multipartisme, liberté de la presse]
- headword: plébiscite
  domain: constitutional
  minLevel: 4
  plain: Vote par oui ou non qui sert surtout à montrer que le peuple soutient son chef.
  licence: Consultation populaire qui, sous couvert d'approuver un texte, tend à légitimer le pouvoir d'un homme. Les deux Empires en ont fait un instrument de gouvernement.
  related: [référendum]
- headword: référendum d'initiative citoyenne
  domain: constitutional
  minLevel: 4
  plain: Vote du peuple que des électeurs pourraient déclencher seuls, en réunissant assez de signatures.
  licence: Votation déclenchée par une fraction du corps électoral, sans l'accord des élus. Pratiquée en Suisse et en Italie, elle n'existe pas en France à l'échelon national.
  acronym: RIC
  contrasts: [référendum d'initiative partagée]
  related: [référendum, démocratie directe]
- headword: référendum d'initiative partagée
  domain: constitutional
  minLevel: 5
  plain: Vote du peuple sur un texte proposé par des parlementaires et soutenu par plusieurs millions d'électeurs.
  licence: Votation sur une proposition d'un cinquième des parlementaires, soutenue par un dixième des électeurs inscrits. Elle n'a lieu que si les deux assemblées n'ont pas examiné le texte à temps.
  articles: [const 11]
  acronym: RIP
  contrasts: [référendum d'initiative citoyenne]
  related: [référendum]
- headword: droit de pétition
  domain: constitutional
  minLevel: 3
  plain: Possibilité d'adresser aux autorités une demande écrite, souvent signée par de nombreuses personnes.
  licence: Faculté d'adresser une demande écrite, individuelle ou collective, à une assemblée ou à une autorité publique. Celle-ci n'est pas tenue d'y faire droit.
  articles: [const 69, const 72-1]
  related: [démocratie participative]
