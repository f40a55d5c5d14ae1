- headword: Hélène
  originalName: Ἑλένη
  category: hero
  minLevel: 2
  child: La plus belle des femmes, pour qui les Grecs attaquèrent Troie.
  text: Épouse de Ménélas, dont l'enlèvement par Pâris causa la guerre de Troie. Fille de Zeus et de Léda, elle passait pour la plus belle des femmes.
  related: [Ménélas, Pâris, guerre de Troie, Zeus, Léda]
- headword: Pâris
  originalName: Πάρις
  category: hero
  minLevel: 2
  child: Le prince troyen qui enleva la belle Hélène.
  text: Prince troyen qui donna la pomme à Aphrodite et enleva Hélène. Fils de Priam, appelé aussi Alexandre, il tua Achille d'une flèche.
  related: [jugement de Pâris, Aphrodite, Hélène, Priam, Achille]
- headword: Hector
  originalName: Ἕκτωρ
  category: hero
  minLevel: 2
  child: Le plus courageux défenseur de Troie, tué par Achille.
  text: Fils de Priam et principal défenseur de Troie. Il tue Patrocle, puis tombe sous les coups d'Achille, qui traîne son corps derrière son char.
  related: [Andromaque, Priam, Troie, Patrocle, Achille]
- headword: Priam
  originalName: Πρίαμος
  category: hero
  minLevel: 3
  child: Le vieux roi de Troie, père d'Hector.
  text: Dernier roi de Troie, père d'Hector et de Pâris. À la fin de l'Iliade, il vient supplier Achille de lui rendre le corps de son fils.
  related: [Troie, Hector, Pâris, Iliade, Achille]
- headword: Hécube
  originalName: Ἑκάβη
  category: hero
  minLevel: 4
  child: La vieille reine de Troie, mère d'Hector.
  text: Reine de Troie, épouse de Priam. Elle voit périr presque tous ses enfants et finit captive ; Euripide lui a consacré une tragédie.
  related: [Troie, Priam, Euripide, tragédie, Hector]
- headword: Andromaque
  originalName: Ἀνδρομάχη
  category: hero
  minLevel: 3
  child: La fidèle épouse d'Hector.
  text: Épouse d'Hector et mère d'Astyanax. Captive de Néoptolème après la chute de Troie, elle a inspiré Euripide et Racine.
  related: [Hector, Astyanax, Néoptolème, Troie, Euripide]
- headword: Astyanax
  originalName: Ἀστυάναξ
  category: hero
  minLevel: 4
  child: Le bébé d'Hector, effrayé par le casque de son père.
  text: Jeune fils d'Hector et d'Andromaque. Les Grecs le précipitèrent du haut des remparts de Troie.
  related: [Hector, Andromaque, Troie]
- headword: Cassandre
  originalName: Κασσάνδρα
  category: hero
  minLevel: 3
  child: La princesse qui annonçait l'avenir, mais que personne ne croyait.
  text: Fille de Priam, condamnée par Apollon à prophétiser sans être crue. Captive d'Agamemnon, elle fut tuée avec lui.
  related: [Priam, Apollon, Agamemnon]
- headword: Agamemnon
  originalName: Ἀγαμέμνων
  category: hero
  minLevel: 3
  child: Le chef de tous les rois grecs partis combattre à Troie.
  text: Roi de Mycènes et chef de l'expédition contre Troie. Il sacrifia sa fille Iphigénie et fut assassiné à son retour par Clytemnestre et Égisthe.
  related: [Mycènes, Troie, Iphigénie, Clytemnestre, Égisthe]
- headword: Ménélas
  originalName: Μενέλαος
  category: hero
  minLevel: 3
  child: Le roi de Sparte, mari de la belle Hélène.
  text: Roi de Sparte, époux d'Hélène et frère d'Agamemnon. Il affronte Pâris en duel dans l'Iliade.
  related: [Sparte, Hélène, Agamemnon, Pâris, Iliade]
- headword: Clytemnestre
  originalName: Κλυταιμνήστρα
  category: hero
  minLevel: 4
  child: La reine qui tua son mari Agamemnon à son retour de la guerre.
  text: Épouse d'Agamemnon, qu'elle assassina pour venger Iphigénie. Elle régna avec Égisthe, puis fut tuée par son fils Oreste.
  related: [Agamemnon, Iphigénie, Égisthe, Oreste]
- headword: Égisthe
  originalName: Αἴγισθος
  category: hero
  minLevel: 4
  child: Le cousin d'Agamemnon, qui lui prit sa femme et son trône.
  text: Fils de Thyeste, amant et complice de Clytemnestre. Meurtrier d'Agamemnon, il fut tué par Oreste.
  related: [Thyeste, Clytemnestre, Agamemnon, Oreste]
- headword: Oreste
  originalName: Ὀρέστης
  category: hero
  minLevel: 3
  child: Le fils d'Agamemnon, qui vengea son père.
  text: Fils d'Agamemnon, qui tua sa mère pour venger son père. Poursuivi par les Érinyes, il fut acquitté par l'Aréopage.
  related: [Électre, Orestie, Agamemnon, Érinyes, Aréopage]
- headword: Électre
  originalName: Ἠλέκτρα
  category: hero
  minLevel: 3
  child: La princesse qui attendit son frère Oreste pour venger leur père.
  text: Fille d'Agamemnon, qui poussa son frère Oreste à la vengeance. Eschyle, Sophocle et Euripide l'ont tous trois mise en scène.
  related: [Agamemnon, Oreste, Eschyle, Sophocle, Euripide]
- headword: Iphigénie
  originalName: Ἰφιγένεια
  category: hero
  minLevel: 3
  child: La princesse que son père offrit à Artémis pour obtenir du vent.
  text: Fille d'Agamemnon, sacrifiée à Aulis pour obtenir des vents favorables. Selon Euripide, Artémis lui substitua une biche et l'emporta en Tauride.
  related: [Agamemnon, Aulis, Euripide, Artémis]
- headword: Pylade
  originalName: Πυλάδης
  category: hero
  minLevel: 4
  child: L'ami inséparable d'Oreste.
  text: Cousin et ami fidèle d'Oreste, qu'il aide dans sa vengeance. Fils d'un roi de Phocide, il épouse Électre.
  related: [Oreste, Phocide, Électre]
- headword: Hermione
  originalName: Ἑρμιόνη
  category: hero
  minLevel: 4
  child: La fille d'Hélène et de Ménélas.
  text: Fille de Ménélas et d'Hélène, rivale d'Andromaque. Elle épousa Néoptolème, puis Oreste.
  related: [Ménélas, Hélène, Andromaque, Néoptolème, Oreste]
- headword: Patrocle
  originalName: Πάτροκλος
  category: hero
  minLevel: 3
  child: Le meilleur ami d'Achille, qui combattit avec ses armes.
  text: Compagnon le plus cher d'Achille, dont il revêt les armes pour repousser les Troyens. Sa mort sous les coups d'Hector ramène son ami au combat.
  related: [Iliade, Achille, Hector]
- headword: Ajax fils de Télamon
  originalName: Αἴας ὁ Τελαμώνιος
  category: hero
  minLevel: 3
  child: L'immense guerrier grec au bouclier haut comme une tour.
  text: Héros de Salamine, le plus fort des Grecs après Achille. Les armes de celui-ci ayant été données à Ulysse, il devint fou, puis se tua.
  otherNames: [Ajax le Grand]
  related: [Télamon, Achille, Ulysse]
- headword: Ajax fils d'Oïlée
  originalName: Αἴας ὁ Ὀϊλέως
  category: hero
  minLevel: 5
  child: Le guerrier grec qui fit naufrage pour avoir offensé Athéna dans son temple.
  text: Chef des Locriens, qui arracha Cassandre à la statue d'Athéna. Il périt en mer à son retour, après avoir bravé les dieux.
  otherNames: [Ajax le Petit]
  related: [Cassandre, Athéna]
- headword: Diomède
  originalName: Διομήδης
  category: hero
  minLevel: 4
  child: Le guerrier grec qui osa blesser deux dieux au combat.
  text: Fils de Tydée, qui blesse Aphrodite et Arès dans l'Iliade. Ce roi d'Argos, protégé d'Athéna, accompagne souvent Ulysse.
  related: [Tydée, Aphrodite, Arès, Iliade, Argos]
- headword: Nestor
  originalName: Νέστωρ
  category: hero
  minLevel: 3
  child: Le plus vieux et le plus sage des rois grecs devant Troie.
  text: Vieux roi de Pylos, sage conseiller des Grecs devant Troie. Dans l'Odyssée, il accueille Télémaque.
  related: [Pylos, Troie, Odyssée, Télémaque]
- headword: Philoctète
  originalName: Φιλοκτήτης
  category: hero
  minLevel: 4
  child: L'archer blessé au pied, que les Grecs abandonnèrent sur une île.
  text: Héritier de l'arc d'Héraclès, abandonné à Lemnos à cause d'une plaie infecte. Les Grecs durent revenir le chercher pour prendre Troie.
  related: [Sophocle, Héraclès, Lemnos, Troie]
- headword: Néoptolème
  originalName: Νεοπτόλεμος
  category: hero
  minLevel: 4
  child: Le fils d'Achille, venu finir la guerre de Troie.
  text: Fils d'Achille, appelé aussi Pyrrhos. À la prise de Troie, il tua Priam et reçut Andromaque pour captive.
  related: [Achille, Troie, Priam, Andromaque, guerre de Troie]
- headword: Calchas
  originalName: Κάλχας
  category: hero
  minLevel: 4
  child: Le devin qui accompagne l'armée grecque à Troie.
  text: Devin de l'armée grecque pendant la guerre de Troie. Il réclama le sacrifice d'Iphigénie, puis la restitution de Chryséis.
  related: [guerre de Troie, Iphigénie, Chryséis, Troie]
  words: [μάντις]
- headword: Briséis
  originalName: Βρισηΐς
  category: hero
  minLevel: 4
  child: La prisonnière qu'Agamemnon enleva à Achille.
  text: Captive d'Achille, que lui prend Agamemnon. Cet affront provoque la colère racontée dans l'Iliade.
  related: [Achille, Agamemnon, Iliade]
- headword: Chryséis
  originalName: Χρυσηΐς
  category: hero
  minLevel: 5
  child: La fille d'un prêtre d'Apollon, qu'Agamemnon refusait de rendre.
  text: Fille d'un prêtre d'Apollon, captive d'Agamemnon. Le dieu frappe les Grecs de la peste jusqu'à ce qu'elle soit rendue.
  related: [Iliade, Apollon, Agamemnon]
- headword: Pélée
  originalName: Πηλεύς
  category: hero
  minLevel: 4
  child: Le père d'Achille, qui épousa une déesse de la mer.
  text: Roi de Phthie, époux de Thétis et père d'Achille. À ses noces, Éris lança la pomme de discorde.
  related: [Thétis, Achille, Éris]
- headword: Énée
  originalName: Αἰνείας
  category: hero
  minLevel: 3
  child: Le héros qui s'enfuit de Troie en portant son père sur son dos.
  text: Prince troyen, fils d'Anchise et d'Aphrodite, qui survécut à la chute de sa ville. Virgile raconte comment il gagna l'Italie et devint l'ancêtre des Romains.
  related: [Aphrodite, Troie]
- headword: Laocoon
  originalName: Λαοκόων
  category: hero
  minLevel: 4
  child: Le prêtre qui se méfiait du cheval de bois et fut attaqué par des serpents.
  text: Prêtre troyen étouffé avec ses fils par deux serpents venus de la mer. Il avait mis les siens en garde contre le cheval de Troie.
  related: [cheval de Troie]
- headword: Penthésilée
  originalName: Πενθεσίλεια
  category: hero
  minLevel: 4
  child: La reine des Amazones venue au secours de Troie.
  text: Reine des Amazones, alliée des Troyens. Achille s'éprit d'elle au moment où il la tuait.
  related: [Amazones, Achille, Troie]
- headword: Memnon
  originalName: Μέμνων
  category: hero
  minLevel: 5
  child: Le roi des Éthiopiens, fils de l'Aurore.
  text: Roi des Éthiopiens, fils d'Éos, venu secourir Troie. Il tua Antiloque et fut tué par Achille.
  related: [Éos, Troie, Antiloque, Achille]
- headword: Sarpédon
  originalName: Σαρπηδών
  category: hero
  minLevel: 5
  child: Le fils de Zeus dont le Sommeil et la Mort emportèrent le corps.
  text: Fils de Zeus et chef des Lyciens, tué par Patrocle. Hypnos et Thanatos emportèrent son corps dans sa patrie.
  related: [Zeus, Patrocle, Hypnos, Thanatos]
- headword: Thersite
  originalName: Θερσίτης
  category: hero
  minLevel: 5
  child: Le soldat laid et insolent qu'Ulysse fit taire à coups de sceptre.
  text: Soldat laid et insolent, qui injurie Agamemnon dans l'Iliade. Ulysse le frappe de son sceptre, sous les rires de l'armée.
  related: [Agamemnon, Iliade, Ulysse]
- headword: Stentor
  originalName: Στέντωρ
  category: hero
  minLevel: 4
  child: Le Grec qui criait aussi fort que cinquante hommes.
  text: Guerrier grec dont la voix de bronze valait celle de cinquante hommes. Il n'est nommé qu'une fois dans l'Iliade, quand Héra prend ses traits.
  related: [Iliade, Héra]
- headword: Palamède
  originalName: Παλαμήδης
  category: hero
  minLevel: 5
  child: Le héros inventeur qui découvrit qu'Ulysse faisait semblant d'être fou.
  text: Héros inventif qui démasqua la folie simulée d'Ulysse. Celui-ci se vengea en l'accusant faussement de trahison. On lui attribuait l'invention des dés.
  related: [Ulysse]
- headword: Idoménée
  originalName: Ἰδομενεύς
  category: hero
  minLevel: 5
  child: Le roi de Crète parti combattre à Troie.
  text: Petit-fils de Minos et chef des Crétois devant Troie. Selon un récit tardif, un vœu imprudent l'obligea à sacrifier son fils.
  related: [Minos, Troie, Crète]
- headword: Polyxène
  originalName: Πολυξένη
  category: hero
  minLevel: 5
  child: La princesse troyenne que réclama le fantôme d'Achille.
  text: Fille de Priam, sacrifiée sur le tombeau d'Achille. Euripide la montre marchant librement à la mort.
  related: [Hécube, Priam, Achille, Euripide]
- headword: Protésilas
  originalName: Πρωτεσίλαος
  category: hero
  minLevel: 5
  child: Le premier Grec qui sauta sur le rivage de Troie.
  text: Héros thessalien, premier Grec tué en débarquant à Troie. Les dieux le rendirent quelques heures à son épouse Laodamie.
  related: [Troie]
- headword: Pénélope
  originalName: Πηνελόπη
  category: hero
  minLevel: 1
  child: La femme d'Ulysse, qui l'attendit pendant vingt ans.
  text: Épouse d'Ulysse, qui l'attendit vingt ans à Ithaque. Pour faire patienter ses prétendants, elle défaisait la nuit la toile tissée le jour.
  related: [Télémaque, Odyssée, Ulysse, Ithaque]
- headword: Télémaque
  originalName: Τηλέμαχος
  category: hero
  minLevel: 2
  child: Le fils d'Ulysse, parti à la recherche de son père.
  text: Fils d'Ulysse et de Pénélope. Il cherche des nouvelles de son père à Pylos et à Sparte, puis l'aide à tuer les prétendants.
  related: [Ulysse, Pénélope, Pylos, Sparte]
- headword: Laërte
  originalName: Λαέρτης
  category: hero
  minLevel: 4
  child: Le vieux père d'Ulysse, qui cultive son verger.
  text: Père d'Ulysse, retiré à la campagne par chagrin. Son fils se fait reconnaître de lui en énumérant les arbres reçus dans son enfance.
  related: [Ulysse]
- headword: Euryclée
  originalName: Εὐρύκλεια
  category: hero
  minLevel: 3
  child: La vieille nourrice qui reconnut Ulysse à sa cicatrice.
  text: Nourrice d'Ulysse, qui le reconnaît à une cicatrice en lui lavant les pieds. Il lui ordonne de garder le secret.
  related: [Odyssée, Ulysse]
- headword: Eumée
  originalName: Εὔμαιος
  category: hero
  minLevel: 3
  child: Le fidèle gardien des cochons d'Ulysse.
  text: Porcher d'Ulysse, qui accueille son maître déguisé en mendiant. Il combat ensuite les prétendants à ses côtés.
  related: [Odyssée, Ulysse]
- headword: Mentor
  originalName: Μέντωρ
  category: hero
  minLevel: 3
  child: L'ami d'Ulysse dont Athéna prend l'apparence pour guider Télémaque.
  text: Ami à qui Ulysse confia sa maison en partant pour Troie. Athéna prend ses traits pour guider Télémaque ; son nom désigne aujourd'hui un conseiller.
  related: [Ulysse, Troie, Athéna, Télémaque]
- headword: Nausicaa
  originalName: Ναυσικάα
  category: hero
  minLevel: 3
  child: La princesse qui trouva Ulysse naufragé alors qu'elle jouait à la balle.
  text: Fille d'Alcinoos, qui secourt Ulysse naufragé. Venue laver du linge au fleuve, elle lui donne des vêtements et lui indique le palais.
  related: [Phéaciens, Alcinoos, Ulysse]
- headword: Alcinoos
  originalName: Ἀλκίνοος
  category: hero
  minLevel: 4
  child: Le roi qui écouta les aventures d'Ulysse et le fit ramener chez lui.
  text: Roi des Phéaciens, à qui Ulysse raconte ses aventures. Père de Nausicaa, il fait reconduire son hôte à Ithaque.
  related: [Phéaciens, Ulysse, Nausicaa, Ithaque]
- headword: Antinoos
  originalName: Ἀντίνοος
  category: hero
  minLevel: 4
  child: Le plus insolent des hommes qui voulaient épouser Pénélope.
  text: Le plus arrogant des prétendants de Pénélope. Il complote contre Télémaque et tombe le premier sous les flèches d'Ulysse.
  related: [Pénélope, Télémaque, Ulysse]
- headword: Tantale
  originalName: Τάνταλος
  category: hero
  minLevel: 3
  child: Le roi puni par une faim et une soif sans fin.
  text: Roi condamné à une faim et à une soif éternelles, devant une eau et des fruits qui se dérobent. Il avait servi aux dieux son fils Pélops.
  related: [Enfers, Pélops]
- headword: Pélops
  originalName: Πέλοψ
  category: hero
  minLevel: 4
  child: Le héros à l'épaule d'ivoire, qui gagna sa femme dans une course de chars.
  text: Fils de Tantale, ressuscité par les dieux avec une épaule d'ivoire. Il vainquit Œnomaos à la course de chars et donna son nom au Péloponnèse.
  related: [Hippodamie, Tantale, Œnomaos, Péloponnèse]
- headword: Atrée
  originalName: Ἀτρεύς
  category: hero
  minLevel: 4
  child: Le père d'Agamemnon et de Ménélas.
  text: Roi de Mycènes, père d'Agamemnon et de Ménélas. Il fit manger à son frère Thyeste ses propres enfants, attirant la malédiction sur sa lignée.
  related: [Mycènes, Agamemnon, Ménélas, Thyeste]
- headword: Thyeste
  originalName: Θυέστης
  category: hero
  minLevel: 5
  child: Le frère ennemi d'Atrée, qui lui vola un agneau d'or.
  text: Frère et rival d'Atrée, qui lui servit ses enfants dans un festin. Son fils Égisthe le vengea.
  related: [Atrée, Égisthe]
- headword: Léda
  originalName: Λήδα
  category: hero
  minLevel: 3
  child: La reine que Zeus approcha sous la forme d'un cygne.
  text: Reine de Sparte, à qui Zeus s'unit sous la forme d'un cygne. Épouse de Tyndare, elle est la mère d'Hélène, de Clytemnestre et des Dioscures.
  related: [Sparte, Zeus, Tyndare, Hélène, Clytemnestre]
- headword: Dioscures
  originalName: Διόσκουροι
  category: hero
  minLevel: 3
  child: Les jumeaux inséparables Castor et Pollux.
  text: Les jumeaux Castor et Pollux, fils de Léda. Protecteurs des marins, ils se partagent l'immortalité un jour sur deux.
  otherNames: [Castor et Pollux]
  related: [Hélène, Léda]
- headword: Myrmidons
  originalName: Μυρμιδόνες
  category: hero
  minLevel: 4
  child: Les guerriers d'Achille, dont les ancêtres étaient des fourmis.
  text: Guerriers de Thessalie qu'Achille mène à Troie. Leurs ancêtres seraient des fourmis changées en hommes à la prière d'Éaque.
  related: [Thessalie, Achille, Troie, Éaque]
- headword: Lotophages
  originalName: Λωτοφάγοι
  category: hero
  minLevel: 3
  child: Le peuple dont le fruit fait oublier l'envie de rentrer chez soi.
  text: Peuple de l'Odyssée, dont la nourriture fait oublier le retour. Ulysse dut ramener de force ceux de ses compagnons qui en avaient goûté.
  related: [Odyssée, Ulysse]
- headword: Teucros
  originalName: Τεῦκρος
  category: hero
  minLevel: 5
  child: L'archer qui s'abrite derrière le bouclier de son frère Ajax.
  text: Archer grec, demi-frère du grand Ajax. Chassé par son père Télamon au retour de Troie, il fonda Salamine de Chypre.
  otherNames: [Teucer]
  related: [Ajax fils de Télamon, Télamon, Troie, Chypre]
- headword: Télamon
  originalName: Τελαμών
  category: hero
  minLevel: 5
  child: Le roi de Salamine, père du grand Ajax.
  text: Roi de Salamine, père du grand Ajax et de Teucros. Frère de Pélée, il prit Troie une première fois avec Héraclès.
  related: [Ajax fils de Télamon, Teucros, Pélée, Troie, Héraclès]
- headword: Antiloque
  originalName: Ἀντίλοχος
  category: hero
  minLevel: 6
  child: Le fils de Nestor, qui donna sa vie pour sauver son père.
  text: Fils de Nestor, qui annonce à Achille la mort de Patrocle. Il fut tué par Memnon en protégeant son père.
  related: [Nestor, Achille, Patrocle, Memnon]
- headword: Machaon
  originalName: Μαχάων
  category: hero
  minLevel: 5
  child: Le médecin qui soigna Ménélas blessé par une flèche.
  text: Fils d'Asclépios, qui soigne Ménélas devant Troie. Il est, avec son frère Podalire, le médecin de l'armée grecque.
  related: [Asclépios, Ménélas, Troie]
- headword: Phénix précepteur d'Achille
  originalName: Φοῖνιξ
  category: hero
  minLevel: 5
  child: Le vieil homme qui éleva le fils de Pélée et le suivit à Troie.
  text: Vieillard recueilli par Pélée, dont il éleva le fils. Au chant IX de l'Iliade, il le supplie en vain de reprendre le combat.
  related: [Achille, Pélée, Iliade, Troie]
- headword: Automédon
  originalName: Αὐτομέδων
  category: hero
  minLevel: 5
  child: Le conducteur du char d'Achille.
  text: Cocher d'Achille, qui mène les chevaux immortels Xanthos et Balios. Son nom a désigné par plaisanterie un conducteur de fiacre.
  related: [Achille]
- headword: Hélénos
  originalName: Ἕλενος
  category: hero
  minLevel: 6
  child: Le prince devin, frère jumeau de Cassandre.
  text: Devin troyen, fils de Priam et jumeau de Cassandre. Capturé par Ulysse, il révéla aux Grecs comment prendre Troie.
  related: [Priam, Cassandre, Ulysse, Troie]
- headword: Troïlos
  originalName: Τρωΐλος
  category: hero
  minLevel: 6
  child: Le jeune prince qu'Achille surprit près d'une fontaine.
  text: Jeune fils de Priam, surpris par Achille près d'une fontaine et tué. Troie, disait-on, ne pouvait tomber s'il atteignait vingt ans.
  related: [Priam, Achille, Troie]
- headword: Dolon
  originalName: Δόλων
  category: hero
  minLevel: 6
  child: L'espion troyen couvert d'une peau de loup.
  text: Espion troyen vêtu d'une peau de loup, pris de nuit par Ulysse et Diomède. Hector lui avait promis les chevaux d'Achille.
  related: [Ulysse, Diomède, Hector, Achille]
- headword: Rhésos
  originalName: Ῥῆσος
  category: hero
  minLevel: 6
  child: Le roi dont Ulysse et Diomède volèrent les chevaux blancs.
  text: Roi thrace allié de Troie, tué dans son sommeil par Diomède. Ulysse emmena ses chevaux, plus blancs que la neige.
  related: [Troie, Diomède, Ulysse]
- headword: Laomédon
  originalName: Λαομέδων
  category: hero
  minLevel: 5
  child: Le roi qui refusa de payer les dieux pour les murailles de Troie.
  text: Roi de Troie, père de Priam, qui refusa leur salaire à Poséidon et à Apollon. Il trompa aussi Héraclès, qui le tua.
  related: [Troie, Priam, Poséidon, Apollon, Héraclès]
- headword: Dardanos
  originalName: Δάρδανος
  category: hero
  minLevel: 6
  child: Le fils de Zeus qui est l'ancêtre de tous les rois de Troie.
  text: Fils de Zeus et premier ancêtre des rois de Troie. Venu de Samothrace, il s'établit au pied de l'Ida.
  related: [Zeus, Troie]
- headword: Télèphe
  originalName: Τήλεφος
  category: hero
  minLevel: 6
  child: Le roi guéri par la lance qui l'avait blessé.
  text: Roi de Mysie, blessé par Achille puis guéri par la rouille de sa lance. Ce fils d'Héraclès guida en échange les Grecs vers Troie.
  related: [Achille, Héraclès, Troie]
- headword: Tyndare
  originalName: Τυνδάρεως
  category: hero
  minLevel: 5
  child: Le roi de Sparte qui éleva la belle Hélène.
  text: Roi de Sparte, époux de Léda. Il fit jurer aux prétendants d'Hélène de secourir celui qui l'épouserait.
  related: [Sparte, Léda, Hélène]
- headword: Anticlée
  originalName: Ἀντίκλεια
  category: hero
  minLevel: 5
  child: La mère d'Ulysse, morte de chagrin en l'attendant.
  text: Mère d'Ulysse, morte du chagrin de son absence. Au pays des morts, il tente trois fois d'embrasser son ombre.
  related: [Laërte, Ulysse]
- headword: Autolycos
  originalName: Αὐτόλυκος
  category: hero
  minLevel: 5
  child: Le grand-père d'Ulysse, le plus habile des voleurs.
  text: Maître voleur protégé d'Hermès, grand-père maternel d'Ulysse. C'est lui qui choisit le nom de son petit-fils.
  related: [Anticlée, Hermès, Ulysse]
- headword: Elpénor
  originalName: Ἐλπήνωρ
  category: hero
  minLevel: 5
  child: Le compagnon d'Ulysse qui tomba du toit de Circé.
  text: Compagnon d'Ulysse, qui se tue en tombant, ivre, du toit de Circé. Son ombre réclame une tombe surmontée de sa rame.
  related: [Ulysse, Circé]
- headword: Arété
  originalName: Ἀρήτη
  category: hero
  minLevel: 5
  child: La mère de Nausicaa, à qui Ulysse demande de l'aide.
  text: Reine des Phéaciens, épouse d'Alcinoos. Sur le conseil de Nausicaa, c'est elle qu'Ulysse supplie d'abord.
  related: [Phéaciens, Alcinoos, Nausicaa, Ulysse]
- headword: Démodocos
  originalName: Δημόδοκος
  category: hero
  minLevel: 5
  child: Le chanteur aveugle qui fait pleurer Ulysse.
  text: Aède aveugle de la cour d'Alcinoos. Son récit du cheval de Troie fait pleurer Ulysse, qui révèle ensuite son nom.
  related: [aède, Alcinoos, cheval de Troie, Ulysse]
- headword: Hippodamie
  originalName: Ἱπποδάμεια
  category: hero
  minLevel: 5
  child: La princesse qu'on ne pouvait épouser qu'en gagnant une course de chars.
  text: Fille d'Œnomaos, que Pélops obtint en gagnant une course de chars. L'épouse de Pirithoos porte le même nom.
  related: [Œnomaos, Pélops, Pirithoos]
- headword: Œnomaos
  originalName: Οἰνόμαος
  category: hero
  minLevel: 5
  child: Le roi qui défiait à la course de chars les amoureux de sa fille.
  text: Roi de Pise, en Élide, qui défiait à la course de chars les prétendants de sa fille. Trahi par son cocher Myrtilos, il périt face à Pélops.
  related: [Hippodamie, Élide, Pélops]
- headword: Amazones
  originalName: Ἀμαζόνες
  category: hero
  minLevel: 2
  child: Le peuple de femmes guerrières qui combattent à cheval.
  text: Peuple légendaire de guerrières, que l'on situait près de la mer Noire. Héraclès, Thésée et Achille les combattirent.
  related: [Penthésilée, Héraclès, Thésée, Achille]
- headword: Ganymède
  originalName: Γανυμήδης
  category: hero
  minLevel: 3
  child: Le jeune prince emporté par un aigle pour servir à boire aux dieux.
  text: Jeune prince troyen enlevé par Zeus pour devenir l'échanson des dieux. Son père reçut en échange des chevaux divins.
  related: [Zeus]
- headword: Tithon
  originalName: Τιθωνός
  category: hero
  minLevel: 5
  child: Le prince qui ne pouvait pas mourir, mais vieillissait sans fin.
  text: Prince troyen pour qui Éos obtint l'immortalité, en oubliant de demander la jeunesse. Desséché par l'âge, il fut, dit-on, changé en cigale.
  related: [Memnon, Éos]
- headword: Jason
  originalName: Ἰάσων
  category: hero
  minLevel: 2
  child: Le héros parti chercher la Toison d'or.
  text: Chef des Argonautes, qui conquit la Toison d'or grâce à Médée. Il l'abandonna ensuite pour la fille du roi de Corinthe.
  related: [quête de la Toison d'or, Argonautes, Médée, Corinthe]
- headword: Médée
  originalName: Μήδεια
  category: hero
  minLevel: 3
  child: La magicienne qui aida Jason à prendre la Toison d'or.
  text: Magicienne de Colchide, qui trahit son père par amour pour Jason. Répudiée, elle se venge, chez Euripide, en tuant leurs enfants.
  related: [Éétès, Colchide, Jason, Euripide]
- headword: Argonautes
  originalName: Ἀργοναῦται
  category: hero
  minLevel: 2
  child: Les héros qui partirent en bateau avec Jason.
  text: Compagnons de Jason dans la quête de la Toison d'or. Ils étaient une cinquantaine, dont Héraclès, Orphée et les Dioscures.
  related: [Jason, quête de la Toison d'or, Héraclès, Orphée, Dioscures]
  words: [ναύτης]
- headword: Pélias
  originalName: Πελίας
  category: hero
  minLevel: 4
  child: Le roi qui envoya son neveu Jason chercher la Toison d'or.
  text: Usurpateur d'Iolcos, qui envoya son neveu Jason chercher la Toison d'or. Trompées par Médée, ses filles le tuèrent en croyant le rajeunir.
  related: [Jason, Médée]
- headword: Éétès
  originalName: Αἰήτης
  category: hero
  minLevel: 4
  child: Le père de Médée, qui possédait la Toison d'or.
  text: Roi de Colchide, père de Médée et détenteur de la Toison d'or. Il imposa à Jason d'atteler des taureaux cracheurs de feu.
  otherNames: [Aiétès]
  related: [Colchide, Médée, Jason]
- headword: Phrixos
  originalName: Φρίξος
  category: hero
  minLevel: 4
  child: Le garçon qu'un bélier volant emporta jusqu'en Colchide.
  text: Fils d'Athamas, qu'un bélier à toison d'or emporta jusqu'en Colchide. Il sacrifia l'animal à Zeus et en offrit la dépouille à Éétès.
  related: [Hellé, Colchide, Zeus, Éétès]
- headword: Phinée
  originalName: Φινεύς
  category: hero
  minLevel: 5
  child: Le roi aveugle dont les Harpies volaient les repas.
  text: Roi et devin aveugle de Thrace, tourmenté par les Harpies. Délivré par les Argonautes, il leur apprit à franchir les Symplégades.
  related: [Harpies, Argonautes]
- headword: Hylas
  originalName: Ὕλας
  category: hero
  minLevel: 5
  child: Le jeune ami d'Héraclès, attiré dans une source par des nymphes.
  text: Jeune compagnon d'Héraclès, enlevé par les nymphes d'une source. Le héros, parti à sa recherche, laissa les Argonautes repartir sans lui.
  related: [Héraclès, Argonautes]
- headword: Éson
  originalName: Αἴσων
  category: hero
  minLevel: 5
  child: Le père de Jason, à qui Médée rendit la jeunesse.
  text: Père de Jason, évincé du trône d'Iolcos par Pélias. Selon Ovide, Médée lui rendit la jeunesse.
  related: [Jason, Pélias, Médée]
- headword: Hellé
  originalName: Ἕλλη
  category: hero
  minLevel: 4
  child: La jeune fille qui tomba du bélier volant dans la mer.
  text: Sœur de Phrixos, qui tomba du bélier à toison d'or et se noya. Le détroit prit d'elle le nom d'Hellespont.
  related: [Phrixos, Hellespont]
- headword: Hypsipyle
  originalName: Ὑψιπύλη
  category: hero
  minLevel: 6
  child: La reine d'une île sans hommes, qui accueillit Jason.
  text: Reine de Lemnos, qui sauva son père quand les femmes de l'île tuèrent les hommes. Elle accueillit les Argonautes et s'unit à Jason.
  related: [Lemnos, Argonautes, Jason]
