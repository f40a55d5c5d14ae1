- headword: Main
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière qui coule au pied des gratte-ciel de Francfort.
  text: Affluent du Rhin qui traverse la Franconie et finit face à Mayence. Un canal à grand gabarit l'unit au Danube depuis 1992.
  length: 525
  countries: [Allemagne]
  related: [Rhin, Danube]
- headword: Neckar
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière allemande bordée de vignes et de châteaux.
  text: Né en bordure de la Forêt-Noire, il arrose Tübingen, Stuttgart et Heidelberg, puis se jette dans le Rhin à Mannheim.
  length: 362
  countries: [Allemagne]
  related: [Rhin]
- headword: Ruhr
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière d'une région d'Allemagne autrefois pleine de mines et d'usines.
  text: Affluent du Rhin, rejoint à Duisbourg. Elle a donné son nom au grand bassin houiller et sidérurgique allemand, qu'elle approvisionne en eau.
  length: 219
  countries: [Allemagne]
  related: [Rhin]
- headword: Weser
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve qui passe à Brême, la ville des animaux musiciens du conte.
  text: Formée par la Werra et la Fulda, elle traverse la plaine de Basse-Saxe et atteint la mer du Nord à Bremerhaven.
  length: 452
  countries: [Allemagne]
  related: [mer du Nord]
- headword: Spree
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière sur laquelle on visite Berlin en bateau.
  text: Née en Lusace, elle se divise en une multitude de bras dans une forêt marécageuse, puis traverse Berlin et rejoint la Havel.
  length: 400
  countries: [Allemagne]
  related: [Berlin]
  otherNames: [Sprée]
- headword: Inn
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière verte des Alpes, qui traverse le Tyrol.
  text: Né en Engadine, cet affluent du Danube arrose Innsbruck, marque un temps la frontière austro-allemande et finit à Passau.
  length: 517
  countries: [Suisse, Autriche, Allemagne]
  related: [Danube]
- headword: Isar
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière où les habitants de Munich se baignent en été.
  text: Sortie du massif tyrolien du Karwendel, elle traverse la Bavière par Munich et Landshut et rejoint le Danube près de Deggendorf.
  length: 292
  countries: [Autriche, Allemagne]
  related: [Danube]
- headword: Aar
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière suisse qui fait une boucle autour de Berne.
  text: Le plus long cours d'eau entièrement suisse. Issue des glaciers de l'Oberland, elle traverse trois grands lacs et dépasse le Rhin en débit à leur confluence.
  length: 290
  countries: [Suisse]
  related: [Rhin, lac de Thoune]
  otherNames: [Aare]
- headword: Tessin
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière qui descend de Suisse en Italie en traversant un grand lac.
  text: Principal affluent du Pô par le débit, il traverse le lac Majeur et arrose Pavie. Un canton italophone porte son nom.
  length: 248
  countries: [Suisse, Italie]
  related: [Pô, lac Majeur]
  otherNames: [Ticino]
- headword: Adige
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve qui traverse Vérone, la ville de Roméo et Juliette.
  text: Deuxième fleuve italien par la longueur. Sa vallée, couverte de vergers et de vignes, ouvre la route du Brenner ; il finit dans l'Adriatique.
  length: 410
  countries: [Italie]
  related: [col du Brenner]
  otherNames: [Etsch]
- headword: Rubicon
  domain: rivers
  kind: fleuve côtier
  level: 4
  child: Tout petit fleuve d'Italie que Jules César traversa avec son armée.
  text: Limite antique entre la Gaule cisalpine et l'Italie, près de Rimini. En le franchissant en armes en 49 avant notre ère, César déclencha la guerre civile.
  countries: [Italie]
  related: [mer Adriatique]
- headword: Piave
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve de galets qui descend des Alpes vers la région de Venise.
  text: Né dans les Alpes carniques, il traverse la Vénétie. L'armée italienne y arrêta les Austro-Hongrois après la défaite de Caporetto, en 1917.
  length: 220
  countries: [Italie]
  related: [mer Adriatique]
- headword: Guadiana
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve qui sépare le sud de l'Espagne et le sud du Portugal.
  text: Il traverse la Manche espagnole et l'Estrémadure par Mérida et Badajoz, remplit la retenue d'Alqueva, puis gagne le golfe de Cadix.
  countries: [Espagne, Portugal]
  related: [lac d'Alqueva]
- headword: Minho
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve qui dessine la frontière tout au nord du Portugal.
  text: Principal cours d'eau de Galice, il arrose Lugo et Ourense, reçoit le Sil et devient frontalier jusqu'à son estuaire atlantique.
  countries: [Espagne, Portugal]
  related: [Galice]
  otherNames: [Miño]
- headword: Mondego
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve qui traverse Coimbra, ville d'étudiants du Portugal.
  text: Le plus long des cours d'eau entièrement portugais. Né dans la serra da Estrela, il atteint l'Atlantique à Figueira da Foz.
  countries: [Portugal]
  related: [serra da Estrela]
- headword: Severn
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve britannique où la marée pousse une vague à contre-courant.
  text: Le plus long fleuve de Grande-Bretagne. Né dans les monts gallois, il finit près de Bristol par un estuaire aux marées très fortes.
  length: 354
  countries: [Pays de Galles, Angleterre]
  related: [canal de Bristol]
- headword: Mersey
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve qui arrive à la mer à Liverpool, la ville des Beatles.
  text: Formée près de Manchester, elle s'ouvre sur la mer d'Irlande par un estuaire qui fut le grand débouché de l'industrie cotonnière.
  length: 112
  countries: [Angleterre]
  related: [mer d'Irlande]
- headword: Clyde
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve d'Écosse au bord duquel on construisait d'énormes paquebots.
  text: Il traverse Glasgow et s'élargit en un profond bras de mer. Ses chantiers navals dominaient la construction mondiale au début du XXe siècle.
  length: 170
  countries: [Écosse]
- headword: Shannon
  domain: rivers
  kind: fleuve
  level: 4
  child: Le plus long fleuve d'Irlande, qui va de lac en lac.
  text: Lent et bordé de tourbières, il traverse la plaine centrale irlandaise et rejoint l'Atlantique par un long estuaire, en aval de Limerick.
  length: 360
  countries: [Irlande]
- headword: Liffey
  domain: rivers
  kind: fleuve côtier
  level: 5
  child: Petit fleuve qui coupe la ville de Dublin en deux.
  text: Née dans les monts de Wicklow, elle décrit une large boucle vers l'ouest avant de revenir se jeter dans la baie de Dublin.
  countries: [Irlande]
  related: [mer d'Irlande]
- headword: Yser
  domain: rivers
  kind: fleuve côtier
  level: 5
  child: Petit fleuve des plaines toutes plates de Flandre.
  text: Né en France, il finit à Nieuport. En octobre 1914, les Belges inondèrent sa plaine pour arrêter l'avance de l'armée allemande.
  length: 78
  countries: [France, Belgique]
  related: [mer du Nord]
- headword: Ourthe
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière de Belgique où l'on fait du kayak entre forêts et rochers.
  text: Elle serpente à travers l'Ardenne par La Roche et Durbuy, reçoit l'Amblève et la Vesdre, puis rejoint la Meuse à Liège.
  countries: [Belgique]
  related: [Meuse, Ardenne]
- headword: Vltava
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière qui passe sous le vieux pont aux statues de Prague.
  text: Le plus long cours d'eau tchèque, affluent de l'Elbe. Smetana en a décrit le parcours dans un célèbre poème symphonique.
  length: 430
  countries: [Tchéquie]
  related: [Elbe]
  otherNames: [Moldau]
- headword: Tisza
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière lente qui traverse la grande plaine de Hongrie.
  text: Née dans les Carpates ukrainiennes, elle arrose Szeged et rejoint le Danube en Voïvodine. Les travaux du XIXe siècle ont recoupé ses innombrables méandres.
  length: 965
  countries: [Ukraine, Roumanie, Hongrie, Slovaquie, Serbie]
  related: [Danube]
- headword: Save
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière qui passe à Zagreb et rejoint le Danube à Belgrade.
  text: Premier affluent du Danube par le débit, né dans les Alpes juliennes. On en fait souvent la limite nord de la péninsule des Balkans.
  countries: [Slovénie, Croatie, Bosnie-Herzégovine, Serbie]
  related: [Danube, Drina]
  otherNames: [Sava]
- headword: Drave
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière qui part des montagnes d'Italie et coule vers l'est.
  text: Affluent du Danube, elle traverse la Carinthie, arrose Maribor et Osijek et forme une partie de la frontière entre Croatie et Hongrie.
  countries: [Italie, Autriche, Slovénie, Croatie, Hongrie]
  related: [Danube]
  otherNames: [Drava]
- headword: Drina
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière verte qui sépare la Bosnie de la Serbie.
  text: Affluent de la Save encaissé dans les Alpes dinariques. Son pont ottoman de Višegrad a inspiré le roman le plus connu d'Ivo Andrić.
  length: 346
  countries: [Bosnie-Herzégovine, Serbie]
  related: [Save]
- headword: Neretva
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve vert où des plongeurs sautent du vieux pont de Mostar.
  text: Il perce en gorges les montagnes calcaires d'Herzégovine, puis forme sur la côte dalmate un delta planté de mandariniers.
  length: 225
  countries: [Bosnie-Herzégovine, Croatie]
  related: [Alpes dinariques]
- headword: Vardar
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve qui traverse la Macédoine du Nord avant d'arriver en Grèce.
  text: Il arrose Skopje et finit près de Thessalonique. Avec celle de la Morava, sa vallée forme le grand couloir de circulation des Balkans.
  length: 388
  countries: [Macédoine du Nord, Grèce]
  related: [mer Égée]
  otherNames: [Axios]
- headword: Maritsa
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve venu de Bulgarie, qui sépare la Grèce de la Turquie.
  text: Née dans le massif du Rila, elle irrigue la Thrace par Plovdiv et Edirne. Son cours inférieur est une frontière extérieure de l'Union européenne.
  countries: [Bulgarie, Grèce, Turquie]
  related: [mer Égée]
  otherNames: [Évros, Meriç]
- headword: Prout
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière qui sépare la Roumanie de la Moldavie.
  text: Né dans les Carpates ukrainiennes, le dernier grand affluent du Danube constitue toute la frontière roumano-moldave et finit près de Galați.
  length: 953
  countries: [Ukraine, Roumanie, Moldavie]
  related: [Danube]
  otherNames: [Prut]
- headword: Dniestr
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve plein de virages qui traverse l'Ukraine et la Moldavie.
  text: Descendu des Carpates, il atteint la mer Noire au sud-ouest d'Odessa. Il sépare pour l'essentiel la région sécessionniste de Transnistrie du reste de la Moldavie.
  length: 1360
  countries: [Ukraine, Moldavie]
  related: [Transnistrie]
  otherNames: [Nistru]
- headword: Donets
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière qui traverse une région de mines de charbon, en Ukraine.
  text: Principal affluent du Don, né près de Belgorod. Il a donné son nom au bassin houiller du Donbass, qu'il alimente en eau.
  length: 1050
  countries: [Russie, Ukraine]
  related: [Don]
- headword: Boug
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière qui borde l'est de la Pologne.
  text: Né en Ukraine, ce cours d'eau resté sauvage marque la frontière orientale polonaise, passe à Brest-Litovsk et rejoint le Narew au nord de Varsovie.
  length: 772
  countries: [Ukraine, Biélorussie, Pologne]
  related: [Vistule]
  otherNames: [Bug, Boug occidental]
- headword: Niémen
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve qui traverse la Lituanie jusqu'à la mer Baltique.
  text: Il arrose Hrodna et Kaunas, puis borde l'enclave de Kaliningrad. Son franchissement par Napoléon, en juin 1812, ouvrit la campagne de Russie.
  length: 937
  countries: [Biélorussie, Lituanie, Russie]
  related: [mer Baltique]
  otherNames: [Nemunas]
- headword: Daugava
  domain: rivers
  kind: fleuve
  level: 5
  child: Large fleuve qui traverse Riga, en Lettonie.
  text: Née dans les collines du Valdaï, elle passe à Vitebsk et gagne la Baltique. Trois grands barrages y produisent une bonne part de l'électricité lettone.
  length: 1020
  countries: [Russie, Biélorussie, Lettonie]
  related: [golfe de Riga]
  otherNames: [Dvina occidentale]
- headword: Bérézina
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière glacée que l'armée de Napoléon eut beaucoup de mal à traverser.
  text: Affluent marécageux du Dniepr. Son passage par la Grande Armée en retraite, en novembre 1812, a fait de son nom un synonyme de déroute.
  countries: [Biélorussie]
  related: [Dniepr]
- headword: Pripiat
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière lente qui traverse d'immenses marais.
  text: Affluent du Dniepr qui draine la Polésie, l'une des plus vastes zones humides d'Europe. La centrale de Tchernobyl fut bâtie sur sa rive.
  length: 770
  countries: [Ukraine, Biélorussie]
  related: [Dniepr]
- headword: Neva
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve de Saint-Pétersbourg, dont les ponts se lèvent la nuit.
  text: Court mais très abondant, cet émissaire du lac Ladoga se jette dans le golfe de Finlande. Pierre le Grand fonda sa capitale sur son delta.
  length: 74
  countries: [Russie]
  related: [lac Ladoga]
- headword: Moskova
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière qui coule au pied des murs rouges du Kremlin.
  text: Affluent de l'Oka qui traverse Moscou. Les Français ont donné son nom à la bataille livrée à Borodino en 1812.
  countries: [Russie]
  related: [Moscou, Oka]
  otherNames: [Moskva]
- headword: Oka
  domain: rivers
  kind: rivière
  level: 5
  child: Grande rivière de Russie qui coule au sud de Moscou.
  text: Principal affluent de rive droite de la Volga, elle arrose Orel, Kalouga et Riazan, et finit à Nijni Novgorod.
  length: 1500
  countries: [Russie]
  related: [Volga]
- headword: Kama
  domain: rivers
  kind: rivière
  level: 5
  child: Large rivière de Russie qui longe les monts Oural.
  text: Le plus puissant affluent de la Volga, aménagé en une suite de grands réservoirs. Elle arrose Perm et traverse le Tatarstan.
  length: 1805
  countries: [Russie]
  related: [Volga]
- headword: Oural
  homograph: fleuve
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve dont une rive est en Europe et l'autre en Asie.
  text: Né dans la chaîne du même nom, il traverse la steppe par Orenbourg jusqu'à la Caspienne. Il sert de limite conventionnelle entre deux continents.
  length: 2428
  countries: [Russie, Kazakhstan]
  related: [Oural, mer Caspienne]
- headword: Petchora
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve du nord de la Russie, au pays des rennes.
  text: Née dans l'Oural, elle traverse la taïga puis la toundra jusqu'à la mer de Barents. Son bassin recèle charbon, pétrole et gaz.
  length: 1809
  countries: [Russie]
  related: [mer de Barents]
- headword: Dvina septentrionale
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve russe sur lequel on fait flotter des troncs d'arbres.
  text: Formée par la Soukhona et le Ioug, elle atteint la mer Blanche à Arkhangelsk, principal port maritime russe avant la fondation de Saint-Pétersbourg.
  length: 744
  countries: [Russie]
  related: [mer Blanche]
- headword: Glomma
  domain: rivers
  kind: fleuve
  level: 5
  child: Le plus long fleuve de Norvège, entouré de sapins.
  text: Elle descend les vallées forestières de l'est du pays et rejoint la mer à Fredrikstad. Longtemps vouée au flottage, elle produit beaucoup d'électricité.
  length: 620
  countries: [Norvège]
  related: [Skagerrak]
- headword: Torne
  domain: rivers
  kind: fleuve
  level: 6
  child: Fleuve du Grand Nord, entre la Suède et la Finlande.
  text: Issu d'un grand lac de Laponie, il coule librement jusqu'au fond du golfe de Botnie. Maupertuis mesura dans sa vallée un arc de méridien.
  length: 520
  countries: [Suède, Finlande]
  related: [golfe de Botnie]
