- headword: intrépide
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui n'a peur de rien, comme une exploratrice seule dans la jungle.
    2: Qui affronte le danger sans trembler.
    3: Que ni le péril ni les obstacles ne font reculer.
    4: D'un courage allègre et résolu, qui semble ignorer la crainte.
    5: Qui va au danger sans trouble ; le « courageux » surmonte sa peur, celui-ci paraît n'en pas avoir.
    6: Sans trouble dans le péril ; La Rochefoucauld voit là une force extraordinaire de l'âme, qui conserve au héros le libre usage de sa raison.
    7: Proprement « qui ne s'agite pas », parent de « trépider » ; l'adjectif est passé du sang-froid devant le danger à l'audace qui le recherche.
  childExample: L'intrépide Fifi n'a peur de rien, pas même des voleurs.
  example: Cette intrépide aviatrice traversa seule les Andes en pleine tempête.
  plainEtymology: Vient d'un mot latin qui veut dire « qui ne tremble pas ».
  etymology: Du latin intrepidus, contraire de trepidus, « agité, tremblant ».
  etymons: [{ dictId: latin, headword: intrepidus, meaning: sans peur }, { dictId: latin, headword: trepidus, meaning: tremblant }]
  synonyms: [audacieux, hardi, brave]
  family: [intrépidité, intrépidement, trépider]
- headword: intrigue
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Tout ce qui arrive aux personnages d'une histoire et donne envie de connaître la fin.
    2: Suite des événements d'un livre, d'un film ou d'une pièce.
    3: Enchaînement des faits qui forment l'action d'un récit.
    4: Combinaison d'incidents qui se noue puis se dénoue en tenant le public en haleine.
    5: Agencement causal des événements d'une fiction, quand le « sujet » n'en est que la matière ; aussi, manœuvre secrète.
    6: En narratologie, organisation des actions en un tout ; Ricœur, relisant le muthos d'Aristote, y voit une synthèse de l'hétérogène qui configure le temps.
    7: Italianisme désignant une affaire embrouillée, le mot a servi à la cour pour les menées secrètes et au théâtre pour le nœud de l'action, sens étendu à tout récit.
  childExample: L'intrigue de ce film est simple, un poisson part chercher son fils.
  example: L'intrigue du roman multiplie les rebondissements jusqu'au dénouement.
  otherSenses:
    - { minLevel: 4, text: "Manœuvre secrète pour obtenir un avantage ou nuire à quelqu'un." }
  plainEtymology: Vient d'un mot italien qui veut dire « affaire embrouillée ».
  etymology: De l'italien intrigo, qui remonte au latin intricare, « embrouiller ».
  etymons: [{ dictId: latin, headword: intricare, meaning: embrouiller }]
  synonyms: [action, trame, scénario]
  childSynonyms: [histoire]
  family: [intriguer, intrigant]
- headword: intriguer
  partOfSpeech: verb
  minLevel: 3
  emoji: 🧐
  levels:
    1: Donner très envie de savoir, comme un paquet fermé qui fait du bruit.
    2: Étonner quelqu'un et le rendre curieux.
    3: Éveiller la curiosité par un aspect mystérieux.
    4: Occuper l'esprit comme une énigme, parfois avec un soupçon d'inquiétude.
    5: Piquer la curiosité en résistant à l'explication ; l'effet dure, alors que « surprendre » ne dure qu'un instant.
    6: Susciter une interrogation ; dans l'art du récit, c'est retenir une information pour créer la curiosité, distincte du suspense, tourné vers l'issue.
    7: D'abord « embarrasser », conformément à l'étymon ; la perplexité s'est adoucie en curiosité, tandis que l'emploi intransitif gardait l'idée de fils noués en secret.
  childExample: Ce drôle de bruit dans le grenier commence à m'intriguer.
  example: Le sourire énigmatique de la Joconde continue d'intriguer les visiteurs.
  otherSenses:
    - { minLevel: 4, text: "Mener des manœuvres secrètes pour parvenir à ses fins." }
  plainEtymology: Vient, par l'italien, d'un mot latin qui veut dire « embrouiller ».
  etymology: De l'italien intrigare, du latin intricare, « embrouiller, embarrasser ».
  etymons: [{ dictId: latin, headword: intricare, meaning: embrouiller }]
  synonyms: [étonner, interpeller]
  family: [intrigue, intrigant]
- headword: intrinsèque
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui vient de la chose elle-même, comme le goût sucré du miel.
    2: Qui appartient à une chose sans dépendre de ce qui l'entoure.
    3: Propre à un objet considéré en lui-même.
    4: Qui tient à la nature d'une chose, et non aux circonstances ou à l'opinion.
    5: Intérieur et propre à son objet, par opposition à « extrinsèque » ; ainsi la valeur du métal d'une pièce, face à sa valeur nominale.
    6: Qui a sa source dans la chose même ; en psychologie, qualifie la motivation tirée de l'activité seule, sans récompense extérieure.
    7: Adverbe latin, « au-dedans », devenu adjectif scolastique ; la métaphysique contemporaine nomme ainsi la propriété qu'un objet garderait s'il était seul au monde.
  childExample: Le goût sucré est une qualité intrinsèque du miel, personne ne l'a ajouté.
  example: Simple bout de papier, un billet n'a presque aucune valeur intrinsèque.
  plainEtymology: Vient d'un mot latin qui veut dire « à l'intérieur ».
  etymology: Du latin intrinsecus, « au-dedans ».
  etymons: [{ dictId: latin, headword: intrinsecus, meaning: au-dedans }]
  synonyms: [inhérent, propre, essentiel]
  family: [intrinsèquement, extrinsèque]
- headword: intuition
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: La petite voix qui te fait deviner quelque chose sans savoir pourquoi.
    2: Impression de savoir une chose sans avoir réfléchi.
    3: Connaissance immédiate, qui ne passe pas par le raisonnement.
    4: Saisie soudaine d'une vérité, que l'on ne sait pas encore justifier.
    5: Vue directe de l'esprit, opposée à la pensée « discursive » ; le « pressentiment » n'en est que la forme tournée vers l'avenir.
    6: Rapport immédiat à un objet ; chez Kant, elle est toujours sensible pour l'homme, a pour formes l'espace et le temps, et reste aveugle sans concept.
    7: Proprement regard, cette connaissance sans intermédiaire est évidence intellectuelle chez Descartes et, chez Bergson, sympathie qui transporte à l'intérieur de la durée.
  childExample: Je ne sais pas pourquoi, mais j'ai l'intuition que le trésor est ici.
  example: Sans la moindre preuve, la commissaire se fia à son intuition.
  plainEtymology: Vient d'un verbe latin qui veut dire « regarder attentivement ».
  etymology: Du latin tardif intuitio, de intueri, « regarder attentivement ».
  etymons: [{ dictId: latin, headword: intuitio, meaning: vue }, { dictId: latin, headword: intueri, meaning: regarder attentivement }]
  synonyms: [flair, pressentiment]
  family: [intuitif, intuitivement]
- headword: invalider
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Dire que ça ne compte pas, comme l'arbitre qui refuse un but marqué de la main.
    2: Déclarer qu'un résultat n'est pas valable.
    3: Rendre ou déclarer nul un acte, une élection, un raisonnement.
    4: Retirer toute valeur à une chose en y relevant un vice.
    5: Priver de validité pour cause d'irrégularité, alors qu'on peut « annuler » par simple convenance ; par extension, ruiner une hypothèse.
    6: En contentieux électoral, priver d'effet un scrutin, ce que le juge fait lorsque les irrégularités ont pu en altérer la sincérité.
    7: Ôter sa force à un acte ; terme de droit gagné par la logique, où ruiner un argument ne prouve pas que sa conclusion soit fausse.
  childExample: L'arbitre va invalider ce but marqué de la main.
  example: Les fraudes constatées ont conduit le juge à invalider l'élection.
  otherSenses:
    - { minLevel: 5, text: "Rendre incapable de mener une vie active, en parlant d'une maladie." }
  plainEtymology: Vient d'un mot latin qui veut dire « sans force ».
  etymology: Dérivé d'invalide, du latin invalidus, « faible », qui remonte à valere, « être fort ».
  etymons: [{ dictId: latin, headword: invalidus, meaning: faible }, { dictId: latin, headword: valere, meaning: être fort }]
  synonyms: [annuler, infirmer]
  family: [invalidation, invalide, valider]
- headword: invention
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 💡
  levels:
    1: Objet tout nouveau que quelqu'un a imaginé, comme le premier avion.
    2: Création d'une chose qui n'existait pas avant.
    3: Action de concevoir un objet ou un procédé nouveau ; la chose ainsi créée.
    4: Production du nouveau par l'ingéniosité humaine, dans les techniques comme dans les arts.
    5: Création de ce qui n'existait pas, par opposition à la « découverte », qui révèle ce qui existait déjà.
    6: En propriété industrielle, solution technique à un problème technique, brevetable si elle est nouvelle, non évidente et susceptible d'application industrielle.
    7: D'abord action de trouver, des reliques, un trésor ou, en rhétorique, des arguments ; le mot en est venu à désigner la création de ce qui n'était nulle part.
  childExample: La roue est une invention qui a changé la vie des hommes.
  example: L'ingénieure a déposé un brevet pour protéger son invention.
  otherSenses:
    - { minLevel: 3, text: "Histoire fausse que l'on donne pour vraie." }
    - { minLevel: 6, text: "En droit et en archéologie, découverte d'un trésor ou d'un site." }
  plainEtymology: Vient d'un verbe latin qui veut dire « trouver ».
  etymology: Du latin inventio, « découverte », de invenire, « trouver ».
  etymons: [{ dictId: latin, headword: inventio, meaning: découverte }, { dictId: latin, headword: invenire, meaning: trouver }]
  synonyms: [création, trouvaille]
  family: [inventer, inventeur, inventif]
- headword: invisible
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🫥
  levels:
    1: Qu'on ne peut pas voir, comme l'air autour de nous.
    2: Que les yeux ne peuvent pas voir.
    3: Qui échappe à la vue par sa nature, sa taille ou sa position.
    4: Présent sans se montrer, ou que personne ne prend la peine de remarquer.
    5: Inaccessible au regard ; ce qui est « caché » se verrait sans l'obstacle, et « imperceptible » vaut pour tous les sens.
    6: Soustrait au regard ; en sociologie, qualifie un travail ou un groupe privé de reconnaissance, comme les tâches domestiques absentes des comptes nationaux.
    7: Ce qui ne se voit pas, monde intelligible pour Platon, divin pour les chrétiens ; Merleau-Ponty y reconnaît moins le contraire du visible que sa doublure.
  childExample: Avec sa cape magique, Harry devient invisible et personne ne le voit.
  example: Une bactérie est invisible à l'œil nu.
  plainEtymology: Vient d'un mot latin qui veut dire « qu'on ne peut pas voir ».
  etymology: Du latin invisibilis, qui remonte à videre, « voir ».
  etymons: [{ dictId: latin, headword: invisibilis, meaning: invisible }, { dictId: latin, headword: videre, meaning: voir }]
  synonyms: [imperceptible, indiscernable]
  childSynonyms: [caché]
  family: [visible, invisibilité, vision]
- headword: invoquer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Appeler un dieu ou un esprit à l'aide, comme un sorcier qui demande la pluie.
    2: Appeler à son secours par une prière.
    3: Faire appel à une puissance supérieure, ou à une raison que l'on cite en sa faveur.
    4: Réclamer l'appui d'une divinité, d'un principe ou d'une excuse.
    5: Appeler à l'aide, puis alléguer ; à distinguer d'« évoquer », qui rend présent à l'esprit sans rien demander.
    6: Recourir à une autorité ; en droit, se prévaloir d'un texte devant le juge, et dans l'épopée, demander l'inspiration à la Muse.
    7: Appeler un dieu par son nom pour obtenir son secours ; le geste rituel s'est laïcisé en recours argumentatif, la loi ou le précédent tenant lieu de puissance tutélaire.
  childExample: Le sorcier lève les bras pour invoquer l'esprit de la pluie.
  example: Le poète épique commence par invoquer la Muse.
  otherSenses:
    - { minLevel: 4, text: "Donner comme argument ou comme excuse." }
  plainEtymology: Vient d'un mot latin qui veut dire « appeler au secours ».
  etymology: Du latin invocare, « appeler à l'aide », de vocare, « appeler ».
  etymons: [{ dictId: latin, headword: invocare, meaning: appeler à l'aide }, { dictId: latin, headword: vocare, meaning: appeler }]
  synonyms: [prier, implorer, appeler]
  family: [invocation, évoquer, convoquer]
- headword: ipséité
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Ce qui fait que tu es toi et personne d'autre, même si tu avais un jumeau.
    2: Fait d'être soi-même et pas un autre.
    3: Ce par quoi une personne est elle-même, distincte de toute autre.
    4: Identité vécue d'un sujet, qui reste soi à travers tous ses changements.
    5: Le fait d'être soi ; elle répond à la question « qui ? », alors que la « quiddité » répond à la question « quoi ? ».
    6: Chez Ricœur, identité du soi qui se maintient, comme dans la promesse tenue, par opposition à la mêmeté, permanence d'un caractère.
    7: Terme scolastique pour la singularité d'un être, repris pour traduire la Selbstheit de Heidegger ; il désigne dès lors un rapport à soi plutôt qu'une substance.
  childExample: Même un jumeau n'est pas son frère, chacun a son ipséité.
  example: Ricœur distingue la mêmeté du caractère et l'ipséité de celui qui tient parole.
  plainEtymology: Vient d'un mot latin qui veut dire « soi-même ».
  etymology: Du latin scolastique ipseitas, de ipse, « soi-même, en personne ».
  etymons: [{ dictId: latin, headword: ipse, meaning: soi-même }]
  synonyms: [identité, individualité]
- headword: irascible
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui se fâche pour un rien, comme le capitaine Haddock.
    2: Qui se met très vite en colère.
    3: Prompt à s'emporter.
    4: D'un tempérament que la moindre contrariété fait exploser.
    5: Enclin par nature à la colère, alors qu'on peut être « irritable » passagèrement et que le « susceptible » ne réagit qu'aux blessures d'amour-propre.
    6: Porté à la colère ; chez Thomas d'Aquin, qualifie l'appétit qui affronte le bien ou le mal difficile, par opposition au concupiscible.
    7: Le mot a nommé la part ardente de l'âme, héritière du thumos platonicien et siège du courage, avant de se réduire à un défaut, la promptitude à se fâcher.
  childExample: Notre voisin irascible se met en colère au moindre bruit.
  example: Ce chef irascible jetait ses casseroles à la plus petite contrariété.
  plainEtymology: Vient du mot latin qui veut dire « colère ».
  etymology: Du bas latin irascibilis, de irasci, « se fâcher », de ira, « colère ».
  etymons: [{ dictId: latin, headword: irasci, meaning: se fâcher }, { dictId: latin, headword: ira, meaning: colère }]
  synonyms: [coléreux, irritable, emporté]
  family: [irascibilité, ire]
- headword: irénisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  emoji: 🕊️
  levels:
    1: Vouloir tellement la paix qu'on dit « vous êtes d'accord » à deux amis qui se disputent.
    2: Attitude de celui qui cherche l'entente avant tout.
    3: Volonté d'apaiser les désaccords en insistant sur ce qui unit.
    4: Esprit de conciliation, souvent soupçonné de minimiser des conflits réels.
    5: Recherche de la concorde entre doctrines ; il concerne les querelles d'idées, quand le « pacifisme » refuse la guerre.
    6: En histoire religieuse, effort de réconciliation des confessions chrétiennes autour d'articles fondamentaux, d'Érasme à Grotius et à Leibniz.
    7: Pendant pacifique de la théologie polémique, cette quête d'accord devient un grief lorsque Pie XII en blâme l'imprudence ; le mot vise depuis toute vision qui gomme le conflit.
  childExample: Par irénisme, Paul répète que tout le monde est d'accord, même en pleine dispute.
  example: Croire que le dialogue dissipera tous les antagonismes relève de l'irénisme.
  plainEtymology: Vient du mot grec qui veut dire « paix », comme le prénom Irène.
  etymology: Dérivé d'irénique, qui remonte au grec εἰρήνη, « paix ».
  etymons: [{ dictId: greek, headword: εἰρήνη, meaning: paix }]
  family: [irénique, iréniste]
- headword: ironie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 😏
  levels:
    1: Se moquer en disant le contraire, comme « quel beau temps ! » sous la pluie.
    2: Façon de se moquer en disant le contraire de ce qu'on pense.
    3: Raillerie qui fait entendre autre chose que ce que disent les mots.
    4: Feinte approbation qui dénonce, en comptant sur la complicité de celui qui écoute.
    5: Moquerie indirecte, dont l'antiphrase est la forme type ; elle vise une cible, quand l'« humour » inclut le rieur, et reste plus voilée que le « sarcasme ».
    6: En linguistique, énonciation qui fait entendre un point de vue dont le locuteur se dissocie ; Sperber et Wilson l'analysent comme écho, Ducrot comme polyphonie.
    7: Ignorance feinte de Socrate, puis figure disant le contraire de la pensée, elle devient avec Friedrich Schlegel la distance de l'artiste envers son œuvre.
  childExample: « Quel beau temps ! » dit maman avec ironie, sous la pluie.
  example: Voltaire manie l'ironie en feignant d'admirer la beauté des massacres.
  otherSenses:
    - { minLevel: 4, text: "« Ironie du sort », concours de circonstances qui ressemble à une moquerie du destin." }
  plainEtymology: Vient d'un mot grec qui veut dire « faire semblant de ne pas savoir ».
  etymology: Du latin ironia, pris au grec εἰρωνεία, « ignorance feinte ».
  etymons: [{ dictId: latin, headword: ironia, meaning: ironie }, { dictId: greek, headword: εἰρωνεία, meaning: ignorance feinte }]
  synonyms: [raillerie, moquerie, persiflage]
  family: [ironique, ironiser, ironiquement]
- headword: ironique
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui se moque sans en avoir l'air, comme un « bravo ! » quand tu renverses ton bol.
    2: Qui dit le contraire de sa pensée pour se moquer.
    3: Qui exprime une moquerie indirecte.
    4: Empreint d'une raillerie voilée, qui marque une distance.
    5: Qui raille par sous-entendu, plus intellectuel que « narquois » et moins blessant que « sarcastique ».
    6: En stylistique, se dit d'un énoncé moqueur à double entente, signalé par le ton, l'hyperbole ou le contexte, et toujours exposé à une lecture littérale.
    7: Qui feint pour railler ; l'adjectif s'est étendu des paroles aux situations où l'événement déjoue l'attente, comme si le sort se moquait.
  childExample: « Bravo, quel champion ! » lance ma sœur d'un ton ironique quand je rate le but.
  example: Son éloge était ironique, il fallait comprendre tout l'inverse.
  plainEtymology: Vient d'un mot grec qui se disait de celui qui fait semblant d'ignorer.
  etymology: Du bas latin ironicus, pris au grec εἰρωνικός, « qui feint l'ignorance ».
  etymons: [{ dictId: latin, headword: ironicus, meaning: ironique }, { dictId: greek, headword: εἰρωνικός, meaning: qui feint l'ignorance }]
  synonyms: [moqueur, railleur, narquois]
  family: [ironie, ironiser, ironiquement]
- headword: irrédentisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Quand un pays réclame un morceau du pays voisin parce qu'on y parle sa langue.
    2: Volonté de rattacher à son pays des terres étrangères qu'on estime siennes.
    3: Mouvement nationaliste réclamant des territoires étrangers au nom de la langue ou de l'histoire.
    4: Revendication de terres tenues pour des parties manquantes de la nation.
    5: Politique d'annexion de régions jugées nationales ; le « séparatisme » veut détacher un territoire, celui-ci veut le rattacher à une mère patrie.
    6: En géopolitique, revendication territoriale mettant aux prises trois acteurs, un État parent, une minorité frontalière et l'État où elle réside.
    7: Né en Italie après l'unité, pour réclamer à l'Autriche Trente et Trieste, terres « non rachetées », le terme transpose la rédemption à toute revendication nationale de territoire.
  childExample: Ce pays réclame une région voisine où l'on parle sa langue, c'est de l'irrédentisme.
  example: L'irrédentisme italien revendiquait Trente et Trieste, restées autrichiennes.
  plainEtymology: Vient d'un mot italien qui veut dire « pas encore délivré ».
  etymology: De l'italien irredentismo, de irredento, « non racheté », qui remonte au latin redimere, « racheter ».
  etymons: [{ dictId: latin, headword: redimere, meaning: racheter }]
  family: [irrédentiste, rédemption]
- headword: irréfragable
  partOfSpeech: adjective
  register: formal
  minLevel: 7
  levels:
    1: Si sûr que personne n'a le droit de répondre « ce n'est pas vrai ».
    2: Qu'il est impossible de contredire.
    3: Qu'on ne peut récuser, en parlant d'une preuve ou d'un témoignage.
    4: Dont l'autorité ferme d'avance toute contestation.
    5: Qui n'admet pas la contradiction ; un argument « irréfutable » résiste aux objections, celui-ci interdit même d'en élever.
    6: En droit, qualifie la présomption qu'aucune preuve contraire ne peut renverser, par opposition aux présomptions simple et mixte.
    7: Tiré d'un verbe latin signifiant « voter contre », l'adjectif dit l'autorité à laquelle nul ne s'oppose ; il servit de surnom au docteur scolastique Alexandre de Halès.
  childExample: Cette vidéo est une preuve irréfragable, personne ne peut dire le contraire.
  example: La présomption est irréfragable, aucune preuve contraire n'étant recevable.
  plainEtymology: Vient d'un mot latin qui veut dire « à quoi on ne peut pas s'opposer ».
  etymology: Du bas latin irrefragabilis, de refragari, « voter contre, s'opposer ».
  etymons: [{ dictId: latin, headword: irrefragabilis, meaning: incontestable }, { dictId: latin, headword: refragari, meaning: s'opposer }]
  synonyms: [irrécusable, incontestable, irréfutable]
  childSynonyms: [indiscutable]
- headword: irréfutable
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui prouve pour de bon, comme une photo du chat en train de voler le jambon.
    2: Dont personne ne peut montrer que c'est faux.
    3: Qu'aucun argument ne peut détruire.
    4: Si solidement établi que toute objection échoue.
    5: Qui résiste à toute tentative de réfutation ; se dit d'une preuve ou d'un raisonnement, « indéniable » plutôt d'un fait.
    6: Impossible à démentir ; pour Popper, c'est un défaut, car une théorie qu'aucune observation concevable ne contredirait n'est pas scientifique.
    7: Qu'on ne peut repousser par des raisons ; l'usage en fait un synonyme de « vrai », mais le solipsisme montre qu'une thèse peut l'être sans convaincre personne.
  childExample: Cette photo est la preuve irréfutable que le chat a volé le jambon.
  example: Nul ne trouva de faille dans cette démonstration irréfutable.
  plainEtymology: Vient d'un mot latin qui veut dire « qu'on ne peut pas repousser ».
  etymology: Du bas latin irrefutabilis, de refutare, « repousser, réfuter ».
  etymons: [{ dictId: latin, headword: irrefutabilis, meaning: irréfutable }, { dictId: latin, headword: refutare, meaning: repousser }]
  synonyms: [incontestable, indiscutable, inattaquable]
  family: [réfuter, réfutation, irréfutablement]
- headword: irriter
  partOfSpeech: verb
  minLevel: 3
  emoji: 😤
  levels:
    1: Énerver, comme une mouche qui tourne sans arrêt autour de toi.
    2: Agacer quelqu'un jusqu'à le fâcher.
    3: Provoquer chez quelqu'un un énervement proche de la colère.
    4: Exciter une colère sourde, souvent par des contrariétés répétées.
    5: Mettre en colère, plus qu'« agacer » et moins qu'« exaspérer » ; au physique, enflammer légèrement un tissu.
    6: Provoquer une réaction vive ; dans la physiologie de Haller, stimuler une fibre musculaire, qui répond en se contractant.
    7: Exciter, en latin ; la langue classique le disait d'un désir ou d'une douleur qu'on avive, valeur effacée au profit de la colère et de l'inflammation.
  childExample: Arrête de taper sur la table, tu vas irriter ton père.
  example: Ses retards continuels ont fini par irriter ses collègues les plus patients.
  otherSenses:
    - { minLevel: 3, text: "Provoquer une rougeur ou un picotement de la peau, des yeux, de la gorge." }
  plainEtymology: Vient d'un mot latin qui veut dire « exciter ».
  etymology: Du latin irritare, « exciter, provoquer ».
  etymons: [{ dictId: latin, headword: irritare, meaning: exciter }]
  synonyms: [agacer, énerver, exaspérer]
  family: [irritation, irritable, irritant]
- headword: isomorphisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Quand deux choses sont construites pareil, pièce pour pièce, comme un château et sa maquette.
    2: Fait, pour deux ensembles, d'être organisés exactement de la même façon.
    3: Correspondance terme à terme entre deux ensembles de même structure.
    4: Identité d'organisation entre deux systèmes dont les éléments diffèrent par nature.
    5: Correspondance qui conserve toutes les relations, alors qu'une « analogie » n'en retient que quelques-unes.
    6: En mathématiques, morphisme admettant un inverse ; en algèbre, bijection qui respecte les opérations, comme le logarithme changeant les produits de réels positifs en sommes.
    7: Nom donné, après Mitscherlich, à la parenté de forme entre cristaux, il désigne en algèbre l'identité de structure, notion dont le structuralisme a fait un instrument de comparaison.
  childExample: Ces deux jeux ont des pions différents mais marchent exactement pareil, il y a un isomorphisme entre eux.
  example: Un morphisme de groupes bijectif est un isomorphisme.
  plainEtymology: Vient de deux mots grecs qui veulent dire « forme égale ».
  etymology: Dérivé d'isomorphe, formé sur le grec ἴσος, « égal », et μορφή, « forme ».
  etymons: [{ dictId: greek, headword: ἴσος, meaning: égal }, { dictId: greek, headword: μορφή, meaning: forme }]
  family: [isomorphe, morphisme, morphologie]
- headword: isotope
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  emoji: ⚛️
  levels:
    1: Minuscule grain de matière, presque jumeau d'un autre, mais un peu plus lourd ou plus léger.
    2: Variété d'un atome, qui diffère des autres par sa masse.
    3: Chacun des types d'atomes d'un même élément qui diffèrent par leur nombre de neutrons.
    4: Atome de même numéro atomique qu'un autre mais de nombre de masse différent, stable ou radioactif.
    5: Variante d'un élément définie par son noyau, de chimie presque identique aux autres ; l'« ion » diffère, lui, par ses électrons.
    6: Nucléide partageant son nombre de protons avec un autre ; en géochimie, leurs rapports d'abondance servent à dater les roches et à reconstituer les climats.
    7: Introduit par Soddy en 1913 pour des atomes de masses différentes occupant la même case du tableau périodique, le terme précède de près de vingt ans le neutron qui l'explique.
  childExample: Le carbone 14 est un isotope du carbone, un peu plus lourd que le carbone ordinaire.
  example: Le deutérium est un isotope de l'hydrogène dont le noyau contient un neutron.
  plainEtymology: Vient de deux mots grecs qui veulent dire « même place ».
  etymology: De l'anglais isotope, formé sur le grec ἴσος, « égal », et τόπος, « lieu ».
  etymons: [{ dictId: greek, headword: ἴσος, meaning: égal }, { dictId: greek, headword: τόπος, meaning: lieu }]
  family: [isotopique, radio-isotope, isotopie]
- headword: itinéraire
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🗺️
  levels:
    1: Le chemin choisi sur la carte pour aller de ta maison à la mer.
    2: Chemin à suivre pour aller d'un lieu à un autre.
    3: Suite des voies et des étapes d'un déplacement.
    4: Parcours prévu ou retracé étape par étape, dans l'espace ou dans une vie.
    5: Tracé choisi parmi plusieurs possibles, quand le « trajet » est le fait de le parcourir ; au figuré, cheminement intellectuel.
    6: Succession ordonnée de lieux ; en histoire de la géographie, liste antique d'étapes et de distances, qui représente l'espace comme une ligne et non comme une carte.
    7: D'abord description d'un voyage, sens que garde le titre de Chateaubriand, de Paris à Jérusalem ; le mot est passé du récit au chemin lui-même.
  childExample: Sur la carte, maman trace l'itinéraire de notre randonnée.
  example: L'autoroute étant fermée, le GPS calcule un nouvel itinéraire.
  plainEtymology: Vient du mot latin qui veut dire « chemin ».
  etymology: Du bas latin itinerarium, « relation de voyage », de iter, « chemin ».
  etymons: [{ dictId: latin, headword: itinerarium, meaning: relation de voyage }, { dictId: latin, headword: iter, meaning: chemin }]
  synonyms: [parcours, trajet, chemin]
  family: [itinérant, itinérance]
- headword: jaillir
  partOfSpeech: verb
  minLevel: 3
  emoji: ⛲
  levels:
    1: Sortir d'un coup et très fort, comme l'eau d'un tuyau percé.
    2: Sortir brusquement et avec force.
    3: S'élancer en un jet soudain, en parlant d'un liquide, d'une flamme, d'une lumière.
    4: Surgir avec l'élan d'une force longtemps contenue.
    5: Sortir impétueusement, à l'opposé de « sourdre », qui dit une venue lente ; au figuré, se dit d'un cri ou d'une idée.
    6: Sortir sous pression ; en hydrogéologie, c'est le fait d'une nappe captive dont le niveau de charge dépasse le sol, dans un puits artésien.
    7: Transitif en ancien français, au sens de lancer, le verbe dit un surgissement spontané, dont Bergson fait l'image de la vie créatrice de nouveauté.
  childExample: Le tuyau est percé et on voit l'eau jaillir très haut.
  example: Toutes les dix minutes, le geyser fait jaillir une colonne d'eau bouillante.
  otherSenses:
    - { minLevel: 3, text: "Apparaître ou se faire entendre soudainement." }
  plainEtymology: Vient peut-être d'un mot gaulois qui voulait dire « bouillir ».
  etymology: De l'ancien français jalir, « lancer », d'origine discutée, peut-être gauloise.
  synonyms: [gicler, fuser, surgir]
  family: [jaillissement, rejaillir, jaillissant]
- headword: jalousie
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: La peine et la colère quand ton frère reçoit un câlin ou un cadeau, et pas toi.
    2: Sentiment pénible de celui qui voudrait pour lui ce qu'un autre reçoit.
    3: Dépit devant les avantages d'autrui ; crainte de perdre l'être aimé au profit d'un rival.
    4: Désir douloureux de possession exclusive, qui se nourrit de soupçons.
    5: Au sens strict, peur de perdre ce que l'on a, tandis que l'« envie » convoite ce qu'a l'autre ; l'usage confond les deux.
    6: Souffrance liée à un rival ; Freud en distingue trois couches, concurrentielle ou normale, projetée et délirante.
    7: Parente de « zèle », elle fut l'attachement ardent qui ne souffre aucun partage ; Proust fait de ce tourment amoureux une passion de savoir, vouée à interpréter sans fin.
  childExample: Depuis la naissance du bébé, Tom boude par jalousie.
  example: Persuadé que Desdémone le trompe, Othello est dévoré de jalousie.
  otherSenses:
    - { minLevel: 5, text: "Volet à lames orientables, qui permet de voir sans être vu." }
  plainEtymology: Vient de « jaloux », né d'un mot grec qui veut dire « ardeur, rivalité ».
  etymology: Dérivé de jaloux, qui remonte par le latin zelus au grec ζῆλος, « ardeur, rivalité ».
  etymons: [{ dictId: latin, headword: zelus, meaning: ardeur }, { dictId: greek, headword: ζῆλος, meaning: rivalité }]
  synonyms: [envie]
  family: [jaloux, jalouser, jalousement]
- headword: jovial
  partOfSpeech: adjective
  minLevel: 4
  emoji: 😄
  forms: [joviale, joviaux]
  levels:
    1: Toujours gai et prêt à rire, comme le père Noël.
    2: Qui montre une bonne humeur simple et chaleureuse.
    3: D'une gaieté franche et communicative.
    4: D'une bonne humeur expansive, qui évoque la rondeur du bon vivant.
    5: Gai par tempérament et en compagnie, alors qu'on peut être « joyeux » un instant et tout seul.
    6: Gai et sociable ; dans la typologie astrologique de la Renaissance, ce caractère, associé au tempérament sanguin, s'oppose au saturnien.
    7: Proprement « de Jupiter », planète qui promettait le bonheur à ses natifs ; comme « lunatique », l'adjectif a survécu à la croyance et ne dit plus que la gaieté cordiale.
  childExample: Le boulanger, toujours jovial, nous accueille avec un grand rire.
  example: Rond et jovial, l'aubergiste plaisantait avec chaque client.
  plainEtymology: Vient du nom de Jupiter, car on croyait que cette planète rendait joyeux.
  etymology: Du bas latin jovialis, « de Jupiter », planète jugée bénéfique par les astrologues.
  etymons: [{ dictId: latin, headword: jovialis, meaning: de Jupiter }]
  synonyms: [enjoué, gai, joyeux]
  family: [jovialité, jovialement]
- headword: jugeote
  partOfSpeech: noun
  gender: feminine
  register: familiar
  minLevel: 3
  levels:
    1: Ce qui te fait penser à prendre un parapluie quand le ciel est tout gris.
    2: Capacité à réfléchir un peu pour bien se débrouiller.
    3: Bon sens appliqué aux situations de tous les jours.
    4: Discernement élémentaire, dont on parle surtout pour en déplorer le manque.
    5: Bon sens pratique, qui ne doit rien aux études ; plus modeste que le « jugement », moins pénétrante que la « sagacité ».
    6: Nom familier du discernement ; il répond à ce talent d'appliquer les règles aux cas dont Kant dit qu'aucune école ne peut le fournir.
    7: Dérivé plaisant de « juger », apparu au XIXe siècle ; le suffixe diminutif ramène la haute faculté des philosophes au simple bon sens.
  childExample: Avec un peu de jugeote, tu aurais enlevé tes chaussettes avant d'entrer dans l'eau !
  example: Pas besoin de diplôme pour comprendre cela, deux sous de jugeote suffisent.
  plainEtymology: Vient du verbe « juger ».
  etymology: Dérivé familier de juger, issu du latin judicare.
  etymons: [{ dictId: latin, headword: judicare, meaning: juger }]
  synonyms: [bon sens, discernement, jugement]
  family: [juger, jugement, juge]
- headword: juguler
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Arrêter un mal avant qu'il grandisse, comme les médecins stoppent une maladie qui se répand.
    2: Empêcher une chose dangereuse de se développer.
    3: Arrêter la progression d'un mal, d'une crise, d'une révolte.
    4: Maîtriser par des mesures énergiques un phénomène qui s'emballe.
    5: Interrompre net un développement néfaste ; plus radical qu'« endiguer », qui contient, il ne va pas jusqu'à « éradiquer ».
    6: Arrêter dans son cours ; en médecine, maîtriser rapidement une hémorragie ou une infection, emploi que l'économie a transposé à l'inflation.
    7: Proprement « égorger » ; la violence du geste, encore lisible dans « jugulaire », s'est effacée, et le verbe ne dit plus que l'arrêt imposé à un fléau.
  childExample: Grâce au vaccin, les médecins ont réussi à juguler l'épidémie.
  example: Seule une hausse brutale des taux parvint à juguler l'inflation.
  plainEtymology: Vient d'un mot latin qui veut dire « gorge ».
  etymology: Du latin jugulare, « égorger », de jugulum, « gorge ».
  etymons: [{ dictId: latin, headword: jugulare, meaning: égorger }, { dictId: latin, headword: jugulum, meaning: gorge }]
  synonyms: [enrayer, maîtriser, étouffer]
  childSynonyms: [arrêter, stopper]
  family: [jugulaire]
- headword: jurisprudence
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  emoji: ⚖️
  levels:
    1: Ce que les juges ont déjà décidé, et qui aide à régler les nouvelles disputes du même genre.
    2: Ensemble des jugements passés qui servent d'exemples aux juges.
    3: Ensemble des décisions des tribunaux sur une question de droit.
    4: Manière habituelle dont les juges interprètent la loi et en comblent les silences.
    5: Droit issu des décisions de justice, distinct de la « législation », œuvre du Parlement, et de la « doctrine », opinion des auteurs.
    6: Solutions constantes des juridictions, dont le rang de source du droit est discuté en France, l'article 5 du Code civil prohibant les arrêts de règlement.
    7: À Rome, science du droit, sens que l'anglais conserve ; le français a déplacé le mot du savoir des jurisconsultes vers l'ensemble des solutions données par les tribunaux.
  childExample: Le juge consulte la jurisprudence pour savoir ce que d'autres juges ont décidé avant lui.
  example: Par cet arrêt, la Cour de cassation opère un revirement de jurisprudence.
  plainEtymology: Vient de deux mots latins qui veulent dire « connaissance du droit ».
  etymology: Du bas latin jurisprudentia, « science du droit », de jus, « droit », et prudentia, « savoir ».
  etymons: [{ dictId: latin, headword: jurisprudentia, meaning: science du droit }, { dictId: latin, headword: jus, meaning: droit }, { dictId: latin, headword: prudentia, meaning: savoir }]
  family: [jurisprudentiel, juriste, juridique]
- headword: justifier
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Dire pourquoi on a raison, en commençant par « parce que ».
    2: Donner de bonnes raisons pour expliquer un acte ou une réponse.
    3: Montrer qu'une chose est fondée, légitime ou vraie.
    4: Faire admettre une conduite ou une opinion en répondant d'avance aux reproches.
    5: Établir le bien-fondé d'un acte ; « expliquer » en donne seulement les causes, « excuser » en reconnaît le tort.
    6: Fonder en raison ; en théorie de la connaissance, fournir à une croyance vraie l'appui requis pour le savoir, condition dont Gettier a montré l'insuffisance.
    7: Dans la langue de saint Paul, rendre juste le pécheur, enjeu central de la Réforme ; du salut des personnes, le verbe est passé au bien-fondé des actes et des énoncés.
  childExample: Il faut justifier ta réponse en expliquant comment tu l'as trouvée.
  example: Aucune cause, si noble soit-elle, ne peut justifier la torture.
  otherSenses:
    - { minLevel: 4, text: "« Se justifier », prouver son innocence ou expliquer sa conduite." }
    - { minLevel: 4, text: "Aligner un texte à la fois sur la marge de gauche et sur celle de droite." }
  plainEtymology: Vient d'un mot latin qui veut dire « rendre juste ».
  etymology: Du latin chrétien justificare, de justus, « juste », et facere, « faire ».
  etymons: [{ dictId: latin, headword: justificare, meaning: rendre juste }, { dictId: latin, headword: justus, meaning: juste }]
  synonyms: [motiver, légitimer, fonder]
  childSynonyms: [expliquer]
  family: [justification, justificatif, injustifié, juste]
- headword: labile
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Qui change ou s'efface très facilement, comme un dessin sur le sable.
    2: Qui ne reste pas longtemps dans le même état.
    3: Sujet à changer, à tomber ou à faire défaut.
    4: D'une instabilité qui ne laisse aucune prise, en parlant de l'humeur ou de la mémoire.
    5: Prompt à se modifier ou à se défaire ; terme descriptif, sans le reproche d'inconstance que contient « versatile ».
    6: Peu stable ; se dit en chimie d'une liaison ou d'un ligand aisément échangé, en psychiatrie d'un affect aux variations rapides.
    7: Proprement « qui glisse », l'adjectif a qualifié l'homme sujet à faillir et la mémoire infidèle, avant que les sciences n'en fassent le contraire de « stable ».
  childExample: Ce bébé a l'humeur labile, il passe sans arrêt du rire aux larmes.
  example: Le psychiatre note un affect labile, qui varie d'une minute à l'autre.
  plainEtymology: Vient d'un verbe latin qui veut dire « glisser ».
  etymology: Du bas latin labilis, « glissant », de labi, « glisser, tomber ».
  etymons: [{ dictId: latin, headword: labilis, meaning: glissant }, { dictId: latin, headword: labi, meaning: glisser }]
  synonyms: [instable, changeant, fluctuant]
  family: [labilité, thermolabile, lapsus]
- headword: labyrinthe
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Endroit plein de chemins qui tournent, où il est difficile de trouver la sortie.
    2: Ensemble compliqué de couloirs ou d'allées où l'on se perd.
    3: Réseau de passages disposés de façon qu'on en trouve difficilement l'issue.
    4: Lieu conçu pour égarer, image de toute complication où l'esprit se perd.
    5: Enchevêtrement de voies et, au figuré, de démarches ; suggère un plan concerté, plus que « dédale », qui se dit d'un lacis de ruelles.
    6: Tracé aux multiples détours ; l'histoire de l'art distingue le modèle à voie unique, comme au pavement de Chartres, du modèle à impasses des jardins.
    7: Nom, sans doute préhellénique, de la demeure inextricable du Minotaure ; figure de l'épreuve initiatique, elle devient chez Borges celle du livre et de l'univers.
  childExample: Nous cherchons la sortie du labyrinthe de maïs.
  example: Grâce au fil d'Ariane, Thésée ressortit du labyrinthe.
  otherSenses:
    - { minLevel: 5, text: "Ensemble des cavités de l'oreille interne." }
  plainEtymology: Vient du nom grec du palais où était enfermé le Minotaure.
  etymology: Du latin labyrinthus, pris au grec λαβύρινθος, mot probablement préhellénique.
  etymons: [{ dictId: latin, headword: labyrinthus, meaning: labyrinthe }, { dictId: greek, headword: λαβύρινθος, meaning: labyrinthe }]
  synonyms: [dédale, lacis]
  family: [labyrinthique]
- headword: lâche
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui se sauve au lieu d'aider un ami, ou qui attaque les plus petits.
    2: Qui manque de courage.
    3: Qui recule devant le danger ou le devoir, ou s'en prend à plus faible que soi.
    4: Qui cède à la peur au prix de l'honneur, et mérite le mépris.
    5: Au propre, détendu ; au moral, sans courage. Condamne une conduite, alors que « peureux » décrit un tempérament.
    6: Sans courage ; Sartre nomme ainsi celui qui se cache sa liberté derrière des excuses déterministes, nul ne l'étant de naissance.
    7: D'abord « mou, sans tension », puis sans ardeur, l'adjectif a fait du relâchement de la corde l'image d'une âme qui cède devant le danger.
  childExample: C'est lâche de s'attaquer à un plus petit que soi.
  example: Trop lâche pour avouer, il laissa accuser un innocent.
  otherSenses:
    - { minLevel: 3, text: "Qui n'est pas tendu ou pas serré." }
    - { partOfSpeech: noun, gender: both, minLevel: 3, text: "Personne sans courage." }
  plainEtymology: Vient d'un mot latin qui veut dire « détendu ».
  etymology: De l'ancien français lasche, que l'on rattache, par une voie discutée, au latin laxus, « détendu ».
  etymons: [{ dictId: latin, headword: laxus, meaning: détendu }]
  synonyms: [poltron, couard, pleutre]
  childSynonyms: [peureux]
  family: [lâcheté, lâchement, lâcher]
- headword: lâcheté
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Le fait de laisser punir un copain à sa place parce qu'on a peur.
    2: Manque de courage.
    3: Faiblesse qui fait fuir le danger ou ses responsabilités.
    4: Démission devant ce qu'on sait devoir faire, souvent sous la forme du silence.
    5: Défaut de courage, et l'acte bas qui en résulte ; la « peur » est une émotion, celle-ci le consentement qu'on lui donne.
    6: Dans l'éthique d'Aristote, vice par excès de crainte, opposé à la témérité, le courage tenant le milieu entre les deux.
    7: Autrefois mollesse et paresse, le mot s'est fixé sur le manque de courage, faute suprême d'une morale de l'honneur, puis sur les petites capitulations de la vie civile.
  childExample: Par lâcheté, il s'est sauvé en laissant punir son copain.
  example: Ils savaient tous et se sont tus, moins par prudence que par lâcheté.
  otherSenses:
    - { minLevel: 4, text: "Action basse, commise sans risque contre un plus faible." }
  plainEtymology: Vient de « lâche », qui voulait d'abord dire « mou, détendu ».
  etymology: Dérivé de lâche, rattaché au latin laxus, « détendu ».
  etymons: [{ dictId: latin, headword: laxus, meaning: détendu }]
  synonyms: [couardise, poltronnerie, pleutrerie]
  family: [lâche, lâchement, lâcher]
- headword: laconisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Façon de parler avec très peu de mots, comme répondre juste « oui » ou « non ».
    2: Habitude de dire les choses très brièvement.
    3: Manière de s'exprimer en peu de mots.
    4: Brièveté d'expression qui frappe par sa force ou par sa sécheresse.
    5: Économie extrême de paroles ; la « concision » dit tout en peu de mots, celui-ci accepte de ne pas tout dire.
    6: En rhétorique, style bref et sentencieux, opposé à l'abondance cicéronienne, que Juste Lipse remit en honneur à la fin de la Renaissance.
    7: Parler bref des Spartiates, dont Plutarque recueille les traits ; à Philippe menaçant de les ruiner s'il entrait en Laconie, ils auraient répondu « si ».
  childExample: « Bien. » Avec son laconisme habituel, Léo résume sa journée en un mot.
  example: Le communiqué, long d'une seule ligne, surprit par son laconisme.
  plainEtymology: Vient de la Laconie, la région de Sparte, dont les habitants parlaient peu.
  etymology: Du grec λακωνισμός, « imitation des Laconiens », réputés pour leur parole brève.
  etymons: [{ dictId: greek, headword: λακωνισμός, meaning: imitation des Laconiens }]
  synonyms: [concision, brièveté]
  family: [laconique, laconiquement]
- headword: laïcité
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: La règle qui laisse chacun croire ou non, sans que l'école publique choisisse une religion.
    2: Principe selon lequel l'État ne favorise aucune religion et respecte toutes les convictions.
    3: Séparation de l'État et des religions, garantissant la liberté de conscience.
    4: Principe républicain qui associe neutralité de la puissance publique, liberté des cultes et égalité des citoyens.
    5: Indépendance juridique de l'État à l'égard des cultes ; elle n'est ni l'« athéisme », qui est une conviction, ni la « sécularisation », évolution des mœurs.
    6: En droit public français, principe constitutionnel imposant la neutralité religieuse aux services publics et à leurs agents, dans le prolongement de la loi de 1905.
    7: Formé vers 1871 sur le nom que l'Église donnait aux non-clercs, le mot désigne l'État affranchi des cultes ; théorisé par Ferdinand Buisson, il est absent de la loi de séparation.
  childExample: Grâce à la laïcité, l'école accueille de la même façon les enfants croyants et non croyants.
  example: La séparation des Églises et de l'État est le socle de la laïcité.
  plainEtymology: Vient de « laïc », né d'un mot grec qui veut dire « peuple ».
  etymology: Dérivé de laïc, du latin chrétien laicus, « qui n'est pas clerc », qui remonte au grec λαός, « peuple ».
  etymons: [{ dictId: latin, headword: laicus, meaning: non clerc }, { dictId: greek, headword: λαός, meaning: peuple }]
  family: [laïque, laïc, laïciser]
- headword: lambiner
  partOfSpeech: verb
  register: familiar
  minLevel: 4
  emoji: 🐌
  levels:
    1: Aller lentement comme un escargot, alors que tout le monde t'attend.
    2: Perdre du temps en faisant les choses trop lentement.
    3: Agir avec lenteur et mollesse.
    4: S'attarder sans raison, au point d'impatienter les autres.
    5: Traîner dans l'exécution d'une tâche ; le reproche le sépare de « flâner », qui est un plaisir.
    6: Agir trop lentement ; à la différence de la procrastination des psychologues, qui diffère le début d'une tâche, cette conduite en étire le cours.
    7: Traîner en besogne ; une tradition douteuse rattache le verbe à l'humaniste Denis Lambin, dont les commentaires passaient pour interminables.
  childExample: Arrête de lambiner et mets tes chaussures, nous sommes en retard !
  example: À force de lambiner en chemin, ils ont manqué le dernier train.
  plainEtymology: Vient de « lambin », qui désigne une personne très lente.
  etymology: Dérivé de lambin, d'origine discutée, peut-être de la famille de lambeau.
  synonyms: [traîner, traînasser, lanterner]
  family: [lambin]
- headword: langueur
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Quand on se sent tout mou et un peu triste, comme un long dimanche de pluie.
    2: Manque d'énergie mêlé de rêverie ou de tristesse.
    3: Affaiblissement physique ou moral ; mélancolie douce et rêveuse.
    4: Abattement sans violence, où l'on se complaît parfois.
    5: Défaut prolongé de vigueur, triste ou voluptueux ; à la différence de la « lassitude », elle ne suit aucun effort.
    6: Abattement diffus, dont Verlaine fait une tonalité poétique et, dans le sonnet qui porte ce titre, l'emblème de la décadence.
    7: D'abord maladie qui consume lentement, puis dépérissement de l'amant, le mot s'est adouci jusqu'à nommer une mélancolie alanguie et presque heureuse.
  childExample: Par cette chaleur, une douce langueur nous ôte l'envie de bouger.
  example: Les violons de l'automne blessent le cœur de Verlaine d'une langueur monotone.
  plainEtymology: Vient d'un mot latin qui veut dire « faiblesse ».
  etymology: Du latin languor, « faiblesse, abattement ».
  etymons: [{ dictId: latin, headword: languor, meaning: abattement }]
  synonyms: [alanguissement, abattement, torpeur]
  childSynonyms: [mollesse]
  family: [languir, langoureux, languissant]
- headword: languir
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Attendre longtemps en devenant tout triste, comme une princesse enfermée dans sa tour.
    2: Souffrir d'une attente ou d'un ennui qui dure.
    3: Perdre lentement ses forces ou sa gaieté dans l'attente, l'ennui, le chagrin.
    4: Se consumer doucement dans le désir de ce qui ne vient pas.
    5: Dépérir d'attente ou d'amour, avec une souffrance que n'a pas « végéter » ; dit d'une conversation, manquer d'entrain.
    6: Se consumer de désir ; dans la poésie courtoise et pétrarquiste, état de l'amant que l'absence tient entre vie et mort.
    7: D'abord s'affaiblir de maladie, puis d'amour, le verbe s'est atténué en « attendre impatiemment » ; le Midi l'emploie à la forme pronominale pour le regret d'un absent.
  childExample: Dis-moi vite la surprise, ne me fais pas languir !
  example: On laissa le prisonnier languir vingt ans au fond d'un cachot.
  otherSenses:
    - { minLevel: 5, text: "Manquer d'animation, traîner en longueur." }
  plainEtymology: Vient d'un mot latin qui veut dire « être faible ».
  etymology: Du latin languere, « être abattu », avec changement de conjugaison.
  etymons: [{ dictId: latin, headword: languere, meaning: être abattu }]
  synonyms: [dépérir, morfondre]
  family: [langueur, languissant, alanguir]
- headword: lapidaire
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Dit en très peu de mots qui frappent, comme une phrase gravée dans la pierre.
    2: Très court et très net, en parlant d'une phrase.
    3: D'une concision frappante.
    4: Bref et définitif, au point de paraître parfois brutal.
    5: Concis comme une inscription ; ajoute à « laconique » la vigueur d'une formule faite pour durer.
    6: En épigraphie, propre aux inscriptions sur pierre, dont le support impose un style bref, elliptique et formulaire.
    7: Relatif à la pierre, puis au style des monuments, l'adjectif qualifie toute formule ramassée ; le voisinage de « lapider » lui prête aujourd'hui une nuance cinglante.
  childExample: « Non, jamais. » La réponse du roi est lapidaire.
  example: César résuma sa campagne d'une formule lapidaire, trois verbes en tout.
  otherSenses:
    - { minLevel: 6, text: "Qui concerne les pierres sculptées ou gravées." }
    - { partOfSpeech: noun, gender: both, minLevel: 5, text: "Artisan qui taille les pierres précieuses." }
  plainEtymology: Vient du mot latin qui veut dire « pierre », sur laquelle on gravait peu de mots.
  etymology: Du latin lapidarius, « de pierre », de lapis, « pierre ».
  etymons: [{ dictId: latin, headword: lapidarius, meaning: de pierre }, { dictId: latin, headword: lapis, meaning: pierre }]
  synonyms: [concis, laconique, succinct]
  childSynonyms: [bref, court]
  family: [lapider, lapidation]
- headword: large
  partOfSpeech: adjective
  minLevel: 2
  emoji: ↔️
  levels:
    1: Grand d'un côté à l'autre, comme une route où quatre voitures roulent côte à côte.
    2: Dont les deux bords sont très éloignés l'un de l'autre.
    3: Qui a une grande étendue dans le sens perpendiculaire à la longueur.
    4: Qui offre de l'espace d'un bord à l'autre et donne une impression d'aisance.
    5: Étendu en travers, quand « vaste » l'est en tous sens ; au figuré, qui ne restreint pas, en parlant d'un esprit ou d'une acception.
    6: Qui s'étend ou englobe beaucoup ; en mathématiques, qualifie une inégalité qui admet le cas d'égalité, par opposition à « stricte ».
    7: Le latin signifiait « abondant, généreux », sens resté dans « largesse » ; associé à « long », l'adjectif a pris la valeur spatiale de l'ancien « lé ».
  childExample: Le ruisseau est trop large pour qu'on saute par-dessus.
  example: Étroit à sa source, le fleuve est large de trois kilomètres à l'embouchure.
  otherSenses:
    - { minLevel: 2, text: "Qui ne serre pas, en parlant d'un vêtement." }
    - { minLevel: 3, text: "Important, étendu, en parlant d'un choix ou d'une victoire." }
    - { minLevel: 4, text: "Généreux, ou ouvert aux idées d'autrui." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "La haute mer, loin des côtes." }
  plainEtymology: Vient d'un mot latin qui voulait dire « abondant, généreux ».
  etymology: Du latin largus, « abondant, généreux ».
  etymons: [{ dictId: latin, headword: largus, meaning: abondant }]
  synonyms: [ample, étendu]
  family: [largeur, élargir, largement, largesse]
- headword: larve
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🐛
  levels:
    1: Bébé animal qui changera de forme en grandissant, comme la chenille ou le têtard.
    2: Forme qu'ont certains animaux à la sortie de l'œuf, avant de se transformer.
    3: Stade de développement d'un animal entre l'éclosion et la métamorphose.
    4: Forme immature d'un animal, souvent très différente de l'adulte par son aspect et son mode de vie.
    5: Jeune animal promis à une métamorphose ; il mène une vie libre, contrairement à l'« embryon », et précède chez bien des insectes la « nymphe ».
    6: En zoologie, stade postembryonnaire libre, voué à la nutrition ou à la dispersion, qui occupe souvent une autre niche écologique que l'adulte.
    7: Spectre et masque en latin ; les naturalistes, avec Linné, ont nommé ainsi la forme juvénile sous laquelle l'insecte parfait se trouve comme déguisé.
  childExample: Le têtard est la larve de la grenouille.
  example: La larve du hanneton vit trois ans sous terre avant sa métamorphose.
  plainEtymology: Vient d'un mot latin qui veut dire « fantôme, masque ».
  etymology: Du latin larva, « fantôme, masque ».
  etymons: [{ dictId: latin, headword: larva, meaning: fantôme }]
  family: [larvaire, larvé]
- headword: las
  partOfSpeech: adjective
  register: formal
  minLevel: 3
  emoji: 😩
  forms: [lasse]
  levels:
    1: Très fatigué, comme un voyageur qui a marché toute la journée.
    2: Qui n'a plus la force ni l'envie de continuer.
    3: Qui éprouve une fatigue générale, du corps ou de l'esprit.
    4: Gagné par une fatigue mêlée de découragement ou d'ennui.
    5: Incapable de soutenir plus longtemps un effort ; plus moral que « fatigué », il dit l'usure de la volonté.
    6: Fatigué et dépris de tout ; c'est la posture du sujet lyrique moderne, ainsi au début de « Zone », où Apollinaire congédie le monde ancien.
    7: Mot ordinaire de la fatigue avant que « fatigué » ne le relègue au style soutenu, il signifiait aussi « malheureux », valeur figée dans « hélas ».
  childExample: Après sa longue marche, le voyageur se sent las et s'assoit.
  example: Il se laissa tomber dans le fauteuil d'un air las, usé par ses nuits de veille.
  otherSenses:
    - { minLevel: 4, text: "« Las de », qui ne supporte plus quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « fatigué ».
  etymology: Du latin lassus, « fatigué, épuisé ».
  etymons: [{ dictId: latin, headword: lassus, meaning: fatigué }]
  synonyms: [fatigué, épuisé, fourbu]
  family: [lasser, lassitude, inlassable, délasser]
- headword: lassitude
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Ce qu'on ressent quand on est fatigué de refaire cent fois la même chose.
    2: Grande fatigue qui enlève l'envie de continuer.
    3: État de fatigue physique ou morale, mêlé d'ennui.
    4: Usure du courage ou du désir, produite par la durée et la répétition.
    5: Fatigue tournant au dégoût ; le repos guérit la « fatigue », tandis que celle-ci réclame un changement.
    6: Fatigue d'exister machinalement, où Camus, dans Le Mythe de Sisyphe, situe l'éveil de la conscience à l'absurde.
    7: Longtemps terme du corps, que les médecins disaient spontanée lorsqu'elle annonçait une maladie, elle désigne surtout aujourd'hui l'abattement de qui en a assez.
  childExample: Maman soupire de lassitude, c'est la dixième fois qu'elle répète la même chose.
  example: Après six ans de procès, il céda par lassitude plus que par conviction.
  plainEtymology: Vient d'un mot latin qui veut dire « fatigue ».
  etymology: Du latin lassitudo, « fatigue », de lassus, « las ».
  etymons: [{ dictId: latin, headword: lassitudo, meaning: fatigue }, { dictId: latin, headword: lassus, meaning: las }]
  synonyms: [fatigue, découragement, abattement]
  family: [las, lasser, lassant]
- headword: latent
  partOfSpeech: adjective
  minLevel: 5
  forms: [latente]
  levels:
    1: Qui est là sans se montrer encore, comme le feu qui dort sous la cendre.
    2: Qui reste caché mais peut apparaître un jour.
    3: Qui existe sans se manifester.
    4: Qui couve sous des dehors tranquilles et menace de se déclarer.
    5: Présent mais non apparent, à l'opposé de « patent » ; il existe déjà, alors que le « virtuel » n'est que possible.
    6: Non manifeste ; en statistique, se dit d'une variable inobservée qu'on infère de ses effets, et chez Freud, du contenu que le rêve déguise.
    7: Proprement « caché » ; de la chaleur que Joseph Black décela dans les changements d'état à l'image photographique non révélée, le mot dit une présence aux effets différés.
  childExample: Le feu reste latent sous la cendre, caché mais prêt à repartir.
  example: Le conflit, latent depuis des années, éclata à la lecture du testament.
  plainEtymology: Vient d'un verbe latin qui veut dire « être caché ».
  etymology: Du latin latens, participe de latere, « être caché ».
  etymons: [{ dictId: latin, headword: latere, meaning: être caché }]
  synonyms: [caché, larvé, sous-jacent]
  family: [latence]
- headword: latitude
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🌐
  levels:
    1: Nombre qui dit si un endroit est près du milieu du globe ou près d'un pôle.
    2: Position d'un lieu au nord ou au sud de l'équateur.
    3: Distance d'un point à l'équateur, mesurée en degrés.
    4: Coordonnée allant de zéro degré à l'équateur à quatre-vingt-dix aux pôles, dont dépend largement le climat.
    5: Écart angulaire à l'équateur, constant le long d'un parallèle, que complète la « longitude » ; au figuré, liberté d'action.
    6: En géodésie, angle entre le plan équatorial et la normale à l'ellipsoïde en un point ; les marins l'obtenaient par la hauteur du pôle.
    7: Proprement « largeur », le monde connu des Anciens étant moins étendu du sud au nord que d'ouest en est ; d'où le nom de la coordonnée comptée depuis l'équateur.
  childExample: Plus on s'approche du pôle Nord, plus la latitude est élevée.
  example: Bordeaux se trouve à près de 45 degrés de latitude nord.
  otherSenses:
    - { minLevel: 4, text: "Liberté d'agir à sa guise." }
  plainEtymology: Vient d'un mot latin qui veut dire « largeur ».
  etymology: Du latin latitudo, « largeur », de latus, « large ».
  etymons: [{ dictId: latin, headword: latitudo, meaning: largeur }]
  family: [latitudinal]
- headword: lave
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🌋
  levels:
    1: Pierre fondue, rouge et brûlante, qui coule d'un volcan.
    2: Roche fondue qui sort d'un volcan et durcit en refroidissant.
    3: Matière en fusion émise lors d'une éruption volcanique.
    4: Roche en fusion répandue en coulées, image de ce qui brûle et emporte tout ; la pierre qui en résulte.
    5: Roche fondue parvenue à la surface et en grande partie dégazée, alors que le « magma » est encore en profondeur.
    6: En volcanologie, liquide silicaté émis en surface, dont la viscosité croît avec la teneur en silice, des coulées basaltiques aux dômes.
    7: Mot napolitain désignant un torrent, appliqué aux coulées du Vésuve ; les naturalistes du XVIIIe siècle en ont fait le nom général de la roche fondue des volcans.
  childExample: La lave rouge et brûlante coule sur les pentes du volcan.
  example: Une coulée de lave a coupé la route au pied de l'Etna.
  plainEtymology: Vient d'un mot italien de la région de Naples, où se trouve le Vésuve.
  etymology: De l'italien de Naples lava, généralement rattaché au latin labes, « éboulement ».
  etymons: [{ dictId: latin, headword: labes, meaning: éboulement }]
- headword: légende
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🐉
  levels:
    1: Très vieille histoire pleine de merveilles, comme celle du roi Arthur et de son épée.
    2: Récit ancien qui mélange des faits vrais et des faits imaginaires.
    3: Récit populaire où l'histoire est transformée par le merveilleux.
    4: Tradition qui embellit un personnage ou un événement jusqu'à supplanter la vérité.
    5: Récit merveilleux attaché à un lieu ou à un personnage tenu pour réel ; le « conte » s'avoue fictif, le « mythe » remonte aux origines.
    6: Pour les folkloristes, récit localisé, daté et proposé à la croyance, dont les rumeurs dites urbaines sont la forme contemporaine.
    7: Proprement « ce qui doit être lu », la vie du saint du jour ; ses miracles ont donné le sens de récit fabuleux, la lecture celui de texte sous une image.
  childExample: Selon la légende, Arthur retira une épée magique d'un rocher.
  example: Une légende bretonne veut que la ville d'Ys dorme sous la baie de Douarnenez.
  otherSenses:
    - { minLevel: 2, text: "Texte qui accompagne une image ou explique les signes d'une carte." }
    - { minLevel: 3, text: "Personne devenue extrêmement célèbre dans son domaine." }
  plainEtymology: Vient d'un mot latin qui veut dire « ce qu'il faut lire ».
  etymology: Du latin médiéval legenda, « ce qui doit être lu », de legere, « lire ».
  etymons: [{ dictId: latin, headword: legere, meaning: lire }]
  synonyms: [mythe, fable]
  family: [légendaire, légender]
- headword: légitime
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui est juste et normal, comme réclamer sa part du gâteau.
    2: Que l'on a le droit ou de bonnes raisons de faire.
    3: Fondé en droit, en justice ou en raison.
    4: Qui mérite d'être reconnu comme juste, même lorsque aucun texte ne le prévoit.
    5: Conforme à un principe supérieur de justice, alors que « légal » ne dit que la conformité à la loi en vigueur.
    6: Reconnu comme fondé ; chez Bourdieu, se dit de la culture ou de la langue dominante, dont l'arbitraire est méconnu comme tel.
    7: D'abord « établi par la loi », pour une épouse, un enfant ou un roi, l'adjectif a fini par désigner le bon droit qu'on peut opposer à la loi même.
  childExample: Tu as aidé à faire le gâteau, il est légitime que tu en aies une part.
  example: Pour Antigone, ce qui est légal n'est pas forcément légitime.
  otherSenses:
    - { minLevel: 4, text: "« Légitime défense », droit de riposter à une agression de façon immédiate et proportionnée." }
  plainEtymology: Vient du mot latin qui veut dire « loi ».
  etymology: Du latin legitimus, « conforme à la loi », de lex, « loi ».
  etymons: [{ dictId: latin, headword: legitimus, meaning: conforme à la loi }, { dictId: latin, headword: lex, meaning: loi }]
  synonyms: [fondé, justifié, juste]
  family: [légitimité, légitimer, illégitime]
- headword: légitimité
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Ce qui donne le droit de décider, comme le vote de la classe pour son délégué.
    2: Fait d'être accepté comme ayant le droit d'agir ou de commander.
    3: Qualité de ce qui est fondé en droit ou en justice.
    4: Titre qu'a un pouvoir à être obéi autrement que par la force.
    5: Bien-fondé reconnu d'une autorité ou d'une demande, qui peut manquer à un régime pourvu de la simple « légalité ».
    6: Pour Max Weber, croyance au bon droit d'une domination, qui repose sur la tradition, le charisme ou la règle rationnelle.
    7: Qualité de l'enfant né du mariage, puis droit héréditaire des dynasties, que Talleyrand fit valoir à Vienne ; le titre à gouverner se tire désormais du consentement des gouvernés.
  childExample: Élue par toute la classe, Nora a la légitimité pour parler en notre nom.
  example: Le président tire sa légitimité du suffrage universel.
  plainEtymology: Vient de « légitime », né du mot latin pour « loi ».
  etymology: Dérivé de légitime, du latin legitimus, « conforme à la loi ».
  etymons: [{ dictId: latin, headword: legitimus, meaning: conforme à la loi }]
  synonyms: [bien-fondé, bon droit]
  family: [légitime, légitimer, légitimation]
- headword: lénifier
  partOfSpeech: verb
  minLevel: 7
  levels:
    1: Calmer tout en douceur, comme le miel calme une gorge qui pique.
    2: Rendre une douleur ou une peine moins vive.
    3: Adoucir à l'aide d'un calmant ; apaiser.
    4: Apaiser par des paroles douces, quitte à endormir la vigilance.
    5: Calmer un mal sans le guérir ; plus péjoratif qu'« apaiser », il suggère au figuré qu'on amollit ou qu'on berce.
    6: Adoucir ; dans la critique du discours politique, désamorcer l'inquiétude par l'euphémisme, emploi surtout vivant au participe présent.
    7: Verbe de l'ancienne médecine, qui tempérait l'âcreté des humeurs ; comme « édulcorer », il a quitté l'officine pour dire un adoucissement suspect.
  childExample: Une cuillère de miel va lénifier ta gorge qui pique.
  example: Le ministre tenta de lénifier l'opinion par des propos doucereux et rassurants.
  plainEtymology: Vient d'un mot latin qui veut dire « rendre doux ».
  etymology: Du bas latin lenificare, de lenis, « doux », et facere, « faire ».
  etymons: [{ dictId: latin, headword: lenificare, meaning: adoucir }, { dictId: latin, headword: lenis, meaning: doux }]
  synonyms: [adoucir, apaiser, calmer]
  family: [lénifiant, lénitif]
- headword: lexique
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Tous les mots d'une langue, comme un grand sac où l'on pioche pour parler.
    2: Ensemble des mots d'une langue ou d'un domaine.
    3: Totalité des mots dont dispose une langue, une science ou un auteur.
    4: Réserve de mots d'une communauté, sans cesse renouvelée par l'emprunt et la création.
    5: Ensemble ouvert des mots d'une langue, dont le « vocabulaire » est la part effectivement employée par un locuteur ou dans un texte.
    6: En linguistique, composante qui répertorie les unités mémorisées avec leurs propriétés phonologiques, syntaxiques et sémantiques, par opposition aux règles qui les combinent.
    7: D'abord livre de mots, surtout grec, le terme est passé du recueil à la chose recueillie, l'ensemble des unités d'une langue, puis à leur stockage mental.
  childExample: Les mots « voile », « mât » et « ancre » appartiennent au lexique de la marine.
  example: Une langue renouvelle son lexique bien plus vite que sa grammaire.
  otherSenses:
    - { minLevel: 3, text: "Petit dictionnaire, ou liste de mots expliqués à la fin d'un livre." }
  plainEtymology: Vient d'un mot grec qui veut dire « livre de mots ».
  etymology: Du grec λεξικόν, « recueil de mots », de λέξις, « mot ».
  etymons: [{ dictId: greek, headword: λεξικόν, meaning: recueil de mots }, { dictId: greek, headword: λέξις, meaning: mot }]
  synonyms: [vocabulaire]
  family: [lexical, lexicologie, lexicographe]
- headword: libéralisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: L'idée que chacun doit pouvoir parler, choisir sa vie ou ouvrir un magasin librement.
    2: Courant d'idées qui défend d'abord la liberté de chacun.
    3: Doctrine qui protège les libertés individuelles et limite le rôle de l'État.
    4: Pensée qui borne le pouvoir par le droit et, en économie, fait confiance au marché.
    5: Doctrine de la liberté individuelle, opposée en politique à l'« absolutisme » et en économie au « dirigisme », sans que les deux versants aillent toujours ensemble.
    6: En théorie politique, tradition qui, de Locke à Constant et à Rawls, subordonne le pouvoir aux droits des individus et sépare l'État de la société civile.
    7: Nommée au début du XIXe siècle, la doctrine des libertés a divergé selon les pays ; le mot évoque en France le laisser-faire, aux États-Unis la gauche réformatrice.
  childExample: Le libéralisme veut que chacun soit libre de penser et de faire du commerce.
  example: Adam Smith passe pour le père du libéralisme économique.
  otherSenses:
    - { minLevel: 5, text: "Tolérance envers les opinions et la conduite d'autrui." }
  plainEtymology: Vient de « libéral », né du mot latin qui veut dire « libre ».
  etymology: Dérivé de libéral, du latin liberalis, « digne d'un homme libre ».
  etymons: [{ dictId: latin, headword: liberalis, meaning: digne d'un homme libre }]
  family: [libéral, libéraliser, néolibéralisme, liberté]
- headword: liminaire
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Placé tout au début, comme le petit mot à la première page d'un livre.
    2: Qui vient au commencement d'un livre ou d'un discours.
    3: Placé en tête d'un ouvrage, d'un exposé, d'un débat.
    4: Qui sert de seuil à un texte et en oriente la lecture.
    5: Qui ouvre un ensemble dont il fait partie, alors que « préliminaire » qualifie ce qui le précède et le prépare.
    6: En histoire du livre, se dit des pièces placées avant le texte, épître dédicatoire, avis ou vers d'éloge, que Genette range dans le paratexte.
    7: Proprement « du seuil », l'adjectif traite le livre comme un édifice dont il désigne l'entrée ; son parent « liminal » a reçu les seuils de la perception et du rite.
  childExample: À la toute première page, une note liminaire présente le livre.
  example: « Au lecteur » est le poème liminaire des Fleurs du mal.
  plainEtymology: Vient du mot latin qui désigne le seuil d'une porte.
  etymology: Du latin liminaris, « du seuil », de limen, « seuil ».
  etymons: [{ dictId: latin, headword: liminaris, meaning: du seuil }, { dictId: latin, headword: limen, meaning: seuil }]
  synonyms: [introductif, initial, inaugural]
  childSynonyms: [premier]
  family: [préliminaire, liminal, subliminal]
- headword: lisière
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Le bord de la forêt, là où les arbres s'arrêtent et où le pré commence.
    2: Bord d'un bois ou d'un terrain.
    3: Partie extrême d'une forêt, d'un champ ou d'une région.
    4: Bande où un espace cède à un autre, entre couvert et découvert.
    5: Bord d'une étoffe, puis d'un terrain ; on la longe, tandis que l'« orée » est le lieu par où l'on entre dans le bois.
    6: En écologie, zone de transition entre la forêt et un milieu ouvert, écotone doté d'un microclimat et d'espèces propres.
    7: Terme de tisserand pour le bord d'une pièce, étendu à la limite des bois ; il nommait aussi les bandes soutenant l'enfant qui apprend à marcher, image de la tutelle.
  childExample: Un chevreuil sort des arbres et s'arrête à la lisière de la forêt.
  example: Le sentier longe la lisière du bois, entre les chênes et les blés.
  otherSenses:
    - { minLevel: 5, text: "Bordure qui limite de chaque côté une pièce de tissu." }
  plainEtymology: Ce mot désignait d'abord le bord d'un tissu.
  etymology: De l'ancien français lisiere, « bord d'une étoffe », d'origine discutée.
  synonyms: [orée, bordure, bord]
  family: [liseré]
- headword: litote
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Dire peu pour faire comprendre beaucoup, comme « pas mauvais » pour un gâteau délicieux.
    2: Façon de parler qui en dit moins pour faire comprendre plus.
    3: Figure de style qui atténue l'expression pour renforcer la pensée.
    4: Retenue expressive, souvent obtenue en niant le contraire de ce qu'on veut faire entendre.
    5: Atténuation feinte qui suggère davantage, alors que l'« euphémisme » atténue pour voiler une réalité pénible.
    6: En pragmatique, énoncé volontairement trop faible, qui conduit l'auditeur à inférer un degré supérieur ; Ducrot en fait une loi de discours.
    7: Du nom grec de la simplicité, cet art de dire le moins pour le plus est devenu, avec Gide, la définition même de la pudeur classique.
  childExample: Dire « ce n'est pas mauvais » d'un gâteau qu'on adore, c'est une litote.
  example: Par la litote « Va, je ne te hais point », Chimène avoue son amour.
  plainEtymology: Vient d'un mot grec qui veut dire « simplicité ».
  etymology: Par le bas latin, du grec λιτότης, « simplicité », de λιτός, « simple ».
  etymons: [{ dictId: greek, headword: λιτότης, meaning: simplicité }]
  synonyms: [atténuation]
- headword: littoral
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🏖️
  forms: [littoraux, littorale]
  levels:
    1: Tout le bord de la mer, avec ses plages, ses falaises et ses ports.
    2: Région qui se trouve le long de la mer.
    3: Zone de contact entre la terre et la mer.
    4: Bande côtière, milieu fragile et convoité où se concentrent hommes et activités.
    5: Espace soumis à l'influence de la mer ; il a une épaisseur, quand le « rivage » et la « côte » évoquent une ligne.
    6: En géographie, interface entre terre et mer, façonnée par l'érosion et les aménagements, dont une loi de 1986 encadre en France l'urbanisation.
    7: Adjectif savant substantivé au XIXe siècle pour la zone côtière, à l'époque où, comme l'a montré Alain Corbin, la crainte du rivage achevait de se changer en désir.
  childExample: Sur le littoral breton, il y a des plages, des ports et des phares.
  example: La marée noire a souillé deux cents kilomètres de littoral.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 4, text: "Qui appartient au bord de la mer." }
  plainEtymology: Vient du mot latin qui veut dire « rivage ».
  etymology: Du latin litoralis, « du rivage », de litus, « rivage ».
  etymons: [{ dictId: latin, headword: litoralis, meaning: du rivage }, { dictId: latin, headword: litus, meaning: rivage }]
  synonyms: [côte, rivage]
  family: [littoralisation]
- headword: livide
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Tout pâle, comme quelqu'un qui vient de voir un fantôme.
    2: Très pâle, à cause de la peur ou de la maladie.
    3: D'une pâleur extrême et terne.
    4: D'une pâleur terreuse qui fait songer à la mort.
    5: Décoloré par l'effroi ou le mal, plus sinistre que « pâle » ; en littérature, de couleur plombée, en parlant d'un ciel.
    6: D'un teint cadavérique ; la médecine garde la valeur de violacé, celle des taches que le sang forme sous la peau après la mort.
    7: Le latin désignait le bleu noirâtre des meurtrissures ; associé aux visages des mourants, l'adjectif a changé de couleur et signifie couramment « très pâle ».
  childExample: Blanc comme un linge, Hugo est livide de peur.
  example: Le sang se retira de son visage, qui devint livide.
  plainEtymology: Vient d'un mot latin qui veut dire « bleuâtre ».
  etymology: Du latin lividus, « bleuâtre, plombé ».
  etymons: [{ dictId: latin, headword: lividus, meaning: bleuâtre }]
  synonyms: [blême, blafard, pâle]
  family: [lividité]
- headword: logorrhée
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  emoji: 🗣️
  levels:
    1: Des paroles qui coulent sans s'arrêter, comme l'eau d'un robinet resté ouvert.
    2: Flot de paroles qui n'en finit pas.
    3: Besoin irrésistible de parler ; discours interminable.
    4: Débordement verbal où l'abondance des mots noie le sens.
    5: Flux de paroles incontrôlé et creux ; toujours péjorative, elle n'a pas le brio de la « faconde ».
    6: En clinique, parole abondante, rapide et impossible à interrompre, observée dans les états maniaques et l'aphasie de Wernicke.
    7: Formé au XIXe siècle sur le modèle des noms médicaux d'écoulements, le mot traite la parole excessive comme un flux du corps, d'où sa force polémique.
  childExample: Il parle depuis deux heures sans s'arrêter, quelle logorrhée !
  example: Noyé sous la logorrhée de son invité, le journaliste ne put placer un mot.
  plainEtymology: Vient de deux mots grecs qui veulent dire « parole » et « couler ».
  etymology: Formé sur le grec λόγος, « parole », et ῥέω, « couler ».
  etymons: [{ dictId: greek, headword: λόγος, meaning: parole }, { dictId: greek, headword: ῥέω, meaning: couler }]
  synonyms: [verbiage, verbosité]
  childSynonyms: [bavardage]
  family: [logorrhéique]
- headword: logos
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Pour les Grecs d'autrefois, ce qui nous permet de parler et d'expliquer pourquoi.
    2: Mot grec qui désigne à la fois la parole et la raison.
    3: La raison, en tant qu'elle s'exprime dans le langage.
    4: Discours qui rend raison des choses, traditionnellement opposé au mythe.
    5: Parole rationnelle et ordre qu'elle découvre dans le monde ; le mot unit ce que « langage » et « raison » séparent.
    6: Discours raisonné ; dans la rhétorique d'Aristote, la preuve tirée de l'argumentation, à côté de l'ethos de l'orateur et du pathos de l'auditoire.
    7: Compte, rapport et parole en grec, il devient loi du devenir chez Héraclite, raison cosmique chez les stoïciens, puis Verbe divin dans le prologue de Jean.
  childExample: Les Grecs appelaient logos la parole qui explique et qui raisonne.
  example: L'orateur persuade par l'ethos, le pathos et le logos.
  otherSenses:
    - { minLevel: 7, text: "Avec une majuscule, le Verbe de Dieu dans la théologie chrétienne." }
  plainEtymology: C'est un mot grec qui veut dire « parole » et « raison ».
  etymology: Du grec λόγος, « parole, compte, raison », de λέγω, « rassembler, dire ».
  etymons: [{ dictId: greek, headword: λόγος, meaning: parole }, { dictId: greek, headword: λέγω, meaning: dire }]
  synonyms: [raison, discours]
  family: [logique, dialogue, logorrhée]
