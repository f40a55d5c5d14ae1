- headword: ἀπὸ τοῦ ἡλίου μετάστηθι
  minLevel: 2
  literalMeaning: écarte-toi du soleil
  child: "Diogène ne demande qu'une chose au roi : ne plus lui faire d'ombre."
  text: "Marque l'indifférence du sage aux faveurs des puissants : « ôte-toi de mon soleil »."
  origin: Réponse de Diogène à Alexandre, chez Plutarque (Vie d'Alexandre, 14.2).
  words: [ἥλιος]
- headword: εἰ μὴ Ἀλέξανδρος ἤμην, Διογένης ἂν ἤμην
  minLevel: 4
  literalMeaning: si je n'étais pas Alexandre, je serais Diogène
  child: Le grand roi admire un homme qui n'a besoin de rien.
  text: Hommage du conquérant à la liberté de celui qui ne possède rien.
  origin: Plutarque (Vie d'Alexandre, 14.2).
  words: [εἰμί]
- headword: οὐ κλέπτω τὴν νίκην
  minLevel: 2
  literalMeaning: je ne vole pas la victoire
  child: Je veux gagner sans tricher.
  text: Refuse un succès obtenu par surprise.
  origin: Mot d'Alexandre refusant d'attaquer de nuit à Gaugamèles, chez Plutarque (Vie d'Alexandre, 31.5).
  words: [νίκη]
- headword: Καίσαρα φέρεις καὶ τὴν Καίσαρος τύχην
  minLevel: 5
  literalMeaning: tu portes César et la fortune de César
  child: "Dans la tempête, César rassure le pilote : il croit à sa chance."
  text: Exprime une confiance absolue en sa bonne étoile.
  origin: Paroles de César à un pilote effrayé, chez Plutarque (Vie de César, 38.3).
  words: [φέρω, τύχη]
- headword: γῆ καὶ ὕδωρ
  minLevel: 3
  literalMeaning: la terre et l'eau
  child: Ce que le roi de Perse réclamait aux peuples pour qu'ils se soumettent.
  text: Symbolise la soumission complète à un conquérant.
  origin: Demande des hérauts perses aux cités grecques, rapportée par Hérodote.
  words: [γῆ, ὕδωρ]
- headword: πάταξον μέν, ἄκουσον δέ
  minLevel: 3
  literalMeaning: frappe, mais écoute
  child: Même si tu es fâché, écoute ce que j'ai à dire.
  text: Oppose le calme de celui qui a raison à la menace.
  origin: Réponse de Thémistocle à Eurybiade avant Salamine, selon Plutarque.
  words: [ἀκούω]
- headword: ξύλινον τεῖχος
  minLevel: 3
  literalMeaning: le rempart de bois
  child: Les bateaux qui ont protégé les Athéniens comme un mur.
  text: "Exemple d'oracle à interpréter : Thémistocle y reconnut la flotte d'Athènes."
  origin: D'après un oracle de Delphes rapporté par Hérodote.
  words: [τεῖχος, ξύλον]
- headword: δέσποτα, μέμνεο τῶν Ἀθηναίων
  minLevel: 4
  literalMeaning: maître, souviens-toi des Athéniens
  child: À chaque dîner, un serviteur rappelait au roi le nom de ses ennemis.
  text: Se cite à propos d'une rancune soigneusement entretenue.
  origin: Phrase que Darius se faisait répéter après l'incendie de Sardes, selon Hérodote.
  words: [δεσπότης, μιμνῄσκω]
- headword: οὐ φροντὶς Ἱπποκλείδῃ
  minLevel: 5
  literalMeaning: Hippoclide n'en a cure
  child: "Une façon de dire : « ça m'est bien égal ! »"
  text: Affiche de l'insouciance devant ce que l'on vient de perdre.
  origin: Réponse d'un prétendant à qui sa danse avait coûté un mariage, selon Hérodote.
- headword: νενικήκαμεν
  minLevel: 1
  literalMeaning: nous avons vaincu
  child: Le cri du coureur qui annonce la victoire de Marathon.
  text: Annonce un succès durement acquis.
  origin: Mot que la tradition prête au coureur de Marathon ; Lucien donne la forme νικῶμεν.
  words: [νικάω]
- headword: τῆς Ἑλλάδος παίδευσις
  minLevel: 5
  literalMeaning: l'école de la Grèce
  child: Athènes se voyait comme un modèle pour tous les Grecs.
  text: Présente Athènes comme l'éducatrice des autres cités.
  origin: D'après l'oraison funèbre que Thucydide prête à Périclès.
  words: [παιδεύω]
- headword: τῷ κρατίστῳ
  minLevel: 4
  literalMeaning: au plus fort
  child: Alexandre aurait laissé son royaume au meilleur, sans dire son nom.
  text: Évoque une succession abandonnée à la rivalité des héritiers.
  origin: Réponse prêtée à Alexandre mourant par Arrien et Diodore.
  words: [κρατύς]
- headword: ἐν τούτῳ νίκα
  minLevel: 4
  literalMeaning: par ceci, sois vainqueur
  child: Les mots que l'empereur Constantin aurait vus dans le ciel.
  text: Promet le succès sous un emblème ; en latin, in hoc signo vinces.
  origin: D'après la vision de Constantin racontée par Eusèbe de Césarée, qui écrit τούτῳ νίκα.
  words: [νικάω]
- headword: ἔδοξε τῇ βουλῇ καὶ τῷ δήμῳ
  minLevel: 4
  literalMeaning: il a plu au Conseil et au peuple
  child: Les mots qui annonçaient une décision votée par les citoyens.
  text: Indique qu'un texte a été adopté par les deux assemblées de la démocratie.
  origin: Formule placée en tête des décrets athéniens.
  words: [δοκέω, βουλή, δῆμος]
- headword: τίς ἀγορεύειν βούλεται
  minLevel: 3
  literalMeaning: qui veut prendre la parole ?
  child: La question qui invitait chaque citoyen d'Athènes à donner son avis.
  text: Symbolise le droit égal de tous les citoyens à s'exprimer.
  origin: Question du héraut à l'Assemblée d'Athènes, citée par Aristophane et Démosthène.
  words: [βούλομαι]
- headword: ἀγαθῇ τύχῃ
  minLevel: 2
  literalMeaning: à la bonne fortune
  child: "Une façon de dire : « que cela nous porte chance ! »"
  text: Place une décision ou une entreprise sous d'heureux auspices.
  origin: Formule gravée en tête de nombreuses inscriptions.
  words: [ἀγαθός, τύχη]
- headword: τῇ καλλίστῃ
  minLevel: 2
  literalMeaning: à la plus belle
  child: Les mots écrits sur la pomme que trois déesses se sont disputée.
  text: Évoque un prix qui sème la jalousie, la « pomme de discorde ».
  origin: Inscription que la tradition place sur la pomme lancée par Éris aux noces de Thétis et de Pélée.
  words: [καλός]
- headword: Κύριε ἐλέησον
  minLevel: 3
  literalMeaning: Seigneur, prends pitié
  child: Une très vieille prière que les chrétiens chantent encore en grec.
  text: Invocation chrétienne restée en grec dans la messe latine, d'où vient le mot « kyrielle ».
  origin: Prière liturgique inspirée de la Bible grecque.
  words: [κύριος]
- headword: φωνὴ βοῶντος ἐν τῇ ἐρήμῳ
  minLevel: 4
  literalMeaning: voix de celui qui crie dans le désert
  child: Parler alors que personne n'écoute.
  text: Désigne Jean-Baptiste dans les Évangiles ; se dit aujourd'hui d'un avertissement que nul n'entend.
  origin: Parole du livre d'Isaïe, reprise dans les Évangiles.
  words: [φωνή, βοάω, ἐρῆμος]
