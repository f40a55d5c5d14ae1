- headword: massif du Mont-Blanc
  domain: mountains
  kind: massif
  level: 3
  child: Groupe de très hautes montagnes, partagé entre trois pays.
  text: Ensemble cristallin hérissé d'aiguilles et couvert de glaciers, berceau de l'alpinisme. Un tunnel routier le traverse depuis 1965 entre Chamonix et Courmayeur.
  elevation: 4806
  countries: [France, Italie, Suisse]
  related: [mont Blanc, mer de Glace]
- headword: Beaufortain
  domain: mountains
  kind: massif
  level: 5
  child: Montagnes de Savoie où le lait des vaches devient un gros fromage.
  text: Massif d'alpages situé entre la Tarentaise et le val d'Arly, culminant au Roignais. Il abrite le barrage de Roselend et produit le beaufort.
  elevation: 2995
  countries: [France]
  related: [Alpes]
- headword: Chablais
  domain: mountains
  kind: massif
  level: 5
  child: Montagnes vertes qui descendent jusqu'au lac Léman.
  text: Le plus septentrional des massifs préalpins français, drainé par les Dranses. Ses vallées d'élevage accueillent les stations de Morzine et d'Avoriaz.
  countries: [France, Suisse]
  related: [Préalpes, lac Léman]
- headword: Dévoluy
  domain: mountains
  kind: massif
  level: 6
  child: Montagnes de pierre claire, pleines de trous très profonds.
  text: Massif calcaire des Préalpes du Sud, culminant à l'Obiou. Ses gouffres sont appelés chourums ; le plateau de Bure porte un observatoire de radioastronomie.
  elevation: 2789
  countries: [France]
  related: [Préalpes]
- headword: dentelles de Montmirail
  domain: mountains
  kind: massif
  level: 5
  child: Rochers de Provence découpés en pointes fines, au-dessus des vignes.
  text: Lames de calcaire redressées à la verticale, à l'ouest du Ventoux. Site d'escalade, elles dominent les vignobles de Gigondas et de Beaumes-de-Venise.
  countries: [France]
  related: [mont Ventoux]
- headword: puy Mary
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne d'Auvergne en forme de pyramide verte.
  text: Ancien dôme de lave taillé par les glaciers, d'où rayonnent plusieurs vallées cantaliennes. On le gravit depuis le pas de Peyrol.
  elevation: 1783
  countries: [France]
  related: [monts du Cantal]
- headword: Margeride
  domain: mountains
  kind: massif
  level: 5
  child: Montagne de forêts et de landes, où rôdait la bête du Gévaudan.
  text: Longue échine granitique du Massif central, entre Allier et Truyère. Le mont Mouchet y fut un grand lieu de rassemblement des maquisards en 1944.
  elevation: 1551
  countries: [France]
  related: [Massif central]
- headword: Pilat
  domain: mountains
  kind: massif
  level: 5
  child: Montagne couverte de sapins, juste à côté de Saint-Étienne.
  text: Avancée du Massif central au-dessus du Rhône, culminant au crêt de la Perdrix. Ses pentes portent des coulées de blocs appelées chirats.
  elevation: 1431
  countries: [France]
  related: [Massif central]
- headword: Hohneck
  domain: mountains
  kind: sommet
  level: 5
  child: Sommet des Vosges où l'on peut apercevoir des chamois.
  text: Situé entre Alsace et Lorraine, il oppose des chaumes en pente douce, à l'ouest, à des cirques glaciaires escarpés, à l'est.
  elevation: 1363
  countries: [France]
  related: [Vosges]
- headword: mont Sainte-Odile
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne d'Alsace qui porte un couvent au-dessus de la forêt.
  text: Promontoire de grès vosgien dominant Obernai, lieu de pèlerinage dédié à la patronne de l'Alsace. Une longue enceinte ancienne, le Mur païen, l'entoure.
  elevation: 764
  countries: [France]
  related: [Vosges]
- headword: aiguilles de Bavella
  domain: mountains
  kind: massif
  level: 5
  child: Grandes pointes de rocher au-dessus des pins, en Corse.
  text: Pics de granite déchiquetés du sud de l'île, dans l'Alta Rocca. Le sentier GR 20 passe à leur pied, parmi les pins laricio.
  countries: [France]
  related: [Corse]
- headword: massif du Néouvielle
  domain: mountains
  kind: massif
  level: 6
  child: Montagnes des Pyrénées parsemées de petits lacs.
  text: Ensemble granitique des Hautes-Pyrénées, modelé par les glaciers. Sa réserve naturelle protège des forêts de pins à crochets qui montent exceptionnellement haut.
  countries: [France]
  related: [Pyrénées]
- headword: col du Lautaret
  domain: mountains
  kind: col
  level: 5
  child: Passage des Alpes couvert de fleurs en été.
  text: Ouvert toute l'année entre Grenoble et Briançon, il fait face aux glaciers de la Meije. Il accueille un jardin botanique alpin depuis 1899.
  elevation: 2058
  countries: [France]
  related: [col du Galibier]
- headword: col du Petit-Saint-Bernard
  domain: mountains
  kind: col
  level: 5
  child: Passage entre la Savoie et l'Italie, que les Romains prenaient déjà.
  text: Il relie la Tarentaise au Val d'Aoste. On y voit un cercle de pierres, des vestiges de la voie romaine et un ancien hospice.
  elevation: 2188
  countries: [France, Italie]
  related: [Alpes]
- headword: col du Perthus
  domain: mountains
  kind: col
  level: 5
  child: Passage facile entre la France et l'Espagne, près de la Méditerranée.
  text: Seuil très bas de l'est des Pyrénées, fréquenté depuis l'Antiquité. L'autoroute de Perpignan à Barcelone en fait un axe majeur du transport routier.
  elevation: 290
  countries: [France, Espagne]
  related: [Pyrénées]
- headword: col du Stelvio
  domain: mountains
  kind: col
  level: 6
  child: Passage d'Italie où la route grimpe en faisant des dizaines de zigzags.
  text: Le plus haut col routier italien, entre Lombardie et Haut-Adige. Les quarante-huit lacets de son versant oriental sont un classique du Tour d'Italie.
  elevation: 2758
  countries: [Italie]
  related: [Alpes]
- headword: mont Cassin
  domain: mountains
  kind: colline
  level: 5
  child: Colline d'Italie coiffée d'un très grand monastère.
  text: Hauteur située entre Rome et Naples, où saint Benoît fonda une abbaye vers 529. Verrou de la défense allemande, elle fut âprement disputée en 1944.
  elevation: 516
  countries: [Italie]
  related: [Apennins]
  otherNames: [Monte Cassino]
- headword: mont Titano
  domain: mountains
  kind: sommet
  level: 6
  child: Rocher à trois tours sur lequel est perché un tout petit pays.
  text: Crête calcaire des Apennins, proche de Rimini. Point culminant de Saint-Marin, elle porte la capitale et les trois forteresses figurées sur ses armoiries.
  elevation: 739
  countries: [Saint-Marin]
  related: [Apennins]
- headword: Pilate
  domain: mountains
  kind: massif
  level: 6
  child: Montagne suisse où monte un train rouge très penché.
  text: Massif préalpin dominant Lucerne. Son chemin de fer à crémaillère, ouvert en 1889, est le plus raide du monde, avec des pentes de 48 %.
  elevation: 2128
  countries: [Suisse]
  related: [lac des Quatre-Cantons]
  otherNames: [Pilatus]
- headword: Dents du Midi
  domain: mountains
  kind: chaînon
  level: 6
  child: Rangée de sept pointes que l'on voit depuis le lac Léman.
  text: Muraille calcaire du Bas-Valais, dressée entre le val d'Illiez et la vallée du Rhône. Elle culmine à la Haute Cime.
  elevation: 3257
  countries: [Suisse]
  related: [lac Léman]
- headword: Taygète
  domain: mountains
  kind: chaîne de montagnes
  level: 6
  child: Haute montagne de Grèce, au-dessus de la ville de Sparte.
  text: Point culminant du Péloponnèse, entre Laconie et Messénie. Il se prolonge par la péninsule du Magne et porte sur un contrefort la cité byzantine de Mystra.
  elevation: 2405
  countries: [Grèce]
- headword: mont Ida
  domain: mountains
  kind: massif
  level: 6
  child: Montagne de Crète où, dit la légende, Zeus fut caché bébé.
  text: Point culminant de l'île, ce massif calcaire abrite une grotte qui fut un grand sanctuaire antique. Une montagne proche de Troie porte le même nom.
  elevation: 2456
  countries: [Grèce]
  related: [Crète]
  otherNames: [Psilorítis]
- headword: Durmitor
  domain: mountains
  kind: massif
  level: 6
  child: Montagnes du Monténégro, avec des lacs entourés de sapins.
  text: Massif calcaire sculpté par les glaciers et bordé par le profond canyon de la Tara. Son parc national est inscrit au patrimoine mondial.
  elevation: 2523
  countries: [Monténégro]
  related: [Alpes dinariques]
- headword: Moldoveanu
  domain: mountains
  kind: sommet
  level: 6
  child: La plus haute montagne de Roumanie.
  text: Sommet des monts Făgăraș, dans les Carpates méridionales. Sa crête, bordée de cirques glaciaires, s'élève entre la Transylvanie et la Valachie.
  elevation: 2544
  countries: [Roumanie]
  related: [Carpates]
- headword: Hoverla
  domain: mountains
  kind: sommet
  level: 6
  child: La plus haute montagne d'Ukraine, ronde et couverte d'herbe.
  text: Sommet du massif de Tchornohora, dans les Carpates orientales. Le Prout naît sur ses pentes ; son ascension a valeur de symbole national.
  elevation: 2061
  countries: [Ukraine]
  related: [Carpates, Prout]
- headword: Kebnekaise
  domain: mountains
  kind: massif
  level: 6
  child: La plus haute montagne de Suède, au pays des rennes.
  text: Massif de Laponie, à l'ouest de Kiruna. Son sommet sud, fait de glace, a tant fondu qu'il est désormais plus bas que le sommet nord, rocheux.
  elevation: 2097
  countries: [Suède]
  related: [Alpes scandinaves]
- headword: mont Pico
  domain: mountains
  kind: volcan
  level: 6
  child: Grand volcan pointu qui sort de l'océan, aux Açores.
  text: Point culminant du Portugal, sur l'île du même nom. À son pied, la vigne pousse dans de petits enclos de basalte inscrits au patrimoine mondial.
  elevation: 2351
  countries: [Açores, Portugal]
  related: [dorsale médio-atlantique]
- headword: Snæfellsjökull
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan d'Islande par où des héros de roman descendent sous la terre.
  text: Stratovolcan coiffé d'un glacier, au bout d'une péninsule de l'ouest. Jules Verne y place l'entrée de son Voyage au centre de la Terre.
  elevation: 1446
  countries: [Islande]
- headword: Chkhara
  domain: mountains
  kind: sommet
  level: 6
  child: La plus haute montagne de Géorgie, pareille à un mur de glace.
  text: Sommet du Grand Caucase, à la frontière russe. Il domine les villages à tours d'Ouchgouli, en Haute-Svanétie.
  elevation: 5193
  countries: [Géorgie, Russie]
  related: [Caucase]
- headword: mont Nemrod
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne de Turquie où sont posées des têtes de pierre géantes.
  text: Sommet du Taurus oriental, couronné par le tumulus et les statues colossales d'Antiochos Ier, roi de Commagène au Ier siècle avant notre ère.
  countries: [Turquie]
  related: [Taurus]
  otherNames: [Nemrut Dağı]
- headword: Anti-Liban
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Montagnes sèches qui séparent le Liban de la Syrie.
  text: Chaîne calcaire qui ferme à l'est la plaine de la Bekaa. Elle donne naissance au Barada, la rivière de l'oasis de Damas.
  elevation: 2814
  countries: [Liban, Syrie]
  related: [mont Hermon, mont Liban]
- headword: Shishapangma
  domain: mountains
  kind: sommet
  level: 6
  child: Montagne géante du Tibet, au-dessus de grandes plaines d'herbe.
  text: Le moins élevé des quatorze sommets de plus de 8 000 mètres, et le seul entièrement en territoire chinois. Il fut gravi le dernier, en 1964.
  elevation: 8027
  countries: [Chine]
  related: [Himalaya]
- headword: Nanda Devi
  domain: mountains
  kind: sommet
  level: 6
  child: Haute montagne de l'Inde, qui porte le nom d'une déesse.
  text: Sommet de l'Uttarakhand, entouré d'un cercle de crêtes presque infranchissable. Ce sanctuaire naturel, inscrit au patrimoine mondial, est fermé aux expéditions.
  elevation: 7816
  countries: [Inde]
  related: [Himalaya]
- headword: monts Aravalli
  domain: mountains
  kind: chaîne de montagnes
  level: 6
  child: Très vieilles collines de l'Inde, couronnées de forteresses.
  text: Restes d'une chaîne précambrienne qui traverse le Rajasthan jusqu'à Delhi. Exploités pour le marbre et le zinc, ils bornent à l'est le Thar.
  elevation: 1722
  countries: [Inde]
  related: [désert du Thar]
- headword: mont Emei
  domain: mountains
  kind: sommet
  level: 6
  child: Montagne sacrée de Chine, pleine de temples et de singes.
  text: L'une des quatre montagnes sacrées du bouddhisme chinois, en bordure du bassin du Sichuan. Elle est inscrite au patrimoine mondial avec le Bouddha de Leshan.
  elevation: 3099
  countries: [Chine]
  otherNames: [Emeishan]
- headword: Doi Inthanon
  domain: mountains
  kind: sommet
  level: 6
  child: La plus haute montagne de Thaïlande, couverte d'une forêt moussue.
  text: Sommet granitique proche de Chiang Mai, au cœur d'un parc national. Sa fraîcheur entretient une forêt de nuages riche en oiseaux.
  elevation: 2565
  countries: [Thaïlande]
- headword: mont Apo
  domain: mountains
  kind: volcan
  level: 6
  child: La plus haute montagne des Philippines, où vit un très grand aigle.
  text: Volcan assoupi de l'île de Mindanao, au-dessus de Davao. Ses pentes portent des forêts protégées et une centrale géothermique.
  elevation: 2954
  countries: [Philippines]
- headword: Rinjani
  domain: mountains
  kind: volcan
  level: 6
  child: Grand volcan d'Indonésie, avec un lac en forme de croissant.
  text: Il domine l'île de Lombok. Sa caldeira résulte de l'éruption du Samalas, en 1257, l'une des plus puissantes des derniers millénaires.
  elevation: 3726
  countries: [Indonésie]
  related: [Tambora]
- headword: mont Elbert
  domain: mountains
  kind: sommet
  level: 6
  child: La plus haute de toutes les montagnes Rocheuses.
  text: Sommet de la chaîne Sawatch, dans le Colorado, près de l'ancienne ville minière de Leadville. Ses pentes douces le rendent accessible aux randonneurs.
  elevation: 4400
  countries: [États-Unis]
  related: [montagnes Rocheuses]
- headword: Pico da Neblina
  domain: mountains
  kind: sommet
  level: 6
  child: La plus haute montagne du Brésil, presque toujours dans le brouillard.
  text: Sommet du plateau des Guyanes, tout près du Venezuela, en territoire yanomami. Isolé dans la forêt amazonienne, il ne fut gravi qu'en 1965.
  elevation: 2995
  countries: [Brésil]
  related: [plateau des Guyanes]
- headword: mont Ross
  domain: mountains
  kind: volcan
  level: 6
  child: Vieux volcan couvert de glace, sur des îles françaises très lointaines.
  text: Point culminant des Kerguelen, dans le sud de la Grande Terre. L'isolement et les tempêtes ont retardé sa première ascension jusqu'en 1975.
  elevation: 1850
  countries: [Terres australes et antarctiques françaises]
