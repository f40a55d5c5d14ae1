- headword: Loire
  domain: rivers
  kind: fleuve
  level: 1
  child: Le plus long fleuve de France. Il passe au pied de nombreux châteaux.
  text: Fleuve né au mont Gerbier-de-Jonc, dans le Massif central, qui arrose Orléans, Tours et Nantes avant d'atteindre l'Atlantique. Peu aménagé, il alterne fortes crues et basses eaux encombrées de bancs de sable.
  length: 1010
  countries: [France]
  related: [Massif central, estuaire]
- headword: Seine
  domain: rivers
  kind: fleuve
  level: 1
  child: Fleuve qui traverse Paris et passe tout près de la tour Eiffel.
  text: Fleuve du Bassin parisien, né sur le plateau de Langres. Lent et navigable, il décrit de larges méandres par Paris et Rouen, puis se jette dans la Manche au Havre.
  length: 775
  countries: [France]
  related: [Paris, Manche]
- headword: Rhône
  domain: rivers
  kind: fleuve
  level: 2
  child: Fleuve puissant qui naît d'un glacier en Suisse et descend jusqu'à la Méditerranée.
  text: Fleuve alpin qui traverse le Léman, reçoit la Saône à Lyon et s'achève par le delta de la Camargue. Son fort débit alimente des barrages et refroidit des centrales nucléaires.
  length: 812
  countries: [Suisse, France]
  related: [Lyon, lac Léman, delta]
- headword: Garonne
  domain: rivers
  kind: fleuve
  level: 2
  child: Fleuve qui descend des Pyrénées et traverse Toulouse, puis Bordeaux.
  text: Fleuve du Bassin aquitain, né dans les Pyrénées espagnoles et grossi du Tarn et du Lot. Il forme avec la Dordogne l'estuaire de la Gironde.
  length: 530
  countries: [Espagne, France]
  related: [Pyrénées, estuaire]
- headword: Rhin
  domain: rivers
  kind: fleuve
  level: 2
  child: Grand fleuve plein de péniches, qui sépare l'Alsace de l'Allemagne.
  text: Fleuve qui relie les Alpes suisses à la mer du Nord. Première voie navigable d'Europe, il dessert Bâle, Strasbourg, la Ruhr et le port de Rotterdam.
  length: 1233
  countries: [Suisse, Liechtenstein, Autriche, Allemagne, France, Pays-Bas]
  related: [lac de Constance, mer du Nord]
- headword: Danube
  domain: rivers
  kind: fleuve
  level: 2
  child: Long fleuve d'Europe qui passe par dix pays avant d'arriver à la mer.
  text: Deuxième fleuve d'Europe, qui coule de la Forêt-Noire à la mer Noire. Il arrose quatre capitales, Vienne, Bratislava, Budapest et Belgrade.
  length: 2850
  countries: [Allemagne, Autriche, Slovaquie, Hongrie, Croatie, Serbie, Roumanie, Bulgarie, Moldavie, Ukraine]
  related: [mer Noire, delta]
- headword: Volga
  domain: rivers
  kind: fleuve
  level: 3
  child: Le plus long fleuve d'Europe. Il coule en Russie et gèle en hiver.
  text: Grand axe de la plaine russe, né dans les collines du Valdaï. Transformé en une suite de lacs de barrage, il apporte à la Caspienne l'essentiel de son eau.
  length: 3600
  countries: [Russie]
  related: [mer Caspienne]
- headword: Tamise
  domain: rivers
  kind: fleuve
  level: 2
  child: Fleuve qui traverse Londres, sous un pont qui s'ouvre pour laisser passer les bateaux.
  text: Fleuve du sud de l'Angleterre, qui passe à Oxford et à Londres. Une barrière mobile y protège la capitale des marées de tempête venues de la mer du Nord.
  length: 346
  countries: [Royaume-Uni]
  related: [Londres, mer du Nord]
- headword: Nil
  domain: rivers
  kind: fleuve
  level: 1
  child: Très long fleuve d'Afrique, qui apporte l'eau au pays des pyramides.
  text: Fleuve formé à Khartoum de deux branches, venues du lac Victoria et d'Éthiopie, qui traverse le désert jusqu'à la Méditerranée. Ses crues ont fertilisé l'Égypte jusqu'à la construction du haut barrage d'Assouan.
  length: 6650
  countries: [Ouganda, Soudan du Sud, Éthiopie, Soudan, Égypte]
  related: [lac Victoria, Le Caire, delta]
- headword: Congo
  homograph: fleuve
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve très large et très profond, qui traverse la grande forêt d'Afrique.
  text: Deuxième fleuve du monde par le débit, qui franchit deux fois l'équateur. Des rapides coupent sa partie navigable de l'Atlantique, en aval de Kinshasa et de Brazzaville.
  length: 4700
  countries: [République démocratique du Congo, République du Congo, Angola]
  related: [lac Tanganyika, équateur]
  formerNames: [Zaïre]
- headword: Niger
  homograph: fleuve
  domain: rivers
  kind: fleuve
  level: 3
  child: Grand fleuve d'Afrique qui dessine une boucle au bord du désert.
  text: Troisième fleuve d'Afrique par la longueur. Né en Guinée, il remonte vers le Sahara en inondant une vaste plaine au Mali, puis rejoint l'Atlantique par un delta riche en pétrole.
  length: 4200
  countries: [Guinée, Mali, Niger, Bénin, Nigeria]
  related: [delta, Sahara]
  otherNames: [Djoliba]
- headword: Zambèze
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve d'Afrique qui plonge dans une immense fente en faisant un nuage de gouttes.
  text: Principal fleuve d'Afrique australe, tributaire de l'océan Indien. Il forme les chutes Victoria, puis remplit les lacs de barrage de Kariba et de Cahora Bassa.
  length: 2700
  countries: [Zambie, Angola, Namibie, Botswana, Zimbabwe, Mozambique]
  related: [océan Indien, lac Malawi]
- headword: Amazone
  domain: rivers
  kind: fleuve
  level: 1
  child: Fleuve géant d'Amérique du Sud, qui coule dans la jungle et abrite des dauphins roses.
  text: Premier fleuve du monde par le débit et par l'étendue de son bassin. Né dans les Andes, il traverse la plus grande forêt tropicale et se jette dans l'Atlantique, sur l'équateur.
  length: 6400
  countries: [Pérou, Colombie, Brésil]
  related: [cordillère des Andes, océan Atlantique]
- headword: Mississippi
  domain: rivers
  kind: fleuve
  level: 2
  child: Grand fleuve des États-Unis, célèbre pour ses bateaux poussés par une grosse roue.
  text: Fleuve qui draine, avec le Missouri et l'Ohio, les plaines centrales des États-Unis. Grande voie de transport des céréales, il rejoint le golfe du Mexique en aval de La Nouvelle-Orléans.
  length: 3700
  countries: [États-Unis]
  related: [golfe du Mexique, affluent]
- headword: Saint-Laurent
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve du Canada qui devient si large que des baleines y nagent.
  text: Fleuve qui sort du lac Ontario, arrose Montréal et Québec, puis s'ouvre en un immense estuaire. Sa voie maritime relie les Grands Lacs à l'Atlantique depuis 1959.
  length: 1200
  countries: [Canada, États-Unis]
  related: [lac Ontario, estuaire]
- headword: Yangzi Jiang
  domain: rivers
  kind: fleuve
  level: 3
  child: Le plus long fleuve d'Asie. Il traverse la Chine et passe par un barrage géant.
  text: Fleuve qui descend du plateau tibétain jusqu'à la mer, près de Shanghai. Axe économique majeur de la Chine, il alimente le barrage des Trois-Gorges.
  length: 6300
  countries: [Chine]
  related: [fleuve Jaune]
  otherNames: [Yangtsé, Yang-Tsé-Kiang, fleuve Bleu, Chang Jiang]
- headword: fleuve Jaune
  domain: rivers
  kind: fleuve
  level: 3
  child: Grand cours d'eau de Chine, coloré par toute la terre qu'il emporte.
  text: Deuxième cours d'eau de Chine, dont la vallée fut le berceau de la civilisation du pays. Le limon qu'il arrache aux plateaux de lœss exhausse son lit et a causé de terribles inondations.
  length: 5464
  countries: [Chine]
  related: [Yangzi Jiang]
  otherNames: [Huang He]
- headword: Gange
  domain: rivers
  kind: fleuve
  level: 2
  child: Fleuve de l'Inde, où des millions de personnes viennent se baigner pour prier.
  text: Fleuve sacré de l'hindouisme, né dans l'Himalaya. Il irrigue une plaine très peuplée, passe à Bénarès et forme avec le Brahmapoutre le plus grand delta du monde.
  length: 2600
  countries: [Inde, Bangladesh]
  related: [Himalaya, delta]
- headword: Mékong
  domain: rivers
  kind: fleuve
  level: 3
  child: Long fleuve d'Asie qui arrose les rizières, et où les marchés se tiennent sur des barques.
  text: Principal fleuve d'Asie du Sud-Est, venu du plateau tibétain. Ses crues de mousson nourrissent de riches pêcheries et un delta rizicole, que fragilisent les barrages construits en amont.
  length: 4350
  countries: [Chine, Birmanie, Laos, Thaïlande, Cambodge, Vietnam]
  related: [mer de Chine méridionale, delta]
- headword: Euphrate
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve d'Asie au bord duquel sont nées quelques-unes des toutes premières villes.
  text: Fleuve issu des montagnes de Turquie, qui encadre la Mésopotamie avec le Tigre et le rejoint avant le golfe Persique. Le partage de ses eaux oppose les pays riverains.
  length: 2800
  countries: [Turquie, Syrie, Irak]
  related: [golfe Persique]
