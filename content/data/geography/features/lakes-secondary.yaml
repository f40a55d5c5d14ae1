- headword: lac des Settons
  domain: lakes
  kind: lac de barrage
  level: 5
  child: Lac du Morvan, entouré de sapins, où l'on fait du pédalo.
  text: Retenue créée sur la Cure au milieu du XIXe siècle pour faciliter le flottage du bois vers Paris. Elle est aujourd'hui vouée aux loisirs nautiques.
  area: 3.6
  countries: [France]
  related: [Morvan]
- headword: lac de Madine
  domain: lakes
  kind: lac artificiel
  level: 5
  child: Grand lac de Lorraine, où l'on apprend la voile.
  text: Créé comme réserve d'eau pour Metz, il s'étend au pied des côtes de Meuse et de la butte de Montsec. De nombreux oiseaux y hivernent.
  area: 11
  countries: [France]
- headword: lac de Naussac
  domain: lakes
  kind: lac de barrage
  level: 6
  child: Lac de Lozère qui garde de l'eau pour les rivières en été.
  text: Réservoir proche de Langogne, qui a noyé un village vers 1980. Ses lâchers soutiennent le débit de l'Allier et de la Loire en période sèche.
  area: 10
  countries: [France]
  related: [Allier]
- headword: lac Chambon
  domain: lakes
  kind: lac
  level: 5
  child: Petit lac d'Auvergne, au pied des volcans.
  text: Lac peu profond des monts Dore, proche du château de Murol. Le volcan du Tartaret, puis un glissement de terrain, ont barré sa vallée.
  area: 0.6
  countries: [France]
  related: [puy de Sancy]
- headword: lac de Chalain
  domain: lakes
  kind: lac
  level: 5
  child: Lac turquoise du Jura, bordé de falaises.
  text: Lac glaciaire logé dans une reculée. Ses rives ont livré des villages néolithiques, inscrits au patrimoine mondial parmi les sites palafittiques.
  area: 2.3
  countries: [France]
  related: [Jura]
- headword: lac de Nino
  domain: lakes
  kind: lac
  level: 6
  child: Petit lac de Corse, autour duquel des chevaux broutent en liberté.
  text: Lac glaciaire d'où sort le Tavignano, sur le parcours du GR 20. Il est entouré de pozzines, pelouses tourbeuses trouées de mares.
  elevation: 1743
  countries: [France]
  related: [Corse, Tavignano]
- headword: lac d'Oô
  domain: lakes
  kind: lac
  level: 6
  child: Lac des Pyrénées dans lequel tombe une très haute cascade.
  text: Lac glaciaire proche de Luchon, rehaussé par un barrage. Son cirque et sa chute d'eau en font un but d'excursion depuis le XIXe siècle.
  elevation: 1500
  countries: [France]
  related: [Pyrénées]
- headword: lac de Joux
  domain: lakes
  kind: lac
  level: 6
  child: Lac suisse qui devient une patinoire quand l'hiver est très froid.
  text: Le plus grand lac du massif jurassien, dans une vallée horlogère du canton de Vaud. Ses eaux s'infiltrent naturellement pour ressortir à Vallorbe.
  area: 9
  elevation: 1004
  countries: [Suisse]
  related: [Jura]
- headword: lac de Brienz
  domain: lakes
  kind: lac
  level: 6
  child: Lac suisse tout turquoise, serré entre les montagnes.
  text: Lac de l'Oberland bernois, en amont d'Interlaken. L'Aar y apporte les fines particules glaciaires qui lui donnent sa couleur.
  area: 30
  elevation: 564
  depth: 260
  countries: [Suisse]
  related: [lac de Thoune]
- headword: lac de Morat
  domain: lakes
  kind: lac
  level: 6
  child: Petit lac suisse, au bord d'une ville entourée de remparts.
  text: Relié au lac de Neuchâtel par la Broye, il baigne les vignes du Vully. Les Confédérés battirent Charles le Téméraire sur sa rive en 1476.
  area: 23
  elevation: 429
  depth: 45
  countries: [Suisse]
  related: [lac de Neuchâtel]
- headword: Chiemsee
  domain: lakes
  kind: lac
  level: 6
  child: Lac d'Allemagne avec, sur une île, un château qui imite Versailles.
  text: Le plus grand lac de Bavière, d'origine glaciaire, entre Munich et Salzbourg. Louis II y fit bâtir le palais inachevé de Herrenchiemsee.
  area: 80
  elevation: 518
  depth: 73
  countries: [Allemagne]
- headword: lac de Hallstatt
  domain: lakes
  kind: lac
  level: 6
  child: Lac d'Autriche où se reflète un village collé à la montagne.
  text: Lac glaciaire du Salzkammergut, traversé par la Traun. Le bourg riverain, riche de ses mines de sel, a donné son nom au premier âge du fer.
  area: 8.6
  elevation: 508
  depth: 125
  countries: [Autriche]
  related: [Alpes]
- headword: lac Averne
  domain: lakes
  kind: lac de cratère
  level: 6
  child: Petit lac rond, que les Romains prenaient pour l'entrée des Enfers.
  text: Il occupe un cratère proche de Cumes, à l'ouest de Naples. Virgile y situe la descente d'Énée au royaume des morts.
  countries: [Italie]
  related: [champs Phlégréens]
- headword: Jökulsárlón
  domain: lakes
  kind: lac glaciaire
  level: 5
  child: Lac d'Islande où des phoques nagent entre des glaçons géants.
  text: Apparu dans les années 1930 avec le recul d'une langue du Vatnajökull, il ne cesse de grandir. Ses icebergs gagnent l'océan par un court chenal.
  countries: [Islande]
  related: [Vatnajökull]
- headword: Grands Lacs africains
  domain: lakes
  kind: ensemble de lacs
  level: 4
  child: Famille de lacs géants, au milieu des collines de l'Afrique de l'Est.
  text: Lacs logés dans les fossés du rift ou entre ses deux branches. Ils alimentent le Nil, le Congo et le Zambèze et abritent des centaines d'espèces de cichlidés.
  countries: [Ouganda, Kenya, Tanzanie, Rwanda, Burundi, République démocratique du Congo, Zambie, Malawi, Mozambique]
  related: [lac Victoria, lac Tanganyika, lac Malawi]
- headword: lac Assad
  domain: lakes
  kind: lac de barrage
  level: 6
  child: Grand lac de Syrie, qui sert à arroser des terres sèches.
  text: Retenue du barrage de Tabqa, sur l'Euphrate, remplie dans les années 1970. Principale réserve d'eau du pays, elle approvisionne notamment Alep.
  countries: [Syrie]
  related: [Euphrate]
- headword: lac Qaroun
  domain: lakes
  kind: lac salé
  level: 6
  child: Lac d'Égypte, entre les champs d'une oasis et le désert.
  text: Situé sous le niveau de la mer, au fond du Fayoum, il reçoit les eaux de drainage des cultures. C'est le reste du lac Moéris des Anciens.
  area: 230
  countries: [Égypte]
  related: [Nil]
  otherNames: [lac Moéris]
- headword: Salton Sea
  domain: lakes
  kind: lac salé
  level: 6
  child: Lac de Californie, né par accident en plein désert.
  text: Il s'est formé de 1905 à 1907, quand le Colorado rompit un canal d'irrigation. Situé sous le niveau marin, il rétrécit et devient toujours plus salé.
  countries: [États-Unis]
  related: [Colorado]
  otherNames: [mer de Salton]
