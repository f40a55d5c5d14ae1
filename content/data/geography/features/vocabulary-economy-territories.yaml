- headword: agriculture
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Travail de ceux qui cultivent la terre et élèvent des animaux.
  text: Ensemble des activités de culture et d'élevage qui fournissent aliments et matières premières. Apparue il y a plus de dix mille ans, elle occupe plus du tiers des terres émergées.
  related: [élevage, irrigation]
- headword: agriculture vivrière
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Quand une famille cultive ses champs pour se nourrir elle-même.
  text: Production destinée d'abord à l'alimentation des paysans et des marchés voisins. Pratiquée sur de petites surfaces, elle repose souvent sur le mil, le manioc, le maïs ou le riz.
  related: [plantation, sécurité alimentaire]
- headword: agriculture intensive
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Façon de cultiver qui cherche à récolter le plus possible dans chaque champ.
  text: Système qui obtient de forts rendements grâce à beaucoup de travail ou de capital, sous forme d'engrais, de pesticides et de machines. Il peut polluer les eaux et les sols.
  related: [agriculture extensive, révolution verte]
- headword: agriculture extensive
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Façon de cultiver d'immenses terrains, en récoltant peu sur chaque morceau.
  text: Système qui exploite de vastes surfaces avec peu de moyens et de faibles rendements à l'hectare. Les ranchs d'Australie ou de Patagonie en relèvent.
  related: [agriculture intensive, élevage]
- headword: élevage
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: S'occuper d'animaux pour avoir du lait, des œufs, de la laine ou de la viande.
  text: Activité qui consiste à faire naître et à nourrir des animaux domestiques pour leurs produits ou leur travail. Elle va du pastoralisme nomade aux bâtiments industriels hors sol.
  related: [transhumance, prairie]
- headword: irrigation
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Amener de l'eau dans les champs quand il ne pleut pas assez.
  text: Apport artificiel d'eau aux cultures, par canaux, aspersion ou goutte-à-goutte. Elle représente environ 70 % des prélèvements d'eau douce dans le monde.
  related: [oasis, stress hydrique]
- headword: bocage
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Campagne où chaque pré est entouré de haies.
  text: Paysage rural de parcelles encloses de haies, associé à un habitat dispersé et à l'élevage. Typique de l'Ouest français, il a beaucoup reculé avec la mécanisation.
  related: [openfield, remembrement]
- headword: openfield
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Campagne aux grands champs sans haies, où l'on voit très loin.
  text: Paysage de champs ouverts, sans clôtures, associé à un habitat groupé en villages. Il domine les plaines céréalières, comme la Beauce ou la Champagne.
  related: [bocage]
- headword: remembrement
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Échange de petits champs entre voisins pour en faire de grands.
  text: Redistribution des parcelles agricoles d'une commune afin de les regrouper. Menée à grande échelle en France après 1950, elle a facilité la mécanisation, mais détruit de nombreuses haies.
  related: [bocage]
- headword: transhumance
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Voyage des troupeaux qui montent à la montagne pour l'été.
  text: Déplacement saisonnier du bétail entre deux pâturages complémentaires, souvent la plaine et la montagne. À la différence du nomadisme, seuls les bergers accompagnent les bêtes.
  related: [alpage, nomadisme]
- headword: riziculture
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Travail des champs remplis d'eau où pousse le riz.
  text: Culture du riz, le plus souvent dans des parcelles inondées. Exigeante en main-d'œuvre, elle peut donner plusieurs récoltes par an et nourrit les fortes densités d'Asie.
  related: [mousson, delta]
- headword: plantation
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Très grande ferme des pays chauds, où poussent bananes, thé ou cacao.
  text: Exploitation tropicale spécialisée dans une culture d'exportation, comme la canne à sucre, le café ou l'hévéa. Développé avec la colonisation, ce système a longtemps reposé sur l'esclavage.
  related: [agriculture vivrière]
- headword: maraîchage
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Culture des légumes, comme les salades et les carottes, pour les vendre.
  text: Culture intensive de légumes, en plein champ ou sous serre. Longtemps disposée en ceinture autour des villes, elle s'est concentrée dans des régions spécialisées au climat doux.
  related: [agriculture intensive]
- headword: terroir
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Coin de campagne qui donne son goût à un fromage ou à un fruit.
  text: Étendue de terres définie par son sol, son climat et les savoir-faire de ceux qui la cultivent. Les appellations d'origine en protègent les produits.
  related: [agriculture]
- headword: révolution verte
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Époque où de nouvelles graines ont donné des récoltes bien plus grosses.
  text: Modernisation agricole diffusée dans les années 1960 en Asie et en Amérique latine. Associant semences à haut rendement, engrais et irrigation, elle a fait reculer les famines, mais épuisé des nappes.
  related: [agriculture intensive, Inde]
- headword: sécurité alimentaire
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Quand tout le monde a chaque jour assez de bonne nourriture.
  text: Situation dans laquelle chacun accède en permanence à une nourriture suffisante, saine et équilibrée. Les guerres et la pauvreté la compromettent autant que les mauvaises récoltes.
  related: [agriculture vivrière]
- headword: aquaculture
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Élevage de poissons ou de coquillages, comme une ferme dans l'eau.
  text: Production de poissons, de coquillages, de crustacés ou d'algues, en eau douce ou en mer. Dominée par l'Asie, elle fournit désormais plus de la moitié des produits aquatiques consommés.
  related: [halieutique]
- headword: halieutique
  domain: vocabulary
  kind: adjectif
  level: 4
  child: Se dit de tout ce qui concerne la pêche.
  text: Qui se rapporte à la pêche et à l'exploitation des ressources vivantes des eaux. Ces ressources, souvent surexploitées, sont gérées au moyen de quotas.
  related: [aquaculture, zone économique exclusive]
- headword: front pionnier
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Endroit où des gens défrichent la forêt pour s'installer toujours plus loin.
  text: Limite mobile de la mise en valeur d'un espace jusque-là peu peuplé. En Amazonie, elle progresse le long des routes, aux dépens de la forêt et des peuples autochtones.
  related: [déforestation]
- headword: déprise
  domain: vocabulary
  kind: nom féminin
  level: 5
  child: Quand les champs sont abandonnés et que la forêt revient.
  text: Recul de l'occupation et de l'exploitation d'un espace, surtout rural. Elle se traduit par des friches, un reboisement spontané et la fermeture des services.
  related: [friche, exode rural]
- headword: industrie
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Travail des usines, qui fabriquent des objets en très grand nombre.
  text: Ensemble des activités qui transforment des matières premières en biens produits en série, à l'aide de machines. Avec la construction, elle forme le secteur secondaire.
  related: [matière première, désindustrialisation]
- headword: matière première
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Ce qui sert à fabriquer un objet, comme le bois pour une table.
  text: Produit brut tiré du sol, du sous-sol ou de la mer et destiné à être transformé. Les pays qui vivent de son exportation subissent les variations des cours mondiaux.
  related: [industrie, gisement]
- headword: secteur tertiaire
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Tous les métiers où l'on rend service, comme vendeur, médecin ou maîtresse.
  text: Ensemble des activités de services, du commerce aux transports, à la santé et à l'administration. Il regroupe plus des trois quarts des emplois en France.
  related: [industrie, tourisme]
- headword: désindustrialisation
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Quand les usines d'une région ferment les unes après les autres.
  text: Recul durable de l'emploi et de l'activité manufacturière dans un territoire. En France, elle a frappé dès les années 1970 les bassins du Nord et de la Lorraine.
  related: [friche, délocalisation]
- headword: délocalisation
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Quand une usine déménage dans un autre pays pour dépenser moins.
  text: Transfert d'une activité vers un pays où les coûts, notamment les salaires, sont plus faibles. Elle a touché le textile et l'électronique, puis certains services.
  related: [mondialisation, firme transnationale]
- headword: technopôle
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Quartier où chercheurs et entreprises inventent ensemble de nouvelles machines.
  text: Parc d'activités réunissant entreprises de haute technologie, laboratoires et établissements d'enseignement supérieur. Sophia Antipolis, près de Nice, fut pionnier en France.
  related: [métropole]
- headword: zone industrialo-portuaire
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Grand port entouré d'usines, qui utilisent ce que les bateaux apportent.
  text: Espace littoral associant des terminaux et des usines lourdes, comme les raffineries et les aciéries, qui traitent les matières importées. Fos-sur-Mer, Dunkerque et Rotterdam en possèdent.
  related: [Dunkerque, Rotterdam]
  otherNames: [ZIP]
- headword: port
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Endroit abrité où les bateaux s'arrêtent pour charger et décharger.
  text: Abri naturel ou artificiel équipé pour recevoir les navires, sur une côte ou un fleuve. Il peut servir au commerce, à la pêche, à la plaisance ou à la marine de guerre.
  related: [arrière-pays, conteneur]
- headword: conteneur
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Grande boîte de métal que l'on empile sur les bateaux.
  text: Caisse métallique aux dimensions normalisées, qui passe du navire au train ou au camion sans être vidée. Diffusée à partir de 1956, elle a fait chuter le coût du transport.
  related: [port, mondialisation]
- headword: arrière-pays
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Région située derrière la côte, vers l'intérieur des terres.
  text: Espace continental qu'un port dessert et dont il tire ses marchandises. Plus couramment, région intérieure située en retrait d'un littoral.
  related: [port, façade maritime]
  otherNames: [hinterland]
- headword: façade maritime
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Longue côte où de grands ports se suivent.
  text: Littoral où une série de grands ports met un même arrière-pays en relation avec le monde. La principale d'Europe s'étend du Havre à Hambourg.
  related: [interface, Rotterdam]
- headword: littoralisation
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Quand de plus en plus de gens et d'usines s'installent près de la mer.
  text: Concentration croissante des populations et des activités sur les côtes. Portée par le commerce maritime et le tourisme, elle fragilise les milieux et accroît l'exposition aux risques.
  related: [littoral, façade maritime]
- headword: tourisme
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Voyager pour le plaisir, pour visiter ou se reposer.
  text: Ensemble des déplacements et des séjours effectués hors du cadre de vie habituel, surtout pour les loisirs, et des activités qui en vivent. L'Europe en est le premier foyer.
  related: [station balnéaire]
- headword: station balnéaire
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Ville au bord de la mer, faite pour les vacances.
  text: Localité littorale aménagée pour les bains de mer et l'accueil des vacanciers. Certaines datent du XIXe siècle, comme Deauville ; d'autres ont été planifiées, comme La Grande-Motte.
  related: [tourisme, Biarritz]
- headword: mondialisation
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Quand les objets, les gens et les idées circulent sur toute la planète.
  text: Intensification des échanges de marchandises, de capitaux et d'informations, qui rend les territoires interdépendants. Elle favorise métropoles et littoraux, et laisse d'autres espaces à l'écart.
  related: [flux, firme transnationale]
- headword: firme transnationale
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Très grande entreprise installée dans beaucoup de pays.
  text: Entreprise qui produit dans plusieurs pays par l'intermédiaire de filiales. Elle répartit conception, fabrication et vente selon les avantages de chaque territoire.
  related: [mondialisation, délocalisation]
  otherNames: [multinationale, FTN]
- headword: flux
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Gens ou marchandises qui se déplacent d'un endroit vers un autre.
  text: Circulation de personnes, de biens, de capitaux ou d'informations entre deux lieux. Sur une carte, on la figure par une flèche d'épaisseur proportionnelle à son volume.
  related: [réseau, mondialisation]
- headword: réseau
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Routes ou rails qui relient les villes, comme une toile d'araignée.
  text: Ensemble de lieux, les nœuds, et de liaisons, les axes, par lesquels circulent des flux. Celui des chemins de fer français dessine une étoile autour de Paris.
  related: [flux, hub]
- headword: hub
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Grand aéroport où beaucoup de voyageurs changent d'avion.
  text: Nœud central d'un réseau de transport, vers lequel convergent passagers ou marchandises avant d'être redistribués. Dubaï joue ce rôle pour l'avion, Singapour pour les conteneurs.
  related: [réseau, Dubaï]
  otherNames: [plateforme de correspondance]
- headword: interface
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Endroit où deux régions se touchent et échangent beaucoup de choses.
  text: Zone de contact entre deux espaces différents, animée par leurs échanges. Un littoral portuaire ou la frontière entre le Mexique et les États-Unis en sont des exemples.
  related: [façade maritime, frontière]
- headword: enclavement
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Quand un endroit est difficile à atteindre, faute de routes ou de port.
  text: Isolement d'un territoire mal relié aux réseaux de transport. Pour un État, c'est l'absence d'accès à la mer, qui le rend dépendant de ses voisins.
  related: [enclave, réseau]
- headword: périphérie
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Partie qui se trouve tout autour, loin du centre.
  text: Bordure d'une ville ou, plus largement, espace dépendant d'un centre qui concentre richesses et décisions. Elle peut être intégrée, exploitée ou délaissée.
  related: [banlieue, métropole]
- headword: zone franche
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Endroit où les entreprises paient moins d'impôts, pour les encourager à venir.
  text: Périmètre où un État accorde des exemptions douanières ou fiscales afin d'attirer les investisseurs. Souvent proche d'un port ou d'une frontière, il accueille des usines exportatrices.
  related: [délocalisation, Shenzhen]
- headword: paradis fiscal
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Pays où l'on place son argent pour payer très peu d'impôts.
  text: Territoire qui attire les capitaux étrangers par une imposition très faible et une grande opacité. Beaucoup sont de petits États ou des îles.
  related: [mondialisation]
- headword: produit intérieur brut
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Valeur de tout ce qu'un pays fabrique et des services rendus en un an.
  text: Valeur des biens et des services créés en un an sur un territoire. Rapporté au nombre d'habitants, il mesure la richesse moyenne, sans rien dire des inégalités.
  related: [indice de développement humain]
  otherNames: [PIB]
- headword: indice de développement humain
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Note qui dit si l'on vit bien dans un pays.
  text: Indicateur compris entre 0 et 1, publié par les Nations unies depuis 1990. Il combine l'espérance de vie, la durée des études et le revenu par habitant.
  related: [espérance de vie, produit intérieur brut]
  otherNames: [IDH]
- headword: pays émergent
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: État qui s'enrichit vite, même si beaucoup d'habitants restent pauvres.
  text: État dont l'économie croît rapidement et s'insère dans les échanges mondiaux, tout en gardant de fortes inégalités. L'Inde, le Brésil et l'Indonésie sont souvent cités.
  related: [mondialisation]
- headword: territoire
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Morceau de la Terre qu'un groupe de gens habite et considère comme le sien.
  text: Espace qu'une société s'approprie, délimite et aménage. Au sens politique, étendue de terres, d'eaux et d'air sur laquelle un État exerce sa souveraineté.
  related: [frontière, État]
- headword: État
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Pays qui a ses frontières, ses lois et son gouvernement.
  text: Organisation politique souveraine, définie par un territoire, une population et un gouvernement. L'ONU en réunit 193 ; le mot désigne aussi les membres de certaines fédérations.
  related: [territoire, frontière, capitale]
- headword: commune
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Ville ou village qui a son maire.
  text: Plus petite collectivité territoriale française, administrée par un conseil municipal et un maire. Créées en 1789, elles sont aujourd'hui un peu moins de 35 000.
  related: [département, intercommunalité]
- headword: département
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Morceau de la France qui porte un nom et un numéro.
  text: Division de la France créée en 1790, à la fois circonscription du préfet et, le plus souvent, collectivité chargée de l'action sociale et des collèges. On en compte 101.
  related: [région, commune]
- headword: région
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Grande partie d'un pays, comme la Bretagne ou la Normandie.
  text: Espace qui tire son unité de la nature, de l'histoire ou d'une ville. En France, c'est aussi une division administrative ; il en existe dix-huit, dont cinq outre-mer.
  related: [département]
- headword: intercommunalité
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Quand des villes et des villages voisins s'unissent pour les bus ou les poubelles.
  text: Coopération de communes qui gèrent ensemble des services comme l'eau, les déchets ou les transports. Ses formes vont de la communauté de communes à la métropole.
  related: [commune]
- headword: outre-mer
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Les morceaux de la France situés très loin, de l'autre côté des océans.
  text: Ensemble des territoires français situés hors d'Europe, hérités de la colonisation. Dotés de statuts variés, ils donnent à la France l'essentiel de son immense domaine maritime.
  related: [zone économique exclusive, insularité]
- headword: aménagement du territoire
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Choisir où construire routes, gares et hôpitaux pour servir tout le pays.
  text: Action publique visant à mieux répartir habitants, activités et équipements dans un pays. En France, elle fut longtemps conduite par la Datar, créée en 1963.
  related: [région, enclavement]
- headword: conflit d'usage
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Dispute entre des gens qui veulent utiliser le même endroit autrement.
  text: Rivalité entre des acteurs qui convoitent un même espace ou une même ressource pour des activités incompatibles. L'eau et les littoraux en suscitent beaucoup.
  related: [littoral, stress hydrique]
- headword: enclave
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Petit pays, ou morceau de pays, entièrement entouré par un autre.
  text: Territoire entièrement entouré par celui d'un autre État. Le Lesotho, Saint-Marin et le Vatican sont les trois seuls pays dans cette situation.
  related: [Lesotho, enclavement]
- headword: insularité
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Le fait d'être une île, séparée des autres terres par la mer.
  text: Caractère d'un territoire entouré d'eau, et ensemble des effets qui en découlent. Elle renchérit les transports, favorise les espèces endémiques et nourrit des identités fortes.
  related: [île, outre-mer]
- headword: eaux territoriales
  domain: vocabulary
  kind: nom féminin pluriel
  level: 4
  child: Bande de mer qui appartient au pays dont elle borde la côte.
  text: Zone maritime où un État exerce sa souveraineté, jusqu'à douze milles marins de ses lignes de base, soit environ 22 kilomètres. Les navires étrangers y ont un droit de passage inoffensif.
  related: [zone économique exclusive]
  otherNames: [mer territoriale]
- headword: zone économique exclusive
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Grande partie de mer où un seul pays décide qui peut pêcher.
  text: Espace maritime s'étendant jusqu'à 200 milles marins des côtes, soit 370 kilomètres, dont un État se réserve les ressources. Les États-Unis et la France possèdent les plus vastes.
  related: [eaux territoriales, outre-mer]
  otherNames: [ZEE]
- headword: géopolitique
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Étude des disputes entre pays pour des terres, des mers ou des richesses.
  text: Étude des rivalités de pouvoir sur des territoires et des représentations qui les nourrissent. En France, Yves Lacoste l'a renouvelée à partir des années 1970.
  related: [frontière, territoire]
- headword: transfrontalier
  domain: vocabulary
  kind: adjectif
  level: 4
  child: Se dit de ce qui passe d'un pays au pays voisin.
  text: Qui concerne les deux côtés d'une limite entre États. Autour de Genève ou du Luxembourg, les trajets quotidiens des travailleurs créent de tels bassins de vie.
  related: [frontière, interface]
- headword: chef-lieu
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Ville d'où l'on dirige un département ou une région.
  text: Localité où siègent les autorités d'une division administrative. Celui d'un département français accueille la préfecture ; ce n'est pas toujours sa ville la plus peuplée.
  related: [département, capitale]
- headword: patrimoine mondial
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Liste de lieux si précieux que tous les pays veulent les protéger.
  text: Ensemble des sites culturels et naturels auxquels l'Unesco reconnaît une valeur universelle exceptionnelle, selon une convention de 1972. L'inscription oblige à les préserver et attire les visiteurs.
  related: [tourisme, parc national]
