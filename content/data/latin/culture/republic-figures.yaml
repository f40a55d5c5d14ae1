- headword: Numa Pompilius
  originalName: Numa Pompilius
  category: person
  minLevel: 3
  child: Le deuxième roi de Rome, sage et ami des dieux.
  text: Deuxième roi de Rome selon la tradition, d'origine sabine. Conseillé par Égérie, il organise les cultes et le calendrier.
  related: [Égérie]

- headword: Tullus Hostilius
  originalName: Tullus Hostilius
  category: person
  minLevel: 4
  child: Le troisième roi de Rome, qui détruisit la ville d'Albe.
  text: Troisième roi de Rome selon la tradition, destructeur d'Albe la Longue. Sous son règne s'affrontent les Horaces et les Curiaces.
  related: [Albe la Longue, Horaces, Curiaces]

- headword: Ancus Marcius
  originalName: Ancus Marcius
  category: person
  minLevel: 4
  child: Le quatrième roi de Rome, qui aurait créé le port d'Ostie.
  text: Quatrième roi de Rome selon la tradition, petit-fils de Numa Pompilius. On lui attribue Ostie et le premier pont sur le Tibre.
  related: [Numa Pompilius, Ostie, Tibre]

- headword: Tarquin l'Ancien
  originalName: Lucius Tarquinius Priscus
  category: person
  minLevel: 4
  child: Le cinquième roi de Rome, dont un aigle avait soulevé le bonnet.
  text: Cinquième roi de Rome selon la tradition, le premier venu d'Étrurie. On lui attribue les égouts et le Grand Cirque.
  related: [Tanaquil, Étrurie, Grand Cirque]

- headword: Servius Tullius
  originalName: Servius Tullius
  category: person
  minLevel: 4
  child: Le sixième roi de Rome, que l'on disait fils d'une esclave.
  text: Sixième roi de Rome selon la tradition, né d'une captive. Il aurait classé les citoyens selon leur fortune et entouré la ville d'un rempart.
  related: [cens, muraille Servienne]

- headword: Tarquin le Superbe
  originalName: Lucius Tarquinius Superbus
  category: person
  minLevel: 3
  child: Le dernier roi de Rome, chassé pour son orgueil.
  text: Septième et dernier roi de Rome, type du tyran. La tradition date son expulsion de 509 av. J.-C.
  related: [Brutus l'Ancien, République romaine]

- headword: Brutus l'Ancien
  originalName: Lucius Junius Brutus
  category: person
  minLevel: 4
  child: Il fit semblant d'être sot, puis chassa le dernier roi.
  text: Fondateur légendaire de la République, qui chasse Tarquin le Superbe. Consul, il fait exécuter ses propres fils, coupables de complot.
  related: [Tarquin le Superbe]

- headword: Cincinnatus
  originalName: Lucius Quinctius Cincinnatus
  category: person
  minLevel: 3
  child: Il quitte sa charrue pour sauver Rome, puis retourne à son champ.
  text: Romain tiré de son champ pour être dictateur, en 458 av. J.-C. selon la tradition. Vainqueur des Èques, il abdique au bout de seize jours.
  related: [dictateur]

- headword: Camille
  originalName: Marcus Furius Camillus
  category: person
  minLevel: 4
  child: Le général qui prit Véies et que l'on appela second fondateur de Rome.
  text: Général qui prend Véies en 396 av. J.-C. La tradition lui fait ensuite chasser les Gaulois et le nomme second fondateur de Rome.
  related: [Véies, Gaulois]

- headword: Brennus
  originalName: Brennus
  category: person
  minLevel: 3
  child: "Le chef gaulois qui s'écrie : « Malheur aux vaincus ! », en pesant l'or."
  text: Chef gaulois qui prend Rome vers 390 av. J.-C. Il aurait jeté son épée dans la balance où l'on pesait la rançon.
  related: [oies du Capitole, Camille]

- headword: Porsenna
  originalName: Porsenna
  category: person
  minLevel: 4
  child: Le roi étrusque qui assiège Rome et admire le courage de ses habitants.
  text: Roi étrusque de Clusium, qui assiège Rome au début de la République. La légende lui oppose Horatius Coclès, Mucius Scaevola et Clélie.
  related: [Horatius Coclès, Mucius Scaevola, Clélie]

- headword: Pyrrhus
  originalName: Pyrrhus
  category: person
  minLevel: 4
  child: Le roi grec dont les victoires contre Rome coûtaient trop de soldats.
  text: Roi d'Épire qui débarque en Italie avec des éléphants, en 280 av. J.-C. Ses victoires, trop coûteuses, sont devenues proverbiales.
  related: [Tarente]

- headword: Régulus
  originalName: Marcus Atilius Regulus
  category: person
  minLevel: 4
  child: Le prisonnier qui retourne à Carthage pour tenir sa promesse.
  text: Général capturé par les Carthaginois en 255 av. J.-C. Envoyé à Rome sur parole, il aurait déconseillé tout accord, puis serait revenu mourir à Carthage.
  related: [Carthage]

- headword: Scipion l'Africain
  originalName: Publius Cornelius Scipio Africanus
  category: person
  minLevel: 3
  child: Le général romain qui a battu Hannibal à Zama.
  text: Vainqueur d'Hannibal à Zama, en 202 av. J.-C. Il avait auparavant chassé les Carthaginois d'Hispanie.
  related: [bataille de Zama, Hannibal, Hispanie]

- headword: Scipion Émilien
  originalName: Publius Cornelius Scipio Aemilianus
  category: person
  minLevel: 5
  child: Le général qui détruisit Carthage et pleura devant ses ruines.
  text: Général qui détruit Carthage en 146 av. J.-C., puis Numance en 133. Il est l'ami de l'historien grec Polybe.
  related: [Paul Émile, Carthage, Numance]

- headword: Fabius Cunctator
  originalName: Quintus Fabius Maximus
  category: person
  minLevel: 5
  child: Le général prudent qui fatigue Hannibal en refusant la bataille.
  text: Dictateur de 217 av. J.-C., qui harcèle Hannibal sans livrer bataille. Son surnom signifie « le Temporisateur ».
  related: [Hannibal]

- headword: Caton l'Ancien
  originalName: Marcus Porcius Cato
  category: person
  minLevel: 3
  child: Le sénateur sévère qui répétait qu'il fallait détruire Carthage.
  text: Censeur en 184 av. J.-C., ennemi du luxe, qui réclame la destruction de Carthage. Il laisse un traité d'agriculture.
  related: [censeur, Carthage]

- headword: Caton d'Utique
  originalName: Marcus Porcius Cato Uticensis
  category: person
  minLevel: 5
  child: Le sénateur qui préféra mourir plutôt que d'être pardonné par César.
  text: Sénateur stoïcien, adversaire inflexible de César, qui se tue en Afrique en 46 av. J.-C. Il devient le symbole de la liberté républicaine.
  related: [Utique, Jules César]

- headword: Tiberius Gracchus
  originalName: Tiberius Sempronius Gracchus
  category: person
  minLevel: 4
  child: L'aîné de deux frères qui voulaient donner des terres aux pauvres.
  text: Tribun de la plèbe en 133 av. J.-C., auteur d'une loi qui distribue des terres publiques. Il est massacré par un groupe de sénateurs.
  related: [Caius Gracchus, Cornélie]

- headword: Caius Gracchus
  originalName: Gaius Sempronius Gracchus
  category: person
  minLevel: 4
  child: Il reprit le combat de son frère et fit baisser le prix du blé.
  text: Tribun de la plèbe en 123 av. J.-C., qui reprend les réformes de son aîné et fait vendre du blé à bas prix. Il périt en 121, traqué par ses adversaires.
  related: [Tiberius Gracchus, Cornélie]

- headword: Cornélie
  originalName: Cornelia
  category: person
  minLevel: 3
  child: La mère qui disait que ses enfants étaient ses bijoux.
  text: Fille de Scipion l'Africain et mère des Gracques. Modèle de la matrone, elle aurait présenté ses fils comme ses bijoux.
  related: [Tiberius Gracchus, Caius Gracchus, Scipion l'Africain]

- headword: Marius
  originalName: Gaius Marius
  category: person
  minLevel: 4
  child: Le général sept fois consul, qui arrêta les Cimbres et les Teutons.
  text: Général sept fois consul, vainqueur de Jugurtha, des Teutons et des Cimbres. Il enrôle des citoyens pauvres et devient le rival de Sylla.
  related: [Jugurtha, Teutons, Cimbres, Sylla]

- headword: Sylla
  originalName: Lucius Cornelius Sulla
  category: person
  minLevel: 4
  child: Le dictateur qui afficha la liste de ses ennemis, puis quitta le pouvoir.
  text: Général devenu dictateur en 82 av. J.-C., auteur de la première proscription. Il renforce le Sénat, puis abdique.
  related: [Marius, proscription, Sénat]

- headword: Pompée
  originalName: Gnaeus Pompeius Magnus
  category: person
  minLevel: 3
  child: Le vainqueur des pirates, devenu le grand rival de César.
  text: Général vainqueur des pirates et de Mithridate, allié puis rival de César. Battu à Pharsale, il est assassiné en Égypte en 48 av. J.-C.
  related: [bataille de Pharsale, Mithridate, Jules César, Égypte]

- headword: Crassus
  originalName: Marcus Licinius Crassus
  category: person
  minLevel: 4
  child: Le Romain immensément riche qui a vaincu Spartacus.
  text: Homme politique à la fortune proverbiale, vainqueur de Spartacus. Allié de César et de Pompée, il périt chez les Parthes en 53 av. J.-C.
  related: [Spartacus, Jules César, Pompée, Parthes]

- headword: Catilina
  originalName: Lucius Sergius Catilina
  category: person
  minLevel: 4
  child: Le noble ruiné dont Cicéron dénonça le complot.
  text: Patricien ruiné qui complote contre l'État en 63 av. J.-C. Dénoncé par Cicéron, il meurt au combat l'année suivante.
  related: [Catilinaires, Salluste, Cicéron]

- headword: Verrès
  originalName: Gaius Verres
  category: person
  minLevel: 4
  child: Le gouverneur qui volait les statues de la Sicile.
  text: Gouverneur qui pille la Sicile de 73 à 71 av. J.-C. Accusé par Cicéron, il s'exile avant la fin du procès.
  related: [Verrines, Sicile, Cicéron]

- headword: Brutus
  originalName: Marcus Junius Brutus
  category: person
  minLevel: 2
  child: Le protégé de César, devenu l'un de ses assassins.
  text: Protégé de César, qui prend part à son assassinat au nom de la liberté. Vaincu à Philippes, il se tue en 42 av. J.-C.
  related: [ides de mars, Cassius, Jules César]

- headword: Cassius
  originalName: Gaius Cassius Longinus
  category: person
  minLevel: 5
  child: Il entraîna son beau-frère Brutus dans le complot contre César.
  text: Ancien questeur de Crassus, instigateur du complot contre César. Il se donne la mort à Philippes, croyant tout perdu.
  related: [Brutus, ides de mars, Crassus, Jules César]

- headword: Marc Antoine
  originalName: Marcus Antonius
  category: person
  minLevel: 3
  child: Le général amoureux de Cléopâtre, vaincu par Octave.
  text: Lieutenant de César, puis maître de l'Orient aux côtés de Cléopâtre. Vaincu par Octave à Actium, il se tue en 30 av. J.-C.
  related: [bataille d'Actium, Jules César, Cléopâtre, Auguste]

- headword: Cléopâtre
  originalName: Cleopatra
  category: person
  minLevel: 1
  child: La dernière grande reine d'Égypte, aimée de César.
  text: Dernière reine de l'Égypte des Ptolémées, alliée de César puis de Marc Antoine. Elle se donne la mort en 30 av. J.-C.
  related: [Césarion, Égypte, Jules César, Marc Antoine]

- headword: Lépide
  originalName: Marcus Aemilius Lepidus
  category: person
  minLevel: 5
  child: Le troisième homme, qui partagea le pouvoir avec Octave et Antoine.
  text: Membre du second triumvirat, avec Octave et Marc Antoine. Écarté en 36 av. J.-C., il ne garde que le titre de grand pontife.
  related: [triumvirat, Auguste, Marc Antoine, grand pontife]

- headword: Agrippa
  originalName: Marcus Vipsanius Agrippa
  category: person
  minLevel: 4
  child: L'ami d'Auguste qui gagna pour lui ses batailles sur mer.
  text: Général et gendre d'Auguste, vainqueur à Actium. Il dote Rome d'aqueducs, de thermes et du premier Panthéon.
  related: [bataille d'Actium, Auguste, Panthéon]

- headword: Mécène
  originalName: Gaius Maecenas
  category: person
  minLevel: 3
  child: Le riche ami d'Auguste qui protégeait les poètes.
  text: Conseiller d'Auguste, protecteur de Virgile, d'Horace et de Properce. Son nom désigne aujourd'hui un bienfaiteur des arts.
  related: [Auguste, Virgile, Horace, Properce]

- headword: Jugurtha
  originalName: Jugurtha
  category: person
  minLevel: 4
  child: Le roi africain qui disait que Rome était une ville à vendre.
  text: Roi de Numidie en guerre contre Rome, livré à Sylla en 105 av. J.-C. Salluste raconte comment il corrompait les sénateurs.
  related: [Marius, Numidie, Sylla, Salluste]

- headword: Mithridate
  originalName: Mithridates
  category: person
  minLevel: 4
  child: Le roi qui buvait un peu de poison pour s'y habituer.
  text: Roi du Pont, qui mène trois guerres contre Rome et meurt en 63 av. J.-C. Il se serait accoutumé aux poisons en les prenant à petites doses.
  related: [Pompée, Lucullus]

- headword: Massinissa
  originalName: Masinissa
  category: person
  minLevel: 5
  child: Le roi africain dont les cavaliers aidèrent à battre Hannibal.
  text: Roi qui unifie la Numidie, allié de Rome à Zama. Il règne plus d'un demi-siècle et meurt en 148 av. J.-C.
  related: [Sophonisbe, bataille de Zama, Numidie]

- headword: Hamilcar Barca
  originalName: Hamilcar Barca
  category: person
  minLevel: 5
  child: Le père d'Hannibal, qui lui fit jurer d'être l'ennemi de Rome.
  text: Général carthaginois, père d'Hannibal. Il combat en Sicile, écrase la révolte des mercenaires, puis conquiert le sud de l'Hispanie.
  related: [Hannibal, Sicile, Hispanie]

- headword: Hasdrubal Barca
  originalName: Hasdrubal Barca
  category: person
  minLevel: 6
  child: Le frère d'Hannibal, qui franchit les Alpes pour le secourir.
  text: Frère d'Hannibal, qui lui amène des renforts d'Hispanie. Il est vaincu et tué sur le Métaure en 207 av. J.-C.
  related: [Hannibal, Hispanie]

- headword: Sophonisbe
  originalName: Sophoniba
  category: person
  minLevel: 6
  child: La Carthaginoise qui but du poison pour échapper aux Romains.
  text: Noble carthaginoise, épouse de Syphax puis de Massinissa. Elle s'empoisonne pour ne pas être livrée aux Romains, en 203 av. J.-C.
  related: [Massinissa]

- headword: Arioviste
  originalName: Ariovistus
  category: person
  minLevel: 5
  child: Le chef germain que César rejeta de l'autre côté du Rhin.
  text: Chef germain installé en Gaule à l'appel des Séquanes. César le bat en 58 av. J.-C.
  related: [Gaule, Séquanes, Jules César]

- headword: Ambiorix
  originalName: Ambiorix
  category: person
  minLevel: 4
  child: Le chef belge qui prit au piège toute une légion de César.
  text: Chef des Éburons, qui anéantit une légion et cinq cohortes en 54 av. J.-C. César ne parvint jamais à le capturer.
  related: [Belges, Jules César]

- headword: Diviciacos
  originalName: Diviciacus
  category: person
  minLevel: 6
  child: Le druide gaulois ami de César.
  text: Druide et notable des Éduens, fidèle allié de César. Cicéron dit l'avoir connu.
  related: [Dumnorix, Éduens, Jules César, Cicéron]

- headword: Dumnorix
  originalName: Dumnorix
  category: person
  minLevel: 6
  child: Le chef gaulois qui refusa de suivre César au-delà de la mer.
  text: Noble éduen hostile à Rome, frère de Diviciacos. Il est tué en 54 av. J.-C. pour avoir refusé de suivre César en Bretagne.
  related: [Diviciacos, Jules César, Bretagne]

- headword: Viriathe
  originalName: Viriathus
  category: person
  minLevel: 6
  child: Le berger devenu chef de guerre, héros du Portugal.
  text: Chef des Lusitaniens, qui tient Rome en échec par la guérilla. Il est assassiné par des proches en 139 av. J.-C.
  related: [Lusitanie]

- headword: Appius Claudius Caecus
  originalName: Appius Claudius Caecus
  category: person
  minLevel: 5
  child: Il fit construire la première grande route et le premier aqueduc de Rome.
  text: Censeur en 312 av. J.-C., créateur de la voie Appienne et du premier aqueduc. Vieux et aveugle, il fait rejeter la paix offerte par Pyrrhus.
  related: [voie Appienne, Pyrrhus]

- headword: Ménénius Agrippa
  originalName: Agrippa Menenius Lanatus
  category: person
  minLevel: 5
  child: Il calme le peuple avec la fable des membres et de l'estomac.
  text: Envoyé du Sénat qui apaise la plèbe par la fable des membres et de l'estomac. La tradition place la scène en 494 av. J.-C.
  related: [sécession de la plèbe, Sénat]

- headword: Fabricius
  originalName: Gaius Fabricius Luscinus
  category: person
  minLevel: 5
  child: Le Romain pauvre et honnête qui refusa l'or du roi Pyrrhus.
  text: Consul incorruptible, qui refuse les présents de Pyrrhus. Rousseau lui prête un discours célèbre contre le luxe.
  related: [Pyrrhus]

- headword: Paul Émile
  originalName: Lucius Aemilius Paullus
  category: person
  minLevel: 6
  child: Le général qui a vaincu Persée, le dernier roi de Macédoine.
  text: Vainqueur du roi Persée à Pydna, en 168 av. J.-C. Fils du consul du même nom tué à Cannes, il est le père de Scipion Émilien.
  related: [Scipion Émilien]

- headword: Flamininus
  originalName: Titus Quinctius Flamininus
  category: person
  minLevel: 6
  child: Le général romain qui annonça aux Grecs qu'ils étaient libres.
  text: Vainqueur de Philippe V de Macédoine à Cynoscéphales, en 197 av. J.-C. L'année suivante, il proclame la liberté des Grecs aux jeux Isthmiques.

- headword: Marcellus
  originalName: Marcus Claudius Marcellus
  category: person
  minLevel: 5
  child: Le général qui prit Syracuse malgré les machines d'Archimède.
  text: Général qui prend Syracuse, défendue par Archimède, en 212 av. J.-C. On le surnomma « l'épée de Rome ».
  related: [Syracuse]

- headword: Lucullus
  originalName: Lucius Licinius Lucullus
  category: person
  minLevel: 4
  child: Le général resté célèbre pour ses repas somptueux.
  text: Général adversaire de Mithridate, célèbre pour le luxe de sa table. Il passe pour avoir rapporté le cerisier en Italie.
  related: [Mithridate]

- headword: Sertorius
  originalName: Quintus Sertorius
  category: person
  minLevel: 6
  child: Le général rebelle d'Espagne, toujours suivi d'une biche blanche.
  text: Partisan de Marius, qui tient l'Hispanie contre les armées du Sénat. Assassiné lors d'un banquet, il a inspiré une tragédie à Corneille.
  related: [Marius, Hispanie, Sénat]

- headword: Clodius
  originalName: Publius Clodius Pulcher
  category: person
  minLevel: 5
  child: Le chef de bande qui fit exiler Cicéron.
  text: Patricien devenu tribun de la plèbe, qui fait exiler Cicéron en 58 av. J.-C. Il est tué par les hommes de Milon en 52.
  related: [tribun de la plèbe, Cicéron, Milon]

- headword: Milon
  originalName: Titus Annius Milo
  category: person
  minLevel: 6
  child: Condamné pour la mort de son rival, il partit vivre à Marseille.
  text: Homme politique jugé pour le meurtre de Clodius, en 52 av. J.-C. Défendu en vain par Cicéron, il s'exile à Massilia.
  related: [Pour Milon, Clodius, Cicéron, Massilia]

- headword: Clodia
  originalName: Clodia
  category: person
  minLevel: 6
  child: La grande dame que Catulle aurait chantée sous le nom de Lesbie.
  text: Aristocrate souvent identifiée à la Lesbie de Catulle. Cicéron l'attaque dans son plaidoyer pour Caelius.
  related: [Clodius, Catulle, Cicéron, Caelius]

- headword: Atticus
  originalName: Titus Pomponius Atticus
  category: person
  minLevel: 5
  child: Le meilleur ami de Cicéron, qui reçut de lui des centaines de lettres.
  text: Riche chevalier, ami et principal correspondant de Cicéron. Il doit son surnom à un long séjour à Athènes.
  related: [Cornélius Népos, Cicéron]

- headword: Tiron
  originalName: Marcus Tullius Tiro
  category: person
  minLevel: 5
  child: Le secrétaire de Cicéron, qui écrivait très vite grâce à des signes.
  text: Esclave, puis affranchi et secrétaire de Cicéron. On lui attribue un système d'écriture abrégée.
  related: [affranchi, Cicéron]

- headword: Hortensius
  originalName: Quintus Hortensius Hortalus
  category: person
  minLevel: 6
  child: Le plus grand avocat de Rome, avant d'être dépassé par Cicéron.
  text: Orateur au style fleuri, défenseur de Verrès. Cicéron, son rival puis son ami, donna son nom à un dialogue aujourd'hui perdu.
  related: [Verrès, Cicéron]

- headword: Labienus
  originalName: Titus Labienus
  category: person
  minLevel: 5
  child: Le meilleur lieutenant de César en Gaule, passé ensuite chez son ennemi.
  text: Principal lieutenant de César en Gaule, vainqueur devant Lutèce. Rallié à Pompée, il meurt à Munda en 45 av. J.-C.
  related: [Jules César, Gaule, Lutèce, Pompée]

- headword: Sextus Pompée
  originalName: Sextus Pompeius
  category: person
  minLevel: 6
  child: Maître de la Sicile, il affama Rome avec ses bateaux.
  text: Fils cadet du rival de César, qui tient la Sicile et bloque le ravitaillement de Rome. Agrippa le bat à Nauloque en 36 av. J.-C.
  related: [Pompée, Jules César, Sicile, Agrippa]

- headword: Césarion
  originalName: Caesarion
  category: person
  minLevel: 4
  child: Le fils que Cléopâtre disait avoir eu de César.
  text: Surnom de Ptolémée XV, fils de Cléopâtre et, selon elle, de César. Octave le fait tuer en 30 av. J.-C.
  related: [Cléopâtre, Jules César, Auguste]

- headword: Fulvie
  originalName: Fulvia
  category: person
  minLevel: 6
  child: L'épouse d'Antoine qui leva des soldats contre Octave.
  text: Épouse de Clodius, de Curion, puis de Marc Antoine. Elle anime contre Octave la guerre de Pérouse et meurt en 40 av. J.-C.
  related: [Clodius, Marc Antoine, Auguste]
