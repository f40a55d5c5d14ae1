- headword: rudimentaire
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Très simple et fait avec presque rien, comme une cabane de trois branches.
    2: Qui est très peu perfectionné.
    3: Qui se limite aux éléments de base et reste peu développé.
    4: Réduit au strict minimum, au point d'être à peine suffisant.
    5: Resté à l'état d'ébauche, en parlant d'un outil ou d'un savoir. Souligne un manque, alors qu'« élémentaire » peut désigner ce qui est fondamental.
    6: En anatomie comparée, se dit d'un organe à peine formé, tel le bassin des baleines, où Darwin lisait l'indice d'une ascendance commune.
    7: Dérivé de « rudiment », premier apprentissage de qui est encore brut, l'adjectif des naturalistes pour l'organe ébauché s'est étendu à toute technique jugée sommaire.
  childExample: Avec trois branches et un drap, nous avons fait un abri rudimentaire.
  example: Son anglais rudimentaire se limite à une cinquantaine de mots.
  plainEtymology: Vient d'un mot latin qui désigne les tout premiers apprentissages.
  etymology: Dérivé de rudiment, du latin rudimentum, « apprentissage », de rudis, « brut ».
  etymons: [{ dictId: latin, headword: rudimentum, meaning: apprentissage }, { dictId: latin, headword: rudis, meaning: brut }]
  synonyms: [sommaire, élémentaire, primitif]
  childSynonyms: [simple]
  family: [rudiment, rude]
- headword: rugueux
  partOfSpeech: adjective
  minLevel: 2
  forms: [rugueuse]
  levels:
    1: Qui gratte quand on passe la main dessus, comme l'écorce d'un arbre.
    2: Qui n'est pas lisse et accroche sous les doigts.
    3: Dont la surface présente de petites aspérités dures au toucher.
    4: Rude au contact, comme une matière laissée brute ou une peau marquée par le travail.
    5: Hérissé de fines inégalités ; au figuré, d'un abord sans douceur. Se juge à la main, quand « raboteux » se dit plutôt d'un chemin.
    6: En physique des surfaces, qualifie un matériau dont le microrelief diffuse la lumière en tous sens au lieu de la réfléchir comme un miroir.
    7: Le latin le disait d'une peau ridée ; le français est passé du pli que l'on voit à l'aspérité que l'on touche, puis à l'âpreté d'une voix ou d'un style.
  childExample: Le tronc rugueux du chêne me gratte les mains.
  example: Poncez ce bois encore rugueux jusqu'à ce qu'il soit parfaitement lisse.
  plainEtymology: Vient d'un mot latin qui veut dire « ridé ».
  etymology: Du latin rugosus, « ridé », de ruga, « ride ».
  etymons: [{ dictId: latin, headword: rugosus, meaning: ridé }, { dictId: latin, headword: ruga, meaning: ride }]
  synonyms: [rêche, râpeux, rude]
  family: [rugosité]
- headword: ruisseau
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  forms: [ruisseaux]
  levels:
    1: Toute petite rivière, si étroite qu'on peut sauter par-dessus.
    2: Petit cours d'eau peu profond.
    3: Cours d'eau de faible largeur et de faible débit, qui alimente souvent une rivière.
    4: Mince cours d'eau dont le murmure évoque la campagne et une vie paisible.
    5: Petit cours d'eau et, par hyperbole, flot de larmes ou de sang. Son allure modeste l'oppose au « torrent », rapide et violent.
    6: En hydrologie, écoulement naturel de petite taille situé en tête de bassin versant, aux premiers rangs de la classification de Strahler.
    7: Ce diminutif nomme l'eau vive de la pastorale, mais aussi la rigole qui charriait les ordures au milieu des rues, d'où sa valeur d'emblème de la déchéance.
  childExample: D'un seul bond, j'ai sauté par-dessus le ruisseau sans me mouiller.
  example: Né d'une source voisine, un ruisseau murmure à travers le pré.
  otherSenses:
    - { minLevel: 4, text: "Caniveau d'une rue ; au figuré, situation de misère." }
  plainEtymology: Vient d'un mot latin qui veut dire « petit cours d'eau ».
  etymology: D'un diminutif populaire du latin rivus, « petit cours d'eau ».
  etymons: [{ dictId: latin, headword: rivus, meaning: ruisseau }]
  synonyms: [ru, ruisselet]
  family: [ruisseler, ruissellement, ruisselet]
- headword: rumeur
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Histoire que tout le monde répète dans la cour sans savoir si elle est vraie.
    2: Nouvelle qui passe de bouche à oreille sans être vérifiée.
    3: Information d'origine incertaine qui se répand dans le public.
    4: Bruit anonyme qui enfle et se déforme en circulant, au risque de ruiner une réputation.
    5: Nouvelle non confirmée que propage une collectivité. Elle peut se révéler exacte, à la différence de la « calomnie », mensonge destiné à nuire.
    6: En psychologie sociale, récit transmis sans preuve ; Allport et Postman en rapportent la diffusion à l'importance du sujet et à l'ambiguïté des faits.
    7: Bruit confus de voix et nouvelle qui court dès le latin, elle hérite de la Fama de Virgile, monstre aux mille bouches qui mêle le vrai au faux.
  childExample: Une rumeur dit que l'école va fermer, mais personne ne sait si c'est vrai.
  example: Le ministre a démenti la rumeur qui courait sur sa démission.
  otherSenses:
    - { minLevel: 4, text: "Bruit sourd et confus de voix ou de sons lointains." }
  plainEtymology: Vient d'un mot latin qui veut dire « bruit qui court ».
  etymology: Du latin rumor, « bruit, propos colportés ».
  etymons: [{ dictId: latin, headword: rumor, meaning: bruit qui court }]
  synonyms: [bruit, on-dit, ouï-dire]
- headword: rural
  partOfSpeech: adjective
  minLevel: 4
  forms: [rurale, ruraux]
  levels:
    1: Qui est de la campagne, là où il y a des champs et des fermes.
    2: Qui concerne la campagne et ses habitants.
    3: Relatif aux campagnes, par opposition aux villes.
    4: Propre à la vie des campagnes ; terme neutre, sans le charme attaché à « champêtre ».
    5: Qui appartient à la campagne. Plus large qu'« agricole », il englobe l'habitat, les services et les populations qui ne vivent pas de la terre.
    6: En géographie, qualifie un espace peu densément peuplé où dominent cultures, prairies et forêts, et dont la périurbanisation brouille les limites.
    7: Issu comme « rustique » du nom latin de la campagne, il a laissé à celui-ci les jugements de valeur pour devenir le mot du droit et de l'économie des champs.
  childExample: Mes grands-parents vivent en milieu rural, entourés de champs et de fermes.
  example: L'exode rural a vidé les villages au profit des villes.
  plainEtymology: Vient d'un mot latin qui veut dire « campagne ».
  etymology: Du bas latin ruralis, dérivé de rus, « campagne ».
  etymons: [{ dictId: latin, headword: ruralis, meaning: des champs }, { dictId: latin, headword: rus, meaning: campagne }]
  synonyms: [campagnard, champêtre]
  family: [ruralité, néorural, rustique]
- headword: ruse
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🦊
  levels:
    1: Tour malin pour tromper quelqu'un, comme le renard qui flatte le corbeau pour avoir son fromage.
    2: Moyen habile de tromper pour obtenir ce qu'on veut.
    3: Procédé ingénieux employé pour tromper ; habileté à user de tels procédés.
    4: Détour par lequel l'intelligence l'emporte sur la force, admiré chez le faible, blâmé chez le puissant.
    5: Artifice trompeur, ou talent d'en inventer. Suppose un adversaire à abuser, alors que l'« astuce » peut ne résoudre qu'une difficulté.
    6: Dans le droit de la guerre, tromperie licite, comme le camouflage ou le leurre, par opposition à la perfidie, qui abuse d'une protection reconnue.
    7: D'abord détour du gibier pour égarer les chiens, le mot nomme toute habileté trompeuse ; Hegel la prête à la raison, qui atteint ses fins au moyen des passions humaines.
  childExample: Grâce à une ruse, le Chat botté amène l'ogre à se changer en souris.
  example: Ne pouvant prendre Troie par la force, les Grecs la prirent par la ruse.
  plainEtymology: Désignait les détours que fait un animal pour échapper aux chasseurs.
  etymology: Tiré de ruser, autrefois « reculer, faire des détours », généralement rattaché au latin recusare, « repousser ».
  etymons: [{ dictId: latin, headword: recusare, meaning: repousser }]
  synonyms: [stratagème, subterfuge, feinte]
  childSynonyms: [astuce, tour]
  family: [rusé, ruser]
- headword: rythme
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🥁
  levels:
    1: Ce que tu suis quand tu tapes dans tes mains sur une chanson.
    2: Retour régulier des sons forts et des sons faibles dans une musique.
    3: Répartition des durées et des accents dans une musique, un vers ou une phrase.
    4: Mouvement que crée l'alternance des temps forts et des pauses, et qui donne à une œuvre son élan.
    5: Organisation sensible du temps et, par extension, allure d'une activité. Il admet la variation, quand la « cadence » implique une répétition égale.
    6: En musicologie, agencement des durées, distinct de la mesure, cadre périodique qu'il peut confirmer ou contrarier par la syncope.
    7: Benveniste a montré que le mot grec désignait la forme momentanée de ce qui s'écoule, avant que Platon en fasse l'ordre du mouvement, soumis au nombre.
  childExample: Nous frappons dans nos mains pour suivre le rythme de la chanson.
  example: Le batteur marque un rythme syncopé qui entraîne les danseurs.
  otherSenses:
    - { minLevel: 2, text: "Vitesse à laquelle une action se déroule ou se répète." }
  plainEtymology: Vient d'un mot grec qui veut dire « mouvement réglé ».
  etymology: Du latin rhythmus, pris au grec ῥυθμός, « mouvement réglé, cadence ».
  etymons: [{ dictId: latin, headword: rhythmus, meaning: cadence }, { dictId: greek, headword: ῥυθμός, meaning: mouvement réglé }]
  synonyms: [cadence, mesure]
  family: [rythmer, rythmique, arythmie]
- headword: sagace
  partOfSpeech: adjective
  register: formal
  minLevel: 5
  levels:
    1: Qui devine vite ce qui est caché, comme un bon détective.
    2: Qui comprend finement ce que les autres ne voient pas.
    3: Doué d'un esprit pénétrant, prompt à découvrir la vérité.
    4: Qui joint l'intuition à l'expérience et ne se laisse pas prendre aux apparences.
    5: Habile à démêler une affaire sur de faibles indices. Il flaire ce qui se dérobe, tandis que le « perspicace » voit à travers ce qui est obscur.
    6: Qui conjecture juste ; éloge traditionnel du philologue capable de deviner, sous la faute d'un copiste, la leçon originale.
    7: Épithète latine du chien au nez fin, appliquée dès l'Antiquité à l'esprit pénétrant ; malgré la ressemblance, elle n'a pas la même origine que « sage ».
  childExample: Le détective sagace a trouvé le voleur grâce à un seul cheveu.
  example: Un lecteur sagace aura deviné le coupable dès le deuxième chapitre.
  plainEtymology: Vient d'un mot latin qui veut dire « qui a du flair ».
  etymology: Du latin sagax, « qui a l'odorat fin », puis « à l'esprit pénétrant ».
  etymons: [{ dictId: latin, headword: sagax, meaning: qui a du flair }]
  synonyms: [perspicace, clairvoyant, pénétrant]
  childSynonyms: [malin, futé]
  family: [sagacité, présage]
- headword: sagacité
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Le talent de celui qui trouve la réponse aux devinettes les plus dures.
    2: Qualité d'une personne qui devine vite et juste.
    3: Finesse d'esprit qui fait découvrir les choses les plus difficiles à saisir.
    4: Pénétration faite d'intuition et d'attention, que mettent à l'épreuve les énigmes et les affaires embrouillées.
    5: Aptitude à trouver ce qui est caché. Elle cherche et découvre, alors que la « lucidité » consiste à voir sans illusion ce qui est là.
    6: Art d'inférer à partir de menues traces, commun au chasseur, au médecin et à l'enquêteur, que l'historien Carlo Ginzburg réunit sous le paradigme indiciaire.
    7: Du flair des chiens, le latin avait tiré le nom d'une vivacité à découvrir ; le mot sert à traduire le don, décrit par Aristote, de saisir instantanément le moyen terme.
  childExample: Grâce à sa sagacité, Nina a résolu l'énigme avant tout le monde.
  example: Ce message chiffré défia longtemps la sagacité des enquêteurs.
  plainEtymology: Vient d'un mot latin qui veut dire « flair ».
  etymology: Du latin sagacitas, « finesse de l'odorat, pénétration », de sagax.
  etymons: [{ dictId: latin, headword: sagacitas, meaning: flair }]
  synonyms: [perspicacité, clairvoyance, pénétration]
  childSynonyms: [flair, finesse]
  family: [sagace, présage]
- headword: sagesse
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🦉
  levels:
    1: Qualité de celui qui réfléchit bien, comme une grand-mère qui donne de bons conseils.
    2: Qualité d'une personne raisonnable, qui sait ce qu'il vaut mieux faire.
    3: Justesse de jugement et modération dans la conduite.
    4: Art de vivre mûri par l'expérience, qui unit lucidité, mesure et paix intérieure.
    5: Savoir devenu règle de vie. Elle vise le bien dans son ensemble, quand la « prudence », au sens courant, cherche seulement à éviter le mal.
    6: En philosophie antique, état accompli où la connaissance procure le bonheur ; Aristote distingue sa forme théorique, sophia, de sa forme pratique, phronèsis.
    7: Science des choses divines et humaines selon la définition stoïcienne, cet idéal s'est resserré en modération pratique à mesure que le savoir s'en séparait, jusqu'à nommer la docilité enfantine.
  childExample: On demande conseil au vieux chef, car il est plein de sagesse.
  example: Voyant le temps se gâter, les alpinistes eurent la sagesse de faire demi-tour.
  otherSenses:
    - { minLevel: 1, text: "Qualité d'un enfant calme et obéissant." }
  plainEtymology: Vient de « sage », parent du verbe « savoir ».
  etymology: Dérivé de sage, qui se rattache au latin sapere, « avoir du goût, du jugement ».
  etymons: [{ dictId: latin, headword: sapere, meaning: avoir du jugement }]
  synonyms: [discernement, raison, bon sens]
  family: [sage, sagement, assagir]
- headword: salutaire
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui fait beaucoup de bien, comme une bonne nuit quand on est épuisé.
    2: Qui est bon pour la santé ou qui aide à aller mieux.
    3: Qui a un effet bienfaisant sur le corps, l'esprit ou la conduite.
    4: Qui fait du bien en définitive, même s'il est d'abord désagréable, comme un échec ou un avertissement.
    5: Propre à préserver ou à tirer d'un mal. Suppose un danger écarté, ce que ne fait pas « bénéfique » ; « salubre » ne se dit que d'un milieu sain.
    6: En théologie, qualifie ce qui conduit l'âme à la vie éternelle, notamment l'acte accompli avec le secours de la grâce ; ailleurs, ce qui préserve d'un mal.
    7: Le latin salus unissait santé, sauvegarde et, chez les chrétiens, rédemption ; l'adjectif dit encore ce qui sauve en ces trois sens, souvent sur le modèle du remède amer.
  childExample: Ce repos a été salutaire, me voilà guéri.
  example: Cet échec lui fut salutaire, car il se mit enfin à travailler.
  plainEtymology: Vient d'un mot latin qui veut dire « santé ».
  etymology: Du latin salutaris, dérivé de salus, « santé, salut ».
  etymons: [{ dictId: latin, headword: salutaris, meaning: qui sauve }, { dictId: latin, headword: salus, meaning: santé }]
  synonyms: [bienfaisant, bénéfique, profitable]
  childSynonyms: [bon, utile]
  family: [salut, salutairement, salubre]
- headword: sangloter
  partOfSpeech: verb
  minLevel: 3
  emoji: 😭
  levels:
    1: Pleurer très fort, avec des hoquets qui secouent les épaules.
    2: Pleurer bruyamment en respirant par à-coups.
    3: Pleurer avec des contractions de la poitrine qui entrecoupent la voix.
    4: Être secoué de pleurs, sous l'effet d'un chagrin qu'on ne maîtrise plus.
    5: Pleurer convulsivement ; en poésie, se dit d'une eau ou d'un violon. Marque une détresse vraie, à l'opposé de « pleurnicher ».
    6: Du point de vue physiologique, pleurer avec des spasmes du diaphragme qui produisent des inspirations brèves, saccadées et sonores.
    7: Son ancêtre latin valait pour le hoquet et le râle ; réservé aux pleurs spasmodiques, le verbe passe avec Verlaine aux jets d'eau des Fêtes galantes.
  childExample: Son doudou perdu, le petit se mit à sangloter, les épaules secouées de hoquets.
  example: On l'entendait sangloter dans son oreiller trempé de larmes.
  plainEtymology: Vient d'un verbe latin qui veut dire « avoir le hoquet ».
  etymology: D'une altération populaire du latin singultare, « hoqueter ».
  etymons: [{ dictId: latin, headword: singultare, meaning: hoqueter }]
  synonyms: [pleurer]
  family: [sanglot, sanglotant]
- headword: sarcastique
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui se moque méchamment, comme celui qui dit « bravo ! » quand tu tombes.
    2: Qui se moque d'une façon blessante.
    3: Qui exprime ou pratique une raillerie mordante.
    4: D'une moquerie amère et méprisante, destinée à rabaisser celui qu'elle vise.
    5: Qui raille pour blesser. L'attaque est ouverte et a une victime, alors qu'un propos « ironique » peut rester léger ou passer inaperçu.
    6: En pragmatique, se dit d'un énoncé railleur à visée hostile, souvent un éloge apparent que l'intonation ou le contexte retourne en blâme.
    7: L'adjectif de la moquerie cruelle remonte à un verbe grec compris comme « déchirer la chair » ; il partage cette image de la parole qui entame avec « mordant » et « caustique ».
  childExample: Quand j'ai raté le but, il m'a lancé « quel champion ! » d'un ton sarcastique.
  example: Volontiers sarcastique, le critique félicita l'auteur d'avoir guéri ses insomnies.
  plainEtymology: Vient d'un mot grec qui désigne une moquerie qui mord.
  etymology: Dérivé de sarcasme, du grec σαρκασμός, « rire amer », rattaché à σάρξ, « chair ».
  etymons: [{ dictId: greek, headword: σαρκασμός, meaning: rire amer }, { dictId: greek, headword: σάρξ, meaning: chair }]
  synonyms: [caustique, railleur, mordant, sardonique]
  childSynonyms: [moqueur]
  family: [sarcasme, sarcastiquement]
- headword: satellite
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🛰️
  levels:
    1: Ce qui tourne autour d'une planète, comme la Lune autour de la Terre.
    2: Astre ou engin qui tourne autour d'une planète.
    3: Corps naturel ou artificiel en orbite autour d'un astre plus massif.
    4: Corps que la gravitation retient autour d'une planète ; employé seul, désigne souvent un engin d'observation ou de communication.
    5: Objet en orbite et, au figuré, ce qui vit dans la dépendance d'un centre. Il reste lié à son astre, quand la « sonde » part explorer au loin.
    6: En mécanique céleste, corps en chute libre permanente autour d'un autre ; à près de 36 000 kilomètres au-dessus de l'équateur, il peut être géostationnaire.
    7: Garde du corps à Rome, homme de main en français classique, le mot doit à Kepler de nommer les astres qui escortent Jupiter, puis tout corps en orbite.
  childExample: La Lune est le satellite naturel de la Terre.
  example: La fusée a placé en orbite un satellite de télécommunications.
  otherSenses:
    - { minLevel: 4, text: "Pays ou ville qui dépend étroitement d'un centre plus puissant." }
  plainEtymology: Vient d'un mot latin qui veut dire « garde du corps ».
  etymology: Du latin satelles, « garde, membre d'une escorte ».
  etymons: [{ dictId: latin, headword: satelles, meaning: garde du corps }]
  synonyms: [lune]
  family: [satelliser, satellitaire]
- headword: satire
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Histoire ou dessin qui fait rire des défauts des gens, par exemple d'un roi vaniteux.
    2: Œuvre qui critique en se moquant.
    3: Écrit ou discours qui attaque les vices d'une personne ou d'une société en les ridiculisant.
    4: Critique moqueuse qui grossit les travers de son temps pour les dénoncer et, si possible, les corriger.
    5: Dénonciation par le ridicule, dans quelque genre que ce soit. Elle vise des mœurs réelles, tandis que la « parodie » prend une œuvre pour cible.
    6: En histoire littéraire, poème qui censure les mœurs, enjoué chez Horace, indigné chez Juvénal, et illustré en France par Régnier et Boileau.
    7: Le « mélange » latin, genre que Quintilien revendique pour Rome, est devenu le nom de toute critique railleuse ; on l'a longtemps rattaché à tort aux satyres grecs.
  childExample: Cette fable est une satire qui se moque des rois trop orgueilleux.
  example: Les Lettres persanes offrent une satire mordante de la société française.
  plainEtymology: Vient d'un mot latin qui voulait dire « mélange ».
  etymology: Du latin satira, variante de satura, « mélange », puis « poème critiquant les mœurs ».
  etymons: [{ dictId: latin, headword: satura, meaning: mélange }]
  synonyms: [caricature, charge, pamphlet]
  childSynonyms: [moquerie]
  family: [satirique, satiriste]
- headword: sauvage
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🐺
  levels:
    1: Qui vit en liberté dans la nature, comme le loup ou le sanglier.
    2: Qui vit ou pousse dans la nature, sans que l'homme s'en occupe.
    3: Se dit d'un animal non domestiqué ou d'une plante non cultivée.
    4: Qui échappe à l'emprise humaine, et suscite par là autant de crainte que de rêves de liberté.
    5: Resté à l'état de nature ; au figuré, rebelle aux règles. N'implique pas la cruauté, contrairement à « féroce », puisque la biche l'est autant que le tigre.
    6: En biologie, se dit d'une population que l'homme n'a pas sélectionnée et, en génétique, de la forme de référence d'un gène, opposée aux formes mutantes.
    7: Proprement « de la forêt », le mot qualifie ce qui vit hors de l'espace cultivé ; son application à des peuples, déjà critiquée par Montaigne, est aujourd'hui rejetée.
  childExample: Le loup est un animal sauvage, le chien un animal domestique.
  example: Relâché dans les Vosges, le lynx est retourné à la vie sauvage.
  otherSenses:
    - { minLevel: 2, text: "Se dit d'un lieu que l'homme n'a pas transformé." }
    - { minLevel: 2, text: "Qui fuit la compagnie des autres." }
    - { minLevel: 3, text: "D'une grande brutalité." }
    - { minLevel: 3, text: "Qui se fait sans autorisation, en dehors des règles." }
  plainEtymology: Vient d'un mot latin qui veut dire « de la forêt ».
  etymology: Du latin silvaticus, « des bois », dérivé de silva, « forêt ».
  etymons: [{ dictId: latin, headword: silvaticus, meaning: des bois }, { dictId: latin, headword: silva, meaning: forêt }]
  synonyms: [indompté, inapprivoisé]
  family: [sauvagement, sauvagerie, sauvageon]
- headword: saveur
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 👅
  levels:
    1: Ce que ta langue sent quand tu manges, comme le sucré d'une fraise.
    2: Goût particulier d'un aliment ou d'une boisson.
    3: Qualité d'une substance perçue par le sens du goût.
    4: Goût propre à un mets, généralement agréable, que l'on prend le temps de distinguer.
    5: Impression produite sur la langue et, au figuré, charme piquant. Elle appartient à la chose, tandis que « goût » nomme aussi la faculté qui la perçoit.
    6: En physiologie, sensation issue des récepteurs gustatifs, sucrée, salée, acide, amère ou umami, à distinguer de l'arôme, perçu par voie rétronasale.
    7: Qualité sensible au palais, elle partage sa racine avec « savoir », le verbe latin signifiant avoir du goût et du jugement ; Barthes joue de cette parenté dans sa Leçon.
  childExample: Le citron laisse une saveur acide sur la langue.
  example: Cueillies trop tôt, ces tomates sont fades et sans saveur.
  otherSenses:
    - { minLevel: 4, text: "Charme, piquant d'un propos ou d'un moment." }
  plainEtymology: Vient d'un mot latin qui veut dire « goût ».
  etymology: Du latin sapor, « goût », de sapere, « avoir du goût ».
  etymons: [{ dictId: latin, headword: sapor, meaning: goût }, { dictId: latin, headword: sapere, meaning: avoir du goût }]
  synonyms: [goût, sapidité]
  family: [savourer, savoureux]
- headword: savourer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Manger tout doucement pour bien sentir le goût, comme un chocolat qu'on laisse fondre.
    2: Manger ou boire lentement, avec plaisir.
    3: Consommer avec lenteur et attention pour apprécier pleinement le goût.
    4: Faire durer un plaisir de bouche en s'y consacrant tout entier.
    5: Jouir lentement d'un mets ou, au figuré, d'un moment. On cherche le plaisir, alors qu'on peut « déguster » pour juger.
    6: Goûter en s'attardant ; la psychologie positive nomme ainsi le fait de porter son attention sur une expérience agréable afin de l'intensifier.
    7: Verbe de la délectation lente, il passe dès le Moyen Âge de la bouche à l'âme, dans une culture où la lecture méditée se compare à une mastication.
  childExample: Je lèche ma glace tout doucement pour bien la savourer.
  example: Il prit le temps de savourer son café, à petites gorgées, les yeux mi-clos.
  otherSenses:
    - { minLevel: 3, text: "Profiter pleinement d'un moment heureux ou d'un succès." }
  plainEtymology: Vient du mot « saveur ».
  etymology: Dérivé ancien de saveur, du latin sapor, « goût ».
  etymons: [{ dictId: latin, headword: sapor, meaning: goût }]
  synonyms: [déguster, goûter, apprécier]
  family: [saveur, savoureux]
- headword: savoureux
  partOfSpeech: adjective
  minLevel: 2
  emoji: 😋
  forms: [savoureuse]
  levels:
    1: Qui a très bon goût, comme une pêche bien mûre.
    2: Qui a beaucoup de goût et se mange avec plaisir.
    3: Dont le goût est riche et agréable.
    4: Qui flatte le palais par un goût plein, sur lequel on aime s'attarder.
    5: Riche en goût et, au figuré, plein de piquant. Dit la générosité de la sensation, quand « exquis » en dit la délicatesse.
    6: Agréable au goût. En analyse sensorielle, le terme relève du jugement de plaisir, alors que « sapide » constate seulement qu'une substance excite les papilles.
    7: Dit des mets qui plaisent au palais, l'adjectif qualifiait aussi dans la lyrique médiévale la douceur d'aimer ; son emploi figuré va aujourd'hui à l'anecdote et au parler pittoresque.
  childExample: Ce poulet rôti est si savoureux que j'en reprends.
  example: Longuement mijoté avec des herbes, le ragoût n'en sera que plus savoureux.
  otherSenses:
    - { minLevel: 4, text: "Amusant et piquant, en parlant d'un récit ou d'un détail." }
  plainEtymology: Veut dire « plein de saveur ».
  etymology: De la famille de saveur, issu du latin sapor, « goût ».
  etymons: [{ dictId: latin, headword: sapor, meaning: goût }]
  synonyms: [délicieux, succulent, goûteux]
  family: [saveur, savourer, savoureusement]
- headword: scepticisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  emoji: 🤨
  levels:
    1: Quand tu as du mal à croire un copain qui dit avoir vu un dragon.
    2: Attitude de celui qui doute de ce qu'on lui affirme.
    3: Tendance à ne pas croire sans preuves, ou à douter d'une réussite.
    4: Disposition au doute, qui va de la saine prudence critique à l'incrédulité désabusée.
    5: Refus d'adhérer à ce qui n'est pas établi. Opposé au « dogmatisme », il s'abstient de conclure, là où le « nihilisme » nie.
    6: En théorie de la connaissance, mise en doute de la possibilité de justifier nos croyances, toute preuve menant à une régression, à un cercle ou à un postulat.
    7: Chez les héritiers de Pyrrhon, examen sans fin qui suspend le jugement et procure la tranquillité ; la redécouverte de Sextus Empiricus en fit le doute que Descartes voulut surmonter.
  childExample: Maman écoute mon histoire de dragon avec scepticisme, elle n'y croit guère.
  example: Faute de preuves, l'annonce de ce remède miracle fut accueillie avec scepticisme.
  otherSenses:
    - { minLevel: 4, text: "Doctrine philosophique qui suspend le jugement, faute de pouvoir atteindre une certitude." }
  plainEtymology: Vient d'un mot grec qui veut dire « qui examine ».
  etymology: Dérivé de sceptique, du grec σκεπτικός, « qui examine », de σκέπτομαι, « observer ».
  etymons: [{ dictId: greek, headword: σκεπτικός, meaning: qui examine }, { dictId: greek, headword: σκέπτομαι, meaning: observer }]
  synonyms: [doute, incrédulité, défiance]
  family: [sceptique, sceptiquement]
- headword: schisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Quand des gens de la même religion se fâchent et se séparent en deux groupes.
    2: Séparation entre les croyants d'une même religion.
    3: Rupture par laquelle une partie des fidèles cesse de reconnaître l'autorité de leur Église.
    4: Division d'une communauté religieuse, vécue comme une déchirure dont chaque camp accuse l'autre.
    5: Rupture de l'unité d'une Église et, par extension, d'un parti. Il porte sur l'obéissance, tandis que l'« hérésie » porte sur la doctrine.
    6: En droit canonique, séparation consistant à refuser la soumission au pape ou la communion avec ceux qui le reconnaissent ; elle entraîne l'excommunication.
    7: Déchirure d'une étoffe dans les Évangiles, dissension chez saint Paul, le mot s'est fixé sur les grandes ruptures ecclésiales, celle de 1054 et celle de 1378.
  childExample: Un schisme a séparé les chrétiens en catholiques et en orthodoxes.
  example: Le schisme de 1054 sépara les Églises de Rome et de Constantinople.
  plainEtymology: Vient d'un verbe grec qui veut dire « fendre ».
  etymology: Du latin chrétien schisma, pris au grec σχίσμα, « déchirure », de σχίζω, « fendre ».
  etymons: [{ dictId: latin, headword: schisma, meaning: séparation }, { dictId: greek, headword: σχίσμα, meaning: déchirure }, { dictId: greek, headword: σχίζω, meaning: fendre }]
  synonyms: [scission, dissidence, rupture]
  childSynonyms: [séparation]
  family: [schismatique]
- headword: scintiller
  partOfSpeech: verb
  minLevel: 2
  emoji: ✨
  levels:
    1: Briller à tout petits coups, comme les étoiles dans la nuit.
    2: Briller en lançant de petits éclats de lumière.
    3: Émettre ou renvoyer une lumière dont l'éclat varie rapidement.
    4: Jeter de menus feux tremblants, qui donnent une impression de féerie.
    5: Briller par éclats brefs et répétés. Suppose des points lumineux, alors que « miroiter » se dit d'une surface et « luire » d'une clarté égale.
    6: En astronomie, varier rapidement d'éclat sous l'effet de la turbulence atmosphérique, ce que font les étoiles, sources ponctuelles, bien plus que les planètes.
    7: Pendant savant d'« étinceler », issu du même nom latin, il s'est réservé la lumière intermittente et a laissé au mot populaire la vivacité de l'éclat.
  childExample: La nuit, je regarde les étoiles scintiller.
  example: On voyait scintiller au loin les mille petites lumières tremblantes du port.
  plainEtymology: Vient d'un mot latin qui veut dire « étincelle ».
  etymology: Du latin scintillare, « étinceler », de scintilla, « étincelle ».
  etymons: [{ dictId: latin, headword: scintillare, meaning: étinceler }, { dictId: latin, headword: scintilla, meaning: étincelle }]
  synonyms: [étinceler, briller, miroiter]
  family: [scintillant, scintillement, scintillation]
- headword: scolastique
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Au temps des chevaliers, façon d'étudier en discutant le pour et le contre de vieux livres.
    2: Enseignement donné dans les universités du Moyen Âge.
    3: Philosophie et théologie médiévales, qui cherchaient à accorder la foi chrétienne et la raison.
    4: Pensée des écoles médiévales, nourrie d'Aristote, réputée pour sa rigueur et raillée pour ses subtilités.
    5: Philosophie universitaire du Moyen Âge et, péjorativement, toute doctrine figée en formules. L'« humanisme » se définit contre elle par le retour aux sources et à l'éloquence.
    6: Pour les médiévistes, méthode d'enseignement qui va du commentaire des autorités à la question disputée, et dont la Somme théologique de Thomas d'Aquin offre le modèle.
    7: Lointaine héritière du loisir studieux des Grecs, la pensée de l'École médiévale doit son renom de verbalisme aux humanistes et aux cartésiens ; Gilson a montré ce que Descartes lui devait.
  childExample: Au Moyen Âge, les étudiants apprenaient à raisonner grâce à la scolastique.
  example: Thomas d'Aquin porta la scolastique à son apogée en conciliant Aristote et la foi.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 6, text: "Propre à l'enseignement médiéval ; péjorativement, formaliste et abstrait à l'excès." }
  plainEtymology: Vient d'un mot latin qui veut dire « de l'école ».
  etymology: Du latin scholasticus, « d'école », qui remonte au grec σχολή, « loisir, étude ».
  etymons: [{ dictId: latin, headword: scholasticus, meaning: d'école }, { dictId: greek, headword: σχολή, meaning: loisir studieux }]
  family: [scolaire, école, scolie]
- headword: scrupule
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Petite gêne qui te retient de prendre le dernier gâteau, par peur de mal faire.
    2: Hésitation que l'on a quand on craint de mal agir.
    3: Inquiétude de la conscience qui fait hésiter devant un acte.
    4: Doute moral sur un point parfois minime, signe d'une conscience délicate ; en manquer, c'est être prêt à tout.
    5: Crainte de commettre une faute et, par extension, souci d'exactitude. Il précède d'ordinaire l'acte et le retient, tandis que le « remords » le suit.
    6: En théologie morale, crainte mal fondée de pécher là où il n'y a pas de faute ; la psychiatrie en rapproche les formes graves des troubles obsessionnels.
    7: Petit caillou pointu en latin, le mot figurait déjà chez Cicéron le souci qui blesse la conscience ; il a aussi nommé un poids infime des apothicaires.
  childExample: Ce tricheur a copié sur son voisin sans le moindre scrupule.
  example: Un dernier scrupule le retint d'ouvrir cette lettre qui ne lui était pas destinée.
  plainEtymology: Vient d'un mot latin qui veut dire « petit caillou pointu ».
  etymology: Du latin scrupulus, « petite pierre pointue », au figuré « inquiétude ».
  etymons: [{ dictId: latin, headword: scrupulus, meaning: petite pierre pointue }]
  synonyms: [hésitation, cas de conscience]
  family: [scrupuleux, scrupuleusement]
- headword: scrupuleux
  partOfSpeech: adjective
  minLevel: 4
  forms: [scrupuleuse]
  levels:
    1: Qui tient à bien faire, au point de rendre un centime reçu en trop.
    2: Très honnête et très attentif à respecter les règles.
    3: Qui fait preuve d'une grande exigence morale et d'un soin extrême.
    4: Qui redoute la moindre faute et remplit ses devoirs avec une exactitude parfois inquiète.
    5: Exact par conscience. Son soin a un motif moral, alors que celui du « méticuleux » tient au goût du détail.
    6: Qui craint de faillir ; les directeurs de conscience nommaient ainsi le fidèle qui voit partout des péchés et recommence sans fin ses confessions.
    7: Rocailleux, puis vétilleux en latin, l'adjectif de la conscience inquiète est devenu un éloge de la probité ; précédé de « peu », il forme une litote pour la malhonnêteté.
  childExample: Ce marchand scrupuleux m'a couru après pour me rendre un centime.
  example: Un garagiste peu scrupuleux lui a facturé des réparations imaginaires.
  plainEtymology: Vient d'un mot latin qui voulait dire « plein de petits cailloux ».
  etymology: Du latin scrupulosus, « rocailleux », puis « minutieux », de scrupulus, « petit caillou ».
  etymons: [{ dictId: latin, headword: scrupulosus, meaning: minutieux }, { dictId: latin, headword: scrupulus, meaning: petit caillou }]
  synonyms: [consciencieux, honnête, méticuleux]
  family: [scrupule, scrupuleusement]
- headword: scruter
  partOfSpeech: verb
  minLevel: 3
  emoji: 🔍
  levels:
    1: Regarder très attentivement, comme un marin qui cherche une île au loin.
    2: Observer longuement pour découvrir quelque chose.
    3: Examiner avec une grande attention afin de discerner ce qui est peu visible.
    4: Fouiller du regard, avec une insistance qui trahit l'attente ou le soupçon.
    5: Explorer des yeux ou, au figuré, par la pensée. On cherche un signe caché, alors que « contempler » ne cherche rien.
    6: Examiner à fond ; en informatique, interroger un périphérique à intervalles réguliers pour détecter un changement d'état.
    7: Les Latins rattachaient ce verbe de la fouille aux hardes que l'on retourne ; le français l'a dit de l'examen des cœurs et des Écritures autant que du regard.
  childExample: Le pirate prend sa longue-vue pour scruter l'horizon.
  example: Elle ne cessait de scruter le visage du médecin pour y découvrir un indice.
  plainEtymology: Vient d'un verbe latin qui veut dire « fouiller ».
  etymology: Du latin scrutari, « fouiller, explorer ».
  etymons: [{ dictId: latin, headword: scrutari, meaning: fouiller }]
  synonyms: [examiner, observer, sonder, inspecter]
  family: [scrutateur, scrutin]
- headword: sculpture
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🗿
  levels:
    1: L'art de faire des statues en taillant la pierre ou le bois.
    2: Art de créer des formes en taillant ou en modelant une matière.
    3: Art de produire des œuvres en trois dimensions par taille, modelage, fonte ou assemblage.
    4: Art du volume, qui donne à la matière une présence et joue avec l'espace et la lumière.
    5: Art des formes en volume, ronde-bosse ou relief. Plus large que la « statuaire », elle comprend l'ornement et les œuvres abstraites.
    6: Art du volume que la théorie de la Renaissance, avec Michel-Ange, définit par le retrait de matière, en l'opposant au modelage, qui procède par ajout.
    7: Nom latin de la taille et de la gravure, il couvre tout art des trois dimensions ; Hegel y voyait l'art classique par excellence, où l'esprit coïncide avec le corps.
  childExample: À l'atelier de sculpture, j'apprends à tailler un oiseau dans le bois.
  example: Camille Claudel voua sa vie à la sculpture, taillant elle-même le marbre.
  otherSenses:
    - { minLevel: 1, text: "Objet taillé ou modelé par un artiste, comme une statue." }
  plainEtymology: Vient d'un verbe latin qui veut dire « tailler ».
  etymology: Du latin sculptura, dérivé de sculpere, « tailler, graver ».
  etymons: [{ dictId: latin, headword: sculptura, meaning: sculpture }, { dictId: latin, headword: sculpere, meaning: tailler }]
  synonyms: [statuaire]
  family: [sculpter, sculpteur, sculptural]
- headword: sécheresse
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Quand il ne pleut plus pendant longtemps et que la terre se fend.
    2: Longue période sans pluie, pendant laquelle l'eau manque.
    3: Insuffisance prolongée des pluies, qui épuise les sols et les cours d'eau.
    4: Manque d'eau durable et anormal, subi comme un fléau pour les récoltes et les populations.
    5: Déficit d'eau et, au figuré, absence de sensibilité. C'est un épisode, alors que l'« aridité » est le trait permanent d'un climat.
    6: Déficit hydrique que les climatologues disent météorologique, agricole ou hydrologique, selon qu'il touche les précipitations, l'humidité des sols ou les nappes et les rivières.
    7: État de ce qui est privé d'eau, le mot a servi aux mystiques pour l'âme privée de consolation, et aux critiques pour un style dépourvu d'agrément.
  childExample: Il n'a pas plu depuis des mois, et la sécheresse a jauni les prés.
  example: En raison de la sécheresse, le préfet interdit d'arroser les jardins.
  otherSenses:
    - { minLevel: 3, text: "État de ce qui manque d'humidité, comme la peau ou l'air." }
    - { minLevel: 4, text: "Froideur, manque de douceur dans le ton ou le caractère." }
  plainEtymology: Vient de l'adjectif « sec ».
  etymology: Dérivé de sec, sèche, du latin siccus, « sec ».
  etymons: [{ dictId: latin, headword: siccus, meaning: sec }]
  synonyms: [aridité]
  family: [sec, sécher, dessécher, assécher]
- headword: secourir
  partOfSpeech: verb
  minLevel: 2
  emoji: 🛟
  levels:
    1: Aider quelqu'un en danger, comme le font les pompiers.
    2: Venir en aide à une personne blessée ou en danger.
    3: Porter assistance à quelqu'un qui se trouve en péril ou dans le besoin.
    4: Intervenir sans tarder auprès de celui qui ne peut se tirer seul de la détresse.
    5: Assister dans un danger ou dans la misère. Plus pressant qu'« aider », il ne garantit pas le succès qu'exprime « sauver ».
    6: Porter assistance à une personne en péril, ce dont le droit pénal français fait une obligation dès lors qu'on le peut sans risque pour soi ni pour autrui.
    7: Accourir auprès de quelqu'un, selon le latin ; l'aide ainsi nommée fut militaire pour la place assiégée, charitable pour le pauvre, avant de devenir un service public d'urgence.
  childExample: Les pompiers arrivent vite pour secourir les blessés.
  example: Le cargo s'est dérouté pour secourir les naufragés.
  plainEtymology: Vient d'un verbe latin qui veut dire « courir vers quelqu'un pour l'aider ».
  etymology: Du latin succurrere, « accourir à l'aide », formé sur currere, « courir ».
  etymons: [{ dictId: latin, headword: succurrere, meaning: accourir à l'aide }, { dictId: latin, headword: currere, meaning: courir }]
  synonyms: [aider, assister]
  family: [secours, secouriste, secourisme, secourable]
- headword: séculaire
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui a plus de cent ans, comme un très vieux chêne.
    2: Qui existe depuis des centaines d'années.
    3: Qui date d'un ou de plusieurs siècles.
    4: Vieux de plusieurs siècles, et que cette durée rend vénérable ou difficile à ébranler.
    5: Qui a traversé les siècles. Moins précis que « centenaire », il ne doit pas être confondu avec « séculier », qui s'oppose à religieux.
    6: Qui s'étend sur des siècles ; astronomes et économistes qualifient ainsi une variation lente et cumulative, par opposition aux fluctuations périodiques.
    7: D'abord dit des jeux que Rome célébrait une fois par siècle, l'adjectif est passé de la périodicité à la grande ancienneté, laissant à son doublet « séculier » le sens de mondain.
  childExample: Ce chêne séculaire a été planté il y a trois cents ans.
  example: Le traité mit fin à une rivalité séculaire, née quatre cents ans plus tôt.
  otherSenses:
    - { minLevel: 6, text: "Qui a lieu une fois tous les cent ans." }
  plainEtymology: Vient d'un mot latin qui veut dire « siècle ».
  etymology: Du latin saecularis, dérivé de saeculum, « génération, siècle ».
  etymons: [{ dictId: latin, headword: saecularis, meaning: du siècle }, { dictId: latin, headword: saeculum, meaning: siècle }]
  synonyms: [centenaire, ancestral]
  childSynonyms: [ancien, vieux]
  family: [siècle, multiséculaire, séculier]
- headword: sécularisation
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Quand la religion prend moins de place dans un pays, à l'école ou dans les fêtes.
    2: Recul de la place de la religion dans la vie d'une société.
    3: Évolution par laquelle les institutions et les mœurs se détachent de l'autorité religieuse.
    4: Lent mouvement qui fait de la croyance un choix privé et non plus le cadre de la vie commune.
    5: Perte d'emprise sociale de la religion. Processus culturel diffus, elle se distingue de la « laïcisation », action politique menée sur les institutions.
    6: En sociologie, autonomisation du droit, de la science et de l'économie à l'égard du religieux, souvent rapprochée du désenchantement du monde décrit par Weber.
    7: Terme canonique pour le retour d'un moine ou d'un bien au siècle, il nomme le passage moderne du sacré au profane ; Blumenberg conteste qu'on y lise, avec Löwith, une théologie déguisée.
  childExample: Avec la sécularisation, Noël est devenu pour beaucoup une fête sans religion.
  example: La chute de la pratique religieuse témoigne de la sécularisation des sociétés européennes.
  otherSenses:
    - { minLevel: 6, text: "Transfert d'un bien d'Église à l'État ou à des laïcs." }
  plainEtymology: Vient d'un mot latin qui désignait le monde, par opposition à la vie religieuse.
  etymology: Dérivé de séculariser, formé sur le latin saecularis, de saeculum, « siècle », chez les chrétiens « monde profane ».
  etymons: [{ dictId: latin, headword: saecularis, meaning: du siècle }, { dictId: latin, headword: saeculum, meaning: siècle }]
  synonyms: [laïcisation]
  family: [séculariser, séculier, siècle]
- headword: sédentaire
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui habite toujours au même endroit, au lieu de voyager avec sa tente et son troupeau.
    2: Qui vit dans un lieu fixe, contrairement aux nomades.
    3: Se dit d'une population dont l'habitat est établi de façon permanente.
    4: Fixé en un lieu, avec ce que cela suppose d'enracinement ou d'immobilité.
    5: Qui ne change pas de résidence ou, par extension, bouge peu. Décrit un mode de vie, quand « casanier » exprime un goût.
    6: En archéologie, qualifie un groupe occupant un site toute l'année ; les Natoufiens du Levant montrent que cet état a pu précéder l'agriculture.
    7: Le latin le disait de l'artisan qui travaille assis ; étendu aux peuples à demeure fixe, le mot retrouve son sens premier dans le vocabulaire de la santé publique.
  childExample: En bâtissant des villages, l'homme a cessé d'être nomade pour devenir sédentaire.
  example: Autrefois nomade, ce peuple d'éleveurs est aujourd'hui sédentaire.
  otherSenses:
    - { minLevel: 3, text: "Qui reste souvent assis et fait peu d'exercice." }
  plainEtymology: Vient d'un verbe latin qui veut dire « être assis ».
  etymology: Du latin sedentarius, « qui travaille assis », de sedere, « être assis ».
  etymons: [{ dictId: latin, headword: sedentarius, meaning: qui travaille assis }, { dictId: latin, headword: sedere, meaning: être assis }]
  synonyms: [fixe, établi]
  family: [sédentarité, sédentariser, sédentarisation]
- headword: sédition
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 6
  levels:
    1: Quand des soldats ou des habitants s'entendent pour se dresser contre les chefs du pays.
    2: Révolte préparée contre ceux qui gouvernent.
    3: Soulèvement concerté contre l'autorité publique.
    4: Révolte vue du côté du pouvoir, qui la dénonce comme un crime contre l'ordre.
    5: Entreprise collective de rébellion contre l'État. Elle suppose des meneurs, à la différence de l'« émeute », et condamne ce qu'« insurrection » peut glorifier.
    6: En philosophie politique, discorde qui dresse une partie de la cité contre le souverain ; Hobbes en fait la maladie de l'État, dont la guerre civile est la mort.
    7: Expliqué par Cicéron comme le fait, pour des citoyens, d'aller chacun de son côté, le terme répond à la stasis grecque avant de qualifier le soulèvement criminel des sujets.
  childExample: Le roi fit arrêter les chefs de la sédition, qui voulaient le renverser.
  example: Pour avoir appelé les troupes à se soulever, il fut accusé de sédition.
  plainEtymology: Vient d'un mot latin qui veut dire « action d'aller à part ».
  etymology: Du latin seditio, « discorde, soulèvement », formé de sed-, « à part », et de ire, « aller ».
  etymons: [{ dictId: latin, headword: seditio, meaning: soulèvement }, { dictId: latin, headword: ire, meaning: aller }]
  synonyms: [insurrection, rébellion, soulèvement]
  childSynonyms: [révolte]
  family: [séditieux, séditieusement]
- headword: ségrégation
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Quand on sépare injustement les gens, par exemple dans le bus, selon leur couleur de peau.
    2: Mise à l'écart d'un groupe de personnes à cause de leur origine.
    3: Séparation imposée à un groupe en raison de sa couleur de peau, de sa religion ou de sa condition.
    4: Mise à part, de droit ou de fait, qui maintient une population dans un rang inférieur.
    5: Séparation des groupes dans les lieux de vie. Elle inscrit l'inégalité dans l'espace, alors que la « discrimination » peut s'exercer sans séparer.
    6: En sociologie urbaine, inégale répartition des groupes entre les quartiers ; le modèle de Schelling montre qu'elle peut naître de préférences individuelles modérées.
    7: Séparation d'avec le troupeau, selon l'étymologie, ce terme savant et neutre a reçu de l'anglais des États-Unis son sens dominant de mise à l'écart raciale instituée.
  childExample: Au temps de la ségrégation, enfants noirs et enfants blancs allaient dans des écoles séparées.
  example: Rosa Parks défia la ségrégation en refusant de céder sa place à un passager blanc.
  plainEtymology: Vient d'un verbe latin qui veut dire « séparer du troupeau ».
  etymology: Du latin segregatio, de segregare, « mettre à part », formé sur grex, « troupeau ».
  etymons: [{ dictId: latin, headword: segregatio, meaning: séparation }, { dictId: latin, headword: grex, meaning: troupeau }]
  synonyms: [séparation, apartheid]
  family: [ségrégationniste, ségrégatif, grégaire]
- headword: séisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Quand le sol se met à trembler et secoue les maisons.
    2: Tremblement de terre, plus ou moins violent.
    3: Secousse du sol provoquée par la rupture brutale de roches en profondeur.
    4: Ébranlement soudain de l'écorce terrestre, imprévisible et parfois dévastateur, qui se propage depuis un foyer.
    5: Secousse terrestre et, au figuré, bouleversement brutal. Plus technique que « tremblement de terre », il couvre aussi les mouvements que seuls les instruments détectent.
    6: En géophysique, glissement soudain sur une faille, qui libère sous forme d'ondes l'énergie élastique accumulée ; la magnitude en mesure la source, l'intensité les effets locaux.
    7: Repris au grec à la fin du XIXe siècle, quand naissait leur étude instrumentale, le mot nomme ces tremblements du sol qu'Aristote attribuait à des souffles souterrains.
  childExample: Pendant le séisme, le sol a tremblé et les murs se sont fissurés.
  example: Un séisme de magnitude 7 a frappé le nord du Japon.
  otherSenses:
    - { minLevel: 4, text: "Bouleversement soudain, notamment en politique." }
  plainEtymology: Vient d'un mot grec qui veut dire « secousse ».
  etymology: Du grec σεισμός, « ébranlement », de σείω, « secouer ».
  etymons: [{ dictId: greek, headword: σεισμός, meaning: ébranlement }, { dictId: greek, headword: σείω, meaning: secouer }]
  synonyms: [tremblement de terre, secousse]
  family: [sismique, sismographe, sismologie]
- headword: sémantique
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: L'étude de ce que veulent dire les mots, comme « souris », l'animal ou l'objet.
    2: Science qui s'intéresse au sens des mots et des phrases.
    3: Partie de la linguistique qui étudie la signification.
    4: Étude de la manière dont les mots prennent sens, se combinent et changent de valeur avec le temps.
    5: Étude du sens inscrit dans la langue. Elle se distingue de la « syntaxe », qui règle les combinaisons, et de la « pragmatique », qui considère l'usage en contexte.
    6: Théorie de la signification ; en logique, depuis Tarski, interprétation d'un langage formel qui fixe les conditions de vérité de ses formules.
    7: Michel Bréal baptise ainsi en 1883 la science des significations, conçue comme histoire de leurs changements ; le structuralisme en fera l'analyse d'un système d'oppositions.
  childExample: Chercher tous les sens du mot « feuille », c'est faire de la sémantique.
  example: La phonétique étudie les sons de la langue ; la sémantique, le sens.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 4, text: "Qui concerne le sens des mots." }
  plainEtymology: Vient d'un verbe grec qui veut dire « signifier ».
  etymology: Du grec σημαντικός, « qui signifie », de σημαίνω, « signifier ».
  etymons: [{ dictId: greek, headword: σημαντικός, meaning: qui signifie }, { dictId: greek, headword: σημαίνω, meaning: signifier }]
  family: [sémantiquement, sème, polysémie]
- headword: semer
  partOfSpeech: verb
  minLevel: 2
  emoji: 🌱
  levels:
    1: Mettre des graines dans la terre pour qu'elles poussent.
    2: Répandre des graines sur un sol préparé afin d'obtenir des plantes.
    3: Déposer des graines en terre, à la volée ou en lignes, pour les faire germer.
    4: Confier du grain à la terre, geste d'espérance dont le fruit ne viendra que plus tard.
    5: Mettre en terre des graines et, au figuré, propager. Prend d'ordinaire pour objet le grain, tandis qu'on « ensemence » un champ et qu'on « plante » un végétal déjà formé.
    6: En agronomie, implanter une culture par la graine, en réglant date, profondeur et densité, après labour ou directement sous un couvert végétal.
    7: Le verbe de la graine jetée en terre porte depuis l'Antiquité deux métaphores, la parole qui fructifie et l'acte dont on récoltera les suites.
  childExample: Nous allons semer des graines de radis dans le potager.
  example: Il faut semer le blé en octobre pour le moissonner en juillet.
  otherSenses:
    - { minLevel: 2, text: "Répandre çà et là des objets, ou faire naître partout la peur, le doute." }
    - { minLevel: 2, register: familiar, text: "Distancer quelqu'un qui vous poursuit." }
  plainEtymology: Vient d'un mot latin qui veut dire « graine ».
  etymology: Du latin seminare, « semer », de semen, « graine ».
  etymons: [{ dictId: latin, headword: seminare, meaning: semer }, { dictId: latin, headword: semen, meaning: graine }]
  synonyms: [ensemencer, répandre]
  family: [semence, semis, semeur, semailles, parsemer]
- headword: sémiotique
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: L'étude de tout ce qui veut dire quelque chose, comme un feu rouge ou un clin d'œil.
    2: Science qui étudie les signes, qu'ils soient des mots, des images ou des gestes.
    3: Théorie générale des signes et de la façon dont ils produisent du sens.
    4: Discipline qui déchiffre comme des langages la publicité, la mode, les récits ou les rites.
    5: Étude de tous les systèmes de signes. Elle déborde la « sémantique », limitée au sens linguistique, et concurrence « sémiologie », terme de Saussure.
    6: Science de la signification, conçue par Peirce comme relation entre signe, objet et interprétant, et par Greimas comme analyse des structures qui engendrent le sens d'un discours.
    7: D'abord partie de la médecine qui interprète les symptômes, elle devient chez Locke la doctrine des signes en général, programme que Peirce reprendra deux siècles plus tard.
  childExample: La sémiotique explique comment un panneau nous parle sans aucun mot.
  example: Umberto Eco enseignait la sémiotique, science générale des signes.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 6, text: "Relatif aux signes et à leur fonctionnement." }
  plainEtymology: Vient d'un mot grec qui veut dire « signe ».
  etymology: Du grec σημειωτική, « observation des symptômes », de σημεῖον, « signe ».
  etymons: [{ dictId: greek, headword: σημειωτική, meaning: observation des symptômes }, { dictId: greek, headword: σημεῖον, meaning: signe }]
  synonyms: [sémiologie]
  family: [sémioticien, sémiologie, sémantique]
- headword: sentencieux
  partOfSpeech: adjective
  minLevel: 7
  forms: [sentencieuse]
  levels:
    1: Qui parle le doigt levé, d'un air très sérieux, pour faire la leçon.
    2: Qui donne des leçons de morale en prenant un air important.
    3: Qui s'exprime par maximes, avec une gravité affectée.
    4: Qui débite des vérités générales d'un ton solennel, jusqu'à paraître ridicule.
    5: Qui affecte de parler en oracle. Il étale une sagesse, là où le « pédant » étale un savoir.
    6: En linguistique, qualifie sans blâme l'énoncé bref et autonome qui formule une vérité générale, proverbe, maxime ou adage ; couramment, le ton de qui en abuse.
    7: Riche de pensées, disait le latin, et ce fut longtemps un éloge du style fertile en maximes ; le discrédit des lieux communs n'en a laissé que la gravité pompeuse.
  childExample: D'un ton sentencieux, mon oncle déclare que l'avenir appartient à ceux qui se lèvent tôt.
  example: Grave et sentencieux, le notaire ne parlait que par maximes.
  plainEtymology: Vient d'un mot latin qui veut dire « plein de pensées ».
  etymology: Du latin sententiosus, « riche en pensées », de sententia, « avis, maxime ».
  etymons: [{ dictId: latin, headword: sententiosus, meaning: riche en pensées }, { dictId: latin, headword: sententia, meaning: maxime }]
  synonyms: [doctoral, pontifiant, pompeux]
  childSynonyms: [prétentieux]
  family: [sentence, sentencieusement]
- headword: sentier
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Petit chemin de terre où l'on marche l'un derrière l'autre.
    2: Chemin étroit dans la forêt, la campagne ou la montagne.
    3: Voie étroite réservée au passage des piétons et des animaux.
    4: Passage tracé par les pas, qui épouse le terrain et invite à la promenade.
    5: Voie plus étroite que le « chemin », impraticable aux voitures ; au figuré, ligne de conduite, dite battue quand tout le monde la suit.
    6: Voie piétonne ; en aménagement, itinéraire balisé qui ouvre un espace naturel au public tout en canalisant le piétinement.
    7: Voie étroite héritée de la semita latine, il figure chez les moralistes la montée ardue de la vertu, opposée à la large route du vice.
  childExample: Nous marchons en file sur le sentier qui traverse la forêt.
  example: Un sentier de randonnée, large d'un pas, grimpe jusqu'au col.
  plainEtymology: Vient d'un mot latin qui veut dire « petit chemin ».
  etymology: De la famille de sente, issu du latin semita, « chemin étroit ».
  etymons: [{ dictId: latin, headword: semita, meaning: chemin étroit }]
  synonyms: [chemin, sente, piste]
  family: [sente]
- headword: serein
  partOfSpeech: adjective
  minLevel: 3
  emoji: 😌
  forms: [sereine]
  levels:
    1: Calme et sans souci, comme toi quand tu sais ta leçon par cœur.
    2: Qui est tranquille et n'a pas d'inquiétude.
    3: Qui montre un calme profond, exempt de trouble et d'anxiété.
    4: Dont la paix vient de la confiance ou de la maîtrise de soi, même dans l'épreuve.
    5: Sans nuages, pour un ciel ; sans trouble, pour une âme. La paix est intérieure, alors qu'un visage « impassible » peut cacher l'agitation.
    6: Exempt de passion ; dans la langue judiciaire, se dit de débats soustraits aux pressions, condition d'un jugement impartial.
    7: Épithète latine du ciel pur, transportée à l'âme paisible ; Lucrèce loge ainsi les sages sur des hauteurs que n'atteignent pas les orages humains.
  childExample: J'ai bien révisé, alors je suis serein avant la dictée.
  example: La conscience en paix, il attendait le verdict d'un cœur serein.
  otherSenses:
    - { minLevel: 3, text: "Pur et sans nuages, en parlant du ciel." }
  plainEtymology: Vient d'un mot latin qui veut dire « sans nuages ».
  etymology: Du latin serenus, « pur, sans nuages », au figuré « paisible ».
  etymons: [{ dictId: latin, headword: serenus, meaning: sans nuages }]
  synonyms: [calme, paisible, tranquille]
  family: [sérénité, sereinement, rasséréner]
- headword: sérénité
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Grand calme dans le cœur, comme quand tu regardes les nuages, couché dans l'herbe.
    2: État d'une personne que rien n'inquiète.
    3: Tranquillité profonde d'un esprit sans trouble.
    4: Paix intérieure durable, souvent conquise sur les épreuves et tenue pour une marque de sagesse.
    5: Calme lumineux de l'âme ou, plus rarement, du ciel. Elle reste attentive au monde, ce qui la sépare de l'« indifférence ».
    6: En philosophie morale, égalité d'âme proche de l'ataraxie antique ; le mot a aussi servi à traduire la Gelassenheit de Heidegger, disposition à laisser être les choses.
    7: Pureté du ciel, puis calme de l'esprit, elle fut aussi un titre des empereurs tardifs et des doges, censés siéger au-dessus des agitations.
  childExample: Rien n'inquiète mamie, elle garde toujours sa sérénité.
  example: En paix avec lui-même, le vieux sage envisageait la mort avec sérénité.
  plainEtymology: Vient d'un mot latin qui désigne le beau temps.
  etymology: Du latin serenitas, « temps clair, calme », de serenus, « sans nuages ».
  etymons: [{ dictId: latin, headword: serenitas, meaning: temps clair }, { dictId: latin, headword: serenus, meaning: sans nuages }]
  synonyms: [calme, quiétude, tranquillité, paix]
  family: [serein, sereinement, rasséréner]
- headword: servitude
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  emoji: ⛓️
  levels:
    1: Vie de celui qui doit toujours obéir à un maître et ne peut pas partir.
    2: État d'une personne ou d'un peuple privé de liberté.
    3: État de dépendance totale envers un maître ou une puissance.
    4: Soumission durable et dégradante, à laquelle l'habitude finit parfois par faire consentir.
    5: Condition de qui dépend d'un maître ou, au figuré, de ses passions. Plus large qu'« esclavage », elle n'implique pas d'être la propriété d'autrui.
    6: État de sujétion ; Spinoza nomme ainsi l'impuissance de l'homme à gouverner ses affects, qui le livre à la fortune.
    7: Statut de l'esclave antique puis du serf, elle devient avec La Boétie une énigme politique, celle d'une soumission volontaire dont le tyran tire toute sa force.
  childExample: Les esclaves rêvaient de sortir de la servitude et de vivre libres.
  example: Le conquérant réduisit en servitude les peuples vaincus.
  otherSenses:
    - { minLevel: 5, text: "Contrainte liée à un métier ou à une situation." }
    - { minLevel: 6, text: "En droit, charge imposée à un terrain au profit d'un autre, comme un droit de passage." }
  plainEtymology: Vient d'un mot latin qui veut dire « esclave ».
  etymology: Du latin servitudo, « esclavage », de servus, « esclave ».
  etymons: [{ dictId: latin, headword: servitudo, meaning: esclavage }, { dictId: latin, headword: servus, meaning: esclave }]
  synonyms: [asservissement, esclavage, sujétion]
  family: [servir, servile, asservir, serf]
- headword: sève
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Liquide qui circule dans un arbre pour le nourrir, un peu comme ton sang.
    2: Liquide qui transporte la nourriture dans toutes les parties d'une plante.
    3: Liquide nutritif qui circule dans les végétaux, entre les racines et les feuilles.
    4: Suc nourricier des plantes, dont la montée au printemps symbolise le retour de la vie.
    5: Liquide circulant des végétaux et, au figuré, vigueur. Elle nourrit, contrairement à la « résine » et au « latex », sécrétions de défense.
    6: En physiologie végétale, solution dite brute quand elle monte par le xylème, chargée de minéraux, et élaborée quand le phloème distribue les sucres de la photosynthèse.
    7: Le latin n'atteste que le sens de vin cuit ; devenu le nom du suc des plantes, le mot se dit encore de la force d'un vin ou d'un style.
  childExample: Au printemps, la sève monte des racines jusqu'aux bourgeons.
  example: On entaille l'érable pour en recueillir la sève, dont on fait du sirop.
  otherSenses:
    - { minLevel: 4, register: formal, text: "Énergie, force de vie." }
  plainEtymology: Vient d'un mot latin qui désignait du jus de raisin cuit.
  etymology: Du latin sapa, « vin cuit », qui a dû signifier « suc ».
  etymons: [{ dictId: latin, headword: sapa, meaning: vin cuit }]
  synonyms: [suc]
- headword: sévère
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Qui gronde et punit à la moindre bêtise.
    2: Qui exige beaucoup et ne pardonne pas facilement.
    3: Qui juge ou sanctionne sans indulgence.
    4: Qui applique la règle sans complaisance, et inspire plus de respect ou de crainte que d'affection.
    5: Sans indulgence et, pour un style, sans ornement. On peut l'être avec justice, alors que « dur » suppose l'insensibilité.
    6: Rigoureux et sans complaisance ; en histoire de l'art, qualifie le style grave de la sculpture grecque qui abandonne, vers 480 avant notre ère, le sourire archaïque.
    7: Éloge romain de la gravité du juge, le mot dit le refus de l'indulgence ; son emploi pour une maladie ou des pertes graves s'est répandu sous l'influence de l'anglais.
  childExample: Ce maître sévère punit au moindre bavardage.
  example: Indulgent pour lui-même, il se montre très sévère envers les autres.
  otherSenses:
    - { minLevel: 3, text: "Sans ornement ni fantaisie, en parlant d'un vêtement ou d'un bâtiment." }
    - { minLevel: 3, text: "Grave, important, en parlant d'une défaite ou d'une maladie." }
  plainEtymology: Vient d'un mot latin qui veut dire « sérieux, dur ».
  etymology: Du latin severus, « grave, rigoureux ».
  etymons: [{ dictId: latin, headword: severus, meaning: grave }]
  synonyms: [strict, dur, exigeant]
  family: [sévérité, sévèrement]
- headword: sibyllin
  partOfSpeech: adjective
  register: formal
  minLevel: 6
  forms: [sibylline]
  levels:
    1: Très dur à comprendre, comme les paroles mystérieuses d'une magicienne.
    2: Dont le sens est caché, comme dans une énigme.
    3: Se dit d'un propos obscur, difficile à interpréter.
    4: D'une obscurité qui semble voulue et laisse supposer un secret.
    5: Obscur à la façon d'un oracle. Fait pressentir un sens à deviner, tandis que « confus » dénonce une pensée mal formée.
    6: Énigmatique ; en histoire romaine, qualifie les recueils d'oracles qu'un collège de prêtres consultait sur ordre du Sénat lors des prodiges.
    7: D'abord relatif aux prophétesses antiques, dont celle de Cumes, qui chez Virgile enveloppe le vrai de ténèbres, l'adjectif a perdu l'inspiration divine pour ne garder que l'obscurité.
  childExample: La sorcière a laissé un message sibyllin que personne ne comprend.
  example: Les journalistes tentaient de déchiffrer ce communiqué sibyllin, digne d'un oracle.
  plainEtymology: Vient du nom des sibylles, qui annonçaient l'avenir par énigmes.
  etymology: Du latin sibyllinus, qui remonte au grec Σίβυλλα, nom d'une prophétesse.
  etymons: [{ dictId: latin, headword: sibyllinus, meaning: de la sibylle }, { dictId: greek, headword: Σίβυλλα, meaning: sibylle }]
  synonyms: [énigmatique, obscur, hermétique, abscons]
  childSynonyms: [mystérieux]
  family: [sibylle]
- headword: silencieux
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🤫
  forms: [silencieuse]
  levels:
    1: Qui ne fait aucun bruit, comme un chat qui marche sur un tapis.
    2: Qui ne fait pas de bruit, ou bien où l'on n'entend rien.
    3: Qui a lieu ou fonctionne sans bruit ; où ne se perçoit aucun son.
    4: Dépourvu de bruit, d'une manière qui peut apaiser autant qu'inquiéter.
    5: Sans bruit ou sans parole. Décrit un état, peut-être passager, quand « taciturne » désigne un caractère.
    6: Qui n'émet aucun signal perceptible ; se dit en médecine d'une affection sans symptômes, en génétique d'une mutation qui laisse la protéine inchangée.
    7: Le latin distinguait silere, être sans bruit, de tacere, se taire ; issu du premier, l'adjectif français couvre à la fois le calme des choses et le mutisme des personnes.
  childExample: Le vol du hibou est si silencieux que la souris ne l'entend pas.
  example: Ce moteur électrique est tellement silencieux qu'on le croit arrêté.
  otherSenses:
    - { minLevel: 1, text: "Qui ne parle pas." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Dispositif qui atténue le bruit d'un moteur ou d'une arme." }
  plainEtymology: Vient d'un mot latin qui veut dire « silence ».
  etymology: Du latin silentiosus, dérivé de silentium, « silence ».
  etymons: [{ dictId: latin, headword: silentiosus, meaning: silencieux }, { dictId: latin, headword: silentium, meaning: silence }]
  synonyms: [calme, feutré, muet]
  family: [silence, silencieusement]
- headword: simulacre
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Une chose faite pour de faux, comme un combat où personne ne se touche.
    2: Ce qui imite une chose vraie sans l'être.
    3: Apparence ou action feinte qui se donne pour une réalité.
    4: Imitation qui garde les formes d'un acte en le vidant de sa substance, souvent pour tromper.
    5: Faux-semblant qui tient lieu de la chose. La « copie » avoue son modèle ; lui prétend en prendre la place.
    6: En philosophie, image trompeuse que Platon met au-dessous de la copie fidèle ; chez Baudrillard, signe sans original, qui précède et remplace le réel.
    7: Statue d'un dieu, puis idole, le mot latin nommait aussi chez Lucrèce les fines pellicules émanées des corps ; de ces images sans épaisseur vient le sens d'apparence vaine.
  childExample: Les acteurs font un simulacre de combat, sans jamais se toucher.
  example: Condamné d'avance, l'opposant n'eut droit qu'à un simulacre de procès.
  plainEtymology: Vient d'un mot latin qui veut dire « image, statue ».
  etymology: Du latin simulacrum, « image, fantôme », de simulare, « imiter ».
  etymons: [{ dictId: latin, headword: simulacrum, meaning: image }, { dictId: latin, headword: simulare, meaning: imiter }]
  synonyms: [semblant, faux-semblant, parodie]
  childSynonyms: [imitation]
  family: [simuler, simulation, simulateur]
- headword: simuler
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Faire semblant, comme quand on tousse exprès pour avoir l'air malade.
    2: Faire croire à un état ou à un sentiment que l'on n'a pas.
    3: Faire paraître réel ce qui ne l'est pas, en en imitant les signes.
    4: Contrefaire un mal ou une émotion, par calcul et pour en tirer avantage.
    5: Donner l'apparence de ce qui n'est pas ; c'est l'inverse de « dissimuler », qui cache ce qui est.
    6: Feindre ; en droit civil, conclure un acte apparent qui masque la convention véritable, consignée dans une contre-lettre.
    7: Rendre semblable, d'où feindre, dès le latin ; longtemps blâmé comme un mensonge en acte, le procédé est devenu avec le calcul numérique un moyen de connaître.
  childExample: Pour manquer l'école, Paul essaie de simuler un mal de ventre.
  example: L'attaquant fut averti pour avoir tenté de simuler une blessure.
  otherSenses:
    - { minLevel: 4, text: "Reproduire artificiellement un phénomène pour l'étudier ou pour s'entraîner." }
  plainEtymology: Vient d'un verbe latin qui veut dire « rendre semblable ».
  etymology: Du latin simulare, « imiter, feindre », de similis, « semblable ».
  etymons: [{ dictId: latin, headword: simulare, meaning: feindre }, { dictId: latin, headword: similis, meaning: semblable }]
  synonyms: [feindre, contrefaire, affecter]
  childSynonyms: [faire semblant, imiter]
  family: [simulation, simulateur, simulacre, dissimuler]
- headword: sincère
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Qui dit ce qu'il pense pour de vrai, comme un ami qui ne te ment pas.
    2: Qui montre ses vraies pensées et ses vrais sentiments.
    3: Qui s'exprime sans déguiser sa pensée ; réellement éprouvé, en parlant d'un sentiment.
    4: Dont les paroles s'accordent avec le cœur, ce qui n'empêche pas de se tromper.
    5: Qui ne feint pas. Il pense tout ce qu'il dit, tandis que l'homme « franc » dit tout ce qu'il pense.
    6: Exempt de tromperie ; en droit public, se dit d'un budget établi sans intention d'en fausser l'équilibre, ou d'un scrutin reflétant la volonté des électeurs.
    7: Pur et sans mélange en latin, le mot en vient à dire la fidélité à soi dont Rousseau fera un idéal ; l'explication par sine cera, « sans cire », est une légende.
  childExample: Sois sincère et dis-moi ce que tu penses vraiment de mon dessin.
  example: Son repentir était-il sincère, ou jouait-il la comédie ?
  plainEtymology: Vient d'un mot latin qui veut dire « pur ».
  etymology: Du latin sincerus, « pur, intact », au figuré « loyal ».
  etymons: [{ dictId: latin, headword: sincerus, meaning: pur }]
  synonyms: [franc, honnête, authentique]
  family: [sincérité, sincèrement]
- headword: sinistre
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Sombre et qui fait peur, comme une maison abandonnée dans la nuit.
    2: Qui est à la fois triste et inquiétant.
    3: Qui fait craindre un malheur ou inspire l'effroi par son aspect.
    4: Chargé d'une menace obscure ; par affaiblissement, d'un ennui accablant.
    5: Qui semble annoncer le malheur ou le crime. Ajoute une menace à la tristesse funèbre de « lugubre ».
    6: De mauvais augure ; dans le roman gothique, l'épithète fait du décor un présage et prépare le lecteur à la catastrophe.
    7: Le côté gauche, favorable dans l'ancien rite augural romain, était funeste pour les Grecs ; c'est cette valeur de mauvais présage qui a prévalu dans l'adjectif.
  childExample: La porte du château hanté s'ouvre avec un grincement sinistre.
  example: Un craquement sinistre annonça que la coque allait céder.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Événement qui cause de gros dégâts, comme un incendie ; dommage couvert par une assurance." }
  plainEtymology: Vient d'un mot latin qui veut dire « à gauche », côté qui passait pour porter malheur.
  etymology: Du latin sinister, « gauche », d'où « de mauvais présage ».
  etymons: [{ dictId: latin, headword: sinister, meaning: gauche }]
  synonyms: [lugubre, inquiétant, funèbre]
  childSynonyms: [effrayant]
  family: [sinistré, sinistrement, sinistrose]
- headword: sinueux
  partOfSpeech: adjective
  minLevel: 4
  forms: [sinueuse]
  levels:
    1: Qui tourne à gauche, puis à droite, comme un serpent qui avance.
    2: Qui fait beaucoup de courbes et de virages.
    3: Dont le tracé décrit une suite de courbes irrégulières.
    4: Qui progresse par détours souples, avec lenteur et parfois avec grâce.
    5: Qui ondule et, au figuré, ne va pas droit au but. Moins péjoratif que « tortueux », qui suggère la duplicité.
    6: En géomorphologie fluviale, se dit d'un chenal dont les courbes allongent sensiblement le cours par rapport à l'axe de la vallée.
    7: Formé sur le nom latin du pli de la toge, il qualifie la ligne ondoyante, celle où Hogarth plaçait le principe de la beauté.
  childExample: Ce chemin sinueux est plein de virages.
  example: Le cours sinueux de la Seine dessine de larges méandres.
  otherSenses:
    - { minLevel: 4, text: "Qui passe par des détours compliqués, en parlant d'une pensée ou d'un parcours." }
  plainEtymology: Vient d'un mot latin qui veut dire « courbe, pli ».
  etymology: Du latin sinuosus, dérivé de sinus, « courbe, pli ».
  etymons: [{ dictId: latin, headword: sinuosus, meaning: plein de replis }, { dictId: latin, headword: sinus, meaning: pli }]
  synonyms: [tortueux, ondoyant, serpentin]
  family: [sinuosité, sinuer, insinuer]
- headword: sobre
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui mange et boit peu, comme le chameau dans le désert.
    2: Qui ne mange et ne boit pas plus qu'il ne faut.
    3: Qui consomme avec modération et, en particulier, boit peu ou pas d'alcool.
    4: Qui s'en tient au nécessaire par discipline ou par goût, sans y voir une privation.
    5: Mesuré à table et, au figuré, dans ses paroles ou sa mise. Il évite l'excès, quand l'homme « austère » refuse le plaisir.
    6: Qui consomme peu ; en économie de l'énergie, qualifie un mode de vie qui réduit les besoins eux-mêmes, au lieu d'améliorer seulement le rendement des appareils.
    7: Contraire latin d'« ivre », l'adjectif s'est élargi à toute modération, puis à l'idéal classique d'un style qui obtient le plus d'effet avec le moins de moyens.
  childExample: Le chameau est un animal sobre, qui se contente de très peu.
  example: Celui qui conduit doit rester sobre et s'en tenir à l'eau.
  otherSenses:
    - { minLevel: 3, text: "Simple et discret, sans ornements inutiles." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui n'est pas ivre ».
  etymology: Du latin sobrius, « qui n'a pas bu », opposé à ebrius, « ivre ».
  etymons: [{ dictId: latin, headword: sobrius, meaning: qui n'a pas bu }, { dictId: latin, headword: ebrius, meaning: ivre }]
  synonyms: [tempérant, frugal, modéré]
  childSynonyms: [raisonnable]
  family: [sobriété, sobrement]
- headword: socialisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: L'idée que les usines et les richesses d'un pays devraient être partagées entre tous.
    2: Courant politique qui veut réduire les écarts entre riches et pauvres en partageant les richesses.
    3: Doctrine qui vise l'égalité sociale par la propriété collective ou le contrôle public de l'économie.
    4: Courant né de la critique du capitalisme industriel, partagé entre la voie révolutionnaire et la voie des réformes.
    5: Ensemble des doctrines qui subordonnent l'économie à l'intérêt collectif. Plus large que « communisme », le terme couvre la social-démocratie parlementaire comme des régimes à parti unique.
    6: En économie, système fondé sur la propriété sociale des moyens de production ; Mises jugeait qu'il rendait le calcul économique impossible, ce que Lange contesta.
    7: Répandu dans les années 1830, notamment par Pierre Leroux, comme antonyme d'« individualisme », le mot nomme les projets d'organisation collective du travail, qu'Engels divisera en utopiques et scientifique.
  childExample: Jean Jaurès défendait le socialisme et voulait mieux partager les richesses.
  example: Face au capitalisme, le socialisme de Jaurès prônait la propriété collective par la voie républicaine.
  plainEtymology: Vient de « social », qui remonte à un mot latin signifiant « compagnon ».
  etymology: Dérivé de social, du latin socialis, formé sur socius, « compagnon, allié ».
  etymons: [{ dictId: latin, headword: socialis, meaning: fait pour la société }, { dictId: latin, headword: socius, meaning: compagnon }]
  family: [socialiste, social, société, socialiser]
- headword: solennel
  partOfSpeech: adjective
  minLevel: 4
  forms: [solennelle]
  levels:
    1: Très sérieux et très important, comme le moment où l'on couronne un roi.
    2: Qui se fait en public, avec sérieux et cérémonie.
    3: Qui est accompli avec un éclat et des formes qui en marquent l'importance.
    4: Empreint d'une gravité cérémonieuse, imposante dans les grandes occasions, un peu ridicule ailleurs.
    5: Entouré de formes qui engagent et impressionnent. Dit la gravité de la manière, alors qu'« officiel » n'indique que l'autorité de la source.
    6: Revêtu de formes requises ; en droit, se dit du contrat qui n'est valable qu'à cette condition, telle la donation passée devant notaire.
    7: Le latin qualifiait ainsi le rite revenant à date fixe ; l'idée de retour s'est effacée devant celle de pompe, puis de gravité du ton.
  childExample: Le couronnement du roi est un moment solennel, tout le monde se tait.
  example: La nation rendit un hommage solennel à la résistante lors de son entrée au Panthéon.
  plainEtymology: Vient d'un mot latin qui se disait des grandes fêtes religieuses.
  etymology: Du latin sollemnis, « célébré à date fixe, consacré ».
  etymons: [{ dictId: latin, headword: sollemnis, meaning: célébré à date fixe }]
  synonyms: [cérémonieux, grave, majestueux]
  childSynonyms: [sérieux]
  family: [solennité, solennellement]
- headword: solidarité
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🤝
  levels:
    1: Quand on s'aide les uns les autres, comme une classe qui soutient un élève malade.
    2: Lien entre des personnes qui se soutiennent dans les difficultés.
    3: Sentiment d'un intérêt commun, qui pousse les membres d'un groupe à s'entraider.
    4: Devoir d'entraide né de la conscience que le sort de chacun dépend de celui des autres.
    5: Dépendance mutuelle et soutien qui en découle. Elle unit des égaux, tandis que la « charité » va de celui qui possède à celui qui manque.
    6: Chez Durkheim, lien qui fait tenir une société, mécanique quand il repose sur la ressemblance, organique quand il naît de la division du travail.
    7: Terme de droit pour des débiteurs tenus chacun du tout, elle devient au XIXe siècle un principe d'entraide, que Léon Bourgeois fonde sur la dette de chacun envers la société.
  childExample: Par solidarité, toute la classe aide Léa, qui s'est cassé la jambe.
  example: Après l'inondation, un grand élan de solidarité a permis de reloger les sinistrés.
  plainEtymology: Vient d'un mot latin qui veut dire « solide, entier ».
  etymology: Dérivé de solidaire, tiré du latin juridique in solidum, « pour le tout », de solidus, « entier ».
  etymons: [{ dictId: latin, headword: solidus, meaning: entier }]
  synonyms: [entraide, fraternité]
  family: [solidaire, solidairement, désolidariser]
- headword: solide
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🧱
  levels:
    1: Qui ne se casse pas facilement, comme un mur de briques.
    2: Qui résiste aux chocs et dure longtemps.
    3: Capable de supporter des efforts ou l'usure sans se rompre.
    4: Qui tient bon et inspire confiance, à défaut de séduire.
    5: Qui résiste, qu'il s'agisse d'un meuble, d'une amitié ou d'un argument. Diffère de « dur », car le verre est dur et pourtant fragile.
    6: Qui garde sa cohésion ; en mécanique, se dit d'un milieu qui résiste au cisaillement et conserve une forme propre, contrairement à un fluide.
    7: Massif et sans vide en latin, d'où résistant, l'adjectif servait aux moralistes classiques à opposer les vrais biens aux vains ; la même source a donné « sou ».
  childExample: Cette branche est assez solide pour me porter sans casser.
  example: Bâti en granit, le vieux pont est encore solide après six siècles.
  otherSenses:
    - { minLevel: 2, text: "Qui n'est ni liquide ni gazeux." }
    - { minLevel: 2, text: "Fort et en bonne santé." }
    - { minLevel: 3, text: "Sérieux, sur quoi l'on peut compter." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Figure à trois dimensions, comme le cube ou la pyramide." }
  plainEtymology: Vient d'un mot latin qui veut dire « massif, ferme ».
  etymology: Du latin solidus, « dense, massif, entier ».
  etymons: [{ dictId: latin, headword: solidus, meaning: massif }]
  synonyms: [résistant, robuste]
  family: [solidité, solidement, consolider, solidifier]
- headword: solipsisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Croire qu'on est seul à exister, et que tout le reste est comme un rêve.
    2: Idée selon laquelle je ne peux être sûr que de ma propre existence.
    3: Théorie d'après laquelle il n'y a pour le sujet d'autre réalité que lui-même.
    4: Position extrême qui réduit le monde et autrui à des représentations du moi, difficile à réfuter comme à croire.
    5: Thèse qui n'admet que l'existence du moi et, par extension, enfermement en soi. Elle porte sur l'être, alors que l'« égoïsme » concerne la conduite.
    6: Réduction du réel à ma seule conscience ; Husserl affronte cette objection dans la cinquième des Méditations cartésiennes, consacrée à l'expérience d'autrui.
    7: Appelée « égoïsme » au XVIIIe siècle, la doctrine du moi seul existant est moins une école qu'un écueil de l'idéalisme ; Schopenhauer la compare à une forteresse imprenable qu'on peut contourner.
  childExample: Penser que le monde entier n'existe que dans ta tête, c'est du solipsisme.
  example: À douter de tout sauf de sa propre conscience, le philosophe risque de tomber dans le solipsisme.
  plainEtymology: Formé de deux mots latins qui veulent dire « seul » et « soi-même ».
  etymology: Formation savante sur le latin solus, « seul », et ipse, « soi-même ».
  etymons: [{ dictId: latin, headword: solus, meaning: seul }, { dictId: latin, headword: ipse, meaning: soi-même }]
  family: [solipsiste, seul]
- headword: solitaire
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui vit tout seul, comme un ours dans sa montagne.
    2: Qui est souvent seul ou qui aime l'être.
    3: Qui vit ou agit à l'écart des autres.
    4: Qui se tient loin de la compagnie, par goût de l'indépendance ou par mélancolie.
    5: Qui vit sans compagnie ; se dit aussi d'un lieu désert. Marque une manière d'être durable, quand « seul » constate une situation.
    6: En éthologie, qualifie une espèce dont les adultes ne se rencontrent guère que pour se reproduire, par opposition aux espèces grégaires ou sociales.
    7: Le mot a désigné celui qui quitte le monde pour Dieu, au désert ou à Port-Royal ; avec le promeneur de Rousseau, on vit à l'écart pour se trouver soi-même.
  childExample: Le tigre est un animal solitaire, il ne vit pas en groupe.
  example: D'un naturel solitaire, il fuit les fêtes et marche des heures sans compagnie.
  otherSenses:
    - { minLevel: 4, text: "Écarté et peu fréquenté, en parlant d'un lieu." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Jeu de pions ou de cartes auquel on joue seul." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Diamant monté seul sur une bague." }
  plainEtymology: Vient d'un mot latin qui veut dire « seul ».
  etymology: Du latin solitarius, « isolé », de solus, « seul ».
  etymons: [{ dictId: latin, headword: solitarius, meaning: isolé }, { dictId: latin, headword: solus, meaning: seul }]
  synonyms: [seul, isolé, esseulé]
  family: [solitude, solitairement, seul]
- headword: solitude
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Quand on est tout seul, sans personne avec qui parler ou jouer.
    2: Situation d'une personne qui est seule ou se sent seule.
    3: État de celui qui vit, pour un temps ou durablement, sans compagnie.
    4: Fait d'être seul, douloureux quand on le subit, fécond quand on le choisit.
    5: État ou sentiment de qui est seul. Elle peut s'éprouver dans la foule, alors que l'« isolement » est une absence effective de relations.
    6: En psychologie, expérience d'un écart entre les liens désirés et les liens réels ; Winnicott voit à l'inverse dans la capacité d'être seul un signe de maturité.
    7: Dans la langue classique, c'est souvent un lieu, désert ou retraite ; le romantisme en fait surtout un état de l'âme séparée des autres.
  childExample: Sur son île déserte, Robinson souffre de la solitude.
  example: Depuis son veuvage, il ne voit plus personne et la solitude lui pèse.
  plainEtymology: Vient d'un mot latin qui veut dire « seul ».
  etymology: Du latin solitudo, « lieu désert, vie isolée », de solus, « seul ».
  etymons: [{ dictId: latin, headword: solitudo, meaning: lieu désert }, { dictId: latin, headword: solus, meaning: seul }]
  synonyms: [isolement, esseulement]
  family: [solitaire, seul, esseulé]
