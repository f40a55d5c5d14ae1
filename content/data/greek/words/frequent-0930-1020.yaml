- headword: ὑπερβολή
  rank: 930
  partOfSpeech: noun
  gender: feminine
  morphology: ὑπερβολή, ὑπερβολῆς
  child: Ce qui dépasse la mesure, ce qui est de trop.
  senses:
    - excès, exagération
    - text: degré suprême
      quotation:
        text: ὑπερβολὴ γὰρ ἀρετῆς τὸ πάντας εὖ ποιεῖν.
        author: Aristote
        passage: Rhétorique, 1.9.29
        translation: Car le degré suprême de la vertu est de faire du bien à tous.
    - passage, col
  etymology: Nom d'action de ὑπερβάλλω, « dépasser ».
  etymons: [ὑπερβάλλω]
  descendants: [hyperbole]
- headword: ἔρομαι
  rank: 931
  minLevel: 3
  partOfSpeech: verb
  morphology: { variants: [εἴρομαι, ἠρόμην, ἐρήσομαι] }
  child: Demander, poser une question.
  senses:
    - text: demander, interroger
      labels: ["surtout à l'aoriste ἠρόμην"]
      quotation:
        text: καὶ ἡμεῖς ἠρόμεθα τίνες εἶεν οἱ πολέμιοι καὶ τὴν αἰτίαν τῆς διαφορᾶς.
        author: Lucien
        passage: Histoires vraies, 1.12
        translation: Et nous demandâmes qui étaient les ennemis et la cause de la querelle.
  etymology: Origine incertaine. Au présent, l'attique emploie ἐρωτάω.
  related: [ἐρωτάω]
- headword: τείνω
  rank: 932
  partOfSpeech: verb
  morphology: τείνω, τενῶ, ἔτεινα, τέτακα, τέταμαι, ἐτάθην
  child: Tendre, comme on tend la corde d'un arc.
  senses:
    - tendre, étendre
    - text: s'étendre, tendre vers
      labels: ["intransitif"]
  etymology: De la racine *ten-, comme le latin tendo.
  descendants: [ton, hypoténuse, tétanos]
  related: [ἐκτείνω]
- headword: περίοδος
  rank: 933
  partOfSpeech: noun
  gender: feminine
  morphology: περίοδος, περιόδου
  child: Un tour complet, qui ramène au point de départ.
  senses:
    - text: tour, circuit
      quotation:
        text: τοῦ δὲ τείχους ἡ περίοδος ἓξ παρασάγγαι.
        author: Xénophon
        passage: Anabase, 3.4.11
        translation: Le tour du rempart était de six parasanges.
    - cycle, période
    - text: phrase développée
      labels: ["en rhétorique"]
  etymology: De περί, « autour », et ὁδός, « chemin ».
  etymons: [περί, ὁδός]
  descendants: [période, périodique]
- headword: τελευτή
  rank: 934
  partOfSpeech: noun
  gender: feminine
  morphology: τελευτή, τελευτῆς
  child: La fin, le tout dernier moment.
  senses:
    - fin
    - text: mort
      quotation:
        text: μετὰ δὲ τὴν Ἀμφίονος τελευτὴν Λάιος τὴν βασιλείαν παρέλαβε.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 3.5.7
        translation: Après la mort d'Amphion, Laïos reçut la royauté.
  etymology: De la famille de τέλος, « fin ».
  related: [τέλος, τελευτάω]
- headword: σώφρων
  rank: 935
  partOfSpeech: adjective
  morphology: { parts: "σώφρων, σῶφρον", comparative: σωφρονέστερος, superlative: σωφρονέστατος }
  child: Raisonnable, qui sait se retenir.
  senses:
    - sensé, sage
    - text: tempérant, modéré
      quotation:
        text: ὁ σώφρων φεύγει τὰς ἡδονάς.
        author: Aristote
        passage: Éthique à Nicomaque, 1152b
        translation: L'homme tempérant fuit les plaisirs.
  etymology: De σῶς, « sain », et φρήν, « esprit ».
  etymons: [φρήν]
- headword: νίκη
  rank: 936
  partOfSpeech: noun
  gender: feminine
  morphology: νί_κη, νί_κης
  child: La victoire, quand on a gagné.
  senses:
    - victoire
  etymology: Origine inconnue. On le retrouve dans le prénom Nicolas et dans le nom de Nice.
  related: [νικάω]
- headword: μηρός
  rank: 937
  partOfSpeech: noun
  gender: masculine
  morphology: μηρός, μηροῦ
  child: La cuisse, entre la hanche et le genou.
  senses:
    - text: cuisse
      quotation:
        text: ἴδε σεαυτοῦ τοὺς βραχίονας, τοὺς μηρούς
        author: Épictète
        passage: Manuel, 29.5
        translation: Regarde tes bras, tes cuisses.
    - fémur
  etymology: Souvent rapproché du latin membrum.
  related: [σκέλος]
- headword: ἐνιαυτός
  rank: 938
  partOfSpeech: noun
  gender: masculine
  morphology: ἐνιαυτός, ἐνιαυτοῦ
  child: Une année entière, avec ses quatre saisons.
  senses:
    - text: année, cycle d'années
      quotation:
        text: ἦν δὲ ὁ ἐνιαυτὸς τότε ὀκτὼ ἔτη.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 3.4.2
        translation: L'année était alors de huit ans.
  etymology: Origine discutée ; le sens premier semble être « anniversaire ».
  related: [ἔτος]
- headword: ἄστρον
  rank: 939
  partOfSpeech: noun
  gender: neuter
  morphology: ἄστρον, ἄστρου
  child: Un astre, comme le soleil ou les étoiles.
  senses:
    - text: astre, constellation
      labels: ["surtout au pluriel"]
      quotation:
        text: τί δὲ τῶν ἄστρων ἕκαστον;
        author: Marc Aurèle
        passage: Pensées, 6.43.1
        translation: Et que dire de chacun des astres ?
  etymology: Tiré de ἄστρα, pluriel collectif de ἀστήρ.
  etymons: [ἀστήρ]
  descendants: [astre, astronaute, astronomie]
- headword: ἄρτος
  rank: 940
  partOfSpeech: noun
  gender: masculine
  morphology: ἄρτος, ἄρτου
  child: Le pain, que l'on fait avec de la farine.
  senses:
    - pain (de froment)
  etymology: Origine incertaine.
  related: [σῖτος]
- headword: ἐπανέρχομαι
  rank: 941
  partOfSpeech: verb
  morphology: ἐπι + ἀνα + ἔρχομαι, ἐλεύσομαι, ἦλθον, ἐλήλυθα
  child: Revenir là d'où l'on est parti.
  senses:
    - text: revenir, retourner
      quotation:
        text: ὅθεν δὲ ἀπελίπομεν ἐπανέλθωμεν, εἴ σοι ἡδομένῳ ἐστίν.
        author: Platon
        passage: Phédon, 78a
        translation: Revenons au point où nous nous sommes arrêtés, si cela te fait plaisir.
  etymology: De ἐπί, ἀνά, « en arrière », et ἔρχομαι, « aller ».
  etymons: [ἐπί, ἀνά, ἔρχομαι]
- headword: ἑός
  rank: 942
  minLevel: 5
  partOfSpeech: pronoun
  morphology: ἑός, ἑή, ἑόν
  child: "Son, le sien : qui est à lui ou à elle."
  senses:
    - text: son, sien
      labels: ["possessif", "poétique"]
  etymology: Formé sur le réfléchi ἕ, comme le latin suus sur se.
  etymons: [ἕ]
- headword: ταράσσω
  rank: 943
  partOfSpeech: verb
  morphology: ταράσσω/ταράττω, ταράξω, ἐτάραξα, -, τετάραγμαι, ἐταράχθην
  child: Agiter, mettre du désordre.
  senses:
    - text: troubler, agiter
      quotation:
        text: τίς σὴν ταράσσει καρδίαν λυπηρὸς ὤν;
        author: Euripide
        passage: Les Bacchantes, 1321
        translation: Quel importun trouble ton cœur ?
  etymology: De la famille de ταραχή, « trouble ».
  descendants: [ataraxie]
- headword: σκηνή
  rank: 945
  partOfSpeech: noun
  gender: feminine
  morphology: σκηνή, σκηνῆς
  child: Une tente, où l'on s'abrite pour dormir.
  senses:
    - text: tente, baraque
      quotation:
        text: αἱ δὲ νῆες ὥρμουν παρὰ τὴν Κύρου σκηνήν.
        author: Xénophon
        passage: Anabase, 1.4.3
        translation: Les navires étaient à l'ancre près de la tente de Cyrus.
    - scène (de théâtre)
  etymology: Souvent rapproché de σκιά, « ombre ».
  descendants: [scène, scénario, scénographie]
- headword: σύμπτωμα
  rank: 946
  minLevel: 3
  partOfSpeech: noun
  gender: neuter
  morphology: σύμπτωμα, συμπτώματος
  child: Une chose qui arrive sans qu'on l'ait voulue.
  senses:
    - accident, coïncidence
    - text: symptôme
      labels: ["en médecine"]
  etymology: De συμπίπτω, « tomber ensemble, survenir ».
  etymons: [σύν, πίπτω]
  descendants: [symptôme]
- headword: λούω
  rank: 947
  partOfSpeech: verb
  morphology: { parts: "λούω, λούσω, ἔλουσα, -, λέλουμαι", hasMiddle: true }
  child: Laver quelqu'un, lui donner un bain.
  senses:
    - laver, baigner
    - text: se baigner
      labels: ["au moyen"]
      quotation:
        text: νὴ Δί’ εὐδαίμων ἄρ’ ἦν ἀνὴρ γέρων ψυχρᾷ θαλάττῃ λούμενος.
        author: Aristophane
        passage: Ploutos, 657
        translation: Par Zeus, il avait bien de la chance, ce vieillard, de se baigner dans la mer froide !
  etymology: De la même racine que le latin lavo.
- headword: ξηραίνω
  rank: 948
  partOfSpeech: verb
  morphology: ξηραίνω, ξηρανῶ, ἐξήρα_να, -, -, ἐξηράνθην
  child: Faire sécher.
  senses:
    - text: sécher, dessécher
      quotation:
        text: τὰς δέ τινας ξηραίνοντες τραγήματα ἀπετίθεσαν.
        author: Xénophon
        passage: Anabase, 2.3.15
        translation: Ils en faisaient sécher quelques-unes et les gardaient comme friandises.
  etymology: Dérivé de ξηρός, « sec ».
  etymons: [ξηρός]
- headword: θέσις
  rank: 949
  minLevel: 3
  partOfSpeech: noun
  gender: feminine
  morphology: θέσις, θέσεως
  child: La place où une chose est posée.
  senses:
    - position, action de poser
    - text: thèse
      quotation:
        text: τὸν δ’ οὕτω ζῶντα οὐδεὶς ἂν εὐδαιμονίσειεν, εἰ μὴ θέσιν διαφυλάττων.
        author: Aristote
        passage: Éthique à Nicomaque, 1096a
        translation: Personne ne déclarerait heureux celui qui vit ainsi, sauf pour défendre une thèse.
  etymology: Nom d'action de τίθημι, « poser ».
  etymons: [τίθημι]
  descendants: [thèse, hypothèse, synthèse, parenthèse]
- headword: γόνυ
  rank: 950
  partOfSpeech: noun
  gender: neuter
  morphology: γόνυ, γόνατος
  child: Le genou, là où la jambe se plie.
  senses:
    - text: genou
      quotation:
        text: καὶ μὴν καὶ γένεια φύουσιν μικρὸν ὑπὲρ τὰ γόνατα.
        author: Lucien
        passage: Histoires vraies, 1.23
        translation: De plus, il leur pousse de la barbe un peu au-dessus des genoux.
    - nœud (d'une tige)
  etymology: Nom indo-européen, comme le latin genu et l'anglais knee.
  related: [γωνία]
- headword: ἄρθρον
  rank: 951
  partOfSpeech: noun
  gender: neuter
  morphology: ἄρθρον, ἄρθρου
  child: Une articulation, comme le coude ou le genou.
  senses:
    - text: articulation
      quotation:
        text: ποδῶν ἂν ἄρθρα μαρτυρήσειεν τὰ σά
        author: Sophocle
        passage: Œdipe roi, 1032
        translation: Les articulations de tes pieds pourraient en témoigner.
    - text: article
      labels: ["en grammaire"]
  etymology: De la racine *h₂er-, « ajuster », comme le latin artus.
  descendants: [arthrose, arthrite, arthropode]
- headword: σπουδάζω
  rank: 952
  partOfSpeech: verb
  morphology: σπουδάζω, σπουδάσομαι, ἐσπούδασα, ἐσπούδακα, ἐσπούδασμαι, ἐσπουδάσθην
  child: S'appliquer, faire de son mieux.
  senses:
    - text: s'appliquer, s'empresser
      quotation:
        text: ἐπεὶ δὲ Κλέαρχον ἑώρων σπουδάζοντα, προσελάμβανον καὶ οἱ πρεσβύτεροι.
        author: Xénophon
        passage: Anabase, 2.3.12
        translation: En voyant Cléarque s'empresser, les plus âgés aussi se mettaient à l'ouvrage.
    - être sérieux
  etymology: Dérivé de σπουδή, « empressement ».
  etymons: [σπουδή]
- headword: λίαν
  rank: 953
  partOfSpeech: adverb
  child: Beaucoup, et même trop.
  senses:
    - très, trop
  etymology: Origine incertaine.
  related: [σφόδρα]
- headword: ἐκλείπω
  rank: 954
  partOfSpeech: verb
  morphology: ἐκ + λείπω, λείψω, ἔλιπον, λέλοιπα, λέλειμμαι, ἐλείφθην
  child: Quitter un endroit, disparaître.
  senses:
    - text: abandonner, quitter
      quotation:
        text: οἱ δ’ ἐκλιπόντες ἔφευγον εἰς τὰ ὄρη.
        author: Xénophon
        passage: Anabase, 7.4.3
        translation: Ils quittèrent les lieux et s'enfuirent dans les montagnes.
    - text: faire défaut, s'éclipser
      labels: ["intransitif"]
  etymology: De ἐκ et λείπω, « laisser ».
  etymons: [ἐκ, λείπω]
  descendants: [éclipse, écliptique]
- headword: τομή
  rank: 955
  partOfSpeech: noun
  gender: feminine
  morphology: τομή, τομῆς
  child: Une coupure, l'endroit où l'on a coupé.
  senses:
    - coupure, incision
    - text: section
      labels: ["en géométrie"]
  etymology: Nom d'action de τέμνω, « couper ».
  etymons: [τέμνω]
  descendants: [anatomie, dichotomie, trachéotomie]
- headword: πήγνυμι
  rank: 956
  partOfSpeech: verb
  morphology: { parts: "πήγνυ_μι, πήξω, ἔπηξα, πέπηγα, -, ἐπάγην", hasMiddle: true }
  child: Planter, fixer solidement.
  senses:
    - planter, fixer
    - assembler, construire
    - geler, figer
  etymology: De la même racine que le latin pango, « enfoncer ».
  descendants: [pectine]
- headword: γωνία
  rank: 957
  partOfSpeech: noun
  gender: feminine
  morphology: γωνία, γωνίας
  child: Un angle, un coin.
  senses:
    - text: angle, coin
      quotation:
        text: ἡ Ἀσία, ἡ Εὐρώπη γωνίαι τοῦ κόσμου
        author: Marc Aurèle
        passage: Pensées, 6.36.1
        translation: L'Asie, l'Europe sont des coins du monde.
  etymology: Sans doute de la famille de γόνυ, « genou ».
  descendants: [polygone, hexagone, diagonale]
  related: [τετράγωνος]
- headword: παραλείπω
  rank: 958
  partOfSpeech: verb
  morphology: παρα + λείπω, λείψω, ἔλιπον, λέλοιπα, λέλειμμαι, ἐλείφθην
  child: Laisser de côté, ne pas en parler.
  senses:
    - laisser de côté, omettre
  etymology: De παρά, « à côté », et λείπω, « laisser ».
  etymons: [παρά, λείπω]
  descendants: [paralipomènes]
- headword: προίημι
  rank: 959
  minLevel: 4
  partOfSpeech: verb
  morphology: { variants: [προΐημι, προΐεμαι] }
  child: Envoyer en avant.
  senses:
    - envoyer en avant
    - text: abandonner, laisser perdre
      labels: ["au moyen"]
  etymology: De πρό, « en avant », et ἵημι, « envoyer ».
  etymons: [πρό, ἵημι]
- headword: πάντῃ
  rank: 960
  minLevel: 3
  partOfSpeech: adverb
  child: Partout, de tous les côtés.
  senses:
    - partout, de tous côtés
    - de toute manière
  etymology: Formé sur πᾶς, « tout ».
  etymons: [πᾶς]
- headword: ἀπαντάω
  rank: 961
  partOfSpeech: verb
  morphology: ἀπο + ἀντάω, ἀντήσομαι, ἤντησα, ἤντηκα
  child: Aller à la rencontre de quelqu'un.
  senses:
    - text: aller à la rencontre de, rencontrer
      labels: ["+ datif"]
      quotation:
        text: ἐπεὶ δ’ ὅσον τριάκοντα στάδια προεληλύθεσαν, ἀπαντᾷ Σεύθης.
        author: Xénophon
        passage: Anabase, 7.3.7
        translation: Quand ils eurent avancé d'environ trente stades, Seuthès vint à leur rencontre.
    - affronter
  etymology: De ἀπό et ἀντάω, de la famille de ἀντί, « en face ».
  etymons: [ἀπό, ἀντάω]
- headword: περιβάλλω
  rank: 962
  partOfSpeech: verb
  morphology: { parts: "περι + βάλλω, βαλῶ, ἔβαλον, βέβληκα, βέβλημαι, ἐβλήθην", hasMiddle: true }
  child: Mettre tout autour.
  senses:
    - mettre autour, entourer
    - text: se revêtir de
      labels: ["au moyen"]
  etymology: De περί, « autour », et βάλλω, « jeter ».
  etymons: [περί, βάλλω]
  descendants: [péribole]
- headword: ἀπορέω
  rank: 963
  partOfSpeech: verb
  morphology: ἀπορέω, ἀπορήσω, ἠπόρησα, ἠπόρηκα, ἠπόρημαι, ἠπορήθην
  child: Ne pas savoir quoi faire.
  senses:
    - text: être dans l'embarras
      quotation:
        text: οἱ δὲ καὶ ἕστασαν ἀποροῦντες τῷ πράγματι.
        author: Xénophon
        passage: Anabase, 1.5.13
        translation: D'autres restaient même sur place, embarrassés par l'affaire.
    - text: manquer de
      labels: ["+ génitif"]
  etymology: De ἄπορος, « sans passage », formé de ἀ- privatif et πόρος.
  etymons: [πόρος]
  related: [ἀπορία]
- headword: τετράγωνος
  rank: 964
  partOfSpeech: adjective
  morphology: τετράγωνος, τετράγωνον
  child: Carré, qui a quatre coins.
  senses:
    - carré, à quatre angles
    - text: le carré
      labels: ["τὸ τετράγωνον"]
  etymology: De τετρα-, « quatre », et γωνία, « angle ».
  etymons: [τέσσαρες, γωνία]
  descendants: [tétragone]
- headword: οἴχομαι
  rank: 965
  partOfSpeech: verb
  morphology: οἴχομαι, οἰχήσομαι
  child: Être parti, ne plus être là.
  senses:
    - text: être parti, s'en aller
      labels: ["présent à sens de parfait"]
      quotation:
        text: ἔπειτα ᾤχετ’ ἀπιὼν προσευξάμενος τῷ ἡλίῳ.
        author: Platon
        passage: Le Banquet, 220d
        translation: Puis il s'en alla, après avoir adressé une prière au soleil.
    - être perdu, être mort
  etymology: Origine incertaine.
  related: [ἥκω]
- headword: μηκέτι
  rank: 966
  partOfSpeech: adverb
  morphology: { variants: [μηκέτ’] }
  child: "Ne plus : on l'emploie pour dire d'arrêter."
  senses:
    - text: ne... plus
      labels: ["dans une défense, un souhait, une condition"]
  etymology: De μή et ἔτι, avec le κ de οὐκέτι.
  etymons: [μή, ἔτι]
  related: [οὐκέτι]
- headword: τηλικοῦτος
  rank: 967
  minLevel: 3
  partOfSpeech: pronoun
  morphology: τηλικοῦτος, τηλικαύτη, τηλικοῦτον
  child: Aussi grand ou aussi âgé que cela.
  senses:
    - si grand, si important
    - de cet âge
  etymology: De τηλίκος, « de tel âge », élargi sur le modèle de οὗτος.
  related: [τοσοῦτος]
- headword: ἑκατόν
  rank: 968
  partOfSpeech: numeral
  child: "Cent : dix fois dix."
  senses:
    - cent
  etymology: Nombre indo-européen, comme le latin centum.
  descendants: [hectare, hectolitre, hécatombe]
- headword: ὑγιής
  rank: 969
  partOfSpeech: adjective
  morphology: { parts: "ὑγιής, ὑγιές", variants: [ὑγιᾶ] }
  child: En bonne santé.
  senses:
    - text: sain, bien portant
      quotation:
        text: λυσιτελεῖ ὑπομεῖναι τὴν ἀλγηδόνα καὶ ὑγιῆ εἶναι.
        author: Platon
        passage: Gorgias, 478c
        translation: Il est avantageux de supporter la douleur et d'être bien portant.
    - sensé
  etymology: "Ancien composé formé sur la racine de βίος : « qui vit bien » ou « qui vit longtemps »."
  descendants: [hygiène]
  related: [ὑγιαίνω]
- headword: ἐξαιρέω
  rank: 970
  partOfSpeech: verb
  morphology: { parts: "ἐκ + αἱρέω, αἱρήσω, εἷλον (ἑλ), ᾕρηκα, ᾕρημαι, ᾑρέθην", hasMiddle: true }
  child: Retirer une chose de là où elle est.
  senses:
    - retirer, extraire
    - mettre à part
    - détruire (une ville)
  etymology: De ἐκ, « hors de », et αἱρέω, « prendre ».
  etymons: [ἐκ, αἱρέω]
  descendants: [exérèse]
- headword: γῆρας
  rank: 971
  partOfSpeech: noun
  gender: neuter
  principalParts: γήρως
  child: La vieillesse, quand on est très âgé.
  senses:
    - text: vieillesse
      quotation:
        text: ἵππον ἐλύπει τὸ γῆρας
        author: Ésope
        passage: Fables, 174b
        translation: La vieillesse affligeait un cheval.
  etymology: De la même racine que γέρων, « vieillard ».
  descendants: [gériatrie]
  related: [γέρων]
- headword: ὁρμή
  rank: 972
  partOfSpeech: noun
  gender: feminine
  morphology: ὁρμή, ὁρμῆς
  child: L'élan qui pousse en avant.
  senses:
    - text: élan, impulsion
      quotation:
        text: σώματος αἰσθήσεις, ψυχῆς ὁρμαί, νοῦ δόγματα.
        author: Marc Aurèle
        passage: Pensées, 3.16.1
        translation: Au corps les sensations, à l'âme les élans, à l'intelligence les principes.
    - assaut, départ
  etymology: Origine discutée.
  descendants: [hormone]
  related: [ὁρμάω]
- headword: δίς
  rank: 973
  partOfSpeech: adverb
  child: Deux fois.
  senses:
    - deux fois
  etymology: De la famille de δύο, comme le latin bis. Les composés emploient δι-.
  descendants: [dilemme, diphtongue, diptère]
  related: [δύο, δισσός]
- headword: ἕξ
  rank: 974
  partOfSpeech: numeral
  child: "Six : deux fois trois."
  senses:
    - six
  etymology: Nombre indo-européen, comme le latin sex.
  descendants: [hexagone, hexamètre]
- headword: χθών
  rank: 975
  minLevel: 3
  partOfSpeech: noun
  gender: feminine
  morphology: { parts: "χθών, χθονός", number: singular }
  child: Le sol, la terre sous nos pieds.
  senses:
    - text: sol, terre
      labels: ["poétique"]
      quotation:
        text: τὸ δ’ ἐπὶ χθονὸς ἐξέχυθ’ ὕδωρ.
        author: Homère
        passage: Odyssée, 19.470
        translation: Et l'eau se répandit sur le sol.
    - pays
  etymology: Nom indo-européen de la terre, comme le latin humus.
  descendants: [autochtone, chthonien]
  related: [γῆ]
- headword: ἀνατέλλω
  rank: 976
  partOfSpeech: verb
  morphology: ἀνα + τέλλω, τελῶ, ἔτειλα, τέταλκα
  child: Se lever, comme le soleil le matin.
  senses:
    - text: se lever
      labels: ["en parlant d'un astre"]
    - text: faire pousser
      quotation:
        text: τοῖσιν δ’ ἀμβροσίην Σιμόεις ἀνέτειλε νέμεσθαι.
        author: Homère
        passage: Iliade, 5.777
        translation: Et le Simoïs fit pousser pour eux de l'ambroisie à paître.
  etymology: De ἀνά et τέλλω, « faire se lever ». L'Anatolie est le pays du soleil levant.
  etymons: [ἀνά, τέλλω]
  related: [δύω]
- headword: ὄμνυμι
  rank: 977
  partOfSpeech: verb
  morphology: { parts: "ὄμνυ_μι, ὀμοῦμαι, ὤμοσα, ὀμώμοκα", variants: [ὀμνύω] }
  child: Jurer, faire une promesse très sérieuse.
  senses:
    - text: jurer, prêter serment
      quotation:
        text: ἡ γλῶσσ’ ὀμώμοχ’, ἡ δὲ φρὴν ἀνώμοτος.
        author: Euripide
        passage: Hippolyte, 612
        translation: Ma langue a juré, mais mon cœur n'a pas fait de serment.
    - text: jurer par
      labels: ["+ accusatif"]
  etymology: Apparenté au sanskrit ámīti, « il saisit, il jure ».
- headword: ὑποτίθημι
  rank: 978
  minLevel: 3
  partOfSpeech: verb
  morphology: { parts: "ὑπο + τίθημι, θήσω, ἔθηκα, τέθηκα/τέθεικα, τέθειμαι, ἐτέθην", hasMiddle: true }
  child: Poser une chose sous une autre.
  senses:
    - placer dessous
    - text: poser en principe, supposer
      labels: ["au moyen"]
    - text: conseiller
      labels: ["au moyen"]
  etymology: De ὑπό, « sous », et τίθημι, « poser ».
  etymons: [ὑπό, τίθημι]
  descendants: [hypothèse, hypothèque]
- headword: ἐγκέφαλος
  rank: 979
  partOfSpeech: noun
  gender: masculine
  morphology: ἐγκέφαλος, ἐγκεφάλου
  child: Le cerveau, qui est dans la tête.
  senses:
    - text: cerveau
      quotation:
        text: τὸν ἐγκέφαλον ὥσπερ σεσεῖσθαί μοι δοκεῖς.
        author: Aristophane
        passage: Les Nuées, 1276
        translation: Tu m'as l'air d'avoir eu le cerveau comme secoué.
  etymology: De ἐν, « dans », et κεφαλή, « tête ».
  etymons: [ἐν, κεφαλή]
  descendants: [encéphale]
- headword: ἀμύνω
  rank: 980
  partOfSpeech: verb
  morphology: { parts: "ἀμύ_νω, ἀμυνῶ, ἤμυ_να", hasMiddle: true }
  child: Défendre quelqu'un contre un danger.
  senses:
    - écarter (un danger), défendre
    - text: se défendre contre, se venger de
      labels: ["au moyen"]
      quotation:
        text: ἀδικοῦντα μέντοι πειρασόμεθα σὺν τοῖς θεοῖς ἀμύνασθαι
        author: Xénophon
        passage: Anabase, 2.3.23
        translation: Mais contre qui nous fera du tort, nous essaierons, avec l'aide des dieux, de nous défendre.
  etymology: Origine incertaine.
- headword: αἰσχύνω
  rank: 981
  partOfSpeech: verb
  morphology: { parts: "αἰσχύ_νω, αἰσχυνῶ/αἰσχυνοῦμαι, ᾔσχυ_να, -, -, ᾐσχύνθην" }
  child: Faire honte à quelqu'un.
  senses:
    - déshonorer
    - text: avoir honte
      labels: ["αἰσχύνομαι"]
      quotation:
        text: δεῖξαι γὰρ Ἀργείοισι σῶμ’ αἰσχύνομαι.
        author: Euripide
        passage: Oreste, 98
        translation: Car j'ai honte de me montrer aux Argiens.
  etymology: De la famille de αἶσχος, « honte ».
  related: [αἰσχρός]
- headword: δένδρον
  rank: 982
  partOfSpeech: noun
  gender: neuter
  morphology: δένδρον, δένδρου
  child: Un arbre, avec son tronc et ses branches.
  senses:
    - text: arbre
      quotation:
        text: εἱστήκει δὲ τὰ δένδρα ὅμως ἀκίνητα
        author: Lucien
        passage: Histoires vraies, 2.42
        translation: Les arbres se tenaient pourtant immobiles.
  etymology: De δένδρεον, sans doute une forme à redoublement de la racine de δόρυ, « bois ».
  descendants: [rhododendron, dendrite]
  related: [φύλλον]
- headword: πλήρης
  rank: 983
  partOfSpeech: adjective
  morphology: { parts: "πλήρης, πλῆρες" }
  child: Plein, rempli jusqu'en haut.
  senses:
    - text: plein de
      labels: ["+ génitif"]
      quotation:
        text: ταύτης σὺ μέντοι τῆς νόσου πλήρης ἔφυς.
        author: Sophocle
        passage: Antigone, 1052
        translation: C'est pourtant de cette maladie que tu es plein.
    - complet
  etymology: De la racine *pleh₁-, « remplir », comme le latin plenus.
  related: [πληρόω, κενός]
- headword: γενναῖος
  rank: 984
  partOfSpeech: adjective
  morphology: { parts: "γενναῖος, γενναία, γενναῖον", comparative: γενναιότερος, superlative: γενναιότατος }
  child: Noble et généreux.
  senses:
    - noble, bien né
    - text: généreux, brave
      quotation:
        text: ξύννευσον, ὦ γενναῖε, σῇ ψαύσας χερί.
        author: Sophocle
        passage: Œdipe roi, 1510
        translation: Consens, homme généreux, en me touchant de ta main.
  etymology: "De la famille de γένος : « fidèle à sa naissance »."
  related: [γένος]
- headword: λογίζομαι
  rank: 985
  partOfSpeech: verb
  morphology: λογίζομαι, λογιοῦμαι, ἐλογισάμην, -, λελόγισμαι, ἐλογίσθην
  child: Calculer, faire des comptes.
  senses:
    - calculer, compter
    - raisonner, réfléchir
  etymology: Dérivé de λόγος, au sens de « compte ».
  etymons: [λόγος]
  descendants: [logistique]
  related: [λογισμός]
- headword: πρόβατον
  rank: 986
  partOfSpeech: noun
  gender: neuter
  morphology: πρόβατον, προβάτου
  child: Le mouton, qui donne de la laine.
  senses:
    - text: mouton, brebis
      quotation:
        text: λύκος, ἀκολουθῶν ποίμνῃ προβάτων, οὐδὲν ἠδίκει.
        author: Ésope
        passage: Fables, 283
        translation: Un loup suivait un troupeau de moutons sans lui faire aucun mal.
    - text: bétail
      labels: ["au pluriel"]
  etymology: "De προβαίνω, « avancer » : la richesse qui marche."
  etymons: [πρό, βαίνω]
- headword: συγγενής
  rank: 987
  partOfSpeech: adjective
  morphology: συγγενής, συγγενές
  child: Qui est de la même famille.
  senses:
    - text: parent, de même famille
      quotation:
        text: τὸ συγγενές τοι δεινὸν ἥ θ’ ὁμιλία.
        author: Eschyle
        passage: Prométhée enchaîné, 39
        translation: La parenté, vois-tu, a une force terrible, et l'amitié aussi.
    - inné
  etymology: De σύν, « avec », et γένος, « naissance ».
  etymons: [σύν, γένος]
- headword: ἀνοίγνυμι
  rank: 988
  partOfSpeech: verb
  morphology: { variants: [ἀνοίγω, ἀνέῳξα] }
  child: Ouvrir, comme on ouvre une porte.
  senses:
    - text: ouvrir
      quotation:
        text: ἄνοιγε τὴν ὕλην, ἵν’ ἐξέλθω ποτέ.
        author: Aristophane
        passage: Les Oiseaux, 92
        translation: Ouvre la forêt, que je sorte enfin.
  etymology: De ἀνά et οἴγνυμι, « ouvrir ». On dit aussi ἀνοίγω.
  etymons: [ἀνά, οἴγνυμι]
  related: [θύρα]
- headword: ἱμάτιον
  rank: 989
  partOfSpeech: noun
  gender: neuter
  morphology: ἱ_μάτιον, ἱ_ματίου
  child: Le manteau, un grand tissu dont on s'enveloppe.
  senses:
    - manteau
    - text: vêtements
      labels: ["au pluriel"]
      quotation:
        text: Πλοῦτον δὲ κοσμεῖν ἱματίοις σεμνοῖς πρέπει.
        author: Aristophane
        passage: Ploutos, 940
        translation: Mais il convient de parer Ploutos de vêtements majestueux.
  etymology: Diminutif de εἷμα, « vêtement », de la même racine que le latin vestis.
  descendants: [himation]
- headword: μισθός
  rank: 990
  partOfSpeech: noun
  gender: masculine
  morphology: μισθός, μισθοῦ
  child: Le salaire, l'argent gagné en travaillant.
  senses:
    - text: salaire, solde
      quotation:
        text: τοῖς δὲ τειχίσασι τὸν μισθὸν οὐκ ἀπεδίδου.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 2.5.9
        translation: Mais quand ils eurent bâti le rempart, il refusait de leur payer leur salaire.
    - récompense
  etymology: Mot indo-européen, comme l'allemand Miete, « loyer ».
- headword: θεραπεία
  rank: 991
  partOfSpeech: noun
  gender: feminine
  morphology: θεραπεία, θεραπείας
  child: Les soins que l'on donne à quelqu'un.
  senses:
    - text: soin, traitement
      quotation:
        text: τί δὲ τὰς ἄλλας τὰς περὶ τὸ σῶμα θεραπείας;
        author: Platon
        passage: Phédon, 64d
        translation: Et que dire des autres soins du corps ?
    - service, culte
  etymology: Nom d'action de θεραπεύω, « soigner ».
  etymons: [θεραπεύω]
  descendants: [thérapie, psychothérapie]
- headword: καταφρονέω
  rank: 992
  partOfSpeech: verb
  morphology: κατα + φρονέω, φρονήσω, ἐφρόνησα, πεφρόνηκα, πεφρόνημαι, ἐφρονήθην
  child: Mépriser, regarder de haut.
  senses:
    - text: mépriser, dédaigner
      labels: ["+ génitif"]
      quotation:
        text: οὐ καταφρονῶ ’γὼ τῶν θεῶν θνητὸς γεγώς.
        author: Euripide
        passage: Les Bacchantes, 199
        translation: Je ne méprise pas les dieux, moi qui suis né mortel.
  etymology: De κατά, « de haut en bas », et φρονέω, « penser ».
  etymons: [κατά, φρονέω]
- headword: παιδεύω
  rank: 993
  partOfSpeech: verb
  morphology: { parts: "παιδεύω, παιδεύσω, ἐπαίδευσα, πεπαίδευκα, πεπαίδευμαι, ἐπαιδεύθην", hasMiddle: true }
  child: Éduquer un enfant, lui apprendre à grandir.
  senses:
    - éduquer, instruire
    - text: corriger
      labels: ["en grec tardif"]
  etymology: Dérivé de παῖς, « enfant ».
  etymons: [παῖς]
  descendants: [propédeutique, encyclopédie]
  related: [διδάσκω]
- headword: διάκειμαι
  rank: 994
  minLevel: 4
  partOfSpeech: verb
  morphology: δια + κεῖμαι, κείσομαι
  child: Être dans un certain état, bon ou mauvais.
  senses:
    - text: être dans tel état, être disposé
      labels: ["avec un adverbe"]
  etymology: De διά et κεῖμαι. Il sert de parfait passif à διατίθημι, « disposer ».
  etymons: [διά, κεῖμαι]
  related: [διάθεσις]
- headword: ἄναξ
  rank: 995
  partOfSpeech: noun
  gender: masculine
  morphology: ἄναξ, ἄνακτος
  child: Le seigneur, le roi des vieux poèmes.
  senses:
    - text: seigneur, roi
      labels: ["poétique"]
      quotation:
        text: ὅσην ἔχεις τὴν δύναμιν ὦναξ δέσποτα.
        author: Aristophane
        passage: Ploutos, 748
        translation: Quelle puissance tu as, seigneur, mon maître !
  etymology: D'un ancien ϝάναξ, titre du roi mycénien, d'origine inconnue.
  related: [βασιλεύς]
- headword: ψεύδομαι
  rank: 996
  partOfSpeech: verb
  morphology: { parts: "ψεύδομαι, ψεύσομαι, ἐψευσάμην, -, ἔψευσμαι, ἐψεύσθην", corpusLemma: ψεύδω, variants: [ψεύδω] }
  child: Mentir, dire ce qui n'est pas vrai.
  senses:
    - text: mentir
      quotation:
        text: ἑκὼν γὰρ εἶναι οὐδὲν ψεύσομαι.
        author: Platon
        passage: Le Banquet, 214e
        translation: Car, volontairement du moins, je ne mentirai en rien.
    - text: se tromper
      labels: ["au passif"]
    - text: tromper
      labels: ["actif ψεύδω"]
  etymology: On le rapproche de l'arménien sut, « faux ».
  related: [ψευδής]
- headword: μά
  rank: 997
  minLevel: 3
  partOfSpeech: particle
  child: Non, je le jure !
  senses:
    - text: par (tel dieu)
      labels: ["+ accusatif", "dans un serment, surtout négatif"]
  etymology: Sans doute apparenté à la particule μήν.
  related: [νή]
- headword: γαμέω
  rank: 998
  partOfSpeech: verb
  morphology: { parts: "γαμέω, γαμῶ, ἔγημα, γεγάμηκα, γεγάμημαι", hasMiddle: true }
  child: Se marier avec quelqu'un.
  senses:
    - text: épouser
      labels: ["en parlant de l'homme"]
    - text: se marier à
      labels: ["au moyen", "+ datif", "en parlant de la femme"]
  etymology: Origine incertaine.
  descendants: [gamète]
  related: [γάμος]
- headword: συνίημι
  rank: 999
  partOfSpeech: verb
  morphology: συν + ἵημι, ἥσω, ἧκα, εἷκα
  child: Comprendre ce que l'on entend.
  senses:
    - text: comprendre
      quotation:
        text: ξυνῆχ’ ὅτι βούλει τὸν χιτωνίσκον λαβεῖν.
        author: Aristophane
        passage: Les Oiseaux, 946
        translation: J'ai compris que tu veux avoir la petite tunique.
    - text: mettre aux prises
      labels: ["chez Homère"]
  etymology: "De σύν et ἵημι : « envoyer ensemble », d'où « rapprocher par la pensée »."
  etymons: [σύν, ἵημι]
- headword: βροτός
  rank: 1000
  partOfSpeech: noun
  gender: masculine
  morphology: βροτός, βροτοῦ
  child: "Un mortel : un être humain, et non un dieu."
  senses:
    - text: mortel, homme
      labels: ["poétique"]
      quotation:
        text: σοφωτέρους γὰρ χρὴ βροτῶν εἶναι θεούς.
        author: Euripide
        passage: Hippolyte, 120
        translation: Car les dieux doivent être plus sages que les mortels.
  etymology: De la racine *mer-, « mourir », comme le latin mors.
  descendants: [ambroisie]
  related: [θνητός]
- headword: δισσός
  rank: 1001
  partOfSpeech: adjective
  morphology: { parts: "δισσός, δισσή, δισσόν", variants: [διττός] }
  child: Double, qui va par deux.
  senses:
    - text: double
      quotation:
        text: φαίνεται δὴ καὶ τὸ ἄλογον διττόν.
        author: Aristote
        passage: Éthique à Nicomaque, 1102b
        translation: Il apparaît donc que la partie irrationnelle est double, elle aussi.
    - text: deux
      labels: ["au pluriel"]
  etymology: De la famille de δίς, « deux fois ».
  etymons: [δίς]
- headword: δάκρυον
  rank: 1002
  partOfSpeech: noun
  gender: neuter
  morphology: { parts: "δάκρυον, δακρύου", variants: [δάκρυ] }
  child: Une larme, qui coule quand on pleure.
  senses:
    - text: larme
      quotation:
        text: τὸ γὰρ φιλῆσαι τὸν θανόντ’ ἄγει δάκρυ.
        author: Euripide
        passage: Alceste, 1081
        translation: Car avoir aimé celui qui est mort fait venir les larmes.
    - résine
  etymology: Nom indo-européen, comme l'anglais tear.
- headword: δεῖπνον
  rank: 1003
  partOfSpeech: noun
  gender: neuter
  morphology: δεῖπνον, δείπνου
  child: Le dîner, le grand repas de la journée.
  senses:
    - text: dîner, repas
      quotation:
        text: νῦν δὲ πρὸς τὸ δεῖπνον πρῶτα τρέπου.
        author: Platon
        passage: Le Banquet, 175e
        translation: Mais pour l'instant, tourne-toi d'abord vers le dîner.
  etymology: Origine inconnue.
  related: [ἐσθίω]
- headword: λαγχάνω
  rank: 1004
  partOfSpeech: verb
  morphology: λαγχάνω, λήξομαι, ἔλαχον, εἴληχα
  child: Recevoir sa part par un tirage au sort.
  senses:
    - text: obtenir par le sort, recevoir en partage
      quotation:
        text: τιμὴν δὲ λελόγχασιν ἶσα θεοῖσι.
        author: Homère
        passage: Odyssée, 11.304
        translation: Ils ont reçu en partage un honneur égal à celui des dieux.
    - être désigné par le sort
  etymology: Origine inconnue. Lachésis, l'une des trois Moires, en tire son nom.
  related: [μοῖρα]
- headword: κῶλον
  rank: 1005
  minLevel: 4
  partOfSpeech: noun
  gender: neuter
  morphology: κῶλον, κώλου
  child: Un membre du corps, comme la jambe.
  senses:
    - membre, jambe
    - text: membre de phrase
      labels: ["en rhétorique"]
  etymology: Origine incertaine. Il a été confondu avec κόλον, « gros intestin », d'où vient « côlon ».
  related: [μέλος]
- headword: διαλύω
  rank: 1006
  partOfSpeech: verb
  morphology: { parts: "δια + λύ_ω, λύ_σω, ἔλυ_σα, λέλυκα, λέλυμαι, ἐλύθην", hasMiddle: true }
  child: Séparer ce qui était ensemble.
  senses:
    - text: séparer, dissoudre
      quotation:
        text: διαλύειν μέντοι τοὺς μαχομένους πᾶς ὁ παραγενόμενος κύριος.
        author: Xénophon
        passage: Constitution des Lacédémoniens, 4.6
        translation: Cependant, quiconque survient a le droit de séparer ceux qui se battent.
    - réconcilier
    - acquitter (une dette)
  etymology: De διά, qui marque la séparation, et λύω, « délier ».
  etymons: [διά, λύω]
  descendants: [dialyse]
- headword: διηγέομαι
  rank: 1007
  partOfSpeech: verb
  morphology: δια + ἡγέομαι, ἡγήσομαι, ἡγησάμην (ἡγησ), -, ἥγημαι
  child: Raconter une histoire du début à la fin.
  senses:
    - text: raconter, exposer
      quotation:
        text: οἵαν δὲ καὶ πᾶσι δίαιταν κατεσκεύασε, νῦν πειράσομαι διηγεῖσθαι.
        author: Xénophon
        passage: Constitution des Lacédémoniens, 5.1
        translation: Je vais maintenant essayer d'exposer quel genre de vie il a établi pour tous.
  etymology: "De διά et ἡγέομαι : « conduire d'un bout à l'autre »."
  etymons: [διά, ἡγέομαι]
  descendants: [diégèse]
- headword: περαίνω
  rank: 1008
  minLevel: 3
  partOfSpeech: verb
  morphology: περαίνω, περανῶ, ἐπέρα_να, -, πεπέρασμαι, ἐπεράνθην
  child: Finir, aller jusqu'au bout.
  senses:
    - text: achever, accomplir
      quotation:
        text: τὸ πρᾶγμα δήλου καὶ πέραιν’, ὅπως λέγεις.
        author: Euripide
        passage: Oreste, 1118
        translation: Explique l'affaire et achève de dire ce que tu entends.
    - text: conclure
      labels: ["en logique"]
  etymology: Dérivé de πέρας, « terme ».
  etymons: [πέρας]
- headword: ὄλλυμι
  rank: 1009
  minLevel: 4
  partOfSpeech: verb
  morphology: ὄλλυ_μι, ὀλῶ/ὀλοῦμαι, ὤλεσα/ὠλόμην, ὀλώλεκα/ὄλωλα
  child: Détruire, dans la langue des poètes.
  senses:
    - text: détruire, perdre
      labels: ["poétique"]
    - text: périr
      labels: ["au moyen", "parfait ὄλωλα"]
      quotation:
        text: οὐ γάρ τι δοῦλος, ἀλλ’ ἀδελφὸς ὤλετο.
        author: Sophocle
        passage: Antigone, 517
        translation: Ce n'est pas un esclave, c'est un frère qui a péri.
  etymology: Du radical de ὄλεθρος, « ruine ». La prose emploie ἀπόλλυμι.
  related: [ἀπόλλυμι]
- headword: πηγή
  rank: 1010
  partOfSpeech: noun
  gender: feminine
  morphology: πηγή, πηγῆς
  child: La source, là où l'eau sort de la terre.
  senses:
    - text: source
      quotation:
        text: καὶ τὴν πηγὴν δὲ ἴσως εἴδετε καλλίστου καὶ ψυχροτάτου ὕδατος.
        author: Lucien
        passage: Histoires vraies, 1.34
        translation: Et vous avez peut-être vu aussi la source à l'eau si belle et si fraîche.
    - origine
  etymology: Origine incertaine.
  related: [ποταμός, ὕδωρ]
- headword: κολάζω
  rank: 1011
  partOfSpeech: verb
  morphology: κολάζω, κολάσω, ἐκόλασα, -, κεκόλασμαι, ἐκολάσθην
  child: Punir quelqu'un qui a mal agi.
  senses:
    - text: punir, châtier
      quotation:
        text: βελτίων τὴν ψυχὴν γίγνεται, εἴπερ δικαίως κολάζεται;
        author: Platon
        passage: Gorgias, 477a
        translation: Son âme devient-elle meilleure, s'il est puni justement ?
    - contenir, réprimer
  etymology: "Sans doute de κόλος, « écourté » : d'abord « élaguer »."
- headword: ὕβρις
  rank: 1012
  minLevel: 3
  partOfSpeech: noun
  gender: feminine
  morphology: ὕβρις, ὕβρεως
  child: L'orgueil de celui qui se croit tout permis.
  senses:
    - text: démesure, insolence
      quotation:
        text: ἦ μήν σε παύσει τῆς ὕβρεως οὑμὸς πατήρ.
        author: Aristophane
        passage: Les Oiseaux, 1259
        translation: Je te le jure, mon père mettra fin à ton insolence.
    - outrage, violence
  etymology: Origine incertaine.
  descendants: [hybris]
  related: [σώφρων]
- headword: ἡνίκα
  rank: 1013
  minLevel: 4
  partOfSpeech: conjunction
  child: Au moment où.
  senses:
    - au moment où, quand
  etymology: Formé sur le thème du relatif, avec la finale de αὐτίκα.
  related: [ὅτε]
- headword: χρυσίον
  rank: 1014
  partOfSpeech: noun
  gender: neuter
  morphology: χρυ_σίον, χρυ_σίου
  child: Une pièce d'or ou un bijou en or.
  senses:
    - text: pièce d'or, or monnayé
      quotation:
        text: τίς γὰρ ὑφαίνειν ἐθελήσει χρυσίου ὄντος;
        author: Aristophane
        passage: Ploutos, 528
        translation: Car qui voudra tisser quand il y aura de l'or ?
    - bijou d'or
  etymology: Diminutif de χρυσός, « or ».
  etymons: [χρυσός]
  related: [ἀργύριον]
- headword: δόγμα
  rank: 1015
  minLevel: 3
  partOfSpeech: noun
  gender: neuter
  morphology: δόγμα, δόγματος
  child: Une idée que l'on tient pour vraie.
  senses:
    - text: opinion, principe, doctrine
      quotation:
        text: σώματος αἰσθήσεις, ψυχῆς ὁρμαί, νοῦ δόγματα.
        author: Marc Aurèle
        passage: Pensées, 3.16.1
        translation: Au corps les sensations, à l'âme les élans, à l'intelligence les principes.
    - décision, décret
  etymology: "Dérivé de δοκέω : ce qui a paru bon."
  etymons: [δοκέω]
  descendants: [dogme, dogmatique]
- headword: καινός
  rank: 1016
  partOfSpeech: adjective
  morphology: { parts: "καινός, καινή, καινόν", comparative: καινότερος, superlative: καινότατος }
  child: Nouveau, que l'on n'a jamais vu.
  senses:
    - text: nouveau, récent
      quotation:
        text: ἱερεῦ σὸν ἔργον, θῦε τοῖς καινοῖς θεοῖς.
        author: Aristophane
        passage: Les Oiseaux, 862
        translation: "Prêtre, c'est ton affaire : sacrifie aux nouveaux dieux."
    - étrange, inattendu
  etymology: Apparenté au sanskrit kanyā, « jeune fille ».
  descendants: [cénozoïque, éocène]
  related: [νέος]
- headword: σῖτος
  rank: 1017
  partOfSpeech: noun
  gender: masculine
  morphology: { parts: "σῖτος, σί_του", number: singular, variants: [σῖτα] }
  child: Le blé, avec lequel on fait le pain.
  senses:
    - text: blé, grain
      quotation:
        text: ἐνταῦθα ἦσαν κῶμαι πολλαὶ μεσταὶ σίτου καὶ οἴνου.
        author: Xénophon
        passage: Anabase, 1.4.19
        translation: Il y avait là de nombreux villages pleins de blé et de vin.
    - pain, nourriture
  etymology: "Origine incertaine. Le pluriel est neutre : τὰ σῖτα."
  descendants: [parasite]
  related: [σιτίον, ἄρτος]
- headword: φώς
  rank: 1018
  minLevel: 5
  partOfSpeech: noun
  gender: masculine
  principalParts: φωτός
  child: Un homme, dans la langue des poètes.
  senses:
    - text: homme, héros
      labels: ["poétique"]
      quotation:
        text: μέμνησ’ ὁποίῳ φωτὶ τὴν χάριν δίδως.
        author: Sophocle
        passage: Ajax, 1354
        translation: Rappelle-toi à quel homme tu donnes cette faveur.
  etymology: Origine inconnue. À distinguer de φῶς, « lumière ».
  related: [ἀνήρ]
- headword: κρύπτω
  rank: 1019
  partOfSpeech: verb
  morphology: { parts: "κρύπτω, κρύψω, ἔκρυψα, κέκρυφα, κέκρυμμαι, ἐκρύφθην", hasMiddle: true, hasPassiveFuture: false }
  child: Cacher, pour que personne ne voie.
  senses:
    - text: cacher, dissimuler
      quotation:
        text: οὐδὲν γάρ σε δεῖ κρύπτειν μ’ ἔτι.
        author: Sophocle
        passage: Électre, 957
        translation: Car je ne dois plus rien te cacher.
    - ensevelir
  etymology: Origine incertaine.
  descendants: [crypte, grotte, décrypter]
- headword: μέλω
  rank: 1020
  minLevel: 3
  partOfSpeech: verb
  morphology: μέλω, μελήσω, ἐμέλησα, μεμέληκα
  child: Compter pour quelqu'un, lui donner du souci.
  senses:
    - être un objet de souci
    - text: je me soucie de
      labels: ["μέλει μοι + génitif"]
  etymology: Origine inconnue.
