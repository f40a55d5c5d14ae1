- headword: anthropomorphisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Quand on imagine qu'un animal pense et parle comme nous.
    2: Habitude de voir les animaux, les choses ou les dieux comme des humains.
    3: Tendance à prêter des traits humains à ce qui n'est pas humain.
    4: Projection, souvent naïve, de nos sentiments et de nos intentions sur la nature ou le divin.
    5: Attribution de la forme ou de la psychologie humaine à d'autres êtres. C'est une manière de croire, quand la « personnification » est une manière de dire.
    6: En éthologie, interprétation d'une conduite animale en termes de motifs humains, biais que le canon de Morgan combat en préférant l'explication la plus simple.
    7: Représentation du non-humain à notre image. Le grief fut d'abord théologique ; Xénophane observait déjà que les bœufs, s'ils savaient peindre, feraient des dieux semblables à des bœufs.
  childExample: Croire que ton poisson rouge boude comme un enfant, c'est de l'anthropomorphisme.
  example: Ce documentaire pèche par anthropomorphisme en prêtant aux manchots nos peines de cœur.
  plainEtymology: Vient de deux mots grecs qui veulent dire « être humain » et « forme ».
  etymology: Dérivé de anthropomorphe, du grec ἄνθρωπος, « être humain », et μορφή, « forme ».
  etymons: [{ dictId: greek, headword: ἄνθρωπος, meaning: être humain }, { dictId: greek, headword: μορφή, meaning: forme }]
  family: [anthropomorphe, anthropomorphique, anthropologie]
- headword: anticiper
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Se préparer avant qu'une chose arrive, comme prendre un parapluie en voyant des nuages.
    2: Deviner ce qui va se passer et agir à l'avance.
    3: Prévoir un événement et adapter sa conduite en conséquence.
    4: Prendre les devants sur l'avenir, pour ne pas avoir à le subir.
    5: Devancer par la pensée ou par l'action. « Prévoir » peut rester un simple savoir ; ce verbe traite déjà le futur comme présent.
    6: En économie, former une estimation des prix ou des revenus à venir et régler sur elle ses décisions, au risque de provoquer ce que l'on attend.
    7: Saisir d'avance. Cicéron traduit par le nom correspondant la prénotion d'Épicure ; le français a longtemps privilégié l'idée d'agir avant le terme, puis celle de prévoir l'a emporté.
  childExample: Le gardien plonge avant le tir, car il sait anticiper.
  example: Un bon conducteur regarde loin devant pour anticiper les ralentissements.
  otherSenses:
    - { minLevel: 4, text: "Faire une chose avant la date prévue, par exemple un paiement." }
  plainEtymology: Vient d'un mot latin qui veut dire « prendre avant ».
  etymology: Du latin anticipare, de ante, « avant », et capere, « prendre ».
  etymons: [{ dictId: latin, headword: anticipare, meaning: devancer }, { dictId: latin, headword: capere, meaning: prendre }]
  synonyms: [prévoir, devancer]
  family: [anticipation, anticipé]
- headword: antienne
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Phrase qu'on entend tout le temps, comme « range ta chambre ! ».
    2: Chose que quelqu'un répète sans arrêt.
    3: Propos repris sans cesse, à la manière d'un refrain.
    4: Discours ressassé, si prévisible qu'il lasse et ne convainc plus.
    5: Refrain d'église et, au figuré, thème rebattu. Plus littéraire que « rengaine », le mot dit le retour, là où « litanie » dit l'énumération.
    6: Formule qui revient. Dans le chant grégorien, courte pièce exécutée avant et après un psaume, dont elle détermine le ton.
    7: Refrain, sacré puis importun. Le mot désignait en grec le chant alterné de deux chœurs ; l'idée de réponse s'est perdue au profit de celle de répétition.
  childExample: Chaque soir, papa reprend la même antienne, « Va te brosser les dents ! »
  example: À chaque élection revient la vieille antienne de la baisse des impôts.
  otherSenses:
    - { minLevel: 6, text: "Verset chanté avant et après un psaume." }
  plainEtymology: Vient d'un mot grec qui veut dire « voix qui répond ».
  etymology: D'une altération du latin chrétien antiphona, « chant alterné », du grec ἀντίφωνος, « qui répond ».
  etymons: [{ dictId: latin, headword: antiphona, meaning: chant alterné }, { dictId: greek, headword: ἀντίφωνος, meaning: qui répond }]
  synonyms: [refrain, rengaine, leitmotiv]
  childSynonyms: [refrain]
  family: [antiphonaire]
- headword: antinomie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Quand deux règles disent le contraire, comme « tais-toi » et « réponds-moi ».
    2: Opposition complète entre deux idées ou deux règles.
    3: Contradiction entre deux lois ou deux principes.
    4: Conflit entre deux exigences qui paraissent aussi fondées l'une que l'autre.
    5: Incompatibilité de deux principes également valables. Une simple « contradiction » dénonce une erreur ; celle-ci subsiste alors que chaque thèse semble démontrée.
    6: En logique, contradiction déduite correctement de prémisses admises, comme celle de Russell sur les ensembles, qui oblige à réviser les axiomes.
    7: Conflit de lois, d'abord au sens des juristes. Kant le transporte dans la raison même, qui prouve thèse et antithèse dès qu'elle veut penser le monde comme totalité.
  childExample: Il y a une antinomie entre ces deux ordres, « ne bouge pas » et « viens ici ».
  example: Le philosophe tente de résoudre l'antinomie entre liberté et déterminisme.
  plainEtymology: Vient de mots grecs qui veulent dire « une loi contre une autre ».
  etymology: Du latin antinomia, du grec ἀντινομία, de ἀντί, « contre », et νόμος, « loi ».
  etymons: [{ dictId: latin, headword: antinomia, meaning: conflit de lois }, { dictId: greek, headword: νόμος, meaning: loi }]
  synonyms: [contradiction, incompatibilité, opposition]
  family: [antinomique, anomie, autonomie]
- headword: antiphrase
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Dire le contraire pour se moquer, comme « bravo ! » à celui qui casse un verre.
    2: Façon de dire le contraire de ce que l'on pense, en le laissant deviner.
    3: Figure qui emploie un mot ou une phrase dans un sens opposé au sens véritable.
    4: Procédé ironique où le ton et le contexte invitent à renverser l'énoncé.
    5: Expression d'une idée par son contraire. Elle veut être démasquée, à la différence du « mensonge », et n'est qu'un des moyens de l'« ironie ».
    6: En pragmatique, inversion de sens qui va le plus souvent de l'éloge apparent au blâme réel ; Grice l'explique par une entorse ostensible à la sincérité.
    7: Désignation par le contraire. Les Anciens y voyaient aussi une précaution religieuse, qui faisait appeler les Furies « Bienveillantes » et la mer Noire « Hospitalière ».
  childExample: Dire « Quel beau temps ! » sous l'orage, c'est une antiphrase.
  example: On surnommait ce colosse « le Petit », par antiphrase.
  plainEtymology: Vient de mots grecs qui veulent dire « dire le contraire ».
  etymology: Du latin antiphrasis, emprunté au grec ἀντίφρασις, « désignation par le contraire ».
  etymons: [{ dictId: latin, headword: antiphrasis, meaning: expression contraire }, { dictId: greek, headword: ἀντίφρασις, meaning: désignation par le contraire }]
  synonyms: [ironie]
  family: [phrase, périphrase, paraphrase]
- headword: antiquité
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🏛️
  levels:
    1: Le temps très lointain des pharaons, des Grecs et des Romains.
    2: Période de l'histoire située entre la préhistoire et le Moyen Âge.
    3: Avec une majuscule, période allant de l'invention de l'écriture à la chute de l'Empire romain d'Occident, en 476.
    4: Âge des anciennes civilisations, surtout grecque et romaine, longtemps pris pour modèle.
    5: Époque des civilisations anciennes et, plus largement, caractère de ce qui remonte très haut. Le mot ajoute à « ancienneté » une idée de prestige.
    6: Première période de l'histoire dans le découpage occidental ; les historiens en prolongent la phase « tardive » bien après 476, parlant de transformation plutôt que de décadence.
    7: Le monde ancien, constitué en époque par les humanistes, qui s'en disaient séparés par un âge « moyen ». La querelle des Anciens et des Modernes en contesta l'autorité.
  childExample: Dans l'Antiquité, les Romains allaient voir des courses de chars.
  example: Les Jeux olympiques sont nés en Grèce, pendant l'Antiquité.
  otherSenses:
    - { minLevel: 3, text: "Meuble ou objet d'art ancien." }
  plainEtymology: Vient d'un mot latin qui veut dire « les temps anciens ».
  etymology: Du latin antiquitas, de antiquus, « ancien ».
  etymons: [{ dictId: latin, headword: antiquitas, meaning: temps anciens }, { dictId: latin, headword: antiquus, meaning: ancien }]
  family: [antique, antiquaire]
- headword: antithèse
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Deux contraires mis dans la même phrase, comme « tu ris et moi je pleure ».
    2: Façon de rapprocher deux idées contraires pour les faire ressortir.
    3: Figure de style qui oppose deux mots ou deux idées dans un même énoncé.
    4: Contraste, souvent souligné par la symétrie, qui met en relief un conflit ou un dilemme.
    5: Mise en regard de termes contraires qui restent distincts, alors que l'« oxymore » les fond dans un seul groupe de mots.
    6: Opposition de deux termes ou de deux propositions. En dialectique, c'est le moment qui nie la thèse et prépare son dépassement.
    7: Opposition réglée de contraires, cultivée dès Gorgias. Pascal en compare l'abus aux fausses fenêtres faites pour la symétrie ; Hugo l'élève au rang de vision du monde.
  childExample: La phrase « Le géant est faible, la fourmi est forte » contient une antithèse.
  example: Le poème repose sur une antithèse entre l'ombre et la lumière.
  otherSenses:
    - { minLevel: 4, text: "Partie d'une dissertation qui défend le point de vue opposé à la thèse." }
    - { minLevel: 4, text: "Personne ou chose qui est tout l'opposé d'une autre." }
  plainEtymology: Vient d'un mot grec qui veut dire « poser en face ».
  etymology: Du grec ἀντίθεσις, « opposition », de ἀντί, « contre », et θέσις, « action de poser ».
  etymons: [{ dictId: greek, headword: ἀντίθεσις, meaning: opposition }, { dictId: greek, headword: θέσις, meaning: action de poser }]
  synonyms: [opposition, contraste]
  family: [antithétique, thèse, synthèse]
- headword: antonomase
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Quand le nom de quelqu'un devient un mot, comme monsieur Poubelle et la poubelle.
    2: Emploi d'un nom propre comme nom commun, ou l'inverse.
    3: Figure qui remplace un nom commun par un nom propre, ou un nom propre par une expression.
    4: Procédé qui érige un personnage en type, comme « un harpagon » pour un avare.
    5: Échange entre le nom de l'individu et celui de l'espèce. Proche de la « synecdoque », elle suppose qu'un être incarne une qualité par excellence.
    6: En lexicologie, passage d'un nom propre à l'emploi commun, signalé par le déterminant, puis par la perte de la majuscule quand le porteur est oublié.
    7: Substitution d'un nom à un autre. Les Anciens y voyaient surtout l'épithète mise pour le nom propre, tel « le Poète » pour Homère ; Vossius a consacré le mouvement inverse.
  childExample: Dire « un hercule » pour un homme très fort, c'est une antonomase.
  example: Par antonomase, le nom de Mécène désigne tout protecteur des arts.
  plainEtymology: Vient de mots grecs qui veulent dire « un nom à la place d'un autre ».
  etymology: Du latin antonomasia, du grec ἀντονομασία, de ἀντί, « à la place de », et ὄνομα, « nom ».
  etymons: [{ dictId: latin, headword: antonomasia, meaning: substitution de nom }, { dictId: greek, headword: ὄνομα, meaning: nom }]
  family: [onomastique, paronomase]
- headword: antonyme
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Mot qui veut dire le contraire d'un autre, comme « chaud » et « froid ».
    2: Mot de sens contraire.
    3: Mot dont le sens s'oppose à celui d'un autre mot de même classe grammaticale.
    4: Terme opposé à un autre dans un emploi donné ; « léger » en a plusieurs, « lourd » ou « grave ».
    5: Mot de sens inverse, pendant du « synonyme ». L'opposition suppose un terrain commun, comme la température pour le chaud et le froid.
    6: En sémantique, membre d'un couple d'opposés, qui peuvent être gradables (grand, petit), complémentaires (mort, vivant) ou réciproques (acheter, vendre).
    7: Mot de signification opposée. Le terme n'est formé qu'au XIXe siècle, sur le modèle de « synonyme », bien qu'Aristote ait déjà classé les façons de s'opposer.
  childExample: Le mot « grand » est l'antonyme du mot « petit ».
  example: Le préfixe in- permet souvent de former l'antonyme d'un adjectif.
  plainEtymology: Vient de deux mots grecs qui veulent dire « contre » et « nom ».
  etymology: Formé d'après synonyme sur le grec ἀντί, « contre », et ὄνομα, « nom ».
  etymons: [{ dictId: greek, headword: ἀντί, meaning: contre }, { dictId: greek, headword: ὄνομα, meaning: nom }]
  synonyms: [contraire, opposé]
  family: [antonymie, synonyme, homonyme]
- headword: anxiété
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Gros souci qui empêche de dormir, comme la veille de la rentrée.
    2: Grande inquiétude à l'idée de ce qui pourrait arriver.
    3: État de tension causé par l'attente ou l'incertitude.
    4: Inquiétude diffuse et tenace, qui porte à imaginer le pire.
    5: Attente pénible d'un mal possible. Plus forte que l'« inquiétude », elle s'installe dans la durée, alors que l'« angoisse » étreint par crises.
    6: En psychiatrie, anticipation d'une menace, avec hypervigilance et tension corporelle ; elle devient un trouble lorsqu'elle est excessive, durable et invalidante.
    7: Tourment de l'attente. Cicéron séparait déjà l'anxietas, disposition permanente, de l'angor, accès passager, annonçant la distinction moderne entre trait et état.
  childExample: Tom attend sa note avec anxiété en se rongeant les ongles.
  example: Le médecin lui a prescrit un calmant pour réduire son anxiété avant l'opération.
  plainEtymology: Vient d'un mot latin de la famille du verbe « serrer ».
  etymology: Du latin anxietas, de anxius, « inquiet », lié à angere, « serrer ».
  etymons: [{ dictId: latin, headword: anxietas, meaning: inquiétude }, { dictId: latin, headword: angere, meaning: serrer }]
  synonyms: [inquiétude, angoisse, appréhension]
  family: [anxieux, anxieusement, anxiogène]
- headword: anxieux
  partOfSpeech: adjective
  minLevel: 3
  emoji: 😟
  levels:
    1: Qui se fait beaucoup de souci et a une boule dans le ventre.
    2: Très inquiet de ce qui peut arriver.
    3: Qui éprouve ou exprime une vive inquiétude.
    4: Qui vit dans la crainte du pire, par tempérament ou dans une attente précise.
    5: Tourmenté par l'incertitude. Le « soucieux » a un problème réel en tête, le « peureux » fuit un danger ; lui souffre du possible.
    6: En clinique, qualifie un sujet ou un trouble dominé par une appréhension disproportionnée, comme dans les phobies et les attaques de panique.
    7: Rongé d'inquiétude, d'une racine signifiant « serrer » que partagent « angine » et « angoisse ». Suivi d'un infinitif, il glisse vers l'impatience, comme son équivalent anglais.
  childExample: La veille du contrôle, Malo est si anxieux qu'il n'arrive pas à dormir.
  example: D'un naturel anxieux, il imagine un accident au moindre retard.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Personne sujette à l'inquiétude." }
  plainEtymology: Vient d'un mot latin qui veut dire « inquiet ».
  etymology: Du bas latin anxiosus, dérivé de anxius, « inquiet ».
  etymons: [{ dictId: latin, headword: anxiosus, meaning: tourmenté }, { dictId: latin, headword: anxius, meaning: inquiet }]
  synonyms: [inquiet, angoissé, soucieux]
  family: [anxiété, anxieusement]
  forms: [anxieuse]
- headword: apaiser
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Calmer tout doucement, comme on berce un bébé qui pleure.
    2: Ramener quelqu'un au calme.
    3: Rendre la tranquillité à une personne ; adoucir une douleur ou une colère.
    4: Faire retomber une agitation par la douceur plutôt que par la contrainte.
    5: Ramener à la paix un être ou, au figuré, la faim, les flots. « Calmer » peut n'être que momentané ; ce verbe suggère un repos plus profond.
    6: Désarmer une hostilité en lui donnant satisfaction. L'histoire des religions le dit des sacrifices, la diplomatie des concessions faites à un agresseur, comme à Munich.
    7: Mettre en paix. La même idée latine a produit « payer », qui fut d'abord tranquilliser son créancier.
  childExample: Maman chante une berceuse pour apaiser le bébé qui pleure.
  example: Un médiateur a été nommé pour apaiser les tensions.
  otherSenses:
    - { minLevel: 3, text: "Faire cesser la faim ou la soif." }
  plainEtymology: Vient du mot « paix ».
  etymology: Dérivé de paix, du latin pax.
  etymons: [{ dictId: latin, headword: pax, meaning: paix }]
  synonyms: [calmer, adoucir, rasséréner]
  family: [apaisement, apaisant, paix, paisible]
- headword: aparté
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Au théâtre, ce qu'un personnage dit tout bas et que seul le public entend.
    2: Paroles d'un acteur que les autres personnages ne sont pas censés entendre.
    3: Réplique qu'un personnage prononce pour lui-même ou pour le public, à l'insu des autres.
    4: Convention de théâtre qui dévoile une pensée cachée et rend le spectateur complice.
    5: Brève parole soustraite aux interlocuteurs présents. Le « monologue » suppose au contraire un personnage seul, ou qui croit l'être.
    6: En dramaturgie, réplique qui exhibe la double énonciation, puisqu'elle atteint la salle sans être entendue sur la scène.
    7: Propos tenu « à part ». Les théoriciens classiques le toléraient mal, au nom de la vraisemblance ; le vaudeville de Labiche en a fait un ressort comique constant.
  childExample: Dans un aparté, le valet dit au public qu'il a caché la clé.
  example: Harpagon trahit ses soupçons dans un aparté que seuls les spectateurs entendent.
  otherSenses:
    - { minLevel: 4, text: "Conversation discrète tenue à l'écart d'un groupe." }
  plainEtymology: Vient de mots italiens qui veulent dire « à part ».
  etymology: De l'italien a parte, « à l'écart », du latin pars, « part, côté ».
  etymons: [{ dictId: latin, headword: pars, meaning: part }]
  family: [part]
- headword: apathie
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Quand on reste tout mou sur le canapé, sans avoir envie de rien.
    2: Manque d'énergie et d'intérêt pour tout.
    3: Incapacité à s'émouvoir ou à réagir.
    4: Indifférence inerte d'une personne ou d'un groupe que rien ne parvient à secouer.
    5: Absence d'émotion et d'élan. Elle est subie, contrairement au « flegme », qui est maîtrise de soi ; on la reproche aussi à un électorat.
    6: En neuropsychiatrie, baisse durable de la motivation et de la réactivité affective, qui se distingue de la dépression par l'absence de douleur morale.
    7: État d'une âme sans passions. Idéal du sage stoïcien, que rien ne trouble, elle est devenue un défaut à mesure que la sensibilité était réhabilitée.
  childExample: Même sa balle préférée ne tire pas le chien malade de son apathie.
  example: Aucun scandale ne semble pouvoir secouer l'apathie des électeurs.
  plainEtymology: Vient d'un mot grec qui veut dire « ne rien ressentir ».
  etymology: Du grec ἀπάθεια, « impassibilité », de πάθος, « ce qu'on éprouve », par le latin.
  etymons: [{ dictId: greek, headword: ἀπάθεια, meaning: impassibilité }, { dictId: greek, headword: πάθος, meaning: passion }]
  synonyms: [indolence, inertie, torpeur]
  childSynonyms: [mollesse]
  family: [apathique, sympathie, antipathie]
- headword: apathique
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Tout mou, qui ne bouge pas même quand on l'appelle pour jouer.
    2: Qui n'a pas d'énergie et ne s'intéresse à rien.
    3: Qui reste sans réaction ni émotion.
    4: Dont la passivité résiste aux encouragements comme aux reproches.
    5: Dépourvu de ressort, en parlant d'un être ou d'un marché. Le « nonchalant » a de la grâce et le « paresseux » des plaisirs ; lui ne désire rien.
    6: Peu sensible et peu actif. La caractérologie de Le Senne nomme ainsi le type non émotif, non actif et secondaire, attaché à ses habitudes.
    7: Qui ne réagit à rien. Le dérivé n'a hérité que du sens dépréciatif de son radical ; c'est « impassible », son calque latin, qui garde la noblesse stoïcienne.
  childExample: Avec la fièvre, mon chat est apathique, il ne joue plus et ne bouge plus.
  example: L'orateur s'épuisait devant un public apathique, que rien ne faisait réagir.
  plainEtymology: Vient de « apathie », d'un mot grec qui veut dire « sans émotion ».
  etymology: Dérivé de apathie, du grec ἀπάθεια, « impassibilité ».
  etymons: [{ dictId: greek, headword: ἀπάθεια, meaning: impassibilité }]
  synonyms: [amorphe, indolent, passif]
  childSynonyms: [mou]
  family: [apathie, apathiquement]
- headword: apercevoir
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Voir un tout petit peu, comme un bateau très loin sur la mer.
    2: Voir de loin ou pendant un court instant.
    3: Commencer à voir, ou voir de façon brève et imprécise.
    4: Saisir soudain du regard ce que la distance ou un obstacle dérobait.
    5: Découvrir par la vue et, au figuré, par l'esprit. Le verbe note un résultat instantané, quand « regarder » suppose une intention et « distinguer » de la netteté.
    6: Saisir consciemment. Leibniz oppose cet acte au simple fait de percevoir, car d'innombrables petites perceptions nous affectent sans être remarquées.
    7: Prendre soudain connaissance par les yeux. Formé sur un verbe latin de la capture, il a réparti ses emplois entre la vision, à l'actif, et la prise de conscience, au pronominal.
  childExample: Du haut du phare, on peut apercevoir une île, tout au loin.
  example: J'ai tout juste eu le temps d'apercevoir sa silhouette dans la foule.
  otherSenses:
    - { minLevel: 2, text: "« S'apercevoir de », se rendre compte de." }
  plainEtymology: Vient de « percevoir », d'un mot latin qui veut dire « saisir ».
  etymology: Dérivé de percevoir, du latin percipere, « saisir par les sens ».
  etymons: [{ dictId: latin, headword: percipere, meaning: saisir }]
  synonyms: [entrevoir, distinguer, remarquer]
  family: [aperçu, inaperçu, percevoir]
- headword: aphorisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Toute petite phrase d'un écrivain, qui fait beaucoup réfléchir.
    2: Phrase courte qui résume une grande idée.
    3: Formule brève et frappante qui condense une pensée.
    4: Énoncé autonome, volontiers paradoxal, qui affirme sans démontrer.
    5: Pensée ramassée en peu de mots. Signé, à la différence du « proverbe », il cherche à surprendre plus qu'à prescrire comme la « maxime ».
    6: En poétique, forme brève et discontinue, détachée de tout contexte ; Lichtenberg, Nietzsche et Cioran en font l'instrument d'une pensée hostile au système.
    7: Sentence concise, proprement « délimitation ». Le genre est d'abord médical, avec le recueil d'Hippocrate, et résume un savoir acquis avant de servir à le provoquer.
  childExample: Le poète a résumé toute son idée dans un aphorisme de six mots.
  example: Nietzsche dit en un aphorisme de deux lignes ce que d'autres diluent dans un traité.
  plainEtymology: Vient d'un mot grec qui veut dire « définition ».
  etymology: Du bas latin aphorismus, du grec ἀφορισμός, « délimitation, définition ».
  etymons: [{ dictId: latin, headword: aphorismus, meaning: sentence }, { dictId: greek, headword: ἀφορισμός, meaning: définition }]
  synonyms: [maxime, sentence, apophtegme]
  family: [aphoristique]
- headword: apocryphe
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Se dit d'une lettre signée d'un roi, mais qu'il n'a sans doute jamais écrite.
    2: Qui n'est sans doute pas de l'auteur à qui on l'attribue.
    3: Se dit d'un écrit ou d'un propos dont l'authenticité est douteuse.
    4: Faussement attribué à quelqu'un, par fraude ou par l'effet de la légende.
    5: D'attribution suspecte. Un texte « anonyme » n'a pas de nom d'auteur ; celui-ci en porte un qu'il usurpe, sans être toujours l'œuvre d'un faussaire.
    6: En sciences bibliques, qualifie un écrit proche des Écritures mais non reconnu par le canon, tel l'Évangile de Thomas.
    7: Inauthentique, après avoir signifié « caché ». Les livres réservés aux initiés devinrent suspects aux Pères de l'Église, et le secret finit par valoir fausseté.
  childExample: Cette lettre de Napoléon est apocryphe, il ne l'a jamais écrite.
  example: Le mot sur la brioche prêté à Marie-Antoinette est apocryphe.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 6, text: "Écrit religieux non admis dans le canon de la Bible." }
  plainEtymology: Vient d'un mot grec qui veut dire « caché ».
  etymology: Du latin chrétien apocryphus, du grec ἀπόκρυφος, « caché, secret ».
  etymons: [{ dictId: latin, headword: apocryphus, meaning: non canonique }, { dictId: greek, headword: ἀπόκρυφος, meaning: caché }]
  synonyms: [inauthentique, controuvé, faux]
  childSynonyms: [faux]
  family: [crypte, cryptique]
- headword: apodictique
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Forcément vrai, comme deux et deux font quatre.
    2: Si bien prouvé qu'il ne peut pas en être autrement.
    3: Se dit d'une vérité nécessaire, évidente ou démontrée.
    4: Qui s'impose à tout esprit, en droit et pas seulement en fait.
    5: D'une certitude nécessaire. Un constat « indéniable » aurait pu être différent ; ici, le contraire est impensable.
    6: Dans la table kantienne des modalités, qualifie le jugement nécessaire, par opposition à l'assertorique, qui énonce un fait, et au problématique, qui énonce un possible.
    7: Nécessairement vrai. Aristote le dit du raisonnement démonstratif, opposé au dialectique ; Husserl le reporte sur l'évidence même, quand elle exclut d'avance tout doute.
  childExample: Un triangle a forcément trois côtés, c'est une vérité apodictique.
  example: L'expérience ne livre que du probable ; seule la démonstration procure une certitude apodictique.
  plainEtymology: Vient d'un mot grec qui veut dire « qui démontre ».
  etymology: Du latin apodicticus, du grec ἀποδεικτικός, « démonstratif ».
  etymons: [{ dictId: latin, headword: apodicticus, meaning: démonstratif }, { dictId: greek, headword: ἀποδεικτικός, meaning: démonstratif }]
  synonyms: [nécessaire, irréfutable, indubitable]
  childSynonyms: [certain]
  family: [apodicticité]
- headword: apogée
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Le moment où l'on est tout en haut, comme un champion qui gagne toutes ses courses.
    2: Moment de la plus grande réussite ou de la plus grande puissance.
    3: Plus haut degré atteint par une carrière, un art ou une civilisation.
    4: Point culminant d'une évolution, qui laisse pressentir le déclin.
    5: Sommet d'une trajectoire, au propre comme au figuré. Il se dit de la gloire ou de la puissance, le « paroxysme » d'une douleur ou d'une crise.
    6: Point extrême d'une course. En mécanique céleste, position où un satellite est le plus loin de la Terre et va le moins vite, à l'opposé du périgée.
    7: Degré suprême, par une image tirée de l'astronomie de Ptolémée. Appliqué aux empires, il suppose une histoire en courbe et ne se reconnaît qu'après coup.
  childExample: Avec trois médailles d'or, la nageuse est à l'apogée de sa carrière.
  example: L'Empire romain atteignit son apogée au IIe siècle, avant un lent déclin.
  otherSenses:
    - { minLevel: 5, text: "Point de l'orbite d'un astre ou d'un satellite le plus éloigné de la Terre." }
  plainEtymology: Vient d'un mot grec qui veut dire « loin de la Terre ».
  etymology: Du grec ἀπόγειος, « éloigné de la terre », de ἀπό, « loin de », et γῆ, « terre ».
  etymons: [{ dictId: greek, headword: ἀπόγειος, meaning: éloigné de la terre }, { dictId: greek, headword: γῆ, meaning: terre }]
  synonyms: [sommet, summum, zénith]
  family: [périgée, hypogée]
- headword: apollinien
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Beau, calme et bien ordonné, comme un temple grec au soleil.
    2: Qui a une beauté calme et équilibrée, comme le dieu Apollon.
    3: Caractérisé par l'ordre, la mesure et la sérénité.
    4: Se dit d'un art lumineux et maîtrisé, où la forme domine la passion.
    5: Propre à Apollon et, par extension, à un idéal de clarté. « Classique » renvoie à des règles ou à une époque, ce mot à une disposition de l'esprit.
    6: En esthétique, qui relève de la belle apparence et de la limite ; Ruth Benedict a transposé la catégorie aux cultures qui valorisent la modération.
    7: Qui procède de la mesure et du rêve. Dans La Naissance de la tragédie, Nietzsche oppose ce principe d'individuation à l'ivresse dionysiaque, et fait naître le drame de leur union.
  childExample: Ce temple blanc, si bien ordonné, est d'un calme apollinien.
  example: Le critique oppose l'équilibre apollinien de Raphaël à la fougue dionysiaque de Rubens.
  plainEtymology: Vient du nom d'Apollon, dieu grec de la lumière et des arts.
  etymology: Dérivé du nom d'Apollon, en grec Ἀπόλλων ; le sens esthétique vient de l'allemand.
  etymons: [{ dictId: greek, headword: Ἀπόλλων, meaning: Apollon }]
  synonyms: [harmonieux, mesuré, serein]
  family: [apollon]
  forms: [apollinienne]
- headword: apologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Discours pour défendre ce que d'autres critiquent et dire que c'est très bien.
    2: Paroles ou texte qui défendent quelqu'un ou quelque chose.
    3: Discours qui justifie ou glorifie une personne, une idée ou un acte.
    4: Défense ardente de ce qui est attaqué, qui tourne volontiers à la célébration.
    5: Justification publique. Elle répond en principe à une accusation, ce que ne fait pas l'« éloge », avec lequel l'usage tend à la confondre.
    6: En droit pénal, présentation publique d'un crime ou de son auteur sous un jour favorable, réprimée notamment pour le terrorisme et les crimes contre l'humanité.
    7: Discours de défense, d'abord celui de l'accusé athénien, tel Socrate chez Platon. Les premiers auteurs chrétiens en font un genre, que prolonge le projet des Pensées de Pascal.
  childExample: Accusé de trop dormir, papi fait l'apologie de la sieste.
  example: Loin de condamner la violence, ce pamphlet en fait l'apologie.
  plainEtymology: Vient d'un mot grec qui veut dire « défense ».
  etymology: Du latin chrétien apologia, du grec ἀπολογία, « défense en justice ».
  etymons: [{ dictId: latin, headword: apologia, meaning: justification }, { dictId: greek, headword: ἀπολογία, meaning: défense }]
  synonyms: [défense, plaidoyer, éloge]
  family: [apologiste, apologétique]
- headword: apologue
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Petite histoire qui donne une leçon, comme celle du lièvre et de la tortue.
    2: Court récit inventé pour enseigner une morale.
    3: Bref récit, en vers ou en prose, dont on tire un enseignement.
    4: Fiction qui argumente indirectement, en cherchant à plaire pour instruire.
    5: Récit à visée morale. Le terme englobe la « fable », la « parabole » et le conte philosophique, en désignant leur fonction plutôt que leur forme.
    6: En rhétorique, exemple fictif tenant lieu de preuve, comme l'histoire des membres et de l'estomac par laquelle Ménénius Agrippa apaisa la plèbe.
    7: Récit porteur d'une leçon, simple narration à l'origine. La Fontaine le dit composé de deux parties, la fable, qui en est le corps, et la moralité, qui en est l'âme.
  childExample: L'histoire de la cigale et de la fourmi est un apologue, car elle donne une leçon.
  example: Plutôt que de sermonner le prince, le sage lui conta un apologue à la morale transparente.
  plainEtymology: Vient d'un mot grec qui veut dire « récit ».
  etymology: Du latin apologus, du grec ἀπόλογος, « récit, fable ».
  etymons: [{ dictId: latin, headword: apologus, meaning: fable }, { dictId: greek, headword: ἀπόλογος, meaning: récit }]
  synonyms: [fable, parabole]
- headword: apophtegme
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Petite phrase dite par un grand sage, et qu'on répète longtemps après.
    2: Parole courte et célèbre d'un personnage important.
    3: Parole mémorable d'un personnage illustre, qui a valeur de maxime.
    4: Mot bref et sentencieux, transmis comme un modèle de sagesse ou de repartie.
    5: Sentence attribuée à un grand homme. Prononcée dans une circonstance et rapportée par d'autres, elle diffère de l'« aphorisme », qui est écrit.
    6: En patristique, parole d'un Père du désert répondant à un disciple, d'abord transmise oralement, puis classée dans des collections alphabétiques ou thématiques.
    7: Dit mémorable. Plutarque recueille ceux des rois et des Spartiates, Érasme relance le genre ; le mot a pris depuis une nuance de solennité pédante.
  childExample: Le vieux sage répondit par un apophtegme que ses élèves répètent encore.
  example: Plutarque rapporte cet apophtegme d'un roi de Sparte, modèle de réponse laconique.
  plainEtymology: Vient d'un mot grec qui veut dire « parole dite bien haut ».
  etymology: Du grec ἀπόφθεγμα, « sentence », d'un verbe signifiant « déclarer ».
  etymons: [{ dictId: greek, headword: ἀπόφθεγμα, meaning: sentence }]
  synonyms: [sentence, maxime, aphorisme]
- headword: aporétique
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Se dit d'une discussion qui ne trouve pas de réponse, comme un labyrinthe sans sortie.
    2: Qui mène à un problème sans solution.
    3: Qui aboutit à une difficulté logique insurmontable.
    4: Se dit d'une réflexion qui s'achève dans l'impasse, toutes les réponses ayant été réfutées.
    5: Qui bute sur une contradiction sans issue. Plus fort que « problématique », le mot n'est pas un blâme, car l'échec peut instruire.
    6: En histoire de la philosophie, qualifie les dialogues de Platon qui, tels le Lachès et l'Euthyphron, se terminent sans la définition cherchée.
    7: Qui laisse « sans passage ». Les sceptiques revendiquaient l'épithète ; Aristote faisait de l'embarras une étape de la recherche, Derrida en fait l'épreuve de toute décision.
  childExample: Notre débat sur l'œuf et la poule est aporétique, il n'a pas de solution.
  example: Le Théétète est un dialogue aporétique, qui se clôt sans avoir défini la science.
  plainEtymology: Vient d'un mot grec qui veut dire « sans passage ».
  etymology: Du grec ἀπορητικός, « porté au doute », de ἀπορία, « impasse, embarras ».
  etymons: [{ dictId: greek, headword: ἀπορητικός, meaning: porté au doute }, { dictId: greek, headword: ἀπορία, meaning: embarras }]
  synonyms: [insoluble]
  family: [aporie]
- headword: apostasie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Quand quelqu'un annonce à tous qu'il quitte sa religion.
    2: Le fait d'abandonner sa religion.
    3: Abandon public et volontaire d'une foi.
    4: Reniement d'une religion ou d'une doctrine, vu comme une trahison par ceux qui y restent.
    5: Désertion de sa foi et, par extension, de son parti. Le même acte s'appelle « conversion » dans la communauté d'arrivée.
    6: En droit canonique, rejet total de la foi chrétienne par un baptisé, distinct de l'hérésie, qui nie un dogme, et du schisme, qui rompt l'obéissance.
    7: Reniement religieux, d'un mot grec désignant la défection politique. L'empereur Julien, revenu aux dieux anciens, lui doit son surnom ; la liberté de conscience en a fait un droit.
  childExample: Quitter pour toujours sa religion s'appelle une apostasie.
  example: Sommés de renier leur foi, ils préférèrent le martyre à l'apostasie.
  plainEtymology: Vient d'un mot grec qui veut dire « se tenir loin ».
  etymology: Du latin chrétien apostasia, du grec ἀποστασία, « défection ».
  etymons: [{ dictId: latin, headword: apostasia, meaning: abandon de la foi }, { dictId: greek, headword: ἀποστασία, meaning: défection }]
  synonyms: [reniement, abjuration]
  family: [apostat, apostasier]
- headword: appréhender
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Attraper une idée dans sa tête, comme on attrape un ballon avec les mains.
    2: Arriver à comprendre quelque chose.
    3: Saisir par l'esprit une notion ou une réalité.
    4: Se faire une idée d'ensemble d'un objet complexe, sous un certain angle.
    5: Saisir intellectuellement, comme on saisit un suspect au sens propre. C'est une première prise, moins complète que « comprendre ».
    6: En logique scolastique, concevoir un objet sans rien en affirmer ni nier ; cette première opération de l'esprit précède le jugement et le raisonnement.
    7: Saisir, par la main ou la pensée. Doublet savant d'« apprendre », il est passé de l'idée de se représenter un mal à venir à celle de le craindre.
  childExample: L'univers est si grand que notre esprit a du mal à l'appréhender.
  example: Les chiffres seuls ne permettent pas d'appréhender la pauvreté dans toute sa complexité.
  otherSenses:
    - { minLevel: 3, text: "Craindre par avance." }
    - { minLevel: 4, text: "Arrêter un suspect, en parlant de la police." }
  plainEtymology: Vient d'un mot latin qui veut dire « attraper ».
  etymology: Du latin apprehendere, « saisir », qui a aussi donné apprendre.
  etymons: [{ dictId: latin, headword: apprehendere, meaning: saisir }]
  synonyms: [saisir, comprendre, concevoir]
  family: [appréhension, apprendre, préhension]
- headword: appréhension
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Petite peur qu'on a juste avant, comme avant de sauter dans le grand bain.
    2: Légère crainte de ce qui va arriver.
    3: Inquiétude vague ressentie à l'approche d'un événement.
    4: Crainte anticipée qui fait hésiter sans empêcher d'agir.
    5: Peur modérée d'une épreuve prochaine. Elle a un objet, contrairement à l'« angoisse », et ne se limite pas, comme le « trac », au regard du public.
    6: Crainte d'un mal attendu. En orthopédie, un test de ce nom guette la réaction du patient qui sent son épaule près de se luxer.
    7: Crainte par avance, et d'abord saisie d'une chose par l'esprit. Le glissement suggère que se représenter l'avenir, c'est déjà commencer à le redouter.
  childExample: J'ai une petite appréhension avant de sauter du plongeoir.
  example: Ce n'est pas sans appréhension qu'elle reprit le volant après son accident.
  otherSenses:
    - { minLevel: 6, text: "Fait de saisir quelque chose par l'esprit." }
  plainEtymology: Vient d'un mot latin qui veut dire « action de saisir ».
  etymology: Du bas latin apprehensio, de apprehendere, « saisir ».
  etymons: [{ dictId: latin, headword: apprehensio, meaning: action de saisir }]
  synonyms: [crainte, inquiétude, anxiété]
  childSynonyms: [peur]
  family: [appréhender, préhension]
- headword: apprivoiser
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Habituer un animal sauvage à venir près de nous sans avoir peur.
    2: Rendre un animal moins sauvage en gagnant sa confiance.
    3: Accoutumer un animal farouche à la présence de l'homme.
    4: Rendre familier à force de patience et de douceur, sans recourir à la contrainte.
    5: Gagner la confiance d'une bête ; au figuré, se faire à une peur ou à une idée. « Dompter » soumet par la force, « dresser » enseigne des tâches.
    6: En zoologie, supprimer par habituation la réaction de fuite d'un individu sauvage ; la domestication, elle, transforme une lignée entière de façon héréditaire.
    7: Rendre « privé », c'est-à-dire familier de la maison. Le renard du Petit Prince en a infléchi le sens vers la création de liens réciproques, qui engagent une responsabilité.
  childExample: Avec des noisettes et de la patience, Lou a réussi à apprivoiser un écureuil.
  example: Il lui fallut tout un hiver pour apprivoiser ce renard, qui mange à présent dans sa main.
  otherSenses:
    - { minLevel: 4, text: "S'habituer peu à peu à ce qui effraie ; rendre quelqu'un plus sociable." }
  plainEtymology: Vient d'un mot latin qui veut dire « à soi, de la maison ».
  etymology: D'un verbe du latin populaire formé sur privatus, « particulier, domestique ».
  etymons: [{ dictId: latin, headword: privatus, meaning: privé }]
  synonyms: [domestiquer, amadouer]
  family: [apprivoisement, apprivoisable, privé]
- headword: approuver
  partOfSpeech: verb
  minLevel: 3
  emoji: 👍
  levels:
    1: Dire « oui, c'est une bonne idée ».
    2: Être d'accord avec quelqu'un et trouver qu'il a raison.
    3: Juger bon un acte, une opinion ou un projet.
    4: Donner son assentiment réfléchi à une conduite, et le faire savoir.
    5: Déclarer juste ou louable. On peut « accepter » à contrecœur et « tolérer » en blâmant ; ce verbe engage le jugement.
    6: En droit, donner à un acte l'accord dont dépend son effet, comme l'assemblée des associés le fait pour les comptes annuels.
    7: Reconnaître pour bon. Le verbe latin signifiait aussi démontrer, et sa famille lie la preuve, l'épreuve et la probité, comme si l'accord supposait un examen.
  childExample: Ton idée est si bonne que toute la classe va l'approuver.
  example: Je peux comprendre sa colère sans approuver son geste.
  otherSenses:
    - { minLevel: 4, text: "Accepter officiellement un texte ou un budget." }
  plainEtymology: Vient d'un mot latin qui veut dire « trouver bon ».
  etymology: Du latin approbare, de probare, « éprouver, trouver bon ».
  etymons: [{ dictId: latin, headword: approbare, meaning: trouver bon }]
  synonyms: [accepter, valider, cautionner]
  family: [approbation, approbateur, désapprouver]
- headword: âpre
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui râpe la langue, comme un fruit pas mûr.
    2: Qui est rude et désagréable, surtout au goût.
    3: Qui produit une sensation de rudesse au goût, au toucher ou à l'oreille.
    4: D'une rudesse qui agresse les sens, qu'il s'agisse d'un fruit, d'un vent ou d'une voix.
    5: Râpeux ; au figuré, dur et acharné. « Âcre » se dit de ce qui pique et brûle, âpre de ce qui racle.
    6: En œnologie, qualifie un vin dont les tanins trop durs assèchent la bouche ; cette astringence relève du toucher plus que de la saveur.
    7: Rude, d'abord comme un sol inégal. Le sens tactile survit dans le mot savant « aspérité », qui conserve le s dont l'accent circonflexe garde la trace.
  childExample: Cette prune verte est si âpre qu'elle me râpe la langue.
  example: Trop jeune, ce vin âpre dessèche le palais.
  otherSenses:
    - { minLevel: 4, text: "Violent et acharné, en parlant d'une lutte ou d'une discussion." }
    - { minLevel: 5, text: "« Âpre au gain », avide d'argent." }
  plainEtymology: Vient d'un mot latin qui veut dire « rugueux ».
  etymology: Du latin asper, « rugueux, rude ».
  etymons: [{ dictId: latin, headword: asper, meaning: rugueux }]
  synonyms: [râpeux, rude, rêche]
  family: [âpreté, âprement, aspérité]
- headword: arbitraire
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Décidé sans raison, comme punir un enfant juste parce qu'on en a envie.
    2: Qui dépend du bon plaisir de quelqu'un, et non d'une règle.
    3: Qui résulte d'une volonté que ne justifient ni la loi ni la raison.
    4: Imposé sans motif, et ressenti pour cela comme un abus de pouvoir.
    5: Qui relève du seul choix, qu'il soit convention innocente ou caprice tyrannique. « Injuste » juge le résultat ; ce mot dénonce l'absence de fondement.
    6: Sans motivation naturelle. Saussure le dit du signe linguistique, dont le signifiant n'a avec le signifié qu'un lien conventionnel, sans que le locuteur puisse le changer.
    7: Laissé à la volonté de quelqu'un. Neutre dans l'ancien droit, où il qualifiait la peine fixée par le juge, l'adjectif devient avec les Lumières synonyme de despotique.
  childExample: Punir seulement ceux qui ont un pull rouge, c'est arbitraire !
  example: Emprisonné sans motif ni jugement, il dénonce une détention arbitraire.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 5, text: "Pouvoir qui s'exerce sans règle ni contrôle." }
  plainEtymology: Vient d'un mot latin qui veut dire « décidé par un arbitre ».
  etymology: Du latin arbitrarius, de arbiter, « arbitre, juge ».
  etymons: [{ dictId: latin, headword: arbitrarius, meaning: relatif à l'arbitre }, { dictId: latin, headword: arbiter, meaning: arbitre }]
  synonyms: [injustifié, immotivé, gratuit]
  childSynonyms: [injuste]
  family: [arbitrairement, arbitre, arbitrage]
- headword: archaïque
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Très vieux et qu'on n'utilise plus, comme une charrue en bois.
    2: Très ancien et dépassé.
    3: Qui appartient à une époque révolue.
    4: Qui survit d'un autre âge et paraît inadapté au présent.
    5: Qui garde les traits d'un état primitif. Il remonte plus haut que « démodé » et n'a pas le charme de « désuet ».
    6: Antérieur à la maturité classique. En histoire grecque, qualifie la période qui va du VIIIe siècle aux guerres médiques, celle des premières cités et des kouroi.
    7: Qui tient du commencement. Péjoratif dans le discours du progrès, le mot désigne pour la psychanalyse un fonds premier toujours actif, plutôt qu'un passé aboli.
  childExample: Allumer le feu avec deux pierres est une méthode archaïque.
  example: Hérité du Moyen Âge, ce règlement archaïque n'a plus aucun sens aujourd'hui.
  plainEtymology: Vient d'un mot grec qui veut dire « ancien ».
  etymology: Du grec ἀρχαϊκός, « ancien », de ἀρχή, « commencement ».
  etymons: [{ dictId: greek, headword: ἀρχαϊκός, meaning: ancien }, { dictId: greek, headword: ἀρχή, meaning: commencement }]
  synonyms: [primitif, dépassé, désuet]
  childSynonyms: [ancien, vieux]
  family: [archaïsme, archaïsant, archéologie]
- headword: archaïsme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Mot d'autrefois qu'on ne dit presque plus, comme « moult » pour « beaucoup ».
    2: Mot ou façon de parler très ancienne.
    3: Mot, sens ou tournure sortis de l'usage et que l'on emploie encore.
    4: Recours à une forme vieillie, pour sa couleur, sa noblesse ou son effet plaisant.
    5: Forme ancienne reprise dans la langue actuelle, à l'opposé du « néologisme » ; par extension, toute survivance d'un autre âge.
    6: En linguistique historique, trait ancien conservé par un parler quand les autres ont innové, tel « souper » pour le repas du soir en Belgique et au Québec.
    7: Emploi d'une forme révolue, cultivé déjà par Salluste. Il n'existe que par rapport à un usage ; ce qui a vieilli chez Corneille n'en était pas un pour lui.
  childExample: Dire « occire » au lieu de « tuer » est un archaïsme.
  example: La Fontaine glisse volontiers un archaïsme, emprunté à la vieille langue de Marot.
  otherSenses:
    - { minLevel: 5, text: "Caractère périmé d'une institution ou d'une pratique." }
  plainEtymology: Vient d'un mot grec qui veut dire « imiter les anciens ».
  etymology: Du grec ἀρχαϊσμός, « imitation des anciens », de ἀρχαῖος, « ancien ».
  etymons: [{ dictId: greek, headword: ἀρχαϊσμός, meaning: imitation des anciens }, { dictId: greek, headword: ἀρχαῖος, meaning: ancien }]
  family: [archaïque, archaïsant]
- headword: archéologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🏺
  levels:
    1: Travail de ceux qui creusent la terre pour retrouver les objets des gens d'autrefois.
    2: Science qui étudie le passé grâce aux ruines et aux objets retrouvés.
    3: Étude des sociétés anciennes à partir de leurs vestiges matériels.
    4: Discipline qui reconstitue, par la fouille, des modes de vie dont les textes parlent peu ou pas.
    5: Connaissance du passé humain par ses traces matérielles. L'« histoire » privilégie l'écrit, et la « paléontologie » s'occupe des fossiles.
    6: Science des vestiges considérés dans leur contexte stratigraphique ; la fouille détruisant ce qu'elle observe, l'enregistrement y importe autant que la trouvaille.
    7: Étude des restes du passé, simple récit des origines chez les Grecs. Foucault emprunte le mot pour la mise au jour des règles enfouies qui rendent un savoir possible.
  childExample: Inès adore l'archéologie, elle rêve de déterrer un temple romain.
  example: Étudiant en archéologie, il passe ses étés sur un chantier de fouilles.
  plainEtymology: Vient de mots grecs qui veulent dire « étude des choses anciennes ».
  etymology: Du grec ἀρχαιολογία, « histoire des temps anciens », de ἀρχαῖος, « ancien », et λόγος, « discours ».
  etymons: [{ dictId: greek, headword: ἀρχαιολογία, meaning: histoire ancienne }, { dictId: greek, headword: ἀρχαῖος, meaning: ancien }]
  family: [archéologue, archéologique, archaïque]
- headword: archétype
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Le modèle auquel tous les autres ressemblent, comme le grand méchant loup pour les méchants des contes.
    2: Exemple parfait, qui sert de modèle aux autres.
    3: Modèle original ou idéal d'une catégorie d'êtres ou de choses.
    4: Figure exemplaire qui concentre les traits d'un genre et traverse les époques.
    5: Type premier dont dérivent les autres. Le « prototype » est un essai, le « stéréotype » une copie usée ; lui garde la force de l'origine.
    6: Modèle dont procède une série. En philologie, ancêtre commun le plus proche, souvent perdu, de tous les manuscrits conservés d'un texte.
    7: Forme originelle, identifiée par les platoniciens à l'Idée. Jung transporte la notion dans l'inconscient collectif, dont ces schèmes organiseraient les mythes et les rêves.
  childExample: Lancelot est l'archétype du chevalier, tous les autres lui ressemblent.
  example: Harpagon demeure l'archétype de l'avare.
  plainEtymology: Vient de mots grecs qui veulent dire « premier modèle ».
  etymology: Du latin archetypum, du grec ἀρχέτυπον, de ἀρχή, « commencement », et τύπος, « empreinte ».
  etymons: [{ dictId: latin, headword: archetypum, meaning: original }, { dictId: greek, headword: ἀρχή, meaning: commencement }, { dictId: greek, headword: τύπος, meaning: empreinte }]
  synonyms: [modèle, type, parangon]
  childSynonyms: [modèle]
  family: [archétypal, type, prototype]
- headword: archipel
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🏝️
  levels:
    1: Plusieurs îles tout près les unes des autres dans la mer.
    2: Groupe d'îles.
    3: Ensemble d'îles voisines formant une unité géographique.
    4: Chapelet de terres que la mer sépare et relie à la fois, souvent de même origine.
    5: Groupe d'îles ; au figuré, réseau d'unités dispersées, tels les camps chez Soljenitsyne. L'« atoll » n'est qu'un anneau de corail autour d'un lagon.
    6: En droit de la mer, ensemble d'îles et d'eaux si étroitement liées qu'elles forment un tout géographique, économique et politique.
    7: Ensemble d'îles. Ce fut d'abord le nom propre de la mer Égée, puis celui de toute mer semée de terres, avant de passer du contenant au contenu.
  childExample: Le bateau va d'île en île pour visiter tout l'archipel.
  example: L'archipel des Açores compte neuf îles volcaniques.
  plainEtymology: Vient du nom italien de la mer Égée, qui est pleine d'îles.
  etymology: De l'italien arcipelago, ancien nom de la mer Égée, qui contient le grec πέλαγος, « haute mer ».
  etymons: [{ dictId: greek, headword: πέλαγος, meaning: haute mer }]
  family: [archipélagique, pélagique]
- headword: architecture
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🏛️
  levels:
    1: L'art d'imaginer et de dessiner des maisons, des écoles ou des châteaux.
    2: Art de concevoir et de construire des bâtiments.
    3: Art de bâtir des édifices ; style dans lequel ils sont construits.
    4: Art d'organiser l'espace habité, en conciliant usage, technique et beauté.
    5: Conception des édifices ; au figuré, ordonnance d'un ensemble complexe. Elle ajoute à la « construction » une intention de forme.
    6: Discipline du projet bâti, que Vitruve soumet à trois exigences, la solidité, l'utilité et la beauté, et dont le fonctionnalisme a privilégié la deuxième.
    7: Art du « maître constructeur ». Rangée au Moyen Âge parmi les arts mécaniques, elle devient avec Alberti une activité de l'esprit, où le dessin précède le chantier.
  childExample: Ma sœur étudie l'architecture pour dessiner les plans des maisons.
  example: La voûte sur croisée d'ogives caractérise l'architecture gothique.
  otherSenses:
    - { minLevel: 4, text: "Organisation d'ensemble d'une œuvre ou d'un système." }
  plainEtymology: Vient d'un mot grec qui veut dire « chef des charpentiers ».
  etymology: Du latin architectura, formé d'après le grec ἀρχιτέκτων, « maître constructeur ».
  etymons: [{ dictId: latin, headword: architectura, meaning: art de bâtir }, { dictId: greek, headword: ἀρχιτέκτων, meaning: maître constructeur }]
  family: [architecte, architectural, architectonique]
- headword: ardent
  partOfSpeech: adjective
  minLevel: 4
  emoji: 🔥
  levels:
    1: Qui brûle très fort, comme les braises rouges d'un feu.
    2: Très chaud, brûlant.
    3: Qui est en feu ou dégage une forte chaleur.
    4: Qui brûle avec intensité, en parlant d'un foyer, du soleil ou, par image, d'un cœur.
    5: Embrasé ; au figuré, passionné. « Brûlant » décrit l'effet ressenti, tandis que ce mot évoque un feu intérieur qui s'entretient.
    6: Incandescent. La volcanologie l'applique aux nuées de gaz et de cendres qui dévalent un versant, comme à la montagne Pelée en 1902.
    7: Qui brûle. Participe de l'ancien verbe « ardre », évincé par « brûler », il garde son sens premier dans le buisson de Moïse et la chapelle éclairée de cierges.
  childExample: Dans le désert, un soleil ardent brûle le sable.
  example: Le forgeron saisit avec ses pinces un charbon ardent.
  otherSenses:
    - { minLevel: 3, text: "Plein de passion et d'enthousiasme." }
  plainEtymology: Vient d'un mot latin qui veut dire « brûler ».
  etymology: Du latin ardens, participe de ardere, « brûler ».
  etymons: [{ dictId: latin, headword: ardens, meaning: brûlant }, { dictId: latin, headword: ardere, meaning: brûler }]
  synonyms: [brûlant, incandescent, embrasé]
  family: [ardeur, ardemment]
  forms: [ardente]
- headword: ardeur
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Grande énergie qu'on met à faire une chose, comme creuser pour trouver un trésor.
    2: Énergie pleine d'enthousiasme.
    3: Vivacité et passion que l'on apporte à une action.
    4: Élan chaleureux qui engage tout l'être, et qu'il faut parfois modérer.
    5: Chaleur vive et, au figuré, force du désir ou de l'effort. Plus soutenue que la « fougue », elle est plus spontanée que le « zèle ».
    6: Intensité d'une passion. Dans la langue de la tragédie classique, le mot désigne l'amour même, au même titre que « feux » et « flamme ».
    7: Feu de l'âme. La métaphore, déjà latine, était presque littérale pour l'ancienne médecine, qui expliquait le courage et le désir par la chaleur du sang.
  childExample: Les pirates creusent avec ardeur pour trouver le trésor.
  example: Son ardeur au travail n'a pas tiédi avec les années.
  otherSenses:
    - { minLevel: 4, register: formal, text: "Chaleur très vive, notamment celle du soleil." }
  plainEtymology: Vient d'un mot latin qui veut dire « grande chaleur ».
  etymology: Du latin ardor, « feu, passion », de ardere, « brûler ».
  etymons: [{ dictId: latin, headword: ardor, meaning: feu }, { dictId: latin, headword: ardere, meaning: brûler }]
  synonyms: [fougue, entrain, ferveur]
  childSynonyms: [énergie]
  family: [ardent, ardemment]
- headword: arguer
  partOfSpeech: verb
  register: formal
  minLevel: 7
  levels:
    1: Donner une raison pour obtenir ce qu'on veut, comme « je suis le plus grand ».
    2: Se servir d'un fait comme raison ou comme excuse.
    3: Mettre en avant quelque chose à titre d'argument ou de prétexte.
    4: Se prévaloir d'un fait pour appuyer une prétention, de bonne ou de mauvaise foi.
    5: Tirer argument ou conséquence d'un fait. Le verbe avance un seul motif, quand « argumenter » déploie tout un raisonnement.
    6: Faire valoir en justice. Dans la locution « arguer une pièce de faux », c'est soutenir qu'un document a été contrefait ou altéré.
    7: Invoquer comme preuve. Le latin unissait démontrer et accuser ; le u se prononce, ce que les rectifications de 1990 signalent par un tréma.
  childExample: Pour se coucher plus tard, Léo va arguer de son grand âge.
  example: Nul ne peut arguer de son ignorance pour échapper à la loi.
  plainEtymology: Vient d'un mot latin qui veut dire « montrer, prouver ».
  etymology: Du latin arguere, « démontrer, accuser ».
  etymons: [{ dictId: latin, headword: arguere, meaning: démontrer }]
  synonyms: [alléguer, invoquer, prétexter]
  family: [argument, argutie, argumenter]
- headword: argument
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Ce qu'on dit après « parce que » pour montrer qu'on a raison.
    2: Raison que l'on donne pour convaincre quelqu'un.
    3: Raisonnement destiné à soutenir ou à combattre une opinion.
    4: Idée générale avancée à l'appui d'une thèse, et que l'exemple vient illustrer.
    5: Raison offerte à l'adhésion d'autrui. La « preuve » clôt le débat ; lui est plus ou moins fort et appelle la réplique.
    6: En logique, suite de prémisses menant à une conclusion ; il est valide si elles ne peuvent être vraies sans qu'elle le soit.
    7: Moyen de rendre une thèse croyable. Le latin nommait ainsi tout ce qui met en lumière, la preuve comme le sujet d'une pièce, et le français garde les deux valeurs.
  childExample: J'ai trouvé un bon argument pour convaincre papa d'adopter un chien.
  example: L'avocate a réfuté sans peine le principal argument de son adversaire.
  otherSenses:
    - { minLevel: 5, text: "Résumé de l'intrigue d'une pièce, d'un ballet ou d'un récit." }
    - { minLevel: 5, text: "Valeur à laquelle s'applique une fonction, en mathématiques et en informatique." }
  plainEtymology: Vient d'un mot latin qui veut dire « preuve ».
  etymology: Du latin argumentum, « preuve, sujet », de arguere, « démontrer ».
  etymons: [{ dictId: latin, headword: argumentum, meaning: preuve }]
  synonyms: [raison, justification]
  family: [argumenter, argumentation, argumentaire, arguer]
- headword: argumenter
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Expliquer pourquoi on a raison, avec plusieurs « parce que ».
    2: Donner des raisons pour défendre son avis.
    3: Soutenir ou contester une opinion par un raisonnement organisé.
    4: Enchaîner raisons et exemples pour convaincre, en tenant compte des objections.
    5: Justifier une thèse discutable. « Démontrer » contraint tout esprit ; ce verbe s'adresse à un auditoire qui reste libre de refuser.
    6: Dans la nouvelle rhétorique de Perelman, employer les techniques du discours qui provoquent ou accroissent l'adhésion, là où règne le vraisemblable.
    7: Raisonner pour convaincre. Le verbe a longtemps senti la dispute scolastique et ses syllogismes ; Habermas en fait le principe d'un accord obtenu sans violence.
  childExample: Dire « j'ai raison » ne suffit pas, il faut argumenter.
  example: La dissertation apprend à argumenter au lieu d'asséner des opinions.
  plainEtymology: Vient d'un mot latin qui veut dire « apporter des preuves ».
  etymology: Du latin argumentari, de argumentum, « preuve ».
  etymons: [{ dictId: latin, headword: argumentari, meaning: apporter des preuves }, { dictId: latin, headword: argumentum, meaning: preuve }]
  synonyms: [raisonner, plaider, justifier]
  family: [argument, argumentation, argumentatif]
- headword: aride
  partOfSpeech: adjective
  minLevel: 3
  emoji: 🏜️
  levels:
    1: Si sec que presque rien n'y pousse, comme le désert.
    2: Très sec, parce qu'il n'y pleut presque jamais.
    3: Se dit d'un sol ou d'un climat qui manque d'eau.
    4: Desséché et stérile, au point d'offrir un aspect désolé.
    5: Privé d'eau de façon permanente, alors que « sec » peut être passager ; au figuré, dépourvu d'agrément ou de sensibilité.
    6: En climatologie, qualifie un milieu où les précipitations restent très inférieures à l'évapotranspiration potentielle, qu'il soit chaud ou froid.
    7: Sec et infécond. La rhétorique latine le disait du style décharné, et les mystiques de l'âme qui prie sans consolation.
  childExample: Dans ce désert aride, il ne pleut presque jamais.
  example: Sans irrigation, rien ne pousserait sur ce plateau aride.
  otherSenses:
    - { minLevel: 4, text: "Difficile et sans attrait, en parlant d'un sujet ou d'une lecture." }
  plainEtymology: Vient d'un mot latin qui veut dire « sec ».
  etymology: Du latin aridus, « desséché », de arere, « être sec ».
  etymons: [{ dictId: latin, headword: aridus, meaning: desséché }]
  synonyms: [sec, désertique, desséché]
  family: [aridité, semi-aride]
- headword: aristocratie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Les familles des ducs, des comtes et des marquises.
    2: Ensemble des nobles d'un pays.
    3: Classe privilégiée qui tient son rang de la naissance.
    4: Minorité héréditaire qui se juge supérieure et cultive des manières distinctives.
    5: Groupe dominant par la naissance ; au figuré, élite d'un milieu. La « noblesse » est un statut juridique, l'aristocratie une prééminence de fait.
    6: Élite détentrice du pouvoir. Dans la typologie d'Aristote, gouvernement de quelques-uns en vue du bien commun, dont l'oligarchie est la forme corrompue.
    7: Étymologiquement, pouvoir des meilleurs. Le mot nomme un régime avant de désigner la classe noble, sens que la Révolution répand en le chargeant d'hostilité.
  childExample: Ducs, comtes et marquises, toute l'aristocratie est invitée au bal du roi.
  example: Proust peint le déclin de l'aristocratie, dont les titres passent à de riches bourgeoises.
  otherSenses:
    - { minLevel: 4, text: "Régime où le pouvoir appartient à un petit nombre de privilégiés." }
  plainEtymology: Vient de mots grecs qui veulent dire « le pouvoir des meilleurs ».
  etymology: Du grec ἀριστοκρατία, de ἄριστος, « le meilleur », et κράτος, « pouvoir ».
  etymons: [{ dictId: greek, headword: ἀριστοκρατία, meaning: gouvernement des meilleurs }, { dictId: greek, headword: ἄριστος, meaning: le meilleur }, { dictId: greek, headword: κράτος, meaning: pouvoir }]
  synonyms: [noblesse, élite]
  family: [aristocrate, aristocratique]
- headword: armistice
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Quand des pays en guerre signent un papier pour arrêter de se battre.
    2: Accord entre ennemis pour cesser les combats.
    3: Convention par laquelle des pays en guerre suspendent les hostilités.
    4: Arrêt négocié des combats, qui précède la paix sans encore l'établir.
    5: Suspension convenue de la guerre. Plus général que la « trêve », il engage les gouvernements, tandis que la « capitulation » est la reddition d'une armée.
    6: En droit international, accord qui interrompt les opérations sans mettre fin à l'état de guerre ; celui de 1953 en Corée n'a été suivi d'aucun traité de paix.
    7: Arrêt des armes, mot bâti comme « solstice ». La mémoire française lui attache deux valeurs contraires, la victoire de 1918 et la défaite de 1940.
  childExample: Le 11 novembre, on se souvient de l'armistice qui a arrêté les combats.
  example: L'armistice de 1918 fut signé dans un wagon, en forêt de Compiègne.
  plainEtymology: Vient de mots latins qui veulent dire « arrêter les armes ».
  etymology: Formation savante sur le latin arma, « armes », et sistere, « arrêter ».
  etymons: [{ dictId: latin, headword: arma, meaning: armes }, { dictId: latin, headword: sistere, meaning: arrêter }]
  synonyms: [trêve, cessez-le-feu]
  family: [arme, armée, désarmer]
- headword: arpenter
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Marcher à grands pas, d'un bout à l'autre d'un endroit.
    2: Parcourir un lieu en marchant dans tous les sens.
    3: Parcourir à grands pas, de long en large.
    4: Aller et venir dans un espace, par impatience ou pour le connaître à fond.
    5: Mesurer un terrain et, par image, le couvrir de ses enjambées. Le pas y est régulier et décidé, contrairement à celui de qui « flâne ».
    6: En topographie, parcourir une parcelle pour en relever les limites et la superficie, opération préalable au bornage et au cadastre.
    7: Parcourir comme pour mesurer. Le verbe a survécu à l'arpent, unité d'origine gauloise abolie par le système métrique, en ne gardant que la démarche du mesureur.
  childExample: En attendant le train, papa ne cesse d'arpenter le quai à grands pas.
  example: Il passa la nuit à arpenter de long en large le couloir de la maternité.
  otherSenses:
    - { minLevel: 4, text: "Mesurer la superficie d'un terrain." }
  plainEtymology: Vient de « arpent », une ancienne mesure pour les champs.
  etymology: Dérivé de arpent, ancienne mesure agraire dont le nom est d'origine gauloise.
  synonyms: [parcourir, sillonner]
  family: [arpent, arpenteur, arpentage]
- headword: arrogance
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Défaut de celui qui se croit le meilleur et parle mal aux autres.
    2: Attitude de quelqu'un qui se croit supérieur et le fait sentir.
    3: Orgueil qui se manifeste par des manières hautaines et blessantes.
    4: Assurance méprisante, souvent nourrie par le pouvoir ou le succès.
    5: Supériorité affichée aux dépens d'autrui. L'« orgueil » peut se taire et la « vanité » quête l'approbation ; l'arrogance s'impose et rabaisse.
    6: En épistémologie des vertus, vice de celui qui surestime son savoir et se dispense d'écouter les objections, à l'opposé de l'humilité intellectuelle.
    7: Hauteur insolente, proprement acte de réclamer pour soi. Sa parenté avec « s'arroger » montre qu'elle est une usurpation de rang avant d'être un ton.
  childExample: « Vous êtes tous nuls », dit le champion avec arrogance.
  example: Son arrogance de premier de la classe, qui toise tout le monde, l'a rendu odieux.
  plainEtymology: Vient d'un mot latin qui veut dire « réclamer pour soi ».
  etymology: Du latin arrogantia, de arrogare, « s'attribuer ».
  etymons: [{ dictId: latin, headword: arrogantia, meaning: présomption }]
  synonyms: [morgue, suffisance, insolence]
  childSynonyms: [orgueil]
  family: [arrogant, arroger, arrogamment]
- headword: arrogant
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui se croit plus fort que tout le monde et regarde les autres de haut.
    2: Qui est orgueilleux et méprise les autres.
    3: Qui affiche sa supériorité de façon insolente.
    4: Dont l'assurance blesse, parce qu'elle refuse aux autres tout égard.
    5: Insolemment sûr de sa valeur. Le « hautain » garde ses distances, le « prétentieux » fait sourire ; celui-ci attaque et humilie.
    6: Qui s'attribue plus qu'il ne lui revient. La rhétorique y voit la ruine de l'ethos, l'orateur perdant par là la bienveillance de ses juges.
    7: Plein d'une fierté offensante. Le mot est un participe latin, « celui qui revendique », tiré d'un verbe qui servait aussi, en droit, pour l'adoption d'un citoyen indépendant.
  childExample: Ce prince arrogant se moque de tous ceux qui sont moins riches que lui.
  example: D'un ton arrogant, il déclara n'avoir de leçon à recevoir de personne.
  plainEtymology: Vient d'un mot latin qui veut dire « qui réclame trop ».
  etymology: Du latin arrogans, « présomptueux », participe de arrogare, « s'attribuer ».
  etymons: [{ dictId: latin, headword: arrogans, meaning: présomptueux }]
  synonyms: [hautain, méprisant, suffisant]
  childSynonyms: [prétentieux]
  family: [arrogance, arroger]
  forms: [arrogante]
- headword: artère
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Tuyau du corps qui emporte le sang quand il sort du cœur.
    2: Vaisseau qui conduit le sang du cœur vers le reste du corps.
    3: Vaisseau sanguin à paroi épaisse qui mène le sang du cœur aux organes.
    4: Conduit élastique où le sang chassé par le cœur circule sous pression, et où l'on sent le pouls.
    5: Vaisseau qui part du cœur, quand la « veine » y ramène ; au figuré, grande voie qui irrigue une ville.
    6: En anatomie, vaisseau efférent du cœur, formé de trois tuniques ; le sens du flux le définit, non l'oxygène, dont le tronc pulmonaire est pauvre.
    7: Vaisseau qui distribue le sang. Les Anciens, le trouvant vide sur les cadavres, le croyaient plein d'air, d'où le nom de la trachée-artère ; Galien réfuta cette opinion.
  childExample: Le sang sort du cœur par une grosse artère.
  example: L'infarctus survient lorsqu'une artère coronaire se bouche.
  otherSenses:
    - { minLevel: 3, text: "Grande rue très fréquentée d'une ville." }
  plainEtymology: Vient d'un mot grec qui désignait un conduit du corps.
  etymology: Du latin arteria, emprunté au grec ἀρτηρία, « trachée, artère ».
  etymons: [{ dictId: latin, headword: arteria, meaning: artère }, { dictId: greek, headword: ἀρτηρία, meaning: trachée }]
  family: [artériel, artériole, artérite]
- headword: artisan
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Personne qui fabrique des choses avec ses mains, comme le potier ou le boulanger.
    2: Personne qui fait un métier manuel et qui est son propre patron.
    3: Travailleur qui exerce à son compte un métier manuel qualifié.
    4: Professionnel maître d'un savoir-faire, dont le travail soigné s'oppose à la production en série.
    5: Producteur manuel indépendant, à la différence de l'« ouvrier », salarié ; au figuré, auteur patient d'une réussite ou d'un malheur.
    6: En droit français, chef d'une petite entreprise indépendante de production, de réparation ou de service, qui vit de son travail qualifié plutôt que de l'achat pour revendre.
    7: Homme de métier. Le mot s'appliquait encore aux peintres à l'âge classique ; le XVIIIe siècle l'a séparé d'« artiste » en isolant les beaux-arts des arts mécaniques.
  childExample: Dans son atelier, l'artisan fabrique des jouets en bois à la main.
  example: Ce meuble ne sort pas d'une usine, il est l'œuvre d'un artisan ébéniste.
  otherSenses:
    - { minLevel: 4, text: "Personne qui est la cause d'un résultat, par ses efforts." }
  plainEtymology: Vient d'un mot italien formé sur « art », qui voulait dire « métier ».
  etymology: De l'italien artigiano, de arte, « métier », du latin ars.
  etymons: [{ dictId: latin, headword: ars, meaning: savoir-faire }]
  family: [artisanat, artisanal, art]
  forms: [artisane]
- headword: ascèse
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Vie d'un moine qui mange peu et dort par terre pour devenir plus sage.
    2: Effort pour se priver de confort afin de devenir meilleur.
    3: Discipline de vie faite de privations, en vue d'un progrès spirituel.
    4: Renoncement méthodique que l'on s'impose pour se maîtriser ou servir un idéal.
    5: Entraînement du corps et de l'âme par la privation ; par extension, rigueur d'un artiste. Elle a un but, ce que n'implique pas l'« austérité ».
    6: En sociologie des religions, contrôle méthodique de la conduite en vue du salut ; Weber distingue celle du moine, hors du monde, et celle du puritain, dans son métier.
    7: Discipline de soi, d'abord exercice de l'athlète grec. Le christianisme l'oriente vers le renoncement ; Hadot et Foucault en ont retrouvé le sens antique de transformation du sujet.
  childExample: Le moine mène une vie d'ascèse, il mange très peu et dort sur une planche.
  example: Jeûnes, veilles et silence composent l'ascèse que s'impose l'ermite.
  plainEtymology: Vient d'un mot grec qui veut dire « entraînement ».
  etymology: Du grec ἄσκησις, « exercice, entraînement ».
  etymons: [{ dictId: greek, headword: ἄσκησις, meaning: exercice }]
  synonyms: [ascétisme, austérité, mortification]
  family: [ascète, ascétique, ascétisme]
- headword: ascétique
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Se dit d'une vie sans confort, avec juste du pain, de l'eau et un lit dur.
    2: Qui se prive exprès de confort et de plaisirs.
    3: Marqué par des privations volontaires et une discipline sévère.
    4: D'un dépouillement choisi, qui évoque la vie des ermites.
    5: Propre à qui se mortifie ; se dit aussi d'un visage émacié ou d'un art nu. « Frugal » ne dit que la simplicité, sans l'effort sur soi.
    6: En théologie, qui concerne l'effort volontaire de purification, par opposition à la vie mystique, où l'âme reçoit plus qu'elle n'agit.
    7: Voué au renoncement. Dans la Généalogie de la morale, Nietzsche nomme ainsi l'idéal par lequel la vie se retourne contre elle-même pour donner un sens à la souffrance.
  childExample: L'ermite mène une vie ascétique, avec du pain sec et de l'eau.
  example: Levé à quatre heures, jeûnant souvent, il s'impose un régime ascétique.
  plainEtymology: Vient d'un mot grec qui veut dire « qui s'entraîne ».
  etymology: Dérivé de ascète, d'après le grec ἀσκητικός, « qui concerne l'exercice ».
  etymons: [{ dictId: greek, headword: ἀσκητικός, meaning: relatif à l'exercice }]
  synonyms: [austère, monacal, spartiate]
  family: [ascèse, ascète, ascétisme]
