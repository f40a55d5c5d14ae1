- headword: solliciter
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Demander très poliment, comme quand on écrit au maire pour le rencontrer.
    2: Demander quelque chose avec respect à une personne importante.
    3: Chercher à obtenir une faveur ou un emploi en s'adressant, dans les formes, à qui peut l'accorder.
    4: Demander avec déférence, en reconnaissant que l'autre reste libre de refuser.
    5: Prier d'accorder quelque chose et, par extension, faire appel à quelqu'un. La démarche reste digne, à la différence de « quémander ».
    6: Faire appel à une personne ou à une ressource ; en philologie, le verbe dénonce l'interprète qui presse un texte pour en obtenir le sens qu'il souhaite.
    7: Ébranler tout entier, selon le latin, qui a aussi donné « soucier » ; l'usage de visiter ses juges pour les presser a conduit au sens de requête respectueuse.
  childExample: Notre classe écrit au maire pour solliciter un rendez-vous.
  example: J'ai l'honneur de solliciter de votre bienveillance un délai supplémentaire.
  otherSenses:
    - { minLevel: 4, text: "Attirer l'attention, ou faire travailler un muscle, une faculté." }
  plainEtymology: Vient d'un verbe latin qui veut dire « remuer, inquiéter ».
  etymology: Du latin sollicitare, « agiter fortement, inquiéter, presser ».
  etymons: [{ dictId: latin, headword: sollicitare, meaning: agiter fortement }]
  synonyms: [demander, requérir]
  family: [sollicitation, solliciteur, sollicitude]
- headword: sollicitude
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Les petits soins de quelqu'un qui veille sur toi quand tu es malade.
    2: Attention pleine de gentillesse que l'on porte à quelqu'un.
    3: Soin attentif et affectueux dont on entoure une personne.
    4: Attention inquiète pour le bien d'autrui, qui devance ses besoins au risque de peser.
    5: Souci actif et constant de quelqu'un. Elle se traduit en soins, quand la « bienveillance » peut rester une simple disposition.
    6: En éthique, souci de l'autre vulnérable ; Ricœur en fait le moment du vivre avec et pour autrui, et le mot sert souvent à traduire l'anglais care.
    7: Inquiétude et tourment en latin, elle s'est tournée vers autrui pour devenir soin affectueux ; Philaminte, dans Les Femmes savantes, trouvait déjà le mot vieilli.
  childExample: L'infirmière veille sur le petit malade avec sollicitude.
  example: Elle entourait son vieux père d'une sollicitude de tous les instants.
  plainEtymology: Vient d'un mot latin qui veut dire « souci ».
  etymology: Du latin sollicitudo, « inquiétude, souci ».
  etymons: [{ dictId: latin, headword: sollicitudo, meaning: inquiétude }]
  synonyms: [attention, prévenance, soin]
  family: [solliciter, souci]
- headword: solstice
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Le jour le plus long de l'année, en été, ou le plus court, en hiver.
    2: Moment de l'année, en juin et en décembre, où le jour est le plus long ou le plus court.
    3: Chacune des deux dates où le Soleil est le plus éloigné du plan de l'équateur.
    4: Point extrême de la course annuelle du Soleil, qui ouvre l'été ou l'hiver et que célèbrent de nombreuses fêtes.
    5: Époque où l'écart entre le jour et la nuit est le plus grand, par opposition à l'« équinoxe », où leurs durées s'égalent.
    6: En astronomie, instant où la déclinaison du Soleil atteint un extrême, environ 23,4 degrés nord ou sud, du fait de l'inclinaison de l'axe terrestre.
    7: Le latin décrit un arrêt du Soleil, dont la hauteur à midi semble stationnaire avant de s'inverser ; il le disait surtout de l'été, nommant bruma le jour le plus court.
  childExample: Le solstice d'été est le jour le plus long de l'année.
  example: Passé le solstice d'hiver, les jours commencent à rallonger.
  plainEtymology: Vient d'un mot latin qui veut dire « arrêt du soleil ».
  etymology: Du latin solstitium, de sol, « soleil », et sistere, « s'arrêter ».
  etymons: [{ dictId: latin, headword: solstitium, meaning: solstice }, { dictId: latin, headword: sol, meaning: soleil }, { dictId: latin, headword: sistere, meaning: s'arrêter }]
  family: [solsticial, soleil]
- headword: sombre
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Où il y a très peu de lumière, comme dans une cave.
    2: Qui est mal éclairé, où l'on voit à peine.
    3: Qui reçoit ou renvoie peu de lumière.
    4: Pauvre en clarté, d'une façon qui attriste ou inquiète.
    5: Peu éclairé et, au figuré, triste ou menaçant. Ses emplois imagés touchent l'humeur, tandis que ceux d'« obscur » touchent la compréhension.
    6: En peinture, qualifie une valeur proche du noir, quelle que soit la teinte ; le caravagisme en couvre ses fonds pour faire jaillir les figures.
    7: Rattaché au nom latin de l'ombre, l'adjectif du manque de lumière désignait dans la poésie classique le séjour des morts, avant de peindre le héros romantique.
  childExample: La cave est si sombre qu'il faut une lampe de poche.
  example: Éclairé par une seule lucarne, le logement reste sombre même à midi.
  otherSenses:
    - { minLevel: 1, text: "Foncé, proche du noir, en parlant d'une couleur." }
    - { minLevel: 3, text: "Triste ou inquiétant, en parlant d'un air, d'une pensée, de l'avenir." }
  plainEtymology: Vient sans doute d'un mot latin qui veut dire « ombre ».
  etymology: Probablement tiré d'un ancien verbe issu du bas latin subumbrare, « couvrir d'ombre », de umbra, « ombre ».
  etymons: [{ dictId: latin, headword: umbra, meaning: ombre }]
  synonyms: [obscur, ténébreux, noir]
  family: [assombrir, sombrement, assombrissement]
- headword: sombrer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Couler au fond de la mer, comme un bateau percé.
    2: S'enfoncer dans l'eau et disparaître, en parlant d'un bateau.
    3: Cesser de flotter et être englouti, pour un navire.
    4: Disparaître sous les flots, dans un désastre sans retour.
    5: Être englouti et, au figuré, se perdre dans la folie ou l'oubli. Plus dramatique que « couler » ; « chavirer » dit seulement que le bateau se retourne.
    6: En termes de marine, aller par le fond lorsque l'eau embarquée a épuisé la réserve de flottabilité du bâtiment.
    7: Dit d'abord du vaisseau renversé sous voiles, ce verbe de l'engloutissement est étranger à l'adjectif « sombre », dont le voisinage colore pourtant ses emplois figurés.
  childExample: Percé par un rocher, le navire va sombrer au fond de la mer.
  example: Le Titanic mit moins de trois heures à sombrer.
  otherSenses:
    - { minLevel: 4, text: "Se laisser entièrement gagner par le sommeil, le désespoir ou la folie." }
  plainEtymology: Vient d'un verbe espagnol ou portugais qui veut dire « chavirer ».
  etymology: Forme abrégée d'un ancien verbe pris à l'espagnol zozobrar ou au portugais soçobrar, « chavirer ».
  synonyms: [couler, faire naufrage]
- headword: sommet
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🏔️
  levels:
    1: L'endroit tout en haut d'une montagne.
    2: Partie la plus haute d'une montagne, d'un arbre ou d'une tour.
    3: Point le plus élevé d'un relief ou d'un objet vertical.
    4: Point culminant, terme d'une ascension et symbole de la réussite.
    5: Partie supérieure d'une chose et, au figuré, degré suprême. Convient à toute forme, tandis que « cime » évoque une pointe élancée et « faîte » un toit.
    6: En topographie, point plus élevé que tout son voisinage, caractérisé par son altitude et par sa proéminence au-dessus du col qui le relie à plus haut que lui.
    7: Diminutif de l'ancien français som, le point le plus haut, il doit à l'anglais de la guerre froide son emploi pour les rencontres de chefs d'État.
  childExample: Les alpinistes plantent un drapeau au sommet de la montagne.
  example: Hillary et Tenzing atteignirent le sommet de l'Everest en 1953.
  otherSenses:
    - { minLevel: 2, text: "En géométrie, point où se rencontrent deux côtés d'une figure." }
    - { minLevel: 3, text: "Degré le plus haut de la gloire, d'un art." }
    - { minLevel: 4, text: "Rencontre entre chefs d'État ou de gouvernement." }
  plainEtymology: Vient d'un mot latin qui veut dire « le plus haut ».
  etymology: Diminutif de l'ancien français som, du latin summum, neutre de summus, « le plus haut ».
  etymons: [{ dictId: latin, headword: summus, meaning: le plus haut }]
  synonyms: [cime, faîte, haut]
  family: [sommité, sommital, summum]
- headword: somptueux
  partOfSpeech: adjective
  minLevel: 3
  forms: [somptueuse]
  levels:
    1: Très beau et très cher, comme un palais couvert d'or.
    2: D'une beauté et d'une richesse qui impressionnent.
    3: Dont la magnificence suppose de grandes dépenses.
    4: D'un luxe éclatant, fait pour éblouir et manifester la puissance.
    5: Magnifique et coûteux ; par extension, d'une beauté opulente. Il admire, alors que « dispendieux » ne retient que la dépense.
    6: D'une richesse éclatante ; l'historien le distingue de « somptuaire », qui qualifie les lois destinées précisément à restreindre un tel luxe.
    7: Coûteux ou dépensier en latin, avec une nuance de blâme, le mot a glissé du prix à l'éclat, jusqu'à se dire d'un couchant qui ne coûte rien.
  childExample: Le sultan vit dans un palais somptueux, couvert d'or et de marbre.
  example: Fouquet dépensa une fortune pour offrir au roi un festin somptueux.
  plainEtymology: Vient d'un mot latin qui veut dire « qui coûte cher ».
  etymology: Du latin sumptuosus, « coûteux », de sumptus, « dépense ».
  etymons: [{ dictId: latin, headword: sumptuosus, meaning: coûteux }, { dictId: latin, headword: sumptus, meaning: dépense }]
  synonyms: [fastueux, luxueux, magnifique]
  family: [somptuosité, somptueusement, somptuaire]
- headword: songer
  partOfSpeech: verb
  minLevel: 3
  emoji: 💭
  levels:
    1: Penser tranquillement à quelque chose, comme à tes prochaines vacances.
    2: Avoir une chose ou une personne présente à l'esprit.
    3: Porter sa pensée sur quelque chose, s'en souvenir ou l'envisager.
    4: Penser d'une manière libre et un peu rêveuse, sans encore rien décider.
    5: Laisser sa pensée s'arrêter sur un objet ou un projet. Moins méthodique que « réfléchir », plus proche du réel que « rêver ».
    6: Penser à ; dans le récit, verbe d'incise qui ouvre l'accès à la vie intérieure d'un personnage et signale la focalisation interne.
    7: Il signifiait voir en dormant, et s'est déplacé vers la pensée éveillée, tandis que « rêver », autrefois délirer, prenait sa place dans le sommeil.
  childExample: Il se fait tard, il faut songer à rentrer.
  example: Le regard perdu, elle se prit à songer aux étés de son enfance.
  otherSenses:
    - { minLevel: 4, register: formal, text: "S'abandonner à la rêverie." }
  plainEtymology: Vient d'un verbe latin qui veut dire « rêver ».
  etymology: Du latin somniare, « rêver », de somnium, « rêve ».
  etymons: [{ dictId: latin, headword: somniare, meaning: rêver }, { dictId: latin, headword: somnium, meaning: rêve }]
  synonyms: [penser, réfléchir, envisager]
  family: [songe, songeur, songerie]
- headword: sonnet
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Petit poème de quatorze lignes qui riment.
    2: Poème de quatorze vers, rangés en quatre groupes.
    3: Poème à forme fixe composé de deux quatrains suivis de deux tercets.
    4: Poème de quatorze vers dont la brièveté et les contraintes concentrent l'effet, souvent jusqu'à une chute finale.
    5: Forme fixe de quatorze vers, articulée par un tournant entre quatrains et tercets. Il progresse sans refrain, contrairement à la « ballade » et au « rondeau ».
    6: En métrique française, pièce formée de deux quatrains sur deux rimes embrassées et d'un sizain ; le modèle shakespearien préfère trois quatrains et un distique.
    7: Né à la cour de Sicile au XIIIe siècle et consacré par Pétrarque, ce poème de quatorze vers gagne la France avec Marot, s'éclipse aux Lumières et renaît au XIXe siècle.
  childExample: Ce poème a quatorze vers, c'est un sonnet.
  example: Le Dormeur du val est un sonnet dont le second tercet révèle la mort du soldat.
  plainEtymology: Vient d'un mot italien qui voulait dire « petite chanson ».
  etymology: De l'italien sonetto, pris à l'ancien occitan sonet, « chanson », qui remonte au latin sonus, « son ».
  etymons: [{ dictId: latin, headword: sonus, meaning: son }]
  family: [son, sonnettiste]
- headword: sophisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Idée qui a l'air logique mais trompe, comme « le chat dort, je dors, donc je suis un chat ».
    2: Raisonnement qui semble juste alors qu'il est faux.
    3: Argument faux présenté sous une apparence de rigueur logique.
    4: Raisonnement truqué, conçu pour embarrasser un adversaire ou abuser un auditoire.
    5: Argument invalide qui imite une preuve. Il suppose l'intention de tromper, absente du « paralogisme », commis de bonne foi.
    6: En logique, inférence qui paraît concluante sans l'être ; Aristote sépare celles qui exploitent le langage, comme l'équivoque, des autres, comme la pétition de principe.
    7: Invention habile en grec, le mot doit à la polémique de Platon son sens d'argument captieux ; les logiciens médiévaux en firent le nom d'un exercice sur des énoncés déroutants.
  childExample: Dire « les poules ont deux pattes, donc je suis une poule », c'est un sophisme.
  example: Conclure qu'un cheval bon marché est cher parce qu'il est rare, voilà un sophisme célèbre.
  plainEtymology: Vient d'un mot grec qui veut dire « invention habile ».
  etymology: Du latin sophisma, pris au grec σόφισμα, « habileté, artifice », de σοφός, « habile, savant ».
  etymons: [{ dictId: latin, headword: sophisma, meaning: sophisme }, { dictId: greek, headword: σόφισμα, meaning: artifice }, { dictId: greek, headword: σοφός, meaning: habile }]
  synonyms: [paralogisme, argutie]
  family: [sophiste, sophistique, sophistiqué]
- headword: sotériologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Ce qu'une religion raconte sur la façon d'être sauvé, par exemple d'aller au paradis.
    2: Partie d'une religion qui explique comment être délivré du mal et de la mort.
    3: Doctrine religieuse qui traite du salut des êtres humains.
    4: Enseignement qui précise de quoi l'homme doit être sauvé, par qui et par quelles voies.
    5: Théorie du salut et de ses moyens. Elle se distingue de l'« eschatologie », qui décrit les fins dernières de l'homme et du monde.
    6: En théologie chrétienne, traité de l'œuvre rédemptrice du Christ, pensée comme divinisation par les Pères grecs, satisfaction par Anselme, justification par Luther.
    7: Forgé par la théologie universitaire moderne pour la doctrine du salut chrétien, le terme est devenu une catégorie comparative, appliquée à la gnose comme à la délivrance bouddhique.
  childExample: La sotériologie explique comment, pour les croyants, on peut être sauvé.
  example: La sotériologie de Luther fait dépendre le salut de la seule grâce, reçue par la foi.
  plainEtymology: Formé de deux mots grecs qui veulent dire « salut » et « étude ».
  etymology: Du grec σωτηρία, « salut », et λόγος, « discours ».
  etymons: [{ dictId: greek, headword: σωτηρία, meaning: salut }, { dictId: greek, headword: λόγος, meaning: discours }]
  family: [sotériologique]
- headword: soulagement
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Ce que tu sens quand tu dis « ouf ! » parce que ta peur est finie.
    2: Bien-être que l'on ressent quand une douleur ou un souci s'en va.
    3: Diminution ou disparition d'une souffrance physique ou morale.
    4: Détente éprouvée quand cesse une peine ou une crainte, comme si l'on déposait un fardeau.
    5: Allègement d'un mal. Il tient au recul de la souffrance ou de sa cause, alors que la « consolation » aide à porter une perte qui demeure.
    6: En psychologie, émotion agréable qui suit la fin d'une menace ; elle renforce les conduites d'évitement et contribue ainsi à entretenir les phobies.
    7: Fait d'ôter un poids, le mot s'est dit de l'aide aux pauvres et de la baisse des impôts autant que de l'apaisement intime qui domine aujourd'hui.
  childExample: Ouf, quel soulagement, on a retrouvé mon chat !
  example: En apprenant que l'opération avait réussi, elle poussa un soupir de soulagement.
  plainEtymology: Vient d'un verbe latin qui veut dire « soulever, rendre plus léger ».
  etymology: Dérivé de soulager, issu d'une forme populaire du latin sublevare, « soulever, alléger ».
  etymons: [{ dictId: latin, headword: sublevare, meaning: alléger }]
  synonyms: [apaisement, délivrance]
  family: [soulager, soulagé]
- headword: soupçon
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: L'idée, sans preuve, que c'est peut-être ton frère qui a mangé tes bonbons.
    2: Impression que quelqu'un est coupable, sans qu'on puisse le prouver.
    3: Opinion défavorable fondée sur des indices, mais non sur des preuves.
    4: Doute qui prête à autrui une faute et suffit à empoisonner la confiance.
    5: Conjecture qui attribue à quelqu'un un acte blâmable. Il vise un fait précis, quand la « méfiance » est une attitude générale.
    6: Présomption d'une réalité cachée ; Ricœur en fait le principe d'une herméneutique dont Marx, Nietzsche et Freud sont les maîtres, et qui tient la conscience pour trompeuse.
    7: Issu d'un verbe latin signifiant regarder par-dessous, ce nom de la conjecture défiante fut longtemps féminin ; la minceur de l'indice lui a donné le sens de quantité infime.
  childExample: Qui a pris mon goûter ? J'ai un soupçon, mais pas de preuve.
  example: D'une probité reconnue, ce magistrat est au-dessus de tout soupçon.
  otherSenses:
    - { minLevel: 3, text: "Très petite quantité de quelque chose." }
  plainEtymology: Vient d'un verbe latin qui veut dire « regarder par en dessous ».
  etymology: Du latin suspectio, de suspicere, « regarder de bas en haut, suspecter ».
  etymons: [{ dictId: latin, headword: suspectio, meaning: soupçon }, { dictId: latin, headword: suspicere, meaning: suspecter }]
  synonyms: [suspicion, doute, présomption]
  family: [soupçonner, soupçonneux, insoupçonnable]
- headword: soupçonner
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Penser que le chien a volé le jambon, sans l'avoir vu faire.
    2: Croire quelqu'un coupable sans en être sûr.
    3: Attribuer une faute à quelqu'un d'après de simples indices.
    4: Tenir quelqu'un pour un coupable possible, souvent en secret et au risque d'être injuste.
    5: Présumer une faute et, par extension, pressentir un fait. Reste une pensée, tandis qu'« accuser » est une parole qui engage.
    6: En procédure pénale, avoir des raisons plausibles de penser qu'une personne a commis une infraction, ce qui ne lui retire pas la présomption d'innocence.
    7: Verbe de la conjecture défavorable, de formation populaire, il a développé un sens neutre d'entrevoir, que son parent savant « suspecter » ne partage guère.
  childExample: Tes moustaches de chocolat me font te soupçonner d'avoir fini le gâteau.
  example: Sans preuve encore, la police commence à soupçonner le comptable.
  otherSenses:
    - { minLevel: 3, text: "Deviner, pressentir l'existence de quelque chose." }
  plainEtymology: Vient du mot « soupçon ».
  etymology: Dérivé de soupçon, qui remonte au latin suspicere, « regarder de bas en haut, suspecter ».
  etymons: [{ dictId: latin, headword: suspicere, meaning: suspecter }]
  synonyms: [suspecter]
  family: [soupçon, soupçonneux, insoupçonné]
- headword: souple
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🤸
  levels:
    1: Qui se plie facilement sans casser, comme un roseau ou une gymnaste.
    2: Qui peut se courber sans effort et sans s'abîmer.
    3: Qui se plie et se meut aisément, sans raideur.
    4: Qui cède sans rompre, avec une aisance qui tient de la grâce.
    5: Facile à plier et, au figuré, prompt à s'adapter. Garde du ressort, contrairement à ce qui est « mou ».
    6: Qui se prête au changement ; en droit, se dit d'une constitution révisable par une loi ordinaire, et de normes qui orientent sans contraindre.
    7: Du latin désignant le suppliant qui ploie le genou, il a d'abord signifié humble ; la flexibilité physique, devenue une qualité, a presque effacé cette idée de soumission.
  childExample: Lila est si souple qu'elle fait le grand écart.
  example: L'osier est assez souple pour être tressé sans se rompre.
  otherSenses:
    - { minLevel: 3, text: "Qui s'adapte facilement aux personnes ou aux circonstances." }
  plainEtymology: Vient d'un mot latin qui désignait celui qui plie les genoux pour supplier.
  etymology: Du latin supplex, « qui plie les genoux, suppliant ».
  etymons: [{ dictId: latin, headword: supplex, meaning: suppliant }]
  synonyms: [flexible, élastique, agile]
  family: [souplesse, assouplir, assouplissement]
- headword: sourdre
  partOfSpeech: verb
  register: formal
  minLevel: 7
  levels:
    1: Sortir doucement de la terre, comme l'eau d'une source.
    2: Sortir du sol, en parlant de l'eau.
    3: Venir à la surface, pour une eau souterraine ; au figuré, naître peu à peu.
    4: Monter lentement des profondeurs, à la manière d'une eau ou d'une émotion longtemps contenue.
    5: Sortir de terre et, par image, commencer à se manifester. Le mouvement est discret et continu, à l'opposé de « jaillir ».
    6: Émerger du sol. Les grammaires le rangent parmi les verbes défectifs, car il ne vit guère qu'à l'infinitif et aux troisièmes personnes du présent et de l'imparfait.
    7: Doublet populaire de « surgir », il s'est restreint à l'eau qui sort de terre ; son ancien participe a donné « source », et le voisinage de « sourd » lui prête sa discrétion.
  childExample: On voit un filet d'eau sourdre de la terre, entre deux pierres.
  example: Au pied de la falaise, on voit sourdre lentement une eau venue des profondeurs.
  plainEtymology: Vient d'un verbe latin qui veut dire « se lever ».
  etymology: Du latin surgere, « se lever, s'élever ».
  etymons: [{ dictId: latin, headword: surgere, meaning: se lever }]
  synonyms: [suinter, filtrer, émerger]
  childSynonyms: [sortir]
  family: [source, surgir, ressource]
- headword: sournois
  partOfSpeech: adjective
  minLevel: 3
  forms: [sournoise]
  levels:
    1: Qui fait ses méchancetés en cachette, comme pincer quelqu'un en gardant un air sage.
    2: Qui cache ses mauvaises intentions.
    3: Qui dissimule ses sentiments dans le dessein de nuire.
    4: Qui agit par en dessous, avec une malveillance d'autant plus redoutable qu'elle ne se déclare pas.
    5: Dissimulé et malveillant. Il se contente de cacher son jeu, quand l'« hypocrite » affiche des vertus qu'il n'a pas.
    6: Qui nuit sans se montrer ; appliqué à une maladie, il personnifie ce que la clinique appelle un début insidieux, aux signes tardifs.
    7: Sans doute parent d'un mot occitan signifiant sombre, l'adjectif a peint l'humeur renfermée avant la dissimulation malveillante, comme si se taire annonçait la traîtrise.
  childExample: Ce garçon sournois sourit devant toi et te fait des croche-pieds par-derrière.
  example: Trop sournois pour attaquer en face, il manœuvrait dans le dos de ses collègues.
  plainEtymology: Vient sans doute d'un vieux mot du Midi qui veut dire « sombre ».
  etymology: Probablement formé sur l'ancien occitan sorn, « sombre, obscur ».
  synonyms: [fourbe, dissimulé, hypocrite, perfide]
  family: [sournoisement, sournoiserie]
- headword: souveraineté
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Le droit de décider sans aucun chef au-dessus de soi, comme un pays qui fait ses lois.
    2: Pouvoir le plus haut dans un pays, qui n'obéit à aucun autre.
    3: Autorité suprême exercée sur un territoire par un roi, un peuple ou un État.
    4: Droit de décider en dernier ressort, qui fonde l'autorité au-dedans et l'indépendance au-dehors.
    5: Puissance qui ne relève d'aucune autre. Elle ne se tient que d'elle-même, alors que l'« autonomie » s'exerce dans un cadre concédé.
    6: En droit constitutionnel, pouvoir suprême et originaire ; la Constitution de 1958 l'attribue au peuple, qui l'exerce par ses représentants et par le référendum.
    7: Supériorité relative dans l'ordre féodal, elle devient chez Bodin, en 1576, la puissance absolue et perpétuelle de l'État, que Rousseau transfère au peuple en la déclarant inaliénable.
  childExample: Dans une démocratie, la souveraineté appartient au peuple, qui décide en votant.
  example: En devenant indépendant, le pays a recouvré sa pleine souveraineté sur son territoire.
  plainEtymology: Vient de « souverain », celui qui est au-dessus des autres.
  etymology: Dérivé de souverain, qui remonte au latin super, « au-dessus ».
  etymons: [{ dictId: latin, headword: super, meaning: au-dessus }]
  synonyms: [autorité, suprématie, indépendance]
  childSynonyms: [pouvoir]
  family: [souverain, souverainement, souverainisme]
- headword: spécieux
  partOfSpeech: adjective
  register: formal
  minLevel: 6
  forms: [spécieuse]
  levels:
    1: Qui a l'air vrai mais trompe, comme une belle excuse inventée.
    2: Qui paraît juste, mais ne l'est pas quand on y réfléchit.
    3: Qui n'a qu'une apparence de vérité et peut induire en erreur.
    4: Se dit d'un argument séduisant dont l'habileté masque la faiblesse.
    5: Qui trompe par de beaux dehors. Insiste sur l'attrait de l'apparence, quand « captieux » dénonce un piège et « fallacieux » un mensonge.
    6: Dans l'analyse de l'argumentation, qualifie un raisonnement persuasif mais non valide, dont la force tient à sa ressemblance avec une inférence correcte.
    7: De bel aspect, disait le latin, et la langue classique l'emploie encore pour ce qui est plausible ; la défiance envers les apparences l'a fixé au sens de trompeur.
  childExample: Le renard tient un discours spécieux, qui semble vrai mais ne l'est pas.
  example: Séduisant au premier abord, cet argument spécieux ne résiste pas à l'examen.
  plainEtymology: Vient d'un mot latin qui veut dire « de belle apparence ».
  etymology: Du latin speciosus, « de bel aspect », de species, « apparence ».
  etymons: [{ dictId: latin, headword: speciosus, meaning: de bel aspect }, { dictId: latin, headword: species, meaning: apparence }]
  synonyms: [captieux, fallacieux, trompeur]
  childSynonyms: [faux, trompeur]
  family: [spécieusement, spéciosité]
- headword: spectre
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 👻
  levels:
    1: Fantôme qui fait très peur, dans les histoires de châteaux hantés.
    2: Mort qui apparaît aux vivants, dans les légendes.
    3: Apparition effrayante d'une personne morte.
    4: Figure livide d'un défunt, qui revient accuser les vivants ou annoncer un malheur.
    5: Apparition d'un mort et, au figuré, menace obsédante. Toujours terrifiant, alors que le « fantôme » peut être familier ou simplement inconsistant.
    6: Revenant qui, dans la tragédie élisabéthaine, réclame vengeance ; Derrida en tire la figure de ce qui, ni présent ni absent, hante une époque.
    7: Image émanée des choses en latin, puis apparition d'un mort, le mot sert à Newton pour la bande colorée que projette le prisme, d'où tous ses emplois scientifiques.
  childExample: À minuit, un spectre tout pâle traverse les murs du château.
  example: Sur les remparts d'Elseneur, le spectre de son père apparaît à Hamlet.
  otherSenses:
    - { minLevel: 4, text: "Perspective effrayante, comme celle de la guerre ou de la famine." }
    - { minLevel: 4, text: "Ensemble des couleurs ou des fréquences qui composent une lumière, un son." }
    - { minLevel: 5, text: "Éventail, étendue d'un domaine ou d'une action." }
  plainEtymology: Vient d'un mot latin qui veut dire « image ».
  etymology: Du latin spectrum, « image, simulacre », de specere, « regarder ».
  etymons: [{ dictId: latin, headword: spectrum, meaning: image }, { dictId: latin, headword: specere, meaning: regarder }]
  synonyms: [fantôme, revenant, apparition]
  family: [spectral, spectroscope, spectromètre]
- headword: spéculer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Acheter des cartes rares juste pour les revendre plus cher plus tard.
    2: Acheter et revendre en pariant que les prix vont changer.
    3: Faire des opérations financières pour tirer profit des variations des prix.
    4: Parier sur les cours pour s'enrichir sans rien produire ; le mot est souvent réprobateur.
    5: Miser sur une variation de prix et, au figuré, sur la faiblesse d'autrui. On attend le gain de la revente, alors qu'« investir » l'attend du rendement.
    6: En finance, prendre volontairement un risque de prix ; Keynes y voit l'art de prévoir la psychologie du marché plutôt que le revenu des actifs.
    7: Guetter d'un lieu élevé, puis contempler en philosophe, le verbe passe au XVIIIe siècle aux calculs du négociant qui parie sur les cours à venir.
  childExample: Il achète des cartes rares pour spéculer, en espérant les revendre plus cher.
  example: Il s'est ruiné à spéculer en Bourse sur la hausse du pétrole.
  otherSenses:
    - { minLevel: 5, text: "Réfléchir de façon abstraite, ou faire des suppositions invérifiables." }
  plainEtymology: Vient d'un verbe latin qui veut dire « guetter ».
  etymology: Du latin speculari, « observer, guetter ».
  etymons: [{ dictId: latin, headword: speculari, meaning: guetter }]
  synonyms: [boursicoter, agioter, miser]
  childSynonyms: [parier]
  family: [spéculation, spéculateur, spéculatif]
- headword: sphère
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🔮
  levels:
    1: Forme toute ronde, comme un ballon ou une bulle de savon.
    2: Objet ou figure qui a la forme d'une boule parfaite.
    3: Surface dont tous les points sont à la même distance d'un centre.
    4: Figure de l'espace identique dans toutes les directions, image traditionnelle de la perfection.
    5: Surface équidistante d'un point et, au figuré, domaine d'action. Le géomètre la distingue de la « boule », qui comprend l'intérieur.
    6: En géométrie, surface fermée de courbure constante et positive, qui enferme le plus grand volume pour une aire donnée et ne peut s'aplanir sans déformation.
    7: La balle des Grecs devint le corps rond parfait, puis chacun des orbes portant les astres ; de ces régions du ciel vient le sens de domaine circonscrit.
  childExample: Une bulle de savon a la forme d'une sphère.
  example: Aplatie aux pôles, la Terre n'est pas une sphère parfaite.
  otherSenses:
    - { minLevel: 4, text: "Domaine dans lequel s'exerce une activité ou une influence." }
  plainEtymology: Vient d'un mot grec qui veut dire « balle ».
  etymology: Du latin sphaera, pris au grec σφαῖρα, « balle, globe ».
  etymons: [{ dictId: latin, headword: sphaera, meaning: globe }, { dictId: greek, headword: σφαῖρα, meaning: balle }]
  synonyms: [boule, globe]
  family: [sphérique, hémisphère, atmosphère]
- headword: spleen
  partOfSpeech: noun
  gender: masculine
  register: formal
  minLevel: 5
  levels:
    1: Tristesse qui vient sans raison, comme un long dimanche de pluie où rien ne fait envie.
    2: Tristesse mêlée d'ennui, dont on ne connaît pas la cause.
    3: Mélancolie sans motif apparent, accompagnée d'un dégoût de tout.
    4: Ennui profond et angoissé, qui fait sentir l'existence comme un poids.
    5: Accablement sans objet. Plus âpre que la « mélancolie », qui a ses douceurs, il ne regrette rien de précis, contrairement à la « nostalgie ».
    6: Dans Les Fleurs du mal, état d'oppression où le temps s'enlise et où l'espoir est vaincu ; Baudelaire en fait le pôle opposé à l'Idéal.
    7: Nom anglais de la rate, siège supposé de la bile noire, il est emprunté au XVIIIe siècle pour un dégoût de vivre réputé britannique, avant de nommer l'ennui moderne.
  childExample: Les jours de pluie, le poète a le spleen et se sent triste sans savoir pourquoi.
  example: Chez Baudelaire, l'élan vers l'idéal retombe sans cesse dans le spleen.
  plainEtymology: Vient du nom anglais de la rate, un organe qu'on croyait responsable de la tristesse.
  etymology: Mot anglais signifiant « rate, humeur noire », qui remonte, par le latin splen, au grec σπλήν, « rate ».
  etymons: [{ dictId: latin, headword: splen, meaning: rate }, { dictId: greek, headword: σπλήν, meaning: rate }]
  synonyms: [mélancolie, ennui, cafard]
  childSynonyms: [tristesse]
  family: [spleenétique, splénique]
- headword: splendeur
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Très grande beauté qui éblouit, comme celle d'un palais tout illuminé.
    2: Beauté éclatante qui provoque l'admiration.
    3: Caractère de ce qui est d'une beauté pleine d'éclat et de magnificence.
    4: Éclat d'une chose à son apogée, souvent évoqué quand il est déjà perdu.
    5: Beauté rayonnante et, par extension, prospérité glorieuse. Elle peut être naturelle, alors que le « faste » est un étalage voulu.
    6: Dans l'esthétique médiévale, rayonnement de la forme sur une matière bien proportionnée, par lequel Albert le Grand définit le beau.
    7: Vive lumière des astres à l'origine, le mot dit l'éclat de la beauté et de la fortune ; Balzac l'accouple aux misères, dont il devient l'envers attendu.
  childExample: Le paon fait la roue et se montre dans toute sa splendeur.
  example: Restauré et redoré, le château a retrouvé sa splendeur d'antan.
  otherSenses:
    - { minLevel: 3, text: "Chose magnifique." }
  plainEtymology: Vient d'un verbe latin qui veut dire « briller ».
  etymology: Du latin splendor, « éclat », de splendere, « briller ».
  etymons: [{ dictId: latin, headword: splendor, meaning: éclat }, { dictId: latin, headword: splendere, meaning: briller }]
  synonyms: [magnificence, éclat, somptuosité]
  childSynonyms: [beauté]
  family: [splendide, resplendir]
- headword: splendide
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Très, très beau, comme un feu d'artifice.
    2: Si beau qu'on ne peut s'empêcher de l'admirer.
    3: D'une beauté éclatante ; plein de lumière, en parlant du temps.
    4: Dont la beauté frappe d'emblée et appelle l'exclamation.
    5: Beau avec éclat. Garde une idée de lumière, là où « magnifique » évoque la grandeur et « superbe » la fière allure.
    6: Très beau ; les sémanticiens y voient un adjectif intensif, qui contient déjà le haut degré et se combine mieux avec « absolument » qu'avec « très ».
    7: Brillant au sens propre en latin, il s'est dit de l'homme qui dépense avec faste, avant de devenir un superlatif courant de la beauté.
  childExample: Quel feu d'artifice splendide, je n'en ai jamais vu de si beau !
  example: Du sommet, par ce grand soleil, la vue sur les glaciers est splendide.
  plainEtymology: Vient d'un mot latin qui veut dire « brillant ».
  etymology: Du latin splendidus, « brillant », de splendere, « briller ».
  etymons: [{ dictId: latin, headword: splendidus, meaning: brillant }, { dictId: latin, headword: splendere, meaning: briller }]
  synonyms: [magnifique, superbe, éblouissant]
  family: [splendeur, splendidement, resplendir]
- headword: spolier
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Prendre à quelqu'un ce qui est à lui, comme un seigneur qui vole le champ d'un paysan.
    2: Priver quelqu'un de ses biens de façon injuste.
    3: Dépouiller une personne de ce qui lui revient, par la force ou par la fraude.
    4: Déposséder en abusant de son pouvoir, souvent sous une apparence de légalité.
    5: Priver injustement d'un bien ou d'un droit. S'oppose à « exproprier », qui suppose une cause d'utilité publique et une indemnité.
    6: Déposséder par abus ; historiens et juristes l'emploient notamment pour la confiscation des biens des Juifs sous le nazisme et Vichy, qui fonde des restitutions.
    7: Le verbe latin disait l'acte d'arracher ses armes à l'ennemi tombé ; ce parent savant de « dépouiller » n'a gardé que la dépossession inique.
  childExample: Le méchant oncle veut spolier les orphelins de leur héritage.
  example: Il fabriqua un faux testament pour spolier ses sœurs de leur part.
  plainEtymology: Vient d'un verbe latin qui veut dire « dépouiller ».
  etymology: Du latin spoliare, « dépouiller », de spolium, « dépouille, butin ».
  etymons: [{ dictId: latin, headword: spoliare, meaning: dépouiller }, { dictId: latin, headword: spolium, meaning: dépouille }]
  synonyms: [déposséder, dépouiller]
  childSynonyms: [voler]
  family: [spoliation, spoliateur]
- headword: spontané
  partOfSpeech: adjective
  minLevel: 4
  forms: [spontanée]
  levels:
    1: Qui vient tout seul, comme un câlin que tu fais sans qu'on te le demande.
    2: Que l'on fait de soi-même, sans y être poussé.
    3: Qui se produit sans contrainte, sans calcul ni intervention extérieure.
    4: Qui jaillit du premier mouvement, et passe pour cela pour sincère.
    5: Qui a sa source en soi-même. S'oppose au provoqué comme au réfléchi, tandis que « volontaire » suppose une décision.
    6: Qui survient sans être provoqué ; en thermodynamique, se dit d'une transformation qui s'accomplit sans apport de travail, si lente soit-elle.
    7: Du latin « de son plein gré », le mot est passé de la volonté à ce qui naît de soi, telle la génération sans parents que Pasteur réfuta.
  childExample: Personne ne lui a demandé de m'aider, son geste était spontané.
  example: Le rassemblement fut entièrement spontané, sans mot d'ordre ni organisateur.
  otherSenses:
    - { minLevel: 3, text: "Qui dit et fait les choses avec naturel, sans arrière-pensée." }
  plainEtymology: Vient d'un mot latin qui veut dire « de soi-même ».
  etymology: Du bas latin spontaneus, formé sur sponte, « de son plein gré ».
  etymons: [{ dictId: latin, headword: spontaneus, meaning: volontaire }, { dictId: latin, headword: sponte, meaning: de son plein gré }]
  synonyms: [naturel, instinctif]
  family: [spontanéité, spontanément]
- headword: sporadique
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui arrive de temps en temps, par-ci par-là, comme quelques gouttes de pluie.
    2: Qui se produit rarement et sans régularité.
    3: Qui apparaît de façon dispersée dans le temps ou dans l'espace.
    4: Qui se manifeste par cas isolés, sans former un mouvement d'ensemble.
    5: Épars et irrégulier. Les faits restent sans lien entre eux, alors qu'« intermittent » décrit un même phénomène qui cesse et reprend.
    6: En épidémiologie, se dit d'une maladie qui frappe des individus isolés, par opposition aux formes épidémiques, endémiques ou familiales.
    7: L'image grecque du grain dispersé, qui nomme aussi les îles Sporades, a servi aux médecins pour les cas épars, puis à tout phénomène sans continuité.
  childExample: La pluie est sporadique, il tombe trois gouttes de temps en temps.
  example: Ce n'est pas une épidémie, mais un cas sporadique, sans lien avec aucun autre.
  plainEtymology: Vient d'un mot grec qui veut dire « dispersé comme des graines ».
  etymology: Du grec σποραδικός, « dispersé », de la famille de σπείρω, « semer ».
  etymons: [{ dictId: greek, headword: σποραδικός, meaning: dispersé }, { dictId: greek, headword: σπείρω, meaning: semer }]
  synonyms: [épisodique, occasionnel, irrégulier, isolé]
  childSynonyms: [rare]
  family: [sporadiquement, spore, diaspora]
- headword: statistique
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 📊
  levels:
    1: Nombre trouvé en comptant beaucoup de cas, comme « huit enfants sur dix aiment les frites ».
    2: Chiffre qui résume ce qu'on a observé dans un grand groupe.
    3: Donnée chiffrée obtenue en recueillant et en classant de nombreuses observations.
    4: Résultat chiffré qui dégage une tendance collective, sans rien dire de chaque cas particulier.
    5: Mesure résumant un ensemble de données, et science qui l'établit. Elle part des observations, quand le calcul des « probabilités » part d'un modèle.
    6: En théorie de l'inférence, toute grandeur calculée sur un échantillon, telle la moyenne, qui sert à estimer un paramètre ou à tester une hypothèse.
    7: Dans l'Allemagne d'Achenwall, description des États, à peine chiffrée ; le XIXe siècle, avec Quetelet, en fait le dénombrement des faits sociaux et la recherche de leurs régularités.
  childExample: D'après cette statistique, huit enfants sur dix aiment les frites.
  example: Cette statistique de l'Insee repose sur un échantillon de vingt mille ménages.
  otherSenses:
    - { minLevel: 4, text: "Branche des mathématiques qui recueille, analyse et interprète des données." }
    - { partOfSpeech: adjective, minLevel: 4, text: "Qui repose sur l'étude chiffrée d'un grand nombre de cas." }
  plainEtymology: Vient d'un mot allemand qui désignait l'étude des États.
  etymology: De l'allemand Statistik, formé sur l'italien statista, « homme d'État », qui remonte au latin status, « état ».
  etymons: [{ dictId: latin, headword: status, meaning: état }]
  synonyms: [donnée, chiffre]
  family: [statisticien, statistiquement]
- headword: stigmatiser
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Montrer quelqu'un du doigt devant tout le monde pour lui faire honte.
    2: Donner une mauvaise image d'une personne ou d'un groupe.
    3: Désigner publiquement quelqu'un au blâme ou au mépris.
    4: Attacher à des personnes une marque de honte, souvent injuste, qui les met à l'écart.
    5: Flétrir publiquement. Appliqué à une conduite, il équivaut à « dénoncer » ; appliqué à un groupe, il met en cause celui qui accuse.
    6: En sociologie, depuis Goffman, réduire un individu à un attribut qui le discrédite et l'empêche d'être pleinement accepté par les autres.
    7: Marquer au fer un esclave ou un condamné, puis blâmer avec éclat ; longtemps acte de justicier, le geste est aujourd'hui surtout nommé du point de vue de ses victimes.
  childExample: Il ne faut pas stigmatiser un élève en le montrant du doigt parce qu'il est différent.
  example: Présenter les chômeurs comme des paresseux revient à les stigmatiser.
  otherSenses:
    - { minLevel: 5, register: formal, text: "Condamner avec force une conduite ou un abus." }
  plainEtymology: Vient d'un mot grec qui désigne une marque faite sur la peau.
  etymology: Formé sur le latin stigma, « marque au fer », pris au grec στίγμα, « piqûre, tatouage ».
  etymons: [{ dictId: latin, headword: stigma, meaning: marque au fer }, { dictId: greek, headword: στίγμα, meaning: piqûre }]
  synonyms: [flétrir, blâmer, condamner]
  childSynonyms: [accuser]
  family: [stigmate, stigmatisation]
- headword: stipendier
  partOfSpeech: verb
  register: formal
  minLevel: 7
  levels:
    1: Payer quelqu'un pour faire du mal, comme une méchante reine qui paie un bandit.
    2: Donner de l'argent à une personne pour une action malhonnête.
    3: Payer quelqu'un pour l'accomplissement d'une besogne méprisable.
    4: Tenir à sa solde des hommes dont on achète le bras ou la conscience.
    5: Rétribuer pour de basses œuvres. Suggère un entretien durable, alors que « soudoyer » vise d'ordinaire une complaisance ponctuelle.
    6: Prendre à ses gages ; dans le discours polémique, le verbe et son participe disqualifient l'adversaire en imputant ses opinions à l'argent d'un maître caché.
    7: Issu du nom de la solde romaine, il signifiait entretenir des troupes ; le mépris du mercenaire l'a réduit à l'achat de services honteux.
  childExample: Le traître sort sa bourse pour stipendier des bandits.
  example: Le régime n'hésitait pas à stipendier des plumes, payées au mois pour salir ses opposants.
  plainEtymology: Vient d'un mot latin qui désigne la paie des soldats.
  etymology: Du latin stipendiari, « toucher une solde », de stipendium, « solde ».
  etymons: [{ dictId: latin, headword: stipendiari, meaning: toucher une solde }, { dictId: latin, headword: stipendium, meaning: solde }]
  synonyms: [soudoyer, acheter, corrompre]
  childSynonyms: [payer]
  family: [stipendié, stipendiaire]
- headword: stipuler
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Écrire clairement une règle dans un accord, comme « je te prête mon vélo jusqu'à lundi ».
    2: Indiquer précisément une condition dans un contrat.
    3: Énoncer comme condition dans un contrat ou un traité.
    4: Fixer expressément une clause qui engagera les signataires ; par extension, faire savoir avec précision.
    5: Prévoir par une clause. Les juristes le réservent aux conventions et disent de la loi qu'elle « dispose ».
    6: En droit des obligations, se faire promettre une prestation par contrat, pour soi ou au profit d'un tiers, comme dans l'assurance sur la vie.
    7: À Rome, c'était obtenir un engagement par un échange rituel de question et de réponse ; l'acte oral est devenu l'énoncé d'une clause écrite.
  childExample: Notre accord doit stipuler que tu me rends mon vélo lundi.
  example: Le bail peut stipuler, dans une clause expresse, que la sous-location est interdite.
  plainEtymology: Vient d'un verbe latin qui veut dire « se faire promettre ».
  etymology: Du latin juridique stipulari, « exiger un engagement dans les formes ».
  etymons: [{ dictId: latin, headword: stipulari, meaning: se faire promettre }]
  synonyms: [spécifier, préciser, prévoir]
  family: [stipulation, stipulant]
- headword: stochastique
  partOfSpeech: adjective
  minLevel: 7
  emoji: 🎲
  levels:
    1: Qui dépend du hasard, comme le trajet d'un pion qui avance aux dés.
    2: Où le hasard joue un rôle, si bien qu'on ne peut pas tout prévoir.
    3: Qui comporte une part de hasard et relève du calcul des probabilités.
    4: Se dit d'un phénomène imprévisible dans le détail, mais dont l'ensemble obéit à des lois.
    5: Régi par des probabilités, par opposition à « déterministe ». Se dit surtout d'une évolution ou d'un modèle, « aléatoire » d'une variable ou d'un tirage.
    6: En mathématiques, qualifie un processus formé de variables aléatoires indexées par le temps, tels le mouvement brownien et les chaînes de Markov.
    7: Le grec le disait de l'habileté à viser, puis à conjecturer ; Jacques Bernoulli y rattache son art d'estimer les probabilités, d'où le sens moderne de soumis au hasard.
  childExample: Le trajet de mon pion est stochastique, car il dépend des dés.
  example: Le mouvement brownien est un processus stochastique, décrit par des lois de probabilité.
  plainEtymology: Vient d'un mot grec qui veut dire « habile à viser, à deviner ».
  etymology: Du grec στοχαστικός, « qui vise bien, conjectural », de στόχος, « but ».
  etymons: [{ dictId: greek, headword: στοχαστικός, meaning: conjectural }, { dictId: greek, headword: στόχος, meaning: but }]
  synonyms: [aléatoire, probabiliste]
  childSynonyms: [imprévisible]
  family: [stochastiquement, stochasticité]
- headword: stoïcisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Idée de sages grecs pour qui il ne sert à rien de se fâcher contre la pluie.
    2: Philosophie qui apprend à accepter calmement ce qu'on ne peut pas changer.
    3: Doctrine antique qui place le bonheur dans la vertu et la maîtrise des passions.
    4: Sagesse exigeante qui sépare ce qui dépend de nous du reste, et invite à consentir au destin.
    5: Philosophie de la vie conforme à la raison universelle. Elle tient la vertu pour le seul bien, là où l'« épicurisme » prend le plaisir pour fin.
    6: Système hellénistique unissant logique, physique et éthique, où le sage, dans un monde régi par le logos, se libère des passions en réglant son assentiment.
    7: Fondée par Zénon de Citium sous un portique d'Athènes, cette doctrine de l'accord avec la nature fut transmise surtout par ses moralistes romains, d'où sa réduction courante à la fermeté.
  childExample: Le stoïcisme est une philosophie qui apprend à rester calme dans le malheur.
  example: Sénèque, Épictète et Marc Aurèle sont les grandes figures du stoïcisme impérial.
  otherSenses:
    - { minLevel: 4, text: "Courage de celui qui supporte la douleur ou le malheur sans se plaindre." }
  plainEtymology: Vient du nom grec de la galerie à colonnes où enseignaient ces philosophes.
  etymology: Dérivé de stoïque, qui remonte au grec στοά, « portique », lieu où enseignait Zénon.
  etymons: [{ dictId: greek, headword: στοά, meaning: portique }]
  family: [stoïque, stoïcien, stoïquement]
- headword: stoïque
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui a mal mais ne se plaint pas, comme un enfant très calme pendant une piqûre.
    2: Qui supporte la douleur ou les ennuis sans rien montrer.
    3: Qui fait preuve d'une fermeté inébranlable dans l'épreuve.
    4: Qui domine sa souffrance par la volonté, avec une dignité qui force le respect.
    5: Ferme devant la douleur. Se dit d'une attitude, tandis que « stoïcien » renvoie à la doctrine ; suppose un effort que n'implique pas « insensible ».
    6: Qui endure sans faiblir ; la critique qualifie ainsi la constance des héros cornéliens ou le silence du loup mourant chez Vigny.
    7: Longtemps appliqué aux philosophes du Portique eux-mêmes, l'adjectif s'est détaché de l'école pour ne retenir que l'endurance impassible prêtée à son sage.
  childExample: Pendant la piqûre, Jade est restée stoïque, sans un cri.
  example: Sous la pluie glacée et les quolibets, la sentinelle demeurait stoïque.
  plainEtymology: Vient du nom de philosophes grecs qui apprenaient à supporter la douleur.
  etymology: Du latin stoicus, « stoïcien », formé en grec sur στοά, « portique ».
  etymons: [{ dictId: latin, headword: stoicus, meaning: stoïcien }, { dictId: greek, headword: στοά, meaning: portique }]
  synonyms: [impassible, imperturbable, inébranlable]
  childSynonyms: [courageux]
  family: [stoïcisme, stoïcien, stoïquement]
- headword: stratagème
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Plan très malin pour tromper, comme cacher des soldats dans un cheval de bois.
    2: Ruse bien préparée pour arriver à ses fins.
    3: Manœuvre habilement combinée pour tromper un adversaire.
    4: Ruse élaborée, dont on admire l'ingéniosité plus qu'on ne blâme la tromperie.
    5: Combinaison destinée à abuser quelqu'un. C'est un coup ponctuel, quand la « stratégie » est une conduite d'ensemble qui peut être loyale.
    6: En dramaturgie, machination par laquelle un personnage en dupe un autre, tel l'échange des habits entre maîtres et valets chez Marivaux.
    7: Acte de général en grec, puis ruse de guerre, comme celles que recueillit Frontin, le mot s'est étendu aux manœuvres de l'amour et de la controverse.
  childExample: Ulysse invente un stratagème pour sortir de la grotte, caché sous un bélier.
  example: Le cheval de Troie reste le plus célèbre stratagème de l'Antiquité.
  plainEtymology: Vient d'un mot grec qui veut dire « ruse de guerre ».
  etymology: Du latin strategema, pris au grec στρατήγημα, « manœuvre de guerre », de στρατηγός, « général ».
  etymons: [{ dictId: latin, headword: strategema, meaning: ruse de guerre }, { dictId: greek, headword: στρατήγημα, meaning: manœuvre de guerre }, { dictId: greek, headword: στρατηγός, meaning: général }]
  synonyms: [ruse, subterfuge, artifice, manœuvre]
  family: [stratège, stratégie, stratégique]
- headword: strophe
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Petit paquet de lignes dans une poésie, séparé des autres par un blanc.
    2: Groupe de vers qui forme une partie d'un poème.
    3: Ensemble de vers organisé par une disposition de mètres et de rimes.
    4: Unité de rythme et souvent de sens, dont le retour donne au poème son architecture.
    5: Groupement réglé de vers, tel le tercet ou le quatrain. Elle est au poème ce que le « couplet » est à la chanson.
    6: En métrique, groupe de vers formant un système clos de rimes et reproduit périodiquement, ce qui l'oppose à la laisse épique, de longueur libre.
    7: Tour accompli par le chœur grec, puis chant qui l'accompagnait et auquel répondait l'antistrophe, le mot désigne un groupe de vers depuis les odes de la Pléiade.
  childExample: Pour demain, j'apprends les quatre vers de la première strophe.
  example: Une strophe de quatre vers s'appelle un quatrain.
  plainEtymology: Vient d'un mot grec qui veut dire « tour », car on chantait en tournant.
  etymology: Du grec στροφή, « tour, évolution du chœur », de στρέφω, « tourner ».
  etymons: [{ dictId: greek, headword: στροφή, meaning: tour }, { dictId: greek, headword: στρέφω, meaning: tourner }]
  synonyms: [couplet, stance]
  family: [strophique, antistrophe]
- headword: structuralisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: L'idée qu'on comprend une chose grâce à sa place parmi les autres, comme une pièce de puzzle.
    2: Façon d'étudier les langues ou les sociétés en regardant comment leurs éléments sont reliés.
    3: Courant des sciences humaines qui analyse les faits comme des systèmes de relations.
    4: Courant de pensée qui cherche sous les mythes, les textes ou les usages des règles ignorées des individus.
    5: Méthode qui définit chaque élément par ses différences avec les autres. Elle donne le primat au système, quand l'« existentialisme » le donnait au sujet libre.
    6: En anthropologie, programme de Lévi-Strauss, qui transpose à la parenté et aux mythes l'analyse phonologique, pour en dégager des oppositions et des règles de transformation.
    7: Issue de Saussure, qui parlait de système, et baptisée dans le cercle de Prague, cette pensée du primat des relations sur les termes domina la France des années 1960.
  childExample: Le structuralisme étudie une langue comme un jeu où chaque pièce dépend des autres.
  example: Lévi-Strauss fit triompher le structuralisme en anthropologie.
  plainEtymology: Vient de « structure », la façon dont une chose est construite.
  etymology: Dérivé de structural, de structure, du latin structura, « arrangement, construction ».
  etymons: [{ dictId: latin, headword: structura, meaning: construction }]
  family: [structure, structural, structuraliste]
- headword: stupéfait
  partOfSpeech: adjective
  minLevel: 3
  emoji: 😲
  forms: [stupéfaite]
  levels:
    1: Si étonné qu'on reste la bouche ouverte, sans bouger.
    2: Très surpris, au point de ne plus savoir quoi dire.
    3: Frappé d'un étonnement qui empêche de réagir.
    4: Figé et muet devant un fait auquel on ne parvient pas à croire.
    5: Paralysé par la surprise. Plus fort qu'« étonné », il décrit un état, alors que le participe « stupéfié » rappelle l'action subie.
    6: Interdit de surprise. La grammaire normative n'y voit qu'un adjectif et condamne le verbe « stupéfaire », que l'usage en a tiré.
    7: Calqué sur un participe latin signifiant « engourdi », il dit encore la surprise qui immobilise, force qu'« étonné », jadis frappé du tonnerre, a perdue.
  childExample: Quand le lapin sort du chapeau, Malo reste stupéfait, la bouche ouverte.
  example: Il demeura stupéfait en voyant entrer celui qu'il croyait mort.
  plainEtymology: Vient d'un mot latin qui veut dire « rendu immobile ».
  etymology: Du latin stupefactus, participe de stupefacere, « étourdir, paralyser ».
  etymons: [{ dictId: latin, headword: stupefacere, meaning: étourdir }]
  synonyms: [ébahi, abasourdi, sidéré, médusé]
  childSynonyms: [étonné, surpris]
  family: [stupéfaction, stupéfier, stupéfiant, stupeur]
- headword: stupeur
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Surprise si grande que tu restes figé comme une statue.
    2: Très grand étonnement qui laisse sans voix.
    3: Étonnement profond qui suspend toute réaction.
    4: Saisissement muet, souvent mêlé d'effroi, devant un événement impensable.
    5: Paralysie de l'esprit sous un choc. Plus sombre et plus durable que la « stupéfaction », qui peut être amusée.
    6: En psychiatrie, suspension de l'activité motrice et de la parole chez un sujet éveillé, observée dans la mélancolie grave et la catatonie.
    7: Engourdissement au sens médical, puis saisissement de surprise, elle est parente de « stupide », qui signifiait encore chez Corneille frappé d'étonnement.
  childExample: Muets de stupeur, les enfants voient un éléphant entrer dans la cour.
  example: L'annonce de sa mort soudaine frappa le pays de stupeur.
  plainEtymology: Vient d'un mot latin qui veut dire « engourdissement ».
  etymology: Du latin stupor, « engourdissement », de stupere, « rester interdit ».
  etymons: [{ dictId: latin, headword: stupor, meaning: engourdissement }, { dictId: latin, headword: stupere, meaning: rester interdit }]
  synonyms: [stupéfaction, ébahissement, sidération]
  childSynonyms: [surprise, étonnement]
  family: [stupéfait, stupéfier, stupide]
- headword: subjectif
  partOfSpeech: adjective
  minLevel: 4
  forms: [subjective]
  levels:
    1: Qui dépend des goûts de chacun, comme dire que le bleu est la plus belle couleur.
    2: Qui exprime un avis personnel plutôt qu'un fait.
    3: Qui dépend des sentiments, des goûts ou du point de vue d'une personne.
    4: Marqué par la personnalité de celui qui juge, et suspect pour cela de manquer d'impartialité.
    5: Relatif à la conscience de chacun, par opposition à « objectif ». N'implique pas le parti pris injuste que dénonce « partial ».
    6: Qui relève de celui qui éprouve ou qui parle ; en médecine, se dit d'un signe perçu du seul patient, au cinéma, d'un plan épousant le regard d'un personnage.
    7: Pour les scolastiques, le mot visait ce qui existe réellement dans un substrat ; le renversement consacré par Kant le rapporte à l'esprit qui connaît.
  childExample: Dire que ce dessin est le plus beau, c'est subjectif, chacun a ses goûts.
  example: Ce classement est purement subjectif, il ne reflète que mes préférences.
  plainEtymology: Vient du mot latin qui a donné « sujet », la personne qui pense.
  etymology: Du latin subjectivus, dérivé de subjectus, « placé dessous ».
  etymons: [{ dictId: latin, headword: subjectivus, meaning: relatif au sujet }, { dictId: latin, headword: subjectus, meaning: placé dessous }]
  synonyms: [personnel, individuel, partial]
  family: [subjectivité, subjectivement, sujet]
- headword: subjectivité
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Ta façon à toi de voir les choses, comme si chacun portait des lunettes d'une autre couleur.
    2: Manière personnelle de ressentir et de juger.
    3: Caractère de ce qui dépend du point de vue et des sentiments d'une personne.
    4: Part de soi que l'on met dans un jugement, défaut chez l'arbitre, richesse chez l'artiste.
    5: Caractère de ce qui appartient au sujet, et vie intérieure elle-même. Inévitable, elle se distingue de la « partialité », qui est une faute.
    6: En linguistique, selon Benveniste, capacité du locuteur à se poser comme sujet en disant « je », inscrite dans les pronoms, les temps et les modalités.
    7: Venu de l'allemand avec le kantisme, le nom de l'intériorité consciente désigne chez Hegel le principe des temps modernes ; Foucault en étudiera la fabrication historique.
  childExample: Chacun raconte le match à sa façon, avec sa subjectivité.
  example: Un barème précis limite la part de subjectivité du correcteur.
  plainEtymology: Vient de « subjectif », qui veut dire « propre à chaque personne ».
  etymology: Dérivé de subjectif, du latin subjectivus, sur le modèle de l'allemand Subjektivität.
  etymons: [{ dictId: latin, headword: subjectivus, meaning: relatif au sujet }]
  synonyms: [intériorité, individualité]
  family: [subjectif, sujet, subjectivisme, intersubjectivité]
- headword: subjuguer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Émerveiller très fort, comme un magicien que personne ne peut quitter des yeux.
    2: Plaire tellement à quelqu'un qu'il en oublie tout le reste.
    3: Séduire vivement par son talent, son charme ou son autorité.
    4: Exercer sur quelqu'un une fascination qui lui ôte l'envie de résister.
    5: Tenir sous son ascendant. Plus impérieux que « charmer », il garde de son sens guerrier l'idée d'une domination complète.
    6: Dominer par la fascination ; c'est l'effet que la tradition de Longin prête au sublime, qui emporte l'auditeur au lieu de le persuader.
    7: Mettre sous le joug, donc soumettre un peuple par les armes ; comme « captiver » et « ravir », le verbe a converti la violence de la conquête en séduction.
  childExample: Ce magicien sait subjuguer les enfants, qui ne le quittent plus des yeux.
  example: Il suffit à la cantatrice de trois notes pour subjuguer la salle entière.
  otherSenses:
    - { minLevel: 6, register: formal, text: "Dans la langue ancienne, soumettre un peuple par les armes." }
  plainEtymology: Vient d'un verbe latin qui veut dire « mettre sous le joug », comme des bœufs attelés.
  etymology: Du bas latin subjugare, « soumettre », de sub, « sous », et jugum, « joug ».
  etymons: [{ dictId: latin, headword: subjugare, meaning: soumettre }, { dictId: latin, headword: jugum, meaning: joug }]
  synonyms: [fasciner, envoûter, captiver, conquérir]
  childSynonyms: [émerveiller]
  family: [joug, conjuguer]
- headword: sublimation
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Quand on change une grosse colère en quelque chose de beau, comme un dessin.
    2: Fait de mettre l'énergie de ses envies ou de ses peines dans une belle activité.
    3: Transformation d'un instinct ou d'une passion en activité d'une valeur plus haute.
    4: Conversion d'un désir en création ou en dévouement, qui lui donne une issue au lieu de l'étouffer.
    5: Orientation d'une tendance vers un but élevé. Elle procure une satisfaction détournée, tandis que le « refoulement » barre la route au désir.
    6: En psychanalyse, destin d'une pulsion dérivée vers des objets socialement valorisés, art ou recherche ; Freud l'illustre par la curiosité de Léonard de Vinci.
    7: Opération des alchimistes, qui purifiaient un corps en l'élevant en vapeur, elle fournit à Nietzsche puis à Freud l'image de l'instinct raffiné en valeur.
  childExample: Transformer sa colère en musique, c'est de la sublimation.
  example: Freud voit dans la création artistique une sublimation des pulsions.
  otherSenses:
    - { minLevel: 3, text: "Passage direct d'un corps de l'état solide à l'état gazeux." }
  plainEtymology: Vient d'un verbe latin qui veut dire « élever ».
  etymology: Du latin sublimatio, « élévation », de sublimare, « élever » ; le sens psychologique vient de l'allemand.
  etymons: [{ dictId: latin, headword: sublimatio, meaning: élévation }, { dictId: latin, headword: sublimare, meaning: élever }]
  synonyms: [transfiguration, spiritualisation]
  family: [sublimer, sublime]
- headword: sublime
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Si beau qu'on en a le souffle coupé, comme un immense ciel étoilé.
    2: D'une beauté ou d'une grandeur extraordinaire.
    3: Qui atteint le plus haut degré de la beauté ou de la valeur morale.
    4: Dont la grandeur transporte l'âme et semble dépasser la mesure humaine.
    5: Qui élève et saisit par sa grandeur. Le « beau » plaît par l'harmonie ; lui bouleverse, et peut se mêler d'effroi.
    6: En esthétique, qualifie ce qui excède nos facultés, terreur délicieuse chez Burke, échec de l'imagination révélant la destination de la raison chez Kant.
    7: Haut dans les airs en latin, puis nom du style élevé, il désigne depuis le Longin de Boileau, en 1674, ce qui ravit dans un discours, fût-il très simple.
  childExample: Cette musique est sublime, si belle qu'elle donne des frissons.
  example: En donnant sa vie pour son ennemi, le héros accomplit un geste sublime.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 5, text: "Ce qu'il y a de plus élevé dans l'art, la nature ou les sentiments." }
  plainEtymology: Vient d'un mot latin qui veut dire « haut dans les airs ».
  etymology: Du latin sublimis, « élevé dans les airs, grandiose ».
  etymons: [{ dictId: latin, headword: sublimis, meaning: élevé }]
  synonyms: [admirable, grandiose, divin]
  childSynonyms: [magnifique]
  family: [sublimer, sublimation, sublimité]
- headword: sublimer
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Changer quelque chose de triste en quelque chose de beau, comme un chagrin en chanson.
    2: Transformer une chose ordinaire ou pénible en une chose très belle.
    3: Élever un sentiment ou une réalité à un plan supérieur, artistique ou moral.
    4: Transfigurer une souffrance ou un désir en les mettant au service d'un idéal.
    5: Épurer en élevant et, couramment, mettre en valeur. Il transforme réellement son objet, alors qu'« idéaliser » se borne à l'embellir en pensée.
    6: Dans le vocabulaire freudien, détourner l'énergie d'une pulsion de son but premier vers une activité intellectuelle, artistique ou sociale.
    7: Verbe d'alchimiste pour volatiliser un solide et en recueillir la part pure, il a dit l'élévation morale, avant que cuisine et cosmétique l'affaiblissent en « rehausser ».
  childExample: Le poète arrive à sublimer son chagrin en le changeant en chanson.
  example: Frida Kahlo sut sublimer sa douleur dans la peinture.
  otherSenses:
    - { minLevel: 4, text: "Mettre en valeur un visage, un plat, un produit." }
    - { minLevel: 5, text: "Faire passer directement un solide à l'état gazeux." }
  plainEtymology: Vient d'un verbe latin qui veut dire « élever ».
  etymology: Du latin sublimare, « élever », de sublimis, « haut ».
  etymons: [{ dictId: latin, headword: sublimare, meaning: élever }, { dictId: latin, headword: sublimis, meaning: haut }]
  synonyms: [transfigurer, magnifier, transcender]
  childSynonyms: [embellir]
  family: [sublime, sublimation]
- headword: subodorer
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Deviner qu'on te cache quelque chose, comme quand tout le monde chuchote avant ton anniversaire.
    2: Se douter de quelque chose grâce à de petits signes.
    3: Pressentir une chose cachée à partir de faibles indices.
    4: Flairer quelque chose de louche ; le mot s'emploie volontiers avec un sourire.
    5: Deviner par une sorte de flair. Porte sur ce qui est déjà là mais dissimulé, quand « pressentir » regarde plutôt l'avenir.
    6: Soupçonner d'instinct. Comme « flairer », il illustre en sémantique le transfert régulier de l'odorat vers la connaissance incertaine, la vue fournissant les verbes de l'évidence.
    7: Sentir de loin, à la trace, fut son sens propre, aujourd'hui éteint ; le préfixe atténuatif convient à l'intuition ténue qu'il désigne désormais.
  childExample: Tous ces chuchotements me font subodorer une surprise.
  example: Un rendement aussi élevé aurait dû lui faire subodorer l'escroquerie.
  plainEtymology: Vient de mots latins qui veulent dire « sentir un peu une odeur ».
  etymology: Formé du latin sub, « sous, un peu », et odorari, « flairer ».
  etymons: [{ dictId: latin, headword: odorari, meaning: flairer }]
  synonyms: [flairer, pressentir, soupçonner]
  childSynonyms: [deviner]
  family: [odeur, odorat, odorant]
- headword: subséquent
  partOfSpeech: adjective
  register: formal
  minLevel: 7
  forms: [subséquente]
  levels:
    1: Qui vient juste après, comme le mardi après le lundi.
    2: Qui arrive à la suite d'autre chose.
    3: Qui suit dans le temps ou dans l'ordre d'une série.
    4: Qui fait suite à un fait et souvent en découle ; le mot sent la langue administrative.
    5: Qui vient après un terme donné. Marque un enchaînement plus étroit qu'« ultérieur », sans affirmer la causalité autant que « consécutif à ».
    6: En procédure, qualifie l'acte postérieur qui prend appui sur un autre et peut être entraîné dans son annulation.
    7: Latinisme symétrique d'« antécédent » pour dire ce qui suit, il est resté confiné à la langue des actes, alors que son équivalent anglais est d'usage ordinaire.
  childExample: Le chapitre subséquent, c'est celui qui vient juste après.
  example: La nullité de la perquisition entraîne celle de tout acte subséquent qui en découle.
  plainEtymology: Vient d'un verbe latin qui veut dire « suivre de près ».
  etymology: Du latin subsequens, participe de subsequi, « suivre de près », formé sur sequi, « suivre ».
  etymons: [{ dictId: latin, headword: subsequi, meaning: suivre de près }, { dictId: latin, headword: sequi, meaning: suivre }]
  synonyms: [suivant, ultérieur, postérieur, consécutif]
  family: [subséquemment, séquence, conséquent]
- headword: subsidiarité
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Règle où le village décide ce qu'il peut faire seul, et le pays l'aide pour le reste.
    2: Idée qu'il faut prendre les décisions au plus près des gens concernés.
    3: Principe selon lequel une autorité supérieure n'intervient que si l'échelon inférieur ne peut agir efficacement.
    4: Règle de partage du pouvoir qui protège l'initiative locale tout en obligeant l'échelon supérieur à suppléer ses manques.
    5: Principe donnant priorité au niveau le plus proche. Les compétences y remontent de la base, tandis que la « décentralisation » les concède depuis le sommet.
    6: En droit de l'Union européenne, depuis Maastricht, principe qui limite son action, hors compétences exclusives, aux objectifs que les États ne peuvent atteindre de manière suffisante.
    7: Du nom latin des troupes de réserve, l'idée d'un pouvoir qui ne vient qu'en renfort est formulée par Pie XI en 1931, avant de gagner le droit européen.
  childExample: Laisser la commune régler ce qu'elle sait faire seule, c'est la subsidiarité.
  example: En vertu du principe de subsidiarité, l'Union n'agit que si les États n'y suffisent pas.
  plainEtymology: Vient d'un mot latin qui désigne les soldats gardés en renfort.
  etymology: Dérivé de subsidiaire, du latin subsidiarius, « de réserve », de subsidium, « renfort ».
  etymons: [{ dictId: latin, headword: subsidiarius, meaning: de réserve }, { dictId: latin, headword: subsidium, meaning: renfort }]
  family: [subsidiaire, subside, subsidiairement]
- headword: substance
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Une matière, comme le sel, la colle ou la cire.
    2: Matière dont une chose est faite.
    3: Matière caractérisée par ses propriétés, solide, liquide ou gazeuse.
    4: Matière considérée dans sa nature et ses effets plutôt que dans sa forme.
    5: Ce qui constitue un corps et, au figuré, le fond d'un propos. Elle se définit par ses propriétés, le « matériau » par son usage.
    6: En chimie, matière de composition définie ; en métaphysique, ce qui existe par soi et demeure sous les accidents, étendue ou pensée chez Descartes.
    7: Ce qui se tient dessous, en latin, a traduit l'ousia d'Aristote, l'être permanent des choses ; unique chez Spinoza, critiquée par Hume, elle survit couramment comme nom de la matière.
  childExample: La résine est une substance collante qui coule des pins.
  example: Le laboratoire a décelé dans l'eau une substance toxique encore inconnue.
  otherSenses:
    - { minLevel: 4, text: "Ce qu'il y a d'essentiel dans un texte ; « en substance » signifie pour l'essentiel." }
    - { minLevel: 5, text: "En philosophie, ce qui existe par soi-même et demeure à travers les changements." }
  plainEtymology: Vient d'un mot latin qui veut dire « ce qui se tient dessous ».
  etymology: Du latin substantia, « être, réalité », de substare, « se tenir dessous ».
  etymons: [{ dictId: latin, headword: substantia, meaning: réalité }, { dictId: latin, headword: substare, meaning: se tenir dessous }]
  synonyms: [matière, corps, produit]
  family: [substantiel, substantif, consubstantiel]
- headword: subterfuge
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Ruse pour échapper à quelque chose, comme faire semblant de dormir pour ne pas ranger.
    2: Moyen malin de se tirer d'une situation gênante.
    3: Moyen détourné employé pour échapper à un embarras ou à une obligation.
    4: Artifice peu glorieux de celui qui se dérobe au lieu d'affronter une difficulté.
    5: Ruse servant à s'esquiver. Défensif à l'origine, il se distingue par là du « stratagème », monté pour l'emporter.
    6: Échappatoire artificieuse ; dans une controverse, manœuvre qui élude l'objection, en déplaçant la question ou en changeant le sens d'un terme.
    7: Fuite par-dessous, selon le latin, le mot a désigné les échappatoires du plaideur ; l'usage moderne tend à oublier la fuite pour ne retenir que la supercherie.
  childExample: Faire semblant de dormir est son subterfuge pour échapper à la vaisselle.
  example: Il usa d'un subterfuge, un faux appel urgent, pour s'éclipser de la réunion.
  plainEtymology: Vient de mots latins qui veulent dire « fuir par-dessous ».
  etymology: Du bas latin subterfugium, de subter, « par-dessous », et fugere, « fuir ».
  etymons: [{ dictId: latin, headword: subterfugium, meaning: échappatoire }, { dictId: latin, headword: fugere, meaning: fuir }]
  synonyms: [échappatoire, faux-fuyant, ruse, artifice]
  childSynonyms: [ruse, astuce]
  family: [fuir, refuge, transfuge]
- headword: subtil
  partOfSpeech: adjective
  minLevel: 4
  forms: [subtile]
  levels:
    1: Si léger qu'on le remarque à peine, comme un tout petit goût de vanille.
    2: Très fin et difficile à remarquer.
    3: Que sa finesse rend difficile à percevoir ou à définir.
    4: D'une délicatesse qui ne se révèle qu'à une attention exercée.
    5: Fin au point d'échapper, ou capable de saisir de telles nuances. Renchérit sur « fin », avec un risque d'excès et de complication.
    6: D'une extrême ténuité ; dans la physique de Descartes, qualifie la matière imperceptible qui remplit les intervalles des corps et dispense d'admettre le vide.
    7: Probablement terme de tisserand pour un fil très fin, il passe de la ténuité des choses à l'acuité de l'esprit, qui valut son surnom à Duns Scot.
  childExample: Ce gâteau a un goût subtil de vanille, on le sent à peine.
  example: Entre ces deux synonymes, l'écart est si subtil qu'il échappe à la plupart des lecteurs.
  otherSenses:
    - { minLevel: 4, text: "Qui a l'esprit fin et sait percevoir les nuances." }
  plainEtymology: Vient d'un mot latin qui veut dire « fin », comme un fil.
  etymology: Du latin subtilis, « fin, délié », que l'on rattache à tela, « toile ».
  etymons: [{ dictId: latin, headword: subtilis, meaning: fin }, { dictId: latin, headword: tela, meaning: toile }]
  synonyms: [fin, délicat, ténu]
  family: [subtilité, subtilement, subtiliser]
- headword: subversif
  partOfSpeech: adjective
  minLevel: 5
  forms: [subversive]
  levels:
    1: Qui pousse à renverser les règles, comme une chanson qui dit de désobéir au roi.
    2: Qui cherche à bouleverser les règles d'une société.
    3: Qui tend à renverser l'ordre établi ou les valeurs admises.
    4: Qui sape l'autorité et les idées reçues ; grief pour le censeur, éloge pour l'artiste.
    5: Propre à miner un ordre. Agit de l'intérieur et sur les esprits, tandis que « séditieux » suppose un appel ouvert au soulèvement.
    6: Dans la pensée stratégique de la guerre froide, qualifie l'action qui vise à abattre un pouvoir en lui retirant l'adhésion de la population.
    7: Tiré du verbe latin pour mettre sens dessus dessous, ce mot de police appliqué aux doctrines destructrices de l'ordre a été retourné en titre de gloire par les avant-gardes.
  childExample: Le roi interdit ce livre subversif, qui pousse le peuple à désobéir.
  example: Jugé subversif parce qu'il sapait l'autorité de l'armée, le film fut censuré.
  plainEtymology: Vient d'un verbe latin qui veut dire « renverser ».
  etymology: Formé d'après subversion, sur le latin subvertere, « retourner, renverser ».
  etymons: [{ dictId: latin, headword: subvertere, meaning: renverser }]
  synonyms: [séditieux, contestataire, révolutionnaire]
  childSynonyms: [rebelle]
  family: [subversion, subvertir]
