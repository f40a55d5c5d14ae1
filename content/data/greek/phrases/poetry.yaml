- headword: μῆνιν ἄειδε θεά
  minLevel: 3
  literalMeaning: chante, déesse, la colère
  child: Le poète demande à une déesse de raconter la colère d'Achille.
  text: "Sert de modèle à l'invocation épique : le premier mot annonce le sujet du poème, le ressentiment d'Achille."
  origin: Premiers mots de l'Iliade d'Homère.
  words: [ἀείδω]
- headword: ἄνδρα μοι ἔννεπε, Μοῦσα
  minLevel: 3
  literalMeaning: dis-moi, Muse, l'homme
  child: Le poète demande à la Muse de raconter les aventures d'Ulysse.
  text: Ouvre le récit des voyages d'Ulysse, sans encore nommer le héros.
  origin: Premiers mots de l'Odyssée d'Homère.
  words: [ἀνήρ]
- headword: πόδας ὠκὺς Ἀχιλλεύς
  minLevel: 2
  literalMeaning: Achille rapide quant aux pieds
  child: Le surnom d'Achille, le héros qui court plus vite que tous.
  text: Exemple classique de l'épithète homérique, rendue par « Achille aux pieds légers », et de l'accusatif de relation.
  origin: Formule fréquente de l'Iliade d'Homère.
  words: [πούς]
- headword: πολύμητις Ὀδυσσεύς
  minLevel: 2
  literalMeaning: Ulysse aux nombreuses ruses
  child: Le surnom d'Ulysse, qui trouve toujours une ruse pour s'en sortir.
  text: Désigne le roi d'Ithaque par sa qualité maîtresse, l'intelligence inventive.
  origin: Formule d'Homère (Iliade, 1.311).
  words: [πολύς]
- headword: γλαυκῶπις Ἀθήνη
  minLevel: 2
  literalMeaning: Athéna aux yeux brillants
  child: Le surnom de la déesse Athéna, dont le regard brille.
  text: Épithète de la fille de Zeus, traduite par « aux yeux pers » ou « aux yeux de chouette ».
  origin: Formule d'Homère (Iliade, 1.206).
- headword: νεφεληγερέτα Ζεύς
  minLevel: 2
  literalMeaning: Zeus assembleur de nuées
  child: Le surnom de Zeus, qui rassemble les nuages avant l'orage.
  text: Rappelle que le roi des dieux est d'abord le maître du ciel et de l'orage.
  origin: Formule d'Homère (Iliade, 1.511).
- headword: ἕρκος ὀδόντων
  minLevel: 3
  literalMeaning: la barrière des dents
  child: Les dents sont comme une barrière qui devrait retenir les paroles trop vives.
  text: S'emploie pour reprocher à quelqu'un une parole qu'il n'aurait pas dû laisser échapper.
  origin: Formule de l'Iliade et de l'Odyssée d'Homère.
  words: [ὀδούς]
- headword: νόστιμον ἦμαρ
  minLevel: 3
  literalMeaning: le jour du retour
  child: Le jour tant attendu où le voyageur rentre chez lui.
  text: Dit l'espoir de revoir sa patrie, dont sont privés les compagnons d'Ulysse.
  origin: Homère (Odyssée, 1.9).
- headword: κλέος ἄφθιτον
  minLevel: 4
  literalMeaning: gloire impérissable
  child: Être si célèbre que personne ne vous oubliera jamais.
  text: "Résume l'idéal héroïque : le renom éternel qu'Achille obtiendra au prix d'une vie brève."
  origin: Paroles d'Achille dans l'Iliade d'Homère.
- headword: οἵη περ φύλλων γενεή
  minLevel: 5
  literalMeaning: telle la génération des feuilles
  child: Les hommes passent, comme les feuilles qui tombent et repoussent.
  text: Compare la succession des hommes au feuillage que le vent disperse et que le printemps renouvelle.
  origin: Paroles de Glaucos à Diomède chez Homère (Iliade, 6.146).
  words: [φύλλον]
- headword: εἷς οἰωνὸς ἄριστος, ἀμύνεσθαι περὶ πάτρης
  minLevel: 5
  literalMeaning: "un seul présage est le meilleur : combattre pour la patrie"
  child: Défendre son pays compte plus que tous les signes du ciel.
  text: Fait passer le devoir avant les craintes superstitieuses.
  origin: Réponse d'Hector dans l'Iliade, citée par Aristote (Rhétorique, 2.21.11).
  words: [ἀμύνω]
- headword: θεῶν ἐν γούνασι κεῖται
  minLevel: 4
  literalMeaning: cela repose sur les genoux des dieux
  child: "On ne sait pas ce qui arrivera : les dieux décideront."
  text: Se dit d'une issue incertaine, qui ne dépend plus des hommes.
  origin: Formule d'Homère (Iliade, 17.514).
  words: [θεός, γόνυ, κεῖμαι]
- headword: ἄσβεστος γέλως
  minLevel: 2
  literalMeaning: un rire inextinguible
  child: Un fou rire que rien ne peut arrêter.
  text: Désigne une hilarité énorme et sans fin, le « rire homérique ».
  origin: "D'après Homère (Iliade, 1.599) : les dieux rient de voir Héphaïstos s'affairer."
- headword: χρύσεα χαλκείων
  minLevel: 4
  literalMeaning: de l'or contre du bronze
  child: Un échange où l'un donne bien plus que l'autre.
  text: Se dit d'un échange très inégal.
  origin: Dans l'Iliade, Glaucos troque ses armes contre celles de Diomède ; Platon cite le mot dans Le Banquet.
  words: [χρύσεος]
- headword: τέτλαθι δή, κραδίη
  minLevel: 4
  literalMeaning: endure donc, mon cœur
  child: Ce que l'on se dit pour tenir bon dans un moment difficile.
  text: Exhorte à contenir sa colère et à attendre son heure.
  origin: Paroles d'Ulysse dans l'Odyssée, citées par Platon (Phédon, 94e).
  words: [καρδία]
- headword: ποιμὴν λαῶν
  minLevel: 3
  literalMeaning: berger des peuples
  child: Un bon roi veille sur les siens comme un berger sur ses moutons.
  text: Présente le chef comme responsable de la vie de ceux qu'il conduit.
  origin: Titre des rois chez Homère, commenté par Xénophon (Mémorables, 3.2.1).
  words: [λαός]
- headword: ἄχθος ἀρούρης
  minLevel: 5
  literalMeaning: fardeau de la terre
  child: Quelqu'un qui se sent inutile parce qu'il ne fait rien.
  text: Qualifie un homme oisif, qui ne sert à personne.
  origin: Reproche qu'Achille s'adresse après la mort de Patrocle, dans l'Iliade d'Homère.
- headword: οὐκ ἀγαθὸν πολυκοιρανίη
  minLevel: 5
  literalMeaning: le commandement de plusieurs n'est pas un bien
  child: Quand il y a trop de chefs, rien ne marche.
  text: Plaide pour l'unité du commandement.
  origin: Paroles d'Ulysse aux soldats chez Homère (Iliade, 2.204).
  words: [ἀγαθός]
- headword: σύν τε δύ' ἐρχομένω
  minLevel: 5
  literalMeaning: quand deux marchent ensemble
  child: À deux, on trouve plus d'idées que tout seul.
  text: "Vante l'entraide : l'un voit ce qui échappe à l'autre."
  origin: Paroles de Diomède dans l'Iliade, citées par Aristote (Éthique à Nicomaque, 1155a).
  words: [σύν, δύο, ἔρχομαι]
- headword: ἔσσεται ἦμαρ
  minLevel: 5
  literalMeaning: un jour viendra
  child: Un jour, même la ville la plus forte tombera.
  text: Annonce la chute inévitable d'une puissance ; Scipion Émilien l'aurait cité devant Carthage en flammes.
  origin: Prédiction de la ruine de Troie chez Homère (Iliade, 4.164).
  words: [εἰμί]
- headword: δακρυόεν γελάσασα
  minLevel: 4
  literalMeaning: riant à travers ses larmes
  child: Sourire et pleurer en même temps.
  text: Peint la tendresse mêlée d'angoisse d'Andromaque quand Hector lui rend leur fils.
  origin: Scène des adieux d'Hector, dans l'Iliade d'Homère.
  words: [δάκρυον]
- headword: πατὴρ ἀνδρῶν τε θεῶν τε
  minLevel: 3
  literalMeaning: père des hommes et des dieux
  child: Le titre de Zeus, qui commande à tous comme un père.
  text: Exprime l'autorité de Zeus sur le monde, pareille à celle d'un chef de famille.
  origin: Formule d'Homère (Iliade, 1.544).
  words: [πατήρ, ἀνήρ, θεός]
- headword: ἔργον δ' οὐδὲν ὄνειδος
  minLevel: 3
  literalMeaning: le travail n'est en rien une honte
  child: Il n'y a aucune honte à travailler.
  text: "Défend la dignité du labeur : c'est l'oisiveté qui déshonore."
  origin: Vers des Travaux et les Jours d'Hésiode, cité par Xénophon (Mémorables, 1.2.56).
  words: [ἔργον]
- headword: καιρὸς δ' ἐπὶ πᾶσιν ἄριστος
  minLevel: 4
  literalMeaning: en tout, l'à-propos est le meilleur
  child: Il faut faire chaque chose comme il faut et quand il faut.
  text: Conseille de garder la mesure qui convient à chaque circonstance.
  origin: Hésiode (Les Travaux et les Jours, 694).
  words: [καιρός]
- headword: πῆμα κακὸς γείτων
  minLevel: 3
  literalMeaning: un mauvais voisin est un fléau
  child: Un méchant voisin rend la vie très pénible.
  text: Rappelle combien on dépend de ceux qui habitent tout près.
  origin: Hésiode (Les Travaux et les Jours, 346).
  words: [κακός]
- headword: χρύσεον γένος
  minLevel: 3
  literalMeaning: la race d'or
  child: Les premiers hommes, qui vivaient heureux et sans souci.
  text: Évoque le bonheur des origines, que les Latins ont appelé l'âge d'or.
  origin: D'après le mythe des races d'Hésiode (Les Travaux et les Jours, 109).
  words: [χρύσεος, γένος]
- headword: πολλὰ τὰ δεινά
  minLevel: 4
  literalMeaning: nombreuses sont les merveilles
  child: Il y a bien des merveilles, et l'homme est la plus étonnante.
  text: "Ouvre un éloge de l'homme, à la fois admirable et redoutable : l'adjectif a les deux sens."
  origin: Chant du chœur dans l'Antigone de Sophocle.
  words: [πολύς, δεινός]
- headword: οὔτοι συνέχθειν, ἀλλὰ συμφιλεῖν ἔφυν
  minLevel: 4
  literalMeaning: je ne suis pas née pour partager la haine, mais l'amour
  child: Antigone dit qu'elle est faite pour aimer, pas pour détester.
  text: Oppose l'affection pour les siens aux haines de la politique.
  origin: Réponse d'Antigone à Créon chez Sophocle (Antigone, 523).
  words: [φύω]
- headword: Ἔρως ἀνίκατε μάχαν
  minLevel: 5
  literalMeaning: Amour, invincible au combat
  child: Personne n'est plus fort que l'amour.
  text: Célèbre une puissance à laquelle n'échappent ni les hommes ni les dieux.
  origin: Chant du chœur chez Sophocle (Antigone, 781).
  words: [ἔρως, μάχη]
- headword: ἐχθρῶν ἄδωρα δῶρα
  minLevel: 3
  literalMeaning: les cadeaux des ennemis ne sont pas des cadeaux
  child: Méfie-toi du cadeau de quelqu'un qui te veut du mal.
  text: Met en garde contre la générosité d'un adversaire.
  origin: Proverbe cité dans l'Ajax de Sophocle, à propos de l'épée offerte par Hector.
  words: [ἐχθρός, δῶρον]
- headword: ἄγραπτα νόμιμα
  minLevel: 4
  literalMeaning: les lois non écrites
  child: Des règles que personne n'a écrites, mais que tous doivent respecter.
  text: Désigne les devoirs sacrés que la conscience place au-dessus des décrets du pouvoir.
  origin: D'après les paroles de l'héroïne dans l'Antigone de Sophocle.
  words: [νόμος, γράφω]
- headword: πόνος πόνῳ πόνον φέρει
  minLevel: 3
  literalMeaning: la peine à la peine apporte la peine
  child: Un ennui en amène un autre.
  text: Dit l'accumulation des épreuves, en répétant le même nom à trois cas différents.
  origin: Plainte du chœur chez Sophocle (Ajax, 866).
  words: [πόνος, φέρω]
- headword: ὦ παῖδες Ἑλλήνων, ἴτε
  minLevel: 3
  literalMeaning: allez, enfants des Grecs
  child: Le cri qui encourage les marins grecs à défendre leur liberté.
  text: Appelle à libérer la patrie ; c'est la clameur de la flotte à Salamine.
  origin: Récit du messager dans Les Perses d'Eschyle.
  words: [παῖς, εἶμι]
- headword: βοῦς ἐπὶ γλώσσῃ
  minLevel: 3
  literalMeaning: un bœuf sur la langue
  child: Se taire parce qu'on doit garder un lourd secret.
  text: Se dit de quelqu'un qui sait, mais se trouve contraint au silence.
  origin: Paroles du veilleur chez Eschyle (Agamemnon, 36).
  words: [βοῦς, γλῶσσα]
- headword: κυμάτων ἀνήριθμον γέλασμα
  minLevel: 5
  literalMeaning: le sourire innombrable des vagues
  child: La mer qui scintille au soleil semble faire mille sourires.
  text: Image célèbre du miroitement de la mer.
  origin: Premières paroles du héros dans le Prométhée enchaîné attribué à Eschyle.
- headword: ἡ γλῶσσ' ὀμώμοχ', ἡ δὲ φρὴν ἀνώμοτος
  minLevel: 5
  literalMeaning: ma langue a juré, mais mon cœur n'a pas fait de serment
  child: Promettre avec la bouche sans être d'accord dans son cœur.
  text: Se cite à propos d'une promesse par laquelle on ne se sent pas lié.
  origin: Vers de l'Hippolyte d'Euripide, cité par Aristote (Rhétorique, 3.15.8).
  words: [γλῶσσα, ὄμνυμι, φρήν]
- headword: αἱ δεύτεραί πως φροντίδες σοφώτεραι
  minLevel: 4
  literalMeaning: les secondes pensées sont, en quelque sorte, plus sages
  child: On décide mieux quand on réfléchit une deuxième fois.
  text: Conseille de ne pas s'en tenir à son premier mouvement.
  origin: Paroles de la nourrice dans l'Hippolyte d'Euripide.
  words: [δεύτερος, σοφός]
- headword: βρεκεκεκὲξ κοὰξ κοάξ
  minLevel: 1
  literalMeaning: brékékékex coax coax
  child: Le cri des grenouilles, en grec.
  text: Imite le coassement qui exaspère Dionysos pendant sa traversée du marais des Enfers.
  origin: Refrain du chœur dans Les Grenouilles d'Aristophane.
- headword: ὀρνίθων γάλα
  minLevel: 2
  literalMeaning: du lait d'oiseaux
  child: Une chose si rare qu'elle n'existe même pas.
  text: Désigne un luxe introuvable, le comble du bonheur.
  origin: Expression proverbiale employée par Aristophane dans Les Guêpes et Les Oiseaux.
  words: [ὄρνις, γάλα]
- headword: ὃν οἱ θεοὶ φιλοῦσιν ἀποθνῄσκει νέος
  minLevel: 5
  literalMeaning: celui qu'aiment les dieux meurt jeune
  child: Une parole pour consoler quand quelqu'un meurt trop tôt.
  text: Console d'une mort prématurée en y voyant une faveur du ciel.
  origin: Fragment de Ménandre, adapté en latin par Plaute.
  words: [θεός, φιλέω, ἀποθνῄσκω, νέος]
- headword: γένοι' οἷος ἐσσὶ μαθών
  minLevel: 6
  literalMeaning: deviens tel que tu es, l'ayant appris
  child: Découvre tes qualités, puis montre-les dans ce que tu fais.
  text: Invite à accomplir sa propre nature ; Nietzsche en a tiré « deviens ce que tu es ».
  origin: Conseil de Pindare à Hiéron, dans les Pythiques.
  words: [γίγνομαι, μανθάνω]
- headword: ὦ ξεῖν', ἀγγέλλειν Λακεδαιμονίοις
  minLevel: 4
  literalMeaning: étranger, va dire aux Lacédémoniens
  child: Un message gravé pour rappeler le courage des soldats de Sparte.
  text: Honore ceux qui sont morts à leur poste, par obéissance aux lois de leur cité.
  origin: Début de l'épitaphe des Spartiates des Thermopyles, rapportée par Hérodote.
  words: [ξένος]
