- headword: détroit de Béring
  domain: seas
  kind: détroit
  level: 3
  child: Passage de mer glacé où l'Asie touche presque l'Amérique.
  text: Large d'environ 85 kilomètres, il relie le Pacifique à l'Arctique. Émergé lors de la dernière glaciation, il permit le peuplement de l'Amérique.
  countries: [Russie, États-Unis]
  related: [mer de Béring]
- headword: mer de Béring
  domain: seas
  kind: mer
  level: 4
  child: Mer froide aux grosses tempêtes, entre l'Alaska et la Russie.
  text: Partie la plus septentrionale du Pacifique, fermée par les Aléoutiennes. Colin, saumon et crabe en font l'une des grandes zones de pêche du monde.
  countries: [États-Unis, Russie]
  related: [détroit de Béring]
- headword: mer de Beaufort
  domain: seas
  kind: mer
  level: 5
  child: Mer gelée au nord de l'Alaska, où chassent les ours blancs.
  text: Mer arctique qui reçoit le Mackenzie et borde le gisement de Prudhoe Bay. Le Canada et les États-Unis y ont un différend de frontière maritime.
  countries: [Canada, États-Unis]
  related: [Mackenzie]
- headword: passage du Nord-Ouest
  domain: seas
  kind: route maritime
  level: 4
  child: Chemin des bateaux entre les îles glacées du nord du Canada.
  text: Itinéraire de l'Atlantique au Pacifique, franchi par Amundsen de 1903 à 1906. Le Canada y voit des eaux intérieures, les États-Unis un détroit international.
  countries: [Canada, États-Unis]
  related: [passage du Nord-Est]
- headword: baie d'Hudson
  domain: seas
  kind: baie
  level: 3
  child: Immense mer qui entre dans le Canada et gèle chaque hiver.
  text: Mer intérieure peu profonde, bordée de toundra et de taïga. Elle donna son nom à une grande compagnie de traite des fourrures, fondée en 1670.
  area: 1230000
  countries: [Canada]
  related: [baie James]
- headword: baie James
  domain: seas
  kind: baie
  level: 5
  child: Coin de mer froide, entre le Québec et l'Ontario.
  text: Prolongement sud de la baie d'Hudson, en pays cri. Les rivières de son versant québécois alimentent un gigantesque complexe hydroélectrique.
  countries: [Canada]
  related: [La Grande Rivière]
- headword: détroit d'Hudson
  domain: seas
  kind: détroit
  level: 6
  child: Couloir de mer encombré de glaces, tout au nord du Québec.
  text: Il sépare le Nunavik de l'île de Baffin et ouvre sur l'Atlantique la grande baie du même nom. La navigation y est surtout estivale.
  countries: [Canada]
  related: [baie d'Hudson]
- headword: baie d'Ungava
  domain: seas
  kind: baie
  level: 6
  child: Coin de mer du pays des Inuits, où la marée monte très haut.
  text: Large échancrure du nord du Québec, gelée une grande partie de l'année. Ses marées rivalisent avec celles de la baie de Fundy.
  countries: [Canada]
  related: [baie de Fundy]
- headword: mer de Baffin
  domain: seas
  kind: mer
  level: 5
  child: Mer pleine d'icebergs, où nagent des narvals à longue dent.
  text: Bassin compris entre le Groenland et l'archipel arctique canadien. Au nord, une vaste polynie, zone libre de glace, concentre la vie marine.
  area: 689000
  countries: [Canada, Groenland]
  related: [détroit de Davis]
  otherNames: [baie de Baffin]
- headword: détroit de Davis
  domain: seas
  kind: détroit
  level: 5
  child: Large passage de mer entre le Groenland et le Canada.
  text: Il relie la mer du Labrador à celle de Baffin. Ancien domaine des baleiniers, il forme l'entrée orientale du passage du Nord-Ouest.
  countries: [Canada, Groenland]
  related: [passage du Nord-Ouest]
- headword: baie de Disko
  domain: seas
  kind: baie
  level: 6
  child: Coin de mer du Groenland où flottent des icebergs hauts comme des immeubles.
  text: Baie de la côte ouest, où débouche le fjord glacé d'Ilulissat. L'un des glaciers les plus rapides du monde y déverse ses glaces.
  countries: [Groenland]
  related: [iceberg]
- headword: mer du Labrador
  domain: seas
  kind: mer
  level: 5
  child: Mer froide par où les icebergs descendent vers le sud.
  text: Bras de l'Atlantique Nord entre le Canada et le Groenland. En hiver, ses eaux de surface plongent et contribuent à la circulation océanique profonde.
  countries: [Canada, Groenland]
  related: [océan Atlantique]
- headword: golfe du Saint-Laurent
  domain: seas
  kind: golfe
  level: 4
  child: Petite mer du Canada, où les baleines viennent manger en été.
  text: Mer presque fermée par Terre-Neuve et la Nouvelle-Écosse, explorée par Jacques Cartier en 1534. Elle baigne Anticosti et les îles de la Madeleine.
  countries: [Canada]
  related: [Saint-Laurent, Terre-Neuve]
- headword: détroit de Belle Isle
  domain: seas
  kind: détroit
  level: 6
  child: Passage de mer brumeux, au nord de Terre-Neuve.
  text: Entrée septentrionale du golfe du Saint-Laurent, encombrée de glaces jusqu'au début de l'été. Des Basques y chassaient la baleine au XVIe siècle.
  countries: [Canada]
  related: [Terre-Neuve]
- headword: détroit de Cabot
  domain: seas
  kind: détroit
  level: 6
  child: Large passage de mer que l'on traverse en ferry pour aller à Terre-Neuve.
  text: Principale ouverture du golfe du Saint-Laurent sur l'Atlantique, au nord de l'île du Cap-Breton. Il mesure une centaine de kilomètres de large.
  countries: [Canada]
  related: [golfe du Saint-Laurent]
- headword: baie des Chaleurs
  domain: seas
  kind: baie
  level: 5
  child: Bras de mer du Canada, nommé un jour où il faisait très chaud.
  text: Elle sépare la Gaspésie du Nouveau-Brunswick. Baptisée par Jacques Cartier en juillet 1534, elle est bordée de communautés acadiennes et micmaques.
  countries: [Canada]
  related: [golfe du Saint-Laurent]
- headword: baie de Fundy
  domain: seas
  kind: baie
  level: 4
  child: Coin de mer du Canada où la marée monte haut comme un immeuble.
  text: Entre Nouveau-Brunswick et Nouvelle-Écosse, elle connaît des marées record, d'environ 16 mètres, amplifiées par sa forme en entonnoir et par un effet de résonance.
  countries: [Canada, États-Unis]
  related: [marée]
- headword: golfe du Maine
  domain: seas
  kind: golfe
  level: 6
  child: Coin d'océan froid, où l'on pêche beaucoup de homards.
  text: Il s'étend du cap Cod à la Nouvelle-Écosse. Autrefois très riche en morue, il se réchauffe plus vite que la plupart des mers.
  countries: [États-Unis, Canada]
  related: [baie de Fundy]
- headword: baie de Chesapeake
  domain: seas
  kind: baie
  level: 5
  child: Long bras de mer des États-Unis, où l'on pêche des crabes bleus.
  text: Le plus grand estuaire du pays, entre Maryland et Virginie. La victoire navale française de 1781, à son entrée, permit la prise de Yorktown.
  length: 320
  countries: [États-Unis]
  related: [Potomac]
- headword: baie de New York
  domain: seas
  kind: baie
  level: 4
  child: Port naturel où se dresse la statue de la Liberté.
  text: Rade abritée à l'embouchure de l'Hudson, ouverte sur l'Atlantique par un goulet. Des millions d'immigrants y débarquèrent à Ellis Island.
  countries: [États-Unis]
  related: [New York, Hudson]
- headword: mer des Sargasses
  domain: seas
  kind: mer
  level: 4
  child: Mer sans rivage, couverte d'algues, où naissent les anguilles.
  text: Zone calme de l'Atlantique Nord, délimitée seulement par des courants. Les anguilles d'Europe et d'Amérique viennent se reproduire sous ses algues flottantes.
  countries: [Bermudes]
  related: [océan Atlantique]
- headword: détroit de Floride
  domain: seas
  kind: détroit
  level: 5
  child: Passage de mer chaude entre les États-Unis et Cuba.
  text: Large d'environ 150 kilomètres devant les Keys, il relie le golfe du Mexique à l'Atlantique. Un puissant courant y donne naissance au Gulf Stream.
  countries: [États-Unis, Cuba, Bahamas]
  related: [golfe du Mexique]
- headword: canal du Yucatán
  domain: seas
  kind: détroit
  level: 6
  child: Passage de mer entre le Mexique et Cuba.
  text: Large d'environ 200 kilomètres, il conduit les eaux chaudes de la mer des Caraïbes dans le golfe du Mexique, où elles décrivent une boucle.
  countries: [Mexique, Cuba]
  related: [mer des Caraïbes]
- headword: passage du Vent
  domain: seas
  kind: détroit
  level: 6
  child: Couloir de mer entre Cuba et Haïti.
  text: Détroit profond, large d'environ 80 kilomètres. Il se trouve sur la route directe entre la côte est des États-Unis et le canal de Panama.
  countries: [Cuba, Haïti]
  related: [mer des Caraïbes]
- headword: golfe de la Gonâve
  domain: seas
  kind: golfe
  level: 6
  child: Coin de mer qu'Haïti entoure de ses deux longs bras.
  text: Vaste échancrure de l'ouest d'Hispaniola, autour de l'île du même nom. Port-au-Prince en occupe le fond ; l'Artibonite s'y jette.
  countries: [Haïti]
  related: [Artibonite]
- headword: baie des Cochons
  domain: seas
  kind: baie
  level: 4
  child: Petit bras de mer de Cuba, bordé de marais.
  text: Échancrure de la côte sud de l'île. En avril 1961, des exilés soutenus par les États-Unis y échouèrent à renverser Fidel Castro.
  countries: [Cuba]
  related: [mer des Caraïbes]
- headword: baie de Guantánamo
  domain: seas
  kind: baie
  level: 5
  child: Abri pour les bateaux, dans le sud-est de Cuba.
  text: Les États-Unis y administrent une base navale en vertu d'un bail de 1903, que Cuba conteste. Ils y ont ouvert un camp de détention en 2002.
  countries: [Cuba]
  related: [Cuba, États-Unis]
- headword: baie de Fort-de-France
  domain: seas
  kind: baie
  level: 5
  child: Grand abri pour les bateaux, en Martinique.
  text: Principale échancrure de la côte caraïbe de l'île. Elle réunit le port, l'aéroport et la mangrove de Génipa, face aux Trois-Îlets.
  countries: [Martinique]
  related: [mer des Caraïbes]
- headword: Grand Cul-de-sac marin
  domain: seas
  kind: baie
  level: 5
  child: Lagon de Guadeloupe, bordé d'arbres qui poussent dans l'eau.
  text: Baie peu profonde au nord de l'isthme unissant Basse-Terre et Grande-Terre. Son long récif, ses herbiers et ses mangroves sont protégés par le parc national.
  countries: [Guadeloupe]
  related: [mangrove]
- headword: baie de Campeche
  domain: seas
  kind: baie
  level: 6
  child: Coin de mer du Mexique, planté de plateformes de pétrole.
  text: Partie sud du golfe du Mexique, entre Veracruz et le Yucatán. Ses gisements, dont Cantarell, ont fourni l'essentiel du pétrole du pays.
  countries: [Mexique]
  related: [golfe du Mexique]
- headword: golfe du Honduras
  domain: seas
  kind: golfe
  level: 6
  child: Coin de la mer des Caraïbes, semé d'îlots de corail.
  text: Rentrant de l'Amérique centrale où s'achève la barrière de corail du Belize. Il offre au Guatemala sa seule façade atlantique.
  countries: [Belize, Guatemala, Honduras]
  related: [mer des Caraïbes]
- headword: golfe de Paria
  domain: seas
  kind: golfe
  level: 6
  child: Petite mer presque fermée, entre le Venezuela et l'île de la Trinité.
  text: Bassin dessalé par l'Orénoque, ouvert par les bouches du Dragon et du Serpent. Christophe Colomb y aborda le continent sud-américain en 1498.
  countries: [Venezuela, Trinité-et-Tobago]
  related: [Orénoque]
- headword: golfe du Venezuela
  domain: seas
  kind: golfe
  level: 6
  child: Coin de mer par où sortent les pétroliers de Maracaibo.
  text: Il s'ouvre entre les péninsules de la Guajira et de Paraguaná. Ses deux États riverains n'y ont jamais fixé leur frontière maritime.
  countries: [Venezuela, Colombie]
  related: [lac de Maracaibo]
- headword: golfe du Darién
  domain: seas
  kind: golfe
  level: 6
  child: Coin de mer bordé de jungle, entre le Panama et la Colombie.
  text: Partie la plus méridionale de la mer des Caraïbes, prolongée par le golfe d'Urabá. Aucune route ne traverse l'isthme forestier qui le borde.
  countries: [Panama, Colombie]
  related: [mer des Caraïbes]
- headword: baie de Guanabara
  domain: seas
  kind: baie
  level: 4
  child: Coin de mer entouré de rochers arrondis, au bord de Rio.
  text: Vaste rade dont le Pain de Sucre garde l'entrée, franchie par le pont de Niterói. Elle souffre des rejets d'eaux usées de l'agglomération.
  countries: [Brésil]
  related: [Rio de Janeiro]
  otherNames: [baie de Rio]
- headword: baie de Tous les Saints
  domain: seas
  kind: baie
  level: 5
  child: Grand abri de mer du Brésil, semé d'îles.
  text: Nommée le 1er novembre 1501, elle borde Salvador de Bahia. Ses rives furent un centre de l'économie sucrière et de la traite des esclaves.
  countries: [Brésil]
  related: [océan Atlantique]
- headword: détroit de Magellan
  domain: seas
  kind: détroit
  level: 3
  child: Couloir de mer tortueux, tout en bas de l'Amérique du Sud.
  text: Il sépare le continent de la Terre de Feu et relie l'Atlantique au Pacifique. La première expédition autour du monde le franchit en 1520.
  length: 570
  countries: [Chili]
  related: [passage de Drake]
- headword: canal Beagle
  domain: seas
  kind: détroit
  level: 5
  child: Couloir de mer bordé de glaciers, devant la ville d'Ushuaïa.
  text: Chenal de la Terre de Feu, nommé d'après le navire de Darwin. Ses îles faillirent provoquer en 1978 une guerre, évitée par la médiation du pape.
  length: 240
  countries: [Argentine, Chili]
  related: [détroit de Magellan]
- headword: passage de Drake
  domain: seas
  kind: détroit
  level: 4
  child: Mer aux vagues énormes, entre l'Amérique et l'Antarctique.
  text: Bras de mer d'environ 800 kilomètres de large, au sud du cap Horn. Le courant circumpolaire et les tempêtes d'ouest s'y engouffrent.
  countries: [Chili, Argentine, Antarctique]
  related: [océan Austral]
- headword: golfe de Guayaquil
  domain: seas
  kind: golfe
  level: 6
  child: Coin de mer de l'Équateur, où l'on élève des crevettes.
  text: Principale échancrure de la côte pacifique tropicale de l'Amérique du Sud. Il reçoit le Guayas ; ses mangroves ont reculé devant l'aquaculture.
  countries: [Équateur, Pérou]
  related: [océan Pacifique]
- headword: golfe de Panama
  domain: seas
  kind: golfe
  level: 5
  child: Coin du Pacifique où les bateaux attendent leur tour pour passer le canal.
  text: Large baie du sud de l'isthme, qui entoure l'archipel des Perles. Des remontées saisonnières d'eau froide la rendent très poissonneuse.
  countries: [Panama]
  related: [canal de Panama]
- headword: golfe de Fonseca
  domain: seas
  kind: golfe
  level: 6
  child: Coin de mer entouré de volcans, partagé entre trois pays.
  text: Baie bordée de mangroves, seul accès du Honduras au Pacifique. La Cour internationale de justice s'est prononcée en 1992 sur son statut.
  countries: [Salvador, Honduras, Nicaragua]
  related: [océan Pacifique]
- headword: golfe de Californie
  domain: seas
  kind: golfe
  level: 4
  child: Longue mer étroite du Mexique, entre des déserts de cactus.
  text: Bras du Pacifique ouvert par l'écartement de deux plaques. Très riche en vie marine, il abrite le vaquita, un marsouin au bord de l'extinction.
  area: 160000
  countries: [Mexique]
  related: [Colorado]
  otherNames: [mer de Cortés]
- headword: baie de San Francisco
  domain: seas
  kind: baie
  level: 4
  child: Coin de mer de Californie, dont un grand pont rouge garde l'entrée.
  text: Estuaire relié au Pacifique par le Golden Gate, souvent noyé de brouillard. Oakland et la Silicon Valley bordent ses rives, encadrées de failles actives.
  countries: [États-Unis]
  related: [Sacramento#fleuve]
- headword: baie de Monterey
  domain: seas
  kind: baie
  level: 6
  child: Coin de mer de Californie où des loutres dorment dans les algues.
  text: Ancien centre de la pêche à la sardine, devenu sanctuaire marin. Un profond canyon sous-marin y arrive tout près du rivage.
  countries: [États-Unis]
  related: [océan Pacifique]
- headword: Puget Sound
  domain: seas
  kind: bras de mer
  level: 6
  child: Labyrinthe d'eau et d'îles, devant la ville de Seattle.
  text: Réseau de chenaux creusés par les glaciers, dans l'État de Washington. Fréquenté par les orques et les saumons, il abrite de grands ports.
  countries: [États-Unis]
  related: [détroit de Juan de Fuca]
- headword: détroit de Juan de Fuca
  domain: seas
  kind: détroit
  level: 6
  child: Couloir de mer entre le Canada et les États-Unis, côté Pacifique.
  text: Il sépare l'île de Vancouver de la péninsule Olympique. La frontière suit son axe, emprunté par les navires qui gagnent Seattle et Vancouver.
  countries: [Canada, États-Unis]
  related: [Puget Sound]
- headword: golfe d'Alaska
  domain: seas
  kind: golfe
  level: 5
  child: Grand creux du Pacifique, où des glaciers descendent jusqu'à la mer.
  text: Mer tempétueuse bordée de fjords, riche en saumons. Le pétrolier Exxon Valdez y causa une grande marée noire en 1989.
  countries: [États-Unis]
  related: [océan Pacifique]
- headword: mer de Weddell
  domain: seas
  kind: mer
  level: 5
  child: Mer de l'Antarctique, couverte de glace, où vivent des manchots empereurs.
  text: Située à l'est de la péninsule Antarctique, elle produit des eaux de fond très froides. L'Endurance de Shackleton y fut broyée par la banquise en 1915.
  area: 2800000
  countries: [Antarctique]
  related: [océan Austral]
- headword: mer de Ross
  domain: seas
  kind: mer
  level: 5
  child: Mer de l'Antarctique, fermée par un immense mur de glace.
  text: La mer la plus australe du globe, d'où partirent Amundsen et Scott vers le pôle. Une très vaste aire marine protégée y a été décidée en 2016.
  countries: [Antarctique]
  related: [océan Austral]
- headword: mer d'Amundsen
  domain: seas
  kind: mer
  level: 6
  child: Mer de l'Antarctique où fondent des glaciers géants.
  text: Elle borde l'Antarctique occidental. Des eaux relativement chaudes y rongent par-dessous les glaciers Thwaites et de l'île du Pin, contribuant à la hausse des océans.
  countries: [Antarctique]
  related: [océan Austral]
- headword: mer de Bellingshausen
  domain: seas
  kind: mer
  level: 6
  child: Mer glacée qui porte le nom d'un explorateur de l'Antarctique.
  text: Située à l'ouest de la péninsule Antarctique, elle fut parcourue en 1821 par une expédition russe. Sa banquise a nettement reculé depuis les années 1980.
  countries: [Antarctique]
  related: [océan Austral]
- headword: mer Dumont-d'Urville
  domain: seas
  kind: mer
  level: 6
  child: Mer glacée au bord de laquelle des savants français étudient les manchots.
  text: Partie de l'océan Austral qui baigne la terre Adélie. Elle porte le nom du navigateur français qui aborda cette côte en 1840.
  countries: [Antarctique]
  related: [océan Austral]
  otherNames: [mer d'Urville]
- headword: mer de Scotia
  domain: seas
  kind: mer
  level: 6
  child: Mer froide où les baleines se gavent de minuscules crevettes.
  text: Bassin tempétueux, fermé par un arc d'îles entre la Terre de Feu et la péninsule Antarctique. Très riche en krill, il voit dériver d'énormes icebergs.
  countries: [Géorgie du Sud-et-les îles Sandwich du Sud, Antarctique]
  related: [passage de Drake]
- headword: fosse de Porto Rico
  domain: seas
  kind: fosse océanique
  level: 6
  child: L'endroit le plus profond de l'océan Atlantique.
  text: Sillon situé au nord des Antilles, à la limite des plaques caraïbe et nord-américaine. Il expose les îles voisines aux séismes et aux tsunamis.
  length: 800
  depth: 8400
  countries: [Porto Rico]
  related: [océan Atlantique]
- headword: Grands Bancs de Terre-Neuve
  domain: seas
  kind: hauts-fonds
  level: 5
  child: Coin d'océan plein de brouillard, où l'on venait de loin pêcher la morue.
  text: Plateaux sous-marins où se rencontrent le courant du Labrador et le Gulf Stream. Après cinq siècles de pêche, l'effondrement de la morue imposa un moratoire en 1992.
  countries: [Canada, Saint-Pierre-et-Miquelon]
  related: [Terre-Neuve]
