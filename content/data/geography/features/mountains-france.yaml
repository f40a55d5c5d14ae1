- headword: Massif armoricain
  domain: mountains
  kind: massif
  level: 2
  child: Très vieilles montagnes de Bretagne, usées jusqu'à devenir des collines.
  text: Socle ancien de granite, de schiste et de grès, étendu de la Bretagne à la Normandie et à la Vendée. Il culmine au mont des Avaloirs.
  elevation: 416
  countries: [France]
  related: [monts d'Arrée]
- headword: Ardenne
  domain: mountains
  kind: massif
  level: 3
  child: Pays de collines et de grandes forêts où vivent des sangliers.
  text: Vieux plateau schisteux entaillé par la Meuse et ses affluents, culminant au signal de Botrange. L'armée allemande y attaqua en 1940, puis en 1944.
  elevation: 694
  countries: [Belgique, Luxembourg, France]
  related: [Meuse]
  otherNames: [Ardennes]
- headword: Morvan
  domain: mountains
  kind: massif
  level: 3
  child: Petites montagnes de Bourgogne où poussent beaucoup de sapins de Noël.
  text: Avancée granitique du Massif central, humide et boisée, qui culmine au Haut-Folin. La ville gauloise de Bibracte occupait son mont Beuvray.
  elevation: 901
  countries: [France]
  related: [Yonne]
- headword: Cévennes
  domain: mountains
  kind: massif
  level: 3
  child: Montagnes du sud de la France couvertes de châtaigniers.
  text: Rebord sud-est du Massif central, découpé en crêtes et en vallées étroites. Ancien refuge protestant, il reçoit en automne des pluies torrentielles.
  elevation: 1699
  countries: [France]
  related: [mont Lozère, mont Aigoual]
- headword: Vercors
  domain: mountains
  kind: massif
  level: 3
  child: Montagne entourée de falaises, comme un château fort, près de Grenoble.
  text: Massif calcaire des Préalpes, creusé de gorges et de grottes. Il abrita un grand maquis de la Résistance, écrasé en juillet 1944.
  elevation: 2341
  countries: [France]
  related: [mont Aiguille]
- headword: Chartreuse
  domain: mountains
  kind: massif
  level: 4
  child: Montagne boisée des Alpes où des moines vivent dans le silence.
  text: Massif calcaire des Préalpes, entre Grenoble et Chambéry, dominé par Chamechaude. Saint Bruno y fonda en 1084 le premier monastère de son ordre.
  elevation: 2082
  countries: [France]
  related: [Préalpes]
- headword: Vanoise
  domain: mountains
  kind: massif
  level: 3
  child: Hautes montagnes de Savoie où les bouquetins sont protégés.
  text: Massif compris entre Tarentaise et Maurienne, culminant à la Grande Casse. Le premier parc national français y fut créé en 1963.
  elevation: 3855
  countries: [France]
  related: [Alpes]
- headword: massif des Écrins
  domain: mountains
  kind: massif
  level: 4
  child: Hautes montagnes sauvages des Alpes, couvertes de glaciers.
  text: Ensemble cristallin situé entre Grenoble, Gap et Briançon, protégé par un parc national. Sa Barre était le point culminant français avant l'annexion de la Savoie.
  elevation: 4102
  countries: [France]
  related: [Meije]
- headword: Mercantour
  domain: mountains
  kind: massif
  level: 4
  child: Montagnes proches de Nice, où vivent des loups et des chamois.
  text: Massif des Alpes du Sud, parc national depuis 1979. Sa vallée des Merveilles conserve des milliers de gravures rupestres ; le loup y réapparut en 1992.
  countries: [France, Italie]
  related: [Alpes]
- headword: Queyras
  domain: mountains
  kind: massif
  level: 5
  child: Montagnes ensoleillées des Alpes, aux villages de bois très haut perchés.
  text: Haut bassin du Guil, dans les Hautes-Alpes, au climat sec et aux forêts de mélèzes. Le village de Saint-Véran y dépasse 2 000 mètres.
  countries: [France]
  related: [col d'Izoard]
- headword: Belledonne
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Longue rangée de sommets enneigés que l'on voit depuis Grenoble.
  text: Chaîne cristalline des Alpes, riche en lacs, qui domine le Grésivaudan. Ses torrents animèrent les premières installations de houille blanche.
  elevation: 2977
  countries: [France]
  related: [Isère]
- headword: Bauges
  domain: mountains
  kind: massif
  level: 5
  child: Montagnes de Savoie entre deux grands lacs, où paissent des vaches.
  text: Massif calcaire des Préalpes, entre Annecy et Chambéry, culminant à l'Arcalod. Pays d'alpages et de forêts, il forme un parc naturel régional.
  elevation: 2217
  countries: [France]
  related: [lac d'Annecy]
- headword: Aravis
  domain: mountains
  kind: chaîne de montagnes
  level: 5
  child: Montagnes de Haute-Savoie où l'on fabrique le reblochon.
  text: Chaîne calcaire des Préalpes, creusée de combes parallèles, qui culmine à la pointe Percée. Elle domine les stations de La Clusaz et du Grand-Bornand.
  elevation: 2750
  countries: [France]
  related: [Préalpes]
- headword: Préalpes
  domain: mountains
  kind: ensemble de massifs
  level: 4
  child: Premières montagnes que l'on rencontre avant les plus hauts sommets alpins.
  text: Massifs surtout calcaires et d'altitude moyenne qui bordent l'arc alpin. En France, ils vont du Chablais à la Provence, séparés au nord par des cluses.
  countries: [France, Suisse, Italie, Allemagne, Autriche]
  related: [Vercors, Chartreuse]
- headword: Luberon
  domain: mountains
  kind: massif
  level: 4
  child: Petite montagne de Provence entourée de villages perchés.
  text: Chaînon calcaire allongé au nord de la Durance et coupé en deux par la combe de Lourmarin. Il culmine au Mourre Nègre.
  elevation: 1125
  countries: [France]
  related: [Durance]
- headword: Alpilles
  domain: mountains
  kind: massif
  level: 4
  child: Collines de rochers blancs, au milieu des oliviers de Provence.
  text: Petit chaînon calcaire aux crêtes déchiquetées, entre Rhône et Durance. Il porte le village des Baux et fut peint par Van Gogh depuis Saint-Rémy.
  elevation: 498
  countries: [France]
- headword: montagne Sainte-Victoire
  domain: mountains
  kind: massif
  level: 4
  child: Grande montagne blanche de Provence, que Cézanne a peinte très souvent.
  text: Crête calcaire à l'est d'Aix-en-Provence, abrupte au sud, qui culmine au pic des Mouches. Des œufs de dinosaures fossilisés abondent à son pied.
  elevation: 1011
  countries: [France]
- headword: massif de la Sainte-Baume
  domain: mountains
  kind: massif
  level: 5
  child: Longue falaise de Provence, avec une grotte au-dessus d'une vieille forêt.
  text: Barre calcaire à l'est de Marseille, dont l'ubac abrite une hêtraie rare sous ce climat. Sa grotte est un lieu de pèlerinage dédié à Marie Madeleine.
  elevation: 1148
  countries: [France]
- headword: massif des Maures
  domain: mountains
  kind: massif
  level: 4
  child: Collines sombres couvertes de chênes-lièges, au bord de la Méditerranée.
  text: Vieux massif cristallin du Var, entre Hyères et Fréjus. Ses forêts, exposées aux incendies, sont l'un des derniers refuges français de la tortue d'Hermann.
  elevation: 780
  countries: [France]
  related: [Esterel]
- headword: Esterel
  domain: mountains
  kind: massif
  level: 4
  child: Montagne de rochers rouges qui plonge dans la mer bleue.
  text: Massif volcanique ancien de la Côte d'Azur, entre Saint-Raphaël et Cannes, culminant au mont Vinaigre. Il doit sa couleur à une lave, la rhyolite.
  elevation: 618
  countries: [France]
  related: [massif des Maures]
  otherNames: [Estérel]
- headword: mont Ventoux
  domain: mountains
  kind: sommet
  level: 3
  child: Montagne de Provence au sommet de cailloux blancs, que grimpent les cyclistes.
  text: Sommet calcaire isolé du Vaucluse, battu par le mistral et surnommé le Géant de Provence. C'est une ascension célèbre du Tour de France.
  elevation: 1910
  countries: [France]
  related: [Préalpes]
- headword: aiguille du Midi
  domain: mountains
  kind: sommet
  level: 3
  child: Pointe de rocher très haute où l'on monte en téléphérique.
  text: Sommet granitique qui domine Chamonix, relié à la vallée par un téléphérique depuis 1955. C'est le départ de la descente de la vallée Blanche.
  elevation: 3842
  countries: [France]
  related: [mont Blanc]
- headword: Grandes Jorasses
  domain: mountains
  kind: sommet
  level: 5
  child: Immense mur de roche et de glace, voisin du mont Blanc.
  text: Crête frontalière culminant à la pointe Walker. Sa face nord est, avec celles de l'Eiger et du Cervin, l'une des plus réputées des Alpes.
  elevation: 4208
  countries: [France, Italie]
  related: [Eiger, Cervin]
- headword: Meije
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne des Alpes à la crête dentée, très difficile à escalader.
  text: Sommet de l'Oisans qui domine La Grave. Gravie en 1877 seulement, elle fut l'un des derniers grands sommets alpins conquis.
  elevation: 3983
  countries: [France]
  related: [massif des Écrins]
- headword: mont Aiguille
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne en forme de tour, avec une prairie sur le dessus.
  text: Butte calcaire détachée du Vercors par l'érosion. Son ascension en 1492, sur ordre de Charles VIII, passe pour l'acte de naissance de l'alpinisme.
  elevation: 2087
  countries: [France]
  related: [Vercors]
- headword: mer de Glace
  domain: mountains
  kind: glacier
  level: 3
  child: Long fleuve gelé qui descend très lentement vers la vallée de Chamonix.
  text: Le plus grand glacier français, dans le massif du Mont-Blanc. Son amincissement rapide, visible depuis le Montenvers, témoigne du réchauffement climatique.
  countries: [France]
  related: [glacier, mont Blanc]
- headword: puy de Dôme
  domain: mountains
  kind: volcan
  level: 2
  child: Volcan endormi d'Auvergne, tout rond, avec une antenne au sommet.
  text: Édifice de lave visqueuse formé il y a environ 11 000 ans, qui domine Clermont-Ferrand. Pascal y fit vérifier en 1648 la pesanteur de l'air.
  elevation: 1465
  countries: [France]
  related: [chaîne des Puys]
- headword: puy de Sancy
  domain: mountains
  kind: sommet
  level: 3
  child: La plus haute montagne du centre de la France, reste d'un vieux volcan.
  text: Point culminant du Massif central, dans les monts Dore. La Dordogne naît sur les pentes de cet ancien volcan, sculpté par les glaciers.
  elevation: 1885
  countries: [France]
  related: [Massif central, Dordogne]
- headword: chaîne des Puys
  domain: mountains
  kind: chaîne volcanique
  level: 3
  child: Rangée de volcans endormis, couverts d'herbe et d'arbres, en Auvergne.
  text: Alignement d'environ quatre-vingts cônes, dômes et maars à l'ouest de Clermont-Ferrand. Avec la faille de Limagne, il est inscrit au patrimoine mondial depuis 2018.
  elevation: 1465
  countries: [France]
  related: [puy de Dôme]
- headword: monts du Cantal
  domain: mountains
  kind: massif volcanique
  level: 4
  child: Restes d'un volcan géant, où broutent aujourd'hui des vaches rousses.
  text: Vestiges de l'un des plus vastes stratovolcans d'Europe, découpé en étoile par des vallées glaciaires. Le Plomb et le puy Mary en sont les sommets les plus connus.
  elevation: 1855
  countries: [France]
  related: [Massif central]
- headword: Aubrac
  domain: mountains
  kind: plateau
  level: 4
  child: Hautes prairies du Massif central, où les vaches montent passer l'été.
  text: Plateau volcanique et granitique aux confins de l'Aveyron, du Cantal et de la Lozère. Un chemin de Compostelle traverse ses pâturages semés de burons.
  elevation: 1469
  countries: [France]
  related: [Massif central]
- headword: Larzac
  domain: mountains
  kind: plateau
  level: 4
  child: Grand plateau de cailloux où paissent les brebis qui donnent le roquefort.
  text: Le plus vaste des Grands Causses, au sud de Millau. De 1971 à 1981, ses paysans s'opposèrent avec succès à l'extension d'un camp militaire.
  area: 1000
  countries: [France]
  related: [Grands Causses]
- headword: Grands Causses
  domain: mountains
  kind: ensemble de plateaux
  level: 4
  child: Hautes terres sèches et plates, percées de grottes et coupées de gorges.
  text: Tables calcaires du sud du Massif central, séparées par les canyons du Tarn, de la Jonte et de la Dourbie. L'élevage ovin y entretient des paysages ouverts.
  countries: [France]
  related: [Larzac, Tarn]
- headword: plateau de Millevaches
  domain: mountains
  kind: plateau
  level: 4
  child: Hautes terres du Limousin où naissent beaucoup de rivières.
  text: Plateau granitique très peu peuplé, couvert de landes, de tourbières et de résineux. La Vienne, la Creuse et la Vézère y prennent leur source.
  countries: [France]
  related: [Massif central]
- headword: mont Gerbier-de-Jonc
  domain: mountains
  kind: sommet
  level: 2
  child: Montagne en pain de sucre au pied de laquelle naît la Loire.
  text: Piton de lave, ou suc, de la montagne ardéchoise. Il se dresse sur la ligne de partage des eaux entre Atlantique et Méditerranée.
  elevation: 1551
  countries: [France]
  related: [Loire]
- headword: mont Mézenc
  domain: mountains
  kind: sommet
  level: 5
  child: Ancien volcan d'où l'on aperçoit les Alpes par beau temps.
  text: Dôme de phonolite à deux sommets, aux confins du Velay et du Vivarais. En hiver, la burle, un vent glacial, balaie ses plateaux.
  elevation: 1753
  countries: [France]
  related: [Massif central]
- headword: mont Aigoual
  domain: mountains
  kind: sommet
  level: 4
  child: Montagne des Cévennes où il pleut et vente très fort.
  text: Sommet granitique à la limite du Gard et de la Lozère, reboisé à la fin du XIXe siècle. Il porte un observatoire météorologique inauguré en 1894.
  elevation: 1565
  countries: [France]
  related: [Cévennes]
- headword: mont Lozère
  domain: mountains
  kind: massif
  level: 4
  child: Montagne arrondie, semée de gros blocs de pierre, où naît le Tarn.
  text: Massif granitique dont le sommet de Finiels est le point culminant des Cévennes. Stevenson le traversa avec son ânesse en 1878.
  elevation: 1699
  countries: [France]
  related: [Cévennes, Tarn]
- headword: monts du Forez
  domain: mountains
  kind: massif
  level: 5
  child: Montagnes couvertes de sapins et de landes, entre Clermont-Ferrand et Saint-Étienne.
  text: Bloc granitique soulevé entre la vallée de la Dore et la plaine de la Loire, culminant à Pierre-sur-Haute. On y produit la fourme.
  elevation: 1631
  countries: [France]
  related: [Massif central]
- headword: montagne Noire
  domain: mountains
  kind: massif
  level: 4
  child: Hauteurs couvertes de forêts sombres, près de Carcassonne.
  text: Extrémité sud-ouest du Massif central, culminant au pic de Nore. Riquet en capta les ruisseaux pour alimenter le canal du Midi.
  elevation: 1211
  countries: [France]
  related: [canal du Midi]
- headword: Corbières
  domain: mountains
  kind: massif
  level: 4
  child: Collines sèches du Midi, avec des vignes et des châteaux en ruine.
  text: Avant-pays des Pyrénées, dans l'Aude, dominé par le pic de Bugarach. Les forteresses de Quéribus et de Peyrepertuse y gardaient la frontière d'Aragon.
  elevation: 1230
  countries: [France]
  related: [Aude]
- headword: monts d'Arrée
  domain: mountains
  kind: massif
  level: 4
  child: Les plus hautes collines de Bretagne, couvertes de bruyère.
  text: Crêtes de schiste et de quartzite du Finistère, entourées de landes et de tourbières. Elles forment le cœur du parc naturel régional d'Armorique.
  elevation: 385
  countries: [France]
  related: [Massif armoricain]
- headword: Grand Ballon
  domain: mountains
  kind: sommet
  level: 3
  child: La plus haute montagne des Vosges, au sommet tout rond.
  text: Sommet du Haut-Rhin couvert de chaumes, accessible par la route des Crêtes. Il domine la plaine d'Alsace, face à la Forêt-Noire.
  elevation: 1424
  countries: [France]
  related: [Vosges]
  otherNames: [ballon de Guebwiller]
- headword: ballon d'Alsace
  domain: mountains
  kind: sommet
  level: 4
  child: Montagne arrondie du sud des Vosges, coiffée de prairies.
  text: Sommet situé à la rencontre de l'Alsace, de la Lorraine et de la Franche-Comté, au-dessus de Belfort. Le Tour de France le gravit dès 1905.
  elevation: 1247
  countries: [France]
  related: [Vosges]
- headword: crêt de la Neige
  domain: mountains
  kind: sommet
  level: 4
  child: Le sommet le plus haut du Jura, face au mont Blanc.
  text: Situé dans l'Ain, sur le chaînon le plus oriental du massif, il domine le pays de Gex et Genève. Des pins à crochets poussent sur ses calcaires.
  elevation: 1720
  countries: [France]
  related: [Jura]
- headword: pic du Midi de Bigorre
  domain: mountains
  kind: sommet
  level: 3
  child: Montagne des Pyrénées d'où les savants observent les étoiles.
  text: Sommet détaché en avant de la chaîne, au-dessus du Tourmalet. La pureté de son ciel y a fait installer un observatoire dès la fin du XIXe siècle.
  elevation: 2877
  countries: [France]
  related: [Pyrénées]
- headword: pic du Midi d'Ossau
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne des Pyrénées qui ressemble à une grosse dent fendue.
  text: Reste d'un très ancien volcan, isolé au fond d'une vallée béarnaise. Sa silhouette à deux pointes se reconnaît depuis Pau.
  elevation: 2884
  countries: [France]
  related: [Pyrénées]
- headword: Vignemale
  domain: mountains
  kind: sommet
  level: 4
  child: La plus haute montagne des Pyrénées françaises.
  text: Sommet frontalier au sud de Cauterets, qui porte le glacier d'Ossoue. Le pyrénéiste Henry Russell y fit creuser des grottes pour y séjourner.
  elevation: 3298
  countries: [France, Espagne]
  related: [Pyrénées]
- headword: Canigou
  domain: mountains
  kind: sommet
  level: 4
  child: Montagne des Pyrénées que l'on voit depuis les plages de la Méditerranée.
  text: Sommet qui domine la plaine du Roussillon, longtemps cru le plus haut de la chaîne. Emblème des Catalans, il reçoit un feu à la Saint-Jean.
  elevation: 2784
  countries: [France]
  related: [Pyrénées]
  otherNames: [Canigó]
- headword: cirque de Gavarnie
  domain: mountains
  kind: cirque glaciaire
  level: 3
  child: Immense mur de montagnes en demi-cercle, d'où tombe une très haute cascade.
  text: Amphithéâtre calcaire creusé par les glaciers dans les Hautes-Pyrénées, aux parois hautes de 1 500 mètres. Il est inscrit au patrimoine mondial avec le mont Perdu.
  countries: [France]
  related: [mont Perdu]
- headword: Rhune
  domain: mountains
  kind: sommet
  level: 5
  child: Montagne du Pays basque où l'on monte en petit train.
  text: Sommet frontalier de l'extrémité ouest des Pyrénées, au-dessus de Saint-Jean-de-Luz. Un chemin de fer à crémaillère le gravit depuis 1924, parmi les poneys pottoks.
  elevation: 905
  countries: [France, Espagne]
  related: [Pyrénées]
  otherNames: [Larrun]
- headword: monte Cinto
  domain: mountains
  kind: sommet
  level: 4
  child: La plus haute montagne de Corse.
  text: Sommet de roches volcaniques anciennes, entre le Niolo et la vallée d'Asco. À 25 kilomètres seulement de la mer, il reste enneigé jusqu'au début de l'été.
  elevation: 2706
  countries: [France]
  related: [Corse]
- headword: montagne Pelée
  domain: mountains
  kind: volcan
  level: 3
  child: Volcan de la Martinique qui a détruit toute une ville autrefois.
  text: Volcan explosif du nord de l'île. Le 8 mai 1902, une nuée ardente anéantit Saint-Pierre et tua environ 28 000 personnes.
  elevation: 1395
  countries: [Martinique]
  related: [volcan]
- headword: Soufrière
  domain: mountains
  kind: volcan
  level: 3
  child: Volcan de la Guadeloupe dont les fumées sentent l'œuf pourri.
  text: Point culminant des Petites Antilles, sur l'île de Basse-Terre. Son réveil en 1976 entraîna l'évacuation de plus de 70 000 habitants.
  elevation: 1467
  countries: [Guadeloupe]
  related: [Antilles]
- headword: piton des Neiges
  domain: mountains
  kind: volcan
  level: 3
  child: Vieux volcan endormi, le plus haut sommet de La Réunion.
  text: Ce volcan bouclier a édifié la majeure partie de l'île. L'érosion y a creusé les trois cirques de Cilaos, Mafate et Salazie.
  elevation: 3070
  countries: [La Réunion]
  related: [piton de la Fournaise]
- headword: cirque de Mafate
  domain: mountains
  kind: cirque naturel
  level: 5
  child: Grand creux de montagne, à La Réunion, où aucune route n'arrive.
  text: Dépression aux remparts abrupts, creusée dans le piton des Neiges. Elle servit de refuge à des esclaves en fuite ; ses hameaux ne s'atteignent qu'à pied ou en hélicoptère.
  countries: [La Réunion]
  related: [piton des Neiges]
- headword: mont Orohena
  domain: mountains
  kind: sommet
  level: 5
  child: La plus haute montagne de Tahiti, souvent cachée dans les nuages.
  text: Point culminant de la Polynésie française. Ses arêtes étroites, couvertes de forêt humide, sont les restes d'un volcan éteint profondément érodé.
  elevation: 2241
  countries: [Polynésie française]
  related: [Tahiti]
- headword: mont Panié
  domain: mountains
  kind: sommet
  level: 6
  child: La plus haute montagne de Nouvelle-Calédonie, couverte de forêt.
  text: Sommet du nord-est de la Grande Terre, qui tombe dans le lagon près de Hienghène. Sa réserve protège des kaoris qui ne poussent nulle part ailleurs.
  elevation: 1628
  countries: [Nouvelle-Calédonie]
- headword: col du Tourmalet
  domain: mountains
  kind: col
  level: 4
  child: Haut passage des Pyrénées que grimpent les coureurs du Tour de France.
  text: Il relie les vallées de Campan et de Barèges, au pied du pic du Midi. Le Tour l'emprunte très régulièrement depuis 1910.
  elevation: 2115
  countries: [France]
  related: [Pyrénées]
- headword: col du Galibier
  domain: mountains
  kind: col
  level: 4
  child: Passage des Alpes si haut que la neige le ferme tout l'hiver.
  text: Il unit la Maurienne au Briançonnais, à la limite des Alpes du Nord et du Sud. Le Tour de France le franchit depuis 1911.
  elevation: 2642
  countries: [France]
  related: [Alpes]
- headword: col de l'Iseran
  domain: mountains
  kind: col
  level: 5
  child: Très haut passage où une route traverse les montagnes de Savoie.
  text: Le plus haut col routier des Alpes, entre Val-d'Isère, en Tarentaise, et Bonneval, en Maurienne. Sa route, inaugurée en 1937, n'ouvre qu'à la belle saison.
  elevation: 2764
  countries: [France]
  related: [Vanoise]
- headword: col d'Izoard
  domain: mountains
  kind: col
  level: 5
  child: Passage des Alpes entouré de rochers qui font penser à la Lune.
  text: Il relie Briançon au Queyras. Son versant sud traverse la Casse Déserte, paysage d'éboulis et d'aiguilles rendu célèbre par le cyclisme.
  elevation: 2360
  countries: [France]
  related: [Queyras]
- headword: col du Mont-Cenis
  domain: mountains
  kind: col
  level: 5
  child: Passage vers l'Italie, au bord d'un grand lac bleu.
  text: Entre Maurienne et val de Suse, il fut longtemps la grande voie de Lyon à Turin. Napoléon y fit construire une route carrossable.
  elevation: 2083
  countries: [France]
  related: [Arc]
- headword: roche de Solutré
  domain: mountains
  kind: escarpement
  level: 5
  child: Grand rocher de Bourgogne au pied duquel les hommes préhistoriques chassaient le cheval.
  text: Éperon calcaire dominant le vignoble du Mâconnais. Son gisement archéologique a donné son nom au Solutréen, une culture du Paléolithique supérieur.
  elevation: 493
  countries: [France]
