- headword: cauchemar
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 😱
  levels:
    1: Mauvais rêve qui fait très peur et te réveille la nuit.
    2: Rêve effrayant que l'on fait pendant son sommeil.
    3: Rêve pénible, dominé par l'angoisse, qui provoque souvent le réveil.
    4: Rêve terrifiant où le dormeur se sent impuissant, et dont le malaise persiste après le réveil.
    5: Rêve d'angoisse et, par hyperbole, situation insupportable. Il laisse un souvenir, contrairement à la terreur nocturne, dont l'enfant ne garde rien.
    6: En médecine du sommeil, rêve dysphorique survenant surtout en sommeil paradoxal, vers la fin de la nuit ; sa répétition est un symptôme fréquent du stress post-traumatique.
    7: Le mot a d'abord nommé une oppression nocturne, imputée à un démon pesant sur la poitrine, tel que le peint Füssli ; le sens de mauvais rêve s'impose au XIXe siècle.
  childExample: Cette nuit, j'ai fait un cauchemar plein de monstres et j'ai crié.
  example: Il se réveilla en sueur, terrifié par un cauchemar.
  otherSenses:
    - { minLevel: 2, text: "Chose ou situation très pénible." }
  plainEtymology: Vient de deux vieux mots qui veulent dire « écraser » et « fantôme ».
  etymology: De l'ancien picard cauquer, « presser », du latin calcare, « fouler », et du moyen néerlandais mare, « fantôme nocturne ».
  etymons: [{ dictId: latin, headword: calcare, meaning: fouler }]
  family: [cauchemardesque, cauchemarder]
- headword: cave
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Pièce sombre et fraîche qui se trouve sous la maison.
    2: Pièce creusée sous un bâtiment, où l'on garde des provisions ou de vieux objets.
    3: Local souterrain servant de réserve, notamment pour le vin.
    4: Local enterré, frais et obscur, tantôt réserve précieuse, tantôt cachette ou lieu de peurs enfantines.
    5: Réserve souterraine et, par métonymie, vins qu'on y garde. Le cellier remplit le même office sans être nécessairement enterré.
    6: En œnologie, local de garde, d'ordinaire souterrain, où l'obscurité, une forte humidité et une température stable proche de douze degrés ralentissent l'évolution du vin.
    7: D'un adjectif signifiant « creux », le mot a désigné la caverne avant le sous-sol bâti. Bachelard y voit la part obscure de la maison, opposée à la rationalité du toit.
  childExample: Papa descend à la cave, sous la maison, chercher des pommes de terre.
  example: Ces bouteilles vieillissent depuis vingt ans dans une cave voûtée.
  otherSenses:
    - { minLevel: 3, text: "Ensemble des vins que l'on garde en réserve." }
    - { partOfSpeech: adjective, minLevel: 3, text: "« Veine cave » : chacune des deux grosses veines qui ramènent le sang au cœur." }
  plainEtymology: Vient d'un mot latin qui veut dire « creux ».
  etymology: Du féminin substantivé de l'adjectif latin cavus, « creux ».
  etymons: [{ dictId: latin, headword: cavus, meaning: creux }]
  synonyms: [sous-sol, cellier]
  family: [caveau, caviste, caverne, cavité]
- headword: cercle
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: ⭕
  levels:
    1: Rond parfait, comme celui que tu traces autour d'un verre.
    2: Ligne ronde et fermée que l'on trace avec un compas.
    3: Courbe plane dont tous les points sont à la même distance d'un point appelé centre.
    4: Courbe fermée parfaitement régulière, sans début ni fin, image de la perfection ou de l'enfermement.
    5: Ligne équidistante d'un centre ; au figuré, groupe fermé de personnes. Il n'est que le contour, la surface intérieure étant le disque.
    6: En géométrie, lieu des points du plan équidistants d'un point fixe ; à périmètre donné, c'est la courbe fermée qui enclôt la plus grande aire.
    7: Tenue pour parfaite, cette courbe a régi l'astronomie jusqu'aux ellipses de Kepler. Son retour sur soi nomme une faute en logique, mais une condition de la compréhension en herméneutique.
  childExample: Je trace un cercle avec mon compas.
  example: Le diamètre d'un cercle vaut deux fois son rayon.
  otherSenses:
    - { minLevel: 3, text: "Groupe de personnes liées par l'amitié ou par un intérêt commun." }
    - { minLevel: 3, text: "« Cercle vicieux » : situation où chaque effet aggrave sa propre cause." }
  plainEtymology: Vient d'un mot latin qui veut dire « petit rond ».
  etymology: Du latin circulus, diminutif de circus, « cercle, cirque ».
  etymons: [{ dictId: latin, headword: circulus, meaning: cercle }, { dictId: latin, headword: circus, meaning: cercle }]
  synonyms: [rond, circonférence]
  family: [encercler, circulaire, cerceau, demi-cercle]
- headword: cerf
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🦌
  levels:
    1: Grand animal de la forêt qui porte sur la tête des bois pareils à des branches.
    2: Grand animal sauvage qui porte des bois et dont la femelle est la biche.
    3: Mammifère ruminant des forêts, dont le mâle a des bois ramifiés qui tombent chaque année.
    4: Grand ruminant à la ramure majestueuse, regardé comme le roi de la forêt et le plus noble des gibiers.
    5: Ruminant forestier qui brame à l'automne. Bien plus grand que le chevreuil, il se distingue du daim par ses bois, qui ne s'aplatissent pas en palette.
    6: En biologie, cervidé dont le mâle refait chaque année des bois osseux sous une peau dite velours, cas exceptionnel de régénération complète d'un organe chez les mammifères.
    7: Étymologiquement « le cornu », ce grand gibier devient au Moyen Âge une figure du Christ, dans les légendes d'Eustache et d'Hubert, la repousse de ses bois évoquant la résurrection.
  childExample: Un cerf aux bois immenses marche à côté de la biche.
  example: En septembre, le brame du cerf résonne dans toute la forêt.
  plainEtymology: Vient d'un mot latin cousin du mot « corne ».
  etymology: Du latin cervus, d'une racine indo-européenne désignant la corne.
  etymons: [{ dictId: latin, headword: cervus, meaning: cerf }]
  family: [cervidé]
- headword: cerf-volant
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🪁
  levels:
    1: Jouet en tissu que le vent fait monter dans le ciel, au bout d'une ficelle.
    2: Jouet léger, en papier ou en toile, qui vole grâce au vent et qu'on tient par un fil.
    3: Armature légère tendue de toile, qui s'élève face au vent, retenue depuis le sol par une corde.
    4: Voilure captive que l'on fait planer par jeu, image d'une liberté qui ne tient qu'à un fil.
    5: Engin porté par le vent au bout d'une ligne et, par métonymie, ce loisir. Contrairement au planeur, il ne vole que parce qu'il est retenu.
    6: En aéronautique, aérodyne captif en équilibre entre son poids, la force du vent et la tension de sa ligne ; il servit longtemps aux sondages météorologiques.
    7: Cet engin volant, d'origine asiatique, ne doit sans doute rien au cervidé ; son nom serait la réfection d'un « serpent volant » méridional, que rappelle l'allemand Drachen, « dragon ».
  childExample: Sur la plage, mon cerf-volant monte très haut au bout de sa ficelle.
  example: Le vent tomba, le fil se détendit et le cerf-volant piqua vers les dunes.
  otherSenses:
    - { minLevel: 3, text: "Gros coléoptère, aussi appelé lucane, dont le mâle a d'énormes mandibules." }
  plainEtymology: Ce mot voulait peut-être dire au départ « serpent volant ».
  etymology: Origine discutée ; pour le jouet, peut-être altération, d'après cerf, d'une expression méridionale signifiant « serpent volant ».
  family: [cerf-voliste, voler]
  forms: [cerfs-volants]
- headword: cerise
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍒
  levels:
    1: Petit fruit rond et rouge, avec un noyau et une longue queue.
    2: Petit fruit rouge à noyau, qui mûrit sur un arbre à la fin du printemps.
    3: Fruit charnu à peau lisse et brillante, doux ou acidulé, porté par une longue queue.
    4: Petit fruit rouge à noyau, dont la saison très courte évoque les bonheurs fugitifs.
    5: Fruit à noyau dont le nom sert aussi d'adjectif pour un rouge vif. Terme générique, il couvre le bigarreau, ferme et doux, et la griotte, acide.
    6: En arboriculture, drupe de Prunus avium ou de Prunus cerasus ; ne mûrissant plus après la cueillette, elle se récolte à point et éclate facilement sous la pluie.
    7: Pline attribue à Lucullus l'introduction à Rome de ce fruit, rapporté du Pont. La chanson de Jean-Baptiste Clément, pourtant antérieure à 1871, l'a lié au souvenir de la Commune.
  childExample: Je mange une cerise bien rouge et je recrache le noyau.
  example: Le bigarreau est la variété de cerise qu'elle préfère pour le clafoutis.
  plainEtymology: Vient du nom que les Grecs puis les Romains donnaient à ce fruit.
  etymology: D'une forme populaire du latin cerasum, d'après le grec κεράσιον, « cerise ».
  etymons: [{ dictId: latin, headword: cerasum, meaning: cerise }, { dictId: greek, headword: κεράσιον, meaning: cerise }]
  family: [cerisier, cerisaie]
- headword: chaise
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🪑
  levels:
    1: Meuble à quatre pieds et un dossier, sur lequel tu t'assois.
    2: Siège pour une personne, avec un dossier mais sans bras.
    3: Siège individuel sur pieds, muni d'un dossier et dépourvu d'accoudoirs.
    4: Siège ordinaire à dossier, fait pour la table ou le travail plus que pour le repos ; vide, il signale une absence.
    5: Siège mobile à une place. Son dossier la distingue du tabouret, et l'absence de bras, du fauteuil, qui lui était supérieur dans l'étiquette.
    6: En sémantique structurale, exemple canonique de l'analyse en sèmes ; Pottier la définit par les traits « pour s'asseoir », « sur pieds », « pour une personne » et « avec dossier ».
    7: Simple prononciation de « chaire », avec passage de r à z, la forme s'est spécialisée pour le siège domestique, laissant à son doublet la tribune du prédicateur et du professeur.
  childExample: Assieds-toi sur ta chaise et approche-toi de la table.
  example: Il posa sa veste sur le dossier d'une chaise de cuisine.
  plainEtymology: Vient d'un mot grec qui veut dire « siège », comme « cathédrale ».
  etymology: Variante de chaire, du latin cathedra, « siège à dossier », pris au grec καθέδρα.
  etymons: [{ dictId: latin, headword: cathedra, meaning: siège à dossier }, { dictId: greek, headword: καθέδρα, meaning: siège }]
  synonyms: [siège]
  family: [chaire, chaisier]
- headword: chameau
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🐫
  levels:
    1: Grand animal du désert qui a deux bosses sur le dos.
    2: Grand animal d'Asie à deux bosses, capable de rester longtemps sans boire.
    3: Mammifère des régions arides d'Asie centrale, à deux bosses de graisse, employé comme bête de somme.
    4: Bête de somme à deux bosses, d'une sobriété proverbiale, inséparable de l'image des caravanes.
    5: Au sens strict, camélidé à deux bosses, par opposition au dromadaire, qui n'en a qu'une ; au sens large, l'un ou l'autre.
    6: En physiologie animale, grand camélidé adapté à l'aridité ; ses bosses stockent de la graisse, et il épargne l'eau en concentrant son urine et en laissant varier sa température.
    7: Le nom sémitique de l'animal des caravanes a gagné l'Europe par le grec. L'Évangile, qui le confronte au trou d'une aiguille, en a fait la mesure de l'impossible.
  childExample: Le dromadaire a une bosse, le chameau en a deux.
  example: Calé entre les deux bosses de son chameau, le marchand traversait le Gobi.
  otherSenses:
    - { minLevel: 3, register: familiar, text: "Personne au caractère difficile." }
  plainEtymology: Vient d'un très vieux mot du Proche-Orient, passé par le grec et le latin.
  etymology: Du latin camelus, pris au grec κάμηλος, d'origine sémitique.
  etymons: [{ dictId: latin, headword: camelus, meaning: chameau }, { dictId: greek, headword: κάμηλος, meaning: chameau }]
  family: [chamelier, chamelon, camélidé]
  forms: [chameaux, chamelle]
- headword: champignon
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🍄
  levels:
    1: Il pousse dans les bois, avec un pied et un chapeau ; certains se mangent, d'autres empoisonnent.
    2: Être vivant sans feuilles ni fleurs, qui pousse dans les endroits humides.
    3: Organisme sans chlorophylle, souvent formé d'un pied et d'un chapeau, qui se reproduit par des spores.
    4: Organisme ni végétal ni animal, comestible ou vénéneux, dont l'apparition soudaine symbolise une croissance rapide.
    5: Couramment, pied coiffé d'un chapeau que l'on cueille ; au sens large, tout organisme fongique, levures et moisissures comprises. Sa silhouette nomme aussi le nuage atomique.
    6: En mycologie, eucaryote à paroi de chitine qui se nourrit par absorption ; la partie visible n'est que l'organe reproducteur d'un mycélium décomposeur, parasite ou symbiotique.
    7: Nommé comme un produit des champs, cet organisme à spores fut rangé parmi les plantes cryptogames, jusqu'à ce que la classification de Whittaker, en 1969, consacre un règne à part.
  childExample: Ne cueille pas ce champignon au chapeau rouge à points blancs !
  example: L'amanite phalloïde est un champignon mortel.
  otherSenses:
    - { minLevel: 3, register: familiar, text: "Pédale d'accélérateur d'une voiture." }
  plainEtymology: Vient d'un vieux mot qui veut dire « qui pousse dans les champs ».
  etymology: De l'ancien français champignuel, « produit de la campagne », qui remonte au latin campus, « champ ».
  etymons: [{ dictId: latin, headword: campus, meaning: champ }]
  family: [champignonnière, champignonniste, champ]
- headword: châtaigne
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🌰
  levels:
    1: Fruit brun caché dans une boule piquante, qu'on fait griller en automne.
    2: Fruit d'automne à peau brune et dure, que l'on mange cuit.
    3: Fruit comestible à chair farineuse, enfermé dans une enveloppe épineuse appelée bogue.
    4: Fruit farineux à écorce brune, qui évoque les veillées d'automne et la nourriture des montagnes pauvres.
    5: Fruit comestible logé dans une bogue, appelé « marron » en cuisine quand il est gros et non cloisonné ; le marron d'Inde, lui, est toxique.
    6: En botanique, akène de Castanea sativa, riche en amidon, généralement groupé par trois dans une cupule épineuse qui s'ouvre à maturité.
    7: Ce fruit tint lieu de céréale dans les Cévennes, en Corse et en Limousin, au point que son arbre fut dit « arbre à pain » ; sa couleur a donné l'adjectif « châtain ».
  childExample: J'ouvre la bogue piquante pour prendre la châtaigne et la faire griller.
  example: La farine de châtaigne est une spécialité de la Corse et de l'Ardèche.
  otherSenses:
    - { minLevel: 3, register: familiar, text: "Coup de poing." }
  plainEtymology: Vient du latin « castanea », qui désignait ce fruit et son arbre.
  etymology: Du latin castanea, d'après le grec κάστανον, « châtaigne ».
  etymons: [{ dictId: latin, headword: castanea, meaning: châtaigne }, { dictId: greek, headword: κάστανον, meaning: châtaigne }]
  synonyms: [marron]
  family: [châtaignier, châtaigneraie, châtain]
- headword: château
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🏰
  levels:
    1: Très grande maison avec des tours, où vivaient les rois et les seigneurs.
    2: Grande demeure d'un roi ou d'un seigneur, parfois protégée par des murailles.
    3: Résidence seigneuriale ou royale, fortifiée au Moyen Âge, puis conçue pour l'agrément.
    4: Vaste demeure noble dominant un domaine, signe visible du pouvoir et de la fortune.
    5: Demeure seigneuriale et, par extension, grande propriété de campagne. Il est lié à des terres, tandis que le palais est d'ordinaire urbain et le manoir plus modeste.
    6: En histoire médiévale, résidence fortifiée qui est le siège d'un pouvoir de commandement ; de la motte de terre au donjon de pierre, il fixe l'habitat et structure la seigneurie.
    7: Du fortin romain à la résidence de plaisance, le mot a survécu à la fonction militaire qu'il exprimait, au point qu'il a fallu dire « château fort » pour la retrouver.
  childExample: On baisse le pont-levis pour entrer dans le château.
  example: François Ier fit bâtir le château de Chambord.
  otherSenses:
    - { minLevel: 2, text: "« Château d'eau » : grand réservoir construit en hauteur." }
    - { minLevel: 4, text: "Domaine viticole, surtout dans le Bordelais." }
  plainEtymology: Vient d'un mot latin qui veut dire « petite forteresse ».
  etymology: Du latin castellum, « fortin », diminutif de castrum, « lieu fortifié ».
  etymons: [{ dictId: latin, headword: castellum, meaning: fortin }, { dictId: latin, headword: castrum, meaning: lieu fortifié }]
  synonyms: [palais, forteresse]
  family: [châtelain, châtelet]
  forms: [châteaux]
- headword: chaton
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐱
  levels:
    1: Bébé chat, tout petit et tout doux.
    2: Petit du chat et de la chatte.
    3: Jeune chat, dans les premiers mois de sa vie.
    4: Très jeune chat, dont la maladresse joueuse suscite l'attendrissement.
    5: Petit du chat et, par analogie, épi duveteux du saule. Le mot précise l'âge, alors que « minet » n'exprime que l'affection.
    6: En médecine vétérinaire, chat en début de croissance ; né aveugle et sourd, il traverse entre deux et sept semaines environ une période décisive pour sa socialisation.
    7: Diminutif médiéval désignant le jeune chat, étendu au XVIe siècle à une inflorescence soyeuse. Le nom de la tête d'une bague, d'origine germanique, n'en est que l'homonyme.
  childExample: La chatte lèche son chaton qui vient de naître.
  example: À peine sevré, le chaton miaulait devant sa gamelle.
  otherSenses:
    - { minLevel: 3, text: "Épi de petites fleurs du saule, du noisetier ou du bouleau." }
    - { minLevel: 5, text: "Partie d'une bague où la pierre est sertie." }
  plainEtymology: Vient de « chat », avec la terminaison « -on » qui veut dire « petit ».
  etymology: Diminutif de chat, du bas latin cattus.
  etymons: [{ dictId: latin, headword: cattus, meaning: chat }]
  family: [chat, chatière]
- headword: chatouiller
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire des guili-guili à quelqu'un pour le faire rire.
    2: Toucher légèrement quelqu'un à un endroit sensible, ce qui le fait rire.
    3: Provoquer, par de petits contacts répétés sur la peau, des tressaillements et un rire involontaire.
    4: Exciter la peau par des effleurements qui font rire, à mi-chemin du plaisir et de l'agacement.
    5: Faire rire par des contacts légers ; au figuré, flatter ou piquer l'amour-propre. Il excite, là où « caresser » apaise.
    6: En neurosciences, déclencher le rire par une stimulation tactile imprévisible ; on n'y parvient guère sur soi, car le cerveau anticipe et atténue les effets de ses propres gestes.
    7: Verbe expressif du toucher qui fait rire, il appartint au style noble au sens de flatter, et Racine l'applique à l'orgueil d'Agamemnon ; l'usage moderne l'a rendu au jeu.
  childExample: Arrête de me chatouiller sous les bras, je ris trop !
  example: Il suffit de lui chatouiller la plante des pieds pour qu'il se torde de rire.
  otherSenses:
    - { minLevel: 2, text: "Picoter légèrement le nez ou la gorge." }
    - { minLevel: 4, text: "Flatter agréablement la vanité ou la curiosité." }
  plainEtymology: Ce mot a sans doute été inventé pour ses sons amusants, comme « guili-guili ».
  etymology: Origine discutée, probablement expressive ; on le rapproche du néerlandais kietelen et de l'allemand kitzeln.
  synonyms: [titiller]
  family: [chatouille, chatouillement, chatouilleux]
- headword: chaussette
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🧦
  levels:
    1: Habit que tu enfiles sur ton pied avant de mettre ta chaussure.
    2: Vêtement de laine ou de coton qui couvre le pied et le bas de la jambe.
    3: Pièce d'habillement en maille, portée par paire, qui monte du pied à la cheville ou au genou.
    4: Vêtement tricoté du pied, objet prosaïque qui, porté sans souliers, signale l'intimité du chez-soi.
    5: Vêtement du pied et, par analogie, filtre à café en tissu. Elle s'arrête sous le genou, tandis que le bas gaine la cuisse.
    6: En bonneterie, article chaussant tricoté en tube sur un métier circulaire, dont le talon et la pointe sont façonnés par des rangs raccourcis.
    7: Ce nom du vêtement de pied est le diminutif de « chausse », qui couvrait toute la jambe ; le mot simple ayant vieilli, le suffixe n'est plus perçu.
  childExample: Mon gros orteil sort par le trou de ma chaussette.
  example: Sa grand-mère reprisait le talon d'une chaussette de laine.
  plainEtymology: Veut dire « petite chausse » ; les chausses couvraient autrefois les jambes.
  etymology: Diminutif de chausse, qui remonte au latin calceus, « soulier ».
  etymons: [{ dictId: latin, headword: calceus, meaning: soulier }]
  family: [chausser, chaussure, chausson]
- headword: chauve-souris
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🦇
  levels:
    1: Petit animal poilu qui vole la nuit et dort la tête en bas.
    2: Petit mammifère aux ailes de peau, qui sort la nuit pour se nourrir.
    3: Mammifère nocturne volant, dont les ailes sont des membranes tendues entre de très longs doigts.
    4: Mammifère ailé de la nuit, utile mangeur d'insectes que l'imaginaire associe aux sorcières et aux vampires.
    5: Seul mammifère capable de vol battu, à la différence de l'écureuil volant, qui plane. Malgré son nom, ce n'est pas un rongeur.
    6: En zoologie, mammifère de l'ordre des chiroptères, riche de plus de mille quatre cents espèces ; la plupart s'orientent par écholocation, grâce à l'écho de leurs ultrasons.
    7: Sans doute « chouette-souris » à l'origine, ce mammifère volant a toujours dérangé les classements ; chez La Fontaine, il se dit tour à tour oiseau et souris pour échapper aux belettes.
  childExample: Dans la grotte, une chauve-souris dort la tête en bas.
  example: La pipistrelle est une chauve-souris qui repère les moustiques par ultrasons.
  plainEtymology: Son nom voulait sans doute dire « chouette-souris » avant d'être déformé.
  etymology: D'une expression du bas latin formée sur sorex, « souris », où un nom de la chouette a sans doute été altéré d'après calvus, « chauve ».
  etymons: [{ dictId: latin, headword: sorex, meaning: souris }, { dictId: latin, headword: calvus, meaning: chauve }]
  synonyms: [chiroptère]
  family: [chauve, souris]
  forms: [chauves-souris]
- headword: cheminée
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Endroit de la maison où l'on fait brûler des bûches pour se chauffer.
    2: Construction où l'on fait du feu, avec un conduit qui emmène la fumée dehors.
    3: Ouvrage composé d'un foyer et d'un conduit d'évacuation de la fumée.
    4: Foyer maçonné d'une pièce, autour duquel on se rassemble, symbole de la chaleur domestique.
    5: Installation où brûle le feu et, par métonymie, son encadrement ou sa sortie sur le toit. L'âtre n'en est que le sol, où reposent les bûches.
    6: En thermique du bâtiment, foyer et conduit évacuant les fumées par tirage, lequel croît avec la hauteur et avec l'écart de température entre les gaz et l'air extérieur.
    7: Le mot a désigné la salle chauffée avant le foyer mural, qui remplace au Moyen Âge le feu central ; dressée sur l'usine, elle devient l'emblème de l'âge industriel.
  childExample: Papi met une bûche dans la cheminée.
  example: Il faut faire ramoner la cheminée avant les premières flambées.
  otherSenses:
    - { minLevel: 1, text: "Gros tuyau par où sort la fumée, sur un toit, une usine ou un bateau." }
    - { minLevel: 3, text: "Conduit d'un volcan par lequel monte le magma." }
  plainEtymology: Vient d'un mot latin qui veut dire « fourneau ».
  etymology: Du bas latin caminata, « salle à foyer », dérivé de caminus, pris au grec κάμινος, « fourneau ».
  etymons: [{ dictId: latin, headword: caminus, meaning: fourneau }, { dictId: greek, headword: κάμινος, meaning: fourneau }]
  synonyms: [âtre, foyer]
- headword: chêne
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🌳
  levels:
    1: Grand arbre de la forêt sur lequel poussent les glands.
    2: Grand arbre au bois très dur, qui produit des glands et vit des centaines d'années.
    3: Arbre forestier aux feuilles souvent lobées, dont le fruit est le gland.
    4: Arbre à glands, puissant et d'une grande longévité, symbole de force et de majesté.
    5: Arbre à glands et, par métonymie, son bois. Il figure la robustesse inflexible, que la fable oppose à la souplesse du roseau.
    6: En sylviculture, feuillu du genre Quercus, première essence de la forêt française ; conduit en futaie sur près de deux siècles, il fournit charpentes et bois de tonnellerie.
    7: L'arbre à glands a gardé son nom gaulois face au latin quercus. Oracle de Zeus à Dodone, il abrite chez Joinville la justice de Saint Louis à Vincennes.
  childExample: L'écureuil ramasse des glands au pied du chêne.
  example: Les sangliers viennent chercher les glands sous ce chêne tricentenaire.
  otherSenses:
    - { minLevel: 2, text: "Bois de cet arbre, dont on fait des meubles et des parquets." }
  plainEtymology: Vient du nom que les Gaulois donnaient à cet arbre.
  etymology: De l'ancien français chasne, d'origine gauloise, modifié sous l'influence de frêne.
  family: [chênaie, chêne-liège]
- headword: chenille
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🐛
  levels:
    1: Petite bête longue et molle qui mange des feuilles et deviendra un papillon.
    2: Larve du papillon, au corps allongé fait d'anneaux.
    3: Larve souvent velue du papillon, qui se nourrit de végétaux avant de se changer en chrysalide.
    4: Larve rampante et vorace du papillon, image d'un état ingrat promis à la métamorphose.
    5: Larve de papillon et, par analogie, bande articulée d'un engin. Elle a des pattes, ce qui la distingue du ver et de l'asticot.
    6: En entomologie, larve des lépidoptères, à pièces buccales broyeuses, dotée de trois paires de vraies pattes et, le plus souvent, de cinq paires de fausses pattes.
    7: La larve du papillon est étymologiquement une « petite chienne », par allusion à sa tête ; le mot est ainsi le doublet populaire de « canicule ».
  childExample: La chenille va se transformer en papillon.
  example: La chenille processionnaire du pin porte des poils urticants.
  otherSenses:
    - { minLevel: 2, text: "Bande articulée qui entoure les roues d'un char ou d'un bulldozer." }
  plainEtymology: Vient d'un mot latin qui veut dire « petite chienne », à cause de la forme de sa tête.
  etymology: Du latin canicula, « petite chienne », diminutif de canis, « chien ».
  etymons: [{ dictId: latin, headword: canicula, meaning: petite chienne }, { dictId: latin, headword: canis, meaning: chien }]
  family: [chenillette, écheniller]
- headword: chevalier
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Guerrier d'autrefois qui portait une armure et se battait à cheval.
    2: Guerrier du Moyen Âge qui combattait à cheval au service d'un seigneur.
    3: Combattant à cheval du Moyen Âge, admis à ce rang par la cérémonie de l'adoubement.
    4: Guerrier noble tenu à un idéal de bravoure, de loyauté et de protection des faibles.
    5: Guerrier adoubé et, au figuré, défenseur généreux d'une cause. Le mot marque une dignité, quand « cavalier » dit seulement que l'on est à cheval.
    6: En histoire médiévale, combattant d'élite à cheval, le miles des chartes ; d'abord métier, sa condition se confond peu à peu avec la noblesse aux XIIe et XIIIe siècles.
    7: Parti d'un nom du palefrenier, le titre du guerrier monté s'est chargé de valeurs chrétiennes et courtoises, que Cervantès parodie, avant de survivre comme grade des ordres honorifiques.
  childExample: Le chevalier met son armure et part au tournoi.
  example: Après des années de service, l'écuyer fut adoubé chevalier.
  otherSenses:
    - { minLevel: 3, text: "Personne qui a reçu le premier grade d'un ordre comme la Légion d'honneur." }
  plainEtymology: Vient d'un mot latin de la famille de « cheval ».
  etymology: Du bas latin caballarius, « palefrenier, cavalier », dérivé de caballus, « cheval ».
  etymons: [{ dictId: latin, headword: caballarius, meaning: cavalier }, { dictId: latin, headword: caballus, meaning: cheval }]
  synonyms: [paladin, preux]
  family: [cheval, chevalerie, chevaleresque]
- headword: cheville
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Endroit où ton pied s'attache à ta jambe.
    2: Articulation qui relie la jambe au pied.
    3: Partie du corps située entre la jambe et le pied, marquée par deux saillies osseuses.
    4: Attache du pied, fine et sujette aux entorses, qui sert dans les locutions à mesurer le mérite ou la vanité.
    5: Articulation du pied, nommée par analogie avec une pièce d'assemblage. Elle est à la jambe ce que le poignet est à l'avant-bras.
    6: En anatomie, articulation où le talus s'emboîte dans la pince formée par le tibia et la fibula ; elle assure la flexion et l'extension du pied.
    7: De la « petite clé » latine, le mot est passé à la tige d'assemblage, puis à la saillie de l'articulation du pied ; la poétique en a fait le nom du mot de remplissage.
  childExample: Je boite parce que je me suis tordu la cheville.
  example: Ces chaussures montantes maintiennent bien la cheville.
  otherSenses:
    - { minLevel: 3, text: "Petite pièce qui sert à assembler du bois ou à tenir une vis dans un mur." }
    - { minLevel: 4, text: "« Cheville ouvrière » : personne sur qui repose toute une entreprise." }
    - { minLevel: 5, text: "Mot inutile au sens, ajouté pour la mesure ou la rime d'un vers." }
  plainEtymology: Vient d'un mot latin qui veut dire « petite clé ».
  etymology: D'une altération populaire du latin clavicula, diminutif de clavis, « clé ».
  etymons: [{ dictId: latin, headword: clavicula, meaning: petite clé }, { dictId: latin, headword: clavis, meaning: clé }]
  family: [cheviller, chevillette, chevillère]
- headword: chèvre
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🐐
  levels:
    1: Animal de la ferme qui a des cornes, une barbiche, et qui donne du lait.
    2: Animal à cornes qui grimpe très bien et dont le mâle est le bouc.
    3: Mammifère ruminant à cornes recourbées, élevé pour son lait ; spécialement, la femelle adulte.
    4: Ruminant agile des terrains pauvres, auquel on prête une humeur indépendante et fantasque.
    5: Ruminant domestique et, au sens étroit, femelle du bouc. Elle broute volontiers feuilles et buissons, alors que la brebis paît l'herbe rase.
    6: En archéozoologie, caprin domestiqué au Proche-Orient il y a plus de dix mille ans à partir de l'égagre ; sa frugalité en fait l'animal laitier des milieux arides.
    7: Nourrice de Zeus sous le nom d'Amalthée, ce ruminant fut aussi la « vache du pauvre ». Son nom latin, par les langues du Midi, a donné « cabri », « cabrer » et « cabriole ».
  childExample: Le bouc et la chèvre surveillent leur petit.
  example: Le crottin de Chavignol est fait avec du lait de chèvre.
  otherSenses:
    - { gender: masculine, minLevel: 2, text: "Fromage fait avec le lait de cet animal." }
  plainEtymology: Vient de « capra », son nom en latin.
  etymology: Du latin capra, féminin de caper, « bouc ».
  etymons: [{ dictId: latin, headword: capra, meaning: chèvre }, { dictId: latin, headword: caper, meaning: bouc }]
  synonyms: [bique, biquette]
  family: [chevreau, chevrier, chevreuil, chevroter]
- headword: chiffre
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🔢
  levels:
    1: Signe comme 1, 2 ou 3, qui sert à écrire les nombres.
    2: Chacun des dix signes, de 0 à 9, avec lesquels on écrit tous les nombres.
    3: Caractère servant à représenter les nombres dans un système de numération.
    4: Signe de numération ; au pluriel, il évoque l'exactitude, parfois la froideur, de ce qui se compte.
    5: Signe numérique et, couramment, montant. En rigueur, il est au nombre ce que la lettre est au mot.
    6: En arithmétique, symbole élémentaire d'une numération ; dans un système positionnel, il en faut autant que la base l'indique, et la valeur de chacun dépend de son rang.
    7: D'un mot arabe signifiant « vide », il a nommé le zéro, puis tous les signes de la numération indienne, enfin l'écriture secrète, qui en faisait usage. « Zéro » est son doublet.
  childExample: Dans le nombre 52, le chiffre des dizaines est 5.
  example: Arrondissez le résultat à un chiffre après la virgule.
  otherSenses:
    - { minLevel: 3, text: "Montant ou total, comme dans « chiffre d'affaires »." }
    - { minLevel: 4, text: "Code qui rend un message secret." }
  plainEtymology: Vient d'un mot arabe qui veut dire « zéro ».
  etymology: Du latin médiéval cifra, « zéro », emprunté à l'arabe sifr, « vide, zéro ».
  etymons: [{ dictId: latin, headword: cifra, meaning: zéro }]
  family: [chiffrer, déchiffrer, chiffrement]
- headword: chocolat
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🍫
  levels:
    1: Aliment brun et sucré, en tablette, qui fond dans la bouche.
    2: Aliment fait avec du cacao et du sucre.
    3: Pâte solidifiée de fèves de cacao grillées et broyées, additionnée de sucre et parfois de lait.
    4: Préparation sucrée au cacao, associée aux fêtes, au réconfort et à la tentation gourmande.
    5: Aliment au cacao et, par métonymie, boisson, bonbon ou couleur. Il est le produit fini, le cacao n'étant que la matière première.
    6: En science des aliments, suspension de particules de sucre et de cacao dans du beurre de cacao, dont le tempérage règle la cristallisation pour donner brillant et cassant.
    7: Boisson amère des élites mésoaméricaines, cette préparation de cacao fut sucrée par les Espagnols et bue dans les cours d'Europe ; le XIXe siècle en généralisa la forme à croquer.
  childExample: Au goûter, je croque deux carrés de chocolat.
  example: Ce chocolat noir contient soixante-dix pour cent de cacao.
  otherSenses:
    - { minLevel: 1, text: "Boisson chaude faite de lait et de cacao." }
    - { minLevel: 1, text: "Bonbon au cacao." }
  plainEtymology: Vient d'un mot du Mexique rapporté par les Espagnols.
  etymology: De l'espagnol chocolate, pris au nahuatl, langue des Aztèques ; la forme d'origine est discutée.
  family: [chocolatier, chocolaterie, chocolaté]
- headword: chouette
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🦉
  levels:
    1: Oiseau à tête ronde et à gros yeux, qui chasse la nuit.
    2: Oiseau de nuit qui ressemble au hibou, mais sans plumes dressées sur la tête.
    3: Rapace nocturne à face aplatie, dépourvu d'aigrettes, qui se nourrit surtout de rongeurs.
    4: Rapace de la nuit, tantôt emblème de la sagesse, tantôt oiseau de mauvais augure.
    5: Rapace nocturne tel que la hulotte ou l'effraie. Elle n'est pas la femelle du hibou, dont la sépare l'absence d'aigrettes.
    6: En ornithologie, nom vernaculaire des strigiformes sans aigrettes, qui ne forment pas un groupe naturel ; leur disque facial concentre les sons et leur plumage assourdit le vol.
    7: Attribut d'Athéna frappé sur les monnaies d'Athènes, cet oiseau nocturne figure chez Hegel la philosophie, qui ne prend son vol qu'au crépuscule, une fois l'histoire accomplie.
  childExample: La nuit, une chouette hulule dans le vieux clocher.
  example: Une chouette effraie niche sous le toit de la grange.
  otherSenses:
    - { partOfSpeech: adjective, register: familiar, minLevel: 1, text: "Agréable, joli ou sympathique." }
    - { partOfSpeech: interjection, register: familiar, minLevel: 1, text: "Mot que l'on crie quand on est content." }
  plainEtymology: Vient d'un très vieux mot qui imitait un cri d'oiseau.
  etymology: Diminutif de l'ancien français choe, d'un mot francique imitatif désignant le choucas.
- headword: chuchoter
  partOfSpeech: verb
  minLevel: 2
  emoji: 🤫
  levels:
    1: Parler tout bas, comme pour dire un secret à l'oreille.
    2: Parler très doucement pour ne pas être entendu de tous.
    3: Dire à voix basse, dans un souffle, en remuant à peine les lèvres.
    4: Parler dans un souffle, par discrétion, par complicité ou pour répandre une rumeur.
    5: Parler sans timbre et, poétiquement, bruire. Il n'emploie que le souffle, alors que « murmurer » garde un peu de voix et peut exprimer la plainte.
    6: En phonétique, articuler sans vibration des cordes vocales ; un bruit de friction à la glotte remplace la voix, et les résonances de la bouche préservent l'intelligibilité.
    7: Ce verbe de la parole à voix basse, qui a supplanté « chucheter », imite par sa chuintante redoublée le bruit qu'il nomme, comme le latin susurrare par sa sifflante.
  childExample: Le bébé dort, il faut chuchoter au lieu de parler fort.
  example: Elle se pencha pour lui chuchoter un secret à l'oreille.
  plainEtymology: Ce mot imite le bruit « ch-ch » que l'on fait en parlant tout bas.
  etymology: Variante de l'ancien verbe chucheter, d'origine onomatopéique.
  synonyms: [murmurer, susurrer, souffler]
  family: [chuchotement, chuchotis]
- headword: cigale
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Gros insecte qui chante très fort dans les arbres quand il fait chaud.
    2: Insecte des régions chaudes, dont le mâle fait un bruit perçant tout l'été.
    3: Insecte à quatre ailes transparentes, qui se nourrit de sève et dont le mâle émet un son strident.
    4: Insecte chanteur, emblème de la Provence et, depuis la fable, de l'insouciance.
    5: Insecte au chant estival ; au figuré, personne imprévoyante, opposée à la fourmi. Elle se fait entendre en plein jour, le grillon plutôt le soir.
    6: En entomologie, hémiptère suceur de sève dont la larve vit des années sous terre ; le mâle chante en déformant deux membranes abdominales, les cymbales.
    7: Insecte chanteur aimé des Muses dans le Phèdre de Platon, elle doit à Ésope et à La Fontaine une réputation de mendiante que Fabre entreprit de réfuter.
  childExample: En Provence, la cigale chante tout l'été dans les pins.
  example: À midi, une cigale collée au tronc d'un olivier lançait son chant strident.
  plainEtymology: Vient de « cigala », son nom en Provence.
  etymology: De l'occitan cigala, issu du latin cicada.
  etymons: [{ dictId: latin, headword: cicada, meaning: cigale }]
- headword: cigogne
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Grand oiseau blanc et noir au long bec rouge, qui fait son nid sur les toits.
    2: Grand oiseau à longues pattes, qui part souvent passer l'hiver en Afrique.
    3: Échassier migrateur au bec rouge et droit, qui bâtit de gros nids en hauteur.
    4: Grand échassier des toits, emblème de l'Alsace, censé porter bonheur et apporter les nouveau-nés.
    5: Échassier migrateur qui communique en claquant du bec. Elle vole le cou tendu, ce qui la distingue du héron, qui le replie.
    6: En ornithologie, grand planeur de la famille des ciconiidés ; tributaire des ascendances thermiques, rares en mer, l'espèce blanche contourne la Méditerranée par Gibraltar ou le Bosphore.
    7: Les Anciens, persuadés que cet échassier nourrissait ses vieux parents, en firent le symbole de la piété filiale ; la légende des bébés vient du folklore germanique.
  childExample: En Alsace, une cigogne a fait son nid sur la cheminée.
  example: De retour d'Afrique, la cigogne claque du bec au sommet du clocher.
  plainEtymology: Vient de « ciconia », le nom de cet oiseau chez les Romains.
  etymology: Du latin ciconia, par l'intermédiaire de l'ancien occitan.
  etymons: [{ dictId: latin, headword: ciconia, meaning: cigogne }]
  family: [cigogneau]
- headword: cirque
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🎪
  levels:
    1: Grande tente où l'on va voir des clowns, des jongleurs et des acrobates.
    2: Lieu de spectacle où des artistes font leurs numéros sur une piste ronde.
    3: Enceinte circulaire, souvent sous chapiteau, où se donnent des numéros d'adresse et de comique ; troupe qui s'y produit.
    4: Spectacle de piste, souvent itinérant, qui mêle la prouesse, le risque et le rire.
    5: Lieu et art des numéros de piste ; familièrement, agitation désordonnée. L'exploit y est réellement accompli, alors que le théâtre représente une action fictive.
    6: En histoire du spectacle, genre né à Londres autour de la piste équestre de Philip Astley, en 1768 ; ses formes contemporaines substituent une dramaturgie à la suite de numéros.
    7: À Rome, le mot désignait la piste allongée des courses de chars, dont Juvénal associe les jeux au pain ; l'époque moderne l'a repris pour un spectacle d'écuyers et d'acrobates.
  childExample: Le cirque a monté son chapiteau sur la place.
  example: Trapéziste, elle a parcouru l'Europe avec un cirque ambulant.
  otherSenses:
    - { minLevel: 2, register: familiar, text: "Désordre et agitation." }
    - { minLevel: 3, text: "Chez les Romains, piste à gradins destinée aux courses de chars." }
    - { minLevel: 3, text: "Creux en demi-cercle entouré de montagnes abruptes." }
  plainEtymology: Vient d'un mot latin qui veut dire « cercle ».
  etymology: Emprunté au latin circus, « cercle, enceinte des jeux ».
  etymons: [{ dictId: latin, headword: circus, meaning: cercle }]
  family: [circassien, cercle]
- headword: citrouille
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🎃
  levels:
    1: Très gros légume rond et orange, que l'on creuse pour Halloween.
    2: Grosse courge ronde et orange, récoltée en automne.
    3: Fruit volumineux d'une plante potagère rampante, à écorce orange et à chair filandreuse.
    4: Grosse courge rustique, que Cendrillon et Halloween ont fait entrer dans le monde du merveilleux.
    5: Grosse courge orange et, familièrement, tête. L'usage la confond avec le potiron, plus aplati et de chair plus fine.
    6: En botanique, variété de Cucurbita pepo, espèce américaine à laquelle appartient aussi la courgette ; son fruit est une baie à écorce dure, au pédoncule anguleux.
    7: Nommée d'après sa couleur de citron, elle désigna d'autres cucurbitacées avant la courge venue d'Amérique. La Fontaine la compare au gland pour railler celui qui veut corriger la Providence.
  childExample: Pour Halloween, nous creusons une citrouille.
  example: À minuit, le carrosse de Cendrillon redevint citrouille.
  plainEtymology: Ce mot est un cousin de « citron », à cause de la couleur du légume.
  etymology: D'une forme ancienne de l'italien cetriolo, « concombre », qui remonte au latin citrus, « cédratier ».
  etymons: [{ dictId: latin, headword: citrus, meaning: cédratier }]
- headword: clown
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🤡
  levels:
    1: Personnage au gros nez rouge qui fait rire au cirque.
    2: Artiste de cirque maquillé, qui amuse par ses farces et ses maladresses.
    3: Comique de cirque au costume et au maquillage extravagants, qui joue des scènes bouffonnes.
    4: Artiste grimé qui fait rire de ses échecs, et dont la gaieté passe pour cacher une tristesse.
    5: Comique de piste et, par extension, personne qui ne peut rester sérieuse. Il rit de lui-même, tandis que le bouffon se moque des puissants.
    6: Dans les arts de la piste, personnage comique ; au sens strict, le blanc, élégant et autoritaire, qui forme un duo avec l'auguste, gaffeur au nez rouge.
    7: Rustre du théâtre élisabéthain, devenu amuseur de cirque, il offre aux peintres et aux poètes modernes un autoportrait dérisoire de l'artiste, qu'a étudié Starobinski.
  childExample: Le clown a un nez rouge et des chaussures immenses.
  example: Entre deux numéros de trapèze, un clown trébuchait sur la piste sous les rires.
  otherSenses:
    - { minLevel: 1, text: "Personne qui fait des bêtises pour amuser les autres." }
  plainEtymology: Vient d'un mot anglais qui désignait un paysan maladroit.
  etymology: Emprunté à l'anglais clown, « rustre », puis « bouffon ».
  synonyms: [pitre, bouffon]
  family: [clownerie, clownesque]
- headword: coccinelle
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🐞
  levels:
    1: Petit insecte rond, rouge avec des points noirs.
    2: Petit insecte au dos bombé et tacheté, qui mange les pucerons.
    3: Insecte coléoptère en forme de demi-sphère, aux élytres vivement colorés et marqués de points.
    4: Petit coléoptère à points, allié des jardiniers, qui passe pour porter bonheur.
    5: Coléoptère ponctué, populairement nommé « bête à bon Dieu ». Le nombre de ses points dépend de l'espèce et non, comme on le croit, de l'âge.
    6: En agronomie, coléoptère prédateur de pucerons et de cochenilles, employé en lutte biologique ; l'espèce asiatique, introduite à cette fin, est devenue envahissante.
    7: Ce coléoptère doit à sa teinte écarlate un nom savant, fixé par Linné, qui a fait reculer quantité d'appellations populaires le vouant à Dieu ou à la Vierge.
  childExample: Je compte les points noirs sur le dos rouge de la coccinelle.
  example: La coccinelle à sept points débarrasse les rosiers de leurs pucerons.
  plainEtymology: Vient d'un mot latin qui veut dire « rouge vif ».
  etymology: Du latin scientifique, formé sur coccinus, « écarlate », qui remonte au grec κόκκος, « graine, kermès ».
  etymons: [{ dictId: latin, headword: coccinus, meaning: écarlate }, { dictId: greek, headword: κόκκος, meaning: graine }]
- headword: cochon
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐷
  levels:
    1: Animal de la ferme, souvent rose, avec un groin et une queue en tire-bouchon.
    2: Animal élevé pour sa viande, avec laquelle on fait le jambon.
    3: Mammifère domestique omnivore, au corps épais et au museau terminé par un groin.
    4: Porc domestique, symbole d'abondance, auquel on fait une réputation de saleté et de gloutonnerie.
    5: Porc et, familièrement, personne malpropre. Le mot évoque l'animal vivant et la ferme, tandis que « porc » domine dans l'élevage et la boucherie.
    6: En zootechnie, suidé domestique issu du sanglier ; presque incapable de transpirer, il se vautre dans la boue pour réguler sa température.
    7: D'abord nom du porcelet, comme encore dans « cochon de lait », il a concurrencé « porc » et « pourceau » pour l'adulte, dont l'abattage hivernal rythmait l'année paysanne.
  childExample: Le cochon rose fouille la boue avec son groin.
  example: Chaque hiver, on tuait le cochon pour faire jambons et boudins.
  otherSenses:
    - { minLevel: 1, register: familiar, text: "Personne qui se salit ou qui mange salement." }
    - { minLevel: 1, text: "« Cochon d'Inde » : petit rongeur que l'on élève à la maison." }
  plainEtymology: Vient peut-être du cri que l'on poussait pour appeler les porcs.
  etymology: Origine incertaine, peut-être d'un cri d'appel ; le mot a d'abord signifié « jeune porc ».
  synonyms: [porc, pourceau]
  family: [cochonnet, cochonnaille, cochonnerie]
- headword: colle
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Pâte que tu étales pour faire tenir une image sur ton cahier.
    2: Produit qui sert à fixer deux choses l'une sur l'autre.
    3: Substance visqueuse qui, en séchant, fait adhérer durablement deux surfaces.
    4: Matière gluante qui assemble sans clou ni couture, et dont on se défait difficilement.
    5: Substance qui unit deux surfaces ; en argot scolaire, question qui laisse sans réponse. « Adhésif » est le terme technique, « glu » celui de l'ancienne chasse aux oiseaux.
    6: En science des matériaux, polymère qui mouille deux surfaces puis durcit par séchage, refroidissement ou réaction ; la tenue du joint dépend de son adhésion et de sa cohésion.
    7: Longtemps tirée de peaux, d'os ou de farine, cette matière adhésive garde son nom grec, que la science a repris dans « collagène » et « colloïde » et que cache « protocole ».
  childExample: Je mets de la colle derrière l'image pour la fixer dans mon cahier.
  example: Étalez la colle au dos du papier peint avant de le poser.
  otherSenses:
    - { minLevel: 2, register: familiar, text: "Question à laquelle on ne sait pas répondre." }
    - { minLevel: 3, register: familiar, text: "Punition qui oblige un élève à rester en retenue." }
  plainEtymology: Vient du grec « kolla », qui avait déjà ce sens.
  etymology: Du grec κόλλα, « colle », par le latin populaire.
  etymons: [{ dictId: greek, headword: κόλλα, meaning: colle }]
  synonyms: [adhésif, glu]
  family: [coller, collage, décoller, autocollant]
- headword: colorier
  partOfSpeech: verb
  minLevel: 1
  emoji: 🖍️
  levels:
    1: Remplir un dessin avec des feutres ou des crayons de couleur.
    2: Mettre des couleurs à l'intérieur des traits d'un dessin.
    3: Appliquer des couleurs sur un dessin, une carte ou une gravure.
    4: Garnir de couleurs un tracé déjà fait, travail de soin plutôt que d'invention.
    5: Poser des couleurs dans des contours. Il suppose une main et un dessin, alors que « colorer » se dit de tout ce qui donne une teinte.
    6: En théorie des graphes, attribuer des couleurs de sorte que deux éléments voisins diffèrent ; quatre suffisent pour toute carte plane, résultat établi par ordinateur en 1976.
    7: Tiré de « coloris », ce verbe de la mise en couleurs fut un terme de peintre, avant de descendre vers l'imagerie populaire puis vers les albums pour enfants.
  childExample: Je prends mes feutres pour colorier le dessin sans dépasser.
  example: Les élèves doivent colorier en bleu les océans de la carte.
  plainEtymology: Ce verbe est de la famille du mot « couleur ».
  etymology: Dérivé de coloris, pris à l'italien, qui remonte au latin color, « couleur ».
  etymons: [{ dictId: latin, headword: color, meaning: couleur }]
  family: [coloriage, coloris, couleur, colorer]
- headword: confiture
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Fruits cuits avec du sucre, qu'on étale sur les tartines.
    2: Mélange de fruits et de sucre, longuement cuit, que l'on garde dans des pots.
    3: Préparation de fruits cuits dans assez de sucre pour se conserver.
    4: Conserve de fruits au sucre, qui évoque la cuisine familiale et les gourmandises de l'enfance.
    5: Conserve sucrée de fruits entiers ou en morceaux. La gelée n'en retient que le jus, et la compote, moins sucrée, se garde peu.
    6: En technologie alimentaire, gel de fruits formé par la pectine en milieu acide et très sucré ; le sucre, en abaissant l'activité de l'eau, freine les micro-organismes.
    7: Le mot couvrait tous les aliments confits au miel ou au sucre, à demi remèdes, auxquels Nostradamus consacra un traité ; il s'est restreint aux fruits cuits à tartiner.
  childExample: Mamie ouvre un pot de confiture de fraises.
  example: La confiture d'abricots bouillonne dans la bassine en cuivre.
  plainEtymology: Vient du verbe « confire », qui voulait dire « préparer ».
  etymology: Dérivé de confit, participe de confire, du latin conficere, « achever, préparer ».
  etymons: [{ dictId: latin, headword: conficere, meaning: préparer }]
  synonyms: [marmelade]
  family: [confire, confit, confiturier, confiserie]
- headword: conte
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 📖
  levels:
    1: Histoire inventée qui commence souvent par « Il était une fois ».
    2: Histoire imaginaire où arrivent souvent des choses magiques.
    3: Court récit d'aventures imaginaires, souvent merveilleuses, transmis oralement ou par écrit.
    4: Bref récit ouvertement fictif, qui divertit tout en portant une leçon morale ou philosophique.
    5: Récit bref de pure fiction et, péjorativement, propos invraisemblable. Il ne demande pas à être cru, à la différence de la légende, ancrée dans un lieu et une époque.
    6: En folkloristique, récit de fiction de tradition orale, classé par types ; Propp a ramené sa variété merveilleuse à une suite de trente et une fonctions.
    7: Longtemps confondu avec « compte », il désignait toute relation de faits, même vrais ; il s'est restreint au récit de fiction, dont Perrault et Voltaire firent un genre littéraire.
  childExample: Le Petit Poucet est mon conte préféré.
  example: Comme tout conte de fées, celui-ci s'achève par un mariage.
  plainEtymology: Vient de « conter », qui était autrefois le même verbe que « compter ».
  etymology: Tiré de conter, du latin computare, « calculer », d'où « énumérer, raconter ».
  etymons: [{ dictId: latin, headword: computare, meaning: calculer }]
  synonyms: [récit, histoire]
  family: [conter, conteur, raconter]
- headword: coq
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐓
  levels:
    1: Oiseau de la ferme à crête rouge, qui chante « cocorico ».
    2: Mâle de la poule, qui chante au lever du jour.
    3: Oiseau de basse-cour mâle, à crête charnue, à ergots et à queue en panache.
    4: Mâle de la poule, symbole de vigilance et de fierté batailleuse, pris pour emblème par les Français.
    5: Mâle de la basse-cour et, au figuré, homme qui parade. Il est adulte et reproducteur, contrairement au poulet et au chapon.
    6: En biologie, mâle de la poule domestique, dont la crête dépend de la testostérone ; son chant d'avant l'aube obéit à une horloge circadienne.
    7: Ce nom imitatif du mâle de la poule a évincé l'héritier du latin gallus, dont l'homonymie avec Gallus, « Gaulois », est à l'origine de l'emblème national.
  childExample: Cocorico ! Le coq réveille toute la ferme.
  example: Dressé sur ses ergots, le coq paradait au milieu des poules.
  plainEtymology: Ce mot imite le cri de l'animal.
  etymology: Formation onomatopéique, attestée dès le VIe siècle dans le latin de la loi salique.
  family: [coquelet, coquet, cocarde]
- headword: coquelicot
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Fleur rouge très fragile qui pousse dans les champs de blé.
    2: Fleur sauvage rouge vif, qui pousse en été dans les champs et au bord des routes.
    3: Petit pavot sauvage à quatre pétales rouges, commun dans les cultures de céréales.
    4: Fleur des moissons d'un rouge éclatant, fanée sitôt cueillie, image d'une beauté simple et brève.
    5: Pavot des champs, dont le nom désigne aussi un rouge vif. Contrairement au pavot somnifère, il ne fournit pas d'opium.
    6: En écologie, Papaver rhoeas, annuelle compagne des moissons ; ses graines, longtemps dormantes, germent dans les sols remués, et les herbicides l'ont fait reculer.
    7: Ancien cri du coq, le mot est passé à la fleur rouge comme sa crête. Poussée sur les champs de bataille des Flandres, elle commémore les soldats du Commonwealth.
  childExample: J'ai cueilli un coquelicot tout rouge au bord du champ de blé.
  example: Entre deux bleuets, un coquelicot ouvrait ses pétales écarlates et froissés.
  plainEtymology: Vient d'une ancienne façon de dire « cocorico », car la fleur est rouge comme la crête du coq.
  etymology: De coquelicoq, onomatopée qui désigna le coq, puis la fleur, comparée à sa crête.
  family: [coq, cocorico]
- headword: coquillage
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐚
  levels:
    1: Petit animal de la mer qui vit dans une coquille, comme la moule.
    2: Animal marin au corps mou, protégé par une coquille dure.
    3: Mollusque, généralement marin, pourvu d'une coquille calcaire.
    4: Mollusque à coquille, apprécié pour sa chair ou pour la beauté de son enveloppe nacrée.
    5: Mollusque marin et, par métonymie, sa coquille vide. Parmi les fruits de mer, il s'oppose au crustacé, qui a des pattes et une carapace.
    6: En conchyliculture, mollusque à coquille élevé ou pêché pour la table ; les bivalves, qui filtrent l'eau, en concentrent les contaminants, d'où le classement sanitaire des zones.
    7: D'abord collectif, le nom de ces mollusques s'est étendu à leur enveloppe, qui fut monnaie, parure et pièce de cabinet, et où Valéry interrogea l'énigme d'une forme sans auteur.
  childExample: À marée basse, j'ai trouvé un coquillage nacré accroché au rocher.
  example: La palourde est un coquillage qui vit enfoui dans le sable.
  otherSenses:
    - { minLevel: 1, text: "Coquille vide que l'on ramasse sur la plage." }
  plainEtymology: Vient du mot « coquille ».
  etymology: Dérivé de coquille, qui remonte au latin conchylium, pris au grec κογχύλιον, « coquillage ».
  etymons: [{ dictId: latin, headword: conchylium, meaning: coquillage }, { dictId: greek, headword: κογχύλιον, meaning: coquillage }]
  family: [coquille, coquillette]
- headword: corbeau
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🐦‍⬛
  levels:
    1: Grand oiseau tout noir qui crie « croa, croa ».
    2: Grand oiseau au plumage noir et au bec puissant, qui croasse.
    3: Oiseau omnivore de grande taille, au plumage noir et luisant, de la même famille que la pie.
    4: Grand oiseau noir, volontiers charognard, que la tradition tient pour un présage de malheur.
    5: Grand oiseau noir ; au figuré, auteur de lettres anonymes. La corneille, souvent prise pour sa femelle, est une autre espèce.
    6: En éthologie, grand passereau du genre Corvus, modèle pour l'étude de la cognition animale ; il cache sa nourriture en tenant compte des congénères qui l'observent.
    7: Oiseau d'Apollon et d'Odin, ce charognard noir fut déprécié par le christianisme. Le film de Clouzot, en 1943, a répandu son nom au sens de délateur anonyme.
  childExample: Un corbeau tout noir croasse en haut de l'arbre.
  example: Dans la fable, le corbeau flatté laisse tomber son fromage.
  otherSenses:
    - { minLevel: 4, text: "Auteur de lettres ou d'appels anonymes." }
  plainEtymology: Vient de « corvus », son nom chez les Romains.
  etymology: De l'ancien français corbel, dérivé de corp, issu du latin corvus.
  etymons: [{ dictId: latin, headword: corvus, meaning: corbeau }]
  family: [corvidé, encorbellement]
  forms: [corbeaux]
- headword: couronne
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 👑
  levels:
    1: Cercle d'or que les rois et les reines portent sur la tête.
    2: Cercle de métal précieux, de fleurs ou de feuilles que l'on pose sur la tête.
    3: Ornement circulaire porté sur la tête comme marque de pouvoir, récompense ou parure.
    4: Cercle qui ceint la tête et distingue celui qui le porte, souverain, vainqueur ou martyr.
    5: Insigne circulaire du souverain et, par métonymie, royauté. Elle fait le tour de la tête, alors que le diadème moderne n'orne que le devant.
    6: En histoire du droit, insigne royal devenu le nom d'une entité abstraite, distincte de la personne du roi, dont le domaine est inaliénable et la dévolution indisponible.
    7: Cercle de feuillage décerné aux vainqueurs antiques, elle devient l'insigne d'orfèvrerie du sacre, puis le nom de monnaies qui en portaient l'image.
  childExample: Le roi porte une couronne en or sur la tête.
  example: Lors du sacre, Napoléon posa lui-même la couronne sur sa tête.
  otherSenses:
    - { minLevel: 2, text: "Objet en forme d'anneau, comme un pain ou une décoration de fleurs." }
    - { minLevel: 3, text: "Pouvoir royal." }
    - { minLevel: 3, text: "Capsule qui recouvre une dent abîmée." }
    - { minLevel: 3, text: "Monnaie de plusieurs pays, comme la Suède et le Danemark." }
  plainEtymology: Vient du latin « corona », qui désignait un cercle de feuilles ou de fleurs.
  etymology: Du latin corona, pris au grec κορώνη, « objet recourbé ».
  etymons: [{ dictId: latin, headword: corona, meaning: couronne }, { dictId: greek, headword: κορώνη, meaning: objet recourbé }]
  synonyms: [diadème]
  family: [couronner, couronnement]
- headword: crabe
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🦀
  levels:
    1: Animal du bord de mer qui a deux pinces et marche de côté.
    2: Animal marin à large carapace, qui a huit pattes et deux pinces.
    3: Crustacé au corps aplati, à cinq paires de pattes dont la première porte des pinces.
    4: Crustacé des rivages, que sa démarche oblique et ses pinces associent au détour et à la querelle.
    5: Crustacé marcheur dont le nom évoque, au figuré, une progression de biais. Il n'a pas la longue queue du homard ou de la langouste.
    6: En zoologie, décapode brachyoure, à abdomen réduit et replié sous le thorax ; sa forme est apparue plusieurs fois chez d'autres crustacés, convergence appelée carcinisation.
    7: Venu des langues de la mer du Nord et d'abord féminin, le nom de ce crustacé a relayé le latin cancer, resté au zodiaque et à la médecine.
  childExample: Un crabe sort du rocher en marchant de côté.
  example: Le tourteau est un gros crabe aux pinces charnues.
  plainEtymology: Vient d'un mot des marins du nord de l'Europe.
  etymology: De l'ancien scandinave krabbi, par le normand, ou du moyen néerlandais crabbe.
- headword: crapaud
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Animal qui ressemble à une grosse grenouille à la peau pleine de boutons.
    2: Cousin de la grenouille, au corps trapu et à la peau rugueuse, qui mange insectes et limaces.
    3: Amphibien sans queue, à peau verruqueuse, qui vit à terre et se reproduit dans l'eau.
    4: Amphibien lourd et pustuleux, utile au jardin, mais devenu le type même de la laideur.
    5: Amphibien trapu qui prête son nom à un fauteuil bas. Il marche plus qu'il ne saute et n'est nullement le mâle de la grenouille.
    6: En herpétologie, anoure terrestre, typiquement de la famille des bufonidés, dont les glandes parotoïdes sécrètent un venin défensif ; ses œufs sont pondus en cordons.
    7: Bête des sorcières au Moyen Âge, cet amphibien disgracié est réhabilité par Hugo, qui en fait un martyr, et par Corbière, qui y reconnaît le poète.
  childExample: Un gros crapaud couvert de verrues coasse près de la mare.
  example: Contrairement à la grenouille, le crapaud a la peau sèche et verruqueuse.
  plainEtymology: Vient sans doute d'un vieux mot qui veut dire « crochet », à cause de ses pattes.
  etymology: Probablement dérivé d'un mot germanique signifiant « crochet », avec le suffixe -aud.
  family: [crapaudine]
- headword: crayon
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ✏️
  levels:
    1: Petit bâton de bois avec une mine, pour écrire ou dessiner.
    2: Baguette de bois contenant une mine grise ou colorée, que l'on taille.
    3: Instrument d'écriture et de dessin formé d'une mine enfermée dans une gaine de bois.
    4: Instrument à mine dont le trait effaçable convient à l'esquisse et à tout ce qui reste provisoire.
    5: Instrument à mine et, par métonymie, manière d'un dessinateur. Il laisse une trace sèche, par frottement, alors que le stylo dépose de l'encre.
    6: Dans les arts graphiques, outil à mine de graphite et d'argile cuits ensemble, selon le procédé breveté par Conté en 1795 ; la part d'argile règle la dureté.
    7: D'abord sorte de craie, le mot a nommé le bâtonnet à dessiner, puis, dans la langue classique, l'ébauche d'un portrait ou d'un ouvrage de l'esprit.
  childExample: La mine est cassée, je dois tailler mon crayon.
  example: Elle annote ses livres au crayon pour pouvoir gommer ensuite.
  plainEtymology: Vient du mot « craie ».
  etymology: Dérivé de craie, du latin creta, « craie, argile ».
  etymons: [{ dictId: latin, headword: creta, meaning: craie }]
  family: [crayonner, taille-crayon, craie]
- headword: crêpe
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🥞
  levels:
    1: Rond de pâte tout fin que l'on fait sauter dans la poêle.
    2: Fine galette de farine, d'œufs et de lait, cuite à la poêle.
    3: Mince couche de pâte liquide saisie sur une plaque ou dans une poêle, que l'on mange sucrée ou salée.
    4: Fine galette souple, spécialité bretonne et mets traditionnel de la Chandeleur.
    5: Disque de pâte poêlé, image de ce qu'on aplatit ou retourne sans peine. En haute Bretagne, elle est de froment, par opposition à la galette de sarrasin.
    6: En technique culinaire, fine couche d'un appareil sans levure, figée par la coagulation des œufs et la gélatinisation de l'amidon ; le repos de la pâte l'assouplit.
    7: Un ancien adjectif signifiant « frisé » a donné deux noms, le féminin pour la galette, qui ondule à la cuisson, et le masculin pour l'étoffe, longtemps signe de deuil.
  childExample: Papa fait sauter une crêpe dans la poêle.
  example: À la Chandeleur, on retourne la première crêpe une pièce à la main.
  otherSenses:
    - { gender: masculine, minLevel: 4, text: "Tissu léger à l'aspect ondulé, porté en noir en signe de deuil." }
    - { gender: masculine, minLevel: 4, text: "Caoutchouc brut dont on fait des semelles." }
  plainEtymology: Vient d'un mot latin qui veut dire « frisé », comme les bords de la pâte cuite.
  etymology: De l'ancien adjectif cresp, issu du latin crispus, « frisé, ondulé ».
  etymons: [{ dictId: latin, headword: crispus, meaning: frisé }]
  synonyms: [galette]
  family: [crêperie, crêpier, crêpière, crépu]
- headword: crinière
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🦁
  levels:
    1: Longs poils sur le cou du cheval ou autour de la tête du lion.
    2: Ensemble des longs poils qui poussent sur le cou de certains animaux.
    3: Masse de crins garnissant l'encolure du cheval ou entourant la tête du lion mâle.
    4: Parure de longs poils au cou d'un animal, qui évoque la fougue et la majesté.
    5: Crins de l'encolure et, par image, chevelure abondante. Elle suggère l'ampleur, quand « tignasse » ne dit que le désordre.
    6: En biologie évolutive, pilosité du cou qui constitue chez le lion un caractère sexuel secondaire ; sombre et fournie, elle signale la vigueur du mâle.
    7: Collectif formé sur « crin », le mot nomme les poils du cou des bêtes ; appliqué aux cheveux, il retrouve par métaphore le sens humain qu'avait le latin crinis.
  childExample: Le lion secoue la grosse crinière qui entoure sa tête.
  example: Penchée sur l'encolure, la cavalière s'agrippait à la crinière de sa jument.
  otherSenses:
    - { minLevel: 3, register: familiar, text: "Chevelure longue et épaisse." }
  plainEtymology: Vient de « crin », le long poil du cheval.
  etymology: Dérivé de crin, du latin crinis, « cheveu ».
  etymons: [{ dictId: latin, headword: crinis, meaning: cheveu }]
  family: [crin, crinoline]
- headword: crocodile
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐊
  levels:
    1: Grand animal des fleuves chauds, avec des écailles et une longue gueule pleine de dents.
    2: Grand reptile aux mâchoires puissantes, qui vit dans les eaux des pays chauds.
    3: Reptile carnivore semi-aquatique des régions tropicales, à pattes courtes et à peau cuirassée.
    4: Grand reptile qui chasse à l'affût dans l'eau, image d'une férocité sournoise.
    5: Reptile des fleuves et, par métonymie, son cuir. Son museau est plus effilé que celui de l'alligator, et ses dents du bas restent visibles gueule fermée.
    6: En zoologie, archosaure semi-aquatique, plus proche des oiseaux que des lézards ; son cœur a quatre cavités et la température d'incubation détermine le sexe des petits.
    7: Selon Hérodote, les Ioniens donnèrent au reptile du Nil le nom des lézards de leurs murs. Les bestiaires le disent pleurer ses victimes, d'où ses larmes proverbialement hypocrites.
  childExample: Un crocodile sort du fleuve et ouvre sa gueule pleine de dents.
  example: Un crocodile du Nil guettait les gnous, les yeux au ras de l'eau.
  otherSenses:
    - { minLevel: 3, text: "« Larmes de crocodile » : chagrin que l'on fait semblant d'éprouver." }
  plainEtymology: Vient d'un mot grec qui désignait d'abord un lézard.
  etymology: Du latin crocodilus, pris au grec κροκόδειλος, « lézard, crocodile ».
  etymons: [{ dictId: latin, headword: crocodilus, meaning: crocodile }, { dictId: greek, headword: κροκόδειλος, meaning: lézard }]
  family: [crocodilien]
- headword: cueillir
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Prendre avec la main une fleur sur sa tige ou un fruit sur l'arbre.
    2: Détacher d'une plante ses fleurs ou ses fruits.
    3: Récolter à la main des fruits, des fleurs ou des feuilles en les séparant de la plante.
    4: Détacher délicatement ce qui est mûr ou éclos, en choisissant le bon moment.
    5: Détacher de la tige ; au figuré, prendre sans effort ce qui s'offre. On « ramasse » ce qui est à terre et l'on « récolte » en quantité.
    6: En anthropologie, prélever des végétaux sauvages sans les avoir cultivés, activité qui, jointe à la chasse, fit vivre l'humanité jusqu'au Néolithique.
    7: Du sens latin de « rassembler », laissé à « recueillir », le verbe s'est restreint aux fruits et aux fleurs que l'on détache ; Ronsard lui confie la leçon du carpe diem.
  childExample: Je monte à l'échelle pour cueillir des cerises.
  example: Il faut cueillir ces poires sur l'arbre avant qu'elles ne tombent.
  otherSenses:
    - { minLevel: 4, register: familiar, text: "Arrêter quelqu'un par surprise." }
  plainEtymology: Vient d'un verbe latin qui veut dire « rassembler ».
  etymology: Du latin colligere, « rassembler », composé de legere, « ramasser, choisir ».
  etymons: [{ dictId: latin, headword: colligere, meaning: rassembler }, { dictId: latin, headword: legere, meaning: ramasser }]
  synonyms: [récolter]
  family: [cueillette, cueilleur, recueillir, accueillir]
- headword: cuillère
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🥄
  levels:
    1: Objet au bout rond et creux, pour manger la soupe ou le yaourt.
    2: Couvert fait d'un manche et d'une partie creuse, pour les aliments liquides ou mous.
    3: Ustensile à manche, terminé par une partie concave, qui sert à puiser, à remuer ou à manger.
    4: Couvert creux, le premier que manie l'enfant ; en argent, il symbolise une naissance aisée.
    5: Couvert creux et, par métonymie, dose qu'il contient, proprement la « cuillerée ». Elle se porte à la bouche, tandis que la louche ne fait que servir.
    6: En orfèvrerie, pièce de couvert composée d'un cuilleron et d'un manche élargi en spatule ; l'usage français la pose face bombée en haut, pour montrer les armoiries.
    7: Ce couvert creux tire son nom de l'escargot, que les Romains extrayaient avec la pointe du manche, comme l'atteste Martial. La graphie « cuiller » est la plus ancienne.
  childExample: Je mange mon yaourt avec une petite cuillère.
  example: Il tournait distraitement sa cuillère dans sa tasse de café.
  plainEtymology: Vient du nom d'un ustensile avec lequel les Romains mangeaient les escargots.
  etymology: Du latin cochlearium, dérivé de cochlea, « escargot ».
  etymons: [{ dictId: latin, headword: cochlearium, meaning: cuillère }, { dictId: latin, headword: cochlea, meaning: escargot }]
  family: [cuillerée, cuilleron]
  variants: [cuiller]
- headword: curieux
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🧐
  levels:
    1: Qui veut tout savoir et pose plein de questions.
    2: Qui a envie d'apprendre, de voir ou de comprendre.
    3: Qui est animé du désir de connaître des choses nouvelles.
    4: Avide de savoir, ce qui est une qualité de l'esprit ou, s'il s'agit des affaires d'autrui, un défaut.
    5: Qui désire connaître et, par renversement, qui éveille ce désir. Le mot peut louer, alors qu'« indiscret » blâme toujours.
    6: En psychologie, qualifie un sujet qui recherche l'information pour elle-même, sans récompense extérieure, surtout lorsqu'il perçoit une lacune dans ce qu'il sait.
    7: D'abord « qui prend soin », l'adjectif en vint à dire l'appétit de savoir, suspect à saint Augustin ; substantivé, il nommait à l'âge classique l'amateur de raretés.
  childExample: Mon petit frère est très curieux, il demande toujours pourquoi.
  example: Je serais curieux de savoir comment ce tour de magie fonctionne.
  otherSenses:
    - { minLevel: 2, text: "Qui étonne, qui est bizarre." }
    - { minLevel: 2, text: "Qui cherche à savoir ce qui ne le regarde pas." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Passant qui s'arrête pour regarder ce qui se passe." }
  plainEtymology: Vient d'un mot latin qui voulait dire « qui prend soin ».
  etymology: Du latin curiosus, « soigneux, avide de savoir », dérivé de cura, « soin ».
  etymons: [{ dictId: latin, headword: curiosus, meaning: soigneux }, { dictId: latin, headword: cura, meaning: soin }]
  synonyms: [intéressé, fureteur]
  family: [curiosité, curieusement]
  forms: [curieuse]
- headword: cygne
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🦢
  levels:
    1: Grand oiseau blanc au très long cou, qui glisse sur les lacs.
    2: Grand oiseau aux pattes palmées et au long cou souple, le plus souvent blanc.
    3: Oiseau aquatique de grande taille, de la famille du canard, au plumage blanc ou noir.
    4: Grand palmipède au port majestueux, symbole de pureté et de grâce.
    5: Palmipède au long cou, aussi noble dans la langue que l'oie y est sotte ; son « chant » désigne la dernière œuvre d'un artiste.
    6: Grand anatidé cher aux épistémologues ; la découverte d'une espèce noire en Australie illustre qu'un seul contre-exemple ruine une généralisation tirée d'innombrables observations.
    7: Oiseau blanc d'Apollon, censé chanter avant de mourir comme le rappelle le Phédon, il figure le poète exilé chez Baudelaire et Mallarmé, où joue l'homophonie avec « signe ».
  childExample: Le vilain petit canard devient un magnifique cygne blanc.
  example: Un cygne glissait sur le lac, son long cou blanc recourbé.
  plainEtymology: Vient de « kuknos », le nom grec de cet oiseau.
  etymology: Du latin cycnus, pris au grec κύκνος.
  etymons: [{ dictId: latin, headword: cycnus, meaning: cygne }, { dictId: greek, headword: κύκνος, meaning: cygne }]
- headword: dauphin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐬
  levels:
    1: Animal de la mer, gris et joueur, qui saute au-dessus des vagues.
    2: Mammifère marin très intelligent, au museau allongé, qui vit en groupe.
    3: Petit cétacé à dents, nageur rapide, qui se nourrit de poissons.
    4: Cétacé sociable et vif, qui passe depuis l'Antiquité pour l'ami de l'homme.
    5: Cétacé à dents au corps fuselé. Son museau en forme de bec le distingue du marsouin, plus petit et à tête ronde.
    6: En biologie marine, odontocète de la famille des delphinidés, qui chasse par écholocation ; chez certaines espèces, chaque individu s'identifie par un sifflement propre.
    7: Le nom du cétacé qui sauva Arion devint le surnom des comtes de Viennois, puis, après la cession du Dauphiné en 1349, le titre de l'héritier de France.
  childExample: Un dauphin saute hors de l'eau et joue près du bateau.
  example: Un grand dauphin escortait le voilier en bondissant devant l'étrave.
  otherSenses:
    - { minLevel: 3, text: "Fils aîné du roi de France, héritier du trône." }
    - { minLevel: 4, text: "Successeur désigné d'un dirigeant, ou second d'un classement." }
  plainEtymology: Vient de « delphis », le nom grec de cet animal.
  etymology: Du latin delphinus, pris au grec δελφίς.
  etymons: [{ dictId: latin, headword: delphinus, meaning: dauphin }, { dictId: greek, headword: δελφίς, meaning: dauphin }]
  family: [delphinarium, dauphine]
- headword: déguisement
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🥸
  levels:
    1: Habits que tu mets pour ressembler à un pirate, à une fée ou à un animal.
    2: Costume que l'on porte pour avoir l'air de quelqu'un d'autre.
    3: Ensemble de vêtements et d'accessoires qui changent l'apparence ou rendent méconnaissable.
    4: Tenue d'emprunt, revêtue par jeu ou pour tromper sur son identité.
    5: Tenue qui fait passer pour un autre ; au figuré, dissimulation. Le mot est neutre, quand « accoutrement » souligne le ridicule.
    6: En dramaturgie, changement d'habit et d'identité connu du public, source de quiproquos ; chez Marivaux, maîtres et valets y recourent pour éprouver les cœurs.
    7: Proprement, abandon de sa « guise », c'est-à-dire de sa manière d'être. Les moralistes classiques entendaient par là toute feinte ; l'usage moderne retient surtout le costume de fête.
  childExample: Pour le carnaval, j'ai mis mon déguisement de pirate.
  example: Sous ce déguisement de moine, personne ne reconnut le fugitif.
  plainEtymology: Vient de « déguiser », qui veut dire « changer sa façon d'être ».
  etymology: Dérivé de déguiser, formé sur guise, « manière », d'origine germanique.
  synonyms: [costume, travestissement]
  childSynonyms: [costume]
  family: [déguiser, guise]
