- headword: mont Kenya
  domain: mountains
  kind: volcan
  level: 3
  child: Vieux volcan d'Afrique, avec de la glace tout près de l'équateur.
  text: Deuxième sommet du continent, volcan éteint dont l'érosion a dégagé les aiguilles. Il a donné son nom au pays ; ses glaciers ont presque disparu.
  elevation: 5199
  countries: [Kenya]
  related: [Kilimandjaro]
- headword: Rwenzori
  domain: mountains
  kind: massif
  level: 5
  child: Montagnes d'Afrique cachées dans la brume, où poussent des plantes géantes.
  text: Bloc non volcanique soulevé en bordure du rift, culminant au pic Marguerite. On l'identifie souvent aux monts de la Lune, où Ptolémée plaçait les sources du Nil.
  elevation: 5109
  countries: [Ouganda, République démocratique du Congo]
  related: [Nil]
  otherNames: [Ruwenzori]
- headword: Toubkal
  domain: mountains
  kind: sommet
  level: 4
  child: La plus haute montagne du Maroc, enneigée en hiver.
  text: Point culminant de l'Afrique du Nord, dans le Haut Atlas, au sud de Marrakech. Les randonneurs le gravissent depuis le village d'Imlil.
  elevation: 4167
  countries: [Maroc]
  related: [Haut Atlas]
  otherNames: [djebel Toubkal]
- headword: Haut Atlas
  domain: mountains
  kind: chaîne de montagnes
  level: 4
  child: Grandes montagnes du Maroc, aux villages couleur de terre.
  text: La plus haute chaîne d'Afrique du Nord, barrière entre les plaines atlantiques et le Sahara. Ses vallées berbères sont cultivées en terrasses irriguées.
  elevation: 4167
  countries: [Maroc]
  related: [Atlas, Toubkal]
- headword: Moyen Atlas
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Montagnes du Maroc où des singes vivent dans les cèdres.
  text: Ensemble de plateaux calcaires et de chaînons plissés, au sud de Fès. Bien arrosé, il alimente les principaux fleuves du pays.
  countries: [Maroc]
  related: [Atlas, Sebou]
- headword: Anti-Atlas
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Montagnes sèches du sud du Maroc, aux portes du désert.
  text: Massif de roches très anciennes, étendu de l'Atlantique au Tafilalet. Ses vallées abritent oasis, amandiers et greniers collectifs fortifiés.
  countries: [Maroc]
  related: [Atlas, Drâa]
- headword: Rif
  domain: mountains
  kind: chaîne de montagnes
  level: 4
  child: Montagnes du nord du Maroc, qui tombent dans la Méditerranée.
  text: Arc montagneux humide et densément peuplé, culminant au djebel Tidirhine. Abd el-Krim y combattit l'Espagne, puis la France, de 1921 à 1926.
  elevation: 2450
  countries: [Maroc]
  related: [mer d'Alboran]
- headword: Aurès
  domain: mountains
  kind: massif
  level: 5
  child: Montagnes d'Algérie, avec des palmiers au fond des gorges.
  text: Massif de l'est de l'Atlas saharien, pays des Berbères chaouis, culminant au djebel Chélia. Il fut un foyer de l'insurrection de novembre 1954.
  elevation: 2328
  countries: [Algérie]
  related: [Atlas]
- headword: Djurdjura
  domain: mountains
  kind: massif
  level: 5
  child: Montagne de Kabylie, blanche de neige en hiver.
  text: Chaîne calcaire de l'Atlas tellien, culminant à Lalla Khedidja. Elle domine des crêtes couvertes de villages et abrite cèdres et singes magots.
  elevation: 2308
  countries: [Algérie]
  related: [Atlas]
- headword: Hoggar
  domain: mountains
  kind: massif
  level: 4
  child: Montagnes de roche sombre, en plein milieu du Sahara.
  text: Massif ancien hérissé de pitons volcaniques, culminant au Tahat, sommet de l'Algérie. Ce pays touareg a pour ville principale Tamanrasset.
  elevation: 2908
  countries: [Algérie]
  related: [Sahara]
  otherNames: [Ahaggar]
- headword: tassili n'Ajjer
  domain: mountains
  kind: plateau
  level: 5
  child: Plateau du Sahara dont les rochers portent des dessins de girafes.
  text: Plateau de grès du sud-est algérien, près de Djanet. Ses milliers de peintures et de gravures témoignent d'un Sahara autrefois humide.
  countries: [Algérie]
  related: [Sahara, Hoggar]
- headword: Tibesti
  domain: mountains
  kind: massif volcanique
  level: 5
  child: Les plus hautes montagnes du Sahara, faites de vieux volcans.
  text: Massif du nord du Tchad, habité par les Toubous. Il culmine à l'Emi Koussi, vaste volcan bouclier creusé d'une caldeira.
  countries: [Tchad, Libye]
  related: [Sahara]
- headword: Aïr
  domain: mountains
  kind: massif
  level: 5
  child: Montagnes du désert, au Niger, où se cachent des jardins.
  text: Massif cristallin et volcanique au nord d'Agadez, en bordure du Ténéré. Un peu plus arrosé que ses environs, il fait vivre éleveurs et jardiniers touaregs.
  elevation: 2022
  countries: [Niger]
  related: [Ténéré]
- headword: Ennedi
  domain: mountains
  kind: plateau
  level: 6
  child: Plateau du Sahara où le vent et l'eau ont sculpté des arches.
  text: Massif de grès du nord-est tchadien, riche en peintures rupestres. Ses canyons gardent des mares permanentes, comme la guelta d'Archei.
  countries: [Tchad]
  related: [Sahara]
- headword: Fouta-Djalon
  domain: mountains
  kind: massif
  level: 4
  child: Montagnes vertes de Guinée, pleines de cascades.
  text: Hauts plateaux de grès très arrosés, peuplés surtout de Peuls. La Gambie et le Bafing, branche mère du Sénégal, y prennent leur source.
  countries: [Guinée]
  related: [Sénégal#fleuve, Gambie#fleuve]
- headword: mont Nimba
  domain: mountains
  kind: massif
  level: 6
  child: Montagne d'Afrique où un crapaud met au monde ses petits sans pondre.
  text: Crête riche en minerai de fer, point culminant de la Guinée et de la Côte d'Ivoire. Sa réserve naturelle est menacée par les projets miniers.
  elevation: 1752
  countries: [Guinée, Côte d'Ivoire, Liberia]
- headword: mont Cameroun
  domain: mountains
  kind: volcan
  level: 4
  child: Grand volcan d'Afrique, dressé au bord de l'océan.
  text: Volcan actif dominant le golfe de Guinée, près de Douala. Son pied occidental est l'un des lieux les plus pluvieux du monde.
  elevation: 4045
  countries: [Cameroun]
  related: [golfe de Guinée]
  otherNames: [Fako]
- headword: Adamaoua
  domain: mountains
  kind: plateau
  level: 6
  child: Hautes prairies du Cameroun, où paissent de grands troupeaux de zébus.
  text: Plateau séparant le Sud forestier des savanes du Nord. Ses rivières se partagent entre les bassins du Niger, du Congo, de la Sanaga et du lac Tchad.
  countries: [Cameroun, Nigeria, République centrafricaine]
  related: [Bénoué, Sanaga]
- headword: Nyiragongo
  domain: mountains
  kind: volcan
  level: 4
  child: Volcan d'Afrique célèbre pour son lac de lave rouge.
  text: Volcan des Virunga aux laves exceptionnellement fluides. Ses coulées ont traversé la ville de Goma en 2002 et atteint ses abords en 2021.
  elevation: 3470
  countries: [République démocratique du Congo]
  related: [montagnes des Virunga, lac Kivu]
- headword: montagnes des Virunga
  domain: mountains
  kind: chaîne volcanique
  level: 5
  child: Volcans d'Afrique couverts de forêt, où vivent des gorilles.
  text: Alignement de huit grands volcans au nord du lac Kivu, culminant au Karisimbi. Trois parcs nationaux y protègent le gorille de montagne.
  elevation: 4507
  countries: [République démocratique du Congo, Rwanda, Ouganda]
  related: [Nyiragongo]
- headword: plateaux d'Éthiopie
  domain: mountains
  kind: hauts plateaux
  level: 4
  child: Hautes terres fraîches d'Afrique, d'où vient le café.
  text: Le plus vaste ensemble de hautes terres du continent, fait de basaltes et fendu par le rift. Densément cultivé, il donne naissance au Nil Bleu.
  elevation: 4550
  countries: [Éthiopie, Érythrée]
  related: [Nil Bleu, Ras Dashan]
- headword: Ras Dashan
  domain: mountains
  kind: sommet
  level: 6
  child: La plus haute montagne d'Éthiopie, au pays des singes à crinière.
  text: Sommet des monts Simien, reste d'un ancien volcan bouclier bordé d'immenses falaises. Un parc national y protège géladas et bouquetins d'Abyssinie.
  elevation: 4550
  countries: [Éthiopie]
  related: [plateaux d'Éthiopie]
  otherNames: [Ras Dejen]
- headword: Erta Ale
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan d'un désert brûlant, où l'on a longtemps vu bouillir la lave.
  text: Volcan bouclier de la dépression de l'Afar, connu pour ses lacs de lave. Il jalonne un rift où se prépare un futur océan.
  elevation: 613
  countries: [Éthiopie]
  related: [désert Danakil]
- headword: Ngorongoro
  domain: mountains
  kind: caldeira
  level: 4
  child: Immense creux d'un ancien volcan, où vivent lions, zèbres et rhinocéros.
  text: Caldeira d'une vingtaine de kilomètres de diamètre, voisine du Serengeti. Son fond herbeux concentre une faune exceptionnelle, dans une région de pasteurs massaïs.
  countries: [Tanzanie]
  related: [caldeira]
- headword: Ol Doinyo Lengaï
  domain: mountains
  kind: volcan
  level: 6
  child: Volcan d'Afrique dont la lave noire devient blanche.
  text: Montagne sacrée des Massaïs, au sud du lac Natron. C'est le seul volcan actif à émettre des carbonatites, laves très fluides et peu chaudes.
  elevation: 2960
  countries: [Tanzanie]
  related: [lac Natron]
- headword: mont Méru
  domain: mountains
  kind: volcan
  level: 6
  child: Grand volcan de Tanzanie, voisin du Kilimandjaro.
  text: Stratovolcan qui domine la ville d'Arusha. L'effondrement de son flanc oriental lui a donné un vaste cratère en fer à cheval.
  elevation: 4565
  countries: [Tanzanie]
  related: [Kilimandjaro]
- headword: mont Elgon
  domain: mountains
  kind: volcan
  level: 6
  child: Vieux volcan où les éléphants entrent dans des grottes pour manger du sel.
  text: Volcan bouclier éteint, à la base très large, au nord-est du lac Victoria. Ses pentes fertiles sont plantées de caféiers.
  elevation: 4321
  countries: [Ouganda, Kenya]
  related: [lac Victoria]
- headword: Drakensberg
  domain: mountains
  kind: chaîne de montagnes
  level: 4
  child: Grande muraille du sud de l'Afrique, appelée « montagnes du dragon ».
  text: Escarpement basaltique qui borde le plateau d'Afrique australe et culmine au Lesotho. Ses abris de grès conservent des milliers de peintures des San.
  length: 1000
  elevation: 3482
  countries: [Afrique du Sud, Lesotho]
  related: [Orange#fleuve]
  otherNames: [uKhahlamba]
- headword: montagne de la Table
  domain: mountains
  kind: montagne tabulaire
  level: 4
  child: Montagne toute plate, que les nuages recouvrent comme une nappe.
  text: Plateau de grès qui domine la ville du Cap. Il porte le fynbos, une végétation d'arbustes extrêmement riche en espèces endémiques.
  elevation: 1085
  countries: [Afrique du Sud]
- headword: Brandberg
  domain: mountains
  kind: massif
  level: 6
  child: Montagne de Namibie qui rougit comme du feu au soleil couchant.
  text: Massif granitique isolé au bord du Namib, point culminant du pays. Il abrite de nombreuses peintures rupestres, dont la Dame blanche.
  elevation: 2573
  countries: [Namibie]
  related: [désert du Namib]
- headword: Karthala
  domain: mountains
  kind: volcan
  level: 5
  child: Grand volcan qui forme une bonne partie d'une île des Comores.
  text: Volcan bouclier actif de la Grande Comore, point culminant de l'archipel. Il domine Moroni et a connu plusieurs éruptions entre 2005 et 2007.
  elevation: 2361
  countries: [Comores]
- headword: Pico do Fogo
  domain: mountains
  kind: volcan
  level: 6
  child: Volcan du Cap-Vert où la vigne pousse dans la cendre noire.
  text: Point culminant de l'archipel, dressé dans une caldeira habitée. Ses laves y ont détruit deux villages en 2014-2015.
  elevation: 2829
  countries: [Cap-Vert]
- headword: Maromokotro
  domain: mountains
  kind: sommet
  level: 6
  child: La plus haute montagne de Madagascar.
  text: Sommet d'origine volcanique du massif du Tsaratanana, dans le nord de l'île. Isolé dans une réserve naturelle, il ne s'atteint qu'après plusieurs jours de marche.
  elevation: 2876
  countries: [Madagascar]
- headword: djebel Marra
  domain: mountains
  kind: massif volcanique
  level: 6
  child: Montagne verte du Soudan, avec des lacs dans un ancien volcan.
  text: Point culminant du pays, au cœur du Darfour. Plus arrosé que les plaines voisines, il porte des cultures en terrasses autour de la caldeira de Deriba.
  elevation: 3042
  countries: [Soudan]
- headword: Uluru
  domain: mountains
  kind: inselberg
  level: 3
  child: Énorme rocher rouge posé au milieu du désert australien.
  text: Relief de grès dominant la plaine d'environ 350 mètres. Sacré pour les Anangu, à qui il fut restitué en 1985, il est interdit d'ascension depuis 2019.
  elevation: 863
  countries: [Australie]
  related: [inselberg]
  otherNames: [Ayers Rock]
- headword: Cordillère australienne
  domain: mountains
  kind: chaîne de montagnes
  level: 4
  child: Longue suite de montagnes qui borde tout l'est de l'Australie.
  text: Ensemble de plateaux et de chaînons étiré du Queensland au Victoria. Il sépare la côte humide et peuplée des plaines sèches de l'intérieur.
  length: 3500
  elevation: 2228
  countries: [Australie]
  related: [mont Kosciuszko]
  otherNames: [Great Dividing Range]
- headword: mont Kosciuszko
  domain: mountains
  kind: sommet
  level: 5
  child: La plus haute montagne du continent australien, facile à gravir à pied.
  text: Sommet arrondi des Snowy Mountains, en Nouvelle-Galles du Sud. L'explorateur Strzelecki lui donna en 1840 le nom d'un héros polonais.
  elevation: 2228
  countries: [Australie]
  related: [Cordillère australienne]
- headword: montagnes Bleues
  domain: mountains
  kind: massif
  level: 5
  child: Montagnes d'Australie couvertes d'eucalyptus, dans une brume bleutée.
  text: Plateau de grès entaillé de gorges, à l'ouest de Sydney. Il bloqua l'expansion de la colonie britannique jusqu'en 1813.
  countries: [Australie]
  related: [Sydney]
  otherNames: [Blue Mountains]
- headword: Alpes du Sud
  homograph: nouvelle-zelande
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Grandes montagnes enneigées de Nouvelle-Zélande.
  text: Épine dorsale de l'île du Sud, soulevée le long d'une grande faille. Sur son versant ouest, très arrosé, des glaciers descendent près de la forêt pluviale.
  length: 500
  elevation: 3724
  countries: [Nouvelle-Zélande]
  related: [mont Cook]
  otherNames: [Alpes néo-zélandaises]
- headword: mont Cook
  domain: mountains
  kind: sommet
  level: 4
  child: La plus haute montagne de Nouvelle-Zélande, couverte de glace.
  text: Sommet de l'île du Sud, sacré pour les Maoris Ngāi Tahu. Un écroulement en 1991, puis l'érosion, l'ont abaissé de plusieurs dizaines de mètres.
  elevation: 3724
  countries: [Nouvelle-Zélande]
  related: [Alpes du Sud#nouvelle-zelande]
  otherNames: [Aoraki]
- headword: Ruapehu
  domain: mountains
  kind: volcan
  level: 6
  child: Volcan de Nouvelle-Zélande sur lequel on fait du ski.
  text: Point culminant de l'île du Nord, dans le parc de Tongariro. Les vidanges de son lac de cratère provoquent de dangereuses coulées de boue.
  elevation: 2797
  countries: [Nouvelle-Zélande]
  related: [lac Taupo]
- headword: Puncak Jaya
  domain: mountains
  kind: sommet
  level: 5
  child: La plus haute montagne du monde située sur une île.
  text: Sommet calcaire de l'ouest de la Nouvelle-Guinée, souvent compté comme point culminant de l'Océanie. Il avoisine la mine géante de Grasberg.
  elevation: 4884
  countries: [Indonésie]
  related: [Nouvelle-Guinée]
  otherNames: [pyramide de Carstensz]
- headword: mont Wilhelm
  domain: mountains
  kind: sommet
  level: 6
  child: La plus haute montagne de Papouasie-Nouvelle-Guinée.
  text: Sommet de la chaîne Bismarck, nommé à l'époque de la colonisation allemande. Ses lacs et ses vallées gardent l'empreinte d'anciens glaciers.
  elevation: 4509
  countries: [Papouasie-Nouvelle-Guinée]
  related: [Nouvelle-Guinée]
- headword: Yasur
  domain: mountains
  kind: volcan
  level: 6
  child: Petit volcan du Pacifique qui lance des pierres rouges comme un feu d'artifice.
  text: Cône de l'île de Tanna, en activité presque continue depuis des siècles. Sa lueur fut observée par James Cook en 1774.
  elevation: 361
  countries: [Vanuatu]
- headword: mont Vinson
  domain: mountains
  kind: sommet
  level: 5
  child: La plus haute montagne de l'Antarctique, dans un froid terrible.
  text: Sommet des monts Ellsworth, à environ 1 200 kilomètres du pôle Sud. Repéré d'avion en 1958, il fut gravi en 1966.
  elevation: 4892
  countries: [Antarctique]
  otherNames: [massif Vinson]
- headword: mont Erebus
  domain: mountains
  kind: volcan
  level: 5
  child: Volcan qui fume au milieu des glaces de l'Antarctique.
  text: Le volcan actif le plus austral, sur l'île de Ross, près de la base McMurdo. Son cratère contient un lac de lave persistant.
  elevation: 3794
  countries: [Antarctique]
  related: [mer de Ross]
- headword: chaîne Transantarctique
  domain: mountains
  kind: chaîne de montagnes
  level: 6
  child: Longues montagnes qui dépassent de la glace, près du pôle Sud.
  text: Elle traverse le continent et sépare ses calottes orientale et occidentale. Amundsen et Scott durent la franchir en remontant ses glaciers.
  length: 3500
  elevation: 4528
  countries: [Antarctique]
  related: [vallées sèches de McMurdo]
- headword: dorsale médio-atlantique
  domain: mountains
  kind: chaîne sous-marine
  level: 4
  child: Très longue chaîne de montagnes cachée au fond de l'océan.
  text: Relief volcanique le long duquel les plaques s'écartent de quelques centimètres par an, élargissant l'Atlantique. Elle émerge notamment en Islande.
  countries: [Islande]
  related: [océan Atlantique]
