- headword: offrir
  partOfSpeech: verb
  minLevel: 1
  emoji: 🎁
  levels:
    1: Donner un cadeau à quelqu'un pour lui faire plaisir.
    2: Donner quelque chose en cadeau.
    3: Remettre gracieusement une chose à quelqu'un, ou la mettre à sa disposition.
    4: Donner avec égards, dans un geste qui exprime l'affection, l'hommage ou l'hospitalité.
    5: Présenter en don ; dit d'une chose, laisser voir ou procurer. À la différence de « donner », il ménage au destinataire la liberté de refuser.
    6: Présenter un don ; selon l'anthropologie de Mauss, ce geste en apparence gratuit oblige l'autre à recevoir, puis à rendre.
    7: Proprement « porter devant », le verbe fut d'abord religieux en français, où l'on offrait à Dieu ; « offrande » garde cette valeur, que le cadeau profane a effacée.
  childExample: Je vais offrir des fleurs à mamie pour sa fête.
  example: C'est pour offrir, pourriez-vous faire un paquet cadeau ?
  otherSenses:
    - { minLevel: 2, text: "Proposer son aide, un prix, une place." }
    - { minLevel: 3, text: "Présenter un aspect ou un avantage, en parlant d'une chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « porter devant quelqu'un ».
  etymology: Du latin offerre, « présenter », formé sur ferre, « porter ».
  etymons: [{ dictId: latin, headword: offerre, meaning: présenter }, { dictId: latin, headword: ferre, meaning: porter }]
  synonyms: [donner, présenter]
  family: [offre, offrande, offertoire]
- headword: oiseau
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐦
  levels:
    1: Un animal qui a des plumes, un bec et deux ailes.
    2: Animal à plumes qui pond des œufs et qui, le plus souvent, sait voler.
    3: Vertébré ovipare à sang chaud, couvert de plumes, dont les membres antérieurs sont des ailes.
    4: Animal ailé, dont le vol et le chant ont fait un symbole de liberté et de poésie.
    5: Vertébré à plumes et, familièrement, individu singulier. Terme général, quand « volatile » évoque la basse-cour et « volaille » la table.
    6: En phylogénie, vertébré à plumes issu des dinosaures théropodes, dont il représente la seule lignée ayant survécu à la fin du Crétacé.
    7: Un diminutif, « petit oiseau », a remplacé le latin avis comme nom de l'animal ailé ; le radical ancien est revenu par voie savante dans « avicole » et « avion ».
  childExample: Un oiseau à plumes bleues a fait son nid dans le cerisier.
  example: Le village n'est qu'à trois kilomètres à vol d'oiseau.
  plainEtymology: Vient du latin « avis », qui a aussi servi à créer le mot « avion ».
  etymology: Du bas latin aucellus, diminutif de avis, « oiseau ».
  etymons: [{ dictId: latin, headword: avis, meaning: oiseau }]
  synonyms: [volatile]
  family: [oisillon, oiseleur, oisellerie]
  forms: [oiseaux]
- headword: oncle
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Le frère de ton papa ou de ta maman, ton tonton.
    2: Frère du père ou de la mère, ou mari de la tante.
    3: Frère de l'un des parents d'une personne et, par alliance, époux de leur sœur ou de leur frère.
    4: Frère d'un parent, figure familiale souvent plus complice que le père, ou parent à héritage dans les comédies.
    5: Frère du père ou de la mère ; « à la mode de Bretagne », leur cousin germain. « Tonton » en est l'équivalent affectueux.
    6: Frère d'un parent ; l'anthropologie nomme avunculat le lien qui unit le neveu au frère de sa mère, détenteur de l'autorité dans bien des sociétés matrilinéaires.
    7: Le latin distinguait le frère du père, patruus, de celui de la mère, appelé « petit aïeul » ; seul le second terme a survécu, étendu aux deux lignées.
  childExample: Le frère de maman est mon oncle.
  example: Neveu unique, il a hérité de toute la fortune de son oncle.
  plainEtymology: Vient d'un mot latin qui veut dire « petit grand-père ».
  etymology: Du latin avunculus, « oncle maternel », diminutif de avus, « aïeul ».
  etymons: [{ dictId: latin, headword: avunculus, meaning: oncle maternel }, { dictId: latin, headword: avus, meaning: aïeul }]
  synonyms: [tonton]
  family: [grand-oncle, avunculaire]
- headword: opération
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ➕
  levels:
    1: Un calcul, comme une addition ou une soustraction.
    2: Calcul qui permet de trouver un nombre à partir d'autres nombres.
    3: Procédé de calcul qui associe un résultat à des nombres donnés, selon une règle.
    4: Démarche réglée, de calcul ou d'action, qui conduit de données connues à un résultat.
    5: Acte méthodique produisant un effet, notamment sur des nombres. Elle est l'étape élémentaire d'un « calcul », qui peut en enchaîner plusieurs.
    6: En algèbre, loi de composition qui à deux éléments d'un ensemble en associe un troisième, étudiée pour ses propriétés, telles l'associativité et la commutativité.
    7: D'abord action d'une puissance, comme dans « l'opération du Saint-Esprit », le mot s'est spécialisé dans l'acte méthodique du calculateur, du chirurgien et du stratège.
  childExample: La multiplication est l'opération que je préfère.
  example: La division est l'opération inverse de la multiplication.
  otherSenses:
    - { minLevel: 1, text: "Soin donné par un chirurgien à l'intérieur du corps." }
    - { minLevel: 2, text: "Suite d'actions organisées dans un but, par exemple militaire ou de secours." }
    - { minLevel: 3, text: "Achat, vente ou mouvement d'argent." }
  plainEtymology: Vient d'un mot latin qui veut dire « travail ».
  etymology: Du latin operatio, « travail, ouvrage ».
  etymons: [{ dictId: latin, headword: operatio, meaning: travail }]
  synonyms: [calcul]
  family: [opérer, opérateur, opératoire, coopération]
- headword: ordinateur
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 💻
  levels:
    1: Une machine avec un écran et un clavier, pour écrire, chercher ou jouer.
    2: Appareil électronique qui calcule et traite des informations grâce à des programmes.
    3: Machine programmable de traitement automatique de l'information, dotée d'un processeur et d'une mémoire.
    4: Machine polyvalente qui exécute très vite des instructions, souvent comparée au cerveau humain.
    5: Machine à traiter des données de toute nature. Il diffère de la « calculatrice » par son universalité, puisqu'un changement de programme suffit à en changer la fonction.
    6: En informatique, machine à programme enregistré ; dans l'architecture de von Neumann, instructions et données résident dans une même mémoire.
    7: Vieux mot désignant celui qui met en ordre, proposé à IBM France en 1955 par le latiniste Jacques Perret ; il nomme la machine par le classement, l'anglais computer par le calcul.
  childExample: Je clique avec la souris de l'ordinateur.
  example: Le disque dur de son ordinateur portable a rendu l'âme.
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui met en ordre ».
  etymology: Du latin ordinator, « celui qui met en ordre » ; le sens actuel date de 1955.
  etymons: [{ dictId: latin, headword: ordinator, meaning: ordonnateur }]
  family: [ordre, ordonner, micro-ordinateur]
- headword: ordre
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: C'est quand chaque chose est à sa place, comme dans une chambre bien rangée.
    2: Façon dont les choses sont rangées ou se suivent.
    3: Disposition ou succession régulière d'éléments selon un principe.
    4: Arrangement qui satisfait l'esprit ou stabilise la société, jugé rassurant ou oppressif.
    5: Disposition intelligible et, par extension, catégorie. Il exige seulement une règle, alors que l'« harmonie » y ajoute l'accord et l'agrément.
    6: En mathématiques, relation réflexive, antisymétrique et transitive qui permet de ranger des éléments ; il est total si deux éléments quelconques sont comparables.
    7: Du rang latin sont sortis l'arrangement, la classe sociale ou religieuse et, tardivement, le commandement ; Pascal en fait un concept en séparant les ordres des corps, des esprits et de la charité.
  childExample: Range ces mots dans l'ordre alphabétique.
  example: Les faits sont présentés par ordre chronologique.
  otherSenses:
    - { minLevel: 1, text: "Parole qui commande de faire quelque chose." }
    - { minLevel: 3, text: "Calme et respect des lois dans une société." }
    - { minLevel: 3, text: "Communauté religieuse, groupe social ou professionnel soumis à des règles." }
    - { minLevel: 3, text: "Catégorie, sorte." }
  plainEtymology: Vient d'un mot latin qui veut dire « rangée ».
  etymology: Du latin ordo, « rang, succession ».
  etymons: [{ dictId: latin, headword: ordo, meaning: rang }]
  synonyms: [classement, disposition, organisation]
  family: [ordonner, désordre, ordinal, ordonnance]
- headword: oreille
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 👂
  levels:
    1: Ce qui te sert à entendre, de chaque côté de ta tête.
    2: Organe qui permet d'entendre les sons.
    3: Organe de l'audition et de l'équilibre ; sa partie visible, le pavillon.
    4: Organe de l'écoute, qui figure l'attention, la complaisance ou l'indiscrétion.
    5: Organe auditif et, par métonymie, finesse de perception. Avoir de l'oreille, c'est discerner les sons, tandis que l'« ouïe » est la simple faculté d'entendre.
    6: En anatomie, organe en trois parties, où le tympan et les osselets transmettent les vibrations à la cochlée, qui les convertit en influx nerveux.
    7: Le nom de l'organe auditif continue un diminutif familier, préféré au classique auris ; « abeille » et « genou » témoignent du même goût du latin parlé pour les formes étoffées.
  childExample: Viens, je vais te chuchoter un secret à l'oreille.
  example: Malgré nos plaintes, la direction fait la sourde oreille.
  otherSenses:
    - { minLevel: 2, text: "Capacité à bien reconnaître les sons et les notes." }
  plainEtymology: Vient du latin « auricula », qui a aussi donné « auriculaire », le petit doigt.
  etymology: Du latin auricula, diminutif de auris, « oreille ».
  etymons: [{ dictId: latin, headword: auricula, meaning: petite oreille }, { dictId: latin, headword: auris, meaning: oreille }]
  family: [oreiller, oreillette, oreillons, auriculaire]
- headword: organiser
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Tout préparer pour qu'une chose se passe bien, comme une fête d'anniversaire.
    2: Préparer quelque chose en prévoyant chaque détail.
    3: Préparer selon un plan, ou doter d'une structure qui assure un bon fonctionnement.
    4: Coordonner des personnes et des moyens en vue d'un but, sans rien laisser au hasard.
    5: Agencer des parties pour qu'elles concourent à un tout. Il distribue des fonctions, là où « ranger » n'attribue que des places.
    6: En gestion, répartir les tâches et les ressources ; Fayol en fait une composante de l'administration, avec prévoir, commander, coordonner et contrôler.
    7: D'abord « pourvoir d'organes », le verbe s'appliquait aux corps vivants ; l'époque révolutionnaire l'a répandu pour les institutions, d'où le sens de structurer et de préparer.
  childExample: Nous allons organiser une fête surprise pour papa.
  example: La ville est candidate pour organiser les Jeux olympiques.
  otherSenses:
    - { minLevel: 2, text: "« S'organiser », bien répartir son temps et son travail." }
  plainEtymology: Vient de « organe », d'un mot grec qui veut dire « outil ».
  etymology: Dérivé de organe, du latin organum, pris au grec ὄργανον, « instrument ».
  etymons: [{ dictId: latin, headword: organum, meaning: instrument }, { dictId: greek, headword: ὄργανον, meaning: instrument }]
  synonyms: [préparer, planifier, structurer]
  family: [organisation, organisateur, désorganiser, organe]
- headword: oser
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Faire une chose même si elle te fait peur, comme sauter du plongeoir.
    2: Avoir le courage de faire ou de dire quelque chose.
    3: Entreprendre une action en surmontant la crainte ou la gêne.
    4: Passer outre à la peur ou aux convenances, avec une hardiesse qu'on admire ou qu'on blâme.
    5: Avoir l'audace ou l'impudence de. L'obstacle est intérieur, alors que « tenter » et « risquer » regardent l'incertitude du résultat.
    6: Avoir la hardiesse de ; la sémantique le classe parmi les verbes implicatifs, car « il a osé parler » entraîne qu'il a parlé.
    7: Verbe de l'audace, dont l'ancêtre latin figure dans le sapere aude d'Horace, « ose savoir », que Kant a érigé en devise des Lumières.
  childExample: Vas-tu oser sauter du grand plongeoir ?
  example: Trop timide, il la regardait sans oser lui adresser la parole.
  otherSenses:
    - { minLevel: 2, text: "Avoir le toupet de faire quelque chose." }
  plainEtymology: Vient d'un mot latin de la même famille que « audace ».
  etymology: Du bas latin ausare, formé sur le participe de audere, « oser ».
  etymons: [{ dictId: latin, headword: audere, meaning: oser }]
  synonyms: [risquer, tenter, hasarder]
  family: [osé, audace, audacieux]
- headword: oublier
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Ne plus avoir une chose dans la tête, comme les mots d'une poésie.
    2: Ne plus se souvenir de quelque chose.
    3: Perdre le souvenir d'un fait, d'un savoir ou d'une personne.
    4: Laisser sortir de sa mémoire, par défaillance, par ingratitude ou pour se délivrer d'une peine.
    5: Ne plus se rappeler et, par extension, négliger. Il suppose qu'on a su, contrairement à « ignorer », et reste d'ordinaire involontaire, ce qu'« omettre » n'est pas toujours.
    6: En psychologie, perdre une information ou l'accès à celle-ci ; Ebbinghaus a montré que la perte est rapide juste après l'apprentissage, puis ralentit.
    7: Perdre le souvenir a longtemps passé pour une simple défaillance ou pour un devoir d'amnistie ; Nietzsche y reconnaît une force active, nécessaire à la vie.
  childExample: Je répète ma poésie pour ne pas l'oublier.
  example: Notez ce code, vous risquez de l'oublier.
  otherSenses:
    - { minLevel: 1, text: "Ne pas penser à prendre ou à faire quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « ne plus se souvenir ».
  etymology: D'un verbe populaire formé sur le participe du latin oblivisci, « oublier ».
  etymons: [{ dictId: latin, headword: oblivisci, meaning: oublier }]
  synonyms: [omettre, négliger, désapprendre]
  family: [oubli, inoubliable, oubliette, oublieux]
- headword: ouvert
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui n'est pas fermé, comme un portail par où l'on peut passer.
    2: Qui laisse entrer, sortir ou voir à l'intérieur.
    3: Disposé de manière à permettre le passage ou l'accès.
    4: Qui n'oppose pas de barrière, avec une idée d'accueil ou de vulnérabilité.
    5: Qui livre passage ; au figuré, réceptif, déclaré ou non résolu. « Béant » en est le degré extrême, « entrebâillé » le plus faible.
    6: Qui communique avec l'extérieur ; en thermodynamique, un système ouvert échange matière et énergie avec son milieu, comme tout être vivant.
    7: Simple contraire de « clos », le participe est devenu une valeur au XXe siècle, avec la société ouverte de Bergson et de Popper ou l'œuvre ouverte d'Umberto Eco.
  childExample: Le chien s'est sauvé, car le portail était grand ouvert.
  example: Le musée est ouvert au public tous les jours sauf le mardi.
  otherSenses:
    - { minLevel: 2, text: "Accueillant, prêt à écouter les autres et les idées nouvelles." }
    - { minLevel: 4, text: "Déclaré, manifeste, en parlant d'un conflit." }
  plainEtymology: Vient du verbe « ouvrir ».
  etymology: Participe passé de ouvrir, qui remonte au latin aperire.
  etymons: [{ dictId: latin, headword: aperire, meaning: ouvrir }]
  synonyms: [accessible, béant, libre]
  family: [ouvrir, ouverture, ouvertement, entrouvert]
  forms: [ouverte]
- headword: ouvrir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Pousser une porte ou soulever un couvercle pour entrer ou voir dedans.
    2: Faire qu'une chose ne soit plus fermée.
    3: Déplacer ou écarter ce qui empêche le passage, l'accès ou la vue.
    4: Faire communiquer un dedans et un dehors, en un geste d'accueil ou de découverte.
    5: Ménager un accès ; au figuré, commencer ou rendre possible. « Déverrouiller » n'en est que le préalable, « inaugurer » la forme solennelle.
    6: Rendre praticable ; en alpinisme, ouvrir une voie, c'est parcourir le premier un itinéraire, que l'usage permet alors de baptiser.
    7: Le verbe latin du dégagement a été altéré sous l'influence probable de son contraire, l'ancêtre de « couvrir » ; sa forme première reparaît dans « apéritif ».
  childExample: Prends la clé pour ouvrir la porte et entrer.
  example: On étouffe ici, pourriez-vous ouvrir la fenêtre ?
  otherSenses:
    - { minLevel: 1, text: "Commencer à recevoir les clients ou les visiteurs." }
    - { minLevel: 2, text: "Commencer ou créer quelque chose, comme une séance, un compte, une boutique." }
  plainEtymology: Vient du latin « aperire », qui avait le même sens.
  etymology: D'une altération populaire du latin aperire, de même sens.
  etymons: [{ dictId: latin, headword: aperire, meaning: ouvrir }]
  synonyms: [déverrouiller, déboucher, écarter]
  family: [ouvert, ouverture, entrouvrir, rouvrir]
- headword: page
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 📄
  levels:
    1: Un côté d'une feuille, dans ton livre ou ton cahier.
    2: Chacun des deux côtés d'une feuille de papier.
    3: Face d'un feuillet, destinée à recevoir un texte ou des images ; ce texte lui-même.
    4: Surface offerte à l'écriture, dont la blancheur figure l'angoisse ou la liberté de commencer.
    5: Face écrite ; au figuré, épisode d'une vie ou de l'histoire. Un « feuillet » en compte deux, le recto et le verso.
    6: En typographie, unité de composition formée d'un bloc de texte et de ses marges ; celle de droite, impaire, est dite belle page.
    7: Le latin aurait nommé la colonne d'écriture d'après la treille aux rangs réguliers ; le mot a suivi le texte du rouleau à la face du feuillet, puis à l'écran.
  childExample: Ouvrez votre livre à la page douze.
  example: L'écrivain redoute l'angoisse de la page blanche.
  otherSenses:
    - { minLevel: 2, text: "Document affiché à l'écran sur un site Internet." }
    - { gender: masculine, minLevel: 2, text: "Jeune noble placé autrefois au service d'un seigneur." }
  plainEtymology: Vient d'un mot latin qui veut dire « colonne d'écriture ».
  etymology: Du latin pagina, « colonne d'écriture, feuillet ». Le nom masculin est d'origine discutée.
  etymons: [{ dictId: latin, headword: pagina, meaning: colonne d'écriture }]
  synonyms: [feuille, feuillet]
  family: [paginer, pagination, marque-page]
- headword: pain
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🥖
  levels:
    1: Ce que fait le boulanger, avec de la croûte dehors et de la mie dedans.
    2: Aliment fait de farine, d'eau, de sel et de levure, cuit au four.
    3: Aliment obtenu par la cuisson d'une pâte de farine pétrie et généralement fermentée.
    4: Aliment de base tiré des céréales, symbole de la subsistance, du travail et du partage.
    5: Pâte cuite et, par synecdoque, toute nourriture que l'on gagne. Terme générique, dont « baguette » et « miche » précisent la forme.
    6: En science des aliments, pâte levée que la cuisson fige par gélatinisation de l'amidon, tandis que la réaction de Maillard colore la croûte.
    7: Aliment par excellence, sacralisé par l'eucharistie et si vital que son prix déclenchait des émeutes ; celui avec qui on le partage est le « compagnon » ou le « copain ».
  childExample: J'achète une baguette de pain à la boulangerie.
  example: Avec tous ces dossiers, nous avons du pain sur la planche.
  otherSenses:
    - { minLevel: 3, text: "Bloc moulé d'une matière, comme le savon, le sucre ou la glace." }
  plainEtymology: Vient du latin « panis », qui a aussi donné « panier ».
  etymology: Du latin panis, de même sens.
  etymons: [{ dictId: latin, headword: panis, meaning: pain }]
  family: [panier, paner, copain, compagnon]
- headword: paix
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🕊️
  levels:
    1: C'est quand personne ne se bat et qu'il n'y a pas de guerre.
    2: Situation de pays ou de personnes qui vivent sans se combattre.
    3: État d'un pays qui n'est pas en guerre ; accord qui met fin à un conflit.
    4: Absence de conflit, qui peut reposer sur une entente véritable ou sur le seul équilibre des forces.
    5: Concorde entre États ou personnes ; au figuré, repos de l'âme. Elle se veut définitive, à la différence de la « trêve » et de l'« armistice ».
    6: En relations internationales, absence de violence organisée ; Johan Galtung distingue cette paix négative d'une paix positive, qui supprime aussi les violences structurelles.
    7: Apparentée à « pacte », elle est à Rome l'état qu'instaure un traité, souvent imposé ; Augustin la définit comme tranquillité de l'ordre, Kant comme une institution du droit.
  childExample: Après leur dispute, les deux amis ont fait la paix.
  example: Le traité de paix a mis fin à six ans de guerre.
  otherSenses:
    - { minLevel: 1, text: "Calme, tranquillité." }
  plainEtymology: Vient du latin « pax », qu'on retrouve dans « pacifique ».
  etymology: Du latin pax, de même sens.
  etymons: [{ dictId: latin, headword: pax, meaning: paix }]
  synonyms: [concorde, entente, harmonie]
  family: [paisible, apaiser, pacifique]
- headword: pantalon
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👖
  levels:
    1: Un habit qui couvre tes deux jambes, de la taille jusqu'aux pieds.
    2: Vêtement long qui enveloppe chaque jambe séparément.
    3: Vêtement à deux jambes qui descend de la ceinture aux chevilles.
    4: Vêtement du bas du corps, longtemps emblème masculin en Europe, aujourd'hui porté par tous.
    5: Vêtement couvrant les jambes sur toute leur longueur, par opposition à l'ancienne « culotte », arrêtée au genou ; « jean » en précise l'étoffe et la coupe.
    6: Dans l'histoire du costume, vêtement long des gens du peuple, devenu signe politique avec les sans-culottes, puis tenue ordinaire du bourgeois au XIXe siècle.
    7: Par antonomase, le vêtement à longues jambes doit son nom au vieux marchand vénitien de la commedia dell'arte ; « pantalonnade » garde le souvenir du bouffon.
  childExample: Mon pantalon est trop long, je marche dessus.
  example: Il a fait reprendre l'ourlet de son pantalon de costume.
  plainEtymology: Vient du nom d'un personnage du théâtre italien qui portait ce vêtement.
  etymology: De Pantalone, personnage de la comédie italienne vêtu de longues chausses.
  family: [pantalonnade, pantacourt]
- headword: papa
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👨‍👧
  levels:
    1: Le petit nom qu'un enfant donne à son père.
    2: Mot tendre pour s'adresser à son père ou parler de lui.
    3: Père, dans le langage enfantin et familial.
    4: Appellation affectueuse du père, qui met en avant la proximité plutôt que l'autorité.
    5: Nom intime de celui que l'état civil appelle « père » ; dans la locution « de papa », il qualifie plaisamment ce qui est désuet.
    6: Nom enfantin du père ; en acquisition du langage, il illustre la syllabe la plus simple, une occlusive labiale suivie de la voyelle la plus ouverte.
    7: Ce redoublement enfantin nommait déjà le père en grec, où Nausicaa l'emploie dans l'Odyssée ; devenu titre de respect pour les évêques, il a aussi donné « pape ».
  childExample: Pour la fête des Pères, j'ai fait un dessin à mon papa.
  example: Ce papa poule ne quitte pas ses filles des yeux.
  plainEtymology: Vient des syllabes « pa-pa », que les bébés disent très tôt.
  etymology: Formation enfantine par redoublement, comparable au grec πάππας, « papa ».
  etymons: [{ dictId: greek, headword: πάππας, meaning: papa }]
  synonyms: [père]
  family: [papi, grand-papa, beau-papa]
- headword: papier
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 📃
  levels:
    1: La matière des feuilles sur lesquelles tu écris et tu dessines.
    2: Matière en feuilles minces, faite à partir de bois, pour écrire ou emballer.
    3: Matériau obtenu à partir de fibres végétales réduites en pâte, étalées et séchées.
    4: Support ordinaire de l'écrit, qui évoque tantôt la preuve officielle, tantôt la fragilité.
    5: Matière en feuilles et, par métonymie, document ; « sur le papier » oppose le projet à la réalité. Plus épais et rigide, il devient « carton ».
    6: En science des matériaux, réseau de fibres de cellulose unies au séchage par des liaisons hydrogène, caractérisé notamment par son grammage.
    7: Inventé en Chine et transmis par le monde arabe, ce support d'écriture a reçu en Europe le nom du papyrus, pourtant fabriqué tout autrement.
  childExample: Je plie une feuille de papier pour faire un avion.
  example: Ce livre est imprimé sur du papier recyclé.
  otherSenses:
    - { minLevel: 2, text: "Document écrit ; au pluriel, pièces d'identité." }
    - { minLevel: 4, text: "Article de presse." }
  plainEtymology: Vient de « papyrus », la plante dont les Égyptiens faisaient des feuilles pour écrire.
  etymology: Du latin papyrus, du grec πάπυρος, nom d'une plante d'Égypte.
  etymons: [{ dictId: latin, headword: papyrus, meaning: papyrus }, { dictId: greek, headword: πάπυρος, meaning: papyrus }]
  family: [papeterie, papetier, paperasse]
- headword: paquet
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 📦
  levels:
    1: Une chose emballée dans du papier ou du carton, comme un cadeau.
    2: Objet ou groupe d'objets enveloppés ensemble.
    3: Assemblage de choses liées ou emballées pour être transportées ou vendues.
    4: Ensemble enveloppé et maniable ; le mot désigne aussi bien l'emballage que son contenu.
    5: Objets réunis sous une enveloppe ; au figuré, masse compacte. Il devient « colis » lorsqu'on l'expédie.
    6: Ensemble conditionné pour le transport ; dans les réseaux informatiques, bloc de données muni d'un en-tête et acheminé indépendamment des autres.
    7: Diminutif d'un nom du ballot d'étoffe, il a désigné tout objet emballé, dont la liasse de dépêches ; le navire qui la portait, packet-boat en anglais, est devenu « paquebot ».
  childExample: J'ouvre un paquet de biscuits pour le goûter.
  example: La libraire propose de faire un paquet cadeau.
  otherSenses:
    - { minLevel: 3, text: "Grande quantité ou masse de quelque chose." }
  plainEtymology: Vient d'un vieux mot qui désignait un ballot de tissu.
  etymology: Diminutif du moyen français pacque, « ballot », probablement d'origine néerlandaise.
  synonyms: [colis, ballot]
  family: [empaqueter, paquetage, paquebot]
- headword: paraître
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Avoir l'air, comme un avion qui a l'air tout petit dans le ciel.
    2: Donner l'impression d'être d'une certaine façon.
    3: Se présenter sous tel aspect aux yeux ou à l'esprit de quelqu'un.
    4: Offrir une apparence, fidèle ou trompeuse ; employé seul, chercher à briller.
    5: Devenir visible, d'où avoir l'air. Il s'appuie sur l'aspect extérieur, quand « sembler » traduit plutôt une impression de celui qui juge.
    6: Avoir l'air ; en linguistique, verbe attributif dont le tour « il paraît que » marque l'ouï-dire et dégage la responsabilité du locuteur.
    7: Du sens de « se montrer avec évidence », le verbe a glissé vers la simple apparence ; substantivé, il s'oppose à l'être chez les moralistes et chez Rousseau.
  childExample: Le chat gonfle ses poils pour paraître plus gros.
  example: Aussi étrange que cela puisse paraître, tout est vrai.
  otherSenses:
    - { minLevel: 2, text: "Devenir visible, se montrer." }
    - { minLevel: 2, text: "Être publié et mis en vente." }
    - { minLevel: 2, text: "« Il paraît que », on dit que." }
  plainEtymology: Vient d'un mot latin qui veut dire « se montrer ».
  etymology: Du bas latin parescere, formé sur parere, « apparaître ».
  etymons: [{ dictId: latin, headword: parere, meaning: apparaître }]
  synonyms: [sembler, apparaître]
  family: [apparaître, disparaître, parution, comparaître]
- headword: parc
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🏞️
  levels:
    1: Un grand jardin avec des arbres et des pelouses, où l'on va jouer.
    2: Grand espace de verdure aménagé pour la promenade.
    3: Vaste terrain planté d'arbres, ouvert au public ou entourant une demeure.
    4: Étendue de nature délimitée et entretenue, vouée à l'agrément plutôt qu'à la production.
    5: Terrain clos et boisé ; par extension, espace réservé à un usage. Plus vaste que le « jardin », il est plus apprêté que le « bois ».
    6: Dans l'art des jardins, grand domaine d'agrément, ordonné par des axes à la française ou composé en tableaux sinueux à l'anglaise.
    7: D'abord enclos pour le bétail ou le gibier, il est devenu lieu de promenade, puis, sur le modèle américain de Yellowstone, territoire protégé.
  childExample: Après l'école, nous allons faire du toboggan au parc.
  example: La chasse est interdite au cœur de ce parc national.
  otherSenses:
    - { minLevel: 2, text: "Territoire où la nature est protégée." }
    - { minLevel: 2, text: "Espace clos réservé à des animaux, à des voitures, à des attractions." }
    - { minLevel: 4, text: "Ensemble des véhicules ou des équipements d'un pays, d'une entreprise." }
  plainEtymology: Vient d'un mot latin qui veut dire « enclos ».
  etymology: Du bas latin parricus, « enclos ».
  etymons: [{ dictId: latin, headword: parricus, meaning: enclos }]
  synonyms: [jardin, square]
  family: [parquer, parquet, parking]
- headword: pardon
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Ce que tu demandes après une bêtise, pour qu'on ne soit plus fâché contre toi.
    2: Fait de ne plus en vouloir à quelqu'un qui a mal agi.
    3: Acte par lequel on renonce à punir une faute ou à en garder rancune.
    4: Geste libre de l'offensé, qui délivre le coupable sans nier le mal commis.
    5: Remise d'une faute, affaiblie en formule de politesse. Il suppose la mémoire du tort, contrairement à l'« oubli », et relève de la victime, contrairement à l'« amnistie ».
    6: En philosophie morale, renoncement gratuit au ressentiment ; Jankélévitch et Derrida en ont interrogé les limites face aux crimes contre l'humanité.
    7: Nom de la rémission des fautes, il a désigné les indulgences de l'Église, puis les fêtes où on les gagnait, sens conservé par les pèlerinages bretons.
  childExample: J'ai fait mal à ma sœur, je lui demande pardon.
  example: Rongé de remords, il implora le pardon de sa victime.
  otherSenses:
    - { partOfSpeech: interjection, minLevel: 1, text: "Mot poli pour s'excuser ou pour faire répéter." }
  plainEtymology: Vient du verbe « pardonner ».
  etymology: Tiré de pardonner, formé sur le latin donare, « donner ».
  etymons: [{ dictId: latin, headword: donare, meaning: donner }]
  synonyms: [absolution, grâce, rémission]
  family: [pardonner, pardonnable, impardonnable]
- headword: pardonner
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Ne plus être fâché contre quelqu'un qui t'a fait de la peine.
    2: Décider de ne pas en vouloir à quelqu'un pour sa faute.
    3: Renoncer à punir une offense ou à s'en venger.
    4: Surmonter sa rancune envers un coupable, sans pour autant approuver ni oublier son acte.
    5: Tenir quitte d'une faute ; au figuré, épargner. On « excuse » en atténuant la responsabilité, on pardonne en la reconnaissant entière.
    6: En théologie chrétienne, remettre les péchés ; le Notre Père lie la remise demandée à Dieu à celle que le fidèle accorde à ses offenseurs.
    7: Littéralement « donner tout à fait », le verbe pense la faute comme une dette dont on fait grâce ; l'anglais forgive et l'allemand vergeben sont bâtis de même.
  childExample: Je regrette d'avoir cassé ton jouet, veux-tu me pardonner ?
  example: Rancunière, elle n'a jamais pu lui pardonner sa trahison.
  otherSenses:
    - { minLevel: 3, text: "« Ne pas pardonner », avoir des conséquences très graves, en parlant d'une erreur, d'une maladie." }
  plainEtymology: Vient d'un mot latin qui veut dire « donner complètement ».
  etymology: Du latin tardif perdonare, formé de per-, « entièrement », et donare, « donner ».
  etymons: [{ dictId: latin, headword: donare, meaning: donner }]
  synonyms: [excuser, absoudre]
  childSynonyms: [excuser]
  family: [pardon, impardonnable, donner]
- headword: pareil
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui est tout à fait comme un autre, comme deux chaussettes d'une même paire.
    2: Qui ne présente pas de différence avec autre chose.
    3: Semblable par l'aspect, la grandeur ou la nature.
    4: Si ressemblant qu'on ne fait pas de distinction, avec parfois une nuance de monotonie.
    5: Semblable au point d'être interchangeable. Plus courant et moins rigoureux qu'« identique », il dit davantage qu'« analogue ».
    6: Semblable ; en stylistique, « pareil à » est un outil de comparaison, qui rend explicite le rapprochement que la métaphore laisse implicite.
    7: Issu d'un diminutif du latin « égal », l'adjectif a glissé de l'égalité de valeur à la ressemblance ; « sans pareil » conserve le premier sens.
  childExample: Ton cartable est pareil au mien, on pourrait les confondre.
  example: Depuis son départ, plus rien n'est pareil.
  otherSenses:
    - { minLevel: 2, text: "Tel, de cette sorte." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Personne ou chose équivalente à une autre." }
  plainEtymology: Vient d'un mot latin qui veut dire « égal ».
  etymology: D'un diminutif populaire du latin par, « égal ».
  etymons: [{ dictId: latin, headword: par, meaning: égal }]
  synonyms: [semblable, identique, similaire]
  family: [pareillement, dépareillé, pair]
  forms: [pareille]
- headword: parent
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👪
  levels:
    1: Le papa ou la maman d'un enfant.
    2: Père ou mère de quelqu'un.
    3: Personne qui a engendré ou adopté un enfant.
    4: Père ou mère, considérés dans leur rôle d'éducation et de protection.
    5: Père ou mère et, plus largement, tout membre de la famille. Le mot implique un lien social, absent de « géniteur ».
    6: En droit de la famille, personne à l'égard de qui la filiation est établie, tenue d'entretenir l'enfant et titulaire en principe de l'autorité parentale.
    7: Participe latin signifiant « qui met au monde », le nom du père et de la mère s'est étendu dès l'Antiquité à toute la famille ; les deux sens coexistent depuis.
  childExample: Chaque enfant doit venir avec un parent, son père ou sa mère.
  example: Un parent d'élève a interpellé le directeur.
  otherSenses:
    - { minLevel: 2, text: "Personne de la même famille, comme un cousin ou une tante." }
    - { partOfSpeech: adjective, minLevel: 4, text: "Qui a une origine ou des traits communs avec autre chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui donne la vie ».
  etymology: Du latin parens, « père ou mère ».
  etymons: [{ dictId: latin, headword: parens, meaning: père ou mère }]
  synonyms: [ascendant, géniteur]
  childSynonyms: [père, mère]
  family: [parenté, parental, apparenté]
  forms: [parente]
- headword: parfait
  partOfSpeech: adjective
  minLevel: 1
  emoji: 💯
  levels:
    1: Qui n'a aucun défaut, comme une dictée sans une seule faute.
    2: Si réussi qu'on ne peut pas faire mieux.
    3: Qui réunit toutes les qualités attendues, au plus haut degré.
    4: Conforme à un idéal ; dans la conversation, le mot marque simplement une entière satisfaction.
    5: Sans défaut et, par extension, total, même en mauvaise part. Il désigne un terme absolu, là où « excellent » n'indique qu'un très haut degré.
    6: À quoi rien ne manque ; en arithmétique, un nombre parfait, tel 6 ou 28, égale la somme de ses diviseurs autres que lui-même.
    7: Participe de « parfaire », il signifie d'abord « mené à son terme », valeur conservée en grammaire ; l'idée antique que l'achevé est le meilleur a conduit à l'excellence.
  childExample: Pas une seule faute, ton travail est parfait !
  example: Pardonnez-lui ses défauts, nul n'est parfait.
  otherSenses:
    - { minLevel: 3, text: "Complet, total." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Temps du verbe qui exprime une action achevée, en latin ou en grec." }
  plainEtymology: Vient d'un mot latin qui veut dire « fait jusqu'au bout ».
  etymology: Du latin perfectus, « achevé », participe de perficere, « accomplir ».
  etymons: [{ dictId: latin, headword: perfectus, meaning: achevé }, { dictId: latin, headword: perficere, meaning: accomplir }]
  synonyms: [impeccable, irréprochable, idéal]
  family: [parfaitement, imparfait, perfection, parfaire]
  forms: [parfaite]
- headword: parier
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Dire ce qui va arriver, en promettant par exemple une bille si tu te trompes.
    2: Mettre en jeu quelque chose que gagnera celui qui a raison.
    3: Engager un enjeu sur l'issue d'un événement incertain.
    4: Prendre un risque sur la foi d'une conviction, par goût du jeu ou par confiance.
    5: Engager une mise ; par affaiblissement, affirmer avec assurance. Il a remplacé dans l'usage courant « gager », devenu littéraire.
    6: Miser sur l'incertain ; pour Ramsey et de Finetti, la cote à laquelle on accepte de parier mesure le degré d'une croyance.
    7: D'abord « égaler, apparier », le verbe a dit l'équilibre des mises, puis l'enjeu risqué ; Pascal l'a porté en théologie en l'appliquant à l'existence de Dieu.
  childExample: Veux-tu parier une bille que j'arrive le premier ?
  example: Il va à l'hippodrome pour parier sur son cheval favori.
  otherSenses:
    - { minLevel: 2, text: "Affirmer une chose dont on est presque sûr." }
  plainEtymology: Vient d'un mot latin qui veut dire « rendre égal ».
  etymology: Du latin pariare, « rendre égal », de par, « égal ».
  etymons: [{ dictId: latin, headword: pariare, meaning: rendre égal }, { dictId: latin, headword: par, meaning: égal }]
  synonyms: [miser, gager, jouer]
  family: [pari, parieur]
- headword: parler
  partOfSpeech: verb
  minLevel: 1
  emoji: 🗣️
  levels:
    1: Dire des mots avec sa bouche pour se faire comprendre.
    2: S'exprimer à l'aide de mots.
    3: Communiquer sa pensée par le langage articulé.
    4: User de la parole, pour échanger, convaincre ou rompre un silence.
    5: S'exprimer oralement ; dit d'une chose, être éloquent. Il nomme l'activité et peut se passer d'objet, alors que « dire » réclame un contenu.
    6: En psycholinguistique, convertir une intention en sons, par trois étapes que distingue le modèle de Levelt, la conceptualisation, la formulation et l'articulation.
    7: Le verbe ordinaire de l'expression orale vient du latin d'Église, où il dérive de « parabole » ; il a évincé loqui, qui subsiste dans « éloquent » et « locuteur ».
  childExample: Il ne faut pas parler la bouche pleine.
  example: Le trac la saisit dès qu'elle doit parler en public.
  otherSenses:
    - { minLevel: 1, text: "Savoir utiliser une langue." }
    - { minLevel: 2, text: "Avoir pour sujet, dans le cas d'un livre ou d'un film." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Langue ou façon de s'exprimer propre à une région." }
  plainEtymology: Vient d'un mot latin de la même famille que « parole ».
  etymology: Du latin ecclésiastique parabolare, dérivé de parabola, « parabole », puis « parole ».
  etymons: [{ dictId: latin, headword: parabola, meaning: parabole }]
  synonyms: [causer, discuter, converser]
  family: [parole, parleur, parloir, parlement]
- headword: parole
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Un mot ou une phrase que quelqu'un dit à voix haute.
    2: Ce que l'on dit ; capacité de parler.
    3: Expression orale de la pensée ; mot ou suite de mots prononcés.
    4: Propos tenu de vive voix, qui engage son auteur ou, au contraire, s'oppose aux actes.
    5: Propos prononcé et faculté de le tenir ; par extension, promesse. Elle suppose un locuteur, alors que le « mot » existe dans le dictionnaire.
    6: Dans la linguistique de Saussure, acte individuel par lequel un locuteur met en œuvre la langue, système commun à tous.
    7: Doublet de « parabole », le mot est passé de la comparaison des rhéteurs aux récits du Christ, puis à tout propos, tandis que verbum se réservait au Verbe divin.
  childExample: Laisse-moi finir ma phrase, ne me coupe pas la parole !
  example: L'avocat a pris la parole devant les jurés.
  otherSenses:
    - { minLevel: 1, text: "Au pluriel, texte d'une chanson." }
    - { minLevel: 2, text: "Promesse faite sur l'honneur." }
  plainEtymology: Vient d'un mot grec qui voulait dire « comparaison ».
  etymology: Du latin parabola, « comparaison », puis « discours », du grec παραβολή.
  etymons: [{ dictId: latin, headword: parabola, meaning: comparaison }, { dictId: greek, headword: παραβολή, meaning: comparaison }]
  synonyms: [mot, propos]
  family: [parler, parolier, porte-parole]
- headword: part
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍰
  levels:
    1: Le morceau que tu reçois quand on coupe un gâteau pour tout le monde.
    2: Ce qui revient à chacun dans un partage.
    3: Portion d'un tout attribuée à quelqu'un ou affectée à un usage.
    4: Ce qui échoit à chacun d'un bien, d'un effort ou d'une responsabilité, avec une exigence d'équité.
    5: Portion attribuée ; au figuré, contribution. Elle se définit par son destinataire, la « partie » par le tout auquel elle appartient.
    6: Fraction revenant à un ayant droit ; en droit des sociétés, titre représentant une portion du capital et donnant vocation aux bénéfices.
    7: Le latin désignait à la fois la portion et le côté ; le nom a gardé le premier sens, le second restant figé dans « nulle part » et « de part et d'autre ».
  childExample: Qui veut la dernière part de gâteau ?
  example: L'aîné s'est taillé la part du lion dans l'héritage.
  otherSenses:
    - { minLevel: 2, text: "« Prendre part à », participer à." }
    - { minLevel: 2, text: "« De la part de », au nom de, venant de." }
    - { minLevel: 2, text: "« À part », séparément, ou sauf." }
    - { minLevel: 1, text: "Endroit, dans « quelque part » et « nulle part »." }
  plainEtymology: Vient d'un mot latin qui veut dire « morceau ».
  etymology: Du latin pars, « portion, côté ».
  etymons: [{ dictId: latin, headword: pars, meaning: portion }]
  synonyms: [portion, morceau, lot]
  family: [partager, partie, partiel, répartir]
- headword: partager
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Donner aux autres un peu de ce que tu as, comme tes bonbons.
    2: Diviser une chose pour que chacun en ait un morceau.
    3: Diviser un tout en portions destinées à plusieurs personnes ou à plusieurs usages.
    4: Répartir un bien ou en faire profiter autrui, souvent avec une idée de générosité.
    5: Diviser en parts ; au figuré, avoir en commun. À la différence de « distribuer », il laisse entendre que l'on garde une part pour soi.
    6: En droit des successions, mettre fin à l'indivision en attribuant à chaque héritier un lot correspondant à ses droits.
    7: Créé pour relayer « partir », qui perdait le sens de diviser, le verbe en est venu à dire à la fois ce qui sépare et ce qui met en commun.
  childExample: Je vais partager mon goûter en deux avec mon amie.
  example: Les voleurs se sont retrouvés pour se partager le butin.
  otherSenses:
    - { minLevel: 2, text: "Avoir en commun une chambre, un avis, un sentiment." }
    - { minLevel: 2, text: "Envoyer à d'autres une photo ou un message sur Internet." }
  plainEtymology: Est de la famille du mot « part ».
  etymology: Dérivé de partage, formé sur partir au sens ancien de « diviser », du latin partiri.
  etymons: [{ dictId: latin, headword: partiri, meaning: diviser }]
  synonyms: [diviser, répartir, distribuer]
  family: [partage, part, départager]
- headword: partenaire
  partOfSpeech: noun
  gender: both
  minLevel: 2
  emoji: 🤝
  levels:
    1: La personne qui joue dans ton équipe ou qui danse avec toi.
    2: Personne avec qui l'on fait un jeu, un sport ou un travail.
    3: Personne, entreprise ou pays associé à un autre dans une activité commune.
    4: Celui avec qui l'on agit, dans un rapport supposé d'égalité et d'intérêt mutuel.
    5: Associé de jeu, de scène ou d'affaires. Il se définit par l'activité commune, quand l'« allié » se définit contre un adversaire.
    6: Partie à une coopération ; en droit du travail, les partenaires sociaux sont les syndicats et les organisations patronales qui négocient les accords collectifs.
    7: L'ancien français parçonier, « copartageant », a donné l'anglais partner, revenu au XVIIIe siècle pour nommer l'associé au jeu, puis tout associé.
  childExample: Pour cette danse à deux, choisis un partenaire.
  example: L'Allemagne est un partenaire commercial majeur de la France.
  otherSenses:
    - { minLevel: 3, text: "Personne avec qui l'on vit en couple." }
  plainEtymology: Vient d'un mot anglais qui veut dire « associé ».
  etymology: De l'anglais partner, pris à un mot d'ancien français qui remonte au latin partitio, « partage ».
  etymons: [{ dictId: latin, headword: partitio, meaning: partage }]
  synonyms: [associé, coéquipier, allié]
  family: [partenariat]
- headword: partie
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Un morceau d'une chose plus grande, comme le toit pour la maison.
    2: Un des éléments qui forment un ensemble.
    3: Élément ou portion d'un tout, considéré par rapport à celui-ci.
    4: Composante d'un ensemble, que l'on peut distinguer sans nécessairement l'en détacher.
    5: Ce qui entre dans la composition d'un tout, concret ou abstrait. Elle y garde sa fonction, alors que le « morceau » en est séparé.
    6: En théorie des ensembles, sous-ensemble ; le théorème de Cantor établit qu'un ensemble a toujours strictement plus de parties que d'éléments.
    7: Participe de « partir » au sens de diviser, le nom de la portion a désigné chacun des camps d'un procès ou d'un jeu, puis le jeu lui-même.
  childExample: Le genou est une partie de la jambe.
  example: L'échec fait partie intégrante de l'apprentissage.
  otherSenses:
    - { minLevel: 1, text: "Jeu que l'on mène du début à la fin, jusqu'à ce que quelqu'un gagne." }
    - { minLevel: 4, text: "Personne engagée dans un procès ou un contrat." }
  plainEtymology: Vient du verbe « partir », qui voulait dire autrefois « partager ».
  etymology: Participe substantivé de partir, « diviser », du latin partiri.
  etymons: [{ dictId: latin, headword: partiri, meaning: diviser }]
  synonyms: [élément, portion, fraction, morceau]
  family: [part, partiel, contrepartie, parti]
- headword: partir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: S'en aller, comme quand tu quittes la maison pour l'école.
    2: Quitter un endroit pour aller ailleurs.
    3: Se mettre en route, s'éloigner du lieu où l'on se trouvait.
    4: Quitter un lieu ou des proches, dans l'élan du voyage ou la douleur de la séparation.
    5: S'éloigner d'un point ; par euphémisme, mourir. Il admet une destination, alors que « quitter » ne nomme que ce qu'on laisse.
    6: Verbe de déplacement que la sémantique dit à polarité initiale, parce qu'il saisit le trajet par son origine, comme « arriver » le saisit par son terme.
    7: Il signifiait « partager », comme dans « avoir maille à partir » ; par l'intermédiaire de « se partir », se séparer, il a pris le sens de s'en aller.
  childExample: Les valises sont prêtes, nous allons partir en vacances.
  example: Attention à la fermeture des portes, le train va partir.
  otherSenses:
    - { minLevel: 2, text: "Disparaître, en parlant d'une tache ou d'une douleur." }
    - { minLevel: 2, text: "« À partir de », en commençant à." }
  plainEtymology: Vient d'un mot latin qui veut dire « partager, séparer ».
  etymology: Du latin partiri, « partager », de pars, « part ».
  etymons: [{ dictId: latin, headword: partiri, meaning: partager }, { dictId: latin, headword: pars, meaning: part }]
  synonyms: [s'en aller, filer, décamper]
  family: [départ, repartir, partance]
- headword: passage
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Un endroit par où l'on peut aller de l'autre côté, comme un trou dans une haie.
    2: Endroit par où l'on passe ; fait de passer.
    3: Action de traverser un lieu ; voie qui permet de le faire.
    4: Franchissement d'un lieu ou d'un seuil, avec une idée de transition et de brièveté.
    5: Action ou lieu de la traversée ; au figuré, changement d'état. Il relie deux espaces, alors que l'« issue » ne fait que sortir de l'un.
    6: Franchissement d'un seuil ; Van Gennep nomme rites de passage ceux qui accompagnent un changement de statut, en trois temps, séparation, marge et agrégation.
    7: D'abord défilé de montagne ou traversée, le mot a désigné les galeries couvertes du Paris du XIXe siècle, où Walter Benjamin a lu la naissance de la modernité marchande.
  childExample: Traverse la rue sur le passage pour piétons.
  example: Les barrières du passage à niveau se sont abaissées.
  otherSenses:
    - { minLevel: 2, text: "Extrait d'un texte, d'un film ou d'une musique." }
    - { minLevel: 2, text: "Changement d'un état ou d'une classe à l'autre." }
  plainEtymology: Est formé sur le verbe « passer ».
  etymology: Dérivé de passer, qui remonte au latin passus, « pas ».
  etymons: [{ dictId: latin, headword: passus, meaning: pas }]
  synonyms: [chemin, voie, traversée]
  family: [passer, passager, passant, passerelle]
- headword: passé
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Tout ce qui est déjà arrivé, hier ou il y a très longtemps.
    2: Le temps d'avant aujourd'hui.
    3: Partie du temps antérieure au présent ; ensemble des faits qui s'y sont produits.
    4: Ce qui a été et ne peut plus être changé, objet de nostalgie, de fierté ou de remords.
    5: Temps révolu et, avec un possessif, vie antérieure de quelqu'un. Il est la matière dont l'« histoire » est la connaissance.
    6: En épistémologie de l'histoire, réalité révolue qui échappe à l'observation directe et ne se connaît, comme le rappelle Marc Bloch, que par ses traces.
    7: Participe substantivé, il figure le temps révolu comme un chemin parcouru ; Augustin ne lui accorde d'existence que dans la mémoire, présent des choses qui ne sont plus.
  childExample: Hier, c'est le passé ; demain, c'est le futur.
  example: Les révolutionnaires voulaient faire table rase du passé.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui a déjà eu lieu, qui est terminé." }
    - { minLevel: 2, text: "Temps du verbe qui situe l'action avant le moment où l'on parle." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui a perdu son éclat, en parlant d'une couleur." }
    - { partOfSpeech: preposition, minLevel: 3, text: "Après, au-delà de." }
  plainEtymology: Vient du verbe « passer ».
  etymology: Participe du verbe passer, qui remonte au latin passus, « pas ».
  etymons: [{ dictId: latin, headword: passus, meaning: pas }]
  synonyms: [histoire]
  family: [passer, passéiste, dépassé]
  forms: [passée]
- headword: passer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Avancer sans s'arrêter, comme un train devant ta fenêtre.
    2: Aller d'un endroit à un autre en traversant un lieu.
    3: Se déplacer d'un mouvement continu par rapport à un point, ou franchir un obstacle.
    4: Ne se trouver quelque part qu'un instant, au cours d'un mouvement qui mène ailleurs.
    5: Aller au-delà d'un point ; au figuré, s'écouler ou disparaître. Moins précis que « traverser », il n'implique pas l'obstacle que suppose « franchir ».
    6: Se mouvoir par un lieu intermédiaire ; les linguistes en font le type du verbe de déplacement médian, qui ignore le départ comme l'arrivée.
    7: Formé sur le nom du pas, ce verbe de la traversée a fourni la grande métaphore du temps qui fuit et celle de la mort, dans « trépasser ».
  childExample: Pousse-toi un peu pour me laisser passer.
  example: Les vaches regardent passer les trains.
  otherSenses:
    - { minLevel: 1, text: "S'écouler, en parlant du temps ; employer son temps." }
    - { minLevel: 1, text: "Donner ou transmettre quelque chose à quelqu'un." }
    - { minLevel: 1, text: "« Se passer », avoir lieu." }
    - { minLevel: 2, text: "Se présenter à un examen." }
    - { minLevel: 2, text: "« Se passer de », vivre sans." }
  plainEtymology: Vient d'un mot latin qui veut dire « un pas ».
  etymology: D'un verbe du latin populaire formé sur passus, « pas ».
  etymons: [{ dictId: latin, headword: passus, meaning: pas }]
  synonyms: [circuler, traverser, franchir]
  family: [passage, passant, dépasser, repasser]
- headword: patient
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: La personne que le docteur examine et soigne.
    2: Personne qui consulte un médecin ou reçoit des soins.
    3: Personne soumise à un examen médical, à un traitement ou à une opération.
    4: Personne considérée dans sa relation avec ceux qui la soignent, et qui s'en remet à eux.
    5: Celui qui reçoit des soins. Il n'est pas forcément « malade », et le mot écarte l'idée marchande contenue dans « client ».
    6: En droit de la santé, personne prise en charge par un soignant ; la loi française du 4 mars 2002 consacre son consentement éclairé et l'accès à son dossier.
    7: Proprement « celui qui subit », opposé à l'agent par la scolastique, le mot a désigné le supplicié et l'opéré avant de nommer toute personne soignée.
  childExample: Le docteur fait entrer le patient suivant.
  example: Le chirurgien informe son patient des risques de l'intervention.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui sait attendre calmement, sans s'énerver." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui demande ou montre de la persévérance." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui supporte ».
  etymology: Du latin patiens, « qui endure », participe de pati, « subir ».
  etymons: [{ dictId: latin, headword: patiens, meaning: qui endure }, { dictId: latin, headword: pati, meaning: subir }]
  synonyms: [malade]
  family: [patience, patienter, impatient, patiemment]
  forms: [patiente]
- headword: patron
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Le chef d'un magasin ou d'une usine, qui donne du travail aux autres.
    2: Personne qui dirige une entreprise et ses employés.
    3: Chef d'une entreprise, considéré par rapport à ses salariés.
    4: Celui qui emploie et commande, nommé avec familiarité ou, dans les luttes sociales, avec hostilité.
    5: Chef d'entreprise et, familièrement, tout supérieur. Il évoque une autorité personnelle, là où « employeur » désigne une partie au contrat.
    6: En histoire sociale, propriétaire et dirigeant d'une entreprise, dont le paternalisme du XIXe siècle étendait l'autorité au logement et aux mœurs des ouvriers.
    7: Protecteur de ses clients à Rome, puis saint tutélaire, il est devenu le maître qui emploie et le modèle qu'on suit ; de ce dernier sens vient l'anglais pattern.
  childExample: Le patron du restaurant a embauché un nouveau serveur.
  example: Elle a demandé une augmentation à son patron.
  otherSenses:
    - { minLevel: 2, text: "Modèle à plat qui sert à tailler un vêtement ou à construire un solide." }
    - { minLevel: 3, text: "Saint protecteur d'une personne, d'une ville ou d'un métier." }
  plainEtymology: Vient d'un mot latin qui veut dire « protecteur ».
  etymology: Du latin patronus, « protecteur », dérivé de pater, « père ».
  etymons: [{ dictId: latin, headword: patronus, meaning: protecteur }, { dictId: latin, headword: pater, meaning: père }]
  synonyms: [employeur, chef, directeur]
  family: [patronat, patronal, patronage, patronner]
  forms: [patronne]
