- headword: Appalaches
  domain: mountains
  kind: chaîne de montagnes
  level: 3
  child: Vieilles montagnes boisées de l'est de l'Amérique du Nord.
  text: Chaîne ancienne aux crêtes parallèles, de l'Alabama à Terre-Neuve, culminant au mont Mitchell. Riche en charbon, elle borna longtemps la colonisation européenne.
  elevation: 2037
  countries: [États-Unis, Canada]
  related: [Hudson]
- headword: Denali
  domain: mountains
  kind: sommet
  level: 4
  child: La plus haute montagne d'Amérique du Nord, dans le froid de l'Alaska.
  text: Sommet granitique couvert de glaciers, gravi en 1913. Son nom autochtone, officialisé en 2015, a été remplacé par celui de McKinley dans l'usage fédéral en 2025.
  elevation: 6190
  countries: [États-Unis]
  related: [chaîne d'Alaska]
  otherNames: [mont McKinley]
- headword: chaîne d'Alaska
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Montagnes glacées du Grand Nord, où vivent grizzlis et caribous.
  text: Arc montagneux qui porte le Denali. Il arrête l'humidité du Pacifique, nourrit de grands glaciers et isole l'intérieur de l'État, au climat continental.
  elevation: 6190
  countries: [États-Unis]
  related: [Denali]
- headword: chaîne de Brooks
  domain: mountains
  kind: chaîne de montagnes
  level: 6
  child: Montagnes sauvages, tout au nord de l'Alaska.
  text: Située au-delà du cercle polaire, elle sépare la forêt boréale de la toundra. L'oléoduc trans-Alaska la franchit au col d'Atigun.
  length: 1100
  countries: [États-Unis, Canada]
  related: [mer de Beaufort]
- headword: mont Logan
  domain: mountains
  kind: sommet
  level: 5
  child: La plus haute montagne du Canada, entourée de glace.
  text: Deuxième sommet d'Amérique du Nord, dans la chaîne Saint-Élie, au Yukon. Son énorme massif se dresse au milieu des champs de glace du parc Kluane.
  elevation: 5959
  countries: [Canada]
  related: [Denali]
- headword: sierra Nevada
  homograph: etats-unis
  domain: mountains
  kind: chaîne de montagnes
  level: 4
  child: Montagnes de Californie où poussent les plus gros arbres du monde.
  text: Bloc granitique basculé, entre la Vallée centrale et le Grand Bassin. Il abrite Yosemite et les séquoias géants ; sa neige alimente la Californie en eau.
  length: 640
  elevation: 4421
  countries: [États-Unis]
  related: [mont Whitney, El Capitan]
- headword: mont Whitney
  domain: mountains
  kind: sommet
  level: 5
  child: La plus haute montagne de Californie.
  text: Point culminant des États-Unis hors Alaska, dans la sierra Nevada. Moins de 140 kilomètres le séparent du point le plus bas du continent.
  elevation: 4421
  countries: [États-Unis]
  related: [vallée de la Mort]
- headword: El Capitan
  domain: mountains
  kind: paroi rocheuse
  level: 5
  child: Mur de pierre géant, où les grimpeurs dorment suspendus dans le vide.
  text: Falaise de granite haute d'environ 900 mètres, dans la vallée de Yosemite. Gravie en 1958, elle est une référence mondiale de l'escalade.
  countries: [États-Unis]
  related: [sierra Nevada#etats-unis]
- headword: chaîne des Cascades
  domain: mountains
  kind: chaîne de montagnes
  level: 4
  child: Rangée de volcans enneigés, au milieu des forêts de l'Ouest américain.
  text: Parallèle au Pacifique, de la Colombie-Britannique à la Californie, elle doit ses volcans à la subduction de la plaque Juan de Fuca.
  length: 1100
  elevation: 4392
  countries: [États-Unis, Canada]
  related: [mont Rainier, mont Saint Helens]
- headword: mont Saint Helens
  domain: mountains
  kind: volcan
  level: 4
  child: Volcan des États-Unis qui a perdu son sommet en explosant.
  text: Le 18 mai 1980, son flanc nord s'effondra et un souffle rasa 600 kilomètres carrés de forêt, dans l'État de Washington. L'éruption fit 57 morts.
  elevation: 2549
  countries: [États-Unis]
  related: [chaîne des Cascades]
- headword: mont Rainier
  domain: mountains
  kind: volcan
  level: 5
  child: Énorme volcan couvert de glace, que l'on voit depuis Seattle.
  text: Point culminant de la chaîne des Cascades. La fonte de ses glaciers lors d'une éruption menacerait de coulées de boue des vallées très peuplées.
  elevation: 4392
  countries: [États-Unis]
  related: [chaîne des Cascades]
  otherNames: [Tahoma]
- headword: mont Rushmore
  domain: mountains
  kind: sommet
  level: 3
  child: Montagne où sont sculptés quatre visages géants de présidents américains.
  text: Sommet granitique des Black Hills, terres sacrées des Lakotas. Les portraits de Washington, Jefferson, Theodore Roosevelt et Lincoln y furent taillés de 1927 à 1941.
  elevation: 1745
  countries: [États-Unis]
- headword: Grand Canyon
  domain: mountains
  kind: canyon
  level: 2
  child: Immense fossé de roches rouges, creusé par un fleuve en Amérique.
  text: Gorge de l'Arizona entaillée par le Colorado. Ses parois exposent des couches de roches dont les plus anciennes ont près de deux milliards d'années.
  length: 446
  depth: 1800
  countries: [États-Unis]
  related: [Colorado, plateau du Colorado]
- headword: plateau du Colorado
  domain: mountains
  kind: plateau
  level: 5
  child: Hautes terres rouges, décor de nombreux films de cow-boys.
  text: Région aride de couches horizontales, partagée entre quatre États du Sud-Ouest. L'érosion y a sculpté canyons, arches et buttes, comme à Monument Valley.
  area: 337000
  countries: [États-Unis]
  related: [Grand Canyon]
- headword: caldeira de Yellowstone
  domain: mountains
  kind: caldeira
  level: 4
  child: Volcan géant caché sous un parc, où jaillissent des fontaines d'eau bouillante.
  text: Vaste dépression du Wyoming, née d'une éruption colossale il y a environ 640 000 ans. Son point chaud entretient la plus grande concentration de geysers du monde.
  countries: [États-Unis]
  related: [Yellowstone, geyser]
- headword: Adirondacks
  domain: mountains
  kind: massif
  level: 5
  child: Montagnes pleines de lacs et de forêts, au nord de New York.
  text: Dôme de roches très anciennes rattaché au Bouclier canadien, où naît l'Hudson. Lake Placid y a accueilli deux fois les Jeux d'hiver.
  elevation: 1629
  countries: [États-Unis]
  related: [Hudson]
- headword: Laurentides
  domain: mountains
  kind: massif
  level: 5
  child: Montagnes arrondies du Québec, toutes rouges et jaunes en automne.
  text: Rebord méridional du Bouclier canadien, au nord du Saint-Laurent. Ses roches ont environ un milliard d'années ; lacs et forêts en font une région de villégiature.
  countries: [Canada]
  related: [Saint-Laurent]
- headword: chaîne Côtière
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Montagnes très pluvieuses qui bordent le Pacifique, au Canada.
  text: Chaîne granitique étirée de Vancouver au Yukon, culminant au mont Waddington. Découpée de fjords, elle porte des champs de glace et une forêt pluviale tempérée.
  length: 1600
  elevation: 4019
  countries: [Canada, États-Unis]
  related: [Fraser]
- headword: Mauna Kea
  domain: mountains
  kind: volcan
  level: 4
  child: Volcan d'Hawaï au sommet duquel on observe les étoiles.
  text: Point culminant de l'archipel, haut d'environ 10 000 mètres depuis le fond de l'océan. Sacré pour les Hawaïens, il porte de grands télescopes.
  elevation: 4207
  countries: [États-Unis]
  related: [Hawaï]
- headword: Mauna Loa
  domain: mountains
  kind: volcan
  level: 4
  child: Volcan géant d'Hawaï, bombé comme un bouclier.
  text: Le plus volumineux volcan actif émergé, aux laves très fluides. Son observatoire mesure depuis 1958 la hausse du dioxyde de carbone dans l'atmosphère.
  elevation: 4169
  countries: [États-Unis]
  related: [Hawaï]
- headword: Kilauea
  domain: mountains
  kind: volcan
  level: 4
  child: Volcan d'Hawaï dont la lave coule parfois jusqu'à la mer.
  text: Volcan bouclier parmi les plus actifs du monde, en éruption presque continue de 1983 à 2018. La tradition en fait la demeure de la déesse Pélé.
  elevation: 1247
  countries: [États-Unis]
  related: [Hawaï]
- headword: Popocatépetl
  domain: mountains
  kind: volcan
  level: 4
  child: Volcan du Mexique dont le nom veut dire « montagne qui fume ».
  text: Deuxième sommet du pays, entre Mexico et Puebla. Réveillé en 1994, il est étroitement surveillé, car des millions de personnes vivent à portée de ses cendres.
  elevation: 5400
  countries: [Mexique]
  related: [Mexico]
- headword: pic d'Orizaba
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan au sommet glacé, la plus haute montagne du Mexique.
  text: Le plus haut volcan d'Amérique du Nord, aujourd'hui assoupi, entre les États de Puebla et de Veracruz. Son nom nahuatl signifie montagne de l'étoile.
  elevation: 5636
  countries: [Mexique]
  related: [Popocatépetl]
  otherNames: [Citlaltépetl]
- headword: Paricutín
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan du Mexique qui a poussé un jour dans un champ de maïs.
  text: Né en 1943 dans le Michoacán, il resta actif neuf ans et ensevelit deux villages. Les scientifiques purent suivre toute sa croissance.
  elevation: 2800
  countries: [Mexique]
  related: [volcan]
- headword: sierra Madre occidentale
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Longues montagnes du Mexique, coupées de ravins immenses.
  text: Rebord ouest du plateau mexicain, fait d'épaisses roches volcaniques. Il est entaillé par les canyons du Cuivre, où vivent les Tarahumaras.
  countries: [Mexique]
  related: [sierra Madre orientale]
- headword: sierra Madre orientale
  domain: mountains
  kind: chaîne de montagnes
  level: 6
  child: Montagnes de l'est du Mexique, percées de gouffres profonds.
  text: Chaîne calcaire plissée qui domine Monterrey et la plaine du golfe. Elle retient l'humidité des alizés, laissant au sec le plateau intérieur.
  countries: [Mexique]
  related: [sierra Madre occidentale]
- headword: volcan de Fuego
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan du Guatemala qui crache du feu très souvent.
  text: Stratovolcan très actif, voisin de la ville d'Antigua. En juin 2018, ses nuées ardentes ensevelirent un village et firent des centaines de victimes.
  elevation: 3763
  countries: [Guatemala]
  related: [volcan]
- headword: Tajumulco
  domain: mountains
  kind: volcan
  level: 6
  child: Volcan du Guatemala, la plus haute montagne d'Amérique centrale.
  text: Stratovolcan de l'ouest du pays, proche de la frontière mexicaine. Aucune éruption historique n'y est confirmée ; des pins couvrent ses pentes.
  elevation: 4220
  countries: [Guatemala]
- headword: Arenal
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan pointu du Costa Rica, entouré de forêt et de sources chaudes.
  text: Jeune cône brutalement réveillé en 1968, puis actif sans interruption jusqu'en 2010. Il est devenu un haut lieu du tourisme de nature.
  elevation: 1670
  countries: [Costa Rica]
- headword: Soufrière Hills
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan des Antilles qui a enterré une ville sous la cendre.
  text: Réveillé en 1995, il a détruit Plymouth, capitale de Montserrat, et rendu inhabitable le sud de l'île. La majorité des habitants ont émigré.
  countries: [Montserrat]
  related: [Antilles]
- headword: pic Duarte
  domain: mountains
  kind: sommet
  level: 6
  child: La plus haute montagne de toutes les îles des Antilles.
  text: Sommet de la cordillère Centrale d'Hispaniola, couvert de pins. Malgré la latitude tropicale, il y gèle souvent durant les nuits d'hiver.
  elevation: 3098
  countries: [République dominicaine]
  related: [Antilles]
- headword: sierra Maestra
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Les plus hautes montagnes de Cuba, couvertes de forêt.
  text: Chaîne côtière du sud-est de l'île, culminant au pic Turquino. Elle servit de base à la guérilla de Fidel Castro de 1956 à 1958.
  elevation: 1974
  countries: [Cuba]
- headword: Altiplano
  domain: mountains
  kind: plateau
  level: 4
  child: Grande plaine perchée dans les Andes, où broutent les lamas.
  text: Haut bassin fermé, vers 3 800 mètres, entre deux cordillères. Froid et sec, il porte le lac Titicaca, de vastes salars et un peuplement aymara et quechua ancien.
  countries: [Bolivie, Pérou, Chili, Argentine]
  related: [lac Titicaca, salar d'Uyuni]
- headword: Chimborazo
  domain: mountains
  kind: volcan
  level: 4
  child: Volcan géant couvert de glace, tout près de l'équateur.
  text: Point culminant de l'Équateur. En raison du renflement du globe, son sommet est le point de la surface le plus éloigné du centre de la Terre.
  elevation: 6263
  countries: [Équateur]
  related: [cordillère des Andes]
- headword: Cotopaxi
  domain: mountains
  kind: volcan
  level: 4
  child: Volcan des Andes en forme de cône, coiffé de neige.
  text: L'un des plus hauts volcans actifs du monde, au sud de Quito. Ses éruptions font fondre ses glaciers et déclenchent de longues coulées de boue.
  elevation: 5897
  countries: [Équateur]
  related: [Chimborazo]
- headword: Nevado del Ruiz
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan de Colombie dont la glace fondue a fait un torrent de boue.
  text: Volcan englacé de la cordillère Centrale. En novembre 1985, une éruption modeste provoqua des lahars qui ensevelirent Armero et tuèrent environ 23 000 personnes.
  elevation: 5320
  countries: [Colombie]
  related: [lahar]
- headword: Huascarán
  domain: mountains
  kind: sommet
  level: 5
  child: La plus haute montagne du Pérou, avec deux sommets blancs.
  text: Sommet de la cordillère Blanche, le plus élevé de la zone tropicale. En 1970, un séisme en détacha une avalanche qui ensevelit la ville de Yungay.
  elevation: 6760
  countries: [Pérou]
  related: [cordillère Blanche]
- headword: cordillère Blanche
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Montagnes du Pérou couvertes de glace, au-dessus de lacs turquoise.
  text: Chaîne andine qui porte le plus grand ensemble de glaciers tropicaux. Leur recul menace l'alimentation en eau des vallées et de la côte désertique.
  elevation: 6760
  countries: [Pérou]
  related: [Huascarán]
- headword: Ojos del Salado
  domain: mountains
  kind: volcan
  level: 5
  child: Le plus haut volcan du monde, au bord d'un désert.
  text: Deuxième sommet des Andes et point culminant du Chili, à la frontière argentine. L'aridité de l'Atacama le laisse presque sans neige une partie de l'année.
  elevation: 6893
  countries: [Chili, Argentine]
  related: [désert d'Atacama]
- headword: Sajama
  domain: mountains
  kind: volcan
  level: 6
  child: Volcan éteint, la plus haute montagne de Bolivie.
  text: Cône englacé isolé sur l'Altiplano, près du Chili. Ses pentes portent des bois de Polylepis, parmi les plus élevés du monde.
  elevation: 6542
  countries: [Bolivie]
  related: [Altiplano]
- headword: Illimani
  domain: mountains
  kind: sommet
  level: 5
  child: Grande montagne blanche qui veille sur la ville de La Paz.
  text: Deuxième sommet de Bolivie, dans la cordillère Royale, vénéré par les Aymaras. Ses glaces ont livré des archives du climat andin.
  elevation: 6438
  countries: [Bolivie]
  related: [Altiplano]
- headword: Cerro Rico
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne de Bolivie trouée de mines d'argent.
  text: Elle domine Potosí. Exploitée dès 1545 au prix du travail forcé des Amérindiens, elle finança l'Empire espagnol ; ses galeries menacent aujourd'hui de s'effondrer.
  elevation: 4800
  countries: [Bolivie]
  related: [cordillère des Andes]
- headword: Llullaillaco
  domain: mountains
  kind: volcan
  level: 6
  child: Très haut volcan des Andes, où les Incas montaient déjà.
  text: Volcan frontalier dominant l'Atacama. Près de son sommet, on a découvert en 1999 les corps de trois enfants incas, conservés par le froid.
  elevation: 6739
  countries: [Argentine, Chili]
  related: [désert d'Atacama]
- headword: Villarrica
  domain: mountains
  kind: volcan
  level: 6
  child: Volcan enneigé du Chili, dont le sommet rougeoie parfois la nuit.
  text: L'un des volcans les plus actifs d'Amérique du Sud, au-dessus de la station de Pucón. Son cratère abrite par intermittence un lac de lave.
  elevation: 2847
  countries: [Chili]
  otherNames: [Rucapillán]
- headword: Fitz Roy
  domain: mountains
  kind: sommet
  level: 5
  child: Grande dent de pierre battue par le vent, en Patagonie.
  text: Aiguille granitique dominant El Chaltén, réputée pour ses tempêtes. Lionel Terray et Guido Magnone en réussirent la première ascension en 1952.
  elevation: 3405
  countries: [Argentine, Chili]
  related: [cordillère des Andes]
  otherNames: [Cerro Chaltén]
- headword: Torres del Paine
  domain: mountains
  kind: massif
  level: 5
  child: Trois tours de pierre géantes, tout au sud du Chili.
  text: Aiguilles de granite dégagées par les glaciers de Patagonie. Elles donnent leur nom à un parc national de lacs et de steppes, peuplé de guanacos et de pumas.
  countries: [Chili]
  related: [Fitz Roy]
- headword: glacier Perito Moreno
  domain: mountains
  kind: glacier
  level: 5
  child: Mur de glace bleue dont d'énormes morceaux tombent dans un lac.
  text: Issu du champ de glace Sud de Patagonie, il finit dans le lac Argentino. Il en a plusieurs fois barré un bras, jusqu'à des ruptures spectaculaires.
  length: 30
  area: 250
  countries: [Argentine]
  related: [lac Argentino]
- headword: sierra Nevada de Santa Marta
  domain: mountains
  kind: massif
  level: 6
  child: Montagne de Colombie, enneigée tout près d'une mer chaude.
  text: Massif isolé des Andes, qui porte les plus hauts sommets du pays à une quarantaine de kilomètres de la côte caraïbe. Kogis et Arhuacos y vivent.
  elevation: 5730
  countries: [Colombie]
  related: [mer des Caraïbes]
- headword: pic Bolívar
  domain: mountains
  kind: sommet
  level: 6
  child: La plus haute montagne du Venezuela.
  text: Sommet andin qui domine la ville de Mérida et honore le héros de l'indépendance. Ses glaciers ont disparu avec le réchauffement du climat.
  elevation: 4978
  countries: [Venezuela]
  related: [cordillère des Andes]
- headword: mont Roraima
  domain: mountains
  kind: montagne tabulaire
  level: 5
  child: Montagne plate comme une table, qui dépasse des nuages.
  text: Tepuy de grès ceint de hautes falaises, à la rencontre de trois pays. Son sommet isolé abrite de nombreuses espèces endémiques.
  elevation: 2810
  countries: [Venezuela, Guyana, Brésil]
  related: [plateau des Guyanes]
- headword: plateau des Guyanes
  domain: mountains
  kind: plateau
  level: 5
  child: Très vieilles hautes terres d'Amérique du Sud, couvertes de forêt.
  text: Bouclier précambrien situé entre l'Orénoque et l'Amazone, surmonté de montagnes tabulaires, les tepuys. Riche en or et en bauxite, il reste très peu peuplé.
  elevation: 2995
  countries: [Venezuela, Guyana, Suriname, Guyane, Brésil, Colombie]
  related: [mont Roraima]
  otherNames: [bouclier guyanais]
- headword: plateau brésilien
  domain: mountains
  kind: plateau
  level: 5
  child: Immenses hautes terres qui couvrent une grande partie du Brésil.
  text: Vieux socle relevé vers l'Atlantique, où il finit en escarpement. Il porte São Paulo et Brasília ; sa savane, le cerrado, recule devant le soja.
  countries: [Brésil]
  related: [São Francisco]
- headword: Pain de Sucre
  domain: mountains
  kind: piton rocheux
  level: 3
  child: Gros rocher arrondi de Rio, où l'on monte en téléphérique.
  text: Dôme de gneiss dressé à l'entrée de la baie de Guanabara. Il illustre un type de relief tropical aux parois lisses et nues.
  elevation: 396
  countries: [Brésil]
  related: [Rio de Janeiro]
  otherNames: [Pão de Açúcar]
- headword: Corcovado
  domain: mountains
  kind: sommet
  level: 3
  child: Montagne de Rio qui porte une statue géante aux bras ouverts.
  text: Piton de la forêt de Tijuca, couronné depuis 1931 par le Christ Rédempteur. Un train à crémaillère mène à son belvédère.
  elevation: 710
  countries: [Brésil]
  related: [Rio de Janeiro]
