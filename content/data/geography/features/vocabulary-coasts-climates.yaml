- headword: mer
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Grande étendue d'eau salée, avec des vagues.
  text: Étendue d'eau salée plus petite qu'un océan, qu'elle borde ou avec lequel elle communique par un détroit. Quelques grands lacs salés portent aussi ce nom.
  related: [océan, mer Méditerranée]
- headword: côte
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Endroit où la terre touche la mer.
  text: Bande de terre en contact avec la mer. Rocheuse, sableuse ou marécageuse, elle est sans cesse remodelée par les vagues, les courants et les marées.
  related: [littoral, trait de côte]
- headword: plage
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Bord de mer couvert de sable ou de galets.
  text: Rivage en pente douce où les vagues accumulent du sable ou des galets. Elle amortit la houle et constitue la première ressource du tourisme balnéaire.
  related: [dune, station balnéaire]
- headword: falaise
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Grand mur de roche qui tombe droit dans la mer.
  text: Escarpement littoral créé par l'érosion marine. Sapée à sa base par les vagues et fragilisée par les infiltrations, elle recule par éboulements, comme à Étretat.
  related: [érosion, côte]
- headword: cap
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Pointe de terre qui s'avance dans la mer.
  text: Avancée de la côte, souvent élevée et faite de roches résistantes. Certains, comme Horn ou Bonne-Espérance, sont des repères majeurs des routes maritimes.
  related: [presqu'île, baie]
- headword: baie
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Endroit où la mer entre dans la terre en dessinant un arrondi.
  text: Échancrure du littoral, en général plus petite qu'un golfe et plus grande qu'une anse. Ses eaux abritées attirent ports, élevages de coquillages et stations touristiques.
  related: [golfe, rade]
- headword: golfe
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Très grand morceau de mer qui s'avance dans les terres.
  text: Vaste rentrant de la mer dans un continent, plus ou moins ouvert sur le large. L'usage, plus que la taille, le distingue d'une baie ou d'une mer bordière.
  related: [golfe du Mexique, golfe de Gascogne]
- headword: détroit
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Passage de mer resserré entre deux terres.
  text: Bras de mer qui sépare deux terres et fait communiquer deux étendues marines. Ceux d'Ormuz, de Malacca ou de Gibraltar sont des passages stratégiques du commerce mondial.
  related: [détroit de Gibraltar, isthme]
- headword: isthme
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Mince bande de terre entre deux mers, comme un pont.
  text: Étroite langue de terre qui sépare deux mers et relie deux ensembles terrestres. Ceux de Suez, de Panama et de Corinthe ont été percés de canaux.
  related: [canal, détroit]
- headword: archipel
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Groupe d'îles proches les unes des autres.
  text: Ensemble d'îles voisines, qui ont souvent la même origine géologique. Certains forment des États entiers, comme l'Indonésie, les Philippines ou le Japon.
  related: [île, Indonésie]
- headword: péninsule
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Très grand morceau de terre entouré par la mer presque partout.
  text: Vaste avancée d'un continent, que la mer entoure sur la plupart de ses côtés. L'Europe du Sud en compte trois grandes, l'ibérique, l'italienne et la balkanique.
  related: [presqu'île, péninsule Ibérique]
- headword: presqu'île
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Terre entourée d'eau, attachée à la côte par un seul côté.
  text: Portion de terre cernée par l'eau et rattachée au rivage par un passage souvent étroit. Quiberon, Crozon et Giens en sont des exemples français.
  related: [péninsule, tombolo]
- headword: atoll
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Île de corail en forme d'anneau, avec de l'eau au milieu.
  text: Anneau de récifs et d'îlots bas entourant un lagon, dans les mers tropicales. Il se forme classiquement quand le corail continue de croître sur un volcan qui s'enfonce.
  related: [lagon, Tuamotu]
- headword: lagon
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Eau de mer calme et turquoise, protégée par un mur de corail.
  text: Étendue marine peu profonde, située au centre d'un atoll ou entre une côte et sa barrière de corail. Des passes la relient à l'océan.
  related: [atoll, récif corallien]
- headword: lagune
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Étendue d'eau séparée de la mer par une bande de sable.
  text: Plan d'eau côtier peu profond, souvent saumâtre, isolé du large par un cordon de sable. Venise et Abidjan se sont développées dans un tel milieu.
  related: [cordon littoral, Venise]
- headword: récif corallien
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Mur sous la mer, construit par de minuscules animaux.
  text: Construction calcaire édifiée par des colonies de polypes dans des eaux chaudes, claires et peu profondes. Très riche en espèces, ce milieu blanchit quand la mer se réchauffe.
  related: [atoll, lagon]
- headword: fjord
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Long bras de mer qui se glisse entre de hautes montagnes.
  text: Ancienne vallée glaciaire envahie par la mer, étroite, profonde et bordée de parois raides. On en trouve en Norvège, au Groenland, au Chili et en Nouvelle-Zélande.
  related: [auge glaciaire, Norvège]
- headword: ria
  domain: vocabulary
  kind: nom féminin
  level: 5
  child: Vallée de rivière dans laquelle la mer est entrée.
  text: Basse vallée fluviale ennoyée par la remontée du niveau marin et parcourue par la marée. Le mot vient de Galice ; en Bretagne, on parle d'aber.
  related: [estuaire, Galice]
  otherNames: [aber]
- headword: calanque
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Petit bras de mer caché entre des rochers très raides.
  text: Crique étroite et allongée, aux parois escarpées, des côtes méditerranéennes. Entre Marseille et Cassis, ce sont des ravins calcaires envahis par la mer.
  related: [Marseille]
- headword: rade
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Grand bassin naturel où les bateaux sont à l'abri des tempêtes.
  text: Vaste plan d'eau marin abrité, ouvert sur le large par un passage resserré, où les navires peuvent mouiller. Brest et Toulon lui doivent leur rôle militaire.
  related: [Brest, Toulon]
- headword: marée
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Mouvement de la mer, qui monte puis redescend sur la plage.
  text: Oscillation périodique du niveau de la mer, due à l'attraction de la Lune et du Soleil. Sur les côtes atlantiques françaises, elle se produit environ deux fois par jour.
  related: [estran, marnage]
- headword: marnage
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Différence de hauteur entre la mer haute et la mer basse.
  text: Écart de niveau entre une pleine mer et la basse mer qui la suit. Faible en Méditerranée, il avoisine seize mètres dans la baie de Fundy, au Canada.
  related: [marée, estran]
- headword: estran
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Partie du rivage que la mer découvre en se retirant.
  text: Bande du littoral comprise entre les plus hautes et les plus basses mers. Sableuse, vaseuse ou rocheuse, elle accueille la pêche à pied et l'élevage des huîtres.
  related: [marée]
- headword: houle
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Longues vagues régulières qui soulèvent la mer, même sans vent.
  text: Ondulation régulière de la surface de la mer, engendrée par un vent lointain. Elle peut parcourir des milliers de kilomètres avant de déferler sur une côte.
  related: [côte]
- headword: courant marin
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Sorte de grand fleuve qui avance à l'intérieur de l'océan.
  text: Déplacement durable d'une masse d'eau océanique, dû aux vents, aux marées ou aux différences de densité. Chaud comme le Gulf Stream, ou froid, il influence le climat des côtes.
  related: [océan, climat]
- headword: upwelling
  domain: vocabulary
  kind: nom masculin
  level: 6
  child: Eau froide qui remonte du fond et nourrit beaucoup de poissons.
  text: Remontée d'eaux profondes, froides et riches en nutriments, quand le vent chasse les eaux de surface vers le large. Elle explique les pêches abondantes du Pérou et de la Mauritanie.
  related: [courant marin, El Niño]
  otherNames: [remontée d'eau]
- headword: tsunami
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Vague géante qui envahit la côte, souvent après un tremblement de terre.
  text: Série d'ondes marines provoquées par un séisme, une éruption ou un glissement de terrain. Très rapides au large, elles ralentissent et grandissent près des côtes, qu'elles submergent.
  related: [séisme]
  otherNames: [raz de marée]
- headword: banquise
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Couche de glace qui flotte sur la mer, près des pôles.
  text: Étendue de glace formée par le gel de l'eau de mer, vers −1,8 °C. Elle s'étend en hiver et se réduit en été ; celle de l'Arctique recule fortement.
  related: [iceberg, océan Arctique]
- headword: iceberg
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Énorme bloc de glace qui flotte, presque entièrement caché sous l'eau.
  text: Bloc de glace d'eau douce détaché d'un glacier et dérivant en mer. Environ neuf dixièmes de son volume sont immergés, ce qui le rend dangereux pour les navires.
  related: [banquise, inlandsis]
- headword: polder
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Terre prise à la mer et protégée par des digues.
  text: Terrain gagné sur la mer, un lac ou un marais par endiguement et drainage. Souvent plus bas que les eaux voisines, il caractérise les paysages néerlandais.
  related: [digue, Pays-Bas]
- headword: digue
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Long mur qui empêche l'eau d'envahir la terre.
  text: Ouvrage allongé, en terre, en pierres ou en béton, qui contient un fleuve ou la mer. Sa rupture peut noyer brutalement les quartiers qu'il protégeait.
  related: [polder, inondation]
- headword: cordon littoral
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Longue bande de sable que les vagues ont construite devant la côte.
  text: Accumulation allongée de sable ou de galets, édifiée par les vagues et les courants côtiers. En fermant une baie, elle isole une lagune, comme en Languedoc.
  related: [lagune, tombolo]
- headword: tombolo
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Chemin de sable qui attache une île à la côte.
  text: Cordon de sable ou de galets reliant une île à la terre voisine. Il peut être double et enfermer une lagune, comme à Giens, dans le Var.
  related: [presqu'île, cordon littoral]
- headword: trait de côte
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Ligne qui sépare la terre de la mer sur une carte.
  text: Limite conventionnelle entre terre et mer, souvent fixée au niveau des plus hautes eaux. Son recul, sous l'effet de l'érosion, menace routes et habitations.
  related: [littoral, érosion]
- headword: plateau continental
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Fond de mer peu profond, qui prolonge la terre sous l'eau.
  text: Bordure immergée d'un continent, en pente douce jusque vers 200 mètres de profondeur. Riche en poissons et en hydrocarbures, elle fait aussi l'objet d'une définition juridique, plus large.
  related: [zone économique exclusive]
- headword: fosse océanique
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Creux très profond et tout noir, au fond de la mer.
  text: Dépression sous-marine étroite et allongée, creusée là où une plaque plonge sous une autre. Celle des Mariannes, la plus profonde, approche 11 000 mètres.
  related: [subduction]
- headword: dorsale océanique
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Très longue chaîne de volcans cachée au fond de la mer.
  text: Relief sous-marin le long duquel deux plaques s'écartent et où se crée une croûte nouvelle. L'ensemble court sur environ 60 000 kilomètres et émerge en Islande.
  related: [tectonique des plaques, Islande]
- headword: climat
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Le temps qu'il fait d'habitude dans une région, au fil des saisons.
  text: Ensemble des conditions atmosphériques habituelles d'un lieu, établies sur une trentaine d'années. Il dépend surtout de la latitude, de l'altitude et de la distance à la mer.
  related: [précipitations, latitude]
- headword: climat océanique
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Temps doux et souvent pluvieux, comme en Bretagne.
  text: Régime des façades occidentales des continents aux latitudes moyennes. Les vents venus de la mer y apportent des hivers doux, des étés frais et des pluies en toute saison.
  related: [climat, climat continental]
- headword: climat continental
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Temps très froid en hiver et chaud en été, loin de la mer.
  text: Régime de l'intérieur et de l'est des continents aux latitudes moyennes. Il oppose des hivers rigoureux à des étés chauds et orageux, comme en Russie ou au Canada.
  related: [amplitude thermique]
- headword: climat méditerranéen
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Temps chaud et sec en été, doux en hiver, comme en Provence.
  text: Régime marqué par la sécheresse de l'été, la douceur de l'hiver et des averses parfois violentes. On le retrouve en Californie, au Chili central, au Cap et en Australie.
  related: [maquis, garrigue]
- headword: climat tropical
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Temps toujours chaud, avec une saison sèche et une saison des pluies.
  text: Régime des basses latitudes, chaud toute l'année, où les saisons se distinguent par les précipitations. La période sèche s'allonge à mesure que l'on s'éloigne de l'équateur.
  related: [savane, mousson]
- headword: climat équatorial
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Temps chaud et humide toute l'année, avec de grosses averses.
  text: Régime constamment chaud et pluvieux, sans véritable saison sèche, aux températures voisines de 26 °C. Il entretient les forêts denses d'Amazonie, du Congo et d'Indonésie.
  related: [équateur, forêt tropicale]
- headword: climat polaire
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Temps glacial presque toute l'année, où aucun arbre ne pousse.
  text: Régime des hautes latitudes, où la moyenne du mois le plus chaud reste inférieure à 10 °C. Les précipitations, faibles, tombent surtout en neige.
  related: [toundra, banquise]
- headword: climat montagnard
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Temps des hauteurs, avec de longs hivers pleins de neige.
  text: Régime propre aux reliefs élevés, plus froid et généralement plus arrosé que celui des plaines voisines. Il varie sur de courtes distances selon l'altitude et l'exposition.
  related: [étagement, adret]
- headword: zone tempérée
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Partie de la Terre où se suivent printemps, été, automne et hiver.
  text: Dans chaque hémisphère, bande comprise entre le tropique et le cercle polaire. Les saisons y sont rythmées par les températures, et les vents d'ouest y dominent.
  related: [tropique, cercle polaire]
- headword: microclimat
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Temps particulier d'un petit coin, différent de celui des alentours.
  text: Conditions atmosphériques propres à un espace très restreint, comme un vallon, une rue ou un sous-bois. Elles tiennent à l'abri, à l'exposition ou à la présence d'eau.
  related: [climat]
- headword: précipitations
  domain: vocabulary
  kind: nom féminin pluriel
  level: 3
  child: Toute l'eau qui tombe du ciel, en pluie, en neige ou en grêle.
  text: Eau qui tombe de l'atmosphère sous forme liquide ou solide. On en mesure la hauteur en millimètres, un millimètre valant un litre par mètre carré.
  related: [climat, cycle de l'eau]
- headword: amplitude thermique
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Écart entre le moment le plus chaud et le moment le plus froid.
  text: Différence entre les températures extrêmes d'une journée, ou entre les moyennes des mois le plus chaud et le plus froid. Elle augmente loin des océans.
  related: [climat continental]
- headword: mousson
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Vent d'Asie qui apporte d'énormes pluies chaque été.
  text: Vent tropical qui s'inverse selon la saison, soufflant de l'océan en été et du continent en hiver. Ses pluies estivales conditionnent les récoltes de l'Asie du Sud.
  related: [riziculture, Inde]
- headword: alizé
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Vent régulier des mers chaudes, qui pousse les voiliers vers l'ouest.
  text: Vent régulier soufflant des hautes pressions subtropicales vers l'équateur. Dévié par la rotation terrestre, il vient du nord-est dans l'hémisphère Nord et du sud-est dans l'autre.
  related: [anticyclone, tropique]
- headword: mistral
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Vent fort et froid, qui chasse les nuages en Provence.
  text: Vent de nord ou de nord-ouest, sec et souvent violent, qui s'accélère dans la vallée du Rhône. Il dégage le ciel provençal et attise les incendies.
  related: [Rhône]
- headword: foehn
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Vent chaud qui descend de la montagne et fait fondre la neige.
  text: Vent chaud et sec qui dévale un versant après avoir franchi une chaîne. L'air, qui a perdu son humidité en montant, se réchauffe par compression en descendant.
  related: [Alpes, versant]
- headword: anticyclone
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Grande masse d'air qui apporte souvent un temps calme et sec.
  text: Zone de hautes pressions, où l'air descend et empêche les nuages de se développer. Celui des Açores vaut à l'Europe occidentale une grande part de son beau temps.
  related: [dépression, Açores]
- headword: dépression
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Grand tourbillon d'air qui amène les nuages, le vent et la pluie.
  text: Zone de basses pressions, où l'air s'élève et donne un temps perturbé. En parlant du relief, le mot désigne un creux entouré de terrains plus hauts.
  related: [anticyclone, cyclone]
- headword: cyclone
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Énorme tempête qui tourne sur elle-même, née sur une mer chaude.
  text: Tourbillon né sur un océan tropical, dont les vents dépassent 117 km/h autour d'un œil calme. On le nomme ouragan dans l'Atlantique Nord et typhon en Asie orientale.
  related: [dépression, aléa]
  otherNames: [ouragan, typhon]
- headword: tornade
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Colonne de vent qui tourne très vite et arrache tout sur son passage.
  text: Tourbillon étroit et bref, mais d'une extrême violence, qui relie un nuage d'orage au sol. Les Grandes Plaines des États-Unis y sont particulièrement exposées.
  related: [aléa]
- headword: sécheresse
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Longue période sans assez de pluie, où la terre se fend.
  text: Déficit d'eau prolongé par rapport à la normale d'une région. Temporaire, à la différence de l'aridité, elle atteint successivement les sols, les rivières et les nappes.
  related: [aridité, stress hydrique]
- headword: aridité
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Manque d'eau qui dure toujours, comme dans un désert.
  text: Caractère d'un climat où les précipitations restent durablement très inférieures à ce que l'évaporation pourrait prélever. Elle rend l'agriculture presque impossible sans irrigation.
  related: [désert, sécheresse]
- headword: canicule
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Plusieurs jours de très forte chaleur, même la nuit.
  text: Épisode de températures très élevées, de jour comme de nuit, pendant plusieurs jours. Celle d'août 2003 a causé environ 15 000 décès en France.
  related: [îlot de chaleur urbain]
- headword: El Niño
  domain: vocabulary
  kind: nom propre masculin
  level: 4
  child: Réchauffement d'une partie de l'océan Pacifique, qui dérègle les pluies très loin.
  text: Réchauffement anormal des eaux du Pacifique équatorial central et oriental, qui revient tous les deux à sept ans. Il apporte des pluies au Pérou et la sécheresse en Indonésie.
  related: [océan Pacifique, alizé]
- headword: effet de serre
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: L'air garde la chaleur autour de la Terre, comme une couverture.
  text: Réchauffement de la surface terrestre par des gaz qui retiennent son rayonnement infrarouge. Naturel et indispensable à la vie, il est renforcé par les émissions humaines.
  related: [changement climatique]
- headword: changement climatique
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: La Terre se réchauffe, surtout parce que nous brûlons charbon, pétrole et gaz.
  text: Modification durable des températures et des pluies du globe. Le réchauffement actuel, dû aux activités humaines, élève le niveau des mers et aggrave canicules et pluies extrêmes.
  related: [effet de serre]
  otherNames: [réchauffement climatique]
- headword: îlot de chaleur urbain
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: En ville, les murs et les rues gardent la chaleur pendant la nuit.
  text: Excès de température d'une ville par rapport à sa campagne, surtout nocturne. Il tient aux matériaux qui stockent l'énergie solaire et au manque de végétation.
  related: [canicule, microclimat]
- headword: forêt
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Grand espace couvert d'arbres.
  text: Vaste étendue où dominent les arbres. Ces milieux couvrent près du tiers des terres émergées, fournissent du bois, stockent du carbone et abritent la plupart des espèces terrestres.
  related: [déforestation, taïga]
- headword: forêt tropicale
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Grands bois chauds et humides, pleins de lianes, de singes et de perroquets.
  text: Formation boisée des basses latitudes. Dense, étagée et toujours verte là où il pleut toute l'année, elle constitue le milieu terrestre le plus riche en espèces.
  related: [climat équatorial, déforestation]
- headword: savane
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Grande plaine d'herbes hautes, où vivent les lions et les girafes.
  text: Formation de hautes herbes, plus ou moins parsemée d'arbres, des régions tropicales à saison sèche. Les feux et les grands herbivores contribuent à l'entretenir.
  related: [climat tropical]
- headword: steppe
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Immense plaine d'herbes courtes, presque sans arbres.
  text: Formation d'herbes et de buissons bas des régions semi-arides, qui laisse souvent le sol à nu. De la mer Noire à la Mongolie, elle fut le domaine des éleveurs nomades.
  related: [nomadisme, Mongolie]
- headword: toundra
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Plaine glacée sans arbres, où les rennes broutent des lichens.
  text: Végétation rase de mousses, de lichens, d'herbes et d'arbustes nains des régions polaires. L'été y est trop bref et trop frais pour que les arbres poussent.
  related: [taïga, pergélisol]
- headword: taïga
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Immense forêt de sapins des pays froids.
  text: Forêt de conifères qui ceinture le nord de l'Eurasie et de l'Amérique, au sud de la toundra. Épicéas, pins et mélèzes y supportent de très longs hivers.
  related: [toundra]
  otherNames: [forêt boréale]
- headword: prairie
  domain: vocabulary
  kind: nom féminin
  level: 2
  child: Grand terrain couvert d'herbe, où peuvent brouter les vaches.
  text: Étendue d'herbe continue, fauchée ou pâturée. En Amérique du Nord, le mot désigne la formation naturelle des Grandes Plaines, aujourd'hui largement remplacée par les céréales.
  related: [élevage, steppe]
- headword: mangrove
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Forêt du bord de mer, dont les arbres ont les racines dans l'eau.
  text: Forêt de palétuviers des côtes tropicales vaseuses, baignée par la marée. Nurserie pour les poissons et rempart contre les tempêtes, elle recule devant les élevages de crevettes.
  related: [estran, littoral]
- headword: maquis
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Buissons serrés et parfumés, qui couvrent les collines de Corse.
  text: Végétation méditerranéenne dense d'arbustes, tels que l'arbousier, le ciste et la bruyère, sur sol siliceux. Elle remplace souvent une forêt dégradée par le feu.
  related: [garrigue, Corse]
- headword: garrigue
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Terrain sec et pierreux du Midi, qui sent le thym.
  text: Végétation basse et discontinue des sols calcaires méditerranéens, faite de chêne kermès, de thym et de romarin. Des siècles de coupes, d'incendies et de pâturage l'ont façonnée.
  related: [maquis, climat méditerranéen]
- headword: lande
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Terrain sauvage couvert de bruyères mauves et d'ajoncs piquants.
  text: Formation basse de bruyères, d'ajoncs et de genêts, sur les sols pauvres et acides des régions océaniques. Elle est fréquente en Bretagne, en Irlande et en Écosse.
  related: [climat océanique]
- headword: alpage
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Pré de haute montagne, où les vaches passent l'été.
  text: Pâturage d'altitude, généralement au-dessus de la forêt, où les troupeaux séjournent à la belle saison. Dans les Pyrénées et le Massif central, on dit estive.
  related: [transhumance, étagement]
  otherNames: [estive]
- headword: étagement
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: En montagne, les plantes changent à mesure que l'on monte.
  text: Disposition de la végétation et des activités en bandes superposées selon l'altitude. Dans les Alpes se succèdent cultures, feuillus, conifères, pelouses, puis roches et neiges.
  related: [altitude, alpage]
- headword: biome
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Très grande région où vivent des plantes et des animaux qui se ressemblent.
  text: Grand ensemble écologique défini par un climat et par la végétation qui lui correspond. La toundra, la taïga, la savane et le désert en sont des exemples.
  related: [écosystème, climat]
- headword: écosystème
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Un lieu, comme une mare, avec tous les êtres qui y vivent ensemble.
  text: Ensemble formé par une communauté d'êtres vivants, son milieu physique et leurs interactions. La notion s'applique à toutes les échelles, d'une souche à un océan.
  related: [biodiversité, biome]
- headword: biodiversité
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Toutes les sortes de plantes et d'animaux qui vivent sur la Terre.
  text: Variété du vivant, considérée au niveau des gènes, des espèces et des écosystèmes. Elle décline avec la destruction des habitats, la surexploitation, les pollutions et le réchauffement.
  related: [écosystème, parc national]
- headword: déforestation
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Quand on coupe une forêt sans la laisser repousser.
  text: Conversion durable d'une forêt à un autre usage, le plus souvent agricole. Elle touche surtout les régions tropicales, au profit de l'élevage, du soja ou du palmier à huile.
  related: [front pionnier, forêt tropicale]
- headword: désertification
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Quand une terre s'abîme tant que presque plus rien n'y pousse.
  text: Dégradation des terres dans les régions sèches, sous l'effet des variations du climat et des activités humaines. Surpâturage, déboisement et irrigation mal conduite y contribuent.
  related: [aridité, sécheresse]
- headword: environnement
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Tout ce qui nous entoure, comme l'air, l'eau, les plantes et les maisons.
  text: Ensemble des éléments naturels ou transformés qui entourent une société et avec lesquels elle interagit. Les géographes l'étudient comme ressource, comme contrainte et comme bien à protéger.
  related: [développement durable]
- headword: développement durable
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Bien vivre aujourd'hui sans abîmer la Terre pour les enfants de demain.
  text: Manière de répondre aux besoins actuels en préservant ceux des générations futures. Popularisée en 1987 par le rapport Brundtland, la notion associe économie, équité sociale et environnement.
  related: [environnement, transition énergétique]
- headword: ressource naturelle
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Ce que nous prenons dans la nature, comme l'eau ou le bois.
  text: Élément du milieu qu'une société sait exploiter pour satisfaire ses besoins. Elle est renouvelable si elle se reconstitue à l'échelle d'une vie humaine, épuisable dans le cas contraire.
  related: [énergie fossile, gisement]
- headword: gisement
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Endroit du sous-sol où se cache beaucoup de pétrole, de charbon ou de métal.
  text: Concentration naturelle d'un minerai ou d'un combustible dans le sous-sol. Son exploitation dépend de sa richesse, de son accessibilité, des techniques et des cours mondiaux.
  related: [ressource naturelle]
- headword: énergie fossile
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Charbon, pétrole ou gaz, que l'on tire du sol pour les brûler.
  text: Combustible issu de matière organique enfouie pendant des millions d'années. Charbon, pétrole et gaz couvrent environ quatre cinquièmes des besoins mondiaux et sont la première cause du réchauffement.
  related: [effet de serre, gisement]
- headword: énergie renouvelable
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Force du soleil, du vent ou de l'eau, qui ne s'épuise pas.
  text: Source de chaleur ou d'électricité que la nature reconstitue en permanence ou rapidement. Elle peut être solaire, éolienne, hydraulique, géothermique ou tirée de la biomasse.
  related: [transition énergétique, barrage]
- headword: transition énergétique
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Remplacer peu à peu le pétrole et le charbon par ce qui pollue moins.
  text: Passage d'un système fondé sur les combustibles fossiles à un autre, plus sobre et peu émetteur de carbone. Elle transforme les transports, l'habitat, l'industrie et les paysages.
  related: [énergie renouvelable, énergie fossile]
- headword: stress hydrique
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Quand un pays n'a pas assez d'eau pour tous ses besoins.
  text: Situation où la demande en eau approche ou dépasse la ressource disponible. Un seuil courant le fixe à moins de 1 700 mètres cubes par habitant et par an.
  related: [irrigation, sécheresse]
- headword: risque
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Danger qui menace des gens, comme un volcan près d'une ville.
  text: Possibilité de dommages née de la rencontre entre un aléa, naturel ou technologique, et des populations ou des biens vulnérables. Sa réalisation peut devenir une catastrophe.
  related: [aléa, vulnérabilité]
- headword: aléa
  domain: vocabulary
  kind: nom masculin
  level: 3
  child: Événement dangereux qui peut arriver un jour, comme une tempête.
  text: Phénomène potentiellement destructeur, défini par son intensité et sa probabilité en un lieu. Il ne crée un risque que si des personnes ou des biens y sont exposés.
  related: [risque, vulnérabilité]
- headword: vulnérabilité
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Fragilité d'un lieu mal protégé contre les dangers.
  text: Propension d'une société à subir des dommages face à un aléa. Elle dépend de la qualité des constructions, de la pauvreté, de l'information et de l'organisation des secours.
  related: [risque, résilience]
- headword: résilience
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Force d'une ville qui se relève après une catastrophe.
  text: Capacité d'un territoire ou d'un milieu à absorber un choc, puis à retrouver un fonctionnement satisfaisant, au besoin en se transformant.
  related: [vulnérabilité, risque]
- headword: parc national
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Grand espace où la nature et les animaux sauvages sont protégés.
  text: Territoire où l'État réglemente les activités pour préserver des milieux remarquables. Yellowstone, créé en 1872, fut le premier ; la Vanoise et Port-Cros ont suivi en France en 1963.
  related: [biodiversité, Port-Cros]
- headword: anthropisation
  domain: vocabulary
  kind: nom féminin
  level: 5
  child: Transformation de la nature par les humains, avec leurs champs et leurs routes.
  text: Modification des milieux par l'action humaine, du défrichement à l'urbanisation. Très ancienne, elle touche à des degrés divers presque toute la surface du globe.
  related: [artificialisation, environnement]
- headword: artificialisation
  domain: vocabulary
  kind: nom féminin
  level: 4
  child: Quand des champs ou des bois sont remplacés par du béton.
  text: Transformation de sols naturels ou agricoles en surfaces bâties, revêtues ou aménagées. Elle réduit les terres cultivables et la biodiversité, et accroît le ruissellement.
  related: [étalement urbain, ruissellement]
- headword: barrage
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Grand mur qui retient l'eau d'une rivière.
  text: Ouvrage construit en travers d'un cours d'eau pour produire de l'électricité, irriguer ou limiter les crues. Sa retenue noie des terres et piège les sédiments.
  related: [irrigation, énergie renouvelable]
- headword: cycle de l'eau
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Voyage sans fin des gouttes, de la mer aux nuages, puis aux rivières.
  text: Circulation permanente entre océans, atmosphère et continents, entretenue par l'énergie solaire. Elle enchaîne évaporation, condensation, précipitations, ruissellement et infiltration dans le sol.
  related: [précipitations, ruissellement]
- headword: ruissellement
  domain: vocabulary
  kind: nom masculin
  level: 4
  child: Eau de pluie qui coule sur le sol sans y entrer.
  text: Écoulement en surface des eaux de pluie ou de fonte qui ne s'infiltrent pas. Aggravé par le bitume et les sols nus, il provoque érosion et inondations.
  related: [érosion, artificialisation]
