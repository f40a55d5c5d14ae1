- headword: Plaute
  originalName: Titus Maccius Plautus
  category: author
  minLevel: 3
  child: Il a fait rire Rome avec un avare et sa marmite d'or.
  text: Auteur comique de l'Aululaire et d'Amphitryon, mort vers 184 av. J.-C. Ses esclaves rusés ont inspiré Molière.
  related: [Aululaire, Amphitryon]

- headword: Térence
  originalName: Publius Terentius Afer
  category: author
  minLevel: 4
  child: Un ancien esclave venu d'Afrique, auteur de six comédies.
  text: Affranchi d'origine africaine, auteur de six comédies au IIe siècle av. J.-C. Son Phormion a inspiré Les Fourberies de Scapin.
  related: [Adelphes]

- headword: Lucrèce
  originalName: Titus Lucretius Carus
  category: author
  minLevel: 4
  child: Le poète qui explique que tout est fait d'atomes.
  text: Poète du Ier siècle av. J.-C. qui expose la doctrine d'Épicure dans De la nature. Il combat la peur des dieux et de la mort.
  related: [De la nature]

- headword: Catulle
  originalName: Gaius Valerius Catullus
  category: author
  minLevel: 4
  child: Le poète qui demande mille baisers à sa chère Lesbie.
  text: Poète de Vérone qui chante sa passion pour Lesbie. Contemporain de César, il écrit aussi des épigrammes mordantes.
  related: [Clodia, Jules César]

- headword: Tite-Live
  originalName: Titus Livius
  category: author
  minLevel: 3
  child: Il a raconté l'histoire de Rome en 142 livres.
  text: Historien né à Padoue, qui raconte Rome depuis sa fondation. Contemporain d'Auguste, il cherche dans le passé des modèles de conduite.
  related: [Histoire romaine, Auguste]

- headword: Salluste
  originalName: Gaius Sallustius Crispus
  category: author
  minLevel: 4
  child: L'historien qui raconte le complot de Catilina.
  text: Historien de la conjuration de Catilina et de la guerre contre Jugurtha. Partisan de César, il dénonce la corruption de la noblesse.
  related: [Catilina, Jugurtha, Jules César]

- headword: Suétone
  originalName: Gaius Suetonius Tranquillus
  category: author
  minLevel: 3
  child: Il a raconté la vie et les manies des premiers empereurs.
  text: Auteur des Vies des douze Césars, riches en anecdotes. Il fut secrétaire d'Hadrien.
  related: [Vies des douze Césars, Hadrien]

- headword: Pline l'Ancien
  originalName: Gaius Plinius Secundus
  category: author
  minLevel: 3
  child: Le savant mort en portant secours aux victimes du Vésuve.
  text: Auteur de l'Histoire naturelle, vaste encyclopédie. Commandant la flotte de Misène, il meurt dans l'éruption du Vésuve en 79.
  related: [Histoire naturelle, Misène, Vésuve]

- headword: Pline le Jeune
  originalName: Gaius Plinius Caecilius Secundus
  category: author
  minLevel: 3
  child: Il a raconté dans deux lettres l'éruption du Vésuve.
  text: Sénateur dont les lettres décrivent l'éruption du Vésuve, où périt son oncle. Gouverneur de Bithynie, il correspond avec Trajan.
  related: [Pline l'Ancien, Vésuve, Bithynie, Trajan]

- headword: Phèdre
  originalName: Phaedrus
  category: author
  minLevel: 3
  child: Il a écrit en latin la fable du loup et de l'agneau.
  text: Affranchi d'Auguste qui met en vers latins les fables d'Ésope. La Fontaine lui doit de nombreux sujets.
  related: [Auguste]

- headword: Martial
  originalName: Marcus Valerius Martialis
  category: author
  minLevel: 4
  child: Il se moque des Romains dans de tout petits poèmes piquants.
  text: Poète né à Bilbilis, en Hispanie, maître de l'épigramme. Il croque la vie de Rome sous Domitien.
  related: [Hispanie, Domitien]

- headword: Juvénal
  originalName: Decimus Junius Juvenalis
  category: author
  minLevel: 4
  child: Il reproche aux Romains de ne vouloir que du pain et des jeux.
  text: Auteur de seize satires indignées contre les vices de Rome. Il écrit au début du IIe siècle.

- headword: Pétrone
  originalName: Petronius Arbiter
  category: author
  minLevel: 4
  child: Il a imaginé le festin extravagant du riche Trimalcion.
  text: Auteur du Satiricon. On l'identifie d'ordinaire à l'arbitre des élégances de Néron, contraint au suicide en 66.
  related: [Satiricon, Néron]

- headword: Apulée
  originalName: Apuleius
  category: author
  minLevel: 4
  child: Il a raconté les aventures d'un homme changé en âne.
  text: Écrivain africain du IIe siècle, auteur de l'Âne d'or. Accusé de magie, il se défend dans son Apologie.
  related: [Âne d'or]

- headword: Lucain
  originalName: Marcus Annaeus Lucanus
  category: author
  minLevel: 5
  child: Le jeune poète qui chante la guerre entre César et Pompée.
  text: Neveu de Sénèque, auteur de la Pharsale. Compromis dans la conjuration de Pison, il doit se tuer en 65.
  related: [Pharsale, Sénèque, conjuration de Pison]

- headword: Tibulle
  originalName: Albius Tibullus
  category: author
  minLevel: 5
  child: Le poète qui rêve de vivre aux champs avec Délie.
  text: Poète élégiaque qui chante Délie, la paix et la campagne. Protégé de Messalla, il meurt vers 19 av. J.-C.
  related: [Properce]

- headword: Properce
  originalName: Sextus Propertius
  category: author
  minLevel: 5
  child: Le poète amoureux de la belle Cynthie.
  text: Poète élégiaque d'Ombrie qui chante sa passion pour Cynthie. Il appartient au cercle de Mécène.
  related: [Mécène]

- headword: Quintilien
  originalName: Marcus Fabius Quintilianus
  category: author
  minLevel: 5
  child: Le professeur qui explique comment former un orateur dès l'enfance.
  text: Maître de rhétorique du Ier siècle, auteur de l'Institution oratoire. Il prend Cicéron pour modèle et refuse que l'on batte les élèves.
  related: [Institution oratoire, Cicéron]

- headword: Vitruve
  originalName: Vitruvius
  category: author
  minLevel: 4
  child: Il a expliqué comment bâtir temples, maisons et machines.
  text: Ingénieur, auteur du traité De l'architecture, dédié à Auguste. Ses proportions du corps humain ont inspiré Léonard de Vinci.
  related: [De l'architecture, Auguste]

- headword: saint Augustin
  originalName: Aurelius Augustinus
  category: author
  minLevel: 4
  child: Un évêque d'Afrique qui avoue avoir volé des poires dans sa jeunesse.
  text: Évêque d'Hippone, auteur des Confessions et de la Cité de Dieu. Mort en 430, il a marqué toute la pensée occidentale.
  related: [Hippone, Confessions, Cité de Dieu]

- headword: Ennius
  originalName: Quintus Ennius
  category: author
  minLevel: 5
  child: Le vieux poète qui disait avoir trois cœurs, car il parlait trois langues.
  text: Poète qui introduit l'hexamètre dans l'épopée latine, avec ses Annales. Mort en 169 av. J.-C., il n'est connu que par fragments.

- headword: Varron
  originalName: Marcus Terentius Varro
  category: author
  minLevel: 5
  child: Le grand savant que César chargea de créer une bibliothèque publique.
  text: Érudit contemporain de Cicéron, auteur de traités sur la langue latine et l'agriculture. L'essentiel de son œuvre immense est perdu.
  related: [Cicéron]

- headword: Cornélius Népos
  originalName: Cornelius Nepos
  category: author
  minLevel: 4
  child: Il a écrit de courtes vies de grands généraux étrangers.
  text: Biographe des grands capitaines étrangers, dont Hannibal, et de son ami Atticus. Catulle lui dédie ses poèmes.
  related: [Hannibal, Atticus, Catulle]

- headword: Aulu-Gelle
  originalName: Aulus Gellius
  category: author
  minLevel: 5
  child: Il notait ses lectures pendant les soirées d'hiver, près d'Athènes.
  text: Érudit du IIe siècle, auteur des Nuits attiques. Il a sauvé de nombreux extraits d'œuvres perdues.
  related: [Nuits attiques]

- headword: Stace
  originalName: Publius Papinius Statius
  category: author
  minLevel: 6
  child: Le poète qui chante la guerre des deux fils d'Œdipe.
  text: Poète napolitain, auteur de la Thébaïde et des Silves sous Domitien. Dante en fait un personnage de son Purgatoire.
  related: [Thébaïde, Domitien]

- headword: Perse
  originalName: Aulus Persius Flaccus
  category: author
  minLevel: 6
  child: Un poète mort jeune, qui n'a laissé que six poèmes moqueurs.
  text: Poète stoïcien, auteur de six satires au style difficile. Né à Volterra, il meurt en 62, sous Néron.
  related: [Néron]

- headword: Quinte-Curce
  originalName: Quintus Curtius Rufus
  category: author
  minLevel: 5
  child: Il a raconté en latin les aventures d'Alexandre le Grand.
  text: Auteur d'une Histoire d'Alexandre en dix livres, dont les deux premiers sont perdus. Il vécut probablement au Ier siècle.

- headword: Apicius
  originalName: Apicius
  category: author
  minLevel: 3
  child: Un gourmand qui a laissé son nom à un livre de recettes.
  text: Riche gastronome du temps de Tibère. Un recueil de recettes, compilé bien plus tard, porte son nom.
  related: [garum, Tibère]

- headword: Columelle
  originalName: Lucius Junius Moderatus Columella
  category: author
  minLevel: 6
  child: Il explique en douze livres comment tenir une ferme.
  text: Agronome du Ier siècle, né à Gadès, en Hispanie. Dans son traité en douze livres, celui des jardins est en vers.
  related: [Hispanie]

- headword: Sénèque le Rhéteur
  originalName: Seneca
  category: author
  minLevel: 6
  child: Ce père d'un philosophe a noté les discours entendus dans les écoles.
  text: Auteur des Controverses et des Suasoires, souvenirs des écoles de déclamation. Né à Cordoue, il est le grand-père de Lucain.
  related: [Sénèque, Lucain]

- headword: Livius Andronicus
  originalName: Livius Andronicus
  category: author
  minLevel: 6
  child: Le premier à traduire en latin les aventures d'Ulysse.
  text: Poète d'origine grecque, traducteur de l'Odyssée. Sa pièce jouée en 240 av. J.-C. marque le début traditionnel de la littérature latine.

- headword: Naevius
  originalName: Gnaeus Naevius
  category: author
  minLevel: 7
  child: Un soldat poète qui a chanté la première guerre contre Carthage.
  text: Auteur d'une épopée en vers saturniens sur la première guerre punique, où il combattit. Il crée la tragédie à sujet romain.

- headword: Lucilius
  originalName: Gaius Lucilius
  category: author
  minLevel: 6
  child: Le poète moqueur qu'Horace reconnaissait comme son modèle.
  text: Fondateur de la satire romaine, au IIe siècle av. J.-C. Ami de Scipion Émilien, il ne doit pas être confondu avec le correspondant de Sénèque.
  related: [Scipion Émilien, Sénèque]

- headword: Pacuvius
  originalName: Marcus Pacuvius
  category: author
  minLevel: 7
  child: Le neveu d'Ennius, à la fois peintre et auteur de théâtre.
  text: Poète tragique et peintre né à Brindes, neveu d'Ennius. Il ne reste que des fragments de ses pièces.
  related: [Brindes, Ennius]

- headword: Accius
  originalName: Lucius Accius
  category: author
  minLevel: 7
  child: "Il fait dire à un roi : « Qu'ils me haïssent, pourvu qu'ils me craignent »."
  text: Poète tragique né en 170 av. J.-C., auteur d'un Atrée et d'un Brutus. Le jeune Cicéron l'a connu.
  related: [Cicéron]

- headword: Publilius Syrus
  originalName: Publilius Syrus
  category: author
  minLevel: 5
  child: Un ancien esclave devenu acteur, célèbre pour ses petites phrases de sagesse.
  text: Affranchi venu de Syrie, auteur de mimes au temps de César. On a tiré de ses pièces un recueil de sentences.
  related: [Jules César]

- headword: Sulpicia
  originalName: Sulpicia
  category: author
  minLevel: 5
  child: Une jeune Romaine qui a écrit des poèmes d'amour pour Cérinthus.
  text: Poétesse du temps d'Auguste, nièce de Messalla. Ses courtes élégies sont transmises avec celles de Tibulle.
  related: [Auguste, Tibulle]

- headword: Cornélius Gallus
  originalName: Gaius Cornelius Gallus
  category: author
  minLevel: 7
  child: Un poète ami de Virgile, qui gouverna l'Égypte.
  text: Initiateur de l'élégie amoureuse latine et premier préfet d'Égypte. Disgracié par Auguste, il se donne la mort.
  related: [Égypte, Auguste]

- headword: Hygin
  originalName: Hyginus
  category: author
  minLevel: 6
  child: On lui attribue des résumés de légendes et un livre sur les étoiles.
  text: Auteur sous le nom duquel sont transmis un manuel de mythologie et un traité d'astronomie. Son identité avec le bibliothécaire d'Auguste est discutée.
  related: [Auguste]

- headword: Manilius
  originalName: Marcus Manilius
  category: author
  minLevel: 7
  child: Il a écrit un long poème sur les signes du zodiaque.
  text: Auteur des Astronomiques, poème d'astrologie en cinq livres. Il décrit en stoïcien un monde soumis au destin.

- headword: Valère Maxime
  originalName: Valerius Maximus
  category: author
  minLevel: 6
  child: Il a classé près de mille petites histoires par qualités et défauts.
  text: Auteur des Faits et dits mémorables, dédiés à Tibère. Ce recueil fournissait des exemples aux orateurs.
  related: [Tibère]

- headword: Velleius Paterculus
  originalName: Velleius Paterculus
  category: author
  minLevel: 7
  child: Un officier de Tibère qui résuma l'histoire en deux livres.
  text: Ancien officier, auteur d'une histoire en deux livres très favorable à Tibère. Il la publie vers l'an 30.
  related: [Tibère]

- headword: Celse
  originalName: Aulus Cornelius Celsus
  category: author
  minLevel: 6
  child: Il a expliqué en latin comment soigner et opérer les malades.
  text: Encyclopédiste du Ier siècle dont subsiste un traité de médecine en huit livres. Il y décrit les quatre signes de l'inflammation.

- headword: Pomponius Mela
  originalName: Pomponius Mela
  category: author
  minLevel: 7
  child: Il a décrit les pays du monde en suivant les côtes.
  text: Auteur de la Chorographie, le plus ancien traité latin de géographie conservé. Né en Bétique, il écrit sous Claude.
  related: [Bétique, Claude]

- headword: Silius Italicus
  originalName: Silius Italicus
  category: author
  minLevel: 7
  child: Il a chanté la guerre d'Hannibal dans un immense poème.
  text: Auteur des Punica, épopée en dix-sept chants sur la guerre contre Hannibal. Consul en 68, il vouait un culte à Virgile.
  related: [Hannibal, Virgile]

- headword: Valerius Flaccus
  originalName: Valerius Flaccus
  category: author
  minLevel: 7
  child: Il a chanté en latin le voyage de Jason vers la Toison d'or.
  text: Poète de l'époque flavienne, auteur d'Argonautiques inachevées. Il s'inspire d'Apollonios de Rhodes et de Virgile.
  related: [Virgile]

- headword: Frontin
  originalName: Sextus Julius Frontinus
  category: author
  minLevel: 6
  child: Responsable de l'eau à Rome, il a décrit ses aqueducs.
  text: Sénateur chargé des eaux en 97, auteur d'un traité sur les aqueducs. Il a aussi réuni des ruses de guerre, les Stratagèmes.
  related: [aqueduc]

- headword: Florus
  originalName: Florus
  category: author
  minLevel: 6
  child: Il raconte Rome comme une personne qui grandit, puis vieillit.
  text: Historien du IIe siècle dont l'abrégé compare l'histoire du peuple romain aux âges de la vie. Il puise surtout chez Tite-Live.
  related: [Tite-Live]

- headword: Fronton
  originalName: Marcus Cornelius Fronto
  category: author
  minLevel: 7
  child: Le professeur qui apprit à Marc Aurèle l'art des discours latins.
  text: Orateur né à Cirta, maître de rhétorique de Marc Aurèle. Leur correspondance fut retrouvée au XIXe siècle.
  related: [Marc Aurèle]

- headword: Justin
  originalName: Justinus
  category: author
  minLevel: 7
  child: Il a résumé la grande histoire du monde écrite par un Gaulois.
  text: Abréviateur de Trogue-Pompée, auteur d'une histoire universelle centrée sur la Macédoine. On ne sait presque rien de sa vie.

- headword: Eutrope
  originalName: Eutropius
  category: author
  minLevel: 5
  child: Il a résumé toute l'histoire de Rome pour l'empereur Valens.
  text: Auteur d'un abrégé d'histoire en dix livres, dédié à Valens au IVe siècle. Sa langue simple en a fait un auteur scolaire.

- headword: Ammien Marcellin
  originalName: Ammianus Marcellinus
  category: author
  minLevel: 6
  child: Un officier grec qui raconte en latin les guerres de l'empereur Julien.
  text: Officier d'origine grecque, continuateur de Tacite au IVe siècle. Les livres conservés de son histoire couvrent les années 353 à 378.
  related: [Julien l'Apostat, Tacite]

- headword: Ausone
  originalName: Decimus Magnus Ausonius
  category: author
  minLevel: 5
  child: Le poète de Bordeaux qui a chanté la Moselle.
  text: Professeur et poète bordelais du IVe siècle, auteur de La Moselle. Précepteur de Gratien, il est consul en 379.
  related: [Burdigala]

- headword: Claudien
  originalName: Claudius Claudianus
  category: author
  minLevel: 7
  child: Un poète venu d'Égypte, qui chante la gloire du général Stilicon.
  text: Poète de la cour d'Honorius, panégyriste de Stilicon. Venu d'Alexandrie, il laisse une épopée sur le rapt de Proserpine.
  related: [Stilicon, Alexandrie, Proserpine]

- headword: Macrobe
  originalName: Macrobius
  category: author
  minLevel: 7
  child: Il imagine des savants qui parlent de Virgile pendant une fête.
  text: Érudit du Ve siècle, auteur d'un Commentaire au Songe de Scipion. Ses Saturnales mettent en scène un banquet de lettrés.

- headword: Végèce
  originalName: Vegetius
  category: author
  minLevel: 6
  child: Il explique comment choisir et entraîner les soldats.
  text: Auteur d'un abrégé d'art militaire, composé vers 400. Ce manuel fut très lu au Moyen Âge.
  related: [légion]

- headword: Tertullien
  originalName: Tertullianus
  category: author
  minLevel: 6
  child: Le premier grand écrivain à défendre les chrétiens en latin.
  text: Polémiste chrétien de Carthage, auteur de l'Apologétique en 197. Il a façonné le vocabulaire latin de la théologie.
  related: [Carthage]

- headword: Lactance
  originalName: Lactantius
  category: author
  minLevel: 7
  child: On le surnomme le Cicéron chrétien.
  text: Rhéteur chrétien, auteur des Institutions divines. Constantin lui confie l'éducation de son fils Crispus.
  related: [Constantin]

- headword: saint Jérôme
  originalName: Hieronymus
  category: author
  minLevel: 4
  child: Il a traduit la Bible en latin ; on le peint avec un lion.
  text: Père de l'Église, principal traducteur de la Vulgate. Mort à Bethléem vers 420, il est le patron des traducteurs.
  related: [Vulgate]

- headword: saint Ambroise
  originalName: Ambrosius
  category: author
  minLevel: 6
  child: L'évêque de Milan qui obligea un empereur à demander pardon.
  text: Évêque de Milan qui impose une pénitence à Théodose. Auteur d'hymnes, il baptise saint Augustin en 387.
  related: [Milan, Théodose, saint Augustin]

- headword: saint Cyprien
  originalName: Cyprianus
  category: author
  minLevel: 7
  child: Un évêque de Carthage mis à mort pour sa foi.
  text: Évêque de Carthage, martyr en 258 sous Valérien. Il laisse des lettres et un traité sur l'unité de l'Église.
  related: [Carthage, Valérien]

- headword: Prudence
  originalName: Aurelius Prudentius Clemens
  category: author
  minLevel: 7
  child: Le poète qui fait combattre les qualités contre les défauts.
  text: Poète chrétien né en Hispanie en 348, auteur de la Psychomachie. Ce combat des vertus et des vices a inspiré l'art médiéval.
  related: [Hispanie]

- headword: Symmaque
  originalName: Quintus Aurelius Symmachus
  category: author
  minLevel: 7
  child: Un sénateur qui défendit les anciens dieux devant un empereur chrétien.
  text: Orateur païen qui réclame en 384 le retour de l'autel de la Victoire au Sénat. Il se heurte à saint Ambroise.
  related: [Sénat, saint Ambroise]

- headword: Sidoine Apollinaire
  originalName: Sidonius Apollinaris
  category: author
  minLevel: 6
  child: Un poète né à Lyon, devenu évêque de Clermont.
  text: Poète et épistolier gaulois du Ve siècle, évêque de Clermont. Il anime la résistance de l'Auvergne aux Wisigoths.
  related: [Wisigoths]

- headword: Boèce
  originalName: Boethius
  category: author
  minLevel: 5
  child: En prison, il imagine que la Philosophie vient le consoler.
  text: Auteur de la Consolation de Philosophie, écrite en prison. Traducteur d'Aristote, il est exécuté vers 524 sur ordre de Théodoric.
  related: [Consolation de Philosophie]

- headword: Cassiodore
  originalName: Cassiodorus
  category: author
  minLevel: 7
  child: Un ancien ministre qui fit recopier les livres par des moines.
  text: Ministre des rois ostrogoths, fondateur du monastère de Vivarium au VIe siècle. Il y organise la copie des manuscrits.

- headword: Isidore de Séville
  originalName: Isidorus Hispalensis
  category: author
  minLevel: 6
  child: Un évêque d'Espagne qui explique le monde par l'origine des mots.
  text: Évêque mort en 636, auteur des Étymologies. Cette encyclopédie transmet le savoir antique au Moyen Âge.

- headword: Grégoire de Tours
  originalName: Gregorius Turonensis
  category: author
  minLevel: 5
  child: L'évêque qui raconte l'histoire du vase de Soissons.
  text: Évêque du VIe siècle, historien des Francs. Il est notre principale source sur Clovis et ses successeurs.
  related: [Francs]

- headword: Donat
  originalName: Aelius Donatus
  category: author
  minLevel: 7
  child: Sa petite grammaire a appris le latin aux écoliers pendant mille ans.
  text: Grammairien du IVe siècle, maître de saint Jérôme. Son Ars minor fut le manuel des débutants au Moyen Âge.
  related: [saint Jérôme]

- headword: Servius
  originalName: Servius
  category: author
  minLevel: 7
  child: Un professeur qui a expliqué tout Virgile, vers après vers.
  text: Grammairien actif vers 400, auteur du grand commentaire conservé de Virgile. Ses notes renseignent sur la religion et les légendes.
  related: [Virgile]

- headword: Priscien
  originalName: Priscianus
  category: author
  minLevel: 7
  child: Il enseignait le latin à Constantinople et écrivit une énorme grammaire.
  text: Auteur des Institutions grammaticales, en dix-huit livres. Il enseigne à Constantinople au début du VIe siècle.
  related: [Constantinople]

- headword: Martianus Capella
  originalName: Martianus Capella
  category: author
  minLevel: 7
  child: Il présente sept sciences comme les demoiselles d'honneur d'un mariage.
  text: Auteur africain des Noces de Philologie et de Mercure. Cette allégorie transmet au Moyen Âge les sept arts libéraux.
  related: [Mercure]

- headword: Gaius
  originalName: Gaius
  category: author
  minLevel: 6
  child: Un professeur de droit dont on ne connaît que le prénom.
  text: Juriste du IIe siècle dont les Institutes furent retrouvées à Vérone en 1816. Ce manuel distingue personnes, choses et actions.

- headword: Ulpien
  originalName: Domitius Ulpianus
  category: author
  minLevel: 7
  child: Un spécialiste des lois venu de Tyr, tué par les gardes de l'empereur.
  text: Juriste originaire de Tyr, le plus cité dans le Digeste. Il fut préfet du prétoire de Sévère Alexandre.
  related: [Digeste, préfet du prétoire, Sévère Alexandre]

- headword: Papinien
  originalName: Aemilius Papinianus
  category: author
  minLevel: 7
  child: Un spécialiste des lois qui refusa, dit-on, d'excuser le crime d'un empereur.
  text: Juriste et préfet du prétoire, exécuté en 212 sur ordre de Caracalla. Il aurait refusé de justifier le meurtre de Géta.
  related: [préfet du prétoire, Caracalla]

- headword: Fabius Pictor
  originalName: Quintus Fabius Pictor
  category: author
  minLevel: 7
  child: Le tout premier historien romain, qui écrivait en grec.
  text: Sénateur du temps d'Hannibal, premier Romain à écrire l'histoire de sa cité. Son ouvrage, rédigé en grec, est perdu.
  related: [Hannibal]

- headword: Flavius Josèphe
  originalName: Flavius Josephus
  category: author
  minLevel: 5
  child: Un historien juif qui vit les Romains prendre Jérusalem.
  text: Historien de langue grecque, auteur de La Guerre des Juifs. Capturé en 67, il devient le protégé de Vespasien et de Titus.
  related: [Vespasien, Titus]

- headword: Rutilius Namatianus
  originalName: Rutilius Namatianus
  category: author
  minLevel: 7
  child: Un poète qui raconte son retour en bateau de Rome vers la Gaule.
  text: Poète gaulois du Ve siècle, auteur de Sur son retour. Cet ancien préfet de la Ville y fait un éloge ému de Rome.

- headword: abbé Lhomond
  category: author
  minLevel: 4
  child: Un professeur français qui raconta les héros romains en latin facile.
  text: Pédagogue français du XVIIIe siècle, auteur du De viris illustribus urbis Romae. Des générations de collégiens y ont appris le latin.
