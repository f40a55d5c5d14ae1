- headword: Livie
  originalName: Livia Drusilla
  category: person
  minLevel: 4
  child: L'épouse et la conseillère de l'empereur Auguste.
  text: Épouse d'Auguste et mère de Tibère. Très influente, elle meurt en 29 et sera divinisée sous Claude.
  related: [Auguste, Tibère, Claude]

- headword: Tibère
  originalName: Tiberius
  category: person
  minLevel: 3
  child: Le deuxième empereur, qui se retira sur l'île de Capri.
  text: Deuxième empereur, de 14 à 37, fils adoptif d'Auguste. Bon administrateur mais méfiant, il finit son règne retiré à Capri.
  related: [Séjan, Auguste, Capri]

- headword: Caligula
  originalName: Caligula
  category: person
  minLevel: 3
  child: L'empereur qui voulait, dit-on, nommer son cheval consul.
  text: Empereur de 37 à 41, dont le surnom signifie « petite sandale de soldat ». Peint en tyran fou par Suétone, il est tué par des officiers de sa garde.
  related: [caliga, Germanicus, Suétone]

- headword: Claude
  originalName: Claudius
  category: person
  minLevel: 3
  child: L'empereur né à Lyon, que des soldats trouvèrent caché derrière un rideau.
  text: Empereur de 41 à 54, né à Lugdunum. Il lance la conquête de la Bretagne et ouvre le Sénat à des notables gaulois.
  related: [Table claudienne, Lugdunum, Bretagne, Sénat]

- headword: Galba
  originalName: Servius Sulpicius Galba
  category: person
  minLevel: 5
  child: Le vieil empereur qui succéda à Néron pour sept mois.
  text: Gouverneur en Hispanie, qui succède à Néron en 68. Jugé avare et sévère, il est massacré en janvier 69.
  related: [année des quatre empereurs, Hispanie, Néron]

- headword: Othon
  originalName: Marcus Salvius Otho
  category: person
  minLevel: 6
  child: L'ancien ami de Néron qui ne fut empereur que trois mois.
  text: Ancien mari de Poppée, empereur pendant trois mois en 69. Battu par les troupes de Vitellius, il se donne la mort.
  related: [année des quatre empereurs, Poppée, Vitellius]

- headword: Vitellius
  originalName: Aulus Vitellius
  category: person
  minLevel: 6
  child: L'empereur glouton qui ne régna que quelques mois.
  text: Empereur proclamé en 69 par les légions de Germanie, réputé pour sa gloutonnerie. Il est tué par les partisans de Vespasien.
  related: [année des quatre empereurs, Germanie, Vespasien]

- headword: Vespasien
  originalName: Titus Flavius Vespasianus
  category: person
  minLevel: 3
  child: L'empereur économe qui fit commencer le Colisée.
  text: Empereur de 69 à 79, fondateur de la dynastie des Flaviens. Il rétablit les finances et entreprend le Colisée.
  related: [Flaviens, Colisée]

- headword: Titus
  originalName: Titus
  category: person
  minLevel: 3
  child: L'empereur qui inaugura le Colisée.
  text: Empereur de 79 à 81, qui inaugure le Colisée. Fils de Vespasien, il avait pris Jérusalem en 70.
  related: [Bérénice, arc de Titus, Colisée, Vespasien]

- headword: Domitien
  originalName: Domitianus
  category: person
  minLevel: 4
  child: Le frère de Titus, qui se faisait appeler maître et dieu.
  text: Empereur de 81 à 96, dernier des Flaviens. Autoritaire et haï du Sénat, il est assassiné dans son palais.
  related: [damnatio memoriae, Flaviens, Sénat]

- headword: Nerva
  originalName: Marcus Cocceius Nerva
  category: person
  minLevel: 5
  child: Le vieux sénateur devenu empereur, qui adopta Trajan.
  text: Sénateur âgé, empereur de 96 à 98. Il assure sa succession en adoptant Trajan.
  related: [Antonins, Trajan]

- headword: Trajan
  originalName: Marcus Ulpius Trajanus
  category: person
  minLevel: 3
  child: L'empereur conquérant sous qui l'Empire fut le plus vaste.
  text: Empereur de 98 à 117, qui porte l'Empire à sa plus grande étendue. Né en Bétique, il conquiert la Dacie.
  related: [colonne Trajane, Bétique, Dacie]

- headword: Hadrien
  originalName: Publius Aelius Hadrianus
  category: person
  minLevel: 3
  child: L'empereur voyageur qui fit bâtir un long mur en Angleterre.
  text: Empereur de 117 à 138, grand voyageur épris de culture grecque. Il renonce aux conquêtes et fortifie les frontières.
  related: [mur d'Hadrien, villa d'Hadrien, Antinoüs]

- headword: Antonin le Pieux
  originalName: Antoninus Pius
  category: person
  minLevel: 4
  child: L'empereur paisible qui régna entre Hadrien et Marc Aurèle.
  text: Empereur de 138 à 161, dont le règne marque l'apogée de la paix romaine. Sa famille paternelle venait de Nîmes.
  related: [Antonins, paix romaine, Nîmes]

- headword: Marc Aurèle
  originalName: Marcus Aurelius
  category: person
  minLevel: 3
  child: L'empereur philosophe, qui notait ses pensées pendant la guerre.
  text: Empereur de 161 à 180 et philosophe stoïcien. Il écrit en grec ses Pensées, en partie pendant ses campagnes sur le Danube.
  related: [Commode, Fronton, Danube]

- headword: Commode
  originalName: Commodus
  category: person
  minLevel: 4
  child: L'empereur qui se prenait pour Hercule et combattait dans l'arène.
  text: Fils de Marc Aurèle, empereur de 180 à 192. Il se fait représenter en Hercule, descend dans l'arène et meurt étranglé.
  related: [Marc Aurèle, Hercule]

- headword: Septime Sévère
  originalName: Lucius Septimius Severus
  category: person
  minLevel: 5
  child: L'empereur né en Libye, qui conseillait à ses fils d'enrichir les soldats.
  text: Empereur de 193 à 211, né à Leptis Magna. Il s'appuie sur l'armée et meurt à York, en Bretagne.
  related: [Sévères, Julia Domna, Leptis Magna, Bretagne]

- headword: Caracalla
  originalName: Caracalla
  category: person
  minLevel: 4
  child: L'empereur qui fit de presque tous les hommes libres des citoyens.
  text: Empereur de 211 à 217, qui étend la citoyenneté à presque tous les hommes libres. Meurtrier de son frère Géta, il doit son surnom à un manteau gaulois.
  related: [édit de Caracalla, thermes de Caracalla]

- headword: Héliogabale
  originalName: Heliogabalus
  category: person
  minLevel: 5
  child: Le très jeune empereur qui adorait une pierre noire venue de Syrie.
  text: Prêtre du dieu solaire d'Émèse, empereur de 218 à 222. Ses extravagances scandalisent Rome, et sa garde le tue.
  related: [Sévères]

- headword: Sévère Alexandre
  originalName: Severus Alexander
  category: person
  minLevel: 6
  child: Le jeune empereur qui succéda à son cousin Héliogabale.
  text: Empereur de 222 à 235, guidé par sa mère Julia Mamaea. Son assassinat ouvre un demi-siècle de crise.
  related: [Sévères, Ulpien]

- headword: Aurélien
  originalName: Aurelianus
  category: person
  minLevel: 5
  child: L'empereur qui vainquit la reine Zénobie et entoura Rome d'un rempart.
  text: Empereur de 270 à 275, vainqueur de Zénobie. Il rétablit l'unité de l'Empire et favorise le culte de Sol Invictus.
  related: [mur d'Aurélien, Zénobie, Sol Invictus]

- headword: Dioclétien
  originalName: Diocletianus
  category: person
  minLevel: 4
  child: L'empereur qui partagea le pouvoir en quatre, puis partit cultiver son jardin.
  text: Empereur de 284 à 305, créateur de la tétrarchie. Il persécute les chrétiens, puis abdique et se retire dans son palais de Split.
  related: [tétrarchie]

- headword: Constantin
  originalName: Constantinus
  category: person
  minLevel: 3
  child: Le premier empereur romain devenu chrétien.
  text: Premier empereur chrétien, qui règne de 306 à 337. Il réunit le concile de Nicée et fonde Constantinople.
  related: [édit de Milan, bataille du pont Milvius, Constantinople]

- headword: Julien l'Apostat
  originalName: Flavius Claudius Julianus
  category: person
  minLevel: 5
  child: L'empereur proclamé à Paris, qui voulut revenir aux anciens dieux.
  text: Empereur de 361 à 363, qui tente de restaurer les cultes païens. Proclamé par ses soldats à Lutèce, il meurt en combattant les Perses.
  related: [Lutèce]

- headword: Théodose
  originalName: Theodosius
  category: person
  minLevel: 4
  child: L'empereur qui fit du christianisme la religion officielle.
  text: Empereur de 379 à 395, qui impose le christianisme et interdit les cultes païens. À sa mort, ses deux fils se partagent l'Orient et l'Occident.
  related: [saint Ambroise]

- headword: Romulus Augustule
  originalName: Romulus Augustulus
  category: person
  minLevel: 3
  child: L'enfant qui fut le dernier empereur romain d'Occident.
  text: Jeune souverain tenu pour le dernier empereur d'Occident. Odoacre le dépose en 476 et l'envoie vivre en Campanie.
  related: [chute de l'Empire d'Occident, Odoacre, Campanie]

- headword: Justinien
  originalName: Justinianus
  category: person
  minLevel: 4
  child: L'empereur qui fit bâtir Sainte-Sophie et rassembler les lois romaines.
  text: Empereur d'Orient de 527 à 565, qui fait compiler le droit romain. Il reconquiert l'Afrique et l'Italie, et rebâtit Sainte-Sophie à Constantinople.
  related: [Digeste, Constantinople]

- headword: Agrippine la Jeune
  originalName: Julia Agrippina
  category: person
  minLevel: 4
  child: La mère de Néron, prête à tout pour le faire régner.
  text: Mère de Néron, qu'elle fait adopter par son époux Claude. Son fils la fait assassiner en 59.
  related: [Néron, Claude]

- headword: Agrippine l'Aînée
  originalName: Agrippina
  category: person
  minLevel: 6
  child: La courageuse épouse de Germanicus, qui rapporta ses cendres à Rome.
  text: Petite-fille d'Auguste, épouse de Germanicus et mère de Caligula. Exilée par Tibère, elle meurt en 33.
  related: [Auguste, Germanicus, Caligula, Tibère]

- headword: Messaline
  originalName: Valeria Messalina
  category: person
  minLevel: 5
  child: L'épouse de Claude qui osa se marier avec un autre homme.
  text: Épouse de Claude et mère de Britannicus, que les auteurs anciens accusent de débauche. Elle est exécutée en 48, après avoir épousé son amant.
  related: [Claude, Britannicus]

- headword: Britannicus
  originalName: Britannicus
  category: person
  minLevel: 4
  child: Le jeune prince que Néron aurait fait empoisonner à table.
  text: Fils de Claude et de Messaline, écarté du trône au profit de Néron. Sa mort en 55, attribuée au poison, a inspiré Racine.
  related: [Claude, Messaline, Néron]

- headword: Poppée
  originalName: Poppaea Sabina
  category: person
  minLevel: 5
  child: L'épouse de Néron qui se baignait, dit-on, dans du lait d'ânesse.
  text: Deuxième épouse de Néron, célèbre pour sa beauté. Morte en 65, elle est l'héroïne d'un opéra de Monteverdi.
  related: [Othon, Néron]

- headword: Germanicus
  originalName: Germanicus
  category: person
  minLevel: 5
  child: Le prince adoré des Romains, père de Caligula.
  text: Neveu et fils adoptif de Tibère, général très populaire. Il mène campagne au-delà du Rhin, puis meurt à Antioche en l'an 19.
  related: [Agrippine l'Aînée, Tibère, Rhin, Antioche]

- headword: Séjan
  originalName: Lucius Aelius Sejanus
  category: person
  minLevel: 5
  child: Le chef des gardes de Tibère, puni pour sa trop grande ambition.
  text: Préfet du prétoire et favori tout-puissant de Tibère. Accusé de complot, il est exécuté en 31.
  related: [préfet du prétoire, Tibère]

- headword: Octavie, sœur d'Auguste
  originalName: Octavia
  category: person
  minLevel: 5
  child: L'épouse fidèle qu'Antoine abandonna pour Cléopâtre.
  text: Épouse de Marc Antoine, répudiée au profit de Cléopâtre. Elle élève pourtant les enfants de sa rivale ; Virgile pleure son propre fils dans l'Énéide.
  related: [Auguste, Marc Antoine, Cléopâtre, Virgile]

- headword: Julie, fille d'Auguste
  originalName: Julia
  category: person
  minLevel: 5
  child: L'unique enfant du premier empereur, qui l'exila sur une île.
  text: Unique enfant du premier empereur, mariée à son cousin, puis à Agrippa et à Tibère. Accusée d'adultère, elle est exilée en 2 av. J.-C.
  related: [Auguste, Agrippa, Tibère]

- headword: Bérénice
  originalName: Berenice
  category: person
  minLevel: 4
  child: La princesse d'Orient que Titus aimait, mais dut renvoyer.
  text: Princesse juive aimée de Titus, qui la renvoie « malgré lui, malgré elle ». Ces mots de Suétone ont inspiré Racine.
  related: [Titus, Suétone]

- headword: Attila
  originalName: Attila
  category: person
  minLevel: 2
  child: Le terrible roi des Huns.
  text: Roi des Huns, qui envahit la Gaule en 451, puis l'Italie. Mort en 453, il sera surnommé « le fléau de Dieu ».
  related: [bataille des champs Catalauniques, Huns, Gaule]

- headword: Alaric
  originalName: Alaricus
  category: person
  minLevel: 4
  child: Le roi des Wisigoths qui pilla Rome.
  text: Roi des Wisigoths qui prend et pille Rome en 410. Il meurt peu après en Italie du Sud.
  related: [Wisigoths]

- headword: Odoacre
  originalName: Odoacer
  category: person
  minLevel: 4
  child: Le chef barbare qui renversa le dernier empereur d'Occident.
  text: Chef barbare qui dépose Romulus Augustule en 476. Il gouverne l'Italie jusqu'à sa défaite devant Théodoric, qui le tue en 493.
  related: [Romulus Augustule]

- headword: Genséric
  originalName: Geisericus
  category: person
  minLevel: 5
  child: Le roi des Vandales, maître de Carthage et de la mer.
  text: Roi des Vandales, qu'il conduit en Afrique en 429. Il prend Carthage en 439 et pille Rome en 455.
  related: [Vandales, Carthage]

- headword: Arminius
  originalName: Arminius
  category: person
  minLevel: 4
  child: Le chef germain qui attira trois légions dans un piège.
  text: Chef des Chérusques, formé dans l'armée romaine, qui anéantit les légions de Varus. Tacite le nomme le libérateur de la Germanie.
  related: [bataille de Teutobourg, Varus, Tacite, Germanie]

- headword: Boudicca
  originalName: Boudicca
  category: person
  minLevel: 3
  child: La reine celte qui se révolta contre Rome et brûla Londres.
  text: Reine des Icéniens, qui soulève la Bretagne sous Néron. Elle détruit Londinium avant d'être vaincue.
  related: [Bretagne, Néron, Londinium]

- headword: Zénobie
  originalName: Zenobia
  category: person
  minLevel: 4
  child: La reine de Palmyre, qui osa défier Rome.
  text: Reine de Palmyre, qui étend son pouvoir sur l'Égypte et une partie de l'Orient. Aurélien la bat en 272.
  related: [Palmyre, Égypte, Aurélien]

- headword: Décébale
  originalName: Decebalus
  category: person
  minLevel: 5
  child: Le dernier roi des Daces, vaincu par Trajan.
  text: Dernier roi des Daces, adversaire de Domitien puis de Trajan. Vaincu, il se tue en 106.
  related: [colonne Trajane, Daces, Domitien, Trajan]

- headword: Varus
  originalName: Publius Quinctilius Varus
  category: person
  minLevel: 5
  child: Le général à qui Auguste, désespéré, réclamait ses légions perdues.
  text: Général qui perd trois légions en Germanie, en l'an 9, et se donne la mort. Selon Suétone, Auguste lui criait encore de les lui rendre.
  related: [bataille de Teutobourg, Germanie, Suétone, Auguste]

- headword: Ponce Pilate
  originalName: Pontius Pilatus
  category: person
  minLevel: 3
  child: Le gouverneur romain qui jugea Jésus.
  text: Préfet de Judée sous Tibère, qui condamne Jésus à la croix. L'Évangile de Matthieu le montre se lavant les mains.
  related: [Judée, Tibère]

- headword: Hérode le Grand
  originalName: Herodes
  category: person
  minLevel: 4
  child: Le roi ami de Rome qui reconstruisit le Temple de Jérusalem.
  text: Roi de Judée par la volonté de Rome, mort vers 4 av. J.-C. Il rebâtit le Temple de Jérusalem, fonde Césarée et fortifie Massada.
  related: [Judée, Massada]

- headword: Agricola
  originalName: Gnaeus Julius Agricola
  category: person
  minLevel: 6
  child: Le général né à Fréjus qui mena les légions jusqu'en Écosse.
  text: Gouverneur de Bretagne né à Fréjus, qui pousse la conquête jusqu'en Écosse. Son gendre Tacite a écrit sa vie.
  related: [Bretagne, Tacite]

- headword: Burrus
  originalName: Sextus Afranius Burrus
  category: person
  minLevel: 5
  child: Le chef des gardes qui conseillait le jeune Néron avec Sénèque.
  text: Préfet du prétoire qui guide avec Sénèque les débuts de Néron. Sans doute originaire de Vaison-la-Romaine, il meurt en 62.
  related: [Sénèque, Néron, Vaison-la-Romaine]

- headword: Antinoüs
  originalName: Antinous
  category: person
  minLevel: 5
  child: Le jeune homme noyé dans le Nil, dont Hadrien fit un dieu.
  text: Jeune Grec de Bithynie, favori d'Hadrien, noyé dans le Nil en 130. Divinisé, il est connu par de très nombreux portraits.
  related: [Bithynie, Hadrien]

- headword: Lucius Verus
  originalName: Lucius Verus
  category: person
  minLevel: 6
  child: Le frère adoptif de Marc Aurèle, empereur en même temps que lui.
  text: Frère adoptif de Marc Aurèle, avec qui il règne de 161 à 169. Il est chargé de la guerre contre les Parthes.
  related: [Marc Aurèle, Parthes]

- headword: Pertinax
  originalName: Publius Helvius Pertinax
  category: person
  minLevel: 7
  child: Le fils d'un ancien esclave, empereur trois mois après Commode.
  text: Fils d'affranchi qui succède à Commode en 193. Les prétoriens le tuent après moins de trois mois de règne.
  related: [Commode]

- headword: Julia Domna
  originalName: Julia Domna
  category: person
  minLevel: 6
  child: L'impératrice venue de Syrie, mère de Caracalla.
  text: Impératrice d'origine syrienne, épouse de Septime Sévère et mère de Caracalla. Elle s'entoure de lettrés et de philosophes.
  related: [Septime Sévère, Caracalla]

- headword: Valérien
  originalName: Valerianus
  category: person
  minLevel: 6
  child: L'empereur fait prisonnier par le roi des Perses.
  text: Empereur capturé en 260 par le roi perse Shapur Ier. Il meurt en captivité, tandis que règne son fils Gallien.

- headword: Maxence
  originalName: Maxentius
  category: person
  minLevel: 6
  child: Le rival de Constantin, noyé dans le Tibre.
  text: Maître de Rome de 306 à 312, vaincu par Constantin au pont Milvius. Il avait entrepris une immense basilique près du Forum romain.
  related: [bataille du pont Milvius, Constantin, Forum romain]

- headword: Stilicon
  originalName: Flavius Stilicho
  category: person
  minLevel: 6
  child: Le général, fils d'un Vandale, qui défendit l'Italie contre Alaric.
  text: Général de père vandale, qui gouverne l'Occident pour le jeune Honorius. Il repousse Alaric, mais est exécuté en 408.
  related: [Claudien, Alaric]

- headword: Aetius
  originalName: Flavius Aetius
  category: person
  minLevel: 5
  child: Le général romain qui arrêta Attila en Gaule.
  text: Général qui arrête Attila aux champs Catalauniques, en 451. L'empereur Valentinien III le tue trois ans plus tard.
  related: [bataille des champs Catalauniques, Attila]

- headword: Galla Placidia
  originalName: Galla Placidia
  category: person
  minLevel: 6
  child: La princesse romaine devenue reine des Wisigoths, puis impératrice.
  text: Fille de Théodose, qui gouverne l'Occident au nom de son fils Valentinien III. Un mausolée de Ravenne, couvert de mosaïques, porte son nom.
  related: [Théodose, Ravenne]

- headword: sainte Blandine
  originalName: Blandina
  category: person
  minLevel: 3
  child: La jeune esclave chrétienne livrée aux bêtes à Lyon.
  text: Esclave chrétienne martyrisée à Lugdunum en 177. Son supplice est connu par une lettre que cite Eusèbe de Césarée.
  related: [Lugdunum]

- headword: saint Martin
  originalName: Martinus
  category: person
  minLevel: 2
  child: Le soldat romain qui partagea son manteau avec un pauvre.
  text: Soldat qui partage son manteau avec un pauvre d'Amiens, puis devient évêque de Tours. Né en Pannonie, il évangélise les campagnes de Gaule et meurt en 397.
  related: [Pannonie, Gaule]

- headword: Julio-Claudiens
  category: person
  minLevel: 4
  child: La famille des cinq premiers empereurs.
  text: Première dynastie impériale, au pouvoir jusqu'en 68. Elle comprend Auguste, Tibère, Caligula, Claude et Néron.
  related: [Auguste, Tibère, Caligula, Claude]

- headword: Flaviens
  originalName: Flavii
  category: person
  minLevel: 4
  child: La famille de trois empereurs, un père et ses fils, qui bâtit le Colisée.
  text: Dynastie qui règne de 69 à 96. Elle comprend Vespasien et ses fils Titus et Domitien.
  related: [Vespasien, Titus, Domitien]

- headword: Antonins
  category: person
  minLevel: 4
  child: La suite d'empereurs qui, presque tous, adoptèrent leur successeur.
  text: Dynastie qui règne de 96 à 192, de Nerva à Commode. Le pouvoir s'y transmet le plus souvent par adoption.
  related: [Trajan, Hadrien, Nerva, Commode]

- headword: Sévères
  category: person
  minLevel: 5
  child: La famille d'empereurs venue d'Afrique et de Syrie.
  text: Dynastie d'origine africaine et syrienne, qui règne de 193 à 235. Fondée par le père de Caracalla, elle s'appuie sur l'armée et les juristes.
  related: [Septime Sévère, Caracalla]
