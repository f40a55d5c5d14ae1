- headword: plateau du Tibet
  domain: mountains
  kind: plateau
  level: 3
  child: Immense pays tout en hauteur, où vivent les yacks.
  text: Le plus vaste des hauts plateaux, à plus de 4 000 mètres en moyenne, surnommé le toit du monde. La plupart des grands fleuves d'Asie orientale y naissent.
  area: 2500000
  countries: [Chine, Inde]
  related: [Himalaya]
  otherNames: [plateau tibétain]
- headword: Karakoram
  domain: mountains
  kind: chaîne de montagnes
  level: 4
  child: Montagnes géantes d'Asie, couvertes de très longs glaciers.
  text: Chaîne située au nord-ouest de l'Himalaya, avec quatre sommets de plus de 8 000 mètres. Elle traverse le Cachemire, que se disputent Pakistan, Inde et Chine.
  elevation: 8611
  countries: [Pakistan, Inde, Chine]
  related: [K2]
  otherNames: [Karakorum]
- headword: Pamir
  domain: mountains
  kind: massif
  level: 4
  child: Très hautes montagnes d'Asie, froides et presque sans arbres.
  text: Nœud de hauts plateaux d'où rayonnent les grandes chaînes d'Asie centrale. Ses glaciers alimentent l'Amou-Daria ; une branche de la route de la soie le traversait.
  countries: [Tadjikistan, Kirghizistan, Afghanistan, Chine]
  related: [Amou-Daria]
- headword: Hindou Kouch
  domain: mountains
  kind: chaîne de montagnes
  level: 4
  child: Hautes montagnes sèches qui couvrent une grande partie de l'Afghanistan.
  text: Chaîne qui prolonge le Pamir vers le sud-ouest et culmine au Tirich Mir. Ses cols commandent le passage entre l'Asie centrale et le monde indien.
  elevation: 7708
  countries: [Afghanistan, Pakistan]
  related: [Pamir]
- headword: Tian Shan
  domain: mountains
  kind: chaîne de montagnes
  level: 4
  child: Montagnes d'Asie dont le nom veut dire « monts du ciel ».
  text: Longue chaîne au nord du Taklamakan, culminant au Jengish Chokusu, ou pic Pobedy. Ses eaux de fonte font vivre les oasis d'Asie centrale.
  length: 2500
  elevation: 7439
  countries: [Chine, Kirghizistan, Kazakhstan, Ouzbékistan]
  related: [Taklamakan]
  otherNames: [monts Célestes]
- headword: Altaï
  domain: mountains
  kind: chaîne de montagnes
  level: 4
  child: Montagnes du cœur de l'Asie, où des cavaliers chassent avec des aigles.
  text: Chaîne située entre taïga sibérienne et steppes mongoles, culminant au mont Béloukha. L'Ob et l'Irtych y naissent ; on y a fouillé des tombes scythes gelées.
  elevation: 4506
  countries: [Russie, Mongolie, Kazakhstan, Chine]
  related: [Ob]
- headword: Kunlun
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Très longue barrière de montagnes, entre le Tibet et un désert.
  text: Rebord nord du plateau tibétain, aride et presque inhabité, au-dessus du bassin du Tarim. Ses rivières charrient un jade recherché depuis l'Antiquité.
  countries: [Chine]
  related: [plateau du Tibet]
- headword: Kangchenjunga
  domain: mountains
  kind: sommet
  level: 4
  child: La troisième plus haute montagne du monde.
  text: Massif à cinq sommets, entre le Népal et le Sikkim, visible de Darjeeling. En 1955, ses premiers vainqueurs s'arrêtèrent sous la cime, tenue pour sacrée.
  elevation: 8586
  countries: [Népal, Inde]
  related: [Himalaya]
  otherNames: [Kanchenjunga]
- headword: Lhotse
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne géante collée à l'Everest.
  text: Quatrième sommet du monde, relié à son grand voisin par le col Sud. Une expédition suisse en réussit la première ascension en 1956.
  elevation: 8516
  countries: [Népal, Chine]
  related: [Everest]
- headword: Makalu
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne géante de l'Himalaya, en forme de pyramide.
  text: Cinquième sommet du monde, au sud-est de l'Everest. Les Français Lionel Terray et Jean Couzy l'atteignirent les premiers, en 1955.
  elevation: 8485
  countries: [Népal, Chine]
  related: [Himalaya]
- headword: Cho Oyu
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne géante au large sommet de neige, entre Népal et Tibet.
  text: Sixième sommet du monde, gravi en 1954 par une petite expédition autrichienne. Il passe pour le plus accessible des sommets de 8 000 mètres.
  elevation: 8188
  countries: [Népal, Chine]
  related: [Himalaya]
- headword: Dhaulagiri
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne géante du Népal, dont le nom veut dire « montagne blanche ».
  text: Septième sommet du monde, gravi en 1960. Il fait face à l'Annapurna, par-dessus la très profonde vallée de la Kali Gandaki.
  elevation: 8167
  countries: [Népal]
  related: [Annapurna]
- headword: Manaslu
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne géante du Népal, dont les marcheurs font le tour.
  text: Huitième sommet du monde, dont le nom signifie montagne de l'esprit. Une expédition japonaise en fit la première ascension en 1956.
  elevation: 8163
  countries: [Népal]
  related: [Himalaya]
- headword: Nanga Parbat
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne géante du Pakistan, très dangereuse à escalader.
  text: Neuvième sommet du monde, à l'extrémité ouest de l'Himalaya, au-dessus de l'Indus. Hermann Buhl en atteignit seul la cime en 1953.
  elevation: 8126
  countries: [Pakistan]
  related: [Indus]
- headword: Annapurna
  domain: mountains
  kind: sommet
  level: 3
  child: Montagne géante du Népal, que des Français ont été les premiers à gravir.
  text: Dixième sommet du monde, très exposé aux avalanches. Maurice Herzog et Louis Lachenal en firent, le 3 juin 1950, le premier 8 000 mètres gravi.
  elevation: 8091
  countries: [Népal]
  related: [Himalaya]
- headword: mont Kailash
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne sacrée du Tibet, dont les pèlerins font le tour à pied.
  text: Vénéré par les hindous, les bouddhistes, les jaïns et les fidèles du bön, il est interdit d'ascension. L'Indus et le Brahmapoutre naissent dans sa région.
  elevation: 6638
  countries: [Chine]
  related: [plateau du Tibet]
  otherNames: [Kailas]
- headword: Gangkhar Puensum
  domain: mountains
  kind: sommet
  level: 6
  child: Très haute montagne du Bhoutan, au sommet de laquelle personne n'est allé.
  text: Généralement tenu pour le plus haut sommet encore vierge, à la frontière tibétaine. Le Bhoutan interdit l'alpinisme par respect des croyances locales.
  elevation: 7570
  countries: [Bhoutan, Chine]
  related: [Himalaya]
- headword: pic Ismaïl-Samani
  domain: mountains
  kind: sommet
  level: 6
  child: La plus haute montagne du Tadjikistan, qui a changé plusieurs fois de nom.
  text: Sommet du Pamir, autrefois point culminant de l'URSS. Dédié à Staline, puis au communisme, il honore depuis 1998 un souverain de la dynastie samanide.
  elevation: 7495
  countries: [Tadjikistan]
  related: [Pamir]
- headword: Khan Tengri
  domain: mountains
  kind: sommet
  level: 6
  child: Pyramide de marbre et de glace, qui rougit au soleil couchant.
  text: Sommet du Tian Shan et point culminant du Kazakhstan, au-dessus du glacier Inyltchek. Il ne dépasse 7 000 mètres que grâce à sa calotte.
  elevation: 7010
  countries: [Kazakhstan, Kirghizistan]
  related: [Tian Shan]
- headword: passe de Khyber
  domain: mountains
  kind: col
  level: 5
  child: Passage entre les rochers, sur la route de l'Afghanistan au Pakistan.
  text: Défilé qui relie Peshawar à la route de Kaboul. Porte historique du sous-continent indien, il a vu passer caravanes, conquérants et armées britanniques.
  elevation: 1070
  countries: [Pakistan]
  related: [Hindou Kouch]
- headword: Deccan
  domain: mountains
  kind: plateau
  level: 4
  child: Grand plateau en triangle qui occupe le sud de l'Inde.
  text: Vieux socle incliné vers l'est et encadré par les Ghats. D'immenses coulées de basalte, les trapps, en ont recouvert le nord-ouest il y a 66 millions d'années.
  countries: [Inde]
  related: [Ghats occidentaux]
  otherNames: [Dekkan]
- headword: Ghats occidentaux
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Montagnes de l'Inde très arrosées, où poussent le thé et le poivre.
  text: Rebord escarpé du Deccan, face à la mer d'Arabie, culminant à l'Anamudi. Il arrête la mousson et porte des forêts d'une grande biodiversité.
  length: 1600
  elevation: 2695
  countries: [Inde]
  related: [Deccan]
- headword: Ghats orientaux
  domain: mountains
  kind: chaîne de montagnes
  level: 6
  child: Collines boisées qui suivent la côte est de l'Inde.
  text: Suite discontinue de massifs anciens, face au golfe du Bengale. Plus bas et plus secs que ceux de l'ouest, ils sont percés par les grands fleuves du Deccan.
  countries: [Inde]
  related: [Deccan]
- headword: pic d'Adam
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne du Sri Lanka que l'on gravit la nuit par des milliers de marches.
  text: Sommet conique portant un creux en forme de pied. Les pèlerins y voient, selon leur religion, la trace du Bouddha, de Shiva ou du premier homme.
  elevation: 2243
  countries: [Sri Lanka]
  otherNames: [Sri Pada]
- headword: Zagros
  domain: mountains
  kind: chaîne de montagnes
  level: 4
  child: Montagnes d'Iran plissées comme un tissu.
  text: Chaîne née de la collision entre Arabie et Eurasie, qui domine la Mésopotamie et le golfe Persique. Ses plis renferment de grands gisements de pétrole.
  length: 1600
  countries: [Iran, Irak, Turquie]
  related: [golfe Persique]
- headword: Elbourz
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Montagnes d'Iran, vertes d'un côté et toutes sèches de l'autre.
  text: Barrière dressée entre Téhéran et la Caspienne, culminant au Damavand. Son versant nord porte des forêts humides, son versant sud des steppes.
  elevation: 5610
  countries: [Iran]
  related: [Damavand]
  otherNames: [Alborz]
- headword: Damavand
  domain: mountains
  kind: volcan
  level: 5
  child: Grand volcan au sommet blanc, la plus haute montagne d'Iran.
  text: Cône endormi de l'Elbourz, au nord-est de Téhéran, qui émet encore des fumerolles. Il tient une grande place dans la mythologie perse.
  elevation: 5610
  countries: [Iran]
  related: [Elbourz]
  otherNames: [Demavend]
- headword: mont Ararat
  domain: mountains
  kind: volcan
  level: 3
  child: Grande montagne où, raconte-t-on, l'arche de Noé s'est posée.
  text: Volcan endormi et point culminant de la Turquie, près des frontières arménienne et iranienne. Visible d'Erevan, il est le symbole national des Arméniens.
  elevation: 5137
  countries: [Turquie]
  related: [Araxe]
  otherNames: [Ağrı Dağı]
- headword: Aragats
  domain: mountains
  kind: volcan
  level: 6
  child: Vieux volcan à quatre sommets, la plus haute montagne d'Arménie.
  text: Vaste édifice éteint au nord-ouest d'Erevan, au cratère ouvert par les glaciers. Ses pentes portent des pâturages d'été et l'observatoire de Byurakan.
  elevation: 4090
  countries: [Arménie]
  related: [mont Ararat]
- headword: Taurus
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Montagnes qui bordent la mer, dans le sud de la Turquie.
  text: Chaîne calcaire séparant le plateau anatolien de la Méditerranée. Le défilé des Portes ciliciennes y livra passage à l'armée d'Alexandre.
  countries: [Turquie]
  related: [plateau anatolien]
- headword: plateau anatolien
  domain: mountains
  kind: plateau
  level: 5
  child: Hautes terres sèches du milieu de la Turquie.
  text: Région de steppes et de champs de blé, vers 1 000 mètres, entre chaîne Pontique et Taurus. Il porte Ankara et les reliefs volcaniques de Cappadoce.
  countries: [Turquie]
  related: [Taurus]
- headword: plateau iranien
  domain: mountains
  kind: plateau
  level: 5
  child: Immenses hautes terres d'Asie, avec des déserts entourés de montagnes.
  text: Ensemble de bassins arides compris entre le Zagros et la vallée de l'Indus. Ses villes se sont développées grâce aux qanats, galeries captant l'eau des piémonts.
  countries: [Iran, Afghanistan, Pakistan]
  related: [Zagros, Dasht-e Kavir]
- headword: mont Liban
  domain: mountains
  kind: chaîne de montagnes
  level: 4
  child: Montagne enneigée en hiver, où poussent de très vieux cèdres.
  text: Chaîne calcaire dressée entre la Méditerranée et la Bekaa, culminant au Qornet es-Saouda. Riche en sources, elle fut le refuge des maronites et des druzes.
  elevation: 3088
  countries: [Liban]
  related: [Litani]
- headword: mont Hermon
  domain: mountains
  kind: massif
  level: 5
  child: Montagne du Proche-Orient dont la neige nourrit le Jourdain.
  text: Extrémité sud de l'Anti-Liban, à la frontière syro-libanaise. Ses pentes méridionales, occupées par Israël depuis 1967 avec le Golan, sont revendiquées par la Syrie.
  elevation: 2814
  countries: [Syrie, Liban]
  related: [Jourdain, Israël, Syrie]
- headword: mont Sinaï
  domain: mountains
  kind: sommet
  level: 3
  child: Montagne du désert où, selon la Bible, Moïse reçut les dix commandements.
  text: Sommet granitique du sud de la péninsule égyptienne du même nom. Le monastère Sainte-Catherine, bâti à son pied au VIe siècle, est toujours habité.
  elevation: 2285
  countries: [Égypte]
  related: [mer Rouge]
  otherNames: [djebel Moussa]
- headword: mont Carmel
  domain: mountains
  kind: massif
  level: 5
  child: Colline verte qui avance dans la mer, au-dessus de la ville de Haïfa.
  text: Chaînon calcaire associé au prophète Élie. Des ermites y fondèrent, au temps des croisades, l'ordre religieux des Carmes.
  elevation: 546
  countries: [Israël]
- headword: monts Hajar
  domain: mountains
  kind: chaîne de montagnes
  level: 6
  child: Montagnes de pierre nue, en Arabie, avec des palmiers au fond des vallées.
  text: Chaîne qui borde le golfe d'Oman et culmine au djebel Shams. Elle expose une vaste ophiolite, fragment de plancher océanique charrié sur le continent.
  elevation: 3000
  countries: [Oman, Émirats arabes unis]
  related: [golfe d'Oman]
- headword: monts Sarawat
  domain: mountains
  kind: chaîne de montagnes
  level: 6
  child: Montagnes d'Arabie où les champs forment de grands escaliers.
  text: Rebord soulevé de la péninsule Arabique, le long de la mer Rouge. Assez arrosé au sud, il porte des terrasses où l'on cultive café et qat.
  elevation: 3666
  countries: [Arabie saoudite, Yémen]
  related: [mer Rouge]
- headword: Qinling
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Montagnes de Chine où des pandas vivent dans les bambous.
  text: Chaîne orientée d'ouest en est, au sud de Xi'an. Elle sépare la Chine du Nord, pays du blé, de celle du Sud, pays du riz.
  elevation: 3767
  countries: [Chine]
  related: [fleuve Jaune]
- headword: mont Tai
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne sacrée de Chine, où l'on monte par un escalier géant.
  text: La plus vénérée des cinq montagnes sacrées, dans le Shandong. Des empereurs y célébraient les sacrifices au Ciel et à la Terre.
  elevation: 1540
  countries: [Chine]
  otherNames: [Taishan]
- headword: Huangshan
  domain: mountains
  kind: massif
  level: 5
  child: Montagnes de Chine dont les pics dépassent d'une mer de nuages.
  text: Massif granitique de l'Anhui, aux pins tordus accrochés aux rochers. Inscrit au patrimoine mondial, il a inspiré des générations de peintres et de poètes.
  elevation: 1864
  countries: [Chine]
  otherNames: [monts Jaunes]
- headword: mont Paektu
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan avec un grand lac bleu au sommet, entre Chine et Corée.
  text: Point culminant de la péninsule coréenne et berceau mythique de son peuple. Son éruption, vers 946, fut l'une des plus fortes des temps historiques.
  elevation: 2744
  countries: [Corée du Nord, Chine]
  related: [Yalu]
  otherNames: [Changbai]
- headword: Hallasan
  domain: mountains
  kind: volcan
  level: 6
  child: Volcan d'une île, la plus haute montagne de Corée du Sud.
  text: Volcan bouclier qui forme l'île de Jeju, entouré de centaines de petits cônes. Un lac occupe son cratère sommital.
  elevation: 1950
  countries: [Corée du Sud]
  otherNames: [mont Halla]
- headword: Alpes japonaises
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Montagnes très enneigées, au milieu de la plus grande île du Japon.
  text: Ensemble des monts Hida, Kiso et Akaishi, au centre de Honshu, culminant au mont Kita. Des épreuves des Jeux de Nagano s'y tinrent en 1998.
  elevation: 3193
  countries: [Japon]
  related: [Honshu]
- headword: mont Aso
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan du Japon si large que des villes sont bâties dedans.
  text: Sur l'île de Kyushu, sa caldeira d'environ 25 kilomètres de long est cultivée et habitée. Au centre, le cône du Naka-dake reste très actif.
  elevation: 1592
  countries: [Japon]
  related: [caldeira]
- headword: Sakurajima
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan du Japon qui saupoudre souvent de cendre la ville voisine.
  text: Il fait face à Kagoshima et explose très fréquemment. Autrefois insulaire, il fut soudé à Kyushu par les laves de 1914.
  elevation: 1117
  countries: [Japon]
  related: [mont Aso]
- headword: mont Unzen
  domain: mountains
  kind: volcan
  level: 6
  child: Volcan du Japon d'où dévalent parfois des nuages brûlants.
  text: Groupe de dômes proche de Nagasaki. En 1991, une nuée ardente y tua 43 personnes, dont les volcanologues français Katia et Maurice Krafft.
  countries: [Japon]
  related: [volcan]
- headword: Yu Shan
  domain: mountains
  kind: sommet
  level: 6
  child: La plus haute montagne de Taïwan, appelée « montagne de jade ».
  text: Sommet du centre de l'île, proche du tropique du Cancer et enneigé en hiver. Il résulte de la collision des plaques philippine et eurasienne.
  elevation: 3952
  countries: [Taïwan]
- headword: Pinatubo
  domain: mountains
  kind: volcan
  level: 4
  child: Volcan des Philippines dont les poussières ont fait le tour de la Terre.
  text: Situé sur Luçon, il connut en juin 1991 l'une des plus fortes éruptions du siècle. Ses aérosols refroidirent la planète d'environ un demi-degré.
  elevation: 1486
  countries: [Philippines]
  related: [volcan]
- headword: Mayon
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan des Philippines en forme de cône presque parfait.
  text: Le volcan le plus actif de l'archipel, dans le sud-est de Luçon. Son éruption de 1814 détruisit la ville de Cagsawa.
  elevation: 2462
  countries: [Philippines]
  related: [Pinatubo]
- headword: Krakatoa
  domain: mountains
  kind: volcan
  level: 4
  child: Volcan d'Indonésie dont l'explosion s'est entendue à des milliers de kilomètres.
  text: Situé entre Java et Sumatra, il explosa en 1883, provoquant des tsunamis qui firent plus de 36 000 morts. Un nouveau cône a surgi depuis.
  countries: [Indonésie]
  related: [détroit de la Sonde]
  otherNames: [Krakatau]
- headword: Tambora
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan d'Indonésie dont l'éruption a privé l'Europe d'un été.
  text: Sur l'île de Sumbawa, il produisit en 1815 la plus grande éruption des temps modernes. Le refroidissement qui suivit ruina les récoltes de 1816.
  countries: [Indonésie]
  related: [Krakatoa]
- headword: Merapi
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan de Java dont le nom veut dire « montagne de feu ».
  text: L'un des volcans les plus actifs d'Indonésie, au-dessus de Yogyakarta. Ses nuées ardentes menacent des pentes fertiles et très peuplées.
  countries: [Indonésie]
  related: [Java]
- headword: Bromo
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan fumant de Java, au milieu d'une mer de sable gris.
  text: Cône actif de la caldeira du Tengger, dans l'est de l'île. Chaque année, les hindous de la région jettent des offrandes dans son cratère.
  elevation: 2329
  countries: [Indonésie]
  related: [Java]
- headword: Semeru
  domain: mountains
  kind: volcan
  level: 6
  child: Le plus haut volcan de Java, qui lâche souvent des bouffées de cendre.
  text: Stratovolcan presque constamment actif, au sud du Bromo. Son nom vient du mont Meru, axe du monde dans la cosmologie hindoue.
  elevation: 3676
  countries: [Indonésie]
  related: [Bromo]
- headword: Kawah Ijen
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan de Java où des flammes bleues brillent la nuit.
  text: Son cratère contient un lac turquoise extrêmement acide. Des porteurs y extraient à la main le soufre déposé par les fumerolles.
  countries: [Indonésie]
  related: [Java]
- headword: mont Agung
  domain: mountains
  kind: volcan
  level: 5
  child: Grand volcan sacré de l'île de Bali.
  text: Point culminant de l'île, il porte sur son flanc le temple de Besakih. Son éruption de 1963 fit plus d'un millier de morts.
  countries: [Indonésie]
  related: [Bali]
- headword: mont Kinabalu
  domain: mountains
  kind: sommet
  level: 5
  child: Haute montagne de Bornéo, où poussent des plantes qui mangent des insectes.
  text: Dôme granitique du Sabah, point culminant de la Malaisie. Son parc, inscrit au patrimoine mondial, abrite une flore exceptionnelle d'orchidées et de népenthès.
  elevation: 4095
  countries: [Malaisie]
  related: [Bornéo]
- headword: Fansipan
  domain: mountains
  kind: sommet
  level: 6
  child: La plus haute montagne du Vietnam, au-dessus des rizières en escalier.
  text: Sommet du nord-ouest du pays, surnommé le toit de l'Indochine. Un téléphérique le relie depuis 2016 à la station de Sa Pa.
  elevation: 3144
  countries: [Vietnam]
  related: [fleuve Rouge]
  otherNames: [Phan Xi Păng]
- headword: cordillère Annamitique
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Longues montagnes couvertes de jungle, entre le Laos et le Vietnam.
  text: Elle sépare le bassin du Mékong des étroites plaines côtières. La piste Hô Chi Minh la suivait ; on y a découvert le saola en 1992.
  length: 1100
  countries: [Laos, Vietnam, Cambodge]
  related: [Mékong]
- headword: Klioutchevskoï
  domain: mountains
  kind: volcan
  level: 6
  child: Volcan géant couvert de neige, tout à l'est de la Russie.
  text: Point culminant du Kamtchatka et plus haut volcan en activité d'Eurasie. Ses éruptions fréquentes font varier son altitude, voisine de 4 800 mètres.
  countries: [Russie]
  related: [ceinture de feu du Pacifique]
- headword: monts de Verkhoïansk
  domain: mountains
  kind: chaîne de montagnes
  level: 6
  child: Montagnes de Sibérie où les hivers sont terriblement froids.
  text: Arc montagneux de Iakoutie, à l'est de la Léna. Les bassins qu'il isole connaissent les températures les plus basses des régions habitées.
  countries: [Russie]
  related: [Léna]
- headword: monts Saïan
  domain: mountains
  kind: chaîne de montagnes
  level: 6
  child: Montagnes de Sibérie couvertes de forêts, où l'on élève des rennes.
  text: Double chaîne étendue de l'Altaï au Baïkal, autour de la république de Touva. L'Ienisseï la traverse par des gorges barrées d'une puissante centrale.
  elevation: 3491
  countries: [Russie, Mongolie]
  related: [Ienisseï]
- headword: plateau de Sibérie centrale
  domain: mountains
  kind: plateau
  level: 5
  child: Immenses hautes terres de Russie, couvertes de forêts et gelées en profondeur.
  text: Compris entre l'Ienisseï et la Léna, il est riche en nickel et en diamants. Ses épanchements de basalte sont liés à la grande extinction du Permien.
  countries: [Russie]
  related: [Ienisseï, Léna]
- headword: plateau de Lœss
  domain: mountains
  kind: plateau
  level: 5
  child: Hautes terres de Chine, faites d'une poussière jaune apportée par le vent.
  text: Région du nord de la Chine couverte d'épais limons, fertiles mais très ravinés. Leur érosion donne sa couleur au fleuve Jaune.
  area: 640000
  countries: [Chine]
  related: [fleuve Jaune]
