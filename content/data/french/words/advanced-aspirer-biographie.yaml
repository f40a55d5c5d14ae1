- headword: aspirer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Rêver très fort de quelque chose, comme un prisonnier qui rêve d'être libre.
    2: Souhaiter une chose de tout son cœur.
    3: Suivi de « à », porter ses désirs vers un but ou un état.
    4: Tendre profondément vers un bien que l'on juge supérieur à sa situation présente.
    5: Attirer l'air et, au figuré, tendre vers un idéal. Le désir est plus élevé que dans « convoiter » et n'invoque aucun droit, contrairement à « prétendre ».
    6: Viser une condition meilleure. La sociologie de Bourdieu montre que chacun tend à régler ce désir sur ses chances objectives de le satisfaire.
    7: Désirer, proprement « souffler vers ». Le français a inversé le mouvement de l'air, désormais attiré, mais le sens figuré conserve l'élan vers l'objet, comme dans « soupirer après ».
  childExample: Après cent ans de guerre, les deux peuples ne peuvent qu'aspirer à la paix.
  example: Tout être humain a le droit d'aspirer à une vie meilleure.
  otherSenses:
    - { minLevel: 1, text: "Faire entrer de l'air ou un liquide dans sa bouche, comme avec une paille." }
    - { minLevel: 2, text: "Attirer la poussière ou un liquide à l'aide d'un appareil." }
  plainEtymology: Vient d'un mot latin qui veut dire « souffler vers ».
  etymology: Du latin aspirare, « souffler vers, tendre à », de spirare, « souffler ».
  etymons: [{ dictId: latin, headword: aspirare, meaning: souffler vers }, { dictId: latin, headword: spirare, meaning: souffler }]
  synonyms: [désirer, souhaiter, ambitionner]
  family: [aspiration, aspirant, aspirateur]
- headword: assertion
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Phrase qu'on dit comme si c'était sûr, par exemple « il y a un trésor ici ».
    2: Ce que quelqu'un déclare être vrai.
    3: Proposition que l'on avance et que l'on soutient comme vraie.
    4: Affirmation catégorique, souvent considérée comme restant à prouver.
    5: Énoncé donné pour vrai, que sa forme soit positive ou négative. Elle engage son auteur, ce que ne fait pas l'« hypothèse ».
    6: En pragmatique, acte de langage par lequel le locuteur se porte garant d'un contenu, par contraste avec la question et l'ordre.
    7: Acte de poser pour vrai. À Rome, c'était revendiquer en justice la liberté de quelqu'un ; Frege lui réserve un signe, pour séparer le jugement de la pensée seulement envisagée.
  childExample: Tu déclares que les chats voient dans le noir, mais peux-tu prouver cette assertion ?
  example: Aucun document ne vient étayer cette assertion, pourtant donnée pour certaine.
  plainEtymology: Vient d'un mot latin qui veut dire « affirmation ».
  etymology: Du latin assertio, « revendication, affirmation », de asserere, « revendiquer ».
  etymons: [{ dictId: latin, headword: assertio, meaning: revendication }]
  synonyms: [affirmation, allégation, déclaration]
  family: [assertif, assertorique, asserter]
- headword: asservir
  partOfSpeech: verb
  minLevel: 5
  emoji: ⛓️
  levels:
    1: Forcer des gens à obéir et à travailler comme des esclaves.
    2: Priver quelqu'un de sa liberté pour le commander.
    3: Réduire une personne ou un peuple à l'esclavage ou à une dépendance extrême.
    4: Soumettre entièrement à sa volonté, en dégradant celui qu'on domine.
    5: Mettre en servitude ; au figuré, se dit d'une passion qui gouverne. « Soumettre » brise une résistance ; ce verbe fait d'autrui un instrument.
    6: Placer sous une dépendance complète. En automatique, contraindre une grandeur à suivre une consigne au moyen d'une boucle de rétroaction.
    7: Rendre serf. Sorti du vocabulaire féodal, le verbe a servi à dénoncer toutes les tyrannies, dont La Boétie soutenait qu'elles ne tiennent que par le consentement des dominés.
  childExample: Le sorcier veut asservir les lutins pour en faire ses esclaves.
  example: Venus en libérateurs, les conquérants ne tardèrent pas à asservir la population.
  plainEtymology: Vient de « serf », d'un mot latin qui veut dire « esclave ».
  etymology: Formé sur serf, du latin servus, « esclave », sous l'influence de servir.
  etymons: [{ dictId: latin, headword: servus, meaning: esclave }]
  synonyms: [assujettir, soumettre, opprimer]
  family: [asservissement, serf, servitude, servile]
- headword: assidu
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui vient à chaque fois, comme un enfant qui ne rate aucun entraînement.
    2: Qui est toujours présent et travaille régulièrement.
    3: Qui fait preuve de régularité dans sa présence ou dans son effort.
    4: Dont l'application ne se relâche pas, par devoir ou par goût.
    5: Constamment présent à une tâche ou auprès de quelqu'un. Le « ponctuel » arrive à l'heure, le « zélé » en fait plus ; lui ne manque jamais.
    6: Dans le droit de l'éducation, se dit de l'élève qui suit tous les enseignements obligatoires ; la qualité se constate par la présence, sans égard aux résultats.
    7: Persévérant, littéralement « assis auprès ». Le sens local reste sensible chez le courtisan ou le soupirant, et dans le pluriel galant « assiduités ».
  childExample: Hugo est un élève assidu, il n'a pas manqué un seul cours de piano.
  example: Lecteur assidu de la revue, il n'en a pas raté un numéro en vingt ans.
  plainEtymology: Vient d'un mot latin qui veut dire « toujours assis à côté ».
  etymology: Du latin assiduus, « constamment présent », de assidere, « être assis auprès ».
  etymons: [{ dictId: latin, headword: assiduus, meaning: constamment présent }]
  synonyms: [régulier, appliqué, constant]
  family: [assiduité, assidûment]
  forms: [assidue]
- headword: assonance
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Quand le même son chante dans plusieurs mots, comme « ou » dans « le loup roux court ».
    2: Répétition d'un même son de voyelle dans une phrase.
    3: Figure de style fondée sur le retour d'une voyelle dans des mots voisins.
    4: Écho vocalique qui donne à un vers sa couleur sonore et relie des mots par l'oreille.
    5: Reprise d'un timbre de voyelle. En fin de vers, elle se distingue de la « rime » en négligeant les consonnes qui suivent, comme entre « sombre » et « tondre ».
    6: En versification médiévale, identité de la dernière voyelle accentuée, qui unit les vers d'une même laisse dans la Chanson de Roland.
    7: Homophonie limitée aux voyelles. Principe des plus anciens poèmes français, elle fut détrônée par la rime, survécut dans la chanson populaire et revint avec les symbolistes.
  childExample: Dans « la souris grise rit », le son i répété fait une assonance.
  example: Une assonance en i prolonge la plainte de Phèdre.
  plainEtymology: Vient d'un mot latin qui veut dire « répondre en écho ».
  etymology: Formé d'après le latin assonare, « répondre en écho », de sonus, « son ».
  etymons: [{ dictId: latin, headword: assonare, meaning: répondre en écho }, { dictId: latin, headword: sonus, meaning: son }]
  family: [assonancé, consonance, dissonance]
- headword: assouvir
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Calmer une très grosse envie, comme un ogre qui mange jusqu'à n'avoir plus faim.
    2: Satisfaire complètement une faim ou une envie.
    3: Apaiser pleinement un besoin, un désir ou une passion.
    4: Contenter jusqu'à satiété un appétit violent, souvent peu avouable.
    5: Rassasier une faim et, au figuré, une vengeance ou une curiosité. Le verbe suppose une avidité absente de « satisfaire ».
    6: Éteindre un désir en lui donnant son objet. Chez Schopenhauer, y parvenir ne procure qu'un répit, bientôt suivi d'ennui ou d'un nouveau manque.
    7: Combler un appétit, sans doute à l'origine l'« endormir ». Parent d'« assoupir », le verbe a croisé en ancien français un mot signifiant « achever », d'où son idée de plénitude.
  childExample: L'ogre dévore dix poulets pour assouvir sa faim.
  example: Monte-Cristo attend des années pour assouvir sa vengeance.
  plainEtymology: Vient sans doute d'un mot latin qui veut dire « endormir ».
  etymology: Probablement d'un dérivé populaire du latin sopire, « endormir », comme assoupir.
  etymons: [{ dictId: latin, headword: sopire, meaning: endormir }]
  synonyms: [satisfaire, rassasier, contenter]
  family: [assouvissement, inassouvi]
- headword: assujettir
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Obliger tout un peuple à obéir, comme un roi qui a gagné la guerre.
    2: Placer quelqu'un sous son autorité.
    3: Soumettre à une domination ou à une obligation.
    4: Maintenir durablement dans la dépendance d'un maître, d'une règle ou d'une habitude.
    5: Rendre sujet d'un pouvoir. Moins dégradant qu'« asservir », le verbe peut désigner une contrainte légale, voire la simple fixation d'un objet.
    6: En droit fiscal, faire entrer une personne ou une opération dans le champ d'un impôt, ce qui ne la rend pas toujours effectivement redevable.
    7: Soumettre, c'est-à-dire faire un sujet. Althusser et Foucault exploitent le double sens du radical, le pouvoir constituant comme individus ceux-là mêmes qu'il domine.
  childExample: L'empereur veut assujettir tous les peuples voisins à sa loi.
  example: La réforme prévoit d'assujettir ces revenus à l'impôt.
  otherSenses:
    - { minLevel: 5, text: "Fixer solidement un objet pour l'empêcher de bouger." }
  plainEtymology: Vient de « sujet », celui qui obéit à un roi.
  etymology: Dérivé de sujet, du latin subiectus, « placé dessous, soumis ».
  etymons: [{ dictId: latin, headword: subiectus, meaning: soumis }]
  synonyms: [soumettre, astreindre, asservir]
  family: [assujettissement, sujet, sujétion]
- headword: astre
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🌟
  levels:
    1: Ce qui brille très loin dans le ciel, comme le Soleil, la Lune ou une étoile.
    2: Étoile, planète ou autre grand objet naturel du ciel.
    3: Corps céleste naturel, lumineux par lui-même ou éclairé par un autre.
    4: Corps céleste considéré dans son éclat ou dans l'influence qu'on lui prête.
    5: Tout corps visible au ciel, terme plus général qu'« étoile ». La poésie en tire ses périphrases pour le Soleil et la Lune, et l'éloge d'une beauté.
    6: En astronomie de position, objet céleste repéré par son ascension droite et sa déclinaison ; sa hauteur sur l'horizon permet au navigateur de faire le point.
    7: Corps du ciel, tenu pour incorruptible d'Aristote jusqu'aux observations de Galilée. La croyance en son pouvoir sur les destinées a laissé « désastre » et « malotru ».
  childExample: Le Soleil est l'astre qui nous éclaire pendant la journée.
  example: Après la Lune, Vénus est l'astre le plus brillant du ciel nocturne.
  plainEtymology: Vient d'un mot grec qui veut dire « étoile ».
  etymology: Du latin astrum, emprunté au grec ἄστρον, « étoile, constellation ».
  etymons: [{ dictId: latin, headword: astrum, meaning: astre }, { dictId: greek, headword: ἄστρον, meaning: étoile }]
  family: [astral, astronomie, astronaute, désastre]
- headword: astucieux
  partOfSpeech: adjective
  minLevel: 3
  emoji: 💡
  levels:
    1: Qui trouve de bonnes idées, comme le Petit Poucet avec ses cailloux.
    2: Qui sait trouver des solutions malignes.
    3: Qui fait preuve d'ingéniosité et de finesse.
    4: Qui tourne une difficulté par un moyen simple auquel personne n'avait songé.
    5: Habile à inventer des expédients, ou habilement conçu. Il n'a pas la duplicité de « rusé » et reste plus modeste qu'« ingénieux ».
    6: Qui atteint son but par un détour économique. En mathématiques, se dit d'un procédé qui abrège une preuve sans relever d'une méthode générale.
    7: Finement inventif. Longtemps péjoratif, l'adjectif dénonçait l'habileté à tromper, valeur que conserve le droit pénal suisse dans sa définition de l'escroquerie.
  childExample: Semer des cailloux pour retrouver son chemin, c'est astucieux !
  example: Un astucieux système de poulies permet d'escamoter le lit au plafond.
  plainEtymology: Vient de « astuce », d'un mot latin qui veut dire « ruse ».
  etymology: Dérivé de astuce, du latin astutia, « ruse ».
  etymons: [{ dictId: latin, headword: astutia, meaning: ruse }]
  synonyms: [ingénieux, malin, futé]
  family: [astuce, astucieusement]
  forms: [astucieuse]
- headword: asymptote
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Trait tout droit dont une ligne courbe se rapproche toujours un peu plus.
    2: Ligne droite dont une courbe s'approche sans fin.
    3: Droite dont une courbe se rapproche indéfiniment à mesure qu'on la prolonge.
    4: Droite dont la distance à une courbe tend vers zéro à l'infini ; elle est horizontale, verticale ou oblique.
    5: Droite limite d'une branche infinie ; au figuré, idéal toujours approché et jamais atteint. La « tangente », elle, touche la courbe en un point donné.
    6: En géométrie projective, tangente à une courbe en l'un de ses points à l'infini ; l'hyperbole en possède deux, la parabole aucune à distance finie.
    7: Droite indéfiniment approchée par une courbe. Le nom, employé par Apollonius, signifie « qui ne rencontre pas », condition abandonnée par la définition moderne, qui autorise les intersections.
  childExample: La courbe se rapproche toujours plus de cette droite, qui est son asymptote.
  example: La courbe de la fonction inverse admet l'axe des abscisses pour asymptote.
  plainEtymology: Vient d'un mot grec qui veut dire « qui ne se rencontre pas ».
  etymology: Du grec ἀσύμπτωτος, « qui ne coïncide pas », formé sur πίπτω, « je tombe ».
  etymons: [{ dictId: greek, headword: ἀσύμπτωτος, meaning: qui ne coïncide pas }, { dictId: greek, headword: πίπτω, meaning: tomber }]
  family: [asymptotique, asymptotiquement]
- headword: asyndète
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Quand on enlève les petits mots comme « et », en disant « il pleut, je rentre ».
    2: Façon d'enchaîner des mots ou des phrases sans mot de liaison.
    3: Figure qui supprime les conjonctions attendues entre des termes ou des propositions.
    4: Absence voulue de liaison, qui accélère le rythme et laisse deviner le rapport logique.
    5: Omission des coordonnants, contraire de la « polysyndète ». C'est un cas de « parataxe », terme qui couvre aussi l'effacement de la subordination.
    6: En syntaxe, coordination sans marque segmentale, où l'ordre et l'intonation portent seuls la relation ; entre deux propositions, elle prend souvent valeur d'opposition ou de conséquence.
    7: Construction « sans lien ». Aristote la juge faite pour la voix plus que pour l'écrit, et le traité Du sublime y reconnaît le désordre de la passion.
  childExample: Dans « je cours, je saute, je tombe », il n'y a pas de « et », c'est une asyndète.
  example: Privé de toute conjonction, le « veni, vidi, vici » de César doit sa vitesse à l'asyndète.
  plainEtymology: Vient d'un mot grec qui veut dire « pas attaché ».
  etymology: Du latin asyndeton, du grec ἀσύνδετος, « non lié ».
  etymons: [{ dictId: latin, headword: asyndeton, meaning: absence de liaison }, { dictId: greek, headword: ἀσύνδετος, meaning: non lié }]
  synonyms: [juxtaposition]
  family: [asyndétique, polysyndète]
- headword: ataraxie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Grand calme dans le cœur, comme un lac sans aucune vague.
    2: Tranquillité de celui que plus rien n'inquiète.
    3: Paix de l'âme, libérée de tout trouble.
    4: Sérénité que le sage conquiert en se délivrant des craintes et des désirs vains.
    5: Absence de trouble intérieur, tenue pour le bonheur même. Fruit d'un exercice, elle ne se confond pas avec l'« indifférence ».
    6: Dans l'éthique d'Épicure, repos de l'âme affranchie de la peur des dieux et de la mort ; jointe à l'absence de douleur physique, elle constitue le plaisir stable.
    7: Imperturbabilité, idéal commun aux écoles hellénistiques, qui divergent sur la voie. Pour Sextus Empiricus, elle suit la suspension du jugement comme l'ombre suit le corps.
  childExample: Plus rien n'inquiète le vieux sage, il a atteint l'ataraxie.
  example: Pour Épicure, le bonheur réside dans l'ataraxie d'une âme que rien ne trouble.
  plainEtymology: Vient d'un mot grec qui veut dire « sans trouble ».
  etymology: Du grec ἀταραξία, « absence de trouble », de ταράσσω, « je trouble ».
  etymons: [{ dictId: greek, headword: ἀταραξία, meaning: absence de trouble }, { dictId: greek, headword: ταράσσω, meaning: troubler }]
  synonyms: [quiétude, sérénité, équanimité]
  childSynonyms: [calme]
  family: [ataraxique]
- headword: atavisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Quand un enfant a les cheveux roux de son arrière-grand-père, et pas ceux de ses parents.
    2: Retour, chez quelqu'un, d'un trait qu'avait un lointain ancêtre.
    3: Réapparition d'un caractère ancestral après une ou plusieurs générations.
    4: Héritage lointain, physique ou moral, qui semble agir en nous malgré nous.
    5: Résurgence d'un trait des aïeux ; par extension, habitude de famille. Au sens strict, il saute des générations, contrairement à l'« hérédité » directe.
    6: En biologie évolutive, réexpression accidentelle d'un caractère perdu par la lignée, tels les doigts latéraux du cheval ou les membres postérieurs d'un cétacé.
    7: Retour au type ancestral. Né chez les botanistes, le concept fut détourné par Lombroso, dont la théorie discréditée faisait du criminel un primitif ressurgi.
  childExample: Par atavisme, Léo a les cheveux roux de son arrière-arrière-grand-père.
  example: Descendant de marins, ce citadin attribue son goût du large à un vieil atavisme.
  plainEtymology: Vient d'un mot latin qui veut dire « lointain ancêtre ».
  etymology: Formé sur le latin atavus, « père du trisaïeul, ancêtre ».
  etymons: [{ dictId: latin, headword: atavus, meaning: ancêtre }]
  synonyms: [hérédité]
  family: [atavique]
- headword: atermoyer
  partOfSpeech: verb
  register: formal
  minLevel: 6
  levels:
    1: Dire toujours « plus tard, plus tard » au lieu de se décider.
    2: Repousser sans cesse le moment de décider.
    3: Différer de délai en délai pour gagner du temps.
    4: Retarder une décision par des faux-fuyants, faute de courage ou de volonté.
    5: Multiplier les délais. « Temporiser » peut être une tactique habile et « tergiverser » insiste sur les détours ; ce verbe blâme la remise indéfinie.
    6: Reculer une échéance. Dans l'ancien droit commercial, c'était convenir avec ses créanciers de nouveaux termes de paiement afin d'éviter la faillite.
    7: Remettre à plus tard. D'abord transitif et financier, le verbe a perdu son complément en passant de la dette que l'on reporte à l'indécision du caractère.
  childExample: Tu dis toujours « demain », arrête d'atermoyer et décide-toi !
  example: À force d'atermoyer, de report en report, le gouvernement a laissé la crise s'aggraver.
  plainEtymology: Vient du mot « terme », la date où l'on doit payer.
  etymology: De l'ancien français termoier, « ajourner », dérivé de terme, du latin terminus, « borne ».
  etymons: [{ dictId: latin, headword: terminus, meaning: borne }]
  synonyms: [tergiverser, temporiser]
  childSynonyms: [tarder]
  family: [atermoiement, terme]
- headword: atmosphère
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Tout l'air qui entoure la Terre, comme une grande couverture.
    2: Couche d'air qui enveloppe notre planète.
    3: Enveloppe de gaz qui entoure la Terre ou un autre astre.
    4: Milieu gazeux où se forme le temps qu'il fait et qui protège la vie des rayonnements.
    5: Enveloppe gazeuse d'un astre ; au figuré, tonalité d'un lieu ou d'une œuvre, plus diffuse et plus prenante que l'« ambiance ».
    6: En géophysique, fluide retenu autour du globe par la gravité, que son profil de température divise en troposphère, stratosphère, mésosphère et thermosphère.
    7: Sphère d'air entourant un astre. Inconnu des Grecs, ce composé date du XVIIe siècle, celui où Torricelli et Pascal établissent que l'air pèse.
  childExample: La fusée traverse l'atmosphère avant d'arriver dans l'espace.
  example: La plupart des météores se consument en entrant dans l'atmosphère.
  otherSenses:
    - { minLevel: 3, text: "Impression générale que donne un lieu ou un groupe." }
    - { minLevel: 5, text: "Unité de pression valant celle de l'air au niveau de la mer." }
  plainEtymology: Vient de deux mots grecs qui veulent dire « vapeur » et « boule ».
  etymology: Composé savant du grec ἀτμός, « vapeur », et σφαῖρα, « sphère ».
  etymons: [{ dictId: greek, headword: ἀτμός, meaning: vapeur }, { dictId: greek, headword: σφαῖρα, meaning: sphère }]
  synonyms: [air]
  family: [atmosphérique, sphère, stratosphère]
- headword: atome
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: ⚛️
  levels:
    1: Grain bien trop petit pour être vu, dont toutes les choses sont faites.
    2: Minuscule élément qui compose toute la matière.
    3: Constituant de la matière, formé d'un noyau entouré d'électrons.
    4: Plus petite partie d'un élément chimique, électriquement neutre, dont le noyau concentre presque toute la masse.
    5: Unité d'un élément, qui s'assemble en « molécules » et devient un « ion » en se chargeant ; au figuré, quantité infime.
    6: En physique quantique, système lié d'un noyau et d'électrons, dont les niveaux d'énergie discrets expliquent les raies spectrales.
    7: Grain de matière, étymologiquement « insécable ». Hypothèse de Leucippe et de Démocrite, reprise par Dalton, il fut reconnu réel à l'époque même où on le découvrait divisible.
  childExample: Un atome est si petit qu'il y en a des milliards dans un grain de sable.
  example: L'atome d'hydrogène ne possède qu'un seul électron.
  otherSenses:
    - { minLevel: 4, text: "L'énergie nucléaire et ses usages." }
  plainEtymology: Vient d'un mot grec qui veut dire « qu'on ne peut pas couper ».
  etymology: Du latin atomus, emprunté au grec ἄτομος, « indivisible ».
  etymons: [{ dictId: latin, headword: atomus, meaning: corpuscule }, { dictId: greek, headword: ἄτομος, meaning: indivisible }]
  family: [atomique, atomiser, atomisme]
- headword: atrabilaire
  partOfSpeech: adjective
  register: formal
  minLevel: 7
  levels:
    1: Qui est toujours sombre et se fâche pour un rien.
    2: Qui est d'humeur noire et se met vite en colère.
    3: Porté à la mauvaise humeur et à l'irritation.
    4: D'un caractère chagrin, où la tristesse tourne en aigreur contre les autres.
    5: Sombre et irritable à la fois. Le « mélancolique » se replie, le « colérique » explose ; lui tient des deux, comme l'Alceste de Molière.
    6: Dans la médecine des humeurs, se dit du tempérament triste et ombrageux où domine la bile noire, froide et sèche, que l'on rattachait à la rate.
    7: D'humeur noire. Calque latin de « mélancolique », il en a recueilli la part hargneuse, laissant au mot grec la rêverie et le prestige du génie.
  childExample: Sombre et atrabilaire, le vieux roi se fâche dès qu'on lui dit bonjour.
  example: Ce critique atrabilaire déverse chaque semaine sa bile sur ses contemporains.
  plainEtymology: Vient de mots latins qui veulent dire « bile noire ».
  etymology: Dérivé de atrabile, du latin ater, « noir », et bilis, « bile ».
  etymons: [{ dictId: latin, headword: ater, meaning: noir }, { dictId: latin, headword: bilis, meaning: bile }]
  synonyms: [bilieux, irascible, acariâtre]
  childSynonyms: [grincheux]
  family: [atrabile, bile, bilieux]
- headword: atténuer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Rendre moins fort, comme un rideau qui adoucit la lumière.
    2: Rendre une chose moins forte ou moins grave.
    3: Diminuer l'intensité ou la gravité de quelque chose.
    4: Rendre un mal ou un propos plus supportable, sans le faire disparaître.
    5: Affaiblir un effet sensible ou moral. La réduction est réelle, tandis que « minimiser » ne change souvent que la présentation.
    6: Réduire la force d'un agent. En microbiologie, c'est ôter à un germe sa virulence pour en tirer un vaccin vivant, selon la voie ouverte par Pasteur.
    7: Amoindrir, proprement « rendre ténu ». Le verbe s'est dit du corps amaigri par le jeûne, sens qu'il a laissé à son parent « exténuer ».
  childExample: Mets de la glace sur ta bosse pour atténuer un peu la douleur.
  example: Le double vitrage permet d'atténuer le bruit, à défaut de le supprimer.
  plainEtymology: Vient d'un mot latin qui veut dire « rendre plus mince ».
  etymology: Du latin attenuare, « amincir, affaiblir », de tenuis, « mince ».
  etymons: [{ dictId: latin, headword: attenuare, meaning: amincir }, { dictId: latin, headword: tenuis, meaning: mince }]
  synonyms: [diminuer, adoucir, amoindrir]
  family: [atténuation, atténuant, ténu]
- headword: attester
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Dire « c'est vrai, j'étais là et je l'ai vu ».
    2: Garantir qu'une chose est vraie.
    3: Certifier la réalité d'un fait, oralement ou par écrit.
    4: Se porter garant de ce que l'on a constaté, en engageant sa responsabilité.
    5: Rendre témoignage d'un fait ou, pour une chose, en fournir la preuve. Le verbe suppose une autorité que n'exige pas « affirmer ».
    6: Établir par un témoignage. En philologie, se dit du document qui prouve l'existence d'une forme à une date donnée, par opposition aux formes reconstruites.
    7: Certifier en témoin. La langue classique lui donnait aussi le sens de prendre à témoin, quand un héros de tragédie en appelait au ciel ou aux dieux.
  childExample: Le docteur signe un papier pour attester que j'étais bien malade.
  example: Le candidat doit attester sur l'honneur l'exactitude de ces renseignements.
  otherSenses:
    - { minLevel: 5, text: "Servir de preuve, en parlant d'un document ou d'un indice." }
  plainEtymology: Vient d'un mot latin formé sur « témoin ».
  etymology: Du latin attestari, « témoigner », de testis, « témoin ».
  etymons: [{ dictId: latin, headword: attestari, meaning: témoigner }, { dictId: latin, headword: testis, meaning: témoin }]
  synonyms: [certifier, garantir, témoigner]
  family: [attestation, contester, testament]
- headword: attiser
  partOfSpeech: verb
  minLevel: 5
  emoji: 🔥
  levels:
    1: Souffler sur un feu ou le remuer pour qu'il brûle plus fort.
    2: Rendre un feu plus vif.
    3: Ranimer un feu en remuant les braises ou en y faisant passer de l'air.
    4: Aviver ce qui brûle déjà, flamme ou passion, souvent à dessein.
    5: Activer un foyer ; au figuré, exciter la haine ou la convoitise. Contrairement à « allumer », le verbe suppose que le mal couvait.
    6: Intensifier une combustion en lui apportant de l'oxygène ; dans un incendie de forêt, le vent y ajoute en couchant les flammes vers le combustible intact.
    7: Raviver, proprement rapprocher les tisons. Le sens figuré, présent dès le Moyen Âge, a mieux résisté que le geste domestique, devenu rare avec la disparition de l'âtre.
  childExample: Papi souffle sur les braises pour attiser le feu.
  example: Le mistral risque d'attiser l'incendie que les pompiers croyaient maîtrisé.
  otherSenses:
    - { minLevel: 4, text: "Rendre plus violent un sentiment ou un conflit." }
  plainEtymology: Vient d'un mot latin qui désignait un morceau de bois qui brûle.
  etymology: D'un verbe du latin populaire formé sur titio, « tison ».
  etymons: [{ dictId: latin, headword: titio, meaning: tison }]
  synonyms: [aviver, ranimer, raviver]
  family: [tison, tisonnier, tisonner]
- headword: aube
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🌄
  levels:
    1: Le moment où la nuit finit et où le ciel devient un peu clair.
    2: Première lumière du jour, avant le lever du soleil.
    3: Lueur blanchâtre qui paraît à l'horizon à la fin de la nuit.
    4: Instant pâle où le jour commence à poindre, associé à la pureté et à la promesse.
    5: Première clarté du matin, qui précède les teintes dorées de l'« aurore » ; au figuré, tout début d'une époque.
    6: Point du jour. Dans la lyrique médiévale, il donne son nom à un genre, où le cri du guetteur sépare les amants.
    7: Naissance du jour, littéralement « la blanche ». L'adjectif latin, évincé par le germanique « blanc », a survécu dans ce nom et dans celui d'une tunique liturgique.
  childExample: Le coq chante dès l'aube, quand le ciel commence à blanchir.
  example: Ils veillèrent toute la nuit, jusqu'aux premières pâleurs de l'aube.
  otherSenses:
    - { minLevel: 4, text: "Commencement d'une période." }
    - { minLevel: 4, text: "Longue robe blanche des prêtres et des communiants." }
    - { minLevel: 4, text: "Palette d'une roue de moulin ou d'une turbine." }
  plainEtymology: Vient d'un mot latin qui veut dire « blanche ».
  etymology: Du féminin du latin albus, « blanc ». Le nom de la palette de roue est un mot distinct.
  etymons: [{ dictId: latin, headword: albus, meaning: blanc }]
  synonyms: [aurore]
  family: [aubade, aubépine]
- headword: audace
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Quand on ose faire ce que personne n'ose, comme entrer chez le dragon.
    2: Courage de celui qui ose prendre des risques.
    3: Hardiesse qui pousse à entreprendre malgré les dangers et les obstacles.
    4: Disposition à braver le risque ou les usages, admirée ou jugée insolente selon le cas.
    5: Hardiesse d'initiative. Le « courage » sait endurer, la « témérité » ne calcule pas ; l'audace prend l'offensive et compte sur la surprise.
    6: Dans la théorie thomiste des passions, mouvement de l'âme qui se porte contre un mal difficile dans l'espoir de le vaincre ; son contraire est la crainte.
    7: Fait d'oser. Chez Cicéron, c'est surtout l'effronterie du factieux ; Danton en fait en 1792 une vertu de salut public, et les avant-gardes un mérite esthétique.
  childExample: Il faut de l'audace pour oser voler l'œuf du dragon sous son nez.
  example: D'une folle audace, l'évasion eut lieu en plein jour, par la grande porte.
  otherSenses:
    - { minLevel: 3, text: "Insolence de celui qui se permet ce qu'il ne devrait pas." }
  plainEtymology: Vient d'un mot latin qui veut dire « oser ».
  etymology: Du latin audacia, de audere, « oser ».
  etymons: [{ dictId: latin, headword: audacia, meaning: hardiesse }, { dictId: latin, headword: audere, meaning: oser }]
  synonyms: [hardiesse, intrépidité, courage]
  family: [audacieux, audacieusement, oser]
- headword: audacieux
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui ose faire des choses risquées, comme un explorateur dans la jungle.
    2: Qui n'a pas peur de tenter des choses difficiles.
    3: Qui montre de la hardiesse, en parlant d'une personne ou d'un projet.
    4: Qui prend le risque de rompre avec la prudence ou les habitudes.
    5: Qui ose beaucoup ; en art, novateur. Le mot laisse espérer le succès, là où « téméraire » et « hasardeux » annoncent l'échec.
    6: Qui s'expose au risque. Pour Popper, se dit d'une hypothèse d'autant plus précieuse qu'elle prédit davantage et donne plus de prise à la réfutation.
    7: Hardi. La langue classique y entendait souvent l'insolence coupable ; le proverbe tiré de Virgile, qui promet à de tels hommes les faveurs de la fortune, illustre la valeur aujourd'hui dominante.
  childExample: Le plus audacieux des souriceaux ose tirer la moustache du chat.
  example: Traverser l'Atlantique en avion était en 1927 un pari audacieux.
  plainEtymology: Vient de « audace », d'un mot latin qui veut dire « oser ».
  etymology: Dérivé de audace, du latin audacia, « hardiesse ».
  etymons: [{ dictId: latin, headword: audacia, meaning: hardiesse }]
  synonyms: [hardi, intrépide, osé]
  childSynonyms: [courageux]
  family: [audace, audacieusement]
  forms: [audacieuse]
- headword: augurer
  partOfSpeech: verb
  register: formal
  minLevel: 6
  levels:
    1: Deviner la suite grâce à un signe, comme un ciel noir avant l'orage.
    2: Deviner ce qui va arriver d'après certains signes.
    3: Tirer d'un fait une prévision sur l'avenir.
    4: Pressentir, en bien ou en mal, l'issue d'une affaire d'après ses débuts.
    5: Conjecturer sur des indices. En bon usage, une personne augure et une chose « présage », mais la distinction tend à s'effacer.
    6: Prévoir par des signes. Dans la religion romaine, c'était moins prédire que vérifier, notamment par les oiseaux, si les dieux approuvaient une entreprise.
    7: Présumer de l'avenir. Le verbe a quitté le rite pour la simple conjecture dès le latin ; sa famille a donné « heur », d'où bonheur et malheur.
  childExample: Ce beau ciel bleu laisse augurer une belle journée.
  example: Ce premier échec fait mal augurer de la suite des négociations.
  plainEtymology: Vient du nom des prêtres romains qui observaient le vol des oiseaux.
  etymology: Du latin augurare, « prendre les augures, prédire », de augur, nom d'un prêtre.
  etymons: [{ dictId: latin, headword: augurare, meaning: prédire }, { dictId: latin, headword: augur, meaning: augure }]
  synonyms: [présager, prévoir, conjecturer]
  childSynonyms: [deviner]
  family: [augure, inaugurer, augural]
- headword: aurore
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🌅
  levels:
    1: Lumière rose du ciel, juste avant que le soleil se lève.
    2: Moment du matin où le ciel se colore avant le lever du soleil.
    3: Lueur rose et dorée qui suit l'aube et précède le soleil levant.
    4: Éclat coloré du jour naissant, image poétique de la jeunesse et de l'espoir.
    5: Embrasement du ciel au levant, plus tardif et plus chaud que l'« aube » ; au figuré, commencement radieux.
    6: En optique atmosphérique, fin du crépuscule du matin, rougie parce que la lumière rasante perd ses composantes bleues par diffusion.
    7: Clarté qui annonce le soleil. Son nom continue celui d'une déesse indo-européenne, que l'on retrouve dans l'Ushas védique et dans l'Éos aux doigts de rose d'Homère.
  childExample: À l'aurore, le ciel devient tout rose, puis le soleil apparaît.
  example: L'aurore teintait de rose et d'or les sommets enneigés.
  otherSenses:
    - { minLevel: 2, text: "« Aurore boréale », grandes lueurs colorées dans le ciel de nuit, près du pôle Nord." }
  plainEtymology: Vient du nom latin du lever du jour, qui était aussi une déesse.
  etymology: Du latin aurora, « lever du jour ».
  etymons: [{ dictId: latin, headword: aurora, meaning: lever du jour }]
  synonyms: [aube]
  family: [auroral]
- headword: austère
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Très sérieux, comme quelqu'un qui ne rit jamais et ne fait jamais la fête.
    2: Sévère et sans gaieté.
    3: Qui se refuse les plaisirs et la fantaisie.
    4: D'une gravité rigoureuse, qui inspire plus de respect que de sympathie.
    5: Dur envers soi-même, quand le « sévère » l'est envers autrui ; pour les choses, dénué d'ornement, avec plus de froideur que « sobre ».
    6: Qui refuse de plaire. Denys d'Halicarnasse nomme ainsi l'harmonie rude et grandiose d'un Thucydide, par opposition à la composition polie d'Isocrate.
    7: Rigoureux dans ses mœurs. Le grec le disait d'un vin qui dessèche la langue ; l'acception morale l'a emporté, attachée en France au souvenir de Port-Royal.
  childExample: Toujours vêtu de noir, ce juge austère ne sourit jamais.
  example: Il reçut une éducation austère, sans fêtes ni distractions.
  otherSenses:
    - { minLevel: 4, text: "Sans aucun ornement, en parlant d'un lieu ou d'un vêtement." }
  plainEtymology: Vient d'un mot grec qui veut dire « sec, rude au goût ».
  etymology: Du latin austerus, « âpre, sévère », emprunté au grec αὐστηρός.
  etymons: [{ dictId: latin, headword: austerus, meaning: sévère }, { dictId: greek, headword: αὐστηρός, meaning: âpre }]
  synonyms: [sévère, rigoureux, strict]
  family: [austérité, austèrement]
- headword: austérité
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Façon de vivre sans fêtes, sans jolies choses et sans gourmandises.
    2: Manière de vivre sévère, sans luxe ni plaisirs.
    3: Caractère de ce qui exclut tout agrément et tout superflu.
    4: Rigueur des mœurs ou nudité d'un décor, perçue comme noble ou rebutante.
    5: Sévérité dépouillée d'une vie ou d'un style. Elle procède d'un principe, alors que le « dénuement » est subi.
    6: Restriction volontaire du superflu. En macroéconomie, politique de réduction des déficits par la baisse des dépenses ou la hausse des impôts, dont l'effet récessif est débattu.
    7: Rigueur dans le renoncement. Le pluriel nommait les mortifications des pénitents ; en passant aux finances publiques au XXe siècle, le mot a gardé une couleur d'expiation.
  childExample: Un lit, une chaise et des murs nus, le moine vit dans l'austérité.
  example: Sans fresques ni dorures, les abbayes cisterciennes frappent par leur austérité.
  otherSenses:
    - { minLevel: 4, text: "Politique de forte réduction des dépenses publiques." }
  plainEtymology: Vient d'un mot latin qui veut dire « sévérité ».
  etymology: Du latin austeritas, « âpreté, sévérité ».
  etymons: [{ dictId: latin, headword: austeritas, meaning: sévérité }]
  synonyms: [rigueur, sévérité, dépouillement]
  family: [austère, austèrement]
- headword: autarcie
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Quand on fabrique soi-même tout ce qu'il faut, comme Robinson sur son île.
    2: Vie d'un groupe qui produit tout ce dont il a besoin.
    3: État d'un pays ou d'une communauté qui se suffit sans échanges extérieurs.
    4: Économie fermée, choisie ou imposée, qui évoque l'indépendance autant que le repli.
    5: Vie en circuit fermé, matérielle ou intellectuelle. L'« autonomie » consiste à se gouverner soi-même et n'exclut nullement l'échange.
    6: En histoire économique, politique visant à se passer d'importations, menée dans les années 1930 par l'Italie fasciste et l'Allemagne nazie à force de produits de remplacement.
    7: Suffisance à soi. Perfection de la cité chez Aristote et du sage chez les cyniques, la notion a perdu sa valeur morale en devenant un programme économique.
  childExample: Sur son île, Robinson vit en autarcie et fabrique tout lui-même.
  example: Coupée du monde, la vallée vivait en autarcie, sans rien acheter au-dehors.
  plainEtymology: Vient de mots grecs qui veulent dire « se suffire à soi-même ».
  etymology: Du grec αὐτάρκεια, de αὐτός, « soi-même », et ἀρκέω, « je suffis ».
  etymons: [{ dictId: greek, headword: αὐτάρκεια, meaning: suffisance à soi }, { dictId: greek, headword: αὐτός, meaning: soi-même }]
  synonyms: [autosuffisance, autosubsistance]
  family: [autarcique]
- headword: auteur
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: ✍️
  levels:
    1: La personne qui a écrit un livre et dont le nom est sur la couverture.
    2: Personne qui a écrit un texte ou créé une œuvre.
    3: Créateur d'une œuvre littéraire, artistique ou scientifique.
    4: Personne réelle qui signe une œuvre et en répond, à distinguer du narrateur.
    5: Celui qui est à l'origine d'un ouvrage ou d'un acte. On est « écrivain » par métier ou par vocation, mais toujours auteur de quelque chose.
    6: En propriété intellectuelle, personne dont une œuvre originale porte l'empreinte ; du seul fait de la création, elle détient des droits moraux et patrimoniaux.
    7: Créateur d'un texte, d'abord garant faisant autorité. Barthes en proclame la mort au profit du lecteur ; Foucault y voit une fonction historique de classement des discours.
  childExample: Le nom de l'auteur qui a écrit l'histoire est sur la couverture.
  example: Victor Hugo est l'auteur des Misérables.
  otherSenses:
    - { minLevel: 3, text: "Personne responsable d'un acte, d'un exploit ou d'un crime." }
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui fait grandir ».
  etymology: Du latin auctor, « garant, fondateur », de augere, « faire croître ».
  etymons: [{ dictId: latin, headword: auctor, meaning: garant }, { dictId: latin, headword: augere, meaning: faire croître }]
  synonyms: [écrivain, créateur]
  family: [coauteur, autorité]
  forms: [autrice, auteure]
- headword: authentique
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui est vrai et pas copié, comme une vraie pièce d'or de pirate.
    2: Qui n'est ni un faux ni une imitation.
    3: Dont l'origine ou la réalité ne peut être contestée.
    4: Qui est bien ce pour quoi on le donne, et en tire sa valeur.
    5: D'origine certaine ; au figuré, sincère. Un document peut l'être sans être « véridique », si son auteur réel y a menti.
    6: En droit, qualifie l'acte reçu par un officier public compétent, tel un notaire, et qui fait foi jusqu'à inscription de faux.
    7: Véritable, d'abord au sens de « qui fait autorité ». Avec Heidegger et Sartre, la garantie passe à l'intérieur et le mot qualifie l'existence assumée en propre.
  childExample: Cette épée de chevalier est authentique, ce n'est pas une copie.
  example: L'expert a déclaré le tableau authentique, de la main même de Rembrandt.
  otherSenses:
    - { minLevel: 4, text: "Sincère et naturel, en parlant d'une personne ou d'un sentiment." }
  plainEtymology: Vient d'un mot grec qui désignait celui qui agit lui-même.
  etymology: Du bas latin authenticus, « original », du grec αὐθεντικός, « qui fait autorité ».
  etymons: [{ dictId: latin, headword: authenticus, meaning: original }, { dictId: greek, headword: αὐθεντικός, meaning: qui fait autorité }]
  synonyms: [véritable, vrai, original]
  family: [authenticité, authentifier, inauthentique]
- headword: autobiographie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Livre où une personne raconte sa propre vie.
    2: Histoire de la vie de quelqu'un, écrite par lui-même.
    3: Récit dans lequel l'auteur, le narrateur et le personnage principal sont la même personne.
    4: Récit rétrospectif de sa propre existence, entre effort de sincérité et justification.
    5: Histoire de soi composée après coup. Les « mémoires » privilégient les événements publics, et le « journal » s'écrit sans connaître la suite.
    6: En théorie littéraire, récit de sa propre vie défini, selon Philippe Lejeune, par un pacte où l'auteur engage son nom et promet de dire vrai.
    7: Écriture de sa vie par soi-même. Le mot n'apparaît que vers 1800, après les Confessions de Rousseau, qui laïcisent l'aveu adressé à Dieu par Augustin.
  childExample: Dans son autobiographie, la championne raconte elle-même toute sa vie.
  example: Dans Les Mots, son autobiographie, Sartre juge sans tendresse l'enfant qu'il fut.
  plainEtymology: Vient de trois mots grecs qui veulent dire « soi-même », « vie » et « écrire ».
  etymology: Composé savant du grec αὐτός, « soi-même », βίος, « vie », et γράφω, « j'écris ».
  etymons: [{ dictId: greek, headword: αὐτός, meaning: soi-même }, { dictId: greek, headword: βίος, meaning: vie }, { dictId: greek, headword: γράφω, meaning: écrire }]
  synonyms: [mémoires, confessions]
  family: [autobiographique, biographie, biographe]
- headword: autonome
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui se débrouille tout seul, comme un enfant qui s'habille sans aide.
    2: Capable d'agir sans l'aide des autres.
    3: Qui se dirige ou fonctionne par ses propres moyens.
    4: Qui fixe lui-même ses règles de conduite, sans être pour autant isolé.
    5: Qui se gouverne soi-même. Un territoire peut l'être à l'intérieur d'un État, alors qu'« indépendant » suppose la pleine souveraineté.
    6: Dans la morale de Kant, se dit de la volonté qui se donne à elle-même une loi universelle, au lieu de la recevoir des penchants ou d'une autorité.
    7: Régi par ses propres lois. Dit des cités grecques, l'adjectif est passé au sujet moral, puis aux machines, où il ne signifie plus que l'absence de pilote.
  childExample: Jade est autonome, elle prépare son cartable sans l'aide de personne.
  example: Son premier salaire l'a rendu financièrement autonome.
  otherSenses:
    - { minLevel: 4, text: "Se dit d'un territoire qui s'administre lui-même au sein d'un État." }
  plainEtymology: Vient de mots grecs qui veulent dire « qui a sa propre loi ».
  etymology: Du grec αὐτόνομος, de αὐτός, « soi-même », et νόμος, « loi ».
  etymons: [{ dictId: greek, headword: αὐτόνομος, meaning: indépendant }, { dictId: greek, headword: νόμος, meaning: loi }]
  synonyms: [indépendant, libre]
  family: [autonomie, autonomiste]
- headword: avalanche
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Énorme tas de neige qui dégringole d'une montagne.
    2: Grande masse de neige qui se détache et dévale une pente.
    3: Chute rapide d'une masse de neige le long d'un versant.
    4: Écroulement soudain de neige, qui grossit en descendant et emporte tout sur son passage.
    5: Coulée de neige massive, quand l'« éboulement » concerne la roche ; au figuré, afflux brutal sous lequel on se sent enseveli.
    6: En nivologie, écoulement gravitaire consécutif à une rupture du manteau neigeux, souvent celle d'une couche fragile sous une plaque ; il est dense ou en aérosol.
    7: Descente brutale de neige. Ce mot des Alpes, refait d'après « aval », fournit aux physiciens le modèle de tout processus qui s'amplifie de lui-même.
  childExample: Le chien a retrouvé le skieur sous la neige de l'avalanche.
  example: Après ces chutes de neige, le risque d'avalanche interdit le hors-piste.
  otherSenses:
    - { minLevel: 3, text: "Grande quantité de choses qui arrivent en même temps." }
  plainEtymology: Vient d'un vieux mot des Alpes, mélangé avec « aval », qui veut dire « vers le bas ».
  etymology: Du mot alpin lavanche, transformé par croisement avec aval.
  synonyms: [coulée]
  family: [avalancheux, paravalanche]
- headword: avaliser
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Pour un chef, dire « d'accord, vous pouvez le faire » et signer.
    2: Donner officiellement son accord à un projet.
    3: Appuyer de son autorité une décision prise par d'autres.
    4: Approuver une initiative en acceptant d'en partager la responsabilité.
    5: Donner son aval. « Entériner » se borne à consacrer un fait acquis, et « cautionner » engage plutôt la réputation morale.
    6: En droit cambiaire, garantir par sa signature le paiement d'une lettre de change ou d'un billet à ordre, en s'obligeant comme le débiteur lui-même.
    7: Couvrir de sa garantie. Passé de la banque à la politique, le verbe a suivi le chemin d'« endosser » et ne doit pas être confondu avec « avaler ».
  childExample: La directrice doit avaliser notre projet de sortie en le signant.
  example: Le conseil d'administration a refusé d'avaliser l'accord négocié par son président.
  otherSenses:
    - { minLevel: 6, text: "Garantir le paiement d'un effet de commerce." }
  plainEtymology: Vient de « aval », la signature par laquelle on promet de payer pour un autre.
  etymology: Dérivé de aval, « garantie de paiement », mot d'origine discutée.
  synonyms: [approuver, cautionner, valider]
  childSynonyms: [accepter]
  family: [aval, avaliste]
- headword: avare
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui garde tous ses sous et ne veut jamais en donner.
    2: Qui aime entasser l'argent et déteste le dépenser.
    3: Qui a la passion d'accumuler des richesses sans en faire usage.
    4: Attaché à son bien au point de se priver lui-même et de priver les siens.
    5: Qui retient ce qu'il possède, alors que le « cupide » veut acquérir et que l'« économe » dépense à propos ; au figuré, peu prodigue de paroles.
    6: Possédé par son argent. Substantivé, il nomme un type littéraire qui va de l'Euclion de Plaute à Harpagon, et que Balzac rend redoutable avec Grandet.
    7: Qui refuse de dépenser. Le sens latin d'« avide » subsiste à l'âge classique, où Racine le dit de l'Achéron ; le désir de prendre s'est réduit à celui de garder.
  childExample: Ce roi est si avare qu'il ne dépense jamais une seule pièce d'or.
  example: Riche mais avare, il grelottait plutôt que d'acheter du bois.
  otherSenses:
    - { partOfSpeech: noun, gender: both, minLevel: 3, text: "Personne qui amasse de l'argent et refuse de le dépenser." }
    - { minLevel: 4, text: "« Avare de », qui donne peu de, par exemple des compliments." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui en veut toujours plus ».
  etymology: Du latin avarus, « avide, cupide ».
  etymons: [{ dictId: latin, headword: avarus, meaning: avide }]
  synonyms: [pingre, radin, ladre]
  childSynonyms: [radin]
  family: [avarice, avaricieux]
- headword: avarice
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 💰
  levels:
    1: Défaut de celui qui cache ses sous et ne partage jamais.
    2: Défaut qui pousse à garder tout son argent pour soi.
    3: Attachement excessif à l'argent, que l'on amasse sans le dépenser.
    4: Passion de posséder, qui prend le moyen pour la fin et dessèche les affections.
    5: Rétention maladive des biens, contraire de la « prodigalité ». La « parcimonie » n'est qu'une épargne minutieuse, sans cette jouissance de l'avoir.
    6: En théologie morale, amour déréglé des richesses, compté parmi les sept péchés capitaux parce qu'il engendre fraude et dureté de cœur.
    7: Passion de garder, jadis de tout acquérir. Les historiens ont montré qu'avec l'essor marchand du Moyen Âge elle dispute à l'orgueil le premier rang des vices.
  childExample: Par avarice, le riche marchand mange du pain sec pour ne rien dépenser.
  example: Grandet pousse l'avarice jusqu'à compter les morceaux de sucre.
  plainEtymology: Vient d'un mot latin qui veut dire « grande envie d'argent ».
  etymology: Du latin avaritia, « avidité », de avarus, « avide ».
  etymons: [{ dictId: latin, headword: avaritia, meaning: avidité }]
  synonyms: [pingrerie, ladrerie, radinerie]
  family: [avare, avaricieux]
- headword: aventure
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🗺️
  levels:
    1: Histoire pleine de surprises et de dangers, comme une chasse au trésor.
    2: Chose étonnante ou risquée qui arrive à quelqu'un.
    3: Suite d'événements imprévus ; entreprise qui comporte des risques.
    4: Expérience hors de l'ordinaire, dont l'issue incertaine fait l'attrait.
    5: Entreprise ouverte à l'imprévu. Elle forme un tout, dont la « péripétie » n'est qu'un épisode ; en politique, le mot dénonce l'imprudence.
    6: Dans le roman arthurien, épreuve merveilleuse que le chevalier errant va chercher et qui, sous l'apparence du hasard, lui est destinée.
    7: Événement hasardeux, proprement « ce qui doit advenir ». Le sens de destin demeure chez la diseuse de bonne aventure ; les Modernes ont fait du sort subi un risque choisi.
  childExample: Nous nous sommes perdus dans la jungle, quelle aventure !
  example: Le goût de l'aventure le poussa à s'embarquer pour des terres inconnues.
  otherSenses:
    - { minLevel: 3, text: "« À l'aventure », au hasard, sans but fixé." }
    - { minLevel: 4, text: "Histoire d'amour passagère." }
  plainEtymology: Vient d'un mot latin qui veut dire « ce qui va arriver ».
  etymology: D'un nom du latin populaire tiré du participe futur de advenire, « arriver ».
  etymons: [{ dictId: latin, headword: advenire, meaning: arriver }]
  synonyms: [péripétie, équipée]
  family: [aventurier, aventureux, aventurer, mésaventure]
- headword: averse
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🌧️
  levels:
    1: Grosse pluie qui tombe d'un coup et s'arrête vite.
    2: Pluie forte qui ne dure pas longtemps.
    3: Pluie soudaine, abondante et de courte durée.
    4: Brusque chute de pluie qui surprend le passant, entre deux éclaircies.
    5: Pluie subite, plus drue que l'« ondée » et sans la saison propre à la « giboulée » ; au figuré, déferlement de coups ou d'injures.
    6: En météorologie, précipitation liquide ou solide issue de nuages convectifs, caractérisée par un début et une fin brusques et une intensité très variable.
    7: Pluie violente et brève. Le nom est né à la fin du XVIIe siècle de la soudure de « à verse », qui compare le ciel à un récipient renversé.
  childExample: Attendons sous le préau la fin de l'averse, le soleil va revenir.
  example: Une averse de cinq minutes a suffi à nous tremper jusqu'aux os.
  plainEtymology: Vient de « pleuvoir à verse », comme si l'on versait un seau d'eau.
  etymology: De la locution à verse, tirée de verser, du latin versare, « tourner, retourner ».
  etymons: [{ dictId: latin, headword: versare, meaning: retourner }]
  synonyms: [ondée, giboulée, grain]
  childSynonyms: [pluie]
  family: [verser, déverser]
- headword: aversion
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Quand on déteste tant une chose qu'on tourne la tête pour ne pas la voir.
    2: Très grand dégoût pour quelqu'un ou quelque chose.
    3: Vive répulsion qui porte à éviter une personne ou une chose.
    4: Répugnance instinctive et tenace, que la raison explique mal.
    5: Sentiment qui détourne d'un objet. Elle fait fuir ce que la « haine » voudrait détruire, et s'oppose à l'« inclination ».
    6: Tendance à éviter. En économie, celle qui porte sur le risque fait préférer un gain sûr à une loterie de même espérance.
    7: Répulsion, littéralement acte de se détourner. Hobbes en fait, avec l'appétit, l'un des deux mouvements élémentaires dont se composent toutes les passions.
  childExample: Mon chat a une telle aversion pour l'eau qu'il fuit dès qu'on ouvre le robinet.
  example: Son aversion pour les mondanités lui fait refuser toutes les invitations.
  plainEtymology: Vient d'un mot latin qui veut dire « se détourner ».
  etymology: Du latin aversio, de avertere, « détourner ».
  etymons: [{ dictId: latin, headword: aversio, meaning: action de détourner }, { dictId: latin, headword: avertere, meaning: détourner }]
  synonyms: [répulsion, répugnance, dégoût]
  childSynonyms: [dégoût]
  family: [aversif]
- headword: axiologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Quand on cherche ce qui compte le plus, comme être gentil ou être riche.
    2: Réflexion sur ce qui est bien, beau ou important.
    3: Étude philosophique des valeurs, notamment morales.
    4: Théorie qui s'interroge sur la nature des valeurs et sur leur hiérarchie.
    5: Science des valeurs et, par extension, système de valeurs d'un texte ou d'un groupe. Elle déborde l'« éthique », puisqu'elle traite aussi du beau et de l'utile.
    6: En philosophie morale, théorie de ce qui est bon, en soi ou comme moyen, distinguée de la théorie déontique, qui porte sur l'obligatoire et le permis.
    7: Théorie générale de la valeur. Le terme naît au début du XXe siècle, dans le sillage de Lotze ; Scheler soutiendra que les valeurs forment un ordre objectif, saisi par le sentiment.
  childExample: Se demander si la justice vaut plus que la richesse, c'est faire de l'axiologie.
  example: Toute axiologie doit dire comment hiérarchiser des valeurs en conflit.
  plainEtymology: Vient de mots grecs qui veulent dire « étude de la valeur ».
  etymology: Composé savant du grec ἀξία, « valeur », et λόγος, « discours ».
  etymons: [{ dictId: greek, headword: ἀξία, meaning: valeur }, { dictId: greek, headword: λόγος, meaning: discours }]
  family: [axiologique, axiome]
- headword: axiomatique
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Construit à partir de quelques règles de départ, comme un jeu.
    2: Qui part de quelques vérités admises pour prouver tout le reste.
    3: Qui repose sur des principes posés sans démonstration.
    4: Se dit d'une démarche qui énonce tous ses principes et n'avance que par déduction.
    5: Fondé sur des axiomes ; par extension, tenu pour indiscutable. Plus exigeant que « déductif », le mot veut que rien ne reste sous-entendu.
    6: En logique, qualifie un système défini par des énoncés primitifs et des règles d'inférence, dont on étudie la cohérence, l'indépendance et la complétude.
    7: Qui procède de propositions premières. Avec Hilbert, celles-ci définissent implicitement leurs objets ; Gödel montre qu'aucun système effectif et cohérent de ce genre n'épuise l'arithmétique.
  childExample: Avec la méthode axiomatique, on choisit des règles de départ, puis on prouve tout le reste.
  example: Peano donna de l'arithmétique un exposé axiomatique, tiré de quelques propositions premières.
  otherSenses:
    - { partOfSpeech: noun, gender: feminine, minLevel: 7, text: "Ensemble des axiomes sur lesquels est bâtie une théorie." }
  plainEtymology: Vient de « axiome », une vérité que l'on accepte sans preuve.
  etymology: Formé sur le radical du latin axioma, emprunté au grec ἀξίωμα, « principe admis ».
  etymons: [{ dictId: greek, headword: ἀξίωμα, meaning: principe admis }]
  family: [axiome, axiomatiser, axiomatisation]
- headword: axiome
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Chose qu'on accepte sans preuve, comme « le gâteau entier est plus gros qu'une part ».
    2: Vérité de départ que l'on admet sans la prouver.
    3: Proposition admise sans démonstration, qui sert de base à un raisonnement.
    4: Principe tenu pour si évident qu'on ne songe pas à le discuter.
    5: Énoncé premier dont on déduit des « théorèmes ». La tradition le jugeait évident, à la différence du « postulat », que l'on demande seulement d'accorder.
    6: En logique mathématique, formule posée au départ d'une théorie ; elle est indépendante si les autres ne permettent ni de la prouver ni de la réfuter.
    7: Principe indémontré, proprement ce que l'on juge digne de créance. Les géométries non euclidiennes l'ont fait passer du rang de vérité manifeste à celui d'hypothèse choisie.
  childExample: Le tout est plus grand que la partie, c'est un axiome qu'on admet sans preuve.
  example: Un théorème se démontre, tandis qu'un axiome s'admet.
  plainEtymology: Vient d'un mot grec qui veut dire « ce qui mérite d'être cru ».
  etymology: Du latin axioma, du grec ἀξίωμα, « principe admis », de ἄξιος, « digne ».
  etymons: [{ dictId: greek, headword: ἀξίωμα, meaning: principe admis }, { dictId: greek, headword: ἄξιος, meaning: digne }]
  synonyms: [postulat, principe]
  family: [axiomatique, axiomatiser]
- headword: bactérie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🦠
  levels:
    1: Être vivant si petit qu'il faut un microscope pour le voir.
    2: Microbe fait d'une seule cellule, parfois utile, parfois dangereux.
    3: Micro-organisme formé d'une cellule unique, dépourvue de noyau.
    4: Être unicellulaire qui se multiplie par division ; associé aux maladies, il est le plus souvent inoffensif ou bénéfique.
    5: Micro-organisme sans noyau, doté de son propre métabolisme. Le « virus », qui n'en a pas, échappe pour cette raison aux antibiotiques.
    6: En microbiologie, procaryote dont la paroi contient en général du peptidoglycane ; la coloration de Gram en distingue deux grands types d'enveloppe.
    7: Microbe unicellulaire, nommé par Ehrenberg d'après sa forme de bâtonnet. Les travaux de Carl Woese, en 1977, ont séparé ce groupe des archées et redessiné l'arbre du vivant.
  childExample: Au microscope, on voit la bactérie qui transforme le lait en yaourt.
  example: Cette bactérie est devenue résistante à la plupart des antibiotiques.
  plainEtymology: Vient d'un mot grec qui veut dire « bâton », à cause de sa forme.
  etymology: Du latin scientifique bacterium, formé sur le grec βακτηρία, « bâton ».
  etymons: [{ dictId: greek, headword: βακτηρία, meaning: bâton }]
  synonyms: [microbe, germe]
  family: [bactérien, bactériologie, antibactérien]
- headword: bagnole
  partOfSpeech: noun
  gender: feminine
  register: familiar
  minLevel: 3
  emoji: 🚗
  levels:
    1: Mot qu'on dit entre copains pour parler d'une voiture.
    2: Voiture, dans le langage familier.
    3: Nom familier de l'automobile.
    4: Automobile, désignée sans façon, avec dédain ou avec admiration selon le ton.
    5: Équivalent familier de « voiture ». Le mot convient à un beau modèle, alors que « tacot » et « guimbarde » supposent le délabrement.
    6: Automobile, en registre relâché. Dans le discours de l'écologie politique, notamment chez André Gorz, le terme vise toute une civilisation bâtie autour d'elle.
    7: Voiture. Antérieur au moteur, ce mot des parlers du Nord et de l'Ouest désignait une mauvaise carriole ; il a perdu l'essentiel de sa valeur péjorative en changeant de véhicule.
  childExample: Tonton râle parce que sa vieille bagnole ne démarre pas.
  example: J'ai tourné une heure dans le quartier pour garer ma bagnole.
  plainEtymology: Vient sans doute de « banne », un vieux mot pour une charrette.
  etymology: Mot dialectal, probablement dérivé de banne, « tombereau », d'origine gauloise, sur le modèle de carriole.
  synonyms: [voiture, auto, automobile]
- headword: balbutier
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Parler en hésitant, avec des « euh » et des bouts de mots.
    2: Parler de façon hésitante, en articulant mal.
    3: Prononcer des paroles confuses, sous l'effet de l'émotion ou par maladresse.
    4: Chercher ses mots d'une voix mal assurée, qui trahit le trouble.
    5: Articuler imparfaitement ; au figuré, en être à ses débuts. « Bégayer » répète les syllabes, « bredouiller » les précipite ; ce verbe dit la faiblesse.
    6: Émettre une parole inachevée. Au théâtre, l'écriture le marque par des reprises et des points de suspension, signes d'une émotion qui déborde le langage.
    7: Parler à tâtons. Le radical latin est un redoublement expressif, comparable à celui de « barbare », par lequel les Grecs imitaient une langue incompréhensible.
  childExample: Tout rouge de timidité, Léo arrive à peine à balbutier « m… merci ».
  example: Pris en faute, il ne sut que balbutier des excuses inintelligibles.
  otherSenses:
    - { minLevel: 4, text: "En être à ses premiers essais, en parlant d'une science ou d'une technique." }
  plainEtymology: Vient d'un mot latin qui veut dire « bégayer ».
  etymology: Du latin balbutire, de balbus, « bègue ».
  etymons: [{ dictId: latin, headword: balbutire, meaning: bégayer }, { dictId: latin, headword: balbus, meaning: bègue }]
  synonyms: [bredouiller, bafouiller]
  family: [balbutiement, balbutiant]
- headword: banal
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qu'on voit tous les jours et qui n'étonne personne, comme un pigeon en ville.
    2: Très ordinaire, sans rien de spécial.
    3: Qui est courant et manque d'originalité.
    4: Si répandu qu'il ne retient plus l'attention, ce qui déçoit ou rassure.
    5: Commun à force d'être répété. « Ordinaire » reste neutre et « trivial » peut impliquer la bassesse ; ce mot signale l'usure.
    6: Sans caractère particulier. La médecine le dit d'une affection fréquente et bénigne, ou d'un germe courant, non spécifique.
    7: Commun à tous. L'adjectif qualifiait le four ou le moulin dont le seigneur imposait l'usage ; de ce qui sert à chacun, on est passé à ce qui ne distingue personne.
  childExample: Un chien qui aboie, c'est banal, mais un chien qui chante, c'est rare !
  example: Le scénario est si banal qu'on croit l'avoir vu cent fois.
  otherSenses:
    - { minLevel: 5, text: "Au Moyen Âge, se disait d'un four ou d'un moulin seigneurial d'usage obligatoire (pluriel « banaux »)." }
  plainEtymology: Se disait autrefois du four du seigneur, que tout le village utilisait.
  etymology: Dérivé de ban, « pouvoir de commandement du seigneur », mot d'origine francique.
  synonyms: [ordinaire, commun, quelconque]
  family: [banalité, banaliser, banalement]
  forms: [banale, banaux]
- headword: bannir
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Chasser quelqu'un de son pays et lui interdire de revenir.
    2: Obliger quelqu'un à quitter son pays pour le punir.
    3: Condamner une personne à sortir d'un territoire, avec défense d'y rentrer.
    4: Retrancher quelqu'un de la communauté par une décision d'autorité.
    5: Chasser par sentence ; au figuré, exclure un mot ou un usage. On peut s'« exiler » soi-même, mais ce verbe suppose toujours un juge.
    6: Dans l'ancien droit pénal, frapper d'une peine infamante d'éloignement, temporaire ou perpétuelle, très employée avant que la prison ne devienne la sanction ordinaire.
    7: Exclure d'un pays. Le verbe signifiait d'abord proclamer ou convoquer par ban ; de toutes les annonces publiques, il n'a retenu que la sentence d'exil.
  childExample: Le roi décide de bannir le traître, qui ne devra jamais revenir au royaume.
  example: Les Athéniens pouvaient bannir un citoyen pour dix ans.
  otherSenses:
    - { minLevel: 4, text: "Écarter complètement une chose jugée mauvaise." }
    - { minLevel: 3, text: "Exclure un utilisateur d'un site ou d'un jeu en ligne." }
  plainEtymology: Vient d'un mot des Francs qui voulait dire « annoncer un ordre ».
  etymology: D'un verbe francique signifiant « proclamer, convoquer », de la famille de ban.
  synonyms: [exiler, proscrire, expulser]
  childSynonyms: [chasser]
  family: [bannissement, banni, ban]
- headword: banquise
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🧊
  levels:
    1: La mer toute gelée où marchent les ours blancs.
    2: Grande couche de glace qui flotte sur la mer, près des pôles.
    3: Étendue de glace formée par la congélation de l'eau de mer.
    4: Couverture glacée des océans polaires, qui s'étend l'hiver et dont le recul signale le réchauffement.
    5: Glace née de la mer elle-même, à la différence de l'« iceberg », bloc d'eau douce détaché d'un glacier.
    6: En océanographie, glace de mer annuelle ou pluriannuelle ; sa fonte n'élève presque pas le niveau marin, mais réduit l'albédo et amplifie le réchauffement polaire.
    7: Étendue de mer gelée. Entré en français au XVIIIe siècle par les récits de navigation, le mot nordique a été compris comme un « banc » de glace.
  childExample: L'ours blanc marche sur la banquise, au milieu de la mer gelée.
  example: Le brise-glace s'ouvre un chenal dans la banquise.
  plainEtymology: Vient d'un mot des pays du Nord qui veut dire « paquet de glace ».
  etymology: Adaptation d'un mot scandinave tel que le danois pakis, « amas de glace », sous l'influence de banc.
- headword: baratin
  partOfSpeech: noun
  gender: masculine
  register: familiar
  minLevel: 4
  levels:
    1: Plein de belles paroles pour faire croire n'importe quoi.
    2: Long discours fait pour convaincre ou pour tromper.
    3: Flot de paroles destiné à séduire ou à abuser quelqu'un.
    4: Discours abondant et creux, dont on dénonce l'intention intéressée.
    5: Parole enjôleuse. Le « bagou » est un talent, le baratin son produit ; il étourdit plus qu'il ne ment franchement.
    6: Discours qui ne vise que l'effet. La philosophie du langage, après Harry Frankfurt, le distingue du mensonge par son indifférence à la vérité.
    7: Boniment trompeur. Venu de l'argot au XXe siècle, il paraît prolonger l'ancien « barat », la ruse, dont le droit maritime a gardé « baraterie ».
  childExample: Arrête ton baratin, je sais bien que le chien n'a pas mangé ton cahier !
  example: Le vendeur m'a fait un tel baratin que je suis reparti avec deux aspirateurs.
  plainEtymology: Vient sans doute d'un vieux mot qui voulait dire « tromperie ».
  etymology: Se rattache à barat, « tromperie », mot de l'ancien français et de l'occitan, d'origine discutée.
  synonyms: [boniment, bla-bla]
  family: [baratiner, baratineur]
- headword: baroque
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Très décoré, comme un palais plein d'or, de courbes et de statues d'anges.
    2: Se dit d'un art ancien qui aime les décors riches et le mouvement.
    3: Propre à un style du XVIIe siècle, marqué par l'exubérance et les contrastes.
    4: Qui cultive le mouvement, l'illusion et la métamorphose, à l'opposé de la mesure classique.
    5: Relatif à l'art théâtral de la Contre-Réforme ; couramment, d'une bizarrerie inattendue. Le « rococo » en est un prolongement plus léger et décoratif.
    6: Qui relève d'une esthétique du contraste et de l'ornement. En musicologie, désigne l'âge de la basse continue, de Monteverdi à la mort de Bach.
    7: D'une irrégularité foisonnante. Terme de joaillerie, puis reproche, le mot devient avec Wölfflin une catégorie de style, appliquée après coup à des artistes qui l'ignoraient.
  childExample: Cette église baroque est couverte d'or, de courbes et de petits anges.
  example: Le Bernin, maître de l'art baroque, fait tournoyer le marbre.
  otherSenses:
    - { minLevel: 4, text: "Bizarre et inattendu, en parlant d'une idée." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Courant artistique européen qui s'étend de la fin du XVIe au milieu du XVIIIe siècle." }
  plainEtymology: Vient d'un mot portugais qui désignait une perle pas bien ronde.
  etymology: Du portugais barroco, « perle irrégulière ».
  synonyms: [exubérant, extravagant]
  family: [baroquisme, baroqueux]
- headword: bâtir
  partOfSpeech: verb
  minLevel: 2
  emoji: 🧱
  levels:
    1: Faire une maison en posant des briques les unes sur les autres.
    2: Construire une maison, un mur ou une ville.
    3: Élever un édifice sur le sol en assemblant des matériaux.
    4: Édifier patiemment un ouvrage destiné à durer.
    5: Élever sur des fondations ; au figuré, établir une fortune ou une théorie. « Construire », plus large, vaut aussi pour les machines et les routes.
    6: Élever des constructions. En droit de l'urbanisme, un terrain n'y est destiné que s'il est classé constructible et desservi par les réseaux.
    7: Édifier. Le verbe germanique signifiait assembler avec des fibres d'écorce ; la clôture tressée mène à la maçonnerie, tandis que la couture conserve le sens premier.
  childExample: Le troisième petit cochon veut bâtir sa maison en briques.
  example: Il fallut près de deux siècles pour bâtir cette cathédrale, pierre après pierre.
  otherSenses:
    - { minLevel: 3, text: "Mettre sur pied peu à peu un projet ou une réputation." }
    - { minLevel: 5, text: "Assembler provisoirement à grands points les pièces d'un vêtement." }
  plainEtymology: Vient d'un mot des Francs qui voulait dire « tresser, assembler ».
  etymology: De l'ancien français bastir, d'un verbe francique signifiant « assembler avec des fibres d'écorce ».
  synonyms: [construire, édifier, ériger]
  childSynonyms: [construire]
  family: [bâtiment, bâtisse, bâtisseur, rebâtir]
- headword: belliqueux
  partOfSpeech: adjective
  minLevel: 5
  emoji: ⚔️
  levels:
    1: Qui cherche toujours la bagarre.
    2: Qui aime la guerre ou les disputes.
    3: Porté à faire la guerre ou à provoquer des conflits.
    4: Qui manifeste, par son ton ou son tempérament, le désir d'en découdre.
    5: Enclin à la guerre et, par extension, à la querelle. C'est une humeur, alors que « belliciste » désigne une doctrine et « belligérant » un état de fait.
    6: Prompt à prendre les armes. Dans l'ethnographie antique, l'épithète est un lieu commun appliqué aux Gaulois et aux Germains, qui rehausse la gloire de leur vainqueur.
    7: Ami de la guerre, jadis en bonne part. L'adjectif conserve par voie savante le latin bellum, que la langue parlée avait abandonné pour un mot germanique.
  childExample: Ce roi belliqueux déclare la guerre à tous ses voisins.
  example: Le discours belliqueux du général a ruiné les espoirs de paix.
  plainEtymology: Vient d'un mot latin qui veut dire « guerre ».
  etymology: Du latin bellicosus, « guerrier », de bellum, « guerre ».
  etymons: [{ dictId: latin, headword: bellicosus, meaning: guerrier }, { dictId: latin, headword: bellum, meaning: guerre }]
  synonyms: [guerrier, agressif, batailleur]
  childSynonyms: [bagarreur]
  family: [belligérant, belliciste, rebelle]
  forms: [belliqueuse]
- headword: bienveillance
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Gentillesse de celui qui t'aide et t'encourage quand tu te trompes.
    2: Qualité de celui qui veut du bien aux autres.
    3: Disposition à se montrer compréhensif et favorable envers autrui.
    4: Attention indulgente, souvent celle d'un aîné ou d'un supérieur.
    5: Volonté du bien d'autrui. Elle reste une disposition, que la « bienfaisance » traduit en actes, et n'exclut pas l'exigence, contrairement à la « complaisance ».
    6: Chez les moralistes écossais, Hutcheson puis Hume, penchant naturel et désintéressé au bonheur d'autrui, invoqué contre les théories de l'égoïsme universel.
    7: Bon vouloir envers quelqu'un. Le mot contient un ancien participe de « vouloir », et non « veiller » ; jadis faveur du puissant, il est devenu un mot d'ordre éducatif.
  childExample: La maîtresse corrige nos erreurs avec bienveillance, sans jamais se moquer.
  example: Le jury écouta avec bienveillance ce candidat paralysé par le trac.
  plainEtymology: Vient de vieux mots qui veulent dire « vouloir du bien ».
  etymology: Dérivé de bienveillant, « qui veut du bien », sur le modèle du latin benevolentia.
  etymons: [{ dictId: latin, headword: benevolentia, meaning: bon vouloir }]
  synonyms: [bonté, gentillesse, indulgence]
  family: [bienveillant, malveillance, bénévole]
- headword: biodiversité
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Toutes les sortes d'animaux et de plantes, de la fourmi au grand chêne.
    2: Variété des êtres vivants dans un lieu ou sur la Terre.
    3: Diversité des espèces, de leurs gènes et des milieux où elles vivent.
    4: Richesse du monde vivant, vue comme un patrimoine que les activités humaines menacent.
    5: Variété du vivant à toutes ses échelles. Le mot englobe les interactions et les microbes, qu'oublie le couple « faune et flore ».
    6: En écologie, variabilité génétique, spécifique et écosystémique, mesurée par le nombre d'espèces et par des indices qui tiennent compte de leur abondance relative.
    7: Diversité du vivant. Lancé dans les années 1980 et consacré au sommet de Rio en 1992, le terme est dès l'origine un concept scientifique et un cri d'alarme.
  childExample: Avec ses milliers d'espèces, la forêt tropicale a une grande biodiversité.
  example: La disparition des haies et des insectes appauvrit la biodiversité des campagnes.
  plainEtymology: Vient d'un mot grec qui veut dire « vie » et du mot « diversité ».
  etymology: Contraction de diversité biologique, d'après l'anglais ; du grec βίος, « vie », et du latin diversitas, « variété ».
  etymons: [{ dictId: greek, headword: βίος, meaning: vie }, { dictId: latin, headword: diversitas, meaning: variété }]
  family: [diversité, divers, biologie]
- headword: biographie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Livre qui raconte la vraie vie de quelqu'un, depuis sa naissance.
    2: Histoire écrite de la vie d'une personne.
    3: Ouvrage qui retrace la vie d'une personne réelle, rédigé par une autre.
    4: Récit documenté d'une existence, qui cherche à expliquer un caractère ou une œuvre.
    5: Récit d'une vie et, par métonymie, cette vie même. Elle se veut critique, contrairement à l'« hagiographie », et suit le temps, contrairement au « portrait ».
    6: En sciences sociales, reconstitution d'un parcours individuel ; Bourdieu y dénonce l'illusion qui prête après coup à une existence la cohérence d'un projet.
    7: Écriture d'une vie. Le genre précède le mot, depuis les Vies exemplaires de Plutarque ; Sainte-Beuve en fait la clé des œuvres, ce que Proust lui conteste.
  childExample: J'ai lu une biographie qui raconte toute la vie de Marie Curie.
  example: L'historien a dépouillé mille lettres pour écrire sa biographie de Jaurès.
  plainEtymology: Vient de deux mots grecs qui veulent dire « vie » et « écrire ».
  etymology: Formé sur le grec βίος, « vie », et γράφω, « j'écris ».
  etymons: [{ dictId: greek, headword: βίος, meaning: vie }, { dictId: greek, headword: γράφω, meaning: écrire }]
  synonyms: [vie]
  family: [biographe, biographique, autobiographie]
