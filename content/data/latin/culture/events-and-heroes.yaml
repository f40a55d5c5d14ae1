- headword: fondation de Rome
  originalName: Urbs condita
  category: event
  minLevel: 1
  child: Le jour où Romulus trace avec une charrue les limites de sa ville.
  text: Acte légendaire par lequel Romulus trace l'enceinte de sa ville sur le Palatin. La tradition le date du 21 avril 753 av. J.-C.
  related: [Rémus, Romulus, Palatin]

- headword: enlèvement des Sabines
  originalName: raptus Sabinarum
  category: event
  minLevel: 3
  child: Pendant une fête, les compagnons de Romulus capturent les filles de leurs voisins.
  text: Rapt légendaire organisé par Romulus pour donner des épouses à ses compagnons. Dans la guerre qui suit, elles s'interposent entre leurs pères et leurs maris.
  related: [Sabins, Hersilie, Romulus]

- headword: guerres puniques
  originalName: bella Punica
  category: event
  minLevel: 3
  child: Les trois longues luttes entre Rome et Carthage.
  text: Trois conflits qui opposent Rome à Carthage de 264 à 146 av. J.-C. Ils donnent aux Romains la maîtrise de la Méditerranée occidentale.
  related: [Hannibal, Scipion l'Africain, Carthage]

- headword: siège d'Alésia
  category: event
  minLevel: 2
  child: César encercle Vercingétorix, qui finit par se rendre.
  text: Blocus au terme duquel Vercingétorix se rend à César, en 52 av. J.-C. Une double ligne de fortifications avait arrêté les assiégés et l'armée de secours.
  related: [Vercingétorix, Jules César]

- headword: siège de Gergovie
  category: event
  minLevel: 2
  child: Vercingétorix repousse César devant une ville d'Auvergne.
  text: Échec de César devant la place forte des Arvernes, en 52 av. J.-C. Ce succès renforce l'autorité de Vercingétorix.
  related: [Jules César, Arvernes, Vercingétorix]

- headword: ides de mars
  originalName: Idus Martiae
  category: event
  minLevel: 3
  child: Le jour où Jules César est assassiné.
  text: Jour de l'assassinat de César, en 44 av. J.-C. Les conjurés, menés par Brutus et Cassius, le poignardent en pleine séance du Sénat.
  related: [Brutus, Jules César, Cassius, Sénat]

- headword: bataille d'Actium
  category: event
  minLevel: 3
  child: Le combat sur mer perdu par Antoine et Cléopâtre.
  text: Victoire navale d'Octave sur Marc Antoine et Cléopâtre, en 31 av. J.-C. Remportée par Agrippa sur la côte grecque, elle décide de la fin des guerres civiles.
  related: [Auguste, Marc Antoine, Cléopâtre, Agrippa]

- headword: bataille de Cannes
  originalName: pugna Cannensis
  category: event
  minLevel: 4
  child: Hannibal encercle une immense armée romaine dans le sud de l'Italie.
  text: Désastre infligé aux Romains par Hannibal en Apulie, en 216 av. J.-C. Sa manœuvre d'encerclement est restée un modèle.
  related: [guerres puniques, Hannibal]

- headword: bataille de Zama
  category: event
  minLevel: 4
  child: Scipion bat enfin Hannibal, en Afrique.
  text: Victoire de Scipion l'Africain sur Hannibal, en 202 av. J.-C. Elle met fin à la deuxième guerre punique.
  related: [guerres puniques, Scipion l'Africain, Hannibal]

- headword: bataille du lac Trasimène
  originalName: pugna ad Trasumennum
  category: event
  minLevel: 4
  child: Hannibal surprend les Romains dans le brouillard, au bord de l'eau.
  text: Embuscade tendue par Hannibal en Étrurie, en 217 av. J.-C. Le consul Flaminius y périt avec une grande partie de son armée.
  related: [guerres puniques, Hannibal, Étrurie]

- headword: bataille de Pharsale
  originalName: proelium Pharsalicum
  category: event
  minLevel: 4
  child: César bat son grand rival Pompée, en Grèce.
  text: Victoire décisive de César sur Pompée, en Thessalie, en 48 av. J.-C. Le vaincu s'enfuit en Égypte, où il est assassiné.
  related: [Jules César, Pompée, Égypte]

- headword: bataille de Philippes
  originalName: proelium Philippense
  category: event
  minLevel: 5
  child: Antoine et Octave battent les assassins de César.
  text: Victoire de Marc Antoine et d'Octave sur Brutus et Cassius, en 42 av. J.-C. Livrée en Macédoine, elle ruine la cause républicaine.
  related: [Brutus, Marc Antoine, Auguste, Cassius]

- headword: bataille de Carrhes
  category: event
  minLevel: 5
  child: Des archers à cheval écrasent l'armée de Crassus.
  text: Défaite de Crassus devant les Parthes, en 53 av. J.-C. Les enseignes perdues ne seront rendues que sous Auguste.
  related: [Crassus, Parthes, Auguste]

- headword: bataille de Teutobourg
  originalName: clades Variana
  category: event
  minLevel: 4
  child: Trois légions disparaissent dans une forêt de Germanie.
  text: Embuscade où Arminius anéantit les trois légions de Varus, en l'an 9. Rome finit par renoncer à la Germanie au-delà du Rhin.
  related: [Arminius, Varus, Germanie, Rhin]

- headword: bataille du pont Milvius
  category: event
  minLevel: 5
  child: Constantin bat son rival, qui se noie dans le Tibre.
  text: Victoire de Constantin sur Maxence aux portes de Rome, en 312. Les auteurs chrétiens la disent annoncée par un signe divin.
  related: [Constantin, Maxence]

- headword: bataille d'Andrinople
  category: event
  minLevel: 6
  child: Les Goths écrasent l'armée de l'empereur Valens.
  text: Défaite romaine devant les Goths, en Thrace, en 378. L'empereur Valens y trouve la mort.
  related: [Wisigoths, Ammien Marcellin]

- headword: bataille des champs Catalauniques
  category: event
  minLevel: 4
  child: Les Romains et leurs alliés arrêtent Attila en Champagne.
  text: Combat où Aetius et les Wisigoths arrêtent Attila, en 451. Les Huns se retirent alors de la Gaule.
  related: [Aetius, Wisigoths, Attila, Huns]

- headword: Fourches Caudines
  originalName: Furculae Caudinae
  category: event
  minLevel: 4
  child: Des soldats romains, pris au piège, doivent passer courbés sous des lances.
  text: Défilé où les Samnites font passer sous le joug une armée romaine, en 321 av. J.-C. L'expression évoque depuis des conditions humiliantes.
  related: [Samnites]

- headword: sécession de la plèbe
  originalName: secessio plebis
  category: event
  minLevel: 4
  child: Le peuple en colère quitte Rome pour obtenir des droits.
  text: Retraite du peuple sur le mont Sacré, en 494 av. J.-C. selon la tradition. Accablé de dettes, il obtient des tribuns pour le défendre.
  related: [plèbe, tribun de la plèbe, Ménénius Agrippa]

- headword: guerre sociale
  originalName: bellum sociale
  category: event
  minLevel: 5
  child: Les alliés italiens se révoltent pour devenir citoyens romains.
  text: Révolte des alliés italiens, de 91 à 88 av. J.-C. Vaincus, ils obtiennent pourtant la citoyenneté romaine.
  related: [citoyen, Sylla]

- headword: guerres serviles
  originalName: bella servilia
  category: event
  minLevel: 4
  child: Les trois grandes révoltes d'esclaves contre Rome.
  text: Trois grands soulèvements d'esclaves, aux IIe et Ier siècles av. J.-C. Les deux premiers éclatent en Sicile ; le dernier est conduit par Spartacus.
  related: [Sicile, Spartacus]

- headword: conjuration de Pison
  originalName: conjuratio Pisoniana
  category: event
  minLevel: 6
  child: Un complot manqué contre l'empereur Néron.
  text: Complot contre Néron, découvert en 65. Sa répression entraîne la mort de Sénèque et de Lucain.
  related: [Néron, Sénèque, Lucain]

- headword: grand incendie de Rome
  category: event
  minLevel: 2
  child: Sous Néron, le feu ravage la ville pendant des jours.
  text: Catastrophe qui ravage une grande partie de la capitale en juillet 64. Soupçonné par la rumeur, Néron en accuse les chrétiens.
  related: [Maison dorée, Néron]

- headword: année des quatre empereurs
  category: event
  minLevel: 5
  child: Après la mort de Néron, plusieurs chefs se disputent le pouvoir.
  text: Guerre civile de 69, qui suit la mort de Néron. Galba, Othon, Vitellius et Vespasien se succèdent au pouvoir.
  related: [Galba, Othon, Vitellius, Vespasien]

- headword: édit de Caracalla
  originalName: Constitutio Antoniniana
  category: event
  minLevel: 3
  child: Presque tous les hommes libres de l'Empire deviennent citoyens romains.
  text: Mesure de 212 qui accorde la citoyenneté à presque tous les habitants libres de l'Empire. Elle achève une longue extension du droit de cité.
  related: [Caracalla, citoyen, pérégrin]

- headword: édit de Milan
  category: event
  minLevel: 3
  child: Deux empereurs permettent à chacun de choisir sa religion.
  text: Accord de 313 par lequel Constantin et Licinius garantissent la liberté de culte. Les chrétiens recouvrent leurs biens confisqués.
  related: [Constantin]

- headword: Grandes Invasions
  category: event
  minLevel: 3
  child: Des peuples entiers franchissent les frontières et s'installent dans l'Empire.
  text: Nom traditionnel des migrations de peuples qui pénètrent dans l'Empire à partir de la fin du IVe siècle. Wisigoths, Vandales, Burgondes et Francs y fondent des royaumes.
  related: [Wisigoths, Vandales, Burgondes, Francs]

- headword: chute de l'Empire d'Occident
  category: event
  minLevel: 3
  child: En 476, un chef barbare renverse le dernier empereur d'Italie.
  text: Fin du pouvoir impérial en Italie, lorsque Odoacre dépose Romulus Augustule en 476. Elle marque par convention la fin de l'Antiquité.
  related: [Odoacre, Romulus Augustule]

- headword: paix romaine
  originalName: pax Romana
  category: event
  minLevel: 3
  child: Deux siècles de calme et de richesse dans tout l'Empire.
  text: Longue période de stabilité intérieure, d'Auguste à Marc Aurèle. Elle favorise le commerce et l'essor des villes.
  related: [Auguste, Marc Aurèle]

- headword: scandale des Bacchanales
  category: event
  minLevel: 6
  child: Le Sénat punit ceux qui fêtent en secret le dieu du vin.
  text: Répression du culte secret de Bacchus, en 186 av. J.-C. Elle est connue par Tite-Live et par un décret du Sénat gravé dans le bronze.
  related: [Bacchus, Tite-Live, Sénat]

- headword: Anchise
  originalName: Anchises
  category: hero
  minLevel: 3
  child: Le vieux père qu'Énée emporte sur ses épaules.
  text: Prince troyen aimé de Vénus, père d'Énée. Aux Enfers, il révèle à son fils l'avenir de Rome.
  related: [Vénus, Énée, Enfers]

- headword: Ascagne
  originalName: Ascanius
  category: hero
  minLevel: 3
  child: Le petit garçon d'Énée, qui fuit Troie en lui donnant la main.
  text: Fils d'Énée, fondateur d'Albe la Longue. Appelé aussi Iule, il passe pour l'ancêtre de la famille de César.
  related: [Énée, Albe la Longue, Jules César]

- headword: Rhéa Silvia
  originalName: Rhea Silvia
  category: hero
  minLevel: 3
  child: La mère des jumeaux Romulus et Rémus.
  text: Vestale aimée de Mars, mère de Romulus et de Rémus. Son oncle Amulius l'avait faite prêtresse pour qu'elle n'ait pas d'enfants.
  related: [Mars, Romulus, Rémus, Amulius]

- headword: Numitor
  originalName: Numitor
  category: hero
  minLevel: 3
  child: Le grand-père à qui Romulus et Rémus rendent son trône.
  text: Roi d'Albe la Longue détrôné par son frère Amulius. Ses petits-fils Romulus et Rémus le rétablissent.
  related: [Albe la Longue, Amulius, Romulus, Rémus]

- headword: Amulius
  originalName: Amulius
  category: hero
  minLevel: 3
  child: Le méchant roi qui fait jeter les jumeaux dans le Tibre.
  text: Usurpateur du trône d'Albe la Longue, qui fait abandonner Romulus et Rémus sur le Tibre. Devenus grands, les jumeaux le tuent.
  related: [Albe la Longue, Romulus, Rémus, Tibre]

- headword: Faustulus
  originalName: Faustulus
  category: hero
  minLevel: 3
  child: Le berger qui découvre Romulus et Rémus près de la louve.
  text: Berger qui recueille Romulus et Rémus. Il les élève avec sa femme, Acca Larentia.
  related: [Romulus, Rémus, Acca Larentia]

- headword: Acca Larentia
  originalName: Acca Larentia
  category: hero
  minLevel: 4
  child: La femme du berger, qui élève Romulus et Rémus.
  text: Épouse de Faustulus et nourrice de Romulus et de Rémus. Selon certains Anciens, son surnom de « louve » expliquerait la légende.
  related: [Faustulus, Romulus, Rémus]

- headword: Lavinia
  originalName: Lavinia
  category: hero
  minLevel: 4
  child: La princesse qu'Énée épouse en Italie.
  text: Fille de Latinus, promise à Turnus puis mariée à Énée. La ville de Lavinium lui doit son nom.
  related: [Latinus, Turnus, Énée, Lavinium]

- headword: Latinus
  originalName: Latinus
  category: hero
  minLevel: 4
  child: Le roi qui accueille Énée et lui donne sa fille en mariage.
  text: Roi du Latium qui accueille les Troyens. Un oracle lui a ordonné de marier sa fille Lavinia à un étranger.
  related: [Énée, Latium, Lavinia]

- headword: Turnus
  originalName: Turnus
  category: hero
  minLevel: 4
  child: Le grand rival d'Énée, qui l'affronte dans un dernier duel.
  text: Roi des Rutules, rival d'Énée pour la main de Lavinia. Sa mort clôt l'Énéide.
  related: [Rutules, Énée, Lavinia, Énéide]

- headword: Évandre
  originalName: Evander
  category: hero
  minLevel: 5
  child: Le vieux roi grec installé sur le Palatin bien avant Romulus.
  text: Roi venu d'Arcadie, établi sur le Palatin. Il montre à Énée le site de la future Rome et lui confie son fils.
  related: [Pallas, Palatin, Énée]

- headword: Pallas
  originalName: Pallas
  category: hero
  minLevel: 5
  child: Le jeune fils d'Évandre, qu'Énée veut venger.
  text: Fils d'Évandre, tué par Turnus dans l'Énéide. La vue de son baudrier décide Énée à achever le meurtrier.
  related: [Évandre, Turnus, Énéide, Énée]

- headword: Créuse
  originalName: Creusa
  category: hero
  minLevel: 4
  child: L'épouse qu'Énée perd en fuyant Troie.
  text: Fille de Priam et première épouse d'Énée, disparue pendant la fuite de Troie. Son ombre lui annonce un royaume en Occident.
  related: [Ascagne, Énée]

- headword: Sibylle de Cumes
  originalName: Sibylla Cumana
  category: hero
  minLevel: 3
  child: La prophétesse qui guide Énée chez les morts.
  text: Prophétesse d'Apollon qui conduit Énée aux Enfers. Elle lui fait d'abord cueillir le rameau d'or.
  related: [Cumes, Apollon, Énée, Enfers]

- headword: Horaces
  originalName: Horatii
  category: hero
  minLevel: 3
  child: Les trois frères qui se battent pour Rome.
  text: Trois frères, champions de Rome sous Tullus Hostilius. Le dernier survivant feint de fuir pour tuer ses adversaires un à un.
  related: [Curiaces, Tullus Hostilius]

- headword: Curiaces
  originalName: Curiatii
  category: hero
  minLevel: 3
  child: Les trois frères qui se battent pour la ville d'Albe.
  text: Trois frères, champions d'Albe la Longue. Inégalement blessés, ils sont séparés puis tués par le dernier des Horaces.
  related: [Albe la Longue, Horaces]

- headword: Horatius Coclès
  originalName: Horatius Cocles
  category: hero
  minLevel: 3
  child: Le héros borgne qui défend un pont à lui tout seul.
  text: Héros qui défend seul un pont contre l'armée de Porsenna. Le pont coupé, il regagne Rome en traversant le Tibre à la nage.
  related: [Porsenna, Tibre]

- headword: Mucius Scaevola
  originalName: Gaius Mucius Scaevola
  category: hero
  minLevel: 3
  child: Il met sa main dans le feu pour prouver son courage.
  text: Jeune Romain qui laisse brûler sa main droite devant Porsenna, qu'il n'a pas réussi à tuer. Son surnom signifie « le gaucher ».
  related: [Porsenna]

- headword: Clélie
  originalName: Cloelia
  category: hero
  minLevel: 3
  child: La jeune prisonnière qui s'échappe en traversant le Tibre à la nage.
  text: Jeune otage de Porsenna, qui s'enfuit en traversant le Tibre. Rome lui élève une statue équestre.
  related: [Porsenna, Tibre]

- headword: Lucrèce, épouse de Collatin
  originalName: Lucretia
  category: hero
  minLevel: 4
  child: La Romaine dont la mort pousse le peuple à chasser son dernier roi.
  text: Romaine qui se tue après avoir été violée par un fils de Tarquin le Superbe. Sa mort provoque la chute de la royauté.
  related: [Brutus l'Ancien, Tarquin le Superbe]

- headword: Tarpéia
  originalName: Tarpeia
  category: hero
  minLevel: 3
  child: Elle ouvre la citadelle aux ennemis pour avoir leurs bracelets d'or.
  text: Jeune Romaine qui livre le Capitole aux Sabins contre ce qu'ils portent au bras gauche. Elle espérait leurs bracelets ; ils l'écrasent sous leurs boucliers.
  related: [roche Tarpéienne, Capitole, Sabins]

- headword: Titus Tatius
  originalName: Titus Tatius
  category: hero
  minLevel: 5
  child: Le roi sabin qui partage le pouvoir avec Romulus.
  text: Roi des Sabins qui, la paix conclue, règne avec Romulus. Il est tué à Lavinium.
  related: [Sabins, Romulus, Lavinium]

- headword: Coriolan
  originalName: Coriolanus
  category: hero
  minLevel: 4
  child: Le général qui renonce à attaquer Rome devant les larmes de sa mère.
  text: Patricien exilé qui conduit les Volsques contre Rome. Il cède aux prières de sa mère et de sa femme.
  related: [Volsques]

- headword: Virginie
  originalName: Verginia
  category: hero
  minLevel: 5
  child: La jeune fille qu'un juge malhonnête voulait faire passer pour esclave.
  text: Jeune plébéienne que son père tue pour la soustraire au décemvir Appius Claudius. Sa mort entraîne la chute des décemvirs.

- headword: Castor et Pollux
  originalName: Castor et Pollux
  category: hero
  minLevel: 2
  child: Les jumeaux cavaliers devenus la constellation des Gémeaux.
  text: Jumeaux divins, fils de Léda, appelés les Dioscures. Ils auraient aidé les Romains au lac Régille et ont un temple sur le Forum romain.
  related: [Forum romain]

- headword: Psyché
  originalName: Psyche
  category: hero
  minLevel: 3
  child: La princesse qui allume une lampe pour voir son mystérieux mari.
  text: Princesse aimée de Cupidon, qu'elle perd pour avoir voulu voir son visage. Apulée raconte les épreuves qui lui valent l'immortalité.
  related: [Cupidon, Apulée]

- headword: Orphée
  originalName: Orpheus
  category: hero
  minLevel: 2
  child: Le musicien qui descend chez les morts chercher sa femme.
  text: Poète de Thrace dont le chant charme les bêtes et les dieux des Enfers. Il perd Eurydice en se retournant trop tôt.
  related: [Enfers, Eurydice]

- headword: Eurydice
  originalName: Eurydice
  category: hero
  minLevel: 3
  child: Mordue par un serpent, elle est presque sauvée par son mari musicien.
  text: Épouse d'Orphée, morte d'une morsure de serpent. Virgile et Ovide racontent comment un regard la renvoie aux Enfers.
  related: [Orphée, Virgile, Ovide, Enfers]

- headword: Narcisse
  originalName: Narcissus
  category: hero
  minLevel: 2
  child: Le jeune homme qui tombe amoureux de son reflet.
  text: Jeune homme qui s'éprend de son image dans une source et dépérit. Chez Ovide, une fleur apparaît à la place de son corps.
  related: [Écho, Ovide]

- headword: Écho
  originalName: Echo
  category: hero
  minLevel: 2
  child: La nymphe qui ne peut que répéter les derniers mots entendus.
  text: Nymphe condamnée par Junon à répéter les paroles d'autrui. Repoussée par Narcisse, elle se réduit à une voix.
  related: [Junon, Narcisse]

- headword: Daphné
  originalName: Daphne
  category: hero
  minLevel: 3
  child: La nymphe changée en laurier pour échapper à Apollon.
  text: Nymphe changée en laurier alors qu'Apollon la poursuit. Le dieu fait de cet arbre son emblème.
  related: [Métamorphoses, Apollon]

- headword: Pyrame et Thisbé
  originalName: Pyramus et Thisbe
  category: hero
  minLevel: 3
  child: Les deux amoureux qui se parlent par la fente d'un mur.
  text: Amants de Babylone qu'une méprise conduit à la mort. Selon Ovide, leur sang a teint les fruits du mûrier.
  related: [Métamorphoses, Ovide]

- headword: Philémon et Baucis
  originalName: Philemon et Baucis
  category: hero
  minLevel: 3
  child: Les deux vieux époux qui accueillent des dieux dans leur cabane.
  text: Vieux époux de Phrygie qui offrent l'hospitalité à Jupiter et à Mercure. À la fin de leur vie, ils deviennent un chêne et un tilleul.
  related: [Métamorphoses, Jupiter, Mercure]

- headword: Pygmalion
  originalName: Pygmalion
  category: hero
  minLevel: 3
  child: Le sculpteur amoureux de sa statue.
  text: Sculpteur de Chypre épris de la statue d'ivoire qu'il a faite. Vénus donne la vie à son œuvre.
  related: [Métamorphoses, Vénus]

- headword: Arachné
  originalName: Arachne
  category: hero
  minLevel: 2
  child: La tisseuse trop fière changée en araignée.
  text: Jeune Lydienne qui défie Minerve au tissage. La déesse déchire son ouvrage et la change en araignée.
  related: [Métamorphoses, Minerve]

- headword: Phaéton
  originalName: Phaethon
  category: hero
  minLevel: 3
  child: Le garçon qui veut conduire le char du Soleil.
  text: Fils du Soleil, qui perd le contrôle du char paternel et embrase la terre. Jupiter le foudroie.
  related: [Métamorphoses, Jupiter]

- headword: Actéon
  originalName: Actaeon
  category: hero
  minLevel: 3
  child: Le chasseur changé en cerf par Diane.
  text: Chasseur qui surprend Diane au bain. Changé en cerf, il est dévoré par ses propres chiens.
  related: [Métamorphoses, Diane]

- headword: Icare
  originalName: Icarus
  category: hero
  minLevel: 1
  child: Le garçon qui vole trop près du soleil.
  text: Fils de Dédale, qui s'approche trop du soleil avec ses ailes de plumes. La cire fond et il tombe dans la mer.
  related: [Métamorphoses, Dédale]

- headword: Dédale
  originalName: Daedalus
  category: hero
  minLevel: 2
  child: L'inventeur qui a construit le Labyrinthe.
  text: Architecte du Labyrinthe de Crète, qui fabrique des ailes pour fuir l'île. Selon Virgile, il se pose à Cumes.
  related: [Icare, Virgile, Cumes]

- headword: Midas
  originalName: Midas
  category: hero
  minLevel: 2
  child: Le roi qui change en or tout ce qu'il touche.
  text: Roi de Phrygie qui obtient de Bacchus de changer en or ce qu'il touche. Plus tard, Apollon lui inflige des oreilles d'âne.
  related: [Métamorphoses, Bacchus, Apollon]

- headword: Ulysse
  originalName: Ulixes
  category: hero
  minLevel: 1
  child: Le héros rusé qui met dix ans à rentrer chez lui.
  text: Roi d'Ithaque, héros de l'Odyssée, célèbre pour ses ruses. Dans l'Énéide, les Troyens le peignent en fourbe cruel.
  related: [Énéide]

- headword: Laocoon
  originalName: Laocoon
  category: hero
  minLevel: 4
  child: Le prêtre qui se méfie du cheval de bois.
  text: Prêtre troyen qui met en garde contre le cheval de bois. Deux serpents venus de la mer l'étouffent avec ses fils.
  related: [Énéide, Sinon]

- headword: Nisus et Euryale
  originalName: Nisus et Euryalus
  category: hero
  minLevel: 5
  child: Deux amis inséparables qui traversent de nuit le camp ennemi.
  text: Jeunes Troyens, modèles d'amitié, tués lors d'une expédition nocturne. Virgile raconte leur mort au chant IX de l'Énéide.
  related: [Virgile, Énéide]

- headword: Camille, reine des Volsques
  originalName: Camilla
  category: hero
  minLevel: 5
  child: La guerrière si rapide qu'elle pourrait courir sur les blés.
  text: Guerrière consacrée à Diane, alliée de Turnus dans l'Énéide. Elle tombe sous le javelot d'Arruns.
  related: [Volsques, Diane, Turnus, Énéide]

- headword: Mézence
  originalName: Mezentius
  category: hero
  minLevel: 6
  child: Le cruel roi étrusque qui méprise les dieux.
  text: Tyran étrusque chassé par ses sujets, allié de Turnus. Il meurt en voulant venger son fils Lausus.
  related: [Énéide, Turnus, Lausus]

- headword: Lausus
  originalName: Lausus
  category: hero
  minLevel: 6
  child: Le jeune guerrier qui meurt en protégeant son père contre Énée.
  text: Fils de Mézence, tué en couvrant la retraite de son père. Ému, Énée rend son corps et lui laisse ses armes.
  related: [Mézence, Énée]

- headword: Amata
  originalName: Amata
  category: hero
  minLevel: 6
  child: La reine qui refuse de marier sa fille à Énée.
  text: Épouse de Latinus, qui veut Turnus pour gendre. Égarée par Alecto, elle attise la guerre et finit par se pendre.
  related: [Lavinia, Latinus, Turnus]

- headword: Palinure
  originalName: Palinurus
  category: hero
  minLevel: 5
  child: Le pilote d'Énée, qui s'endort et tombe à la mer.
  text: Pilote d'Énée, précipité à la mer par le Sommeil. Un cap d'Italie du Sud porte son nom.
  related: [Énée]

- headword: Achate
  originalName: Achates
  category: hero
  minLevel: 5
  child: L'ami fidèle qui suit Énée partout.
  text: Compagnon et porteur d'armes d'Énée. Virgile le qualifie de « fidèle », et son nom est devenu proverbial.
  related: [Énée, Virgile]

- headword: Sychée
  originalName: Sychaeus
  category: hero
  minLevel: 6
  child: Le premier mari de Didon, tué pour ses richesses.
  text: Époux de Didon, assassiné à Tyr par son beau-frère. Son ombre pousse la jeune femme à fuir avec ses trésors.
  related: [Didon]

- headword: Iarbas
  originalName: Iarbas
  category: hero
  minLevel: 6
  child: Le roi africain que Didon refuse d'épouser.
  text: Roi africain, prétendant repoussé par Didon. Sa plainte décide Jupiter à ordonner le départ d'Énée.
  related: [Didon, Jupiter, Énée]

- headword: Sinon
  originalName: Sinon
  category: hero
  minLevel: 5
  child: Le menteur qui persuade les Troyens de faire entrer le cheval de bois.
  text: Grec qui se fait passer pour un déserteur afin de tromper les Troyens. La nuit venue, il ouvre le cheval de bois.
  related: [Laocoon, Énéide]

- headword: Hersilie
  originalName: Hersilia
  category: hero
  minLevel: 6
  child: La Sabine devenue la femme de Romulus.
  text: Sabine donnée pour épouse à Romulus. Selon Ovide, elle est divinisée sous le nom d'Hora.
  related: [enlèvement des Sabines, Romulus, Ovide]

- headword: Marcus Curtius
  originalName: Marcus Curtius
  category: hero
  minLevel: 5
  child: Le cavalier qui saute dans un gouffre pour sauver Rome.
  text: Jeune Romain qui se jette à cheval dans un gouffre ouvert sur le Forum romain. Les devins réclamaient ce qui faisait la force de la cité.
  related: [Forum romain]

- headword: Picus
  originalName: Picus
  category: hero
  minLevel: 6
  child: Le roi changé en pivert par une magicienne.
  text: Roi légendaire du Latium, changé en pivert par Circé. Fils de Saturne, il est le père de Faunus.
  related: [Latium, Saturne, Faunus]

- headword: Mettius Fufetius
  originalName: Mettius Fufetius
  category: hero
  minLevel: 7
  child: Le chef d'Albe qui trahit les Romains en pleine bataille.
  text: Chef d'Albe la Longue, qui trahit son alliance avec Rome. Tullus Hostilius le fait écarteler.
  related: [Albe la Longue, Tullus Hostilius]

- headword: Tanaquil
  originalName: Tanaquil
  category: hero
  minLevel: 5
  child: La reine étrusque qui lit l'avenir de son mari grâce à un aigle.
  text: Épouse de Tarquin l'Ancien, habile à interpréter les prodiges. Elle porte au trône Servius Tullius.
  related: [Tarquin l'Ancien, Servius Tullius]
