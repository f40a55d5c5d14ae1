- headword: mer d'Arabie
  domain: seas
  kind: mer
  level: 3
  child: Grande mer chaude, à l'ouest de l'Inde.
  text: Partie nord-ouest de l'océan Indien. Les vents de mousson y portent le commerce depuis l'Antiquité ; les pétroliers du Golfe la traversent aujourd'hui.
  area: 3860000
  countries: [Inde, Pakistan, Iran, Oman, Yémen, Somalie]
  related: [océan Indien]
  otherNames: [mer d'Oman]
- headword: golfe d'Oman
  domain: seas
  kind: golfe
  level: 4
  child: Bras de mer par où sortent les grands bateaux chargés de pétrole.
  text: Il relie la mer d'Arabie au détroit d'Ormuz. Mascate, Fujaïrah et Tchabahar en sont les principaux ports.
  countries: [Oman, Iran, Émirats arabes unis, Pakistan]
  related: [détroit d'Ormuz]
- headword: détroit d'Ormuz
  domain: seas
  kind: détroit
  level: 3
  child: Passage de mer étroit, entre l'Iran et l'Arabie, emprunté par les pétroliers.
  text: Seule issue du golfe Persique, il est vital pour le commerce mondial du pétrole et du gaz liquéfié. Chaque crise régionale y menace la navigation.
  countries: [Iran, Oman, Émirats arabes unis]
  related: [golfe Persique]
- headword: golfe d'Aden
  domain: seas
  kind: golfe
  level: 4
  child: Bras de mer entre l'Arabie et la pointe est de l'Afrique.
  text: Il relie l'océan Indien à la mer Rouge, sur la route de Suez. La piraterie y a suscité des patrouilles internationales à partir de 2008.
  countries: [Yémen, Somalie, Djibouti]
  related: [Bab-el-Mandeb]
- headword: Bab-el-Mandeb
  domain: seas
  kind: détroit
  level: 4
  child: Passage de mer dont le nom veut dire « porte des larmes ».
  text: Entrée sud de la mer Rouge, large d'une trentaine de kilomètres et divisée par l'île de Périm. Plusieurs puissances le surveillent depuis leurs bases de Djibouti.
  countries: [Yémen, Djibouti, Érythrée]
  related: [mer Rouge, canal de Suez]
- headword: golfe d'Aqaba
  domain: seas
  kind: golfe
  level: 4
  child: Bras de mer étroit, plein de coraux, entre deux déserts.
  text: Branche nord-est de la mer Rouge, à l'est du Sinaï. Il offre à la Jordanie son seul accès maritime et à Israël le port d'Eilat.
  depth: 1850
  countries: [Égypte, Israël, Jordanie, Arabie saoudite]
  related: [mer Rouge]
  otherNames: [golfe d'Eilat]
- headword: golfe de Suez
  domain: seas
  kind: golfe
  level: 4
  child: Bras de la mer Rouge qui conduit les bateaux vers un célèbre canal.
  text: Fossé peu profond situé entre l'Afrique et le Sinaï. Il concentre une part importante de la production pétrolière égyptienne.
  length: 300
  countries: [Égypte]
  related: [canal de Suez]
- headword: détroit de Tiran
  domain: seas
  kind: détroit
  level: 6
  child: Petit passage de mer, encombré de récifs de corail.
  text: Il commande l'entrée du golfe d'Aqaba. Sa fermeture aux navires israéliens par l'Égypte, en mai 1967, fut l'un des déclencheurs de la guerre des Six Jours.
  countries: [Égypte, Arabie saoudite]
  related: [golfe d'Aqaba]
- headword: golfe de Tadjourah
  domain: seas
  kind: golfe
  level: 6
  child: Bras de mer de Djibouti, où viennent les requins-baleines.
  text: Extrémité occidentale du golfe d'Aden, par laquelle une dorsale océanique pénètre dans le continent africain. Il se termine par l'anse du Ghoubbet.
  countries: [Djibouti]
  related: [lac Assal]
- headword: golfe du Bengale
  domain: seas
  kind: golfe
  level: 3
  child: Immense creux de l'océan, à l'est de l'Inde.
  text: Partie nord-est de l'océan Indien, qui reçoit le Gange et le Brahmapoutre. Ses cyclones frappent des côtes basses et très peuplées.
  area: 2170000
  countries: [Inde, Bangladesh, Birmanie, Sri Lanka]
  related: [Gange, océan Indien]
- headword: mer d'Andaman
  domain: seas
  kind: mer
  level: 4
  child: Mer chaude bordée de plages et de rochers, à l'ouest de la Thaïlande.
  text: Bassin de l'océan Indien isolé par un arc d'îles, à l'entrée du détroit de Malacca. Le tsunami de décembre 2004 a ravagé ses rivages.
  countries: [Birmanie, Thaïlande, Malaisie, Indonésie, Inde]
  related: [détroit de Malacca]
- headword: mer des Laquedives
  domain: seas
  kind: mer
  level: 5
  child: Mer toujours chaude, entre l'Inde et les Maldives.
  text: Partie de l'océan Indien qui baigne le Kerala et l'ouest du Sri Lanka. Une longue chaîne d'atolls la limite à l'ouest.
  countries: [Inde, Maldives, Sri Lanka]
  related: [océan Indien]
- headword: détroit de Palk
  domain: seas
  kind: détroit
  level: 5
  child: Passage de mer peu profond, entre l'Inde et le Sri Lanka.
  text: Il sépare le Tamil Nadu de la péninsule de Jaffna. Au sud, les bancs du pont d'Adam interdisent le passage aux grands navires.
  countries: [Inde, Sri Lanka]
  related: [golfe du Bengale]
- headword: golfe de Mannar
  domain: seas
  kind: golfe
  level: 6
  child: Coin de mer où des plongeurs cherchaient des perles, au sud de l'Inde.
  text: Baie ouverte entre la pointe de l'Inde et le Sri Lanka. Ses récifs et ses herbiers, classés en réserve de biosphère, abritent des dugongs.
  countries: [Inde, Sri Lanka]
  related: [détroit de Palk]
- headword: détroit de Malacca
  domain: seas
  kind: détroit
  level: 3
  child: Long couloir de mer d'Asie, où les cargos passent à la file.
  text: Entre la péninsule Malaise et Sumatra, il est la route la plus directe de l'océan Indien à la mer de Chine. L'approvisionnement de l'Asie orientale en dépend.
  countries: [Malaisie, Indonésie, Singapour, Thaïlande]
  related: [Sumatra, détroit de Singapour]
- headword: détroit de Singapour
  domain: seas
  kind: détroit
  level: 5
  child: Passage de mer où des centaines de bateaux attendent devant un port géant.
  text: Il prolonge le détroit de Malacca vers la mer de Chine méridionale, au nord des îles Riau. Son chenal étroit concentre un trafic intense.
  countries: [Singapour, Indonésie, Malaisie]
  related: [détroit de Malacca]
- headword: détroit de la Sonde
  domain: seas
  kind: détroit
  level: 5
  child: Passage de mer entre Java et Sumatra, avec un volcan au milieu.
  text: Il relie la mer de Java à l'océan Indien. Ses hauts-fonds et ses courants gênent les grands navires ; le Krakatoa s'y dresse.
  countries: [Indonésie]
  related: [Krakatoa]
- headword: détroit de Lombok
  domain: seas
  kind: détroit
  level: 6
  child: Passage de mer profond, juste à l'est de Bali.
  text: Route des navires trop gros pour Malacca. La ligne Wallace, qui sépare les faunes d'affinités asiatique et australienne, le traverse.
  countries: [Indonésie]
  related: [Bali]
- headword: détroit de Macassar
  domain: seas
  kind: détroit
  level: 6
  child: Large couloir de mer entre deux grandes îles d'Indonésie.
  text: Il sépare Bornéo de Célèbes. C'est le principal chemin des eaux chaudes qui s'écoulent du Pacifique vers l'océan Indien.
  countries: [Indonésie]
  related: [Bornéo]
  otherNames: [détroit de Makassar]
- headword: golfe de Thaïlande
  domain: seas
  kind: golfe
  level: 4
  child: Mer chaude et peu profonde, au sud de Bangkok.
  text: Annexe de la mer de Chine méridionale, qui reçoit le Chao Phraya. Pêche, gaz naturel et tourisme insulaire s'y partagent l'espace.
  area: 320000
  countries: [Thaïlande, Cambodge, Vietnam, Malaisie]
  related: [Chao Phraya]
  otherNames: [golfe de Siam]
- headword: golfe du Tonkin
  domain: seas
  kind: golfe
  level: 5
  child: Coin de mer entre le nord du Vietnam et une grande île chinoise.
  text: Bassin peu profond fermé par Hainan. Des incidents navals, dont l'un n'eut pas lieu, y servirent en 1964 à justifier l'engagement militaire américain.
  countries: [Vietnam, Chine]
  related: [baie d'Along]
- headword: baie d'Along
  domain: seas
  kind: baie
  level: 3
  child: Mer verte du Vietnam, d'où sortent des centaines de rochers géants.
  text: Paysage karstique envahi par la mer, dans le golfe du Tonkin. Ses pitons calcaires, creusés de grottes, sont inscrits au patrimoine mondial.
  area: 1550
  countries: [Vietnam]
  related: [golfe du Tonkin]
  otherNames: [baie de Ha Long, baie d'Halong]
- headword: mer de Chine orientale
  domain: seas
  kind: mer
  level: 4
  child: Mer qui s'étend entre Shanghai et le sud du Japon.
  text: Mer bordière du Pacifique, fermée par les Ryukyu. Les îlots Senkaku, ou Diaoyu, administrés par le Japon, y sont revendiqués par la Chine et Taïwan.
  countries: [Chine, Japon, Corée du Sud, Taïwan]
  related: [Yangzi Jiang]
- headword: mer Jaune
  domain: seas
  kind: mer
  level: 3
  child: Mer d'Asie colorée par la boue des fleuves.
  text: Mer peu profonde entre la Chine et la Corée, teintée par les limons. Ses immenses vasières sont une étape vitale pour les oiseaux migrateurs.
  area: 380000
  countries: [Chine, Corée du Nord, Corée du Sud]
  related: [fleuve Jaune]
- headword: mer de Bohai
  domain: seas
  kind: golfe
  level: 5
  child: Petite mer presque fermée, la plus proche de Pékin.
  text: Fond de la mer Jaune, entre les péninsules du Liaodong et du Shandong. Elle reçoit le fleuve Jaune et dessert le grand port de Tianjin.
  area: 78000
  countries: [Chine]
  related: [mer Jaune]
- headword: détroit de Taïwan
  domain: seas
  kind: détroit
  level: 4
  child: Large passage de mer entre la côte chinoise et une grande île.
  text: Voie maritime majeure entre les deux mers de Chine. Il sépare le continent d'une île gouvernée séparément depuis 1949 et revendiquée par Pékin.
  countries: [Chine, Taïwan]
  related: [mer de Chine méridionale]
  otherNames: [détroit de Formose]
- headword: détroit de Luçon
  domain: seas
  kind: détroit
  level: 6
  child: Passage de mer semé d'îles, au nord des Philippines.
  text: Il relie la mer des Philippines à la mer de Chine méridionale. Profond et stratégique, il est parcouru par de nombreux câbles sous-marins.
  countries: [Philippines, Taïwan]
  related: [mer des Philippines]
- headword: mer du Japon
  domain: seas
  kind: mer
  level: 3
  child: Mer presque fermée par de grandes îles, à l'est de la Corée.
  text: Mer bordière profonde, aux marées faibles, qui baigne Vladivostok. Son nom est contesté par les deux Corées, Séoul demandant l'usage de « mer de l'Est ».
  area: 978000
  depth: 3740
  countries: [Japon, Russie, Corée du Nord, Corée du Sud]
  related: [détroit de Corée]
  otherNames: [mer de l'Est]
- headword: détroit de Corée
  domain: seas
  kind: détroit
  level: 5
  child: Passage de mer que les ferries traversent de Busan vers le Japon.
  text: Large d'environ 200 kilomètres, il est divisé par l'île de Tsushima. La flotte japonaise y détruisit l'escadre russe en 1905.
  countries: [Corée du Sud, Japon]
  related: [mer du Japon]
- headword: mer intérieure de Seto
  domain: seas
  kind: mer
  level: 5
  child: Mer calme du Japon, remplie de petites îles.
  text: Enserrée par Honshu, Shikoku et Kyushu, elle borde Osaka, Kobe et Hiroshima. Trois séries de ponts franchissent cet axe industriel.
  countries: [Japon]
  related: [Honshu]
- headword: détroit de Tsugaru
  domain: seas
  kind: détroit
  level: 6
  child: Passage de mer du Japon, sous lequel roule un train.
  text: Il sépare Honshu de Hokkaido. Le tunnel ferroviaire du Seikan, long de près de 54 kilomètres, passe dessous depuis 1988.
  countries: [Japon]
  related: [Honshu]
- headword: baie de Tokyo
  domain: seas
  kind: baie
  level: 4
  child: Coin de mer entouré par une ville géante, au Japon.
  text: Baie du Pacifique bordée par Yokohama, Kawasaki et Chiba. Ses rives, gagnées sur l'eau par des terre-pleins, portent ports, usines et aéroport.
  countries: [Japon]
  related: [Tokyo]
- headword: mer d'Okhotsk
  domain: seas
  kind: mer
  level: 4
  child: Mer froide et brumeuse de Russie, où l'on pêche des crabes géants.
  text: Mer bordière du Pacifique, fermée par le Kamtchatka et les Kouriles. Sa banquise dérive en hiver jusqu'aux côtes de Hokkaido.
  area: 1580000
  countries: [Russie, Japon]
  related: [Amour]
- headword: mer des Philippines
  domain: seas
  kind: mer
  level: 4
  child: Immense mer très profonde, où naissent de grosses tempêtes.
  text: Partie occidentale du Pacifique, limitée à l'est par l'arc des Mariannes et bordée de fosses. Ses eaux chaudes engendrent de nombreux typhons.
  countries: [Philippines, Taïwan, Japon, Palaos]
  related: [océan Pacifique]
- headword: fosse des Mariannes
  domain: seas
  kind: fosse océanique
  level: 3
  child: L'endroit le plus profond de tous les océans, où il fait tout noir.
  text: Sillon du Pacifique occidental, où une plaque plonge sous une autre. Jacques Piccard et Don Walsh en atteignirent le fond en 1960, à bord du Trieste.
  length: 2550
  depth: 10900
  countries: [Guam, Îles Mariannes du Nord, Micronésie]
  related: [océan Pacifique]
- headword: mer de Java
  domain: seas
  kind: mer
  level: 4
  child: Mer chaude et peu profonde, au milieu des îles d'Indonésie.
  text: Située au sud de Bornéo, elle recouvre une plaine émergée pendant les glaciations. Jakarta et Surabaya en sont les grands ports.
  countries: [Indonésie]
  related: [Java, Bornéo]
- headword: mer de Célèbes
  domain: seas
  kind: mer
  level: 5
  child: Mer profonde d'Asie, où nagent tortues et poissons multicolores.
  text: Bassin compris entre Bornéo, Mindanao et Sulawesi. Il appartient au Triangle de corail, la région marine la plus riche en espèces.
  countries: [Indonésie, Philippines, Malaisie]
  related: [mer de Sulu]
- headword: mer de Sulu
  domain: seas
  kind: mer
  level: 5
  child: Mer des Philippines où des familles vivent sur des bateaux.
  text: Bassin fermé par Palawan, Bornéo et les Visayas, parcouru par les Bajaus, nomades de la mer. Les récifs de Tubbataha en occupent le centre.
  countries: [Philippines, Malaisie]
  related: [mer de Célèbes]
- headword: mer de Banda
  domain: seas
  kind: mer
  level: 5
  child: Mer d'Indonésie, autour des îles d'où vient la noix de muscade.
  text: Bassin très profond du sud des Moluques, bordé d'un arc volcanique. Les Européens s'y disputèrent le commerce des épices au XVIIe siècle.
  countries: [Indonésie]
  related: [mer des Moluques]
- headword: mer des Moluques
  domain: seas
  kind: mer
  level: 6
  child: Mer d'Indonésie dont le fond tremble souvent.
  text: Située entre Célèbes et Halmahera, elle est prise entre deux arcs volcaniques qui se rapprochent, ce qui provoque de fréquents séismes.
  countries: [Indonésie]
  related: [mer de Banda]
- headword: mer de Florès
  domain: seas
  kind: mer
  level: 6
  child: Mer qui borde l'île des dragons de Komodo.
  text: Bassin profond entre Célèbes et les petites îles de la Sonde. Il relie la mer de Java à celle de Banda et porte de grands atolls.
  countries: [Indonésie]
  related: [mer de Java]
- headword: mer de Timor
  domain: seas
  kind: mer
  level: 5
  child: Mer chaude au nord-ouest de l'Australie.
  text: Partie de l'océan Indien riche en hydrocarbures. Un traité de 2018 y a fixé la frontière maritime, longtemps disputée, entre Canberra et Dili.
  countries: [Australie, Timor oriental, Indonésie]
  related: [mer d'Arafura]
- headword: mer d'Arafura
  domain: seas
  kind: mer
  level: 5
  child: Mer peu profonde entre l'Australie et la Nouvelle-Guinée.
  text: Elle recouvre un plateau continental qui, émergé pendant les glaciations, unissait les deux terres. Ses eaux sont intensément pêchées, notamment pour la crevette.
  countries: [Australie, Indonésie, Papouasie-Nouvelle-Guinée]
  related: [détroit de Torres]
- headword: golfe de Carpentarie
  domain: seas
  kind: golfe
  level: 5
  child: Grand creux dans la côte nord de l'Australie, où vivent des crocodiles.
  text: Bassin peu profond entre la terre d'Arnhem et la péninsule du cap York. Ses rives de mangroves avoisinent des mines de bauxite et de manganèse.
  area: 300000
  countries: [Australie]
  related: [mer d'Arafura]
- headword: détroit de Torres
  domain: seas
  kind: détroit
  level: 5
  child: Passage de mer plein d'îles et de récifs, au nord de l'Australie.
  text: Large d'environ 150 kilomètres, il relie la mer de Corail à celle d'Arafura. Ses insulaires forment un peuple autochtone distinct des Aborigènes.
  countries: [Australie, Papouasie-Nouvelle-Guinée]
  related: [mer de Corail]
- headword: Grande Barrière de corail
  domain: seas
  kind: récif corallien
  level: 2
  child: Immense jardin sous la mer, plein de poissons colorés, près de l'Australie.
  text: Le plus grand ensemble corallien du monde, formé de près de 3 000 récifs au large du Queensland. Le réchauffement de l'eau y provoque des blanchissements répétés.
  length: 2300
  area: 344000
  countries: [Australie]
  related: [mer de Corail]
- headword: mer de Tasman
  domain: seas
  kind: mer
  level: 4
  child: Mer agitée entre l'Australie et la Nouvelle-Zélande.
  text: Partie du Pacifique Sud, large d'environ 2 000 kilomètres. Elle porte le nom du navigateur néerlandais qui la traversa en 1642.
  area: 2300000
  countries: [Australie, Nouvelle-Zélande]
  related: [Tasmanie]
- headword: détroit de Bass
  domain: seas
  kind: détroit
  level: 5
  child: Passage de mer aux grosses vagues, entre l'Australie et la Tasmanie.
  text: Bras de mer peu profond, exposé aux vents d'ouest. Sa submersion, à la fin de la dernière glaciation, isola les Aborigènes tasmaniens.
  countries: [Australie]
  related: [Tasmanie]
- headword: Grande Baie australienne
  domain: seas
  kind: baie
  level: 5
  child: Immense courbe de la côte d'Australie, bordée de falaises.
  text: Large rentrant du sud du continent, au pied de la plaine de Nullarbor. Les baleines franches australes viennent y mettre bas en hiver.
  countries: [Australie]
  related: [océan Indien]
- headword: détroit de Cook
  domain: seas
  kind: détroit
  level: 5
  child: Passage de mer très venté, entre les deux grandes îles de Nouvelle-Zélande.
  text: Large de 22 kilomètres au plus étroit, il est parcouru de forts courants. Des ferries le traversent entre Wellington et Picton.
  countries: [Nouvelle-Zélande]
  related: [mer de Tasman]
- headword: baie Shark
  domain: seas
  kind: baie
  level: 6
  child: Coin de mer d'Australie où des dugongs broutent des prairies sous l'eau.
  text: Baie de la côte ouest, inscrite au patrimoine mondial. Ses eaux très salées abritent des stromatolithes, constructions microbiennes semblables aux plus anciennes traces de vie.
  countries: [Australie]
  related: [océan Indien]
  otherNames: [baie des Requins]
- headword: baie de Sydney
  domain: seas
  kind: baie
  level: 4
  child: Port naturel d'Australie, avec un opéra en forme de voiles.
  text: Vallée ennoyée aux multiples anses, franchie par un grand pont en arc. La première colonie britannique d'Australie s'y établit en 1788.
  countries: [Australie]
  related: [Sydney]
  otherNames: [Port Jackson]
- headword: mer des Salomon
  domain: seas
  kind: mer
  level: 6
  child: Mer chaude du Pacifique, à l'est de la Nouvelle-Guinée.
  text: Bassin bordé au nord par la profonde fosse de Nouvelle-Bretagne. Japonais et Alliés s'y livrèrent de durs combats de 1942 à 1944.
  area: 720000
  countries: [Papouasie-Nouvelle-Guinée, Îles Salomon]
  related: [mer de Corail]
- headword: mer de Bismarck
  domain: seas
  kind: mer
  level: 6
  child: Mer du Pacifique entourée d'îles et de volcans.
  text: Située au nord-est de la Nouvelle-Guinée, elle doit son nom à la colonisation allemande. Riche en thons, elle recèle des sources hydrothermales.
  countries: [Papouasie-Nouvelle-Guinée]
  related: [Nouvelle-Guinée]
- headword: lagon de Nouvelle-Calédonie
  domain: seas
  kind: lagon
  level: 4
  child: Immense piscine naturelle turquoise, protégée par un mur de corail.
  text: L'un des plus vastes lagons du monde, ceint d'environ 1 600 kilomètres de récifs. Refuge de dugongs et de tortues, il est en partie inscrit au patrimoine mondial.
  area: 24000
  countries: [Nouvelle-Calédonie]
  related: [mer de Corail, lagon]
- headword: golfe de Guinée
  domain: seas
  kind: golfe
  level: 3
  child: Grand creux de l'océan, dans la côte ouest de l'Afrique.
  text: Partie de l'Atlantique où l'équateur croise le méridien de Greenwich. Riche en pétrole, il est bordé de métropoles comme Lagos, Accra et Abidjan.
  countries: [Côte d'Ivoire, Ghana, Togo, Bénin, Nigeria, Cameroun, Guinée équatoriale, Gabon, Sao Tomé-et-Principe]
  related: [Niger#fleuve]
- headword: golfe du Bénin
  domain: seas
  kind: golfe
  level: 5
  child: Longue courbe de plages et de cocotiers, en Afrique de l'Ouest.
  text: Partie du golfe de Guinée située à l'ouest du delta du Niger. Son rivage, l'ancienne côte des Esclaves, fut un foyer majeur de la traite atlantique.
  countries: [Ghana, Togo, Bénin, Nigeria]
  related: [golfe de Guinée]
  otherNames: [baie du Bénin]
- headword: canal du Mozambique
  domain: seas
  kind: bras de mer
  level: 4
  child: Large couloir de mer entre l'Afrique et Madagascar.
  text: Partie de l'océan Indien qui baigne les Comores et Mayotte. Route des navires contournant l'Afrique, il recèle de grands gisements de gaz.
  length: 1600
  countries: [Mozambique, Madagascar, Comores, Mayotte]
  related: [océan Indien]
- headword: banc d'Arguin
  domain: seas
  kind: haut-fond
  level: 5
  child: Mer très peu profonde au bord du Sahara, couverte d'oiseaux.
  text: Zone de vasières et d'herbiers de la côte mauritanienne, protégée par un parc national. La frégate la Méduse s'y échoua en 1816.
  countries: [Mauritanie]
  related: [océan Atlantique]
- headword: baie de la Table
  domain: seas
  kind: baie
  level: 6
  child: Coin de mer devant la ville du Cap, au pied d'une montagne plate.
  text: Mouillage où les Néerlandais fondèrent en 1652 une escale sur la route des Indes. Robben Island, où Mandela fut emprisonné, en marque l'entrée.
  countries: [Afrique du Sud]
  related: [montagne de la Table]
- headword: baie d'Antongil
  domain: seas
  kind: baie
  level: 6
  child: Coin de mer de Madagascar où naissent des bébés baleines.
  text: Profonde échancrure du nord-est de l'île, abritée par la presqu'île forestière de Masoala. Les baleines à bosse s'y reproduisent pendant l'hiver austral.
  countries: [Madagascar]
  related: [océan Indien]
