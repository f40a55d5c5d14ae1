- headword: Casablanca
  domain: cities
  kind: ville
  level: 2
  child: La plus grande ville du Maroc, avec une mosquée géante au bord de l'océan.
  text: Capitale économique marocaine, sur l'Atlantique. Développée autour de son port sous le protectorat français, elle concentre banques et industries, sous le minaret de la mosquée Hassan-II.
  population: 4000000
  countries: [Maroc]
  demonyms: [Casablancais, Casablancaise]
- headword: Marrakech
  domain: cities
  kind: ville
  level: 2
  child: Ville rouge du Maroc, où conteurs et musiciens animent une grande place.
  text: Ancienne capitale fondée au XIe siècle par les Almoravides, au pied du Haut Atlas. Ses souks et sa place Jemaa el-Fna en font la première destination touristique marocaine.
  population: 1100000
  countries: [Maroc]
  related: [Atlas]
- headword: Fès
  domain: cities
  kind: ville
  level: 3
  child: Ville du Maroc, où l'on teint le cuir dans des cuves multicolores.
  text: Ancienne capitale et foyer religieux du Maroc, fondée par les Idrissides. Son immense médina, vouée à l'artisanat, entoure la mosquée-université Qaraouiyine.
  population: 1300000
  countries: [Maroc]
  demonyms: [Fassi, Fassie]
- headword: Tanger
  domain: cities
  kind: ville
  level: 3
  child: Port du Maroc, d'où l'on aperçoit l'Espagne de l'autre côté de la mer.
  text: Ville du détroit de Gibraltar, dotée d'un statut international jusqu'en 1956. Un port géant ouvert à proximité en 2007 en a fait un pôle logistique et automobile majeur.
  population: 1300000
  countries: [Maroc]
  related: [détroit de Gibraltar]
- headword: Oran
  domain: cities
  kind: ville
  level: 3
  child: Grand port d'Algérie, pays de la musique raï.
  text: Deuxième ville d'Algérie et métropole de l'ouest du pays, sur la Méditerranée. Le fort de Santa-Cruz rappelle sa longue occupation espagnole ; Camus y a situé La Peste.
  countries: [Algérie]
  demonyms: [Oranais, Oranaise]
- headword: Constantine
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Algérie, dont les ponts sont suspendus au-dessus du vide.
  text: Métropole de l'est algérien, bâtie sur un rocher qu'entourent les gorges du Rhummel. Ancienne capitale numide, elle porte le nom de l'empereur romain qui la releva.
  countries: [Algérie]
  formerNames: [Cirta]
- headword: Kairouan
  domain: cities
  kind: ville
  level: 4
  child: Vieille ville de Tunisie, connue pour ses tapis et sa grande mosquée.
  text: Ville sainte de l'islam, fondée vers 670 dans les steppes tunisiennes. Base de la conquête arabe du Maghreb, elle fut au IXe siècle la capitale des Aghlabides.
  countries: [Tunisie]
- headword: Alexandrie
  domain: cities
  kind: ville
  level: 3
  child: Port d'Égypte, où brillait autrefois un phare gigantesque.
  text: Principal port égyptien, à l'ouest du delta du Nil. Fondée par Alexandre le Grand en 331 avant notre ère, elle fut, avec sa bibliothèque, la capitale savante du monde grec.
  population: 5600000
  countries: [Égypte]
  related: [Nil]
- headword: Louxor
  domain: cities
  kind: ville
  level: 3
  child: Ville d'Égypte, où l'on visite les temples et les tombeaux des pharaons.
  text: Ville de Haute-Égypte, sur le Nil, à l'emplacement de l'antique Thèbes. Elle réunit les temples de Karnak et, sur la rive opposée, la vallée des Rois.
  countries: [Égypte]
  formerNames: [Thèbes]
  related: [Nil]
- headword: Tombouctou
  domain: cities
  kind: ville
  level: 3
  child: Ville aux portes du désert, avec des mosquées construites en terre.
  text: Ville malienne proche de la boucle du Niger. Étape des caravanes de sel et d'or, elle fut aux XVe et XVIe siècles un foyer de savoir, dont témoignent ses manuscrits.
  countries: [Mali]
  related: [Sahara]
- headword: Saint-Louis
  domain: cities
  kind: ville
  level: 4
  child: Vieille ville du Sénégal, construite sur une île au milieu du fleuve.
  text: Comptoir français fondé en 1659 près de l'embouchure du Sénégal. Ancienne capitale coloniale, cette ville de pêcheurs est menacée par l'érosion de son cordon littoral.
  countries: [Sénégal]
  otherNames: [Ndar]
- headword: Lagos
  domain: cities
  kind: ville
  level: 3
  child: Ville géante du Nigeria, pleine de minibus jaunes.
  text: Métropole économique et ancienne capitale du Nigeria, bâtie autour d'une lagune du golfe de Guinée. Cette mégapole en croissance rapide est un foyer du cinéma et de la musique africains.
  population: 16000000
  countries: [Nigeria]
  related: [Abuja]
- headword: Douala
  domain: cities
  kind: ville
  level: 4
  child: Grand port du Cameroun, où il fait chaud et très humide.
  text: Capitale économique camerounaise, sur l'estuaire du Wouri. Son port exporte bois, cacao et bananes, et dessert aussi le Tchad et la République centrafricaine.
  population: 4000000
  countries: [Cameroun]
- headword: Lubumbashi
  domain: cities
  kind: ville
  level: 4
  child: Grande ville d'Afrique, entourée de mines de cuivre.
  text: Métropole du Katanga, dans le sud-est de la République démocratique du Congo. Fondée par les Belges en 1910, elle commande une région riche en cuivre et en cobalt.
  population: 2800000
  countries: [République démocratique du Congo]
  formerNames: [Élisabethville]
- headword: Johannesburg
  domain: cities
  kind: ville
  level: 3
  child: Très grande ville d'Afrique du Sud, construite sur des mines d'or.
  text: Métropole économique sud-africaine, née en 1886 de la ruée vers l'or du Witwatersrand. L'apartheid y a laissé de forts contrastes entre quartiers aisés et townships, comme Soweto.
  countries: [Afrique du Sud]
- headword: Durban
  domain: cities
  kind: ville
  level: 4
  child: Grand port d'Afrique du Sud, aux plages pleines de surfeurs.
  text: Premier port à conteneurs sud-africain, sur l'océan Indien, dans le KwaZulu-Natal. La ville compte une importante communauté d'origine indienne, que défendit le jeune Gandhi.
  countries: [Afrique du Sud]
- headword: Dar es Salam
  domain: cities
  kind: ville
  level: 4
  child: Grand port de Tanzanie, dont le nom veut dire « maison de la paix ».
  text: Principale ville et ancienne capitale tanzanienne, sur l'océan Indien. En très forte croissance, elle sert de débouché à plusieurs pays enclavés, dont la Zambie.
  countries: [Tanzanie]
  related: [Dodoma]
- headword: Mombasa
  domain: cities
  kind: ville
  level: 4
  child: Port du Kenya, où des défenses d'éléphant géantes en métal enjambent une avenue.
  text: Premier port kényan, né sur une île de l'océan Indien. Cette vieille cité swahilie, disputée entre Portugais et Omanais, dessert aujourd'hui l'Ouganda et le Rwanda.
  population: 1400000
  countries: [Kenya]
- headword: Shanghai
  domain: cities
  kind: ville
  level: 2
  child: Ville géante de Chine, dont les tours s'illuminent au bord de l'eau.
  text: Capitale économique chinoise et premier port à conteneurs du monde, près de l'embouchure du Yangzi. Les gratte-ciel de Pudong y font face aux anciennes concessions étrangères.
  population: 29000000
  countries: [Chine]
  related: [Yangzi Jiang]
- headword: Canton
  domain: cities
  kind: ville
  level: 3
  child: Immense ville du sud de la Chine, réputée pour sa cuisine.
  text: Capitale du Guangdong, à la tête du delta de la rivière des Perles. Longtemps seul port chinois ouvert aux Européens, elle anime l'une des plus grandes régions industrielles du monde.
  countries: [Chine]
  otherNames: [Guangzhou]
  demonyms: [Cantonais, Cantonaise]
- headword: Shenzhen
  domain: cities
  kind: ville
  level: 4
  child: Ville de Chine toute récente, où l'on fabrique des téléphones.
  text: Ville voisine de Hong Kong, érigée en zone économique spéciale en 1980. Ce bourg rural est devenu en quelques décennies une mégapole de l'électronique et un port mondial.
  countries: [Chine]
  related: [zone franche]
- headword: Chongqing
  domain: cities
  kind: ville
  level: 4
  child: Ville de Chine tout en pente, où le métro traverse un immeuble.
  text: Métropole industrielle de la Chine intérieure, au confluent du Yangzi et du Jialing. Capitale du pays pendant la guerre contre le Japon, elle administre un territoire grand comme l'Autriche.
  countries: [Chine]
  related: [Yangzi Jiang]
- headword: Wuhan
  domain: cities
  kind: ville
  level: 4
  child: Grande ville du milieu de la Chine, pleine de lacs et de ponts.
  text: Capitale du Hubei, au confluent du Yangzi et du Han, carrefour industriel et universitaire. Les premiers cas de covid-19 y furent signalés à la fin de 2019.
  countries: [Chine]
- headword: Xi'an
  domain: cities
  kind: ville
  level: 4
  child: Ville de Chine, près de laquelle dort une armée de soldats en terre cuite.
  text: Capitale du Shaanxi et, autrefois, des empereurs Han et Tang. Point de départ des routes de la soie, elle est voisine du mausolée du premier empereur de Chine.
  countries: [Chine]
  formerNames: [Chang'an]
- headword: Chengdu
  domain: cities
  kind: ville
  level: 4
  child: Grande ville de Chine, où l'on élève des bébés pandas.
  text: Capitale du Sichuan, dans une plaine irriguée depuis plus de deux mille ans. Réputée pour sa cuisine épicée, elle est un pôle électronique et aéronautique de l'Ouest chinois.
  countries: [Chine]
- headword: Nankin
  domain: cities
  kind: ville
  level: 4
  child: Ville de Chine à longue muraille, dont le nom signifie « capitale du Sud ».
  text: Port du bas Yangzi, capitale des premiers Ming, puis de la Chine nationaliste. L'armée japonaise y commit un massacre de grande ampleur à partir de décembre 1937.
  countries: [Chine]
  otherNames: [Nanjing]
- headword: Lhassa
  domain: cities
  kind: ville
  level: 4
  child: Ville du Tibet, dominée par un immense palais blanc et rouge.
  text: Capitale historique du Tibet, à 3 650 mètres, sous contrôle chinois depuis 1951. Ville sainte du bouddhisme, elle fut la résidence du dalaï-lama jusqu'à son exil, en 1959.
  countries: [Chine]
- headword: Osaka
  domain: cities
  kind: ville
  level: 3
  child: Grande ville du Japon, avec un château blanc aux toits verts.
  text: Port et métropole marchande de l'ouest de Honshu. Avec Kobe et Kyoto, elle forme la deuxième région urbaine du Japon ; elle a accueilli deux Expositions universelles.
  population: 19000000
  countries: [Japon]
  related: [Honshu]
- headword: Kyoto
  domain: cities
  kind: ville
  level: 3
  child: Ville du Japon pleine de temples, dont l'un est couvert d'or.
  text: Capitale impériale du Japon de 794 à 1868. Largement épargnée par les bombardements, elle conserve des centaines de temples, de sanctuaires et de jardins.
  countries: [Japon]
  formerNames: [Heian-kyo]
- headword: Hiroshima
  domain: cities
  kind: ville
  level: 3
  child: Ville du Japon, où l'on plie des oiseaux en papier pour la paix.
  text: Port de la mer Intérieure, détruit le 6 août 1945 par la première bombe atomique employée dans une guerre, larguée par les États-Unis. Reconstruite, la ville milite pour le désarmement.
  countries: [Japon]
  related: [Nagasaki]
- headword: Nagasaki
  domain: cities
  kind: ville
  level: 3
  child: Port du Japon, aux maisons accrochées aux collines autour d'une baie.
  text: Port de Kyushu, seul ouvert aux Néerlandais pendant les deux siècles de fermeture du Japon. Il fut frappé le 9 août 1945 par la seconde bombe atomique américaine.
  countries: [Japon]
  related: [Hiroshima, Kyushu]
- headword: Sapporo
  domain: cities
  kind: ville
  level: 5
  child: Ville du Japon, où l'on sculpte des statues géantes dans la neige.
  text: Chef-lieu d'Hokkaido, tracé en damier à la fin du XIXe siècle. Très enneigée, la ville a reçu en 1972 les premiers Jeux olympiques d'hiver organisés en Asie.
  countries: [Japon]
  related: [Hokkaido]
- headword: Busan
  domain: cities
  kind: ville
  level: 4
  child: Grand port de Corée du Sud, avec un immense marché aux poissons.
  text: Deuxième ville sud-coréenne, face au Japon, et l'un des premiers ports à conteneurs du monde. Elle servit de capitale provisoire pendant la guerre de Corée.
  population: 3400000
  countries: [Corée du Sud]
  otherNames: [Pusan]
- headword: Bombay
  domain: cities
  kind: ville
  level: 3
  child: Ville géante de l'Inde, où l'on tourne des films pleins de danses.
  text: Capitale économique de l'Inde, sur la mer d'Arabie. Port, place boursière et centre du cinéma de Bollywood, elle juxtapose tours de luxe et immenses bidonvilles.
  population: 21000000
  countries: [Inde]
  otherNames: [Mumbai]
- headword: Delhi
  domain: cities
  kind: ville
  level: 3
  child: Immense ville de l'Inde, avec un grand fort de pierre rouge.
  text: Mégapole du nord de l'Inde, sur la Yamuna, qui englobe la capitale fédérale. Ancien siège de sultans et d'empereurs moghols, elle souffre d'une très forte pollution de l'air.
  population: 32000000
  countries: [Inde]
  related: [New Delhi]
- headword: Calcutta
  domain: cities
  kind: ville
  level: 3
  child: Très grande ville de l'Inde, avec un marché aux fleurs sous un pont géant.
  text: Métropole du Bengale-Occidental, sur un bras du delta du Gange. Capitale de l'Inde britannique jusqu'en 1911, elle reste un grand foyer intellectuel, marqué par la pauvreté.
  countries: [Inde]
  otherNames: [Kolkata]
  related: [Gange]
- headword: Bangalore
  domain: cities
  kind: ville
  level: 4
  child: Grande ville de l'Inde, où l'on invente des programmes pour les ordinateurs.
  text: Capitale du Karnataka, à 900 mètres sur le plateau du Deccan. Premier pôle indien de l'informatique et de l'industrie spatiale, elle connaît une croissance très rapide.
  population: 13000000
  countries: [Inde]
  otherNames: [Bengaluru]
- headword: Chennai
  domain: cities
  kind: ville
  level: 4
  child: Grande ville du sud de l'Inde, bordée d'une très longue plage.
  text: Capitale du Tamil Nadu, sur le golfe du Bengale, née d'un comptoir anglais en 1639. Foyer de la culture tamoule, elle est un grand centre de l'automobile.
  population: 12000000
  countries: [Inde]
  formerNames: [Madras]
- headword: Bénarès
  domain: cities
  kind: ville
  level: 4
  child: Ville de l'Inde, où l'on descend de grands escaliers pour prier dans le fleuve.
  text: Principale ville sainte de l'hindouisme, sur le Gange. Les pèlerins se baignent depuis ses quais en gradins, les ghats, où ont aussi lieu les crémations.
  population: 1700000
  countries: [Inde]
  otherNames: [Varanasi]
  related: [Gange]
- headword: Pondichéry
  domain: cities
  kind: ville
  level: 4
  child: Ville de l'Inde, où des rues portent encore des noms français.
  text: Port de la côte de Coromandel, comptoir français à partir de 1674. Chef-lieu des Établissements français de l'Inde, il fut remis à l'Union indienne en 1954.
  countries: [Inde]
  otherNames: [Puducherry]
- headword: Karachi
  domain: cities
  kind: ville
  level: 4
  child: Ville géante du Pakistan, où roulent des bus couverts de dessins.
  text: Principale ville et premier port du Pakistan, à l'ouest du delta de l'Indus. Première capitale du pays, elle a grossi avec l'arrivée des réfugiés de la partition de 1947.
  population: 19000000
  countries: [Pakistan]
- headword: Lahore
  domain: cities
  kind: ville
  level: 4
  child: Grande ville du Pakistan, avec une immense mosquée rouge et des jardins.
  text: Capitale du Pendjab pakistanais, proche de la frontière indienne. Ancienne résidence des empereurs moghols, elle est le principal foyer culturel du pays.
  population: 14000000
  countries: [Pakistan]
- headword: Hô Chi Minh-Ville
  domain: cities
  kind: ville
  level: 3
  child: La plus grande ville du Vietnam, où circulent des millions de scooters.
  text: Métropole économique vietnamienne, au nord du delta du Mékong. Capitale de la Cochinchine française, puis du Sud-Vietnam jusqu'en 1975, elle a été rebaptisée l'année suivante.
  countries: [Vietnam]
  formerNames: [Saïgon]
- headword: Rangoun
  domain: cities
  kind: ville
  level: 4
  child: Grande ville de Birmanie, où brille une immense pagode dorée.
  text: Principale ville et premier port birmans, à l'est du delta de l'Irrawaddy. Dominée par la pagode Shwedagon, elle fut la capitale du pays jusqu'en 2005.
  population: 5600000
  countries: [Birmanie]
  otherNames: [Yangon]
  related: [Naypyidaw]
- headword: Dubaï
  domain: cities
  kind: ville
  level: 2
  child: Ville du désert, avec une tour si haute qu'elle dépasse les nuages.
  text: Ville la plus peuplée des Émirats arabes unis, sur le golfe Persique. Carrefour aérien, portuaire et touristique dominé par la Burj Khalifa, elle est habitée surtout par des étrangers.
  countries: [Émirats arabes unis]
  related: [hub]
- headword: La Mecque
  domain: cities
  kind: ville
  level: 2
  child: Ville d'Arabie vers laquelle les musulmans se tournent pour prier.
  text: Première ville sainte de l'islam et lieu de naissance de Mahomet, dans le Hedjaz. Interdite aux non-musulmans, elle accueille chaque année le grand pèlerinage autour de la Kaaba.
  population: 2300000
  countries: [Arabie saoudite]
  related: [Médine]
- headword: Médine
  domain: cities
  kind: ville
  level: 3
  child: Ville d'Arabie, où une mosquée au dôme vert attire les pèlerins.
  text: Deuxième ville sainte de l'islam, dans une oasis du Hedjaz. Mahomet s'y réfugia en 622, point de départ du calendrier musulman, et y fut enterré.
  population: 1500000
  countries: [Arabie saoudite]
  formerNames: [Yathrib]
  related: [La Mecque]
- headword: Djeddah
  domain: cities
  kind: ville
  level: 4
  child: Grand port d'Arabie, où arrivent des pèlerins du monde entier.
  text: Deuxième ville saoudienne et principal port de la mer Rouge. Porte d'entrée de La Mecque, elle conserve de hautes maisons de corail aux balcons de bois.
  countries: [Arabie saoudite]
  related: [mer Rouge]
- headword: Tel-Aviv
  domain: cities
  kind: ville
  level: 3
  child: Grande ville d'Israël, aux immeubles blancs le long de la plage.
  text: Métropole économique israélienne, fondée en 1909 près du vieux port de Jaffa. Pôle de haute technologie, elle accueille avec sa banlieue la plupart des ambassades.
  population: 4300000
  countries: [Israël]
- headword: Gaza
  domain: cities
  kind: ville
  level: 3
  child: Ville palestinienne au bord de la mer, très abîmée par la guerre.
  text: Principale ville de l'étroit territoire palestinien qui porte son nom. Elle a été en grande partie détruite par l'offensive israélienne consécutive à l'attaque du Hamas du 7 octobre 2023.
  countries: [Palestine]
  related: [Israël]
- headword: Alep
  domain: cities
  kind: ville
  level: 4
  child: Très vieille ville de Syrie, connue pour son savon au laurier.
  text: Métropole du nord de la Syrie, cité marchande habitée depuis des millénaires. Les combats de 2012 à 2016 ont ravagé ses souks, au pied de la citadelle.
  countries: [Syrie]
- headword: Mossoul
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Irak, qui a donné son nom à un tissu léger, la mousseline.
  text: Métropole du nord de l'Irak, sur le Tigre, près des ruines de Ninive. Tenue par le groupe État islamique de 2014 à 2017, elle fut dévastée lors de sa reprise.
  population: 1800000
  countries: [Irak]
- headword: Ispahan
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Iran, aux coupoles couvertes de carreaux bleus.
  text: Ville-oasis du plateau iranien. Le chah Abbas Ier en fit sa capitale à la fin du XVIe siècle et l'orna d'une immense place, de mosquées et de ponts.
  population: 2300000
  countries: [Iran]
- headword: Izmir
  domain: cities
  kind: ville
  level: 4
  child: Grand port de Turquie, d'où partent figues et raisins secs.
  text: Troisième ville de Turquie, au fond d'un golfe de la mer Égée. Ce port cosmopolite perdit ses populations grecque et arménienne en 1922, année où un incendie le ravagea.
  population: 3100000
  countries: [Turquie]
  formerNames: [Smyrne]
- headword: Samarcande
  domain: cities
  kind: ville
  level: 4
  child: Ville aux coupoles turquoise, où s'arrêtaient les caravanes de chameaux.
  text: Oasis d'Ouzbékistan et grande étape des routes de la soie. Tamerlan en fit sa capitale au XIVe siècle ; trois écoles coraniques monumentales encadrent sa place du Régistan.
  countries: [Ouzbékistan]
- headword: Almaty
  domain: cities
  kind: ville
  level: 5
  child: Grande ville du Kazakhstan, près de montagnes où poussent des pommiers sauvages.
  text: Principale ville et centre financier du Kazakhstan, au pied des Tian Shan. Née d'un fort russe en 1854, elle fut la capitale du pays jusqu'en 1997.
  population: 2200000
  countries: [Kazakhstan]
  formerNames: [Alma-Ata]
  related: [Astana]
- headword: Vladivostok
  domain: cities
  kind: ville
  level: 4
  child: Port du bout de la Russie, à une semaine de train de Moscou.
  text: Port de l'Extrême-Orient russe, fondé en 1860 sur la mer du Japon. Terminus du Transsibérien, il est la base principale de la flotte du Pacifique.
  population: 600000
  countries: [Russie]
- headword: Novossibirsk
  domain: cities
  kind: ville
  level: 5
  child: La plus grande ville de Sibérie, aux hivers très longs.
  text: Troisième ville de Russie, née en 1893 là où le Transsibérien franchit l'Ob. Centre industriel, elle abrite la cité scientifique d'Akademgorodok.
  population: 1700000
  countries: [Russie]
- headword: Aden
  domain: cities
  kind: ville
  level: 4
  child: Port du Yémen, construit dans le cratère d'un vieux volcan.
  text: Port proche de l'entrée de la mer Rouge, escale britannique de 1839 à 1967. Ancienne capitale du Yémen du Sud, elle fut désignée en 2015 siège provisoire du gouvernement.
  population: 1100000
  countries: [Yémen]
  related: [Sanaa]
