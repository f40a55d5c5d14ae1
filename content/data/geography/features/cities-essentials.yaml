- headword: Paris
  domain: cities
  kind: capitale
  level: 1
  child: Capitale de la France, où l'on visite la tour Eiffel et le musée du Louvre.
  text: Capitale de la France, née sur les bords de la Seine. Son agglomération réunit un Français sur six et concentre les pouvoirs politique, économique et culturel.
  population: 11000000
  countries: [France]
  related: [Seine, capitale]
  formerNames: [Lutèce]
  demonyms: [Parisien, Parisienne]
- headword: Marseille
  domain: cities
  kind: ville
  level: 1
  child: Grand port du sud de la France, connu pour son savon et ses calanques.
  text: Deuxième commune de France et grand port méditerranéen, chef-lieu de la région Provence-Alpes-Côte d'Azur. Des Grecs de Phocée l'ont fondée vers 600 avant notre ère.
  population: 1600000
  countries: [France]
  related: [mer Méditerranée]
  formerNames: [Massalia]
  demonyms: [Marseillais, Marseillaise]
- headword: Lyon
  domain: cities
  kind: ville
  level: 1
  child: Grande ville de France où deux cours d'eau se rejoignent, et où est né Guignol.
  text: Métropole bâtie au confluent du Rhône et de la Saône, deuxième agglomération française. Capitale des Gaules sous les Romains, elle a prospéré par la soie, puis par la chimie et la pharmacie.
  population: 1700000
  countries: [France]
  related: [Rhône]
  formerNames: [Lugdunum]
  demonyms: [Lyonnais, Lyonnaise]
- headword: Londres
  domain: cities
  kind: capitale
  level: 1
  child: Capitale du Royaume-Uni, où sonne la grosse cloche Big Ben.
  text: Capitale britannique, fondée par les Romains sur la Tamise. Ancien centre d'un empire mondial, très cosmopolite, elle abrite dans la City l'une des premières places financières.
  population: 10000000
  countries: [Royaume-Uni, Angleterre]
  related: [Tamise]
  formerNames: [Londinium]
  demonyms: [Londonien, Londonienne]
- headword: Berlin
  domain: cities
  kind: capitale
  level: 2
  child: Capitale de l'Allemagne, qu'un mur a longtemps coupée en deux.
  text: Ville la plus peuplée d'Allemagne, sur la Spree. Divisée par un mur de 1961 à 1989, symbole de la guerre froide, elle est redevenue en 1990 la capitale du pays réunifié.
  population: 4500000
  countries: [Allemagne]
  demonyms: [Berlinois, Berlinoise]
- headword: Madrid
  domain: cities
  kind: capitale
  level: 2
  child: Capitale de l'Espagne, placée juste au milieu du pays.
  text: Métropole du plateau de Castille, où Philippe II fixa sa cour en 1561. Centre des réseaux de transport espagnols, elle abrite le musée du Prado.
  population: 6800000
  countries: [Espagne]
  related: [plateau]
  demonyms: [Madrilène]
- headword: Rome
  domain: cities
  kind: capitale
  level: 1
  child: Capitale de l'Italie, où l'on visite le Colisée, l'arène des gladiateurs.
  text: Capitale italienne, sur le Tibre, fondée selon la légende en 753 avant notre ère. Centre d'un immense empire antique, puis de l'Église catholique, elle entoure l'État du Vatican.
  population: 4300000
  countries: [Italie]
  related: [Vatican]
  otherNames: [Ville éternelle]
  demonyms: [Romain, Romaine]
- headword: Lisbonne
  domain: cities
  kind: capitale
  level: 2
  child: Capitale du Portugal, où de petits tramways jaunes grimpent sur les collines.
  text: Capitale portugaise, sur l'estuaire du Tage, d'où partirent les navigateurs des grandes découvertes. Son centre a été reconstruit après le séisme de 1755.
  population: 3000000
  countries: [Portugal]
  related: [estuaire]
  demonyms: [Lisboète]
- headword: Bruxelles
  domain: cities
  kind: capitale
  level: 2
  child: Capitale de la Belgique, connue pour sa Grand-Place et les neuf boules de l'Atomium.
  text: Capitale belge, qui forme une région officiellement bilingue. Elle est le siège de la Commission européenne, du Conseil de l'Union européenne et de l'OTAN.
  population: 2100000
  countries: [Belgique]
  demonyms: [Bruxellois, Bruxelloise]
- headword: Athènes
  domain: cities
  kind: capitale
  level: 2
  child: Capitale de la Grèce, dominée par un très vieux temple à colonnes, le Parthénon.
  text: Capitale grecque, étendue autour de l'Acropole et prolongée par le port du Pirée. Au Ve siècle avant notre ère, elle fut le foyer de la démocratie et des arts classiques.
  population: 3200000
  countries: [Grèce]
  related: [mer Égée]
  demonyms: [Athénien, Athénienne]
- headword: Moscou
  domain: cities
  kind: capitale
  level: 2
  child: Capitale de la Russie, où une église a des toits ronds, colorés comme des bonbons.
  text: Capitale russe, développée en anneaux autour du Kremlin et de la place Rouge. Supplantée par Saint-Pétersbourg pendant deux siècles, elle a retrouvé son rang en 1918.
  population: 17000000
  countries: [Russie]
  demonyms: [Moscovite]
- headword: Istanbul
  domain: cities
  kind: ville
  level: 2
  child: Très grande ville de Turquie, avec un côté en Europe et l'autre en Asie.
  text: Principale métropole turque, bâtie sur les deux rives du Bosphore. Elle fut la capitale de l'Empire byzantin, puis de l'Empire ottoman à partir de 1453.
  population: 16000000
  countries: [Turquie]
  related: [mer Noire]
  formerNames: [Byzance, Constantinople]
  demonyms: [Stambouliote]
- headword: Le Caire
  domain: cities
  kind: capitale
  level: 2
  child: Capitale de l'Égypte, une ville immense tout près des grandes pyramides.
  text: Capitale égyptienne, fondée en 969 à la pointe du delta du Nil. Plus grande agglomération du monde arabe, elle déborde sur le désert, où sortent de terre des villes nouvelles.
  population: 23000000
  countries: [Égypte]
  related: [Nil]
  demonyms: [Cairote]
- headword: New York
  domain: cities
  kind: ville
  level: 1
  child: La plus grande ville des États-Unis, avec ses gratte-ciel et ses taxis jaunes.
  text: Métropole de la côte est des États-Unis, centrée sur l'île de Manhattan. Longtemps porte d'entrée des immigrants, elle abrite la Bourse de Wall Street et le siège de l'ONU.
  population: 20000000
  countries: [États-Unis]
  related: [Washington]
  formerNames: [La Nouvelle-Amsterdam]
  demonyms: [New-Yorkais, New-Yorkaise]
- headword: Washington
  domain: cities
  kind: capitale
  level: 2
  child: Capitale des États-Unis, où le président habite la Maison-Blanche.
  text: Capitale fédérale américaine depuis 1800, tracée au bord du Potomac par le Français Pierre L'Enfant. Elle forme le district de Columbia, qui n'appartient à aucun État.
  population: 5500000
  countries: [États-Unis]
  related: [New York]
  demonyms: [Washingtonien, Washingtonienne]
- headword: Mexico
  domain: cities
  kind: capitale
  level: 2
  child: Capitale du Mexique, une ville géante construite à la place d'un lac.
  text: Mégapole d'altitude bâtie sur les ruines de la capitale aztèque. Son sol d'ancien lac amplifie les séismes et s'affaisse à mesure qu'on en pompe l'eau.
  elevation: 2240
  population: 22000000
  countries: [Mexique]
  formerNames: [Tenochtitlan]
- headword: Rio de Janeiro
  domain: cities
  kind: ville
  level: 2
  child: Grande ville du Brésil, célèbre pour son carnaval, ses plages et sa statue aux bras ouverts.
  text: Deuxième ville du Brésil, dont elle fut la capitale jusqu'en 1960. Entre sa baie et ses pitons rocheux, les quartiers riches côtoient les favelas.
  population: 13000000
  countries: [Brésil]
  demonyms: [Carioca]
- headword: Tokyo
  domain: cities
  kind: capitale
  level: 1
  child: Capitale du Japon, l'une des plus grandes villes du monde, pleine de trains et de lumières.
  text: Capitale japonaise depuis 1868, au fond d'une baie de l'île de Honshu. Son agglomération, en partie gagnée sur la mer, rassemble plus du quart des habitants du pays.
  population: 37000000
  countries: [Japon]
  related: [Honshu, mont Fuji]
  formerNames: [Edo]
  demonyms: [Tokyoïte]
- headword: Pékin
  domain: cities
  kind: capitale
  level: 2
  child: Capitale de la Chine, où les empereurs habitaient un palais immense, la Cité interdite.
  text: Centre politique et universitaire de la Chine, au nord de sa grande plaine, non loin de la Grande Muraille. La ville s'ordonne autour de la Cité interdite et de la place Tian'anmen.
  population: 22000000
  countries: [Chine]
  otherNames: [Beijing]
  demonyms: [Pékinois, Pékinoise]
- headword: Sydney
  domain: cities
  kind: ville
  level: 2
  child: Grande ville d'Australie, dont l'opéra a un toit qui ressemble à des voiles de bateau.
  text: Métropole du sud-est de l'Australie, étalée autour d'une baie profonde. Fondée en 1788 comme colonie pénitentiaire britannique, elle est le premier centre financier du pays.
  population: 5200000
  countries: [Australie]
  related: [océan Pacifique]
