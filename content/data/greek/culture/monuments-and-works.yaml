- headword: Acropole
  originalName: Ἀκρόπολις
  category: monument
  minLevel: 2
  child: La colline sacrée d'Athènes, couverte de temples.
  text: Rocher fortifié qui domine Athènes et porte ses principaux temples. Ravagé par les Perses en 480 av. J.-C., il fut rebâti sous Périclès.
  related: [Parthénon, Érechthéion, Propylées, Athènes, Périclès]
  words: [ἀκρόπολις]
- headword: Érechthéion
  originalName: Ἐρέχθειον
  category: monument
  minLevel: 4
  child: Le temple d'Athènes où six statues de femmes portent un toit.
  text: Temple ionique de l'Acropole, célèbre pour son portique des Cariatides. Achevé vers 406 av. J.-C., il abritait l'antique statue de bois d'Athéna.
  related: [cariatide, Érechthée, Acropole, portique, Athéna]
- headword: Propylées
  originalName: Προπύλαια
  category: monument
  minLevel: 4
  child: La grande entrée à colonnes de l'Acropole.
  text: Entrée monumentale de l'Acropole d'Athènes. L'architecte Mnésiclès la construisit de 437 à 432 av. J.-C.
  related: [Acropole, Athènes]
  words: [πύλη]
- headword: théâtre de Dionysos
  originalName: Διονυσιακὸν θέατρον
  category: monument
  minLevel: 3
  child: Les gradins, au pied de l'Acropole, où l'on jouait les pièces de Sophocle.
  text: Édifice de spectacle adossé au flanc sud de l'Acropole. Eschyle, Sophocle et Euripide y furent joués ; ses gradins de pierre datent du IVe siècle av. J.-C.
  related: [Grandes Dionysies, Acropole, Eschyle, Sophocle, Euripide]
- headword: Héphaïstéion
  originalName: Ἡφαιστεῖον
  category: monument
  minLevel: 5
  child: Le temple du dieu forgeron, encore debout à Athènes.
  text: Temple dorique très bien conservé, qui domine l'agora d'Athènes. Dédié à Héphaïstos et à Athéna, il fut longtemps attribué à Thésée.
  otherNames: [Théséion]
  related: [agora, Athènes, Héphaïstos, Athéna, Thésée]
- headword: temple d'Athéna Niké
  category: monument
  minLevel: 4
  child: Le petit bâtiment de la déesse de la victoire, à l'entrée de l'Acropole.
  text: Petit édifice ionique dressé sur un bastion, à l'entrée de l'Acropole. Bâti vers 425 av. J.-C., il honore la déesse qui donne la victoire.
  related: [Athéna, Niké, Acropole]
- headword: Longs Murs
  originalName: μακρὰ τείχη
  category: monument
  minLevel: 4
  child: Les remparts qui reliaient Athènes à son port.
  text: Remparts d'environ six kilomètres qui reliaient Athènes au Pirée. Abattus en 404 av. J.-C., ils furent relevés une dizaine d'années plus tard.
  related: [Le Pirée, Athènes]
  words: [τεῖχος]
- headword: Labyrinthe
  originalName: Λαβύρινθος
  category: monument
  minLevel: 1
  child: La prison du Minotaure, aux couloirs si emmêlés qu'on s'y perd.
  text: Édifice aux détours inextricables, bâti par Dédale pour enfermer le Minotaure. Thésée en sortit grâce au fil d'Ariane.
  related: [Cnossos, Dédale, Minotaure, Thésée, Ariane]
- headword: phare d'Alexandrie
  originalName: Φάρος
  category: monument
  minLevel: 2
  child: La très haute tour d'Égypte dont le feu guidait les bateaux.
  text: Tour d'une centaine de mètres, dont le feu guidait les navires vers un grand port d'Égypte. Achevée vers 280 av. J.-C., cette merveille du monde fut ruinée par des séismes au Moyen Âge.
  related: [Alexandrie, Ptolémée II]
- headword: bibliothèque d'Alexandrie
  category: monument
  minLevel: 2
  child: Le lieu d'Égypte où des rois voulaient réunir tous les livres du monde.
  text: La plus grande collection de livres de l'Antiquité, réunie en Égypte par les Ptolémées. Rattachée au Musée, elle aurait compté des centaines de milliers de rouleaux.
  related: [Alexandrie, Callimaque, Ératosthène]
- headword: colosse de Rhodes
  originalName: ὁ ἐν Ῥόδῳ κολοσσός
  category: monument
  minLevel: 2
  child: La statue géante du dieu Soleil, renversée par un tremblement de terre.
  text: Statue de bronze d'Hélios, haute d'une trentaine de mètres. Cette merveille du monde, due à Charès de Lindos, fut abattue par un séisme vers 226 av. J.-C.
  related: [Rhodes, Hélios]
- headword: mausolée d'Halicarnasse
  originalName: Μαυσώλειον
  category: monument
  minLevel: 3
  child: L'immense tombeau d'un prince d'Asie, l'une des sept merveilles du monde.
  text: Tombeau monumental d'un souverain de Carie, élevé vers 350 av. J.-C. Décoré notamment par Scopas, il comptait parmi les sept merveilles du monde.
  related: [Mausole, Halicarnasse, Scopas]
- headword: temple d'Artémis à Éphèse
  originalName: Ἀρτεμίσιον
  category: monument
  minLevel: 3
  child: La merveille du monde bâtie pour la déesse de la chasse.
  text: Immense sanctuaire ionique d'Asie Mineure, incendié par Érostrate en 356 av. J.-C. Reconstruit, il comptait parmi les sept merveilles du monde.
  otherNames: [Artémision]
  related: [Artémis, Éphèse, Érostrate]
- headword: statue de Zeus à Olympie
  originalName: Ζεὺς Ὀλύμπιος
  category: monument
  minLevel: 3
  child: La merveille d'or et d'ivoire qui montrait le roi des dieux sur son trône.
  text: Effigie d'or et d'ivoire du roi des dieux assis, œuvre de Phidias. Haute d'environ douze mètres, elle comptait parmi les sept merveilles du monde.
  related: [Zeus, Olympie, Phidias]
- headword: porte des Lionnes
  category: monument
  minLevel: 3
  child: L'entrée de Mycènes, gardée par deux fauves de pierre.
  text: Entrée principale de la citadelle de Mycènes, bâtie vers 1250 av. J.-C. Deux fauves dressés y encadrent une colonne. Son nom est moderne.
  related: [Mycènes]
- headword: trésor d'Atrée
  category: monument
  minLevel: 4
  child: La grande tombe de Mycènes, en forme de ruche.
  text: Grande tombe à coupole de Mycènes, haute de plus de treize mètres. Bâtie au XIVe ou au XIIIe siècle av. J.-C., elle abritait un défunt dont on ignore le nom.
  related: [Atrée, tholos, Mycènes]
- headword: tour des Vents
  category: monument
  minLevel: 5
  child: Le bâtiment à huit côtés qui donnait l'heure aux Athéniens.
  text: Édifice octogonal d'Athènes, qui portait une girouette et des cadrans solaires. Dû à Andronicos de Cyrrhos, il abritait une horloge à eau.
  related: [Athènes]
- headword: Grand Autel de Pergame
  category: monument
  minLevel: 5
  child: Le monument, exposé à Berlin, où l'on voit les dieux combattre les Géants.
  text: Monument du IIe siècle av. J.-C., dont l'immense frise, conservée à Berlin, figure la Gigantomachie. Il fut élevé sous le roi Eumène II.
  related: [Pergame, Gigantomachie, Géants]
  words: [βωμός]
- headword: Vénus de Milo
  category: monument
  minLevel: 2
  child: La célèbre statue sans bras de la déesse de l'amour, au Louvre.
  text: Statue de marbre privée de ses bras, qui représente sans doute Aphrodite. Sculptée au IIe siècle av. J.-C., elle fut trouvée à Mélos en 1820 et se voit au Louvre.
  related: [Aphrodite, Mélos]
- headword: Victoire de Samothrace
  category: monument
  minLevel: 2
  child: La statue ailée et sans tête, posée sur l'avant d'un bateau.
  text: Statue de marbre d'une déesse ailée se posant sur la proue d'un navire. Sculptée au début du IIe siècle av. J.-C. et découverte en 1863, elle est au Louvre.
  related: [Niké]
- headword: Discobole
  originalName: Δισκοβόλος
  category: monument
  minLevel: 2
  child: La statue d'un athlète qui prend son élan pour lancer un palet.
  text: Statue d'un athlète saisi en plein élan de lancer, créée par Myron vers 450 av. J.-C. L'original de bronze n'est connu que par des copies romaines.
  related: [pentathlon, Myron]
- headword: Doryphore
  originalName: Δορυφόρος
  category: monument
  minLevel: 4
  child: La statue d'un jeune homme qui porte une lance sur l'épaule.
  text: Statue d'un porteur de lance, créée par Polyclète vers 440 av. J.-C. Connue par des copies, elle illustre les proportions idéales du corps.
  related: [Polyclète]
  words: [δόρυ, φέρω]
- headword: Aurige de Delphes
  category: monument
  minLevel: 4
  child: La statue de bronze d'un conducteur de char, qui tient encore ses rênes.
  text: Statue de bronze d'un conducteur de char, offerte à Apollon vers 475 av. J.-C. Découverte en 1896, elle commémorait une victoire aux Jeux pythiques.
  related: [Delphes, Apollon, Jeux pythiques]
- headword: masque d'Agamemnon
  category: monument
  minLevel: 3
  child: Le visage en or trouvé dans une tombe de Mycènes.
  text: Visage funéraire en feuille d'or, trouvé à Mycènes par Heinrich Schliemann en 1876. Daté du XVIe siècle av. J.-C., il est bien antérieur au roi dont les modernes lui ont donné le nom.
  related: [Agamemnon, Mycènes, Heinrich Schliemann]
- headword: cratère de Vix
  category: monument
  minLevel: 3
  child: Le vase de bronze géant trouvé dans la tombe d'une princesse celte.
  text: Vase grec en bronze haut de 1,64 mètre, découvert en Bourgogne en 1953. Fabriqué vers 530 av. J.-C., il reposait dans la tombe d'une princesse celte.
  related: [cratère]
  words: [κρατήρ]
- headword: disque de Phaistos
  category: monument
  minLevel: 4
  child: La galette d'argile couverte de signes en spirale, que personne ne sait lire.
  text: Galette d'argile couverte de signes imprimés en spirale, trouvée en Crète en 1908. Ce texte de l'âge du bronze n'a jamais été déchiffré.
  related: [Minoens, Crète]
- headword: machine d'Anticythère
  category: monument
  minLevel: 4
  child: L'appareil à roues dentées, trouvé dans une épave, qui prévoyait les éclipses.
  text: Calculateur astronomique à engrenages de bronze, tiré d'une épave en 1901. Construit à l'époque hellénistique, il prévoyait les éclipses. Son nom est moderne.
  related: [époque hellénistique]
- headword: Théogonie
  originalName: Θεογονία
  category: work
  minLevel: 4
  child: Le poème d'Hésiode qui raconte la naissance des dieux.
  text: Poème d'Hésiode sur la naissance du monde et des dieux. Il mène de Chaos au règne de Zeus.
  related: [Hésiode, Chaos, Zeus]
  words: [θεός]
- headword: Les Travaux et les Jours
  originalName: Ἔργα καὶ Ἡμέραι
  category: work
  minLevel: 4
  child: Le poème où Hésiode donne à son frère des conseils de paysan.
  text: Poème où Hésiode enseigne à son frère Persès la justice et l'agriculture. On y lit le mythe de Pandore et celui des cinq races.
  related: [Hésiode, Pandore]
  words: [ἔργον, ἡμέρα]
- headword: Hymnes homériques
  originalName: Ὁμηρικοὶ ὕμνοι
  category: work
  minLevel: 5
  child: Les trente-trois vieux poèmes qui chantent chacun une divinité.
  text: Recueil de trente-trois poèmes adressés aux dieux, dans la langue de l'épopée. Les plus longs célèbrent Déméter, Apollon, Hermès et Aphrodite.
  related: [Homère, Déméter, Apollon, Hermès, Aphrodite]
- headword: Orestie
  originalName: Ὀρέστεια
  category: work
  minLevel: 4
  child: Les trois pièces d'Eschyle sur la mort d'Agamemnon et la vengeance de son fils.
  text: Trilogie d'Eschyle sur le meurtre d'Agamemnon et la vengeance de son fils, jouée en 458 av. J.-C. La pièce consacrée au roi y est suivie des Choéphores et des Euménides.
  related: [Oreste, Eschyle, Agamemnon]
- headword: Les Perses
  originalName: Πέρσαι
  category: work
  minLevel: 4
  child: La pièce où la mère de Xerxès apprend la défaite de son fils.
  text: Tragédie d'Eschyle qui montre la bataille de Salamine du côté des vaincus. Jouée en 472 av. J.-C., c'est la plus ancienne pièce grecque conservée.
  related: [Eschyle, bataille de Salamine, Xerxès]
- headword: Prométhée enchaîné
  originalName: Προμηθεὺς δεσμώτης
  category: work
  minLevel: 4
  child: La pièce où le voleur du feu, attaché à un rocher, tient tête à Zeus.
  text: Tragédie où le voleur du feu, cloué à un rocher, refuse de céder à Zeus. Son attribution à Eschyle est discutée.
  related: [Prométhée, Zeus, Eschyle]
- headword: Les Sept contre Thèbes
  originalName: Ἑπτὰ ἐπὶ Θήβας
  category: work
  minLevel: 5
  child: La pièce d'Eschyle où les deux fils d'Œdipe se font la guerre.
  text: Tragédie d'Eschyle où Étéocle défend sa ville face à son frère Polynice. Jouée en 467 av. J.-C., elle aboutit à leur mort à tous deux.
  related: [Thèbes, Eschyle, Étéocle, Polynice, Œdipe]
- headword: Œdipe roi
  originalName: Οἰδίπους τύραννος
  category: work
  minLevel: 4
  child: La pièce où un homme cherche un coupable et découvre que c'est lui.
  text: Tragédie de Sophocle où le souverain de Thèbes découvre qu'il est le meurtrier qu'il recherche. Aristote la cite en modèle dans la Poétique.
  related: [Œdipe, Sophocle, Thèbes, Aristote, Poétique]
- headword: Œdipe à Colone
  originalName: Οἰδίπους ἐπὶ Κολωνῷ
  category: work
  minLevel: 5
  child: La pièce où un vieux roi aveugle trouve enfin refuge près d'Athènes.
  text: Tragédie de Sophocle où un vieil exilé aveugle, guidé par Antigone, vient mourir près d'Athènes. Elle fut jouée en 401 av. J.-C., après la mort du poète.
  related: [Œdipe, Colone, Sophocle, Antigone, Athènes]
- headword: Les Bacchantes
  originalName: Βάκχαι
  category: work
  minLevel: 5
  child: La pièce où Dionysos punit un roi qui refuse de croire en lui.
  text: Tragédie d'Euripide où Dionysos se venge de Penthée, qui nie sa divinité. Elle fut représentée après la mort du poète.
  related: [Agavé, Euripide, Dionysos, Penthée]
- headword: Les Troyennes
  originalName: Τρῳάδες
  category: work
  minLevel: 5
  child: La pièce où Hécube, Cassandre et Andromaque sont partagées entre les vainqueurs.
  text: Tragédie d'Euripide où Hécube, Cassandre et Andromaque sont réparties entre les vainqueurs. Jouée en 415 av. J.-C., elle peint les malheurs de la guerre.
  related: [Troie, Euripide, Hécube, Cassandre, Andromaque]
- headword: Les Nuées
  originalName: Νεφέλαι
  category: work
  minLevel: 4
  child: La pièce où Aristophane se moque de Socrate.
  text: Comédie d'Aristophane qui caricature Socrate en maître de raisonnements trompeurs. Dans cette pièce de 423 av. J.-C., Strepsiade veut apprendre à ne pas payer ses dettes.
  related: [Aristophane, Socrate]
  words: [νεφέλη]
- headword: Les Guêpes
  originalName: Σφῆκες
  category: work
  minLevel: 4
  child: La pièce où un vieil homme aime tant juger qu'il fait le procès d'un chien.
  text: Comédie d'Aristophane sur un vieillard possédé par la manie de juger. Jouée en 422 av. J.-C., elle inspira Les Plaideurs de Racine.
  related: [Héliée, Aristophane]
- headword: Les Oiseaux
  originalName: Ὄρνιθες
  category: work
  minLevel: 4
  child: La pièce où deux Athéniens bâtissent une ville dans le ciel.
  text: Comédie d'Aristophane où deux Athéniens fondent une cité entre ciel et terre. Dans cette pièce de 414 av. J.-C., ils affament les dieux en interceptant la fumée des sacrifices.
  related: [Aristophane]
  words: [ὄρνις]
- headword: Les Grenouilles
  originalName: Βάτραχοι
  category: work
  minLevel: 4
  child: La pièce où Dionysos descend chez les morts chercher un bon poète.
  text: Comédie d'Aristophane où Dionysos descend aux Enfers chercher un poète tragique. Dans cette pièce de 405 av. J.-C., il préfère finalement Eschyle à Euripide.
  related: [Aristophane, Dionysos, Enfers, Eschyle, Euripide]
- headword: Lysistrata
  originalName: Λυσιστράτη
  category: work
  minLevel: 5
  child: La pièce où les épouses font la grève pour arrêter la guerre.
  text: Comédie d'Aristophane où les femmes se refusent à leurs maris pour imposer la paix. Elle fut jouée en 411 av. J.-C., pendant la guerre du Péloponnèse.
  related: [Aristophane, guerre du Péloponnèse]
- headword: L'Assemblée des femmes
  originalName: Ἐκκλησιάζουσαι
  category: work
  minLevel: 5
  child: La pièce où les Athéniennes mettent de fausses barbes pour prendre le pouvoir.
  text: Comédie d'Aristophane où les Athéniennes, déguisées en hommes, se font remettre le pouvoir. Dans cette pièce jouée vers 392 av. J.-C., Praxagora instaure la communauté des biens.
  related: [Ecclésia, Aristophane]
- headword: Le Dyscolos
  originalName: Δύσκολος
  category: work
  minLevel: 5
  child: La pièce où un vieux grincheux tombe dans un puits.
  text: Comédie de Ménandre sur Cnémon, un vieux paysan misanthrope. Jouée en 316 av. J.-C., elle fut retrouvée presque entière sur un papyrus au XXe siècle.
  otherNames: [Le Bourru]
  related: [Ménandre, papyrus]
- headword: La République
  originalName: Πολιτεία
  category: work
  minLevel: 4
  child: Le livre où Platon imagine une ville juste, dirigée par des philosophes.
  text: Dialogue de Platon sur la justice, qui décrit une cité gouvernée par les philosophes. Le septième de ses dix livres s'ouvre sur l'allégorie de la caverne.
  related: [Platon]
  words: [πολιτεία]
- headword: Le Banquet
  originalName: Συμπόσιον
  category: work
  minLevel: 4
  child: Le livre de Platon où des invités parlent tour à tour de l'amour.
  text: Dialogue de Platon où des convives font tour à tour l'éloge d'Éros. Aristophane y raconte le mythe des êtres coupés en deux, et Socrate rapporte la leçon de Diotime.
  related: [symposion, Platon, Éros, Aristophane, Socrate]
- headword: Apologie de Socrate
  originalName: Ἀπολογία Σωκράτους
  category: work
  minLevel: 4
  child: Le livre où le maître de Platon se défend devant ses juges.
  text: Œuvre où Platon fait prononcer à son maître sa défense, au procès de 399 av. J.-C. L'accusé y affirme qu'une vie sans examen ne vaut pas d'être vécue.
  related: [Socrate, Platon]
- headword: Phédon
  originalName: Φαίδων
  category: work
  minLevel: 5
  child: Le livre qui raconte la dernière journée de Socrate.
  text: Dialogue de Platon sur l'immortalité de l'âme, qui raconte les dernières heures de Socrate. Il s'achève quand le philosophe a bu le poison.
  related: [Platon, Socrate]
  words: [ψυχή]
- headword: Criton
  originalName: Κρίτων
  category: work
  minLevel: 5
  child: Le livre où Socrate refuse de s'échapper de sa prison.
  text: Dialogue de Platon où Socrate refuse l'évasion que lui propose un ami. Il y fait parler les lois d'Athènes.
  related: [Platon, Socrate, Athènes]
- headword: Timée
  originalName: Τίμαιος
  category: work
  minLevel: 5
  child: Le livre où Platon raconte comment un dieu artisan fabriqua le monde.
  text: Dialogue de Platon où un artisan divin, le démiurge, façonne le monde. Le récit de l'Atlantide y apparaît pour la première fois.
  related: [Platon, Atlantide]
- headword: Éthique à Nicomaque
  originalName: Ἠθικὰ Νικομάχεια
  category: work
  minLevel: 5
  child: Le grand livre d'Aristote sur le bonheur et l'amitié.
  text: Traité d'Aristote en dix livres sur le bonheur et la vertu. Celle-ci y est définie comme un juste milieu entre deux excès.
  related: [Aristote]
  words: [ἀρετή]
- headword: Poétique
  originalName: Περὶ ποιητικῆς
  category: work
  minLevel: 5
  child: Le livre où Aristote explique comment faire une bonne tragédie.
  text: Traité d'Aristote sur la tragédie et l'épopée, définies comme des imitations. Il a profondément marqué le théâtre classique français.
  related: [catharsis, Aristote, tragédie]
- headword: Politique
  originalName: Πολιτικά
  category: work
  minLevel: 5
  child: Le livre où Aristote compare toutes les façons de gouverner.
  text: Traité d'Aristote en huit livres sur la cité et les différents régimes. L'homme y est défini comme un être fait par nature pour vivre en cité.
  related: [cité, Aristote]
- headword: Métaphysique
  originalName: Τὰ μετὰ τὰ φυσικά
  category: work
  minLevel: 5
  child: Le livre où Aristote cherche les toutes premières causes des choses.
  text: Ensemble de quatorze livres d'Aristote sur l'être et les causes premières. Son titre, qui n'est pas de l'auteur, signifie « après les traités sur la nature ».
  related: [Aristote]
- headword: Constitution d'Athènes
  originalName: Ἀθηναίων πολιτεία
  category: work
  minLevel: 5
  child: Le livre de l'école d'Aristote qui explique comment est gouvernée la ville de Périclès.
  text: Traité attribué à Aristote sur l'histoire et les institutions de la cité de Solon. Retrouvé sur un papyrus d'Égypte, il fut publié en 1891.
  related: [Athènes, Aristote, Solon, papyrus, Périclès]
- headword: Enquête
  originalName: Ἱστορίαι
  category: work
  minLevel: 4
  child: Le grand livre d'Hérodote sur les Grecs, les Perses et bien d'autres peuples.
  text: Ouvrage d'Hérodote en neuf livres sur les guerres médiques et leurs origines. Il décrit au passage l'Égypte, la Perse et le pays des Scythes.
  related: [Hérodote, guerres médiques, Scythes]
  words: [ἱστορία]
- headword: Anabase
  originalName: Κύρου ἀνάβασις
  category: work
  minLevel: 4
  child: "Le récit où des soldats épuisés s'écrient enfin : « La mer ! La mer ! »"
  text: Récit de Xénophon sur l'expédition de Cyrus le Jeune et la retraite des Dix-Mille. Son titre signifie « montée », c'est-à-dire marche vers l'intérieur des terres.
  related: [Xénophon, Cyrus le Jeune, retraite des Dix-Mille]
- headword: Cyropédie
  originalName: Κύρου παιδεία
  category: work
  minLevel: 5
  child: Le livre de Xénophon sur l'éducation d'un grand roi perse.
  text: Biographie romancée du fondateur de l'Empire perse, par Xénophon. Elle fait de Cyrus le Grand le modèle du chef.
  related: [Xénophon, Cyrus le Grand]
  words: [παιδεία]
- headword: Mémorables
  originalName: Ἀπομνημονεύματα
  category: work
  minLevel: 5
  child: Les quatre livres où Xénophon raconte ses souvenirs de Socrate.
  text: Recueil en quatre livres des souvenirs de Xénophon sur Socrate. On y lit l'apologue d'Héraclès entre le Vice et la Vertu.
  related: [Prodicos, Xénophon, Socrate, Héraclès]
- headword: Philippiques
  originalName: Κατὰ Φιλίππου
  category: work
  minLevel: 5
  child: Les discours de Démosthène contre le roi de Macédoine.
  text: Harangues de Démosthène contre le roi de Macédoine, prononcées à partir de 351 av. J.-C. Cicéron en reprit le titre pour ses discours contre Antoine.
  related: [Philippe II de Macédoine, Démosthène, Macédoine]
- headword: Sur la couronne
  originalName: Περὶ τοῦ στεφάνου
  category: work
  minLevel: 6
  child: Le discours où Démosthène montre qu'il a mérité sa récompense.
  text: Plaidoyer de 330 av. J.-C. où Démosthène justifie toute sa politique face à Eschine. Il y défend Ctésiphon, qui avait proposé de l'honorer.
  related: [Démosthène, Eschine]
  words: [στέφανος]
- headword: Vies parallèles
  originalName: Βίοι παράλληλοι
  category: work
  minLevel: 4
  child: Le livre qui compare, deux par deux, de grands hommes grecs et romains.
  text: Recueil de biographies où Plutarque associe chaque fois un Grec et un Romain. Traduit par Amyot, il nourrit Montaigne et Shakespeare.
  related: [Plutarque]
  words: [βίος]
- headword: Histoires vraies
  originalName: Ἀληθῆ διηγήματα
  category: work
  minLevel: 4
  child: Le récit farfelu d'un voyage sur la Lune et dans une baleine.
  text: Récit parodique où Lucien voyage sur la Lune et dans le ventre d'une baleine. L'auteur prévient d'emblée que tout y est mensonge.
  related: [Lucien]
- headword: Dialogues des morts
  originalName: Νεκρικοὶ διάλογοι
  category: work
  minLevel: 4
  child: Les petites scènes drôles où Lucien fait bavarder les habitants des Enfers.
  text: Trente courtes scènes où Lucien fait converser les habitants des Enfers. Le cynique Ménippe y raille les riches et les puissants, désormais dépouillés de tout.
  related: [Charon, Lucien, Enfers]
- headword: Daphnis et Chloé
  originalName: Δάφνις καὶ Χλόη
  category: work
  minLevel: 4
  child: L'histoire de deux enfants trouvés qui gardent des troupeaux et tombent amoureux.
  text: Roman pastoral de Longus, où deux enfants trouvés découvrent l'amour à Lesbos. Il a inspiré un ballet à Ravel.
  related: [Longus, Lesbos]
- headword: Argonautiques
  originalName: Ἀργοναυτικά
  category: work
  minLevel: 5
  child: Le long poème qui raconte le voyage de Jason.
  text: Épopée d'Apollonios de Rhodes sur la quête de la Toison d'or. Le troisième de ses quatre chants peint l'amour naissant de Médée pour Jason.
  related: [Argonautes, Apollonios de Rhodes, quête de la Toison d'or, Médée, Jason]
- headword: Éléments
  originalName: Στοιχεῖα
  category: work
  minLevel: 4
  child: Le grand livre de géométrie d'Euclide.
  text: Traité d'Euclide en treize livres, qui expose la géométrie et l'arithmétique par démonstrations. Il servit de manuel pendant plus de deux mille ans.
  related: [Euclide]
  words: [στοιχεῖον]
- headword: Almageste
  originalName: Μαθηματικὴ σύνταξις
  category: work
  minLevel: 6
  child: Le grand livre d'astronomie de Ptolémée.
  text: Traité d'astronomie de Claude Ptolémée, qui place la Terre immobile au centre du monde. Son titre usuel vient, par l'arabe, d'un mot grec signifiant « la plus grande ».
  related: [Claude Ptolémée]
- headword: serment d'Hippocrate
  originalName: Ὅρκος
  category: work
  minLevel: 3
  child: La promesse que font les médecins avant de commencer leur métier.
  text: Texte par lequel le médecin jure de ne pas nuire aux malades et de garder leurs secrets. Les futurs médecins en prononcent encore une version modernisée.
  related: [Hippocrate]
  words: [ὅρκος]
- headword: Lettre à Ménécée
  originalName: Ἐπιστολὴ πρὸς Μενοικέα
  category: work
  minLevel: 5
  child: Le court texte où Épicure explique à un élève comment être heureux.
  text: Court texte où Épicure résume sa morale pour un disciple. Il y classe les désirs et montre que la mort n'est rien pour nous.
  related: [Épicure]
- headword: Manuel d'Épictète
  originalName: Ἐγχειρίδιον
  category: work
  minLevel: 5
  child: Le petit livre qui apprend à reconnaître ce qui dépend de nous.
  text: Abrégé de morale stoïcienne composé par Arrien d'après les leçons de son maître. Il distingue d'abord ce qui dépend de nous et ce qui n'en dépend pas.
  related: [Épictète, stoïcisme, Arrien]
- headword: Pensées pour moi-même
  originalName: Τὰ εἰς ἑαυτόν
  category: work
  minLevel: 5
  child: Le carnet où un empereur romain se donnait des conseils en grec.
  text: Notes personnelles écrites en grec par l'empereur Marc Aurèle. En douze livres, il s'y exhorte à vivre selon le stoïcisme.
  related: [Marc Aurèle, stoïcisme]
- headword: Caractères
  originalName: Χαρακτῆρες
  category: work
  minLevel: 5
  child: Les trente portraits amusants du bavard, du flatteur, de l'avare et de bien d'autres.
  text: Recueil de trente portraits où Théophraste peint des défauts ordinaires. La Bruyère le traduisit et l'imita.
  related: [Théophraste]
- headword: Septante
  originalName: οἱ Ἑβδομήκοντα
  category: work
  minLevel: 5
  child: La plus ancienne traduction de la Bible en grec.
  text: Traduction grecque de la Bible hébraïque, commencée à Alexandrie au IIIe siècle av. J.-C. La légende l'attribue à soixante-douze savants réunis par Ptolémée II.
  related: [koinè, Alexandrie, Ptolémée II]
- headword: Anthologie palatine
  category: work
  minLevel: 6
  child: Un énorme recueil de tout petits poèmes grecs.
  text: Recueil byzantin d'environ trois mille sept cents épigrammes, compilé au Xe siècle. Il doit son nom moderne à la bibliothèque de Heidelberg où se trouvait le manuscrit.
- headword: Les Cavaliers
  originalName: Ἱππεῖς
  category: work
  minLevel: 6
  child: La pièce où un marchand de saucisses devient le chef d'Athènes.
  text: Comédie d'Aristophane où un marchand de boudin évince un démagogue auprès du vieux Démos. Jouée en 424 av. J.-C., elle vise Cléon.
  related: [Aristophane, Cléon, Athènes]
- headword: Les Acharniens
  originalName: Ἀχαρνεῖς
  category: work
  minLevel: 6
  child: La pièce où un paysan fait la paix avec Sparte pour lui tout seul.
  text: Comédie d'Aristophane où le paysan Dicéopolis conclut une paix privée avec Sparte. Jouée en 425 av. J.-C., c'est la plus ancienne de ses pièces conservées.
  related: [Aristophane, Sparte]
- headword: Les Trachiniennes
  originalName: Τραχίνιαι
  category: work
  minLevel: 6
  child: La pièce où Héraclès reçoit une tunique empoisonnée.
  text: Tragédie de Sophocle où Déjanire cause sans le vouloir la mort d'Héraclès. Elle doit son titre aux jeunes femmes qui forment le chœur.
  related: [Nessos, Sophocle, Déjanire, Héraclès, chœur]
- headword: Les Lois
  originalName: Νόμοι
  category: work
  minLevel: 6
  child: Le dernier livre de Platon, où trois vieillards inventent les règles d'une ville.
  text: Dernier et plus long dialogue de Platon, où trois vieillards organisent une future colonie de Crète. Socrate n'y paraît pas.
  related: [Platon, Crète, Socrate]
  words: [νόμος]
- headword: Théétète
  originalName: Θεαίτητος
  category: work
  minLevel: 6
  child: Le livre où Socrate demande à un jeune mathématicien ce que veut dire savoir.
  text: Dialogue de Platon où Socrate cherche avec un jeune mathématicien ce qu'est la science. Trois définitions y sont examinées, puis rejetées.
  related: [maïeutique, Platon, Socrate]
  words: [ἐπιστήμη]
- headword: Cratyle
  originalName: Κρατύλος
  category: work
  minLevel: 6
  child: Le livre où Platon se demande d'où viennent les mots.
  text: Dialogue de Platon sur la justesse des noms. Socrate y examine s'ils tiennent à la nature des choses ou à une convention.
  related: [Platon, Socrate]
  words: [ὄνομα]
- headword: Organon
  originalName: Ὄργανον
  category: work
  minLevel: 6
  child: Les livres où Aristote apprend à bien raisonner.
  text: Ensemble des six traités de logique d'Aristote, où est exposé le syllogisme. Ce titre, donné après lui, signifie « instrument ».
  related: [Aristote]
  words: [ὄργανον]
- headword: Helléniques
  originalName: Ἑλληνικά
  category: work
  minLevel: 6
  child: Le livre où Xénophon continue le récit de Thucydide.
  text: Ouvrage historique de Xénophon, qui prolonge le récit de Thucydide. Ses sept livres vont de 411 à 362 av. J.-C.
  related: [Xénophon, Thucydide]
- headword: Économique
  originalName: Οἰκονομικός
  category: work
  minLevel: 5
  child: Le livre où Xénophon explique comment bien tenir sa maison et sa ferme.
  text: Dialogue de Xénophon sur la gestion d'une maison et d'un domaine agricole. Ischomaque y raconte à Socrate comment il a formé sa jeune épouse.
  related: [oikos, Xénophon, Socrate]
- headword: Éthiopiques
  originalName: Αἰθιοπικά
  category: work
  minLevel: 6
  child: Le roman qui raconte les aventures de Théagène et de Chariclée.
  text: Roman d'Héliodore en dix livres, sur les amours de Théagène et de Chariclée. Traduit par Amyot, il fut une lecture favorite du jeune Racine.
  related: [Héliodore]
- headword: Batrachomyomachie
  originalName: Βατραχομυομαχία
  category: work
  minLevel: 5
  child: Le poème pour rire qui raconte la guerre des grenouilles et des rats.
  text: Parodie d'épopée qui raconte la guerre d'un jour entre grenouilles et rats. Les Anciens l'attribuaient à Homère, mais elle est bien plus récente.
  related: [Iliade, Homère]
