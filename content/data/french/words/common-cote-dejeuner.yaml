- headword: côté
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Partie droite ou gauche de ton corps, d'une rue ou d'un objet.
    2: Partie d'une chose qui se trouve à droite ou à gauche du milieu.
    3: Partie latérale d'un corps, d'un objet ou d'un lieu.
    4: Partie ou face d'une chose, toujours définie par opposition à une autre et selon un point de vue.
    5: Région latérale, plus étendue que le « bord » ; au figuré, aspect sous lequel une chose se présente, ou camp dans lequel on se range.
    6: Limite latérale. En géométrie, chacun des segments qui bordent un polygone, ou chacune des deux demi-droites qui forment un angle.
    7: D'abord région des côtes, le mot a évincé l'ancien « lez » pour toute partie latérale ; chez Proust, deux directions de promenade ainsi nommées deviennent deux mondes sociaux.
  childExample: L'école est de l'autre côté de la rue.
  example: Le choc a enfoncé le côté droit de la voiture, sans toucher l'avant ni l'arrière.
  otherSenses:
    - { minLevel: 1, text: "Chacun des traits qui forment un carré ou un triangle." }
    - { minLevel: 2, text: "Aspect d'une chose ou d'un caractère." }
    - { minLevel: 1, text: "« À côté », tout près." }
  plainEtymology: Vient du nom latin des côtes, les os de la poitrine.
  etymology: D'un dérivé populaire du latin costa, « côte, flanc ».
  etymons: [{ dictId: latin, headword: costa, meaning: côte }]
  synonyms: [flanc, bord, face]
  family: [côte, côtoyer, bas-côté]
- headword: côte
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Bord de la mer, avec ses plages et ses rochers.
    2: Partie d'un pays qui touche la mer.
    3: Bande de terre en contact avec la mer ou proche d'elle.
    4: Bordure maritime d'une terre, refuge ou péril pour le marin, lieu de villégiature pour le citadin.
    5: Bord de mer envisagé dans sa longueur et son relief ; le « rivage » est la frange que l'eau atteint, le « littoral » toute la zone qu'elle influence.
    6: En géomorphologie, zone de contact entre terre et mer, que l'érosion taille en falaises ou que l'accumulation modèle en plages, cordons et deltas.
    7: Du nom de l'os et du flanc, la langue a tiré celui du versant, puis du rivage ; le paysage se décrit ainsi comme un corps, avec ses cols et ses gorges.
  childExample: Du bateau, on aperçoit le phare et les rochers de la côte.
  example: Le sentier des douaniers longe toute la côte bretonne.
  otherSenses:
    - { minLevel: 1, text: "Chacun des os longs et courbés qui entourent la poitrine." }
    - { minLevel: 1, text: "Route ou chemin qui monte." }
    - { minLevel: 2, text: "« Côte à côte », l'un près de l'autre." }
  plainEtymology: Vient d'un mot latin qui désignait un os de la poitrine et le flanc.
  etymology: Du latin costa, « côte, flanc ».
  etymons: [{ dictId: latin, headword: costa, meaning: côte }]
  synonyms: [littoral, rivage]
  family: [côtier, coteau, côtelette, accoster]
- headword: cou
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Partie du corps sous la tête, là où tu mets ton écharpe.
    2: Partie du corps entre la tête et les épaules.
    3: Partie étroite et mobile du corps, qui unit la tête au tronc.
    4: Attache de la tête au tronc, associée à la grâce, à l'étreinte et à la vulnérabilité.
    5: Région qui porte la tête, dont la « gorge » est l'avant et la « nuque » l'arrière ; dans les locutions, il figure la vie que l'on risque.
    6: En anatomie, région cervicale, où passent trachée, œsophage et carotides ; elle compte sept vertèbres chez presque tous les mammifères, girafe comprise.
    7: Simple variante de « col », née de la vocalisation du l, le mot s'est réservé la partie du corps, laissant à l'ancienne forme le vêtement et la montagne.
  childExample: La girafe a un très long cou.
  example: À la vue du chien, le voleur prit ses jambes à son cou.
  plainEtymology: Vient du mot latin collum, qui a aussi donné « col » et « collier ».
  etymology: De l'ancien français col, du latin collum, « cou ».
  etymons: [{ dictId: latin, headword: collum, meaning: cou }]
  family: [col, collier, encolure]
- headword: coucher
  partOfSpeech: verb
  minLevel: 1
  emoji: 🛏️
  levels:
    1: Mettre quelqu'un au lit pour qu'il dorme.
    2: Mettre au lit ou allonger ; avec « se », aller au lit.
    3: Étendre quelqu'un de tout son long, en particulier dans un lit.
    4: Placer en position allongée, celle du repos, mais aussi de la maladie ou de la soumission.
    5: Mettre au lit, sans l'idée de maladie propre à « aliter » ; par extension, rabattre à l'horizontale ce qui était dressé, comme le vent fait des blés.
    6: Étendre pour le sommeil. En pédiatrie, la consigne de coucher les nourrissons sur le dos a fortement réduit la mort subite à partir des années 1990.
    7: Le latin disait « placer » en général ; le français a retenu la mise au lit, mais garde trace du sens large quand on couche un nom sur un testament.
  childExample: Il est tard, va te coucher dans ton lit !
  example: Nous dînerons quand j'aurai fini de coucher les enfants.
  otherSenses:
    - { minLevel: 1, text: "« Se coucher », disparaître le soir à l'horizon, en parlant du soleil." }
    - { minLevel: 2, text: "Passer la nuit quelque part." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Moment où l'on va au lit, ou bien où le soleil disparaît." }
  plainEtymology: Vient d'un mot latin qui veut dire « placer ».
  etymology: Du latin collocare, « placer, étendre », de locus, « lieu ».
  etymons: [{ dictId: latin, headword: collocare, meaning: placer }]
  synonyms: [allonger, étendre]
  family: [couche, couchette, couchage, recoucher]
- headword: couler
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Avancer comme l'eau d'une rivière ou celle qui sort du robinet.
    2: Se déplacer, en parlant d'un liquide.
    3: Se mouvoir d'un mouvement continu en suivant la pente, en parlant d'un liquide.
    4: Se répandre sans heurt ni interruption, avec une idée d'abondance ou de facilité.
    5: Se dit du mouvement régulier d'un liquide, sans l'élan de « jaillir » ; au figuré, du temps qui passe ou d'un style aisé.
    6: En rhéologie, se déformer de façon continue et irréversible sous une contrainte ; sur une durée assez longue, la glace et les roches du manteau le font aussi.
    7: Parti de « filtrer », sens que rappelle « coulis », le verbe a gagné tout mouvement liquide, puis le glissement, d'où « couloir » et « coulisse ».
  childExample: Ferme le robinet, ne laisse pas couler l'eau.
  example: Ce scandale a fait couler beaucoup d'encre.
  otherSenses:
    - { minLevel: 1, text: "S'enfoncer jusqu'au fond de l'eau." }
    - { minLevel: 3, text: "Verser dans un moule du métal fondu, de la cire ou du béton." }
  plainEtymology: Vient d'un mot latin qui veut dire « filtrer ».
  etymology: Du latin colare, « filtrer ».
  etymons: [{ dictId: latin, headword: colare, meaning: filtrer }]
  synonyms: [ruisseler, dégouliner]
  family: [coulée, écouler, découler, coulis]
- headword: couleur
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🎨
  levels:
    1: Le rouge, le bleu, le jaune ou le vert que tu vois sur les choses.
    2: Ce qui fait qu'un objet paraît rouge, vert ou bleu, quelle que soit sa forme.
    3: Impression produite sur l'œil par la lumière qu'un objet émet ou renvoie.
    4: Qualité visuelle distincte de la forme, associée à la vie et à l'éclat, et chargée de valeurs symboliques.
    5: Qualité de la lumière perçue, dont la « nuance » est un degré ; au figuré, vivacité d'un style, tendance politique ou apparence trompeuse.
    6: En colorimétrie, perception décrite par la teinte, la saturation et la clarté ; elle dépend de trois types de cônes, si bien que des spectres différents peuvent sembler identiques.
    7: Qualité seconde pour Locke, rapportée par Newton à la décomposition de la lumière, cette donnée du regard garde du latin un sens de faux-semblant, sensible dans « sous couleur de ».
  childExample: Le bleu est ma couleur préférée.
  example: Le caméléon change de couleur selon son humeur.
  otherSenses:
    - { minLevel: 2, text: "Chacune des quatre familles d'un jeu de cartes." }
    - { minLevel: 3, text: "Au pluriel, drapeau d'un pays ou tenue d'une équipe." }
  plainEtymology: Vient du mot latin color, qu'on retrouve dans « colorier ».
  etymology: Du latin color, « couleur, teint ».
  etymons: [{ dictId: latin, headword: color, meaning: couleur }]
  synonyms: [teinte, coloris, ton]
  family: [colorier, colorer, multicolore, incolore]
- headword: coup
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Ce qu'on donne quand on tape avec la main, le pied ou un marteau.
    2: Geste rapide qui vient frapper quelqu'un ou quelque chose.
    3: Choc produit par un corps en mouvement qui en heurte un autre.
    4: Atteinte brusque, souvent volontaire, considérée dans sa violence et dans le mal qu'elle fait.
    5: Heurt porté par un agent, quand le « choc » peut être fortuit et mutuel ; au figuré, épreuve soudaine ou action rapide et hardie.
    6: Heurt infligé à autrui. En droit pénal, il relève des violences, dont la qualification dépend notamment de l'incapacité de travail causée et des circonstances aggravantes.
    7: Issu d'un nom grec de la gifle, le mot s'est abstrait jusqu'à découper dans toute activité une unité brève, d'où d'innombrables locutions avec œil, main, fil ou État.
  childExample: Il donne un grand coup de pied dans le ballon.
  example: Le boxeur s'effondra après un violent coup au menton.
  otherSenses:
    - { minLevel: 1, text: "Bruit soudain, comme celui du tonnerre ou d'un sifflet." }
    - { minLevel: 2, text: "Action rapide faite avec un objet ou une partie du corps." }
    - { minLevel: 2, text: "Essai, fois ; action d'un joueur quand vient son tour." }
    - { minLevel: 1, text: "« Tout à coup », soudain." }
  plainEtymology: Vient d'un mot grec qui veut dire « gifle ».
  etymology: Du latin colaphus, « coup de poing, soufflet », emprunté au grec κόλαφος.
  etymons: [{ dictId: latin, headword: colaphus, meaning: coup de poing }, { dictId: greek, headword: κόλαφος, meaning: soufflet }]
  synonyms: [choc, heurt, tape]
  family: [couper, contrecoup, à-coup]
- headword: coupable
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Qui a fait la bêtise ou la chose interdite, comme voler un bonbon.
    2: Qui a commis une faute.
    3: Qui a commis un acte condamné par la loi ou par la morale.
    4: Qui mérite blâme ou châtiment pour sa faute, qu'un juge le déclare ou que sa conscience le lui dise.
    5: Qui a commis une faute, alors qu'on peut être « responsable » sans en avoir fait aucune ; se dit aussi d'un acte ou d'un silence blâmable.
    6: En procédure pénale, se dit de celui qu'un jugement reconnaît auteur ou complice d'une infraction ; jusque-là, il est présumé innocent et le doute lui profite.
    7: Parent de la « coulpe » que bat le pénitent, l'adjectif unit la faute religieuse et l'infraction ; la psychanalyse a montré qu'on peut se sentir tel sans avoir agi.
  childExample: Le juge doit dire si l'homme est innocent ou coupable.
  example: Accablé par les preuves, l'accusé a plaidé coupable.
  otherSenses:
    - { partOfSpeech: noun, gender: both, minLevel: 1, text: "Personne qui a commis une faute, un vol ou un crime." }
  plainEtymology: Vient d'un mot latin qui veut dire « faute ».
  etymology: Du latin culpabilis, « blâmable », de culpa, « faute ».
  etymons: [{ dictId: latin, headword: culpabilis, meaning: blâmable }, { dictId: latin, headword: culpa, meaning: faute }]
  synonyms: [fautif, responsable]
  family: [culpabilité, culpabiliser, inculper]
- headword: couper
  partOfSpeech: verb
  minLevel: 1
  emoji: ✂️
  levels:
    1: Faire des morceaux avec un couteau ou des ciseaux.
    2: Séparer en plusieurs parties à l'aide d'une lame.
    3: Diviser un corps, ou en détacher une partie, avec un instrument tranchant.
    4: Rompre d'un geste net la continuité d'une chose, pour la partager ou la raccourcir.
    5: Diviser au moyen d'un tranchant, là où « tailler » vise une forme ; au figuré, interrompre un flux, une route, une parole.
    6: Diviser en traversant. En géométrie, se dit d'une ligne ou d'une surface sécante à une autre ; un plan qui coupe un cône y détermine une conique.
    7: Proprement « séparer d'un coup », le verbe a perdu l'idée de choc et occupé la place du latin secare, dont l'héritier « scier » s'est spécialisé.
  childExample: Prends un couteau pour couper le gâteau en huit.
  example: Il a la fâcheuse habitude de couper la parole aux autres.
  otherSenses:
    - { minLevel: 1, text: "« Se couper », se blesser avec un objet tranchant." }
    - { minLevel: 2, text: "Arrêter, interrompre l'eau, le courant ou la parole." }
    - { minLevel: 2, text: "Croiser une route ; passer par un chemin plus direct." }
  plainEtymology: Vient de « coup » et voulait dire « séparer d'un coup ».
  etymology: Dérivé de coup, du latin colaphus, « coup de poing ».
  etymons: [{ dictId: latin, headword: colaphus, meaning: coup de poing }]
  synonyms: [trancher, tailler, sectionner]
  family: [coupure, découper, découpage]
- headword: couple
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Deux personnes qui s'aiment et sont ensemble, comme des mariés.
    2: Deux personnes qui vivent ensemble ou qui sont amoureuses.
    3: Ensemble de deux personnes unies par l'amour, le mariage ou une activité commune.
    4: Union de deux êtres vue comme un tout, ayant son histoire et son équilibre propres.
    5: Deux êtres liés l'un à l'autre, alors que la « paire » réunit surtout des choses assorties ; au figuré, deux pays ou deux notions indissociables.
    6: En démographie, unité formée de deux conjoints, mariés, pacsés ou en union libre ; elle se distingue du ménage, défini par le seul logement partagé.
    7: Au féminin, le mot nommait le lien attachant deux chiens de chasse ; au masculin, il dit l'union de deux personnes, peu à peu pensée indépendamment du mariage.
  childExample: Le jeune couple sort de la mairie après son mariage.
  example: Ils vivent en couple depuis dix ans sans s'être mariés.
  otherSenses:
    - { minLevel: 1, text: "Le mâle et la femelle, chez les animaux." }
    - { minLevel: 4, text: "En mécanique, ensemble de deux forces opposées qui tendent à faire tourner un corps." }
  plainEtymology: Vient d'un mot latin qui veut dire « lien ».
  etymology: Du latin copula, « lien, attache ».
  etymons: [{ dictId: latin, headword: copula, meaning: lien }]
  synonyms: [ménage, duo, paire]
  family: [coupler, couplet, découpler]
- headword: cour
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Endroit dehors, entouré de murs, comme celui où tu joues à la récréation.
    2: Espace en plein air entouré de murs ou de bâtiments.
    3: Espace découvert et clos qui dépend d'une maison, d'une ferme ou d'un édifice public.
    4: Espace à ciel ouvert mais soustrait à la rue, lieu d'une vie commune entre voisins ou écoliers.
    5: Dégagement clos, pavé ou nu, à la différence du « jardin » planté ; au figuré, celle « des grands » est le cercle de ceux qui comptent.
    6: En architecture, vide enclos qui distribue et éclaire les bâtiments ; l'hôtel parisien classique place son logis entre cet espace d'honneur et le jardin.
    7: De l'enclos de ferme, le mot est passé au domaine, à l'entourage du prince, puis à son tribunal ; le t de l'ancienne forme subsiste dans « courtois ».
  childExample: Les élèves jouent dans la cour de récréation.
  example: L'appartement est calme, car il donne sur la cour de l'immeuble.
  otherSenses:
    - { minLevel: 2, text: "Ensemble des personnes qui vivent autour d'un roi." }
    - { minLevel: 3, text: "Tribunal de rang supérieur." }
    - { minLevel: 3, text: "« Faire la cour », chercher à plaire à quelqu'un." }
  plainEtymology: Vient d'un mot latin qui désignait l'enclos d'une ferme.
  etymology: Du bas latin curtis, « enclos, domaine », issu du latin cohors, « enclos ».
  etymons: [{ dictId: latin, headword: curtis, meaning: domaine }, { dictId: latin, headword: cohors, meaning: enclos }]
  family: [basse-cour, courtois, courtisan]
- headword: courage
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Force qui t'aide à faire quelque chose même quand tu as peur.
    2: Qualité de celui qui affronte le danger ou la difficulté.
    3: Force morale qui permet de faire face au danger, à la souffrance ou à l'adversité.
    4: Fermeté qui surmonte la peur sans l'ignorer, dans l'exploit comme dans l'endurance de chaque jour.
    5: Fermeté devant l'épreuve, plus générale que la « bravoure » guerrière, plus lucide que la « témérité » ; par affaiblissement, ardeur au travail.
    6: En philosophie morale, vertu cardinale de qui affronte ce qui effraie ; Aristote en fait un juste milieu entre lâcheté et témérité.
    7: Dérivé de « cœur », le mot désigna toute disposition de l'âme et alterne encore avec lui chez Corneille ; il s'est restreint à la fermeté face au péril.
  childExample: Il faut du courage pour sauter du grand plongeoir.
  example: Prenant son courage à deux mains, elle frappa à la porte.
  otherSenses:
    - { minLevel: 2, text: "Énergie, envie de se mettre au travail." }
  plainEtymology: Vient du mot « cœur ».
  etymology: Dérivé ancien de cœur, du latin cor.
  etymons: [{ dictId: latin, headword: cor, meaning: cœur }]
  synonyms: [bravoure, vaillance, audace]
  family: [courageux, encourager, décourager]
- headword: courant
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  forms: [courante]
  levels:
    1: Mouvement de l'eau qui emporte les feuilles dans une rivière.
    2: Mouvement de l'eau ou de l'air dans une direction.
    3: Déplacement d'une masse d'eau ou d'air dans un sens déterminé.
    4: Mouvement continu d'un fluide, perçu comme une force qui entraîne et qu'on peine à remonter.
    5: Mouvement orienté d'un fluide, quand le « cours » en est le trajet ; au figuré, tendance collective, moins organisée qu'une « école ».
    6: En océanographie, déplacement d'eau engendré par le vent, la marée ou les écarts de densité, et dévié à grande échelle par la force de Coriolis.
    7: Participe de « courir » appliqué à l'eau vive, le mot passe au début du XIXe siècle à l'électricité, alors conçue comme un fluide ; l'image a survécu à la théorie.
  childExample: Le courant de la rivière emporte mon petit bateau.
  example: Les saumons remontent le courant pour aller frayer.
  otherSenses:
    - { minLevel: 1, text: "Électricité qui passe dans les fils." }
    - { partOfSpeech: adjective, minLevel: 2, text: "Habituel, que l'on rencontre souvent." }
    - { minLevel: 2, text: "« Être au courant », être informé." }
    - { minLevel: 3, text: "Mouvement d'idées, tendance artistique ou politique." }
  plainEtymology: Vient de « courir », car l'eau semble courir.
  etymology: Participe présent de courir, du latin currere.
  etymons: [{ dictId: latin, headword: currere, meaning: courir }]
  synonyms: [flux, flot]
  family: [courir, couramment, contre-courant]
- headword: courir
  partOfSpeech: verb
  minLevel: 1
  emoji: 🏃
  levels:
    1: Aller très vite avec ses jambes, comme quand on joue à chat.
    2: Se déplacer à pied bien plus vite qu'en marchant.
    3: Avancer rapidement par une suite de foulées, en s'élançant d'une jambe sur l'autre.
    4: Se porter en avant à vive allure, par jeu, par effort sportif ou sous l'effet de l'urgence.
    5: Aller à foulées rapides, sans l'idée de fuite de « détaler » ; au figuré, se dit d'un bruit qui se répand ou d'un délai qui s'écoule.
    6: En biomécanique, progresser par appuis alternés séparés d'une phase de suspension, absente de la marche ; les tendons restituent alors l'énergie à la manière de ressorts.
    7: Ce verbe du déplacement rapide a remplacé l'infinitif « courre », conservé dans la chasse à courre ; son emploi transitif mène de la poursuite du cerf au risque que l'on prend.
  childExample: Le guépard peut courir plus vite que le lion.
  example: Elle s'entraîne chaque matin pour courir le marathon.
  otherSenses:
    - { minLevel: 3, text: "Se répandre, en parlant d'une rumeur." }
    - { minLevel: 2, text: "S'exposer à un danger, à un risque." }
  plainEtymology: Vient du verbe latin currere, qui avait le même sens.
  etymology: De l'ancien français courre, du latin currere, « courir ».
  etymons: [{ dictId: latin, headword: currere, meaning: courir }]
  synonyms: [galoper, filer, foncer]
  family: [course, coureur, accourir, parcourir]
- headword: cours
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Moment où un professeur t'apprend quelque chose, comme le piano ou l'anglais.
    2: Leçon donnée par un professeur.
    3: Séance ou suite de séances d'enseignement dans une matière.
    4: Enseignement suivi, ordonné selon une progression ; texte ou notes qui en gardent la trace.
    5: Enseignement qui se déroule dans la durée, dont la « leçon » est une unité, tandis que la « conférence » reste un exposé isolé.
    6: En pédagogie universitaire, exposé suivi d'une discipline ; dit magistral, il s'oppose aux travaux dirigés et au séminaire, où les étudiants prennent la parole.
    7: Du mouvement des eaux et des astres, le mot est passé au déroulement des études, puis à l'enseignement et au livre qui le recueille, tel celui de Saussure.
  childExample: Le mercredi, j'ai un cours de piano avec mon professeur.
  example: Les étudiants se pressent dans l'amphithéâtre pour le cours magistral.
  otherSenses:
    - { minLevel: 2, text: "Écoulement et trajet d'un fleuve ou d'une rivière." }
    - { minLevel: 2, text: "Déroulement dans le temps ; « au cours de », pendant." }
    - { minLevel: 3, text: "Prix auquel s'échange une marchandise, une monnaie ou une action." }
  plainEtymology: Vient d'un mot latin qui veut dire « course ».
  etymology: Du latin cursus, « course, déroulement », de currere, « courir ».
  etymons: [{ dictId: latin, headword: cursus, meaning: course }]
  synonyms: [leçon, enseignement, classe]
  family: [courir, parcours, cursus]
- headword: course
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🏁
  levels:
    1: Jeu où chacun va le plus vite possible pour arriver le premier.
    2: Action de courir ; épreuve où il faut être le plus rapide.
    3: Compétition de vitesse sur un parcours donné, à pied, à cheval ou avec un véhicule.
    4: Déplacement rapide vers un but, marqué par la rivalité ou par la hâte.
    5: Épreuve où l'on cherche à devancer, non à affronter comme dans un « match » ; au figuré, surenchère vers le pouvoir, le profit ou les armements.
    6: En athlétisme, famille d'épreuves chronométrées allant du sprint au fond ; plus la distance s'allonge, plus l'effort repose sur le métabolisme aérobie.
    7: L'action de courir a nommé aussi l'expédition des corsaires, puis le trajet fait pour une commission, d'où les achats ; toute idée de vitesse s'y est alors effacée.
  childExample: On fait la course jusqu'à l'arbre ?
  example: Les secours sont engagés dans une course contre la montre.
  otherSenses:
    - { minLevel: 1, text: "Achat fait dans un magasin, surtout au pluriel." }
    - { minLevel: 3, text: "Trajet d'un taxi ; mouvement d'un astre ou d'une pièce mécanique." }
  plainEtymology: De la même famille que « courir ».
  etymology: Forme féminine de cours, du latin cursus, influencée par l'italien corsa.
  etymons: [{ dictId: latin, headword: cursus, meaning: course }]
  synonyms: [épreuve, compétition]
  family: [courir, coureur, coursier]
- headword: court
  partOfSpeech: adjective
  minLevel: 1
  forms: [courte]
  levels:
    1: Qui n'est pas long, comme des cheveux qu'on vient de couper.
    2: Qui a une petite longueur.
    3: Qui a peu d'étendue d'une extrémité à l'autre.
    4: Dont la longueur reste inférieure à la moyenne, souvent avec une idée d'insuffisance.
    5: De faible longueur, dans l'espace comme dans le temps, alors que « bref » ne vaut guère que pour la durée ; au figuré, se dit de vues sans portée.
    6: De faible longueur. En sémantique, terme marqué du couple qu'il forme avec « long », lequel sert seul à nommer la dimension de façon neutre.
    7: Le latin disait « tronqué » ; l'adjectif a perdu l'idée de mutilation pour celle de faible longueur, mais le manque reparaît dans « être à court ».
  childExample: J'ai grandi, mon pantalon est devenu trop court.
  example: La ligne droite est le plus court chemin entre deux points.
  otherSenses:
    - { minLevel: 1, text: "Qui ne dure pas longtemps." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Terrain de tennis." }
    - { partOfSpeech: adverb, minLevel: 3, text: "« Être à court de », manquer de ; « couper court à », faire cesser." }
  plainEtymology: Vient d'un mot latin qui veut dire « raccourci ».
  etymology: Du latin curtus, « écourté, tronqué ».
  etymons: [{ dictId: latin, headword: curtus, meaning: écourté }]
  synonyms: [petit, ras, bref]
  family: [raccourcir, raccourci, écourter]
- headword: cousin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  forms: [cousine]
  levels:
    1: Le fils de ton oncle ou de ta tante.
    2: Enfant de l'oncle ou de la tante d'une personne.
    3: Parent qui descend d'un même ancêtre, en particulier l'enfant d'un oncle ou d'une tante.
    4: Parent issu d'une branche voisine de la famille, proche s'il est dit germain, parfois très éloigné.
    5: Parent collatéral moins proche que le « frère » ; au figuré, peuple, espèce ou chose qui présente avec un autre un air de famille.
    6: En anthropologie de la parenté, il est dit parallèle si les deux parents qui font le lien sont de même sexe, croisé sinon ; cette distinction règle bien des mariages.
    7: Le latin visait d'abord les enfants de deux sœurs ; étendu aux autres collatéraux, le mot devint un titre que le roi de France donnait aux ducs, cardinaux et maréchaux.
  childExample: Le fils de ma tante est mon cousin.
  example: C'est mon cousin germain, nos mères sont sœurs.
  otherSenses:
    - { minLevel: 3, text: "Moustique commun ; couramment, grand insecte inoffensif à longues pattes." }
  plainEtymology: Vient d'un mot latin qui désignait l'enfant de la sœur de la mère.
  etymology: Du latin consobrinus, « cousin du côté maternel », apparenté à soror, « sœur ».
  etymons: [{ dictId: latin, headword: consobrinus, meaning: cousin maternel }]
  family: [cousinage, cousinade]
- headword: couteau
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🔪
  forms: [couteaux]
  levels:
    1: Objet avec un manche et une lame, pour couper le pain ou la viande.
    2: Ustensile muni d'une lame, qui sert à couper.
    3: Instrument tranchant formé d'une lame, fixe ou pliante, montée sur un manche.
    4: Lame emmanchée d'usage quotidien, tour à tour couvert, outil et arme.
    5: Instrument fait pour trancher, alors que le « poignard » sert à percer ; dans les locutions, il figure la contrainte ou l'hostilité déclarée.
    6: En archéologie, outil à tranchant latéral opposé à un dos, d'abord taillé dans la pierre ; ses traces d'usure révèlent les matières qu'il a travaillées.
    7: Malgré l'apparence, ce nom de la lame emmanchée ne doit rien à « couper » ; il continue un diminutif latin dont le simple a donné « coutre », fer de charrue.
  childExample: Je coupe ma viande avec un couteau.
  example: Inutile de remuer le couteau dans la plaie.
  otherSenses:
    - { minLevel: 2, text: "Coquillage long et étroit qui s'enfonce dans le sable." }
  plainEtymology: Vient d'un mot latin qui désignait une petite lame.
  etymology: Du latin cultellus, diminutif de culter, « couteau, fer de charrue ».
  etymons: [{ dictId: latin, headword: cultellus, meaning: petit couteau }, { dictId: latin, headword: culter, meaning: couteau }]
  synonyms: [canif, lame]
  family: [coutelas, coutelier, coutellerie]
- headword: coûter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Avoir un prix, comme une glace qu'il faut payer deux euros.
    2: Être vendu à un certain prix.
    3: Nécessiter le paiement d'une somme ; entraîner des dépenses.
    4: Exiger une dépense, envisagée comme un sacrifice par celui qui la supporte.
    5: Exiger un prix, alors que « valoir » dit ce que la chose mérite ; au figuré, causer un effort, une peine ou une perte.
    6: Exiger une dépense. En grammaire, le verbe prend alors un complément de mesure, avec lequel son participe reste invariable, tandis qu'il s'accorde au sens figuré de « causer ».
    7: Le latin disait qu'une marchandise « se tient » à tel prix ; de ce verbe de la stabilité, parent de « constant », le français populaire n'a gardé que l'emploi marchand.
  childExample: Ce beau vélo doit coûter très cher.
  example: Cette imprudence aurait pu lui coûter la vie.
  otherSenses:
    - { minLevel: 3, text: "Être pénible à quelqu'un, ou lui faire perdre quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « être fixé à un prix ».
  etymology: Du latin constare, « se tenir ferme », puis « avoir pour prix ».
  etymons: [{ dictId: latin, headword: constare, meaning: se tenir ferme }]
  synonyms: [valoir, revenir]
  family: [coût, coûteux, surcoût]
- headword: couverture
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Grand tissu épais qu'on met sur le lit pour avoir chaud.
    2: Pièce de laine ou de tissu qui protège du froid.
    3: Grande pièce d'étoffe chaude que l'on étend sur un lit ou dont on s'enveloppe.
    4: Étoffe qui garde la chaleur du corps, image du confort élémentaire et du premier secours.
    5: Pièce de literie tissée, sans le garnissage de la « couette » ; au figuré, la tirer à soi, c'est accaparer un mérite ou un profit commun.
    6: Enveloppe isolante. En secourisme, celle dite de survie est un film métallisé qui réfléchit le rayonnement infrarouge du corps et coupe le vent, retardant l'hypothermie.
    7: Nom de tout ce qui couvre, lit, toit ou livre, le mot a eu dès le Moyen Âge le sens de « prétexte » ; protéger et dissimuler s'y côtoient toujours.
  childExample: J'ai froid, je me glisse sous la couverture en laine.
  example: Dès qu'un projet réussit, il tire la couverture à lui.
  otherSenses:
    - { minLevel: 1, text: "Partie extérieure d'un livre ou d'un cahier, qui protège les pages." }
    - { minLevel: 3, text: "Revêtement d'un toit." }
    - { minLevel: 3, text: "Protection fournie par une assurance." }
    - { minLevel: 3, text: "Activité ou identité qui en cache une autre." }
  plainEtymology: De la même famille que « couvrir ».
  etymology: Du bas latin coopertura, de cooperire, « couvrir entièrement ».
  etymons: [{ dictId: latin, headword: coopertura, meaning: ce qui couvre }, { dictId: latin, headword: cooperire, meaning: couvrir entièrement }]
  synonyms: [plaid, couvre-lit]
  family: [couvrir, couvert, couvercle]
- headword: couvrir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Mettre quelque chose par-dessus, comme un drap sur un bébé qui dort.
    2: Placer une chose sur une autre pour la protéger ou la cacher.
    3: Garnir un objet ou un corps de ce qui le protège, le ferme ou le dissimule.
    4: Étendre sur une chose ce qui la soustrait aux atteintes ou aux regards.
    5: Mettre dessus, sans entourer comme le fait « envelopper » ; au figuré, assumer ou taire la faute d'autrui, ou encore dominer un son.
    6: Mettre à l'abri. En finance, neutraliser un risque de prix ou de change par une position de sens contraire, souvent un contrat à terme.
    7: Symétrique d'« ouvrir », dont il a influencé la forme, le verbe va de l'objet posé dessus à la garantie, puis à l'étendue parcourue ; l'emploi journalistique vient de l'anglais.
  childExample: Il neige, pense à bien te couvrir avant de sortir.
  example: À la rentrée, il faut couvrir les manuels de film transparent.
  otherSenses:
    - { minLevel: 2, text: "Être répandu sur toute une surface ; donner en grande quantité." }
    - { minLevel: 3, text: "Protéger contre un risque ou une accusation." }
    - { minLevel: 3, text: "Parcourir une distance ; suivre un événement comme journaliste." }
  plainEtymology: Vient d'un mot latin qui veut dire « cacher entièrement ».
  etymology: Du latin cooperire, « couvrir entièrement », de operire, « couvrir ».
  etymons: [{ dictId: latin, headword: cooperire, meaning: couvrir entièrement }]
  synonyms: [recouvrir, envelopper, revêtir]
  family: [couverture, couvercle, découvrir, couvreur]
- headword: craindre
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Avoir peur de quelque chose, comme de l'orage ou d'un gros chien.
    2: Avoir peur de quelqu'un ou de ce qui pourrait arriver.
    3: Envisager une personne ou un événement comme dangereux ou nuisible.
    4: S'attendre avec inquiétude à un mal possible, d'une peur plus réfléchie qu'instinctive.
    5: Prévoir un mal avec inquiétude, plus nettement qu'« appréhender », moins vivement que « redouter » ; par politesse, sert à annoncer une chose fâcheuse.
    6: Redouter une puissance. En pensée politique, Machiavel juge plus sûr pour le prince de se faire craindre que de se faire aimer, pourvu qu'il évite la haine.
    7: Issu d'un verbe signifiant « trembler », il a pris dans la langue biblique le sens de « révérer » ; le « ne » explétif qu'il appelle trahit le souhait que la chose n'arrive pas.
  childExample: Tu n'as rien à craindre, ce chien est très gentil.
  example: Sans nouvelles des alpinistes, on commence à craindre le pire.
  otherSenses:
    - { minLevel: 2, text: "Mal supporter le froid, la chaleur ou l'humidité." }
  plainEtymology: Vient d'un mot latin qui veut dire « trembler ».
  etymology: Du latin tremere, « trembler », altéré en Gaule, sans doute sous l'influence d'un mot gaulois.
  etymons: [{ dictId: latin, headword: tremere, meaning: trembler }]
  synonyms: [redouter, appréhender]
  family: [crainte, craintif]
- headword: créer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Faire une chose toute nouvelle, comme une chanson que tu inventes.
    2: Faire exister ce qui n'existait pas.
    3: Donner l'existence à une chose nouvelle, en la concevant et en la réalisant.
    4: Produire une œuvre ou une réalité originale, qui porte la marque de son auteur.
    5: Faire être du nouveau, alors que « fabriquer » exécute un modèle et que « découvrir » révèle ce qui existait ; par affaiblissement, causer.
    6: En théologie, tirer l'être du néant, sans matière préalable ; cet acte, réservé à Dieu, diffère du travail du démiurge platonicien, qui ordonne un chaos.
    7: Le latin signifiait « faire naître » et « nommer un magistrat » ; chargé par le christianisme de dire l'origine du monde, le verbe a transmis ce prestige à l'artiste.
  childExample: Avec de l'imagination, tu peux créer ton propre jeu.
  example: Elle a quitté son emploi pour créer sa propre entreprise.
  otherSenses:
    - { minLevel: 3, text: "Provoquer, être la cause de quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « faire naître ».
  etymology: Du latin creare, « engendrer, produire ».
  etymons: [{ dictId: latin, headword: creare, meaning: engendrer }]
  synonyms: [inventer, concevoir, fonder]
  family: [création, créateur, créature, créatif]
- headword: crier
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire beaucoup de bruit avec sa voix, pour appeler ou parce qu'on a mal.
    2: Parler très fort ou pousser des sons perçants.
    3: Émettre des sons ou des paroles d'une voix très forte.
    4: Forcer sa voix sous le coup d'une émotion, ou pour s'imposer à qui n'entend pas.
    5: Élever fortement la voix, avec moins d'excès que « hurler » ; au figuré, proclamer son innocence ou dénoncer un scandale.
    6: En phonétique, produire une voix de forte intensité en augmentant la pression sous la glotte, ce qui élève aussi la hauteur du son.
    7: Donner de la voix fut aussi un acte officiel, celui d'annoncer édits et enchères, d'où la « criée » ; Varron expliquait le verbe latin par l'appel au secours adressé aux citoyens.
  childExample: Pas besoin de crier, je ne suis pas sourd !
  example: Il est encore trop tôt pour crier victoire.
  otherSenses:
    - { minLevel: 3, text: "Proclamer ou dénoncer avec force." }
  plainEtymology: Vient d'un mot latin qui veut dire « appeler au secours ».
  etymology: Du latin quiritare, « appeler à grands cris », abrégé dans la langue populaire.
  etymons: [{ dictId: latin, headword: quiritare, meaning: appeler à grands cris }]
  synonyms: [hurler, brailler, vociférer]
  childSynonyms: [hurler]
  family: [cri, criard, écrier]
- headword: crime
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Action très grave et interdite, comme tuer quelqu'un.
    2: Faute très grave que la loi punit sévèrement.
    3: Infraction de la plus haute gravité ; couramment, meurtre.
    4: Acte qui viole gravement la loi ou la morale et soulève la réprobation de tous.
    5: Infraction plus grave que le « délit », et qui ne se réduit pas au meurtre ; par hyperbole, action que l'on juge impardonnable.
    6: En droit pénal français, infraction placée au sommet de la division tripartite, au-dessus du délit et de la contravention ; elle fait encourir la réclusion et impose une instruction.
    7: Le latin nommait l'accusation avant la faute ; Durkheim retrouve ce primat du jugement en soutenant qu'un acte est criminel parce qu'il offense la conscience commune, et non l'inverse.
  childExample: Le détective a retrouvé l'arme du crime.
  example: L'esclavage est reconnu comme un crime contre l'humanité.
  plainEtymology: Vient d'un mot latin qui voulait dire « accusation ».
  etymology: Du latin crimen, « accusation », puis « faute ».
  etymons: [{ dictId: latin, headword: crimen, meaning: accusation }]
  synonyms: [forfait, meurtre]
  childSynonyms: [meurtre]
  family: [criminel, criminalité, incriminer]
- headword: criminel
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  forms: [criminelle]
  levels:
    1: Personne qui a fait une chose très grave, comme tuer quelqu'un.
    2: Personne qui a commis une faute très grave, punie par la loi.
    3: Personne coupable d'un crime, en particulier d'un meurtre.
    4: Auteur d'un acte très grave, que ce nom tend à définir tout entier par sa faute.
    5: Auteur d'une infraction majeure, par opposition au « délinquant » ; à la différence d'« accusé », le terme tient la culpabilité pour acquise.
    6: En criminologie, auteur d'un crime pris comme objet d'étude ; à Lombroso, qui le croyait marqué dès la naissance, Lacassagne opposa le rôle du milieu social.
    7: D'abord adjectif, le mot en est venu à désigner un type d'homme ; Foucault a décrit ce déplacement du regard pénal, de l'acte commis vers l'individu jugé dangereux.
  childExample: La police a arrêté un dangereux criminel.
  example: Cet ancien officier a été jugé comme criminel de guerre.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui constitue un crime ou qui concerne les crimes." }
  plainEtymology: De la même famille que « crime ».
  etymology: Du latin criminalis, de crimen, « accusation, crime ».
  etymons: [{ dictId: latin, headword: criminalis, meaning: relatif au crime }, { dictId: latin, headword: crimen, meaning: accusation }]
  synonyms: [malfaiteur, meurtrier, assassin]
  childSynonyms: [bandit]
  family: [crime, criminalité, criminologie]
- headword: crise
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Moment où tout va soudain très mal, dans une famille ou dans un pays.
    2: Période difficile où les problèmes deviennent très graves.
    3: Phase de trouble grave dans la vie d'une société, d'une économie ou d'une personne.
    4: Rupture d'équilibre à l'issue incertaine, qui révèle des tensions et oblige à choisir.
    5: Accès aigu d'un mal et, par extension, phase périlleuse d'une évolution ; à la différence du « déclin », elle est brusque et appelle un dénouement.
    6: En économie, point de retournement du cycle, où l'expansion cède à la contraction ; au sens large, toute la dépression qui suit, comme après 1929.
    7: Dans la médecine hippocratique, moment où la maladie se juge, vers la guérison ou la mort ; étendu à l'histoire, le mot a fini par nommer un trouble durable, sans décision.
  childExample: Le pays traverse une crise, beaucoup de gens perdent leur travail.
  example: La crise économique de 1929 a mis des millions de gens au chômage.
  otherSenses:
    - { minLevel: 2, text: "Manifestation brusque et violente d'une maladie." }
    - { minLevel: 1, text: "Moment où l'on ne peut plus retenir sa colère, ses larmes ou son rire." }
  plainEtymology: Vient d'un mot grec qui veut dire « décision ».
  etymology: Du latin crisis, « phase décisive d'une maladie », du grec κρίσις, « jugement, décision ».
  etymons: [{ dictId: latin, headword: crisis, meaning: phase décisive }, { dictId: greek, headword: κρίσις, meaning: jugement }]
  synonyms: [trouble, bouleversement, marasme]
  family: [critique, critère]
- headword: croire
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Penser que ce qu'on te raconte est vrai.
    2: Penser qu'une chose est vraie ou qu'une personne dit la vérité.
    3: Tenir pour vrai sans en avoir nécessairement la preuve.
    4: Donner son adhésion à une idée, selon des degrés qui vont de la supposition à la foi.
    5: Tenir pour vrai sans la garantie qu'exige « savoir » ; construit avec « à », il affirme une existence, avec « en », il engage la confiance.
    6: En philosophie de l'esprit, adopter envers une proposition l'attitude qui la tient pour vraie et dispose à agir en conséquence ; les bayésiens en mesurent le degré par une probabilité.
    7: Le latin unissait prêter et se fier, d'où « crédit » et « créance » ; le christianisme en a fait le verbe de la foi, sans qu'il cesse d'exprimer l'opinion incertaine.
  childExample: Il ment si souvent que personne ne veut le croire.
  example: Devant un tel spectacle, elle ne pouvait en croire ses yeux.
  otherSenses:
    - { minLevel: 1, text: "Penser quelque chose sans en être sûr." }
    - { minLevel: 2, text: "Avoir confiance en quelqu'un ; avoir une foi religieuse." }
  plainEtymology: Vient d'un mot latin qui veut dire « faire confiance ».
  etymology: Du latin credere, « confier, se fier à ».
  etymons: [{ dictId: latin, headword: credere, meaning: se fier à }]
  synonyms: [penser, admettre, estimer]
  family: [croyance, croyant, incroyable, crédible]
- headword: cuisine
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍳
  levels:
    1: Pièce de la maison où l'on prépare à manger.
    2: Pièce où l'on fait les repas, avec un évier et un four.
    3: Local d'un logement ou d'un restaurant équipé pour la préparation des aliments.
    4: Pièce où s'apprêtent les repas, souvent perçue comme le centre chaleureux de la vie familiale.
    5: Lieu où l'on cuit, distinct de l'« office » où se prépare le service ; par métonymie, art d'apprêter les mets et, péjorativement, manœuvres de coulisse.
    6: En histoire de l'habitat, local de préparation des repas, relégué loin du salon bourgeois, rationalisé à Francfort dans les années 1920, puis ouvert sur le séjour.
    7: Dès l'ancien français, le mot nomme la pièce et l'art d'y apprêter les mets ; Lévi-Strauss voit dans ce passage du cru au cuit celui de la nature à la culture.
  childExample: Le four et le frigo sont dans la cuisine.
  example: L'appartement comprend une cuisine équipée ouverte sur le séjour.
  otherSenses:
    - { minLevel: 1, text: "Art de préparer les plats ; les plats ainsi préparés." }
  plainEtymology: Vient d'un mot latin de la famille de « cuire ».
  etymology: Du latin coquina, « cuisine », de coquere, « cuire ».
  etymons: [{ dictId: latin, headword: coquina, meaning: cuisine }, { dictId: latin, headword: coquere, meaning: cuire }]
  family: [cuisiner, cuisinier, cuire]
- headword: dame
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Mot poli pour parler d'une femme, par exemple ta voisine.
    2: Femme adulte, quand on parle d'elle poliment.
    3: Femme désignée avec courtoisie ; autrefois, femme de la noblesse.
    4: Femme dont on parle avec égard, le terme suggérant la distinction ou un certain âge.
    5: Équivalent courtois de « femme », jadis opposé à « demoiselle » ; précédé de « grande », il salue une personnalité éminente dans son art.
    6: Dans la lyrique courtoise, femme de haut rang, souvent mariée, que le poète sert comme un vassal son seigneur et dont la distance entretient le désir.
    7: Titre de la femme noble, étendu aux bourgeoises puis à toutes, le mot illustre l'usure des termes d'honneur ; son sens de souveraine subsiste dans « Notre-Dame ».
  childExample: J'ai laissé ma place à une vieille dame dans le bus.
  example: La reine entra, suivie de sa dame de compagnie.
  otherSenses:
    - { minLevel: 2, text: "Carte qui représente une reine ; pièce la plus puissante aux échecs." }
    - { minLevel: 1, text: "Au pluriel, jeu où l'on déplace des pions noirs et blancs sur un damier." }
  plainEtymology: Vient d'un mot latin qui veut dire « maîtresse de maison ».
  etymology: Du latin domina, « maîtresse de maison », de domus, « maison ».
  etymons: [{ dictId: latin, headword: domina, meaning: maîtresse de maison }]
  synonyms: [femme]
  family: [madame, demoiselle, damier]
- headword: danger
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ⚠️
  levels:
    1: Ce qui peut te faire très mal, comme le feu ou une voiture rapide.
    2: Ce qui peut provoquer un accident ou un malheur.
    3: Ce qui menace la sécurité ou l'existence d'une personne ou d'une chose.
    4: Situation où un mal sérieux peut survenir, qu'on en ait conscience ou non.
    5: Menace d'un mal ; terme général entre le « risque », éventualité que l'on peut accepter, et le « péril », plus grave et plus pressant.
    6: En prévention, capacité intrinsèque d'un produit ou d'une situation à causer un dommage ; le risque n'apparaît que si quelqu'un s'y trouve exposé.
    7: En ancien français, le mot signifie « pouvoir, domination » ; d'être à la merci d'un maître, on est passé à l'idée d'être menacé, par quoi que ce soit.
  childExample: Le drapeau rouge sur la plage signale un danger.
  example: Il est poursuivi pour non-assistance à personne en danger.
  plainEtymology: Vient d'un vieux mot qui désignait le pouvoir d'un maître.
  etymology: De l'ancien français dangier, « domination », issu d'un dérivé populaire du latin dominus, « maître ».
  etymons: [{ dictId: latin, headword: dominus, meaning: maître }]
  synonyms: [péril, risque, menace]
  family: [dangereux, dangereusement, dangerosité]
- headword: dangereux
  partOfSpeech: adjective
  minLevel: 1
  forms: [dangereuse]
  levels:
    1: Qui peut faire très mal, comme jouer avec des allumettes.
    2: Qui peut causer un accident ou faire du mal.
    3: Qui expose à un dommage ou constitue une menace.
    4: Capable de nuire gravement, et qui appelle donc la prudence ou la méfiance.
    5: Qui peut faire du mal, tandis que le « nuisible » en fait effectivement ; se dit aussi d'une idée séduisante ou d'un rival redoutable.
    6: Susceptible de nuire. En criminologie, qualifie l'individu dont on juge probable le passage à l'acte, pronostic contesté sur lequel reposent les mesures de sûreté.
    7: L'adjectif a signifié « difficile, peu accommodant » avant « menaçant » ; le XIXe siècle l'applique à des classes entières, confondant misère urbaine et crime.
  childExample: Il est dangereux de traverser sans regarder.
  example: Ce virage dangereux a déjà causé plusieurs accidents.
  plainEtymology: Vient du mot « danger ».
  etymology: Dérivé de danger, qui remonte au latin dominus, « maître ».
  etymons: [{ dictId: latin, headword: dominus, meaning: maître }]
  synonyms: [périlleux, risqué, redoutable]
  childSynonyms: [risqué]
  family: [danger, dangereusement, dangerosité]
- headword: danse
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🩰
  levels:
    1: Les pas et les gestes qu'on fait en suivant la musique.
    2: Suite de mouvements du corps faits en rythme.
    3: Art de mouvoir le corps selon un rythme, généralement sur une musique.
    4: Mouvement rythmé accompli pour lui-même, qui peut être fête, rite ou spectacle.
    5: Art du geste rythmé, dont le « ballet » est une forme scénique et la « chorégraphie » la composition ; au figuré, action collective que l'on mène ou que l'on rejoint.
    6: Dans l'analyse du mouvement issue de Laban, art corporel décrit selon le poids, l'espace, le temps et le flux, indépendamment de toute musique.
    7: Rite et divertissement, cet art du corps est codifié sous Louis XIV, d'où son vocabulaire français ; Valéry l'oppose à la marche comme la poésie à la prose.
  childExample: Zoé met son tutu pour le cours de danse.
  example: La valse est une danse à trois temps.
  plainEtymology: Vient du verbe « danser ».
  etymology: Tiré de danser, verbe d'origine discutée, peut-être germanique.
  synonyms: [ballet, chorégraphie]
  family: [danser, danseur, dansant]
- headword: danser
  partOfSpeech: verb
  minLevel: 1
  emoji: 💃
  levels:
    1: Bouger, tourner et sauter en suivant la musique.
    2: Faire des pas et des mouvements en rythme.
    3: Exécuter, seul ou à plusieurs, une suite de mouvements cadencés.
    4: Livrer son corps à un rythme, selon des figures apprises ou dans un élan de joie.
    5: Se mouvoir en cadence, avec un ordre qui manque à « se trémousser » ; par image, se dit de flammes ou de reflets qui s'agitent.
    6: Mouvoir son corps en rythme ; pour les sciences cognitives, cela suppose d'anticiper une pulsation et d'y accorder ses gestes, aptitude observée aussi chez certains perroquets.
    7: Ce verbe du mouvement cadencé a évincé l'ancien « baller », dont restent « bal » et « ballant » ; la culture courtoise l'a répandu dans une grande partie de l'Europe.
  childExample: Dès que la musique commence, tout le monde se met à danser.
  example: Face à ces ordres contradictoires, il ne sait plus sur quel pied danser.
  plainEtymology: Ce mot du Moyen Âge a une origine encore mystérieuse.
  etymology: De l'ancien français dancier, d'origine discutée, peut-être germanique.
  synonyms: [valser, virevolter]
  family: [danse, danseur, dansant]
- headword: date
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 📅
  levels:
    1: Le jour, le mois et l'année, que la maîtresse écrit au tableau.
    2: Jour précis où quelque chose se passe.
    3: Indication du jour, du mois et de l'année d'un événement ou d'un document.
    4: Repère du calendrier qui fixe un fait dans le temps et le rend mémorable ou exigible.
    5: Point du calendrier, par opposition à l'« époque », qui a une étendue ; par métonymie, événement marquant, celui dont on dit qu'il fait date.
    6: En diplomatique, formule d'un acte qui indique quand, et aussi où, il fut établi ; l'interpréter suppose de savoir quel jour commençait l'année.
    7: Premier mot de la formule latine « donnée » à tel lieu, tel jour, ce terme de chancellerie est passé de la mention écrite au moment lui-même.
  childExample: Quelle est ta date de naissance ?
  example: Vérifiez la date de péremption inscrite sur le pot.
  plainEtymology: Vient d'un mot latin qui veut dire « donnée », car on notait le jour où une lettre était donnée.
  etymology: Du latin médiéval data (littera), « (lettre) donnée », participe de dare, « donner ».
  etymons: [{ dictId: latin, headword: dare, meaning: donner }]
  synonyms: [jour, moment]
  family: [dater, datation, antidater]
- headword: débarrasser
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Enlever ce qui gêne, comme les assiettes sur la table après le repas.
    2: Libérer un endroit ou une personne de ce qui l'encombre.
    3: Dégager un lieu ou délivrer quelqu'un de ce qui constitue une gêne.
    4: Ôter ce qui pèse ou importune, avec une idée de soulagement.
    5: Libérer d'un encombrement, là où « délivrer » suppose un mal plus grave ; à la forme pronominale, se défaire d'un objet, d'un défaut ou d'un importun.
    6: Libérer d'une gêne. En syntaxe, verbe privatif dont l'objet direct est le lieu vidé et non la chose ôtée, à l'inverse d'« enlever ».
    7: Réduction de « désembarrasser », le verbe dit la levée d'un obstacle ; appliqué aux personnes, il les traite en objets gênants, jusqu'à servir d'euphémisme au meurtre.
  childExample: Après le repas, j'aide à débarrasser la table.
  example: Il n'arrive pas à se débarrasser de ses vieux meubles.
  otherSenses:
    - { minLevel: 2, text: "« Se débarrasser de », jeter, donner ou éloigner ce dont on ne veut plus." }
  plainEtymology: C'est le contraire d'« embarrasser », un mot venu d'Espagne.
  etymology: De l'ancien désembarrasser, d'après l'espagnol desembarazar, « ôter un obstacle ».
  synonyms: [dégager, libérer, déblayer]
  family: [débarras, embarras, embarrasser]
- headword: débrouiller
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Avec « se », trouver tout seul comment faire, par exemple pour s'habiller.
    2: Avec « se », arriver à faire quelque chose par ses propres moyens.
    3: À la forme pronominale, se tirer d'affaire grâce à son habileté.
    4: À la forme pronominale, venir à bout d'une difficulté avec les moyens du bord, honorablement mais sans éclat.
    5: Au propre, démêler ; pronominal, trouver une issue par ingéniosité, alors que « s'en sortir » peut tenir à la seule chance.
    6: Pronominal, se tirer d'affaire hors des voies prévues ; l'anthropologie urbaine a relevé ce verbe en Afrique francophone, où il désigne les ressources de l'économie informelle.
    7: Le verbe classique signifiait tirer de la confusion, fût-ce le chaos ; au XIXe siècle, le pronominal prend le sens de « se tirer d'affaire », auquel on rattache le système D.
  childExample: Je suis grand, je sais me débrouiller tout seul.
  example: Elle connaît assez d'italien pour se débrouiller en voyage.
  otherSenses:
    - { minLevel: 3, text: "Démêler des fils ; rendre claire une affaire confuse." }
  plainEtymology: C'est le contraire de « brouiller », qui veut dire « mélanger ».
  etymology: Formé du préfixe dé- et de brouiller, « mêler ».
  family: [débrouillard, débrouillardise, brouiller, embrouiller]
- headword: début
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Moment où ça commence, comme « il était une fois » dans un conte.
    2: Première partie de quelque chose.
    3: Moment initial d'une action, d'une période ou d'un ouvrage.
    4: Première phase d'un processus, souvent hésitante, qui en laisse deviner la suite.
    5: Première portion d'un tout, alors que l'« origine » en est la source ; au pluriel, premiers pas dans une carrière.
    6: Phase initiale. Aux échecs, ensemble des premiers coups, aussi nommé ouverture, où l'on développe ses pièces et dispute le centre.
    7: Terme de jeu désignant le premier coup, le mot a gagné le théâtre et la vie mondaine, avant de concurrencer « commencement » dans presque tous ses emplois.
  childExample: J'ai lu ce livre du début à la fin.
  example: Arrivés en retard, nous avons manqué le début du film.
  otherSenses:
    - { minLevel: 3, text: "Au pluriel, premiers pas dans un métier ou une activité." }
  plainEtymology: Vient de « débuter », qui voulait dire « jouer le premier coup ».
  etymology: Tiré de débuter, « jouer le premier coup », lui-même formé sur but.
  synonyms: [commencement, départ, origine]
  family: [débuter, débutant, but]
- headword: décider
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Choisir ce qu'on va faire, comme aller au parc ou rester à la maison.
    2: Faire un choix après avoir réfléchi.
    3: Arrêter ce qui doit être fait, en mettant fin à l'hésitation.
    4: Trancher entre plusieurs partis, en renonçant aux autres et en s'engageant à agir.
    5: Clore une délibération par un acte de volonté, quand « choisir » marque une simple préférence ; se dit aussi d'un fait qui détermine une issue.
    6: Trancher une question. En logique, décider un problème, c'est fournir un algorithme qui réponde toujours par oui ou non en un nombre fini d'étapes.
    7: Comme « trancher », le verbe figure le jugement par une coupure ; dit d'abord du litige que règle une autorité, il s'est étendu à la résolution intime.
  childExample: Fraise ou chocolat, je n'arrive pas à me décider.
  example: Il revient au jury de décider du sort de l'accusé.
  otherSenses:
    - { minLevel: 3, text: "Amener quelqu'un à faire quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « trancher ».
  etymology: Du latin decidere, « trancher », de caedere, « couper ».
  etymons: [{ dictId: latin, headword: decidere, meaning: trancher }, { dictId: latin, headword: caedere, meaning: couper }]
  synonyms: [choisir, trancher, résoudre]
  family: [décision, décisif, indécis]
- headword: décision
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce que tu as choisi de faire après avoir bien réfléchi.
    2: Choix que l'on fait et auquel on se tient.
    3: Acte par lequel une personne ou une autorité arrête un parti après examen.
    4: Choix qui met fin au doute et engage la responsabilité de son auteur.
    5: Acte qui tranche un cas précis, alors que la « résolution » fixe une conduite durable ; par extension, fermeté de celui qui n'hésite pas.
    6: En économie, sélection d'une action parmi plusieurs aux effets incertains ; selon Herbert Simon, l'agent s'arrête à une option satisfaisante plutôt qu'il ne cherche la meilleure.
    7: D'abord règlement d'un litige, l'acte de trancher est devenu un concept politique ; Carl Schmitt y voit, dans la situation d'exception, la marque propre du souverain.
  childExample: J'ai pris ma décision, je ferai du judo cette année.
  example: L'avocat fera appel de cette décision de justice.
  otherSenses:
    - { minLevel: 4, text: "Fermeté d'une personne qui agit sans hésiter." }
  plainEtymology: Vient d'un mot latin qui veut dire « action de trancher ».
  etymology: Du latin decisio, « règlement d'une affaire », de decidere, « trancher ».
  etymons: [{ dictId: latin, headword: decisio, meaning: règlement }]
  synonyms: [choix, résolution, verdict]
  family: [décider, décisif, indécision]
- headword: déclarer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Dire une chose importante bien clairement, devant tout le monde.
    2: Annoncer quelque chose de façon claire et sérieuse.
    3: Faire connaître ouvertement un fait, une intention ou un sentiment.
    4: Rendre public, avec une certaine solennité, ce dont on accepte désormais de répondre.
    5: Faire savoir en s'engageant, sans la réticence d'« avouer » ni l'éclat de « proclamer » ; pronominal, se dit d'un mal qui se manifeste.
    6: Énoncer officiellement. En pragmatique, verbe performatif par excellence, puisque le président qui déclare la séance ouverte l'ouvre par cette parole même.
    7: Proprement « rendre clair », le verbe a signifié « expliquer » ; il s'est fixé sur la parole qui fait passer au grand jour une guerre, un amour ou des revenus.
  childExample: Le roi veut déclarer la guerre au pays voisin.
  example: Le douanier demanda si nous avions quelque chose à déclarer.
  otherSenses:
    - { minLevel: 3, text: "Signaler à l'administration une naissance, des revenus ou des marchandises." }
    - { minLevel: 3, text: "« Se déclarer », apparaître, en parlant d'un incendie ou d'une maladie." }
  plainEtymology: Vient d'un mot latin qui veut dire « rendre clair ».
  etymology: Du latin declarare, « montrer clairement », de clarus, « clair ».
  etymons: [{ dictId: latin, headword: declarare, meaning: montrer clairement }, { dictId: latin, headword: clarus, meaning: clair }]
  synonyms: [annoncer, affirmer, proclamer]
  family: [déclaration, déclaratif, clair]
- headword: découvrir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Trouver une chose cachée, comme un trésor, ou la voir pour la première fois.
    2: Trouver ce qui était caché ou inconnu.
    3: Parvenir à connaître, par recherche ou par hasard, ce qui était ignoré.
    4: Accéder à une réalité jusque-là insoupçonnée, avec la surprise du premier regard.
    5: Au propre, ôter ce qui couvre ; au figuré, mettre au jour ce qui existait déjà, alors qu'« inventer » produit ce qui n'existait pas.
    6: Mettre au jour un fait préexistant. En propriété industrielle, cela ne donne pas droit à un brevet, réservé à la solution technique d'un problème.
    7: Du voile ôté, le verbe est passé à la terre inconnue qu'on atteint ; appliqué à des continents habités, il trahit le point de vue de celui qui arrive.
  childExample: En creusant, les enfants espèrent découvrir un trésor.
  example: Un heureux hasard permit à Fleming de découvrir la pénicilline.
  otherSenses:
    - { minLevel: 2, text: "Enlever ce qui couvre ; « se découvrir », ôter un vêtement ou son chapeau." }
  plainEtymology: C'est le contraire de « couvrir », on enlève ce qui cachait.
  etymology: Du bas latin discooperire, « mettre à nu », de cooperire, « couvrir ».
  etymons: [{ dictId: latin, headword: discooperire, meaning: mettre à nu }]
  synonyms: [trouver, déceler, dénicher]
  family: [découverte, découvreur, couvrir]
- headword: déesse
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Dans les récits anciens, femme immortelle aux grands pouvoirs, comme Athéna.
    2: Être divin féminin, dans les religions qui ont plusieurs dieux.
    3: Divinité féminine d'une mythologie ou d'une religion polythéiste.
    4: Puissance divine figurée sous les traits d'une femme, image de majesté et de beauté.
    5: Divinité féminine de plein rang, supérieure à la « nymphe » ; par hyperbole, femme d'allure souveraine, ou abstraction personnifiée comme la Raison.
    6: En histoire des religions, divinité féminine dont les fonctions débordent la fécondité, telles Ishtar ou Athéna guerrières ; l'hypothèse d'une Grande Mère préhistorique universelle est très contestée.
    7: Formé savamment sur le latin et non sur « dieu », ce nom de la divinité féminine renvoie d'abord à la fable antique, le christianisme ne lui offrant pas d'emploi.
  childExample: Vénus est la déesse de l'amour chez les Romains.
  example: Le Parthénon était consacré à la déesse Athéna.
  plainEtymology: Vient du mot latin dea, le féminin de « dieu ».
  etymology: Du latin dea, « déesse », avec le suffixe -esse.
  etymons: [{ dictId: latin, headword: dea, meaning: déesse }]
  synonyms: [divinité, déité]
  family: [dieu, déifier, divin]
- headword: défendre
  partOfSpeech: verb
  minLevel: 1
  emoji: 🛡️
  levels:
    1: Protéger quelqu'un qu'on attaque, comme un ami qu'on embête dans la cour.
    2: Protéger une personne ou un lieu contre une attaque.
    3: Lutter, par les actes ou la parole, pour protéger ce qui est attaqué.
    4: Prendre le parti d'un être, d'un bien ou d'une idée menacés, en s'exposant soi-même.
    5: Repousser une agression effective, alors que « protéger » peut la prévenir ; au figuré, soutenir une cause ou une thèse contre ses adversaires.
    6: En procédure pénale, assister une personne poursuivie en discutant les charges et en faisant valoir ses droits, ce qui n'implique pas d'approuver ses actes.
    7: Du latin « écarter », le verbe a tiré deux sens presque opposés, protéger et interdire, selon qu'on repousse l'agresseur ou qu'on tient quelqu'un éloigné d'un acte.
  childExample: La chatte sort ses griffes pour défendre ses petits.
  example: Un avocat a été désigné pour défendre l'accusé.
  otherSenses:
    - { minLevel: 1, text: "Interdire de faire quelque chose." }
    - { minLevel: 2, text: "Soutenir une idée ou un accusé par des arguments." }
  plainEtymology: Vient d'un mot latin qui veut dire « repousser ».
  etymology: Du latin defendere, « repousser, protéger ».
  etymons: [{ dictId: latin, headword: defendere, meaning: repousser }]
  synonyms: [protéger, soutenir, secourir]
  family: [défense, défenseur, défensif]
- headword: défense
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce qu'on fait pour se protéger ou protéger un ami quand on est attaqué.
    2: Action de protéger contre une attaque.
    3: Action de résister à une agression ; ensemble des moyens employés à cette fin.
    4: Résistance opposée à une attaque, qui tire sa légitimité de n'être qu'une réponse.
    5: Riposte ou parade à une agression, plus active que la « protection » ; par métonymie, ceux qui l'assurent, avocats, joueurs ou armées.
    6: Protection contre une menace. En psychanalyse, opération souvent inconsciente, tel le refoulement ou la projection, par laquelle le moi écarte ce qui l'angoisse.
    7: Le mot unit depuis le Moyen Âge protection et interdiction ; au XXe siècle, il remplace « guerre » dans le nom des ministères, la force ne s'avouant plus que protectrice.
  childExample: Quand on s'est moqué de moi, Lila a pris ma défense.
  example: Le tribunal a reconnu qu'elle avait agi en état de légitime défense.
  otherSenses:
    - { minLevel: 1, text: "Très longue dent de l'éléphant, du morse ou du sanglier." }
    - { minLevel: 2, text: "Interdiction." }
    - { minLevel: 2, text: "Joueurs qui protègent leur but ; dans un procès, l'accusé et ses avocats." }
  plainEtymology: De la même famille que « défendre ».
  etymology: Du bas latin defensa, de defendere, « repousser ».
  etymons: [{ dictId: latin, headword: defensa, meaning: protection }, { dictId: latin, headword: defendere, meaning: repousser }]
  synonyms: [protection, résistance, sauvegarde]
  family: [défendre, défenseur, autodéfense]
- headword: dégager
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Enlever ce qui bloque, comme la neige devant une porte.
    2: Libérer ce qui est coincé ou encombré.
    3: Délivrer une personne, une chose ou un lieu de ce qui le retient ou l'obstrue.
    4: Rendre libre ou visible, souvent avec effort, ce qui était pris dans une masse.
    5: Libérer en écartant ce qui entoure, alors qu'« extraire » tire au-dehors ; au figuré, faire ressortir une idée ou se délier d'une obligation.
    6: Libérer ce qui était retenu. En chimie, se dit d'une réaction qui émet un gaz ou cède de la chaleur, auquel cas elle est exothermique.
    7: D'abord « retirer ce qu'on avait mis en gage », le verbe a étendu à toute entrave cette libération juridique, encore sensible à propos d'une parole ou d'une responsabilité.
  childExample: Le chasse-neige vient dégager la route.
  example: Les pompiers ont mis deux heures à dégager le blessé des décombres.
  otherSenses:
    - { minLevel: 2, text: "Répandre une odeur, de la fumée ou de la chaleur." }
    - { minLevel: 2, text: "Envoyer le ballon loin de son but." }
    - { minLevel: 3, text: "Faire ressortir une idée." }
    - { minLevel: 3, register: familiar, text: "S'en aller, laisser la place." }
  plainEtymology: Voulait d'abord dire « reprendre un objet laissé en gage ».
  etymology: Formé du préfixe dé- et de gage, mot d'origine francique.
  synonyms: [libérer, déblayer, débloquer]
  family: [dégagement, gage, engager]
- headword: déjeuner
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🍽️
  levels:
    1: Repas de midi, que tu prends à la cantine ou à la maison.
    2: Repas du milieu de la journée.
    3: Repas pris vers midi ; mets qui le composent.
    4: Repas de la mi-journée, pause dans le travail ou occasion de réunion familiale et d'affaires.
    5: Repas de midi dans l'usage dominant en France ; en Belgique, en Suisse et au Canada, celui du matin, le repas de midi s'y nommant « dîner ».
    6: En sociologie de l'alimentation, deuxième des trois repas du modèle français, remarquable par son horaire très synchronisé et par l'habitude de le prendre à table, en commun.
    7: Doublet de « dîner », il nomme d'abord le repas qui rompt le jeûne nocturne ; le recul des horaires parisiens l'a poussé vers midi au XIXe siècle.
  childExample: À midi, je prends mon déjeuner à la cantine.
  example: Le contrat fut conclu à treize heures, au cours d'un déjeuner d'affaires.
  otherSenses:
    - { partOfSpeech: verb, minLevel: 1, text: "Prendre le repas de midi ou celui du matin." }
    - { minLevel: 2, text: "Repas du matin, en Belgique, en Suisse et au Canada." }
  plainEtymology: Veut dire « arrêter de jeûner », c'est-à-dire recommencer à manger.
  etymology: D'un verbe latin populaire signifiant « rompre le jeûne », formé sur jejunus, « à jeun ».
  etymons: [{ dictId: latin, headword: jejunus, meaning: à jeun }]
  family: [jeûne, jeûner, petit-déjeuner]
