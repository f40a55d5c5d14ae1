- headword: pas de Calais
  domain: seas
  kind: détroit
  level: 2
  child: Passage de mer étroit entre la France et l'Angleterre, avec un tunnel dessous.
  text: Large d'environ 33 kilomètres, il relie la Manche à la mer du Nord. C'est l'une des voies maritimes les plus fréquentées du monde.
  countries: [France, Royaume-Uni]
  related: [Manche, mer du Nord]
  otherNames: [détroit de Douvres]
- headword: mer d'Iroise
  domain: seas
  kind: mer
  level: 4
  child: Mer agitée du bout de la Bretagne, gardée par de nombreux phares.
  text: Partie de l'Atlantique comprise entre Ouessant et l'île de Sein, aux courants violents. Le premier parc naturel marin français y fut créé en 2007.
  countries: [France]
  related: [rade de Brest]
- headword: mer Celtique
  domain: seas
  kind: mer
  level: 4
  child: Morceau d'océan entre la Bretagne et l'Irlande.
  text: Mer bordière de l'Atlantique, à l'entrée de la Manche. Son large plateau continental est une grande zone de pêche pour les flottes bretonnes et irlandaises.
  countries: [Irlande, Royaume-Uni, France]
  related: [Manche]
- headword: golfe du Lion
  domain: seas
  kind: golfe
  level: 3
  child: Grand creux de la côte, dans le sud de la France, bordé de plages.
  text: Partie de la Méditerranée comprise entre la Catalogne et la Provence, balayée par le mistral et la tramontane. Sa côte basse est jalonnée de lagunes.
  countries: [France, Espagne]
  related: [Rhône, étang de Thau]
- headword: golfe du Morbihan
  domain: seas
  kind: golfe
  level: 3
  child: Petite mer bretonne presque fermée, remplie d'îles.
  text: Ancien réseau de vallées ennoyé, au sud de Vannes, ouvert par un goulet aux courants puissants. Son nom signifie petite mer en breton.
  area: 115
  countries: [France]
  related: [baie de Quiberon]
- headword: baie du Mont-Saint-Michel
  domain: seas
  kind: baie
  level: 2
  child: Immense plage où la mer vient entourer un rocher et son abbaye.
  text: Entre Bretagne et Normandie, elle connaît des marées parmi les plus fortes d'Europe, proches de 14 mètres. Moules, huîtres et moutons de prés-salés y sont élevés.
  area: 500
  countries: [France]
  related: [Couesnon, marée]
- headword: baie de Somme
  domain: seas
  kind: baie
  level: 3
  child: Grande étendue de sable de Picardie, où se reposent des phoques.
  text: Estuaire ouvert sur la Manche, fait de vasières et de prés salés qui s'ensablent peu à peu. C'est une halte majeure pour les oiseaux migrateurs.
  area: 70
  countries: [France]
  related: [Somme]
- headword: bassin d'Arcachon
  domain: seas
  kind: lagune
  level: 3
  child: Petite mer où l'on élève des huîtres, près d'une dune géante.
  text: Échancrure de la côte girondine, ouverte sur l'océan entre le cap Ferret et la dune du Pilat. La marée en découvre la plus grande partie.
  area: 155
  countries: [France]
  related: [Leyre]
- headword: rade de Brest
  domain: seas
  kind: rade
  level: 4
  child: Grand abri pour les bateaux, tout au bout de la Bretagne.
  text: Vaste plan d'eau relié à la mer d'Iroise par un étroit goulet. Elle abrite un port militaire et la base de sous-marins de l'île Longue.
  area: 180
  countries: [France]
  related: [mer d'Iroise]
- headword: rade de Toulon
  domain: seas
  kind: rade
  level: 5
  child: Abri de la Méditerranée où s'amarrent les grands navires de guerre français.
  text: Plan d'eau protégé par la presqu'île de Saint-Mandrier, première base navale du pays. La flotte française s'y saborda en novembre 1942.
  countries: [France]
  related: [mer Méditerranée]
- headword: baie de Seine
  domain: seas
  kind: baie
  level: 4
  child: Large creux de la côte normande, bordé de longues plages.
  text: Partie de la Manche comprise entre le Cotentin et le pays de Caux. Les Alliés y débarquèrent le 6 juin 1944 ; Le Havre en est le grand port.
  countries: [France]
  related: [Seine, Manche]
- headword: baie de Saint-Brieuc
  domain: seas
  kind: baie
  level: 5
  child: Coin de mer breton où l'on pêche les coquilles Saint-Jacques.
  text: Large échancrure de la Manche, entre Bréhat et le cap Fréhel. La mer s'y retire sur plusieurs kilomètres ; les algues vertes y prolifèrent en été.
  countries: [France]
  related: [Manche]
- headword: baie de Douarnenez
  domain: seas
  kind: baie
  level: 5
  child: Grand creux de la côte bretonne, au pays des pêcheurs de sardines.
  text: Ouverte sur la mer d'Iroise entre la presqu'île de Crozon et le cap Sizun. La légende y situe la ville engloutie d'Ys.
  countries: [France]
  related: [mer d'Iroise]
- headword: baie de Quiberon
  domain: seas
  kind: baie
  level: 5
  child: Coin de mer bien abrité, où glissent beaucoup de voiliers.
  text: Plan d'eau du sud de la Bretagne, protégé de la houle par une longue presqu'île. La flotte française y perdit la bataille des Cardinaux en 1759.
  countries: [France]
  related: [golfe du Morbihan]
- headword: golfe de Saint-Malo
  domain: seas
  kind: golfe
  level: 5
  child: Coin de la Manche où la mer monte et descend énormément.
  text: Rentrant compris entre la Bretagne et le Cotentin, qui baigne Chausey et les îles Anglo-Normandes. Semé d'écueils, il connaît de très forts marnages.
  countries: [France, Jersey, Guernesey]
  related: [Manche]
  otherNames: [golfe normand-breton]
- headword: raz Blanchard
  domain: seas
  kind: passage maritime
  level: 5
  child: Passage de Normandie où la mer court comme un torrent.
  text: Situé entre le cap de la Hague et Aurigny, il est parcouru par l'un des plus forts courants de marée d'Europe, propice aux hydroliennes.
  countries: [France, Guernesey]
  related: [Manche]
- headword: pertuis d'Antioche
  domain: seas
  kind: détroit
  level: 5
  child: Passage de mer entre l'île de Ré et l'île d'Oléron.
  text: Bras de l'Atlantique qui donne accès à La Rochelle et à l'estuaire de la Charente. Le fort Boyard y défendait l'approche de l'arsenal de Rochefort.
  countries: [France]
  related: [île d'Oléron]
- headword: baie des Anges
  domain: seas
  kind: baie
  level: 4
  child: Grande courbe de mer bleue, devant la ville de Nice.
  text: Baie de la Côte d'Azur, tendue entre Nice et le cap d'Antibes. La promenade des Anglais longe ses plages de galets.
  countries: [France]
  related: [Var]
- headword: golfe de Porto
  domain: seas
  kind: golfe
  level: 5
  child: Coin de mer de Corse, entouré de falaises rouges.
  text: Échancrure de la côte ouest de l'île, inscrite au patrimoine mondial avec les calanches de Piana, le golfe de Girolata et la réserve de Scandola.
  countries: [France]
  related: [Corse]
- headword: bouches de Bonifacio
  domain: seas
  kind: détroit
  level: 4
  child: Passage de mer très venté, entre la Corse et la Sardaigne.
  text: Large d'une douzaine de kilomètres, il est semé d'îlots et d'écueils, dont les Lavezzi. La frégate la Sémillante y sombra en 1855.
  countries: [France, Italie]
  related: [Corse, Sardaigne]
- headword: mer Tyrrhénienne
  domain: seas
  kind: mer
  level: 3
  child: Mer entourée par l'Italie et ses grandes îles, où fument des volcans.
  text: Bassin profond de la Méditerranée, entre la péninsule italienne, la Corse, la Sardaigne et la Sicile. Elle porte le nom que les Grecs donnaient aux Étrusques.
  area: 275000
  countries: [Italie, France]
  related: [mer Méditerranée]
- headword: mer Ionienne
  domain: seas
  kind: mer
  level: 3
  child: Mer très bleue, entre le sud de l'Italie et la Grèce.
  text: Partie de la Méditerranée qui baigne Corfou et Ithaque. Elle en contient le point le plus profond, la fosse Calypso, à plus de 5 000 mètres.
  countries: [Grèce, Italie, Albanie]
  related: [mer Méditerranée]
- headword: mer Ligure
  domain: seas
  kind: mer
  level: 4
  child: Mer entre la Corse et l'Italie du Nord, où nagent des baleines.
  text: Bassin de la Méditerranée bordé par la Riviera, profond dès la côte. Riche en cétacés, il forme le cœur du sanctuaire Pelagos.
  countries: [Italie, France, Monaco]
  related: [golfe de Gênes]
  otherNames: [mer de Ligurie]
- headword: mer d'Alboran
  domain: seas
  kind: mer
  level: 5
  child: Premier morceau de la Méditerranée, quand on arrive de l'océan.
  text: Bassin compris entre l'Andalousie et le Maghreb. Les eaux atlantiques entrées par Gibraltar y forment de grands tourbillons, fréquentés par les dauphins.
  countries: [Espagne, Maroc, Algérie]
  related: [détroit de Gibraltar]
- headword: mer des Baléares
  domain: seas
  kind: mer
  level: 5
  child: Mer que l'on traverse pour aller de Barcelone à Majorque.
  text: Partie de la Méditerranée occidentale comprise entre la côte orientale de l'Espagne et l'archipel qui lui donne son nom. L'Èbre s'y jette.
  countries: [Espagne]
  related: [Baléares, Èbre]
- headword: mer de Crète
  domain: seas
  kind: mer
  level: 5
  child: Mer de Grèce, au sud des petites îles aux maisons blanches.
  text: Partie méridionale et la plus profonde de la mer Égée, au sud des Cyclades. Les navires minoens la parcouraient dès l'âge du bronze.
  countries: [Grèce]
  related: [mer Égée, Crète]
- headword: bassin Levantin
  domain: seas
  kind: mer
  level: 5
  child: Le bout de la Méditerranée le plus chaud, du côté du soleil levant.
  text: Extrémité orientale de la Méditerranée, très salée, autour de Chypre. La découverte de gisements de gaz y a ravivé les litiges sur les frontières maritimes.
  countries: [Turquie, Chypre, Syrie, Liban, Israël, Palestine, Égypte]
  related: [mer Méditerranée]
  otherNames: [mer Levantine]
- headword: mer de Marmara
  domain: seas
  kind: mer
  level: 4
  child: Petite mer de Turquie, entre l'Europe et l'Asie.
  text: Mer intérieure reliée à la mer Noire par le Bosphore et à l'Égée par les Dardanelles. La faille nord-anatolienne, qui la traverse, menace Istanbul.
  area: 11350
  countries: [Turquie]
  related: [Bosphore, Dardanelles]
  otherNames: [Propontide]
- headword: Bosphore
  domain: seas
  kind: détroit
  level: 3
  child: Couloir de mer qui coupe la ville d'Istanbul en deux.
  text: Il unit la mer Noire à la mer de Marmara et sépare l'Europe de l'Asie. La convention de Montreux y règle la navigation depuis 1936.
  length: 31
  countries: [Turquie]
  related: [Istanbul, Dardanelles]
- headword: Dardanelles
  domain: seas
  kind: détroit
  level: 4
  child: Long couloir de mer, tout près de l'ancienne ville de Troie.
  text: Passage entre la mer Égée et la mer de Marmara. En 1915, Britanniques et Français tentèrent en vain de le forcer face aux Ottomans.
  countries: [Turquie]
  related: [Bosphore]
  otherNames: [Hellespont]
- headword: mer d'Azov
  domain: seas
  kind: mer
  level: 4
  child: Petite mer très peu profonde, qui gèle en hiver.
  text: Annexe de la mer Noire, peu salée, alimentée par le Don. Ses rives ukrainiennes, dont le port de Marioupol, ont été occupées par la Russie en 2022.
  area: 39000
  depth: 14
  countries: [Ukraine, Russie]
  related: [détroit de Kertch, Don]
- headword: détroit de Kertch
  domain: seas
  kind: détroit
  level: 5
  child: Passage étroit entre deux mers, enjambé par un très long pont.
  text: Seule issue de la mer d'Azov. Un pont y relie depuis 2018 la Russie à la Crimée, territoire ukrainien qu'elle a annexé en 2014 sans reconnaissance internationale.
  countries: [Ukraine, Russie]
  related: [mer d'Azov, mer Noire]
- headword: détroit de Messine
  domain: seas
  kind: détroit
  level: 4
  child: Passage de mer entre la Sicile et la pointe de la botte italienne.
  text: Large de trois kilomètres au plus étroit, il relie les mers Tyrrhénienne et Ionienne. La tradition place dans ses tourbillons Charybde et Scylla.
  countries: [Italie]
  related: [Sicile]
- headword: canal de Sicile
  domain: seas
  kind: détroit
  level: 5
  child: Large passage de mer entre l'Italie et la Tunisie.
  text: Seuil d'environ 145 kilomètres de large entre les deux bassins de la Méditerranée. Grande voie commerciale, c'est aussi une route migratoire très meurtrière.
  countries: [Italie, Tunisie]
  related: [Sicile]
  otherNames: [détroit de Sicile]
- headword: canal d'Otrante
  domain: seas
  kind: détroit
  level: 5
  child: Passage de mer entre le talon de l'Italie et l'Albanie.
  text: Large d'environ 72 kilomètres, il fait communiquer l'Adriatique et la mer Ionienne. Les Alliés tentèrent de le barrer pendant la Première Guerre mondiale.
  countries: [Italie, Albanie]
  related: [mer Adriatique]
- headword: golfe de Gênes
  domain: seas
  kind: golfe
  level: 4
  child: Creux de la côte italienne, bordé de villages de toutes les couleurs.
  text: Partie nord de la mer Ligure, serrée par les montagnes. Des dépressions s'y forment souvent, apportant de fortes pluies et renforçant le mistral.
  countries: [Italie]
  related: [mer Ligure]
- headword: golfe de Naples
  domain: seas
  kind: golfe
  level: 4
  child: Coin de mer d'Italie, dominé par un célèbre volcan.
  text: Baie de la mer Tyrrhénienne, au pied du Vésuve, encadrée par Ischia et Capri. L'aristocratie romaine y avait déjà ses villas.
  countries: [Italie]
  related: [Vésuve]
  otherNames: [baie de Naples]
- headword: golfe de Tarente
  domain: seas
  kind: golfe
  level: 5
  child: Creux de mer entre le talon et la pointe de la botte italienne.
  text: Partie de la mer Ionienne bordée par les Pouilles, la Basilicate et la Calabre. Ses rives portaient de riches cités grecques, dont Sybaris.
  countries: [Italie]
  related: [mer Ionienne]
- headword: golfe de Trieste
  domain: seas
  kind: golfe
  level: 6
  child: Petit coin de mer partagé entre trois pays, tout au nord de l'Adriatique.
  text: Baie peu profonde, balayée par la bora. Ses ports, dont Koper, servent de débouché maritime à l'Europe centrale.
  countries: [Italie, Slovénie, Croatie]
  related: [mer Adriatique]
- headword: bouches de Kotor
  domain: seas
  kind: baie
  level: 5
  child: Mer qui s'enfonce en zigzag entre les montagnes du Monténégro.
  text: Suite de bassins de l'Adriatique, souvent prise pour un fjord, qui est en réalité une vallée fluviale ennoyée. Venise y a laissé des villes fortifiées.
  countries: [Monténégro]
  related: [mer Adriatique]
- headword: golfe de Corinthe
  domain: seas
  kind: golfe
  level: 5
  child: Long bras de mer qui coupe presque la Grèce en deux.
  text: Fossé d'effondrement très sismique, entre la Grèce centrale et le Péloponnèse. Le pont Rion-Antirion franchit son entrée depuis 2004.
  length: 130
  countries: [Grèce]
  related: [canal de Corinthe]
- headword: golfe Saronique
  domain: seas
  kind: golfe
  level: 5
  child: Mer semée d'îles, devant la ville d'Athènes.
  text: Partie de la mer Égée qui baigne Le Pirée et Égine. Les Grecs y vainquirent la flotte perse à Salamine, en 480 avant notre ère.
  countries: [Grèce]
  related: [Athènes]
  otherNames: [golfe d'Égine]
- headword: golfe de Gabès
  domain: seas
  kind: golfe
  level: 5
  child: Coin de mer peu profond de Tunisie, autour de l'île de Djerba.
  text: Il connaît les plus fortes marées de la Méditerranée, proches de deux mètres. Ses herbiers et ses pêcheries souffrent des rejets de l'industrie des phosphates.
  countries: [Tunisie]
  related: [mer Méditerranée]
  otherNames: [Petite Syrte]
- headword: golfe de Syrte
  domain: seas
  kind: golfe
  level: 5
  child: Grand creux de la côte de Libye, où le désert touche la mer.
  text: Large rentrant de la Méditerranée, entre Tripolitaine et Cyrénaïque. Redouté des marins antiques pour ses hauts-fonds, il est bordé de terminaux pétroliers.
  countries: [Libye]
  related: [mer Méditerranée]
  otherNames: [Grande Syrte]
- headword: golfe de Tunis
  domain: seas
  kind: golfe
  level: 5
  child: Coin de mer au bord duquel se dressait la ville de Carthage.
  text: Baie fermée à l'est par le cap Bon. Sa position, au passage entre les deux bassins méditerranéens, fit la fortune des Carthaginois.
  countries: [Tunisie]
  related: [canal de Sicile]
- headword: golfe de Cadix
  domain: seas
  kind: golfe
  level: 5
  child: Coin d'océan d'où Christophe Colomb est parti vers l'Amérique.
  text: Partie de l'Atlantique comprise entre le cap Saint-Vincent et Gibraltar. Sa côte basse, bordée de marais, reçoit le Guadiana et le Guadalquivir.
  countries: [Espagne, Portugal]
  related: [Guadalquivir]
- headword: mer d'Irlande
  domain: seas
  kind: mer
  level: 3
  child: Mer que traversent les bateaux entre Dublin et Liverpool.
  text: Mer peu profonde qui sépare les deux grandes îles Britanniques et entoure l'île de Man. Elle accueille de vastes parcs éoliens.
  countries: [Irlande, Royaume-Uni, Île de Man]
  related: [canal Saint-Georges]
- headword: canal Saint-Georges
  domain: seas
  kind: détroit
  level: 5
  child: Passage de mer entre le pays de Galles et l'Irlande.
  text: Il relie la mer d'Irlande à la mer Celtique. Des ferries le traversent entre Rosslare et les ports gallois de Fishguard et de Pembroke.
  countries: [Irlande, Pays de Galles]
  related: [mer d'Irlande]
- headword: canal de Bristol
  domain: seas
  kind: golfe
  level: 5
  child: Bras de mer britannique en entonnoir, où la marée monte très haut.
  text: Il prolonge l'estuaire de la Severn, entre le pays de Galles et le sud-ouest de l'Angleterre. Son marnage compte parmi les plus forts du monde.
  countries: [Pays de Galles, Angleterre]
  related: [Severn]
- headword: Solent
  domain: seas
  kind: détroit
  level: 6
  child: Petit bras de mer anglais, couvert de voiliers.
  text: Il sépare l'île de Wight de la Grande-Bretagne et dessert Southampton et Portsmouth. Les régates de Cowes en font un haut lieu de la voile.
  countries: [Angleterre]
  related: [Manche]
- headword: Firth of Forth
  domain: seas
  kind: estuaire
  level: 6
  child: Bras de mer d'Écosse, franchi par un énorme pont rouge.
  text: Profonde échancrure de la mer du Nord, qui borde Édimbourg. Son pont ferroviaire en acier, ouvert en 1890, est inscrit au patrimoine mondial.
  countries: [Écosse]
  related: [mer du Nord]
- headword: mer des Wadden
  domain: seas
  kind: mer
  level: 5
  child: Mer où l'on peut marcher sur le fond quand la marée descend.
  text: Le plus grand ensemble continu de vasières et de bancs de sable du monde, abrité par les îles de la Frise. Des millions d'oiseaux y font halte.
  countries: [Pays-Bas, Allemagne, Danemark]
  related: [mer du Nord]
- headword: Skagerrak
  domain: seas
  kind: détroit
  level: 5
  child: Large bras de mer entre la Norvège et le Danemark.
  text: Il prolonge la mer du Nord vers le Kattegat et la Baltique. La bataille navale du Jutland se livra à son entrée en 1916.
  depth: 700
  countries: [Norvège, Danemark, Suède]
  related: [Kattegat]
- headword: Kattegat
  domain: seas
  kind: détroit
  level: 5
  child: Bras de mer peu profond, entre le Danemark et la Suède.
  text: Bassin où se rencontrent les eaux salées de la mer du Nord et celles, saumâtres, de la Baltique. Göteborg et Aarhus en sont les grands ports.
  countries: [Danemark, Suède]
  related: [Skagerrak, Øresund]
  otherNames: [Cattégat]
- headword: Øresund
  domain: seas
  kind: détroit
  level: 4
  child: Passage de mer que l'on franchit par un pont, puis par un tunnel.
  text: Porte de la Baltique, entre Copenhague et Malmö, reliées depuis 2000. Le Danemark y perçut un péage sur les navires jusqu'en 1857.
  countries: [Danemark, Suède]
  related: [mer Baltique]
  otherNames: [Sund]
- headword: Grand Belt
  domain: seas
  kind: détroit
  level: 6
  child: Passage de mer entre deux îles danoises, sous un pont géant.
  text: Il sépare la Fionie de Seeland. Plus profond que l'Øresund, il est la route des gros navires qui entrent dans la Baltique.
  countries: [Danemark]
  related: [mer Baltique]
- headword: golfe de Botnie
  domain: seas
  kind: golfe
  level: 4
  child: Bras de mer entre la Suède et la Finlande, gelé en hiver.
  text: Partie nord de la Baltique, à l'eau presque douce. Libérées du poids des glaciers, ses côtes se soulèvent de près d'un centimètre par an.
  area: 117000
  countries: [Suède, Finlande, Åland]
  related: [mer Baltique]
- headword: golfe de Finlande
  domain: seas
  kind: golfe
  level: 4
  child: Bras de mer qui mène les bateaux jusqu'à Saint-Pétersbourg.
  text: Partie orientale de la Baltique, où Helsinki fait face à Tallinn. C'est une voie majeure pour les exportations de pétrole russe.
  area: 30000
  countries: [Finlande, Estonie, Russie]
  related: [mer Baltique, Neva]
- headword: golfe de Riga
  domain: seas
  kind: golfe
  level: 5
  child: Coin de la mer Baltique, bordé de plages et de pins.
  text: Bassin peu salé, presque fermé par l'île estonienne de Saaremaa. Il reçoit la Daugava et gèle souvent en hiver.
  countries: [Lettonie, Estonie]
  related: [Daugava]
- headword: mer de Norvège
  domain: seas
  kind: mer
  level: 4
  child: Mer froide où les orques chassent le hareng.
  text: Mer profonde comprise entre la Scandinavie et l'Islande. La dérive nord-atlantique la garde libre de glace ; on y exploite morue, pétrole et gaz.
  countries: [Norvège, Islande, Îles Féroé]
  related: [océan Atlantique]
- headword: Sognefjord
  domain: seas
  kind: fjord
  level: 5
  child: Très long bras de mer qui entre dans les montagnes de Norvège.
  text: Le plus long et le plus profond fjord du pays, au nord de Bergen. L'une de ses branches, le Nærøyfjord, est inscrite au patrimoine mondial.
  length: 205
  depth: 1308
  countries: [Norvège]
  related: [fjord]
- headword: Geirangerfjord
  domain: seas
  kind: fjord
  level: 5
  child: Bras de mer de Norvège où des cascades tombent des falaises.
  text: Étroite vallée glaciaire ennoyée, célèbre pour la chute des Sept Sœurs. Inscrit au patrimoine mondial, il reçoit de nombreux navires de croisière.
  length: 15
  countries: [Norvège]
  related: [fjord]
- headword: mer de Barents
  domain: seas
  kind: mer
  level: 4
  child: Mer froide, tout au nord de l'Europe, pleine de morues.
  text: Mer bordière de l'Arctique, dont le sud ne gèle pas grâce aux eaux atlantiques. Riche en poisson et en gaz, elle dessert le port de Mourmansk.
  area: 1400000
  countries: [Norvège, Russie]
  related: [océan Arctique]
- headword: mer Blanche
  domain: seas
  kind: mer
  level: 4
  child: Mer du nord de la Russie, couverte de glace en hiver.
  text: Annexe presque fermée de la mer de Barents, qui baigne Arkhangelsk et les îles Solovki. Un canal creusé par des détenus la relie à la Baltique.
  area: 90000
  countries: [Russie]
  related: [mer de Barents]
- headword: mer de Kara
  domain: seas
  kind: mer
  level: 5
  child: Mer glacée où se jettent deux fleuves géants de Sibérie.
  text: Mer arctique située à l'est de la Nouvelle-Zemble, dessalée par l'Ob et l'Ienisseï. Des méthaniers brise-glace y chargent le gaz de Iamal.
  countries: [Russie]
  related: [Ob, Ienisseï]
- headword: mer des Laptev
  domain: seas
  kind: mer
  level: 5
  child: Mer de Sibérie où se fabrique une grande partie de la banquise.
  text: Mer arctique comprise entre la péninsule de Taïmyr et les îles de Nouvelle-Sibérie. Elle reçoit la Léna et exporte beaucoup de glace vers le pôle.
  countries: [Russie]
  related: [Léna]
- headword: mer de Sibérie orientale
  domain: seas
  kind: mer
  level: 5
  child: Mer très froide et presque déserte, au nord de la Russie.
  text: Mer arctique peu profonde, entre les îles de Nouvelle-Sibérie et l'île Wrangel. Longtemps englacée, elle est un tronçon difficile de la route maritime du Nord.
  countries: [Russie]
  related: [passage du Nord-Est]
- headword: mer des Tchouktches
  domain: seas
  kind: mer
  level: 5
  child: Mer glacée où vivent des morses et des ours blancs.
  text: Mer arctique peu profonde, au nord du détroit de Béring. Les eaux venues du Pacifique la rendent très riche en plancton et en mammifères marins.
  countries: [Russie, États-Unis]
  related: [détroit de Béring]
- headword: mer du Groenland
  domain: seas
  kind: mer
  level: 5
  child: Mer froide où dérivent de grands morceaux de banquise.
  text: Située à l'ouest du Svalbard, elle est la principale sortie des glaces de l'Arctique. Ses eaux refroidies plongent et alimentent la circulation profonde de l'océan.
  countries: [Groenland, Islande, Svalbard et Jan Mayen]
  related: [océan Arctique]
- headword: passage du Nord-Est
  domain: seas
  kind: route maritime
  level: 4
  child: Chemin des bateaux à travers les glaces, au nord de la Russie.
  text: Itinéraire reliant l'Atlantique au Pacifique le long de la Sibérie, franchi par Nordenskiöld en 1878-1879. Le recul de la banquise allonge sa saison de navigation.
  countries: [Russie, Norvège]
  related: [océan Arctique, passage du Nord-Ouest]
  otherNames: [route maritime du Nord]
