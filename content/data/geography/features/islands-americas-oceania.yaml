- headword: Hispaniola
  domain: islands
  kind: île
  level: 3
  child: Grande île des Caraïbes, partagée entre deux pays.
  text: Deuxième île des Antilles par la superficie, abordée par Colomb en 1492. Haïti en occupe le tiers occidental, et la République dominicaine le reste.
  area: 76000
  countries: [Haïti, République dominicaine]
  related: [Grandes Antilles]
- headword: Grandes Antilles
  domain: islands
  kind: archipel
  level: 3
  child: Les plus grosses îles de la mer des Caraïbes, comme Cuba.
  text: Ensemble formé par Cuba, Hispaniola, la Jamaïque et Porto Rico. Il rassemble environ neuf dixièmes des terres et des habitants de l'archipel antillais.
  countries: [Cuba, Haïti, République dominicaine, Jamaïque, Porto Rico]
  related: [Antilles]
- headword: Petites Antilles
  domain: islands
  kind: archipel
  level: 3
  child: Collier d'îles chaudes, où se trouvent la Guadeloupe et la Martinique.
  text: Arc d'îles, pour beaucoup volcaniques, qui ferme à l'est la mer des Caraïbes. Exposé aux cyclones, il se partage entre petits États et territoires d'outre-mer.
  countries: [Guadeloupe, Martinique, Dominique, Sainte-Lucie, Barbade, Grenade]
  related: [Antilles, subduction]
- headword: Grenadines
  domain: islands
  kind: archipel
  level: 4
  child: Toutes petites îles des Caraïbes, où l'on se promène en voilier.
  text: Chapelet d'îles et d'îlots du sud des Petites Antilles, partagé entre deux États. Bequia, Moustique et Carriacou vivent de la plaisance, de la pêche et du tourisme.
  countries: [Saint-Vincent-et-les-Grenadines, Grenade]
- headword: Marie-Galante
  domain: islands
  kind: île
  level: 3
  child: Île ronde comme une galette, couverte de canne à sucre.
  text: Île calcaire de l'archipel guadeloupéen, qui porte le nom d'un navire de Colomb. Surnommée l'île aux cent moulins, elle produit du sucre et un rhum réputé.
  area: 158
  countries: [Guadeloupe, France]
- headword: Les Saintes
  domain: islands
  kind: archipel
  level: 4
  child: Petites îles de la Guadeloupe, où des iguanes se chauffent au soleil.
  text: Archipel volcanique dont deux îles sont habitées, Terre-de-Haut et Terre-de-Bas. La flotte britannique vainquit celle de la France dans ses eaux en 1782.
  area: 13
  countries: [Guadeloupe, France]
  demonyms: [Saintois, Saintoise]
- headword: La Désirade
  domain: islands
  kind: île
  level: 4
  child: Petite île de la Guadeloupe, qui ressemble à une barque retournée.
  text: Île sèche et tabulaire, à l'est de la Grande-Terre. Longtemps lieu de relégation des lépreux, elle possède les roches les plus anciennes des Petites Antilles.
  area: 21
  countries: [Guadeloupe, France]
- headword: Grande-Terre
  domain: islands
  kind: île
  level: 4
  child: L'aile la plus plate du papillon que dessine la Guadeloupe.
  text: Moitié orientale de la Guadeloupe, plateau calcaire voué à la canne à sucre et au tourisme balnéaire. La Rivière Salée, un étroit bras de mer, la sépare de la Basse-Terre.
  area: 590
  countries: [Guadeloupe, France]
  related: [Pointe-à-Pitre]
- headword: île de la Tortue
  domain: islands
  kind: île
  level: 3
  child: Île des Caraïbes qui servait de cachette aux pirates.
  text: Île située au large de la côte nord d'Haïti. Repaire de flibustiers au XVIIe siècle, elle fut le point de départ de la colonie française de Saint-Domingue.
  area: 180
  countries: [Haïti]
- headword: Tobago
  domain: islands
  kind: île
  level: 5
  child: Petite île des Caraïbes, dont la forêt est pleine de colibris.
  text: La plus petite des deux îles principales de son État, au nord-est de la Trinité. Souvent disputée entre Européens, elle possède une forêt protégée depuis 1776.
  area: 300
  countries: [Trinité-et-Tobago]
- headword: Margarita
  domain: islands
  kind: île
  level: 5
  child: Île du Venezuela, où l'on pêchait autrefois des perles.
  text: Principale île vénézuélienne, dans la mer des Caraïbes, formée de deux massifs unis par un cordon de sable. Sèche et ensoleillée, elle vit du tourisme et du commerce détaxé.
  countries: [Venezuela]
- headword: Keys
  domain: islands
  kind: archipel
  level: 4
  child: File de petites îles de Floride, reliées par une route sur la mer.
  text: Chapelet d'îles basses d'origine corallienne qui prolonge la Floride vers le sud-ouest. Une route jalonnée de ponts mène à Key West, à environ 150 kilomètres de Cuba.
  countries: [États-Unis]
  related: [Floride]
- headword: Floride
  domain: islands
  kind: péninsule
  level: 3
  child: Pointe chaude des États-Unis, avec des plages et des alligators.
  text: Péninsule basse et marécageuse entre l'Atlantique et le golfe du Mexique, qui forme l'essentiel de l'État du même nom. Elle attire touristes et retraités, malgré les ouragans.
  countries: [États-Unis]
  related: [Miami]
- headword: Yucatán
  domain: islands
  kind: péninsule
  level: 3
  child: Région du Mexique où des pyramides mayas se cachent dans la forêt.
  text: Plateau calcaire séparant le golfe du Mexique de la mer des Caraïbes. Percé de puits naturels, les cénotes, il fut un grand foyer de la civilisation maya.
  countries: [Mexique, Belize, Guatemala]
  related: [karst, Cancún]
- headword: Basse-Californie
  domain: islands
  kind: péninsule
  level: 4
  child: Long doigt de désert mexicain, près duquel naissent des baleines.
  text: Péninsule aride du nord-ouest du Mexique, longue d'environ 1 200 kilomètres. Les baleines grises viennent mettre bas en hiver dans les lagunes de sa côte pacifique.
  countries: [Mexique]
- headword: Manhattan
  domain: islands
  kind: île
  level: 2
  child: Île couverte de gratte-ciel, au cœur de New York.
  text: Île comprise entre l'Hudson et l'East River, berceau et centre de New York. Son damier de rues réunit Wall Street, Broadway, Central Park et le siège de l'ONU.
  area: 59
  countries: [États-Unis]
  related: [New York]
- headword: Long Island
  domain: islands
  kind: île
  level: 4
  child: Île tout en longueur, avec New York à un bout et des plages à l'autre.
  text: Île la plus peuplée des États-Unis, construite par des moraines glaciaires. Elle porte Brooklyn et le Queens, de vastes banlieues, puis les stations huppées des Hamptons.
  area: 3600
  countries: [États-Unis]
  related: [New York]
- headword: Ellis Island
  domain: islands
  kind: îlot
  level: 4
  child: Petite île de New York, où débarquaient les familles venues vivre en Amérique.
  text: Îlot voisin de la statue de la Liberté. Environ douze millions d'immigrants y furent contrôlés entre 1892 et 1954 ; ses bâtiments sont devenus un musée.
  countries: [États-Unis]
  related: [New York, migration]
- headword: Alcatraz
  domain: islands
  kind: îlot
  level: 3
  child: Rocher au milieu de l'eau, qui portait une célèbre prison.
  text: Îlot de la baie de San Francisco, cerné de courants froids. Pénitencier fédéral de 1934 à 1963, il compta Al Capone parmi ses détenus.
  countries: [États-Unis]
  related: [San Francisco]
- headword: îles Aléoutiennes
  domain: islands
  kind: archipel
  level: 5
  child: Longue file de volcans dans le brouillard, entre l'Amérique et l'Asie.
  text: Arc volcanique qui prolonge l'Alaska vers le Kamtchatka et limite au sud la mer de Béring. Le Japon en occupa deux îles en 1942-1943.
  countries: [États-Unis]
  related: [subduction]
- headword: Kodiak
  domain: islands
  kind: île
  level: 5
  child: Île d'Alaska où d'énormes ours bruns pêchent le saumon.
  text: Grande île montagneuse du golfe d'Alaska, où les Russes s'établirent en 1784 pour le commerce des fourrures. Son port de pêche compte parmi les premiers des États-Unis.
  area: 9300
  countries: [États-Unis]
- headword: île de Vancouver
  domain: islands
  kind: île
  level: 4
  child: Grande île du Canada, avec des arbres géants et des orques tout autour.
  text: Île montagneuse de la côte pacifique canadienne, couverte de forêts humides. Elle porte Victoria, capitale de la Colombie-Britannique, mais non la métropole dont elle partage le nom.
  area: 31300
  countries: [Canada]
  related: [Vancouver]
- headword: île de Baffin
  domain: islands
  kind: île
  level: 4
  child: Immense île glacée du Canada, où vivent des Inuits.
  text: La plus grande île canadienne et la cinquième du monde, face au Groenland. Entaillée de fjords, elle porte Iqaluit, capitale du Nunavut.
  area: 507000
  countries: [Canada]
  otherNames: [terre de Baffin]
- headword: île d'Ellesmere
  domain: islands
  kind: île
  level: 5
  child: Île tout au nord du Canada, où vivent des loups blancs.
  text: La plus septentrionale des grandes îles canadiennes, désert polaire en partie couvert de glaciers. La station d'Alert y est le lieu occupé en permanence le plus proche du pôle Nord.
  area: 196000
  countries: [Canada]
- headword: archipel Arctique
  domain: islands
  kind: archipel
  level: 5
  child: Des milliers d'îles gelées, tout au nord du Canada.
  text: Vaste ensemble d'îles de toundra et de glace, entre le continent américain et le pôle. Ses chenaux forment le passage du Nord-Ouest, que le recul de la banquise ouvre peu à peu.
  area: 1400000
  countries: [Canada]
  related: [île de Baffin, banquise]
- headword: Île-du-Prince-Édouard
  domain: islands
  kind: île
  level: 4
  child: Île du Canada à la terre rouge, où poussent des pommes de terre.
  text: Île du golfe du Saint-Laurent et plus petite province canadienne. Ancienne colonie française, elle est reliée au continent depuis 1997 par le pont de la Confédération.
  area: 5660
  countries: [Canada]
  formerNames: [île Saint-Jean]
- headword: île du Cap-Breton
  domain: islands
  kind: île
  level: 5
  child: Île du Canada, où l'on visite une ancienne forteresse française.
  text: Partie nord-est de la Nouvelle-Écosse, de peuplement micmac, acadien et écossais. La France y bâtit au XVIIIe siècle la place forte de Louisbourg.
  area: 10300
  countries: [Canada]
  formerNames: [île Royale]
- headword: Anticosti
  domain: islands
  kind: île
  level: 5
  child: Grande île du Québec, où il y a bien plus de cerfs que d'habitants.
  text: Île forestière du golfe du Saint-Laurent, achetée en 1895 par le chocolatier Henri Menier. Ses falaises riches en fossiles sont inscrites au patrimoine mondial.
  area: 7900
  countries: [Canada]
  related: [Saint-Laurent]
- headword: îles de la Madeleine
  domain: islands
  kind: archipel
  level: 5
  child: Îles du Québec aux falaises rouges, reliées par de longues dunes.
  text: Archipel québécois isolé au milieu du golfe du Saint-Laurent. Ses habitants, surtout d'origine acadienne, vivent du homard et du tourisme ; l'érosion ronge ses côtes.
  area: 200
  countries: [Canada]
  demonyms: [Madelinot, Madelinienne]
- headword: île d'Orléans
  domain: islands
  kind: île fluviale
  level: 5
  child: Île du fleuve Saint-Laurent, connue pour ses fraises et ses pommes.
  text: Île agricole située juste en aval de Québec. L'un des premiers foyers de peuplement de la Nouvelle-France, elle a gardé ses longues parcelles perpendiculaires au fleuve.
  area: 190
  countries: [Canada]
  related: [Québec]
- headword: Labrador
  domain: islands
  kind: péninsule
  level: 4
  child: Immense terre froide du Canada, pleine de lacs et de sapins.
  text: Vaste péninsule entre la baie d'Hudson et l'Atlantique, riche en fer et en hydroélectricité. Au sens étroit, le nom désigne sa partie orientale, unie à Terre-Neuve.
  area: 1400000
  countries: [Canada]
  related: [Terre-Neuve]
- headword: Gaspésie
  domain: islands
  kind: péninsule
  level: 4
  child: Région du Québec où un énorme rocher percé se dresse dans la mer.
  text: Péninsule montagneuse entre l'estuaire du Saint-Laurent et la baie des Chaleurs. Jacques Cartier y planta une croix au nom du roi de France en 1534.
  countries: [Canada]
  related: [Saint-Laurent]
- headword: Terre de Feu
  domain: islands
  kind: archipel
  level: 3
  child: Îles froides et venteuses, tout en bas de l'Amérique.
  text: Archipel séparé du continent sud-américain par le détroit de Magellan et terminé par le cap Horn. Son nom vient des foyers autochtones aperçus par les navigateurs en 1520.
  area: 74000
  countries: [Chili, Argentine]
  related: [Ushuaia]
- headword: Chiloé
  domain: islands
  kind: île
  level: 5
  child: Île pluvieuse du Chili, aux églises de bois colorées.
  text: Grande île verdoyante du sud chilien, connue pour ses maisons sur pilotis et ses nombreuses variétés de pommes de terre. L'élevage du saumon a transformé son économie.
  area: 8400
  countries: [Chili]
- headword: archipel Juan Fernández
  domain: islands
  kind: archipel
  level: 5
  child: Îles où a vécu, tout seul, le marin qui a inspiré Robinson Crusoé.
  text: Îles volcaniques du Pacifique, à plus de 600 kilomètres du Chili. L'Écossais Alexander Selkirk y survécut seul de 1704 à 1709, aventure dont s'inspira Daniel Defoe.
  area: 100
  countries: [Chili]
- headword: Marajó
  domain: islands
  kind: île
  level: 5
  child: Grande île du Brésil, où des policiers se déplacent à dos de buffle.
  text: Île basse de l'embouchure de l'Amazone, presque aussi vaste que la Suisse. Ses savanes, inondées une partie de l'année, nourrissent de grands troupeaux de buffles.
  area: 40000
  countries: [Brésil]
  related: [Amazone]
- headword: Fernando de Noronha
  domain: islands
  kind: archipel
  level: 5
  child: Îles du Brésil, où les dauphins sautent en tournant sur eux-mêmes.
  text: Petit archipel volcanique de l'Atlantique, à environ 350 kilomètres du Nordeste brésilien. Ancien bagne, il est protégé par un parc marin, et sa fréquentation est réglementée.
  countries: [Brésil]
- headword: péninsule Valdés
  domain: islands
  kind: péninsule
  level: 5
  child: Bout de côte d'Argentine, où l'on vient regarder les baleines.
  text: Avancée aride de la Patagonie atlantique, inscrite au patrimoine mondial. Baleines franches australes, éléphants de mer et otaries viennent s'y reproduire.
  area: 3600
  countries: [Argentine]
- headword: péninsule Antarctique
  domain: islands
  kind: péninsule
  level: 4
  child: Long bras du continent de glace, tendu vers l'Amérique.
  text: Partie la plus septentrionale et la moins froide du continent austral, face à la Terre de Feu. Elle concentre bases scientifiques et croisières, et s'est fortement réchauffée depuis 1950.
  countries: [Antarctique]
  related: [Terre de Feu]
- headword: îles Shetland du Sud
  domain: islands
  kind: archipel
  level: 6
  child: Îles glacées où des savants vivent à côté des manchots.
  text: Archipel proche de la péninsule Antarctique, où de nombreux pays ont des bases. Les revendications britannique, argentine et chilienne y sont gelées par le traité de 1959.
  area: 3700
  countries: [Antarctique]
  related: [Royaume-Uni, Argentine, Chili]
- headword: Polynésie
  domain: islands
  kind: ensemble d'archipels
  level: 3
  child: Des centaines d'îles éparpillées dans un immense triangle d'océan.
  text: Partie de l'Océanie comprise entre Hawaï, la Nouvelle-Zélande et l'île de Pâques. Ses peuples, aux langues apparentées, l'ont colonisée à bord de grandes pirogues.
  countries: [Polynésie française, Samoa, Tonga, Tuvalu, Îles Cook, Wallis-et-Futuna, Nouvelle-Zélande]
  related: [Hawaï, île de Pâques]
- headword: Mélanésie
  domain: islands
  kind: ensemble d'archipels
  level: 4
  child: Grandes îles couvertes de forêts, au nord-est de l'Australie.
  text: Partie de l'Océanie qui s'étend de la Nouvelle-Guinée aux Fidji. Ses îles montagneuses, riches en minerais, présentent une diversité de langues sans équivalent.
  countries: [Papouasie-Nouvelle-Guinée, Îles Salomon, Vanuatu, Nouvelle-Calédonie, Fidji]
  related: [Nouvelle-Guinée]
- headword: îles de la Société
  domain: islands
  kind: archipel
  level: 4
  child: Famille d'îles vertes entourées de lagons, dont la plus grande est Tahiti.
  text: Principal archipel de la Polynésie française, divisé en îles du Vent et îles Sous-le-Vent. Né d'un point chaud, il rassemble près de neuf habitants du territoire sur dix.
  area: 1600
  countries: [Polynésie française, France]
  related: [Tahiti, Bora-Bora]
- headword: Bora-Bora
  domain: islands
  kind: île
  level: 3
  child: Île entourée d'un lagon turquoise, où l'on dort dans des cabanes sur l'eau.
  text: Ancien volcan des îles Sous-le-Vent, ceint d'un lagon et d'îlots coralliens. Base américaine pendant la Seconde Guerre mondiale, l'île est devenue un symbole du tourisme de luxe.
  countries: [Polynésie française, France]
  related: [lagon]
- headword: Moorea
  domain: islands
  kind: île
  level: 4
  child: Île aux montagnes pointues, juste en face de Tahiti.
  text: Île volcanique entaillée par les baies de Cook et d'Opunohu. Reliée à Papeete par des navettes, elle vit du tourisme et de la culture de l'ananas.
  area: 134
  countries: [Polynésie française, France]
  related: [Tahiti]
- headword: Raiatea
  domain: islands
  kind: île
  level: 5
  child: Île d'où les Polynésiens partaient très loin sur leurs grandes pirogues.
  text: La plus grande des îles Sous-le-Vent, qui partage son lagon avec Tahaa. Son sanctuaire de Taputapuatea fut un centre religieux majeur du monde polynésien.
  countries: [Polynésie française, France]
  related: [îles de la Société]
- headword: îles Marquises
  domain: islands
  kind: archipel
  level: 3
  child: Îles lointaines et montagneuses, gardées par des statues appelées tikis.
  text: Archipel volcanique escarpé, presque sans lagons, à environ 1 400 kilomètres de Tahiti. Réputé pour ses sculptures et ses tatouages, il abrite les tombes de Gauguin et de Brel.
  area: 1050
  countries: [Polynésie française, France]
  demonyms: [Marquisien, Marquisienne]
- headword: Tuamotu
  domain: islands
  kind: archipel
  level: 4
  child: Anneaux de corail où l'on élève des huîtres à perles noires.
  text: Vaste ensemble de près de quatre-vingts atolls, à l'est de Tahiti. Ses habitants vivent de la perle, du coprah et de la pêche, à quelques mètres au-dessus de l'océan.
  countries: [Polynésie française, France]
  related: [atoll, Rangiroa]
  demonyms: [Paumotu]
- headword: Rangiroa
  domain: islands
  kind: atoll
  level: 5
  child: Anneau de corail si grand qu'on ne voit pas l'autre côté.
  text: Le plus vaste atoll des Tuamotu, long d'environ 80 kilomètres. Ses passes, fréquentées par les requins et les dauphins, sont des sites de plongée renommés.
  countries: [Polynésie française, France]
  related: [Tuamotu]
- headword: Moruroa
  domain: islands
  kind: atoll
  level: 4
  child: Anneau de corail où la France a essayé ses bombes atomiques.
  text: Atoll des Tuamotu où la France a procédé, comme à Fangataufa, à des essais nucléaires aériens puis souterrains pendant trente ans, à partir de 1966. Il reste sous surveillance militaire.
  countries: [Polynésie française, France]
  otherNames: [Mururoa]
  related: [Tuamotu]
- headword: îles Gambier
  domain: islands
  kind: archipel
  level: 5
  child: Petites îles du Pacifique, avec une cathédrale décorée de coquillages.
  text: Restes d'un volcan réunis dans un même lagon, autour de Mangareva, loin au sud-est de Tahiti. Berceau du catholicisme polynésien, l'archipel est réputé pour ses perles.
  countries: [Polynésie française, France]
- headword: îles Australes
  domain: islands
  kind: archipel
  level: 5
  child: Îles au sud de Tahiti, où les baleines viennent avec leurs petits.
  text: Archipel le plus méridional de la Polynésie française, de part et d'autre du tropique du Capricorne. Plus fraîches, Tubuai, Rurutu et leurs voisines vivent du maraîchage et de la vannerie.
  area: 150
  countries: [Polynésie française, France]
- headword: îles Loyauté
  domain: islands
  kind: archipel
  level: 4
  child: Îles de corail aux longues plages blanches, avec des cases rondes.
  text: Province de la Nouvelle-Calédonie formée d'anciens atolls soulevés, dont Lifou, Maré et Ouvéa. Sa population, presque entièrement kanak, vit sur des terres coutumières.
  area: 1980
  countries: [Nouvelle-Calédonie, France]
- headword: île des Pins
  domain: islands
  kind: île
  level: 4
  child: Île du Pacifique, où de grands arbres pointus bordent une eau turquoise.
  text: Île située au sud-est de la Grande Terre calédonienne, nommée par Cook d'après ses araucarias. Des milliers de communards y furent déportés à partir de 1872.
  area: 152
  countries: [Nouvelle-Calédonie, France]
  otherNames: [Kunié]
- headword: Futuna
  domain: islands
  kind: île
  level: 5
  child: Petite île française du Pacifique, partagée entre deux royaumes.
  text: Île montagneuse sans lagon, à environ 230 kilomètres de Wallis. Les royaumes coutumiers d'Alo et de Sigave y sont reconnus par la République française.
  area: 46
  countries: [Wallis-et-Futuna, France]
- headword: île du Nord
  domain: islands
  kind: île
  level: 4
  child: Île de Nouvelle-Zélande où jaillissent des geysers.
  text: La plus peuplée des deux grandes îles néo-zélandaises, avec Auckland et Wellington. Volcanique en son centre, elle rassemble les trois quarts des habitants et la plupart des Maoris.
  area: 114000
  countries: [Nouvelle-Zélande]
  related: [île du Sud, Auckland]
- headword: île du Sud
  domain: islands
  kind: île
  level: 4
  child: Île de Nouvelle-Zélande, avec des glaciers et des millions de moutons.
  text: La plus vaste des îles néo-zélandaises, parcourue par une haute chaîne alpine. Sa côte occidentale, très arrosée et découpée de fjords, contraste avec les plaines sèches de l'est.
  area: 150000
  countries: [Nouvelle-Zélande]
  related: [île du Nord]
- headword: Guadalcanal
  domain: islands
  kind: île
  level: 5
  child: Île du Pacifique couverte de jungle, où eut lieu une grande bataille.
  text: Principale île de l'État des Salomon, où se trouve Honiara. La victoire américaine sur les Japonais, en 1942-1943, y marqua un tournant de la guerre du Pacifique.
  area: 5300
  countries: [Îles Salomon]
  related: [Honiara]
- headword: Viti Levu
  domain: islands
  kind: île
  level: 5
  child: La plus grande île des Fidji, où pousse la canne à sucre.
  text: Île volcanique qui regroupe environ les trois quarts des Fidjiens. Ses montagnes séparent un versant oriental humide, où se trouve Suva, d'un ouest plus sec, sucrier et touristique.
  area: 10400
  countries: [Fidji]
  related: [Suva]
- headword: Nouvelle-Bretagne
  domain: islands
  kind: île
  level: 5
  child: Grande île en forme de croissant, pleine de volcans et de forêts.
  text: Principale île de l'archipel Bismarck, à l'est de la Nouvelle-Guinée. Sa ville de Rabaul, grande base japonaise pendant la guerre, fut ensevelie sous les cendres en 1994.
  area: 36000
  countries: [Papouasie-Nouvelle-Guinée]
- headword: Bikini
  domain: islands
  kind: atoll
  level: 4
  child: Anneau de corail qui a donné son nom à un maillot de bain.
  text: Atoll des îles Marshall où les États-Unis ont réalisé vingt-trois essais nucléaires de 1946 à 1958. La contamination empêche toujours le retour de ses habitants déplacés.
  countries: [Îles Marshall]
  related: [atoll]
- headword: îles Carolines
  domain: islands
  kind: archipel
  level: 5
  child: Des centaines de petites îles semées dans l'ouest du Pacifique.
  text: Archipel d'atolls et d'îles hautes, étiré sur plus de 3 000 kilomètres au nord de la Nouvelle-Guinée. Il fut successivement administré par l'Espagne, l'Allemagne, le Japon et les États-Unis.
  countries: [Micronésie, Palaos]
- headword: Oahu
  domain: islands
  kind: île
  level: 4
  child: Île d'Hawaï où les surfeurs glissent sur des vagues géantes.
  text: Île la plus peuplée de l'archipel hawaïen. Elle porte Honolulu, la plage de Waikiki et la base de Pearl Harbor, attaquée par le Japon le 7 décembre 1941.
  area: 1545
  countries: [États-Unis]
  related: [Hawaï]
- headword: îles Midway
  domain: islands
  kind: atoll
  level: 5
  child: Îlots au milieu du Pacifique, couverts de nids d'albatros.
  text: Atoll américain du nord-ouest de la chaîne hawaïenne, devenu réserve naturelle. En juin 1942, le Japon perdit quatre porte-avions dans une bataille décisive livrée à son large.
  area: 6
  countries: [Îles mineures éloignées des États-Unis, États-Unis]
- headword: Kiritimati
  domain: islands
  kind: atoll
  level: 6
  child: Île de corail parmi les premières à fêter la nouvelle année.
  text: Atoll des îles de la Ligne, le plus vaste du monde par ses terres émergées. Abordé par Cook à Noël 1777, il servit à des essais nucléaires britanniques et américains.
  area: 388
  countries: [Kiribati]
- headword: île Fraser
  domain: islands
  kind: île
  level: 5
  child: Île d'Australie toute en sable, où vivent des chiens sauvages, les dingos.
  text: La plus grande île de sable du monde, sur la côte du Queensland. Forêts humides et lacs occupent ses dunes ; elle a repris en 2023 son nom aborigène, K'gari.
  countries: [Australie]
  otherNames: [K'gari]
- headword: île Kangourou
  domain: islands
  kind: île
  level: 5
  child: Île d'Australie où l'on rencontre des koalas et des otaries.
  text: Troisième île australienne par la superficie, au sud-ouest d'Adélaïde. Refuge pour la faune, elle a brûlé sur près de la moitié de sa surface pendant l'été 2019-2020.
  area: 4400
  countries: [Australie]
- headword: péninsule du cap York
  domain: islands
  kind: péninsule
  level: 5
  child: Grande pointe du nord de l'Australie, où vivent des crocodiles.
  text: Extrémité septentrionale du continent australien, face à la Nouvelle-Guinée. Couverte de savanes et de forêts tropicales, elle abrite des communautés aborigènes et de grandes mines de bauxite.
  countries: [Australie]
- headword: Tanna
  domain: islands
  kind: île
  level: 5
  child: Île du Pacifique, où un volcan lance des étincelles presque sans arrêt.
  text: Île du sud du Vanuatu, où la coutume reste très vivante. Son volcan Yasur, dont Cook aperçut la lueur en 1774, est en activité quasi permanente.
  area: 550
  countries: [Vanuatu]
- headword: Maui
  domain: islands
  kind: île
  level: 5
  child: Île d'Hawaï, où l'on regarde le soleil se lever du haut d'un volcan.
  text: Deuxième île hawaïenne par la superficie, dominée par le Haleakala. Très touristique, elle a vu un incendie détruire en 2023 l'ancienne capitale royale de Lahaina.
  area: 1880
  countries: [États-Unis]
  related: [Hawaï]
- headword: Haida Gwaii
  domain: islands
  kind: archipel
  level: 6
  child: Îles du Canada, où de grands mâts sculptés se dressent dans la forêt.
  text: Archipel de la Colombie-Britannique, couvert de forêts pluviales tempérées. Territoire du peuple haïda, il a officiellement abandonné son nom colonial en 2010.
  area: 10000
  countries: [Canada]
  formerNames: [îles de la Reine-Charlotte]
- headword: îles du Salut
  domain: islands
  kind: archipel
  level: 4
  child: Trois petites îles de Guyane, où l'on enfermait des prisonniers.
  text: Archipel situé au large de Kourou, formé des îles Royale, Saint-Joseph et du Diable. Il servit de bagne pendant près d'un siècle ; Alfred Dreyfus y fut détenu.
  countries: [Guyane, France]
  related: [Kourou]
- headword: Miquelon
  domain: islands
  kind: île
  level: 5
  child: Île française près du Canada, où des chevaux se promènent en liberté.
  text: Partie la plus vaste et la moins peuplée de l'archipel français voisin de Terre-Neuve. Un long isthme de sable, bordé d'épaves, la relie à Langlade.
  countries: [Saint-Pierre-et-Miquelon, France]
  related: [tombolo]
- headword: Cozumel
  domain: islands
  kind: île
  level: 5
  child: Île du Mexique, où l'on plonge au milieu de poissons multicolores.
  text: Île calcaire de la mer des Caraïbes, face au Yucatán. Ancien sanctuaire maya de la déesse Ixchel, elle est une grande escale de croisière, bordée de récifs.
  area: 480
  countries: [Mexique]
  related: [Yucatán]
- headword: îles San Blas
  domain: islands
  kind: archipel
  level: 5
  child: Minuscules îles du Panama, où l'on coud des tissus très colorés.
  text: Archipel de plus de trois cents îlots coralliens de la côte caraïbe, administré par le peuple guna. La montée de la mer pousse certains villages à gagner le continent.
  countries: [Panama]
