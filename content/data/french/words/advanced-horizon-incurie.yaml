- headword: horizon
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🌅
  levels:
    1: La ligne, tout au loin, où le ciel semble toucher la mer ou la terre.
    2: Ligne lointaine au-delà de laquelle on ne peut plus voir le paysage.
    3: Limite circulaire de la vue, où le ciel et la terre paraissent se rejoindre.
    4: Limite du regard, qui recule à mesure qu'on avance et symbolise l'ailleurs ou l'avenir.
    5: Cercle qui borne la vue et, au figuré, champ ouvert à la pensée ; à la différence d'une « frontière », il dépend de l'observateur.
    6: En astronomie, grand cercle de la sphère céleste perpendiculaire à la verticale du lieu, qui sépare le ciel visible du ciel caché.
    7: Proprement le cercle « qui borne » la vue ; Husserl en fait le halo de possibles entourant toute perception, et Jauss l'ensemble des attentes d'un public de lecteurs.
  childExample: Le soleil se couche et disparaît derrière la ligne d'horizon.
  example: La vigie aperçut une voile minuscule à l'horizon.
  otherSenses:
    - { minLevel: 4, text: "Perspective d'avenir, ou domaine qui s'ouvre à la pensée et à l'action." }
  plainEtymology: Vient d'un mot grec qui veut dire « qui limite ».
  etymology: Du latin horizon, pris au grec ὁρίζων, participe de ὁρίζω, « limiter ».
  etymons: [{ dictId: latin, headword: horizon, meaning: horizon }, { dictId: greek, headword: ὁρίζω, meaning: limiter }]
  synonyms: [lointain]
  family: [horizontal, horizontalement]
- headword: hostile
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui te traite en ennemi, comme un chien qui grogne en montrant les dents.
    2: Qui montre qu'il n'aime pas quelqu'un et lui veut du mal.
    3: Qui se conduit en ennemi ou manifeste de l'agressivité.
    4: Animé d'une opposition ouverte ou sourde ; se dit aussi d'un milieu qui semble repousser l'homme.
    5: Disposé à combattre quelqu'un ou quelque chose ; plus fort que « défavorable », il n'implique pas le passage à l'acte d'« agressif ».
    6: Qui agit en adversaire ; en finance, qualifie une offre d'achat lancée sur une société contre l'avis de ses dirigeants.
    7: Propre à l'ennemi ; le latin hostis, d'abord l'étranger lié par réciprocité, parent du nom de l'hôte, en vint à désigner l'ennemi public, évolution étudiée par Benveniste.
  childExample: Le chien grogne et montre les dents d'un air hostile.
  example: Le ministre fut accueilli par les huées d'une foule hostile.
  otherSenses:
    - { minLevel: 3, text: "Opposé à une idée ou à un projet." }
    - { minLevel: 3, text: "Où il est difficile de vivre, en parlant d'un milieu." }
  plainEtymology: Vient du mot latin qui veut dire « ennemi ».
  etymology: Du latin hostilis, « d'ennemi », de hostis, « étranger, ennemi ».
  etymons: [{ dictId: latin, headword: hostilis, meaning: d'ennemi }, { dictId: latin, headword: hostis, meaning: ennemi }]
  synonyms: [inamical, malveillant, ennemi]
  family: [hostilité, hostilement]
- headword: hubris
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  variants: [hybris]
  levels:
    1: La folie de se croire plus fort que tout, comme Icare volant trop près du soleil.
    2: Orgueil immense qui fait oublier ses limites.
    3: Démesure d'un être humain qui se croit l'égal des dieux.
    4: Ivresse de la puissance, qui pousse à franchir toute borne et prépare la chute.
    5: Démesure qui se traduit en actes, là où l'« orgueil » peut rester un sentiment ; se dit aujourd'hui des dirigeants ou de la technique.
    6: Dans la lecture de la tragédie grecque, transgression de la part assignée aux mortels, telle celle de Xerxès enchaînant l'Hellespont dans Les Perses.
    7: En droit athénien, outrage commis pour humilier autrui ; les modernes ont surtout retenu la démesure punie par les dieux, opposée à la tempérance.
  childExample: Ce roi se croyait plus fort que les dieux, qui ont puni son hubris.
  example: Grisé par ses victoires, le conquérant céda à cette hubris que châtie Némésis.
  plainEtymology: C'est un mot grec qui veut dire « excès, orgueil ».
  etymology: Du grec ὕβρις, « violence insolente, démesure ».
  etymons: [{ dictId: greek, headword: ὕβρις, meaning: démesure }]
  synonyms: [démesure, orgueil]
- headword: humanisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: L'idée que chaque personne est précieuse et peut devenir meilleure en apprenant.
    2: Façon de penser qui place le respect de l'être humain avant tout.
    3: Pensée qui prend l'être humain pour valeur suprême ; mouvement de la Renaissance nourri des textes antiques.
    4: Confiance dans la dignité de l'homme et dans sa capacité à s'accomplir par la culture et la raison.
    5: Doctrine qui prend pour fin l'épanouissement de l'homme ; c'est une conception du monde, alors que l'« humanitaire » est une pratique du secours.
    6: En histoire culturelle, mouvement qui, de Pétrarque à Érasme et Budé, restaure les lettres antiques par la philologie afin de former un homme accompli.
    7: Bien postérieur à la Renaissance qu'il sert à décrire, le mot nomme toute pensée centrée sur l'homme ; Sartre le revendique, Heidegger y dénonce une métaphysique impensée.
  childExample: Ce médecin pense que chaque vie humaine est précieuse, on admire son humanisme.
  example: Érasme et Rabelais sont deux grandes figures de l'humanisme.
  plainEtymology: Vient du mot « humain ».
  etymology: Dérivé d'humain, du latin humanus, sous l'influence de l'allemand Humanismus.
  etymons: [{ dictId: latin, headword: humanus, meaning: humain }]
  family: [humain, humaniste, humanité]
- headword: humble
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui ne se vante pas, même après avoir gagné la course.
    2: Qui ne se croit pas plus important que les autres.
    3: Qui reconnaît ses limites et ne cherche pas à se faire valoir.
    4: Dépourvu d'orgueil, par sagesse ou par un effacement qui peut toucher à la soumission.
    5: Qui s'abaisse intérieurement, alors que le « modeste » évite seulement de se mettre en avant ; par extension, de condition obscure.
    6: Sans prétention ; en rhétorique, qualifie le plus bas des trois styles, dont Auerbach montre que le christianisme l'a rendu capable du sublime.
    7: Proprement « près du sol », péjoratif en latin classique ; le christianisme a renversé cette bassesse en vertu de celui qui renonce à l'orgueil.
  childExample: Le champion est resté humble, il ne se vante jamais.
  example: Malgré son prix Nobel, elle demeure humble devant tout ce qu'elle ignore.
  otherSenses:
    - { minLevel: 4, text: "Pauvre, sans éclat, ou d'un rang social peu élevé." }
  plainEtymology: Vient d'un mot latin qui veut dire « près du sol ».
  etymology: Du latin humilis, « bas », de humus, « sol ».
  etymons: [{ dictId: latin, headword: humilis, meaning: bas }, { dictId: latin, headword: humus, meaning: sol }]
  synonyms: [modeste, simple, effacé]
  family: [humblement, humilité, humilier]
- headword: humeur
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Comment tu te sens en ce moment, joyeux ou grognon.
    2: État d'esprit du moment.
    3: Disposition affective passagère.
    4: Disposition passagère qui colore tout ce que l'on vit.
    5: Tonalité affective du moment, plus diffuse et plus durable qu'une « émotion », qui a un objet précis ; employé seul, le mot peut signifier irritation.
    6: En psychiatrie, disposition affective de fond, ou thymie, qui oscille entre tristesse et euphorie et dont la dépression et la manie sont les dérèglements.
    7: D'abord liquide du corps ; la médecine hippocratique faisant dépendre le tempérament du sang, du flegme et des deux biles, le mot en est venu à désigner la disposition de l'âme.
  childExample: Ce matin, papa chante sous la douche, il est de bonne humeur.
  example: Une nuit blanche l'avait mis d'une humeur massacrante.
  otherSenses:
    - { minLevel: 4, text: "Irritation passagère." }
    - { minLevel: 5, text: "Liquide de l'organisme, dans l'ancienne médecine et dans l'anatomie de l'œil." }
  plainEtymology: Vient d'un mot latin qui veut dire « liquide », car on croyait que les liquides du corps faisaient le caractère.
  etymology: Du latin humor, variante de umor, « liquide ».
  etymons: [{ dictId: latin, headword: umor, meaning: liquide }]
  synonyms: [disposition, état d'esprit]
  family: [humour, humoral, humide]
- headword: humide
  partOfSpeech: adjective
  minLevel: 2
  emoji: 💧
  levels:
    1: Un peu mouillé, comme une serviette après le bain.
    2: Qui contient un peu d'eau et n'est pas tout à fait sec.
    3: Légèrement imprégné d'eau ou chargé de vapeur.
    4: Pénétré d'une eau diffuse, qui évoque tantôt la fraîcheur, tantôt l'insalubrité.
    5: Imprégné d'eau sans en ruisseler ; moins fort que « mouillé », il n'a pas la tiédeur désagréable de « moite ».
    6: Chargé d'eau ; en écologie, qualifie les zones inondées ou saturées au moins une partie de l'année, que protège la convention de Ramsar.
    7: Ce qui tient de l'eau ; c'était, avec le sec, le chaud et le froid, l'une des quatre qualités premières dont Aristote composait les éléments.
  childExample: Mon maillot n'a pas fini de sécher, il est encore humide.
  example: La cave est si humide que les murs se couvrent de moisissures.
  plainEtymology: Vient d'un mot latin qui veut dire « mouillé ».
  etymology: Du latin humidus, variante de umidus, « mouillé ».
  etymons: [{ dictId: latin, headword: umidus, meaning: mouillé }]
  synonyms: [moite, mouillé]
  family: [humidité, humidifier, humecter]
- headword: humilier
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Faire honte à quelqu'un, par exemple en se moquant de lui devant toute la classe.
    2: Rabaisser une personne pour qu'elle ait honte.
    3: Blesser quelqu'un dans sa dignité en le traitant comme un inférieur.
    4: Infliger un abaissement, souvent public, qui laisse une blessure durable.
    5: Abaisser quelqu'un à ses propres yeux ; atteint la dignité, quand « vexer » ne pique que l'amour-propre.
    6: Dénier à quelqu'un le respect dû à une personne ; Avishai Margalit appelle décente la société dont les institutions s'en abstiennent.
    7: Dans la langue chrétienne, rendre humble, abaissement salutaire devant Dieu ; avec la promotion de la dignité individuelle, le verbe ne désigne plus guère qu'une offense qui rabaisse.
  childExample: Se moquer d'un élève devant tout le monde pour lui faire honte, c'est l'humilier.
  example: Le vainqueur voulut humilier les vaincus en les faisant défiler à genoux.
  plainEtymology: Vient d'un mot latin qui veut dire « abaisser ».
  etymology: Du latin chrétien humiliare, « abaisser », de humilis, « bas ».
  etymons: [{ dictId: latin, headword: humiliare, meaning: abaisser }, { dictId: latin, headword: humilis, meaning: bas }]
  synonyms: [rabaisser, mortifier]
  family: [humiliation, humiliant, humble]
- headword: humilité
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: La qualité d'un champion qui dit avoir encore beaucoup à apprendre.
    2: Qualité de celui qui ne se croit pas supérieur aux autres.
    3: Conscience de ses limites, qui préserve de l'orgueil.
    4: Disposition à reconnaître sa faiblesse et ses erreurs, sans pour autant se mépriser.
    5: Sentiment intérieur de sa petitesse, plus radical que la « modestie », qui peut n'être qu'une retenue de bon ton.
    6: En théologie morale, vertu opposée à l'orgueil, par laquelle la créature reconnaît sa dépendance ; la règle de saint Benoît en compte douze degrés.
    7: Bassesse pour les Romains, l'abaissement de soi devient vertu chrétienne ; Spinoza lui refuse ce titre, n'y voyant que la tristesse de considérer son impuissance.
  childExample: Avec humilité, la gagnante dit qu'elle a encore beaucoup à apprendre.
  example: Cette défaite fut une leçon d'humilité pour une équipe qui se croyait invincible.
  plainEtymology: Vient d'un mot latin qui veut dire « bas, près du sol ».
  etymology: Du latin humilitas, « bassesse », puis « modestie » chez les auteurs chrétiens, de humilis, « bas ».
  etymons: [{ dictId: latin, headword: humilitas, meaning: bassesse }, { dictId: latin, headword: humilis, meaning: bas }]
  synonyms: [modestie, simplicité]
  family: [humble, humblement, humilier]
- headword: hurluberlu
  partOfSpeech: noun
  gender: masculine
  register: familiar
  minLevel: 4
  emoji: 🤪
  forms: [hurluberlue]
  levels:
    1: Personne qui fait des choses bizarres, comme promener son poisson rouge dans la rue.
    2: Personne étourdie et un peu farfelue.
    3: Individu extravagant, qui parle et agit sans réfléchir.
    4: Personnage fantasque, plus amusant que dangereux, que nul ne prend au sérieux.
    5: Écervelé aux manières brusques ; l'« excentrique » cultive sa singularité, lui ne s'en aperçoit même pas.
    6: Extravagant étourdi ; dans la polémique, le mot disqualifie un adversaire en le rendant risible, ce qui dispense de le réfuter.
    7: Formation expressive, que Rabelais donne pour nom à un saint de fantaisie ; ses syllabes en écho, proches de « berlue », ont servi à peindre l'étourdi extravagant.
  childExample: Quel est cet hurluberlu qui fait du vélo en pyjama, une passoire sur la tête ?
  example: Un hurluberlu déguisé en homard a interrompu la conférence.
  plainEtymology: Vient peut-être de deux vieux mots qui voulaient dire « ébouriffé » et « qui voit de travers ».
  etymology: Origine discutée, peut-être de hurelu, « ébouriffé », et berlu, « qui a la berlue ».
  synonyms: [farfelu, écervelé, olibrius]
- headword: hypallage
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Jeu de poète qui déplace un mot, comme dire « un lit paresseux » quand c'est le dormeur qui l'est.
    2: Façon d'écrire qui donne à un mot l'adjectif qui irait avec un autre.
    3: Figure de style attribuant à un mot de la phrase ce qui convient à un autre.
    4: Déplacement d'une épithète, qui fait passer une qualité d'un être à ce qui l'entoure.
    5: Transfert d'un qualificatif entre deux termes voisins ; elle déplace un mot, alors que la « métonymie » en substitue un à un autre.
    6: En stylistique, discordance entre le support syntaxique d'un adjectif et son support sémantique, comme chez Virgile, où les héros vont « obscurs sous la nuit solitaire ».
    7: Proprement « échange », nom que les rhéteurs, selon Cicéron, donnaient à la métonymie ; le terme s'est spécialisé dans le transfert d'épithète, jadis licence, aujourd'hui ressource poétique.
  childExample: Dire « le cartable fatigué de l'écolier », alors que c'est l'écolier qui est fatigué, c'est une hypallage.
  example: Par une hypallage, le poète qualifie d'avide le comptoir, et non le marchand.
  plainEtymology: Vient d'un mot grec qui veut dire « échange ».
  etymology: Du latin hypallage, pris au grec ὑπαλλαγή, « échange ».
  etymons: [{ dictId: latin, headword: hypallage, meaning: hypallage }, { dictId: greek, headword: ὑπαλλαγή, meaning: échange }]
- headword: hyperbole
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Façon de parler qui exagère beaucoup, comme dire « je meurs de faim ».
    2: Expression très exagérée, employée pour frapper les esprits.
    3: Figure de style qui met une idée en relief en l'exagérant.
    4: Exagération voulue, au service de l'éloge, de l'épopée ou du comique.
    5: Figure qui dit plus que la vérité sans chercher à tromper, à l'inverse de la « litote », qui dit moins pour suggérer davantage.
    6: En pragmatique, exagération ostensible qui enfreint la maxime de qualité de Grice et laisse à l'auditeur le soin de rétablir le juste degré.
    7: Le grec dit l'action de lancer au-delà ; cette idée d'excès a nommé l'exagération oratoire et, chez Apollonios de Perge, l'une des trois coniques.
  childExample: Dire « j'ai une tonne de devoirs », c'est faire une hyperbole.
  example: « Verser des torrents de larmes » est une hyperbole, tant l'exagération est visible.
  otherSenses:
    - { minLevel: 4, text: "En mathématiques, courbe à deux branches, comme celle de la fonction inverse." }
  plainEtymology: Vient d'un mot grec qui veut dire « lancer trop loin ».
  etymology: Par le latin, du grec ὑπερβολή, « excès », de ὑπέρ, « au-delà », et βάλλω, « lancer ».
  etymons: [{ dictId: greek, headword: ὑπερβολή, meaning: excès }, { dictId: greek, headword: βάλλω, meaning: lancer }]
  synonyms: [exagération]
  family: [hyperbolique, parabole]
- headword: hypocrisie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🎭
  levels:
    1: Le fait de sourire à quelqu'un, puis de dire du mal de lui dans son dos.
    2: Défaut de celui qui fait semblant d'être bon ou aimable.
    3: Attitude consistant à cacher ses sentiments et à feindre des vertus que l'on n'a pas.
    4: Écart entretenu entre les principes qu'on affiche et la conduite qu'on tient.
    5: Affectation de vertu ou d'amitié ; elle montre ce qui n'est pas, quand la « dissimulation » se borne à cacher ce qui est.
    6: Vertu simulée, où La Rochefoucauld voit « un hommage que le vice rend à la vertu », puisqu'elle confirme la norme qu'elle enfreint.
    7: Jeu de l'acteur en grec, le mot prend dans les Évangiles le sens de piété feinte ; longtemps fausse dévotion, il s'est étendu à toute duplicité morale.
  childExample: Me sourire puis se moquer de moi dans mon dos, quelle hypocrisie !
  example: À travers Tartuffe, Molière dénonce l'hypocrisie des faux dévots.
  plainEtymology: Vient d'un mot grec qui désignait le jeu d'un acteur.
  etymology: Du bas latin hypocrisis, pris au grec ὑπόκρισις, « jeu de l'acteur, feinte ».
  etymons: [{ dictId: latin, headword: hypocrisis, meaning: feinte }, { dictId: greek, headword: ὑπόκρισις, meaning: jeu de l'acteur }]
  synonyms: [duplicité, fausseté, tartuferie]
  family: [hypocrite, hypocritement]
- headword: hypocrite
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui fait semblant d'être ton ami, mais se moque de toi quand tu es parti.
    2: Qui cache ce qu'il pense et fait semblant d'être gentil.
    3: Qui affecte des sentiments ou des qualités qu'il n'a pas.
    4: Qui se compose un visage vertueux ou amical, par intérêt ou par lâcheté.
    5: Qui joue la vertu ou l'affection ; le « sournois » se cache pour nuire, celui-ci se montre sous un masque.
    6: Qui feint la vertu ; en philosophie morale, se dit de celui qui blâme chez autrui ses propres fautes et perd ainsi le droit de blâmer.
    7: Du nom grec de l'acteur, le mot en est venu à qualifier qui déguise son âme ; Baudelaire le retourne contre son lecteur au seuil des Fleurs du mal.
  childExample: Il est hypocrite, il me fait des compliments et me critique dans mon dos.
  example: Il serait hypocrite de prêcher la sobriété tout en voyageant en jet privé.
  otherSenses:
    - { partOfSpeech: noun, gender: both, minLevel: 4, text: "Personne qui déguise ses véritables sentiments." }
  plainEtymology: Vient du mot grec qui veut dire « acteur ».
  etymology: Du latin hypocrita, pris au grec ὑποκριτής, « acteur ».
  etymons: [{ dictId: latin, headword: hypocrita, meaning: mime }, { dictId: greek, headword: ὑποκριτής, meaning: acteur }]
  synonyms: [faux, fourbe, sournois]
  family: [hypocrisie, hypocritement]
- headword: hypostase
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Ce qui existe pour de bon, par soi-même, comme un arbre et non son ombre.
    2: Pour les philosophes, être qui existe vraiment par lui-même.
    3: Réalité subsistant par elle-même ; chacune des trois personnes de la Trinité chrétienne.
    4: Être doté d'une existence propre ; en mauvaise part, abstraction prise à tort pour une réalité.
    5: Sujet concret qui subsiste en soi, par opposition à l'« essence », commune à plusieurs, et à l'« accident », qui n'existe qu'en autre chose.
    6: Réalité subsistante ; dans le néoplatonisme, chacun des trois principes que sont l'Un, l'Intellect et l'Âme.
    7: Proprement « ce qui se tient dessous », dépôt puis existence réelle ; les Pères cappadociens la distinguent de l'ousia pour dire la personne divine, malgré son calque latin substantia.
  childExample: Pour les savants chrétiens, le Père, le Fils et l'Esprit sont chacun une hypostase.
  example: Chez Plotin, l'Intellect est la deuxième hypostase, procédant de l'Un.
  otherSenses:
    - { minLevel: 7, text: "En linguistique, passage d'un mot dans une autre catégorie grammaticale." }
  plainEtymology: Vient d'un mot grec qui veut dire « ce qui se tient dessous ».
  etymology: Du grec ὑπόστασις, « fondement, substance », de ὑπό, « sous », et στάσις, « position ».
  etymons: [{ dictId: greek, headword: ὑπόστασις, meaning: fondement }, { dictId: greek, headword: στάσις, meaning: position }]
  synonyms: [substance]
  family: [hypostasier, hypostatique]
- headword: hypostasier
  partOfSpeech: verb
  minLevel: 7
  levels:
    1: Croire qu'une idée existe comme une personne, comme si la Chance habitait quelque part.
    2: Prendre une simple idée pour un être réel.
    3: Considérer à tort une abstraction comme une réalité existant par elle-même.
    4: Ériger une notion en puissance autonome, comme lorsqu'on fait agir l'Histoire ou le Marché.
    5: Transformer un concept ou une relation en substance ; « réifier » rabaisse plutôt au rang de chose, ce verbe élève au rang d'absolu.
    6: En sciences sociales, traiter un collectif comme un être doué de volonté, reproche souvent adressé à la conscience collective de Durkheim.
    7: Du vocabulaire de la substance, la critique a tiré le nom d'une erreur ; Kant désigne ainsi le geste qui pose hors de nous, comme objet réel, ce qui n'existe qu'en pensée.
  childExample: Croire que le Hasard est quelqu'un qui décide de tout, c'est l'hypostasier.
  example: Dire que « la société veut », c'est hypostasier une abstraction.
  plainEtymology: Vient d'« hypostase », mot savant pour ce qui existe par soi-même.
  etymology: Formé sur le grec ὑπόστασις, « substance », qui a donné hypostase.
  etymons: [{ dictId: greek, headword: ὑπόστασις, meaning: substance }]
  synonyms: [substantialiser, réifier]
  family: [hypostase, hypostatique]
- headword: hypotypose
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Passage si bien raconté qu'on croit voir la scène, comme au cinéma.
    2: Description si vivante que le lecteur a l'impression d'y être.
    3: Figure de style qui peint une scène comme si elle se déroulait sous nos yeux.
    4: Tableau animé et frappant, qui change le lecteur en témoin pour mieux l'émouvoir.
    5: Description qui rend une scène présente ; elle se définit par son effet, tandis que l'« ekphrasis » moderne se définit par son objet, l'œuvre d'art.
    6: En stylistique, mise sous les yeux obtenue par le détail sensible et les appels à voir, comme lorsque Andromaque, chez Racine, revit la dernière nuit de Troie.
    7: Proprement « esquisse », elle est chez Quintilien la peinture verbale qu'on croit voir plutôt qu'entendre ; Kant reprend le terme pour la présentation sensible d'un concept.
  childExample: L'incendie est si bien raconté qu'on croit voir les flammes, c'est une hypotypose.
  example: Le récit de Théramène est une hypotypose qui met sous nos yeux la mort d'Hippolyte.
  plainEtymology: Vient d'un mot grec qui veut dire « dessin, esquisse ».
  etymology: Du grec ὑποτύπωσις, « esquisse, modèle », de la famille de τύπος, « empreinte ».
  etymons: [{ dictId: greek, headword: ὑποτύπωσις, meaning: esquisse }, { dictId: greek, headword: τύπος, meaning: empreinte }]
  synonyms: [tableau]
- headword: iconoclaste
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui ose se moquer de ce que tous admirent, comme dessiner des moustaches à la Joconde.
    2: Qui s'attaque aux traditions et à ce que les autres respectent.
    3: Qui combat les idées reçues et les gloires établies.
    4: Irrespectueux des valeurs consacrées, avec une audace souvent saluée.
    5: Au propre, qui brise les images saintes ; au figuré, qui attaque ce qu'on vénère, quand l'« anticonformiste » se contente de s'en écarter.
    6: Hostile aux images vénérées ; en histoire byzantine, se dit des empereurs et du parti qui les proscrivirent aux VIIIe et IXe siècles.
    7: Nom infamant donné aux briseurs d'images par leurs adversaires, le mot est devenu un éloge lorsque la modernité a fait une valeur de la rupture avec les traditions.
  childExample: Cet artiste iconoclaste a dessiné des moustaches à la Joconde.
  example: Son essai iconoclaste déboulonne une à une les gloires nationales.
  otherSenses:
    - { partOfSpeech: noun, gender: both, minLevel: 5, text: "Personne qui proscrit ou détruit les images religieuses, les œuvres d'art." }
  plainEtymology: Vient d'un mot grec qui veut dire « briseur d'images ».
  etymology: Du grec byzantin εἰκονοκλάστης, « briseur d'images », de εἰκών, « image », et κλάω, « briser ».
  etymons: [{ dictId: greek, headword: εἰκονοκλάστης, meaning: briseur d'images }, { dictId: greek, headword: εἰκών, meaning: image }]
  synonyms: [irrévérencieux, subversif]
  childSynonyms: [provocateur]
  family: [iconoclasme, icône, iconographie]
- headword: idéalisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Croire très fort à un monde parfait, par exemple sans aucune guerre, et vouloir le construire.
    2: Attitude de celui qui suit ses grandes idées plutôt que son intérêt.
    3: Tendance à régler sa conduite sur un idéal ; doctrine donnant aux idées la première place.
    4: Primauté accordée à l'idéal sur le réel, admirée comme une noblesse ou raillée comme une naïveté.
    5: Primat des idées, opposé dans la conduite au « réalisme » et en métaphysique au « matérialisme ».
    6: En philosophie, doctrine qui fait dépendre de l'esprit la réalité ou sa forme connaissable ; il est immatérialiste chez Berkeley, transcendantal chez Kant, absolu chez Hegel.
    7: Né au XVIIIe siècle pour classer les philosophies qui ramènent l'être à l'idée, le terme s'est ensuite rattaché à « idéal » pour nommer une aspiration morale ou esthétique.
  childExample: Plein d'idéalisme, Hugo est sûr qu'un jour il n'y aura plus aucune guerre.
  example: L'exercice du pouvoir eut vite raison de l'idéalisme de ses vingt ans.
  otherSenses:
    - { minLevel: 5, text: "Doctrine philosophique qui ramène la réalité à la pensée ou aux idées." }
  plainEtymology: Vient du mot « idéal », de la famille d'« idée ».
  etymology: Dérivé d'idéal, du bas latin idealis, qui remonte au grec ἰδέα, « forme, idée ».
  etymons: [{ dictId: latin, headword: idealis, meaning: idéal }, { dictId: greek, headword: ἰδέα, meaning: forme }]
  synonyms: [utopisme]
  family: [idéal, idéaliste, idéaliser, idée]
- headword: idéologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Les idées d'un groupe, comme des lunettes à travers lesquelles il voit le monde entier.
    2: Ensemble d'idées qu'un groupe partage sur la façon d'organiser la société.
    3: Système d'idées et de valeurs qui guide l'action d'un parti, d'une classe ou d'une époque.
    4: Vision du monde orientée vers l'action politique, souvent accusée d'ignorer les faits.
    5: Ensemble de représentations collectives qui justifient un ordre ou sa contestation ; à la différence d'une « doctrine », elle peut agir sans être formulée.
    6: Dans la tradition marxiste, système de représentations qui présente comme universels les intérêts d'une classe et masque les rapports sociaux dont il naît.
    7: Science de la formation des idées chez Destutt de Tracy, discréditée par Napoléon, elle devient avec Marx conscience déformée, puis le nom de tout système de croyances politiques.
  childExample: Les membres de ce parti ont les mêmes idées sur la société, ils partagent une idéologie.
  example: La propagande diffusait l'idéologie du régime jusque dans les manuels scolaires.
  plainEtymology: Vient de deux mots grecs qui veulent dire « étude des idées ».
  etymology: Mot créé par Destutt de Tracy sur le grec ἰδέα, « idée », et λόγος, « discours ».
  etymons: [{ dictId: greek, headword: ἰδέα, meaning: idée }, { dictId: greek, headword: λόγος, meaning: discours }]
  synonyms: [doctrine]
  family: [idéologique, idéologue, idée]
- headword: idiosyncrasie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Ta façon bien à toi de réagir, comme rire quand les autres ont peur.
    2: Manière d'être qui n'appartient qu'à une seule personne.
    3: Tempérament particulier qui fait réagir chaque individu à sa façon.
    4: Singularité profonde d'un être, d'où viennent des goûts et des aversions qu'aucune règle n'explique.
    5: Disposition individuelle à réagir aux agents extérieurs ; irréductible à un type, contrairement au « tempérament », qui se laisse classer.
    6: Particularité individuelle ; en pharmacologie, sensibilité propre à un sujet qui provoque une réaction imprévisible à un médicament ; en linguistique, propriété qu'aucune règle ne prédit.
    7: Dans la médecine grecque, mélange d'humeurs propre à chacun ; le mot nomme ensuite toute singularité de complexion, et Nietzsche s'en sert pour ramener les philosophies à leurs auteurs.
  childExample: Chacun réagit à sa manière bien à lui, selon son idiosyncrasie.
  example: Cette horreur du velours ne s'explique que par l'idiosyncrasie du patient.
  plainEtymology: Vient d'un mot grec qui veut dire « mélange bien à soi ».
  etymology: Du grec ἰδιοσυγκρασία, « tempérament particulier », de ἴδιος, « propre », et σύγκρασις, « mélange ».
  etymons: [{ dictId: greek, headword: ἰδιοσυγκρασία, meaning: tempérament particulier }, { dictId: greek, headword: ἴδιος, meaning: propre }]
  synonyms: [tempérament, singularité, complexion]
  childSynonyms: [caractère]
  family: [idiosyncrasique]
- headword: idoine
  partOfSpeech: adjective
  register: formal
  minLevel: 7
  levels:
    1: Qui est juste ce qu'il faut, comme la bonne clé pour une serrure.
    2: Qui convient parfaitement.
    3: Exactement approprié à un usage ou à une fonction.
    4: Propre à l'emploi prévu ; le mot sent l'administration et se dit souvent avec un sourire.
    5: Qui a les qualités requises pour une fin ; vaut pour les personnes et les moyens, alors qu'« opportun » concerne le moment.
    6: Apte à une fonction ; en droit canonique, se dit du candidat qui réunit les qualités exigées pour un office ou pour l'ordination.
    7: Vieux terme de droit signifiant « apte », conservé par plaisanterie ; Ferdinand Gonseth en a tiré l'idonéisme, qui juge un savoir à sa convenance toujours révisable.
  childExample: Pour cette toute petite vis, il me faut l'outil idoine, celui qui convient pile.
  example: Juriste et polyglotte, elle est la personne idoine pour cette ambassade.
  plainEtymology: Vient d'un mot latin qui veut dire « qui convient ».
  etymology: Du latin idoneus, « approprié, apte ».
  etymons: [{ dictId: latin, headword: idoneus, meaning: approprié }]
  synonyms: [approprié, adéquat, adapté]
  childSynonyms: [adapté]
  family: [idonéité]
- headword: ignoble
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Si méchant que cela dégoûte, comme abandonner son chien au bord de la route.
    2: Qui est très méchant et fait honte.
    3: D'une bassesse morale révoltante.
    4: Si vil qu'il inspire à la fois le mépris et le dégoût.
    5: Moralement bas et, par extension, d'une laideur ou d'une saleté repoussante ; « odieux » appelle la haine, ce mot la répulsion.
    6: Bas et dégradant ; la critique classique en qualifiait les mots et les sujets triviaux, exclus des genres nobles.
    7: D'abord « roturier », l'adjectif a converti l'infériorité de naissance en abjection morale, suivant le même préjugé social que « vilain ».
  childExample: Abandonner son chien au bord de la route, c'est ignoble.
  example: Il exerçait un ignoble chantage sur une vieille dame sans défense.
  otherSenses:
    - { minLevel: 3, text: "Très laid, très sale ou très mauvais." }
  plainEtymology: Vient d'un mot latin qui voulait dire « qui n'est pas noble ».
  etymology: Du latin ignobilis, « inconnu, de basse naissance », contraire de nobilis, « connu, noble ».
  etymons: [{ dictId: latin, headword: ignobilis, meaning: de basse naissance }, { dictId: latin, headword: nobilis, meaning: noble }]
  synonyms: [abject, infâme, odieux]
  childSynonyms: [horrible, dégoûtant]
  family: [ignoblement, noble]
- headword: ignominie
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 6
  levels:
    1: Très grande honte, comme celle d'un chevalier chassé devant tous pour avoir trahi.
    2: Honte terrible causée par une très mauvaise action.
    3: Déshonneur extrême et public ; action qui le mérite.
    4: Dégradation de celui qu'un acte vil ou un outrage expose au mépris de tous.
    5: Comble du déshonneur ; état d'abaissement, alors que l'« opprobre » est la réprobation qui l'inflige et la « honte » le sentiment qui l'accompagne.
    6: Déshonneur public ; à Rome, flétrissure attachée au blâme des censeurs ou au renvoi infamant d'un soldat.
    7: Proprement perte du nom ; le mot a glissé du déshonneur subi, fût-ce par un innocent comme dans le supplice de la croix, à la bassesse de l'acte commis.
  childExample: Le chevalier qui a trahi son roi s'est couvert d'ignominie.
  example: Dégradé devant ses troupes, le traître finit ses jours dans l'ignominie.
  otherSenses:
    - { minLevel: 5, text: "Action ou parole d'une extrême bassesse." }
  plainEtymology: Vient d'un mot latin qui veut dire « perte de son bon nom ».
  etymology: Du latin ignominia, « déshonneur », de in- privatif et nomen, « nom ».
  etymons: [{ dictId: latin, headword: ignominia, meaning: déshonneur }, { dictId: latin, headword: nomen, meaning: nom }]
  synonyms: [infamie, déshonneur, opprobre]
  childSynonyms: [honte]
  family: [ignominieux, ignominieusement]
- headword: illusion
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Ce qu'on croit voir et qui n'est pas vrai, comme dans un tour de magie.
    2: Impression fausse que l'on prend pour la réalité.
    3: Perception ou croyance erronée, due à une apparence trompeuse.
    4: Erreur des sens ou de l'esprit, d'autant plus tenace qu'elle séduit.
    5: Apparence trompeuse qui persiste même reconnue, à la différence de l'« erreur » ; elle déforme un objet réel, quand l'« hallucination » s'en passe.
    6: Croyance trompeuse ; Freud la définit moins par sa fausseté que par le désir qui la motive, et applique cette analyse à la religion.
    7: Raillerie en latin, puis tromperie du démon, le mot nomme l'apparence prise pour le réel ; le théâtre baroque en fait un art, Kant une pente inévitable de la raison.
  childExample: Ces deux traits semblent différents, mais c'est une illusion d'optique.
  example: Les miroirs donnent l'illusion d'une pièce deux fois plus grande.
  otherSenses:
    - { minLevel: 3, text: "« Se faire des illusions », espérer une chose qui n'arrivera pas." }
  plainEtymology: Vient d'un verbe latin qui veut dire « se jouer de quelqu'un ».
  etymology: Du latin illusio, « ironie », puis « tromperie », de illudere, « se jouer de », composé de ludere, « jouer ».
  etymons: [{ dictId: latin, headword: illusio, meaning: tromperie }, { dictId: latin, headword: ludere, meaning: jouer }]
  synonyms: [mirage, leurre, chimère]
  family: [illusoire, illusionniste, désillusion]
- headword: illusoire
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qu'on espère pour rien, comme trouver un trésor au pied de l'arc-en-ciel.
    2: Qui semble vrai ou possible, mais ne l'est pas.
    3: Qui trompe par une fausse apparence et ne se réalise pas.
    4: Qui entretient un espoir ou une assurance sans fondement.
    5: Qui promet ce qu'il ne peut tenir ; garde une vraisemblance dont est dépourvu ce qu'on dit « chimérique ».
    6: Dépourvu d'effet réel ; la Cour européenne des droits de l'homme oppose aux droits ainsi qualifiés des droits concrets et effectifs.
    7: D'abord dit, au palais, d'un acte fait pour tromper, l'adjectif a perdu l'idée d'intention et désigne ce qui n'a de réalité que dans notre attente.
  childExample: Il est illusoire d'espérer vider la mer avec un seau.
  example: Cette digue fissurée n'offre aux habitants qu'une sécurité illusoire.
  plainEtymology: Vient d'un mot latin qui veut dire « trompeur ».
  etymology: Du bas latin illusorius, « trompeur », de illudere, « se jouer de ».
  etymons: [{ dictId: latin, headword: illusorius, meaning: trompeur }, { dictId: latin, headword: illudere, meaning: se jouer de }]
  synonyms: [trompeur, vain, chimérique]
  family: [illusion, illusoirement, illusionner]
- headword: illustrer
  partOfSpeech: verb
  minLevel: 4
  emoji: 🎨
  levels:
    1: Faire des dessins pour accompagner une histoire ou une poésie.
    2: Ajouter des images à un texte.
    3: Orner un ouvrage de dessins ou de photographies qui l'accompagnent et l'éclairent.
    4: Accompagner un texte d'images qui en proposent une lecture, ou une idée d'exemples qui la rendent sensible.
    5: Éclairer par l'image ou par l'exemple ; c'est faire voir, non « démontrer », et servir un propos, non simplement « décorer ».
    6: Dans les arts du livre, associer à un texte des images qui le commentent, comme le fit Gustave Doré pour Dante et pour Perrault.
    7: Mettre en lumière, donc rendre glorieux, ce que Du Bellay voulait pour le français ; le sens d'orner d'images s'impose au XIXe siècle avec l'essor de la gravure de presse.
  childExample: Prends tes crayons de couleur pour illustrer ta poésie.
  example: L'éditeur a choisi une aquarelliste pour illustrer ce recueil de contes.
  otherSenses:
    - { minLevel: 3, text: "Rendre une idée plus claire par un exemple." }
    - { minLevel: 4, text: "« S'illustrer », se rendre célèbre, se distinguer." }
  plainEtymology: Vient d'un mot latin qui veut dire « éclairer ».
  etymology: Du latin illustrare, « éclairer, mettre en lumière ».
  etymons: [{ dictId: latin, headword: illustrare, meaning: éclairer }]
  synonyms: [orner, imager]
  family: [illustration, illustrateur, illustre]
- headword: imagination
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 💭
  levels:
    1: Ce qui te permet d'inventer des histoires et de changer un carton en fusée.
    2: Capacité d'inventer et de voir des choses dans sa tête.
    3: Faculté de se représenter ce qui est absent ou ce qui n'existe pas.
    4: Pouvoir de former et de combiner des images, source de création comme d'égarement.
    5: Faculté de produire des représentations, qui, à la différence de la « mémoire », ne les rapporte pas à un passé vécu.
    6: Faculté de rendre présent un objet absent ; chez Kant, elle relie la sensibilité à l'entendement en fournissant des schèmes aux concepts.
    7: Puissance des images, « maîtresse d'erreur et de fausseté » pour Pascal, elle devient chez Baudelaire la « reine des facultés », à mesure que créer l'emporte sur imiter.
  childExample: Avec un peu d'imagination, ce carton devient une fusée.
  example: Ces monstres n'existent pas, ils sont le fruit de son imagination.
  plainEtymology: Vient du mot latin qui veut dire « image ».
  etymology: Du latin imaginatio, « vision, représentation », qui remonte à imago, « image ».
  etymons: [{ dictId: latin, headword: imaginatio, meaning: représentation }, { dictId: latin, headword: imago, meaning: image }]
  synonyms: [inventivité, créativité, fantaisie]
  family: [imaginer, imaginaire, imaginatif, image]
- headword: imiter
  partOfSpeech: verb
  minLevel: 2
  emoji: 🦜
  levels:
    1: Faire pareil qu'un autre, comme miauler pour faire le chat.
    2: Reproduire les gestes, la voix ou la conduite de quelqu'un.
    3: Chercher à reproduire ce que l'on prend pour modèle.
    4: Se régler sur un modèle, par admiration, par jeu ou pour tromper.
    5: Reproduire une manière, avec plus de liberté que « copier » et sans la moquerie de « singer ».
    6: Reproduire une conduite observée, mécanisme d'apprentissage pour les psychologues et, selon Gabriel Tarde, principe même du lien social.
    7: Suivre un modèle, la nature ou les Anciens ; cette règle des arts, d'Aristote aux classiques, n'est devenue un reproche qu'avec le culte romantique de l'originalité.
  childExample: Nino sait imiter le cri du coq à la perfection.
  example: Cet humoriste peut imiter la voix de tous les présidents.
  otherSenses:
    - { minLevel: 3, text: "Avoir le même aspect qu'une autre matière." }
    - { minLevel: 3, text: "Contrefaire une signature ou un objet." }
  plainEtymology: Vient d'un mot latin qui veut dire « reproduire ».
  etymology: Du latin imitari, « reproduire », apparenté à imago, « image ».
  etymons: [{ dictId: latin, headword: imitari, meaning: reproduire }]
  synonyms: [copier, reproduire, mimer]
  family: [imitation, imitateur, inimitable]
- headword: immanence
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Le fait d'être dans une chose et pas au-dessus, comme la vie est dans l'arbre.
    2: Fait d'être présent à l'intérieur d'une chose, sans venir d'ailleurs.
    3: Caractère de ce qui a son principe en soi-même et non au-dehors.
    4: Présence du divin ou du sens dans le monde même, sans recours à un au-delà.
    5: Intériorité d'un principe à ce qu'il régit, par opposition à la « transcendance », qui le place au-dessus et à part.
    6: En métaphysique, statut d'une cause qui ne sort pas d'elle-même pour produire ses effets, tel le Dieu de Spinoza, en qui sont toutes choses.
    7: La scolastique opposait l'action qui demeure dans l'agent à celle qui passe au-dehors ; la notion en est venue à nommer un monde sans extériorité, dont Deleuze trace le « plan ».
  childExample: Penser que Dieu est dans la nature et non au-dessus d'elle, c'est croire à son immanence.
  example: À la transcendance du Créateur, Spinoza oppose l'immanence d'un Dieu identique à la nature.
  plainEtymology: Vient de mots latins qui veulent dire « rester dedans ».
  etymology: Dérivé d'immanent, du latin scolastique immanens, formé de in, « dans », et manere, « demeurer ».
  etymons: [{ dictId: latin, headword: immanens, meaning: qui demeure dans }, { dictId: latin, headword: manere, meaning: demeurer }]
  synonyms: [inhérence, intériorité]
  family: [immanent, immanentisme]
- headword: immémorial
  partOfSpeech: adjective
  minLevel: 6
  forms: [immémoriale, immémoriaux]
  levels:
    1: Si vieux que même les grands-parents de tes grands-parents ne savaient pas quand ça a commencé.
    2: Si ancien que personne ne se souvient de son début.
    3: Dont l'origine est trop lointaine pour qu'on en ait gardé le souvenir.
    4: Qui se perd dans la nuit des temps et tire de là son prestige.
    5: Antérieur à tout souvenir ; à la différence de « séculaire » ou de « millénaire », il exclut qu'on compte les années.
    6: Sans commencement connu ; dans l'ancien droit, se disait d'une possession dont nul vivant n'avait vu l'origine, et qui pouvait tenir lieu de titre.
    7: Terme de juriste pour ce qui excède la mémoire des hommes ; Levinas l'applique à un passé qui ne fut jamais présent, d'où procède la responsabilité pour autrui.
  childExample: Ce feu de joie est un usage immémorial, personne ne sait quand il a commencé.
  example: Les bergers transhument selon un rite immémorial, dont l'origine s'est perdue.
  plainEtymology: Vient de mots latins qui veulent dire « sans souvenir ».
  etymology: Du latin médiéval immemorialis, formé de in- privatif et de memoria, « mémoire ».
  etymons: [{ dictId: latin, headword: immemorialis, meaning: hors de mémoire }, { dictId: latin, headword: memoria, meaning: mémoire }]
  synonyms: [ancestral, antique]
  childSynonyms: [ancien]
  family: [mémoire, mémorial, mémorable]
- headword: immense
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Si grand qu'on n'en voit pas le bout, comme la mer.
    2: Qui est très grand ou très étendu.
    3: Dont l'étendue, la taille ou l'intensité est considérable.
    4: Si vaste que le regard ou l'esprit renonce à le mesurer.
    5: Très étendu et, au figuré, très intense ou très éminent ; renchérit sur « vaste » sans nier toute borne comme « infini ».
    6: Qui passe toute mesure ; en théologie, se dit de Dieu en tant qu'aucun lieu ne le circonscrit.
    7: Au sens strict « non mesuré », donc illimité ; l'hyperbole a usé l'adjectif jusqu'à en faire un simple intensif de « grand ».
  childExample: L'océan est immense, on n'en voit pas le bout.
  example: Une plaine immense s'étendait à perte de vue.
  plainEtymology: Vient d'un mot latin qui veut dire « qu'on ne peut pas mesurer ».
  etymology: Du latin immensus, « sans mesure », de in- privatif et du participe de metiri, « mesurer ».
  etymons: [{ dictId: latin, headword: immensus, meaning: sans mesure }, { dictId: latin, headword: metiri, meaning: mesurer }]
  synonyms: [vaste, énorme, gigantesque]
  family: [immensité, immensément]
- headword: imminent
  partOfSpeech: adjective
  minLevel: 4
  emoji: ⏳
  forms: [imminente]
  levels:
    1: Qui va arriver tout de suite, comme l'orage quand le ciel devient noir.
    2: Qui est sur le point de se produire.
    3: Qui doit survenir dans très peu de temps.
    4: Tout près d'arriver, souvent avec une nuance de menace.
    5: Sur le point d'advenir, plus pressant que « prochain » ; à ne pas confondre avec son paronyme « éminent », qui signifie supérieur.
    6: Près de se réaliser ; en droit du travail, qualifie le danger grave et tout proche qui autorise le salarié à exercer son droit de retrait.
    7: Le latin peignait ce qui surplombe et va tomber ; la proximité dans l'espace est devenue proximité dans le temps, et la menace s'est peu à peu estompée.
  childExample: Les portes du train se ferment, le départ est imminent.
  example: On évacua l'immeuble en hâte, son effondrement étant imminent.
  plainEtymology: Vient d'un verbe latin qui veut dire « être suspendu au-dessus ».
  etymology: Du latin imminens, participe de imminere, « surplomber, menacer ».
  etymons: [{ dictId: latin, headword: imminere, meaning: menacer }]
  synonyms: [proche, prochain]
  family: [imminence]
- headword: immuable
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui ne change jamais, comme le jour qui revient toujours après la nuit.
    2: Qui reste toujours pareil.
    3: Qui n'est pas sujet au changement.
    4: Que le temps n'altère pas, d'une constance rassurante ou pesante.
    5: Qui demeure identique à soi ; nie le changement, tandis qu'« immobile » nie le mouvement et « éternel » la fin.
    6: Soustrait à toute modification ; en programmation, se dit d'un objet dont l'état ne peut plus changer après sa création.
    7: Attribut des Idées platoniciennes, puis du Dieu d'Augustin, l'adjectif dit l'être qui ne change pas ; il a survécu à son contraire « muable ».
  childExample: L'ordre des saisons est immuable, l'été suit toujours le printemps.
  example: Depuis quarante ans, ses matinées obéissent à un rituel immuable.
  plainEtymology: Vient du verbe « muer », qui voulait dire « changer ».
  etymology: De l'ancien adjectif muable, d'après le latin immutabilis, « qui ne change pas », de mutare, « changer ».
  etymons: [{ dictId: latin, headword: immutabilis, meaning: qui ne change pas }, { dictId: latin, headword: mutare, meaning: changer }]
  synonyms: [invariable, inaltérable, constant]
  family: [immuablement, immuabilité, muer]
- headword: immunité
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🛡️
  levels:
    1: Le bouclier de ton corps contre un microbe, par exemple après un vaccin.
    2: Capacité du corps à se défendre contre une maladie.
    3: Résistance naturelle ou acquise d'un organisme à un agent infectieux.
    4: Protection assurée par les défenses de l'organisme, qui gardent la mémoire des infections et des vaccins.
    5: État de qui est à l'abri d'une maladie ou, en droit, de poursuites ; l'« impunité » n'est que l'absence de châtiment.
    6: Ensemble des mécanismes de défense d'un organisme, les uns innés et immédiats, les autres adaptatifs, portés par des lymphocytes spécifiques d'un antigène.
    7: Exemption de charges à Rome, privilège des terres d'Église au Moyen Âge, le terme juridique a fourni à la médecine du XIXe siècle le nom de la résistance aux infections.
  childExample: Ce vaccin te donne une immunité contre la rougeole.
  example: Les anticorps maternels confèrent au nourrisson une immunité de quelques mois.
  otherSenses:
    - { minLevel: 4, text: "Protection contre les poursuites, accordée aux parlementaires ou aux diplomates." }
  plainEtymology: Vient d'un mot latin qui voulait dire « dispense d'impôt ».
  etymology: Du latin immunitas, « exemption », de in- privatif et munus, « charge ».
  etymons: [{ dictId: latin, headword: immunitas, meaning: exemption }, { dictId: latin, headword: munus, meaning: charge }]
  synonyms: [protection, résistance]
  family: [immuniser, immunitaire, immunologie]
- headword: impartial
  partOfSpeech: adjective
  minLevel: 4
  emoji: ⚖️
  forms: [impartiale, impartiaux]
  levels:
    1: Qui n'a pas de chouchou, comme un bon arbitre.
    2: Qui juge sans favoriser personne.
    3: Qui est sans parti pris.
    4: Qui fait taire ses préférences et ses intérêts pour juger avec équité.
    5: Qui tranche sans faveur ni prévention, alors que celui qui reste « neutre » s'abstient de trancher.
    6: Exempt de parti pris ; le procès équitable l'exige du tribunal, tant dans la conviction personnelle du juge que dans les apparences qu'il donne.
    7: Qui n'épouse aucun parti, idéal de l'historien et du juge ; Adam Smith fonde la conscience morale sur un spectateur intérieur doté de cette qualité.
  childExample: Un arbitre doit être impartial et ne favoriser aucune équipe.
  example: Ami de l'accusé, ce juré ne saurait être impartial.
  plainEtymology: C'est le contraire de « partial », qui veut dire « qui prend parti ».
  etymology: Dérivé négatif de partial, qui remonte au latin pars, « partie, parti ».
  etymons: [{ dictId: latin, headword: pars, meaning: partie }]
  synonyms: [équitable, objectif, juste]
  family: [impartialité, partial, parti]
- headword: impassible
  partOfSpeech: adjective
  minLevel: 4
  emoji: 😐
  levels:
    1: Dont le visage ne bouge pas, comme un garde à qui l'on fait des grimaces.
    2: Qui ne montre aucune émotion.
    3: Qui n'éprouve ou ne laisse paraître aucun trouble.
    4: D'un calme indéchiffrable, dû à la maîtrise de soi ou à la froideur.
    5: Qui ne trahit rien de ce qu'il ressent, sans être pour autant « insensible » ; se dit surtout du visage et du maintien.
    6: Étranger à l'émotion ; en histoire littéraire, qualifie l'idéal des parnassiens et de Flaubert, qui refusent l'épanchement personnel.
    7: Terme de théologie, « incapable de souffrir », dit de Dieu et des corps glorieux ; il est passé de l'absence de passion à l'absence de ses signes.
  childExample: Malgré nos grimaces, le garde reste impassible.
  example: L'accusé écouta le verdict, impassible, sans qu'un muscle de son visage ne bouge.
  plainEtymology: Vient d'un mot latin qui veut dire « qui ne peut pas souffrir ».
  etymology: Du latin chrétien impassibilis, « incapable de souffrir », de in- privatif et pati, « subir ».
  etymons: [{ dictId: latin, headword: impassibilis, meaning: incapable de souffrir }, { dictId: latin, headword: pati, meaning: subir }]
  synonyms: [imperturbable, flegmatique]
  childSynonyms: [calme]
  family: [impassibilité, impassiblement, passion]
- headword: impatient
  partOfSpeech: adjective
  minLevel: 2
  forms: [impatiente]
  levels:
    1: Qui a du mal à attendre, comme toi devant tes cadeaux d'anniversaire.
    2: Qui n'aime pas attendre ou qui a hâte de quelque chose.
    3: Qui supporte mal l'attente ou désire vivement ce qui tarde.
    4: Que tout délai agite, d'agacement ou de joyeuse anticipation.
    5: Incapable d'attendre avec calme ; décrit un état intérieur, alors qu'on peut être « pressé » par les seules circonstances.
    6: Qui supporte mal le délai ; en économie, se dit d'un agent à forte préférence pour le présent, qui déprécie les gains futurs.
    7: Au sens latin, « qui ne peut endurer », le joug ou le frein dans la langue classique ; l'usage a réduit à l'attente ce qu'on ne supporte pas.
  childExample: Léo est impatient d'ouvrir ses cadeaux, il ne tient plus en place.
  example: Un client impatient regardait sa montre en tambourinant sur le comptoir.
  plainEtymology: Vient d'un mot latin qui veut dire « qui ne supporte pas ».
  etymology: Du latin impatiens, « qui ne peut supporter », de in- privatif et pati, « endurer ».
  etymons: [{ dictId: latin, headword: impatiens, meaning: qui ne peut supporter }, { dictId: latin, headword: pati, meaning: endurer }]
  synonyms: [pressé, fébrile]
  family: [impatience, impatienter, impatiemment, patient]
- headword: impavide
  partOfSpeech: adjective
  register: formal
  minLevel: 6
  levels:
    1: Qui ne tremble pas du tout, même devant un lion qui rugit.
    2: Qui ne montre aucune peur.
    3: Qui n'éprouve ou ne trahit aucune crainte devant le danger.
    4: D'une fermeté tranquille face au péril, parfois jusqu'à sembler indifférent.
    5: Inaccessible à la peur ; il attend le danger sans ciller, tandis que l'« intrépide » court à sa rencontre.
    6: Sans effroi ; l'épithète convient au sage de la morale antique, tel le juste d'Horace, que les ruines du monde frapperaient sans l'épouvanter.
    7: Latinisme signifiant « sans peur », dont le radical n'est plus senti ; l'attraction d'« impassible » tend à l'étendre à toute absence de réaction.
  childExample: Le dragon rugit, mais le chevalier, impavide, n'a pas peur du tout.
  example: Ignorant la peur, le capitaine demeurait impavide sous la mitraille.
  plainEtymology: Vient d'un mot latin qui veut dire « sans peur ».
  etymology: Du latin impavidus, « sans peur », de la famille de pavor, « effroi ».
  etymons: [{ dictId: latin, headword: impavidus, meaning: sans peur }, { dictId: latin, headword: pavor, meaning: effroi }]
  synonyms: [intrépide, imperturbable, inébranlable]
  childSynonyms: [courageux]
  family: [impavidité, peur]
- headword: impérialisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Quand un pays puissant veut commander de plus en plus d'autres pays.
    2: Politique d'un pays qui cherche à en dominer d'autres.
    3: Politique d'expansion par laquelle un État place d'autres peuples sous sa dépendance.
    4: Volonté de domination militaire, économique ou culturelle ; le mot sert surtout à la dénoncer.
    5: Extension de la puissance d'un État, qui, à la différence du « colonialisme », peut se passer d'occupation ; au figuré, prétention à tout régenter.
    6: Expansion dominatrice des grandes puissances, que Hobson explique par l'excédent de capitaux et où Lénine voit le stade suprême du capitalisme.
    7: D'abord attachement au régime napoléonien, le mot reçoit de l'anglais, à la fin du XIXe siècle, le sens d'expansion dominatrice, revendiquée avant d'être condamnée.
  childExample: Ce pays veut conquérir et commander tous les autres, c'est de l'impérialisme.
  example: Le partage de l'Afrique marque l'apogée de l'impérialisme européen.
  plainEtymology: Vient d'« impérial », de la famille du mot « empire ».
  etymology: Dérivé d'impérial, qui remonte au latin imperium, « commandement » ; le sens moderne vient de l'anglais imperialism.
  etymons: [{ dictId: latin, headword: imperium, meaning: commandement }]
  synonyms: [expansionnisme, hégémonisme]
  family: [impérialiste, impérial, empire]
- headword: impéritie
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 7
  levels:
    1: Le fait de ne pas savoir faire son métier, comme un capitaine incapable de diriger son bateau.
    2: Manque de savoir-faire dans son travail.
    3: Incapacité dans l'exercice de sa profession ou de sa fonction.
    4: Incompétence grave, reprochée surtout à ceux qui commandent ou gouvernent.
    5: Ignorance de ce que l'on devrait savoir par état ; défaut d'aptitude, quand l'« incurie » est un défaut de soin.
    6: Inhabileté professionnelle, que le droit romain assimilait déjà à une faute, le médecin ou l'artisan répondant de l'art qu'il prétend exercer.
    7: Simple inexpérience en latin, le mot, de même racine qu'« expert », s'est spécialisé dans l'incapacité coupable des hommes de l'art, des généraux et des ministres.
  childExample: Le bateau s'est échoué par l'impéritie du capitaine, qui ne savait pas lire une carte.
  example: La défaite tient à l'impéritie de généraux qui ignoraient tout de leur métier.
  plainEtymology: Vient d'un mot latin qui veut dire « manque d'expérience ».
  etymology: Du latin imperitia, « inexpérience », de in- privatif et peritus, « expérimenté ».
  etymons: [{ dictId: latin, headword: imperitia, meaning: inexpérience }, { dictId: latin, headword: peritus, meaning: expérimenté }]
  synonyms: [incompétence, incapacité, inaptitude]
- headword: impétueux
  partOfSpeech: adjective
  register: formal
  minLevel: 4
  forms: [impétueuse]
  levels:
    1: Qui fonce avec force, comme un torrent qui dévale la montagne.
    2: Qui avance ou agit avec force et rapidité.
    3: Dont le mouvement ou le caractère est violent et rapide.
    4: Emporté par un élan que rien ne semble pouvoir contenir.
    5: Qui se précipite avec violence, vent, fleuve ou tempérament ; dit la puissance de l'élan, là où « impulsif » dit le défaut de réflexion.
    6: Qui agit par assaut ; Machiavel, dans Le Prince, juge cette manière préférable à la circonspection pour maîtriser la fortune, et cite Jules II.
    7: Animé d'un élan violent ; l'adjectif dérive du nom latin de l'assaut, impetus, dont la physique médiévale fit la force imprimée à un projectile.
  childExample: Le torrent impétueux emporte les branches et les cailloux.
  example: Rien ne résista à l'assaut impétueux de la cavalerie.
  plainEtymology: Vient d'un mot latin qui veut dire « élan ».
  etymology: Du bas latin impetuosus, de impetus, « élan, assaut ».
  etymons: [{ dictId: latin, headword: impetuosus, meaning: violent }, { dictId: latin, headword: impetus, meaning: élan }]
  synonyms: [fougueux, déchaîné, véhément]
  family: [impétuosité, impétueusement]
- headword: impitoyable
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui n'a pitié de personne, comme un ogre que les larmes ne touchent pas.
    2: Qui est très dur et ne pardonne rien.
    3: Inaccessible à la pitié ; qui ne fait grâce de rien.
    4: D'une dureté qui n'épargne aucune faiblesse, dans l'action comme dans le jugement.
    5: Que la souffrance d'autrui n'arrête pas, sans qu'il y prenne le plaisir du « cruel » ; se dit aussi d'un regard ou d'une concurrence.
    6: Sans pitié ; sous la plume des critiques, le mot devient éloge pour l'observation d'un moraliste ou d'un romancier qui refuse toute complaisance.
    7: Qui ne ressent pas la pitié ; l'adjectif nie l'ancien sens actif de « pitoyable », « compatissant », si bien que les deux mots ont cessé d'être contraires.
  childExample: Le pirate impitoyable n'a pitié d'aucun prisonnier.
  example: Impitoyable envers les vaincus, il n'épargna ni les blessés ni les vieillards.
  plainEtymology: Vient du mot « pitié », avec « im- » qui veut dire « sans ».
  etymology: Dérivé négatif de pitoyable, « qui a pitié », de pitié, issu du latin pietas.
  etymons: [{ dictId: latin, headword: pietas, meaning: piété }]
  synonyms: [implacable, inflexible, inexorable]
  childSynonyms: [dur, cruel]
  family: [pitié, pitoyable, impitoyablement, apitoyer]
- headword: implacable
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Que rien ne calme ni n'arrête, comme la reine qui poursuit Blanche-Neige.
    2: Qu'on ne peut ni calmer ni adoucir.
    3: Dont on ne peut apaiser la violence ou la rigueur.
    4: Qui poursuit son but sans relâche ni pardon ; se dit aussi d'un raisonnement sans faille.
    5: Que rien n'apaise, haine ou ennemi, quand « inexorable » désigne ce qu'aucune prière ne fléchit ; par extension, à quoi l'on ne peut échapper.
    6: Impossible à apaiser ; dans la tragédie, épithète de la divinité acharnée sur une lignée, comme la Vénus qu'invoque Phèdre chez Racine.
    7: Dit en latin des colères qu'aucune offrande ne désarme, l'adjectif s'est étendu des volontés aux enchaînements impersonnels, logique, maladie ou soleil.
  childExample: La reine poursuit Blanche-Neige d'une haine implacable, que rien ne calme.
  example: Avec une logique implacable, le procureur démonta chaque alibi.
  plainEtymology: Vient d'un mot latin qui veut dire « qu'on ne peut pas calmer ».
  etymology: Du latin implacabilis, de in- privatif et placare, « apaiser ».
  etymons: [{ dictId: latin, headword: implacabilis, meaning: impossible à apaiser }, { dictId: latin, headword: placare, meaning: apaiser }]
  synonyms: [impitoyable, inexorable, inflexible]
  childSynonyms: [dur]
  family: [implacablement, implacabilité]
- headword: implicite
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qu'on comprend sans que ce soit dit, comme « il est tard » pour « va te coucher ».
    2: Qui n'est pas dit, mais que l'on peut deviner.
    3: Contenu dans un propos ou dans un fait sans être formellement exprimé.
    4: Laissé à la déduction du lecteur ou de l'auditeur, par économie, par tact ou par ruse.
    5: Qui découle de ce qui est dit sans être énoncé ; « tacite » qualifie plutôt un accord qui se passe de toute parole.
    6: En pragmatique, se dit du contenu transmis sans être posé, qu'il soit présupposé par l'énoncé ou sous-entendu en contexte, selon la distinction de Ducrot.
    7: Proprement « enveloppé dans les plis » ; les théologiens qualifiaient ainsi la foi qui adhère à des dogmes sans les connaître, d'où le sens de contenu non formulé.
  childExample: Quand maman dit « il est tard », le message implicite est « va te coucher ».
  example: Sans être formulé, le reproche était implicite dans sa question.
  plainEtymology: Vient d'un mot latin qui veut dire « plié à l'intérieur ».
  etymology: Du latin implicitus, « enveloppé », participe de implicare, « plier dans ».
  etymons: [{ dictId: latin, headword: implicitus, meaning: enveloppé }, { dictId: latin, headword: implicare, meaning: plier dans }]
  synonyms: [sous-entendu, tacite]
  family: [implicitement, impliquer, explicite]
- headword: implorer
  partOfSpeech: verb
  minLevel: 3
  emoji: 🙏
  levels:
    1: Demander très fort, à genoux ou les larmes aux yeux.
    2: Supplier quelqu'un en essayant de le toucher.
    3: Demander humblement et avec insistance une aide ou une grâce.
    4: Faire appel, dans la détresse, à la pitié de qui tient notre sort entre ses mains.
    5: Supplier de façon pathétique ; à la différence de « supplier », il admet pour complément la faveur demandée autant que la personne.
    6: Demander en suppliant ; dans la théorie des actes de langage, acte directif accompli en position de faiblesse, sans aucun droit à faire valoir.
    7: Proprement « appeler en pleurant », le verbe garde des rites antiques de supplication, puis de la prière chrétienne, l'idée d'une demande qui n'attend rien que de la grâce.
  childExample: À genoux et en larmes, le voleur vient implorer le pardon du roi.
  example: Il ne restait au condamné qu'à implorer la clémence de ses juges.
  plainEtymology: Vient d'un mot latin qui veut dire « demander en pleurant ».
  etymology: Du latin implorare, « invoquer avec des larmes », de plorare, « pleurer ».
  etymons: [{ dictId: latin, headword: implorare, meaning: invoquer en pleurant }, { dictId: latin, headword: plorare, meaning: pleurer }]
  synonyms: [supplier, adjurer, conjurer]
  family: [imploration, implorant, déplorer]
- headword: imposture
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🥸
  levels:
    1: Gros mensonge de celui qui se fait passer pour un autre, comme le loup déguisé en grand-mère.
    2: Tromperie d'une personne qui prétend être ce qu'elle n'est pas.
    3: Action de tromper en usurpant un nom, un titre ou un mérite.
    4: Mensonge soutenu dans la durée, sur lequel se bâtit une réputation ou un pouvoir.
    5: Tromperie qui engage toute une identité ou toute une doctrine, quand la « supercherie » n'est qu'un tour ponctuel.
    6: Usurpation d'une qualité ; en psychologie, le sentiment d'en commettre une hante des personnes compétentes qui attribuent leur réussite à la chance.
    7: Art d'« en imposer » par de fausses apparences ; libertins et philosophes des Lumières en ont fait une explication des religions, ramenées à la ruse de leurs fondateurs.
  childExample: Ce prince était en réalité un voleur déguisé, quelle imposture !
  example: Le faux médecin exerça dix ans avant que son imposture ne soit découverte.
  plainEtymology: Vient d'un mot latin qui veut dire « tromperie ».
  etymology: Du bas latin impostura, « tromperie », de imponere, « imposer, abuser ».
  etymons: [{ dictId: latin, headword: impostura, meaning: tromperie }, { dictId: latin, headword: imponere, meaning: imposer }]
  synonyms: [tromperie, mystification, supercherie]
  family: [imposteur, imposer]
- headword: impulsif
  partOfSpeech: adjective
  minLevel: 4
  forms: [impulsive]
  levels:
    1: Qui agit tout de suite sans réfléchir, comme celui qui jette ses cartes dès qu'il perd.
    2: Qui suit sa première envie sans penser aux conséquences.
    3: Qui cède à des mouvements spontanés et irréfléchis.
    4: Chez qui l'acte devance la réflexion, quitte à être aussitôt regretté.
    5: Qui obéit à la poussée du moment ; signale un manque de contrôle, là où « spontané » loue le naturel.
    6: En psychologie, qui peine à inhiber une réponse et préfère une récompense immédiate à un gain différé plus grand.
    7: D'abord actif, dit en mécanique de la force qui pousse, l'adjectif est devenu passif chez les aliénistes du XIXe siècle, pour le sujet poussé à agir malgré lui.
  childExample: Max est impulsif, il agit d'abord et réfléchit après.
  example: Il regrette déjà cet achat impulsif, décidé en dix secondes.
  plainEtymology: Vient d'un verbe latin qui veut dire « pousser ».
  etymology: Du latin médiéval impulsivus, formé sur le participe de impellere, « pousser ».
  etymons: [{ dictId: latin, headword: impellere, meaning: pousser }]
  synonyms: [irréfléchi, emporté]
  family: [impulsion, impulsivité, impulsivement]
- headword: inanité
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 6
  levels:
    1: Le fait de ne servir à rien, comme remplir un seau percé.
    2: Caractère de ce qui est complètement inutile.
    3: Caractère de ce qui est vain, vide de sens ou d'effet.
    4: Vide d'un effort ou d'un discours, constaté avec amertume ou dédain.
    5: Absence totale de contenu ou de portée ; à distinguer de l'« insanité », qui est déraison, et de l'« inanition », épuisement par le jeûne.
    6: Vide de sens ; Mallarmé en fait un emblème de sa poétique avec l'« aboli bibelot » du sonnet en -yx, objet réduit à sa sonorité.
    7: Le latin désignait le vide physique, celui où Lucrèce fait tomber les atomes ; le français n'a guère retenu que le néant des entreprises et des paroles.
  childExample: En voyant son seau percé, Paul comprend l'inanité de ses efforts.
  example: La reprise des combats démontra l'inanité de ces pourparlers.
  plainEtymology: Vient d'un mot latin qui veut dire « vide ».
  etymology: Du latin inanitas, « vide, vanité », de inanis, « vide ».
  etymons: [{ dictId: latin, headword: inanitas, meaning: vanité }, { dictId: latin, headword: inanis, meaning: vide }]
  synonyms: [vanité, vacuité, inutilité]
  childSynonyms: [inutilité]
  family: [inanition]
- headword: incarner
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Être l'image vivante d'une idée, comme le renard des fables est l'image de la ruse.
    2: Représenter parfaitement une qualité ou une idée.
    3: Donner à une notion abstraite une forme vivante et visible.
    4: Prêter son corps et sa vie à une valeur ou à un rôle, au point de se confondre avec eux.
    5: Rendre présente une idée en sa personne ; un objet peut la « symboliser », mais il faut d'ordinaire un vivant pour lui donner chair.
    6: Donner corps à une abstraction ; en théorie politique, se dit du chef qui prétend être la nation, au lieu d'en être seulement le mandataire.
    7: Verbe de la théologie du Verbe fait chair, il s'est sécularisé pour dire qu'une idée, une époque ou un personnage prend corps dans un individu.
  childExample: Dans les fables, le renard est choisi pour incarner la ruse.
  example: Jean Moulin a fini par incarner à lui seul l'esprit de la Résistance.
  otherSenses:
    - { minLevel: 3, text: "Jouer un personnage au théâtre, au cinéma ou dans un jeu." }
    - { minLevel: 5, text: "« S'incarner », prendre un corps, en parlant d'une divinité." }
  plainEtymology: Vient d'un mot latin qui veut dire « chair ».
  etymology: Du latin chrétien incarnare, « revêtir de chair », de caro, « chair ».
  etymons: [{ dictId: latin, headword: incarnare, meaning: revêtir de chair }, { dictId: latin, headword: caro, meaning: chair }]
  synonyms: [personnifier, représenter, symboliser]
  family: [incarnation, réincarner, désincarné, chair]
- headword: incipit
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  emoji: 📖
  levels:
    1: Les tout premiers mots d'une histoire, comme « Il était une fois ».
    2: Début d'un livre.
    3: Premiers mots ou premières lignes d'une œuvre.
    4: Ouverture d'un récit, qui pose le cadre, donne le ton et doit retenir le lecteur.
    5: Commencement du texte lui-même, à la différence de la « préface », qui le précède ; son pendant final est l'« explicit ».
    6: En narratologie, seuil du récit, où se noue le pacte de lecture et se règle la tension entre informer et entrer d'emblée dans l'action.
    7: Verbe de la formule « ici commence » des manuscrits, devenu le nom des premiers mots, qui identifiaient un texte sans titre ; Aragon y voit la phrase dont naît tout le roman.
  childExample: « Il était une fois » est l'incipit de nombreux contes.
  example: « Aujourd'hui, maman est morte » est le célèbre incipit de L'Étranger.
  plainEtymology: C'est un mot latin qui veut dire « ça commence ».
  etymology: Du latin incipit, « il commence », forme de incipere, « commencer », placée en tête des manuscrits.
  etymons: [{ dictId: latin, headword: incipere, meaning: commencer }]
  synonyms: [début, ouverture]
- headword: inciter
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Donner envie à quelqu'un de faire quelque chose, en lui disant « vas-y ! ».
    2: Pousser quelqu'un à faire quelque chose.
    3: Engager vivement une personne à agir, par la parole ou par l'exemple.
    4: Orienter la conduite d'autrui sans le contraindre, vers le bien comme vers le mal.
    5: Pousser à l'action en fournissant un motif ; plus pressant qu'« inviter », moins oratoire qu'« exhorter ».
    6: En économie publique, amener les agents à un comportement en modifiant leurs gains, par une taxe ou une prime, plutôt qu'en l'imposant.
    7: Le latin disait « lancer en avant », un cheval par exemple ; réservé à l'influence morale, le verbe a laissé à « exciter » l'action sur les sens et les nerfs.
  childExample: La maîtresse raconte le début du livre pour nous inciter à lire la suite.
  example: La ville verse une prime pour inciter les habitants à circuler à vélo.
  plainEtymology: Vient d'un mot latin qui veut dire « pousser en avant ».
  etymology: Du latin incitare, « pousser vivement », de citare, « mettre en mouvement ».
  etymons: [{ dictId: latin, headword: incitare, meaning: pousser vivement }]
  synonyms: [pousser, encourager, engager]
  family: [incitation, incitatif]
- headword: incoercible
  partOfSpeech: adjective
  register: formal
  minLevel: 6
  levels:
    1: Qu'on ne peut pas retenir, comme un fou rire en pleine classe.
    2: Impossible à retenir ou à arrêter.
    3: Que la volonté ne peut contenir ni réprimer.
    4: Se dit d'un mouvement du corps ou d'un besoin qui déborde tout effort de maîtrise.
    5: Qu'on ne peut contenir ; la poussée vient du dedans, alors qu'« irrésistible » vaut aussi pour un attrait extérieur.
    6: En médecine, qualifie un symptôme, vomissement, toux ou hoquet, que ni la volonté ni les traitements usuels ne font cesser.
    7: L'ancienne physique nommait ainsi les fluides, tel le calorique, qu'aucun vase ne pouvait enfermer ; le mot est passé aux élans impossibles à réprimer.
  childExample: Prise d'un rire incoercible, Mia n'arrive plus à s'arrêter.
  example: Malgré tous ses efforts, un tremblement incoercible agitait ses mains.
  plainEtymology: Vient d'un verbe latin qui veut dire « retenir », avec « in- » qui dit le contraire.
  etymology: Dérivé négatif de coercible, formé sur le latin coercere, « contenir, réprimer ».
  etymons: [{ dictId: latin, headword: coercere, meaning: contenir }]
  synonyms: [irrépressible, incontrôlable, irrésistible]
  childSynonyms: [incontrôlable]
  family: [coercition, coercitif, coercible]
- headword: incommensurable
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Si grand qu'aucune règle ne pourrait le mesurer, comme le ciel.
    2: Trop grand pour être mesuré.
    3: D'une grandeur qui échappe à toute mesure ou à toute comparaison.
    4: Sans commune mesure avec quoi que ce soit ; sert de superlatif emphatique à « immense ».
    5: Au sens strict, privé de mesure commune avec autre chose ; l'usage courant en fait un synonyme d'« illimité », oubliant cette relation.
    6: Sans mesure commune ; en mathématiques, se dit de deux grandeurs dont le rapport est irrationnel, comme la diagonale et le côté du carré.
    7: Né de la découverte grecque des grandeurs sans commune mesure, le terme qualifie chez Kuhn et Feyerabend des théories qu'aucun langage neutre ne permet de traduire l'une dans l'autre.
  childExample: L'Univers est d'une taille incommensurable, personne ne peut le mesurer.
  example: L'incendie de la bibliothèque est une perte incommensurable, qu'aucun chiffre ne saurait exprimer.
  plainEtymology: Vient de mots latins qui veulent dire « sans mesure commune ».
  etymology: Du bas latin incommensurabilis, « sans commune mesure », formé sur mensura, « mesure ».
  etymons: [{ dictId: latin, headword: incommensurabilis, meaning: sans commune mesure }, { dictId: latin, headword: mensura, meaning: mesure }]
  synonyms: [immense, illimité, démesuré]
  family: [incommensurabilité, commensurable, mesure]
- headword: incongru
  partOfSpeech: adjective
  minLevel: 5
  forms: [incongrue]
  levels:
    1: Qui surprend parce que ce n'est pas sa place, comme un maillot de bain à un mariage.
    2: Qui ne va pas du tout avec la situation.
    3: Contraire aux usages ou inattendu dans les circonstances.
    4: Si déplacé qu'il provoque la gêne ou le rire.
    5: Qui détonne dans son contexte ; joint à la surprise d'« insolite » une entorse aux convenances, moins grave que dans « indécent ».
    6: En désaccord avec ce qu'on attend ; une théorie du comique, illustrée par Schopenhauer, fait naître le rire de cette discordance soudain perçue.
    7: Dit d'abord d'un tour qui pèche contre la grammaire, l'adjectif est passé de la faute d'accord au manquement à la bienséance, puis à toute présence déplacée.
  childExample: Un maillot de bain à un mariage, c'est plutôt incongru !
  example: Un éclat de rire incongru troubla la minute de silence.
  plainEtymology: Vient d'un mot latin qui veut dire « qui ne convient pas ».
  etymology: Du bas latin incongruus, « qui ne convient pas », de congruere, « s'accorder ».
  etymons: [{ dictId: latin, headword: incongruus, meaning: qui ne convient pas }, { dictId: latin, headword: congruere, meaning: s'accorder }]
  synonyms: [déplacé, inconvenant, malvenu]
  childSynonyms: [bizarre]
  family: [incongruité, congru, congruence]
- headword: inconscient
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  forms: [inconsciente]
  levels:
    1: La partie cachée de ton esprit, qui travaille sans que tu le saches, comme dans les rêves.
    2: Tout ce qui se passe dans notre esprit sans que nous le sachions.
    3: Ensemble des phénomènes psychiques qui échappent à la conscience.
    4: Part de la vie mentale ignorée du sujet, dont l'hypothèse met en cause sa maîtrise de lui-même.
    5: Domaine psychique inaccessible à l'introspection, tandis que « subconscient » suggère seulement une conscience affaiblie.
    6: Dans la première topique de Freud, système des représentations refoulées, régi par la condensation et le déplacement, qui se trahit dans rêves, lapsus et symptômes.
    7: Le psychisme soustrait à la conscience, pressenti dans les petites perceptions de Leibniz, devient dynamique chez Freud, « structuré comme un langage » chez Lacan, et traitement automatique pour les cognitivistes.
  childExample: Nos rêves viendraient de notre inconscient, la partie cachée de notre esprit.
  example: Pour Freud, le lapsus trahit un désir refoulé dans l'inconscient.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, text: "Qui a perdu connaissance." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui ne mesure pas le danger ni les conséquences de ses actes." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Que l'on fait sans s'en rendre compte." }
  plainEtymology: C'est le contraire de « conscient », qui vient d'un verbe latin voulant dire « savoir ».
  etymology: Dérivé négatif de conscient, du latin consciens, qui remonte à scire, « savoir ».
  etymons: [{ dictId: latin, headword: scire, meaning: savoir }]
  family: [inconscience, inconsciemment, conscient, subconscient]
- headword: incunable
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Très vieux livre, fabriqué avec les toutes premières machines à imprimer.
    2: Livre qui date des débuts de l'imprimerie.
    3: Ouvrage imprimé en Europe avant 1501.
    4: Livre du premier demi-siècle de la typographie, rare et encore proche du manuscrit par son aspect.
    5: Imprimé du XVe siècle, défini par sa date, alors que l'« édition princeps » l'est par son rang ; par analogie, œuvre des débuts du cinéma.
    6: En bibliographie matérielle, imprimé antérieur à 1501, souvent sans page de titre, que l'on identifie par son colophon, ses caractères et ses filigranes.
    7: Le latin désignait les langes et le berceau ; appliquée par les érudits à l'enfance de la typographie, l'image est passée de la période aux livres qu'elle a produits.
  childExample: Ce livre imprimé en 1480 est un incunable.
  example: La bibliothèque conserve un incunable sorti d'une presse vénitienne en 1476.
  plainEtymology: Vient d'un mot latin qui veut dire « berceau », car l'imprimerie venait de naître.
  etymology: Du latin incunabula, « langes, berceau, commencement », employé pour les débuts de la typographie.
  etymons: [{ dictId: latin, headword: incunabula, meaning: berceau }]
- headword: incurie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Le fait de ne prendre soin de rien, comme un jardinier qui laisse mourir ses fleurs.
    2: Très grand manque de soin dans ce dont on doit s'occuper.
    3: Négligence extrême dans l'accomplissement d'une tâche.
    4: Laisser-aller coupable et prolongé, reproché surtout à des responsables.
    5: Absence habituelle de soin, plus grave qu'une « négligence », qui peut être isolée ; elle n'implique pas l'incompétence.
    6: Défaut total de soin ; en psychiatrie, abandon de l'hygiène du corps et du logement, observé notamment dans le syndrome de Diogène.
    7: Négation de la cura latine, à la fois souci et charge administrative ; le mot garde ces deux faces, abandon de soi et négligence des affaires publiques.
  childExample: Le château tombe en ruine par l'incurie de son maître, qui ne s'en occupe jamais.
  example: Jamais entretenu, le pont s'est effondré à cause de l'incurie des autorités.
  plainEtymology: Vient d'un mot latin qui veut dire « manque de soin ».
  etymology: Du latin incuria, « négligence », de in- privatif et cura, « soin ».
  etymons: [{ dictId: latin, headword: incuria, meaning: négligence }, { dictId: latin, headword: cura, meaning: soin }]
  synonyms: [négligence, laisser-aller]
  family: [cure, incurable, sinécure]
