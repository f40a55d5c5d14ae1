- headword: demande
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce que tu dis ou écris pour obtenir quelque chose, comme une permission.
    2: Action de faire savoir ce qu'on voudrait obtenir.
    3: Démarche, orale ou écrite, par laquelle on cherche à obtenir quelque chose de quelqu'un.
    4: Expression d'un souhait adressée à qui peut le satisfaire, et qui expose au refus.
    5: Terme neutre entre la « prière », humble, et l'« exigence », impérieuse, pour l'acte de solliciter ; par métonymie, l'écrit qui le formule.
    6: En procédure civile, acte par lequel on soumet une prétention au juge ; initiale, elle ouvre l'instance, reconventionnelle, elle émane du défendeur.
    7: Requête ou question dans l'ancienne langue, le mot devient chez les économistes le pendant de l'offre ; Lacan, qui le distingue du besoin, y entend toujours un appel à l'amour.
  childExample: Le prince a fait sa demande en mariage.
  example: Le consulat a rejeté sa demande de visa.
  otherSenses:
    - { minLevel: 3, text: "Quantité d'un bien que les acheteurs sont prêts à acquérir, par opposition à l'offre." }
  plainEtymology: Vient du verbe « demander ».
  etymology: Tiré de demander, du latin demandare, « confier ».
  etymons: [{ dictId: latin, headword: demandare, meaning: confier }]
  synonyms: [requête, sollicitation, réclamation]
  family: [demander, demandeur]
- headword: demander
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Dire à quelqu'un ce que tu voudrais avoir ou savoir.
    2: S'adresser à quelqu'un pour obtenir une chose ou une réponse.
    3: Faire connaître à quelqu'un ce qu'on souhaite obtenir ou apprendre de lui.
    4: Solliciter un objet, un acte ou un renseignement, sur un ton qui va de la prière à l'ordre poli.
    5: Chercher à obtenir par la parole, sans invoquer un droit comme « réclamer » ; avec un sujet de chose, rendre nécessaire.
    6: En pragmatique, accomplir un acte directif, qui vise à faire agir autrui ; comme il empiète sur sa liberté, la politesse le déguise souvent en question.
    7: Le latin signifiait « confier » ; devenu verbe de la requête, il réunit deux actes que l'espagnol sépare, solliciter une chose et poser une question.
  childExample: Lève le doigt pour demander la permission de sortir.
  example: Perdus dans la vieille ville, nous avons dû demander notre chemin à un passant.
  otherSenses:
    - { minLevel: 1, text: "« Se demander », se poser une question." }
    - { minLevel: 2, text: "Avoir besoin de temps, de soin ou d'efforts." }
  plainEtymology: Vient d'un mot latin qui voulait dire « confier ».
  etymology: Du latin demandare, « confier », de mandare, « charger d'une mission ».
  etymons: [{ dictId: latin, headword: demandare, meaning: confier }]
  synonyms: [réclamer, solliciter, prier]
  childSynonyms: [réclamer]
  family: [demande, demandeur, redemander]
- headword: déménager
  partOfSpeech: verb
  minLevel: 1
  emoji: 📦
  levels:
    1: Partir habiter dans une autre maison en emportant toutes ses affaires.
    2: Changer de logement.
    3: Quitter son domicile pour un autre en y transportant ses meubles.
    4: Transférer ailleurs son foyer, ce qui oblige à rompre avec un voisinage et des habitudes.
    5: Changer de logement, du point de vue du lieu quitté, « emménager » marquant l'arrivée ; familièrement et au figuré, perdre la raison.
    6: En démographie, changer de résidence principale ; cette mobilité, maximale chez les jeunes adultes, ne compte comme migration que si une limite administrative est franchie.
    7: Bâti sur « ménage » au sens ancien de mobilier et de maisonnée, ce verbe du changement de domicile remonte paradoxalement à une racine latine signifiant « rester ».
  childExample: Nous faisons les cartons, car nous allons déménager.
  example: Ils ont loué un camion pour déménager samedi.
  otherSenses:
    - { minLevel: 2, text: "Transporter des meubles d'un endroit à un autre." }
  plainEtymology: Vient de « ménage », qui désignait tout ce qu'il y a dans une maison.
  etymology: Formé de dé- et de ménage, qui remonte au latin manere, « demeurer ».
  etymons: [{ dictId: latin, headword: manere, meaning: demeurer }]
  family: [déménagement, déménageur, emménager, ménage]
- headword: démon
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 👿
  forms: [démone]
  levels:
    1: Dans les histoires, esprit très méchant qui pousse à faire le mal.
    2: Esprit mauvais, dans les religions et les légendes.
    3: Être surnaturel malfaisant ; dans le christianisme, ange révolté contre Dieu.
    4: Esprit du mal conçu comme une force qui tente l'homme ou s'empare de lui.
    5: Esprit malfaisant, volontiers pluriel quand le « diable » est unique ; au figuré, passion ou tourment intérieur dont on n'est pas maître.
    6: En histoire des religions, puissance intermédiaire entre dieux et hommes, tel Éros dans le Banquet de Platon ; les monothéismes en ont fait un esprit mauvais.
    7: Puissance divine qui distribue les destinées en Grèce, signe intérieur qui retient Socrate, il devient esprit du mal lorsque juifs et chrétiens appliquent son nom aux dieux païens.
  childExample: Dans ce conte, un démon cornu sort des flammes.
  example: Repris par le démon du jeu, il perdit toute sa fortune.
  otherSenses:
    - { minLevel: 2, text: "Enfant très turbulent." }
    - { minLevel: 4, text: "Passion ou tourment qui domine une personne." }
  plainEtymology: Vient d'un mot grec qui désignait un esprit, bon ou mauvais.
  etymology: Du latin daemon, emprunté au grec δαίμων, « divinité, génie ».
  etymons: [{ dictId: latin, headword: daemon, meaning: esprit }, { dictId: greek, headword: δαίμων, meaning: divinité }]
  synonyms: [diable, esprit]
  family: [démoniaque, démonologie]
- headword: dent
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🦷
  levels:
    1: Petite partie dure et blanche, dans la bouche, qui sert à croquer.
    2: Organe dur planté dans la mâchoire, pour mordre et mâcher.
    3: Organe recouvert d'émail, implanté dans la mâchoire, qui coupe ou broie les aliments.
    4: Organe de la morsure et de la mastication, que découvrent le sourire comme la menace.
    5: Organe masticateur, nommé « croc » chez les carnassiers lorsqu'il est pointu ; les locutions en font l'image de l'appétit, de l'ambition ou de la rancune.
    6: Organe minéralisé fait de pulpe, de dentine et d'émail ; se fossilisant très bien, il renseigne le paléontologue sur l'espèce, l'âge et le régime alimentaire.
    7: Masculin en latin, devenu féminin au Moyen Âge, ce nom de l'organe qui mord remonte à l'indo-européen ; « trident » et « chiendent » sont, eux, masculins.
  childExample: J'ai perdu ma première dent de lait.
  example: On doit lui extraire une dent de sagesse.
  otherSenses:
    - { minLevel: 2, text: "Chacune des pointes d'un peigne, d'une scie ou d'une fourchette." }
  plainEtymology: Vient du mot latin dens, qui avait le même sens.
  etymology: Du latin dens, « dent ».
  etymons: [{ dictId: latin, headword: dens, meaning: dent }]
  synonyms: [croc, quenotte]
  family: [dentiste, dentifrice, dentelle, édenté]
- headword: départ
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Moment où l'on s'en va, comme quand le train quitte la gare.
    2: Action de partir ; moment où l'on part.
    3: Fait de quitter un lieu pour entreprendre un trajet, un voyage ou une course.
    4: Action de s'en aller, vécue comme une séparation ou comme la promesse d'autre chose.
    5: Action de quitter un lieu, symétrique de l'« arrivée » ; au figuré, commencement d'une entreprise ou, par euphémisme, démission ou renvoi.
    6: Mise en mouvement. En sprint, phase qui va du signal à la sortie des blocs ; une réaction en moins d'un dixième de seconde est réputée anticipée.
    7: Tiré de l'ancien « départir », partager puis s'en aller, le mot a gardé l'action de quitter ; l'idée de séparation survit dans « faire le départ » entre deux notions.
  childExample: Les coureurs attendent sur la ligne de départ.
  example: Le départ du train pour Brest est retardé de vingt minutes.
  otherSenses:
    - { minLevel: 2, text: "Commencement ; « au départ », au début." }
    - { minLevel: 3, text: "Fait de quitter un emploi ou une fonction." }
  plainEtymology: Vient d'un vieux verbe qui voulait dire « séparer ».
  etymology: De l'ancien français départir, « séparer, s'en aller », qui remonte au latin partire, « partager ».
  etymons: [{ dictId: latin, headword: partire, meaning: partager }]
  synonyms: [démarrage, partance]
  family: [partir, repartir, départir]
- headword: dépasser
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Passer devant quelqu'un en allant plus vite que lui.
    2: Rattraper puis laisser derrière soi.
    3: Aller plus loin qu'une personne, un véhicule ou un point donné.
    4: Laisser derrière soi un rival ou une limite, ce qui peut être un progrès comme un excès.
    5: Aller au-delà, dans l'espace ou en quantité, quand « surpasser » vise le mérite ; au figuré, excéder les forces ou l'entendement de quelqu'un.
    6: Aller au-delà. Dans les traductions de Hegel, le verbe rend souvent le mouvement dialectique qui supprime une opposition tout en conservant ses termes à un niveau supérieur.
    7: Le préfixe marque ici l'éloignement, non la négation ; la modernité a transposé ce franchissement dans le temps, faisant de « dépassé » un synonyme de périmé.
  childExample: Je pédale plus vite pour dépasser mon frère.
  example: Il est interdit de dépasser la vitesse autorisée.
  otherSenses:
    - { minLevel: 1, text: "Être plus grand ou plus long ; sortir du bord." }
    - { minLevel: 3, text: "Être trop difficile pour quelqu'un." }
    - { minLevel: 3, text: "« Se dépasser », faire mieux que jamais." }
  plainEtymology: Vient du verbe « passer ».
  etymology: Formé de dé- et de passer, qui remonte au latin passus, « pas ».
  etymons: [{ dictId: latin, headword: passus, meaning: pas }]
  synonyms: [doubler, devancer, distancer]
  family: [dépassement, passer, indépassable]
- headword: dépêcher
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Avec « se », faire vite pour ne pas être en retard à l'école.
    2: Avec « se », agir plus vite parce qu'on a peu de temps.
    3: À la forme pronominale, accélérer son allure ou son travail pour finir à temps.
    4: À la forme pronominale, faire vite sous la pression de l'heure, parfois aux dépens du soin.
    5: Pronominal, faire vite, dans un registre plus courant que « se hâter » ; transitif, envoyer en hâte un messager.
    6: Faire vite, expédier. Dans l'administration d'Ancien Régime, c'est envoyer courriers et ordres, d'où le Conseil des dépêches, chargé des affaires intérieures du royaume.
    7: Antonyme d'« empêcher », le verbe a signifié « délivrer », puis « en finir vite » avec une affaire, voire un ennemi ; la hâte seule demeure dans le pronominal.
  childExample: Il faut se dépêcher, le bus va partir !
  example: Il va falloir te dépêcher de finir, le guichet ferme dans cinq minutes.
  otherSenses:
    - { minLevel: 4, text: "Envoyer quelqu'un en hâte pour une mission." }
  plainEtymology: C'était le contraire d'« empêcher », enlever ce qui retient.
  etymology: Formé avec dé- sur le radical d'empêcher, du bas latin impedicare, « entraver ».
  etymons: [{ dictId: latin, headword: impedicare, meaning: entraver }]
  synonyms: [hâter, presser]
  family: [dépêche, empêcher]
- headword: dépendre
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Changer selon autre chose, comme un pique-nique qui a lieu seulement s'il fait beau.
    2: Être possible ou non selon quelqu'un ou quelque chose.
    3: Être déterminé par une cause, une circonstance ou une volonté extérieure.
    4: Être suspendu à autre chose que soi, avec ce que cela comporte d'incertitude ou de sujétion.
    5: Avoir sa condition dans autre chose, lien plus lâche que « résulter » ; pour une personne, être soumis à une autorité ou ne pouvoir se passer d'une aide.
    6: Être déterminé par autre chose. En mathématiques, se dit d'une grandeur fonction d'une autre ; en statistique, un tel lien n'implique pas de causalité.
    7: L'image latine est celle d'un objet suspendu ; ce verbe de la subordination traduit le partage d'Épictète entre ce qui est en notre pouvoir et ce qui n'y est pas.
  childExample: Notre sortie va dépendre du temps qu'il fera.
  example: Elle travaille pour ne plus dépendre financièrement de ses parents.
  otherSenses:
    - { minLevel: 3, text: "Être sous l'autorité de quelqu'un, ou avoir besoin de lui pour vivre." }
    - { minLevel: 3, text: "Décrocher ce qui était suspendu." }
  plainEtymology: Vient d'un mot latin qui veut dire « être suspendu à ».
  etymology: Du latin dependere, « pendre de », d'où « se rattacher à ».
  etymons: [{ dictId: latin, headword: dependere, meaning: être suspendu à }]
  synonyms: [découler, relever, résulter]
  family: [dépendance, dépendant, indépendant]
- headword: déplacer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Mettre une chose à un autre endroit, comme un pion sur un jeu.
    2: Changer de place quelqu'un ou quelque chose.
    3: Faire passer d'un lieu, d'un poste ou d'un moment à un autre.
    4: Ôter de sa position habituelle, sans modifier la chose elle-même ni forcément créer de désordre.
    5: Changer de place, sans le trouble qu'implique « déranger » ; au figuré, poser un problème ailleurs au lieu de le résoudre.
    6: Chasser de sa place. En hydrostatique, se dit du corps immergé qui occupe le volume d'un fluide, dont le poids mesure la poussée d'Archimède.
    7: Ce verbe du changement de lieu suppose un ordre où chacun a sa place ; son participe qualifie ainsi le propos inconvenant et, au XXe siècle, les populations déracinées.
  childExample: Aide-moi à déplacer la table vers la fenêtre.
  example: En ville, elle préfère se déplacer à vélo.
  otherSenses:
    - { minLevel: 1, text: "« Se déplacer », aller d'un endroit à un autre." }
  plainEtymology: Vient du mot « place ».
  etymology: Formé de dé- et de place, du latin platea, « large rue ».
  etymons: [{ dictId: latin, headword: platea, meaning: large rue }]
  synonyms: [bouger, transporter, transférer]
  family: [déplacement, place, placer, replacer]
- headword: déposer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Mettre quelque part ce que tu portais, comme ton cartable en rentrant.
    2: Poser ce qu'on portait et le laisser là.
    3: Placer en un lieu une chose que l'on portait, ou une personne que l'on transportait.
    4: Se décharger d'une chose en un lieu choisi, avec soin ou avec solennité.
    5: Poser pour laisser ou confier, idée absente du simple « poser » ; au figuré, renoncer aux armes ou à une charge.
    6: Remettre en un lieu sûr. En propriété industrielle, soumettre une marque ou une demande de brevet à l'office compétent, ce qui fixe une date de priorité.
    7: Adaptation du latin « mettre à bas », le verbe en garde toutes les voies, le fardeau qu'on laisse, le bien qu'on confie et le souverain qu'on fait descendre du trône.
  childExample: Le facteur vient déposer un colis devant la porte.
  example: Le maire ira déposer une gerbe au monument aux morts.
  otherSenses:
    - { minLevel: 2, text: "Conduire quelqu'un en voiture et le laisser quelque part." }
    - { minLevel: 3, text: "Remettre de l'argent à la banque ou une plainte à la police ; témoigner en justice." }
    - { minLevel: 3, text: "« Se déposer », retomber en formant une couche." }
    - { minLevel: 4, text: "Destituer un souverain." }
  plainEtymology: Vient d'un mot latin qui veut dire « mettre à terre ».
  etymology: Adaptation, d'après poser, du latin deponere, « mettre à terre, confier ».
  etymons: [{ dictId: latin, headword: deponere, meaning: mettre à terre }]
  synonyms: [poser, mettre, laisser]
  family: [dépôt, déposition, dépositaire, poser]
- headword: déranger
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Gêner quelqu'un qui travaille ou qui dort, par exemple en faisant du bruit.
    2: Gêner une personne dans ce qu'elle est en train de faire.
    3: Troubler quelqu'un dans ses occupations, son repos ou ses habitudes.
    4: Rompre la tranquillité de quelqu'un, par une intrusion ou par une vérité qu'il préférait ignorer.
    5: Au propre, défaire un ordre ; par extension, interrompre quelqu'un, sans l'insistance d'« importuner ». Dit d'une œuvre, le verbe devient souvent un éloge.
    6: Troubler autrui. Pour les théories de la politesse issues de Goffman, c'est empiéter sur son territoire, offense que l'excuse préalable sert à réparer.
    7: Proprement « faire sortir du rang », le verbe est passé des troupes aux objets, aux fonctions du corps et de l'esprit, puis à la tranquillité des personnes.
  childExample: Chut, il ne faut pas déranger papa quand il travaille.
  example: Sur la porte de la chambre pendait l'écriteau « Ne pas déranger ».
  otherSenses:
    - { minLevel: 1, text: "Mettre en désordre ce qui était rangé." }
    - { minLevel: 3, text: "« Se déranger », quitter sa place ou son occupation pour quelqu'un." }
  plainEtymology: C'est le contraire de « ranger ».
  etymology: Formé de dé- et de ranger, dérivé de rang, mot d'origine francique.
  synonyms: [gêner, importuner, perturber]
  childSynonyms: [gêner, embêter]
  family: [dérangement, ranger, arranger]
- headword: dernier
  partOfSpeech: adjective
  minLevel: 1
  forms: [dernière]
  levels:
    1: Qui vient après tous les autres, comme le Z dans l'alphabet.
    2: Qui est à la fin et n'a rien après lui.
    3: Qui termine une série, dans le temps, l'espace ou un classement.
    4: Qui clôt une suite, avec la gravité de ce qui finit ou le discrédit du plus bas rang.
    5: Qui vient après tous les autres, parfois provisoirement, à la différence d'« ultime » ; par extension, extrême, dans le meilleur comme dans le pire.
    6: Qui n'a rien après soi. En philosophie morale, la fin dernière est celle que l'on veut pour elle-même, et à laquelle toutes les autres se subordonnent.
    7: Parent de « derrière », refait sur « premier », l'adjectif a glissé de l'espace au temps ; il désigne le terme d'une série close ou le plus récent d'une série ouverte.
  childExample: Décembre est le dernier mois de l'année.
  example: Dans une dispute, il veut toujours avoir le dernier mot.
  otherSenses:
    - { minLevel: 1, text: "Qui est le plus récent, ou qui vient juste de passer." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Celui qui arrive ou se classe après tous les autres." }
  plainEtymology: Vient de mots latins qui veulent dire « derrière ».
  etymology: De l'ancien français derrain, refait sur premier, qui remonte au latin de retro, « en arrière ».
  etymons: [{ dictId: latin, headword: retro, meaning: en arrière }]
  synonyms: [final, ultime]
  family: [dernièrement, avant-dernier, derrière]
- headword: descendre
  partOfSpeech: verb
  minLevel: 1
  emoji: ⬇️
  levels:
    1: Aller vers le bas, comme sur un toboggan.
    2: Aller du haut vers le bas.
    3: Se déplacer vers un lieu ou un niveau moins élevé.
    4: Gagner un point plus bas, mouvement qui évoque la facilité, le déclin ou l'approfondissement.
    5: Aller vers le bas de façon progressive ou maîtrisée, à la différence de « tomber » ; au figuré, baisser, ou être issu d'un ancêtre.
    6: Aller vers le bas. En mythologie comparée, descendre chez les morts constitue la catabase, épreuve dont Orphée, Héraclès ou Énée reviennent vivants.
    7: Contraire latin de « monter », le verbe applique l'axe vertical à la filiation, aux sons et à la carte ; mettre pied à terre a donné le sens de loger à l'hôtel.
  childExample: Le chat est monté dans l'arbre et ne sait plus descendre.
  example: Pourrais-tu descendre à la cave chercher une bouteille ?
  otherSenses:
    - { minLevel: 1, text: "Sortir d'une voiture, d'un bus ou d'un train." }
    - { minLevel: 1, text: "Porter quelque chose en bas." }
    - { minLevel: 2, text: "Avoir pour ancêtre." }
  plainEtymology: Vient d'un mot latin qui est le contraire de « monter ».
  etymology: Du latin descendere, formé de de- et scandere, « monter ».
  etymons: [{ dictId: latin, headword: descendere, meaning: descendre }, { dictId: latin, headword: scandere, meaning: monter }]
  synonyms: [dévaler, baisser]
  family: [descente, descendant, redescendre]
- headword: désirer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Avoir très envie de quelque chose, comme d'un jouet dans une vitrine.
    2: Avoir envie d'obtenir ou de faire quelque chose.
    3: Tendre vers ce que l'on n'a pas et dont on attend une satisfaction.
    4: Aspirer à un bien absent, que l'imagination embellit ; sert aussi à vouloir poliment.
    5: Tendre vers un objet, plus ardemment que « souhaiter », mais sans la résolution d'agir que contient « vouloir ».
    6: En philosophie, tendre vers ce qui manque, selon Platon ; Spinoza renverse le rapport, car nous jugeons une chose bonne parce que nous y tendons.
    7: Le latin signifiait « regretter une absence », peut-être d'abord celle d'un astre ; le français a tourné ce manque vers l'avenir, du bien perdu au bien espéré.
  childExample: Tu as déjà tous les jouets qu'un enfant peut désirer.
  example: La propreté de cet hôtel laisse à désirer.
  otherSenses:
    - { minLevel: 3, text: "« Laisser à désirer », être médiocre ou insuffisant." }
  plainEtymology: Vient d'un mot latin qui veut dire « regretter ce qui manque ».
  etymology: Du latin desiderare, « regretter l'absence de », généralement rattaché à sidus, « astre ».
  etymons: [{ dictId: latin, headword: desiderare, meaning: regretter l'absence de }]
  synonyms: [souhaiter, vouloir, convoiter]
  family: [désir, désireux, indésirable]
- headword: désoler
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Rendre très triste, comme quand ton jouet préféré est cassé.
    2: Faire beaucoup de peine à quelqu'un.
    3: Causer du chagrin ou une vive contrariété.
    4: Attrister par un état de choses auquel on se sent incapable de remédier.
    5: Plonger dans une tristesse impuissante, sans la stupeur de « consterner » ; au participe, sert couramment de simple formule d'excuse.
    6: Accabler. Dans la langue biblique et chez les historiens classiques, se dit de la guerre ou de la peste qui dévaste une contrée et la vide de ses habitants.
    7: De « dépeupler » à « affliger », puis à « contrarier », le verbe a subi l'usure des hyperboles polies, tout comme « navrer », qui signifiait blesser.
  childExample: Cela va désoler mamie d'apprendre que tu ne viens pas.
  example: Rien ne sert de se désoler sur une occasion perdue.
  otherSenses:
    - { minLevel: 1, text: "« Être désolé », regretter et demander pardon." }
    - { minLevel: 5, register: formal, text: "Ravager un pays." }
  plainEtymology: Vient d'un mot latin qui veut dire « laisser seul ».
  etymology: Du latin desolare, « laisser seul, dépeupler », de solus, « seul ».
  etymons: [{ dictId: latin, headword: desolare, meaning: laisser seul }, { dictId: latin, headword: solus, meaning: seul }]
  synonyms: [attrister, navrer, affliger]
  childSynonyms: [attrister]
  family: [désolation, désolant]
- headword: destin
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Ce qui doit arriver à quelqu'un, comme si son histoire était déjà écrite.
    2: Force qui, croit-on, décide à l'avance de ce qui nous arrive.
    3: Puissance supposée fixer de façon irrévocable le cours des événements.
    4: Nécessité supérieure à laquelle nul n'échappe, et qui donne à une vie sa grandeur ou son tragique.
    5: Puissance qui règle l'avenir, aveugle à la différence de la « providence », pas toujours funeste comme la « fatalité » ; par extension, cours d'une existence.
    6: Dans le stoïcisme, enchaînement rationnel et inviolable des causes ; Chrysippe le concilie avec la responsabilité par l'image du cylindre qui, poussé, roule selon sa propre forme.
    7: Le mot a signifié « projet » avant de recueillir l'idée antique d'un sort fixé d'avance ; les modernes l'intériorisent, jusqu'à parler de le forger soi-même.
  childExample: La fée annonce au bébé que son destin est de devenir roi.
  example: En fuyant Corinthe, Œdipe croyait échapper à son destin.
  otherSenses:
    - { minLevel: 3, text: "Cours de la vie d'une personne ; avenir réservé à une chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « fixer ».
  etymology: Tiré de destiner, du latin destinare, « fixer, assigner ».
  etymons: [{ dictId: latin, headword: destinare, meaning: fixer }]
  synonyms: [sort, destinée, fatalité]
  family: [destiner, destinée, destination, prédestiner]
- headword: détail
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Toute petite chose qu'on remarque en regardant bien, dans un dessin par exemple.
    2: Petit élément d'un ensemble.
    3: Élément particulier d'un objet, d'un récit ou d'une situation, souvent jugé secondaire.
    4: Menue partie d'un tout, tantôt négligeable, tantôt révélatrice.
    5: Petit élément qui reste solidaire de l'ensemble, à la différence du « fragment » ; au singulier collectif, énumération complète des parties.
    6: En histoire de l'art, partie d'une œuvre isolée par le regard ; Morelli attribuait les tableaux d'après les moins surveillées, telles les oreilles et les mains.
    7: Terme de marchand désignant la vente par morceaux coupés, le mot est passé au récit circonstancié, puis à la petite circonstance elle-même, et enfin à la chose sans importance.
  childExample: Raconte-moi ta journée sans oublier le moindre détail.
  example: Sans entrer dans le détail, voici les grandes lignes du projet.
  otherSenses:
    - { minLevel: 3, text: "« Au détail », à l'unité ou par petites quantités, dans le commerce." }
  plainEtymology: Vient de « détailler », qui voulait dire « couper en morceaux ».
  etymology: Tiré de détailler, « couper en morceaux », composé de tailler.
  synonyms: [particularité, précision, élément]
  family: [détailler, détaillant, tailler]
- headword: détective
  partOfSpeech: noun
  gender: both
  minLevel: 1
  emoji: 🕵️
  levels:
    1: Personne qui cherche des indices pour résoudre un mystère.
    2: Personne dont le métier est de mener des enquêtes.
    3: Personne chargée d'enquêtes et de filatures, généralement pour un client privé.
    4: Enquêteur indépendant de la police, dont la fiction a fait un modèle de perspicacité.
    5: Enquêteur privé, dépourvu des pouvoirs de contrainte de l'« inspecteur » ; dans les pays anglophones, le même mot désigne un policier.
    6: En théorie du récit policier, personnage qui reconstitue l'histoire absente du crime à partir de ses traces ; le Dupin de Poe en fixe le type dès 1841.
    7: Emprunté à l'anglais au XIXe siècle, ce nom de l'enquêteur signifie « celui qui découvre » ; Carlo Ginzburg rattache sa méthode à un paradigme indiciaire, commun au chasseur et au médecin.
  childExample: Avec sa loupe, le détective examine les traces de pas.
  example: Elle a engagé un détective privé pour retrouver son frère.
  plainEtymology: Vient d'un mot anglais qui veut dire « celui qui découvre ».
  etymology: De l'anglais detective, de to detect, issu du latin detegere, « découvrir ».
  etymons: [{ dictId: latin, headword: detegere, meaning: découvrir }]
  synonyms: [enquêteur, limier]
  family: [détecter, détecteur, détection]
- headword: détendre
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Rendre calme et reposé, comme le fait un bon bain chaud.
    2: Faire disparaître la fatigue ou la nervosité.
    3: Faire cesser la tension du corps, de l'esprit ou d'une situation.
    4: Ramener à l'aisance ce que l'effort, l'inquiétude ou le conflit avait crispé.
    5: Au propre, relâcher une corde ou un ressort ; au figuré, apaiser, en ôtant une tension plutôt qu'en détournant l'attention comme « distraire ».
    6: Diminuer une tension. En thermodynamique, abaisser la pression d'un gaz en le laissant occuper plus de volume, ce qui le refroidit le plus souvent.
    7: L'image de l'arc qu'on ne peut garder toujours bandé justifie le repos depuis l'Antiquité ; le même relâchement explique que le verbe dise aussi la brusque extension d'un ressort.
  childExample: Après l'école, un bain chaud m'aide à me détendre.
  example: Il lança une plaisanterie pour détendre l'atmosphère.
  otherSenses:
    - { minLevel: 2, text: "Relâcher ce qui était tendu, comme une corde ou un élastique." }
  plainEtymology: C'est le contraire de « tendre ».
  etymology: Formé de dé- et de tendre, du latin tendere ; le latin avait déjà detendere.
  etymons: [{ dictId: latin, headword: tendere, meaning: tendre }]
  synonyms: [relaxer, décontracter, apaiser]
  childSynonyms: [calmer, reposer]
  family: [détente, tendre, tension]
- headword: détester
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Ne pas aimer du tout, comme un plat qui te fait faire la grimace.
    2: Avoir horreur de quelqu'un ou de quelque chose.
    3: Éprouver une vive aversion pour une personne ou une chose.
    4: Rejeter de tout son être, qu'il s'agisse d'une hostilité profonde ou d'un simple dégoût.
    5: Avoir en aversion ; le verbe s'applique aux petites contrariétés comme aux personnes, sans impliquer la volonté de nuire que porte « haïr ».
    6: Rejeter avec horreur. En théologie morale, détester son péché, avec la résolution de ne plus le commettre, appartient à la définition de la contrition.
    7: Le latin signifiait « maudire en prenant les dieux à témoin » ; encore imprécation dans la langue classique, le verbe ne dit plus que l'aversion ressentie.
  childExample: Comment peux-tu détester les fraises ? Moi, je les adore !
  example: À force d'arrogance, il s'est fait détester de tous.
  plainEtymology: Vient d'un mot latin qui veut dire « maudire ».
  etymology: Du latin detestari, « maudire en prenant les dieux à témoin », de testis, « témoin ».
  etymons: [{ dictId: latin, headword: detestari, meaning: maudire }]
  synonyms: [haïr, exécrer, abhorrer]
  childSynonyms: [haïr]
  family: [détestable, détestation]
- headword: détruire
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Casser complètement, comme une vague qui emporte un château de sable.
    2: Démolir ou abîmer une chose au point qu'il n'en reste rien.
    3: Mettre fin à l'existence d'une chose en ruinant sa structure.
    4: Réduire à rien, avec violence ou par une lente action, ce qui avait été édifié.
    5: Défaire entièrement ; plus général que « démolir », moins absolu qu'« anéantir », il se dit aussi d'un espoir, d'une santé ou d'une réputation.
    6: Faire cesser d'exister. En droit pénal, rendre un bien définitivement impropre à son usage, degré extrême d'atteinte au-delà de la dégradation et de la détérioration.
    7: Exact contraire de « construire », le verbe signifie défaire un assemblage plutôt qu'abolir sa matière ; Schumpeter a vu dans cette opération l'envers nécessaire de l'innovation.
  childExample: La marée va détruire notre château de sable.
  example: Le suspect a brûlé les lettres pour détruire les preuves.
  plainEtymology: Vient d'un mot latin qui est le contraire de « bâtir ».
  etymology: Du latin destruere, « démolir », de struere, « bâtir ».
  etymons: [{ dictId: latin, headword: destruere, meaning: démolir }]
  synonyms: [démolir, anéantir, ravager]
  childSynonyms: [casser, démolir]
  family: [destruction, destructeur, indestructible]
- headword: devenir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Changer pour être autre chose, comme la chenille qui se transforme en papillon.
    2: Commencer à être ce qu'on n'était pas.
    3: Passer d'un état ou d'une situation à un autre.
    4: Acquérir une qualité nouvelle tout en restant le même sujet, par évolution ou par choix.
    5: Entrer dans un nouvel état, sans le changement de forme que suppose « se transformer » ; dans une question, avoir tel ou tel sort.
    6: En grammaire, verbe attributif qui marque le changement d'état, face à « rester », qui en marque la persistance ; « rendre » lui sert de causatif.
    7: Le latin signifiait « arriver quelque part » ; passé du lieu à l'état, puis substantivé, le verbe nomme le changement que la philosophie oppose à l'être depuis Héraclite et Parménide.
  childExample: Le têtard va devenir une grenouille.
  example: Elle fait de longues études pour devenir chirurgienne.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Évolution, passage continuel d'un état à un autre ; avenir." }
  plainEtymology: Vient d'un mot latin qui veut dire « arriver ».
  etymology: Du latin devenire, « arriver, aboutir à », de venire, « venir ».
  etymons: [{ dictId: latin, headword: devenire, meaning: aboutir à }]
  family: [redevenir, venir]
- headword: deviner
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Trouver sans qu'on te le dise, par exemple ce qui est caché dans un paquet.
    2: Trouver une réponse qu'on ne connaît pas, grâce à des indices ou par chance.
    3: Parvenir à connaître par intuition ou par supposition.
    4: Saisir à demi-mot ce qui est tu ou caché, sans pouvoir toujours dire comment.
    5: Tomber juste sans démonstration, à la différence de « déduire » ; par extension, distinguer à peine une forme dans l'ombre.
    6: Trouver par conjecture. En épistémologie, Peirce voit dans cette aptitude le ressort de l'abduction, qui propose l'hypothèse avant toute vérification.
    7: D'abord acte du devin, instruit par les dieux, le verbe s'est laïcisé en sagacité ordinaire, puis en jeu ; le savant « divination » a gardé la part du sacré.
  childExample: Essaie de deviner ce que je cache dans ma main.
  example: Rien sur son visage ne laissait deviner ses intentions.
  plainEtymology: Vient d'un mot latin qui veut dire « prédire l'avenir ».
  etymology: Du latin divinare, « prédire », de divinus, « divin, inspiré ».
  etymons: [{ dictId: latin, headword: divinare, meaning: prédire }]
  synonyms: [pressentir, découvrir, trouver]
  family: [devin, devinette, divination]
- headword: devoir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Être obligé de faire quelque chose, comme s'arrêter au feu rouge.
    2: Avoir l'obligation de faire quelque chose.
    3: Être tenu à une action par la loi, la morale ou la nécessité.
    4: Être lié par une obligation, qu'elle soit imposée du dehors ou reconnue par la conscience.
    5: Être tenu de faire ou de payer ; il attache l'obligation à un sujet, là où « falloir » la laisse impersonnelle. Au conditionnel, il exprime conseil ou reproche.
    6: En sémantique, auxiliaire modal de la nécessité, déontique quand il énonce une obligation, épistémique quand il présente un fait comme très probable.
    7: Le latin signifiait « tenir quelque chose de quelqu'un », donc avoir à le rendre ; l'obligation morale se dit ainsi dans la langue de la dette, filiation qu'explore Nietzsche.
  childExample: Il pleut, nous allons devoir rester à la maison.
  example: Il paie toujours comptant pour ne rien devoir à personne.
  otherSenses:
    - { minLevel: 2, text: "Avoir à payer ou à rendre quelque chose à quelqu'un." }
    - { minLevel: 2, text: "Sert à dire qu'une chose est probable ou prévue." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Exercice qu'un élève a à faire, souvent à la maison." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Ce que la morale ou la loi oblige à faire." }
  plainEtymology: Vient d'un mot latin qui veut dire « avoir une dette ».
  etymology: Du latin debere, « être redevable », formé sur habere, « avoir ».
  etymons: [{ dictId: latin, headword: debere, meaning: être redevable }]
  family: [dette, redevable, débiteur]
- headword: diable
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 😈
  forms: [diablesse]
  levels:
    1: Personnage très méchant qu'on dessine avec des cornes et une fourche.
    2: Esprit du mal, dans plusieurs religions et dans les contes.
    3: Dans la tradition chrétienne, chef des anges déchus, qui pousse les hommes au péché.
    4: Personnification du mal, tentateur redoutable dans la religion, souvent dupé dans le folklore.
    5: Esprit du mal, sous un nom plus populaire que « Satan » ; très affaibli, il désigne un enfant turbulent, un pauvre homme, ou sert d'exclamation.
    6: En théologie chrétienne, ange créé bon et devenu mauvais par sa propre volonté ; simple créature, il n'est pas le principe rival de Dieu que posent les dualismes.
    7: Le grec « calomniateur » traduit dans la Septante l'hébreu satan, « adversaire » ; l'art médiéval donne à cet esprit du mal un corps monstrueux, le romantisme une grandeur de révolté.
  childExample: Déguisé en diable, Léo porte des cornes rouges et une fourche.
  example: Faust a vendu son âme au diable.
  otherSenses:
    - { minLevel: 2, text: "Enfant turbulent et farceur." }
    - { minLevel: 3, text: "Petit chariot à deux roues pour transporter des caisses." }
    - { partOfSpeech: interjection, minLevel: 3, text: "Marque la surprise ou l'embarras." }
  plainEtymology: Vient d'un mot grec qui veut dire « celui qui dit du mal des autres ».
  etymology: Du latin chrétien diabolus, du grec διάβολος, « calomniateur ».
  etymons: [{ dictId: latin, headword: diabolus, meaning: diable }, { dictId: greek, headword: διάβολος, meaning: calomniateur }]
  synonyms: [démon, malin]
  childSynonyms: [démon]
  family: [diabolique, diablotin, endiablé]
- headword: dieu
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  forms: [dieux]
  levels:
    1: Être très puissant que des gens prient, comme Zeus chez les Grecs d'autrefois.
    2: Dans une religion, être supérieur aux humains, qui a du pouvoir sur le monde.
    3: Être surnaturel auquel on attribue un pouvoir sur la nature et les hommes, et qui reçoit un culte.
    4: Puissance supérieure que l'on vénère, une parmi d'autres dans le polythéisme, unique et créatrice dans le monothéisme.
    5: Être suprême conçu comme une personne, là où « divinité » reste plus abstrait ; au figuré, homme ou chose que l'on idolâtre.
    6: En philosophie de la religion, être parfait et cause première ; le théisme le tient pour personnel et provident, le déisme écarte la révélation, le panthéisme l'identifie au monde.
    7: Issu d'une racine indo-européenne désignant le ciel lumineux, comme Zeus et Jupiter, ce nom commun des immortels est devenu avec le monothéisme une sorte de nom propre.
  childExample: Neptune est le dieu de la mer chez les Romains.
  example: Les Égyptiens adoraient Rê, le dieu du soleil.
  otherSenses:
    - { minLevel: 2, text: "Avec une majuscule, l'être unique et créateur auquel croient juifs, chrétiens et musulmans." }
  plainEtymology: Vient du mot latin deus, d'une très vieille racine qui évoque le ciel brillant.
  etymology: Du latin deus, d'une racine indo-européenne désignant le ciel lumineux.
  etymons: [{ dictId: latin, headword: deus, meaning: dieu }]
  synonyms: [divinité, déité]
  family: [déesse, adieu, divin, demi-dieu]
- headword: différence
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce qui n'est pas pareil quand tu compares deux dessins ou deux personnes.
    2: Ce qui permet de ne pas confondre deux choses.
    3: Caractère qui distingue un être ou une chose d'un autre.
    4: Écart que révèle une comparaison, et qui n'implique par lui-même aucune hiérarchie.
    5: Ce par quoi deux choses ne sont pas identiques ; ténue, c'est une « nuance », frappante, un « contraste », hiérarchisée, une « inégalité ».
    6: En logique aristotélicienne, caractère dit spécifique qui distingue une espèce des autres du même genre et, joint à celui-ci, en fournit la définition.
    7: Longtemps subordonné à l'identité, l'écart entre les choses devient premier chez Saussure, pour qui la langue n'est faite que de cela, puis chez Deleuze ; on le revendique ensuite comme un droit.
  childExample: Trouve la différence entre ces deux dessins presque pareils.
  example: Malgré leur différence d'âge, ils s'entendent à merveille.
  otherSenses:
    - { minLevel: 1, text: "Résultat d'une soustraction." }
  plainEtymology: Vient d'un mot latin qui veut dire « porter chacun de son côté ».
  etymology: Du latin differentia, de differre, « porter en sens divers, être différent ».
  etymons: [{ dictId: latin, headword: differentia, meaning: différence }]
  synonyms: [écart, distinction, dissemblance]
  childSynonyms: [écart]
  family: [différent, différencier, différer, indifférence]
- headword: différent
  partOfSpeech: adjective
  minLevel: 1
  forms: [différente]
  levels:
    1: Qui n'est pas pareil, comme une chaussette rouge et une chaussette bleue.
    2: Qui ne ressemble pas à un autre, ou qui a changé.
    3: Qui présente des caractères par lesquels il se distingue d'un autre.
    4: Qui s'écarte d'un terme de comparaison ou d'une norme, sans être pour autant meilleur ni pire.
    5: Qui n'a pas les mêmes qualités, alors que deux choses « distinctes » peuvent être semblables ; placé avant un nom pluriel, il ne marque que la diversité.
    6: Qui n'est pas identique. En métaphysique, on peut l'être par le nombre ou par les qualités ; Leibniz nie que deux êtres le soient par le nombre seul.
    7: Adjectif de la dissemblance, il fut aussi un nom signifiant « désaccord » ; l'orthographe a fini par isoler ce dernier sous la forme « différend ».
  childExample: Mon dessin est différent du tien, ils ne se ressemblent pas.
  example: Le film est très différent du roman dont il s'inspire.
  otherSenses:
    - { minLevel: 2, text: "Au pluriel et devant le nom, plusieurs, divers." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui s'écarte ».
  etymology: Du latin differens, participe de differre, « être différent ».
  etymons: [{ dictId: latin, headword: differre, meaning: être différent }]
  synonyms: [autre, distinct, dissemblable]
  childSynonyms: [autre]
  family: [différence, différemment, indifférent]
- headword: difficile
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui demande beaucoup d'efforts, comme un puzzle de mille pièces.
    2: Qu'on a du mal à faire ou à comprendre.
    3: Qui ne se réalise, ne se comprend ou ne se supporte qu'avec peine.
    4: Qui résiste à l'effort sans être impossible, et peut ainsi rebuter ou stimuler.
    5: Qui coûte de la peine, même en étant simple, à la différence de « compliqué » ; dit d'une personne, malaisée à contenter ou à fréquenter.
    6: Qui exige beaucoup de ressources. En théorie de la complexité, un problème est dit tel pour une classe lorsque tous ceux de cette classe s'y ramènent.
    7: Négation latine de « facile », c'est-à-dire faisable, l'adjectif qualifiait déjà les tâches et les caractères ; la langue administrative en a fait un euphémisme de la misère sociale.
  childExample: Cet exercice est trop difficile, je n'y arrive pas.
  example: La critique est aisée, mais l'art est difficile.
  otherSenses:
    - { minLevel: 2, text: "Qui n'est presque jamais content, ou qui a mauvais caractère." }
  plainEtymology: Vient d'un mot latin qui veut dire « pas facile à faire ».
  etymology: Du latin difficilis, formé de dis- et facilis, « facile ».
  etymons: [{ dictId: latin, headword: difficilis, meaning: malaisé }]
  synonyms: [dur, compliqué, ardu]
  family: [difficulté, difficilement, facile]
- headword: dîner
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🍲
  levels:
    1: Repas que tu prends le soir, avant d'aller te coucher.
    2: Repas du soir.
    3: Repas principal de la fin de journée ; plats que l'on y sert.
    4: Repas du soir, qui est aussi par excellence celui des invitations et des réceptions.
    5: Repas du soir en France, le « souper » étant plus tardif ; en Belgique, en Suisse et au Canada, il reste celui de midi.
    6: En histoire de la table, repas de réception dont le XIXe siècle change l'ordonnance, les plats successifs du service à la russe remplaçant l'étalage du service à la française.
    7: Étymologiquement rupture du jeûne, ce repas fut celui du matin, puis de midi ; les élites parisiennes l'ont retardé jusqu'au soir, sans que toute la francophonie suive.
  childExample: Ce soir, il y a de la soupe pour le dîner.
  example: Il lui a préparé un dîner aux chandelles.
  otherSenses:
    - { partOfSpeech: verb, minLevel: 1, text: "Prendre le repas du soir." }
    - { minLevel: 2, text: "Repas de midi, en Belgique, en Suisse et au Canada." }
  plainEtymology: Comme « déjeuner », il voulait dire « arrêter de jeûner ».
  etymology: D'un verbe latin populaire signifiant « rompre le jeûne », de jejunus, « à jeun » ; doublet de déjeuner.
  etymons: [{ dictId: latin, headword: jejunus, meaning: à jeun }]
  synonyms: [souper]
  family: [dînette, dîneur]
- headword: dingue
  partOfSpeech: adjective
  register: familiar
  minLevel: 2
  emoji: 🤪
  levels:
    1: Un peu fou, comme quelqu'un qui sortirait en maillot sous la neige.
    2: Qui agit de façon folle ou très bizarre.
    3: Dont la conduite paraît contraire au bon sens.
    4: Déraisonnable au point de stupéfier, le mot exprimant selon le ton le blâme ou l'admiration.
    5: Équivalent familier de « fou », sans valeur médicale ; appliqué aux choses, il signifie incroyable et, suivi de « de », passionné.
    6: Fou, extravagant. En sémantique, exemple d'adjectif de la déraison devenu intensif, qui ne marque plus que le haut degré dans « un monde dingue ».
    7: Venu de l'argot au début du XXe siècle, ce nom du fou a suivi la pente de son modèle, de l'aliénation à l'extravagance, puis à l'émerveillement.
  childExample: Tu es dingue de te baigner dans cette eau glacée !
  example: Ce bruit de perceuse va finir par me rendre dingue.
  otherSenses:
    - { minLevel: 2, text: "Incroyable, extraordinaire." }
  plainEtymology: Vient peut-être de « dinguer », qui voulait dire « aller de-ci de-là ».
  etymology: Origine discutée ; peut-être de dinguer, « divaguer », avec l'influence de dengue, nom d'une fièvre.
  synonyms: [fou, cinglé, toqué]
  family: [dinguerie, dingo]
- headword: dire
  partOfSpeech: verb
  minLevel: 1
  emoji: 🗣️
  levels:
    1: Faire entendre des mots avec ta bouche, comme « bonjour » ou « merci ».
    2: Faire savoir quelque chose avec des mots.
    3: Exprimer une pensée ou communiquer une information par la parole ou l'écrit.
    4: Mettre en mots un contenu pour quelqu'un, ce qui engage plus ou moins celui qui l'énonce.
    5: Énoncer un contenu, alors que « parler » nomme l'activité seule ; par extension, se dit de tout signe qui indique ou révèle.
    6: En philosophie du langage, produire un énoncé doué de sens ; Austin montre que c'est aussi agir, et Grice distingue ce contenu de ce qui est seulement sous-entendu.
    7: Sa racine signifiait « montrer », et le latin l'employait pour la parole qui fait autorité ; devenu le verbe ordinaire de l'énonciation, il garde cette force dans « dire le droit ».
  childExample: N'oublie pas de dire merci.
  example: Le témoin jure de dire toute la vérité.
  otherSenses:
    - { minLevel: 1, text: "Demander ou ordonner de faire quelque chose." }
    - { minLevel: 1, text: "« Vouloir dire », avoir pour sens." }
    - { minLevel: 2, text: "Faire envie, ou rappeler un souvenir." }
  plainEtymology: Vient du verbe latin dicere, qu'on retrouve dans « dictée ».
  etymology: Du latin dicere, « dire ».
  etymons: [{ dictId: latin, headword: dicere, meaning: dire }]
  synonyms: [exprimer, déclarer, raconter]
  family: [redire, contredire, prédire, diction]
- headword: directeur
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  forms: [directrice]
  levels:
    1: Personne qui est le chef d'une école, d'un magasin ou d'une usine.
    2: Personne qui est à la tête d'un établissement.
    3: Personne responsable de la marche d'une entreprise, d'un service ou d'une école.
    4: Responsable dont l'autorité tient à une fonction confiée, et qui en doit compte.
    5: Celui qui mène un organisme sans nécessairement le posséder, à la différence du « patron » ; aussi, celui qui guide une thèse ou une conscience.
    6: Responsable exécutif. En droit des sociétés, le directeur général représente la société anonyme envers les tiers, tandis que le président organise les travaux du conseil d'administration.
    7: Employé seul, le mot désigne volontiers au XVIIe siècle le guide spirituel ; l'essor des administrations et de l'industrie en a fait le titre ordinaire du chef.
  childExample: Le directeur de l'école nous accueille le jour de la rentrée.
  example: Il a été nommé directeur des ressources humaines.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui dirige ou sert de guide, en parlant d'un comité, d'une idée ou d'une roue." }
  plainEtymology: Vient d'un mot latin qui veut dire « guide ».
  etymology: Du bas latin director, « guide », de dirigere, « diriger ».
  etymons: [{ dictId: latin, headword: director, meaning: guide }, { dictId: latin, headword: dirigere, meaning: diriger }]
  synonyms: [chef, responsable, dirigeant]
  family: [direction, diriger, directive]
- headword: direction
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🧭
  levels:
    1: Côté vers lequel on va, comme celui que montre une flèche.
    2: Côté vers lequel on avance ou on regarde.
    3: Orientation d'un mouvement ou d'un objet vers un point donné.
    4: Ligne suivie vers un but, qui renseigne sur le trajet sans assurer qu'on arrive.
    5: Orientation d'un déplacement, dont la « destination » est le terme ; au figuré, tour que prend une recherche ou une vie.
    6: En géométrie, ce qu'ont en commun des droites parallèles ; chacune admet deux sens, distinction que la langue courante ignore et que requiert la définition d'un vecteur.
    7: Nom de l'action de mener droit, le mot s'est dit des âmes et des affaires avant de désigner couramment la ligne d'un mouvement ; gouverner et orienter y restent liés.
  childExample: La flèche indique la direction de la plage.
  example: La girouette montre la direction du vent.
  otherSenses:
    - { minLevel: 2, text: "Action de mener un groupe ; personnes qui sont à la tête d'un établissement." }
    - { minLevel: 3, text: "Mécanisme qui permet d'orienter les roues d'un véhicule." }
  plainEtymology: Vient d'un mot latin qui veut dire « ligne droite ».
  etymology: Du latin directio, « alignement », de dirigere, « mettre en ligne droite ».
  etymons: [{ dictId: latin, headword: directio, meaning: alignement }]
  synonyms: [sens, orientation, cap]
  family: [diriger, directeur, direct]
- headword: diriger
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Être le chef d'un groupe et montrer à chacun quoi faire.
    2: Être à la tête d'un groupe et organiser son travail.
    3: Mener une entreprise, une équipe ou une opération en tant que responsable.
    4: Donner une orientation à une action collective et veiller à ce qu'elle s'y tienne.
    5: Mener vers un but, alors que « gérer » administre l'existant et que « commander » donne des ordres ; au concret, orienter vers un point.
    6: Mener un ensemble. En musique, régler par le geste le tempo, les entrées et les équilibres d'un orchestre, fonction devenue un métier distinct au XIXe siècle.
    7: Le verbe appartient à la famille de « roi » et de « règle », où Benveniste reconnaît l'idée que gouverner consiste d'abord à tracer la ligne droite.
  childExample: Le chef lève sa baguette pour diriger l'orchestre.
  example: Elle a été choisie pour diriger une équipe de trente chercheurs.
  otherSenses:
    - { minLevel: 2, text: "Tourner ou envoyer vers un endroit." }
    - { minLevel: 1, text: "« Se diriger vers », aller vers." }
  plainEtymology: Vient d'un mot latin qui veut dire « mener tout droit ».
  etymology: Du latin dirigere, « mettre en ligne droite », de regere, « guider ».
  etymons: [{ dictId: latin, headword: dirigere, meaning: mettre en ligne droite }]
  synonyms: [mener, commander, gouverner]
  family: [direction, directeur, dirigeant, dirigeable]
- headword: discours
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ce qu'une personne dit devant beaucoup de monde, comme le maire à une fête.
    2: Paroles préparées que l'on prononce devant un public.
    3: Exposé oral construit, prononcé en public dans une occasion particulière.
    4: Prise de parole destinée à convaincre ou à célébrer, parfois opposée aux actes comme vaine.
    5: Développement oratoire, plus ample que l'« allocution » ; par extension, ensemble des propos caractéristiques d'un groupe ou d'une doctrine.
    6: En rhétorique, parole ordonnée de l'exorde à la péroraison, de genre judiciaire, délibératif ou épidictique ; la linguistique étend le terme à toute langue mise en acte.
    7: D'une « course en tous sens », le mot est passé à l'entretien, au raisonnement suivi, comme chez Descartes, et à la harangue ; Foucault en fait un ensemble réglé d'énoncés.
  childExample: Le maire prend le micro pour faire un discours.
  example: La présidente a prononcé son discours d'investiture.
  otherSenses:
    - { minLevel: 3, text: "En grammaire, paroles rapportées de façon directe ou indirecte." }
    - { minLevel: 4, text: "Ensemble des idées qu'exprime une personne ou un groupe." }
  plainEtymology: Vient d'un mot latin qui voulait dire « courir de tous côtés ».
  etymology: Du latin discursus, « course en tous sens », puis « conversation », francisé d'après cours.
  etymons: [{ dictId: latin, headword: discursus, meaning: course en tous sens }]
  synonyms: [allocution, exposé, harangue]
  childSynonyms: [exposé]
  family: [discourir, discursif]
- headword: discuter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Parler avec quelqu'un, chacun disant ce qu'il pense.
    2: Échanger des idées sur un sujet.
    3: Examiner une question à plusieurs en confrontant des points de vue.
    4: Soumettre un sujet à l'échange des arguments ou, plus simplement, s'entretenir de choses et d'autres.
    5: Peser à plusieurs le pour et le contre, moins formellement que « débattre » ; avec un objet direct, mettre en cause un ordre ou une affirmation.
    6: Examiner sous tous les angles. En mathématiques, déterminer l'existence et le nombre des solutions d'une équation selon les valeurs d'un paramètre.
    7: Du latin « briser en secouant » est venu l'examen qui sépare les éléments d'une question ; l'usage courant l'a affaibli jusqu'au simple bavardage.
  childExample: À la récréation, j'aime discuter de mes lectures avec mes amis.
  example: Le soldat doit obéir sans discuter.
  otherSenses:
    - { minLevel: 2, text: "Protester, contester un ordre ou une idée." }
  plainEtymology: Vient d'un mot latin qui voulait dire « secouer ».
  etymology: Du latin discutere, « briser en secouant », puis « examiner ».
  etymons: [{ dictId: latin, headword: discutere, meaning: briser en secouant }]
  synonyms: [parler, débattre, bavarder]
  family: [discussion, discutable, indiscutable]
- headword: disparaître
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Ne plus se voir, comme le soleil qui passe derrière un nuage.
    2: Cesser d'être visible, ou devenir introuvable.
    3: Échapper à la vue ou cesser d'être présent en un lieu.
    4: Sortir du champ du regard, en laissant ignorer si l'absence est passagère ou définitive.
    5: Cesser de paraître, soudain ou par degrés, quand « s'estomper » est toujours progressif ; par extension, cesser d'exister et, par euphémisme, mourir.
    6: Ne plus être retrouvé. En droit civil, si les circonstances mettaient la vie en danger, le décès peut être déclaré sans corps, régime distinct de celui de l'absence.
    7: Successeur de l'ancien « disparoir », le verbe ne nie que l'apparence ; cette réserve en a fait un euphémisme du deuil, et aussi celui des dictatures effaçant leurs victimes.
  childExample: Le magicien fait disparaître le lapin, on ne le voit plus !
  example: Elle regarda le navire s'éloigner, puis disparaître à l'horizon.
  otherSenses:
    - { minLevel: 2, text: "Cesser d'exister ; mourir." }
  plainEtymology: C'est le contraire de « paraître », se montrer.
  etymology: Formé de dis- et de paraître, qui remonte au latin parere, « se montrer ».
  etymons: [{ dictId: latin, headword: parere, meaning: se montrer }]
  synonyms: [s'effacer, se volatiliser, s'éclipser]
  family: [disparition, paraître, apparaître]
- headword: disputer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Avec « se », se fâcher et se dire des mots méchants, par exemple pour un jouet.
    2: Avec « se », échanger des paroles de colère parce qu'on n'est pas d'accord.
    3: À la forme pronominale, avoir une querelle avec quelqu'un.
    4: À la forme pronominale, s'opposer en paroles vives, souvent entre proches, l'humeur l'emportant sur les raisons.
    5: Pronominal, se quereller, sans la rupture qu'implique « se brouiller » ; transitif, lutter pour un bien que convoite un rival.
    6: S'affronter en paroles. Dans l'université médiévale, débattre une question selon des règles, par objections et réponses, avant que le maître ne donne sa solution.
    7: Le verbe signifiait « débattre », sens laissé à « discuter » ; à partir du XVIIe siècle, il glisse de la controverse savante à la rivalité et à la querelle.
  childExample: Arrêtez de vous disputer et faites la paix !
  example: Ces deux frères ne peuvent parler de l'héritage sans se disputer.
  otherSenses:
    - { minLevel: 2, text: "Participer à un match ou à une course pour gagner." }
    - { minLevel: 1, register: familiar, text: "Gronder quelqu'un." }
  plainEtymology: Vient d'un mot latin qui voulait dire « discuter ».
  etymology: Du latin disputare, « examiner, débattre ».
  etymons: [{ dictId: latin, headword: disputare, meaning: débattre }]
  synonyms: [quereller, chamailler]
  family: [dispute, disputeur]
- headword: docteur
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🩺
  forms: [docteure, doctoresse]
  levels:
    1: Personne qui te soigne quand tu es malade.
    2: Personne qui a étudié la médecine et soigne les malades.
    3: Personne diplômée en médecine et habilitée à l'exercer.
    4: Médecin, désigné par le titre qu'on lui donne en s'adressant à lui, avec une nuance de respect.
    5: Appellation courante du « médecin », lequel nomme proprement la profession ; au sens strict, titulaire d'un doctorat, quelle qu'en soit la discipline.
    6: Dans l'université française, titre obtenu après une soutenance ; la thèse d'exercice du médecin mène à un diplôme d'État, distinct du doctorat de recherche.
    7: Proprement « celui qui enseigne », le mot désigne les maîtres de la Loi et de l'Église, puis un gradé d'université ; les médecins l'ont accaparé dans l'usage au XIXe siècle.
  childExample: J'ai de la fièvre, maman appelle le docteur.
  example: Dites-moi la vérité, docteur, est-ce grave ?
  otherSenses:
    - { minLevel: 3, text: "Personne qui a obtenu le plus haut grade universitaire en soutenant une thèse." }
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui enseigne ».
  etymology: Du latin doctor, « maître », de docere, « enseigner ».
  etymons: [{ dictId: latin, headword: doctor, meaning: maître }, { dictId: latin, headword: docere, meaning: enseigner }]
  synonyms: [médecin, praticien]
  family: [doctorat, doctorant, docte]
- headword: doigt
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ☝️
  levels:
    1: Chacune des cinq parties qui bougent au bout de ta main, comme le pouce.
    2: Chacune des cinq parties allongées qui terminent la main.
    3: Prolongement articulé de la main, formé de phalanges et muni d'un ongle.
    4: Extrémité mobile de la main, instrument du toucher, de l'adresse et du geste qui désigne.
    5: Extrémité de la main, celle du pied se nommant « orteil » ; par métonymie, très petite mesure, d'où « à deux doigts de ».
    6: En anatomie comparée, rayon terminal du membre des tétrapodes ; leur nombre, typiquement de cinq, s'est réduit à un seul chez le cheval.
    7: Organe qui montre, mesure et compte, il a donné son nom latin aux chiffres en anglais ; de là les deux sens de « digital », relatif aux empreintes ou au numérique.
  childExample: En classe, je lève le doigt pour parler.
  example: Il lui a passé la bague au doigt en juin.
  otherSenses:
    - { minLevel: 3, text: "Très petite quantité d'une boisson." }
  plainEtymology: Vient du mot latin digitus, ce qui explique son g et son t muets.
  etymology: Du latin digitus, « doigt » ; le g a été rétabli d'après le latin.
  etymons: [{ dictId: latin, headword: digitus, meaning: doigt }]
  family: [doigté, digital]
- headword: dommage
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Mal fait à quelqu'un ou à quelque chose, comme un toit abîmé par la tempête.
    2: Dégât ou tort que l'on subit.
    3: Atteinte portée à une personne, à ses biens ou à ses intérêts.
    4: Perte matérielle ou morale, envisagée comme appelant une réparation.
    5: Atteinte subie, plus large que le « dégât », toujours matériel ; par affaiblissement, simple chose regrettable.
    6: En responsabilité civile, atteinte corporelle, matérielle ou morale ; avec le fait générateur et le lien de causalité, elle conditionne le droit à réparation.
    7: L'ancien « damage », conservé par l'anglais, dérive de « dam », perte ; le mot s'est dédoublé entre le tort que chiffre le juge et le regret qu'exprime la conversation.
  childExample: Quel dommage que tu ne puisses pas venir à ma fête !
  example: L'assurance couvre tout dommage causé à un tiers.
  otherSenses:
    - { minLevel: 1, text: "« C'est dommage », c'est un peu triste, on le regrette." }
  plainEtymology: Vient d'un mot latin qui veut dire « perte ».
  etymology: De l'ancien français damage, dérivé de dam, du latin damnum, « perte, tort ».
  etymons: [{ dictId: latin, headword: damnum, meaning: perte }]
  synonyms: [dégât, préjudice, tort]
  family: [endommager, dédommager, dommageable]
- headword: don
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ce qu'on offre pour aider, comme des jouets pour des enfants qui n'en ont pas.
    2: Ce qu'on donne sans rien demander en échange.
    3: Action de céder gratuitement quelque chose ; la chose ainsi cédée.
    4: Abandon volontaire d'un bien, de son temps ou de soi, qui témoigne de générosité.
    5: Ce qui est cédé sans contrepartie, plus grave que le « cadeau », moins formel que la « donation » ; au figuré, aptitude reçue de la nature.
    6: En anthropologie, prestation en apparence libre qui crée un lien ; Mauss y dégage la triple obligation de donner, de recevoir et de rendre.
    7: Offrande faite aux dieux ou grâce reçue d'eux, d'où le sens de talent, il se veut gratuit ; Derrida objecte que, sitôt reconnu, il se change en dette.
  childExample: Mes parents ont fait un don à une association.
  example: Le don du sang est anonyme et gratuit.
  otherSenses:
    - { minLevel: 2, text: "Talent naturel pour quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « cadeau ».
  etymology: Du latin donum, « présent, offrande ».
  etymons: [{ dictId: latin, headword: donum, meaning: présent }]
  synonyms: [cadeau, offrande, donation]
  family: [donner, donateur, donation]
- headword: donnée
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Renseignement qu'on connaît déjà, comme un nombre écrit dans un problème de maths.
    2: Information dont on se sert pour réfléchir ou calculer.
    3: Élément connu ou admis qui sert de base à un raisonnement ou à une étude.
    4: Fait tenu pour acquis, que l'on recueille avant de l'interpréter.
    5: Élément de départ, opposé à l'« inconnue » et au « résultat » ; brute, elle ne devient « information » qu'une fois mise en contexte.
    6: En statistique, valeur observée d'une variable sur un individu ; qualitative ou quantitative, elle dépend des conventions de mesure et du mode de collecte.
    7: Venu des géomètres, pour qui il désigne ce que l'énoncé accorde, le terme suggère un fait simplement reçu ; l'épistémologie rappelle, avec Bachelard, qu'il est toujours construit.
  childExample: Il manque une donnée dans l'énoncé pour résoudre ce problème.
  example: Votre adresse est une donnée personnelle protégée par la loi.
  otherSenses:
    - { minLevel: 3, text: "Information enregistrée sous une forme qu'un ordinateur peut traiter." }
  plainEtymology: Vient de « donner », c'est ce qu'on te donne au départ.
  etymology: Participe passé féminin de donner, du latin donare.
  etymons: [{ dictId: latin, headword: donare, meaning: faire don }]
  synonyms: [information, renseignement, élément]
  family: [donner, métadonnée]
