- headword: Genève
  domain: cities
  kind: ville
  level: 2
  child: Ville de Suisse, avec un jet d'eau géant sur son lac.
  text: Ville suisse francophone, là où le Rhône sort du Léman. Foyer du calvinisme, place bancaire et horlogère, elle accueille l'ONU et le Comité international de la Croix-Rouge.
  countries: [Suisse]
  related: [lac Léman]
  demonyms: [Genevois, Genevoise]
- headword: Zurich
  domain: cities
  kind: ville
  level: 3
  child: La plus grande ville de Suisse, au bout d'un long lac.
  text: Métropole économique de la Suisse, de langue allemande, sur la Limmat. Grande place de la banque et de l'assurance, elle abrite une École polytechnique renommée.
  population: 1400000
  countries: [Suisse]
  demonyms: [Zurichois, Zurichoise]
- headword: Lausanne
  domain: cities
  kind: ville
  level: 3
  child: Ville suisse aux rues en pente, avec un musée des Jeux olympiques.
  text: Chef-lieu du canton de Vaud, étagé sur la rive nord du Léman. Cette ville universitaire francophone est le siège du Comité international olympique depuis 1915.
  population: 440000
  countries: [Suisse]
  related: [lac Léman]
  demonyms: [Lausannois, Lausannoise]
- headword: Bâle
  domain: cities
  kind: ville
  level: 3
  child: Ville de Suisse qui touche à la fois la France et l'Allemagne.
  text: Port suisse sur le coude du Rhin, au centre d'une agglomération trinationale. Foyer de l'humanisme au temps d'Érasme, elle est un pôle mondial de l'industrie pharmaceutique.
  countries: [Suisse]
  related: [Rhin]
  demonyms: [Bâlois, Bâloise]
- headword: Anvers
  domain: cities
  kind: ville
  level: 3
  child: Grand port de Belgique, où l'on taille et vend des diamants.
  text: Deuxième port d'Europe, sur l'Escaut, en Flandre. Première place marchande du continent au XVIe siècle, la ville de Rubens reste un centre du négoce diamantaire et de la chimie.
  population: 1100000
  countries: [Belgique]
  otherNames: [Antwerpen]
  demonyms: [Anversois, Anversoise]
- headword: Bruges
  domain: cities
  kind: ville
  level: 3
  child: Ville de Belgique, où l'on se promène en barque entre de vieilles maisons.
  text: Cité flamande sillonnée de canaux, grand carrefour du commerce européen au Moyen Âge. L'ensablement de son accès à la mer causa son déclin, mais préserva son décor.
  countries: [Belgique]
  otherNames: [Brugge]
  demonyms: [Brugeois, Brugeoise]
- headword: Liège
  domain: cities
  kind: ville
  level: 3
  child: Ville de Belgique, connue pour ses gaufres au sucre.
  text: Ville wallonne et grand port fluvial sur la Meuse. Capitale d'une principauté épiscopale pendant huit siècles, elle devint un foyer majeur du charbon et de l'acier.
  population: 690000
  countries: [Belgique]
  demonyms: [Liégeois, Liégeoise]
- headword: Gand
  domain: cities
  kind: ville
  level: 4
  child: Ville de Belgique, avec un château fort au bord de l'eau.
  text: Port et ville universitaire de Flandre, au confluent de la Lys et de l'Escaut. Enrichie par le drap au Moyen Âge, elle vit naître Charles Quint en 1500.
  countries: [Belgique]
  otherNames: [Gent]
  demonyms: [Gantois, Gantoise]
- headword: Rotterdam
  domain: cities
  kind: ville
  level: 3
  child: Ville des Pays-Bas, dont le port accueille les plus gros bateaux du monde.
  text: Premier port d'Europe, au débouché du Rhin et de la Meuse. Ses bassins s'étirent sur une quarantaine de kilomètres ; son centre a été reconstruit après le bombardement de 1940.
  population: 1000000
  countries: [Pays-Bas]
  related: [Rhin, façade maritime]
- headword: Maastricht
  domain: cities
  kind: ville
  level: 4
  child: Ville des Pays-Bas, où des pays ont décidé d'avoir la même monnaie.
  text: Chef-lieu du Limbourg néerlandais, sur la Meuse, près de la Belgique et de l'Allemagne. Le traité fondant l'Union européenne y fut signé en 1992.
  countries: [Pays-Bas]
- headword: Munich
  domain: cities
  kind: ville
  level: 3
  child: Grande ville d'Allemagne, proche des Alpes, où l'on mange des bretzels.
  text: Capitale de la Bavière, sur l'Isar. Riche métropole de l'automobile, de l'électronique et de l'assurance, elle attire chaque automne des millions de visiteurs à sa fête de la bière.
  countries: [Allemagne]
  otherNames: [München]
  demonyms: [Munichois, Munichoise]
- headword: Hambourg
  domain: cities
  kind: ville
  level: 3
  child: Grand port d'Allemagne, plein de ponts et d'entrepôts en brique rouge.
  text: Deuxième ville et premier port d'Allemagne, sur l'Elbe, à une centaine de kilomètres de la mer. Ancienne cité de la Hanse, elle forme à elle seule un Land.
  countries: [Allemagne]
  demonyms: [Hambourgeois, Hambourgeoise]
- headword: Francfort
  domain: cities
  kind: ville
  level: 3
  child: Ville d'Allemagne, où les banques occupent de très hautes tours.
  text: Capitale financière allemande, sur le Main, et siège de la Banque centrale européenne. Ville de foires et patrie de Goethe, elle possède l'un des premiers aéroports d'Europe.
  countries: [Allemagne]
  otherNames: [Francfort-sur-le-Main]
- headword: Cologne
  domain: cities
  kind: ville
  level: 3
  child: Ville d'Allemagne qui a donné son nom à une eau parfumée.
  text: Métropole rhénane d'origine romaine, grand carrefour ferroviaire et fluvial. Son immense cathédrale gothique, commencée en 1248, ne fut achevée qu'en 1880.
  countries: [Allemagne]
  otherNames: [Köln]
  related: [Rhin]
- headword: Stuttgart
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Allemagne, où l'on fabrique des voitures de sport.
  text: Capitale du Bade-Wurtemberg, dans un bassin bordé de vignes, sur le Neckar. L'un des berceaux de l'automobile, elle est le siège de Mercedes-Benz et de Porsche.
  countries: [Allemagne]
- headword: Dresde
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Allemagne, dont les palais ont été reconstruits pierre par pierre.
  text: Capitale de la Saxe, sur l'Elbe, et pôle de microélectronique. Son centre baroque, anéanti par les bombardements alliés de février 1945, a été en partie restitué.
  countries: [Allemagne]
- headword: Leipzig
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Allemagne, où le musicien Bach faisait chanter des enfants.
  text: Ville de Saxe, ancien centre de foires, d'édition et de musique. Napoléon y fut vaincu en 1813 ; ses manifestations de 1989 ébranlèrent le régime est-allemand.
  countries: [Allemagne]
- headword: Nuremberg
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Allemagne, connue pour ses jouets et son pain d'épices.
  text: Ancienne cité impériale de Franconie, en Bavière, patrie de Dürer. Lieu des grands rassemblements nazis, elle accueillit en 1945-1946 le procès des dirigeants du IIIe Reich.
  countries: [Allemagne]
- headword: Aix-la-Chapelle
  domain: cities
  kind: ville
  level: 3
  child: Ville d'Allemagne où l'empereur Charlemagne avait son palais.
  text: Ville thermale et universitaire, aux frontières de la Belgique et des Pays-Bas. Sa cathédrale englobe la chapelle de Charlemagne, où furent longtemps couronnés les rois germaniques.
  countries: [Allemagne]
  otherNames: [Aachen]
- headword: Salzbourg
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Autriche, au pied des montagnes, où est né Mozart.
  text: Cité baroque des Alpes autrichiennes, proche de la Bavière. Ses princes-archevêques s'enrichirent grâce au sel ; un grand festival de musique s'y tient chaque été.
  countries: [Autriche]
- headword: Innsbruck
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Autriche entourée de pistes de ski, avec un petit toit doré.
  text: Capitale du Tyrol, dans la vallée de l'Inn, au débouché du col du Brenner. Elle a accueilli les Jeux olympiques d'hiver en 1964 et en 1976.
  countries: [Autriche]
  related: [Alpes]
- headword: Barcelone
  domain: cities
  kind: ville
  level: 2
  child: Ville d'Espagne, avec une église qui ressemble à un château de sable.
  text: Capitale de la Catalogne et grand port méditerranéen. Deuxième ville d'Espagne, industrielle et très touristique, elle est marquée par son plan en damier et par l'architecture de Gaudí.
  population: 5600000
  countries: [Espagne, Catalogne]
  demonyms: [Barcelonais, Barcelonaise]
- headword: Séville
  domain: cities
  kind: ville
  level: 3
  child: Ville d'Espagne pleine d'orangers, où l'on danse le flamenco.
  text: Capitale de l'Andalousie, sur le Guadalquivir. Elle garde de l'époque musulmane la tour de la Giralda et détint pendant deux siècles le monopole du commerce avec l'Amérique espagnole.
  countries: [Espagne]
  demonyms: [Sévillan, Sévillane]
- headword: Valence
  domain: cities
  kind: ville
  level: 3
  child: Grande ville d'Espagne au bord de la mer, pays de la paella.
  text: Troisième ville d'Espagne et grand port à conteneurs, au milieu d'une riche plaine irriguée, la huerta. La préfecture de la Drôme, en France, porte le même nom.
  population: 1600000
  countries: [Espagne]
  otherNames: [Valencia]
- headword: Bilbao
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Espagne, avec un musée brillant comme un poisson d'argent.
  text: Principale ville du Pays basque espagnol, sur l'estuaire du Nervión. Ancien centre sidérurgique, elle est devenue un modèle de reconversion depuis l'ouverture du musée Guggenheim, en 1997.
  population: 900000
  countries: [Espagne, Pays basque]
- headword: Grenade
  homograph: ville
  domain: cities
  kind: ville
  level: 3
  child: Ville d'Espagne, dominée par un palais rouge plein de fontaines.
  text: Ville d'Andalousie, au pied de la sierra Nevada. Capitale du dernier royaume musulman d'Espagne, conquis en 1492, elle en conserve le palais de l'Alhambra.
  countries: [Espagne]
  otherNames: [Granada]
- headword: Cordoue
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Espagne, dont l'ancienne mosquée ressemble à une forêt de colonnes.
  text: Ville andalouse, sur le Guadalquivir. Capitale d'un califat au Xe siècle, elle fut l'une des plus grandes cités d'Europe ; Averroès et Maïmonide y sont nés.
  countries: [Espagne]
- headword: Tolède
  domain: cities
  kind: ville
  level: 4
  child: Vieille ville d'Espagne perchée sur un rocher, célèbre pour ses épées.
  text: Cité de Castille, enserrée dans un méandre du Tage. Ancienne capitale wisigothique, elle fut au Moyen Âge un grand foyer de traduction des savoirs arabes.
  countries: [Espagne]
- headword: Saint-Jacques-de-Compostelle
  domain: cities
  kind: ville
  level: 3
  child: Ville d'Espagne, où des marcheurs arrivent après des semaines de chemin.
  text: Capitale de la Galice, née autour d'un tombeau attribué depuis le IXe siècle à un apôtre. Elle est le but de l'un des grands pèlerinages chrétiens.
  countries: [Espagne, Galice]
- headword: Malaga
  domain: cities
  kind: ville
  level: 4
  child: Port très ensoleillé d'Espagne, où est né le peintre Picasso.
  text: Port andalou fondé par les Phéniciens, connu pour son vin doux. La ville commande la Costa del Sol, l'un des littoraux les plus urbanisés de la Méditerranée.
  countries: [Espagne]
- headword: Porto
  domain: cities
  kind: ville
  level: 3
  child: Ville du Portugal, aux maisons colorées sous de grands ponts de fer.
  text: Métropole du nord du Portugal, étagée près de l'embouchure du Douro. Elle a donné son nom au pays et à un vin exporté dans le monde entier.
  population: 1300000
  countries: [Portugal]
- headword: Milan
  domain: cities
  kind: ville
  level: 2
  child: Grande ville d'Italie, où l'on présente les nouveaux vêtements à la mode.
  text: Chef-lieu de la Lombardie et capitale économique de l'Italie, dans la plaine du Pô. Centre de la finance, de la mode et du design, elle abrite l'opéra de la Scala.
  countries: [Italie]
  demonyms: [Milanais, Milanaise]
- headword: Venise
  domain: cities
  kind: ville
  level: 1
  child: Ville d'Italie où les rues sont des canaux, parcourus par des gondoles.
  text: Cité bâtie sur les îlots d'une lagune de l'Adriatique. Puissante république marchande jusqu'en 1797, elle est menacée par la montée des eaux, le dépeuplement et l'excès de tourisme.
  countries: [Italie]
  related: [lagune]
  demonyms: [Vénitien, Vénitienne]
- headword: Naples
  domain: cities
  kind: ville
  level: 2
  child: Ville d'Italie au pied d'un volcan, célèbre pour ses pizzas.
  text: Principale ville de l'Italie du Sud, sur un golfe dominé par le Vésuve. Fondée par les Grecs, elle fut pendant des siècles la capitale d'un royaume.
  countries: [Italie]
  related: [Vésuve]
  demonyms: [Napolitain, Napolitaine]
- headword: Florence
  domain: cities
  kind: ville
  level: 3
  child: Ville d'Italie pleine de statues, sous une énorme coupole rouge.
  text: Chef-lieu de la Toscane, sur l'Arno. Enrichie par le drap et la banque, la cité des Médicis fut au XVe siècle le berceau de la Renaissance.
  countries: [Italie]
  otherNames: [Firenze]
  demonyms: [Florentin, Florentine]
- headword: Turin
  domain: cities
  kind: ville
  level: 3
  child: Ville d'Italie au pied des Alpes, où l'on fabrique voitures et chocolats.
  text: Chef-lieu du Piémont, sur le Pô. Résidence de la maison de Savoie et première capitale du royaume d'Italie, elle a grandi avec les usines Fiat.
  population: 1800000
  countries: [Italie]
  demonyms: [Turinois, Turinoise]
- headword: Gênes
  domain: cities
  kind: ville
  level: 3
  child: Grand port d'Italie, d'où venait Christophe Colomb.
  text: Port de Ligurie, serré entre la montagne et la mer, débouché de Milan et de Turin. Cette république marchande, rivale de Venise, posséda la Corse jusqu'en 1768.
  countries: [Italie]
  demonyms: [Génois, Génoise]
- headword: Bologne
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Italie, qui a donné son nom à une sauce pour les pâtes.
  text: Chef-lieu de l'Émilie-Romagne, au pied des Apennins, aux rues bordées d'arcades. Son université, dont la tradition fixe l'origine à 1088, est la plus ancienne d'Europe.
  countries: [Italie]
  demonyms: [Bolonais, Bolonaise]
- headword: Pise
  domain: cities
  kind: ville
  level: 2
  child: Ville d'Italie, célèbre pour sa tour qui penche.
  text: Ville universitaire de Toscane, sur l'Arno, patrie de Galilée. Cette ancienne république maritime a élevé sur un sol meuble un campanile qui s'est incliné dès sa construction.
  countries: [Italie]
  demonyms: [Pisan, Pisane]
- headword: Palerme
  domain: cities
  kind: ville
  level: 4
  child: Grande ville de Sicile, aux marchés bruyants et colorés.
  text: Capitale de la Sicile, sur sa côte nord. Fondée par les Phéniciens, elle connut son apogée sous les émirs arabes et les rois normands, dont les arts s'y mêlent.
  countries: [Italie]
  related: [Sicile]
  demonyms: [Palermitain, Palermitaine]
- headword: Vérone
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Italie où se passe l'histoire de Roméo et Juliette.
  text: Ville de Vénétie, sur l'Adige, au débouché de la route du Brenner. Son amphithéâtre romain accueille chaque été un grand festival d'opéra.
  countries: [Italie]
- headword: Trieste
  domain: cities
  kind: ville
  level: 5
  child: Port d'Italie, où le vent souffle parfois à renverser les passants.
  text: Port du fond de l'Adriatique, à la frontière slovène. Ancien débouché de l'Autriche-Hongrie, la ville fut disputée entre l'Italie et la Yougoslavie après 1945.
  countries: [Italie]
- headword: Édimbourg
  domain: cities
  kind: ville
  level: 3
  child: Capitale de l'Écosse, avec un château perché sur un ancien volcan.
  text: Capitale écossaise, près de l'estuaire du Forth. Foyer des Lumières au XVIIIe siècle, elle est une place financière et accueille chaque été de grands festivals.
  population: 550000
  countries: [Écosse, Royaume-Uni]
- headword: Glasgow
  domain: cities
  kind: ville
  level: 4
  child: La plus grande ville d'Écosse, où l'on construisait d'énormes bateaux.
  text: Métropole écossaise, sur la Clyde. Enrichie par le commerce du tabac, puis par les chantiers navals, elle s'est tournée vers les services après un long déclin industriel.
  countries: [Écosse, Royaume-Uni]
- headword: Manchester
  domain: cities
  kind: ville
  level: 3
  child: Ville d'Angleterre, connue pour ses deux grandes équipes de football.
  text: Métropole du nord-ouest de l'Angleterre. Capitale mondiale du coton au XIXe siècle, ce berceau de la révolution industrielle s'est reconverti dans les médias et les services.
  population: 2800000
  countries: [Angleterre, Royaume-Uni]
  demonyms: [Mancunien, Mancunienne]
- headword: Liverpool
  domain: cities
  kind: ville
  level: 3
  child: Port d'Angleterre, d'où viennent les musiciens des Beatles.
  text: Port de l'estuaire de la Mersey, sur la mer d'Irlande. Premier port négrier d'Europe à la fin du XVIIIe siècle, il vit ensuite partir des millions d'émigrants.
  population: 900000
  countries: [Angleterre, Royaume-Uni]
- headword: Birmingham
  domain: cities
  kind: ville
  level: 4
  child: Grande ville du milieu de l'Angleterre, traversée de canaux.
  text: Métropole des Midlands, voisine de l'ancien bassin houiller du Pays noir. Le travail des métaux et la machine à vapeur en firent un foyer de la révolution industrielle.
  population: 2600000
  countries: [Angleterre, Royaume-Uni]
- headword: Oxford
  domain: cities
  kind: ville
  level: 3
  child: Ville d'Angleterre, dont les écoles ressemblent à des châteaux.
  text: Ville située sur la Tamise, au nord-ouest de Londres. Son université, la plus ancienne du monde anglophone, s'est développée à partir du XIIe siècle et regroupe des dizaines de collèges.
  countries: [Angleterre, Royaume-Uni]
  related: [Cambridge]
- headword: Cambridge
  domain: cities
  kind: ville
  level: 3
  child: Ville d'Angleterre, où les étudiants poussent des barques avec une perche.
  text: Ville universitaire depuis 1209, au nord de Londres. Newton et Darwin y ont étudié ; ses laboratoires ont fait naître un grand pôle d'informatique et de biotechnologies.
  countries: [Angleterre, Royaume-Uni]
  related: [Oxford]
- headword: Cardiff
  domain: cities
  kind: ville
  level: 4
  child: Capitale du pays de Galles, où tout un stade chante pour le rugby.
  text: Capitale galloise depuis 1955, sur le canal de Bristol. Les docks de cet ancien grand port charbonnier, réaménagés, accueillent aujourd'hui le Parlement gallois.
  population: 490000
  countries: [Pays de Galles, Royaume-Uni]
- headword: Belfast
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Irlande du Nord, où fut construit le Titanic.
  text: Capitale nord-irlandaise, développée grâce au lin et aux chantiers navals. Des murs y séparent encore quartiers catholiques et protestants, malgré l'accord de paix de 1998.
  population: 640000
  countries: [Irlande du Nord, Royaume-Uni]
- headword: Göteborg
  domain: cities
  kind: ville
  level: 4
  child: Grand port de Suède, où l'on fabrique des voitures et des camions.
  text: Deuxième ville suédoise et premier port de Scandinavie, sur le Kattegat. Fondée en 1621 et dotée de canaux par des Néerlandais, elle est le berceau de Volvo.
  population: 640000
  countries: [Suède]
- headword: Bergen
  domain: cities
  kind: ville
  level: 4
  child: Port de Norvège très pluvieux, aux maisons de bois colorées.
  text: Deuxième ville norvégienne et porte des fjords de l'ouest. Son quai de Bryggen rappelle le comptoir où la Hanse achetait la morue séchée.
  population: 270000
  countries: [Norvège]
  related: [fjord]
- headword: Saint-Pétersbourg
  domain: cities
  kind: ville
  level: 3
  child: Ville de Russie pleine de palais, où les nuits d'été restent claires.
  text: Port fondé en 1703 par Pierre le Grand sur le delta de la Neva. Capitale russe pendant deux siècles et berceau des révolutions de 1917, elle abrite l'Ermitage.
  population: 5600000
  countries: [Russie]
  formerNames: [Petrograd, Leningrad]
- headword: Volgograd
  domain: cities
  kind: ville
  level: 4
  child: Ville de Russie, où une statue géante lève son épée.
  text: Ville industrielle étirée le long de la Volga. La capitulation d'une armée allemande, en février 1943, y marqua un tournant de la Seconde Guerre mondiale.
  population: 1000000
  countries: [Russie]
  formerNames: [Stalingrad, Tsaritsyne]
  related: [Volga]
- headword: Kazan
  domain: cities
  kind: ville
  level: 5
  child: Ville de Russie, où mosquée et cathédrale partagent la même forteresse.
  text: Capitale du Tatarstan, sur la Volga. Siège d'un khanat conquis par Ivan le Terrible en 1552, elle reste un grand foyer de l'islam en Russie.
  population: 1300000
  countries: [Russie]
  related: [Volga]
- headword: Mourmansk
  domain: cities
  kind: ville
  level: 5
  child: Port de Russie, où le soleil ne se lève pas au cœur de l'hiver.
  text: La plus grande ville située au nord du cercle polaire. Son port de la mer de Barents, libre de glaces toute l'année, est la base des brise-glaces nucléaires russes.
  population: 270000
  countries: [Russie]
  related: [péninsule de Kola]
- headword: Kaliningrad
  domain: cities
  kind: ville
  level: 4
  child: Ville russe séparée du reste de son pays, où l'on travaille l'ambre.
  text: Port de la Baltique, chef-lieu d'un territoire russe isolé entre Pologne et Lituanie. Ancienne capitale de la Prusse-Orientale et patrie de Kant, elle passa à l'URSS en 1945.
  population: 490000
  countries: [Russie]
  formerNames: [Königsberg]
- headword: Odessa
  domain: cities
  kind: ville
  level: 4
  child: Port d'Ukraine, où un escalier géant descend vers la mer.
  text: Principal port ukrainien, sur la mer Noire, fondé en 1794 sous Catherine II. Cette ville cosmopolite, débouché des terres à blé, est souvent bombardée depuis l'invasion russe de 2022.
  population: 1000000
  countries: [Ukraine]
  otherNames: [Odesa]
- headword: Kharkiv
  domain: cities
  kind: ville
  level: 4
  child: Grande ville d'Ukraine, avec une place immense et beaucoup d'universités.
  text: Deuxième ville d'Ukraine, centre industriel et scientifique proche de la frontière russe. Capitale de l'Ukraine soviétique jusqu'en 1934, elle a été durement bombardée à partir de 2022.
  countries: [Ukraine]
  otherNames: [Kharkov]
- headword: Lviv
  domain: cities
  kind: ville
  level: 5
  child: Ville d'Ukraine aux rues pavées, qui a un lion pour emblème.
  text: Métropole de l'ouest ukrainien et capitale historique de la Galicie. Tour à tour polonaise, autrichienne et soviétique, elle est un foyer de la culture nationale.
  population: 720000
  countries: [Ukraine]
  formerNames: [Lemberg, Lwów, Lvov]
- headword: Cracovie
  domain: cities
  kind: ville
  level: 3
  child: Ville de Pologne où, dit la légende, un dragon vivait sous le château.
  text: Ancienne capitale des rois de Pologne, sur la Vistule. Ses monuments ayant échappé aux destructions de la guerre, elle conserve une immense place médiévale et le château du Wawel.
  countries: [Pologne]
  otherNames: [Kraków]
- headword: Gdańsk
  domain: cities
  kind: ville
  level: 4
  child: Port de Pologne, aux maisons hautes, étroites et colorées.
  text: Port de la Baltique, près de l'embouchure de la Vistule. Ville libre entre les deux guerres, elle vit naître en 1980 le syndicat Solidarność dans ses chantiers navals.
  countries: [Pologne]
  formerNames: [Dantzig]
- headword: Thessalonique
  domain: cities
  kind: ville
  level: 4
  child: Grande ville de Grèce, avec une tour blanche au bord de la mer.
  text: Deuxième ville grecque et débouché des Balkans sur la mer Égée. Métropole byzantine puis ottomane, elle abrita une grande communauté juive séfarade, anéantie en 1943.
  population: 810000
  countries: [Grèce]
  otherNames: [Salonique]
- headword: Dubrovnik
  domain: cities
  kind: ville
  level: 4
  child: Ville de Croatie aux toits orange, entourée de remparts dans la mer.
  text: Port fortifié du sud de la Dalmatie, république marchande jusqu'en 1808. Restaurée après les bombardements de 1991, sa vieille ville subit une très forte pression touristique.
  countries: [Croatie]
  formerNames: [Raguse]
- headword: Split
  domain: cities
  kind: ville
  level: 5
  child: Ville de Croatie, construite à l'intérieur du palais d'un empereur romain.
  text: Deuxième ville croate et principal port de la Dalmatie. Son centre occupe le palais que l'empereur Dioclétien se fit bâtir vers l'an 300.
  countries: [Croatie]
- headword: Düsseldorf
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Allemagne, où faire la roue est une tradition des enfants.
  text: Capitale de la Rhénanie-du-Nord-Westphalie, sur le Rhin. Longtemps centre de commandement des industries de la Ruhr, elle vit des services, des foires et de la mode.
  countries: [Allemagne]
  related: [Rhin]
- headword: Bonn
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Allemagne au bord du Rhin, où est né le musicien Beethoven.
  text: Ville rhénane, capitale de l'Allemagne de l'Ouest de 1949 à 1990. Elle a conservé plusieurs ministères et accueille des organismes des Nations unies.
  countries: [Allemagne]
  related: [Berlin]
- headword: Namur
  domain: cities
  kind: ville
  level: 4
  child: Ville de Belgique, où l'on se bat pour rire sur des échasses.
  text: Capitale de la Wallonie, au confluent de la Sambre et de la Meuse. Sa vaste citadelle, souvent assiégée, fut prise par Louis XIV en 1692.
  countries: [Belgique]
  demonyms: [Namurois, Namuroise]
- headword: Funchal
  domain: cities
  kind: ville
  level: 4
  child: Ville fleurie, où l'on descend les rues dans des traîneaux en osier.
  text: Capitale de Madère, en amphithéâtre sur la côte sud de l'île. Enrichie par le sucre puis par le vin, cette escale atlantique vit aujourd'hui du tourisme.
  countries: [Madère, Portugal]
- headword: Las Palmas
  domain: cities
  kind: ville
  level: 4
  child: Grande ville des Canaries, où l'on se baigne même en hiver.
  text: Ville la plus peuplée des Canaries, qui partage le rôle de capitale avec Santa Cruz de Tenerife. Fondée en 1478, elle est une grande escale de ravitaillement dans l'Atlantique.
  countries: [Canaries, Espagne]
  related: [Grande Canarie]
- headword: Tórshavn
  domain: cities
  kind: ville
  level: 5
  child: Petite capitale, où de l'herbe pousse sur le toit des maisons.
  text: Capitale des îles Féroé, sur l'île de Streymoy. Ce port de pêche, qui porte le nom du dieu Thor, accueillait déjà une assemblée au temps des Vikings.
  countries: [Îles Féroé]
- headword: Cetinje
  domain: cities
  kind: ville
  level: 6
  child: Petite ville de montagne, où vivait autrefois le roi du Monténégro.
  text: Capitale historique du Monténégro, fondée au XVe siècle au pied du mont Lovćen. Elle garde le monastère de ses princes-évêques et la résidence officielle du président.
  countries: [Monténégro]
  related: [Podgorica]
