- headword: Italie
  originalName: Italia
  category: place
  minLevel: 1
  child: Le pays en forme de botte où se trouve Rome.
  text: Péninsule au centre de la Méditerranée, que Rome domine dès le IIIe siècle av. J.-C. Auguste la divise en onze régions.
  related: [Auguste]

- headword: Latium
  originalName: Latium
  category: place
  minLevel: 3
  child: La région de Rome, qui a donné son nom à la langue latine.
  text: Région d'Italie centrale, au sud du Tibre, berceau de la langue de Rome. La légende y fait aborder Énée.
  related: [Latins, Tibre, Énée]

- headword: Gaule
  originalName: Gallia
  category: place
  minLevel: 1
  child: Le grand pays conquis par César, où se trouve aujourd'hui la France.
  text: Pays compris entre le Rhin, les Alpes, les Pyrénées et l'Océan. César en achève la conquête de 58 à 51 av. J.-C.
  related: [Gaulois, Rhin, Alpes, Jules César]

- headword: Vésuve
  originalName: Vesuvius
  category: place
  minLevel: 1
  child: Le volcan qui a enseveli Pompéi.
  text: Volcan qui domine la baie de Naples. Son éruption de 79 ensevelit Pompéi, Herculanum et Stabies.
  related: [Pline le Jeune, Pompéi, Herculanum]

- headword: Herculanum
  originalName: Herculaneum
  category: place
  minLevel: 3
  child: La petite voisine de Pompéi, ensevelie par le même volcan.
  text: Ville côtière ensevelie en 79, en même temps que Pompéi. On y a retrouvé des meubles de bois et une bibliothèque de papyrus carbonisés.
  related: [Vésuve, Pompéi]

- headword: Ostie
  originalName: Ostia
  category: place
  minLevel: 3
  child: Le port de Rome, à l'embouchure du Tibre.
  text: Port de Rome, à l'embouchure du Tibre. Ses ruines conservent entrepôts, immeubles et mosaïques.
  related: [annone, insula, Tibre]

- headword: Albe la Longue
  originalName: Alba Longa
  category: place
  minLevel: 3
  child: La ville fondée par le fils d'Énée, où naissent Romulus et Rémus.
  text: Cité du Latium fondée par Ascagne, selon la légende. Patrie de Romulus, elle est détruite par Tullus Hostilius.
  related: [Latium, Ascagne, Romulus, Tullus Hostilius]

- headword: Aventin
  originalName: Aventinus
  category: place
  minLevel: 3
  child: La colline où Rémus guetta les vautours.
  text: La plus méridionale des sept collines, où Rémus observa les oiseaux. Elle fut longtemps le quartier de la plèbe.
  related: [plèbe, Rémus]

- headword: Quirinal
  originalName: Quirinalis
  category: place
  minLevel: 4
  child: La colline de Rome où habite aujourd'hui le président italien.
  text: La plus septentrionale des sept collines, que la tradition peuple de Sabins. Elle porte le temple de Quirinus.
  related: [Sabins, Quirinus]

- headword: Viminal
  originalName: Viminalis
  category: place
  minLevel: 5
  child: La colline de Rome qui doit son nom à l'osier.
  text: Colline de Rome située entre le Quirinal et l'Esquilin. Elle doit son nom aux osiers qui y poussaient.
  related: [Quirinal, Esquilin]

- headword: Esquilin
  originalName: Esquiliae
  category: place
  minLevel: 4
  child: La vaste colline de Rome où Mécène avait ses jardins.
  text: Vaste colline de l'est de Rome, où Mécène aménagea ses jardins. On y enterrait auparavant les pauvres.
  related: [Mécène]

- headword: Caelius
  originalName: Caelius
  category: place
  minLevel: 5
  child: La colline de Rome autrefois couverte de chênes, près du Colisée.
  text: Colline du sud-est de Rome, qui porte le temple de Claude divinisé. Elle devrait son nom à un chef étrusque.
  related: [Claude]

- headword: Janicule
  originalName: Janiculum
  category: place
  minLevel: 5
  child: La colline de l'autre rive du Tibre, qui rappelle le dieu Janus.
  text: Hauteur de la rive droite du Tibre, dont le nom est rattaché à Janus. Elle ne fait pas partie des sept collines.
  related: [Tibre, Janus]

- headword: Champ de Mars
  originalName: Campus Martius
  category: place
  minLevel: 3
  child: La plaine de Rome où l'on s'entraîne à la guerre et où l'on vote.
  text: Plaine bordée par le Tibre, vouée aux exercices militaires et aux élections. Elle se couvre ensuite de monuments, comme le Panthéon.
  related: [comices, Tibre, Panthéon]

- headword: Subure
  originalName: Subura
  category: place
  minLevel: 4
  child: Le quartier pauvre et bruyant de Rome.
  text: Quartier populaire de Rome, bruyant et mal famé. César y habita avant de devenir grand pontife.
  related: [insula, Jules César, grand pontife]

- headword: roche Tarpéienne
  originalName: saxum Tarpeium
  category: place
  minLevel: 3
  child: La falaise d'où les Romains jetaient les traîtres.
  text: Escarpement du Capitole d'où l'on précipitait les traîtres. La légende rattache son nom à Tarpéia.
  related: [Capitole, Tarpéia]

- headword: Forum Boarium
  originalName: Forum Boarium
  category: place
  minLevel: 5
  child: L'ancien marché aux bœufs de Rome.
  text: Marché aux bœufs de Rome, près du premier port sur le Tibre. Hercule y est honoré au Grand Autel.
  related: [Tibre, Hercule]

- headword: Voie sacrée
  originalName: Sacra via
  category: place
  minLevel: 4
  child: La rue qui traverse le Forum et que suivent les défilés.
  text: Rue principale du Forum romain. Les cortèges triomphaux l'empruntent pour gagner le Capitole.
  related: [triomphe, Forum romain, Capitole]

- headword: Lutèce
  originalName: Lutetia
  category: place
  minLevel: 1
  child: La ville gallo-romaine qui est devenue Paris.
  text: Ville des Parisii, à l'origine de Paris. À l'époque romaine, elle s'étend surtout sur la rive gauche de la Seine.
  related: [thermes de Cluny, pilier des Nautes, Parisii]

- headword: Lugdunum
  originalName: Lugdunum
  category: place
  minLevel: 2
  child: La capitale des Gaules, qui est devenue Lyon.
  text: Colonie fondée en 43 av. J.-C. au-dessus du confluent du Rhône et de la Saône. Capitale des Trois Gaules, c'est l'actuelle Lyon.
  related: [Claude, Table claudienne]

- headword: Massilia
  originalName: Massilia
  category: place
  minLevel: 2
  child: Le port fondé par des Grecs, qui est devenu Marseille.
  text: Cité fondée vers 600 av. J.-C. par des Grecs de Phocée, l'actuelle Marseille. Longtemps alliée de Rome, elle est prise par César en 49 av. J.-C.
  related: [Jules César]

- headword: Nîmes
  originalName: Nemausus
  category: place
  minLevel: 2
  child: La ville romaine du Gard, qui a un crocodile pour emblème.
  text: Colonie de Narbonnaise dont les monnaies montrent un crocodile enchaîné à une palme. Elle conserve son amphithéâtre et la Maison carrée.
  related: [pont du Gard, arènes de Nîmes, Narbonnaise, Maison carrée]

- headword: Arles
  originalName: Arelate
  category: place
  minLevel: 3
  child: La ville romaine au bord du Rhône, aux portes de la Camargue.
  text: Port du bas Rhône, colonie de vétérans fondée en 46 av. J.-C. Résidence de Constantin, elle garde un amphithéâtre et la nécropole des Alyscamps.
  related: [Constantin]

- headword: Narbonne
  originalName: Narbo Martius
  category: place
  minLevel: 3
  child: La première colonie fondée par les Romains en Gaule.
  text: Première colonie romaine de Gaule transalpine, fondée en 118 av. J.-C. Grand port sur la voie Domitienne, elle donne son nom à une province.
  related: [Narbonnaise, Gaule, voie Domitienne]

- headword: Bibracte
  originalName: Bibracte
  category: place
  minLevel: 4
  child: La grande ville gauloise perchée sur le mont Beuvray.
  text: Capitale des Éduens, sur le mont Beuvray. Vercingétorix y est confirmé chef des Gaulois en 52 av. J.-C.
  related: [oppidum, Éduens, Vercingétorix, Gaulois]

- headword: Autun
  originalName: Augustodunum
  category: place
  minLevel: 4
  child: La ville neuve bâtie en Bourgogne pour remplacer Bibracte.
  text: Ville fondée sous Auguste pour remplacer Bibracte. Célèbre pour ses écoles, elle conserve deux portes et un vaste théâtre.
  related: [Éduens, Auguste, Bibracte]

- headword: Glanum
  originalName: Glanum
  category: place
  minLevel: 5
  child: La ville antique dont on visite les ruines à Saint-Rémy-de-Provence.
  text: Ville antique des Alpilles, née autour d'une source sacrée. Un arc et un mausolée se dressent à son entrée, près de Saint-Rémy-de-Provence.
  related: [Narbonnaise]

- headword: Vaison-la-Romaine
  originalName: Vasio
  category: place
  minLevel: 4
  child: La ville du Vaucluse dont le pont antique enjambe toujours l'Ouvèze.
  text: Ville des Voconces, sur l'Ouvèze. On y visite de riches demeures, un théâtre et un pont antiques.
  related: [Narbonnaise]

- headword: Burdigala
  originalName: Burdigala
  category: place
  minLevel: 3
  child: La ville gallo-romaine qui est devenue Bordeaux.
  text: Port de la Garonne, l'actuelle Bordeaux. Patrie d'Ausone, elle est réputée pour ses écoles et son vin.
  related: [Aquitaine, Ausone]

- headword: Narbonnaise
  originalName: Gallia Narbonensis
  category: place
  minLevel: 4
  child: La province romaine du sud de la Gaule, au bord de la Méditerranée.
  text: Province du sud de la Gaule, conquise vers 120 av. J.-C. Appelée simplement Provincia, elle a laissé ce nom à la Provence.
  related: [Narbonne, Gaule]

- headword: Gaule cisalpine
  originalName: Gallia Cisalpina
  category: place
  minLevel: 4
  child: Le nord de l'Italie, au temps où des Celtes y vivaient.
  text: Nom romain de l'Italie du Nord, peuplée de Celtes. Patrie de Catulle et de Virgile, elle cesse d'être une province vers 42 av. J.-C.
  related: [Pô, Rubicon, Catulle, Virgile]

- headword: Aquitaine
  originalName: Aquitania
  category: place
  minLevel: 3
  child: La province du sud-ouest de la Gaule.
  text: Partie de la Gaule située, selon César, entre la Garonne et les Pyrénées. Auguste l'étend jusqu'à la Loire.
  related: [Burdigala, Gaule, Jules César, Auguste]

- headword: Armorique
  originalName: Aremorica
  category: place
  minLevel: 2
  child: La région de l'ouest de la Gaule, au bord de la mer, où vit Astérix.
  text: Région côtière de l'ouest de la Gaule, entre la Loire et la Seine. Son nom gaulois signifie « le pays devant la mer ».
  related: [Vénètes, Gaule]

- headword: Sicile
  originalName: Sicilia
  category: place
  minLevel: 3
  child: La grande île en triangle, au bout de la botte italienne.
  text: Grande île devenue la première province romaine, après la première guerre punique. Grenier à blé de Rome, elle est pillée par Verrès.
  related: [Syracuse, Etna, Verrès]

- headword: Campanie
  originalName: Campania
  category: place
  minLevel: 4
  child: La riche région de Naples et de Pompéi.
  text: Région fertile qui entoure Capoue et la baie de Naples. Les riches Romains y bâtissent leurs villas.
  related: [Pompéi, Vésuve, Capoue]

- headword: Étrurie
  originalName: Etruria
  category: place
  minLevel: 4
  child: Le pays des Tarquins, devenu la Toscane.
  text: Région comprise entre l'Arno et le Tibre, riche en métaux. Ses principales cités formaient une ligue de douze peuples.
  related: [Étrusques, Véies, Tibre]

- headword: Capoue
  originalName: Capua
  category: place
  minLevel: 4
  child: La ville où les soldats d'Hannibal prirent goût à la vie facile.
  text: Riche cité de Campanie, dont les délices auraient amolli l'armée d'Hannibal. La révolte de Spartacus y éclate en 73 av. J.-C.
  related: [Campanie, Hannibal, Spartacus]

- headword: Cumes
  originalName: Cumae
  category: place
  minLevel: 4
  child: La ville où la Sibylle rend ses oracles dans une grotte.
  text: Très ancienne colonie grecque de Campanie, célèbre pour sa Sibylle. Énée y aborde avant de descendre aux Enfers.
  related: [Sibylle de Cumes, Campanie, Énée, Enfers]

- headword: Baïes
  originalName: Baiae
  category: place
  minLevel: 5
  child: La ville de vacances des riches Romains, aujourd'hui en partie sous la mer.
  text: Station thermale de la baie de Naples, célèbre pour son luxe et ses plaisirs. Une partie de ses villas est aujourd'hui sous la mer.
  related: [Campanie]

- headword: Capri
  originalName: Capreae
  category: place
  minLevel: 4
  child: La petite île où se retira l'empereur Tibère.
  text: Île rocheuse de la baie de Naples, où Tibère passe ses dernières années. Il y habite la villa Jovis.
  related: [Tibère]

- headword: Pouzzoles
  originalName: Puteoli
  category: place
  minLevel: 6
  child: Le grand port de commerce voisin de Naples, où arrivait le blé d'Égypte.
  text: Port de Campanie, longtemps le premier d'Italie pour le commerce avec l'Orient. Sa cendre volcanique donne un mortier qui durcit sous l'eau.
  related: [Campanie]

- headword: Misène
  originalName: Misenum
  category: place
  minLevel: 5
  child: Le port de guerre d'où Pline partit vers le Vésuve.
  text: Cap et port de Campanie, base de la principale flotte impériale. Pline l'Ancien y commande en 79.
  related: [Campanie, Pline l'Ancien]

- headword: Tarente
  originalName: Tarentum
  category: place
  minLevel: 5
  child: La ville grecque d'Italie qui appela Pyrrhus à son secours.
  text: Colonie de Sparte en Italie du Sud, qui appelle Pyrrhus contre Rome. Elle se rend en 272 av. J.-C.
  related: [Pyrrhus]

- headword: Brindes
  originalName: Brundisium
  category: place
  minLevel: 5
  child: Le port où finit la voie Appienne et où l'on embarque pour la Grèce.
  text: Port de l'Adriatique, terme de la voie Appienne, l'actuelle Brindisi. Virgile y meurt en 19 av. J.-C.
  related: [voie Appienne, Virgile]

- headword: Syracuse
  originalName: Syracusae
  category: place
  minLevel: 3
  child: La ville de Sicile défendue par les machines d'Archimède.
  text: Principale cité grecque de Sicile, patrie d'Archimède. Les Romains la prennent en 212 av. J.-C., après un long siège.
  related: [Marcellus, Sicile]

- headword: Véies
  originalName: Veii
  category: place
  minLevel: 5
  child: La ville étrusque que Rome assiégea, dit-on, pendant dix ans.
  text: Cité étrusque voisine et rivale de Rome. Camille la prend en 396 av. J.-C., après dix ans de siège selon la tradition.
  related: [Camille, Étrusques]

- headword: Lavinium
  originalName: Lavinium
  category: place
  minLevel: 5
  child: La ville qu'Énée fonde en l'honneur de son épouse.
  text: Ville du Latium fondée par Énée, selon la légende. Les magistrats romains y sacrifient aux Pénates.
  related: [Lavinia, Latium, Énée, Pénates]

- headword: Tibur
  originalName: Tibur
  category: place
  minLevel: 5
  child: La ville aux cascades, près de Rome, aujourd'hui Tivoli.
  text: Ville du Latium connue pour les cascades de l'Anio, l'actuelle Tivoli. Horace chante sa fraîcheur.
  related: [villa d'Hadrien, Latium, Horace]

- headword: Tusculum
  originalName: Tusculum
  category: place
  minLevel: 6
  child: La petite ville où Cicéron aimait philosopher dans sa villa.
  text: Ville des monts Albains, où Cicéron possède sa villa préférée. C'est la patrie de Caton l'Ancien.
  related: [Tusculanes, Cicéron, Caton l'Ancien]

- headword: Préneste
  originalName: Praeneste
  category: place
  minLevel: 6
  child: La ville où la déesse Fortune avait un immense temple en terrasses.
  text: Ville du Latium, célèbre pour son sanctuaire en terrasses de la Fortune. C'est l'actuelle Palestrina.
  related: [Latium, Fortune]

- headword: Mantoue
  originalName: Mantua
  category: place
  minLevel: 5
  child: La ville d'Italie près de laquelle est né Virgile.
  text: Ville de Gaule cisalpine, sur le Mincio, patrie de Virgile. Le poète naît dans un village voisin en 70 av. J.-C.
  related: [Gaule cisalpine, Virgile]

- headword: Arpinum
  originalName: Arpinum
  category: place
  minLevel: 6
  child: La petite ville natale de Cicéron.
  text: Petite ville du pays des Volsques, patrie de Marius et de Cicéron. C'est l'actuelle Arpino.
  related: [municipe, Volsques, Marius, Cicéron]

- headword: Ravenne
  originalName: Ravenna
  category: place
  minLevel: 4
  child: La dernière capitale de l'Empire d'Occident, célèbre pour ses mosaïques.
  text: Port de l'Adriatique protégé par des marais, résidence des empereurs d'Occident à partir de 402. Ses églises conservent de somptueuses mosaïques.
  related: [Galla Placidia, mosaïque]

- headword: Milan
  originalName: Mediolanum
  category: place
  minLevel: 4
  child: La grande ville du nord de l'Italie dont Ambroise fut l'évêque.
  text: Ville fondée par les Gaulois insubres, résidence impériale au IVe siècle. Elle a pour évêque saint Ambroise.
  related: [édit de Milan, Gaulois, saint Ambroise]

- headword: Pô
  originalName: Padus
  category: place
  minLevel: 4
  child: Le grand fleuve du nord de l'Italie.
  text: Principal fleuve d'Italie, qui traverse la Gaule cisalpine. Les poètes l'identifient à l'Éridan, où tombe Phaéton.
  related: [Gaule cisalpine, Phaéton]

- headword: Alpes
  originalName: Alpes
  category: place
  minLevel: 2
  child: Les hautes montagnes qu'Hannibal franchit avec ses éléphants.
  text: Chaîne de montagnes qui ferme l'Italie au nord. Hannibal la franchit en 218 av. J.-C., et Auguste en soumet les peuples.
  related: [trophée des Alpes, Hannibal, Auguste]

- headword: Apennins
  originalName: Appenninus
  category: place
  minLevel: 4
  child: Les montagnes qui parcourent l'Italie dans toute sa longueur.
  text: Chaîne de montagnes qui forme l'épine dorsale de l'Italie. Le Tibre y prend sa source.
  related: [Samnites, Tibre]

- headword: Etna
  originalName: Aetna
  category: place
  minLevel: 2
  child: Le grand volcan de Sicile, où travaille le dieu Vulcain.
  text: Volcan de Sicile, où les poètes placent la forge de Vulcain et des Cyclopes. Selon Virgile, le géant Encelade gît sous sa masse.
  related: [Sicile, Vulcain, Virgile]

- headword: lac Averne
  originalName: Avernus
  category: place
  minLevel: 5
  child: Les eaux sombres près desquelles s'ouvre l'entrée du monde des morts.
  text: Cratère rempli d'eau, près de Cumes, tenu pour une entrée des Enfers. Ses vapeurs passaient pour tuer les oiseaux.
  related: [Cumes, Enfers]

- headword: Lupercal
  originalName: Lupercal
  category: place
  minLevel: 4
  child: La grotte où la louve allaita Romulus et Rémus.
  text: Grotte au pied du Palatin, où la louve aurait allaité Romulus et Rémus. La course des Lupercales y prend son départ.
  related: [Palatin, Romulus, Rémus, Lupercales]
