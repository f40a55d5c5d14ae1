- name: l'Australie
  code: AU
  level: 1
  child: Immense pays entouré par la mer, où vivent les kangourous et les koalas.
  text: État fédéral grand comme un continent, entre les océans Indien et Pacifique. Habité par les Aborigènes depuis des dizaines de millénaires, il est aride à l'intérieur et peuplé surtout sur ses côtes est et sud-est.
  capitals: [Canberra]
  languages: [anglais]
  highestPoint: [mont Kosciuszko, 2228]
  demonyms: [Australien, Australienne]
  wrongDemonyms: [Australais, Australois, Autrichien]
  flag: Un fond bleu avec l'Union Jack, une grande étoile blanche et cinq autres plus petites.
  flagHistory: Issu d'un concours en 1901, il montre la Croix du Sud et une grande étoile qui figure la fédération.
  formerNames: [Nouvelle-Hollande]
- name: la Nouvelle-Zélande
  code: NZ
  level: 2
  child: Pays d'îles à l'autre bout du monde, où vit le kiwi, un oiseau qui ne vole pas.
  text: État du Pacifique Sud formé de deux grandes îles montagneuses. Peuplé par les Maoris, puis colonisé par les Britanniques, il est un grand exportateur de produits laitiers.
  capitals: [Wellington]
  languages: [anglais, maori, langue des signes néo-zélandaise]
  highestPoint: [Aoraki (mont Cook), 3724]
  demonyms: [Néo-Zélandais, Néo-Zélandaise]
  wrongDemonyms: [Nouveau-Zélandien, Néo-Zélandois, Néerlandais]
  flag: Un fond bleu avec l'Union Jack et quatre étoiles rouges bordées de blanc.
  flagHistory: Officiel depuis 1902, il porte la Croix du Sud. Les électeurs ont choisi de le conserver en 2016.
  otherNames: [Aotearoa]
- name: la Papouasie-Nouvelle-Guinée
  code: PG
  level: 4
  currency: kina
  child: Pays de jungles et de montagnes, où vivent les oiseaux de paradis aux plumes magnifiques.
  text: État mélanésien qui réunit la moitié orientale d'une grande île et plusieurs archipels. Très rural et riche en minerais, il compte plus de 800 langues, un record mondial.
  capitals: [Port Moresby]
  languages: [tok pisin, anglais, hiri motu]
  highestPoint: [mont Wilhelm, 4509]
  demonyms: [Papouan-Néo-Guinéen, Papouasien]
  independence: 1975
  flag: Un oiseau jaune sur un triangle rouge, et cinq étoiles blanches sur un triangle noir.
  flagHistory: Dessiné par une adolescente, Susan Karike, il est adopté en 1971. Il réunit un paradisier et la Croix du Sud.
- name: Bougainville
  code: PG-NSB
  level: 6
  location: [155.1, -6, 110]
  area: 9380
  child: Île du Pacifique couverte de jungle, qui porte le nom d'un navigateur français.
  text: Région autonome de Papouasie-Nouvelle-Guinée, où une mine de cuivre fut à l'origine d'une guerre civile. En 2019, près de 98 % des votants y ont choisi l'indépendance, lors d'un référendum consultatif.
  capitals: [Buka]
  languages: [tok pisin, anglais]
  highestPoint: mont Balbi, environ 2 700 m
  demonyms: [Bougainvillais, Bougainvillaise]
  flagHistory: Son drapeau, non reproduit ici, montre sur fond bleu l'upe, coiffe portée par les jeunes hommes lors de leur initiation.
- name: les Fidji
  code: FJ
  level: 4
  child: Plus de trois cents îles du Pacifique, dont les habitants adorent le rugby.
  text: Archipel volcanique et carrefour du Pacifique Sud, qui vit du tourisme et du sucre. Sa population comprend une importante minorité d'origine indienne.
  capitals: [Suva]
  languages: [anglais, fidjien, hindi des Fidji]
  highestPoint: [mont Tomanivi, 1324]
  demonyms: [Fidjien, Fidjienne]
  wrongDemonyms: [Fidjais, Fidjois, Fidjiote]
  independence: 1970
  flag: Un fond bleu clair avec l'Union Jack et un écu à croix rouge.
  flagHistory: Adopté en 1970. Son écu montre de la canne à sucre, un cocotier, des bananes et une colombe.
- name: les Îles Salomon
  code: SB
  level: 5
  child: Près de mille îles couvertes de forêt, où l'on se déplace souvent en pirogue.
  text: État mélanésien situé à l'est de la Nouvelle-Guinée, exportateur de bois et de thon. Son île de Guadalcanal fut le théâtre d'une grande bataille en 1942-1943.
  capitals: [Honiara]
  languages: [anglais, pijin]
  highestPoint: [mont Popomanaseu, 2335]
  demonyms: [Salomonais, Salomonaise]
  independence: 1978
  flag: Une fine diagonale jaune entre un triangle bleu à cinq étoiles et un triangle vert.
  flagHistory: Adopté en 1977, peu avant l'indépendance. Il figure l'eau, le soleil et la terre.
- name: le Vanuatu
  code: VU
  level: 4
  child: Îles du Pacifique où l'on peut regarder de près un volcan cracher du feu.
  text: Archipel volcanique proche de la Nouvelle-Calédonie, très exposé aux cyclones et aux séismes. La France et le Royaume-Uni l'ont administré ensemble jusqu'en 1980.
  capitals: [Port-Vila]
  languages: [bichelamar, anglais, français]
  highestPoint: [mont Tabwemasana, 1877]
  demonyms: [Vanuatais, Vanuataise]
  independence: 1980
  flag: Deux bandes, rouge et verte, un Y jaune couché et un triangle noir portant une défense enroulée.
  flagHistory: Adopté en 1980. Le Y suit la forme de l'archipel, et la dent de cochon est un signe de prospérité.
  formerNames: [Nouvelles-Hébrides (jusqu'en 1980)]
  dispute: Le Vanuatu revendique les îlots Matthew et Hunter, que la France administre avec la Nouvelle-Calédonie.
- name: la Nouvelle-Calédonie
  code: NC
  sovereign: FR
  level: 2
  child: Longue île française du Pacifique, entourée d'un des plus grands lagons du monde.
  text: Collectivité française à statut particulier, riche en nickel, dont les Kanak sont le peuple autochtone. Trois référendums y ont écarté l'indépendance de 2018 à 2021, le dernier boycotté par ses partisans.
  capitals: [Nouméa (chef-lieu)]
  languages: [français, langues kanak]
  highestPoint: [mont Panié, 1628]
  demonyms: [Néo-Calédonien, Néo-Calédonienne]
  flag: Trois bandes horizontales, bleue, rouge et verte, avec une flèche sculptée noire dans un disque jaune.
  flagHistory: Le drapeau montré est celui des indépendantistes kanak. Il flotte depuis 2010 à côté du drapeau français, seul officiel, et ne fait pas l'unanimité.
  otherNames: [Kanaky]
  dispute: L'ONU inscrit la Nouvelle-Calédonie parmi les territoires non autonomes. Les îlots Matthew et Hunter, administrés par la France, sont revendiqués par le Vanuatu.
- name: la Polynésie française
  code: PF
  sovereign: FR
  level: 2
  child: Plus de cent îles du Pacifique, dont Tahiti, où l'on cultive des perles noires.
  text: Collectivité d'outre-mer autonome, dont les cinq archipels sont dispersés sur une étendue comparable à l'Europe. La France y a mené des essais nucléaires de 1966 à 1996.
  capitals: [Papeete (chef-lieu)]
  languages: [français, tahitien]
  highestPoint: [mont Orohena, 2241]
  demonyms: [Polynésien, Polynésienne]
  flag: Une pirogue devant un soleil, sur une large bande blanche entre deux bandes rouges.
  flagHistory: Adopté en 1984, il reprend les couleurs du royaume de Tahiti. Les cinq figures de la pirogue sont les cinq archipels.
  formerNames: [Établissements français de l'Océanie (jusqu'en 1957)]
- name: Wallis-et-Futuna
  code: WF
  sovereign: FR
  level: 3
  child: Petites îles françaises du Pacifique, où il y a encore trois rois.
  text: Collectivité d'outre-mer située entre les Fidji et les Samoa. Trois royaumes coutumiers, Uvea, Alo et Sigave, y sont reconnus par la République.
  capitals: [Mata-Utu (chef-lieu)]
  languages: [français, wallisien, futunien]
  highestPoint: [mont Puke, 522]
  demonyms: [Wallisien, Futunien]
  flagHistory: Seul le drapeau français est officiel. Le drapeau local, non reproduit ici, est rouge, avec une croix blanche et le tricolore dans un angle.
- name: les Samoa
  code: WS
  level: 4
  child: Îles du Pacifique où les maisons traditionnelles n'ont pas de murs, pour laisser passer l'air.
  text: État polynésien formé surtout des îles volcaniques d'Upolu et de Savai'i. Administré par l'Allemagne, puis par la Nouvelle-Zélande, il est indépendant depuis 1962.
  capitals: [Apia]
  languages: [samoan, anglais]
  highestPoint: [mont Silisili, 1857]
  demonyms: [Samoan, Samoane]
  independence: 1962
  flag: Cinq étoiles blanches dans un rectangle bleu, sur fond rouge.
  flagHistory: Adopté en 1949, sous la tutelle néo-zélandaise, il montre la Croix du Sud.
  formerNames: [Samoa occidentales (jusqu'en 1997)]
- name: les Samoa américaines
  code: AS
  sovereign: US
  level: 6
  child: Petites îles montagneuses du Pacifique, où l'on met beaucoup de thon en boîte.
  text: Territoire des États-Unis issu du partage d'un archipel polynésien avec l'Allemagne, en 1899. Son île principale, Tutuila, offre une rade très abritée.
  capitals: [Pago Pago]
  languages: [samoan, anglais]
  highestPoint: [mont Lata, 964]
  demonyms: [Samoan américain, Samoane américaine]
  flag: Un aigle dans un triangle blanc bordé de rouge, sur fond bleu.
  flagHistory: Adopté en 1960. Le pygargue y tient une massue et un chasse-mouches, insignes des chefs.
  dispute: L'île Swains, administrée par les États-Unis, est revendiquée par Tokelau.
- name: les Tonga
  code: TO
  level: 4
  child: Royaume d'îles du Pacifique, où les baleines viennent mettre au monde leurs petits.
  text: Royaume polynésien d'environ 170 îles, qui a gardé sa monarchie sous le protectorat britannique. Un volcan sous-marin y a produit en 2022 une explosion d'une puissance exceptionnelle.
  capitals: [Nuku'alofa]
  languages: [tongien, anglais]
  highestPoint: [Kao, 1046]
  demonyms: [Tongien, Tongienne]
  independence: 1970
  flag: Une croix rouge dans un rectangle blanc, sur fond rouge.
  flagHistory: Symbole chrétien, il est inscrit dans la Constitution de 1875, qui interdit de le modifier.
  formerNames: [îles des Amis]
- name: les Tuvalu
  code: TV
  level: 4
  location: [179.2, -8.52]
  child: Neuf petites îles du Pacifique, si basses que la mer menace de les recouvrir.
  text: Micro-État polynésien d'environ dix mille habitants, fait d'atolls et d'îles coralliennes. Il est devenu un symbole des pays menacés par le changement climatique.
  capitals: [Funafuti]
  languages: [tuvaluan, anglais]
  highestPoint: 5
  demonyms: [Tuvaluan, Tuvaluane]
  independence: 1978
  flag: Un fond bleu clair avec l'Union Jack et neuf étoiles jaunes.
  flagHistory: Adopté en 1978, écarté en 1995, il est rétabli en 1997. Ses étoiles dessinent la carte des îles.
  formerNames: [îles Ellice]
- name: les Kiribati
  code: KI
  level: 5
  location: [-170, -2]
  child: Petites îles de corail éparpillées très loin les unes des autres, au milieu du Pacifique.
  text: État de trente-trois îles, presque toutes des atolls, réparties de part et d'autre de l'équateur et du 180e méridien. Il tire ses revenus des droits de pêche dans ses immenses eaux.
  capitals: [Tarawa-Sud]
  languages: [gilbertin, anglais]
  highestPoint: [île de Banaba, 81]
  demonyms: [Kiribatien, Kiribatienne]
  independence: 1979
  flag: Un oiseau jaune au-dessus d'un soleil levant sur fond rouge, et des vagues bleues et blanches.
  flagHistory: Hissé en 1979, il reprend les armoiries de 1937, où vole une frégate.
  formerNames: [îles Gilbert]
- name: Nauru
  code: NR
  level: 5
  child: Pays fait d'une seule île, si petite qu'on en fait le tour à pied en quelques heures.
  text: Le plus petit État insulaire du monde, proche de l'équateur. Le phosphate l'a rendu très riche dans les années 1970, avant de s'épuiser en laissant un sol dévasté.
  capitals: [Yaren (siège du gouvernement ; pas de capitale officielle)]
  capitalQuestion: Où siège le gouvernement de Nauru ?
  languages: [nauruan, anglais]
  highestPoint: [Command Ridge, 70]
  demonyms: [Nauruan, Nauruane]
  independence: 1968
  flag: Une étoile blanche sous une fine ligne jaune, sur fond bleu.
  flagHistory: Adopté en 1968, il situe l'île juste sous l'équateur. Les douze branches de l'étoile sont ses tribus d'origine.
  formerNames: [Pleasant Island]
  otherNames: [Naoero]
- name: les Îles Marshall
  code: MH
  level: 5
  child: Anneaux de corail du Pacifique, dont les marins faisaient leurs cartes avec des baguettes et des coquillages.
  text: État formé de deux chaînes d'atolls, librement associé aux États-Unis. Ceux-ci ont mené des essais nucléaires à Bikini et à Eniwetok de 1946 à 1958.
  capitals: [Majuro]
  languages: [marshallais, anglais]
  highestPoint: [île d'Airik, 14]
  demonyms: [Marshallais, Marshallaise]
  independence: 1986
  flag: Deux rayons obliques, orange et blanc, et une grande étoile blanche, sur fond bleu.
  flagHistory: Adopté en 1979. Ses deux bandes figurent les chaînes du Levant et du Couchant.
  dispute: Les Îles Marshall revendiquent l'atoll de Wake, administré par les États-Unis.
- name: la Micronésie
  code: FM
  level: 5
  child: Pays de six cents petites îles, où d'énormes roues de pierre ont servi de monnaie.
  text: Fédération de quatre États des îles Carolines, Yap, Chuuk, Pohnpei et Kosrae, librement associée aux États-Unis. Son nom désigne aussi toute une région de l'Océanie.
  capitals: [Palikir]
  languages: [anglais]
  highestPoint: [Nanlaud, 782]
  demonyms: [Micronésien, Micronésienne]
  independence: 1986
  flag: Quatre étoiles blanches disposées en losange, sur fond bleu clair.
  flagHistory: Adopté en 1978, il compte une étoile par État fédéré.
  otherNames: [États fédérés de Micronésie]
- name: les Palaos
  code: PW
  level: 5
  child: Îles du Pacifique où un lac est rempli de méduses dorées qui ne piquent presque pas.
  text: Archipel situé à l'est des Philippines, sous tutelle américaine jusqu'en 1994. Réputé pour ses récifs, il a classé en sanctuaire la plus grande partie de ses eaux.
  capitals: [Ngerulmud]
  languages: [paluan, anglais]
  highestPoint: [mont Ngerchelchuus, 242]
  demonyms: [Palaosien, Palaosienne]
  independence: 1994
  flag: Un disque jaune sur fond bleu ciel.
  flagHistory: Adopté en 1981, il montre la pleine lune, moment favorable à la pêche et aux fêtes.
  otherNames: [Palau, Belau]
- name: les Îles Cook
  code: CK
  level: 5
  child: Quinze îles du Pacifique, qui portent le nom d'un grand explorateur anglais.
  text: État polynésien en libre association avec la Nouvelle-Zélande depuis 1965. Il conduit sa propre diplomatie, sans être membre de l'ONU.
  capitals: [Avarua]
  languages: [anglais, maori des îles Cook]
  highestPoint: [Te Manga, 652]
  related: [NZ]
  demonyms: [Cookien, Cookienne]
  flag: Un fond bleu avec l'Union Jack et un cercle de quinze étoiles blanches.
  flagHistory: Il remplace en 1979 un drapeau vert, dont il garde le cercle d'étoiles, une par île.
- name: Niue
  code: NU
  level: 6
  child: Gros rocher de corail au milieu du Pacifique, bordé de falaises et de grottes.
  text: Atoll soulevé de Polynésie, librement associé à la Nouvelle-Zélande depuis 1974. L'émigration y a laissé moins de deux mille habitants.
  capitals: [Alofi]
  languages: [niuéen, anglais]
  highestPoint: [près de Hikutavake, 80]
  related: [NZ]
  demonyms: [Niuéen, Niuéenne]
  flag: Un fond jaune avec un Union Jack orné de cinq étoiles.
  flagHistory: Adopté en 1975. Son jaune exprime le soleil et l'amitié envers la Nouvelle-Zélande.
- name: Tokelau
  code: TK
  sovereign: NZ
  level: 6
  location: [-171.85, -9.17]
  child: Trois anneaux de corail du Pacifique, où l'on ne peut arriver qu'en bateau.
  text: Territoire néo-zélandais situé au nord des Samoa. Ses trois atolls, Atafu, Nukunonu et Fakaofo, accueillent le gouvernement à tour de rôle.
  capitals: []
  languages: [tokelau, anglais]
  highestPoint: 5
  demonyms: [Tokelauan, Tokelauane]
  flag: Une pirogue jaune et quatre étoiles blanches, sur fond bleu.
  flagHistory: Adopté en 2009, il montre une pirogue guidée par la Croix du Sud.
  formerNames: [îles de l'Union]
  dispute: Tokelau revendique l'île Swains, que les États-Unis administrent avec les Samoa américaines.
- name: les Îles Pitcairn
  code: PN
  sovereign: GB
  level: 6
  child: Îles perdues du Pacifique, où vivent seulement quelques dizaines de personnes.
  text: Dernier territoire britannique du Pacifique. Sa seule île habitée a été peuplée en 1790 par les mutins du Bounty et leurs compagnons tahitiens.
  capitals: [Adamstown]
  languages: [anglais, pitcairnais]
  highestPoint: [Big Ridge, 347]
  demonyms: [Pitcairnais, Pitcairnaise]
  flag: Un fond bleu avec l'Union Jack et un écu portant une ancre et un livre.
  flagHistory: Adopté en 1984, il montre l'ancre et la bible du Bounty.
- name: Guam
  code: GU
  sovereign: US
  level: 5
  child: Île américaine du Pacifique, proche de l'endroit le plus profond de tous les océans.
  text: La plus grande des îles Mariannes, cédée par l'Espagne aux États-Unis en 1898. Des bases aériennes et navales en occupent plus du quart.
  capitals: [Hagåtña]
  languages: [anglais, chamorro]
  highestPoint: [mont Lamlam, 406]
  demonyms: [Guamanien, Guamanienne]
  flag: Un cocotier et une pirogue dans un ovale pointu, sur fond bleu bordé de rouge.
  flagHistory: Dessiné en 1917, il reçoit sa bordure en 1948. L'ovale a la forme d'une pierre de fronde chamorro.
- name: les Îles Mariannes du Nord
  code: MP
  sovereign: US
  level: 6
  child: Rangée d'îles et de volcans dans le Pacifique, loin au sud du Japon.
  text: Territoire autonome des États-Unis, dont les îles principales sont Saipan, Tinian et Rota. Il fut espagnol, allemand, puis japonais jusqu'en 1944.
  capitals: [Saipan]
  languages: [anglais, chamorro, carolinien]
  highestPoint: [Agrihan, 965]
  demonyms: [Mariannais, Mariannaise]
  flag: Une étoile blanche devant un pilier de pierre, dans une couronne de fleurs, sur fond bleu.
  flagHistory: Créé en 1976, il associe un pilier des Chamorros à la couronne de fleurs des Caroliniens, ajoutée plus tard.
- name: les Îles mineures éloignées des États-Unis
  code: UM
  sovereign: US
  level: 7
  region: Pacifique et Caraïbes
  location: [-177.37, 28.21]
  child: Neuf petits bouts de terre sans villages, où nichent des millions d'oiseaux de mer.
  text: Regroupement statistique de huit îles et atolls du Pacifique, dont Midway et Wake, et de la Navasse, dans les Caraïbes. Aucun n'a de population permanente.
  capitals: []
  languages: [anglais (administration)]
  highestPoint: [île de la Navasse, 85]
  flagHistory: Ces îles n'ont pas de drapeau officiel propre et relèvent de celui des États-Unis.
  dispute: Les États-Unis administrent la Navasse, revendiquée par Haïti, et Wake, revendiqué par les Îles Marshall.
- name: l'Île Christmas
  code: CX
  sovereign: AU
  level: 6
  region: Océan Indien
  location: [105.65, -10.49, 40]
  child: Île où, chaque année, des millions de crabes rouges traversent les routes pour rejoindre la mer.
  text: Territoire australien situé au sud de Java, nommé le jour de Noël 1643. Ses mines de phosphate y ont attiré des travailleurs chinois et malais.
  capitals: [Flying Fish Cove]
  languages: [anglais, chinois, malais]
  highestPoint: [Murray Hill, 361]
  flag: Un oiseau jaune sur un triangle vert, cinq étoiles sur un triangle bleu et un disque jaune.
  flagHistory: Choisi par concours en 1986, il devient officiel en 2002. L'oiseau est un phaéton doré.
- name: les Îles Cocos
  code: CC
  sovereign: AU
  level: 6
  region: Océan Indien
  location: [96.87, -12.17, 40]
  child: Petites îles de corail couvertes de cocotiers, au milieu de l'océan Indien.
  text: Territoire australien formé de deux atolls, peuplé surtout de Malais. Il fut longtemps la plantation privée d'une famille écossaise.
  capitals: [West Island]
  languages: [anglais, malais]
  highestPoint: [South Island, 9]
  flag: Un cocotier, un croissant et cinq étoiles jaunes, sur fond vert.
  flagHistory: Adopté en 2004, il unit le croissant de l'islam à la Croix du Sud.
  otherNames: [îles Keeling]
- name: l'Île Norfolk
  code: NF
  sovereign: AU
  level: 6
  child: Petite île du Pacifique, connue pour ses très grands pins bien droits.
  text: Territoire australien situé entre la Nouvelle-Calédonie et la Nouvelle-Zélande. Ancien bagne, il a accueilli en 1856 les descendants des mutins du Bounty.
  capitals: [Kingston]
  languages: [anglais, norfolk]
  highestPoint: [mont Bates, 319]
  demonyms: [Norfolkais, Norfolkaise]
  flag: Un pin vert sur fond blanc, entre deux bandes verticales vertes.
  flagHistory: En usage depuis 1980, il montre le conifère originaire de l'île.
- name: l'Antarctique
  code: AQ
  level: 1
  currency: aucune
  child: Continent tout couvert de glace, autour du pôle Sud, où vivent les manchots.
  text: Le continent le plus froid, le plus sec et le plus venteux, sans population permanente. Un traité signé en 1959 le réserve à la paix et à la recherche scientifique.
  capitals: []
  languages: [aucune langue officielle]
  highestPoint: [mont Vinson, 4892]
  related: [TF]
  flagHistory: Le continent n'a pas de drapeau officiel. Les pays du traité ont adopté en 2002 un emblème qui montre sa carte en blanc sur fond bleu.
  dispute: L'Argentine, l'Australie, le Chili, la France, la Norvège, la Nouvelle-Zélande et le Royaume-Uni en revendiquent des secteurs, dont certains se chevauchent. Le traité de 1959 gèle ces revendications sans les reconnaître ni les annuler.
- name: les Terres australes et antarctiques françaises
  code: TF
  sovereign: FR
  level: 4
  child: Îles lointaines et terres glacées, où des scientifiques étudient les manchots et les albatros.
  text: Territoire d'outre-mer sans population permanente, administré depuis La Réunion. Il réunit Kerguelen, Crozet, Saint-Paul et Amsterdam, les îles Éparses et la terre Adélie.
  capitals: []
  languages: [français]
  highestPoint: [mont Ross (Kerguelen), 1850]
  flag: Un fond bleu avec le tricolore dans un angle, un monogramme blanc et cinq étoiles.
  flagHistory: Officiel depuis 2007, il entrelace les initiales du territoire.
  otherNames: [TAAF]
  dispute: Parmi les îles Éparses, administrées par la France, Tromelin est revendiquée par Maurice et les autres par Madagascar, dont l'Assemblée générale de l'ONU a soutenu la demande en 1979. La revendication française sur la terre Adélie est gelée par le traité sur l'Antarctique.
- name: la Géorgie du Sud-et-les îles Sandwich du Sud
  code: GS
  sovereign: GB
  level: 6
  child: Îles glacées du bout du monde, aux plages couvertes de manchots et d'éléphants de mer.
  text: Archipels montagneux de l'Atlantique Sud, sous administration britannique et sans habitants permanents. Ils furent un grand centre de la chasse à la baleine.
  capitals: [King Edward Point (centre administratif)]
  languages: [anglais]
  highestPoint: [mont Paget, 2934]
  related: [AR]
  flag: Un fond bleu avec l'Union Jack et un écu entouré d'une otarie, d'un manchot et d'un renne.
  flagHistory: Il date de 1985, quand le territoire a été séparé des Malouines.
  dispute: Ces îles sont administrées par le Royaume-Uni et revendiquées par l'Argentine, qui en a brièvement occupé la principale en 1982.
- name: l'Île Bouvet
  code: BV
  sovereign: "NO"
  level: 7
  location: [3.36, -54.42]
  currency: aucune (île inhabitée)
  child: Île de glace où personne n'habite, plus loin de tout que n'importe quelle autre.
  text: Volcan englacé de l'Atlantique Sud, dépendance de la Norvège. Aperçu en 1739 par un navigateur français, il est la terre émergée la plus isolée du globe.
  capitals: []
  languages: [norvégien (administration)]
  highestPoint: [Olavtoppen, 780]
  flagHistory: L'île n'a pas de drapeau propre. Celui de la Norvège y a été planté en 1927.
- name: les Îles Heard-et-MacDonald
  code: HM
  sovereign: AU
  level: 7
  currency: aucune (îles inhabitées)
  child: Îles désertes et très froides, où un volcan fume sous la glace.
  text: Territoire australien inhabité du sud de l'océan Indien, au sud-est des Kerguelen. Ses volcans actifs et sa faune intacte sont inscrits au patrimoine mondial.
  capitals: []
  languages: [anglais (administration)]
  highestPoint: [pic Mawson, 2745]
  flagHistory: Le territoire n'a pas d'autre drapeau que celui de l'Australie.
