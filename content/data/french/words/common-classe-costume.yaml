- headword: classe
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Groupe d'élèves qui ont le même maître ou la même maîtresse.
    2: Ensemble des élèves qui suivent les mêmes leçons pendant une année.
    3: Groupe d'élèves réunis pour recevoir un même enseignement ; degré de la scolarité.
    4: Division d'un établissement scolaire, à la fois étape des études et petite communauté ayant sa vie propre.
    5: Groupe d'élèves instruits ensemble ; par métonymie, leur salle ou la leçon. La « promotion » réunit plus largement tous ceux qui entrent la même année.
    6: Unité de l'enseignement simultané, où un maître instruit à la fois des élèves de même niveau ; les historiens de l'éducation opposent ce modèle à l'enseignement mutuel.
    7: Catégorie de citoyens selon la fortune à Rome, le mot latin désigne déjà un groupe d'élèves chez Quintilien ; l'idée de rang demeure dans ses emplois scolaire et social.
  childExample: Toute la classe de CP part au musée avec la maîtresse.
  example: Les deux délégués assistent au conseil de classe du premier trimestre.
  otherSenses:
    - { minLevel: 1, text: "Salle de l'école où les élèves travaillent." }
    - { minLevel: 2, text: "Catégorie d'êtres ou de choses de même sorte ou de même rang." }
    - { minLevel: 3, text: "Ensemble de personnes de même situation sociale et économique." }
    - { minLevel: 2, text: "Élégance, distinction." }
  plainEtymology: Vient d'un mot latin qui désignait un groupe de citoyens.
  etymology: Du latin classis, « catégorie de citoyens ».
  etymons: [{ dictId: latin, headword: classis, meaning: catégorie de citoyens }]
  synonyms: [division, section]
  childSynonyms: [groupe]
  family: [classer, classement, classeur, classique]
- headword: clé
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🔑
  variants: [clef]
  levels:
    1: Petit objet en métal qu'on tourne dans la serrure pour ouvrir une porte.
    2: Objet qui sert à ouvrir et à fermer une serrure.
    3: Pièce de métal découpée de façon à actionner le mécanisme d'une serrure.
    4: Instrument qui commande une serrure et dont la possession marque un droit d'accès ou un pouvoir.
    5: Instrument propre à une serrure donnée, à la différence du « passe-partout » ; au figuré, ce qui ouvre l'accès à un lieu, à un succès, à un sens caché.
    6: Ce qui permet de verrouiller et de déverrouiller. En cryptographie, paramètre d'un algorithme de chiffrement ; les systèmes asymétriques en associent deux, l'une publique, l'autre privée.
    7: L'instrument qui ouvre est un ancien emblème d'autorité, attribut de saint Pierre et gage de reddition des villes ; la graphie « clef » garde la trace du v latin.
  childExample: Papa tourne la clé dans la serrure.
  example: Le serrurier m'a fait un double de la clé en cinq minutes.
  otherSenses:
    - { minLevel: 2, text: "Outil qui sert à serrer et à desserrer les écrous." }
    - { minLevel: 2, text: "Ce qui permet de comprendre un mystère ou de réussir." }
    - { minLevel: 2, text: "Signe placé au début d'une portée, qui fixe le nom des notes." }
    - { minLevel: 2, text: "« Clé USB », petit support où l'on enregistre des fichiers." }
  plainEtymology: Vient du mot latin clavis, qui désignait le même objet.
  etymology: Du latin clavis, « clé, verrou ».
  etymons: [{ dictId: latin, headword: clavis, meaning: clé }]
  family: [porte-clés, clavier, clavicule]
- headword: client
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  forms: [cliente]
  levels:
    1: Personne qui vient acheter quelque chose dans un magasin.
    2: Personne qui paie pour avoir un produit ou un service.
    3: Personne qui achète à un commerçant ou recourt, contre paiement, à un professionnel.
    4: Acheteur vu du côté de celui qui le sert et cherche à le garder, souvent avec une idée d'habitude.
    5: Celui qui paie un fournisseur choisi, alors que l'« usager » recourt à un service public et que le « consommateur » se définit par l'usage final du bien.
    6: Destinataire d'une vente. En comptabilité, tiers sur lequel l'entreprise détient une créance, inscrite à l'actif du bilan tant que la facture reste impayée.
    7: À Rome, homme libre placé sous la protection d'un patron ; passé au plaideur que défend un avocat, puis à l'acheteur, le mot a vu s'inverser le rapport de dépendance.
  childExample: La boulangère rend la monnaie à son client.
  example: Dans ce commerce, on répète que le client est roi.
  otherSenses:
    - { minLevel: 4, text: "En informatique, logiciel ou machine qui envoie des requêtes à un serveur." }
  plainEtymology: Vient d'un mot latin qui désignait le protégé d'un homme puissant.
  etymology: Du latin cliens, « protégé d'un patron ».
  etymons: [{ dictId: latin, headword: cliens, meaning: protégé }]
  synonyms: [acheteur, consommateur]
  family: [clientèle, clientélisme]
- headword: club
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Groupe où l'on s'inscrit pour faire du judo, du foot ou des échecs avec d'autres.
    2: Groupe de personnes qui se retrouvent pour pratiquer la même activité.
    3: Association dont les membres partagent un sport, un loisir ou des idées.
    4: Société d'adhérents unis par un goût commun, parfois avec une nuance d'entre-soi et de sélection.
    5: Groupement de sport ou de loisir, qui évoque l'appartenance là où « association » nomme un statut ; au figuré, petit nombre de privilégiés, comme les puissances nucléaires.
    6: Groupe réservant des avantages à ses adhérents. En économie publique, un bien de club se partage sans rivalité, mais on peut en exclure ceux qui ne paient pas.
    7: Venu d'Angleterre, le mot nomme sous la Révolution des sociétés politiques, Jacobins ou Cordeliers, puis des cercles mondains, avant que le sport ne le rende populaire.
  childExample: Léa s'est inscrite au club de judo du quartier.
  example: Ce footballeur a joué toute sa carrière dans le même club.
  otherSenses:
    - { minLevel: 2, text: "Canne avec laquelle on frappe la balle au golf." }
  plainEtymology: Vient d'un mot anglais qui voulait d'abord dire « gros bâton ».
  etymology: De l'anglais club, « massue », puis « société, cercle ».
  synonyms: [association, cercle, amicale]
  childSynonyms: [groupe]
  family: [ciné-club, aéro-club]
- headword: code
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Signes secrets qui servent à écrire un message que seuls tes amis comprennent.
    2: Ensemble de signes choisis à l'avance pour transmettre un message.
    3: Système de signes convenus qui permet de représenter et de transmettre une information.
    4: Convention qui attribue un sens à des signes et reste opaque à qui ne la partage pas.
    5: Système de correspondances entre signes et significations, plus rigide qu'une « langue » ; au figuré, usages tacites par lesquels un milieu reconnaît les siens.
    6: En théorie de l'information, règle associant à chaque message une suite de symboles ; on en réduit la redondance pour compresser, on l'augmente pour corriger les erreurs.
    7: Assemblage de tablettes en latin, puis livre et recueil de lois, le mot passe aux répertoires de signaux et devient, en linguistique comme en génétique, le modèle de toute correspondance réglée.
  childExample: Dans notre code secret, chaque lettre devient un chiffre.
  example: Le télégraphiste transmit l'appel de détresse en code morse.
  otherSenses:
    - { minLevel: 1, text: "Suite de chiffres qu'on tape pour ouvrir une porte ou utiliser un téléphone." }
    - { minLevel: 2, text: "Ensemble de lois ou de règles, comme celles de la route." }
    - { minLevel: 3, text: "Texte d'un programme informatique." }
  plainEtymology: Vient d'un mot latin qui désignait un livre.
  etymology: Du latin codex, « tablettes à écrire, livre », puis « recueil de lois ».
  etymons: [{ dictId: latin, headword: codex, meaning: livre }]
  synonyms: [chiffre, langage]
  family: [coder, décoder, codage, codifier]
- headword: cœur
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ❤️
  levels:
    1: Ce qui bat dans ta poitrine et envoie le sang partout dans ton corps.
    2: Muscle de la poitrine qui fait circuler le sang.
    3: Organe musculaire creux dont les contractions propulsent le sang dans les artères.
    4: Organe moteur de la circulation, dont les battements, sensibles aux émotions, passent pour le signe même de la vie.
    5: Au propre, pompe du sang ; au figuré, siège des sentiments, opposé à la « raison », ou partie la plus intime d'une chose, plus vivante que son « centre ».
    6: En physiologie, double pompe à deux oreillettes et deux ventricules, rythmée par le nœud sinusal, qui alimente en série les circulations pulmonaire et générale.
    7: L'organe dont Harvey décrit le rôle circulatoire en 1628 fut aussi siège de la mémoire et du courage ; Pascal en fait la faculté qui sent les premiers principes.
  childExample: Après la course, mon cœur bat très vite.
  example: L'électrocardiogramme enregistre l'activité électrique du cœur.
  otherSenses:
    - { minLevel: 1, text: "Ce qui, en nous, aime les autres et nous rend gentils." }
    - { minLevel: 2, text: "Partie centrale ou essentielle de quelque chose." }
    - { minLevel: 2, text: "L'une des deux couleurs rouges d'un jeu de cartes." }
    - { minLevel: 1, text: "« Par cœur », de mémoire, sans regarder le texte." }
  plainEtymology: Vient du mot latin cor, qui a aussi donné « courage ».
  etymology: Du latin cor, « cœur ».
  etymons: [{ dictId: latin, headword: cor, meaning: cœur }]
  family: [courage, cordial, écœurer]
- headword: coffre
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Grande boîte avec un couvercle, où l'on range des jouets ou un trésor.
    2: Grande caisse solide qui s'ouvre par le dessus.
    3: Meuble de rangement en forme de caisse, fermé par un couvercle.
    4: Caisse robuste, souvent munie d'une serrure, qui évoque des biens précieux ou longtemps conservés.
    5: Meuble bas à couvercle, plus sédentaire que la « malle » ; par analogie familière, cage thoracique, d'où « avoir du coffre », avoir du souffle et de la voix.
    6: En histoire du mobilier, caisse à couvercle qui sert au Moyen Âge d'armoire, de siège et de bagage, avant d'être supplantée par la commode.
    7: Doublet de « couffin », le mot a quitté la vannerie antique pour la caisse fermant à clé ; les coffres du roi, puis de l'État, désignent par métonymie le trésor public.
  childExample: Les pirates ont déterré un coffre plein de pièces d'or.
  example: Elle souleva le couvercle du coffre de chêne où dormait son trousseau.
  otherSenses:
    - { minLevel: 1, text: "Partie d'une voiture où l'on met les bagages." }
    - { minLevel: 2, text: "Armoire de métal très solide où l'on garde de l'argent." }
  plainEtymology: Vient d'un mot latin qui veut dire « corbeille ».
  etymology: Du latin cophinus, « corbeille », emprunté au grec κόφινος.
  etymons: [{ dictId: latin, headword: cophinus, meaning: corbeille }, { dictId: greek, headword: κόφινος, meaning: corbeille }]
  synonyms: [malle, caisse]
  family: [coffret, coffre-fort, coffrage]
- headword: coin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Endroit où deux murs ou deux bords d'une table se rejoignent.
    2: Endroit où se rencontrent deux côtés, deux murs ou deux rues.
    3: Angle rentrant ou saillant formé par deux lignes ou deux surfaces.
    4: Angle d'un objet ou d'un lieu ; vu de l'intérieur, il suggère l'abri ou la mise à l'écart.
    5: Point de rencontre concret de deux bords, là où « angle » se prête à la mesure ; par extension, petite portion d'espace, familière ou retirée.
    6: Forme en angle aigu. En mécanique, machine simple faite de deux plans inclinés, qui convertit une poussée axiale en forces d'écartement bien plus grandes.
    7: D'abord outil à fendre, le mot a nommé tout angle, et aussi la matrice servant à frapper la monnaie, sens d'où l'anglais a tiré son nom de la pièce.
  childExample: Je me suis cogné contre le coin pointu de la table.
  example: Sans tourner la tête, elle l'observait du coin de l'œil.
  otherSenses:
    - { minLevel: 1, text: "Petit endroit, souvent tranquille ou tout proche." }
    - { minLevel: 3, text: "Pièce taillée en biseau qui sert à fendre ou à caler." }
  plainEtymology: Vient du nom latin d'un outil pointu qui sert à fendre le bois.
  etymology: Du latin cuneus, « coin à fendre ».
  etymons: [{ dictId: latin, headword: cuneus, meaning: coin à fendre }]
  synonyms: [angle, encoignure]
  childSynonyms: [angle]
  family: [coincer, recoin, encoignure]
- headword: coincer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Serrer une chose si fort qu'elle ne bouge plus, comme un doigt dans une porte.
    2: Bloquer dans un espace étroit.
    3: Immobiliser en serrant entre deux éléments, volontairement ou par accident.
    4: Priver de tout jeu une pièce ou un corps, qu'on ne peut plus dégager sans forcer.
    5: Immobiliser par serrage, alors que « bloquer » ne dit rien du moyen ; au figuré, ne laisser aucune issue à un fuyard ou à un contradicteur.
    6: Immobiliser par pression et frottement. En escalade, c'est loger une main, un pied ou une pièce métallique dans une fissure pour y prendre appui ou s'assurer.
    7: Terme de métier signifiant « fixer avec des coins », le verbe a glissé de l'assemblage voulu au blocage subi ; son participe dit familièrement l'inhibition.
  childExample: Attention à ne pas te coincer les doigts dans la porte !
  example: Un fil suffit à coincer la fermeture éclair.
  otherSenses:
    - { minLevel: 2, register: familiar, text: "Attraper quelqu'un, ou le mettre dans l'impossibilité de répondre." }
  plainEtymology: Vient de « coin », le morceau de bois qui sert à caler.
  etymology: Dérivé de coin, du latin cuneus, « coin à fendre ».
  etymons: [{ dictId: latin, headword: cuneus, meaning: coin à fendre }]
  synonyms: [bloquer, immobiliser, caler]
  family: [coin, décoincer, coincement]
- headword: colère
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 😠
  levels:
    1: Ce que tu ressens quand tu es très fâché et que tu as envie de crier.
    2: Émotion forte qu'on éprouve quand on est très mécontent.
    3: Réaction violente et passagère de mécontentement, causée par une offense ou une contrariété.
    4: Vive émotion de qui se sent lésé, blâmée comme perte de maîtrise ou approuvée comme refus de l'injustice.
    5: Mécontentement qui éclate, plus vif que l'« irritation » et moins durable que la « rancune » ; au figuré, déchaînement de la mer ou du ciel.
    6: En psychologie, émotion dite primaire, déclenchée par un obstacle ou un tort imputé à autrui ; elle prépare à l'affrontement sans se confondre avec l'agression.
    7: Doublet de « choléra », le nom de cet emportement vient de la médecine des humeurs, qui l'attribuait à la bile échauffée ; il a évincé « ire » et « courroux ».
  childExample: Rouge de colère, Tom tape du pied et claque la porte.
  example: L'annonce des licenciements a déclenché la colère des ouvriers.
  plainEtymology: Vient d'un mot latin désignant la bile, un liquide du corps qu'on accusait de rendre furieux.
  etymology: Du latin cholera, « maladie bilieuse, bile », du grec χολέρα.
  etymons: [{ dictId: latin, headword: cholera, meaning: bile }, { dictId: greek, headword: χολέρα, meaning: choléra }]
  synonyms: [fureur, rage, courroux]
  childSynonyms: [rage]
  family: [coléreux, colérique, décolérer]
- headword: collègue
  partOfSpeech: noun
  gender: both
  minLevel: 2
  levels:
    1: Personne avec qui on travaille, dans le même bureau par exemple.
    2: Personne qui travaille au même endroit qu'une autre.
    3: Personne qui exerce la même fonction qu'une autre ou appartient au même établissement.
    4: Personne à qui l'on est lié par le travail, sur un pied d'égalité et sans intimité nécessaire.
    5: Pair au sein d'une entreprise ou d'une administration, tandis que « confrère » s'emploie entre membres d'une profession libérale ou d'une société savante.
    6: Cotitulaire d'une fonction. En droit public romain, magistrat doté du même pouvoir qu'un autre et capable, comme chaque consul, d'opposer son veto à ses actes.
    7: Longtemps réservé à ceux qui partagent une charge publique, le mot s'est étendu à tout compagnon de travail ; dans le Midi, il vaut aussi « camarade ».
  childExample: Maman partage son bureau avec une collègue.
  example: Un collègue du même service traitera mes dossiers pendant mon congé.
  plainEtymology: Vient d'un mot latin qui désignait celui qui a la même charge qu'un autre.
  etymology: Du latin collega, « celui qui partage une magistrature ».
  etymons: [{ dictId: latin, headword: collega, meaning: collègue }]
  synonyms: [confrère, pair]
  family: [collège, collégial]
- headword: coller
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire tenir une image ou une gommette sur une feuille.
    2: Fixer une chose sur une autre avec un produit qui les attache.
    3: Faire adhérer deux surfaces au moyen d'une substance adhésive.
    4: Unir des surfaces si étroitement qu'on ne peut guère les séparer sans les abîmer.
    5: Assembler par un adhésif, sans fondre la matière comme pour « souder » ; au figuré, suivre au plus près un texte, la réalité ou une personne.
    6: En science des matériaux, assembler par une couche qui mouille les surfaces puis durcit ; la tenue du joint dépend de son adhésion et de sa cohésion.
    7: Du geste d'artisan qui fait adhérer, le verbe a tiré l'idée d'immobiliser, d'où, dans l'argot des écoles, laisser sans réponse, mettre en retenue et refuser à l'examen.
  childExample: Il faut coller un timbre sur l'enveloppe.
  example: Seau et brosse à la main, les militants partent coller des affiches.
  otherSenses:
    - { minLevel: 1, text: "Rester attaché aux doigts, comme le miel." }
    - { minLevel: 1, text: "Mettre tout contre, comme son nez contre une vitre." }
    - { minLevel: 3, register: familiar, text: "Mettre un élève en retenue, ou refuser un candidat." }
  plainEtymology: Vient de « colle », un mot d'origine grecque.
  etymology: Dérivé de colle, qui remonte au grec κόλλα, « gomme, colle ».
  etymons: [{ dictId: greek, headword: κόλλα, meaning: colle }]
  synonyms: [fixer, appliquer]
  family: [colle, collage, décoller, autocollant]
- headword: colonel
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  forms: [colonelle]
  levels:
    1: Dans l'armée, chef qui donne des ordres à des centaines de soldats.
    2: Officier qui est à la tête d'un régiment.
    3: Officier supérieur du grade le plus élevé, juste au-dessous des généraux.
    4: Chef d'un régiment ou d'une base aérienne, figure d'une autorité militaire encore proche de la troupe.
    5: Officier à cinq galons dans les armées de terre et de l'air et la gendarmerie ; son équivalent dans la marine est le « capitaine de vaisseau ».
    6: Chef de corps d'un régiment. Dans l'armée d'Ancien Régime, il en était souvent le propriétaire, la charge s'achetant et revenant parfois à de très jeunes nobles.
    7: Emprunté au XVIe siècle à l'italien, comme « soldat » ou « caporal », ce titre de chef d'une colonne eut une variante en r, dont la prononciation anglaise garde le souvenir.
  childExample: Le colonel marche en tête de son régiment.
  example: Après avoir commandé un régiment, le colonel fut promu général.
  plainEtymology: Vient d'un mot italien qui désignait le chef d'une colonne de soldats.
  etymology: De l'italien colonnello, dérivé de colonna, « colonne de troupes », du latin columna.
  etymons: [{ dictId: latin, headword: columna, meaning: colonne }]
  family: [colonne, lieutenant-colonel]
- headword: combat
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ⚔️
  levels:
    1: Moment où l'on se bat, comme deux chevaliers avec leurs épées.
    2: Lutte entre des personnes, des animaux ou des armées.
    3: Affrontement entre des adversaires, armés ou non, dont chacun cherche à vaincre l'autre.
    4: Affrontement où l'on s'expose soi-même, et qui évoque le courage plus que la simple brutalité.
    5: Engagement armé plus limité que la « bataille », plus réglé que la « rixe » ; au figuré, effort soutenu pour une cause ou contre un mal.
    6: En théorie militaire, rencontre effective des forces ; pour Clausewitz, la tactique enseigne à la conduire, la stratégie à l'employer aux fins de la guerre.
    7: L'affrontement armé valait preuve au Moyen Âge sous sa forme judiciaire ; la tradition chrétienne l'a intériorisé en lutte spirituelle, la politique moderne en a fait un nom de l'engagement.
  childExample: Le boxeur a gagné son combat.
  example: Le judo est un sport de combat né au Japon.
  otherSenses:
    - { minLevel: 3, text: "Action menée avec énergie pour défendre une cause ou vaincre un mal." }
  plainEtymology: Vient de « combattre », qui veut dire « se battre avec ».
  etymology: Tiré de combattre, formé sur le latin cum, « avec », et battuere, « battre ».
  etymons: [{ dictId: latin, headword: battuere, meaning: battre }]
  synonyms: [lutte, bataille, affrontement]
  family: [combattre, combattant, combatif]
- headword: combattre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Se battre contre quelqu'un, comme un chevalier contre un dragon.
    2: Lutter contre un ennemi pour le vaincre.
    3: Affronter un adversaire par la force ou par les armes.
    4: S'opposer activement et avec constance à un ennemi, sans être assuré de l'emporter.
    5: Livrer bataille à quelqu'un ; au figuré, s'attaquer à un fléau ou à une thèse. Suppose plus d'initiative que « résister », qui consiste à tenir bon.
    6: Prendre part aux hostilités. En droit humanitaire, les membres des forces armées en ont le droit et obtiennent, s'ils sont capturés, le statut de prisonnier de guerre.
    7: Le préfixe dit la réciprocité des coups plutôt que l'alliance ; la langue classique transporte cette lutte armée dans l'âme, où le héros tragique affronte sa propre passion.
  childExample: Le chevalier tire son épée pour combattre le dragon.
  example: Mobilisé à vingt ans, il partit combattre sur le front.
  otherSenses:
    - { minLevel: 2, text: "Agir pour faire disparaître un danger, une maladie ou une idée." }
  plainEtymology: Vient de mots latins qui veulent dire « se battre avec ».
  etymology: D'un verbe latin populaire formé de cum, « avec », et battuere, « battre ».
  etymons: [{ dictId: latin, headword: battuere, meaning: battre }]
  synonyms: [affronter, lutter]
  family: [combat, combattant, battre]
- headword: commandant
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  forms: [commandante]
  levels:
    1: Chef qui donne les ordres sur un bateau, dans un avion ou à des soldats.
    2: Personne qui dirige une troupe ou un équipage.
    3: Officier placé à la tête d'une unité militaire, d'un navire ou d'un avion.
    4: Chef qui détient l'autorité sur une troupe ou un équipage et répond de son sort.
    5: Titre de fonction autant que de grade ; on le donne à quiconque dirige un navire de guerre, alors que « colonel » renvoie toujours à un rang déterminé.
    6: Chef d'un équipage. En droit aérien, le pilote qui porte ce titre a autorité sur toutes les personnes embarquées et peut débarquer celles qui menacent la sécurité.
    7: Participe substantivé comme « lieutenant », le mot a nommé celui qui exerce de fait l'autorité sur une place ou une troupe, avant de se fixer aussi en grade.
  childExample: Le commandant de bord annonce que l'avion va atterrir.
  example: Le commandant du sous-marin donna l'ordre de plonger.
  otherSenses:
    - { minLevel: 3, text: "Officier dont le grade se situe entre capitaine et lieutenant-colonel." }
  plainEtymology: Vient du verbe « commander ».
  etymology: Participe présent de commander, qui remonte au latin commendare, « confier ».
  etymons: [{ dictId: latin, headword: commendare, meaning: confier }]
  synonyms: [chef, capitaine]
  family: [commander, commandement, commande]
- headword: commander
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Être le chef et dire aux autres ce qu'ils doivent faire.
    2: Donner des ordres à une personne ou à un groupe.
    3: Exercer son autorité sur quelqu'un en lui dictant sa conduite.
    4: Imposer sa volonté en vertu d'un rang, en attendant une obéissance sans discussion.
    5: Exercer une autorité durable, là où « ordonner » désigne un acte ponctuel ; au figuré, se dit de ce qui impose une attitude, comme le respect ou la prudence.
    6: Prescrire en pouvant compter sur l'obéissance. Dans la sociologie de Max Weber, ce pouvoir tire sa légitimité de la tradition, du charisme ou de la légalité.
    7: En ancien français, le verbe signifie aussi « confier », valeur conservée par « recommander » ; l'idée d'ordre donné l'a emporté, avant de gagner le commerce et la mécanique.
  childExample: Mon frère veut toujours commander, mais je refuse de lui obéir.
  example: Il faut avoir appris à obéir pour savoir commander.
  otherSenses:
    - { minLevel: 1, text: "Demander un plat au restaurant, ou un objet à se faire livrer." }
    - { minLevel: 3, text: "Faire fonctionner un mécanisme." }
  plainEtymology: Vient d'un mot latin qui veut dire « confier ».
  etymology: Du latin commendare, « confier », refait d'après mandare, « donner mission ».
  etymons: [{ dictId: latin, headword: commendare, meaning: confier }, { dictId: latin, headword: mandare, meaning: donner mission }]
  synonyms: [ordonner, diriger]
  family: [commande, commandant, commandement, télécommande]
- headword: commencer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Se mettre à faire quelque chose, comme lire la première page d'un livre.
    2: Faire la première partie de quelque chose.
    3: Accomplir la phase initiale d'une action ou d'un ouvrage.
    4: Passer du projet à l'acte, par un premier geste qui appelle une suite sans la garantir.
    5: Aborder la première phase d'une action ; terme neutre, là où « entreprendre » suppose un dessein d'ampleur et « entamer » un tout que l'on entaille.
    6: En linguistique, semi-auxiliaire de l'aspect inchoatif ; suivi de « à » ou « de » et d'un infinitif, il saisit l'action à son point de départ.
    7: Bâti sur un verbe latin qui signifiait « initier aux mystères », il dit l'entrée dans l'action ; Hannah Arendt voit dans cette capacité d'inaugurer du neuf la liberté même.
  childExample: Attends que tout le monde soit servi pour commencer à manger.
  example: Finis ce chapitre avant d'en commencer un autre.
  otherSenses:
    - { minLevel: 1, text: "En être à son début, en parlant d'un film ou d'une saison." }
  plainEtymology: Vient d'un mot latin qui veut dire « début ».
  etymology: D'un verbe latin populaire formé de cum et initiare, « initier », puis « débuter », de initium, « début ».
  etymons: [{ dictId: latin, headword: initiare, meaning: initier }, { dictId: latin, headword: initium, meaning: début }]
  synonyms: [entamer, entreprendre, débuter]
  childSynonyms: [démarrer]
  family: [commencement, recommencer]
- headword: commettre
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Faire quelque chose de mal, comme un vol ou une grosse erreur.
    2: Faire une faute ou une action interdite.
    3: Accomplir un acte blâmable, maladroit ou puni par la loi.
    4: Se rendre l'auteur d'un acte regrettable, dont on devra porter la responsabilité.
    5: Accomplir une faute, de la bévue au meurtre, tandis que « perpétrer » se réserve aux crimes ; par plaisanterie, être l'auteur d'un ouvrage médiocre.
    6: En droit pénal, réaliser soi-même les éléments constitutifs d'une infraction, ce qui distingue l'auteur du complice, lequel aide ou provoque.
    7: Le latin disait à la fois « mettre aux prises », « confier » et « se rendre coupable de » ; ce dernier sens domine, le deuxième survivant dans « commis » et « commission ».
  childExample: Tout le monde peut commettre une erreur.
  example: Il fut arrêté alors qu'il s'apprêtait à commettre un cambriolage.
  otherSenses:
    - { minLevel: 5, text: "En droit, désigner un avocat ou un expert pour une mission." }
  plainEtymology: Vient d'un mot latin qui voulait d'abord dire « mettre ensemble ».
  etymology: Du latin committere, « mettre ensemble, confier, se rendre coupable de ».
  etymons: [{ dictId: latin, headword: committere, meaning: mettre ensemble }]
  synonyms: [perpétrer, accomplir]
  childSynonyms: [faire]
  family: [commis, commission, mettre]
- headword: compagnie
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Présence de quelqu'un près de toi, pour que tu ne sois pas seul.
    2: Fait d'être auprès de quelqu'un.
    3: Présence d'une personne ou d'un animal aux côtés de quelqu'un.
    4: Présence d'autrui, goûtée pour son agrément ou comme remède à la solitude.
    5: Fait d'être avec quelqu'un, qui suppose un lien absent de la simple « présence » ; par métonymie, les personnes réunies, auxquelles on peut fausser compagnie.
    6: Société de ceux que l'on fréquente. Dans l'histoire des sociabilités, la « bonne compagnie » est le milieu mondain d'Ancien Régime, arbitre des manières et du langage.
    7: Issu de l'idée de pain partagé, le mot dit la présence auprès d'autrui, puis tout corps constitué, troupe armée, ordre religieux, académie ou société de commerce.
  childExample: Mon chat me tient compagnie quand je suis malade.
  example: Le prisonnier a faussé compagnie à ses gardiens.
  otherSenses:
    - { minLevel: 2, text: "Grande entreprise, notamment de transport ou d'assurances." }
    - { minLevel: 2, text: "Troupe de théâtre ou de danse." }
    - { minLevel: 3, text: "Unité militaire placée sous les ordres d'un capitaine." }
  plainEtymology: De la famille de « compagnon », celui avec qui on partage son pain.
  etymology: De l'ancien français compain, « compagnon », formé sur le latin cum, « avec », et panis, « pain ».
  etymons: [{ dictId: latin, headword: panis, meaning: pain }]
  synonyms: [présence, société]
  family: [compagnon, accompagner, copain]
- headword: comprendre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Savoir ce que veut dire une phrase, ou comment marche un jeu.
    2: Saisir le sens ou la raison de quelque chose.
    3: Se faire une idée claire de la signification ou des causes de quelque chose.
    4: Saisir par l'esprit en reliant les éléments entre eux, au point de pouvoir les expliquer à son tour.
    5: Saisir le sens et les raisons, alors que « savoir » peut se borner aux faits ; appliqué à une personne, entrer dans ses motifs, souvent avec indulgence.
    6: En herméneutique, ressaisir de l'intérieur le sens d'une œuvre ou d'un acte ; Dilthey oppose cette démarche des sciences de l'esprit à l'explication causale de la nature.
    7: Proprement « prendre ensemble », le verbe figure l'intelligence comme une prise, à l'instar de « concevoir » ; en ce sens, il a peu à peu supplanté « entendre ».
  childExample: Explique encore, je n'arrive pas à comprendre la règle du jeu.
  example: Il parle si vite qu'on peine à comprendre son raisonnement.
  otherSenses:
    - { minLevel: 2, text: "Contenir, être formé de plusieurs parties." }
    - { minLevel: 2, text: "Se mettre à la place de quelqu'un et admettre ses raisons." }
  plainEtymology: Vient d'un mot latin qui veut dire « prendre ensemble ».
  etymology: Du latin comprehendere, « saisir ensemble », de cum et prehendere, « prendre ».
  etymons: [{ dictId: latin, headword: comprehendere, meaning: saisir ensemble }]
  synonyms: [saisir, concevoir]
  family: [compréhension, compréhensible, incompris, prendre]
- headword: compte
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ce que tu fais pour savoir combien tu as de billes ou de pièces.
    2: Calcul d'un nombre ou d'une quantité.
    3: Action d'évaluer une quantité ; nombre ainsi obtenu.
    4: Détermination d'une quantité, avec l'idée d'un résultat exact que l'on peut vérifier ou réclamer.
    5: Dénombrement exact, par opposition à l'« estimation » ; au figuré, ce dont on doit répondre, comme dans « rendre des comptes ».
    6: Relevé chiffré. En partie double, tableau où s'inscrivent au débit et au crédit les mouvements d'un même poste, et dont la différence forme le solde.
    7: Le nom du calcul et celui du récit, « conte », ne faisaient qu'un ; une graphie latinisante les a séparés, mais « compte rendu » unit encore dénombrer et raconter.
  childExample: Dix billes pour toi, dix pour moi, le compte est bon !
  example: Le compte à rebours s'achève et la fusée décolle.
  otherSenses:
    - { minLevel: 2, text: "Argent qu'une banque garde au nom d'une personne." }
    - { minLevel: 2, text: "Accès personnel à un service sur Internet." }
    - { minLevel: 2, text: "« Se rendre compte », s'apercevoir ; « tenir compte de », prendre en considération." }
  plainEtymology: Vient d'un mot latin qui veut dire « calcul ».
  etymology: Du bas latin computus, « calcul », de computare, « calculer ».
  etymons: [{ dictId: latin, headword: computus, meaning: calcul }, { dictId: latin, headword: computare, meaning: calculer }]
  synonyms: [calcul, dénombrement, total]
  family: [compter, comptable, acompte, décompte]
- headword: compter
  partOfSpeech: verb
  minLevel: 1
  emoji: 🧮
  levels:
    1: Dire un, deux, trois, quatre pour savoir combien il y a d'objets.
    2: Trouver le nombre de personnes ou de choses.
    3: Déterminer un nombre ou une quantité en dénombrant les unités.
    4: Établir un nombre unité par unité, parfois avec le soin de qui craint de manquer.
    5: Dénombrer des unités distinctes, alors que « mesurer » porte sur des grandeurs continues ; par extension, inclure dans un total, d'où avoir de l'importance.
    6: En mathématiques, établir une bijection entre un ensemble fini et les entiers de 1 à n ; le cardinal obtenu ne dépend pas de l'ordre suivi.
    7: Doublet de « conter », le verbe s'est réservé l'énumération des nombres et lui a laissé celle des faits ; le même étymon a fourni à l'anglais le nom de l'ordinateur.
  childExample: Ma petite sœur sait compter jusqu'à vingt.
  example: Les scrutateurs ouvrent l'urne pour compter les bulletins.
  otherSenses:
    - { minLevel: 2, text: "Avoir de l'importance." }
    - { minLevel: 2, text: "Avoir l'intention de faire quelque chose." }
    - { minLevel: 1, text: "« Compter sur quelqu'un », lui faire confiance." }
  plainEtymology: Vient d'un mot latin qui veut dire « calculer ».
  etymology: Du latin computare, « calculer », qui a aussi donné conter.
  etymons: [{ dictId: latin, headword: computare, meaning: calculer }]
  synonyms: [dénombrer, calculer, recenser]
  childSynonyms: [calculer]
  family: [compte, compteur, comptine, comptoir]
- headword: concentrer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Tout rassembler au même endroit, comme une loupe le fait avec les rayons du soleil.
    2: Réunir en un seul point ce qui était dispersé.
    3: Faire converger vers un même lieu ou un même but des éléments, des forces, son attention.
    4: Rassembler sur un objet unique pour gagner en intensité, quitte à négliger le reste.
    5: Réunir en un point, avec un gain de puissance que « rassembler » n'implique pas ; au figuré, appliquer tout son esprit à une seule tâche.
    6: Accumuler dans un moindre volume. En chimie, augmenter la proportion de soluté d'une solution, par exemple en évaporant une partie du solvant.
    7: Verbe de la convergence vers un centre, il a servi à la physique, à la stratégie et à l'économie ; sa forme pronominale pense l'attention comme un foyer optique.
  childExample: Une loupe peut concentrer les rayons du soleil en un seul point.
  example: Le dictateur voulait concentrer tous les pouvoirs entre ses mains.
  otherSenses:
    - { minLevel: 1, text: "« Se concentrer », faire très attention à ce qu'on fait, sans penser à autre chose." }
  plainEtymology: Formé sur « centre », il veut dire « ramener au centre ».
  etymology: Formé de con- et de centre, du latin centrum.
  etymons: [{ dictId: latin, headword: centrum, meaning: centre }]
  synonyms: [rassembler, regrouper, focaliser]
  family: [concentration, centre, déconcentrer]
- headword: concerner
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Être pour quelqu'un ou parler de lui, comme une consigne donnée seulement à ta classe.
    2: Avoir un rapport avec quelqu'un ou quelque chose.
    3: S'appliquer à une personne ou à une chose, l'avoir pour objet.
    4: Toucher quelqu'un dans ses intérêts ou ses devoirs, qu'il s'en soucie ou non.
    5: Se rapporter objectivement à quelqu'un, sans l'émotion que suggère « toucher » ni le droit d'intervenir qu'implique « regarder ».
    6: Avoir pour objet. En droit de l'Union européenne, un acte adressé à autrui doit en principe concerner un particulier directement et individuellement pour que celui-ci puisse l'attaquer.
    7: D'un verbe latin évoquant le crible, la langue médiévale a tiré « se rapporter à » ; le passif « être concerné », au sens d'être touché, a été critiqué comme anglicisme.
  childExample: Cette nouvelle règle va concerner tous les élèves de l'école.
  example: La réforme devrait concerner près d'un million de salariés.
  plainEtymology: Vient d'un mot latin qui voulait dire « mêler ensemble ».
  etymology: Du bas latin concernere, « mêler », puis « se rapporter à », de cernere, « trier, distinguer ».
  etymons: [{ dictId: latin, headword: concernere, meaning: mêler }, { dictId: latin, headword: cernere, meaning: distinguer }]
  synonyms: [toucher, regarder, intéresser]
  family: [concernant, discerner]
- headword: condition
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce qu'il faut faire d'abord pour avoir autre chose, comme ranger avant de jouer.
    2: Ce qui est nécessaire pour qu'une chose soit possible ou permise.
    3: Circonstance ou exigence dont dépend la réalisation d'un fait ou d'un accord.
    4: Préalable imposé par les faits ou par une volonté, faute duquel rien ne se fera.
    5: Ce qui rend une chose possible sans la produire, à la différence de la « cause » ; en logique, on distingue celle qui est nécessaire de celle qui suffit.
    6: En droit civil, événement futur et incertain dont dépend une obligation ; suspensive, elle en retarde l'effet, résolutoire, elle l'anéantit en se réalisant.
    7: De la clause convenue, le mot est passé dès le latin à la situation faite à quelqu'un ; il dit le rang sous l'Ancien Régime et, chez Montaigne, le lot commun des hommes.
  childExample: Tu peux sortir, à condition de mettre ton manteau.
  example: La libération des otages est la condition préalable à toute négociation.
  otherSenses:
    - { minLevel: 2, text: "État physique d'une personne." }
    - { minLevel: 2, text: "Au pluriel, circonstances dans lesquelles on vit ou on agit." }
    - { minLevel: 3, text: "Rang social ; sort propre à un groupe d'êtres." }
  plainEtymology: Vient d'un mot latin qui désignait ce sur quoi on se met d'accord.
  etymology: Du latin condicio, « clause d'un accord, situation ».
  etymons: [{ dictId: latin, headword: condicio, meaning: clause }]
  synonyms: [exigence, préalable, clause]
  family: [conditionnel, conditionner, inconditionnel]
- headword: conduire
  partOfSpeech: verb
  minLevel: 1
  emoji: 🚗
  levels:
    1: Tenir le volant d'une voiture et la faire aller où l'on veut.
    2: Faire avancer et diriger un véhicule.
    3: Être aux commandes d'un véhicule, en régler l'allure et la direction.
    4: Diriger un véhicule en ayant la responsabilité de sa marche et de ses passagers.
    5: Diriger un véhicule terrestre, « piloter » se disant plutôt des avions et des bolides ; plus largement, mener quelqu'un ou une affaire jusqu'à un terme.
    6: Diriger un véhicule ; l'ergonomie y distingue trois tâches emboîtées, choisir l'itinéraire, décider des manœuvres et contrôler la trajectoire, cette dernière étant largement automatisée.
    7: D'abord « accompagner en guidant », le verbe est passé des troupeaux et des attelages à l'automobile ; sa forme pronominale fait de la morale un gouvernement de soi.
  childExample: Il faut un permis pour conduire une voiture.
  example: Elle a appris à conduire dans une auto-école de Lille.
  otherSenses:
    - { minLevel: 1, text: "Emmener quelqu'un quelque part ; mener à un endroit." }
    - { minLevel: 2, text: "« Se conduire », se comporter bien ou mal." }
    - { minLevel: 3, text: "Laisser passer la chaleur ou l'électricité." }
  plainEtymology: Vient d'un mot latin qui veut dire « mener ensemble ».
  etymology: Du latin conducere, « mener ensemble », de ducere, « mener ».
  etymons: [{ dictId: latin, headword: conducere, meaning: mener ensemble }]
  synonyms: [piloter, diriger, manœuvrer]
  family: [conducteur, conduite, reconduire]
- headword: confiance
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce que tu ressens quand tu es sûr qu'un ami gardera ton secret.
    2: Sentiment qu'on peut compter sur quelqu'un.
    3: Sentiment de sécurité de celui qui se fie à une personne ou à une chose.
    4: Assurance, lente à gagner et prompte à se perdre, qu'autrui ne trompera pas notre attente.
    5: Disposition à s'en remettre à autrui sans preuve entière ; plus raisonnée que la « crédulité », elle reste révocable, là où la « foi » se veut absolue.
    6: En sociologie, pari sur la conduite future d'autrui ; Luhmann y voit un mécanisme de réduction de la complexité, qui permet d'agir sans tout vérifier.
    7: Doublet de « confidence », refait sur l'ancien « fiance » ; les deux mots se sont partagé l'héritage latin, l'un gardant le crédit accordé, l'autre le secret communiqué.
  childExample: Je te dis mon secret parce que j'ai confiance en toi.
  example: Après ce mensonge, il aura du mal à regagner notre confiance.
  otherSenses:
    - { minLevel: 2, text: "« Confiance en soi », sentiment d'être capable de réussir." }
  plainEtymology: Vient d'un mot latin de la même famille que « fidèle ».
  etymology: Du latin confidentia, « assurance », adapté d'après l'ancien français fiance, « foi ».
  etymons: [{ dictId: latin, headword: confidentia, meaning: assurance }]
  synonyms: [foi, crédit, assurance]
  family: [confier, confiant, méfiance, confidence]
- headword: confirmer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Dire « oui, c'est bien vrai » pour que l'autre en soit sûr.
    2: Assurer qu'une chose déjà annoncée est exacte.
    3: Rendre certain ce qui était seulement annoncé, prévu ou supposé.
    4: Lever le dernier doute sur une nouvelle ou une décision, par une preuve ou une parole autorisée.
    5: Rendre plus sûr ce qui était déjà avancé, à l'inverse d'« infirmer » ; « vérifier » nomme l'examen sans préjuger de son résultat.
    6: En épistémologie, accroître par l'observation la crédibilité d'une hypothèse sans la démontrer ; Popper, hostile à l'induction, préfère parler de corroboration.
    7: Proprement « affermir », le verbe s'est dit des privilèges qu'un prince garantit et du baptisé fortifié dans sa foi ; la solidité qu'il évoque est surtout devenue celle du vrai.
  childExample: Maman appelle le dentiste pour confirmer que nous viendrons bien.
  example: Les analyses viendront confirmer ou infirmer le diagnostic.
  plainEtymology: Vient d'un mot latin qui veut dire « rendre solide ».
  etymology: Du latin confirmare, « affermir », de firmus, « solide ».
  etymons: [{ dictId: latin, headword: confirmare, meaning: affermir }]
  synonyms: [certifier, corroborer, attester]
  childSynonyms: [assurer]
  family: [confirmation, affirmer, infirmer]
- headword: connaissance
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce que tu sais parce que tu l'as appris, comme le nom des planètes.
    2: Fait de savoir quelque chose ; ce qu'on a appris.
    3: Idée exacte d'une réalité, acquise par l'étude ou par l'expérience.
    4: Saisie d'une réalité par l'esprit, assez fondée pour se distinguer de la simple opinion.
    5: Rapport d'un esprit à un objet qu'il a appris à discerner ; le « savoir » désigne plutôt l'ensemble organisé et transmissible qui en résulte.
    6: En philosophie analytique, on la définit classiquement comme une croyance vraie et justifiée ; les contre-exemples de Gettier, en 1963, ont montré que cela ne suffit pas.
    7: Le mot réunit dès le Moyen Âge le savoir et la familiarité entre personnes ; avec Locke puis Kant, l'examen de ses sources et de ses limites devient central en philosophie.
  childExample: Ce guide a une très bonne connaissance de la forêt.
  example: Il a signé en toute connaissance de cause.
  otherSenses:
    - { minLevel: 2, text: "Personne qu'on a déjà rencontrée, sans être son ami." }
    - { minLevel: 2, text: "« Perdre connaissance », s'évanouir." }
    - { minLevel: 1, text: "« Faire connaissance », se rencontrer pour la première fois." }
  plainEtymology: Vient du verbe « connaître ».
  etymology: Dérivé de connaître, du latin cognoscere, « apprendre à connaître ».
  etymons: [{ dictId: latin, headword: cognoscere, meaning: apprendre à connaître }]
  synonyms: [savoir, science, notion]
  family: [connaître, connaisseur, reconnaissance]
- headword: connaître
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Savoir qui est quelqu'un ou comment est un endroit, parce qu'on l'a déjà vu.
    2: Avoir déjà vu, rencontré ou appris, et s'en souvenir.
    3: Avoir une idée précise de quelqu'un ou de quelque chose, par l'étude ou la fréquentation.
    4: Être familier d'un être ou d'un sujet, à un degré qui va du simple nom à l'intimité.
    5: Avoir l'expérience d'un objet, alors que « savoir » porte sur un fait ou une aptitude ; par extension, éprouver ou rencontrer, qu'il s'agisse de la faim ou du succès.
    6: Dans la philosophie de Kant, déterminer un objet en unissant une intuition et un concept ; on peut ainsi penser la chose en soi, non la connaître.
    7: Héritier d'un verbe latin qui marquait l'entrée dans le savoir, il en dit la possession ; le rapprochement de Claudel avec « co-naître » est un jeu poétique, non une étymologie.
  childExample: Pour ne pas se perdre, il faut connaître le chemin.
  example: Après vingt ans de mariage, elle croyait le connaître par cœur.
  otherSenses:
    - { minLevel: 3, text: "Vivre une situation, en faire l'expérience." }
  plainEtymology: Vient d'un mot latin qui veut dire « apprendre, découvrir ».
  etymology: Du latin cognoscere, « apprendre à connaître ».
  etymons: [{ dictId: latin, headword: cognoscere, meaning: apprendre à connaître }]
  synonyms: [savoir, maîtriser]
  family: [connaissance, reconnaître, inconnu, méconnaître]
- headword: conseil
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Idée qu'on te donne pour t'aider, comme « prends un pull, il va faire froid ».
    2: Ce qu'on dit à quelqu'un pour l'aider à bien choisir.
    3: Avis donné à une personne sur ce qu'elle devrait faire.
    4: Avis offert dans l'intérêt d'autrui, qui reste libre de ne pas le suivre.
    5: Opinion tournée vers l'action, à la différence du simple « avis », et sans la contrainte de l'« ordre » ; par métonymie, personne ou assemblée que l'on consulte.
    6: Avis qui oriente un choix. En droit, le devoir de conseil oblige notaires, banquiers ou vendeurs à éclairer leur client sur l'opportunité d'un acte, au-delà de la simple information.
    7: Le vassal devait à son seigneur l'aide et le conseil ; le mot, qui signifiait aussi « résolution » en français classique, a gardé l'avis donné et l'assemblée qui délibère.
  childExample: J'ai suivi le conseil de mamie et j'ai pris un parapluie.
  example: Ne décide rien ce soir, la nuit porte conseil.
  otherSenses:
    - { minLevel: 2, text: "Groupe de personnes réunies pour discuter et prendre des décisions." }
  plainEtymology: Vient d'un mot latin qui désignait une réunion où l'on réfléchit ensemble.
  etymology: Du latin consilium, « délibération, assemblée, avis ».
  etymons: [{ dictId: latin, headword: consilium, meaning: délibération }]
  synonyms: [recommandation, avis, suggestion]
  family: [conseiller, déconseiller]
- headword: considérer
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Regarder longtemps une chose en réfléchissant bien.
    2: Regarder ou étudier avec beaucoup d'attention.
    3: Examiner attentivement, par le regard ou par la pensée.
    4: Arrêter posément son attention sur un objet, afin d'en peser tous les aspects avant de juger.
    5: Examiner en vue d'un jugement, là où « contempler » s'absorbe dans son objet ; suivi de « comme », exprime le jugement lui-même.
    6: Prendre pour objet d'examen. En mathématiques, le verbe introduit l'objet d'un raisonnement ; en droit, son participe a donné les « considérants », motifs d'une décision.
    7: Les Anciens rattachaient ce verbe de l'examen attentif au nom des astres, comme « désirer » ; du regard prolongé est née l'estime, que conserve « considération ».
  childExample: Avant de choisir, il faut considérer toutes les solutions.
  example: Essayons de considérer la question sous un autre angle.
  otherSenses:
    - { minLevel: 2, text: "Penser, juger que quelqu'un ou quelque chose est tel." }
    - { minLevel: 4, text: "Tenir quelqu'un en estime." }
  plainEtymology: Vient d'un mot latin qui veut dire « regarder avec attention ».
  etymology: Du latin considerare, « examiner », traditionnellement rattaché à sidus, « astre ».
  etymons: [{ dictId: latin, headword: considerare, meaning: examiner }]
  synonyms: [examiner, envisager, observer]
  family: [considération, considérable, reconsidérer]
- headword: construire
  partOfSpeech: verb
  minLevel: 1
  emoji: 🏗️
  levels:
    1: Faire une maison ou une cabane en assemblant des briques ou des planches.
    2: Fabriquer un bâtiment ou une machine en assemblant ses parties.
    3: Réaliser un édifice ou un appareil en réunissant des éléments selon un plan.
    4: Assembler avec méthode un ouvrage fait pour durer, avec une idée de patience et de progrès.
    5: Assembler selon un plan ; plus large que « bâtir », il vaut pour les navires et les machines et, au figuré, pour un récit, une théorie ou une vie.
    6: Produire par étapes réglées. En géométrie classique, obtenir une figure à la règle et au compas, ce qui est impossible pour le carré de même aire qu'un cercle donné.
    7: D'un verbe latin signifiant « entasser par couches », il a servi tôt aux grammairiens comme aux maçons ; les sciences sociales l'emploient pour opposer ce qui est édifié à ce qui paraît naturel.
  childExample: Nous allons construire une cabane avec des planches.
  example: Ils ont acheté un terrain pour y faire construire leur maison.
  otherSenses:
    - { minLevel: 2, text: "Mettre en ordre les mots d'une phrase ; tracer une figure géométrique." }
  plainEtymology: Vient d'un mot latin qui veut dire « empiler, bâtir ».
  etymology: Du latin construere, « entasser, bâtir ».
  etymons: [{ dictId: latin, headword: construere, meaning: bâtir }]
  synonyms: [bâtir, édifier, fabriquer]
  family: [construction, constructeur, reconstruire]
- headword: contact
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ce qui se passe quand deux choses se touchent, comme ta main et l'eau.
    2: Fait de toucher quelque chose ou quelqu'un.
    3: État de deux corps qui se touchent.
    4: Rencontre sans intermédiaire de deux corps, par laquelle passe une sensation, une chaleur ou un mal.
    5: Position de corps qui se touchent, sans la violence du « choc » ; au figuré, rapport entre personnes, plus ponctuel qu'une « relation ».
    6: Liaison qui permet un échange. Dans le schéma de Jakobson, canal physique et lien psychologique entre interlocuteurs, que la fonction phatique sert à établir et à maintenir.
    7: Parent de « contagion », ce nom savant du toucher mutuel a longtemps relevé de la physique et de la médecine, avant de s'étendre aux rapports humains, puis aux personnes elles-mêmes.
  childExample: La neige fond au contact de ma main.
  example: Elle a remplacé ses lunettes par des lentilles de contact.
  otherSenses:
    - { minLevel: 2, text: "Relation entre des personnes ; personne que l'on peut joindre." }
    - { minLevel: 2, text: "Liaison qui laisse passer le courant électrique, par exemple pour démarrer un moteur." }
  plainEtymology: Vient d'un mot latin qui veut dire « toucher ».
  etymology: Du latin contactus, « action de toucher », de contingere, « toucher ».
  etymons: [{ dictId: latin, headword: contactus, meaning: action de toucher }]
  synonyms: [toucher, effleurement]
  family: [contacter, tact, tactile]
- headword: contacter
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Téléphoner ou écrire à quelqu'un pour lui dire quelque chose.
    2: Appeler quelqu'un, lui écrire ou aller le voir pour lui parler.
    3: Entrer en relation avec une personne ou un organisme.
    4: Prendre l'initiative d'un échange, généralement bref et dans un but pratique ou professionnel.
    5: S'adresser à quelqu'un sans que le moyen soit précisé ; le verbe insiste sur la démarche, tandis que « joindre » en marque la réussite.
    6: Établir une première communication. En méthodologie des sondages, cette étape précède l'entretien, et l'on sépare les personnes injoignables de celles qui refusent de répondre.
    7: Répandu au XXe siècle sur le modèle de l'anglais, ce verbe fut longtemps condamné par les puristes, qui préféraient « se mettre en rapport avec » ; sa brièveté l'a imposé.
  childExample: Si tu es malade, l'école va contacter tes parents par téléphone.
  example: Vous pouvez nous contacter par courriel ou par téléphone.
  plainEtymology: Vient du mot « contact ».
  etymology: Dérivé de contact, du latin contactus, sous l'influence de l'anglais to contact.
  etymons: [{ dictId: latin, headword: contactus, meaning: action de toucher }]
  synonyms: [joindre, appeler]
  family: [contact, recontacter]
- headword: content
  partOfSpeech: adjective
  minLevel: 1
  emoji: 😊
  forms: [contente]
  levels:
    1: Qui sourit parce que quelque chose lui fait plaisir, comme un cadeau.
    2: Qui éprouve du plaisir parce que tout va comme il veut.
    3: Qui est satisfait de ce qu'il a ou de ce qui lui arrive.
    4: Qui ressent une joie simple et mesurée, liée à une attente comblée.
    5: Qui éprouve une satisfaction précise, moins profonde que celle de l'homme « heureux » ; « content de soi » glisse vers le reproche de suffisance.
    6: Qui ne désire rien de plus. Dans la morale stoïcienne, se dit du sage qui se suffit à lui-même, thème des lettres de Sénèque à Lucilius.
    7: Proprement « contenu », donc borné à ce qu'il possède, l'adjectif a glissé de la modération à la joie ; « se contenter » et « non content de » gardent la valeur ancienne.
  childExample: Hugo est content de son cadeau, il n'arrête pas de sourire.
  example: Non content d'arriver en retard, il a interrompu l'orateur.
  plainEtymology: Vient d'un mot latin qui veut dire « qui a assez ».
  etymology: Du latin contentus, « satisfait », participe de continere, « contenir ».
  etymons: [{ dictId: latin, headword: contentus, meaning: satisfait }]
  synonyms: [heureux, satisfait, ravi]
  family: [contenter, contentement, mécontent]
- headword: continuer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Ne pas s'arrêter, comme quand tu joues encore après la sonnerie.
    2: Faire encore ce qu'on a commencé.
    3: Poursuivre une action sans l'interrompre, ou la reprendre après une pause.
    4: Donner une suite à ce qui est engagé, par volonté ou par simple élan.
    5: Ne pas cesser ; terme neutre, là où « persévérer » loue l'effort et « s'obstiner » le blâme. Se dit aussi d'une route qui se prolonge.
    6: Poursuivre une action. En pragmatique, c'est un déclencheur de présupposition, car, affirmé ou nié, il tient pour acquis que l'action avait lieu auparavant.
    7: Issu de l'idée de « tenir ensemble », le verbe présente la durée comme une absence de rupture ; la doctrine cartésienne dite de la création continuée y voit un acte sans cesse renouvelé.
  childExample: Je ne veux pas m'arrêter, je veux continuer à jouer !
  example: Après une courte halte, il fallut continuer la route.
  otherSenses:
    - { minLevel: 2, text: "Durer encore, ou se prolonger plus loin." }
  plainEtymology: Vient d'un mot latin qui veut dire « faire suivre sans arrêt ».
  etymology: Du latin continuare, « faire suivre sans interruption », de continuus, « ininterrompu ».
  etymons: [{ dictId: latin, headword: continuare, meaning: faire suivre sans interruption }]
  synonyms: [poursuivre, prolonger, persévérer]
  family: [continu, continuel, continuité]
- headword: contraire
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Ce qui est tout à fait l'inverse, comme « chaud » et « froid ».
    2: Mot ou chose qui s'oppose complètement à un autre.
    3: Ce qui présente avec autre chose la plus grande opposition possible.
    4: Terme situé à l'autre extrémité d'une même échelle, et qui ne se pense que par rapport à son opposé.
    5: Ce qui s'oppose le plus à une chose dans un même genre ; l'« inverse » renverse un ordre, et « antonyme » ne se dit que des mots.
    6: En logique, chacune de deux propositions qui ne peuvent être vraies ensemble mais peuvent être toutes deux fausses, à la différence des contradictoires.
    7: Proprement « ce qui fait face », l'opposé extrême structure la pensée grecque ; Héraclite affirme l'unité de tels couples, Aristote décrit le changement comme passage de l'un à l'autre.
  childExample: Le mot « grand » est le contraire de « petit ».
  example: Il est innocent jusqu'à preuve du contraire.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, text: "Qui est opposé, ou qui va dans l'autre sens." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui est en face ».
  etymology: Du latin contrarius, « opposé », de contra, « en face ».
  etymons: [{ dictId: latin, headword: contrarius, meaning: opposé }]
  synonyms: [opposé, inverse]
  family: [contre, contrairement, contrarier]
- headword: contrat
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Papier qu'on signe et qui dit ce que chacun promet de faire.
    2: Accord par lequel des personnes s'engagent l'une envers l'autre.
    3: Accord, le plus souvent écrit, qui crée des obligations entre ceux qui le concluent.
    4: Engagement librement consenti, dont chaque partie peut exiger le respect en justice.
    5: Accord juridiquement obligatoire, moins solennel que le « pacte » ; par métonymie, l'écrit qui le constate et, au figuré, l'objectif qu'on a promis de remplir.
    6: En droit civil, accord de volontés produisant des obligations ; sa validité requiert le consentement des parties, leur capacité et un contenu licite et certain.
    7: Lien d'obligation né d'un accord en droit romain, la notion devient avec Hobbes, Locke et Rousseau le modèle d'un ordre politique fondé sur le consentement.
  childExample: Le footballeur a signé un contrat de trois ans avec son club.
  example: Elle vient d'être embauchée en contrat à durée indéterminée.
  plainEtymology: Vient d'un mot latin qui veut dire « resserrer », comme un lien.
  etymology: Du latin contractus, « convention », de contrahere, « resserrer, conclure ».
  etymons: [{ dictId: latin, headword: contractus, meaning: convention }]
  synonyms: [accord, convention, pacte]
  family: [contracter, contractuel]
- headword: contrôle
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Moment où quelqu'un regarde si tout est en règle, comme les billets dans le train.
    2: Action de vérifier que tout est correct.
    3: Vérification de la validité d'un document, de l'état d'une chose ou du respect d'une règle.
    4: Examen de conformité exercé par une autorité, ressenti tantôt comme une garantie, tantôt comme une contrainte.
    5: Vérification au regard d'une norme, plus ponctuelle que la « surveillance » ; par extension, maîtrise exercée sur une machine, un territoire ou soi-même.
    6: En droit public, examen de la conformité d'un acte à une norme supérieure, d'un règlement à la loi ou d'une loi à la Constitution.
    7: D'abord registre tenu en double, le « contre-rôle », le mot a désigné la vérification qu'il permettait ; l'anglais, qui l'avait emprunté, l'a rendu chargé du sens de maîtrise.
  childExample: Dans le train, on sort son billet pour le contrôle.
  example: Ma voiture doit passer le contrôle technique avant juin.
  otherSenses:
    - { minLevel: 1, text: "Exercice fait en classe pour voir si la leçon est sue." }
    - { minLevel: 2, text: "Fait de rester maître d'un véhicule, d'une situation ou de soi." }
  plainEtymology: Vient de « contre-rôle », une deuxième liste qui servait à vérifier la première.
  etymology: De contre-rôle, « registre tenu en double », formé de contre et rôle, du latin rotulus, « rouleau ».
  etymons: [{ dictId: latin, headword: rotulus, meaning: rouleau }]
  synonyms: [vérification, inspection, examen]
  family: [contrôler, contrôleur, incontrôlable]
- headword: contrôler
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Regarder si tout va bien, par exemple si les freins du vélo marchent.
    2: Vérifier que quelque chose est exact ou en règle.
    3: Soumettre une personne ou une chose à une vérification.
    4: Examiner avec méthode, en vertu d'une fonction, ce qu'on refuse d'admettre sur parole.
    5: Vérifier par comparaison avec une règle ; suppose un mandat ou une procédure que « vérifier » n'exige pas. Par extension, tenir en son pouvoir.
    6: Vérifier ou maîtriser. En méthode expérimentale, contrôler une variable consiste à la maintenir constante ou à en neutraliser l'effet pour isoler le facteur étudié.
    7: Terme de comptabilité médiévale, « vérifier sur un second registre », le verbe a signifié « critiquer » à l'âge classique, puis « dominer » sous l'influence de l'anglais.
  childExample: Un agent passe dans le train pour contrôler les billets.
  example: La police peut contrôler l'identité des voyageurs à la frontière.
  otherSenses:
    - { minLevel: 2, text: "Être maître d'un objet, d'un territoire ou de ses émotions." }
  plainEtymology: Vient de « contre-rôle », une liste recopiée pour vérifier des comptes.
  etymology: Dérivé de contrôle, ancien contre-rôle, où rôle vient du latin rotulus, « rouleau ».
  etymons: [{ dictId: latin, headword: rotulus, meaning: rouleau }]
  synonyms: [vérifier, inspecter, examiner]
  family: [contrôle, contrôleur, incontrôlable]
- headword: convaincre
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Expliquer si bien ton idée que l'autre finit par être d'accord.
    2: Amener quelqu'un à être d'accord en lui donnant de bonnes raisons.
    3: Amener quelqu'un, par des preuves ou des arguments, à admettre une idée ou à agir.
    4: Obtenir l'adhésion réfléchie de quelqu'un en venant à bout de ses objections.
    5: Gagner l'assentiment en s'adressant à la raison, alors que « persuader » passe aussi par les sentiments et l'imagination.
    6: En théorie de l'argumentation, viser selon Perelman l'adhésion de tout être raisonnable, l'auditoire universel, et non celle d'un public particulier.
    7: D'abord judiciaire, le verbe signifiait prouver la faute d'un accusé, ainsi « convaincu de mensonge » ; la victoire qu'il contient est devenue celle des raisons sur le doute.
  childExample: J'ai réussi à convaincre mes parents d'adopter un chat.
  example: L'avocate a su convaincre les jurés de l'innocence de son client.
  plainEtymology: Vient d'un mot latin de la famille de « vaincre ».
  etymology: Du latin convincere, « prouver une faute, démontrer », refait d'après vaincre.
  etymons: [{ dictId: latin, headword: convincere, meaning: prouver une faute }]
  synonyms: [persuader, décider]
  family: [conviction, convaincant, vaincre]
- headword: conversation
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 💬
  levels:
    1: Moment où des personnes parlent ensemble, chacune à son tour.
    2: Échange de paroles entre deux ou plusieurs personnes.
    3: Échange de propos libre et spontané, sur un ton généralement familier.
    4: Échange de paroles sans ordre du jour, mené pour le plaisir et le lien autant que pour s'informer.
    5: Échange de propos qui va au gré des sujets, sans l'objet précis de l'« entretien » ni l'opposition de thèses de la « discussion ».
    6: En sociolinguistique, interaction orale dont les tours de parole ne sont pas fixés d'avance ; Sacks, Schegloff et Jefferson en ont décrit les règles d'alternance.
    7: D'abord « fréquentation, manière de vivre », le mot se restreint à l'échange de paroles, dont les salons du XVIIe siècle font un art et la marque de l'honnête homme.
  childExample: Papa est en pleine conversation avec la voisine.
  example: Gêné, il chercha un autre sujet de conversation.
  plainEtymology: Vient d'un mot latin qui voulait dire « fait de vivre avec les autres ».
  etymology: Du latin conversatio, « fréquentation ».
  etymons: [{ dictId: latin, headword: conversatio, meaning: fréquentation }]
  synonyms: [discussion, dialogue, entretien]
  family: [converser, conversationnel]
- headword: copain
  partOfSpeech: noun
  gender: masculine
  register: familiar
  minLevel: 1
  forms: [copine]
  levels:
    1: Ami avec qui tu aimes jouer à la récréation.
    2: Camarade qu'on aime bien et qu'on voit souvent.
    3: Camarade de classe, de travail ou de loisirs avec qui l'on s'entend bien.
    4: Compagnon auquel on est lié par une sympathie sans façon, née d'activités partagées.
    5: Compagnon familier, plus choisi que le « camarade », moins intime que l'« ami » ; au pluriel, désigne parfois les bénéficiaires de faveurs entre initiés.
    6: En sociologie de la jeunesse, membre du groupe de pairs, où l'on se socialise hors de la famille ; l'émission « Salut les copains » en fit l'emblème d'une génération.
    7: Ce nom du camarade continue « compain », ancien cas sujet de « compagnon » ; comme « gars » et « garçon », la paire est un vestige de la déclinaison médiévale.
  childExample: J'ai invité mon meilleur copain à mon anniversaire.
  example: Il a retrouvé par hasard un vieux copain de régiment.
  otherSenses:
    - { minLevel: 2, text: "Amoureux, surtout dans « petit copain »." }
  plainEtymology: Vient d'un vieux mot qui veut dire « celui avec qui on partage son pain ».
  etymology: De l'ancien français compain, formé sur le latin cum, « avec », et panis, « pain ».
  etymons: [{ dictId: latin, headword: panis, meaning: pain }]
  synonyms: [ami, camarade]
  family: [copinage, compagnon, compagnie]
- headword: corps
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Ta tête, ton ventre, tes bras et tes jambes, tous ensemble.
    2: Ensemble des parties qui forment un être humain ou un animal.
    3: Partie matérielle d'un être animé, constituée de ses membres et de ses organes.
    4: Réalité physique d'un être vivant, souvent opposée à l'âme ou à l'esprit.
    5: Être vivant pris dans sa forme matérielle, quand « organisme » en vise le fonctionnement ; au figuré, partie principale d'un ensemble ou groupe solidaire.
    6: En phénoménologie, on distingue l'organisme observé comme objet et le corps propre, vécu de l'intérieur, qui est pour Merleau-Ponty notre ancrage dans le monde.
    7: Dès le latin, le mot nomme la chair vivante, le cadavre et la collectivité ; l'image des membres solidaires a servi à penser l'Église, le royaume et les métiers.
  childExample: Le sang circule dans tout le corps, de la tête aux pieds.
  example: Elle s'est dévouée corps et âme à son métier.
  otherSenses:
    - { minLevel: 3, text: "Objet matériel ou substance, en physique et en chimie." }
    - { minLevel: 3, text: "Ensemble de personnes exerçant la même fonction." }
    - { minLevel: 3, text: "Partie principale d'un texte, d'un bâtiment ou d'un objet." }
  plainEtymology: Vient du mot latin corpus, dont il a gardé le p et le s.
  etymology: Du latin corpus, « corps ».
  etymons: [{ dictId: latin, headword: corpus, meaning: corps }]
  synonyms: [organisme, anatomie]
  family: [corporel, corpulent, incorporer, corsage]
- headword: correspondre
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Aller avec autre chose, comme une clé avec sa serrure.
    2: Être en accord ou en rapport avec quelque chose.
    3: Être conforme à une chose, ou en être l'équivalent dans un autre ensemble.
    4: Répondre point par point à un modèle, à une description ou à une attente.
    5: Être dans un rapport de conformité ou d'équivalence, sans l'identité que suppose « coïncider » ni la parenté d'aspect de « ressembler ».
    6: Être conforme ou associé à autre chose. Selon la théorie classique de la vérité, c'est le rapport qu'un énoncé doit avoir avec les faits pour être vrai.
    7: Création du latin médiéval, « se répondre mutuellement », le verbe a dit l'accord des choses avant l'échange de lettres ; Baudelaire en ranime l'image quand parfums, couleurs et sons se répondent.
  childExample: Chaque dessin doit correspondre à un mot de la liste.
  example: Le suspect semble correspondre au signalement donné par les témoins.
  otherSenses:
    - { minLevel: 2, text: "Échanger des lettres ou des messages avec quelqu'un." }
  plainEtymology: Vient de mots latins qui veulent dire « se répondre ».
  etymology: Du latin médiéval correspondere, de cum, « avec », et respondere, « répondre ».
  etymons: [{ dictId: latin, headword: correspondere, meaning: s'accorder }, { dictId: latin, headword: respondere, meaning: répondre }]
  synonyms: [concorder, équivaloir, convenir]
  family: [correspondance, correspondant, répondre]
- headword: costume
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Habits qu'on met pour se déguiser ou pour jouer dans un spectacle.
    2: Vêtements d'un personnage, d'un pays ou d'une époque.
    3: Ensemble de vêtements propre à un rôle, à une fonction, à une région ou à un temps.
    4: Habillement codifié qui signale une appartenance ou compose un personnage.
    5: Tenue formant un tout reconnaissable, sans l'intention de cacher propre au « déguisement » ; au figuré, rôle que l'on endosse.
    6: Dans les arts de la scène, vêtement conçu comme un signe, qui indique l'époque, le rang et le caractère d'un personnage tout en modelant le jeu de l'acteur.
    7: Doublet italien de « coutume », le mot désigne d'abord en peinture la fidélité aux usages d'une époque, puis se restreint à l'habillement, et enfin au complet masculin.
  childExample: Pour le carnaval, je mets mon costume de pirate.
  example: La comédienne enfile son costume de scène dans sa loge.
  otherSenses:
    - { minLevel: 1, text: "Veste et pantalon faits dans le même tissu, souvent portés avec une cravate." }
  plainEtymology: Vient d'un mot italien qui veut dire « coutume, habitude ».
  etymology: De l'italien costume, « coutume », qui remonte au latin consuetudo, « habitude ».
  etymons: [{ dictId: latin, headword: consuetudo, meaning: habitude }]
  synonyms: [tenue, habit, déguisement]
  family: [costumer, costumier]
