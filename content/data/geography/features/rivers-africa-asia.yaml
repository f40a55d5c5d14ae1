- headword: Sénégal
  homograph: fleuve
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve d'Afrique qui fait pousser du riz au bord du désert.
  text: Formé au Mali par le Bafing, venu de Guinée, et le Bakoye, il borde le sud de la Mauritanie et atteint l'Atlantique à Saint-Louis.
  countries: [Guinée, Mali, Mauritanie, Sénégal]
  related: [Fouta-Djalon]
- headword: Gambie
  homograph: fleuve
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve d'Afrique autour duquel s'étire un pays tout mince.
  text: Né dans le Fouta-Djalon, il traverse le parc du Niokolo-Koba, puis coule entre des mangroves jusqu'à Banjul. La marée le remonte très loin.
  length: 1120
  countries: [Guinée, Sénégal, Gambie]
  related: [Fouta-Djalon]
- headword: Casamance
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve du sud du Sénégal, bordé d'arbres aux racines dans l'eau.
  text: Large estuaire salé sur une grande partie de son cours, il passe à Ziguinchor et donne son nom à une région de rizières et de mangroves.
  length: 320
  countries: [Sénégal]
- headword: Volta
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve d'Afrique de l'Ouest qui remplit un immense lac au Ghana.
  text: Né de branches dites Noire, Blanche et Rouge, venues du Burkina Faso, il est barré à Akosombo avant le golfe de Guinée.
  countries: [Burkina Faso, Ghana]
  related: [lac Volta]
- headword: Bandama
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve qui traverse la Côte d'Ivoire du nord au sud.
  text: Le plus long cours d'eau entièrement ivoirien. Il passe de la savane à la forêt, remplit le lac de Kossou et finit à Grand-Lahou.
  countries: [Côte d'Ivoire]
  related: [golfe de Guinée]
- headword: Comoé
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve d'Afrique de l'Ouest où se baignent des hippopotames.
  text: Né au Burkina Faso, il traverse un grand parc national de savane, puis l'est ivoirien, et atteint la côte à Grand-Bassam.
  countries: [Burkina Faso, Côte d'Ivoire]
  related: [golfe de Guinée]
- headword: Bénoué
  domain: rivers
  kind: rivière
  level: 5
  child: Grande rivière qui va du Cameroun au Nigeria.
  text: Principal affluent du Niger, qu'elle rejoint à Lokoja. Née sur le plateau de l'Adamaoua, elle est navigable depuis Garoua en hautes eaux.
  length: 1400
  countries: [Cameroun, Nigeria]
  related: [Niger#fleuve]
- headword: Chari
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve qui apporte presque toute son eau au lac Tchad.
  text: Venu des savanes centrafricaines, il arrose Sarh et reçoit le Logone à N'Djamena. Son bassin est sans issue vers la mer.
  length: 1200
  countries: [République centrafricaine, Tchad, Cameroun]
  related: [lac Tchad, Logone]
- headword: Logone
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière qui inonde chaque année de grandes prairies, entre Tchad et Cameroun.
  text: Principal affluent du Chari, il passe à Moundou. Ses crues recouvrent les yaérés, plaines vouées tour à tour à la pêche et à l'élevage.
  countries: [Cameroun, Tchad]
  related: [Chari]
- headword: Oubangui
  domain: rivers
  kind: rivière
  level: 4
  child: Large rivière d'Afrique centrale, où glissent de longues pirogues.
  text: Grand affluent de rive droite du Congo, formé par l'Uele et le Mbomou. Frontalier sur tout son cours, il relie Bangui à Brazzaville par bateau.
  countries: [République centrafricaine, République démocratique du Congo, République du Congo]
  related: [Congo#fleuve]
  otherNames: [Ubangi]
- headword: Kasaï
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière d'Afrique dont le sable cache des diamants.
  text: Né en Angola, le principal affluent de rive gauche du Congo traverse par des rapides une région diamantifère, puis devient navigable en aval d'Ilebo.
  length: 2150
  countries: [Angola, République démocratique du Congo]
  related: [Congo#fleuve]
- headword: Ogooué
  domain: rivers
  kind: fleuve
  level: 5
  child: Grand fleuve qui traverse la forêt du Gabon.
  text: Il draine l'essentiel du territoire gabonais, passe à Lambaréné et finit en delta près de Port-Gentil. Savorgnan de Brazza explora son cours.
  length: 1200
  countries: [République du Congo, Gabon]
- headword: Sanaga
  domain: rivers
  kind: fleuve
  level: 5
  child: Le plus long fleuve du Cameroun, coupé de cascades.
  text: Alimentée par le plateau de l'Adamaoua, elle rejoint l'Atlantique au sud de Douala. Ses barrages, dont celui d'Édéa, fournissent une grande part de l'électricité nationale.
  countries: [Cameroun]
  related: [golfe de Guinée]
- headword: Nil Bleu
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière qui dévale les montagnes d'Éthiopie, chargée de boue fertile.
  text: Sorti du lac Tana, il rejoint la branche blanche à Khartoum et fournit l'essentiel de l'eau qui atteint l'Égypte. Le barrage de la Renaissance le retient.
  length: 1450
  countries: [Éthiopie, Soudan]
  related: [Nil, lac Tana]
  otherNames: [Abbay]
- headword: Nil Blanc
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière qui sort des grands lacs d'Afrique et traverse d'immenses marais.
  text: Branche issue du lac Victoria, au débit régulier. Elle perd environ la moitié de son eau dans les marais du Sudd, avant d'atteindre Khartoum.
  countries: [Ouganda, Soudan du Sud, Soudan]
  related: [Nil, lac Victoria]
- headword: Orange
  homograph: fleuve
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve du sud de l'Afrique qui finit dans un désert.
  text: Né dans les montagnes du Lesotho, il reçoit le Vaal et marque la frontière namibienne. Ses alluvions ont semé des diamants sur la côte atlantique.
  length: 2200
  countries: [Lesotho, Afrique du Sud, Namibie]
  related: [Drakensberg]
  otherNames: [Gariep]
- headword: Limpopo
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve du sud de l'Afrique où viennent boire les éléphants.
  text: Il décrit un grand arc au nord de l'Afrique du Sud, puis gagne l'océan Indien. Presque à sec en hiver, il connaît des crues dévastatrices.
  length: 1750
  countries: [Afrique du Sud, Botswana, Zimbabwe, Mozambique]
- headword: Okavango
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve qui n'arrive jamais à la mer et se perd dans le sable.
  text: Venu des hauteurs de l'Angola, il s'étale dans le Kalahari en un vaste delta intérieur, dont la crue attire la faune en pleine saison sèche.
  length: 1600
  countries: [Angola, Namibie, Botswana]
  related: [Kalahari, delta]
  otherNames: [Cubango]
- headword: Omo
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière d'Éthiopie près de laquelle on a trouvé de très vieux squelettes humains.
  text: Principal tributaire du lac Turkana. Sa basse vallée, habitée par des peuples d'éleveurs, a livré certains des plus anciens fossiles d'Homo sapiens.
  length: 760
  countries: [Éthiopie]
  related: [lac Turkana]
- headword: Awash
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière d'Éthiopie près de laquelle on a découvert le squelette de Lucy.
  text: Elle suit le rift vers la dépression de l'Afar et se perd dans des lacs salés. Sa vallée est un site majeur de la paléontologie humaine.
  length: 1200
  countries: [Éthiopie]
  related: [désert Danakil]
- headword: Jubba
  domain: rivers
  kind: fleuve
  level: 6
  child: Fleuve qui arrose les champs du sud de la Somalie.
  text: Né de rivières éthiopiennes, il atteint l'océan Indien près de Kismaayo. Avec le Chébéli, il encadre la principale région agricole somalienne.
  countries: [Éthiopie, Somalie]
  otherNames: [Djouba]
- headword: Chélif
  domain: rivers
  kind: fleuve
  level: 5
  child: Le plus long cours d'eau d'Algérie, très maigre en été.
  text: Né dans l'Atlas saharien, il traverse les Hauts Plateaux, irrigue une longue plaine parallèle à la côte et finit près de Mostaganem.
  length: 725
  countries: [Algérie]
  related: [Atlas]
  otherNames: [Cheliff]
- headword: Medjerda
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve qui arrose les champs de blé du nord de la Tunisie.
  text: Née en Algérie, elle est la première ressource en eau de surface tunisienne. Ses alluvions ont comblé le golfe où s'ouvrait le port antique d'Utique.
  length: 460
  countries: [Algérie, Tunisie]
- headword: Moulouya
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve du Maroc qui descend des montagnes jusqu'à la Méditerranée.
  text: Née entre Moyen et Haut Atlas, elle traverse les steppes de l'Oriental et atteint la mer près de Saïdia, non loin de l'Algérie.
  countries: [Maroc]
  related: [Moyen Atlas]
- headword: Sebou
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve du Maroc qui arrose des champs d'orangers.
  text: Descendu du Moyen Atlas, il passe près de Fès, irrigue la riche plaine du Gharb et rejoint l'Atlantique en aval de Kénitra.
  countries: [Maroc]
  related: [Moyen Atlas]
- headword: Drâa
  domain: rivers
  kind: oued
  level: 5
  child: Cours d'eau du Maroc bordé de palmiers, souvent à sec.
  text: Le plus long cours d'eau marocain. Issu du Haut Atlas, il fait vivre un chapelet d'oasis vers Zagora et n'atteint qu'exceptionnellement l'océan.
  length: 1100
  countries: [Maroc, Algérie]
  related: [Haut Atlas]
- headword: Betsiboka
  domain: rivers
  kind: fleuve
  level: 6
  child: Fleuve de Madagascar que la terre colore en rouge.
  text: Il descend des Hautes Terres vers Mahajanga, chargé de latérite. L'envasement de son estuaire témoigne de l'érosion intense des sols déboisés.
  countries: [Madagascar]
  related: [canal du Mozambique]
- headword: Chatt el-Arab
  domain: rivers
  kind: fleuve
  level: 4
  child: Large fleuve bordé de palmiers, né de la rencontre de deux autres.
  text: Réunion du Tigre et de l'Euphrate, il passe à Bassora. Le tracé de la frontière sur son cours fut un enjeu de la guerre Iran-Irak.
  length: 200
  countries: [Irak, Iran]
  related: [Tigre, Euphrate]
  otherNames: [Arvand Roud]
- headword: Oronte
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve de Syrie qui fait tourner de grandes roues en bois.
  text: Né dans la Bekaa, il coule vers le nord par Homs et Hama, célèbre pour ses norias, puis gagne la Méditerranée après Antioche.
  countries: [Liban, Syrie, Turquie]
  otherNames: [Assi]
- headword: Litani
  domain: rivers
  kind: fleuve
  level: 5
  child: Le plus long fleuve qui coule seulement au Liban.
  text: Il irrigue la plaine de la Bekaa, puis tourne vers l'ouest et finit au nord de Tyr. Son cours sert de repère dans les conflits israélo-libanais.
  countries: [Liban]
  related: [mont Liban]
- headword: Kızılırmak
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve de Turquie dont le nom veut dire « rivière rouge ».
  text: Le plus long cours d'eau entièrement turc décrit une vaste boucle en Anatolie avant la mer Noire. Il bornait à l'est le royaume de Crésus.
  length: 1355
  countries: [Turquie]
  related: [mer Noire]
  otherNames: [Halys]
- headword: Méandre
  homograph: fleuve
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve de Turquie qui n'arrête pas de faire des virages.
  text: Son cours très sinueux a fourni le nom commun des boucles d'une rivière. Ses alluvions ont éloigné de la mer Égée le port antique de Milet.
  countries: [Turquie]
  related: [méandre]
  otherNames: [Büyük Menderes]
- headword: Koura
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve qui traverse Tbilissi, au pied des montagnes du Caucase.
  text: Principal cours d'eau de Transcaucasie. Née en Turquie, elle irrigue les plaines d'Azerbaïdjan, reçoit l'Araxe et se jette dans la Caspienne.
  countries: [Turquie, Géorgie, Azerbaïdjan]
  related: [Araxe]
  otherNames: [Mtkvari]
- headword: Araxe
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière qui passe au pied du mont Ararat et sépare plusieurs pays.
  text: Affluent de la Koura né près d'Erzurum. Ancienne limite de l'URSS, il sépare la Turquie et l'Iran de l'Arménie et de l'Azerbaïdjan.
  length: 1072
  countries: [Turquie, Arménie, Iran, Azerbaïdjan]
  related: [Koura]
  otherNames: [Aras]
- headword: Amou-Daria
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve d'Asie dont l'eau est presque toute prise pour arroser le coton.
  text: Issu du Pamir, il borde l'Afghanistan, puis coule entre deux déserts. Épuisé par l'irrigation, il n'alimente presque plus la mer d'Aral.
  length: 2500
  countries: [Tadjikistan, Afghanistan, Turkménistan, Ouzbékistan]
  related: [mer d'Aral, Syr-Daria]
  otherNames: [Oxus]
- headword: Syr-Daria
  domain: rivers
  kind: fleuve
  level: 5
  child: Long fleuve qui traverse les steppes sèches du Kazakhstan.
  text: Formé dans la vallée de Ferghana par des eaux du Tian Shan, il irrigue coton et riz, puis alimente la partie nord de la mer d'Aral.
  length: 2212
  countries: [Ouzbékistan, Tadjikistan, Kazakhstan]
  related: [mer d'Aral, Amou-Daria]
  otherNames: [Iaxarte]
- headword: Helmand
  domain: rivers
  kind: fleuve
  level: 5
  child: Le plus long cours d'eau d'Afghanistan, qui finit dans des marais.
  text: Descendu de l'Hindou Kouch, il irrigue le sud afghan et se perd dans la cuvette du Sistan. Son partage oppose Kaboul à Téhéran.
  length: 1150
  countries: [Afghanistan, Iran]
  related: [Hindou Kouch]
- headword: Tarim
  domain: rivers
  kind: fleuve
  level: 5
  child: Cours d'eau de Chine qui longe un désert et disparaît dans le sable.
  text: Nourri par les glaciers, il borde au nord le Taklamakan, dans le Xinjiang. Sans accès à la mer, il aboutissait autrefois au Lob Nor.
  countries: [Chine]
  related: [Taklamakan, Lob Nor]
- headword: Ili
  domain: rivers
  kind: rivière
  level: 6
  child: Rivière qui va des montagnes de Chine à un grand lac du Kazakhstan.
  text: Née dans le Tian Shan, elle arrose une vallée fertile du Xinjiang et apporte au lac Balkhach l'essentiel de son eau douce.
  length: 1440
  countries: [Chine, Kazakhstan]
  related: [lac Balkhach]
- headword: Irtych
  domain: rivers
  kind: rivière
  level: 5
  child: Très longue rivière qui part de Chine et finit en Sibérie.
  text: Principal affluent de l'Ob, plus long que lui à leur confluence. Né dans l'Altaï, il traverse l'est du Kazakhstan, puis arrose Omsk et Tobolsk.
  length: 4248
  countries: [Chine, Kazakhstan, Russie]
  related: [Ob]
- headword: Angara
  domain: rivers
  kind: rivière
  level: 5
  child: La seule rivière qui sort du lac Baïkal.
  text: Affluent de l'Ienisseï, elle passe à Irkoutsk. Son débit régulier alimente d'immenses centrales, dont celle de Bratsk, et des usines d'aluminium.
  length: 1779
  countries: [Russie]
  related: [lac Baïkal, Ienisseï]
- headword: Kolyma
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve du bout de la Sibérie, gelé huit mois par an.
  text: Tributaire de la mer de Sibérie orientale. Son bassin aurifère abrita certains des camps les plus meurtriers du Goulag, décrits par Varlam Chalamov.
  length: 2129
  countries: [Russie]
  related: [mer de Sibérie orientale]
- headword: Yamuna
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière de l'Inde qui passe derrière le Taj Mahal.
  text: Grand affluent du Gange, sacré pour les hindous. Très polluée à Delhi et à Agra, elle finit à Prayagraj, lieu d'immenses pèlerinages.
  length: 1376
  countries: [Inde]
  related: [Gange]
  otherNames: [Jumna]
- headword: Sutlej
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière qui descend du Tibet pour arroser de grands champs de blé.
  text: La plus longue des cinq rivières du Pendjab, dans le bassin de l'Indus. Elle perce l'Himalaya et alimente le barrage de Bhakra.
  length: 1450
  countries: [Chine, Inde, Pakistan]
  related: [Indus]
- headword: Narmada
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve sacré de l'Inde qui passe entre des falaises de marbre.
  text: Elle coule vers l'ouest dans un fossé séparant l'Inde du Nord du Deccan. Ses grands barrages ont suscité une longue contestation des populations déplacées.
  length: 1312
  countries: [Inde]
  related: [Deccan]
- headword: Godavari
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve qui traverse presque toute l'Inde, d'ouest en est.
  text: Le plus long fleuve de l'Inde péninsulaire. Né près de Nashik, il parcourt le Deccan et forme un delta rizicole sur le golfe du Bengale.
  length: 1465
  countries: [Inde]
  related: [Deccan]
- headword: Krishna
  domain: rivers
  kind: fleuve
  level: 5
  child: Grand fleuve du sud de l'Inde, gonflé par les pluies d'été.
  text: Né dans les Ghats occidentaux, tout près de la mer d'Arabie, il traverse pourtant toute la péninsule vers l'est et alimente de vastes périmètres irrigués.
  length: 1400
  countries: [Inde]
  related: [Ghats occidentaux]
- headword: Kaveri
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve du sud de l'Inde, bordé de temples et de rizières.
  text: Cours d'eau sacré dont le delta fut le cœur du royaume chola. Le Karnataka et le Tamil Nadu se disputent ses eaux.
  length: 800
  countries: [Inde]
  related: [Ghats occidentaux]
  otherNames: [Cauvery]
- headword: Irrawaddy
  domain: rivers
  kind: fleuve
  level: 4
  child: Grand fleuve de Birmanie qui passe devant des milliers de temples.
  text: Axe vital du pays, navigable sur l'essentiel de son cours. Il arrose Mandalay et Bagan, puis forme un delta rizicole sur la mer d'Andaman.
  length: 2170
  countries: [Birmanie]
  related: [mer d'Andaman]
  otherNames: [Ayeyarwady]
- headword: Salouen
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve sauvage d'Asie qui coule au fond de gorges profondes.
  text: Né au Tibet, il traverse le Yunnan parallèlement au Mékong, puis le plateau Shan, et finit à Moulmein. Ses rapides le rendent peu navigable.
  countries: [Chine, Birmanie, Thaïlande]
  related: [Mékong]
  otherNames: [Salween, Nu Jiang]
- headword: Chao Phraya
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve de Bangkok, où des bateaux servent d'autobus.
  text: Il draine la plaine rizicole du centre de la Thaïlande et baigne Ayutthaya, l'ancienne capitale. Son delta très bas est exposé aux inondations.
  length: 372
  countries: [Thaïlande]
  related: [golfe de Thaïlande]
  otherNames: [Ménam]
- headword: fleuve Rouge
  domain: rivers
  kind: fleuve
  level: 4
  child: Cours d'eau couleur de brique qui traverse Hanoï, au Vietnam.
  text: Venu du Yunnan, il doit sa teinte à ses limons. Son delta endigué, très densément peuplé, est le berceau de la civilisation vietnamienne.
  length: 1150
  countries: [Chine, Vietnam]
  related: [golfe du Tonkin]
  otherNames: [Sông Hồng]
- headword: rivière des Perles
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve du sud de la Chine, entouré de villes géantes.
  text: Réseau fluvial dont le Xi Jiang est la branche principale. Son delta réunit Canton, Shenzhen, Hong Kong et Macao en une immense région industrielle.
  length: 2200
  countries: [Chine]
  related: [mer de Chine méridionale]
  otherNames: [Zhu Jiang]
- headword: Huangpu
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière qui passe entre les gratte-ciel de Shanghai.
  text: Dernier affluent notable du Yangzi Jiang. Il sépare le Bund, quai de l'ancienne concession internationale, du quartier d'affaires de Pudong.
  length: 113
  countries: [Chine]
  related: [Yangzi Jiang]
- headword: Songhua
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière de Chine dont la glace sert à bâtir des palais en hiver.
  text: Principal affluent de l'Amour, né au mont Paektu. Il traverse les plaines céréalières de Mandchourie et arrose Jilin et Harbin.
  countries: [Chine]
  related: [Amour]
  otherNames: [Soungari]
- headword: Yalu
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve qui sépare la Chine de la Corée du Nord.
  text: Né au mont Paektu, il gagne la mer Jaune après Dandong. Les troupes chinoises le franchirent en 1950 pour intervenir dans la guerre de Corée.
  length: 790
  countries: [Chine, Corée du Nord]
  related: [mont Paektu]
  otherNames: [Amnok]
- headword: Han
  domain: rivers
  kind: fleuve
  level: 5
  child: Large fleuve qui traverse Séoul sous des dizaines de ponts.
  text: Formé de deux branches venues des montagnes de l'est coréen, il rejoint la mer Jaune par un estuaire frontalier, fermé à la navigation civile.
  length: 500
  countries: [Corée du Sud]
  related: [mer Jaune]
  otherNames: [Hangang]
- headword: Shinano
  domain: rivers
  kind: fleuve
  level: 6
  child: Le plus long fleuve du Japon, nourri par la neige des montagnes.
  text: Appelé Chikuma dans son cours supérieur, il traverse la région de Nagano, puis une grande plaine rizicole, et finit à Niigata.
  length: 367
  countries: [Japon]
  related: [Honshu]
- headword: Kapuas
  domain: rivers
  kind: fleuve
  level: 6
  child: Long fleuve qui serpente dans la forêt de Bornéo.
  text: Le plus long fleuve d'Indonésie. Principale voie de transport du Kalimantan occidental, il finit en delta près de Pontianak, sous l'équateur.
  length: 1143
  countries: [Indonésie]
  related: [Bornéo]
