- headword: péricliter
  partOfSpeech: verb
  minLevel: 6
  emoji: 📉
  levels:
    1: Aller de plus en plus mal, comme un magasin qui perd ses clients un à un.
    2: S'affaiblir peu à peu, au risque de disparaître.
    3: Aller progressivement à sa ruine, en parlant d'une affaire ou d'une institution.
    4: Décliner lentement, faute de soins ou d'adaptation, sans que la fin soit encore consommée.
    5: Être en voie de ruine. « S'effondrer » est brutal, « dépérir » se dit d'abord du vivant ; ce verbe convient surtout aux entreprises humaines.
    6: Décliner durablement ; l'histoire économique le dit d'une activité ou d'une ville privée de ses débouchés, telle Bruges après l'ensablement de son accès à la mer.
    7: Il signifiait « être en danger », fût-ce un instant, et se disait d'un malade ; l'idée de risque a cédé à celle d'un déclin graduel.
  childExample: Les clients ne viennent plus et la petite boutique commence à péricliter.
  example: Ses héritiers laissèrent péricliter une affaire jadis florissante.
  plainEtymology: Vient d'un mot latin qui veut dire « être en danger ».
  etymology: Du latin periclitari, « risquer, être en danger », de periculum, « danger ».
  etymons: [{ dictId: latin, headword: periclitari, meaning: être en danger }, { dictId: latin, headword: periculum, meaning: danger }]
  synonyms: [décliner, dépérir]
  family: [péril, périlleux]
- headword: péril
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: ⚠️
  levels:
    1: Un très grand danger, comme celui d'un petit bateau dans la tempête.
    2: Situation où l'on risque sa vie ou un grand malheur.
    3: Danger grave qui menace l'existence d'une personne ou d'une chose.
    4: Menace pressante, évoquée avec solennité, où le courage trouve l'occasion de paraître.
    5: Danger extrême et proche. Le « risque » se calcule et peut se choisir en vue d'un gain ; ici, c'est la survie qui est en jeu.
    6: Danger grave ; pour que la non-assistance soit punissable, la jurisprudence exige qu'il soit imminent, constant et qu'il appelle une intervention immédiate.
    7: Le latin disait d'abord l'essai, l'épreuve, comme dans « expérience » ; nom ordinaire de la menace au Moyen Âge, il a été repoussé vers le style noble par « danger ».
  childExample: Le pompier a sauvé l'enfant au péril de sa vie.
  example: La fonte de la banquise met en péril la survie de l'ours polaire.
  plainEtymology: Vient d'un mot latin qui veut dire « épreuve, danger ».
  etymology: Du latin periculum, « essai, épreuve », puis « danger ».
  etymons: [{ dictId: latin, headword: periculum, meaning: danger }]
  synonyms: [danger, menace, risque]
  family: [périlleux, périlleusement, péricliter]
- headword: périmètre
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: La longueur du tour d'une forme, comme celle de la barrière autour d'un jardin.
    2: Longueur du contour d'une figure.
    3: Mesure de la ligne qui délimite une figure plane ; pour un polygone, somme des côtés.
    4: Longueur de la frontière d'une surface, qui ne suffit pas à en déterminer l'aire.
    5: Contour d'une figure ou sa longueur ; par métonymie, la zone enclose. Pour le cercle, on parle aussi de « circonférence ».
    6: Longueur du bord d'un domaine plan ; elle peut être infinie alors que l'aire reste finie, comme le montre le flocon de Koch.
    7: Cette « mesure du tour » nourrit l'un des plus vieux problèmes d'optimisation, lié à la légende de Didon ; à contour égal, c'est le cercle qui enferme la plus grande aire.
  childExample: Additionne les quatre côtés du carré pour trouver son périmètre.
  example: Un rectangle de trois mètres sur cinq a un périmètre de seize mètres.
  otherSenses:
    - { minLevel: 3, text: "Zone délimitée, par exemple pour des raisons de sécurité." }
    - { minLevel: 5, text: "Étendue des activités ou des compétences d'un organisme." }
  plainEtymology: Vient de deux mots grecs qui veulent dire « autour » et « mesure ».
  etymology: Du grec περίμετρος, « contour », de περί, « autour », et μέτρον, « mesure ».
  etymons: [{ dictId: greek, headword: περίμετρος, meaning: contour }, { dictId: greek, headword: μέτρον, meaning: mesure }]
  synonyms: [contour, pourtour, tour]
  family: [périmétrique, mètre, diamètre]
- headword: péripétie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Une surprise qui arrive au milieu d'une histoire, comme un pont qui s'écroule devant le héros.
    2: Événement inattendu qui relance une histoire ou complique un voyage.
    3: Chacun des événements qui modifient la situation des personnages au cours d'un récit.
    4: Incident imprévu qui entretient l'attente en retardant ou en préparant le dénouement.
    5: Changement subit dans une action ; par affaiblissement, épisode sans portée. Le « coup de théâtre » en est la forme la plus spectaculaire.
    6: Dans la Poétique d'Aristote, renversement de l'action en son contraire, comme lorsque le messager venu rassurer Œdipe provoque sa perte.
    7: Retournement unique et décisif dans la tragédie grecque, elle s'est multipliée dans le théâtre moderne et le roman, jusqu'à désigner un simple incident de parcours.
  childExample: Nouvelle péripétie dans l'histoire, le héros tombe dans un piège !
  example: Chaque épisode du feuilleton s'achève sur une péripétie qui relance l'intrigue.
  plainEtymology: Vient d'un mot grec qui veut dire « changement soudain ».
  etymology: Du grec περιπέτεια, « passage subit d'un état à son contraire », de la famille de πίπτω, « tomber ».
  etymons: [{ dictId: greek, headword: περιπέτεια, meaning: renversement soudain }, { dictId: greek, headword: πίπτω, meaning: tomber }]
  synonyms: [rebondissement, incident, épisode]
  childSynonyms: [aventure]
- headword: périphrase
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Plusieurs mots à la place d'un seul, comme « le roi des animaux » pour le lion.
    2: Groupe de mots qui décrit une chose au lieu de dire son nom.
    3: Figure de style remplaçant un mot par une expression qui le définit ou l'évoque.
    4: Détour d'expression qui évite une répétition, met une qualité en valeur ou voile une réalité gênante.
    5: Désignation d'un objet par ses propriétés. Elle se définit par sa forme développée, alors que l'« euphémisme » se définit par son but, adoucir.
    6: Expression en plusieurs mots d'une notion unique ; en grammaire, elle est dite verbale quand un semi-auxiliaire marque le temps ou l'aspect, comme dans « venir de partir ».
    7: Ornement par lequel la poésie néoclassique fuyait les termes bas, ce détour fut la cible des romantiques, Hugo se vantant d'avoir rendu ses droits au mot propre.
  childExample: « La planète bleue » est une périphrase pour parler de la Terre.
  example: Pour ne pas répéter « le français », il recourt à la périphrase « la langue de Molière ».
  plainEtymology: Vient d'un mot grec qui veut dire « parler en tournant autour ».
  etymology: Par le latin periphrasis, du grec περίφρασις, de περί, « autour », et φράζω, « exprimer ».
  etymons: [{ dictId: latin, headword: periphrasis, meaning: circonlocution }, { dictId: greek, headword: περίφρασις, meaning: circonlocution }, { dictId: greek, headword: φράζω, meaning: exprimer }]
  synonyms: [circonlocution, détour]
  family: [périphrastique, phrase, paraphrase]
- headword: périple
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 🗺️
  levels:
    1: Un long voyage où l'on s'arrête dans beaucoup d'endroits.
    2: Grand voyage fait de nombreuses étapes.
    3: Long voyage, par mer ou par terre, qui passe par des lieux variés.
    4: Parcours de longue haleine, dont on retient les étapes plus que la destination.
    5: Au sens strict, navigation autour d'une mer ou d'un continent ; couramment, tout long voyage, emploi longtemps critiqué. Il n'implique pas les malheurs d'une « odyssée ».
    6: En géographie antique, voyage côtier et description qui en énumère ports et distances, comme celui de la mer Érythrée, source majeure sur le commerce avec l'Inde.
    7: Des deux idées du grec, le tour et la navigation, l'usage moderne n'a gardé aucune ; il ne reste que la longueur d'un voyage à étapes.
  childExample: Notre périple à vélo nous a fait traverser six pays.
  example: L'expédition de Magellan acheva en 1522 son périple autour du monde.
  plainEtymology: Vient d'un mot grec qui veut dire « tour en bateau ».
  etymology: Par le latin periplus, du grec περίπλους, de περί, « autour », et πλέω, « naviguer ».
  etymons: [{ dictId: latin, headword: periplus, meaning: circumnavigation }, { dictId: greek, headword: περίπλους, meaning: circumnavigation }, { dictId: greek, headword: πλέω, meaning: naviguer }]
  synonyms: [voyage, circuit, expédition]
- headword: permanent
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui est là tout le temps et ne s'arrête jamais, comme le bruit d'une cascade.
    2: Qui dure sans s'arrêter ni disparaître.
    3: Qui se maintient sans interruption pendant une longue durée.
    4: Qui demeure quand le reste change, au point de faire partie de l'état normal des choses.
    5: Qui ne cesse pas. Il s'oppose à la fois à « provisoire » et à « intermittent », sans promettre, comme « éternel », de ne jamais finir.
    6: Qui persiste ; en physique, qualifie le régime qu'un système atteint une fois les phénomènes transitoires amortis et les conditions initiales oubliées.
    7: L'adjectif de ce qui demeure a défini en métaphysique la substance sous ses accidents ; la politique l'a appliqué aux armées, aux assemblées et, par paradoxe, à la révolution.
  childExample: Près de l'autoroute, le bruit est permanent, il ne s'arrête ni le jour ni la nuit.
  example: La France est membre permanent du Conseil de sécurité de l'ONU.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 5, text: "Membre d'un parti, d'un syndicat ou d'une association rémunéré pour s'y consacrer." }
  plainEtymology: Vient d'un mot latin qui veut dire « rester jusqu'au bout ».
  etymology: Du latin permanens, participe de permanere, « demeurer jusqu'au bout ».
  etymons: [{ dictId: latin, headword: permanere, meaning: demeurer jusqu'au bout }]
  synonyms: [constant, continu, incessant]
  family: [permanence, impermanence]
  forms: [permanente]
- headword: pernicieux
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui fait du mal petit à petit, sans qu'on le voie, comme un ver dans une pomme.
    2: Qui est très mauvais, sans que cela se remarque tout de suite.
    3: Qui nuit gravement à la santé, à l'esprit ou à la société.
    4: Dont l'action malfaisante est d'autant plus à craindre qu'elle est lente et discrète.
    5: Profondément nuisible, surtout au moral. « Insidieux » insiste sur l'approche masquée ; ce mot, sur la corruption qui en résulte.
    6: Gravement nocif ; la médecine a qualifié ainsi l'accès sévère de paludisme et l'anémie de Biermer, mortelle avant qu'on sût la traiter.
    7: Parent du nom latin de la mort violente, il fut l'épithète des livres condamnés par les censeurs ; l'usage a ajouté à cette nocivité l'idée d'un cheminement sournois.
  childExample: Le sucre a un effet pernicieux, il abîme les dents sans qu'on s'en aperçoive.
  example: La rumeur est un poison pernicieux, qui ronge lentement la confiance.
  plainEtymology: Vient d'un mot latin qui veut dire « qui détruit ».
  etymology: Du latin perniciosus, « funeste », de pernicies, « ruine », formé sur nex, « mort violente ».
  etymons: [{ dictId: latin, headword: perniciosus, meaning: funeste }, { dictId: latin, headword: pernicies, meaning: ruine }]
  synonyms: [nocif, nuisible, néfaste, délétère]
  childSynonyms: [mauvais, dangereux]
  family: [pernicieusement]
  forms: [pernicieuse]
- headword: péroraison
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: La fin d'un grand discours, quand on dit ses plus belles phrases avant les applaudissements.
    2: Dernière partie d'un discours, faite pour marquer ceux qui écoutent.
    3: Conclusion d'un discours, qui en résume les arguments et cherche à émouvoir.
    4: Mouvement final où l'orateur élève le ton pour emporter l'adhésion.
    5: Clôture oratoire, symétrique de l'« exorde » ; par analogie, fin éclatante d'une symphonie. Plus qu'une « conclusion », elle vise un effet sur l'auditoire.
    6: Dans la disposition rhétorique, ultime partie du discours, que Cicéron divise en récapitulation, indignation contre l'adversaire et appel à la pitié.
    7: Le latin perorare signifiait plaider jusqu'au bout ; le nom a gardé le sens technique de conclusion, tandis que « pérorer » tombait dans celui de discourir avec prétention.
  childExample: Le maire arrive à la péroraison, les dernières grandes phrases de son discours.
  example: De l'exorde à la péroraison, l'avocat tint les jurés en haleine.
  plainEtymology: Vient d'un mot latin qui veut dire « fin d'un discours ».
  etymology: Du latin peroratio, de perorare, « achever un discours », francisé d'après oraison.
  etymons: [{ dictId: latin, headword: peroratio, meaning: fin d'un discours }, { dictId: latin, headword: perorare, meaning: achever un discours }]
  synonyms: [conclusion]
  childSynonyms: [fin]
  family: [pérorer, oraison, orateur]
- headword: perpendiculaire
  partOfSpeech: adjective
  minLevel: 3
  emoji: 📐
  levels:
    1: Qui rencontre une ligne en faisant un coin bien droit, comme les deux barres du T.
    2: Qui coupe une autre ligne en formant un angle droit.
    3: Se dit d'une droite ou d'un plan qui en rencontre un autre à 90 degrés.
    4: Qui tombe sur une ligne ou une surface sans pencher d'aucun côté, suivant le plus court chemin.
    5: Qui forme un angle droit. Le mot exprime une relation entre deux objets, tandis que « vertical » se rapporte à la seule direction de la pesanteur.
    6: En géométrie de l'espace, se dit de droites à la fois orthogonales et sécantes ; deux arêtes d'un cube peuvent avoir la première propriété sans la seconde.
    7: Tiré du nom latin du fil à plomb, il a signifié « vertical » ; la géométrie en a abstrait l'angle droit, quelle que soit l'orientation de la figure.
  childExample: Avec ton équerre, trace une droite perpendiculaire à celle-ci pour former un angle droit.
  example: Le transept, perpendiculaire à la nef, donne à l'église sa forme de croix.
  otherSenses:
    - { partOfSpeech: noun, gender: feminine, minLevel: 3, text: "Droite qui en coupe une autre à angle droit." }
  plainEtymology: Vient du nom latin du fil à plomb, qui pend tout droit.
  etymology: Du latin perpendicularis, de perpendiculum, « fil à plomb ».
  etymons: [{ dictId: latin, headword: perpendicularis, meaning: d'aplomb }, { dictId: latin, headword: perpendiculum, meaning: fil à plomb }]
  synonyms: [orthogonal]
  family: [perpendiculairement, perpendicularité]
- headword: perpétuel
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui ne s'arrête jamais, comme le va-et-vient des vagues.
    2: Qui dure toujours ou qui recommence sans cesse.
    3: Qui se poursuit indéfiniment, sans interruption.
    4: Qui n'en finit pas de durer ou de revenir, souvent jusqu'à lasser.
    5: Sans fin et, par hyperbole, très fréquent. Au contraire de ce qui est « éternel » au sens strict, il peut avoir commencé et se déroule dans le temps.
    6: Qui ne cesse jamais ; en physique, se dit du mouvement d'une machine qui travaillerait sans apport d'énergie, ce qu'exclut la thermodynamique.
    7: Boèce réservait ce mot au monde, qui dure sans fin, et « éternel » à Dieu ; le droit l'a ramené à la mesure d'une vie, pour une peine ou une charge.
  childExample: Les vagues ne s'arrêtent jamais, la mer est en perpétuel mouvement.
  example: Bien des inventeurs se sont ruinés à chercher le mouvement perpétuel.
  otherSenses:
    - { minLevel: 5, text: "Qui dure toute la vie, en parlant d'une fonction, d'un vœu ou d'une peine." }
  plainEtymology: Vient d'un mot latin qui veut dire « sans arrêt ».
  etymology: Du latin perpetualis, dérivé de perpetuus, « ininterrompu ».
  etymons: [{ dictId: latin, headword: perpetuus, meaning: ininterrompu }]
  synonyms: [continuel, incessant, permanent]
  family: [perpétuellement, perpétuer, perpétuité]
  forms: [perpétuelle]
- headword: perpétuer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Faire continuer une chose d'autrefois, comme refaire chaque année le gâteau de son arrière-grand-mère.
    2: Faire durer une habitude ou un souvenir en les transmettant.
    3: Maintenir très longtemps, de génération en génération.
    4: Prolonger ce que l'on a reçu, qu'il s'agisse d'honorer une tradition ou de reconduire une injustice.
    5: Faire durer par transmission. « Conserver » garde la chose même, ce verbe la renouvelle ; il ne faut pas le confondre avec « perpétrer », commettre un crime.
    6: Assurer la continuité de quelque chose ; la sociologie de Bourdieu et Passeron le dit de l'école, qui reconduit les inégalités en les convertissant en mérites.
    7: Rendre ininterrompu, selon le latin ; à la forme pronominale, le verbe exprime l'idée du Banquet, où la génération est la part d'immortalité des mortels.
  childExample: Chaque année, nous faisons la recette de mamie pour perpétuer la tradition.
  example: Une fondation fut créée afin de perpétuer la mémoire du poète.
  plainEtymology: Vient d'un mot latin qui veut dire « faire continuer ».
  etymology: Du latin perpetuare, « ne pas interrompre », de perpetuus, « continu ».
  etymons: [{ dictId: latin, headword: perpetuare, meaning: ne pas interrompre }, { dictId: latin, headword: perpetuus, meaning: continu }]
  synonyms: [maintenir, pérenniser, entretenir]
  childSynonyms: [continuer]
  family: [perpétuel, perpétuation, perpétuité]
- headword: perplexe
  partOfSpeech: adjective
  minLevel: 3
  emoji: 🤔
  levels:
    1: Qui se gratte la tête parce qu'il ne sait pas quoi penser.
    2: Qui hésite devant une chose difficile à comprendre.
    3: Qui ne sait que penser ni que faire face à une situation embarrassante.
    4: Arrêté dans son jugement par des données qui ne s'accordent pas ; le mot sert aussi à exprimer poliment un doute.
    5: Embarrassé par la complexité d'un cas. L'« indécis » l'est souvent par caractère, le « sceptique » penche vers le non ; lui cherche encore à comprendre.
    6: Qui ne sait quel parti prendre ; la théologie morale le dit de la conscience placée entre deux devoirs, et qui croit pécher quoi qu'elle fasse.
    7: Le latin qualifiait les choses enchevêtrées ; le français a transféré l'embarras à l'esprit qui les considère, laissant à « complexe » le soin de décrire l'objet.
  childExample: Cette devinette me laisse perplexe, je ne sais vraiment pas quoi répondre.
  example: Devant ces deux témoignages contradictoires, le juge demeurait perplexe.
  plainEtymology: Vient d'un mot latin qui veut dire « emmêlé ».
  etymology: Du latin perplexus, « enchevêtré », de la famille de plectere, « tresser ».
  etymons: [{ dictId: latin, headword: perplexus, meaning: enchevêtré }]
  synonyms: [embarrassé, indécis, dubitatif]
  childSynonyms: [hésitant]
  family: [perplexité, complexe]
- headword: persévérance
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Le courage de continuer, comme remonter sur son vélo après chaque chute.
    2: Qualité de celui qui poursuit ses efforts sans se décourager.
    3: Constance dans l'action, malgré les difficultés et les échecs.
    4: Fermeté d'une volonté qui se renouvelle jour après jour, une fois l'enthousiasme retombé.
    5: Continuité volontaire dans l'effort. La « patience » supporte, l'« entêtement » refuse d'entendre raison ; elle agit et sait changer de moyens.
    6: Constance jusqu'au terme ; dite finale, elle est en théologie le maintien dans la grâce jusqu'à la mort, qu'Augustin tient pour un don de Dieu.
    7: Formée en latin sur l'adjectif « sévère », cette fermeté durable est une vertu ; Spinoza ôte au verbe sa couleur morale en l'appliquant à l'effort de toute chose pour demeurer dans son être.
  childExample: À force de persévérance, après cent essais, Maya a réussi à jongler.
  example: Reçu au concours à sa cinquième tentative, il voit sa persévérance récompensée.
  plainEtymology: Vient d'un mot latin qui veut dire « continuer jusqu'au bout ».
  etymology: Du latin perseverantia, de perseverare, « persister », formé sur severus, « sévère ».
  etymons: [{ dictId: latin, headword: perseverantia, meaning: constance }, { dictId: latin, headword: perseverare, meaning: persister }]
  synonyms: [ténacité, constance, opiniâtreté]
  childSynonyms: [volonté]
  family: [persévérer, persévérant]
- headword: personnage
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🎭
  levels:
    1: Quelqu'un qui vit dans une histoire, comme le Chat botté ou Cendrillon.
    2: Personne ou animal qui joue un rôle dans un livre, un film ou une pièce.
    3: Être, imaginaire ou inspiré du réel, qui prend part à l'action d'une œuvre.
    4: Être de fiction qu'un nom, des paroles et des actes suffisent à faire passer pour vivant.
    5: Figure d'une fiction et, par extension, rôle qu'on se compose en société. La « personne » déborde tout ce qu'on en dit ; lui n'est que ce que l'œuvre en montre.
    6: En théorie du récit, figure construite par le texte, à distinguer de l'actant de Greimas, fonction abstraite que plusieurs figures peuvent se partager.
    7: D'abord dignité ecclésiastique, puis rôle de théâtre, il devient avec Balzac un être fictif doté d'un état civil, avant que le Nouveau Roman ne le déclare périmé.
  childExample: Obélix est mon personnage de bande dessinée préféré.
  example: Jean Valjean est le personnage principal des Misérables.
  otherSenses:
    - { minLevel: 2, text: "Personne importante ou célèbre." }
    - { minLevel: 3, text: "Individu que l'on remarque pour son comportement singulier." }
  plainEtymology: Vient de « personne », d'un mot latin qui désignait le masque des acteurs.
  etymology: Dérivé de personne, du latin persona, « masque de théâtre, rôle ».
  etymons: [{ dictId: latin, headword: persona, meaning: masque de théâtre }]
  synonyms: [rôle, figure, protagoniste]
  childSynonyms: [héros]
  family: [personne, personnalité, personnifier]
- headword: personnification
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Parler d'une chose comme si c'était quelqu'un, en disant par exemple « le soleil sourit ».
    2: Façon de donner à une chose ou à un animal des gestes et des sentiments humains.
    3: Figure de style qui attribue des traits humains à un objet, un animal ou une idée.
    4: Procédé qui prête une volonté et un visage à ce qui n'en a pas, pour le rendre proche ou menaçant.
    5: Représentation du non-humain sous des traits humains. L'« allégorie » la développe en un système de symboles ; la « prosopopée » va jusqu'à donner la parole.
    6: En stylistique, métaphore à comparant humain, repérable à la majuscule, à l'apostrophe ou à un verbe qui réclame d'ordinaire un sujet animé.
    7: Traiter une abstraction en personne fut un acte religieux à Rome, où la Concorde avait son temple, avant d'être un procédé poétique, de Prudence au Roman de la Rose.
  childExample: « Le vent se fâche » est une personnification, car on parle du vent comme de quelqu'un.
  example: Par une personnification, Zola prête à la locomotive les humeurs d'une femme.
  otherSenses:
    - { minLevel: 4, text: "Personne qui incarne parfaitement une qualité ou un défaut." }
  plainEtymology: Vient de « personnifier », qui veut dire « changer en personne ».
  etymology: Dérivé de personnifier, formé sur personne, du latin persona, « masque, rôle ».
  etymons: [{ dictId: latin, headword: persona, meaning: masque de théâtre }]
  family: [personnifier, personne, personnage]
- headword: perspicace
  partOfSpeech: adjective
  minLevel: 4
  emoji: 🕵️
  levels:
    1: Qui devine ce que les autres ne voient pas, comme un bon détective.
    2: Qui comprend vite ce qui est caché ou difficile à remarquer.
    3: Doué d'un esprit pénétrant, capable de saisir ce qui échappe à la plupart.
    4: Qui perce les apparences à partir de faibles indices, surtout lorsqu'il s'agit des intentions d'autrui.
    5: Qui voit à travers les choses, au figuré. L'homme « lucide » est sans illusions, le « clairvoyant » anticipe ; lui découvre ce qui est dissimulé.
    6: Prompt à discerner le caché ; c'est la qualité de l'enquêteur, du clinicien et du connaisseur, que Carlo Ginzburg réunit sous le paradigme de l'indice.
    7: Le latin se disait de la vue perçante ; Descartes nomme de ce mot l'esprit qui saisit distinctement chaque chose, et réserve « sagace » à celui qui déduit habilement.
  childExample: Très perspicace, Alice a deviné le coupable grâce à une seule miette.
  example: Un lecteur perspicace aura démasqué l'assassin dès le troisième chapitre.
  plainEtymology: Vient d'un mot latin qui veut dire « qui a la vue perçante ».
  etymology: Du latin perspicax, « clairvoyant », de perspicere, « voir à travers ».
  etymons: [{ dictId: latin, headword: perspicax, meaning: clairvoyant }, { dictId: latin, headword: perspicere, meaning: voir à travers }]
  synonyms: [clairvoyant, sagace, pénétrant]
  childSynonyms: [malin, futé]
  family: [perspicacité]
- headword: persuader
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Trouver les bons mots pour que quelqu'un finisse par dire oui.
    2: Amener quelqu'un à croire ou à faire quelque chose en lui parlant.
    3: Obtenir l'adhésion d'une personne par des paroles, sans la contraindre.
    4: Gagner quelqu'un à son avis en touchant ses sentiments autant que sa raison.
    5: Entraîner la croyance et la volonté. On peut « convaincre » par des preuves sans décider à agir ; ce verbe vise l'adhésion entière, fût-elle mal fondée.
    6: Emporter l'adhésion ; dans la nouvelle rhétorique de Perelman, c'est le fait d'une argumentation valable pour un auditoire particulier, et non pour tout être raisonnable.
    7: Faire croire par la parole est l'objet même de la rhétorique, que le Gorgias oppose à l'enseignement ; Pascal y reconnaît deux arts, celui de démontrer et celui d'agréer.
  childExample: Avec mon plus beau sourire, j'essaie de persuader papa d'adopter un chaton.
  example: À force de prières et de flatteries, elle finit par le persuader de rester.
  otherSenses:
    - { minLevel: 4, text: "« Se persuader », c'est en venir à croire fermement quelque chose, parfois à tort." }
  plainEtymology: Vient d'un mot latin qui veut dire « conseiller jusqu'au bout ».
  etymology: Du latin persuadere, « décider quelqu'un », de suadere, « conseiller ».
  etymons: [{ dictId: latin, headword: persuadere, meaning: décider quelqu'un }, { dictId: latin, headword: suadere, meaning: conseiller }]
  synonyms: [convaincre, décider]
  family: [persuasion, persuasif, dissuader]
- headword: pertinent
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui tombe juste, comme la bonne question posée au bon moment.
    2: Qui convient exactement au sujet dont on parle.
    3: Qui se rapporte précisément à la question et témoigne de bon sens.
    4: Qui touche le point important et fait avancer la réflexion.
    5: Approprié à l'objet du débat. Une remarque peut être « exacte » sans mériter ce qualificatif, qui juge son rapport à la question et non sa seule vérité.
    6: Qui compte du point de vue adopté ; en phonologie, se dit du trait qui suffit à distinguer deux phonèmes, comme la sonorité entre p et b.
    7: Terme de procédure pour le fait qui touche à la cause, il a gardé le sens d'approprié, tandis que son contraire « impertinent » dérivait vers l'insolence.
  childExample: Ton exemple est pertinent, il correspond exactement à notre sujet.
  example: L'argument est exact, mais il n'est pas pertinent, car il porte sur une autre question.
  plainEtymology: Vient d'un mot latin qui veut dire « qui concerne ».
  etymology: Du latin pertinens, participe de pertinere, « concerner ».
  etymons: [{ dictId: latin, headword: pertinere, meaning: concerner }]
  synonyms: [judicieux, approprié, juste]
  childSynonyms: [juste]
  family: [pertinence, pertinemment, impertinent]
  forms: [pertinente]
- headword: pétrin
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: La grande cuve où le boulanger mélange la pâte à pain.
    2: Coffre ou machine qui sert à travailler la pâte du pain.
    3: Récipient, aujourd'hui muni d'un bras mécanique, dans lequel on malaxe farine, eau et levain.
    4: Cuve du fournil où se fait la pâte, dont la masse collante a fourni l'image d'un embarras inextricable.
    5: Cuve à pétrir et, familièrement, mauvaise situation. La « huche » sert surtout à garder le pain ; lui, à le préparer.
    6: En technologie boulangère, appareil à axe oblique, à spirale ou à bras plongeants, qui aère la pâte et développe son réseau de gluten.
    7: Le pistrinum romain était le moulin et la boulangerie, où l'on envoyait les esclaves punis ; le français a resserré le mot du local au coffre à pâte.
  childExample: Le boulanger verse la farine et l'eau dans le pétrin.
  example: Au fournil, la pâte tourne un quart d'heure dans le pétrin avant de reposer.
  otherSenses:
    - { register: familiar, minLevel: 2, text: "Situation très embarrassante dont on ne sait pas comment sortir." }
  plainEtymology: Vient d'un mot latin qui désignait le moulin et la boulangerie.
  etymology: Du latin pistrinum, « moulin, boulangerie ».
  etymons: [{ dictId: latin, headword: pistrinum, meaning: moulin }]
  synonyms: [maie]
  family: [pétrir, pétrissage]
- headword: peureux
  partOfSpeech: adjective
  minLevel: 2
  emoji: 😨
  levels:
    1: Qui a peur de tout, comme un lapin qui se sauve au moindre bruit.
    2: Qui s'effraie facilement.
    3: Qui est porté à la crainte et manque de courage.
    4: Qui s'alarme par tempérament, même lorsque rien ne le menace.
    5: Sujet à la peur, ou qui la trahit, comme un regard. Le mot note une faiblesse, quand « lâche » condamne un manquement au devoir.
    6: Prompt à s'effrayer ; en éthologie, se dit d'un animal qui fuit ou se fige devant la nouveauté, trait stable façonné par l'hérédité et l'expérience précoce.
    7: Resté transparent grâce à « peur », il est devenu le terme ordinaire pour le craintif, tandis que le médiéval « couard » et l'italianisme « poltron » se faisaient littéraires.
  childExample: Mon chien est si peureux qu'il se cache en voyant une souris.
  example: D'un naturel peureux, il regardait chaque soir sous son lit.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Personne qui s'effraie pour un rien." }
  plainEtymology: Vient du mot « peur ».
  etymology: Dérivé de peur, du latin pavor, « effroi ».
  etymons: [{ dictId: latin, headword: pavor, meaning: effroi }]
  synonyms: [craintif, poltron, froussard]
  family: [peur, apeuré, peureusement]
  forms: [peureuse]
- headword: pharaon
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Le roi de l'Égypte il y a très longtemps, au temps des pyramides.
    2: Roi de l'Égypte ancienne, honoré comme un dieu.
    3: Souverain de l'Égypte antique, à la fois chef politique, militaire et religieux.
    4: Monarque sacré de la vallée du Nil, intermédiaire entre les hommes et les dieux, resté le symbole du bâtisseur tout-puissant.
    5: Roi de Haute et de Basse-Égypte et, par ironie, dirigeant aux projets démesurés. Plus qu'un monarque de droit divin, il incarne lui-même Horus.
    6: En égyptologie, le roi, porteur d'une titulature à cinq noms, seul officiant théorique du culte et garant de la maât, l'ordre juste du monde.
    7: L'expression égyptienne « grande maison » désignait le palais et ne s'appliqua au souverain qu'au Nouvel Empire ; la Bible l'a transmise presque comme un nom propre.
  childExample: Le pharaon Khéops a fait construire la plus grande pyramide d'Égypte.
  example: La tombe du pharaon Toutânkhamon fut découverte en 1922.
  plainEtymology: Vient de mots égyptiens qui veulent dire « la grande maison ».
  etymology: Du latin biblique Pharao, venu, par le grec et l'hébreu, d'une expression égyptienne signifiant « grande maison ».
  etymons: [{ dictId: latin, headword: Pharao, meaning: roi d'Égypte }]
  family: [pharaonique]
  forms: [pharaonne]
- headword: phénomène
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Une chose qui arrive et qu'on peut observer, comme un arc-en-ciel ou un éclair.
    2: Fait que l'on remarque et que l'on cherche à expliquer.
    3: Fait naturel ou social observable, susceptible d'être étudié.
    4: Ce qui se manifeste aux sens ou à la conscience, considéré avant toute explication de ses causes.
    5: Manifestation observable et, par extension, chose qui étonne. L'« événement » est unique et daté ; lui peut se reproduire et relever d'une loi.
    6: Chez Kant, objet tel qu'il nous apparaît dans l'espace et le temps ; loin d'être une illusion, il est le seul que nous puissions connaître.
    7: « Ce qui apparaît » désigna d'abord les mouvements célestes, dont l'astronome devait rendre raison ; le mot s'étendit à tout fait d'expérience, puis aux curiosités de foire.
  childExample: L'arc-en-ciel est un phénomène naturel dû au soleil et à la pluie.
  example: Newton expliqua le phénomène des marées par l'attraction de la Lune et du Soleil.
  otherSenses:
    - { minLevel: 3, text: "Personne ou chose extraordinaire, qui attire l'attention." }
    - { register: familiar, minLevel: 3, text: "Individu original, au comportement surprenant." }
  plainEtymology: Vient d'un mot grec qui veut dire « ce qui apparaît ».
  etymology: Du grec φαινόμενον, « ce qui apparaît », participe de φαίνω, « faire paraître ».
  etymons: [{ dictId: greek, headword: φαίνω, meaning: faire paraître }]
  synonyms: [fait, manifestation]
  family: [phénoménal, phénoménologie, épiphénomène]
- headword: phénoménologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Décrire avec soin comment les choses se montrent à nous, comme un dé dont on ne voit jamais tout.
    2: Façon de réfléchir qui part de ce que l'on voit et ressent vraiment.
    3: Courant philosophique qui décrit les choses telles qu'elles apparaissent à la conscience.
    4: Méthode qui revient à l'expérience vécue, en écartant les théories et les préjugés qui la recouvrent.
    5: Étude des structures de l'apparaître. À la différence de l'« introspection », elle ne recueille pas des faits privés, mais cherche l'essence de la perception ou du souvenir.
    6: Discipline fondée par Husserl, qui suspend la croyance au monde pour décrire la conscience comme visée d'objets ; Merleau-Ponty l'a recentrée sur le corps propre.
    7: Doctrine de l'apparence chez Lambert en 1764, itinéraire de la conscience vers le savoir absolu chez Hegel, elle devient avec Husserl la science descriptive des vécus.
  childExample: Décrire exactement comment une pomme nous apparaît, c'est faire un peu de phénoménologie.
  example: La phénoménologie de Husserl entend revenir aux choses mêmes.
  plainEtymology: Vient de mots grecs qui veulent dire « étude de ce qui apparaît ».
  etymology: De l'allemand Phänomenologie, formé sur un participe du grec φαίνω, « faire paraître », et sur λόγος, « discours ».
  etymons: [{ dictId: greek, headword: φαίνω, meaning: faire paraître }, { dictId: greek, headword: λόγος, meaning: discours }]
  family: [phénomène, phénoménologique, phénoménologue]
- headword: philanthrope
  partOfSpeech: noun
  gender: both
  minLevel: 5
  levels:
    1: Une personne qui donne son argent pour aider les autres, par exemple pour bâtir un hôpital.
    2: Personne généreuse qui cherche à améliorer la vie des autres.
    3: Personne qui consacre sa fortune ou son action au bien de ses semblables.
    4: Bienfaiteur qui agit sans chercher de profit, au nom de l'amour de l'humanité.
    5: Ami du genre humain, devenu donateur. Le « mécène » soutient les arts, l'homme « charitable » soulage son prochain ; lui veut réformer des conditions de vie.
    6: En histoire sociale, acteur privé qui finance l'intérêt général, tel Carnegie ; on discute le pouvoir sans mandat que lui donnent ses fondations.
    7: Épithète de Prométhée dans la tragédie grecque, ce nom de l'ami des hommes est adopté par les Lumières pour penser une bienfaisance indépendante de la charité chrétienne.
  childExample: Ce riche philanthrope a donné sa fortune pour construire des écoles.
  example: L'orphelinat fut fondé par un philanthrope qui y consacra tous ses biens.
  plainEtymology: Vient de deux mots grecs qui veulent dire « ami » et « être humain ».
  etymology: Du grec φιλάνθρωπος, de φίλος, « ami », et ἄνθρωπος, « être humain ».
  etymons: [{ dictId: greek, headword: φιλάνθρωπος, meaning: ami des hommes }, { dictId: greek, headword: φίλος, meaning: ami }, { dictId: greek, headword: ἄνθρωπος, meaning: être humain }]
  synonyms: [bienfaiteur, altruiste]
  family: [philanthropie, philanthropique, misanthrope]
- headword: philologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  emoji: 📜
  levels:
    1: Le travail des savants qui comparent de très vieux livres pour retrouver leurs mots exacts.
    2: Étude des textes anciens et de la langue dans laquelle ils sont écrits.
    3: Science qui établit, date et explique les textes à partir des documents conservés.
    4: Lecture patiente et critique des écrits du passé, attentive à ce que les copistes et le temps ont altéré.
    5: Étude historique des textes. La « linguistique » prend la langue elle-même pour objet ; elle s'en sert pour restituer et comprendre des œuvres.
    6: Discipline de l'édition critique, partagée entre la méthode de Lachmann, qui classe les manuscrits par fautes communes, et celle de Bédier, qui suit le meilleur témoin.
    7: Amour des discours chez Platon, elle devient dans l'Allemagne du XIXe siècle la science des textes et de toute l'Antiquité ; Nietzsche y voit l'art de lire lentement.
  childExample: Grâce à la philologie, on retrouve les mots exacts de très vieux poèmes.
  example: Formée à la philologie, elle compare douze manuscrits pour établir le texte du roman.
  plainEtymology: Vient d'un mot grec qui veut dire « amour des mots ».
  etymology: Par le latin philologia, du grec φιλολογία, de φίλος, « ami », et λόγος, « discours ».
  etymons: [{ dictId: latin, headword: philologia, meaning: amour des lettres }, { dictId: greek, headword: φιλολογία, meaning: amour des discours }, { dictId: greek, headword: λόγος, meaning: discours }]
  family: [philologue, philologique]
- headword: philosophie
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Réfléchir à de grandes questions, comme « qu'est-ce qu'un ami ? » ou « pourquoi faut-il être juste ? ».
    2: Réflexion sur la vie, le monde, le bien et la vérité.
    3: Discipline qui examine par la raison les questions fondamentales sur l'existence, la connaissance et l'action.
    4: Recherche critique qui interroge ce qu'on tient pour évident, afin de mieux penser et de mieux vivre.
    5: Enquête rationnelle sur les principes et, par métonymie, doctrine d'un penseur. Elle se donne pour le désir de la « sagesse » plutôt que pour sa possession.
    6: Discipline procédant par concepts et arguments, dont Kant ramène le champ à quatre questions, sur le savoir, le devoir, l'espérance et l'homme.
    7: Manière de vivre dans l'Antiquité, selon Pierre Hadot, cet amour du savoir engloba les sciences jusqu'à Newton, avant que leur autonomie ne le recentre sur la réflexion critique.
  childExample: À l'atelier de philosophie, nous nous demandons ce qu'est le bonheur.
  example: Socrate, Platon et Aristote dominent l'histoire de la philosophie grecque.
  otherSenses:
    - { minLevel: 3, text: "Calme avec lequel on accepte les ennuis de la vie." }
    - { minLevel: 4, text: "Idée générale qui inspire une conduite ou un projet." }
  plainEtymology: Vient d'un mot grec qui veut dire « amour de la sagesse ».
  etymology: Par le latin philosophia, du grec φιλοσοφία, de φίλος, « ami », et σοφία, « sagesse ».
  etymons: [{ dictId: latin, headword: philosophia, meaning: amour de la sagesse }, { dictId: greek, headword: φιλοσοφία, meaning: amour de la sagesse }, { dictId: greek, headword: σοφία, meaning: sagesse }]
  synonyms: [pensée, doctrine]
  family: [philosophe, philosopher, philosophique]
- headword: photosynthèse
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🌿
  levels:
    1: La façon dont les feuilles vertes fabriquent leur nourriture avec du soleil, de l'eau et de l'air.
    2: Fabrication par les plantes de leur propre nourriture grâce à la lumière.
    3: Production de matière organique par les végétaux à partir d'eau, de dioxyde de carbone et de lumière.
    4: Conversion de l'énergie lumineuse en sucres grâce à la chlorophylle, qui libère du dioxygène et nourrit presque tout le vivant.
    5: Synthèse de molécules organiques à la lumière, chez les plantes, les algues et certaines bactéries ; son bilan est l'inverse de celui de la « respiration ».
    6: En biochimie, couplage d'une phase photochimique, qui produit ATP et NADPH dans les thylakoïdes, et du cycle de Calvin, qui fixe le carbone grâce à la rubisco.
    7: Nommée à la fin du XIXe siècle, cette nutrition par la lumière, entrevue par Priestley et Ingenhousz, a ruiné l'idée antique que la plante tire toute sa substance du sol.
  childExample: Grâce à la photosynthèse, les feuilles utilisent la lumière pour nourrir l'arbre.
  example: Privées de lumière, les algues cessent toute photosynthèse et ne libèrent plus d'oxygène.
  plainEtymology: Vient de deux mots grecs qui veulent dire « lumière » et « assemblage ».
  etymology: Composé savant du grec φῶς, « lumière », et σύνθεσις, « assemblage ».
  etymons: [{ dictId: greek, headword: φῶς, meaning: lumière }, { dictId: greek, headword: σύνθεσις, meaning: assemblage }]
  synonyms: [assimilation chlorophyllienne]
  family: [photosynthétique, synthèse]
- headword: phrase
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Des mots qui disent quelque chose ensemble, avec une majuscule au début et un point à la fin.
    2: Suite de mots placés dans un certain ordre et qui a un sens complet.
    3: Ensemble de mots grammaticalement organisé, le plus souvent autour d'un verbe, formant un tout autonome.
    4: Unité du discours, simple ou complexe, dont la longueur et le rythme font le style d'un écrivain.
    5: Construction syntaxique complète, faite d'une ou de plusieurs « propositions » ; au pluriel, le mot peut dénoncer des paroles creuses.
    6: En linguistique, plus grande unité de la syntaxe, structure abstraite que l'on distingue de l'énoncé, sa réalisation dans une situation donnée.
    7: Au XVIIe siècle, le mot désignait une tournure, sens conservé par l'anglais ; il a ensuite supplanté la « période » des rhéteurs pour nommer l'unité grammaticale complète.
  childExample: Une phrase commence par une majuscule et se termine par un point.
  example: Chez Proust, une seule phrase peut courir sur une page avant le point final.
  otherSenses:
    - { minLevel: 4, text: "En musique, suite de notes formant une idée mélodique complète." }
  plainEtymology: Vient d'un mot grec qui veut dire « façon de parler ».
  etymology: Par le latin phrasis, du grec φράσις, « expression », de φράζω, « faire comprendre ».
  etymons: [{ dictId: latin, headword: phrasis, meaning: diction }, { dictId: greek, headword: φράσις, meaning: expression }, { dictId: greek, headword: φράζω, meaning: faire comprendre }]
  synonyms: [énoncé]
  family: [phrasé, paraphrase, périphrase, phraséologie]
- headword: pinailler
  partOfSpeech: verb
  register: familiar
  minLevel: 4
  levels:
    1: Discuter pour un tout petit rien, comme une miette de gâteau en moins.
    2: Faire des histoires pour des détails sans importance.
    3: Critiquer ou discuter en s'attachant à des points insignifiants.
    4: Agacer par un souci d'exactitude hors de proportion avec l'enjeu.
    5: Ergoter sur des vétilles. « Chicaner » suppose volontiers la mauvaise foi ; ce verbe peut ne viser qu'un excès sincère de minutie.
    6: Contester des détails ; dans la conversation, le verbe sert à disqualifier une objection sans y répondre ou, dit de soi, à s'en excuser d'avance.
    7: Répandu seulement au XXe siècle, ce verbe de la dispute vétilleuse doit sa couleur au suffixe -ailler, fréquentatif et dépréciatif, celui de « discutailler ».
  childExample: Arrête de pinailler, ta part n'a qu'une miette de moins que la mienne !
  example: Sur un contrat d'un million, on ne va pas pinailler pour trois centimes.
  plainEtymology: C'est un mot familier assez récent, dont on ne connaît pas bien l'origine.
  etymology: Mot du XXe siècle, d'origine discutée, formé avec le suffixe péjoratif -ailler.
  synonyms: [ergoter, chicaner, chipoter]
  childSynonyms: [chipoter]
  family: [pinaillage, pinailleur]
- headword: pittoresque
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Si joli et original qu'on a envie de le dessiner, comme un vieux village fleuri.
    2: Qui attire le regard par son charme et son originalité.
    3: Qui frappe par un aspect singulier et coloré, digne d'être peint.
    4: Qui séduit par son caractère typique, au risque de réduire un lieu ou des gens à un décor.
    5: Propre à faire tableau et, par extension, haut en couleur. Le « beau » suppose l'harmonie ; lui tire son attrait de l'irrégularité.
    6: En esthétique, qualifie depuis William Gilpin le paysage rugueux et varié, fait de ruines et de rochers, qui plaît à la manière d'un tableau.
    7: Il signifiait au XVIIIe siècle « relatif à la peinture » ; les récits de voyage illustrés, puis le tourisme, l'ont appliqué aux sites qui semblent attendre leur peintre.
  childExample: Ce village pittoresque, avec ses maisons de travers, attire beaucoup de peintres.
  example: Le guide recommande ce petit port pittoresque aux façades bariolées.
  otherSenses:
    - { minLevel: 4, text: "Vivant, imagé, plein de relief, en parlant d'un langage ou d'un personnage." }
  plainEtymology: Vient d'un mot italien de la famille de « peintre ».
  etymology: De l'italien pittoresco, dérivé de pittore, « peintre », issu du latin pictor.
  etymons: [{ dictId: latin, headword: pictor, meaning: peintre }]
  synonyms: [typique, original, coloré]
  family: [pittoresquement, pictural]
- headword: placide
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui ne s'énerve jamais, comme une vache qui broute tranquillement.
    2: Qui reste doux et calme quoi qu'il arrive.
    3: D'un naturel paisible, que rien ne semble troubler.
    4: D'une tranquillité égale et bonhomme, qui peut confiner à l'inertie.
    5: Calme par tempérament. L'homme « impassible » cache ce qu'il ressent, l'homme « serein » a surmonté son trouble ; lui ne paraît pas en éprouver.
    6: Peu porté à s'émouvoir ; en élevage, se dit d'un animal de faible réactivité, qualité recherchée chez le cheval de trait.
    7: Apparenté en latin à « plaire », il disait la douceur d'une mer ou d'un dieu apaisé ; le français le réserve surtout au calme du caractère, avec une pointe d'ironie.
  childExample: Les chiots lui tirent les oreilles, mais le vieux chien reste placide.
  example: Au milieu des cris, ce géant placide continuait de bourrer sa pipe.
  plainEtymology: Vient d'un mot latin qui veut dire « doux, calme ».
  etymology: Du latin placidus, « doux, paisible », de placere, « plaire ».
  etymons: [{ dictId: latin, headword: placidus, meaning: paisible }, { dictId: latin, headword: placere, meaning: plaire }]
  synonyms: [calme, flegmatique, paisible, imperturbable]
  childSynonyms: [calme, tranquille]
  family: [placidité, placidement]
- headword: plaidoyer
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Un discours pour défendre quelqu'un ou quelque chose, par exemple les baleines.
    2: Paroles ou texte qui défendent avec force une personne ou une idée.
    3: Discours argumenté en faveur d'un accusé ou d'une cause.
    4: Défense passionnée, où l'auteur s'engage et joint l'émotion aux arguments.
    5: Discours de défense, opposé au « réquisitoire ». Les avocats disent aujourd'hui « plaidoirie » ; ce mot vit surtout au figuré, pour une cause morale ou politique.
    6: Défense publique d'une cause ; dans les organisations humanitaires, le terme traduit l'anglais advocacy et désigne l'action méthodique menée auprès des décideurs.
    7: Ancien infinitif devenu nom, comme « loisir », ce discours de défense fut un genre littéraire que les avocats publiaient, avant de quitter le prétoire pour le débat d'idées.
  childExample: Pour défendre les loups, Emma a lu un beau plaidoyer devant la classe.
  example: Le Dernier Jour d'un condamné est un vibrant plaidoyer pour l'abolition de la peine de mort.
  plainEtymology: Vient d'un vieux mot français, « plaid », qui voulait dire « procès ».
  etymology: Ancien verbe substantivé, de la famille de plaid, « procès », issu du latin placitum, « ce qui est décidé ».
  etymons: [{ dictId: latin, headword: placitum, meaning: ce qui est décidé }]
  synonyms: [défense, plaidoirie, apologie]
  childSynonyms: [défense]
  family: [plaider, plaidoirie, plaideur]
- headword: plaine
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Un grand espace tout plat, sans montagne, où l'on voit très loin.
    2: Grande étendue de terrain plat et peu élevé.
    3: Surface plane ou faiblement ondulée, de basse altitude, où les rivières coulent à fleur de sol.
    4: Pays sans relief, ouvert aux cultures et aux passages, qui évoque l'immensité ou la monotonie.
    5: Étendue plate aux vallées peu marquées ; c'est l'encaissement des cours d'eau, plus que l'altitude, qui en distingue le « plateau ».
    6: En géomorphologie, surface de faible pente, produite par l'accumulation de sédiments, comme le long du Pô, ou par l'usure prolongée d'anciens reliefs.
    7: Féminin de l'ancien adjectif « plain », conservé dans « de plain-pied », ce nom du pays plat désigna sous la Convention les députés du centre, face à la Montagne.
  childExample: Pas une seule colline en vue, la plaine s'étend jusqu'à l'horizon.
  example: Au sortir des montagnes, le fleuve serpente dans une vaste plaine alluviale.
  plainEtymology: Vient d'un mot latin qui veut dire « plat ».
  etymology: Féminin substantivé de l'ancien adjectif plain, du latin planus, « plat, uni ».
  etymons: [{ dictId: latin, headword: planus, meaning: plat }]
  family: [plain-pied, pénéplaine, aplanir]
- headword: plausible
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qu'on peut croire, comme « j'ai raté le bus », mais pas « un dragon m'a retardé ».
    2: Qui pourrait bien être vrai.
    3: Qui paraît assez vraisemblable pour être admis.
    4: Acceptable à première vue, faute d'objection, sans être pour autant prouvé.
    5: Digne d'être cru jusqu'à plus ample examen. Il dit plus que « possible », moins que « probable », et qualifie des explications plutôt que des personnes.
    6: Compatible avec le savoir acquis ; en épidémiologie, se dit d'un lien causal qu'un mécanisme biologique connu rend crédible, l'un des critères de Bradford Hill.
    7: D'abord « digne d'applaudissements », l'adjectif est passé de l'approbation du public à celle de l'esprit, pour ne plus exprimer qu'une apparence de vérité.
  childExample: Un ours aurait mangé ton cahier ? Trouve une excuse plus plausible !
  example: L'hypothèse est plausible, mais il reste à la prouver.
  plainEtymology: Vient d'un mot latin qui veut dire « qui mérite d'être applaudi ».
  etymology: Du latin plausibilis, « digne d'approbation », de plaudere, « applaudir ».
  etymons: [{ dictId: latin, headword: plausibilis, meaning: digne d'approbation }, { dictId: latin, headword: plaudere, meaning: applaudir }]
  synonyms: [vraisemblable, crédible, admissible]
  childSynonyms: [croyable]
  family: [plausibilité, applaudir]
- headword: pléonasme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Dire deux fois la même chose avec des mots différents, comme « monter en haut ».
    2: Expression où un mot répète ce qu'un autre dit déjà.
    3: Emploi de termes qui expriment la même idée dans une même construction.
    4: Redoublement du sens, fautif quand il échappe, expressif quand il insiste, comme « voir de ses yeux ».
    5: Ajout d'un mot dont le sens est déjà contenu dans un autre. La « tautologie » concerne une proposition entière, qui n'apprend rien.
    6: Surabondance d'expression ; la linguistique y voit une forme de la redondance ordinaire des langues, qui renforce les mots usés, comme jadis « hui » dans « aujourd'hui ».
    7: Ce « surplus » de mots hésite depuis l'Antiquité entre vice et figure ; Fontanier le réserve à l'insistance heureuse et nomme « périssologie » la répétition inutile.
  childExample: « Descendre en bas » est un pléonasme, car on descend toujours vers le bas.
  example: Le correcteur a signalé le pléonasme « prévoir à l'avance ».
  plainEtymology: Vient d'un mot grec qui veut dire « ce qui est en trop ».
  etymology: Par le bas latin pleonasmus, du grec πλεονασμός, « surabondance ».
  etymons: [{ dictId: latin, headword: pleonasmus, meaning: redondance }, { dictId: greek, headword: πλεονασμός, meaning: surabondance }]
  synonyms: [redondance]
  childSynonyms: [répétition]
  family: [pléonastique]
- headword: pléthore
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Bien plus qu'il n'en faut, comme vingt gâteaux pour trois invités.
    2: Quantité beaucoup trop grande de quelque chose.
    3: Abondance excessive de choses ou de personnes.
    4: Surnombre qui embarrasse et fait perdre de sa valeur à chaque élément.
    5: Excès de quantité, opposé à la « pénurie ». La « profusion » réjouit, elle encombre, bien que l'usage courant tende à effacer cette nuance.
    6: Surabondance ; dans la médecine des humeurs, c'était l'excès de sang, reconnu au teint rouge et traité par la saignée.
    7: Du trop-plein du corps, le mot est passé à celui du corps social, marchés engorgés ou professions encombrées, en gardant l'idée que l'excès est une maladie.
  childExample: Vingt gâteaux pour trois invités, il y a pléthore de desserts !
  example: Il y a pléthore de candidats, près de mille pour deux postes.
  plainEtymology: Vient d'un mot grec de la famille de « être plein ».
  etymology: Du grec πληθώρη, « plénitude, surabondance d'humeurs », de πλήθω, « être plein ».
  etymons: [{ dictId: greek, headword: πληθώρη, meaning: plénitude }, { dictId: greek, headword: πλήθω, meaning: être plein }]
  synonyms: [surabondance, excès, profusion]
  childSynonyms: [trop-plein]
  family: [pléthorique]
- headword: pléthorique
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Beaucoup trop nombreux, comme une classe de soixante élèves.
    2: Qui existe en bien trop grande quantité.
    3: Dont l'abondance ou l'effectif dépasse de loin les besoins.
    4: Si fourni qu'il en devient lourd, coûteux ou impossible à maîtriser.
    5: Surabondant ; se dit surtout d'un ensemble, personnel, offre ou bibliographie. « Copieux » exprime la satisfaction, cet adjectif l'engorgement.
    6: En excès ; dans l'ancienne clinique, qualifiait le sujet corpulent et rougeaud, que l'on croyait trop riche en sang et menacé d'apoplexie.
    7: Longtemps propre au portrait médical, l'adjectif a quitté les individus pour les collectivités trop nombreuses, et fournit un lieu commun à la critique de la bureaucratie.
  childExample: Avec soixante élèves, cette classe a un effectif pléthorique.
  example: Ce gouvernement pléthorique compte plus de cinquante ministres.
  plainEtymology: Vient de la famille de « pléthore », qui veut dire « trop grande quantité ».
  etymology: Du grec médical πληθωρικός, dérivé de πληθώρη, « plénitude ».
  etymons: [{ dictId: greek, headword: πληθωρικός, meaning: trop plein d'humeurs }, { dictId: greek, headword: πληθώρη, meaning: plénitude }]
  synonyms: [surabondant, excessif, surchargé]
  family: [pléthore]
- headword: ploutocratie
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Un pays où ceux qui ont le plus d'argent commandent à tous les autres.
    2: Système dans lequel le pouvoir appartient aux plus riches.
    3: Gouvernement exercé ou dominé par les détenteurs de la fortune.
    4: Régime où l'argent décide, parfois derrière des institutions démocratiques ; le terme est polémique.
    5: Pouvoir de la richesse et, par métonymie, classe qui l'exerce. C'est une espèce d'« oligarchie », définie par la fortune et non par la naissance.
    6: Domination politique des riches, soit de droit, par le suffrage censitaire, soit de fait, par le financement des campagnes et la possession des médias.
    7: Déjà chez Xénophon, ce nom du gouvernement des riches renaît au XIXe siècle dans la critique du capitalisme ; les propagandes fascistes le retournèrent contre les démocraties libérales.
  childExample: Sur cette île, seuls les plus riches gouvernent, c'est une ploutocratie.
  example: Quand les milliardaires achètent les élections, la démocratie dégénère en ploutocratie.
  plainEtymology: Vient de deux mots grecs qui veulent dire « richesse » et « pouvoir ».
  etymology: Du grec πλουτοκρατία, de πλοῦτος, « richesse », et κράτος, « pouvoir ».
  etymons: [{ dictId: greek, headword: πλουτοκρατία, meaning: pouvoir des riches }, { dictId: greek, headword: πλοῦτος, meaning: richesse }, { dictId: greek, headword: κράτος, meaning: pouvoir }]
  family: [ploutocrate, ploutocratique]
- headword: poème
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Un texte où les mots font comme une musique, souvent avec des rimes.
    2: Texte, souvent en vers, qui joue avec les sons et les images.
    3: Œuvre en vers ou en prose, où le rythme et les sonorités comptent autant que le sens.
    4: Composition dont la forme est si liée à ce qu'elle dit qu'on ne peut la résumer sans la perdre.
    5: Ouvrage de langage clos sur lui-même. La « poésie » est un art ou une qualité diffuse ; il en est une réalisation singulière et achevée.
    6: En poétique, texte où domine l'attention au message pour lui-même ; Jakobson y montre des équivalences de sons et de syntaxe qui organisent la suite des mots.
    7: « Chose fabriquée » en grec, il désignait à l'âge classique un long ouvrage en vers, épopée ou tragédie ; le XIXe siècle l'a voulu bref et l'a affranchi du mètre.
  childExample: Pour la fête des Mères, j'ai écrit un poème avec des rimes.
  example: « Le Pont Mirabeau » est un poème d'Apollinaire.
  plainEtymology: Vient d'un mot grec qui veut dire « chose que l'on a créée ».
  etymology: Par le latin poema, du grec ποίημα, « ouvrage », de ποιέω, « faire ».
  etymons: [{ dictId: latin, headword: poema, meaning: ouvrage en vers }, { dictId: greek, headword: ποίημα, meaning: ouvrage }, { dictId: greek, headword: ποιέω, meaning: faire }]
  synonyms: [poésie]
  family: [poète, poésie, poétique]
- headword: poète
  partOfSpeech: noun
  gender: both
  minLevel: 2
  levels:
    1: Une personne qui écrit des poésies, comme celles que tu récites à l'école.
    2: Écrivain qui joue avec les sons et les images pour faire naître des émotions.
    3: Auteur qui compose des œuvres de poésie, en vers ou en prose.
    4: Créateur qui travaille la langue pour faire voir le monde autrement, et à qui l'on prête une sensibilité singulière.
    5: Auteur de poèmes et, par extension, rêveur. Le « versificateur » ne possède que le métier ; ce titre suppose en outre une vision.
    6: Auteur de poésie ; la théorie littéraire distingue sa personne du sujet lyrique, ce « je » construit par le texte et que tout lecteur peut habiter.
    7: Fabricant selon l'étymologie, inspiré selon l'Ion de Platon, l'auteur de vers oscille entre artisan et prophète ; mage chez Hugo, il se fait voyant avec Rimbaud.
  childExample: Le poète cherche un mot qui rime avec « lune ».
  example: Baudelaire est le poète des Fleurs du mal.
  otherSenses:
    - { minLevel: 3, text: "Personne rêveuse, sensible à la beauté des choses." }
  plainEtymology: Vient d'un mot grec qui veut dire « celui qui crée ».
  etymology: Par le latin poeta, du grec ποιητής, « créateur », de ποιέω, « faire ».
  etymons: [{ dictId: latin, headword: poeta, meaning: poète }, { dictId: greek, headword: ποιητής, meaning: créateur }]
  synonyms: [chantre, barde]
  family: [poème, poésie, poétique]
  forms: [poétesse]
- headword: pôle
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Chacun des deux endroits glacés tout en haut et tout en bas du globe.
    2: Point de la Terre situé le plus au nord ou le plus au sud.
    3: Chacun des deux points où l'axe de rotation de la Terre rencontre sa surface.
    4: Extrémité de l'axe terrestre, où le jour et la nuit durent chacun six mois, et région glacée qui l'entoure.
    5: Extrémité d'un axe ; au figuré, terme d'une opposition ou centre d'attraction. Le géographique ne coïncide pas avec le magnétique, vers lequel conduit la boussole.
    6: En géodésie, point de latitude 90 degrés où convergent les méridiens ; l'axe de rotation oscillant légèrement, sa position varie de quelques mètres.
    7: Pivot du ciel chez les Grecs, il passe à l'axe de la Terre, puis à l'aimant et à la pile, d'où viennent les images d'attraction et d'opposition.
  childExample: On raconte que le père Noël habite au pôle Nord.
  example: Amundsen atteignit le pôle Sud en décembre 1911.
  otherSenses:
    - { minLevel: 3, text: "Chacune des deux extrémités d'un aimant ou des deux bornes d'une pile." }
    - { minLevel: 4, text: "Centre qui attire et regroupe des activités." }
  plainEtymology: Vient d'un mot grec qui désignait le pivot autour duquel on tourne.
  etymology: Par le latin polus, du grec πόλος, « pivot, axe du monde ».
  etymons: [{ dictId: latin, headword: polus, meaning: pôle }, { dictId: greek, headword: πόλος, meaning: pivot }]
  family: [polaire, polariser, polarité]
- headword: polémique
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Une grosse dispute avec des mots, dont on parle dans les journaux.
    2: Discussion très vive, en public, entre des gens qui ne sont pas d'accord.
    3: Débat public agressif, mené par écrit ou dans les médias.
    4: Affrontement d'opinions où l'on cherche à vaincre plus qu'à s'entendre.
    5: Guerre de plume ou de parole. La « controverse » oppose des thèses selon des règles ; elle s'en prend aussi aux personnes.
    6: En analyse du discours, échange conflictuel que Ruth Amossy caractérise par le durcissement des thèses, la division en camps et le discrédit jeté sur l'adversaire.
    7: Du grec « guerrier », le mot a qualifié la théologie de combat des querelles confessionnelles, avant que la presse n'en fasse le nom de toute dispute publique.
  childExample: La fermeture du parc déclenche une polémique, et tout le monde se dispute dans le journal.
  example: Les propos du ministre ont déclenché une vive polémique dans la presse.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 4, text: "Qui attaque vivement un adversaire ou ses idées." }
  plainEtymology: Vient d'un mot grec qui veut dire « guerre ».
  etymology: Du grec πολεμικός, « qui concerne la guerre », de πόλεμος, « guerre ».
  etymons: [{ dictId: greek, headword: πολεμικός, meaning: guerrier }, { dictId: greek, headword: πόλεμος, meaning: guerre }]
  synonyms: [controverse, querelle]
  childSynonyms: [dispute]
  family: [polémiquer, polémiste]
- headword: politesse
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Penser à dire « bonjour », « s'il te plaît » et « merci ».
    2: Façon de parler et de se conduire qui montre du respect aux autres.
    3: Ensemble des règles de savoir-vivre d'une société, et fait de les observer.
    4: Respect des formes qui rend la vie commune agréable, sans garantir la sincérité des sentiments.
    5: Observation des usages envers autrui. La « civilité » en est le minimum, la « courtoisie » y ajoute la délicatesse ; elle peut rester froide.
    6: En pragmatique, ensemble des stratégies qui ménagent la face de l'interlocuteur, décrites par Brown et Levinson, comme l'ordre déguisé en question.
    7: D'abord propreté et fini, elle nomme au XVIIe siècle le raffinement des manières et de l'esprit ; Rousseau dénonce dans ces égards un voile jeté sur les cœurs.
  childExample: Dire bonjour et merci, c'est la base de la politesse.
  example: Toute lettre officielle se termine par une formule de politesse.
  otherSenses:
    - { minLevel: 4, text: "Parole ou geste aimable dicté par les usages." }
  plainEtymology: Vient d'un mot italien de la famille de « polir », rendre lisse.
  etymology: De l'ancien italien politezza, « propreté, élégance », qui remonte au latin politus, « lisse, raffiné ».
  etymons: [{ dictId: latin, headword: politus, meaning: lisse }]
  synonyms: [courtoisie, civilité, savoir-vivre]
  childSynonyms: [bonnes manières]
  family: [poli, poliment, impoli, impolitesse]
- headword: pollen
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🐝
  levels:
    1: La poudre jaune des fleurs, qui se colle aux pattes des abeilles.
    2: Fine poudre qui passe de fleur en fleur et leur permet de former des graines.
    3: Ensemble des grains microscopiques produits par les étamines et servant à la fécondation.
    4: Poussière fécondante des plantes à graines, dispersée par le vent ou les animaux et cause fréquente d'allergies.
    5: Élément mâle de la reproduction des plantes à graines. L'abeille y trouve ses protéines, tandis que le « nectar » lui fournit le sucre.
    6: En botanique, gamétophyte mâle réduit à quelques cellules ; sa paroi très résistante se conserve dans les sédiments et permet de reconstituer les végétations passées.
    7: Nom latin de la fine farine, il a été consacré au XVIIIe siècle par la botanique de Linné pour la poussière des étamines, une fois reconnue la sexualité des plantes.
  childExample: L'abeille sort de la fleur toute couverte de pollen jaune.
  example: Allergique au pollen de bouleau, elle éternue tout le mois d'avril.
  plainEtymology: C'est un mot latin qui veut dire « farine très fine ».
  etymology: Emprunt au latin pollen, « fleur de farine, poudre fine ».
  etymons: [{ dictId: latin, headword: pollen, meaning: fleur de farine }]
  family: [polliniser, pollinisation, pollinisateur]
- headword: pollution
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🏭
  levels:
    1: Ce qui salit l'air, l'eau ou la terre, comme la fumée et les déchets.
    2: Dégâts causés à la nature par des déchets ou des produits dangereux.
    3: Dégradation d'un milieu par des substances, des bruits ou des rayonnements dus aux activités humaines.
    4: Altération de l'environnement, accidentelle ou chronique, souvent invisible, qui menace la santé et les espèces.
    5: Introduction d'agents nocifs dans un milieu ; au figuré, ce qui encombre et dénature. La « contamination » signale une présence ; ce mot implique un dommage.
    6: Atteinte au milieu que l'économie analyse comme une externalité négative, coût infligé à des tiers, que la taxe proposée par Pigou fait supporter à son auteur.
    7: Longtemps souillure morale ou profanation d'un lieu saint, elle prend au XIXe siècle, sous l'influence de l'anglais, le sens d'altération des eaux, puis de tout milieu.
  childExample: La fumée des voitures augmente la pollution de l'air.
  example: La vitesse est réduite en raison d'un pic de pollution aux particules fines.
  plainEtymology: Vient d'un mot latin qui veut dire « salissure ».
  etymology: Du latin pollutio, « souillure », de polluere, « souiller ».
  etymons: [{ dictId: latin, headword: pollutio, meaning: souillure }, { dictId: latin, headword: polluere, meaning: souiller }]
  synonyms: [contamination, souillure]
  family: [polluer, polluant, pollueur, dépolluer]
- headword: polysémie
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Quand un mot veut dire plusieurs choses, comme la feuille de l'arbre et la feuille du cahier.
    2: Le fait, pour un mot, d'avoir plusieurs sens.
    3: Propriété d'un terme qui possède plusieurs significations liées entre elles.
    4: Pluralité des sens d'un mot, que le contexte réduit d'ordinaire et dont jouent poètes et humoristes.
    5: Coexistence de sens apparentés sous une même forme ; dans l'« homonymie », des mots distincts ne se ressemblent que par accident.
    6: En sémantique lexicale, multiplicité d'acceptions reliées par métaphore ou métonymie ; on débat pour savoir si elles sont mémorisées séparément ou construites à partir d'un noyau commun.
    7: Michel Bréal nomma ainsi, à la fin du XIXe siècle, l'accumulation des sens d'un mot ; loin d'y voir un défaut, il en faisait un signe de civilisation.
  childExample: La souris est un animal et aussi un objet, voilà un exemple de polysémie.
  example: La polysémie du verbe « faire », aux dizaines de sens, met les traducteurs à l'épreuve.
  plainEtymology: Vient de deux mots grecs qui veulent dire « plusieurs » et « signe ».
  etymology: Formé sur le grec πολύσημος, « à plusieurs sens », de πολύς, « nombreux », et σῆμα, « signe ».
  etymons: [{ dictId: greek, headword: πολύς, meaning: nombreux }, { dictId: greek, headword: σῆμα, meaning: signe }]
  family: [polysémique, monosémie, sémantique]
- headword: pondérer
  partOfSpeech: verb
  minLevel: 6
  emoji: ⚖️
  levels:
    1: Donner à chaque chose le bon poids, comme faire compter double le grand contrôle.
    2: Équilibrer plusieurs éléments en donnant à chacun l'importance qu'il mérite.
    3: Équilibrer une chose par une autre, ou affecter des valeurs de coefficients selon leur importance.
    4: Corriger ce qu'un élément aurait d'excessif en tenant compte de ce qui lui fait contrepoids.
    5: Répartir les poids, dans un jugement ou un calcul. « Modérer » ne fait que diminuer ; ce verbe proportionne, et peut donc aussi renforcer.
    6: En statistique, attribuer à chaque observation un coefficient, pour calculer un indice ou redresser un échantillon qui représente mal la population.
    7: Du latin « peser », le verbe a servi à penser la balance des pouvoirs, puis le calcul des moyennes ; son participe décrit un caractère équilibré.
  childExample: Pour pondérer les notes, la maîtresse fait compter double le grand contrôle.
  example: Il faut pondérer chaque note par son coefficient avant de calculer la moyenne.
  plainEtymology: Vient d'un mot latin qui veut dire « peser ».
  etymology: Du latin ponderare, « peser, apprécier », de pondus, « poids ».
  etymons: [{ dictId: latin, headword: ponderare, meaning: peser }, { dictId: latin, headword: pondus, meaning: poids }]
  synonyms: [équilibrer, contrebalancer]
  family: [pondération, pondéré, prépondérant, impondérable]
- headword: portrait
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Un dessin ou une photo qui montre le visage de quelqu'un.
    2: Image qui représente une personne de façon qu'on la reconnaisse.
    3: Représentation d'une personne réelle par la peinture, le dessin ou la photographie.
    4: Image d'un individu qui cherche, au-delà de la ressemblance, à rendre son caractère ou son rang.
    5: Représentation d'une personne, par l'image ou par les mots. La « caricature » déforme pour révéler ; lui promet la fidélité, quitte à flatter.
    6: En histoire de l'art, genre voué à l'effigie individuelle, que la hiérarchie académique plaçait sous la peinture d'histoire et au-dessus du paysage.
    7: Participe de « portraire », dessiner, il valait pour toute image avant de se restreindre à celle d'une personne ; les salons du XVIIe siècle en firent un genre littéraire.
  childExample: Ne bouge pas la tête, je dessine ton portrait !
  example: La comtesse posa trois semaines pour son portrait en pied.
  otherSenses:
    - { minLevel: 2, text: "Description de l'apparence et du caractère de quelqu'un." }
    - { minLevel: 3, text: "« Être le portrait de quelqu'un », c'est lui ressembler beaucoup." }
  plainEtymology: Vient d'un vieux verbe, « portraire », qui voulait dire « dessiner ».
  etymology: Participe substantivé de l'ancien verbe portraire, formé sur traire, « tirer », du latin trahere.
  etymons: [{ dictId: latin, headword: trahere, meaning: tirer }]
  synonyms: [effigie, image]
  childSynonyms: [image]
  family: [portraitiste, autoportrait, trait]
- headword: positivisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: L'idée qu'on ne connaît vraiment que ce que les savants peuvent observer et vérifier.
    2: Façon de penser qui ne fait confiance qu'aux faits et à la science.
    3: Doctrine selon laquelle toute connaissance repose sur l'observation des faits et de leurs lois.
    4: Philosophie d'Auguste Comte, qui renonce au pourquoi ultime des choses et attend de la science le progrès social.
    5: Refus de dépasser les faits et leurs relations constantes. Sans rapport avec l'optimisme, il diffère aussi du « scientisme », pour qui la science répondra à tout.
    6: Doctrine qui s'en tient au donné ; en théorie juridique, avec Kelsen ou Hart, elle sépare la validité du droit en vigueur de sa valeur morale.
    7: Chez Comte, ce savoir borné aux lois succède aux états théologique et métaphysique ; le cercle de Vienne le reformule en faisant de la vérifiabilité le critère du sens.
  childExample: Selon le positivisme, il faut s'appuyer seulement sur des faits vérifiés.
  example: La devise du Brésil, « Ordre et progrès », vient du positivisme d'Auguste Comte.
  plainEtymology: Vient de « positif », au sens de « certain, appuyé sur des faits ».
  etymology: Dérivé de positif, du latin positivus, « posé, établi », de ponere, « poser ».
  etymons: [{ dictId: latin, headword: positivus, meaning: établi }, { dictId: latin, headword: ponere, meaning: poser }]
  family: [positiviste, positif]
- headword: postulat
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Une idée qu'on accepte au départ sans preuve, comme quand on dit « on dirait que… » pour jouer.
    2: Idée que l'on admet sans la prouver pour pouvoir raisonner.
    3: Principe non démontré que l'on prend pour base d'un raisonnement.
    4: Affirmation de départ, parfois implicite, dont dépend tout le reste et qu'on pourrait refuser.
    5: Proposition qu'on demande d'accorder. L'« axiome » passait pour évident, l'« hypothèse » attend sa vérification ; lui se justifie par ce qu'il permet de construire.
    6: Énoncé admis sans démonstration ; Kant nomme ainsi la liberté, l'immortalité de l'âme et l'existence de Dieu, que la raison pratique exige sans pouvoir les prouver.
    7: Ce sont les « demandes » d'Euclide, distinctes de ses notions communes ; l'axiomatique moderne, renonçant à l'évidence, a confondu ces deux sortes de propositions premières.
  childExample: Le détective part d'un postulat qu'il ne peut pas prouver, le voleur habite le village.
  example: Nul n'a pu démontrer le cinquième postulat d'Euclide à partir des quatre autres.
  plainEtymology: Vient d'un mot latin qui veut dire « demande ».
  etymology: Du latin postulatum, « demande », de postulare, « demander ».
  etymons: [{ dictId: latin, headword: postulatum, meaning: demande }, { dictId: latin, headword: postulare, meaning: demander }]
  synonyms: [axiome, présupposé, principe]
  family: [postuler, postulant]
- headword: postuler
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Dire « je voudrais ce travail » en envoyant une lettre pour être choisi.
    2: Se proposer pour obtenir un emploi.
    3: Présenter sa candidature à un poste ou à une fonction.
    4: Solliciter officiellement une place, en acceptant d'être comparé à d'autres.
    5: Demander un emploi ; en logique, demander qu'on admette un principe. « Briguer » ajoute l'ambition, et la construction directe recule devant « à » ou « pour ».
    6: Former une demande, d'ordinaire d'emploi ; en procédure civile, se dit de l'avocat qui représente une partie et accomplit pour elle les actes de l'instance.
    7: Le latin « demander » a donné trois emplois, devant le juge, l'employeur et l'interlocuteur ; dans chacun, on sollicite ce qu'on ne peut s'accorder soi-même.
  childExample: Le zoo cherche un soigneur et ma grande sœur va postuler.
  example: Pour postuler à cet emploi, envoyez un CV et une lettre de motivation.
  otherSenses:
    - { minLevel: 5, text: "Poser une proposition comme point de départ, sans la démontrer." }
  plainEtymology: Vient d'un mot latin qui veut dire « demander ».
  etymology: Du latin postulare, « demander, réclamer ».
  etymons: [{ dictId: latin, headword: postulare, meaning: demander }]
  synonyms: [candidater, solliciter, briguer]
  childSynonyms: [demander]
  family: [postulant, postulat, postulation]
- headword: potasser
  partOfSpeech: verb
  register: familiar
  minLevel: 4
  emoji: 📚
  levels:
    1: Rester longtemps le nez dans ses livres pour bien savoir sa leçon.
    2: Étudier une leçon avec beaucoup d'efforts.
    3: Travailler une matière avec acharnement, surtout en vue d'un examen.
    4: S'appliquer à assimiler un sujet dans les livres, avec plus de ténacité que de plaisir.
    5: Étudier à fond un cours ou un dossier. « Bachoter » ne vise que l'épreuve, « réviser » suppose un premier apprentissage ; ce verbe dit le labeur.
    6: Étudier d'arrache-pied ; les lexicologues le rangent, avec « bûcher » et « piocher », dans l'argot scolaire passé à la langue familière commune.
    7: Né dans l'argot des écoles au XIXe siècle, ce verbe de l'étude acharnée a été rattaché tour à tour à « pot », à « potasse » et à « potache », sans preuve décisive.
  childExample: Mon frère s'enferme pour potasser ses leçons avant le contrôle.
  example: Elle a passé l'été à potasser son manuel de droit civil.
  plainEtymology: C'est un ancien mot d'écoliers, dont l'origine n'est pas sûre.
  etymology: Mot de l'argot scolaire du XIXe siècle, d'origine discutée.
  synonyms: [bûcher, étudier, piocher]
  childSynonyms: [étudier, réviser]
- headword: poumon
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🫁
  levels:
    1: Dans ta poitrine, chacune des deux parties qui se gonflent d'air quand tu respires.
    2: Chacun des deux organes de la poitrine qui servent à respirer.
    3: Organe du thorax où le sang se charge d'oxygène et rejette le dioxyde de carbone.
    4: Organe spongieux et élastique de la respiration, d'où viennent aussi le souffle et la force de la voix.
    5: Organe de la respiration aérienne, comme la « branchie » l'est dans l'eau ; au figuré, ce qui aère ou fait vivre une ville.
    6: En anatomie, viscère enveloppé par la plèvre, à trois lobes à droite et deux à gauche, dont les alvéoles assurent les échanges gazeux.
    7: La médecine antique voyait dans cet organe un soufflet destiné à rafraîchir le cœur ; Malpighi y découvrit les capillaires, et Lavoisier assimila la respiration à une combustion.
  childExample: Quand j'inspire, chaque poumon se remplit d'air.
  example: Le tabac est la première cause de cancer du poumon.
  otherSenses:
    - { minLevel: 4, text: "Espace vert ou centre d'activité qui fait vivre une ville, une région." }
  plainEtymology: Vient du mot latin « pulmo », qui avait le même sens.
  etymology: Du latin pulmo, de même sens, par l'ancien français pulmun.
  etymons: [{ dictId: latin, headword: pulmo, meaning: poumon }]
  family: [pulmonaire, époumoner]
- headword: pragmatique
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui cherche ce qui marche, comme réparer la cabane avec une ficelle au lieu de discuter.
    2: Qui préfère les solutions pratiques aux grandes idées.
    3: Qui se règle sur les faits et vise l'efficacité.
    4: Qui juge une action à ses résultats et s'adapte aux circonstances, quitte à transiger sur les principes.
    5: Tourné vers la réussite pratique. Il s'oppose à « dogmatique » et se distingue d'« opportuniste », qui suppose la recherche d'un intérêt personnel.
    6: Relatif à l'action ; en philosophie, qualifie la maxime de Peirce, selon laquelle le sens d'une idée réside dans ses effets pratiques concevables.
    7: « Relatif aux affaires », il a qualifié l'histoire selon Polybe et certains édits, comme celui de Bourges en 1438, avant que le pragmatisme ne l'oriente vers l'efficacité.
  childExample: Pragmatique, Lila répare la cabane avec une ficelle pendant que les autres discutent.
  example: Plus pragmatique qu'idéologue, la maire retient les solutions qui fonctionnent.
  otherSenses:
    - { partOfSpeech: noun, gender: feminine, minLevel: 6, text: "Branche de la linguistique qui étudie l'usage du langage en situation." }
  plainEtymology: Vient d'un mot grec qui veut dire « action, affaire ».
  etymology: Par le latin pragmaticus, du grec πραγματικός, de πρᾶγμα, « action, affaire ».
  etymons: [{ dictId: latin, headword: pragmaticus, meaning: relatif aux affaires }, { dictId: greek, headword: πρᾶγμα, meaning: affaire }]
  synonyms: [pratique, réaliste, concret]
  family: [pragmatisme, pragmatiste, pragmatiquement]
- headword: praxis
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Agir pour de vrai afin de changer les choses, comme nettoyer la plage au lieu d'en parler.
    2: Action par laquelle on met ses idées en œuvre pour changer le monde.
    3: Activité humaine orientée vers un résultat, par opposition à la pure théorie.
    4: Action réfléchie qui transforme à la fois la société et ceux qui l'accomplissent.
    5: Activité où pensée et action se corrigent mutuellement ; la simple « pratique » peut n'être qu'une routine ou l'application d'un savoir déjà fait.
    6: Dans le marxisme, activité sociale et matérielle par laquelle les hommes produisent leur monde ; les Thèses sur Feuerbach en font l'épreuve de la vérité.
    7: Aristote nommait ainsi l'action qui a sa fin en elle-même, par opposition à la production ; Marx y inclut le travail, effaçant une distinction qu'Hannah Arendt voudra rétablir.
  childExample: Pour ce philosophe, les idées ne suffisent pas, il faut la praxis, c'est-à-dire l'action.
  example: Gramsci appelait le marxisme la philosophie de la praxis.
  plainEtymology: C'est un mot grec qui veut dire « action ».
  etymology: Emprunt, par l'allemand, au grec πρᾶξις, « action », de πράσσω, « agir ».
  etymons: [{ dictId: greek, headword: πρᾶξις, meaning: action }, { dictId: greek, headword: πράσσω, meaning: agir }]
  synonyms: [action, pratique]
  family: [pratique, praxéologie, apraxie]
