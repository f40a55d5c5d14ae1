- headword: gaffe
  partOfSpeech: noun
  gender: feminine
  register: familiar
  minLevel: 3
  emoji: 🤭
  levels:
    1: Bêtise faite sans le vouloir, comme parler à Mamie de sa fête surprise.
    2: Parole ou action maladroite qui gêne les autres.
    3: Maladresse commise en société par étourderie ou par manque de tact.
    4: Mot ou geste involontairement déplacé, dont l'auteur mesure l'effet trop tard.
    5: Maladresse qui met dans l'embarras ; équivalent familier d'« impair », elle blesse les convenances, quand la « bévue » tient plutôt de l'erreur de jugement.
    6: Offense involontaire qui, dans la sociologie de Goffman, menace la face d'un participant et appelle un échange réparateur.
    7: Nom d'une perche de batelier, passé au XIXe siècle au sens de maladresse par une voie mal éclaircie ; Franquin en a tiré le patronyme de son héros Gaston.
  childExample: J'ai fait une gaffe en parlant à Léo de son cadeau surprise.
  example: Quelle gaffe, il a pris l'épouse du directeur pour sa mère !
  otherSenses:
    - { minLevel: 2, text: "« Faire gaffe », faire attention." }
    - { minLevel: 4, text: "Dans le vocabulaire technique des marins, perche munie d'un croc pour accoster ou saisir un objet." }
  plainEtymology: Vient d'un mot occitan qui désignait une perche à crochet.
  etymology: De l'ancien occitan gaf, « crochet », de gafar, « saisir » ; le passage au sens de « maladresse » est mal expliqué.
  synonyms: [bourde, impair, maladresse]
  family: [gaffer, gaffeur]
- headword: galaxie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🌌
  levels:
    1: Immense groupe d'étoiles dans l'espace, comme celui où se trouve notre Soleil.
    2: Ensemble de millions ou de milliards d'étoiles qui voyagent ensemble dans l'Univers.
    3: Vaste système d'étoiles, de gaz et de poussières liés par la gravitation.
    4: Système stellaire de forme spirale, elliptique ou irrégulière ; avec une majuscule, la Voie lactée.
    5: Groupement physique d'étoiles, à la différence de la « constellation », simple effet de perspective ; au figuré, ensemble de groupes gravitant autour d'un centre.
    6: En astrophysique, système autogravitant d'étoiles et de gaz, dont les vitesses de rotation conduisent à supposer un halo massif de matière noire.
    7: Longtemps nom de la seule Voie lactée, le mot s'est étendu à tous les grands systèmes d'étoiles après que Hubble eut situé Andromède hors du nôtre.
  childExample: Notre galaxie s'appelle la Voie lactée.
  example: La galaxie d'Andromède enroule en spirale des centaines de milliards d'étoiles.
  plainEtymology: Vient du mot grec qui veut dire « lait », car la Voie lactée forme une traînée blanche.
  etymology: Par le latin, du grec γαλαξίας, « Voie lactée », de γάλα, « lait ».
  etymons: [{ dictId: greek, headword: γαλαξίας, meaning: Voie lactée }, { dictId: greek, headword: γάλα, meaning: lait }]
  family: [galactique, intergalactique]
- headword: galvaniser
  partOfSpeech: verb
  minLevel: 5
  emoji: ⚡
  levels:
    1: Donner d'un coup plein de courage, comme les cris du public à une équipe.
    2: Remplir quelqu'un d'énergie et d'enthousiasme.
    3: Communiquer à une personne ou à un groupe une ardeur soudaine.
    4: Ranimer les énergies comme par une décharge, d'un effet puissant mais souvent passager.
    5: Exalter brusquement un groupe en le disposant à agir, là où « électriser » peut n'exprimer que l'excitation d'un public.
    6: Mobiliser par l'enthousiasme ; en métallurgie, tout autrement, couvrir l'acier de zinc, métal qui se corrode à sa place.
    7: D'abord soumettre un muscle au courant, d'après les grenouilles de Galvani ; l'image du cadavre qui tressaille a donné le sens d'animer soudain, longtemps avec l'idée d'une vie factice.
  childExample: Les cris des supporters vont galvaniser les joueurs fatigués.
  example: Quelques phrases enflammées suffirent à galvaniser des troupes démoralisées.
  otherSenses:
    - { minLevel: 4, text: "Recouvrir un métal d'une couche de zinc pour le protéger de la rouille." }
  plainEtymology: Vient du nom de Galvani, un savant italien qui étudiait l'effet de l'électricité sur les muscles.
  etymology: Du nom du médecin italien Luigi Galvani, connu pour ses expériences sur l'« électricité animale ».
  synonyms: [électriser, enflammer, exalter]
  childSynonyms: [encourager]
  family: [galvanisation, galvanique, galvanomètre]
- headword: galvauder
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Abîmer un mot en le disant tout le temps, comme crier « génial » pour n'importe quoi.
    2: Faire perdre sa valeur à une chose en l'utilisant mal ou trop souvent.
    3: Déprécier un mot, un nom ou un talent par un mauvais usage.
    4: Avilir ce qui méritait le respect en le prodiguant à tort et à travers.
    5: Compromettre un don ou user un mot par un emploi indigne ; ajoute à « banaliser » le reproche d'une dégradation.
    6: Dévaloriser par abus ; appliqué aux mots, le verbe porte un jugement normatif sur ce que la sémantique décrit comme une extension et un affaiblissement du sens.
    7: Le verbe a signifié malmener en paroles, puis gâcher un ouvrage ; il dit aujourd'hui l'usure d'une valeur mal employée et vit surtout par son participe passé.
  childExample: Dire « génial » pour tout et n'importe quoi, c'est galvauder ce mot.
  example: À l'appliquer au moindre footballeur, on finit par galvauder le titre de héros.
  plainEtymology: Vient peut-être du mélange de deux vieux verbes qui voulaient dire « s'amuser » et « raccommoder ».
  etymology: Origine discutée ; on y voit souvent un croisement de l'ancien français galer, « s'amuser », et de ravauder.
  synonyms: [dévaloriser, avilir, déprécier]
  childSynonyms: [gâcher]
  family: [galvaudé, galvaudage]
- headword: gaspiller
  partOfSpeech: verb
  minLevel: 2
  emoji: 💸
  levels:
    1: Utiliser pour rien, comme laisser couler le robinet pendant qu'on se brosse les dents.
    2: Dépenser ou utiliser quelque chose sans en avoir besoin.
    3: Consommer sans discernement, en pure perte.
    4: Faire un usage négligent d'une ressource limitée, qu'il s'agisse d'argent, de temps ou de talent.
    5: Employer sans profit, par désordre ou insouciance ; « dilapider » suppose une fortune entière, « gâcher » un résultat manqué.
    6: En économie, consommer plus de ressources que n'en exige le résultat ; Veblen montre qu'on peut le faire à dessein, pour afficher son rang.
    7: Dissiper inutilement ; venu sans doute des parlers ruraux, où il évoquait la paille éparpillée, le verbe est passé de la morale domestique à la critique écologique.
  childExample: Ferme le robinet pour ne pas gaspiller l'eau.
  example: La cantine a réduit les portions afin de moins gaspiller de nourriture.
  plainEtymology: Vient peut-être d'un vieux mot des campagnes qui voulait dire « éparpiller la paille ».
  etymology: Origine discutée ; on le rapproche d'un verbe des parlers de l'Ouest signifiant « rejeter la balle du blé ».
  synonyms: [gâcher, dilapider, dissiper]
  family: [gaspillage, gaspilleur]
- headword: gène
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 🧬
  levels:
    1: Minuscule recette reçue de tes parents, qui aide ton corps à se construire.
    2: Information contenue dans nos cellules et transmise des parents aux enfants.
    3: Portion d'ADN, située sur un chromosome, qui intervient dans un caractère héréditaire.
    4: Séquence d'ADN portant les instructions de fabrication d'une molécule, le plus souvent une protéine.
    5: Unité d'information héréditaire ; l'« allèle » en est une version particulière, le « locus » l'emplacement sur le chromosome.
    6: En biologie moléculaire, séquence transcrite en un ARN fonctionnel, codant ou non ; l'épissage alternatif permet d'en tirer plusieurs protéines.
    7: Nommée par Johannsen en 1909 sans hypothèse sur sa nature, l'unité d'hérédité est devenue point du chromosome, puis segment d'ADN, dont la génomique rend les bornes incertaines.
  childExample: Ce chat a reçu de sa mère le gène qui donne un pelage roux.
  example: La mucoviscidose est due à la mutation d'un gène du chromosome 7.
  plainEtymology: Vient d'un mot grec qui veut dire « naissance, origine ».
  etymology: De l'allemand Gen, créé par le biologiste danois Johannsen sur le radical du grec γένος, « naissance, origine ».
  etymons: [{ dictId: greek, headword: γένος, meaning: naissance }]
  family: [génétique, génome, génotype, transgénique]
- headword: génération
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Tous les gens qui ont à peu près le même âge, comme toi et tes copains.
    2: Ensemble des personnes nées à la même époque.
    3: Ensemble des individus d'âge voisin ; chaque degré de la descendance dans une famille.
    4: Groupe d'âge marqué par les mêmes événements, qui se définit souvent contre ses aînés.
    5: Degré de filiation, puis classe d'âge ; des « contemporains » vivent au même moment sans appartenir pour autant à la même.
    6: En démographie, cohorte des personnes nées une même année ; en sociologie, depuis Mannheim, groupe façonné dans sa jeunesse par une expérience historique commune.
    7: Le mot nomme l'acte d'engendrer, qu'Aristote oppose à la corruption, et ceux qui en naissent ; le XIXe siècle fait de cette classe d'âge un acteur de l'histoire.
  childExample: Papi et Mamie sont de la même génération, ils sont nés à un an d'écart.
  example: La génération née après la guerre a connu le plein emploi.
  otherSenses:
    - { minLevel: 3, text: "Série d'appareils correspondant à une même étape du progrès technique." }
    - { minLevel: 4, text: "Action d'engendrer ou de produire." }
  plainEtymology: Vient d'un verbe latin qui veut dire « faire naître ».
  etymology: Du latin generatio, « reproduction », de generare, « engendrer ».
  etymons: [{ dictId: latin, headword: generatio, meaning: reproduction }, { dictId: latin, headword: generare, meaning: engendrer }]
  synonyms: [classe d'âge]
  family: [générer, générationnel, régénérer]
- headword: généreux
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🎁
  forms: [généreuse]
  levels:
    1: Qui aime donner, comme un ami qui partage toujours son goûter.
    2: Qui donne volontiers, sans rien attendre en retour.
    3: Qui donne largement de ses biens, de son temps ou de sa peine.
    4: Porté par noblesse de cœur à donner plus qu'il ne doit, ou à pardonner.
    5: Qui donne sans calcul, mais sans l'excès du « prodigue » ; par extension, se dit d'une terre féconde ou d'un vin riche.
    6: Qui fait passer autrui ou l'honneur avant son intérêt ; chez Corneille, qualifie l'âme bien née, capable de sacrifice et de clémence.
    7: D'abord « de bonne race », l'adjectif a désigné la grandeur d'âme prêtée à la noblesse, puis s'est resserré sur l'une de ses marques, la disposition à donner.
  childExample: Sami est généreux, il a donné la moitié de ses billes à son frère.
  example: Un généreux donateur a offert toute sa collection au musée.
  otherSenses:
    - { minLevel: 3, text: "Abondant, copieux, ou qui produit beaucoup." }
  plainEtymology: Vient d'un mot latin qui voulait dire « de famille noble ».
  etymology: Du latin generosus, « de bonne race, noble », de genus, « naissance ».
  etymons: [{ dictId: latin, headword: generosus, meaning: noble }, { dictId: latin, headword: genus, meaning: naissance }]
  synonyms: [charitable, large, désintéressé]
  childSynonyms: [partageur]
  family: [générosité, généreusement]
- headword: générosité
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: La qualité d'un enfant qui offre ses jouets à ceux qui n'en ont pas.
    2: Qualité d'une personne qui aime donner et partager.
    3: Disposition à donner largement et à se dévouer pour autrui.
    4: Élan désintéressé qui fait accorder aux autres plus que la justice n'exige.
    5: Vertu du don, qui engage le cœur, tandis que la « largesse » se mesure aux sommes et que la « charité » garde un fond religieux.
    6: Disposition à donner sans contrepartie apparente ; Mauss montre qu'elle s'inscrit dans la triple obligation de donner, de recevoir et de rendre.
    7: Aujourd'hui penchant à donner, jadis noblesse d'âme ; Descartes en fait la clé des vertus, juste estime de soi fondée sur la résolution de bien user de son libre arbitre.
  childExample: Avec générosité, Inès a donné toute sa tirelire au refuge.
  example: L'association ne vit que de la générosité de ses donateurs.
  plainEtymology: Vient d'un mot latin qui voulait dire « noblesse ».
  etymology: Du latin generositas, « noblesse de race », de generosus, « bien né ».
  etymons: [{ dictId: latin, headword: generositas, meaning: noblesse }]
  synonyms: [largesse, libéralité, altruisme]
  childSynonyms: [bonté]
  family: [généreux, généreusement]
- headword: génome
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  emoji: 🧬
  levels:
    1: Le grand livre de recettes, caché dans un être vivant, qui sert à construire tout son corps.
    2: Ensemble des informations héréditaires contenues dans les cellules d'un être vivant.
    3: Totalité du matériel génétique d'un individu ou d'une espèce.
    4: Ensemble de l'ADN d'un organisme, comprenant ses gènes et les longues séquences qui les séparent.
    5: Matériel héréditaire pris dans son entier ; le « génotype » désigne plutôt la combinaison d'allèles propre à un individu.
    6: Séquence complète de l'ADN d'un organisme, ou de l'ARN de certains virus ; chez l'homme, environ trois milliards de paires de bases, dont moins de deux pour cent codent des protéines.
    7: Forgé par Winkler en 1920 pour le lot haploïde de chromosomes, le terme désigne depuis le séquençage toute l'information héréditaire, volontiers comparée à un texte ou à un programme.
  childExample: Tous les gènes du chat, mis ensemble, forment son génome.
  example: Le séquençage du génome humain a mobilisé des laboratoires du monde entier.
  plainEtymology: Vient d'un mot allemand fabriqué avec « gène » et la fin de « chromosome ».
  etymology: De l'allemand Genom, formé sur Gen, « gène », du grec γένος, « naissance », avec la finale de Chromosom.
  etymons: [{ dictId: greek, headword: γένος, meaning: naissance }]
  synonyms: [patrimoine génétique]
  family: [gène, génomique, génétique]
- headword: gentillesse
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: La qualité de celui qui console un camarade et l'aide à se relever.
    2: Qualité d'une personne aimable, qui cherche à faire plaisir.
    3: Douceur et prévenance dans les rapports avec autrui.
    4: Bienveillance simple, faite de petites attentions, que l'on prend parfois à tort pour de la faiblesse.
    5: Disposition à être agréable et serviable, plus spontanée que la « politesse », moins profonde que la « bonté ».
    6: Bienveillance ordinaire, que la psychologie range parmi les conduites prosociales et rattache au trait de personnalité nommé agréabilité.
    7: Au Moyen Âge, noblesse de naissance, celle du gentilhomme ; le mot a ensuite dit la grâce des manières, avant de désigner une obligeance à la portée de tous.
  childExample: Avec gentillesse, Maël console le petit qui pleure.
  example: Auriez-vous la gentillesse de m'aider à porter cette valise ?
  otherSenses:
    - { minLevel: 3, text: "Parole ou action aimable." }
  plainEtymology: Vient de « gentil », qui voulait dire autrefois « noble ».
  etymology: Dérivé de gentil, du latin gentilis, « de la famille, de la lignée ».
  etymons: [{ dictId: latin, headword: gentilis, meaning: de la lignée }]
  synonyms: [amabilité, bienveillance, obligeance]
  childSynonyms: [bonté]
  family: [gentil, gentiment, gentilhomme]
- headword: géométrie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 📐
  levels:
    1: Ce qu'on apprend en traçant des carrés, des triangles et des cercles.
    2: Partie des mathématiques qui étudie les lignes, les figures et les solides.
    3: Science des figures du plan et de l'espace, de leurs propriétés et de leurs mesures.
    4: Étude mathématique de l'espace, longtemps tenue pour le modèle du raisonnement rigoureux.
    5: Science des formes et des distances, quand la « topologie » ne retient que la continuité ; par extension, configuration d'un objet.
    6: Depuis le programme d'Erlangen de Klein, étude des propriétés d'un espace qui restent invariantes sous un groupe de transformations.
    7: Arpentage devenu science démonstrative de l'espace chez les Grecs, elle s'est mise au pluriel lorsque Lobatchevski et Bolyai ont renoncé au postulat des parallèles.
  childExample: Sortez votre équerre et votre compas pour la leçon de géométrie.
  example: En géométrie euclidienne, la somme des angles d'un triangle vaut 180 degrés.
  plainEtymology: Vient de deux mots grecs qui veulent dire « mesure de la terre ».
  etymology: Du latin geometria, pris au grec γεωμετρία, « arpentage », de γῆ, « terre », et μέτρον, « mesure ».
  etymons: [{ dictId: latin, headword: geometria, meaning: géométrie }, { dictId: greek, headword: γεωμετρία, meaning: arpentage }, { dictId: greek, headword: γῆ, meaning: terre }, { dictId: greek, headword: μέτρον, meaning: mesure }]
  family: [géomètre, géométrique, géométriquement]
- headword: germer
  partOfSpeech: verb
  minLevel: 2
  emoji: 🌱
  levels:
    1: S'ouvrir pour laisser sortir une petite pousse, comme une lentille sur du coton mouillé.
    2: Commencer à pousser, en parlant d'une graine.
    3: Émettre la première pousse d'une nouvelle plante, à partir d'une graine ou d'un tubercule.
    4: Sortir de l'état de semence par un travail d'abord invisible, riche de promesses.
    5: Commencer à se développer, pour une graine ou une idée ; désigne le début caché d'un processus dont « éclore » marque l'apparition au jour.
    6: Pour le physiologiste, passer de la vie ralentie à la croissance, depuis l'imbibition de la graine jusqu'à la percée de la radicule.
    7: Se dit de la semence qui commence à croître, image ancienne de l'avenir enfoui dans le présent ; Zola la prête à la révolte des mineurs à la fin de Germinal.
  childExample: Nous faisons germer des lentilles sur du coton mouillé.
  example: Oubliées à la cave, les pommes de terre ont commencé à germer.
  otherSenses:
    - { minLevel: 3, text: "Commencer à se former dans l'esprit, en parlant d'une idée." }
  plainEtymology: Vient d'un mot latin qui veut dire « bourgeon, jeune pousse ».
  etymology: Du latin germinare, « pousser », de germen, « germe, bourgeon ».
  etymons: [{ dictId: latin, headword: germinare, meaning: pousser }, { dictId: latin, headword: germen, meaning: bourgeon }]
  synonyms: [lever, pousser]
  family: [germe, germination, germinal]
- headword: gigantesque
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🦕
  levels:
    1: Grand comme un géant, ou comme un dinosaure plus haut qu'une maison.
    2: Beaucoup plus grand que ce qu'on voit d'habitude.
    3: Qui dépasse de très loin la taille ou la mesure ordinaire.
    4: D'une grandeur qui stupéfie et semble hors de l'échelle humaine.
    5: Démesuré par la taille ou, au figuré, par l'ampleur ; évoque surtout la stature, « colossal » la masse, « immense » l'étendue.
    6: Hors de toute proportion ; en esthétique, désigne un excès de dimensions que le goût classique distingue du grand, lequel tient à la justesse des rapports.
    7: Italianisme signifiant « propre aux géants », ces fils de la Terre dressés contre l'Olympe ; devenu simple superlatif de « grand », il a perdu leur démesure sacrilège.
  childExample: Le diplodocus était gigantesque, aussi long que deux autobus.
  example: Au pied de ce séquoia gigantesque, les promeneurs ont l'air de fourmis.
  plainEtymology: Vient du mot italien qui veut dire « géant ».
  etymology: De l'italien gigantesco, de gigante, qui remonte par le latin gigas au grec γίγας, « géant ».
  etymons: [{ dictId: latin, headword: gigas, meaning: géant }, { dictId: greek, headword: γίγας, meaning: géant }]
  synonyms: [énorme, colossal, immense]
  family: [géant, gigantisme]
- headword: givre
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: ❄️
  levels:
    1: Fine glace blanche qui couvre les branches et les vitres, les matins d'hiver.
    2: Mince couche de glace qui se dépose par temps froid et humide.
    3: Dépôt de cristaux de glace formé par le brouillard ou la vapeur d'eau sur une surface froide.
    4: Pellicule de glace cristalline, dont on retient l'éclat et la délicatesse de dentelle.
    5: Glace blanche et friable née de l'humidité de l'air, à la différence du « verglas », lisse et transparent, que produit la pluie en gelant.
    6: En météorologie, dépôt dû à la congélation de gouttelettes surfondues sur un obstacle ; accumulé sur une aile d'avion, il en dégrade la portance.
    7: Nom d'origine obscure de la glace déposée par le brouillard ; il l'a emporté dans l'usage sur « frimas », désormais laissé aux poètes.
  childExample: Ce matin, papa gratte le givre sur le pare-brise.
  example: Sans qu'il ait neigé, le brouillard glacé avait blanchi de givre chaque brindille.
  plainEtymology: C'est un très vieux mot, dont on ne connaît pas bien l'origine.
  etymology: De l'ancien français joivre, d'origine discutée, prélatine ou germanique.
  synonyms: [frimas, gelée blanche]
  family: [givrer, dégivrer, givrant]
- headword: glacial
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🥶
  forms: [glaciale, glaciaux]
  levels:
    1: Très, très froid, comme le vent qui pique les joues en hiver.
    2: Aussi froid que la glace.
    3: D'un froid extrême et pénétrant.
    4: Dont le froid saisit et paralyse, qu'il vienne de l'air ou d'une attitude.
    5: Qui pénètre de froid et, au figuré, décourage toute sympathie. Dit l'effet produit, alors que « glacé » dit plutôt un état.
    6: Extrêmement froid ; la géographie ancienne en qualifiait les zones et les océans polaires, tandis que la géologie réserve « glaciaire » à ce qui relève des glaciers.
    7: Emprunt savant exprimant un froid de glace, physique puis moral ; son masculin pluriel, hésitant entre -als et -aux, est un cas classique de forme que l'usage évite.
  childExample: Mets ton bonnet, il souffle un vent glacial.
  example: Il régnait un froid glacial dans la chambre, où l'eau gelait dans le broc.
  otherSenses:
    - { minLevel: 3, text: "D'une froideur qui intimide, en parlant d'un accueil, d'un ton, d'un regard." }
  plainEtymology: Vient du mot latin qui veut dire « glace ».
  etymology: Du latin glacialis, « de glace », de glacies, « glace ».
  etymons: [{ dictId: latin, headword: glacialis, meaning: de glace }, { dictId: latin, headword: glacies, meaning: glace }]
  synonyms: [glacé, polaire]
  family: [glace, glacer, glacier, glaçon]
- headword: glacier
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🏔️
  levels:
    1: Énorme rivière de glace qui descend tout doucement de la montagne.
    2: Grande masse de glace formée par la neige, en montagne ou près des pôles.
    3: Accumulation de neige transformée en glace, qui s'écoule lentement sous son propre poids.
    4: Masse de glace durable qui creuse les vallées et dont le recul témoigne du réchauffement climatique.
    5: Masse de glace continentale née du tassement des neiges, à distinguer de la « banquise », faite d'eau de mer gelée.
    6: Corps de glace en écoulement, dont le bilan de masse oppose une zone d'accumulation à une zone d'ablation, séparées par la ligne d'équilibre.
    7: Mot alpin désignant les champs de glace, diffusé par les voyageurs du XVIIIe siècle aux dépens de « glacière » ; objet d'effroi, puis paysage sublime, puis archive du climat.
  childExample: Les alpinistes traversent le glacier en évitant les crevasses.
  example: En un siècle, le glacier a reculé de deux kilomètres, découvrant ses moraines.
  otherSenses:
    - { minLevel: 2, text: "Personne qui fabrique ou vend des glaces et des sorbets." }
  plainEtymology: C'est un mot des Alpes, formé sur « glace ».
  etymology: Mot francoprovençal dérivé de glace, qui remonte au latin glacies.
  etymons: [{ dictId: latin, headword: glacies, meaning: glace }]
  family: [glace, glaciaire, glaciation, glacial]
- headword: glose
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Petite note écrite au bord d'une page pour expliquer un mot difficile.
    2: Note ajoutée à un texte pour aider à le comprendre.
    3: Annotation qui éclaire un mot ou un passage obscur.
    4: Explication greffée sur un texte ; en mauvaise part, commentaire oiseux ou malveillant.
    5: Éclaircissement ponctuel attaché à la lettre d'un texte, quand l'« exégèse » en propose une interprétation d'ensemble.
    6: En philologie, note explicative, interlinéaire ou marginale, qu'un copiste peut incorporer au texte par erreur ; en linguistique, traduction morphème par morphème.
    7: Le grec nommait ainsi le mot rare ; le terme est passé à son explication, puis à l'appareil de commentaires qui encadrait au Moyen Âge la Bible et le droit romain.
  childExample: Dans la marge, le moine a écrit une glose pour expliquer un mot rare.
  example: Une glose interlinéaire donne l'équivalent roman de ce terme latin.
  plainEtymology: Vient d'un mot grec qui veut dire « langue » et aussi « mot rare ».
  etymology: Du latin glossa, « mot rare à expliquer », pris au grec γλῶσσα, « langue ».
  etymons: [{ dictId: latin, headword: glossa, meaning: mot rare }, { dictId: greek, headword: γλῶσσα, meaning: langue }]
  synonyms: [annotation, commentaire, scolie]
  childSynonyms: [note, explication]
  family: [gloser, glossaire, glossateur]
- headword: gloser
  partOfSpeech: verb
  minLevel: 7
  levels:
    1: Écrire de petites explications à côté des mots difficiles d'un livre.
    2: Expliquer un texte en y ajoutant des notes.
    3: Éclaircir un mot ou un passage par un commentaire.
    4: Commenter dans le détail, parfois jusqu'au bavardage.
    5: Expliquer un texte mot après mot ; construit avec « sur », le verbe devient péjoratif et rejoint « épiloguer ».
    6: En sémantique, expliciter le sens d'une expression par une paraphrase, afin d'en distinguer les lectures possibles.
    7: Annoter un texte d'autorité, puis critiquer ; Montaigne raille cette activité proliférante en observant que « nous ne faisons que nous entregloser ».
  childExample: Le savant va gloser ce vieux poème en expliquant chaque mot dans la marge.
  example: Les juristes de Bologne passaient leur vie à gloser le Digeste, ligne après ligne.
  otherSenses:
    - { minLevel: 5, text: "« Gloser sur », se répandre en commentaires vains ou malveillants." }
  plainEtymology: Vient de « glose », la note qui explique un mot rare.
  etymology: Dérivé de glose, du latin glossa, « mot rare », pris au grec γλῶσσα, « langue ».
  etymons: [{ dictId: latin, headword: glossa, meaning: mot rare }, { dictId: greek, headword: γλῶσσα, meaning: langue }]
  synonyms: [commenter, annoter]
  childSynonyms: [expliquer]
  family: [glose, glossaire, glossateur]
- headword: gouffre
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🕳️
  levels:
    1: Trou dans la terre, si profond qu'on n'en voit pas le fond.
    2: Trou naturel très large et très profond.
    3: Cavité profonde aux parois abruptes, qui s'ouvre dans le sol ou sous la mer.
    4: Profondeur béante qui donne le vertige et semble devoir tout engloutir.
    5: Cavité verticale et, au figuré, ce qui engloutit ou sépare ; évoque l'engloutissement, là où « abîme » évoque l'absence de fond.
    6: En géomorphologie, puits naturel d'un massif calcaire, ouvert par dissolution ou par effondrement d'une voûte, appelé aven dans les Causses.
    7: Doublet de « golfe », le mot a désigné le tourbillon marin comme le trou sans fond ; Baudelaire, invoquant Pascal, en fait la figure du vertige intérieur.
  childExample: Les explorateurs descendent au fond du gouffre avec une très longue corde.
  example: Les spéléologues ont atteint la rivière souterraine en descendant dans le gouffre de Padirac.
  otherSenses:
    - { minLevel: 4, text: "Ce qui engloutit beaucoup d'argent." }
    - { minLevel: 4, text: "Écart immense entre deux personnes ou deux choses." }
  plainEtymology: Vient d'un mot grec qui veut dire « creux » et qui a aussi donné « golfe ».
  etymology: Du bas latin colpus, pris au grec κόλπος, « pli, creux, golfe ».
  etymons: [{ dictId: latin, headword: colpus, meaning: golfe }, { dictId: greek, headword: κόλπος, meaning: creux }]
  synonyms: [abîme, précipice, aven]
  family: [engouffrer]
- headword: grabuge
  partOfSpeech: noun
  gender: masculine
  register: familiar
  minLevel: 3
  levels:
    1: Grosse dispute avec des cris et des chaises renversées.
    2: Dispute bruyante qui met du désordre.
    3: Querelle tapageuse pouvant aller jusqu'à la bagarre et aux dégâts.
    4: Désordre violent, que l'on annonce ou raconte sans le prendre au tragique.
    5: Querelle accompagnée de casse ; le « tapage » n'est que du bruit, et la « rixe » appartient au procès-verbal.
    6: Nom massif du désordre querelleur, presque toujours employé avec le partitif après « faire » ou « il y a », ce qui laisse les responsables dans le vague.
    7: Dans la langue classique, petite querelle, souvent de ménage ; le mot, peut-être italien, a gagné en violence jusqu'à désigner la bagarre et ses dégâts.
  childExample: Si les deux bandes de pirates se croisent, il va y avoir du grabuge !
  example: Le patron a expulsé trois clients venus faire du grabuge dans son bar.
  plainEtymology: Vient peut-être d'un mot italien qui veut dire « pagaille ».
  etymology: Origine discutée, peut-être de l'italien garbuglio, « embrouillement ».
  synonyms: [bagarre, dispute, échauffourée]
- headword: gracieux
  partOfSpeech: adjective
  minLevel: 3
  emoji: 🦢
  forms: [gracieuse]
  levels:
    1: Qui bouge de façon jolie et légère, comme une danseuse.
    2: Qui a du charme et de l'élégance dans ses gestes.
    3: Qui plaît par l'aisance et la délicatesse de ses formes ou de ses mouvements.
    4: D'un charme naturel, où rien ne sent l'effort ni la recherche.
    5: Qui séduit par une aisance spontanée, alors qu'« élégant » suppose le goût et le choix ; se dit aussi d'un accueil aimable.
    6: Qui charme par la facilité du mouvement ; Bergson l'explique par des courbes où chaque geste annonce le suivant et se laisse prévoir.
    7: L'adjectif réunit les deux valeurs de « grâce », le charme qui plaît et la faveur qu'on accorde ; la première domine, la seconde survit dans « à titre gracieux ».
  childExample: La danseuse salue d'un geste léger et gracieux.
  example: Si pataud à terre, le cygne devient gracieux dès qu'il glisse sur l'eau.
  otherSenses:
    - { minLevel: 3, text: "Aimable et souriant." }
    - { minLevel: 4, text: "Accordé sans paiement ni obligation." }
  plainEtymology: Vient du mot latin qui a donné « grâce ».
  etymology: Du latin gratiosus, « en faveur, obligeant », de gratia, « faveur, agrément ».
  etymons: [{ dictId: latin, headword: gratiosus, meaning: en faveur }, { dictId: latin, headword: gratia, meaning: faveur }]
  synonyms: [élégant, charmant]
  family: [grâce, gracieusement, disgracieux]
- headword: grammaire
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Les règles pour construire des phrases, comme mettre un « s » au pluriel.
    2: Ensemble des règles à suivre pour parler et écrire une langue.
    3: Étude de la forme des mots et de leur organisation dans la phrase.
    4: Système des règles d'une langue, que l'on peut prescrire comme une norme ou décrire comme un usage.
    5: Morphologie et syntaxe d'une langue, par opposition à son « lexique » ; par analogie, règles de composition d'un art.
    6: En linguistique générative, système fini de règles intériorisé par le locuteur, qui lui permet de produire et de comprendre une infinité de phrases.
    7: Art des lettres chez les Grecs, premier des arts libéraux au Moyen Âge, la science des règles du langage se veut « générale et raisonnée » avec Port-Royal.
  childExample: En grammaire, nous apprenons à trouver le sujet et le verbe.
  example: L'accord du participe passé est la règle de grammaire la plus redoutée.
  otherSenses:
    - { minLevel: 3, text: "Livre qui expose les règles d'une langue." }
  plainEtymology: Vient d'un mot grec qui veut dire « art de lire et d'écrire ».
  etymology: Du latin grammatica, pris au grec γραμματική, « art des lettres », de γράμμα, « lettre ».
  etymons: [{ dictId: latin, headword: grammatica, meaning: grammaire }, { dictId: greek, headword: γραμματική, meaning: art des lettres }, { dictId: greek, headword: γράμμα, meaning: lettre }]
  family: [grammatical, grammairien, grimoire]
- headword: gratitude
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🙏
  levels:
    1: L'envie de dire un grand merci à quelqu'un qui t'a aidé.
    2: Sentiment qu'on a envers une personne qui nous a fait du bien.
    3: Reconnaissance éprouvée pour un service ou un bienfait reçu.
    4: Souvenir affectueux d'un bienfait, ressenti comme une joie plutôt que comme une dette.
    5: Sentiment de l'obligé envers son bienfaiteur, plus intime que la « reconnaissance », qui implique le devoir de rendre.
    6: Émotion suscitée par un bien reçu ; Simmel y voit la mémoire morale de l'humanité, qui maintient la réciprocité là où le droit n'oblige pas.
    7: Plus tardif en français que son contraire, le mot nomme la réponse du cœur au bienfait, devoir paradoxal qui, selon Sénèque, perdrait son prix si la loi l'imposait.
  childExample: Pleine de gratitude, Léa remercie le pompier qui a sauvé son chat.
  example: Je tiens à exprimer ma profonde gratitude à ceux qui m'ont soigné.
  plainEtymology: Vient d'un mot latin qui veut dire « reconnaissant ».
  etymology: Probablement tiré d'ingratitude ; le radical est celui du latin gratus, « reconnaissant ».
  etymons: [{ dictId: latin, headword: gratus, meaning: reconnaissant }]
  synonyms: [reconnaissance]
  family: [ingrat, ingratitude, gré]
- headword: gravir
  partOfSpeech: verb
  minLevel: 3
  emoji: 🧗
  levels:
    1: Monter avec effort, comme pour arriver tout en haut d'une montagne.
    2: Monter lentement une pente difficile.
    3: Parcourir de bas en haut, avec peine, une côte ou un escalier.
    4: S'élever pas à pas le long d'une pente, avec une idée de persévérance ou de solennité.
    5: Monter péniblement en marchant, alors qu'« escalader » demande l'aide des mains ; au figuré, s'élever dans une hiérarchie.
    6: Monter avec effort ; dans la littérature spirituelle, le verbe figure le progrès de l'âme, comme sur la montagne du Purgatoire de Dante.
    7: Peut-être d'abord « grimper en s'aidant de ses griffes », le verbe garde l'idée d'une montée pénible, sans rien devoir à « grave » ni à la pesanteur.
  childExample: Il faut gravir trois cents marches pour arriver en haut du phare.
  example: Les pèlerins mirent quatre heures à gravir la pente menant au sommet.
  otherSenses:
    - { minLevel: 4, text: "« Gravir les échelons », progresser dans une carrière." }
  plainEtymology: Vient peut-être d'un mot des Francs qui voulait dire « grimper avec ses griffes ».
  etymology: Probablement d'un verbe francique signifiant « s'aider de ses griffes ».
  synonyms: [monter, grimper, escalader]
- headword: gravitation
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  emoji: 🪐
  levels:
    1: La force invisible qui fait tomber les pommes et retient la Lune autour de la Terre.
    2: Force par laquelle tous les objets et tous les astres s'attirent.
    3: Attraction mutuelle qui s'exerce entre les corps en raison de leur masse.
    4: Interaction attractive universelle, proportionnelle aux masses et inversement proportionnelle au carré de leur distance.
    5: Attraction de toute masse par toute autre ; la « pesanteur » en est l'effet local, modifié par la rotation de l'astre.
    6: La plus faible des quatre interactions fondamentales, attractive et de portée infinie, que la relativité générale décrit comme une courbure de l'espace-temps.
    7: Attraction universelle par laquelle Newton unifia en 1687 la chute des corps et le cours des astres ; les cartésiens y dénoncèrent une qualité occulte, parce qu'elle agissait à distance.
  childExample: C'est la gravitation qui fait tourner la Terre autour du Soleil.
  example: Newton a formulé la loi de la gravitation universelle.
  plainEtymology: Vient d'un mot latin qui veut dire « lourd ».
  etymology: Du latin scientifique gravitatio, formé sur gravitas, « pesanteur », de gravis, « lourd ».
  etymons: [{ dictId: latin, headword: gravitas, meaning: pesanteur }, { dictId: latin, headword: gravis, meaning: lourd }]
  synonyms: [attraction, gravité]
  family: [graviter, gravité, gravitationnel]
- headword: gravité
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Ce qui rend une chose inquiétante ; une jambe cassée en a plus qu'une égratignure.
    2: Caractère de ce qui est sérieux et peut mal finir.
    3: Importance d'un fait, mesurée à ses conséquences fâcheuses.
    4: Poids d'une faute, d'un mal ou d'une situation, qui interdit de les prendre à la légère.
    5: Caractère de ce qui est lourd de conséquences ; concerne l'ampleur du mal, quand l'« urgence » concerne le temps laissé pour agir.
    6: Ampleur d'un dommage ou d'une faute ; le droit pénal français classe d'après elle les infractions en contraventions, délits et crimes.
    7: Du poids physique, le latin avait déjà tiré la dignité du maintien et la sévérité d'un mal ; le français garde ces trois sens, celui de danger étant le plus courant.
  childExample: Ce n'est qu'une égratignure, une blessure sans gravité.
  example: La peine doit être proportionnée à la gravité des faits.
  otherSenses:
    - { minLevel: 3, text: "Force qui attire les corps vers le centre de la Terre ou d'un astre." }
    - { minLevel: 4, text: "Sérieux et dignité dans l'air, le ton ou les manières." }
  plainEtymology: Vient d'un mot latin qui veut dire « lourdeur ».
  etymology: Du latin gravitas, « pesanteur, sérieux », de gravis, « lourd ».
  etymons: [{ dictId: latin, headword: gravitas, meaning: pesanteur }, { dictId: latin, headword: gravis, meaning: lourd }]
  synonyms: [sérieux, importance]
  family: [grave, gravement, aggraver, gravitation]
- headword: grotesque
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Si bizarre qu'on en rit, comme un roi coiffé d'une casserole.
    2: Qui est ridicule à force d'être bizarre ou exagéré.
    3: Qui fait rire par son aspect extravagant ou caricatural.
    4: D'un ridicule outré, qui touche à l'absurde et peut mettre mal à l'aise.
    5: Risible par difformité ou par outrance ; plus inquiétant que « burlesque », qui repose sur un décalage de ton.
    6: Qui mêle le difforme et le bouffon ; Hugo, dans la préface de Cromwell, en fait le pendant du sublime et la marque du drame moderne.
    7: D'abord nom des décors fantasques retrouvés dans les « grottes » de la Maison dorée de Néron, le mot est passé de l'ornement hybride à toute extravagance ridicule.
  childExample: Avec sa perruque verte et ses palmes, le roi a l'air grotesque.
  example: Déguisé en grand seigneur turc, monsieur Jourdain est parfaitement grotesque.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 5, text: "Registre artistique fondé sur la déformation comique ou monstrueuse." }
  plainEtymology: Vient du mot italien pour « grotte », à cause de peintures bizarres découvertes sous terre à Rome.
  etymology: De l'italien grottesca, « peinture de grotte », de grotta, issu du latin crypta, « souterrain ».
  etymons: [{ dictId: latin, headword: crypta, meaning: souterrain }]
  synonyms: [ridicule, risible, caricatural]
  family: [grotesquement, grotte]
- headword: guetter
  partOfSpeech: verb
  minLevel: 2
  emoji: 👀
  levels:
    1: Attendre en regardant bien, comme un chat devant un trou de souris.
    2: Surveiller avec attention pour voir arriver quelqu'un ou quelque chose.
    3: Observer patiemment afin de surprendre ou de ne pas être surpris.
    4: Attendre, tous les sens en éveil, ce que l'on espère ou redoute.
    5: Être à l'affût de ce qui va survenir, tandis qu'« épier » porte sur ce qui se fait déjà ; en parlant d'un danger, menacer.
    6: Attendre en observant ; en éthologie, c'est la conduite du prédateur à l'affût comme celle de la sentinelle qui veille pour son groupe.
    7: Du même étymon germanique que l'anglais « watch », ce verbe de la veille armée s'est étendu à toute attente vigilante ; « aguets » et « guet-apens » en gardent l'hostilité.
  childExample: Le chat reste devant le trou pour guetter la souris.
  example: Elle passait ses matinées à la fenêtre, à guetter l'arrivée du facteur.
  otherSenses:
    - { minLevel: 3, text: "Menacer quelqu'un, en parlant d'un danger ou d'une maladie." }
  plainEtymology: Vient d'un mot des Francs qui veut dire « surveiller ».
  etymology: D'un verbe francique signifiant « veiller », apparenté à l'allemand wachen et à l'anglais watch.
  synonyms: [épier, surveiller]
  family: [guet, guetteur, aguets, guet-apens]
- headword: habitus
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Les façons de parler, de manger, de bouger apprises dans ta famille sans t'en apercevoir.
    2: Ensemble des manières et des goûts que l'on tient de son milieu.
    3: Manière d'être acquise par l'éducation et commune à un groupe social.
    4: Ensemble de dispositions héritées d'un milieu, si bien assimilées qu'elles semblent naturelles.
    5: Disposition acquise qui oriente les conduites ; alors que l'« habitude » répète un même acte, il permet d'improviser dans des situations nouvelles.
    6: Chez Bourdieu, système de dispositions durables et transposables, produit par les conditions d'existence, qui engendre pratiques et jugements sans calcul conscient.
    7: Traduction scolastique de l'hexis d'Aristote, disposition stable acquise par l'exercice ; Mauss, Elias puis Bourdieu la reprennent pour penser le social devenu corps.
  childExample: Ta façon de parler et de te tenir à table, apprise en famille, fait partie de ton habitus.
  example: Pour le sociologue, son aisance et ses goûts trahissent un habitus bourgeois.
  otherSenses:
    - { minLevel: 7, text: "En médecine, aspect général du corps, considéré comme un indice de l'état de santé." }
  plainEtymology: C'est un mot latin qui veut dire « manière d'être ».
  etymology: Du latin habitus, « manière d'être », de habere, « avoir, se tenir ».
  etymons: [{ dictId: latin, headword: habitus, meaning: manière d'être }, { dictId: latin, headword: habere, meaning: avoir }]
  family: [habitude, habituel, habit]
- headword: hapax
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Mot qu'on ne trouve qu'une seule fois, même en cherchant dans tous les livres.
    2: Mot dont on ne connaît qu'un seul exemple.
    3: Mot ou forme attesté une seule fois dans une œuvre ou dans une langue.
    4: Terme d'occurrence unique, dont le sens reste souvent incertain faute de comparaison.
    5: Forme relevée une seule fois dans un corpus, sans être forcément un « néologisme » ; au figuré, fait sans autre exemple.
    6: En lexicométrie, forme de fréquence un ; ces formes composent souvent près de la moitié du vocabulaire d'un texte et servent à mesurer la productivité d'un suffixe.
    7: Abrègement de la formule « dit une seule fois », par laquelle les commentateurs antiques d'Homère signalaient un mot isolé ; l'éditeur doit y démêler la rareté de la faute de copie.
  childExample: Ce mot n'apparaît qu'une fois dans tous les textes connus, c'est un hapax.
  example: Faute d'une seconde attestation, le sens de cet hapax homérique reste conjectural.
  plainEtymology: C'est un mot grec qui veut dire « une seule fois ».
  etymology: Du grec ἅπαξ, « une seule fois », dans l'expression ἅπαξ λεγόμενον, « dit une seule fois ».
  etymons: [{ dictId: greek, headword: ἅπαξ, meaning: une seule fois }]
- headword: hardi
  partOfSpeech: adjective
  minLevel: 3
  forms: [hardie]
  levels:
    1: Qui ose y aller, comme un chevalier entrant dans la grotte du dragon.
    2: Qui ose agir sans se laisser arrêter par le danger.
    3: Qui fait preuve d'audace et prend des risques avec assurance.
    4: Prompt à entreprendre ce qui intimide les autres, parfois jusqu'à l'effronterie.
    5: Qui va au-devant du risque, quand le « courageux » y fait face et que le « téméraire » le méconnaît ; se dit aussi d'une idée neuve.
    6: Audacieux ; dans la critique des arts, qualifie une métaphore, une voûte ou une harmonie qui s'écarte des règles et réussit.
    7: Participe d'un ancien verbe signifiant « rendre dur », l'adjectif dit la bravoure entreprenante, au point de servir de surnom à un roi de France et à un duc de Bourgogne.
  childExample: Le plus hardi des chatons ose sortir du panier le premier.
  example: Il fallait un navigateur bien hardi pour s'aventurer sur ces mers inconnues.
  otherSenses:
    - { minLevel: 4, text: "Original et osé, en parlant d'une idée ou d'une œuvre." }
  plainEtymology: Vient d'un mot des Francs qui veut dire « dur ».
  etymology: Participe de l'ancien verbe hardir, « rendre dur, courageux », d'origine francique, parent de l'anglais hard.
  synonyms: [audacieux, intrépide, entreprenant]
  childSynonyms: [courageux]
  family: [hardiesse, hardiment, enhardir]
- headword: harmonie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🎶
  levels:
    1: Quand des sons ou des couleurs vont très bien ensemble, comme les voix d'une chorale.
    2: Accord agréable entre des choses qui vont bien ensemble.
    3: Rapport équilibré entre les parties d'un tout, qui concourent à un même effet.
    4: Accord heureux d'éléments différents, source de beauté ou de paix.
    5: Convenance mutuelle des parties d'un ensemble ; elle suppose la diversité, à la différence de l'« unisson » ou de l'« uniformité ».
    6: Accord des parties ; en musique, science de la formation et de l'enchaînement des accords, dimension verticale de l'écriture face au contrepoint.
    7: Terme grec d'assemblage en charpente, devenu chez les pythagoriciens la proportion qui règle les sons et le cosmos ; Leibniz dit « préétablie » cette concordance entre les substances.
  childExample: Les couleurs de ton dessin vont bien ensemble, elles sont en harmonie.
  example: Cette tour de béton rompt l'harmonie des façades de la place.
  otherSenses:
    - { minLevel: 3, text: "Bonne entente entre des personnes." }
    - { minLevel: 4, text: "Art de former et d'enchaîner les accords en musique." }
    - { minLevel: 4, text: "Orchestre d'instruments à vent et de percussions." }
  plainEtymology: Vient d'un mot grec qui veut dire « assemblage ».
  etymology: Du latin harmonia, pris au grec ἁρμονία, « assemblage, juste proportion ».
  etymons: [{ dictId: latin, headword: harmonia, meaning: accord }, { dictId: greek, headword: ἁρμονία, meaning: assemblage }]
  synonyms: [accord, équilibre, concordance]
  family: [harmonieux, harmoniser, harmonique, harmonica]
- headword: hautain
  partOfSpeech: adjective
  minLevel: 4
  forms: [hautaine]
  levels:
    1: Qui se croit mieux que les autres et passe devant eux le nez en l'air.
    2: Qui regarde les autres de haut.
    3: Qui montre par ses manières un orgueil dédaigneux.
    4: D'une fierté froide, qui tient les autres à distance.
    5: Qui affiche sa supériorité par la réserve et le dédain, alors que l'« arrogant » l'impose de façon agressive.
    6: Dédaigneux dans le maintien ; en sociologie des manières, cette attitude convertit la distance sociale en port de tête, en regard et en silence.
    7: D'abord simplement « élevé », puis noble en parlant d'une âme, l'adjectif s'est fixé sur l'orgueil méprisant, laissant à « altier » la part d'admiration.
  childExample: D'un air hautain, le prince refuse de saluer les paysans.
  example: Froid et hautain, il toisait ses employés sans daigner leur répondre.
  plainEtymology: Vient du mot « haut ».
  etymology: Dérivé de haut, issu du latin altus, « élevé ».
  etymons: [{ dictId: latin, headword: altus, meaning: élevé }]
  synonyms: [dédaigneux, arrogant, altier]
  childSynonyms: [fier, orgueilleux]
  family: [haut, hauteur, hausser]
- headword: hédonisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: L'idée que le plus important est de se faire plaisir, comme savourer une glace au soleil.
    2: Façon de vivre qui met le plaisir avant tout.
    3: Doctrine qui fait du plaisir le but de la vie.
    4: Morale fondée sur la recherche du plaisir et le refus de la souffrance ; couramment, goût des jouissances.
    5: Doctrine identifiant le bien au plaisir, à distinguer de l'« eudémonisme », qui le place dans le bonheur d'une vie accomplie.
    6: En philosophie morale, thèse selon laquelle seul le plaisir a une valeur intrinsèque, ou, dans sa version psychologique, motive nos actes ; Bentham soutient les deux.
    7: Nom moderne d'une thèse antique, le plaisir comme souverain bien ; les cyrénaïques l'entendaient de la jouissance présente, Épicure de l'absence de douleur et de trouble.
  childExample: Ne vivre que pour le plaisir, cela s'appelle l'hédonisme.
  example: Bonne chère, siestes et voyages, il pratique un hédonisme sans remords.
  plainEtymology: Vient du mot grec qui veut dire « plaisir ».
  etymology: Formé sur le grec ἡδονή, « plaisir », avec le suffixe -isme.
  etymons: [{ dictId: greek, headword: ἡδονή, meaning: plaisir }]
  family: [hédoniste, hédonique]
- headword: hégémonie
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Quand un pays est tellement fort que tous ses voisins doivent le suivre.
    2: Pouvoir d'un pays ou d'un groupe qui domine tous les autres.
    3: Suprématie d'un État ou d'un groupe sur d'autres.
    4: Prépondérance politique, économique ou culturelle qui ne laisse place à aucun rival.
    5: Direction exercée sur des puissances qui restent indépendantes en droit, à la différence de l'« empire », qui les absorbe.
    6: Chez Gramsci, direction intellectuelle et morale par laquelle une classe obtient le consentement des autres, au-delà de la seule contrainte d'État.
    7: En Grèce, commandement reconnu à une cité par ses alliées ; Thucydide montre celui d'Athènes tournant à l'empire, et le mot oscille depuis entre primauté consentie et domination.
  childExample: Plus forte que tous ses voisins, Rome leur impose son hégémonie.
  example: La bataille de Leuctres mit fin à l'hégémonie de Sparte sur la Grèce.
  plainEtymology: Vient d'un mot grec qui veut dire « chef, guide ».
  etymology: Du grec ἡγεμονία, « commandement », de ἡγεμών, « guide, chef ».
  etymons: [{ dictId: greek, headword: ἡγεμονία, meaning: commandement }, { dictId: greek, headword: ἡγεμών, meaning: chef }]
  synonyms: [suprématie, prépondérance, domination]
  childSynonyms: [domination]
  family: [hégémonique, hégémonisme]
- headword: hémisphère
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🌐
  levels:
    1: Une moitié de la Terre, comme la moitié d'une orange coupée en deux.
    2: Chacune des deux moitiés de la Terre, au nord et au sud de l'équateur.
    3: Moitié d'une sphère, en particulier du globe terrestre.
    4: Moitié du globe limitée par l'équateur, boréale ou australe, aux saisons inverses de celles de l'autre.
    5: Demi-sphère délimitée par un grand cercle, quand la « calotte » résulte d'une coupe quelconque ; par analogie, moitié latérale du cerveau.
    6: Moitié du globe ; en climatologie, celle du Nord, plus continentale, s'oppose à celle du Sud, et la force de Coriolis y dévie les vents en sens contraire.
    7: Demi-sphère, d'abord celle du ciel visible pour les astronomes anciens ; les mappemondes à deux cercles en ont fait le cadre du partage entre Ancien et Nouveau Monde.
  childExample: La France se trouve dans l'hémisphère nord.
  example: Dans l'hémisphère austral, Noël tombe en plein été.
  otherSenses:
    - { minLevel: 3, text: "Chacune des deux moitiés, droite et gauche, du cerveau." }
  plainEtymology: Vient d'un mot grec qui veut dire « demi-boule ».
  etymology: Du latin hemisphaerium, pris au grec ἡμισφαίριον, de ἡμι-, « demi », et σφαῖρα, « boule ».
  etymons: [{ dictId: latin, headword: hemisphaerium, meaning: demi-sphère }, { dictId: greek, headword: σφαῖρα, meaning: boule }]
  synonyms: [demi-sphère]
  family: [sphère, hémisphérique]
- headword: hémistiche
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: La moitié d'une ligne de poésie, avant ou après la petite pause du milieu.
    2: Moitié d'un vers, dans un poème.
    3: Chacune des deux parties d'un vers séparées par la césure.
    4: Demi-vers, de six syllabes dans l'alexandrin, dont la symétrie se prête aux parallèles et aux antithèses.
    5: Segment de vers borné par la « césure », qui en est la frontière ; par métonymie, cette frontière elle-même.
    6: En métrique, constituant d'un vers composé, pourvu de sa mesure propre ; les deux peuvent être inégaux, comme dans le décasyllabe coupé quatre-six.
    7: Demi-vers dont Boileau exige que le sens marque le repos ; le trimètre romantique, puis Verlaine et Rimbaud, en affaiblissent l'autonomie jusqu'à l'effacer.
  childExample: Ce vers a douze syllabes, six dans chaque hémistiche.
  example: Le second hémistiche de l'alexandrin contredit le premier.
  plainEtymology: Vient d'un mot grec qui veut dire « demi-vers ».
  etymology: Du latin hemistichium, pris au grec ἡμιστίχιον, de ἡμι-, « demi », et στίχος, « ligne, vers ».
  etymons: [{ dictId: latin, headword: hemistichium, meaning: demi-vers }, { dictId: greek, headword: στίχος, meaning: vers }]
  synonyms: [demi-vers]
  family: [distique, acrostiche, stichomythie]
- headword: herbivore
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🐄
  levels:
    1: Qui mange de l'herbe et des feuilles, comme la vache ou le lapin.
    2: Se dit d'un animal qui se nourrit de plantes.
    3: Dont le régime alimentaire se compose de végétaux.
    4: Qui vit de végétaux, grâce à une denture et à un tube digestif adaptés à cette nourriture.
    5: Qui se nourrit de plantes par nature, alors que « végétarien » désigne d'ordinaire un choix humain et que « phytophage » se dit surtout des insectes.
    6: En écologie, qualifie un consommateur primaire, qui mange des végétaux vivants et dépend souvent de microbes symbiotiques pour digérer la cellulose.
    7: Formé par les naturalistes sur le modèle de « carnivore », le mot classe les mangeurs de plantes par leur régime, apparu maintes fois dans l'évolution, et non par leur parenté.
  childExample: Le mouton est herbivore, il broute toute la journée.
  example: Ses dents faites pour broyer les feuilles prouvent que ce dinosaure était herbivore.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Animal qui se nourrit de plantes." }
  plainEtymology: Vient de deux mots latins qui veulent dire « herbe » et « dévorer ».
  etymology: Formé sur le latin herba, « herbe », et vorare, « dévorer ».
  etymons: [{ dictId: latin, headword: herba, meaning: herbe }, { dictId: latin, headword: vorare, meaning: dévorer }]
  synonyms: [phytophage]
  family: [herbe, herbier, herbage]
- headword: hérédité
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Ce qui fait qu'un enfant peut avoir les yeux de sa mère ou le nez de son père.
    2: Passage de certains traits des parents à leurs enfants.
    3: Transmission des caractères d'un être vivant à ses descendants par les gènes.
    4: Ce que l'on tient de ses ascendants par la naissance, souvent opposé à l'influence du milieu.
    5: Transmission biologique des caractères, tandis qu'« héritage » s'applique aux biens et à la culture ; aussi, l'ensemble des dispositions ainsi reçues.
    6: En génétique, mode de transmission d'un caractère, qui peut être dominant ou récessif, lié au sexe, mitochondrial ou polygénique.
    7: Terme du droit des successions, appliqué par les médecins aux maux de famille, puis à toute transmission biologique ; Zola en fait la fatalité moderne des Rougon-Macquart.
  childExample: Si Jade est rousse comme son père et sa grand-mère, c'est à cause de l'hérédité.
  example: Mendel a découvert les lois de l'hérédité en croisant des pois.
  otherSenses:
    - { minLevel: 5, text: "Transmission d'un titre ou d'une charge par voie de succession." }
  plainEtymology: Vient d'un mot latin qui veut dire « héritage ».
  etymology: Du latin hereditas, « héritage », de heres, « héritier ».
  etymons: [{ dictId: latin, headword: hereditas, meaning: héritage }, { dictId: latin, headword: heres, meaning: héritier }]
  family: [héréditaire, hériter, héritage]
- headword: hérésie
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Idée sur Dieu que les chefs d'une religion déclarent fausse et interdisent.
    2: Croyance qu'une religion condamne parce qu'elle contredit son enseignement.
    3: Doctrine contraire aux dogmes d'une Église et condamnée par elle.
    4: Opinion religieuse jugée déviante par l'autorité ; par extension, idée qui scandalise.
    5: Erreur de doctrine au sein d'une religion, distincte du « schisme », rupture d'obéissance, et de l'« apostasie », abandon de la foi.
    6: En droit canonique, négation ou mise en doute obstinée, par un baptisé, d'une vérité qui doit être crue de foi.
    7: Le grec désignait sans blâme le choix d'une école philosophique ; les Pères de l'Église en ont fait la doctrine condamnée, contre laquelle l'orthodoxie s'est elle-même définie.
  childExample: Au Moyen Âge, celui qui contredisait l'Église pouvait être accusé d'hérésie.
  example: L'Inquisition traqua l'hérésie cathare dans tout le Languedoc.
  otherSenses:
    - { minLevel: 4, text: "Idée ou pratique qui heurte l'opinion admise ou le bon goût." }
  plainEtymology: Vient d'un mot grec qui veut dire « choix ».
  etymology: Du latin haeresis, « doctrine », pris au grec αἵρεσις, « choix, école de pensée ».
  etymons: [{ dictId: latin, headword: haeresis, meaning: doctrine }, { dictId: greek, headword: αἵρεσις, meaning: choix }]
  synonyms: [hétérodoxie, dissidence]
  family: [hérétique, hérésiarque]
- headword: hermétique
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Très difficile à comprendre, comme un message écrit dans un code secret.
    2: Dont le sens est si caché que presque personne ne le comprend.
    3: Impénétrable à qui n'en possède pas la clé, en parlant d'un texte ou d'un auteur.
    4: D'une obscurité souvent voulue, qui réserve le sens à quelques initiés.
    5: Fermé à l'intelligence comme un récipient l'est à l'air ; suppose un sens caché, alors que « confus » dénonce une pensée mal formée.
    6: Délibérément obscur ; l'histoire littéraire le dit d'une poésie à déchiffrer, celle de Scève, de Mallarmé ou, en Italie, d'Ungaretti.
    7: D'abord relatif à l'alchimie, science d'Hermès Trismégiste ; le secret de ses traités a donné le sens d'impénétrable, le scellement de ses vases celui d'étanche.
  childExample: Ce poème est hermétique, même la maîtresse n'y comprend rien.
  example: Son jargon hermétique n'est accessible qu'à une poignée d'initiés.
  otherSenses:
    - { minLevel: 3, text: "Qui ferme parfaitement, sans laisser passer ni air ni liquide." }
    - { minLevel: 4, text: "Insensible ou fermé à quelque chose." }
  plainEtymology: Vient du nom d'Hermès, que les alchimistes prenaient pour l'inventeur de leur art secret.
  etymology: Du nom d'Hermès Trismégiste, en grec Ἑρμῆς, fondateur légendaire de l'alchimie.
  etymons: [{ dictId: greek, headword: Ἑρμῆς, meaning: Hermès }]
  synonyms: [obscur, impénétrable, abscons]
  childSynonyms: [incompréhensible]
  family: [hermétisme, hermétiquement]
- headword: hésiter
  partOfSpeech: verb
  minLevel: 2
  emoji: 🤔
  levels:
    1: Ne pas arriver à choisir, par exemple entre une glace à la fraise et une au chocolat.
    2: Avoir du mal à se décider.
    3: Rester dans l'incertitude avant d'agir ou de choisir.
    4: Suspendre sa décision, par prudence, par scrupule ou par crainte.
    5: Balancer entre plusieurs partis au moment d'agir, tandis que « douter » touche au jugement et que « tergiverser » suppose des faux-fuyants.
    6: Tarder à choisir ; en linguistique de l'oral, laisser paraître par des pauses, des « euh » et des reprises le travail de formulation.
    7: Le latin disait « rester collé, embourbé » ; de cet arrêt physique sont venus l'embarras de la parole, puis celui de la volonté qui ne tranche pas.
  childExample: Fraise ou chocolat ? Arrête d'hésiter et choisis !
  example: Sans hésiter une seconde, elle plongea pour sauver l'enfant.
  otherSenses:
    - { minLevel: 2, text: "S'arrêter en parlant parce qu'on cherche ses mots." }
  plainEtymology: Vient d'un mot latin qui veut dire « rester collé ».
  etymology: Du latin haesitare, « être arrêté, embarrassé », de haerere, « être attaché ».
  etymons: [{ dictId: latin, headword: haesitare, meaning: être embarrassé }, { dictId: latin, headword: haerere, meaning: être attaché }]
  synonyms: [balancer, tergiverser]
  family: [hésitation, hésitant]
- headword: hétéroclite
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Fait de choses qui ne vont pas ensemble, comme le bazar d'un grenier.
    2: Composé d'objets très différents, réunis un peu au hasard.
    3: Formé d'éléments de styles ou d'origines disparates.
    4: Dont le mélange surprend par son manque d'unité, de façon pittoresque ou déplaisante.
    5: Fait de pièces mal assorties ; ajoute une impression de bizarrerie au simple constat qu'exprime « hétérogène ».
    6: Composé de pièces disparates ; Lévi-Strauss caractérise ainsi le répertoire du bricoleur, auquel il compare la pensée mythique.
    7: Terme de grammaire pour le nom qui suit plusieurs déclinaisons, il a qualifié l'individu bizarre, puis, attiré par « hétérogène », l'assemblage sans unité.
  childExample: Une botte, un violon, une passoire, quel tas hétéroclite !
  example: Le brocanteur étalait un bric-à-brac hétéroclite de sabres, de poupées et de casseroles.
  plainEtymology: Vient d'un mot grec qui désignait les mots ne suivant pas la règle.
  etymology: Par le latin, du grec ἑτερόκλιτος, « de déclinaison irrégulière », de ἕτερος, « autre », et κλίνω, « incliner ».
  etymons: [{ dictId: greek, headword: ἑτερόκλιτος, meaning: de déclinaison irrégulière }, { dictId: greek, headword: ἕτερος, meaning: autre }, { dictId: greek, headword: κλίνω, meaning: incliner }]
  synonyms: [disparate, composite, hétérogène]
  childSynonyms: [mélangé, varié]
- headword: hétérodoxe
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui pense autrement que son groupe, comme un savant seul contre tous les autres.
    2: Qui ne suit pas les idées officielles.
    3: Qui s'écarte de la doctrine reçue, en religion ou ailleurs.
    4: Contraire à l'opinion dominante d'un milieu, par erreur selon les uns, par indépendance selon les autres.
    5: Qui diverge de la doctrine établie sans encourir nécessairement la condamnation que suppose « hérétique ».
    6: Éloigné du courant dominant ; en économie, se dit des écoles marxiste, postkeynésienne ou institutionnaliste, qui contestent le cadre néoclassique.
    7: Proprement « d'une autre opinion », l'adjectif n'a de sens que face à une orthodoxie ; blâme chez les théologiens, il est devenu une étiquette revendiquée dans les sciences sociales.
  childExample: Ce savant hétérodoxe ne croit pas ce que tous ses collègues enseignent.
  example: Économiste hétérodoxe, elle rejette les postulats de l'école dominante.
  plainEtymology: Vient de deux mots grecs qui veulent dire « autre » et « opinion ».
  etymology: Du grec ἑτερόδοξος, « qui pense autrement », de ἕτερος, « autre », et δόξα, « opinion ».
  etymons: [{ dictId: greek, headword: ἑτερόδοξος, meaning: qui pense autrement }, { dictId: greek, headword: ἕτερος, meaning: autre }, { dictId: greek, headword: δόξα, meaning: opinion }]
  synonyms: [dissident, non-conformiste]
  family: [hétérodoxie, orthodoxe, doxa]
- headword: hétérogène
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Fait de parties différentes qu'on voit bien, comme de l'huile qui flotte sur l'eau.
    2: Composé d'éléments qui ne se ressemblent pas.
    3: Formé d'éléments de nature différente ; se dit d'un mélange dont on distingue les constituants.
    4: Qui manque d'unité dans sa composition, comme une classe aux niveaux très inégaux.
    5: Dont les parties diffèrent par nature ; terme descriptif, sans la discordance que reproche « disparate ».
    6: En physique et en chimie, se dit d'un système à plusieurs phases, ou d'un milieu dont les propriétés varient d'un point à un autre.
    7: Terme scolastique pour ce qui est « d'un autre genre », puis pour un tout aux parties dissemblables ; Bergson en qualifie la durée vécue, par opposition à l'espace.
  childExample: L'eau et l'huile restent séparées, elles forment un mélange hétérogène.
  example: Le niveau du groupe est très hétérogène, les débutants y côtoyant des bilingues.
  plainEtymology: Vient de deux mots grecs qui veulent dire « autre » et « sorte ».
  etymology: Par le latin scolastique, du grec ἑτερογενής, « d'un autre genre », de ἕτερος, « autre », et γένος, « genre ».
  etymons: [{ dictId: greek, headword: ἑτερογενής, meaning: d'un autre genre }, { dictId: greek, headword: ἕτερος, meaning: autre }, { dictId: greek, headword: γένος, meaning: genre }]
  synonyms: [composite, disparate]
  childSynonyms: [varié]
  family: [hétérogénéité, homogène]
- headword: heuristique
  partOfSpeech: adjective
  minLevel: 7
  variants: [euristique]
  levels:
    1: Qui aide à trouver, comme un petit dessin pour résoudre un problème.
    2: Qui aide à faire des découvertes.
    3: Qui sert à la recherche et à la découverte de faits ou d'idées.
    4: Se dit d'une hypothèse ou d'une méthode retenue pour ce qu'elle fait découvrir, même sans être prouvée.
    5: Propre à guider l'invention, par opposition à « démonstratif », qui concerne la preuve, et à « didactique », qui concerne l'exposé.
    6: Qui oriente la recherche ; en informatique, qualifie une méthode fournissant vite une solution acceptable, sans garantie qu'elle soit optimale.
    7: Relatif à l'art de trouver ; Kant accorde ce statut aux idées régulatrices, qui guident l'enquête sans faire connaître d'objet, et Pólya en tire une pédagogie des mathématiques.
  childExample: Faire un schéma a une valeur heuristique, cela aide à trouver la solution.
  example: Cette analogie ne prouve rien, mais sa valeur heuristique a permis plusieurs découvertes.
  otherSenses:
    - { partOfSpeech: noun, gender: feminine, minLevel: 6, text: "Règle pratique ou raccourci mental donnant rapidement une réponse approchée ; étude des procédés de la découverte." }
  plainEtymology: Vient du verbe grec qui veut dire « trouver », comme le cri « eurêka ! ».
  etymology: De l'allemand heuristisch, formé sur le grec εὑρίσκω, « trouver ».
  etymons: [{ dictId: greek, headword: εὑρίσκω, meaning: trouver }]
  family: [eurêka]
- headword: hiberner
  partOfSpeech: verb
  minLevel: 2
  emoji: 💤
  levels:
    1: Dormir tout l'hiver, comme la marmotte dans son terrier.
    2: Passer l'hiver dans une sorte de profond sommeil, en parlant d'un animal.
    3: Passer la saison froide dans un état d'engourdissement, en vivant sur ses réserves.
    4: Traverser l'hiver en vie ralentie, le corps refroidi ; par plaisanterie, rester chez soi sans rien faire.
    5: Passer l'hiver en léthargie, à ne pas confondre avec « hiverner », qui signifie seulement le passer à l'abri.
    6: En physiologie, entrer dans une hypothermie saisonnière régulée, où de longues torpeurs à métabolisme très réduit alternent avec de brefs réveils.
    7: Le latin le disait des troupes dans leurs quartiers d'hiver ; les naturalistes ont repris ce doublet savant d'« hiverner » pour l'engourdissement saisonnier des animaux.
  childExample: La marmotte va hiberner dans son terrier jusqu'au printemps.
  example: Le loir accumule de la graisse en automne avant d'hiberner sept mois.
  plainEtymology: Vient d'un mot latin qui veut dire « passer l'hiver ».
  etymology: Du latin hibernare, « passer l'hiver », de hibernus, « hivernal ».
  etymons: [{ dictId: latin, headword: hibernare, meaning: passer l'hiver }, { dictId: latin, headword: hibernus, meaning: hivernal }]
  family: [hibernation, hiver, hiverner]
- headword: hiérarchie
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: L'ordre qui dit qui commande à qui, du général jusqu'au simple soldat.
    2: Classement des personnes d'un groupe selon leur pouvoir.
    3: Organisation dans laquelle chacun est subordonné à un échelon supérieur.
    4: Ordre de subordination entre des personnes ou des valeurs, qui suppose une inégalité admise.
    5: Série de rangs subordonnés les uns aux autres ; ajoute au simple « classement » un rapport d'autorité ou de dignité.
    6: Ordre de subordination ; celle des normes, théorisée par Kelsen, fait dépendre la validité de chaque règle d'une règle supérieure, jusqu'à la constitution.
    7: Ordre sacré des anges et des ministres de l'Église chez le Pseudo-Denys, le terme s'est sécularisé pour désigner toute gradation de pouvoirs ou de valeurs.
  childExample: Dans l'armée, le général est tout en haut de la hiérarchie.
  example: Entrée comme stagiaire, elle a gravi tous les échelons de la hiérarchie.
  otherSenses:
    - { minLevel: 4, text: "Classement de choses ou d'idées par ordre d'importance." }
    - { minLevel: 4, text: "Ensemble des supérieurs d'une personne." }
  plainEtymology: Vient de deux mots grecs qui veulent dire « sacré » et « commandement ».
  etymology: Par le latin ecclésiastique, du grec ἱεραρχία, « gouvernement sacré », de ἱερός, « sacré », et ἄρχω, « commander ».
  etymons: [{ dictId: greek, headword: ἱεραρχία, meaning: gouvernement sacré }, { dictId: greek, headword: ἱερός, meaning: sacré }, { dictId: greek, headword: ἄρχω, meaning: commander }]
  synonyms: [échelle, ordre]
  family: [hiérarchique, hiérarchiser, hiérarque]
- headword: hiératique
  partOfSpeech: adjective
  register: formal
  minLevel: 7
  levels:
    1: Tout droit, immobile et sérieux, comme la statue d'un pharaon.
    2: Qui a l'air raide et solennel, comme dans une cérémonie.
    3: D'une majesté figée, qui semble réglée par un rite.
    4: Dont l'immobilité solennelle impose le respect et la distance.
    5: Relatif au sacré, puis figé dans une pose rituelle ; ajoute à « solennel » la raideur, à « immobile » la majesté.
    6: En histoire de l'art, se dit de figures frontales et rigides dont une tradition religieuse fixe les formes, comme dans les icônes byzantines.
    7: Proprement « sacerdotal », nom donné par les Grecs à une cursive égyptienne alors réservée aux prêtres ; le XIXe siècle l'a étendu à toute attitude d'une raideur sacrée.
  childExample: Sur son trône, le pharaon reste hiératique comme une statue.
  example: Frontale et hiératique, l'impératrice de la mosaïque fixe le visiteur.
  otherSenses:
    - { minLevel: 6, text: "Se dit d'une écriture cursive de l'Égypte ancienne, forme simplifiée des hiéroglyphes." }
  plainEtymology: Vient d'un mot grec qui veut dire « sacré ».
  etymology: Par le latin, du grec ἱερατικός, « sacerdotal », de ἱερός, « sacré ».
  etymons: [{ dictId: greek, headword: ἱερατικός, meaning: sacerdotal }, { dictId: greek, headword: ἱερός, meaning: sacré }]
  synonyms: [solennel, figé]
  family: [hiératisme, hiératiquement, hiéroglyphe]
- headword: historiographie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Tous les livres des savants sur le passé, et leurs façons différentes de le raconter.
    2: Manière dont les historiens ont raconté le passé.
    3: Ensemble des travaux d'historiens consacrés à une question ou produits à une époque.
    4: Écriture de l'histoire, considérée dans ses méthodes, ses débats et ses partis pris.
    5: Production des historiens et étude de celle-ci ; le mot lève l'ambiguïté d'« histoire », qui désigne à la fois les faits et leur récit.
    6: Examen critique des interprétations successives du passé, qui situe chaque travail dans une école, méthodique, marxiste ou des Annales par exemple.
    7: D'abord art de l'écrivain chargé de l'histoire du prince, le mot nomme l'écriture savante du passé ; Michel de Certeau y voit l'articulation d'un lieu social, d'une pratique et d'un texte.
  childExample: Tous les livres d'historiens sur les Gaulois forment l'historiographie de ce sujet.
  example: Les travaux de Paxton ont renouvelé l'historiographie de Vichy.
  plainEtymology: Vient de deux mots grecs qui veulent dire « écrire l'histoire ».
  etymology: Dérivé d'historiographe, qui remonte au grec ἱστορία, « enquête, récit », et γράφω, « écrire ».
  etymons: [{ dictId: greek, headword: ἱστορία, meaning: enquête }, { dictId: greek, headword: γράφω, meaning: écrire }]
  family: [historiographe, historiographique, histoire]
- headword: holisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: L'idée qu'il faut regarder toute la fourmilière pour comprendre une fourmi.
    2: Façon de penser qui explique les parties par l'ensemble qu'elles forment.
    3: Théorie selon laquelle un tout ne se réduit pas à la somme de ses parties.
    4: Point de vue qui donne la priorité à l'ensemble, organisme ou société, sur les éléments qui le composent.
    5: Thèse du primat de la totalité, opposée au « réductionnisme » dans les sciences de la nature et à l'« individualisme » en sociologie.
    6: Primauté du tout ; en épistémologie, thèse de Duhem et de Quine selon laquelle l'expérience teste un ensemble d'hypothèses, jamais un énoncé isolé.
    7: Forgé par Smuts en 1926 pour la tendance de la nature à former des totalités, le mot désigne chez Louis Dumont l'idéologie qui subordonne l'individu au tout social.
  childExample: Penser qu'une équipe est plus que ses joueurs additionnés, c'est du holisme.
  example: On oppose souvent le holisme de Durkheim à l'individualisme méthodologique.
  plainEtymology: Vient d'un mot grec qui veut dire « entier ».
  etymology: De l'anglais holism, créé par Jan Smuts sur le grec ὅλος, « entier ».
  etymons: [{ dictId: greek, headword: ὅλος, meaning: entier }]
  family: [holiste, holistique]
- headword: homéostasie
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Le travail de ton corps pour rester à la bonne température, qu'il fasse chaud ou froid.
    2: Capacité du corps à garder son équilibre quand tout change autour de lui.
    3: Maintien à un niveau stable de la température et de la composition interne d'un organisme.
    4: Stabilité qu'un être vivant obtient en corrigeant sans cesse ses écarts, comme ceux de la glycémie.
    5: Constance activement entretenue du milieu intérieur ; à la différence d'un simple « équilibre », elle consomme de l'énergie. S'étend à tout système autorégulé.
    6: En physiologie, maintien d'une variable autour d'une valeur de consigne par des boucles de rétroaction négative associant capteurs, centre intégrateur et effecteurs.
    7: Nom donné par Walter Cannon à la fixité du milieu intérieur qu'avait décrite Claude Bernard ; la cybernétique en a fait le modèle général de l'autorégulation.
  childExample: Grâce à l'homéostasie, ton corps reste à 37 degrés, même en hiver.
  example: L'insuline et le glucagon assurent l'homéostasie du glucose sanguin.
  plainEtymology: Vient de deux mots grecs qui veulent dire « rester pareil ».
  etymology: De l'anglais homeostasis, formé par Walter Cannon sur le grec ὅμοιος, « semblable », et στάσις, « position ».
  etymons: [{ dictId: greek, headword: ὅμοιος, meaning: semblable }, { dictId: greek, headword: στάσις, meaning: position }]
  synonyms: [autorégulation]
  childSynonyms: [équilibre]
  family: [homéostatique, homéostat]
- headword: homogène
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Pareil partout, comme une pâte à crêpes sans grumeaux.
    2: Dont toutes les parties se ressemblent ou sont bien mélangées.
    3: Formé d'éléments de même nature ou répartis de façon uniforme.
    4: Qui présente une forte unité, sans écart notable entre ses composants ou ses membres.
    5: De même nature en toutes ses parties ; porte sur la composition, quand « uniforme » porte sur l'aspect et « cohérent » sur la logique.
    6: En physique, qui a les mêmes propriétés en tout point, sans être forcément isotrope ; se dit aussi d'une équation dont les termes ont même dimension.
    7: Proprement « de même genre », condition à laquelle les géomètres grecs soumettaient tout rapport entre grandeurs ; le sens s'est déplacé vers l'uniformité interne d'un tout.
  childExample: Mélange bien pour obtenir une pâte homogène, sans aucun grumeau.
  example: Une fois le sel dissous, l'eau salée forme un mélange homogène.
  plainEtymology: Vient de deux mots grecs qui veulent dire « de la même sorte ».
  etymology: Par le latin scolastique, du grec ὁμογενής, « de même genre », de ὁμός, « pareil », et γένος, « genre ».
  etymons: [{ dictId: greek, headword: ὁμογενής, meaning: de même genre }, { dictId: greek, headword: γένος, meaning: genre }]
  synonyms: [uniforme, uni]
  family: [homogénéité, homogénéiser, hétérogène]
- headword: homonyme
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Mot qui se dit comme un autre sans vouloir dire pareil, comme « ver » et « verre ».
    2: Mot qui se prononce comme un autre, mais qui a un sens différent.
    3: Mot identique à un autre par le son, parfois aussi par l'orthographe, et différent par le sens.
    4: Mot de même forme qu'un autre, homophone ou homographe, source de fautes et de calembours.
    5: Mot qui coïncide avec un autre par la forme sans lien de sens ; le « paronyme » lui ressemble seulement.
    6: En lexicologie, unité distincte partageant le signifiant d'une autre ; on la sépare de la simple acception d'un mot polysémique par l'étymologie ou par l'écart des sens.
    7: Au début des Catégories, Aristote appelle ainsi les choses qui n'ont de commun que le nom ; la grammaire a reporté le terme sur les mots de même forme et de sens différents.
  childExample: Le mot « mer » est un homonyme du mot « mère ».
  example: Dans la dictée, il a confondu « sceau » avec son homonyme « seau ».
  otherSenses:
    - { gender: both, minLevel: 3, text: "Personne ou ville qui porte le même nom qu'une autre." }
  plainEtymology: Vient de deux mots grecs qui veulent dire « même nom ».
  etymology: Par le latin, du grec ὁμώνυμος, « de même nom », de ὁμός, « pareil », et ὄνομα, « nom ».
  etymons: [{ dictId: greek, headword: ὁμώνυμος, meaning: de même nom }, { dictId: greek, headword: ὄνομα, meaning: nom }]
  family: [homonymie, synonyme, antonyme]
