- headword: Ottawa
  domain: cities
  kind: capitale
  level: 2
  child: Capitale du Canada, où l'on patine l'hiver sur un canal gelé.
  text: Capitale fédérale canadienne, choisie par la reine Victoria en 1857. Située en Ontario, elle forme une même agglomération avec Gatineau, sur la rive québécoise de l'Outaouais.
  population: 1500000
  countries: [Canada]
- headword: Brasilia
  domain: cities
  kind: capitale
  level: 2
  child: Capitale du Brésil, qui a la forme d'un avion vue du ciel.
  text: Capitale brésilienne inaugurée en 1960 pour développer l'intérieur du pays. Lúcio Costa en a dessiné le plan, et Oscar Niemeyer les principaux monuments.
  countries: [Brésil]
- headword: Buenos Aires
  domain: cities
  kind: capitale
  level: 2
  child: Capitale de l'Argentine, où l'on danse le tango dans la rue.
  text: Port du Río de la Plata, façonné par l'immigration italienne et espagnole. Capitale de l'Argentine, elle rassemble avec ses banlieues un tiers des habitants du pays.
  population: 16000000
  countries: [Argentine]
- headword: Santiago
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Chili, au pied de très hautes montagnes enneigées.
  text: Capitale chilienne, fondée en 1541 par Pedro de Valdivia. Elle occupe un bassin fermé entre les Andes et la cordillère côtière, où la pollution stagne en hiver.
  population: 6900000
  countries: [Chili]
  otherNames: [Santiago du Chili]
- headword: Lima
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Pérou, où il ne pleut presque jamais.
  text: Capitale péruvienne, fondée par Pizarro en 1535 sur la côte désertique du Pacifique. Elle fut le centre du pouvoir espagnol en Amérique du Sud.
  population: 11000000
  countries: [Pérou]
- headword: Sucre
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de la Bolivie, aux maisons toutes blanches.
  text: Capitale constitutionnelle bolivienne et siège du pouvoir judiciaire. L'indépendance fut proclamée en 1825 dans cette cité coloniale des Andes, qui porte le nom d'un compagnon de Bolívar.
  countries: [Bolivie]
  related: [La Paz]
- headword: La Paz
  domain: cities
  kind: capitale
  level: 3
  child: Ville de Bolivie perchée très haut, où l'on se déplace en téléphérique.
  text: Siège du gouvernement et du Parlement boliviens, vers 3 600 mètres d'altitude. Elle remplit une vallée encaissée, sous la ville jumelle d'El Alto, bâtie sur l'Altiplano.
  population: 1900000
  countries: [Bolivie]
  related: [Sucre]
- headword: Bogota
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Colombie, en montagne, avec un musée rempli d'or.
  text: Capitale colombienne, sur un haut plateau andin à 2 600 mètres. Fondée en 1538 en pays muisca, elle domine la vie économique et universitaire nationale.
  population: 11000000
  countries: [Colombie]
- headword: Caracas
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Venezuela, qu'une grande montagne verte sépare de la mer.
  text: Capitale vénézuélienne et ville natale de Simón Bolívar. Ses tours, nées de la rente pétrolière, occupent une vallée aux versants couverts de quartiers populaires.
  population: 3000000
  countries: [Venezuela]
- headword: Quito
  domain: cities
  kind: capitale
  level: 3
  child: Capitale entourée de volcans, tout près de la ligne de l'équateur.
  text: Capitale équatorienne, à environ 2 850 mètres sur les flancs du volcan Pichincha. Son centre colonial fut l'un des premiers sites inscrits au patrimoine mondial.
  countries: [Équateur]
- headword: Asuncion
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Paraguay, au bord d'une large rivière.
  text: Capitale paraguayenne, fondée en 1537 sur le río Paraguay, face à l'actuelle Argentine. Elle servit de base à la colonisation espagnole du bassin de la Plata.
  countries: [Paraguay]
- headword: Montevideo
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de l'Uruguay, avec une très longue promenade au bord de l'eau.
  text: Capitale uruguayenne, sur la rive nord du Río de la Plata. Son agglomération regroupe la moitié du pays et abrite le secrétariat du Mercosur.
  population: 1800000
  countries: [Uruguay]
- headword: Georgetown
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Guyana, aux maisons de bois protégées par une digue.
  text: Capitale guyanienne, à l'embouchure du Demerara. Bâtie sous le niveau des hautes mers, elle dépend de digues et de canaux de drainage hérités de l'époque coloniale.
  countries: [Guyana]
- headword: Paramaribo
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Suriname, où même la cathédrale est en bois.
  text: Capitale surinamaise, sur un fleuve à quelques kilomètres de l'Atlantique. Son centre en bois mêle architecture néerlandaise et techniques locales ; il est inscrit au patrimoine mondial.
  countries: [Suriname]
- headword: Guatemala
  homograph: ville
  domain: cities
  kind: capitale
  level: 4
  child: Grande capitale d'Amérique centrale, d'où l'on voit fumer des volcans.
  text: Première agglomération d'Amérique centrale, sur un plateau à 1 500 mètres. Elle fut fondée en 1776 pour remplacer Antigua, la capitale ruinée par des séismes.
  population: 3100000
  countries: [Guatemala]
- headword: Belmopan
  domain: cities
  kind: capitale
  level: 5
  child: Toute petite capitale du Belize, construite loin des tempêtes de la côte.
  text: Ville nouvelle devenue capitale en 1970. Le gouvernement bélizien s'y est installé, à l'intérieur des terres, après la dévastation de Belize City par l'ouragan Hattie.
  countries: [Belize]
- headword: Tegucigalpa
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Honduras, dont les maisons grimpent sur les collines.
  text: Capitale hondurienne depuis 1880, née de l'exploitation de mines d'argent. Elle forme avec Comayagüela une agglomération encaissée, exposée aux crues et aux glissements de terrain.
  population: 1500000
  countries: [Honduras]
- headword: San Salvador
  domain: cities
  kind: capitale
  level: 4
  child: Capitale d'un petit pays d'Amérique, au pied d'un volcan.
  text: Capitale salvadorienne, fondée par les Espagnols au XVIe siècle. Elle occupe une vallée si souvent secouée par les séismes qu'on la surnomme la vallée des Hamacs.
  countries: [Salvador]
- headword: Managua
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Nicaragua, au bord d'un grand lac.
  text: Capitale nicaraguayenne, choisie en 1852 pour départager León et Granada. Le séisme de 1972 a rasé son centre, laissant une ville très dispersée.
  population: 1100000
  countries: [Nicaragua]
- headword: San José
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Costa Rica, entourée de volcans et de champs de café.
  text: Capitale costaricienne, dans la Vallée centrale, à plus de 1 100 mètres. Enrichie par le café au XIXe siècle, elle anime la principale région urbaine du pays.
  population: 1500000
  countries: [Costa Rica]
- headword: Panama
  homograph: ville
  domain: cities
  kind: capitale
  level: 3
  child: Capitale hérissée de gratte-ciel, à l'entrée d'un célèbre canal.
  text: Capitale fondée en 1519 sur la côte pacifique de l'isthme. Au débouché du canal interocéanique, elle est devenue une grande place bancaire et logistique.
  population: 2000000
  countries: [Panama]
- headword: La Havane
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de Cuba, où roulent de vieilles voitures colorées.
  text: Capitale cubaine, sur le détroit de Floride. Les flottes espagnoles se rassemblaient dans sa baie fortifiée ; sa vieille ville coloniale est inscrite au patrimoine mondial.
  countries: [Cuba]
  demonyms: [Havanais, Havanaise]
- headword: Port-au-Prince
  domain: cities
  kind: capitale
  level: 3
  child: Capitale d'Haïti, où circulent des minibus couverts de peintures.
  text: Capitale haïtienne, fondée par les Français en 1749 au fond du golfe de la Gonâve. Le séisme de janvier 2010 l'a en grande partie détruite.
  population: 3000000
  countries: [Haïti]
- headword: Saint-Domingue
  domain: cities
  kind: capitale
  level: 3
  child: Capitale des Caraïbes, qui garde la plus vieille cathédrale d'Amérique.
  text: Capitale de la République dominicaine, fondée à la fin du XVe siècle. C'est la plus ancienne ville d'Amérique créée par des Européens et toujours habitée.
  population: 3500000
  countries: [République dominicaine]
  otherNames: [Santo Domingo]
  related: [Hispaniola]
- headword: Kingston
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Jamaïque, où est née la musique reggae.
  text: Capitale jamaïcaine, entre les Blue Mountains et une vaste rade. Elle fut fondée en 1692, après la destruction de Port Royal par un séisme.
  countries: [Jamaïque]
- headword: Nassau
  domain: cities
  kind: capitale
  level: 4
  child: Capitale des Bahamas, où vivaient autrefois des pirates.
  text: Capitale bahaméenne, sur l'île de New Providence. Ancien repaire de pirates, elle vit aujourd'hui des escales de croisière et des services financiers.
  population: 290000
  countries: [Bahamas]
- headword: Bridgetown
  domain: cities
  kind: capitale
  level: 5
  child: Capitale de la Barbade, dont le nom signifie « ville du pont ».
  text: Capitale barbadienne, sur la côte sud-ouest de l'île. Ce port fut, dès le XVIIe siècle, un relais majeur du commerce anglais du sucre et des esclaves.
  countries: [Barbade]
- headword: Port-d'Espagne
  domain: cities
  kind: capitale
  level: 4
  child: Capitale des Caraïbes, où le carnaval défile au son de tambours d'acier.
  text: Capitale de Trinité-et-Tobago, sur le golfe de Paria, face au Venezuela. Centre financier régional, elle est célèbre pour son carnaval et ses orchestres de steel-drums.
  countries: [Trinité-et-Tobago]
  otherNames: [Port of Spain]
- headword: Saint John's
  domain: cities
  kind: capitale
  level: 5
  child: Petite capitale des Antilles, où accostent d'énormes paquebots.
  text: Capitale d'Antigua-et-Barbuda, au fond d'une baie du nord-ouest d'Antigua. Dominé par une cathédrale à deux tours, cet ancien port sucrier vit des croisières.
  countries: [Antigua-et-Barbuda]
- headword: Roseau
  domain: cities
  kind: capitale
  level: 5
  child: Petite capitale de la Dominique, entre la mer et des montagnes vertes.
  text: Capitale dominiquaise, sur la côte caraïbe, entre la Guadeloupe et la Martinique. Elle tient son nom des colons français ; l'ouragan Maria l'a ravagée en 2017.
  countries: [Dominique]
- headword: Saint-Georges
  domain: cities
  kind: capitale
  level: 5
  child: Petite capitale des Antilles, dont le marché sent la muscade.
  text: Capitale de la Grenade, fondée par les Français. Ses maisons s'étagent autour du Carénage, un port naturel en fer à cheval gardé par un fort.
  countries: [Grenade]
- headword: Basseterre
  domain: cities
  kind: capitale
  level: 5
  child: Petite capitale des Antilles, entre la mer et d'anciens champs de canne.
  text: Capitale de Saint-Christophe-et-Niévès, fondée en 1627 par les Français. Elle fut le point de départ de leur colonisation des Antilles, avant de passer aux Britanniques.
  countries: [Saint-Christophe-et-Niévès]
- headword: Castries
  domain: cities
  kind: capitale
  level: 5
  child: Capitale de Sainte-Lucie, au fond d'une baie entourée de collines.
  text: Capitale saint-lucienne et port de croisière, au sud de la Martinique. Plusieurs fois incendiée, elle porte le nom d'un ministre de la Marine de Louis XVI.
  countries: [Sainte-Lucie]
- headword: Kingstown
  domain: cities
  kind: capitale
  level: 5
  child: Petite capitale des Antilles, d'où les bateaux partent vers les Grenadines.
  text: Capitale de Saint-Vincent-et-les-Grenadines, au sud-ouest de l'île principale. Ce port bordé d'arcades possède un jardin botanique créé en 1765, l'un des plus anciens d'Amérique.
  countries: [Saint-Vincent-et-les-Grenadines]
- headword: New Delhi
  domain: cities
  kind: capitale
  level: 2
  child: Capitale de l'Inde, où des singes se promènent parfois sur les toits.
  text: Capitale indienne, dessinée par les Britanniques et inaugurée en 1931. Ses larges avenues et ses ministères ne forment qu'une petite partie de l'immense agglomération de Delhi.
  countries: [Inde]
  related: [Delhi]
- headword: Séoul
  domain: cities
  kind: capitale
  level: 2
  child: Capitale de la Corée du Sud, où de vieux palais côtoient les gratte-ciel.
  text: Capitale sud-coréenne, sur le fleuve Han, non loin de la frontière avec le Nord. Sa région urbaine concentre la moitié de la population du pays.
  population: 25000000
  countries: [Corée du Sud]
- headword: Pyongyang
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Corée du Nord, avec d'immenses places et statues.
  text: Capitale nord-coréenne, sur le fleuve Taedong. Rasée pendant la guerre de Corée, elle a été rebâtie en vitrine monumentale du régime.
  population: 3100000
  countries: [Corée du Nord]
- headword: Oulan-Bator
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Mongolie, où des familles vivent dans des tentes rondes.
  text: Capitale la plus froide du monde en moyenne annuelle. Entourée de quartiers de yourtes, elle rassemble près de la moitié de la population mongole.
  population: 1700000
  countries: [Mongolie]
  otherNames: [Ulaanbaatar]
- headword: Taipei
  domain: cities
  kind: capitale
  level: 3
  child: Grande ville de Taïwan, avec une tour en forme de bambou.
  text: Siège du gouvernement de Taïwan, île que revendique la Chine populaire. Établie dans un bassin du nord, cette métropole commande une puissante économie fondée sur l'électronique.
  countries: [Taïwan]
  related: [Chine]
- headword: Hanoï
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Vietnam, aux rues remplies de scooters.
  text: Capitale vietnamienne, à la tête du delta du fleuve Rouge. Cité impériale dès 1010, elle fut aussi le siège du gouvernement de l'Indochine française.
  population: 5300000
  countries: [Vietnam]
  formerNames: [Thang Long]
- headword: Bangkok
  domain: cities
  kind: capitale
  level: 2
  child: Capitale de la Thaïlande, aux temples couverts d'or.
  text: Capitale thaïlandaise depuis 1782, dans le delta du Chao Phraya. Cette mégapole très touristique, autrefois sillonnée de canaux, s'affaisse et subit de fortes inondations.
  countries: [Thaïlande]
  otherNames: [Krung Thep]
- headword: Phnom Penh
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Cambodge, où le roi habite un palais aux toits dorés.
  text: Capitale cambodgienne, au confluent du Mékong et du Tonlé Sap. Vidée de ses habitants par les Khmers rouges en 1975, elle connaît aujourd'hui une croissance rapide.
  population: 2300000
  countries: [Cambodge]
  related: [Mékong]
- headword: Vientiane
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Laos, où des moines en robe orange marchent le matin.
  text: Capitale laotienne, sur la rive gauche du Mékong, face à la Thaïlande. Une voie ferrée la relie à la Chine depuis 2021.
  countries: [Laos]
  related: [Mékong]
- headword: Naypyidaw
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de la Birmanie, aux avenues géantes et presque vides.
  text: Ville nouvelle où la junte birmane a transféré le gouvernement en 2005. Démesurément étendue, cette capitale se situe entre Rangoun et Mandalay.
  countries: [Birmanie]
  related: [Rangoun]
- headword: Kuala Lumpur
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Malaisie, avec deux tours jumelles reliées par un pont.
  text: Capitale malaisienne, née au XIXe siècle de l'exploitation de l'étain. Dominée par les tours Petronas, elle garde le Parlement, tandis que le gouvernement siège à Putrajaya.
  population: 8600000
  countries: [Malaisie]
- headword: Jakarta
  domain: cities
  kind: capitale
  level: 3
  child: Immense capitale de l'Indonésie, qui s'enfonce peu à peu dans le sol.
  text: Capitale indonésienne, sur la côte nord de Java, et l'une des plus grandes agglomérations du monde. Son affaissement a motivé le chantier d'une remplaçante, Nusantara, à Bornéo.
  countries: [Indonésie]
  formerNames: [Batavia]
  otherNames: [Djakarta]
  related: [Java]
- headword: Manille
  domain: cities
  kind: capitale
  level: 3
  child: Capitale des Philippines, où l'on voyage dans des minibus très décorés.
  text: Capitale philippine, sur une grande baie de l'île de Luçon. Ancienne tête de pont espagnole en Asie, elle est l'une des villes les plus denses du monde.
  population: 25000000
  countries: [Philippines]
  related: [Luçon]
- headword: Bandar Seri Begawan
  domain: cities
  kind: capitale
  level: 5
  child: Capitale du Brunei, où tout un quartier est bâti sur l'eau.
  text: Capitale du sultanat de Brunei, dans le nord de Bornéo. Palais et mosquées financés par le pétrole y voisinent avec Kampong Ayer, vaste village sur pilotis.
  countries: [Brunei]
- headword: Dili
  domain: cities
  kind: capitale
  level: 5
  child: Capitale du Timor oriental, entre des collines et une mer chaude.
  text: Capitale est-timoraise, sur la côte nord de l'île. Ancien chef-lieu portugais, occupée par l'Indonésie à partir de 1975, elle fut dévastée après le référendum de 1999.
  countries: [Timor oriental]
- headword: Islamabad
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Pakistan, avec une mosquée en forme de tente.
  text: Capitale pakistanaise, construite dans les années 1960 pour succéder à Karachi. Son plan en damier s'étend au pied des collines de Margalla, près de Rawalpindi.
  population: 1200000
  countries: [Pakistan]
- headword: Dacca
  domain: cities
  kind: capitale
  level: 3
  child: Immense capitale du Bangladesh, pleine de vélos-taxis colorés.
  text: Capitale bangladaise, dans le delta du Gange et du Brahmapoutre. Extrêmement dense et exposée aux crues, elle est un centre mondial de la confection.
  population: 23000000
  countries: [Bangladesh]
  otherNames: [Dhaka]
- headword: Katmandou
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Népal, d'où l'on part vers les plus hautes montagnes.
  text: Capitale népalaise, dans une vallée himalayenne riche en sanctuaires hindous et bouddhiques. Point de départ des expéditions, elle a souffert du séisme de 2015.
  countries: [Népal]
  related: [Himalaya]
- headword: Thimphou
  domain: cities
  kind: capitale
  level: 5
  child: Capitale du Bhoutan, où un policier remplace les feux rouges.
  text: Capitale bhoutanaise, allongée dans une vallée de l'Himalaya vers 2 300 mètres. Un monastère-forteresse, ou dzong, y abrite la salle du trône et les autorités religieuses.
  countries: [Bhoutan]
  otherNames: [Thimphu]
- headword: Sri Jayawardenapura Kotte
  domain: cities
  kind: capitale
  level: 5
  child: Capitale du Sri Lanka, où le Parlement est posé sur un lac.
  text: Capitale législative srilankaise, dans la banlieue de Colombo. Siège d'un royaume cinghalais aux XVe et XVIe siècles, elle accueille le Parlement depuis 1982.
  countries: [Sri Lanka]
  related: [Colombo]
- headword: Colombo
  domain: cities
  kind: capitale
  level: 3
  child: Grand port du Sri Lanka, d'où partent des bateaux chargés de thé.
  text: Principale ville srilankaise et siège du gouvernement, sur la côte ouest. Ancien comptoir portugais, néerlandais puis britannique, c'est un grand port de transbordement de l'océan Indien.
  countries: [Sri Lanka]
- headword: Malé
  domain: cities
  kind: capitale
  level: 4
  child: Capitale des Maldives, dont les immeubles couvrent toute une petite île.
  text: Capitale maldivienne, sur un îlot corallien d'environ deux kilomètres carrés entièrement bâti. Surpeuplée, elle déborde sur l'île artificielle voisine de Hulhumalé.
  population: 210000
  countries: [Maldives]
- headword: Kaboul
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de l'Afghanistan, dont les maisons grimpent sur des montagnes sèches.
  text: Capitale afghane, à 1 800 mètres au sud de l'Hindou Kouch. Étape entre l'Asie centrale et l'Inde, éprouvée par des décennies de guerre, elle fut reprise par les talibans en 2021.
  population: 4600000
  countries: [Afghanistan]
- headword: Téhéran
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de l'Iran, au pied de montagnes couvertes de neige.
  text: Capitale iranienne depuis la fin du XVIIIe siècle, étagée sur le piémont de l'Elbourz. Elle est exposée aux séismes, à la pollution et au manque d'eau.
  countries: [Iran]
- headword: Bagdad
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de l'Irak, ville des contes des Mille et Une Nuits.
  text: Capitale irakienne, sur le Tigre. Fondée en 762 par les califes abbassides, elle fut un foyer majeur des sciences jusqu'à son sac par les Mongols en 1258.
  population: 7700000
  countries: [Irak]
- headword: Damas
  domain: cities
  kind: capitale
  level: 3
  child: Très vieille capitale de la Syrie, parfumée de jasmin.
  text: Capitale syrienne, dans l'oasis de la Ghouta. Habitée depuis des millénaires, elle fut le siège du califat des Omeyyades, dont elle conserve la Grande Mosquée.
  population: 2600000
  countries: [Syrie]
  demonyms: [Damascène]
- headword: Beyrouth
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Liban, entre la mer bleue et la montagne.
  text: Capitale libanaise et port méditerranéen aux multiples communautés. Divisée par la guerre civile de 1975 à 1990, elle a été meurtrie par l'explosion de son port en 2020.
  population: 2400000
  countries: [Liban]
  demonyms: [Beyrouthin, Beyrouthine]
- headword: Jérusalem
  domain: cities
  kind: ville
  level: 2
  child: Très vieille ville où viennent prier juifs, chrétiens et musulmans.
  text: Ville sainte de trois monothéismes. Israël l'administre et en a fait sa capitale ; l'ONU ne reconnaît pas l'annexion de sa partie orientale, que les Palestiniens revendiquent pour capitale.
  countries: [Israël, Palestine]
  otherNames: [Al-Qods]
  related: [Jérusalem-Est]
- headword: Jérusalem-Est
  domain: cities
  kind: secteur urbain
  level: 4
  child: Partie d'une ville sainte, avec de vieux remparts et un dôme doré.
  text: Secteur comprenant la vieille ville et ses lieux saints. Conquis en 1967 puis annexé par Israël, il est tenu pour occupé par l'ONU et revendiqué comme capitale par la Palestine.
  countries: [Palestine, Israël]
  related: [Jérusalem]
- headword: Ramallah
  domain: cities
  kind: ville
  level: 4
  child: Ville sur des collines d'oliviers, où travaille le gouvernement palestinien.
  text: Ville de Cisjordanie, à une quinzaine de kilomètres au nord de Jérusalem. Siège de l'Autorité palestinienne, elle concentre ministères, banques et représentations étrangères.
  countries: [Palestine]
- headword: Amman
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Jordanie, aux collines couvertes de maisons claires.
  text: Capitale jordanienne, sur le site de l'antique Philadelphie, dont subsiste un théâtre romain. L'arrivée de réfugiés palestiniens, irakiens puis syriens a nourri sa croissance.
  countries: [Jordanie]
- headword: Ankara
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Turquie, qui a donné son nom aux chats angoras.
  text: Ville du plateau anatolien, choisie en 1923 par Mustafa Kemal comme capitale de la République turque, à la place d'Istanbul. Elle abrite son mausolée.
  population: 5400000
  countries: [Turquie]
  formerNames: [Angora, Ancyre]
- headword: Riyad
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de l'Arabie saoudite, avec des gratte-ciel en plein désert.
  text: Capitale saoudienne, sur le plateau du Nedjd. La rente pétrolière a transformé cette ancienne oasis en une métropole très étalée, alimentée en eau de mer dessalée.
  population: 7500000
  countries: [Arabie saoudite]
- headword: Abou Dabi
  domain: cities
  kind: capitale
  level: 3
  child: Capitale entre mer et désert, avec une immense mosquée blanche.
  text: Capitale des Émirats arabes unis et du plus vaste d'entre eux, sur une île du golfe Persique. Enrichie par le pétrole, elle accueille un musée du Louvre depuis 2017.
  countries: [Émirats arabes unis]
  otherNames: [Abu Dhabi]
- headword: Doha
  domain: cities
  kind: capitale
  level: 3
  child: Capitale du Qatar, où des tours brillantes bordent la mer.
  text: Capitale qatarienne, sur le golfe Persique. Cet ancien port perlier, métamorphosé par les revenus du gaz, est un carrefour aérien peuplé surtout de travailleurs étrangers.
  countries: [Qatar]
- headword: Manama
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de Bahreïn, où l'on vendait les perles pêchées en mer.
  text: Capitale bahreïnienne, au nord-est de l'île principale du royaume. Ancien marché de la perle, elle est devenue une place bancaire du golfe Persique.
  countries: [Bahreïn]
- headword: Koweït
  homograph: ville
  domain: cities
  kind: capitale
  level: 4
  child: Capitale très chaude, avec des tours qui portent de grosses boules bleues.
  text: Capitale de l'émirat du même nom, sur une baie du fond du golfe Persique. Enrichie par le pétrole, elle fut occupée par l'Irak en 1990-1991.
  population: 3300000
  countries: [Koweït]
- headword: Mascate
  domain: cities
  kind: capitale
  level: 4
  child: Capitale d'Oman, aux maisons blanches entre les rochers et la mer.
  text: Capitale omanaise, étirée entre les monts Hajar et la côte. Tenu par les Portugais de 1507 à 1650, son port commanda ensuite un empire maritime atteignant Zanzibar.
  population: 1600000
  countries: [Oman]
- headword: Sanaa
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Yémen, dont les hautes maisons ressemblent à du pain d'épices.
  text: Capitale constitutionnelle yéménite, à plus de 2 200 mètres, célèbre pour ses maisons-tours. Sa prise par les houthistes en 2014 a conduit le gouvernement reconnu à se replier sur Aden.
  population: 3300000
  countries: [Yémen]
  related: [Aden]
- headword: Erevan
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de l'Arménie, construite en pierre rose.
  text: Capitale arménienne, face au mont Ararat. Héritière d'une forteresse fondée en 782 avant notre ère, elle a été rebâtie en tuf volcanique à l'époque soviétique.
  population: 1100000
  countries: [Arménie]
- headword: Bakou
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de l'Azerbaïdjan, avec trois tours en forme de flammes.
  text: Capitale azerbaïdjanaise, sur la Caspienne, à 28 mètres sous le niveau des océans. Elle fut dès le XIXe siècle l'un des berceaux de l'industrie pétrolière.
  population: 2400000
  countries: [Azerbaïdjan]
  related: [mer Caspienne]
- headword: Tbilissi
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de la Géorgie, aux balcons de bois et aux bains chauds.
  text: Capitale géorgienne, fondée au Ve siècle sur la Koura, près de sources sulfureuses. Carrefour du Caucase, elle mêle les héritages persan, russe et soviétique.
  population: 1200000
  countries: [Géorgie]
  formerNames: [Tiflis]
- headword: Astana
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Kazakhstan, aux tours modernes dressées dans une immense plaine.
  text: Capitale kazakhe depuis 1997, à la place d'Almaty. Ses monuments futuristes, financés par les hydrocarbures, s'élèvent dans une steppe aux hivers glacials.
  population: 1400000
  countries: [Kazakhstan]
  formerNames: [Noursoultan, Tselinograd]
- headword: Tachkent
  domain: cities
  kind: capitale
  level: 4
  child: Capitale de l'Ouzbékistan, au métro décoré comme un palais.
  text: Capitale ouzbèke et plus grande ville de l'Asie centrale ex-soviétique. Cette oasis des routes de la soie a été largement reconstruite après le séisme de 1966.
  population: 3000000
  countries: [Ouzbékistan]
- headword: Achgabat
  domain: cities
  kind: capitale
  level: 5
  child: Capitale du Turkménistan, aux immeubles couverts de marbre blanc.
  text: Capitale turkmène, entre le désert du Karakoum et les monts Kopet-Dag, près de l'Iran. Détruite par un séisme en 1948, elle s'est couverte de monuments après l'indépendance.
  population: 1000000
  countries: [Turkménistan]
  formerNames: [Achkhabad]
- headword: Bichkek
  domain: cities
  kind: capitale
  level: 5
  child: Capitale du Kirghizistan, pleine de parcs, devant des sommets blancs.
  text: Capitale kirghize, dans la vallée du Tchou, au pied des Tian Shan. Cette ancienne garnison russe a gardé un plan en damier et de larges avenues plantées.
  population: 1100000
  countries: [Kirghizistan]
  formerNames: [Frounzé]
- headword: Douchanbé
  domain: cities
  kind: capitale
  level: 5
  child: Capitale du Tadjikistan, dont le nom veut dire « lundi ».
  text: Capitale tadjike, dans la vallée de Hissar. Simple bourg où se tenait un marché hebdomadaire, elle fut développée par les Soviétiques à partir des années 1920.
  countries: [Tadjikistan]
  formerNames: [Stalinabad]
- headword: Canberra
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de l'Australie, où des kangourous sautent dans les parcs.
  text: Capitale fédérale australienne, fondée en 1913 pour départager Sydney et Melbourne. Conçue comme une cité-jardin, elle s'organise autour d'un lac artificiel.
  population: 470000
  countries: [Australie]
- headword: Wellington
  domain: cities
  kind: capitale
  level: 3
  child: Capitale de la Nouvelle-Zélande, où le vent souffle très fort.
  text: La plus méridionale des capitales d'État, à la pointe de l'île du Nord, sur le détroit de Cook. Le gouvernement néo-zélandais y siège depuis 1865.
  population: 430000
  countries: [Nouvelle-Zélande]
- headword: Port Moresby
  domain: cities
  kind: capitale
  level: 4
  child: Capitale d'Océanie, où certaines maisons tiennent sur des poteaux dans la mer.
  text: Capitale de la Papouasie-Nouvelle-Guinée, sur la côte sud-est de la grande île. Ancienne base alliée de la guerre du Pacifique, elle dépend de l'avion pour ses liaisons intérieures.
  countries: [Papouasie-Nouvelle-Guinée]
- headword: Suva
  domain: cities
  kind: capitale
  level: 4
  child: Capitale des Fidji, un port chaud où il pleut souvent.
  text: Capitale fidjienne, sur la côte humide de Viti Levu. Elle accueille l'université du Pacifique Sud et le secrétariat du Forum des îles du Pacifique.
  countries: [Fidji]
  related: [Viti Levu]
- headword: Honiara
  domain: cities
  kind: capitale
  level: 5
  child: Capitale des îles Salomon, entre la mer et des collines vertes.
  text: Capitale salomonaise, sur la côte nord de Guadalcanal. Elle s'est développée après 1945 à partir des installations laissées par l'armée américaine.
  countries: [Îles Salomon]
  related: [Guadalcanal]
- headword: Port-Vila
  domain: cities
  kind: capitale
  level: 4
  child: Capitale du Vanuatu, au bord d'une baie turquoise.
  text: Capitale vanuatuane, sur l'île d'Éfaté. Ancien chef-lieu du condominium franco-britannique des Nouvelles-Hébrides, elle est très exposée aux cyclones et aux séismes.
  countries: [Vanuatu]
- headword: Apia
  domain: cities
  kind: capitale
  level: 5
  child: Capitale des Samoa, où a vécu l'auteur de L'Île au trésor.
  text: Capitale samoane et principal port du pays, sur la côte nord d'Upolu. L'écrivain Robert Louis Stevenson est enterré sur la hauteur qui la domine.
  countries: [Samoa]
- headword: Nuku'alofa
  domain: cities
  kind: capitale
  level: 5
  child: Capitale des Tonga, où le roi a un palais de bois blanc.
  text: Capitale tongienne, sur la côte nord de l'île corallienne de Tongatapu. Résidence royale et premier port de l'archipel, elle s'étend entre un lagon et l'océan.
  countries: [Tonga]
- headword: Funafuti
  domain: cities
  kind: capitale
  level: 5
  child: Capitale des Tuvalu, où l'on joue au ballon sur la piste des avions.
  text: Atoll qui sert de capitale aux Tuvalu et regroupe plus de la moitié de leurs habitants. Ses îlots étroits et bas sont menacés par la montée de l'océan.
  countries: [Tuvalu]
  related: [atoll]
- headword: Tarawa-Sud
  domain: cities
  kind: capitale
  level: 5
  child: Capitale des Kiribati, étirée sur un mince ruban de sable.
  text: Chapelet d'îlots reliés par des chaussées, qui forme la capitale des Kiribati. La moitié de la population du pays s'y presse, à trois mètres au plus au-dessus de l'océan.
  population: 63000
  countries: [Kiribati]
- headword: Yaren
  domain: cities
  kind: district
  level: 5
  child: Tout petit coin de l'île de Nauru, où travaille le gouvernement.
  text: District du sud de Nauru, où se trouvent le Parlement, les ministères et l'aéroport. Il tient lieu de capitale à cet État, qui n'en a pas officiellement.
  countries: [Nauru]
- headword: Majuro
  domain: cities
  kind: capitale
  level: 5
  child: Capitale des îles Marshall, posée sur un anneau de corail.
  text: Atoll de la chaîne de Ratak, capitale des îles Marshall. Il rassemble environ la moitié des habitants du pays, et son lagon sert au transbordement du thon.
  countries: [Îles Marshall]
- headword: Palikir
  domain: cities
  kind: capitale
  level: 5
  child: Minuscule capitale de la Micronésie, entourée de forêt tropicale.
  text: Capitale des États fédérés de Micronésie depuis 1989. Ce petit centre administratif a été construit à l'intérieur de l'île volcanique de Pohnpei.
  countries: [Micronésie]
- headword: Ngerulmud
  domain: cities
  kind: capitale
  level: 5
  child: Capitale des Palaos, un palais à coupole presque seul dans la verdure.
  text: Siège du gouvernement des Palaos depuis 2006, à la place de Koror. Ce simple ensemble de bâtiments officiels se dresse sur l'île de Babeldaob.
  countries: [Palaos]
- headword: Singapour
  homograph: ville
  domain: cities
  kind: capitale
  level: 3
  child: Ville qui est aussi un pays, avec des arbres géants en métal.
  text: Cité-État dont l'agglomération se confond avec le territoire, au débouché du détroit de Malacca. Comptoir britannique créé en 1819, elle est l'un des premiers ports du monde.
  population: 6000000
  countries: [Singapour]
- headword: Lobamba
  domain: cities
  kind: capitale
  level: 6
  child: Petite ville de l'Eswatini, où l'on danse pour les fêtes du roi.
  text: Capitale royale et législative de l'Eswatini, dans la vallée d'Ezulwini. Elle abrite le Parlement, la résidence de la reine mère et les grandes cérémonies traditionnelles.
  countries: [Eswatini]
  related: [Mbabane]
- headword: Malabo
  domain: cities
  kind: ville
  level: 4
  child: Ville d'Afrique construite sur une île, au pied d'un volcan.
  text: Port de la côte nord de Bioko et centre de l'industrie pétrolière. Elle fut la capitale de la Guinée équatoriale de l'indépendance jusqu'en 2026.
  countries: [Guinée équatoriale]
  formerNames: [Santa Isabel]
  related: [Bioko, Ciudad de la Paz]
- headword: Bujumbura
  domain: cities
  kind: ville
  level: 4
  child: Grande ville du Burundi, au bord d'un lac où nagent des hippopotames.
  text: Capitale économique burundaise et port de l'extrémité nord-est du lac Tanganyika. Principale ville du pays, elle a cédé son rôle de capitale politique à Gitega.
  countries: [Burundi]
  related: [Gitega, lac Tanganyika]
- headword: Putrajaya
  domain: cities
  kind: ville
  level: 5
  child: Ville neuve de Malaisie, avec une mosquée rose au bord d'un lac.
  text: Ville nouvelle aménagée autour d'un lac artificiel, au sud de Kuala Lumpur. Le gouvernement fédéral malaisien s'y est installé à partir de 1999.
  countries: [Malaisie]
  related: [Kuala Lumpur]
