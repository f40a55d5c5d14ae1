- name: la Chine
  code: CN
  level: 1
  area: 9597000
  child: Immense pays d'Asie, où vivent les pandas et où serpente la Grande Muraille.
  text: État de 1,4 milliard d'habitants, dirigé par le Parti communiste depuis 1949. Les plaines et les ports de l'est, cœur de la première industrie mondiale, contrastent avec les déserts et les hauts plateaux de l'ouest.
  capitals: [Pékin]
  languages: [chinois mandarin]
  highestPoint: [Everest, 8849]
  demonyms: [Chinois, Chinoise]
  wrongDemonyms: [Chinais, Chinien, Chinain]
  flag: Une grande étoile jaune et quatre petites, dans un angle d'un fond rouge.
  flagHistory: Hissé en 1949, à la fondation de la République populaire. La grande étoile figure le Parti communiste, les petites le peuple uni autour de lui.
  formerNames: [Cathay (nom européen médiéval)]
  otherNames: [République populaire de Chine, empire du Milieu]
  dispute: La Chine revendique Taïwan, qui a son propre gouvernement, l'Arunachal Pradesh, administré par l'Inde, et les Senkaku, administrées par le Japon. Elle administre l'Aksai Chin, revendiqué par l'Inde, ainsi que les Paracels et une partie des Spratleys, revendiquées notamment par le Vietnam. En 2016, un tribunal arbitral a écarté ses droits historiques en mer de Chine méridionale, décision qu'elle rejette.
- name: le Japon
  code: JP
  level: 1
  child: Pays d'Asie fait d'îles, d'où viennent les sushis, le judo et les mangas.
  text: Archipel montagneux du Pacifique, exposé aux séismes et aux éruptions. Sa population, vieillissante, se concentre dans les plaines littorales, où s'est formée l'une des premières économies du monde.
  capitals: [Tokyo]
  languages: [japonais]
  highestPoint: [mont Fuji, 3776]
  demonyms: [Japonais, Japonaise]
  wrongDemonyms: [Japonien, Japonain, Japonite]
  flag: Un disque rouge au centre d'un fond blanc.
  flagHistory: Le disque solaire rappelle le nom du pays, « origine du soleil ». Pavillon marchand dès 1870, il ne devient légalement drapeau national qu'en 1999.
  formerNames: [Cipango (nom donné par Marco Polo)]
  otherNames: [pays du Soleil-Levant]
  dispute: Le Japon revendique les Kouriles du Sud, administrées par la Russie, et les rochers Liancourt, administrés par la Corée du Sud. Il administre les Senkaku, revendiquées par la Chine et par Taïwan.
- name: l'Inde
  code: IN
  level: 1
  area: 3287263
  child: Le pays qui a le plus d'habitants au monde. On y trouve des tigres et des éléphants.
  text: République fédérale qui s'avance de l'Himalaya dans l'océan Indien et vit au rythme de la mousson. Indépendante du Royaume-Uni depuis 1947, elle compte plus de 1,4 milliard d'habitants.
  capitals: [New Delhi]
  languages: [hindi, anglais, nombreuses langues régionales]
  highestPoint: [Kangchenjunga, 8586]
  demonyms: [Indien, Indienne]
  wrongDemonyms: [Indais, Indonésien, Indain]
  independence: 1947
  flag: Trois bandes horizontales, safran, blanche et verte, avec une roue bleue.
  flagHistory: Adopté en 1947. La roue de l'empereur Ashoka y remplace le rouet de Gandhi, qui ornait le drapeau du mouvement national.
  formerNames: [Indes britanniques (jusqu'en 1947)]
  otherNames: [Bharat]
  dispute: L'Inde revendique tout le Cachemire, qu'administrent par parties l'Inde, le Pakistan et la Chine ; pour l'ONU, son statut final reste à régler. Elle administre l'Arunachal Pradesh, revendiqué par la Chine, et Kalapani, revendiqué par le Népal.
- name: la Corée du Sud
  code: KR
  level: 2
  child: Pays d'Asie qui fabrique beaucoup de téléphones, et d'où vient le taekwondo.
  text: Démocratie très urbanisée, sur la moitié méridionale d'une péninsule divisée depuis 1945. Ruinée par la guerre de 1950-1953, elle est devenue une grande puissance de l'électronique, de l'automobile et de la culture populaire.
  capitals: [Séoul]
  languages: [coréen]
  highestPoint: [Hallasan, 1950]
  demonyms: [Sud-Coréen, Sud-Coréenne]
  flag: Un disque rouge et bleu entouré de quatre groupes de traits noirs, sur fond blanc.
  flagHistory: Créé en 1882 pour le royaume de Corée, il est repris en 1948. Le disque unit le yin et le yang ; les trigrammes figurent le ciel, la terre, l'eau et le feu.
  otherNames: [République de Corée]
  dispute: Faute de traité de paix, la limite avec la Corée du Nord reste la ligne d'armistice de 1953. La Corée du Sud administre les rochers Liancourt, revendiqués par le Japon.
- name: la Corée du Nord
  code: KP
  level: 3
  child: Pays montagneux d'Asie, très fermé, dont les habitants ne peuvent presque pas sortir.
  text: État totalitaire de la moitié septentrionale de la péninsule coréenne, dirigé par la famille Kim depuis 1948. Très militarisé, il s'est doté de l'arme nucléaire malgré les sanctions de l'ONU.
  capitals: [Pyongyang]
  languages: [coréen]
  highestPoint: [mont Paektu, 2744]
  demonyms: [Nord-Coréen, Nord-Coréenne]
  flag: Une large bande rouge entre deux bandes bleues, avec une étoile rouge dans un disque blanc.
  flagHistory: Adopté en 1948, il garde les couleurs traditionnelles coréennes en donnant la première place au rouge communiste.
  otherNames: [République populaire démocratique de Corée]
  dispute: La ligne d'armistice de 1953 tient lieu de frontière avec la Corée du Sud. Le Nord conteste son prolongement en mer Jaune. Les deux États sont membres de l'ONU.
- name: la Mongolie
  code: MN
  level: 3
  child: Pays d'immenses prairies, où des cavaliers habitent des tentes rondes, les yourtes.
  text: Vaste État de steppes et de déserts, enclavé entre la Russie et la Chine. Berceau de l'empire de Gengis Khan, il a la plus faible densité de population des États souverains.
  capitals: [Oulan-Bator]
  languages: [mongol]
  highestPoint: [pic Khüiten, 4374]
  demonyms: [Mongol, Mongole]
  flag: Trois bandes verticales, rouge, bleue et rouge, avec un emblème jaune du côté du mât.
  flagHistory: Il porte le soyombo, ancien symbole national. L'étoile communiste qui le surmontait est retirée en 1992.
  formerNames: [Mongolie-Extérieure]
- name: Taïwan
  code: TW
  level: 3
  child: Île d'Asie couverte de hautes montagnes, où l'on fabrique les puces des ordinateurs.
  text: Île gouvernée séparément du continent chinois depuis 1949, sous le nom de république de Chine. Devenue une démocratie, elle domine la production mondiale des semi-conducteurs les plus avancés.
  capitals: [Taipei]
  capitalQuestion: Quelle est la capitale de Taïwan ?
  languages: [chinois mandarin, taïwanais, hakka]
  highestPoint: [Yu Shan, 3952]
  related: [CN]
  demonyms: [Taïwanais, Taïwanaise]
  flag: Un soleil blanc dans un rectangle bleu, sur fond rouge.
  flagHistory: Drapeau de la république de Chine depuis 1928, il porte le soleil à douze rayons du parti nationaliste.
  formerNames: [Formose]
  otherNames: [République de Chine]
  dispute: Taïwan a son propre gouvernement ; la République populaire de Chine la revendique comme une province. Depuis 1971, c'est Pékin qui représente la Chine à l'ONU, où Taïwan ne siège pas. Une douzaine d'États la reconnaissent.
- name: Hong Kong
  code: HK
  sovereign: CN
  level: 3
  child: Grand port de Chine, où des centaines de gratte-ciel se serrent entre mer et collines.
  text: Région administrative spéciale de la Chine et grande place financière, rétrocédée par le Royaume-Uni en 1997. Son autonomie politique a été fortement réduite à partir de 2020.
  capitals: []
  languages: [chinois (cantonais), anglais]
  highestPoint: [Tai Mo Shan, 957]
  demonyms: [Hongkongais, Hongkongaise]
  flag: Une fleur blanche à cinq pétales, sur fond rouge.
  flagHistory: Approuvé en 1990, il est hissé à la rétrocession, en 1997. La fleur est celle du bauhinia.
- name: Macao
  code: MO
  sovereign: CN
  level: 4
  child: Petite ville de Chine très peuplée, qui a gardé des églises et des maisons portugaises.
  text: Région administrative spéciale chinoise, à l'embouchure de la rivière des Perles. Comptoir portugais du XVIe siècle à 1999, elle vit aujourd'hui de ses casinos.
  capitals: []
  languages: [chinois (cantonais), portugais]
  highestPoint: [Alto de Coloane, 172]
  demonyms: [Macanais, Macanaise]
  flag: Un lotus blanc sous cinq étoiles jaunes, sur fond vert.
  flagHistory: En usage depuis 1999, il montre un lotus au-dessus d'un pont et de la mer.
- name: le Vietnam
  code: VN
  level: 2
  child: Pays d'Asie en forme de S, couvert de rizières, où l'on porte des chapeaux pointus.
  text: Pays étiré entre les deltas du fleuve Rouge et du Mékong. Ancienne partie de l'Indochine française, réunifié en 1976 sous un régime communiste, il s'industrialise rapidement.
  capitals: [Hanoï]
  languages: [vietnamien]
  highestPoint: [Fansipan, 3144]
  demonyms: [Vietnamien, Vietnamienne]
  wrongDemonyms: [Vietnamais, Vietnamois, Vietnamain]
  flag: Une grande étoile jaune au centre d'un fond rouge.
  flagHistory: Apparu lors d'un soulèvement en 1940, il est adopté par Hô Chi Minh en 1945 et étendu à tout le pays en 1976.
  formerNames: [Tonkin (nord), Annam (centre), Cochinchine (sud)]
  otherNames: [Viêt Nam]
  dispute: Le Vietnam revendique les îles Paracels, administrées par la Chine, et l'ensemble des Spratleys, dont il occupe une partie, comme la Chine, Taïwan, les Philippines et la Malaisie.
- name: la Thaïlande
  code: TH
  level: 2
  child: Pays chaud d'Asie, avec des temples dorés, des éléphants et des marchés sur l'eau.
  text: Royaume bouddhiste centré sur la plaine rizicole du Chao Phraya et prolongé par une longue péninsule. Seul pays d'Asie du Sud-Est jamais colonisé par les Européens, il est une grande destination touristique.
  capitals: [Bangkok]
  languages: [thaï]
  highestPoint: [Doi Inthanon, 2565]
  demonyms: [Thaïlandais, Thaïlandaise]
  wrongDemonyms: [Thaïlandien, Thaïlandois, Taïwanais]
  flag: Cinq bandes horizontales, rouge, blanche, bleue plus large, blanche et rouge.
  flagHistory: Adopté en 1917, il succède au drapeau à l'éléphant blanc. Ses couleurs figurent la nation, la religion et la monarchie.
  formerNames: [Siam (jusqu'en 1939)]
  dispute: Plusieurs secteurs de la frontière avec le Cambodge sont contestés et ont donné lieu à des combats, notamment en 2025. La Cour internationale de justice a attribué le temple de Preah Vihear au Cambodge en 1962.
- name: le Cambodge
  code: KH
  level: 3
  child: Pays d'Asie où de très vieux temples se cachent sous les racines des arbres.
  text: Royaume de plaines arrosées par le Mékong et le lac Tonlé Sap, héritier de l'empire d'Angkor. Le régime des Khmers rouges y a causé près de deux millions de morts entre 1975 et 1979.
  capitals: [Phnom Penh]
  languages: [khmer]
  highestPoint: [Phnom Aural, 1810]
  demonyms: [Cambodgien, Cambodgienne]
  wrongDemonyms: [Cambodgeais, Cambodgeois, Cambodgite]
  independence: 1953
  flag: Un temple blanc sur une large bande rouge, entre deux bandes bleues.
  flagHistory: Adopté en 1948, abandonné en 1970, il revient avec la monarchie en 1993. Il représente Angkor Vat.
  formerNames: [République khmère (1970-1975), Kampuchéa]
  dispute: Le Cambodge et la Thaïlande se disputent plusieurs zones frontalières, où ils se sont affrontés en 2025. Le temple de Preah Vihear a été reconnu cambodgien par la Cour internationale de justice.
- name: le Laos
  code: LA
  level: 3
  child: Pays d'Asie sans mer, plein de montagnes et de forêts, où l'on voyage en pirogue.
  text: Seul État enclavé d'Asie du Sud-Est, longé par le Mékong. Cet ancien protectorat français, communiste depuis 1975, vend à ses voisins l'électricité de ses barrages.
  capitals: [Vientiane]
  languages: [lao]
  highestPoint: [Phou Bia, 2817]
  demonyms: [Laotien, Laotienne]
  wrongDemonyms: [Laossais, Laosois, Laonnois]
  flag: Un disque blanc sur une large bande bleue, entre deux bandes rouges.
  flagHistory: Créé en 1945 par les indépendantistes, il devient national en 1975. On y voit la pleine lune sur le Mékong.
  formerNames: [Lan Xang (ancien royaume)]
- name: la Birmanie
  code: MM
  level: 3
  currency: kyat
  child: Pays d'Asie où des milliers de temples pointus, parfois couverts d'or, brillent au soleil.
  text: Pays organisé autour de la vallée de l'Irrawaddy, que bordent des montagnes peuplées de nombreuses minorités. Le coup d'État militaire de 2021 l'a plongé dans la guerre civile.
  capitals: [Naypyidaw]
  languages: [birman]
  highestPoint: Hkakabo Razi et Gamlang Razi, environ 5 870 m
  demonyms: [Birman, Birmane]
  wrongDemonyms: [Birmanien, Birmanois, Birmaniote]
  independence: 1948
  flag: Trois bandes horizontales, jaune, verte et rouge, avec une grande étoile blanche.
  flagHistory: Adopté en 2010, il reprend les couleurs d'un drapeau de 1943. L'étoile figure l'union du pays.
  otherNames: [Myanmar]
- name: la Malaisie
  code: MY
  level: 3
  child: Pays chaud d'Asie, avec des jungles et deux immenses tours jumelles.
  text: Monarchie fédérale partagée entre une péninsule, le long du détroit de Malacca, et le nord de Bornéo. Elle exporte de l'électronique, des hydrocarbures et de l'huile de palme.
  capitals: [Kuala Lumpur, Putrajaya (siège du gouvernement)]
  languages: [malais]
  highestPoint: [mont Kinabalu, 4095]
  demonyms: [Malaisien, Malaisienne]
  independence: 1957
  flag: Quatorze bandes rouges et blanches, avec un croissant et une étoile jaunes dans un rectangle bleu.
  flagHistory: Créé en 1950, il passe à quatorze bandes en 1963, quand la fédération s'élargit.
  formerNames: [Malaisie britannique]
  dispute: La Malaisie occupe quelques récifs des Spratleys, que revendiquent notamment la Chine et le Vietnam. Les Philippines maintiennent une revendication sur une partie de son État de Sabah.
- name: Singapour
  code: SG
  level: 3
  child: Tout petit pays d'Asie qui est aussi une ville, pleine de tours et de jardins.
  text: Cité-État insulaire au débouché du détroit de Malacca, séparée de la Malaisie en 1965. Elle est l'un des premiers ports et centres financiers du monde.
  capitals: [Singapour]
  capitalQuestion: Quelle est la capitale de l'État insulaire situé à la pointe de la péninsule Malaise ?
  languages: [anglais, malais, chinois mandarin, tamoul]
  highestPoint: [Bukit Timah, 164]
  demonyms: [Singapourien, Singapourienne]
  independence: 1965
  flag: Deux bandes horizontales, rouge et blanche, avec un croissant et cinq étoiles blancs.
  flagHistory: Adopté en 1959. Le croissant figure une jeune nation, et les étoiles ses cinq idéaux.
  formerNames: [Temasek (Moyen Âge)]
- name: l'Indonésie
  code: ID
  level: 2
  child: Pays fait de milliers d'îles, avec beaucoup de volcans et des orangs-outans.
  text: Le plus grand État archipel du monde, étiré sur 5 000 km le long de l'équateur. Quatrième pays par la population, en majorité musulman, il a entrepris de bâtir une nouvelle capitale, Nusantara, à Bornéo.
  capitals: [Jakarta]
  languages: [indonésien]
  highestPoint: [Puncak Jaya, 4884]
  demonyms: [Indonésien, Indonésienne]
  independence: 1945
  flag: Deux bandes horizontales, rouge en haut et blanche en bas.
  flagHistory: Hissé à la proclamation de l'indépendance, en 1945, il reprend des couleurs attribuées à l'ancien empire de Majapahit.
  formerNames: [Indes néerlandaises]
- name: les Philippines
  code: PH
  level: 3
  area: 300000
  child: Pays d'Asie fait de plus de sept mille îles, où passent souvent de grosses tempêtes.
  text: Archipel volcanique du Pacifique occidental, très exposé aux typhons, dont les îles principales sont Luçon et Mindanao. Colonisé par l'Espagne puis par les États-Unis, il est en majorité catholique.
  capitals: [Manille]
  languages: [filipino, anglais]
  highestPoint: [mont Apo, 2954]
  demonyms: [Philippin, Philippine]
  wrongDemonyms: [Philippinais, Philippinois, Philippiote]
  flag: Deux bandes horizontales, bleue et rouge, avec un soleil et trois étoiles dans un triangle blanc.
  flagHistory: Déployé en 1898, lors de la révolte contre l'Espagne. En temps de guerre, on le hisse le rouge en haut.
  dispute: Les Philippines occupent une partie des Spratleys et revendiquent le récif de Scarborough, contrôlé par la Chine. Un arbitrage de 2016, rejeté par Pékin, leur a donné raison sur les droits maritimes, sans trancher la souveraineté.
- name: le Brunei
  code: BN
  level: 5
  child: Tout petit pays couvert de jungle, dont le sultan habite un palais géant.
  text: Sultanat de la côte nord de Bornéo, coupé en deux par la Malaisie. Cette monarchie absolue doit sa richesse au pétrole et au gaz.
  capitals: [Bandar Seri Begawan]
  languages: [malais]
  highestPoint: [Bukit Pagon, 1850]
  demonyms: [Brunéien, Brunéienne]
  independence: 1984
  flag: Deux bandes obliques, blanche et noire, et un emblème rouge, sur fond jaune.
  flagHistory: Le jaune est la couleur du sultan. Les bandes sont ajoutées en 1906, l'emblème en 1959.
  dispute: Le Brunei revendique les eaux du récif Louisa, au sud des Spratleys, que la Chine réclame aussi.
- name: le Timor oriental
  code: TL
  level: 5
  child: Petit pays qui occupe la moitié d'une île, au nord de l'Australie.
  text: État montagneux des petites îles de la Sonde, en grande majorité catholique. Colonie portugaise envahie par l'Indonésie en 1975, il est devenu indépendant en 2002 avec l'aide de l'ONU.
  capitals: [Dili]
  languages: [tétoum, portugais]
  highestPoint: [Tatamailau, 2963]
  demonyms: [Est-Timorais, Est-Timoraise]
  flag: Une étoile blanche dans un triangle noir posé sur un triangle jaune, sur fond rouge.
  flagHistory: Créé en 1975, lors d'une première proclamation d'indépendance, il est rétabli en 2002.
  formerNames: [Timor portugais]
  otherNames: [Timor-Leste]
- name: le Pakistan
  code: PK
  level: 3
  child: Grand pays voisin de l'Inde, avec de très hautes montagnes et des camions tout décorés.
  text: République islamique très peuplée, dont l'Indus irrigue les plaines entre le Karakoram et la mer d'Arabie. Elle est née en 1947 de la partition des Indes britanniques.
  capitals: [Islamabad]
  languages: [ourdou, anglais]
  highestPoint: [K2 (Cachemire sous administration pakistanaise), 8611]
  demonyms: [Pakistanais, Pakistanaise]
  wrongDemonyms: [Pakistanien, Pakistanois, Pakistène]
  independence: 1947
  flag: Un croissant et une étoile blancs sur fond vert foncé, avec une bande blanche du côté du mât.
  flagHistory: Adopté en 1947, il ajoute au drapeau de la Ligue musulmane une bande blanche, pour les minorités religieuses.
  formerNames: [Pakistan occidental (jusqu'en 1971)]
  dispute: Le Pakistan administre le nord et l'ouest du Cachemire, que l'Inde revendique, et conteste à celle-ci la partie qu'elle administre. L'ONU observe le cessez-le-feu ; le plébiscite qu'elle a demandé en 1948 n'a pas eu lieu.
- name: le Bangladesh
  code: BD
  level: 3
  child: Pays d'Asie tout plat et très peuplé, où les rivières débordent à la saison des pluies.
  text: Pays très densément peuplé du delta du Gange et du Brahmapoutre, exposé aux crues, aux cyclones et à la montée de la mer. Il est l'un des premiers exportateurs de vêtements.
  capitals: [Dacca]
  languages: [bengali]
  highestPoint: [Mowdok Taung, 1060]
  demonyms: [Bangladais, Bangladaise]
  wrongDemonyms: [Bangladois, Bangladain, Bangladiote]
  independence: 1971
  flag: Un disque rouge sur fond vert foncé.
  flagHistory: Né pendant la guerre d'indépendance de 1971, il portait dans son disque une carte du pays, retirée en 1972.
  formerNames: [Bengale oriental, Pakistan oriental (jusqu'en 1971)]
- name: le Népal
  code: NP
  level: 2
  child: Pays d'Asie où se dresse l'Everest, la plus haute montagne du monde.
  text: État enclavé entre l'Inde et la Chine, qui s'élève d'une plaine tropicale jusqu'à l'Himalaya. Huit des quatorze sommets de plus de 8 000 m s'y trouvent, en tout ou en partie.
  capitals: [Katmandou]
  languages: [népalais]
  highestPoint: [Everest, 8849]
  demonyms: [Népalais, Népalaise]
  wrongDemonyms: [Népalois, Népalain, Népaliote]
  flag: Deux triangles rouges superposés, bordés de bleu, portant une lune et un soleil blancs.
  flagHistory: Seul drapeau national qui ne soit pas un quadrilatère, il réunit deux anciens fanions. Sa géométrie est fixée en 1962.
  dispute: Le Népal revendique la région de Kalapani et le col de Lipulekh, administrés par l'Inde.
- name: le Bhoutan
  code: BT
  level: 4
  currency: ngultrum, roupie indienne
  child: Petit royaume de hautes montagnes, où des monastères s'accrochent aux falaises.
  text: Royaume bouddhiste de l'Himalaya oriental, très boisé et longtemps fermé aux étrangers. Il mesure son développement par un indice de « bonheur national brut ».
  capitals: [Thimphou]
  languages: [dzongkha]
  highestPoint: [Gangkhar Puensum, 7570]
  demonyms: [Bhoutanais, Bhoutanaise]
  flag: Un dragon blanc sur un fond coupé en diagonale, jaune et orange.
  flagHistory: Créé en 1949, il illustre le nom local du pays, « terre du dragon tonnerre ». Le jaune figure le roi, l'orange le bouddhisme.
  dispute: La frontière avec la Chine n'est pas délimitée. Les deux États revendiquent le plateau du Doklam et des vallées du nord.
- name: le Sri Lanka
  code: LK
  level: 3
  child: Île en forme de goutte, au sud de l'Inde, où l'on cultive le thé.
  text: État insulaire de l'océan Indien, peuplé d'une majorité cinghalaise et d'une minorité tamoule. Une guerre civile y a opposé l'armée aux séparatistes tamouls de 1983 à 2009.
  capitals: [Sri Jayawardenapura Kotte (Parlement), Colombo (gouvernement)]
  languages: [cinghalais, tamoul]
  highestPoint: [Pidurutalagala, 2524]
  neighbours: []
  demonyms: [Sri-Lankais, Sri-Lankaise]
  wrongDemonyms: [Sri-Lankois, Sri-Lankéen, Sri-Lankiote]
  independence: 1948
  flag: Un lion doré tenant une épée sur fond grenat, à côté de deux bandes verte et orange.
  flagHistory: Il reprend en 1948 le lion des rois de Kandy. Deux bandes sont ajoutées en 1951 pour les musulmans et les Tamouls.
  formerNames: [Ceylan (jusqu'en 1972)]
- name: les Maldives
  code: MV
  level: 3
  child: Plus de mille petites îles de corail, qui dépassent à peine de la mer.
  text: État formé d'une chaîne d'atolls au sud-ouest de l'Inde, qui vit du tourisme et de la pêche. Pays le plus bas du monde, il est menacé par la hausse du niveau marin.
  capitals: [Malé]
  languages: [maldivien (divehi)]
  highestPoint: [île de Villingili, 5]
  demonyms: [Maldivien, Maldivienne]
  independence: 1965
  flag: Un croissant blanc dans un rectangle vert, sur fond rouge.
  flagHistory: D'abord tout rouge, il reçoit le vert et le croissant de l'islam au XXe siècle. Sa forme actuelle date de 1965.
- name: l'Afghanistan
  code: AF
  level: 3
  child: Pays d'Asie aux hautes montagnes sèches, où l'on trouve une belle pierre bleue, le lapis-lazuli.
  text: État enclavé, traversé par l'Hindou Kouch, au carrefour de l'Asie centrale et du monde indien. Après plus de quarante ans de guerres, les talibans y ont repris le pouvoir en 2021.
  capitals: [Kaboul]
  languages: [pachto, dari]
  highestPoint: [Nowshak, 7492]
  demonyms: [Afghan, Afghane]
  wrongDemonyms: [Afghanistanais, Afghanien, Afghanois]
  flag: Trois bandes verticales, noire, rouge et verte, avec une mosquée blanche entourée d'épis.
  flagHistory: Le tricolore montré ici est celui de la république renversée en 2021, resté en usage à l'ONU. Les talibans hissent dans le pays un drapeau blanc portant la profession de foi musulmane.
  dispute: Les gouvernements afghans contestent la ligne Durand, tracée en 1893, que le Pakistan et la plupart des États tiennent pour la frontière internationale.
- name: l'Iran
  code: IR
  level: 3
  region: Asie de l'Ouest
  currency: rial iranien
  child: Grand pays de montagnes et de déserts, célèbre pour ses tapis et ses mosquées bleues.
  text: Pays de hauts plateaux arides, entre la Caspienne et le golfe Persique, très riche en pétrole et en gaz. Héritier des empires perses et en majorité chiite, il est devenu une république islamique en 1979.
  capitals: [Téhéran]
  languages: [persan]
  highestPoint: [Damavand, 5610]
  demonyms: [Iranien, Iranienne]
  wrongDemonyms: [Iranais, Iranois, Irakien]
  flag: Trois bandes horizontales, verte, blanche et rouge, bordées d'inscriptions, avec un emblème rouge.
  flagHistory: Le tricolore est officiel depuis le début du XXe siècle. En 1980, un emblème formant le nom de Dieu remplace le lion et le soleil de la monarchie.
  formerNames: [Perse (jusqu'en 1935)]
  dispute: L'Iran contrôle depuis 1971 les îles d'Abou Moussa et des Tomb, revendiquées par les Émirats arabes unis.
- name: l'Irak
  code: IQ
  level: 3
  child: Pays traversé par deux grands fleuves, où l'écriture a été inventée il y a très longtemps.
  text: État pétrolier qui correspond à l'ancienne Mésopotamie, arrosée par le Tigre et l'Euphrate. Peuplé surtout d'Arabes et de Kurdes, il a connu plusieurs guerres, dont l'invasion américaine de 2003.
  capitals: [Bagdad]
  languages: [arabe, kurde]
  highestPoint: [Cheekha Dar, 3611]
  demonyms: [Irakien, Irakienne]
  wrongDemonyms: [Irakais, Iroquois, Iranien]
  independence: 1932
  flag: Trois bandes horizontales, rouge, blanche et noire, avec une inscription verte.
  flagHistory: La formule « Dieu est le plus grand » y est inscrite en 1991. Ses trois étoiles sont retirées en 2008.
  formerNames: [Mésopotamie (nom historique de la région)]
  otherNames: [Iraq]
- name: le Kurdistan irakien
  code: IQ-KR
  level: 5
  location: [44.3, 36.3]
  child: Région de montagnes, au nord de l'Irak, où l'on fête le printemps avec de grands feux.
  text: Région autonome reconnue par la Constitution irakienne de 2005. Elle possède son parlement, son gouvernement et ses forces armées, les peshmergas.
  capitals: [Erbil]
  languages: [kurde, arabe]
  highestPoint: [Cheekha Dar, 3611]
  related: [IR, SY, TR]
  demonyms: [Kurde]
  flag: Trois bandes horizontales, rouge, blanche et verte, avec un soleil jaune.
  flagHistory: Issu du mouvement national kurde du début du XXe siècle, il porte un soleil à vingt et un rayons.
  dispute: La région revendique Kirkouk et d'autres districts, que le gouvernement fédéral a repris en 2017 après un référendum d'indépendance qu'il jugeait illégal.
- name: la Syrie
  code: SY
  level: 3
  child: Pays entre mer et désert, dont les villes comptent parmi les plus vieilles du monde.
  text: État du Proche-Orient qui s'étend de la Méditerranée à la vallée de l'Euphrate. La guerre civile commencée en 2011 a déplacé la moitié de ses habitants ; le régime des Assad est tombé en 2024.
  capitals: [Damas]
  languages: [arabe]
  highestPoint: [mont Hermon, 2814]
  demonyms: [Syrien, Syrienne]
  independence: 1946
  flag: Trois bandes horizontales, verte, blanche et noire, avec trois étoiles rouges.
  flagHistory: Drapeau de l'indépendance, repris par l'opposition en 2011, il redevient celui de l'État après la chute de Bachar al-Assad, fin 2024.
  dispute: La Syrie revendique le plateau du Golan, occupé par Israël depuis 1967 et annexé en 1981. Le Conseil de sécurité de l'ONU a déclaré cette annexion nulle. Fin 2024, l'armée israélienne a aussi pris position dans la zone tampon voisine.
- name: le Liban
  code: LB
  level: 2
  child: Petit pays entre mer et montagnes, dont l'arbre le plus célèbre est le cèdre.
  text: État montagneux de la Méditerranée orientale, sur les terres de l'ancienne Phénicie. Placé sous mandat français jusqu'en 1943, il répartit le pouvoir entre ses communautés religieuses.
  capitals: [Beyrouth]
  languages: [arabe]
  highestPoint: [Qornet es-Saouda, 3088]
  demonyms: [Libanais, Libanaise]
  wrongDemonyms: [Libanois, Libyen, Libanain]
  independence: 1943
  flag: Un cèdre vert sur une large bande blanche, entre deux bandes rouges.
  flagHistory: Adopté en 1943. Sous le mandat, le cèdre figurait au centre du tricolore français.
  formerNames: [Grand Liban (1920-1926)]
  dispute: Le Liban revendique les fermes de Chebaa, occupées par Israël et que l'ONU rattache au Golan syrien. La Ligne bleue, tracée par l'ONU en 2000, est une ligne de retrait et non une frontière agréée.
- name: Israël
  code: IL
  level: 3
  child: Petit pays au bord de la Méditerranée, à moitié désert, où l'on parle hébreu.
  text: État du Proche-Orient fondé en 1948, à majorité juive, dont un habitant sur cinq est arabe. Doté d'une économie de haute technologie, il est en conflit depuis sa création avec les Palestiniens et plusieurs pays de la région.
  capitals: [Jérusalem (siège des institutions ; statut contesté)]
  capitalQuestion: Dans quelle ville siègent le Parlement et le gouvernement d'Israël ?
  languages: [hébreu, arabe (statut spécial)]
  highestPoint: mont Méron, environ 1 200 m (hors Golan)
  demonyms: [Israélien, Israélienne]
  independence: 1948
  flag: Une étoile bleue à six branches entre deux bandes bleues, sur fond blanc.
  flagHistory: Emblème du mouvement sioniste, il est adopté en 1948. Il porte l'étoile de David, et ses bandes rappellent le châle de prière juif.
  dispute: Israël a pris en 1967 la Cisjordanie, Jérusalem-Est et Gaza, que revendique la Palestine, ainsi que le Golan, que revendique la Syrie. L'ONU les considère comme occupés et juge nulles les annexions de Jérusalem-Est et du Golan. Israël conteste cette position et tient Jérusalem entière pour sa capitale ; la plupart des ambassades sont à Tel-Aviv.
- name: la Palestine
  code: PS
  level: 3
  child: Terre de collines et d'oliviers, faite de deux morceaux séparés, la Cisjordanie et Gaza.
  text: État proclamé en 1988, reconnu par plus de 150 pays, dont la France, et observateur à l'ONU. Il n'exerce qu'une autorité partielle sur son territoire ; Gaza a été dévastée par la guerre qui a suivi l'attaque du Hamas contre Israël, en 2023.
  capitals: [Ramallah (siège administratif), Jérusalem-Est (capitale revendiquée)]
  capitalQuestion: Dans quelle ville siège l'Autorité palestinienne ?
  languages: [arabe]
  highestPoint: [Khallat al-Batrakh, 1020]
  demonyms: [Palestinien, Palestinienne]
  flag: Trois bandes horizontales, noire, blanche et verte, avec un triangle rouge sans étoile.
  flagHistory: Dérivé du drapeau de la révolte arabe de 1916, il est adopté par l'Organisation de libération de la Palestine en 1964.
  otherNames: [Territoires palestiniens, Cisjordanie, bande de Gaza]
  dispute: La Palestine revendique la Cisjordanie, Jérusalem-Est et Gaza, pris par Israël en 1967. Israël a annexé Jérusalem-Est, contrôle l'essentiel de la Cisjordanie et parle de territoires disputés. L'ONU les qualifie d'occupés, juge les colonies illégales et soutient une solution à deux États. Gaza, passée sous le contrôle du Hamas en 2007, a été en grande partie investie par l'armée israélienne pendant la guerre commencée en 2023.
- name: la Jordanie
  code: JO
  level: 3
  child: Pays de désert où une ville très ancienne, Pétra, est creusée dans la roche rose.
  text: Royaume aride situé à l'est du Jourdain et de la mer Morte, avec un seul port, Aqaba. Pauvre en eau, il a accueilli de nombreux réfugiés palestiniens, irakiens et syriens.
  capitals: [Amman]
  languages: [arabe]
  highestPoint: [djebel Umm ad-Dami, 1854]
  demonyms: [Jordanien, Jordanienne]
  independence: 1946
  flag: Trois bandes horizontales, noire, blanche et verte, avec une étoile blanche dans un triangle rouge.
  flagHistory: Fixé en 1928, il vient de la révolte arabe. Les sept branches de l'étoile rappellent les versets de la première sourate du Coran.
  formerNames: [Transjordanie]
- name: la Turquie
  code: TR
  level: 2
  child: Pays à cheval sur l'Europe et l'Asie, connu pour ses grands bazars et ses loukoums.
  text: Pays formé de l'Anatolie et d'une petite partie européenne, que séparent le Bosphore et les Dardanelles. Sa république a été fondée en 1923 par Mustafa Kemal, après la chute de l'Empire ottoman.
  capitals: [Ankara]
  languages: [turc]
  highestPoint: [mont Ararat, 5137]
  demonyms: [Turc, Turque]
  wrongDemonyms: [Turquien, Turquais, Turquiote]
  flag: Un croissant et une étoile blancs, sur fond rouge.
  flagHistory: Hérité de l'Empire ottoman, qui l'adopte en 1844, il reçoit ses proportions actuelles en 1936.
  formerNames: [Empire ottoman (jusqu'en 1922)]
  otherNames: [Türkiye]
  dispute: La Turquie conteste à la Grèce des limites maritimes et des îlots de la mer Égée. Son armée occupe depuis 1974 le nord de Chypre, que l'ONU reconnaît comme chypriote.
- name: l'Arabie saoudite
  code: SA
  level: 3
  child: Grand pays de déserts brûlants, dont le sous-sol est rempli de pétrole.
  text: Monarchie absolue qui couvre l'essentiel de la péninsule Arabique et compte parmi les tout premiers exportateurs de pétrole. Elle abrite La Mecque et Médine, villes saintes de l'islam.
  capitals: [Riyad]
  languages: [arabe]
  highestPoint: monts Sarawat, environ 3 000 m
  demonyms: [Saoudien, Saoudienne]
  wrongDemonyms: [Saoudais, Saoudois, Soudanais]
  flag: Une inscription blanche au-dessus d'un sabre, sur fond vert.
  flagHistory: Fixé en 1973, il porte la profession de foi musulmane. Pour cette raison, il n'est jamais mis en berne.
  formerNames: [Royaume du Hedjaz et du Nejd (jusqu'en 1932)]
- name: les Émirats arabes unis
  code: AE
  level: 3
  child: Pays de désert où se dresse, à Dubaï, une tour de plus de huit cents mètres.
  text: Fédération de sept monarchies du golfe Persique, dont Abou Dabi et Dubaï. Enrichie par le pétrole, le commerce et le transport aérien, elle est peuplée d'étrangers à près de 90 %.
  capitals: [Abou Dabi]
  languages: [arabe]
  highestPoint: djebel Jaïs, environ 1 900 m
  demonyms: [Émirien, Émirienne, Émirati]
  independence: 1971
  flag: Une bande verticale rouge, et trois bandes horizontales, verte, blanche et noire.
  flagHistory: Aux couleurs panarabes, il est choisi par concours en 1971, à la naissance de la fédération.
  formerNames: [États de la Trêve (jusqu'en 1971)]
  dispute: Les Émirats revendiquent les îles d'Abou Moussa et des Tomb, contrôlées par l'Iran depuis 1971.
- name: le Qatar
  code: QA
  level: 3
  child: Petit pays de sable presque entouré par la mer, devenu très riche grâce au gaz.
  text: Émirat occupant une péninsule désertique du golfe Persique. Le gaz naturel liquéfié finance son influence dans la diplomatie, les médias et le sport.
  capitals: [Doha]
  languages: [arabe]
  highestPoint: [Tuwayyir al-Hamir, 103]
  demonyms: [Qatarien, Qatarienne, Qatari]
  independence: 1971
  flag: Une bande blanche séparée d'un fond bordeaux par neuf pointes.
  flagHistory: Officiel depuis 1971, il dérive des pavillons rouge et blanc des émirats du Golfe.
- name: Bahreïn
  code: BH
  level: 4
  child: Tout petit pays fait d'îles, où l'on plongeait autrefois pour pêcher des perles.
  text: Royaume insulaire du golfe Persique, relié à l'Arabie saoudite par une chaussée de 25 km. Il vit du raffinage, de l'aluminium et de la finance.
  capitals: [Manama]
  languages: [arabe]
  highestPoint: [djebel ad-Dukhan, 135]
  demonyms: [Bahreïnien, Bahreïnienne]
  independence: 1971
  flag: Une bande blanche séparée d'un fond rouge par cinq pointes.
  flagHistory: Le blanc rappelle une trêve conclue en 1820 avec les Britanniques. Depuis 2002, les pointes sont cinq, comme les piliers de l'islam.
- name: le Koweït
  code: KW
  level: 4
  child: Petit pays de désert, très chaud en été, qui possède beaucoup de pétrole.
  text: Émirat pétrolier situé au fond du golfe Persique. Son invasion par l'Irak, en 1990, a déclenché la guerre du Golfe.
  capitals: [Koweït]
  capitalQuestion: Quelle est la capitale de l'émirat envahi par l'Irak en 1990 ?
  languages: [arabe]
  highestPoint: [près d'Al-Salmi, 300]
  demonyms: [Koweïtien, Koweïtienne]
  independence: 1961
  flag: Trois bandes horizontales, verte, blanche et rouge, avec un trapèze noir du côté du mât.
  flagHistory: Il remplace en 1961 un drapeau rouge. Ses quatre couleurs panarabes sont tirées d'un poème médiéval.
- name: Oman
  code: OM
  level: 4
  child: Pays de déserts et de montagnes au bord de la mer, où pousse l'arbre à encens.
  text: Sultanat du sud-est de la péninsule Arabique, qui tient la rive sud du détroit d'Ormuz. Aujourd'hui pétrolier, il fut à la tête d'un empire maritime étendu jusqu'à Zanzibar.
  capitals: [Mascate]
  languages: [arabe]
  highestPoint: [djebel Shams, 3004]
  demonyms: [Omanais, Omanaise]
  flag: Une bande verticale rouge portant un poignard et deux sabres, et trois bandes blanche, rouge et verte.
  flagHistory: Il succède en 1970 à un drapeau tout rouge. Le poignard courbe, ou khanjar, est l'emblème de la dynastie.
  formerNames: [Mascate et Oman (jusqu'en 1970)]
- name: le Yémen
  code: YE
  level: 4
  child: Pays de montagnes, au sud de l'Arabie, où de hautes maisons sont bâties en terre.
  text: Pays de hautes terres qui borde le détroit de Bab-el-Mandeb, unifié en 1990. La guerre civile ouverte en 2014 par la prise de la capitale par les houthistes y a provoqué une grave crise humanitaire.
  capitals: [Sanaa, Aden (siège provisoire du gouvernement)]
  languages: [arabe]
  highestPoint: [djebel an-Nabi Shu'ayb, 3666]
  demonyms: [Yéménite]
  wrongDemonyms: [Yéménais, Yéménois, Yéménain]
  flag: Trois bandes horizontales, rouge, blanche et noire, sans emblème.
  flagHistory: Adopté en 1990, il garde les bandes communes aux drapeaux des deux anciens États.
  formerNames: [Arabie heureuse (Antiquité), Yémen du Nord (jusqu'en 1990), Yémen du Sud (jusqu'en 1990)]
- name: l'Arménie
  code: AM
  level: 3
  child: Petit pays de montagnes, avec de très vieilles églises et un alphabet rien qu'à lui.
  text: État enclavé du Caucase du Sud, ancienne république soviétique. Premier royaume devenu chrétien, au IVe siècle, il a une vaste diaspora, issue en partie du génocide de 1915 dans l'Empire ottoman.
  capitals: [Erevan]
  languages: [arménien]
  highestPoint: [Aragats, 4090]
  demonyms: [Arménien, Arménienne]
  flag: Trois bandes horizontales, rouge, bleue et orange.
  flagHistory: Drapeau de la première république, de 1918 à 1920, il est rétabli en 1990.
  dispute: La frontière avec l'Azerbaïdjan n'est que partiellement délimitée, et chacun accuse l'autre d'occuper certaines zones. Un accord de paix a été paraphé en 2025.
- name: l'Azerbaïdjan
  code: AZ
  level: 4
  child: Pays au bord de la mer Caspienne, où de petits volcans crachent de la boue.
  text: État du Caucase du Sud, de langue turcique et de tradition chiite. Cette ancienne république soviétique exporte le pétrole et le gaz de la Caspienne.
  capitals: [Bakou]
  languages: [azéri]
  highestPoint: [Bazardüzü, 4466]
  demonyms: [Azerbaïdjanais, Azerbaïdjanaise]
  flag: Trois bandes horizontales, bleue, rouge et verte, avec un croissant et une étoile blancs.
  flagHistory: Créé en 1918 et rétabli en 1991, il associe l'héritage turcique, le progrès et l'islam.
  dispute: Le Haut-Karabakh, reconnu comme azerbaïdjanais par l'ONU, a été tenu par des séparatistes arméniens jusqu'à sa reprise en 2023, suivie de l'exode de sa population arménienne. La frontière avec l'Arménie reste en partie à délimiter.
- name: le Nakhitchevan
  code: AZ-NX
  level: 6
  location: [45.45, 39.3, 50]
  area: 5500
  child: Morceau de l'Azerbaïdjan, sec et montagneux, séparé du reste du pays.
  text: République autonome d'Azerbaïdjan, dans la vallée de l'Araxe. Cette exclave, que l'Arménie sépare du territoire principal, touche aussi l'Iran et la Turquie.
  capitals: [Nakhitchevan]
  languages: [azéri]
  highestPoint: mont Kapoutdjoukh, environ 3 900 m
  related: [AM, IR, TR]
  flagHistory: La république autonome n'a pas de drapeau propre et emploie celui de l'Azerbaïdjan.
- name: la Géorgie
  code: GE
  level: 4
  child: Pays de hautes montagnes au bord de la mer Noire, où l'on cultive la vigne depuis très longtemps.
  text: État du versant sud du Grand Caucase, de tradition orthodoxe et doté de son propre alphabet. Sorti de l'URSS en 1991, il a connu une guerre contre la Russie en 2008.
  capitals: [Tbilissi]
  languages: [géorgien]
  highestPoint: [Chkhara, 5193]
  demonyms: [Géorgien, Géorgienne]
  flag: Une grande croix rouge et quatre petites croix rouges, sur fond blanc.
  flagHistory: D'origine médiévale, le drapeau aux cinq croix est adopté en 2004, après la révolution des Roses.
  dispute: L'Abkhazie et l'Ossétie du Sud sont administrées par des séparatistes soutenus par l'armée russe. La Géorgie les revendique, et l'ONU les considère comme géorgiennes.
- name: l'Abkhazie
  code: GE-AB
  level: 6
  currency: rouble russe
  location: [41.2, 43.1]
  area: 8660
  child: Petite région au bord de la mer Noire, où les mandarines poussent au pied des montagnes.
  text: Région séparatiste du nord-ouest de la Géorgie, ancienne riviera soviétique. La guerre de 1992-1993 en a chassé la plupart des habitants géorgiens.
  capitals: [Soukhoumi]
  languages: [abkhaze, russe]
  highestPoint: [Dombaï-Oulguen, 4046]
  related: [RU]
  demonyms: [Abkhaze]
  flagHistory: Son drapeau, non reproduit ici, a sept bandes vertes et blanches et une main ouverte dans un angle rouge.
  dispute: Elle est administrée par des autorités que reconnaissent la Russie, depuis 2008, et quelques autres États. La Géorgie la revendique, et l'ONU la tient pour géorgienne.
- name: l'Ossétie du Sud
  code: GE-OS
  level: 6
  currency: rouble russe
  location: [44.05, 42.35]
  area: 3900
  child: Petite région de hautes montagnes, reliée à la Russie par un long tunnel.
  text: Région séparatiste de Géorgie, peu peuplée, sur le versant méridional du Caucase. Elle a été au centre de la guerre russo-géorgienne de 2008.
  capitals: [Tskhinvali]
  languages: [ossète, russe]
  highestPoint: [mont Khalatsa, 3938]
  related: [RU]
  demonyms: [Sud-Ossète]
  flagHistory: Son drapeau, non reproduit ici, est blanc, rouge et jaune, comme celui de l'Ossétie du Nord, en Russie.
  dispute: Des séparatistes l'administrent avec l'appui de la Russie, qui la reconnaît depuis 2008. La Géorgie la revendique ; l'ONU et presque tous les États la considèrent comme géorgienne.
- name: le Kazakhstan
  code: KZ
  level: 3
  child: Immense pays de prairies sèches, d'où des fusées décollent vers l'espace.
  text: Le plus vaste État sans accès à l'océan, dont les steppes vont de la Caspienne à l'Altaï. Riche en pétrole et en uranium, il loue à la Russie le cosmodrome de Baïkonour.
  capitals: [Astana]
  languages: [kazakh, russe]
  highestPoint: [Khan Tengri, 7010]
  demonyms: [Kazakh, Kazakhe, Kazakhstanais]
  independence: 1991
  flag: Un soleil et un aigle dorés sur fond bleu ciel, avec une frise du côté du mât.
  flagHistory: Adopté en 1992. L'aigle des steppes y plane dans un ciel dont le bleu est cher aux peuples turciques.
- name: l'Ouzbékistan
  code: UZ
  level: 4
  child: Pays d'Asie aux coupoles bleues, où passaient autrefois les caravanes chargées de soie.
  text: État le plus peuplé d'Asie centrale, fait de déserts et d'oasis où l'on cultive le coton. Samarcande, Boukhara et Khiva y furent de grandes étapes des routes de la soie.
  capitals: [Tachkent]
  languages: [ouzbek]
  highestPoint: [Khazret Sultan, 4643]
  demonyms: [Ouzbek, Ouzbèke]
  wrongDemonyms: [Ouzbékien, Ouzbékois, Ouzbékite]
  independence: 1991
  flag: Trois bandes, bleue, blanche et verte, séparées de rouge, avec un croissant et douze étoiles.
  flagHistory: Adopté dès 1991. Son bleu passe pour celui de la bannière de Tamerlan.
- name: le Turkménistan
  code: TM
  level: 5
  child: Pays de désert, en Asie, connu pour ses tapis et ses chevaux au poil brillant.
  text: État très fermé de la rive orientale de la Caspienne, occupé aux quatre cinquièmes par des déserts. Il détient d'immenses réserves de gaz naturel.
  capitals: [Achgabat]
  languages: [turkmène]
  highestPoint: [Aýrybaba, 3139]
  demonyms: [Turkmène]
  wrongDemonyms: [Turkménois, Turkménite, Turkménain]
  independence: 1991
  flag: Un fond vert avec une bande verticale à motifs de tapis, un croissant et cinq étoiles.
  flagHistory: Adopté en 1992, il montre les motifs de tapis de cinq tribus. Des rameaux d'olivier y signalent depuis 1997 la neutralité du pays.
  formerNames: [Turkménie]
- name: le Kirghizistan
  code: KG
  level: 5
  child: Pays de hautes montagnes, où les bergers passent l'été sous la yourte avec leurs chevaux.
  text: Ancienne république soviétique presque entièrement occupée par les monts Tian Shan, autour du lac Yssyk-Koul. Elle vit de l'élevage, de l'or et des revenus de ses émigrés.
  capitals: [Bichkek]
  languages: [kirghize, russe]
  highestPoint: [Jengish Chokusu, 7439]
  demonyms: [Kirghize]
  wrongDemonyms: [Kirghizois, Kirghizain, Kirghizite]
  independence: 1991
  flag: Un soleil jaune dont le centre montre le sommet d'une yourte, sur fond rouge.
  flagHistory: Adopté en 1992. Ses quarante rayons, redressés en 2023, figurent les tribus unies par le héros Manas.
  formerNames: [Kirghizie]
- name: le Tadjikistan
  code: TJ
  level: 5
  child: Pays d'Asie presque tout en montagnes, avec de très longs glaciers.
  text: État enclavé dominé par le Pamir, dont les eaux alimentent l'Amou-Daria. À la différence des autres anciennes républiques soviétiques d'Asie centrale, il parle une forme du persan.
  capitals: [Douchanbé]
  languages: [tadjik]
  highestPoint: [pic Ismaïl-Samani, 7495]
  demonyms: [Tadjik, Tadjike]
  wrongDemonyms: [Tadjikien, Tadjikois, Tadjikite]
  independence: 1991
  flag: Trois bandes horizontales, rouge, blanche et verte, avec une couronne dorée sous sept étoiles.
  flagHistory: Adopté en 1992, il garde les couleurs de la république soviétique. La couronne, « tadj » en persan, évoque le nom du peuple.
