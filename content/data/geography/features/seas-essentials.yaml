- headword: océan Pacifique
  domain: seas
  kind: océan
  level: 1
  child: Le plus grand de tous les océans, entre l'Asie et l'Amérique.
  text: Océan qui couvre près du tiers du globe et atteint sa plus grande profondeur dans la fosse des Mariannes. Une ceinture de volcans et de zones sismiques l'entoure.
  area: 165000000
  depth: 10930
  countries: [Japon, Philippines, Australie, Nouvelle-Zélande, États-Unis, Mexique, Chili]
  related: [océan, Hawaï, Tahiti]
- headword: océan Atlantique
  domain: seas
  kind: océan
  level: 1
  child: Grand océan qu'il faut traverser pour aller de France en Amérique.
  text: Deuxième océan par l'étendue, qui sépare l'Europe et l'Afrique des Amériques. Il s'élargit de quelques centimètres par an, de part et d'autre d'une longue dorsale volcanique.
  area: 85000000
  depth: 8400
  countries: [France, Portugal, Maroc, Sénégal, Canada, États-Unis, Brésil, Argentine]
  related: [océan, golfe de Gascogne, Açores]
- headword: océan Indien
  domain: seas
  kind: océan
  level: 1
  child: Océan aux eaux chaudes, entre l'Afrique, l'Asie et l'Australie.
  text: Troisième océan par la superficie, dont la partie nord est soumise à la mousson. Il porte les routes maritimes qui relient l'Asie orientale au golfe Persique et à l'Europe.
  area: 70000000
  countries: [Inde, Indonésie, Australie, Madagascar, Afrique du Sud, Somalie, La Réunion]
  related: [océan, mer Rouge]
- headword: océan Arctique
  domain: seas
  kind: océan
  level: 2
  child: Océan gelé qui entoure le pôle Nord, où chassent les ours blancs.
  text: Le plus petit et le moins profond des océans, en grande partie couvert de banquise. Le recul de celle-ci ouvre en été de nouvelles routes maritimes.
  area: 14000000
  countries: [Russie, Canada, États-Unis, Groenland, Norvège]
  related: [océan, océan Austral]
  otherNames: [océan Glacial arctique]
- headword: océan Austral
  domain: seas
  kind: océan
  level: 2
  child: Océan très froid, plein d'icebergs et de tempêtes, tout autour de l'Antarctique.
  text: Anneau d'eaux froides généralement limité au nord par le 60e parallèle sud. Le plus puissant courant marin du globe y tourne d'ouest en est, sans rencontrer de continent.
  area: 21000000
  countries: [Antarctique]
  related: [océan, océan Arctique]
  otherNames: [océan Antarctique]
- headword: mer Méditerranée
  domain: seas
  kind: mer
  level: 1
  child: Mer bleue et chaude en été, entre le sud de l'Europe et l'Afrique.
  text: Mer presque fermée, aux faibles marées, reliée à l'Atlantique par le détroit de Gibraltar. Carrefour de trois continents depuis l'Antiquité, elle est le premier bassin touristique du monde.
  area: 2500000
  countries: [Espagne, France, Italie, Grèce, Turquie, Liban, Égypte, Libye, Tunisie, Algérie, Maroc]
  related: [détroit de Gibraltar, mer Adriatique, mer Égée]
- headword: Manche
  domain: seas
  kind: mer
  level: 1
  child: Mer entre la France et l'Angleterre. Un train passe dessous, dans un tunnel.
  text: Bras de mer peu profond, aux très fortes marées, qui joint l'Atlantique à la mer du Nord par le pas de Calais. C'est l'un des couloirs maritimes les plus fréquentés.
  area: 75000
  countries: [France, Royaume-Uni]
  related: [Seine, mer du Nord, Jersey]
- headword: mer du Nord
  domain: seas
  kind: mer
  level: 2
  child: Mer fraîche et venteuse, au-dessus de la Belgique, où tournent beaucoup d'éoliennes.
  text: Mer peu profonde située entre la Grande-Bretagne, la Scandinavie et le continent. Riche en hydrocarbures, elle dessert les grands ports de Rotterdam, d'Anvers et de Hambourg.
  area: 570000
  countries: [Royaume-Uni, Norvège, Danemark, Allemagne, Pays-Bas, Belgique, France]
  related: [Rhin, Manche, mer Baltique]
- headword: mer Baltique
  domain: seas
  kind: mer
  level: 3
  child: Mer d'Europe très peu salée, dont une partie gèle chaque hiver.
  text: Mer intérieure de l'Europe septentrionale, qui ne communique avec l'océan que par les détroits danois. Ses eaux saumâtres se renouvellent lentement, ce qui les rend sensibles à la pollution.
  area: 380000
  depth: 459
  countries: [Suède, Finlande, Russie, Estonie, Lettonie, Lituanie, Pologne, Allemagne, Danemark]
  related: [mer du Nord, Åland]
- headword: mer Noire
  domain: seas
  kind: mer
  level: 3
  child: Mer presque fermée, entre la Turquie et l'Ukraine. Malgré son nom, elle est bleue.
  text: Mer intérieure reliée à la Méditerranée par le Bosphore et les Dardanelles, voie d'exportation des blés russe et ukrainien. Ses eaux profondes sont privées d'oxygène.
  area: 430000
  depth: 2210
  countries: [Turquie, Bulgarie, Roumanie, Ukraine, Russie, Géorgie]
  related: [Danube, Istanbul]
  formerNames: [Pont-Euxin]
- headword: mer Rouge
  domain: seas
  kind: mer
  level: 2
  child: Mer longue et chaude entre deux déserts, pleine de coraux et de poissons colorés.
  text: Mer étroite et très salée, née de l'écartement de l'Afrique et de l'Arabie. Depuis l'ouverture du canal de Suez, en 1869, elle est un passage majeur entre l'Europe et l'Asie.
  area: 440000
  countries: [Égypte, Soudan, Érythrée, Djibouti, Yémen, Arabie saoudite, Jordanie, Israël]
  related: [océan Indien, mer Méditerranée]
- headword: mer des Caraïbes
  domain: seas
  kind: mer
  level: 2
  child: Mer chaude d'Amérique, entourée d'îles, où naviguaient autrefois les pirates.
  text: Mer tropicale comprise entre l'arc des Antilles, l'Amérique centrale et l'Amérique du Sud. Parcourue par les ouragans, elle est le premier bassin de croisière du monde.
  area: 2750000
  depth: 7690
  countries: [Cuba, Haïti, Jamaïque, Guadeloupe, Martinique, Venezuela, Colombie, Panama, Mexique]
  related: [Antilles, golfe du Mexique]
  otherNames: [mer des Antilles]
- headword: mer Adriatique
  domain: seas
  kind: mer
  level: 3
  child: Mer allongée derrière la botte de l'Italie. Venise se trouve tout au fond.
  text: Bras de la Méditerranée entre l'Italie et les Balkans. Sa côte occidentale est basse et sableuse, sa côte orientale rocheuse et bordée d'îles.
  area: 138000
  countries: [Italie, Slovénie, Croatie, Bosnie-Herzégovine, Monténégro, Albanie]
  related: [mer Méditerranée]
- headword: mer Égée
  domain: seas
  kind: mer
  level: 3
  child: Mer entre la Grèce et la Turquie, semée d'îles aux maisons blanches.
  text: Partie de la Méditerranée que ferme au sud la Crète et où se dispersent les Cyclades et le Dodécanèse. Elle fut le centre du monde grec antique.
  area: 214000
  countries: [Grèce, Turquie]
  related: [Crète, Athènes]
- headword: mer de Chine méridionale
  domain: seas
  kind: mer
  level: 4
  child: Mer chaude d'Asie, traversée par d'énormes bateaux chargés de marchandises.
  text: Mer bordière du Pacifique, entre Taïwan et Singapour, essentielle au commerce mondial. Pékin en revendique la plus grande partie, ce que contestent les autres riverains.
  area: 3500000
  countries: [Chine, Taïwan, Vietnam, Philippines, Malaisie, Brunei, Indonésie]
  related: [Mékong, Bornéo]
- headword: mer de Corail
  domain: seas
  kind: mer
  level: 4
  child: Mer chaude près de l'Australie, où se trouve le plus grand récif du monde.
  text: Partie du Pacifique située entre l'Australie et la Nouvelle-Calédonie. Elle abrite la Grande Barrière, que le réchauffement de l'eau fait blanchir de plus en plus souvent.
  area: 4800000
  countries: [Australie, Papouasie-Nouvelle-Guinée, Îles Salomon, Vanuatu, Nouvelle-Calédonie]
  related: [océan Pacifique]
- headword: golfe du Mexique
  domain: seas
  kind: golfe
  level: 3
  child: Grande mer chaude, presque ronde, au sud des États-Unis.
  text: Vaste bassin de l'Atlantique, que ferment la Floride, Cuba et le Yucatán. Ses fonds sont riches en pétrole, et ses eaux chaudes nourrissent les ouragans et le Gulf Stream.
  area: 1550000
  countries: [Mexique, États-Unis, Cuba]
  related: [Mississippi, mer des Caraïbes]
- headword: golfe Persique
  domain: seas
  kind: golfe
  level: 3
  child: Mer très chaude entre l'Arabie et l'Iran, d'où partent de gros bateaux remplis de pétrole.
  text: Mer peu profonde qui s'ouvre sur l'océan Indien par le détroit d'Ormuz. Ses États riverains détiennent près de la moitié des réserves mondiales de pétrole.
  area: 240000
  countries: [Iran, Irak, Koweït, Arabie saoudite, Bahreïn, Qatar, Émirats arabes unis, Oman]
  related: [Euphrate, océan Indien]
  otherNames: [golfe Arabo-Persique]
- headword: golfe de Gascogne
  domain: seas
  kind: golfe
  level: 3
  child: Grand creux de l'océan entre la Bretagne et l'Espagne, connu pour ses grosses vagues.
  text: Partie de l'Atlantique qui baigne l'ouest de la France et le nord de l'Espagne. La Loire et la Garonne y débouchent, et les marins en redoutent les tempêtes d'hiver.
  area: 223000
  countries: [France, Espagne]
  related: [océan Atlantique, île d'Oléron]
  otherNames: [golfe de Biscaye]
- headword: détroit de Gibraltar
  domain: seas
  kind: détroit
  level: 2
  child: Passage de mer si étroit que, depuis l'Europe, on aperçoit l'Afrique.
  text: Unique ouverture naturelle de la Méditerranée sur l'océan, large de 14 km au plus étroit. Grand couloir maritime, il est aussi un lieu de passage migratoire.
  length: 60
  countries: [Espagne, Maroc, Gibraltar]
  related: [mer Méditerranée, océan Atlantique]
  formerNames: [colonnes d'Hercule]
