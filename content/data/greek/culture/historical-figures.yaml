- headword: Alexandre le Grand
  originalName: Ἀλέξανδρος ὁ Μέγας
  category: person
  minLevel: 2
  child: Le jeune roi qui conquit un empire jusqu'en Inde, sur son cheval Bucéphale.
  text: Roi de Macédoine, qui conquit l'Empire perse et atteignit l'Inde. Élève d'Aristote, il mourut à Babylone en 323 av. J.-C., à trente-deux ans.
  related: [Alexandrie, Darius III, Macédoine, Aristote, Babylone]
- headword: Périclès
  originalName: Περικλῆς
  category: person
  minLevel: 2
  child: Le chef d'Athènes qui fit construire le Parthénon.
  text: Homme d'État qui dirigea Athènes à son apogée et lança les grands travaux de l'Acropole. Longtemps réélu stratège, il renforça la démocratie et mourut de l'épidémie en 429 av. J.-C.
  related: [Athènes, Acropole, stratège, démocratie, Parthénon]
- headword: Léonidas
  originalName: Λεωνίδας
  category: person
  minLevel: 3
  child: Le roi de Sparte qui résista aux Perses avec trois cents guerriers.
  text: "Roi de Sparte, mort à la bataille des Thermopyles en 480 av. J.-C. À Xerxès qui réclamait ses armes, il aurait répondu : « Viens les prendre. »"
  related: [Sparte, bataille des Thermopyles, Xerxès]
- headword: Solon
  originalName: Σόλων
  category: person
  minLevel: 3
  child: Le sage qui interdit de rendre esclave un Athénien à cause de ses dettes.
  text: Législateur et poète athénien, qui abolit l'esclavage pour dettes vers 594 av. J.-C. Il répartit les citoyens en quatre classes selon leurs revenus.
  related: [Sept Sages, Athènes]
- headword: Dracon
  originalName: Δράκων
  category: person
  minLevel: 4
  child: L'homme qui donna à Athènes des lois écrites très sévères.
  text: Législateur qui donna à Athènes ses premières lois écrites, vers 621 av. J.-C. Leur sévérité est restée proverbiale.
  related: [Solon, Athènes]
- headword: Clisthène
  originalName: Κλεισθένης
  category: person
  minLevel: 3
  child: L'homme qui répartit les Athéniens en dix tribus et fonda leur démocratie.
  text: Réformateur athénien, qui répartit les citoyens en dix tribus en 508 av. J.-C. En créant la Boulè des Cinq-Cents, il posa les bases de la démocratie.
  related: [dème, isonomie, Boulè, démocratie]
- headword: Pisistrate
  originalName: Πεισίστρατος
  category: person
  minLevel: 4
  child: L'homme rusé qui prit trois fois le pouvoir à Athènes.
  text: Tyran d'Athènes, qui prit trois fois le pouvoir à partir de 561 av. J.-C. Il aida les paysans, embellit la ville et en développa les fêtes.
  related: [tyrannie, Hippias d'Athènes, Athènes]
- headword: Lycurgue
  originalName: Λυκοῦργος
  category: person
  minLevel: 4
  child: L'homme qui aurait donné à Sparte toutes ses lois.
  text: Législateur à demi légendaire, à qui Sparte attribuait ses institutions. Plutarque, qui a écrit sa vie, avoue que tout y est incertain.
  related: [agôgè, gérousia, Sparte, Plutarque]
- headword: Miltiade
  originalName: Μιλτιάδης
  category: person
  minLevel: 3
  child: Le général athénien qui gagna à Marathon.
  text: Stratège athénien, vainqueur à la bataille de Marathon en 490 av. J.-C. Condamné après un échec devant Paros, il mourut de sa blessure.
  related: [Cimon, bataille de Marathon, Paros]
- headword: Thémistocle
  originalName: Θεμιστοκλῆς
  category: person
  minLevel: 3
  child: L'Athénien rusé qui fit construire une grande flotte et gagna à Salamine.
  text: Homme d'État athénien, créateur de la flotte qui remporta la bataille de Salamine. Frappé d'ostracisme, il finit sa vie au service du roi de Perse.
  related: [Laurion, Le Pirée, bataille de Salamine, ostracisme]
- headword: Aristide
  originalName: Ἀριστείδης
  category: person
  minLevel: 4
  child: L'Athénien si honnête qu'on le surnommait le Juste.
  text: Homme d'État athénien surnommé le Juste, rival de Thémistocle. Il fixa la contribution des membres de la ligue de Délos.
  related: [ostracisme, Thémistocle, ligue de Délos]
- headword: Cimon
  originalName: Κίμων
  category: person
  minLevel: 5
  child: Le fils de Miltiade, général athénien et ami de Sparte.
  text: Stratège athénien, fils de Miltiade, vainqueur des Perses à l'Eurymédon. Partisan de l'entente avec Sparte, il fut frappé d'ostracisme en 461 av. J.-C.
  related: [Miltiade, Sparte, ostracisme]
- headword: Alcibiade
  originalName: Ἀλκιβιάδης
  category: person
  minLevel: 4
  child: Le bel Athénien, ami de Socrate, qui changea plusieurs fois de camp.
  text: Athénien brillant et ambitieux, pupille de Périclès et familier de Socrate. Promoteur de l'expédition de Sicile, il passa à Sparte, puis chez les Perses, avant d'être rappelé.
  related: [Périclès, Socrate, expédition de Sicile, Sparte]
- headword: Nicias
  originalName: Νικίας
  category: person
  minLevel: 5
  child: Le général athénien qui retarda sa fuite à cause d'une éclipse de Lune.
  text: Stratège athénien prudent et pieux, qui négocia la paix de 421 av. J.-C. Chef malgré lui de l'expédition de Sicile, il fut exécuté par les Syracusains en 413.
  related: [paix de Nicias, expédition de Sicile]
- headword: Cléon
  originalName: Κλέων
  category: person
  minLevel: 5
  child: Le riche tanneur devenu chef d'Athènes, dont Aristophane se moquait.
  text: Riche tanneur devenu le chef du peuple athénien après Périclès. Cible d'Aristophane, il vainquit à Sphactérie et périt devant Amphipolis en 422 av. J.-C.
  related: [Les Cavaliers, Périclès, Aristophane, Amphipolis, Athènes]
- headword: Aspasie
  originalName: Ἀσπασία
  category: person
  minLevel: 4
  child: La compagne de Périclès, célèbre pour son intelligence.
  text: Femme cultivée originaire de Milet, compagne de Périclès. Raillée par les poètes comiques, elle était, dit-on, écoutée de Socrate.
  related: [Milet, Périclès, Socrate]
- headword: Lysandre
  originalName: Λύσανδρος
  category: person
  minLevel: 5
  child: Le chef de la flotte de Sparte qui força Athènes à se rendre.
  text: Amiral spartiate, vainqueur à la bataille d'Aigos Potamos. Il fit capituler Athènes en 404 av. J.-C. et y soutint les Trente Tyrans.
  related: [bataille d'Aigos Potamos, Athènes, Trente Tyrans, Sparte]
- headword: Agésilas
  originalName: Ἀγησίλαος
  category: person
  minLevel: 5
  child: Le roi boiteux de Sparte, ami de Xénophon.
  text: Roi de Sparte, qui combattit les Perses en Asie à partir de 396 av. J.-C. Ami de Xénophon, il assista au déclin de sa cité face à Thèbes.
  related: [Sparte, Xénophon, Thèbes]
- headword: Brasidas
  originalName: Βρασίδας
  category: person
  minLevel: 6
  child: Le général de Sparte qui prit la ville d'Amphipolis aux Athéniens.
  text: Général spartiate, qui enleva Amphipolis aux Athéniens en 424 av. J.-C. Il y mourut victorieux deux ans plus tard, dans le même combat que Cléon.
  related: [Amphipolis, Cléon, Sparte]
- headword: Épaminondas
  originalName: Ἐπαμεινώνδας
  category: person
  minLevel: 5
  child: Le général de Thèbes qui battit Sparte et libéra les Messéniens.
  text: Général thébain, qui remporta la bataille de Leuctres grâce à l'ordre oblique. Il libéra la Messénie et fut tué à Mantinée en 362 av. J.-C.
  related: [Thèbes, Pélopidas, bataille de Leuctres, Messénie, Sparte]
- headword: Pélopidas
  originalName: Πελοπίδας
  category: person
  minLevel: 6
  child: Le chef des trois cents meilleurs soldats de Thèbes.
  text: Général qui libéra Thèbes de sa garnison spartiate en 379 av. J.-C. Ami d'Épaminondas, il commanda le Bataillon sacré.
  related: [Thèbes, Épaminondas, Bataillon sacré]
- headword: Philippe II de Macédoine
  originalName: Φίλιππος
  category: person
  minLevel: 3
  child: Le roi qui soumit la Grèce et fut le père d'Alexandre.
  text: Roi qui soumit les cités grecques en 338 av. J.-C., père d'Alexandre le Grand. Il fut assassiné deux ans plus tard, alors qu'il préparait la guerre contre la Perse.
  related: [bataille de Chéronée, Démosthène, Alexandre le Grand]
- headword: Olympias
  originalName: Ὀλυμπιάς
  category: person
  minLevel: 4
  child: La mère d'Alexandre le Grand.
  text: Princesse d'Épire, mère d'Alexandre le Grand. Mêlée aux luttes pour sa succession, elle fut mise à mort en 316 av. J.-C.
  related: [Philippe II de Macédoine, Épire, Alexandre le Grand]
- headword: Roxane
  originalName: Ῥωξάνη
  category: person
  minLevel: 4
  child: La princesse d'Asie centrale qu'épousa Alexandre le Grand.
  text: Fille d'un noble de Bactriane, épousée par Alexandre le Grand en 327 av. J.-C. Elle fut assassinée avec leur fils vers 310.
  related: [Alexandre le Grand]
- headword: Héphestion
  originalName: Ἡφαιστίων
  category: person
  minLevel: 5
  child: Le meilleur ami d'Alexandre le Grand.
  text: Général macédonien, compagnon le plus cher d'Alexandre le Grand. Mort à Ecbatane en 324 av. J.-C., il reçut des funérailles grandioses.
  otherNames: [Héphaistion]
  related: [Alexandre le Grand]
- headword: Darius Ier
  originalName: Δαρεῖος
  category: person
  minLevel: 3
  child: Le roi perse dont l'armée fut battue à Marathon.
  text: Roi de Perse de 522 à 486 av. J.-C., dont l'armée perdit la bataille de Marathon. Il organisa l'empire en satrapies et fonda Persépolis.
  related: [Xerxès, bataille de Marathon, Persépolis]
- headword: Darius III
  originalName: Δαρεῖος
  category: person
  minLevel: 4
  child: Le roi perse vaincu par Alexandre le Grand.
  text: Dernier roi perse achéménide, vaincu par Alexandre le Grand. En fuite, il fut assassiné par ses propres dignitaires en 330 av. J.-C.
  related: [bataille d'Issos, bataille de Gaugamèles, Alexandre le Grand]
- headword: Xerxès
  originalName: Ξέρξης
  category: person
  minLevel: 3
  child: Le roi perse qui fit fouetter la mer avant d'envahir la Grèce.
  text: Roi de Perse, qui envahit la Grèce en 480 av. J.-C. et perdit la bataille de Salamine. Selon Hérodote, il fit fouetter l'Hellespont, qui avait rompu ses ponts.
  related: [bataille de Salamine, Hérodote, Hellespont]
- headword: Cyrus le Grand
  originalName: Κῦρος
  category: person
  minLevel: 4
  child: Le roi qui créa l'Empire perse.
  text: Fondateur de l'Empire perse, au VIe siècle av. J.-C. Il soumit les Mèdes, vainquit Crésus et prit Babylone en 539.
  related: [Cyropédie, Mèdes, Crésus, Babylone]
- headword: Cyrus le Jeune
  originalName: Κῦρος ὁ νεώτερος
  category: person
  minLevel: 5
  child: Le prince perse qui engagea des soldats grecs pour détrôner son frère.
  text: Prince perse, qui recruta des mercenaires grecs pour détrôner son frère Artaxerxès. Il fut tué à Counaxa en 401 av. J.-C.
  related: [Anabase, retraite des Dix-Mille]
- headword: Crésus
  originalName: Κροῖσος
  category: person
  minLevel: 3
  child: Le roi si riche que son nom est resté dans une expression.
  text: "Dernier roi de Lydie, à la richesse proverbiale. L'oracle lui avait prédit qu'il détruirait un grand empire : ce fut le sien, conquis par Cyrus le Grand vers 546 av. J.-C."
  related: [Pactole, Lydie, oracle, Cyrus le Grand]
- headword: Gygès
  originalName: Γύγης
  category: person
  minLevel: 4
  child: L'homme qui serait devenu roi grâce à un anneau qui rend invisible.
  text: Roi de Lydie au VIIe siècle av. J.-C., qui prit le trône en tuant Candaule. Platon rattache à son nom la fable de l'anneau qui rend invisible.
  related: [Lydie, Platon]
- headword: Mardonios
  originalName: Μαρδόνιος
  category: person
  minLevel: 5
  child: Le général perse que Xerxès laissa en Grèce avec son armée.
  text: Général perse laissé en Grèce par Xerxès après Salamine. Il fut vaincu et tué à la bataille de Platées, en 479 av. J.-C.
  related: [Xerxès, bataille de Platées]
- headword: Artémise d'Halicarnasse
  originalName: Ἀρτεμισία
  category: person
  minLevel: 5
  child: La reine qui commanda ses propres bateaux à Salamine, du côté des Perses.
  text: Reine de Carie, qui commanda cinq navires pour Xerxès à la bataille de Salamine. Son compatriote Hérodote admire son audace et ses conseils.
  related: [Halicarnasse, Xerxès, bataille de Salamine, Hérodote]
- headword: Mausole
  originalName: Μαύσωλος
  category: person
  minLevel: 4
  child: Le prince dont le tombeau fut l'une des sept merveilles du monde.
  text: Satrape de Carie mort en 353 av. J.-C., célèbre par son tombeau. Il avait fait d'Halicarnasse sa capitale.
  related: [mausolée d'Halicarnasse, Halicarnasse]
- headword: Polycrate
  originalName: Πολυκράτης
  category: person
  minLevel: 5
  child: Le tyran qui jeta sa bague à la mer et la retrouva dans un poisson.
  text: "Tyran de Samos au VIe siècle av. J.-C., dont l'anneau jeté à la mer revint dans un poisson. Cette chance excessive annonçait sa perte : un satrape le fit mettre à mort."
  related: [Hérodote, Samos]
- headword: Périandre
  originalName: Περίανδρος
  category: person
  minLevel: 5
  child: Le sévère tyran de Corinthe, que l'on comptait pourtant parmi les sages.
  text: Tyran de Corinthe vers 600 av. J.-C., fils de Cypsélos. Malgré sa réputation de cruauté, on le comptait souvent parmi les Sept Sages.
  related: [Corinthe, Sept Sages]
- headword: Denys l'Ancien
  originalName: Διονύσιος
  category: person
  minLevel: 5
  child: Le tyran très méfiant de Syracuse, qui se fâcha avec Platon dès son premier voyage.
  text: Tyran de Syracuse de 405 à 367 av. J.-C., adversaire de Carthage. Célèbre pour sa méfiance, il se piquait de poésie et reçut Platon.
  related: [Damoclès, Syracuse, Platon]
- headword: Damoclès
  originalName: Δαμοκλῆς
  category: person
  minLevel: 3
  child: L'homme qui dîna sous une épée retenue par un seul crin de cheval.
  text: Courtisan de Syracuse, que son maître fit dîner sous une épée suspendue à un crin. Denys l'Ancien lui montrait ainsi la fragilité du bonheur des tyrans.
  related: [Syracuse, Denys l'Ancien]
- headword: Hiéron II
  originalName: Ἱέρων
  category: person
  minLevel: 5
  child: Le roi qui demanda à Archimède si sa couronne était en or pur.
  text: Roi de Syracuse au IIIe siècle av. J.-C., protecteur d'Archimède. Il fut pendant près de cinquante ans l'allié de Rome.
  related: [Syracuse, Archimède]
- headword: Pyrrhus
  originalName: Πύρρος
  category: person
  minLevel: 4
  child: Le roi qui battit les Romains avec des éléphants, mais perdit trop de soldats.
  text: Roi d'Épire, qui remporta sur Rome des victoires trop coûteuses, en 280 et 279 av. J.-C. Appelé par Tarente, il dut quitter l'Italie et fut tué à Argos.
  otherNames: [Pyrrhos]
  related: [Épire, Tarente, Argos]
- headword: Ptolémée Ier
  originalName: Πτολεμαῖος Σωτήρ
  category: person
  minLevel: 4
  child: Le général d'Alexandre qui devint roi d'Égypte.
  text: Général d'Alexandre le Grand, fondateur de la dynastie grecque d'Égypte. Ses descendants, les Lagides, régnèrent à Alexandrie jusqu'à Cléopâtre.
  related: [Diadoques, Alexandre le Grand, Alexandrie, Cléopâtre]
- headword: Séleucos Ier
  originalName: Σέλευκος Νικάτωρ
  category: person
  minLevel: 5
  child: Le général d'Alexandre qui fonda Antioche et régna sur une grande partie de l'Asie.
  text: Général d'Alexandre le Grand, fondateur d'Antioche et d'un royaume allant de la Syrie à l'Iran. Il fut assassiné en 281 av. J.-C.
  related: [Diadoques, Alexandre le Grand, Antioche]
- headword: Démétrios Poliorcète
  originalName: Δημήτριος Πολιορκητής
  category: person
  minLevel: 6
  child: Le roi qui attaqua Rhodes avec d'énormes machines de guerre.
  text: Fils d'Antigone le Borgne, célèbre pour ses machines de siège. Il échoua devant Rhodes en 304 av. J.-C., puis régna quelques années sur la Macédoine.
  related: [Antigone le Borgne, Rhodes, Macédoine]
- headword: Cléopâtre
  originalName: Κλεοπάτρα
  category: person
  minLevel: 2
  child: La célèbre reine d'Égypte qui fut l'alliée de Jules César.
  text: Dernière reine grecque d'Égypte, alliée de César puis d'Antoine. Vaincue par Octave à Actium, elle se donna la mort en 30 av. J.-C.
  related: [Alexandrie, Ptolémée Ier]
- headword: Diadoques
  originalName: Διάδοχοι
  category: person
  minLevel: 5
  child: Les généraux qui se disputèrent l'empire d'Alexandre après sa mort.
  text: Généraux qui se disputèrent pendant quarante ans l'empire d'Alexandre le Grand. Leur nom signifie « successeurs ».
  related: [Ptolémée Ier, Séleucos Ier, Antigone le Borgne, Lysimaque, Alexandre le Grand]
- headword: Phidias
  originalName: Φειδίας
  category: person
  minLevel: 3
  child: Le sculpteur des statues géantes d'Athéna et de Zeus, en or et en ivoire.
  text: Sculpteur athénien du Ve siècle av. J.-C., auteur de l'Athéna d'or et d'ivoire du Parthénon. Ami de Périclès, il réalisa aussi la statue de Zeus à Olympie.
  related: [Athéna, Parthénon, Périclès, statue de Zeus à Olympie, Zeus]
- headword: Praxitèle
  originalName: Πραξιτέλης
  category: person
  minLevel: 4
  child: Le sculpteur d'une Aphrodite si belle qu'on venait de loin la voir à Cnide.
  text: Sculpteur athénien du IVe siècle av. J.-C., auteur de l'Aphrodite de Cnide. On lui attribue l'Hermès portant Dionysos enfant, trouvé à Olympie.
  related: [Aphrodite, Cnide, Hermès, Dionysos, Olympie]
- headword: Polyclète
  originalName: Πολύκλειτος
  category: person
  minLevel: 4
  child: Le sculpteur qui calcula les mesures parfaites du corps humain.
  text: Sculpteur d'Argos au Ve siècle av. J.-C., auteur du Doryphore. Son traité, le Canon, fixait les proportions idéales du corps.
  related: [Argos, Doryphore]
- headword: Myron
  originalName: Μύρων
  category: person
  minLevel: 4
  child: Le sculpteur du célèbre lanceur de disque.
  text: Sculpteur du Ve siècle av. J.-C., auteur du Discobole. Sa vache de bronze semblait, disait-on, vivante.
  related: [Discobole]
- headword: Lysippe
  originalName: Λύσιππος
  category: person
  minLevel: 5
  child: Le sculpteur préféré d'Alexandre le Grand.
  text: Sculpteur de Sicyone, portraitiste attitré d'Alexandre le Grand. Son Apoxyomène, un athlète qui se nettoie, montre des proportions élancées.
  related: [Alexandre le Grand]
- headword: Scopas
  originalName: Σκόπας
  category: person
  minLevel: 6
  child: Le sculpteur de Paros, connu pour ses visages pleins d'émotion.
  text: Sculpteur et architecte de Paros au IVe siècle av. J.-C., connu pour ses visages pathétiques. Il travailla à Tégée et au mausolée d'Halicarnasse.
  related: [Paros, mausolée d'Halicarnasse]
- headword: Apelle
  originalName: Ἀπελλῆς
  category: person
  minLevel: 5
  child: Le peintre préféré d'Alexandre le Grand.
  text: Peintre attitré d'Alexandre le Grand, auteur d'une Aphrodite sortant des eaux. Aucune de ses œuvres n'a survécu.
  related: [Alexandre le Grand, Aphrodite]
- headword: Zeuxis
  originalName: Ζεῦξις
  category: person
  minLevel: 5
  child: Le peintre dont les raisins semblaient si vrais que des oiseaux venaient les picorer.
  text: Peintre de la fin du Ve siècle av. J.-C., dont les raisins auraient trompé des oiseaux. Il fut lui-même abusé par un rideau qu'avait peint Parrhasios.
- headword: Exékias
  originalName: Ἐξηκίας
  category: person
  minLevel: 5
  child: L'artiste qui peignit sur un vase Achille et Ajax en train de jouer.
  text: Potier et peintre athénien, maître des figures noires vers 540 av. J.-C. Une de ses amphores montre Achille et Ajax penchés sur un jeu.
  related: [figures noires, Achille]
- headword: Ictinos
  originalName: Ἰκτῖνος
  category: person
  minLevel: 5
  child: L'architecte qui construisit le Parthénon avec Callicratès.
  text: Architecte du Ve siècle av. J.-C., qui bâtit le Parthénon avec Callicratès. On lui attribue aussi le temple d'Apollon à Bassae.
  related: [Parthénon, Apollon]
- headword: Hippodamos
  originalName: Ἱππόδαμος
  category: person
  minLevel: 5
  child: L'architecte qui dessinait des villes aux rues bien droites, comme un damier.
  text: Urbaniste de Milet, dont le nom reste attaché au plan en damier. Il aménagea le port d'Athènes au Ve siècle av. J.-C.
  related: [Le Pirée, Milet, Athènes]
- headword: Milon de Crotone
  originalName: Μίλων ὁ Κροτωνιάτης
  category: person
  minLevel: 3
  child: Le champion de lutte si fort qu'il portait un taureau sur ses épaules.
  text: Lutteur du VIe siècle av. J.-C., six fois vainqueur aux Jeux olympiques. Selon la légende, il fut dévoré par des loups, les mains prises dans un tronc fendu.
  related: [Crotone, Jeux olympiques]
- headword: Phidippidès
  originalName: Φειδιππίδης
  category: person
  minLevel: 3
  child: Le messager qui courut d'Athènes à Sparte pour demander de l'aide.
  text: Coureur athénien envoyé demander l'aide de Sparte en 490 av. J.-C. Une légende tardive le fait mourir en annonçant à Athènes la victoire de Marathon.
  otherNames: [Philippidès]
  related: [bataille de Marathon, Sparte, Athènes]
- headword: Harmodios et Aristogiton
  originalName: Ἁρμόδιος καὶ Ἀριστογείτων
  category: person
  minLevel: 5
  child: Les deux amis que les Athéniens honoraient pour avoir attaqué leurs tyrans.
  text: Athéniens qui tuèrent Hipparque, fils de Pisistrate, en 514 av. J.-C. La démocratie les célébra en libérateurs, bien que Thucydide explique leur geste par une querelle privée.
  otherNames: [Tyrannoctones]
  related: [Pisistrate, démocratie, Thucydide]
- headword: Hippias d'Athènes
  originalName: Ἱππίας
  category: person
  minLevel: 5
  child: Le tyran chassé de sa ville, qui guida ensuite les Perses à Marathon.
  text: Fils et successeur de Pisistrate, chassé du pouvoir en 510 av. J.-C. Réfugié chez les Perses, il les guida à Marathon.
  related: [Harmodios et Aristogiton, Pisistrate]
- headword: Critias
  originalName: Κριτίας
  category: person
  minLevel: 5
  child: Le plus cruel des trente hommes qui dirigèrent Athènes après sa défaite.
  text: Aristocrate et écrivain athénien, chef le plus violent des Trente Tyrans. Parent de Platon, il fut tué en combattant les démocrates en 403 av. J.-C.
  related: [Théramène, Trente Tyrans, Platon, Athènes]
- headword: Thrasybule
  originalName: Θρασύβουλος
  category: person
  minLevel: 5
  child: Le général qui chassa les Trente et rendit le pouvoir au peuple d'Athènes.
  text: Général athénien, qui renversa les Trente Tyrans en 403 av. J.-C. Parti de la forteresse de Phylè, il rétablit la démocratie et soutint l'amnistie.
  related: [Trente Tyrans, démocratie, Athènes]
- headword: Phocion
  originalName: Φωκίων
  category: person
  minLevel: 6
  child: L'honnête Athénien qui fut élu général quarante-cinq fois.
  text: Athénien austère, élu quarante-cinq fois stratège. Partisan de la paix avec la Macédoine, il fut condamné à boire la ciguë en 318 av. J.-C.
  related: [stratège, Macédoine]
- headword: Xanthippe
  originalName: Ξανθίππη
  category: person
  minLevel: 4
  child: La femme de Socrate, connue pour son mauvais caractère.
  text: Épouse de Socrate, à qui la tradition prête un caractère acariâtre. Platon la montre en larmes dans la prison, le jour de l'exécution.
  related: [Socrate, Platon]
- headword: Érostrate
  originalName: Ἡρόστρατος
  category: person
  minLevel: 5
  child: L'homme qui brûla un temple magnifique pour devenir célèbre.
  text: Incendiaire du temple d'Artémis à Éphèse, en 356 av. J.-C. Comme il voulait s'immortaliser, on interdit, en vain, de prononcer son nom.
  related: [temple d'Artémis à Éphèse]
- headword: Sept Sages
  originalName: οἱ ἑπτὰ σοφοί
  category: person
  minLevel: 4
  child: Le groupe d'hommes, dont Thalès et Solon, célèbres pour leurs bons conseils.
  text: Groupe de penseurs et d'hommes d'État du VIe siècle av. J.-C., célèbres pour leurs maximes. La liste varie, mais comprend toujours Thalès, Solon, Bias et Pittacos.
  related: [Thalès, Solon]
  words: [σοφός]
- headword: Philopœmen
  originalName: Φιλοποίμην
  category: person
  minLevel: 6
  child: Le général que l'on surnomma « le dernier des Grecs ».
  text: Stratège de la Confédération achéenne, surnommé « le dernier des Grecs ». Vainqueur de Sparte, il mourut prisonnier des Messéniens vers 183 av. J.-C.
  related: [Achaïe, Sparte]
- headword: Heinrich Schliemann
  category: person
  minLevel: 3
  child: Le riche marchand allemand qui creusa la terre pour retrouver Troie.
  text: Négociant allemand devenu archéologue, qui fouilla Troie et Mycènes dans les années 1870. Ses méthodes hâtives détruisirent une partie des vestiges.
  related: [masque d'Agamemnon, Troie, Mycènes]
- headword: Arthur Evans
  category: person
  minLevel: 4
  child: L'archéologue anglais qui dégagea le grand palais de la Crète.
  text: Archéologue britannique, qui dégagea le palais de Cnossos à partir de 1900. Ses reconstitutions en béton restent discutées.
  related: [Minoens, Cnossos, Crète]
- headword: Michael Ventris
  category: person
  minLevel: 5
  child: Le jeune architecte anglais qui réussit à lire la plus vieille écriture grecque.
  text: Architecte britannique, qui déchiffra le linéaire B en 1952. Il montra, avec John Chadwick, que les Mycéniens parlaient grec.
  related: [linéaire B, Mycéniens]
- headword: Éphialte d'Athènes
  originalName: Ἐφιάλτης
  category: person
  minLevel: 6
  child: L'allié de Périclès qui retira ses pouvoirs au vieux conseil des nobles.
  text: Chef démocrate, qui retira à l'Aréopage l'essentiel de ses pouvoirs en 462 av. J.-C. Il fut assassiné peu après, laissant la place à Périclès.
  related: [Aréopage, Périclès]
- headword: Théramène
  originalName: Θηραμένης
  category: person
  minLevel: 6
  child: L'Athénien surnommé d'après une chaussure qui va aux deux pieds, car il changeait de camp.
  text: Homme politique athénien, surnommé Cothurne pour ses revirements. Membre modéré des Trente Tyrans, il fut mis à mort à l'instigation de Critias.
  related: [Trente Tyrans, Critias]
- headword: Cylon
  originalName: Κύλων
  category: person
  minLevel: 6
  child: Le champion olympique qui essaya de prendre le pouvoir à Athènes.
  text: Vainqueur olympique, qui tenta de devenir tyran d'Athènes vers 632 av. J.-C. Le massacre de ses partisans suppliants souilla la famille des Alcméonides.
  related: [Athènes]
- headword: Pausanias le Régent
  originalName: Παυσανίας
  category: person
  minLevel: 6
  child: Le chef spartiate qui gagna à Platées, puis fut accusé de trahison.
  text: Chef spartiate, vainqueur à la bataille de Platées en 479 av. J.-C. Accusé de s'entendre avec les Perses, il fut emmuré dans le sanctuaire où il s'était réfugié.
  related: [bataille de Platées]
- headword: Cléomène Ier
  originalName: Κλεομένης
  category: person
  minLevel: 6
  child: Le roi de Sparte qui aida les Athéniens à chasser leur tyran.
  text: Roi de Sparte, qui chassa le fils de Pisistrate en 510 av. J.-C. et écrasa Argos. Selon Hérodote, ce demi-frère de Léonidas mourut fou.
  related: [Sparte, Pisistrate, Argos, Hérodote, Léonidas]
- headword: Gélon
  originalName: Γέλων
  category: person
  minLevel: 6
  child: Le tyran de Syracuse qui battit les Carthaginois à Himère.
  text: Tyran de Syracuse, vainqueur des Carthaginois à Himère en 480 av. J.-C. Il fit de sa ville la première puissance de Sicile.
  related: [Syracuse]
- headword: Phalaris
  originalName: Φάλαρις
  category: person
  minLevel: 5
  child: Le tyran cruel qui enfermait ses ennemis dans un taureau de bronze.
  text: Tyran d'Agrigente au VIe siècle av. J.-C., à la cruauté proverbiale. Il aurait fait brûler ses victimes dans un taureau de bronze.
  related: [Agrigente]
- headword: Timoléon
  originalName: Τιμολέων
  category: person
  minLevel: 6
  child: Le général de Corinthe qui délivra la Sicile de ses tyrans.
  text: Général de Corinthe, qui délivra Syracuse de Denys le Jeune au IVe siècle av. J.-C. Vainqueur des Carthaginois, il renonça de lui-même au pouvoir.
  related: [Corinthe, Syracuse]
- headword: Parménion
  originalName: Παρμενίων
  category: person
  minLevel: 6
  child: Le vieux général qui conseillait toujours la prudence à Alexandre.
  text: Général macédonien, second d'Alexandre le Grand en Asie. Le roi le fit assassiner en 330 av. J.-C., après l'exécution de son fils Philotas.
  related: [Alexandre le Grand]
- headword: Antipater
  originalName: Ἀντίπατρος
  category: person
  minLevel: 6
  child: Le général qui garda la Macédoine pendant qu'Alexandre était en Asie.
  text: Général qui gouverna la Macédoine en l'absence d'Alexandre le Grand. Il écrasa en 322 av. J.-C. la révolte des Grecs menée par Athènes.
  otherNames: [Antipatros]
  related: [Macédoine, Alexandre le Grand, Athènes]
- headword: Antigone le Borgne
  originalName: Ἀντίγονος ὁ Μονόφθαλμος
  category: person
  minLevel: 6
  child: Le général à un seul œil qui voulait tout l'empire d'Alexandre.
  text: Général macédonien, qui tenta de réunir l'empire d'Alexandre le Grand et périt à Ipsos en 301 av. J.-C. Il est le père de Démétrios Poliorcète.
  related: [Diadoques, Alexandre le Grand, Démétrios Poliorcète]
- headword: Lysimaque
  originalName: Λυσίμαχος
  category: person
  minLevel: 6
  child: Le garde du corps d'Alexandre qui devint roi de Thrace.
  text: Garde du corps d'Alexandre le Grand, devenu roi de Thrace. Il fut vaincu par Séleucos Ier et tué en 281 av. J.-C.
  related: [Diadoques, Alexandre le Grand, Séleucos Ier]
- headword: Démétrios de Phalère
  originalName: Δημήτριος ὁ Φαληρεύς
  category: person
  minLevel: 6
  child: Le philosophe qui dirigea Athènes dix ans et rassembla les fables d'Ésope.
  text: Philosophe et orateur, qui gouverna Athènes pour la Macédoine de 317 à 307 av. J.-C. Réfugié en Égypte, il aurait inspiré la bibliothèque d'Alexandrie.
  related: [Athènes, Macédoine, bibliothèque d'Alexandrie, Ésope]
- headword: Antiochos III
  originalName: Ἀντίοχος ὁ Μέγας
  category: person
  minLevel: 6
  child: Le roi de Syrie qui accueillit Hannibal et fut battu par les Romains.
  text: Roi séleucide qui accueillit Hannibal et fut vaincu par Rome à Magnésie. La paix d'Apamée lui retira presque toute l'Asie Mineure en 188 av. J.-C.
  related: [Séleucos Ier]
- headword: Ptolémée II
  originalName: Πτολεμαῖος Φιλάδελφος
  category: person
  minLevel: 5
  child: Le roi d'Égypte qui, dit-on, fit traduire la Bible en grec.
  text: Roi d'Égypte surnommé Philadelphe, mort en 246 av. J.-C. Protecteur de Callimaque et de Théocrite, il enrichit la bibliothèque d'Alexandrie.
  related: [Septante, Callimaque, Théocrite, bibliothèque d'Alexandrie]
- headword: Poros
  originalName: Πῶρος
  category: person
  minLevel: 5
  child: Le roi indien qui combattit Alexandre avec ses éléphants.
  text: Roi indien vaincu à la bataille de l'Hydaspe, en 326 av. J.-C. Il demanda à être traité « en roi », et Alexandre le Grand lui laissa ses États.
  otherNames: [Porus]
  related: [bataille de l'Hydaspe, Alexandre le Grand]
- headword: Cambyse II
  originalName: Καμβύσης
  category: person
  minLevel: 5
  child: Le roi perse, fils de Cyrus, qui conquit l'Égypte.
  text: Roi de Perse, fils de Cyrus le Grand, qui conquit l'Égypte en 525 av. J.-C. Hérodote le dépeint en despote pris de folie.
  related: [Cyrus le Grand, Hérodote]
- headword: Tissapherne
  originalName: Τισσαφέρνης
  category: person
  minLevel: 6
  child: Le gouverneur perse qui attira dans un piège les chefs des Dix-Mille.
  text: Satrape de Sardes, qui joua de la rivalité entre Sparte et Athènes. En 401 av. J.-C., il captura par traîtrise les chefs des mercenaires grecs.
  related: [retraite des Dix-Mille, Sardes, Sparte, Athènes]
