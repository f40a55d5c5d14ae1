- headword: Pythagore
  originalName: Πυθαγόρας
  category: author
  minLevel: 3
  child: Le savant qui a donné son nom à une règle sur le triangle rectangle.
  text: Philosophe de Samos, fondateur à Crotone d'une école qui expliquait tout par les nombres. Il enseignait au VIe siècle av. J.-C. la réincarnation des âmes ; un théorème porte son nom.
  related: [Samos, Crotone]
  words: [ἀριθμός]
- headword: Thalès
  originalName: Θαλῆς
  category: author
  minLevel: 3
  child: Le savant qui aurait mesuré une pyramide grâce à son ombre.
  text: Savant de Milet, pour qui l'eau était le principe de toute chose. Compté parmi les Sept Sages, il aurait prédit l'éclipse de 585 av. J.-C.
  related: [Milet, Sept Sages]
- headword: Archimède
  originalName: Ἀρχιμήδης
  category: author
  minLevel: 2
  child: Le savant qui aurait crié « Eurêka ! » en sortant de son bain.
  text: Savant de Syracuse, qui étudia le levier et la poussée subie par les corps plongés dans l'eau. Un soldat romain le tua à la prise de la ville, en 212 av. J.-C.
  related: [Syracuse]
  words: [εὑρίσκω]
- headword: Euclide
  originalName: Εὐκλείδης
  category: author
  minLevel: 3
  child: Le savant qui écrivit le plus célèbre livre de géométrie.
  text: Mathématicien d'Alexandrie, auteur des Éléments vers 300 av. J.-C. Il déduit la géométrie de quelques définitions et postulats.
  related: [Alexandrie, Éléments]
- headword: Hippocrate
  originalName: Ἱπποκράτης
  category: author
  minLevel: 3
  child: Le « père de la médecine », dont un serment porte le nom.
  text: Médecin de Cos, né vers 460 av. J.-C., tenu pour le père de son art. Les traités réunis sous son nom cherchent aux maladies des causes naturelles.
  related: [serment d'Hippocrate, Cos]
  words: [ἰατρός]
- headword: Épicure
  originalName: Ἐπίκουρος
  category: author
  minLevel: 4
  child: Le philosophe qui enseignait dans un jardin le bonheur des plaisirs simples.
  text: Philosophe qui fonda à Athènes l'école du Jardin, vers 306 av. J.-C. Il place le bonheur dans le plaisir, compris comme l'absence de douleur et de trouble.
  related: [Lettre à Ménécée, Athènes]
  words: [ἡδονή]
- headword: Diogène de Sinope
  originalName: Διογένης ὁ Σινωπεύς
  category: author
  minLevel: 3
  child: Le philosophe qui vivait dans une grande jarre, sans presque rien posséder.
  text: "Philosophe cynique du IVe siècle av. J.-C., qui logeait dans une jarre par mépris des conventions. Il aurait dit à Alexandre le Grand : « Ôte-toi de mon soleil. »"
  otherNames: [Diogène le Cynique]
  related: [Alexandre le Grand]
  words: [κύων]
- headword: Héraclite
  originalName: Ἡράκλειτος
  category: author
  minLevel: 4
  child: Le philosophe pour qui on ne se baigne jamais deux fois dans le même fleuve.
  text: Philosophe d'Éphèse, penseur du changement perpétuel et de l'union des contraires. Actif vers 500 av. J.-C., il fut surnommé l'Obscur.
  related: [Éphèse]
- headword: Parménide
  originalName: Παρμενίδης
  category: author
  minLevel: 5
  child: Le philosophe dont le poème dit que ce qui existe ne change jamais.
  text: Philosophe d'Élée, dont le poème affirme que l'être est et que le non-être n'est pas. Au début du Ve siècle av. J.-C., il oppose la vérité à l'opinion.
  related: [Élée]
- headword: Démocrite
  originalName: Δημόκριτος
  category: author
  minLevel: 4
  child: Le philosophe rieur pour qui tout est fait d'atomes.
  text: Philosophe d'Abdère, réputé rieur, qui expliquait tout par les atomes et le vide. Né vers 460 av. J.-C., il développa la doctrine de Leucippe.
  related: [Abdère, Leucippe]
- headword: Empédocle
  originalName: Ἐμπεδοκλῆς
  category: author
  minLevel: 5
  child: Le philosophe des quatre éléments, qui se serait jeté dans un volcan.
  text: Philosophe d'Agrigente, pour qui l'Amour et la Haine unissent et séparent quatre éléments. Il vécut au Ve siècle av. J.-C. et se serait jeté dans l'Etna.
  related: [Agrigente]
- headword: Anaxagore
  originalName: Ἀναξαγόρας
  category: author
  minLevel: 5
  child: L'ami de Périclès qui disait que le Soleil est une pierre brûlante.
  text: Philosophe de Clazomènes, ami de Périclès, pour qui l'Intellect ordonne le monde. Il fut accusé d'impiété pour avoir fait du Soleil une masse incandescente.
  related: [Périclès]
- headword: Anaximandre
  originalName: Ἀναξίμανδρος
  category: author
  minLevel: 5
  child: Le premier Grec qui aurait dessiné une carte du monde.
  text: Philosophe de Milet, qui fit de l'illimité le principe de toute chose. Au VIe siècle av. J.-C., il aurait dressé la première carte grecque du monde.
  related: [Milet]
- headword: Anaximène
  originalName: Ἀναξιμένης
  category: author
  minLevel: 6
  child: Le philosophe de Milet pour qui tout vient de l'air.
  text: Philosophe de Milet, qui fit de l'air le principe de toute chose. Au VIe siècle av. J.-C., il explique les corps par la condensation et la raréfaction.
  related: [Milet]
  words: [ἀήρ]
- headword: Xénophane
  originalName: Ξενοφάνης
  category: author
  minLevel: 6
  child: Le philosophe qui disait que les bœufs dessineraient des dieux à forme de bœuf.
  text: Poète et philosophe de Colophon, qui critiqua les dieux à forme humaine. Né vers 570 av. J.-C., il reproche à Homère et à Hésiode de leur prêter des vices.
  related: [Homère, Hésiode]
- headword: Zénon d'Élée
  originalName: Ζήνων ὁ Ἐλεάτης
  category: author
  minLevel: 5
  child: Le philosophe qui prétendait qu'Achille ne rattraperait jamais une tortue.
  text: Philosophe du Ve siècle av. J.-C., auteur de paradoxes sur le mouvement, comme celui d'Achille et de la tortue. Il défendait ainsi son maître Parménide.
  related: [Achille, Parménide]
- headword: Zénon de Kition
  originalName: Ζήνων ὁ Κιτιεύς
  category: author
  minLevel: 5
  child: Le philosophe venu de Chypre qui fut le premier des stoïciens.
  text: Philosophe né à Chypre, fondateur du stoïcisme vers 300 av. J.-C. Il enseignait à Athènes, sous le Portique peint.
  otherNames: [Zénon de Citium]
  related: [Chypre, stoïcisme, Athènes]
- headword: Chrysippe
  originalName: Χρύσιππος
  category: author
  minLevel: 6
  child: Le troisième chef des stoïciens, qui aurait écrit sept cents livres.
  text: Philosophe de Soles, grand logicien et troisième chef de l'école stoïcienne. Il en systématisa la doctrine au IIIe siècle av. J.-C.
  related: [stoïcisme]
- headword: Épictète
  originalName: Ἐπίκτητος
  category: author
  minLevel: 4
  child: L'ancien esclave qui apprenait à se soucier seulement de ce qui dépend de nous.
  text: Philosophe stoïcien, ancien esclave, qui enseigna à Nicopolis vers 100 apr. J.-C. Son élève Arrien rédigea ses Entretiens et son Manuel.
  related: [Manuel d'Épictète, stoïcisme, Arrien]
- headword: Marc Aurèle
  originalName: Μᾶρκος Αὐρήλιος
  category: author
  minLevel: 4
  child: L'empereur romain qui notait ses pensées en grec.
  text: Empereur romain de 161 à 180 apr. J.-C. et philosophe stoïcien. Il écrivit en grec les Pensées pour moi-même.
  related: [stoïcisme, Pensées pour moi-même]
- headword: Plotin
  originalName: Πλωτῖνος
  category: author
  minLevel: 5
  child: Le philosophe venu d'Égypte à Rome, pour qui tout vient de l'Un.
  text: Philosophe du IIIe siècle apr. J.-C., fondateur du néoplatonisme et auteur des Ennéades. Pour lui, toute réalité procède de l'Un.
  related: [Porphyre]
- headword: Pyrrhon
  originalName: Πύρρων
  category: author
  minLevel: 5
  child: Le philosophe qui suivit Alexandre en Inde et doutait de tout.
  text: Philosophe d'Élis, tenu pour le fondateur du scepticisme. Il suivit Alexandre le Grand en Inde et chercha la paix de l'âme dans le refus de juger.
  related: [Alexandre le Grand]
- headword: Protagoras
  originalName: Πρωταγόρας
  category: author
  minLevel: 5
  child: Le penseur pour qui l'homme est la mesure de toutes choses.
  text: Sophiste d'Abdère, pour qui « l'homme est la mesure de toutes choses ». Proche de Périclès, il a donné son nom à un dialogue de Platon.
  related: [sophiste, Abdère, Périclès, Platon]
- headword: Gorgias
  originalName: Γοργίας
  category: author
  minLevel: 5
  child: Le professeur de beaux discours venu de Sicile, qui prit la défense d'Hélène.
  text: Sophiste de Léontinoi, en Sicile, auteur d'un Éloge d'Hélène. Son éloquence éblouit Athènes en 427 av. J.-C. ; un dialogue de Platon porte son nom.
  related: [sophiste, Hélène, Athènes, Platon]
- headword: Antisthène
  originalName: Ἀντισθένης
  category: author
  minLevel: 6
  child: L'élève de Socrate qui aurait été le maître de Diogène.
  text: Philosophe athénien, disciple de Socrate, tenu pour l'initiateur du cynisme. Selon lui, la vertu suffit au bonheur.
  related: [Diogène de Sinope, Socrate]
- headword: Aristippe
  originalName: Ἀρίστιππος
  category: author
  minLevel: 6
  child: L'élève de Socrate qui voulait profiter de chaque plaisir.
  text: Philosophe de Cyrène, disciple de Socrate, dont l'école fit du plaisir présent le but de la vie. Il fréquenta la cour de Syracuse.
  related: [Cyrène, Socrate, Syracuse]
- headword: Galien
  originalName: Γαληνός
  category: author
  minLevel: 5
  child: Le médecin des gladiateurs, qui soigna ensuite des empereurs romains.
  text: Médecin de Pergame, qui soigna les gladiateurs puis Marc Aurèle. Son œuvre immense domina la médecine jusqu'à la Renaissance.
  related: [Pergame, Marc Aurèle]
- headword: Claude Ptolémée
  originalName: Κλαύδιος Πτολεμαῖος
  category: author
  minLevel: 4
  child: L'astronome d'Alexandrie dont le grand livre place la Terre au centre du monde.
  text: Astronome et géographe d'Alexandrie, auteur de l'Almageste au IIe siècle apr. J.-C. Son système, centré sur la Terre, fit autorité jusqu'à Copernic.
  related: [Alexandrie, Almageste]
- headword: Ératosthène
  originalName: Ἐρατοσθένης
  category: author
  minLevel: 3
  child: Le savant qui calcula le tour de la Terre grâce à une ombre.
  text: Savant de Cyrène, qui calcula la circonférence de la Terre au IIIe siècle av. J.-C. Directeur de la bibliothèque d'Alexandrie, il imagina un crible pour trouver les nombres premiers.
  related: [Cyrène, bibliothèque d'Alexandrie]
- headword: Aristarque de Samos
  originalName: Ἀρίσταρχος ὁ Σάμιος
  category: author
  minLevel: 5
  child: Le premier savant connu à dire que la Terre tourne autour du Soleil.
  text: Astronome du IIIe siècle av. J.-C., qui supposa que la Terre tourne autour du Soleil. Son hypothèse est connue grâce à Archimède.
  related: [Archimède]
- headword: Hipparque de Nicée
  originalName: Ἵππαρχος
  category: author
  minLevel: 5
  child: L'astronome qui, depuis Rhodes, nota la position de centaines d'étoiles.
  text: Astronome du IIe siècle av. J.-C., qui découvrit la précession des équinoxes. Il dressa un catalogue d'étoiles et posa les bases de la trigonométrie.
  related: [Rhodes]
- headword: Héron d'Alexandrie
  originalName: Ἥρων ὁ Ἀλεξανδρεύς
  category: author
  minLevel: 4
  child: L'inventeur qui fit tourner une boule grâce à la vapeur.
  text: Ingénieur qui décrivit des automates et l'éolipyle, une sphère mue par la vapeur. Il vécut sans doute au Ier siècle apr. J.-C.
- headword: Diophante
  originalName: Διόφαντος
  category: author
  minLevel: 5
  child: Le mathématicien dont on retrouve l'âge en résolvant une devinette.
  text: Mathématicien d'Alexandrie, auteur des Arithmétiques et précurseur de l'algèbre. Il vécut sans doute au IIIe siècle apr. J.-C.
  related: [Alexandrie]
- headword: Hypatie
  originalName: Ὑπατία
  category: author
  minLevel: 4
  child: La savante qui enseignait les mathématiques et l'astronomie à Alexandrie.
  text: Mathématicienne et philosophe néoplatonicienne d'Alexandrie, fille de Théon. Elle fut massacrée par un groupe de chrétiens en 415 apr. J.-C.
  related: [Alexandrie]
- headword: Pythéas
  originalName: Πυθέας
  category: author
  minLevel: 3
  child: Le marin parti de Marseille pour explorer les mers du Nord.
  text: Navigateur de Massalia, qui explora l'Atlantique nord au IVe siècle av. J.-C. Il parla de l'île de Thulé et lia les marées à la Lune.
  related: [Massalia]
- headword: Sextus Empiricus
  originalName: Σέξτος Ἐμπειρικός
  category: author
  minLevel: 6
  child: Le médecin qui rassembla toutes les raisons de douter.
  text: Médecin et philosophe sceptique, auteur des Esquisses pyrrhoniennes vers 200 apr. J.-C. Il oppose à tout argument un argument d'égale force.
  related: [Pyrrhon]
- headword: Philon d'Alexandrie
  originalName: Φίλων
  category: author
  minLevel: 6
  child: Le penseur juif qui expliqua la Bible avec les idées de Platon.
  text: Philosophe juif du Ier siècle apr. J.-C., qui interpréta la Bible à la lumière de Platon. Il conduisit une ambassade auprès de Caligula.
  related: [Platon]
- headword: Dioscoride
  originalName: Διοσκουρίδης
  category: author
  minLevel: 6
  child: Le médecin qui décrivit des centaines de plantes qui soignent.
  text: Médecin du Ier siècle apr. J.-C., auteur du traité Sur la matière médicale. Il y décrit environ six cents plantes et leurs usages.
  words: [φάρμακον]
- headword: Leucippe
  originalName: Λεύκιππος
  category: author
  minLevel: 6
  child: Le maître de Démocrite, qui imagina le premier les atomes.
  text: Philosophe du Ve siècle av. J.-C., fondateur de l'atomisme et maître de Démocrite. On ne sait presque rien de sa vie.
  related: [Démocrite]
- headword: Prodicos
  originalName: Πρόδικος
  category: author
  minLevel: 6
  child: Le professeur qui aimait distinguer les mots de sens voisin.
  text: Sophiste de Céos, connu pour son art de distinguer les synonymes. Il imagina Héraclès choisissant entre le Vice et la Vertu.
  related: [sophiste, Héraclès]
- headword: Hippias d'Élis
  originalName: Ἱππίας ὁ Ἠλεῖος
  category: author
  minLevel: 6
  child: Le savant qui se vantait d'avoir fabriqué tout ce qu'il portait.
  text: Sophiste du Ve siècle av. J.-C., fier de sa mémoire et de son savoir universel. Platon raille sa vanité dans deux dialogues.
  related: [sophiste, Platon]
- headword: Archytas
  originalName: Ἀρχύτας
  category: author
  minLevel: 6
  child: Le savant qui aurait fabriqué une colombe de bois capable de voler.
  text: Mathématicien pythagoricien qui gouverna Tarente au IVe siècle av. J.-C. Ami de Platon, il résolut le problème de la duplication du cube.
  related: [Tarente, Platon]
- headword: Eudoxe de Cnide
  originalName: Εὔδοξος ὁ Κνίδιος
  category: author
  minLevel: 6
  child: L'astronome qui imagina les planètes portées par des sphères emboîtées.
  text: Savant du IVe siècle av. J.-C., qui expliqua le mouvement des planètes par des sphères concentriques. Euclide reprit sa théorie des proportions.
  related: [Euclide]
- headword: Cléanthe
  originalName: Κλεάνθης
  category: author
  minLevel: 6
  child: Le philosophe qui puisait de l'eau la nuit pour payer ses études.
  text: Philosophe stoïcien d'Assos, auteur d'un Hymne à Zeus. Il succéda à Zénon de Kition à la tête de l'école, vers 262 av. J.-C.
  related: [stoïcisme, Zeus, Zénon de Kition]
- headword: Carnéade
  originalName: Καρνεάδης
  category: author
  minLevel: 6
  child: Le philosophe qui parla un jour pour la justice, et le lendemain contre elle.
  text: Philosophe de Cyrène, chef de la Nouvelle Académie. En ambassade à Rome en 155 av. J.-C., il aurait plaidé tour à tour pour et contre la justice.
  related: [Cyrène, Académie]
- headword: Posidonios
  originalName: Ποσειδώνιος
  category: author
  minLevel: 6
  child: Le philosophe installé à Rhodes qui visita la Gaule et décrivit ses habitants.
  text: Philosophe stoïcien et savant d'Apamée, que Cicéron écouta à Rhodes. Il étudia les marées et décrivit les mœurs des Gaulois.
  related: [stoïcisme, Rhodes]
- headword: Porphyre
  originalName: Πορφύριος
  category: author
  minLevel: 6
  child: L'élève de Plotin qui publia les livres de son maître.
  text: Philosophe néoplatonicien de Tyr, disciple et éditeur de Plotin au IIIe siècle apr. J.-C. Son Isagogè servit de manuel de logique au Moyen Âge.
  related: [Plotin]
- headword: Proclus
  originalName: Πρόκλος
  category: author
  minLevel: 7
  child: Le philosophe surnommé « le Successeur », l'un des derniers à enseigner Platon à Athènes.
  text: Philosophe néoplatonicien, chef de l'école d'Athènes au Ve siècle apr. J.-C. Il écrivit les Éléments de théologie et commenta Platon et Euclide.
  otherNames: [Proclos]
  related: [Athènes, Platon, Euclide]
- headword: Apollonios de Pergé
  originalName: Ἀπολλώνιος ὁ Περγαῖος
  category: author
  minLevel: 6
  child: Le mathématicien qui donna leur nom à l'ellipse et à la parabole.
  text: Géomètre actif vers 200 av. J.-C., auteur des Coniques. Il fixa les noms de l'ellipse, de la parabole et de l'hyperbole.
  otherNames: [Apollonios de Perga]
- headword: Hérophile
  originalName: Ἡρόφιλος
  category: author
  minLevel: 6
  child: Le médecin d'Alexandrie qui mesurait le pouls avec une horloge à eau.
  text: Médecin de Chalcédoine, pionnier de la dissection humaine à Alexandrie au IIIe siècle av. J.-C. Il étudia le cerveau, les nerfs et le pouls.
  related: [Alexandrie]
- headword: Théophraste
  originalName: Θεόφραστος
  category: author
  minLevel: 5
  child: L'élève d'Aristote qui étudia les plantes.
  text: Philosophe né à Lesbos, successeur d'Aristote au Lycée et auteur des Caractères. Ses traités sur les plantes ont fondé la botanique.
  related: [Lesbos, Aristote, Lycée, Caractères]
