- headword: Amsterdam
  domain: cities
  kind: capitale
  level: 2
  child: Capitale des Pays-Bas, pleine de canaux et de vélos.
  text: Capitale constitutionnelle des Pays-Bas, bâtie sur pilotis. Sa ceinture de canaux date du XVIIe siècle, quand elle dominait le commerce maritime.
  population: 1200000
  countries: [Pays-Bas]
  related: [La Haye]
- headword: Berne
  domain: cities
  kind: capitale
  level: 3
  child: Ville du gouvernement suisse, qui a un ours pour emblème.
  text: Ville fédérale et capitale de fait de la Suisse. Son centre médiéval à arcades occupe un méandre de l'Aar.
  population: 440000
  countries: [Suisse]
  demonyms: [Bernois, Bernoise]
- headword: Luxembourg
  homograph: ville
  domain: cities
  kind: capitale
  level: 2
  child: Capitale perchée sur des rochers, qui porte le nom de son pays.
  text: Ancienne forteresse devenue capitale du Grand-Duché. Grande place financière, elle accueille la Cour de justice de l'Union européenne.
  countries: [Luxembourg]
- headword: Dublin
  domain: cities
  kind: capitale
  level: 2
  child: Capitale de l'Irlande, aux portes peintes de toutes les couleurs.
  text: Capitale irlandaise, développée par les Vikings à l'embouchure de la Liffey. De nombreux groupes du numérique y ont leur siège européen.
  population: 1300000
  countries: [Irlande]
- headword: Vienne
  domain: cities
  kind: capitale
  level: 2
  child: Capitale de l'Autriche, où l'on danse la valse dans des palais.
  text: Capitale autrichienne, sur le Danube. Ancienne résidence des Habsbourg et foyer de la musique classique, elle abrite un siège des Nations unies.
  countries: [Autriche]
  related: [Danube]
  demonyms: [Viennois, Viennoise]
- headword: Varsovie
  domain: cities
  kind: capitale
  level: 2
  child: Capitale de la Pologne, qui a une sirène pour emblème.
  text: Capitale polonaise, sur la Vistule. En grande partie détruite pendant la Seconde Guerre mondiale, elle a minutieusement reconstruit sa vieille ville.
  countries: [Pologne]
  otherNames: [Warszawa]
- headword: Stockholm
  domain: cities
  kind: capitale
  level: 2
  child: Capitale de la Suède, construite sur des îles reliées par des ponts.
  text: Capitale suédoise, entre le lac Mälar et la Baltique. Les prix Nobel y sont remis, sauf celui de la paix.
  population: 1700000
  countries: [Suède]
- headword: Oslo
  domain: cities
  kind: capitale
  level: 2
  child: Capitale de la Norvège, entre la mer et les forêts de sapins.
  text: Capitale norvégienne, au fond d'un long fjord. Le prix Nobel de la paix est remis chaque année dans son hôtel de ville.
  population: 1100000
  countries: [Norvège]
  formerNames: [Christiania]
- headword: Copenhague
  domain: cities
  kind: capitale
  level: 2
  child: Capitale du Danemark, où la Petite Sirène est assise sur un rocher.
  text: Capitale danoise, sur les îles de Seeland et d'Amager. Un pont et un tunnel la relient à la Suède à travers l'Øresund.
  population: 1400000
  countries: [Danemark]
  related: [Seeland]
- headword: Helsinki
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Finlande, où la mer peut geler en hiver.
  text: Port de la Baltique faisant face à Tallinn. Fondée par les Suédois en 1550, la ville est la capitale finlandaise depuis 1812.
  population: 1300000
  countries: [Finlande]
- headword: Reykjavik
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de l'Islande, chauffée par l'eau brûlante du sous-sol.
  text: La plus septentrionale des capitales d'État. Chauffée par géothermie, son agglomération rassemble près des deux tiers de la population islandaise.
  population: 240000
  countries: [Islande]
- headword: Kiev
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de l'Ukraine, aux églises coiffées de coupoles dorées.
  text: Capitale ukrainienne, sur le Dniepr. Centre d'une puissante principauté slave au Moyen Âge, elle a résisté à l'offensive russe de 2022.
  population: 3000000
  countries: [Ukraine]
  otherNames: [Kyiv]
- headword: Bucarest
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Roumanie, où se dresse un palais gigantesque.
  text: Capitale roumaine, dans la plaine de Valachie. Ceaușescu fit raser une partie de son centre pour élever l'actuel palais du Parlement.
  countries: [Roumanie]
- headword: Budapest
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Hongrie, où l'on se baigne dans des sources chaudes.
  text: Capitale hongroise et grande ville thermale, née en 1873 de la réunion de Buda, Óbuda et Pest, sur les deux rives du Danube.
  countries: [Hongrie]
  related: [Danube]
- headword: Prague
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Tchéquie, avec un vieux pont bordé de statues.
  text: Capitale tchèque et cœur historique de la Bohême, sur la Vltava. Son château domine un ensemble gothique et baroque remarquablement conservé.
  population: 1400000
  countries: [Tchéquie]
  otherNames: [Praha]
- headword: Bratislava
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Slovaquie, où un château blanc regarde le Danube.
  text: Capitale slovaque, dont le territoire touche l'Autriche et la Hongrie. Les rois hongrois y furent couronnés du XVIe au XIXe siècle.
  population: 480000
  countries: [Slovaquie]
  formerNames: [Presbourg]
- headword: Ljubljana
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Slovénie, où des statues de dragons gardent un pont.
  text: Capitale slovène, dans un bassin entre les Alpes et le Karst. L'architecte Jože Plečnik en a redessiné les ponts et les quais.
  population: 290000
  countries: [Slovénie]
- headword: Zagreb
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Croatie, où une église porte un toit multicolore.
  text: Capitale croate, entre la Save et le massif de la Medvednica. Sa ville haute médiévale domine des quartiers de style austro-hongrois.
  countries: [Croatie]
- headword: Belgrade
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Serbie, dont le nom veut dire « ville blanche ».
  text: Capitale serbe, et autrefois yougoslave, au confluent de la Save et du Danube. Ottomans et Autrichiens se sont longtemps disputé sa forteresse.
  population: 1400000
  countries: [Serbie]
- headword: Sarajevo
  domain: cities
  kind: capitale
  level: 3
  child: Capitale entourée de montagnes, où les mosquées voisinent avec les églises.
  text: Capitale de la Bosnie-Herzégovine. L'assassinat de l'archiduc François-Ferdinand y déclencha la crise de 1914 ; elle fut assiégée de 1992 à 1996.
  countries: [Bosnie-Herzégovine]
- headword: Podgorica
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Monténégro, dans une plaine au pied des montagnes.
  text: Capitale monténégrine, sur la Morača, au nord du lac de Skadar. Très bombardée pendant la Seconde Guerre mondiale, elle fut largement reconstruite.
  population: 180000
  countries: [Monténégro]
  formerNames: [Titograd]
- headword: Pristina
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Kosovo, dont la bibliothèque est couverte de petites coupoles.
  text: Centre politique et universitaire du Kosovo, qui y a proclamé en 2008 une indépendance que la Serbie ne reconnaît pas.
  countries: [Kosovo]
  related: [Serbie]
- headword: Skopje
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de la Macédoine du Nord, aux places remplies de statues.
  text: Capitale macédonienne, sur le Vardar. Reconstruite après le séisme de 1963, elle conserve un vaste bazar hérité de l'époque ottomane.
  countries: [Macédoine du Nord]
- headword: Tirana
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de l'Albanie, aux immeubles peints de couleurs vives.
  text: Capitale albanaise depuis 1920, au pied du mont Dajti. L'exode rural l'a fait grandir très vite après la chute du communisme.
  countries: [Albanie]
- headword: Sofia
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Bulgarie, au pied d'une montagne où l'on skie.
  text: Capitale bulgare depuis 1879, dominée par le mont Vitocha. Elle occupe un carrefour des Balkans, sur la route de Belgrade à Istanbul.
  population: 1300000
  countries: [Bulgarie]
  formerNames: [Serdica]
- headword: Chisinau
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de la Moldavie, entourée de collines couvertes de vignes.
  text: Capitale moldave et ancien chef-lieu de la Bessarabie russe. Rebâtie à l'époque soviétique, elle commande une importante région viticole.
  countries: [Moldavie]
  formerNames: [Kichinev]
- headword: Minsk
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Biélorussie, aux avenues très larges.
  text: Capitale biélorusse, reconstruite dans un style soviétique monumental après 1944. Ce centre industriel est le siège de la Communauté des États indépendants.
  population: 2000000
  countries: [Biélorussie]
- headword: Vilnius
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Lituanie, aux ruelles pleines de vieilles églises.
  text: Capitale lituanienne, sur la Néris, réputée pour son centre baroque. Elle fut jusqu'à la Shoah un grand foyer de culture juive.
  population: 600000
  countries: [Lituanie]
- headword: Riga
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Lettonie, dont les clochers portent des coqs.
  text: Capitale lettone, près de l'embouchure de la Daugava. Fondée en 1201, cette ancienne cité de la Hanse est riche en immeubles Art nouveau.
  countries: [Lettonie]
- headword: Tallinn
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de l'Estonie, avec des remparts aux tours pointues.
  text: Capitale estonienne, sur le golfe de Finlande. Ancien port de la Hanse, elle associe un centre médiéval fortifié à une économie numérique active.
  population: 450000
  countries: [Estonie]
  formerNames: [Reval]
- headword: Nicosie
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de Chypre, coupée en deux par des barrières.
  text: Capitale chypriote, traversée par une zone tampon de l'ONU. Sa partie nord est administrée par Chypre du Nord, que seule la Turquie reconnaît.
  countries: [Chypre, Chypre du Nord]
- headword: La Valette
  domain: cities
  kind: capitale
  level: 3
  child: Petite capitale de Malte, aux remparts dorés plongeant dans la mer.
  text: Capitale maltaise, fondée en 1566 par les chevaliers de Saint-Jean sur une presqu'île fortifiée qui sépare deux ports naturels.
  countries: [Malte]
- headword: Monaco
  homograph: ville
  domain: cities
  kind: capitale
  level: 2
  child: Ville au bord de la mer, où un prince habite sur un rocher.
  text: Cité-État de la Côte d'Azur, dont l'unique commune se confond avec la principauté. Le Rocher porte le palais princier, face à Monte-Carlo.
  countries: [Monaco]
- headword: Andorre-la-Vieille
  domain: cities
  kind: capitale
  level: 3
  child: Petite capitale blottie dans les Pyrénées, pleine de magasins.
  text: La plus haute capitale d'Europe, à environ mille mètres, dans la vallée de la Valira. Elle vit du commerce et du tourisme.
  countries: [Andorre]
- headword: Vaduz
  domain: cities
  kind: capitale
  level: 4
  child: Toute petite capitale, au pied du château d'un prince.
  text: Capitale du Liechtenstein, sur la rive droite du Rhin. Ce bourg alpin est à la fois résidence princière et place financière.
  countries: [Liechtenstein]
- headword: Saint-Marin
  homograph: ville
  domain: cities
  kind: capitale
  level: 4
  child: Petite capitale perchée sur une montagne à trois tours.
  text: Capitale de la république du même nom, enclavée en Italie. Ses remparts couronnent le mont Titano, en vue de l'Adriatique.
  countries: [Saint-Marin]
- headword: Cité du Vatican
  domain: cities
  kind: capitale
  level: 3
  child: Minuscule ville du pape, installée au milieu de Rome.
  text: Cité-État créée en 1929 par les accords du Latran. Elle réunit la basilique Saint-Pierre, les palais pontificaux, leurs musées et leurs jardins.
  countries: [Vatican]
  related: [Rome]
- headword: Rabat
  domain: cities
  kind: capitale
  level: 2
  child: Capitale du Maroc, où le roi a son palais près de l'océan.
  text: Capitale marocaine depuis 1912, à l'embouchure du Bouregreg, face à Salé. Elle conserve la tour Hassan et la kasbah des Oudayas.
  population: 2000000
  countries: [Maroc]
- headword: Alger
  domain: cities
  kind: capitale
  level: 2
  child: Grande capitale aux maisons blanches qui descendent vers la Méditerranée.
  text: Capitale de l'Algérie, étagée au-dessus d'une large baie. Sa Casbah d'époque ottomane domine le port et les quartiers de la période coloniale.
  countries: [Algérie]
  demonyms: [Algérois, Algéroise]
- headword: Tunis
  domain: cities
  kind: capitale
  level: 2
  child: Capitale d'Afrique du Nord, aux ruelles couvertes pleines de boutiques.
  text: Capitale de la Tunisie, séparée de la mer par une lagune. Sa médina entoure la mosquée Zitouna ; Carthage se trouve dans sa banlieue.
  population: 2500000
  countries: [Tunisie]
  demonyms: [Tunisois, Tunisoise]
- headword: Tripoli
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Libye, avec un château rouge près de la mer.
  text: Capitale libyenne et port méditerranéen d'origine phénicienne, dans le nord-ouest du pays. Une grande ville du Liban porte le même nom.
  countries: [Libye]
- headword: Khartoum
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Soudan, là où se rejoignent les deux Nil.
  text: Capitale soudanaise, au confluent du Nil Blanc et du Nil Bleu. La guerre commencée en 2023 l'a dévastée et en partie dépeuplée.
  countries: [Soudan]
  related: [Nil]
- headword: Djouba
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Soudan du Sud, au bord du Nil.
  text: Port fluvial sur le Nil Blanc, devenu capitale d'État en 2011, lors de l'indépendance du Soudan du Sud.
  countries: [Soudan du Sud]
  otherNames: [Juba]
- headword: Dakar
  domain: cities
  kind: capitale
  level: 2
  child: Capitale du Sénégal, où les pêcheurs partent en pirogues colorées.
  text: Capitale sénégalaise, sur la presqu'île du Cap-Vert, pointe occidentale de l'Afrique continentale. Ce grand port fut la capitale de l'Afrique-Occidentale française.
  population: 3900000
  countries: [Sénégal]
  related: [Gorée]
  demonyms: [Dakarois, Dakaroise]
- headword: Bamako
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Mali, où des milliers de motos traversent le fleuve.
  text: Capitale malienne, étendue sur les deux rives du Niger au pied de la colline de Koulouba. Sa croissance démographique est très rapide.
  countries: [Mali]
  related: [Niger#fleuve]
- headword: Nouakchott
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de la Mauritanie, entre les dunes et l'océan.
  text: Capitale mauritanienne, créée à la veille de l'indépendance. Grossie par l'arrivée de nomades chassés par les sécheresses, elle subit ensablement et inondations.
  population: 1500000
  countries: [Mauritanie]
- headword: Niamey
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Niger, où des pirogues glissent sur le fleuve.
  text: Capitale nigérienne, dans le sud-ouest sahélien du pays. Établie sur le fleuve Niger, elle concentre administrations, universités et grands marchés.
  population: 1500000
  countries: [Niger]
- headword: N'Djamena
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Tchad, ville très chaude au bord de l'eau.
  text: Capitale tchadienne, au confluent du Chari et du Logone, face au Cameroun. Fondée en 1900, elle a pris son nom actuel en 1973.
  population: 1600000
  countries: [Tchad]
  formerNames: [Fort-Lamy]
- headword: Ouagadougou
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Burkina Faso, où l'on fête le cinéma africain.
  text: Capitale burkinabè et ancien siège d'un royaume mossi. Elle accueille tous les deux ans le Fespaco, grand festival panafricain de cinéma.
  population: 3000000
  countries: [Burkina Faso]
- headword: Yamoussoukro
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Côte d'Ivoire, où s'élève une église immense.
  text: Ville natale du président Houphouët-Boigny, désignée capitale ivoirienne en 1983. Elle abrite la basilique Notre-Dame-de-la-Paix, mais les ministères sont restés à Abidjan.
  countries: [Côte d'Ivoire]
  related: [Abidjan]
- headword: Conakry
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Guinée, qui s'avance dans l'océan comme un doigt.
  text: Capitale guinéenne, née sur l'île de Tombo et étirée le long d'une étroite presqu'île très arrosée. Son port exporte de la bauxite.
  countries: [Guinée]
- headword: Bissau
  domain: cities
  kind: capitale
  level: 4
  child: Capitale d'Afrique de l'Ouest, d'où partent des bateaux de noix de cajou.
  text: Ancien comptoir portugais sur l'estuaire du Geba, devenu la capitale et le principal port du pays auquel il prête son nom.
  countries: [Guinée-Bissau]
- headword: Banjul
  domain: cities
  kind: capitale
  level: 4
  child: Petite capitale de la Gambie, construite sur une île.
  text: Capitale gambienne, fondée par les Britanniques en 1816 à l'embouchure du fleuve Gambie. Faute de place, l'agglomération grandit autour de Serekunda.
  countries: [Gambie]
  formerNames: [Bathurst]
- headword: Freetown
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de la Sierra Leone, dont le nom signifie « ville libre ».
  text: Capitale sierra-léonaise, fondée en 1792 pour d'anciens esclaves. Adossée à une presqu'île montagneuse, elle possède un très vaste port naturel.
  population: 1300000
  countries: [Sierra Leone]
- headword: Monrovia
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Liberia, un port où il pleut énormément.
  text: Capitale libérienne, fondée en 1822 pour accueillir des Noirs libres venus des États-Unis. Elle doit son nom au président James Monroe.
  population: 1700000
  countries: [Liberia]
- headword: Accra
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Ghana, avec de vieux forts au bord de l'océan.
  text: Capitale ghanéenne, développée autour de forts européens du golfe de Guinée. Elle forme avec le port de Tema le cœur économique du pays.
  countries: [Ghana]
- headword: Lomé
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Togo, dont le marché déborde de tissus colorés.
  text: Capitale togolaise, accolée à la frontière du Ghana. Son port en eau profonde redistribue les conteneurs et dessert les pays du Sahel.
  population: 2100000
  countries: [Togo]
- headword: Porto-Novo
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Bénin, aux maisons couleur de terre rouge.
  text: Capitale officielle du Bénin et siège du Parlement, au bord d'une lagune. Cette ancienne cité royale est connue pour son architecture afro-brésilienne.
  countries: [Bénin]
  related: [Cotonou]
- headword: Abuja
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Nigeria, construite au pied d'un énorme rocher.
  text: Ville nouvelle qui a remplacé Lagos comme capitale nigériane en 1991. Sa position centrale devait équilibrer le nord et le sud du pays.
  population: 4000000
  countries: [Nigeria]
  related: [Lagos]
- headword: Praia
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Cap-Vert, dont le nom veut dire « plage ».
  text: Capitale cap-verdienne, au sud de l'île de Santiago. Son centre historique, le Plateau, surplombe une baie ouverte sur l'Atlantique.
  countries: [Cap-Vert]
- headword: Yaoundé
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Cameroun, étalée sur des collines vertes.
  text: Capitale politique camerounaise, surnommée la ville aux sept collines. Établie sur un plateau forestier, elle est reliée par le rail au port de Douala.
  population: 4500000
  countries: [Cameroun]
  related: [Douala]
- headword: Bangui
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du cœur de l'Afrique, au bord d'une large rivière.
  text: Capitale centrafricaine, fondée en 1889 au pied de rapides de l'Oubangui. Son port fluvial fait face à la République démocratique du Congo.
  countries: [République centrafricaine]
- headword: Libreville
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Gabon, entre l'océan et la grande forêt.
  text: Capitale gabonaise, sur l'estuaire du Komo. Elle fut fondée en 1849 pour installer des captifs libérés d'un navire négrier.
  population: 870000
  countries: [Gabon]
- headword: Brazzaville
  domain: cities
  kind: capitale
  level: 3
  child: Capitale africaine qui regarde Kinshasa par-dessus un très large fleuve.
  text: Capitale de la République du Congo, fondée en 1880 par Savorgnan de Brazza. Elle fut celle de l'Afrique-Équatoriale française et de la France libre.
  countries: [République du Congo]
  related: [Kinshasa]
- headword: Kinshasa
  domain: cities
  kind: capitale
  level: 3
  child: Immense capitale au bord du fleuve Congo, où l'on danse la rumba.
  text: Capitale de la République démocratique du Congo, face à Brazzaville. Cette mégapole, où l'on parle français et lingala, compte parmi les premières d'Afrique.
  population: 17000000
  countries: [République démocratique du Congo]
  formerNames: [Léopoldville]
  demonyms: [Kinois, Kinoise]
- headword: Ciudad de la Paz
  domain: cities
  kind: capitale
  level: 5
  child: Capitale toute neuve, construite au milieu de la forêt africaine.
  text: Ville nouvelle de la partie continentale de la Guinée équatoriale, bâtie grâce aux revenus pétroliers. Elle a remplacé Malabo comme capitale en 2026.
  countries: [Guinée équatoriale]
  formerNames: [Oyala]
  related: [Malabo]
- headword: São Tomé
  domain: cities
  kind: capitale
  level: 4
  child: Petite capitale sur une île d'Afrique où pousse le cacao.
  text: Capitale santoméenne, fondée par les Portugais à la fin du XVe siècle, sur une baie de l'île du même nom, près de l'équateur.
  countries: [Sao Tomé-et-Principe]
- headword: Luanda
  domain: cities
  kind: capitale
  level: 4
  child: Très grande capitale de l'Angola, au bord de l'Atlantique.
  text: Capitale angolaise, fondée par les Portugais en 1576. Ancien port majeur de la traite vers le Brésil, elle est transformée par l'argent du pétrole.
  population: 9300000
  countries: [Angola]
- headword: Addis-Abeba
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de l'Éthiopie, dont le nom veut dire « nouvelle fleur ».
  text: Capitale éthiopienne, fondée sous Ménélik II sur les hauts plateaux, vers 2 400 mètres. Elle abrite le siège de l'Union africaine.
  population: 5500000
  countries: [Éthiopie]
- headword: Asmara
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de l'Érythrée, perchée très haut, où l'on adore le vélo.
  text: Capitale érythréenne, à plus de 2 300 mètres. Son architecture moderniste, héritée de la colonisation italienne, est inscrite au patrimoine mondial.
  countries: [Érythrée]
- headword: Djibouti
  homograph: ville
  domain: cities
  kind: capitale
  level: 4
  child: Port très chaud d'Afrique, qui porte le nom de son pays.
  text: Capitale établie sur le golfe de Tadjourah, près de l'entrée de la mer Rouge. Débouché de l'Éthiopie, elle accueille plusieurs bases militaires étrangères.
  countries: [Djibouti]
- headword: Mogadiscio
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de la Somalie, bordée de plages de sable blanc.
  text: Capitale somalienne et ancienne cité marchande de l'océan Indien. Elle a beaucoup souffert de la guerre civile à partir de 1991.
  population: 2600000
  countries: [Somalie]
- headword: Nairobi
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Kenya, où des girafes vivent tout près des immeubles.
  text: Capitale kényane, née en 1899 d'un dépôt ferroviaire. Métropole d'Afrique de l'Est, elle abrite le Programme des Nations unies pour l'environnement.
  population: 5300000
  countries: [Kenya]
- headword: Dodoma
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de la Tanzanie, au milieu d'un plateau sec.
  text: Ville choisie dans les années 1970 comme capitale tanzanienne pour sa position centrale. Le transfert des institutions depuis Dar es Salam a pris des décennies.
  countries: [Tanzanie]
- headword: Kampala
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de l'Ouganda, sur des collines près d'un lac immense.
  text: Capitale ougandaise, proche de la rive nord du lac Victoria. Elle s'est développée autour des résidences des rois du Buganda.
  population: 3900000
  countries: [Ouganda]
- headword: Kigali
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Rwanda, dont les rues montent et descendent les collines.
  text: Capitale rwandaise depuis 1962, au centre du pays. Meurtrie par le génocide des Tutsi en 1994, elle s'est depuis rapidement modernisée.
  countries: [Rwanda]
- headword: Gitega
  domain: cities
  kind: capitale
  level: 5
  child: Capitale du Burundi, connue pour ses joueurs de grands tambours.
  text: Ancienne cité royale du plateau central burundais. Elle a succédé à Bujumbura comme capitale politique en 2019 et abrite le musée national.
  countries: [Burundi]
- headword: Maputo
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Mozambique, un port aux avenues bordées d'arbres fleuris.
  text: Capitale mozambicaine, sur une baie de l'extrême sud du pays. Son port sert de débouché aux régions minières d'Afrique du Sud.
  countries: [Mozambique]
  formerNames: [Lourenço Marques]
- headword: Lilongwe
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Malawi, entourée de champs de maïs.
  text: Ville du plateau central qui a remplacé Zomba comme capitale du Malawi en 1975. C'est un grand marché agricole, notamment pour le tabac.
  population: 1300000
  countries: [Malawi]
- headword: Lusaka
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de la Zambie, où se croisent les grandes routes du pays.
  text: Capitale zambienne, sur un plateau à près de 1 300 mètres. Les Britanniques y installèrent l'administration de la Rhodésie du Nord en 1935.
  population: 3200000
  countries: [Zambie]
- headword: Harare
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Zimbabwe, dont les arbres se couvrent de fleurs mauves.
  text: Capitale zimbabwéenne, fondée en 1890 par des colons britanniques sur un haut plateau. Elle commande le commerce du tabac et l'industrie du pays.
  countries: [Zimbabwe]
  formerNames: [Salisbury]
- headword: Pretoria
  domain: cities
  kind: capitale
  level: 3
  child: Ville où travaille le président de l'Afrique du Sud.
  text: Capitale administrative sud-africaine, au nord de Johannesburg. Le gouvernement y siège, tandis que le Parlement se réunit au Cap.
  population: 2800000
  countries: [Afrique du Sud]
  related: [Le Cap, Bloemfontein]
- headword: Windhoek
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de la Namibie, entourée de montagnes sèches.
  text: Capitale namibienne, sur le plateau central, vers 1 700 mètres. Marquée par la colonisation allemande, elle est pionnière du recyclage de l'eau potable.
  population: 480000
  countries: [Namibie]
- headword: Gaborone
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Botswana, où l'on trie des diamants.
  text: Capitale bâtie dans les années 1960 pour l'indépendance du Botswana, près de la frontière sud-africaine. C'est un centre mondial du négoce des diamants.
  countries: [Botswana]
- headword: Maseru
  domain: cities
  kind: capitale
  level: 5
  child: Capitale du Lesotho, au pied de hautes montagnes.
  text: Seule grande ville du Lesotho, dont elle est la capitale. Elle borde la rivière Caledon, qui marque la frontière avec l'Afrique du Sud.
  countries: [Lesotho]
- headword: Mbabane
  domain: cities
  kind: capitale
  level: 5
  child: Petite capitale de l'Eswatini, au milieu de collines vertes.
  text: Capitale administrative de l'Eswatini, dans les hautes terres de l'ouest. Le Parlement et la résidence royale se trouvent à Lobamba, non loin.
  countries: [Eswatini]
- headword: Antananarivo
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de Madagascar, sur des collines entourées de rizières.
  text: Capitale malgache, sur les Hautes Terres centrales. Ancien siège du royaume merina, elle est dominée par le palais de la Reine.
  population: 3900000
  countries: [Madagascar]
  formerNames: [Tananarive]
- headword: Port-Louis
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de l'île Maurice, serrée entre mer et montagnes.
  text: Capitale mauricienne, aménagée à partir de 1735 par le gouverneur français Mahé de La Bourdonnais. Elle concentre le trafic portuaire et la finance.
  countries: [Maurice]
- headword: Moroni
  domain: cities
  kind: capitale
  level: 4
  child: Capitale des Comores, au pied d'un grand volcan.
  text: Capitale comorienne, sur la côte ouest de la Grande Comore. Sa médina et son vieux port sont dominés par le volcan Karthala.
  countries: [Comores]
- headword: Victoria
  domain: cities
  kind: capitale
  level: 4
  child: Toute petite capitale des Seychelles, avec une horloge argentée.
  text: Capitale seychelloise, sur la côte nord-est de l'île de Mahé. Son port est une grande base de pêche au thon de l'océan Indien.
  countries: [Seychelles]
  related: [Mahé]
- headword: Le Cap
  domain: cities
  kind: capitale
  level: 3
  child: Ville d'Afrique du Sud, sous une montagne plate comme une table.
  text: Capitale législative sud-africaine, au pied de la montagne de la Table. Les Néerlandais y fondèrent en 1652 une escale sur la route des Indes.
  population: 4800000
  countries: [Afrique du Sud]
  otherNames: [Cape Town]
- headword: Bloemfontein
  domain: cities
  kind: capitale
  level: 5
  child: Ville d'Afrique du Sud connue pour ses jardins de roses.
  text: Capitale judiciaire sud-africaine, siège de la Cour suprême d'appel. Chef-lieu de la province de l'État libre, elle a vu naître l'ANC en 1912.
  countries: [Afrique du Sud]
- headword: Abidjan
  domain: cities
  kind: ville
  level: 3
  child: La plus grande ville de Côte d'Ivoire, d'où part le cacao.
  text: Capitale économique ivoirienne et siège du gouvernement, sur la lagune Ébrié. Le canal de Vridi en a fait un grand port ouest-africain.
  population: 6000000
  countries: [Côte d'Ivoire]
- headword: Cotonou
  domain: cities
  kind: ville
  level: 4
  child: Grande ville du Bénin, où les motos servent de taxis.
  text: Capitale économique béninoise et siège du gouvernement, entre l'Atlantique et le lac Nokoué. Elle vit de son port et du marché Dantokpa.
  countries: [Bénin]
- headword: La Haye
  domain: cities
  kind: ville
  level: 3
  child: Ville des Pays-Bas où travaillent des juges du monde entier.
  text: Siège du gouvernement néerlandais, sur la mer du Nord. Elle accueille la Cour internationale de justice et la Cour pénale internationale.
  countries: [Pays-Bas]
