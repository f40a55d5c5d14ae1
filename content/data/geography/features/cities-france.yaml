- headword: Toulouse
  domain: cities
  kind: ville
  level: 1
  child: Ville aux briques roses, où l'on fabrique de gros avions.
  text: Chef-lieu de l'Occitanie, sur la Garonne. Surnommée la Ville rose, elle est le premier pôle aéronautique et spatial européen, autour d'Airbus.
  population: 1100000
  countries: [France]
  related: [Garonne]
  demonyms: [Toulousain, Toulousaine]
- headword: Bordeaux
  domain: cities
  kind: ville
  level: 1
  child: Grande ville au bord de la Garonne, entourée de vignes.
  text: Chef-lieu de la Nouvelle-Aquitaine, au cœur d'un célèbre vignoble. Ses façades du XVIIIe siècle rappellent un port enrichi par le vin, le commerce colonial et la traite.
  population: 1000000
  countries: [France]
  related: [Garonne]
  demonyms: [Bordelais, Bordelaise]
- headword: Lille
  domain: cities
  kind: ville
  level: 1
  child: Grande ville du nord de la France, célèbre pour son immense braderie.
  text: Chef-lieu des Hauts-de-France, près de la Belgique. Ancienne capitale du textile avec Roubaix et Tourcoing, elle est un carrefour ferroviaire entre Paris, Londres et Bruxelles.
  population: 1100000
  countries: [France]
  related: [conurbation]
  demonyms: [Lillois, Lilloise]
- headword: Nice
  domain: cities
  kind: ville
  level: 1
  child: Ville ensoleillée, avec des palmiers le long d'une plage de galets.
  text: Principale ville de la Côte d'Azur, sur la baie des Anges. Française depuis 1860, elle doit sa promenade des Anglais à une longue tradition de villégiature.
  population: 970000
  countries: [France]
  demonyms: [Niçois, Niçoise]
- headword: Nantes
  domain: cities
  kind: ville
  level: 1
  child: Ville de la Loire, où se promène un éléphant mécanique géant.
  text: Chef-lieu des Pays de la Loire, en amont de l'estuaire. Ancienne résidence des ducs de Bretagne, elle fut au XVIIIe siècle le premier port négrier français.
  population: 680000
  countries: [France]
  related: [Loire]
  demonyms: [Nantais, Nantaise]
- headword: Strasbourg
  domain: cities
  kind: ville
  level: 1
  child: Ville d'Alsace, connue pour sa cathédrale rose et son marché de Noël.
  text: Chef-lieu du Grand Est et port sur le Rhin, face à l'Allemagne. Symbole de réconciliation, elle accueille le Parlement européen et le Conseil de l'Europe.
  population: 490000
  countries: [France]
  related: [Rhin]
  demonyms: [Strasbourgeois, Strasbourgeoise]
- headword: Montpellier
  domain: cities
  kind: ville
  level: 2
  child: Ville du sud de la France, aux tramways décorés d'hirondelles et de fleurs.
  text: Préfecture de l'Hérault, à une dizaine de kilomètres de la Méditerranée. Cette métropole étudiante en forte croissance possède une faculté de médecine active depuis 1220.
  population: 470000
  countries: [France]
  demonyms: [Montpelliérain, Montpelliéraine]
- headword: Rennes
  domain: cities
  kind: ville
  level: 2
  child: Grande ville de Bretagne, aux vieilles maisons à pans de bois.
  text: Chef-lieu de la Bretagne, au confluent de l'Ille et de la Vilaine. Ancienne ville de parlement, elle est un pôle universitaire, automobile et numérique.
  population: 380000
  countries: [France]
  demonyms: [Rennais, Rennaise]
- headword: Grenoble
  domain: cities
  kind: ville
  level: 2
  child: Ville entourée de montagnes, avec un téléphérique en forme de bulles.
  text: Préfecture de l'Isère, entre Vercors, Chartreuse et Belledonne. Développée grâce à l'hydroélectricité, cette capitale scientifique des Alpes a accueilli les Jeux olympiques d'hiver de 1968.
  population: 450000
  countries: [France]
  related: [Alpes]
  demonyms: [Grenoblois, Grenobloise]
- headword: Rouen
  domain: cities
  kind: ville
  level: 2
  child: Ville de Normandie, avec une grosse horloge dorée au-dessus d'une rue.
  text: Chef-lieu de la Normandie et grand port céréalier sur la Seine. Jeanne d'Arc y fut brûlée en 1431 ; Monet a peint sa cathédrale en série.
  population: 470000
  countries: [France]
  related: [Seine]
  demonyms: [Rouennais, Rouennaise]
- headword: Toulon
  domain: cities
  kind: ville
  level: 2
  child: Port du sud de la France, qui abrite un porte-avions et des sous-marins.
  text: Préfecture du Var, au pied du mont Faron. Sa rade très abritée accueille la première base navale française, port d'attache du porte-avions Charles-de-Gaulle.
  population: 590000
  countries: [France]
  related: [rade]
  demonyms: [Toulonnais, Toulonnaise]
- headword: Saint-Étienne
  domain: cities
  kind: ville
  level: 2
  child: Ville où l'on creusait des mines, et où les footballeurs jouent en vert.
  text: Préfecture de la Loire, sur la bordure orientale du Massif central. Ancienne cité du charbon, des armes, du ruban et du cycle, elle mise sur le design.
  population: 370000
  countries: [France]
  demonyms: [Stéphanois, Stéphanoise]
- headword: Le Havre
  domain: cities
  kind: ville
  level: 2
  child: Grand port de Normandie, où des grues déchargent des bateaux géants.
  text: Premier port français pour les conteneurs, fondé en 1517 à l'embouchure de la Seine. Détruit en 1944, son centre a été rebâti en béton par Auguste Perret.
  population: 230000
  countries: [France]
  related: [Seine]
  demonyms: [Havrais, Havraise]
- headword: Reims
  domain: cities
  kind: ville
  level: 2
  child: Ville où les rois de France recevaient leur couronne.
  text: Principale ville de Champagne, dont les caves creusées dans la craie abritent de grandes maisons de vin. Sa cathédrale gothique fut le lieu du sacre des rois.
  population: 220000
  countries: [France]
  demonyms: [Rémois, Rémoise]
- headword: Dijon
  domain: cities
  kind: ville
  level: 2
  child: Ville de Bourgogne, célèbre pour sa moutarde qui pique le nez.
  text: Chef-lieu de la Bourgogne-Franche-Comté, à l'extrémité nord d'un prestigieux vignoble. Son palais rappelle la puissance des ducs de Bourgogne à la fin du Moyen Âge.
  population: 250000
  countries: [France]
  demonyms: [Dijonnais, Dijonnaise]
- headword: Angers
  domain: cities
  kind: ville
  level: 2
  child: Ville gardée par un château à dix-sept grosses tours.
  text: Capitale historique de l'Anjou, sur la Maine, près de la Loire. Pôle horticole, elle conserve dans sa forteresse la tenture médiévale de l'Apocalypse.
  population: 250000
  countries: [France]
  demonyms: [Angevin, Angevine]
- headword: Nîmes
  domain: cities
  kind: ville
  level: 2
  child: Ville du Midi, où des gladiateurs combattaient dans les arènes.
  text: Préfecture du Gard, entre garrigue et Camargue. Cette colonie romaine a gardé son amphithéâtre et la Maison carrée ; l'aqueduc du pont du Gard l'alimentait.
  countries: [France]
  demonyms: [Nîmois, Nîmoise]
- headword: Clermont-Ferrand
  domain: cities
  kind: ville
  level: 2
  child: Ville d'Auvergne au pied des volcans, avec une cathédrale toute noire.
  text: Préfecture du Puy-de-Dôme, entre la chaîne des Puys et la plaine de la Limagne. Bâtie en pierre de lave, elle est le berceau des pneumatiques Michelin.
  population: 270000
  countries: [France]
  related: [Massif central]
  demonyms: [Clermontois, Clermontoise]
- headword: Tours
  domain: cities
  kind: ville
  level: 2
  child: Ville au bord de la Loire, d'où l'on part visiter des châteaux.
  text: Préfecture d'Indre-et-Loire, entre la Loire et le Cher. Grand lieu de pèlerinage autour du tombeau de saint Martin, elle fut résidence royale sous Louis XI.
  population: 360000
  countries: [France]
  related: [Loire]
  demonyms: [Tourangeau, Tourangelle]
- headword: Orléans
  domain: cities
  kind: ville
  level: 2
  child: Ville de la Loire, qui fête Jeanne d'Arc chaque printemps.
  text: Chef-lieu du Centre-Val de Loire, là où le fleuve passe au plus près de Paris. Jeanne d'Arc la délivra du siège anglais en 1429.
  population: 290000
  countries: [France]
  related: [Loire]
  demonyms: [Orléanais, Orléanaise]
- headword: Brest
  domain: cities
  kind: ville
  level: 2
  child: Port tout au bout de la Bretagne, plein de navires militaires.
  text: Port militaire du Finistère, sur une vaste rade ouverte sur l'Atlantique par un goulet. Reconstruite après 1944, la ville est un grand centre de recherche océanographique.
  population: 200000
  countries: [France]
  related: [rade]
  demonyms: [Brestois, Brestoise]
- headword: Le Mans
  domain: cities
  kind: ville
  level: 2
  child: Ville où des voitures font la course pendant vingt-quatre heures.
  text: Préfecture de la Sarthe et capitale historique du Maine. Connue pour sa course automobile d'endurance, créée en 1923, elle conserve une remarquable enceinte romaine.
  population: 220000
  countries: [France]
  demonyms: [Manceau, Mancelle]
- headword: Aix-en-Provence
  domain: cities
  kind: ville
  level: 3
  child: Ville du Midi, où des fontaines coulent à l'ombre des platanes.
  text: Ancienne capitale provençale, fondée par les Romains près de sources chaudes. Cité universitaire et judiciaire voisine de Marseille, elle est la patrie du peintre Cézanne.
  countries: [France]
  related: [Marseille]
  demonyms: [Aixois, Aixoise]
- headword: Amiens
  domain: cities
  kind: ville
  level: 2
  child: Ville de Picardie, où l'on visite des jardins en barque.
  text: Préfecture de la Somme et capitale historique de la Picardie. Elle possède la plus vaste cathédrale gothique de France et des jardins maraîchers sur l'eau, les hortillonnages.
  population: 160000
  countries: [France]
  demonyms: [Amiénois, Amiénoise]
- headword: Limoges
  domain: cities
  kind: ville
  level: 2
  child: Ville où l'on fabrique de fines assiettes en porcelaine.
  text: Préfecture de la Haute-Vienne, dans l'ouest du Massif central. Réputée pour ses émaux dès le Moyen Âge, elle doit sa porcelaine au kaolin découvert à proximité.
  population: 190000
  countries: [France]
  demonyms: [Limougeaud, Limougeaude]
- headword: Metz
  domain: cities
  kind: ville
  level: 2
  child: Ville de Lorraine, dont la cathédrale jaune brille de mille vitraux.
  text: Préfecture de la Moselle et ancienne place forte. Annexée par l'Allemagne de 1871 à 1918, elle en garde un quartier impérial ; une antenne du Centre Pompidou s'y est installée.
  population: 290000
  countries: [France]
  demonyms: [Messin, Messine]
- headword: Nancy
  domain: cities
  kind: ville
  level: 2
  child: Ville de Lorraine, avec une grande place aux grilles dorées.
  text: Ancienne capitale des ducs de Lorraine, sur la Meurthe. Célèbre pour sa place Stanislas, cette ville universitaire fut vers 1900 un foyer de l'Art nouveau.
  population: 290000
  countries: [France]
  demonyms: [Nancéien, Nancéienne]
- headword: Besançon
  domain: cities
  kind: ville
  level: 3
  child: Ville des montres, enroulée dans la boucle d'une rivière.
  text: Capitale historique de la Franche-Comté, dans un méandre du Doubs que ferme une citadelle de Vauban. Sa tradition horlogère se prolonge dans les microtechniques.
  population: 140000
  countries: [France]
  related: [méandre]
  demonyms: [Bisontin, Bisontine]
- headword: Perpignan
  domain: cities
  kind: ville
  level: 3
  child: Ville ensoleillée, tout près de l'Espagne et des Pyrénées.
  text: Préfecture des Pyrénées-Orientales, dans la plaine du Roussillon. De culture catalane, elle fut la résidence des rois de Majorque et devint française en 1659.
  population: 210000
  countries: [France]
  demonyms: [Perpignanais, Perpignanaise]
- headword: Caen
  domain: cities
  kind: ville
  level: 2
  child: Ville de Normandie, où Guillaume le Conquérant a bâti son château.
  text: Préfecture du Calvados, sur l'Orne. Très endommagée pendant la bataille de Normandie en 1944, elle a conservé deux abbayes fondées par Guillaume le Conquérant et Mathilde.
  population: 210000
  countries: [France]
  demonyms: [Caennais, Caennaise]
- headword: Mulhouse
  domain: cities
  kind: ville
  level: 3
  child: Ville d'Alsace, avec des musées remplis de vieilles voitures et de trains.
  text: Ville industrielle du Haut-Rhin, proche de la Suisse et de l'Allemagne. Petite république réunie à la France en 1798, elle a prospéré grâce aux tissus imprimés.
  population: 250000
  countries: [France]
  demonyms: [Mulhousien, Mulhousienne]
- headword: Avignon
  domain: cities
  kind: ville
  level: 2
  child: Ville dont le pont, dit la chanson, sert à danser en rond.
  text: Préfecture de Vaucluse, sur le Rhône. Résidence des papes au XIVe siècle, elle accueille chaque été dans leur palais un grand festival de théâtre.
  population: 460000
  countries: [France]
  related: [Rhône]
  demonyms: [Avignonnais, Avignonnaise]
- headword: Poitiers
  domain: cities
  kind: ville
  level: 3
  child: Ville aux très vieilles églises, voisine du parc du Futuroscope.
  text: Préfecture de la Vienne, sur le seuil qui relie les Bassins parisien et aquitain. Riche en églises romanes, elle possède une université depuis 1431.
  population: 130000
  countries: [France]
  demonyms: [Poitevin, Poitevine]
- headword: La Rochelle
  domain: cities
  kind: ville
  level: 2
  child: Port de l'Atlantique, dont l'entrée est gardée par deux grosses tours.
  text: Préfecture de la Charente-Maritime, face à l'île de Ré. Place forte protestante assiégée par Richelieu en 1627-1628, elle est un grand port de plaisance et de commerce.
  population: 140000
  countries: [France]
  related: [île de Ré]
  demonyms: [Rochelais, Rochelaise]
- headword: Annecy
  domain: cities
  kind: ville
  level: 3
  child: Ville des Alpes, au bord d'un lac aux eaux très claires.
  text: Préfecture de la Haute-Savoie, à l'extrémité nord de son lac. Sa vieille ville parcourue de canaux attire les touristes, et la proximité de Genève soutient sa croissance.
  population: 180000
  countries: [France]
  related: [lac d'Annecy]
  demonyms: [Annécien, Annécienne]
- headword: Pau
  domain: cities
  kind: ville
  level: 3
  child: Ville où est né le roi Henri IV, face aux Pyrénées.
  text: Capitale historique du Béarn et préfecture des Pyrénées-Atlantiques. Villégiature prisée des Britanniques au XIXe siècle, elle a ensuite profité du gaz de Lacq.
  population: 200000
  countries: [France]
  demonyms: [Palois, Paloise]
- headword: Bayonne
  domain: cities
  kind: ville
  level: 3
  child: Ville basque, où l'on fait la fête habillé en blanc et rouge.
  text: Port du Pays basque français, au confluent de l'Adour et de la Nive. Connue pour son jambon et son chocolat, elle forme une agglomération avec Anglet et Biarritz.
  countries: [France]
  demonyms: [Bayonnais, Bayonnaise]
- headword: Biarritz
  domain: cities
  kind: ville
  level: 3
  child: Ville au bord de l'océan, où les surfeurs glissent sur les vagues.
  text: Station balnéaire de la côte basque. Cet ancien port baleinier, mis à la mode par l'impératrice Eugénie, est le berceau du surf en France.
  countries: [France]
  demonyms: [Biarrot, Biarrote]
- headword: Cannes
  domain: cities
  kind: ville
  level: 3
  child: Ville où les vedettes de cinéma montent un escalier au tapis rouge.
  text: Station de la Côte d'Azur, face aux îles de Lérins. Ses palaces bordent la Croisette, où se tient depuis 1946 un festival international du film.
  countries: [France]
  related: [îles de Lérins]
  demonyms: [Cannois, Cannoise]
- headword: Calais
  domain: cities
  kind: ville
  level: 2
  child: Port d'où l'on part en Angleterre, en bateau ou par un tunnel.
  text: Premier port français de voyageurs, face à Douvres et près de l'entrée du tunnel sous la Manche. Réputée pour sa dentelle, la ville fut anglaise de 1347 à 1558.
  countries: [France]
  related: [Manche]
  demonyms: [Calaisien, Calaisienne]
- headword: Dunkerque
  domain: cities
  kind: ville
  level: 3
  child: Port du Nord, où l'on lance des harengs pendant le carnaval.
  text: Grand port industriel de la mer du Nord, voué à la sidérurgie et à l'énergie. Patrie du corsaire Jean Bart, la ville vit l'évacuation des troupes alliées en 1940.
  countries: [France]
  related: [zone industrialo-portuaire]
  demonyms: [Dunkerquois, Dunkerquoise]
- headword: Saint-Malo
  domain: cities
  kind: ville
  level: 2
  child: Ville des corsaires, entourée de remparts battus par les vagues.
  text: Port breton fortifié, à l'embouchure de la Rance, baigné par de très fortes marées. La cité de Jacques Cartier et de Surcouf fut reconstruite après 1944.
  countries: [France]
  demonyms: [Malouin, Malouine]
- headword: Saint-Nazaire
  domain: cities
  kind: ville
  level: 3
  child: Port où l'on construit des paquebots hauts comme des immeubles.
  text: Port de Loire-Atlantique, développé au XIXe siècle à l'entrée de l'estuaire pour desservir Nantes. Ses chantiers navals construisent certains des plus grands paquebots du monde.
  countries: [France]
  related: [Nantes]
  demonyms: [Nazairien, Nazairienne]
- headword: Lorient
  domain: cities
  kind: ville
  level: 3
  child: Port breton, où les cornemuses défilent chaque été.
  text: Port de pêche et de construction navale du Morbihan, créé en 1666 pour la Compagnie des Indes orientales. La ville accueille chaque année le Festival interceltique.
  countries: [France]
  demonyms: [Lorientais, Lorientaise]
- headword: Quimper
  domain: cities
  kind: ville
  level: 3
  child: Ville bretonne, où l'on peint des bols à la main.
  text: Préfecture du Finistère et capitale historique de la Cornouaille, sur l'Odet. Son nom signifie « confluent » en breton ; ses faïences sont réputées depuis trois siècles.
  countries: [France]
  demonyms: [Quimpérois, Quimpéroise]
- headword: Vannes
  domain: cities
  kind: ville
  level: 3
  child: Ville bretonne à remparts, au bord d'un golfe rempli d'îles.
  text: Préfecture établie au fond du golfe du Morbihan. Elle doit son nom aux Vénètes, peuple de marins gaulois, et garde une grande partie de son enceinte médiévale.
  countries: [France]
  demonyms: [Vannetais, Vannetaise]
- headword: Cherbourg
  domain: cities
  kind: ville
  level: 3
  child: Port de Normandie, où l'on construit des sous-marins.
  text: Port militaire et de voyageurs du nord du Cotentin, protégé par une immense rade artificielle. Son arsenal construit les sous-marins nucléaires français.
  countries: [France]
  otherNames: [Cherbourg-en-Cotentin]
  related: [Cotentin]
- headword: Versailles
  domain: cities
  kind: ville
  level: 1
  child: Ville où le Roi-Soleil a fait construire un château immense.
  text: Préfecture des Yvelines, née autour du château où Louis XIV fixa la cour en 1682. Le traité de paix avec l'Allemagne y fut signé en 1919.
  countries: [France]
  related: [Paris]
  demonyms: [Versaillais, Versaillaise]
- headword: Chartres
  domain: cities
  kind: ville
  level: 3
  child: Ville dont la cathédrale se voit de loin, par-dessus les champs de blé.
  text: Préfecture d'Eure-et-Loir, au bord de la plaine céréalière de la Beauce. Sa cathédrale gothique conserve un ensemble exceptionnel de vitraux des XIIe et XIIIe siècles.
  countries: [France]
  demonyms: [Chartrain, Chartraine]
- headword: Troyes
  domain: cities
  kind: ville
  level: 3
  child: Ville de Champagne, aux maisons de bois penchées sur les ruelles.
  text: Préfecture de l'Aube, sur la Seine. Siège de grandes foires de Champagne au Moyen Âge, elle devint la capitale de la bonneterie, puis des magasins d'usine.
  population: 140000
  countries: [France]
  demonyms: [Troyen, Troyenne]
- headword: Bourges
  domain: cities
  kind: ville
  level: 3
  child: Ville du milieu de la France, qui fête la musique au printemps.
  text: Préfecture du Cher et capitale historique du Berry. Refuge de Charles VII pendant la guerre de Cent Ans, elle garde une vaste cathédrale et le palais Jacques-Cœur.
  countries: [France]
  formerNames: [Avaricum]
  demonyms: [Berruyer, Berruyère]
- headword: Carcassonne
  domain: cities
  kind: ville
  level: 2
  child: Ville entourée de remparts et de tours, comme au temps des chevaliers.
  text: Préfecture de l'Aude, sur le canal du Midi. Sa cité médiévale à double enceinte, restaurée par Viollet-le-Duc, surveillait autrefois la frontière avec l'Aragon.
  countries: [France]
  demonyms: [Carcassonnais, Carcassonnaise]
- headword: Arles
  domain: cities
  kind: ville
  level: 3
  child: Ville de Provence, où Van Gogh a peint ses tournesols.
  text: Ancienne colonie romaine, à la tête du delta du Rhône. Englobant une grande partie de la Camargue, elle est la commune la plus étendue de France métropolitaine.
  countries: [France]
  related: [Rhône]
  demonyms: [Arlésien, Arlésienne]
- headword: Lourdes
  domain: cities
  kind: ville
  level: 3
  child: Ville des Pyrénées, où des foules viennent prier devant une grotte.
  text: Petite ville des Hautes-Pyrénées, devenue un grand centre de pèlerinage catholique après les apparitions de la Vierge rapportées par Bernadette Soubirous en 1858.
  countries: [France]
  demonyms: [Lourdais, Lourdaise]
- headword: Chambéry
  domain: cities
  kind: ville
  level: 3
  child: Ville des Alpes, avec une fontaine ornée de quatre éléphants.
  text: Préfecture de la Savoie, dans une cluse entre les Bauges et la Chartreuse. Capitale des ducs jusqu'à leur départ pour Turin, elle est française depuis 1860.
  population: 200000
  countries: [France]
  related: [cluse]
  demonyms: [Chambérien, Chambérienne]
- headword: Chamonix
  domain: cities
  kind: ville
  level: 2
  child: Ville de montagne, d'où l'on part escalader le mont Blanc.
  text: Station de Haute-Savoie, dans une vallée glaciaire dominée par l'aiguille du Midi. Berceau de l'alpinisme, elle a accueilli en 1924 les premiers Jeux olympiques d'hiver.
  countries: [France]
  related: [mont Blanc]
  otherNames: [Chamonix-Mont-Blanc]
  demonyms: [Chamoniard, Chamoniarde]
- headword: Colmar
  domain: cities
  kind: ville
  level: 3
  child: Ville d'Alsace, aux maisons colorées le long de petits canaux.
  text: Préfecture du Haut-Rhin, au pied du vignoble alsacien. Ville natale du sculpteur Bartholdi, elle conserve de nombreuses maisons à colombages et le retable d'Issenheim.
  countries: [France]
  demonyms: [Colmarien, Colmarienne]
- headword: Arras
  domain: cities
  kind: ville
  level: 3
  child: Ville du Nord, avec deux grandes places et un haut beffroi.
  text: Préfecture du Pas-de-Calais et capitale historique de l'Artois. Célèbre au Moyen Âge pour ses tapisseries, elle a relevé ses places baroques après la Première Guerre mondiale.
  countries: [France]
  demonyms: [Arrageois, Arrageoise]
- headword: Lens
  domain: cities
  kind: ville
  level: 3
  child: Ville du Nord, près de collines noires laissées par les mines.
  text: Ville de l'ancien bassin houiller du Pas-de-Calais, entourée de terrils et de corons. Une antenne du Louvre, ouverte en 2012, symbolise sa reconversion.
  countries: [France]
  demonyms: [Lensois, Lensoise]
- headword: Roubaix
  domain: cities
  kind: ville
  level: 4
  child: Ville où se termine une course de vélo sur des pavés.
  text: Ville de la métropole lilloise, proche de la Belgique. Capitale de la laine au XIXe siècle, elle a été durement frappée par la crise du textile.
  countries: [France]
  related: [Lille]
  demonyms: [Roubaisien, Roubaisienne]
- headword: Verdun
  domain: cities
  kind: ville
  level: 3
  child: Ville de Lorraine, où l'on se souvient d'une terrible bataille.
  text: Place forte sur la Meuse, où l'Empire carolingien fut partagé en 843. La bataille de 1916 y tua environ 300 000 soldats français et allemands.
  countries: [France]
  demonyms: [Verdunois, Verdunoise]
- headword: Vichy
  domain: cities
  kind: ville
  level: 3
  child: Ville où l'on vient se soigner avec l'eau des sources.
  text: Station thermale sur l'Allier, mise en vogue par Napoléon III. Ses hôtels abritèrent de 1940 à 1944 le gouvernement du maréchal Pétain.
  countries: [France]
  demonyms: [Vichyssois, Vichyssoise]
- headword: Béziers
  domain: cities
  kind: ville
  level: 4
  child: Ville du Midi, où les bateaux montent un escalier d'écluses.
  text: Ville de l'Hérault, perchée au-dessus de l'Orb et traversée par le canal du Midi. Elle s'est enrichie au XIXe siècle grâce au vignoble languedocien.
  countries: [France]
  demonyms: [Biterrois, Biterroise]
- headword: Narbonne
  domain: cities
  kind: ville
  level: 4
  child: Ville du Midi, où l'on peut marcher sur une route romaine.
  text: Ville de l'Aude, fondée en 118 avant notre ère comme première colonie romaine de Gaule. Son grand port antique s'est ensablé ; elle demeure un carrefour vers l'Espagne.
  countries: [France]
  demonyms: [Narbonnais, Narbonnaise]
- headword: Angoulême
  domain: cities
  kind: ville
  level: 3
  child: Ville dont les murs sont peints de héros de bande dessinée.
  text: Préfecture de la Charente, sur un éperon ceint de remparts. Ancienne cité du papier, elle s'est spécialisée dans la bande dessinée et le film d'animation.
  population: 110000
  countries: [France]
  demonyms: [Angoumoisin, Angoumoisine]
- headword: Belfort
  domain: cities
  kind: ville
  level: 4
  child: Ville gardée par un énorme lion de pierre rouge.
  text: Place forte commandant la trouée entre Vosges et Jura. Sa résistance de 1870-1871, célébrée par le Lion de Bartholdi, lui valut de rester française ; elle fabrique turbines et locomotives.
  countries: [France]
  demonyms: [Belfortain, Belfortaine]
- headword: Ajaccio
  domain: cities
  kind: ville
  level: 2
  child: Ville de Corse au bord de la mer, où est né Napoléon.
  text: Chef-lieu de la Corse, sur un large golfe de la côte ouest. Fondée par les Génois en 1492, elle vit de l'administration et du tourisme.
  countries: [France]
  related: [Corse]
  demonyms: [Ajaccien, Ajaccienne]
- headword: Bastia
  domain: cities
  kind: ville
  level: 3
  child: Port de Corse, où arrivent de gros bateaux pleins de vacanciers.
  text: Préfecture de la Haute-Corse, au pied du cap Corse, face à l'Italie. Ancienne résidence des gouverneurs génois, elle est le premier port de l'île.
  countries: [France]
  related: [Corse]
  demonyms: [Bastiais, Bastiaise]
- headword: Fort-de-France
  domain: cities
  kind: ville
  level: 2
  child: Grande ville de la Martinique, dont le marché sent les épices.
  text: Chef-lieu de la Martinique, sur une vaste baie de la côte caraïbe. Devenue le centre économique de l'île après l'éruption de 1902, elle eut longtemps Aimé Césaire pour maire.
  countries: [Martinique, France]
  demonyms: [Foyalais, Foyalaise]
- headword: Pointe-à-Pitre
  domain: cities
  kind: ville
  level: 3
  child: Port de la Guadeloupe, entre les deux ailes de l'île papillon.
  text: Centre économique de la Guadeloupe, sur la Grande-Terre. Son agglomération réunit le port, l'aéroport et la zone de Jarry ; le Mémorial ACTe y retrace l'histoire de l'esclavage.
  population: 250000
  countries: [Guadeloupe, France]
  demonyms: [Pointois, Pointoise]
- headword: Basse-Terre
  domain: cities
  kind: ville
  level: 3
  child: Petite ville de la Guadeloupe, au pied d'un volcan qui fume.
  text: Chef-lieu de la Guadeloupe, sur la côte caraïbe, sous la Soufrière. Son nom désigne aussi toute la moitié occidentale, montagneuse, de l'archipel.
  countries: [Guadeloupe, France]
- headword: Cayenne
  domain: cities
  kind: ville
  level: 2
  child: Ville de Guyane, entre l'océan et l'immense forêt amazonienne.
  text: Chef-lieu de la Guyane, fondé au XVIIe siècle sur la côte atlantique. Longtemps associée au bagne, la ville concentre les administrations et une population très diverse.
  countries: [Guyane, France]
  demonyms: [Cayennais, Cayennaise]
- headword: Kourou
  domain: cities
  kind: ville
  level: 2
  child: Ville de Guyane, d'où décollent les fusées Ariane.
  text: Ville du littoral guyanais, transformée par le centre spatial en service depuis 1968. La proximité de l'équateur y facilite la mise en orbite des satellites.
  countries: [Guyane, France]
  related: [îles du Salut]
- headword: Saint-Denis
  domain: cities
  kind: ville
  level: 3
  child: La plus grande ville de La Réunion, entre océan et montagnes.
  text: Chef-lieu de La Réunion, sur la côte nord, et commune la plus peuplée de l'outre-mer français. Une grande ville de la banlieue parisienne porte le même nom.
  countries: [La Réunion, France]
  demonyms: [Dionysien, Dionysienne]
- headword: Mamoudzou
  domain: cities
  kind: ville
  level: 3
  child: Grande ville de Mayotte, au bord d'un lagon bleu.
  text: Chef-lieu de Mayotte, sur la Grande-Terre, relié à la Petite-Terre par des barges. En croissance très rapide, la ville a été dévastée par le cyclone Chido en 2024.
  countries: [Mayotte, France]
- headword: Nouméa
  domain: cities
  kind: ville
  level: 3
  child: Grande ville de Nouvelle-Calédonie, entourée d'un lagon turquoise.
  text: Chef-lieu de la Nouvelle-Calédonie, fondé en 1854 sur une presqu'île. Port et centre de la métallurgie du nickel, son agglomération réunit les deux tiers des habitants de l'archipel.
  countries: [Nouvelle-Calédonie, France]
  demonyms: [Nouméen, Nouméenne]
- headword: Papeete
  domain: cities
  kind: ville
  level: 3
  child: Ville de Tahiti, où l'on offre des colliers de fleurs aux voyageurs.
  text: Chef-lieu de la Polynésie française, sur la côte nord-ouest de Tahiti. Son port ravitaille tous les archipels du territoire, dispersés sur une surface grande comme l'Europe.
  countries: [Polynésie française, France]
  related: [Tahiti]
