- headword: agréable
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Qui fait du bien, comme un bain chaud quand on a froid.
    2: Qui fait plaisir.
    3: Qui plaît aux sens ou à l'esprit.
    4: Qui procure un plaisir doux et tranquille, sans aller jusqu'à l'enthousiasme.
    5: Qui cause une impression de bien-être. Moins fort que « délicieux », l'éloge peut devenir tiède quand il s'adresse à une œuvre ambitieuse.
    6: Dans l'esthétique de Kant, ce qui plaît aux sens dans la sensation et ne vaut que pour soi, alors que le beau prétend à l'assentiment de tous.
    7: Plaisant, et d'abord « digne d'être agréé », comme le sacrifice que Dieu accepte. Depuis Horace, la poétique couple cette qualité avec l'utile.
  childExample: Quand il fait très chaud, c'est agréable de plonger dans l'eau fraîche.
  example: L'équipage vous remercie et vous souhaite un agréable voyage.
  otherSenses:
    - { minLevel: 2, text: "Gentil et facile à vivre, en parlant d'une personne." }
  plainEtymology: Vient du vieux mot « gré », qui veut dire « ce qui plaît ».
  etymology: Dérivé de agréer, formé sur gré, du latin gratus, « bienvenu, qui plaît ».
  etymons: [{ dictId: latin, headword: gratus, meaning: qui plaît }]
  synonyms: [plaisant, charmant, doux]
  family: [agréablement, désagréable, agrément, agréer]
- headword: alacrité
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 7
  levels:
    1: Bonne humeur qui donne envie de sauter du lit et de courir.
    2: Gaieté pleine d'énergie.
    3: Vivacité joyeuse, entrain.
    4: Disposition enjouée qui se traduit par la promptitude du geste et de la parole.
    5: Gaieté alerte. Tandis que l'« allégresse » éclate à l'occasion d'un bonheur, l'alacrité tient au tempérament et à la vigueur.
    6: Chez les critiques littéraires et musicaux, vivacité enjouée d'une écriture ou d'un jeu, faite de rapidité et de netteté, comme dans les contes de Voltaire.
    7: Entrain allègre. Ce latinisme reprend le mot par lequel César dit l'ardeur des troupes avant la bataille ; le français en a gardé l'élan et ôté la fougue guerrière.
  childExample: Gai comme un pinson, papi monte l'escalier avec l'alacrité d'un jeune homme.
  example: À quatre-vingt-dix ans, vive et rieuse, elle n'a rien perdu de son alacrité.
  plainEtymology: Vient d'un mot latin qui veut dire « vif, plein d'entrain ».
  etymology: Du latin alacritas, « ardeur, entrain », de alacer, « vif ».
  etymons: [{ dictId: latin, headword: alacritas, meaning: entrain }, { dictId: latin, headword: alacer, meaning: vif }]
  synonyms: [entrain, enjouement, vivacité]
  childSynonyms: [gaieté]
  family: [allègre, allégresse]
- headword: aléa
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  emoji: 🎲
  levels:
    1: Ce qui arrive sans prévenir, comme la pluie le jour du pique-nique.
    2: Événement qu'on ne peut pas prévoir.
    3: Tour imprévisible que peuvent prendre les événements.
    4: Hasard, le plus souvent fâcheux, inhérent à une activité ; s'emploie surtout au pluriel.
    5: Part d'incertitude attachée à une entreprise. L'« imprévu » surprend tout à fait ; l'aléa est attendu dans son principe, sans qu'on sache quand il surviendra.
    6: En géographie des risques, phénomène dangereux défini par son intensité et sa probabilité ; il ne devient un risque qu'en rencontrant des populations ou des biens vulnérables.
    7: Événement incertain. Le nom latin du jeu de dés, illustré par le mot prêté à César au Rubicon, n'entre dans l'usage qu'au XIXe siècle, bien après « aléatoire ».
  childExample: Un pneu crevé est un aléa qui peut arriver à tous les cyclistes.
  example: Le moindre aléa climatique, gel ou grêle, peut ruiner la récolte.
  plainEtymology: Vient d'un mot latin qui veut dire « jeu de dés ».
  etymology: Du latin alea, « jeu de dés, hasard ».
  etymons: [{ dictId: latin, headword: alea, meaning: jeu de dés }]
  synonyms: [hasard, imprévu, incertitude]
  family: [aléatoire, aléatoirement]
- headword: aléatoire
  partOfSpeech: adjective
  minLevel: 5
  emoji: 🎲
  levels:
    1: Qu'on ne peut pas deviner, comme le chiffre qui sortira sur un dé.
    2: Qui dépend du hasard.
    3: Dont le résultat est incertain, parce que soumis au hasard.
    4: Qui échappe à la prévision, et sur quoi il serait donc imprudent de compter.
    5: Livré au sort ; par extension, peu sûr. Un choix « arbitraire » dépend d'un caprice, un choix aléatoire ne dépend de personne.
    6: En probabilités, qualifie une expérience dont on connaît les issues possibles sans pouvoir dire laquelle se produira, ainsi que la variable qui en dépend.
    7: Soumis à la chance. L'adjectif appartient d'abord au droit, pour les contrats dont le gain tient à un événement incertain, tel le viager, avant de gagner les mathématiques.
  childExample: Le résultat d'un lancer de dé est aléatoire, personne ne peut le deviner.
  example: Les candidats passeront dans un ordre aléatoire, fixé par tirage au sort.
  plainEtymology: Vient d'un mot latin qui parlait du jeu de dés.
  etymology: Du latin aleatorius, « qui concerne le jeu », de alea, « jeu de dés ».
  etymons: [{ dictId: latin, headword: aleatorius, meaning: relatif au jeu }, { dictId: latin, headword: alea, meaning: jeu de dés }]
  synonyms: [hasardeux, incertain, imprévisible]
  family: [aléa, aléatoirement]
- headword: alexandrin
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Ligne de poème où l'on compte douze syllabes sur ses doigts.
    2: Vers de douze syllabes.
    3: Vers français de douze syllabes, d'ordinaire coupé en deux moitiés égales.
    4: Mètre de douze syllabes, ample et solennel, propre à la tragédie et à la grande poésie.
    5: Vers formé de deux hémistiches de six syllabes. Le terme « dodécasyllabe » ne retient que le compte, sans supposer de césure médiane.
    6: En métrique, vers composé de schéma 6-6, auquel le trimètre romantique superpose un rythme 4-4-4, avant que Verlaine et Rimbaud n'en ébranlent la césure.
    7: Vers de douze syllabes, nommé après coup d'après le Roman d'Alexandre. Remis en honneur par la Pléiade, il évince le décasyllabe et devient l'emblème de la poésie française.
  childExample: Ce vers a douze syllabes, c'est donc un alexandrin.
  example: Chez Racine, l'alexandrin se partage presque toujours en deux fois six syllabes.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 5, text: "Relatif à Alexandrie et à sa culture grecque antique." }
  plainEtymology: Vient d'un vieux poème sur Alexandre le Grand, écrit en vers de douze syllabes.
  etymology: Du nom d'Alexandre, héros d'un roman du XIIe siècle composé dans ce mètre.
  synonyms: [dodécasyllabe]
- headword: algorithme
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Liste d'étapes à suivre dans l'ordre, comme une recette pour un robot.
    2: Suite d'instructions précises qui permet de résoudre un problème.
    3: Suite finie d'opérations qui, à partir de données, conduit à un résultat.
    4: Procédé de calcul assez explicite pour être exécuté sans réfléchir, en particulier par une machine.
    5: Méthode de résolution pas à pas, indépendante du « programme » qui la traduit ; par extension, système automatique qui trie ou recommande des contenus.
    6: En informatique théorique, procédure non ambiguë résolvant une classe de problèmes, dont on prouve la terminaison et la correction et dont on mesure la complexité.
    7: Procédure mécanique de calcul. Le mot désignait au Moyen Âge l'arithmétique en chiffres arabes ; Church et Turing ont formalisé la notion en 1936.
  childExample: Le robot suit un algorithme, il avance de trois cases, tourne, puis recommence.
  example: L'algorithme d'Euclide donne, par divisions successives, le plus grand diviseur commun.
  plainEtymology: Vient du nom d'al-Khwarizmi, un savant qui vivait à Bagdad.
  etymology: Du nom latinisé du mathématicien al-Khwarizmi (IXe siècle), altéré sous l'influence du grec ἀριθμός, « nombre ».
  synonyms: [procédure, méthode]
  family: [algorithmique]
- headword: aliénation
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Quand on ne décide plus de sa vie, comme une marionnette tirée par des fils.
    2: État d'une personne qui a perdu sa liberté et ne s'appartient plus.
    3: Perte de la maîtrise de soi et de sa vie sous l'effet de forces extérieures.
    4: Condition de celui que la société ou le travail rend étranger à lui-même, souvent à son insu.
    5: Dépossession de soi. L'« oppression » se ressent comme une contrainte ; l'aliénation peut être intériorisée au point de passer pour un libre choix.
    6: Chez Marx, dans les Manuscrits de 1844, processus qui sépare l'ouvrier de son produit, de son activité et de ses semblables, son œuvre lui faisant face comme une puissance étrangère.
    7: Fait de devenir autre ou de passer à autrui. Cession juridique, puis folie, le terme traduit enfin l'Entfremdung hégélienne, moment où l'esprit ne se reconnaît plus dans ses productions.
  childExample: Répéter le même geste toute sa vie, comme une machine, est une forme d'aliénation.
  example: Les Temps modernes dénoncent l'aliénation de l'ouvrier, réduit à un rouage de la chaîne.
  otherSenses:
    - { minLevel: 5, text: "En droit, transfert d'un bien ou d'un droit à une autre personne." }
    - { minLevel: 5, text: "Nom ancien des troubles mentaux graves." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui appartient à un autre ».
  etymology: Du latin alienatio, « cession, égarement », de alienus, « qui appartient à autrui ».
  etymons: [{ dictId: latin, headword: alienatio, meaning: cession }, { dictId: latin, headword: alienus, meaning: étranger }]
  synonyms: [asservissement, dépossession]
  family: [aliéner, aliénant, aliéné, inaliénable]
- headword: aliéner
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Laisser à un autre ce qui était à soi, comme sa maison ou sa liberté.
    2: Abandonner à quelqu'un un bien ou un droit.
    3: Céder une propriété, ou renoncer à un droit naturel.
    4: Se dessaisir au profit d'autrui de ce qu'on avait en propre, souvent sans retour possible.
    5: Transférer un bien et, au figuré, sacrifier son indépendance. Le verbe englobe « vendre » et « donner », en ne considérant que la perte.
    6: En droit civil, faire sortir un bien de son patrimoine par un acte de disposition, gratuit ou onéreux ; le domaine public y est soustrait.
    7: Faire passer à un autre. Rousseau, qui le glose par donner ou vendre, nie qu'un peuple puisse ainsi se remettre à un maître, mais fonde le pacte social sur un abandon à tous.
  childExample: Le loup refuse d'aliéner sa liberté en échange d'une gamelle pleine.
  example: Le tuteur ne peut aliéner les immeubles du mineur sans autorisation, même pour un bon prix.
  otherSenses:
    - { minLevel: 5, text: "« S'aliéner quelqu'un », perdre sa sympathie, se le rendre hostile." }
    - { minLevel: 6, text: "Asservir une personne au point de la rendre étrangère à elle-même." }
  plainEtymology: Vient d'un mot latin qui veut dire « donner à un autre ».
  etymology: Du latin alienare, « céder, rendre étranger », de alienus, « d'autrui ».
  etymons: [{ dictId: latin, headword: alienare, meaning: céder }, { dictId: latin, headword: alienus, meaning: d'autrui }]
  synonyms: [céder, abandonner, transférer]
  family: [aliénation, aliénable, inaliénable]
- headword: allégorie
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Image qui montre une idée, comme une dame avec une balance pour la justice.
    2: Personnage ou histoire qui représente une idée.
    3: Représentation concrète d'une idée abstraite, par un récit ou une figure.
    4: Image développée dont chaque détail renvoie à un second sens, moral ou politique.
    5: Représentation à double sens, littéral et figuré. Elle se déchiffre terme à terme, tandis que le « symbole » suggère sans s'épuiser dans une traduction.
    6: En rhétorique, métaphore continuée qui dit une chose pour en signifier une autre ; dans l'exégèse médiévale, l'un des quatre sens de l'Écriture.
    7: Discours qui « parle autrement ». Les romantiques la jugent froide et lui préfèrent le symbole ; Walter Benjamin la réhabilite à partir du drame baroque et de Baudelaire.
  childExample: Cette statue de femme qui tient une balance est une allégorie de la justice.
  example: Dans l'allégorie de la caverne, Platon figure l'ignorance par des prisonniers enchaînés.
  plainEtymology: Vient de mots grecs qui veulent dire « parler autrement ».
  etymology: Du latin allegoria, du grec ἀλληγορία, formé de ἄλλος, « autre », et ἀγορεύω, « je parle ».
  etymons: [{ dictId: latin, headword: allegoria, meaning: langage figuré }, { dictId: greek, headword: ἄλλος, meaning: autre }, { dictId: greek, headword: ἀγορεύω, meaning: parler }]
  synonyms: [symbole, personnification, parabole]
  childSynonyms: [image]
  family: [allégorique, allégoriquement]
- headword: allégresse
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🥳
  levels:
    1: Joie si grande qu'on chante et qu'on danse.
    2: Très grande joie qui se voit.
    3: Joie vive qui se manifeste au-dehors.
    4: Élan de bonheur expansif, souvent partagé par toute une foule.
    5: Joie éclatante et légère. Elle peut être celle d'un seul, contrairement à la « liesse », et n'a pas la pointe de triomphe de la « jubilation ».
    6: Joie démonstrative. Dans les psaumes et la liturgie, elle répond à l'annonce du salut et s'exprime par le chant et l'acclamation.
    7: Transport de joie. Dérivée d'un adjectif signifiant « vif, dispos », elle conserve l'idée d'un corps alerte ; l'oreille y entend « alléger », qui ne lui est pas apparenté.
  childExample: Le prince est sauvé, tout le village pousse des cris d'allégresse.
  example: Les cloches annoncèrent la paix dans l'allégresse générale.
  plainEtymology: Vient de « allègre », qui veut dire « vif et joyeux ».
  etymology: Dérivé de allègre, issu du latin alacer, « vif, plein d'entrain ».
  etymons: [{ dictId: latin, headword: alacer, meaning: vif }]
  synonyms: [joie, liesse, jubilation]
  family: [allègre, allègrement]
- headword: alléguer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Donner une excuse, comme dire « j'ai mal au ventre » pour rester à la maison.
    2: Donner une raison pour se défendre ou s'excuser.
    3: Mettre en avant un fait ou un motif pour se justifier.
    4: Avancer une raison dont la réalité reste à établir et qui éveille parfois le soupçon.
    5: Invoquer à l'appui de sa cause. Le motif peut être vrai ou faux, alors que « prétexter » le donne pour mensonger.
    6: En procédure, énoncer les faits propres à fonder une prétention ; cette charge précède celle de les prouver et ne se confond pas avec elle.
    7: Produire pour sa justification. Le verbe signifiait surtout citer un auteur ou une loi ; son crédit a décliné avec celui de l'argument d'autorité.
  childExample: Pour échapper à la dictée, Paul va encore alléguer un mal de ventre.
  example: Le prévenu eut beau alléguer sa bonne foi, le tribunal exigea des preuves.
  plainEtymology: Vient d'un mot latin qui veut dire « envoyer », puis « citer ».
  etymology: Du latin allegare, « envoyer en mission », puis « invoquer comme preuve ».
  etymons: [{ dictId: latin, headword: allegare, meaning: invoquer }]
  synonyms: [invoquer, prétexter, avancer]
  family: [allégation]
- headword: alliance
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🤝
  levels:
    1: Promesse de s'aider, comme entre deux rois qui ont le même ennemi.
    2: Accord entre des pays ou des personnes qui décident de s'entraider.
    3: Union conclue entre États ou partis en vue d'un but commun.
    4: Engagement de soutien mutuel, fondé sur l'intérêt plus que sur l'affection.
    5: Union entre partenaires qui restent distincts ; au figuré, accord de qualités contraires. Elle est plus durable que la « coalition », formée pour une circonstance.
    6: En relations internationales, traité d'assistance réciproque ; en anthropologie, lien que le mariage établit entre deux groupes, placé par Lévi-Strauss au fondement de la parenté.
    7: Lien créé par un engagement et non par le sang. Le mot traduit le pacte biblique entre Dieu et son peuple, que le latin rendait aussi par testamentum.
  childExample: Les deux rois font alliance pour combattre ensemble le géant.
  example: Les deux partis ont conclu une alliance en vue du second tour.
  otherSenses:
    - { minLevel: 1, text: "Anneau que les mariés portent au doigt." }
    - { minLevel: 4, text: "Lien de parenté créé par un mariage." }
  plainEtymology: Vient d'un mot latin qui veut dire « attacher ».
  etymology: Dérivé de allier, du latin alligare, « attacher à ».
  etymons: [{ dictId: latin, headword: alligare, meaning: attacher }]
  synonyms: [pacte, coalition, entente]
  childSynonyms: [accord]
  family: [allier, allié, alliage, mésalliance]
- headword: allié
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Celui qui est dans notre camp et qui nous aide.
    2: Personne ou pays qui en soutient un autre.
    3: État, groupe ou personne uni à un autre par un accord d'entraide.
    4: Partenaire sur qui l'on compte dans une lutte, tant que les intérêts concordent.
    5: Celui qui prête son appui en vertu d'un pacte ; au figuré, toute force favorable, tel le temps. Il n'est pas nécessairement un « ami ».
    6: Puissance liée par un traité d'assistance. Avec la majuscule, le pluriel désigne en histoire les adversaires coalisés de l'Allemagne durant les deux guerres mondiales.
    7: Celui qu'un engagement attache à autrui. Les sens familial et politique ont longtemps coïncidé, les maisons régnantes scellant leurs traités par des mariages.
  childExample: Dans la bataille de boules de neige, mon frère est mon allié contre les voisins.
  example: Attaqué, le royaume appela à l'aide son plus fidèle allié, comme le traité l'y autorisait.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Uni par un traité ou un accord." }
    - { minLevel: 5, text: "Personne entrée dans une famille par mariage." }
  plainEtymology: Vient d'un mot latin qui veut dire « attaché à ».
  etymology: Participe de allier, du latin alligare, « attacher à ».
  etymons: [{ dictId: latin, headword: alligare, meaning: attacher }]
  synonyms: [partenaire, soutien, associé]
  family: [allier, alliance, rallier]
  forms: [alliée]
- headword: allitération
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Quand le même bruit revient dans les mots, comme « sss » dans « six serpents sifflent ».
    2: Répétition d'un même son de consonne dans une phrase.
    3: Figure de style qui répète une consonne dans des mots rapprochés.
    4: Retour voulu d'un son consonantique, qui rythme le vers ou suggère un bruit.
    5: Écho de consonnes, par opposition à l'« assonance », écho de voyelles. Elle n'imite rien par elle-même et tire sa valeur du sens des mots.
    6: En métrique comparée, récurrence d'une consonne, surtout initiale ; simple ornement en français, elle structure le vers germanique ancien, celui du Beowulf.
    7: Répétition expressive de consonnes. Le terme, forgé par l'humaniste Pontano sur le nom de la lettre, confond l'écrit et le son, comme le faisaient les anciens grammairiens.
  childExample: Dans « ton thé t'a-t-il ôté ta toux », le son t répété fait une allitération.
  example: Par une allitération en s, Racine fait entendre le sifflement des serpents.
  plainEtymology: Vient d'un mot latin qui veut dire « lettre ».
  etymology: Formation savante sur le latin ad, « à », et littera, « lettre », passée par l'anglais.
  etymons: [{ dictId: latin, headword: littera, meaning: lettre }]
  family: [allitératif, lettre, littéral]
- headword: allusion
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Façon de faire penser à une chose sans la dire, comme « ton gâteau a l'air bon ».
    2: Parole qui fait penser à quelque chose sans en parler clairement.
    3: Manière d'évoquer une personne ou un fait sans les nommer.
    4: Évocation indirecte, discrète ou perfide, que seuls comprennent ceux qui sont au courant.
    5: Renvoi voilé à une chose supposée connue. Elle cherche la connivence, tandis que l'« insinuation » glisse une accusation.
    6: En théorie littéraire, référence implicite à un autre texte ; Genette en fait une forme d'intertextualité moins littérale et moins déclarée que la citation.
    7: Évocation détournée, qui fut d'abord un jeu de mots. Elle garde de son étymon le caractère d'une partie à deux, perdue si l'auditeur ne devine pas.
  childExample: En parlant de miettes sur mon pull, maman fait allusion au gâteau disparu.
  example: Sans nommer personne, le maire a glissé une allusion transparente au scandale.
  plainEtymology: Vient d'un mot latin qui veut dire « jouer ».
  etymology: Du bas latin allusio, de alludere, « badiner », formé sur ludere, « jouer ».
  etymons: [{ dictId: latin, headword: allusio, meaning: jeu }, { dictId: latin, headword: ludere, meaning: jouer }]
  synonyms: [sous-entendu, insinuation]
  family: [allusif, allusivement]
- headword: altérer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Abîmer peu à peu, comme le soleil qui fait pâlir un dessin.
    2: Changer une chose en la rendant moins bonne.
    3: Modifier en mal l'état ou la qualité de quelque chose.
    4: Faire perdre à une chose sa pureté ou son intégrité, souvent insensiblement.
    5: Dégrader sans détruire, qu'il s'agisse d'un aliment, d'une voix ou de la vérité. « Modifier » est neutre ; « dénaturer » va jusqu'à rendre méconnaissable.
    6: Changer les propriétés d'un corps ou d'un son. L'eau agit ainsi sur les roches en géologie, le dièse et le bémol sur une note en musique.
    7: Rendre autre, puis rendre pire. La physique aristotélicienne entendait par là tout changement de qualité ; le trouble du corps échauffé a donné le sens d'assoiffer.
  childExample: Le soleil risque d'altérer les couleurs de ton dessin.
  example: Trente ans d'éloignement n'ont pu altérer leur amitié, restée intacte.
  otherSenses:
    - { minLevel: 4, text: "Donner soif." }
    - { minLevel: 4, text: "Fausser un texte ou des faits." }
  plainEtymology: Vient d'un mot latin qui veut dire « rendre autre ».
  etymology: Du bas latin alterare, « changer », de alter, « autre ».
  etymons: [{ dictId: latin, headword: alterare, meaning: changer }, { dictId: latin, headword: alter, meaning: autre }]
  synonyms: [détériorer, dégrader, gâter]
  childSynonyms: [abîmer]
  family: [altération, inaltérable, désaltérer]
- headword: altérité
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Ce qui fait que ton voisin n'est pas toi, avec ses goûts et ses idées à lui.
    2: Le fait d'être quelqu'un d'autre, différent de nous.
    3: Caractère de ce qui est autre.
    4: Qualité d'autrui reconnu dans sa différence, personnelle ou culturelle.
    5: Fait d'être autre, contraire de l'identité. La « différence » se mesure sur un fond commun ; l'altérité résiste à la comparaison.
    6: En anthropologie, statut d'étranger qu'un groupe attribue à d'autres et par contraste avec lequel il se définit ; c'est une relation construite plutôt qu'une propriété.
    7: Condition de ce qui n'est pas le même. Catégorie logique depuis le Sophiste de Platon, elle devient éthique chez Levinas, pour qui le visage d'autrui excède tout savoir.
  childExample: Rencontrer des enfants qui vivent autrement que nous, c'est découvrir l'altérité.
  example: Le voyage confronte notre identité à l'altérité des peuples rencontrés.
  plainEtymology: Vient d'un mot latin qui veut dire « l'autre ».
  etymology: Du bas latin alteritas, « différence », de alter, « autre ».
  etymons: [{ dictId: latin, headword: alteritas, meaning: différence }, { dictId: latin, headword: alter, meaning: autre }]
  synonyms: [différence, dissemblance]
  family: [autre, autrui, altérer]
- headword: altier
  partOfSpeech: adjective
  register: formal
  minLevel: 5
  levels:
    1: Qui a l'air très fier et marche la tête haute, comme un roi.
    2: Qui montre une grande fierté.
    3: D'une fierté hautaine, dans le caractère ou dans l'allure.
    4: Dont l'orgueil tient les autres à distance, non sans une certaine noblesse.
    5: Fier et dominateur. « Hautain » blâme toujours, tandis que ce mot peut admirer la dignité d'un port de tête ou d'une cime.
    6: Plein d'un orgueil souverain. Épithète du style noble, il caractérise dans la tragédie les puissants que leur superbe expose à la chute.
    7: Qui porte haut sa fierté. Cet italianisme transpose l'élévation en trait moral, selon la métaphore qui a produit aussi « hautain » et « altesse ».
  childExample: Le roi passe d'un air altier, le menton levé, sans regarder personne.
  example: Même ruinée, la duchesse gardait son port altier.
  plainEtymology: Vient d'un mot latin qui veut dire « haut ».
  etymology: De l'italien altiero, « fier », qui remonte au latin altus, « haut ».
  etymons: [{ dictId: latin, headword: altus, meaning: haut }]
  synonyms: [fier, hautain, orgueilleux]
  family: [altesse, altitude]
  forms: [altière]
- headword: altitude
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🏔️
  levels:
    1: Hauteur d'une montagne ou d'un avion, comptée depuis la mer.
    2: Hauteur d'un lieu au-dessus du niveau de la mer.
    3: Élévation verticale d'un point par rapport au niveau moyen des mers.
    4: Position au-dessus de la mer ; employé seul, grande élévation, où l'air se raréfie.
    5: Distance verticale au niveau marin. La « hauteur » se compte depuis le sol et le « dénivelé » entre deux points quelconques.
    6: En géodésie, élévation d'un point au-dessus du géoïde ; pour la France continentale, le zéro est fixé par le marégraphe de Marseille.
    7: Élévation mesurée depuis la mer. Le latin nommait d'un même mot hauteur et profondeur ; la géographie du XIXe siècle a fixé le sens en imposant une surface de référence.
  childExample: L'avion vole à dix mille mètres d'altitude.
  example: Le refuge se trouve à une altitude de trois mille mètres.
  plainEtymology: Vient d'un mot latin qui veut dire « hauteur ».
  etymology: Du latin altitudo, « hauteur, profondeur », de altus, « haut ».
  etymons: [{ dictId: latin, headword: altitudo, meaning: hauteur }, { dictId: latin, headword: altus, meaning: haut }]
  synonyms: [hauteur, élévation]
  family: [altimètre, altier, altiport]
- headword: altruiste
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui pense d'abord aux autres, comme un enfant qui donne son goûter.
    2: Qui aide les autres sans rien attendre en retour.
    3: Qui se soucie du bien d'autrui de manière désintéressée.
    4: Qui fait passer l'intérêt des autres avant le sien, par penchant ou par principe.
    5: Tourné vers autrui, à l'inverse de l'égoïste. « Généreux » juge l'ampleur du don ; ce mot en juge le mobile.
    6: En biologie de l'évolution, se dit d'un comportement coûteux pour son auteur et profitable à un autre, que Hamilton explique par la parenté génétique.
    7: Dévoué au bien des autres. Le terme vient du positivisme d'Auguste Comte, qui voulait une morale du « vivre pour autrui » affranchie de la charité chrétienne.
  childExample: Nina est altruiste, elle pense toujours aux autres avant de penser à elle.
  example: Anonyme et gratuit, le don du sang est un geste purement altruiste.
  otherSenses:
    - { partOfSpeech: noun, gender: both, minLevel: 5, text: "Personne qui se dévoue aux autres sans calcul." }
  plainEtymology: Vient du mot « autrui », qui veut dire « les autres ».
  etymology: Formé au XIXe siècle sur autrui, refait d'après le latin alter, « autre ».
  etymons: [{ dictId: latin, headword: alter, meaning: autre }]
  synonyms: [généreux, désintéressé, dévoué]
  family: [altruisme, autrui]
- headword: ambigu
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qu'on peut comprendre de deux façons, comme « regarde la glace », le miroir ou le dessert.
    2: Qui n'est pas clair, parce qu'il a plusieurs sens possibles.
    3: Qui se prête à plusieurs interprétations.
    4: Dont le sens ou l'intention reste indécis, parfois à dessein.
    5: Qui admet des lectures concurrentes. Le « vague » manque de contours, l'ambigu en a plusieurs ; « équivoque » ajoute un soupçon de duplicité.
    6: En linguistique, se dit d'un énoncé auquel correspondent plusieurs analyses lexicales ou syntaxiques, comme « la petite brise la glace ».
    7: À double entente, proprement « qui pousse de deux côtés ». Faute pour les logiciens, ce caractère devient chez Beauvoir celui de l'existence même, à la fois liberté et chose.
  childExample: Ton message est ambigu, je ne sais pas s'il veut dire oui ou non.
  example: L'article est si ambigu que chaque partie l'interprète en sa faveur.
  plainEtymology: Vient d'un mot latin qui veut dire « qui va des deux côtés ».
  etymology: Du latin ambiguus, « à double sens », de ambigere, « hésiter ».
  etymons: [{ dictId: latin, headword: ambiguus, meaning: à double sens }]
  synonyms: [équivoque, incertain]
  childSynonyms: [flou]
  family: [ambiguïté, désambiguïser]
  forms: [ambiguë]
- headword: ambition
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Très grande envie de réussir, comme vouloir devenir champion du monde.
    2: Désir très fort de réussir ou de devenir important.
    3: Désir ardent de succès, de pouvoir ou d'honneurs.
    4: Volonté de s'élever, louée comme une énergie ou blâmée comme une avidité.
    5: Passion de parvenir ; par extension, visée élevée d'un projet. Elle peut être noble, ce que n'est jamais l'« arrivisme ».
    6: Désir d'ascension sociale. Elle sert de moteur au roman d'apprentissage du XIXe siècle, où Julien Sorel et Rastignac tentent de forcer leur naissance.
    7: Soif de grandeur, du nom de la tournée que faisait le candidat romain en quête de suffrages. Vice pour les moralistes chrétiens, elle devient vertu dans les sociétés de mérite.
  childExample: Léa a une grande ambition, elle veut devenir présidente.
  example: Dévoré d'ambition, il sacrifia ses amis pour obtenir un ministère.
  otherSenses:
    - { minLevel: 3, text: "But que l'on souhaite vivement atteindre." }
  plainEtymology: Vient d'un mot latin qui veut dire « faire le tour », comme un candidat qui cherche des voix.
  etymology: Du latin ambitio, « démarches d'un candidat », de ambire, « aller autour ».
  etymons: [{ dictId: latin, headword: ambitio, meaning: tournée électorale }, { dictId: latin, headword: ambire, meaning: aller autour }]
  synonyms: [aspiration, visée, prétention]
  family: [ambitieux, ambitionner, ambitieusement]
- headword: ambivalence
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Quand on ressent deux choses contraires, comme l'envie et la peur de plonger.
    2: Le fait d'avoir en même temps deux sentiments opposés.
    3: Caractère de ce qui réunit deux aspects ou deux sentiments contraires.
    4: Coexistence d'un attrait et d'un rejet envers le même objet, sans que l'un annule l'autre.
    5: Double valeur d'un affect ou d'une réalité. Dans l'« ambiguïté », on hésite entre deux sens ; ici, les deux sont vrais à la fois.
    6: En psychanalyse, présence simultanée d'amour et de haine pour une même personne, que Freud repère dans le deuil et la névrose obsessionnelle.
    7: Union de tendances opposées. Forgé par Bleuler vers 1910 pour un symptôme de la schizophrénie, le terme s'est étendu à la vie affective ordinaire, puis au sacré et au progrès.
  childExample: Tom adore sa petite sœur et la déteste en même temps, c'est de l'ambivalence.
  example: Mêlés d'amour et de rancune, ses sentiments pour son père sont d'une profonde ambivalence.
  plainEtymology: Vient de mots latins qui veulent dire « les deux » et « valoir ».
  etymology: De l'allemand Ambivalenz, formé sur le latin ambo, « les deux », et valere, « valoir ».
  etymons: [{ dictId: latin, headword: ambo, meaning: les deux }, { dictId: latin, headword: valere, meaning: valoir }]
  synonyms: [dualité]
  family: [ambivalent, équivalence, polyvalence]
- headword: amender
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Changer quelques mots d'une règle pour la rendre meilleure.
    2: Corriger un texte pour l'améliorer.
    3: Modifier un projet de loi ou un texte soumis à discussion.
    4: Retoucher sur certains points, dans l'intention d'améliorer sans tout refaire.
    5: Améliorer par des corrections partielles un texte, une terre ou une conduite. Le verbe conserve ce que « refondre » ou « abroger » feraient disparaître.
    6: En droit parlementaire, modifier un texte en cours d'examen ; en France, cette faculté appartient aux membres du Parlement comme au gouvernement.
    7: Rendre meilleur, proprement « ôter les fautes ». La même idée de réparation a donné l'amende, et le latin nommait ainsi la correction des manuscrits.
  childExample: Les élèves veulent amender le règlement en y changeant deux phrases.
  example: Les sénateurs comptent amender le projet de loi plutôt que le rejeter.
  otherSenses:
    - { minLevel: 5, text: "Rendre une terre plus fertile en y incorporant certaines substances." }
    - { minLevel: 5, text: "« S'amender », se corriger, devenir meilleur." }
  plainEtymology: Vient d'un mot latin qui veut dire « enlever les fautes ».
  etymology: Du latin emendare, « corriger », de menda, « faute », avec changement de préfixe.
  etymons: [{ dictId: latin, headword: emendare, meaning: corriger }]
  synonyms: [corriger, modifier, améliorer]
  family: [amendement, amende, amendable]
- headword: aménité
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 6
  levels:
    1: Douceur de quelqu'un qui parle gentiment et avec le sourire.
    2: Grande gentillesse dans la façon de traiter les gens.
    3: Amabilité pleine de douceur et de charme.
    4: Grâce dans les manières, dont on signale surtout l'absence pour dire la rudesse.
    5: Douceur égale du caractère, plus intérieure que la « politesse ». Au pluriel et par ironie, le mot désigne des paroles blessantes.
    6: Agrément qu'offre une personne ou un lieu. L'économie de l'environnement nomme ainsi les avantages non marchands d'un site, tels le calme et le paysage.
    7: Douceur aimable, dite d'abord des lieux, dans la lignée du locus amoenus. Passée aux personnes, elle a retrouvé son sens spatial par l'intermédiaire de l'anglais.
  childExample: Le gardien grognon nous a chassés de la pelouse sans aménité.
  example: L'aménité de ses manières désarmait les visiteurs les plus hargneux.
  plainEtymology: Vient d'un mot latin qui veut dire « charme ».
  etymology: Du latin amoenitas, « agrément », de amoenus, « charmant ».
  etymons: [{ dictId: latin, headword: amoenitas, meaning: agrément }, { dictId: latin, headword: amoenus, meaning: charmant }]
  synonyms: [amabilité, affabilité, douceur]
  childSynonyms: [gentillesse]
  family: [amène]
- headword: amer
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Qui a un goût qui fait faire la grimace, comme le cacao sans sucre.
    2: Qui a un goût rude, comme l'endive ou le café noir.
    3: Qui produit une saveur rude et persistante, souvent jugée désagréable.
    4: Dont la saveur, opposée à la douceur, rebute d'abord et s'apprécie avec l'habitude.
    5: Qui a le goût du fiel, à ne pas confondre avec l'« acide » du citron ; au figuré, qui laisse une peine mêlée de rancœur.
    6: En physiologie, qualifie l'une des cinq saveurs fondamentales, dont la quinine est l'étalon et qui avertit de la présence de nombreux toxiques végétaux.
    7: Rude au goût et, par suite, au cœur. La poésie médiévale joue de son homonymie avec l'ancien infinitif d'« aimer » et avec la mer, notamment dans la légende de Tristan.
  childExample: Sans sucre, le café est bien trop amer pour moi.
  example: La gentiane donne à cet apéritif son goût amer.
  otherSenses:
    - { minLevel: 3, text: "Qui cause ou exprime une tristesse mêlée de rancune." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 6, text: "Repère fixe sur la côte, utilisé par les marins." }
  plainEtymology: Vient du mot latin « amarus », qui désignait déjà ce goût.
  etymology: Du latin amarus, « amer, pénible ». Le terme de marine est un autre mot, d'origine scandinave.
  etymons: [{ dictId: latin, headword: amarus, meaning: amer }]
  synonyms: [âcre, âpre]
  family: [amertume, amèrement, doux-amer]
  forms: [amère]
- headword: amertume
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Tristesse un peu fâchée qui reste dans le cœur, comme après une punition injuste.
    2: Tristesse mêlée de rancune, après une déception.
    3: Sentiment durable de peine et de ressentiment causé par un échec ou une injustice.
    4: Désillusion que l'on remâche et qui assombrit le regard porté sur les autres.
    5: Saveur du fiel et, au figuré, arrière-goût d'un espoir déçu. Plus tenace que le « dépit », elle ne cherche pas à se venger comme la « rancune ».
    6: En psychologie, affect persistant né d'une injustice ressentie, qui combine colère et impuissance et s'entretient par la rumination.
    7: Peine aigrie. La métaphore gustative, déjà latine, est portée par la Bible, où Job parle dans l'amertume de son âme ; la nuance de rancœur domine l'usage moderne.
  childExample: Puni à la place d'un autre, Hugo en garde beaucoup d'amertume.
  example: Écarté après trente ans de service, il évoque avec amertume l'ingratitude de ses chefs.
  otherSenses:
    - { minLevel: 3, text: "Saveur rude du café noir, de l'endive ou du pamplemousse." }
  plainEtymology: Vient d'un mot latin qui veut dire « goût amer ».
  etymology: Du latin amaritudo, de amarus, « amer », avec changement de suffixe.
  etymons: [{ dictId: latin, headword: amaritudo, meaning: saveur amère }, { dictId: latin, headword: amarus, meaning: amer }]
  synonyms: [rancœur, aigreur, dépit]
  childSynonyms: [déception]
  family: [amer, amèrement]
- headword: amitié
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce qui unit deux copains qui s'aiment beaucoup et jouent ensemble.
    2: Sentiment qui lie des personnes qui s'apprécient et se font confiance.
    3: Affection réciproque qui ne repose ni sur la parenté ni sur l'amour.
    4: Attachement librement choisi, fait d'estime et de fidélité, qui se fortifie avec le temps.
    5: Lien électif entre égaux ; par extension, entente entre peuples. Plus intime que la « camaraderie », elle exige une réciprocité dont l'« amour » peut se passer.
    6: Dans l'éthique d'Aristote, bienveillance mutuelle et connue de chacun, fondée sur l'utilité, le plaisir ou, sous sa forme achevée, la vertu.
    7: Affection mutuelle. Le mot couvrait autrefois l'amour et les alliances ; Montaigne, pleurant La Boétie, en fait une union singulière qui n'a d'autre raison que les deux êtres.
  childExample: J'ai offert un bracelet à ma meilleure copine en signe d'amitié.
  example: Ils se sont liés d'amitié au lycée et ne se sont jamais perdus de vue.
  otherSenses:
    - { minLevel: 3, text: "Au pluriel, salutations affectueuses, par exemple à la fin d'une lettre." }
  plainEtymology: Vient d'un mot latin de la famille du verbe « aimer ».
  etymology: D'une forme populaire du latin amicitia, de amicus, « ami ».
  etymons: [{ dictId: latin, headword: amicitia, meaning: amitié }, { dictId: latin, headword: amicus, meaning: ami }]
  synonyms: [affection, camaraderie, sympathie]
  family: [ami, amical, amicalement, inimitié]
- headword: amnistie
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Quand un pays efface des punitions, comme on efface un tableau.
    2: Décision de pardonner certaines fautes et d'annuler leurs punitions.
    3: Mesure votée par le Parlement, qui efface certaines condamnations.
    4: Oubli décrété par la loi, souvent pour rétablir la paix après un conflit civil.
    5: Effacement légal d'une catégorie d'infractions. La « grâce », individuelle, dispense seulement de la peine et laisse subsister la condamnation.
    6: En droit pénal, acte législatif qui ôte rétroactivement à des faits leur caractère délictueux et éteint l'action publique, sans préjudice des droits des victimes.
    7: Oubli institué des fautes, dont Athènes donna le modèle en 403 avant notre ère. Ricœur souligne sa proximité avec l'amnésie, de même racine, et la distingue du pardon.
  childExample: Grâce à l'amnistie, les punitions sont effacées et les prisonniers rentrent chez eux.
  example: La loi d'amnistie de 1880 permit le retour des communards exilés.
  plainEtymology: Vient d'un mot grec qui veut dire « oubli ».
  etymology: Du grec ἀμνηστία, « oubli, pardon », par le latin amnestia.
  etymons: [{ dictId: latin, headword: amnestia, meaning: pardon }, { dictId: greek, headword: ἀμνηστία, meaning: oubli }]
  synonyms: [pardon]
  family: [amnistier, amnistiable, amnésie]
- headword: amphibien
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🐸
  levels:
    1: Animal qui naît dans l'eau puis vit aussi sur terre, comme la grenouille.
    2: Animal à peau nue et humide, qui vit dans l'eau et sur la terre.
    3: Vertébré à peau nue dont la larve aquatique se métamorphose en adulte respirant à l'air.
    4: Vertébré, tel le crapaud ou le triton, que sa peau perméable et sa ponte lient aux milieux humides.
    5: Membre de la classe des grenouilles et des salamandres. Le phoque est « amphibie » par son mode de vie, sans appartenir à ce groupe.
    6: En zoologie, tétrapode dont l'œuf est dépourvu d'amnios ; les formes actuelles se répartissent en anoures, urodèles et gymnophiones.
    7: Vertébré « à double vie », aquatique puis terrestre. Linné rangeait aussi les reptiles sous ce nom ; restreint depuis, le terme a supplanté « batracien » dans l'usage savant.
  childExample: La grenouille est un amphibien, elle vit dans l'eau et sur la terre.
  example: Malgré son allure de lézard, la salamandre est un amphibien et non un reptile.
  plainEtymology: Vient de mots grecs qui veulent dire « qui a deux vies ».
  etymology: Dérivé de amphibie, du grec ἀμφίβιος, de ἀμφί, « des deux côtés », et βίος, « vie ».
  etymons: [{ dictId: greek, headword: ἀμφίβιος, meaning: à double vie }, { dictId: greek, headword: βίος, meaning: vie }]
  synonyms: [batracien]
  family: [amphibie]
- headword: amphigourique
  partOfSpeech: adjective
  register: formal
  minLevel: 7
  levels:
    1: Se dit de phrases emmêlées comme une pelote, où l'on ne comprend rien.
    2: Si embrouillé qu'on n'en trouve pas le sens.
    3: Se dit d'un discours confus et incompréhensible.
    4: Dont les grands mots et les détours masquent le vide ou le désordre de la pensée.
    5: Embrouillé jusqu'au non-sens. Un texte « abscons » cache peut-être une idée ; un texte amphigourique fait douter qu'il en contienne une.
    6: En histoire littéraire, qui relève de l'amphigouri, pièce burlesque volontairement dénuée de sens, où des phrases bien formées n'aboutissent à rien.
    7: Pompeusement inintelligible. Né au XVIIIe siècle pour un divertissement parodique, le mot est passé du galimatias fait exprès à celui qui s'ignore.
  childExample: Le discours du savant était si amphigourique que lui-même s'y est perdu.
  example: Gêné, le ministre s'empêtra dans un exposé amphigourique, sans queue ni tête.
  plainEtymology: Vient de « amphigouri », un mot amusant pour un discours sans queue ni tête.
  etymology: Dérivé de amphigouri, formation plaisante du XVIIIe siècle, d'origine obscure.
  synonyms: [embrouillé, alambiqué, confus]
  childSynonyms: [embrouillé]
  family: [amphigouri]
- headword: amplifier
  partOfSpeech: verb
  minLevel: 4
  emoji: 🔊
  levels:
    1: Rendre plus fort, comme un micro qui grossit la voix.
    2: Rendre plus grand ou plus puissant.
    3: Augmenter l'intensité, l'étendue ou l'importance de quelque chose.
    4: Donner plus de portée à un son ou à un phénomène existant, parfois jusqu'à l'excès.
    5: Accroître en conservant la forme ; au figuré, grossir un fait. « Exagérer » implique une déformation que ce verbe n'entraîne pas toujours.
    6: Multiplier la grandeur d'un signal selon un gain, en électronique ; en biologie moléculaire, produire de très nombreuses copies d'une séquence d'ADN.
    7: Donner de l'ampleur. La rhétorique antique entendait par là rehausser un sujet ; les arts poétiques médiévaux en firent l'art d'allonger, avant que la physique ne s'empare du mot.
  childExample: Le chanteur utilise un micro pour amplifier sa voix.
  example: La caisse du violon sert à amplifier le son des cordes.
  plainEtymology: Vient d'un mot latin qui veut dire « rendre plus large ».
  etymology: Du latin amplificare, de amplus, « large », et facere, « faire ».
  etymons: [{ dictId: latin, headword: amplificare, meaning: agrandir }, { dictId: latin, headword: amplus, meaning: large }]
  synonyms: [augmenter, intensifier, renforcer]
  family: [ample, ampleur, amplification, amplificateur]
- headword: anachronique
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui n'est pas à la bonne époque, comme un chevalier avec un téléphone.
    2: Placé par erreur dans une époque qui n'est pas la sienne.
    3: Qui attribue à une période ce qui appartient à une autre.
    4: Qui mêle les époques, par ignorance ou pour produire un effet comique.
    5: Déplacé dans le temps ; par extension, en retard sur son siècle. « Désuet » constate un vieillissement, ce mot une discordance.
    6: En histoire, se dit d'une lecture qui prête au passé les catégories du présent, faute que Lucien Febvre jugeait la plus grave de toutes.
    7: Contraire à l'ordre des temps. De la simple erreur de date, on est passé à l'erreur de mentalité, ce qui suppose la conscience moderne que les époques diffèrent.
  childExample: Une montre au poignet d'un Gaulois, c'est anachronique !
  example: Il serait anachronique de parler de laïcité sous Charlemagne.
  otherSenses:
    - { minLevel: 4, text: "Qui semble appartenir au passé, démodé." }
  plainEtymology: Vient de mots grecs qui veulent dire « en remontant le temps ».
  etymology: Tiré de anachronisme, formé sur le grec ἀνά, « en arrière », et χρόνος, « temps ».
  etymons: [{ dictId: greek, headword: χρόνος, meaning: temps }]
  family: [anachronisme, chronique, chronologie]
- headword: anacoluthe
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Phrase qui commence d'une façon et continue d'une autre, comme un train qui change de voie.
    2: Changement de construction au milieu d'une phrase.
    3: Rupture dans la construction grammaticale d'une phrase.
    4: Abandon de la syntaxe attendue, tenu selon les cas pour une faute ou pour un effet de style.
    5: Discontinuité par laquelle une phrase ne tient pas la promesse de son début. L'« ellipse » omet un élément, mais laisse la structure intacte.
    6: En stylistique, rupture syntaxique qui laisse un segment sans fonction, comme le nez de Cléopâtre dans la pensée de Pascal, posé en thème puis délaissé comme sujet.
    7: Défaut de suite dans la syntaxe. La notion varie avec la norme, car bien des participes détachés, ordinaires au XVIIe siècle, ne sont devenus des ruptures que pour les grammairiens ultérieurs.
  childExample: La phrase « En sortant de l'école, la pluie tombait » contient une anacoluthe.
  example: Le correcteur signale une anacoluthe, car la construction se rompt au milieu de la phrase.
  plainEtymology: Vient d'un mot grec qui veut dire « qui ne suit pas ».
  etymology: Du bas latin anacoluthon, du grec ἀνακόλουθος, « sans suite », de ἀκόλουθος, « qui accompagne ».
  etymons: [{ dictId: greek, headword: ἀνακόλουθος, meaning: sans suite }, { dictId: greek, headword: ἀκόλουθος, meaning: qui accompagne }]
  family: [acolyte]
- headword: analogie
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Ce qui est pareil entre deux choses différentes, comme l'aile de l'oiseau et celle de l'avion.
    2: Ressemblance que l'on remarque entre deux choses différentes.
    3: Rapport de ressemblance établi par l'esprit entre des réalités distinctes.
    4: Rapprochement qui éclaire l'inconnu par le connu, sans avoir valeur de preuve.
    5: Similitude de rapports plutôt que d'aspect, à la différence de la simple « ressemblance » ; ainsi la vieillesse est à la vie ce que le soir est au jour.
    6: Correspondance entre deux relations. En linguistique, elle refait les formes sur un modèle régulier, comme lorsque l'enfant dit « vous disez » d'après « vous lisez ».
    7: Identité de rapports, d'abord proportion mathématique chez les Grecs. La scolastique en fait une voie moyenne entre l'univoque et l'équivoque, pour parler de Dieu avec des mots humains.
  childExample: Il y a une analogie entre le cœur et une pompe, tous deux font circuler un liquide.
  example: Raisonnant par analogie, il décrit le courant électrique comme l'eau d'un tuyau.
  plainEtymology: Vient d'un mot grec qui veut dire « même rapport ».
  etymology: Du latin analogia, emprunté au grec ἀναλογία, « proportion ».
  etymons: [{ dictId: latin, headword: analogia, meaning: rapport }, { dictId: greek, headword: ἀναλογία, meaning: proportion }]
  synonyms: [ressemblance, similitude, correspondance]
  family: [analogue, analogique, analogiquement]
- headword: analyse
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🔬
  levels:
    1: Quand on regarde une chose morceau par morceau pour savoir comment elle est faite.
    2: Étude de chaque partie d'une chose pour mieux la comprendre.
    3: Décomposition d'un tout en ses éléments afin de les identifier.
    4: Examen méthodique qui dégage les composantes d'un objet et leurs relations.
    5: Résolution d'un ensemble, matériel ou intellectuel, en ses parties. Elle va du complexe au simple, chemin que la « synthèse » parcourt en sens inverse.
    6: Détermination des constituants d'un objet. En chimie, elle est qualitative quand elle les identifie et quantitative quand elle les dose.
    7: Opération qui « délie » un tout. Pour les géomètres grecs, c'était remonter du problème supposé résolu à ses principes ; Descartes et Condillac en font la méthode même de la pensée.
  childExample: L'analyse de l'eau montre tout ce qu'il y a dedans.
  example: Une analyse détaillée du poème, vers par vers, précédera la synthèse.
  otherSenses:
    - { minLevel: 2, text: "Examen du sang ou des urines dans un laboratoire." }
    - { minLevel: 4, text: "Branche des mathématiques qui étudie les fonctions et les limites." }
    - { minLevel: 5, text: "Cure psychanalytique." }
  plainEtymology: Vient d'un mot grec qui veut dire « défaire un nœud ».
  etymology: Du grec ἀνάλυσις, « décomposition », formé sur λύω, « je délie ».
  etymons: [{ dictId: greek, headword: ἀνάλυσις, meaning: décomposition }, { dictId: greek, headword: λύω, meaning: délier }]
  synonyms: [examen, étude, décomposition]
  family: [analyser, analyste, analytique, psychanalyse]
- headword: analyser
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Regarder de près chaque petit bout, comme un détective avec sa loupe.
    2: Étudier une chose en détail pour la comprendre.
    3: Décomposer un ensemble pour en examiner les éléments.
    4: Démêler avec méthode les parties, les causes ou les procédés de quelque chose.
    5: Distinguer les composants d'une substance ou d'une situation. « Décrire » reste à la surface et « interpréter » propose un sens ; ce verbe cherche la structure.
    6: Ramener à des unités plus simples. En grammaire, c'est segmenter la phrase en constituants et assigner à chacun sa nature et sa fonction.
    7: Résoudre en éléments. Le verbe se répand au siècle de Lavoisier, puis le roman psychologique l'applique aux sentiments, avec la crainte que les disséquer ne les tue.
  childExample: Le laboratoire va analyser mon sang pour savoir ce qu'il contient.
  example: Une fois les données recueillies, il reste à les analyser pour en dégager les tendances.
  plainEtymology: Vient de « analyse », d'un mot grec qui veut dire « délier ».
  etymology: Dérivé de analyse, du grec ἀνάλυσις, « décomposition ».
  etymons: [{ dictId: greek, headword: ἀνάλυσις, meaning: décomposition }]
  synonyms: [examiner, étudier, décomposer]
  family: [analyse, analyste, analysable]
- headword: anamnèse
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Tout ce qu'on raconte au docteur quand il demande comment le mal a commencé.
    2: Histoire d'une maladie, que le médecin apprend en posant des questions.
    3: Ensemble des renseignements recueillis sur le passé médical d'un patient.
    4: Reconstitution, d'après le récit du malade ou de ses proches, de l'origine et du cours d'un trouble.
    5: Rappel méthodique du passé d'un patient et, par extension, travail de mémoire. Elle est dirigée, quand la « réminiscence » survient d'elle-même.
    6: En sémiologie médicale, interrogatoire qui établit antécédents et chronologie des symptômes ; il précède l'examen physique et oriente le diagnostic.
    7: Remontée du souvenir. Avant son emploi clinique, le mot grec nomme chez Platon le ressouvenir des Idées, et dans la liturgie la prière qui fait mémoire de la Passion.
  childExample: Le docteur commence par l'anamnèse, il me demande quelles maladies j'ai déjà eues.
  example: Menée avant l'examen clinique, l'anamnèse révéla des antécédents cardiaques.
  otherSenses:
    - { minLevel: 7, text: "Prière de la messe qui rappelle la mort et la résurrection du Christ." }
  plainEtymology: Vient d'un mot grec qui veut dire « se rappeler ».
  etymology: Du grec ἀνάμνησις, « rappel à la mémoire ».
  etymons: [{ dictId: greek, headword: ἀνάμνησις, meaning: rappel à la mémoire }]
  family: [anamnestique, amnésie, mnémonique]
- headword: anaphore
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Quand plusieurs phrases commencent par les mêmes mots, comme « J'aime le vent, j'aime la pluie ».
    2: Répétition d'un mot au début de plusieurs phrases ou de plusieurs vers.
    3: Figure de style qui reprend la même expression en tête de phrases successives.
    4: Reprise initiale qui martèle une idée et donne au discours un élan oratoire.
    5: Répétition placée à l'attaque de segments successifs, à l'inverse de l'« épiphore », qui les clôt ; ainsi le nom de Rome dans les imprécations de Camille.
    6: Reprise d'un élément du discours. Littérale et initiale en rhétorique, elle désigne en linguistique le renvoi d'un pronom à son antécédent, par opposition à la cataphore.
    7: Retour d'un même mot en tête de phrase. Le grec disait l'action de reporter ou d'élever, d'où aussi le nom de la prière eucharistique des Églises d'Orient.
  childExample: Chaque vers de mon poème commence par « Je rêve », c'est une anaphore.
  example: L'orateur ouvre dix phrases par les mêmes mots, et cette anaphore soulève la salle.
  otherSenses:
    - { minLevel: 5, text: "En grammaire, reprise d'un terme antérieur, notamment par un pronom." }
  plainEtymology: Vient d'un mot grec qui veut dire « porter de nouveau ».
  etymology: Du latin anaphora, emprunté au grec ἀναφορά, « action de reporter ».
  etymons: [{ dictId: latin, headword: anaphora, meaning: répétition }, { dictId: greek, headword: ἀναφορά, meaning: action de reporter }]
  synonyms: [répétition, reprise]
  family: [anaphorique, métaphore]
- headword: anarchie
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Grand désordre quand personne ne commande, comme dans une classe sans maître.
    2: Désordre qui règne quand il n'y a plus ni chef ni règles.
    3: État de désordre dû à l'absence ou à la faiblesse de l'autorité.
    4: Absence de gouvernement, redoutée comme un chaos ou revendiquée comme un idéal de liberté.
    5: Vacance du pouvoir et, par extension, confusion dans un domaine quelconque. Le mot nomme une situation, l'« anarchisme » une doctrine.
    6: En théorie des relations internationales, absence d'autorité supérieure aux États, qui oblige chacun à assurer sa sécurité sans exclure tout ordre.
    7: État d'une société sans commandement. Repoussoir de la pensée politique depuis les Grecs, le terme est retourné en 1840 par Proudhon, qui y voit un ordre sans maître.
  childExample: Sans arbitre et sans règles, c'est l'anarchie sur le terrain !
  example: Privé de tout gouvernement, le pays sombra dans l'anarchie.
  otherSenses:
    - { minLevel: 5, text: "Idéal politique d'une société libre, organisée sans État." }
  plainEtymology: Vient d'un mot grec qui veut dire « sans chef ».
  etymology: Du grec ἀναρχία, « absence de chef », de ἀρχή, « commandement », avec le préfixe privatif.
  etymons: [{ dictId: greek, headword: ἀναρχία, meaning: absence de chef }, { dictId: greek, headword: ἀρχή, meaning: commandement }]
  synonyms: [désordre, chaos, confusion]
  family: [anarchique, anarchiste, anarchisme]
- headword: anathème
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Paroles très dures pour dire devant tous que quelqu'un est chassé du groupe.
    2: Condamnation très sévère, prononcée en public.
    3: Réprobation solennelle d'une personne ou d'une idée ; exclusion prononcée par l'Église.
    4: Condamnation totale, qui rejette l'adversaire au lieu de discuter avec lui.
    5: Sentence d'exclusion religieuse et, au figuré, mise au ban. La « critique » argumente et le « blâme » corrige ; l'anathème retranche.
    6: Dans l'ancien droit canonique, excommunication solennelle frappant surtout l'hérésie ; sa formule clôt les canons dogmatiques des conciles, notamment celui de Trente.
    7: Malédiction qui exclut. Le mot grec désignait l'offrande déposée au temple ; la Septante l'applique à ce qui est voué à la destruction, faisant basculer le consacré dans le maudit.
  childExample: Le grand prêtre jette l'anathème sur le traître et le chasse pour toujours.
  example: Plutôt que de débattre, il préfère jeter l'anathème sur ses contradicteurs.
  plainEtymology: Vient d'un mot grec qui a voulu dire « offrande », puis « chose maudite ».
  etymology: Du latin chrétien anathema, du grec ἀνάθεμα, « offrande », puis « objet de malédiction ».
  etymons: [{ dictId: latin, headword: anathema, meaning: malédiction }, { dictId: greek, headword: ἀνάθεμα, meaning: objet consacré ou maudit }]
  synonyms: [condamnation, malédiction, excommunication]
  family: [anathématiser]
- headword: ancêtre
  partOfSpeech: noun
  gender: both
  minLevel: 3
  levels:
    1: Personne de ta famille qui a vécu bien avant tes grands-parents.
    2: Personne d'autrefois dont on descend.
    3: Ascendant plus éloigné que les grands-parents.
    4: Parent lointain dont une famille ou un peuple se réclame et garde la mémoire.
    5: Personne à l'origine d'une lignée ; au figuré, première forme d'une invention. Il est plus reculé que l'« aïeul », et moins juridique que l'« ascendant ».
    6: En anthropologie, ascendant défunt que les rites ont institué protecteur du lignage ; tous les morts n'accèdent pas à ce rang.
    7: Celui dont on descend, littéralement « qui marche devant ». C'est l'un des rares noms à continuer le cas sujet de l'ancien français, comme « prêtre » et « sœur ».
  childExample: Mon ancêtre était forgeron, c'était le grand-père de mon arrière-grand-père.
  example: En dressant son arbre généalogique, elle s'est découvert un ancêtre corsaire.
  otherSenses:
    - { minLevel: 3, text: "Objet ancien qui annonce une invention plus récente." }
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui marche devant ».
  etymology: Du latin antecessor, « prédécesseur », de antecedere, « marcher devant ».
  etymons: [{ dictId: latin, headword: antecessor, meaning: prédécesseur }]
  synonyms: [aïeul, ascendant]
  family: [ancestral]
- headword: anéantir
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Tout détruire, comme une vague qui ne laisse rien d'un château de sable.
    2: Détruire complètement.
    3: Détruire au point qu'il ne reste rien.
    4: Faire disparaître sans retour une ville, une armée ou un espoir.
    5: Réduire à rien ; par hyperbole, briser moralement. « Détruire » laisse des ruines, ce verbe n'en laisse pas même la trace.
    6: En stratégie, mettre définitivement hors de combat les forces ennemies par une bataille décisive, au lieu de les user.
    7: Renvoyer au néant, acte symétrique de la création, que les théologiens réservaient à Dieu. Les mystiques du XVIIe siècle en font, au pronominal, l'effacement du moi.
  childExample: Une seule vague a suffi pour anéantir notre château de sable, il n'en reste rien.
  example: Dix minutes de grêle peuvent anéantir le travail de toute une année.
  otherSenses:
    - { minLevel: 3, text: "Plonger quelqu'un dans un abattement ou un épuisement total." }
  plainEtymology: Vient du mot « néant », qui veut dire « rien du tout ».
  etymology: Dérivé de néant, avec le préfixe a-, proprement « réduire à rien ».
  synonyms: [détruire, annihiler, exterminer]
  family: [néant, anéantissement]
- headword: anecdote
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Petite histoire vraie et amusante, comme le jour où papi a perdu sa chaussure.
    2: Court récit d'un fait curieux ou drôle.
    3: Bref récit d'un fait secondaire, pittoresque ou révélateur.
    4: Petit fait que l'on rapporte pour divertir ou illustrer, en marge des grands événements.
    5: Récit d'un détail donné pour vrai, contrairement à la « blague » ; péjorativement, l'accessoire opposé à l'essentiel.
    6: En historiographie, forme narrative brève centrée sur un trait singulier ; Plutarque estime qu'un tel détail peint mieux un caractère qu'une bataille.
    7: Petit fait curieux, à l'origine « chose inédite ». Le titre donné à l'Histoire secrète de Procope a fourni le sens de dessous de l'histoire, dont le secret s'est ensuite effacé.
  childExample: Mamie raconte une anecdote amusante sur papa quand il était petit.
  example: Le conférencier détendit la salle avec une anecdote savoureuse sur ses débuts.
  plainEtymology: Vient d'un mot grec qui veut dire « pas encore publié ».
  etymology: Du grec ἀνέκδοτος, « inédit », dont le pluriel neutre servit de titre à un ouvrage de Procope.
  etymons: [{ dictId: greek, headword: ἀνέκδοτος, meaning: inédit }]
  synonyms: [historiette, histoire]
  family: [anecdotique, anecdotier]
- headword: angle
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 📐
  levels:
    1: Le coin que font deux traits qui se touchent, comme la pointe d'un V.
    2: Figure formée par deux lignes droites qui partent du même point.
    3: Figure formée par deux demi-droites de même origine, dont l'écartement se mesure en degrés.
    4: Écart entre deux directions, indépendant de la longueur des côtés et exprimé en degrés ou en radians.
    5: Ouverture de deux lignes ou de deux plans qui se coupent ; au figuré, point de vue. Le « coin » est un lieu, l'angle une grandeur.
    6: En géométrie euclidienne, écart de deux vecteurs, déterminé par leur produit scalaire ; orienté, il s'identifie dans le plan à une rotation.
    7: Inclinaison mutuelle de deux lignes, selon Euclide. Ses commentateurs ont longtemps débattu pour savoir s'il s'agissait d'une quantité, d'une qualité ou d'une relation.
  childExample: Avec mon équerre, je trace un angle droit.
  example: Dans un triangle équilatéral, chaque angle mesure soixante degrés.
  otherSenses:
    - { minLevel: 2, text: "Coin d'une rue, d'une pièce ou d'un meuble." }
    - { minLevel: 4, text: "Point de vue sous lequel on considère une question." }
  plainEtymology: Vient d'un mot latin qui veut dire « coin ».
  etymology: Du latin angulus, « coin, angle ».
  etymons: [{ dictId: latin, headword: angulus, meaning: coin }]
  synonyms: [coin, encoignure]
  family: [angulaire, anguleux, triangle, rectangle]
- headword: angoisse
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 😰
  levels:
    1: Grosse peur qui serre la gorge et le ventre.
    2: Très grande inquiétude, qui donne l'impression d'étouffer.
    3: Malaise profond, physique et moral, né du sentiment d'une menace.
    4: Peur oppressante et diffuse, dont on ne sait pas toujours dire la cause.
    5: Inquiétude extrême accompagnée d'un resserrement physique. La « peur » a un objet défini ; l'« anxiété », plus mentale, est moins aiguë.
    6: En psychanalyse, affect d'attente devant un danger indéterminé, que le second Freud interprète comme un signal émis par le moi pour mobiliser ses défenses.
    7: Oppression de l'âme, d'après le nom latin du passage étroit. Kierkegaard y reconnaît le vertige de la liberté, Heidegger la disposition qui révèle le néant.
  childExample: Perdu dans le magasin, Léo a la gorge serrée par l'angoisse.
  example: Sans nouvelles des marins, les familles ont passé une nuit d'angoisse.
  plainEtymology: Vient d'un mot latin qui veut dire « passage étroit », car la gorge se serre.
  etymology: Du latin angustia, « resserrement », de angustus, « étroit ».
  etymons: [{ dictId: latin, headword: angustia, meaning: resserrement }, { dictId: latin, headword: angustus, meaning: étroit }]
  synonyms: [anxiété, inquiétude, peur]
  family: [angoisser, angoissant, angoissé]
- headword: animosité
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Quand on en veut à quelqu'un et qu'on le regarde de travers.
    2: Sentiment qui pousse à être méchant avec quelqu'un.
    3: Hostilité persistante envers une personne.
    4: Malveillance qui perce dans le ton et envenime les rapports.
    5: Disposition hostile et active. Elle dépasse l'« antipathie », qui se borne à éviter, sans atteindre la profondeur de la « haine ».
    6: Hostilité dirigée contre un individu. En droit de la presse, son absence compte parmi les critères de la bonne foi de celui qu'on poursuit pour diffamation.
    7: Ardeur malveillante. Le bas latin désignait d'abord le courage ; le français n'a retenu de cette chaleur d'âme que sa pente agressive.
  childExample: Depuis leur dispute, les deux voisins se regardent avec animosité.
  example: Je combats ses idées, mais je n'ai aucune animosité personnelle contre lui.
  plainEtymology: Vient d'un mot latin qui voulait dire « ardeur ».
  etymology: Du bas latin animositas, « ardeur », puis « emportement », de animus, « cœur, esprit ».
  etymons: [{ dictId: latin, headword: animositas, meaning: ardeur }, { dictId: latin, headword: animus, meaning: esprit }]
  synonyms: [hostilité, malveillance, inimitié]
  family: [animer, magnanime]
- headword: anodin
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Pas grave du tout, comme une toute petite égratignure.
    2: Qui est sans danger ou sans importance.
    3: Qui ne présente aucune gravité et ne tire pas à conséquence.
    4: Qui semble trop insignifiant pour inquiéter, parfois à tort.
    5: Inoffensif, d'où négligeable ou fade. « Bénin » se dit d'un mal léger, « banal » d'une chose fréquente ; ce mot nie la portée.
    6: Sans effet notable. L'ancienne pharmacie qualifiait ainsi les remèdes qui apaisent la douleur sans agir sur sa cause.
    7: Sans conséquence, étymologiquement « sans douleur ». Du calmant qui ne guérit pas, on est passé à ce qui ne fait ni bien ni mal, puis à l'insignifiant.
  childExample: Ce bobo est anodin, tu n'as même pas besoin de pansement.
  example: Un détail en apparence anodin permit de confondre le coupable.
  plainEtymology: Vient d'un mot grec qui veut dire « sans douleur ».
  etymology: Du grec ἀνώδυνος, « qui calme la douleur », de ὀδύνη, « douleur », avec le préfixe privatif.
  etymons: [{ dictId: greek, headword: ἀνώδυνος, meaning: sans douleur }, { dictId: greek, headword: ὀδύνη, meaning: douleur }]
  synonyms: [inoffensif, insignifiant, bénin]
  forms: [anodine]
- headword: anomie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Quand plus personne ne sait ce qui est permis, comme dans un jeu aux règles perdues.
    2: État d'une société qui n'a plus de règles communes.
    3: Affaiblissement ou disparition des normes qui guident la vie sociale.
    4: Perte des repères collectifs, qui laisse les individus désorientés en temps de crise.
    5: Défaut de régulation morale. L'« anarchie » est l'absence de pouvoir ; l'anomie peut régner sous un État fort, dès que les valeurs n'obligent plus.
    6: En sociologie, dérèglement où les désirs ne rencontrent plus de limite sociale, selon Durkheim ; Merton y voit l'écart entre buts valorisés et moyens légitimes.
    7: Absence de loi. Jean-Marie Guyau en faisait l'heureuse promesse d'une morale sans règle fixe, avant que Durkheim ne retourne le mot en pathologie des sociétés modernes.
  childExample: Quand plus personne ne connaît les règles de la vie ensemble, on parle d'anomie.
  example: Durkheim impute à l'anomie, ce relâchement des normes, le désarroi des temps de crise.
  plainEtymology: Vient d'un mot grec qui veut dire « sans loi ».
  etymology: Du grec ἀνομία, « absence de loi », de νόμος, « loi ».
  etymons: [{ dictId: greek, headword: ἀνομία, meaning: absence de loi }, { dictId: greek, headword: νόμος, meaning: loi }]
  synonyms: [dérèglement, désorganisation]
  childSynonyms: [désordre]
  family: [anomique, autonomie, antinomie]
- headword: antagonisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Quand deux camps sont toujours l'un contre l'autre, comme au tir à la corde.
    2: Forte opposition entre deux personnes ou deux groupes.
    3: État de lutte entre des forces, des intérêts ou des idées contraires.
    4: Opposition profonde et durable, qui tient à la nature des parties plus qu'aux circonstances.
    5: Rapport de deux forces qui se contrarient. Il peut demeurer latent, alors que le « conflit » éclate ; Marx le place entre les classes sociales.
    6: En physiologie et en pharmacologie, action contraire de deux muscles ou de deux substances, dont l'une réduit ou annule l'effet de l'autre.
    7: Opposition active, héritière de l'agôn grec. D'abord terme d'anatomie, il gagne la philosophie de l'histoire, où Kant en fait, sous le nom d'insociable sociabilité, un moteur du progrès.
  childExample: Un vieil antagonisme oppose les deux villages, qui se disputent depuis cent ans.
  example: La grève a ravivé l'antagonisme entre patrons et ouvriers.
  plainEtymology: Vient de mots grecs qui veulent dire « lutter contre ».
  etymology: Du grec ἀνταγώνισμα, « lutte contre », formé de ἀντί, « contre », et ἀγών, « combat ».
  etymons: [{ dictId: greek, headword: ἀνταγώνισμα, meaning: lutte }, { dictId: greek, headword: ἀγών, meaning: combat }]
  synonyms: [opposition, rivalité, conflit]
  family: [antagoniste, antagonique, protagoniste]
