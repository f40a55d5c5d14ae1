- name: les États-Unis
  code: US
  level: 1
  area: 9834000
  child: Très grand pays d'Amérique, avec des gratte-ciel, des cow-boys et la statue de la Liberté.
  text: République fédérale de cinquante États, étendue de l'Atlantique au Pacifique, avec l'Alaska et Hawaï. Peuplée par des vagues d'immigration successives, elle est la première puissance économique et militaire du monde.
  capitals: [Washington]
  languages: [anglais]
  highestPoint: [Denali (mont McKinley), 6190]
  demonyms: [Américain, Américaine, États-Unien]
  independence: 1776
  flag: Treize bandes rouges et blanches, avec cinquante étoiles blanches dans un rectangle bleu.
  flagHistory: Créé en 1777, il garde une bande par colonie fondatrice et gagne une étoile par nouvel État. La cinquantième, celle d'Hawaï, date de 1960.
  formerNames: [Treize Colonies (jusqu'en 1776)]
  otherNames: [USA, États-Unis d'Amérique]
  dispute: Les États-Unis tiennent la base de Guantánamo en vertu d'un bail que Cuba conteste. Ils revendiquent l'île Machias Seal, administrée par le Canada, avec lequel ils se disputent aussi une zone de la mer de Beaufort. Ils administrent la Navasse, Wake et Swains, que revendiquent respectivement Haïti, les Îles Marshall et Tokelau.
- name: le Canada
  code: CA
  level: 1
  child: Immense pays de forêts, de lacs et de neige, où l'on récolte le sirop d'érable.
  text: Deuxième pays du monde par la superficie, bordé par trois océans. La population de cette fédération se concentre dans le sud ; elle est en majorité francophone au Québec.
  capitals: [Ottawa]
  languages: [anglais, français]
  highestPoint: [mont Logan, 5959]
  demonyms: [Canadien, Canadienne]
  wrongDemonyms: [Canadais, Canadain, Canarien]
  flag: Une feuille d'érable rouge sur fond blanc, entre deux bandes verticales rouges.
  flagHistory: L'Unifolié remplace en 1965, après un long débat, un pavillon rouge qui portait l'Union Jack.
  formerNames: [Nouvelle-France (en partie ; jusqu'en 1763), Amérique du Nord britannique]
  dispute: Le Canada administre l'île Machias Seal, revendiquée par les États-Unis. Il tient le passage du Nord-Ouest pour des eaux intérieures, ce que ceux-ci contestent.
- name: le Mexique
  code: MX
  level: 1
  region: Amérique du Nord
  child: Pays d'Amérique avec de grands cactus et des pyramides, où l'on mange des galettes de maïs.
  text: République fédérale de hauts plateaux et de volcans, au sud des États-Unis, auxquels son industrie est étroitement liée. Terre des Mayas et des Aztèques, elle est le pays hispanophone le plus peuplé.
  capitals: [Mexico]
  capitalQuestion: Quelle est la capitale du grand pays qui borde les États-Unis au sud ?
  languages: [espagnol, langues amérindiennes]
  highestPoint: [pic d'Orizaba, 5636]
  demonyms: [Mexicain, Mexicaine]
  wrongDemonyms: [Mexiquais, Mexiquois, Mexicien]
  independence: 1821
  flag: Trois bandes verticales, verte, blanche et rouge, avec un aigle tenant un serpent sur un cactus.
  flagHistory: Créé en 1821 et redessiné en 1968. L'aigle est le signe qui, selon la légende, indiqua aux Aztèques où fonder leur capitale.
  formerNames: [Nouvelle-Espagne (jusqu'en 1821)]
- name: le Brésil
  code: BR
  level: 1
  child: Très grand pays d'Amérique, célèbre pour sa forêt amazonienne, son carnaval et son football.
  text: État fédéral qui couvre près de la moitié de l'Amérique du Sud et l'essentiel de l'Amazonie. Ancienne colonie portugaise, peuplée surtout près de l'Atlantique, il est un géant agricole et minier.
  capitals: [Brasilia]
  capitalQuestion: Quelle est la capitale du plus grand pays d'Amérique du Sud ?
  languages: [portugais]
  highestPoint: [Pico da Neblina, 2995]
  demonyms: [Brésilien, Brésilienne]
  wrongDemonyms: [Brésilais, Brésilois, Brésilain]
  independence: 1822
  flag: Un globe bleu étoilé dans un losange jaune, sur fond vert.
  flagHistory: Adopté en 1889, il montre le ciel de Rio le jour où la république fut proclamée, avec la devise « Ordre et Progrès ».
  dispute: Le Brésil administre deux petites zones que conteste l'Uruguay, l'île Brésilienne et le Rincón de Artigas.
- name: l'Argentine
  code: AR
  level: 2
  child: Grand pays d'Amérique du Sud, où l'on danse le tango et garde les vaches à cheval.
  text: Pays étiré des tropiques à la Terre de Feu, entre les Andes et l'Atlantique. Marqué par l'immigration européenne, il exporte le soja, les céréales et la viande de la Pampa.
  capitals: [Buenos Aires]
  languages: [espagnol]
  highestPoint: [Aconcagua, 6961]
  demonyms: [Argentin, Argentine]
  wrongDemonyms: [Argentinien, Argentinais, Argentinois]
  independence: 1816
  flag: Trois bandes horizontales, bleu ciel, blanche et bleu ciel, avec un soleil à visage.
  flagHistory: Créé par Manuel Belgrano en 1812. Le soleil, ajouté en 1818, commémore la révolution de mai 1810.
  formerNames: [Provinces-Unies du Río de la Plata]
  dispute: L'Argentine revendique les Malouines, la Géorgie du Sud et les Sandwich du Sud, administrées par le Royaume-Uni ; l'ONU appelle à négocier. Sa frontière avec le Chili reste à tracer dans le champ de glace Sud de Patagonie.
- name: le Chili
  code: CL
  level: 2
  child: Pays très long et très mince, serré entre de hautes montagnes et l'océan Pacifique.
  text: Bande de terre de 4 300 km, qui va du désert d'Atacama aux glaciers de Patagonie. Très exposé aux séismes, ce pays est le premier producteur mondial de cuivre.
  capitals: [Santiago, Valparaíso (siège du Congrès)]
  languages: [espagnol]
  highestPoint: [Ojos del Salado, 6893]
  demonyms: [Chilien, Chilienne]
  wrongDemonyms: [Chilais, Chilois, Chilitèque]
  independence: 1818
  flag: Deux bandes horizontales, blanche et rouge, avec une étoile blanche dans un carré bleu.
  flagHistory: Adopté en 1817, pendant la guerre d'indépendance, il est surnommé « l'Étoile solitaire ».
  dispute: La Bolivie réclame un accès à la mer à travers le littoral conquis par le Chili au XIXe siècle. En 2018, la Cour internationale de justice a jugé que le Chili n'était pas tenu de négocier. La frontière avec l'Argentine reste à tracer dans le champ de glace Sud de Patagonie.
- name: le Pérou
  code: PE
  level: 2
  child: Pays des lamas, où les Incas ont bâti la cité de Machu Picchu dans la montagne.
  text: Pays partagé entre une côte désertique, les Andes et la forêt amazonienne. Cœur de l'Empire inca, puis d'une vice-royauté espagnole, il vit des mines et de la pêche.
  capitals: [Lima]
  languages: [espagnol, quechua, aymara]
  highestPoint: Huascarán, environ 6 750 m
  demonyms: [Péruvien, Péruvienne]
  wrongDemonyms: [Pérouais, Pérouvain, Pérolien]
  independence: 1821
  flag: Trois bandes verticales, rouge, blanche et rouge.
  flagHistory: Le général San Martín en choisit les couleurs en 1820. Les bandes verticales datent de 1825.
- name: la Bolivie
  code: BO
  level: 3
  child: Pays d'Amérique perché très haut dans les montagnes, avec un immense désert de sel.
  text: État enclavé qui descend de l'Altiplano andin vers les plaines amazoniennes. Sa population est en grande partie amérindienne, et son sous-sol riche en gaz, en étain et en lithium.
  capitals: [Sucre (capitale constitutionnelle), La Paz (siège du gouvernement)]
  capitalQuestion: Quelle est la capitale constitutionnelle de la Bolivie ?
  languages: [espagnol, quechua, aymara, guarani et d'autres langues amérindiennes]
  highestPoint: [Sajama, 6542]
  demonyms: [Bolivien, Bolivienne]
  independence: 1825
  flag: Trois bandes horizontales, rouge, jaune et verte, avec des armoiries surmontées d'un condor.
  flagHistory: L'ordre de ses bandes date de 1851. Depuis 2009, la wiphala, damier multicolore des peuples andins, est aussi un symbole de l'État.
  formerNames: [Haut-Pérou (jusqu'en 1825)]
  dispute: La Bolivie demande un accès souverain au Pacifique, perdu au profit du Chili lors de la guerre de 1879. La Cour internationale de justice a rejeté sa requête en 2018.
- name: la Colombie
  code: CO
  level: 2
  child: Pays d'Amérique du Sud où pousse le café et où vivent d'innombrables oiseaux colorés.
  text: Pays ouvert sur le Pacifique et la mer des Caraïbes, où les Andes se divisent en trois cordillères. Grand producteur de café, il a été marqué par des décennies de guérilla et de trafic de drogue.
  capitals: [Bogota]
  languages: [espagnol]
  highestPoint: [pic Cristóbal Colón, 5730]
  demonyms: [Colombien, Colombienne]
  independence: 1810
  flag: Une large bande jaune au-dessus d'une bande bleue et d'une bande rouge, sans emblème.
  flagHistory: Ses couleurs sont celles que Francisco de Miranda hissa en 1806. Leur disposition actuelle date de 1861.
  formerNames: [Nouvelle-Grenade]
  dispute: En 2012, la Cour internationale de justice a confirmé à la Colombie les îlots voisins de San Andrés, mais attribué au Nicaragua une vaste zone maritime, décision que la Colombie a contestée.
- name: le Venezuela
  code: VE
  level: 3
  child: Pays chaud d'Amérique du Sud, où une cascade tombe de près de mille mètres.
  text: Pays riverain de la mer des Caraïbes, traversé par l'Orénoque. Malgré d'immenses réserves de pétrole, une crise économique et politique a poussé des millions d'habitants à émigrer depuis 2015.
  capitals: [Caracas]
  languages: [espagnol]
  highestPoint: [pic Bolívar, 4978]
  demonyms: [Vénézuélien, Vénézuélienne]
  wrongDemonyms: [Vénézuéliote, Vénézuélois, Vénitien]
  independence: 1811
  flag: Trois bandes horizontales, jaune, bleue et rouge, avec un arc de huit étoiles blanches.
  flagHistory: Il dérive du drapeau de Miranda, adopté en 1811. Une huitième étoile rejoint en 2006 celles des sept provinces fondatrices.
  dispute: Le Venezuela revendique l'Essequibo, administré par le Guyana. Celui-ci a saisi en 2018 la Cour internationale de justice, dont le Venezuela conteste la compétence.
- name: l'Équateur
  code: EC
  level: 3
  area: 256370
  child: Pays de volcans, en Amérique, qui possède les îles Galápagos et leurs tortues géantes.
  text: Petit pays andin qui doit son nom à la ligne séparant les deux hémisphères. Il exporte le pétrole de son Amazonie, ainsi que les bananes et les crevettes de sa côte pacifique.
  capitals: [Quito]
  languages: [espagnol, kichwa, shuar]
  highestPoint: [Chimborazo, 6263]
  demonyms: [Équatorien, Équatorienne]
  wrongDemonyms: [Équateurien, Équatorial, Équatorais]
  flag: Une large bande jaune, une bleue et une rouge, avec des armoiries surmontées d'un condor.
  flagHistory: Il reprend en 1860 les couleurs de la Grande-Colombie. Ses armoiries, fixées en 1900, montrent le Chimborazo.
- name: le Paraguay
  code: PY
  level: 3
  child: Pays sans mer, au milieu de l'Amérique du Sud, traversé par de grandes rivières.
  text: État enclavé, partagé entre le Chaco aride et un est agricole. La majorité de ses habitants parle le guarani, et le barrage d'Itaipu en fait un grand exportateur d'électricité.
  capitals: [Asuncion]
  languages: [espagnol, guarani]
  highestPoint: [Cerro Peró, 842]
  demonyms: [Paraguayen, Paraguayenne]
  wrongDemonyms: [Paraguais, Paraguayois, Paraguayote]
  independence: 1811
  flag: Trois bandes horizontales, rouge, blanche et bleue, avec un emblème rond à étoile jaune.
  flagHistory: Adopté en 1842, il a deux faces différentes, les armes de l'État à l'avers et un lion au revers.
- name: l'Uruguay
  code: UY
  level: 3
  child: Petit pays de prairies, en Amérique du Sud, qui compte plus de vaches que d'habitants.
  text: Pays d'élevage situé sur la rive nord du Río de la Plata, entre l'Argentine et le Brésil. Cette démocratie stable concentre environ la moitié de sa population autour de sa capitale.
  capitals: [Montevideo]
  languages: [espagnol]
  highestPoint: [Cerro Catedral, 514]
  demonyms: [Uruguayen, Uruguayenne]
  independence: 1825
  flag: Neuf bandes blanches et bleues, avec un soleil à visage dans un angle.
  flagHistory: Créé en 1828, il compte depuis 1830 neuf bandes, autant que les premiers départements.
  formerNames: [Bande orientale, Province cisplatine]
  dispute: L'Uruguay conteste au Brésil, qui les administre, l'île Brésilienne et le Rincón de Artigas.
- name: le Guyana
  code: GY
  level: 4
  child: Pays d'Amérique du Sud couvert de jungle, où l'on parle anglais.
  text: Ancienne colonie britannique, peuplée surtout sur sa côte par des descendants d'Indiens et d'Africains. Le pétrole découvert en mer en 2015 a bouleversé son économie.
  capitals: [Georgetown]
  languages: [anglais]
  highestPoint: [mont Roraima, 2775]
  demonyms: [Guyanien, Guyanienne]
  independence: 1966
  flag: Un triangle rouge posé sur une longue pointe jaune, sur fond vert.
  flagHistory: Surnommé « la Flèche d'or », il est adopté en 1966 d'après un projet de l'Américain Whitney Smith.
  formerNames: [Guyane britannique]
  dispute: Le Guyana administre l'Essequibo, revendiqué par le Venezuela, et a porté le litige devant la Cour internationale de justice en 2018. Le Suriname lui dispute la région de Tigri.
- name: le Suriname
  code: SR
  level: 4
  child: Pays presque tout en forêt, voisin de la Guyane, où l'on parle néerlandais.
  text: Le plus petit État d'Amérique du Sud, boisé à plus de 90 %. Cette ancienne colonie des Pays-Bas a une population d'origine indienne, africaine, javanaise et amérindienne.
  capitals: [Paramaribo]
  languages: [néerlandais]
  highestPoint: [Julianatop, 1230]
  demonyms: [Surinamais, Surinamaise]
  independence: 1975
  flag: Une étoile jaune sur une large bande rouge bordée de blanc, entre deux bandes vertes.
  flagHistory: Adopté en 1975. Une étoile unique, signe d'unité, y remplace les cinq étoiles qui figuraient les communautés.
  formerNames: [Guyane néerlandaise]
  dispute: Le Suriname revendique la région de Tigri, administrée par le Guyana, et une zone du haut Maroni, administrée par la France.
- name: la Guyane
  code: GF
  sovereign: FR
  level: 2
  location: [-53.2, 3.9, 100]
  child: Grand morceau de France en Amérique du Sud, couvert de forêt, d'où partent les fusées Ariane.
  text: La plus vaste collectivité française d'outre-mer habitée, presque entièrement occupée par la forêt amazonienne. Sa population vit surtout sur le littoral, où se trouve le centre spatial de Kourou.
  capitals: [Cayenne (chef-lieu)]
  languages: [français, créole guyanais]
  highestPoint: montagne Bellevue de l'Inini, environ 850 m
  demonyms: [Guyanais, Guyanaise]
  flagHistory: Seul le drapeau français y est officiel. Un drapeau vert et jaune à étoile rouge, retenu par le conseil général en 2010, y est très répandu.
  otherNames: [Guyane française]
  dispute: La zone comprise entre les rivières Litani et Marouini, administrée par la France, est revendiquée par le Suriname.
- name: les Îles Malouines
  code: FK
  sovereign: GB
  level: 4
  child: Îles froides et venteuses, au bout de l'Amérique, peuplées de moutons et de manchots.
  text: Archipel de l'Atlantique Sud, à environ 500 km de la Patagonie, sous administration britannique depuis 1833. Son occupation par l'Argentine a provoqué une guerre en 1982.
  capitals: [Stanley]
  languages: [anglais]
  highestPoint: [mont Usborne, 705]
  related: [AR]
  demonyms: [Malouin, Malouine]
  flag: Un fond bleu avec l'Union Jack et un écu montrant un bélier au-dessus d'un navire.
  flagHistory: Ses armoiries de 1948, agrandies en 1999, rappellent l'élevage des moutons et les premiers navigateurs anglais.
  otherNames: [Falkland, Malvinas]
  dispute: Le Royaume-Uni administre l'archipel, dont les habitants ont voté en 2013 pour rester britanniques ; l'Argentine le revendique. L'ONU le classe comme territoire non autonome et demande un règlement négocié.
- name: le Guatemala
  code: GT
  level: 3
  child: Pays de volcans, où des pyramides mayas dépassent des arbres de la jungle.
  text: État le plus peuplé d'Amérique centrale, dont plus de quatre habitants sur dix sont mayas. Ses hautes terres volcaniques produisent du café et de la cardamome.
  capitals: [Guatemala]
  capitalQuestion: Quelle est la capitale du pays situé entre le Mexique, le Belize, le Honduras et le Salvador ?
  languages: [espagnol, langues mayas]
  highestPoint: [Tajumulco, 4220]
  demonyms: [Guatémaltèque]
  wrongDemonyms: [Guatémalois, Guatémalain, Guatémalite]
  independence: 1821
  flag: Trois bandes verticales, bleu ciel, blanche et bleu ciel, avec un oiseau et deux fusils croisés.
  flagHistory: Adopté en 1871, il place le pays entre deux océans. Le quetzal y symbolise la liberté.
  dispute: Le Guatemala revendique environ la moitié du territoire administré par le Belize. Les deux États ont soumis le litige à la Cour internationale de justice en 2019.
- name: le Belize
  code: BZ
  level: 4
  child: Petit pays d'Amérique, où un immense trou bleu tout rond s'ouvre dans la mer.
  text: Seul État d'Amérique centrale dont la langue officielle est l'anglais. Forestier et peu peuplé, il est bordé par la plus longue barrière de corail de l'hémisphère Nord.
  capitals: [Belmopan]
  languages: [anglais]
  highestPoint: [Doyle's Delight, 1124]
  demonyms: [Bélizien, Bélizienne]
  independence: 1981
  flag: Deux bûcherons dans un disque blanc, sur fond bleu bordé de rouge en haut et en bas.
  flagHistory: Adopté en 1981. Ses armoiries rappellent l'exploitation de l'acajou.
  formerNames: [Honduras britannique (jusqu'en 1973)]
  dispute: Le sud du pays et plusieurs îles, administrés par le Belize, sont revendiqués par le Guatemala. La Cour internationale de justice a été saisie en 2019.
- name: le Honduras
  code: HN
  level: 4
  child: Pays montagneux d'Amérique, où poussent des bananes et où volent de grands perroquets rouges.
  text: État d'Amérique centrale largement ouvert sur la mer des Caraïbes et exposé aux ouragans. Exportateur de café, de bananes et de vêtements, il abrite la cité maya de Copán.
  capitals: [Tegucigalpa]
  languages: [espagnol]
  highestPoint: [Cerro Las Minas, 2870]
  demonyms: [Hondurien, Hondurienne]
  wrongDemonyms: [Hondurassien, Hondurais, Hondurois]
  independence: 1821
  flag: Trois bandes horizontales, bleue, blanche et bleue, avec cinq étoiles bleues.
  flagHistory: Adopté en 1866. Ses étoiles figurent les cinq membres de l'ancienne fédération d'Amérique centrale.
  dispute: Dans le golfe de Fonseca, le Honduras administre l'îlot Conejo, que revendique le Salvador.
- name: le Salvador
  code: SV
  level: 4
  child: Tout petit pays d'Amérique, avec beaucoup de volcans et de grandes vagues pour le surf.
  text: Le plus petit et le plus densément peuplé des États d'Amérique centrale, le seul sans côte caraïbe. L'argent envoyé par ses émigrés pèse lourd dans son économie.
  capitals: [San Salvador]
  capitalQuestion: Quelle est la capitale du plus petit État d'Amérique centrale ?
  languages: [espagnol]
  highestPoint: [Cerro El Pital, 2730]
  demonyms: [Salvadorien, Salvadorienne]
  independence: 1821
  flag: Trois bandes horizontales, bleue, blanche et bleue, avec un triangle entouré de drapeaux et de laurier.
  flagHistory: Il reprend en 1912 les couleurs de la fédération centraméricaine, après un drapeau inspiré de celui des États-Unis.
  otherNames: [El Salvador]
  dispute: Le Salvador revendique l'îlot Conejo, administré par le Honduras.
- name: le Nicaragua
  code: NI
  level: 4
  child: Pays d'Amérique où deux volcans forment une île au milieu d'un très grand lac.
  text: Le plus vaste État d'Amérique centrale. Sa population se groupe côté Pacifique, parmi les lacs et les volcans, tandis que la côte caraïbe reste forestière.
  capitals: [Managua]
  languages: [espagnol]
  highestPoint: [Mogotón, 2085]
  demonyms: [Nicaraguayen, Nicaraguayenne]
  wrongDemonyms: [Nicaraguais, Nicaragois, Nicaraltèque]
  independence: 1821
  flag: Trois bandes horizontales, bleue, blanche et bleue, avec un triangle contenant un arc-en-ciel.
  flagHistory: Adopté en 1908 et précisé en 1971, il montre cinq volcans, pour les anciens États fédérés de la région.
  dispute: La Cour internationale de justice a attribué en 2012 au Nicaragua des eaux caraïbes que la Colombie considérait comme siennes, en laissant à celle-ci les îlots disputés.
- name: le Costa Rica
  code: CR
  level: 3
  child: Petit pays d'Amérique dont les forêts abritent des paresseux, des toucans et des grenouilles colorées.
  text: Démocratie d'Amérique centrale qui a supprimé son armée en 1948. Elle protège un quart de son territoire et produit presque toute son électricité à partir de sources renouvelables.
  capitals: [San José]
  languages: [espagnol]
  highestPoint: [Cerro Chirripó, 3820]
  demonyms: [Costaricain, Costaricaine, Costaricien]
  wrongDemonyms: [Costaricais, Costariquois, Costaritèque]
  independence: 1821
  flag: Cinq bandes horizontales, bleue, blanche, rouge plus large, blanche et bleue.
  flagHistory: En 1848, une bande rouge inspirée du drapeau français s'ajoute au bleu et au blanc centraméricains.
- name: le Panama
  code: PA
  level: 3
  child: Pays étroit où un canal permet aux bateaux de passer d'un océan à l'autre.
  text: État de l'isthme qui relie les deux Amériques, séparé de la Colombie en 1903. Son canal interocéanique, ouvert en 1914, lui a été remis par les États-Unis en 1999.
  capitals: [Panama]
  capitalQuestion: Quelle est la capitale du pays situé entre le Costa Rica et la Colombie ?
  languages: [espagnol]
  highestPoint: [volcan Barú, 3475]
  demonyms: [Panaméen, Panaméenne]
  wrongDemonyms: [Panamais, Panamois, Panamatèque]
  flag: Quatre rectangles, un rouge, un bleu et deux blancs portant chacun une étoile.
  flagHistory: Créé en 1903, il unit par le blanc de la paix les couleurs des partis conservateur et libéral.
- name: Cuba
  code: CU
  level: 2
  child: Grande île chaude d'Amérique, où roulent de vieilles voitures de toutes les couleurs.
  text: La plus grande île des Antilles, à environ 150 km de la Floride. La révolution de 1959 y a conduit à un régime communiste, que les États-Unis ont placé sous embargo.
  capitals: [La Havane]
  languages: [espagnol]
  highestPoint: [pic Turquino, 1974]
  demonyms: [Cubain, Cubaine]
  wrongDemonyms: [Cubais, Cubois, Cubien]
  independence: 1902
  flag: Cinq bandes bleues et blanches, avec une étoile blanche dans un triangle rouge.
  flagHistory: Dessiné en 1849 par des exilés à New York, il devient celui de la république en 1902.
  dispute: Cuba réclame la restitution de la baie de Guantánamo, que les États-Unis administrent en vertu d'un bail de 1903.
- name: Haïti
  code: HT
  level: 3
  child: Pays de montagnes sur une île chaude d'Amérique, où l'on parle créole et français.
  text: État de l'ouest de l'île d'Hispaniola, né en 1804 d'une révolte d'esclaves victorieuse contre la France. Très pauvre, il est éprouvé par les séismes, les cyclones et l'instabilité politique.
  capitals: [Port-au-Prince]
  currency: gourde haïtienne
  languages: [créole haïtien, français]
  highestPoint: [pic la Selle, 2674]
  demonyms: [Haïtien, Haïtienne]
  wrongDemonyms: [Haïtais, Tahitien, Haïtois]
  independence: 1804
  flag: Deux bandes horizontales, bleue et rouge, avec un palmier et des canons dans un rectangle blanc.
  flagHistory: Selon la tradition, Dessalines le créa en 1803 en arrachant le blanc du drapeau français. Noir et rouge sous les Duvalier, il retrouve son bleu en 1986.
  formerNames: [Saint-Domingue (colonie française)]
  dispute: Haïti revendique l'île de la Navasse, administrée par les États-Unis.
- name: la République dominicaine
  code: DO
  level: 3
  child: Pays aux plages bordées de cocotiers, qui partage une grande île avec Haïti.
  text: État qui occupe les deux tiers orientaux d'Hispaniola et porte le plus haut sommet des Antilles. Cette ancienne colonie espagnole est la première destination touristique des Caraïbes.
  capitals: [Saint-Domingue]
  capitalQuestion: Quelle est la capitale du pays qui partage l'île d'Hispaniola avec Haïti ?
  languages: [espagnol]
  highestPoint: [pic Duarte, 3098]
  demonyms: [Dominicain, Dominicaine]
  wrongDemonyms: [Dominiquais, Dominicois, Dominicien]
  flag: Une croix blanche entre quatre rectangles bleus et rouges, avec des armoiries au centre.
  flagHistory: Créé en 1844, il pose une croix blanche sur les couleurs haïtiennes. Ses armoiries montrent une bible ouverte.
- name: la Jamaïque
  code: JM
  level: 3
  child: Île d'Amérique où est née la musique reggae, célèbre aussi pour ses coureurs très rapides.
  text: État anglophone des Grandes Antilles, au sud de Cuba. Ancienne colonie sucrière britannique, il vit du tourisme et de la bauxite.
  capitals: [Kingston]
  languages: [anglais, créole jamaïcain]
  highestPoint: [Blue Mountain Peak, 2256]
  demonyms: [Jamaïcain, Jamaïcaine]
  wrongDemonyms: [Jamaïquais, Jamaïquois, Jamaïte]
  independence: 1962
  flag: Une croix jaune en diagonale, entre deux triangles verts et deux triangles noirs.
  flagHistory: Adopté en 1962. Le jaune figure le soleil, le vert la terre et le noir la force du peuple.
- name: les Bahamas
  code: BS
  level: 4
  child: Des centaines d'îles plates dans une mer turquoise, tout près des États-Unis.
  text: Archipel calcaire situé entre la Floride et Cuba, où Christophe Colomb aborda en 1492. Il vit des croisières et des services financiers.
  capitals: [Nassau]
  languages: [anglais]
  highestPoint: [mont Alvernia, 64]
  demonyms: [Bahaméen, Bahaméenne]
  independence: 1973
  flag: Trois bandes horizontales, turquoise, jaune et turquoise, avec un triangle noir.
  flagHistory: Hissé en 1973, il montre le sable entre deux mers ; le triangle figure l'élan du peuple.
  formerNames: [îles Lucayes]
- name: la Barbade
  code: BB
  level: 4
  child: Petite île chaude d'Amérique, autour de laquelle des poissons volants sautent hors de l'eau.
  text: Île corallienne, la plus orientale des Petites Antilles. Ancienne colonie sucrière britannique, elle est devenue une république en 2021.
  capitals: [Bridgetown]
  languages: [anglais]
  highestPoint: [mont Hillaby, 336]
  demonyms: [Barbadien, Barbadienne]
  independence: 1966
  flag: Trois bandes verticales, bleue, jaune et bleue, avec un trident noir.
  flagHistory: Adopté en 1966. Le trident au manche brisé marque la rupture avec le passé colonial.
- name: Trinité-et-Tobago
  code: TT
  level: 4
  child: Deux îles où l'on fête le carnaval en jouant de la musique sur des bidons de métal.
  text: État insulaire le plus méridional des Antilles, tout proche du Venezuela. Peuplé surtout de descendants d'Indiens et d'Africains, il tire sa richesse du gaz et du pétrole.
  capitals: [Port-d'Espagne]
  languages: [anglais]
  highestPoint: [Cerro del Aripo, 940]
  demonyms: [Trinidadien, Trinidadienne]
  independence: 1962
  flag: Une bande diagonale noire bordée de blanc, sur fond rouge.
  flagHistory: Adopté en 1962. Ses couleurs évoquent le feu, l'eau et la terre.
- name: Antigua-et-Barbuda
  code: AG
  level: 5
  child: Petit pays d'îles qui dit avoir une plage pour chaque jour de l'année.
  text: État des Petites Antilles formé de deux îles principales, au nord de la Guadeloupe. Ancienne base de la marine britannique, il vit du tourisme et de la plaisance.
  capitals: [Saint John's]
  languages: [anglais]
  highestPoint: [Boggy Peak, 402]
  demonyms: [Antiguais, Antiguaise]
  independence: 1981
  flag: Un soleil levant dans un triangle noir, bleu et blanc, pointe en bas, sur fond rouge.
  flagHistory: Choisi par concours en 1967. Le soleil annonce une ère nouvelle, et le V la victoire.
- name: la Dominique
  code: DM
  level: 5
  child: Île de montagnes et de cascades, où un lac est si chaud qu'il bouillonne.
  text: État insulaire volcanique et très boisé, entre la Guadeloupe et la Martinique. Il abrite une communauté kalinago, issue des habitants précolombiens des Antilles.
  capitals: [Roseau]
  languages: [anglais, créole]
  highestPoint: [morne Diablotins, 1447]
  demonyms: [Dominiquais, Dominiquaise]
  wrongDemonyms: [Dominicois, Dominicien, Dominical]
  independence: 1978
  flag: Un perroquet dans un disque rouge, sur une croix jaune, noire et blanche et un fond vert.
  flagHistory: Adopté en 1978, il montre le sisserou, un perroquet qui ne vit que sur cette île.
- name: la Grenade
  code: GD
  level: 5
  child: Petite île d'Amérique surnommée l'île aux épices, où pousse la noix de muscade.
  text: État volcanique du sud des Petites Antilles, d'abord français, puis britannique. Les États-Unis y sont intervenus militairement en 1983, après un coup d'État.
  capitals: [Saint-Georges]
  languages: [anglais]
  highestPoint: [mont Sainte-Catherine, 840]
  demonyms: [Grenadien, Grenadienne]
  independence: 1974
  flag: Quatre triangles jaunes et verts dans une bordure rouge étoilée, avec une noix de muscade.
  flagHistory: Hissé en 1974, il porte une noix de muscade, la production la plus célèbre de l'île.
- name: Saint-Christophe-et-Niévès
  code: KN
  level: 5
  child: Le plus petit pays d'Amérique, fait de deux îles qui ont chacune leur volcan.
  text: Fédération de deux îles des Petites Antilles, l'État le moins étendu et le moins peuplé du continent. Le tourisme y a remplacé la canne à sucre.
  capitals: [Basseterre]
  languages: [anglais]
  highestPoint: [mont Liamuiga, 1156]
  demonyms: [Kittitien, Névicien]
  independence: 1983
  flag: Une bande diagonale noire à deux étoiles blanches, bordée de jaune, entre du vert et du rouge.
  flagHistory: Choisi par concours en 1983. Ses étoiles représentent l'espoir et la liberté.
  otherNames: [Saint-Kitts-et-Nevis]
- name: Sainte-Lucie
  code: LC
  level: 5
  child: Île voisine de la Martinique, où deux montagnes pointues se dressent au bord de la mer.
  text: État volcanique des Petites Antilles, que Français et Britanniques se sont longtemps disputé. On y parle encore un créole à base française.
  capitals: [Castries]
  languages: [anglais, créole]
  highestPoint: [mont Gimie, 950]
  demonyms: [Saint-Lucien, Saint-Lucienne]
  independence: 1979
  flag: Un triangle jaune devant un triangle noir bordé de blanc, sur fond bleu clair.
  flagHistory: Créé en 1967, il stylise les deux Pitons qui dominent la côte.
- name: Saint-Vincent-et-les-Grenadines
  code: VC
  level: 5
  child: Pays fait d'une île à volcan et d'un collier de petites îles, où viennent les voiliers.
  text: État des Petites Antilles situé entre Sainte-Lucie et la Grenade. Son île principale est dominée par un volcan actif, entré en éruption en 2021.
  capitals: [Kingstown]
  languages: [anglais]
  highestPoint: [la Soufrière, 1234]
  demonyms: [Vincentais, Vincentaise]
  independence: 1979
  flag: Trois bandes verticales, bleue, jaune et verte, avec trois losanges verts.
  flagHistory: Depuis 1985, trois losanges disposés en V y figurent ces îles, « joyaux des Antilles ».
- name: la Guadeloupe
  code: GP
  sovereign: FR
  level: 2
  location: [-61.5, 16.2, 55]
  child: Îles françaises des Antilles, dont les deux plus grandes dessinent un papillon.
  text: Département et région d'outre-mer formé de la Basse-Terre, volcanique, de la Grande-Terre, calcaire, et d'îles voisines comme Marie-Galante. On y cultive la banane et la canne à sucre.
  capitals: [Basse-Terre (chef-lieu)]
  languages: [français, créole guadeloupéen]
  highestPoint: [la Soufrière, 1467]
  demonyms: [Guadeloupéen, Guadeloupéenne]
  wrongDemonyms: [Guadeloupais, Guadeloupois, Guadeloupiote]
  flagHistory: L'archipel n'a pas de drapeau officiel propre. Une bannière au soleil et à la canne à sucre y sert parfois d'emblème.
  formerNames: [Karukera (nom amérindien)]
- name: la Martinique
  code: MQ
  sovereign: FR
  level: 2
  location: [-61.02, 14.65, 40]
  child: Île française des Antilles, surnommée l'île aux fleurs, avec un grand volcan.
  text: Collectivité territoriale française des Petites Antilles, patrie d'Aimé Césaire. L'éruption de 1902 y a détruit Saint-Pierre, alors sa ville principale.
  capitals: [Fort-de-France (chef-lieu)]
  languages: [français, créole martiniquais]
  highestPoint: [montagne Pelée, 1395]
  demonyms: [Martiniquais, Martiniquaise]
  wrongDemonyms: [Martiniquois, Martiniquien, Martiniquéen]
  flag: Deux bandes horizontales, verte et noire, avec un triangle rouge.
  flagHistory: Venu des mouvements anticolonialistes, il est choisi en 2023 par l'assemblée de l'île comme emblème local. Le drapeau officiel reste celui de la France.
- name: Saint-Barthélemy
  code: BL
  sovereign: FR
  level: 4
  child: Toute petite île française des Antilles, où viennent de très beaux bateaux.
  text: Collectivité d'outre-mer détachée de la Guadeloupe en 2007 et vouée au tourisme de luxe. Elle a appartenu à la Suède de 1784 à 1878.
  capitals: [Gustavia (chef-lieu)]
  languages: [français]
  highestPoint: [morne de Vitet, 286]
  demonyms: [Saint-Barth]
  flagHistory: L'île n'a pas de drapeau officiel propre. Ses armoiries, où figurent les trois couronnes suédoises, sont arborées sur fond blanc.
  formerNames: [Ouanalao (nom amérindien)]
- name: Saint-Martin
  code: MF
  sovereign: FR
  level: 4
  child: Partie française d'une petite île des Antilles, que deux pays se partagent.
  text: Collectivité française d'outre-mer occupant le nord d'une île partagée avec les Néerlandais depuis 1648. L'ouragan Irma l'a dévastée en 2017.
  capitals: [Marigot (chef-lieu)]
  languages: [français, anglais]
  highestPoint: [pic Paradis, 424]
  demonyms: [Saint-Martinois, Saint-Martinoise]
  flagHistory: La collectivité n'a pas de drapeau officiel propre et hisse le tricolore français.
- name: Sint Maarten
  code: SX
  sovereign: NL
  level: 5
  child: Sud d'une petite île des Antilles, où les avions passent juste au-dessus de la plage.
  text: État autonome du royaume des Pays-Bas depuis 2010, sur la partie méridionale de l'île de Saint-Martin. Il est une grande escale de croisière.
  capitals: [Philipsburg]
  languages: [néerlandais, anglais]
  highestPoint: [flanc du mont Flagstaff, 383]
  demonyms: [Saint-Martinois, Saint-Martinoise]
  flag: Deux bandes horizontales, rouge et bleue, avec des armoiries dans un triangle blanc.
  flagHistory: Adopté en 1985, il reprend les couleurs néerlandaises. Ses armoiries montrent le palais de justice et un pélican.
- name: Saint-Pierre-et-Miquelon
  code: PM
  sovereign: FR
  level: 3
  child: Petites îles françaises aux maisons colorées, dans la brume, tout près du Canada.
  text: Collectivité d'outre-mer située au sud de Terre-Neuve, dernier vestige de la Nouvelle-France. Elle a longtemps vécu de la pêche à la morue.
  capitals: [Saint-Pierre (chef-lieu)]
  languages: [français]
  highestPoint: [morne de la Grande Montagne, 240]
  demonyms: [Saint-Pierrais, Miquelonnais]
  flagHistory: Le drapeau officiel est celui de la France. Un drapeau local, non reproduit ici, montre un voilier et les emblèmes basque, breton et normand.
- name: Clipperton
  code: FR-CP
  level: 5
  region: Pacifique oriental
  location: [-109.22, 10.3]
  currency: aucune (île inhabitée)
  child: Anneau de corail français perdu dans le Pacifique, habité par des oiseaux et des crabes.
  text: Atoll inhabité, à plus de 1 000 km du Mexique. Attribué à la France par un arbitrage de 1931, il lui vaut une vaste zone maritime riche en thons.
  capitals: []
  languages: [français (administration)]
  highestPoint: [rocher de Clipperton, 29]
  flagHistory: L'atoll n'a pas de drapeau propre ; les missions de passage y hissent celui de la France.
  otherNames: [île de la Passion]
- name: le Groenland
  code: GL
  sovereign: DK
  level: 2
  child: La plus grande île du monde, presque entièrement recouverte de glace.
  text: Territoire autonome du royaume du Danemark, peuplé surtout d'Inuits. Une calotte glaciaire en couvre les quatre cinquièmes, et sa fonte contribue à la montée des océans.
  capitals: [Nuuk]
  languages: [groenlandais, danois]
  highestPoint: [mont Gunnbjørn, 3694]
  demonyms: [Groenlandais, Groenlandaise]
  flag: Deux bandes, blanche et rouge, avec un disque aux couleurs inversées.
  flagHistory: Adopté en 1985, de préférence à une croix nordique. Il évoque le soleil sur la glace et l'océan.
  otherNames: [Kalaallit Nunaat]
- name: les Bermudes
  code: BM
  sovereign: GB
  level: 4
  child: Îles aux plages de sable rose, qui ont donné leur nom à un short, le bermuda.
  text: Territoire britannique d'outre-mer isolé dans l'Atlantique, à un millier de kilomètres des États-Unis. Il est un centre mondial de l'assurance.
  capitals: [Hamilton]
  languages: [anglais]
  highestPoint: [Town Hill, 79]
  demonyms: [Bermudien, Bermudienne]
  flag: Un fond rouge avec l'Union Jack et un lion tenant un écu où sombre un navire.
  flagHistory: Ses armoiries de 1910 rappellent le naufrage de 1609, qui amena les premiers colons.
  formerNames: [îles Somers]
- name: Porto Rico
  code: PR
  sovereign: US
  level: 4
  child: Île chaude d'Amérique où l'on parle espagnol et où de minuscules grenouilles chantent la nuit.
  text: Île des Grandes Antilles cédée par l'Espagne aux États-Unis en 1898. Ses habitants sont citoyens américains, mais ne participent pas à l'élection du président.
  capitals: [San Juan]
  languages: [espagnol, anglais]
  highestPoint: [Cerro de Punta, 1338]
  demonyms: [Portoricain, Portoricaine]
  wrongDemonyms: [Portoricais, Portoriquois, Portoricolien]
  flag: Cinq bandes rouges et blanches, avec une étoile blanche dans un triangle bleu.
  flagHistory: Conçu par des indépendantistes à la fin du XIXe siècle, il inverse les couleurs cubaines. Il est officiel depuis 1952.
- name: Anguilla
  code: AI
  sovereign: GB
  level: 6
  child: Petite île plate des Antilles, longue et mince comme une anguille.
  text: Territoire britannique d'outre-mer situé au nord de Saint-Martin. Il s'est révolté en 1967 contre son rattachement à Saint-Christophe.
  capitals: [The Valley]
  languages: [anglais]
  highestPoint: [Crocus Hill, 73]
  demonyms: [Anguillais, Anguillaise]
  flag: Un fond bleu avec l'Union Jack et un écu à trois dauphins orange.
  flagHistory: Adopté en 1990, il reprend les dauphins du drapeau de la révolte de 1967.
- name: Aruba
  code: AW
  sovereign: NL
  level: 5
  child: Île sèche des Antilles, où le vent courbe tous les arbres du même côté.
  text: État autonome du royaume des Pays-Bas, proche du Venezuela. Séparé des Antilles néerlandaises en 1986, il vit du tourisme.
  capitals: [Oranjestad]
  languages: [papiamento, néerlandais]
  highestPoint: [mont Jamanota, 188]
  demonyms: [Arubais, Arubaise]
  flag: Une étoile rouge à quatre branches et deux fines bandes jaunes, sur fond bleu.
  flagHistory: Adopté en 1976. L'étoile indique les quatre points cardinaux, d'où sont venus les habitants.
- name: Curaçao
  code: CW
  sovereign: NL
  level: 5
  child: Île des Antilles dont le port est bordé de maisons de toutes les couleurs.
  text: La plus grande des îles néerlandaises des Caraïbes, État autonome du royaume depuis 2010. Elle fut un centre de la traite des esclaves, puis du raffinage du pétrole vénézuélien.
  capitals: [Willemstad]
  languages: [papiamento, néerlandais, anglais]
  highestPoint: [mont Christoffel, 372]
  demonyms: [Curacien, Curacienne]
  flag: Une bande jaune et deux étoiles blanches, sur fond bleu.
  flagHistory: Adopté en 1984. Les étoiles figurent l'île principale et sa petite voisine.
- name: les Pays-Bas caribéens
  code: BQ
  sovereign: NL
  level: 6
  location: [-68.27, 12.18, 30]
  child: Trois petites îles chaudes d'Amérique, rattachées à un pays d'Europe.
  text: Ensemble formé par Bonaire, Saint-Eustache et Saba. Ces îles sont des communes néerlandaises à statut particulier depuis la dissolution des Antilles néerlandaises, en 2010.
  capitals: []
  languages: [néerlandais, papiamento, anglais]
  highestPoint: mont Scenery, environ 870 m
  flagHistory: L'ensemble n'a pas de drapeau propre. Chaque île hisse le sien à côté de celui des Pays-Bas.
  formerNames: [Antilles néerlandaises (dont ils firent partie jusqu'en 2010)]
- name: Bonaire
  code: BQ-BO
  level: 6
  location: [-68.27, 12.18, 30]
  area: 288
  child: Île des Antilles où des flamants roses vivent près de grandes collines de sel.
  text: Commune néerlandaise à statut particulier, au large du Venezuela. Aride, elle vit de ses marais salants et de la plongée sur ses récifs protégés.
  capitals: [Kralendijk]
  languages: [papiamento, néerlandais]
  highestPoint: [Brandaris, 241]
  demonyms: [Bonairien, Bonairienne]
  flag: Trois parties obliques, jaune, blanche et bleue, avec une étoile rouge dans une boussole noire.
  flagHistory: La boussole honore les marins de l'île, et les six branches de l'étoile ses premiers villages.
- name: Saint-Eustache
  code: BQ-SE
  level: 6
  location: [-62.97, 17.49, 10]
  area: 21
  child: Toute petite île des Antilles, où une forêt pousse dans le creux d'un volcan endormi.
  text: Île néerlandaise du nord des Petites Antilles. Port franc très actif au XVIIIe siècle, elle ravitailla en armes les insurgés américains.
  capitals: [Oranjestad]
  languages: [anglais, néerlandais]
  highestPoint: The Quill, environ 600 m
  flag: La silhouette verte d'une île dans un losange blanc, sur fond bleu cloisonné de rouge.
  flagHistory: Il montre le profil de l'île et de son volcan, sous une étoile qui figure l'unité.
  otherNames: [Statia]
- name: Saba
  code: BQ-SA
  level: 6
  location: [-63.24, 17.63, 10]
  area: 13
  child: Minuscule île des Antilles, si pentue que sa piste d'avion est toute petite.
  text: Île volcanique escarpée, la moins peuplée des trois communes néerlandaises des Caraïbes. Son sommet est le point culminant des Pays-Bas.
  capitals: [The Bottom]
  languages: [anglais, néerlandais]
  highestPoint: mont Scenery, environ 870 m
  flagHistory: Son drapeau, non reproduit ici, place une étoile dorée dans un losange blanc, entre des triangles rouges et bleus.
- name: les Îles Caïmans
  code: KY
  sovereign: GB
  level: 4
  child: Trois îles près de Cuba, où vivent des iguanes bleus et de grandes raies.
  text: Territoire britannique d'outre-mer de l'ouest des Caraïbes. L'absence d'impôt direct en a fait l'un des principaux centres financiers extraterritoriaux.
  capitals: [George Town]
  languages: [anglais]
  highestPoint: [The Bluff, 50]
  demonyms: [Caïmanais, Caïmanaise]
  flag: Un fond bleu avec l'Union Jack et un écu à trois étoiles surmonté d'une tortue.
  flagHistory: Ses armoiries datent de 1958. L'ananas y rappelle l'ancien rattachement à la Jamaïque.
- name: les Îles Turques-et-Caïques
  code: TC
  sovereign: GB
  level: 6
  child: Îles plates aux eaux très claires, où l'on pêche de gros coquillages roses.
  text: Territoire britannique d'outre-mer qui prolonge les Bahamas vers le sud-est. Longtemps producteur de sel, il vit du tourisme et de la finance.
  capitals: [Cockburn Town]
  languages: [anglais]
  highestPoint: Blue Hill et Flamingo Hill, près de 50 m
  flag: Un fond bleu avec l'Union Jack et un écu jaune à coquillage, langouste et cactus.
  flagHistory: Il remplace en 1968 un emblème qui montrait des tas de sel devant un voilier.
- name: les Îles Vierges britanniques
  code: VG
  sovereign: GB
  level: 5
  child: Petites îles vertes des Antilles, entre lesquelles naviguent beaucoup de voiliers.
  text: Territoire d'outre-mer du Royaume-Uni, à l'est de Porto Rico, dont l'île principale est Tortola. Des centaines de milliers de sociétés y sont enregistrées.
  capitals: [Road Town]
  languages: [anglais]
  highestPoint: [mont Sage, 521]
  flag: Un fond bleu avec l'Union Jack et un écu vert montrant une femme entourée de lampes.
  flagHistory: Adopté en 1960, il représente sainte Ursule, dont les compagnes ont donné leur nom à l'archipel.
- name: les Îles Vierges des États-Unis
  code: VI
  sovereign: US
  level: 6
  child: Trois îles des Antilles où s'arrêtent de très grands bateaux de croisière.
  text: Territoire américain formé surtout de Saint-Thomas, Saint-John et Sainte-Croix. Il a été acheté au Danemark en 1917.
  capitals: [Charlotte-Amélie]
  languages: [anglais]
  highestPoint: [Crown Mountain, 474]
  flag: Un aigle jaune entre les lettres V et I, sur fond blanc.
  flagHistory: Adopté en 1921, il simplifie l'aigle du sceau américain, qui tient ici une flèche par île principale.
  formerNames: [Antilles danoises (jusqu'en 1917)]
  otherNames: [Îles Vierges américaines]
- name: Montserrat
  code: MS
  sovereign: GB
  level: 6
  child: Petite île des Antilles, où un volcan a recouvert toute une ville de cendres.
  text: Territoire britannique proche de la Guadeloupe. L'éruption commencée en 1995 a enseveli sa capitale et rendu inhabitable la moitié sud de l'île.
  capitals: [Plymouth (abandonnée), Brades (siège du gouvernement)]
  languages: [anglais]
  highestPoint: Soufrière Hills, environ 1 050 m
  demonyms: [Montserratien, Montserratienne]
  flag: Un fond bleu avec l'Union Jack et une femme tenant une harpe et une croix.
  flagHistory: Son écu de 1909 rappelle, par la harpe, l'origine irlandaise des premiers colons.
