- headword: πυνθάνομαι
  rank: 450
  partOfSpeech: verb
  morphology: πυνθάνομαι, πεύσομαι, ἐπυθόμην, -, πέπυσμαι
  child: Se renseigner en posant des questions.
  senses:
    - s'informer, demander
    - text: apprendre (une nouvelle)
      quotation:
        text: πάτερ, πυθέσθαι βούλομαι σέθεν πάρα.
        author: Euripide
        passage: Hippolyte, 910
        translation: Père, je veux l'apprendre de toi.
  etymology: De la racine *bʰeudʰ-, « s'éveiller, être attentif », celle du nom de Bouddha.
  related: [ἐρωτάω]
- headword: ἐνδέχομαι
  rank: 451
  minLevel: 4
  partOfSpeech: verb
  morphology: ἐν + δέχομαι, δέξομαι, ἐδεξάμην
  child: Accepter, admettre une idée.
  senses:
    - admettre, accepter
    - text: il est possible que
      labels: ["ἐνδέχεται + infinitif"]
      quotation:
        text: λίαν γὰρ ἐνδέχεται θεῖον ἄνδρα γενέσθαι καὶ ὑπὸ μηδενὸς γνωρισθῆναι.
        author: Marc Aurèle
        passage: Pensées, 7.67.1
        translation: Car il est tout à fait possible de devenir un homme divin et de n'être reconnu de personne.
  etymology: De ἐν et δέχομαι, « recevoir ».
  etymons: [ἐν, δέχομαι]
- headword: ἐπέρχομαι
  rank: 452
  partOfSpeech: verb
  morphology: ἐπι + ἔρχομαι, ἐλεύσομαι, ἦλθον, ἐλήλυθα
  child: S'approcher, venir vers quelqu'un.
  senses:
    - text: s'approcher, survenir
      quotation:
        text: τὸν δ’ ἄρα πάντες λαοὶ ἐπερχόμενον θηεῦντο.
        author: Homère
        passage: Odyssée, 2.13
        translation: Tout le peuple le regardait s'approcher.
    - text: attaquer
      labels: ["+ datif"]
    - parcourir
  etymology: De ἐπί, « vers », et ἔρχομαι, « aller ».
  etymons: [ἐπί, ἔρχομαι]
- headword: σφόδρα
  rank: 453
  partOfSpeech: adverb
  child: Très fort, énormément.
  senses:
    - fortement, très
  etymology: Neutre pluriel de σφοδρός, « violent », avec recul de l'accent.
  etymons: [σφοδρός]
- headword: ἅπτω
  rank: 454
  partOfSpeech: verb
  morphology: { parts: "ἅπτω, ἅψω, ἧψα, -, ἧμμαι, ἥφθην", hasMiddle: true }
  child: Attacher une chose à une autre.
  senses:
    - attacher
    - text: toucher
      labels: ["au moyen", "+ génitif"]
      quotation:
        text: θανόντων δ’ οὐδὲν ἄλγος ἅπτεται.
        author: Sophocle
        passage: Œdipe à Colone, 955
        translation: Aucune douleur ne touche les morts.
    - allumer
  etymology: Origine incertaine.
  descendants: [synapse, abside]
  related: [συνάπτω]
- headword: ἀνίστημι
  rank: 455
  partOfSpeech: verb
  morphology: { parts: "ἀνα + ἵστημι, στήσω, ἔστησα/ἔστην, ἕστηκα", hasMiddle: true }
  child: Faire lever quelqu'un.
  senses:
    - faire lever, relever
    - text: se lever
      labels: ["au moyen", "aoriste ἀνέστην"]
      quotation:
        text: καὶ ἀναστάντες τῆς νυκτὸς ἅμα τῇ ἡμέρᾳ παρῆσαν εἰς τὰς κώμας.
        author: Xénophon
        passage: Anabase, 7.4.6
        translation: S'étant levés de nuit, ils arrivaient aux villages avec le jour.
    - ressusciter
  etymology: De ἀνά, « vers le haut », et ἵστημι, « placer ».
  etymons: [ἀνά, ἵστημι]
- headword: κατέχω
  rank: 456
  partOfSpeech: verb
  morphology: { parts: "κατα + ἔχω, ἕξω/σχήσω, ἔσχον, ἔσχηκα, ἔσχημαι", imperfect: εἶχον, forms: { imperative aorist active second singular: κατάσχες } }
  child: Retenir, ne pas laisser partir.
  senses:
    - text: retenir, contenir
      quotation:
        text: κατέχουσι γὰρ τὸν θυμόν.
        author: Aristote
        passage: Éthique à Nicomaque, 1126a
        translation: Car ils contiennent leur colère.
    - occuper, posséder
  etymology: De κατά, « en bas », et ἔχω, « tenir ».
  etymons: [κατά, ἔχω]
- headword: καθαρός
  rank: 457
  partOfSpeech: adjective
  morphology: { parts: "καθαρός, καθαρά, καθαρόν", comparative: καθαρώτερος, superlative: καθαρώτατος }
  child: Propre, sans aucune tache.
  senses:
    - text: pur, propre
      quotation:
        text: νόμῳ δὲ καθαρός, ἄϊδρις εἰς τόδ’ ἦλθον.
        author: Sophocle
        passage: Œdipe à Colone, 548
        translation: Pur devant la loi, c'est sans le savoir que j'en suis venu là.
    - sans mélange
  etymology: Origine inconnue.
  descendants: [cathare, catharsis]
  related: [καθαίρω]
- headword: μεταξύ
  rank: 458
  partOfSpeech: adverb
  child: Au milieu, entre deux choses.
  senses:
    - dans l'intervalle
    - text: entre
      labels: ["+ génitif"]
    - text: pendant que
      labels: ["+ participe"]
  etymology: Formé sur μετά, « au milieu de ».
  etymons: [μετά]
- headword: πέντε
  rank: 459
  partOfSpeech: numeral
  child: Cinq, comme les doigts de la main.
  senses:
    - cinq
  etymology: Nombre indo-européen, comme le latin quinque.
  descendants: [pentagone, pentathlon, pentamètre]
- headword: αἴρω
  rank: 460
  partOfSpeech: verb
  morphology: { parts: "αἴρω, ἀρῶ, ἦρα (ἀ_ρ), ἦρκα, ἦρμαι, ἤρθην (ἀρθ)", hasMiddle: true, corpusLemma: ἀείρω, variants: [ἀείρω] }
  child: Lever, soulever quelque chose.
  senses:
    - lever, soulever
    - text: enlever, supprimer
      quotation:
        text: ἆρον τὸ βέβλαμμαι, ἦρται ἡ βλάβη.
        author: Marc Aurèle
        passage: Pensées, 4.7.1
        translation: Supprime le « on m'a fait du tort », et le tort est supprimé.
    - text: entreprendre
      labels: ["au moyen"]
  etymology: Forme attique de ἀείρω, d'origine incertaine.
  descendants: [météore]
- headword: ὧδε
  rank: 461
  partOfSpeech: adverb
  child: Ainsi, de cette façon.
  senses:
    - ainsi, de la façon suivante
    - ici
  etymology: Adverbe tiré du démonstratif ὅδε.
  etymons: [ὅδε]
  related: [οὕτως]
- headword: ἁπλῶς
  rank: 462
  partOfSpeech: adverb
  child: Simplement, sans rien compliquer.
  senses:
    - simplement, franchement
    - absolument, en général
  etymology: Adverbe de ἁπλόος, « simple ».
  etymons: [ἁπλόος]
- headword: ἆρα
  rank: 463
  partOfSpeech: particle
  morphology: { variants: [ἆρ’] }
  child: "Est-ce que : ce mot commence une question."
  senses:
    - est-ce que
    - text: n'est-il pas vrai que
      labels: ["ἆρ' οὐ"]
  etymology: Contraction de ἦ et de ἄρα.
  etymons: [ἦ, ἄρα]
- headword: ἔμπροσθεν
  rank: 464
  partOfSpeech: preposition
  child: Devant, à l'avant.
  senses:
    - text: devant, avant
      labels: ["+ génitif"]
    - text: en avant, auparavant
      labels: ["adverbe"]
  etymology: De ἐν et πρόσθεν.
  etymons: [ἐν, πρόσθεν]
  related: [ὀπίσω]
- headword: καρπός
  rank: 465
  partOfSpeech: noun
  gender: masculine
  morphology: καρπός, καρποῦ
  child: Le fruit, qui pousse sur les arbres.
  senses:
    - text: fruit, récolte
      quotation:
        text: διὰ δὲ τὴν γλυκύτητα τοῦ καρποῦ οὐκ ἀφίσταντο.
        author: Ésope
        passage: Fables, 293
        translation: Mais, à cause de la douceur du fruit, elles ne s'éloignaient pas.
    - profit
  etymology: Apparenté au latin carpo, « cueillir ». Un homonyme signifie « poignet ».
  descendants: [péricarpe]
  related: [δένδρον]
- headword: αἰσχρός
  rank: 466
  partOfSpeech: adjective
  morphology: { parts: "αἰσχρός, αἰσχρά, αἰσχρόν", comparative: αἰσχί_ων, superlative: αἴσχιστος }
  child: Qui fait honte.
  senses:
    - text: honteux
      quotation:
        text: μηδέποτε μηδὲν αἰσχρὸν ποιήσας ἔλπιζε λήσειν
        author: Isocrate
        passage: À Démonicos, 16
        translation: N'espère jamais passer inaperçu après avoir fait quelque chose de honteux.
    - laid
  etymology: De la famille de αἶσχος, « honte, laideur ».
  related: [αἰσχύνω, καλός]
- headword: προσέρχομαι
  rank: 467
  partOfSpeech: verb
  morphology: προσ + ἔρχομαι, ἐλεύσομαι, ἦλθον, ἐλήλυθα
  child: Venir tout près de quelqu'un.
  senses:
    - text: s'approcher de, aller trouver
      labels: ["+ datif"]
      quotation:
        text: θᾶττον γοῦν τοῦ δέοντος ἡμῖν προσέρχεται.
        author: Platon
        passage: Le Banquet, 195b
        translation: En tout cas, elle s'approche de nous plus vite qu'il ne faudrait.
  etymology: De πρός, « vers », et ἔρχομαι, « aller ».
  etymons: [πρός, ἔρχομαι]
- headword: ἦ
  rank: 468
  minLevel: 3
  partOfSpeech: particle
  child: Vraiment, c'est sûr.
  senses:
    - assurément, en vérité
    - text: est-ce que
      labels: ["interrogatif"]
  etymology: Origine incertaine. À distinguer de ἤ, « ou », et de l'article ἡ.
  related: [ἆρα]
- headword: ἀποκτείνω
  rank: 469
  partOfSpeech: verb
  morphology: ἀπο + κτείνω, κτενῶ, ἔκτεινα, ἔκτονα
  child: Tuer, faire mourir.
  senses:
    - text: tuer
      quotation:
        text: βασιλεὺς νικᾶν ἡγεῖται, ἐπεὶ Κῦρον ἀπέκτεινε.
        author: Xénophon
        passage: Anabase, 2.1.11
        translation: Le roi estime être vainqueur, puisqu'il a tué Cyrus.
    - condamner à mort
  etymology: De ἀπό et κτείνω. En attique, ἀποθνῄσκω lui sert de passif.
  etymons: [ἀπό, κτείνω]
  related: [ἀποθνῄσκω]
- headword: πως
  rank: 470
  minLevel: 3
  partOfSpeech: adverb
  child: D'une façon ou d'une autre.
  senses:
    - de quelque manière, en quelque sorte
  etymology: Forme enclitique, donc indéfinie, de l'interrogatif πῶς.
  related: [πῶς]
- headword: ποῖος
  rank: 471
  partOfSpeech: pronoun
  morphology: ποῖος, ποία, ποῖον
  child: Quel ? De quelle sorte ?
  senses:
    - quel, de quelle sorte
  etymology: Formé sur le thème interrogatif πο-.
  related: [ὁποῖος, ποιότης]
- headword: ἐπιδείκνυμι
  rank: 472
  partOfSpeech: verb
  morphology: { parts: "ἐπι + δείκνυ_μι, δείξω, ἔδειξα, δέδειχα, δέδειγμαι, ἐδείχθην", hasMiddle: true }
  child: Montrer à tout le monde.
  senses:
    - text: montrer, exposer
      quotation:
        text: ἡ Πρόκνη ἔκβαινε καὶ σαυτὴν ἐπιδείκνυ τοῖς ξένοις.
        author: Aristophane
        passage: Les Oiseaux, 665
        translation: Procné, sors et montre-toi aux étrangers.
    - démontrer
    - text: faire étalage de son talent
      labels: ["au moyen"]
  etymology: De ἐπί et δείκνυμι, « montrer ».
  etymons: [ἐπί, δείκνυμι]
  descendants: [épidictique]
- headword: κίνδυνος
  rank: 473
  partOfSpeech: noun
  gender: masculine
  morphology: κίνδυ_νος, κινδύ_νου
  child: Le danger, quand on risque de se faire mal.
  senses:
    - text: danger, risque
      quotation:
        text: τὰ κακὰ κέρδη τοῖς διώκουσι κίνδυνος.
        author: Ésope
        passage: Fables, 288
        translation: Les gains malhonnêtes sont un danger pour ceux qui les poursuivent.
  etymology: Origine inconnue.
  related: [κινδυνεύω]
- headword: κτάομαι
  rank: 474
  partOfSpeech: verb
  morphology: κτάομαι, κτήσομαι, ἐκτησάμην, -, κέκτημαι, ἐκτήθην
  child: Obtenir une chose qui sera à soi.
  senses:
    - text: acquérir
      quotation:
        text: ἐπαινούμενος γοῦν ἔχαιρε μᾶλλον ἢ χρήματα κτώμενος.
        author: Xénophon
        passage: Agésilas, 11.9
        translation: Il avait en tout cas plus de joie à être loué qu'à acquérir des richesses.
    - text: posséder
      labels: ["parfait κέκτημαι"]
  etymology: On le rapproche du sanskrit kṣáyati, « il possède ».
  related: [ἔχω]
- headword: αὐξάνω
  rank: 475
  partOfSpeech: verb
  morphology: { parts: "αὐξάνω/αὔξω, αὐξήσω, ηὔξησα, ηὔξηκα, ηὔξημαι, ηὐξήθην" }
  child: Faire grandir.
  senses:
    - augmenter, accroître
    - text: grandir
      labels: ["au passif"]
      quotation:
        text: πασῶν δὲ πόλεων Ἀθῆναι μάλιστα πεφύκασιν ἐν εἰρήνῃ αὔξεσθαι.
        author: Xénophon
        passage: Les Revenus, 5.2
        translation: De toutes les cités, Athènes est la mieux faite pour grandir dans la paix.
  etymology: De la racine *h₂eug-, comme le latin augeo.
  descendants: [auxine]
- headword: χρεία
  rank: 476
  partOfSpeech: noun
  gender: feminine
  morphology: χρεία, χρείας
  child: Le besoin que l'on a de quelque chose.
  senses:
    - text: besoin
      quotation:
        text: ἡ γὰρ χρεία μεγάλην προθυμίαν συμβάλλεται.
        author: Xénophon
        passage: Le Commandant de la cavalerie, 9.4
        translation: Car le besoin apporte une grande ardeur.
    - usage, utilité
  etymology: De la famille de χρή et de χράομαι.
  related: [χρή, χράομαι]
- headword: δείδω
  rank: 477
  partOfSpeech: verb
  morphology: { variants: [δέδοικα, δέδια, ἔδεισα] }
  child: Avoir peur de quelque chose.
  senses:
    - text: craindre
      labels: ["surtout au parfait δέδοικα, à sens de présent"]
      quotation:
        text: πλὴν ἓν μόνον δέδοικα.
        author: Aristophane
        passage: Ploutos, 199
        translation: Seulement, je crains une seule chose.
    - text: craindre que
      labels: ["+ μή"]
  etymology: Ancien parfait de la racine *dwei-, « craindre ».
  related: [δεινός, φοβέω]
- headword: λείπω
  rank: 478
  partOfSpeech: verb
  morphology: { parts: "λείπω, λείψω, ἔλιπον, λέλοιπα, λέλειμμαι, ἐλείφθην", hasMiddle: true }
  child: Laisser, quitter.
  senses:
    - text: laisser, quitter
      quotation:
        text: ὄρθου πρόσωπον, μὴ λίπῃς παῖδας σέθεν.
        author: Euripide
        passage: Alceste, 388
        translation: Relève ton visage, ne quitte pas tes enfants.
    - text: rester, être en arrière
      labels: ["au passif"]
  etymology: De la racine *leikʷ-, comme le latin linquo.
  descendants: [éclipse, ellipse, lipogramme]
  related: [λοιπός]
- headword: φαῦλος
  rank: 479
  partOfSpeech: adjective
  morphology: { parts: "φαῦλος, φαύλη, φαῦλον", comparative: φαυλότερος, superlative: φαυλότατος }
  child: Mauvais, qui ne vaut pas grand-chose.
  senses:
    - text: médiocre, mauvais
      quotation:
        text: οὐδεὶς γὰρ ὁμολογεῖ δεῖσθαι φαύλων.
        author: Aristote
        passage: Rhétorique, 2.7.6
        translation: Car personne n'avoue avoir besoin de choses mauvaises.
    - simple, facile
  etymology: Origine incertaine.
  related: [πονηρός]
- headword: ἔνειμι
  rank: 480
  minLevel: 3
  partOfSpeech: verb
  morphology: { parts: "ἐν + εἰμί, ἔσομαι", variants: [ἔνι] }
  child: Être à l'intérieur de quelque chose.
  senses:
    - text: être dans
      quotation:
        text: πάντα γὰρ τὰ αἴσχιστ’ ἔνεστιν ἐν τῷ πράγματι.
        author: Démosthène
        passage: Contre Midias, 217
        translation: Car tout ce qu'il y a de plus honteux est dans cette affaire.
    - text: il est possible de
      labels: ["ἔνεστι + infinitif"]
  etymology: De ἐν, « dans », et εἰμί, « être ».
  etymons: [ἐν, εἰμί]
- headword: τέμνω
  rank: 481
  partOfSpeech: verb
  morphology: { parts: "τέμνω, τεμῶ, ἔτεμον, τέτμηκα, τέτμημαι, ἐτμήθην", hasMiddle: true }
  child: Couper, comme avec un couteau.
  senses:
    - couper
    - ravager (un pays)
  etymology: De la racine *temh₁-, « couper ».
  descendants: [atome, anatomie, tome]
  related: [τομή, τμῆμα]
- headword: διαιρέω
  rank: 482
  partOfSpeech: verb
  morphology: { parts: "δια + αἱρέω, αἱρήσω, εἷλον (ἑλ), ᾕρηκα, ᾕρημαι, ᾑρέθην", hasMiddle: true }
  child: Partager en plusieurs morceaux.
  senses:
    - text: diviser, partager
      quotation:
        text: ἤρχετο δὲ διαιρεῖν ὧδε.
        author: Platon
        passage: Timée, 35b
        translation: Il commença à diviser de la façon suivante.
    - distinguer, définir
  etymology: De διά, qui marque la séparation, et αἱρέω, « prendre ».
  etymons: [διά, αἱρέω]
  descendants: [diérèse]
- headword: τάξις
  rank: 483
  partOfSpeech: noun
  gender: feminine
  morphology: τάξις, τάξεως
  child: L'ordre dans lequel on range les choses.
  senses:
    - ordre, disposition
    - text: rang, ligne de bataille
      quotation:
        text: τάξις δὲ τάξιν παρεκάλει νεὼς μακρᾶς
        author: Eschyle
        passage: Les Perses, 380
        translation: Sur le vaisseau long, un rang encourageait l'autre.
    - poste
  etymology: Nom d'action de τάσσω, « ranger ».
  etymons: [τάσσω]
  descendants: [syntaxe, taxinomie, taxidermie]
- headword: ἐγγύς
  rank: 484
  partOfSpeech: adverb
  child: Tout près, pas loin.
  senses:
    - text: près, près de
      labels: ["+ génitif"]
    - presque
  etymology: Origine incertaine.
  related: [πλησίον]
- headword: σεαυτοῦ
  rank: 485
  partOfSpeech: pronoun
  morphology: { variants: [σαυτοῦ] }
  child: Toi-même, et pas un autre.
  senses:
    - text: de toi-même, toi-même
      labels: ["réfléchi"]
  etymology: Soudure de σέ, « toi », et de αὐτός. Il n'a pas de nominatif.
  etymons: [σύ, αὐτός]
  related: [ἐμαυτοῦ, ἑαυτοῦ]
- headword: ἄχρι
  rank: 486
  minLevel: 3
  partOfSpeech: preposition
  morphology: { variants: [ἄχρις] }
  child: Jusqu'à, sans aller plus loin.
  senses:
    - text: jusqu'à
      labels: ["+ génitif"]
    - text: jusqu'à ce que
      labels: ["conjonction"]
  etymology: Doublet de μέχρι.
  related: [μέχρι]
- headword: ἡμέτερος
  rank: 487
  partOfSpeech: adjective
  morphology: ἡμέτερος, ἡμετέρα, ἡμέτερον
  child: "Notre : qui est à nous."
  senses:
    - text: notre, le nôtre
      quotation:
        text: διὸ φαίνεται ἡμέτερον εἶναι.
        author: Aristote
        passage: Éthique à Nicomaque, 1118b
        translation: C'est pourquoi cela paraît être nôtre.
  etymology: De ἡμεῖς, « nous », avec le suffixe -τερος.
  related: [ἐμός, ὑμέτερος]
- headword: ὅπλον
  rank: 488
  partOfSpeech: noun
  gender: neuter
  morphology: ὅπλον, ὅπλου
  child: Une arme, comme la lance ou le bouclier.
  senses:
    - text: arme
      labels: ["surtout au pluriel"]
      quotation:
        text: καὶ παυσάμενοι ἀμφότεροι κατὰ χώραν ἔθεντο τὰ ὅπλα.
        author: Xénophon
        passage: Anabase, 1.5.17
        translation: Les deux camps s'arrêtèrent et posèrent les armes à leur place.
    - outil, agrès
  etymology: Sans doute de ἕπω, « s'occuper de ».
  descendants: [panoplie, hoplite]
  related: [δόρυ]
- headword: τάσσω
  rank: 489
  partOfSpeech: verb
  morphology: { parts: "τάσσω/τάττω, τάξω, ἔταξα, τέταχα, τέταγμαι, ἐτάχθην", hasMiddle: true }
  child: Ranger, mettre chacun à sa place.
  senses:
    - text: ranger, mettre en ordre
      quotation:
        text: ἐπειδὴ δὲ καιρὸς ἦν, ἐτάξαντο ὧδε
        author: Lucien
        passage: Histoires vraies, 1.15
        translation: Quand le moment fut venu, ils se rangèrent ainsi.
    - prescrire, fixer
  etymology: Du radical ταγ-, celui de ταγός, « chef ».
  descendants: [tactique, syntaxe]
  related: [τάξις]
- headword: ἄπειρος
  rank: 490
  partOfSpeech: adjective
  morphology: ἄπειρος, ἄπειρον
  child: Infini, qui ne finit jamais.
  senses:
    - infini, sans limite
    - text: sans expérience de
      labels: ["homonyme", "+ génitif"]
      quotation:
        text: κακῶν γὰρ οὐκ ἄπειρος οὖσ’ ἀκούσομαι.
        author: Sophocle
        passage: Antigone, 1191
        translation: J'écouterai, car je ne suis pas sans expérience du malheur.
  etymology: "Deux mots à ἀ- privatif : l'un de la famille de πέρας, « limite », l'autre de πεῖρα, « expérience »."
  related: [πέρας, πειράω]
- headword: ἐπίσταμαι
  rank: 491
  partOfSpeech: verb
  morphology: ἐπίσταμαι, ἐπιστήσομαι, -, -, -, ἠπιστήθην
  child: Savoir, bien connaître.
  senses:
    - text: savoir, connaître
      quotation:
        text: ἐπίστασαι δὲ τοὺς ἐμοὺς τρόπους.
        author: Euripide
        passage: Alceste, 61
        translation: Tu connais mon caractère.
    - text: être capable de
      labels: ["+ infinitif"]
  etymology: Ancien composé de ἐπί et de la racine de ἵστημι, traité comme un verbe simple.
  related: [ἐπιστήμη, οἶδα]
- headword: καταλαμβάνω
  rank: 492
  partOfSpeech: verb
  morphology: κατα + λαμβάνω, λήψομαι, ἔλαβον, εἴληφα, εἴλημμαι, ἐλήφθην
  child: Attraper, s'emparer de quelque chose.
  senses:
    - saisir, occuper
    - text: rattraper, surprendre
      quotation:
        text: διώκοντες δὲ οὐδένα κατελάμβανον τῶν πολεμίων.
        author: Xénophon
        passage: Anabase, 3.3.8
        translation: Dans la poursuite, ils ne rattrapaient aucun des ennemis.
    - comprendre
  etymology: De κατά et λαμβάνω, « prendre ».
  etymons: [κατά, λαμβάνω]
  descendants: [catalepsie]
- headword: κομίζω
  rank: 493
  partOfSpeech: verb
  morphology: { parts: "κομίζω, κομιῶ, ἐκόμισα, κεκόμικα, κεκόμισμαι, ἐκομίσθην", hasMiddle: true }
  child: Apporter, transporter.
  senses:
    - text: apporter, transporter
      quotation:
        text: κομίσας δὲ τὰ μῆλα Εὐρυσθεῖ ἔδωκεν.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 2.5.11
        translation: Il apporta les pommes et les donna à Eurysthée.
    - prendre soin de
    - text: recouvrer
      labels: ["au moyen"]
  etymology: De la famille de κομέω, « soigner », et de κάμνω.
  related: [φέρω]
- headword: μεταβολή
  rank: 494
  partOfSpeech: noun
  gender: feminine
  morphology: μεταβολή, μεταβολῆς
  child: Le changement, quand une chose devient différente.
  senses:
    - text: changement, transformation
      quotation:
        text: ἡ ἀποβολὴ οὐδὲν ἄλλο ἐστὶν ἢ μεταβολή.
        author: Marc Aurèle
        passage: Pensées, 9.35.1
        translation: La perte n'est rien d'autre qu'un changement.
  etymology: Nom d'action de μεταβάλλω, « changer ».
  etymons: [μεταβάλλω]
  descendants: [métabolisme]
- headword: φόβος
  rank: 495
  partOfSpeech: noun
  gender: masculine
  morphology: φόβος, φόβου
  child: La peur, qui fait trembler.
  senses:
    - text: peur, crainte
      quotation:
        text: μέμνησο, μὴ φόβος σε νικάτω φρένας.
        author: Eschyle
        passage: Les Euménides, 88
        translation: "Souviens-toi : que la peur ne triomphe pas de ton cœur."
    - text: fuite
      labels: ["chez Homère"]
  etymology: Dérivé de φέβομαι, « fuir ».
  descendants: [phobie, claustrophobie, xénophobe]
  related: [φοβέω]
- headword: ἀπολείπω
  rank: 496
  partOfSpeech: verb
  morphology: ἀπο + λείπω, λείψω, ἔλιπον, λέλοιπα, λέλειμμαι, ἐλείφθην
  child: Abandonner, quitter pour de bon.
  senses:
    - text: abandonner, quitter
      quotation:
        text: ἔπειτ’ ἀπολιπὼν τοὺς θεοὺς ἐνθάδε μενεῖς;
        author: Aristophane
        passage: Ploutos, 1148
        translation: Alors tu vas abandonner les dieux et rester ici ?
    - text: rester en arrière de
      labels: ["au passif", "+ génitif"]
  etymology: De ἀπό et λείπω, « laisser ».
  etymons: [ἀπό, λείπω]
- headword: ὑπολαμβάνω
  rank: 497
  minLevel: 3
  partOfSpeech: verb
  morphology: ὑπο + λαμβάνω, λήψομαι, ἔλαβον, εἴληφα, εἴλημμαι, ἐλήφθην
  child: Supposer, croire sans être sûr.
  senses:
    - text: supposer, penser
      quotation:
        text: τότε δὲ ἔσῃ βεβλαμμένος, ὅταν ὑπολάβῃς βλάπτεσθαι.
        author: Épictète
        passage: Manuel, 30.1
        translation: Tu auras subi un tort quand tu penseras en subir un.
    - prendre la parole, répliquer
  etymology: "De ὑπό et λαμβάνω : « prendre par-dessous »."
  etymons: [ὑπό, λαμβάνω]
- headword: τιμάω
  rank: 498
  partOfSpeech: verb
  morphology: { parts: "τι_μάω, τι_μήσω, ἐτί_μησα, τετί_μηκα, τετί_μημαι, ἐτι_μήθην", hasMiddle: true }
  child: Honorer quelqu'un, lui montrer du respect.
  senses:
    - text: honorer
      quotation:
        text: τιμώμενοι χαίρουσιν ἀνθρώπων ὕπο.
        author: Euripide
        passage: Hippolyte, 8
        translation: Ils se réjouissent d'être honorés par les hommes.
    - évaluer, fixer une peine
  etymology: Dérivé de τιμή, « honneur ».
  etymons: [τιμή]
- headword: διάθεσις
  rank: 499
  minLevel: 4
  partOfSpeech: noun
  gender: feminine
  morphology: διάθεσις, διαθέσεως
  child: L'état dans lequel on se trouve.
  senses:
    - text: disposition, état
      quotation:
        text: διάθεσις ὁσία καὶ πράξεις κοινωνικαί.
        author: Marc Aurèle
        passage: Pensées, 6.30.1
        translation: Une disposition pieuse et des actions utiles à la communauté.
    - arrangement
    - text: voix du verbe
      labels: ["en grammaire"]
  etymology: Nom d'action de διατίθημι, « disposer ».
  etymons: [διά, τίθημι]
  descendants: [diathèse]
  related: [ἕξις]
- headword: τεῖχος
  rank: 500
  partOfSpeech: noun
  gender: neuter
  morphology: τεῖχος, τείχους
  child: Le grand mur qui protège une ville.
  senses:
    - text: rempart, muraille
      quotation:
        text: παῖς πρὸ τοῦ τείχους ἀκρίδας ἐθήρευε.
        author: Ésope
        passage: Fables, 350
        translation: Un enfant chassait des sauterelles devant le rempart.
    - forteresse
  etymology: De la racine *dʰeiǵʰ-, « façonner l'argile », comme le latin fingo.
  related: [πύλη]
- headword: σοφία
  rank: 501
  partOfSpeech: noun
  gender: feminine
  morphology: σοφία, σοφίας
  child: La sagesse de celui qui sait beaucoup de choses.
  senses:
    - text: sagesse, savoir
      quotation:
        text: σοφία γὰρ μόνον τῶν κτημάτων ἀθάνατον.
        author: Isocrate
        passage: À Démonicos, 19
        translation: Car la sagesse est le seul des biens qui soit immortel.
    - habileté
  etymology: Dérivé de σοφός, « sage ».
  etymons: [σοφός]
  descendants: [philosophie]
- headword: χρήσιμος
  rank: 502
  partOfSpeech: adjective
  morphology: { parts: "χρήσιμος, χρησίμη, χρήσιμον", comparative: χρησιμώτερος, superlative: χρησιμώτατος }
  child: Utile, qui sert à quelque chose.
  senses:
    - text: utile, profitable
      quotation:
        text: μάρτυς γὰρ χρηστὸς καὶ εἷς χρήσιμος.
        author: Aristote
        passage: Rhétorique, 2.20.9
        translation: Car un témoin honnête, même seul, est utile.
  etymology: Dérivé de χρῆσις, « usage », de χράομαι.
  etymons: [χράομαι]
  related: [χρηστός]
- headword: διέρχομαι
  rank: 503
  partOfSpeech: verb
  morphology: δια + ἔρχομαι, ἐλεύσομαι, ἦλθον, ἐλήλυθα
  child: Traverser, passer d'un bout à l'autre.
  senses:
    - traverser, parcourir
    - text: exposer, raconter
      quotation:
        text: πάντα ἡμῖν δίελθε ὡς δύνασαι ἀκριβέστατα.
        author: Platon
        passage: Phédon, 88e
        translation: Raconte-nous tout le plus exactement que tu peux.
  etymology: De διά, « à travers », et ἔρχομαι, « aller ».
  etymons: [διά, ἔρχομαι]
- headword: θῆλυς
  rank: 504
  partOfSpeech: adjective
  principalParts: θήλεια, θῆλυ
  child: Femelle, comme la lionne ou la jument.
  senses:
    - text: femelle, féminin
      quotation:
        text: τὴν κάρδοπον ἄρρενα καλεῖς θήλειαν οὖσαν.
        author: Aristophane
        passage: Les Nuées, 670
        translation: Tu mets « la huche » au masculin, alors qu'elle est du féminin.
    - délicat, tendre
  etymology: De la racine signifiant « allaiter », comme le latin femina.
  related: [ἄρσην]
- headword: νοέω
  rank: 505
  partOfSpeech: verb
  morphology: νοέω, νοήσω, ἐνόησα, νενόηκα, νενόημαι, ἐνοήθην
  child: Penser, avoir une idée dans la tête.
  senses:
    - text: penser, concevoir
      quotation:
        text: σαφῶς μοι φράζε πᾶν ὅσον νοεῖς.
        author: Sophocle
        passage: Les Trachiniennes, 349
        translation: Dis-moi clairement tout ce que tu penses.
    - s'apercevoir de
    - text: avoir l'intention de
      labels: ["+ infinitif"]
  etymology: Dérivé de νόος, « esprit ».
  etymons: [νόος]
  descendants: [noumène]
- headword: ἀνά
  rank: 506
  partOfSpeech: preposition
  child: En montant, de bas en haut.
  senses:
    - text: en remontant, à travers
      labels: ["+ accusatif"]
    - text: par groupes de
      labels: ["avec un nombre"]
    - text: vers le haut, en arrière, de nouveau
      labels: ["en composition"]
  etymology: Mot indo-européen, comme l'anglais on et l'allemand an.
  descendants: [analyse, anatomie, anagramme]
  related: [ἄνω, κατά]
- headword: λαλέω
  rank: 507
  partOfSpeech: verb
  morphology: λαλέω, λαλήσω, ἐλάλησα, λελάληκα, λελάλημαι, ἐλαλήθην
  child: Bavarder, parler beaucoup.
  senses:
    - text: bavarder
      quotation:
        text: ὁ λόγος εὔκαιρος πρὸς ἄνδρα γλωσσώδη, οὐδὲν πλέον τοῦ λαλεῖν δυνάμενον.
        author: Ésope
        passage: Fables, 248b
        translation: La fable s'applique à l'homme à la langue bien pendue, qui ne sait rien faire d'autre que bavarder.
    - text: parler
      labels: ["en grec tardif"]
  etymology: Onomatopée qui imite le babil.
  descendants: [écholalie, glossolalie]
- headword: ἁμαρτάνω
  rank: 508
  partOfSpeech: verb
  morphology: ἁμαρτάνω, ἁμαρτήσομαι, ἥμαρτον, ἡμάρτηκα, ἡμάρτημαι, ἡμαρτήθην
  child: Se tromper, faire une faute.
  senses:
    - text: se tromper, commettre une faute
      quotation:
        text: ἁμαρτεῖν εἰκὸς ἀνθρώπους, τέκνον.
        author: Euripide
        passage: Hippolyte, 615
        translation: Il est naturel que les hommes se trompent, mon enfant.
    - text: manquer (un but)
      labels: ["+ génitif"]
  etymology: Origine incertaine.
  related: [ἁμαρτία]
- headword: χυμός
  rank: 509
  minLevel: 3
  partOfSpeech: noun
  gender: masculine
  morphology: χυ_μός, χυ_μοῦ
  child: Le jus qui coule d'une plante ou d'un fruit.
  senses:
    - suc, jus
    - text: humeur
      labels: ["en médecine"]
    - text: saveur
      quotation:
        text: τῆς γὰρ γεύσεώς ἐστιν ἡ κρίσις τῶν χυμῶν
        author: Aristote
        passage: Éthique à Nicomaque, 1118a
        translation: Car c'est au goût qu'il revient de juger des saveurs.
  etymology: De la racine de χέω, « verser ».
  etymons: [χέω]
  descendants: [chyme, ecchymose]
- headword: ἀγών
  rank: 510
  partOfSpeech: noun
  gender: masculine
  morphology: ἀγών, ἀγῶνος
  child: Un concours, où chacun veut être le meilleur.
  senses:
    - concours, jeux
    - lutte, combat
    - text: procès
      quotation:
        text: μένω δ’ ἀκοῦσαι πῶς ἀγὼν κριθήσεται.
        author: Eschyle
        passage: Les Euménides, 677
        translation: J'attends d'entendre comment le procès sera jugé.
  etymology: "De ἄγω, « mener » : d'abord « rassemblement »."
  etymons: [ἄγω]
  descendants: [agonie, antagoniste, protagoniste]
- headword: θεάομαι
  rank: 511
  partOfSpeech: verb
  morphology: θεάομαι, θεά_σομαι, ἐθεα_σάμην, -, τεθέα_μαι
  child: Regarder, comme on regarde un spectacle.
  senses:
    - text: contempler, regarder
      quotation:
        text: οὐδὲν γὰρ πώποτε σεαυτῆς ἔργον καλὸν τεθέασαι.
        author: Xénophon
        passage: Mémorables, 2.1.31
        translation: Car tu n'as jamais contemplé une belle action qui fût tienne.
    - être spectateur
  etymology: Dérivé de θέα, « spectacle ».
  etymons: [θέα]
  descendants: [théâtre]
  related: [θεωρέω]
- headword: ἐρωτάω
  rank: 512
  partOfSpeech: verb
  morphology: ἐρωτάω, ἐρωτήσω, ἠρώτησα, ἠρώτηκα, ἠρώτημαι, ἠρωτήθην
  child: Poser une question.
  senses:
    - text: interroger, demander
      quotation:
        text: καθ’ ἑκάστην πρᾶξιν ἐρώτα σεαυτόν
        author: Marc Aurèle
        passage: Pensées, 8.2.1
        translation: À chaque action, interroge-toi.
  etymology: De la famille de ἔρομαι, qui lui fournit souvent son aoriste, ἠρόμην.
  related: [ἔρομαι, ἀποκρίνομαι]
- headword: ἀγνοέω
  rank: 513
  partOfSpeech: verb
  morphology: ἀγνοέω, ἀγνοήσω, ἠγνόησα, ἠγνόηκα, ἠγνόημαι, ἠγνοήθην
  child: Ne pas savoir quelque chose.
  senses:
    - text: ignorer, ne pas comprendre
      quotation:
        text: τὸν λόγον γὰρ ἀγνοῶ.
        author: Sophocle
        passage: Les Trachiniennes, 78
        translation: Car je ne comprends pas ce propos.
    - se méprendre
  etymology: De ἀ- privatif et de la racine de γιγνώσκω, « connaître ».
  related: [γιγνώσκω]
- headword: ἀφίστημι
  rank: 514
  partOfSpeech: verb
  morphology: { parts: "ἀπο + ἵστημι, στήσω, ἔστησα/ἔστην, ἕστηκα", hasMiddle: true }
  child: Éloigner, mettre à l'écart.
  senses:
    - éloigner, écarter
    - text: s'éloigner, faire défection
      labels: ["au moyen", "aoriste ἀπέστην"]
      quotation:
        text: διὰ δὲ τὴν γλυκύτητα τοῦ καρποῦ οὐκ ἀφίστατο.
        author: Ésope
        passage: Fables, 194
        translation: Mais, à cause de la douceur du fruit, elle ne s'éloignait pas.
  etymology: De ἀπό, « loin de », et ἵστημι, « placer ».
  etymons: [ἀπό, ἵστημι]
  descendants: [apostat, apostasie]
- headword: βαρύς
  rank: 515
  partOfSpeech: adjective
  morphology: { parts: "βαρύς, βαρεῖα, βαρύ", comparative: βαρύτερος, superlative: βαρύτατος }
  child: Lourd, difficile à porter.
  senses:
    - text: lourd, pénible
      quotation:
        text: ὤμοι βαρείας ἆρα τῆς ἐμῆς τύχης.
        author: Sophocle
        passage: Ajax, 980
        translation: Hélas, que mon sort est donc lourd !
    - text: grave
      labels: ["en parlant d'un son"]
  etymology: Adjectif indo-européen, comme le latin gravis.
  descendants: [baryton, baryum, barycentre]
  related: [βάρος, κοῦφος]
- headword: ἐλπίς
  rank: 516
  partOfSpeech: noun
  gender: feminine
  morphology: ἐλπίς, ἐλπίδος
  child: L'espoir qu'une bonne chose va arriver.
  senses:
    - text: espoir, espérance
      quotation:
        text: οἶδ’ ἐγὼ φεύγοντας ἄνδρας ἐλπίδας σιτουμένους.
        author: Eschyle
        passage: Agamemnon, 1668
        translation: Je sais, moi, que les exilés se nourrissent d'espoirs.
    - attente
  etymology: De ἔλπομαι, « s'attendre à », apparenté au latin voluptas.
  related: [ἐλπίζω]
- headword: ὑπόκειμαι
  rank: 517
  minLevel: 4
  partOfSpeech: verb
  morphology: ὑπο + κεῖμαι, κείσομαι
  child: Être placé en dessous.
  senses:
    - text: être situé dessous
      quotation:
        text: ἡ δὲ εἰσελθοῦσα εἰς τὸν ὑποκείμενον θάμνον ἔτεκεν.
        author: Ésope
        passage: Fables, 5
        translation: L'autre entra dans le buisson situé dessous et y mit bas.
    - être posé en principe
    - text: le sujet, le substrat
      labels: ["τὸ ὑποκείμενον"]
  etymology: De ὑπό, « sous », et κεῖμαι, « être couché ».
  etymons: [ὑπό, κεῖμαι]
- headword: βουλή
  rank: 518
  partOfSpeech: noun
  gender: feminine
  morphology: βουλή, βουλῆς
  child: "Le conseil : ceux qui se réunissent pour décider."
  senses:
    - conseil (assemblée)
    - text: avis, délibération
      quotation:
        text: βουλῆς γὰρ οὐδέν ἐστιν ἔχθιον κακῆς.
        author: Sophocle
        passage: Électre, 1047
        translation: Car rien n'est plus odieux qu'un mauvais avis.
    - volonté, dessein
  etymology: Dérivé de βούλομαι, « vouloir ».
  etymons: [βούλομαι]
  descendants: [aboulie]
  related: [βουλεύω]
- headword: μάχομαι
  rank: 519
  partOfSpeech: verb
  morphology: μάχομαι, μαχοῦμαι, ἐμαχεσάμην, -, μεμάχημαι
  child: Se battre contre quelqu'un.
  senses:
    - text: combattre, se battre
      labels: ["+ datif"]
      quotation:
        text: διαλύειν μέντοι τοὺς μαχομένους πᾶς ὁ παραγενόμενος κύριος.
        author: Xénophon
        passage: Constitution des Lacédémoniens, 4.6
        translation: Cependant, quiconque survient a le droit de séparer ceux qui se battent.
  etymology: Origine incertaine.
  related: [μάχη, σύμμαχος]
- headword: τρέπω
  rank: 520
  partOfSpeech: verb
  morphology: { parts: "τρέπω, τρέψω, ἔτρεψα/ἐτραπόμην, τέτροφα, τέτραμμαι, ἐτράπην", hasMiddle: true }
  child: Tourner dans une autre direction.
  senses:
    - tourner, diriger
    - mettre en fuite
    - text: se tourner vers
      labels: ["au moyen"]
      quotation:
        text: νῦν δὲ πρὸς τὸ δεῖπνον πρῶτα τρέπου.
        author: Platon
        passage: Le Banquet, 175e
        translation: Mais pour l'instant, tourne-toi d'abord vers le dîner.
  etymology: De la racine *trep-, « tourner ».
  descendants: [tropique, trophée, héliotrope]
  related: [τρόπος]
- headword: φιλέω
  rank: 521
  partOfSpeech: verb
  morphology: φιλέω, φιλήσω, ἐφίλησα, πεφίληκα, πεφίλημαι, ἐφιλήθην
  child: Aimer, comme on aime ses amis.
  senses:
    - text: aimer, chérir
      quotation:
        text: ἴδιον ἀνθρώπου φιλεῖν καὶ τοὺς πταίοντας.
        author: Marc Aurèle
        passage: Pensées, 7.22.1
        translation: Le propre de l'homme est d'aimer même ceux qui font un faux pas.
    - embrasser
    - text: avoir coutume de
      labels: ["+ infinitif"]
  etymology: Dérivé de φίλος, « ami ».
  etymons: [φίλος]
  related: [φιλία, μισέω]
- headword: μέτριος
  rank: 522
  partOfSpeech: adjective
  morphology: { parts: "μέτριος, μετρία, μέτριον", variants: [μετρίως] }
  child: Ni trop, ni trop peu.
  senses:
    - text: mesuré, modéré
      quotation:
        text: ἀγάπα τῶν ὑπαρχόντων ἀγαθῶν μὴ τὴν ὑπερβάλλουσαν κτῆσιν ἀλλὰ τὴν μετρίαν ἀπόλαυσιν.
        author: Isocrate
        passage: À Démonicos, 27
        translation: Des biens que tu as, aime non la possession excessive, mais la jouissance mesurée.
    - moyen
  etymology: Dérivé de μέτρον, « mesure ».
  etymons: [μέτρον]
- headword: ὀργή
  rank: 523
  partOfSpeech: noun
  gender: feminine
  morphology: ὀργή, ὀργῆς
  child: La colère, quand on est très fâché.
  senses:
    - text: colère
      quotation:
        text: ἡ δὲ τὴν ὀργὴν παύσασα τοὺς ἑταίρους ἀποκαθίστησι.
        author: Pseudo-Apollodore
        passage: Épitomé, 7.16
        translation: Elle apaise sa colère et rend leur forme aux compagnons.
    - tempérament, humeur
  etymology: Souvent rapproché du sanskrit ūrj-, « vigueur ».
  related: [θυμός]
- headword: παραδίδωμι
  rank: 524
  partOfSpeech: verb
  morphology: παρα + δίδωμι, δώσω, ἔδωκα, δέδωκα, δέδομαι, ἐδόθην
  child: Remettre quelque chose à quelqu'un.
  senses:
    - text: remettre, livrer
      quotation:
        text: ἀλλὰ σεαυτὸν θαρρῶν παράδος τοῖς ἡμετέροις προπόλοισιν.
        author: Aristophane
        passage: Les Nuées, 436
        translation: Allons, remets-toi avec confiance à nos serviteurs.
    - transmettre
  etymology: De παρά et δίδωμι, « donner ».
  etymons: [παρά, δίδωμι]
  related: [παραλαμβάνω]
- headword: ἕλκω
  rank: 525
  partOfSpeech: verb
  morphology: { parts: "ἕλκω, ἕλξω, εἵλκυσα (ἑλκυσ), εἵλκυκα, εἵλκυσμαι, εἱλκύσθην (ἑλκυσθ)", imperfect: εἷλκον }
  child: Tirer, traîner derrière soi.
  senses:
    - text: tirer, traîner
      quotation:
        text: βάρυνε δέ μιν δόρυ μακρὸν ἑλκόμενον
        author: Homère
        passage: Iliade, 5.664
        translation: La longue lance qu'il traînait l'accablait.
    - attirer
  etymology: Apparenté au latin sulcus, « sillon ».
- headword: φρονέω
  rank: 526
  partOfSpeech: verb
  morphology: φρονέω, φρονήσω, ἐφρόνησα, πεφρόνηκα
  child: Réfléchir, avoir du bon sens.
  senses:
    - penser, être sensé
    - text: être fier
      labels: ["μέγα φρονέω"]
      quotation:
        text: ξὺν τῷ δικαίῳ γὰρ μέγ’ ἔξεστιν φρονεῖν.
        author: Sophocle
        passage: Ajax, 1125
        translation: Car avec le droit pour soi, il est permis d'être fier.
  etymology: Dérivé de φρήν, « esprit ».
  etymons: [φρήν]
  related: [φρόνησις]
- headword: ἄρσην
  rank: 527
  partOfSpeech: adjective
  morphology: { variants: [ἄρρην] }
  principalParts: ἄρσεν
  child: Mâle, comme le lion ou le taureau.
  senses:
    - text: mâle, masculin
      quotation:
        text: εἴη δὲ νίκη καὶ κράτη τοῖς ἄρσεσιν.
        author: Eschyle
        passage: Les Suppliantes, 951
        translation: Que la victoire et le pouvoir soient aux mâles !
  etymology: Mot indo-européen, comme l'avestique aršan-, « mâle ».
  related: [θῆλυς]
- headword: διάνοια
  rank: 528
  partOfSpeech: noun
  gender: feminine
  morphology: διάνοια, διανοίας
  child: La pensée, ce qui se passe dans la tête.
  senses:
    - text: pensée, intelligence
      quotation:
        text: πολλοῖς γὰρ ἡ γλῶττα προτρέχει τῆς διανοίας.
        author: Isocrate
        passage: À Démonicos, 41
        translation: Car chez beaucoup la langue court plus vite que la pensée.
    - intention
    - sens (d'un mot)
  etymology: De διανοέομαι, « réfléchir », formé sur νόος.
  etymons: [διά, νόος]
- headword: ὅρος
  rank: 529
  partOfSpeech: noun
  gender: masculine
  morphology: ὅρος, ὅρου
  child: La limite, là où un terrain s'arrête.
  senses:
    - text: limite, borne
      quotation:
        text: τοῦ γὰρ ἅπαξ ὑπὲρ τὸ μέτρον ὅρος οὐθείς ἐστιν.
        author: Épictète
        passage: Manuel, 39.1
        translation: Car une fois la mesure dépassée, il n'y a plus de limite.
    - définition, terme
  etymology: D'un ancien ϝόρϝος. À distinguer de ὄρος, « montagne ».
  descendants: [horizon, aphorisme]
  related: [ὁρίζω]
- headword: προσφέρω
  rank: 530
  partOfSpeech: verb
  morphology: { parts: "προσ + φέρω, οἴσω, ἤνεγκον (ἐνεγκ)/ἤνεγκα (ἐνεγκ), ἐνήνοχα, ἐνήνεγμαι, ἠνέχθην (ἐνεχθ)", hasMiddle: true }
  child: Apporter quelque chose à quelqu'un.
  senses:
    - apporter, offrir, appliquer
    - text: se comporter envers
      labels: ["au passif"]
    - text: prendre (un aliment)
      labels: ["au moyen"]
  etymology: De πρός, « vers », et φέρω, « porter ».
  etymons: [πρός, φέρω]
- headword: μῆκος
  rank: 531
  partOfSpeech: noun
  gender: neuter
  morphology: μῆκος, μήκους
  child: La longueur, d'un bout à l'autre.
  senses:
    - longueur
    - durée
  etymology: De la même racine que μακρός, « long ».
  related: [μακρός, βάθος]
- headword: βοῦς
  rank: 532
  partOfSpeech: noun
  gender: common
  morphology: βοῦς, βοός
  child: Le bœuf ou la vache.
  senses:
    - text: bœuf, vache
      quotation:
        text: ἐνέμοντο τρεῖς μετ’ ἀλλήλων βόες.
        author: Ésope
        passage: Fables, 394
        translation: Trois bœufs paissaient ensemble.
  etymology: Nom indo-européen, comme le latin bos et l'anglais cow.
  descendants: [boulimie, bucolique, hécatombe]
- headword: διαλέγομαι
  rank: 533
  partOfSpeech: verb
  morphology: { parts: "δια + λέγομαι, λέξομαι, -, -, εἴλεγμαι, ἐλέχθην", corpusLemma: διαλέγω, variants: [διαλέγω] }
  child: Discuter, parler avec quelqu'un.
  senses:
    - text: s'entretenir, discuter
      labels: ["+ datif"]
      quotation:
        text: Σωκράτει γὰρ καὶ αὖθις ἔσται πολλάκις διαλέγεσθαι.
        author: Platon
        passage: Le Banquet, 194e
        translation: Car il sera souvent possible, une autre fois, de s'entretenir avec Socrate.
    - text: trier
      labels: ["actif διαλέγω"]
  etymology: De διά, qui marque l'échange, et λέγω, « dire ».
  etymons: [διά, λέγω]
  descendants: [dialogue, dialecte, dialectique]
- headword: ἄρχων
  rank: 534
  partOfSpeech: noun
  gender: masculine
  morphology: ἄρχων, ἄρχοντος
  child: Le chef, celui qui commande.
  senses:
    - text: chef, magistrat
      quotation:
        text: ὥστε οὐδέποτε ἐκεῖ οἱ παῖδες ἔρημοι ἄρχοντός εἰσι.
        author: Xénophon
        passage: Constitution des Lacédémoniens, 2.11
        translation: Ainsi, là-bas, les enfants ne sont jamais sans chef.
    - text: archonte
      labels: ["à Athènes"]
  etymology: Participe de ἄρχω, « commander », employé comme nom.
  etymons: [ἄρχω]
  descendants: [archonte]
- headword: τοιόσδε
  rank: 535
  minLevel: 3
  partOfSpeech: adjective
  principalParts: τοιάδε, τοιόνδε
  child: Comme ceci, de cette sorte.
  senses:
    - text: tel, tel que voici
      quotation:
        text: ὁ δὲ τρόπος τῆς φορᾶς τοιόσδε.
        author: Lucien
        passage: Histoires vraies, 1.13
        translation: Et le mode de ce mouvement est tel que voici.
  etymology: De τοῖος, « tel », et de la particule -δε. Il annonce ce qui suit.
  related: [τοιοῦτος, ὅδε]
- headword: ἑταῖρος
  rank: 536
  partOfSpeech: noun
  gender: masculine
  morphology: { parts: "ἑταῖρος, ἑταίρου", variants: [ἕταρος] }
  child: Un camarade, un compagnon.
  senses:
    - text: compagnon, camarade
      quotation:
        text: δικαιότατος γὰρ εἶ τοὺς τοῦ ἑταίρου λόγους ἀπαγγέλλειν.
        author: Platon
        passage: Le Banquet, 172b
        translation: Car tu es le mieux placé pour rapporter les propos de ton compagnon.
  etymology: "Sans doute formé sur le thème du pronom réfléchi : « l'un des siens »."
  descendants: [hétairie]
  related: [φίλος]
- headword: πυκνός
  rank: 537
  partOfSpeech: adjective
  morphology: { parts: "πυκνός, πυκνή, πυκνόν", comparative: πυκνότερος, superlative: πυκνότατος, variants: [πυκινός] }
  child: Serré, comme les arbres d'une forêt épaisse.
  senses:
    - text: dense, serré
      quotation:
        text: πυκνὴ γὰρ καὶ μαλακή.
        author: Xénophon
        passage: L’Art de la chasse, 5.10
        translation: Car elle est dense et douce.
    - fréquent
    - text: avisé
      labels: ["poétique"]
  etymology: De la famille de l'adverbe πύκα, « solidement ».
  descendants: [pycnomètre]
- headword: διότι
  rank: 538
  partOfSpeech: conjunction
  child: "Parce que : ce mot donne la raison."
  senses:
    - parce que
    - text: pourquoi
      labels: ["interrogation indirecte"]
  etymology: Soudure de διά et de ὅ τι.
  etymons: [διά, ὅστις]
  related: [διό]
- headword: ἀναγκάζω
  rank: 539
  partOfSpeech: verb
  morphology: ἀναγκάζω, ἀναγκάσω, ἠνάγκασα, ἠνάγκακα, ἠνάγκασμαι, ἠναγκάσθην
  child: Obliger quelqu'un à faire quelque chose.
  senses:
    - text: forcer, contraindre
      labels: ["+ infinitif"]
      quotation:
        text: ἠνάγκασται ἡ τοῦ συμφέροντος φύσις τοῦτο ποιεῖν.
        author: Marc Aurèle
        passage: Pensées, 4.9.1
        translation: La nature de l'utile est contrainte d'agir ainsi.
  etymology: Dérivé de ἀνάγκη, « nécessité ».
  etymons: [ἀνάγκη]
- headword: βλέπω
  rank: 540
  partOfSpeech: verb
  morphology: βλέπω, βλέψομαι, ἔβλεψα
  child: Regarder, voir avec ses yeux.
  senses:
    - text: regarder, voir
      quotation:
        text: βλέπω ὅτι νοσεῖ τὸ παιδίον.
        author: Marc Aurèle
        passage: Pensées, 8.49.1
        translation: Je vois que le petit enfant est malade.
  etymology: Origine inconnue.
  descendants: [catoblépas]
  related: [ὁράω]
- headword: δάκτυλος
  rank: 541
  partOfSpeech: noun
  gender: masculine
  morphology: δάκτυλος, δακτύλου
  child: Le doigt de la main ou du pied.
  senses:
    - text: doigt, orteil
      quotation:
        text: τίς ἄλλος ἀντὶ τουτουὶ τοῦ δακτύλου;
        author: Aristophane
        passage: Les Nuées, 653
        translation: Quel autre que ce doigt-ci ?
    - text: dactyle (une syllabe longue et deux brèves)
      labels: ["en poésie"]
  etymology: Origine inconnue.
  descendants: [ptérodactyle, dactylographie, datte]
  related: [χείρ]
- headword: ὅπου
  rank: 542
  partOfSpeech: adverb
  child: Là où, à l'endroit où.
  senses:
    - où, là où
    - puisque
  etymology: Du thème du relatif et de ποῦ, « où ? ».
  etymons: [ποῦ]
  related: [ὅθεν]
- headword: σύμπας
  rank: 543
  partOfSpeech: adjective
  morphology: { parts: "σύμπα_ς, σύμπα_σα, σύμπαν, σύμπαντος", variants: [ξύμπας] }
  child: Tout entier, tous ensemble.
  senses:
    - text: tout entier, tous ensemble
      quotation:
        text: αἰῶνα τὸν σύμπαντα δουλεύειν θέλω.
        author: Euripide
        passage: Hécube, 756
        translation: Je consens à être esclave ma vie tout entière.
    - text: l'ensemble, l'univers
      labels: ["τὸ σύμπαν"]
  etymology: De σύν, « ensemble », et πᾶς, « tout ».
  etymons: [σύν, πᾶς]
- headword: ἐπιτίθημι
  rank: 544
  partOfSpeech: verb
  morphology: { parts: "ἐπι + τίθημι, θήσω, ἔθηκα, τέθηκα/τέθεικα, τέθειμαι, ἐτέθην", hasMiddle: true }
  child: Poser une chose sur une autre.
  senses:
    - text: poser sur, appliquer
      quotation:
        text: ἐπιτεθείσης δὲ τῆς πόας ἀνέστη.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 3.3.1
        translation: Quand l'herbe eut été posée sur lui, il se releva.
    - imposer
    - text: attaquer
      labels: ["au moyen", "+ datif"]
  etymology: De ἐπί, « sur », et τίθημι, « poser ».
  etymons: [ἐπί, τίθημι]
  descendants: [épithète]
- headword: ἀποφαίνω
  rank: 545
  minLevel: 3
  partOfSpeech: verb
  morphology: { parts: "ἀπο + φαίνω, φανῶ, ἔφηνα, πέφαγκα, πέφασμαι", hasMiddle: true }
  child: Faire voir clairement.
  senses:
    - faire voir, démontrer
    - text: déclarer, donner son avis
      labels: ["au moyen"]
      quotation:
        text: τουτὶ γὰρ ἔμοιγ’ ἀπόφηναι πρῶτον ἁπάντων.
        author: Aristophane
        passage: Les Nuées, 368
        translation: Déclare-moi donc ceci avant toute chose.
  etymology: De ἀπό et φαίνω, « faire paraître ».
  etymons: [ἀπό, φαίνω]
- headword: βουλεύω
  rank: 546
  partOfSpeech: verb
  morphology: { parts: "βουλεύω, βουλεύσω, ἐβούλευσα, βεβούλευκα, βεβούλευμαι, ἐβουλεύθην", hasMiddle: true }
  child: Réfléchir avant de décider.
  senses:
    - text: délibérer, décider
      labels: ["surtout au moyen"]
      quotation:
        text: βουλευόμενος παραδείγματα ποιοῦ τὰ παρεληλυθότα τῶν μελλόντων
        author: Isocrate
        passage: À Démonicos, 34
        translation: Quand tu délibères, prends le passé pour exemple de l'avenir.
    - être membre du Conseil
  etymology: Dérivé de βουλή, « conseil ».
  etymons: [βουλή]
  related: [συμβουλεύω]
- headword: ὀδύνη
  rank: 547
  partOfSpeech: noun
  gender: feminine
  morphology: ὀδύνη, ὀδύνης
  child: La douleur, quand on a mal.
  senses:
    - text: douleur
      quotation:
        text: ὀδύνη σε περὶ τὰ σπλάγχν’ ἔοικέ τι στρέφειν.
        author: Aristophane
        passage: Ploutos, 1131
        translation: Une douleur semble te tordre un peu les entrailles.
    - chagrin
  etymology: "Souvent rattaché à la racine signifiant « manger » : ce qui ronge."
  descendants: [anodin]
  related: [λύπη]
- headword: εἰρήνη
  rank: 548
  partOfSpeech: noun
  gender: feminine
  morphology: εἰρήνη, εἰρήνης
  child: La paix, quand il n'y a pas de guerre.
  senses:
    - text: paix
      quotation:
        text: πασῶν δὲ πόλεων Ἀθῆναι μάλιστα πεφύκασιν ἐν εἰρήνῃ αὔξεσθαι.
        author: Xénophon
        passage: Les Revenus, 5.2
        translation: De toutes les cités, Athènes est la mieux faite pour grandir dans la paix.
  etymology: Origine inconnue. Le prénom Irène en vient.
  descendants: [irénique, irénisme]
  related: [πόλεμος]
- headword: ἡλικία
  rank: 549
  partOfSpeech: noun
  gender: feminine
  morphology: ἡλικία, ἡλικίας
  child: "L'âge : le nombre d'années que l'on a."
  senses:
    - text: âge
      quotation:
        text: κάλλος δὲ ἕτερον καθ’ ἑκάστην ἡλικίαν ἐστίν.
        author: Aristote
        passage: Rhétorique, 1.5.11
        translation: La beauté est différente à chaque âge.
    - force de l'âge, jeunesse
  etymology: Dérivé de ἧλιξ, « du même âge ».
  related: [γῆρας]
