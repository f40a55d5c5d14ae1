- headword: géographie
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Science qui décrit la Terre et la façon dont les gens y vivent.
  text: Science qui étudie les milieux terrestres et la manière dont les sociétés habitent et organisent l'espace. Son nom, d'origine grecque, signifie « description de la Terre ».
  related: [carte, territoire]
- headword: carte
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Dessin d'un pays vu d'en haut, qui aide à trouver son chemin.
  text: Représentation plane, réduite et simplifiée d'un espace. Elle se lit grâce à son titre, à sa légende, à son échelle et à son orientation.
  related: [échelle, légende, planisphère]
- headword: plan
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Dessin des rues d'une ville, comme si on les voyait du ciel.
  text: Représentation très détaillée d'un espace restreint, vu à la verticale. Le mot désigne aussi la disposition des rues d'une ville, en damier ou en étoile par exemple.
  related: [carte, échelle]
- headword: planisphère
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Carte qui montre toute la Terre à plat.
  text: Carte représentant l'ensemble de la surface terrestre. Le choix de sa projection et de son centre déforme les continents et traduit un point de vue sur le monde.
  related: [projection, globe terrestre]
- headword: globe terrestre
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Boule que l'on fait tourner pour voir les pays et les océans.
  text: La Terre elle-même, ou sa représentation sur une sphère. À la différence d'une carte, ce modèle respecte à la fois les formes et les proportions des continents.
  related: [planisphère]
- headword: atlas
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Gros livre rempli de cartes.
  text: Recueil ordonné de cartes, général ou consacré à un thème. Le nom s'est imposé avec l'ouvrage du géographe flamand Mercator, publié en 1595.
  related: [carte]
- headword: échelle
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Petit trait sur une carte, qui aide à connaître les vraies distances.
  text: Rapport entre une distance sur la carte et la distance réelle ; au 1/25 000, un centimètre vaut 250 mètres. Le mot désigne aussi un niveau d'analyse, du local au mondial.
  related: [carte]
- headword: légende
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Petit cadre qui explique les couleurs et les dessins d'une carte.
  text: Liste organisée des signes et des couleurs employés sur une carte, avec leur signification. Elle regroupe des figurés ponctuels, linéaires et de surface.
  related: [carte, croquis]
- headword: croquis
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Carte simple, dessinée pour montrer ce qui est le plus important.
  text: Carte simplifiée qui met en évidence l'organisation et les dynamiques d'un territoire. Les informations y sont choisies, hiérarchisées et classées dans une légende ordonnée.
  related: [légende, carte]
- headword: projection
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Façon de dessiner la Terre ronde sur une feuille plate.
  text: Procédé mathématique qui transpose la surface du globe sur un plan. Aucun ne conserve à la fois angles et surfaces ; celui de Mercator agrandit les régions proches des pôles.
  related: [planisphère]
- headword: courbe de niveau
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Ligne d'une carte qui relie des endroits situés à la même hauteur.
  text: Ligne joignant les points de même altitude sur une carte topographique. Plus ces lignes sont rapprochées, plus la pente du terrain est forte.
  related: [altitude, topographie]
  otherNames: [isohypse]
- headword: topographie
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Art de mesurer et de dessiner les bosses et les creux d'un terrain.
  text: Technique de mesure et de représentation des formes du terrain et de ce qui s'y trouve. Par extension, configuration du relief d'un lieu.
  related: [courbe de niveau, relief]
- headword: anamorphose
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Carte où les pays sont gonflés ou rétrécis pour comparer des nombres.
  text: Carte dans laquelle la taille des territoires est proportionnelle à une donnée, comme la population ou la richesse, et non à leur superficie réelle.
  related: [carte]
  otherNames: [cartogramme]
- headword: système d'information géographique
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Programme d'ordinateur qui empile des cartes pour les comparer.
  text: Outil informatique qui stocke, croise et cartographie des données localisées, organisées en couches. Il sert à l'urbanisme, à la gestion des réseaux et à la prévention des risques.
  related: [carte]
  otherNames: [SIG]
- headword: point cardinal
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Le nord, le sud, l'est ou l'ouest.
  text: Chacune des quatre directions de référence qui servent à s'orienter. Le nord et le sud indiquent les pôles ; l'est et l'ouest, les côtés du levant et du couchant.
  related: [boussole, pôle]
  otherNames: [points cardinaux]
- headword: boussole
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Petit objet dont l'aiguille montre toujours le nord.
  text: Instrument d'orientation dont l'aiguille aimantée s'aligne sur le champ magnétique terrestre. Le nord qu'elle indique s'écarte du nord géographique d'un angle appelé déclinaison.
  related: [point cardinal]
- headword: pôle
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Chacun des deux bouts glacés de la Terre, au nord et au sud.
  text: Chacun des deux points où l'axe de rotation de la Terre rencontre sa surface. En géographie humaine, lieu qui attire les hommes, les activités et les flux.
  related: [cercle polaire, Antarctique]
- headword: hémisphère
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Une moitié de la Terre, comme une moitié d'orange.
  text: Moitié du globe, le plus souvent délimitée par l'équateur. Celle du nord porte les deux tiers des terres et près de neuf humains sur dix ; les saisons sont inversées au sud.
  related: [équateur]
- headword: méridien
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Ligne imaginaire qui va du pôle Nord au pôle Sud.
  text: Demi-cercle imaginaire joignant les deux pôles, dont tous les points ont la même longitude. Celui de Greenwich, à Londres, a été adopté comme origine en 1884.
  related: [longitude, parallèle]
- headword: parallèle
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Cercle imaginaire qui entoure la Terre, dans le même sens que l'équateur.
  text: Cercle imaginaire reliant les points de même latitude. Leur longueur diminue de l'équateur vers les pôles ; les tropiques et les cercles polaires sont les plus connus.
  related: [latitude, méridien]
- headword: tropique
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Chacune des deux lignes imaginaires qui encadrent les régions chaudes de la Terre.
  text: Parallèle situé vers 23° 26′ de latitude, où le soleil passe au zénith lors d'un solstice. Celui du Cancer est au nord, celui du Capricorne au sud.
  related: [équateur, solstice]
- headword: cercle polaire
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Ligne au-delà de laquelle, en été, le soleil peut briller à minuit.
  text: Parallèle situé vers 66° 34′ de latitude nord ou sud. Au-delà, le soleil reste au-dessus de l'horizon pendant vingt-quatre heures au moins une fois par an.
  related: [pôle, solstice]
- headword: fuseau horaire
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Grande bande de la Terre où les montres donnent la même heure.
  text: Zone où s'applique une même heure légale. Le globe en compte en théorie vingt-quatre, larges de quinze degrés, mais leurs limites réelles suivent les frontières.
  related: [méridien, longitude]
- headword: solstice
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Le jour le plus long ou le plus court de l'année.
  text: Moment où le soleil s'écarte le plus du plan de l'équateur, vers le 21 juin et le 21 décembre. Il marque le début de l'été ou de l'hiver.
  related: [équinoxe, tropique]
- headword: équinoxe
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Moment de l'année où le jour dure autant que la nuit.
  text: Moment où le soleil passe à la verticale de l'équateur, vers le 20 mars et le 22 septembre. Jour et nuit ont alors à peu près la même durée.
  related: [solstice, marée]
- headword: paysage
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Tout ce que l'on voit dehors quand on regarde au loin.
  text: Portion d'espace telle qu'elle s'offre au regard. Combinant éléments naturels et aménagements humains, elle se lit par plans successifs et porte la trace d'une histoire.
  related: [relief, bocage]
- headword: démographie
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Science qui compte les habitants, les naissances et les morts.
  text: Étude chiffrée des populations, de leur composition par âge et par sexe et de leur évolution. Elle s'appuie sur les recensements et l'état civil.
  related: [recensement, pyramide des âges]
- headword: recensement
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Grand comptage de tous les habitants d'un pays.
  text: Opération qui dénombre les habitants d'un territoire et décrit leurs âges, leurs métiers et leurs logements. En France, l'Insee procède par enquêtes annuelles depuis 2004.
  related: [démographie]
- headword: densité de population
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Nombre qui dit si les habitants vivent serrés ou loin les uns des autres.
  text: Nombre moyen d'habitants par kilomètre carré. Proche de 120 en France métropolitaine, il dépasse 1 000 au Bangladesh et tombe à 2 en Mongolie.
  related: [foyer de peuplement]
- headword: foyer de peuplement
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Grande région où vivent énormément de gens.
  text: Vaste espace de fortes densités humaines, souvent très ancien. L'Asie du Sud, l'Asie de l'Est et l'Europe, les trois principaux, réunissent plus de la moitié de l'humanité.
  related: [densité de population, écoumène]
- headword: écoumène
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Tous les endroits de la Terre où vivent des humains.
  text: Ensemble des espaces habités ou exploités par l'humanité. Hérité des Grecs, le terme désigne aussi, chez Augustin Berque, la relation des hommes à l'étendue terrestre.
  related: [foyer de peuplement]
  otherNames: [œkoumène]
- headword: natalité
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Nombre de bébés qui naissent dans un pays, comparé au nombre d'habitants.
  text: Fréquence des naissances dans une population. Son taux rapporte les naissances vivantes d'une année à l'effectif moyen des habitants et s'exprime pour mille.
  related: [mortalité, fécondité]
- headword: mortalité
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Nombre de personnes qui meurent dans un pays, comparé au nombre d'habitants.
  text: Fréquence des décès dans une population, exprimée pour mille habitants et par an. Dite infantile, elle rapporte aux naissances les décès survenus avant l'âge d'un an.
  related: [natalité, espérance de vie]
- headword: fécondité
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Nombre d'enfants que les femmes d'un pays ont en général.
  text: Mesure des naissances rapportées aux femmes en âge de procréer. Là où la mortalité est faible, il faut environ 2,1 enfants par femme pour remplacer les générations.
  related: [natalité, transition démographique]
- headword: accroissement naturel
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Habitants en plus quand il y a plus de naissances que de morts.
  text: Différence entre le nombre des naissances et celui des décès sur une période. Ajoutée au solde migratoire, elle donne la variation totale d'une population.
  related: [solde migratoire]
  otherNames: [solde naturel]
- headword: espérance de vie
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Âge que les habitants d'un pays atteignent en général.
  text: Nombre moyen d'années que vivrait un nouveau-né si la mortalité à chaque âge restait celle de l'année observée. Elle reflète l'état sanitaire d'un pays.
  related: [mortalité, indice de développement humain]
- headword: transition démographique
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Quand les gens vivent plus vieux, puis se mettent à avoir moins d'enfants.
  text: Passage d'une natalité et d'une mortalité fortes à des niveaux faibles. Les décès reculant avant les naissances, la population augmente très vite dans l'intervalle.
  related: [natalité, mortalité]
- headword: pyramide des âges
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Dessin qui montre combien un pays a d'enfants, d'adultes et de grands-parents.
  text: Graphique qui répartit une population par sexe et par génération. Une base large signale un pays jeune ; ses creux gardent la trace des guerres et des crises.
  related: [démographie]
- headword: migration
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Quand des personnes quittent leur région pour aller vivre ailleurs.
  text: Déplacement de personnes qui changent de lieu de résidence, dans leur pays ou vers l'étranger. Choisi ou forcé, il est émigration au départ et immigration à l'arrivée.
  related: [solde migratoire, diaspora, réfugié]
- headword: solde migratoire
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Différence entre les gens qui viennent habiter quelque part et ceux qui partent.
  text: Différence entre les arrivées et les départs d'habitants sur un territoire pendant une période. Positif, il signale en général un espace attractif.
  related: [migration, accroissement naturel]
- headword: réfugié
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Personne qui a fui son pays parce qu'elle y était en danger.
  text: Personne qui a quitté son pays par crainte fondée de persécutions et bénéficie d'une protection internationale. Son statut est défini par la convention de Genève de 1951.
  related: [migration]
- headword: diaspora
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Peuple dispersé dans beaucoup de pays, qui n'oublie pas d'où il vient.
  text: Population dispersée hors de son pays d'origine, qui entretient une identité et des liens communs. D'abord appliqué aux Juifs, le mot vaut aussi pour les Arméniens ou les Chinois.
  related: [migration]
- headword: exode rural
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Quand beaucoup de gens quittent la campagne pour habiter en ville.
  text: Départ massif et durable des habitants des campagnes vers les villes. Achevé en France dans les années 1970, il se poursuit en Afrique et en Asie.
  related: [urbanisation, migration]
- headword: nomadisme
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Vie des gens qui se déplacent avec leurs tentes et leurs troupeaux.
  text: Mode de vie fondé sur le déplacement régulier de tout un groupe, souvent en quête d'eau et de pâturages. Il subsiste au Sahara, au Sahel et en Mongolie.
  related: [transhumance, steppe]
- headword: ville
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Endroit où vivent beaucoup de gens, avec des rues, des immeubles et des magasins.
  text: Concentration dense d'habitants, de constructions et d'activités surtout non agricoles. Sa définition varie selon les pays ; la France retient un seuil de 2 000 habitants agglomérés.
  related: [agglomération, métropole]
- headword: village
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Petit groupe de maisons à la campagne.
  text: Groupement d'habitations rurales doté de quelques équipements, comme une mairie, une école ou un lieu de culte. Il peut être serré, perché ou étiré le long d'une route.
  related: [hameau, campagne]
- headword: hameau
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Quelques maisons à l'écart d'un village.
  text: Petit groupe d'habitations rurales, séparé du centre de la commune dont il dépend et généralement sans commerces. Il est typique des régions d'habitat dispersé.
  related: [village, bocage]
- headword: quartier
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Morceau d'une ville, avec ses rues, son école et ses magasins.
  text: Partie d'une ville qui se distingue par son aspect, ses fonctions ou sa population. C'est aussi l'espace familier que les habitants parcourent chaque jour.
  related: [ville]
- headword: centre-ville
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Quartier du milieu, où l'on trouve la mairie et beaucoup de boutiques.
  text: Cœur d'une agglomération, souvent sa partie la plus ancienne. Il concentre monuments, commerces et administrations, mais subit la concurrence des zones commerciales périphériques.
  related: [banlieue, gentrification]
- headword: banlieue
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Toutes les petites villes collées autour d'une grande.
  text: Ensemble des communes urbanisées qui entourent une ville-centre, en continuité avec elle. Pavillons, grands ensembles et zones d'activités y composent des espaces socialement très divers.
  related: [agglomération, grand ensemble]
- headword: agglomération
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Une ville avec toutes les banlieues qui la touchent.
  text: Ensemble bâti d'un seul tenant, formé par une ville et ses banlieues. En France, l'unité urbaine n'admet pas de coupure de plus de 200 mètres entre les constructions.
  related: [banlieue, aire urbaine]
  otherNames: [unité urbaine]
- headword: aire urbaine
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Une ville, sa banlieue et les villages dont les habitants viennent y travailler.
  text: Ensemble formé par une agglomération et sa couronne périurbaine, délimitée d'après les trajets vers le travail. L'Insee lui a substitué en 2020 l'aire d'attraction des villes.
  related: [périurbanisation, agglomération]
- headword: métropole
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Grande ville où se prennent des décisions pour toute une région.
  text: Grande ville qui concentre population, emplois qualifiés et fonctions de commandement. Le mot désigne aussi le territoire principal d'un État, par opposition à son outre-mer.
  related: [métropolisation, ville mondiale]
- headword: métropolisation
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Quand les plus grandes villes attirent toujours plus de gens et de travail.
  text: Concentration croissante des hommes, des richesses et des fonctions de décision dans les plus grandes villes. Liée à la mondialisation, elle creuse les écarts entre territoires.
  related: [métropole, mondialisation]
- headword: mégapole
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Ville géante, où vivent plus de dix millions de personnes.
  text: Agglomération de plus de dix millions d'habitants, selon le seuil de l'ONU. La plupart se trouvent en Asie ; leur taille ne garantit pas une influence mondiale.
  related: [mégalopole, Tokyo]
- headword: mégalopole
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Longue chaîne de très grandes villes, presque collées les unes aux autres.
  text: Région urbaine étirée sur des centaines de kilomètres, dont les métropoles sont étroitement reliées. Jean Gottmann a décrit en 1961 celle qui va de Boston à Washington.
  related: [mégapole, Boston]
- headword: conurbation
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Plusieurs villes qui ont tant grandi qu'elles se touchent.
  text: Agglomération née de la jonction de villes voisines, qui gardent chacune leur centre. La Ruhr et l'ensemble Lille-Roubaix-Tourcoing en sont des exemples classiques.
  related: [agglomération, Lille]
- headword: ville mondiale
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Très grande cité dont les décisions comptent sur toute la planète.
  text: Métropole dont l'influence financière, politique et culturelle s'exerce à l'échelle du globe. New York, Londres, Tokyo et Paris figurent en tête de nombreux classements.
  related: [métropole, mondialisation]
  otherNames: [ville globale]
- headword: ville nouvelle
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Cité dessinée à l'avance, puis construite là où il y avait des champs.
  text: Agglomération créée par décision publique, selon un plan d'ensemble. La France en a lancé neuf à partir des années 1960, dont Cergy-Pontoise et Marne-la-Vallée.
  related: [urbanisme, Brasilia]
- headword: urbanisation
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Quand les villes grandissent et accueillent de plus en plus d'habitants.
  text: Augmentation de la part de la population qui vit en ville, et extension des espaces bâtis. Plus de la moitié de l'humanité est aujourd'hui citadine.
  related: [exode rural, étalement urbain]
- headword: urbanisme
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Métier de ceux qui décident où placer rues, maisons et parcs.
  text: Ensemble des savoirs, des règles et des projets qui organisent l'aménagement des villes. En France, un plan local fixe ce que l'on peut construire sur chaque terrain.
  related: [ville nouvelle, écoquartier]
- headword: étalement urbain
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Quand la ville s'étend de plus en plus loin sur les champs.
  text: Extension des surfaces bâties en périphérie des villes, plus rapide que la croissance de leur population. Favorisé par l'automobile, le phénomène consomme des terres et allonge les trajets.
  related: [périurbanisation, artificialisation]
- headword: périurbanisation
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Quand des familles s'installent à la campagne tout en travaillant en ville.
  text: Installation de citadins dans les communes rurales qui entourent une agglomération, au-delà de la banlieue. Elle multiplie les lotissements et les déplacements quotidiens en voiture.
  related: [étalement urbain, migration pendulaire]
- headword: migration pendulaire
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Aller-retour de chaque jour entre la maison et le travail.
  text: Déplacement quotidien entre le domicile et le lieu de travail ou d'études. Ces navettes saturent routes et transports en commun aux heures de pointe.
  related: [périurbanisation]
  otherNames: [mobilité pendulaire]
- headword: bidonville
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Quartier très pauvre, aux maisons faites de tôles et de planches.
  text: Quartier d'habitat précaire, construit par ses occupants avec des matériaux de récupération, souvent sans titre de propriété. L'eau courante et les égouts y font généralement défaut.
  related: [ségrégation, exode rural]
- headword: gentrification
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Quand un quartier devient si cher que ses anciens habitants doivent partir.
  text: Transformation d'un quartier populaire par l'arrivée de ménages plus aisés, qui fait monter les loyers. Le terme a été forgé en 1964 par Ruth Glass, à propos de Londres.
  related: [ségrégation, centre-ville]
- headword: ségrégation
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Quand des groupes de gens vivent séparés, chacun dans ses quartiers.
  text: Séparation dans l'espace de groupes sociaux ou ethniques. Elle peut être imposée par la loi, comme sous l'apartheid, ou résulter des prix du logement et des discriminations.
  related: [gentrification, bidonville]
- headword: quartier d'affaires
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Partie d'une ville remplie de hautes tours de bureaux.
  text: Secteur d'une métropole où se concentrent sièges sociaux, banques et services aux entreprises. La Défense, près de Paris, et la City de Londres en sont des exemples.
  related: [métropole]
  otherNames: [CBD]
- headword: grand ensemble
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Quartier fait de tours et de longs immeubles qui se ressemblent.
  text: Vaste groupe de barres et de tours de logements, souvent sociaux. La France en a bâti des années 1950 aux années 1970, pour répondre à la pénurie d'habitations.
  related: [banlieue]
- headword: écoquartier
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Morceau de ville construit pour moins polluer, avec des jardins et des vélos.
  text: Secteur urbain conçu pour économiser l'énergie et l'eau, limiter la voiture et mêler logements et activités. Vauban, à Fribourg-en-Brisgau, a servi de modèle.
  related: [développement durable, urbanisme]
- headword: friche
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Champ ou usine à l'abandon, où poussent des herbes folles.
  text: Terrain délaissé après l'arrêt de son usage agricole, industriel, portuaire ou militaire. En ville, sa réutilisation permet de construire sans consommer de nouvelles terres.
  related: [désindustrialisation, déprise]
- headword: macrocéphalie
  domain: vocabulary
  kind: nom féminin
  level: 5
  child: Quand une seule ville est bien plus grosse que toutes les autres du pays.
  text: Déséquilibre d'un réseau urbain dominé par une ville démesurée, qui accapare population et fonctions. Paris, Bangkok et Buenos Aires en offrent des exemples.
  related: [métropole]
- headword: campagne
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Endroit loin des villes, avec des champs, des prés et des villages.
  text: Espace peu densément peuplé, où dominent cultures, prairies et forêts. Dans les pays riches, les agriculteurs n'y sont plus qu'une minorité des habitants.
  related: [village, agriculture]
  otherNames: [espace rural]
- headword: nord
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Direction que montre l'aiguille de la boussole, en haut sur les cartes.
  text: Point cardinal situé dans la direction du pôle arctique, qu'indique à peu près l'étoile Polaire. Avec une majuscule, le mot désigne aussi l'ensemble des pays développés.
  related: [point cardinal, sud]
  otherNames: [septentrion]
- headword: sud
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Côté où se trouve le soleil à midi, quand on est en France.
  text: Point cardinal situé dans la direction du pôle antarctique. Avec une majuscule, souvent au pluriel, le mot désigne les pays en développement, quelle que soit leur latitude.
  related: [point cardinal, nord]
- headword: est
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Côté du ciel où le soleil se lève.
  text: Point cardinal situé à droite quand on regarde le nord, et vers lequel tourne la Terre. Le soleil ne s'y lève précisément qu'aux équinoxes.
  related: [point cardinal, ouest]
  otherNames: [orient, levant]
- headword: ouest
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Côté du ciel où le soleil se couche.
  text: Point cardinal situé à gauche quand on fait face au nord. Aux latitudes tempérées, c'est de là que viennent les vents dominants et la plupart des perturbations.
  related: [point cardinal, est]
  otherNames: [occident, couchant]
- headword: rose des vents
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Étoile dessinée sur une carte pour montrer les directions.
  text: Figure en étoile indiquant les points cardinaux et les directions intermédiaires. Présente sur les cartes marines dès le XIVe siècle, elle peut compter trente-deux branches.
  related: [point cardinal, boussole]
- headword: horizon
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Ligne, au loin, où le ciel semble toucher la terre ou la mer.
  text: Limite circulaire de la vue, due à la courbure de la Terre. Elle se trouve à près de cinq kilomètres pour un adulte debout au bord de l'eau, et recule avec l'altitude.
  related: [paysage]
- headword: antipode
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Endroit situé exactement de l'autre côté de la Terre.
  text: Point du globe diamétralement opposé à un autre. Celui de la France métropolitaine se trouve dans l'océan Pacifique, à l'est de la Nouvelle-Zélande.
  related: [hémisphère, Nouvelle-Zélande]
- headword: superficie
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Place qu'occupe un champ, un lac ou un pays.
  text: Mesure de l'étendue d'un territoire, exprimée en hectares ou en kilomètres carrés. La Russie possède la plus grande de tous les États, le Vatican la plus petite.
  related: [densité de population]
- headword: toponyme
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Nom d'un lieu, comme celui de ta ville ou d'une rivière.
  text: Nom propre attribué à un lieu. Souvent très ancien, il renseigne sur les langues parlées autrefois, sur les paysages disparus ou sur les pouvoirs qui l'ont imposé.
  related: [carte]
- headword: cadastre
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Grand plan qui montre tous les terrains d'un village ou d'une ville.
  text: Ensemble des plans et des registres qui recensent les parcelles d'une commune et leurs propriétaires, pour calculer l'impôt foncier. Napoléon l'a généralisé en France à partir de 1807.
  related: [plan, commune]
- headword: télédétection
  domain: vocabulary
  kind: nom féminin
  level: 5
  child: Observer la Terre de très haut, grâce aux images des satellites.
  text: Ensemble des techniques d'observation à distance de la surface terrestre, par des capteurs embarqués sur avion ou satellite. Elle permet de suivre cultures, forêts, villes et glaces.
  related: [système d'information géographique]
- headword: pays
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Grand morceau de la Terre qui a son nom, son drapeau et ses habitants.
  text: Territoire d'un État ou d'une nation. En France, le mot désigne aussi une petite région unie par ses paysages et son histoire, comme le Vexin ou le Trégor.
  related: [État, frontière]
- headword: population
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Tous les gens qui habitent au même endroit.
  text: Ensemble des habitants d'un territoire, dont l'effectif varie avec les naissances, les décès et les migrations. Celle du monde a dépassé huit milliards de personnes en 2022.
  related: [démographie, recensement]
