- headword: Corse
  domain: islands
  kind: île
  level: 1
  child: Île française de la Méditerranée, pleine de montagnes, surnommée l'île de Beauté.
  text: Île montagneuse couverte de maquis, qui culmine au monte Cinto. Longtemps génoise, passée à la France en 1768, elle forme une collectivité à statut particulier dont le chef-lieu est Ajaccio.
  area: 8700
  elevation: 2706
  countries: [France]
  related: [mer Méditerranée, Sardaigne]
  otherNames: [île de Beauté]
- headword: Sicile
  domain: islands
  kind: île
  level: 2
  child: Grande île en forme de triangle, juste au bout de la botte de l'Italie.
  text: La plus grande île de la Méditerranée, région autonome italienne dont la capitale est Palerme. Grecs, Romains, Arabes et Normands y ont tour à tour laissé leurs monuments.
  area: 25700
  countries: [Italie]
  related: [Etna, mer Méditerranée]
  demonyms: [Sicilien, Sicilienne]
- headword: Sardaigne
  domain: islands
  kind: île
  level: 3
  child: Grande île italienne, juste sous la Corse, où l'on élève beaucoup de moutons.
  text: Deuxième île de la Méditerranée, région autonome d'Italie administrée depuis Cagliari. Elle conserve des milliers de tours de pierre de l'âge du bronze, les nuraghes.
  area: 24100
  elevation: 1834
  countries: [Italie]
  related: [Corse]
  demonyms: [Sarde]
- headword: Crète
  domain: islands
  kind: île
  level: 3
  child: Grande île grecque où, dans la légende, le Minotaure vivait au fond d'un labyrinthe.
  text: La plus vaste des îles grecques, longue et montagneuse. La civilisation minoenne y a bâti le palais de Cnossos au IIe millénaire avant notre ère.
  area: 8300
  elevation: 2456
  countries: [Grèce]
  related: [mer Égée]
  formerNames: [Candie]
  demonyms: [Crétois, Crétoise]
- headword: Baléares
  domain: islands
  kind: archipel
  level: 3
  child: Îles espagnoles de la Méditerranée, où beaucoup de gens passent leurs vacances.
  text: Communauté autonome d'Espagne formée de Majorque, Minorque, Ibiza et Formentera. Le tourisme de masse en a transformé les côtes à partir des années 1960.
  area: 4990
  countries: [Espagne]
  related: [mer Méditerranée, littoral]
- headword: Grande-Bretagne
  domain: islands
  kind: île
  level: 2
  child: Île où se trouvent l'Angleterre, l'Écosse et le pays de Galles.
  text: L'île la plus étendue et la plus peuplée d'Europe. On la confond souvent avec le Royaume-Uni, qui comprend aussi l'Irlande du Nord.
  area: 209000
  elevation: 1345
  countries: [Royaume-Uni, Angleterre, Écosse, Pays de Galles]
  related: [Manche, Londres]
- headword: île d'Oléron
  domain: islands
  kind: île
  level: 2
  child: Île française de l'Atlantique, où l'on arrive par un pont et où l'on élève des huîtres.
  text: La plus grande île de France métropolitaine après la Corse, en Charente-Maritime. Basse, faite de dunes et de marais, elle est reliée au continent depuis 1966.
  area: 174
  countries: [France]
  related: [golfe de Gascogne]
  demonyms: [Oléronais, Oléronaise]
- headword: Bornéo
  domain: islands
  kind: île
  level: 3
  child: Très grande île d'Asie, où les orangs-outans se balancent dans la jungle.
  text: Troisième île du monde, traversée par l'équateur et partagée entre trois États. Sa forêt recule devant l'exploitation du bois et les plantations de palmiers à huile.
  area: 743000
  elevation: 4095
  countries: [Indonésie, Malaisie, Brunei]
  related: [Sumatra, équateur]
  otherNames: [Kalimantan]
- headword: Sumatra
  domain: islands
  kind: île
  level: 3
  child: Grande île d'Indonésie, où vivent des tigres et où pousse une fleur géante.
  text: Île volcanique de l'ouest de l'Indonésie, qui borde le détroit de Malacca. Un séisme survenu au large de sa côte a déclenché le tsunami de 2004.
  area: 473000
  elevation: 3805
  countries: [Indonésie]
  related: [Java, océan Indien]
- headword: Java
  domain: islands
  kind: île
  level: 3
  child: L'île qui a le plus d'habitants au monde, couverte de volcans et de rizières.
  text: Île qui porte Jakarta et plus de la moitié de la population indonésienne. La fertilité de ses sols volcaniques y a permis des densités rurales exceptionnelles.
  area: 128000
  elevation: 3676
  countries: [Indonésie]
  related: [Bali, Sumatra]
  demonyms: [Javanais, Javanaise]
- headword: Bali
  domain: islands
  kind: île
  level: 3
  child: Île d'Indonésie aux milliers de temples, où les rizières descendent en escalier.
  text: Île volcanique située à l'est de Java, restée hindouiste dans un pays à majorité musulmane. Elle est la première destination touristique de l'Indonésie.
  area: 5600
  countries: [Indonésie]
  related: [Java]
  demonyms: [Balinais, Balinaise]
- headword: Honshu
  domain: islands
  kind: île
  level: 3
  child: La plus grande île du Japon, celle où se trouve Tokyo.
  text: Île principale de l'archipel japonais, dont elle rassemble quatre habitants sur cinq. Sa côte pacifique porte une mégalopole qui réunit Tokyo, Nagoya et Osaka.
  area: 228000
  elevation: 3776
  countries: [Japon]
  related: [Tokyo, mont Fuji]
- headword: Nouvelle-Guinée
  domain: islands
  kind: île
  level: 3
  child: Immense île au nord de l'Australie, dont la forme fait penser à un oiseau.
  text: Deuxième île du monde après le Groenland, partagée entre deux États. Ses hautes montagnes et ses forêts abritent des centaines de peuples papous.
  area: 786000
  elevation: 4884
  countries: [Indonésie, Papouasie-Nouvelle-Guinée]
  related: [mer de Corail]
- headword: Tasmanie
  domain: islands
  kind: île
  level: 3
  child: Île au sud de l'Australie, où vit un petit animal noir et grognon appelé diable.
  text: État insulaire australien, séparé du continent par le détroit de Bass. Son climat frais et humide entretient de vastes forêts protégées.
  area: 68000
  elevation: 1617
  countries: [Australie]
  formerNames: [Terre de Van Diemen]
  demonyms: [Tasmanien, Tasmanienne]
- headword: Tahiti
  domain: islands
  kind: île
  level: 2
  child: Île du Pacifique où l'on accueille les voyageurs avec un collier de fleurs.
  text: Île principale de la Polynésie française, faite de deux volcans éteints reliés par un isthme. Elle porte Papeete et les deux tiers des habitants du territoire.
  area: 1045
  elevation: 2241
  countries: [Polynésie française, France]
  related: [océan Pacifique]
  demonyms: [Tahitien, Tahitienne]
- headword: Hawaï
  domain: islands
  kind: archipel
  level: 2
  child: Îles de volcans au milieu du Pacifique, célèbres pour le surf sur des vagues géantes.
  text: Archipel polynésien devenu en 1959 le cinquantième État américain, avec Honolulu pour capitale. Ses îles sont nées l'une après l'autre au-dessus d'un point chaud.
  area: 16600
  elevation: 4207
  countries: [États-Unis]
  related: [volcan, océan Pacifique]
  formerNames: [îles Sandwich]
  demonyms: [Hawaïen, Hawaïenne]
- headword: île de Pâques
  domain: islands
  kind: île
  level: 2
  child: Île perdue dans le Pacifique, où se dressent des statues de pierre à la tête géante.
  text: Terre volcanique chilienne, à environ 3 500 km du continent. Ses habitants polynésiens y ont sculpté près de neuf cents statues, les moaï.
  area: 164
  countries: [Chili]
  related: [océan Pacifique]
  otherNames: [Rapa Nui]
  demonyms: [Pascuan, Pascuane]
- headword: îles Galápagos
  domain: islands
  kind: archipel
  level: 2
  child: Îles où vivent des tortues géantes et des iguanes qui nagent dans la mer.
  text: Archipel volcanique situé sur l'équateur, à un millier de kilomètres de l'Amérique du Sud. Sa faune unique, observée par Darwin en 1835, a nourri la théorie de l'évolution.
  area: 8000
  countries: [Équateur]
  related: [océan Pacifique]
- headword: Terre-Neuve
  domain: islands
  kind: île
  level: 3
  child: Grande île brumeuse du Canada, devant laquelle passent des icebergs au printemps.
  text: Île qui ferme le golfe du Saint-Laurent, où des Vikings s'établirent vers l'an mil. Ses bancs de morues ont attiré les pêcheurs européens pendant cinq siècles.
  area: 109000
  countries: [Canada]
  related: [Saint-Pierre-et-Miquelon, Saint-Laurent]
  demonyms: [Terre-Neuvien, Terre-Neuvienne]
- headword: Antilles
  domain: islands
  kind: archipel
  level: 2
  child: Long collier d'îles chaudes d'Amérique, dont font partie la Guadeloupe et la Martinique.
  text: Arc insulaire qui sépare l'Atlantique de la mer des Caraïbes, avec quatre grandes îles au nord et une chaîne de petites à l'est. Ses sociétés créoles sont issues de la colonisation et de l'esclavage.
  elevation: 3098
  countries: [Cuba, Jamaïque, Haïti, République dominicaine, Porto Rico, Guadeloupe, Martinique, Trinité-et-Tobago]
  related: [mer des Caraïbes]
  demonyms: [Antillais, Antillaise]
