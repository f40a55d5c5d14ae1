- headword: Montréal
  domain: cities
  kind: ville
  level: 2
  child: Grande ville du Canada où l'on parle français, très enneigée en hiver.
  text: Métropole du Québec, sur une île du Saint-Laurent. Fondée par des Français en 1642, la deuxième ville du Canada est un pôle de l'aéronautique et du jeu vidéo.
  population: 4300000
  countries: [Canada]
  formerNames: [Ville-Marie]
  related: [Saint-Laurent]
  demonyms: [Montréalais, Montréalaise]
- headword: Québec
  domain: cities
  kind: ville
  level: 2
  child: Ville du Canada entourée de remparts, qui fête le carnaval dans la neige.
  text: Capitale de la province du même nom, fondée par Champlain en 1608, là où le Saint-Laurent se resserre. Berceau de l'Amérique française, elle a conservé ses fortifications.
  population: 840000
  countries: [Canada]
  related: [Saint-Laurent]
  demonyms: [Québécois, Québécoise]
- headword: Toronto
  domain: cities
  kind: ville
  level: 3
  child: La plus grande ville du Canada, avec une tour fine comme une aiguille.
  text: Capitale de l'Ontario et première place financière canadienne, au bord des Grands Lacs. Près de la moitié de ses habitants sont nés à l'étranger.
  population: 6400000
  countries: [Canada]
  related: [lac Ontario]
- headword: Vancouver
  domain: cities
  kind: ville
  level: 3
  child: Ville du Canada, entre l'océan et des montagnes couvertes de sapins.
  text: Métropole de la Colombie-Britannique et premier port canadien, sur le Pacifique. Dotée d'un climat doux, elle est tournée vers l'Asie par son commerce et son immigration.
  population: 2700000
  countries: [Canada]
- headword: Calgary
  domain: cities
  kind: ville
  level: 4
  child: Ville du Canada, où les cow-boys font un grand rodéo chaque été.
  text: Principale ville de l'Alberta, au contact des Prairies et des Rocheuses. Siège des compagnies pétrolières canadiennes, elle a accueilli les Jeux olympiques d'hiver de 1988.
  population: 1600000
  countries: [Canada]
- headword: Halifax
  domain: cities
  kind: ville
  level: 5
  child: Port du Canada, gardé par un fort en forme d'étoile.
  text: Capitale de la Nouvelle-Écosse, fondée par les Britanniques en 1749. Sa rade profonde et libre de glaces abrite la principale base navale canadienne de l'Atlantique.
  countries: [Canada]
- headword: Winnipeg
  domain: cities
  kind: ville
  level: 5
  child: Ville du Canada, au milieu d'immenses champs de blé.
  text: Capitale du Manitoba, au confluent de la rivière Rouge et de l'Assiniboine. Carrefour ferroviaire et marché céréalier, elle compte un quartier francophone historique, Saint-Boniface.
  population: 850000
  countries: [Canada]
- headword: Los Angeles
  domain: cities
  kind: ville
  level: 2
  child: Immense ville des États-Unis, où l'on tourne les films d'Hollywood.
  text: Deuxième agglomération des États-Unis, en Californie du Sud. Très étalée et quadrillée d'autoroutes, la capitale du cinéma est aussi la grande porte maritime du pays sur le Pacifique.
  population: 13000000
  countries: [États-Unis]
  related: [étalement urbain]
- headword: San Francisco
  domain: cities
  kind: ville
  level: 2
  child: Ville des États-Unis aux rues très pentues, avec un grand pont rouge.
  text: Ville de Californie, à l'entrée d'une baie qu'enjambe le Golden Gate. Grandie avec la ruée vers l'or, détruite par le séisme de 1906, elle est voisine de la Silicon Valley.
  countries: [États-Unis]
- headword: Chicago
  domain: cities
  kind: ville
  level: 3
  child: Ville de gratte-ciel, au bord d'un lac grand comme une mer.
  text: Troisième ville des États-Unis, sur le lac Michigan. Nœud ferroviaire et grand marché des produits agricoles, elle vit naître le gratte-ciel après l'incendie de 1871.
  population: 8900000
  countries: [États-Unis]
  related: [lac Michigan]
- headword: Miami
  domain: cities
  kind: ville
  level: 3
  child: Ville de Floride, avec des palmiers et de longues plages.
  text: Métropole du sud de la Floride, en majorité hispanophone, et relais entre les États-Unis et l'Amérique latine. Ce grand port de croisière est menacé par la montée de l'océan.
  population: 6200000
  countries: [États-Unis]
  related: [Floride]
- headword: Boston
  domain: cities
  kind: ville
  level: 3
  child: Vieille ville des États-Unis, aux maisons de brique rouge.
  text: Capitale du Massachusetts, fondée par des puritains en 1630 et berceau de la révolution américaine. Son agglomération abrite l'université Harvard et le MIT.
  population: 4400000
  countries: [États-Unis]
  related: [mégalopole]
- headword: La Nouvelle-Orléans
  domain: cities
  kind: ville
  level: 3
  child: Ville des États-Unis, où des fanfares jouent du jazz dans la rue.
  text: Port de Louisiane, fondé par les Français en 1718 sur le Mississippi. Berceau du jazz, en partie sous le niveau de la mer, elle fut inondée par l'ouragan Katrina en 2005.
  population: 1000000
  countries: [États-Unis]
  related: [Mississippi]
- headword: Las Vegas
  domain: cities
  kind: ville
  level: 3
  child: Ville en plein désert, qui brille de mille lumières toute la nuit.
  text: Ville du Nevada, devenue une capitale du jeu et du spectacle après la légalisation des casinos en 1931. Bâtie dans le désert, elle dépend de l'eau du Colorado.
  population: 2300000
  countries: [États-Unis]
  related: [désert de Mojave]
- headword: Philadelphie
  domain: cities
  kind: ville
  level: 4
  child: Ville des États-Unis, qui garde une célèbre cloche fêlée.
  text: Port de Pennsylvanie, fondé en 1682 par le quaker William Penn. La Déclaration d'indépendance y fut adoptée en 1776, et la Constitution rédigée en 1787.
  population: 5800000
  countries: [États-Unis]
- headword: Houston
  domain: cities
  kind: ville
  level: 4
  child: Ville des États-Unis, d'où l'on parle aux astronautes dans l'espace.
  text: Ville la plus peuplée du Texas, reliée au golfe du Mexique par un chenal. Capitale de l'industrie pétrolière, elle abrite le centre des vols habités de la NASA.
  population: 6900000
  countries: [États-Unis]
- headword: Dallas
  domain: cities
  kind: ville
  level: 4
  child: Grande ville du Texas, dont les tours se dressent dans la plaine.
  text: Métropole du nord du Texas, soudée à sa voisine Fort Worth. Enrichie par le coton, le pétrole et l'électronique, elle fut le lieu de l'assassinat de Kennedy, en 1963.
  countries: [États-Unis]
- headword: Seattle
  domain: cities
  kind: ville
  level: 4
  child: Ville pluvieuse des États-Unis, avec une tour coiffée d'une soucoupe.
  text: Port du nord-ouest des États-Unis, sur le Puget Sound, en vue du mont Rainier. Berceau de Boeing, son agglomération abrite les sièges de Microsoft et d'Amazon.
  population: 3600000
  countries: [États-Unis]
- headword: Detroit
  domain: cities
  kind: ville
  level: 4
  child: Ville des États-Unis, célèbre pour ses usines de voitures.
  text: Ville du Michigan, fondée par les Français en 1701, face à l'actuel Canada. Capitale de l'automobile frappée par la désindustrialisation, elle a perdu plus de la moitié de ses habitants depuis 1950.
  population: 3800000
  countries: [États-Unis]
  related: [désindustrialisation]
- headword: Atlanta
  domain: cities
  kind: ville
  level: 4
  child: Ville des États-Unis, dont l'aéroport voit passer des avions sans arrêt.
  text: Capitale de l'État de Géorgie et métropole du Sud-Est américain. Ville natale de Martin Luther King, elle possède l'un des aéroports les plus fréquentés du monde.
  population: 6100000
  countries: [États-Unis]
  related: [hub]
- headword: Denver
  domain: cities
  kind: ville
  level: 4
  child: Ville des États-Unis, là où la plaine rencontre les montagnes.
  text: Capitale du Colorado, à 1 600 mètres d'altitude, au pied des Rocheuses. Née d'une ruée vers l'or en 1858, elle est le grand carrefour de l'Ouest intérieur.
  population: 2900000
  countries: [États-Unis]
  related: [montagnes Rocheuses]
- headword: Phoenix
  domain: cities
  kind: ville
  level: 4
  child: Ville très chaude des États-Unis, entourée de cactus géants.
  text: Capitale de l'Arizona, dans le désert de Sonora. Sa croissance rapide et très étalée, permise par la climatisation, se heurte aux canicules et à la rareté de l'eau.
  population: 4800000
  countries: [États-Unis]
  related: [désert de Sonora]
- headword: San Diego
  domain: cities
  kind: ville
  level: 4
  child: Ville ensoleillée de Californie, connue pour son très grand zoo.
  text: Port du sud de la Californie, né d'une mission espagnole en 1769. Grande base navale et pôle de biotechnologies, elle forme avec Tijuana une région urbaine transfrontalière.
  population: 3300000
  countries: [États-Unis]
  related: [Tijuana]
- headword: Pittsburgh
  domain: cities
  kind: ville
  level: 5
  child: Ville des États-Unis, où des ponts jaunes enjambent les rivières.
  text: Ville de Pennsylvanie, au confluent qui donne naissance à l'Ohio. Ancienne capitale de l'acier, elle s'est reconvertie dans la santé, l'enseignement supérieur et la robotique.
  countries: [États-Unis]
- headword: Nashville
  domain: cities
  kind: ville
  level: 5
  child: Ville des États-Unis, où l'on chante avec guitare et chapeau de cow-boy.
  text: Capitale du Tennessee, sur la rivière Cumberland. Centre de la musique country et de son industrie du disque, elle est aussi un pôle de services de santé.
  countries: [États-Unis]
- headword: Salt Lake City
  domain: cities
  kind: ville
  level: 5
  child: Ville des États-Unis, entre des montagnes et un grand lac salé.
  text: Capitale de l'Utah, fondée en 1847 par les mormons, dont elle reste le centre religieux. Elle a accueilli les Jeux olympiques d'hiver de 2002.
  population: 1200000
  countries: [États-Unis]
- headword: Honolulu
  domain: cities
  kind: ville
  level: 3
  child: Grande ville d'Hawaï, où l'on surfe devant les immeubles.
  text: Capitale de l'État d'Hawaï, sur l'île d'Oahu. Escale au centre du Pacifique Nord, cette ancienne résidence royale vit du tourisme et des bases militaires.
  population: 1000000
  countries: [États-Unis]
  related: [Oahu, Hawaï]
- headword: Anchorage
  domain: cities
  kind: ville
  level: 5
  child: Ville d'Alaska, où des élans se promènent dans les jardins.
  text: Principale ville de l'Alaska, née d'un chantier ferroviaire au fond du golfe de Cook. Son aéroport est une escale majeure du fret entre l'Asie et l'Amérique du Nord.
  countries: [États-Unis]
- headword: Guadalajara
  domain: cities
  kind: ville
  level: 4
  child: Grande ville du Mexique, où des musiciens jouent sous de larges chapeaux.
  text: Capitale du Jalisco, sur les hauts plateaux de l'ouest mexicain. Cœur du pays des mariachis et de la tequila, elle est aussi un grand centre de l'électronique.
  population: 5300000
  countries: [Mexique]
- headword: Monterrey
  domain: cities
  kind: ville
  level: 5
  child: Ville du Mexique, au pied d'une montagne en forme de selle de cheval.
  text: Capitale du Nuevo León et grande métropole industrielle du nord mexicain. Née de l'acier, du ciment et de la bière, sa prospérité profite de la proximité du Texas.
  population: 5200000
  countries: [Mexique]
- headword: Tijuana
  domain: cities
  kind: ville
  level: 4
  child: Ville du Mexique, collée à la grande barrière qui la sépare des États-Unis.
  text: Ville frontalière de la côte pacifique, face à San Diego. Ses usines d'assemblage, les maquiladoras, et son poste-frontière très fréquenté attirent de nombreux migrants.
  population: 2200000
  countries: [Mexique]
  related: [San Diego, interface]
- headword: Cancún
  domain: cities
  kind: ville
  level: 4
  child: Ville du Mexique, où les hôtels s'alignent devant une mer turquoise.
  text: Station balnéaire de la côte caraïbe du Yucatán, créée par l'État mexicain dans les années 1970. Ses hôtels, bâtis sur un cordon littoral, reçoivent surtout des Nord-Américains.
  population: 950000
  countries: [Mexique]
  related: [station balnéaire, Yucatán]
- headword: Acapulco
  domain: cities
  kind: ville
  level: 4
  child: Ville du Mexique, où des plongeurs sautent du haut d'une falaise.
  text: Port du Pacifique, d'où les galions espagnols partaient pour Manille. Station à la mode dans les années 1950, la ville a été dévastée par l'ouragan Otis en 2023.
  countries: [Mexique]
- headword: San Juan
  domain: cities
  kind: ville
  level: 4
  child: Capitale de Porto Rico, aux ruelles pavées de pierres bleues.
  text: Capitale portoricaine, fondée par les Espagnols en 1521 et protégée par de puissantes forteresses. Sous souveraineté américaine depuis 1898, elle est un grand port de croisière.
  countries: [Porto Rico]
- headword: São Paulo
  domain: cities
  kind: ville
  level: 3
  child: La plus grande ville du Brésil, une forêt d'immeubles à perte de vue.
  text: Capitale économique du Brésil, sur un plateau proche de l'Atlantique. Enrichie par le café puis par l'industrie, cette mégapole très inégalitaire a attiré Italiens, Japonais et migrants du Nordeste.
  population: 22000000
  countries: [Brésil]
- headword: Salvador de Bahia
  domain: cities
  kind: ville
  level: 4
  child: Ville du Brésil aux maisons colorées, où l'on pratique la capoeira.
  text: Première capitale du Brésil, de 1549 à 1763, sur la baie de Tous-les-Saints. Ancien port du sucre et de la traite, elle est le foyer de la culture afro-brésilienne.
  countries: [Brésil]
- headword: Manaus
  domain: cities
  kind: ville
  level: 4
  child: Grande ville du Brésil, en plein milieu de la forêt amazonienne.
  text: Port du rio Negro, près de sa rencontre avec l'Amazone. Son opéra rappelle la fortune du caoutchouc ; une zone franche a relancé son industrie à partir de 1967.
  population: 2300000
  countries: [Brésil]
  related: [Amazone]
- headword: Recife
  domain: cities
  kind: ville
  level: 5
  child: Ville du Brésil pleine de ponts, dont la plage est protégée par des rochers.
  text: Capitale du Pernambouc et grand port du Nordeste. Développée par les Néerlandais au XVIIe siècle, elle a longtemps vécu de l'exportation du sucre.
  population: 4000000
  countries: [Brésil]
- headword: Belo Horizonte
  domain: cities
  kind: ville
  level: 5
  child: Grande ville du Brésil, entourée de montagnes riches en fer.
  text: Capitale du Minas Gerais, inaugurée en 1897 sur un plan géométrique. Elle commande une grande région minière et sidérurgique du Sud-Est brésilien.
  countries: [Brésil]
- headword: Belém
  domain: cities
  kind: ville
  level: 5
  child: Port du Brésil, où il pleut presque tous les jours sur les manguiers.
  text: Capitale du Pará, fondée en 1616 au sud des bouches de l'Amazone. Porte maritime de l'Amazonie, elle a accueilli en 2025 la conférence mondiale sur le climat.
  population: 2300000
  countries: [Brésil]
  related: [Amazone]
- headword: Porto Alegre
  domain: cities
  kind: ville
  level: 5
  child: Grande ville du sud du Brésil, dont le nom veut dire « port joyeux ».
  text: Capitale du Rio Grande do Sul, fondée par des colons açoriens. Pionnière du budget participatif, elle a subi des inondations catastrophiques en 2024.
  population: 4100000
  countries: [Brésil]
- headword: Curitiba
  domain: cities
  kind: ville
  level: 5
  child: Ville du Brésil, où l'on attend le bus dans des tubes de verre.
  text: Capitale du Paraná, sur un plateau du Sud brésilien. Son réseau d'autobus en site propre, ouvert en 1974, et ses parcs en ont fait un modèle d'urbanisme.
  population: 3700000
  countries: [Brésil]
  related: [urbanisme]
- headword: Medellín
  domain: cities
  kind: ville
  level: 4
  child: Ville de Colombie, où il fait doux comme au printemps toute l'année.
  text: Deuxième ville colombienne, dans une vallée des Andes. Longtemps meurtrie par le trafic de cocaïne, elle a désenclavé ses quartiers pauvres grâce à des téléphériques.
  population: 4100000
  countries: [Colombie]
- headword: Carthagène des Indes
  domain: cities
  kind: ville
  level: 4
  child: Port de Colombie, entouré de murailles pour résister aux pirates.
  text: Port de la côte caraïbe, fondé en 1533. Les Espagnols le fortifièrent pour protéger leurs envois d'or et d'argent ; il fut aussi un grand marché d'esclaves.
  population: 1100000
  countries: [Colombie]
  otherNames: [Cartagena]
- headword: Cuzco
  domain: cities
  kind: ville
  level: 3
  child: Ville des montagnes du Pérou, où vivait l'empereur des Incas.
  text: Ancienne capitale de l'Empire inca, à 3 400 mètres dans les Andes. Ses édifices coloniaux reposent sur des murs précolombiens ; elle est la porte d'accès au Machu Picchu.
  countries: [Pérou]
  otherNames: [Cusco]
- headword: Guayaquil
  domain: cities
  kind: ville
  level: 5
  child: Grand port d'Amérique du Sud, où des iguanes vivent dans un parc.
  text: Capitale économique de l'Équateur, sur le Guayas, près du Pacifique. Rivale de Quito, elle exporte les bananes, le cacao et les crevettes de la plaine côtière.
  population: 3100000
  countries: [Équateur]
- headword: Potosí
  domain: cities
  kind: ville
  level: 4
  child: Ville de Bolivie, au pied d'une montagne qui était pleine d'argent.
  text: Cité minière fondée en 1545, à environ 4 000 mètres. L'argent de son Cerro Rico, extrait par le travail forcé des Amérindiens, finança l'Empire espagnol.
  countries: [Bolivie]
- headword: Santa Cruz de la Sierra
  domain: cities
  kind: ville
  level: 5
  child: Grande ville de Bolivie, dans une plaine chaude loin des sommets.
  text: Ville la plus peuplée de Bolivie, dans les basses terres orientales. Le gaz, le soja et l'élevage en ont fait le moteur économique du pays.
  countries: [Bolivie]
- headword: Maracaibo
  domain: cities
  kind: ville
  level: 5
  child: Ville très chaude du Venezuela, près d'un lac plein de puits de pétrole.
  text: Deuxième ville vénézuélienne, sur le chenal qui relie un vaste lac saumâtre à la mer des Caraïbes. Elle doit son essor au pétrole, exploité massivement depuis les années 1920.
  countries: [Venezuela]
- headword: Córdoba
  domain: cities
  kind: ville
  level: 5
  child: Grande ville du milieu de l'Argentine, pleine d'étudiants.
  text: Deuxième ville argentine, au contact de la Pampa et des sierras. Centre automobile, elle possède la plus ancienne université du pays, fondée par les jésuites en 1613.
  population: 1600000
  countries: [Argentine]
- headword: Mendoza
  domain: cities
  kind: ville
  level: 5
  child: Ville d'Argentine entourée de vignes, devant des montagnes géantes.
  text: Oasis du piémont andin, sur la route du Chili, non loin de l'Aconcagua. Irriguée par la fonte des neiges, elle commande le principal vignoble argentin.
  countries: [Argentine]
  related: [Aconcagua]
- headword: Ushuaia
  domain: cities
  kind: ville
  level: 3
  child: Ville du bout du monde, d'où les bateaux partent vers l'Antarctique.
  text: Port argentin de la Terre de Feu, sur le canal Beagle. Cette ancienne colonie pénitentiaire, l'une des villes les plus australes du globe, vit surtout du tourisme.
  population: 80000
  countries: [Argentine]
  related: [Terre de Feu]
- headword: Melbourne
  domain: cities
  kind: ville
  level: 3
  child: Grande ville d'Australie, avec des tramways et un célèbre tournoi de tennis.
  text: Capitale de l'État de Victoria, enrichie par la ruée vers l'or des années 1850. Rivale de Sydney, elle fut le siège du gouvernement fédéral de 1901 à 1927.
  population: 5200000
  countries: [Australie]
  related: [Sydney]
- headword: Brisbane
  domain: cities
  kind: ville
  level: 4
  child: Ville ensoleillée d'Australie, où l'on prend le bateau comme un bus.
  text: Capitale du Queensland, sur les méandres d'un fleuve de la côte orientale. Troisième ville australienne, au climat subtropical, elle a été choisie pour les Jeux olympiques de 2032.
  population: 2600000
  countries: [Australie]
- headword: Perth
  domain: cities
  kind: ville
  level: 4
  child: Grande ville d'Australie, très loin de toutes les autres.
  text: Capitale de l'Australie-Occidentale, sur l'océan Indien, à plus de 2 000 kilomètres d'Adélaïde. Elle prospère grâce au fer, à l'or et au gaz de son immense arrière-pays.
  population: 2200000
  countries: [Australie]
- headword: Adélaïde
  domain: cities
  kind: ville
  level: 5
  child: Ville d'Australie, dont le centre est entouré d'un anneau de parcs.
  text: Capitale de l'Australie-Méridionale, fondée en 1836 par des colons libres sur un plan en damier. Son climat méditerranéen favorise de célèbres vignobles.
  population: 1400000
  countries: [Australie]
- headword: Darwin
  domain: cities
  kind: ville
  level: 5
  child: Ville chaude du nord de l'Australie, où il faut se méfier des crocodiles.
  text: Capitale du Territoire du Nord, sur la mer de Timor, face à l'Indonésie. Bombardée par le Japon en 1942, elle fut presque rasée par le cyclone Tracy en 1974.
  population: 150000
  countries: [Australie]
- headword: Hobart
  domain: cities
  kind: ville
  level: 5
  child: Port de Tasmanie, d'où des brise-glaces partent vers le Grand Sud.
  text: Capitale de la Tasmanie, fondée en 1804 comme colonie pénitentiaire sur l'estuaire de la Derwent. Elle sert de base aux expéditions antarctiques australiennes et françaises.
  population: 250000
  countries: [Australie]
  related: [Tasmanie]
- headword: Auckland
  domain: cities
  kind: ville
  level: 3
  child: Grande ville de Nouvelle-Zélande, pleine de voiliers et de petits volcans endormis.
  text: Métropole néo-zélandaise, sur un isthme volcanique de l'île du Nord. Elle réunit le tiers des habitants du pays, dont une très importante population polynésienne.
  population: 1700000
  countries: [Nouvelle-Zélande]
  related: [île du Nord]
- headword: Christchurch
  domain: cities
  kind: ville
  level: 5
  child: Ville de Nouvelle-Zélande, qui possède une cathédrale faite de tubes de carton.
  text: Principale ville de l'île du Sud, en bordure de la plaine de Canterbury. Cette cité-jardin d'allure anglaise a dû rebâtir son centre après le séisme de 2011.
  population: 400000
  countries: [Nouvelle-Zélande]
  related: [île du Sud]
- headword: Nuuk
  domain: cities
  kind: ville
  level: 4
  child: Capitale du Groenland, aux maisons colorées posées dans la neige.
  text: Capitale groenlandaise, à l'entrée d'un fjord de la côte sud-ouest. Fondée en 1728 par le missionnaire Hans Egede, elle regroupe environ le tiers des habitants de l'île.
  population: 20000
  countries: [Groenland]
  formerNames: [Godthåb]
- headword: Saint-Pierre
  domain: cities
  kind: ville
  level: 4
  child: Petite ville française aux maisons colorées, tout près du Canada.
  text: Chef-lieu de l'archipel français voisin de Terre-Neuve, dont il réunit neuf habitants sur dix. Son port a longtemps vécu de la pêche à la morue.
  countries: [Saint-Pierre-et-Miquelon, France]
  related: [Miquelon]
- headword: Mata-Utu
  domain: cities
  kind: ville
  level: 5
  child: Village français du Pacifique, où un roi a son palais.
  text: Chef-lieu de Wallis-et-Futuna, sur la côte orientale de l'île de Wallis. L'administration de l'État y voisine avec la cathédrale et le palais du roi coutumier d'Uvea.
  countries: [Wallis-et-Futuna, France]
- headword: Gustavia
  domain: cities
  kind: ville
  level: 5
  child: Petit port des Antilles aux toits rouges, rempli de beaux bateaux.
  text: Chef-lieu de Saint-Barthélemy, nommé en l'honneur du roi Gustave III, à l'époque où l'île était suédoise. Cet ancien port franc accueille un tourisme de luxe.
  countries: [Saint-Barthélemy, France]
- headword: Marigot
  domain: cities
  kind: ville
  level: 5
  child: Petite ville des Antilles, avec un marché au pied d'un vieux fort.
  text: Chef-lieu de la partie française de Saint-Martin, entre une baie et une lagune. Dominée par le fort Louis, la ville a été ravagée par l'ouragan Irma en 2017.
  countries: [Saint-Martin, France]
- headword: Valparaíso
  domain: cities
  kind: ville
  level: 4
  child: Port du Chili, aux maisons multicolores accrochées aux collines.
  text: Port du Pacifique et siège du Congrès chilien, célèbre pour ses funiculaires. Il fut la grande escale des navires venus du cap Horn, avant l'ouverture du canal de Panama.
  population: 1000000
  countries: [Chili]
