- headword: éphéméride
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 📆
  levels:
    1: Calendrier dont on arrache une feuille chaque matin.
    2: Calendrier qui a une page à détacher pour chaque jour de l'année.
    3: Calendrier formé d'un bloc de feuillets que l'on retire jour après jour.
    4: Calendrier à effeuiller, souvent orné d'un dicton, qui rend visible la fuite du temps.
    5: Calendrier présentant un jour à la fois ; par extension, rappel des faits survenus à cette date. L'« almanach », lui, embrasse l'année en un volume.
    6: Relevé établi jour par jour ; en astronomie, surtout au pluriel, table des positions calculées des astres, longtemps indispensable aux navigateurs.
    7: Registre quotidien en grec, tel le journal royal d'Alexandre, le mot a nommé des tables astronomiques avant le modeste calendrier à effeuiller.
  childExample: Chaque matin, mamie arrache une feuille de son éphéméride.
  example: Au mur, l'éphéméride que nul n'effeuillait plus indiquait toujours le 3 mars.
  otherSenses:
    - { minLevel: 4, text: "Liste des événements arrivés le même jour de l'année à différentes époques." }
    - { minLevel: 5, text: "Au pluriel, tables donnant pour chaque jour la position des astres." }
  plainEtymology: Vient d'un mot grec qui veut dire « journal de chaque jour ».
  etymology: Du latin ephemeris, emprunté au grec ἐφημερίς, « journal », de ἡμέρα, « jour ».
  etymons: [{ dictId: latin, headword: ephemeris, meaning: journal }, { dictId: greek, headword: ἡμέρα, meaning: jour }]
  synonyms: [calendrier]
  family: [éphémère]
- headword: épicurisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Idée qu'on est heureux avec des plaisirs simples, comme du pain et de bons amis.
    2: Façon de penser qui place le bonheur dans les plaisirs simples et la tranquillité.
    3: Doctrine d'Épicure, pour qui le bonheur consiste dans le plaisir, compris comme absence de souffrance.
    4: Morale du plaisir mesuré, qui trie les désirs et combat la peur des dieux et de la mort.
    5: Philosophie d'Épicure ; par abus, goût de la bonne vie. Il vise un plaisir stable, alors que l'« hédonisme » d'Aristippe recherche la jouissance de l'instant.
    6: En histoire de la philosophie, système où une physique des atomes et une théorie de la sensation servent une éthique de l'ataraxie, exposé en latin par Lucrèce.
    7: Sagesse frugale du plaisir, caricaturée en débauche dès l'Antiquité ; Gassendi la réhabilite au XVIIe siècle, sans effacer le contresens que perpétue l'usage courant.
  childExample: L'épicurisme enseigne qu'un peu de pain, de l'eau et des amis suffisent au bonheur.
  example: Le stoïcisme place le souverain bien dans la vertu, l'épicurisme dans le plaisir.
  otherSenses:
    - { minLevel: 5, text: "Goût des plaisirs de la vie, en particulier de ceux de la table." }
  plainEtymology: Vient du nom d'Épicure, un philosophe grec.
  etymology: Dérivé du nom d'Épicure, en grec Ἐπίκουρος, fondateur de l'école du Jardin à Athènes.
  etymons: [{ dictId: greek, headword: Ἐπίκουρος, meaning: Épicure }]
  synonyms: [philosophie du Jardin]
  family: [épicurien]
- headword: épidémie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 😷
  levels:
    1: Moment où beaucoup de gens attrapent la même maladie, comme la grippe en hiver.
    2: Maladie qui touche rapidement un grand nombre de personnes.
    3: Propagation rapide d'une maladie, le plus souvent contagieuse, dans une population.
    4: Flambée d'une maladie, qui éprouve toute une société par la peur autant que par ses victimes.
    5: Multiplication soudaine des cas d'une maladie ; au figuré, d'un comportement. Elle devient « pandémie » lorsqu'elle gagne plusieurs continents.
    6: En santé publique, survenue d'un nombre de cas nettement supérieur à celui qu'on attend pour un lieu et une période donnés.
    7: Le grec désignait le séjour dans un pays, d'un voyageur ou d'un mal ; cette atteinte collective fut longtemps imputée à l'air avant de l'être aux germes.
  childExample: La moitié de la classe est absente à cause d'une épidémie de grippe.
  example: En 1720, une épidémie de peste ravagea Marseille.
  plainEtymology: Vient de mots grecs qui veulent dire « sur le peuple ».
  etymology: Par le latin médiéval, du grec ἐπιδημία, « séjour dans un pays », de ἐπί, « sur », et δῆμος, « peuple ».
  etymons: [{ dictId: greek, headword: ἐπιδημία, meaning: séjour dans un pays }, { dictId: greek, headword: δῆμος, meaning: peuple }]
  synonyms: [contagion]
  family: [épidémique, épidémiologie, pandémie]
- headword: épier
  partOfSpeech: verb
  minLevel: 3
  emoji: 👀
  levels:
    1: Regarder quelqu'un en cachette, par exemple derrière un rideau.
    2: Surveiller quelqu'un sans se faire voir.
    3: Observer attentivement et en secret.
    4: Observer à la dérobée, avec une curiosité indiscrète ou malveillante.
    5: Observer secrètement ; par extension, être à l'affût d'un signe. « Guetter » attend une apparition, tandis qu'épier cherche à surprendre une conduite.
    6: Voir sans être vu ; au théâtre, c'est la position du témoin caché, tel Néron assistant à l'entretien de Junie et de Britannicus.
    7: Observer en secret. D'origine francique, le verbe a laissé à son parent « espionner » le domaine du renseignement, pour garder celui de la vie privée.
  childExample: Cachée derrière le rideau, la voisine aime épier les passants.
  example: Rongé par la jalousie, il passait ses soirées à épier en cachette ses moindres gestes.
  plainEtymology: Vient d'un mot des Francs qui voulait dire « observer », comme « espion ».
  etymology: De l'ancien français espier, d'un verbe francique signifiant « observer », parent de l'allemand spähen.
  synonyms: [espionner, guetter, surveiller]
  family: [espion, espionner]
- headword: épigone
  partOfSpeech: noun
  gender: masculine
  register: formal
  minLevel: 7
  levels:
    1: Personne qui vient après un grand artiste et fait comme lui, en moins bien.
    2: Personne qui imite un maître sans rien inventer.
    3: Successeur ou imitateur dépourvu d'originalité.
    4: Continuateur tardif, qui change en recettes les découvertes d'un créateur.
    5: Représentant de la seconde génération d'un mouvement. Le « disciple » peut dépasser son maître ; l'épigone reste dans son ombre.
    6: En histoire littéraire, auteur qui prolonge des formes devenues automatiques ; ses œuvres révèlent les conventions d'une école mieux que les chefs-d'œuvre.
    7: Nom des fils des Sept, qui prirent Thèbes où leurs pères avaient échoué ; le sens d'héritier médiocre s'impose au XIXe siècle, notamment par un roman d'Immermann.
  childExample: Ce peintre n'est qu'un épigone, il refait en moins bien les tableaux de son maître.
  example: Pâle épigone de Mallarmé, il en a repris les tics sans le génie.
  plainEtymology: Vient d'un mot grec qui veut dire « né après ».
  etymology: Du grec ἐπίγονος, « né après, descendant ».
  etymons: [{ dictId: greek, headword: ἐπίγονος, meaning: né après }]
  synonyms: [imitateur, suiveur, successeur]
  family: [épigonal]
- headword: épilogue
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Dernières pages d'un livre, qui racontent ce que les héros sont devenus.
    2: Petite partie ajoutée à la fin d'une histoire pour la conclure.
    3: Dernière partie d'une œuvre, qui rapporte des faits postérieurs à l'action.
    4: Conclusion détachée du récit, qui prend du recul et fixe le sort des personnages.
    5: Partie finale, symétrique du « prologue », venant quand l'intrigue est déjà dénouée ; au figuré, dernier épisode d'une longue affaire.
    6: Conclusion d'une œuvre ; au théâtre, adresse finale d'un acteur au public, comme celle de Prospero dans La Tempête.
    7: Chez Aristote, péroraison qui récapitule et émeut ; le terme est passé du discours à la fin des récits, tandis qu'« épiloguer » prenait le sens de commenter sans fin.
  childExample: Après le dernier chapitre, un épilogue raconte ce que les héros sont devenus.
  example: Le roman s'ouvre sur un prologue et se clôt par un épilogue.
  otherSenses:
    - { minLevel: 4, text: "Fin d'une affaire longue ou compliquée." }
  plainEtymology: Vient d'un mot grec qui veut dire « ce qu'on dit en plus, à la fin ».
  etymology: Du latin epilogus, emprunté au grec ἐπίλογος, « conclusion d'un discours ».
  etymons: [{ dictId: latin, headword: epilogus, meaning: péroraison }, { dictId: greek, headword: ἐπίλογος, meaning: conclusion }]
  synonyms: [conclusion, fin]
  family: [épiloguer, prologue]
- headword: épiphanie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Moment où une chose cachée se montre d'un coup, comme une lumière qui s'allume.
    2: Moment où une vérité apparaît soudain très clairement.
    3: Manifestation soudaine d'une réalité jusque-là cachée.
    4: Instant privilégié où une chose ordinaire laisse paraître un sens profond.
    5: Apparition du divin ; par extension, brusque illumination. La « révélation » peut livrer un message, alors que l'épiphanie offre d'abord une présence.
    6: En critique littéraire, depuis Joyce, soudaine manifestation spirituelle qui surgit d'un geste, d'une parole ou d'un objet banal.
    7: Apparition d'un dieu chez les Grecs, puis manifestation du Christ aux mages, le terme s'est laïcisé ; Levinas l'emploie pour la façon dont se présente le visage d'autrui.
  childExample: Tout à coup, j'ai tout compris, ce fut comme une épiphanie.
  example: Le goût de la madeleine provoque chez le narrateur une épiphanie, où le passé se manifeste soudain.
  otherSenses:
    - { minLevel: 2, text: "Avec une majuscule, fête chrétienne des Rois mages, début janvier, où l'on partage la galette." }
  plainEtymology: Vient d'un mot grec qui veut dire « apparition ».
  etymology: Par le latin chrétien, du grec ἐπιφάνεια, « apparition », de φαίνω, « faire paraître ».
  etymons: [{ dictId: greek, headword: ἐπιφάνεια, meaning: apparition }, { dictId: greek, headword: φαίνω, meaning: faire paraître }]
  synonyms: [révélation, manifestation, illumination]
  childSynonyms: [apparition]
  family: [épiphanique, théophanie]
- headword: épiphénomène
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Ce qui accompagne une chose sans rien y changer, comme le bruit d'un moteur.
    2: Fait peu important qui en accompagne un autre.
    3: Phénomène secondaire, sans effet sur le phénomène principal.
    4: Fait de surface, parfois très visible, que l'on aurait tort de prendre pour l'essentiel.
    5: Phénomène accessoire, produit sans rien produire. Parler de « symptôme » invite à l'interpréter ; parler d'épiphénomène invite à le négliger.
    6: En philosophie de l'esprit, effet dépourvu de pouvoir causal ; telle serait la conscience pour Thomas Huxley, qui la compare au sifflet d'une locomotive.
    7: D'abord symptôme surajouté à une maladie, le terme a désigné tout effet sans efficace, puis, dans l'usage courant, un fait dont on minimise la portée.
  childExample: Le bruit du moteur n'est qu'un épiphénomène, ce n'est pas lui qui fait avancer la voiture.
  example: Cette révolte est-elle un simple épiphénomène ou le début d'un mouvement de fond ?
  plainEtymology: Vient de mots grecs qui veulent dire « ce qui apparaît par-dessus ».
  etymology: Formé du grec ἐπί, « sur », et de phénomène, qui remonte à φαίνω, « faire paraître ».
  etymons: [{ dictId: greek, headword: φαίνω, meaning: faire paraître }, { dictId: greek, headword: ἐπί, meaning: sur }]
  synonyms: [à-côté, phénomène accessoire]
  childSynonyms: [détail]
  family: [phénomène, épiphénoménisme]
- headword: épique
  partOfSpeech: adjective
  minLevel: 4
  emoji: ⚔️
  levels:
    1: Plein de héros et de grandes batailles, comme les aventures d'Ulysse.
    2: Qui raconte les exploits extraordinaires d'un héros.
    3: Qui appartient à l'épopée ou en a la grandeur.
    4: Se dit du registre qui grandit les actions par l'hyperbole, pour susciter l'admiration.
    5: Propre à l'épopée ; par plaisanterie, mouvementé. « Héroïque » qualifie une conduite, épique l'ampleur collective que lui donne le récit.
    6: En poétique, qualifie le genre qui raconte de hauts faits, face au lyrique et au dramatique ; Bakhtine le caractérise par un passé absolu, coupé du présent.
    7: Relatif au récit héroïque. L'usage courant en a retenu la grandeur, et Brecht la seule narration, pour nommer un théâtre qui tient le spectateur à distance.
  childExample: Ce long poème épique raconte les exploits du chevalier Roland.
  example: Un souffle épique, digne d'Homère, traverse ce récit de bataille.
  otherSenses:
    - { minLevel: 3, text: "Plein d'incidents mémorables, en parlant d'un voyage ou d'une discussion." }
  plainEtymology: Vient d'un mot grec qui veut dire « parole », puis « poème ».
  etymology: Du latin epicus, emprunté au grec ἐπικός, de ἔπος, « parole, vers ».
  etymons: [{ dictId: latin, headword: epicus, meaning: de l'épopée }, { dictId: greek, headword: ἔπος, meaning: parole }]
  synonyms: [héroïque, homérique]
  family: [épopée]
- headword: épistolaire
  partOfSpeech: adjective
  minLevel: 5
  emoji: ✉️
  levels:
    1: Qui se fait en s'envoyant des lettres, comme avec un ami qui habite loin.
    2: Qui concerne les lettres que l'on s'écrit.
    3: Relatif à la correspondance par lettres.
    4: Qui passe par la lettre et en garde le ton intime, dans la vie ou dans la fiction.
    5: Propre à l'échange de lettres. L'adjectif vise l'écriture et la relation, tandis que « postal » ne concerne que l'acheminement.
    6: En études littéraires, qualifie le roman composé de lettres, qui multiplie les points de vue sans narrateur surplombant, comme Les Liaisons dangereuses.
    7: Relatif à la lettre, que les Anciens tenaient pour une conversation entre absents ; l'adjectif a gardé le sens général qu'« épître » a perdu.
  childExample: Nous nous écrivons des lettres chaque mois, c'est une amitié épistolaire.
  example: Entièrement composé de lettres, ce livre est un roman épistolaire.
  plainEtymology: Vient du mot latin qui veut dire « lettre ».
  etymology: Du latin epistolaris, de epistola, « lettre », emprunté au grec ἐπιστολή.
  etymons: [{ dictId: latin, headword: epistola, meaning: lettre }, { dictId: greek, headword: ἐπιστολή, meaning: message }]
  family: [épître, épistolier]
- headword: épopée
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Très long poème qui raconte les aventures d'un héros, comme Ulysse.
    2: Long récit en vers qui célèbre des exploits.
    3: Long poème narratif où l'histoire se mêle à la légende pour célébrer un héros.
    4: Récit héroïque traversé de merveilleux, où un peuple reconnaît ses origines et ses valeurs.
    5: Poème des hauts faits ; par extension, aventure réelle qui en serait digne. Son héros porte le destin d'une communauté, celui du « roman » cherche le sien.
    6: En poétique comparée, long récit héroïque, souvent de tradition orale ; Milman Parry a montré chez Homère le rôle des formules dans sa composition.
    7: Poème héroïque, placé par les classiques au sommet des genres ; Hegel puis Lukács y voient l'expression d'un monde encore unifié, dont le roman hérite une fois l'unité perdue.
  childExample: L'Odyssée est une épopée, un long poème sur les exploits d'Ulysse.
  example: L'Énéide est une épopée en douze chants sur les origines de Rome.
  otherSenses:
    - { minLevel: 3, text: "Suite d'aventures réelles, héroïques ou extraordinaires." }
  plainEtymology: Vient de mots grecs qui veulent dire « faire un poème ».
  etymology: Du grec ἐποποιία, « poème héroïque », de ἔπος, « vers », et ποιέω, « faire ».
  etymons: [{ dictId: greek, headword: ἐποποιία, meaning: poème héroïque }, { dictId: greek, headword: ἔπος, meaning: vers }]
  synonyms: [poème épique, chanson de geste]
  family: [épique]
- headword: épreuve
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Chose difficile à réussir pour montrer ce qu'on sait faire, comme une course.
    2: Exercice qu'il faut réussir dans un examen, un jeu ou une compétition.
    3: Opération ou exercice qui permet de juger la valeur d'une personne ou d'une chose.
    4: Difficulté imposée ou subie, qui révèle ce dont on est capable.
    5: Ce qui fait connaître une valeur en lui résistant, d'où aussi le malheur. La « preuve » établit une vérité ; l'épreuve se traverse.
    6: En analyse du récit, action par laquelle le héros montre sa valeur ; Greimas en distingue trois, qualifiante, décisive et glorifiante.
    7: Essai qui révèle une qualité, comme le feu pour l'or ; la tradition biblique, avec Job, a conduit à nommer ainsi toute souffrance censée vérifier la fidélité.
  childExample: Le saut en longueur est la dernière épreuve de la compétition.
  example: L'épreuve de philosophie du baccalauréat dure quatre heures.
  otherSenses:
    - { minLevel: 3, text: "Malheur ou moment pénible qui demande du courage." }
    - { minLevel: 5, text: "Tirage d'un texte à corriger avant l'impression ; exemplaire d'une gravure ou d'une photographie." }
  plainEtymology: Vient du verbe « éprouver », qui veut dire « essayer, tester ».
  etymology: Tiré d'éprouver, dérivé de prouver, du latin probare, « essayer, vérifier ».
  etymons: [{ dictId: latin, headword: probare, meaning: vérifier }]
  synonyms: [test, essai, examen]
  family: [éprouver, éprouvant, éprouvette, preuve]
- headword: équanimité
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 7
  emoji: 🧘
  levels:
    1: Calme de celui qui reste tranquille, qu'il gagne ou qu'il perde.
    2: Qualité d'une personne dont l'humeur reste calme quoi qu'il arrive.
    3: Égalité d'âme devant les événements heureux ou malheureux.
    4: Sérénité constante, acquise par la sagesse plutôt que reçue du tempérament.
    5: Disposition d'une âme que la fortune ne trouble pas. L'« impassibilité » peut n'être que de surface, et l'« indifférence » un défaut d'intérêt.
    6: Dans les études bouddhiques, traduit upekkhā, état d'un esprit sans attirance ni aversion, cultivé avec la bienveillance, la compassion et la joie.
    7: Égalité d'âme, vertu chère aux stoïciens ; selon l'Histoire Auguste, son nom latin fut le dernier mot d'ordre donné par l'empereur Antonin mourant.
  childExample: Qu'il gagne ou qu'il perde, grand-père reste calme, rien ne trouble son équanimité.
  example: Le sage accueille succès et revers avec la même équanimité.
  plainEtymology: Vient de deux mots latins qui veulent dire « esprit égal ».
  etymology: Du latin aequanimitas, de aequus, « égal », et animus, « esprit ».
  etymons: [{ dictId: latin, headword: aequanimitas, meaning: égalité d'âme }, { dictId: latin, headword: animus, meaning: esprit }]
  synonyms: [sérénité, flegme, ataraxie]
  childSynonyms: [calme]
  family: [équanime]
- headword: équateur
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🌐
  levels:
    1: Ligne imaginaire qui fait le tour de la Terre en son milieu, comme une ceinture.
    2: Cercle imaginaire qui partage la Terre en une moitié nord et une moitié sud.
    3: Grand cercle du globe situé à égale distance des deux pôles.
    4: Parallèle de latitude zéro, long d'environ quarante mille kilomètres, où le jour dure toujours à peu près douze heures.
    5: Grand cercle perpendiculaire à l'axe d'un astre ; par extension, régions voisines. La rotation le détermine, alors que le « méridien » d'origine est conventionnel.
    6: En géodésie, cercle origine des latitudes ; projeté sur la sphère céleste, il sert à compter les déclinaisons et coupe l'écliptique aux points équinoxiaux.
    7: Cercle médian du ciel avant d'être celui de la Terre, il est « l'égaliseur », car le jour égale la nuit quand le Soleil le traverse.
  childExample: Sur le globe, l'équateur sépare l'hémisphère Nord de l'hémisphère Sud.
  example: La latitude se compte en degrés à partir de l'équateur.
  plainEtymology: Vient d'un verbe latin qui veut dire « rendre égal », car le jour et la nuit y sont égaux.
  etymology: Du latin médiéval aequator, « qui égalise le jour et la nuit », de aequare, « rendre égal ».
  etymons: [{ dictId: latin, headword: aequator, meaning: qui égalise }, { dictId: latin, headword: aequare, meaning: rendre égal }]
  synonyms: [ligne équinoxiale]
  family: [équatorial, équatorien]
- headword: équation
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Calcul avec un nombre caché à trouver, comme « combien plus deux font cinq ? ».
    2: Égalité dans laquelle il faut trouver un nombre inconnu.
    3: Égalité comportant une ou plusieurs inconnues, vraie pour certaines de leurs valeurs.
    4: Traduction d'un problème en une égalité, qui peut avoir une solution, plusieurs ou aucune.
    5: Égalité conditionnelle, à la différence de l'« identité », vraie pour toute valeur ; au figuré, problème aux contraintes difficiles à concilier.
    6: En mathématiques, condition d'égalité portant sur une inconnue, nombre ou fonction ; en géométrie analytique, elle caractérise les points d'une courbe.
    7: Égalité à résoudre, objet premier de l'algèbre ; Abel et Galois, en montrant que celle du cinquième degré échappe en général aux radicaux, ouvrent l'étude des structures.
  childExample: Pour résoudre l'équation « x + 2 = 5 », il faut trouver le nombre caché.
  example: Cette équation du second degré admet deux solutions réelles.
  otherSenses:
    - { minLevel: 4, text: "En chimie, écriture symbolique d'une réaction." }
  plainEtymology: Vient d'un mot latin qui veut dire « action de rendre égal ».
  etymology: Du latin aequatio, « égalisation », de aequare, « rendre égal ».
  etymons: [{ dictId: latin, headword: aequatio, meaning: égalisation }]
  synonyms: [égalité]
  family: [inéquation, adéquation]
- headword: équilibre
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: ⚖️
  levels:
    1: Ce qui te permet de tenir sur un pied sans tomber.
    2: Position stable d'une personne ou d'un objet qui ne tombe pas.
    3: État d'un corps soumis à des forces qui se compensent.
    4: Stabilité obtenue entre des forces contraires, et toujours susceptible de se rompre.
    5: Compensation de forces opposées ; au figuré, juste proportion. Il suppose une tension, alors que l'« harmonie » évoque un accord.
    6: En mécanique, état où la somme des forces et celle des moments sont nulles ; il est stable si le système, un peu écarté, tend à y revenir.
    7: Égalité des plateaux d'une balance, l'image a fourni un modèle à la diplomatie européenne, puis à l'économie de Walras, où offres et demandes se compensent.
  childExample: Le funambule écarte les bras pour garder l'équilibre.
  example: Il perdit l'équilibre et tomba de l'échelle.
  otherSenses:
    - { minLevel: 3, text: "Juste répartition entre des éléments différents ou opposés." }
    - { minLevel: 4, text: "État d'une personne calme et stable dans sa vie mentale." }
  plainEtymology: Vient de deux mots latins qui veulent dire « balance égale ».
  etymology: Du latin aequilibrium, de aequus, « égal », et libra, « balance ».
  etymons: [{ dictId: latin, headword: aequilibrium, meaning: égalité de poids }, { dictId: latin, headword: libra, meaning: balance }]
  synonyms: [stabilité, aplomb]
  family: [équilibrer, équilibriste, déséquilibre]
- headword: équinoxe
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Moment de l'année où le jour est aussi long que la nuit.
    2: Chacune des deux dates, en mars et en septembre, où le jour dure autant que la nuit.
    3: Moment où le Soleil passe au-dessus de l'équateur, au début du printemps et de l'automne.
    4: Point de bascule de l'année, où les deux hémisphères sont également éclairés et les marées souvent fortes.
    5: Époque où le jour et la nuit s'égalent sur tout le globe, par opposition au « solstice », où leur écart est le plus grand.
    6: En astronomie, instant où le Soleil traverse l'équateur céleste ; celui de mars définit le point vernal, origine des ascensions droites.
    7: Égalité du jour et de la nuit, dont Hipparque découvrit la lente précession ; la dérive de sa date, qui règle Pâques, motiva la réforme grégorienne de 1582.
  childExample: À l'équinoxe de printemps, le jour dure autant que la nuit.
  example: Les grandes marées d'équinoxe ont lieu vers mars et septembre.
  plainEtymology: Vient de deux mots latins qui veulent dire « nuit égale ».
  etymology: Du latin aequinoctium, de aequus, « égal », et nox, « nuit ».
  etymons: [{ dictId: latin, headword: aequinoctium, meaning: nuit égale au jour }, { dictId: latin, headword: nox, meaning: nuit }]
  family: [équinoxial]
- headword: équitable
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Juste pour tout le monde, comme un partage où personne n'est oublié.
    2: Qui donne à chacun ce qui lui revient, sans favoriser personne.
    3: Conforme à la justice et à l'impartialité.
    4: Juste parce qu'il tient compte des besoins et des mérites, même si les parts diffèrent.
    5: Qui respecte le dû de chacun, en parlant d'un juge ou d'un partage. Une répartition « égale » ne l'est pas toujours, ni une décision « légale ».
    6: En droit européen, qualifie le procès conduit par un tribunal indépendant et impartial, dans le respect du contradictoire et de l'égalité des armes.
    7: Juste au-delà de la lettre. Aristote nomme ainsi l'homme qui n'exige pas tout son droit ; l'adjectif s'est étendu à un commerce soucieux du producteur.
  childExample: Chacun a reçu sa juste part, le partage est équitable.
  example: Tout accusé a droit à un procès équitable.
  otherSenses:
    - { minLevel: 3, text: "Se dit d'un commerce qui garantit un revenu correct aux producteurs." }
  plainEtymology: Vient du mot « équité », qui veut dire « justice ».
  etymology: Dérivé d'équité, du latin aequitas, « égalité, justice ».
  etymons: [{ dictId: latin, headword: aequitas, meaning: justice }]
  synonyms: [juste, impartial]
  family: [équité, équitablement, inéquitable]
- headword: équité
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Donner à chacun ce qu'il lui faut, comme un tabouret au plus petit pour qu'il voie.
    2: Façon juste de traiter chacun selon sa situation.
    3: Sens de la justice qui accorde à chacun ce qui lui est dû.
    4: Justice attentive aux cas particuliers, qui corrige ce qu'une règle uniforme aurait d'injuste.
    5: Juste appréciation du dû de chacun. L'« égalité » applique à tous la même mesure, que l'équité proportionne aux situations.
    6: En droit, justice du cas concret, distincte de la règle stricte ; un arbitre peut statuer selon elle si les parties l'ont fait amiable compositeur.
    7: Correctif de la généralité des lois, qu'Aristote compare à la règle de plomb épousant la pierre ; le mot traduit aussi la fairness de Rawls.
  childExample: Par souci d'équité, les plus petits partent avec dix mètres d'avance.
  example: Accorder plus de temps aux candidats handicapés rompt l'égalité stricte au nom de l'équité.
  plainEtymology: Vient d'un mot latin qui veut dire « égal, juste ».
  etymology: Du latin aequitas, « égalité, esprit de justice », de aequus, « égal ».
  etymons: [{ dictId: latin, headword: aequitas, meaning: esprit de justice }]
  synonyms: [justice, impartialité]
  family: [équitable, équitablement, iniquité]
- headword: équivoque
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qu'on peut comprendre de deux façons, comme « j'aime les avocats ».
    2: Qui n'est pas clair, parce qu'il peut avoir plusieurs sens.
    3: Qui se prête à plusieurs interprétations.
    4: Dont le double sens, peut-être voulu, éveille la méfiance.
    5: À double sens ; d'une conduite, suspect. Contraire d'« univoque », il suggère plus qu'« ambigu » l'intention de tromper.
    6: En logique scolastique, qualifie un nom appliqué à des choses de définitions différentes, comme « chien » à l'animal et à la constellation.
    7: Qui dit plusieurs choses d'une même voix. Jeu prisé des Grands Rhétoriqueurs, le procédé devient suspect avec les casuistes ; Boileau lui consacre sa dernière satire.
  childExample: Sa réponse est équivoque, elle peut vouloir dire oui ou non.
  example: Le traité contient une formule équivoque, que chaque camp interprète à son avantage.
  otherSenses:
    - { minLevel: 5, text: "Qui n'inspire pas confiance, louche." }
    - { partOfSpeech: noun, gender: feminine, minLevel: 4, text: "Parole ou situation qui laisse dans l'incertitude." }
  plainEtymology: Vient de mots latins qui veulent dire « même mot », pour des choses différentes.
  etymology: Du bas latin aequivocus, « à double sens », de aequus, « égal », et vox, « voix, mot ».
  etymons: [{ dictId: latin, headword: aequivocus, meaning: à double sens }, { dictId: latin, headword: vox, meaning: voix }]
  synonyms: [ambigu, amphibologique]
  childSynonyms: [flou]
  family: [équivocité, univoque]
- headword: éradiquer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Faire disparaître pour toujours, comme une mauvaise herbe arrachée avec sa racine.
    2: Supprimer complètement une maladie ou un problème.
    3: Faire disparaître un mal de façon totale et définitive.
    4: Détruire un fléau jusque dans ses causes, afin qu'il ne puisse renaître.
    5: Supprimer jusqu'à la racine. Le verbe vise un phénomène entier, tandis qu'« enrayer » en arrête seulement la progression.
    6: En santé publique, ramener définitivement à zéro les cas d'une infection dans le monde entier ; « éliminer » ne vaut que pour une région.
    7: Supprimer totalement, proprement déraciner ; répandu au XXe siècle par la médecine, le verbe est le parent savant d'« arracher ».
  childExample: Grâce au vaccin, on espère éradiquer cette maladie pour toujours.
  example: La vaccination a permis d'éradiquer la variole de la planète.
  plainEtymology: Vient d'un verbe latin qui veut dire « arracher la racine ».
  etymology: Du latin eradicare, « déraciner », de radix, « racine ».
  etymons: [{ dictId: latin, headword: eradicare, meaning: déraciner }, { dictId: latin, headword: radix, meaning: racine }]
  synonyms: [extirper, éliminer, supprimer]
  family: [éradication, radical, racine]
- headword: ériger
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Mettre debout une grande statue ou construire une haute tour.
    2: Construire ou dresser un monument.
    3: Élever un monument ou un édifice, généralement avec solennité.
    4: Dresser un ouvrage destiné à être vu et à perpétuer un souvenir.
    5: Dresser à la verticale ; au figuré, élever à un rang. Il ajoute à « bâtir » la hauteur et l'intention d'honorer.
    6: Élever ou instituer ; en droit canonique, créer officiellement un diocèse ou une paroisse, comme le roi élevait jadis une terre en duché.
    7: Dresser, puis promouvoir en dignité ; suivi de « en », le verbe dénonce volontiers une promotion abusive, celle d'un fait en principe ou d'un particulier en juge.
  childExample: La ville va ériger une statue au milieu de la place.
  example: Après 1918, presque chaque commune fit ériger un monument aux morts.
  otherSenses:
    - { minLevel: 5, text: "Donner à quelque chose le rang de règle ou de modèle." }
    - { minLevel: 5, text: "À la forme pronominale, s'attribuer un rôle, comme celui de juge." }
  plainEtymology: Vient d'un verbe latin qui veut dire « mettre droit ».
  etymology: Du latin erigere, « dresser », de regere, « diriger ».
  etymons: [{ dictId: latin, headword: erigere, meaning: dresser }]
  synonyms: [dresser, élever, édifier]
  childSynonyms: [construire]
  family: [diriger, régir]
- headword: érosion
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Usure très lente des rochers par la pluie, le vent ou les vagues.
    2: Usure du sol et des roches par l'eau, le vent ou la glace.
    3: Ensemble des phénomènes qui usent le relief et en emportent les matériaux.
    4: Usure insensible et continue, qui finit par transformer un paysage entier.
    5: Usure du relief ; au figuré, lente perte de valeur. Elle enlève la matière, que l'« altération » décompose sur place.
    6: En géomorphologie, ablation et transport des matériaux par les eaux, les glaciers et le vent, qui contrebalancent le soulèvement tectonique.
    7: Action de ronger, d'abord dite des chairs en médecine ; appliquée au relief, sa lenteur a fourni à Hutton un argument pour l'immensité des temps géologiques.
  childExample: Les vagues usent la falaise petit à petit, c'est l'érosion.
  example: Le Grand Canyon résulte de millions d'années d'érosion par le Colorado.
  otherSenses:
    - { minLevel: 4, text: "Lente diminution d'une valeur, d'un pouvoir ou de la confiance." }
  plainEtymology: Vient d'un verbe latin qui veut dire « ronger ».
  etymology: Du latin erosio, « action de ronger », de erodere.
  etymons: [{ dictId: latin, headword: erosio, meaning: action de ronger }, { dictId: latin, headword: erodere, meaning: ronger }]
  synonyms: [usure, dégradation]
  family: [éroder, érosif, corrosion]
- headword: errer
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Marcher sans savoir où aller, comme un chien perdu.
    2: Aller d'un endroit à un autre, au hasard.
    3: Se déplacer sans but ni direction précise.
    4: Aller à l'aventure, faute de chemin ou de foyer, avec une nuance de détresse.
    5: Aller çà et là ; se dit aussi du regard ou de la pensée. On « flâne » par plaisir, mais on erre souvent malgré soi.
    6: Aller sans route fixée ; dans le roman arthurien, le chevalier « errant » n'est pourtant pas égaré, il voyage en quête d'aventures.
    7: Aller au hasard. Deux anciens verbes s'y sont confondus, l'un signifiant voyager, l'autre s'égarer et se tromper, d'où « errance » à côté d'« erreur ».
  childExample: Perdu, le petit chien continue d'errer dans les rues sans savoir où aller.
  example: Ulysse dut errer dix ans avant de revoir Ithaque.
  otherSenses:
    - { register: formal, minLevel: 6, text: "Se tromper, s'écarter de la vérité." }
  plainEtymology: Vient d'un verbe latin qui veut dire « aller au hasard » et « se tromper ».
  etymology: Du latin errare, « aller çà et là, se tromper », mêlé à un ancien verbe errer, « voyager », issu de iter, « chemin ».
  etymons: [{ dictId: latin, headword: errare, meaning: aller çà et là }]
  synonyms: [vagabonder, déambuler, traîner]
  family: [errance, errant, erreur]
- headword: érudit
  partOfSpeech: adjective
  minLevel: 5
  forms: [érudite]
  emoji: 📚
  levels:
    1: Qui sait énormément de choses parce qu'il a lu beaucoup de livres.
    2: Qui est très savant, surtout en histoire ou en littérature.
    3: Qui possède des connaissances approfondies, tirées de l'étude des textes.
    4: Riche d'un savoir précis et rare, parfois jusqu'à la minutie.
    5: Versé dans les sources d'un domaine ; se dit aussi d'un ouvrage. L'esprit « cultivé » a de l'étendue, l'esprit érudit de l'exactitude.
    6: Savant par les textes ; depuis René Pintard, l'histoire des idées qualifie ainsi le libertinage de lettrés comme Naudé, qui puisaient leurs doutes chez les Anciens.
    7: Proprement « dégrossi », le mot désigne le savant en textes anciens, que le XVIIIe siècle oppose au philosophe comme la mémoire à la raison.
  childExample: Ce vieux bibliothécaire érudit a lu tous les livres sur le Moyen Âge.
  example: Son commentaire érudit cite en note des manuscrits connus de lui seul.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Personne qui a un savoir approfondi, acquis par l'étude des documents." }
  plainEtymology: Vient d'un mot latin qui veut dire « instruit ».
  etymology: Du latin eruditus, « instruit », de erudire, « dégrossir », formé sur rudis, « brut ».
  etymons: [{ dictId: latin, headword: eruditus, meaning: instruit }, { dictId: latin, headword: rudis, meaning: brut }]
  synonyms: [savant, docte, lettré]
  family: [érudition]
- headword: érudition
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Tout ce que sait une personne qui a lu des milliers de livres.
    2: Très grand savoir, acquis en lisant et en étudiant.
    3: Connaissance approfondie d'un domaine, fondée sur l'étude des documents.
    4: Savoir vaste et minutieux, admirable tant qu'il ne tourne pas à l'étalage.
    5: Savoir puisé aux sources. Elle établit et accumule des faits, tandis que la « culture » forme le goût et le jugement.
    6: En historiographie, connaissance critique des documents et des techniques qui l'assurent, comme la diplomatique, fondée par Mabillon au XVIIe siècle.
    7: D'abord instruction en général, le mot se restreint au savoir des textes et des faits, que d'Alembert rattache à la mémoire dans le Discours préliminaire de l'Encyclopédie.
  childExample: Ce professeur a lu tous les livres sur l'Égypte, son érudition est immense.
  example: Les mille notes de cette édition témoignent d'une prodigieuse érudition.
  plainEtymology: Vient d'un mot latin qui veut dire « instruction ».
  etymology: Du latin eruditio, « instruction, savoir », de erudire, « instruire ».
  etymons: [{ dictId: latin, headword: eruditio, meaning: instruction }]
  synonyms: [savoir, science]
  family: [érudit]
- headword: éruption
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🌋
  levels:
    1: Moment où un volcan crache de la lave et de la fumée.
    2: Sortie de lave, de cendres et de gaz hors d'un volcan.
    3: Émission de matériaux volcaniques à la surface de la Terre.
    4: Jaillissement de matières longtemps contenues sous terre, en coulées ou en explosions.
    5: Sortie violente de lave ou, sur la peau, de boutons. Le mouvement va vers le dehors, à l'inverse de l'« irruption », entrée soudaine.
    6: En volcanologie, arrivée du magma en surface, effusive ou explosive selon sa viscosité et sa teneur en gaz.
    7: Sortie impétueuse, que le latin disait aussi d'une troupe assiégée ; celle du Vésuve en 79, décrite par Pline le Jeune, a donné son nom au type plinien.
  childExample: Le volcan est entré en éruption et la lave coule sur ses pentes.
  example: Pompéi fut ensevelie lors de l'éruption du Vésuve.
  otherSenses:
    - { minLevel: 3, text: "Apparition soudaine de boutons ou de rougeurs sur la peau." }
  plainEtymology: Vient d'un mot latin qui veut dire « sortie brusque ».
  etymology: Du latin eruptio, « sortie brusque », de erumpere, « s'élancer dehors ».
  etymons: [{ dictId: latin, headword: eruptio, meaning: sortie brusque }]
  synonyms: [jaillissement]
  family: [éruptif, irruption, rupture]
- headword: esbroufe
  partOfSpeech: noun
  gender: feminine
  register: familiar
  minLevel: 4
  levels:
    1: Grands airs qu'on prend pour impressionner, comme se dire champion sans savoir jouer.
    2: Façon de faire l'important pour impressionner les autres.
    3: Étalage de manières prétentieuses destiné à en imposer.
    4: Assurance tapageuse qui masque un manque de fond.
    5: Déploiement d'effets pour étourdir autrui. Le « bluff » peut rester impassible ; l'esbroufe a besoin de bruit et de gestes.
    6: Manœuvre qui étourdit pour abuser ; la langue policière nomme d'après elle le vol commis en bousculant la victime afin de détourner son attention.
    7: Étalage fanfaron. Entré par l'argot au XIXe siècle, le mot vient sans doute du provençal, où il évoque le souffle bruyant d'un animal qui s'ébroue.
  childExample: Il se dit champion mais ne sait pas jouer, c'est de l'esbroufe !
  example: Ce cuisinier travaille sans esbroufe, sans jamais chercher à en mettre plein la vue.
  plainEtymology: Vient sans doute d'un mot provençal qui veut dire « souffler très fort », comme un cheval.
  etymology: Probablement du provençal esbroufa, « s'ébrouer ».
  synonyms: [épate, frime, bluff]
  family: [esbroufer, esbroufeur]
- headword: eschatologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Ce qu'une religion raconte sur la fin du monde et sur l'après-vie.
    2: Ensemble des croyances sur la fin des temps et ce qui suit la mort.
    3: Doctrine portant sur le sort final de l'homme et de l'univers.
    4: Pensée des fins dernières, qui donne un sens au présent à partir de son terme.
    5: Doctrine des choses dernières, individuelles ou collectives. La « téléologie » traite de la fin comme but, l'eschatologie de la fin comme terme et accomplissement.
    6: En théologie chrétienne, traité de la mort, du jugement et de la résurrection ; on la dit « réalisée » quand le Royaume est tenu pour déjà présent.
    7: Nom moderne de la doctrine des fins dernières ; selon Karl Löwith, les philosophies du progrès en sont la forme sécularisée, thèse contestée par Hans Blumenberg.
  childExample: L'eschatologie des Vikings raconte comment le monde finira dans une grande bataille.
  example: Le Jugement dernier est au centre de l'eschatologie chrétienne.
  plainEtymology: Vient de mots grecs qui veulent dire « discours sur les dernières choses ».
  etymology: Formation savante sur le grec ἔσχατος, « dernier », et λόγος, « discours ».
  etymons: [{ dictId: greek, headword: ἔσχατος, meaning: dernier }, { dictId: greek, headword: λόγος, meaning: discours }]
  family: [eschatologique]
- headword: esclavage
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: ⛓️
  levels:
    1: Vie d'une personne achetée comme un objet et forcée de travailler pour un maître.
    2: Situation d'une personne privée de liberté, qui appartient à une autre.
    3: Condition d'un être humain traité comme la propriété d'un maître ; système fondé sur cette condition.
    4: Institution qui réduit des personnes à l'état de marchandises, aujourd'hui reconnue comme un crime contre l'humanité.
    5: État de celui qui est possédé par autrui ; au figuré, dépendance extrême. Le « servage » attachait à une terre et laissait certains droits.
    6: En droit international, selon la convention de 1926, condition d'un individu sur lequel s'exercent tout ou partie des attributs de la propriété.
    7: Appropriation d'un homme par un autre, nommée d'après les captifs slaves du Moyen Âge ; la France l'abolit en 1794, le rétablit en 1802 et l'abolit définitivement en 1848.
  childExample: Au temps de l'esclavage, des êtres humains étaient vendus comme des objets.
  example: Victor Schœlcher obtint en 1848 l'abolition de l'esclavage dans les colonies françaises.
  otherSenses:
    - { minLevel: 4, text: "Dépendance étroite envers une habitude, une passion ou une tâche." }
  plainEtymology: Vient du nom des Slaves, dont beaucoup furent capturés et vendus au Moyen Âge.
  etymology: Dérivé d'esclave, du latin médiéval sclavus, d'abord « Slave ».
  etymons: [{ dictId: latin, headword: sclavus, meaning: Slave }]
  synonyms: [servitude, asservissement]
  family: [esclave, esclavagiste, esclavagisme]
- headword: ésotérique
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Que seuls quelques-uns peuvent comprendre, comme le langage secret d'un club.
    2: Réservé à un petit groupe de personnes qui en connaissent les secrets.
    3: Se dit d'un savoir transmis aux seuls initiés.
    4: Accessible aux seuls initiés, et dont l'obscurité peut sembler entretenue à dessein.
    5: Réservé à un cercle, par opposition à « exotérique » ; par extension, obscur. Il désigne un public restreint, quand « occulte » désigne des forces cachées.
    6: En histoire des religions, qualifie des courants comme l'alchimie ou la kabbale chrétienne, qui enseignent à des initiés des correspondances cachées dans l'univers.
    7: D'abord dit de l'enseignement interne des écoles grecques, l'adjectif a pris le sens de secret ; Leo Strauss l'applique à l'art d'écrire entre les lignes.
  childExample: Ce vieux livre ésotérique ne peut être compris que par les magiciens initiés.
  example: Pythagore aurait réservé à ses seuls initiés un enseignement ésotérique.
  plainEtymology: Vient d'un mot grec qui veut dire « de l'intérieur ».
  etymology: Du grec ἐσωτερικός, « de l'intérieur », de ἔσω, « au-dedans ».
  etymons: [{ dictId: greek, headword: ἐσωτερικός, meaning: de l'intérieur }]
  synonyms: [hermétique, initiatique, abscons]
  childSynonyms: [secret, mystérieux]
  family: [ésotérisme, ésotériste]
- headword: espiègle
  partOfSpeech: adjective
  minLevel: 3
  emoji: 😜
  levels:
    1: Qui aime faire de petites farces gentilles, comme cacher les chaussons de papa.
    2: Qui aime jouer des tours, sans méchanceté.
    3: Vif et malicieux, sans intention de nuire.
    4: D'une malice enjouée, qui appelle l'indulgence plutôt que la réprimande.
    5: Porté aux tours innocents ; se dit aussi d'un regard. Il évoque plus de mouvement que « malicieux » et aucune raillerie, contrairement à « moqueur ».
    6: Gentiment farceur ; les folkloristes rattachent le héros dont vient ce mot au type du fripon, qui sème le désordre en prenant les ordres à la lettre.
    7: Malicieux sans méchanceté. L'adjectif francise le nom de Till Eulenspiegel, farceur allemand fort grossier, dont il n'a gardé qu'une gaieté enfantine.
  childExample: Ce lutin espiègle adore faire des farces.
  example: L'œil espiègle, la fillette attendait que son grand-père découvre la farce.
  plainEtymology: Vient du nom de Till Eulenspiegel, un farceur des contes allemands.
  etymology: Francisation d'Ulenspiegel ou Eulenspiegel, nom du héros d'un recueil de farces allemand traduit au XVIe siècle.
  synonyms: [malicieux, coquin, facétieux]
  family: [espièglerie]
- headword: esquiver
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Se pousser vite pour ne pas être touché, comme à la balle au prisonnier.
    2: Éviter un coup par un mouvement rapide.
    3: Éviter adroitement une attaque ou une difficulté.
    4: Échapper de justesse à ce qui nous vise, par agilité ou par refus de l'affronter.
    5: Se soustraire à un coup ; au figuré, à une question. « Parer » arrête l'attaque, tandis qu'esquiver la laisse tomber dans le vide.
    6: En boxe et en escrime, éviter l'attaque par un déplacement du corps, sans contact, ce qui laisse le bras libre pour riposter.
    7: Éviter avec adresse. Repris à une langue romane voisine, le verbe remonte à un radical germanique de la crainte, que garde l'anglais shy.
  childExample: Je me baisse pour esquiver la boule de neige.
  example: D'un retrait du buste, le boxeur parvint à esquiver le crochet.
  otherSenses:
    - { minLevel: 3, text: "À la forme pronominale, partir sans se faire remarquer." }
  plainEtymology: Vient d'un verbe espagnol ou italien qui veut dire « éviter ».
  etymology: De l'espagnol esquivar ou de l'italien schivare, « éviter », tous deux d'origine germanique.
  synonyms: [éviter, éluder]
  family: [esquive]
- headword: essence
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Ce qui fait qu'une chose est elle-même, comme les trois côtés d'un triangle.
    2: Nature profonde d'une chose, sans laquelle elle serait autre chose.
    3: Ensemble des caractères qui font qu'un être est ce qu'il est.
    4: Fond permanent d'un être, que l'on oppose à ses apparences changeantes.
    5: Ce qu'une chose est nécessairement, par opposition à l'« accident », qui peut lui manquer, et à l'« existence », qui est le fait qu'elle soit.
    6: En métaphysique, ce qu'exprime la définition d'un être ; Thomas d'Aquin la distingue de l'acte d'exister en toute créature, mais non en Dieu.
    7: Nature constitutive d'un être, d'après un calque latin du grec οὐσία ; les alchimistes ont nommé ainsi l'extrait le plus pur d'un corps, d'où le parfum puis le carburant.
  childExample: Avoir trois côtés, c'est l'essence du triangle, ce qui fait qu'il est un triangle.
  example: Selon Sartre, chez l'homme, l'existence précède l'essence.
  otherSenses:
    - { minLevel: 1, text: "Liquide tiré du pétrole, qui fait marcher le moteur des voitures." }
    - { minLevel: 3, text: "Extrait très parfumé d'une plante." }
    - { minLevel: 4, text: "Espèce d'arbre." }
  plainEtymology: Vient du verbe latin qui veut dire « être ».
  etymology: Du latin essentia, formé sur esse, « être », pour traduire le grec οὐσία.
  etymons: [{ dictId: latin, headword: essentia, meaning: nature d'une chose }, { dictId: latin, headword: esse, meaning: être }]
  synonyms: [nature, substance, quiddité]
  family: [essentiel, essentialiser, quintessence]
- headword: essentialiser
  partOfSpeech: verb
  minLevel: 7
  levels:
    1: Croire que des gens sont tous pareils depuis leur naissance, comme dire « les garçons sont bagarreurs ».
    2: Faire comme si tous les membres d'un groupe avaient pour toujours le même caractère.
    3: Réduire une personne ou un groupe à une nature supposée immuable.
    4: Présenter comme naturels et définitifs des traits qui tiennent à l'histoire ou à l'éducation.
    5: Changer un trait contingent en nature. « Généraliser » étend une observation à tous ; essentialiser ajoute qu'il ne saurait en être autrement.
    6: En sciences sociales, traiter une catégorie construite comme une réalité homogène et permanente, ce qu'Edward Said reproche au discours savant sur l'Orient.
    7: Attribuer une essence fixe. Ce que la métaphysique tenait pour la tâche du savoir est devenu, après l'existentialisme et les pensées de la construction sociale, le nom d'une faute.
  childExample: Dire que les filles sont toutes douces par nature, c'est les essentialiser.
  example: Parler d'une âme slave éternelle revient à essentialiser des peuples fort divers.
  plainEtymology: Vient du mot « essence », au sens de « nature profonde ».
  etymology: Dérivé savant d'essentiel, qui remonte au latin essentia, « nature d'une chose ».
  etymons: [{ dictId: latin, headword: essentia, meaning: nature d'une chose }]
  synonyms: [naturaliser, substantialiser]
  family: [essence, essentialisme, essentialisation]
- headword: essentiel
  partOfSpeech: adjective
  minLevel: 3
  forms: [essentielle]
  levels:
    1: Dont on ne peut pas se passer, comme l'eau pour vivre.
    2: Qui est absolument nécessaire ou très important.
    3: Qui est indispensable à l'existence ou à la réussite de quelque chose.
    4: Qui touche au fond des choses, et auprès de quoi le reste paraît accessoire.
    5: Qui tient à la nature d'une chose ; par extension, capital. L'« indispensable » peut n'être qu'un moyen, alors que l'essentiel est constitutif.
    6: En métaphysique, qualifie une propriété qu'un objet ne peut perdre sans cesser d'être ; en médecine, une affection sans cause identifiée.
    7: Relatif à l'essence, par opposition à « accidentel », l'adjectif scolastique s'est affaibli en marque d'importance, au point d'admettre des degrés.
  childExample: On ne peut pas vivre sans dormir, le sommeil est essentiel.
  example: Laissons les détails accessoires pour en venir au point essentiel.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Ce qui compte le plus ; la plus grande partie." }
    - { minLevel: 4, text: "Se dit d'une huile parfumée extraite d'une plante." }
  plainEtymology: Vient d'un mot latin qui désigne la nature profonde d'une chose.
  etymology: Du bas latin essentialis, de essentia, « nature d'une chose ».
  etymons: [{ dictId: latin, headword: essentialis, meaning: relatif à l'essence }, { dictId: latin, headword: essentia, meaning: nature d'une chose }]
  synonyms: [indispensable, fondamental, capital]
  family: [essence, essentiellement]
- headword: essor
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 📈
  levels:
    1: Moment où une chose grandit très vite, comme un village qui devient une ville.
    2: Développement rapide d'une activité ou d'un pays.
    3: Croissance vigoureuse d'une activité, d'une ville ou d'un art.
    4: Progrès vif et prometteur de ce qui commence à déployer ses forces.
    5: Envol d'un oiseau ; au figuré, développement rapide. Il nomme la montée, dont l'« apogée » est le terme, et ajoute l'élan à la « croissance ».
    6: En histoire économique, phase ascendante d'un cycle, où production, échanges et investissements progressent ensemble jusqu'au retournement.
    7: D'abord exposition à l'air, comme le rappelle « essorer », le mot a dit l'envol de l'oiseau, puis l'élan de l'esprit et enfin le développement d'une activité.
  childExample: On vend de plus en plus de vélos, ce commerce est en plein essor.
  example: Le chemin de fer a favorisé l'essor rapide des stations balnéaires.
  otherSenses:
    - { minLevel: 4, text: "Élan d'un oiseau qui s'envole." }
  plainEtymology: Vient d'« essorer », qui voulait dire « mettre à l'air » et « s'envoler ».
  etymology: Tiré d'essorer, « exposer à l'air », issu d'un verbe populaire formé sur le latin aura, « souffle, air ».
  etymons: [{ dictId: latin, headword: aura, meaning: souffle }]
  synonyms: [développement, croissance, expansion]
  family: [essorer]
- headword: esthétique
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui concerne ce qui est beau, comme choisir une couleur parce qu'elle est jolie.
    2: Qui a un rapport avec la beauté.
    3: Relatif au beau et au sentiment qu'il fait naître.
    4: Qui relève du plaisir pris à la forme des choses, indépendamment de leur utilité.
    5: Relatif à l'expérience du beau ; couramment, agréable à voir. Plus large qu'« artistique », il vaut aussi pour la nature et regarde le spectateur.
    6: Chez Kant, qualifie le jugement fondé sur un sentiment ; quand il porte sur le beau, il est désintéressé et prétend, sans concept, à l'assentiment de tous.
    7: Relatif à la sensation en grec, le mot se lie au beau avec Baumgarten, qui fonde sous ce nom, au XVIIIe siècle, une science de la connaissance sensible.
  childExample: Ce ruban ne sert qu'à faire joli, son rôle est seulement esthétique.
  example: Dire « c'est beau », c'est porter un jugement esthétique et non moral.
  otherSenses:
    - { minLevel: 3, text: "Agréable à regarder." }
    - { minLevel: 3, text: "Se dit des soins ou de la chirurgie qui visent à embellir le corps." }
    - { partOfSpeech: noun, gender: feminine, minLevel: 4, text: "Partie de la philosophie qui étudie le beau et l'art ; conception du beau propre à un artiste." }
  plainEtymology: Vient d'un verbe grec qui veut dire « sentir ».
  etymology: Par le latin moderne, du grec αἰσθητικός, « capable de sentir », de αἰσθάνομαι, « percevoir ».
  etymons: [{ dictId: greek, headword: αἰσθητικός, meaning: capable de sentir }, { dictId: greek, headword: αἰσθάνομαι, meaning: percevoir }]
  synonyms: [artistique, plastique]
  family: [esthète, esthétisme, esthéticien, inesthétique]
- headword: estomper
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Rendre un trait moins net, en le frottant avec le doigt.
    2: Rendre plus flou ou moins visible.
    3: Adoucir les contours d'un dessin ou d'une forme.
    4: Atténuer par degrés ce qui était tranché, un contour comme un souvenir.
    5: Fondre un trait en le frottant ; au figuré, affaiblir. La chose demeure perceptible, alors qu'« effacer » la supprime.
    6: En dessin, étaler le fusain ou le pastel avec un rouleau de papier ou de peau, pour obtenir un modelé sans hachures.
    7: Terme d'atelier pour l'action de fondre les ombres, le verbe est passé à la description des paysages, puis, surtout au pronominal, à l'effet du temps sur la mémoire.
  childExample: Frotte le trait de crayon avec ton doigt pour l'estomper.
  example: La brume venait estomper les contours des collines sans les cacher tout à fait.
  otherSenses:
    - { minLevel: 4, text: "À la forme pronominale, devenir moins vif, en parlant d'un souvenir ou d'une douleur." }
  plainEtymology: Vient de « estompe », un petit rouleau de papier qui sert à frotter un dessin.
  etymology: Dérivé d'estompe, probablement du néerlandais stomp, « bout émoussé ».
  synonyms: [adoucir, atténuer, voiler]
  family: [estompe, estompage]
- headword: estuaire
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Endroit où un fleuve devient très large en arrivant dans la mer.
    2: Large embouchure d'un fleuve, où l'eau douce se mêle à l'eau salée.
    3: Partie terminale d'un fleuve, dans laquelle remonte la marée.
    4: Embouchure évasée, à la fois fleuve et mer, propice aux ports comme à la vie sauvage.
    5: Embouchure en entonnoir balayée par les marées, à la différence du « delta », où les alluvions gagnent sur la mer et divisent le fleuve.
    6: En océanographie, zone d'embouchure où l'eau de mer est diluée par l'eau fluviale, avec un gradient de salinité et souvent un bouchon vaseux.
    7: Le latin nommait ainsi tout espace envahi par le flux, d'après un mot signifiant bouillonnement ; la géographie l'a réservé aux embouchures, et « étier » en est le doublet.
  childExample: Avant de se jeter dans la mer, la Seine s'élargit et forme un estuaire.
  example: La Garonne et la Dordogne se rejoignent dans l'estuaire de la Gironde.
  plainEtymology: Vient d'un mot latin qui veut dire « marée ».
  etymology: Du latin aestuarium, « lieu inondé par la marée », de aestus, « bouillonnement, marée ».
  etymons: [{ dictId: latin, headword: aestuarium, meaning: lagune à marée }, { dictId: latin, headword: aestus, meaning: marée }]
  synonyms: [embouchure]
  family: [estuarien, étier]
- headword: étayer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Rendre son idée plus solide en donnant des preuves, comme on cale un mur.
    2: Soutenir ce que l'on dit avec des preuves ou des exemples.
    3: Appuyer une affirmation sur des arguments ou des faits.
    4: Donner des appuis à une thèse qui ne tiendrait pas seule.
    5: Soutenir par des étais ; au figuré, par des preuves. Le verbe rend une thèse plus plausible, sans l'établir comme le fait « démontrer ».
    6: Fournir un appui ; en psychologie de l'apprentissage, depuis Jerome Bruner, soutenir provisoirement l'enfant dans une tâche qu'il ne maîtrise pas encore.
    7: Soutenir, d'abord un mur qui menace ruine ; le sens intellectuel relève de l'image du savoir comme édifice, où « fonder » précède et où l'on consolide après coup.
  childExample: Donne deux exemples pour étayer ton idée et la rendre plus solide.
  example: Aucune preuve ne vient étayer cette accusation.
  otherSenses:
    - { minLevel: 4, text: "Soutenir un mur ou un plafond avec des poutres." }
  plainEtymology: Vient de « étai », une poutre qui empêche un mur de tomber.
  etymology: Dérivé d'étai, « pièce de soutien », d'origine germanique.
  synonyms: [appuyer, soutenir, corroborer]
  family: [étai, étayage, étaiement]
- headword: éternel
  partOfSpeech: adjective
  minLevel: 3
  forms: [éternelle]
  emoji: ♾️
  levels:
    1: Qui dure toujours et ne s'arrêtera jamais.
    2: Qui n'aura jamais de fin.
    3: Qui n'a ni commencement ni fin, ou qui doit durer toujours.
    4: Qui échappe au temps ; se dit par hyperbole de ce qu'on voudrait ne jamais voir finir.
    5: Sans commencement ni fin ; par exagération, incessant. L'être « immortel » a pu naître, et ce qui est « perpétuel » se poursuit dans le temps.
    6: En théologie, qualifie Dieu en tant qu'il est hors du temps et possède, selon Boèce, toute sa vie à la fois.
    7: Formé en latin sur un nom de la durée de vie, l'adjectif hésite entre deux concepts, la durée sans terme et l'intemporalité, que Platon sépare dans le Timée.
  childExample: Le prince jure à la princesse un amour éternel, qui ne finira jamais.
  example: Pour Aristote, le monde est éternel, sans commencement ni fin.
  otherSenses:
    - { minLevel: 3, text: "Qui revient sans cesse, ou que l'on voit toujours avec quelqu'un." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui dure toujours ».
  etymology: Du bas latin aeternalis, de aeternus, « sans fin ».
  etymons: [{ dictId: latin, headword: aeternalis, meaning: sans fin }, { dictId: latin, headword: aeternus, meaning: sans fin }]
  synonyms: [perpétuel, impérissable, immortel]
  family: [éternité, éternellement, éterniser]
- headword: éthique
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Réfléchir à ce qui est bien ou mal, par exemple se demander si l'on peut mentir.
    2: Réflexion sur la bonne façon d'agir.
    3: Partie de la philosophie qui étudie les principes de la conduite humaine.
    4: Réflexion sur les valeurs qui doivent guider l'action, surtout là où la loi ne suffit pas.
    5: Réflexion sur le bien agir, et principes qui en résultent. Ricœur lui réserve la visée de la vie bonne, laissant à la « morale » l'obligation.
    6: Discipline qui étudie l'action bonne ; dans sa partie normative, elle juge les actes d'après leurs conséquences, des devoirs ou les vertus de l'agent.
    7: Science du caractère chez Aristote, que Cicéron rend en latin par le mot d'où vient « morale » ; longtemps synonymes, les deux termes n'ont été opposés que par les modernes.
  childExample: Se demander s'il est bien ou mal de mentir, c'est une question d'éthique.
  example: Le comité d'éthique doit dire si ces essais sur l'embryon sont moralement acceptables.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 4, text: "Qui concerne la morale ou qui en respecte les principes." }
  plainEtymology: Vient d'un mot grec qui veut dire « manière de se conduire ».
  etymology: Par le latin, du grec ἠθικός, « qui concerne les mœurs », de ἦθος, « caractère ».
  etymons: [{ dictId: greek, headword: ἠθικός, meaning: moral }, { dictId: greek, headword: ἦθος, meaning: caractère }]
  synonyms: [morale]
  family: [bioéthique, éthiquement, ethos]
- headword: ethnocentrisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Croire que seules nos habitudes sont bonnes, comme trouver ridicule de manger avec des baguettes.
    2: Tendance à croire que les coutumes de son peuple sont les meilleures.
    3: Attitude qui consiste à juger les autres cultures d'après la sienne.
    4: Préjugé, souvent inconscient, qui fait prendre les usages de son groupe pour la norme humaine.
    5: Tendance à faire de sa culture la mesure des autres. Il porte sur les mœurs, alors que le « racisme » postule une hiérarchie de nature.
    6: En anthropologie, biais par lequel l'observateur projette ses catégories sur une autre société ; le relativisme de méthode vise à le corriger.
    7: Vision qui met son propre groupe au centre, définie par Sumner en 1906 ; Lévi-Strauss en relève le paradoxe, puisque traiter autrui de sauvage est l'attitude la plus partagée.
  childExample: Croire que seules les coutumes de son pays sont normales, c'est de l'ethnocentrisme.
  example: En notant que chacun nomme barbarie ce qui lui est étranger, Montaigne critique déjà l'ethnocentrisme.
  plainEtymology: Vient d'un mot grec qui veut dire « peuple » et du mot « centre ».
  etymology: De l'anglais ethnocentrism, formé sur le grec ἔθνος, « peuple », et κέντρον, « centre ».
  etymons: [{ dictId: greek, headword: ἔθνος, meaning: peuple }, { dictId: greek, headword: κέντρον, meaning: centre }]
  synonyms: [sociocentrisme]
  family: [ethnocentrique, ethnie, ethnologie]
- headword: ethos
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Image qu'on donne de soi en parlant, comme avoir l'air sérieux pour être cru.
    2: Impression qu'une personne donne d'elle-même quand elle prend la parole.
    3: Image de soi qu'un orateur construit pour inspirer confiance.
    4: Caractère que l'on montre par sa façon de parler, et qui peut différer de ce que l'on est.
    5: Image du locuteur produite par son discours, à côté du « logos », qui argumente, et du « pathos », qui émeut ; la « réputation », elle, précède la parole.
    6: Dans la Rhétorique d'Aristote, preuve tirée du caractère de l'orateur, qui doit paraître avisé, vertueux et bienveillant.
    7: Caractère en grec, le terme a deux postérités, l'image de soi dans le discours et, depuis Max Weber, les dispositions morales qui orientent la conduite d'un groupe.
  childExample: Pour être cru, l'orateur soigne son ethos, l'image qu'il donne de lui en parlant.
  example: La rhétorique distingue trois moyens de persuader, le logos, le pathos et l'ethos.
  otherSenses:
    - { minLevel: 6, text: "Ensemble des valeurs et des manières d'être propres à un groupe social." }
  plainEtymology: C'est un mot grec qui veut dire « caractère ».
  etymology: Emprunt au grec ἦθος, « caractère, manière d'être habituelle ».
  etymons: [{ dictId: greek, headword: ἦθος, meaning: caractère }]
  synonyms: [image de soi, posture]
  family: [éthique, éthologie]
- headword: étinceler
  partOfSpeech: verb
  minLevel: 3
  emoji: ✨
  levels:
    1: Briller avec plein de petites lumières, comme la neige au soleil.
    2: Briller en lançant de petits éclats.
    3: Jeter de vifs éclats au contact de la lumière.
    4: Briller de feux multiples et mobiles, qui évoquent la richesse ou la vivacité.
    5: Jeter des éclats ; au figuré, se dit d'un regard ou de l'esprit. L'éclat est plus vif que dans « scintiller », qui dit un tremblement.
    6: Briller par points ; en optique, l'effet naît de facettes qui renvoient tour à tour la lumière vers l'œil, ce qu'exploite la taille du diamant.
    7: D'abord jeter des parcelles de feu, puis briller vivement, le verbe repose sur le même nom latin que « scintiller », déformé par une interversion de consonnes.
  childExample: Le soleil fait étinceler la neige comme des milliers de diamants.
  example: Les lustres faisaient étinceler de mille feux les bijoux des invitées.
  plainEtymology: Vient du mot « étincelle ».
  etymology: Dérivé d'étincelle, issu d'une forme altérée du latin scintilla.
  etymons: [{ dictId: latin, headword: scintilla, meaning: étincelle }]
  synonyms: [briller, scintiller, resplendir]
  family: [étincelle, étincelant, étincellement]
- headword: étiologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Recherche de ce qui rend malade, par exemple un microbe.
    2: Étude des causes des maladies.
    3: Partie de la médecine qui recherche les causes d'une maladie ; ces causes elles-mêmes.
    4: Recherche de l'origine d'un mal, qui permet d'en traiter la cause plutôt que les symptômes.
    5: Étude des causes d'une affection. Elle dit pourquoi celle-ci survient, tandis que la « pathogénie » explique par quel mécanisme.
    6: Recherche des causes, en médecine celles des maladies ; en mythologie, explication d'un rite, d'un nom ou d'un fait naturel par un récit d'origine.
    7: Exposé des causes, d'après un mot grec qui disait d'abord la responsabilité ; la bactériologie l'a voulue spécifique, un germe par maladie, avant l'essor des modèles multifactoriels.
  childExample: Chercher la cause d'une maladie, c'est étudier son étiologie.
  example: On décrit bien les symptômes de ce syndrome, mais son étiologie, virale ou génétique, reste inconnue.
  plainEtymology: Vient de mots grecs qui veulent dire « étude des causes ».
  etymology: Du grec αἰτιολογία, « recherche des causes », de αἰτία, « cause ».
  etymons: [{ dictId: greek, headword: αἰτιολογία, meaning: recherche des causes }, { dictId: greek, headword: αἰτία, meaning: cause }]
  family: [étiologique]
- headword: étourdi
  partOfSpeech: adjective
  minLevel: 2
  forms: [étourdie]
  levels:
    1: Qui ne fait pas attention et oublie tout, même son cartable.
    2: Qui agit sans réfléchir et oublie souvent des choses.
    3: Qui manque d'attention et de réflexion dans ce qu'il fait.
    4: Irréfléchi par vivacité, défaut que l'on pardonne volontiers à la jeunesse.
    5: Qui agit avant d'avoir pensé. Le « négligent » manque de soin ; l'étourdi, plein de bonne volonté, manque de présence d'esprit.
    6: Irréfléchi ; dans la comédie, type du jeune homme qui ruine par ses bévues les ruses de son valet, tel Lélie chez Molière.
    7: D'abord « assommé, hébété », le mot a glissé vers la légèreté d'esprit ; on le rattache au nom latin de la grive, qui passait pour s'enivrer de raisin.
  childExample: Léon est si étourdi qu'il a encore oublié son cartable.
  example: Un voyageur étourdi a laissé son violon dans le train.
  otherSenses:
    - { minLevel: 3, text: "Qui a la tête qui tourne, après un choc ou à cause du bruit." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Personne qui oublie tout et ne fait pas attention." }
  plainEtymology: Vient sans doute du nom latin de la grive, un oiseau qu'on croyait un peu fou.
  etymology: Participe d'étourdir, probablement issu d'un verbe populaire formé sur le latin turdus, « grive ».
  etymons: [{ dictId: latin, headword: turdus, meaning: grive }]
  synonyms: [distrait, écervelé, inattentif]
  family: [étourderie, étourdir, étourdissement]
- headword: étroit
  partOfSpeech: adjective
  minLevel: 2
  forms: [étroite]
  levels:
    1: Pas large, comme un chemin où l'on ne passe qu'un par un.
    2: Qui a peu de largeur.
    3: Dont la largeur est faible par rapport à la longueur ou à l'usage.
    4: Qui manque de largeur, au point de serrer ou de gêner.
    5: Peu large ; au figuré, borné ou intime. Il ne vise qu'une dimension, tandis qu'« exigu » se dit de tout un espace insuffisant.
    6: De faible étendue ; en sémantique, qualifie l'acception d'un terme qui s'applique au plus petit nombre de cas, par opposition au sens large.
    7: Peu large, proprement « serré » ; doublet populaire de « strict », il blâme quand le resserrement enferme l'esprit et loue quand il rapproche des amis.
  childExample: Le sentier est si étroit qu'on doit marcher l'un derrière l'autre.
  example: Le pont est trop étroit pour que deux voitures s'y croisent.
  otherSenses:
    - { minLevel: 3, text: "Qui unit de très près, en parlant d'un lien." }
    - { minLevel: 4, text: "Qui manque d'ouverture et de tolérance, en parlant d'un esprit." }
  plainEtymology: Vient d'un mot latin qui veut dire « serré ».
  etymology: Du latin strictus, « serré », participe de stringere.
  etymons: [{ dictId: latin, headword: strictus, meaning: serré }]
  synonyms: [resserré, exigu]
  childSynonyms: [serré]
  family: [étroitesse, étroitement, rétrécir]
- headword: étymologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Histoire d'un mot, qui raconte d'où il vient.
    2: Origine d'un mot, et étude de cette origine.
    3: Science qui recherche l'origine des mots et retrace leur évolution.
    4: Origine d'un mot, qui en éclaire le sens sans dicter son usage actuel.
    5: Étude de la filiation des mots, et cette filiation même. L'« étymon » n'en est que le point de départ, la forme dont le mot provient.
    6: En linguistique historique, établissement de l'origine d'un mot d'après les attestations, les lois phonétiques et la vraisemblance des changements de sens.
    7: Recherche du sens vrai des noms, du Cratyle à Isidore de Séville, elle renonce au XIXe siècle à révéler les choses pour devenir l'histoire des mots.
  childExample: L'étymologie du mot « hippopotame » nous apprend qu'il veut dire « cheval du fleuve ».
  example: Ce dictionnaire indique l'étymologie latine ou grecque de chaque mot.
  plainEtymology: Vient de mots grecs qui veulent dire « recherche du vrai sens ».
  etymology: Par le latin, du grec ἐτυμολογία, de ἔτυμος, « vrai », et λόγος, « discours ».
  etymons: [{ dictId: greek, headword: ἐτυμολογία, meaning: recherche du sens vrai }, { dictId: greek, headword: ἔτυμος, meaning: vrai }]
  synonyms: [origine]
  family: [étymologique, étymologiste, étymon]
- headword: euphémisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Façon douce de dire une chose triste, comme « il nous a quittés » pour « il est mort ».
    2: Expression choisie pour dire moins durement une chose désagréable.
    3: Figure de style qui atténue une réalité pénible ou choquante.
    4: Atténuation dictée par le tact, ou par le désir de masquer une vérité gênante.
    5: Expression adoucie d'une réalité déplaisante. Il dit moins pour voiler, alors que la « litote » dit moins pour faire entendre plus.
    6: En linguistique, substitut d'un terme frappé de tabou ; il s'use en prenant la valeur du mot évité, ce qui oblige à le renouveler.
    7: D'abord parole de bon augure, comme le nom de Bienveillantes donné aux Érinyes, ce détour est passé de la crainte religieuse à la bienséance et à la propagande.
  childExample: Dire « il nous a quittés » au lieu de « il est mort », c'est un euphémisme.
  example: « Plan social » est un euphémisme qui évite de parler de licenciements.
  plainEtymology: Vient de mots grecs qui veulent dire « bien parler ».
  etymology: Du grec εὐφημισμός, « emploi d'un mot favorable », de εὖ, « bien », et φημί, « dire ».
  etymons: [{ dictId: greek, headword: εὐφημισμός, meaning: emploi d'un mot favorable }, { dictId: greek, headword: φημί, meaning: dire }]
  synonyms: [atténuation, adoucissement]
  family: [euphémique, euphémiser]
- headword: euphorie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🥳
  levels:
    1: Joie si grande qu'on a envie de sauter partout, comme après une victoire.
    2: Très grande joie, qui donne l'impression que tout va bien.
    3: Sensation intense de bien-être, de joie et de confiance.
    4: Exaltation heureuse et passagère, qui fait oublier les risques.
    5: Bien-être intense mêlé d'optimisme. Elle peut être sans motif, à la différence de la « joie », et n'a pas la durée du « bonheur ».
    6: En psychiatrie, élévation de l'humeur sans rapport avec la situation, observée dans les accès maniaques ou sous l'effet de certaines substances.
    7: Le grec disait la force de bien supporter ; nom médical du soulagement du malade, le mot désigne aujourd'hui une allégresse débordante, jusque sur les marchés.
  childExample: Dans l'euphorie de la victoire, les joueurs sautent et dansent partout.
  example: L'euphorie des premiers succès retomba vite, laissant place à l'abattement.
  plainEtymology: Vient de mots grecs qui veulent dire « bien porter », comme dans « bien se porter ».
  etymology: Du grec εὐφορία, « force de supporter », de εὖ, « bien », et φέρω, « porter ».
  etymons: [{ dictId: greek, headword: εὐφορία, meaning: force de supporter }, { dictId: greek, headword: φέρω, meaning: porter }]
  synonyms: [allégresse, exaltation, ivresse]
  childSynonyms: [joie]
  family: [euphorique, euphorisant]
- headword: évanescent
  partOfSpeech: adjective
  register: formal
  minLevel: 6
  forms: [évanescente]
  levels:
    1: Qui s'efface tout doucement, comme la buée sur une vitre.
    2: Qui disparaît peu à peu.
    3: Qui s'amoindrit graduellement jusqu'à ne plus être perceptible.
    4: Si ténu qu'il semble toujours sur le point de se dissiper.
    5: En voie de disparaître ; d'une personne, insaisissable. « Éphémère » mesure une durée, tandis qu'évanescent décrit une perte de consistance.
    6: Qui s'éteint progressivement ; en physique, qualifie une onde dont l'amplitude décroît exponentiellement avec la distance, comme lors d'une réflexion totale.
    7: Qui se perd dans le vide. Newton qualifiait ainsi, en latin, les quantités saisies au moment de s'annuler, où Berkeley ne voulut voir que des fantômes.
  childExample: Au réveil, mon rêve n'est plus qu'un souvenir évanescent, qui s'efface déjà.
  example: Turner peint un paysage évanescent, près de se dissoudre dans la brume.
  plainEtymology: Vient d'un verbe latin qui veut dire « disparaître », comme « s'évanouir ».
  etymology: Du latin evanescens, participe de evanescere, « disparaître », de vanus, « vide ».
  etymons: [{ dictId: latin, headword: evanescere, meaning: disparaître }, { dictId: latin, headword: vanus, meaning: vide }]
  synonyms: [fugitif, fugace, insaisissable]
  family: [évanescence, évanouir]
- headword: évaporation
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Ce qui arrive quand l'eau d'une flaque part dans l'air, au soleil.
    2: Transformation lente d'un liquide en vapeur.
    3: Passage progressif d'un liquide à l'état gazeux, à partir de sa surface.
    4: Changement d'un liquide en vapeur, favorisé par la chaleur et le vent, et qui produit du froid.
    5: Vaporisation en surface, possible sans atteindre la température d'« ébullition », où des bulles naissent dans la masse ; au figuré, disparition insensible.
    6: En thermodynamique, départ des molécules d'un liquide tant que la pression partielle de leur vapeur reste inférieure à la pression de saturation.
    7: Passage insensible à l'état de vapeur ; en l'estimant pour la Méditerranée, Halley montra qu'il suffit à alimenter les fleuves, bouclant ainsi le cycle de l'eau.
  childExample: Au soleil, l'eau de la flaque disparaît par évaporation.
  example: Dans les marais salants, on obtient le sel par évaporation de l'eau de mer.
  plainEtymology: Vient du mot latin qui veut dire « vapeur ».
  etymology: Du latin evaporatio, formé sur vapor, « vapeur ».
  etymons: [{ dictId: latin, headword: evaporatio, meaning: dispersion en vapeur }, { dictId: latin, headword: vapor, meaning: vapeur }]
  synonyms: [vaporisation]
  family: [évaporer, vapeur, vaporeux]
- headword: évidence
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Chose si claire qu'on n'a pas besoin de l'expliquer, comme « l'eau mouille ».
    2: Chose dont tout le monde voit tout de suite qu'elle est vraie.
    3: Caractère de ce qui s'impose à l'esprit sans avoir besoin de preuve.
    4: Vérité qui paraît aller de soi, et sous laquelle peut se cacher un préjugé.
    5: Clarté d'une vérité immédiatement saisie. Elle appartient à l'objet, quand la « certitude » est un état du sujet ; le sens de « preuve » est un anglicisme.
    6: Chez Descartes, marque de l'idée si claire et si distincte qu'on ne peut en douter, érigée en première règle de la méthode.
    7: Cicéron forme le mot latin pour rendre le grec ἐνάργεια, clarté de ce qui se montre ; la rhétorique y entend aussi l'art de mettre sous les yeux.
  childExample: L'eau mouille, c'est une évidence, pas besoin de le prouver !
  example: Après avoir longtemps nié, il dut se rendre à l'évidence.
  otherSenses:
    - { minLevel: 3, text: "« En évidence » se dit de ce qui est placé de façon à être bien vu." }
  plainEtymology: Vient d'un mot latin de la famille du verbe « voir ».
  etymology: Du latin evidentia, « clarté, visibilité », qui remonte à videre, « voir ».
  etymons: [{ dictId: latin, headword: evidentia, meaning: clarté }, { dictId: latin, headword: videre, meaning: voir }]
  synonyms: [certitude, truisme]
  family: [évident, évidemment]
- headword: évolution
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Changement qui se fait petit à petit, comme ton écriture d'année en année.
    2: Suite de changements qui se produisent peu à peu.
    3: Transformation progressive d'un être, d'une situation ou d'une société.
    4: Changement graduel et continu, qui n'est pas nécessairement une amélioration.
    5: Suite de transformations graduelles. Elle s'oppose à la « révolution » par sa continuité et se distingue du « progrès » par sa neutralité.
    6: En biologie, modification des caractères héréditaires des populations au fil des générations, sous l'effet des mutations, de la sélection et de la dérive.
    7: Déroulement d'un rouleau en latin, puis manœuvre de troupes et déploiement d'un germe préformé, le mot doit à Spencer plus qu'à Darwin son sens de transformation graduelle.
  childExample: Ces photos montrent la lente évolution de notre village depuis cent ans.
  example: Le médecin suit de jour en jour l'évolution de la maladie.
  otherSenses:
    - { minLevel: 3, text: "Transformation des espèces vivantes au cours de très longues périodes." }
    - { minLevel: 4, text: "Au pluriel, mouvements variés d'un danseur, d'un avion ou d'une troupe." }
  plainEtymology: Vient d'un mot latin qui veut dire « action de dérouler ».
  etymology: Du latin evolutio, « action de dérouler », de evolvere.
  etymons: [{ dictId: latin, headword: evolutio, meaning: action de dérouler }, { dictId: latin, headword: evolvere, meaning: dérouler }]
  synonyms: [transformation, changement, développement]
  family: [évoluer, évolutif, évolutionnisme]
- headword: évoquer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Parler d'une chose pour y repenser, comme des vacances de l'été dernier.
    2: Rappeler quelque chose en en parlant.
    3: Rendre présent à l'esprit un souvenir ou un sujet.
    4: Faire surgir une image ou un sujet en quelques mots, sans s'y attarder.
    5: Faire apparaître à l'esprit, par mention ou par ressemblance. « Invoquer », son paronyme, c'est appeler à l'aide ou alléguer.
    6: En poétique symboliste, susciter l'objet par suggestion au lieu de le nommer, comme le demande Mallarmé.
    7: D'abord appeler les morts ou les esprits par la magie, le verbe n'a plus fait paraître que des souvenirs, avant de s'affaiblir en simple mention.
  childExample: Grand-mère aime évoquer ses souvenirs d'enfance.
  example: Faute de temps, je ne ferai qu'évoquer ce point, sans le développer.
  otherSenses:
    - { minLevel: 3, text: "Faire penser à autre chose, par ressemblance." }
  plainEtymology: Vient d'un verbe latin qui veut dire « appeler pour faire venir ».
  etymology: Du latin evocare, « appeler à soi », de vocare, « appeler ».
  etymons: [{ dictId: latin, headword: evocare, meaning: appeler à soi }]
  synonyms: [rappeler, mentionner]
  family: [évocation, évocateur, invoquer]
