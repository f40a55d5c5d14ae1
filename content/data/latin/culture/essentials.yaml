- headword: Jupiter
  originalName: Juppiter
  category: deity
  minLevel: 1
  child: Le roi des dieux romains, qui lance la foudre depuis le ciel.
  text: Roi des dieux, maître du ciel et de la foudre, assimilé au Zeus des Grecs. Protecteur de l'État romain, il a son grand temple sur le Capitole et l'aigle pour emblème.
  related: [Junon, Minerve, Capitole]
  words: [deus]

- headword: Junon
  originalName: Juno
  category: deity
  minLevel: 1
  child: La reine des dieux, qui protège les mariages. Son oiseau est le paon.
  text: Reine des dieux, protectrice des femmes et du mariage, assimilée à l'Héra des Grecs. Dans l'Énéide, sa colère poursuit les Troyens jusqu'en Italie.
  related: [Jupiter, Énée]

- headword: Minerve
  originalName: Minerva
  category: deity
  minLevel: 1
  child: La déesse de la sagesse, qui porte un casque. Son oiseau est la chouette.
  text: Déesse de l'intelligence, des métiers et de la guerre réfléchie, assimilée à l'Athéna des Grecs. Elle forme avec Jupiter et Junon la triade honorée sur le Capitole.
  related: [Jupiter, Junon, Capitole]

- headword: Mars
  originalName: Mars
  category: deity
  minLevel: 1
  child: Le dieu de la guerre, armé d'une lance et d'un bouclier.
  text: Dieu de la guerre, père de Romulus et de Rémus, assimilé à l'Arès des Grecs. Il protège aussi les champs et donne son nom au mois où reprennent les campagnes militaires.
  related: [Romulus, Vénus]
  words: [bellum]

- headword: Vénus
  originalName: Venus
  category: deity
  minLevel: 1
  child: La déesse de l'amour et de la beauté, née de l'écume de la mer.
  text: Déesse de l'amour et de la beauté, assimilée à l'Aphrodite des Grecs. Mère d'Énée, elle passe pour l'ancêtre de la famille de Jules César.
  related: [Énée, Mars, Vulcain]

- headword: Neptune
  originalName: Neptunus
  category: deity
  minLevel: 1
  child: Le dieu de la mer, qui soulève les vagues avec son trident.
  text: Dieu des eaux et de la mer, armé d'un trident, assimilé au Poséidon des Grecs. Au début de l'Énéide, il apaise la tempête qui disperse la flotte troyenne.
  related: [Jupiter, Pluton]

- headword: Mercure
  originalName: Mercurius
  category: deity
  minLevel: 1
  child: Le messager des dieux, qui vole grâce à ses sandales ailées.
  text: Dieu du commerce et des voyageurs, messager des dieux, assimilé à l'Hermès des Grecs. On le reconnaît à son caducée ; le mercredi lui doit son nom.
  related: [Jupiter]

- headword: Diane
  originalName: Diana
  category: deity
  minLevel: 1
  child: La déesse de la chasse, qui court dans les bois avec son arc.
  text: Déesse de la chasse, des forêts et de la lune, assimilée à l'Artémis des Grecs. Son sanctuaire le plus célèbre se trouvait au bord du lac de Nemi, près de Rome.
  related: [Jupiter]

- headword: Vulcain
  originalName: Vulcanus
  category: deity
  minLevel: 1
  child: Le dieu forgeron, qui fabrique des armes dans le feu.
  text: Dieu du feu et de la forge, assimilé à l'Héphaïstos des Grecs. Époux de Vénus, il fabrique avec les Cyclopes la foudre de Jupiter et le bouclier d'Énée.
  related: [Vénus, Énée]

- headword: Cérès
  originalName: Ceres
  category: deity
  minLevel: 2
  child: La déesse qui fait pousser le blé et mûrir les moissons.
  text: Déesse des moissons, assimilée à la Déméter des Grecs. Quand sa fille Proserpine est enlevée par Pluton, elle laisse la terre stérile. Le mot « céréale » vient de son nom.
  related: [Pluton]

- headword: Pluton
  originalName: Pluto
  category: deity
  minLevel: 2
  child: Le dieu qui règne sous la terre, sur le royaume des morts.
  text: Dieu des Enfers et époux de Proserpine, que les Grecs appellent aussi Hadès. Les Romains le nomment encore Dis Pater, « le riche », car les trésors du sol lui appartiennent.
  related: [Cérès, Jupiter, Neptune]
  words: [mors]

- headword: Vesta
  originalName: Vesta
  category: deity
  minLevel: 3
  child: La déesse du foyer, dont le feu ne devait jamais s'éteindre.
  text: Déesse du foyer, assimilée à l'Hestia des Grecs. Dans son temple rond du Forum, six prêtresses, les vestales, entretenaient le feu sacré de la cité.
  related: [Forum romain]
  words: [domus]

- headword: Janus
  originalName: Janus
  category: deity
  minLevel: 2
  child: Le dieu des portes, qui a deux visages pour regarder devant et derrière.
  text: Dieu des portes, des passages et des commencements, représenté avec deux visages. Son sanctuaire restait ouvert en temps de guerre ; le mois de janvier lui est consacré.
  related: [Forum romain]

- headword: Énée
  originalName: Aeneas
  category: hero
  minLevel: 2
  child: Le héros qui fuit Troie en flammes en portant son père sur son dos.
  text: Prince troyen, fils de Vénus et d'Anchise, qui gagne l'Italie après la chute de sa ville. Il y épouse Lavinia, et les Romains voient en lui leur ancêtre.
  related: [Didon, Vénus, Virgile]

- headword: Romulus
  originalName: Romulus
  category: hero
  minLevel: 1
  child: Nourri par une louve, il devient le tout premier roi de la ville qu'il a fondée.
  text: Fils de Mars, fondateur légendaire et premier roi de la Ville, dont il trace l'enceinte en 753 av. J.-C. La tradition lui attribue l'enlèvement des Sabines et la création du sénat.
  related: [Rémus, Mars, Palatin]
  words: [rex, urbs]

- headword: Rémus
  originalName: Remus
  category: hero
  minLevel: 2
  child: Le jumeau nourri par la louve, tué par son frère après une dispute.
  text: Jumeau du fondateur de Rome, tué pour avoir franchi par défi l'enceinte que son frère venait de tracer. Il avait vu six vautours depuis l'Aventin, et son rival douze.
  related: [Romulus, Mars]

- headword: Didon
  originalName: Dido
  category: hero
  minLevel: 3
  child: La reine qui fonde Carthage et tombe amoureuse d'un prince troyen.
  text: Princesse de Tyr, fondatrice légendaire et reine de Carthage. Chez Virgile, elle se donne la mort quand Énée l'abandonne, en vouant les deux peuples à une haine éternelle.
  related: [Énée, Carthage]

- headword: Hercule
  originalName: Hercules
  category: hero
  minLevel: 1
  child: Le héros le plus fort de tous, qui a réussi douze travaux très difficiles.
  text: Fils de Jupiter et d'Alcmène, célèbre pour sa force et ses douze travaux. De passage sur le site de Rome, il tue le brigand Cacus, qui lui avait volé des bœufs.
  related: [Jupiter]

- headword: Jules César
  originalName: Gaius Julius Caesar
  category: person
  minLevel: 1
  child: Le général romain qui a conquis la Gaule.
  text: Général et homme d'État (100-44 av. J.-C.), conquérant de la Gaule et vainqueur de Pompée. Devenu dictateur à vie, il est assassiné aux ides de mars. Il a raconté lui-même ses campagnes.
  related: [Vercingétorix, Auguste, Rubicon]

- headword: Auguste
  originalName: Augustus
  category: person
  minLevel: 2
  child: Le premier empereur de Rome. Le mois d'août porte son nom.
  text: Premier empereur romain, qui règne de 27 av. J.-C. à 14 apr. J.-C. Né Octave et adopté par César, il met fin aux guerres civiles en battant Antoine et Cléopâtre à Actium.
  related: [Jules César, Virgile, Palatin]

- headword: Hannibal
  originalName: Hannibal
  category: person
  minLevel: 1
  child: Le général de Carthage qui a traversé les Alpes avec des éléphants.
  text: Général carthaginois qui franchit les Alpes en 218 av. J.-C. et écrase les légions à Cannes deux ans plus tard. Scipion le bat à Zama, en 202, ce qui décide de la deuxième guerre punique.
  related: [Carthage]
  words: [hostis]

- headword: Vercingétorix
  originalName: Vercingetorix
  category: person
  minLevel: 1
  child: Le chef gaulois qui a rassemblé son peuple pour résister aux Romains.
  text: Chef arverne qui soulève la Gaule contre Rome en 52 av. J.-C. Vainqueur à Gergovie, il doit se rendre à Alésia, puis il est exécuté six ans plus tard.
  related: [Jules César]

- headword: Néron
  originalName: Nero
  category: person
  minLevel: 3
  child: Un empereur cruel, qui aimait chanter sur scène. Rome a brûlé pendant son règne.
  text: Empereur de 54 à 68, élève de Sénèque, dont le règne est marqué par le grand incendie de Rome. Il fait tuer sa mère Agrippine, bâtit la Maison dorée et finit par se suicider.
  related: [Sénèque, Tacite]

- headword: Spartacus
  originalName: Spartacus
  category: person
  minLevel: 2
  child: Le gladiateur qui a mené une grande révolte d'esclaves.
  text: Gladiateur thrace, chef de la plus grande révolte d'esclaves qu'ait connue Rome, de 73 à 71 av. J.-C. Évadé de Capoue, il bat plusieurs armées avant d'être vaincu par Crassus.
  related: [Colisée]

- headword: Cicéron
  originalName: Marcus Tullius Cicero
  category: author
  minLevel: 3
  child: Un avocat romain, célèbre pour ses très beaux discours.
  text: Orateur, homme d'État et philosophe (106-43 av. J.-C.), qui déjoue pendant son consulat la conjuration de Catilina. Ses discours, ses traités et ses lettres sont le modèle de la prose classique.
  related: [Jules César]
  words: [senatus]

- headword: Virgile
  originalName: Publius Vergilius Maro
  category: author
  minLevel: 3
  child: Le poète qui a raconté, en douze chants, le long voyage d'Énée.
  text: Poète (70-19 av. J.-C.), auteur des Bucoliques, des Géorgiques et de l'Énéide. Protégé de Mécène et d'Auguste, il a donné à Rome son épopée nationale.
  related: [Énée, Auguste, Horace]

- headword: Ovide
  originalName: Publius Ovidius Naso
  category: author
  minLevel: 3
  child: Le poète qui raconte comment des humains sont changés en arbres ou en animaux.
  text: Poète né en 43 av. J.-C., auteur des Métamorphoses et de L'Art d'aimer. Relégué par Auguste à Tomes, sur la mer Noire, il y écrit les Tristes et y meurt vers 17.
  related: [Auguste, Virgile]

- headword: Horace
  originalName: Quintus Horatius Flaccus
  category: author
  minLevel: 4
  child: Le poète qui conseille de cueillir chaque jour comme un fruit.
  text: Poète (65-8 av. J.-C.), auteur des Odes, des Satires et de l'Art poétique. Fils d'affranchi et ami de Mécène, il chante la mesure et le bonheur de l'instant.
  related: [Virgile, Auguste]

- headword: Sénèque
  originalName: Lucius Annaeus Seneca
  category: author
  minLevel: 4
  child: Un philosophe romain, qui a été le professeur de l'empereur Néron.
  text: Philosophe stoïcien, auteur des Lettres à Lucilius et de tragédies. Né à Cordoue, il est le précepteur puis le conseiller de Néron, qui le contraint au suicide en 65.
  related: [Néron]
  words: [virtus]

- headword: Tacite
  originalName: Cornelius Tacitus
  category: author
  minLevel: 5
  child: Un historien qui a raconté, dans ses Annales, les règnes des premiers empereurs.
  text: Historien et sénateur, auteur des Annales, des Histoires et de La Germanie. Écrivant vers l'an 100 dans un style dense, il peint sans indulgence le pouvoir impérial.
  related: [Néron]

- headword: Rome
  originalName: Roma
  category: place
  minLevel: 1
  child: La grande ville aux sept collines, capitale d'un immense empire.
  text: Ville du Latium bâtie sur sept collines et fondée, selon la tradition, en 753 av. J.-C. Royauté, puis république, elle devient la capitale d'un empire qui entoure la Méditerranée.
  related: [Romulus, Tibre, Forum romain]
  words: [urbs, Romanus]

- headword: Pompéi
  originalName: Pompeii
  category: place
  minLevel: 1
  child: Une ville ensevelie sous les cendres d'un volcan, puis retrouvée presque entière.
  text: Ville de Campanie ensevelie par l'éruption du Vésuve en 79. Fouillée depuis 1748, elle a conservé ses rues, ses boutiques, ses peintures et ses graffitis.
  related: [Rome]

- headword: Carthage
  originalName: Carthago
  category: place
  minLevel: 3
  child: Une riche ville d'Afrique, grande ennemie des Romains.
  text: Cité fondée par les Phéniciens près de l'actuelle Tunis, vaincue au terme des trois guerres puniques. Détruite en 146 av. J.-C., elle renaît comme colonie romaine.
  related: [Hannibal, Didon]

- headword: Tibre
  originalName: Tiberis
  category: place
  minLevel: 2
  child: Le fleuve où furent abandonnés les jumeaux que la louve a nourris.
  text: Fleuve d'Italie centrale, qui baigne la capitale et se jette dans la mer à Ostie. Des barques y remontaient le blé et l'huile, et ses crues étaient redoutées.
  related: [Rome, Romulus]

- headword: Rubicon
  originalName: Rubico
  category: place
  minLevel: 3
  child: La petite rivière que César a franchie avec son armée, alors que c'était interdit.
  text: Petit fleuve côtier qui séparait la Gaule cisalpine de l'Italie et qu'un général ne devait pas franchir en armes. En le passant, en janvier 49 av. J.-C., César déclenche la guerre civile.
  related: [Jules César]

- headword: Capitole
  originalName: Capitolium
  category: place
  minLevel: 3
  child: La colline sauvée par des oies, dont les cris ont réveillé les gardes.
  text: Colline qui portait la citadelle et le grand temple de Jupiter, où s'achevaient les triomphes. Selon la légende, ses oies sacrées donnèrent l'alerte lors d'un assaut gaulois, vers 390 av. J.-C.
  related: [Jupiter, Rome]

- headword: Palatin
  originalName: Palatium
  category: place
  minLevel: 4
  child: La colline où les empereurs ont fait construire leurs immenses demeures.
  text: Colline où la légende place la première enceinte de la Ville, et où résidèrent les empereurs. Son nom latin a donné le mot « palais ».
  related: [Romulus, Auguste]

- headword: Colisée
  originalName: Amphitheatrum Flavium
  category: monument
  minLevel: 1
  child: L'immense arène de Rome, où combattaient les gladiateurs.
  text: Le plus grand amphithéâtre du monde antique, inauguré par Titus en 80. Environ 50 000 spectateurs y assistaient aux chasses et aux combats de gladiateurs.
  related: [Rome]

- headword: Forum romain
  originalName: Forum Romanum
  category: monument
  minLevel: 2
  child: La grande place où les habitants venaient discuter, acheter et écouter des discours.
  text: Place publique située entre le Capitole et le Palatin, centre de la vie politique, judiciaire et religieuse. On y trouvait la curie, la tribune des orateurs, des basiliques et des temples.
  related: [Capitole, Palatin, Vesta]
  words: [senatus]

- headword: Grand Cirque
  originalName: Circus Maximus
  category: monument
  minLevel: 2
  child: La très longue piste de Rome, où avaient lieu les courses de chars.
  text: Piste d'environ 600 mètres, entre le Palatin et l'Aventin, où se disputaient les courses de chars. Les attelages y faisaient sept tours, sous les couleurs de quatre écuries.
  related: [Palatin, Rome]

- headword: voie Appienne
  originalName: Via Appia
  category: monument
  minLevel: 3
  child: Une célèbre route pavée, qui allait de Rome jusqu'au sud de l'Italie.
  text: Route ouverte en 312 av. J.-C. pour rejoindre Capoue, puis prolongée jusqu'à Brindes. Bordée de tombeaux, elle doit son nom au censeur Appius Claudius.
  related: [Rome]
