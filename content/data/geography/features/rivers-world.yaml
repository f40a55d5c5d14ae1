- headword: canal de Suez
  domain: rivers
  kind: canal
  level: 2
  child: Passage creusé dans le désert pour que les bateaux évitent le tour de l'Afrique.
  text: Ouvert en 1869, il relie sans écluse la Méditerranée à la mer Rouge. Nationalisé par l'Égypte en 1956, il est essentiel au commerce entre Europe et Asie.
  length: 193
  countries: [Égypte]
  related: [mer Rouge]
- headword: canal de Panama
  domain: rivers
  kind: canal
  level: 2
  child: Escalier d'eau qui fait passer les bateaux d'un océan à l'autre.
  text: Inauguré en 1914 par les États-Unis après un échec français, il unit par des écluses l'Atlantique au Pacifique. Il est sous contrôle panaméen depuis fin 1999.
  length: 80
  countries: [Panama]
  related: [lac Gatún]
- headword: canal de Corinthe
  domain: rivers
  kind: canal
  level: 4
  child: Couloir d'eau très étroit, taillé dans la roche en Grèce.
  text: Achevé en 1893, il tranche l'isthme qui rattache le Péloponnèse au continent. Trop étroit pour les grands navires, il sert surtout au tourisme.
  length: 6
  countries: [Grèce]
  related: [golfe de Corinthe]
- headword: canal de Kiel
  domain: rivers
  kind: canal
  level: 4
  child: Raccourci pour les bateaux, à travers le nord de l'Allemagne.
  text: Ouvert en 1895 entre l'estuaire de l'Elbe et la Baltique, il évite le tour du Jutland. C'est l'un des canaux maritimes les plus fréquentés.
  length: 98
  countries: [Allemagne]
  related: [mer Baltique]
- headword: Grand Canal de Chine
  domain: rivers
  kind: canal
  level: 4
  child: Très long chemin d'eau creusé pour apporter le riz aux empereurs.
  text: La plus longue voie d'eau artificielle du monde, entre Hangzhou et Pékin. Ses tronçons furent réunis une première fois sous les Sui, au début du VIIe siècle.
  length: 1800
  countries: [Chine]
  related: [Yangzi Jiang]
- headword: chutes du Niagara
  domain: rivers
  kind: chutes d'eau
  level: 1
  child: Énormes cascades qui grondent entre le Canada et les États-Unis.
  text: Ensemble de trois chutes, dont le Fer à cheval, entre les lacs Érié et Ontario. Leur débit en fait un grand site touristique et hydroélectrique.
  countries: [Canada, États-Unis]
  related: [lac Érié, lac Ontario]
- headword: chutes Victoria
  domain: rivers
  kind: chutes d'eau
  level: 2
  child: Immense rideau d'eau d'Afrique, dont le nuage se voit de très loin.
  text: Le Zambèze y plonge d'une centaine de mètres dans une étroite faille de basalte, sur 1,7 kilomètre de large. Livingstone les fit connaître en Europe.
  countries: [Zambie, Zimbabwe]
  related: [Zambèze]
  otherNames: [Mosi-oa-Tunya]
- headword: chutes d'Iguazú
  domain: rivers
  kind: chutes d'eau
  level: 3
  child: Des centaines de cascades côte à côte, au milieu de la forêt tropicale.
  text: Étalées sur près de trois kilomètres à la frontière argentino-brésilienne, sur un affluent du Paraná, elles culminent en puissance à la gorge du Diable.
  countries: [Argentine, Brésil]
  related: [Paraná]
  otherNames: [chutes d'Iguaçu]
- headword: Salto Ángel
  domain: rivers
  kind: chute d'eau
  level: 3
  child: Cascade si haute que son eau devient du brouillard avant d'arriver en bas.
  text: Généralement tenue pour la plus haute chute du monde, avec 979 mètres, elle tombe de l'Auyan Tepuy, montagne tabulaire du parc de Canaima.
  countries: [Venezuela]
  related: [plateau des Guyanes]
  otherNames: [Kerepakupai Vená]
- headword: Pô
  domain: rivers
  kind: fleuve
  level: 3
  child: Le plus long fleuve d'Italie, qui arrose des champs de riz.
  text: Né au mont Viso, il passe à Turin et draine la plaine la plus riche du pays, avant de former un delta sur l'Adriatique.
  length: 652
  countries: [Italie]
  related: [mont Viso, mer Adriatique]
- headword: Tibre
  domain: rivers
  kind: fleuve
  level: 2
  child: Le fleuve de Rome, où la légende fait flotter le berceau de Romulus.
  text: Descendu des Apennins, il traverse l'Ombrie et le Latium jusqu'à la mer Tyrrhénienne. Ostie, port de la Rome antique, gardait son embouchure.
  length: 405
  countries: [Italie]
  related: [Rome]
  otherNames: [Tevere]
- headword: Arno
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve de Florence, qui passe sous un pont couvert de boutiques.
  text: Principal cours d'eau de Toscane, il arrose Florence et Pise. Sa crue de novembre 1966 endommagea d'innombrables livres et œuvres d'art.
  length: 241
  countries: [Italie]
  related: [Apennins]
- headword: Tage
  domain: rivers
  kind: fleuve
  level: 3
  child: Long fleuve qui traverse l'Espagne et rejoint l'océan à Lisbonne.
  text: Le plus long fleuve de la péninsule Ibérique. Il contourne Tolède et finit par un vaste estuaire, la mer de Paille.
  length: 1007
  countries: [Espagne, Portugal]
  related: [Lisbonne]
  otherNames: [Tajo, Tejo]
- headword: Èbre
  domain: rivers
  kind: fleuve
  level: 3
  child: Grand fleuve d'Espagne qui traverse la ville de Saragosse.
  text: Né dans la cordillère Cantabrique, il irrigue la Rioja et l'Aragon, puis construit en Catalogne un delta couvert de rizières.
  length: 930
  countries: [Espagne]
  related: [mer Méditerranée]
  otherNames: [Ebro]
- headword: Douro
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve bordé de vignes en escalier, qui arrive à Porto.
  text: Il traverse la Castille, marque en gorges la frontière portugaise, puis longe les terrasses où mûrit le raisin du porto avant d'atteindre l'Atlantique.
  length: 897
  countries: [Espagne, Portugal]
  related: [Meseta]
  otherNames: [Duero]
- headword: Guadalquivir
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve du sud de l'Espagne qui coule parmi les oliviers.
  text: Axe de l'Andalousie, il baigne Cordoue et Séville, que les navires de mer peuvent atteindre. Les marais de Doñana bordent son embouchure.
  length: 657
  countries: [Espagne]
  related: [golfe de Cadix]
- headword: Elbe
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve qui traverse l'Allemagne jusqu'au grand port de Hambourg.
  text: Né dans les monts des Géants, il draine la Bohême, arrose Dresde et gagne la mer du Nord. Il sépara en partie les deux Allemagnes.
  length: 1094
  countries: [Tchéquie, Allemagne]
  related: [Vltava]
  otherNames: [Labe]
- headword: Oder
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve qui sépare l'Allemagne de la Pologne.
  text: Il traverse la Silésie et rejoint la Baltique après Szczecin. Avec son affluent la Neisse, il fixe depuis 1945 la frontière germano-polonaise.
  length: 854
  countries: [Tchéquie, Pologne, Allemagne]
  related: [mer Baltique]
  otherNames: [Odra]
- headword: Vistule
  domain: rivers
  kind: fleuve
  level: 3
  child: Grand fleuve qui traverse toute la Pologne, des montagnes à la mer.
  text: Né dans les Beskides, le plus long fleuve polonais arrose Cracovie, Varsovie et Toruń, puis atteint la Baltique près de Gdańsk.
  length: 1047
  countries: [Pologne]
  related: [mer Baltique]
  otherNames: [Wisła]
- headword: Dniepr
  domain: rivers
  kind: fleuve
  level: 3
  child: Large fleuve qui partage l'Ukraine en deux.
  text: Né dans les collines du Valdaï, il arrose Smolensk et la capitale ukrainienne avant la mer Noire. Les Varègues le descendaient pour gagner Byzance.
  length: 2200
  countries: [Russie, Biélorussie, Ukraine]
  related: [mer Noire]
  otherNames: [Dnipro]
- headword: Don
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve lent de Russie, qui traverse d'immenses champs de blé.
  text: Il parcourt les steppes du pays cosaque et finit dans la mer d'Azov, après Rostov. Un canal l'unit à la Volga depuis 1952.
  length: 1870
  countries: [Russie]
  related: [mer d'Azov, Volga]
- headword: Tigre
  domain: rivers
  kind: fleuve
  level: 2
  child: Fleuve de Bagdad, qui porte le même nom qu'un grand félin.
  text: Né dans le Taurus, il encadre avec l'Euphrate la Mésopotamie. Il arrose Mossoul, face à l'antique Ninive, puis Bagdad, et forme le Chatt el-Arab.
  length: 1900
  countries: [Turquie, Syrie, Irak]
  related: [Euphrate, Chatt el-Arab]
- headword: Jourdain
  domain: rivers
  kind: fleuve
  level: 3
  child: Petit fleuve du Proche-Orient qui finit dans la mer Morte.
  text: Né au pied de l'Hermon, il traverse le lac de Tibériade. Lieu du baptême de Jésus selon les Évangiles, il est très affaibli par les prélèvements.
  countries: [Israël, Jordanie, Palestine]
  related: [mer Morte, lac de Tibériade]
- headword: Indus
  domain: rivers
  kind: fleuve
  level: 3
  child: Grand fleuve qui descend de l'Himalaya et arrose les champs du Pakistan.
  text: Né au Tibet, il alimente un immense réseau d'irrigation avant la mer d'Arabie. Sa vallée vit fleurir une civilisation urbaine au IIIe millénaire avant notre ère.
  length: 3180
  countries: [Chine, Inde, Pakistan]
  related: [Himalaya]
- headword: Brahmapoutre
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve géant d'Asie qui déborde à la saison des pluies.
  text: Il longe l'Himalaya au Tibet, le franchit par un canyon colossal, traverse l'Assam et forme avec le Gange le plus grand delta du monde.
  length: 2900
  countries: [Chine, Inde, Bangladesh]
  related: [Gange]
  otherNames: [Yarlung Tsangpo]
- headword: Amour
  domain: rivers
  kind: fleuve
  level: 3
  child: Long fleuve, gelé en hiver, qui sépare la Russie de la Chine.
  text: Formé par la Chilka et l'Argoun, il borde la Mandchourie, passe à Khabarovsk et débouche face à l'île de Sakhaline.
  length: 2824
  countries: [Russie, Chine]
  related: [mer d'Okhotsk]
  otherNames: [Heilong Jiang]
- headword: Ob
  domain: rivers
  kind: fleuve
  level: 3
  child: Immense fleuve de Sibérie, couvert de glace la moitié de l'année.
  text: Issu de l'Altaï, il arrose Novossibirsk et traverse une plaine marécageuse riche en hydrocarbures, jusqu'à un très long estuaire sur la mer de Kara.
  length: 3650
  countries: [Russie]
  related: [Irtych, mer de Kara]
- headword: Ienisseï
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve puissant qui traverse les forêts de Sibérie vers le nord.
  text: Le plus abondant des fleuves de l'Arctique. Il sépare la plaine de Sibérie occidentale du plateau central et alimente d'énormes barrages, dont celui de Krasnoïarsk.
  length: 3487
  countries: [Russie]
  related: [Angara]
- headword: Léna
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve de Sibérie si gelé en hiver que les camions roulent dessus.
  text: Né près du Baïkal, il traverse la Iakoutie sur un sol gelé en permanence et forme un vaste delta dans la mer des Laptev.
  length: 4400
  countries: [Russie]
  related: [mer des Laptev]
- headword: Missouri
  domain: rivers
  kind: rivière
  level: 3
  child: Très longue rivière boueuse qui traverse les plaines des bisons.
  text: Le plus long affluent du Mississippi, qu'il rejoint près de Saint-Louis depuis les Rocheuses du Montana. L'expédition Lewis et Clark le remonta en 1804-1805.
  length: 3770
  countries: [États-Unis]
  related: [Mississippi]
- headword: Colorado
  domain: rivers
  kind: fleuve
  level: 2
  child: Fleuve d'Amérique qui a creusé le Grand Canyon.
  text: Né dans les Rocheuses, il abreuve les villes et les cultures du Sud-Ouest américain. Surexploité, il n'atteint plus que rarement le golfe de Californie.
  length: 2330
  countries: [États-Unis, Mexique]
  related: [Grand Canyon, lac Mead]
- headword: Rio Grande
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve qui sépare les États-Unis du Mexique.
  text: Descendu des Rocheuses, il sert de frontière d'El Paso jusqu'à son embouchure. Affaibli par l'irrigation, il est un lieu de passage migratoire très surveillé.
  length: 3050
  countries: [États-Unis, Mexique]
  related: [golfe du Mexique]
  otherNames: [Río Bravo]
- headword: Orénoque
  domain: rivers
  kind: fleuve
  level: 3
  child: Grand fleuve du Venezuela où nagent des dauphins roses.
  text: Il contourne le plateau des Guyanes, longe les savanes des Llanos et rejoint l'Atlantique par un delta. Son débit compte parmi les premiers du monde.
  length: 2140
  countries: [Venezuela, Colombie]
  related: [Casiquiare]
  otherNames: [Orinoco]
- headword: Paraná
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve géant d'Amérique du Sud, où passent des bateaux chargés de grain.
  text: Deuxième fleuve sud-américain par la longueur. Il alimente le barrage d'Itaipu, arrose Rosario et forme avec l'Uruguay le Río de la Plata.
  countries: [Brésil, Paraguay, Argentine]
  related: [Río de la Plata]
- headword: chutes du Rhin
  domain: rivers
  kind: chutes d'eau
  level: 4
  child: Large cascade de Suisse, avec un rocher planté au milieu.
  text: Près de Schaffhouse, le fleuve tombe de 23 mètres sur 150 mètres de large. Ces chutes, parmi les plus puissantes d'Europe, interrompent la navigation.
  countries: [Suisse]
  related: [Rhin]
- headword: Gullfoss
  domain: rivers
  kind: chute d'eau
  level: 5
  child: Cascade d'Islande en deux marches, souvent ornée d'un arc-en-ciel.
  text: La rivière glaciaire Hvítá y plonge d'une trentaine de mètres dans une gorge. Sauvée de projets hydroélectriques, c'est une étape du Cercle d'or.
  countries: [Islande]
