- headword: Carpates
  domain: mountains
  kind: chaîne de montagnes
  level: 3
  child: Montagnes d'Europe couvertes de forêts, où vivent ours et loups.
  text: Arc montagneux qui enveloppe la plaine hongroise et la Transylvanie, et culmine dans les Tatras. Il conserve certaines des dernières forêts primaires du continent.
  length: 1500
  elevation: 2655
  countries: [Tchéquie, Slovaquie, Pologne, Hongrie, Ukraine, Roumanie, Serbie]
  related: [Tatras]
- headword: Apennins
  domain: mountains
  kind: chaîne de montagnes
  level: 3
  child: Montagnes qui parcourent toute l'Italie, comme une colonne vertébrale.
  text: Chaîne étirée de la Ligurie à la Calabre, culminant au Gran Sasso. Géologiquement jeune, elle est secouée par de fréquents séismes.
  length: 1200
  elevation: 2912
  countries: [Italie, Saint-Marin]
  related: [Gran Sasso]
  otherNames: [Apennin]
- headword: Dolomites
  domain: mountains
  kind: massif
  level: 3
  child: Montagnes d'Italie en forme de tours, qui rosissent au coucher du soleil.
  text: Massif des Alpes orientales culminant à la Marmolada. Ses parois sont d'anciens récifs, faits d'une roche qui doit son nom au géologue Dolomieu.
  elevation: 3343
  countries: [Italie]
  related: [Alpes]
- headword: Cervin
  domain: mountains
  kind: sommet
  level: 3
  child: Montagne pointue comme une pyramide, entre la Suisse et l'Italie.
  text: Pic taillé par les glaciers, qui domine Zermatt. Sa première ascension, menée par Edward Whymper en 1865, coûta la vie à quatre hommes.
  elevation: 4478
  countries: [Suisse, Italie]
  related: [Alpes]
  otherNames: [Matterhorn]
- headword: mont Rose
  domain: mountains
  kind: massif
  level: 4
  child: Énorme montagne couverte de glace, la plus haute de Suisse.
  text: Deuxième massif des Alpes par l'altitude, entre le Valais et l'Italie. Il culmine à la pointe Dufour, en territoire suisse.
  elevation: 4634
  countries: [Suisse, Italie]
  related: [Cervin]
  otherNames: [Monte Rosa]
- headword: Jungfrau
  domain: mountains
  kind: sommet
  level: 4
  child: Montagne suisse dont on s'approche par un train creusé dans le rocher.
  text: Sommet des Alpes bernoises, voisin du Mönch et de l'Eiger. Le col situé à son pied abrite la plus haute gare d'Europe.
  elevation: 4158
  countries: [Suisse]
  related: [Eiger, glacier d'Aletsch]
- headword: Eiger
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne suisse avec un immense mur sombre, redouté des grimpeurs.
  text: Sommet de l'Oberland bernois, au-dessus de Grindelwald. Sa face nord, théâtre de plusieurs drames, ne fut gravie qu'en 1938.
  elevation: 3967
  countries: [Suisse]
  related: [Jungfrau]
- headword: glacier d'Aletsch
  domain: mountains
  kind: glacier
  level: 5
  child: Le plus long fleuve de glace des Alpes.
  text: Il descend sur une vingtaine de kilomètres de la région de la Jungfrau vers la vallée du Rhône. Inscrit au patrimoine mondial, il recule rapidement.
  countries: [Suisse]
  related: [Jungfrau, glacier]
- headword: Grand Paradis
  domain: mountains
  kind: sommet
  level: 5
  child: Haute montagne d'Italie où les derniers bouquetins ont été sauvés.
  text: Sommet du Val d'Aoste, voisin de la Vanoise. Une réserve de chasse royale y devint en 1922 le premier parc national italien.
  elevation: 4061
  countries: [Italie]
  related: [Vanoise]
  otherNames: [Gran Paradiso]
- headword: mont Viso
  domain: mountains
  kind: sommet
  level: 5
  child: Grande pyramide de pierre au pied de laquelle naît le Pô.
  text: Point culminant des Alpes cottiennes, en Piémont, tout près du Queyras. Très isolé, il se voit de toute la plaine de Turin.
  elevation: 3841
  countries: [Italie]
  related: [Pô]
  otherNames: [Monviso]
- headword: Bernina
  domain: mountains
  kind: massif
  level: 5
  child: Montagnes suisses que longe un célèbre petit train rouge.
  text: Massif glaciaire entre Engadine et Valteline, au-dessus de Saint-Moritz. Il porte le seul sommet de plus de 4 000 mètres des Alpes orientales.
  elevation: 4049
  countries: [Suisse, Italie]
  related: [Inn]
- headword: Grossglockner
  domain: mountains
  kind: sommet
  level: 5
  child: La plus haute montagne d'Autriche.
  text: Sommet des Hohe Tauern, entre Carinthie et Tyrol oriental. Il domine le glacier du Pasterze, que dessert une route panoramique ouverte en 1935.
  elevation: 3798
  countries: [Autriche]
  related: [Alpes]
- headword: Zugspitze
  domain: mountains
  kind: sommet
  level: 5
  child: La plus haute montagne d'Allemagne, coiffée d'une croix dorée.
  text: Sommet calcaire du Wetterstein, à la frontière du Tyrol, au-dessus de Garmisch-Partenkirchen. Des téléphériques le desservent depuis les deux pays.
  elevation: 2962
  countries: [Allemagne, Autriche]
  related: [Alpes]
- headword: Triglav
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne à trois pointes, dessinée sur le drapeau de la Slovénie.
  text: Point culminant des Alpes juliennes et du pays, au cœur d'un parc national. Son ascension est pour les Slovènes une tradition patriotique.
  elevation: 2864
  countries: [Slovénie]
  related: [Alpes]
- headword: col du Grand-Saint-Bernard
  domain: mountains
  kind: col
  level: 4
  child: Passage des Alpes où de gros chiens secouraient les voyageurs perdus.
  text: Entre le Valais et le Val d'Aoste, il porte un hospice fondé au XIe siècle. Bonaparte le franchit avec son armée en mai 1800.
  elevation: 2469
  countries: [Suisse, Italie]
  related: [Alpes]
- headword: col du Saint-Gothard
  domain: mountains
  kind: col
  level: 4
  child: Passage des montagnes suisses, dans un massif percé de très longs tunnels.
  text: Il relie la Suisse centrale au Tessin. Depuis 2016, les trains traversent son massif par un tunnel de base de 57 kilomètres.
  elevation: 2106
  countries: [Suisse]
  related: [Alpes]
- headword: col du Simplon
  domain: mountains
  kind: col
  level: 5
  child: Passage de montagne qui mène de la Suisse vers l'Italie.
  text: Il unit Brigue, en Valais, à Domodossola. Napoléon y fit ouvrir une route, doublée en 1906 d'un tunnel ferroviaire qu'emprunta l'Orient-Express.
  elevation: 2005
  countries: [Suisse]
  related: [Alpes]
- headword: col du Brenner
  domain: mountains
  kind: col
  level: 4
  child: Passage entre l'Autriche et l'Italie, où roulent des files de camions.
  text: Bas et ouvert toute l'année, il relie Innsbruck à Bolzano. C'est le premier axe de transport de marchandises à travers les Alpes.
  elevation: 1370
  countries: [Autriche, Italie]
  related: [Adige]
- headword: col de Roncevaux
  domain: mountains
  kind: col
  level: 4
  child: Passage des Pyrénées où, dit la légende, le chevalier Roland sonna du cor.
  text: Col de Navarre emprunté par les pèlerins de Compostelle. La tradition y situe la défaite de l'arrière-garde de Charlemagne, en 778.
  elevation: 1057
  countries: [Espagne]
  related: [Pyrénées]
  otherNames: [col d'Ibañeta]
- headword: pic d'Aneto
  domain: mountains
  kind: sommet
  level: 4
  child: La plus haute montagne des Pyrénées, en Espagne.
  text: Sommet granitique du massif de la Maladeta, en Aragon, gravi pour la première fois en 1842. Son glacier est en voie de disparition.
  elevation: 3404
  countries: [Espagne]
  related: [Pyrénées]
- headword: mont Perdu
  domain: mountains
  kind: sommet
  level: 5
  child: Haute montagne d'Espagne cachée derrière le cirque de Gavarnie.
  text: Troisième sommet des Pyrénées, en Aragon. Son massif calcaire, entaillé par les canyons d'Ordesa et d'Añisclo, est inscrit au patrimoine mondial.
  elevation: 3355
  countries: [Espagne]
  related: [cirque de Gavarnie]
  otherNames: [Monte Perdido]
- headword: sierra Nevada
  homograph: espagne
  domain: mountains
  kind: massif
  level: 4
  child: Montagnes enneigées du sud de l'Espagne, tout près des plages.
  text: Massif d'Andalousie qui domine Grenade. Il porte le Mulhacén, point culminant de la péninsule Ibérique, et les villages en terrasses des Alpujarras.
  elevation: 3479
  countries: [Espagne]
  related: [Guadalquivir]
- headword: cordillère Cantabrique
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Montagnes vertes du nord de l'Espagne, où vivent encore des ours.
  text: Chaîne parallèle à la côte atlantique, culminant aux pics d'Europe. Elle sépare l'Espagne humide des plateaux secs de Castille.
  elevation: 2650
  countries: [Espagne]
  related: [pics d'Europe]
- headword: pics d'Europe
  domain: mountains
  kind: massif
  level: 5
  child: Montagnes pointues d'Espagne, qui se dressent tout près de l'océan.
  text: Massif calcaire partagé entre Asturies, Cantabrie et León, percé de gouffres très profonds. Il abrite le sanctuaire de Covadonga et un parc national.
  elevation: 2650
  countries: [Espagne]
  related: [cordillère Cantabrique]
- headword: Meseta
  domain: mountains
  kind: plateau
  level: 4
  child: Immense plateau sec qui occupe le milieu de l'Espagne.
  text: Vieux socle portant les deux Castilles, coupé en deux par le Système central. Hivers froids et étés brûlants y règnent sur les céréales et les pâturages.
  countries: [Espagne]
  related: [plateau, Tage]
- headword: sierra Morena
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Montagnes basses d'Espagne où les cochons mangent des glands sous les chênes.
  text: Rebord méridional de la Meseta, au-dessus de la vallée du Guadalquivir. Riche en minerais, elle est l'un des refuges du lynx ibérique.
  countries: [Espagne]
  related: [Meseta]
- headword: serra da Estrela
  domain: mountains
  kind: massif
  level: 5
  child: Montagne du Portugal dont le nom parle d'une étoile.
  text: Massif granitique portant le point culminant du Portugal continental. Modelé par d'anciens glaciers, il est connu pour ses bergers et son fromage de brebis.
  elevation: 1993
  countries: [Portugal]
  related: [Mondego]
- headword: Teide
  domain: mountains
  kind: volcan
  level: 4
  child: Grand volcan des îles Canaries, qui dépasse les nuages.
  text: Point culminant de l'Espagne, sur l'île de Tenerife. Son cône se dresse dans la vaste caldeira de Las Cañadas, classée parc national.
  elevation: 3715
  countries: [Canaries, Espagne]
  related: [volcan]
- headword: Stromboli
  homograph: volcan
  domain: mountains
  kind: volcan
  level: 3
  child: Volcan posé sur la mer, qui crache des étincelles presque sans arrêt.
  text: Volcan des îles Éoliennes, surnommé le phare de la Méditerranée. Ses explosions modérées et régulières ont donné leur nom à un type d'éruption.
  elevation: 924
  countries: [Italie]
  related: [Etna]
- headword: Vulcano
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan d'une petite île italienne, qui fume et sent le soufre.
  text: Les Romains plaçaient dans cette île Éolienne les forges du dieu du feu. Sa dernière éruption, en 1888-1890, a servi à définir le type vulcanien.
  elevation: 500
  countries: [Italie]
  related: [Stromboli#volcan]
- headword: champs Phlégréens
  domain: mountains
  kind: caldeira
  level: 5
  child: Région près de Naples où le sol fume, monte et redescend.
  text: Vaste ensemble volcanique densément habité, autour de Pouzzoles. Son sol se soulève et s'abaisse lentement, phénomène appelé bradyséisme, et fait l'objet d'une étroite surveillance.
  countries: [Italie]
  related: [Vésuve]
- headword: Gran Sasso
  domain: mountains
  kind: massif
  level: 5
  child: Énorme montagne de pierre claire, au milieu de l'Italie.
  text: Massif calcaire des Abruzzes, dont le Corno Grande est le sommet des Apennins. Il domine L'Aquila et abrite un laboratoire souterrain de physique.
  elevation: 2912
  countries: [Italie]
  related: [Apennins]
- headword: mont Olympe
  domain: mountains
  kind: massif
  level: 2
  child: La plus haute montagne de Grèce, maison des dieux dans les légendes.
  text: Massif calcaire dressé près de la mer Égée, entre Thessalie et Macédoine. Séjour de Zeus pour les Anciens, son sommet ne fut atteint qu'en 1913.
  elevation: 2917
  countries: [Grèce]
  related: [mer Égée]
- headword: mont Parnasse
  domain: mountains
  kind: massif
  level: 4
  child: Montagne de Grèce où les légendes font vivre Apollon et les Muses.
  text: Massif calcaire qui domine le sanctuaire de Delphes et le golfe de Corinthe. Symbole de la poésie, il a donné son nom à un mouvement littéraire.
  elevation: 2457
  countries: [Grèce]
  related: [golfe de Corinthe]
- headword: mont Athos
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne grecque au bord de la mer, habitée par des moines.
  text: Il termine une péninsule de Chalcidique où vingt monastères orthodoxes forment une communauté autonome. L'accès en est interdit aux femmes depuis près de mille ans.
  elevation: 2030
  countries: [Grèce]
  related: [mer Égée]
- headword: Pinde
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Longue chaîne de montagnes qui traverse la Grèce.
  text: Prolongement des Alpes dinariques, il sépare l'Épire de la Thessalie et culmine au Smolikas. Les gorges de Vikos entaillent ses calcaires.
  elevation: 2637
  countries: [Grèce, Albanie]
  related: [Alpes dinariques]
- headword: Grand Balkan
  domain: mountains
  kind: chaîne de montagnes
  level: 4
  child: Longue montagne qui partage la Bulgarie en deux.
  text: Chaîne allongée d'ouest en est jusqu'à la mer Noire, culminant au mont Botev. Elle a donné son nom à toute la péninsule du sud-est européen.
  elevation: 2376
  countries: [Bulgarie, Serbie]
  related: [mer Noire]
  otherNames: [Stara Planina]
- headword: Rila
  domain: mountains
  kind: massif
  level: 5
  child: Montagne de Bulgarie qui cache des lacs et un monastère tout peint.
  text: Massif cristallin au sud de Sofia. Son sommet, le Moussala, est le plus élevé de la péninsule balkanique, quelques mètres devant l'Olympe.
  elevation: 2925
  countries: [Bulgarie]
  related: [Maritsa]
- headword: Rhodopes
  domain: mountains
  kind: massif
  level: 5
  child: Montagnes couvertes de sapins, entre la Bulgarie et la Grèce.
  text: Vaste massif de Thrace, creusé de gorges et de grottes. La légende en fait le pays d'Orphée ; une importante population musulmane y vit.
  elevation: 2191
  countries: [Bulgarie, Grèce]
  related: [Rila]
- headword: Alpes dinariques
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Montagnes pleines de grottes qui longent la mer Adriatique.
  text: Chaîne calcaire étendue de la Slovénie à l'Albanie. Ses poljés, ses gouffres et ses rivières souterraines en font la région type du relief karstique.
  elevation: 2694
  countries: [Slovénie, Croatie, Bosnie-Herzégovine, Serbie, Monténégro, Kosovo, Albanie]
  related: [mer Adriatique]
- headword: Tatras
  domain: mountains
  kind: massif
  level: 4
  child: Montagnes pointues semées de lacs, entre la Pologne et la Slovaquie.
  text: Partie la plus élevée des Carpates, culminant au pic Gerlach. Peu étendu, ce massif aux formes alpines domine la station de Zakopane.
  elevation: 2655
  countries: [Slovaquie, Pologne]
  related: [Carpates]
- headword: Sudètes
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Montagnes arrondies entre la Tchéquie et la Pologne.
  text: Bordure nord-est de la Bohême, culminant à la Sniejka. Leur nom fut étendu aux régions germanophones de Tchécoslovaquie annexées par Hitler en 1938.
  elevation: 1603
  countries: [Tchéquie, Pologne, Allemagne]
  related: [Elbe]
- headword: monts Métallifères
  domain: mountains
  kind: massif
  level: 5
  child: Montagnes où l'on creusait des mines d'argent, entre Allemagne et Tchéquie.
  text: Bloc ancien séparant la Saxe de la Bohême. L'argent, l'étain puis l'uranium y furent exploités, laissant un paysage minier inscrit au patrimoine mondial.
  elevation: 1244
  countries: [Allemagne, Tchéquie]
  related: [Sudètes]
  otherNames: [Erzgebirge]
- headword: Forêt-Noire
  domain: mountains
  kind: massif
  level: 3
  child: Montagne d'Allemagne couverte de sapins, pays des horloges à coucou.
  text: Massif ancien qui fait face aux Vosges, de l'autre côté du fossé rhénan. Il culmine au Feldberg et donne naissance au Danube.
  elevation: 1493
  countries: [Allemagne]
  related: [Vosges, Danube]
  otherNames: [Schwarzwald]
- headword: Harz
  domain: mountains
  kind: massif
  level: 5
  child: Montagne d'Allemagne où les légendes font danser les sorcières.
  text: Massif ancien isolé au bord de la plaine du Nord, longtemps riche de ses mines. Goethe place sur son sommet, le Brocken, la nuit de Walpurgis.
  elevation: 1141
  countries: [Allemagne]
- headword: Eifel
  domain: mountains
  kind: massif
  level: 5
  child: Collines d'Allemagne où des lacs tout ronds remplissent d'anciens volcans.
  text: Plateau du Massif schisteux rhénan, qui prolonge l'Ardenne au nord de la Moselle. Ses cratères d'explosion ont fourni aux géologues le mot maar.
  elevation: 747
  countries: [Allemagne, Belgique]
  related: [Ardenne]
- headword: Alpes scandinaves
  domain: mountains
  kind: chaîne de montagnes
  level: 4
  child: Longues montagnes du nord de l'Europe, où la mer entre très loin.
  text: Chaîne ancienne qui forme l'ossature de la Norvège. Ses hauts plateaux englacés tombent à l'ouest dans les fjords et s'abaissent doucement vers la Suède.
  length: 1700
  elevation: 2469
  countries: [Norvège, Suède, Finlande]
  related: [Galdhøpiggen, fjord]
  otherNames: [Scandes]
- headword: Galdhøpiggen
  domain: mountains
  kind: sommet
  level: 6
  child: La plus haute montagne de Norvège, entourée de glaciers.
  text: Point culminant de la Scandinavie, dans le massif du Jotunheimen, le pays des géants. De nombreux randonneurs le gravissent en été.
  elevation: 2469
  countries: [Norvège]
  related: [Alpes scandinaves]
- headword: Highlands
  domain: mountains
  kind: région montagneuse
  level: 3
  child: Montagnes d'Écosse, avec des lacs, de la brume et des vaches poilues.
  text: Hautes terres du nord écossais, rabotées par les glaciers et couvertes de landes. Les expulsions de paysans des XVIIIe et XIXe siècles les ont dépeuplées.
  elevation: 1345
  countries: [Écosse]
  related: [Ben Nevis, loch Ness]
- headword: Ben Nevis
  domain: mountains
  kind: sommet
  level: 4
  child: La plus haute montagne d'Écosse, presque toujours dans les nuages.
  text: Point culminant des îles Britanniques, dans les monts Grampians, au-dessus de Fort William. C'est le reste d'un très ancien volcan effondré.
  elevation: 1345
  countries: [Écosse]
  related: [Highlands]
- headword: Pennines
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Longues collines à moutons, au milieu du nord de l'Angleterre.
  text: Hauteurs couvertes de landes, entre Lancashire et Yorkshire. Leurs rivières et la houille de leurs bordures ont nourri la révolution industrielle.
  elevation: 893
  countries: [Angleterre]
- headword: Snowdon
  domain: mountains
  kind: sommet
  level: 5
  child: La plus haute montagne du pays de Galles, où grimpe un petit train.
  text: Sommet de roches volcaniques anciennes, creusé de cirques glaciaires, au cœur d'un parc national. Un chemin de fer à crémaillère le dessert depuis 1896.
  elevation: 1085
  countries: [Pays de Galles]
  otherNames: [Yr Wyddfa]
- headword: Hekla
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan d'Islande que l'on prenait autrefois pour la porte de l'enfer.
  text: Édifice allongé sur une fissure, dans le sud de l'île. C'est l'un des plus actifs du pays, avec une vingtaine d'éruptions depuis 1104.
  elevation: 1490
  countries: [Islande]
  related: [volcan]
- headword: Eyjafjallajökull
  domain: mountains
  kind: volcan
  level: 4
  child: Volcan d'Islande dont les cendres ont empêché les avions de voler.
  text: Volcan coiffé d'une calotte glaciaire, sur la côte sud. En avril 2010, son panache paralysa plusieurs jours le trafic aérien européen.
  elevation: 1650
  countries: [Islande]
  related: [volcan]
- headword: Laki
  domain: mountains
  kind: fissure volcanique
  level: 5
  child: Longue rangée de cratères couverts de mousse, en Islande.
  text: Son éruption de 1783-1784 libéra d'énormes volumes de lave et de gaz. La famine tua environ un cinquième des Islandais, et un brouillard toxique gagna l'Europe.
  countries: [Islande]
  related: [Vatnajökull]
  otherNames: [Lakagígar]
- headword: Vatnajökull
  domain: mountains
  kind: calotte glaciaire
  level: 5
  child: Immense couvercle de glace posé sur des volcans, en Islande.
  text: La plus grande calotte du pays, dont elle couvre près de 8 %. Les éruptions qui se produisent dessous déclenchent des crues brutales.
  area: 7700
  countries: [Islande]
  related: [glacier]
- headword: Elbrouz
  domain: mountains
  kind: volcan
  level: 3
  child: Volcan endormi à deux sommets, tout blanc de neige, en Russie.
  text: Point culminant du Caucase, couvert de glaciers. C'est le plus haut sommet d'Europe si l'on fixe la limite du continent sur la crête de la chaîne.
  elevation: 5642
  countries: [Russie]
  related: [Caucase]
  otherNames: [Elbrous]
- headword: Kazbek
  domain: mountains
  kind: volcan
  level: 5
  child: Grande montagne blanche de Géorgie, au-dessus d'une petite église perchée.
  text: Volcan endormi du Caucase, qui domine la route de Tbilissi à Vladikavkaz. La légende y enchaîne Amirani, le Prométhée géorgien.
  elevation: 5050
  countries: [Géorgie, Russie]
  related: [Caucase]
