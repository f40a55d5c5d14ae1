- headword: continent
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Très grande étendue de terre, comme l'Afrique ou l'Amérique.
  text: Vaste masse de terres émergées, avec les îles qui s'y rattachent. Le découpage est en partie conventionnel ; on distingue souvent l'Afrique, l'Amérique, l'Antarctique, l'Asie, l'Europe et l'Océanie.
  related: [océan, île, Antarctique]
- headword: océan
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Immense étendue d'eau salée, bien plus grande qu'une mer.
  text: Chacune des grandes divisions de la masse d'eau salée qui couvre 71 % du globe. On en compte généralement cinq, qui communiquent entre elles et régulent le climat.
  related: [océan Pacifique, océan Atlantique, océan Indien]
- headword: île
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Morceau de terre avec de l'eau tout autour.
  text: Terre entourée d'eau de façon permanente et plus petite qu'un continent. Elle peut être un fragment de celui-ci, le sommet d'un volcan ou une construction de coraux.
  related: [continent, Corse, Groenland]
- headword: fleuve
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Cours d'eau qui coule jusqu'à la mer, comme la Seine ou la Loire.
  text: Cours d'eau, généralement important, qui se jette dans une mer ou un océan. Il se distingue de la rivière, qui rejoint un autre cours d'eau ou un lac.
  related: [affluent, delta, estuaire]
- headword: affluent
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Rivière qui se jette dans une autre, ou dans un fleuve, et lui apporte son eau.
  text: Cours d'eau qui en rejoint un autre en un point appelé confluent. On le dit de rive droite ou de rive gauche en regardant vers l'aval.
  related: [fleuve, vallée]
- headword: delta
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Endroit où un fleuve se sépare en plusieurs bras avant d'entrer dans la mer.
  text: Plaine basse qu'un cours d'eau construit à son embouchure en déposant ses alluvions, et où il se divise souvent en bras. Sa forme rappelle une lettre grecque triangulaire.
  related: [estuaire, Nil, Rhône]
- headword: estuaire
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Bout très large d'un fleuve, où l'eau douce se mélange à l'eau de mer.
  text: Embouchure évasée d'un fleuve, dans laquelle remonte la marée. Ses eaux saumâtres et abritées accueillent souvent de grands ports.
  related: [delta, Garonne, Saint-Laurent]
- headword: volcan
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Montagne d'où peuvent sortir de la lave brûlante, des cendres et de la fumée.
  text: Relief édifié par la sortie du magma à la surface de la Terre ou au fond des mers. Ses éruptions sont effusives quand la lave est fluide, explosives quand elle est visqueuse et chargée de gaz.
  related: [Etna, Vésuve, piton de la Fournaise]
- headword: montagne
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Endroit où la terre monte très haut, avec des pentes raides et un sommet.
  text: Relief caractérisé par une altitude élevée, de fortes pentes et de grandes dénivellations. La température y baisse avec la hauteur, si bien que la végétation s'y dispose en étages.
  related: [vallée, Alpes, Himalaya]
- headword: vallée
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Long creux entre des montagnes ou des collines, où coule souvent une rivière.
  text: Dépression allongée entre deux versants. Son profil est souvent en V quand un cours d'eau l'a creusée, en U quand un glacier l'a façonnée.
  related: [montagne, glacier, fleuve]
- headword: plaine
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Grande étendue de terrain tout plat, où l'on voit très loin.
  text: Surface plane ou à peine ondulée, généralement basse, où les cours d'eau coulent à fleur de sol. Elle se prête bien aux cultures, aux villes et aux transports.
  related: [plateau, delta]
- headword: plateau
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Grand terrain plat situé en hauteur, comme le dessus d'une table.
  text: Surface à peu près plane dans laquelle les cours d'eau sont encaissés. C'est cet encaissement, plus que l'altitude, qui la distingue d'une plaine.
  related: [plaine, vallée, Massif central]
- headword: glacier
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Énorme masse de glace qui descend très lentement de la montagne.
  text: Masse de glace née du tassement de la neige, qui s'écoule sous son propre poids en usant la roche. Elle recule lorsque la fonte l'emporte sur les chutes de neige.
  related: [vallée, mont Blanc, Groenland]
- headword: désert
  domain: vocabulary
  kind: nom masculin
  level: 1
  child: Région où il ne pleut presque jamais et où très peu de plantes poussent.
  text: Région, chaude ou froide, où la rareté des précipitations limite fortement la végétation. Par extension, le mot désigne tout espace presque vide d'habitants.
  related: [Sahara, désert de Gobi, Antarctique]
- headword: littoral
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Le bord de la mer, avec ses plages, ses falaises et ses ports.
  text: Zone de contact entre la terre et la mer, plus large que le seul rivage. Ce milieu fragile attire les habitants, les ports, l'industrie et le tourisme.
  related: [estuaire, delta, océan]
- headword: équateur
  domain: vocabulary
  kind: nom masculin
  level: 2
  child: Ligne imaginaire qui fait le tour de la Terre en son milieu, comme une ceinture.
  text: Grand cercle imaginaire d'environ 40 000 km, situé à égale distance des pôles. Il sépare les hémisphères Nord et Sud et sert d'origine aux latitudes.
  related: [latitude, longitude]
- headword: latitude
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Nombre qui dit si un endroit est près de l'équateur ou près d'un pôle.
  text: Angle qui situe un lieu au nord ou au sud de l'équateur, de 0° à 90°. Tous les points d'un même parallèle ont la même valeur.
  related: [longitude, équateur]
- headword: longitude
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Nombre qui dit si un endroit de la Terre est plutôt à l'est ou à l'ouest.
  text: Angle qui situe un lieu à l'est ou à l'ouest du méridien de Greenwich, de 0° à 180°. Un écart de 15° correspond à une heure de décalage solaire.
  related: [latitude, Londres]
- headword: frontière
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Ligne qui marque où finit un pays et où commence son voisin.
  text: Limite, terrestre ou maritime, du territoire sur lequel un État exerce sa souveraineté. Plus ou moins ouverte, elle est à la fois une barrière et un lieu d'échanges.
  related: [Pyrénées, Rhin]
- headword: capitale
  domain: vocabulary
  kind: nom féminin
  level: 1
  child: Ville où travaillent ceux qui dirigent un pays, comme Paris pour la France.
  text: Ville où siègent en principe les pouvoirs d'un État. Elle n'est pas toujours la plus peuplée, et certains pays répartissent ce rôle entre plusieurs villes.
  related: [Paris, Washington]
