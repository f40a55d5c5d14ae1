- headword: Grands Lacs
  domain: lakes
  kind: ensemble de lacs
  level: 2
  child: Cinq lacs d'Amérique, si vastes qu'ils ressemblent à des mers.
  text: Creusés par les glaciers et drainés par le Saint-Laurent, ils contiennent environ un cinquième de l'eau douce liquide de surface. Chicago et Toronto bordent leurs rives.
  area: 244000
  countries: [États-Unis, Canada]
  related: [lac Supérieur, Saint-Laurent]
- headword: lac Huron
  domain: lakes
  kind: lac
  level: 3
  child: Lac géant d'Amérique du Nord, semé de milliers d'îles.
  text: Deuxième des Grands Lacs par la surface, uni au Michigan par le détroit de Mackinac. Il entoure Manitoulin, la plus grande île lacustre du monde.
  area: 59600
  elevation: 176
  depth: 229
  countries: [Canada, États-Unis]
  related: [Grands Lacs]
- headword: lac Érié
  domain: lakes
  kind: lac
  level: 3
  child: Grand lac dont l'eau s'en va vers les chutes du Niagara.
  text: Le moins profond et le plus méridional des Grands Lacs. Bordé par Cleveland et Buffalo, il est très sensible aux pollutions industrielles et agricoles.
  area: 25700
  elevation: 174
  depth: 64
  countries: [États-Unis, Canada]
  related: [Grands Lacs, chutes du Niagara]
- headword: Grand Lac de l'Ours
  domain: lakes
  kind: lac
  level: 4
  child: Immense lac du nord du Canada, gelé une grande partie de l'année.
  text: Le plus vaste lac entièrement canadien, traversé par le cercle polaire. Ses rives presque désertes ont fourni du radium et de l'uranium.
  area: 31200
  depth: 446
  countries: [Canada]
  related: [Mackenzie]
- headword: Grand Lac des Esclaves
  domain: lakes
  kind: lac
  level: 4
  child: Lac très profond du Canada, sur lequel on roule en hiver.
  text: Le lac le plus profond d'Amérique du Nord, d'où sort le Mackenzie. Yellowknife le borde ; son nom vient de celui donné à un peuple déné.
  area: 28000
  elevation: 156
  depth: 614
  countries: [Canada]
  related: [Mackenzie]
- headword: lac Winnipeg
  domain: lakes
  kind: lac
  level: 4
  child: Très grand lac peu profond, au milieu du Canada.
  text: Vestige du lac glaciaire Agassiz, dans le Manitoba. Il recueille les eaux des Prairies et les envoie à la baie d'Hudson par le Nelson.
  area: 24400
  elevation: 217
  countries: [Canada]
  related: [Nelson#fleuve]
- headword: lac Athabasca
  domain: lakes
  kind: lac
  level: 6
  child: Lac du nord du Canada, bordé de grandes dunes de sable.
  text: Partagé entre Saskatchewan et Alberta, à la lisière du Bouclier canadien. À son extrémité ouest s'étend un vaste delta intérieur, fréquenté par les bisons.
  area: 7900
  elevation: 213
  countries: [Canada]
  related: [Athabasca]
- headword: lac Saint-Jean
  domain: lakes
  kind: lac
  level: 4
  child: Grand lac rond du Québec, au pays des myrtilles.
  text: Lac peu profond d'où sort le Saguenay, entouré d'une plaine agricole connue pour ses bleuets. Le roman Maria Chapdelaine se déroule dans sa région.
  area: 1050
  countries: [Canada]
  related: [Saguenay]
  otherNames: [Pekuakami]
- headword: lac Champlain
  domain: lakes
  kind: lac
  level: 5
  child: Long lac qui porte le nom d'un explorateur français.
  text: Étiré entre le Vermont et l'État de New York, il déborde au Québec. Français, Britanniques et Américains se disputèrent ce couloir entre Hudson et Saint-Laurent.
  elevation: 30
  depth: 122
  countries: [États-Unis, Canada]
  related: [Richelieu]
- headword: lac Mistassini
  domain: lakes
  kind: lac
  level: 6
  child: Le plus grand lac naturel du Québec, perdu dans la forêt.
  text: Lac en arc de cercle du territoire cri, drainé vers la baie James par la rivière Rupert. Il fut une étape de la traite des fourrures.
  area: 2335
  countries: [Canada]
  related: [baie James]
- headword: réservoir Manicouagan
  domain: lakes
  kind: lac de barrage
  level: 5
  child: Lac du Québec en forme d'anneau, que l'on voit depuis l'espace.
  text: Retenu par le barrage Daniel-Johnson, il occupe un cratère creusé par une météorite il y a environ 214 millions d'années et entoure l'île René-Levasseur.
  area: 1950
  countries: [Canada]
  otherNames: [œil du Québec]
- headword: lac Louise
  domain: lakes
  kind: lac
  level: 4
  child: Petit lac turquoise du Canada, au pied d'un glacier.
  text: Site célèbre du parc national de Banff, en Alberta. Il doit sa couleur à la fine poudre de roche apportée par les eaux de fonte.
  area: 0.8
  countries: [Canada]
  related: [montagnes Rocheuses]
- headword: Grand Lac Salé
  domain: lakes
  kind: lac salé
  level: 4
  child: Lac des États-Unis où le sel fait flotter les baigneurs.
  text: Lac sans émissaire de l'Utah, reste de l'ancien lac Bonneville. Les prélèvements d'eau et la sécheresse l'ont fortement réduit, aux portes de Salt Lake City.
  elevation: 1280
  countries: [États-Unis]
  related: [désert du Grand Bassin]
- headword: lac Tahoe
  domain: lakes
  kind: lac
  level: 5
  child: Lac de montagne des États-Unis, à l'eau très transparente.
  text: Lac tectonique de la sierra Nevada, entre Californie et Nevada. Très profond, il est entouré de forêts et de stations de ski.
  area: 495
  elevation: 1897
  depth: 501
  countries: [États-Unis]
  related: [sierra Nevada#etats-unis]
- headword: Crater Lake
  domain: lakes
  kind: lac de cratère
  level: 5
  child: Lac d'un bleu profond, dans un volcan dont le sommet s'est écroulé.
  text: Le lac le plus profond des États-Unis, dans l'Oregon. Il remplit la caldeira du mont Mazama, effondré il y a environ 7 700 ans.
  area: 53
  elevation: 1883
  depth: 594
  countries: [États-Unis]
  related: [chaîne des Cascades]
- headword: lac Mead
  domain: lakes
  kind: lac de barrage
  level: 5
  child: Lac au milieu du désert, qui donne à boire à Las Vegas.
  text: Retenue du barrage Hoover, sur le Colorado, la première du pays par sa capacité. Son niveau a fortement baissé depuis 2000.
  countries: [États-Unis]
  related: [Colorado, lac Powell]
- headword: lac Powell
  domain: lakes
  kind: lac de barrage
  level: 5
  child: Lac bleu qui se faufile entre des falaises rouges.
  text: Retenue du Colorado, entre Utah et Arizona, qui a noyé Glen Canyon à partir de 1963. Elle régule le partage des eaux entre amont et aval.
  countries: [États-Unis]
  related: [Colorado, lac Mead]
- headword: lac Okeechobee
  domain: lakes
  kind: lac
  level: 5
  child: Grand lac de Floride, où nagent des alligators.
  text: Très peu profond, il alimentait naturellement les marais des Everglades. Il a été ceinturé d'une digue après l'ouragan meurtrier de 1928.
  area: 1900
  countries: [États-Unis]
- headword: lac Pontchartrain
  domain: lakes
  kind: lagune
  level: 5
  child: Étendue d'eau de Louisiane, traversée par un pont très, très long.
  text: Lagune saumâtre qui borde La Nouvelle-Orléans, franchie par un pont de 38 kilomètres. Ses eaux envahirent la ville lors de l'ouragan Katrina, en 2005.
  area: 1630
  countries: [États-Unis]
  related: [Mississippi]
- headword: lac de Chapala
  domain: lakes
  kind: lac
  level: 6
  child: Le plus grand lac du Mexique, où des pélicans passent l'hiver.
  text: Lac peu profond de l'ouest du plateau mexicain, alimenté par le Lerma. Il fournit une grande part de l'eau de Guadalajara.
  area: 1100
  elevation: 1520
  countries: [Mexique]
- headword: lac Texcoco
  domain: lakes
  kind: ancien lac
  level: 5
  child: Lac presque disparu, sur lequel les Aztèques avaient bâti leur ville.
  text: Il entourait Tenochtitlan et fut drainé à partir de l'époque coloniale. Mexico, construite sur ses argiles, s'enfonce et subit des séismes amplifiés.
  elevation: 2240
  countries: [Mexique]
  related: [Mexico]
- headword: lac Nicaragua
  domain: lakes
  kind: lac
  level: 4
  child: Grand lac avec une île faite de deux volcans.
  text: Le plus vaste lac d'Amérique centrale, drainé vers la mer des Caraïbes par le San Juan. Il a inspiré plusieurs projets de canal interocéanique.
  area: 8200
  elevation: 32
  countries: [Nicaragua]
  related: [mer des Caraïbes]
  otherNames: [Cocibolca]
- headword: lac Atitlán
  domain: lakes
  kind: lac de cratère
  level: 5
  child: Lac du Guatemala gardé par trois volcans.
  text: Il remplit une caldeira des hautes terres et n'a pas d'émissaire de surface. Des villages mayas tz'utujils et kaqchikels bordent ses rives.
  area: 130
  elevation: 1560
  depth: 340
  countries: [Guatemala]
- headword: lac Gatún
  domain: lakes
  kind: lac artificiel
  level: 5
  child: Lac que les gros bateaux traversent au milieu du canal de Panama.
  text: Créé en 1913 par un barrage sur le Chagres, il fournit l'eau des écluses. Lors des sécheresses, sa baisse oblige à réduire le trafic.
  area: 425
  elevation: 26
  countries: [Panama]
  related: [canal de Panama]
- headword: lac Enriquillo
  domain: lakes
  kind: lac salé
  level: 6
  child: Lac salé des Antilles, où vivent crocodiles et iguanes.
  text: Le plus grand lac des Antilles, situé sous le niveau de la mer. Il occupe un ancien bras de mer du sud-ouest dominicain.
  countries: [République dominicaine]
  related: [Antilles]
- headword: lac de Maracaibo
  domain: lakes
  kind: lac saumâtre
  level: 4
  child: Grande étendue d'eau du Venezuela, où les éclairs brillent très souvent la nuit.
  text: Relié à la mer des Caraïbes par un goulet, il tient autant de la baie que du lac. Son bassin est un grand foyer pétrolier, très pollué.
  area: 13200
  countries: [Venezuela]
  related: [mer des Caraïbes]
- headword: lac Poopó
  domain: lakes
  kind: lac salé
  level: 6
  child: Lac salé de Bolivie, qui disparaît parfois complètement.
  text: Nappe très peu profonde de l'Altiplano, alimentée par l'émissaire du Titicaca. Sécheresse, irrigation et sédiments miniers ont conduit à son assèchement en 2015.
  elevation: 3686
  countries: [Bolivie]
  related: [Altiplano]
- headword: lac Argentino
  domain: lakes
  kind: lac
  level: 5
  child: Lac de Patagonie sur lequel flottent des icebergs.
  text: Le plus grand lac d'eau douce entièrement argentin, bordé par El Calafate. Ses bras occidentaux reçoivent les glaciers Upsala et Perito Moreno.
  area: 1415
  countries: [Argentine]
  related: [glacier Perito Moreno]
- headword: lac Nahuel Huapi
  domain: lakes
  kind: lac
  level: 6
  child: Lac d'Argentine aux longs bras, entouré de forêts et de montagnes.
  text: Lac glaciaire du nord de la Patagonie, au cœur du plus ancien parc national du pays. La station de Bariloche occupe sa rive sud.
  area: 550
  depth: 464
  countries: [Argentine]
  related: [cordillère des Andes]
- headword: lac General Carrera
  domain: lakes
  kind: lac
  level: 6
  child: Lac turquoise dont les vagues ont creusé des grottes dans le marbre.
  text: Grand lac glaciaire de Patagonie, coupé par la frontière et nommé différemment dans chaque pays. Il se déverse vers le Pacifique par le Baker.
  area: 1850
  countries: [Chili, Argentine]
  otherNames: [lac Buenos Aires]
- headword: Laguna Colorada
  domain: lakes
  kind: lac salé
  level: 6
  child: Lac tout rouge de Bolivie, couvert de flamants roses.
  text: Nappe très peu profonde du sud de l'Altiplano, semée d'îlots blancs de borax. Des algues microscopiques et des sédiments lui donnent sa couleur.
  elevation: 4278
  countries: [Bolivie]
  related: [Altiplano]
- headword: lagoa dos Patos
  domain: lakes
  kind: lagune
  level: 6
  child: Immense étendue d'eau du Brésil, séparée de l'océan par du sable.
  text: La plus grande lagune du pays, dans le Rio Grande do Sul. Elle relie Porto Alegre à l'Atlantique par une unique passe.
  area: 10100
  countries: [Brésil]
  related: [lagune]
- headword: lac Turkana
  domain: lakes
  kind: lac
  level: 4
  child: Grand lac vert au milieu d'un désert, plein de crocodiles.
  text: Le plus grand lac permanent en milieu désertique, dans le rift kényan, alimenté par l'Omo. Ses rives ont livré de nombreux fossiles d'hominines.
  elevation: 360
  countries: [Kenya, Éthiopie]
  related: [Omo]
  otherNames: [lac Rodolphe]
- headword: lac Albert
  domain: lakes
  kind: lac
  level: 5
  child: Grand lac d'Afrique par où passe l'eau du Nil.
  text: Le plus septentrional des grands lacs du rift occidental. Très poissonneux, il recouvre en partie des gisements de pétrole découverts en 2006.
  area: 5300
  elevation: 620
  countries: [Ouganda, République démocratique du Congo]
  related: [Nil Blanc]
- headword: lac Édouard
  domain: lakes
  kind: lac
  level: 5
  child: Lac d'Afrique où se baignent des troupeaux d'hippopotames.
  text: Lac du rift occidental, bordé par les parcs des Virunga et Queen Elizabeth. La Semliki conduit ses eaux au lac Albert.
  area: 2325
  elevation: 912
  countries: [République démocratique du Congo, Ouganda]
  related: [lac Albert]
- headword: lac Kivu
  domain: lakes
  kind: lac
  level: 4
  child: Lac d'Afrique entouré de collines, qui cache du gaz tout au fond.
  text: Lac du rift, bordé par Goma et Bukavu. Ses eaux profondes retiennent du dioxyde de carbone et du méthane, exploité pour produire de l'électricité.
  elevation: 1460
  depth: 480
  countries: [République démocratique du Congo, Rwanda]
  related: [Nyiragongo]
- headword: lac Tana
  domain: lakes
  kind: lac
  level: 5
  child: Lac d'Éthiopie où l'on navigue sur des barques de papyrus.
  text: Le plus grand lac du pays, barré par des coulées de lave, d'où sort le Nil Bleu. Ses îles abritent d'anciens monastères chrétiens.
  area: 3100
  elevation: 1788
  countries: [Éthiopie]
  related: [Nil Bleu]
- headword: lac Volta
  domain: lakes
  kind: lac de barrage
  level: 4
  child: Lac géant du Ghana, créé par un barrage.
  text: L'une des plus vastes retenues du monde, formée par le barrage d'Akosombo, achevé en 1965. Sa création déplaça environ 80 000 personnes.
  area: 8500
  countries: [Ghana]
  related: [Volta]
- headword: lac Nasser
  domain: lakes
  kind: lac de barrage
  level: 4
  child: Immense réserve d'eau du Nil, en plein désert.
  text: Retenue du haut barrage d'Assouan, qui a mis fin aux crues du Nil en Égypte. Sa création imposa de déplacer les Nubiens et les temples d'Abou Simbel.
  area: 5250
  countries: [Égypte, Soudan]
  related: [Nil]
- headword: lac Kariba
  domain: lakes
  kind: lac de barrage
  level: 5
  child: Immense lac d'Afrique, au bord duquel viennent boire les éléphants.
  text: La plus grande retenue artificielle du monde par le volume, créée sur le Zambèze à la fin des années 1950. Deux pays dépendent de son électricité.
  area: 5500
  countries: [Zambie, Zimbabwe]
  related: [Zambèze]
- headword: lac Assal
  domain: lakes
  kind: lac salé
  level: 4
  child: Lac entouré d'une plage de sel toute blanche.
  text: Point le plus bas d'Afrique, dans le rift de l'Afar. Alimenté par des infiltrations marines, il est environ dix fois plus salé que l'océan.
  area: 54
  elevation: -155
  countries: [Djibouti]
  related: [golfe de Tadjourah]
- headword: lac Natron
  domain: lakes
  kind: lac salé
  level: 5
  child: Lac rouge d'Afrique, où naissent des milliers de petits flamants.
  text: Lac très alcalin du rift, coloré par des micro-organismes. Ses eaux caustiques protègent des prédateurs le principal site de ponte des flamants nains.
  elevation: 600
  countries: [Tanzanie]
  related: [Ol Doinyo Lengaï]
- headword: lac Nakuru
  domain: lakes
  kind: lac salé
  level: 5
  child: Lac du Kenya, célèbre pour ses oiseaux roses.
  text: Lac alcalin du rift, dont le parc national protège des rhinocéros. La montée de ses eaux depuis 2010 a éloigné une partie de ses flamants.
  elevation: 1755
  countries: [Kenya]
- headword: lac Rose
  domain: lakes
  kind: lac salé
  level: 4
  child: Petit lac du Sénégal qui prend parfois la couleur d'un bonbon.
  text: Lagune très salée proche de Dakar, teintée par une algue microscopique. On y récolte le sel à la main ; le rallye Paris-Dakar s'y achevait.
  area: 3
  countries: [Sénégal]
  otherNames: [lac Retba]
- headword: lac Nyos
  domain: lakes
  kind: lac de cratère
  level: 5
  child: Petit lac de volcan, d'où s'est échappé un jour un gaz dangereux.
  text: En août 1986, il libéra brutalement un nuage de dioxyde de carbone qui asphyxia plus de 1 700 personnes. Des tuyaux le dégazent depuis 2001.
  depth: 208
  countries: [Cameroun]
- headword: lac Moero
  domain: lakes
  kind: lac
  level: 6
  child: Lac d'Afrique où travaillent beaucoup de pêcheurs.
  text: Lac frontalier peu profond du haut bassin du Congo, alimenté par la Luapula. Son poisson approvisionne les villes minières du Katanga et de Zambie.
  area: 5100
  countries: [Zambie, République démocratique du Congo]
  related: [Congo#fleuve]
  otherNames: [lac Mweru]
- headword: lac Nokoué
  domain: lakes
  kind: lagune
  level: 6
  child: Lac du Bénin où un village entier est bâti sur des poteaux.
  text: Lagune qui borde Cotonou, alimentée par l'Ouémé. Elle porte la cité sur pilotis de Ganvié, fondée par des populations fuyant les razzias esclavagistes.
  area: 150
  countries: [Bénin]
  related: [lagune]
- headword: lagune Ébrié
  domain: lakes
  kind: lagune
  level: 5
  child: Longue étendue d'eau calme, autour de laquelle est bâtie Abidjan.
  text: Allongée derrière un cordon de sable, elle est reliée à l'océan depuis 1950 par le canal de Vridi, qui en a fait un grand port.
  area: 560
  countries: [Côte d'Ivoire]
  related: [golfe de Guinée]
- headword: lac Alaotra
  domain: lakes
  kind: lac
  level: 6
  child: Le plus grand lac de Madagascar, entouré de rizières.
  text: Lac peu profond, au centre du principal grenier à riz de l'île. Il s'envase avec l'érosion ; ses roselières abritent un lémurien endémique.
  countries: [Madagascar]
- headword: lacs d'Ounianga
  domain: lakes
  kind: ensemble de lacs
  level: 6
  child: Lacs bordés de palmiers, en plein milieu du Sahara.
  text: Dix-huit lacs, doux ou salés, du nord du Tchad. Ils subsistent presque sans pluie grâce à une nappe d'eau fossile.
  countries: [Tchad]
  related: [Sahara, Ennedi]
- headword: lac Balkhach
  domain: lakes
  kind: lac
  level: 4
  child: Long lac d'Asie, à moitié doux et à moitié salé.
  text: Lac sans émissaire, en forme de croissant. Sa partie ouest, alimentée par l'Ili, est douce, tandis que l'est, au-delà d'un détroit, est saumâtre.
  area: 16400
  elevation: 341
  depth: 26
  countries: [Kazakhstan]
  related: [Ili]
- headword: Yssyk-Koul
  domain: lakes
  kind: lac
  level: 5
  child: Grand lac entouré de montagnes blanches, qui ne gèle pas.
  text: Lac légèrement salé du Tian Shan, l'un des plus vastes et des plus profonds lacs de montagne. Son nom signifie lac chaud en kirghize.
  area: 6236
  elevation: 1607
  depth: 668
  countries: [Kirghizistan]
  related: [Tian Shan]
  otherNames: [Issyk-Koul]
- headword: lac de Van
  domain: lakes
  kind: lac salé
  level: 5
  child: Le plus grand lac de Turquie, dont l'eau glisse comme du savon.
  text: Lac sans émissaire d'Anatolie orientale, riche en carbonate de soude. L'île d'Akdamar y porte une église arménienne du Xe siècle.
  area: 3700
  elevation: 1645
  depth: 450
  countries: [Turquie]
- headword: lac d'Ourmia
  domain: lakes
  kind: lac salé
  level: 5
  child: Lac salé d'Iran qui a perdu presque toute son eau.
  text: Autrefois le plus grand lac du Moyen-Orient. Barrages, irrigation et sécheresses l'ont en grande partie changé en plaine de sel depuis les années 1990.
  elevation: 1270
  countries: [Iran]
  related: [mer d'Aral]
- headword: lac Sevan
  domain: lakes
  kind: lac
  level: 5
  child: Grand lac bleu perché dans les montagnes d'Arménie.
  text: Principale réserve d'eau douce du Caucase. Les prélèvements de l'époque soviétique, pour l'irrigation et l'électricité, ont abaissé son niveau de près de vingt mètres.
  area: 1250
  elevation: 1900
  countries: [Arménie]
- headword: lac de Tibériade
  domain: lakes
  kind: lac
  level: 4
  child: Lac du Proche-Orient dont parlent beaucoup d'histoires de la Bible.
  text: Le lac d'eau douce le plus bas du monde, traversé par le Jourdain, au pied du Golan. Les Évangiles situent sur ses rives la prédication de Jésus.
  area: 166
  elevation: -212
  depth: 43
  countries: [Israël]
  related: [Jourdain]
  otherNames: [mer de Galilée, Kinneret]
- headword: Tonlé Sap
  domain: lakes
  kind: lac
  level: 4
  child: Lac du Cambodge où les maisons flottent sur l'eau.
  text: Le plus grand lac d'Asie du Sud-Est, extrêmement poissonneux. À la mousson, la crue du Mékong inverse le cours de son émissaire et multiplie sa surface.
  countries: [Cambodge]
  related: [Mékong]
- headword: lac Inle
  domain: lakes
  kind: lac
  level: 5
  child: Lac de Birmanie où les pêcheurs rament avec une jambe.
  text: Lac peu profond du plateau Shan. Les Inthas y habitent des villages sur pilotis et cultivent des tomates sur des jardins flottants.
  elevation: 880
  countries: [Birmanie]
- headword: lac Toba
  domain: lakes
  kind: lac de cratère
  level: 5
  child: Lac géant dans un ancien volcan, avec une grande île au milieu.
  text: Le plus grand lac volcanique du monde, à Sumatra. Sa caldeira résulte d'une éruption colossale survenue il y a environ 74 000 ans.
  area: 1130
  elevation: 905
  depth: 505
  countries: [Indonésie]
  related: [Sumatra]
- headword: lac Qinghai
  domain: lakes
  kind: lac salé
  level: 5
  child: Le plus grand lac de Chine, entouré de prairies où broutent des yacks.
  text: Lac sans émissaire du nord-est du plateau tibétain, sacré pour les Tibétains et les Mongols. Il est une étape majeure pour les oiseaux migrateurs.
  area: 4500
  elevation: 3200
  countries: [Chine]
  related: [plateau du Tibet]
  otherNames: [Kokonor]
- headword: lac Poyang
  domain: lakes
  kind: lac
  level: 5
  child: Lac de Chine qui gonfle en été et rétrécit en hiver.
  text: Le plus grand lac d'eau douce chinois en hautes eaux, déversoir naturel du Yangzi Jiang. Presque toutes les grues de Sibérie y hivernent.
  countries: [Chine]
  related: [Yangzi Jiang]
- headword: lac Dongting
  domain: lakes
  kind: lac
  level: 6
  child: Grand lac de Chine, au pays des courses de bateaux-dragons.
  text: Bassin d'expansion des crues du Yangzi Jiang, réduit par l'envasement et les polders. Le Hubei et le Hunan sont, par leur nom, au nord et au sud du lac.
  countries: [Chine]
  related: [Yangzi Jiang]
- headword: lac Tai
  domain: lakes
  kind: lac
  level: 6
  child: Grand lac de Chine, d'où viennent des pierres trouées pour les jardins.
  text: Lac très peu profond du delta du Yangzi Jiang, bordé par Suzhou et Wuxi. Les rejets urbains et agricoles y provoquent des proliférations d'algues.
  area: 2300
  countries: [Chine]
  related: [Yangzi Jiang]
  otherNames: [Taihu]
- headword: lac de l'Ouest
  domain: lakes
  kind: lac
  level: 5
  child: Lac de Chine bordé de saules, de pagodes et de petits ponts.
  text: Plan d'eau de Hangzhou, aménagé de digues et d'îles depuis plus de mille ans. Son paysage a servi de modèle aux jardins d'Asie orientale.
  area: 6.4
  countries: [Chine]
  otherNames: [Xihu]
- headword: lac Manasarovar
  domain: lakes
  kind: lac
  level: 6
  child: Lac sacré du Tibet, très haut dans la montagne.
  text: Lac d'eau douce situé au pied du mont Kailash. Les pèlerins hindous et bouddhistes en font le tour pour se purifier.
  area: 410
  elevation: 4590
  countries: [Chine]
  related: [mont Kailash]
- headword: lac Biwa
  domain: lakes
  kind: lac
  level: 5
  child: Le plus grand lac du Japon, qui a la forme d'un instrument de musique.
  text: Lac tectonique très ancien, proche de Kyoto, riche en espèces endémiques. Il fournit l'eau potable d'une grande partie du Kansai.
  area: 670
  elevation: 85
  depth: 104
  countries: [Japon]
  related: [Honshu]
- headword: lac Khövsgöl
  domain: lakes
  kind: lac
  level: 6
  child: Lac très pur de Mongolie, que l'on traverse en traîneau l'hiver.
  text: Principale réserve d'eau douce du pays, près de la frontière russe. Il appartient au même système de rift que le Baïkal, où aboutissent ses eaux.
  area: 2760
  elevation: 1645
  countries: [Mongolie]
  related: [lac Baïkal]
- headword: lac Dal
  domain: lakes
  kind: lac
  level: 6
  child: Lac de montagne où l'on dort dans des maisons-bateaux.
  text: Lac de Srinagar, bordé de jardins moghols et couvert de potagers flottants. Il se trouve dans la partie du Cachemire administrée par l'Inde et revendiquée par le Pakistan.
  elevation: 1583
  countries: [Inde]
  related: [Inde, Pakistan]
- headword: lac Tuz
  domain: lakes
  kind: lac salé
  level: 6
  child: Lac de Turquie qui devient une plaine de sel en été.
  text: Nappe très peu profonde du plateau anatolien, au sud d'Ankara. Elle fournit une grande part du sel turc et accueille une colonie de flamants roses.
  elevation: 905
  countries: [Turquie]
  related: [plateau anatolien]
- headword: lac Eyre
  domain: lakes
  kind: lac salé
  level: 4
  child: Immense lac d'Australie, presque toujours sans eau.
  text: Cuvette de sel qui contient le point le plus bas du pays. Lors de rares crues venues du Queensland, elle se remplit et attire des nuées de pélicans.
  area: 9500
  elevation: -15
  countries: [Australie]
  related: [désert de Simpson]
  otherNames: [Kati Thanda]
- headword: lac Hillier
  domain: lakes
  kind: lac salé
  level: 6
  child: Petit lac d'Australie connu pour sa couleur de bonbon rose.
  text: Lac très salé d'une île de l'archipel de la Recherche. Sa teinte, due à des micro-organismes, peut s'effacer lorsque de fortes pluies le diluent.
  countries: [Australie]
- headword: lac Taupo
  domain: lakes
  kind: lac de cratère
  level: 5
  child: Le plus grand lac de Nouvelle-Zélande, posé sur un volcan.
  text: Au centre de l'île du Nord, il occupe une caldeira formée il y a environ 25 000 ans par une éruption géante. Le Waikato en sort.
  area: 616
  elevation: 356
  countries: [Nouvelle-Zélande]
  related: [Waikato]
- headword: lac Wakatipu
  domain: lakes
  kind: lac
  level: 6
  child: Lac de Nouvelle-Zélande en forme d'éclair.
  text: Lac glaciaire de l'île du Sud, bordé par la station de Queenstown. Son niveau oscille régulièrement, ce qu'une légende maorie attribue au cœur d'un géant.
  area: 291
  elevation: 310
  countries: [Nouvelle-Zélande]
  related: [Alpes du Sud#nouvelle-zelande]
- headword: lac Vostok
  domain: lakes
  kind: lac sous-glaciaire
  level: 5
  child: Lac caché dans le noir, sous la glace de l'Antarctique.
  text: Le plus grand lac sous-glaciaire connu, isolé depuis des millions d'années sous près de quatre kilomètres de glace. Un forage russe l'a atteint en 2012.
  length: 250
  countries: [Antarctique]
