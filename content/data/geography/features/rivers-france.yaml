- headword: Saône
  domain: rivers
  kind: rivière
  level: 2
  child: Rivière très calme qui rejoint le Rhône à Lyon.
  text: Principal affluent du Rhône, né dans le département des Vosges. Sa faible pente en fait une grande voie navigable, par Chalon et Mâcon.
  length: 480
  countries: [France]
  related: [Rhône, Doubs]
- headword: Marne
  domain: rivers
  kind: rivière
  level: 2
  child: Rivière qui traverse la Champagne et rejoint la Seine près de Paris.
  text: Affluent de la Seine venu du plateau de Langres, qui arrose Épernay et Meaux. Deux batailles décisives, en 1914 et 1918, portent son nom.
  length: 514
  countries: [France]
  related: [Seine]
- headword: Dordogne
  domain: rivers
  kind: rivière
  level: 2
  child: Rivière du Sud-Ouest où les canoës glissent au pied des châteaux.
  text: Née au puy de Sancy, elle traverse le Périgord, arrose Bergerac et s'unit à la Garonne pour former la Gironde.
  length: 483
  countries: [France]
  related: [Gironde, Vézère]
- headword: Gironde
  domain: rivers
  kind: estuaire
  level: 2
  child: Très large bras d'eau qui mène la Garonne jusqu'à l'océan.
  text: Le plus vaste estuaire d'Europe occidentale, formé au bec d'Ambès par la Garonne et la Dordogne. Il longe le vignoble du Médoc.
  length: 75
  countries: [France]
  related: [Garonne, estuaire]
- headword: Meuse
  domain: rivers
  kind: fleuve
  level: 2
  child: Fleuve qui naît en France, puis traverse la Belgique et les Pays-Bas.
  text: Il passe à Verdun, entaille l'Ardenne, puis arrose Namur, Liège et Maastricht. Il partage son delta avec le Rhin, sur la mer du Nord.
  length: 950
  countries: [France, Belgique, Pays-Bas]
  related: [Rhin, Sambre]
  otherNames: [Maas]
- headword: Moselle
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière qui descend des Vosges et serpente entre les vignes allemandes.
  text: Affluent du Rhin, qu'elle rejoint à Coblence après Épinal, Metz et Trèves. Elle fut canalisée pour desservir la sidérurgie lorraine.
  length: 550
  countries: [France, Luxembourg, Allemagne]
  related: [Rhin, Vosges]
- headword: Oise
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière où passent de nombreuses péniches, au nord de Paris.
  text: Née en Belgique près de Chimay, elle arrose Compiègne et rejoint la Seine à Conflans-Sainte-Honorine. Elle relie la région parisienne aux canaux du Nord.
  length: 341
  countries: [Belgique, France]
  related: [Seine, Aisne]
- headword: Yonne
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière de Bourgogne qui portait autrefois le bois de chauffage vers Paris.
  text: Descendue du Morvan, elle baigne Auxerre et Sens. À Montereau, son débit dépasse celui de la Seine, dont elle est pourtant dite l'affluent.
  length: 292
  countries: [France]
  related: [Seine, Morvan]
- headword: Allier
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière sauvage d'Auvergne que remontent les saumons.
  text: Née en Lozère, cette rivière au lit mobile traverse la Limagne, passe à Vichy et à Moulins, puis rejoint la Loire près de Nevers.
  length: 421
  countries: [France]
  related: [Loire]
- headword: Lot
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière qui fait une grande boucle autour de la ville de Cahors.
  text: Affluent de la Garonne né en Lozère. Ses méandres encaissés découpent les causses du Quercy avant de s'ouvrir sur les vergers de l'Agenais.
  length: 485
  countries: [France]
  related: [Garonne, Truyère]
- headword: Tarn
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière qui coule entre de hautes falaises, puis sous le viaduc de Millau.
  text: Né au mont Lozère, cet affluent de la Garonne creuse des gorges célèbres dans les Grands Causses, puis arrose Albi et Montauban.
  length: 380
  countries: [France]
  related: [Garonne, Aveyron]
- headword: Isère
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière des Alpes qui traverse Grenoble.
  text: Nourrie par les neiges et les glaciers, elle suit la Tarentaise et le Grésivaudan, berceau de l'hydroélectricité, puis rejoint le Rhône près de Valence.
  length: 286
  countries: [France]
  related: [Rhône, Drac]
- headword: Durance
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière des Alpes dont l'eau arrose les vergers de Provence.
  text: Affluent du Rhône, jadis redouté pour ses crues. Régulée par le barrage de Serre-Ponçon, elle fournit à la Provence électricité, irrigation et eau potable.
  length: 323
  countries: [France]
  related: [Verdon, lac de Serre-Ponçon]
- headword: Doubs
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière du Jura qui entoure le vieux Besançon comme un collier.
  text: Né à Mouthe, cet affluent de la Saône fait un long détour entre les plis du Jura et marque un temps la frontière suisse.
  length: 453
  countries: [France, Suisse]
  related: [Saône, Jura]
- headword: Cher
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière qui passe sous les arches du château de Chenonceau.
  text: Affluent de la Loire né dans la Creuse. Il traverse Montluçon et Vierzon, borde la Sologne et atteint le fleuve en aval de Tours.
  length: 365
  countries: [France]
  related: [Loire]
- headword: Vienne
  homograph: riviere
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière qui traverse Limoges, la ville de la porcelaine.
  text: Issue du plateau de Millevaches, elle arrose Limoges, Châtellerault et Chinon, puis se jette dans la Loire à Candes-Saint-Martin.
  length: 370
  countries: [France]
  related: [Loire, Creuse]
- headword: Charente
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve tranquille qui serpente parmi les vignes de Cognac.
  text: Il baigne Angoulême, Cognac, Saintes et Rochefort avant d'atteindre l'Atlantique face à Oléron. Des gabares y transportaient autrefois sel et eaux-de-vie.
  length: 381
  countries: [France]
  related: [île d'Oléron]
- headword: Adour
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve qui descend des Pyrénées et rejoint l'océan après Bayonne.
  text: Né près du Tourmalet, il décrit un grand arc par Tarbes et Dax et recueille les gaves avant de finir dans le golfe de Gascogne.
  length: 308
  countries: [France]
  related: [gave de Pau]
- headword: Somme
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve de Picardie qui finit dans une baie où vivent des phoques.
  text: Lent et bordé d'étangs, il arrose Amiens et Abbeville avant la Manche. Sa région fut en 1916 le théâtre d'une bataille très meurtrière.
  length: 245
  countries: [France]
  related: [baie de Somme]
- headword: Escaut
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve du Nord qui conduit les gros bateaux au port d'Anvers.
  text: Né dans l'Aisne, il passe à Cambrai, Tournai et Gand, puis s'ouvre sur la mer du Nord par un large estuaire néerlandais.
  length: 355
  countries: [France, Belgique, Pays-Bas]
  related: [Lys]
  otherNames: [Schelde]
- headword: Vilaine
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve breton qui traverse la ville de Rennes.
  text: Principal fleuve de Bretagne, né en Mayenne. Il arrose Vitré, Rennes et Redon, puis gagne l'Atlantique en aval du barrage d'Arzal.
  length: 218
  countries: [France]
- headword: Ardèche
  domain: rivers
  kind: rivière
  level: 2
  child: Rivière où l'on passe en canoë sous une immense arche de pierre.
  text: Affluent du Rhône aux crues d'automne brutales. Ses gorges calcaires s'ouvrent au pont d'Arc, tout près de la grotte Chauvet.
  length: 125
  countries: [France]
  related: [Rhône, Cévennes]
- headword: Verdon
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière turquoise qui coule tout au fond de gorges vertigineuses.
  text: Affluent de la Durance né près du col d'Allos. Il a creusé dans les calcaires de Provence un canyon profond par endroits de 700 mètres.
  length: 166
  countries: [France]
  related: [Durance, lac de Sainte-Croix]
- headword: Aisne
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière du nord de la France qui passe à Soissons.
  text: Née en Argonne, elle rejoint l'Oise à Compiègne. Sa vallée, dominée par le Chemin des Dames, fut un front de la Première Guerre mondiale.
  length: 355
  countries: [France]
  related: [Oise]
- headword: Aube
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière de Champagne qui porte le même nom que le lever du jour.
  text: Affluent de la haute Seine venu du plateau de Langres. Ses crues sont en partie stockées dans les lacs de la forêt d'Orient.
  length: 249
  countries: [France]
  related: [Seine]
- headword: Aude
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve qui passe au pied des remparts de Carcassonne.
  text: Descendu du massif du Carlit, dans les Pyrénées, il tourne vers l'est à Carcassonne et atteint la Méditerranée près de Narbonne.
  length: 224
  countries: [France]
  related: [Corbières]
- headword: Hérault
  domain: rivers
  kind: fleuve côtier
  level: 3
  child: Fleuve du Midi qui passe sous un très vieux pont du Diable.
  text: Né au mont Aigoual, il traverse en gorges les garrigues de Saint-Guilhem-le-Désert, puis une plaine viticole, et rejoint la Méditerranée à Agde.
  length: 148
  countries: [France]
  related: [mont Aigoual]
- headword: Var
  domain: rivers
  kind: fleuve côtier
  level: 3
  child: Fleuve plein de galets qui arrive à la mer près de Nice.
  text: Torrent alpin aux crues violentes, ancienne frontière du comté de Nice. Depuis 1860, il ne coule plus dans le département qui porte son nom.
  length: 114
  countries: [France]
  related: [Mercantour]
- headword: Ain
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière claire du Jura, aimée des pêcheurs de truites.
  text: Elle entaille les plateaux jurassiens, remplit la retenue de Vouglans et se jette dans le Rhône en amont de Lyon.
  length: 190
  countries: [France]
  related: [Rhône, lac de Vouglans]
- headword: Sarthe
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière de l'Ouest qui traverse la ville du Mans.
  text: Venue des confins du Perche, elle arrose Alençon et Le Mans, reçoit le Loir et forme la Maine avec la Mayenne.
  length: 314
  countries: [France]
  related: [Maine, Loir]
- headword: Mayenne
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière bordée de moulins qui passe à Laval.
  text: Née dans l'Orne, elle coule vers le sud à travers le bocage et s'unit à la Sarthe aux portes d'Angers.
  length: 202
  countries: [France]
  related: [Maine]
- headword: Maine
  domain: rivers
  kind: rivière
  level: 4
  child: Toute petite rivière qui passe devant le château d'Angers.
  text: Formée par la Mayenne et la Sarthe, elle n'a pas de source propre et apporte à la Loire les eaux d'un vaste bassin.
  length: 12
  countries: [France]
  related: [Loire, Sarthe]
- headword: Loir
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière paisible qui porte le nom d'un petit animal dormeur.
  text: Affluent de la Sarthe qui arrose Châteaudun, Vendôme et La Flèche. Ronsard a chanté sa vallée aux coteaux creusés de caves.
  length: 317
  countries: [France]
  related: [Sarthe]
- headword: Indre
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière où se reflète le château d'Azay-le-Rideau.
  text: Affluent de la Loire qui traverse le Berry de George Sand, puis la Touraine de Balzac, par Châteauroux et Loches.
  length: 280
  countries: [France]
  related: [Loire]
- headword: Creuse
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière du centre de la France qui coule dans une vallée profonde.
  text: Née sur le plateau de Millevaches, elle passe à Aubusson et rejoint la Vienne. Ses gorges ont attiré Monet et les peintres de Crozant.
  length: 264
  countries: [France]
  related: [Vienne#riviere]
- headword: Eure
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière qui passe en bas de la cathédrale de Chartres.
  text: Née dans le Perche, elle borde la Beauce, arrose Chartres et Louviers, puis rejoint la Seine en amont de Rouen.
  length: 229
  countries: [France]
  related: [Seine]
- headword: Orne
  domain: rivers
  kind: fleuve côtier
  level: 3
  child: Fleuve de Normandie qui traverse la ville de Caen.
  text: Né près de Sées, il creuse les reliefs de la Suisse normande et atteint la Manche à Ouistreham, doublé d'un canal maritime.
  length: 170
  countries: [France]
  related: [Manche]
- headword: Aveyron
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière du Sud-Ouest qui contourne la colline de Rodez.
  text: Affluent du Tarn, il traverse le Rouergue, puis des gorges dominées par les villages perchés de Najac et de Bruniquel.
  length: 291
  countries: [France]
  related: [Tarn]
- headword: Ariège
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière des Pyrénées où l'on cherchait des paillettes d'or.
  text: Née à la frontière andorrane, elle arrose Ax-les-Thermes, Foix et Pamiers, puis grossit la Garonne juste en amont de Toulouse.
  length: 163
  countries: [Andorre, France]
  related: [Garonne]
- headword: Drôme
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière qui coule sur des galets, près des champs de lavande.
  text: Affluent préalpin du Rhône, qui passe à Die et à Crest. Dépourvue de grand barrage, elle conserve un lit en tresses.
  length: 110
  countries: [France]
  related: [Rhône, Vercors]
- headword: Gardon
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière qui passe sous un immense pont romain à trois étages.
  text: Affluent cévenol du Rhône, aux crues soudaines. L'aqueduc romain qui alimentait Nîmes le franchit par le pont du Gard.
  length: 127
  countries: [France]
  related: [Cévennes]
  otherNames: [Gard]
- headword: Gers
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière qui traverse Auch et les collines de Gascogne.
  text: L'un des cours d'eau disposés en éventail depuis le plateau de Lannemezan. Soutenu en été par le canal de la Neste, il rejoint la Garonne près d'Agen.
  length: 175
  countries: [France]
  related: [Garonne]
- headword: Vézère
  domain: rivers
  kind: rivière
  level: 3
  child: Rivière bordée de grottes où vivaient les hommes préhistoriques.
  text: Affluent de la Dordogne venu du Limousin. Sa vallée réunit des sites majeurs de la préhistoire, dont Lascaux et l'abri de Cro-Magnon.
  length: 211
  countries: [France]
  related: [Dordogne]
- headword: Corrèze
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière du Limousin qui traverse Tulle et Brive.
  text: Descendue de la montagne limousine par une vallée étroite et boisée, elle débouche dans le bassin de Brive, où elle rejoint la Vézère.
  length: 95
  countries: [France]
  related: [Vézère]
- headword: Meurthe
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière de Lorraine qui passe à Nancy.
  text: Née dans les Vosges, elle arrose Saint-Dié, Baccarat et Lunéville, traverse le bassin salifère lorrain et rejoint la Moselle en aval de Nancy.
  length: 161
  countries: [France]
  related: [Moselle]
- headword: Ill
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière d'Alsace dont les bras entourent le vieux Strasbourg.
  text: Née dans le Jura alsacien, elle coule parallèlement au Rhin par Mulhouse et Sélestat, et le rejoint en aval de Strasbourg.
  length: 217
  countries: [France]
  related: [Rhin]
- headword: Sambre
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière à péniches qui va du nord de la France en Belgique.
  text: Elle arrose Maubeuge et Charleroi, puis rejoint la Meuse à Namur. Sa vallée fut un grand axe du charbon et de l'acier.
  length: 190
  countries: [France, Belgique]
  related: [Meuse]
- headword: Lys
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière du Nord où l'on faisait tremper le lin pour fabriquer du tissu.
  text: Née en Artois, elle marque un temps la frontière franco-belge, passe à Courtrai et se jette dans l'Escaut à Gand.
  length: 200
  countries: [France, Belgique]
  related: [Escaut]
  otherNames: [Leie]
- headword: Sarre
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière qui part des Vosges et continue en Allemagne.
  text: Née au pied du Donon, elle traverse un ancien bassin houiller, donne son nom à un Land et rejoint la Moselle près de Trèves.
  length: 246
  countries: [France, Allemagne]
  related: [Moselle]
  otherNames: [Saar]
- headword: Rance
  domain: rivers
  kind: fleuve côtier
  level: 3
  child: Fleuve breton où la marée sert à fabriquer de l'électricité.
  text: Il passe à Dinan et finit entre Dinard et Saint-Malo. Son estuaire est barré depuis 1966 par une usine marémotrice pionnière.
  length: 103
  countries: [France]
  related: [Manche]
- headword: Sèvre Niortaise
  domain: rivers
  kind: fleuve côtier
  level: 4
  child: Fleuve où l'on se promène en barque sous les arbres du Marais poitevin.
  text: Après Niort, il se ramifie dans les canaux de la Venise verte, puis gagne l'Atlantique par la baie de l'Aiguillon.
  length: 158
  countries: [France]
- headword: Sèvre Nantaise
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière qui coule entre rochers et vignes jusqu'à la Loire.
  text: Elle traverse le bocage vendéen, baigne Clisson et le vignoble du muscadet, puis se jette dans la Loire à Nantes.
  length: 142
  countries: [France]
  related: [Loire]
- headword: gave de Pau
  domain: rivers
  kind: rivière
  level: 4
  child: Torrent des Pyrénées qui passe devant la grotte de Lourdes.
  text: Né au cirque de Gavarnie, il traverse la Bigorre et le Béarn, puis s'unit au gave d'Oloron avant de grossir l'Adour.
  length: 190
  countries: [France]
  related: [Adour, cirque de Gavarnie]
- headword: Arve
  domain: rivers
  kind: rivière
  level: 4
  child: Torrent gris et glacé qui traverse Chamonix.
  text: Alimentée par les glaciers du massif du Mont-Blanc, elle suit une vallée industrielle de Haute-Savoie et mêle à Genève ses eaux troubles à celles du Rhône.
  length: 108
  countries: [France, Suisse]
  related: [Rhône]
- headword: Drac
  domain: rivers
  kind: rivière
  level: 5
  child: Gros torrent des Alpes que l'on comparait à un dragon.
  text: Descendu du massif des Écrins par le Champsaur, il alimente une série de barrages hydroélectriques et rejoint l'Isère à la sortie de Grenoble.
  length: 130
  countries: [France]
  related: [Isère]
- headword: Truyère
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière d'Auvergne qui passe sous un grand pont de fer rouge.
  text: Affluent du Lot né en Margeride. Ses gorges, équipées de grands barrages, sont franchies par le viaduc de Garabit, construit par Eiffel.
  length: 167
  countries: [France]
  related: [Lot]
- headword: Loing
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière calme qui longe la forêt de Fontainebleau.
  text: Affluent de la Seine qui arrose Montargis, Nemours et Moret, où peignit Sisley. Sa vallée porte les canaux qui mènent à la Loire.
  length: 143
  countries: [France]
  related: [Seine]
- headword: Essonne
  domain: rivers
  kind: rivière
  level: 4
  child: Petite rivière bordée de marais, au sud de Paris.
  text: Formée dans le Loiret, elle coule entre Beauce et Gâtinais et rejoint la Seine à Corbeil. Un département francilien lui doit son nom.
  length: 100
  countries: [France]
  related: [Seine]
- headword: Bièvre
  domain: rivers
  kind: rivière
  level: 5
  child: Petite rivière qui traversait Paris et que l'on a cachée sous terre.
  text: Née près de Versailles, elle servait aux tanneurs et aux teinturiers des Gobelins. Très polluée, elle fut entièrement couverte dans Paris en 1912.
  length: 35
  countries: [France]
  related: [Seine]
- headword: Loiret
  domain: rivers
  kind: rivière
  level: 4
  child: Toute petite rivière qui sort de terre dans un parc d'Orléans.
  text: Résurgence d'eaux de la Loire infiltrées dans le calcaire, ce bref cours d'eau retourne vite au fleuve. Il a donné son nom à un département.
  length: 12
  countries: [France]
  related: [Loire]
- headword: Sorgue
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière très claire qui jaillit au pied d'une falaise de Provence.
  text: Elle naît à la fontaine de Vaucluse, la plus puissante source de France métropolitaine, puis se divise en bras dans la plaine du Comtat Venaissin.
  countries: [France]
  related: [mont Ventoux]
- headword: Couesnon
  domain: rivers
  kind: fleuve côtier
  level: 4
  child: Petit fleuve qui arrive à la mer au pied du Mont-Saint-Michel.
  text: Son cours inférieur marque la limite traditionnelle entre Bretagne et Normandie. Un barrage utilise ses eaux pour chasser les sédiments qui ensablent la baie.
  length: 100
  countries: [France]
  related: [baie du Mont-Saint-Michel]
- headword: Blavet
  domain: rivers
  kind: fleuve côtier
  level: 5
  child: Fleuve breton qui finit dans le port de Lorient.
  text: Né dans les Côtes-d'Armor, il remplit le lac de Guerlédan, puis coule, canalisé, par Pontivy et Hennebont jusqu'à la rade de Lorient.
  length: 149
  countries: [France]
  related: [lac de Guerlédan]
- headword: Erdre
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière large comme un lac, bordée de châteaux près de Nantes.
  text: Affluent de la Loire emprunté par le canal de Nantes à Brest. Son cours final, détourné, passe en tunnel sous le centre de Nantes.
  length: 97
  countries: [France]
  related: [Loire]
- headword: Isle
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière qui passe au pied de la cathédrale de Périgueux.
  text: Née en Haute-Vienne, elle traverse le Périgord, reçoit l'Auvézère et la Dronne, puis se jette dans la Dordogne à Libourne.
  length: 255
  countries: [France]
  related: [Dordogne]
- headword: Bidassoa
  domain: rivers
  kind: fleuve côtier
  level: 5
  child: Petit fleuve qui sépare la France de l'Espagne, près de l'océan.
  text: Il finit entre Hendaye et Fontarrabie. Son île des Faisans, où fut signé le traité des Pyrénées en 1659, change d'administration tous les six mois.
  countries: [Espagne, France]
  related: [Pyrénées]
- headword: Golo
  domain: rivers
  kind: fleuve côtier
  level: 5
  child: Le plus long fleuve de Corse, qui bondit entre les rochers.
  text: Il draine le Niolo, franchit le défilé de la Scala di Santa Regina et atteint la mer Tyrrhénienne au sud de Bastia.
  length: 90
  countries: [France]
  related: [Corse]
- headword: Maroni
  domain: rivers
  kind: fleuve
  level: 3
  child: Grand fleuve de Guyane où l'on va à l'école en pirogue.
  text: Frontière entre la Guyane et le Suriname, coupée de rapides appelés sauts. Voie de circulation des peuples bushinengués et amérindiens, il souffre de l'orpaillage.
  length: 610
  countries: [Guyane, Suriname]
  related: [Oyapock]
  otherNames: [Marowijne]
- headword: Oyapock
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve de la forêt qui sépare la Guyane du Brésil.
  text: Né dans les monts Tumuc-Humac, ce fleuve frontalier se jette dans l'Atlantique. Un pont ouvert en 2017 le franchit près de Saint-Georges.
  length: 400
  countries: [Guyane, Brésil]
  related: [Maroni]
- headword: canal du Midi
  domain: rivers
  kind: canal
  level: 2
  child: Chemin d'eau bordé d'arbres, creusé de Toulouse jusqu'à la Méditerranée.
  text: Construit sous Louis XIV par Pierre-Paul Riquet et ouvert en 1681, il relie la Garonne à l'étang de Thau. Il est inscrit au patrimoine mondial.
  length: 240
  countries: [France]
  related: [Garonne, étang de Thau]
