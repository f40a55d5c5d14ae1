- headword: lahar
  domain: vocabulary
  kind: nom masculin
  level: 5
  child: Torrent de boue qui dévale les pentes d'un volcan et emporte tout.
  text: Coulée d'eau, de cendres et de blocs qui descend les vallées d'un volcan, après de fortes pluies ou la fonte brutale de ses glaces. Le mot vient du javanais.
  related: [volcan, Nevado del Ruiz]
- headword: ceinture de feu du Pacifique
  domain: vocabulary
  kind: nom féminin
  level: 3
  child: Très longue file de volcans qui fait presque le tour du plus grand océan.
  text: Alignement de volcans et de fosses qui borde le Pacifique sur environ 40 000 kilomètres. Née de la subduction des plaques, cette zone concentre la plupart des séismes et des volcans actifs émergés.
  related: [subduction, séisme, océan Pacifique]
  otherNames: [cercle de feu du Pacifique]
