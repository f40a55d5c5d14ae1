- headword: Ohio
  domain: rivers
  kind: rivière
  level: 4
  child: Large rivière des États-Unis où passent de longs convois de barges.
  text: Formé à Pittsburgh, il arrose Cincinnati et Louisville. Premier affluent du Mississippi par le débit, il séparait États libres et États esclavagistes.
  length: 1579
  countries: [États-Unis]
  related: [Mississippi, Tennessee]
- headword: Hudson
  domain: rivers
  kind: fleuve
  level: 3
  child: Fleuve qui longe les gratte-ciel de New York.
  text: Né dans les Adirondacks, il passe à Albany et borde Manhattan. Relié aux Grands Lacs par le canal Érié en 1825, il fit la fortune du port.
  length: 507
  countries: [États-Unis]
  related: [New York]
- headword: Potomac
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve de Washington, bordé de cerisiers qui fleurissent au printemps.
  text: Descendu des Appalaches, il sépare le Maryland de la Virginie, longe la capitale fédérale et se jette dans la baie de Chesapeake.
  countries: [États-Unis]
  related: [Washington, baie de Chesapeake]
- headword: Delaware
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve de l'est des États-Unis qui passe à Philadelphie.
  text: Né dans les monts Catskill, il sépare la Pennsylvanie du New Jersey. George Washington le traversa par surprise la nuit de Noël 1776.
  countries: [États-Unis]
  related: [Appalaches]
- headword: Tennessee
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière des États-Unis transformée en un escalier de lacs.
  text: Principal affluent de l'Ohio. L'aménagement de sa vallée par une agence fédérale, à partir de 1933, fut un chantier emblématique du New Deal.
  length: 1049
  countries: [États-Unis]
  related: [Ohio]
- headword: Arkansas
  domain: rivers
  kind: rivière
  level: 5
  child: Longue rivière qui descend des Rocheuses et traverse les grandes plaines.
  text: Affluent du Mississippi né dans le Colorado. Il arrose Wichita, Tulsa et Little Rock, et son cours inférieur est canalisé pour les barges.
  length: 2350
  countries: [États-Unis]
  related: [Mississippi]
- headword: Yellowstone
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière qui saute en cascades dans un canyon aux roches jaunes.
  text: Affluent du Missouri, elle traverse le parc national qui porte son nom, puis le Montana. Aucun grand barrage ne coupe son cours.
  length: 1100
  countries: [États-Unis]
  related: [Missouri]
- headword: Columbia
  domain: rivers
  kind: fleuve
  level: 4
  child: Grand fleuve à saumons de l'ouest de l'Amérique du Nord.
  text: Venu de Colombie-Britannique, il perce la chaîne des Cascades avant le Pacifique. Ses barrages, dont Grand Coulee, en font une source majeure d'hydroélectricité.
  length: 2000
  countries: [Canada, États-Unis]
  related: [Snake]
- headword: Snake
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière des États-Unis dont le nom veut dire « serpent ».
  text: Principal affluent du Columbia, né dans le Wyoming. Elle irrigue les champs de pommes de terre de l'Idaho et creuse le profond Hells Canyon.
  length: 1700
  countries: [États-Unis]
  related: [Columbia]
- headword: Sacramento
  homograph: fleuve
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve de Californie qui arrose des vergers et des rizières.
  text: Il draine le nord de la Vallée centrale et rejoint la baie de San Francisco. Une partie de ses eaux est transférée vers le sud de l'État.
  countries: [États-Unis]
  related: [baie de San Francisco]
- headword: Yukon
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve du Grand Nord que descendaient les chercheurs d'or.
  text: Il traverse le nord-ouest canadien et tout l'Alaska jusqu'à la mer de Béring. Gelé de longs mois, il fut la route de la ruée vers le Klondike.
  length: 3185
  countries: [Canada, États-Unis]
  related: [Klondike]
- headword: Klondike
  domain: rivers
  kind: rivière
  level: 5
  child: Petite rivière du Canada où l'on a trouvé beaucoup d'or.
  text: Affluent du Yukon, rejoint à Dawson. La découverte d'or dans son bassin, en 1896, déclencha la ruée racontée par Jack London.
  length: 160
  countries: [Canada]
  related: [Yukon]
- headword: Mackenzie
  domain: rivers
  kind: fleuve
  level: 4
  child: Le plus long fleuve du Canada, qui coule vers la banquise.
  text: Sorti du Grand Lac des Esclaves, il traverse les Territoires du Nord-Ouest jusqu'à la mer de Beaufort. Avec ses branches amont, il dépasse 4 200 kilomètres.
  length: 1738
  countries: [Canada]
  related: [Grand Lac des Esclaves]
- headword: Fraser
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve du Canada que remontent des millions de saumons rouges.
  text: Né dans les Rocheuses, il traverse la Colombie-Britannique par un canyon qu'empruntent les voies ferrées transcontinentales, et finit au sud de Vancouver.
  length: 1375
  countries: [Canada]
  related: [montagnes Rocheuses]
- headword: rivière des Outaouais
  domain: rivers
  kind: rivière
  level: 4
  child: Grand cours d'eau qui passe au pied du Parlement du Canada.
  text: Principal affluent du Saint-Laurent, elle sépare le Québec de l'Ontario. Elle fut la route des fourrures, puis celle du bois flotté.
  length: 1271
  countries: [Canada]
  related: [Saint-Laurent]
- headword: Saguenay
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière du Québec à la sortie de laquelle nagent des baleines blanches.
  text: Émissaire du lac Saint-Jean, il occupe un fjord d'une centaine de kilomètres et rejoint le Saint-Laurent à Tadoussac, dans des eaux fréquentées par les bélugas.
  countries: [Canada]
  related: [lac Saint-Jean, fjord]
- headword: Richelieu
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière du Québec par laquelle les bateaux rejoignent les États-Unis.
  text: Émissaire du lac Champlain, il atteint le Saint-Laurent à Sorel. Jalonnée de forts, sa vallée fut une voie d'invasion à l'époque coloniale.
  length: 124
  countries: [Canada]
  related: [lac Champlain]
- headword: Nelson
  homograph: fleuve
  domain: rivers
  kind: fleuve
  level: 6
  child: Fleuve du Canada qui relie un grand lac à une baie glacée.
  text: Il conduit à la baie d'Hudson les eaux du lac Winnipeg et des Prairies. Ses centrales produisent l'essentiel de l'électricité du Manitoba.
  length: 644
  countries: [Canada]
  related: [lac Winnipeg]
- headword: La Grande Rivière
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve du nord du Québec, coupé par des barrages géants.
  text: Tributaire de la baie James, en territoire cri. Aménagé depuis les années 1970, il porte le plus puissant ensemble hydroélectrique du Canada.
  length: 893
  countries: [Canada]
  related: [baie James]
- headword: Athabasca
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière du Canada qui naît d'un glacier des Rocheuses.
  text: Elle traverse le parc de Jasper, puis le nord de l'Alberta, où sont exploités d'immenses gisements de sables bitumineux. Elle appartient au bassin du Mackenzie.
  length: 1231
  countries: [Canada]
  related: [Mackenzie]
- headword: Usumacinta
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve de la jungle, bordé d'anciennes cités mayas.
  text: Le plus abondant fleuve d'Amérique centrale. Il sépare le Guatemala du Chiapas, passe devant Yaxchilán et rejoint le golfe du Mexique dans le Tabasco.
  countries: [Guatemala, Mexique]
  related: [golfe du Mexique]
- headword: Artibonite
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve qui arrose les rizières d'Haïti.
  text: Le plus long cours d'eau de l'île d'Hispaniola. Né en territoire dominicain, il alimente le barrage de Péligre et la principale plaine rizicole haïtienne.
  length: 320
  countries: [République dominicaine, Haïti]
- headword: Magdalena
  domain: rivers
  kind: fleuve
  level: 4
  child: Grand fleuve qui traverse la Colombie entre deux chaînes de montagnes.
  text: Axe historique du pays, il coule vers le nord entre les cordillères Centrale et Orientale et atteint la mer des Caraïbes à Barranquilla.
  length: 1530
  countries: [Colombie]
  related: [cordillère des Andes]
- headword: Casiquiare
  domain: rivers
  kind: rivière
  level: 6
  child: Rivière étonnante qui relie deux fleuves géants dans la forêt.
  text: Bras détaché de l'Orénoque, il rejoint le rio Negro et unit ainsi naturellement deux bassins. Humboldt et Bonpland le parcoururent en 1800.
  countries: [Venezuela]
  related: [Orénoque, rio Negro]
- headword: rio Negro
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière d'Amazonie dont l'eau est sombre comme du thé.
  text: Principal affluent de rive gauche de l'Amazone. Près de Manaus, ses eaux noires longent sur des kilomètres celles, limoneuses, du fleuve sans s'y mêler.
  length: 2250
  countries: [Colombie, Venezuela, Brésil]
  related: [Amazone]
- headword: Madeira
  domain: rivers
  kind: rivière
  level: 5
  child: Énorme rivière d'Amazonie qui charrie des troncs d'arbres.
  text: Premier affluent de l'Amazone par l'étendue de son bassin, formé par le Mamoré et le Beni. Chargé de sédiments andins, il arrose Porto Velho.
  countries: [Bolivie, Brésil]
  related: [Amazone]
- headword: Xingu
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière claire du Brésil, au bord de laquelle vivent des peuples amérindiens.
  text: Affluent méridional de l'Amazone, né dans le Mato Grosso. Il traverse de vastes terres indigènes et alimente le barrage contesté de Belo Monte.
  countries: [Brésil]
  related: [Amazone]
- headword: Tapajós
  domain: rivers
  kind: rivière
  level: 6
  child: Rivière d'Amazonie bordée de plages de sable blanc.
  text: Affluent aux eaux claires, descendu du plateau brésilien, qui rejoint l'Amazone à Santarém. L'orpaillage pollue son bassin au mercure.
  countries: [Brésil]
  related: [Amazone]
- headword: Marañón
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière du Pérou qui dévale les Andes vers la grande forêt.
  text: Longtemps tenu pour la source de l'Amazone, il sort des montagnes par des défilés appelés pongos et s'unit à l'Ucayali en amont d'Iquitos.
  countries: [Pérou]
  related: [Ucayali, Amazone]
- headword: Ucayali
  domain: rivers
  kind: rivière
  level: 5
  child: Rivière du Pérou qui fait d'immenses boucles dans la forêt.
  text: Branche mère de l'Amazone, nourrie par l'Apurímac et l'Urubamba. Navigable, elle relie Pucallpa, terminus de la route de Lima, à la région d'Iquitos.
  countries: [Pérou]
  related: [Marañón, Amazone]
- headword: Tocantins
  domain: rivers
  kind: fleuve
  level: 5
  child: Long fleuve qui traverse le Brésil du centre vers le nord.
  text: Né dans les savanes du Goiás, il reçoit l'Araguaia, alimente le barrage de Tucuruí et débouche près de Belém, à côté de l'Amazone.
  length: 2450
  countries: [Brésil]
  related: [Amazone]
- headword: São Francisco
  domain: rivers
  kind: fleuve
  level: 5
  child: Fleuve qui apporte de l'eau à la région la plus sèche du Brésil.
  text: Né dans le Minas Gerais, il traverse le sertão du Nordeste, où il fournit irrigation et électricité. Les riverains le surnomment le Vieux Chico.
  length: 2900
  countries: [Brésil]
- headword: Paraguay
  homograph: riviere
  domain: rivers
  kind: rivière
  level: 4
  child: Rivière qui traverse d'immenses marais pleins de caïmans.
  text: Principal affluent du Paraná, il inonde le Pantanal et arrose Asunción. Il offre un accès à la mer au pays qui porte son nom.
  length: 2600
  countries: [Brésil, Bolivie, Paraguay, Argentine]
  related: [Paraná]
- headword: Uruguay
  homograph: fleuve
  domain: rivers
  kind: fleuve
  level: 4
  child: Fleuve d'Amérique du Sud qui a donné son nom à un pays.
  text: Né dans le sud du Brésil, il borde l'Argentine sur l'essentiel de son cours et rejoint le Paraná dans le Río de la Plata.
  countries: [Brésil, Argentine, Uruguay]
  related: [Río de la Plata]
- headword: Río de la Plata
  domain: rivers
  kind: estuaire
  level: 4
  child: Embouchure si large qu'on ne voit pas l'autre rive.
  text: Vaste estuaire commun au Paraná et à l'Uruguay, aux eaux brunes et peu profondes. Buenos Aires et Montevideo sont bâties sur ses rives.
  length: 290
  countries: [Argentine, Uruguay]
  related: [Paraná, estuaire]
- headword: Essequibo
  domain: rivers
  kind: fleuve
  level: 5
  child: Grand fleuve du Guyana, plein d'îles et de rapides.
  text: Il traverse la forêt du sud au nord jusqu'à l'Atlantique. La région située à l'ouest de son cours, administrée par le Guyana, est revendiquée par le Venezuela.
  length: 1010
  countries: [Guyana]
  related: [Guyana, Venezuela]
- headword: Biobío
  domain: rivers
  kind: fleuve
  level: 6
  child: Large fleuve du Chili qui descend des Andes jusqu'au Pacifique.
  text: Il atteint l'océan près de Concepción. Durant près de trois siècles, il marqua la frontière entre le Chili colonisé et le territoire mapuche.
  length: 380
  countries: [Chili]
  related: [cordillère des Andes]
- headword: Murray
  domain: rivers
  kind: fleuve
  level: 4
  child: Le plus long fleuve d'Australie, bordé d'eucalyptus.
  text: Né dans les Alpes australiennes, il irrigue la première région agricole du pays et parvient, très affaibli, à l'océan au sud-est d'Adélaïde.
  length: 2508
  countries: [Australie]
  related: [Darling]
- headword: Darling
  domain: rivers
  kind: rivière
  level: 5
  child: Longue rivière d'Australie qui s'arrête parfois de couler.
  text: Affluent du Murray qui traverse les plaines semi-arides de Nouvelle-Galles du Sud. Sécheresses et prélèvements pour le coton rendent son débit très irrégulier.
  length: 1472
  countries: [Australie]
  related: [Murray]
  otherNames: [Baaka]
- headword: Waikato
  domain: rivers
  kind: fleuve
  level: 6
  child: Le plus long fleuve de Nouvelle-Zélande, né parmi les volcans.
  text: Émissaire du lac Taupo, dans l'île du Nord, il franchit les chutes Huka, alimente une série de centrales et rejoint la mer de Tasman.
  length: 425
  countries: [Nouvelle-Zélande]
  related: [lac Taupo]
- headword: Sepik
  domain: rivers
  kind: fleuve
  level: 6
  child: Fleuve de Nouvelle-Guinée où l'on sculpte des pirogues à tête de crocodile.
  text: Il déroule ses méandres entre forêts et marais jusqu'à la mer de Bismarck. Ses villages sont réputés pour leurs masques et leurs maisons cérémonielles.
  length: 1126
  countries: [Papouasie-Nouvelle-Guinée, Indonésie]
  related: [Nouvelle-Guinée]
- headword: chute Montmorency
  domain: rivers
  kind: chute d'eau
  level: 5
  child: Cascade du Québec au pied de laquelle pousse une colline de glace en hiver.
  text: Haute de 83 mètres, soit davantage que le Niagara, elle tombe dans le Saint-Laurent face à l'île d'Orléans, aux portes de Québec.
  countries: [Canada]
  related: [Saint-Laurent]
- headword: chutes de Kaieteur
  domain: rivers
  kind: chutes d'eau
  level: 6
  child: Énorme cascade cachée au milieu de la forêt du Guyana.
  text: La rivière Potaro y tombe d'un seul jet de 226 mètres au bord d'un plateau de grès, associant une hauteur et un débit rarement réunis.
  countries: [Guyana]
  related: [plateau des Guyanes]
- headword: canal Rideau
  domain: rivers
  kind: canal
  level: 5
  child: Chemin d'eau du Canada qui devient une patinoire géante en hiver.
  text: Ouvert en 1832 entre Ottawa et Kingston pour des raisons militaires, il permettait d'éviter la frontière américaine. Il est inscrit au patrimoine mondial.
  length: 202
  countries: [Canada]
  related: [lac Ontario]
