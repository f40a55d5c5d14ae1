- headword: Panthéon
  originalName: Pantheum
  category: monument
  minLevel: 2
  child: Le temple de tous les dieux, dont la coupole est percée d'un trou.
  text: Édifice de Rome couvert d'une coupole de 43 mètres, ouverte sur le ciel. Fondé par Agrippa, il est rebâti et achevé sous Hadrien.
  related: [Agrippa, Hadrien]

- headword: pont du Gard
  category: monument
  minLevel: 1
  child: Ses trois étages d'arches portaient l'eau vers Nîmes.
  text: Ouvrage à trois rangs d'arches qui portait l'aqueduc de Nîmes. Bâti au Ier siècle, il s'élève à près de 49 mètres.
  related: [aqueduc, Nîmes]

- headword: Maison carrée
  category: monument
  minLevel: 3
  child: Le temple romain de Nîmes, resté presque intact.
  text: Temple de Nîmes dédié à Caius et Lucius, petits-fils d'Auguste. C'est l'un des mieux conservés du monde romain.
  related: [Nîmes, Auguste]

- headword: arènes de Nîmes
  category: monument
  minLevel: 2
  child: Le grand amphithéâtre du Gard, qui accueille encore des spectacles.
  text: Amphithéâtre du Gard, bâti vers l'an 100 pour plus de vingt mille spectateurs. Au Moyen Âge, il devient une forteresse, puis un quartier habité.
  related: [Nîmes, amphithéâtre]

- headword: théâtre d'Orange
  category: monument
  minLevel: 3
  child: Dans le Vaucluse, on y chante encore devant un immense mur romain.
  text: Édifice de spectacle du Vaucluse, célèbre pour son mur de scène long de 103 mètres. Il date du début de l'Empire.
  related: [Narbonnaise]

- headword: colonne Trajane
  category: monument
  minLevel: 3
  child: Une guerre y est sculptée en spirale, comme une bande dessinée.
  text: Fût de marbre dont la frise en spirale raconte les guerres contre les Daces. Inauguré en 113, le monument reçut les cendres de Trajan.
  related: [Daces, Trajan]

- headword: mur d'Hadrien
  category: monument
  minLevel: 2
  child: Le long rempart qui traverse le nord de l'Angleterre.
  text: Fortification qui barre le nord de l'Angleterre sur environ 117 kilomètres. Commencée en 122, elle marque la frontière de la Bretagne romaine.
  related: [Hadrien, limes, Bretagne]

- headword: arc de Titus
  category: monument
  minLevel: 4
  child: La porte de marbre où est sculpté le chandelier à sept branches.
  text: Monument de la Voie sacrée qui commémore la prise de Jérusalem, en 70. Un relief y montre le chandelier à sept branches porté en triomphe.
  related: [Titus, Voie sacrée]

- headword: arc de Constantin
  category: monument
  minLevel: 4
  child: La grande porte à trois passages dressée près du Colisée.
  text: Monument à trois baies inauguré en 315 près du Colisée. Il célèbre la victoire sur Maxence et remploie des reliefs plus anciens.
  related: [Constantin, Colisée, Maxence]

- headword: thermes de Caracalla
  originalName: thermae Antoninianae
  category: monument
  minLevel: 3
  child: D'immenses bains de Rome, où l'on joue aujourd'hui des opéras.
  text: Immenses bains publics inaugurés en 216 au sud de Rome. Ils comprenaient jardins, palestres et bibliothèques.
  related: [Caracalla, thermes]

- headword: Maison dorée
  originalName: Domus aurea
  category: monument
  minLevel: 4
  child: Le gigantesque palais de l'empereur Néron.
  text: Palais que Néron se fait bâtir après l'incendie de 64. Ses peintures, redécouvertes à la Renaissance, ont inspiré les décors dits grotesques.
  related: [Néron]

- headword: Autel de la Paix
  originalName: Ara Pacis
  category: monument
  minLevel: 4
  child: Un enclos de marbre où l'on voit défiler la famille d'Auguste.
  text: Monument de marbre dédié en 9 av. J.-C. sur le Champ de Mars. Ses reliefs montrent la famille d'Auguste en procession.
  related: [Pax, Champ de Mars, Auguste]

- headword: Cloaca Maxima
  originalName: Cloaca Maxima
  category: monument
  minLevel: 3
  child: Le grand égout de Rome.
  text: Grand égout qui draine le Forum romain vers le Tibre. La tradition l'attribue aux Tarquins.
  related: [Tarquin l'Ancien, Forum romain, Tibre]

- headword: Curie
  originalName: Curia
  category: monument
  minLevel: 3
  child: Le bâtiment où se réunissent les sénateurs.
  text: Salle des séances du Sénat, sur le Forum romain. L'édifice actuel, voulu par César, a été rebâti sous Dioclétien.
  related: [Sénat, Forum romain, Jules César, Dioclétien]

- headword: Rostres
  originalName: Rostra
  category: monument
  minLevel: 4
  child: L'estrade du Forum d'où l'on parle au peuple.
  text: Tribune des orateurs, sur le Forum romain. Elle doit son nom aux éperons de navires pris à Antium en 338 av. J.-C.
  related: [Forum romain]

- headword: temple de Vesta
  originalName: aedes Vestae
  category: monument
  minLevel: 3
  child: Le petit bâtiment rond où brûle le feu sacré de Rome.
  text: Sanctuaire rond du Forum romain, où brûle le foyer de la cité. Six prêtresses y entretiennent la flamme.
  related: [Vesta, vestale, Forum romain]

- headword: temple de Jupiter Capitolin
  originalName: aedes Jovis Optimi Maximi
  category: monument
  minLevel: 4
  child: Le grand sanctuaire où s'achève le défilé des généraux vainqueurs.
  text: Principal sanctuaire de l'État romain, terme des cortèges triomphaux. Dédié en 509 av. J.-C. selon la tradition, il abrite la triade capitoline.
  related: [Jupiter, Capitole, triade capitoline]

- headword: théâtre de Marcellus
  originalName: theatrum Marcelli
  category: monument
  minLevel: 5
  child: Le lieu de spectacle qu'Auguste dédia à son neveu.
  text: Édifice de spectacle entrepris par César et dédié par Auguste à son neveu défunt. Un palais occupe aujourd'hui ses étages.
  related: [Jules César, Auguste]

- headword: théâtre de Pompée
  originalName: theatrum Pompei
  category: monument
  minLevel: 5
  child: Le lieu de spectacle près duquel César fut assassiné.
  text: Premier édifice de pierre bâti à Rome pour les spectacles de la scène, en 55 av. J.-C. César est tué dans une salle de son portique.
  related: [Pompée, Jules César]

- headword: mausolée d'Auguste
  originalName: Mausoleum Augusti
  category: monument
  minLevel: 5
  child: Le grand tombeau rond du premier empereur.
  text: Tombeau circulaire que le premier empereur fait élever sur le Champ de Mars. Le texte des Res gestae était affiché à l'entrée.
  related: [Auguste, Champ de Mars, Res gestae]

- headword: mausolée d'Hadrien
  category: monument
  minLevel: 4
  child: Le tombeau d'empereur devenu le château Saint-Ange.
  text: Tombeau impérial de la rive droite du Tibre, devenu le château Saint-Ange. Achevé en 139, il servit de forteresse aux papes.
  related: [Hadrien, Tibre]

- headword: villa d'Hadrien
  originalName: villa Tiburtina
  category: monument
  minLevel: 4
  child: L'immense domaine d'un empereur voyageur, à Tivoli.
  text: Vaste résidence impériale bâtie au IIe siècle près de Tibur. Ses bassins et ses pavillons évoquent des lieux de Grèce et d'Égypte.
  related: [Hadrien, Tibur, Égypte]

- headword: villa des Mystères
  category: monument
  minLevel: 4
  child: Une demeure de Pompéi où une cérémonie secrète est peinte sur fond rouge.
  text: Demeure des abords de Pompéi, célèbre pour sa grande fresque sur fond rouge. On y voit souvent une initiation au culte de Bacchus.
  related: [fresque, Pompéi, Bacchus]

- headword: maison du Faune
  category: monument
  minLevel: 5
  child: La demeure de Pompéi où l'on a trouvé la mosaïque d'Alexandre.
  text: Vaste demeure de Pompéi qui abritait la mosaïque d'Alexandre. Elle doit son nom à une statuette de danseur en bronze.
  related: [mosaïque, domus, Pompéi]

- headword: forums impériaux
  category: monument
  minLevel: 4
  child: Les grandes places ajoutées au centre de Rome par César et les empereurs.
  text: Suite de places monumentales bâties au centre de Rome. Elles sont dues à César, Auguste, Vespasien, Nerva et Trajan.
  related: [Jules César, Auguste, Vespasien, Nerva]

- headword: marchés de Trajan
  category: monument
  minLevel: 5
  child: Un grand ensemble de briques en demi-cercle, adossé à une colline de Rome.
  text: Ensemble de salles en brique étagées au flanc du Quirinal, au début du IIe siècle. Longtemps pris pour un centre commercial, il abritait sans doute des bureaux.
  related: [Trajan, Quirinal]

- headword: muraille Servienne
  category: monument
  minLevel: 6
  child: Le vieux rempart de Rome, en gros blocs de pierre.
  text: Enceinte de tuf élevée autour de Rome au IVe siècle av. J.-C. Son nom vient de la tradition qui l'attribuait à Servius Tullius.
  related: [Servius Tullius]

- headword: mur d'Aurélien
  category: monument
  minLevel: 5
  child: Le rempart de briques bâti pour protéger Rome des invasions.
  text: Enceinte de brique de 19 kilomètres, commencée autour de Rome en 271. Elle est encore en grande partie debout.
  related: [Aurélien]

- headword: Tullianum
  originalName: Tullianum
  category: monument
  minLevel: 5
  child: Le cachot souterrain où Rome enfermait les chefs vaincus.
  text: Cachot souterrain de la prison de Rome, au pied du Capitole. Jugurtha et les complices de Catilina y périrent.
  related: [Capitole, Jugurtha, Catilina]

- headword: catacombes
  category: monument
  minLevel: 3
  child: Les longs couloirs souterrains où les premiers chrétiens enterraient leurs morts.
  text: Cimetières souterrains creusés hors de la ville par les chrétiens et les juifs. Leurs galeries conservent de très anciennes peintures chrétiennes.
  related: [voie Appienne]

- headword: voie Domitienne
  originalName: via Domitia
  category: monument
  minLevel: 3
  child: La route romaine qui traverse le sud de la Gaule vers l'Espagne.
  text: Première route romaine de Gaule, tracée vers 118 av. J.-C. Elle relie les Alpes aux Pyrénées par Nîmes et Narbonne.
  related: [Gaule, Alpes, Nîmes, Narbonne]

- headword: trophée des Alpes
  originalName: Tropaeum Alpium
  category: monument
  minLevel: 5
  child: Le monument qui célèbre, au-dessus de Monaco, les victoires d'Auguste.
  text: Monument de La Turbie, élevé en l'honneur d'Auguste. Son inscription énumère les peuples montagnards soumis.
  related: [Alpes, Auguste]

- headword: thermes de Cluny
  category: monument
  minLevel: 3
  child: Les bains romains que l'on visite en plein Paris.
  text: Bains publics de Lutèce, dont la salle froide a gardé sa voûte. Ils font partie du musée national du Moyen Âge.
  related: [thermes, frigidarium, Lutèce]

- headword: Auguste de Prima Porta
  category: monument
  minLevel: 4
  child: La statue du premier empereur, en cuirasse et le bras levé.
  text: Statue de marbre du premier empereur en cuirasse, trouvée en 1863 dans la villa de Livie. Son décor célèbre le retour des enseignes prises par les Parthes.
  related: [Auguste, Livie, Parthes]

- headword: pilier des Nautes
  category: monument
  minLevel: 5
  child: Les pierres sculptées offertes à Jupiter par les bateliers de Paris.
  text: Monument offert à Jupiter par les bateliers de Lutèce, sous Tibère. Retrouvé sous Notre-Dame, il associe dieux gaulois et romains.
  related: [Cernunnos, Jupiter, Lutèce, Tibère]

- headword: Tabularium
  originalName: Tabularium
  category: monument
  minLevel: 6
  child: Le bâtiment où Rome gardait, pense-t-on, ses archives.
  text: Édifice à arcades du Capitole, traditionnellement identifié aux archives de l'État. Daté de 78 av. J.-C., il domine le Forum romain.
  related: [Capitole, Forum romain]

- headword: Gaulois
  originalName: Galli
  category: people
  minLevel: 1
  child: L'ensemble des peuples qui vivaient en France avant l'arrivée des Romains.
  text: Ensemble des peuples celtes établis entre le Rhin et les Pyrénées, ainsi qu'en Italie du Nord. Habiles agriculteurs et forgerons, ils ne forment pas un État unique.
  related: [Gaule, Vercingétorix, Rhin]

- headword: Étrusques
  originalName: Etrusci
  category: people
  minLevel: 3
  child: Le peuple de Toscane, aux tombes peintes, qui donna des rois à Rome.
  text: Peuple de l'actuelle Toscane, dont la langue n'est pas indo-européenne. Rome lui doit des rois, des insignes du pouvoir et l'art des haruspices.
  related: [Étrurie, haruspice]

- headword: Latins
  originalName: Latini
  category: people
  minLevel: 3
  child: Le peuple d'Italie dont les Romains parlent la langue.
  text: Peuple de la plaine située au sud du Tibre, auquel appartiennent les premiers Romains. Sa ligue de cités est dissoute en 338 av. J.-C.
  related: [Latium, Tibre]

- headword: Sabins
  originalName: Sabini
  category: people
  minLevel: 3
  child: Les voisins dont Romulus fit enlever les filles.
  text: Peuple des collines au nord-est de Rome, uni aux Romains sous Titus Tatius selon la légende. Il était réputé pour ses mœurs austères.
  related: [enlèvement des Sabines, Titus Tatius]

- headword: Samnites
  originalName: Samnites
  category: people
  minLevel: 4
  child: Les montagnards d'Italie qui firent trois guerres contre Rome.
  text: Peuple des Apennins, de langue osque, qui soutient trois guerres contre Rome. Vainqueur aux Fourches Caudines, il est soumis en 290 av. J.-C.
  related: [Apennins, Fourches Caudines]

- headword: Germains
  originalName: Germani
  category: people
  minLevel: 3
  child: L'ensemble des peuples qui vivaient de l'autre côté du Rhin.
  text: Nom donné par les Romains à l'ensemble des peuples d'outre-Rhin. Tacite consacre un ouvrage à leurs mœurs.
  related: [Germanie, Arminius, Tacite]

- headword: Huns
  originalName: Hunni
  category: people
  minLevel: 2
  child: Les cavaliers venus d'Asie que commandait Attila.
  text: Cavaliers nomades venus des steppes, qui atteignent l'Europe vers 370. Leur empire se disloque après la mort d'Attila.
  related: [Grandes Invasions, Attila]

- headword: Wisigoths
  originalName: Visigothi
  category: people
  minLevel: 3
  child: Le peuple qui pilla Rome en 410, puis s'installa à Toulouse.
  text: Peuple germanique qui prend Rome en 410, sous Alaric. Il fonde ensuite un royaume autour de Toulouse, puis de Tolède.
  related: [Alaric]

- headword: Ostrogoths
  originalName: Ostrogothi
  category: people
  minLevel: 4
  child: Le peuple du roi Théodoric, qui régna sur l'Italie.
  text: Peuple germanique qui conquiert l'Italie sous Théodoric, à la fin du Ve siècle. Son royaume de Ravenne est détruit par Justinien.
  related: [Ravenne, Justinien]

- headword: Vandales
  originalName: Vandali
  category: people
  minLevel: 3
  child: Le peuple dont le nom désigne aujourd'hui ceux qui abîment tout.
  text: Peuple germanique qui fonde un royaume en Afrique au Ve siècle. Sous Genséric, il prend Carthage, puis pille Rome en 455.
  related: [Genséric, Carthage]

- headword: Francs
  originalName: Franci
  category: people
  minLevel: 2
  child: Le peuple du roi Clovis.
  text: Ligue de peuples du Rhin inférieur, apparue au IIIe siècle. Avec Clovis, elle se rend maîtresse de la plus grande partie de la Gaule.
  related: [Rhin, Gaule]

- headword: Parthes
  originalName: Parthi
  category: people
  minLevel: 4
  child: Les cavaliers d'Iran qui tirent leurs flèches en faisant semblant de fuir.
  text: Peuple maître de l'Iran et de la Mésopotamie, grand rival de Rome en Orient. Ses archers à cheval écrasent Crassus en 53 av. J.-C.
  related: [bataille de Carrhes, Crassus]

- headword: Arvernes
  originalName: Arverni
  category: people
  minLevel: 3
  child: Le peuple gaulois de Vercingétorix.
  text: Puissant peuple gaulois du Massif central, auquel appartient Vercingétorix. Il a laissé son nom à l'Auvergne.
  related: [siège de Gergovie, Vercingétorix]

- headword: Éduens
  originalName: Haedui
  category: people
  minLevel: 4
  child: Les Gaulois de Bourgogne, vieux amis des Romains.
  text: Peuple gaulois de Bourgogne, ancien allié de Rome, dont la capitale est Bibracte. Il rejoint pourtant Vercingétorix en 52 av. J.-C.
  related: [Autun, Bibracte, Vercingétorix]

- headword: Helvètes
  originalName: Helvetii
  category: people
  minLevel: 3
  child: Le peuple celte qui vivait dans la Suisse actuelle.
  text: Peuple celte du plateau suisse. Sa migration, en 58 av. J.-C., donne à César l'occasion d'intervenir en Gaule.
  related: [Jules César, Gaule]

- headword: Belges
  originalName: Belgae
  category: people
  minLevel: 3
  child: Les plus braves de tous les peuples de la Gaule, d'après César.
  text: Peuples du nord de la Gaule, au-delà de la Seine et de la Marne. César les dit les plus braves de tous.
  related: [Ambiorix, Gaule, Jules César]

- headword: Vénètes
  originalName: Veneti
  category: people
  minLevel: 4
  child: Les marins gaulois de la région de Vannes.
  text: Peuple de marins d'Armorique, qui a laissé son nom à Vannes. La flotte de César le bat en 56 av. J.-C.
  related: [Armorique, Jules César]

- headword: Allobroges
  originalName: Allobroges
  category: people
  minLevel: 5
  child: Les Gaulois de la Savoie et du Dauphiné.
  text: Peuple gaulois établi entre le Rhône et les Alpes, autour de Vienne. Ses ambassadeurs dénoncent le complot de Catilina.
  related: [Alpes, Catilina]

- headword: Parisii
  originalName: Parisii
  category: people
  minLevel: 2
  child: Les Gaulois qui ont donné leur nom à la capitale de la France.
  text: Peuple gaulois des bords de la Seine, dont la ville est Lutèce. Il frappait de belles monnaies d'or.
  related: [Lutèce]

- headword: Séquanes
  originalName: Sequani
  category: people
  minLevel: 5
  child: Les Gaulois de la région de Besançon.
  text: Peuple gaulois de l'actuelle Franche-Comté, autour de Besançon. Rival des Éduens, il appelle Arioviste à son aide.
  related: [Éduens, Arioviste]

- headword: Bretons
  originalName: Britanni
  category: people
  minLevel: 3
  child: Les Celtes qui vivaient dans l'Angleterre actuelle.
  text: Peuples celtes de la grande île conquise à partir de 43, sous Claude. À la fin de l'Antiquité, certains émigrent en Armorique.
  related: [Bretagne, Boudicca, Claude, Armorique]

- headword: Pictes
  originalName: Picti
  category: people
  minLevel: 4
  child: Le peuple d'Écosse que les Romains appelaient « les hommes peints ».
  text: Peuples de l'actuelle Écosse, restés hors de l'Empire. Leur nom latin, attesté à la fin du IIIe siècle, se comprend comme « les peints ».
  related: [mur d'Hadrien]

- headword: Daces
  originalName: Daci
  category: people
  minLevel: 4
  child: Le peuple de la Roumanie actuelle, vaincu par Trajan.
  text: Peuple établi au nord du bas Danube, dans l'actuelle Roumanie. Trajan bat son roi Décébale en 106.
  related: [Dacie, Danube, Trajan, Décébale]

- headword: Numides
  originalName: Numidae
  category: people
  minLevel: 4
  child: Les cavaliers d'Afrique du Nord, qui montaient sans selle ni mors.
  text: Peuple berbère d'Afrique du Nord, réputé pour sa cavalerie légère. Massinissa et Jugurtha sont ses rois les plus connus.
  related: [Numidie, Massinissa, Jugurtha]

- headword: Ibères
  originalName: Iberi
  category: people
  minLevel: 4
  child: Le peuple ancien de l'est et du sud de l'Espagne.
  text: Peuples de l'est et du sud de l'Espagne antique. On sait lire leur écriture, mais on comprend mal leur langue.
  related: [Hispanie]

- headword: Ligures
  originalName: Ligures
  category: people
  minLevel: 6
  child: Les anciens montagnards de la région de Gênes.
  text: Ancien peuple des côtes et des montagnes, de la Provence à la région de Gênes. Il résiste longtemps à Rome au IIe siècle av. J.-C.

- headword: Volsques
  originalName: Volsci
  category: people
  minLevel: 5
  child: Les ennemis de Rome chez qui se réfugia Coriolan.
  text: Peuple du sud du Latium, ennemi de Rome aux Ve et IVe siècles av. J.-C. La légende met Coriolan à la tête de son armée.
  related: [Latium, Coriolan]

- headword: Rutules
  originalName: Rutuli
  category: people
  minLevel: 5
  child: Le peuple de Turnus, qui combat Énée.
  text: Peuple du Latium dont la capitale est Ardée. Dans l'Énéide, il combat les Troyens sous les ordres de Turnus.
  related: [Latium, Énéide, Turnus]

- headword: Cimbres
  originalName: Cimbri
  category: people
  minLevel: 5
  child: Un peuple venu du Nord, battu par Marius en Italie.
  text: Peuple venu du Jutland, anéanti par Marius à Verceil en 101 av. J.-C. Il avait écrasé les Romains à Orange quatre ans plus tôt.
  related: [Teutons, Marius]

- headword: Teutons
  originalName: Teutoni
  category: people
  minLevel: 4
  child: Un peuple venu du Nord, battu par Marius près d'Aix-en-Provence.
  text: Peuple du Nord vaincu par Marius près d'Aix, en 102 av. J.-C. Il avait parcouru la Gaule avec les Cimbres.
  related: [Marius, Gaule, Cimbres]

- headword: Burgondes
  originalName: Burgundiones
  category: people
  minLevel: 4
  child: Le peuple qui a donné son nom à la Bourgogne.
  text: Peuple germanique installé autour de Genève, puis de Lyon, au Ve siècle. Les Francs annexent son royaume en 534.
  related: [Francs]

- headword: Alamans
  originalName: Alamanni
  category: people
  minLevel: 4
  child: Le peuple à qui l'Allemagne doit son nom français.
  text: Ligue de peuples germaniques établis entre le haut Rhin et le haut Danube. Julien l'Apostat les bat près de Strasbourg en 357.
  related: [Rhin, Danube, Julien l'Apostat]

- headword: Sarmates
  originalName: Sarmatae
  category: people
  minLevel: 6
  child: Les cavaliers des steppes aux armures d'écailles.
  text: Nomades de langue iranienne, venus des steppes au nord de la mer Noire. Leur cavalerie cuirassée affronte Marc Aurèle sur le Danube.
  related: [Marc Aurèle, Danube]
