- headword: lac Léman
  domain: lakes
  kind: lac
  level: 2
  child: Grand lac en forme de croissant, partagé entre la France et la Suisse.
  text: Le plus grand lac des Alpes, d'origine glaciaire, traversé par le Rhône. Genève, Lausanne et Évian sont bâties sur ses rives.
  area: 580
  elevation: 372
  depth: 310
  countries: [Suisse, France]
  related: [Rhône, Alpes]
  otherNames: [lac de Genève]
- headword: lac d'Annecy
  domain: lakes
  kind: lac
  level: 2
  child: Lac des Alpes françaises à l'eau très claire, où l'on se baigne au pied des montagnes.
  text: Lac glaciaire de Haute-Savoie. Il doit la pureté de ses eaux à un réseau de collecte des égouts construit tout autour à partir des années 1960.
  area: 27
  elevation: 447
  depth: 82
  countries: [France]
  related: [Alpes, lac du Bourget]
- headword: lac du Bourget
  domain: lakes
  kind: lac
  level: 3
  child: Lac long et profond de Savoie, creusé autrefois par un énorme glacier.
  text: Le plus grand lac glaciaire entièrement français, au bord duquel se trouve Aix-les-Bains. Il a inspiré à Lamartine son poème le plus célèbre.
  area: 44
  elevation: 231
  depth: 145
  countries: [France]
  related: [Rhône, lac d'Annecy]
- headword: lac de Constance
  domain: lakes
  kind: lac
  level: 3
  child: Grand lac dont on peut faire le tour à vélo en passant par trois pays.
  text: Lac du pied nord des Alpes, que traverse le Rhin. Bordé de vignes et de vergers, il fournit de l'eau potable à plusieurs millions de personnes.
  area: 540
  depth: 251
  countries: [Allemagne, Suisse, Autriche]
  related: [Rhin]
  otherNames: [Bodensee]
- headword: lac de Côme
  domain: lakes
  kind: lac
  level: 3
  child: Lac d'Italie en forme de Y à l'envers, entouré de belles maisons et de jardins.
  text: Lac glaciaire de Lombardie, étroit et très profond, divisé en trois branches. La douceur de son climat en fait un lieu de villégiature depuis l'époque romaine.
  area: 146
  countries: [Italie]
  related: [Alpes, lac de Garde]
- headword: lac de Garde
  domain: lakes
  kind: lac
  level: 3
  child: Le plus grand lac d'Italie, au bord duquel poussent des citronniers.
  text: Lac situé entre Milan et Venise, encaissé dans les Alpes au nord et élargi au sud derrière d'anciennes moraines. Ses vents réguliers attirent les amateurs de voile.
  area: 370
  depth: 346
  countries: [Italie]
  related: [Alpes, lac de Côme]
- headword: loch Ness
  domain: lakes
  kind: lac
  level: 1
  child: Lac sombre d'Écosse où, d'après la légende, se cacherait un monstre.
  text: Lac étroit et profond des Highlands, allongé sur une grande faille. La tourbe assombrit ses eaux, où aucune recherche n'a confirmé l'existence de la créature qui l'a rendu célèbre.
  area: 56
  depth: 230
  countries: [Écosse, Royaume-Uni]
- headword: lac Ladoga
  domain: lakes
  kind: lac
  level: 4
  child: Le plus grand lac d'Europe. Il se trouve en Russie et gèle en hiver.
  text: Lac d'eau douce proche de Saint-Pétersbourg, qui s'écoule vers la Baltique par la Neva. Une route tracée sur sa glace ravitailla Leningrad assiégée pendant la Seconde Guerre mondiale.
  area: 18000
  depth: 230
  countries: [Russie]
  related: [mer Baltique]
- headword: lac Baïkal
  domain: lakes
  kind: lac
  level: 2
  child: Le lac le plus profond du monde, en Russie. Des phoques y vivent.
  text: Lac de Sibérie logé dans un fossé tectonique vieux d'environ 25 millions d'années. Il contient près du cinquième de l'eau douce liquide présente à la surface du globe.
  area: 31500
  depth: 1642
  countries: [Russie]
  related: [lac Tanganyika]
- headword: mer Caspienne
  domain: lakes
  kind: lac salé
  level: 3
  child: Le plus grand lac du monde, un peu salé, et si vaste qu'on l'appelle une mer.
  text: Étendue d'eau fermée située entre l'Europe et l'Asie, sous le niveau des océans. Alimentée surtout par la Volga, elle est connue pour ses hydrocarbures et ses esturgeons.
  area: 374000
  depth: 1025
  countries: [Russie, Kazakhstan, Turkménistan, Iran, Azerbaïdjan]
  related: [Volga, Caucase]
- headword: mer Morte
  domain: lakes
  kind: lac salé
  level: 2
  child: Lac tellement salé qu'on y flotte sans nager et qu'aucun poisson n'y vit.
  text: Lac du Proche-Orient, près de dix fois plus salé que l'océan, dont les rives sont les terres les plus basses du globe. Les prélèvements dans le Jourdain le font baisser d'environ un mètre par an.
  elevation: -440
  countries: [Israël, Jordanie, Palestine]
  related: [Néguev]
- headword: mer d'Aral
  domain: lakes
  kind: lac salé
  level: 3
  child: Grand lac d'Asie presque disparu, où des bateaux rouillent maintenant sur le sable.
  text: Lac d'Asie centrale qui couvrait environ 68 000 km² en 1960. Le détournement de ses deux fleuves pour irriguer le coton l'a asséché à près de 90 %.
  countries: [Kazakhstan, Ouzbékistan]
  related: [mer Caspienne, lac Tchad]
- headword: lac Victoria
  domain: lakes
  kind: lac
  level: 2
  child: Le plus grand lac d'Afrique, où vivent des hippopotames et des crocodiles.
  text: Lac peu profond des plateaux d'Afrique de l'Est, d'où sort le Nil Blanc. L'introduction d'une grande perche y a fait disparaître de nombreuses espèces de poissons.
  area: 68000
  elevation: 1134
  countries: [Tanzanie, Ouganda, Kenya]
  related: [Nil, équateur]
- headword: lac Tanganyika
  domain: lakes
  kind: lac
  level: 3
  child: Lac d'Afrique très long et très profond, où l'on pêche la nuit avec des lampes.
  text: Deuxième lac du monde par la profondeur, logé dans la branche occidentale du Rift africain. Ses eaux rejoignent le bassin du Congo.
  area: 32000
  depth: 1470
  countries: [Tanzanie, République démocratique du Congo, Burundi, Zambie]
  related: [Congo#fleuve, lac Baïkal]
- headword: lac Malawi
  domain: lakes
  kind: lac
  level: 4
  child: Lac d'Afrique qui ressemble à un aquarium géant, plein de poissons bleus et jaunes.
  text: Le plus méridional des grands lacs du Rift africain. Il abrite des centaines d'espèces de poissons, les cichlidés, que l'on ne trouve nulle part ailleurs.
  area: 29600
  depth: 700
  countries: [Malawi, Mozambique, Tanzanie]
  related: [Zambèze, lac Tanganyika]
  otherNames: [lac Nyassa]
- headword: lac Tchad
  domain: lakes
  kind: lac
  level: 3
  child: Lac d'Afrique au bord du désert, qui grandit ou rétrécit selon les pluies.
  text: Lac d'eau douce du Sahel, très peu profond, alimenté par le Chari. Les sécheresses des années 1970 et 1980 ont fortement réduit sa surface, dont vivent pêcheurs, éleveurs et cultivateurs.
  elevation: 280
  countries: [Tchad, Cameroun, Niger, Nigeria]
  related: [Sahara, mer d'Aral]
- headword: lac Supérieur
  domain: lakes
  kind: lac
  level: 3
  child: Lac d'Amérique si grand que ses tempêtes font des vagues comme en pleine mer.
  text: Le plus vaste et le plus profond des cinq Grands Lacs nord-américains. Des cargos y chargent du minerai de fer et des céréales.
  area: 82100
  depth: 406
  countries: [Canada, États-Unis]
  related: [lac Michigan, lac Ontario]
- headword: lac Michigan
  domain: lakes
  kind: lac
  level: 3
  child: Immense lac bordé de dunes, où se reflètent les gratte-ciel de Chicago.
  text: Seul des cinq Grands Lacs à se trouver entièrement aux États-Unis. Il communique avec le lac Huron, situé au même niveau, par le détroit de Mackinac.
  area: 58000
  depth: 281
  countries: [États-Unis]
  related: [lac Supérieur]
- headword: lac Ontario
  domain: lakes
  kind: lac
  level: 3
  child: Grand lac d'Amérique qui reçoit toute l'eau des chutes du Niagara.
  text: Le plus oriental et le moins étendu des Grands Lacs, d'où sort le Saint-Laurent. Toronto s'étend sur sa rive nord.
  area: 19000
  depth: 244
  countries: [Canada, États-Unis]
  related: [Saint-Laurent]
- headword: lac Titicaca
  domain: lakes
  kind: lac
  level: 2
  child: Lac perché dans les montagnes d'Amérique, où des familles habitent des îles de roseaux.
  text: Grand lac d'eau douce de l'Altiplano andin, navigable malgré son altitude. Les Incas y situaient la naissance du Soleil et l'origine de leur dynastie.
  area: 8300
  elevation: 3812
  depth: 280
  countries: [Pérou, Bolivie]
  related: [cordillère des Andes]
