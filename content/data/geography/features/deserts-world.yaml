- headword: Sahel
  domain: deserts
  kind: région semi-aride
  level: 3
  child: Longue bande de terres sèches, juste au sud du Sahara.
  text: Zone de transition entre désert et savane, de l'Atlantique à la mer Rouge. Éleveurs et cultivateurs y dépendent d'une saison des pluies courte et irrégulière.
  countries: [Sénégal, Mauritanie, Mali, Burkina Faso, Niger, Nigeria, Tchad, Soudan, Érythrée]
  related: [Sahara]
- headword: Grand Erg oriental
  domain: deserts
  kind: erg
  level: 4
  child: Immense mer de dunes, entre l'Algérie et la Tunisie.
  text: L'un des plus vastes massifs dunaires du Sahara. Les oasis du Souf et le gisement pétrolier de Hassi Messaoud se trouvent sur ses marges.
  countries: [Algérie, Tunisie]
  related: [Sahara, erg]
- headword: Grand Erg occidental
  domain: deserts
  kind: erg
  level: 4
  child: Mer de sable d'Algérie, entourée d'un collier d'oasis.
  text: Massif de dunes inhabité, au sud de l'Atlas saharien. Les palmeraies de la Saoura et du Gourara, comme Taghit et Timimoun, le bordent.
  countries: [Algérie]
  related: [Sahara, erg]
- headword: erg Chebbi
  domain: deserts
  kind: erg
  level: 5
  child: Hautes dunes orange du Maroc, où l'on se promène à dos de dromadaire.
  text: Petit massif dunaire du Tafilalet, près de Merzouga. Ses dunes, hautes d'environ 150 mètres et faciles d'accès, en font un grand site du tourisme saharien.
  countries: [Maroc]
  related: [Sahara]
- headword: erg Chech
  domain: deserts
  kind: erg
  level: 6
  child: Très longues rangées de dunes, où presque personne ne passe.
  text: Ensemble de cordons parallèles de l'ouest du Sahara, séparés par des couloirs caillouteux. Presque sans puits, il compte parmi les régions les plus vides du désert.
  countries: [Algérie, Mali]
  related: [Sahara]
- headword: erg de Bilma
  domain: deserts
  kind: erg
  level: 6
  child: Dunes du Niger que traversent des caravanes chargées de sel.
  text: Massif de sable du sud-est du Ténéré. Les caravanes touarègues le franchissent pour échanger du mil contre le sel et les dattes des oasis du Kaouar.
  countries: [Niger, Tchad]
  related: [Ténéré]
- headword: erg d'Oubari
  domain: deserts
  kind: erg
  level: 6
  child: Dunes de Libye entre lesquelles se cachent de petits lacs.
  text: Mer de sable du Fezzan. La nappe souterraine y affleure en lacs très salés, bordés de palmiers, dont plusieurs se sont asséchés.
  countries: [Libye]
  related: [Sahara]
- headword: erg de Mourzouk
  domain: deserts
  kind: erg
  level: 6
  child: Immense rond de sable, dans le sud de la Libye.
  text: Massif de hautes dunes occupant une cuvette du Fezzan. Le plateau du Messak, qui le borde, porte de nombreuses gravures préhistoriques.
  countries: [Libye]
  related: [Sahara]
- headword: Tanezrouft
  domain: deserts
  kind: reg
  level: 5
  child: Plaine de cailloux du Sahara, que l'on appelle le pays de la soif.
  text: Étendue plate et hyperaride à l'ouest du Hoggar, presque sans eau ni végétation. Une piste transsaharienne la traverse de Reggane vers Gao.
  countries: [Algérie, Mali]
  related: [Sahara, reg]
- headword: Grande Mer de sable
  domain: deserts
  kind: erg
  level: 5
  child: Océan de dunes, entre l'Égypte et la Libye.
  text: Massif de longs cordons dunaires au sud de l'oasis de Siwa. On y trouve un verre naturel jaune, utilisé dans un bijou de Toutânkhamon.
  area: 72000
  countries: [Égypte, Libye]
  related: [désert Libyque]
- headword: désert Blanc
  domain: deserts
  kind: désert
  level: 5
  child: Désert d'Égypte où des rochers de craie ressemblent à des champignons.
  text: Secteur proche de l'oasis de Farafra, protégé par un parc national. Le vent chargé de sable y a sculpté les dépôts d'une ancienne mer.
  countries: [Égypte]
  related: [désert Libyque]
- headword: désert Arabique
  domain: deserts
  kind: désert
  level: 5
  child: Désert de montagnes, entre le Nil et la mer Rouge.
  text: Partie orientale du Sahara égyptien, entaillée d'oueds, à ne pas confondre avec le désert d'Arabie. Pharaons et Romains y exploitaient l'or et les pierres dures.
  countries: [Égypte]
  related: [Sahara, mer Rouge]
  otherNames: [désert Oriental]
- headword: désert de Nubie
  domain: deserts
  kind: désert
  level: 5
  child: Désert de pierres et de sable, dans le nord du Soudan.
  text: Plateau aride compris entre la grande boucle du Nil et les monts de la mer Rouge. Son or, recherché dès l'époque pharaonique, attire toujours les prospecteurs.
  countries: [Soudan, Égypte]
  related: [Sahara, Nil]
- headword: désert de Bayouda
  domain: deserts
  kind: désert
  level: 6
  child: Désert du Soudan que le Nil entoure d'une grande boucle.
  text: Étendue rocheuse semée de cônes volcaniques, au nord de Khartoum. Une piste antique la traversait entre Napata et Méroé, capitales du royaume de Koush.
  countries: [Soudan]
  related: [Nil]
- headword: dépression du Bodélé
  domain: deserts
  kind: dépression aride
  level: 6
  child: Creux du Sahara d'où le vent emporte d'énormes nuages de poussière.
  text: Fond asséché d'un lac Tchad autrefois immense, couvert de restes de diatomées. C'est la plus forte source de poussières atmosphériques du globe.
  countries: [Tchad]
  related: [lac Tchad]
- headword: dépression de Qattara
  domain: deserts
  kind: dépression aride
  level: 6
  child: Grand creux du désert égyptien, plus bas que la mer.
  text: Cuvette de marais salés qui descend à 133 mètres sous le niveau marin. Infranchissable par les chars, elle bornait le champ de bataille d'El-Alamein.
  area: 19500
  countries: [Égypte]
  related: [désert Libyque]
- headword: désert du Djourab
  domain: deserts
  kind: désert
  level: 6
  child: Désert du Tchad où l'on a trouvé un très vieux crâne.
  text: Région de dunes où le vent dégage d'anciens sédiments lacustres. Le fossile de Toumaï, daté d'environ sept millions d'années, y fut découvert en 2001.
  countries: [Tchad]
  related: [Sahara]
- headword: Tadrart Acacus
  domain: deserts
  kind: massif désertique
  level: 6
  child: Montagnes du désert de Libye, aux rochers couverts de dessins.
  text: Relief de grès découpé en arches et envahi de dunes, près de Ghat. Ses peintures rupestres, inscrites au patrimoine mondial, couvrent plusieurs millénaires.
  countries: [Libye]
  related: [tassili n'Ajjer]
  otherNames: [Akakus]
- headword: Adrar mauritanien
  domain: deserts
  kind: plateau désertique
  level: 5
  child: Désert de falaises et de dunes, avec de vieilles villes de caravanes.
  text: Plateau de grès entaillé de palmeraies, qui porte Chinguetti et Ouadane. On y voit la structure circulaire de Richat, surnommée l'œil de l'Afrique.
  countries: [Mauritanie]
  related: [Sahara]
- headword: Tademaït
  domain: deserts
  kind: plateau désertique
  level: 6
  child: Immense table de cailloux noirs, au milieu du Sahara algérien.
  text: Hamada presque nue, entre El Menia et In Salah. À son pied, des galeries appelées foggaras captent l'eau des oasis du Touat et du Tidikelt.
  countries: [Algérie]
  related: [Sahara]
- headword: chott el-Jérid
  domain: deserts
  kind: désert de sel
  level: 4
  child: Grande plaine de sel de Tunisie, où l'on voit des mirages.
  text: Vaste dépression salée entre Tozeur et Kébili, couverte d'une mince nappe d'eau après les pluies d'hiver. Une route sur digue la traverse.
  area: 5000
  countries: [Tunisie]
  related: [Sahara]
  otherNames: [chott el-Djérid]
- headword: désert Danakil
  domain: deserts
  kind: désert
  level: 5
  child: Désert brûlant d'Afrique, avec des sources jaunes et vertes.
  text: Région volcanique en partie sous le niveau de la mer, parmi les plus chaudes du globe. Les Afars y extraient le sel près des sources acides de Dallol.
  countries: [Éthiopie, Érythrée, Djibouti]
  related: [Erta Ale]
- headword: Ogaden
  domain: deserts
  kind: région semi-aride
  level: 5
  child: Plateau sec d'Éthiopie, où des bergers conduisent leurs dromadaires.
  text: Région de brousse de l'est éthiopien, peuplée surtout de Somalis et exposée aux sécheresses. La Somalie tenta de la conquérir en 1977-1978.
  countries: [Éthiopie]
  related: [Somalie]
- headword: désert de Chalbi
  domain: deserts
  kind: désert
  level: 6
  child: Désert tout plat du Kenya, couvert de boue sèche et de sel.
  text: Fond d'un ancien lac, à l'est du Turkana, parfois inondé après les pluies. Les éleveurs gabras abreuvent leurs dromadaires aux sources de sa bordure.
  countries: [Kenya]
  related: [lac Turkana]
- headword: Grand Bara
  domain: deserts
  kind: plaine désertique
  level: 6
  child: Plaine de Djibouti si plate qu'on y roule en char à voile.
  text: Étendue d'argile craquelée du sud du pays, fond d'un lac asséché. Les rares pluies la changent brièvement en nappe d'eau.
  countries: [Djibouti]
- headword: Karoo
  domain: deserts
  kind: région semi-aride
  level: 5
  child: Grandes terres sèches d'Afrique du Sud, où l'on élève des moutons.
  text: Plateaux de buissons ras dominés par des buttes tabulaires. Leurs roches sont riches en fossiles, et leur partie occidentale en plantes grasses endémiques.
  countries: [Afrique du Sud]
  related: [Kalahari]
- headword: Namaqualand
  domain: deserts
  kind: région aride
  level: 6
  child: Pays très sec qui se couvre de fleurs après la pluie.
  text: Région côtière traversée par le bas Orange, pays des Namas. Les pluies d'hiver y déclenchent, en août et septembre, des floraisons spectaculaires.
  countries: [Afrique du Sud, Namibie]
  related: [Karoo]
- headword: pan d'Etosha
  domain: deserts
  kind: désert de sel
  level: 5
  child: Grande plaine blanche de Namibie, entourée de zèbres et d'éléphants.
  text: Fond salé d'un ancien lac, inondé en partie à la saison des pluies. Les points d'eau de sa bordure concentrent la faune d'un grand parc national.
  area: 4800
  countries: [Namibie]
  related: [Kalahari]
- headword: pans de Makgadikgadi
  domain: deserts
  kind: désert de sel
  level: 6
  child: Immenses plaines de sel, avec des îles de rochers et de baobabs.
  text: Cuvettes salées du nord du Kalahari, restes d'un lac géant. Les pluies y attirent des flamants et une grande migration de zèbres.
  countries: [Botswana]
  related: [Kalahari]
- headword: Sossusvlei
  domain: deserts
  kind: cuvette désertique
  level: 5
  child: Creux d'argile blanche, entouré de dunes rouges géantes.
  text: Bassin où se perd la rivière temporaire Tsauchab, entre des dunes qui dépassent 300 mètres. Tout près, Deadvlei conserve des acacias morts depuis des siècles.
  countries: [Namibie]
  related: [désert du Namib]
- headword: désert de Judée
  domain: deserts
  kind: désert
  level: 4
  child: Petit désert de collines, qui descend vers la mer Morte.
  text: Versant aride à l'est de Jérusalem, partagé entre Israël et la Cisjordanie occupée. Il abrite la forteresse de Massada et les grottes de Qumrân.
  countries: [Israël, Palestine]
  related: [mer Morte]
- headword: Wadi Rum
  domain: deserts
  kind: vallée désertique
  level: 4
  child: Désert de sable rouge, qui ressemble à la planète Mars.
  text: Ensemble de vallées dominées par des massifs de grès, dans le sud jordanien. Pays bédouin associé à Lawrence d'Arabie, il sert de décor à de nombreux films.
  area: 740
  countries: [Jordanie]
  related: [désert d'Arabie]
- headword: Néfoud
  domain: deserts
  kind: erg
  level: 5
  child: Désert de grandes dunes rougeâtres, dans le nord de l'Arabie.
  text: Mer de sable balayée par des vents violents, au nord de Haïl. D'anciens lacs, comme celui de Jubbah, y ont laissé fossiles et traces d'occupation humaine.
  countries: [Arabie saoudite]
  related: [désert d'Arabie]
  otherNames: [Nefud]
- headword: Dahna
  domain: deserts
  kind: erg
  level: 6
  child: Long ruban de sable rouge, qui relie deux déserts d'Arabie.
  text: Étroit arc de dunes de plus de mille kilomètres, tendu entre le Néfoud et le Rub al-Khali. Il sépare le Nedjd des plaines pétrolières de l'est.
  countries: [Arabie saoudite]
  related: [Néfoud, Rub al-Khali]
- headword: sables de Wahiba
  domain: deserts
  kind: erg
  level: 6
  child: Désert d'Oman dont les dunes arrivent jusqu'à la mer.
  text: Champ de longs cordons dunaires orientés du nord au sud, façonnés par les vents de mousson. Des Bédouins y élèvent chèvres et dromadaires.
  area: 12500
  countries: [Oman]
  related: [mer d'Arabie]
  otherNames: [sables de Sharqiya]
- headword: Dasht-e Kavir
  domain: deserts
  kind: désert
  level: 5
  child: Grand désert d'Iran, où une croûte de sel cache de la boue.
  text: Vaste cuvette du nord du plateau iranien, au sud-est de Téhéran. Ses marais salés, dangereux à traverser, rejettent routes et oasis sur ses bords.
  area: 77000
  countries: [Iran]
  related: [plateau iranien]
  otherNames: [Grand Désert salé]
- headword: Dasht-e Lut
  domain: deserts
  kind: désert
  level: 5
  child: Désert d'Iran où le sol devient brûlant comme un four.
  text: Les satellites y ont mesuré des températures au sol dépassant 70 °C. Le vent y a taillé d'immenses crêtes parallèles, les kalouts.
  area: 52000
  countries: [Iran]
  related: [plateau iranien]
  otherNames: [désert de Lout]
- headword: Kyzylkoum
  domain: deserts
  kind: désert
  level: 5
  child: Désert d'Asie dont le nom veut dire « sable rouge ».
  text: Plaine aride comprise entre l'Amou-Daria et le Syr-Daria, parcourue par les troupeaux. On y extrait du gaz, de l'uranium et l'or de Mourountaou.
  area: 300000
  countries: [Ouzbékistan, Kazakhstan, Turkménistan]
  related: [Karakoum]
- headword: Aralkoum
  domain: deserts
  kind: désert
  level: 5
  child: Désert tout neuf, où des bateaux rouillent sur le sable.
  text: Il est apparu depuis les années 1960 sur le fond asséché de la mer d'Aral. Le vent y soulève des poussières chargées de sel et de pesticides.
  countries: [Ouzbékistan, Kazakhstan]
  related: [mer d'Aral]
- headword: plateau d'Oust-Ourt
  domain: deserts
  kind: plateau désertique
  level: 6
  child: Désert tout plat d'Asie, bordé de falaises blanches.
  text: Table calcaire et argileuse entre Caspienne et mer d'Aral, torride en été et glaciale en hiver. Des antilopes saïgas y migrent.
  area: 200000
  countries: [Kazakhstan, Ouzbékistan, Turkménistan]
  related: [mer d'Aral]
  otherNames: [Oustiourt]
- headword: désert du Registan
  domain: deserts
  kind: désert
  level: 6
  child: Désert de sable rouge, dans le sud de l'Afghanistan.
  text: Plateau dunaire des provinces de Kandahar et du Helmand, parcouru par des nomades baloutches et pachtounes. Ses sables gagnent sur les terres cultivées voisines.
  countries: [Afghanistan]
  related: [Helmand]
- headword: Cholistan
  domain: deserts
  kind: désert
  level: 6
  child: Désert du Pakistan, où se dresse une énorme forteresse de briques.
  text: Prolongement du Thar au sud du Pendjab, gardé par le fort de Derawar. Un lit de rivière asséché y est jalonné de sites de la civilisation de l'Indus.
  area: 26000
  countries: [Pakistan]
  related: [désert du Thar]
- headword: Rann de Kutch
  domain: deserts
  kind: désert de sel
  level: 5
  child: Plaine de sel de l'Inde, que l'eau recouvre à la saison des pluies.
  text: Ancien golfe du Gujarat, tour à tour marais et croûte blanche. Il abrite des colonies de flamants et les derniers ânes sauvages de l'Inde.
  countries: [Inde, Pakistan]
  related: [désert du Thar]
- headword: désert de Badain Jaran
  domain: deserts
  kind: désert
  level: 6
  child: Désert de Chine, avec de petits lacs entre des dunes géantes.
  text: Situé en Mongolie-Intérieure, il porte des dunes fixes dépassant 400 mètres. Des eaux souterraines y entretiennent plus de cent lacs.
  area: 49000
  countries: [Chine]
  related: [désert de Gobi]
- headword: désert d'Ordos
  domain: deserts
  kind: désert
  level: 6
  child: Pays de sable que le fleuve Jaune entoure d'une grande boucle.
  text: Plateau de dunes et de steppes, au nord de la Grande Muraille. Très riche en charbon, il fait l'objet de vastes plantations contre l'ensablement.
  countries: [Chine]
  related: [fleuve Jaune]
- headword: désert de Tengger
  domain: deserts
  kind: désert
  level: 6
  child: Désert de Chine où l'on retient le sable avec des carrés de paille.
  text: Étendue de dunes mobiles du sud de l'Alashan, qui atteint le fleuve Jaune. On y a mis au point des techniques de fixation pour protéger le chemin de fer.
  countries: [Chine]
  related: [désert de Gobi]
- headword: Lob Nor
  domain: deserts
  kind: désert de sel
  level: 6
  child: Ancien lac de Chine, dont la trace ressemble à une oreille géante.
  text: Cuvette asséchée du Xinjiang, où finissait le Tarim. Sa région servit aux essais nucléaires chinois de 1964 à 1996 ; on y extrait de la potasse.
  countries: [Chine]
  related: [Tarim]
  otherNames: [Lop Nor]
- headword: désert du Grand Bassin
  domain: deserts
  kind: désert
  level: 5
  child: Désert de l'Ouest américain, couvert de buissons gris et froid en hiver.
  text: Le plus vaste désert des États-Unis, centré sur le Nevada. À l'abri de la sierra Nevada, chaînons et cuvettes sans écoulement vers la mer y alternent.
  countries: [États-Unis]
  related: [Grand Lac Salé]
- headword: Monument Valley
  domain: deserts
  kind: site désertique
  level: 3
  child: Désert aux grandes tours de pierre rouge, que l'on voit dans les westerns.
  text: Plaine semée de buttes de grès, entre Arizona et Utah, sur le territoire de la nation navajo. Les films de John Ford l'ont rendue célèbre.
  countries: [États-Unis]
  related: [plateau du Colorado]
- headword: désert Peint
  domain: deserts
  kind: désert
  level: 6
  child: Désert d'Amérique dont les collines sont rayées de rose et de violet.
  text: Étendue de ravines du nord de l'Arizona, aux argiles colorées par le fer et le manganèse. On y trouve des troncs pétrifiés datant du Trias.
  countries: [États-Unis]
  related: [plateau du Colorado]
  otherNames: [Painted Desert]
- headword: White Sands
  domain: deserts
  kind: champ de dunes
  level: 5
  child: Désert dont les dunes sont blanches comme la neige.
  text: Le plus grand champ de dunes de gypse du monde, au Nouveau-Mexique. Son parc national conserve des empreintes de pas humains de la dernière glaciation.
  area: 710
  countries: [États-Unis]
  related: [désert de Chihuahua]
- headword: plaine de sel de Bonneville
  domain: deserts
  kind: désert de sel
  level: 6
  child: Plaine blanche si lisse que des voitures y battent des records de vitesse.
  text: Croûte de sel de l'ouest de l'Utah, laissée par un immense lac de l'époque glaciaire. Elle sert de piste automobile depuis 1914.
  countries: [États-Unis]
  related: [Grand Lac Salé]
  otherNames: [Bonneville Salt Flats]
- headword: désert de Black Rock
  domain: deserts
  kind: désert
  level: 6
  child: Désert de boue séchée, où une ville de fête apparaît chaque été.
  text: Fond parfaitement plat d'un ancien lac, dans le nord-ouest du Nevada. Il accueille le festival Burning Man ; une voiture y franchit le mur du son en 1997.
  countries: [États-Unis]
  related: [désert du Grand Bassin]
- headword: désert de Patagonie
  domain: deserts
  kind: désert froid
  level: 4
  child: Grandes plaines sèches et froides, où le vent souffle sans arrêt.
  text: Plateaux de steppe caillouteuse du sud de l'Argentine, privés de pluie par la barrière des Andes. Guanacos et moutons y paissent une herbe rare.
  area: 670000
  countries: [Argentine, Chili]
  related: [cordillère des Andes]
- headword: désert de Sechura
  domain: deserts
  kind: désert
  level: 6
  child: Désert du Pérou, au bord de l'océan Pacifique.
  text: Plaine côtière du nord du pays, asséchée par le courant froid de Humboldt. Lors des épisodes El Niño, des pluies diluviennes y forment des lacs temporaires.
  countries: [Pérou]
  related: [désert d'Atacama]
- headword: désert de Nazca
  domain: deserts
  kind: désert
  level: 4
  child: Désert du Pérou où d'immenses animaux sont dessinés sur le sol.
  text: Plateau caillouteux de la côte sud, où il ne pleut presque jamais. L'aridité y a conservé des géoglyphes tracés il y a environ deux mille ans.
  countries: [Pérou]
  related: [désert d'Atacama]
- headword: salar d'Atacama
  domain: deserts
  kind: désert de sel
  level: 5
  child: Grande croûte de sel du Chili, entourée de volcans.
  text: Le plus vaste salar du pays, dont les lagunes abritent des flamants. Ses saumures sont l'une des premières sources mondiales de lithium.
  area: 3000
  countries: [Chili]
  related: [désert d'Atacama, salar d'Uyuni]
- headword: désert de la Guajira
  domain: deserts
  kind: désert
  level: 6
  child: Désert de cactus, au bord de la mer des Caraïbes.
  text: Péninsule aride balayée par les alizés, à l'extrême nord de l'Amérique du Sud. Territoire des Wayuus, elle produit du sel et manque cruellement d'eau.
  countries: [Colombie, Venezuela]
  related: [mer des Caraïbes]
- headword: Outback
  domain: deserts
  kind: région aride
  level: 3
  child: Immense intérieur de l'Australie, à la terre rouge, où bondissent les kangourous.
  text: Nom donné aux régions sèches et presque vides qui couvrent l'essentiel du pays. Elles comprennent des terres aborigènes, des mines et de gigantesques élevages.
  countries: [Australie]
  related: [Uluru]
- headword: Grand Désert de Sable
  domain: deserts
  kind: désert
  level: 5
  child: Désert du nord-ouest de l'Australie, rayé de longues dunes.
  text: Deuxième désert du pays, entre le Pilbara et le Kimberley. Ses cordons de dunes portent des touffes de spinifex, arrosées par de rares pluies tropicales.
  countries: [Australie]
  related: [Outback]
  otherNames: [Great Sandy Desert]
- headword: désert de Simpson
  domain: deserts
  kind: désert
  level: 5
  child: Désert d'Australie aux dunes rouges, alignées comme des vagues.
  text: Erg du centre du pays, formé de plus de mille dunes parallèles. Il recouvre une partie du Grand Bassin artésien.
  area: 176500
  countries: [Australie]
  related: [lac Eyre]
  otherNames: [Munga-Thirri]
- headword: désert de Gibson
  domain: deserts
  kind: désert
  level: 5
  child: Désert de graviers rouges et d'herbes piquantes, en Australie.
  text: Plateau d'Australie-Occidentale, habité par de petites communautés aborigènes. Il porte le nom d'un membre de l'expédition Giles, qui s'y perdit en 1874.
  area: 156000
  countries: [Australie]
  related: [Grand Désert de Victoria]
- headword: désert des Pinacles
  domain: deserts
  kind: site désertique
  level: 6
  child: Étendue de sable jaune, plantée de milliers de pierres pointues.
  text: Site du parc de Nambung, au nord de Perth. Ses colonnes de calcaire, issues de débris de coquillages, ont été dégagées par le vent.
  countries: [Australie]
- headword: vallées sèches de McMurdo
  domain: deserts
  kind: désert polaire
  level: 5
  child: Coin de l'Antarctique si sec qu'il n'y a presque pas de neige.
  text: La plus grande région libre de glace du continent, desséchée par des vents descendants. Les chercheurs l'étudient comme un analogue de la planète Mars.
  countries: [Antarctique]
  related: [mer de Ross]
