- headword: lac de Serre-Ponçon
  domain: lakes
  kind: lac de barrage
  level: 3
  child: Grand lac bleu des Alpes, retenu par un énorme mur de terre.
  text: Retenue créée vers 1960 sur la Durance pour dompter ses crues, produire de l'électricité et irriguer la Provence. Elle a noyé les villages de Savines et d'Ubaye.
  area: 28
  elevation: 780
  countries: [France]
  related: [Durance]
- headword: lac de Sainte-Croix
  domain: lakes
  kind: lac de barrage
  level: 3
  child: Lac turquoise où l'on fait du pédalo, à la sortie des gorges du Verdon.
  text: Retenue de Provence mise en eau en 1973-1974, au pied du plateau de Valensole. Le village des Salles, englouti, fut rebâti plus haut.
  area: 22
  elevation: 477
  countries: [France]
  related: [Verdon]
- headword: lac du Der
  domain: lakes
  kind: lac artificiel
  level: 4
  child: Grand lac de Champagne où se posent des milliers de grues.
  text: Réservoir mis en service en 1974 pour régulariser la Marne et protéger Paris des crues. C'est une étape majeure de la migration des grues cendrées.
  area: 48
  countries: [France]
  related: [Marne]
  otherNames: [lac du Der-Chantecoq]
- headword: lac d'Orient
  domain: lakes
  kind: lac artificiel
  level: 5
  child: Lac entouré de forêt, qui garde l'eau de la Seine quand elle monte trop.
  text: Réservoir proche de Troyes, mis en service en 1966. Rempli en hiver et au printemps, il soutient le débit du fleuve en été.
  area: 23
  countries: [France]
  related: [Seine]
- headword: lac de Grand-Lieu
  domain: lakes
  kind: lac
  level: 4
  child: Lac près de Nantes, qui grandit beaucoup en hiver.
  text: Lac de plaine très peu profond, dont la surface double presque à la saison des pluies. Ses roselières et ses forêts flottantes abritent hérons et spatules.
  countries: [France]
  related: [Loire]
- headword: lac d'Aiguebelette
  domain: lakes
  kind: lac
  level: 4
  child: Lac vert de Savoie, où l'on se promène à la rame.
  text: Lac d'origine glaciaire, séparé de Chambéry par la chaîne de l'Épine. Interdit aux moteurs thermiques, il accueille de grandes compétitions d'aviron.
  area: 5.4
  depth: 71
  countries: [France]
  related: [lac du Bourget]
- headword: lac de Gérardmer
  domain: lakes
  kind: lac
  level: 4
  child: Lac des Vosges entouré de sapins.
  text: Le plus grand lac naturel du massif vosgien, retenu par une moraine. La ville qui le borde est une station touristique depuis le XIXe siècle.
  area: 1.2
  elevation: 660
  depth: 38
  countries: [France]
  related: [Vosges]
- headword: lac Pavin
  domain: lakes
  kind: lac de cratère
  level: 4
  child: Lac tout rond et très sombre, dans un ancien volcan d'Auvergne.
  text: Il occupe un maar formé il y a environ 7 000 ans. Ses eaux profondes, privées d'oxygène, ne se mélangent pas à celles de la surface.
  elevation: 1197
  depth: 92
  countries: [France]
  related: [puy de Sancy]
- headword: lac de Vassivière
  domain: lakes
  kind: lac de barrage
  level: 5
  child: Grand lac du Limousin, avec une île pleine de sculptures.
  text: Retenue hydroélectrique créée vers 1950 sur la Maulde, entre Creuse et Haute-Vienne. Son île principale accueille un centre d'art contemporain.
  area: 10
  elevation: 650
  countries: [France]
  related: [plateau de Millevaches]
- headword: lac de Vouglans
  domain: lakes
  kind: lac de barrage
  level: 5
  child: Long lac vert qui serpente entre les forêts du Jura.
  text: Retenue mise en eau en 1968 dans les gorges de l'Ain, l'une des plus volumineuses de France. Elle a englouti la chartreuse de Vaucluse.
  area: 16
  length: 35
  countries: [France]
  related: [Ain]
- headword: lac du Salagou
  domain: lakes
  kind: lac de barrage
  level: 5
  child: Lac bleu du Midi, entouré de terre toute rouge.
  text: Retenue de l'Hérault créée à la fin des années 1960 pour l'irrigation. Ses rives sont faites de ruffes, roches colorées par les oxydes de fer.
  area: 7
  countries: [France]
  related: [Hérault]
- headword: lac de Guerlédan
  domain: lakes
  kind: lac de barrage
  level: 5
  child: Grand lac entouré de bois, au milieu de la Bretagne.
  text: Retenue hydroélectrique achevée en 1930 sur le Blavet. Ses vidanges ont révélé les écluses et les maisons noyées de l'ancien canal.
  countries: [France]
  related: [Blavet]
- headword: lac d'Hourtin et de Carcans
  domain: lakes
  kind: lac
  level: 5
  child: Grand lac entouré de pins, séparé de l'océan par des dunes.
  text: L'un des plus vastes lacs naturels de France, dans le Médoc. Peu profond, il s'est formé lorsque les dunes ont barré l'écoulement des eaux.
  area: 57
  countries: [France]
  related: [golfe de Gascogne]
- headword: lac de Cazaux et de Sanguinet
  domain: lakes
  kind: lac
  level: 5
  child: Grand lac aux plages de sable, dans la forêt des Landes.
  text: Lac d'eau douce retenu par les dunes, entre Gironde et Landes. On y a retrouvé des villages engloutis et des pirogues anciennes.
  area: 55
  countries: [France]
  related: [bassin d'Arcachon]
- headword: lac de Paladru
  domain: lakes
  kind: lac
  level: 5
  child: Lac au fond duquel on a retrouvé de très vieux villages.
  text: Lac glaciaire de l'Isère. Ses eaux ont conservé, à Charavines, un village néolithique et un habitat fortifié des environs de l'an mil.
  area: 3.9
  elevation: 492
  countries: [France]
- headword: lac de Saint-Point
  domain: lakes
  kind: lac
  level: 5
  child: Lac tout en longueur du Jura, qui gèle parfois en hiver.
  text: Lac naturel traversé par le Doubs, au sud de Pontarlier. Il occupe un val creusé par les glaciers, entre pâturages et forêts d'épicéas.
  elevation: 850
  countries: [France]
  related: [Doubs]
  otherNames: [lac de Malbuisson]
- headword: lac d'Allos
  domain: lakes
  kind: lac
  level: 5
  child: Lac de haute montagne, autour duquel sifflent les marmottes.
  text: Vaste lac glaciaire du parc du Mercantour, au pied du mont Pelat. Gelé une grande partie de l'année, il se déverse par voie souterraine vers le Verdon.
  elevation: 2230
  countries: [France]
  related: [Mercantour]
- headword: lac de Gaube
  domain: lakes
  kind: lac
  level: 5
  child: Petit lac des Pyrénées où se reflètent de hauts sommets.
  text: Lac glaciaire situé au-dessus de Cauterets, face au Vignemale. Il fut une excursion favorite des curistes et des écrivains romantiques, dont Victor Hugo.
  elevation: 1725
  countries: [France]
  related: [Vignemale]
- headword: étang de Berre
  domain: lakes
  kind: lagune
  level: 4
  child: Petite mer presque fermée, bordée d'usines, près de Marseille.
  text: Vaste lagune reliée à la Méditerranée par le chenal de Caronte. Son milieu a été bouleversé par la pétrochimie et les rejets d'eau douce d'une centrale.
  area: 155
  depth: 9
  countries: [France]
  related: [lagune]
- headword: étang de Thau
  domain: lakes
  kind: lagune
  level: 4
  child: Grande étendue d'eau salée où l'on élève des huîtres, près de Sète.
  text: Lagune du Languedoc, séparée de la mer par un cordon de sable. Premier bassin conchylicole de la Méditerranée française, elle reçoit le canal du Midi.
  area: 70
  countries: [France]
  related: [canal du Midi]
- headword: étang de Vaccarès
  domain: lakes
  kind: lagune
  level: 5
  child: Grande étendue d'eau de Camargue, où pêchent les flamants roses.
  text: Le plus vaste étang du delta du Rhône, saumâtre et très peu profond. Il forme le cœur d'une réserve créée en 1927.
  area: 65
  countries: [France]
  related: [Rhône]
- headword: lac de Petit-Saut
  domain: lakes
  kind: lac de barrage
  level: 5
  child: Lac de Guyane d'où dépassent les troncs d'une forêt noyée.
  text: La plus vaste retenue française, mise en eau en 1994 sur le Sinnamary. Sa centrale fournit une grande part de l'électricité guyanaise.
  area: 365
  countries: [Guyane]
- headword: lac Majeur
  domain: lakes
  kind: lac
  level: 3
  child: Long lac au pied des Alpes, avec des îles couvertes de jardins.
  text: Lac glaciaire traversé par le Tessin, entre Piémont, Lombardie et Suisse. Son climat doux a fait la renommée de Stresa, de Locarno et des îles Borromées.
  area: 212
  elevation: 193
  depth: 372
  countries: [Italie, Suisse]
  related: [Tessin]
  otherNames: [Verbano]
- headword: lac de Lugano
  domain: lakes
  kind: lac
  level: 5
  child: Lac tout tordu, partagé entre la Suisse et l'Italie.
  text: Lac glaciaire aux bras ramifiés, situé entre les lacs Majeur et de Côme. La route et le rail du Gothard le franchissent sur la digue de Melide.
  area: 49
  elevation: 271
  depth: 288
  countries: [Suisse, Italie]
  related: [lac Majeur]
  otherNames: [Ceresio]
- headword: lac d'Iseo
  domain: lakes
  kind: lac
  level: 5
  child: Lac d'Italie avec une montagne posée au milieu.
  text: Lac glaciaire de Lombardie, traversé par l'Oglio, entre Bergame et Brescia. Il entoure Monte Isola, grande île habitée presque sans voitures.
  area: 65
  countries: [Italie]
  related: [lac de Garde]
- headword: lac Trasimène
  domain: lakes
  kind: lac
  level: 5
  child: Lac rond et peu profond, au milieu des collines d'Italie.
  text: Le plus vaste lac de l'Italie péninsulaire, en Ombrie. Hannibal écrasa une armée romaine sur sa rive en 217 avant notre ère.
  area: 128
  countries: [Italie]
- headword: lac de Bolsena
  domain: lakes
  kind: lac de cratère
  level: 6
  child: Grand lac rond d'Italie, logé dans un ancien volcan.
  text: Il occupe une caldeira du nord du Latium, en ancien pays étrusque. Deux petites îles, restes de cônes éruptifs, émergent de ses eaux claires.
  area: 114
  elevation: 305
  depth: 151
  countries: [Italie]
- headword: lac de Neuchâtel
  domain: lakes
  kind: lac
  level: 4
  child: Grand lac suisse bordé de vignes et de roseaux.
  text: Le plus vaste lac entièrement suisse, au pied du Jura. Le site de La Tène, sur sa rive, a donné son nom au second âge du fer.
  area: 215
  elevation: 429
  depth: 152
  countries: [Suisse]
  related: [Jura]
- headword: lac des Quatre-Cantons
  domain: lakes
  kind: lac
  level: 4
  child: Lac suisse aux nombreux bras, au pays de Guillaume Tell.
  text: Lac glaciaire traversé par la Reuss, qui en sort à Lucerne. Ses rives, avec la prairie du Grütli, sont le berceau de la Confédération.
  area: 114
  elevation: 434
  depth: 214
  countries: [Suisse]
  related: [Pilate]
  otherNames: [lac de Lucerne]
- headword: lac de Zurich
  domain: lakes
  kind: lac
  level: 4
  child: Lac en forme de banane, au bord de la plus grande ville suisse.
  text: Lac glaciaire du Plateau suisse, alimenté par la Linth et drainé par la Limmat. Ses rives très urbanisées en tirent leur eau potable.
  area: 88
  elevation: 406
  countries: [Suisse]
- headword: lac de Thoune
  domain: lakes
  kind: lac
  level: 5
  child: Lac suisse bordé de châteaux, face aux montagnes blanches.
  text: Lac de l'Oberland bernois, traversé par l'Aar. La plaine d'alluvions d'Interlaken le sépare de son voisin, le lac de Brienz.
  area: 48
  elevation: 558
  depth: 217
  countries: [Suisse]
  related: [Aar]
- headword: lac de Bienne
  domain: lakes
  kind: lac
  level: 5
  child: Lac suisse bordé de vignes, où l'on parle français et allemand.
  text: Lac du pied du Jura, dans lequel l'Aar fut détournée au XIXe siècle. Rousseau séjourna en 1765 sur son île Saint-Pierre.
  area: 39
  elevation: 429
  depth: 74
  countries: [Suisse]
  related: [Aar]
- headword: lac Balaton
  domain: lakes
  kind: lac
  level: 3
  child: Très grand lac où les Hongrois vont à la plage.
  text: Le plus vaste lac d'Europe centrale. Profond d'environ trois mètres en moyenne, il se réchauffe vite et forme une grande région de tourisme et de vignobles.
  area: 594
  elevation: 104
  countries: [Hongrie]
- headword: lac de Neusiedl
  domain: lakes
  kind: lac
  level: 5
  child: Lac entouré de roseaux, où un adulte a pied presque partout.
  text: Lac de steppe légèrement salé, au sud-est de Vienne. Il s'est asséché plusieurs fois au cours de l'histoire et accueille de nombreux oiseaux migrateurs.
  area: 315
  elevation: 115
  countries: [Autriche, Hongrie]
  otherNames: [Fertő]
- headword: lac de Bled
  domain: lakes
  kind: lac
  level: 5
  child: Petit lac de Slovénie, avec une église sur une île.
  text: Lac glaciaire des Alpes juliennes, dominé par un château perché. Station de cure depuis le XIXe siècle, c'est le site touristique emblématique du pays.
  area: 1.4
  elevation: 475
  depth: 30
  countries: [Slovénie]
  related: [Triglav]
- headword: lacs de Plitvice
  domain: lakes
  kind: ensemble de lacs
  level: 4
  child: Lacs turquoise en escalier, reliés par des cascades.
  text: Suite de seize lacs retenus par des barrages naturels de travertin, que mousses et algues contribuent à bâtir. Leur parc national est inscrit au patrimoine mondial.
  countries: [Croatie]
  related: [Alpes dinariques]
- headword: lac d'Ohrid
  domain: lakes
  kind: lac
  level: 5
  child: Très vieux lac aux eaux claires, bordé de petites églises.
  text: Lac tectonique des Balkans, âgé de plus d'un million d'années. Son isolement y a fait naître environ deux cents espèces endémiques.
  area: 358
  elevation: 693
  depth: 288
  countries: [Macédoine du Nord, Albanie]
  related: [lac Prespa]
- headword: lac Prespa
  domain: lakes
  kind: lac
  level: 6
  child: Lac de montagne où nichent des pélicans, partagé entre trois pays.
  text: Ses eaux gagnent sous terre le lac d'Ohrid. L'accord de 2018 réglant le nom de la Macédoine du Nord fut signé sur sa rive.
  elevation: 850
  countries: [Macédoine du Nord, Albanie, Grèce]
  related: [lac d'Ohrid]
- headword: lac de Shkodër
  domain: lakes
  kind: lac
  level: 5
  child: Grand lac couvert de nénuphars, entre le Monténégro et l'Albanie.
  text: Le plus vaste lac des Balkans, dont la surface varie fortement selon la saison. Alimenté en partie par des sources karstiques, il se déverse dans l'Adriatique.
  countries: [Monténégro, Albanie]
  related: [mer Adriatique]
  otherNames: [lac de Skadar, lac de Scutari]
- headword: lac Onega
  domain: lakes
  kind: lac
  level: 4
  child: Immense lac de Russie, avec une église tout en bois sur une île.
  text: Deuxième lac d'Europe, en Carélie, relié au Ladoga par la Svir. L'île de Kiji y conserve un célèbre ensemble d'églises en bois.
  area: 9700
  elevation: 33
  countries: [Russie]
  related: [lac Ladoga]
- headword: lac Peïpous
  domain: lakes
  kind: lac
  level: 5
  child: Grand lac entre l'Estonie et la Russie, où l'on pêche sous la glace.
  text: Lac frontalier peu profond, drainé par la Narva. Alexandre Nevski y vainquit les chevaliers Teutoniques en 1242, lors de la bataille de la Glace.
  area: 3555
  elevation: 30
  depth: 15
  countries: [Estonie, Russie]
  otherNames: [lac des Tchoudes]
- headword: lac Vänern
  domain: lakes
  kind: lac
  level: 4
  child: Le plus grand lac de Suède, semé de milliers d'îles.
  text: Troisième lac d'Europe et premier de l'Union européenne. Il se déverse vers Göteborg et fait partie de la voie d'eau qui traverse le pays.
  area: 5650
  elevation: 44
  depth: 106
  countries: [Suède]
  related: [lac Vättern]
- headword: lac Vättern
  domain: lakes
  kind: lac
  level: 5
  child: Long lac de Suède, à l'eau froide et très claire.
  text: Deuxième lac du pays, logé dans un fossé d'effondrement au nord de Jönköping. Le canal Göta le relie au Vänern et à la Baltique.
  area: 1900
  elevation: 88
  countries: [Suède]
  related: [lac Vänern]
- headword: lac Mälar
  domain: lakes
  kind: lac
  level: 5
  child: Lac plein d'îles, qui rejoint la mer à Stockholm.
  text: Ancien golfe de la Baltique, isolé au Moyen Âge par le soulèvement du sol. Ses îles portent le site viking de Birka et le château de Drottningholm.
  area: 1100
  countries: [Suède]
  related: [mer Baltique]
  otherNames: [Mälaren]
- headword: lac Saimaa
  domain: lakes
  kind: lac
  level: 5
  child: Lac de Finlande pareil à un labyrinthe, où vivent des phoques.
  text: Le plus vaste ensemble lacustre du pays, découpé par des milliers d'îles. Il abrite un phoque annelé d'eau douce, endémique et menacé.
  area: 4400
  elevation: 76
  countries: [Finlande]
  related: [lac Ladoga]
- headword: lac Inari
  domain: lakes
  kind: lac
  level: 6
  child: Lac de Laponie, gelé plus de la moitié de l'année.
  text: Situé au-delà du cercle polaire, en pays same, il compte environ trois mille îles. Ses eaux s'écoulent vers la mer de Barents.
  area: 1040
  countries: [Finlande]
  related: [mer de Barents]
- headword: Mjøsa
  domain: lakes
  kind: lac
  level: 6
  child: Le plus grand lac de Norvège, long et très profond.
  text: Lac glaciaire étiré sur plus de cent kilomètres au nord d'Oslo. Lillehammer et Hamar bordent ses rives, parmi les meilleures terres agricoles du pays.
  area: 365
  elevation: 123
  countries: [Norvège]
- headword: loch Lomond
  domain: lakes
  kind: lac
  level: 5
  child: Grand lac d'Écosse, parsemé d'îles boisées.
  text: Le plus étendu des lacs de Grande-Bretagne, au nord de Glasgow. Il chevauche la faille qui sépare les Highlands des Basses Terres.
  area: 71
  depth: 190
  countries: [Écosse]
  related: [Highlands]
- headword: lough Neagh
  domain: lakes
  kind: lac
  level: 5
  child: Grand lac d'Irlande du Nord, où l'on pêche des anguilles.
  text: Le plus vaste lac des îles Britanniques, à l'ouest de Belfast. Importante réserve d'eau potable, il souffre de proliférations de cyanobactéries.
  area: 390
  countries: [Irlande du Nord]
- headword: Windermere
  domain: lakes
  kind: lac
  level: 5
  child: Long lac anglais entouré de collines à moutons.
  text: Le plus grand lac naturel d'Angleterre, dans une vallée glaciaire du Lake District. Le chemin de fer en fit un lieu de villégiature dès 1847.
  area: 15
  countries: [Angleterre]
- headword: IJsselmeer
  domain: lakes
  kind: lac artificiel
  level: 4
  child: Morceau de mer que les Néerlandais ont fermé avec une longue digue.
  text: Né en 1932 de la fermeture du Zuiderzee, il est devenu une réserve d'eau douce. De grands polders, dont ceux du Flevoland, ont été gagnés sur lui.
  area: 1100
  countries: [Pays-Bas]
  related: [polder]
  otherNames: [lac d'IJssel]
- headword: lac Müritz
  domain: lakes
  kind: lac
  level: 6
  child: Grand lac du nord de l'Allemagne, où pêchent des aigles.
  text: Le plus vaste lac entièrement allemand, sur le plateau lacustre du Mecklembourg. Un parc national protège les forêts et les marais de sa rive orientale.
  area: 115
  elevation: 62
  countries: [Allemagne]
- headword: Königssee
  domain: lakes
  kind: lac
  level: 6
  child: Lac vert d'Allemagne, où les falaises renvoient l'écho d'une trompette.
  text: Lac glaciaire encaissé comme un fjord dans les Alpes de Berchtesgaden, au pied du Watzmann. Des bateaux électriques le parcourent depuis 1909.
  area: 5.2
  elevation: 603
  depth: 190
  countries: [Allemagne]
  related: [Alpes]
- headword: lacs de Mazurie
  domain: lakes
  kind: ensemble de lacs
  level: 5
  child: Plus de mille lacs au milieu des forêts de Pologne.
  text: Région lacustre du nord-est du pays, héritée de la dernière glaciation. Reliés par des canaux, ses plans d'eau, dont le Śniardwy, attirent les plaisanciers.
  countries: [Pologne]
- headword: Mývatn
  domain: lakes
  kind: lac
  level: 6
  child: Lac d'Islande dont le nom veut dire « lac des moucherons ».
  text: Lac peu profond du nord de l'île, entouré de champs de lave et de pseudo-cratères. Ses nuées d'insectes nourrissent de nombreuses espèces de canards.
  area: 37
  countries: [Islande]
- headword: lac d'Alqueva
  domain: lakes
  kind: lac de barrage
  level: 6
  child: Immense lac du Portugal, qui sert à arroser les oliviers.
  text: Retenue mise en eau en 2002 sur le Guadiana, l'une des plus vastes d'Europe occidentale. Elle a transformé l'agriculture de l'Alentejo.
  area: 250
  countries: [Portugal, Espagne]
  related: [Guadiana]
- headword: lagune de Venise
  domain: lakes
  kind: lagune
  level: 3
  child: Étendue d'eau calme au milieu de laquelle une ville est bâtie.
  text: Séparée de l'Adriatique par des cordons de sable, elle communique avec la mer par trois passes. Des digues mobiles les ferment depuis 2020 lors des fortes marées.
  area: 550
  countries: [Italie]
  related: [mer Adriatique, lagune]
- headword: mar Menor
  domain: lakes
  kind: lagune
  level: 6
  child: Petite mer chaude d'Espagne, fermée par une bande de sable.
  text: Lagune salée de la région de Murcie, bordée par la station de La Manga. Asphyxiée par les engrais, elle a reçu une personnalité juridique en 2022.
  area: 135
  countries: [Espagne]
  related: [lagune]
