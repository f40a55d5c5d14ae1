- headword: Attique
  originalName: Ἀττική
  category: place
  minLevel: 3
  child: La région qui entoure Athènes.
  text: Péninsule qui forme le territoire d'Athènes. Pauvre en blé, elle produisait de l'huile, du marbre et de l'argent.
  related: [Laurion, dème, Athènes]
- headword: Péloponnèse
  originalName: Πελοπόννησος
  category: place
  minLevel: 3
  child: La grande presqu'île du sud de la Grèce.
  text: Grande presqu'île du sud de la Grèce, rattachée au continent par l'isthme de Corinthe. Son nom signifie « île de Pélops ».
  related: [Sparte, Corinthe, Pélops]
  words: [νῆσος]
- headword: Béotie
  originalName: Βοιωτία
  category: place
  minLevel: 4
  child: La région qui entoure Thèbes.
  text: Région agricole de Grèce centrale, dominée par Thèbes. Les Athéniens jugeaient lourds ses habitants, bien qu'elle ait vu naître Hésiode et Pindare.
  related: [Thèbes, Hésiode, Pindare]
- headword: Arcadie
  originalName: Ἀρκαδία
  category: place
  minLevel: 4
  child: Le pays de montagnes et de bergers où vit le dieu Pan.
  text: Région montagneuse du centre du Péloponnèse, pays des bergers et de Pan. Les poètes en ont fait le séjour du bonheur champêtre.
  related: [Péloponnèse, Pan]
- headword: Laconie
  originalName: Λακωνική
  category: place
  minLevel: 4
  child: La région qui entoure Sparte.
  text: Région du sud-est du Péloponnèse, dont Sparte est la capitale. La brièveté de parole de ses habitants est restée proverbiale.
  related: [Eurotas, Péloponnèse, Sparte]
- headword: Messénie
  originalName: Μεσσηνία
  category: place
  minLevel: 5
  child: La région fertile conquise par Sparte, de l'autre côté de ses montagnes.
  text: Région fertile du sud-ouest du Péloponnèse, longtemps asservie par Sparte. Épaminondas la libéra en 369 av. J.-C.
  related: [guerres de Messénie, Péloponnèse, Sparte, Épaminondas]
- headword: Thessalie
  originalName: Θεσσαλία
  category: place
  minLevel: 4
  child: Le pays d'Achille, une grande plaine célèbre pour ses chevaux.
  text: Région de plaines située au sud de l'Olympe, réputée pour ses chevaux. C'est la patrie d'Achille et de Jason.
  related: [Olympe, Achille, Jason]
- headword: Macédoine
  originalName: Μακεδονία
  category: place
  minLevel: 3
  child: Le royaume du nord de la Grèce d'où partit Alexandre.
  text: Royaume du nord de la Grèce, patrie d'Alexandre le Grand. Maître des cités grecques au IVe siècle av. J.-C., il fut abattu par Rome en 168.
  related: [Pella, Philippe II de Macédoine, Alexandre le Grand]
- headword: Épire
  originalName: Ἤπειρος
  category: place
  minLevel: 5
  child: Le pays montagneux du roi Pyrrhus.
  text: Région montagneuse du nord-ouest de la Grèce, royaume de Pyrrhus. Son nom signifie « le continent ».
  related: [Dodone, Pyrrhus]
  words: [ἤπειρος]
- headword: Ionie
  originalName: Ἰωνία
  category: place
  minLevel: 4
  child: La côte d'Asie où se trouvent les villes de Milet et d'Éphèse.
  text: Région côtière d'Asie Mineure, où douze cités, dont Milet et Éphèse, formaient une ligue. La philosophie y naquit au VIe siècle av. J.-C.
  related: [Ioniens, révolte de l'Ionie, Milet, Éphèse]
- headword: Grande-Grèce
  originalName: Μεγάλη Ἑλλάς
  category: place
  minLevel: 3
  child: Le sud de l'Italie, avec toutes ses villes fondées par des colons.
  text: Nom donné à l'Italie du Sud, colonisée à partir du VIIIe siècle av. J.-C. Tarente, Sybaris et Crotone en étaient les grandes cités ; on y inclut parfois la Sicile.
  related: [colonisation grecque, Tarente, Sybaris, Crotone]
- headword: mer Égée
  originalName: Αἰγαῖον πέλαγος
  category: place
  minLevel: 2
  child: L'étendue d'eau pleine d'îles, entre la Grèce et la Turquie.
  text: Partie de la Méditerranée, semée d'îles, qui sépare la Grèce de l'Asie Mineure. Selon la légende, elle doit son nom au père de Thésée.
  related: [Égée, Cyclades, Thésée]
- headword: Hellespont
  originalName: Ἑλλήσποντος
  category: place
  minLevel: 4
  child: Le bras de mer que Xerxès traversa sur un pont de bateaux.
  text: Détroit qui relie la mer Égée à la Propontide, aujourd'hui les Dardanelles. Xerxès le franchit sur deux ponts de bateaux en 480 av. J.-C.
  otherNames: [Dardanelles]
  related: [Hellé, mer Égée, Xerxès]
- headword: Pont-Euxin
  originalName: Πόντος Εὔξεινος
  category: place
  minLevel: 4
  child: Le nom que les Grecs donnaient à la mer Noire.
  text: Nom antique de la mer Noire, qui signifie « mer hospitalière ». Ses rives, bordées de colonies, fournissaient du blé à Athènes.
  otherNames: [mer Noire]
  related: [Athènes]
  words: [πόντος]
- headword: Bosphore
  originalName: Βόσπορος
  category: place
  minLevel: 4
  child: L'étroit passage de mer au bord duquel fut bâtie Byzance.
  text: Détroit qui ouvre sur la mer Noire, gardé par Byzance. Les Grecs comprenaient son nom comme le « passage de la vache », en souvenir d'Io.
  related: [Byzance, Io]
- headword: colonnes d'Héraclès
  originalName: Ἡράκλειαι στῆλαι
  category: place
  minLevel: 3
  child: Les deux rochers qui marquent la sortie de la Méditerranée vers l'océan.
  text: Nom antique des deux promontoires qui encadrent le détroit de Gibraltar. Le héros les aurait dressés en allant chercher les bœufs de Géryon.
  related: [Héraclès, Géryon]
- headword: Colchide
  originalName: Κολχίς
  category: place
  minLevel: 3
  child: Le lointain pays où était gardée la Toison d'or.
  text: Pays situé à l'est de la mer Noire, où Jason alla chercher la Toison d'or. Patrie de Médée, il correspond à l'ouest de la Géorgie.
  related: [Jason, Médée]
- headword: Lydie
  originalName: Λυδία
  category: place
  minLevel: 4
  child: Le royaume de Crésus, où furent inventées les pièces de monnaie.
  text: Royaume d'Asie Mineure, dont Sardes était la capitale. Les premières monnaies y furent frappées vers 600 av. J.-C.
  related: [Sardes, Crésus]
- headword: Phrygie
  originalName: Φρυγία
  category: place
  minLevel: 4
  child: Le pays du roi Midas.
  text: Région de l'intérieur de l'Asie Mineure, royaume de Midas. Elle avait Gordion pour capitale et Cybèle pour grande déesse.
  related: [nœud gordien, Midas]
- headword: Parnasse
  originalName: Παρνασσός
  category: place
  minLevel: 3
  child: La montagne d'Apollon, au-dessus de Delphes.
  text: Montagne qui domine Delphes, consacrée à Apollon et aux Muses. Elle est devenue le symbole de la poésie.
  related: [Delphes, Apollon, Muses]
- headword: Hélicon
  originalName: Ἑλικών
  category: place
  minLevel: 5
  child: La montagne des Muses, où Pégase fit jaillir une source.
  text: Montagne de Béotie, où Hésiode dit avoir rencontré les Muses. Pégase y fit jaillir d'un coup de sabot la source Hippocrène.
  related: [Béotie, Hésiode, Muses, Pégase]
- headword: Cithéron
  originalName: Κιθαιρών
  category: place
  minLevel: 5
  child: La montagne où le bébé Œdipe fut abandonné.
  text: Montagne séparant l'Attique de la Béotie, où Œdipe fut abandonné à sa naissance. Penthée et Actéon y périrent.
  related: [Attique, Béotie, Œdipe, Penthée, Actéon]
- headword: Taygète
  originalName: Ταΰγετον
  category: place
  minLevel: 5
  child: La haute montagne qui domine Sparte.
  text: Chaîne de montagnes qui domine Sparte et la sépare de la Messénie. Elle culmine à environ 2 400 mètres.
  related: [Sparte, Messénie]
- headword: Pélion
  originalName: Πήλιον
  category: place
  minLevel: 5
  child: La montagne boisée où vivait le centaure Chiron.
  text: Montagne boisée de Thessalie, séjour de Chiron. Deux géants voulurent l'entasser sur l'Ossa pour escalader le ciel.
  related: [Thessalie, Chiron, centaure]
- headword: Laurion
  originalName: Λαύρειον
  category: place
  minLevel: 4
  child: Les collines où Athènes avait ses mines d'argent.
  text: District du sud de l'Attique, riche en mines d'argent. Exploitées par des milliers d'esclaves, elles financèrent la flotte de Thémistocle.
  related: [Attique, Thémistocle, Athènes]
- headword: Pactole
  originalName: Πακτωλός
  category: place
  minLevel: 3
  child: La rivière pleine de paillettes d'or où se baigna le roi Midas.
  text: Rivière de Lydie qui roulait des paillettes d'or, depuis, disait-on, que Midas s'y était lavé. Elle fit la fortune de Crésus.
  related: [Lydie, Midas, Crésus]
- headword: Méandre
  originalName: Μαίανδρος
  category: place
  minLevel: 4
  child: Le fleuve d'Asie célèbre pour ses nombreux virages.
  text: Fleuve d'Asie Mineure au cours très sinueux, qui se jetait dans la mer près de Milet. Son nom désigne aujourd'hui toute boucle d'un cours d'eau.
  related: [Milet]
- headword: Styx
  originalName: Στύξ
  category: place
  minLevel: 2
  child: Le fleuve du pays des morts où fut plongé le bébé Achille.
  text: Fleuve des Enfers, par lequel les dieux prêtent leur serment le plus solennel. Selon un récit tardif, Thétis y plongea Achille pour le rendre invulnérable.
  related: [Enfers, Thétis, Achille]
- headword: Achéron
  originalName: Ἀχέρων
  category: place
  minLevel: 4
  child: Le « fleuve de la douleur », que les morts traversent en barque.
  text: Fleuve des Enfers, dont les Grecs rapprochaient le nom du mot « douleur ». Charon le fait franchir aux morts ; un fleuve d'Épire s'appelle de même.
  related: [Enfers, Charon, Épire]
  words: [ἄχος]
- headword: Léthé
  originalName: Λήθη
  category: place
  minLevel: 4
  child: Le fleuve du pays des morts dont l'eau fait tout oublier.
  text: Fleuve ou source des Enfers, dont l'eau procure l'oubli. Les âmes y boivent pour perdre le souvenir de leur vie passée.
  related: [Enfers]
  words: [λήθη]
- headword: Tartare
  originalName: Τάρταρος
  category: place
  minLevel: 3
  child: La prison la plus profonde du monde, où Zeus enferma les Titans.
  text: Abîme situé au plus profond du monde, prison des Titans. Il devint le lieu du supplice des grands criminels.
  related: [Enfers, Titans, Zeus]
- headword: champs Élysées
  originalName: Ἠλύσιον πεδίον
  category: place
  minLevel: 3
  child: Le beau pays où les héros vivent heureux après leur vie sur terre.
  text: Séjour bienheureux réservé aux héros, puis aux justes. Homère le place aux extrémités de la terre ; on le situa ensuite aux Enfers.
  related: [Homère, Enfers]
- headword: Enfers
  originalName: Ἅιδου δόμοι
  category: place
  minLevel: 2
  child: Le royaume sous la terre où vont tous les morts.
  text: Royaume souterrain de tous les morts, gouverné par Hadès et Perséphone. Cerbère empêche d'en sortir.
  related: [Styx, Charon, Hadès, Perséphone, Cerbère]
- headword: Atlantide
  originalName: Ἀτλαντίς
  category: place
  minLevel: 2
  child: L'île de légende engloutie par la mer en un jour et une nuit.
  text: Île fabuleuse et puissante, engloutie en un jour et une nuit. Platon en a imaginé l'histoire pour l'opposer à une Athènes idéale.
  related: [Timée, Platon, Athènes]
- headword: Pnyx
  originalName: Πνύξ
  category: place
  minLevel: 3
  child: La colline où les Athéniens se réunissent pour voter.
  text: Colline d'Athènes où siégeait l'Ecclésia. On y voit encore la tribune des orateurs, taillée dans le roc.
  related: [Athènes, Ecclésia]
- headword: Céramique
  originalName: Κεραμεικός
  category: place
  minLevel: 5
  child: Le quartier des potiers d'Athènes, à côté du grand cimetière.
  text: Quartier des potiers d'Athènes, prolongé hors les murs par le principal cimetière. On y prononçait l'éloge des soldats morts pour la cité.
  related: [Athènes]
- headword: cap Sounion
  originalName: Σούνιον
  category: place
  minLevel: 4
  child: La pointe rocheuse, près d'Athènes, où un temple de Poséidon domine la mer.
  text: Promontoire qui termine l'Attique au sud, couronné d'un temple de Poséidon. Ses colonnes du Ve siècle av. J.-C. servaient de repère aux marins.
  related: [Attique, Poséidon, Athènes]
- headword: Argolide
  originalName: Ἀργολίς
  category: place
  minLevel: 5
  child: La région où se trouvent Mycènes et Épidaure.
  text: Région du nord-est du Péloponnèse, où se trouvent Mycènes, Tirynthe et Épidaure. Elle doit son nom à Argos, sa principale cité.
  related: [Péloponnèse, Mycènes, Tirynthe, Épidaure, Argos]
- headword: Élide
  originalName: Ἦλις
  category: place
  minLevel: 5
  child: La région où se trouve Olympie.
  text: Région du nord-ouest du Péloponnèse, où se trouve Olympie. Ses habitants organisaient les Jeux olympiques.
  related: [Péloponnèse, Olympie, Jeux olympiques]
- headword: Phocide
  originalName: Φωκίς
  category: place
  minLevel: 5
  child: La région où se trouve Delphes.
  text: Région de Grèce centrale, qui entoure le Parnasse et Delphes. Ses habitants s'emparèrent du sanctuaire en 356 av. J.-C., pendant la troisième guerre sacrée.
  related: [Parnasse, Delphes]
- headword: Étolie
  originalName: Αἰτωλία
  category: place
  minLevel: 6
  child: La région de montagnes où fut chassé le sanglier de Calydon.
  text: Région montagneuse au nord du golfe de Corinthe, pays de Méléagre. Sa confédération devint une grande puissance au IIIe siècle av. J.-C.
  related: [Méléagre, sanglier de Calydon]
- headword: Achaïe
  originalName: Ἀχαΐα
  category: place
  minLevel: 5
  child: La région qui borde la mer, tout au nord du Péloponnèse.
  text: Région côtière du nord du Péloponnèse, centre d'une confédération à l'époque hellénistique. Rome donna son nom à la province de Grèce.
  related: [Achéens, Péloponnèse, époque hellénistique]
- headword: Chalcidique
  originalName: Χαλκιδική
  category: place
  minLevel: 6
  child: La presqu'île du nord de la Grèce qui ressemble à une main à trois doigts.
  text: Péninsule du nord de la mer Égée, terminée par trois longues pointes. Olynthe, Potidée et Stagire s'y trouvaient.
  related: [mont Athos, mer Égée, Stagire]
- headword: Hymette
  originalName: Ὑμηττός
  category: place
  minLevel: 5
  child: La montagne proche d'Athènes, célèbre pour son miel.
  text: Montagne située à l'est d'Athènes, renommée pour son miel. On en tirait aussi un marbre bleuté.
  related: [Athènes]
  words: [μέλι]
- headword: Eurotas
  originalName: Εὐρώτας
  category: place
  minLevel: 5
  child: Le fleuve qui passe à Sparte.
  text: Fleuve de Laconie, qui arrose Sparte. Les jeunes garçons y cueillaient les roseaux de leur couche.
  related: [Laconie, Sparte]
- headword: Alphée
  originalName: Ἀλφειός
  category: place
  minLevel: 5
  child: Le grand fleuve qui passe à Olympie.
  text: Principal fleuve du Péloponnèse, qui longe Olympie. Son dieu aurait poursuivi sous la mer la nymphe Aréthuse, jusqu'à Syracuse.
  related: [Péloponnèse, Olympie, nymphe, Syracuse]
- headword: Scamandre
  originalName: Σκάμανδρος
  category: place
  minLevel: 5
  child: Le fleuve de Troie, qui se mit en colère contre Achille.
  text: Fleuve de la plaine de Troie, que les dieux appellent Xanthe. Dans l'Iliade, encombré de cadavres, il se soulève contre Achille.
  related: [Troie, Iliade, Achille]
- headword: mont Athos
  originalName: Ἄθως
  category: place
  minLevel: 5
  child: La haute pointe rocheuse que Xerxès évita en faisant creuser un canal.
  text: Sommet de Chalcidique, au pied duquel une flotte perse sombra en 492 av. J.-C. Xerxès fit creuser un canal pour l'éviter ; des monastères l'occupent depuis le Moyen Âge.
  related: [Chalcidique, Xerxès]
