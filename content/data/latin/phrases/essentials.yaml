- headword: a priori
  minLevel: 3
  literalMeaning: en partant de ce qui vient avant
  child: Avant d'avoir vérifié, à première vue.
  text: Avant tout examen, à première vue. En philosophie, se dit d'une connaissance qui ne dépend pas de l'expérience.
  origin: Formule de la philosophie médiévale, pour le raisonnement qui va de la cause à l'effet.
  words: [ab, prior]

- headword: a posteriori
  minLevel: 4
  literalMeaning: en partant de ce qui vient après
  child: Après coup, une fois que l'on a vu ce qui s'est passé.
  text: Après coup, en s'appuyant sur les faits constatés ou sur l'expérience.
  origin: Formule de la philosophie médiévale, pour le raisonnement qui remonte de l'effet à la cause.
  words: [ab, posterior]

- headword: ad hoc
  minLevel: 4
  literalMeaning: pour cela
  child: Fait exprès pour ce dont on a besoin.
  text: Se dit d'une personne ou d'une chose qui convient exactement à un usage, ou d'un groupe créé pour une seule mission.
  words: [ad, hic]

- headword: ad vitam aeternam
  minLevel: 2
  literalMeaning: pour la vie éternelle
  child: Pour toujours, sans jamais s'arrêter.
  text: Pour toujours, indéfiniment. S'emploie familièrement à propos de ce qui semble ne jamais devoir finir.
  origin: Formule de la liturgie chrétienne.
  words: [vita, aeternus]

- headword: alea jacta est
  minLevel: 1
  literalMeaning: le dé est jeté
  child: C'est décidé, on ne peut plus revenir en arrière.
  text: Se dit au moment de prendre une décision risquée, sur laquelle on ne pourra pas revenir.
  origin: Mot prêté à César franchissant le Rubicon ; Suétone l'écrit « iacta alea est » (Vie de César, 32).
  words: [alea, jacio]

- headword: alter ego
  minLevel: 2
  literalMeaning: un autre moi
  child: Un ami si proche qu'il nous ressemble en tout.
  text: Personne à qui l'on se fie comme à soi-même, ami inséparable ou double d'un auteur dans son œuvre.
  words: [alter, ego]

- headword: carpe diem
  minLevel: 1
  literalMeaning: cueille le jour
  child: Profite bien d'aujourd'hui, sans attendre demain.
  text: Invitation à goûter le moment présent, puisque l'avenir est incertain.
  origin: Conseil d'Horace à Leuconoé (Odes, 1.11.8).
  words: [carpo, dies]

- headword: casus belli
  minLevel: 5
  literalMeaning: un cas de guerre
  child: Une action si grave qu'elle peut déclencher une guerre.
  text: Acte de nature à justifier une déclaration de guerre et, par extension, motif de rupture.
  words: [casus, bellum]

- headword: cave canem
  minLevel: 1
  literalMeaning: prends garde au chien
  child: Attention, un chien garde la maison !
  text: Avertissement placé à l'entrée des maisons romaines, ancêtre de nos écriteaux « chien méchant ».
  origin: On le lit sur une mosaïque de la maison du Poète tragique, à Pompéi.
  words: [caveo, canis]

- headword: cogito, ergo sum
  minLevel: 4
  literalMeaning: je pense, donc je suis
  child: Puisque je suis en train de penser, c'est que j'existe.
  text: "Première certitude que le doute ne peut ébranler : celui qui pense ne peut nier sa propre existence."
  origin: Formule de Descartes, écrite en français dans le Discours de la méthode (1637), puis en latin en 1644.
  words: [cogito, ergo, sum]

- headword: curriculum vitae
  minLevel: 2
  literalMeaning: la course de la vie
  child: La feuille où l'on résume ses études et ses métiers pour trouver du travail.
  text: Document qui résume la formation et l'expérience d'un candidat. On l'abrège en CV.
  words: [curriculum, vita]

- headword: de facto
  minLevel: 4
  literalMeaning: d'après le fait
  child: Dans la réalité, même si ce n'est pas officiel.
  text: Se dit d'une situation qui existe dans les faits sans être reconnue par le droit. S'oppose à « de jure ».
  origin: Formule du latin des juristes.
  words: [de, factum]

- headword: deus ex machina
  minLevel: 4
  literalMeaning: un dieu sorti de la machine
  child: Quelqu'un qui arrive par surprise et arrange tout à la fin d'une histoire.
  text: Personnage ou événement inattendu qui vient dénouer une situation sans issue.
  origin: Dans le théâtre grec, une grue faisait apparaître un dieu au-dessus de la scène.
  words: [deus, machina]

- headword: dura lex, sed lex
  minLevel: 2
  literalMeaning: la loi est dure, mais c'est la loi
  child: Il faut suivre la règle, même quand elle ne nous plaît pas.
  text: Rappelle qu'une règle s'impose à tous, même lorsqu'elle paraît sévère.
  words: [durus, lex, sed]

- headword: errare humanum est
  minLevel: 1
  literalMeaning: se tromper est humain
  child: Tout le monde peut faire des erreurs.
  text: "S'emploie pour excuser une faute. On ajoute parfois « perseverare diabolicum » : s'y obstiner est diabolique."
  words: [erro, humanus]

- headword: et cetera
  minLevel: 1
  literalMeaning: et les autres choses
  child: Et tout le reste, quand on ne finit pas une liste.
  text: Indique qu'une énumération pourrait continuer. On l'abrège en « etc. », sans points de suspension.
  words: [et, ceterus]

- headword: ex aequo
  minLevel: 1
  literalMeaning: à égalité
  child: Se dit de deux joueurs qui arrivent à la même place.
  text: Se dit de concurrents classés au même rang. L'expression reste invariable.
  words: [ex, aequus]

- headword: festina lente
  minLevel: 2
  literalMeaning: hâte-toi lentement
  child: Avance sans te presser, pour bien faire les choses.
  text: Conseille d'agir avec constance, mais sans précipitation.
  origin: Traduction d'une maxime grecque qu'Auguste aimait répéter, selon Suétone.
  words: [festino, lente]

- headword: grosso modo
  minLevel: 1
  literalMeaning: d'une manière grossière
  child: À peu près, sans donner tous les détails.
  text: En gros, sans entrer dans le détail.
  origin: Locution du latin médiéval.
  words: [modus]

- headword: hic et nunc
  minLevel: 4
  literalMeaning: ici et maintenant
  child: Tout de suite, à l'endroit où l'on est.
  text: Sur-le-champ, sans délai ; désigne aussi la situation concrète et présente.
  words: [nunc]

- headword: in extremis
  minLevel: 1
  literalMeaning: dans les derniers instants
  child: Au tout dernier moment, juste à temps.
  text: De justesse, au dernier moment. Se disait d'abord d'un acte accompli à l'article de la mort.
  words: [in, extremus]

- headword: in medias res
  minLevel: 4
  literalMeaning: au milieu des choses
  child: Quand une histoire commence en pleine action.
  text: Se dit d'un récit qui s'ouvre en pleine action et n'explique qu'ensuite ce qui précède.
  origin: Horace loue Homère de commencer ainsi (Art poétique, 148).
  words: [medius, res]

- headword: ipso facto
  minLevel: 5
  literalMeaning: par le fait même
  child: Automatiquement, sans rien avoir à faire de plus.
  text: Par une conséquence immédiate, sans qu'aucune autre décision soit nécessaire.
  origin: Formule du latin des juristes.
  words: [ipse, factum]

- headword: manu militari
  minLevel: 3
  literalMeaning: par la main militaire
  child: En utilisant la force.
  text: En recourant à la force publique et, par extension, sans ménagement.
  words: [manus, militaris]

- headword: mea culpa
  minLevel: 1
  literalMeaning: par ma faute
  child: Ce que l'on dit pour reconnaître qu'on a eu tort.
  text: Aveu d'une faute. Faire son mea-culpa, c'est reconnaître ses torts.
  origin: Paroles du Confiteor, prière catholique que l'on récite en se frappant la poitrine.
  words: [meus, culpa]

- headword: memento mori
  minLevel: 5
  literalMeaning: souviens-toi que tu mourras
  child: N'oublie pas que la vie a une fin.
  text: Rappel de la condition mortelle. Désigne aussi une œuvre qui l'évoque par un crâne ou un sablier.
  words: [memini, morior]

- headword: mens sana in corpore sano
  minLevel: 2
  literalMeaning: un esprit sain dans un corps sain
  child: Il faut prendre soin de sa tête autant que de son corps.
  text: Devise d'une éducation qui cultive à la fois l'intelligence et la forme physique.
  origin: C'est ce qu'il faut demander aux dieux, selon Juvénal (Satires, 10.356).
  words: [mens, sanus, corpus]

- headword: modus vivendi
  minLevel: 5
  literalMeaning: une manière de vivre
  child: Un arrangement pour vivre ensemble sans se disputer.
  text: Accord qui permet à deux adversaires de se supporter sans régler le fond de leur différend.
  words: [modus, vivo]

- headword: mutatis mutandis
  minLevel: 6
  literalMeaning: une fois changé ce qui doit l'être
  child: En changeant seulement ce qu'il faut.
  text: Annonce une comparaison qui vaut sous réserve des adaptations nécessaires.
  origin: Ablatif absolu du latin médiéval.
  words: [muto]

- headword: nec plus ultra
  minLevel: 3
  literalMeaning: et rien au-delà
  child: Ce qu'il y a de mieux.
  text: Ce qu'on ne saurait surpasser, le meilleur dans son genre.
  origin: Une tradition tardive en fait l'inscription des colonnes d'Hercule, limite du monde connu.
  words: [nec, ultra]

- headword: nota bene
  minLevel: 1
  literalMeaning: note bien
  child: Fais attention à cette remarque importante.
  text: Introduit une remarque sur laquelle on attire l'attention du lecteur. On l'abrège en N. B.
  words: [noto, bene]

- headword: o tempora, o mores
  minLevel: 5
  literalMeaning: ô temps, ô mœurs
  child: Quelle époque ! Les gens se conduisent bien mal.
  text: Exclamation, souvent ironique, par laquelle on déplore la conduite de ses contemporains.
  origin: Cri d'indignation de Cicéron devant le sénat (Catilinaires, 1.2).
  words: [tempus, mos]

- headword: panem et circenses
  minLevel: 3
  literalMeaning: du pain et des jeux du cirque
  child: Se dit quand les gens ne pensent qu'à manger et à s'amuser.
  text: Dénonce un peuple qui renonce à la politique pourvu qu'on le nourrisse et le divertisse, ou le pouvoir qui en profite.
  origin: Reproche de Juvénal aux Romains de son temps (Satires, 10.81).
  words: [panis]

- headword: persona non grata
  minLevel: 3
  literalMeaning: une personne qui n'est pas bienvenue
  child: Quelqu'un que l'on ne veut plus voir chez soi.
  text: Diplomate qu'un État refuse d'accueillir et, par extension, personne jugée indésirable.
  origin: Formule du langage diplomatique.
  words: [persona, gratus]

- headword: sapere aude
  minLevel: 6
  literalMeaning: ose être sage
  child: Aie le courage de réfléchir par toi-même.
  text: Appel à se servir de sa propre raison, dont Kant a fait la devise des Lumières.
  origin: Exhortation d'Horace (Épîtres, 1.2.40).
  words: [sapio, audeo]

- headword: sine die
  minLevel: 4
  literalMeaning: sans jour fixé
  child: À plus tard, sans dire quand.
  text: Se dit d'une réunion ou d'une décision reportée sans qu'une nouvelle date soit prévue.
  words: [sine, dies]

- headword: sine qua non
  minLevel: 3
  literalMeaning: sans laquelle, non
  child: Se dit d'une condition dont on ne peut pas se passer.
  text: Qualifie une condition indispensable, faute de laquelle rien ne peut se faire.
  origin: Formule du latin des philosophes et des juristes.
  words: [sine, qui, non]

- headword: statu quo
  minLevel: 3
  literalMeaning: dans l'état où
  child: Quand rien ne change et que tout reste pareil.
  text: État actuel des choses, que l'on maintient faute d'accord pour le modifier.
  origin: Abrégé de la formule diplomatique « in statu quo ante », dans l'état où les choses étaient auparavant.
  words: [status, qui]

- headword: veni, vidi, vici
  minLevel: 1
  literalMeaning: je suis venu, j'ai vu, j'ai vaincu
  child: Ce que l'on dit après avoir gagné très vite.
  text: Salue un succès rapide et complet.
  origin: Formule de César après sa victoire sur Pharnace, en 47 av. J.-C. (Suétone, Vie de César, 37).
  words: [venio, video, vinco]

- headword: vice versa
  minLevel: 1
  literalMeaning: la place étant retournée
  child: "Et aussi dans l'autre sens : je t'aide et tu m'aides."
  text: Réciproquement, en inversant les deux termes que l'on vient de nommer.
  origin: Ablatif absolu formé sur le participe de verto, « tourner ».
  words: [verto]
