- headword: indice
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🔍
  levels:
    1: Petit détail qui aide à trouver, comme une trace de pas laissée par un voleur.
    2: Signe qui met sur la piste de ce que l'on cherche.
    3: Signe apparent qui rend probable l'existence d'un fait.
    4: Détail révélateur, qui oriente une enquête sans suffire à établir une certitude.
    5: Fait connu d'où l'on conjecture un fait caché ; il fonde une présomption, quand la « preuve » emporte la conviction.
    6: Dans la sémiotique de Peirce, signe lié à son objet par une connexion réelle, comme la fumée au feu, distinct de l'icône et du symbole.
    7: D'abord dénonciation, puis trace qui révèle ; Carlo Ginzburg y fonde un paradigme de connaissance commun au chasseur, au médecin, au détective et à l'historien.
  childExample: Cette trace de pas est un indice qui aidera à retrouver le voleur.
  example: Les enquêteurs n'ont relevé aucun indice sur les lieux, pas même un cheveu.
  otherSenses:
    - { minLevel: 4, text: "Nombre exprimant un rapport, un niveau ou une évolution, par exemple celle des prix." }
    - { minLevel: 4, text: "Petit caractère placé en bas à droite d'un symbole mathématique ou chimique." }
  plainEtymology: Vient d'un mot latin de la famille d'« index », le doigt qui montre.
  etymology: Du latin indicium, « révélation, signe », de index, « qui montre ».
  etymons: [{ dictId: latin, headword: indicium, meaning: signe }, { dictId: latin, headword: index, meaning: qui montre }]
  synonyms: [signe, trace, indication]
  family: [index, indiquer, indiciaire]
- headword: indicible
  partOfSpeech: adjective
  register: formal
  minLevel: 6
  levels:
    1: Si fort qu'on ne trouve pas les mots, comme la joie de retrouver son chien perdu.
    2: Impossible à dire avec des mots.
    3: Que son intensité empêche d'exprimer.
    4: Qui excède les ressources du langage, dans la joie comme dans l'horreur.
    5: Qu'aucune parole ne peut rendre ; s'applique volontiers à la douleur, alors qu'« ineffable » se réserve au bonheur et au sacré.
    6: Qui résiste à la mise en mots ; notion centrale des études sur le témoignage des camps, contestée par Semprún, qui y voit un alibi.
    7: Ce qui ne peut être dit, Dieu pour la théologie négative ; Wittgenstein, dans le Tractatus, en fait la limite du langage, ce qui se montre et qu'il faut taire.
  childExample: Ma joie est indicible, je n'ai pas de mots pour la dire.
  example: Les rescapés se taisaient, faute de mots pour cette horreur indicible.
  plainEtymology: Vient de mots latins qui veulent dire « qu'on ne peut pas dire ».
  etymology: Du latin médiéval indicibilis, de in- privatif et dicere, « dire ».
  etymons: [{ dictId: latin, headword: dicere, meaning: dire }]
  synonyms: [inexprimable, ineffable, indescriptible]
  family: [dire, dicible, indiciblement]
- headword: indifférence
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🤷
  levels:
    1: Quand une chose ne te fait ni plaisir ni peine et que tu hausses les épaules.
    2: Attitude de celui que rien n'intéresse ou ne touche.
    3: Absence d'intérêt ou de sentiment à l'égard de quelqu'un ou de quelque chose.
    4: Froideur de qui ne se sent pas concerné, parfois plus blessante que l'hostilité.
    5: État de qui n'éprouve ni attrait ni aversion ; à la différence du « détachement », elle ne suppose aucun lien dont on se serait défait.
    6: Absence de préférence ; en microéconomie, relation entre des paniers de biens procurant une égale satisfaction, que l'on figure par une courbe.
    7: État d'une volonté que rien n'incline, où Descartes voit le plus bas degré de la liberté ; idéal spirituel chez Ignace de Loyola, elle désigne couramment l'insensibilité.
  childExample: « Ça m'est égal », répond Tom avec indifférence.
  example: Le vieux poète mourut dans l'indifférence générale, sans une ligne dans les journaux.
  plainEtymology: Vient d'un mot latin qui veut dire « absence de différence ».
  etymology: Du latin indifferentia, de indifferens, « ni bon ni mauvais ».
  etymons: [{ dictId: latin, headword: indifferentia, meaning: absence de différence }]
  synonyms: [désintérêt, insensibilité, froideur]
  family: [indifférent, indifférer, différence]
- headword: indigence
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: La vie de quelqu'un si pauvre qu'il ne peut acheter ni pain ni manteau.
    2: Très grande pauvreté.
    3: État d'une personne qui manque des choses les plus nécessaires.
    4: Dénuement tel qu'on ne peut subsister sans le secours d'autrui.
    5: Privation du nécessaire, degré extrême de la « pauvreté », nommé avec moins de pathétique que la « misère » ; au figuré, nullité intellectuelle.
    6: En histoire sociale, manque de ressources officiellement constaté, qui ouvrait droit aux secours des bureaux de bienfaisance.
    7: Le latin disait le besoin en général ; le mot a désigné la pauvreté assistée, puis, évincé du vocabulaire administratif français, s'est surtout appliqué aux idées et au style.
  childExample: Les parents du Petit Poucet vivent dans l'indigence, ils n'ont même plus de pain.
  example: Ruiné, le peintre tomba dans l'indigence et vécut de la charité publique.
  otherSenses:
    - { minLevel: 5, text: "Grande pauvreté intellectuelle ou morale." }
  plainEtymology: Vient d'un mot latin qui veut dire « besoin ».
  etymology: Du latin indigentia, « besoin », de indigere, « manquer de ».
  etymons: [{ dictId: latin, headword: indigentia, meaning: besoin }, { dictId: latin, headword: indigere, meaning: manquer de }]
  synonyms: [misère, dénuement, pauvreté]
  family: [indigent]
- headword: indigent
  partOfSpeech: adjective
  minLevel: 5
  forms: [indigente]
  levels:
    1: Si pauvre qu'il n'a pas de quoi manger ni se chauffer.
    2: Qui est extrêmement pauvre.
    3: Qui manque du nécessaire pour vivre.
    4: Privé de ressources au point de dépendre de la charité ou de l'aide publique.
    5: Dénué du nécessaire ; plus administratif et plus daté que « démuni », il est sévère quand il qualifie une pensée ou un vocabulaire.
    6: Sans ressources ; au XIXe siècle, catégorie de l'assistance, dans laquelle on séparait les invalides, jugés dignes de secours, des valides, renvoyés au travail.
    7: Participe latin, « qui manque de » ; ayant perdu son complément, le mot dit le manque absolu, celui des moyens de vivre, puis celui des idées.
  childExample: Ce vieil homme indigent n'a pas un sou pour acheter du pain.
  example: L'hospice soignait gratuitement tout malade indigent, incapable de payer.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 5, text: "Personne sans ressources." }
    - { minLevel: 5, text: "Très insuffisant, en parlant d'une œuvre ou d'une pensée." }
  plainEtymology: Vient d'un verbe latin qui veut dire « manquer de ».
  etymology: Du latin indigens, participe de indigere, « avoir besoin ».
  etymons: [{ dictId: latin, headword: indigere, meaning: avoir besoin }]
  synonyms: [nécessiteux, démuni, miséreux]
  childSynonyms: [pauvre]
  family: [indigence]
- headword: indignation
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: La colère qui te fait crier « ce n'est pas juste ! ».
    2: Colère que l'on ressent devant une injustice.
    3: Sentiment de révolte provoqué par une action contraire à la morale.
    4: Soulèvement de la conscience devant un tort, même subi par un autre.
    5: Colère mêlée de réprobation morale ; désintéressée, elle se distingue du « ressentiment », qui remâche une offense personnelle.
    6: Colère contre l'injustice ; dans la rhétorique judiciaire latine, moment de la péroraison où l'orateur soulève les juges contre l'adversaire.
    7: Aristote la définit comme la peine causée par un succès immérité, Spinoza comme la haine envers qui a nui à autrui ; les modernes font de cette colère morale un ressort de l'engagement.
  childExample: « Ce n'est pas juste ! » s'écrie Lou avec indignation.
  example: La condamnation d'un innocent souleva une vague d'indignation.
  plainEtymology: Vient d'un mot latin qui veut dire « pas mérité, pas digne ».
  etymology: Du latin indignatio, qui remonte à indignus, « indigne, immérité ».
  etymons: [{ dictId: latin, headword: indignatio, meaning: indignation }, { dictId: latin, headword: indignus, meaning: indigne }]
  synonyms: [révolte, colère]
  family: [indigner, indigne, dignité]
- headword: indigner
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Mettre en colère parce que c'est injuste, comme voir un ami puni pour rien.
    2: Choquer et fâcher quelqu'un par une injustice.
    3: Remplir d'une colère inspirée par le sens moral.
    4: Heurter la conscience de quelqu'un au point de le faire protester.
    5: Révolter au nom de la justice, alors que « scandaliser » peut ne heurter que les convenances et « irriter » que les nerfs.
    6: Soulever une colère morale ; pour la sociologie des mobilisations, c'est changer un malheur en injustice en lui désignant un responsable.
    7: Le verbe latin signifiait « juger indigne » ; le français conserve ce jugement de valeur au cœur de l'émotion, et l'emploie pour la révolte qu'on cause comme pour celle qu'on éprouve.
  childExample: Punir Léo alors qu'il n'a rien fait va indigner toute la classe.
  example: Le supplice de Calas, un innocent, ne pouvait qu'indigner Voltaire.
  otherSenses:
    - { minLevel: 4, text: "« S'indigner », éprouver et exprimer sa révolte." }
  plainEtymology: Vient d'un mot latin qui veut dire « trouver indigne ».
  etymology: Du latin indignari, « regarder comme indigne », de indignus, « indigne ».
  etymons: [{ dictId: latin, headword: indignari, meaning: regarder comme indigne }]
  synonyms: [révolter, scandaliser, outrer]
  childSynonyms: [choquer]
  family: [indignation, indigne, digne]
- headword: indispensable
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Dont on a absolument besoin, comme l'air pour respirer.
    2: Dont on ne peut pas se passer.
    3: Absolument nécessaire à une personne ou à un résultat.
    4: Dont l'absence ferait tout échouer ; se dit aussi de qui sait se rendre irremplaçable.
    5: Requis sans exception pour une fin ; renchérit sur « nécessaire », sans en avoir le sens logique de ce qui ne peut être autrement.
    6: Dont on ne peut se priver ; en nutrition, se dit d'un acide aminé que l'organisme ne synthétise pas et doit trouver dans les aliments.
    7: Le mot qualifiait l'obligation dont aucune autorité, même l'Église, ne pouvait dispenser ; la nécessité du devoir est devenue celle du besoin.
  childExample: L'eau est indispensable à la vie, personne ne peut s'en passer.
  example: À force de tout savoir des dossiers, elle s'est rendue indispensable.
  plainEtymology: Vient de « dispenser », car c'est ce dont on ne peut pas être dispensé.
  etymology: Formé sur dispenser, du latin dispensare, « distribuer », puis « exempter » au Moyen Âge.
  etymons: [{ dictId: latin, headword: dispensare, meaning: distribuer }]
  synonyms: [nécessaire, essentiel, vital]
  family: [dispenser, dispense]
- headword: indolent
  partOfSpeech: adjective
  minLevel: 5
  forms: [indolente]
  levels:
    1: Qui bouge le moins possible, comme un gros chat couché au soleil.
    2: Qui est mou et évite de faire des efforts.
    3: Qui agit avec lenteur et répugne à se donner de la peine.
    4: D'une mollesse tranquille, qui n'est pas toujours sans grâce.
    5: Que rien n'aiguillonne ; il manque de ressort, alors que le « paresseux » fuit le travail et que le « nonchalant » manque d'empressement.
    6: Lent à réagir ; en médecine, se dit d'une lésion qui ne fait pas souffrir ou d'un lymphome d'évolution lente.
    7: Proprement « qui ne souffre pas », l'adjectif est passé de l'insensibilité à l'indifférence, puis à la mollesse, que Baudelaire charge de volupté.
  childExample: Le chat indolent ne se lève même pas quand passe une souris.
  example: Affalé dans son hamac, il chassait les mouches d'un geste indolent.
  plainEtymology: Vient d'un mot latin qui veut dire « qui ne souffre pas ».
  etymology: Du bas latin indolens, de in- privatif et dolere, « souffrir ».
  etymons: [{ dictId: latin, headword: indolens, meaning: qui ne souffre pas }, { dictId: latin, headword: dolere, meaning: souffrir }]
  synonyms: [nonchalant, apathique, mou]
  childSynonyms: [mou, paresseux]
  family: [indolence, indolemment]
- headword: induction
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Voir plein de corbeaux noirs et se dire que tous les corbeaux sont noirs.
    2: Façon de trouver une règle à partir de plusieurs exemples.
    3: Raisonnement qui remonte de cas particuliers à une loi générale.
    4: Généralisation fondée sur l'expérience, qu'un seul contre-exemple peut renverser.
    5: Passage des faits à la loi, dont la conclusion n'est que probable, à l'inverse de la « déduction », où elle suit nécessairement des prémisses.
    6: En épistémologie, inférence ampliative de l'observé à l'inobservé ; Popper lui refuse tout rôle de justification et lui substitue conjectures et réfutations.
    7: Traduction cicéronienne de l'epagôgê grecque, montée du particulier à l'universel ; Hume montre qu'on ne peut la fonder sans supposer l'uniformité de la nature, qu'elle devait établir.
  childExample: Tous les chats que j'ai vus miaulent ; par induction, je pense que tous les chats miaulent.
  example: Conclure de mille cygnes blancs que tous le sont, c'est raisonner par induction.
  otherSenses:
    - { minLevel: 4, text: "Production d'un courant électrique par un champ magnétique variable, utilisée dans certaines plaques de cuisson." }
  plainEtymology: Vient d'un verbe latin qui veut dire « conduire vers ».
  etymology: Du latin inductio, « action d'amener », de inducere, « conduire dans ».
  etymons: [{ dictId: latin, headword: inductio, meaning: action d'amener }, { dictId: latin, headword: inducere, meaning: conduire dans }]
  synonyms: [généralisation]
  family: [induire, inductif, déduction]
- headword: induire
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Amener une chose à arriver, comme une berceuse amène le sommeil.
    2: Conduire à un résultat, ou amener quelqu'un à quelque chose.
    3: Avoir pour conséquence ; entraîner quelqu'un vers un acte ou une opinion.
    4: Provoquer un effet de façon indirecte, souvent sans l'avoir cherché.
    5: Amener un état ou un comportement par influence, moins directement que « causer » ; en logique, remonter des faits à la loi.
    6: Déclencher un processus ; en embryologie, se dit d'un tissu dont les signaux orientent la différenciation d'un tissu voisin.
    7: Réfection savante d'« enduire », le verbe a longtemps signifié mener au mal, à la tentation ou à l'erreur ; les sciences ont répandu le sens neutre d'entraîner un effet.
  childExample: Une berceuse peut induire le sommeil, c'est-à-dire le faire venir.
  example: Ce médicament peut induire une somnolence chez certains patients.
  otherSenses:
    - { minLevel: 5, text: "Tirer une conclusion générale de faits particuliers." }
  plainEtymology: Vient d'un mot latin qui veut dire « conduire dans ».
  etymology: Réfection de l'ancien français enduire d'après le latin inducere, « amener à », de ducere, « conduire ».
  etymons: [{ dictId: latin, headword: inducere, meaning: amener à }, { dictId: latin, headword: ducere, meaning: conduire }]
  synonyms: [entraîner, provoquer, amener]
  family: [induction, inductif, inducteur]
- headword: indulgence
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: La douceur d'une mamie qui ne gronde pas quand on renverse son verre.
    2: Facilité à pardonner les erreurs des autres.
    3: Disposition à excuser les fautes ou à les juger sans sévérité.
    4: Bienveillance qui tient compte de la faiblesse humaine, au risque de la complaisance.
    5: Douceur dans le jugement, à la portée de chacun, alors que la « clémence » suppose le pouvoir de punir.
    6: Adoucissement de la rigueur ; dans la doctrine catholique, remise de la peine temporelle due pour des péchés déjà pardonnés.
    7: Bonté, puis remise de peine en latin ; le trafic que Luther dénonça en 1517 a marqué le sens religieux, sans ternir celui de facilité à pardonner.
  childExample: Mamie pardonne toutes mes bêtises avec indulgence.
  example: L'avocat réclama l'indulgence du tribunal pour cette première faute.
  otherSenses:
    - { minLevel: 5, text: "Dans l'Église catholique, remise de la peine méritée par les péchés." }
  plainEtymology: Vient d'un mot latin qui veut dire « douceur, bonté ».
  etymology: Du latin indulgentia, « bienveillance », de indulgere, « être complaisant ».
  etymons: [{ dictId: latin, headword: indulgentia, meaning: bienveillance }, { dictId: latin, headword: indulgere, meaning: être complaisant }]
  synonyms: [clémence, mansuétude, compréhension]
  childSynonyms: [bonté]
  family: [indulgent]
- headword: indulgent
  partOfSpeech: adjective
  minLevel: 3
  forms: [indulgente]
  levels:
    1: Qui ne gronde pas fort et dit « ce n'est pas grave » après une bêtise.
    2: Qui pardonne facilement.
    3: Porté à excuser les fautes plutôt qu'à les punir.
    4: Qui juge avec compréhension, par bonté, par expérience ou par faiblesse.
    5: Enclin à excuser ce qu'il reconnaît pour une faute, tandis que le « tolérant » admet une différence et que le « laxiste » renonce à la règle.
    6: Peu porté à sévir ; sous la Terreur, l'épithète désigna Danton, Desmoulins et ceux qui réclamaient la fin des rigueurs.
    7: Qui pardonne volontiers ; le latin le disait surtout de la tendresse des parents, et l'adjectif garde la trace d'un regard porté d'en haut sur la faiblesse.
  childExample: Le maître est indulgent, il ne me punit pas pour mon cahier oublié.
  example: Sévère pour lui-même, il se montrait indulgent pour les fautes d'autrui.
  plainEtymology: Vient d'un mot latin qui veut dire « bon, bienveillant ».
  etymology: Du latin indulgens, participe de indulgere, « être complaisant, accorder ».
  etymons: [{ dictId: latin, headword: indulgens, meaning: bienveillant }, { dictId: latin, headword: indulgere, meaning: être complaisant }]
  synonyms: [clément, compréhensif, bienveillant]
  family: [indulgence]
- headword: inédit
  partOfSpeech: adjective
  minLevel: 4
  forms: [inédite]
  levels:
    1: Tout nouveau, comme un épisode de dessin animé que personne n'a encore vu.
    2: Qui n'a encore jamais été publié ni montré.
    3: Qui n'a pas fait l'objet d'une publication ; qui est sans précédent.
    4: Resté inconnu du public, avec l'attrait de la découverte.
    5: Non publié et, par extension, jamais vu ; un texte peut l'être sans être « nouveau », s'il a dormi des siècles aux archives.
    6: Non publié ; se dit en philologie d'un texte resté manuscrit, et en droit d'un arrêt absent du recueil officiel de la juridiction.
    7: Terme d'érudit pour l'écrit qui n'a pas été mis au jour, l'adjectif a gagné au XIXe siècle toute nouveauté, jusqu'aux situations sans exemple.
  childExample: Ce soir passe un épisode inédit, que personne n'a encore vu.
  example: On va enfin publier un roman inédit retrouvé dans les papiers de l'écrivain.
  otherSenses:
    - { minLevel: 4, text: "Entièrement nouveau, en parlant d'une situation ou d'un procédé." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 5, text: "Œuvre qui n'a pas encore été publiée." }
  plainEtymology: Vient d'un mot latin qui veut dire « pas publié ».
  etymology: Du latin ineditus, « non publié », de in- privatif et edere, « mettre au jour ».
  etymons: [{ dictId: latin, headword: ineditus, meaning: non publié }]
  synonyms: [nouveau, original]
  family: [éditer, édition, éditeur]
- headword: inéluctable
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui arrivera quoi qu'on fasse, comme la fonte du bonhomme de neige au printemps.
    2: Que personne ne peut empêcher.
    3: Contre quoi il est impossible de lutter.
    4: Qui s'accomplira malgré toute résistance, avec la force d'un destin.
    5: À quoi l'on ne peut se soustraire ; plus solennel qu'« inévitable », qui convient aussi aux menus désagréments.
    6: Impossible à conjurer ; l'historien se défie du mot, qui change après coup un enchaînement contingent en nécessité, ce qu'Aron appelle l'illusion rétrospective de fatalité.
    7: Proprement « dont on ne se dégage pas en luttant » ; Virgile le dit de la dernière heure de Troie, et le français garde à l'adjectif ce ton de fatalité.
  childExample: Au printemps, la fonte du bonhomme de neige est inéluctable.
  example: Le héros tragique lutte en vain contre un destin inéluctable.
  plainEtymology: Vient d'un mot latin qui veut dire « contre quoi on ne peut pas lutter ».
  etymology: Du latin ineluctabilis, « insurmontable », de eluctari, « se dégager en luttant ».
  etymons: [{ dictId: latin, headword: ineluctabilis, meaning: insurmontable }, { dictId: latin, headword: eluctari, meaning: se dégager en luttant }]
  synonyms: [inévitable, fatal, inexorable]
  childSynonyms: [inévitable]
  family: [inéluctablement, inéluctabilité, lutter]
- headword: inepte
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Vraiment très bête, comme l'idée d'arroser le jardin sous la pluie.
    2: Qui est stupide et n'a aucun sens.
    3: Qui témoigne d'une sottise ou d'une absurdité complète.
    4: D'une bêtise si plate qu'elle décourage la discussion.
    5: Dénué de sens et d'intelligence ; à ne pas confondre avec « inapte », qui constate une incapacité sans mépris.
    6: Sot et hors de propos ; dans la rhétorique de Cicéron, l'adjectif latin vise celui qui ne voit pas ce qu'exigent le moment et l'auditoire.
    7: Le mot a signifié « impropre à » jusqu'à l'époque classique ; son doublet « inapte » ayant repris cet emploi, il n'exprime plus que la sottise.
  childExample: Arroser le jardin sous la pluie, quelle idée inepte !
  example: De bons acteurs ne sauvent pas ce scénario inepte, d'une bêtise consternante.
  plainEtymology: Vient d'un mot latin qui veut dire « pas adapté ».
  etymology: Du latin ineptus, « déplacé, sot », de in- privatif et aptus, « approprié ».
  etymons: [{ dictId: latin, headword: ineptus, meaning: sot }, { dictId: latin, headword: aptus, meaning: approprié }]
  synonyms: [stupide, absurde, sot]
  family: [ineptie, inapte, apte]
- headword: ineptie
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Grosse bêtise que l'on dit, comme « les vaches pondent des œufs ».
    2: Parole ou action complètement stupide.
    3: Propos, acte ou ouvrage dénué de bon sens.
    4: Sottise caractérisée, d'autant plus irritante qu'elle est débitée avec assurance.
    5: Caractère de ce qui est stupide, puis la sottise elle-même ; une « erreur » se réfute, celle-ci est jugée indigne d'examen.
    6: Énoncé stupide ; Flaubert en fait une matière littéraire en collectionnant ceux des auteurs sérieux pour le sottisier de Bouvard et Pécuchet.
    7: Le pluriel latin désignait des niaiseries, voire, par modestie, de petits vers ; le français a durci le mot en condamnation sans appel d'une sottise.
  childExample: Dire que les vaches pondent des œufs est une ineptie.
  example: Soutenir que la Terre est plate est une ineptie qui ne mérite pas de réponse.
  otherSenses:
    - { minLevel: 6, text: "Caractère de ce qui est stupide." }
  plainEtymology: Vient d'un mot latin qui veut dire « sottise ».
  etymology: Du latin ineptia, « sottise », de ineptus, « déplacé, sot ».
  etymons: [{ dictId: latin, headword: ineptia, meaning: sottise }, { dictId: latin, headword: ineptus, meaning: sot }]
  synonyms: [sottise, absurdité, stupidité]
  childSynonyms: [bêtise]
  family: [inepte]
- headword: inertie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Le fait de rester sans bouger ni réagir, comme un gros caillou.
    2: Manque complet d'énergie ou de réaction.
    3: État de ce qui n'agit pas et ne change pas de soi-même.
    4: Absence d'initiative, qui peut devenir une résistance passive à tout changement.
    5: Tendance d'un corps, d'une personne ou d'une institution à persister dans son état ; elle n'est pas l'« immobilité », puisqu'elle prolonge aussi un mouvement.
    6: En mécanique, résistance d'un corps à toute variation de sa vitesse, mesurée par sa masse ; sans force, il garde un mouvement rectiligne uniforme.
    7: Incapacité et paresse en latin, le mot désigne chez Kepler la tendance de la matière au repos, puis chez Newton sa persévérance dans le repos comme dans le mouvement.
  childExample: Affalé sur le canapé depuis ce matin, Jules ne sort pas de son inertie.
  example: La réforme s'est heurtée à la force d'inertie de l'administration.
  otherSenses:
    - { minLevel: 4, text: "En physique, propriété d'un corps de conserver son repos ou son mouvement tant qu'aucune force n'agit." }
  plainEtymology: Vient d'un mot latin qui veut dire « paresse ».
  etymology: Du latin inertia, « incapacité, inaction », de iners, « sans talent, inactif ».
  etymons: [{ dictId: latin, headword: inertia, meaning: inaction }, { dictId: latin, headword: iners, meaning: inactif }]
  synonyms: [passivité, apathie, immobilisme]
  childSynonyms: [mollesse]
  family: [inerte, inertiel]
- headword: inévitable
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui va forcément arriver, comme être mouillé quand on saute dans la piscine.
    2: Qu'on ne peut pas empêcher.
    3: Qui se produit nécessairement, quelques précautions que l'on prenne.
    4: À quoi il faut se résigner ; par plaisanterie, que l'on retrouve immanquablement.
    5: Auquel on ne peut échapper, les circonstances étant données ; il lui manque l'idée de destin que porte « fatal ».
    6: Impossible à prévenir ; en droit des contrats, c'est une condition de la force majeure, dont aucune mesure appropriée ne peut écarter les effets.
    7: Ce qu'on ne peut esquiver ; la notion, relative aux moyens d'un agent, se distingue de la nécessité en soi, écart sur lequel jouent les défenseurs d'une liberté compatible avec le déterminisme.
  childExample: Quand on apprend à patiner, tomber est inévitable.
  example: Les freins ayant lâché à dix mètres du mur, le choc était inévitable.
  plainEtymology: Vient d'un mot latin qui veut dire « qu'on ne peut pas éviter ».
  etymology: Du latin inevitabilis, de in- privatif et evitare, « éviter ».
  etymons: [{ dictId: latin, headword: inevitabilis, meaning: inévitable }, { dictId: latin, headword: evitare, meaning: éviter }]
  synonyms: [inéluctable, fatal, immanquable]
  childSynonyms: [certain, forcé]
  family: [éviter, évitable, inévitablement]
- headword: inexorable
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui ne s'arrête pas même si on supplie, comme la mer montant vers un château de sable.
    2: Que rien ne peut arrêter ni faire céder.
    3: Qui résiste à toutes les prières ; dont rien ne suspend le cours.
    4: Sourd aux supplications, et par suite lent, régulier et sans recours.
    5: Qu'on ne peut fléchir ; dit d'un processus, il en peint la progression, quand « inéluctable » en considère le terme.
    6: Insensible aux prières ; la pensée politique le dit de la loi, que Tite-Live oppose, comme une chose sourde, au roi capable de faveur.
    7: Formé sur le verbe latin « prier », l'adjectif qualifiait juges et dieux qu'on implore en vain ; appliqué au temps ou au déclin, il garde une personnification effacée.
  childExample: La mer monte, inexorable, et rien ne sauvera mon château de sable.
  example: Aucune prière ne ralentit la marche inexorable du temps.
  plainEtymology: Vient d'un mot latin qui veut dire « que les prières ne touchent pas ».
  etymology: Du latin inexorabilis, de exorare, « fléchir par des prières », composé de orare, « prier ».
  etymons: [{ dictId: latin, headword: inexorabilis, meaning: inflexible }, { dictId: latin, headword: orare, meaning: prier }]
  synonyms: [implacable, inflexible, inéluctable]
  family: [inexorablement, inexorabilité]
- headword: inextricable
  partOfSpeech: adjective
  minLevel: 6
  emoji: 🧶
  levels:
    1: Tellement emmêlé qu'on ne peut pas le défaire, comme une pelote pleine de nœuds.
    2: Si embrouillé qu'on n'arrive pas à s'en sortir.
    3: Qu'on ne peut démêler ; dont on ne peut se dégager.
    4: D'un enchevêtrement tel que chaque effort pour en sortir y engage davantage.
    5: Impossible à débrouiller, fourré ou affaire ; ce qui est « complexe » se laisse analyser, ce mot exclut toute issue.
    6: Dont les éléments ne se laissent pas séparer ; en dramaturgie, se dit du nœud que seule une intervention extérieure, le deus ex machina, peut trancher.
    7: Épithète du labyrinthe de Crète chez Virgile, l'adjectif dit les détours dont on ne se tire pas ; le français l'a emprunté sans garder le verbe positif correspondant.
  childExample: Le chaton a fait de la pelote un nœud inextricable.
  example: Ronces et lianes formaient un enchevêtrement inextricable.
  plainEtymology: Vient d'un mot latin qui veut dire « impossible à démêler ».
  etymology: Du latin inextricabilis, de in- privatif et extricare, « démêler ».
  etymons: [{ dictId: latin, headword: inextricabilis, meaning: sans issue }, { dictId: latin, headword: extricare, meaning: démêler }]
  synonyms: [enchevêtré, embrouillé]
  childSynonyms: [emmêlé]
  family: [inextricablement, intriquer]
- headword: inférence
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Ce que tu fais en devinant qu'il pleut parce que papa rentre tout mouillé.
    2: Raisonnement qui fait trouver une information à partir de ce qu'on sait déjà.
    3: Opération par laquelle on tire une conclusion de faits ou de propositions admis.
    4: Passage du connu à ce qui en découle, souvent accompli sans y penser, comme en lisant.
    5: Tout passage de prémisses à une conclusion ; terme générique dont « déduction », « induction » et « abduction » nomment les espèces.
    6: Conclusion tirée de données ; en statistique, estimation des caractères d'une population à partir d'un échantillon, avec une mesure de l'incertitude.
    7: Acte de conclure, que la logique moderne sépare de l'implication, simple relation entre énoncés ; la tortue de Lewis Carroll montre qu'une règle ne se ramène pas à une prémisse.
  childExample: Papa rentre trempé, donc il pleut ; je viens de faire une inférence.
  example: Le modus ponens est la règle d'inférence la plus élémentaire.
  plainEtymology: Vient du verbe « inférer », qui veut dire « tirer une conclusion ».
  etymology: Dérivé d'inférer, du latin inferre, « porter dans, conclure ».
  etymons: [{ dictId: latin, headword: inferre, meaning: porter dans }]
  synonyms: [raisonnement, conclusion]
  family: [inférer, inférentiel]
- headword: inférer
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Deviner grâce à un indice, comme savoir qui a mangé le gâteau en voyant des miettes.
    2: Trouver une chose en raisonnant à partir d'une autre.
    3: Tirer une conséquence d'un fait ou d'une proposition.
    4: Conclure à ce qu'on ne constate pas directement, avec un risque d'erreur.
    5: Admettre une proposition en vertu d'une autre, sans la nécessité rigoureuse que promet « déduire ».
    6: Conclure à partir de données ; en pragmatique, reconstruire l'intention du locuteur d'après son énoncé et le contexte, au lieu de simplement décoder.
    7: Du sens latin de « porter dans », puis d'avancer un argument, la logique a tiré celui de conclure ; seul un esprit accomplit cet acte, les prémisses se bornant à impliquer.
  childExample: De ces miettes sur ton pull, je peux inférer que tu as mangé le gâteau.
  example: On ne saurait inférer de son silence qu'il est coupable.
  plainEtymology: Vient d'un mot latin qui veut dire « porter dans ».
  etymology: Du latin inferre, « porter dans », puis « conclure », de ferre, « porter ».
  etymons: [{ dictId: latin, headword: inferre, meaning: porter dans }, { dictId: latin, headword: ferre, meaning: porter }]
  synonyms: [conclure, déduire]
  family: [inférence, inférentiel]
- headword: infime
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Tout, tout petit, comme un grain de poussière.
    2: Si petit qu'on le remarque à peine.
    3: D'une taille, d'une quantité ou d'une importance extrêmement faible.
    4: Presque nul, à la limite de ce qui se perçoit ou mérite d'être compté.
    5: Extrêmement petit, surtout en parlant de quantités et de différences, quand « minuscule » se dit plutôt des objets ; littérairement, du dernier rang.
    6: Situé au plus bas degré ; la logique scolastique qualifie ainsi l'espèce dernière, sous laquelle il n'y a plus que des individus.
    7: Superlatif latin signifiant « le plus bas », symétrique de « suprême » ; sans doute attiré par « minime », il est passé de l'échelle des rangs à celle des grandeurs.
  childExample: Une goutte d'eau n'est qu'une partie infime de l'océan.
  example: Un écart infime, un millième de seconde, sépare les deux skieurs.
  plainEtymology: Vient d'un mot latin qui veut dire « le plus bas ».
  etymology: Du latin infimus, « le plus bas », superlatif de inferus, « qui est en dessous ».
  etymons: [{ dictId: latin, headword: infimus, meaning: le plus bas }]
  synonyms: [minime, minuscule, négligeable]
  family: [inférieur]
- headword: infirmer
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Montrer qu'une idée est fausse, comme un cygne noir prouve qu'ils ne sont pas tous blancs.
    2: Montrer que ce qu'on croyait n'est pas vrai.
    3: Affaiblir ou détruire la valeur d'une affirmation, d'une hypothèse.
    4: Ôter son crédit à une thèse, le plus souvent par des faits qui la contredisent.
    5: Ruiner l'autorité d'une assertion, à l'opposé de « confirmer » ; un fait y suffit, alors que « réfuter » demande une argumentation.
    6: Priver de force ; en procédure, se dit de la cour d'appel qui réforme un jugement, tandis que la Cour de cassation casse.
    7: Proprement « rendre faible » ; alors qu'« infirme » se fixait sur le corps, le verbe s'est réservé aux actes juridiques, puis aux énoncés que l'expérience dément.
  childExample: Un seul cygne noir suffit à infirmer l'idée que tous les cygnes sont blancs.
  example: Les analyses viendront confirmer ou infirmer ce diagnostic.
  otherSenses:
    - { minLevel: 6, text: "Annuler ou réformer en appel une décision de justice." }
  plainEtymology: Vient d'un mot latin qui veut dire « affaiblir ».
  etymology: Du latin infirmare, « affaiblir, annuler », de infirmus, « faible ».
  etymons: [{ dictId: latin, headword: infirmare, meaning: affaiblir }, { dictId: latin, headword: infirmus, meaning: faible }]
  synonyms: [démentir, invalider, réfuter]
  childSynonyms: [contredire]
  family: [infirmation, confirmer, infirme]
- headword: inflation
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  emoji: 📈
  levels:
    1: Quand tout devient plus cher et que ta pièce achète moins de bonbons qu'avant.
    2: Augmentation de l'ensemble des prix dans un pays.
    3: Hausse générale et durable des prix.
    4: Perte de pouvoir d'achat de la monnaie, qui ronge l'épargne et allège les dettes.
    5: Mouvement continu de hausse des prix, quand la « cherté » n'en désigne que le niveau ; au figuré, prolifération qui dévalorise.
    6: En macroéconomie, taux de croissance du niveau général des prix, expliqué par la demande, les coûts, la création monétaire ou les anticipations.
    7: Ancien nom médical de l'enflure, repris de l'anglais pour le gonflement du papier-monnaie ; le sens a glissé de cette cause supposée à son effet, la hausse des prix.
  childExample: À cause de l'inflation, le pain, le lait et les jouets coûtent plus cher.
  example: La banque centrale relève ses taux pour ramener l'inflation à deux pour cent.
  otherSenses:
    - { minLevel: 5, text: "Augmentation excessive du nombre de certaines choses." }
  plainEtymology: Vient d'un mot latin qui veut dire « gonflement ».
  etymology: Du latin inflatio, « gonflement », de inflare, « souffler dans » ; le sens économique vient de l'anglais.
  etymons: [{ dictId: latin, headword: inflatio, meaning: gonflement }, { dictId: latin, headword: inflare, meaning: souffler dans }]
  synonyms: [hausse des prix]
  family: [inflationniste, déflation, désinflation, enfler]
- headword: inflexible
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui a dit non et ne changera pas d'avis, même si tu insistes cent fois.
    2: Qui ne cède jamais.
    3: Que ni les prières ni les pressions ne font changer de décision.
    4: D'une fermeté sans faille, admirable ou inhumaine selon la cause servie.
    5: Que rien ne fait plier ; il tient par principe, là où le « têtu » tient par humeur. Se dit aussi d'une règle sans exception.
    6: Qui ne plie pas ; trait du héros de Sophocle, tels Antigone et Créon, à qui Hémon rappelle que l'arbre raide est emporté par le torrent.
    7: Au propre, qu'on ne peut courber ; à la différence de « flexible », l'adjectif a presque perdu son emploi matériel pour ne dire que la rigueur d'une volonté.
  childExample: J'ai beau insister, papa reste inflexible, c'est non.
  example: Ni menaces ni promesses ne firent plier sa volonté inflexible.
  plainEtymology: Vient d'un mot latin qui veut dire « qu'on ne peut pas plier ».
  etymology: Du latin inflexibilis, de in- privatif et flectere, « courber ».
  etymons: [{ dictId: latin, headword: inflexibilis, meaning: rigide }, { dictId: latin, headword: flectere, meaning: courber }]
  synonyms: [intraitable, inébranlable, intransigeant]
  childSynonyms: [ferme]
  family: [inflexibilité, flexible, fléchir]
- headword: ingénieux
  partOfSpeech: adjective
  minLevel: 3
  emoji: 💡
  forms: [ingénieuse]
  levels:
    1: Qui a de bonnes idées, comme le Petit Poucet semant des cailloux pour retrouver son chemin.
    2: Qui trouve des solutions habiles et nouvelles.
    3: Qui a l'esprit inventif ou qui témoigne d'invention.
    4: Habile à tirer de moyens simples un résultat inattendu.
    5: Fertile en trouvailles pratiques ; sans la tromperie de « rusé », il reste en deçà de « génial ».
    6: Inventif ; dans la poétique baroque, celle de Gracián, qualifie l'esprit qui saisit entre des objets éloignés le rapport d'où naît la pointe.
    7: Doué d'ingenium, talent inné d'inventer ; l'épithète, donnée à Ulysse comme à don Quichotte, a baissé en dignité lorsque « génie » a accaparé la création.
  childExample: Très ingénieux, Sam a fabriqué un arrosoir automatique avec une bouteille.
  example: Un ingénieux système de poulies permet à un enfant de soulever la barque.
  plainEtymology: Vient d'un mot latin qui veut dire « talent, intelligence ».
  etymology: Du latin ingeniosus, « doué », de ingenium, « dispositions naturelles, talent ».
  etymons: [{ dictId: latin, headword: ingeniosus, meaning: doué }, { dictId: latin, headword: ingenium, meaning: talent }]
  synonyms: [astucieux, inventif, habile]
  family: [ingéniosité, ingénieusement, ingénieur]
- headword: ingénu
  partOfSpeech: adjective
  minLevel: 4
  forms: [ingénue]
  levels:
    1: Qui dit tout sans se méfier, comme le Petit Chaperon rouge parlant au loup.
    2: Qui est simple, sincère et ne voit pas le mal.
    3: Qui montre une franchise innocente et naïve.
    4: Qui laisse voir ses pensées par ignorance du monde, ce qui attendrit ou fait sourire.
    5: D'une sincérité sans calcul ; il dit tout ce qu'il pense, tandis que le « crédule » croit tout ce qu'on lui dit.
    6: Naïvement sincère ; dans le conte philosophique, un tel regard, celui du Huron de Voltaire, dénonce les usages en les prenant à la lettre.
    7: En droit romain, « né libre », par opposition à l'affranchi ; de la franchise digne d'un homme libre, le sens a décliné vers l'innocence naïve.
  childExample: D'un air ingénu, le petit garçon demande à la dame pourquoi elle a des rides.
  example: Trop ingénu pour soupçonner le mal, il confia tous ses secrets à son rival.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Personne candide ; au féminin, rôle de jeune fille naïve au théâtre." }
  plainEtymology: Vient d'un mot latin qui voulait dire « né libre », puis « franc ».
  etymology: Du latin ingenuus, « né libre », d'où « noble, franc ».
  etymons: [{ dictId: latin, headword: ingenuus, meaning: né libre }]
  synonyms: [candide, naïf, innocent]
  family: [ingénuité, ingénument]
- headword: ingénuité
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: La façon d'être d'un petit enfant qui dit tout ce qu'il pense sans se méfier.
    2: Sincérité d'une personne qui ne voit le mal nulle part.
    3: Franchise innocente et naïve.
    4: Transparence d'un cœur sans expérience, qui ne songe pas à se cacher.
    5: Sincérité qui s'ignore ; elle paraît dans les paroles, quand la « candeur » est la pureté d'âme d'où elles viennent.
    6: Innocence sans détour, dont la comédie fait une arme involontaire, comme chez Agnès, qui désespère Arnolphe en lui racontant tout.
    7: Condition de l'homme né libre à Rome, puis noble franchise, le mot désigne une sincérité naïve, qui disparaît dès qu'elle prend conscience d'elle-même.
  childExample: Avec ingénuité, le Chaperon rouge dit au loup où habite sa grand-mère.
  example: Agnès avoue tout à son tuteur avec une ingénuité désarmante.
  plainEtymology: Vient d'un mot latin qui désignait l'état d'une personne née libre.
  etymology: Du latin ingenuitas, « condition d'homme né libre, loyauté ».
  etymons: [{ dictId: latin, headword: ingenuitas, meaning: naissance libre }]
  synonyms: [candeur, naïveté, innocence]
  family: [ingénu, ingénument]
- headword: ingérence
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Se mêler des affaires des autres, comme un voisin qui voudrait décider de ton heure de coucher.
    2: Fait de se mêler de ce qui ne nous regarde pas.
    3: Intervention sans droit dans les affaires d'autrui, notamment d'un autre État.
    4: Intrusion dans un domaine réservé, dénoncée comme une atteinte à l'indépendance.
    5: Immixtion dans les affaires d'un tiers ; le mot présume l'illégitimité, alors qu'une « intervention » peut avoir été sollicitée.
    6: En droit international, immixtion dans la compétence nationale d'un État, prohibée au nom de l'égalité souveraine.
    7: Nom d'une intrusion fautive, paradoxalement revendiquée comme un droit humanitaire par Mario Bettati et Bernard Kouchner, avant que l'ONU ne retienne la « responsabilité de protéger ».
  childExample: Le roi voisin veut choisir nos lois à notre place, c'est de l'ingérence !
  example: Le gouvernement dénonce une ingérence étrangère dans ses affaires intérieures.
  plainEtymology: Vient de « s'ingérer », qui veut dire « se mêler de ».
  etymology: Dérivé de s'ingérer, du latin ingerere, « porter dans ».
  etymons: [{ dictId: latin, headword: ingerere, meaning: porter dans }]
  synonyms: [immixtion, intrusion]
  family: [ingérer, non-ingérence]
- headword: ingrat
  partOfSpeech: adjective
  minLevel: 3
  forms: [ingrate]
  levels:
    1: Qui ne dit jamais merci et oublie ceux qui l'ont aidé.
    2: Qui n'est pas reconnaissant du bien qu'on lui a fait.
    3: Qui méconnaît les bienfaits reçus.
    4: Qui paie d'oubli ou de froideur ceux à qui il doit beaucoup.
    5: Qui manque de reconnaissance, plus coupable qu'« oublieux » ; par analogie, se dit d'un sol ou d'un travail qui ne paie pas de la peine.
    6: Qui ne rend pas ce qu'il a reçu ; dans la tragédie classique, apostrophe à celui qui ne répond pas à l'amour qu'on lui porte.
    7: Le latin signifiait à la fois « sans reconnaissance » et « sans agrément » ; le français conserve les deux valeurs, l'une pour les cœurs, l'autre pour les visages et les tâches.
  childExample: Je l'ai aidé toute la journée et ce garçon ingrat ne m'a pas dit merci.
  example: Ce fils ingrat a oublié tous les sacrifices de ses parents.
  otherSenses:
    - { minLevel: 4, text: "Qui ne récompense pas des efforts qu'il coûte, en parlant d'un travail ou d'un sol." }
    - { minLevel: 4, text: "Qui manque de grâce, en parlant d'un visage ou d'un âge." }
  plainEtymology: Vient d'un mot latin qui veut dire « pas reconnaissant ».
  etymology: Du latin ingratus, « désagréable, sans reconnaissance », contraire de gratus.
  etymons: [{ dictId: latin, headword: ingratus, meaning: sans reconnaissance }, { dictId: latin, headword: gratus, meaning: reconnaissant }]
  synonyms: [oublieux]
  family: [ingratitude, gratitude, gré]
- headword: inhérent
  partOfSpeech: adjective
  minLevel: 6
  forms: [inhérente]
  levels:
    1: Qui va toujours avec une chose, comme la chaleur avec le feu.
    2: Qui fait partie d'une chose et ne peut pas en être séparé.
    3: Lié de façon nécessaire à un être ou à une activité.
    4: Qui tient à la nature même d'une chose, si bien qu'il faut l'accepter avec elle.
    5: Inséparable de son sujet ; il se construit avec « à » et marque un lien, quand « intrinsèque » considère la chose isolément.
    6: Attaché à la nature d'une chose ; en audit, qualifie le risque propre à une activité, évalué avant tout dispositif de contrôle.
    7: La scolastique le disait de l'accident, qui n'existe que fixé dans une substance ; l'usage moderne l'applique, presque à rebours, à ce qui appartient essentiellement à un être.
  childExample: Le risque de perdre est inhérent au jeu, il en fait toujours partie.
  example: Le danger est inhérent au métier de pompier.
  plainEtymology: Vient d'un verbe latin qui veut dire « être attaché à ».
  etymology: Du latin inhaerens, participe de inhaerere, « être fixé à ».
  etymons: [{ dictId: latin, headword: inhaerere, meaning: être fixé à }]
  synonyms: [intrinsèque, inséparable, consubstantiel]
  childSynonyms: [inséparable]
  family: [inhérence, adhérent, cohérent]
- headword: inique
  partOfSpeech: adjective
  register: formal
  minLevel: 6
  levels:
    1: Très, très injuste, comme punir un enfant alors qu'on sait qu'il n'a rien fait.
    2: Qui est d'une très grande injustice.
    3: Gravement contraire à l'équité.
    4: D'une injustice criante, surtout de la part de qui devrait rendre la justice.
    5: Qui viole l'équité de façon révoltante ; un jugement peut l'être sans être « illégal », si la loi elle-même est mauvaise.
    6: Contraire à l'équité ; la tradition du droit naturel, d'Augustin à Thomas d'Aquin, conteste qu'une loi de cette sorte soit vraiment une loi.
    7: Le latin le disait d'un terrain inégal avant de le dire d'un juge partial ; la Bible, où l'iniquité est le péché même, a donné à cette injustice sa gravité.
  childExample: Punir un enfant qu'on sait innocent est une décision inique.
  example: Dreyfus fut déporté au terme d'un procès inique.
  plainEtymology: Vient d'un mot latin qui veut dire « pas égal ».
  etymology: Du latin iniquus, « inégal, injuste », de in- privatif et aequus, « égal ».
  etymons: [{ dictId: latin, headword: iniquus, meaning: injuste }, { dictId: latin, headword: aequus, meaning: égal }]
  synonyms: [injuste, inéquitable]
  family: [iniquité, équité]
- headword: inoffensif
  partOfSpeech: adjective
  minLevel: 3
  forms: [inoffensive]
  levels:
    1: Qui ne fait de mal à personne, comme une coccinelle sur ta main.
    2: Qui n'est pas dangereux.
    3: Incapable de nuire.
    4: Dont il n'y a rien à craindre, parfois avec une pointe de dédain.
    5: Qui ne cause aucun dommage, être, produit ou plaisanterie ; « bénin » se dit d'un mal réel mais léger.
    6: Sans effet nocif ; en toxicologie, la qualité n'est jamais absolue et dépend de la dose, de la voie et de la durée d'exposition.
    7: Négation d'« offensif » au vieux sens de « qui blesse », l'adjectif dit l'absence de danger ; le nom qui lui répond, « innocuité », vient d'une autre racine.
  childExample: N'aie pas peur, l'orvet est inoffensif, il n'a pas de venin.
  example: Malgré sa taille, le requin-baleine est inoffensif pour l'homme.
  plainEtymology: C'est le contraire d'« offensif », qui veut dire « qui attaque ».
  etymology: Dérivé négatif d'offensif, qui remonte au latin offendere, « heurter, blesser ».
  etymons: [{ dictId: latin, headword: offendere, meaning: heurter }]
  synonyms: [anodin, sans danger]
  family: [offensif, offense, offenser]
- headword: inondation
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Quand l'eau déborde et recouvre les rues, les champs et les jardins.
    2: Arrivée d'une grande quantité d'eau qui envahit un lieu.
    3: Submersion de terrains habituellement secs par des eaux qui débordent.
    4: Envahissement d'un lieu par les eaux, désastreux dans les villes, parfois fertile dans les plaines.
    5: Submersion temporaire des terres, dont la « crue », simple montée du cours d'eau, n'est qu'une cause ; au figuré, afflux massif.
    6: En géographie des risques, aléa de submersion par débordement, ruissellement ou remontée de nappe, que l'imperméabilisation des sols aggrave.
    7: Débordement des eaux, longtemps lu comme un châtiment ou, sur le Nil, comme un don ; la langue classique en tirait l'image des invasions de peuples.
  childExample: La rivière a débordé et, pendant l'inondation, on circule en barque dans les rues.
  example: Après l'inondation, il restait un mètre d'eau boueuse dans les maisons.
  plainEtymology: Vient du mot latin qui veut dire « vague » et qui a donné « onde ».
  etymology: Du latin inundatio, « débordement », qui remonte à unda, « onde ».
  etymons: [{ dictId: latin, headword: inundatio, meaning: débordement }, { dictId: latin, headword: unda, meaning: onde }]
  synonyms: [submersion, débordement]
  family: [inonder, inondable, onde]
- headword: inouï
  partOfSpeech: adjective
  minLevel: 4
  forms: [inouïe]
  levels:
    1: Si étonnant qu'on n'en croit pas ses oreilles.
    2: Tellement extraordinaire qu'on a du mal à y croire.
    3: Qui dépasse tout ce qu'on connaissait.
    4: Sans exemple, au point de provoquer la stupeur, l'admiration ou le scandale.
    5: Au propre, jamais entendu ; couramment, d'une intensité extraordinaire, alors qu'« inédit » marque seulement la nouveauté.
    6: Sans précédent connu ; Goethe définit la nouvelle comme le récit d'un événement de cette sorte, et les musiciens rendent au mot son sens auditif.
    7: Bâti sur le participe d'« ouïr », l'adjectif a survécu au déclin de ce verbe ; détaché de l'oreille, il est devenu un superlatif de l'extraordinaire.
  childExample: Gagner trois fois de suite à la tombola, c'est inouï !
  example: De mémoire de marin, on n'avait rien connu de tel que ce déchaînement inouï.
  plainEtymology: Vient du vieux verbe « ouïr » et veut dire « jamais entendu ».
  etymology: Formé de in- privatif et du participe d'ouïr, issu du latin audire, « entendre ».
  etymons: [{ dictId: latin, headword: audire, meaning: entendre }]
  synonyms: [incroyable, extraordinaire, prodigieux]
  family: [ouïr, ouïe, ouï-dire]
- headword: inquiétude
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 😟
  levels:
    1: Le souci qui serre le ventre quand ton chat ne rentre pas le soir.
    2: Peur qu'il arrive quelque chose de mauvais.
    3: État pénible causé par l'incertitude ou l'attente d'un malheur.
    4: Trouble d'un esprit que l'appréhension empêche de trouver le repos.
    5: Appréhension liée à une issue incertaine, moins oppressante que l'« angoisse » ; littérairement, insatisfaction de l'âme.
    6: Malaise qui ôte le repos ; chez Locke, traduit par Coste, puis chez Condillac, le manque ressenti qui met en mouvement le désir et la volonté.
    7: D'abord impossibilité de rester en repos, marque de la condition humaine pour Augustin et Pascal, le mot s'est restreint à la crainte d'un mal possible.
  childExample: Mon chat n'est pas rentré et je l'attends avec inquiétude.
  example: Sans nouvelles des alpinistes, les familles sentaient grandir leur inquiétude.
  plainEtymology: Vient d'un mot latin qui veut dire « absence de repos ».
  etymology: Du latin inquietudo, « agitation », de la famille de quies, « repos ».
  etymons: [{ dictId: latin, headword: inquietudo, meaning: agitation }, { dictId: latin, headword: quies, meaning: repos }]
  synonyms: [souci, crainte, anxiété]
  family: [inquiet, inquiéter, inquiétant, quiétude]
- headword: insatiable
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui en veut toujours plus, comme un ogre qui a encore faim après dix poulets.
    2: Qui n'en a jamais assez.
    3: Dont la faim ou le désir ne peut être rassasié.
    4: Dont l'avidité renaît de chaque satisfaction, vice dans l'ambition, qualité dans la curiosité.
    5: Impossible à combler ; un désir « inassouvi » n'a pas été satisfait, celui-ci ne saurait l'être.
    6: Sans point de satiété ; la microéconomie suppose tel le consommateur, qui préfère toujours disposer d'une quantité plus grande.
    7: Que rien ne rassasie ; c'est le trait du désir déréglé pour les moralistes, depuis le tonneau percé auquel Socrate, dans le Gorgias, compare l'âme intempérante.
  childExample: Après dix poulets, l'ogre insatiable a encore faim.
  example: Sa curiosité insatiable faisait naître dix questions de chaque réponse.
  plainEtymology: Vient d'un mot latin qui veut dire « qu'on ne peut pas rassasier ».
  etymology: Du latin insatiabilis, de in- privatif et satiare, « rassasier ».
  etymons: [{ dictId: latin, headword: insatiabilis, meaning: insatiable }, { dictId: latin, headword: satiare, meaning: rassasier }]
  synonyms: [inassouvissable, avide, vorace]
  family: [insatiabilité, satiété, rassasier]
- headword: insidieux
  partOfSpeech: adjective
  minLevel: 5
  forms: [insidieuse]
  levels:
    1: Qui fait du mal sans se montrer, comme un piège caché sous les feuilles.
    2: Qui paraît sans danger mais nuit peu à peu.
    3: Qui a le caractère d'un piège ; qui progresse sans se faire remarquer.
    4: Dont l'apparence anodine endort la vigilance, pour mieux tromper ou nuire.
    5: Qui tend un piège ou chemine en secret ; se dit surtout des procédés et des maux, « sournois » plutôt des caractères.
    6: Trompeusement discret ; en médecine, se dit d'une maladie dont les débuts, lents et peu marqués, masquent la gravité.
    7: Tiré du nom latin de l'embuscade, l'adjectif supposait un ennemi aux aguets ; il qualifie aussi, sans intention aucune, tout mal qui s'installe à notre insu.
  childExample: La carie est un mal insidieux, elle creuse la dent sans qu'on le sente.
  example: Inodore et invisible, le monoxyde de carbone est un poison insidieux.
  plainEtymology: Vient d'un mot latin qui veut dire « embuscade, piège ».
  etymology: Du latin insidiosus, « perfide », de insidiae, « embuscade ».
  etymons: [{ dictId: latin, headword: insidiosus, meaning: perfide }, { dictId: latin, headword: insidiae, meaning: embuscade }]
  synonyms: [sournois, perfide, trompeur]
  family: [insidieusement]
- headword: insinuer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Accuser sans le dire vraiment, comme « tiens, le gâteau a disparu quand tu es arrivé ».
    2: Faire comprendre une chose, souvent méchante, sans la dire clairement.
    3: Laisser entendre adroitement ce qu'on n'ose affirmer.
    4: Glisser un soupçon dans les esprits en évitant d'en répondre.
    5: Donner à entendre par détour, d'ordinaire avec malveillance, alors que « suggérer » reste neutre.
    6: En pragmatique, communiquer un contenu défavorable par sous-entendu, de manière à pouvoir nier l'avoir voulu dire.
    7: Faire entrer dans un pli ; le verbe a dit l'art de gagner doucement l'auditeur, et l'inscription d'un acte au registre, avant de se fixer sur le sous-entendu perfide.
  childExample: Pourquoi regardes-tu mes poches ? Veux-tu insinuer que j'ai pris tes billes ?
  example: Sans l'accuser ouvertement, l'article se borne à insinuer qu'il a menti.
  otherSenses:
    - { minLevel: 4, text: "« S'insinuer », pénétrer doucement quelque part, sans se faire remarquer." }
  plainEtymology: Vient d'un mot latin qui veut dire « glisser dans un pli ».
  etymology: Du latin insinuare, « faire pénétrer », de sinus, « pli ».
  etymons: [{ dictId: latin, headword: insinuare, meaning: faire pénétrer }, { dictId: latin, headword: sinus, meaning: pli }]
  synonyms: [sous-entendre, suggérer]
  family: [insinuation, insinuant, sinueux]
- headword: insipide
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui n'a aucun goût, comme des pâtes sans sel ni beurre.
    2: Qui n'a pas de goût ou pas d'intérêt.
    3: Dépourvu de saveur.
    4: Qui ne fait aucune impression sur le palais ni, au figuré, sur l'esprit.
    5: Sans aucune saveur, quand « fade » en indique seulement l'insuffisance ; dit d'un livre ou d'une personne, ennuyeux par manque de caractère.
    6: En analyse sensorielle, se dit sans blâme d'un corps qui ne stimule pas les récepteurs gustatifs, par opposition à « sapide ».
    7: Privé de goût, puis d'esprit ; le passage était préparé par le latin sapere, « avoir de la saveur » et « avoir du jugement », d'où viennent saveur et savoir.
  childExample: Sans sel, cette soupe est insipide, on dirait de l'eau.
  example: L'eau pure est incolore, inodore et insipide.
  otherSenses:
    - { minLevel: 4, text: "Ennuyeux, sans aucun agrément." }
  plainEtymology: Vient d'un mot latin qui veut dire « sans goût ».
  etymology: Du bas latin insipidus, « fade », qui remonte à sapere, « avoir du goût ».
  etymons: [{ dictId: latin, headword: insipidus, meaning: fade }, { dictId: latin, headword: sapere, meaning: avoir du goût }]
  synonyms: [fade, fadasse]
  family: [insipidité, sapide, saveur]
- headword: insolence
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Le fait de mal répondre à un adulte ou de lui tirer la langue.
    2: Manque de respect qui cherche à provoquer.
    3: Hardiesse irrespectueuse dans les paroles ou l'attitude.
    4: Défi lancé à une autorité, tenu pour une faute ou pour une liberté d'esprit.
    5: Irrespect provocant, plus offensant que l'« impertinence » ; aussi, morgue de celui que la fortune favorise.
    6: Irrespect affiché, qui, dans la comédie, permet au valet, de Dorine à Figaro, de renverser en paroles la hiérarchie sociale.
    7: D'abord inexpérience, puis excès en latin ; la langue classique y voyait volontiers l'orgueil des puissants, l'usage moderne y entend surtout l'irrespect des subordonnés.
  childExample: Il a tiré la langue à la maîtresse et a été puni pour son insolence.
  example: Figaro réplique à son maître avec une insolence qui scandalisa la cour.
  otherSenses:
    - { minLevel: 4, text: "Parole ou action irrespectueuse." }
  plainEtymology: Vient d'un mot latin qui désignait ce qui sort des habitudes.
  etymology: Du latin insolentia, « manque d'habitude, arrogance », de in- privatif et solere, « avoir coutume ».
  etymons: [{ dictId: latin, headword: insolentia, meaning: arrogance }, { dictId: latin, headword: solere, meaning: avoir coutume }]
  synonyms: [effronterie, impertinence, irrespect]
  childSynonyms: [impolitesse]
  family: [insolent, insolemment]
- headword: insolent
  partOfSpeech: adjective
  minLevel: 3
  forms: [insolente]
  levels:
    1: Qui répond mal exprès, comme un élève qui dit « tais-toi » au maître.
    2: Qui manque de respect avec audace.
    3: Qui se montre effronté envers ceux à qui il doit des égards.
    4: Qui brave ouvertement autrui par son ton, son regard ou son assurance.
    5: Irrespectueux par défi, alors que l'« impoli » peut l'être par ignorance ; se dit d'un bonheur qui semble narguer les autres.
    6: Qui refuse la déférence attendue ; pour la sociologie de l'école, le qualificatif décrit moins un acte qu'une relation où l'autorité se sent contestée.
    7: Proche parent d'« insolite », l'adjectif latin signifiait « inaccoutumé » ; ce qui sort de l'usage est devenu ce qui passe la mesure, puis ce qui offense le respect.
  childExample: Cet élève insolent a dit au maître de se taire.
  example: Le prévenu répondit au juge sur un ton si insolent qu'il fut expulsé.
  otherSenses:
    - { minLevel: 4, text: "Si extraordinaire qu'il semble une provocation, en parlant d'un succès ou d'une chance." }
  plainEtymology: Vient d'un mot latin qui voulait dire « contraire aux habitudes ».
  etymology: Du latin insolens, « inaccoutumé, arrogant », de in- privatif et solere, « avoir coutume ».
  etymons: [{ dictId: latin, headword: insolens, meaning: arrogant }, { dictId: latin, headword: solere, meaning: avoir coutume }]
  synonyms: [effronté, impertinent, irrespectueux]
  childSynonyms: [impoli]
  family: [insolence, insolemment]
- headword: insolite
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qu'on n'a pas l'habitude de voir, comme un lama dans le métro.
    2: Qui étonne parce que ce n'est pas habituel.
    3: Qui surprend par son caractère contraire à l'usage.
    4: Qui tranche sur l'ordinaire et pique la curiosité.
    5: Inhabituel au point d'intriguer ; tient au contexte plus qu'à la chose, alors que « rare » ne mesure qu'une fréquence.
    6: Qui déroute l'habitude ; le surréalisme recherche cet effet en dépaysant des objets familiers, comme dans les toiles de Magritte.
    7: Longtemps péjoratif, dit de ce qui déroge aux règles reçues, l'adjectif a pris au XXe siècle la valeur flatteuse d'une étrangeté séduisante.
  childExample: Un lama dans le métro, voilà un spectacle insolite !
  example: Pour une nuit insolite, dormez dans un igloo ou au sommet d'un phare.
  plainEtymology: Vient d'un mot latin qui veut dire « pas habituel ».
  etymology: Du latin insolitus, « inaccoutumé », qui remonte à solere, « avoir coutume ».
  etymons: [{ dictId: latin, headword: insolitus, meaning: inaccoutumé }, { dictId: latin, headword: solere, meaning: avoir coutume }]
  synonyms: [inhabituel, étrange, singulier]
  childSynonyms: [bizarre, étonnant]
- headword: insouciance
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Le fait de ne s'inquiéter de rien, comme la cigale qui chante sans penser à l'hiver.
    2: État de celui qui ne se fait pas de souci.
    3: Disposition à vivre sans se préoccuper de l'avenir ni des conséquences.
    4: Légèreté heureuse ou imprudente, souvent regrettée comme un privilège de l'enfance.
    5: Absence de souci ; elle garde le goût de vivre qui manque à l'« indifférence », et n'est pas une faute comme la « négligence ».
    6: Absence de préoccupation, que la mémoire collective prête après coup aux veilles de catastrophe, comme le montre l'invention rétrospective de la Belle Époque.
    7: Répandu à la fin du XVIIIe siècle, le mot nomme un repos d'esprit spontané, à la différence de l'ataraxie antique, conquise sur le souci par l'exercice.
  childExample: La cigale chante avec insouciance, sans penser à l'hiver.
  example: Accablé de responsabilités, il regrettait l'insouciance de son enfance.
  plainEtymology: Vient du mot « souci », avec « in- » qui veut dire « sans ».
  etymology: Dérivé d'insouciant, formé sur soucier, qui remonte au latin sollicitare, « agiter, inquiéter ».
  etymons: [{ dictId: latin, headword: sollicitare, meaning: inquiéter }]
  synonyms: [légèreté, imprévoyance]
  family: [insouciant, souci, soucieux]
- headword: instaurer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Lancer une nouvelle règle, comme décider qu'on lira une histoire chaque matin.
    2: Mettre en place quelque chose de nouveau, fait pour durer.
    3: Établir pour la première fois un usage, une règle ou un régime.
    4: Faire naître un ordre de choses durable, par autorité ou par influence.
    5: Établir un état de choses, fût-ce un simple climat ; « instituer » suppose un acte officiel, « restaurer » un précédent.
    6: Faire exister durablement ; Étienne Souriau préfère ce verbe à « créer » pour l'œuvre que l'artiste conduit pas à pas à l'existence.
    7: Le latin signifiait surtout « recommencer », notamment une cérémonie viciée ; le français a laissé la reprise à « restaurer » et ne retient que la fondation.
  childExample: La maîtresse veut instaurer une nouvelle règle, dix minutes de lecture chaque matin.
  example: Les insurgés renversèrent le roi pour instaurer la première république du pays.
  plainEtymology: Vient d'un mot latin qui veut dire « renouveler, établir ».
  etymology: Du latin instaurare, « renouveler, établir ».
  etymons: [{ dictId: latin, headword: instaurare, meaning: renouveler }]
  synonyms: [établir, instituer, fonder]
  childSynonyms: [créer]
  family: [instauration, instaurateur, restaurer]
- headword: instinct
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Ce qu'un animal sait faire sans l'avoir appris, comme l'araignée qui tisse sa toile.
    2: Force naturelle qui pousse à agir sans avoir appris ni réfléchi.
    3: Tendance innée à certains comportements, commune aux individus d'une espèce.
    4: Savoir-faire héréditaire, traditionnellement opposé à l'intelligence et à la culture.
    5: Impulsion innée qui règle une conduite entière, quand le « réflexe » n'est qu'une réponse locale ; par extension, flair.
    6: Dans l'éthologie de Lorenz et de Tinbergen, programme d'action inné, déclenché par un stimulus spécifique ; l'étude du développement a relativisé sa séparation d'avec l'acquis.
    7: Aiguillon ou inspiration en latin, le mot nomme l'impulsion naturelle des vivants ; Bergson en fait l'autre voie de l'évolution, et la psychanalyse le distingue de la pulsion.
  childExample: À peine nées, les petites tortues vont vers la mer par instinct.
  example: L'instinct de survie lui donna la force de nager jusqu'à la côte.
  otherSenses:
    - { minLevel: 4, text: "Don naturel pour sentir ou deviner ce qu'il faut faire." }
  plainEtymology: Vient d'un mot latin qui désigne ce qui pousse à agir.
  etymology: Du latin instinctus, « impulsion », de instinguere, « pousser, exciter ».
  etymons: [{ dictId: latin, headword: instinctus, meaning: impulsion }]
  synonyms: [impulsion, tendance]
  family: [instinctif, instinctivement]
- headword: institution
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  emoji: 🏛️
  levels:
    1: Ce qu'un pays a créé pour organiser la vie de tous, comme l'école ou les tribunaux.
    2: Organisation ou règle durable, créée pour la vie en société.
    3: Structure établie par la loi ou la coutume pour répondre à un besoin collectif.
    4: Forme sociale stable, qui survit aux individus ; au pluriel, organisation politique d'un État.
    5: Action d'établir, puis chose établie ; plus large qu'« organisme », le mot couvre des ensembles de règles, comme le mariage ou la propriété.
    6: Pour Durkheim, toute croyance ou conduite établie par la collectivité ; en économie, chez Douglass North, règle du jeu qui encadre les interactions.
    7: Ce que les hommes établissent, par opposition à la nature ; le mot signifiait aussi l'éducation, comme chez Montaigne, sens dont « instituteur » garde la trace.
  childExample: L'école est une institution, comme la justice ou l'armée.
  example: Le Sénat est une institution dont la Constitution fixe les pouvoirs.
  otherSenses:
    - { minLevel: 5, text: "Action d'établir quelque chose de façon durable." }
    - { minLevel: 4, text: "Établissement privé d'enseignement, ou établissement d'accueil et de soins." }
  plainEtymology: Vient d'un verbe latin qui veut dire « établir ».
  etymology: Du latin institutio, « disposition, instruction », de instituere, « établir ».
  etymons: [{ dictId: latin, headword: institutio, meaning: disposition }, { dictId: latin, headword: instituere, meaning: établir }]
  synonyms: [organisme, organisation]
  family: [instituer, institutionnel, institut, instituteur]
- headword: insurrection
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Quand une foule en colère prend les armes pour chasser ceux qui la commandent.
    2: Révolte d'un peuple qui veut renverser le pouvoir.
    3: Soulèvement, généralement armé, contre l'autorité établie.
    4: Prise d'armes collective contre un pouvoir, crime pour celui-ci, droit pour ceux qui le jugent oppressif.
    5: Soulèvement visant le pouvoir ; plus organisée que l'« émeute », elle devient « révolution » si elle transforme l'ordre politique.
    6: Soulèvement contre le gouvernement, dont la Déclaration de 1793 fait le plus sacré des droits lorsque ceux du peuple sont violés.
    7: Proprement action de se dresser, le mot s'impose au XVIIIe siècle pour le soulèvement d'un peuple ; Hugo, dans Les Misérables, lui réserve le bon droit qu'il refuse à l'émeute.
  childExample: Le peuple prend les armes contre le roi, c'est une insurrection.
  example: En juillet 1830, l'insurrection couvrit Paris de barricades.
  plainEtymology: Vient d'un verbe latin qui veut dire « se dresser ».
  etymology: Du bas latin insurrectio, de insurgere, « se dresser contre ».
  etymons: [{ dictId: latin, headword: insurrectio, meaning: soulèvement }, { dictId: latin, headword: insurgere, meaning: se dresser }]
  synonyms: [soulèvement, révolte, rébellion]
  family: [insurger, insurgé, insurrectionnel]
- headword: intègre
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui refuse de tricher, même si on lui promet un gros cadeau.
    2: Qui est parfaitement honnête.
    3: D'une probité absolue, que rien ne peut corrompre.
    4: Qui ne laisse ni l'argent ni la faveur entamer ses principes.
    5: D'une honnêteté sans faille, surtout dans une charge ; plus fort qu'« honnête », il suppose la tentation rencontrée et repoussée.
    6: Que rien n'altère, moralement ; en algèbre, se dit d'un anneau commutatif non nul dépourvu de diviseurs de zéro.
    7: Doublet savant d'« entier », proprement « non touché » ; il s'est réservé la pureté morale de celui que la corruption n'a pas entamé.
  childExample: Cet arbitre intègre refuse tous les cadeaux des équipes.
  example: Magistrat intègre, il renvoya l'enveloppe sans même l'ouvrir.
  plainEtymology: Vient d'un mot latin qui veut dire « entier, pas abîmé ».
  etymology: Du latin integer, « intact, irréprochable », de la famille de tangere, « toucher ».
  etymons: [{ dictId: latin, headword: integer, meaning: intact }, { dictId: latin, headword: tangere, meaning: toucher }]
  synonyms: [honnête, probe, incorruptible]
  family: [intégrité, intégral, entier]
- headword: intégrité
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: La qualité de celui qui ne triche jamais, même quand personne ne regarde.
    2: Très grande honnêteté.
    3: Qualité d'une personne que rien ne peut corrompre.
    4: Fidélité entière à ses principes, maintenue malgré les pressions et l'intérêt.
    5: État de ce qui est intact et, moralement, probité parfaite ; à distinguer d'« intégralité », qui désigne une totalité quantitative.
    6: Probité sans faille ; dans la recherche, respect des règles qui excluent la fabrication de données, leur falsification et le plagiat.
    7: Le mot dit d'abord l'état d'un tout non entamé, corps ou territoire ; transposé à la conscience, il fait de l'honnêteté une manière de rester entier.
  childExample: Ce juge n'a jamais triché ni menti, tous admirent son intégrité.
  example: Ces soupçons de corruption mettent en doute l'intégrité du ministre.
  otherSenses:
    - { minLevel: 4, text: "État d'une chose demeurée entière, d'un corps qui n'a subi aucune atteinte." }
  plainEtymology: Vient d'un mot latin qui désigne l'état de ce qui est resté entier.
  etymology: Du latin integritas, « état intact, honnêteté », de integer, « intact ».
  etymons: [{ dictId: latin, headword: integritas, meaning: état intact }, { dictId: latin, headword: integer, meaning: intact }]
  synonyms: [probité, honnêteté, droiture]
  family: [intègre, intégral, intégrer]
- headword: intentionnalité
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Quand tu penses, tu penses toujours à quelque chose, comme une flèche qui vise une cible.
    2: Fait, pour une pensée, d'être toujours tournée vers quelque chose.
    3: Propriété qu'a la conscience de se rapporter à un objet.
    4: Mouvement par lequel percevoir, désirer ou imaginer, c'est toujours viser autre chose que soi.
    5: Orientation de l'esprit vers un objet, même inexistant ; l'« intention » d'agir n'en est qu'un cas particulier.
    6: En phénoménologie, structure de visée par laquelle toute conscience est conscience de quelque chose, analysée par Husserl comme corrélation de la noèse et du noème.
    7: Notion scolastique dont Brentano fait en 1874 la marque du mental, la direction vers un objet ; la philosophie analytique débat de sa réduction à des relations naturelles.
  childExample: On rêve toujours de quelque chose ; les philosophes appellent cela l'intentionnalité.
  example: Toute conscience est conscience de quelque chose, telle est la thèse de l'intentionnalité.
  otherSenses:
    - { minLevel: 5, text: "Caractère délibéré d'un acte." }
  plainEtymology: Vient d'« intention », né d'un verbe latin qui veut dire « tendre vers ».
  etymology: Dérivé d'intentionnel, d'après le latin scolastique ; la base est intentio, « tension vers, attention ».
  etymons: [{ dictId: latin, headword: intentio, meaning: tension vers }]
  synonyms: [visée]
  family: [intention, intentionnel, intentionnellement]
- headword: interpréter
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Chercher ce que quelque chose veut dire, par exemple un rêve ou un clin d'œil.
    2: Donner un sens à ce qui n'est pas clair.
    3: Expliquer un texte, un fait ou un signe en lui attribuant une signification.
    4: Proposer un sens parmi plusieurs possibles, au risque d'y mettre du sien.
    5: Dégager un sens qui ne se livre pas de lui-même ; on « explique » par des causes, on recourt à ce verbe devant des signes.
    6: En droit, déterminer le sens et la portée d'un texte, d'après sa lettre, l'intention de son auteur ou sa finalité.
    7: Le latin désignait l'office d'un intermédiaire, courtier, devin ou traducteur ; cette médiation d'un sens unit l'exégète, l'analyste des rêves et le musicien.
  childExample: Que veut dire ce clin d'œil ? Je ne sais pas comment l'interpréter.
  example: Faut-il interpréter son silence comme un refus ?
  otherSenses:
    - { minLevel: 3, text: "Jouer un rôle, chanter ou exécuter une œuvre musicale." }
    - { minLevel: 4, text: "Traduire oralement d'une langue dans une autre." }
  plainEtymology: Vient d'un mot latin qui veut dire « expliquer, traduire ».
  etymology: Du latin interpretari, « expliquer, traduire », de interpres, « intermédiaire ».
  etymons: [{ dictId: latin, headword: interpretari, meaning: expliquer }, { dictId: latin, headword: interpres, meaning: intermédiaire }]
  synonyms: [comprendre, expliquer, déchiffrer]
  family: [interprète, interprétation, interprétatif]
- headword: intersubjectivité
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Quand ton ami et toi regardez la même étoile et savez que vous la voyez ensemble.
    2: Lien entre des personnes qui se comprennent et partagent le même monde.
    3: Relation entre des consciences qui se reconnaissent mutuellement.
    4: Fait que chacun ne devient soi et ne connaît le monde qu'en relation avec d'autres sujets.
    5: Communication des consciences, qui ouvre une troisième voie entre la « subjectivité » privée et une « objectivité » sans point de vue.
    6: Partage d'expérience entre sujets ; en psychologie du développement, Trevarthen en décrit la forme primaire dans les échanges de regards et de voix du nourrisson.
    7: Communauté des sujets, par laquelle Husserl répond à l'objection du solipsisme et fonde l'objectivité du monde ; Habermas la déplace de la conscience vers l'entente langagière.
  childExample: Je sais que tu me comprends, et tu le sais aussi ; c'est l'intersubjectivité.
  example: Pour sortir du solipsisme, Husserl fonde le monde commun sur l'intersubjectivité.
  plainEtymology: Vient d'« inter- », qui veut dire « entre », et de « sujet », la personne qui pense.
  etymology: Formé sur subjectivité avec le latin inter, « entre », d'après l'allemand Intersubjektivität.
  etymons: [{ dictId: latin, headword: inter, meaning: entre }]
  family: [intersubjectif, subjectivité, sujet]
- headword: intertextualité
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Quand une histoire en rappelle une autre, comme un album où l'on croise les trois petits cochons.
    2: Ensemble des liens entre un texte et d'autres textes.
    3: Présence, dans une œuvre, d'autres œuvres citées, imitées ou évoquées.
    4: Jeu d'échos par lequel un écrit en reprend d'autres et sollicite la mémoire du lecteur.
    5: Relation d'un texte à ceux qu'il absorbe et transforme ; à la différence de l'« influence », elle ne suppose ni filiation ni intention d'auteur.
    6: Chez Genette, présence effective d'un texte dans un autre, par citation, plagiat ou allusion ; c'est l'un des cinq types de transtextualité.
    7: Forgée par Julia Kristeva à partir du dialogisme de Bakhtine, la notion fait de tout texte une mosaïque de citations et déloge l'auteur de sa place d'origine du sens.
  childExample: Dans ce livre, le loup parle d'autres contes ; c'est de l'intertextualité.
  example: Tissé d'allusions à Homère, l'Ulysse de Joyce est un cas d'école d'intertextualité.
  plainEtymology: Vient d'« inter- », qui veut dire « entre », et du mot « texte ».
  etymology: Mot créé par Julia Kristeva à partir du latin inter, « entre », et de textuel, de textus, « tissu, texte ».
  etymons: [{ dictId: latin, headword: textus, meaning: tissu }, { dictId: latin, headword: inter, meaning: entre }]
  family: [intertexte, intertextuel, texte]
- headword: intransigeant
  partOfSpeech: adjective
  minLevel: 5
  forms: [intransigeante]
  levels:
    1: Qui ne laisse rien passer, comme un arbitre qui siffle la plus petite faute.
    2: Qui refuse de céder, même un tout petit peu.
    3: Qui n'admet aucune concession ni aucun compromis.
    4: Attaché à ses principes au point de préférer la rupture à l'arrangement.
    5: Qui refuse de composer ; il ne cède rien de sa position, alors que l'« intolérant » ne souffre pas celle des autres.
    6: Hostile à tout compromis ; en histoire religieuse, qualifie le catholicisme du Syllabus de 1864, qui rejette la conciliation avec le libéralisme.
    7: Emprunté à l'espagnol, où il désignait les républicains fédéralistes les plus radicaux, le mot est passé dans les années 1870 de l'étiquette politique au refus de toute concession.
  childExample: Papa est intransigeant sur la politesse, il ne laisse rien passer.
  example: Intransigeant sur les principes, il rejeta tous les compromis proposés.
  plainEtymology: Vient d'un mot espagnol qui veut dire « qui refuse de s'arranger ».
  etymology: De l'espagnol intransigente, formé sur le latin transigere, « conclure un accord ».
  etymons: [{ dictId: latin, headword: transigere, meaning: conclure un accord }]
  synonyms: [intraitable, inflexible]
  childSynonyms: [strict]
  family: [intransigeance, transiger, transaction]
