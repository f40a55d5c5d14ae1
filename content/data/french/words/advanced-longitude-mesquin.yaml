- headword: longitude
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🌐
  levels:
    1: Nombre qui dit si un endroit est plutôt vers l'est ou vers l'ouest sur le globe.
    2: Position d'un lieu à l'est ou à l'ouest d'une ligne qui passe par Londres.
    3: Distance en degrés entre un point et le méridien de Greenwich.
    4: Coordonnée comptée jusqu'à cent quatre-vingts degrés vers l'est ou l'ouest, dont dépend l'heure solaire.
    5: Écart angulaire à un méridien d'origine ; ce repère est conventionnel, alors que l'équateur fournit à la « latitude » un zéro naturel.
    6: En géodésie, angle dièdre entre le plan méridien d'un lieu et celui de référence ; quinze degrés y équivalent à une heure.
    7: Proprement « longueur » du monde habité, la position d'ouest en est resta le grand problème des navigateurs jusqu'aux montres marines de Harrison, au XVIIIe siècle.
  childExample: Pour situer son bateau, le capitaine note la latitude et la longitude.
  example: Le méridien de Greenwich correspond à zéro degré de longitude.
  plainEtymology: Vient d'un mot latin qui veut dire « longueur ».
  etymology: Du latin longitudo, « longueur », de longus, « long ».
  etymons: [{ dictId: latin, headword: longitudo, meaning: longueur }, { dictId: latin, headword: longus, meaning: long }]
  family: [longitudinal, long]
- headword: loquace
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui parle beaucoup, comme un ami qui raconte toutes ses vacances.
    2: Qui aime parler et parle facilement.
    3: Qui parle volontiers et abondamment.
    4: Disposé à parler ; s'emploie souvent avec une négation, pour une personne réservée.
    5: Prodigue de paroles, sans l'indiscrétion du « bavard » ni le talent de l'« éloquent » ; « volubile » concerne le débit.
    6: Qui parle beaucoup ; l'historien le dit par image d'une source riche en renseignements, ce qui ne garantit pas sa véracité.
    7: Le latin opposait celui qui ne fait que parler à l'orateur qui sait dire ; le français a gardé l'abondance de paroles en atténuant le blâme.
  childExample: Très loquace, Emma raconte sa journée pendant tout le dîner.
  example: Peu loquace, le témoin ne répondait que par monosyllabes.
  plainEtymology: Vient d'un verbe latin qui veut dire « parler ».
  etymology: Du latin loquax, « bavard », de loqui, « parler ».
  etymons: [{ dictId: latin, headword: loquax, meaning: bavard }, { dictId: latin, headword: loqui, meaning: parler }]
  synonyms: [bavard, volubile, causant]
  family: [loquacité, éloquent, locuteur]
- headword: loufoque
  partOfSpeech: adjective
  register: familiar
  minLevel: 3
  emoji: 🤪
  levels:
    1: Un peu fou et très drôle, comme une vache qui fait du ski.
    2: Si bizarre que cela fait rire.
    3: D'une extravagance comique.
    4: Qui défie joyeusement le bon sens, sans méchanceté.
    5: Drôle par absurdité ; plus gratuit que « satirique », il ignore l'angoisse que peut porter « absurde ».
    6: D'un comique insensé ; la critique de cinéma traduit par ce mot la screwball comedy américaine, aux héros excentriques et aux dialogues effrénés.
    7: Déformation de « fou » dans l'argot des bouchers, le mot est passé de la démence à la fantaisie comique, dont Pierre Dac fit un genre.
  childExample: Une vache qui fait du ski en tutu, quelle histoire loufoque !
  example: Dans cette comédie loufoque, un pingouin est élu maire de Marseille.
  plainEtymology: C'est le mot « fou », déformé dans le langage secret des bouchers.
  etymology: Transformation argotique de fou en louf, selon le procédé du loucherbem, avec le suffixe -oque.
  synonyms: [farfelu, extravagant, saugrenu]
  family: [loufoquerie, fou]
- headword: loyal
  partOfSpeech: adjective
  minLevel: 3
  forms: [loyale, loyaux]
  levels:
    1: Qui tient ses promesses, ne triche pas et ne trahit jamais ses amis.
    2: Qui est honnête et respecte sa parole.
    3: Fidèle à ses engagements et aux règles de l'honneur.
    4: Qui agit à visage découvert, envers ses alliés comme envers ses adversaires.
    5: Droit dans ses procédés ; on peut l'être envers un ennemi, à qui l'on ne saurait être « fidèle ».
    6: Conforme à la bonne foi ; le droit l'exige de la concurrence et de l'information, et le disait d'une marchandise de la qualité requise.
    7: Doublet populaire de « légal » ; la société féodale a déplacé la conformité à la loi vers le respect de la parole donnée.
  childExample: Un ami loyal ne te trahit jamais.
  example: Adversaire loyal, il refusa de profiter de la chute de son rival.
  plainEtymology: Vient d'un mot latin qui veut dire « qui respecte la loi ».
  etymology: Du latin legalis, « conforme à la loi », de lex, « loi ».
  etymons: [{ dictId: latin, headword: legalis, meaning: conforme à la loi }, { dictId: latin, headword: lex, meaning: loi }]
  synonyms: [droit, honnête, fidèle]
  family: [loyauté, loyalement, déloyal, loi]
- headword: loyauté
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: La qualité d'un chevalier qui tient parole et ne trahit jamais son roi.
    2: Qualité de celui qui est honnête et tient ses promesses.
    3: Fidélité à ses engagements et droiture dans la conduite.
    4: Refus de la trahison et de la ruse, même lorsqu'elles seraient profitables.
    5: Droiture envers ceux à qui l'on est lié ; elle admet le désaccord, contrairement à l'« obéissance », et se distingue du « loyalisme », attachement à un régime.
    6: Bonne foi dans les rapports de droit ; elle interdit au salarié de nuire à son employeur, et à l'enquêteur de provoquer l'infraction.
    7: Vertu chevaleresque de la foi tenue, elle devient chez Albert Hirschman l'attachement qui retient de quitter une organisation et pousse à y prendre la parole.
  childExample: Par loyauté, Sacha refuse de trahir le secret de son ami.
  example: Il a servi trois présidents avec une loyauté sans faille.
  plainEtymology: Vient de « loyal », de la famille du mot « loi ».
  etymology: Dérivé ancien de loyal, issu du latin legalis, « conforme à la loi ».
  etymons: [{ dictId: latin, headword: legalis, meaning: conforme à la loi }]
  synonyms: [droiture, fidélité, honnêteté]
  family: [loyal, loyalement, déloyauté]
- headword: lucide
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui voit les choses comme elles sont, comme un joueur qui sait qu'il a mal joué.
    2: Qui comprend clairement la situation, sans se mentir.
    3: Qui juge avec clarté et sans illusions.
    4: Qui regarde la vérité en face, même lorsqu'elle est pénible.
    5: Qui voit clair, d'abord en soi-même ; il résiste à l'illusion, quand le « perspicace » perce un secret.
    6: Qui a l'esprit clair ; se dit en droit de l'intervalle où un dément recouvre sa raison, en psychologie du rêve où l'on sait qu'on rêve.
    7: D'abord « lumineux », sens resté dans « translucide » ; la clarté est passée de l'objet à l'esprit qui le voit sans se leurrer.
  childExample: Nina est lucide, elle sait bien qu'elle ne gagnera pas sans s'entraîner.
  example: Lucide sur ses chances, le candidat ne se fait aucune illusion.
  otherSenses:
    - { minLevel: 4, text: "Qui a toute sa conscience, toute sa raison." }
  plainEtymology: Vient du mot latin qui veut dire « lumière ».
  etymology: Du latin lucidus, « clair, brillant », de la famille de lux, « lumière ».
  etymons: [{ dictId: latin, headword: lucidus, meaning: clair }, { dictId: latin, headword: lux, meaning: lumière }]
  synonyms: [clairvoyant, perspicace, réaliste]
  family: [lucidité, lucidement, élucider]
- headword: lucidité
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Le fait d'y voir clair dans sa tête, comme si on y allumait une lampe.
    2: Capacité à voir les choses telles qu'elles sont.
    3: Qualité d'un esprit qui juge clairement et objectivement.
    4: Clairvoyance qui renonce aux illusions, fût-ce au prix du bonheur.
    5: Vue nette de soi et du réel ; elle demande du courage, là où la « sagacité » ne demande que de la finesse.
    6: Conscience claire ; chez Camus, vertu de l'homme absurde, qui fait à la fois le tourment et la victoire de Sisyphe.
    7: Clarté d'un exposé, puis raison conservée d'un malade, elle devient au XXe siècle le refus moral de l'illusion, pour Char « la blessure la plus rapprochée du soleil ».
  childExample: Avec lucidité, Adam reconnaît que l'autre équipe était meilleure.
  example: Elle analyse ses propres échecs avec une lucidité dénuée de complaisance.
  otherSenses:
    - { minLevel: 4, text: "Fonctionnement normal des facultés mentales." }
  plainEtymology: Vient d'un mot latin qui veut dire « clarté ».
  etymology: Du bas latin luciditas, « clarté », de lucidus, « clair ».
  etymons: [{ dictId: latin, headword: luciditas, meaning: clarté }, { dictId: latin, headword: lucidus, meaning: clair }]
  synonyms: [clairvoyance, discernement, perspicacité]
  family: [lucide, lucidement, élucider]
- headword: lueur
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🕯️
  levels:
    1: Petite lumière faible, comme celle d'une bougie dans le noir.
    2: Lumière qui éclaire peu ou ne dure pas.
    3: Clarté faible ou passagère.
    4: Clarté incertaine, qui se détache sur l'ombre sans la dissiper.
    5: Lumière diffuse ou brève, à l'opposé de l'« éclat » ; au figuré, manifestation fugitive d'un sentiment ou d'une faculté.
    6: Faible émission lumineuse ; en peinture, celle d'une chandelle suffit à construire les nocturnes de Georges de La Tour.
    7: Clarté imparfaite, que la langue classique opposait aux « lumières » de l'esprit comme l'apparence au savoir ; elle évoque plutôt aujourd'hui un commencement d'espoir.
  childExample: Pendant la panne, nous dînons à la lueur d'une bougie.
  example: Une faible lueur annonçait l'aube derrière les collines.
  otherSenses:
    - { minLevel: 3, text: "Trace légère et passagère d'un sentiment, par exemple d'espoir." }
  plainEtymology: Vient du verbe latin qui a donné « luire ».
  etymology: D'un nom du latin populaire dérivé de lucere, « luire ».
  etymons: [{ dictId: latin, headword: lucere, meaning: luire }]
  synonyms: [clarté, lumière]
  family: [luire, luisant, reluire]
- headword: lugubre
  partOfSpeech: adjective
  minLevel: 3
  emoji: 🏚️
  levels:
    1: Sombre, triste et un peu effrayant, comme un château abandonné la nuit.
    2: Très triste et inquiétant.
    3: Qui exprime ou inspire une sombre tristesse.
    4: D'une tristesse accablante, qui fait penser à la mort.
    5: Qui évoque le deuil ; il accable, tandis que « sinistre » menace et que « macabre » montre les cadavres.
    6: Funèbre d'aspect ou de son ; tonalité du roman gothique et de la poésie des tombeaux, faite de ruines, de glas et d'oiseaux nocturnes.
    7: En latin, propre au deuil, à ses habits et à ses plaintes ; détaché du rite, l'adjectif qualifie toute atmosphère d'une noire tristesse.
  childExample: Un hurlement lugubre s'élève du château abandonné.
  example: Le son lugubre du glas résonnait dans le village désert.
  plainEtymology: Vient d'un verbe latin qui veut dire « pleurer un mort ».
  etymology: Du latin lugubris, « de deuil », de lugere, « être en deuil ».
  etymons: [{ dictId: latin, headword: lugubris, meaning: de deuil }, { dictId: latin, headword: lugere, meaning: être en deuil }]
  synonyms: [sinistre, funèbre, sombre]
  family: [lugubrement]
- headword: lumineux
  partOfSpeech: adjective
  minLevel: 2
  emoji: 💡
  forms: [lumineuse]
  levels:
    1: Qui brille et fait de la lumière, comme une guirlande de Noël.
    2: Qui donne de la lumière ou qui en reçoit beaucoup.
    3: Qui émet ou réfléchit de la lumière.
    4: Baigné ou rayonnant de clarté, avec une idée de joie ou d'évidence.
    5: Qui répand la lumière comme de l'intérieur, quand « brillant » évoque un reflet de surface ; au figuré, parfaitement clair.
    6: Relatif à la lumière visible ; en photométrie, qualifie un flux pondéré par la sensibilité de l'œil et mesuré en lumens.
    7: Qui répand la clarté ; déjà appliqué au style par les Latins, l'adjectif participe de la métaphore qui fait de comprendre une manière de voir.
  childExample: Mon réveil a un cadran lumineux qui brille dans le noir.
  example: Le faisceau lumineux du phare balaie la mer.
  otherSenses:
    - { minLevel: 3, text: "D'une grande clarté ou d'une grande intelligence, en parlant d'une idée." }
    - { minLevel: 3, text: "Rayonnant de joie, en parlant d'un visage ou d'un sourire." }
  plainEtymology: Vient d'un mot latin qui veut dire « plein de lumière ».
  etymology: Du latin luminosus, « clair », de lumen, « lumière ».
  etymons: [{ dictId: latin, headword: luminosus, meaning: clair }, { dictId: latin, headword: lumen, meaning: lumière }]
  synonyms: [brillant, éclatant, clair]
  family: [lumière, luminosité, illuminer]
- headword: luxuriant
  partOfSpeech: adjective
  minLevel: 4
  emoji: 🌴
  forms: [luxuriante]
  levels:
    1: Plein de plantes qui poussent partout, comme dans la jungle.
    2: Qui pousse en abondance et avec force.
    3: Se dit d'une végétation dense et vigoureuse.
    4: D'une abondance débordante, qui donne une impression de vie inépuisable.
    5: Qui croît à profusion, feuillage ou imagination ; à ne pas confondre avec « luxueux », qui relève du faste.
    6: Surabondant ; la rhétorique latine le dit du style trop riche, qu'il faut émonder comme une vigne.
    7: Le latin nommait d'un même radical l'excès de sève et l'excès des mœurs ; « luxe » et « luxure » ont pris le second, cet adjectif a gardé la profusion végétale.
  childExample: Dans ce jardin luxuriant, les plantes poussent comme dans la jungle.
  example: Les pluies tropicales entretiennent un feuillage luxuriant qui cache le ciel.
  plainEtymology: Vient d'un verbe latin qui veut dire « pousser en abondance ».
  etymology: Du latin luxurians, participe de luxuriare, « être surabondant ».
  etymons: [{ dictId: latin, headword: luxuriare, meaning: être surabondant }]
  synonyms: [exubérant, foisonnant, touffu]
  family: [luxuriance, luxe]
- headword: lyrique
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui dit avec de beaux mots ce qu'on a dans le cœur, comme un poème d'amour.
    2: Qui exprime des sentiments avec poésie.
    3: Se dit d'un texte où l'auteur chante ses émotions personnelles.
    4: Qui exprime une émotion intime par le rythme et les images ; par extension, exalté.
    5: Qui chante les sentiments, par opposition à « épique », qui raconte, et à « dramatique », qui met en scène.
    6: En poétique, qualifie une parole affective à la première personne, dont le sujet ne se confond pas avec l'auteur biographique.
    7: D'abord « chanté avec la lyre », comme l'ode de Pindare ; le romantisme en a fait la poésie du moi, tandis que l'opéra conservait le sens musical.
  childExample: Dans ce poème lyrique, le poète chante sa joie et son amour.
  example: Le « je », les exclamations et la plainte amoureuse relèvent du registre lyrique.
  otherSenses:
    - { minLevel: 4, text: "Qui concerne l'opéra et le théâtre chanté." }
  plainEtymology: Vient de la lyre, l'instrument dont s'accompagnaient les poètes grecs.
  etymology: Du latin lyricus, pris au grec λυρικός, de λύρα, « lyre ».
  etymons: [{ dictId: latin, headword: lyricus, meaning: de la lyre }, { dictId: greek, headword: λύρα, meaning: lyre }]
  synonyms: [poétique, exalté]
  family: [lyre, lyrisme, lyriquement]
- headword: lyrisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Façon de dire sa joie ou sa peine avec des mots qui chantent.
    2: Manière poétique d'exprimer ce que l'on ressent.
    3: Expression ardente et musicale des sentiments personnels.
    4: Élan d'une parole portée par l'émotion, sublime ou un peu emphatique.
    5: Expression chantante de la vie intérieure ; il dit l'émotion de celui qui parle, quand le « pathétique » cherche celle de l'auditeur.
    6: En histoire littéraire, poésie de la subjectivité, contestée par les formalismes, puis relancée sous une forme que Jean-Michel Maulpoix dit critique.
    7: Le mot, contemporain du romantisme, nomme l'élan poétique du sentiment ; Valéry le ramène au « développement d'une exclamation ».
  childExample: Papi parle de la mer avec lyrisme, comme un vrai poète.
  example: Le lyrisme de Lamartine s'épanche dans les strophes du « Lac ».
  plainEtymology: Vient de « lyrique », de la famille de « lyre ».
  etymology: Formé sur le radical de lyrique, qui remonte au grec λύρα, « lyre ».
  etymons: [{ dictId: greek, headword: λύρα, meaning: lyre }]
  synonyms: [poésie, exaltation]
  family: [lyrique, lyre]
- headword: magma
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 🌋
  levels:
    1: Pâte de roche fondue et brûlante, cachée sous les volcans.
    2: Roche fondue qui se trouve dans les profondeurs de la Terre.
    3: Mélange de roche en fusion et de gaz, formé en profondeur.
    4: Matière fondue qui donne en refroidissant des roches comme le granite ou le basalte.
    5: Roche en fusion encore chargée de ses gaz, qui devient « lave » en s'épanchant ; au figuré, mélange informe.
    6: En pétrologie, bain silicaté contenant cristaux et gaz dissous, né de la fusion partielle du manteau ou de la croûte et évoluant par cristallisation fractionnée.
    7: Résidu d'onguent dans la pharmacie antique, puis toute bouillie épaisse, le mot a été appliqué par les géologues du XIXe siècle aux masses fondues des profondeurs.
  childExample: Sous le volcan, le magma brûlant remonte des profondeurs.
  example: Le granite provient d'un magma refroidi lentement en profondeur.
  otherSenses:
    - { minLevel: 4, text: "Masse pâteuse ; mélange confus." }
  plainEtymology: Vient d'un mot grec qui veut dire « pâte pétrie ».
  etymology: Du latin magma, « résidu d'un parfum », pris au grec μάγμα, « pâte pétrie ».
  etymons: [{ dictId: latin, headword: magma, meaning: résidu }, { dictId: greek, headword: μάγμα, meaning: pâte pétrie }]
  family: [magmatique, magmatisme]
- headword: magnanime
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui pardonne alors qu'il pourrait punir, comme le lion qui laisse partir le rat.
    2: Qui se montre généreux envers un ennemi ou un plus faible.
    3: Enclin à pardonner les offenses et à épargner les vaincus.
    4: Assez grand pour dédaigner la vengeance.
    5: Généreux en position de force ; « clément » qualifie la décision d'épargner, ce mot la hauteur d'âme qui l'inspire.
    6: Qui a l'âme grande ; dans le théâtre de Corneille, tel est Auguste, qui triomphe de lui-même en pardonnant à Cinna.
    7: Calque latin du grec « à la grande âme », l'adjectif louait la vaillance et les hautes ambitions ; il s'est resserré sur la générosité du pardon.
  childExample: Le lion, magnanime, laisse la vie sauve au petit rat.
  example: Magnanime dans la victoire, il rendit leur épée aux officiers vaincus.
  plainEtymology: Vient de deux mots latins qui veulent dire « grande âme ».
  etymology: Du latin magnanimus, de magnus, « grand », et animus, « âme, cœur ».
  etymons: [{ dictId: latin, headword: magnanimus, meaning: à l'âme grande }, { dictId: latin, headword: magnus, meaning: grand }, { dictId: latin, headword: animus, meaning: âme }]
  synonyms: [clément, généreux, noble]
  family: [magnanimité, magnanimement]
- headword: magnanimité
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: La bonté d'un roi qui gagne la bataille et laisse ses ennemis rentrer chez eux.
    2: Générosité de celui qui pardonne alors qu'il est le plus fort.
    3: Grandeur d'âme qui porte à la clémence.
    4: Noblesse de cœur qui place au-dessus des offenses et de la rancune.
    5: Générosité du fort envers le faible ; elle procède de la grandeur, la « mansuétude » de la douceur.
    6: Dans l'Éthique à Nicomaque, grandeur d'âme de celui qui se juge avec raison digne de grands honneurs, entre vanité et pusillanimité.
    7: Fierté vertueuse des Anciens, que Thomas d'Aquin dut concilier avec l'humilité ; la grandeur d'âme ne s'entend plus guère que du pardon accordé de haut.
  childExample: Avec magnanimité, la reine pardonne à ceux qui voulaient la chasser.
  example: Le vainqueur fit preuve de magnanimité en libérant tous ses prisonniers sans rançon.
  plainEtymology: Vient d'un mot latin qui veut dire « grandeur d'âme ».
  etymology: Du latin magnanimitas, « grandeur d'âme », de magnanimus.
  etymons: [{ dictId: latin, headword: magnanimitas, meaning: grandeur d'âme }]
  synonyms: [clémence, générosité, grandeur d'âme]
  family: [magnanime, magnanimement]
- headword: magouille
  partOfSpeech: noun
  gender: feminine
  register: familiar
  minLevel: 4
  levels:
    1: Tricherie préparée en cachette, comme s'arranger pour faire gagner son copain à la tombola.
    2: Arrangement secret et malhonnête.
    3: Manœuvre douteuse destinée à obtenir un avantage.
    4: Tractation louche entre initiés, surtout en politique ou en affaires.
    5: Combinaison déloyale et sans grandeur ; moins ambitieuse qu'un « complot », elle n'est pas toujours une « fraude » au sens de la loi.
    6: Arrangement occulte ; en sociologie politique, catégorie profane qui confond dans une même réprobation clientélisme, marchandage et corruption.
    7: Répandu vers 1970 dans les milieux politiques, ce nom des manœuvres louches se rattache peut-être à un vieux radical désignant la boue.
  childExample: Le fils de l'organisateur a gagné tous les lots, il y a une magouille !
  example: Il a obtenu ce marché grâce à une magouille avec un élu.
  plainEtymology: Vient peut-être d'un très vieux mot qui voulait dire « boue ».
  etymology: Origine discutée, peut-être du radical gaulois de margouiller, « patauger dans la boue ».
  synonyms: [combine, manigance, tripotage]
  childSynonyms: [tricherie]
  family: [magouiller, magouilleur, magouillage]
- headword: maïeutique
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: L'art de poser des questions à quelqu'un pour qu'il trouve la réponse tout seul.
    2: Méthode qui aide une personne à découvrir ses idées en l'interrogeant.
    3: Méthode par laquelle Socrate amenait son interlocuteur à trouver la vérité en lui-même.
    4: Art d'accoucher les esprits, par le dialogue, des pensées qu'ils portent sans le savoir.
    5: Questionnement qui fait naître un savoir au lieu de le transmettre ; elle complète l'« ironie », qui défait les fausses certitudes.
    6: En pédagogie, conduite de l'élève par questions successives ; Rancière y dénonce une ruse du maître, qui connaît d'avance le chemin.
    7: Art de la sage-femme, que Socrate, dans le Théétète, transpose aux âmes ; stérile lui-même, il met au jour les pensées d'autrui et éprouve si elles sont viables.
  childExample: Le maître nous fait trouver la réponse rien qu'avec des questions, c'est la maïeutique.
  example: Fils d'une sage-femme, Socrate appelait maïeutique son art d'accoucher les esprits.
  otherSenses:
    - { minLevel: 5, text: "Discipline médicale exercée par les sages-femmes." }
  plainEtymology: Vient d'un mot grec qui désigne l'art d'aider les bébés à naître.
  etymology: Du grec μαιευτική, « art d'accoucher », de μαῖα, « sage-femme ».
  etymons: [{ dictId: greek, headword: μαιευτική, meaning: art d'accoucher }, { dictId: greek, headword: μαῖα, meaning: sage-femme }]
  family: [maïeuticien]
- headword: majestueux
  partOfSpeech: adjective
  minLevel: 3
  forms: [majestueuse]
  levels:
    1: Grand, beau et calme comme un roi, ou comme un aigle qui plane.
    2: Qui impressionne par sa grandeur et sa beauté.
    3: Dont l'aspect noble et imposant inspire le respect.
    4: D'une grandeur sereine, souvent accompagnée de lenteur.
    5: Qui a la dignité d'un souverain ; ajoute la noblesse à « imposant », sans l'affectation de « pompeux ».
    6: D'une grandeur solennelle ; en musique, caractère ample qu'indique le mot maestoso et qu'illustre l'ouverture à la française.
    7: La majesté fut la supériorité des dieux, du peuple romain, puis des rois ; l'adjectif n'en retient que l'apparence grandiose, prêtée aux fleuves comme aux cimes.
  childExample: Avec sa grande crinière, le lion est majestueux comme un roi.
  example: Le paquebot, lent et majestueux, entra dans la rade.
  plainEtymology: Vient de « majesté », le mot qu'on emploie pour les rois.
  etymology: Formé sur majesté, du latin majestas, « grandeur », d'après l'italien maestoso.
  etymons: [{ dictId: latin, headword: majestas, meaning: grandeur }]
  synonyms: [imposant, grandiose, noble]
  family: [majesté, majestueusement]
- headword: maladroit
  partOfSpeech: adjective
  minLevel: 2
  forms: [maladroite]
  levels:
    1: Qui fait souvent tomber ou renverse les choses sans le vouloir.
    2: Qui n'est pas habile dans ses gestes.
    3: Qui manque d'adresse ou de savoir-faire.
    4: Qui manque son but faute d'habileté ou de tact, sans mauvaise intention.
    5: Qui s'y prend mal ; le mot juge le résultat, alors que « gauche » peint l'embarras de l'attitude.
    6: Dont le geste est mal ajusté ; lorsque la gêne est durable chez l'enfant, la clinique y recherche un trouble de la coordination, ou dyspraxie.
    7: Contraire d'« adroit », proprement « bien dirigé » ; le défaut de la main s'est étendu à la conduite, où il sert d'excuse en écartant la malveillance.
  childExample: Que je suis maladroit, j'ai encore renversé mon verre !
  example: D'un geste maladroit, le serveur fit tomber toute la pile d'assiettes.
  otherSenses:
    - { minLevel: 3, text: "Qui manque de tact et blesse sans le vouloir." }
  plainEtymology: Vient des mots « mal » et « adroit ».
  etymology: Composé de mal et d'adroit, lui-même formé sur droit, du latin directus.
  etymons: [{ dictId: latin, headword: directus, meaning: droit }]
  synonyms: [malhabile, gauche, empoté]
  family: [maladresse, maladroitement, adroit]
- headword: malicieux
  partOfSpeech: adjective
  minLevel: 3
  emoji: 😜
  forms: [malicieuse]
  levels:
    1: Qui aime faire de petites farces, avec des yeux qui rient.
    2: Qui aime taquiner gentiment.
    3: Qui s'amuse aux dépens d'autrui, sans méchanceté.
    4: D'un esprit vif et taquin, qui appelle la complicité.
    5: Porté à la moquerie légère ; il y met de l'esprit, quand l'« espiègle » joue surtout des tours.
    6: Gentiment moqueur ; l'emploi informatique au sens de « malveillant », calqué sur l'anglais, retrouve une valeur que le français avait perdue.
    7: L'adjectif signifiait « méchant » et convenait au diable ; comme « coquin », il s'est affaibli jusqu'à ne dire qu'une taquinerie aimable.
  childExample: Avec un sourire malicieux, Lili cache les lunettes de son grand-père.
  example: L'œil malicieux, le vieil homme préparait une nouvelle taquinerie.
  plainEtymology: Vient d'un mot latin qui voulait dire « méchant, rusé ».
  etymology: Du latin malitiosus, « méchant, fourbe », de malitia, « méchanceté ».
  etymons: [{ dictId: latin, headword: malitiosus, meaning: fourbe }, { dictId: latin, headword: malitia, meaning: méchanceté }]
  synonyms: [espiègle, taquin, coquin]
  family: [malice, malicieusement]
- headword: malin
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🦊
  forms: [maligne, maline]
  levels:
    1: Qui trouve toujours une astuce, comme le Chat botté.
    2: Qui est rusé et sait se débrouiller.
    3: Qui fait preuve d'astuce pour se tirer d'affaire.
    4: D'une intelligence pratique et vive, qui ne se laisse pas duper.
    5: Astucieux et débrouillard ; plus sympathique que « rusé », il loue un esprit moins profond qu'« intelligent ».
    6: Habile à ruser ; c'est la qualité du décepteur des contes, tel Renart, par laquelle le faible l'emporte sur le fort.
    7: D'abord « porté au mal », comme le génie trompeur de Descartes ; de la ruse du diable, l'usage n'a gardé que l'astuce, la médecine conservant la nocivité.
  childExample: Malin comme un singe, Tim trouve toujours une astuce.
  example: Bien malin qui devinera la fin de ce roman policier.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, register: familiar, minLevel: 2, text: "« Faire le malin », chercher à se faire remarquer." }
    - { minLevel: 4, text: "Se dit d'une tumeur grave, capable de s'étendre." }
    - { minLevel: 4, text: "Teinté de méchanceté, en parlant d'un plaisir ou d'une joie." }
  plainEtymology: Vient d'un mot latin qui voulait dire « méchant ».
  etymology: Du latin malignus, « méchant », de malus, « mauvais ».
  etymons: [{ dictId: latin, headword: malignus, meaning: méchant }, { dictId: latin, headword: malus, meaning: mauvais }]
  synonyms: [rusé, futé, astucieux]
  family: [malignité, malice, mal]
- headword: malveillant
  partOfSpeech: adjective
  minLevel: 4
  forms: [malveillante]
  levels:
    1: Qui veut du mal aux autres, comme la méchante fée des contes.
    2: Qui cherche à faire du tort.
    3: Qui souhaite du mal à autrui ou s'inspire de l'intention de nuire.
    4: Animé d'une hostilité sourde, qui porte à tout interpréter en mauvaise part.
    5: Mal disposé envers autrui ; désigne l'intention, quand « malfaisant » désigne l'effet.
    6: Conçu ou accompli pour nuire ; en sécurité, qualifie un acte ou un logiciel délibérément dommageable, par opposition à l'accident et à l'erreur.
    7: Proprement « qui veut du mal », sur un ancien participe de « vouloir » ; la forme, devenue opaque, fait songer à tort au verbe « veiller ».
  childExample: Un sorcier malveillant a jeté un sort au village pour lui faire du mal.
  example: Un collègue malveillant a lancé cette rumeur dans le seul but de lui nuire.
  plainEtymology: Vient de « mal » et d'une vieille forme du verbe « vouloir ».
  etymology: Composé de mal et de veuillant, ancien participe de vouloir, d'après le latin malevolens.
  etymons: [{ dictId: latin, headword: malevolens, meaning: qui veut du mal }]
  synonyms: [malintentionné, hostile, méchant]
  family: [malveillance, bienveillant, vouloir]
- headword: mammifère
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🐘
  levels:
    1: Animal dont les petits boivent le lait de leur mère, comme le chat ou la baleine.
    2: Animal qui a généralement des poils et dont la femelle allaite ses petits.
    3: Vertébré à température constante, pourvu de poils et de glandes produisant du lait.
    4: Membre de la classe de vertébrés définie par l'allaitement, qui réunit l'homme, la chauve-souris et le dauphin.
    5: Vertébré qui allaite ; le terme ne recouvre pas « vivipare », puisque l'ornithorynque pond des œufs.
    6: En systématique, amniote synapside à glandes lactéales et à trois osselets auditifs ; le groupe comprend monotrèmes, marsupiaux et placentaires.
    7: En définissant en 1758 une classe par les mamelles, Linné abandonna celle des quadrupèdes et rangea ensemble tous les animaux qui allaitent, homme et baleine compris.
  childExample: Le dauphin est un mammifère, son petit boit du lait.
  example: L'ornithorynque pond des œufs mais allaite, c'est donc un mammifère.
  plainEtymology: Vient de deux mots latins qui veulent dire « qui porte des mamelles ».
  etymology: Formé sur le latin mamma, « mamelle », et ferre, « porter ».
  etymons: [{ dictId: latin, headword: mamma, meaning: mamelle }, { dictId: latin, headword: ferre, meaning: porter }]
  family: [mamelle, mammaire]
- headword: manichéen
  partOfSpeech: adjective
  minLevel: 6
  forms: [manichéenne]
  levels:
    1: Qui ne voit que des gentils d'un côté et des méchants de l'autre.
    2: Qui juge tout en bien ou en mal, sans milieu.
    3: Qui oppose le bien et le mal de façon tranchée.
    4: Qui réduit une réalité complexe à l'affrontement de deux camps, l'un pur, l'autre mauvais.
    5: Qui partage le monde en bons et en méchants ; ajoute à « binaire » un jugement moral.
    6: En histoire des religions, relatif à la doctrine de Mani, qui oppose deux principes éternels, la Lumière et les Ténèbres.
    7: Nom des disciples de Mani, étendu par les clercs médiévaux à tout hérétique dualiste, le mot blâme aujourd'hui une vision morale sans nuances.
  childExample: Ce dessin animé est manichéen, avec des gentils parfaits et des méchants horribles.
  example: Son récit manichéen ne connaît que des héros et des traîtres.
  plainEtymology: Vient de Mani, un prophète perse qui voyait le monde comme un combat du bien et du mal.
  etymology: Du bas latin Manichaeus, « disciple de Mani », prophète du IIIe siècle.
  etymons: [{ dictId: latin, headword: Manichaeus, meaning: disciple de Mani }]
  synonyms: [binaire, dualiste, simpliste]
  family: [manichéisme]
- headword: manichéisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Façon de ranger tout le monde dans deux boîtes, les gentils et les méchants.
    2: Manière de penser qui sépare tout en bien et en mal.
    3: Conception qui oppose sans nuance le bien et le mal.
    4: Simplification morale qui refuse les zones grises et diabolise l'adversaire.
    5: Religion des deux principes et, par extension, jugement en noir et blanc ; plus polémique que « dualisme », qui n'implique aucune valeur.
    6: Religion fondée par Mani au IIIe siècle, pour laquelle le salut consiste à libérer la lumière captive de la matière ; elle s'étendit de l'Afrique à la Chine.
    7: Doctrine qui fait du mal un principe opposé au bien ; Augustin, après y avoir adhéré, la réfuta, et son nom ne désigne plus couramment qu'un schématisme moral.
  childExample: Croire que les gens sont tout gentils ou tout méchants, c'est du manichéisme.
  example: Le film évite tout manichéisme, chaque camp ayant ses héros et ses lâches.
  otherSenses:
    - { minLevel: 6, text: "Religion de Mani, fondée sur la lutte de la Lumière et des Ténèbres." }
  plainEtymology: Vient du nom de Mani, qui fonda une religion opposant la lumière et les ténèbres.
  etymology: Formé avec le suffixe -isme sur le bas latin Manichaeus, tiré du nom de Mani.
  etymons: [{ dictId: latin, headword: Manichaeus, meaning: disciple de Mani }]
  synonyms: [dualisme]
  family: [manichéen]
- headword: manifeste
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Que tout le monde peut voir, comme la joie d'un chien qui remue la queue.
    2: Qui se voit clairement.
    3: Dont l'existence ou la nature ne fait aucun doute.
    4: Qui se révèle par des signes si nets qu'il serait vain de le nier.
    5: Qui se montre à découvert ; il s'impose à l'observation, quand « évident » s'impose aussi à la raison.
    6: Apparent sans examen approfondi ; en droit administratif, qualifie l'erreur d'appréciation assez grossière pour être censurée malgré le pouvoir discrétionnaire.
    7: Le latin le disait du voleur pris sur le fait, peut-être « saisi par la main » ; de cette évidence palpable vient aussi, par l'italien, le nom de la déclaration publique.
  childExample: Le chien saute et remue la queue, sa joie est manifeste.
  example: Le conducteur, qui titubait, a été arrêté en état d'ivresse manifeste.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Déclaration publique par laquelle un groupe politique ou artistique expose son programme." }
  plainEtymology: Vient d'un mot latin qui veut dire « évident, pris sur le fait ».
  etymology: Du latin manifestus, « palpable, évident » ; le nom est repris de l'italien manifesto.
  etymons: [{ dictId: latin, headword: manifestus, meaning: évident }]
  synonyms: [évident, patent, flagrant]
  family: [manifester, manifestement, manifestation]
- headword: mansuétude
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 5
  levels:
    1: La grande douceur de quelqu'un qui pardonne au lieu de se fâcher.
    2: Bonté calme qui pousse à pardonner.
    3: Douceur de caractère qui incline à l'indulgence.
    4: Patience bienveillante envers les fautifs, parfois jugée excessive.
    5: Douceur constante de qui pourrait sévir ; c'est une disposition, alors que le « pardon » est un acte.
    6: Chez Thomas d'Aquin, vertu qui modère la colère, distincte de la clémence, qui modère le châtiment.
    7: Le latin désignait la docilité de l'animal « habitué à la main » ; la douceur de l'apprivoisé est devenue celle du maître indulgent.
  childExample: Avec mansuétude, le jardinier pardonne aux enfants qui ont piétiné ses fleurs.
  example: Ce récidiviste ne peut plus compter sur la mansuétude des juges.
  plainEtymology: Vient d'un mot latin qui se disait d'un animal apprivoisé, habitué à la main.
  etymology: Du latin mansuetudo, « douceur », de mansuetus, « apprivoisé », formé sur manus, « main ».
  etymons: [{ dictId: latin, headword: mansuetudo, meaning: douceur }, { dictId: latin, headword: manus, meaning: main }]
  synonyms: [indulgence, clémence, bienveillance]
  childSynonyms: [douceur, bonté]
- headword: manuscrit
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 📜
  forms: [manuscrite]
  levels:
    1: Livre écrit à la main, comme ceux que les moines copiaient à la plume.
    2: Texte ou livre écrit à la main.
    3: Ouvrage écrit ou copié à la main ; texte original d'un auteur avant l'impression.
    4: Écrit de main d'homme, exemplaire unique qui garde la trace d'un copiste ou d'un écrivain.
    5: Texte tracé à la main, par opposition à l'« imprimé » ; il n'est « autographe » que si la main est celle de l'auteur.
    6: Livre copié à la main, que la codicologie étudie comme objet et la philologie comme témoin, classé dans un stemma d'après ses fautes.
    7: L'écrit à la main n'a eu besoin d'un nom particulier que face à l'imprimerie ; le mot désigne désormais tout original remis à l'éditeur, même numérique.
  childExample: Un moine a copié ce manuscrit à la plume, il y a mille ans.
  example: Le manuscrit de Madame Bovary est couvert de ratures.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui est écrit à la main." }
    - { minLevel: 4, text: "Texte, même tapé, qu'un auteur propose à un éditeur." }
  plainEtymology: Vient de deux mots latins qui veulent dire « écrit à la main ».
  etymology: Du latin manu scriptus, de manus, « main », et scribere, « écrire ».
  etymons: [{ dictId: latin, headword: manus, meaning: main }, { dictId: latin, headword: scribere, meaning: écrire }]
  family: [main, écrire, manuel]
- headword: marécage
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Endroit plein d'eau et de boue, avec des roseaux et des grenouilles.
    2: Terrain mou et gorgé d'eau, où l'on s'enfonce.
    3: Étendue de terrain imprégnée ou couverte d'eau stagnante.
    4: Terre bourbeuse et inculte, qui évoque l'enlisement et l'insalubrité.
    5: Terrain noyé d'eaux dormantes, plus sauvage que le « marais », qui peut être cultivé ; au figuré, milieu où l'on s'enlise.
    6: Zone humide au sol saturé ; les écologues québécois réservent le terme à celle que dominent arbres et arbustes, le marais étant herbacé.
    7: Ancien adjectif tiré d'une forme de « marais », le mot nomme des terres d'eau stagnante longtemps asséchées par crainte des miasmes, aujourd'hui protégées.
  childExample: Nos bottes s'enfoncent dans la boue du marécage, parmi les roseaux.
  example: Il fallut assécher un marécage infesté de moustiques pour bâtir la ville.
  plainEtymology: Vient d'une ancienne forme du mot « marais ».
  etymology: Dérivé de maresc, forme normande ou picarde de marais, d'origine francique.
  synonyms: [marais, bourbier]
  family: [marécageux, marais, maraîcher]
- headword: marée
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🌊
  levels:
    1: La mer qui monte sur la plage, puis qui redescend, chaque jour.
    2: Mouvement de la mer, dont le niveau monte et baisse régulièrement.
    3: Variation périodique du niveau de la mer, due à l'attraction de la Lune et du Soleil.
    4: Va-et-vient quotidien des eaux marines, image d'une poussée que rien n'arrête.
    5: Oscillation de la mer, faite du « flux » et du « reflux », d'origine astronomique alors que la « houle » naît du vent.
    6: En géophysique, déformation périodique des océans et du globe causée par l'attraction différentielle des astres, et amplifiée par la résonance des bassins.
    7: Mouvement alterné de la mer, que les Anciens liaient déjà à la Lune ; Galilée y chercha à tort une preuve du mouvement terrestre, Newton l'expliqua par la gravitation.
  childExample: À marée basse, nous ramassons des coquillages.
  example: Les pêcheurs à pied se sont laissé surprendre par la marée montante.
  otherSenses:
    - { minLevel: 3, text: "« Marée noire », nappe de pétrole qui atteint les côtes." }
    - { minLevel: 3, text: "Foule immense en mouvement." }
    - { minLevel: 5, text: "Poissons et fruits de mer frais destinés à la vente." }
  plainEtymology: Vient du mot « mer ».
  etymology: Dérivé ancien de mer, issu du latin mare.
  etymons: [{ dictId: latin, headword: mare, meaning: mer }]
  family: [mer, marin, mareyeur, marémoteur]
- headword: marmonner
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Parler tout bas entre ses dents, comme quand on boude.
    2: Dire quelque chose à voix basse, sans articuler.
    3: Murmurer de façon confuse, souvent par mécontentement.
    4: Parler pour soi, assez haut pour montrer son humeur, trop bas pour être compris.
    5: Dire indistinctement ; on « chuchote » pour être entendu d'un seul, ici l'on ne s'adresse vraiment à personne.
    6: Parler sans articuler ; en phonétique, c'est une hypoarticulation, où voyelles réduites et faible intensité sacrifient l'intelligibilité à l'économie d'effort.
    7: Verbe expressif, dont les consonnes labiales miment une parole à bouche presque close, comme dans « marmotter » et « murmurer ».
  childExample: Arrête de marmonner entre tes dents, je ne comprends rien !
  example: On l'entendit marmonner dans sa barbe de vagues excuses.
  plainEtymology: Ce mot imite le bruit de quelqu'un qui parle la bouche presque fermée.
  etymology: D'un radical onomatopéique marm-, qui évoque un murmure confus.
  synonyms: [marmotter, grommeler, bougonner]
  family: [marmonnement]
- headword: marmoréen
  partOfSpeech: adjective
  register: formal
  minLevel: 7
  forms: [marmoréenne]
  levels:
    1: Blanc, lisse et froid comme une statue de marbre.
    2: Qui ressemble au marbre.
    3: Qui a la blancheur, la dureté ou la froideur du marbre.
    4: D'une beauté ou d'un calme de statue, qui tient l'émotion à distance.
    5: De la nature du marbre et, au figuré, d'une froideur parfaite ; « sculptural » loue les formes, ce mot la matière et l'immobilité.
    6: Pareil au marbre ; la critique le dit du vers parnassien, poli et impassible, chez Leconte de Lisle ou Heredia.
    7: Latinisme cher au XIXe siècle, l'adjectif prête aux corps l'éclat froid du marbre, selon l'idéal d'une Antiquité blanche dont les statues étaient pourtant peintes.
  childExample: La Reine des neiges a un visage marmoréen, blanc et froid comme une statue.
  example: Son front marmoréen semblait taillé dans un bloc de Carrare.
  plainEtymology: Vient du mot latin qui veut dire « marbre ».
  etymology: Formé sur le latin marmoreus, « de marbre », de marmor, « marbre ».
  etymons: [{ dictId: latin, headword: marmoreus, meaning: de marbre }, { dictId: latin, headword: marmor, meaning: marbre }]
  family: [marbre, marbré]
- headword: masse
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: ⚖️
  levels:
    1: Ce qu'on mesure en grammes ou en kilos quand on pose un objet sur une balance.
    2: Grandeur qui indique si un objet est lourd ou léger.
    3: Grandeur liée à la quantité de matière d'un corps, exprimée en kilogrammes.
    4: Propriété d'un corps qui ne dépend pas du lieu et mesure sa résistance à la mise en mouvement.
    5: Grandeur propre à un corps, identique sur la Terre et sur la Lune, alors que le « poids » est une force ; couramment, amas compact.
    6: En physique, mesure de l'inertie d'un corps et de son couplage à la gravitation ; l'égalité de ces deux aspects fonde le principe d'équivalence.
    7: D'abord pâte, puis amas informe, elle devient avec Newton la quantité de matière, et avec Einstein une forme de l'énergie.
  childExample: La balance indique que la masse de ce melon est d'un kilo.
  example: Sur la Lune, le poids d'un astronaute diminue, mais sa masse ne change pas.
  otherSenses:
    - { minLevel: 2, text: "Grande quantité de matière ou de choses formant un bloc." }
    - { minLevel: 3, text: "Grand nombre de personnes ; la majorité des gens." }
    - { minLevel: 3, text: "Gros marteau à long manche." }
  plainEtymology: Vient d'un mot grec qui désignait une boule de pâte.
  etymology: Du latin massa, « pâte, amas », pris au grec μᾶζα, « galette d'orge ». Le nom de l'outil a une autre origine.
  etymons: [{ dictId: latin, headword: massa, meaning: amas }, { dictId: greek, headword: μᾶζα, meaning: galette d'orge }]
  family: [massif, amasser, amas, massique]
- headword: matérialisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: L'idée que tout vient de minuscules grains de matière, les pierres, les animaux et même nos pensées.
    2: Façon de penser selon laquelle seule la matière existe.
    3: Doctrine qui ramène toute réalité, y compris l'esprit, à la matière.
    4: Philosophie qui explique le monde sans âme immatérielle ; couramment, attachement excessif aux biens.
    5: Thèse du primat de la matière, opposée au « spiritualisme » sur la nature de l'âme et à l'« idéalisme » sur celle du réel.
    6: Explication par les conditions matérielles ; dit historique, chez Marx et Engels, il rapporte institutions et idées au mode de production.
    7: Le nom date de l'âge classique, la thèse que tout est corps remonte à Démocrite ; longtemps accusation d'impiété, elle est assumée par La Mettrie et d'Holbach.
  childExample: Penser que tout est fait de matière, même nos rêves, c'est le matérialisme.
  example: Le matérialisme de Lucrèce réduit l'âme elle-même à des atomes.
  otherSenses:
    - { minLevel: 4, text: "État d'esprit de celui qui recherche avant tout l'argent et le confort." }
  plainEtymology: Vient de « matériel », de la famille du mot « matière ».
  etymology: Formé d'après l'anglais materialism sur le latin materialis, de materia, « matière ».
  etymons: [{ dictId: latin, headword: materia, meaning: matière }]
  synonyms: [physicalisme]
  family: [matérialiste, matière, matériel]
- headword: matière
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Ce avec quoi une chose est faite, comme le bois, le verre ou la laine.
    2: Ce dont sont faits les objets et les êtres vivants.
    3: Substance qui constitue les corps, possède une masse et occupe un espace.
    4: Réalité concrète dont les choses sont faites, traditionnellement opposée à l'esprit.
    5: Substance des corps, qui devient « matériau » lorsqu'on la destine à un ouvrage ; au figuré, ce dont traite un discours.
    6: En physique, ce qui compose les corps, fait pour l'essentiel de quarks et d'électrons ; une part dite noire n'est connue que par sa gravitation.
    7: Le latin nommait ainsi le bois de construction ; traduisant la hylè d'Aristote, le mot a désigné ce dont une chose est faite, par opposition à sa forme.
  childExample: En quelle matière est ton pull, en laine ou en coton ?
  example: Solide, liquide et gazeux sont trois états de la matière.
  otherSenses:
    - { minLevel: 2, text: "Ce qu'on étudie à l'école, comme le français ou l'histoire." }
    - { minLevel: 4, text: "Sujet d'un ouvrage ou d'une discussion ; occasion, motif." }
  plainEtymology: Vient d'un mot latin qui désignait le bois pour construire.
  etymology: Du latin materia, « bois de construction, matière », de mater, « mère, souche ».
  etymons: [{ dictId: latin, headword: materia, meaning: bois de construction }, { dictId: latin, headword: mater, meaning: mère }]
  synonyms: [substance, matériau]
  family: [matériel, matériau, immatériel, matérialisme]
- headword: maussade
  partOfSpeech: adjective
  minLevel: 3
  emoji: 😒
  levels:
    1: Qui fait la tête et n'a envie de rien.
    2: Qui montre de la mauvaise humeur.
    3: D'une humeur chagrine et peu aimable.
    4: Qui laisse voir un mécontentement morne, sans éclat ni cause précise.
    5: Sombre et rebutant, en parlant d'un visage ou d'un ciel ; il se tait, alors que le « grognon » se plaint.
    6: Morose et terne ; la chronique économique, empruntant à la météorologie, le dit d'une conjoncture sans élan, en deçà de la crise.
    7: Proprement « de mauvaise saveur », seul survivant courant de l'ancien « sade », savoureux ; du déplaisir causé, le sens est passé à la mauvaise humeur éprouvée.
  childExample: Privé de sortie, Léo reste dans son coin, l'air maussade.
  example: Le guichetier, maussade, nous répondit sans un sourire.
  otherSenses:
    - { minLevel: 3, text: "Gris et triste, en parlant du temps." }
  plainEtymology: Vient de « mal » et du vieux mot « sade », qui voulait dire « agréable ».
  etymology: Composé de mal et de l'ancien français sade, « agréable », du latin sapidus, « savoureux ».
  etymons: [{ dictId: latin, headword: sapidus, meaning: savoureux }]
  synonyms: [morose, renfrogné, grognon]
  family: [maussaderie]
- headword: maxime
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Petite phrase qui dit comment bien se conduire, comme « il faut tenir ses promesses ».
    2: Phrase courte qui donne une règle de vie.
    3: Formule brève énonçant une règle morale ou une vérité générale.
    4: Pensée ciselée sur la conduite humaine, volontiers paradoxale.
    5: Règle de conduite, puis sa formule ; elle a un auteur, contrairement au « proverbe », et vise les mœurs plus que ne le fait l'« aphorisme ».
    6: Règle d'action ; chez Kant, principe subjectif du vouloir, qui n'est moral que s'il peut valoir comme loi universelle.
    7: La « proposition la plus grande » des logiciens médiévaux est devenue règle de droit et de conduite, puis, avec La Rochefoucauld, un genre bref qui démasque plus qu'il ne prescrit.
  childExample: « Tiens toujours tes promesses » est la maxime préférée de grand-père.
  example: Chaque maxime de La Rochefoucauld débusque l'amour-propre en une phrase.
  plainEtymology: Vient d'un mot latin qui veut dire « la plus grande », c'est-à-dire la règle la plus générale.
  etymology: Du latin médiéval maxima (sententia), « proposition la plus générale », féminin de maximus, « le plus grand ».
  etymons: [{ dictId: latin, headword: maximus, meaning: le plus grand }]
  synonyms: [sentence, précepte, aphorisme]
  childSynonyms: [devise, règle]
  family: [maximum, maximal]
- headword: mécène
  partOfSpeech: noun
  gender: both
  minLevel: 5
  levels:
    1: Personne riche qui donne de l'argent à un artiste pour qu'il puisse créer.
    2: Personne qui aide les artistes ou les savants avec sa fortune.
    3: Personne ou entreprise qui soutient financièrement les arts, les lettres ou les sciences.
    4: Protecteur fortuné de la création, qui en retire du prestige plutôt qu'un profit.
    5: Bienfaiteur des arts ; il donne sans contrepartie directe, à la différence du « sponsor », qui achète de la publicité.
    6: En histoire de l'art, protecteur dont les commandes et les pensions font vivre l'artiste et orientent son œuvre, avant l'essor du marché.
    7: Nom du conseiller d'Auguste qui protégea Virgile et Horace, devenu dès l'Antiquité, par antonomase, celui de tout protecteur des lettres.
  childExample: Un riche mécène donne de l'argent au peintre pour qu'il puisse travailler.
  example: Laurent de Médicis fut le mécène du jeune Michel-Ange.
  plainEtymology: Vient du nom de Mécène, un riche Romain qui aidait les poètes.
  etymology: Du latin Maecenas, nom d'un ami d'Auguste, protecteur des poètes.
  etymons: [{ dictId: latin, headword: Maecenas, meaning: Mécène }]
  synonyms: [protecteur, bienfaiteur]
  family: [mécénat]
- headword: médiéval
  partOfSpeech: adjective
  minLevel: 4
  emoji: 🏰
  forms: [médiévale, médiévaux]
  levels:
    1: Qui date du temps des chevaliers et des châteaux forts.
    2: Qui appartient au Moyen Âge.
    3: Relatif à la période qui sépare l'Antiquité des Temps modernes.
    4: Propre aux dix siècles qui suivent la chute de Rome, à leur art et à leur société.
    5: Du Moyen Âge ; terme neutre, alors que « moyenâgeux » évoque le pittoresque ou l'arriération et « féodal » un régime social.
    6: En histoire, relatif à la période bornée par convention à 476 et 1492, découpage que Jacques Le Goff conteste au profit d'un long Moyen Âge.
    7: Adjectif savant du XIXe siècle, il désigne l'« âge du milieu », intervalle que les humanistes avaient creusé entre l'Antiquité et eux-mêmes.
  childExample: Nous visitons un château médiéval, construit au temps des chevaliers.
  example: Ce bourg médiéval a gardé ses remparts du XIIIe siècle.
  plainEtymology: Vient de deux mots latins qui veulent dire « âge du milieu ».
  etymology: Formé sur le latin medium aevum, « Moyen Âge », de medius, « du milieu », et aevum, « âge ».
  etymons: [{ dictId: latin, headword: medius, meaning: du milieu }, { dictId: latin, headword: aevum, meaning: âge }]
  synonyms: [moyenâgeux]
  family: [médiéviste, médiévisme]
- headword: méditer
  partOfSpeech: verb
  minLevel: 4
  emoji: 🧘
  levels:
    1: Rester au calme pour penser longtemps à quelque chose.
    2: Réfléchir longuement et en silence.
    3: Soumettre un sujet à une réflexion profonde.
    4: Revenir avec recueillement sur une pensée pour s'en pénétrer.
    5: Réfléchir longuement, moins pour résoudre que pour approfondir ; plus appliqué que « songer », plus serein que « ruminer ».
    6: Exercer sa pensée pour se transformer ; Descartes emprunte cette pratique à la spiritualité et demande au lecteur de refaire avec lui le chemin du doute.
    7: Le latin signifiait s'exercer autant que réfléchir ; rumination de l'Écriture chez les moines, le verbe nomme aussi, au contact du bouddhisme, une attention sans discours.
  childExample: Le vieux sage s'assoit sous un arbre pour méditer en silence.
  example: Il se retira dans un monastère pour méditer sur le sens de sa vie.
  otherSenses:
    - { minLevel: 3, text: "Pratiquer un exercice d'attention et de calme intérieur." }
    - { minLevel: 4, text: "Préparer longuement un projet dans son esprit." }
  plainEtymology: Vient d'un mot latin qui veut dire « réfléchir, s'exercer ».
  etymology: Du latin meditari, « réfléchir, préparer, s'exercer ».
  etymons: [{ dictId: latin, headword: meditari, meaning: réfléchir }]
  synonyms: [réfléchir, songer]
  family: [méditation, méditatif, préméditer]
- headword: méfiance
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Ce que ressentent les chevreaux qui n'ouvrent pas la porte, de peur que ce soit le loup.
    2: Sentiment de celui qui n'a pas confiance.
    3: Disposition à soupçonner une tromperie ou un danger.
    4: Vigilance soupçonneuse, qui protège des pièges mais isole.
    5: Crainte d'être trompé ; elle présume le mal, quand la « défiance », selon les synonymistes, suspend seulement la confiance.
    6: Attente d'un comportement nuisible d'autrui ; dans le dilemme du prisonnier, elle contribue à faire manquer aux joueurs le gain de la coopération.
    7: Refus de se fier, que La Fontaine dit mère de la sûreté ; Hobbes voit dans ce soupçon mutuel une cause de la guerre de tous contre tous.
  childExample: Le chat renifle avec méfiance la main de l'inconnu.
  example: Cette offre trop belle pour être vraie éveilla sa méfiance.
  plainEtymology: Vient de « se méfier », le contraire de « se fier ».
  etymology: De se méfier, formé du préfixe négatif mé- et de fier, qui remonte au latin fidus, « sûr ».
  etymons: [{ dictId: latin, headword: fidus, meaning: sûr }]
  synonyms: [défiance, suspicion]
  childSynonyms: [doute]
  family: [méfier, méfiant, confiance]
- headword: méfiant
  partOfSpeech: adjective
  minLevel: 3
  emoji: 🤨
  forms: [méfiante]
  levels:
    1: Qui craint un piège, comme un oiseau qui n'ose pas venir manger dans ta main.
    2: Qui ne fait pas facilement confiance.
    3: Qui se tient sur ses gardes par crainte d'être trompé.
    4: Porté, par nature ou par expérience, à supposer de mauvaises intentions.
    5: Qui redoute la tromperie ; le « prudent » pèse des risques, celui-ci soupçonne des personnes.
    6: Enclin au soupçon ; lorsque ce trait devient envahissant et rigide, la psychiatrie y reconnaît un signe de la personnalité paranoïaque.
    7: Participe de « se méfier », où le préfixe marque le refus de la confiance ; la comédie fait de l'homme soupçonneux, avare ou barbon, celui qu'on dupe le mieux.
  childExample: Le renard, méfiant, tourne autour du piège sans s'approcher.
  example: Depuis qu'on l'a escroqué, il est devenu méfiant envers tous les vendeurs.
  plainEtymology: Vient de « se méfier », qui veut dire « ne pas se fier ».
  etymology: Participe présent de se méfier, composé de fier, issu d'un dérivé du latin fidus, « sûr ».
  etymons: [{ dictId: latin, headword: fidus, meaning: sûr }]
  synonyms: [soupçonneux, défiant, suspicieux]
  family: [méfiance, méfier, confiant]
- headword: mélancolique
  partOfSpeech: adjective
  minLevel: 4
  emoji: 😔
  levels:
    1: Un peu triste et rêveur, comme le dernier soir des vacances.
    2: Qui ressent ou inspire une tristesse douce.
    3: Empreint d'une tristesse vague, accompagnée de rêverie.
    4: Livré à une tristesse sans cause précise, qui n'est pas dénuée de charme.
    5: Triste de façon diffuse et durable ; le « nostalgique » sait ce qu'il regrette, celui-ci l'ignore.
    6: Profondément triste ; en psychiatrie, qualifie une dépression sévère, avec douleur morale et autoaccusation, que Freud distingue du deuil.
    7: Proprement dominé par la bile noire, tempérament qu'un texte aristotélicien associe au génie ; le romantisme a changé cette humeur sombre en tristesse rêveuse.
  childExample: Le dernier soir des vacances, Jeanne regarde la mer d'un air mélancolique.
  example: La chute des feuilles le rendait mélancolique, triste sans savoir pourquoi.
  plainEtymology: Vient de mots grecs qui veulent dire « bile noire », un liquide qui, croyait-on, rendait triste.
  etymology: Par le latin, du grec μελαγχολικός, de μέλας, « noir », et χολή, « bile ».
  etymons: [{ dictId: greek, headword: μελαγχολικός, meaning: atrabilaire }, { dictId: greek, headword: μέλας, meaning: noir }, { dictId: greek, headword: χολή, meaning: bile }]
  synonyms: [triste, morose, sombre]
  family: [mélancolie, mélancoliquement]
- headword: melliflu
  partOfSpeech: adjective
  register: formal
  minLevel: 7
  emoji: 🍯
  forms: [melliflue]
  levels:
    1: Doux et sucré comme du miel, quand on parle d'une voix un peu trop gentille.
    2: D'une douceur exagérée, en parlant de paroles.
    3: Qui a la suavité du miel, souvent jusqu'à la fadeur.
    4: Se dit d'un langage onctueux, dont la douceur paraît affectée.
    5: Suave à l'excès ; vise l'onction du style, quand « mielleux » accuse plus nettement l'hypocrisie.
    6: D'une éloquence douce comme le miel ; la tradition en a fait l'épithète de Bernard de Clairvaux, pour la suavité de sa prédication.
    7: Proprement « d'où coule le miel », éloge hérité du Nestor d'Homère ; la défiance envers la rhétorique a tourné cette douceur de parole en reproche.
  childExample: D'un ton melliflu, doux comme le miel, le renard complimente le corbeau.
  example: Le prélat nous berça d'un discours melliflu, tout de sucre et d'onction.
  plainEtymology: Vient de deux mots latins qui veulent dire « miel » et « couler ».
  etymology: Du bas latin mellifluus, de mel, « miel », et fluere, « couler ».
  etymons: [{ dictId: latin, headword: mellifluus, meaning: d'où coule le miel }, { dictId: latin, headword: mel, meaning: miel }, { dictId: latin, headword: fluere, meaning: couler }]
  synonyms: [mielleux, doucereux, suave]
  family: [miel, mellifère]
- headword: mélodie
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🎵
  levels:
    1: L'air d'une chanson, celui que tu peux siffler ou fredonner.
    2: Suite de notes qui forment un air.
    3: Succession de sons ordonnés de façon à former une phrase musicale.
    4: Ligne chantante d'un morceau, que la mémoire retient ; par extension, musicalité d'un vers.
    5: Organisation des sons successifs, par opposition à l'« harmonie », qui règle les sons simultanés.
    6: Suite de hauteurs perçue comme un tout ; reconnaissable après transposition, elle fournit à Ehrenfels l'exemple fondateur de la psychologie de la forme.
    7: Chant, en grec ; Rousseau fait de cette ligne de sons, imitant les accents de la passion, le principe de la musique, contre Rameau qui la dérive de l'harmonie.
  childExample: J'ai oublié les paroles, mais je peux fredonner la mélodie.
  example: La main droite joue la mélodie tandis que la gauche plaque les accords.
  otherSenses:
    - { minLevel: 5, text: "Pièce pour voix et accompagnement, composée sur un poème." }
  plainEtymology: Vient d'un mot grec qui veut dire « chant ».
  etymology: Par le bas latin, du grec μελῳδία, « chant », de μέλος, « air », et ᾠδή, « chant ».
  etymons: [{ dictId: greek, headword: μελῳδία, meaning: chant }, { dictId: greek, headword: μέλος, meaning: air }, { dictId: greek, headword: ᾠδή, meaning: chant }]
  synonyms: [air, chant]
  family: [mélodieux, mélodique, mélodiste]
- headword: mépris
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Le fait de regarder quelqu'un de haut, comme s'il ne valait rien.
    2: Sentiment qu'une personne ne mérite ni respect ni attention.
    3: Sentiment par lequel on juge quelqu'un indigne d'estime.
    4: Jugement froid qui rabaisse autrui et lui refuse toute considération.
    5: Refus d'estime ; la « haine » prend son objet au sérieux, tandis qu'il le tient pour rien, plus gravement que le « dédain ».
    6: Dans la philosophie sociale d'Axel Honneth, déni de reconnaissance, qui atteint l'intégrité physique, les droits ou l'estime sociale et motive les luttes.
    7: Proprement prix trop bas accordé à une chose ; contraire de l'estime chez Descartes, il est vertu quand il vise les richesses ou la mort, offense quand il vise les personnes.
  childExample: Les sœurs de Cendrillon la regardent avec mépris, comme si elle ne valait rien.
  example: Il n'a pour les délateurs ni haine ni colère, seulement du mépris.
  otherSenses:
    - { minLevel: 4, text: "Fait de ne pas tenir compte d'un danger ou d'une règle." }
  plainEtymology: Vient de « mépriser », qui voulait dire « donner peu de prix ».
  etymology: Tiré de mépriser, composé de priser, qui remonte au latin pretium, « prix ».
  etymons: [{ dictId: latin, headword: pretium, meaning: prix }]
  synonyms: [dédain, mésestime]
  family: [mépriser, méprisant, méprisable]
- headword: mépriser
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Penser que quelqu'un ne vaut rien, comme le lièvre qui se moque de la tortue.
    2: Considérer quelqu'un comme inférieur et sans intérêt.
    3: Juger indigne d'estime ou d'attention.
    4: Tenir pour négligeable ou pour vil, par orgueil ou par exigence morale.
    5: Refuser toute valeur à quelqu'un ; c'est le condamner, alors que « dédaigner » revient à ne pas s'en soucier.
    6: Compter pour rien ; dans la morale stoïcienne, exercice par lequel le sage se rend indépendant de la fortune, de la douleur et de la mort.
    7: Formé sur « priser », le verbe signifie estimer à bas prix ; il est sans lien avec « méprise », qui vient de « se méprendre ».
  childExample: Le lièvre a tort de mépriser la tortue et de la trouver nulle.
  example: Devenu riche, il se mit à mépriser ses anciens camarades, qu'il jugeait indignes de lui.
  otherSenses:
    - { minLevel: 4, text: "Ne faire aucun cas d'un danger, d'une règle ou d'un bien." }
  plainEtymology: Vient de « priser », qui veut dire « donner du prix », et de « mé- », qui veut dire « mal ».
  etymology: Formé du préfixe mé- et de priser, du bas latin pretiare, de pretium, « prix ».
  etymons: [{ dictId: latin, headword: pretium, meaning: prix }]
  synonyms: [dédaigner, mésestimer]
  family: [mépris, méprisant, méprisable, prix]
- headword: mercantile
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui ne pense qu'à gagner de l'argent, comme quelqu'un qui ferait payer ses câlins.
    2: Qui cherche avant tout à faire du profit.
    3: Animé par l'appât du gain.
    4: Qui traite en marchandise ce qui devrait échapper au commerce.
    5: Bassement intéressé ; porte un blâme absent de « commercial » et de « marchand ».
    6: Tourné vers le gain commercial ; Adam Smith nomme ainsi le système qui identifie la richesse aux métaux précieux et recherche l'excédent extérieur.
    7: Emprunt neutre à l'italien des négociants, « relatif au commerce » ; le dédain aristocratique puis artiste pour le négoce l'a réduit à l'âpreté au gain.
  childExample: Faire payer ses amis pour leur prêter une gomme, quel esprit mercantile !
  example: Il déplore l'exploitation bassement mercantile de ce lieu de pèlerinage.
  plainEtymology: Vient du mot italien qui veut dire « marchand ».
  etymology: De l'italien mercantile, de mercante, « marchand », qui remonte au latin mercari, « commercer ».
  etymons: [{ dictId: latin, headword: mercari, meaning: commercer }]
  synonyms: [cupide, intéressé]
  family: [mercantilisme, mercantiliste, marchand]
- headword: mesquin
  partOfSpeech: adjective
  minLevel: 4
  forms: [mesquine]
  levels:
    1: Qui chipote méchamment pour de petites choses, comme réclamer un bonbon donné l'an dernier.
    2: Qui manque de générosité et s'attache à des détails.
    3: Qui fait preuve de petitesse d'esprit ou de cœur.
    4: Étroit dans ses calculs et ses rancunes, sans grandeur même dans la méchanceté.
    5: Attaché à de petits intérêts ; plus large qu'« avare », moins grave que « vil », il est l'opposé de « magnanime ».
    6: Dépourvu de grandeur ; dans la critique d'art classique, se disait d'un dessin ou d'une architecture aux formes pauvres et étriquées.
    7: Du nom sémitique du pauvre, transmis par l'arabe et l'italien, le français a tiré l'idée de petitesse morale, changeant la pitié en dédain.
  childExample: C'est mesquin de me réclamer un bonbon que tu m'as donné l'an dernier.
  example: Par un calcul mesquin, il déduisit de sa part le prix d'un café.
  otherSenses:
    - { minLevel: 4, text: "Qui témoigne d'avarice, en parlant d'un cadeau ou d'une somme." }
  plainEtymology: Vient d'un mot arabe qui veut dire « pauvre ».
  etymology: De l'italien meschino ou de l'espagnol mezquino, tous deux pris à l'arabe miskīn, « pauvre ».
  synonyms: [petit, bas, étriqué]
  family: [mesquinerie, mesquinement]
