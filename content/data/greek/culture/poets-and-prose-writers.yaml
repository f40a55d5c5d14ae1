- headword: Hésiode
  originalName: Ἡσίοδος
  category: author
  minLevel: 3
  child: Le poète berger qui raconta la naissance des dieux.
  text: Poète béotien actif vers 700 av. J.-C., auteur de la Théogonie. Il dit avoir reçu son art des Muses en gardant ses moutons sur l'Hélicon.
  related: [Les Travaux et les Jours, Théogonie, Muses, Hélicon]
- headword: Eschyle
  originalName: Αἰσχύλος
  category: author
  minLevel: 3
  child: Le plus ancien des trois grands auteurs de tragédies.
  text: Poète tragique athénien, auteur des Perses et de l'Orestie. Combattant de Marathon, mort en 456 av. J.-C., il introduisit le deuxième acteur.
  related: [Les Perses, tragédie, Orestie]
- headword: Euripide
  originalName: Εὐριπίδης
  category: author
  minLevel: 3
  child: Le plus jeune des trois grands auteurs de tragédies.
  text: Poète tragique athénien, auteur de Médée et des Bacchantes. Peintre des passions, il mourut en Macédoine en 406 av. J.-C.
  related: [Les Bacchantes, tragédie, Médée, Macédoine]
- headword: Aristophane
  originalName: Ἀριστοφάνης
  category: author
  minLevel: 3
  child: L'auteur de pièces drôles où chantent des grenouilles, des guêpes et des oiseaux.
  text: Poète comique athénien, auteur des Nuées et des Oiseaux. Ses onze pièces conservées, jouées de 425 à 388 av. J.-C., mêlent fantaisie et satire politique.
  related: [Les Nuées, Les Oiseaux, comédie]
- headword: Ménandre
  originalName: Μένανδρος
  category: author
  minLevel: 5
  child: L'auteur d'une comédie sur un vieux paysan grincheux.
  text: Poète athénien, maître de la comédie nouvelle et auteur du Dyscolos. Ses intrigues familiales, écrites à la fin du IVe siècle av. J.-C., inspirèrent Plaute et Térence.
  related: [Le Dyscolos, comédie]
- headword: Sappho
  originalName: Σαπφώ
  category: author
  minLevel: 3
  child: La plus célèbre des poétesses grecques, qui chantait l'amour.
  text: Poétesse lyrique de Lesbos, qui chanta l'amour vers 600 av. J.-C. Il reste d'elle une ode à Aphrodite et de nombreux fragments.
  otherNames: [Sapho]
  related: [Lesbos, Aphrodite]
- headword: Pindare
  originalName: Πίνδαρος
  category: author
  minLevel: 4
  child: Le poète de Thèbes qui chantait la gloire des champions.
  text: Poète lyrique thébain du Ve siècle av. J.-C., auteur des Olympiques et des Pythiques. Ses odes célèbrent les vainqueurs des grands concours.
  related: [Jeux olympiques, Thèbes]
- headword: Thucydide
  originalName: Θουκυδίδης
  category: author
  minLevel: 4
  child: L'historien qui raconta la peste d'Athènes et la guerre contre Sparte.
  text: Historien athénien de la guerre du Péloponnèse, qui en rechercha les causes avec rigueur. Stratège exilé en 424 av. J.-C., il laissa son récit inachevé.
  related: [guerre du Péloponnèse, peste d'Athènes, Sparte]
- headword: Xénophon
  originalName: Ξενοφῶν
  category: author
  minLevel: 4
  child: L'écrivain soldat qui guida dix mille Grecs sur le chemin du retour.
  text: Écrivain et soldat athénien, auteur de l'Anabase et des Mémorables. Disciple de Socrate et admirateur de Sparte, il mourut vers 355 av. J.-C.
  related: [Anabase, Mémorables, Socrate, Sparte]
- headword: Démosthène
  originalName: Δημοσθένης
  category: author
  minLevel: 3
  child: Le grand orateur qui s'entraînait, dit-on, avec des cailloux dans la bouche.
  text: Orateur athénien, auteur des Philippiques. Adversaire acharné de la Macédoine, il s'empoisonna en 322 av. J.-C. pour échapper à Antipater.
  related: [Sur la couronne, Philippiques, Macédoine, Antipater]
- headword: Plutarque
  originalName: Πλούταρχος
  category: author
  minLevel: 4
  child: L'écrivain qui compara les vies des grands hommes grecs et romains.
  text: Biographe et moraliste de Chéronée, auteur des Vies parallèles. Prêtre d'Apollon à Delphes, il mourut vers 125 apr. J.-C.
  related: [Vies parallèles, Apollon, Delphes]
- headword: Lucien
  originalName: Λουκιανός
  category: author
  minLevel: 4
  child: L'écrivain moqueur qui imagina un voyage sur la Lune.
  text: Écrivain satirique né à Samosate, auteur des Histoires vraies et des Dialogues des morts. Au IIe siècle apr. J.-C., il raille dieux, philosophes et charlatans.
  otherNames: [Lucien de Samosate]
  related: [Histoires vraies, Dialogues des morts]
- headword: Lysias
  originalName: Λυσίας
  category: author
  minLevel: 4
  child: L'auteur du discours d'un invalide qui défend sa pension devant les Athéniens.
  text: Orateur et métèque d'Athènes, auteur du Contre Ératosthène. Ruiné par les Trente Tyrans, il devint un logographe réputé pour son style simple.
  related: [métèque, Athènes, Trente Tyrans, logographe]
- headword: Isocrate
  originalName: Ἰσοκράτης
  category: author
  minLevel: 5
  child: Le professeur de discours qui voulait unir tous les Grecs contre les Perses.
  text: Maître de rhétorique athénien, auteur du Panégyrique. Il prêcha l'union des Grecs contre la Perse et mourut presque centenaire en 338 av. J.-C.
- headword: Eschine
  originalName: Αἰσχίνης
  category: author
  minLevel: 5
  child: L'ancien acteur devenu le grand rival de Démosthène.
  text: Orateur athénien, rival de Démosthène et auteur du Contre Ctésiphon. Partisan de l'entente avec la Macédoine, il s'exila après son échec de 330 av. J.-C.
  related: [Sur la couronne, Démosthène, Macédoine]
- headword: Antiphon
  originalName: Ἀντιφῶν
  category: author
  minLevel: 6
  child: Le plus ancien orateur athénien dont on a gardé des discours.
  text: Le plus ancien des dix orateurs attiques, à qui l'on attribue les Tétralogies. Inspirateur du coup d'État des Quatre-Cents, il fut exécuté en 411 av. J.-C.
- headword: Andocide
  originalName: Ἀνδοκίδης
  category: author
  minLevel: 6
  child: L'orateur mêlé au scandale des statues abîmées à Athènes.
  text: Orateur athénien, auteur du discours Sur les mystères. Compromis dans la mutilation des Hermès en 415 av. J.-C., il vécut longtemps en exil.
  related: [mutilation des Hermès, Athènes]
- headword: Isée
  originalName: Ἰσαῖος
  category: author
  minLevel: 6
  child: L'orateur spécialiste des disputes d'héritage.
  text: Orateur attique du IVe siècle av. J.-C., spécialiste des procès de succession. Il passe pour le maître de Démosthène.
  related: [Démosthène]
- headword: Hypéride
  originalName: Ὑπερείδης
  category: author
  minLevel: 6
  child: L'orateur qui défendit la belle Phryné devant les juges.
  text: Orateur athénien, défenseur de Phryné, dont les discours furent retrouvés sur papyrus. Ennemi de la Macédoine, il fut exécuté en 322 av. J.-C.
  related: [papyrus, Macédoine]
- headword: Archiloque
  originalName: Ἀρχίλοχος
  category: author
  minLevel: 5
  child: Le poète soldat de Paros qui avoua avoir abandonné son bouclier.
  text: Poète et soldat de Paros, maître de l'iambe satirique au VIIe siècle av. J.-C. Il avoue sans honte avoir abandonné son bouclier pour sauver sa vie.
  related: [Paros]
- headword: Alcée
  originalName: Ἀλκαῖος
  category: author
  minLevel: 5
  child: Le poète de l'île de Sappho qui chantait contre les tyrans.
  text: Poète lyrique de Mytilène, adversaire de Pittacos, vers 600 av. J.-C. Il chanta le vin et les luttes politiques dans une strophe reprise par Horace.
  related: [Lesbos, Sappho]
- headword: Anacréon
  originalName: Ἀνακρέων
  category: author
  minLevel: 5
  child: Le poète de Téos qui chantait les fêtes et les plaisirs.
  text: Poète lyrique de Téos, chantre du vin et des amours légères au VIe siècle av. J.-C. Il vécut à la cour de Polycrate, puis à Athènes.
  related: [Polycrate, Athènes]
- headword: Simonide
  originalName: Σιμωνίδης
  category: author
  minLevel: 5
  child: Le poète qui inventa, dit-on, une méthode pour tout retenir.
  text: Poète lyrique de Céos, qui célébra les morts des guerres médiques. Il passait pour l'inventeur de l'art de la mémoire.
  related: [guerres médiques]
- headword: Bacchylide
  originalName: Βακχυλίδης
  category: author
  minLevel: 6
  child: Le poète, neveu de Simonide, qui fut le rival de Pindare.
  text: Poète lyrique du Ve siècle av. J.-C., neveu de Simonide et rival de Pindare. Un papyrus découvert en 1896 a rendu ses odes et ses dithyrambes.
  related: [Simonide, Pindare, papyrus]
- headword: Théognis
  originalName: Θέογνις
  category: author
  minLevel: 6
  child: Le poète qui donnait des conseils en vers au jeune Cyrnos.
  text: Poète élégiaque de Mégare, dont les maximes s'adressent au jeune Cyrnos. Situé d'ordinaire au VIe siècle av. J.-C., il défend les valeurs de l'aristocratie.
  related: [Mégare, aristocratie]
- headword: Tyrtée
  originalName: Τυρταῖος
  category: author
  minLevel: 5
  child: Le poète dont les chants donnaient du courage aux soldats de Sparte.
  text: Poète du VIIe siècle av. J.-C., dont les élégies exhortaient les Spartiates au combat. Il exalte la mort au premier rang pour la patrie.
  related: [guerres de Messénie, Sparte]
- headword: Alcman
  originalName: Ἀλκμάν
  category: author
  minLevel: 6
  child: Le poète qui faisait chanter les jeunes filles de Sparte.
  text: Poète lyrique du VIIe siècle av. J.-C., qui composa à Sparte des chœurs de jeunes filles. Un papyrus du Louvre conserve une partie de l'un de ces parthénées.
  related: [Sparte, papyrus]
- headword: Thespis
  originalName: Θέσπις
  category: author
  minLevel: 4
  child: Le tout premier acteur de théâtre, d'après les Grecs.
  text: Poète de l'Attique tenu pour le premier acteur et l'inventeur de la tragédie. Il aurait concouru à Athènes vers 534 av. J.-C.
  related: [Attique, tragédie, Athènes, théâtre]
- headword: Théocrite
  originalName: Θεόκριτος
  category: author
  minLevel: 5
  child: Le poète qui fit chanter les bergers de Sicile.
  text: Poète de Syracuse, créateur de la poésie bucolique au IIIe siècle av. J.-C. Ses Idylles servirent de modèle à Virgile.
  related: [Syracuse]
- headword: Callimaque
  originalName: Καλλίμαχος
  category: author
  minLevel: 5
  child: Le poète savant qui dressa le catalogue des livres d'Alexandrie.
  text: Poète et érudit de Cyrène, auteur des Aitia au IIIe siècle av. J.-C. Partisan des poèmes courts et ciselés, il catalogua la bibliothèque d'Alexandrie.
  related: [Cyrène, bibliothèque d'Alexandrie, Alexandrie]
- headword: Apollonios de Rhodes
  originalName: Ἀπολλώνιος ὁ Ῥόδιος
  category: author
  minLevel: 5
  child: Le poète qui raconta en quatre chants le voyage de Jason.
  text: Poète épique du IIIe siècle av. J.-C., auteur des Argonautiques. Il dirigea la bibliothèque d'Alexandrie.
  related: [Argonautiques, bibliothèque d'Alexandrie, Jason]
- headword: Aratos de Soles
  originalName: Ἄρατος ὁ Σολεύς
  category: author
  minLevel: 6
  child: Le poète qui décrivit en vers toutes les constellations.
  text: Poète du IIIe siècle av. J.-C., dont les Phénomènes décrivent les constellations. Cicéron les traduisit en latin.
  related: [Eudoxe de Cnide]
- headword: Polybe
  originalName: Πολύβιος
  category: author
  minLevel: 5
  child: L'otage grec qui expliqua comment Rome avait conquis le monde.
  text: Historien de Mégalopolis, qui expliqua au IIe siècle av. J.-C. la conquête romaine. Emmené en Italie après la bataille de Pydna, il devint l'ami de Scipion Émilien.
  related: [bataille de Pydna]
- headword: Diodore de Sicile
  originalName: Διόδωρος ὁ Σικελιώτης
  category: author
  minLevel: 5
  child: L'écrivain qui raconta toute l'histoire du monde en quarante livres.
  text: Historien du Ier siècle av. J.-C., auteur de la Bibliothèque historique. Ses quarante livres, conservés en partie, allaient des temps mythiques à César.
- headword: Strabon
  originalName: Στράβων
  category: author
  minLevel: 5
  child: Le voyageur qui décrivit tous les pays connus au temps de l'empereur Auguste.
  text: Géographe né à Amasée, qui décrivit le monde habité au temps d'Auguste. Ses dix-sept livres vont de l'Espagne et de la Gaule à l'Inde.
- headword: Pausanias le Périégète
  originalName: Παυσανίας
  category: author
  minLevel: 5
  child: Le voyageur qui écrivit un guide des monuments de la Grèce.
  text: Voyageur du IIe siècle apr. J.-C., auteur d'une Description de la Grèce en dix livres. Les archéologues s'en servent pour identifier les monuments.
- headword: Arrien
  originalName: Ἀρριανός
  category: author
  minLevel: 5
  child: L'élève d'Épictète qui raconta les conquêtes d'Alexandre.
  text: Historien de Nicomédie, auteur au IIe siècle apr. J.-C. d'un récit de l'expédition d'Alexandre le Grand. Il recueillit aussi l'enseignement d'Épictète.
  related: [Alexandre le Grand, Épictète]
- headword: Appien
  originalName: Ἀππιανός
  category: author
  minLevel: 6
  child: L'historien né à Alexandrie qui raconta les guerres entre Romains.
  text: Historien d'Alexandrie, qui raconta au IIe siècle apr. J.-C. les guerres de Rome peuple par peuple. Ses livres sur les guerres civiles sont une source essentielle.
  related: [Alexandrie]
- headword: Dion Cassius
  originalName: Δίων Κάσσιος
  category: author
  minLevel: 6
  child: Le consul qui écrivit en grec l'histoire de Rome en quatre-vingts livres.
  text: Historien et consul né à Nicée, auteur d'une Histoire romaine en quatre-vingts livres. Elle allait des origines à 229 apr. J.-C.
- headword: Denys d'Halicarnasse
  originalName: Διονύσιος ὁ Ἁλικαρνασσεύς
  category: author
  minLevel: 6
  child: Le professeur grec qui raconta les débuts de Rome, au temps d'Auguste.
  text: Rhéteur et historien installé à Rome sous Auguste, auteur des Antiquités romaines. Il étudia aussi le style des orateurs attiques.
- headword: Flavius Josèphe
  originalName: Ἰώσηπος
  category: author
  minLevel: 5
  child: L'historien juif qui raconta la prise de Jérusalem par les Romains.
  text: Historien né à Jérusalem, auteur de La Guerre des Juifs. Passé du côté romain, il assista à la destruction du Temple en 70 apr. J.-C.
- headword: Diogène Laërce
  originalName: Διογένης Λαέρτιος
  category: author
  minLevel: 5
  child: L'écrivain qui raconta en dix livres la vie des philosophes célèbres.
  text: Auteur des Vies et doctrines des philosophes illustres, sans doute au IIIe siècle apr. J.-C. Il a transmis trois lettres d'Épicure.
  related: [Épicure]
- headword: Athénée
  originalName: Ἀθήναιος
  category: author
  minLevel: 6
  child: L'auteur d'un énorme livre où des savants parlent de cuisine à table.
  text: Érudit de Naucratis, auteur des Deipnosophistes vers 200 apr. J.-C. Ce banquet de savants cite des centaines d'œuvres perdues.
  related: [Naucratis]
- headword: Longus
  originalName: Λόγγος
  category: author
  minLevel: 5
  child: L'auteur d'un roman d'amour entre un chevrier et une bergère.
  text: Romancier du IIe ou du IIIe siècle apr. J.-C., auteur de Daphnis et Chloé. On ne sait rien de sa vie.
  otherNames: [Longos]
  related: [Daphnis et Chloé]
- headword: Héliodore
  originalName: Ἡλιόδωρος
  category: author
  minLevel: 6
  child: L'auteur du roman d'aventures de Théagène et Chariclée.
  text: Romancier d'Émèse, en Syrie, auteur des Éthiopiques. Il vécut au IIIe ou au IVe siècle apr. J.-C.
  related: [Éthiopiques]
- headword: Origène
  originalName: Ὠριγένης
  category: author
  minLevel: 6
  child: Le savant chrétien qui recopia la Bible sur six colonnes pour comparer ses versions.
  text: Théologien chrétien d'Alexandrie, auteur du Contre Celse au IIIe siècle apr. J.-C. Ses Hexaples présentaient l'Ancien Testament sur six colonnes.
  related: [Alexandrie]
- headword: Jean Chrysostome
  originalName: Ἰωάννης ὁ Χρυσόστομος
  category: author
  minLevel: 6
  child: L'évêque qui parlait si bien qu'on le surnomma Bouche d'or.
  text: Prédicateur d'Antioche devenu évêque de Constantinople, surnommé Bouche d'or. Il mourut en exil en 407 apr. J.-C.
  related: [Antioche]
- headword: Nonnos
  originalName: Νόννος
  category: author
  minLevel: 6
  child: Le poète qui raconta les aventures de Dionysos en quarante-huit chants.
  text: Poète de Panopolis, en Égypte, auteur des Dionysiaques au Ve siècle apr. J.-C. Cette épopée en quarante-huit chants mène Dionysos jusqu'en Inde.
  related: [Dionysos]
- headword: Hécatée de Milet
  originalName: Ἑκαταῖος ὁ Μιλήσιος
  category: author
  minLevel: 6
  child: Le voyageur qui décrivit le tour de la Terre avant Hérodote.
  text: Géographe ionien, auteur vers 500 av. J.-C. d'un Tour de la Terre et de Généalogies. Ce précurseur d'Hérodote jugeait ridicules bien des récits des Grecs.
  related: [Hérodote]
- headword: Stésichore
  originalName: Στησίχορος
  category: author
  minLevel: 6
  child: Le poète qui serait devenu aveugle pour avoir dit du mal d'Hélène.
  text: Poète lyrique d'Himère, en Sicile, auteur de la Palinodie au VIe siècle av. J.-C. Frappé de cécité pour avoir médit d'Hélène, il aurait guéri en se rétractant.
  related: [Hélène]
- headword: Mimnerme
  originalName: Μίμνερμος
  category: author
  minLevel: 6
  child: Le poète qui chantait la musicienne Nanno et avait peur de vieillir.
  text: Poète élégiaque d'Ionie, qui chanta Nanno et la fuite de la jeunesse au VIIe siècle av. J.-C. Il compare les hommes aux feuilles du printemps.
  related: [Ionie]
- headword: Hipponax
  originalName: Ἱππῶναξ
  category: author
  minLevel: 7
  child: Le poète moqueur d'Éphèse, qui se présentait comme un mendiant.
  text: Poète satirique d'Éphèse, tenu pour l'inventeur de l'iambe boiteux. Au VIe siècle av. J.-C., il poursuivit de ses invectives le sculpteur Boupalos.
  related: [Éphèse]
- headword: Arion
  originalName: Ἀρίων
  category: author
  minLevel: 3
  child: Le musicien sauvé de la noyade par un dauphin.
  text: Poète et musicien de Lesbos, qu'un dauphin aurait sauvé des flots. Selon Hérodote, il créa le dithyrambe à Corinthe, sous Périandre.
  related: [Lesbos, Hérodote, dithyrambe, Corinthe, Périandre]
- headword: Épicharme
  originalName: Ἐπίχαρμος
  category: author
  minLevel: 7
  child: Le très ancien auteur qui faisait rire les spectateurs de Syracuse.
  text: Poète comique de Sicile, actif à Syracuse au début du Ve siècle av. J.-C. Ses pièces en dialecte dorien parodiaient volontiers les mythes.
  related: [Syracuse]
- headword: Cratinos
  originalName: Κρατῖνος
  category: author
  minLevel: 7
  child: Le vieux poète qui battit Aristophane avec une pièce appelée La Bouteille.
  text: Poète comique athénien, vainqueur d'Aristophane en 423 av. J.-C. avec La Bouteille. Il avait souvent pris Périclès pour cible.
  related: [Aristophane, Périclès]
- headword: Agathon
  originalName: Ἀγάθων
  category: author
  minLevel: 6
  child: Le poète chez qui se passe le grand dîner raconté par Platon.
  text: Poète tragique athénien chez qui se déroule Le Banquet de Platon. On y fête sa première victoire, remportée en 416 av. J.-C.
  related: [Le Banquet, Platon]
- headword: Ctésias
  originalName: Κτησίας
  category: author
  minLevel: 7
  child: Le médecin du roi perse qui raconta des merveilles sur l'Inde.
  text: Médecin de Cnide attaché à Artaxerxès II, auteur d'ouvrages sur la Perse et sur l'Inde. Ses récits, du début du IVe siècle av. J.-C., sont souvent fabuleux.
  related: [Cnide]
- headword: Manéthon
  originalName: Μανέθων
  category: author
  minLevel: 6
  child: Le prêtre égyptien qui écrivit en grec la liste des pharaons.
  text: Prêtre égyptien du IIIe siècle av. J.-C., qui écrivit en grec l'histoire de son pays. On lui doit le classement des pharaons en dynasties.
- headword: Aristarque de Samothrace
  originalName: Ἀρίσταρχος ὁ Σαμόθρᾳξ
  category: author
  minLevel: 6
  child: Le sévère bibliothécaire qui corrigea le texte d'Homère.
  text: Philologue du IIe siècle av. J.-C., célèbre pour son édition critique d'Homère. Il dirigea la bibliothèque d'Alexandrie.
  related: [Homère, bibliothèque d'Alexandrie]
- headword: Denys le Thrace
  originalName: Διονύσιος ὁ Θρᾷξ
  category: author
  minLevel: 6
  child: Le savant à qui l'on attribue la première grammaire grecque.
  text: Érudit du IIe siècle av. J.-C., à qui l'on attribue la première grammaire grecque. Ce court manuel distingue huit parties du discours.
  related: [Aristarque de Samothrace]
- headword: Chariton
  originalName: Χαρίτων
  category: author
  minLevel: 6
  child: L'auteur du roman qui raconte les aventures de la belle Callirhoé.
  text: Romancier d'Aphrodisias, auteur de Chéréas et Callirhoé. Écrit vers le Ier siècle apr. J.-C., c'est sans doute le plus ancien roman grec conservé en entier.
- headword: Achille Tatius
  originalName: Ἀχιλλεὺς Τάτιος
  category: author
  minLevel: 7
  child: L'auteur du roman où Clitophon raconte lui-même ses aventures.
  text: Romancier d'Alexandrie, auteur de Leucippé et Clitophon au IIe siècle apr. J.-C. Le héros y raconte lui-même ses aventures.
  related: [Alexandrie]
- headword: Philostrate
  originalName: Φιλόστρατος
  category: author
  minLevel: 7
  child: L'écrivain qui raconta la vie d'Apollonios de Tyane, un sage faiseur de miracles.
  text: Écrivain du IIIe siècle apr. J.-C., auteur de la Vie d'Apollonios de Tyane. Ses Vies des sophistes ont donné son nom à la seconde sophistique.
- headword: Dion Chrysostome
  originalName: Δίων Χρυσόστομος
  category: author
  minLevel: 7
  child: L'orateur chassé par l'empereur Domitien, qui voyagea vêtu en mendiant.
  text: Orateur et philosophe de Pruse, exilé par Domitien puis proche de Trajan. Quatre-vingts discours sont transmis sous son nom, dont l'Euboïque.
  otherNames: [Dion de Pruse]
- headword: Libanios
  originalName: Λιβάνιος
  category: author
  minLevel: 7
  child: Le professeur de discours d'Antioche, ami de l'empereur Julien.
  text: Rhéteur païen d'Antioche, ami de l'empereur Julien, au IVe siècle apr. J.-C. Il a laissé plus de mille cinq cents lettres.
  related: [Antioche]
- headword: Eusèbe de Césarée
  originalName: Εὐσέβιος
  category: author
  minLevel: 6
  child: L'évêque qui écrivit la première histoire de l'Église.
  text: Évêque de Palestine, auteur de l'Histoire ecclésiastique au début du IVe siècle apr. J.-C. Il écrivit aussi une Vie de Constantin.
- headword: Basile de Césarée
  originalName: Βασίλειος
  category: author
  minLevel: 6
  child: L'évêque qui conseilla aux jeunes chrétiens de lire les anciens auteurs grecs.
  text: Évêque de Cappadoce, auteur de règles monastiques au IVe siècle apr. J.-C. Son discours Aux jeunes gens montre comment tirer profit des lettres païennes.
  otherNames: [Basile le Grand]
- headword: Quintus de Smyrne
  originalName: Κόϊντος Σμυρναῖος
  category: author
  minLevel: 7
  child: Le poète qui écrivit en quatorze chants la suite de l'Iliade.
  text: Poète épique d'époque impériale, auteur de La Suite d'Homère. Ses quatorze chants vont des funérailles d'Hector au départ des Grecs.
  related: [Homère, Hector, Iliade]
