- headword: Zeus
  originalName: Ζεύς
  category: deity
  minLevel: 1
  child: Le roi des dieux grecs, qui lance la foudre du haut du ciel.
  text: Roi des dieux et maître du ciel, armé de la foudre. Fils de Cronos et de Rhéa, il renversa son père et partagea le monde avec ses frères. Il protège les hôtes, les suppliants et les serments.
  related: [Héra, Olympe, Olympie]
  words: [θεός, πατήρ]
- headword: Héra
  originalName: Ἥρα
  category: deity
  minLevel: 1
  child: La reine des dieux, qui protège les mariages. Son oiseau est le paon.
  text: Déesse du mariage, sœur et épouse de Zeus. Elle poursuit de sa jalousie les maîtresses de son mari et leurs enfants, Héraclès surtout. Argos et Samos abritaient ses grands sanctuaires.
  related: [Zeus, Héraclès]
  words: [γυνή]
- headword: Athéna
  originalName: Ἀθηνᾶ
  category: deity
  minLevel: 1
  child: La déesse de la sagesse, qui porte un casque et a pour oiseau la chouette.
  text: Déesse de la sagesse, des métiers et de la guerre réfléchie, née tout armée de la tête de Zeus. Elle donna l'olivier à l'Attique et veille sur Ulysse.
  otherNames: [Pallas]
  related: [Zeus, Athènes, Parthénon]
  words: [σοφία]
- headword: Poséidon
  originalName: Ποσειδῶν
  category: deity
  minLevel: 1
  child: Le dieu de la mer, qui soulève les tempêtes avec son trident.
  text: Dieu de la mer, des tremblements de terre et des chevaux, armé du trident. Frère de Zeus, il retarde le retour d'Ulysse, qui a aveuglé son fils Polyphème.
  related: [Zeus, Ulysse, Cyclope]
  words: [θάλασσα]
- headword: Hadès
  originalName: ᾍδης
  category: deity
  minLevel: 1
  child: Le dieu qui règne sous la terre, sur le pays des morts.
  text: Dieu des morts, qui reçut le monde souterrain lors du partage de l'univers. Il enleva Perséphone pour en faire sa reine. Son nom désigne aussi son royaume.
  otherNames: [Pluton]
  related: [Cerbère, Déméter]
  words: [ψυχή]
- headword: Apollon
  originalName: Ἀπόλλων
  category: deity
  minLevel: 1
  child: Le dieu de la musique et de la lumière, qui joue de la lyre.
  text: Dieu de la musique, de la divination et de la purification, porteur de l'arc et de la lyre. Fils de Zeus et de Léto, né à Délos, il rend ses oracles à Delphes.
  otherNames: [Phoibos]
  related: [Artémis, Delphes]
- headword: Artémis
  originalName: Ἄρτεμις
  category: deity
  minLevel: 1
  child: La déesse de la chasse, qui court dans les bois avec son arc.
  text: Déesse de la chasse et de la nature sauvage, sœur jumelle d'Apollon. Restée vierge, elle protège les jeunes filles et les naissances. Son temple d'Éphèse comptait parmi les sept merveilles du monde.
  related: [Apollon]
- headword: Aphrodite
  originalName: Ἀφροδίτη
  category: deity
  minLevel: 1
  child: La déesse de l'amour et de la beauté, née de l'écume de la mer.
  text: Déesse de l'amour et de la beauté, née de l'écume selon Hésiode. Pâris la désigna comme la plus belle, contre la promesse d'épouser Hélène. On l'honorait surtout à Chypre et à Cythère.
  otherNames: [Cypris]
  related: [Arès, Héphaïstos, Troie]
  words: [καλός]
- headword: Hermès
  originalName: Ἑρμῆς
  category: deity
  minLevel: 1
  child: Le messager des dieux, qui vole grâce à ses sandales ailées.
  text: Messager des dieux, aux sandales ailées, patron des voyageurs, des marchands et des voleurs. À peine né, il inventa la lyre et déroba les vaches d'Apollon. Il conduit aussi les âmes chez les morts.
  related: [Zeus, Apollon]
  words: [ἄγγελος]
- headword: Arès
  originalName: Ἄρης
  category: deity
  minLevel: 1
  child: Le dieu de la guerre, qui aime le bruit des batailles.
  text: Dieu de la fureur guerrière, fils de Zeus et d'Héra. Dans l'Iliade, son propre père le déclare le plus odieux des Olympiens. Il est l'amant d'Aphrodite.
  related: [Aphrodite, Athéna]
  words: [πόλεμος]
- headword: Héphaïstos
  originalName: Ἥφαιστος
  category: deity
  minLevel: 2
  child: Le dieu forgeron, qui fabrique dans le feu les armes des héros.
  text: Dieu boiteux du feu et de la forge. Artisan des Olympiens, il fabrique le bouclier d'Achille et façonne Pandore, la première femme.
  related: [Héra, Achille, Aphrodite]
  words: [πῦρ, ἔργον]
- headword: Déméter
  originalName: Δημήτηρ
  category: deity
  minLevel: 2
  child: La déesse qui fait pousser le blé dans les champs.
  text: Déesse du blé et des moissons, mère de Perséphone. Quand sa fille fut enlevée, son chagrin rendit la terre stérile. On célébrait ses mystères à Éleusis.
  related: [Hadès]
  words: [γῆ, μήτηρ]
- headword: Dionysos
  originalName: Διόνυσος
  category: deity
  minLevel: 2
  child: Le dieu de la vigne, de la fête et du théâtre.
  text: Dieu de la vigne, de l'ivresse et du théâtre, fils de Zeus et de la mortelle Sémélé. Satyres et ménades forment son cortège. À Athènes, tragédies et comédies se jouaient pendant ses fêtes.
  otherNames: [Bacchos]
  related: [Zeus, Sophocle]
  words: [οἶνος]
- headword: Héraclès
  originalName: Ἡρακλῆς
  category: hero
  minLevel: 1
  child: Le plus fort des héros, qui a réussi douze travaux très difficiles.
  text: Fils de Zeus et d'Alcmène, célèbre pour les douze travaux qu'il accomplit au service d'Eurysthée. On le reconnaît à sa massue et à sa peau de lion. Après sa mort, il fut admis parmi les dieux.
  otherNames: [Hercule]
  related: [Héra, Cerbère]
  words: [δύναμις]
- headword: Ulysse
  originalName: Ὀδυσσεύς
  category: hero
  minLevel: 1
  child: Le héros rusé qui a mis dix ans à rentrer dans son île.
  text: Roi d'Ithaque, époux de Pénélope, le plus rusé des chefs grecs devant Troie. Après la prise de la ville grâce au cheval de bois, il erra dix ans avant de retrouver les siens.
  related: [Odyssée, Cyclope, Athéna]
- headword: Achille
  originalName: Ἀχιλλεύς
  category: hero
  minLevel: 1
  child: Le meilleur guerrier grec, que l'on ne pouvait blesser qu'au talon.
  text: Fils de Thétis et de Pélée, le meilleur des guerriers grecs devant Troie. Il préféra une vie brève et glorieuse à une longue vie obscure, et tua Hector pour venger Patrocle. La légende de son talon est postérieure à Homère.
  related: [Iliade, Troie]
- headword: Thésée
  originalName: Θησεύς
  category: hero
  minLevel: 1
  child: Le héros qui est sorti du Labyrinthe grâce au fil d'Ariane.
  text: Héros athénien, fils d'Égée, qui tua le Minotaure et sortit du Labyrinthe grâce au fil d'Ariane. Devenu roi, il passe pour avoir réuni les bourgs de l'Attique en une seule cité.
  related: [Minotaure, Athènes]
  words: [βασιλεύς]
- headword: Persée
  originalName: Περσεύς
  category: hero
  minLevel: 2
  child: Le héros qui a vaincu Méduse en regardant son reflet dans un bouclier.
  text: Fils de Zeus et de Danaé, qui trancha la tête de Méduse. Sur le chemin du retour, il délivra Andromède d'un monstre marin. La tradition fait de lui le fondateur de Mycènes.
  related: [Méduse, Pégase]
- headword: Œdipe
  originalName: Οἰδίπους
  category: hero
  minLevel: 3
  child: Le héros qui a trouvé la réponse à la devinette du Sphinx.
  text: Roi de Thèbes qui résolut l'énigme du Sphinx et qui, sans le savoir, tua son père et épousa sa mère. Chez Sophocle, il se crève les yeux en découvrant la vérité.
  related: [Antigone, Sophocle, Delphes]
- headword: Antigone
  originalName: Ἀντιγόνη
  category: hero
  minLevel: 3
  child: La princesse qui a désobéi au roi pour enterrer son frère.
  text: Fille d'Œdipe, qui rendit les honneurs funèbres à son frère Polynice malgré l'interdiction de Créon. Condamnée à être emmurée, elle incarne la fidélité aux lois non écrites face au pouvoir.
  related: [Œdipe, Sophocle]
  words: [νόμος]
- headword: Minotaure
  originalName: Μινώταυρος
  category: creature
  minLevel: 1
  child: Un monstre à tête de taureau, enfermé dans le Labyrinthe.
  text: Monstre à corps d'homme et à tête de taureau, enfermé en Crète dans le Labyrinthe de Dédale. Athènes devait lui livrer sept jeunes gens et sept jeunes filles, jusqu'à la victoire de Thésée.
  related: [Thésée]
  words: [ταῦρος]
- headword: Cyclope
  originalName: Κύκλωψ
  category: creature
  minLevel: 1
  child: Un géant qui n'a qu'un seul œil, au milieu du front.
  text: Géant à l'œil unique. Chez Hésiode, ils sont trois et forgent la foudre de Zeus ; chez Homère, c'est un peuple de bergers sans lois, auquel appartient Polyphème.
  related: [Ulysse, Poséidon]
  words: [κύκλος]
- headword: Méduse
  originalName: Μέδουσα
  category: creature
  minLevel: 1
  child: Un monstre aux cheveux de serpents, dont le regard change en pierre.
  text: La seule mortelle des trois Gorgones, dont le regard pétrifiait. Persée la décapita, et Athéna fixa sa tête sur son égide.
  related: [Persée, Pégase, Athéna]
- headword: Pégase
  originalName: Πήγασος
  category: creature
  minLevel: 1
  child: Un cheval qui a des ailes et vole dans le ciel.
  text: Cheval ailé, jailli du cou de Méduse décapitée. Bellérophon le monta pour combattre la Chimère. D'un coup de sabot, il fit naître sur l'Hélicon une source chère aux Muses.
  related: [Méduse, Persée]
  words: [ἵππος]
- headword: Cerbère
  originalName: Κέρβερος
  category: creature
  minLevel: 1
  child: Le chien à trois têtes qui garde la porte du pays des morts.
  text: Chien monstrueux, le plus souvent à trois têtes, qui empêche les morts de quitter les Enfers. Héraclès dut le maîtriser sans armes et le ramener au jour.
  related: [Hadès, Héraclès]
  words: [κύων]
- headword: Homère
  originalName: Ὅμηρος
  category: author
  minLevel: 2
  child: Le poète qui a raconté la guerre de Troie et le voyage d'Ulysse.
  text: Poète à qui les Anciens attribuaient l'Iliade et l'Odyssée. La tradition le dit aveugle et originaire d'Ionie. On le situe au VIIIe siècle av. J.-C., mais son existence même est discutée.
  related: [Iliade, Odyssée]
  words: [ποιητής]
- headword: Ésope
  originalName: Αἴσωπος
  category: author
  minLevel: 2
  child: Un conteur grec dont les fables font parler les animaux. La Fontaine l'a imité.
  text: Conteur à qui l'on attribue des centaines de fables en prose, reprises par Phèdre et La Fontaine. Selon Hérodote, il fut esclave à Samos ; il aurait vécu au VIe siècle av. J.-C.
  related: [Hérodote]
  words: [μῦθος, ζῷον]
- headword: Sophocle
  originalName: Σοφοκλῆς
  category: author
  minLevel: 3
  child: Un poète d'Athènes qui a écrit pour le théâtre l'histoire d'Antigone.
  text: Poète tragique athénien du Ve siècle av. J.-C., auteur d'Antigone et d'Œdipe roi. Sept de ses tragédies nous sont parvenues entières. Aristote lui attribue l'introduction du troisième acteur.
  related: [Antigone, Œdipe, Dionysos]
- headword: Hérodote
  originalName: Ἡρόδοτος
  category: author
  minLevel: 3
  child: Un grand voyageur, que l'on appelle le père de l'histoire.
  text: Historien né à Halicarnasse, dont l'Enquête raconte les guerres médiques et décrit les peuples du monde connu. Il écrivit en ionien au Ve siècle av. J.-C. Cicéron l'appelle le père de l'histoire.
  related: [Athènes, Sparte]
  words: [ἱστορία]
- headword: Platon
  originalName: Πλάτων
  category: author
  minLevel: 3
  child: Un penseur, élève de Socrate, qui a imaginé l'histoire des prisonniers de la caverne.
  text: Philosophe athénien, disciple de Socrate et fondateur de l'Académie. Ses dialogues, dont Le Banquet et La République, opposent aux apparences sensibles les Idées, que seule la pensée atteint. Il mourut vers 347 av. J.-C.
  related: [Socrate, Aristote]
  words: [ψυχή, δίκαιος]
- headword: Aristote
  originalName: Ἀριστοτέλης
  category: author
  minLevel: 3
  child: Un savant curieux de tout, qui fut le maître d'Alexandre le Grand.
  text: Philosophe né à Stagire, précepteur d'Alexandre et fondateur du Lycée. Élève de Platon, il vécut de 384 à 322 av. J.-C. Son œuvre couvre la logique, la nature, la morale, la politique et la poésie.
  related: [Platon]
  words: [φύσις, δύναμις]
- headword: Socrate
  originalName: Σωκράτης
  category: person
  minLevel: 3
  child: Un penseur d'Athènes qui posait des questions à tout le monde dans la rue.
  text: "Philosophe athénien qui enseignait en interrogeant et fut condamné à boire la ciguë en 399 av. J.-C. Il n'a rien écrit : on le connaît surtout par Platon et Xénophon."
  related: [Platon, Athènes]
  words: [λόγος]
- headword: Athènes
  originalName: Ἀθῆναι
  category: place
  minLevel: 1
  child: La grande ville grecque où se dresse le Parthénon.
  text: Principale cité de l'Attique, berceau de la démocratie. Au Ve siècle av. J.-C., sa flotte domina la mer Égée, tandis que s'y épanouissaient le théâtre, l'éloquence et la philosophie.
  related: [Athéna, Parthénon, Sparte]
  words: [πόλις]
- headword: Sparte
  originalName: Σπάρτη
  category: place
  minLevel: 2
  child: La cité grecque où les garçons apprenaient dès sept ans à devenir soldats.
  text: Cité de Laconie, gouvernée par deux rois et réputée pour son éducation militaire. Ses citoyens vivaient du travail des hilotes. Elle vainquit Athènes en 404 av. J.-C.
  otherNames: [Lacédémone]
  related: [Athènes]
  words: [πόλις]
- headword: Delphes
  originalName: Δελφοί
  category: place
  minLevel: 2
  child: Le lieu où l'on venait poser des questions à la Pythie pour connaître l'avenir.
  text: Sanctuaire situé au pied du Parnasse, où la Pythie rendait les oracles d'Apollon. Les Grecs y voyaient le centre du monde, marqué par une pierre appelée le nombril.
  related: [Apollon]
- headword: Olympie
  originalName: Ὀλυμπία
  category: place
  minLevel: 2
  child: Le lieu où les meilleurs sportifs grecs se retrouvaient tous les quatre ans pour honorer Zeus.
  text: Sanctuaire de Zeus en Élide, où se tenaient tous les quatre ans les plus célèbres concours grecs. La tradition les fait commencer en 776 av. J.-C. Le vainqueur recevait une couronne d'olivier.
  related: [Zeus]
  words: [ἀγών]
- headword: Olympe
  originalName: Ὄλυμπος
  category: place
  minLevel: 1
  child: La plus haute montagne de Grèce, où habitent les dieux.
  text: Plus haute montagne de Grèce, entre la Thessalie et la Macédoine, tenue pour la demeure des dieux. Chez les poètes, son nom finit par désigner le ciel lui-même.
  related: [Zeus, Héra]
  words: [θεός]
- headword: Troie
  originalName: Τροία
  category: place
  minLevel: 1
  child: La ville que les Grecs ont prise en se cachant dans un cheval de bois.
  text: Ville du roi Priam, que les Grecs assiégèrent dix ans selon la légende. On l'identifie au site d'Hissarlik, en Turquie, fouillé par Schliemann au XIXe siècle.
  otherNames: [Ilion]
  related: [Iliade, Achille, Ulysse]
  words: [πόλεμος]
- headword: Parthénon
  originalName: Παρθενών
  category: monument
  minLevel: 2
  child: Le grand temple de marbre d'Athéna, tout en haut de l'Acropole.
  text: Grand temple dorique d'Athéna, élevé sur l'Acropole de 447 à 432 av. J.-C. Voulu par Périclès, il abritait une statue d'or et d'ivoire due à Phidias.
  related: [Athènes, Athéna]
  words: [παρθένος]
- headword: Iliade
  originalName: Ἰλιάς
  category: work
  minLevel: 2
  child: Le long poème qui raconte la colère d'Achille pendant la guerre de Troie.
  text: Épopée en vingt-quatre chants qui raconte la colère d'Achille, dans la dixième année du siège de Troie. Attribuée à Homère, elle s'achève sur les funérailles d'Hector, avant la chute de la ville.
  related: [Homère, Achille, Troie]
- headword: Odyssée
  originalName: Ὀδύσσεια
  category: work
  minLevel: 2
  child: Le long poème qui raconte les aventures d'Ulysse sur la mer.
  text: Épopée en vingt-quatre chants qui raconte le retour d'Ulysse à Ithaque. Attribuée à Homère, elle mêle les aventures merveilleuses du héros à sa vengeance contre les prétendants de Pénélope.
  related: [Homère, Ulysse, Cyclope]
