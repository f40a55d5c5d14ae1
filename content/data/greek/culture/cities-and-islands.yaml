- headword: Crète
  originalName: Κρήτη
  category: place
  minLevel: 2
  child: La grande île du roi Minos et du Minotaure.
  text: La plus grande des îles de la Grèce, royaume légendaire de Minos. Les Minoens y bâtirent des palais à l'âge du bronze.
  related: [Cnossos, Minos, Minoens, Minotaure]
- headword: Thèbes
  originalName: Θῆβαι
  category: place
  minLevel: 3
  child: La ville aux sept portes, où régna Œdipe.
  text: Principale cité de Béotie, patrie légendaire d'Œdipe. Elle domina la Grèce avec Épaminondas, puis fut rasée par Alexandre le Grand en 335 av. J.-C.
  related: [Cadmos, Béotie, Œdipe, Épaminondas, Alexandre le Grand]
- headword: Corinthe
  originalName: Κόρινθος
  category: place
  minLevel: 3
  child: La riche ville aux deux ports, à l'entrée du Péloponnèse.
  text: Cité marchande aux deux ports, maîtresse de l'isthme qui mène au Péloponnèse. Fondatrice de Syracuse et de Corcyre, elle fut détruite par Rome en 146 av. J.-C.
  related: [Péloponnèse, Syracuse, Corcyre]
- headword: Mycènes
  originalName: Μυκῆναι
  category: place
  minLevel: 3
  child: La forteresse du roi Agamemnon, riche en or.
  text: Citadelle d'Argolide, capitale légendaire d'Agamemnon. Ses tombes riches en or ont révélé la civilisation grecque de l'âge du bronze.
  related: [porte des Lionnes, Mycéniens, Argolide, Agamemnon]
- headword: Argos
  originalName: Ἄργος
  category: place
  minLevel: 4
  child: La très vieille ville protégée par Héra, voisine et ennemie de Sparte.
  text: Cité du nord-est du Péloponnèse, protégée d'Héra et rivale constante de Sparte. Elle passait pour l'une des plus anciennes villes de Grèce.
  related: [Argolide, Péloponnèse, Héra, Sparte]
- headword: Ithaque
  originalName: Ἰθάκη
  category: place
  minLevel: 2
  child: La petite île dont Ulysse est le roi.
  text: Île rocheuse de la mer Ionienne, royaume d'Ulysse. Le héros y retrouve Pénélope après vingt ans d'absence.
  related: [Odyssée, Ulysse, Pénélope]
- headword: Cnossos
  originalName: Κνωσός
  category: place
  minLevel: 3
  child: Le lieu de Crète où se dressait l'immense palais du roi Minos.
  text: Site du plus grand palais de Crète, résidence légendaire de Minos. Arthur Evans le fouilla à partir de 1900.
  otherNames: [Knossos]
  related: [Labyrinthe, Crète, Minos, Arthur Evans]
- headword: Délos
  originalName: Δῆλος
  category: place
  minLevel: 3
  child: La petite île où naquit Apollon.
  text: Petite île sacrée des Cyclades, lieu de naissance d'Apollon. Elle abrita le trésor des alliés d'Athènes, puis devint un grand port de commerce.
  related: [ligue de Délos, Léto, Cyclades, Apollon, Athènes]
- headword: Rhodes
  originalName: Ῥόδος
  category: place
  minLevel: 3
  child: L'île du dieu Soleil, célèbre pour sa statue géante.
  text: Île du sud-est de la mer Égée, consacrée à Hélios. Elle fut une grande puissance maritime à l'époque hellénistique.
  related: [colosse de Rhodes, mer Égée, Hélios, époque hellénistique]
- headword: Épidaure
  originalName: Ἐπίδαυρος
  category: place
  minLevel: 3
  child: Le lieu où les malades venaient prier Asclépios, près d'un magnifique théâtre.
  text: Cité d'Argolide, célèbre pour son sanctuaire d'Asclépios et son théâtre. Les malades y dormaient dans l'attente d'un rêve guérisseur.
  related: [Argolide, Asclépios, théâtre]
- headword: Éleusis
  originalName: Ἐλευσίς
  category: place
  minLevel: 4
  child: La ville proche d'Athènes où l'on fêtait Déméter en secret.
  text: Ville de l'Attique, siège du grand sanctuaire de Déméter et de Perséphone. Une voie sacrée d'une vingtaine de kilomètres la reliait à Athènes.
  related: [mystères d'Éleusis, Attique, Déméter, Perséphone, Athènes]
- headword: Le Pirée
  originalName: Πειραιεύς
  category: place
  minLevel: 3
  child: Le grand port d'Athènes.
  text: Port principal d'Athènes, fortifié à l'initiative de Thémistocle. Les Longs Murs reliaient ses trois bassins à la ville.
  related: [Athènes, Thémistocle, Longs Murs]
- headword: Eubée
  originalName: Εὔβοια
  category: place
  minLevel: 5
  child: La très longue île qui touche presque la côte, au nord d'Athènes.
  text: Longue île qui borde l'Attique et la Béotie, dont la sépare l'Euripe. Ses cités, Chalcis et Érétrie, furent pionnières de la colonisation grecque.
  related: [Attique, Béotie, colonisation grecque, Athènes]
- headword: Cyclades
  originalName: Κυκλάδες
  category: place
  minLevel: 3
  child: Le groupe d'îles qui forment une ronde autour de Délos.
  text: Archipel de la mer Égée, disposé en cercle autour de Délos. On y sculptait dès le IIIe millénaire av. J.-C. des figurines de marbre.
  related: [Naxos, Paros, mer Égée, Délos]
  words: [κύκλος]
- headword: Lesbos
  originalName: Λέσβος
  category: place
  minLevel: 4
  child: L'île de la poétesse Sappho.
  text: Grande île du nord-est de la mer Égée, patrie de Sappho et d'Alcée. Sa principale cité était Mytilène.
  related: [mer Égée, Sappho, Alcée]
- headword: Samos
  originalName: Σάμος
  category: place
  minLevel: 4
  child: L'île où naquit Pythagore.
  text: Île d'Ionie, patrie de Pythagore, gouvernée au VIe siècle av. J.-C. par Polycrate. On y admirait le temple d'Héra et le tunnel d'Eupalinos.
  related: [Ionie, Pythagore, Polycrate, Héra]
- headword: Chios
  originalName: Χίος
  category: place
  minLevel: 5
  child: L'île au vin réputé qui disait être la patrie d'Homère.
  text: Île d'Ionie réputée pour son vin, qui se disait la patrie d'Homère. Une confrérie de rhapsodes, les Homérides, y était établie.
  related: [Ionie, Homère]
- headword: Naxos
  originalName: Νάξος
  category: place
  minLevel: 3
  child: L'île où Thésée abandonna Ariane endormie.
  text: La plus grande des Cyclades, où Thésée abandonna Ariane. Elle était consacrée à Dionysos.
  related: [Cyclades, Thésée, Ariane, Dionysos]
- headword: Paros
  originalName: Πάρος
  category: place
  minLevel: 4
  child: L'île célèbre pour son marbre très blanc.
  text: Île des Cyclades, célèbre pour son marbre blanc et translucide. C'est la patrie d'Archiloque et de Scopas.
  related: [Cyclades, Archiloque, Scopas]
- headword: Théra
  originalName: Θήρα
  category: place
  minLevel: 4
  child: L'île-volcan que l'on appelle aujourd'hui Santorin.
  text: Île volcanique des Cyclades, aujourd'hui Santorin. Vers 1600 av. J.-C., une éruption y ensevelit la ville d'Akrotiri et ses fresques.
  otherNames: [Santorin]
  related: [Cyrène, Cyclades]
- headword: Égine
  originalName: Αἴγινα
  category: place
  minLevel: 5
  child: L'île voisine d'Athènes dont les pièces montraient une tortue.
  text: Île du golfe Saronique, rivale maritime d'Athènes, dont les monnaies portaient une tortue. Le temple d'Aphaia s'y dresse encore.
  related: [Éaque, Athènes]
- headword: Cythère
  originalName: Κύθηρα
  category: place
  minLevel: 4
  child: La petite île d'Aphrodite, au sud du Péloponnèse.
  text: Île située au sud du Péloponnèse, consacrée à Aphrodite. Peintres et poètes en ont fait le pays de l'amour.
  related: [Péloponnèse, Aphrodite]
- headword: Chypre
  originalName: Κύπρος
  category: place
  minLevel: 3
  child: La grande île riche en cuivre où Aphrodite sortit de la mer.
  text: Grande île de la Méditerranée orientale, riche en cuivre. Aphrodite, qui y aborda à sa naissance, avait un sanctuaire à Paphos.
  related: [Aphrodite]
- headword: Lemnos
  originalName: Λῆμνος
  category: place
  minLevel: 5
  child: L'île où tomba Héphaïstos, jeté du haut du ciel.
  text: Île du nord de la mer Égée, où tomba Héphaïstos précipité de l'Olympe. Les Grecs y abandonnèrent Philoctète.
  related: [Hypsipyle, mer Égée, Héphaïstos, Olympe, Philoctète]
- headword: Cos
  originalName: Κῶς
  category: place
  minLevel: 5
  child: L'île du médecin Hippocrate.
  text: Île du sud-est de la mer Égée, patrie d'Hippocrate. Elle abritait une école de médecine et un sanctuaire d'Asclépios.
  otherNames: [Kos]
  related: [mer Égée, Hippocrate, Asclépios]
- headword: Corcyre
  originalName: Κέρκυρα
  category: place
  minLevel: 5
  child: L'île que l'on appelle aujourd'hui Corfou.
  text: Île de la mer Ionienne, aujourd'hui Corfou. Son conflit avec Corinthe, sa métropole, fut l'une des causes de la guerre du Péloponnèse.
  otherNames: [Corfou]
  related: [Corinthe, guerre du Péloponnèse]
- headword: Milet
  originalName: Μίλητος
  category: place
  minLevel: 4
  child: La ville de Thalès et des tout premiers philosophes.
  text: Cité d'Ionie, patrie de Thalès et d'Anaximandre. Fondatrice de nombreuses colonies, elle fut détruite par les Perses en 494 av. J.-C., puis rebâtie en damier.
  related: [Ionie, Thalès, Anaximandre]
- headword: Éphèse
  originalName: Ἔφεσος
  category: place
  minLevel: 3
  child: La ville d'Asie célèbre pour son immense temple d'Artémis.
  text: Cité d'Ionie, célèbre pour son temple d'Artémis. Patrie d'Héraclite, elle devint la capitale de la province romaine d'Asie.
  related: [temple d'Artémis à Éphèse, Ionie, Artémis, Héraclite]
- headword: Pergame
  originalName: Πέργαμον
  category: place
  minLevel: 4
  child: La ville d'Asie qui a donné son nom au parchemin.
  text: Capitale des rois attalides, en Asie Mineure, dont la bibliothèque rivalisait avec celle d'Alexandrie. Le parchemin lui doit son nom.
  related: [Grand Autel de Pergame, Galien, Alexandrie]
- headword: Halicarnasse
  originalName: Ἁλικαρνασσός
  category: place
  minLevel: 4
  child: La ville où naquit Hérodote et où se dressait le tombeau de Mausole.
  text: Cité de Carie, patrie d'Hérodote et capitale de Mausole. C'est aujourd'hui Bodrum, en Turquie.
  related: [Hérodote, Mausole]
- headword: Phocée
  originalName: Φώκαια
  category: place
  minLevel: 3
  child: La ville d'Asie d'où partirent les fondateurs de Marseille.
  text: Cité d'Ionie, dont les marins fondèrent Massalia vers 600 av. J.-C. Beaucoup de ses habitants s'exilèrent devant la conquête perse.
  related: [Élée, Ionie, Massalia]
- headword: Sardes
  originalName: Σάρδεις
  category: place
  minLevel: 5
  child: La capitale du très riche roi Crésus.
  text: Capitale de la Lydie, arrosée par le Pactole. Devenue le siège d'un satrape perse, elle était reliée à Suse par la route royale.
  related: [Lydie, Pactole, Crésus]
- headword: Byzance
  originalName: Βυζάντιον
  category: place
  minLevel: 3
  child: La ville qui s'appela ensuite Constantinople, puis Istanbul.
  text: Colonie de Mégare sur le Bosphore, devenue Constantinople en 330 apr. J.-C. Fondée au VIIe siècle av. J.-C., c'est aujourd'hui Istanbul.
  related: [Mégare, Bosphore]
- headword: Alexandrie
  originalName: Ἀλεξάνδρεια
  category: place
  minLevel: 2
  child: La grande ville d'Égypte, célèbre pour son phare et sa bibliothèque.
  text: Capitale grecque de l'Égypte, fondée en 331 av. J.-C. à l'ouest du delta du Nil. Les Ptolémées en firent le premier foyer des sciences et des lettres.
  related: [Alexandre le Grand, phare d'Alexandrie, bibliothèque d'Alexandrie]
- headword: Antioche
  originalName: Ἀντιόχεια
  category: place
  minLevel: 5
  child: La grande capitale des rois grecs de Syrie.
  text: Capitale des Séleucides, fondée sur l'Oronte en 300 av. J.-C. C'est là que les disciples de Jésus reçurent le nom de chrétiens.
  related: [Séleucos Ier]
- headword: Babylone
  originalName: Βαβυλών
  category: place
  minLevel: 3
  child: La ville des jardins suspendus, où mourut Alexandre.
  text: Grande ville de Mésopotamie, sur l'Euphrate, où mourut Alexandre le Grand. Les Grecs vantaient ses murailles et ses jardins suspendus.
  related: [Alexandre le Grand]
- headword: Persépolis
  originalName: Περσέπολις
  category: place
  minLevel: 4
  child: La ville royale d'Iran dont Alexandre brûla les palais.
  text: Résidence royale fondée par Darius Ier dans le sud de l'Iran. Alexandre le Grand en incendia les palais en 330 av. J.-C.
  related: [Darius Ier, Alexandre le Grand]
- headword: Cyrène
  originalName: Κυρήνη
  category: place
  minLevel: 5
  child: La grande ville grecque de Libye.
  text: Colonie fondée en Libye par des habitants de Théra, vers 630 av. J.-C. Enrichie par une plante, le silphion, elle vit naître Callimaque et Ératosthène.
  related: [Théra, Callimaque, Ératosthène]
- headword: Naucratis
  originalName: Ναύκρατις
  category: place
  minLevel: 6
  child: Le port d'Égypte que les pharaons réservaient aux marchands grecs.
  text: Comptoir grec du delta du Nil, établi à la fin du VIIe siècle av. J.-C. Le pharaon Amasis y concentra le commerce avec les Grecs.
  related: [Athénée]
- headword: Massalia
  originalName: Μασσαλία
  category: place
  minLevel: 2
  child: Le port fondé par des Grecs en Gaule, devenu Marseille.
  text: Colonie fondée en Gaule par des marins de Phocée vers 600 av. J.-C., aujourd'hui Marseille. La légende la fait naître du mariage de Protis et de Gyptis.
  otherNames: [Marseille]
  related: [Pythéas, Phocée]
- headword: Syracuse
  originalName: Συράκουσαι
  category: place
  minLevel: 3
  child: La grande ville de Sicile où vivait Archimède.
  text: La plus puissante cité de Sicile, fondée par Corinthe vers 733 av. J.-C. Patrie d'Archimède, elle repoussa les Athéniens, mais fut prise par Rome en 212.
  related: [expédition de Sicile, Corinthe, Archimède]
- headword: Agrigente
  originalName: Ἀκράγας
  category: place
  minLevel: 4
  child: La ville de Sicile célèbre pour sa vallée des Temples.
  text: Cité du sud de la Sicile, patrie d'Empédocle. Fondée vers 580 av. J.-C., elle conserve une suite de temples doriques.
  otherNames: [Akragas]
  related: [Phalaris, Empédocle]
- headword: Tarente
  originalName: Τάρας
  category: place
  minLevel: 5
  child: La ville d'Italie fondée par des Spartiates.
  text: Colonie de Sparte en Italie du Sud, fondée vers 706 av. J.-C. Malgré l'aide de Pyrrhus, elle se soumit à Rome en 272.
  related: [Archytas, Grande-Grèce, Sparte, Pyrrhus]
- headword: Sybaris
  originalName: Σύβαρις
  category: place
  minLevel: 5
  child: La ville d'Italie dont les habitants adoraient le luxe.
  text: Colonie d'Italie du Sud, dont le luxe est resté proverbial. Sa voisine Crotone la détruisit en 510 av. J.-C.
  related: [Grande-Grèce, Crotone]
- headword: Crotone
  originalName: Κρότων
  category: place
  minLevel: 5
  child: La ville d'Italie où Pythagore ouvrit son école.
  text: Colonie d'Italie du Sud, où Pythagore fonda son école. Elle était réputée pour ses médecins et ses athlètes.
  related: [Milon de Crotone, Grande-Grèce, Pythagore]
- headword: Mégare
  originalName: Μέγαρα
  category: place
  minLevel: 5
  child: La ville située entre Athènes et Corinthe, qui fonda Byzance.
  text: Cité située entre Athènes et Corinthe, fondatrice de Byzance. Le décret qui lui ferma les marchés athéniens précipita la guerre du Péloponnèse.
  related: [Athènes, Corinthe, Byzance, guerre du Péloponnèse]
- headword: Tirynthe
  originalName: Τίρυνς
  category: place
  minLevel: 5
  child: La forteresse voisine de Mycènes, dont les Cyclopes auraient bâti les murs.
  text: Citadelle d'Argolide proche de Nauplie, aux remparts percés de galeries et attribués aux Cyclopes. La légende y fait résider Héraclès.
  related: [Argolide, Héraclès, Mycènes]
- headword: Pylos
  originalName: Πύλος
  category: place
  minLevel: 4
  child: La ville du vieux roi Nestor.
  text: Ville de Messénie, royaume légendaire de Nestor. Son palais a livré un millier de tablettes en linéaire B.
  related: [Messénie, Nestor, linéaire B]
- headword: Némée
  originalName: Νεμέα
  category: place
  minLevel: 4
  child: La vallée où Héraclès étouffa un lion.
  text: Vallée du Péloponnèse où Héraclès accomplit son premier travail. On y célébrait tous les deux ans des concours en l'honneur de Zeus.
  related: [lion de Némée, Péloponnèse, Héraclès, Zeus]
- headword: Dodone
  originalName: Δωδώνη
  category: place
  minLevel: 4
  child: Le lieu où Zeus répondait par le bruit des feuilles d'un chêne.
  text: Sanctuaire d'Épire, où Zeus rendait ses oracles par un chêne sacré. Les consultants gravaient leurs questions sur des lamelles de plomb.
  related: [oracle, Épire, Zeus]
- headword: Aulis
  originalName: Αὐλίς
  category: place
  minLevel: 4
  child: Le port où les Grecs attendirent le vent pour partir à Troie.
  text: Port de Béotie, où se rassembla la flotte grecque en partance pour Troie. Agamemnon y sacrifia Iphigénie.
  related: [Béotie, Troie, Agamemnon, Iphigénie]
- headword: Pella
  originalName: Πέλλα
  category: place
  minLevel: 5
  child: La ville où naquit Alexandre le Grand.
  text: Capitale de la Macédoine, où naquit Alexandre le Grand en 356 av. J.-C. On y a retrouvé de belles mosaïques de galets.
  related: [Macédoine, Alexandre le Grand]
- headword: Amphipolis
  originalName: Ἀμφίπολις
  category: place
  minLevel: 6
  child: La ville du Nord que le général Thucydide ne réussit pas à sauver.
  text: Colonie athénienne fondée sur le Strymon, en Thrace, en 437 av. J.-C. Sa prise par Brasidas valut l'exil à Thucydide.
  related: [Brasidas, Thucydide]
- headword: Stagire
  originalName: Στάγειρος
  category: place
  minLevel: 6
  child: La petite ville où naquit Aristote.
  text: Petite cité de Chalcidique, où Aristote naquit en 384 av. J.-C. Philippe II de Macédoine la détruisit, puis l'aurait relevée par égard pour le philosophe.
  related: [Chalcidique, Aristote, Philippe II de Macédoine]
- headword: Abdère
  originalName: Ἄβδηρα
  category: place
  minLevel: 6
  child: La ville de Démocrite, dont les habitants passaient pour sots.
  text: Cité de la côte thrace, patrie de Démocrite et de Protagoras. Ses habitants avaient pourtant une réputation de sottise.
  related: [Démocrite, Protagoras]
- headword: Mélos
  originalName: Μῆλος
  category: place
  minLevel: 5
  child: L'île où l'on a trouvé une célèbre statue sans bras.
  text: Île des Cyclades, dont Athènes massacra les hommes en 416 av. J.-C. pour avoir voulu rester neutres. On y découvrit la Vénus de Milo.
  otherNames: [Milo]
  related: [Thucydide, Cyclades, Athènes, Vénus de Milo]
- headword: Cnide
  originalName: Κνίδος
  category: place
  minLevel: 6
  child: La ville où l'on venait admirer l'Aphrodite du sculpteur Praxitèle.
  text: Cité dorienne de Carie, qui possédait l'Aphrodite de Praxitèle. Son école de médecine rivalisait avec celle de Cos.
  related: [Aphrodite, Praxitèle, Cos]
- headword: Smyrne
  originalName: Σμύρνα
  category: place
  minLevel: 5
  child: Le port d'Asie que l'on appelle aujourd'hui Izmir.
  text: Cité d'Asie Mineure, aujourd'hui Izmir. Elle revendiquait la naissance d'Homère.
  related: [Ionie, Homère]
- headword: Élée
  originalName: Ἐλέα
  category: place
  minLevel: 5
  child: La ville d'Italie où vivait le philosophe Parménide.
  text: Colonie de Phocée en Italie du Sud, patrie de Parménide. Fondée vers 540 av. J.-C., elle fut appelée Velia par les Romains.
  related: [Zénon d'Élée, Phocée, Parménide]
- headword: Poseidonia
  originalName: Ποσειδωνία
  category: place
  minLevel: 5
  child: La ville d'Italie aux trois temples grecs, que les Romains appelèrent Paestum.
  text: Colonie de Sybaris en Campanie, devenue Paestum. Elle conserve trois temples doriques et les peintures de la tombe du Plongeur.
  otherNames: [Paestum]
  related: [Grande-Grèce, Sybaris]
- headword: Sélinonte
  originalName: Σελινοῦς
  category: place
  minLevel: 6
  child: La ville de Sicile qui doit son nom au céleri sauvage.
  text: Colonie du sud-ouest de la Sicile, rivale de Ségeste, détruite par Carthage en 409 av. J.-C. Elle doit son nom au céleri sauvage, qui figure sur ses monnaies.
- headword: Colone
  originalName: Κολωνός
  category: place
  minLevel: 5
  child: Le village proche d'Athènes où naquit Sophocle.
  text: Bourg proche d'Athènes, où naquit Sophocle. Le poète y situe la mort d'Œdipe, près du bois sacré des Euménides.
  related: [Œdipe à Colone, Athènes, Sophocle, Œdipe]
- headword: Vergina
  originalName: Αἰγαί
  category: place
  minLevel: 5
  child: Le village où l'on a retrouvé les tombes des rois de Macédoine.
  text: Site de l'antique Aigai, première capitale et nécropole des rois de Macédoine. On y découvrit en 1977 une tombe intacte, souvent attribuée à Philippe II de Macédoine.
  otherNames: [Aigai]
  related: [Macédoine, Philippe II de Macédoine]
