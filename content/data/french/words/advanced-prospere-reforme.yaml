- headword: prospère
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui marche très bien, comme une boulangerie toujours pleine de clients.
    2: Qui réussit et devient de plus en plus riche.
    3: Qui est dans un état durable de réussite et d'abondance.
    4: Dont la bonne fortune se confirme avec le temps et se lit dans l'apparence.
    5: Florissant, en parlant d'une affaire, d'un pays ou d'une santé. « Riche » constate un avoir ; cet adjectif, une activité qui fructifie.
    6: En plein essor ; les historiens jugent telle une époque ou une cité d'après des indices convergents, population croissante, chantiers et volume des échanges.
    7: Il signifiait « favorable », et la tragédie classique le dit encore du destin ; l'adjectif est passé de la puissance qui favorise à celui qui réussit.
  childExample: Sa boulangerie est si prospère qu'il va en ouvrir une deuxième.
  example: Le commerce du drap avait fait de Bruges une cité prospère.
  plainEtymology: Vient d'un mot latin qui veut dire « heureux, favorable ».
  etymology: Du latin prosperus, « favorable, heureux ».
  etymons: [{ dictId: latin, headword: prosperus, meaning: favorable }]
  synonyms: [florissant, riche]
  childSynonyms: [riche]
  family: [prospérer, prospérité]
- headword: prospérité
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Quand tout va bien, que les greniers sont pleins et que personne ne manque de rien.
    2: Situation d'une personne ou d'un pays qui réussit et s'enrichit.
    3: État d'abondance et de réussite, surtout économique.
    4: Aisance croissante qui donne confiance en l'avenir, sans être toujours partagée par tous.
    5: Heureux état des affaires. La « croissance » mesure une variation de la production ; ce mot évoque plus largement le bien-être qui peut en résulter.
    6: Dans la théorie des cycles de Clément Juglar, phase d'essor des prix et du crédit, dont les excès préparent la crise et la liquidation.
    7: Faveur du sort, dont les moralistes se défiaient plus que de l'adversité, cette réussite est devenue avec l'économie politique un résultat qu'on attend des gouvernements.
  childExample: Grâce aux bonnes récoltes, le royaume vit dans la paix et la prospérité.
  example: Les Trente Glorieuses furent une période de prospérité sans précédent.
  plainEtymology: Vient d'un mot latin qui veut dire « bonheur, réussite ».
  etymology: Du latin prosperitas, de prosperus, « favorable ».
  etymons: [{ dictId: latin, headword: prosperitas, meaning: réussite }, { dictId: latin, headword: prosperus, meaning: favorable }]
  synonyms: [richesse, abondance, essor]
  family: [prospère, prospérer]
- headword: protagoniste
  partOfSpeech: noun
  gender: both
  minLevel: 4
  levels:
    1: Le personnage le plus important d'une histoire, comme Pinocchio dans ses aventures.
    2: Personnage principal d'un livre, d'un film ou d'une pièce.
    3: Celui ou celle qui tient le premier rôle dans un récit ou dans une affaire.
    4: Figure centrale dont les désirs et les choix font avancer l'action, qu'elle soit admirable ou non.
    5: Acteur principal d'une fiction ou d'un événement. Le terme n'implique pas la valeur du « héros » ; lui ajouter « principal » passe pour un pléonasme.
    6: Dans le théâtre grec, premier des trois acteurs, chargé du rôle majeur, devant le deutéragoniste et le tritagoniste.
    7: De l'acteur qui concourait au premier rang, le mot est passé au personnage central, puis, au pluriel, à tous les participants d'un conflit, perdant l'unicité qu'il exprimait.
  childExample: Le protagoniste de ce conte, celui qu'on suit du début à la fin, est un ourson.
  example: Meursault, le protagoniste de L'Étranger, n'a rien d'un héros.
  plainEtymology: Vient d'un mot grec qui désignait le premier acteur d'une pièce.
  etymology: Du grec πρωταγωνιστής, de πρῶτος, « premier », et ἀγωνιστής, « concurrent, acteur ».
  etymons: [{ dictId: greek, headword: πρωταγωνιστής, meaning: premier acteur }, { dictId: greek, headword: πρῶτος, meaning: premier }]
  synonyms: [héros, personnage principal]
  family: [antagoniste]
- headword: protéiforme
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Qui change tout le temps de forme, comme un nuage dans le vent.
    2: Qui peut prendre toutes sortes d'apparences.
    3: Qui se présente sous des aspects multiples et changeants.
    4: Qui se renouvelle sans cesse, au point de décourager toute définition.
    5: Aux formes toujours nouvelles, en parlant d'un talent ou d'une menace. « Multiforme » constate une diversité ; ce mot y ajoute la mobilité et l'insaisissable.
    6: D'aspect très variable ; la clinique le dit d'une maladie, tel le lupus, dont les manifestations diffèrent tant qu'elles égarent le diagnostic.
    7: L'adjectif du changement incessant renvoie à Protée, qui, dans l'Odyssée, se fait lion, eau ou arbre pour ne pas répondre ; il suppose une identité cachée sous les métamorphoses.
  childExample: Ce monstre protéiforme devient tour à tour lion, serpent et flaque d'eau.
  example: Peintre, sculpteur, céramiste, changeant sans cesse de style, Picasso fut un génie protéiforme.
  plainEtymology: Vient de Protée, un dieu grec de la mer qui changeait de forme à volonté.
  etymology: Composé du nom de Protée, en grec Πρωτεύς, et de -forme, du latin forma.
  etymons: [{ dictId: greek, headword: Πρωτεύς, meaning: Protée }, { dictId: latin, headword: forma, meaning: forme }]
  synonyms: [multiforme, polymorphe, changeant]
  childSynonyms: [changeant]
  family: [protée, forme]
- headword: protester
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Dire bien fort qu'on n'est pas d'accord, en criant par exemple « ce n'est pas juste ! ».
    2: Montrer avec force que l'on refuse quelque chose.
    3: Déclarer son opposition à ce que l'on juge injuste ou illégitime.
    4: Élever la voix contre un acte, même sans espoir de l'empêcher, pour ne pas paraître y consentir.
    5: Exprimer hautement son refus. « Se plaindre » dit une souffrance, « se révolter » passe à l'action ; ce verbe invoque un droit par la parole.
    6: En droit international, signifier officiellement qu'on ne reconnaît pas une situation, afin que le silence ne soit pas interprété comme un acquiescement.
    7: D'abord « attester publiquement », sens conservé avec la préposition « de », il a pris celui de s'opposer ; les princes luthériens firent l'un et l'autre à Spire, en 1529.
  childExample: La récréation est supprimée et toute la classe se met à protester.
  example: Les habitants ont défilé pour protester contre la fermeture de la maternité.
  otherSenses:
    - { register: formal, minLevel: 5, text: "« Protester de », c'est affirmer solennellement, par exemple son innocence." }
  plainEtymology: Vient d'un mot latin qui veut dire « déclarer devant tous ».
  etymology: Du latin protestari, « déclarer hautement », qui remonte à testis, « témoin ».
  etymons: [{ dictId: latin, headword: protestari, meaning: déclarer hautement }, { dictId: latin, headword: testis, meaning: témoin }]
  synonyms: [contester, réclamer, récriminer]
  childSynonyms: [rouspéter]
  family: [protestation, protestataire, protestant]
- headword: prouesse
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Une chose très difficile qu'on réussit, comme un triple saut au trapèze.
    2: Action remarquable, qui demande du courage ou beaucoup d'adresse.
    3: Acte de bravoure ou réussite exceptionnelle.
    4: Action d'éclat où l'on admire surtout la difficulté vaincue.
    5: Haut fait guerrier, puis tour de force sportif ou technique. La « performance » se mesure ; elle s'admire, et se dit par ironie d'une sottise.
    6: Dans la littérature médiévale, vaillance du chevalier et acte qui la prouve ; Chrétien de Troyes la met en balance avec l'amour dans Érec et Énide.
    7: Qualité du preux, dont le nom remonte à l'idée d'être utile, elle a cessé de désigner une vertu pour ne plus nommer que l'exploit qui la manifeste.
  childExample: L'acrobate a réussi un triple saut, quelle prouesse !
  example: Le viaduc de Millau est une prouesse technique.
  plainEtymology: Vient de « preux », un vieux mot qui veut dire « courageux ».
  etymology: Dérivé de preux, du bas latin prode, « utile », tiré de prodesse, « être utile ».
  etymons: [{ dictId: latin, headword: prodesse, meaning: être utile }]
  synonyms: [exploit, tour de force, performance]
  family: [preux]
- headword: proverbe
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Une petite phrase connue de tous qui donne une leçon, comme « après la pluie, le beau temps ».
    2: Phrase courte et ancienne qui donne un conseil de sagesse.
    3: Formule figée, souvent imagée, qui exprime une vérité d'expérience commune à tout un peuple.
    4: Sentence anonyme dont le rythme et l'ancienneté font l'autorité, bien qu'une autre dise souvent le contraire.
    5: Énoncé de sagesse populaire, généralement métaphorique. Le « dicton » se prend à la lettre, notamment sur le temps ; la « maxime » a un auteur.
    6: En parémiologie, phrase figée et autonome à valeur générique, souvent binaire, par laquelle le locuteur fait parler une voix collective.
    7: Parole de sage attribuée à Salomon, puis recueillie par les humanistes, cette sentence fut déclassée au XVIIe siècle comme populaire, au profit de la maxime signée.
  childExample: « Qui va à la chasse perd sa place » est un proverbe.
  example: Comme dit le proverbe, l'habit ne fait pas le moine.
  plainEtymology: Vient d'un mot latin de la famille de « verbe », qui voulait dire « parole ».
  etymology: Du latin proverbium, « dicton », formé sur verbum, « parole ».
  etymons: [{ dictId: latin, headword: proverbium, meaning: dicton }, { dictId: latin, headword: verbum, meaning: parole }]
  synonyms: [dicton, adage, maxime]
  family: [proverbial, proverbialement, verbe]
- headword: provisoire
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui sert seulement en attendant, comme une planche posée à la place d'un pont cassé.
    2: Qui est prévu pour un temps, avant d'être remplacé.
    3: Qui existe ou se fait en attendant une solution définitive.
    4: Accepté parce qu'il ne doit pas durer, même s'il arrive qu'il s'éternise.
    5: Destiné à être remplacé. « Temporaire » n'indique qu'une durée limitée ; cet adjectif suppose l'attente d'un état définitif.
    6: En procédure, qualifie une mesure qui pare à l'urgence sans trancher le fond, comme celle qu'ordonne le juge des référés.
    7: Venu du Palais, où l'on jugeait « par provision », il dit ce qui pourvoit en attendant ; on nomme ainsi la morale que Descartes se donne pendant le doute.
  childExample: Ce pont en bois est provisoire, on l'enlèvera quand le vrai sera fini.
  example: Un gouvernement provisoire dirigea le pays en attendant les élections.
  plainEtymology: Vient d'un mot latin qui veut dire « prévoir ce qu'il faut ».
  etymology: Du latin médiéval provisorius, formé sur providere, « prévoir, pourvoir ».
  etymons: [{ dictId: latin, headword: providere, meaning: pourvoir }]
  synonyms: [temporaire, transitoire, momentané]
  family: [provisoirement, provision, pourvoir]
- headword: prudence
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Faire attention au danger, comme regarder des deux côtés avant de traverser.
    2: Qualité de celui qui réfléchit avant d'agir pour éviter les accidents.
    3: Attitude qui consiste à prévoir les conséquences de ses actes et à écarter les risques.
    4: Retenue réfléchie devant l'incertain, sagesse pour les uns, manque d'audace pour les autres.
    5: Attention aux dangers possibles. La « méfiance » vise les intentions d'autrui, la « peur » est subie ; elle délibère et n'empêche pas d'agir.
    6: Souci d'éviter le risque ; en comptabilité, principe qui impose d'enregistrer les pertes probables et interdit d'anticiper les gains.
    7: Traduisant la phronèsis d'Aristote, elle fut la sagesse pratique, première des vertus cardinales ; l'usage moderne l'a réduite à l'art d'éviter les dangers.
  childExample: La route est glissante, il faut rouler avec prudence.
  example: Le risque d'avalanche étant élevé, la préfecture appelle les skieurs à la prudence.
  plainEtymology: Vient d'un mot latin de la famille de « prévoir ».
  etymology: Du latin prudentia, « prévoyance, sagesse », de prudens, forme contractée de providens, « prévoyant ».
  etymons: [{ dictId: latin, headword: prudentia, meaning: prévoyance }, { dictId: latin, headword: prudens, meaning: avisé }]
  synonyms: [précaution, circonspection, vigilance]
  childSynonyms: [attention]
  family: [prudent, prudemment, imprudence, imprudent]
- headword: pudeur
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: L'envie de garder des choses pour soi, comme fermer la porte pour se changer.
    2: Gêne que l'on ressent à montrer son corps ou ses sentiments.
    3: Réserve qui retient d'exposer ce qui touche à l'intimité.
    4: Délicatesse qui voile le corps ou l'émotion, par respect de soi et des autres.
    5: Retenue devant l'intime. La « honte » suit une faute ou une humiliation ; elle précède le regard et protège ce qui n'a rien de coupable.
    6: Gêne à se dévoiler, dont le seuil varie selon les sociétés ; Norbert Elias voit dans sa progression un effet de la civilisation des mœurs.
    7: Le pudor latin était le sens de l'honneur et de la honte ; longtemps imposée comme vertu féminine, cette réserve se dit aujourd'hui volontiers des sentiments et du style.
  childExample: Par pudeur, Malo ferme la porte pour se changer.
  example: Elle évoque son deuil avec pudeur, sans rien étaler de sa peine.
  plainEtymology: Vient d'un mot latin qui veut dire « gêne, retenue ».
  etymology: Du latin pudor, « honte, réserve, sens de l'honneur ».
  etymons: [{ dictId: latin, headword: pudor, meaning: réserve }]
  synonyms: [réserve, retenue, décence]
  childSynonyms: [gêne]
  family: [pudique, pudiquement, impudeur, pudibond]
- headword: pulsion
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Une envie très forte qui monte d'un coup, comme celle de taper quand on est furieux.
    2: Force intérieure qui pousse à agir sans réfléchir.
    3: Tendance profonde, souvent inconsciente, qui porte à accomplir un acte.
    4: Poussée intime qui réclame satisfaction et que l'éducation apprend à contenir ou à détourner.
    5: Force psychique enracinée dans le corps. L'« instinct » a un objet et un déroulement fixés par l'espèce ; elle peut changer d'objet et se sublimer.
    6: En psychanalyse, force à la limite du psychique et du somatique, que Freud décrit par quatre termes, la poussée, la source, le but et l'objet.
    7: Vieux terme de physique pour l'action de pousser, il a été ranimé pour traduire le Trieb freudien, cette poussée intérieure que les premiers traducteurs nommaient instinct.
  childExample: Pris d'une pulsion de colère, il a déchiré son dessin sans réfléchir.
  example: En 1920, Freud introduit l'hypothèse d'une pulsion de mort.
  plainEtymology: Vient d'un mot latin de la famille de « pousser ».
  etymology: Du bas latin pulsio, « action de repousser », de pellere, « pousser ».
  etymons: [{ dictId: latin, headword: pulsio, meaning: action de repousser }, { dictId: latin, headword: pellere, meaning: pousser }]
  synonyms: [impulsion, tendance]
  childSynonyms: [envie]
  family: [pulsionnel, impulsion, compulsion, répulsion]
- headword: pusillanime
  partOfSpeech: adjective
  register: formal
  minLevel: 6
  levels:
    1: Qui n'ose jamais rien, comme un chevalier qui se cache dès qu'il faut décider.
    2: Qui manque de courage et recule devant le moindre risque.
    3: Qui manque d'audace et craint les responsabilités.
    4: D'une timidité d'âme qui se déguise en prudence et s'en tient aux demi-mesures.
    5: Sans fermeté de caractère. Le « poltron » fuit le danger physique ; lui se dérobe devant la décision et ses conséquences.
    6: Qui n'ose pas ; dans l'éthique d'Aristote, se dit de l'homme qui s'estime au-dessous de son mérite et renonce aux grandes choses dont il est capable.
    7: Calque latin d'un composé grec, « à l'âme petite », il forme couple avec « magnanime » ; quand celui-ci glissait vers la clémence, il s'est fixé sur le défaut de courage.
  childExample: Ce roi pusillanime tremble dès qu'il doit prendre une décision.
  example: Trop pusillanime pour affronter les mécontents, le ministre enterra sa réforme.
  plainEtymology: Vient de deux mots latins qui veulent dire « tout petit courage ».
  etymology: Du bas latin pusillanimis, de pusillus, « tout petit », et animus, « âme, courage ».
  etymons: [{ dictId: latin, headword: pusillanimis, meaning: sans courage }, { dictId: latin, headword: pusillus, meaning: tout petit }, { dictId: latin, headword: animus, meaning: âme }]
  synonyms: [timoré, craintif, frileux]
  childSynonyms: [peureux]
  family: [pusillanimité]
- headword: pyramide
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Un immense monument pointu, aux côtés en triangle, comme en Égypte.
    2: Grand monument à base carrée et à faces en triangle, qui servait de tombeau aux pharaons.
    3: Monument à large base dont les faces s'élèvent vers un sommet, en Égypte ou dans l'Amérique précolombienne.
    4: Édifice massif qui se resserre vers le ciel, symbole de durée et de puissance souveraine.
    5: Monument à faces convergentes et, au figuré, organisation hiérarchique. Tombeau en Égypte, elle porte le plus souvent un temple chez les Mayas, comme la « ziggourat » mésopotamienne.
    6: En égyptologie, superstructure de la tombe royale, d'abord à degrés sous Djéser, puis à faces lisses sous Snéfrou, au centre d'un complexe de temples.
    7: Le même mot grec désignait le monument égyptien, le solide des géomètres et un gâteau de froment, sans qu'on sache avec certitude lequel a prêté son nom aux autres.
  childExample: Le pharaon repose au cœur d'une immense pyramide.
  example: La pyramide de Khéops est la seule des Sept Merveilles encore debout.
  otherSenses:
    - { minLevel: 2, text: "Solide dont la base est un polygone et dont les autres faces sont des triangles de même sommet." }
    - { minLevel: 2, text: "Tas large en bas et pointu en haut." }
    - { minLevel: 4, text: "La « pyramide des âges » est le graphique qui répartit une population par âge et par sexe." }
  plainEtymology: Vient du nom que les Grecs donnaient aux grands tombeaux d'Égypte.
  etymology: Par le latin pyramis, du grec πυραμίς, dont l'origine est discutée.
  etymons: [{ dictId: latin, headword: pyramis, meaning: pyramide }, { dictId: greek, headword: πυραμίς, meaning: pyramide }]
  family: [pyramidal, pyramidion]
- headword: quantique
  partOfSpeech: adjective
  minLevel: 6
  emoji: ⚛️
  levels:
    1: Qui concerne les règles étonnantes des plus petits grains de matière et de lumière.
    2: Qui concerne la science des atomes et des particules encore plus petites.
    3: Relatif à la physique de l'infiniment petit, où l'énergie s'échange par paquets.
    4: Propre à la théorie selon laquelle matière et lumière tiennent à la fois de l'onde et de la particule.
    5: Qui relève de la théorie des quanta, par opposition à « classique » ; accolé à des thérapies ou à des produits, le mot n'a aucun contenu scientifique.
    6: Se dit d'un système dont les états se superposent et dont les grandeurs sont représentées par des opérateurs, la théorie ne prédisant que les probabilités des mesures.
    7: Issu des quanta d'énergie introduits par Planck en 1900, l'adjectif de la physique microscopique a d'abord dit la discontinuité ; il évoque aujourd'hui surtout superposition et intrication.
  childExample: La physique quantique explique ce qui se passe à l'intérieur des atomes.
  example: Heisenberg et Schrödinger comptent parmi les fondateurs de la mécanique quantique.
  plainEtymology: Vient d'un mot latin qui veut dire « combien ».
  etymology: Dérivé de quantum, « quantité élémentaire », neutre du latin quantus, « combien grand ».
  etymons: [{ dictId: latin, headword: quantus, meaning: combien grand }]
  family: [quantum, quantifier, quantité]
- headword: quatrain
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Un morceau de poésie fait de quatre lignes.
    2: Groupe de quatre vers dans un poème.
    3: Strophe ou petit poème de quatre vers.
    4: Ensemble de quatre vers liés par des rimes, le plus souvent croisées ou embrassées ; un sonnet en compte deux.
    5: Strophe de quatre vers ou pièce autonome, propre à l'épigramme. À la différence du « tercet », il peut apparier toutes ses rimes sans le secours d'une autre strophe.
    6: En métrique, la plus courante des strophes françaises, analysable en deux modules de deux vers, le second résolvant l'attente de rime ouverte par le premier.
    7: Cette forme de quatre vers fut au XVIe siècle un genre à part entière, moral chez Pibrac, prophétique chez Nostradamus ; le mot traduit aussi le robaï persan d'Omar Khayyam.
  childExample: J'ai appris le premier quatrain du poème, c'est-à-dire ses quatre premiers vers.
  example: Dans un sonnet, le second quatrain précède les deux tercets.
  plainEtymology: Vient du mot « quatre ».
  etymology: Dérivé de quatre, du latin quattuor, avec le suffixe -ain.
  etymons: [{ dictId: latin, headword: quattuor, meaning: quatre }]
  family: [quatre, quatrième]
- headword: querelle
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Une dispute, comme quand deux enfants se fâchent pour le même jouet.
    2: Dispute vive, avec des paroles de colère.
    3: Désaccord passionné qui entraîne un échange de paroles hostiles.
    4: Conflit où l'amour-propre compte bientôt plus que le motif, et qui peut durer des années.
    5: Opposition vive entre personnes ou entre écoles. L'« altercation » est brève, le « différend » peut rester courtois ; elle s'envenime et s'entretient.
    6: En histoire culturelle, controverse publique qui divise un milieu en camps, comme celle du Cid ou celle des Anciens et des Modernes.
    7: Plainte en justice, puis cause que l'on soutient, sens encore vivant chez Corneille, elle a fini par désigner la dispute elle-même.
  childExample: Une querelle éclate entre les deux frères pour la dernière part de tarte.
  example: D'humeur batailleuse, il cherchait querelle à tous ses voisins.
  plainEtymology: Vient d'un mot latin qui veut dire « plainte ».
  etymology: Du latin querela, « plainte », de queri, « se plaindre ».
  etymons: [{ dictId: latin, headword: querela, meaning: plainte }, { dictId: latin, headword: queri, meaning: se plaindre }]
  synonyms: [dispute, altercation, différend]
  childSynonyms: [dispute]
  family: [quereller, querelleur]
- headword: quiétude
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 5
  levels:
    1: Le grand calme qu'on ressent quand tout va bien, comme un chat endormi au soleil.
    2: Tranquillité douce, sans bruit ni souci.
    3: État de paix d'une personne ou d'un lieu que rien ne trouble.
    4: Repos confiant de l'esprit, dont on mesure le prix lorsqu'il est menacé.
    5: Paix intérieure et, par extension, douceur d'un lieu. La « sérénité » peut tenir dans l'épreuve ; elle suppose plutôt qu'on en soit à l'abri.
    6: Repos de l'âme ; chez Thérèse d'Avila, le mot nomme un degré de l'oraison où la volonté demeure paisiblement captive de Dieu.
    7: Ce nom du repos, compromis par la condamnation du quiétisme à la fin du XVIIe siècle, est resté littéraire, alors que son contraire « inquiétude » devenait usuel.
  childExample: Le chien est parti, le chat peut dormir en toute quiétude.
  example: Seul le son d'une cloche troublait la quiétude du monastère.
  plainEtymology: Vient d'un mot latin qui veut dire « repos ».
  etymology: Du bas latin quietudo, de quietus, « tranquille », lui-même de quies, « repos ».
  etymons: [{ dictId: latin, headword: quietus, meaning: tranquille }, { dictId: latin, headword: quies, meaning: repos }]
  synonyms: [tranquillité, calme, sérénité, paix]
  childSynonyms: [calme]
  family: [inquiétude, inquiet, quiétisme]
- headword: quintessence
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 6
  levels:
    1: Le meilleur du meilleur, comme une goutte de parfum tirée de mille roses.
    2: Ce qu'il y a de meilleur et de plus pur dans une chose.
    3: Forme la plus pure et la plus concentrée de quelque chose.
    4: Ce en quoi se résument, portées à la perfection, toutes les qualités d'un art ou d'un genre.
    5: Extrait le plus subtil d'un corps et, au figuré, d'une pensée. Le « résumé » abrège ; elle concentre et purifie.
    6: En alchimie, principe le plus pur d'une substance, obtenu par distillations répétées ; Rabelais s'en dit plaisamment l'abstracteur.
    7: Ce fut le cinquième élément, l'éther incorruptible des cieux, ajouté aux quatre autres ; en prétendant l'extraire des corps terrestres, on en fit le nom de leur part la plus pure.
  childExample: Cette goutte de parfum contient la quintessence de mille roses.
  example: Ce sonnet concentre en quatorze vers la quintessence de son art.
  plainEtymology: Vient de mots latins qui veulent dire « cinquième élément », le plus pur de tous.
  etymology: Du latin médiéval quinta essentia, de quintus, « cinquième », et essentia, « essence ».
  etymons: [{ dictId: latin, headword: essentia, meaning: essence }, { dictId: latin, headword: quintus, meaning: cinquième }]
  synonyms: [essence, concentré, substantifique moelle]
  childSynonyms: [meilleur]
  family: [quintessencié, essence]
- headword: quiproquo
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Une erreur où l'on prend quelqu'un pour un autre, comme le facteur pour le docteur.
    2: Situation où l'on confond une personne ou une chose avec une autre.
    3: Méprise qui fait prendre une personne, une chose ou un propos pour un autre.
    4: Confusion, souvent comique, où chacun poursuit son idée en croyant parler de la même chose que l'autre.
    5: Erreur sur l'identité de ce dont il s'agit. Le « malentendu » porte sur le sens des paroles ; ici, il y a substitution d'un objet à un autre.
    6: En dramaturgie, méprise dont le spectateur a la clé, comme lorsque Harpagon parle de sa cassette et Valère d'Élise ; Bergson y voit une interférence de séries.
    7: La formule latine désignait chez les apothicaires le remplacement d'une drogue par une autre ; elle a donné en français la méprise, en anglais la contrepartie d'un échange.
  childExample: Je parlais de mon chat, elle croyait que c'était mon frère, quel quiproquo !
  example: Toute la comédie repose sur un quiproquo, le valet étant pris pour le maître.
  plainEtymology: Vient de mots latins qui veulent dire « une chose à la place d'une autre ».
  etymology: De la locution du latin médiéval quid pro quo, « une chose pour une autre ».
  synonyms: [méprise, malentendu, confusion]
  childSynonyms: [erreur]
- headword: quotidien
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui revient tous les jours, comme se brosser les dents.
    2: Que l'on fait ou qui arrive chaque jour.
    3: Qui a lieu ou se renouvelle tous les jours.
    4: Qui appartient à la vie de tous les jours, avec ce qu'elle a de familier ou de routinier.
    5: De chaque jour et, par extension, ordinaire. « Journalier » sert plutôt au décompte, « diurne » s'oppose à nocturne ; ce mot évoque l'habitude vécue.
    6: Propre à chaque jour ; Henri Lefebvre et Michel de Certeau ont fait de la vie ainsi qualifiée un objet d'étude, lieu d'aliénation ou d'invention discrète.
    7: L'adjectif de ce qui revient chaque jour doit beaucoup au pain du Notre Père, où le latin rend un mot grec rarissime, dont le sens reste discuté.
  childExample: Chaque matin, papi fait son tour quotidien dans le jardin.
  example: Ce traitement quotidien ne doit pas être interrompu un seul jour.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Journal qui paraît chaque jour." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "La vie de tous les jours." }
  plainEtymology: Vient d'un mot latin qui veut dire « chaque jour ».
  etymology: Du latin quotidianus, de quotidie, « chaque jour », formé sur dies, « jour ».
  etymons: [{ dictId: latin, headword: quotidianus, meaning: de chaque jour }, { dictId: latin, headword: dies, meaning: jour }]
  synonyms: [journalier]
  family: [quotidiennement, quotidienneté, biquotidien]
  forms: [quotidienne]
- headword: rabibocher
  partOfSpeech: verb
  register: familiar
  minLevel: 4
  levels:
    1: Aider deux copains fâchés à redevenir amis.
    2: Remettre d'accord des personnes qui s'étaient disputées.
    3: Rétablir l'entente entre des proches après une brouille.
    4: Raccommoder tant bien que mal une relation, après une fâcherie qu'on ne prend pas au tragique.
    5: Réparer sommairement et, au figuré, remettre en bons termes. « Réconcilier » peut être solennel et profond ; ce verbe laisse voir les coutures.
    6: Remettre d'accord ; dans la chronique politique, ce mot familier ramène une alliance renouée aux dimensions d'une scène de ménage et fait douter de sa solidité.
    7: Verbe dialectal du rafistolage, répandu au XIXe siècle, il a suivi le chemin de « raccommoder », de l'objet réparé à l'amitié rétablie.
  childExample: Mes deux copines sont fâchées, je vais essayer de les rabibocher.
  example: Après trois semaines de bouderie, les deux compères ont fini par se rabibocher.
  otherSenses:
    - { minLevel: 5, text: "Dans un emploi vieilli, réparer de façon sommaire." }
  plainEtymology: Vient d'un mot régional qui voulait dire « réparer comme on peut ».
  etymology: Mot d'origine dialectale, sans doute formé sur un radical expressif bib-, que l'on retrouve dans bibelot.
  synonyms: [réconcilier, raccommoder]
  family: [rabibochage]
- headword: radieux
  partOfSpeech: adjective
  minLevel: 3
  emoji: 🌞
  levels:
    1: Qui brille très fort, comme le soleil d'été dans un ciel tout bleu.
    2: Qui est plein de lumière et d'éclat.
    3: Qui répand une vive lumière ; se dit du soleil, du ciel ou d'une journée.
    4: D'un éclat si pur qu'il semble répandre la joie autour de lui.
    5: Qui émet des rayons et, au figuré, qui rayonne de bonheur. « Éblouissant » peut blesser la vue ; cet adjectif ne dit qu'une lumière heureuse.
    6: Éclatant de lumière ; Le Corbusier en fit le mot d'ordre d'un urbanisme voué au soleil, à l'espace et à la verdure.
    7: De l'astre rayonnant, l'adjectif est passé aux visages, puis aux lendemains promis ; l'« avenir radieux » de la propagande soviétique l'a chargé d'une ironie qu'exploite Zinoviev.
  childExample: Pas un nuage ce matin, il fait un soleil radieux.
  example: Après une semaine de pluie, le mariage fut célébré sous un ciel radieux.
  otherSenses:
    - { minLevel: 2, text: "Qui rayonne de bonheur, en parlant d'une personne ou d'un sourire." }
  plainEtymology: Vient d'un mot latin qui veut dire « plein de rayons ».
  etymology: Du latin radiosus, « rayonnant », de radius, « rayon ».
  etymons: [{ dictId: latin, headword: radiosus, meaning: rayonnant }, { dictId: latin, headword: radius, meaning: rayon }]
  synonyms: [rayonnant, éclatant, resplendissant]
  childSynonyms: [brillant]
  family: [radieusement, irradier, radiation]
  forms: [radieuse]
- headword: radin
  partOfSpeech: adjective
  register: familiar
  minLevel: 3
  levels:
    1: Qui garde tous ses sous et ne veut jamais rien offrir.
    2: Qui déteste dépenser son argent, surtout pour les autres.
    3: Qui se montre avare jusque dans les petites dépenses.
    4: Qui lésine de façon mesquine alors qu'il aurait les moyens de payer sa part.
    5: Avare au quotidien. « Économe » est un éloge, « cupide » vise le désir d'acquérir ; ce mot ne reproche que le refus de débourser.
    6: Qui rechigne à payer ; le reproche sanctionne un manquement à la réciprocité, ces obligations de donner et de rendre qu'a décrites Marcel Mauss.
    7: Sorti de l'argot, il a largement relayé « ladre » et « pingre » pour dire l'avarice ordinaire ; la publicité tente d'en faire le titre flatteur du consommateur avisé.
  childExample: Picsou est si radin qu'il refuse de dépenser une seule pièce.
  example: Trop radin pour payer sa tournée, il s'éclipse toujours avant l'addition.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Personne avare." }
  plainEtymology: Vient peut-être d'un vieux mot d'argot qui désignait une poche ou un tiroir à sous.
  etymology: Mot d'argot d'origine discutée, peut-être lié à radin, « gousset, tiroir-caisse ».
  synonyms: [avare, pingre, chiche]
  childSynonyms: [avare]
  family: [radinerie]
  forms: [radine]
- headword: railler
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Se moquer de quelqu'un, comme le lièvre qui rit de la tortue.
    2: Se moquer d'une personne ou d'une chose par des plaisanteries.
    3: Tourner en ridicule par des paroles moqueuses.
    4: Attaquer par des traits d'esprit, en cherchant à mettre les rieurs de son côté.
    5: Ridiculiser en paroles. « Taquiner » reste affectueux, « persifler » feint de louer ; ce verbe désigne une moquerie ouverte et piquante.
    6: Tourner en dérision ; les traités classiques de civilité en font un art de la conversation, permis tant que la personne visée peut en rire aussi.
    7: Il signifiait aussi plaisanter sans malice, d'où « entendre raillerie » ; en quittant la langue parlée, il n'a gardé que la moquerie dirigée contre quelqu'un.
  childExample: Le lièvre aime railler la tortue et rire de ses petites pattes.
  example: Voltaire écrivit Candide pour railler l'optimisme des philosophes.
  plainEtymology: Vient sans doute d'un vieux mot du sud de la France qui voulait dire « plaisanter ».
  etymology: Probablement de l'ancien occitan ralhar, « bavarder, plaisanter ».
  synonyms: [ridiculiser, persifler, brocarder]
  family: [raillerie, railleur]
- headword: raisonnement
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Des idées qui se suivent pour trouver une réponse, comme « le sol est mouillé, donc il a plu ».
    2: Suite d'idées liées entre elles qui mène à une conclusion.
    3: Enchaînement logique de propositions en vue d'établir une conclusion.
    4: Démarche par laquelle l'esprit passe du connu à l'inconnu, et dont chaque étape peut être contrôlée.
    5: Opération discursive qui tire une conséquence de données ; il s'oppose à l'« intuition », immédiate, et ne vise pas nécessairement un auditoire comme l'« argumentation ».
    6: En logique, suite d'inférences ; Peirce en distingue trois types, la déduction, qui conserve la vérité, l'induction, qui généralise, et l'abduction, qui propose une explication.
    7: Cet enchaînement d'idées, que Hobbes ramène à un calcul, peut se retourner contre la faculté dont il procède ; le Chrysale de Molière se plaint qu'il bannisse la raison.
  childExample: Explique-moi ton raisonnement, étape par étape, pour arriver à ce résultat.
  example: On démontre ce théorème au moyen d'un raisonnement par l'absurde.
  plainEtymology: Vient de « raisonner », de la famille de « raison ».
  etymology: Dérivé de raisonner, de raison, issu du latin ratio, « calcul, raison ».
  etymons: [{ dictId: latin, headword: ratio, meaning: calcul }]
  synonyms: [argumentation, démonstration, déduction]
  childSynonyms: [réflexion]
  family: [raison, raisonner, raisonnable]
- headword: râler
  partOfSpeech: verb
  register: familiar
  minLevel: 3
  emoji: 😤
  levels:
    1: Grogner parce qu'on n'est pas content, comme quand il faut éteindre la télé.
    2: Montrer sa mauvaise humeur en se plaignant.
    3: Manifester son mécontentement par des plaintes et des grognements.
    4: Se plaindre par humeur ou par habitude, pour se soulager plus que pour obtenir un changement.
    5: Maugréer ou enrager de dépit. « Protester » s'adresse à un responsable au nom d'un droit ; ce verbe peut se passer de destinataire.
    6: Grogner son dépit, dans l'usage courant ; la langue médicale garde le sens premier, respirer avec un bruit rauque dû à l'encombrement des voies aériennes.
    7: Parent de « racler », il a d'abord dit le souffle des mourants ; la langue populaire a ramené ce bruit tragique au grognement du mécontent.
  childExample: Mon frère n'arrête pas de râler parce qu'il doit mettre la table.
  example: Il passe son temps à râler contre la météo, les impôts et les voisins.
  otherSenses:
    - { minLevel: 4, text: "Dans la langue non familière, respirer avec un bruit rauque, en parlant d'un blessé ou d'un mourant." }
  plainEtymology: Vient de la même famille que « racler », à cause du bruit fait avec la gorge.
  etymology: Doublet probable de racler, qui se rattache au latin radere, « gratter ».
  etymons: [{ dictId: latin, headword: radere, meaning: gratter }]
  synonyms: [rouspéter, ronchonner, grogner, maugréer]
  family: [râleur, râle]
- headword: rancune
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: La colère qu'on garde longtemps dans son cœur contre quelqu'un qui nous a fait du mal.
    2: Sentiment de celui qui n'oublie pas le mal qu'on lui a fait.
    3: Souvenir tenace d'une offense, accompagné d'hostilité ou d'un désir de vengeance.
    4: Colère refroidie que l'on entretient en silence et qui refuse le pardon.
    5: Hostilité durable née d'un tort précis. La « rancœur » est l'amertume laissée par une déception ; elle vise quelqu'un et attend sa revanche.
    6: Ressentiment persistant envers un offenseur ; la psychologie le relie à la rumination, qui ravive l'émotion chaque fois que la scène est remémorée.
    7: Le latin rancor désignait l'odeur du rance avant la vieille haine ; l'image est celle d'une colère gardée trop longtemps, qui a tourné.
  childExample: Je te pardonne, serrons-nous la main, et sans rancune !
  example: Vingt ans après, il lui gardait encore rancune de cet affront.
  plainEtymology: Vient d'un mot latin qui désignait le mauvais goût d'un aliment gardé trop longtemps.
  etymology: Altération de l'ancien français rancure, qui remonte au latin rancor, « rancidité », puis « ressentiment ».
  etymons: [{ dictId: latin, headword: rancor, meaning: rancidité }]
  synonyms: [ressentiment, rancœur, animosité]
  family: [rancunier, rancœur]
- headword: rapace
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🦅
  levels:
    1: Un oiseau chasseur au bec crochu et aux grosses griffes, comme l'aigle.
    2: Oiseau qui se nourrit d'animaux, comme le faucon ou la chouette.
    3: Oiseau carnivore, diurne ou nocturne, à bec crochu et à serres puissantes.
    4: Oiseau de proie à la vue perçante, admiré pour sa majesté mais pris pour emblème de l'avidité.
    5: Oiseau qui chasse ou dépèce d'autres animaux ; au figuré, homme âpre au gain. Il n'est pas toujours un « prédateur », puisque le vautour vit de charognes.
    6: En ornithologie, oiseau de proie, catégorie fondée sur des adaptations semblables ; la génétique place les faucons plus près des perroquets que des aigles.
    7: L'adjectif latin qualifiait tout ravisseur ; les naturalistes en ont fait le nom des oiseaux de proie, longtemps détruits comme nuisibles avant d'être protégés.
  childExample: L'aigle est un rapace au bec crochu.
  example: Le rapace plana un instant, puis saisit le mulot dans ses serres.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 4, text: "Avide de s'enrichir aux dépens des autres." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui saisit et emporte ».
  etymology: Du latin rapax, « ravisseur », de rapere, « emporter de force ».
  etymons: [{ dictId: latin, headword: rapax, meaning: ravisseur }, { dictId: latin, headword: rapere, meaning: emporter de force }]
  synonyms: [oiseau de proie]
  family: [rapacité, rapt, rapine]
- headword: rare
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Qu'on ne trouve presque jamais, comme un trèfle à quatre feuilles.
    2: Qui existe en petit nombre ou n'arrive pas souvent.
    3: Qui se rencontre peu fréquemment ou dont il existe peu d'exemplaires.
    4: Peu commun, et pour cette raison même recherché ou admiré.
    5: Peu fréquent et, par éloge, d'une qualité exceptionnelle. « Insolite » dit la surprise, « unique » l'absence de pareil ; ce mot ne compte que les occurrences.
    6: Peu abondant ; pour l'économiste, tout bien l'est dès que sa quantité ne suffit pas à satisfaire gratuitement tous les désirs, fût-il très répandu.
    7: Le latin l'opposait à « dense », sens conservé pour l'herbe ou les cheveux ; de l'espacement, on est passé à la faible fréquence, puis à la valeur.
  childExample: Ce timbre est très rare, il n'en existe que trois dans le monde.
  example: Elle souffre d'une maladie rare, qui touche une personne sur cent mille.
  otherSenses:
    - { minLevel: 4, text: "Peu fourni, clairsemé, en parlant de l'herbe ou des cheveux." }
    - { minLevel: 4, text: "Remarquable, hors du commun." }
  plainEtymology: Vient d'un mot latin qui veut dire « peu serré ».
  etymology: Du latin rarus, « clairsemé, peu fréquent ».
  etymons: [{ dictId: latin, headword: rarus, meaning: clairsemé }]
  synonyms: [exceptionnel, inhabituel]
  family: [rarement, rareté, raréfier, rarissime]
- headword: rassurer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Enlever la peur de quelqu'un, comme maman qui dit « je suis là » après un cauchemar.
    2: Calmer l'inquiétude de quelqu'un.
    3: Rendre la confiance et la tranquillité à une personne qui a peur.
    4: Dissiper une crainte par des paroles ou une présence, que le danger soit écarté ou non.
    5: Délivrer de l'inquiétude. On « console » d'un mal déjà arrivé ; ce verbe concerne celui que l'on redoute.
    6: Apaiser une crainte ; dans la théorie de l'attachement de Bowlby, c'est la fonction du parent, base de sécurité à partir de laquelle l'enfant explore.
    7: Il signifiait aussi raffermir une muraille ou un pouvoir ébranlés ; le verbe ne rend plus la solidité qu'aux esprits, en leur ôtant la peur.
  childExample: Après mon cauchemar, papa vient me rassurer.
  example: Dès l'atterrissage, elle appela ses parents inquiets pour les rassurer.
  plainEtymology: Vient de « assurer », de la famille de « sûr ».
  etymology: Dérivé d'assurer, qui remonte au latin securus, « sans inquiétude ».
  etymons: [{ dictId: latin, headword: securus, meaning: sans inquiétude }]
  synonyms: [tranquilliser, apaiser, calmer]
  family: [rassurant, assurer, assurance]
- headword: ratiociner
  partOfSpeech: verb
  register: formal
  minLevel: 7
  levels:
    1: Discuter sans fin pour rien, comme chercher pendant une heure par quel bout ouvrir un œuf.
    2: Se perdre dans des raisonnements compliqués et inutiles.
    3: Raisonner de façon interminable, avec une subtilité excessive.
    4: Enchaîner des arguments pour le plaisir d'argumenter, en perdant de vue le réel et l'action.
    5: Abuser du raisonnement. « Ergoter » suppose un adversaire que l'on chicane ; ce verbe convient aussi à la pensée qui tourne seule, à vide.
    6: Raisonner sans aboutir ; la psychiatrie le dit du patient obsessionnel qui pèse indéfiniment des questions abstraites sans parvenir à décider.
    7: Il signifiait simplement user de sa raison, comme en latin ; déjà prêté aux pédants par Molière, il a suivi le discrédit de la scolastique pour dire le raisonnement stérile.
  childExample: Les trois savants continuent de ratiociner sur la forme du seau pendant que la maison brûle.
  example: Au lieu d'agir, le comité passa la nuit à ratiociner sur des distinctions oiseuses.
  plainEtymology: Vient d'un mot latin qui veut dire « calculer, raisonner ».
  etymology: Du latin ratiocinari, « calculer, raisonner », de ratio, « calcul ».
  etymons: [{ dictId: latin, headword: ratiocinari, meaning: raisonner }, { dictId: latin, headword: ratio, meaning: calcul }]
  synonyms: [ergoter, épiloguer]
  family: [ratiocination, ratiocineur, raison]
- headword: rationalisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: L'idée qu'on trouve la vérité en réfléchissant bien, comme pour résoudre un problème de calcul.
    2: Façon de penser qui fait d'abord confiance à la raison.
    3: Doctrine qui fait de la raison la source principale de la connaissance.
    4: Conviction que le réel est intelligible et que rien ne doit être admis sur la seule foi d'une autorité.
    5: Primat de la raison. Il s'oppose à l'« empirisme » sur l'origine des idées, et au « fidéisme » sur les droits de la croyance.
    6: En histoire de la philosophie, courant de Descartes, Spinoza et Leibniz, qui admet des vérités nécessaires indépendantes de l'expérience et prend les mathématiques pour modèle.
    7: Le mot visa longtemps ceux qui soumettaient la révélation à la raison ; avec Bachelard, cette confiance devient « appliquée », celle d'une raison qui se réforme au contact de l'expérience.
  childExample: Faire confiance à la raison pour tout expliquer, c'est du rationalisme.
  example: On oppose le rationalisme de Descartes à l'empirisme de Locke.
  plainEtymology: Vient d'un mot latin de la famille de « raison ».
  etymology: Formé sur le latin rationalis, « doué de raison », de ratio, « raison ».
  etymons: [{ dictId: latin, headword: rationalis, meaning: doué de raison }, { dictId: latin, headword: ratio, meaning: raison }]
  family: [rationaliste, rationnel, rationalité]
- headword: rationnel
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui vient d'une bonne réflexion, comme penser que c'est le vent, et non un fantôme, qui claque la porte.
    2: Qui s'appuie sur la logique plutôt que sur les émotions.
    3: Qui est fondé sur la raison ou conforme à ses règles.
    4: Qui procède avec méthode et peut se justifier par des arguments que chacun est en mesure d'examiner.
    5: Conforme à la raison qui démontre et calcule. « Raisonnable » implique mesure et sagesse ; un plan peut être parfaitement cohérent sans rien avoir de sage.
    6: En économie, se dit d'un agent aux préférences cohérentes, qui choisit les meilleurs moyens de les satisfaire ; Herbert Simon a montré les limites de ce modèle.
    7: Le latin ratio, à la fois raison et rapport, explique que l'adjectif qualifie la pensée logique et les nombres fractionnaires, double sens déjà présent dans le logos grec.
  childExample: Sois rationnel, ce bruit vient du vent et pas d'un fantôme !
  example: Esprit rationnel, elle ne croit ni aux horoscopes ni aux présages.
  otherSenses:
    - { minLevel: 4, text: "Se dit d'un nombre qui peut s'écrire comme le quotient de deux entiers." }
    - { minLevel: 4, text: "Organisé de façon pratique et efficace." }
  plainEtymology: Vient d'un mot latin qui veut dire « capable de raisonner ».
  etymology: Du latin rationalis, « doué de raison », de ratio, « calcul, raison ».
  etymons: [{ dictId: latin, headword: rationalis, meaning: doué de raison }, { dictId: latin, headword: ratio, meaning: raison }]
  synonyms: [logique, cohérent, sensé]
  childSynonyms: [logique]
  family: [rationnellement, rationalité, rationaliser, irrationnel]
  forms: [rationnelle]
- headword: rayon
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Un trait de lumière, comme celui du soleil qui passe entre les volets.
    2: Ligne de lumière qui part du soleil ou d'une lampe.
    3: Trajet rectiligne que suit la lumière à partir de sa source.
    4: Mince trait lumineux qui perce l'ombre, souvent pris pour image de la joie ou de l'espoir.
    5: Trait de lumière et, par extension, radiation invisible. Le « faisceau » en réunit plusieurs ; la « lueur », diffuse, n'a pas de direction.
    6: En optique géométrique, ligne idéale suivie par l'énergie lumineuse ; le modèle vaut tant que les obstacles sont grands devant la longueur d'onde.
    7: Le radius latin était déjà baguette, pièce de roue et trait de lumière ; celui de la ruche, d'où viennent l'étagère et le magasin, est un homonyme germanique.
  childExample: Un rayon de soleil passe entre les rideaux.
  example: Le prisme dévie le rayon lumineux et le décompose.
  otherSenses:
    - { minLevel: 1, text: "Partie d'un magasin où l'on trouve les produits d'une même sorte." }
    - { minLevel: 2, text: "Segment qui joint le centre d'un cercle à un point de ce cercle." }
    - { minLevel: 2, text: "Chacune des tiges qui relient le centre d'une roue à son bord." }
    - { minLevel: 2, text: "Planche d'une bibliothèque ou d'un placard." }
    - { minLevel: 3, text: "Gâteau de cire où les abeilles déposent le miel." }
  plainEtymology: Vient d'un mot latin qui désignait une baguette et un trait de lumière.
  etymology: Dérivé de rai, du latin radius, « baguette, rayon ». Les sens de gâteau de cire et d'étagère viennent de l'ancien français ree, d'origine germanique.
  etymons: [{ dictId: latin, headword: radius, meaning: baguette }]
  synonyms: [rai, trait]
  family: [rayonner, rayonnement, rayonnant]
- headword: réalisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Voir ou montrer les choses comme elles sont, comme dans un dessin qu'on prendrait pour une photo.
    2: Façon de voir ou de montrer les choses sans les embellir.
    3: Volonté de représenter le réel tel qu'il est, qui a donné son nom à un mouvement du XIXe siècle.
    4: Parti pris de peindre la société contemporaine et les vies ordinaires, contre l'idéalisation romantique.
    5: Fidélité au réel, en art comme dans la conduite, par opposition à l'« idéalisme » ; selon Maupassant, il consiste à donner l'illusion du vrai plutôt qu'à le copier.
    6: En théorie littéraire, ensemble de conventions qui font paraître vraie la fiction, tel le détail inutile où Barthes reconnaît un « effet de réel ».
    7: Terme de philosophie pour la réalité des universaux ou du monde extérieur, il devient avec Courbet, en 1855, le drapeau d'un art qui montre les choses sans les idéaliser.
  childExample: Ce chat est dessiné avec tant de réalisme qu'on dirait une photo.
  example: En peignant des paysans sans les embellir, Courbet devint le chef de file du réalisme.
  otherSenses:
    - { minLevel: 3, text: "Aptitude à tenir compte de ce qui est possible pour agir." }
    - { minLevel: 6, text: "Doctrine selon laquelle le monde, ou les idées générales, existent indépendamment de l'esprit." }
  plainEtymology: Vient de la famille de « réel ».
  etymology: Formé sur réel, d'après le latin médiéval realis, de res, « chose ».
  etymons: [{ dictId: latin, headword: res, meaning: chose }]
  synonyms: [vérité, fidélité]
  family: [réaliste, réel, réalité, surréalisme]
- headword: récif
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🪸
  levels:
    1: Des rochers cachés juste sous l'eau, où les bateaux peuvent se cogner.
    2: Rocher ou masse de corail qui arrive presque à la surface de la mer.
    3: Rocher ou chaîne de rochers à fleur d'eau, généralement près des côtes.
    4: Relief marin sur lequel brisent les vagues, redouté des navigateurs mais riche de vie.
    5: Masse rocheuse ou corallienne affleurante. « Écueil » s'emploie volontiers au figuré ; ce mot reste concret et désigne souvent un ensemble étendu.
    6: En océanographie, édifice résistant à la houle, bâti par des organismes ; Darwin expliqua par l'enfoncement des îles le passage du type frangeant à la barrière, puis à l'atoll.
    7: Le mot arabe désignait une chaussée ; les navigateurs ibériques l'appliquèrent aux bancs de roches à fleur d'eau, sens que le français reçut par les Amériques.
  childExample: Le poisson-clown vit dans un récif de corail.
  example: Le lagon est protégé de la houle par un récif corallien.
  plainEtymology: Vient, par l'espagnol ou le portugais, d'un mot arabe qui veut dire « chaussée ».
  etymology: De l'espagnol arrecife ou du portugais recife, empruntés à un mot arabe signifiant « chaussée, digue ».
  synonyms: [écueil, brisant]
  childSynonyms: [rocher]
  family: [récifal]
- headword: récit
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Une histoire que l'on raconte, comme celle de tes vacances.
    2: Histoire vraie ou inventée, racontée à l'oral ou par écrit.
    3: Présentation ordonnée d'une suite d'événements réels ou imaginaires.
    4: Relation de faits qui, en les choisissant et en les enchaînant, leur donne un sens.
    5: Discours qui rapporte des événements dans le temps, à la différence de la « description » ; au théâtre, tirade relatant ce qui s'est passé hors scène.
    6: Chez Genette, l'énoncé narratif lui-même, distingué de l'histoire, qui en est le contenu, et de la narration, acte qui le produit.
    7: Tiré de « réciter », qui signifiait raconter, il est devenu un concept majeur ; Ricœur y fonde l'identité personnelle, et Lyotard nomme ainsi les grandes histoires qui légitimaient la modernité.
  childExample: Le marin nous fait le récit de ses aventures.
  example: Le témoin a livré un récit détaillé des événements, heure par heure.
  plainEtymology: Vient de « réciter », qui voulait dire autrefois « raconter ».
  etymology: Tiré de réciter, du latin recitare, « lire à haute voix ».
  etymons: [{ dictId: latin, headword: recitare, meaning: lire à haute voix }]
  synonyms: [histoire, narration, relation]
  childSynonyms: [histoire]
  family: [réciter, récitation, récitant]
- headword: récolte
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🌾
  levels:
    1: Le moment où l'on ramasse les fruits, les légumes ou le blé quand ils sont mûrs.
    2: Action de cueillir ou de ramasser ce que l'on a cultivé.
    3: Action de recueillir les produits de la terre, et ensemble de ces produits.
    4: Aboutissement d'une saison de travail, toujours suspendu aux caprices du temps.
    5: Ramassage des produits du sol et, au figuré, fruit d'une recherche. Terme général, il englobe la « moisson » des céréales et la « vendange » du raisin.
    6: Production recueillie d'une culture ; dans le modèle d'Ernest Labrousse, son insuffisance déclenchait les crises d'Ancien Régime, la cherté du pain ruinant ensuite l'artisanat.
    7: Italianisme du XVIe siècle, le mot a pris à « cueillette » le rôle de nom général du ramassage des produits agricoles ; le verbe « récolter » n'en fut tiré que plus tard.
  childExample: Les pommiers sont couverts de fruits, la récolte sera bonne.
  example: La grêle a détruit la moitié de la récolte d'abricots.
  otherSenses:
    - { minLevel: 3, text: "Ce que l'on rassemble à la suite de recherches ou d'une quête." }
  plainEtymology: Vient d'un mot italien de la famille de « recueillir ».
  etymology: De l'italien ricolta, de ricogliere, issu du latin recolligere, « rassembler ».
  etymons: [{ dictId: latin, headword: recolligere, meaning: rassembler }]
  synonyms: [cueillette, ramassage, moisson]
  family: [récolter, récoltant]
- headword: réconcilier
  partOfSpeech: verb
  minLevel: 3
  emoji: 🤝
  levels:
    1: Aider deux personnes fâchées à faire la paix.
    2: Refaire naître l'amitié entre des gens qui étaient fâchés.
    3: Rétablir de bonnes relations entre des personnes ou des groupes brouillés.
    4: Restaurer un lien rompu, ce qui demande de surmonter les griefs et non seulement de cesser la lutte.
    5: Remettre en accord des personnes et, au figuré, des idées. « Concilier » ajuste des intérêts divergents ; ce verbe suppose une union antérieure, puis une rupture.
    6: Rétablir dans l'entente ; en théologie, ramener le pécheur à la paix avec Dieu et l'Église, et, en liturgie, rendre au culte un lieu profané.
    7: Ce verbe de la concorde retrouvée, central chez saint Paul, passe avec Hegel à la philosophie, chargée d'accorder l'esprit au réel, puis aux nations sortant d'une guerre civile.
  childExample: Après leur dispute, Léo et Sam se serrent la main pour se réconcilier.
  example: De Gaulle et Adenauer ont œuvré à réconcilier la France et l'Allemagne.
  otherSenses:
    - { minLevel: 4, text: "Faire aimer de nouveau à quelqu'un une chose dont il s'était détourné." }
  plainEtymology: Vient d'un mot latin qui veut dire « réunir de nouveau ».
  etymology: Du latin reconciliare, « rétablir, remettre d'accord », de conciliare, « unir ».
  etymons: [{ dictId: latin, headword: reconciliare, meaning: remettre d'accord }, { dictId: latin, headword: conciliare, meaning: unir }]
  synonyms: [raccommoder, rapprocher, rabibocher]
  family: [réconciliation, concilier, irréconciliable]
- headword: réconforter
  partOfSpeech: verb
  minLevel: 3
  emoji: 🫂
  levels:
    1: Aider quelqu'un de triste à aller mieux, avec un câlin ou des mots gentils.
    2: Redonner du courage à une personne qui a de la peine.
    3: Rendre des forces morales à quelqu'un qui traverse une épreuve.
    4: Soutenir par une présence chaleureuse, qui aide à porter la peine sans prétendre la supprimer.
    5: Rendre de la force, à l'âme ou au corps. « Consoler » adoucit le chagrin ; ce verbe restaure l'énergie nécessaire pour y faire face.
    6: Soutenir un être en détresse ; les éthologues, à la suite de Frans de Waal, observent ce comportement chez les chimpanzés, qui étreignent le vaincu d'un conflit.
    7: Bâti sur « fort », il a repris à l'ancien « conforter » le sens de soutenir moralement, tandis que « confort » revenait d'Angleterre avec celui de bien-être matériel.
  childExample: Mon amie pleure, je la prends dans mes bras pour la réconforter.
  example: Il cherchait des mots capables de réconforter la famille en deuil.
  otherSenses:
    - { minLevel: 3, text: "Redonner des forces physiques, en parlant d'un repas ou d'une boisson." }
  plainEtymology: Vient d'un mot latin qui veut dire « rendre fort ».
  etymology: Dérivé de conforter, du latin chrétien confortare, « fortifier », de fortis, « fort ».
  etymons: [{ dictId: latin, headword: confortare, meaning: fortifier }, { dictId: latin, headword: fortis, meaning: fort }]
  synonyms: [consoler, soutenir, encourager]
  family: [réconfort, réconfortant, conforter]
- headword: récuser
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Dire « je ne veux pas de cet arbitre », parce qu'on pense qu'il ne sera pas juste.
    2: Refuser un juge ou un témoin à qui l'on ne fait pas confiance.
    3: Refuser de reconnaître l'autorité d'une personne ou la valeur d'un témoignage.
    4: Écarter d'emblée comme partial ou illégitime, sans entrer dans la discussion.
    5: Rejeter un juge et, par extension, une idée ou un terme. « Réfuter » démontre la fausseté ; ce verbe conteste le droit même d'être pris en compte.
    6: En procédure, demander qu'un juge ou un expert suspect de partialité soit écarté ; aux assises, défense et ministère public écartent des jurés sans donner de motif.
    7: Formé en latin sur causa, comme « accuser » et « excuser », ce verbe du refus motivé a gagné le débat d'idées, où il garde le geste de décliner un tribunal.
  childExample: L'arbitre est le père d'un joueur, alors l'autre équipe veut le récuser.
  example: La défense a le droit de récuser un juré sans donner de motif.
  otherSenses:
    - { minLevel: 5, text: "« Se récuser », c'est se déclarer incompétent ou mal placé pour juger." }
  plainEtymology: Vient d'un mot latin qui veut dire « refuser ».
  etymology: Du latin recusare, « refuser », formé sur causa, « cause, procès ».
  etymons: [{ dictId: latin, headword: recusare, meaning: refuser }, { dictId: latin, headword: causa, meaning: cause }]
  synonyms: [rejeter, écarter, contester]
  childSynonyms: [refuser]
  family: [récusation, récusable, irrécusable]
- headword: rédhibitoire
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Si gênant qu'on dit non tout de suite, comme un trou dans un bateau à vendre.
    2: Se dit d'un défaut assez grave pour faire tout refuser.
    3: Qui constitue à lui seul un obstacle absolu.
    4: Qui entraîne le rejet sans qu'aucune qualité puisse le compenser.
    5: Qui annule une vente et, par extension, qui exclut d'emblée. Un prix « dissuasif » fait hésiter ; ainsi qualifié, il met fin à la discussion.
    6: En droit civil, se dit du vice caché qui rend la chose impropre à son usage, et de l'action permettant de la rendre contre restitution du prix.
    7: Né de l'édit des édiles romains sur les ventes d'esclaves et de bétail, le mot visait un défaut découvert après coup ; il désigne désormais celui qui empêche de conclure.
  childExample: Avoir le vertige est un défaut rédhibitoire pour devenir funambule.
  example: L'appartement leur plaisait, mais l'absence d'ascenseur fut rédhibitoire et ils renoncèrent.
  plainEtymology: Vient d'un mot latin qui veut dire « faire reprendre ce qu'on a acheté ».
  etymology: Du latin juridique redhibitorius, de redhibere, « faire reprendre une chose vendue ».
  etymons: [{ dictId: latin, headword: redhibitorius, meaning: qui annule la vente }, { dictId: latin, headword: redhibere, meaning: faire reprendre }]
  synonyms: [éliminatoire, disqualifiant]
  family: [rédhibition]
- headword: rédiger
  partOfSpeech: verb
  minLevel: 3
  emoji: ✍️
  levels:
    1: Écrire un texte en faisant de belles phrases, comme une lettre à ta mamie.
    2: Écrire un texte en mettant ses idées en ordre.
    3: Mettre par écrit, sous une forme construite et soignée.
    4: Donner leur forme définitive à des idées déjà réunies, selon les règles d'un type de texte.
    5: Mettre en forme par écrit. « Écrire » va du tracé des lettres à la création ; ce verbe suppose une matière préalable et un but pratique.
    6: Composer un texte ; la psychologie cognitive, avec Hayes et Flower, y voit un va-et-vient entre planification, mise en mots et révision.
    7: Le latin signifiait « ramener à un état » ; mettre par écrit, c'était réduire une matière éparse, comme on le fit des coutumes orales à partir du XVe siècle.
  childExample: Tu dois rédiger ta réponse en faisant des phrases complètes.
  example: Le secrétaire est chargé de rédiger le compte rendu à partir de ses notes.
  plainEtymology: Vient d'un mot latin qui veut dire « ramener, réduire ».
  etymology: Du latin redigere, « ramener, réduire », employé au Moyen Âge pour la mise par écrit.
  etymons: [{ dictId: latin, headword: redigere, meaning: ramener }]
  synonyms: [écrire, composer, libeller]
  childSynonyms: [écrire]
  family: [rédaction, rédacteur, rédactionnel]
- headword: redoutable
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Si fort ou si dangereux qu'on a raison d'en avoir peur, comme un crocodile.
    2: Qui est à craindre à cause de sa force.
    3: Qui est propre à inspirer une grande crainte.
    4: Dont la puissance inspire une crainte fondée, souvent mêlée de respect.
    5: Fort à craindre. Ce qui est « effrayant » peut être inoffensif ; cet adjectif juge une capacité réelle de nuire ou de vaincre, même sous des dehors aimables.
    6: Qui impose la crainte ; la langue biblique le dit de Dieu et des lieux saints, selon cette face terrible du sacré qu'a décrite Rudolf Otto.
    7: Inspirer la crainte était un attribut du seigneur médiéval ; l'admiration que le mot contenait déjà l'emporte aujourd'hui lorsqu'on loue ainsi une intelligence ou une efficacité.
  childExample: Avec ses dents pointues, le requin est un chasseur redoutable.
  example: Invaincue depuis trois ans, elle est une adversaire redoutable.
  plainEtymology: Vient de « redouter », qui veut dire « craindre beaucoup ».
  etymology: Dérivé de redouter, formé sur douter, du latin dubitare, « hésiter ».
  etymons: [{ dictId: latin, headword: dubitare, meaning: hésiter }]
  synonyms: [dangereux, terrible]
  family: [redouter, redoutablement]
- headword: redouter
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Avoir très peur à l'avance de quelque chose, comme d'une piqûre.
    2: Craindre beaucoup une personne ou un événement.
    3: Craindre vivement ce que l'on tient pour menaçant.
    4: Envisager avec angoisse un mal dont on mesure toute la gravité.
    5: Craindre fortement. « Appréhender » exprime une inquiétude vague ; ce verbe suppose un objet identifié, et appelle le subjonctif dans la subordonnée.
    6: Craindre un mal à venir ; l'analyse des risques emploie son participe pour nommer l'événement dont on recherche les causes afin de le prévenir.
    7: Le préfixe y marque l'intensité et non la répétition ; le verbe conserve le sens de « craindre » qu'avait « douter » en ancien français.
  childExample: La souris a bien raison de redouter les griffes du chat.
  example: La montée des eaux fait redouter le pire aux riverains.
  plainEtymology: Vient de « douter », qui voulait dire autrefois « avoir peur ».
  etymology: Formé du préfixe intensif re- et de douter, au sens ancien de « craindre », du latin dubitare, « hésiter ».
  etymons: [{ dictId: latin, headword: dubitare, meaning: hésiter }]
  synonyms: [craindre, appréhender]
  childSynonyms: [craindre]
  family: [redoutable, douter]
- headword: reflet
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🪞
  levels:
    1: Ton image que tu vois dans un miroir ou dans une flaque d'eau.
    2: Image ou lumière renvoyée par une surface brillante.
    3: Image d'un objet réfléchie par une surface lisse, comme l'eau ou le verre.
    4: Double fragile et affaibli d'une chose, qui dépend d'elle et disparaît avec elle.
    5: Image réfléchie et, au figuré, ce qui traduit une réalité. La « réflexion » est le phénomène physique ; il en est l'effet visible.
    6: Image renvoyée ; la critique marxiste en a fait le modèle, très discuté, du rapport entre une œuvre et la société qui la produit.
    7: Emprunté à l'italien par les peintres du XVIIe siècle, il nommait la lumière colorée qu'un corps renvoie sur un autre, avant de désigner l'image dans le miroir.
  childExample: Le chaton regarde son reflet dans le miroir.
  example: Penché sur la source, Narcisse s'éprit de son propre reflet.
  otherSenses:
    - { minLevel: 2, text: "Éclat ou teinte qui change selon la lumière, sur des cheveux ou un tissu." }
    - { minLevel: 4, text: "Ce qui donne une image, fidèle ou affaiblie, d'autre chose." }
  plainEtymology: Vient d'un mot italien qui veut dire « lumière renvoyée ».
  etymology: De l'italien riflesso, qui remonte au latin reflectere, « ramener en arrière ».
  etymons: [{ dictId: latin, headword: reflectere, meaning: ramener en arrière }]
  synonyms: [image]
  family: [refléter, réfléchir, réflexion]
- headword: réforme
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Un changement des règles pour que ça marche mieux, comme de nouveaux horaires dans toutes les écoles.
    2: Changement important décidé pour améliorer une loi ou une organisation.
    3: Modification apportée à une institution ou à des règles en vue de les améliorer.
    4: Transformation conduite par des voies légales, que ses auteurs présentent comme un progrès et que d'autres peuvent contester.
    5: Changement délibéré d'une institution. La « révolution » renverse l'ordre établi ; elle le corrige de l'intérieur, parfois pour le sauver.
    6: En science politique, modification volontaire d'une politique publique, qui peut toucher le réglage des instruments, les instruments eux-mêmes ou les objectifs, selon Peter Hall.
    7: Ce fut d'abord le retour à la forme primitive, celui d'un ordre religieux à sa règle ; depuis les Lumières, ce changement se justifie par l'avenir plutôt que par l'origine.
  childExample: Le ministre prépare une réforme qui changera les horaires de toutes les écoles.
  example: La réforme des retraites a modifié l'âge légal de départ.
  otherSenses:
    - { minLevel: 3, text: "Avec une majuscule, mouvement religieux du XVIe siècle qui a donné naissance au protestantisme." }
    - { minLevel: 5, text: "Mise hors service d'un soldat reconnu inapte ou d'un matériel usé." }
  plainEtymology: Vient d'un mot latin qui veut dire « redonner sa forme ».
  etymology: Tiré de réformer, du latin reformare, « rendre à sa première forme », de forma, « forme ».
  etymons: [{ dictId: latin, headword: reformare, meaning: rendre sa première forme }, { dictId: latin, headword: forma, meaning: forme }]
  synonyms: [changement, refonte, réorganisation]
  childSynonyms: [changement]
  family: [réformer, réformateur, réformiste, forme]
