- headword: désert
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🏜️
  levels:
    1: Immense pays de sable ou de pierres où il ne pleut presque jamais.
    2: Région très sèche, avec très peu de plantes et d'habitants.
    3: Vaste étendue aride où le manque d'eau limite fortement la végétation et le peuplement.
    4: Étendue aride et vide, qui évoque la solitude, l'épreuve et le dépouillement.
    5: Région aride ; au figuré, lieu privé d'une ressource, comme les médecins. La végétation y est plus rare encore que dans la steppe.
    6: En climatologie, milieu chaud ou froid recevant en général moins de 250 millimètres d'eau par an ; beaucoup doivent leur aridité aux hautes pressions subtropicales.
    7: Proprement « lieu abandonné », il désignait toute solitude, forêt d'ermite ou campagne où veut fuir Alceste, avant que la géographie ne le définisse par la sécheresse.
  childExample: Les dromadaires traversent les dunes du désert.
  example: Le Sahara est le plus vaste désert chaud de la planète.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, text: "Où il n'y a personne." }
  plainEtymology: Vient d'un mot latin qui veut dire « abandonné ».
  etymology: Du latin desertus, « abandonné », participe de deserere, « quitter ».
  etymons: [{ dictId: latin, headword: desertus, meaning: abandonné }, { dictId: latin, headword: deserere, meaning: quitter }]
  family: [désertique, déserter, désertification]
  forms: [déserte]
- headword: dessin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🖍️
  levels:
    1: Image que tu fais sur une feuille avec des crayons ou des feutres.
    2: Image faite de traits, qui représente quelqu'un ou quelque chose.
    3: Représentation d'objets ou de figures sur une surface, au moyen de lignes tracées.
    4: Image tracée qui saisit les formes par le trait, et passe pour le geste le plus spontané de l'artiste.
    5: Représentation par le trait et, par extension, contour d'une chose. Il peut être une œuvre achevée, contrairement au croquis ou à l'esquisse.
    6: En théorie de l'art, représentation des formes par la ligne ; les partisans de Poussin en défendirent la primauté contre ceux de Rubens dans la querelle du coloris.
    7: Comme l'italien disegno, le mot unissait le tracé et le projet qu'il manifeste ; l'orthographe ne l'a séparé de « dessein » qu'au cours du XVIIIe siècle.
  childExample: Avec mes feutres, j'ai fait un dessin pour mamie.
  example: Le musée expose un dessin au fusain de Degas.
  otherSenses:
    - { minLevel: 1, text: "« Dessin animé » : film fait d'images tracées qui semblent bouger." }
    - { minLevel: 2, text: "Art de représenter les choses avec des traits." }
  plainEtymology: Vient de « dessiner », un cousin du mot « signe ».
  etymology: Tiré de dessiner, d'après l'italien disegno, qui remonte au latin designare, « marquer, tracer ».
  etymons: [{ dictId: latin, headword: designare, meaning: marquer }]
  synonyms: [croquis, illustration]
  childSynonyms: [image]
  family: [dessiner, dessinateur, dessein]
- headword: dessiner
  partOfSpeech: verb
  minLevel: 1
  emoji: ✏️
  levels:
    1: Faire avec un crayon l'image d'une maison, d'un bonhomme ou d'un chat.
    2: Représenter quelque chose en traçant des traits.
    3: Reproduire ou inventer des formes sur une surface à l'aide d'un crayon, d'une plume ou d'un feutre.
    4: Rendre une forme par le trait, ce qui demande d'observer et de choisir autant que de copier.
    5: Représenter par des lignes ; au figuré, faire ressortir un contour. Il vise une figure, alors que « tracer » ne dit que le geste.
    6: En architecture et en design, concevoir par le trait un objet qui n'existe pas encore, du croquis de recherche au plan coté qui en commande l'exécution.
    7: Doublet de « désigner », refait à la Renaissance sur l'italien des ateliers, le verbe a pris en charge la représentation par le trait, laissant à l'autre l'acte d'indiquer.
  childExample: Prends ton crayon, nous allons dessiner un cheval.
  example: Aux Beaux-Arts, elle apprit à dessiner au fusain d'après modèle.
  otherSenses:
    - { minLevel: 3, text: "« Se dessiner » : apparaître peu à peu, prendre forme." }
  plainEtymology: Vient d'un verbe latin qui veut dire « marquer d'un signe ».
  etymology: De l'italien disegnare, issu du latin designare, « marquer, tracer », de signum, « signe ».
  etymons: [{ dictId: latin, headword: designare, meaning: marquer }, { dictId: latin, headword: signum, meaning: signe }]
  synonyms: [tracer, crayonner, croquer]
  childSynonyms: [tracer]
  family: [dessin, dessinateur, redessiner]
- headword: dictée
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 📝
  levels:
    1: Exercice où la maîtresse lit des mots que tu dois écrire sans faute.
    2: Exercice d'orthographe où l'on écrit un texte lu à voix haute.
    3: Exercice scolaire consistant à transcrire un texte entendu, afin de contrôler l'orthographe.
    4: Épreuve d'orthographe sur un texte lu, rituel scolaire à la fois redouté et célébré.
    5: Transcription d'un texte prononcé par autrui ; au figuré, influence à laquelle on obéit. À la différence de la copie, elle prive du modèle écrit.
    6: En didactique, tâche de transcription de l'oral qui évalue l'orthographe plus qu'elle ne l'enseigne ; ses variantes négociées font expliciter aux élèves leurs raisonnements.
    7: Du fait de dire un texte à qui l'écrit, le mot est passé à l'exercice roi de l'école du XIXe siècle, devenu jeu mondain avec le texte attribué à Mérimée.
  childExample: La maîtresse lit lentement la dictée et nous l'écrivons.
  example: Cinq fautes à la dictée éliminaient jadis le candidat au certificat d'études.
  otherSenses:
    - { minLevel: 3, text: "Action de dire un texte pour qu'une personne ou une machine l'écrive." }
  plainEtymology: Vient d'un verbe latin qui veut dire « dire en répétant ».
  etymology: Participe substantivé de dicter, du latin dictare, fréquentatif de dicere, « dire ».
  etymons: [{ dictId: latin, headword: dictare, meaning: dire en répétant }, { dictId: latin, headword: dicere, meaning: dire }]
  family: [dicter, diction, dictaphone]
- headword: dinosaure
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🦕
  levels:
    1: Animal souvent énorme, comme le tyrannosaure, qui vivait bien avant les humains.
    2: Reptile disparu il y a des millions d'années, que l'on connaît par ses fossiles.
    3: Reptile terrestre de l'ère secondaire, herbivore ou carnivore, de taille parfois gigantesque.
    4: Reptile fossile dont le gigantisme et la disparition, il y a 66 millions d'années, frappent l'imagination.
    5: Reptile terrestre fossile ; au figuré, survivant d'une époque révolue. Le terme exclut les ptérosaures volants et les plésiosaures marins, ses contemporains.
    6: En paléontologie, archosaure aux membres dressés sous le corps, apparu au Trias ; au sens cladistique, le groupe comprend les oiseaux, issus de théropodes.
    7: Forgé par Richard Owen au début des années 1840 pour réunir trois genres de grands reptiles fossiles, le mot est devenu synonyme d'inadaptation, malgré leur très long règne.
  childExample: Le diplodocus est un dinosaure au très long cou.
  example: Les paléontologues ont dégagé le fémur d'un dinosaure du Jurassique.
  otherSenses:
    - { minLevel: 4, register: familiar, text: "Personne ou institution importante mais jugée dépassée." }
  plainEtymology: Vient de deux mots grecs qui veulent dire « lézard terrible ».
  etymology: Mot savant créé en Angleterre à partir du grec δεινός, « terrible », et σαῦρος, « lézard ».
  etymons: [{ dictId: greek, headword: δεινός, meaning: terrible }, { dictId: greek, headword: σαῦρος, meaning: lézard }]
  family: [saurien, tyrannosaure]
- headword: dragon
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐉
  levels:
    1: Monstre des contes qui a des ailes et qui crache du feu.
    2: Animal imaginaire couvert d'écailles, avec des griffes, des ailes et une longue queue.
    3: Créature fabuleuse à corps de reptile, généralement ailée et cracheuse de feu.
    4: Reptile fabuleux, gardien de trésors, que le héros doit vaincre pour prouver sa valeur.
    5: Monstre reptilien et, au figuré, gardien intraitable. Maléfique en Occident, il est en Chine un être bienfaisant, maître des eaux et emblème impérial.
    6: En mythologie comparée, serpent monstrueux figurant le chaos, dont la mise à mort par un dieu ou un héros fonde un ordre, d'Indra à saint Georges.
    7: Rattaché à un verbe grec du regard, le nom du serpent fabuleux désigne Satan dans l'Apocalypse ; il passe à un étendard, puis à des soldats montés, d'où les dragonnades.
  childExample: Le chevalier combat un dragon qui crache du feu.
  example: Le vitrail montre saint Georges terrassant le dragon.
  otherSenses:
    - { minLevel: 4, text: "Soldat d'un ancien corps de cavalerie, qui combattait aussi à pied." }
  plainEtymology: Vient d'un mot grec qui désignait un grand serpent au regard perçant.
  etymology: Du latin draco, pris au grec δράκων, rattaché à δέρκομαι, « regarder fixement ».
  etymons: [{ dictId: latin, headword: draco, meaning: serpent fabuleux }, { dictId: greek, headword: δράκων, meaning: grand serpent }, { dictId: greek, headword: δέρκομαι, meaning: regarder fixement }]
  family: [dragonne, dragonnade]
- headword: écaille
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Chacune des petites plaques brillantes qui couvrent le corps d'un poisson.
    2: Petite plaque dure qui protège la peau des poissons et des reptiles.
    3: Chacune des lamelles juxtaposées ou superposées qui revêtent le corps de certains animaux.
    4: Lamelle protectrice de la peau, dont l'assemblage forme une armure souple et souvent chatoyante.
    5: Plaque de la peau d'un poisson ou d'un reptile et, par analogie, parcelle qui se détache d'une surface. Elle est mince et plate, à la différence de l'éclat.
    6: En anatomie comparée, plaque du tégument, d'origine dermique et minéralisée chez les poissons, épidermique et cornée chez les reptiles ; chez les premiers, ses stries révèlent l'âge.
    7: Ce nom germanique des plaques de la peau a évincé le latin squama. Celles qui tombent des yeux de Paul, dans les Actes, ont fourni une image de la lucidité retrouvée.
  childExample: Chaque écaille de mon poisson rouge brille comme une paillette.
  example: On lit l'âge d'un saumon sur les stries d'une seule écaille.
  otherSenses:
    - { minLevel: 3, text: "Petit morceau plat qui se détache d'une peinture." }
    - { minLevel: 4, text: "Matière tirée de la carapace des tortues, dont on faisait des peignes." }
  plainEtymology: Vient d'un mot des Francs qui désignait une coquille ou une tuile.
  etymology: D'un mot francique apparenté à l'anglais shell, « coquille ».
  family: [écailler, écailleux]
- headword: écharpe
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🧣
  levels:
    1: Longue bande de laine que tu enroules autour du cou quand il fait froid.
    2: Bande de tissu ou de tricot qui tient chaud au cou.
    3: Longue pièce d'étoffe portée autour du cou ou sur les épaules.
    4: Bande d'étoffe nouée au cou, par besoin de chaleur, par élégance ou pour afficher ses couleurs.
    5: Bande d'étoffe et, par image, traînée de brume. Elle est longue et souvent épaisse, alors que le foulard est léger et d'ordinaire carré.
    6: En histoire du costume, bande d'étoffe portée au cou, à la taille ou en sautoir ; avant l'uniforme, sa couleur signalait le camp du combattant.
    7: D'abord sacoche que le pèlerin portait en bandoulière, puis bande passée en travers du buste, enfin cache-col ; l'idée d'oblique subsiste dans « prendre en écharpe ».
  childExample: Mets ton écharpe en laine autour du cou, il neige !
  example: Il remonta sur son nez la longue écharpe qu'elle lui avait tricotée.
  otherSenses:
    - { minLevel: 2, text: "Bande de tissu qui soutient un bras blessé." }
    - { minLevel: 3, text: "Bande portée en travers du buste comme insigne, par exemple par un maire." }
  plainEtymology: Vient d'un vieux mot qui désignait un sac porté en bandoulière.
  etymology: D'un mot francique signifiant « sacoche de jonc », peut-être tiré du latin scirpus, « jonc ».
  synonyms: [cache-nez, cache-col]
- headword: échelle
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🪜
  levels:
    1: Objet à barreaux que l'on pose contre un mur pour grimper.
    2: Objet fait de deux longues barres reliées par des barreaux, pour monter et descendre.
    3: Dispositif transportable formé de deux montants réunis par des traverses régulièrement espacées.
    4: Suite de barreaux que l'on gravit un à un, image de toute ascension par degrés.
    5: Assemblage de barreaux pour grimper ; au figuré, hiérarchie ou graduation. Elle demande en général un appui, alors que l'escabeau tient seul.
    6: En prévention des risques, équipement à barreaux conçu comme moyen d'accès en hauteur, non comme poste de travail ; on l'incline d'environ soixante-quinze degrés.
    7: De l'instrument à degrés, que Jacob voit en songe relier terre et ciel, procèdent la hiérarchie des êtres, la règle graduée des cartes et le nom des escales du Levant.
  childExample: Le pompier grimpe aux barreaux de la grande échelle.
  example: Le couvreur appuya son échelle contre la gouttière.
  otherSenses:
    - { minLevel: 2, text: "Rapport entre une distance sur une carte et la distance réelle." }
    - { minLevel: 3, text: "Suite de degrés servant à mesurer ou à classer." }
    - { minLevel: 4, text: "Niveau ou ordre de grandeur auquel on considère un phénomène." }
  plainEtymology: Vient du même mot latin que « escalier ».
  etymology: Du latin scala, apparenté à scandere, « monter ».
  etymons: [{ dictId: latin, headword: scala, meaning: échelle }, { dictId: latin, headword: scandere, meaning: monter }]
  family: [échelon, échelonner, escalier]
- headword: éclair
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: ⚡
  levels:
    1: Grand zigzag de lumière dans le ciel pendant un orage.
    2: Lumière très vive et très courte, suivie du tonnerre.
    3: Lueur intense et brève produite par une décharge électrique au cours d'un orage.
    4: Trait de lumière qui déchire le ciel d'orage, type même de la soudaineté et de la vitesse.
    5: Lueur de l'orage ; au figuré, manifestation subite et brève. Il est ce que l'on voit de la foudre, le tonnerre étant ce que l'on entend.
    6: En physique de l'atmosphère, émission lumineuse d'un canal d'air ionisé par une décharge et porté à près de trente mille degrés ; la plupart n'atteignent pas le sol.
    7: D'abord simple clarté, le mot s'est fixé sur la lueur de l'orage. Baudelaire en fait, dans « À une passante », la figure d'une rencontre aussitôt rendue à la nuit.
  childExample: Un éclair traverse le ciel, puis le tonnerre gronde.
  example: Un éclair zébra la nuit et illumina un instant toute la vallée.
  otherSenses:
    - { minLevel: 1, text: "Gâteau allongé, rempli de crème au chocolat ou au café." }
    - { minLevel: 3, text: "Manifestation soudaine et brève, par exemple de génie ou de lucidité." }
  plainEtymology: Vient du verbe « éclairer », de la famille de « clair ».
  etymology: Tiré d'éclairer, qui remonte au latin clarus, « clair ».
  etymons: [{ dictId: latin, headword: clarus, meaning: clair }]
  family: [éclairer, éclairage, éclaircie, clair]
- headword: écureuil
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐿️
  levels:
    1: Petit animal roux à grosse queue, qui grimpe aux arbres et mange des noisettes.
    2: Petit rongeur à la queue touffue, qui vit dans les arbres.
    3: Mammifère rongeur arboricole, au pelage roux ou gris et à la queue en panache.
    4: Rongeur vif et agile, dont les provisions d'hiver ont fait un symbole de l'épargne.
    5: Rongeur des arbres, terme de comparaison pour l'agilité. Actif le jour et toute l'année, il diffère du loir, nocturne et hibernant.
    6: En écologie forestière, rongeur sciuridé qui disperse les graines en oubliant ses caches ; en Grande-Bretagne, l'espèce rousse recule devant la grise, venue d'Amérique.
    7: Les Grecs entendaient dans le nom de ce rongeur « qui se fait de l'ombre avec sa queue ». Fouquet le prit pour emblème, avec une devise demandant jusqu'où il ne monterait pas.
  childExample: Un écureuil roux cache des noisettes pour l'hiver.
  example: La queue en panache, un écureuil décortiquait une pomme de pin.
  plainEtymology: Vient de deux mots grecs qui veulent dire « ombre » et « queue ».
  etymology: D'un diminutif populaire du latin sciurus, pris au grec σκίουρος, que l'on explique par σκιά, « ombre », et οὐρά, « queue ».
  etymons: [{ dictId: latin, headword: sciurus, meaning: écureuil }, { dictId: greek, headword: σκίουρος, meaning: écureuil }, { dictId: greek, headword: σκιά, meaning: ombre }, { dictId: greek, headword: οὐρά, meaning: queue }]
- headword: éléphant
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐘
  levels:
    1: Énorme animal gris qui a une trompe et de grandes oreilles.
    2: Très gros animal d'Afrique ou d'Asie, qui a une trompe et souvent des défenses.
    3: Mammifère herbivore à trompe et à défenses d'ivoire, le plus lourd des animaux terrestres actuels.
    4: Géant à trompe, auquel on prête une mémoire infaillible et, à tort, une grande maladresse.
    5: Grand mammifère à trompe, image de la masse et de la lourdeur. « Pachyderme », qui le désigne souvent, convenait aussi au rhinocéros et à l'hippopotame.
    6: En zoologie, proboscidien dont subsistent trois espèces ; il vit en groupes menés par une femelle âgée et communique à distance par infrasons.
    7: Chez Homère, le mot ne désigne que l'ivoire ; l'animal à trompe vient ensuite. L'ancienne forme française, « olifant », est restée attachée au cor de Roland.
  childExample: Un éléphant s'arrose le dos avec sa trompe.
  example: Un vieil éléphant barrit en déployant ses oreilles.
  plainEtymology: Vient d'un mot grec qui désignait aussi l'ivoire.
  etymology: Du latin elephantus, pris au grec ἐλέφας, « ivoire, éléphant ».
  etymons: [{ dictId: latin, headword: elephantus, meaning: éléphant }, { dictId: greek, headword: ἐλέφας, meaning: ivoire }]
  family: [éléphanteau, éléphantesque]
  forms: [éléphante]
- headword: élève
  partOfSpeech: noun
  gender: both
  minLevel: 1
  emoji: 🧑‍🎓
  levels:
    1: Enfant qui va en classe pour apprendre.
    2: Personne qui suit des cours dans une école, un collège ou un lycée.
    3: Personne qui reçoit l'enseignement d'un établissement scolaire ou d'un professeur.
    4: Personne formée par un maître ou une école, et considérée dans cette relation d'apprentissage.
    5: Personne qui reçoit un enseignement. L'étudiant fréquente l'université ; le disciple, lui, adhère à la doctrine du maître et la prolonge.
    6: En sciences de l'éducation, l'enfant en tant qu'il occupe un rôle dans l'institution scolaire, avec des règles implicites à maîtriser, que les sociologues décrivent comme un métier.
    7: Formé sur « élever » d'après l'italien allievo, le mot a désigné celui qu'un artiste forme dans son atelier, avant de concurrencer « écolier » pour quiconque est scolarisé.
  childExample: Chaque élève de la classe lève le doigt avant de parler.
  example: Le professeur a félicité cette élève de troisième pour ses progrès.
  plainEtymology: Vient du verbe « élever », qui veut dire « faire grandir ».
  etymology: Tiré d'élever, d'après l'italien allievo ; le verbe remonte au latin levare, « lever ».
  etymons: [{ dictId: latin, headword: levare, meaning: lever }]
  synonyms: [écolier, apprenant, disciple]
  childSynonyms: [écolier]
  family: [élever, élevage]
- headword: épaule
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Endroit où ton bras s'attache à ton corps, près du cou.
    2: Partie du corps qui relie le bras au tronc.
    3: Région et articulation par lesquelles le membre supérieur se rattache au thorax.
    4: Attache du bras, sur laquelle on porte les fardeaux, d'où son lien avec la responsabilité et le soutien.
    5: Jonction du bras et du tronc ; au figuré, appui ou capacité d'assumer. L'aisselle en est le creux, la carrure la largeur de l'une à l'autre.
    6: En anatomie, complexe articulaire unissant humérus, scapula et clavicule ; le plus mobile du corps, il est stabilisé par la coiffe des rotateurs et se luxe aisément.
    7: Le nom de l'attache du bras vient de celui de la spatule, appliqué à l'omoplate des bêtes ; ce terme imagé a supplanté le latin classique umerus.
  childExample: Le perroquet se pose sur une épaule du pirate, tout près de son oreille.
  example: La bandoulière du sac lui sciait une épaule.
  otherSenses:
    - { minLevel: 3, text: "Haut de la patte avant d'un animal, vendu en boucherie." }
  plainEtymology: Vient du mot latin pour « spatule », car l'os situé à cet endroit est plat.
  etymology: Du latin spatula, « spatule, omoplate », diminutif de spatha, « lame large ».
  etymons: [{ dictId: latin, headword: spatula, meaning: spatule }, { dictId: latin, headword: spatha, meaning: lame large }]
  family: [épauler, épaulette, épaulement]
- headword: épée
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: ⚔️
  levels:
    1: Arme du chevalier, avec une longue lame pointue.
    2: Arme faite d'une longue lame droite en métal et d'une poignée.
    3: Arme blanche à lame droite et pointue, dont la poignée est protégée par une garde.
    4: Arme à longue lame, attribut de la noblesse, de l'honneur et de la justice.
    5: Arme à lame droite et, par métonymie, métier des armes, opposé à la robe. Elle a d'ordinaire deux tranchants, le sabre un seul.
    6: En escrime, arme d'estoc à lame triangulaire, plus lourde que le fleuret ; tout le corps y est surface valable, sans règle de priorité.
    7: Le nom de la lame longue de la cavalerie romaine a évincé gladius. L'épopée fait de cette arme un être doté d'un nom propre, Durendal ou Joyeuse.
  childExample: Le chevalier sort son épée du fourreau.
  example: Seul Arthur parvint à retirer du rocher cette épée magique.
  otherSenses:
    - { minLevel: 4, text: "« Épée de Damoclès » : danger qui menace à tout instant." }
  plainEtymology: Vient d'un mot latin qui désignait une lame large et plate.
  etymology: Du latin spatha, « battoir, épée longue », pris au grec σπάθη.
  etymons: [{ dictId: latin, headword: spatha, meaning: épée longue }, { dictId: greek, headword: σπάθη, meaning: lame large }]
  synonyms: [glaive, rapière]
  family: [épéiste, espadon]
- headword: épine
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🌵
  levels:
    1: Petite pointe qui pique, sur un rosier ou un cactus.
    2: Pointe dure qui pousse sur certaines plantes et les protège.
    3: Excroissance rigide et acérée de la tige ou des feuilles d'un végétal.
    4: Piquant d'une plante, image de la peine qui accompagne les plus belles choses.
    5: Piquant végétal ; au figuré, souci lancinant. Elle pousse sur la plante, alors que l'écharde est un éclat de bois.
    6: En botanique, rameau, feuille ou stipule transformé en pointe et relié aux tissus profonds ; le rosier ne porte, en rigueur, que des aiguillons superficiels.
    7: Le latin nommait ainsi le piquant, l'arbuste qui le porte et l'échine ; le français garde les trois sens, le deuxième surtout dans « aubépine » et dans des noms de lieux.
  childExample: En cueillant une rose, je me suis piqué avec une épine.
  example: Une épine de prunellier a crevé le pneu de son vélo.
  otherSenses:
    - { minLevel: 3, text: "« Épine dorsale » : colonne vertébrale." }
  plainEtymology: Vient du latin « spina », qui désignait déjà un piquant.
  etymology: Du latin spina, « épine, échine ».
  etymons: [{ dictId: latin, headword: spina, meaning: épine }]
  synonyms: [piquant, aiguillon]
  family: [épineux, aubépine, épinière]
- headword: éplucher
  partOfSpeech: verb
  minLevel: 2
  emoji: 🥔
  levels:
    1: Enlever la peau d'une pomme ou d'une carotte.
    2: Retirer la peau d'un fruit ou d'un légume, et tout ce qui ne se mange pas.
    3: Débarrasser un aliment végétal de son enveloppe et de ses parties inutiles ou abîmées.
    4: Ôter peau et déchets d'un légume, tâche patiente qui passe pour le type de la corvée.
    5: Nettoyer un légume ; au figuré, examiner en cherchant la faute. Plus large que « peler », il se dit aussi d'une salade, qui n'a pas de peau.
    6: En cuisine professionnelle, éliminer les parties non comestibles d'un végétal avant de le tailler, opération qui fait la différence entre poids brut et poids net.
    7: D'abord « ôter les poils, les brins », le verbe s'est dit des étoffes et des plumes comme des légumes ; l'idée d'un tri minutieux explique son application ancienne aux textes.
  childExample: J'aide papa à éplucher les pommes de terre pour enlever leur peau.
  example: Prenez un économe pour éplucher les carottes.
  otherSenses:
    - { minLevel: 3, text: "Examiner un texte ou des comptes dans les moindres détails." }
  plainEtymology: Vient d'un vieux verbe qui voulait dire « enlever les poils ».
  etymology: De l'ancien français peluchier, « nettoyer », qui remonte au latin pilus, « poil ».
  etymons: [{ dictId: latin, headword: pilus, meaning: poil }]
  synonyms: [peler]
  family: [épluchure, épluchage, éplucheur, peluche]
- headword: escalier
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Suite de marches pour monter à l'étage ou en descendre.
    2: Ensemble de marches qui permet de passer d'un niveau à un autre.
    3: Ouvrage fixe formé de marches et de paliers, reliant les niveaux d'un bâtiment ou d'un terrain.
    4: Suite de marches qui, d'honneur ou de service, reflète le rang de ceux qui l'empruntent.
    5: Suite de degrés et, par analogie, profil en gradins. Il est bâti à demeure, contrairement à l'échelle ; extérieur et court, c'est un perron.
    6: En architecture, ouvrage de circulation verticale ; selon la règle de Blondel, deux hauteurs de marche plus un giron doivent égaler un pas, soit environ soixante-quatre centimètres.
    7: Cet emprunt à l'occitan a remplacé « degré » à partir de la Renaissance, au moment où la suite de marches, quittant sa tourelle, devenait un morceau d'apparat.
  childExample: Je compte les marches du grand escalier en montant.
  example: Un escalier en colimaçon mène au sommet du phare.
  plainEtymology: Vient d'un mot latin qui veut dire « échelle ».
  etymology: De l'occitan escalier, qui remonte au latin scala, « échelle, marches ».
  etymons: [{ dictId: latin, headword: scala, meaning: échelle }]
  family: [escalade, escale, échelle]
- headword: escargot
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐌
  levels:
    1: Petit animal tout mou et très lent, qui porte sa coquille sur le dos.
    2: Petit animal à coquille en spirale, qui rampe et sort quand il pleut.
    3: Mollusque terrestre à coquille enroulée, dont les yeux sont portés par des tentacules.
    4: Mollusque rampant, symbole de lenteur et de repli sur soi, et mets réputé typiquement français.
    5: Gastéropode terrestre que sa coquille distingue de la limace. Son autre nom, « colimaçon », ne sert plus guère qu'à décrire une spirale.
    6: En malacologie, gastéropode terrestre à coquille, généralement pulmoné et hermaphrodite ; il râpe les végétaux avec sa radula et s'isole du froid derrière un bouchon de mucus.
    7: Le nom occitan de ce mollusque est monté vers le nord avec l'habitude de le manger, et a fait reculer « limaçon », qu'employait la langue classique.
  childExample: Quand je le touche, mon escargot rentre dans sa coquille.
  example: Après l'averse, un escargot de Bourgogne traversait l'allée, cornes dehors.
  plainEtymology: Vient de « escargol », son nom dans le sud de la France.
  etymology: De l'occitan escargol, altération de caragol, d'origine discutée.
  synonyms: [colimaçon, limaçon]
  family: [escargotière]
- headword: étang
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Sorte de petit lac où vivent des grenouilles, des canards et des poissons.
    2: Étendue d'eau calme, plus grande qu'une mare et plus petite qu'un lac.
    3: Nappe d'eau stagnante et peu profonde, naturelle ou retenue par une digue.
    4: Pièce d'eau dormante bordée de roseaux, qui évoque le calme et une certaine mélancolie.
    5: Plan d'eau dormante, moins profond que le lac et plus durable que la mare. Sur la côte languedocienne, le mot désigne des lagunes saumâtres.
    6: En limnologie, plan d'eau trop peu profond pour se stratifier durablement ; souvent artificiel, il se vidange par une bonde pour la pêche.
    7: Tiré d'un verbe signifiant « arrêter l'eau », le nom de cette retenue doit son g à un rapprochement avec le latin stagnum. Moines et seigneurs en couvrirent la Dombes et la Brenne.
  childExample: Des canards nagent entre les nénuphars du petit étang.
  example: Chaque automne, on vide cet étang de Sologne pour y pêcher les carpes.
  plainEtymology: Vient d'un vieux verbe qui voulait dire « empêcher l'eau de couler ».
  etymology: De l'ancien français estanc, tiré d'estanchier, « arrêter l'écoulement », devenu étancher.
  family: [étancher, étanche]
- headword: éternuer
  partOfSpeech: verb
  minLevel: 2
  emoji: 🤧
  levels:
    1: Faire « atchoum » quand le nez pique.
    2: Rejeter d'un coup de l'air par le nez et la bouche, sans le vouloir.
    3: Expulser brusquement et bruyamment de l'air, par réflexe, quand l'intérieur du nez est irrité.
    4: Chasser l'air dans un spasme irrépressible, auquel la politesse répond par un souhait.
    5: Expirer violemment sous l'effet d'une irritation nasale. Contrairement à « tousser », qui dégage la gorge et les bronches, l'acte ne se commande pas.
    6: En physiologie, produire une expiration explosive réflexe après stimulation des terminaisons nasales du nerf trijumeau ; chez certains sujets, une lumière vive suffit à la déclencher.
    7: Cette expulsion involontaire du souffle valait présage chez les Anciens ; dans l'Odyssée, Pénélope se réjouit d'entendre Télémaque le faire. Nos formules de souhait prolongent de tels usages.
  childExample: Atchoum ! Le poivre me fait éternuer.
  example: Le pollen lui chatouille le nez et le fait éternuer dix fois de suite.
  plainEtymology: Vient du verbe latin qui voulait dire « faire souvent atchoum ».
  etymology: Du latin sternutare, fréquentatif de sternuere, « éternuer ».
  etymons: [{ dictId: latin, headword: sternutare, meaning: éternuer souvent }, { dictId: latin, headword: sternuere, meaning: éternuer }]
  family: [éternuement, sternutatoire]
- headword: facteur
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 📬
  levels:
    1: Personne qui apporte le courrier dans ta boîte aux lettres.
    2: Personne dont le métier est de distribuer les lettres et les colis.
    3: Employé de la poste chargé de remettre le courrier à domicile au cours d'une tournée.
    4: Agent qui porte le courrier, figure familière et parfois seule visite des personnes isolées.
    5: Agent de distribution du courrier. « Postier » vaut pour tout employé des postes, et le coursier, lui, n'a pas de tournée fixe.
    6: En histoire postale, agent de la distribution à domicile ; le service rural, en place à partir de 1830, en fit un artisan du désenclavement des campagnes.
    7: Proprement « celui qui fait », le mot a désigné l'agent d'un marchand, d'où le porteur de lettres ; le sens premier demeure chez le fabricant d'orgues et dans l'idée de cause.
  childExample: Le facteur dépose une carte postale dans notre boîte aux lettres.
  example: Le facteur m'a remis un recommandé pendant sa tournée.
  otherSenses:
    - { minLevel: 3, text: "Élément qui contribue à un résultat." }
    - { minLevel: 3, text: "Chacun des termes d'une multiplication." }
    - { minLevel: 5, text: "Fabricant d'instruments de musique, tels que les orgues ou les pianos." }
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui fait ».
  etymology: Du latin factor, « fabricant », dérivé de facere, « faire ».
  etymons: [{ dictId: latin, headword: factor, meaning: fabricant }, { dictId: latin, headword: facere, meaning: faire }]
  synonyms: [postier, préposé]
  family: [factoriser, facture]
  forms: [factrice]
- headword: farine
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Poudre blanche faite avec du blé, pour préparer le pain et les gâteaux.
    2: Poudre que l'on obtient en écrasant des grains de céréales.
    3: Produit de la mouture du blé ou d'autres graines, base du pain et de la pâtisserie.
    4: Poudre de grain moulu, denrée de première nécessité dont la blancheur fut longtemps un luxe.
    5: Poudre de céréale et, par extension, de toute matière broyée. Plus fine que la semoule, elle n'est pas de l'amidon pur comme la fécule.
    6: En meunerie, produit du broyage et du blutage du grain, classé en France selon son taux de cendres, du type 45, très blanc, au type 150, complet.
    7: Le nom du grain moulu garde celui du far, blé vêtu des premiers Romains. « De la même farine », dit de gens qui ne valent pas mieux, calque une locution latine.
  childExample: Au moulin, le blé est écrasé et devient de la farine.
  example: Tamisez la farine avant d'y ajouter les œufs et le lait.
  plainEtymology: Vient de « far », le nom latin d'une sorte de blé.
  etymology: Du latin farina, dérivé de far, « blé, épeautre ».
  etymons: [{ dictId: latin, headword: farina, meaning: farine }, { dictId: latin, headword: far, meaning: épeautre }]
  family: [farineux, fariner, enfariné]
- headword: fée
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🧚
  levels:
    1: Dame des contes qui fait de la magie avec sa baguette.
    2: Femme imaginaire qui a des pouvoirs magiques.
    3: Être merveilleux d'apparence féminine, capable d'agir sur le destin des humains.
    4: Femme surnaturelle qui accorde dons ou malédictions, le plus souvent associée à la grâce et à la bonté.
    5: Être féminin merveilleux ; au figuré, femme d'une adresse étonnante. Ses pouvoirs tiennent à sa nature, alors que la sorcière est une mortelle qui les acquiert.
    6: En littérature médiévale, femme de l'Autre Monde, qui relève de deux types, la marraine qui fixe un destin et l'amante d'un mortel, telles Morgane ou Mélusine.
    7: Héritière des Parques, dont elle tient son nom et sa place près des berceaux, cette femme surnaturelle a donné à la fin du XVIIe siècle son nom à un genre de contes.
  childExample: D'un coup de baguette, la bonne fée exauce mon vœu.
  example: Chaque fée se pencha sur le berceau pour offrir un don à la princesse.
  plainEtymology: Vient d'un mot latin qui veut dire « destin ».
  etymology: Du nom latin d'une déesse des destinées, tiré de fatum, « destin ».
  etymons: [{ dictId: latin, headword: fatum, meaning: destin }]
  synonyms: [enchanteresse]
  family: [féerie, féerique]
- headword: feuille
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍃
  levels:
    1: Partie plate et verte qui pousse sur les branches et tombe souvent en automne.
    2: Partie d'une plante, mince et généralement verte, attachée à la tige ou à la branche.
    3: Organe aplati d'un végétal, parcouru de nervures, qui capte la lumière.
    4: Lame verte d'une plante, dont le tremblement et la chute évoquent la fragilité de la vie.
    5: Organe plat d'un végétal et, par analogie, mince plaque de papier ou de métal. Chez le pin, réduite et pointue, elle prend le nom d'aiguille.
    6: En botanique, organe latéral de la tige, formé d'un limbe et souvent d'un pétiole ; siège de la photosynthèse, elle règle les échanges gazeux par ses stomates.
    7: Issu d'un pluriel latin collectif, le nom de l'organe végétal s'est étendu au support de l'écrit. Goethe y voyait la forme première dont dérivent les pièces de la fleur.
  childExample: Une feuille jaune tombe de l'arbre en tournoyant.
  example: Une feuille d'érable figure sur le drapeau du Canada.
  otherSenses:
    - { minLevel: 1, text: "Morceau de papier sur lequel on écrit ou on dessine." }
    - { minLevel: 3, text: "Plaque très mince de métal, de bois ou d'une autre matière." }
  plainEtymology: Vient du latin « folium », qui avait le même sens.
  etymology: Du pluriel du latin folium, « feuille », pris pour un féminin singulier.
  etymons: [{ dictId: latin, headword: folium, meaning: feuille }]
  family: [feuillage, feuillu, feuillet, feuilleter]
- headword: flaque
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Eau qui reste par terre après la pluie et où l'on aime sauter.
    2: Petite quantité de liquide étalée sur le sol.
    3: Petite nappe de liquide stagnant dans un creux du sol.
    4: Nappe d'eau mince et passagère, souvent boueuse, où se reflète parfois le ciel.
    5: Petite nappe de liquide et, par image, tache de lumière. Elle sèche vite, tandis que la mare dure assez pour abriter toute une faune.
    6: En hydrologie, eau retenue dans une dépression minime lorsque la pluie excède la capacité d'infiltration du sol ; son débordement amorce le ruissellement.
    7: Forme picarde et normande de l'ancien « flache », creux où l'eau séjourne, le mot est passé de la dépression du sol au peu de liquide qui la remplit.
  childExample: Avec mes bottes, je saute à pieds joints dans une flaque.
  example: Une flaque d'huile s'étalait sous le moteur de la voiture.
  plainEtymology: Vient d'un mot du nord de la France qui désignait un creux plein d'eau.
  etymology: Forme du Nord de l'ancien français flache, « creux, mare », dont l'origine est discutée.
- headword: flocon
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: ❄️
  levels:
    1: Petit morceau de neige, tout léger, qui tombe du ciel.
    2: Petit amas de neige qui descend doucement dans l'air.
    3: Assemblage léger de cristaux de glace, forme sous laquelle tombe la neige.
    4: Parcelle de neige voltigeante, qui évoque la légèreté, le silence et la fragilité.
    5: Petite touffe de neige, de laine ou d'écume. Aéré, il flotte, à la différence du grêlon, compact et lourd.
    6: En physique des nuages, cristal de glace ou agrégat de cristaux à symétrie hexagonale, dont la forme enregistre la température et l'humidité des couches traversées.
    7: De la touffe de laine, le mot est passé à la parcelle de neige, dont Kepler, en 1611, chercha à expliquer les six branches dans un opuscule offert en étrenne.
  childExample: Un flocon de neige fond sur le bout de mon nez.
  example: Pas un flocon n'est tombé cet hiver sur la station de ski.
  otherSenses:
    - { minLevel: 2, text: "Petite lamelle de céréale ou de pomme de terre séchée." }
  plainEtymology: Vient d'un mot latin qui veut dire « touffe de laine ».
  etymology: Dérivé de l'ancien français floc, du latin floccus, « touffe de laine ».
  etymons: [{ dictId: latin, headword: floccus, meaning: touffe de laine }]
  family: [floconneux, floconner]
- headword: flûte
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🪈
  levels:
    1: Tube percé de trous dans lequel on souffle pour faire de la musique.
    2: Instrument de musique à vent, dont on bouche les trous avec les doigts.
    3: Instrument à vent en bois ou en métal, formé d'un tuyau percé que l'on tient droit ou de côté.
    4: Instrument à vent au timbre doux et clair, associé aux bergers et au chant des oiseaux.
    5: Instrument à vent et, par analogie, verre ou pain allongé. Elle n'a pas d'anche, contrairement au hautbois et à la clarinette.
    6: En organologie, aérophone où un jet d'air se brise sur un biseau ; même en métal, la traversière, repensée par Boehm, appartient à la famille des bois.
    7: Connu dès le Paléolithique par des exemplaires en os, cet instrument à souffle prête abusivement son nom, dans les traductions, à l'aulos grec, qui était à anche.
  childExample: Je souffle dans ma flûte à bec en bouchant les trous.
  example: Elle joue de la flûte traversière dans un orchestre.
  otherSenses:
    - { minLevel: 3, text: "Verre à pied, haut et étroit." }
    - { minLevel: 2, text: "Pain long et mince." }
    - { partOfSpeech: interjection, register: familiar, minLevel: 2, text: "Mot que l'on dit quand on est contrarié." }
  plainEtymology: Ce mot imite sans doute le bruit du souffle dans un tuyau.
  etymology: De l'ancien français flaute, d'origine discutée, probablement imitative.
  synonyms: [pipeau]
  family: [flûtiste, flûté, flûtiau]
- headword: forêt
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🌲
  levels:
    1: Très grand endroit plein d'arbres, où vivent des cerfs et des sangliers.
    2: Grande étendue de terrain couverte d'arbres.
    3: Vaste milieu naturel ou planté, dominé par des arbres serrés.
    4: Vaste étendue boisée, à la fois ressource, refuge et lieu où l'on s'égare.
    5: Grande étendue d'arbres ; au figuré, multitude d'objets dressés. Elle est plus vaste que le bois, lui-même plus grand que le bosquet.
    6: Pour les inventaires internationaux, terrain de plus d'un demi-hectare où des arbres pouvant atteindre cinq mètres couvrent plus d'un dixième du sol, hors usage agricole ou urbain.
    7: Terme juridique à l'époque franque, désignant un territoire réservé au roi, le mot a évincé l'héritier du latin silva pour nommer toute grande étendue boisée.
  childExample: Le Petit Poucet est perdu parmi les arbres de la grande forêt.
  example: La forêt amazonienne abrite des milliers d'espèces d'arbres.
  plainEtymology: Vient d'un mot latin qui désignait les bois réservés au roi.
  etymology: Du bas latin forestis, « bois du roi », que l'on rattache soit à forum, « tribunal », soit à foris, « dehors ».
  etymons: [{ dictId: latin, headword: forestis, meaning: bois du roi }]
  synonyms: [bois]
  family: [forestier, déforestation]
- headword: fourchette
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍴
  levels:
    1: Objet à dents qui sert à piquer les aliments dans ton assiette.
    2: Couvert fait d'un manche et de plusieurs dents pointues.
    3: Ustensile de table à trois ou quatre dents, avec lequel on porte les aliments solides à la bouche.
    4: Couvert à dents, marque des bonnes manières et, dans les locutions, de l'appétit.
    5: Couvert à dents ; au figuré, écart entre deux valeurs. Elle est à la table ce que la fourche est aux champs.
    6: En sociologie historique, couvert à dents qui éloigne la main de l'aliment ; Norbert Elias lit dans sa lente diffusion un déplacement du seuil du dégoût.
    7: Cette « petite fourche » de table, connue à Byzance puis en Italie, passait encore pour une affectation à la cour d'Henri III ; les élites l'adoptent au cours des deux siècles suivants.
  childExample: Je pique un morceau de viande avec ma fourchette.
  example: Le couteau se place à droite de l'assiette et la fourchette à gauche.
  otherSenses:
    - { minLevel: 3, text: "Écart entre une valeur minimale et une valeur maximale." }
  plainEtymology: Veut dire « petite fourche ».
  etymology: Diminutif de fourche, du latin furca.
  etymons: [{ dictId: latin, headword: furca, meaning: fourche }]
  family: [fourche, fourchu, enfourcher]
- headword: fourmi
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🐜
  levels:
    1: Tout petit insecte noir ou rouge qui marche en file et transporte des miettes.
    2: Petit insecte qui vit avec des milliers d'autres dans un nid, autour d'une reine.
    3: Insecte social à taille fine, dont les colonies comptent surtout des ouvrières sans ailes.
    4: Insecte vivant en colonie, modèle de travail obstiné et de prévoyance un peu avare.
    5: Insecte social ; au figuré, personne laborieuse et économe. Parente des guêpes, elle n'a pas de lien proche avec le termite, dont on la rapproche souvent.
    6: En biologie, hyménoptère eusocial de la famille des formicidés ; ses pistes de phéromones montrent comment une organisation collective émerge sans commandement central.
    7: Proposé en exemple au paresseux dès le livre des Proverbes, cet insecte industrieux porte un nom longtemps masculin, ce qui explique l'absence de e final.
  childExample: Une minuscule fourmi porte une miette plus grosse qu'elle.
  example: Dans la fable, la fourmi refuse de prêter du grain à la cigale.
  otherSenses:
    - { minLevel: 2, text: "« Avoir des fourmis » : sentir des picotements dans un bras ou une jambe." }
  plainEtymology: Vient de « formica », le nom latin de cet insecte.
  etymology: Du latin formica, par l'ancien français formi.
  etymons: [{ dictId: latin, headword: formica, meaning: fourmi }]
  family: [fourmilière, fourmiller, fourmilier, fourmillement]
- headword: fraise
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍓
  levels:
    1: Petit fruit rouge et sucré, couvert de tout petits grains.
    2: Fruit rouge et parfumé qui pousse près du sol, au printemps et en été.
    3: Fruit charnu, rouge et conique, d'une plante basse, sauvage ou cultivée.
    4: Fruit rouge délicat qui annonce les beaux jours, et dont l'arôme évoque les sucreries de l'enfance.
    5: Fruit rouge et, familièrement, visage. Sa chair est d'un seul tenant, alors que la framboise assemble de petites boules juteuses.
    6: En botanique, faux-fruit formé par le réceptacle floral devenu charnu ; les véritables fruits sont les akènes qui en parsèment la surface.
    7: Le mot ne désigna longtemps que le petit fruit des bois ; nos grosses variétés descendent de deux espèces américaines, dont l'une fut rapportée du Chili par Frézier en 1714.
  childExample: Je cueille une grosse fraise rouge, tout près du sol.
  example: La gariguette est une fraise précoce et très parfumée.
  otherSenses:
    - { minLevel: 3, text: "Outil tournant qui creuse le métal, le bois ou une dent." }
    - { minLevel: 3, text: "Grand col plissé porté à la Renaissance." }
  plainEtymology: Vient de « fraga », le nom latin de ces fruits.
  etymology: Du latin fragum, employé au pluriel fraga ; la finale vient peut-être de framboise.
  etymons: [{ dictId: latin, headword: fragum, meaning: fraise }]
  family: [fraisier, fraiseraie]
- headword: fromage
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧀
  levels:
    1: Aliment fait avec du lait, comme le camembert ou le gruyère.
    2: Aliment fabriqué avec du lait caillé de vache, de chèvre ou de brebis.
    3: Produit obtenu en faisant cailler puis égoutter du lait, consommé frais ou affiné.
    4: Aliment de lait caillé, dont l'extrême variété passe pour l'expression des terroirs français.
    5: Lait caillé et égoutté ; familièrement, situation lucrative et tranquille. L'égouttage le distingue du yaourt ordinaire, qui garde son petit-lait.
    6: En technologie laitière, concentré de caséines et de matière grasse obtenu par coagulation et égouttage ; à l'affinage, enzymes et micro-organismes en développent la texture et les arômes.
    7: Dans l'expression latine désignant le lait caillé « fait dans une forme », l'adjectif a éliminé le nom caseus ; une métathèse a ensuite déplacé le r, que « fourme » garde à sa place.
  childExample: Le camembert est mon fromage préféré.
  example: Ce fromage au lait cru est affiné six mois en cave.
  plainEtymology: On disait autrefois « formage », car on le fabrique dans une forme, c'est-à-dire un moule.
  etymology: De l'ancien français formage, issu d'un dérivé tardif du latin forma, « moule ».
  etymons: [{ dictId: latin, headword: forma, meaning: moule }]
  family: [fromager, fromagerie]
- headword: fruit
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🍎
  levels:
    1: Ce qui pousse sur une plante après la fleur, comme la pomme ou la cerise.
    2: Partie d'une plante qui contient les graines et qui est souvent bonne à manger.
    3: Organe végétal issu de la fleur, qui protège les graines ; spécialement, celui qui est sucré et comestible.
    4: Produit de la plante parvenu à maturité, symbole de fécondité et de tentation.
    5: Produit de la fleur ; au figuré, résultat d'un effort. La cuisine l'oppose au légume par sa saveur sucrée, distinction que la science ignore.
    6: En botanique, ovaire transformé, en général après fécondation, propre aux angiospermes ; charnu ou sec, il assure la protection et la dissémination des graines.
    7: Le latin désignait tout revenu dont on jouit, sens que conserve le droit civil ; le produit des arbres n'en était qu'un cas, devenu central quand « pomme » s'est spécialisé.
  childExample: La banane est le fruit que je préfère.
  example: Le gland est le fruit du chêne.
  otherSenses:
    - { minLevel: 2, text: "« Fruits de mer » : coquillages et crustacés que l'on mange." }
    - { minLevel: 3, text: "Résultat ou profit d'un travail." }
  plainEtymology: Vient d'un mot latin qui veut dire « ce dont on profite ».
  etymology: Du latin fructus, « revenu, récolte », dérivé de frui, « jouir de ».
  etymons: [{ dictId: latin, headword: fructus, meaning: récolte }, { dictId: latin, headword: frui, meaning: jouir de }]
  family: [fruitier, fruité, fructueux, fructifier]
- headword: fusée
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🚀
  levels:
    1: Engin qui décolle en crachant du feu pour aller dans l'espace.
    2: Véhicule très puissant qui emporte des astronautes ou des satellites dans l'espace.
    3: Engin propulsé par l'éjection de gaz brûlants, capable de quitter l'atmosphère.
    4: Engin à réaction, emblème de la conquête spatiale et image d'une vitesse fulgurante.
    5: Projectile ou véhicule autopropulsé. On la dit « lanceur » quand elle met une charge en orbite, « missile » quand elle est une arme guidée.
    6: En astronautique, véhicule qui emporte combustible et comburant et fonctionne donc dans le vide ; l'équation de Tsiolkovski relie son gain de vitesse à la masse éjectée.
    7: D'abord quantité de fil enroulée sur un fuseau, le mot est passé par analogie de forme à la pièce d'artifice, puis au véhicule spatial qui en reprend le principe.
  childExample: Trois, deux, un, la fusée décolle vers la Lune !
  example: La fusée Ariane a placé deux satellites en orbite.
  otherSenses:
    - { minLevel: 2, text: "Tube rempli de poudre qui monte et éclate dans un feu d'artifice." }
  plainEtymology: Ce mot est un cousin de « fuseau », une bobine pointue qui a la même forme.
  etymology: Dérivé de l'ancien français fus, du latin fusus, « fuseau ».
  etymons: [{ dictId: latin, headword: fusus, meaning: fuseau }]
  synonyms: [lanceur]
  family: [fuseau, fuselage, fuselé]
- headword: galette
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Gâteau rond et plat, comme celui où l'on cache une fève.
    2: Gâteau plat et rond, fait de farine, de beurre et d'œufs.
    3: Préparation de pâte en forme de disque, cuite au four ou à la poêle.
    4: Gâteau plat d'allure rustique, que l'on partage notamment à l'Épiphanie pour tirer les rois.
    5: Gâteau plat et, par analogie, tout objet en forme de disque. Elle lève peu ou pas, à la différence de la brioche.
    6: En histoire de l'alimentation, disque de pâte de céréales cuit sur une pierre ou sous la cendre, qui précède le pain levé et l'agriculture elle-même.
    7: Nommé d'après le galet dont il a la forme, ce gâteau plat a désigné le biscuit des marins, puis, en argot, l'argent, par ressemblance avec les pièces.
  childExample: J'ai trouvé la fève dans ma part de galette.
  example: En janvier, tout le bureau partage une galette à la frangipane.
  otherSenses:
    - { minLevel: 2, text: "Crêpe salée à la farine de sarrasin." }
  plainEtymology: Vient de « galet », le caillou rond et plat des plages.
  etymology: Dérivé de galet, diminutif de l'ancien français gal, « caillou ».
  family: [galet]
- headword: géant
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Personnage des contes, plus grand qu'une maison.
    2: Être imaginaire qui ressemble à un homme d'une taille immense.
    3: Être fabuleux de forme humaine, d'une taille et d'une force extraordinaires.
    4: Être de stature démesurée, incarnation d'une force brute que la ruse d'un petit finit souvent par vaincre.
    5: Être d'une taille prodigieuse ; au figuré, génie ou entreprise qui domine les autres. Il n'est pas nécessairement mangeur d'hommes, comme l'est l'ogre.
    6: En mythologie, être colossal des origines ; chez les Grecs, ces fils de la Terre affrontent les Olympiens dans un combat que figure le grand autel de Pergame.
    7: Nom propre d'une race mythique devenu celui de tout colosse. Bernard de Chartres juchait les modernes sur ses épaules ; Rabelais en fait la mesure de l'appétit humaniste.
  childExample: Le géant est si grand que sa tête touche les nuages.
  example: Avec sa seule fronde, David terrassa le géant Goliath.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Beaucoup plus grand que d'habitude." }
    - { minLevel: 2, text: "Personne de très grande taille." }
    - { minLevel: 3, text: "Personne, entreprise ou pays qui domine son domaine." }
  plainEtymology: Vient du nom d'êtres énormes qui, dans les légendes grecques, attaquèrent les dieux.
  etymology: D'une forme populaire du latin gigas, pris au grec γίγας.
  etymons: [{ dictId: latin, headword: gigas, meaning: géant }, { dictId: greek, headword: γίγας, meaning: géant }]
  synonyms: [colosse, titan]
  family: [gigantesque, gigantisme]
  forms: [géante]
- headword: girafe
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🦒
  levels:
    1: Animal d'Afrique au très long cou, qui mange les feuilles en haut des arbres.
    2: Grand animal tacheté de la savane, le plus haut de tous les animaux.
    3: Mammifère ruminant d'Afrique, au cou démesuré, qui peut dépasser cinq mètres.
    4: Ruminant des savanes à la silhouette étirée, dont l'allure mêle l'élégance et la gaucherie.
    5: Ruminant au long cou et, par analogie, perche portant un micro. Son seul proche parent vivant est l'okapi, qui habite la forêt.
    6: En biologie de l'évolution, ruminant dont le cou, fait de sept vertèbres seulement, sert d'exemple scolaire pour opposer le transformisme de Lamarck à la sélection darwinienne.
    7: Les Anciens nommaient « chameau-léopard » cet animal au long cou, avant que ne s'impose le mot arabe. Celle qu'on offrit à Charles X déclencha en 1827 une véritable mode.
  childExample: La girafe tend son long cou vers les plus hautes feuilles.
  example: Du haut de ses cinq mètres, une girafe broutait la cime d'un acacia.
  plainEtymology: Vient de « zarafa », son nom en arabe.
  etymology: De l'italien giraffa, emprunté à l'arabe zarafa.
  family: [girafon, girafeau]
- headword: glisser
  partOfSpeech: verb
  minLevel: 1
  emoji: ⛸️
  levels:
    1: Avancer tout seul sur quelque chose de lisse, comme sur un toboggan.
    2: Se déplacer sans secousse sur une surface lisse ou mouillée.
    3: Se mouvoir d'un mouvement continu, volontaire ou non, au contact d'une surface qui retient peu.
    4: Avancer sans heurt ni bruit, avec une impression d'aisance ou, au contraire, de perte de contrôle.
    5: Se déplacer sur une surface lisse ; au figuré, évoluer insensiblement ou ne pas insister. Il peut être voulu, quand « déraper » suppose une adhérence perdue.
    6: En mécanique, se déplacer sur un support avec une vitesse relative non nulle au point de contact, une fois dépassé le seuil du frottement statique ; s'oppose à rouler.
    7: Né d'un croisement avec « glacer », qui eut le même sens, ce verbe du mouvement sans résistance fournit à Sartre, analysant le ski, le modèle d'une appropriation qui reste en surface.
  childExample: Avec mes patins, j'adore glisser sur la glace.
  example: Le fart aide les skis à mieux glisser sur la neige.
  otherSenses:
    - { minLevel: 1, text: "Perdre l'équilibre sur un sol mouillé ou gelé." }
    - { minLevel: 2, text: "Mettre une chose quelque part, doucement ou en cachette." }
    - { minLevel: 2, text: "« Se glisser » : entrer sans se faire remarquer." }
    - { minLevel: 4, text: "Passer rapidement sur un sujet, sans insister." }
  plainEtymology: Vient d'un verbe des Francs, mélangé avec un mot de la famille de « glace ».
  etymology: De l'ancien français gliier, d'origine francique, modifié sous l'influence de glacier, « glisser, glacer ».
  synonyms: [coulisser, déraper, patiner]
  family: [glissade, glissant, glissement, glissière]
- headword: gomme
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Petit bloc mou que tu frottes sur la feuille pour effacer le crayon.
    2: Petit morceau de caoutchouc ou de plastique qui sert à effacer.
    3: Bloc de matière souple qui enlève par frottement les traces de crayon.
    4: Petit bloc à effacer, qui représente le droit de se tromper et de recommencer.
    5: Bloc à effacer, nommé d'après sa matière. Elle fait disparaître le trait, alors que la rature l'annule en le laissant voir.
    6: En technique du dessin, outil souple qui capte le graphite ou le fusain ; la variété dite mie de pain permet de dessiner en négatif, en dégageant les lumières.
    7: Venu de l'égyptien ancien, le nom de la sève d'acacia s'est étendu au caoutchouc, dit « élastique », dont on découvrit vers 1770 qu'il effaçait le crayon.
  childExample: J'efface mon trait de crayon avec ma gomme.
  example: D'un coup de gomme, l'architecte fit disparaître la cloison du plan.
  otherSenses:
    - { minLevel: 3, text: "Substance visqueuse qui coule de l'écorce de certains arbres." }
  plainEtymology: Vient d'un mot de l'Égypte ancienne qui désignait la sève collante d'un arbre.
  etymology: D'une forme tardive du latin gummi, pris au grec κόμμι, d'origine égyptienne.
  etymons: [{ dictId: latin, headword: gummi, meaning: gomme }, { dictId: greek, headword: κόμμι, meaning: gomme }]
  family: [gommer, gommage, gommette]
- headword: gourmand
  partOfSpeech: adjective
  minLevel: 1
  emoji: 😋
  levels:
    1: Qui adore manger de bonnes choses et reprend toujours du gâteau.
    2: Qui aime beaucoup manger ce qui est bon, même sans avoir faim.
    3: Qui recherche avec plaisir, et parfois avec excès, les mets savoureux.
    4: Qui aime la bonne chère ; le mot exprime aujourd'hui plus de sympathie que de blâme.
    5: Qui mange par plaisir ; au figuré, avide. Il se tient entre le glouton, qui engloutit, et le gourmet, qui discerne.
    6: En théologie morale, se dit de qui cède à un désir désordonné de nourriture, vice capital que Grégoire le Grand décline en cinq manières.
    7: Synonyme de « glouton » au Moyen Âge, l'adjectif en vient à qualifier l'amateur éclairé de bonne chère grâce à Grimod de La Reynière et à Brillat-Savarin.
  childExample: Tom est si gourmand qu'il a repris trois fois du dessert.
  example: Trop gourmand pour résister, il poussa la porte de la pâtisserie.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Personne qui adore manger de bonnes choses." }
    - { minLevel: 3, text: "Qui réclame ou consomme beaucoup d'argent ou d'énergie." }
  plainEtymology: Ce mot existe depuis le Moyen Âge, mais on ne sait pas bien d'où il vient.
  etymology: Origine obscure ; le lien avec gourmet n'est pas établi.
  synonyms: [friand]
  family: [gourmandise]
  forms: [gourmande]
- headword: goûter
  partOfSpeech: verb
  minLevel: 1
  emoji: 👅
  levels:
    1: Mettre un peu d'un aliment dans sa bouche pour voir si on l'aime.
    2: Manger ou boire un peu de quelque chose pour en connaître la saveur.
    3: Percevoir et apprécier la saveur d'un aliment en en prenant une petite quantité.
    4: Éprouver une saveur avec attention, pour la découvrir ou pour la juger.
    5: Essayer une saveur ; au figuré, apprécier ou faire l'expérience de. Il peut n'être qu'un essai, alors que « savourer » prolonge un plaisir.
    6: En analyse sensorielle, évaluer un produit en bouche, ce qui mobilise les papilles, le toucher et surtout l'odorat, par la voie rétronasale.
    7: Du discernement des saveurs, le verbe s'est étendu à l'approbation de l'esprit, emploi cher aux classiques ; son infinitif substantivé nomme une collation, comme « dîner » et « souper » des repas.
  childExample: Tu dois goûter la soupe avant de dire que tu ne l'aimes pas.
  example: Le chef prend soin de goûter la sauce pour en vérifier l'assaisonnement.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Petit repas que l'on prend l'après-midi, après l'école." }
    - { minLevel: 1, text: "Prendre un petit repas dans l'après-midi." }
    - { minLevel: 4, register: formal, text: "Apprécier quelque chose, y prendre plaisir." }
  plainEtymology: Vient du latin « gustare », que l'on retrouve dans « déguster ».
  etymology: Du latin gustare, « goûter », apparenté à gustus, « goût ».
  etymons: [{ dictId: latin, headword: gustare, meaning: goûter }, { dictId: latin, headword: gustus, meaning: goût }]
  synonyms: [déguster, essayer]
  family: [goût, goûteux, dégoûter, avant-goût]
- headword: graine
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🌱
  levels:
    1: Petite chose que l'on met dans la terre et qui devient une plante.
    2: Partie du fruit qui peut germer et donner une nouvelle plante.
    3: Organe qui renferme l'embryon d'une plante et ses réserves, sous une enveloppe protectrice.
    4: Germe d'une plante à venir, image de ce qui, minuscule, contient déjà un grand développement.
    5: Organe de reproduction végétal ; au figuré, enfant qui promet. « Grain » se dit surtout des céréales, « semence » de ce qu'on destine au semis.
    6: En botanique, ovule fécondé et mûri, comprenant embryon, réserves et tégument ; sa déshydratation et sa dormance lui permettent d'attendre des conditions favorables.
    7: Issu du pluriel latin de « grain », le nom de la semence a aussi désigné les œufs du ver à soie et le kermès des teinturiers, que l'on prenait pour un végétal.
  childExample: J'ai semé une graine de haricot et elle a germé.
  example: Une graine peut attendre des années dans le sol avant de germer.
  plainEtymology: Vient du même mot latin que « grain ».
  etymology: Du pluriel du latin granum, « grain », devenu un féminin singulier.
  etymons: [{ dictId: latin, headword: granum, meaning: grain }]
  synonyms: [semence]
  family: [grain, grainetier, égrener, grenier]
- headword: grenier
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Pièce tout en haut de la maison, sous le toit, pleine de vieilles choses.
    2: Partie d'une maison située sous le toit, qui sert souvent de débarras.
    3: Étage le plus élevé d'un bâtiment, sous la charpente, utilisé pour entreposer des objets ou des récoltes.
    4: Espace sous le toit où dorment les objets délaissés, lieu des souvenirs et des trouvailles.
    5: Local sous le toit ; au figuré, région riche en blé. Le mot dit un usage, alors que « combles » désigne un volume de construction.
    6: En architecture rurale, local de stockage placé sous le toit ou sur pilotis, afin de soustraire les récoltes à l'humidité et aux rongeurs.
    7: Réserve à grain, puis à sel sous la gabelle, il a fini par désigner le haut de la maison, où séchait la récolte ; l'emplacement l'a emporté sur la fonction.
  childExample: Nous montons au grenier, sous le toit, fouiller dans les vieilles malles.
  example: Elle a retrouvé ces lettres sous les poutres du grenier.
  otherSenses:
    - { minLevel: 3, text: "Bâtiment où l'on conserve le grain ou le foin." }
    - { minLevel: 4, text: "Région qui produit beaucoup de céréales." }
  plainEtymology: Vient d'un mot latin qui désignait l'endroit où l'on garde le grain.
  etymology: Du latin granarium, dérivé de granum, « grain ».
  etymons: [{ dictId: latin, headword: granarium, meaning: réserve à grain }, { dictId: latin, headword: granum, meaning: grain }]
  synonyms: [combles]
  family: [grain, grange, vide-grenier]
- headword: grenouille
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🐸
  levels:
    1: Petit animal vert qui saute, nage dans la mare et fait « coâ ».
    2: Petit animal à peau lisse et à longues pattes arrière, qui a d'abord été un têtard.
    3: Amphibien sans queue, nageur et sauteur, qui vit près des eaux douces.
    4: Amphibien coassant des mares, auquel la croyance populaire prête le don d'annoncer le temps.
    5: Amphibien sauteur, dont la nage a inspiré un nom du plongeur. Sa peau lisse et humide la distingue du crapaud, plus terrestre.
    6: En physiologie, anoure à respiration en partie cutanée, longtemps animal de laboratoire par excellence ; Galvani observa sur ses cuisses l'excitation électrique du muscle.
    7: L'amphibien s'appelait « renoille » avant de recevoir un g sans doute imitatif. Il forme un chœur chez Aristophane et, chez La Fontaine, crève de vouloir égaler le bœuf.
  childExample: Le têtard a grandi, il est devenu une grenouille.
  example: Une grenouille verte coassait sur une feuille de nénuphar.
  plainEtymology: Vient de « rana », son nom latin, que l'on retrouve dans « rainette ».
  etymology: De l'ancien français renoille, issu d'un diminutif populaire du latin rana, « grenouille ».
  etymons: [{ dictId: latin, headword: rana, meaning: grenouille }]
  family: [grenouillère, homme-grenouille, rainette]
- headword: griffe
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ongle pointu et courbé au bout de la patte du chat.
    2: Ongle crochu de certains animaux, qui leur sert à attraper, à grimper ou à creuser.
    3: Pointe de corne recourbée qui termine les doigts de nombreux mammifères, oiseaux et reptiles.
    4: Ongle acéré d'un animal, symbole d'agressivité et d'une emprise à laquelle on échappe mal.
    5: Ongle crochu ; au figuré, pouvoir cruel ou marque personnelle. Chez les rapaces, on parle de serres.
    6: En anatomie comparée, étui de kératine coiffant la dernière phalange, dont l'ongle et le sabot sont des formes dérivées ; elle est rétractile chez la plupart des félins.
    7: De l'ongle qui saisit, le mot est passé à la trace qu'il laisse, puis au cachet imitant une signature, enfin à la marque du couturier.
  childExample: Le chat a accroché une griffe dans mon pull.
  example: D'un coup de griffe, le tigre lacéra l'écorce.
  otherSenses:
    - { minLevel: 4, text: "Marque d'un créateur, ou trait auquel on reconnaît son style." }
  plainEtymology: Vient d'un vieux mot germanique qui veut dire « saisir ».
  etymology: Tiré de griffer ou pris directement au germanique, d'une racine signifiant « saisir », comme l'allemand greifen.
  synonyms: [ongle, serre]
  family: [griffer, griffure, griffu, griffonner]
- headword: grignoter
  partOfSpeech: verb
  minLevel: 2
  emoji: 🐹
  levels:
    1: Manger par tout petits bouts, comme une souris.
    2: Manger quelque chose petit à petit, du bout des dents.
    3: Entamer un aliment à petits coups de dents répétés.
    4: Manger par menues bouchées, distraitement ou sans véritable appétit.
    5: Manger à petits coups ; au figuré, réduire ou gagner peu à peu. Il dit une avance discrète, là où « ronger » dit une destruction profonde.
    6: En nutrition, consommer de petites quantités de façon répétée, hors des repas et sans faim, conduite que l'on distingue de la collation, prévue et structurée.
    7: Dérivé d'un verbe signifiant « plisser les lèvres », il doit au suffixe -oter l'idée de menues bouchées répétées ; la guerre d'usure, en 1915, en popularisa l'emploi militaire.
  childExample: Le hamster aime grignoter sa carotte à petits coups de dents.
  example: Sans appétit, elle se contenta de grignoter un coin de biscotte.
  otherSenses:
    - { minLevel: 2, text: "Manger un peu entre les repas." }
    - { minLevel: 4, text: "Réduire ou s'approprier quelque chose peu à peu." }
  plainEtymology: Vient d'un vieux verbe qui voulait dire « plisser les lèvres ».
  etymology: Dérivé de grigner, « plisser les lèvres », d'origine francique, avec le suffixe -oter.
  synonyms: [ronger, picorer]
  family: [grignotage, grignotement]
- headword: grimace
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 😜
  levels:
    1: Drôle de tête que tu fais en tordant la bouche ou en tirant la langue.
    2: Mouvement qui déforme le visage, pour faire rire ou parce qu'on a mal.
    3: Contraction des traits du visage, volontaire ou non, qui exprime la moquerie, le dégoût ou la douleur.
    4: Déformation passagère du visage, comique quand elle est voulue, révélatrice quand elle échappe.
    5: Contorsion du visage ; au pluriel, manières affectées. Elle engage tous les traits, alors que la moue ne concerne que les lèvres.
    6: En clinique, contraction faciale servant d'indice de la douleur chez ceux qui ne peuvent parler ; les grilles d'évaluation du nouveau-né en cotent les composantes.
    7: Rattaché à un nom germanique du masque, ce mot du visage déformé désigne chez Molière et Pascal la feinte sociale, celle des faux dévots ou des gens de robe.
  childExample: Mon frère louche et tire la langue pour faire une grimace.
  example: L'amertume du sirop lui arracha une grimace de dégoût.
  plainEtymology: Vient sans doute d'un mot des Francs qui veut dire « masque ».
  etymology: Probablement dérivé d'un mot francique signifiant « masque ».
  synonyms: [rictus, mimique]
  family: [grimacer, grimaçant, grimacier]
- headword: grimper
  partOfSpeech: verb
  minLevel: 1
  emoji: 🧗
  levels:
    1: Monter en s'accrochant avec les mains et les pieds, comme dans un arbre.
    2: Monter sur quelque chose de haut en s'y agrippant.
    3: S'élever le long d'un support vertical ou escarpé en s'aidant de ses membres.
    4: Monter en s'agrippant, avec une idée d'effort ou d'agilité.
    5: Monter en s'accrochant ; au figuré, augmenter vite. Il évoque la prestesse, quand « gravir » dit une ascension lente et pénible.
    6: En escalade, progresser sur une paroi ; on le fait « en libre » lorsque seules les prises du rocher servent à avancer, la corde ne faisant qu'assurer.
    7: Né sans doute de « gripper » croisé avec « ramper », ce verbe de la montée a repris l'ancien sens du second, désormais réservé au mouvement à ras de terre.
  childExample: Le singe sait grimper aux arbres très vite.
  example: Au gymnase, il fallait grimper à la corde jusqu'au plafond.
  otherSenses:
    - { minLevel: 2, text: "Être en pente raide, en parlant d'un chemin." }
    - { minLevel: 3, text: "Augmenter rapidement, en parlant d'un prix ou d'une température." }
  plainEtymology: Ce verbe est sans doute un cousin du verbe « agripper ».
  etymology: Probablement altération de gripper, « saisir », d'origine francique, sous l'influence de ramper.
  synonyms: [escalader, gravir, monter]
  family: [grimpeur, grimpant, grimpette]
- headword: gris
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🩶
  levels:
    1: De la couleur de l'éléphant ou des nuages de pluie.
    2: D'une couleur obtenue en mélangeant du blanc et du noir.
    3: D'une teinte intermédiaire entre le blanc et le noir, comme la cendre.
    4: Couleur de cendre, qui évoque la tristesse, la vieillesse ou la discrétion.
    5: Entre blanc et noir ; au figuré, morne ou indécis. Il nomme une teinte, alors que « terne » ne signale qu'un manque d'éclat.
    6: En colorimétrie, qualifie une surface achromatique de clarté moyenne, qui réfléchit à peu près également toutes les longueurs d'onde ; sa perception dépend du fond.
    7: Venu du germanique comme « blanc » et « bleu », l'adjectif de la teinte cendrée s'est d'abord dit du poil ; la fin du Moyen Âge en fit une couleur d'espérance.
  childExample: Le ciel est tout gris, il va pleuvoir.
  example: Il portait un costume gris anthracite.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Couleur entre le blanc et le noir." }
    - { minLevel: 3, text: "Triste et sans intérêt." }
    - { minLevel: 4, text: "Un peu ivre." }
  plainEtymology: Vient de la langue des Francs.
  etymology: D'un mot francique apparenté au néerlandais grijs, de même sens.
  synonyms: [cendré]
  family: [grisaille, grisâtre, grisonner, griser]
  forms: [grise]
- headword: grotte
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Grand trou sombre dans la roche, où l'on peut entrer.
    2: Grand creux naturel dans un rocher ou sous la terre.
    3: Cavité souterraine, généralement creusée par l'eau, qui s'ouvre au flanc d'un relief.
    4: Cavité rocheuse, abri ou sanctuaire, qui évoque le mystère et les origines de l'humanité.
    5: Cavité naturelle et, par imitation, construction de rocaille dans un jardin. Elle se développe plutôt à l'horizontale, le gouffre à la verticale.
    6: En géomorphologie, cavité pénétrable, le plus souvent due à la dissolution du calcaire par une eau chargée de gaz carbonique ; ses concrétions archivent les climats passés.
    7: Doublet italien de « crypte », le nom de cette cavité s'appliqua aux salles enfouies de la Maison dorée de Néron, dont les décors furent pour cela nommés « grotesques ».
  childExample: Les hommes préhistoriques ont peint des chevaux au fond de la grotte.
  example: La grotte de Lascaux fut découverte par des adolescents en 1940.
  plainEtymology: Vient, par l'italien, d'un mot grec qui veut dire « endroit caché ».
  etymology: De l'italien grotta, issu du latin crypta, pris au grec κρύπτη, « souterrain ».
  etymons: [{ dictId: latin, headword: crypta, meaning: souterrain }, { dictId: greek, headword: κρύπτη, meaning: souterrain }]
  synonyms: [caverne, antre]
  family: [grotesque, crypte]
- headword: guêpe
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Insecte rayé de jaune et de noir, qui pique et ne fait pas de miel.
    2: Insecte jaune et noir à la taille très fine, armé d'un dard.
    3: Insecte à quatre ailes et à abdomen rayé, dont la femelle porte un aiguillon venimeux.
    4: Insecte piqueur, hôte importun des repas d'été, dont la taille étranglée est devenue un modèle de minceur.
    5: Insecte à aiguillon, plus petit que le frelon et moins velu que l'abeille ; contrairement à celle-ci, elle peut nous piquer plusieurs fois sans mourir.
    6: En entomologie, hyménoptère de la famille des vespidés ; les espèces sociales bâtissent un nid annuel de fibres de bois mâchées et nourrissent leurs larves de proies.
    7: Le nom latin de cet insecte doit son g à une prononciation germanique. Aristophane en donne l'aiguillon aux jurés athéniens, et Réaumur vit dans son nid l'idée du papier de bois.
  childExample: Une guêpe jaune et noire tourne autour de mon jambon.
  example: Contrairement à l'abeille, la guêpe ne perd pas son dard en piquant.
  plainEtymology: Vient de « vespa », le nom latin de cet insecte.
  etymology: Du latin vespa, dont l'initiale a subi l'influence du mot francique de même sens.
  etymons: [{ dictId: latin, headword: vespa, meaning: guêpe }]
  family: [guêpier]
- headword: guirlande
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Long ruban brillant que l'on enroule autour du sapin de Noël.
    2: Long cordon de fleurs, de papier ou de lumières, qui sert à décorer.
    3: Ornement souple fait d'éléments enfilés ou tressés, que l'on suspend ou que l'on enroule.
    4: Cordon décoratif suspendu, qui suffit à donner à un lieu un air de fête.
    5: Chaîne ornementale et, par image, suite gracieuse de choses. Elle se déploie en longueur, tandis que la couronne se referme sur elle-même.
    6: Dans les arts décoratifs, motif de feuillages, de fleurs ou de fruits retombant en arc entre deux attaches, hérité des autels romains et cher au style Louis XVI.
    7: Ce nom du cordon de fleurs a servi de titre à des recueils de vers, selon l'image que contient « anthologie » ; le plus célèbre fut offert à Julie d'Angennes.
  childExample: Nous enroulons une longue guirlande dorée autour du sapin.
  example: Une guirlande d'ampoules courait d'un platane à l'autre pour le bal.
  plainEtymology: Vient d'un mot italien qui désignait une couronne de fleurs.
  etymology: De l'italien ghirlanda, apparenté à l'ancien français garlande ; l'origine plus lointaine est discutée.
  synonyms: [feston]
  family: [enguirlander]
- headword: hélicoptère
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🚁
  levels:
    1: Engin qui vole grâce à une grande hélice qui tourne sur son toit.
    2: Appareil volant qui décolle tout droit et peut rester sur place en l'air.
    3: Aéronef soulevé et propulsé par un ou plusieurs rotors à axe vertical.
    4: Appareil à rotor capable de se poser presque partout, associé aux secours et aux interventions d'urgence.
    5: Aéronef à voilure tournante. Son rotor est entraîné par le moteur, ce qui permet le vol stationnaire, alors que celui de l'autogire tourne librement.
    6: En aéronautique, giravion piloté par les variations de pas collectif et cyclique de ses pales ; un rotor de queue compense d'ordinaire le couple du rotor principal.
    7: Créé par Ponton d'Amécourt vers 1861, le nom de l'appareil à hélice portante a précédé ses premiers vols ; une coupe contraire à l'étymologie en a tiré « héli- », dans « héliport ».
  childExample: Un hélicoptère se pose sur le toit de l'hôpital.
  example: Un hélicoptère en vol stationnaire a treuillé l'alpiniste blessé.
  plainEtymology: Vient de deux mots grecs qui veulent dire « spirale » et « aile ».
  etymology: Formé au XIXe siècle sur le grec ἕλιξ, « spirale », et πτερόν, « aile ».
  etymons: [{ dictId: greek, headword: ἕλιξ, meaning: spirale }, { dictId: greek, headword: πτερόν, meaning: aile }]
  family: [hélice, héliport, héliporté]
- headword: herbe
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🌿
  levels:
    1: Petites plantes vertes et fines qui couvrent les prés et que mangent les vaches.
    2: Ensemble des plantes basses et souples qui forment les pelouses et les prairies.
    3: Végétation de plantes à tige tendre, sans bois ; chacune de ces plantes.
    4: Tapis végétal spontané, qui évoque la fraîcheur, le repos champêtre et une vitalité modeste.
    5: Plante sans bois ou, collectivement, couvert qu'elle forme. Elle pousse d'elle-même, alors que le gazon est semé et tondu ; séchée, elle devient du foin.
    6: En agronomie, fourrage des prairies, fait surtout de graminées et de légumineuses ; les premières repoussent après la pâture, car leurs zones de croissance sont au ras du sol.
    7: Opposée à l'arbre depuis Théophraste, la plante tendre figure dans la Bible la brièveté de la vie ; dite du blé encore vert, elle a donné la locution « en herbe ».
  childExample: Les vaches broutent la bonne herbe du pré.
  example: Allongé dans la prairie, il mâchonnait un brin d'herbe.
  otherSenses:
    - { minLevel: 2, text: "Plante qui parfume les plats ou qui soigne, comme le persil ou le thym." }
    - { minLevel: 3, text: "« En herbe » : se dit d'un enfant qui montre des dons pour une activité." }
  plainEtymology: Vient du latin « herba », qui avait le même sens.
  etymology: Du latin herba, « herbe, jeune pousse ».
  etymons: [{ dictId: latin, headword: herba, meaning: herbe }]
  synonyms: [gazon, verdure]
  family: [herbivore, herbier, herbage, désherber]
- headword: hérisson
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🦔
  levels:
    1: Petit animal couvert de piquants, qui se met en boule quand il a peur.
    2: Petit mammifère au dos piquant, qui sort la nuit pour manger insectes et limaces.
    3: Mammifère insectivore nocturne, protégé par des piquants, qui hiberne pendant la saison froide.
    4: Petit mammifère à piquants, hôte aimé des jardins, image d'une douceur cachée sous un abord revêche.
    5: Mammifère à piquants et, par analogie, brosse de ramoneur. Il n'est pas parent du porc-épic, gros rongeur aux épines bien plus longues.
    6: En zoologie, mammifère érinacéidé portant plusieurs milliers de poils transformés en piquants ; un muscle circulaire referme sa peau dorsale comme une bourse.
    7: Selon Archiloque, cet animal à piquants ne sait qu'une chose, mais grande, quand le renard en sait beaucoup ; Isaiah Berlin en a tiré une typologie des penseurs.
  childExample: Le hérisson se roule en boule et dresse ses piquants.
  example: Roulé en boule, piquants dehors, un hérisson hiberne sous le tas de feuilles.
  otherSenses:
    - { minLevel: 4, text: "Brosse ronde en métal qui sert à ramoner les cheminées." }
  plainEtymology: Vient de « ericius », le nom que lui donnaient les Romains.
  etymology: Dérivé ancien du latin ericius, « hérisson ».
  etymons: [{ dictId: latin, headword: ericius, meaning: hérisson }]
  family: [hérisser, hérissement]
  forms: [hérissonne]
- headword: hibou
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🦉
  levels:
    1: Oiseau de nuit aux gros yeux, avec deux touffes de plumes sur la tête.
    2: Oiseau de proie qui chasse la nuit et porte deux petites touffes appelées aigrettes.
    3: Rapace nocturne à bec crochu, dont la tête est surmontée de deux aigrettes.
    4: Rapace de la nuit au hululement lugubre, associé à la solitude et à la méditation.
    5: Rapace nocturne et, au figuré, homme solitaire et taciturne. Ses aigrettes le distinguent de la chouette, que l'anglais désigne du même mot.
    6: En ornithologie, strigidé à aigrettes, tel le moyen-duc ; ces plumes, sans rôle dans l'audition, serviraient au camouflage et à la communication.
    7: Oiseau funeste pour les Romains, ce rapace au nom sans doute imitatif devient chez Baudelaire un sage immobile, qui enseigne à craindre le tumulte et le mouvement.
  childExample: La nuit, le hibou ouvre ses gros yeux et fait « hou hou ».
  example: Les aigrettes dressées, un hibou hululait dans le sapin.
  plainEtymology: Ce mot imite sans doute le cri de l'oiseau.
  etymology: Origine incertaine, probablement onomatopéique.
  forms: [hiboux]
