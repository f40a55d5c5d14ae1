- headword: cité
  originalName: πόλις
  category: institution
  minLevel: 3
  child: Une ville et sa campagne, qui forment un petit pays indépendant.
  text: Communauté autonome de citoyens, formée d'une ville et de son territoire. Le monde grec en compta environ un millier, chacune ayant ses lois et ses cultes.
  related: [citoyen, agora]
  words: [πόλις]
- headword: démocratie
  originalName: δημοκρατία
  category: institution
  minLevel: 2
  child: La façon de gouverner où c'est le peuple qui décide en votant.
  text: Régime où le pouvoir appartient à l'ensemble des citoyens. À Athènes, après Clisthène, ils l'exerçaient directement ; femmes, étrangers et esclaves en étaient exclus.
  related: [Ecclésia, Athènes, Clisthène]
  words: [δημοκρατία, δῆμος, κράτος]
- headword: oligarchie
  originalName: ὀλιγαρχία
  category: institution
  minLevel: 3
  child: La façon de gouverner où seuls quelques riches décident.
  text: Régime où le pouvoir est réservé à un petit nombre, en général les plus riches. Athènes le subit en 411 et en 404 av. J.-C.
  related: [Trente Tyrans, Athènes]
  words: [ὀλιγαρχία, ὀλίγος]
- headword: tyrannie
  originalName: τυραννίς
  category: institution
  minLevel: 3
  child: Le pouvoir d'un homme seul, qui s'est imposé par la force ou la ruse.
  text: Régime d'un homme qui s'est emparé du pouvoir hors des lois, souvent avec l'appui du peuple. Fréquent aux VIIe et VIe siècles av. J.-C., il n'était pas toujours cruel.
  related: [Pisistrate, Polycrate]
  words: [τυραννίς, τύραννος]
- headword: aristocratie
  originalName: ἀριστοκρατία
  category: institution
  minLevel: 3
  child: La façon de gouverner où commandent les familles nobles.
  text: Régime où gouvernent les « meilleurs », c'est-à-dire en pratique les familles nobles. Il domina la plupart des cités à l'époque archaïque.
  related: [Eupatrides]
  words: [ἀριστοκρατία]
- headword: citoyen
  originalName: πολίτης
  category: institution
  minLevel: 2
  child: Un homme libre qui a le droit de voter dans sa ville.
  text: Homme libre qui participe de plein droit à la vie politique et à la défense de sa patrie. À Athènes, depuis 451 av. J.-C., il devait être né de deux parents athéniens.
  related: [cité, métèque, Athènes]
  words: [πολίτης]
- headword: métèque
  originalName: μέτοικος
  category: institution
  minLevel: 3
  child: Un étranger libre qui habite à Athènes sans pouvoir y voter.
  text: Étranger libre domicilié dans une cité, sans droits politiques. À Athènes, il payait une taxe spéciale et servait dans l'armée.
  related: [citoyen, Lysias, Athènes]
  words: [μέτοικος]
- headword: hilote
  originalName: εἵλως
  category: institution
  minLevel: 3
  child: Un paysan sans liberté, obligé de travailler pour les Spartiates.
  text: Paysan asservi qui cultivait la terre des Spartiates. Nombreux en Laconie et en Messénie, ces dépendants se révoltèrent plusieurs fois.
  otherNames: [ilote]
  related: [Sparte, cryptie, Laconie, Messénie]
- headword: périèque
  originalName: περίοικος
  category: institution
  minLevel: 4
  child: Un homme libre des environs de Sparte, qui obéit à cette ville.
  text: Habitant libre d'une communauté soumise à Sparte, sans part à son gouvernement. Son nom signifie « qui habite autour ».
  related: [hilote, Sparte]
  words: [περίοικος]
- headword: Ecclésia
  originalName: ἐκκλησία
  category: institution
  minLevel: 3
  child: La grande réunion où tous les citoyens d'Athènes votent.
  text: Assemblée de tous les citoyens d'Athènes, réunie sur la Pnyx. Elle votait à main levée les décrets, la guerre et la paix.
  related: [démocratie, Boulè, Athènes, Pnyx]
  words: [ἐκκλησία]
- headword: Boulè
  originalName: βουλή
  category: institution
  minLevel: 3
  child: Le conseil de cinq cents Athéniens tirés au sort.
  text: Conseil de cinq cents citoyens tirés au sort pour un an, à Athènes. Il préparait les séances de l'Ecclésia et surveillait les magistrats.
  related: [prytane, Athènes, Ecclésia]
  words: [βουλή]
- headword: Héliée
  originalName: ἡλιαία
  category: institution
  minLevel: 3
  child: Le grand tribunal d'Athènes, où jugent des citoyens tirés au sort.
  text: Tribunal populaire d'Athènes, formé de six mille jurés tirés au sort. Âgés d'au moins trente ans, ils votaient en secret, sans délibérer.
  related: [clepsydre, Les Guêpes, Athènes]
- headword: Aréopage
  originalName: Ἄρειος πάγος
  category: institution
  minLevel: 4
  child: Le très vieux conseil d'Athènes, qui juge les meurtres sur une colline.
  text: Conseil athénien formé des anciens archontes, qui siégeait sur la colline d'Arès. Après 462 av. J.-C., il ne jugea plus guère que les meurtres.
  related: [archonte, Éphialte d'Athènes, Arès, Athènes]
- headword: archonte
  originalName: ἄρχων
  category: institution
  minLevel: 4
  child: L'un des neuf hauts magistrats d'Athènes, dont le premier donne son nom à l'année.
  text: Titre de neuf magistrats annuels d'Athènes, dont le premier donnait son nom à l'année. Tirés au sort à partir de 487 av. J.-C., ils gardèrent des fonctions religieuses et judiciaires.
  related: [Aréopage, polémarque, Athènes]
  words: [ἄρχων]
- headword: stratège
  originalName: στρατηγός
  category: institution
  minLevel: 3
  child: L'un des dix chefs d'armée élus chaque année par les Athéniens.
  text: L'un des dix magistrats élus chaque année pour commander l'armée et la flotte d'Athènes. Périclès fut réélu quinze ans de suite.
  related: [Athènes, Périclès]
  words: [στρατηγός]
- headword: prytane
  originalName: πρύτανις
  category: institution
  minLevel: 4
  child: L'un des cinquante conseillers qui veillent sur Athènes à tour de rôle.
  text: L'un des cinquante membres de la Boulè qui en assuraient la permanence un dixième de l'année. Leur président était tiré au sort chaque jour.
  related: [tholos, Boulè, Athènes]
  words: [πρύτανις]
- headword: ostracisme
  originalName: ὀστρακισμός
  category: institution
  minLevel: 3
  child: Le vote qui chasse un homme d'Athènes pour dix ans.
  text: Vote par lequel les Athéniens éloignaient pour dix ans un citoyen jugé dangereux. On inscrivait son nom sur un tesson ; il conservait ses biens.
  related: [Aristide, Thémistocle, Athènes]
  words: [ὀστρακισμός]
- headword: dème
  originalName: δῆμος
  category: institution
  minLevel: 4
  child: Le village ou le quartier où chaque citoyen athénien est inscrit.
  text: Circonscription de base de l'Attique, village ou quartier, depuis Clisthène. Le jeune homme y était inscrit à dix-huit ans sur la liste des citoyens.
  related: [Attique, Clisthène]
  words: [δῆμος]
- headword: phratrie
  originalName: φρατρία
  category: institution
  minLevel: 5
  child: Un groupe de familles qui disent avoir le même ancêtre.
  text: Groupement de familles se réclamant d'un ancêtre commun. À Athènes, le père y présentait ses fils lors de la fête des Apatouries.
  related: [Athènes]
  words: [φρατρία]
- headword: liturgie
  originalName: λειτουργία
  category: institution
  minLevel: 4
  child: Le nom de tout service qu'un riche doit payer pour sa ville.
  text: Nom général des services publics que les plus riches finançaient de leur fortune. Les principaux étaient, à Athènes, la chorégie et la triérarchie.
  related: [Athènes, chorégie, triérarchie]
  words: [λειτουργία]
- headword: chorégie
  originalName: χορηγία
  category: institution
  minLevel: 5
  child: Le devoir, pour un riche Athénien, de payer les chanteurs d'un spectacle.
  text: Charge imposée à un riche Athénien de recruter et d'équiper un chœur. En cas de victoire, il pouvait élever un monument.
  related: [liturgie, Grandes Dionysies, chœur]
  words: [χορηγία]
- headword: triérarchie
  originalName: τριηραρχία
  category: institution
  minLevel: 5
  child: Le devoir, pour un riche Athénien, d'entretenir un bateau de guerre.
  text: Charge imposée à un riche Athénien d'entretenir et de commander un navire de guerre pendant un an. C'était la liturgie la plus coûteuse.
  related: [trière, liturgie]
  words: [τριηραρχία]
- headword: misthos
  originalName: μισθός
  category: institution
  minLevel: 4
  child: L'argent que reçoit un Athénien pour sa journée passée à juger.
  text: Indemnité versée aux Athéniens qui exerçaient une fonction publique. Créée par Périclès pour les jurés, elle permettait aux pauvres de siéger.
  related: [Héliée, Périclès]
  words: [μισθός]
- headword: éphébie
  originalName: ἐφηβεία
  category: institution
  minLevel: 3
  child: Le service militaire des jeunes Athéniens.
  text: Formation militaire et civique des Athéniens de dix-huit à vingt ans. Ils prêtaient serment, puis tenaient garnison dans les forts de l'Attique.
  related: [hoplite, Attique]
- headword: éphore
  originalName: ἔφορος
  category: institution
  minLevel: 4
  child: L'un des cinq surveillants de Sparte, qui contrôlent même les rois.
  text: L'un des cinq magistrats élus chaque année à Sparte. Ils veillaient au respect des lois et contrôlaient les rois eux-mêmes.
  related: [gérousia, Sparte]
  words: [ἔφορος]
- headword: gérousia
  originalName: γερουσία
  category: institution
  minLevel: 4
  child: Le conseil des anciens, à Sparte.
  text: Conseil de Sparte, formé des deux rois et de vingt-huit anciens. Ceux-ci, âgés d'au moins soixante ans, étaient élus à vie.
  related: [éphore, Sparte]
  words: [γερουσία, γέρων]
- headword: agôgè
  originalName: ἀγωγή
  category: institution
  minLevel: 4
  child: L'éducation très dure des garçons de Sparte.
  text: Éducation collective imposée aux garçons de Sparte dès sept ans. Elle enseignait l'endurance, l'obéissance et le combat.
  related: [Lycurgue, cryptie, Sparte]
  words: [ἀγωγή]
- headword: cryptie
  originalName: κρυπτεία
  category: institution
  minLevel: 5
  child: L'épreuve où un jeune Spartiate doit vivre caché dans la campagne.
  text: Épreuve où de jeunes Spartiates vivaient cachés dans la campagne. Selon Plutarque, ils y tuaient de nuit des hilotes.
  related: [hilote, agôgè, Plutarque]
  words: [κρυπτεία, κρύπτω]
- headword: syssities
  originalName: συσσίτια
  category: institution
  minLevel: 5
  child: Les repas que les hommes de Sparte doivent prendre ensemble.
  text: Repas communs obligatoires des citoyens de Sparte. Qui ne pouvait fournir sa part perdait ses droits politiques.
  related: [Sparte]
  words: [σῖτος]
- headword: ligue de Délos
  originalName: οἱ Ἀθηναῖοι καὶ οἱ σύμμαχοι
  category: institution
  minLevel: 3
  child: L'alliance de villes et d'îles dirigée par Athènes contre les Perses.
  text: Alliance maritime formée autour d'Athènes contre les Perses, en 478 av. J.-C. Elle devint un empire, dont le trésor fut transféré sur l'Acropole en 454.
  related: [Aristide, Athènes, Acropole]
  words: [σύμμαχος]
- headword: ligue du Péloponnèse
  originalName: οἱ Λακεδαιμόνιοι καὶ οἱ σύμμαχοι
  category: institution
  minLevel: 4
  child: L'alliance de villes dirigée par Sparte.
  text: Alliance militaire dirigée par Sparte à partir du VIe siècle av. J.-C. Ses membres, dont Corinthe, fournissaient des troupes sans payer de tribut.
  related: [guerre du Péloponnèse, Sparte, Corinthe]
- headword: amphictyonie
  originalName: ἀμφικτυονία
  category: institution
  minLevel: 6
  child: Un groupe de peuples voisins qui s'occupent ensemble d'un lieu sacré.
  text: Association de peuples voisins qui administrent un sanctuaire commun. Celle de Delphes en réunissait douze et organisait les Jeux pythiques.
  related: [Delphes, Jeux pythiques]
- headword: Trente Tyrans
  originalName: οἱ Τριάκοντα
  category: institution
  minLevel: 4
  child: Le groupe d'hommes cruels qui dirigea Athènes après sa défaite contre Sparte.
  text: Gouvernement oligarchique imposé à Athènes avec l'appui de Sparte, en 404 av. J.-C. Mené par Critias, il régna par la terreur et fut renversé par Thrasybule.
  related: [Athènes, Sparte, Critias, Thrasybule]
- headword: sycophante
  originalName: συκοφάντης
  category: institution
  minLevel: 5
  child: Un homme qui accuse les autres pour gagner de l'argent.
  text: Accusateur qui multipliait les procès pour s'enrichir ou faire chanter ses victimes. Il profitait du droit de tout citoyen d'Athènes à engager des poursuites.
  related: [Athènes]
  words: [συκοφάντης]
- headword: logographe
  originalName: λογογράφος
  category: institution
  minLevel: 5
  child: Un écrivain payé pour préparer ce qu'un autre dira aux juges.
  text: Rédacteur de plaidoyers que ses clients prononçaient eux-mêmes. Lysias et Démosthène exercèrent ce métier. Le mot désigne aussi les premiers chroniqueurs.
  related: [Lysias, Démosthène]
  words: [λογογράφος, λόγος, γράφω]
- headword: proxène
  originalName: πρόξενος
  category: institution
  minLevel: 5
  child: Un homme chargé d'aider, chez lui, les visiteurs d'une autre ville.
  text: Citoyen chargé par une cité étrangère de protéger chez lui ses ressortissants. Ce titre d'honneur était souvent héréditaire.
  related: [hospitalité]
  words: [πρόξενος, ξένος]
- headword: Jeux olympiques
  originalName: Ὀλύμπια
  category: institution
  minLevel: 1
  child: La grande fête du sport, tous les quatre ans, en l'honneur de Zeus.
  text: Concours célébrés tous les quatre ans en Élide, en l'honneur de Zeus. La tradition les fait commencer en 776 av. J.-C. ; le vainqueur recevait une couronne d'olivier.
  related: [Olympie, trêve sacrée, stade, Élide, Zeus]
- headword: Jeux pythiques
  originalName: Πύθια
  category: institution
  minLevel: 4
  child: Les concours de musique et de sport de Delphes.
  text: Concours musicaux et sportifs célébrés tous les quatre ans à Delphes, en l'honneur d'Apollon. Le vainqueur recevait une couronne de laurier.
  related: [Delphes, Apollon]
- headword: Jeux isthmiques
  originalName: Ἴσθμια
  category: institution
  minLevel: 5
  child: Les concours en l'honneur de Poséidon, près de Corinthe.
  text: Concours célébrés tous les deux ans près de Corinthe, en l'honneur de Poséidon. La couronne fut, selon les époques, de pin ou de céleri.
  related: [Corinthe, Poséidon]
- headword: trêve sacrée
  originalName: ἐκεχειρία
  category: institution
  minLevel: 3
  child: La paix qui permet de voyager sans danger jusqu'aux grands concours sportifs.
  text: Suspension d'armes proclamée à l'occasion des grands concours. Elle protégeait le sanctuaire et ceux qui s'y rendaient, sans arrêter toutes les guerres.
  related: [Jeux olympiques]
  words: [ἐκεχειρία]
- headword: Panathénées
  originalName: Παναθήναια
  category: institution
  minLevel: 3
  child: La grande fête où un défilé apporte une robe neuve à la déesse de l'Acropole.
  text: Fête d'Athéna, dont la procession apportait un péplos à la déesse sur l'Acropole. Annuelle, elle prenait tous les quatre ans un éclat particulier.
  related: [Parthénon, Athéna, péplos, Acropole]
- headword: Grandes Dionysies
  originalName: Διονύσια τὰ μεγάλα
  category: institution
  minLevel: 3
  child: La fête du printemps où a lieu le principal concours de théâtre d'Athènes.
  text: Fête athénienne du début du printemps, marquée par les principaux concours de théâtre. Trois poètes tragiques y présentaient chacun quatre pièces.
  related: [Dionysos, tragédie, théâtre de Dionysos, théâtre, Athènes]
- headword: Thesmophories
  originalName: Θεσμοφόρια
  category: institution
  minLevel: 5
  child: La fête de Déméter réservée aux femmes.
  text: Fête d'automne en l'honneur de Déméter, réservée aux épouses des citoyens. Elle devait assurer la fécondité des champs et des familles.
  related: [Déméter]
- headword: mystères d'Éleusis
  originalName: Ἐλευσίνια μυστήρια
  category: institution
  minLevel: 4
  child: Les cérémonies secrètes de Déméter, qui promettent le bonheur après la mort.
  text: Rites secrets d'initiation en l'honneur de Déméter et de Perséphone. Ouverts aux femmes et aux esclaves, ils promettaient un sort meilleur après la mort.
  related: [Éleusis, Déméter, Perséphone]
- headword: oracle
  originalName: χρησμός
  category: institution
  minLevel: 2
  child: La réponse d'un dieu à celui qui vient lui poser une question.
  text: Réponse, souvent ambiguë, d'un dieu à qui le consulte. Le mot français désigne aussi le sanctuaire où elle est rendue, comme Delphes ou Dodone.
  related: [Pythie, Delphes, Dodone]
  words: [χρησμός, μαντεῖον]
- headword: Pythie
  originalName: Πυθία
  category: institution
  minLevel: 2
  child: La prêtresse qui parle au nom d'Apollon, à Delphes.
  text: Prêtresse qui rendait les réponses d'Apollon à Delphes. Elle prophétisait assise sur un trépied, au fond du temple.
  related: [oracle, Apollon, Delphes, trépied]
- headword: hécatombe
  originalName: ἑκατόμβη
  category: institution
  minLevel: 4
  child: Un très grand sacrifice, où l'on offre cent bœufs aux dieux.
  text: Sacrifice solennel, en principe de cent bœufs. Dès Homère, le mot s'applique à toute offrande de nombreuses bêtes.
  related: [Homère]
  words: [ἑκατόμβη, ἑκατόν, βοῦς]
- headword: libation
  originalName: σπονδή
  category: institution
  minLevel: 3
  child: Le geste de verser un peu de vin ou de lait pour un dieu.
  text: Offrande d'un liquide, vin, lait ou miel, versé pour un dieu ou un mort. Comme elle scellait les traités, son nom grec signifie au pluriel « trêve ».
  words: [σπονδή]
- headword: hoplite
  originalName: ὁπλίτης
  category: institution
  minLevel: 2
  child: Le soldat grec à pied, avec sa lance et son grand bouclier rond.
  text: Fantassin lourd, armé d'une lance et d'un grand bouclier rond. Ce citoyen payait en général lui-même son équipement.
  related: [phalange, cnémide]
  words: [ὁπλίτης, ὅπλον]
- headword: phalange
  originalName: φάλαγξ
  category: institution
  minLevel: 3
  child: Un mur de soldats qui avancent en rangs serrés.
  text: Formation de fantassins en rangs serrés, souvent sur huit hommes de profondeur. Les Macédoniens l'approfondirent et l'armèrent de la sarisse.
  related: [hoplite, sarisse]
  words: [φάλαγξ]
- headword: Bataillon sacré
  originalName: ἱερὸς λόχος
  category: institution
  minLevel: 5
  child: La troupe des trois cents meilleurs soldats de Thèbes.
  text: Troupe d'élite de Thèbes, formée, dit-on, de cent cinquante couples de guerriers. Illustrée par Pélopidas, elle périt à la bataille de Chéronée.
  related: [Thèbes, Pélopidas, bataille de Chéronée]
- headword: Académie
  originalName: Ἀκαδήμεια
  category: institution
  minLevel: 3
  child: L'école de philosophie créée par Platon.
  text: École fondée par Platon aux portes d'Athènes, vers 387 av. J.-C. Elle tenait son nom d'un jardin consacré au héros Académos.
  related: [Platon, Athènes]
- headword: Lycée
  originalName: Λύκειον
  category: institution
  minLevel: 3
  child: L'école de philosophie créée par Aristote.
  text: École fondée par Aristote à Athènes, en 335 av. J.-C. Ses membres furent appelés péripatéticiens, du nom de la promenade où ils se réunissaient.
  related: [Aristote, Athènes]
- headword: stoïcisme
  originalName: Στοά
  category: institution
  minLevel: 4
  child: La philosophie qui apprend à accepter calmement ce qui ne dépend pas de nous.
  text: Doctrine fondée par Zénon de Kition, pour qui la vertu est le seul bien. Elle invite à vivre selon la raison et doit son nom au portique où elle s'enseignait.
  related: [Épictète, Marc Aurèle, Zénon de Kition, portique]
- headword: sophiste
  originalName: σοφιστής
  category: institution
  minLevel: 4
  child: Un professeur voyageur, payé pour apprendre aux jeunes à convaincre.
  text: Maître itinérant qui enseignait contre salaire l'art de parler et d'argumenter. Platon lui reproche de préférer la persuasion à la vérité.
  related: [Protagoras, Gorgias, Platon]
  words: [σοφιστής]
- headword: tragédie
  originalName: τραγῳδία
  category: institution
  minLevel: 3
  child: Une pièce de théâtre qui raconte les malheurs d'un héros.
  text: Genre théâtral qui montre des héros aux prises avec le malheur et les dieux. Né à Athènes au VIe siècle av. J.-C., il fut illustré par Eschyle, Sophocle et Euripide.
  related: [chœur, Athènes, Eschyle, Sophocle, Euripide]
  words: [τραγῳδία]
- headword: comédie
  originalName: κωμῳδία
  category: institution
  minLevel: 2
  child: Une pièce de théâtre qui fait rire en se moquant des gens.
  text: Genre théâtral qui fait rire de la vie politique ou des mœurs. Satirique chez Aristophane, il se tourne vers l'intrigue familiale avec Ménandre.
  related: [parabase, Aristophane, Ménandre, théâtre]
  words: [κωμῳδία]
- headword: drame satyrique
  originalName: σατυρικὸν δρᾶμα
  category: institution
  minLevel: 5
  child: La pièce amusante jouée après trois tragédies.
  text: Pièce bouffonne jouée après trois tragédies, avec un chœur de compagnons de Dionysos. Seul Le Cyclope d'Euripide nous est parvenu en entier.
  related: [satyre, chœur, Dionysos, Cyclope, Euripide]
- headword: chœur
  originalName: χορός
  category: institution
  minLevel: 3
  child: Le groupe qui chante et danse pendant une pièce de théâtre.
  text: Groupe qui chante, danse et commente l'action au théâtre. Il comptait douze, puis quinze membres dans la tragédie, et vingt-quatre dans la comédie.
  related: [coryphée, orchestra, théâtre, tragédie, comédie]
  words: [χορός]
- headword: hospitalité
  originalName: ξενία
  category: institution
  minLevel: 3
  child: Le devoir sacré de bien accueillir un voyageur.
  text: Devoir sacré d'accueillir l'étranger, placé sous la protection de Zeus. Scellé par des cadeaux, ce lien se transmettait aux descendants.
  related: [proxène, Zeus]
  words: [ξενία, ξένος]
- headword: hybris
  originalName: ὕβρις
  category: institution
  minLevel: 4
  child: L'orgueil de celui qui dépasse les limites et que les dieux punissent.
  text: Démesure qui pousse à outrager autrui ou à oublier sa condition de mortel. Elle appelle le châtiment des dieux ; à Athènes, l'outrage était aussi un délit.
  otherNames: [hubris]
  related: [Némésis, Athènes]
  words: [ὕβρις]
- headword: orphisme
  originalName: τὰ Ὀρφικά
  category: institution
  minLevel: 6
  child: Une croyance venue, dit-on, du musicien qui descendit chez les morts.
  text: Courant religieux qui promettait le salut de l'âme et se réclamait d'un poète légendaire de Thrace. Ses adeptes pratiquaient des purifications et refusaient la viande.
  related: [Orphée, Zagreus]
- headword: synœcisme
  originalName: συνοικισμός
  category: institution
  minLevel: 6
  child: La réunion de plusieurs villages en une seule ville.
  text: Réunion de plusieurs communautés en une seule cité. Les Athéniens attribuaient à Thésée celle de l'Attique.
  related: [cité, Thésée, Attique]
- headword: clérouquie
  originalName: κληρουχία
  category: institution
  minLevel: 6
  child: Un groupe d'Athéniens installés sur des terres conquises, qui restent athéniens.
  text: Colonie dont les membres recevaient un lot de terre tout en restant citoyens d'Athènes. Elle servait à surveiller les alliés.
  related: [ligue de Délos, Athènes]
  words: [κλῆρος]
- headword: isonomie
  originalName: ἰσονομία
  category: institution
  minLevel: 5
  child: L'idée que la loi donne les mêmes droits à tous les citoyens.
  text: Égalité des citoyens devant la loi et dans le partage des droits politiques. Ce mot d'ordre est associé aux réformes de Clisthène.
  related: [démocratie, Clisthène]
  words: [ἰσονομία, ἴσος, νόμος]
- headword: atimie
  originalName: ἀτιμία
  category: institution
  minLevel: 6
  child: La punition qui enlève à un citoyen ses droits.
  text: Privation totale ou partielle des droits civiques. Elle frappait notamment les déserteurs et les débiteurs de l'État.
  related: [citoyen]
  words: [ἀτιμία, τιμή]
- headword: docimasie
  originalName: δοκιμασία
  category: institution
  minLevel: 6
  child: L'examen que passe un Athénien avant de devenir magistrat.
  text: Examen que subissait un magistrat athénien avant d'entrer en charge. On vérifiait sa naissance et sa conduite, non sa compétence.
  related: [Boulè]
  words: [δοκιμασία]
- headword: eisphora
  originalName: εἰσφορά
  category: institution
  minLevel: 6
  child: L'impôt spécial que les riches Athéniens paient en temps de guerre.
  text: Impôt exceptionnel sur la fortune, levé à Athènes pour financer la guerre. Thucydide en mentionne la levée en 428 av. J.-C.
  related: [liturgie, Athènes, Thucydide]
  words: [εἰσφορά]
- headword: Eupatrides
  originalName: Εὐπατρίδαι
  category: institution
  minLevel: 6
  child: Les vieilles familles nobles d'Athènes.
  text: Membres de l'ancienne noblesse de l'Attique, dont le nom signifie « nés de bons pères ». Ils détinrent seuls les magistratures jusqu'à Solon.
  related: [aristocratie, Attique, Solon, Athènes]
- headword: thète
  originalName: θής
  category: institution
  minLevel: 5
  child: Un citoyen de la classe la plus pauvre d'Athènes.
  text: Citoyen de la dernière des quatre classes définies par Solon. Vivant souvent d'un salaire, il servait comme rameur dans la flotte.
  related: [trière, Solon, Athènes]
  words: [θής]
- headword: polémarque
  originalName: πολέμαρχος
  category: institution
  minLevel: 6
  child: Le magistrat d'Athènes qui dirigeait l'armée avant de s'occuper des étrangers.
  text: Magistrat athénien qui commandait à l'origine l'armée. Supplanté par les stratèges, il instruisit ensuite les procès des métèques.
  related: [archonte, Athènes]
  words: [πολέμαρχος, πόλεμος]
- headword: Anthestéries
  originalName: Ἀνθεστήρια
  category: institution
  minLevel: 6
  child: La fête de trois jours où l'on goûte le vin nouveau.
  text: Fête de Dionysos où l'on ouvrait le vin nouveau, à la fin de l'hiver. Le dernier de ses trois jours était consacré aux morts.
  related: [Dionysos]
- headword: Lénéennes
  originalName: Λήναια
  category: institution
  minLevel: 6
  child: La fête d'Athènes où l'on joue des pièces de théâtre en plein hiver.
  text: Fête athénienne de Dionysos, dont les concours dramatiques avaient lieu en plein hiver. Aristophane y fit jouer Les Acharniens et Les Grenouilles.
  related: [Dionysos, Aristophane, Les Acharniens, Les Grenouilles, Athènes]
- headword: koinè
  originalName: κοινὴ διάλεκτος
  category: institution
  minLevel: 5
  child: Le grec commun, parlé partout après les conquêtes d'Alexandre.
  text: Langue commune du monde grec à partir de l'époque hellénistique, issue de l'attique. C'est celle de la Septante et du Nouveau Testament.
  related: [époque hellénistique, Septante]
  words: [κοινός]
- headword: catharsis
  originalName: κάθαρσις
  category: institution
  minLevel: 5
  child: Le soulagement que l'on ressent après avoir tremblé et pleuré au théâtre.
  text: Purification des émotions que la tragédie opère par la pitié et la crainte. Aristote la mentionne dans la Poétique, sans l'expliquer.
  related: [tragédie, Aristote, Poétique, théâtre]
  words: [κάθαρσις]
- headword: maïeutique
  originalName: μαιευτική
  category: institution
  minLevel: 5
  child: L'art de Socrate, qui aide à trouver ses idées en posant des questions.
  text: Art d'accoucher les esprits par des questions. Socrate, fils d'une sage-femme, le décrit dans le Théétète.
  related: [Socrate, Théétète]
  words: [μαιευτική]
- headword: dithyrambe
  originalName: διθύραμβος
  category: institution
  minLevel: 5
  child: Un chant dansé en cercle en l'honneur de Dionysos.
  text: Chant choral en l'honneur de Dionysos, exécuté à Athènes par cinquante choristes. Aristote y voit l'origine de la tragédie.
  related: [Dionysos, Athènes, Aristote, tragédie]
  words: [διθύραμβος]
- headword: péan
  originalName: παιάν
  category: institution
  minLevel: 5
  child: Un chant pour Apollon, que les soldats entonnent avant le combat.
  text: Chant de supplication ou de victoire, adressé surtout à Apollon. On l'entonnait avant le combat et dans les banquets.
  related: [Apollon]
  words: [παιάν]
