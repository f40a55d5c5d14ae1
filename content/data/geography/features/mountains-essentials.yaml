- headword: Alpes
  domain: mountains
  kind: chaîne de montagnes
  level: 1
  child: Hautes montagnes d'Europe, aux sommets pointus et enneigés, où l'on fait du ski.
  text: Chaîne en arc qui va de la Méditerranée à Vienne, née de la rencontre des plaques africaine et eurasienne. Les glaciers y ont creusé de larges vallées, favorables au peuplement et aux échanges.
  length: 1200
  elevation: 4806
  countries: [France, Italie, Suisse, Liechtenstein, Allemagne, Autriche, Slovénie, Monaco]
  related: [mont Blanc, glacier]
- headword: Pyrénées
  domain: mountains
  kind: chaîne de montagnes
  level: 1
  child: Montagnes qui font comme un grand mur entre la France et l'Espagne.
  text: Chaîne tendue de l'Atlantique à la Méditerranée, qui culmine au pic d'Aneto, en Espagne. Ses cols élevés la rendent difficile à franchir ailleurs qu'à ses extrémités.
  length: 430
  elevation: 3404
  countries: [France, Espagne, Andorre]
  related: [Garonne, frontière]
- headword: Massif central
  domain: mountains
  kind: massif
  level: 2
  child: Vieilles montagnes arrondies du milieu de la France, avec des volcans endormis.
  text: Vaste ensemble de plateaux et de moyennes montagnes, sur un socle ancien que surmontent les volcans d'Auvergne. Terre d'élevage peu peuplée, il culmine au puy de Sancy.
  area: 85000
  elevation: 1885
  countries: [France]
  related: [Loire, volcan, plateau]
- headword: Jura
  domain: mountains
  kind: massif
  level: 2
  child: Montagnes couvertes de sapins, entre la France et la Suisse, où l'on fabrique le comté.
  text: Massif calcaire en forme de croissant, fait de plateaux et de plis parallèles, qui culmine au crêt de la Neige. Il a donné son nom à la période jurassique.
  elevation: 1720
  countries: [France, Suisse]
  related: [Alpes, Vosges]
- headword: Vosges
  domain: mountains
  kind: massif
  level: 2
  child: Montagnes boisées de l'est de la France, dont les sommets ronds s'appellent des ballons.
  text: Massif ancien qui s'incline doucement vers la Lorraine et domine brusquement la plaine d'Alsace, face à la Forêt-Noire. Son point culminant est le Grand Ballon.
  elevation: 1424
  countries: [France]
  related: [Rhin, Jura]
- headword: mont Blanc
  domain: mountains
  kind: sommet
  level: 1
  child: La plus haute montagne des Alpes, couverte de neige même en plein été.
  text: Point culminant des Alpes, au-dessus de Chamonix, gravi pour la première fois en 1786. Son altitude varie de quelques mètres avec l'épaisseur de sa calotte de glace.
  elevation: 4806
  countries: [France, Italie]
  related: [Alpes, glacier]
- headword: Himalaya
  domain: mountains
  kind: chaîne de montagnes
  level: 1
  child: Les plus hautes montagnes de la Terre. Elles se trouvent en Asie.
  text: Chaîne dressée entre la plaine du Gange et le Tibet par la collision, toujours en cours, de l'Inde avec l'Asie. Elle arrête la mousson et alimente plusieurs grands fleuves.
  length: 2400
  elevation: 8849
  countries: [Pakistan, Inde, Népal, Bhoutan, Chine]
  related: [Everest, Gange]
- headword: Everest
  domain: mountains
  kind: sommet
  level: 1
  child: La plus haute montagne du monde. Tout en haut, on a du mal à respirer.
  text: Point culminant de la Terre, dans l'Himalaya, à la limite du Népal et du Tibet. Edmund Hillary et Tenzing Norgay en ont atteint le sommet les premiers, en 1953.
  elevation: 8849
  countries: [Népal, Chine]
  related: [Himalaya, K2]
  otherNames: [mont Everest, Sagarmatha, Chomolungma]
- headword: K2
  domain: mountains
  kind: sommet
  level: 3
  child: La deuxième plus haute montagne du monde, très raide et très difficile à escalader.
  text: Pyramide de roche et de glace du Karakoram, gravie en 1954 par une expédition italienne. Elle se dresse entre la Chine et la partie du Cachemire administrée par le Pakistan et revendiquée par l'Inde.
  elevation: 8611
  countries: [Pakistan, Chine]
  related: [Everest, Inde]
  otherNames: [Chogori]
- headword: cordillère des Andes
  domain: mountains
  kind: chaîne de montagnes
  level: 2
  child: Très longue rangée de montagnes d'Amérique du Sud, où vivent les lamas et les condors.
  text: La plus longue chaîne émergée du globe, qui borde le Pacifique jusqu'à la Terre de Feu. L'enfoncement du plancher océanique sous le continent y entretient volcans et séismes.
  length: 7000
  elevation: 6961
  countries: [Venezuela, Colombie, Équateur, Pérou, Bolivie, Chili, Argentine]
  related: [Aconcagua, lac Titicaca]
- headword: Aconcagua
  domain: mountains
  kind: sommet
  level: 3
  child: La plus haute montagne de toute l'Amérique, où souffle un vent glacé.
  text: Sommet des Andes argentines, proche de la frontière chilienne. Il est le point le plus élevé du monde hors d'Asie.
  elevation: 6961
  countries: [Argentine]
  related: [cordillère des Andes]
- headword: montagnes Rocheuses
  domain: mountains
  kind: chaîne de montagnes
  level: 2
  child: Hauts sommets du Canada et des États-Unis, où vivent les grizzlis.
  text: Ensemble de chaînes de l'ouest de l'Amérique du Nord, qui domine les Grandes Plaines et culmine au mont Elbert. Il sépare les eaux qui vont au Pacifique de celles qui gagnent l'Atlantique ou l'Arctique.
  elevation: 4400
  countries: [Canada, États-Unis]
  related: [cordillère des Andes]
- headword: Kilimandjaro
  domain: mountains
  kind: volcan
  level: 2
  child: La plus haute montagne d'Afrique, dont le sommet blanc domine la savane.
  text: Massif volcanique isolé du nord de la Tanzanie, point culminant de l'Afrique. Ses glaciers, tout proches de l'équateur, ont perdu l'essentiel de leur surface en un siècle.
  elevation: 5895
  countries: [Tanzanie]
  related: [volcan, glacier]
- headword: Atlas
  domain: mountains
  kind: chaîne de montagnes
  level: 3
  child: Montagnes du nord de l'Afrique, dressées entre la mer et le désert.
  text: Ensemble de chaînes qui traverse le Maghreb et sépare ses régions côtières du Sahara. Peuplé en grande partie de Berbères, il culmine au djebel Toubkal.
  elevation: 4167
  countries: [Maroc, Algérie, Tunisie]
  related: [Sahara]
- headword: Oural
  domain: mountains
  kind: chaîne de montagnes
  level: 3
  child: Longues montagnes de Russie, qui marquent la limite entre l'Europe et l'Asie.
  text: Chaîne ancienne et peu élevée, allongée de l'Arctique aux steppes kazakhes. Riche en minerais, elle sert de limite conventionnelle à l'Europe.
  elevation: 1895
  countries: [Russie, Kazakhstan]
  related: [continent, Caucase]
- headword: Caucase
  domain: mountains
  kind: chaîne de montagnes
  level: 3
  child: Très hautes montagnes entre deux mers, où l'on parle des dizaines de langues.
  text: Barrière montagneuse qui joint la mer Noire à la Caspienne, aux confins de l'Europe et de l'Asie. Elle culmine à l'Elbrouz, un volcan couvert de glaciers.
  length: 1200
  elevation: 5642
  countries: [Russie, Géorgie, Azerbaïdjan, Arménie]
  related: [mer Noire, mer Caspienne]
- headword: mont Fuji
  domain: mountains
  kind: volcan
  level: 2
  child: Grand volcan du Japon, en forme de cône, souvent coiffé de neige.
  text: Point culminant du Japon, à une centaine de kilomètres de Tokyo. Ce volcan sacré, célébré par les estampes d'Hokusai, a connu sa dernière éruption en 1707.
  elevation: 3776
  countries: [Japon]
  related: [Honshu, volcan]
  otherNames: [Fuji-Yama, Fujisan]
- headword: Etna
  domain: mountains
  kind: volcan
  level: 2
  child: Grand volcan de Sicile, en Italie, qui fume et crache souvent de la lave.
  text: Volcan qui domine Catane, l'un des plus actifs du monde. Ses éruptions modifient sans cesse son altitude, et ses pentes fertiles portent des vignes et des vergers.
  elevation: 3400
  countries: [Italie]
  related: [Sicile, Vésuve]
- headword: Vésuve
  domain: mountains
  kind: volcan
  level: 2
  child: Volcan d'Italie qui a recouvert de cendres la ville de Pompéi, au temps des Romains.
  text: Volcan explosif de la baie de Naples, qui ensevelit Pompéi et Herculanum en 79. En sommeil depuis 1944, il est très surveillé, car ses abords sont densément peuplés.
  elevation: 1281
  countries: [Italie]
  related: [Etna, volcan]
- headword: piton de la Fournaise
  domain: mountains
  kind: volcan
  level: 2
  child: Volcan de La Réunion, dont la lave rouge coule parfois jusqu'à la mer.
  text: Volcan de point chaud qui occupe le sud-est de La Réunion. Ses éruptions, très fréquentes, émettent des laves fluides qui restent le plus souvent dans un enclos inhabité.
  elevation: 2632
  countries: [La Réunion, France]
  related: [volcan, Hawaï]
