- headword: tenir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Garder dans sa main sans lâcher, comme la ficelle d'un ballon.
    2: Avoir quelque chose dans la main ou dans les bras.
    3: Garder en main ou maintenir dans une position, un état.
    4: Conserver une prise sur un être ou une chose, avec une idée de fermeté ou de maîtrise.
    5: Avoir en main ; au figuré, avoir en son pouvoir. Exprime la continuité de la prise, dont « saisir » marque le commencement.
    6: Maintenir sans relâcher. En musique, prolonger un son pendant toute sa valeur, par le souffle, l'archet ou la pression sur la touche.
    7: Verbe de la prise, dont la féodalité fit celui de la possession concédée ; son équivalent espagnol a remplacé « avoir » pour dire la possession, ce qu'il n'a pas fait en français.
  childExample: Pour traverser, tu dois me tenir la main.
  example: Dans ce parc, il faut tenir son chien en laisse.
  otherSenses:
    - { minLevel: 1, text: "Rester en place sans tomber, ou résister." }
    - { minLevel: 2, text: "« Tenir à », aimer beaucoup ou vouloir absolument." }
    - { minLevel: 2, text: "Avoir assez de place pour entrer quelque part." }
    - { minLevel: 2, text: "Respecter une promesse." }
    - { minLevel: 3, text: "S'occuper d'un commerce, remplir un rôle." }
  plainEtymology: Vient du latin « tenere », qui avait le même sens.
  etymology: D'une forme populaire du latin tenere, « avoir en main, garder ».
  etymons: [{ dictId: latin, headword: tenere, meaning: tenir }]
  synonyms: [garder, maintenir, retenir]
  family: [tenue, retenir, soutenir, contenir]

- headword: tenter
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Essayer sans savoir si tu vas réussir, comme pour ton premier plongeon.
    2: Essayer de faire une chose difficile.
    3: Entreprendre une action dont le résultat est incertain.
    4: Se risquer à une entreprise en acceptant la possibilité de l'échec.
    5: Entreprendre à ses risques. Suppose plus d'audace qu'« essayer » et moins de persévérance que « s'efforcer » ; au passé, laisse souvent entendre que l'on a échoué.
    6: En droit pénal, commencer l'exécution d'une infraction qui ne manque son effet qu'en raison de circonstances indépendantes de la volonté de son auteur.
    7: Du latin « tâter, éprouver » procèdent l'essai et, par la Bible, l'incitation au mal ; les noms « tentative » et « tentation » se sont partagé ces deux valeurs.
  childExample: La nageuse va tenter de battre le record, même si c'est difficile.
  example: À vingt ans, il partit tenter sa chance en Amérique.
  otherSenses:
    - { minLevel: 2, text: "Faire envie à quelqu'un." }
  plainEtymology: Vient d'un verbe latin qui veut dire « tâter, essayer ».
  etymology: Du latin temptare, écrit aussi tentare, « tâter, mettre à l'épreuve ».
  etymons: [{ dictId: latin, headword: temptare, meaning: tâter }]
  synonyms: [essayer, risquer, entreprendre]
  family: [tentative, tentation, tentant]

- headword: terme
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Le mot exact pour dire une chose, comme « crinière » pour les longs poils du lion.
    2: Mot précis employé pour désigner quelque chose.
    3: Mot ou expression qui nomme une notion, en particulier dans un domaine spécialisé.
    4: Mot considéré pour l'exactitude de son sens, et que l'on choisit en le pesant.
    5: Mot au sens délimité ; par extension, élément d'une relation ou d'une comparaison. Il renvoie à une définition, tandis que « vocable » envisage surtout la forme.
    6: En terminologie, désignation d'un concept dans une langue de spécialité, idéalement univoque et située dans un réseau de notions.
    7: Du nom latin de la borne, qui a donné le sens de limite, la logique a tiré celui d'extrémité d'une proposition, sujet ou prédicat, puis de mot défini.
  childExample: Le terme exact pour parler du nez du chien est « truffe ».
  example: Le médecin a parlé de céphalée, terme savant qui désigne un mal de tête.
  otherSenses:
    - { minLevel: 2, text: "Fin d'une durée, d'un voyage ou d'une action." }
    - { minLevel: 2, text: "Chacun des nombres d'une addition ou d'une soustraction." }
    - { minLevel: 3, text: "« Être en bons termes », avoir de bonnes relations." }
    - { minLevel: 4, text: "Date fixée pour un paiement, ou prévue pour une naissance." }
  plainEtymology: Vient d'un mot latin qui désignait la borne au bout d'un champ.
  etymology: Du latin terminus, « borne, limite », qui a pris au Moyen Âge le sens d'« expression ».
  etymons: [{ dictId: latin, headword: terminus, meaning: borne }]
  synonyms: [mot, vocable, expression]
  family: [terminer, terminologie, terminus]

- headword: terminer
  partOfSpeech: verb
  minLevel: 1
  emoji: 🏁
  levels:
    1: Aller jusqu'au bout, comme quand tu poses la dernière pièce du puzzle.
    2: Finir ce que l'on a commencé.
    3: Mener à sa fin une action ou un ouvrage ; en former la dernière partie.
    4: Amener quelque chose à son point final, sans préjuger de la qualité du résultat.
    5: Mettre fin à un travail ou à une durée. Constate que la limite est atteinte, là où « achever » suggère un accomplissement.
    6: En sémantique verbale, marquer la phase finale d'un procès ; suivi d'un nom comme « livre », le verbe laisse inférer l'activité, lire ou écrire.
    7: D'abord borner dans l'espace, comme on limite un champ, le verbe s'est reporté sur le temps ; son composé « déterminer » a hérité de la délimitation intellectuelle.
  childExample: Il ne me reste qu'une page pour terminer mon livre.
  example: Pour terminer ce discours, je voudrais remercier toute l'équipe.
  otherSenses:
    - { minLevel: 1, text: "« Se terminer », prendre fin, ou avoir telle fin." }
  plainEtymology: Vient d'un verbe latin qui veut dire « poser une limite ».
  etymology: Du latin terminare, « borner, finir », de terminus, « borne ».
  etymons: [{ dictId: latin, headword: terminare, meaning: borner }, { dictId: latin, headword: terminus, meaning: borne }]
  synonyms: [finir, achever, conclure]
  family: [terme, terminaison, terminal, interminable]

- headword: terrain
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Morceau de terre où l'on peut construire une maison ou jouer au ballon.
    2: Étendue de terre, souvent réservée à un usage.
    3: Espace de sol considéré pour son relief, sa nature ou sa destination.
    4: Portion de sol où se mène une action, et dont les accidents la favorisent ou l'entravent.
    5: Étendue de sol ; au figuré, domaine d'un débat ou conditions propices. Il se définit par son usage, le « territoire » par l'autorité qui s'y exerce.
    6: Espace concret d'une activité. En ethnologie, lieu et temps de l'enquête menée par immersion, dont Malinowski a fixé le modèle aux îles Trobriand.
    7: Nom du sol, auquel l'art militaire a fourni la plupart de ses figures, le gagner, le céder, le reconnaître ; il incarne désormais le réel face aux bureaux et à la théorie.
  childExample: Les joueurs entrent sur le terrain de football.
  example: Ils ont acheté un terrain constructible à la sortie du bourg.
  otherSenses:
    - { minLevel: 3, text: "« Sur le terrain », là où les choses se passent réellement." }
    - { minLevel: 3, text: "Domaine d'une discussion ou d'un accord." }
  plainEtymology: Vient d'un mot latin de la famille de « terre ».
  etymology: Du latin terrenum, « sol », tiré de l'adjectif terrenus, dérivé de terra, « terre ».
  etymons: [{ dictId: latin, headword: terrenum, meaning: sol }, { dictId: latin, headword: terra, meaning: terre }]
  synonyms: [parcelle, sol, emplacement]
  family: [terre, souterrain, tout-terrain]

- headword: terre
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Matière brune du jardin, où l'on met des graines pour les faire pousser.
    2: Matière qui forme le sol et où poussent les plantes.
    3: Couche meuble de la surface du globe, qui porte la végétation.
    4: Sol nourricier que l'on cultive et où l'on enterre les morts, symbole de fécondité et d'enracinement.
    5: Matière du sol et, par extension, domaine, pays ou monde entier. Son sens se règle sur son contraire du moment, la « mer » ou le « ciel ».
    6: En agronomie, mélange de sables, de limons, d'argiles et d'humus, dont la texture et la structure déterminent la rétention de l'eau et la fertilité.
    7: Matière du sol, tenue par la physique ancienne pour l'élément froid et sec qui gagne le centre du monde ; avec Copernic, son nom devient celui d'une planète.
  childExample: Je remplis le pot de terre avant d'y semer ma graine.
  example: Le soc de la charrue retournait de lourdes mottes de terre.
  otherSenses:
    - { minLevel: 1, text: "Avec une majuscule, la planète sur laquelle nous vivons." }
    - { minLevel: 1, text: "« Par terre », sur le sol." }
    - { minLevel: 2, text: "Partie du globe qui n'est pas couverte par la mer." }
    - { minLevel: 2, text: "Champ ou domaine que quelqu'un possède." }
  plainEtymology: Vient du latin « terra », qui avait le même sens.
  etymology: Du latin terra, « sol, pays, monde ».
  etymons: [{ dictId: latin, headword: terra, meaning: terre }]
  synonyms: [sol, glèbe]
  childSynonyms: [sol]
  family: [terrain, terrestre, enterrer, atterrir, terrier]

- headword: terrible
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui fait très peur, comme un dragon en colère.
    2: Qui fait très peur ou cause un grand malheur.
    3: Qui inspire l'effroi par sa violence ou par la gravité de ses effets.
    4: Dont la puissance accable et laisse sans défense ; souvent affaibli en simple marque d'intensité.
    5: Qui frappe de terreur ; par hyperbole, extrême. Peut garder de la grandeur, alors qu'« horrible » ajoute à la peur la répulsion.
    6: Propre à effrayer. Dans l'esthétique de Burke, qualifie ce qui, contemplé à distance du danger, devient la source principale du sublime.
    7: Épithète biblique de Dieu inspirant la crainte, l'adjectif s'est usé jusqu'à l'éloge familier ; il a suivi la voie de « formidable » sans perdre, lui, son sens premier.
  childExample: Le lion pousse un rugissement terrible et tous les animaux s'enfuient.
  example: Ce cinéaste provocateur passe pour l'enfant terrible de sa génération.
  otherSenses:
    - { minLevel: 2, text: "Très fort, très difficile à supporter." }
    - { minLevel: 2, register: familiar, text: "Excellent ; « pas terrible » veut dire médiocre." }
  plainEtymology: Vient d'un verbe latin qui veut dire « faire peur ».
  etymology: Du latin terribilis, « effrayant », de terrere, « épouvanter ».
  etymons: [{ dictId: latin, headword: terribilis, meaning: effrayant }, { dictId: latin, headword: terrere, meaning: épouvanter }]
  synonyms: [effrayant, redoutable, effroyable]
  family: [terriblement, terreur, terrifier]

- headword: test
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Petit exercice ou essai pour voir si tu sais faire, ou si un objet marche.
    2: Épreuve qui sert à vérifier ce que vaut une personne ou une chose.
    3: Épreuve ou examen destiné à mesurer une aptitude, contrôler un produit ou déceler une maladie.
    4: Mise à l'épreuve méthodique, dont on attend un verdict objectif et comparable.
    5: Épreuve normalisée ; au figuré, circonstance révélatrice. Il suit un protocole et des critères fixés d'avance, ce que l'« essai » n'exige pas.
    6: En statistique, procédure qui décide, d'après un échantillon, de rejeter ou non une hypothèse dite nulle, pour un risque d'erreur choisi.
    7: Nom d'épreuve revenu d'Angleterre avec la psychologie expérimentale ; l'anglais l'avait pris à l'ancien français, où il désignait le pot de terre servant à essayer l'or.
  childExample: Pour faire du kayak, il faut réussir un test de natation.
  example: Le test de dépistage s'est révélé négatif.
  plainEtymology: Vient de l'anglais, qui l'avait pris à un vieux mot français désignant un pot pour vérifier l'or.
  etymology: Emprunté à l'anglais test, lui-même de l'ancien français test, « pot de terre », du latin testum.
  etymons: [{ dictId: latin, headword: testum, meaning: pot de terre }]
  synonyms: [essai, épreuve, examen, contrôle]
  family: [tester, testeur]

- headword: tête
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Le haut de ton corps, avec les cheveux, les yeux, le nez et la bouche.
    2: Partie du corps placée au-dessus du cou.
    3: Extrémité du corps qui contient le cerveau et porte la bouche et les principaux organes des sens.
    4: Partie supérieure du corps, tenue pour le siège de la raison, par opposition au cœur.
    5: Sommet du corps ; par métonymie, esprit ou individu ; par métaphore, avant ou direction. Elle comprend le « crâne » et le « visage », qu'elle remplace familièrement.
    6: En zoologie, région antérieure où se concentrent centres nerveux et organes sensoriels, au terme d'une évolution appelée céphalisation.
    7: Née d'une métaphore populaire assimilant le crâne à un pot, cette désignation a évincé « chef », issu de caput, dont le sens corporel survit dans « couvre-chef ».
  childExample: Le roi porte une couronne sur la tête.
  example: Sans un mot, elle hocha la tête pour approuver.
  otherSenses:
    - { minLevel: 1, text: "Air que l'on a sur le visage." }
    - { minLevel: 1, text: "Avant d'une file ou d'un train, première place." }
    - { minLevel: 2, text: "Esprit, mémoire." }
    - { minLevel: 3, text: "Direction d'un groupe ; personne qui l'exerce." }
  plainEtymology: Vient d'un mot latin qui voulait dire « pot en terre ».
  etymology: Du latin testa, « pot de terre cuite, coquille », puis « crâne ».
  etymons: [{ dictId: latin, headword: testa, meaning: pot de terre }]
  synonyms: [crâne, caboche]
  family: [têtu, entêter, têtard, en-tête]

- headword: thé
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🍵
  levels:
    1: Boisson que l'on prépare en trempant de petites feuilles séchées dans l'eau chaude.
    2: Boisson chaude faite avec les feuilles séchées d'un arbuste d'Asie.
    3: Feuilles du théier préparées pour l'infusion ; boisson stimulante que l'on en tire.
    4: Infusion d'origine chinoise, associée selon les pays à l'hospitalité, au recueillement ou à la vie mondaine.
    5: Infusion de feuilles de théier, à la différence de la « tisane », faite d'autres plantes ; par métonymie, réunion d'après-midi où on la sert.
    6: En agroalimentaire, produit des feuilles de Camellia sinensis, dont le degré d'oxydation distingue les types vert, oolong et noir.
    7: Boisson chinoise dont le nom retrace le commerce ; la forme te du Fujian a voyagé sur les navires hollandais, la forme cha par les caravanes et les Portugais.
  childExample: Mamie verse l'eau chaude sur son sachet de thé.
  example: Au Maroc, on accueille ses hôtes avec un thé à la menthe.
  plainEtymology: Vient d'un mot chinois, rapporté par les marins hollandais.
  etymology: D'un mot chinois du Fujian, te, transmis par le malais et le néerlandais.
  family: [théière, théier, théine]

- headword: théorie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Grande idée d'un savant pour expliquer quelque chose, comme la disparition des dinosaures.
    2: Ensemble d'idées qui sert à expliquer quelque chose.
    3: Ensemble organisé de principes et de lois qui rend compte d'un ordre de faits.
    4: Construction intellectuelle cohérente, estimée pour son pouvoir d'explication ou suspectée d'ignorer le réel.
    5: Système explicatif ; par extension, savoir abstrait opposé à la pratique. Plus vaste et mieux étayée que l'« hypothèse », avec laquelle l'usage courant la confond.
    6: En épistémologie, système d'énoncés dont se déduisent des prédictions ; Popper ne le tient pour scientifique que si une observation peut le réfuter.
    7: En grec, action de regarder et ambassade envoyée à une fête, puis contemplation chez Platon et Aristote ; la science moderne a changé cette vision en construction soumise à l'épreuve.
  childExample: Ce savant a une théorie pour expliquer la disparition des dinosaures.
  example: Einstein a bouleversé la physique avec sa théorie de la relativité.
  otherSenses:
    - { minLevel: 3, text: "Connaissance abstraite, par opposition à la pratique." }
    - { minLevel: 5, register: formal, text: "Long cortège de personnes qui avancent à la file." }
  plainEtymology: Vient d'un mot grec qui veut dire « action de regarder ».
  etymology: Du grec θεωρία, « observation, contemplation », par le bas latin theoria.
  etymons: [{ dictId: latin, headword: theoria, meaning: spéculation }, { dictId: greek, headword: θεωρία, meaning: contemplation }]
  synonyms: [doctrine, thèse, système]
  childSynonyms: [explication, idée]
  family: [théorique, théoricien, théoriser, théorème]

- headword: tirer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire venir vers toi, comme une corde ou un tiroir.
    2: Amener vers soi ou faire avancer derrière soi.
    3: Exercer une force sur une chose pour la rapprocher, la tendre ou la déplacer à sa suite.
    4: Amener à soi par un effort qui doit vaincre une résistance.
    5: Exercer une traction ; au figuré, extraire un profit ou une conclusion. Contraire de « pousser », il n'implique pas le frottement au sol de « traîner ».
    6: En mécanique, soumettre un corps à une force de traction, qui tend à l'allonger ; c'est le seul effort qu'un câble puisse transmettre.
    7: Verbe de la traction, qui a relégué « traire » à l'étable ; du geste de l'archer ramenant sa corde vient le sens, en apparence contraire, de lancer un projectile.
  childExample: Pour ouvrir cette porte, il faut tirer et non pousser.
  example: Huit chiens suffisent à tirer le traîneau.
  otherSenses:
    - { minLevel: 1, text: "Envoyer une flèche, une balle ou un ballon vers un but." }
    - { minLevel: 1, text: "Prendre au hasard une carte ou un numéro." }
    - { minLevel: 2, text: "Faire sortir ou obtenir une chose à partir d'une autre." }
    - { minLevel: 2, text: "Tracer un trait." }
    - { minLevel: 3, text: "Imprimer un livre, un journal ou une photo." }
  plainEtymology: C'est un très vieux mot français dont on ne connaît pas bien l'origine.
  etymology: Attesté dès l'ancien français, d'origine discutée.
  synonyms: [tracter, haler, traîner]
  childSynonyms: [traîner]
  family: [tir, tiroir, tirage, attirer, retirer]

- headword: toilette
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🧼
  levels:
    1: Ce que tu fais quand tu te laves avec de l'eau et du savon.
    2: Action de se laver et de se coiffer.
    3: Ensemble des soins de propreté du corps.
    4: Soins quotidiens par lesquels on se rend propre et présentable, entre hygiène et coquetterie.
    5: Soins du corps et, par extension, parure ; au figuré, dernières retouches à un texte. Profane et quotidienne, à la différence des « ablutions », d'abord rituelles.
    6: En soins infirmiers, acte d'hygiène qui sert aussi à observer l'état de la peau et à entretenir l'autonomie du patient, dans le respect de sa pudeur.
    7: Modèle de métonymie en chaîne, la « petite toile » où l'on posait peignes et fards a nommé le meuble, l'action de s'apprêter, la tenue, puis les lieux d'aisances.
  childExample: Le chat fait sa toilette en se léchant les pattes.
  example: J'ai oublié ma brosse à dents dans ma trousse de toilette.
  otherSenses:
    - { minLevel: 1, text: "Au pluriel, endroit où l'on va faire ses besoins." }
    - { minLevel: 3, text: "Ensemble des vêtements et des parures que porte une femme." }
  plainEtymology: Voulait dire « petite toile », celle où l'on posait ses peignes et ses brosses.
  etymology: Diminutif de « toile », du latin tela.
  etymons: [{ dictId: latin, headword: tela, meaning: toile }]
  synonyms: [ablutions]
  family: [toile, toiletter, toilettage]

- headword: toit
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Le dessus de la maison, qui empêche la pluie d'entrer.
    2: Partie qui couvre un bâtiment et le protège du mauvais temps.
    3: Couverture d'un édifice, faite de tuiles, d'ardoises ou d'un autre matériau posé sur une charpente.
    4: Partie supérieure d'une construction, symbole de l'abri et de la vie commune.
    5: Couverture d'une maison et, par synecdoque, la maison elle-même ; au figuré, point culminant. « Toiture », plus technique, n'a pas ces emplois.
    6: En architecture, ouvrage de couverture dont la pente dépend du climat et du matériau ; le mouvement moderne lui préféra la forme de la terrasse.
    7: Proprement « ce qui est couvert », de la même racine que « tuile » et « protéger » ; le latin en faisait déjà un nom de la demeure, exemple scolaire de synecdoque.
  childExample: La cigogne a fait son nid sur le toit, près de la cheminée.
  example: La tempête a arraché plusieurs tuiles du toit.
  otherSenses:
    - { minLevel: 1, text: "Dessus d'une voiture ou d'un bus." }
    - { minLevel: 2, text: "Maison, endroit où habiter." }
  plainEtymology: Vient d'un verbe latin qui veut dire « couvrir ».
  etymology: Du latin tectum, tiré du participe de tegere, « couvrir ».
  etymons: [{ dictId: latin, headword: tectum, meaning: toit }, { dictId: latin, headword: tegere, meaning: couvrir }]
  synonyms: [toiture, couverture]
  family: [toiture, avant-toit]

- headword: tomber
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Se retrouver par terre sans le vouloir, comme quand tu glisses sur la glace.
    2: Perdre l'équilibre ou être entraîné vers le bas.
    3: Faire une chute ; descendre vers le sol sous l'effet de son poids.
    4: Être emporté vers le bas faute d'appui, de manière soudaine et involontaire.
    5: Faire une chute ; au figuré, déchoir, mourir ou perdre le pouvoir. Le mouvement est subi, alors que « descendre » peut être voulu et maîtrisé.
    6: En physique, se mouvoir sous l'action de la pesanteur ; dans le vide, tous les corps le font avec la même accélération, quelle que soit leur masse.
    7: Verbe expressif qui disait d'abord la culbute, il a supplanté « choir », de conjugaison difficile, sans éliminer le nom correspondant, « chute ».
  childExample: Attache tes lacets, sinon tu vas tomber !
  example: Dès octobre, les feuilles jaunies commencent à tomber.
  otherSenses:
    - { minLevel: 1, text: "Devenir tout à coup, comme dans « tomber malade »." }
    - { minLevel: 2, text: "Baisser, perdre de sa force, en parlant du vent ou de la fièvre." }
    - { minLevel: 2, text: "Arriver tel jour ou à tel moment." }
    - { minLevel: 2, text: "« Tomber sur », rencontrer par hasard." }
  plainEtymology: Imite sans doute le bruit sourd d'une chute.
  etymology: Probablement d'un radical expressif tumb-, évoquant une chute ou une culbute.
  synonyms: [chuter, dégringoler, choir]
  childSynonyms: [dégringoler]
  family: [retomber, tombée, retombée]

- headword: ton
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Façon de parler qui montre si tu es content, triste ou fâché.
    2: Manière de dire quelque chose, qui laisse entendre ce que l'on ressent.
    3: Qualité de la voix, en hauteur et en intensité, qui traduit une humeur ou une intention.
    4: Inflexion d'une parole ou d'un écrit, qui en dit souvent plus long que les mots.
    5: Expression de la voix ; par extension, manière d'un texte ou d'un milieu. Il révèle une attitude, alors que le « timbre » identifie une personne.
    6: Hauteur de la voix. En phonologie, variation mélodique portée par une syllabe et suffisant à distinguer deux mots, comme en mandarin ou en vietnamien.
    7: De la tension d'une corde, le grec est passé à la hauteur du son ; le mot a gagné la voix, la couleur et les manières, « tonus » gardant l'idée première.
  childExample: Ne me parle pas sur ce ton, ce n'est pas poli !
  example: Elle sait se faire obéir sans jamais hausser le ton.
  otherSenses:
    - { partOfSpeech: determiner, minLevel: 1, text: "Qui est à toi, comme dans « ton cartable »." }
    - { minLevel: 2, text: "Nuance d'une couleur." }
    - { minLevel: 3, text: "En musique, intervalle qui sépare par exemple le do du ré." }
  plainEtymology: Vient d'un mot grec qui désignait une corde tendue et le son qu'elle fait.
  etymology: Du latin tonus, pris au grec τόνος, « tension, hauteur d'un son ». Le possessif vient de tuus.
  etymons: [{ dictId: latin, headword: tonus, meaning: ton }, { dictId: greek, headword: τόνος, meaning: tension }]
  synonyms: [intonation, inflexion, accent]
  childSynonyms: [voix]
  family: [tonalité, intonation, monotone, entonner]

- headword: tort
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ce que tu as quand tu te trompes, par exemple en disant que les vaches volent.
    2: Situation de celui qui se trompe ou qui agit mal.
    3: Position contraire à la vérité ou au droit ; action que l'on peut reprocher à quelqu'un.
    4: Part de responsabilité dans une erreur ou un conflit, qu'il coûte de reconnaître.
    5: Faute que l'on a ou dommage que l'on fait. Il s'apprécie face à autrui, dans un différend, tandis que l'« erreur » se mesure à la seule vérité.
    6: En droit de la famille, manquement imputé à un époux, qui permet de prononcer le divorce pour faute à sa charge exclusive ou de façon partagée.
    7: Proprement ce qui est « tordu », face au « droit » ; la même métaphore géométrique fonde les deux notions, et l'anglais juridique a gardé le mot pour le délit civil.
  childExample: Tu avais raison et j'avais tort.
  example: À tort ou à raison, on le tient pour responsable.
  otherSenses:
    - { minLevel: 3, text: "Dommage causé à quelqu'un." }
    - { minLevel: 2, text: "« À tort », par erreur, injustement." }
  plainEtymology: Vient d'un mot latin qui veut dire « tordu », le contraire de « droit ».
  etymology: Du latin tortus, « tordu », participe de torquere, « tordre ».
  etymons: [{ dictId: latin, headword: tortus, meaning: tordu }, { dictId: latin, headword: torquere, meaning: tordre }]
  synonyms: [faute, erreur]
  family: [tordre, tortueux]

- headword: toucher
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Poser la main ou le doigt sur quelque chose.
    2: Mettre une partie de son corps contre quelque chose ou quelqu'un.
    3: Entrer en contact avec un être ou un objet, en particulier par la main.
    4: Établir un contact, même léger, qui abolit la distance et peut rassurer ou déranger.
    5: Entrer en contact ; au figuré, émouvoir ou concerner. Terme neutre entre « effleurer », à peine sensible, et « palper », qui explore.
    6: En phénoménologie, percevoir par un contact toujours réversible ; Merleau-Ponty l'analyse à partir des deux mains, dont chacune est tour à tour sentante et sentie.
    7: Issu d'une onomatopée du choc, le verbe s'est adouci jusqu'au simple contact en remplaçant le latin tangere, dont relèvent les mots savants « tact » et « tangible ».
  childExample: Le four est brûlant, il ne faut pas le toucher.
  example: Jambes tendues, elle parvient à toucher le sol du bout des doigts.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Celui des cinq sens qui fait sentir les choses avec la peau." }
    - { minLevel: 2, text: "Émouvoir quelqu'un." }
    - { minLevel: 2, text: "Atteindre une cible." }
    - { minLevel: 3, text: "Recevoir une somme d'argent." }
  plainEtymology: Vient d'un très vieux verbe qui voulait dire « faire toc ».
  etymology: D'un verbe du latin populaire signifiant « heurter », formé sur l'onomatopée toc.
  synonyms: [tâter, palper, effleurer]
  family: [touche, touchant, retoucher, intouchable]

- headword: tour
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Mouvement en rond qui ramène au point de départ, comme sur un manège.
    2: Mouvement ou trajet en rond qui revient là où il a commencé.
    3: Rotation complète d'un corps sur lui-même, ou parcours fermé autour d'un lieu.
    4: Circuit qui ramène à l'origine, avec l'idée d'avoir tout vu ou tout parcouru.
    5: Mouvement circulaire ; au figuré, examen complet d'une question. Il suppose un retour au départ, que « trajet » et « parcours » n'impliquent pas.
    6: En cinématique, rotation de 360 degrés, soit deux pi radians, qui sert d'unité pour exprimer le régime d'un moteur.
    7: Du nom de l'outil du tourneur et de son mouvement sont sortis le circuit, l'alternance, le geste habile et la forme d'une phrase ; l'homonyme féminin a une autre origine.
  childExample: J'ai fait un tour de manège sur un cheval de bois.
  example: La navigatrice a bouclé son tour du monde sans escale.
  otherSenses:
    - { gender: feminine, minLevel: 1, text: "Construction très haute et étroite, comme celles des châteaux forts." }
    - { minLevel: 1, text: "Moment où c'est à toi de jouer ou de passer." }
    - { minLevel: 1, text: "Petite promenade." }
    - { minLevel: 1, text: "Numéro de magie, ou farce que l'on fait à quelqu'un." }
    - { minLevel: 2, text: "Ligne qui borde une chose, ou sa longueur." }
    - { minLevel: 3, text: "Machine qui fait pivoter une pièce à façonner, comme celle du potier." }
  plainEtymology: Vient d'un mot latin qui désignait un outil qui tourne.
  etymology: Le masculin vient du latin tornus, « outil de tourneur », pris au grec τόρνος, et du verbe « tourner ». Le féminin vient de turris.
  etymons: [{ dictId: latin, headword: tornus, meaning: outil de tourneur }, { dictId: greek, headword: τόρνος, meaning: compas }, { dictId: latin, headword: turris, meaning: haute construction }]
  synonyms: [rotation, circuit, révolution]
  childSynonyms: [boucle]
  family: [tourner, détour, contour, entourer]

- headword: tourner
  partOfSpeech: verb
  minLevel: 1
  emoji: 🔄
  levels:
    1: Bouger en rond, comme une toupie ou un manège.
    2: Bouger ou faire bouger en rond.
    3: Se mouvoir autour d'un axe ou d'un centre ; imprimer ce mouvement à un objet.
    4: Décrire des cercles, dans un mouvement qui évoque la régularité, le vertige ou l'absence de progrès.
    5: Être en rotation ; au figuré, fonctionner ou évoluer bien ou mal. Plus général que « pivoter », qui suppose un point fixe, et que « tournoyer », irrégulier.
    6: Mettre en rotation. En usinage et en poterie, façonner une pièce entraînée autour de son axe pour obtenir une forme de révolution.
    7: Terme d'atelier en latin, il a remplacé vertere comme verbe général de la rotation ; la manivelle des premières caméras lui a valu le sens de filmer.
  childExample: Le vent fait tourner les ailes du moulin.
  example: La Terre met un an à tourner autour du Soleil.
  otherSenses:
    - { minLevel: 1, text: "Changer de direction, aller à droite ou à gauche." }
    - { minLevel: 1, text: "Mettre de l'autre côté, comme une page." }
    - { minLevel: 2, text: "Faire un film." }
    - { minLevel: 3, text: "Évoluer bien ou mal ; pour le lait, devenir aigre." }
  plainEtymology: Vient d'un verbe latin qui veut dire « arrondir avec un outil ».
  etymology: Du latin tornare, « façonner au tour », de tornus, « tour ».
  etymons: [{ dictId: latin, headword: tornare, meaning: façonner au tour }]
  synonyms: [pivoter, tournoyer, virer]
  family: [tour, tournant, retourner, tournage, détourner]

- headword: trace
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 👣
  levels:
    1: Marque qui reste après un passage, comme celle de ta botte dans la neige.
    2: Marque laissée par quelqu'un ou quelque chose.
    3: Empreinte ou marque qui subsiste après un passage, une action ou un événement.
    4: Reste souvent ténu et involontaire, qui atteste une présence disparue.
    5: Marque laissée ; au figuré, souvenir ou quantité infime. Elle peut être informe, alors que l'« empreinte » reproduit le contour de ce qui l'a faite.
    6: En criminalistique, vestige matériel d'une présence ou d'une action ; selon le principe de Locard, tout contact en transfère d'un corps à l'autre.
    7: D'abord piste du gibier ou du voyageur, le mot est devenu un concept de l'absence ; Marc Bloch en fait le moyen propre de la connaissance historique.
  childExample: Il y a une trace de pas dans la neige.
  example: Le fugitif a disparu sans laisser de trace.
  otherSenses:
    - { minLevel: 3, text: "Très petite quantité d'une substance." }
  plainEtymology: Vient du verbe « tracer », parent d'un mot latin qui veut dire « tirer ».
  etymology: Tiré de « tracer », qui remonte, par le latin populaire, à trahere, « tirer ».
  etymons: [{ dictId: latin, headword: trahere, meaning: tirer }]
  synonyms: [marque, empreinte, vestige]
  family: [tracer, tracé, retracer, traçabilité]

- headword: trahir
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Faire du mal à un ami qui te faisait confiance, par exemple en répétant son secret.
    2: Abandonner ou tromper quelqu'un qui comptait sur nous.
    3: Manquer à la fidélité due à une personne, à un pays ou à une cause.
    4: Retourner contre les siens la confiance qu'ils accordaient, faute jugée particulièrement infamante.
    5: Livrer ou abandonner les siens ; au figuré, révéler malgré soi ou déformer. Suppose un lien de loyauté, alors qu'on peut « tromper » un inconnu.
    6: En droit pénal français, porter atteinte à la nation au profit d'une puissance étrangère quand on est français ou militaire à son service ; sinon, on parle d'espionnage.
    7: Du latin « livrer », marqué par le geste de Judas ; le même verbe signifiant aussi « transmettre », « trahison » et « tradition » forment un doublet.
  childExample: Je garderai ton secret, je ne veux pas te trahir.
  example: Même sous la menace, le résistant refusa de trahir ses compagnons.
  otherSenses:
    - { minLevel: 3, text: "Laisser voir ce que l'on voulait cacher." }
    - { minLevel: 4, text: "Rendre infidèlement une pensée ou un texte." }
  plainEtymology: Vient d'un verbe latin qui veut dire « livrer ».
  etymology: Du latin tradere, « transmettre, livrer », composé de dare, « donner ».
  etymons: [{ dictId: latin, headword: tradere, meaning: livrer }, { dictId: latin, headword: dare, meaning: donner }]
  synonyms: [livrer, dénoncer, tromper]
  family: [trahison, traître, traîtrise]

- headword: train
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🚆
  levels:
    1: Longue file de wagons tirés par une locomotive sur des rails.
    2: Moyen de transport formé de wagons qui roulent sur des rails.
    3: Convoi ferroviaire de voyageurs ou de marchandises, entraîné par un engin moteur.
    4: Convoi circulant sur une voie ferrée, emblème du progrès industriel et de l'occasion à ne pas manquer.
    5: Convoi sur rails ; au figuré, ensemble de mesures prises à la suite. Il désigne une circulation, tandis que « rame » nomme le matériel attelé.
    6: En exploitation ferroviaire, convoi identifié par un numéro et circulant dans un sillon horaire, que le cantonnement maintient à distance du précédent.
    7: D'abord ce que l'on traîne, file de bêtes et d'équipages, d'où l'allure et la manière de vivre ; le sens ferroviaire est revenu de l'anglais au XIXe siècle.
  childExample: Le train entre en gare avec ses dix wagons.
  example: Elle a réservé une couchette dans le train de nuit pour Nice.
  otherSenses:
    - { minLevel: 1, text: "« Être en train de », être occupé à faire quelque chose en ce moment." }
    - { minLevel: 3, text: "Allure, vitesse à laquelle vont les choses." }
    - { minLevel: 3, text: "« Train de vie », manière de vivre et de dépenser." }
    - { minLevel: 3, text: "« Train d'atterrissage », ensemble des roues d'un avion." }
  plainEtymology: Vient du verbe « traîner ».
  etymology: Tiré de « traîner », qui remonte au latin trahere, « tirer ».
  etymons: [{ dictId: latin, headword: trahere, meaning: tirer }]
  synonyms: [convoi, rame]
  family: [traîner, traîneau, entrain]

- headword: traîner
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Tirer derrière soi une chose qui frotte par terre, comme un sac trop lourd.
    2: Tirer quelque chose derrière soi sans le soulever.
    3: Déplacer une charge en la faisant glisser à sa suite ; emmener quelqu'un de force.
    4: Tirer avec peine ou négligence ce qui pèse, résiste ou encombre.
    5: Tirer au ras du sol ; au figuré, ne pouvoir se défaire d'un mal ou d'une réputation. Dit la lenteur et le poids, là où « entraîner » dit l'élan.
    6: Déplacer par glissement. Dans la pêche, remorquer un chalut ou une drague derrière le navire, technique opposée aux arts dormants, où l'engin reste fixe.
    7: Issu d'un dérivé populaire de trahere, le verbe est passé de celui qui tire à la chose tirée, qui pend et retarde, d'où les sens de désordre et de lenteur.
  childExample: Mon sac est si lourd que je dois le traîner par terre.
  example: Épuisé, le vieil homme ne marchait plus sans traîner les pieds.
  otherSenses:
    - { minLevel: 1, text: "Aller trop lentement ou durer trop longtemps." }
    - { minLevel: 1, text: "Rester n'importe où, sans être rangé." }
    - { minLevel: 2, text: "Se promener sans but." }
  plainEtymology: Vient d'un verbe latin qui veut dire « tirer ».
  etymology: D'un dérivé populaire du latin trahere, « tirer ».
  etymons: [{ dictId: latin, headword: trahere, meaning: tirer }]
  synonyms: [tirer, remorquer]
  family: [traîneau, traîne, traînard, entraîner]

- headword: traitement
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 💊
  levels:
    1: Les médicaments et les soins que le docteur te donne pour guérir.
    2: Ensemble des soins et des médicaments donnés contre une maladie.
    3: Ensemble des moyens prescrits pour guérir, soulager ou prévenir une affection.
    4: Action médicale suivie dans la durée, qui a ses contraintes et ses effets indésirables.
    5: Conduite méthodique des soins et, par extension, de toute opération sur une matière. Il forme un programme, dont le « remède » n'est qu'un élément.
    6: En thérapeutique, intervention dite étiologique ou symptomatique selon qu'elle vise la cause ou les manifestations ; son efficacité s'établit par des essais comparatifs randomisés.
    7: D'abord négociation, puis manière d'agir envers quelqu'un, le mot s'est spécialisé dans les soins du malade et la paie du fonctionnaire, avant de gagner l'industrie et l'informatique.
  childExample: Le docteur m'a donné un traitement de six jours, avec du sirop et des gouttes.
  example: Il ne faut pas interrompre un traitement antibiotique sans avis médical.
  otherSenses:
    - { minLevel: 2, text: "Manière de se comporter envers une personne ou un animal." }
    - { minLevel: 3, text: "Suite d'opérations appliquées à une matière ou à des données." }
    - { minLevel: 4, text: "Rémunération d'un fonctionnaire." }
  plainEtymology: Vient du verbe « traiter », s'occuper de.
  etymology: Dérivé de « traiter », du latin tractare, « manier, s'occuper de ».
  etymons: [{ dictId: latin, headword: tractare, meaning: manier }]
  synonyms: [thérapie, cure, médication]
  childSynonyms: [soin, remède]
  family: [traiter, traitant, maltraitance]

- headword: traiter
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Être gentil ou méchant avec quelqu'un, comme un maître qui caresse ou bouscule son chien.
    2: Se comporter d'une certaine façon avec une personne ou un animal.
    3: Agir envers quelqu'un de telle ou telle manière.
    4: Réserver à quelqu'un une conduite qui révèle le rang ou la valeur qu'on lui accorde.
    5: Se conduire envers un être ; par extension, soumettre une matière ou une question à un travail suivi, là où « aborder » ne fait que commencer.
    6: Agir envers autrui. En morale kantienne, le verbe porte l'impératif de considérer l'humanité toujours comme une fin, jamais simplement comme un moyen.
    7: Du latin « manier » dérivent la conduite envers autrui, l'exposé, la négociation et le soin ; le sens ancien de recevoir à sa table subsiste dans « traiteur ».
  childExample: Il faut traiter les animaux avec douceur.
  example: J'ai trente ans, cessez de me traiter comme un enfant.
  otherSenses:
    - { minLevel: 1, text: "« Traiter de », donner à quelqu'un un nom blessant." }
    - { minLevel: 2, text: "Soigner un malade ou une maladie." }
    - { minLevel: 3, text: "Développer un sujet ou régler une affaire." }
    - { minLevel: 3, text: "Soumettre une matière, une culture ou des données à une opération." }
  plainEtymology: Vient d'un verbe latin qui veut dire « manier ».
  etymology: Du latin tractare, « manier, s'occuper de », formé sur trahere, « tirer ».
  etymons: [{ dictId: latin, headword: tractare, meaning: manier }, { dictId: latin, headword: trahere, meaning: tirer }]
  family: [traitement, traité, traiteur, maltraiter]

- headword: tranquille
  partOfSpeech: adjective
  minLevel: 1
  emoji: 😌
  levels:
    1: Sans bruit et sans agitation, comme un chat qui dort au soleil.
    2: Qui est calme et que rien ne dérange.
    3: Exempt d'agitation, de bruit ou d'inquiétude.
    4: Dont le calme est durable et assuré, parfois jusqu'à la monotonie.
    5: Sans trouble, en parlant d'une eau, d'un lieu ou d'une conscience. Dit l'absence de dérangement, alors qu'on peut rester « calme » au milieu du danger.
    6: Que rien n'agite. En œnologie, qualifie un vin qui ne dégage pas de bulles, par opposition aux vins effervescents.
    7: Dit en latin de la mer sans vent, l'adjectif a servi à Cicéron et à Sénèque pour peindre l'âme du sage ; l'usage moderne y entend surtout l'absence d'ennuis.
  childExample: Laisse le chat tranquille, il dort !
  example: N'ayant rien à me reprocher, j'ai la conscience tranquille.
  otherSenses:
    - { minLevel: 2, text: "Qui ne se fait pas de souci." }
  plainEtymology: Vient d'un mot latin qui se disait de la mer calme.
  etymology: Emprunté au latin tranquillus, « calme, paisible ».
  etymons: [{ dictId: latin, headword: tranquillus, meaning: calme }]
  synonyms: [calme, paisible, serein]
  family: [tranquillité, tranquillement, tranquilliser]

- headword: transformer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Changer une chose en une autre, comme la fée qui fait d'une citrouille un carrosse.
    2: Rendre très différent, donner une autre forme.
    3: Faire passer d'une forme, d'un aspect ou d'un état à un autre.
    4: Changer en profondeur un être ou une chose, qui subsiste pourtant sous son nouvel aspect.
    5: Donner une autre forme, matérielle ou morale. Plus radical que « modifier », le verbe n'a pas le caractère merveilleux de « métamorphoser ».
    6: En économie industrielle, convertir des matières premières en produits par des opérations qui créent de la valeur ajoutée, activité propre au secteur secondaire.
    7: Pendant latin du grec « métamorphoser », le verbe suppose une matière qui demeure sous des formes successives ; la tradition marxiste l'oppose à « interpréter » le monde.
  childExample: La fée va transformer la citrouille en carrosse.
  example: Ils comptent transformer la vieille grange en atelier.
  otherSenses:
    - { minLevel: 1, text: "« Se transformer », devenir autre chose, comme la chenille devient papillon." }
    - { minLevel: 3, text: "Au rugby, envoyer le ballon entre les poteaux après un essai." }
  plainEtymology: Vient d'un verbe latin qui veut dire « faire passer à une autre forme ».
  etymology: Du latin transformare, de trans, « au-delà », et formare, « façonner ».
  etymons: [{ dictId: latin, headword: transformare, meaning: métamorphoser }, { dictId: latin, headword: formare, meaning: façonner }]
  synonyms: [changer, modifier, métamorphoser, convertir]
  family: [transformation, transformateur, forme]

- headword: travail
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  forms: [travaux]
  levels:
    1: Ce que l'on fait avec des efforts, comme un exercice en classe ou un mur à construire.
    2: Activité qui demande un effort pour obtenir un résultat.
    3: Activité manuelle ou intellectuelle qui vise à produire quelque chose d'utile, souvent contre un salaire.
    4: Effort suivi par lequel l'homme transforme le monde, vécu comme une contrainte ou comme un accomplissement.
    5: Activité productive et, par métonymie, son résultat. Plus neutre que « labeur », il déborde l'« emploi », qui en est la forme rémunérée.
    6: En économie, facteur de production associé au capital ; Ricardo puis Marx font de sa quantité le fondement de la valeur des marchandises.
    7: D'abord tourment et douleurs de l'enfantement, le mot a pris la place d'« ouvrage » et de « labeur », puis est devenu au XVIIIe siècle une catégorie abstraite de l'économie.
  childExample: Bravo, tu as fait du bon travail en classe !
  example: Le salarié a signé son contrat de travail.
  otherSenses:
    - { minLevel: 1, text: "Métier que l'on fait pour gagner sa vie." }
    - { minLevel: 2, text: "Au pluriel, opérations de construction ou de réparation." }
    - { minLevel: 4, text: "En physique, énergie fournie par une force au cours d'un déplacement." }
  plainEtymology: Vient d'un ancien verbe qui voulait dire « faire souffrir ».
  etymology: Tiré de « travailler », que l'on rattache d'ordinaire au bas latin trepalium, « instrument de torture à trois pieux ».
  etymons: [{ dictId: latin, headword: trepalium, meaning: instrument de torture }]
  synonyms: [tâche, labeur, besogne, ouvrage]
  childSynonyms: [tâche, métier]
  family: [travailler, travailleur, télétravail]

- headword: travailler
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire des efforts pour apprendre ou fabriquer quelque chose, comme l'élève ou le boulanger.
    2: Faire un effort pour obtenir un résultat, ou exercer un métier.
    3: Mener une activité suivie, manuelle ou intellectuelle, en particulier pour gagner sa vie.
    4: Appliquer durablement ses forces à une tâche, par nécessité ou par goût.
    5: Fournir un effort productif ; transitivement, façonner ou perfectionner. Neutre, le verbe n'a ni la noblesse d'« œuvrer » ni la dureté de « trimer ».
    6: En ergonomie, déployer une activité qui comble l'écart entre la tâche prescrite et les conditions réelles de son exécution.
    7: Signifiant d'abord « tourmenter », comme le fait encore un souci, le verbe a remplacé vers le XVIe siècle « ouvrer », dont reste le jour « ouvrable ».
  childExample: La récréation est finie, il est temps de travailler.
  example: Cette infirmière préfère travailler de nuit, à temps partiel.
  otherSenses:
    - { minLevel: 2, text: "Façonner une matière, comme le bois ou la pâte." }
    - { minLevel: 3, text: "Préoccuper quelqu'un." }
    - { minLevel: 4, text: "Se déformer avec le temps, en parlant d'un matériau." }
  plainEtymology: Autrefois, ce verbe voulait dire « faire souffrir ».
  etymology: De l'ancien français traveillier, « tourmenter », rattaché d'ordinaire au bas latin trepalium, nom d'un instrument de torture.
  etymons: [{ dictId: latin, headword: trepalium, meaning: instrument de torture }]
  synonyms: [œuvrer, s'activer]
  family: [travail, travailleur, retravailler]

- headword: travers
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Petit défaut, comme l'habitude de toujours couper la parole.
    2: Petit défaut de caractère, un peu agaçant ou ridicule.
    3: Légère imperfection de l'esprit ou du comportement.
    4: Défaut habituel et sans gravité, qui prête à sourire plus qu'à s'indigner.
    5: Au propre, sens de la largeur ; au figuré, déviation du caractère. Il relève du ridicule, alors que le « vice » relève de la faute morale.
    6: Dans la tradition des moralistes et de la comédie de mœurs, bizarrerie d'un individu ou d'une époque, que la satire prétend corriger par le rire.
    7: Nom de la direction transversale, surtout vivant dans des locutions ; son sens de défaut procède de l'équivalence ancienne entre ligne droite et rectitude du jugement.
  childExample: Papi répète toujours les mêmes histoires, c'est son petit travers.
  example: Molière se moque des travers de ses contemporains.
  otherSenses:
    - { partOfSpeech: phrase, minLevel: 1, text: "« À travers », en passant d'un côté à l'autre de quelque chose." }
    - { partOfSpeech: phrase, minLevel: 1, text: "« De travers », pas droit, ou pas comme il faut." }
    - { partOfSpeech: phrase, minLevel: 2, text: "« En travers », dans le sens de la largeur, en barrant le passage." }
  plainEtymology: Vient d'un mot latin qui veut dire « tourné de côté ».
  etymology: Du latin transversus, « oblique, transversal », formé sur vertere, « tourner ».
  etymons: [{ dictId: latin, headword: transversus, meaning: oblique }, { dictId: latin, headword: vertere, meaning: tourner }]
  synonyms: [défaut, manie, faiblesse]
  family: [traverser, traverse, traversin]

- headword: traverser
  partOfSpeech: verb
  minLevel: 1
  emoji: 🚸
  levels:
    1: Aller d'un côté à l'autre, par exemple d'un trottoir à celui d'en face.
    2: Passer d'un bord à l'autre d'un lieu.
    3: Parcourir un espace d'une extrémité à l'autre ; percer de part en part.
    4: Passer par un milieu sans s'y fixer, souvent au prix d'un effort ou d'un risque.
    5: Aller d'un bord à l'autre ; au figuré, vivre une période jusqu'à son issue. On le dit d'une étendue, tandis que l'on « franchit » une limite.
    6: Passer de part en part. En optique, se propager dans un milieu et en ressortir, pour la fraction de la lumière qui n'est ni réfléchie ni absorbée.
    7: Aller en travers, le verbe signifiait aussi dans la langue classique contrarier un projet ou un amour ; l'idée d'obstacle a cédé devant celle de passage.
  childExample: J'attends que le bonhomme soit vert pour traverser la rue.
  example: Blériot fut le premier à traverser la Manche en avion.
  otherSenses:
    - { minLevel: 2, text: "Passer à travers une matière, comme la pluie à travers un manteau." }
    - { minLevel: 3, text: "Vivre une période, souvent difficile." }
  plainEtymology: Vient d'un mot latin qui veut dire « en travers ».
  etymology: Du bas latin traversare, pour transversare, dérivé de transversus, « transversal ».
  etymons: [{ dictId: latin, headword: transversare, meaning: traverser }, { dictId: latin, headword: transversus, meaning: transversal }]
  synonyms: [franchir, parcourir, passer]
  family: [traversée, travers, traverse]

- headword: trésor
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 💰
  levels:
    1: Tas de pièces d'or et de bijoux bien caché, comme dans le coffre des pirates.
    2: Ensemble d'objets précieux que l'on a amassés ou cachés.
    3: Amas d'or, d'argent ou de choses de prix mis en réserve.
    4: Richesse gardée à l'écart, qui nourrit la convoitise et le rêve de la découverte.
    5: Amas de biens précieux ; au figuré, ce que l'on chérit. Il dort dans sa cachette, à la différence du « capital », qui circule et rapporte.
    6: En droit civil, chose cachée ou enfouie dont nul ne peut prouver la propriété ; découverte par hasard chez autrui, elle se partage entre inventeur et propriétaire du fonds.
    7: Le grec nommait ainsi le dépôt et son contenu ; de là viennent les finances de l'État et le titre de dictionnaires conçus comme réserves d'une langue.
  childExample: Les pirates ont enterré leur trésor sur une île déserte.
  example: En labourant, il mit au jour un trésor de monnaies romaines.
  otherSenses:
    - { minLevel: 1, text: "Personne ou chose que l'on aime énormément." }
    - { minLevel: 4, text: "« Le Trésor public », les services financiers de l'État." }
  plainEtymology: Vient d'un mot grec qui désignait l'endroit où l'on garde les richesses.
  etymology: Du latin thesaurus, emprunté au grec θησαυρός, « dépôt, réserve précieuse ».
  etymons: [{ dictId: latin, headword: thesaurus, meaning: trésor }, { dictId: greek, headword: θησαυρός, meaning: dépôt }]
  synonyms: [fortune, magot, richesse]
  family: [trésorier, trésorerie]

- headword: tribunal
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: ⚖️
  forms: [tribunaux]
  levels:
    1: Endroit où un juge écoute chacun, puis décide qui a raison ou qui sera puni.
    2: Lieu où les juges rendent la justice.
    3: Juridiction formée d'un ou de plusieurs magistrats ; bâtiment où elle siège.
    4: Instance investie du pouvoir de trancher les litiges et de punir, au terme d'un débat réglé.
    5: Organe qui juge ; au figuré, autorité morale, comme l'opinion ou l'histoire. En France, il statue d'ordinaire en premier ressort, la « cour » étant de rang supérieur.
    6: En droit européen des droits de l'homme, organe établi par la loi, indépendant et impartial, qui tranche un litige par une décision obligatoire.
    7: À Rome, estrade où siégeait le magistrat ; le mot est passé du lieu aux juges, et Kant en a fait l'image de la raison examinant ses propres prétentions.
  childExample: Le voleur est conduit au tribunal pour être jugé.
  example: Le prévenu comparaîtra lundi devant le tribunal correctionnel.
  plainEtymology: Vient d'un mot latin qui désignait l'estrade où s'asseyait le juge.
  etymology: Du latin tribunal, « estrade des magistrats », dérivé de tribunus, « tribun ».
  etymons: [{ dictId: latin, headword: tribunal, meaning: estrade des magistrats }, { dictId: latin, headword: tribunus, meaning: tribun }]
  synonyms: [juridiction, cour]
  family: [tribun, tribune]

- headword: triste
  partOfSpeech: adjective
  minLevel: 1
  emoji: 😢
  levels:
    1: Qui a du chagrin et envie de pleurer.
    2: Qui a de la peine et ne ressent plus de joie.
    3: Qui éprouve ou exprime un chagrin, un abattement.
    4: Atteint d'une peine calme et pesante, qui ôte l'entrain sans toujours avoir de cause précise.
    5: Qui ressent ou inspire la peine ; avant le nom, déplorable. Décrit une humeur, alors que « malheureux » qualifie plutôt une condition.
    6: Affecté par la peine. Dans la lecture de Spinoza, qualifie les passions qui, comme la haine ou la crainte, diminuent notre puissance d'agir.
    7: Le latin tristis disait l'affliction, mais aussi la sévérité et l'amertume d'une saveur ; le français en garde la double orientation, vers celui qui souffre et vers ce qui assombrit.
  childExample: Lucas est triste, il pleure parce que son ami déménage.
  example: Depuis l'enterrement, elle a le regard triste et ne rit plus.
  otherSenses:
    - { minLevel: 1, text: "Qui donne du chagrin, comme une histoire qui finit mal." }
    - { minLevel: 3, text: "Avant le nom, lamentable ou méprisable." }
  plainEtymology: Vient du latin « tristis », qui avait le même sens.
  etymology: Du latin tristis, « affligé, sombre, sévère ».
  etymons: [{ dictId: latin, headword: tristis, meaning: affligé }]
  synonyms: [malheureux, chagriné, affligé, morose]
  childSynonyms: [malheureux]
  family: [tristesse, tristement, attrister]

- headword: tromper
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire croire exprès une chose fausse, comme le loup déguisé en grand-mère.
    2: Faire croire à quelqu'un ce qui n'est pas vrai.
    3: Induire en erreur par le mensonge, la ruse ou l'apparence.
    4: Abuser de la confiance de quelqu'un, en général pour en tirer avantage.
    5: Induire en erreur ; au figuré, déjouer une vigilance ou faire diversion à la faim. Implique un effet obtenu, alors qu'on peut « mentir » sans être cru.
    6: En droit des contrats, provoquer l'erreur de l'autre partie par des manœuvres ou un silence intentionnel, ce qui constitue un dol, cause de nullité.
    7: D'abord « sonner de la trompe », le verbe a pris, sans doute par l'idée de se jouer de quelqu'un, le sens qu'avait « décevoir » en ancien français.
  childExample: Le loup se déguise pour tromper le Petit Chaperon rouge.
  example: Le prisonnier a réussi à tromper la vigilance de ses gardiens.
  otherSenses:
    - { minLevel: 1, text: "« Se tromper », faire une erreur." }
    - { minLevel: 3, text: "Être infidèle à la personne avec qui l'on est en couple." }
    - { minLevel: 4, text: "Faire oublier un moment la faim ou l'ennui." }
  plainEtymology: Voulait d'abord dire « jouer de la trompe », une sorte de trompette.
  etymology: Probablement de l'ancien verbe tromper, « jouer de la trompe » ; le passage au sens actuel est discuté.
  synonyms: [duper, berner, abuser, leurrer]
  childSynonyms: [piéger]
  family: [tromperie, trompeur, détromper]

- headword: trou
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🕳️
  levels:
    1: Creux ou ouverture, comme ce que tu creuses dans le sable avec ta pelle.
    2: Endroit creux ou percé dans quelque chose.
    3: Cavité dans une surface, ou ouverture qui traverse un corps.
    4: Vide qui interrompt une matière continue, souvent perçu comme un manque ou une dégradation.
    5: Creux ou perforation ; au figuré, lacune de la mémoire ou d'un budget. Il peut être accidentel, alors que l'« orifice » a une fonction.
    6: Place laissée vide. En physique des semi-conducteurs, absence d'un électron dans la bande de valence, qui se comporte comme une charge positive mobile.
    7: Mot sans ancêtre en latin classique, il nomme un vide que l'on compte et localise comme une chose, ce qui en fait un cas d'école de l'ontologie.
  childExample: Le chien creuse un trou pour cacher son os.
  example: Elle épiait la scène par le trou de la serrure.
  otherSenses:
    - { minLevel: 2, text: "« Trou de mémoire », oubli soudain." }
    - { minLevel: 3, register: familiar, text: "Petit village isolé où il ne se passe rien." }
  plainEtymology: Vient d'un très vieux mot, peut-être de la langue des Gaulois.
  etymology: D'un mot du latin populaire de Gaule, attesté au VIIIe siècle sous la forme traugum, peut-être d'origine gauloise.
  synonyms: [creux, cavité, ouverture, orifice]
  family: [trouer, trouée]

- headword: trouver
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Voir enfin ce que tu cherchais, comme un copain à cache-cache.
    2: Découvrir quelque chose, en le cherchant ou par hasard.
    3: Rencontrer ou obtenir un objet, une personne ou une idée, à la suite d'une recherche ou fortuitement.
    4: Parvenir à ce qui manquait, que le mérite en revienne à l'effort ou à la chance.
    5: Mettre la main sur une chose ; avec un attribut, la juger telle. Elle peut être déjà connue, alors que « découvrir » suppose qu'on l'ignorait.
    6: Atteindre ce que l'on cherche. En sémantique de l'aspect, c'est le type du verbe d'achèvement, ponctuel, face à l'activité durative qu'exprime « chercher ».
    7: Selon l'hypothèse dominante, le verbe a signifié « composer un air » avant « découvrir » ; trouvères et troubadours tiennent leur nom de cette invention poétique.
  childExample: Je cherche ma chaussette partout sans la trouver.
  example: Autant essayer de trouver une aiguille dans une botte de foin.
  otherSenses:
    - { minLevel: 1, text: "Penser, avoir un avis sur quelque chose." }
    - { minLevel: 1, text: "« Se trouver », être à un endroit." }
  plainEtymology: Vient sans doute d'un verbe latin qui voulait dire « inventer une chanson ».
  etymology: Probablement d'un verbe du latin populaire signifiant « composer », dérivé de tropus, « figure de style, mélodie ».
  etymons: [{ dictId: latin, headword: tropus, meaning: figure de style }]
  synonyms: [découvrir, dénicher, repérer]
  family: [trouvaille, retrouver, introuvable, trouvère]

- headword: truc
  partOfSpeech: noun
  gender: masculine
  register: familiar
  minLevel: 1
  levels:
    1: Mot que tu dis quand tu ne connais pas le nom d'une chose.
    2: Chose que l'on ne sait pas ou que l'on ne veut pas nommer.
    3: Objet ou fait quelconque, désigné sans précision dans la conversation.
    4: Mot passe-partout qui remplace un nom oublié, ignoré ou jugé sans importance.
    5: Substitut familier de « chose », applicable aux idées comme aux événements, tandis que « machin » et « bidule » désignent plutôt des objets.
    6: En linguistique de l'oral, nom sous-spécifié, presque vide de sens, qui tient la place d'un terme manquant et laisse le contexte identifier le référent.
    7: D'abord coup d'adresse et ruse, puis mécanisme de théâtre, le mot est passé du procédé que l'on cache à la chose que l'on ne sait nommer.
  childExample: Comment s'appelle ce truc qui sert à ouvrir les bouteilles ?
  example: Attends, il faut que je te raconte un truc incroyable.
  otherSenses:
    - { minLevel: 2, text: "Moyen habile et peu connu de réussir quelque chose." }
  plainEtymology: Vient d'un mot du sud de la France qui voulait dire « coup ».
  etymology: De l'ancien occitan truc, « coup », que l'on rattache, par le latin populaire, à trudere, « pousser ».
  etymons: [{ dictId: latin, headword: trudere, meaning: pousser }]
  synonyms: [chose, machin, bidule]
  family: [truquer, trucage]

- headword: tuer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire mourir, comme le chat qui attrape une souris pour la manger.
    2: Faire mourir une personne ou un animal.
    3: Causer la mort d'un être vivant, en général de façon violente.
    4: Ôter la vie, volontairement ou non ; le verbe dit le fait brut, sans le qualifier.
    5: Causer la mort ; au figuré, anéantir ou épuiser. Admet pour sujet une maladie ou un accident, alors qu'« assassiner » exige un dessein criminel.
    6: Donner la mort. L'éthique médicale débat de ce qui sépare cet acte du fait de laisser mourir, selon l'intention et le rôle causal de l'agent.
    7: Issu sans doute d'un verbe signifiant « protéger », puis « éteindre » un feu, il a voulu dire « assommer » avant de supplanter l'ancien « occire ».
  childExample: Le chevalier tire son épée pour tuer le dragon.
  example: Le venin de ce serpent peut tuer un homme en une heure.
  otherSenses:
    - { minLevel: 2, register: familiar, text: "Fatiguer énormément." }
    - { minLevel: 3, text: "« Tuer le temps », s'occuper pour ne pas s'ennuyer." }
  plainEtymology: Vient sans doute d'un verbe latin qui a voulu dire « protéger », puis « éteindre ».
  etymology: Probablement du latin tutari, « protéger », passé en bas latin au sens d'« éteindre ».
  etymons: [{ dictId: latin, headword: tutari, meaning: protéger }]
  synonyms: [abattre, supprimer, assassiner]
  family: [tueur, tuerie, entretuer]

- headword: tueur
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  forms: [tueuse]
  levels:
    1: Personne qui fait mourir quelqu'un exprès et que la police recherche.
    2: Personne qui a donné volontairement la mort à d'autres.
    3: Auteur d'un ou de plusieurs meurtres, parfois payé pour les commettre.
    4: Celui qui donne la mort froidement, par métier ou par habitude.
    5: Meurtrier d'habitude ; au figuré, concurrent impitoyable. Le mot désigne une disposition, tandis que « meurtrier » et « assassin » renvoient à un acte juridiquement qualifié.
    6: En criminologie, auteur d'homicides, dit « en série » quand ses crimes sont espacés dans le temps et « de masse » quand ils forment un seul épisode.
    7: Nom d'agent longtemps appliqué à celui qui abat les bêtes de boucherie ; le roman noir et le cinéma, sous l'influence de l'anglais killer, en ont fait un professionnel du meurtre.
  childExample: À la fin du roman, le détective arrête le tueur.
  example: Le parrain avait engagé un tueur à gages.
  plainEtymology: Vient du verbe « tuer ».
  etymology: Dérivé de « tuer », probablement issu du latin tutari, « protéger », puis « éteindre ».
  etymons: [{ dictId: latin, headword: tutari, meaning: protéger }]
  synonyms: [assassin, meurtrier]
  family: [tuer, tuerie]

- headword: type
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Sorte de chose ; le vélo de course et le VTT sont deux sortes de vélos.
    2: Modèle ou catégorie que l'on reconnaît à certains traits.
    3: Ensemble de caractères communs qui définissent une catégorie d'êtres ou d'objets.
    4: Modèle qui réunit les traits essentiels d'une catégorie, au risque d'effacer les singularités.
    5: Modèle abstrait et, par extension, individu qui l'incarne parfaitement. On s'en approche plus ou moins, alors qu'on appartient ou non à une « classe ».
    6: Modèle d'une catégorie. Dans la sociologie de Weber, il est dit idéal lorsqu'on le construit en accentuant certains traits pour lui comparer les cas réels.
    7: En grec, empreinte laissée par un coup, puis moule et modèle ; du personnage caractéristique, la langue familière du XIXe siècle a tiré l'original, puis l'individu quelconque.
  childExample: Pour rouler en montagne, il faut un autre type de vélo.
  example: Harpagon est le type même de l'avare.
  otherSenses:
    - { minLevel: 2, register: familiar, text: "Homme quelconque." }
  plainEtymology: Vient d'un mot grec qui veut dire « marque laissée par un coup ».
  etymology: Du latin typus, « image, modèle », pris au grec τύπος, « empreinte ».
  etymons: [{ dictId: latin, headword: typus, meaning: modèle }, { dictId: greek, headword: τύπος, meaning: empreinte }]
  synonyms: [genre, sorte, modèle, catégorie]
  family: [typique, prototype, stéréotype, typologie]

- headword: unique
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Quand il n'y en a qu'un, comme un enfant sans frère ni sœur.
    2: Qui est le seul de son genre.
    3: Qui existe en un seul exemplaire ou n'a pas d'équivalent.
    4: Seul de son espèce, et de ce fait précieux, irremplaçable ou exclusif.
    5: Seul par le nombre ; par extension, incomparable par la valeur. Exclut tout semblable, alors que « rare » en admet quelques-uns.
    6: En mathématiques, se dit d'un objet seul à vérifier une propriété ; on le prouve en montrant que deux objets qui la vérifient sont égaux.
    7: Dérivé latin du nombre un, l'adjectif a servi à dire le Dieu des monothéismes, puis l'individu irremplaçable ; son nom, « unicité », se distingue d'« unité », qui dit l'indivision.
  childExample: Nina n'a ni frère ni sœur, elle est fille unique.
  example: Impossible de faire demi-tour, la rue est à sens unique.
  otherSenses:
    - { minLevel: 2, text: "Extraordinaire, bien au-dessus des autres." }
  plainEtymology: Vient du mot latin qui veut dire « un ».
  etymology: Du latin unicus, « seul, sans égal », dérivé de unus, « un ».
  etymons: [{ dictId: latin, headword: unicus, meaning: seul }, { dictId: latin, headword: unus, meaning: un }]
  synonyms: [seul, singulier, exclusif]
  family: [uniquement, unicité, unité]

- headword: unité
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Un seul objet que l'on compte ; il en faut dix pour faire une dizaine.
    2: Élément qui vaut un et qui sert à compter ou à mesurer.
    3: Élément simple d'un ensemble ; grandeur prise comme référence pour en mesurer d'autres.
    4: Ce que l'on convient de compter pour un, qu'il s'agisse d'un objet, d'un groupe ou d'une quantité.
    5: Élément compté pour un et, abstraitement, caractère de ce qui forme un tout. En ce sens elle est un état, l'« union » étant le lien qui y conduit.
    6: En métrologie, grandeur de référence adoptée par convention ; le Système international en compte sept de base, définies depuis 2019 par des constantes physiques.
    7: Ce par quoi chaque chose est dite une, elle était pour Euclide le principe du nombre sans être un nombre ; Stevin lui reconnut ce statut à la fin du XVIe siècle.
  childExample: Dans le nombre 21, il y a deux dizaines et une unité.
  example: Le watt est une unité de puissance.
  otherSenses:
    - { minLevel: 3, text: "Caractère de ce qui forme un tout ; accord entre des personnes." }
    - { minLevel: 3, text: "Groupe de soldats, ou service d'un hôpital, d'une usine." }
  plainEtymology: Vient du mot latin qui veut dire « un ».
  etymology: Du latin unitas, « qualité de ce qui est un », de unus, « un ».
  etymons: [{ dictId: latin, headword: unitas, meaning: unité }, { dictId: latin, headword: unus, meaning: un }]
  synonyms: [élément, étalon]
  childSynonyms: [élément]
  family: [unitaire, unir, unique, unifier]

- headword: université
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🎓
  levels:
    1: École pour les adultes, où l'on peut aller étudier après le lycée.
    2: Établissement où les étudiants poursuivent leurs études après le bac.
    3: Établissement d'enseignement supérieur et de recherche qui délivre des diplômes.
    4: Institution qui produit et transmet le savoir dans de nombreuses disciplines, attachée à son indépendance.
    5: Établissement d'études supérieures et, par métonymie, le monde de ses enseignants. Elle réunit plusieurs domaines, dont chacun relevait traditionnellement d'une « faculté ».
    6: En histoire de l'éducation, institution dont le modèle moderne, conçu par Humboldt pour Berlin, unit enseignement et recherche sous la garantie de la liberté académique.
    7: Le mot médiéval désignait toute corporation, dont celle des maîtres et des étudiants, à Bologne ou à Paris ; l'idée d'universalité des savoirs est une réinterprétation.
  childExample: Après le lycée, ma sœur étudiera la médecine dans une grande université.
  example: Elle a soutenu sa thèse dans une université canadienne.
  plainEtymology: Vient d'un mot latin qui désignait le groupe formé par les maîtres et leurs élèves.
  etymology: Du latin universitas, « totalité », puis « corporation », de universus, « tout entier ».
  etymons: [{ dictId: latin, headword: universitas, meaning: totalité }, { dictId: latin, headword: universus, meaning: tout entier }]
  synonyms: [faculté]
  family: [universitaire, univers, universel]

- headword: urgence
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🚨
  levels:
    1: Quand il faut agir tout de suite, par exemple parce qu'il y a le feu.
    2: Situation qui ne peut pas attendre.
    3: Caractère de ce qui exige une action immédiate ; cas qui présente ce caractère.
    4: Nécessité d'agir sans délai, qui bouscule les priorités et laisse peu de place à la réflexion.
    5: Pression du temps née d'un risque et, par métonymie, affaire à régler aussitôt. Elle tient à la situation, alors que la « hâte » tient à la personne.
    6: En procédure, circonstance où tout retard causerait un préjudice grave, et qui permet au juge des référés d'ordonner des mesures provisoires.
    7: Proprement ce qui presse, le mot, longtemps rare, s'est répandu par la langue parlementaire et la médecine ; il nomme aussi un régime d'exception, créé en France en 1955.
  childExample: En cas d'urgence, appelle vite les pompiers.
  example: Un moteur en feu a contraint le pilote à un atterrissage d'urgence.
  otherSenses:
    - { minLevel: 1, text: "Au pluriel, service de l'hôpital qui reçoit les gens à soigner tout de suite." }
  plainEtymology: Vient d'un verbe latin qui veut dire « presser ».
  etymology: Dérivé de « urgent », qui vient du participe du latin urgere, « presser ».
  etymons: [{ dictId: latin, headword: urgere, meaning: presser }]
  family: [urgent, urgentiste, urger]

- headword: utile
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui sert à quelque chose, comme un parapluie quand il pleut.
    2: Qui rend service ou qui aide à faire quelque chose.
    3: Dont l'usage ou l'action répond à un besoin et procure un avantage.
    4: Qui vaut par les services rendus plutôt que par soi-même, à la différence du beau ou de l'agréable.
    5: Qui sert une fin ; d'un moment, opportun. On peut s'en passer à son détriment, tandis qu'on ne peut se passer du « nécessaire ».
    6: En économie, qualifie tout bien propre à satisfaire un désir, sans jugement moral ; en technique, la part d'une charge ou d'une énergie effectivement exploitée.
    7: Ce qui sert, confronté par Cicéron à l'honnête et marié par Horace à l'agréable ; avec Bentham, la notion cesse d'être subordonnée et devient le critère de la morale.
  childExample: Un parapluie est bien utile quand il pleut.
  example: En allant au bureau à vélo, elle joint l'utile à l'agréable.
  otherSenses:
    - { minLevel: 4, text: "« En temps utile », au moment opportun ou dans le délai prévu." }
  plainEtymology: Vient d'un verbe latin qui veut dire « se servir de ».
  etymology: Du latin utilis, « qui sert », dérivé de uti, « se servir de ».
  etymons: [{ dictId: latin, headword: utilis, meaning: qui sert }, { dictId: latin, headword: uti, meaning: se servir de }]
  synonyms: [pratique, profitable, précieux]
  family: [utiliser, utilité, inutile, utilitaire]

- headword: utiliser
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Prendre un objet pour faire quelque chose, comme des ciseaux pour découper.
    2: Se servir de quelque chose.
    3: Employer un objet, une ressource ou un procédé dans un but précis.
    4: Tirer parti d'une chose ; appliqué à une personne, la réduire à un simple moyen.
    5: Faire servir à une fin, y compris ce qui serait resté perdu. Insiste sur le profit pratique, plus qu'« employer » ou que le littéraire « user de ».
    6: En ergonomie, mettre en œuvre un outil pour atteindre un but ; la qualité de cet usage s'évalue par l'efficacité, l'efficience et la satisfaction.
    7: Répandu à la fin du XVIIIe siècle au sens de « rendre utile » et d'abord blâmé comme néologisme, le verbe s'est banalisé jusqu'à concurrencer « se servir de ».
  childExample: Pour tracer un trait droit, il faut utiliser une règle.
  example: Lisez la notice avant d'utiliser cet appareil.
  plainEtymology: Vient du mot « utile ».
  etymology: Dérivé de « utile », du latin utilis, « qui sert ».
  etymons: [{ dictId: latin, headword: utilis, meaning: qui sert }]
  synonyms: [employer, se servir de, exploiter]
  family: [utile, utilisation, utilisateur, réutiliser]
