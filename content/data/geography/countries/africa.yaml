- name: le Maroc
  code: MA
  level: 1
  child: Pays du nord de l'Afrique, avec des marchés colorés, des montagnes et du thé à la menthe.
  text: Royaume du Maghreb ouvert sur l'Atlantique et la Méditerranée, traversé par les chaînes de l'Atlas. Ancien protectorat français et espagnol, il est un grand exportateur de phosphates.
  capitals: [Rabat]
  languages: [arabe, amazighe]
  highestPoint: [djebel Toubkal, 4167]
  demonyms: [Marocain, Marocaine]
  wrongDemonyms: [Marocais, Marocien, Marocois]
  independence: 1956
  flag: Une étoile verte à cinq branches entrelacées, sur fond rouge.
  flagHistory: Le rouge est la couleur de la dynastie alaouite. L'étoile verte y est ajoutée en 1915.
  formerNames: [Empire chérifien]
  dispute: Le Maroc administre la plus grande partie du Sahara occidental, que revendique le Front Polisario et que l'ONU classe comme territoire non autonome. Le royaume revendique Ceuta, Melilla et des îlots administrés par l'Espagne.
- name: l'Algérie
  code: DZ
  level: 1
  child: Le plus grand pays d'Afrique, presque entièrement couvert par le désert du Sahara.
  text: État du Maghreb dont la population se concentre près de la Méditerranée, tandis que le Sahara, riche en gaz et en pétrole, couvre plus des quatre cinquièmes du sol. Colonisé par la France, il est devenu indépendant en 1962, au terme d'une longue guerre.
  capitals: [Alger]
  capitalQuestion: Quelle est la capitale du plus grand pays d'Afrique, situé entre le Maroc et la Tunisie ?
  languages: [arabe, amazighe]
  highestPoint: [mont Tahat, 2908]
  demonyms: [Algérien, Algérienne]
  wrongDemonyms: [Algérais, Algérain, Algériote]
  independence: 1962
  flag: Deux bandes verticales, verte et blanche, avec un croissant et une étoile rouges.
  flagHistory: Issu du mouvement nationaliste des années 1930, il est l'emblème des indépendantistes avant de devenir celui de l'État en 1962.
  formerNames: [Régence d'Alger (jusqu'en 1830)]
- name: la Tunisie
  code: TN
  level: 1
  child: Pays du nord de l'Afrique, avec des plages, des oliviers et des palmiers chargés de dattes.
  text: Le plus petit État du Maghreb, face à la Sicile. Terre de l'antique Carthage, puis protectorat français, il a été en 2011 le point de départ du Printemps arabe.
  capitals: [Tunis]
  capitalQuestion: Quelle est la capitale du petit pays méditerranéen situé entre l'Algérie et la Libye ?
  languages: [arabe]
  highestPoint: [djebel Chambi, 1544]
  demonyms: [Tunisien, Tunisienne]
  wrongDemonyms: [Tunisais, Tunisain, Tunisiote]
  independence: 1956
  flag: Un croissant et une étoile rouges dans un disque blanc, sur fond rouge.
  flagHistory: Créé vers 1831 par le bey de Tunis pour sa flotte, il s'inspire du drapeau ottoman. Son dessin est précisé en 1999.
  formerNames: [Ifriqiya (Moyen Âge), Régence de Tunis]
- name: l'Égypte
  code: EG
  level: 1
  child: Pays des pyramides et des pharaons, où le Nil coule au milieu du désert.
  text: Pays désertique du nord-est de l'Afrique, dont presque tous les habitants vivent dans la vallée et le delta du Nil. Le plus peuplé du monde arabe, il contrôle le canal de Suez.
  capitals: [Le Caire]
  languages: [arabe]
  highestPoint: [mont Sainte-Catherine, 2629]
  demonyms: [Égyptien, Égyptienne]
  wrongDemonyms: [Égyptais, Égyptois, Égyptain]
  independence: 1922
  flag: Trois bandes horizontales, rouge, blanche et noire, avec un aigle doré.
  flagHistory: Ses couleurs sont celles de la révolution de 1952. L'aigle de Saladin y figure sous sa forme actuelle depuis 1984.
  formerNames: [République arabe unie (1958-1971)]
  dispute: Au bord de la mer Rouge, l'Égypte administre le triangle de Halaïb, que revendique le Soudan. Aucun des deux États ne revendique la zone voisine de Bir Tawil.
- name: la Libye
  code: LY
  level: 3
  child: Grand pays de désert, au bord de la Méditerranée, où il ne pleut presque jamais.
  text: État saharien peuplé surtout sur sa côte, qui possède les premières réserves de pétrole d'Afrique. Ancienne colonie italienne, il s'est divisé entre pouvoirs rivaux après la chute de Kadhafi, en 2011.
  capitals: [Tripoli]
  languages: [arabe]
  highestPoint: [Bikku Bitti, 2267]
  demonyms: [Libyen, Libyenne]
  independence: 1951
  flag: Trois bandes horizontales, rouge, noire et verte, avec un croissant et une étoile blancs.
  flagHistory: Drapeau du royaume de 1951 à 1969, il est rétabli en 2011. Sous Kadhafi, le pays eut à partir de 1977 un drapeau entièrement vert.
  formerNames: [Jamahiriya arabe libyenne (1977-2011)]
- name: le Soudan
  code: SD
  level: 3
  child: Grand pays chaud au sud de l'Égypte, où se dressent de nombreuses petites pyramides.
  text: Pays saharien et sahélien où se rejoignent le Nil Blanc et le Nil Bleu. Séparé de sa partie méridionale en 2011, il a connu plusieurs guerres civiles, dont l'une a éclaté en 2023.
  capitals: [Khartoum]
  languages: [arabe, anglais]
  highestPoint: [djebel Marra, 3042]
  demonyms: [Soudanais, Soudanaise]
  independence: 1956
  flag: Trois bandes horizontales, rouge, blanche et noire, avec un triangle vert du côté du mât.
  flagHistory: Aux couleurs panarabes, il remplace en 1970 le drapeau bleu, jaune et vert de l'indépendance.
  formerNames: [Soudan anglo-égyptien (1899-1956)]
  dispute: Le Soudan revendique le triangle de Halaïb, administré par l'Égypte. Il dispute au Soudan du Sud la région d'Abiyé, où l'ONU a déployé une force de paix, et à l'Éthiopie les terres d'Al-Fashaga.
- name: le Soudan du Sud
  code: SS
  level: 4
  region: Afrique de l'Est
  child: Pays d'Afrique tout jeune, avec d'immenses marais et de grands troupeaux de vaches.
  text: État enclavé traversé par le Nil Blanc, qui y forme les marais du Sudd. Indépendant depuis 2011, il dépend du pétrole et a été ravagé par une guerre civile dès 2013.
  capitals: [Djouba]
  languages: [anglais]
  highestPoint: [Kinyeti, 3187]
  demonyms: [Sud-Soudanais, Sud-Soudanaise]
  independence: 2011
  flag: Trois bandes, noire, rouge et verte, séparées de blanc, avec une étoile jaune dans un triangle bleu.
  flagHistory: Emblème de la rébellion sudiste, il est adopté avec l'accord de paix de 2005 et conservé à l'indépendance.
  dispute: La région d'Abiyé, où l'ONU a déployé une force de paix, est disputée avec le Soudan. Le pays revendique aussi le triangle d'Ilemi, administré par le Kenya.
- name: le Sénégal
  code: SN
  level: 1
  child: Pays d'Afrique au bord de l'océan, avec des baobabs et des pirogues de toutes les couleurs.
  text: Le plus occidental des pays d'Afrique continentale, entre le Sahel et les forêts de Casamance. Ancienne colonie française, il vit notamment de la pêche et de l'arachide, et entoure presque entièrement la Gambie.
  capitals: [Dakar]
  languages: [français, wolof]
  highestPoint: [près de Népen Diakha, 648]
  demonyms: [Sénégalais, Sénégalaise]
  wrongDemonyms: [Sénégalois, Sénégalain, Sénégaliote]
  independence: 1960
  flag: Trois bandes verticales, verte, jaune et rouge, avec une étoile verte.
  flagHistory: Adopté en 1960, à la rupture de la Fédération du Mali, dont il garde les couleurs panafricaines.
- name: le Mali
  code: ML
  level: 2
  child: Grand pays chaud d'Afrique, où l'on bâtit de magnifiques mosquées en terre séchée.
  text: État enclavé qui s'étend du Sahara aux savanes, et dont le fleuve Niger est l'axe vital. Il porte le nom d'un empire médiéval qu'enrichissaient l'or et le commerce de Tombouctou.
  capitals: [Bamako]
  languages: [bambara et douze autres langues nationales, français (langue de travail)]
  highestPoint: [Hombori Tondo, 1155]
  demonyms: [Malien, Malienne]
  wrongDemonyms: [Malais, Malinois, Maliote]
  independence: 1960
  flag: Trois bandes verticales, verte du côté du mât, puis jaune et rouge.
  flagHistory: Il portait d'abord une silhouette humaine noire, le kanaga, retirée en 1961.
  formerNames: [Soudan français]
- name: la Mauritanie
  code: MR
  level: 3
  child: Pays de dunes au bord de l'océan, traversé par un des plus longs trains du monde.
  text: République islamique en grande partie saharienne, à la charnière du Maghreb et de l'Afrique de l'Ouest. Elle exporte du minerai de fer, de l'or et du poisson.
  capitals: [Nouakchott]
  languages: [arabe, peul, soninké, wolof]
  highestPoint: [Kedia d'Idjil, 915]
  demonyms: [Mauritanien, Mauritanienne]
  independence: 1960
  flag: Un croissant couché et une étoile dorés sur fond vert, entre deux bandes rouges.
  flagHistory: Créé en 1959, il reçoit en 2017 deux bandes rouges en hommage aux défenseurs du pays.
- name: le Niger
  code: NE
  level: 3
  child: Pays très chaud d'Afrique, où des caravanes de dromadaires traversent le désert.
  text: Vaste État enclavé du Sahara et du Sahel, peuplé surtout dans le sud et le long du fleuve dont il porte le nom. Producteur d'uranium, il a l'une des populations les plus jeunes du monde.
  capitals: [Niamey]
  languages: [haoussa, zarma, français (langue de travail)]
  highestPoint: [Idoukal-n-Taghès, 2022]
  demonyms: [Nigérien, Nigérienne]
  wrongDemonyms: [Nigérian, Nigérois, Nigérais]
  independence: 1960
  flag: Trois bandes horizontales, orange, blanche et verte, avec un disque orange.
  flagHistory: Adopté en 1959, avant l'indépendance. On y lit le désert au nord, les terres fertiles au sud et le soleil au centre.
- name: le Tchad
  code: TD
  level: 3
  child: Grand pays au cœur de l'Afrique, loin de la mer, qui porte le nom d'un lac.
  text: État enclavé qui va des montagnes sahariennes du Tibesti aux savanes cultivées du sud. Ancienne colonie française, il vit de l'élevage, du coton et du pétrole.
  capitals: [N'Djamena]
  languages: [français, arabe]
  highestPoint: [Emi Koussi, 3415]
  demonyms: [Tchadien, Tchadienne]
  wrongDemonyms: [Tchadais, Tchadois, Tchadain]
  independence: 1960
  flag: Trois bandes verticales, bleu foncé, jaune et rouge.
  flagHistory: Adopté en 1959, il marie le tricolore français aux couleurs panafricaines. Seul son bleu, plus sombre, le distingue de celui de la Roumanie.
- name: le Burkina Faso
  code: BF
  level: 3
  child: Pays de savane, en Afrique, où l'on cultive le coton et le mil.
  text: État sahélien sans littoral, producteur d'or et de coton. Son nom, choisi en 1984 sous Thomas Sankara, signifie « pays des hommes intègres ».
  capitals: [Ouagadougou]
  languages: [mooré, dioula, peul, français (langue de travail)]
  highestPoint: [Ténakourou, 749]
  demonyms: [Burkinabé]
  wrongDemonyms: [Burkinien, Burkinois, Fasolais]
  independence: 1960
  flag: Deux bandes horizontales, rouge et verte, avec une étoile jaune.
  flagHistory: Il remplace en 1984 le drapeau noir, blanc et rouge de la Haute-Volta. L'étoile figure le guide de la révolution.
  formerNames: [Haute-Volta (jusqu'en 1984)]
- name: la Côte d'Ivoire
  code: CI
  level: 2
  child: Pays d'Afrique qui récolte le plus de cacao, la graine qui sert à faire le chocolat.
  text: Pays du golfe de Guinée, forestier au sud et couvert de savanes au nord. Premier producteur mondial de cacao, il a pour métropole économique le port d'Abidjan.
  capitals: [Yamoussoukro, Abidjan (siège du gouvernement)]
  languages: [français]
  highestPoint: [mont Nimba, 1752]
  demonyms: [Ivoirien, Ivoirienne]
  wrongDemonyms: [Ivoirais, Ivoirois, Côtivoirin]
  independence: 1960
  flag: Trois bandes verticales, orange du côté du mât, puis blanche et verte.
  flagHistory: Adopté en 1959. L'orange évoque les savanes du nord, le blanc la paix et le vert les forêts du sud.
- name: la Guinée
  code: GN
  level: 3
  child: Pays d'Afrique très pluvieux, où plusieurs grands fleuves naissent dans les montagnes.
  text: Pays atlantique dont les hauteurs, comme le Fouta-Djalon, alimentent le Niger, le Sénégal et la Gambie. Très riche en bauxite, il a choisi dès 1958 de se séparer de la France.
  capitals: [Conakry]
  languages: [français, peul, malinké, soussou]
  highestPoint: [mont Nimba, 1752]
  demonyms: [Guinéen, Guinéenne]
  wrongDemonyms: [Guinais, Guinois, Guinéote]
  independence: 1958
  flag: Trois bandes verticales, rouge du côté du mât, puis jaune et verte.
  flagHistory: Adopté en 1958, il dispose à la française les couleurs panafricaines déjà choisies par le Ghana.
  formerNames: [Guinée française]
  otherNames: [Guinée-Conakry]
- name: la Guinée-Bissau
  code: GW
  level: 4
  child: Petit pays d'Afrique bordé d'îles, où l'on récolte beaucoup de noix de cajou.
  text: Petit État de plaines et de mangroves, prolongé dans l'Atlantique par l'archipel des Bijagos. Il s'est libéré du Portugal par une longue guerre, achevée en 1974.
  capitals: [Bissau]
  capitalQuestion: Quelle est la capitale du pays de langue portugaise qui borde le Sénégal au sud ?
  languages: [portugais, créole]
  highestPoint: [Dongol Ronde, 277]
  demonyms: [Bissau-Guinéen, Bissau-Guinéenne]
  independence: 1973
  flag: Une bande verticale rouge à étoile noire, et deux bandes horizontales, jaune et verte.
  flagHistory: Adopté en 1973, il dérive du drapeau du parti indépendantiste d'Amílcar Cabral.
  formerNames: [Guinée portugaise]
- name: la Gambie
  code: GM
  level: 4
  child: Pays d'Afrique long et très fin, qui suit les deux rives d'un fleuve.
  text: Le plus petit État d'Afrique continentale, étiré le long de son fleuve à l'intérieur du Sénégal. Cette ancienne colonie britannique vit de l'arachide et du tourisme.
  capitals: [Banjul]
  languages: [anglais]
  highestPoint: [près de Sabi, 63]
  demonyms: [Gambien, Gambienne]
  independence: 1965
  flag: Trois bandes horizontales, rouge, bleue et verte, séparées par deux filets blancs.
  flagHistory: Hissé en 1965, il montre le fleuve coulant entre la savane ensoleillée et la forêt.
- name: la Sierra Leone
  code: SL
  level: 4
  child: Pays d'Afrique au bord de l'océan, où l'on trouve des diamants dans les rivières.
  text: Pays tropical humide dont la capitale fut fondée pour accueillir d'anciens esclaves. Ses diamants ont financé une guerre civile de 1991 à 2002.
  capitals: [Freetown]
  languages: [anglais, krio]
  highestPoint: [mont Bintumani, 1948]
  demonyms: [Sierra-Léonais, Sierra-Léonaise]
  independence: 1961
  flag: Trois bandes horizontales, verte, blanche et bleue.
  flagHistory: Adopté en 1961. Le vert représente les montagnes et les cultures, le bleu le port naturel de Freetown.
- name: le Liberia
  code: LR
  level: 4
  child: Pays d'Afrique couvert de forêts, dont le nom vient du mot « liberté ».
  text: République fondée au XIXe siècle pour des Noirs libres et affranchis venus des États-Unis. Elle produit du caoutchouc et prête son pavillon à une immense flotte marchande.
  capitals: [Monrovia]
  languages: [anglais]
  highestPoint: [mont Wuteve, 1447]
  demonyms: [Libérien, Libérienne]
  independence: 1847
  flag: Onze bandes rouges et blanches, avec une seule étoile blanche dans un carré bleu.
  flagHistory: Créé en 1847 sur le modèle américain. Ses onze bandes rappellent les signataires de la déclaration d'indépendance.
- name: le Ghana
  code: GH
  level: 3
  child: Pays d'Afrique connu pour son or, son cacao et ses tissus aux couleurs vives.
  text: Pays anglophone du golfe de Guinée, où un barrage a créé l'immense lac Volta. Son indépendance, en 1957, a ouvert la voie à la décolonisation de l'Afrique subsaharienne.
  capitals: [Accra]
  languages: [anglais]
  highestPoint: [mont Afadjato, 885]
  demonyms: [Ghanéen, Ghanéenne]
  wrongDemonyms: [Ghanais, Ghanois, Ghanatèque]
  independence: 1957
  flag: Trois bandes horizontales, rouge, jaune et verte, avec une étoile noire.
  flagHistory: Dessiné par Theodosia Okoh en 1957, il reprend les couleurs de l'Éthiopie et inspire ensuite de nombreux États africains.
  formerNames: [Côte-de-l'Or (jusqu'en 1957), Gold Coast]
- name: le Togo
  code: TG
  level: 3
  child: Petit pays d'Afrique tout en longueur, avec des plages bordées de cocotiers.
  text: Étroite bande de terre qui s'enfonce du golfe de Guinée vers les savanes, entre le Ghana et le Bénin. Colonie allemande puis territoire sous tutelle française, il exporte des phosphates.
  capitals: [Lomé]
  languages: [français, éwé, kabiyè]
  highestPoint: [mont Agou, 986]
  demonyms: [Togolais, Togolaise]
  wrongDemonyms: [Togolien, Togois, Togolain]
  independence: 1960
  flag: Cinq bandes vertes et jaunes, avec une étoile blanche dans un carré rouge.
  flagHistory: Dessiné par l'artiste Paul Ahyi, il est adopté à l'indépendance, en 1960.
  formerNames: [Togoland (colonie allemande)]
- name: le Bénin
  code: BJ
  level: 3
  child: Pays d'Afrique où un village entier est bâti sur un lac, sur des pieux de bois.
  text: Pays allongé du golfe de Guinée au fleuve Niger, grand producteur de coton. Héritier du royaume d'Abomey et berceau du vaudou, il fut un foyer majeur de la traite atlantique.
  capitals: [Porto-Novo, Cotonou (siège du gouvernement)]
  languages: [français]
  highestPoint: 675
  demonyms: [Béninois, Béninoise]
  wrongDemonyms: [Béninais, Béninien, Béninain]
  independence: 1960
  flag: Une bande verticale verte, et deux bandes horizontales, jaune et rouge.
  flagHistory: Adopté en 1959, il est écarté par le régime marxiste en 1975, puis rétabli en 1990.
  formerNames: [Dahomey (jusqu'en 1975)]
- name: le Nigeria
  code: NG
  level: 2
  child: Le pays d'Afrique qui a le plus d'habitants. On y parle des centaines de langues.
  text: État fédéral du golfe de Guinée, le plus peuplé d'Afrique avec plus de 200 millions d'habitants. Grand producteur de pétrole, il a pour métropole Lagos.
  capitals: [Abuja]
  languages: [anglais, haoussa, yoruba, igbo]
  highestPoint: [Chappal Waddi, 2419]
  demonyms: [Nigérian, Nigériane]
  wrongDemonyms: [Nigérien, Nigériais, Nigériote]
  independence: 1960
  flag: Trois bandes verticales, verte, blanche et verte.
  flagHistory: Proposé par un étudiant lors d'un concours en 1959, il est hissé à l'indépendance, l'année suivante.
- name: le Cap-Vert
  code: CV
  level: 4
  child: Dix îles de volcans, sèches et venteuses, dans l'océan en face du Sénégal.
  text: Archipel volcanique et aride, inhabité avant l'arrivée des Portugais au XVe siècle. Il vit du tourisme et de l'argent envoyé par une très nombreuse diaspora.
  capitals: [Praia]
  languages: [portugais, créole capverdien]
  highestPoint: [Pico do Fogo, 2829]
  demonyms: [Capverdien, Capverdienne]
  wrongDemonyms: [Capvertois, Capverdais, Capvertain]
  independence: 1975
  flag: Un cercle de dix étoiles jaunes sur fond bleu, traversé par des bandes blanches et rouge.
  flagHistory: Il remplace en 1992 un drapeau proche de celui de la Guinée-Bissau. Les étoiles figurent les dix îles.
  otherNames: [Cabo Verde]
- name: le Cameroun
  code: CM
  level: 2
  child: Pays d'Afrique où l'on trouve à la fois la forêt, la savane et un grand volcan.
  text: Pays étiré du golfe de Guinée au lac Tchad, surnommé « l'Afrique en miniature » pour la variété de ses milieux. Colonie allemande, il fut ensuite partagé entre la France et le Royaume-Uni.
  capitals: [Yaoundé]
  languages: [français, anglais]
  highestPoint: [mont Cameroun, 4045]
  demonyms: [Camerounais, Camerounaise]
  wrongDemonyms: [Camerounois, Camerounain, Camerouniote]
  independence: 1960
  flag: Trois bandes verticales, verte, rouge et jaune, avec une étoile jaune.
  flagHistory: Les deux étoiles de l'époque fédérale laissent place en 1975 à une seule, symbole de l'unité du pays.
  formerNames: [Kamerun (colonie allemande)]
- name: la République centrafricaine
  code: CF
  level: 4
  child: Pays de savanes et de forêts, situé juste au milieu de l'Afrique.
  text: État enclavé et peu peuplé, sur les plateaux qui séparent les bassins du Congo et du lac Tchad. Malgré son bois, son or et ses diamants, des conflits répétés le maintiennent dans la pauvreté.
  capitals: [Bangui]
  languages: [sango, français]
  highestPoint: [mont Ngaoui, 1410]
  demonyms: [Centrafricain, Centrafricaine]
  independence: 1960
  flag: Quatre bandes horizontales, bleue, blanche, verte et jaune, barrées d'une bande verticale rouge, avec une étoile.
  flagHistory: Conçu par Barthélemy Boganda en 1958, il unit les couleurs françaises et les couleurs panafricaines.
  formerNames: [Oubangui-Chari (jusqu'en 1958), Empire centrafricain (1976-1979)]
  otherNames: [Centrafrique]
- name: le Gabon
  code: GA
  level: 3
  child: Pays d'Afrique presque tout couvert de forêt, où vivent des gorilles et des éléphants.
  text: Pays équatorial de la côte atlantique, drainé par l'Ogooué et boisé à près de 90 %. Peu peuplé, il tire ses revenus du pétrole, du manganèse et du bois.
  capitals: [Libreville]
  languages: [français]
  highestPoint: [mont Bengoué, 1050]
  demonyms: [Gabonais, Gabonaise]
  wrongDemonyms: [Gabonien, Gabonois, Gabonain]
  independence: 1960
  flag: Trois bandes horizontales, verte, jaune et bleue.
  flagHistory: Adopté en 1960, il figure la forêt, l'équateur et l'océan.
  dispute: L'îlot de Mbanié, occupé par le Gabon en 1972, était revendiqué par la Guinée équatoriale. En 2025, la Cour internationale de justice a jugé que le titre revenait à celle-ci.
- name: la République du Congo
  code: CG
  level: 3
  child: Pays d'Afrique chaud et humide, avec de grandes forêts le long d'un très grand fleuve.
  text: Pays équatorial de la rive droite du fleuve dont il porte le nom, exportateur de pétrole et de bois. La majorité de ses habitants vit dans la capitale et le port de Pointe-Noire.
  capitals: [Brazzaville]
  languages: [français, lingala, kituba]
  highestPoint: [mont Nabemba, 1020]
  demonyms: [Congolais, Congolaise]
  independence: 1960
  flag: Une bande diagonale jaune entre un triangle vert et un triangle rouge.
  flagHistory: Adopté en 1959, il est remplacé par un drapeau rouge sous le régime marxiste, puis rétabli en 1991.
  formerNames: [Moyen-Congo (colonie française), République populaire du Congo]
  otherNames: [Congo, Congo-Brazzaville]
- name: la République démocratique du Congo
  code: CD
  level: 3
  child: Immense pays d'Afrique, dont la forêt abrite des okapis et des bonobos.
  text: Deuxième pays d'Afrique par la superficie, qui couvre l'essentiel d'un grand bassin forestier. Cette ancienne colonie belge est riche en cuivre et en cobalt ; sa partie orientale est marquée par de longs conflits.
  capitals: [Kinshasa]
  languages: [français, lingala, swahili, kikongo, tshiluba]
  highestPoint: [pic Marguerite, 5109]
  demonyms: [Congolais, Congolaise]
  wrongDemonyms: [Congolien, Congois, Congolain]
  independence: 1960
  flag: Une bande diagonale rouge bordée de jaune et une étoile jaune, sur fond bleu ciel.
  flagHistory: Adopté en 2006, il reprend le dessin de 1963, abandonné à l'époque du Zaïre.
  formerNames: [Congo belge (1908-1960), Zaïre (1971-1997)]
  otherNames: [RDC, Congo, Congo-Kinshasa]
- name: la Guinée équatoriale
  code: GQ
  level: 4
  child: Petit pays d'Afrique fait de forêts et d'îles, où l'on parle espagnol.
  text: Ancienne colonie espagnole, productrice de pétrole, formée d'une région continentale et des îles de Bioko et d'Annobón. Une ville nouvelle, bâtie en pleine forêt, a été proclamée capitale en 2026.
  capitals: [Ciudad de la Paz (depuis 2026), Malabo (ancienne capitale)]
  languages: [espagnol, français, portugais]
  highestPoint: [pic Basilé, 3008]
  demonyms: [Équato-Guinéen, Équato-Guinéenne]
  independence: 1968
  flag: Trois bandes horizontales, verte, blanche et rouge, avec un triangle bleu et un arbre dans un écu.
  flagHistory: Hissé en 1968, il retrouve en 1979 ses armoiries d'origine, où figure un fromager.
  formerNames: [Guinée espagnole]
  dispute: En 2025, la Cour internationale de justice a reconnu à la Guinée équatoriale le titre sur l'îlot de Mbanié, occupé par le Gabon en 1972.
- name: Sao Tomé-et-Principe
  code: ST
  level: 5
  child: Deux petites îles très vertes, près de l'Afrique, où pousse le cacao.
  text: État formé de deux îles volcaniques du golfe de Guinée, presque sur l'équateur. Les Portugais y établirent des plantations de canne à sucre, puis de cacao.
  capitals: [São Tomé]
  capitalQuestion: Quelle est la capitale de l'État insulaire de langue portugaise du golfe de Guinée ?
  languages: [portugais]
  highestPoint: [pic de São Tomé, 2024]
  demonyms: [Santoméen, Santoméenne]
  independence: 1975
  flag: Trois bandes horizontales, verte, jaune et verte, avec un triangle rouge et deux étoiles noires.
  flagHistory: Adopté en 1975, il dérive du drapeau du mouvement de libération. Chaque étoile représente une île.
- name: l'Angola
  code: AO
  level: 3
  child: Grand pays d'Afrique au bord de l'océan, où vit une antilope noire aux cornes immenses.
  text: Pays de hauts plateaux ouvert sur l'Atlantique, riche en pétrole et en diamants. Son indépendance, obtenue du Portugal en 1975, a été suivie d'une guerre civile jusqu'en 2002.
  capitals: [Luanda]
  languages: [portugais]
  highestPoint: [mont Moco, 2620]
  demonyms: [Angolais, Angolaise]
  wrongDemonyms: [Angolien, Angolois, Angoliote]
  independence: 1975
  flag: Deux bandes horizontales, rouge et noire, avec une demi-roue dentée, une machette et une étoile jaunes.
  flagHistory: Adopté en 1975, il dérive du drapeau du parti au pouvoir. La roue figure les ouvriers, la machette les paysans.
  formerNames: [Afrique occidentale portugaise]
- name: l'Éthiopie
  code: ET
  level: 3
  child: Pays de hautes montagnes, en Afrique, d'où vient le café.
  text: État enclavé des hauts plateaux de la Corne de l'Afrique, où naît le Nil Bleu. Deuxième du continent par la population, cet ancien empire n'a connu qu'une brève occupation italienne, de 1936 à 1941.
  capitals: [Addis-Abeba]
  languages: [amharique, oromo, somali, tigrigna, afar]
  highestPoint: [Ras Dashan, 4550]
  demonyms: [Éthiopien, Éthiopienne]
  flag: Trois bandes horizontales, verte, jaune et rouge, avec une étoile jaune dans un disque bleu.
  flagHistory: Ses couleurs, réunies en 1897, sont devenues celles du panafricanisme. L'emblème actuel date de 1996.
  formerNames: [Abyssinie]
  dispute: L'Éthiopie et le Soudan se disputent les terres agricoles d'Al-Fashaga, dont l'armée soudanaise a pris l'essentiel en 2020.
- name: l'Érythrée
  code: ER
  level: 4
  child: Pays d'Afrique chaud et sec, allongé au bord de la mer Rouge.
  text: État de la Corne de l'Afrique, fait de hauts plateaux et d'une côte aride. Ancienne colonie italienne annexée par l'Éthiopie, il s'en est séparé en 1993 après trente ans de guerre.
  capitals: [Asmara]
  languages: [tigrigna, arabe, anglais]
  highestPoint: [Soira, 3018]
  demonyms: [Érythréen, Érythréenne]
  currency: nakfa érythréen
  independence: 1993
  flag: Un long triangle rouge portant des rameaux d'olivier jaunes, entre un triangle vert et un triangle bleu.
  flagHistory: Adopté en 1993, il associe le drapeau du front de libération aux rameaux de celui de 1952.
  dispute: Une commission internationale a attribué en 2002 à l'Érythrée la localité de Badmé, décision que l'Éthiopie a dit accepter en 2018. Le cap Douméra, tenu par l'Érythrée, est revendiqué par Djibouti.
- name: Djibouti
  code: DJ
  level: 4
  child: Petit pays d'Afrique très chaud, avec un lac entouré de sel tout blanc.
  text: Petit État désertique situé sur le détroit de Bab-el-Mandeb, à l'entrée de la mer Rouge. Débouché maritime de l'Éthiopie, il accueille plusieurs bases militaires étrangères.
  capitals: [Djibouti]
  capitalQuestion: Quelle est la capitale du petit État situé entre l'Érythrée, l'Éthiopie et la Somalie ?
  languages: [français, arabe]
  highestPoint: [Moussa Ali, 2021]
  demonyms: [Djiboutien, Djiboutienne]
  independence: 1977
  flag: Deux bandes horizontales, bleu ciel et verte, avec une étoile rouge dans un triangle blanc.
  flagHistory: Issu du mouvement indépendantiste, il est hissé en 1977. Le bleu est associé aux Issas, le vert aux Afars.
  formerNames: [Côte française des Somalis (jusqu'en 1967), Territoire français des Afars et des Issas (1967-1977)]
  dispute: Djibouti revendique le cap et l'île de Douméra, tenus par l'Érythrée. Le Conseil de sécurité de l'ONU a demandé en 2009 le retrait des forces érythréennes.
- name: la Somalie
  code: SO
  level: 3
  child: Pays sec en forme de corne, à l'est de l'Afrique, où l'on élève beaucoup de dromadaires.
  text: Pays aride de tradition pastorale, bordé par le golfe d'Aden et l'océan Indien. Né de l'union de colonies italienne et britannique, il est affaibli par la guerre civile depuis 1991.
  capitals: [Mogadiscio]
  languages: [somali, arabe]
  highestPoint: [Shimbiris, 2460]
  demonyms: [Somalien, Somalienne]
  independence: 1960
  flag: Une grande étoile blanche sur fond bleu ciel.
  flagHistory: Créé en 1954, il emprunte son bleu à l'ONU. Les cinq branches figurent les régions peuplées de Somalis.
  formerNames: [Somalie italienne (pour le sud et l'est)]
  dispute: Le Somaliland, au nord-ouest, s'administre seul depuis 1991. La Somalie le revendique, et l'ONU le considère comme une partie de son territoire.
- name: le Kenya
  code: KE
  level: 2
  child: Pays d'Afrique où lions, girafes et éléphants vivent en liberté dans la savane.
  text: Pays équatorial ouvert sur l'océan Indien et traversé par la vallée du Rift. Ses hautes terres produisent du thé et des fleurs, et ses réserves naturelles attirent de nombreux visiteurs.
  capitals: [Nairobi]
  languages: [swahili, anglais]
  highestPoint: [mont Kenya, 5199]
  demonyms: [Kényan, Kényane]
  wrongDemonyms: [Kényais, Kényois, Kényote]
  independence: 1963
  flag: Trois bandes, noire, rouge et verte, séparées de blanc, avec un bouclier et deux lances.
  flagHistory: Adopté en 1963, il dérive du drapeau du parti indépendantiste. Le bouclier massaï signifie la défense de la liberté.
  formerNames: [Afrique orientale britannique (jusqu'en 1920)]
  dispute: Le Kenya administre le triangle d'Ilemi, revendiqué par le Soudan du Sud. Il rejette la frontière maritime avec la Somalie fixée en 2021 par la Cour internationale de justice.
- name: la Tanzanie
  code: TZ
  level: 3
  child: Pays de la plus haute montagne d'Afrique, où voyagent d'immenses troupeaux de gnous et de zèbres.
  text: Pays situé entre les Grands Lacs et l'océan Indien, né en 1964 de l'union du Tanganyika et de Zanzibar. Il abrite le parc du Serengeti ; Dar es Salam est sa plus grande ville.
  capitals: [Dodoma]
  languages: [swahili, anglais]
  highestPoint: [Kilimandjaro, 5895]
  demonyms: [Tanzanien, Tanzanienne]
  flag: Une bande diagonale noire bordée de jaune, entre un triangle vert et un triangle bleu.
  flagHistory: Créé en 1964, il fond en un seul les drapeaux du Tanganyika et de Zanzibar.
  formerNames: [Tanganyika (partie continentale jusqu'en 1964)]
  dispute: La Tanzanie place la frontière au milieu du lac Malawi ; le Malawi la situe sur la rive tanzanienne.
- name: l'Ouganda
  code: UG
  level: 4
  child: Pays très vert d'Afrique, au bord d'un lac immense, où l'on mange beaucoup de bananes.
  text: État enclavé des Grands Lacs, sur un plateau fertile où le Nil sort du lac Victoria. Cet ancien protectorat britannique est un grand exportateur de café.
  capitals: [Kampala]
  languages: [anglais, swahili]
  highestPoint: [pic Marguerite, 5109]
  demonyms: [Ougandais, Ougandaise]
  wrongDemonyms: [Ougandien, Ougandois, Ougandéen]
  independence: 1962
  flag: Six bandes noires, jaunes et rouges, avec une grue dans un disque blanc.
  flagHistory: Adopté en 1962. La grue couronnée, déjà emblème du protectorat, lève une patte pour marquer la marche en avant.
- name: le Rwanda
  code: RW
  level: 3
  child: Petit pays d'Afrique aux mille collines, où des gorilles vivent sur les volcans.
  text: État enclavé et très densément peuplé de la région des Grands Lacs. Il s'est reconstruit après le génocide des Tutsi, qui fit au moins 800 000 morts en 1994.
  capitals: [Kigali]
  languages: [kinyarwanda, anglais, français, swahili]
  highestPoint: [Karisimbi, 4507]
  demonyms: [Rwandais, Rwandaise]
  wrongDemonyms: [Rwandien, Rwandois, Rwandéen]
  independence: 1962
  flag: Une large bande bleu ciel portant un soleil, au-dessus d'une bande jaune et d'une bande verte.
  flagHistory: Il remplace en 2001 un drapeau rouge, jaune et vert, associé au souvenir du génocide.
  formerNames: [Ruanda-Urundi (avec le Burundi jusqu'en 1962)]
- name: le Burundi
  code: BI
  level: 4
  child: Petit pays de collines, en Afrique, célèbre pour ses joueurs de grands tambours.
  text: État rural et très peuplé, sans accès à la mer, au bord du lac Tanganyika. Ancien royaume passé sous tutelle belge, il exporte du café et du thé.
  capitals: [Gitega (capitale politique), Bujumbura (capitale économique)]
  languages: [kirundi, français, anglais]
  highestPoint: [mont Heha, 2684]
  demonyms: [Burundais, Burundaise]
  independence: 1962
  flag: Une croix blanche en diagonale sur fond rouge et vert, avec trois étoiles rouges dans un disque.
  flagHistory: Les emblèmes de la monarchie sont remplacés en 1967 par trois étoiles, pour la devise « Unité, Travail, Progrès ».
  formerNames: [Ruanda-Urundi (avec le Rwanda jusqu'en 1962)]
- name: le Mozambique
  code: MZ
  level: 4
  child: Pays d'Afrique aux très longues plages, en face de Madagascar.
  text: Pays étiré le long de l'océan Indien, où se jette le Zambèze. Cette ancienne colonie portugaise, exposée aux cyclones, possède d'importants gisements de gaz et de charbon.
  capitals: [Maputo]
  languages: [portugais]
  highestPoint: [mont Binga, 2436]
  demonyms: [Mozambicain, Mozambicaine]
  independence: 1975
  flag: Trois bandes, verte, noire et jaune, avec un triangle rouge portant un livre, une houe et un fusil.
  flagHistory: Fixé en 1983, il dérive du drapeau du front de libération. Ses trois objets figurent l'étude, la production et la défense.
  formerNames: [Afrique orientale portugaise]
- name: le Malawi
  code: MW
  level: 4
  child: Pays d'Afrique allongé au bord d'un grand lac rempli de poissons colorés.
  text: État agricole enclavé à l'extrémité sud de la vallée du Rift. Un lac occupe le cinquième de sa surface, et le tabac est sa principale exportation.
  capitals: [Lilongwe]
  languages: [anglais, chichewa]
  highestPoint: [Sapitwa, 3002]
  demonyms: [Malawite, Malawien, Malawienne]
  independence: 1964
  flag: Trois bandes horizontales, noire, rouge et verte, avec un soleil levant rouge.
  flagHistory: Adopté en 1964. Un soleil entier remplace le soleil levant en 2010, mais le premier dessin est rétabli dès 2012.
  formerNames: [Nyassaland (jusqu'en 1964)]
  dispute: Le Malawi revendique le nord de son lac jusqu'à la rive tanzanienne ; la Tanzanie demande un partage par le milieu.
- name: la Zambie
  code: ZM
  level: 4
  child: Pays d'Afrique où un fleuve tombe dans un grand bruit, aux chutes Victoria.
  text: État enclavé de plateaux et de savanes, qui doit son nom au Zambèze. Son économie repose sur les mines de cuivre de la Copperbelt.
  capitals: [Lusaka]
  languages: [anglais]
  highestPoint: [Mafinga Central, 2330]
  demonyms: [Zambien, Zambienne]
  independence: 1964
  flag: Un fond vert avec, dans un angle, trois bandes rouge, noire et orange sous un aigle.
  flagHistory: Hissé en 1964 et retouché en 1996. L'orange représente le cuivre, et l'aigle la liberté.
  formerNames: [Rhodésie du Nord (jusqu'en 1964)]
- name: le Zimbabwe
  code: ZW
  level: 4
  currency: ZiG (Zimbabwe Gold), dollar des États-Unis
  child: Pays d'Afrique où vivent beaucoup d'éléphants, et qui garde les ruines d'une ville de pierre.
  text: Pays de hauts plateaux, sans littoral, entre le Zambèze et le Limpopo. Dirigé par sa minorité blanche jusqu'à la fin des années 1970, il a pris le nom d'une grande cité médiévale.
  capitals: [Harare]
  languages: [anglais, shona, ndébélé et treize autres langues officielles]
  highestPoint: [mont Nyangani, 2592]
  demonyms: [Zimbabwéen, Zimbabwéenne]
  flag: Sept bandes vertes, jaunes, rouges et noire, avec un oiseau sur une étoile dans un triangle blanc.
  flagHistory: Adopté en 1980. L'oiseau reproduit une sculpture trouvée dans les ruines du Grand Zimbabwe.
  formerNames: [Rhodésie du Sud, Rhodésie (1965-1979)]
- name: l'Afrique du Sud
  code: ZA
  level: 2
  child: Pays tout en bas de l'Afrique, où l'on peut voir des lions et même des manchots.
  text: Puissance minière et industrielle de la pointe du continent, entre l'Atlantique et l'océan Indien. L'élection de Nelson Mandela, en 1994, y a scellé la fin de l'apartheid.
  capitals: [Pretoria (gouvernement), Le Cap (Parlement), Bloemfontein (justice)]
  capitalQuestion: Quelle est la capitale administrative de l'Afrique du Sud ?
  languages: [zoulou, xhosa, afrikaans, anglais et huit autres langues officielles]
  highestPoint: [Mafadi, 3450]
  demonyms: [Sud-Africain, Sud-Africaine]
  flag: Un Y vert couché, entre une bande rouge, une bande bleue et un triangle noir bordé de jaune.
  flagHistory: Créé pour les premières élections ouvertes à tous, en 1994. Ses deux branches qui se rejoignent expriment l'unité retrouvée.
  formerNames: [Union sud-africaine (1910-1961)]
- name: la Namibie
  code: NA
  level: 4
  child: Pays d'Afrique où d'immenses dunes de sable descendent jusqu'à l'océan.
  text: Pays aride et très peu peuplé, entre les déserts du Namib et du Kalahari. Colonie allemande, puis administré par l'Afrique du Sud jusqu'en 1990, il exporte des diamants et de l'uranium.
  capitals: [Windhoek]
  languages: [anglais]
  highestPoint: [Königstein, 2573]
  demonyms: [Namibien, Namibienne]
  independence: 1990
  flag: Une bande diagonale rouge bordée de blanc, entre un triangle bleu à soleil jaune et un triangle vert.
  flagHistory: Adopté en 1990, il combine plusieurs projets présentés à un concours national.
  formerNames: [Sud-Ouest africain]
- name: le Botswana
  code: BW
  level: 4
  child: Pays d'Afrique où vivent le plus d'éléphants, et où un fleuve se perd dans le sable.
  text: État enclavé, occupé en grande partie par le Kalahari et, au nord, par le delta intérieur de l'Okavango. Les diamants ont financé le développement de cette démocratie stable.
  capitals: [Gaborone]
  languages: [anglais, tswana]
  highestPoint: collines du sud-est, environ 1 495 m
  demonyms: [Botswanais, Botswanaise]
  independence: 1966
  flag: Une bande horizontale noire bordée de blanc, sur fond bleu ciel.
  flagHistory: Adopté en 1966. Le bleu figure la pluie, si précieuse ; le noir et le blanc, l'entente entre les habitants.
  formerNames: [Bechuanaland (jusqu'en 1966)]
- name: le Lesotho
  code: LS
  level: 4
  currency: loti, rand sud-africain
  child: Petit royaume d'Afrique, si haut dans les montagnes qu'il y neige en hiver.
  text: Royaume entièrement entouré par l'Afrique du Sud, à laquelle il vend l'eau de ses barrages. Tout son territoire se trouve à plus de 1 000 m d'altitude.
  capitals: [Maseru]
  languages: [sotho du Sud, anglais]
  highestPoint: [Thabana Ntlenyana, 3482]
  demonyms: [Lésothien, Lésothienne]
  independence: 1966
  flag: Trois bandes horizontales, bleue, blanche et verte, avec un chapeau conique noir.
  flagHistory: Adopté en 2006, pour les quarante ans de l'indépendance. Le chapeau traditionnel y remplace un bouclier et des armes.
  formerNames: [Basutoland (jusqu'en 1966)]
- name: l'Eswatini
  code: SZ
  level: 5
  child: Tout petit pays de collines, au sud de l'Afrique, dirigé par un roi.
  text: Petit État enclavé entre l'Afrique du Sud et le Mozambique, producteur de sucre. Dernière monarchie absolue du continent, il a changé de nom en 2018.
  capitals: [Mbabane (capitale administrative), Lobamba (capitale royale et législative)]
  languages: [swati, anglais]
  highestPoint: [Emlembe, 1862]
  demonyms: [Swazi, Swazie, Eswatinien, Eswatinienne]
  independence: 1968
  flag: Un bouclier noir et blanc couché sur une bande rouge bordée de jaune, entre deux bandes bleues.
  flagHistory: Adopté en 1968, il reprend une bannière remise en 1941 par le roi à ses soldats.
  formerNames: [Swaziland (jusqu'en 2018)]
- name: Madagascar
  code: MG
  level: 2
  child: Très grande île près de l'Afrique, où vivent les lémuriens et beaucoup de caméléons.
  text: État insulaire de l'océan Indien, un peu plus vaste que la France, peuplé depuis l'Asie du Sud-Est et l'Afrique. La plupart de ses espèces animales et végétales n'existent nulle part ailleurs.
  capitals: [Antananarivo]
  languages: [malgache, français]
  highestPoint: [Maromokotro, 2876]
  demonyms: [Malgache]
  wrongDemonyms: [Madagascais, Madagascain, Madagois]
  independence: 1960
  flag: Une bande verticale blanche, et deux bandes horizontales, rouge et verte.
  flagHistory: Adopté en 1958. Le rouge et le blanc étaient les couleurs du royaume merina ; le vert représente les habitants des côtes.
  formerNames: [République malgache (1958-1975)]
  dispute: Madagascar revendique les îles Éparses du canal du Mozambique, administrées par la France. L'Assemblée générale de l'ONU a invité celle-ci, en 1979, à négocier leur restitution.
- name: Maurice
  code: MU
  level: 3
  child: Île chaude entourée de lagons, où vivait autrefois un gros oiseau, le dodo.
  text: État insulaire des Mascareignes, à l'est de La Réunion, tour à tour néerlandais, français et britannique. Longtemps voué à la canne à sucre, il vit aujourd'hui du tourisme et des services.
  capitals: [Port-Louis]
  languages: [anglais, français, créole mauricien]
  highestPoint: [piton de la Petite Rivière Noire, 828]
  demonyms: [Mauricien, Mauricienne]
  wrongDemonyms: [Mauritanien, Mauriçois, Mauriçais]
  independence: 1968
  flag: Quatre bandes horizontales, rouge, bleue, jaune et verte.
  flagHistory: Hissé en 1968. Ses bandes évoquent la lutte pour la liberté, l'océan, la lumière de l'indépendance et les cultures.
  formerNames: [Isle de France (1715-1810)]
  otherNames: [île Maurice]
  dispute: Avec l'appui de l'Assemblée générale de l'ONU, Maurice revendique l'archipel des Chagos, que le Royaume-Uni a détaché en 1965 et gardé sous son administration ; un traité de transfert, soumis à ratification, a été signé en 2025. Elle revendique aussi Tromelin, administrée par la France.
- name: les Comores
  code: KM
  level: 3
  child: Îles de volcans près de Madagascar, où poussent la vanille et des fleurs à parfum.
  text: État insulaire du nord du canal du Mozambique, qui réunit la Grande Comore, Anjouan et Mohéli. Cette ancienne colonie française exporte du girofle, de la vanille et de l'ylang-ylang.
  capitals: [Moroni]
  languages: [comorien, français, arabe]
  highestPoint: [Karthala, 2361]
  demonyms: [Comorien, Comorienne]
  wrongDemonyms: [Comorais, Comorois, Comoriote]
  independence: 1975
  flag: Quatre bandes, jaune, blanche, rouge et bleue, avec un croissant et quatre étoiles dans un triangle vert.
  flagHistory: Adopté en 2001. Ses quatre bandes et ses quatre étoiles figurent les îles de l'archipel, Mayotte comprise.
  dispute: Les Comores revendiquent Mayotte, administrée par la France. Elles invoquent le vote de l'archipel entier pour l'indépendance, en 1974 ; la France, les votes contraires des Mahorais. L'Assemblée générale de l'ONU a soutenu la position comorienne de 1976 à 1994.
- name: les Seychelles
  code: SC
  level: 4
  child: Petites îles aux plages blanches, où se promènent des tortues géantes.
  text: Archipel de plus de cent îles granitiques et coralliennes, au nord-est de Madagascar. État le moins peuplé d'Afrique, il vit du tourisme et de la pêche au thon.
  capitals: [Victoria]
  languages: [créole seychellois, anglais, français]
  highestPoint: [Morne Seychellois, 905]
  demonyms: [Seychellois, Seychelloise]
  wrongDemonyms: [Seychellien, Seychellais, Seychellain]
  independence: 1976
  flag: Cinq bandes en éventail, bleue, jaune, rouge, blanche et verte.
  flagHistory: Troisième drapeau depuis l'indépendance, il réunit en 1996 les couleurs des deux grands partis.
- name: le Sahara occidental
  code: EH
  level: 4
  child: Grande étendue de désert au bord de l'océan, au sud du Maroc.
  text: Territoire désertique de la côte atlantique, riche en phosphates et en poisson. Son statut n'est pas réglé depuis le départ de l'Espagne, en 1976.
  capitals: []
  languages: [arabe hassanya, espagnol]
  highestPoint: 805
  demonyms: [Sahraoui, Sahraouie]
  flagHistory: Le territoire n'a pas de drapeau reconnu. Le Maroc y hisse le sien ; la République sahraouie, proclamée en 1976, utilise un drapeau noir, blanc et vert à triangle rouge.
  formerNames: [Sahara espagnol (jusqu'en 1976)]
  dispute: Le Maroc administre environ les quatre cinquièmes du territoire, dont Laâyoune, et le revendique en entier ; le Front Polisario, présent dans la partie restante, en réclame l'indépendance. L'ONU le classe comme territoire non autonome. En 2025, le Conseil de sécurité a appelé à négocier, sur la base du plan d'autonomie marocain, une solution acceptée par les parties et permettant l'autodétermination.
- name: La Réunion
  code: RE
  sovereign: FR
  level: 2
  region: Océan Indien
  location: [55.53, -21.12, 60]
  child: Île française de l'océan Indien, où un volcan crache souvent de la lave.
  text: Département et région d'outre-mer, à l'est de Madagascar. Cette île volcanique creusée de trois cirques a une population métissée, venue d'Afrique, d'Europe et d'Asie.
  capitals: [Saint-Denis (chef-lieu)]
  languages: [français, créole réunionnais]
  highestPoint: [piton des Neiges, 3070]
  demonyms: [Réunionnais, Réunionnaise]
  wrongDemonyms: [Réunionnien, Réunionnois, Réunionnain]
  flagHistory: L'île n'a pas d'autre drapeau officiel que celui de la France. Un emblème montrant un volcan rayonnant y est parfois arboré.
  formerNames: [île Bourbon]
- name: Mayotte
  code: YT
  sovereign: FR
  level: 2
  region: Océan Indien
  location: [45.15, -12.82, 40]
  child: Île entre l'Afrique et Madagascar, entourée d'un immense lagon où nagent des tortues.
  text: Département français d'outre-mer depuis 2011, situé dans l'archipel des Comores. Sa population, très jeune, a été durement frappée par le cyclone Chido en 2024.
  capitals: [Mamoudzou (chef-lieu)]
  languages: [français, mahorais, kibushi]
  highestPoint: [mont Bénara, 660]
  related: [KM]
  demonyms: [Mahorais, Mahoraise]
  wrongDemonyms: [Mayottien, Mayottois, Maori]
  flagHistory: Mayotte n'a pas de drapeau officiel propre. Ses armoiries aux deux hippocampes figurent parfois sur un fond blanc, à côté du drapeau français.
  dispute: La France administre Mayotte, dont les habitants ont choisi de rester français en 1974 et en 1976. Les Comores la revendiquent au nom de l'unité de l'archipel, et l'Assemblée générale de l'ONU a soutenu leur position jusqu'en 1994.
- name: le Territoire britannique de l'océan Indien
  code: IO
  sovereign: GB
  level: 6
  region: Océan Indien
  child: Petites îles de corail très isolées, au sud de l'Inde.
  text: Territoire créé en 1965 sur l'archipel des Chagos, détaché de Maurice. Ses habitants ont été expulsés pour installer la base militaire américaine de Diego Garcia.
  capitals: []
  languages: [anglais]
  highestPoint: [dunes de Diego Garcia, 9]
  related: [MU]
  demonyms: [Chagossien, Chagossienne]
  flag: Des vagues bleues et blanches, avec l'Union Jack, un palmier et une couronne.
  flagHistory: Accordé en 1990 pour les vingt-cinq ans du territoire, il est d'abord celui de son commissaire.
  otherNames: [Chagos]
  dispute: Placé sous administration britannique, l'archipel est revendiqué par Maurice. En 2019, la Cour internationale de justice, dans un avis consultatif, et l'Assemblée générale de l'ONU ont demandé la fin de cette administration. Un traité prévoyant son transfert, sous réserve de ratification, a été signé en 2025.
- name: Sainte-Hélène, Ascension et Tristan da Cunha
  code: SH
  sovereign: GB
  level: 6
  region: Atlantique Sud
  child: Trois îles de volcans perdues dans l'océan, très loin les unes des autres.
  text: Territoire britannique d'outre-mer dont les trois composantes s'échelonnent sur plus de 3 000 km. Elles ont un même gouverneur et, depuis 2009, un statut égal.
  capitals: [Jamestown]
  languages: [anglais]
  highestPoint: [Queen Mary's Peak, 2062]
  flagHistory: L'ensemble n'a pas de drapeau propre et utilise l'Union Jack. Chacune des trois îles possède le sien.
  formerNames: [Sainte-Hélène et dépendances (jusqu'en 2009)]
- name: Sainte-Hélène
  code: SH-HL
  level: 4
  region: Atlantique Sud
  location: [-5.71, -15.96, 50]
  area: 122
  child: Petite île au milieu de l'océan, où Napoléon a fini sa vie, prisonnier.
  text: Île volcanique britannique, à près de 1 900 km de l'Afrique. Ancienne escale sur la route des Indes, elle fut le lieu d'exil de Napoléon Ier de 1815 à 1821.
  capitals: [Jamestown]
  languages: [anglais]
  highestPoint: [pic de Diana, 818]
  demonyms: [Saint-Hélénien, Saint-Hélénienne]
  flag: Un fond bleu avec l'Union Jack et un écu montrant un oiseau au-dessus d'un voilier.
  flagHistory: Son écu, adopté en 1984, montre un pluvier propre à l'île et un navire au pied des falaises.
- name: l'Île de l'Ascension
  code: SH-AC
  level: 6
  region: Atlantique Sud
  location: [-14.37, -7.94, 50]
  area: 88
  child: Île de lave au milieu de l'océan, où les tortues vertes viennent pondre.
  text: Terre volcanique britannique, à mi-chemin de l'Afrique et du Brésil. Ses résidents travaillent pour une base aérienne et des stations de télécommunications.
  capitals: [Georgetown]
  languages: [anglais]
  highestPoint: [Green Mountain, 859]
  flag: Un fond bleu avec l'Union Jack et un écu soutenu par deux tortues.
  flagHistory: L'île a longtemps utilisé le seul Union Jack. Ses armoiries montrent sa montagne, ses oiseaux de mer et ses tortues vertes.
  otherNames: [Ascension]
- name: Tristan da Cunha
  code: SH-TA
  level: 6
  region: Atlantique Sud
  currency: livre sterling
  location: [-12.28, -37.11]
  child: Île si lointaine qu'il faut environ une semaine de bateau pour y arriver.
  text: Archipel volcanique britannique, tenu pour le lieu habité le plus isolé du monde. Moins de trois cents personnes y vivent, surtout de la pêche à la langouste.
  capitals: [Édimbourg-des-Sept-Mers]
  languages: [anglais]
  highestPoint: [Queen Mary's Peak, 2062]
  demonyms: [Tristanais, Tristanaise]
  flag: Un fond bleu avec l'Union Jack et un écu soutenu par deux langoustes.
  flagHistory: L'archipel utilisait auparavant le drapeau de Sainte-Hélène. Son écu porte quatre albatros.
- name: les Canaries
  code: ES-CN
  flagIcon: ic
  level: 3
  region: Atlantique Nord
  location: [-15.7, 28.4, 280]
  area: 7490
  child: Îles espagnoles près de l'Afrique, avec des volcans et des plages de sable noir.
  text: Archipel volcanique et communauté autonome d'Espagne, à une centaine de kilomètres du Maroc. Son climat doux attire des touristes toute l'année, surtout à Tenerife et à la Grande Canarie.
  capitals: [Las Palmas, Santa Cruz de Tenerife]
  languages: [espagnol]
  highestPoint: [Teide, 3715]
  demonyms: [Canarien, Canarienne]
  flag: Trois bandes verticales, blanche, bleue et jaune.
  flagHistory: Né dans l'opposition au franquisme, il réunit les couleurs maritimes des deux provinces de l'archipel.
  formerNames: [îles Fortunées (Antiquité)]
- name: Ceuta
  code: ES-CE
  level: 5
  region: Afrique du Nord
  location: [-5.32, 35.89]
  area: 19
  child: Petite ville de la côte d'Afrique, où l'on parle espagnol et d'où l'on voit l'Europe.
  text: Ville autonome espagnole de la rive africaine du détroit de Gibraltar. Prise par les Portugais en 1415, elle forme aujourd'hui une frontière extérieure très surveillée de l'Union européenne.
  capitals: [Ceuta]
  languages: [espagnol]
  highestPoint: mont Anyera, environ 350 m
  related: [MA]
  demonyms: [Ceutien, Ceutienne]
  flagHistory: Son drapeau, non reproduit ici, garde les triangles noirs et blancs de Lisbonne et des armes portugaises.
  otherNames: [Sebta]
  dispute: La ville est administrée par l'Espagne et revendiquée par le Maroc. L'ONU ne la compte pas parmi les territoires non autonomes.
- name: Melilla
  code: ES-ML
  level: 5
  region: Afrique du Nord
  location: [-2.94, 35.29]
  area: 12
  child: Petit port d'Afrique du Nord où l'on parle espagnol, avec une vieille forteresse.
  text: Ville autonome de la côte du Rif, espagnole depuis 1497. Une haute clôture, destinée à empêcher le passage des migrants, la sépare du Maroc.
  capitals: [Melilla]
  languages: [espagnol]
  highestPoint: plateau de Rostrogordo, moins de 200 m
  related: [MA]
  demonyms: [Mélillien, Mélillienne]
  flagHistory: Son drapeau, non reproduit ici, est bleu clair et porte les armes des ducs de Medina Sidonia, qui firent prendre la ville.
  dispute: Le Maroc revendique cette ville administrée par l'Espagne. Elle ne figure pas sur la liste des territoires non autonomes de l'ONU.
- name: le Somaliland
  code: SO-SL
  level: 5
  currency: shilling du Somaliland
  location: [46, 9.8]
  area: 176000
  child: Région sèche de l'est de l'Afrique, où l'on élève des chèvres et des dromadaires.
  text: Ancien protectorat britannique du golfe d'Aden, uni à la Somalie en 1960. Il a proclamé son indépendance en 1991 et possède son gouvernement, son armée et sa monnaie.
  capitals: [Hargeisa]
  languages: [somali, arabe, anglais]
  highestPoint: [Shimbiris, 2460]
  related: [DJ, ET]
  demonyms: [Somalilandais, Somalilandaise]
  flagHistory: Son drapeau, non reproduit ici, est vert, blanc et rouge, avec la profession de foi musulmane et une étoile noire.
  formerNames: [Somalie britannique (jusqu'en 1960)]
  dispute: Le Somaliland s'administre lui-même, sans contrôler tout l'est du territoire qu'il réclame. La Somalie le revendique, et l'ONU le tient pour somalien. Israël a été, en 2025, le premier membre de l'ONU à le reconnaître.
- name: Zanzibar
  code: TZ-ZAN
  level: 4
  location: [39.5, -5.7, 90]
  area: 2460
  child: Îles d'Afrique qui sentent bon les épices, comme le clou de girofle.
  text: Archipel semi-autonome de Tanzanie, formé surtout d'Unguja et de Pemba. Ancien sultanat d'origine omanaise, il fut un grand marché d'épices, d'ivoire et d'esclaves.
  capitals: [Zanzibar]
  languages: [swahili, anglais, arabe]
  highestPoint: collines de Masingini, moins de 200 m
  demonyms: [Zanzibarite]
  flagHistory: Son drapeau, non reproduit ici, est bleu, noir et vert, avec celui de la Tanzanie dans un angle.
- name: Rodrigues
  code: MU-RO
  level: 6
  region: Océan Indien
  location: [63.42, -19.72]
  area: 108
  child: Petite île tranquille de l'océan Indien, entourée d'un lagon plus grand qu'elle.
  text: Île autonome de la république de Maurice, à environ 560 km à l'est de l'île principale. La plus petite des trois Mascareignes vit de la pêche, de l'élevage et du tourisme.
  capitals: [Port-Mathurin]
  languages: [créole rodriguais, anglais, français]
  highestPoint: [mont Limon, 398]
  demonyms: [Rodriguais, Rodriguaise]
  flagHistory: L'île n'a pas de drapeau national propre et arbore celui de Maurice.
