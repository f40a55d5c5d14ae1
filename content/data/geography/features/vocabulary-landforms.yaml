- headword: relief
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Les bosses et les creux du paysage, comme les montagnes et les vallées.
  text: Ensemble des formes de la surface terrestre. Il résulte des forces internes, qui soulèvent ou abaissent les terrains, et de l'érosion, qui les use.
  related: [érosion, montagne, plaine]
- headword: altitude
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Hauteur d'un endroit, mesurée à partir du niveau de la mer.
  text: Élévation verticale d'un point au-dessus du niveau moyen de la mer. Quand elle augmente de mille mètres, la température baisse en moyenne de 6,5 °C.
  related: [courbe de niveau, étagement]
- headword: colline
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Grosse bosse de terre arrondie, bien plus petite qu'une montagne.
  text: Relief de faible hauteur, au sommet arrondi et aux pentes douces. Isolée ou groupée avec d'autres, elle a souvent servi de site défensif aux villages.
  related: [relief]
- headword: sommet
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Le point tout en haut d'une montagne.
  text: Partie la plus élevée d'un relief. Selon sa forme et la région, on le nomme pic, aiguille, dent, dôme, ballon ou puy.
  related: [montagne, altitude]
- headword: versant
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Un des côtés en pente d'une montagne.
  text: Surface inclinée qui relie une crête au fond d'une vallée. Sa pente et son exposition au soleil commandent la végétation et l'installation des hommes.
  related: [adret, ubac]
- headword: col
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Passage entre deux montagnes, où la route peut se faufiler.
  text: Point bas d'une ligne de crête, qui permet de passer d'une vallée à une autre. Routes, fortifications et postes frontières s'y sont souvent fixés.
  related: [crête, vallée]
- headword: crête
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Ligne tout en haut d'une montagne, comme le haut d'un toit.
  text: Ligne qui joint les points les plus élevés d'un relief et sépare deux versants. Elle sert fréquemment de limite administrative ou de frontière.
  related: [versant, col]
- headword: massif
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Groupe de montagnes serrées les unes contre les autres.
  text: Ensemble montagneux compact et bien délimité. Les plus anciens, comme les Vosges, ont été longuement usés par l'érosion avant d'être parfois soulevés de nouveau.
  related: [Massif central, Vosges]
- headword: chaîne de montagnes
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Longue file de sommets attachés les uns aux autres.
  text: Suite allongée de reliefs élevés, née le plus souvent de la convergence de deux plaques. Les Andes forment la plus longue de toutes sur les continents.
  related: [cordillère des Andes, orogenèse]
- headword: adret
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Côté de la montagne qui reçoit le plus de soleil.
  text: Versant le mieux ensoleillé d'une vallée de montagne, tourné vers le sud dans l'hémisphère Nord. Villages et cultures s'y installent de préférence.
  related: [ubac, versant]
  otherNames: [soulane]
- headword: ubac
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Côté de la montagne qui reste souvent à l'ombre.
  text: Versant le moins ensoleillé d'une vallée, exposé au nord sous nos latitudes. Plus froid et plus longtemps enneigé, il est généralement laissé à la forêt.
  related: [adret, versant]
  otherNames: [ombrée]
- headword: canyon
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Vallée très profonde, qu'une rivière a creusée entre deux murs de roche.
  text: Vallée profonde aux parois abruptes, souvent en gradins, entaillée par un cours d'eau dans un plateau. Ceux du Colorado et du Verdon sont célèbres.
  related: [gorge, plateau]
- headword: gorge
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Passage étroit où une rivière coule entre de hauts rochers.
  text: Portion de vallée étroite et encaissée, creusée dans des roches résistantes. Le mot s'emploie surtout au pluriel, comme pour celles du Tarn ou de l'Ardèche.
  related: [canyon]
- headword: grotte
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Grand trou dans la roche, où l'on peut entrer comme dans une pièce.
  text: Cavité souterraine naturelle, le plus souvent creusée par l'eau qui dissout le calcaire. Certaines, comme Lascaux ou Chauvet, conservent des peintures préhistoriques.
  related: [karst, gouffre]
- headword: gouffre
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Trou très profond qui s'ouvre dans le sol comme un puits géant.
  text: Cavité naturelle à développement surtout vertical, typique des régions calcaires. Il naît de la dissolution de la roche ou de l'effondrement d'une voûte, comme à Padirac.
  related: [karst, grotte]
  otherNames: [aven]
- headword: karst
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Paysage de roche que la pluie a percée de trous et de grottes.
  text: Relief façonné par la dissolution de roches solubles, surtout calcaires, où l'eau circule sous terre. Il tire son nom d'un plateau situé entre Slovénie et Italie.
  related: [doline, lapiaz, causse]
- headword: doline
  domain: vocabulary
  kind: nom féminin
  level: 5
  child: Creux rond dans le sol, en forme de grand bol.
  text: Dépression fermée, à peu près circulaire, des régions calcaires. Son fond tapissé d'argile retient l'humidité et porte souvent les seules cultures du plateau.
  related: [karst, poljé]
- headword: lapiaz
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Dalle de roche que la pluie a creusée de rigoles.
  text: Surface calcaire ciselée de cannelures et de fentes par les eaux de pluie ou de fonte, qui dissolvent la roche. On en voit de vastes dans les Préalpes.
  related: [karst]
  otherNames: [lapié]
- headword: poljé
  domain: vocabulary
  kind: nom masculin
  level: 6
  child: Grande plaine fermée, où l'eau disparaît dans des trous du sol.
  text: Vaste dépression karstique à fond plat, cernée de versants raides. Drainée par des pertes souterraines, elle s'inonde quand celles-ci s'engorgent ; les Balkans en comptent beaucoup.
  related: [karst, doline]
- headword: causse
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Plateau sec et pierreux, où broutent des brebis.
  text: Plateau calcaire du sud et du sud-ouest du Massif central, entaillé de gorges. L'eau s'y infiltre aussitôt, laissant des pelouses sèches vouées à l'élevage ovin.
  related: [karst, Massif central]
- headword: érosion
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Usure lente des roches par l'eau, le vent ou la glace.
  text: Ensemble des processus qui arrachent des matériaux aux roches et aux sols, puis les emportent. Elle creuse les vallées, abaisse les montagnes et fait reculer les côtes.
  related: [sédiment, relief]
- headword: sédiment
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Sable ou boue qui se dépose au fond de l'eau.
  text: Dépôt de particules laissé par l'eau, le vent ou la glace, ou issu de restes d'êtres vivants. En se compactant, il devient une roche, grès ou calcaire par exemple.
  related: [alluvion, bassin sédimentaire]
- headword: bassin sédimentaire
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Immense creux rempli de couches de roche, empilées comme des assiettes.
  text: Vaste région lentement affaissée où des dépôts, souvent marins, se sont accumulés en couches. Elle donne des plaines et des plateaux, comme autour de Paris ou en Aquitaine.
  related: [cuesta, subsidence]
- headword: cuesta
  domain: vocabulary
  kind: nom féminin
  level: 5
  child: Longue colline raide d'un côté et toute douce de l'autre.
  text: Relief dissymétrique dégagé dans des couches faiblement inclinées, une dure surmontant une tendre. Il oppose un front raide à un revers en pente douce, comme en Lorraine.
  related: [butte-témoin, bassin sédimentaire]
- headword: butte-témoin
  domain: vocabulary
  kind: nom féminin
  level: 5
  child: Colline restée seule quand le plateau autour d'elle a été usé.
  text: Hauteur isolée en avant d'un plateau, coiffée de la même couche résistante. Elle indique jusqu'où celui-ci s'étendait avant que l'érosion ne le fasse reculer.
  related: [cuesta]
- headword: cluse
  domain: vocabulary
  kind: nom féminin
  level: 5
  child: Passage qu'une rivière a coupé en travers d'une montagne.
  text: Vallée étroite qui traverse perpendiculairement un pli anticlinal. Fréquente dans le Jura et les Préalpes, elle offre un passage aux routes et aux voies ferrées.
  related: [anticlinal, combe, Jura]
- headword: combe
  domain: vocabulary
  kind: nom féminin
  level: 5
  child: Vallée creusée tout en haut d'une montagne, dans le sens de sa longueur.
  text: Dans un relief plissé, dépression évidée par l'érosion dans la voûte d'un anticlinal et bordée d'escarpements appelés crêts. Couramment, le mot désigne un vallon.
  related: [anticlinal, cluse]
- headword: anticlinal
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Couches de roche pliées en bosse, comme un tapis que l'on pousse.
  text: Pli convexe vers le haut, dont le cœur est occupé par les couches les plus anciennes. Sa voûte peut piéger du pétrole ou du gaz.
  related: [synclinal, combe]
- headword: synclinal
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Couches de roche pliées en creux, comme un hamac.
  text: Pli en forme de gouttière, dont le centre contient les couches les plus récentes. L'érosion des terrains voisins peut le laisser perché, comme à Saou, dans la Drôme.
  related: [anticlinal]
- headword: faille
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Grande cassure dans la roche, dont les deux côtés ont bougé.
  text: Fracture de l'écorce terrestre le long de laquelle deux blocs se sont déplacés. Ses glissements brusques provoquent les séismes, comme à San Andreas, en Californie.
  related: [séisme, rift]
- headword: rift
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Immense fossé qui s'ouvre là où la Terre se déchire lentement.
  text: Fossé d'effondrement allongé, formé là où la lithosphère s'étire et s'amincit. Souvent volcanique, comme en Afrique de l'Est, il peut annoncer l'ouverture d'un océan.
  related: [graben, tectonique des plaques]
- headword: graben
  domain: vocabulary
  kind: nom masculin
  level: 6
  child: Bande de terrain qui s'est enfoncée entre deux cassures.
  text: Compartiment affaissé entre des failles normales, dans une région soumise à un étirement. La plaine d'Alsace et la Limagne en sont des exemples français.
  related: [horst, rift]
  otherNames: [fossé d'effondrement]
- headword: horst
  domain: vocabulary
  kind: nom masculin
  level: 6
  child: Bloc de terrain resté en hauteur entre deux cassures.
  text: Compartiment soulevé par rapport à ses voisins, dont des failles le séparent. Les Vosges et la Forêt-Noire encadrent ainsi le fossé rhénan.
  related: [graben, faille]
- headword: tectonique des plaques
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Lent déplacement des morceaux du grand puzzle qui recouvre la Terre.
  text: Théorie selon laquelle l'enveloppe rigide du globe est découpée en pièces mobiles, qui se déplacent de quelques centimètres par an. Elle explique séismes, volcans et montagnes.
  related: [subduction, dorsale océanique]
- headword: subduction
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Plongée très lente d'un morceau du fond de l'océan sous un autre.
  text: Enfoncement d'une plaque, généralement océanique, sous une autre. Elle creuse des fosses, alimente des volcans explosifs et déclenche les plus puissants séismes, notamment autour du Pacifique.
  related: [fosse océanique, tectonique des plaques]
- headword: orogenèse
  domain: vocabulary
  kind: nom féminin
  level: 5
  child: Naissance des montagnes, qui prend des millions d'années.
  text: Ensemble des processus qui édifient une chaîne par plissement, charriage et épaississement de la croûte. L'Europe porte la marque des cycles calédonien, hercynien et alpin.
  related: [chaîne de montagnes]
- headword: séisme
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Secousse du sol, qui fait trembler les maisons.
  text: Vibration du sol causée par la rupture brutale de roches en profondeur. Sa magnitude mesure l'énergie libérée ; son intensité, les effets observés en un lieu.
  related: [épicentre, faille, tsunami]
  otherNames: [tremblement de terre]
- headword: épicentre
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Endroit situé juste au-dessus du départ d'un tremblement de terre.
  text: Point de la surface situé à la verticale du foyer d'un séisme. C'est généralement dans ses environs que les secousses sont les plus fortes.
  related: [séisme]
- headword: cratère
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Grand trou en haut d'un volcan, par où sort la lave.
  text: Dépression circulaire ouverte au sommet ou sur le flanc d'un volcan, au débouché de la cheminée. Le mot désigne aussi la cavité creusée par une météorite.
  related: [volcan, caldeira]
- headword: caldeira
  domain: vocabulary
  kind: nom féminin
  level: 5
  child: Creux géant laissé par un volcan dont le sommet s'est écroulé.
  text: Vaste dépression volcanique, large souvent de plusieurs kilomètres, due à l'effondrement du toit d'une chambre magmatique vidée. La mer a envahi celle de Santorin.
  related: [cratère, Santorin]
  otherNames: [caldera]
- headword: lave
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Roche fondue, rouge et brûlante, qui coule d'un volcan.
  text: Roche en fusion émise par un volcan, généralement entre 700 et 1 200 °C. Fluide, elle s'étale en coulées ; visqueuse, elle s'accumule en dômes.
  related: [magma, volcan]
- headword: magma
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Roche fondue cachée très profond sous nos pieds.
  text: Mélange de roche en fusion, de cristaux et de gaz dissous, formé en profondeur. Il se solidifie sous terre, en granite par exemple, ou gagne la surface lors d'une éruption.
  related: [lave, éruption]
- headword: éruption
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Moment où un volcan crache de la lave et des cendres.
  text: Émission de laves, de cendres et de gaz par un volcan. Elle est dite effusive quand dominent les coulées, explosive quand dominent les projections.
  related: [volcan, lave]
- headword: geyser
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Jet d'eau brûlante qui jaillit du sol de temps en temps.
  text: Source qui projette par intermittence de l'eau chaude et de la vapeur, dans une région volcanique. Le mot vient d'un site islandais ; Yellowstone en compte des centaines.
  related: [Islande]
- headword: point chaud
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Endroit où la chaleur des profondeurs fait naître des volcans à la file.
  text: Zone de volcanisme durable attribuée à une remontée de matière du manteau. La plaque qui défile au-dessus se couvre d'un alignement de volcans, comme à Hawaï.
  related: [Hawaï, volcan]
- headword: moraine
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Tas de cailloux transportés puis abandonnés par un glacier.
  text: Amas de débris rocheux de toutes tailles, charriés ou déposés par un glacier. Latérale ou frontale, elle permet de reconstituer l'ancienne extension des glaces.
  related: [glacier]
- headword: cirque glaciaire
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Grand creux arrondi dans la montagne, comme un fauteuil de géant.
  text: Dépression en amphithéâtre, aux parois raides, façonnée par la glace à la tête d'une vallée. Un petit lac en occupe souvent le fond après la fonte.
  related: [glacier, auge glaciaire]
- headword: auge glaciaire
  domain: vocabulary
  kind: nom féminin
  level: 5
  child: Vallée en forme de U, rabotée autrefois par la glace.
  text: Vallée à fond large et à flancs abrupts, calibrée par une langue de glace. Elle fait alterner des bassins surcreusés, les ombilics, et des barres rocheuses, les verrous.
  related: [glacier, fjord]
- headword: névé
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Plaque de neige dure, qui reste en montagne même en été.
  text: Amas de neige tassée et durcie qui persiste pendant la saison chaude. En haute montagne, il se transforme peu à peu en glace et nourrit un glacier.
  related: [glacier]
- headword: avalanche
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Énorme masse de neige qui dévale la montagne.
  text: Descente rapide d'une masse de neige sur une pente, après rupture du manteau neigeux. Une forte chute, un redoux ou le passage d'un skieur peuvent la déclencher.
  related: [aléa, versant]
- headword: glissement de terrain
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Morceau de colline qui se détache et descend, souvent après la pluie.
  text: Déplacement d'une masse de sol ou de roche le long d'une surface de rupture. Pluies abondantes, séismes et terrassements le favorisent, surtout sur les pentes argileuses.
  related: [aléa, versant]
- headword: éboulis
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Tas de pierres tombées au pied d'une paroi.
  text: Accumulation de fragments rocheux détachés d'un escarpement, notamment par le gel, et descendus par gravité. Elle forme des cônes ou des tabliers en forte pente.
  related: [érosion]
- headword: inlandsis
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Couche de glace si grande qu'elle recouvre presque tout un continent.
  text: Glacier continental de très grande étendue, épais de plusieurs kilomètres. Il n'en subsiste que deux, en Antarctique et au Groenland, qui stockent l'essentiel de l'eau douce du globe.
  related: [Antarctique, Groenland]
  otherNames: [calotte polaire]
- headword: pergélisol
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Sol des pays froids, qui reste gelé toute l'année en profondeur.
  text: Sol ou sous-sol dont la température ne dépasse pas 0 °C pendant au moins deux ans. Son dégel déstabilise les constructions et libère des gaz à effet de serre.
  related: [toundra]
  otherNames: [permafrost]
- headword: dune
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Colline de sable construite par le vent.
  text: Accumulation de sable édifiée par le vent, sur un littoral ou dans un désert. Mobile tant que la végétation ne la fixe pas, elle atteint cent mètres au Pilat.
  related: [erg, barkhane]
- headword: barkhane
  domain: vocabulary
  kind: nom féminin
  level: 6
  child: Dune en forme de croissant, qui avance avec le vent.
  text: Dune mobile en croissant, dont les cornes pointent dans le sens où souffle le vent. Elle se forme sous un vent de direction constante, là où le sable est peu abondant.
  related: [dune]
- headword: erg
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Partie du désert couverte de dunes, comme une mer de sable.
  text: Vaste étendue de dunes dans un désert. Malgré leur célébrité, ces massifs sableux ne couvrent qu'environ un cinquième de la surface du Sahara.
  related: [reg, dune, Sahara]
- headword: reg
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Partie du désert toute plate et couverte de cailloux.
  text: Surface désertique plane, jonchée de graviers et de pierres, dont le vent a emporté les éléments fins. C'est le paysage le plus répandu au Sahara.
  related: [erg, hamada]
- headword: hamada
  domain: vocabulary
  kind: nom féminin
  level: 5
  child: Grand plateau de roche nue, dans le désert.
  text: Plateau désertique formé d'une dalle rocheuse presque nue, souvent calcaire ou gréseuse, et limité par des escarpements. Le terme, arabe, s'emploie surtout au Sahara.
  related: [reg, plateau]
- headword: oasis
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Coin de désert où il y a de l'eau et des palmiers.
  text: Espace cultivé et habité au milieu d'un désert, grâce à une source, une nappe ou un fleuve. Les dattiers y ombragent souvent arbres fruitiers, céréales et légumes.
  related: [désert, irrigation]
- headword: inselberg
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Gros rocher qui se dresse tout seul au milieu d'une plaine.
  text: Relief isolé aux flancs raides, dominant une surface aplanie par l'érosion. Le mot signifie « montagne-île » en allemand ; Uluru, en Australie, en est un exemple.
  related: [érosion]
- headword: piémont
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Pays en pente douce, juste au pied des montagnes.
  text: Plaine ou plateau incliné qui borde une chaîne, construit avec les débris que ses torrents lui arrachent. Zone de contact, il fixe souvent villes et marchés.
  related: [cône de déjection]
- headword: pénéplaine
  domain: vocabulary
  kind: nom féminin
  level: 6
  child: Pays presque plat, où de vieilles montagnes ont été tout usées.
  text: Surface faiblement ondulée résultant d'une très longue érosion. Dans la théorie de l'Américain William Morris Davis, elle constitue le stade final de l'évolution d'un relief.
  related: [érosion, socle]
- headword: socle
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Très vieilles roches dures, sur lesquelles les autres sont posées.
  text: Ensemble de terrains anciens, surtout granitiques et métamorphiques, aplanis par l'érosion. Il affleure dans les boucliers et les massifs anciens, ou disparaît sous une couverture sédimentaire.
  related: [massif, bassin sédimentaire]
- headword: lœss
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Fine poussière jaune apportée par le vent, qui donne de bons champs.
  text: Limon déposé par le vent, surtout pendant les périodes glaciaires. Fertile mais sensible à l'érosion, il couvre les grandes plaines d'Europe et d'épais plateaux en Chine du Nord.
  related: [fleuve Jaune]
- headword: subsidence
  domain: vocabulary
  kind: nom féminin
  level: 5
  child: Lent enfoncement du sol, qui descend un peu chaque année.
  text: Affaissement progressif de la surface terrestre, d'origine tectonique ou dû au tassement des sédiments. Le pompage des nappes l'accélère dans des villes comme Jakarta ou Mexico.
  related: [delta, Jakarta]
- headword: cône de déjection
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Tas de cailloux en éventail, déposé par un torrent au bas d'une pente.
  text: Accumulation d'alluvions en éventail, au débouché d'un torrent dans une vallée, là où la pente faiblit. Les villages qui s'y installent restent exposés aux crues.
  related: [torrent, alluvion]
- headword: talweg
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Ligne tout au fond d'une vallée, là où l'eau se rassemble.
  text: Ligne joignant les points les plus bas d'une vallée ou d'un lit fluvial. Elle sert souvent à fixer la frontière sur un cours d'eau navigable.
  related: [interfluve, vallée]
  otherNames: [thalweg]
- headword: interfluve
  domain: vocabulary
  kind: nom masculin
  level: 6
  child: Terrain plus haut qui sépare deux vallées voisines.
  text: Relief compris entre deux talwegs voisins. Il se compose de deux versants réunis par une crête, une croupe arrondie ou un lambeau de plateau.
  related: [talweg]
- headword: rivière
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Cours d'eau qui va se jeter dans un autre cours d'eau.
  text: Cours d'eau naturel qui en rejoint un autre ou finit dans un lac. L'usage français la distingue du fleuve, qui atteint la mer, quelle que soit sa taille.
  related: [fleuve, affluent]
- headword: ruisseau
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Tout petit cours d'eau, que l'on peut parfois sauter.
  text: Cours d'eau étroit, peu profond et de faible débit. Ces petits écoulements, nombreux en tête de bassin, représentent la plus grande part de la longueur d'un réseau hydrographique.
  related: [rivière, source]
- headword: torrent
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Cours d'eau de montagne, qui bondit très vite entre les rochers.
  text: Cours d'eau à forte pente et au débit irrégulier. Ses crues soudaines, dues aux orages ou à la fonte des neiges, charrient boue et blocs.
  related: [crue, cône de déjection]
- headword: source
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Endroit où l'eau sort de la terre.
  text: Lieu où une eau souterraine apparaît naturellement à la surface. Le mot désigne aussi le point de départ d'un cours d'eau, parfois fixé par convention.
  related: [nappe phréatique, embouchure]
- headword: embouchure
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Endroit où un fleuve arrive dans la mer.
  text: Lieu où un cours d'eau se jette dans la mer ou dans un lac. Selon la force des marées et l'abondance des alluvions, elle forme un estuaire ou un delta.
  related: [estuaire, delta]
- headword: confluent
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Endroit où deux cours d'eau se rejoignent.
  text: Point de rencontre de deux cours d'eau. Carrefour naturel de vallées, il a fixé de nombreuses villes, comme Lyon, Belgrade ou Khartoum.
  related: [affluent, Lyon]
- headword: amont
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Côté d'où vient l'eau d'une rivière.
  text: Partie d'un cours d'eau comprise entre un point donné et la source. Sur la Seine, Paris se trouve de ce côté par rapport à Rouen.
  related: [aval, source]
- headword: aval
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Côté vers lequel descend l'eau d'une rivière.
  text: Direction dans laquelle s'écoule un cours d'eau, vers son embouchure. Les régions situées de ce côté subissent les prélèvements et les pollutions des autres riverains.
  related: [amont, embouchure]
- headword: rive
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Bord d'une rivière ou d'un lac.
  text: Bande de terre qui borde un cours d'eau ou un lac. On distingue la droite de la gauche en regardant dans le sens du courant.
  related: [fleuve]
- headword: méandre
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Grand virage que dessine une rivière, comme un serpent.
  text: Sinuosité d'un cours d'eau, qui creuse sa rive concave et dépose des alluvions sur sa rive convexe. Le mot vient du nom antique d'un fleuve d'Anatolie.
  related: [Seine, alluvion]
- headword: crue
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Moment où l'eau d'une rivière monte très haut.
  text: Forte augmentation du débit et du niveau d'un cours d'eau, après des pluies ou la fonte des neiges. Dite centennale, elle a une chance sur cent de survenir chaque année.
  related: [inondation, étiage]
- headword: étiage
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Moment de l'année où la rivière a le moins d'eau.
  text: Niveau ou débit le plus bas d'un cours d'eau dans l'année. Il survient en fin d'été dans les plaines françaises, mais en hiver en haute montagne.
  related: [crue, débit]
- headword: débit
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Quantité d'eau qui passe dans une rivière à chaque seconde.
  text: Volume d'eau qui traverse une section d'un cours d'eau par unité de temps, en mètres cubes par seconde. Celui de l'Amazone est de loin le plus élevé.
  related: [Amazone, crue]
- headword: inondation
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Quand l'eau déborde et recouvre les rues ou les champs.
  text: Submersion temporaire de terres habituellement sèches, par débordement, ruissellement, remontée de nappe ou invasion de la mer. C'est le premier risque naturel en France.
  related: [crue, lit majeur]
- headword: lit majeur
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Tout le terrain qu'une rivière recouvre quand elle déborde.
  text: Espace qu'occupe un cours d'eau lors de ses plus grandes crues, de part et d'autre de son chenal ordinaire. Y construire expose les habitants aux inondations.
  related: [crue, inondation]
- headword: bassin versant
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Toute la région dont la pluie finit dans la même rivière.
  text: Territoire dont toutes les eaux s'écoulent vers un même exutoire, par un cours d'eau et ses affluents. C'est le cadre de la gestion de l'eau en France.
  related: [ligne de partage des eaux, affluent]
  otherNames: [bassin hydrographique]
- headword: ligne de partage des eaux
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Limite où la pluie part vers un fleuve ou vers un autre.
  text: Limite entre deux bassins versants, qui suit généralement les hauteurs. Dans les Cévennes, elle sépare les rivières allant à l'Atlantique de celles qui gagnent la Méditerranée.
  related: [bassin versant]
- headword: alluvion
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Sable, boue ou cailloux qu'une rivière dépose sur son chemin.
  text: Dépôt de galets, de sables ou de limons abandonné par un cours d'eau quand il ralentit. Surtout employé au pluriel, le mot évoque des plaines fertiles.
  related: [sédiment, delta]
- headword: cascade
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Eau d'une rivière qui tombe du haut d'un rocher.
  text: Chute d'un cours d'eau au passage d'une rupture de pente, souvent due à une roche résistante. Sur un grand fleuve, on parle plutôt de chutes ou de cataracte.
  related: [torrent]
  otherNames: [chute d'eau]
- headword: lac
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Grande étendue d'eau entourée de terre.
  text: Nappe d'eau continentale, douce ou salée, qui occupe une dépression. Son origine peut être glaciaire, tectonique, volcanique ou artificielle, derrière un barrage.
  related: [lac Léman, lac Baïkal]
- headword: étang
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Petite étendue d'eau calme, où vivent grenouilles et canards.
  text: Plan d'eau peu profond, souvent créé pour élever des poissons, comme en Sologne ou dans la Dombes. Dans le Midi, le mot désigne aussi des lagunes.
  related: [lac, lagune]
- headword: marais
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Terrain toujours mouillé, où poussent des roseaux.
  text: Terrain bas couvert d'une eau stagnante peu profonde et d'une végétation adaptée. Longtemps asséchés pour l'agriculture, ces milieux sont aujourd'hui protégés pour leur faune.
  related: [zone humide]
- headword: zone humide
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Endroit gorgé d'eau, où vivent beaucoup d'oiseaux et de grenouilles.
  text: Terrain inondé ou saturé d'eau au moins une partie de l'année. Ces milieux, que protège la convention de Ramsar de 1971, atténuent les crues et filtrent les polluants.
  related: [marais, tourbière]
- headword: tourbière
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Terrain couvert de mousses, mou et mouillé comme une éponge.
  text: Milieu saturé d'eau où les végétaux morts se décomposent mal et s'accumulent pendant des millénaires. Il stocke beaucoup de carbone et conserve les pollens anciens.
  related: [zone humide]
- headword: nappe phréatique
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Réserve d'eau cachée sous le sol, que l'on atteint avec un puits.
  text: Eau souterraine peu profonde, contenue dans les pores et les fissures d'une roche. Rechargée par les pluies, elle alimente puits et sources, mais se pollue facilement.
  related: [aquifère, source]
- headword: aquifère
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Roche du sous-sol qui garde l'eau comme une éponge.
  text: Formation rocheuse assez poreuse ou fissurée pour stocker de l'eau et la laisser circuler. Certains, sous le Sahara, contiennent une eau fossile qui ne se renouvelle presque pas.
  related: [nappe phréatique]
- headword: oued
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Rivière du désert, qui ne coule qu'après la pluie.
  text: Cours d'eau d'Afrique du Nord et du Moyen-Orient, le plus souvent temporaire. Son lit, sec pendant des mois, peut être balayé par des crues soudaines.
  related: [crue, désert]
  otherNames: [wadi]
- headword: endoréisme
  domain: vocabulary
  kind: nom masculin
  level: 6
  child: Quand les rivières d'une région n'arrivent jamais jusqu'à la mer.
  text: Caractère d'une région dont les eaux n'atteignent pas l'océan, mais s'évaporent ou s'infiltrent dans une dépression fermée. Les bassins de la Caspienne et du Tchad l'illustrent.
  related: [mer Caspienne, lac Tchad]
- headword: résurgence
  domain: vocabulary
  kind: nom féminin
  level: 5
  child: Endroit où une rivière ressort après un voyage sous la terre.
  text: Réapparition à l'air libre d'un cours d'eau qui s'était perdu dans un massif calcaire. La source de la Loue restitue ainsi une partie des eaux du Doubs.
  related: [karst, source]
- headword: canal
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Rivière creusée par les hommes, souvent pour faire passer des bateaux.
  text: Voie d'eau artificielle, destinée à la navigation, à l'irrigation ou au drainage. Ceux de Suez et de Panama évitent aux navires de contourner un continent.
  related: [écluse, isthme]
- headword: écluse
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Sorte d'ascenseur à eau, qui fait monter ou descendre les bateaux.
  text: Ouvrage formé d'un bassin fermé par des portes, que l'on remplit ou que l'on vide. Il permet aux bateaux de franchir une différence de niveau.
  related: [canal]
