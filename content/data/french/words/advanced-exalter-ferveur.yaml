- headword: exalter
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Remplir de joie et d'énergie, comme une musique qui donne envie de partir à l'aventure.
    2: Remplir quelqu'un d'enthousiasme.
    3: Porter une personne ou un sentiment à un très haut degré d'ardeur.
    4: Élever quelqu'un au-dessus de son état ordinaire, parfois jusqu'à lui ôter la mesure.
    5: Enflammer l'esprit ; en style soutenu, glorifier. Il suppose un idéal qui élève, là où « exciter » peut ne toucher que les nerfs.
    6: Porter au plus haut degré ; en parfumerie et en cuisine, renforcer une odeur ou une saveur, emploi hérité de l'ancienne chimie.
    7: Élever, puis glorifier dans le latin biblique ; appliqué aux passions, le verbe signifie enflammer, et son participe en vient à désigner un esprit sans mesure.
  childExample: Les récits d'aventures ont le don d'exalter Jules, qui rêve aussitôt de partir.
  example: Par ses discours enflammés, le tribun savait exalter les foules.
  otherSenses:
    - { register: formal, minLevel: 5, text: "Célébrer très haut les mérites de quelqu'un ou de quelque chose." }
    - { minLevel: 5, text: "Rendre plus intense un parfum ou une saveur." }
  plainEtymology: Vient d'un verbe latin qui veut dire « élever très haut ».
  etymology: Du latin exaltare, « élever », de altus, « haut ».
  etymons: [{ dictId: latin, headword: exaltare, meaning: élever }, { dictId: latin, headword: altus, meaning: haut }]
  synonyms: [enthousiasmer, enflammer, galvaniser]
  childSynonyms: [passionner]
  family: [exaltation, exaltant, exalté]
- headword: exaspérer
  partOfSpeech: verb
  minLevel: 4
  emoji: 😤
  levels:
    1: Énerver très fort, comme un moustique qui revient toute la nuit.
    2: Énerver quelqu'un jusqu'à lui faire perdre patience.
    3: Irriter au plus haut point.
    4: Pousser à bout, le plus souvent par la répétition d'une même contrariété.
    5: Irriter à l'extrême ; en style littéraire, aviver une douleur. Il marque le seuil où ce qui ne faisait qu'« agacer » devient insupportable.
    6: Porter une irritation à son comble ; dans la langue médicale, se dit de ce qui rend une douleur plus aiguë, comme la toux ou le mouvement.
    7: Proprement rendre rugueux, le verbe a signifié aggraver un mal ; il a cédé cet emploi à « exacerber » pour ne plus guère dire que l'irritation des personnes.
  childExample: Ce moustique qui revient sans cesse finit par m'exaspérer.
  example: Ses retards, qui d'abord agaçaient, ont fini par exaspérer toute l'équipe.
  otherSenses:
    - { register: formal, minLevel: 6, text: "Rendre plus intense une douleur ou un désir." }
  plainEtymology: Vient d'un verbe latin qui veut dire « rendre rugueux ».
  etymology: Du latin exasperare, « rendre rude, irriter », de asper, « rugueux ».
  etymons: [{ dictId: latin, headword: exasperare, meaning: rendre rude }, { dictId: latin, headword: asper, meaning: rugueux }]
  synonyms: [excéder, horripiler, irriter]
  childSynonyms: [énerver]
  family: [exaspération, exaspérant, aspérité]
- headword: exciper
  partOfSpeech: verb
  register: formal
  minLevel: 7
  levels:
    1: Donner une raison pour se défendre, comme montrer un mot du médecin pour ne pas courir.
    2: Se servir d'un fait comme excuse ou comme défense.
    3: Invoquer un fait ou un droit pour se justifier.
    4: Tirer argument d'une qualité ou d'une circonstance afin d'écarter un reproche ou une demande.
    5: Faire état de quelque chose en sa faveur. Construit avec « de », il est surtout défensif, tandis que « se prévaloir » sert aussi à revendiquer.
    6: En procédure, opposer un moyen de défense, notamment une exception, comme l'incompétence du tribunal ou l'illégalité d'un règlement.
    7: Alléguer pour sa défense. Le verbe garde le souvenir de l'exception romaine, clause insérée par le préteur dans la formule du procès au profit du défendeur.
  childExample: Pour ne pas être puni, Léo veut exciper de son jeune âge.
  example: Le prévenu ne saurait exciper de sa bonne foi, puisqu'il avait été averti.
  plainEtymology: Vient d'un verbe latin qui veut dire « mettre à part », comme « exception ».
  etymology: Du latin excipere, « retirer, excepter », employé par les juristes pour « opposer une exception ».
  etymons: [{ dictId: latin, headword: excipere, meaning: excepter }]
  synonyms: [arguer, invoquer, alléguer]
  family: [exception, excepter]
- headword: exégèse
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Travail d'un savant qui explique un vieux texte difficile, mot après mot.
    2: Explication très détaillée d'un texte difficile.
    3: Interprétation savante d'un texte, en particulier d'un texte sacré.
    4: Commentaire minutieux d'un écrit qui fait autorité ; par ironie, analyse excessive d'un propos banal.
    5: Explication méthodique du sens d'un texte. Elle est une pratique, dont l'« herméneutique » fait la théorie.
    6: Dans les études bibliques, établissement du sens d'un passage par la critique du texte, de ses sources, de son genre et de son contexte historique.
    7: Interprétation des oracles et des lois sacrées en Grèce, puis de l'Écriture selon quatre sens, elle devient critique et historique au XVIIe siècle avec Spinoza et Richard Simon.
  childExample: Le savant explique ce vieux texte mot après mot, il en fait l'exégèse.
  example: L'exégèse biblique exige de lire l'hébreu et le grec.
  plainEtymology: Vient d'un mot grec qui veut dire « explication ».
  etymology: Du grec ἐξήγησις, « explication », de ἐξηγέομαι, « guider, expliquer ».
  etymons: [{ dictId: greek, headword: ἐξήγησις, meaning: explication }, { dictId: greek, headword: ἐξηγέομαι, meaning: expliquer }]
  synonyms: [interprétation, commentaire]
  childSynonyms: [explication]
  family: [exégète, exégétique]
- headword: exhaustif
  partOfSpeech: adjective
  minLevel: 5
  forms: [exhaustive]
  levels:
    1: Où il ne manque rien, comme une liste de tous les élèves de l'école.
    2: Qui est complet et n'oublie rien.
    3: Qui traite un sujet entièrement, sans aucune omission.
    4: Qui épuise sa matière, idéal rarement atteint et dont on se défend souvent par prudence.
    5: Qui épuise un sujet. Un exposé « complet » contient tout le nécessaire ; un relevé exhaustif, tout ce qui existe.
    6: En statistique, qualifie une enquête portant sur toute la population ; en algorithmique, une recherche qui examine tous les cas possibles.
    7: Qui ne laisse aucun reste. L'adjectif vient de l'anglais, où Bentham l'appliquait à sa méthode de division, et repose sur l'image du puits que l'on vide.
  childExample: J'ai fait l'inventaire exhaustif de mes jouets, sans en oublier un seul.
  example: Ce catalogue ne prétend pas être exhaustif, quelques œuvres ont pu nous échapper.
  plainEtymology: Vient d'un verbe latin qui veut dire « vider complètement ».
  etymology: De l'anglais exhaustive, qui remonte au latin exhaurire, « épuiser ».
  etymons: [{ dictId: latin, headword: exhaurire, meaning: épuiser }]
  synonyms: [complet, intégral]
  family: [exhaustivité, exhaustivement]
- headword: exhorter
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Pousser quelqu'un à agir avec des paroles fortes, comme un capitaine criant « tenez bon ! ».
    2: Encourager très vivement quelqu'un à faire quelque chose.
    3: S'efforcer par ses paroles d'amener quelqu'un à une conduite.
    4: Appeler avec gravité à un effort ou à un devoir, en vertu d'une autorité morale.
    5: Presser par la parole d'agir bien. On peut « inciter » par n'importe quel moyen et au pire ; on exhorte par un discours, au nom d'un bien.
    6: Engager instamment ; dans les résolutions internationales, le verbe marque une demande plus pressante qu'« inviter », sans la force d'« exiger ».
    7: Pousser au bien par le discours, office du général avant la bataille, du prédicateur et du philosophe, qui en tira dans l'Antiquité le genre protreptique.
  childExample: Dans la tempête, le capitaine ne cesse d'exhorter ses marins à tenir bon.
  example: Le maire prit solennellement la parole pour exhorter la population au calme.
  plainEtymology: Vient d'un verbe latin qui veut dire « encourager ».
  etymology: Du latin exhortari, « encourager vivement », de hortari, « pousser à ».
  etymons: [{ dictId: latin, headword: exhortari, meaning: encourager }]
  synonyms: [inciter, engager, encourager]
  family: [exhortation]
- headword: exhumer
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Sortir de la terre ce qui y était enterré, comme un très vieux squelette.
    2: Retirer du sol un corps ou un objet enterré.
    3: Extraire un corps de sa sépulture, ou des vestiges de la terre.
    4: Ramener au jour, avec précaution ou solennité, ce qui devait rester enseveli.
    5: Tirer de la tombe ; au figuré, de l'oubli. Contraire d'« inhumer », il a une gravité officielle qui manque à « déterrer ».
    6: En droit funéraire, retirer un corps de sa sépulture, sur autorisation du maire à la demande du plus proche parent, ou sur ordre de la justice.
    7: Tirer de terre. Formé au Moyen Âge comme contraire d'« inhumer », le verbe fournit une image au travail de l'historien, que Michelet concevait comme une résurrection.
  childExample: Les archéologues creusent pour exhumer un squelette très ancien.
  example: Le juge a fait exhumer le corps pour une nouvelle autopsie.
  otherSenses:
    - { minLevel: 5, text: "Tirer de l'oubli un document ou un souvenir." }
  plainEtymology: Vient de mots latins qui veulent dire « hors de la terre ».
  etymology: Du latin médiéval exhumare, formé sur humus, « terre ».
  etymons: [{ dictId: latin, headword: exhumare, meaning: déterrer }, { dictId: latin, headword: humus, meaning: terre }]
  synonyms: [déterrer]
  family: [exhumation, inhumer, humus]
- headword: exil
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Vie loin de son pays, quand on n'a pas le droit d'y revenir.
    2: Situation d'une personne obligée de vivre hors de son pays.
    3: Éloignement forcé de la patrie, par condamnation ou pour fuir un danger.
    4: Séjour contraint loin des siens, vécu comme un arrachement et dans l'espoir du retour.
    5: Éloignement imposé du pays natal ; au figuré, sentiment de n'être pas chez soi. L'« émigration » regarde vers le pays d'accueil, l'exil vers le pays perdu.
    6: En histoire du droit, éloignement de la cité ; sous la République romaine, il permettait d'échapper à la peine capitale avant de devenir lui-même une peine.
    7: Bannissement, et aussi ruine en ancien français ; la tradition religieuse en fait la figure de la vie terrestre, et les poètes, d'Ovide à Hugo, un lieu d'écriture.
  childExample: Chassé de son pays, le roi a dû partir en exil.
  example: Proscrit après le coup d'État, Victor Hugo passa dix-neuf ans en exil.
  plainEtymology: Vient d'un mot latin qui veut dire « le fait d'être chassé de son pays ».
  etymology: Du latin exsilium, « bannissement », de exsul, « banni ».
  etymons: [{ dictId: latin, headword: exsilium, meaning: bannissement }]
  synonyms: [bannissement, expatriation, proscription]
  family: [exiler, exilé]
- headword: existentialisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Idée que personne ne naît héros ou peureux, et qu'on le devient par ses choix.
    2: Façon de penser selon laquelle chacun se construit par ses actes.
    3: Courant philosophique qui met au premier plan l'existence concrète et la liberté de l'individu.
    4: Philosophie pour laquelle l'homme, sans nature fixée d'avance, porte l'angoissante responsabilité de ce qu'il devient.
    5: Philosophie de l'existence vécue, chrétienne ou athée ; par extension, mode intellectuelle de l'après-guerre. À l'inverse de l'« essentialisme », il refuse qu'une nature précède nos choix.
    6: En histoire de la philosophie, courant issu de Kierkegaard et de la phénoménologie, qui pense la liberté en situation, notamment chez Sartre et Beauvoir.
    7: Doctrine du primat de l'existence. Étiquette d'abord venue d'autrui, le mot est assumé par Sartre dans sa conférence de 1945, et récusé par Heidegger comme par Camus.
  childExample: Selon l'existentialisme, ce sont tes choix qui font de toi ce que tu es.
  example: Sartre et Beauvoir sont les grandes figures de l'existentialisme français.
  plainEtymology: Vient du mot « existence », le fait d'être en vie.
  etymology: Dérivé d'existentiel, qui remonte au latin exsistere, « sortir de, se manifester ».
  etymons: [{ dictId: latin, headword: exsistere, meaning: se manifester }]
  synonyms: [philosophie de l'existence]
  family: [existence, existentiel, existentialiste, exister]
- headword: exorde
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Premières phrases d'un discours, qui donnent envie d'écouter la suite.
    2: Début d'un discours.
    3: Première partie d'un discours, qui annonce le sujet et éveille l'attention.
    4: Entrée en matière où l'orateur cherche à gagner la sympathie avant d'argumenter.
    5: Ouverture d'un discours, symétrique de la « péroraison ». Il prépare l'auditeur, tandis que l'« introduction » présente surtout le sujet.
    6: En rhétorique, partie initiale qui doit rendre l'auditoire bienveillant, attentif et disposé à s'instruire ; il procède par insinuation quand la cause est difficile.
    7: Commencement du discours, nommé d'après la mise en place de la chaîne d'un tissu ; celui de la première Catilinaire reste le modèle de l'attaque abrupte.
  childExample: Dès l'exorde, au tout début de son discours, le maire fait rire la salle.
  example: De l'exorde à la péroraison, sa plaidoirie tint les jurés en haleine.
  plainEtymology: Vient d'un verbe latin qui veut dire « commencer à tisser ».
  etymology: Du latin exordium, « commencement », de exordiri, « commencer un tissage ».
  etymons: [{ dictId: latin, headword: exordium, meaning: commencement }]
  synonyms: [préambule, introduction]
  childSynonyms: [début]
  family: [ourdir, primordial]
- headword: expédition
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🧭
  levels:
    1: Grand voyage pour découvrir un endroit difficile à atteindre, comme le pôle Nord.
    2: Voyage organisé pour explorer une région lointaine.
    3: Voyage d'exploration ou de recherche dans une contrée d'accès difficile.
    4: Entreprise lointaine, collective et risquée ; par plaisanterie, déplacement compliqué.
    5: Voyage entrepris en équipe dans un but scientifique ou militaire. Elle suppose une mission et une logistique, absentes de la simple « excursion ».
    6: En histoire des sciences, voyage commandité pour mesurer, cartographier et collecter, comme celui de La Pérouse, où le savoir sert aussi la puissance.
    7: Campagne militaire en latin, d'après un verbe signifiant dégager les pieds ; le français en tire le prompt règlement d'une affaire, l'envoi et le voyage lointain.
  childExample: Les explorateurs partent en expédition au pôle Nord.
  example: L'expédition d'Amundsen atteignit le pôle Sud en 1911.
  otherSenses:
    - { minLevel: 3, text: "Envoi d'une lettre ou d'un colis." }
    - { minLevel: 4, text: "Opération militaire menée dans un pays éloigné." }
  plainEtymology: Vient d'un mot latin qui désignait le départ d'une armée en campagne.
  etymology: Du latin expeditio, « campagne militaire », de expedire, « dégager, préparer ».
  etymons: [{ dictId: latin, headword: expeditio, meaning: campagne militaire }]
  synonyms: [voyage, mission, exploration]
  family: [expédier, expéditeur, expéditionnaire]
- headword: explicite
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Dit si clairement qu'il n'y a rien à deviner, comme « range ta chambre ! ».
    2: Qui est dit de façon claire et complète.
    3: Qui est formellement exprimé et ne laisse aucun doute.
    4: Énoncé en toutes lettres, de sorte qu'on ne peut ni l'ignorer ni le désavouer.
    5: Effectivement formulé, par opposition à « implicite ». Une allusion peut être « claire » sans être pour autant explicite.
    6: En pragmatique, qualifie le contenu que l'énoncé pose ouvertement, à la différence des présupposés et des sous-entendus, que le destinataire doit inférer.
    7: Proprement « déplié » ; la scolastique qualifiait ainsi la foi qui connaît distinctement ses articles, avant que l'adjectif vaille pour tout ce qui est formellement dit.
  childExample: La consigne est explicite, tout y est écrit et il n'y a rien à deviner.
  example: Un accord tacite ne suffit pas, il faut un consentement explicite.
  plainEtymology: Vient d'un mot latin qui veut dire « déplié ».
  etymology: Du latin explicitus, participe de explicare, « déplier, développer ».
  etymons: [{ dictId: latin, headword: explicare, meaning: déplier }]
  synonyms: [clair, formel, exprès]
  family: [expliciter, explicitement, implicite, expliquer]
- headword: expliciter
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Dire avec des mots ce qu'on laissait deviner, comme « j'ai faim » au lieu de regarder le gâteau.
    2: Dire clairement ce qui était seulement sous-entendu.
    3: Formuler de façon nette et complète ce qui restait implicite.
    4: Énoncer ce qu'une pensée contenait sans le dire, afin qu'on puisse en discuter.
    5: Formuler ce qui était sous-entendu. « Expliquer » apporte des causes ou des raisons ; expliciter déploie seulement ce qui était déjà là.
    6: En sciences de l'éducation, énoncer les attentes et les démarches que l'école suppose connues, et dont le non-dit désavantage certains élèves.
    7: Rendre exprès ce qui était enveloppé. Les traducteurs de Heidegger ont retenu ce verbe pour auslegen, déploiement d'une compréhension que l'on possède déjà.
  childExample: Je ne devine pas ce que tu sous-entends, peux-tu l'expliciter ?
  example: L'auteur gagnerait à expliciter les hypothèses qu'il laisse implicites.
  plainEtymology: Vient de « explicite », d'un mot latin qui veut dire « déplié ».
  etymology: Dérivé d'explicite, qui remonte au latin explicare, « déplier ».
  etymons: [{ dictId: latin, headword: explicare, meaning: déplier }]
  synonyms: [formuler, préciser, clarifier]
  family: [explicite, explicitation, explicitement]
- headword: exploit
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🏆
  levels:
    1: Chose très difficile qu'on a réussie, comme grimper la plus haute montagne.
    2: Action extraordinaire, qui demande du courage ou du talent.
    3: Action d'éclat qui dépasse les limites habituelles.
    4: Réussite hors du commun, digne d'être racontée ; par ironie, belle sottise.
    5: Action remarquable, guerrière ou sportive. La « performance » se mesure et se répète ; l'exploit est un événement singulier.
    6: Dans l'étude de l'épopée, haut fait par lequel le héros acquiert une gloire que le chant doit sauver de l'oubli.
    7: D'abord toute action menée à bien, le mot s'est partagé entre le fait d'armes et l'acte d'huissier, tandis qu'« exploiter » gardait l'idée de profit.
  childExample: Traverser l'océan à la rame, quel exploit !
  example: Ce club amateur a réalisé l'exploit d'éliminer le champion en titre.
  otherSenses:
    - { minLevel: 6, text: "Acte de procédure rédigé et remis par un huissier." }
  plainEtymology: Vient d'un mot latin qui veut dire « chose menée jusqu'au bout ».
  etymology: De l'ancien français espleit, issu du latin explicitum, participe de explicare, « dérouler, accomplir ».
  etymons: [{ dictId: latin, headword: explicare, meaning: dérouler }]
  synonyms: [prouesse, performance, haut fait]
  family: [exploiter, exploitation]
- headword: explorer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Aller partout dans un endroit inconnu pour le découvrir, comme une grotte.
    2: Parcourir un lieu que l'on ne connaît pas, en l'observant bien.
    3: Parcourir une région mal connue pour l'étudier.
    4: S'avancer dans l'inconnu avec méthode, sans savoir d'avance ce qu'on y trouvera.
    5: Reconnaître un lieu ; au figuré, examiner un domaine ou une hypothèse. On « visite » ce qui est déjà connu d'autres, et l'on « fouille » pour trouver un objet.
    6: Parcourir pour connaître ; en apprentissage par renforcement, essayer des actions incertaines pour s'informer, au lieu d'exploiter la meilleure option connue.
    7: Reconnaître un terrain, tâche de l'éclaireur romain ; lié aux grands voyages du XIXe siècle, le verbe adopte le point de vue de l'arrivant sur des terres souvent habitées.
  childExample: Avec nos lampes, nous partons explorer la grotte inconnue.
  example: Ce robot a été conçu pour explorer la surface de Mars.
  otherSenses:
    - { minLevel: 4, text: "Examiner avec soin une question, une possibilité ou un organe." }
  plainEtymology: Vient d'un verbe latin qui veut dire « aller voir, examiner ».
  etymology: Du latin explorare, « reconnaître, examiner ».
  etymons: [{ dictId: latin, headword: explorare, meaning: reconnaître }]
  synonyms: [parcourir, reconnaître, prospecter]
  childSynonyms: [découvrir]
  family: [explorateur, exploration, inexploré]
- headword: exponentiel
  partOfSpeech: adjective
  minLevel: 5
  forms: [exponentielle]
  levels:
    1: Qui grandit de plus en plus vite, comme 2, 4, 8, 16, 32.
    2: Qui augmente en se multipliant encore et encore.
    3: Se dit d'une croissance où la quantité est multipliée par un même nombre à intervalles réguliers.
    4: Qui croît à taux constant, d'abord insensiblement, puis à une vitesse qui déjoue l'intuition.
    5: Qui varie par multiplication constante, et non par addition comme ce qui est « linéaire » ; par abus, se dit de toute hausse rapide.
    6: En analyse, qualifie une fonction proportionnelle à sa dérivée, qui modélise aussi bien les intérêts composés que la décroissance radioactive.
    7: Dont la variable est en exposant. Venu du calcul de Leibniz et de Jean Bernoulli, l'adjectif a relayé la « progression géométrique » de Malthus pour dire l'emballement.
  childExample: Le nombre de nénuphars double chaque jour, il grandit à un rythme exponentiel.
  example: Avec des cas qui doublent chaque semaine, l'épidémie progresse à un rythme exponentiel.
  plainEtymology: Vient du nom latin de l'exposant, le petit chiffre écrit en haut d'un nombre.
  etymology: Formé sur le latin exponens, « exposant », participe de exponere.
  etymons: [{ dictId: latin, headword: exponere, meaning: exposer }]
  synonyms: [géométrique, galopant]
  family: [exponentiellement, exposant]
- headword: expurger
  partOfSpeech: verb
  minLevel: 7
  emoji: ✂️
  levels:
    1: Enlever d'un livre les passages qu'on ne veut pas laisser lire.
    2: Retirer d'un texte ce qui pourrait choquer.
    3: Retrancher d'un ouvrage les passages jugés contraires à la morale ou à une doctrine.
    4: Amputer un texte sous prétexte de le rendre convenable.
    5: Ôter d'un écrit ce qu'on réprouve. « Censurer » peut interdire l'œuvre entière et « abréger » ne vise que la longueur ; expurger laisse circuler un texte épuré.
    6: En histoire du livre, supprimer ou biffer les passages condamnés, selon les listes que dressait notamment l'Inquisition espagnole.
    7: Nettoyer, d'où purifier un texte ; les classiques édités pour le fils de Louis XIV ont laissé à cette pratique la formule ad usum Delphini.
  childExample: L'éditeur a décidé d'expurger ce conte de ses passages trop violents.
  example: La censure fit expurger le roman de toutes ses pages jugées immorales.
  plainEtymology: Vient d'un verbe latin qui veut dire « nettoyer ».
  etymology: Du latin expurgare, « nettoyer », de purgare, « purifier ».
  etymons: [{ dictId: latin, headword: expurgare, meaning: nettoyer }]
  synonyms: [censurer, épurer, caviarder]
  childSynonyms: [couper]
  family: [expurgation, purger, purge]
- headword: exsangue
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Tout pâle et sans forces, comme quelqu'un qui a beaucoup saigné.
    2: Qui a perdu beaucoup de sang ou qui est très pâle.
    3: Vidé d'une grande partie de son sang ; d'une pâleur extrême.
    4: Si pâle et si épuisé que la vie semble s'être retirée.
    5: Privé de sang ; au figuré, de ressources ou de vigueur. « Blême » ne note qu'une couleur, alors qu'exsangue dit aussi l'épuisement.
    6: Vide de sang ; en chirurgie, qualifie le champ opératoire où l'on a interrompu la circulation, par exemple au moyen d'un garrot.
    7: Sans sang, comme les ombres des Enfers chez les poètes latins ; déjà appliqué à Rome au style sans vigueur, l'adjectif se dit surtout aujourd'hui d'un pays ruiné.
  childExample: Le chevalier blessé a tant saigné que son visage est exsangue.
  example: Après l'hémorragie, le blessé gisait exsangue sur le brancard.
  otherSenses:
    - { minLevel: 5, text: "Privé de ses forces et de ses ressources, en parlant d'un pays ou d'une entreprise." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui n'a plus de sang ».
  etymology: Du latin exsanguis, « privé de sang », de sanguis, « sang ».
  etymons: [{ dictId: latin, headword: exsanguis, meaning: privé de sang }, { dictId: latin, headword: sanguis, meaning: sang }]
  synonyms: [livide, blême]
  childSynonyms: [pâle]
  family: [sang, sanguin, sanglant]
- headword: extase
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Bonheur si grand qu'on reste bouche ouverte et qu'on oublie tout autour de soi.
    2: Admiration ou joie si forte qu'on en oublie tout le reste.
    3: État d'une personne transportée hors d'elle-même par l'admiration, la joie ou la foi.
    4: Ravissement immobile, où s'effacent la conscience de soi et celle du temps.
    5: Transport de l'âme hors du monde sensible ; par hyperbole, vive admiration. Elle est silence et immobilité, quand la « transe » est agitation.
    6: En théologie mystique, état où l'âme unie à Dieu perd l'usage des sens, décrit par Thérèse d'Avila et sculpté par le Bernin.
    7: Sortie de soi, que la médecine grecque entendait comme égarement ; avec Plotin, elle devient union au principe suprême, et Rousseau l'éprouve devant la nature.
  childExample: Bouche ouverte, les enfants sont en extase devant la vitrine de Noël.
  example: Les yeux au ciel, la sainte semble ravie en extase.
  plainEtymology: Vient d'un mot grec qui veut dire « être hors de soi ».
  etymology: Par le latin chrétien, du grec ἔκστασις, « déplacement, fait d'être hors de soi ».
  etymons: [{ dictId: greek, headword: ἔκστασις, meaning: sortie de soi }]
  synonyms: [ravissement, béatitude, transport]
  childSynonyms: [émerveillement]
  family: [extasier, extatique]
- headword: extrapoler
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Deviner la suite d'après le début, comme ta taille future d'après tes dernières mesures.
    2: Se servir de ce qu'on connaît pour imaginer ce qu'on ne connaît pas.
    3: Étendre une conclusion au-delà des données dont on dispose.
    4: Prolonger une tendance hors du domaine observé, au risque de conclure trop vite.
    5: Conclure au-delà des données ; péjorativement, généraliser à la hâte. « Interpoler », moins risqué, estime une valeur entre des points connus.
    6: En statistique, estimer une grandeur hors de l'intervalle des observations, en supposant que le modèle ajusté y reste valable.
    7: Prolonger le connu vers l'inconnu. Créé par les mathématiciens comme pendant d'« interpoler », le verbe nomme un pari sur la régularité, dont Hume avait montré qu'il est indémontrable.
  childExample: Ta plante pousse d'un centimètre par jour, tu peux extrapoler sa taille dans un mois.
  example: On ne peut extrapoler à l'homme des résultats obtenus sur dix souris.
  plainEtymology: Est formé avec le mot latin « extra », qui veut dire « en dehors ».
  etymology: Formé d'après interpoler, en remplaçant inter- par le latin extra, « en dehors ».
  etymons: [{ dictId: latin, headword: extra, meaning: en dehors }]
  synonyms: [généraliser, transposer]
  family: [extrapolation, interpoler]
- headword: extrinsèque
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui vient du dehors, comme l'envie de travailler seulement pour avoir un cadeau.
    2: Qui vient de l'extérieur d'une chose, et non d'elle-même.
    3: Qui n'appartient pas à la nature d'une chose, mais dépend de facteurs extérieurs.
    4: Qui tient aux circonstances ou à une convention, et peut donc changer sans que la chose change.
    5: Étranger à l'essence d'un objet, par opposition à « intrinsèque ». « Externe » situe dans l'espace ; extrinsèque indique une dépendance.
    6: D'origine extérieure ; en psychologie, qualifie la motivation qui vise une récompense ou évite une sanction, plutôt que l'intérêt de l'activité même.
    7: Qui vient du dehors. La scolastique nommait ainsi la dénomination tirée d'une simple relation, comme « être vu » ; Leibniz nie qu'aucune le soit purement.
  childExample: Travailler pour avoir un cadeau, c'est une motivation extrinsèque, qui vient du dehors.
  example: Un billet n'a presque aucune valeur intrinsèque, sa valeur est tout extrinsèque.
  plainEtymology: Vient d'un mot latin qui veut dire « du dehors ».
  etymology: De l'adverbe latin extrinsecus, « du dehors ».
  etymons: [{ dictId: latin, headword: extrinsecus, meaning: du dehors }]
  synonyms: [extérieur, externe]
  family: [extrinsèquement, intrinsèque]
- headword: exubérant
  partOfSpeech: adjective
  minLevel: 5
  forms: [exubérante]
  levels:
    1: Qui montre sa joie très fort, en riant et en faisant de grands gestes.
    2: Qui déborde d'énergie et montre beaucoup ses sentiments.
    3: Qui manifeste ses sentiments avec vivacité et sans retenue.
    4: D'une vitalité débordante, qui réjouit ou fatigue l'entourage.
    5: Surabondant, en parlant d'une végétation ; démonstratif, en parlant d'une personne. L'être « expansif » se confie, l'être exubérant se dépense.
    6: Débordant ; en histoire de l'art, se dit d'un décor dont la profusion recouvre la structure, comme dans les retables du baroque espagnol.
    7: Qui déborde de vie. Formé sur un mot latin désignant la mamelle et la fécondité, l'adjectif est passé de l'abondance naturelle au style, puis au tempérament.
  childExample: Mon oncle exubérant rit très fort et embrasse tout le monde.
  example: Aussi exubérant que son frère est réservé, il parle avec de grands gestes.
  otherSenses:
    - { minLevel: 4, text: "Très abondant, en parlant d'une végétation, d'un décor ou de l'imagination." }
  plainEtymology: Vient d'un verbe latin qui veut dire « déborder ».
  etymology: Du latin exuberans, participe de exuberare, « regorger », de uber, « fécond ».
  etymons: [{ dictId: latin, headword: exuberare, meaning: regorger }, { dictId: latin, headword: uber, meaning: fécond }]
  synonyms: [expansif, démonstratif]
  family: [exubérance]
- headword: exutoire
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Ce qui aide à faire sortir sa colère, comme taper dans un ballon.
    2: Activité qui permet de se libérer d'une émotion trop forte.
    3: Moyen de se soulager d'une tension ou d'un sentiment pénible.
    4: Issue offerte à un trop-plein d'énergie ou de colère, qui apaise sans en traiter la cause.
    5: Ce par quoi s'écoule un excès. Le « dérivatif » détourne l'attention du mal ; l'exutoire lui permet de s'exprimer.
    6: Voie d'évacuation ; en hydrologie, point par lequel sortent toutes les eaux d'un bassin versant ou d'un lac.
    7: L'ancienne médecine nommait ainsi une plaie entretenue pour évacuer les humeurs ; le modèle survit dans l'idée que les passions ont besoin d'une issue.
  childExample: Quand je suis en colère, le sport me sert d'exutoire.
  example: Elle a trouvé dans l'écriture un exutoire à sa révolte.
  otherSenses:
    - { minLevel: 6, text: "Ouverture ou conduit par où s'évacuent des eaux ou des fumées." }
  plainEtymology: Vient d'un verbe latin qui veut dire « se débarrasser de ».
  etymology: Formé sur le latin exutus, participe de exuere, « ôter, dépouiller ».
  etymons: [{ dictId: latin, headword: exuere, meaning: ôter }]
  synonyms: [défouloir, dérivatif, soupape]
  family: [exuvie]
- headword: fable
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🦊
  levels:
    1: Petite histoire où des animaux parlent et qui donne une leçon.
    2: Court récit, souvent en vers, qui contient une morale.
    3: Bref récit imaginaire, mettant souvent en scène des animaux, qui illustre une leçon.
    4: Récit plaisant qui critique les hommes de façon détournée, pour instruire en amusant.
    5: Court récit allégorique à moralité ; par extension, invention mensongère. Elle enseigne une prudence profane, là où la « parabole » vise une vérité spirituelle.
    6: En histoire littéraire, apologue hérité d'Ésope et de Phèdre, longtemps exercice scolaire, dont La Fontaine fait un genre poétique à partir de 1668.
    7: Proprement « ce qu'on raconte », le mot a désigné la mythologie entière et l'intrigue d'une pièce, avant de se fixer sur le récit à morale et sur le mensonge.
  childExample: Je récite « Le Corbeau et le Renard », une fable de La Fontaine.
  example: La morale de cette fable d'Ésope tient en une ligne.
  otherSenses:
    - { minLevel: 4, text: "Histoire fausse que l'on présente comme vraie." }
  plainEtymology: Vient d'un mot latin qui veut dire « récit ».
  etymology: Du latin fabula, « récit », de fari, « parler ».
  etymons: [{ dictId: latin, headword: fabula, meaning: récit }]
  synonyms: [apologue]
  childSynonyms: [histoire]
  family: [fabuliste, fabuleux, fabliau, affabuler]
- headword: factice
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Faux, mais qui a l'air vrai, comme un fruit en plastique.
    2: Qui imite une chose vraie.
    3: Qui est fabriqué à l'imitation du naturel ou du réel.
    4: Qui n'a que l'apparence de la réalité et sonne faux, objet ou sentiment.
    5: Fait pour imiter ; au figuré, forcé. Un cœur « artificiel » remplit sa fonction, tandis qu'un objet factice n'en offre que l'aspect.
    6: Produit par l'homme ; chez Descartes, qualifie les idées que l'esprit forge lui-même, à côté des idées innées et adventices.
    7: D'abord simplement « fabriqué », l'adjectif s'est chargé de blâme à mesure qu'on valorisait la nature ; le même mot latin a donné « fétiche » par le portugais.
  childExample: Ne croque pas ce fruit, il est factice, c'est du plastique !
  example: Le braqueur ne tenait qu'un pistolet factice, simple imitation en résine.
  otherSenses:
    - { minLevel: 5, text: "Qui manque de sincérité, en parlant d'un sourire ou d'un sentiment." }
  plainEtymology: Vient d'un mot latin qui veut dire « fabriqué ».
  etymology: Du latin facticius, « artificiel », de facere, « faire ».
  etymons: [{ dictId: latin, headword: facticius, meaning: artificiel }, { dictId: latin, headword: facere, meaning: faire }]
  synonyms: [artificiel, faux, postiche]
  family: [facticité, facticement]
- headword: facticité
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Tout ce que tu n'as pas choisi dans ta vie, comme le jour de ta naissance.
    2: Le fait d'exister dans une situation que l'on n'a pas choisie.
    3: En philosophie, caractère de ce qui existe comme un simple fait, sans raison.
    4: Part donnée de l'existence, corps, époque ou passé, avec laquelle la liberté doit composer.
    5: Condition de ce qui est là de fait. La « contingence » se dit de toute chose ; la facticité, surtout d'un être qui doit assumer la sienne.
    6: Chez Sartre, dimension de fait de la réalité humaine, inséparable de sa transcendance ; la mauvaise foi joue de l'une contre l'autre.
    7: Caractère de fait de l'existence, d'après l'allemand Faktizität, central chez le jeune Heidegger ; ce calque est l'homonyme du dérivé de « factice », qui dit l'artifice.
  childExample: Tu n'as choisi ni ton corps ni ton époque, les philosophes appellent cela la facticité.
  example: Pour Sartre, ma liberté s'exerce toujours sur fond de facticité, celle de ma naissance et de mon passé.
  otherSenses:
    - { minLevel: 6, text: "Caractère de ce qui est artificiel ou manque de naturel." }
  plainEtymology: Vient du mot latin qui veut dire « un fait ».
  etymology: Au sens philosophique, calque de l'allemand Faktizität, formé sur le latin factum, « fait » ; au sens d'artifice, dérivé de factice.
  etymons: [{ dictId: latin, headword: factum, meaning: fait }]
  synonyms: [contingence]
  family: [fait, factuel, factice]
- headword: falaise
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Très haut mur de roche au bord de la mer.
    2: Côte rocheuse, haute et très raide, qui domine la mer.
    3: Escarpement du littoral, taillé par l'érosion marine.
    4: Paroi abrupte dominant la mer ou une vallée, qui recule par éboulements malgré son air immuable.
    5: Abrupt côtier et, par extension, toute paroi rocheuse. Le mot nomme la muraille, tandis que « précipice » nomme le vide qu'elle borde.
    6: En géomorphologie, escarpement littoral dû au sapement par les vagues ; elle est dite vive si la mer l'atteint encore, morte dans le cas contraire.
    7: Escarpement côtier. Mot des côtes normandes et picardes, sans doute parent de l'allemand Fels, « rocher », il s'est étendu aux parois de l'intérieur des terres.
  childExample: Du haut de la falaise, on voit les vagues se briser tout en bas.
  example: Sapé par la mer, un pan de la falaise de craie s'est effondré près d'Étretat.
  plainEtymology: Vient sans doute d'un mot des Francs qui voulait dire « rocher ».
  etymology: Probablement d'un mot francique signifiant « rocher », apparenté à l'allemand Fels.
  synonyms: [escarpement, à-pic, paroi]
- headword: fallacieux
  partOfSpeech: adjective
  register: formal
  minLevel: 5
  forms: [fallacieuse]
  levels:
    1: Fait pour tromper, comme les gentilles paroles du loup au Petit Chaperon rouge.
    2: Qui a l'air vrai, mais cherche à tromper.
    3: Destiné à induire en erreur sous une apparence de vérité.
    4: Trompeur avec art, en parlant d'un argument, d'un prétexte ou d'une promesse.
    5: Qui vise à tromper ; par extension, illusoire. « Erroné » n'implique aucune intention, et « spécieux » insiste sur la belle apparence.
    6: En théorie de l'argumentation, qualifie un raisonnement qui paraît valide sans l'être, comme ceux qu'Aristote recense dans les Réfutations sophistiques.
    7: Trompeur. Ce latinisme du style élevé appartient à la famille de « faux » et de « faillir », où se mêlent l'idée de tromper et celle de manquer.
  childExample: Le loup invente un prétexte fallacieux pour se faire ouvrir la porte.
  example: Sous son apparente rigueur, cet argument fallacieux ne vise qu'à tromper.
  plainEtymology: Vient d'un verbe latin qui veut dire « tromper ».
  etymology: Du latin fallaciosus, « trompeur », qui remonte à fallere, « tromper ».
  etymons: [{ dictId: latin, headword: fallaciosus, meaning: trompeur }, { dictId: latin, headword: fallere, meaning: tromper }]
  synonyms: [trompeur, mensonger, spécieux]
  family: [fallacieusement]
- headword: fanatisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Croire si fort à une idée qu'on déteste tous ceux qui pensent autrement.
    2: Attachement aveugle à une croyance, qui peut rendre violent.
    3: Zèle passionné et intolérant pour une religion, une doctrine ou une cause.
    4: Conviction absolue qui exclut le doute et se croit autorisée à tous les moyens.
    5: Dévouement aveugle à une cause. Le « dogmatisme » refuse la discussion ; le fanatisme passe à l'acte contre ceux qui pensent autrement.
    6: Dans la pensée des Lumières, zèle religieux meurtrier, que Voltaire décrit comme une maladie contagieuse dont l'esprit philosophique est le seul remède.
    7: D'abord illusion de qui se croit inspiré, à la manière des desservants en transe de certains temples romains, le mot s'étend avec la Révolution aux passions politiques.
  childExample: Vouloir faire du mal à ceux qui ne croient pas comme soi, c'est du fanatisme.
  example: Dans l'affaire Calas, Voltaire combat le fanatisme religieux au nom de la tolérance.
  plainEtymology: Vient d'un mot latin qui veut dire « temple ».
  etymology: Dérivé de fanatique, du latin fanaticus, « inspiré, en délire », de fanum, « temple ».
  etymons: [{ dictId: latin, headword: fanaticus, meaning: inspiré }, { dictId: latin, headword: fanum, meaning: temple }]
  synonyms: [intolérance, extrémisme, sectarisme]
  family: [fanatique, fanatiser, fan]
- headword: faner
  partOfSpeech: verb
  minLevel: 2
  emoji: 🥀
  levels:
    1: Devenir molle et sèche, comme une fleur qui n'a plus d'eau.
    2: Perdre sa fraîcheur et ses couleurs, en parlant d'une plante.
    3: Faire perdre sa fraîcheur à une plante ou, surtout avec « se », la perdre.
    4: Ôter ou perdre peu à peu un éclat que l'on savait fragile.
    5: Priver une fleur de sa fraîcheur ; au figuré, ternir une couleur ou un teint. Il dit moins que « flétrir », qui ride et déforme.
    6: Perdre sa fraîcheur ; en physiologie végétale, l'effet tient à la chute de la pression d'eau dans les cellules, par sécheresse ou par sénescence.
    7: D'abord retourner l'herbe pour en faire du foin, travail dont badine Mme de Sévigné, le verbe est passé du séchage utile à la perte de la fraîcheur.
  childExample: Sans eau dans le vase, les fleurs vont se faner.
  example: À peine cueillis, les coquelicots commencent à se faner.
  otherSenses:
    - { minLevel: 5, text: "Retourner l'herbe fauchée pour la faire sécher." }
  plainEtymology: Vient du mot latin qui veut dire « foin », l'herbe séchée.
  etymology: De l'ancien français fener, « faire les foins », formé sur le latin fenum, « foin ».
  etymons: [{ dictId: latin, headword: fenum, meaning: foin }]
  synonyms: [flétrir, défraîchir]
  childSynonyms: [sécher]
  family: [fané, fane, fenaison, foin]
- headword: fantasque
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui change d'idée sans prévenir, comme un roi qui veut soudain dîner sur le toit.
    2: Qui a des idées bizarres et une humeur changeante.
    3: Sujet à des caprices et à des sautes d'humeur imprévisibles.
    4: Gouverné par sa fantaisie, d'une manière qui charme autant qu'elle déroute.
    5: D'humeur imprévisible ; d'une chose, bizarre. Le « lunatique » ne fait que changer d'humeur, tandis que le fantasque y ajoute l'invention.
    6: Capricieux ; en critique musicale, se dit d'une écriture aux brusques changements de caractère, comme celle de Schumann dans les Kreisleriana.
    7: Doublet de « fantastique », il a gardé le sens ancien d'esprit livré à ses imaginations, laissant à l'autre le surnaturel ; Verlaine en pare les déguisements des Fêtes galantes.
  childExample: Ce roi fantasque veut dîner sur le toit, puis change d'avis et réclame un éléphant.
  example: D'humeur fantasque, elle passait sans prévenir d'une lubie à une autre.
  plainEtymology: C'est une forme raccourcie du mot « fantastique ».
  etymology: Forme abrégée de fantastique, qui remonte au grec φαντασία, « imagination ».
  etymons: [{ dictId: greek, headword: φαντασία, meaning: imagination }]
  synonyms: [capricieux, lunatique, extravagant]
  family: [fantaisie, fantastique, fantaisiste]
- headword: fantastique
  partOfSpeech: adjective
  minLevel: 3
  emoji: 🐉
  levels:
    1: Qui n'existe que dans l'imagination, comme un dragon ou une licorne.
    2: Qui est inventé et ne peut pas exister dans la réalité.
    3: Qui est créé par l'imagination et fait intervenir le surnaturel.
    4: Qui introduit l'impossible dans le monde ordinaire, avec un effet d'inquiétude.
    5: Imaginaire et surnaturel ; par hyperbole, extraordinaire. Dans un récit, il fait scandale pour la raison, alors que le « merveilleux » y est admis d'emblée.
    6: En théorie littéraire, qualifie selon Todorov le récit qui fait hésiter entre une explication naturelle et une explication surnaturelle des événements.
    7: D'abord « né de l'imagination, chimérique », l'adjectif devient un nom de genre vers 1830, avec la traduction française des contes d'Hoffmann.
  childExample: La licorne est un animal fantastique, qui n'existe que dans les histoires.
  example: « Le Horla » est un récit fantastique, où l'on hésite entre folie et surnaturel.
  otherSenses:
    - { minLevel: 2, text: "Extraordinaire, qui plaît ou étonne énormément." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Genre d'œuvres où le surnaturel fait irruption dans la réalité." }
  plainEtymology: Vient d'un mot grec qui veut dire « imagination ».
  etymology: Par le bas latin, du grec φανταστικός, « qui forme des images », de la famille de φαντασία, « imagination ».
  etymons: [{ dictId: greek, headword: φανταστικός, meaning: qui forme des images }, { dictId: greek, headword: φαντασία, meaning: imagination }]
  synonyms: [imaginaire, fabuleux, surnaturel]
  family: [fantaisie, fantasque, fantôme]
- headword: farfelu
  partOfSpeech: adjective
  register: familiar
  minLevel: 2
  forms: [farfelue]
  emoji: 🤪
  levels:
    1: Bizarre et rigolo, comme l'idée de promener son poisson rouge.
    2: Qui est un peu fou et fait sourire.
    3: D'une fantaisie bizarre et cocasse.
    4: Trop extravagant pour être pris au sérieux, mais plutôt sympathique.
    5: Plaisamment extravagant, en parlant d'une personne ou d'une idée. L'« absurde » heurte la logique ; le farfelu ne bouscule que le bon sens.
    6: D'une bizarrerie légère ; la critique nomme ainsi la veine fantaisiste des premiers écrits de Malraux, tel Lunes en papier.
    7: Le mot signifiait « dodu » chez Rabelais ; oublié, il fut relancé au XXe siècle par Malraux avec le sens de bizarre et fantaisiste.
  childExample: Cet inventeur farfelu a fabriqué un parapluie pour poissons.
  example: Personne n'a pris au sérieux son projet farfelu de traverser la Manche en baignoire.
  plainEtymology: C'est un vieux mot qui voulait dire « dodu » ; on ne sait pas bien d'où il vient.
  etymology: Origine discutée. Employé par Rabelais au sens de « dodu », le mot a été remis en usage au XXe siècle.
  synonyms: [loufoque, extravagant, saugrenu]
  childSynonyms: [bizarre]
- headword: farniente
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 🏖️
  levels:
    1: Plaisir de ne rien faire, allongé dans un hamac.
    2: Repos agréable pendant lequel on ne fait rien.
    3: Douce oisiveté.
    4: Inaction savourée sans remords, associée au soleil et aux vacances.
    5: Oisiveté heureuse et choisie. Il échappe au blâme qui frappe la « paresse » comme à l'ennui du « désœuvrement ».
    6: En sociologie du tourisme, repos recherché pour lui-même, pratique balnéaire que l'on oppose aux vacances de découverte ou de sport.
    7: Douce inaction. Cet italianisme, déjà présent chez Mme de Sévigné, nomme chez Rousseau la première des jouissances goûtées à l'île de Saint-Pierre.
  childExample: Cet après-midi, on ne fait rien, c'est farniente dans le hamac !
  example: Après un an de labeur, elle rêve d'une semaine de farniente sur une chaise longue.
  plainEtymology: Vient de deux mots italiens qui veulent dire « ne rien faire ».
  etymology: De l'italien far niente, « ne rien faire ».
  synonyms: [oisiveté, repos]
- headword: farouche
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui s'enfuit dès qu'on s'approche, comme un chat sauvage.
    2: Qui ne se laisse pas approcher facilement.
    3: Qui n'est pas apprivoisé et fuit le contact, en parlant d'un animal ou d'une personne.
    4: Rebelle à toute approche, par crainte autant que par fierté.
    5: Qui fuit ou repousse le contact ; d'une volonté, indomptable. L'animal « féroce » attaque, tandis que l'animal farouche se dérobe.
    6: En éthologie, se dit d'un animal dont la distance de fuite devant l'homme est grande, trait que la chasse accentue et que la domestication réduit.
    7: Proprement « du dehors », donc non apprivoisé, l'adjectif réunit la timidité et la rudesse, toutes deux présentes chez l'Hippolyte de Racine.
  childExample: Ce chat farouche s'enfuit dès qu'on veut le caresser.
  example: Le lynx est un animal farouche, qui ne se laisse presque jamais approcher.
  otherSenses:
    - { minLevel: 4, text: "Violent et acharné, en parlant d'une résistance, d'une volonté ou d'un adversaire." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui vit dehors ».
  etymology: De l'ancien français forasche, du bas latin forasticus, « du dehors », de foras, « dehors ».
  etymons: [{ dictId: latin, headword: forasticus, meaning: du dehors }, { dictId: latin, headword: foras, meaning: dehors }]
  synonyms: [sauvage, craintif, insociable]
  family: [effaroucher, farouchement]
- headword: fasciner
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Attirer si fort qu'on ne peut plus regarder ailleurs, comme les flammes d'un feu.
    2: Attirer et retenir toute l'attention de quelqu'un.
    3: Captiver par un attrait irrésistible.
    4: Exercer un attrait qui suspend la volonté, et que l'horreur peut avoir autant que la beauté.
    5: Immobiliser par le regard ; au figuré, captiver. Pour « séduire », il faut plaire, alors qu'on peut fasciner en effrayant.
    6: Attirer invinciblement ; selon Rudolf Otto, c'est l'un des deux effets du sacré, qui tout ensemble captive et fait trembler.
    7: D'abord ensorceler par le mauvais œil, pouvoir prêté aussi au serpent sur sa proie, le verbe s'est affaibli, comme « charmer », jusqu'à dire un très vif intérêt.
  childExample: Les flammes semblent fasciner le bébé, qui ne les quitte pas des yeux.
  example: Les mystères de l'Égypte ancienne continuent de fasciner le public.
  plainEtymology: Vient d'un verbe latin qui veut dire « jeter un sort ».
  etymology: Du latin fascinare, « ensorceler ».
  etymons: [{ dictId: latin, headword: fascinare, meaning: ensorceler }]
  synonyms: [captiver, subjuguer, hypnotiser]
  childSynonyms: [passionner]
  family: [fascination, fascinant]
- headword: faste
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Grand luxe qu'on montre, comme l'or et les lumières d'un bal au château.
    2: Luxe éclatant d'une fête ou d'un palais.
    3: Déploiement de richesse et de magnificence.
    4: Magnificence étalée pour éblouir et affirmer un rang.
    5: Étalage de magnificence. Le « luxe » peut rester privé et discret ; le faste a besoin de spectateurs.
    6: En sociologie historique, dépense d'apparat ; Norbert Elias montre qu'elle était, dans la société de cour, une obligation du rang plutôt qu'un plaisir.
    7: Orgueil en latin et encore ostentation blâmable chez les classiques, le nom dit aujourd'hui la splendeur ; l'adjectif homonyme vient, lui, du calendrier religieux romain.
  childExample: Carrosses dorés et feux d'artifice, le mariage du prince est célébré avec faste.
  example: Le faste de la cour de Versailles éblouissait les ambassadeurs.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 4, text: "Heureux, favorable, en parlant d'un jour ou d'une période." }
  plainEtymology: Vient d'un mot latin qui veut dire « orgueil ».
  etymology: Du latin fastus, « orgueil ». L'adjectif vient d'un homonyme latin, dit des jours où il était permis de rendre la justice.
  etymons: [{ dictId: latin, headword: fastus, meaning: orgueil }]
  synonyms: [apparat, pompe, magnificence]
  childSynonyms: [luxe]
  family: [fastueux, fastueusement]
- headword: fastidieux
  partOfSpeech: adjective
  minLevel: 5
  forms: [fastidieuse]
  emoji: 🥱
  levels:
    1: Long et pas amusant du tout, comme recopier cent fois la même phrase.
    2: Qui ennuie parce que c'est long et toujours pareil.
    3: Qui lasse par sa longueur ou sa monotonie.
    4: Qui rebute par la répétition et le détail, sans être pour autant difficile.
    5: Qui ennuie jusqu'au dégoût. Une tâche « ardue » demande du talent ; une tâche fastidieuse, seulement de la patience.
    6: En psychologie du travail, se dit d'une tâche répétitive qui exige de l'attention sans la stimuler, ce qui fait baisser la vigilance.
    7: Lassant. Le latin le disait surtout de l'homme dégoûté et difficile, sens voisin de l'anglais fastidious ; le français l'applique à ce qui cause le dégoût.
  childExample: Recopier cent fois la même phrase est un travail fastidieux.
  example: Je vous épargne l'inventaire long et fastidieux des trois cents pièces du dossier.
  plainEtymology: Vient d'un mot latin qui veut dire « dégoût ».
  etymology: Du latin fastidiosus, « dégoûté, qui dégoûte », de fastidium, « dégoût ».
  etymons: [{ dictId: latin, headword: fastidiosus, meaning: dégoûté }, { dictId: latin, headword: fastidium, meaning: dégoût }]
  synonyms: [ennuyeux, lassant, monotone]
  family: [fastidieusement]
- headword: fatal
  partOfSpeech: adjective
  minLevel: 4
  forms: [fatale]
  levels:
    1: Qui fait mourir ou fait tout perdre, comme le coup d'épée qui tue le dragon.
    2: Qui cause la mort ou un très grand malheur.
    3: Qui entraîne inévitablement la mort, la ruine ou l'échec.
    4: Qui décide d'une perte sans retour, comme si le destin l'avait voulu.
    5: Qui mène à la perte, ou qui ne peut être évité. « Funeste » annonce ou apporte le malheur ; fatal y ajoute l'irrévocable.
    6: Dans la langue de la tragédie classique, qualifie le jour, l'amour ou l'objet marqué par le destin pour la perte du héros.
    7: D'abord « fixé par le destin », en bien comme en mal, l'adjectif s'est assombri jusqu'à signifier mortel, tout en gardant le sens d'inévitable.
  childExample: Le chevalier porte au dragon un coup fatal, et le monstre ne se relève plus.
  example: À cette altitude, le moindre faux pas peut être fatal à l'alpiniste.
  otherSenses:
    - { minLevel: 4, text: "Qui devait forcément arriver." }
  plainEtymology: Vient du mot latin qui veut dire « destin ».
  etymology: Du latin fatalis, « fixé par le destin », de fatum, « destin ».
  etymons: [{ dictId: latin, headword: fatalis, meaning: fixé par le destin }, { dictId: latin, headword: fatum, meaning: destin }]
  synonyms: [mortel, funeste]
  family: [fatalité, fatalement, fatalisme, fatidique]
- headword: fatalité
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Malheur que personne ne peut empêcher, comme le sort jeté à la Belle au bois dormant.
    2: Ce qui doit arriver et que l'on ne peut pas éviter.
    3: Force qui fixerait d'avance les événements ; caractère de ce qui est inévitable.
    4: Nécessité malheureuse, que l'on invoque parfois pour se dispenser d'agir ou de répondre de ses actes.
    5: Puissance qui rend un malheur inéluctable. Le « destin » peut être glorieux ; la fatalité est aveugle et presque toujours hostile.
    6: Dans l'analyse du tragique, nécessité que le héros accomplit par les efforts mêmes qu'il fait pour y échapper, comme Œdipe.
    7: Nécessité d'une parole divine déjà prononcée, elle s'intériorise en passion chez Racine et devient hérédité chez Zola, sans cesser de nommer l'inévitable.
  childExample: La pollution n'est pas une fatalité, nous pouvons l'éviter.
  example: En fuyant l'oracle, Œdipe ne fait qu'obéir à la fatalité qui pèse sur lui.
  plainEtymology: Vient du mot latin pour « destin », qui voulait dire « ce qui a été dit ».
  etymology: Du bas latin fatalitas, qui remonte à fatum, « destin », de fari, « dire ».
  etymons: [{ dictId: latin, headword: fatalitas, meaning: nécessité du destin }, { dictId: latin, headword: fatum, meaning: destin }]
  synonyms: [destin, sort, nécessité]
  family: [fatal, fatalisme, fataliste]
- headword: fatuité
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  emoji: 🦚
  levels:
    1: Défaut de celui qui se trouve merveilleux et s'admire dans tous les miroirs.
    2: Attitude ridicule d'une personne trop contente d'elle-même.
    3: Satisfaction de soi qui s'étale de façon sotte et déplaisante.
    4: Contentement de soi sans fondement, en particulier chez celui qui se croit irrésistible.
    5: Sotte complaisance envers soi-même. La « vanité » quête l'approbation d'autrui ; la fatuité la tient pour acquise.
    6: Chez les moralistes, suffisance du sot qui se croit du mérite ; La Bruyère situe celui qui en est atteint entre l'impertinent et le sot.
    7: Simple sottise en latin, d'après un adjectif signifiant aussi « insipide », le mot s'est spécialisé dans la prétention, puis dans celle de l'homme sûr de plaire.
  childExample: Plein de fatuité, le prince s'admire dans chaque miroir.
  example: Il eut la fatuité de croire que toutes les invitées n'étaient venues que pour lui.
  plainEtymology: Vient d'un mot latin qui veut dire « sottise ».
  etymology: Du latin fatuitas, « sottise », de fatuus, « fade, sot ».
  etymons: [{ dictId: latin, headword: fatuitas, meaning: sottise }, { dictId: latin, headword: fatuus, meaning: sot }]
  synonyms: [suffisance, prétention, vanité]
  childSynonyms: [orgueil]
  family: [fat, infatué, infatuation]
- headword: faune
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🦓
  levels:
    1: Tous les animaux qui vivent dans un endroit, comme la forêt ou la savane.
    2: Ensemble des animaux d'une région.
    3: Ensemble des espèces animales vivant dans un milieu ou à une époque donnés.
    4: Peuplement animal d'un lieu, surtout sauvage, considéré comme un patrimoine à protéger.
    5: Ensemble des espèces animales d'un territoire, pendant de la « flore » ; péjorativement, population pittoresque d'un lieu. Le « bestiaire » réunit, lui, des animaux représentés.
    6: En paléontologie, assemblage des espèces animales d'une couche ou d'un gisement, qui sert à le dater et à reconstituer son milieu.
    7: Ensemble des animaux d'un pays, et ouvrage qui les recense ; Linné répand cet emploi du nom d'une déesse latine, sur le modèle de « flore ».
  childExample: Le lion et la girafe font partie de la faune d'Afrique.
  example: Le parc national protège la faune et la flore des Alpes.
  otherSenses:
    - { gender: masculine, minLevel: 4, text: "Divinité champêtre des Romains, aux cornes et aux pieds de chèvre." }
    - { minLevel: 5, text: "Ensemble de gens pittoresques ou louches qui fréquentent un lieu." }
  plainEtymology: Vient du nom de Faunus, le dieu romain des troupeaux et des bois.
  etymology: Du latin Fauna, nom d'une déesse associée à Faunus, dieu des troupeaux, repris par les naturalistes.
  etymons: [{ dictId: latin, headword: Faunus, meaning: dieu des troupeaux }]
  family: [faunique, faunistique, avifaune]
- headword: feindre
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Faire semblant, comme fermer les yeux pour faire croire qu'on dort.
    2: Faire semblant de ressentir ou de faire quelque chose.
    3: Donner pour réel un sentiment ou un état que l'on n'éprouve pas.
    4: Composer une apparence pour tromper, se protéger ou ménager autrui.
    5: Montrer ce qui n'est pas, tandis que « dissimuler » cache ce qui est ; « affecter » y ajoute l'ostentation.
    6: Faire comme si ; selon John Searle, c'est ce que fait l'auteur de fiction, qui imite des assertions sans intention de tromper.
    7: Modeler en latin, puis imaginer, sens encore vivant quand Descartes suppose qu'il n'a pas de corps ; le verbe s'est restreint à la simulation, laissant l'invention à « fiction ».
  childExample: Je connais déjà mon cadeau, mais je vais feindre la surprise.
  example: Inutile de feindre l'ignorance, nous savons que vous étiez au courant.
  plainEtymology: Vient d'un verbe latin qui veut dire « modeler, inventer ».
  etymology: Du latin fingere, « façonner, imaginer ».
  etymons: [{ dictId: latin, headword: fingere, meaning: façonner }]
  synonyms: [simuler, affecter]
  childSynonyms: [faire semblant]
  family: [feinte, feinter, fiction]
- headword: félicité
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 5
  emoji: 😌
  levels:
    1: Très grand bonheur tranquille, comme à la fin d'un conte de fées.
    2: Bonheur parfait et paisible.
    3: Bonheur sans mélange, calme et durable.
    4: Contentement si entier qu'il ne laisse rien à désirer, et qui paraît à peine terrestre.
    5: Bonheur complet et goûté comme tel. Plus durable que la « joie », elle est moins exclusivement religieuse que la « béatitude ».
    6: En philosophie morale, bonheur achevé ; Hobbes, contre les Anciens, n'y voit plus un repos mais la marche continuelle du désir d'un objet à un autre.
    7: Le latin disait la fécondité, puis la chance accordée par les dieux ; de faveur extérieure, le mot est devenu le nom d'un bonheur intérieur et parfait.
  childExample: Le prince et la princesse vécurent heureux, dans une parfaite félicité.
  example: Aucun nuage ne vint troubler la félicité des jeunes époux.
  plainEtymology: Vient d'un mot latin qui veut dire « heureux ».
  etymology: Du latin felicitas, « chance, bonheur », de felix, « fécond, heureux ».
  etymons: [{ dictId: latin, headword: felicitas, meaning: bonheur }, { dictId: latin, headword: felix, meaning: heureux }]
  synonyms: [bonheur, béatitude]
  family: [féliciter, félicitation]
- headword: féroce
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🐅
  levels:
    1: Qui attaque avec violence, comme un tigre affamé.
    2: Qui est sauvage, violent et sans pitié.
    3: Qui tue par instinct, en parlant d'un animal ; d'une cruauté brutale, en parlant d'une personne.
    4: D'une violence acharnée, qui semble étrangère à toute humanité.
    5: Sanguinaire comme un fauve ; par hyperbole, se dit d'un appétit ou d'une ironie. Un animal « sauvage » vit libre, sans être pour autant féroce.
    6: Prompt à attaquer et à tuer ; la zoologie a délaissé ce terme moral, qui confond la prédation, conduite alimentaire, avec l'agression.
    7: Le latin classique disait surtout la fougue et la fierté indomptable ; le français n'a retenu que la cruauté, laissant l'orgueil à « fier », de même racine.
  childExample: Le tigre féroce montre ses crocs et bondit sur sa proie.
  example: Le condamné fut livré dans l'arène à une bête féroce.
  otherSenses:
    - { minLevel: 3, text: "Extrêmement fort, en parlant d'un appétit ou d'une concurrence." }
  plainEtymology: Vient d'un mot latin qui veut dire « sauvage ».
  etymology: Du latin ferox, « fougueux, fier », de ferus, « sauvage ».
  etymons: [{ dictId: latin, headword: ferox, meaning: fougueux }, { dictId: latin, headword: ferus, meaning: sauvage }]
  synonyms: [cruel, sanguinaire, impitoyable]
  family: [férocité, férocement]
- headword: fertile
  partOfSpeech: adjective
  minLevel: 3
  emoji: 🌾
  levels:
    1: Se dit d'une terre où les plantes poussent très bien.
    2: Qui donne de belles récoltes.
    3: Qui produit une végétation ou des récoltes abondantes, en parlant d'un sol.
    4: Riche de ce qu'il faut pour produire beaucoup, pourvu qu'on le cultive.
    5: Qui produit en abondance ; au figuré, inventif. Il se dit d'abord de la terre qui porte, et « fécond » de l'être qui engendre.
    6: En agronomie, qualifie un sol dont la structure, les éléments nutritifs et l'activité biologique assurent durablement de bons rendements.
    7: Proprement « qui porte », l'adjectif dit l'abondance d'une terre ; l'égyptologue Breasted l'a attaché au Croissant du Proche-Orient, l'un des berceaux de l'agriculture.
  childExample: Tout pousse dans ce jardin, car la terre est très fertile.
  example: Le limon déposé par le Nil rendait la vallée fertile.
  otherSenses:
    - { minLevel: 3, text: "Riche en idées ou en événements." }
    - { minLevel: 4, text: "Capable de se reproduire." }
  plainEtymology: Vient d'un verbe latin qui veut dire « porter », comme un arbre porte des fruits.
  etymology: Du latin fertilis, « productif », de ferre, « porter ».
  etymons: [{ dictId: latin, headword: fertilis, meaning: productif }]
  synonyms: [fécond, productif, riche]
  family: [fertilité, fertiliser, infertile]
- headword: ferveur
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Élan de celui qui met tout son cœur à chanter, à prier ou à encourager.
    2: Grande ardeur que l'on met dans ce que l'on croit ou ce que l'on aime.
    3: Ardeur vive d'un sentiment religieux ou d'un attachement.
    4: Ardeur sincère et recueillie, qui garde quelque chose de religieux jusque dans un stade.
    5: Chaleur de la dévotion ; par extension, de tout attachement. Elle est intérieure, tandis que le « zèle » se mesure aux actes.
    6: Dans la littérature spirituelle, ardeur de l'âme au service de Dieu, opposée à la tiédeur et mise à l'épreuve par les temps de sécheresse.
    7: Bouillonnement en latin, le mot a dit l'ardeur de la piété ; Gide, dans Les Nourritures terrestres, le détourne vers l'amour intense de la vie.
  childExample: Les supporters chantent de tout leur cœur, avec ferveur.
  example: Agenouillés, les pèlerins priaient avec ferveur.
  plainEtymology: Vient d'un mot latin qui veut dire « chaleur, bouillonnement ».
  etymology: Du latin fervor, « bouillonnement, ardeur », de fervere, « bouillir ».
  etymons: [{ dictId: latin, headword: fervor, meaning: bouillonnement }]
  synonyms: [ardeur, dévotion, zèle]
  childSynonyms: [passion]
  family: [fervent, effervescence]
