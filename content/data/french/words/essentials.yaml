- headword: allier
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Mettre ensemble deux choses qui vont bien l'une avec l'autre, comme la poire et le chocolat.
    2: Réunir des choses ou des qualités différentes pour qu'elles se complètent.
    3: Associer des éléments de nature différente en un ensemble harmonieux ou efficace.
    4: Réunir des qualités que l'on trouve rarement ensemble ; le verbe est élogieux et suppose que chacune y gagne.
    5: Au propre, unir par un pacte ou un mariage ; au figuré, faire coexister des qualités. À la différence de « concilier », le verbe ne suppose aucun conflit à résoudre.
    6: Combiner en un tout doté de propriétés nouvelles. En métallurgie, c'est incorporer à un métal d'autres éléments, comme l'étain au cuivre pour obtenir un bronze plus dur que l'un et l'autre.
    7: Du latin alligare, « attacher à », le verbe n'a pas gardé le lien matériel, laissé à « lier » ; il dit dès l'ancien français l'union jurée, d'où procède celle des familles, puis des qualités.
  childExample: Pour gagner ce jeu, il faut allier la vitesse du lièvre à la ruse du renard.
  example: Cette architecte sait allier le charme de l'ancien au confort moderne.
  otherSenses:
    - { minLevel: 3, text: "Unir des pays, des groupes ou des familles par un accord d'entraide ou par un mariage." }
    - { minLevel: 4, text: "Mélanger un métal à un autre en les faisant fondre ensemble." }
  plainEtymology: Vient d'un mot latin qui veut dire « attacher ».
  etymology: Du latin alligare, « attacher à », formé de ad, « vers », et de ligare, « lier ».
  etymons: [{ dictId: latin, headword: alligare, meaning: attacher à }, { dictId: latin, headword: ligare, meaning: lier }]
  synonyms: [associer, unir, combiner, joindre]
  family: [alliance, allié, alliage, rallier]

- headword: altruisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: C'est penser aux autres avant soi, comme quand tu donnes ton goûter à un enfant qui a faim.
    2: Qualité d'une personne qui aide les autres sans rien attendre en retour.
    3: Disposition à se soucier du bien des autres et à agir pour eux de façon désintéressée.
    4: Souci d'autrui poussé parfois jusqu'au sacrifice de ses propres intérêts ; terme élogieux, contraire exact de l'égoïsme.
    5: Penchant ou principe moral qui prend le bien d'autrui pour fin. La générosité se mesure à ce que l'on donne, l'altruisme au motif pour lequel on agit.
    6: En biologie de l'évolution, comportement qui profite à un autre individu aux dépens du succès reproducteur de son auteur ; Hamilton l'explique par les gènes que partagent les apparentés.
    7: Répandu par Auguste Comte, dont la morale commande de « vivre pour autrui », le mot donne au dévouement un nom laïque ; il prend le relais de la charité sans passer par l'amour de Dieu.
  childExample: Par altruisme, Inès passe ses mercredis à aider les autres sans rien demander.
  example: Donner un rein à un inconnu sans contrepartie relève du pur altruisme.
  plainEtymology: Vient du mot « autrui », qui veut dire « les autres ».
  etymology: Formé au XIXe siècle, sur le modèle d'« égoïsme », à partir d'« autrui » refait d'après le latin alter, « l'autre ».
  etymons: [{ dictId: latin, headword: alter, meaning: l'autre }]
  synonyms: [désintéressement, abnégation, générosité, dévouement]
  childSynonyms: [générosité, bonté]
  family: [altruiste, autrui, autre, altérité]

- headword: aporie
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 7
  levels:
    1: Une question où l'on reste coincé, comme dans un labyrinthe qui n'aurait pas de sortie.
    2: Problème que l'on n'arrive pas à résoudre, parce qu'aucune réponse ne tient.
    3: Difficulté logique sans issue, à laquelle aboutit un raisonnement.
    4: Impasse de la pensée, prise entre des conclusions incompatibles qui paraissent aussi fondées l'une que l'autre.
    5: Contradiction qu'une réflexion ne parvient pas à lever. Le dilemme impose un choix pénible, le paradoxe heurte l'opinion ; l'aporie, elle, empêche le raisonnement d'avancer.
    6: Embarras théorique né d'arguments contraires de même force. Plusieurs dialogues de Platon, comme le Lachès, s'y achèvent ; Aristote en fait un point de départ, en recensant les difficultés avant de les résoudre.
    7: En grec, manque de passage ou de ressources, puis embarras de l'esprit. Étape de la recherche chez les Anciens, l'impasse devient chez Derrida une épreuve à endurer, sans laquelle il n'y aurait pas de décision véritable.
  childExample: Qui est venu en premier, l'œuf ou la poule ? Cette question sans issue ressemble à une aporie.
  example: Toutes les définitions du courage ayant échoué, le dialogue de Platon s'achève sur une aporie.
  plainEtymology: Vient d'un mot grec qui veut dire « absence de passage ».
  etymology: Emprunté, par le latin aporia, au grec ἀπορία, « absence de passage, embarras », formé du préfixe privatif ἀ- et de πόρος, « passage ».
  etymons: [{ dictId: latin, headword: aporia, meaning: embarras }, { dictId: greek, headword: ἀπορία, meaning: absence de passage }, { dictId: greek, headword: πόρος, meaning: passage }]
  synonyms: [impasse, antinomie, contradiction]
  childSynonyms: [casse-tête]
  family: [aporétique]

- headword: arc-en-ciel
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🌈
  levels:
    1: Un grand pont de couleurs que l'on voit dans le ciel quand le soleil brille pendant la pluie.
    2: Bande courbe et colorée qui apparaît quand le soleil éclaire des gouttes de pluie.
    3: Phénomène lumineux en forme d'arc, allant du rouge au violet, dû à la décomposition de la lumière du soleil par des gouttes d'eau.
    4: Arc coloré visible lorsqu'on tourne le dos au soleil face à une averse ; comme il suit l'orage, il évoque l'espoir et la paix retrouvée.
    5: Spectre solaire déployé en arc par la pluie ; au figuré, gamme de couleurs ou diversité harmonieuse. Il se forme à l'opposé du soleil, alors que le halo, dû à des cristaux de glace, entoure l'astre.
    6: En optique, arc produit par la réfraction, la réflexion interne et la dispersion de la lumière dans les gouttes, à environ 42 degrés du point antisolaire ; une seconde réflexion donne un arc aux couleurs inversées.
    7: Associé à la messagère Iris chez les Grecs, signe d'alliance dans la Genèse, l'arc coloré de la pluie devient un modèle d'explication physique ; Descartes en calcule l'angle, Newton rend compte de ses couleurs.
  childExample: Après l'averse, Léo compte les sept couleurs d'un arc-en-ciel.
  example: Le soleil perça sous l'orage et un arc-en-ciel enjamba toute la vallée.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, text: "Qui présente toute une suite de couleurs vives, du rouge au violet." }
  plainEtymology: Ce mot décrit ce que l'on voit, un arc dessiné dans le ciel.
  etymology: Composé de « arc », du latin arcus, de « en » et de « ciel », du latin caelum.
  etymons: [{ dictId: latin, headword: arcus, meaning: arc }, { dictId: latin, headword: caelum, meaning: ciel }]
  family: [arc, ciel]
  forms: [arcs-en-ciel]

- headword: aujourd'hui
  partOfSpeech: adverb
  minLevel: 1
  levels:
    1: Le jour que tu es en train de vivre, entre hier et demain.
    2: Pendant la journée où nous sommes.
    3: Au cours du jour même où l'on parle ou écrit.
    4: En ce jour, par contraste avec la veille ou le lendemain ; renforcé par « dès » ou « même », le mot marque le refus d'attendre.
    5: Au sens strict, le jour où l'on parle ; par extension, à notre époque. Il couvre une durée, tandis que « maintenant » peut se resserrer sur l'instant.
    6: En linguistique, déictique qui désigne le jour de l'énonciation et change donc de référent avec elle ; le discours indirect au passé le remplace d'ordinaire par « ce jour-là ».
    7: L'ancien français hui suffisait à dire « en ce jour » ; trop bref, il fut étoffé en « au jour d'hui ». Le pléonasme n'étant plus senti, le tour critiqué « au jour d'aujourd'hui » recommence le même renforcement.
  childExample: Hier, c'était mardi, donc aujourd'hui nous sommes mercredi.
  example: Les inscriptions ferment ce soir à minuit, il faut donc envoyer le dossier aujourd'hui même.
  otherSenses:
    - { minLevel: 2, text: "À notre époque, par opposition à autrefois." }
  plainEtymology: Vient de « au jour d'hui » ; le vieux mot « hui » voulait déjà dire « en ce jour ».
  etymology: Soudure de la locution « au jour d'hui », où l'ancien adverbe « hui » continue le latin hodie, « en ce jour ».
  etymons: [{ dictId: latin, headword: hodie, meaning: en ce jour }]
  synonyms: [ce jour, en ce jour]
  family: [jour, journée]

- headword: bienveillant
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui est gentil et veut ton bien, comme un maître qui t'encourage quand tu te trompes.
    2: Qui veut du bien aux autres et les traite avec douceur.
    3: Qui se montre attentif, compréhensif et bien disposé envers autrui.
    4: Qui accueille les autres favorablement, sans chercher à les prendre en faute ; se dit volontiers d'un aîné ou d'un supérieur.
    5: Qui souhaite le bien d'autrui ou, en parlant d'un regard, d'une critique, qui le manifeste. « Indulgent » suppose une faute à excuser ; on peut être bienveillant tout en restant exigeant.
    6: Disposé en faveur d'autrui. En psychanalyse, la « neutralité bienveillante » désigne l'attitude du praticien qui accueille la parole du patient sans la juger ni diriger sa conduite.
    7: Littéralement « qui veut du bien », d'un ancien participe de « vouloir » que l'oreille moderne rattache à tort à « veiller ». La morale distingue cette disposition du vouloir de la bienfaisance, qui passe aux actes.
  childExample: Toujours bienveillant, le maître encourage ceux qui se trompent au lieu de les gronder.
  example: Exigeant mais bienveillant, le jury cherchait à mettre chaque candidat en confiance.
  plainEtymology: Vient de deux mots anciens qui veulent dire « voulant du bien ».
  etymology: De « bien » et de « veuillant », ancien participe présent de « vouloir », à l'image du latin benevolens, « qui veut du bien ». Le mot ne vient pas de « veiller ».
  etymons: [{ dictId: latin, headword: benevolens, meaning: qui veut du bien }]
  synonyms: [compréhensif, indulgent, bon]
  childSynonyms: [gentil, bon]
  family: [bienveillance, malveillant, bénévole, vouloir]
  forms: [bienveillante]

- headword: candide
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui croit que tout le monde est gentil, comme le Petit Chaperon rouge devant le loup.
    2: Qui fait confiance à tous et ne voit le mal nulle part.
    3: Qui montre une innocence et une sincérité proches de la naïveté.
    4: Dont l'âme sans détour ne soupçonne pas la malice des autres ; le mot hésite entre l'attendrissement et la moquerie.
    5: Se dit d'une personne innocente et confiante, puis de son air ou de ses questions. « Crédule » dénonce un défaut de jugement, tandis que « candide » retient d'abord la pureté du cœur.
    6: Dépourvu de malice et de soupçon. Dans le conte philosophique, un tel regard sert l'ironie ; le héros de Voltaire prend les discours au mot et en révèle ainsi l'absurdité.
    7: Le latin candidus dit le blanc éclatant, par opposition au blanc mat, albus, puis la loyauté. Le français a retenu la blancheur morale, l'innocence, que le conte de Voltaire a contribué à tirer vers la naïveté.
  childExample: Trop candide pour imaginer une ruse, le petit lapin ouvre sa porte au renard.
  example: Il posait sur les intrigues de la cour le regard candide de qui ignore le mal.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 5, text: "Personne étrangère à un sujet, chargée dans un débat de poser les questions simples." }
  plainEtymology: Vient d'un mot latin qui veut dire « blanc », la couleur de l'innocence.
  etymology: Du latin candidus, « d'un blanc éclatant », puis « franc, loyal », dérivé de candere, « briller de blancheur ».
  etymons: [{ dictId: latin, headword: candidus, meaning: blanc éclatant }, { dictId: latin, headword: candere, meaning: briller de blancheur }]
  synonyms: [ingénu, naïf, innocent]
  childSynonyms: [naïf]
  family: [candeur, candidement, candidat]

- headword: catharsis
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 6
  levels:
    1: C'est quand tu pleures devant une histoire triste et que tu te sens plus léger après.
    2: Soulagement que l'on ressent après avoir laissé sortir une émotion très forte.
    3: Libération des émotions qu'éprouve un spectateur en les vivant à travers les personnages d'une œuvre.
    4: Purification des passions par le spectacle tragique, qui fait ressentir terreur et pitié sans exposer au danger.
    5: Épuration des passions par leur représentation ; par extension, toute épreuve libératrice. Le défoulement ne fait que décharger une tension, alors que la catharsis la transforme en lui donnant une forme.
    6: Dans la Poétique d'Aristote, épuration que la tragédie opère en suscitant la pitié et la crainte. Brecht conteste ce théâtre de l'identification et lui oppose la distanciation, qui tient le jugement en éveil.
    7: Purification rituelle et purgation médicale en grec, le terme est appliqué aux émotions tragiques par Aristote, qui ne l'explique guère ; d'où la lecture morale des classiques, puis celle, médicale, de Jacob Bernays.
  childExample: Pleurer au théâtre a libéré Nina de son chagrin ; les Grecs appelaient cela une catharsis.
  example: Selon Aristote, la tragédie accomplit, par la pitié et la crainte, la catharsis de ces émotions.
  otherSenses:
    - { minLevel: 6, text: "En psychothérapie, décharge libératrice d'un affect lié à un souvenir traumatique, recherchée par Breuer et Freud." }
  plainEtymology: Vient d'un mot grec qui veut dire « nettoyage ».
  etymology: Du grec κάθαρσις, « purification », de la famille de καθαρός, « pur ».
  etymons: [{ dictId: greek, headword: κάθαρσις, meaning: purification }, { dictId: greek, headword: καθαρός, meaning: pur }]
  synonyms: [purgation, purification, libération]
  childSynonyms: [soulagement]
  family: [cathartique]

- headword: contingent
  partOfSpeech: adjective
  register: formal
  minLevel: 6
  levels:
    1: Qui aurait pu ne pas arriver, comme croiser un ami par hasard dans la rue.
    2: Qui peut se produire ou non, selon les circonstances.
    3: Qui pourrait ne pas être, ou être autrement ; le contraire de nécessaire.
    4: Qui tient aux circonstances plutôt qu'à la nature des choses, et paraît de ce fait fragile ou secondaire.
    5: Qui existe sans nécessité ; par extension, d'importance accessoire. « Fortuit » exclut l'intention, tandis qu'un acte mûrement décidé reste contingent, puisqu'on aurait pu agir autrement.
    6: En logique modale, se dit d'une proposition qui n'est ni nécessaire ni impossible, donc vraie dans certains mondes possibles et fausse dans d'autres ; telles sont les vérités de fait de Leibniz.
    7: Du latin « ce qui échoit », le terme désigne chez les scolastiques ce qui peut ne pas être et réclame une cause nécessaire. Sartre garde le constat sans la conclusion, et l'existence devient injustifiable.
  childExample: Deux et deux font toujours quatre, mais gagner aux dés est contingent, cela peut arriver ou non.
  example: L'historien se demande si cet événement était nécessaire ou purement contingent.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Ensemble des jeunes gens appelés en même temps au service militaire ; troupe fournie par un pays." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 5, text: "Part que chacun doit fournir ou peut recevoir ; quantité autorisée d'une marchandise." }
  plainEtymology: Vient d'un verbe latin qui veut dire « toucher », puis « arriver par hasard ».
  etymology: Du latin contingens, participe présent de contingere, « toucher », d'où « échoir, arriver ».
  etymons: [{ dictId: latin, headword: contingere, meaning: toucher ou échoir }]
  synonyms: [accidentel, fortuit, éventuel]
  childSynonyms: [incertain]
  family: [contingence, contingenter]
  forms: [contingente]

- headword: corroborer
  partOfSpeech: verb
  register: formal
  minLevel: 6
  levels:
    1: Aider à montrer qu'une histoire est vraie, comme des traces de pattes qui montrent que le chat est passé.
    2: Rendre une idée plus sûre en apportant un indice de plus.
    3: Appuyer une affirmation ou une hypothèse par des faits qui vont dans le même sens.
    4: Donner plus de crédit à ce qui était déjà avancé, grâce à un élément indépendant, sans forcément le prouver.
    5: Renforcer une thèse ou un récit par des données concordantes. « Confirmer » peut lever tout doute ; « corroborer » ne fait qu'ajouter du poids, et s'oppose à « infirmer ».
    6: Soutenir par l'épreuve des faits. Chez Popper, des tests sévères peuvent corroborer une théorie qui leur résiste, mais jamais la vérifier, car elle demeure exposée à une réfutation future.
    7: Le verbe a signifié « fortifier » au sens physique, l'ancienne médecine le disant des remèdes toniques. Seul survit le renfort apporté à une assertion, où ne se sent plus le latin robur, chêne et vigueur.
  childExample: Zoé dit que le chien a mangé le gâteau, et les miettes sur son museau viennent corroborer son histoire.
  example: Deux témoignages indépendants sont venus corroborer la version de la victime, désormais plus solide.
  plainEtymology: Vient d'un mot latin qui veut dire « rendre plus fort ».
  etymology: Du latin corroborare, « fortifier », formé sur robur, « chêne rouvre », d'où « force ».
  etymons: [{ dictId: latin, headword: corroborare, meaning: fortifier }, { dictId: latin, headword: robur, meaning: force }]
  synonyms: [confirmer, étayer, accréditer, appuyer]
  childSynonyms: [confirmer]
  family: [corroboration, robuste, roboratif]

- headword: crépuscule
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🌆
  levels:
    1: Le moment du soir où le soleil est couché, mais où il ne fait pas encore tout noir.
    2: Fin de la journée, quand la lumière baisse juste avant la nuit.
    3: Lueur qui subsiste après le coucher du soleil ; moment où elle s'éteint peu à peu.
    4: Heure indécise entre le jour et la nuit, où les formes s'estompent ; elle évoque l'apaisement ou la mélancolie.
    5: Clarté déclinante du soir et, au figuré, fin d'une vie ou d'un règne. Le couchant montre le soleil qui disparaît ; le crépuscule est la lumière qui lui survit.
    6: En astronomie, période où l'atmosphère diffuse la lumière du Soleil situé sous l'horizon ; on le dit civil jusqu'à 6 degrés d'abaissement, nautique jusqu'à 12, astronomique jusqu'à 18.
    7: Le mot a nommé les deux demi-jours, et Baudelaire écrit encore un « Crépuscule du matin ». Restreint au soir par l'usage, il est devenu l'image de toute fin, celle des dieux chez Wagner, des idoles chez Nietzsche.
  childExample: Les chauves-souris sortent au crépuscule, juste après le coucher du soleil.
  example: Les moissonneurs travaillaient de l'aube au crépuscule.
  otherSenses:
    - { register: formal, minLevel: 4, text: "Déclin, dernière période d'une vie, d'un pouvoir ou d'une civilisation." }
  plainEtymology: Vient d'un mot latin qui veut dire « petite obscurité ».
  etymology: Du latin crepusculum, « demi-jour du soir », rattaché à creper, « obscur, incertain ».
  etymons: [{ dictId: latin, headword: crepusculum, meaning: demi-jour du soir }, { dictId: latin, headword: creper, meaning: obscur }]
  synonyms: [tombée de la nuit, déclin du jour, soir]
  childSynonyms: [soir]
  family: [crépusculaire]

- headword: démocratie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🗳️
  levels:
    1: C'est quand les habitants d'un pays votent pour choisir leurs chefs, comme une classe choisit ses délégués.
    2: Façon de gouverner un pays où les citoyens choisissent librement leurs dirigeants.
    3: Régime politique dans lequel le pouvoir appartient au peuple, qui l'exerce lui-même ou par ses élus.
    4: Régime fondé sur la souveraineté des citoyens ; outre le vote, il suppose le pluralisme, les libertés publiques et le respect des minorités.
    5: Gouvernement par le peuple ; par extension, décision partagée dans un groupe. Elle ne se confond pas avec la république, car un royaume peut être démocratique et une république, autoritaire.
    6: En science politique, régime où les gouvernants tiennent leur pouvoir des gouvernés. Schumpeter la ramène à une compétition pour les suffrages ; Habermas en fonde la légitimité sur la délibération publique.
    7: À Athènes, pouvoir exercé par les citoyens assemblés, avec des charges souvent tirées au sort. Longtemps péjoratif, encore opposé au gouvernement représentatif par Sieyès, le mot en vient au XIXe siècle à désigner ce régime même.
  childExample: Dans une démocratie, c'est le peuple qui décide en votant librement.
  example: Après quarante ans de dictature, des élections libres ont marqué le retour de la démocratie.
  otherSenses:
    - { minLevel: 3, text: "Pays dont les dirigeants sont librement élus par les citoyens." }
  plainEtymology: Vient de deux mots grecs qui veulent dire « peuple » et « pouvoir ».
  etymology: Du grec δημοκρατία, composé de δῆμος, « peuple », et de κράτος, « pouvoir », transmis par le latin.
  etymons: [{ dictId: greek, headword: δημοκρατία, meaning: pouvoir du peuple }, { dictId: greek, headword: δῆμος, meaning: peuple }, { dictId: greek, headword: κράτος, meaning: pouvoir }]
  family: [démocrate, démocratique, démocratiser]

- headword: dialectique
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: L'art de chercher ce qui est vrai en discutant, comme deux amis pas d'accord qui se posent des questions.
    2: Manière de réfléchir en opposant des idées pour en trouver une meilleure.
    3: Art de raisonner et de discuter en confrontant des arguments contraires.
    4: Démarche qui examine une thèse, puis son contraire, afin de dépasser leur opposition ; se dit aussi d'une habileté un peu suspecte à argumenter.
    5: Méthode qui progresse par objections et réponses ; par extension, jeu de deux forces contraires. La rhétorique veut persuader un auditoire, la dialectique éprouve une thèse avec un interlocuteur.
    6: Chez Hegel, mouvement par lequel toute détermination passe dans sa négation, puis se trouve à la fois supprimée et conservée ; Marx transpose ce travail de la contradiction aux rapports sociaux.
    7: Art du dialogue dont le rang n'a cessé de varier ; science suprême pour Platon, raisonnement sur les opinions admises pour Aristote, logique de l'apparence pour Kant, elle devient avec Hegel le mouvement même du réel.
  childExample: En opposant le pour et le contre pour trouver la vérité, les élèves s'exercent à la dialectique.
  example: Le cours portait sur Hegel et sa célèbre dialectique du maître et de l'esclave.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 4, text: "Qui procède par opposition d'idées, comme un plan en thèse, antithèse et synthèse." }
  plainEtymology: Vient d'un mot grec qui veut dire « art de discuter ».
  etymology: Du latin dialectica, emprunté au grec διαλεκτική, « art de la discussion », de διαλέγεσθαι, « dialoguer ».
  etymons: [{ dictId: latin, headword: dialectica, meaning: art de raisonner }, { dictId: greek, headword: διαλεκτική, meaning: art de la discussion }]
  synonyms: [argumentation, raisonnement, logique]
  childSynonyms: [discussion]
  family: [dialecticien, dialectiquement, dialogue]

- headword: dictionnaire
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 📖
  levels:
    1: Un gros livre qui range les mots de A à Z et explique ce qu'ils veulent dire.
    2: Livre ou application où l'on cherche le sens et l'orthographe des mots.
    3: Recueil de mots, classés le plus souvent par ordre alphabétique, accompagnés de leur définition ou de leur traduction.
    4: Ouvrage de référence qui recense les mots d'une langue ou d'un domaine ; il enregistre l'usage, mais on le consulte comme un arbitre.
    5: Répertoire des mots et de leurs emplois ; au figuré, un « dictionnaire vivant » est un érudit. L'encyclopédie traite des choses, et le glossaire se borne aux termes rares ou spéciaux.
    6: En lexicographie, description du lexique à deux étages, la macrostructure, qui choisit et ordonne les entrées, et la microstructure, qui dispose dans chaque article catégorie, sens et exemples.
    7: Le mot désigne au XVIe siècle des recueils bilingues, comme celui de Robert Estienne. Le répertoire qui définit le français par le français s'impose avec Richelet en 1680, Furetière en 1690 et l'Académie en 1694.
  childExample: Je ne comprends pas ce mot, alors je cherche sa définition dans le dictionnaire.
  example: Chaque année, des mots nouveaux font leur entrée dans le dictionnaire, avec définition et exemples.
  plainEtymology: Vient d'un mot latin qui veut dire « recueil de mots ».
  etymology: Du latin médiéval dictionarium, « recueil de mots », dérivé de dictio, « action de dire, mot », de dicere, « dire ».
  etymons: [{ dictId: latin, headword: dictionarium, meaning: recueil de mots }, { dictId: latin, headword: dictio, meaning: action de dire }, { dictId: latin, headword: dicere, meaning: dire }]
  synonyms: [lexique, glossaire]
  childSynonyms: [lexique]
  family: [diction, dictée, dire]

- headword: dissimuler
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Cacher quelque chose exprès, comme un cadeau que tu tiens derrière ton dos.
    2: Faire en sorte qu'une chose ou un sentiment ne se voie pas.
    3: Soustraire volontairement un objet aux regards, ou un fait à la connaissance des autres.
    4: Ne pas laisser paraître ce que l'on sait, possède ou ressent, par pudeur, par prudence ou par calcul.
    5: Dérober à la vue et, au figuré, tenir secret. On dissimule ce qui est, on simule ce qui n'est pas ; plus que « taire », le verbe suppose un effort pour donner le change.
    6: Cacher sciemment. En droit des contrats, dissimuler une information que l'on sait déterminante pour l'autre partie constitue un dol, dit réticence dolosive, et peut entraîner la nullité.
    7: Cacher sa pensée fut tenu pour un art de gouverner, selon l'adage prêté à Louis XI, « qui ne sait dissimuler ne sait régner » ; l'idéal de transparence, cher à Rousseau, n'y verra plus qu'un vice.
  childExample: Le voleur porte un masque pour dissimuler son visage.
  example: Elle souriait pour dissimuler sa déception, et personne ne devina rien.
  otherSenses:
    - { minLevel: 5, text: "À la forme pronominale, refuser de s'avouer quelque chose, comme dans « se dissimuler la vérité »." }
  plainEtymology: Vient d'un mot latin qui veut dire « cacher ».
  etymology: Du latin dissimulare, « cacher, déguiser », formé sur simulare, « imiter, feindre », de similis, « semblable ».
  etymons: [{ dictId: latin, headword: dissimulare, meaning: cacher }, { dictId: latin, headword: similis, meaning: semblable }]
  synonyms: [cacher, masquer, camoufler, occulter]
  childSynonyms: [cacher]
  family: [dissimulation, dissimulateur, simuler, simulacre]

- headword: éloquent
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui parle si bien que tout le monde l'écoute et a envie de dire oui.
    2: Qui sait trouver les mots pour convaincre ou émouvoir.
    3: Qui s'exprime avec aisance et avec force, de manière à persuader son auditoire.
    4: Dont la parole touche autant qu'elle convainc ; le mot salue un talent qui dépasse la simple facilité à parler.
    5: Qui persuade par la parole ; au figuré, se dit d'un silence ou d'un chiffre qui se passe de commentaire. L'homme disert parle agréablement, l'homme éloquent entraîne.
    6: Dans la rhétorique de Cicéron, qualifie l'orateur accompli, capable de prouver, de plaire et d'émouvoir, en passant du style simple au tempéré ou au sublime selon le sujet.
    7: Hérité d'une culture où bien parler était une vertu civique, l'adjectif loue la parole persuasive, mais s'est chargé d'un soupçon d'artifice ; Pascal note déjà que « la vraie éloquence se moque de l'éloquence ».
  childExample: Sami parle si bien, il est si éloquent que toute la classe vote pour son idée.
  example: Orateur éloquent, l'avocat arracha des larmes aux jurés.
  otherSenses:
    - { minLevel: 4, text: "Qui en dit long sans qu'il soit besoin d'explication, en parlant d'un regard, d'un silence ou d'un résultat." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui parle bien ».
  etymology: Du latin eloquens, participe présent de eloqui, « s'exprimer », formé sur loqui, « parler ».
  etymons: [{ dictId: latin, headword: eloquens, meaning: qui parle bien }, { dictId: latin, headword: loqui, meaning: parler }]
  synonyms: [persuasif, convaincant, disert]
  childSynonyms: [convaincant]
  family: [éloquence, éloquemment, élocution, loquace]
  forms: [éloquente]

- headword: empirique
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Que l'on apprend en essayant, comme la bonne quantité d'eau pour faire tenir un château de sable.
    2: Qui vient de ce que l'on a vu ou essayé, et non d'une règle apprise.
    3: Qui repose sur l'expérience et l'observation plutôt que sur une théorie.
    4: Tiré de la pratique ou des faits ; élogieux pour une preuve, le mot suggère le tâtonnement quand il qualifie une méthode.
    5: Fondé sur ce que l'on constate, sans que la cause en soit forcément connue. « Expérimental » dit davantage, car il suppose une observation provoquée et contrôlée pour tester une hypothèse.
    6: Chez Kant, qualifie la connaissance qui a sa source dans l'expérience sensible, a posteriori ; à l'inverse de la connaissance pure, elle ne procure ni nécessité ni universalité stricte.
    7: Le terme désigne d'abord des médecins grecs qui se fiaient à l'observation et refusaient les causes cachées. Synonyme de charlatan à l'âge classique, il est devenu un gage de sérieux pour tout savoir appuyé sur les faits.
  childExample: Mamie a appris à jardiner à force d'essais, sans aucun livre ; son savoir est empirique.
  example: Séduisant en théorie, ce modèle n'a aucun fondement empirique, faute d'observations.
  plainEtymology: Vient d'un mot grec qui veut dire « expérience ».
  etymology: Du latin empiricus, « médecin qui se règle sur l'expérience », emprunté au grec ἐμπειρικός, de ἐμπειρία, « expérience ».
  etymons: [{ dictId: latin, headword: empiricus, meaning: médecin guidé par l'expérience }, { dictId: greek, headword: ἐμπειρία, meaning: expérience }]
  synonyms: [expérimental, pratique, factuel]
  childSynonyms: [pratique]
  family: [empirisme, empiriste, empiriquement]

- headword: énigme
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Une devinette difficile, comme celle qu'il faut comprendre pour trouver un trésor caché.
    2: Question mystérieuse dont on doit deviner la réponse grâce à des indices.
    3: Jeu d'esprit qui fait deviner une chose décrite en termes volontairement obscurs.
    4: Question à sens caché, posée comme un défi à l'intelligence ; sa réponse paraît évidente une fois trouvée.
    5: Formule obscure à déchiffrer et, au figuré, fait ou personne que l'on ne s'explique pas. Elle promet une solution, alors que le mystère peut dépasser à jamais la raison.
    6: En rhétorique, allégorie obscure qui voile son objet. Aristote la définit comme l'art de dire des choses réelles en joignant des termes inconciliables, ce que permet la métaphore.
    7: Parole à sens couvert, elle engage la vie dans le mythe d'Œdipe et figure chez saint Paul la connaissance imparfaite de Dieu ; les salons en font un divertissement, le roman policier un ressort du récit.
  childExample: Pour ouvrir le coffre, il faut résoudre une énigme à l'aide de trois indices.
  example: Œdipe délivra Thèbes en résolvant l'énigme du Sphinx.
  otherSenses:
    - { minLevel: 3, text: "Chose ou personne difficile à comprendre, à expliquer." }
  plainEtymology: Vient d'un mot grec qui veut dire « parole au sens caché ».
  etymology: Du latin aenigma, emprunté au grec αἴνιγμα, « parole obscure ».
  etymons: [{ dictId: latin, headword: aenigma, meaning: parole obscure }, { dictId: greek, headword: αἴνιγμα, meaning: parole obscure }]
  synonyms: [devinette, mystère, casse-tête]
  family: [énigmatique, énigmatiquement]

- headword: éphémère
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🫧
  levels:
    1: Qui ne reste qu'un tout petit moment, comme un flocon de neige posé sur ta main.
    2: Qui existe peu de temps, puis s'en va pour de bon.
    3: Qui est de courte durée, en parlant d'un être vivant, d'une joie ou d'une réussite.
    4: Promis à une fin rapide dès son apparition ; le mot peut dénoncer la vanité d'une chose ou en rendre la beauté plus précieuse.
    5: Proprement, dont la vie tient en une journée ; au figuré, sans lendemain. Le provisoire attend d'être remplacé, le fugace se laisse à peine saisir ; l'éphémère s'épanouit pleinement, mais peu de temps.
    6: Dont l'existence est très brève. En botanique, se dit d'une fleur fanée le jour de son éclosion, ou d'une plante du désert qui accomplit tout son cycle en quelques semaines après la pluie.
    7: Pindare et Eschyle nomment ainsi les hommes, créatures d'un jour face aux dieux. Entré en français par la médecine des fièvres, l'adjectif s'est étendu à tout ce qui passe vite, jusqu'à devenir une valeur esthétique.
  childExample: Mon château de sable est éphémère, la mer l'emportera dès ce soir.
  example: Son règne fut éphémère, puisque, couronné en mars, il abdiqua en avril.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Insecte aux ailes fines, né d'une larve aquatique, qui meurt quelques heures ou quelques jours après son envol." }
  plainEtymology: Vient d'un mot grec qui veut dire « qui ne vit qu'un jour ».
  etymology: Emprunté au grec ἐφήμερος, « d'un jour », composé de ἐπί, « sur, pendant », et de ἡμέρα, « jour ».
  etymons: [{ dictId: greek, headword: ἐφήμερος, meaning: qui dure un jour }, { dictId: greek, headword: ἡμέρα, meaning: jour }]
  synonyms: [fugace, passager, transitoire]
  childSynonyms: [court, bref]
  family: [éphéméride, éphémèrement]

- headword: épistémologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: C'est se demander comment les savants savent ce qu'ils savent, par exemple que la Terre tourne.
    2: Réflexion sur la façon dont les sciences trouvent et vérifient leurs résultats.
    3: Partie de la philosophie qui étudie les principes, les méthodes et la valeur des sciences.
    4: Examen critique du savoir scientifique, qui ne cherche pas de faits nouveaux, mais demande ce qui vaut comme preuve.
    5: Étude des fondements et de la portée des sciences ; par extension, conception du savoir propre à un auteur. La méthodologie décrit des procédés, l'épistémologie en interroge la validité.
    6: Analyse philosophique des sciences. Dans sa tradition française, celle de Bachelard et de Canguilhem, elle est historique et suit la formation des concepts à travers obstacles, erreurs rectifiées et ruptures.
    7: Forgé en anglais au XIXe siècle pour la théorie de la connaissance en général, le terme passe en français vers 1900 et s'y restreint à la philosophie des sciences ; l'influence anglophone ranime aujourd'hui le sens large.
  childExample: Quand tu demandes comment les savants prouvent leurs idées, tu fais déjà de l'épistémologie.
  example: Distinguer une science d'une pseudoscience est un problème classique d'épistémologie.
  otherSenses:
    - { minLevel: 7, text: "Au sens anglais, théorie générale de la connaissance et de la justification des croyances." }
  plainEtymology: Vient de deux mots grecs qui veulent dire « science » et « étude ».
  etymology: Formé, d'après l'anglais epistemology, sur le grec ἐπιστήμη, « science », et λόγος, « discours, étude ».
  etymons: [{ dictId: greek, headword: ἐπιστήμη, meaning: science }, { dictId: greek, headword: λόγος, meaning: discours }]
  synonyms: [philosophie des sciences, théorie de la connaissance]
  family: [épistémologique, épistémologue, épistémique]

- headword: évanouir
  partOfSpeech: verb
  isPronominal: true
  minLevel: 2
  levels:
    1: Tomber d'un coup, les yeux fermés, comme si on dormait, parce qu'on se sent très mal.
    2: Perdre connaissance pendant un moment, à cause d'un malaise ou d'une grande émotion.
    3: Perdre brusquement conscience, de façon passagère, sous l'effet de la douleur, de la faiblesse ou d'un choc.
    4: Tomber sans connaissance ; au théâtre et dans le roman, c'est souvent le signe d'une émotion trop violente pour être dite.
    5: Pour une personne, perdre conscience ; pour une chose, se dissiper sans trace. « Défaillir » peut ne marquer que les forces qui manquent, et « se pâmer » est vieilli ou ironique.
    6: Subir une perte de connaissance brève. La médecine parle de syncope quand elle résulte d'une baisse passagère de l'irrigation du cerveau, et de lipothymie quand le malaise n'abolit pas la conscience.
    7: Le sens premier, hérité du latin, est « disparaître » ; dans celui de « perdre connaissance », le sujet s'absente à lui-même. L'adjectif savant « évanescent » n'a retenu que l'idée d'effacement.
  childExample: Il fait si chaud que Tom, tout pâle, va s'évanouir et tomber par terre.
  example: À la vue du sang, il manqua de s'évanouir et dut s'allonger pour reprendre ses esprits.
  otherSenses:
    - { minLevel: 3, text: "Disparaître sans laisser de trace, en parlant d'une silhouette, d'un bruit ou d'un espoir." }
  plainEtymology: Vient d'un mot latin qui veut dire « disparaître ».
  etymology: De l'ancien français « esvanir », qui remonte au latin evanescere, « disparaître », de vanus, « vide ». Le son « ou » vient peut-être de la forme latine evanuit, « il disparut ».
  etymons: [{ dictId: latin, headword: evanescere, meaning: disparaître }, { dictId: latin, headword: vanus, meaning: vide }]
  synonyms: [défaillir, perdre connaissance, se pâmer]
  childSynonyms: [perdre connaissance]
  family: [évanouissement, évanescent]

- headword: exacerber
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Rendre une colère ou une douleur encore plus forte, comme quand on souffle sur un feu.
    2: Rendre plus violent un sentiment ou un mal qui existait déjà.
    3: Porter une sensation, une passion ou un conflit à un très haut degré d'intensité.
    4: Aviver jusqu'à l'excès ce qui était déjà sensible, au point de le rendre difficile à supporter ou à contenir.
    5: Rendre plus aiguë une douleur et, au figuré, une passion ou une rivalité. « Aggraver » porte sur les conséquences, « exacerber » sur l'intensité ; on exacerbe un sentiment, on exaspère une personne.
    6: En médecine, accroître passagèrement l'intensité des symptômes d'une affection déjà installée ; une infection ou un pic de pollution peut ainsi exacerber un asthme sans en être la cause.
    7: Bâti sur le latin acerbus, qui dit l'âpreté du fruit vert, le verbe a glissé de l'aigreur à l'intensité extrême ; son participe qualifie même sans blâme une sensibilité portée à son comble.
  childExample: Ne te moque pas de ton frère déjà fâché, tu vas exacerber sa colère.
  example: Loin de les apaiser, ce discours ne fit qu'exacerber les tensions.
  plainEtymology: Vient d'un mot latin qui veut dire « irriter, rendre plus aigre ».
  etymology: Du latin exacerbare, « irriter, aggraver », dérivé de acerbus, « aigre, âpre ».
  etymons: [{ dictId: latin, headword: exacerbare, meaning: irriter }, { dictId: latin, headword: acerbus, meaning: aigre }]
  synonyms: [attiser, aviver, intensifier, aggraver]
  childSynonyms: [augmenter, aggraver]
  family: [exacerbation, acerbe]

- headword: flâner
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Se promener tout doucement, en s'arrêtant pour regarder les vitrines ou les oiseaux.
    2: Marcher sans se presser et sans but, juste pour le plaisir.
    3: Se promener au hasard, en se laissant distraire par ce que l'on rencontre.
    4: Aller sans hâte, disponible au spectacle du moment ; le verbe évoque un loisir heureux, mais devient un reproche quand le travail attend.
    5: Marcher au gré de sa curiosité ; par extension, s'attarder à ne rien faire. Celui qui erre a perdu son chemin, celui qui flâne a choisi de n'en suivre aucun.
    6: Parcourir la ville en observateur oisif. La critique littéraire, à la suite de Walter Benjamin lisant Baudelaire, y voit une expérience typique de la modernité, liée à la foule et aux passages parisiens.
    7: Verbe normand répandu au XIXe siècle, il dit d'abord le temps perdu à traîner, avant que les écrivains de Paris n'élèvent la promenade sans but au rang d'art, « gastronomie de l'œil » selon Balzac.
  childExample: Le dimanche, nous aimons flâner au marché, sans nous presser et sans rien acheter.
  example: Elle passa l'après-midi à flâner le long des quais, le nez au vent, d'un bouquiniste à l'autre.
  otherSenses:
    - { minLevel: 3, text: "Perdre son temps, traîner au lieu de travailler." }
  plainEtymology: Vient d'un mot de Normandie, sans doute apporté par les Vikings.
  etymology: Du normand « flanner », répandu en français au XIXe siècle, probablement issu de l'ancien scandinave flana, « courir étourdiment ».
  synonyms: [déambuler, musarder, vagabonder]
  childSynonyms: [se promener, se balader]
  family: [flânerie, flâneur]

- headword: fugace
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui passe si vite qu'on a à peine le temps de le voir, comme une étoile filante.
    2: Qui apparaît un instant et disparaît aussitôt.
    3: Qui s'efface très rapidement, en parlant d'une sensation, d'une lueur ou d'un souvenir.
    4: Qui se dérobe au moment même où on le perçoit, et laisse le sentiment de n'avoir pu le retenir.
    5: Se dit d'une impression aussitôt dissipée, puis de tout bonheur insaisissable. « Éphémère » mesure la brièveté d'une existence ; « fugace » adopte le point de vue de celui à qui la chose échappe.
    6: Qui ne persiste pas. En mycologie, qualifie un anneau ou un voile qui disparaît tôt au cours de la croissance ; en clinique, un signe si bref qu'il peut manquer à l'examen.
    7: Le latin fugax se dit du fuyard, puis du temps, comme des années dans une ode d'Horace. Le français ne garde guère que la disparition rapide, et laisse à « fugitif » la fuite réelle.
  childExample: Un sourire fugace passe sur son visage, si vite que personne ne le remarque.
  example: Il ne gardait de son rêve qu'un souvenir fugace, qui fuyait dès qu'il voulait le saisir.
  plainEtymology: Vient d'un mot latin qui veut dire « qui s'enfuit ».
  etymology: Du latin fugax, « prompt à fuir », dérivé de fugere, « fuir ».
  etymons: [{ dictId: latin, headword: fugax, meaning: prompt à fuir }, { dictId: latin, headword: fugere, meaning: fuir }]
  synonyms: [éphémère, fugitif, passager]
  childSynonyms: [bref, rapide]
  family: [fugacité, fugitif, fuir, fugue]

- headword: herméneutique
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 7
  levels:
    1: L'art de chercher ce qu'une histoire veut vraiment dire, comme un détective qui enquête dans un livre.
    2: Art d'expliquer le sens des textes anciens ou difficiles.
    3: Science de l'interprétation des textes, en particulier religieux, juridiques ou philosophiques.
    4: Réflexion sur les règles de l'interprétation, qui part de l'idée que le sens d'un texte ne se livre pas de lui-même.
    5: Théorie de l'interprétation des écrits et, par extension, des symboles ou des actions. L'exégèse explique un texte particulier ; l'herméneutique dégage les principes d'une telle explication.
    6: En philosophie, théorie de la compréhension, illustrée par Gadamer et Ricœur. Elle décrit un cercle où la partie s'éclaire par le tout, le tout par la partie, à partir des attentes du lecteur.
    7: Technique d'interprétation de l'Écriture et des lois, elle devient art général de comprendre avec Schleiermacher, fondement des sciences de l'esprit avec Dilthey, puis explicitation de l'existence elle-même chez Heidegger.
  childExample: Ce savant cherche le sens caché des très vieux livres ; sa spécialité est l'herméneutique.
  example: Comment interpréter un texte dont vingt siècles nous séparent ? C'est toute la question de l'herméneutique.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 7, text: "Qui concerne l'interprétation des textes ou des signes." }
  plainEtymology: Vient d'un verbe grec qui veut dire « expliquer, traduire ».
  etymology: Du grec ἑρμηνευτικός, « qui concerne l'interprétation », de ἑρμηνεύειν, « interpréter ». Le rapprochement avec le dieu Hermès est ancien, mais incertain.
  etymons: [{ dictId: greek, headword: ἑρμηνευτικός, meaning: qui concerne l'interprétation }, { dictId: greek, headword: ἑρμηνεύειν, meaning: interpréter }]
  synonyms: [exégèse, interprétation]
  childSynonyms: [explication]
  family: [herméneute]

- headword: hypothèse
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Une idée qu'il faut vérifier, comme « ma plante est peut-être fanée parce qu'elle a soif ».
    2: Explication que l'on imagine, sans savoir encore si elle est juste.
    3: Supposition avancée pour expliquer un fait, et destinée à être contrôlée par l'expérience ou le raisonnement.
    4: Proposition admise à titre provisoire, que l'on se tient prêt à abandonner ; le mot marque la prudence, parfois le manque de preuves.
    5: Explication proposée en attendant l'épreuve des faits ; couramment, simple éventualité. Le postulat est accepté sans démonstration, tandis que l'hypothèse scientifique appelle un contrôle.
    6: Énoncé soumis à un test. En statistique, l'hypothèse nulle pose d'ordinaire l'absence d'effet ; les données peuvent conduire à la rejeter, mais ne pas la rejeter ne prouve pas qu'elle soit vraie.
    7: En grec, ce que l'on pose à la base d'un raisonnement, sens resté en mathématiques. Devenue conjecture sur les causes, elle est suspecte à Newton, avant que Claude Bernard n'en fasse le ressort de l'expérimentation.
  childExample: Lila suppose que le bouchon va flotter et fait l'expérience pour vérifier son hypothèse.
  example: Faute de traces d'effraction, les enquêteurs ont écarté l'hypothèse d'un cambriolage.
  otherSenses:
    - { minLevel: 3, text: "En mathématiques, donnée de départ à partir de laquelle on démontre une conclusion." }
    - { minLevel: 4, text: "Éventualité, cas que l'on envisage." }
  plainEtymology: Vient d'un mot grec qui veut dire « ce que l'on pose dessous », comme une base.
  etymology: Du latin hypothesis, emprunté au grec ὑπόθεσις, « base, supposition », de ὑπό, « sous », et θέσις, « action de poser ».
  etymons: [{ dictId: latin, headword: hypothesis, meaning: argument }, { dictId: greek, headword: ὑπόθεσις, meaning: supposition }, { dictId: greek, headword: θέσις, meaning: action de poser }]
  synonyms: [supposition, conjecture, présomption]
  childSynonyms: [supposition, idée]
  family: [hypothétique, hypothétiquement, thèse]

- headword: immanent
  partOfSpeech: adjective
  register: formal
  minLevel: 7
  levels:
    1: Qui est déjà dans une chose sans venir du dehors, comme la force de pousser dans une graine.
    2: Qui se trouve à l'intérieur d'un être ou d'une chose et en fait partie.
    3: Qui est contenu dans la nature d'un être et ne résulte pas d'une action extérieure.
    4: Qui agit du dedans, sans puissance supérieure ; on le dit d'une justice où la punition découle de la faute elle-même.
    5: Qui réside dans une réalité et ne la dépasse pas, à l'opposé de « transcendant ». « Inhérent » qualifie une propriété inséparable, « immanent » plutôt un principe qui opère de l'intérieur.
    6: En métaphysique, se dit d'une cause dont les effets demeurent en elle. Pour Spinoza, Dieu est cause immanente, et non transitive, de toutes choses ; il n'est pas extérieur à la nature.
    7: La scolastique nomme ainsi l'action qui reste dans l'agent, comme voir ou penser. Kant l'applique aux principes qui se tiennent dans les bornes de l'expérience, Husserl à ce qui est intérieur au vécu.
  childExample: Pour ce sage, l'ordre de la nature ne vient pas du dehors, il est immanent.
  example: Le Dieu des panthéistes n'est pas transcendant, mais immanent au monde.
  plainEtymology: Vient d'un mot latin qui veut dire « qui reste dedans ».
  etymology: Du latin scolastique immanens, « qui demeure dans », formé de in, « dans », et de manere, « rester ».
  etymons: [{ dictId: latin, headword: immanens, meaning: qui demeure dans }, { dictId: latin, headword: manere, meaning: rester }]
  synonyms: [inhérent, intrinsèque, intérieur]
  childSynonyms: [intérieur]
  family: [immanence, immanentisme, permanent]
  forms: [immanente]

- headword: ineffable
  partOfSpeech: adjective
  register: formal
  minLevel: 6
  levels:
    1: Si beau qu'on ne trouve pas de mots pour le dire, comme une joie immense.
    2: Trop fort ou trop merveilleux pour être raconté.
    3: Que les paroles ne peuvent exprimer, en raison de son intensité ou de sa nature.
    4: Qui dépasse tout ce qu'on pourrait en dire ; s'emploie surtout pour un bonheur, une douceur ou une beauté.
    5: Qui excède le langage par sa plénitude. « Indicible » se dit aussi bien de l'horreur ou de la souffrance, alors qu'« ineffable » penche presque toujours vers le ravissement.
    6: En théologie négative, qualifie Dieu en tant qu'aucun nom ne lui convient ; chez le Pseudo-Denys, le discours procède alors par négations et s'achève dans le silence.
    7: Dit d'abord des mystères divins, le mot s'étend à toute expérience rebelle au langage. Hegel n'y voit qu'une pensée encore confuse ; Jankélévitch, à propos de la musique, ce dont il y a infiniment à dire.
  childExample: En retrouvant son chien, Maya ressent un bonheur ineffable, qu'aucun mot ne peut dire.
  example: Cet adagio a un charme ineffable, devant lequel tous les mots paraissent pauvres.
  otherSenses:
    - { register: familiar, minLevel: 6, text: "Par ironie, d'un ridicule ou d'une drôlerie impossible à décrire." }
  plainEtymology: Vient d'un mot latin qui veut dire « qu'on ne peut pas dire ».
  etymology: Du latin ineffabilis, formé du préfixe négatif in- et de effabilis, « qui peut se dire », de la famille de fari, « parler ».
  etymons: [{ dictId: latin, headword: ineffabilis, meaning: inexprimable }, { dictId: latin, headword: fari, meaning: parler }]
  synonyms: [indicible, inexprimable, indescriptible]
  childSynonyms: [extraordinaire]
  family: [ineffablement, ineffabilité, affable]

- headword: laconique
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui dit très peu de mots, comme quand tu réponds juste « bien » pour raconter ta journée.
    2: Qui s'exprime en quelques mots, sans donner de détails.
    3: Qui est réduit au minimum de paroles, en parlant d'une réponse, d'un message ou de leur auteur.
    4: D'une brièveté qui frappe, et que l'on peut prendre pour de la fermeté, de la réserve ou de la froideur.
    5: Se dit d'une personne avare de mots, puis de son style. Un texte concis dit tout en peu d'espace ; un propos laconique peut laisser l'interlocuteur sur sa faim.
    6: En rhétorique, qualifie une brièveté extrême, faite d'ellipses et de sentences, à l'opposé de l'abondance oratoire ; les reparties de Spartiates recueillies par Plutarque en fournissent le modèle.
    7: Proprement « de Laconie », le pays de Sparte, où l'on apprenait à parler peu. Platon présente déjà cette brièveté comme une sagesse dans le Protagoras ; l'usage moderne a gardé le trait et oublié le peuple.
  childExample: Le message de papa est laconique, il tient en un seul mot, « J'arrive ».
  example: Le ministère a annoncé la démission dans un communiqué laconique de deux lignes.
  plainEtymology: Vient de la Laconie, une région de Grèce dont les habitants parlaient très peu.
  etymology: Du latin Laconicus, emprunté au grec Λακωνικός, « de Laconie », région de Sparte, dont les habitants étaient réputés pour leur parole brève.
  etymons: [{ dictId: latin, headword: Laconicus, meaning: de Laconie }, { dictId: greek, headword: Λακωνικός, meaning: de Laconie }]
  synonyms: [concis, succinct, lapidaire, bref]
  childSynonyms: [bref, court]
  family: [laconisme, laconiquement]

- headword: limpide
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Si clair qu'on voit à travers, comme l'eau d'un ruisseau où l'on peut compter les cailloux.
    2: Parfaitement clair et transparent.
    3: Dont rien ne trouble la transparence, en parlant d'un liquide, de l'air ou d'un cristal.
    4: D'une transparence qui suggère la pureté et le calme ; appliqué à un regard, le mot évoque la franchise.
    5: Au propre, exempt de tout trouble ; au figuré, compris sans effort. « Transparent » constate que l'on voit au travers, « limpide » y ajoute l'idée de pureté.
    6: En œnologie comme en chimie, qualifie un liquide sans particules visibles en suspension. Le terme ne signifie pas incolore, car un vin rouge sombre peut être parfaitement limpide.
    7: Rare en latin classique, où Catulle le dit d'un lac, l'adjectif passe de l'eau claire à la voix et au style ; il porte l'idéal d'une langue qui laisserait voir la pensée jusqu'au fond.
  childExample: L'eau du lac est si limpide qu'on voit les poissons tout au fond.
  example: Trouble au sortir de la cuve, le vin devient limpide une fois filtré.
  otherSenses:
    - { minLevel: 3, text: "Très facile à comprendre, en parlant d'une explication ou d'un texte." }
  plainEtymology: Vient d'un mot latin qui veut dire « clair, pur ».
  etymology: Emprunté au latin limpidus, « clair, transparent ».
  etymons: [{ dictId: latin, headword: limpidus, meaning: clair }]
  synonyms: [clair, transparent, cristallin, pur]
  family: [limpidité]

- headword: méfier
  partOfSpeech: verb
  isPronominal: true
  minLevel: 2
  levels:
    1: Faire attention parce qu'on n'a pas confiance, comme une souris devant un chat qui semble dormir.
    2: Ne pas faire confiance et rester prudent.
    3: Se tenir sur ses gardes face à une personne ou à une chose que l'on croit trompeuse ou dangereuse.
    4: Refuser sa confiance sur un simple soupçon ; selon les cas, c'est une sage précaution ou un trait de caractère ombrageux.
    5: Soupçonner quelqu'un de vouloir tromper ; par extension, prendre garde à un risque. « Se défier », plus littéraire, marque une réserve réfléchie, « se méfier » un mouvement plus instinctif.
    6: Suspendre sa confiance. La critique historique en fait une règle de méthode ; Langlois et Seignobos demandent de douter de la sincérité et de l'exactitude d'un témoignage tant qu'on ne les a pas examinées.
    7: Formé comme « méconnaître », avec un préfixe qui signifie « mal » et tourne à la négation, le verbe dit le refus de se fier ; il a supplanté dans l'usage courant « se défier », que préféraient les classiques.
  childExample: Le corbeau aurait dû se méfier du renard et de ses compliments.
  example: Il faut se méfier des offres trop belles pour être vraies.
  plainEtymology: Vient de « se fier », faire confiance, et de « mé- », qui veut dire « mal ».
  etymology: Formé du préfixe négatif mé- et de « fier », qui se rattache au latin fidere, « avoir confiance ».
  etymons: [{ dictId: latin, headword: fidere, meaning: avoir confiance }]
  synonyms: [se défier, prendre garde, douter]
  childSynonyms: [faire attention]
  family: [méfiance, méfiant, confiance, confier]

- headword: mélancolie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Une tristesse douce qui vient sans raison, comme parfois quand on regarde tomber la pluie.
    2: Tristesse calme et rêveuse, dont on ne connaît pas bien la cause.
    3: État de tristesse vague et durable, accompagné de rêverie.
    4: Tristesse sans objet précis, où l'on trouve parfois une certaine douceur ; les romantiques en ont fait une source d'inspiration.
    5: Abattement songeur et, par extension, caractère d'un lieu ou d'un air qui l'inspire. La nostalgie sait ce qu'elle regrette ; la mélancolie ignore ce qui lui manque.
    6: En psychiatrie, tristesse pathologique, forme sévère de dépression marquée par la douleur morale et la culpabilité. Freud la distingue du deuil par l'effondrement de l'estime de soi.
    7: Bile noire de la médecine des humeurs, elle explique la tristesse et, selon un texte attribué à Aristote, le génie. Gravée par Dürer, elle se partage ensuite entre maladie des aliénistes et sentiment poétique.
  childExample: Les soirs d'automne, Jules ressent une douce mélancolie, il est un peu triste sans savoir pourquoi.
  example: Les médecins de l'Antiquité attribuaient la mélancolie à un excès de bile noire.
  otherSenses:
    - { minLevel: 4, text: "Caractère d'un paysage, d'une musique ou d'un moment qui inspire une tristesse rêveuse." }
  plainEtymology: Vient de mots grecs qui veulent dire « bile noire », un liquide du corps qui, croyait-on, rendait triste.
  etymology: Du latin melancholia, transcrit du grec μελαγχολία, composé de μέλας, « noir », et de χολή, « bile ».
  etymons: [{ dictId: latin, headword: melancholia, meaning: bile noire }, { dictId: greek, headword: μελαγχολία, meaning: bile noire }, { dictId: greek, headword: μέλας, meaning: noir }, { dictId: greek, headword: χολή, meaning: bile }]
  synonyms: [tristesse, spleen, langueur]
  childSynonyms: [tristesse]
  family: [mélancolique, mélancoliquement]

- headword: métaphore
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Une image faite avec des mots, comme dire « un manteau blanc » pour parler de la neige.
    2: Façon de parler d'une chose en lui donnant le nom d'une autre qui lui ressemble.
    3: Figure de style qui rapproche deux réalités sans employer de mot de comparaison.
    4: Image qui identifie une réalité à une autre pour la faire voir autrement ; on la dit filée quand elle se prolonge sur plusieurs termes.
    5: Emploi d'un mot hors de son sens propre, en vertu d'une analogie. Elle repose sur la ressemblance, alors que la métonymie exploite un voisinage, tel celui du contenant et du contenu.
    6: En linguistique cognitive, projection d'un domaine d'expérience sur un autre. Pour Lakoff et Johnson, elle structure la pensée ordinaire ; on « défend » ou on « attaque » une thèse parce que discuter se conçoit comme combattre.
    7: Chez Aristote, tout transport d'un nom d'une chose à une autre ; la rhétorique la restreint ensuite à la ressemblance et la traite en ornement, avant que Ricœur ne lui reconnaisse le pouvoir de redécrire le réel.
  childExample: Quand maman dit « tu es mon soleil », elle emploie une métaphore.
  example: En appelant la lune une « faucille d'or », Hugo crée une métaphore restée célèbre.
  plainEtymology: Vient d'un mot grec qui veut dire « transport », car un mot y voyage d'une chose à une autre.
  etymology: Du grec μεταφορά, « transport », dérivé de μεταφέρω, « transporter », et transmis par le latin.
  etymons: [{ dictId: greek, headword: μεταφορά, meaning: transport }, { dictId: greek, headword: μεταφέρω, meaning: transporter }]
  synonyms: [image, analogie]
  childSynonyms: [image]
  family: [métaphorique, métaphoriquement]

- headword: nostalgie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: La petite tristesse que tu ressens en repensant à de belles vacances qui sont finies.
    2: Tristesse que l'on éprouve en pensant à un moment heureux ou à un lieu qui nous manque.
    3: Regret attendri d'une époque révolue ou d'un pays que l'on a quitté.
    4: Sentiment doux-amer où le plaisir du souvenir se mêle à la peine de la perte, et qui tend à embellir le passé.
    5: Au sens premier, mal du pays ; par extension, regret d'un temps disparu, voire jamais connu. À la différence du remords, elle voudrait revivre le passé, non le corriger.
    6: Regret d'un ailleurs ou d'un autrefois. En philosophie, Kant observe que l'exilé regrette moins son pays que sa jeunesse ; Jankélévitch y lit l'épreuve du temps irréversible, qu'aucun retour ne guérit.
    7: Malgré son allure homérique, le mot est créé en 1688 par le médecin Johannes Hofer pour le mal du pays des Suisses expatriés. Sorti de la médecine, il déplace le regret de l'espace vers le temps.
  childExample: Papi regarde ses photos d'enfance avec nostalgie, il aimerait revivre ce temps-là.
  example: Après trente ans d'exil, elle gardait la nostalgie de son village natal.
  plainEtymology: Vient de deux mots grecs qui veulent dire « retour » et « douleur ».
  etymology: Mot de médecin formé au XVIIe siècle sur le grec νόστος, « retour », et ἄλγος, « douleur », pour nommer le mal du pays.
  etymons: [{ dictId: greek, headword: νόστος, meaning: retour }, { dictId: greek, headword: ἄλγος, meaning: douleur }]
  synonyms: [regret, mélancolie, mal du pays]
  childSynonyms: [regret]
  family: [nostalgique, nostalgiquement]

- headword: oignon
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧅
  levels:
    1: Un légume rond, à la peau fine, qui fait pleurer quand on le coupe.
    2: Légume à l'odeur forte et au goût piquant, fait de plusieurs couches serrées.
    3: Plante potagère voisine de l'ail, dont on mange le bulbe cru ou cuit.
    4: Bulbe comestible, âcre quand il est cru et sucré une fois cuit ; base de nombreux plats, il évoque une cuisine simple et populaire.
    5: Bulbe potager d'un seul tenant, à la différence de l'ail, divisé en gousses. Ses pelures superposées servent d'image à tout ce qui se découvre couche après couche.
    6: En botanique, Allium cepa, plante dont le bulbe est formé de bases de feuilles gorgées de réserves. La coupe y met des enzymes au contact de composés soufrés, ce qui libère un gaz lacrymogène.
    7: Le nom de ce bulbe continue un mot rural latin, unio, qui a évincé cepa dans le nord de la Gaule. Le groupe « ign » y notait le n mouillé, d'où la graphie « ognon » proposée en 1990.
  childExample: Papa a les yeux qui pleurent parce qu'il coupe un oignon.
  example: Au petit matin, on servait aux Halles une soupe à l'oignon gratinée.
  otherSenses:
    - { minLevel: 2, text: "Bulbe de certaines fleurs, comme la tulipe ou la jacinthe." }
    - { register: familiar, minLevel: 2, text: "Dans « ce ne sont pas tes oignons », les affaires qui regardent quelqu'un." }
    - { minLevel: 4, text: "Grosseur douloureuse qui se forme à la base du gros orteil." }
    - { minLevel: 5, text: "Ancienne montre de poche au boîtier bombé." }
  plainEtymology: Vient d'un mot latin sans doute parent de « un », car cette plante n'a qu'un seul bulbe.
  etymology: Du latin unio, nom campagnard d'une sorte d'oignon, que l'on rattache d'ordinaire à unus, « un », à cause de son bulbe unique.
  etymons: [{ dictId: latin, headword: unio, meaning: sorte d'oignon }, { dictId: latin, headword: unus, meaning: un }]
  family: [oignonade, oignonière]
  variants: [ognon]

- headword: orthographe
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: La bonne façon d'écrire les mots, comme mettre deux « m » à « pomme ».
    2: Manière correcte d'écrire les mots, sans faire de fautes.
    3: Ensemble des règles et des usages qui fixent la façon d'écrire les mots d'une langue.
    4: Norme écrite d'une langue, lexicale pour la forme des mots, grammaticale pour les accords ; sa maîtrise pèse dans le jugement social.
    5: Manière d'écrire reconnue comme correcte ; par extension, maîtrise qu'en a une personne. « Graphie » désigne sans jugement toute forme écrite, tandis qu'« orthographe » implique la possibilité d'une faute.
    6: En linguistique, système normé de notation d'une langue. Nina Catach décrit celui du français comme un plurisystème, dont les lettres transcrivent des sons, portent des marques grammaticales ou distinguent des homophones.
    7: Flottante au Moyen Âge, la façon correcte d'écrire se fixe avec les imprimeurs et l'Académie, qui préfère en 1694 l'usage étymologique ; l'école du XIXe siècle en fait une institution, d'où l'âpreté des débats sur ses réformes.
  childExample: Lucie n'a fait aucune faute d'orthographe dans sa dictée.
  example: Pourriez-vous épeler votre nom, afin que j'en vérifie l'orthographe ?
  plainEtymology: Vient de deux mots grecs qui veulent dire « correct » et « écrire ».
  etymology: Du latin orthographia, emprunté au grec ὀρθογραφία, de ὀρθός, « droit, correct », et γράφω, « écrire ».
  etymons: [{ dictId: latin, headword: orthographia, meaning: écriture correcte }, { dictId: greek, headword: ὀρθός, meaning: droit }, { dictId: greek, headword: γράφω, meaning: écrire }]
  synonyms: [graphie, écriture]
  childSynonyms: [écriture]
  family: [orthographier, orthographique, dysorthographie]

- headword: palimpseste
  partOfSpeech: noun
  gender: masculine
  register: formal
  minLevel: 7
  emoji: 📜
  levels:
    1: Une très vieille page qu'on a grattée pour écrire dessus une deuxième fois.
    2: Parchemin dont on a effacé le texte pour en écrire un nouveau.
    3: Manuscrit dont la première écriture a été lavée ou grattée afin de réutiliser le support.
    4: Parchemin réécrit sous lequel le texte ancien se devine encore ; il évoque un passé que l'on n'efface jamais tout à fait.
    5: Au propre, manuscrit effacé puis récrit ; au figuré, ville, paysage ou mémoire dont les états successifs transparaissent. Le brouillon corrige un même texte, le palimpseste superpose des textes sans rapport.
    6: En codicologie, parchemin remployé dont l'écriture inférieure peut être révélée par l'imagerie multispectrale. La République de Cicéron et la Méthode d'Archimède ont été retrouvées sous des textes religieux.
    7: Simple support gratté et récrit chez les Anciens, il devient image de la mémoire avec De Quincey et Baudelaire, puis, chez Genette, emblème de toute œuvre dérivée d'une œuvre antérieure.
  childExample: Le moine a gratté le vieux parchemin pour y écrire de nouveau, et en a fait un palimpseste.
  example: Sous les prières de ce palimpseste, les ultraviolets ont révélé un traité antique effacé.
  otherSenses:
    - { minLevel: 6, text: "Œuvre ou lieu dont l'état présent laisse voir les traces d'états antérieurs." }
  plainEtymology: Vient d'un mot grec qui veut dire « gratté de nouveau ».
  etymology: Du latin palimpsestus, emprunté au grec παλίμψηστος, « gratté de nouveau », de πάλιν, « de nouveau », et ψάω, « racler ».
  etymons: [{ dictId: latin, headword: palimpsestus, meaning: parchemin gratté }, { dictId: greek, headword: παλίμψηστος, meaning: gratté de nouveau }, { dictId: greek, headword: πάλιν, meaning: de nouveau }]

- headword: paradigme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Une façon de voir partagée par beaucoup de gens, comme s'ils portaient tous les mêmes lunettes.
    2: Grand modèle qui guide la manière de penser à une époque.
    3: Ensemble d'idées et de méthodes qui sert de modèle dans une science ou un domaine.
    4: Cadre de pensée dominant, si bien admis qu'on le remarque surtout au moment où il est remis en cause.
    5: Exemple type et, par extension, cadre intellectuel commun. Une théorie énonce des réponses ; un paradigme fixe, souvent tacitement, les questions légitimes et la manière de les traiter.
    6: Chez Thomas Kuhn, ensemble de principes et de solutions exemplaires partagé par une communauté savante ; il règle la science normale, jusqu'à ce que les anomalies provoquent une crise et une révolution.
    7: Modèle sur lequel le démiurge du Timée règle le monde, puis mot type des grammairiens, le terme doit à Kuhn son sens de cadre de pensée, que l'usage courant dilue dans tout « changement de paradigme ».
  childExample: En comprenant que la Terre tourne autour du Soleil, les savants ont changé de paradigme.
  example: Selon Kuhn, une révolution scientifique remplace un paradigme par un autre.
  otherSenses:
    - { minLevel: 5, text: "En grammaire, ensemble des formes d'un mot donné comme modèle de déclinaison ou de conjugaison." }
    - { minLevel: 6, text: "En linguistique, classe des unités qui peuvent se remplacer en un même point de la phrase." }
  plainEtymology: Vient d'un mot grec qui veut dire « modèle, exemple ».
  etymology: Du latin paradigma, emprunté au grec παράδειγμα, « modèle, exemple », de παρά, « à côté », et δείκνυμι, « montrer ».
  etymons: [{ dictId: latin, headword: paradigma, meaning: exemple }, { dictId: greek, headword: παράδειγμα, meaning: modèle }, { dictId: greek, headword: δείκνυμι, meaning: montrer }]
  synonyms: [modèle, cadre de pensée, archétype]
  childSynonyms: [modèle]
  family: [paradigmatique]

- headword: paradoxe
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Une idée qui a l'air impossible mais fait réfléchir, comme « pour arriver plus vite, va moins vite ».
    2: Idée étonnante, qui dit le contraire de ce que l'on croit d'habitude.
    3: Affirmation qui heurte l'opinion commune ou qui semble se contredire.
    4: Proposition d'apparence absurde, qui provoque pour faire découvrir une vérité ; on reproche parfois à son auteur de vouloir seulement briller.
    5: Thèse contraire aux idées reçues ; par extension, situation qui unit des traits opposés. La contradiction est nécessairement fausse, alors que le paradoxe peut se révéler juste à l'examen.
    6: En logique, conclusion inacceptable tirée de prémisses plausibles par un raisonnement apparemment valide. Celui de Russell, sur l'ensemble des ensembles qui ne s'appartiennent pas, ébranla le système de Frege.
    7: Le mot désigne d'abord ce qui va contre l'opinion, telles les maximes stoïciennes que défend Cicéron, et garde ce sens chez Diderot à propos du comédien ; l'idée de contradiction interne ne l'emporte que plus tard.
  childExample: Plus ma serviette me sèche, plus elle est mouillée, quel drôle de paradoxe !
  example: Par un étrange paradoxe, plus nous avons de moyens de communiquer, plus nous nous sentons seuls.
  otherSenses:
    - { minLevel: 4, text: "Fait ou situation qui réunit des aspects contradictoires et défie le bon sens." }
  plainEtymology: Vient d'un mot grec qui veut dire « contraire à ce que l'on pense ».
  etymology: Du grec παράδοξος, « contraire à l'opinion », de παρά, « à côté de, contre », et δόξα, « opinion », transmis par le latin.
  etymons: [{ dictId: greek, headword: παράδοξος, meaning: contraire à l'opinion }, { dictId: greek, headword: δόξα, meaning: opinion }]
  synonyms: [contradiction, antinomie, bizarrerie]
  childSynonyms: [bizarrerie]
  family: [paradoxal, paradoxalement, doxa]

- headword: pérenne
  partOfSpeech: adjective
  register: formal
  minLevel: 5
  levels:
    1: Qui dure très, très longtemps, comme un vieux pont de pierre toujours debout.
    2: Qui est fait pour durer des années et des années.
    3: Qui se maintient très longtemps, sans interruption.
    4: Assez solidement établi pour traverser le temps ; se dit avec faveur d'un emploi, d'une institution ou d'un financement.
    5: Proprement, qui dure toute l'année ; par extension, assuré de continuer. L'éternel échappe au temps, tandis que le pérenne y subsiste, souvent en se renouvelant.
    6: Qui persiste d'une saison à l'autre. L'hydrologie le dit d'un cours d'eau qui ne tarit pas à l'étiage, l'agronomie d'une culture en place plusieurs années, comme la vigne.
    7: Le latin perennis passe de « qui dure l'année » à « impérissable », et Horace dit son œuvre plus durable que l'airain. Longtemps rare ou technique en français, l'adjectif doit sa vogue récente à la langue administrative.
  childExample: Ce ruisseau est pérenne, il coule toute l'année, même au cœur de l'été.
  example: Après des années d'aides provisoires, l'association réclame un financement pérenne.
  otherSenses:
    - { minLevel: 5, text: "Se dit d'une source qui coule toute l'année, ou d'une plante qui vit plusieurs années." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui dure toute l'année ».
  etymology: Du latin perennis, « qui dure toute l'année, durable », de per, « à travers », et annus, « année ».
  etymons: [{ dictId: latin, headword: perennis, meaning: durable }, { dictId: latin, headword: annus, meaning: année }]
  synonyms: [durable, permanent, perpétuel]
  childSynonyms: [durable]
  family: [pérennité, pérenniser, pérennisation]

- headword: persévérer
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Essayer encore et encore, comme quand tu remontes sur ton vélo après chaque chute.
    2: Continuer ses efforts sans se décourager, même quand c'est difficile.
    3: Poursuivre avec constance ce que l'on a entrepris, malgré les obstacles.
    4: Rester fidèle à une résolution par un effort renouvelé ; le verbe est élogieux, sauf quand il s'agit de l'erreur ou du mal.
    5: Demeurer ferme dans une action ou une conduite. Celui qui s'obstine refuse d'entendre raison ; celui qui persévère garde son but, quitte à changer de moyens.
    6: Se maintenir dans un état ou un effort. Dans l'Éthique de Spinoza, chaque chose s'efforce de « persévérer dans son être », et cet effort, le conatus, constitue son essence actuelle.
    7: Apparenté à « sévère », le verbe dit une constance rigoureuse. La langue chrétienne l'entend de la fidélité jusqu'à la mort, don de la grâce selon Augustin ; l'usage moderne en fait un mérite de la volonté.
  childExample: Le violon est difficile au début, mais il faut persévérer au lieu d'abandonner.
  example: Malgré douze refus d'éditeurs, elle choisit de persévérer dans la voie du roman.
  plainEtymology: Vient d'un mot latin qui veut dire « tenir bon jusqu'au bout ».
  etymology: Du latin perseverare, « persister », formé de per, « jusqu'au bout », et de severus, « sérieux, rigoureux ».
  etymons: [{ dictId: latin, headword: perseverare, meaning: persister }, { dictId: latin, headword: severus, meaning: rigoureux }]
  synonyms: [persister, continuer, s'obstiner]
  childSynonyms: [continuer, insister]
  family: [persévérance, persévérant]

- headword: pleuvoir
  partOfSpeech: verb
  minLevel: 1
  emoji: 🌧️
  levels:
    1: C'est quand des gouttes d'eau tombent des nuages et mouillent tout dehors.
    2: Tomber du ciel en gouttes, en parlant de l'eau des nuages.
    3: Tomber, en parlant de la pluie ; le verbe s'emploie avec le sujet impersonnel « il ».
    4: Se dit de la pluie qui tombe, quelle qu'en soit la force ; des locutions comme « à verse » ou « des cordes » en marquent l'abondance.
    5: Impersonnel au sens propre, pour l'eau qui tombe du ciel, le verbe prend un vrai sujet au figuré, quand les coups ou les critiques pleuvent. « Bruiner » se limite à une pluie très fine.
    6: Verbe qui énonce la chute de la pluie sans l'attribuer à aucun agent. Dans la syntaxe de Tesnière, c'est le type du verbe sans actant, dont le « il » ne représente personne.
    7: Pour dire que la pluie tombe, le grec pouvait prendre Zeus pour sujet, et le latin pluit se passait de pronom ; le français a imposé un « il » vide à mesure que le sujet devenait obligatoire.
  childExample: Prends ton parapluie, il va pleuvoir.
  example: Il n'a cessé de pleuvoir à verse et la rivière menace de déborder.
  otherSenses:
    - { minLevel: 2, text: "Tomber ou arriver en grande quantité, en parlant de coups, de cadeaux ou de critiques." }
  plainEtymology: Vient du verbe latin qui servait déjà à dire que la pluie tombe.
  etymology: De l'ancien français « plovoir », issu d'une forme populaire du latin pluere, de même sens.
  etymons: [{ dictId: latin, headword: pluere, meaning: pleuvoir }]
  family: [pluie, pluvieux, parapluie]

- headword: réfuter
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Prouver qu'une idée est fausse, comme montrer un cygne noir à celui qui les croit tous blancs.
    2: Montrer avec des preuves que quelqu'un se trompe.
    3: Démontrer la fausseté d'une affirmation ou d'un raisonnement par des arguments.
    4: Ruiner une thèse en lui opposant des faits ou des raisons ; le verbe suppose que la démonstration réussit.
    5: Établir qu'une proposition est fausse ; par extension, confondre son auteur. Nier se passe de preuve, récuser refuse une autorité ou un témoin ; seul « réfuter » exige une démonstration.
    6: Prouver la fausseté d'un énoncé. En logique, un seul contre-exemple suffit contre une proposition universelle ; Popper tire de cette asymétrie l'idée qu'une théorie scientifique doit pouvoir être contredite par l'expérience.
    7: Le latin refutare signifie « repousser » avant de désigner, chez les orateurs, la destruction des arguments adverses. L'emploi journalistique au sens de « démentir », souvent critiqué, perd l'idée de preuve et retrouve le simple rejet.
  childExample: Pour réfuter l'idée que tous les oiseaux volent, Anna montre la photo d'une autruche.
  example: Un seul contre-exemple a suffi à réfuter cette conjecture, que l'on croyait vraie depuis deux siècles.
  plainEtymology: Vient d'un mot latin qui veut dire « repousser ».
  etymology: Emprunté au latin refutare, « repousser », puis « repousser par des arguments ».
  etymons: [{ dictId: latin, headword: refutare, meaning: repousser }]
  synonyms: [infirmer, invalider, contredire]
  childSynonyms: [contredire]
  family: [réfutation, réfutable, irréfutable]

- headword: rose
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🌹
  levels:
    1: Une belle fleur qui sent bon et qui a des épines sur sa tige.
    2: Fleur parfumée aux nombreux pétales, qui pousse sur un arbuste épineux.
    3: Fleur du rosier, de couleur variable, cultivée pour sa beauté et son parfum.
    4: Fleur du rosier, tenue pour la reine des jardins ; elle symbolise l'amour et, parce qu'elle se fane vite, la jeunesse qui passe.
    5: Fleur des rosiers cultivés, par opposition à l'églantine sauvage ; au figuré, image de la fraîcheur, ou d'un plaisir qui se paie, puisqu'il n'y a « pas de rose sans épines ».
    6: En botanique, fleur du genre Rosa, généralement à cinq pétales à l'état sauvage ; les fleurs doubles des jardins résultent de la transformation d'étamines en pétales, retenue par la sélection.
    7: Fleur de Vénus, puis de la Vierge, elle figure la femme aimée chez Guillaume de Lorris et la brièveté de la vie chez Ronsard et Malherbe ; son nom est aussi devenu celui d'une couleur.
  childExample: En cueillant une rose rouge, je me suis piqué à ses épines.
  example: Pour la Saint-Valentin, il lui offrit une rose rouge dont il avait ôté les épines.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "D'un rouge très clair, comme un petit cochon ou une barbe à papa." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "La couleur que l'on obtient en mélangeant du rouge et du blanc." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Agréable, sans soucis, surtout dans des phrases négatives." }
    - { minLevel: 3, text: "La « rose des vents » est une étoile qui indique les points cardinaux sur une carte ou une boussole." }
    - { minLevel: 4, text: "Grand vitrail circulaire d'une église, aussi appelé rosace." }
  plainEtymology: Vient de « rosa », le nom que les Romains donnaient à cette fleur.
  etymology: Du latin rosa, qui désignait la fleur et son arbuste ; le nom de la couleur vient de celui de la fleur.
  etymons: [{ dictId: latin, headword: rosa, meaning: rose }]
  family: [rosier, roseraie, rosace, rosir]

- headword: rosier
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Le buisson plein d'épines sur lequel poussent les roses.
    2: Arbuste épineux que l'on plante dans les jardins pour avoir des roses.
    3: Arbrisseau à tiges épineuses, en buisson ou grimpant, cultivé pour ses fleurs, les roses.
    4: Arbuste d'ornement qui porte les roses ; on le dit remontant lorsqu'il fleurit plusieurs fois dans l'année.
    5: Tout arbrisseau qui produit des roses. L'usage réserve le mot aux variétés cultivées et nomme « églantier » l'espèce sauvage des haies, qui leur sert souvent de porte-greffe.
    6: Arbuste du genre Rosa, de la famille des rosacées. Pour le botaniste, ses épines sont des aiguillons, nés de la surface de la tige, et le cynorhodon un faux fruit renfermant des akènes.
    7: Tiré de « rose » comme « pommier » de « pomme », le nom définit l'arbuste par ce qu'il donne. La plante a changé depuis, les variétés venues de Chine vers 1800 ayant répandu en Europe la floraison répétée.
  childExample: Trois roses ont fleuri ce matin sur le rosier du jardin.
  example: Taillé en mars, ce rosier grimpant couvrira la façade de roses dès le mois de juin.
  plainEtymology: Vient du mot « rose », comme « pommier » vient de « pomme ».
  etymology: Dérivé de « rose », du latin rosa, avec le suffixe -ier des noms d'arbres et d'arbustes.
  etymons: [{ dictId: latin, headword: rosa, meaning: rose }]
  family: [rose, roseraie, rosiériste]

- headword: sceptique
  partOfSpeech: adjective
  minLevel: 5
  emoji: 🤨
  levels:
    1: Qui a du mal à croire quelque chose, comme toi si un ami dit avoir vu un dragon.
    2: Qui doute et attend des preuves avant de croire.
    3: Qui n'est pas convaincu de la vérité d'une affirmation ou des chances d'un projet.
    4: Qui réserve son adhésion, par exigence critique ou par désenchantement, sans aller jusqu'à nier.
    5: Porté au doute, sur un point précis ou par principe. L'incrédule refuse de croire, le méfiant craint d'être trompé ; l'esprit sceptique juge seulement les preuves insuffisantes.
    6: En philosophie, qui suspend son jugement, à la suite de Pyrrhon. Sextus Empiricus oppose à tout argument un argument de force égale et attend de cette suspension la tranquillité de l'âme.
    7: En grec, « qui examine », donc qui cherche encore. Ranimé à la Renaissance, notamment par Montaigne, ce doute d'école en vient à désigner l'incroyance religieuse, puis s'affaiblit en simple manque de conviction.
  childExample: Hugo jure qu'il a vu une licorne, mais sa sœur reste sceptique et demande une preuve.
  example: Faute de preuves, la communauté scientifique demeure sceptique quant à l'efficacité de ce remède.
  otherSenses:
    - { partOfSpeech: noun, gender: both, minLevel: 5, text: "Personne qui doute ; philosophe pour qui l'esprit doit renoncer à affirmer avec certitude." }
  plainEtymology: Vient d'un mot grec qui veut dire « qui observe, qui examine ».
  etymology: Du grec σκεπτικός, « qui examine », dérivé de σκέπτομαι, « observer, examiner ».
  etymons: [{ dictId: greek, headword: σκεπτικός, meaning: qui examine }, { dictId: greek, headword: σκέπτομαι, meaning: examiner }]
  synonyms: [dubitatif, incrédule, méfiant]
  childSynonyms: [méfiant]
  family: [scepticisme, sceptiquement]

- headword: sérendipité
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: C'est faire une belle découverte par hasard, comme trouver un trésor en cherchant ta chaussette.
    2: Fait de découvrir par hasard une chose utile que l'on ne cherchait pas.
    3: Capacité à faire une découverte inattendue et à en comprendre l'intérêt.
    4: Art de tirer parti de l'imprévu au cours d'une recherche ; le mot associe un hasard heureux à la vivacité d'esprit.
    5: Aptitude à trouver ce qu'on ne cherchait pas et, par extension, la trouvaille elle-même. La chance se reçoit passivement, alors que la sérendipité exige d'interpréter l'accident.
    6: En sociologie des sciences, Robert Merton nomme ainsi l'observation d'une donnée inattendue, aberrante et capitale, qui conduit à une théorie nouvelle ; la découverte de la pénicilline en est l'illustration courante.
    7: Horace Walpole forge le mot anglais en 1754, d'après le conte des trois princes de Serendip, pour les découvertes dues au hasard et à la sagacité ; l'usage récent tend à oublier le second terme.
  childExample: En ratant son gâteau, la cuisinière a inventé un dessert délicieux, c'est de la sérendipité !
  example: Due à une boîte de culture moisie par accident, la découverte de la pénicilline est un cas célèbre de sérendipité.
  plainEtymology: Vient de Serendip, un ancien nom du Sri Lanka, dont les princes, dans un conte, trouvent ce qu'ils ne cherchent pas.
  etymology: De l'anglais serendipity, créé par Horace Walpole sur Serendip, ancien nom du Sri Lanka et patrie des héros d'un conte.
  synonyms: [heureux hasard, fortuité]
  childSynonyms: [chance]

- headword: subsumer
  partOfSpeech: verb
  register: formal
  minLevel: 7
  levels:
    1: Ranger une chose dans une famille plus grande, comme la pomme dans la famille des fruits.
    2: Faire entrer un cas particulier dans une catégorie plus large.
    3: Penser un individu comme compris dans une espèce, ou une espèce dans un genre.
    4: Ramener des cas divers à une même notion, en ne retenant que leurs traits communs, au risque d'effacer leurs différences.
    5: Placer le particulier sous un concept ou une règle. « Généraliser » forme la règle à partir des cas ; « subsumer » la suppose donnée et reconnaît qu'un cas en relève.
    6: Ranger un cas sous une règle. En théorie du droit, c'est qualifier les faits pour les faire entrer dans une catégorie légale, opération qui fournit la mineure du syllogisme judiciaire.
    7: Issu du latin des logiciens, le verbe doit sa fortune à Kant, pour qui juger, c'est placer un cas sous une règle ; Adorno dénoncera dans cette opération une violence faite au singulier.
  childExample: On peut subsumer le chat, la truite et le moineau sous un seul mot, « animal ».
  example: Juger consiste à subsumer un cas particulier sous une règle générale.
  plainEtymology: Vient de deux mots latins qui veulent dire « prendre » et « dessous ».
  etymology: Du latin scolastique subsumere, formé de sub, « sous », et de sumere, « prendre ».
  etymons: [{ dictId: latin, headword: subsumere, meaning: prendre sous }, { dictId: latin, headword: sumere, meaning: prendre }]
  synonyms: [englober, inclure, classer]
  childSynonyms: [ranger, classer]
  family: [subsomption, assumer, présumer]

- headword: truisme
  partOfSpeech: noun
  gender: masculine
  register: formal
  minLevel: 7
  levels:
    1: Une chose que tout le monde sait déjà et qu'il est inutile de dire, comme « l'eau mouille ».
    2: Phrase tellement évidente qu'elle n'apprend rien à personne.
    3: Vérité si banale qu'elle ne mérite pas d'être énoncée.
    4: Évidence présentée comme une pensée ; le terme, péjoratif, reproche à un propos d'être vide, non d'être faux.
    5: Affirmation incontestable et sans intérêt. Le lieu commun peut être faux, la lapalissade fait rire ; le truisme est vrai et s'énonce souvent avec le plus grand sérieux.
    6: Énoncé trop évident pour informer. En pragmatique, il enfreint la maxime de quantité de Grice et invite donc à chercher un sous-entendu, comme lorsque « on n'a qu'une vie » vaut conseil.
    7: Emprunté à l'anglais au XIXe siècle, le nom de la vérité banale est resté dépréciatif en français, alors que la philosophie analytique, avec Moore, prend appui sur de telles évidences contre le scepticisme.
  childExample: Dire qu'on est plus vieux aujourd'hui qu'hier est un truisme, tout le monde le sait.
  example: Affirmer que l'avenir est incertain est un truisme, vrai sans doute, mais qui n'apprend rien.
  plainEtymology: Vient du mot anglais « true », qui veut dire « vrai ».
  etymology: De l'anglais truism, « vérité évidente », dérivé de true, « vrai ».
  synonyms: [évidence, lapalissade, banalité, tautologie]
  childSynonyms: [évidence]

- headword: utopie
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Un rêve trop beau pour devenir vrai, comme un monde où personne ne se disputerait jamais.
    2: Idée d'un monde parfait, qui semble impossible à réaliser.
    3: Projet ou idéal de société si parfait qu'il paraît irréalisable.
    4: Vision d'une société idéale ; le mot sert tantôt à saluer une espérance, tantôt à écarter un projet jugé naïf.
    5: Au sens strict, cité imaginaire parfaitement gouvernée ; couramment, projet sans prise sur le réel. La chimère est une rêverie vaine, l'utopie une construction raisonnée qui critique l'ordre existant.
    6: En sociologie de la connaissance, représentation d'un ordre social autre. Karl Mannheim l'oppose à l'idéologie ; toutes deux s'écartent du réel, mais l'utopie tend à le transformer, l'idéologie à le conserver.
    7: Nom de l'île idéale de Thomas More, en 1516, qui joue sur « nulle part » et « lieu du bonheur ». Devenu celui d'un genre, il tourne au reproche au XIXe siècle, appliqué aux premiers socialismes.
  childExample: Un monde parfait, sans guerre ni pauvreté, est-ce possible ou est-ce une utopie ?
  example: Longtemps tenue pour une généreuse utopie, l'école gratuite pour tous a fini par voir le jour.
  otherSenses:
    - { minLevel: 4, text: "Récit qui décrit un pays imaginaire doté d'un gouvernement idéal." }
  plainEtymology: Vient du nom d'une île imaginaire, qui veut dire « nulle part » en grec.
  etymology: Du latin moderne Utopia, nom d'île forgé par Thomas More en 1516 sur le grec οὐ, « non », et τόπος, « lieu ».
  etymons: [{ dictId: greek, headword: τόπος, meaning: lieu }, { dictId: greek, headword: οὐ, meaning: ne pas }]
  synonyms: [chimère, idéal, illusion, rêve]
  childSynonyms: [rêve]
  family: [utopique, utopiste, dystopie]
- headword: enfoncer
  partOfSpeech: verb
  minLevel: 1
  emoji: 🔨
  levels:
    1: Pousser fort pour faire entrer, comme un clou dans une planche.
    2: Faire entrer une chose profondément dans une autre en appuyant ou en frappant.
    3: Faire pénétrer vers l'intérieur ou vers le bas, par une pression ou par des coups.
    4: Faire pénétrer de force dans une matière qui résiste ; le verbe suppose un effort, parfois de la brutalité.
    5: Pousser vers le fond ; au figuré, aggraver la situation de quelqu'un. Il dit la profondeur atteinte, quand « planter » retient surtout que l'objet tient debout.
    6: Faire pénétrer sous l'effet d'une force. En génie civil, on fait ainsi descendre un pieu par battage jusqu'au refus, quand les coups ne le déplacent presque plus.
    7: Formé sur « fond » par préfixation et suffixation simultanées, le verbe signifie mener au fond ; de la pénétration il passe à la rupture de ce qui cède, porte ou ligne de bataille.
  childExample: Papa prend un marteau pour enfoncer le clou dans le mur.
  example: Le sol était si dur qu'il fallut un maillet pour enfoncer les piquets de la tente.
  otherSenses:
    - { minLevel: 2, text: "Faire céder une porte ou un obstacle en poussant très fort." }
    - { minLevel: 2, text: "« S'enfoncer », c'est descendre dans une matière molle, ou avancer loin dans un lieu." }
  plainEtymology: Ce verbe est fait avec le mot « fond » ; il veut dire « pousser au fond ».
  etymology: Dérivé de « fond », du latin fundus, « fond », avec le préfixe en-.
  etymons: [{ dictId: latin, headword: fundus, meaning: fond }]
  synonyms: [planter, ficher, plonger]
  childSynonyms: [planter]
  family: [fond, enfoncement, défoncer, renfoncement]
