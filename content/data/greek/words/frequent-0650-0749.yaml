- headword: παιδίον
  rank: 650
  partOfSpeech: noun
  gender: neuter
  morphology: παιδίον, παιδίου
  child: Un tout petit enfant.
  senses:
    - text: petit enfant
      quotation:
        text: βλέπω ὅτι νοσεῖ τὸ παιδίον.
        author: Marc Aurèle
        passage: Pensées, 8.49.1
        translation: Je vois que le petit enfant est malade.
    - jeune esclave
  etymology: Diminutif de παῖς, « enfant ».
  etymons: [παῖς]
- headword: ἦθος
  rank: 651
  partOfSpeech: noun
  gender: neuter
  morphology: ἦθος, ἤθους
  child: Le caractère, la façon d'être de quelqu'un.
  senses:
    - text: caractère, mœurs
      quotation:
        text: τούτοις γὰρ ἅπασι δοκεῖ κρατεῖσθαι τὸ τῶν νεωτέρων ἦθος.
        author: Isocrate
        passage: À Démonicos, 15
        translation: Car c'est par tout cela, semble-t-il, que se gouverne le caractère des jeunes gens.
    - text: séjour habituel
      labels: ["au pluriel"]
  etymology: De la même racine que ἔθος, « habitude ».
  descendants: [éthique, éthologie]
  related: [ἔθος]
- headword: μυρίος
  rank: 652
  partOfSpeech: adjective
  morphology: { parts: "μυ_ρίος, μυ_ρία, μυ_ρίον", variants: [μύριοι] }
  child: Si nombreux qu'on ne peut pas les compter.
  senses:
    - text: innombrable, immense
      quotation:
        text: χρυσὸς δὲ κρείσσων μυρίων λόγων βροτοῖς.
        author: Euripide
        passage: Médée, 965
        translation: L'or est plus fort, pour les mortels, que d'innombrables discours.
    - text: dix mille
      labels: ["accentué μύριοι"]
  etymology: Origine inconnue.
  descendants: [myriade, myriapode]
- headword: βασιλεία
  rank: 653
  partOfSpeech: noun
  gender: feminine
  morphology: βασιλεία, βασιλείας
  child: Le pouvoir du roi, et le pays où il règne.
  senses:
    - text: royauté, règne
      quotation:
        text: μετὰ δὲ τὴν Ἀμφίονος τελευτὴν Λάιος τὴν βασιλείαν παρέλαβε.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 3.5.7
        translation: Après la mort d'Amphion, Laïos reçut la royauté.
    - royaume
  etymology: Dérivé de βασιλεύω. À distinguer de βασίλεια, « reine ».
  etymons: [βασιλεύω]
  related: [βασιλεύς]
- headword: ἁπλόος
  rank: 654
  partOfSpeech: adjective
  morphology: { variants: [ἁπλοῦς] }
  principalParts: ἁπλόη, ἁπλόον
  child: Simple, pas compliqué.
  senses:
    - text: simple
      labels: ["en attique ἁπλοῦς"]
    - text: franc, sans détour
      quotation:
        text: οὐ γὰρ δόλου νῦν ἔργον, ἀλλ’ ἁπλῶν τρόπων.
        author: Aristophane
        passage: Ploutos, 1158
        translation: Car ce n'est pas de ruse qu'il est besoin à présent, mais de manières franches.
  etymology: De ἁ-, « un », et d'un élément que l'on retrouve dans le latin simplex.
  descendants: [haploïde]
  related: [ἁπλῶς]
- headword: λέξις
  rank: 655
  partOfSpeech: noun
  gender: feminine
  morphology: λέξις, λέξεως
  child: La façon de parler, les mots que l'on choisit.
  senses:
    - text: style, expression
      quotation:
        text: ἔτι τὰς διανοίας καὶ τὴν λέξιν ἔχειν καλῶς.
        author: Aristote
        passage: Poétique, 24.3
        translation: Il faut en outre que les pensées et l'expression soient belles.
    - mot
  etymology: Nom d'action de λέγω, « dire ».
  etymons: [λέγω]
  descendants: [lexique, dyslexie]
- headword: ἐντός
  rank: 656
  partOfSpeech: preposition
  child: Dedans, à l'intérieur.
  senses:
    - text: à l'intérieur de, en deçà de
      labels: ["+ génitif"]
    - text: dedans
      labels: ["adverbe"]
  etymology: Formé sur ἐν, comme le latin intus sur in.
  etymons: [ἐν]
  related: [ἐκτός]
- headword: φιλία
  rank: 657
  partOfSpeech: noun
  gender: feminine
  morphology: φιλία, φιλίας
  child: L'amitié, ce qui unit des amis.
  senses:
    - text: amitié, affection
      quotation:
        text: ἄνθρωπόν ποτε λέγεται πρὸς Σάτυρον φιλίαν σπείσασθαι.
        author: Ésope
        passage: Fables, 64
        translation: On dit qu'un jour un homme conclut un pacte d'amitié avec un satyre.
  etymology: Dérivé de φίλος, « ami ».
  etymons: [φίλος]
  descendants: [bibliophilie, hémophilie]
  related: [φιλέω, ἔρως]
- headword: παντάπασι
  rank: 658
  minLevel: 3
  partOfSpeech: adverb
  morphology: { variants: [παντάπασιν] }
  child: Complètement, tout à fait.
  senses:
    - tout à fait, absolument
  etymology: Soudure de πάντα et de πᾶσι, deux formes de πᾶς.
  etymons: [πᾶς]
- headword: εἴωθα
  rank: 659
  minLevel: 3
  partOfSpeech: verb
  child: Avoir l'habitude de faire quelque chose.
  senses:
    - text: avoir l'habitude de
      labels: ["parfait à sens de présent", "+ infinitif"]
      quotation:
        text: ποιμὴν σκύλακα εἰώθει τρέφειν ἐκ τῶν θνησκόντων προβάτων.
        author: Ésope
        passage: Fables, 372b
        translation: Un berger avait l'habitude de nourrir un jeune chien avec les brebis qui mouraient.
  etymology: Parfait de la racine de ἔθος, comme le latin suesco.
  related: [ἔθος]
- headword: ῥίζα
  rank: 660
  partOfSpeech: noun
  gender: feminine
  morphology: ῥίζα, ῥίζης
  child: La racine, la partie de la plante qui est sous la terre.
  senses:
    - text: racine
      quotation:
        text: αὐτὰρ ὕπερθεν γῆς ῥίζαι πεφύασι καὶ ἀτρυγέτοιο θαλάσσης.
        author: Hésiode
        passage: Théogonie, 727
        translation: Et au-dessus poussent les racines de la terre et de la mer stérile.
    - souche, origine
  etymology: Apparenté au latin radix.
  descendants: [rhizome, réglisse]
  related: [φυτόν]
- headword: νῆσος
  rank: 661
  partOfSpeech: noun
  gender: feminine
  morphology: νῆσος, νήσου
  child: Une île, une terre entourée d'eau.
  senses:
    - text: île
      quotation:
        text: φέρ’, ὦ τέκνον, νῦν καὶ τὸ τῆς νήσου μάθῃς.
        author: Sophocle
        passage: Philoctète, 300
        translation: Allons, mon enfant, apprends maintenant aussi ce qu'est cette île.
  etymology: Origine incertaine. On le retrouve dans Péloponnèse, Polynésie et Indonésie.
  related: [θάλασσα]
- headword: ῥέω
  rank: 662
  partOfSpeech: verb
  morphology: { parts: "ῥέω, ῥυήσομαι, -, ἐρρύηκα", forms: { indicative aorist passive first singular: ἐρρύην, indicative aorist passive second singular: ἐρρύης, indicative aorist passive third singular: ἐρρύη, indicative aorist passive first plural: ἐρρύημεν, indicative aorist passive second plural: ἐρρύητε, indicative aorist passive third plural: ἐρρύησαν } }
  child: Couler, comme l'eau de la rivière.
  senses:
    - text: couler, s'écouler
      quotation:
        text: ῥέε δ’ αἵματι γαῖα μέλαινα.
        author: Homère
        passage: Iliade, 15.715
        translation: La terre noire ruisselait de sang.
  etymology: De la racine *sreu-, « couler », comme l'anglais stream.
  descendants: [rhume, diarrhée, rhumatisme]
  related: [ποταμός]
- headword: κτείνω
  rank: 663
  minLevel: 3
  partOfSpeech: verb
  morphology: κτείνω, κτενῶ, ἔκτεινα/ἔκτανον
  child: Tuer, donner la mort.
  senses:
    - text: tuer
      labels: ["surtout poétique"]
      quotation:
        text: κτείνω δὲ τοὺς ξύμπαντας.
        author: Sophocle
        passage: Œdipe roi, 813
        translation: Et je les tue tous.
  etymology: Apparenté au sanskrit kṣaṇóti, « il blesse ». La prose préfère ἀποκτείνω.
  related: [ἀποκτείνω]
- headword: παραπλήσιος
  rank: 664
  minLevel: 3
  partOfSpeech: adjective
  morphology: παραπλήσιος, παραπλησία, παραπλήσιον
  child: Presque pareil.
  senses:
    - text: presque semblable, à peu près égal
      labels: ["+ datif"]
  etymology: De παρά et πλησίος, « proche ».
  etymons: [παρά, πλησίος]
  related: [ὅμοιος]
- headword: βιβλίον
  rank: 665
  partOfSpeech: noun
  gender: neuter
  morphology: βιβλίον, βιβλίου
  child: Un livre ; chez les Grecs, c'était un long rouleau.
  senses:
    - text: livre, rouleau de papyrus
      quotation:
        text: τουτὶ τί ἔστιν αὖ κακὸν τὸ βιβλίον;
        author: Aristophane
        passage: Les Oiseaux, 1037
        translation: Qu'est-ce encore que ce livre de malheur ?
    - lettre, document
  etymology: Diminutif de βίβλος, « papyrus », que l'on rapproche du nom du port phénicien de Byblos.
  etymons: [βίβλος]
  descendants: [bibliothèque, bible, bibliographie]
- headword: διάμετρος
  rank: 666
  partOfSpeech: noun
  gender: feminine
  morphology: διάμετρος, διαμέτρου
  child: La ligne droite qui coupe un cercle en deux moitiés.
  senses:
    - diamètre
    - diagonale
  etymology: "De διά et μέτρον : la ligne « qui mesure à travers »."
  etymons: [διά, μέτρον]
  descendants: [diamètre]
  related: [κύκλος]
- headword: μαλακός
  rank: 667
  partOfSpeech: adjective
  morphology: { parts: "μαλακός, μαλακή, μαλακόν", comparative: μαλακώτερος, superlative: μαλακώτατος }
  child: Mou et doux comme un oreiller.
  senses:
    - text: mou, doux
      quotation:
        text: δός μοι πρὸς θεῶν μαλακοῦ χρωτὸς ψαῦσαι τέκνων.
        author: Euripide
        passage: Médée, 1402b
        translation: Au nom des dieux, laisse-moi toucher la douce peau de mes enfants.
    - sans énergie, lâche
  etymology: Souvent rattaché à une racine signifiant « broyer ».
  descendants: [malacologie, malaxer]
  related: [σκληρός]
- headword: γλυκύς
  rank: 668
  partOfSpeech: adjective
  morphology: { parts: "γλυκύς, γλυκεῖα, γλυκύ", comparative: γλυκύτερος, superlative: γλυκύτατος }
  child: Doux et sucré comme le miel.
  senses:
    - doux, sucré
    - text: agréable, cher
      quotation:
        text: τὸ γὰρ τὴν φροντίδ’ ἔξω τῶν κακῶν οἰκεῖν γλυκύ.
        author: Sophocle
        passage: Œdipe roi, 1389
        translation: Car il est doux que la pensée habite loin des malheurs.
  etymology: Sans doute apparenté au latin dulcis.
  descendants: [glucose, glycine, glycémie, réglisse]
  related: [πικρός]
- headword: ἥμισυς
  rank: 669
  partOfSpeech: adjective
  principalParts: ἡμίσεια, ἥμισυ
  child: "Demi : une des deux parts égales."
  senses:
    - demi
    - text: la moitié
      labels: ["τὸ ἥμισυ"]
      quotation:
        text: δοκεῖ γὰρ πλεῖον ἢ ἥμισυ τοῦ παντὸς εἶναι ἡ ἀρχή
        author: Aristote
        passage: Éthique à Nicomaque, 1098b
        translation: Le commencement, semble-t-il, est plus que la moitié du tout.
  etymology: Formé sur ἡμι-, « demi », comme le latin semi-.
  descendants: [hémisphère, hémicycle, migraine]
- headword: μείς
  rank: 670
  minLevel: 5
  partOfSpeech: noun
  gender: masculine
  principalParts: μηνός
  child: Le mois, qui dure à peu près trente jours.
  senses:
    - mois
    - croissant de lune
  etymology: Ancien nominatif, surtout ionien, de μήν ; comparer le latin mensis.
  descendants: [ménisque]
  related: [σελήνη]
- headword: ἐφίστημι
  rank: 671
  minLevel: 3
  partOfSpeech: verb
  morphology: { parts: "ἐπι + ἵστημι, στήσω, ἔστησα/ἔστην, ἕστηκα", hasMiddle: true }
  child: Placer quelqu'un à la tête des autres.
  senses:
    - text: placer sur, préposer à
      quotation:
        text: τὸν πάνθ’ ὁρῶντα φύλακ’ ἐπέστησεν βοΐ.
        author: Eschyle
        passage: Les Suppliantes, 303
        translation: Elle préposa à la génisse le gardien qui voit tout.
    - arrêter
    - text: se tenir près de, survenir
      labels: ["au moyen", "aoriste ἐπέστην"]
  etymology: De ἐπί, « sur », et ἵστημι, « placer ».
  etymons: [ἐπί, ἵστημι]
- headword: δικαιοσύνη
  rank: 672
  partOfSpeech: noun
  gender: feminine
  morphology: δικαιοσύνη, δικαιοσύνης
  child: La qualité de celui qui est juste.
  senses:
    - text: justice (comme vertu)
      quotation:
        text: διὸ τὸ δίκαιον καὶ ἡ δικαιοσύνη καλόν.
        author: Aristote
        passage: Rhétorique, 1.9.23
        translation: C'est pourquoi le juste et la justice sont une belle chose.
  etymology: Dérivé de δίκαιος, « juste ».
  etymons: [δίκαιος]
  related: [δίκη]
- headword: ὑπομένω
  rank: 673
  partOfSpeech: verb
  morphology: ὑπο + μένω, μενῶ, ἔμεινα, μεμένηκα
  child: Tenir bon, supporter sans fuir.
  senses:
    - supporter, tenir bon
    - text: rester en arrière
      quotation:
        text: αὐτὰρ ἐγὼν ὑπέμεινα, ὀισάμενος δόλον εἶναι.
        author: Homère
        passage: Odyssée, 10.258
        translation: Mais moi, je restai en arrière, soupçonnant un piège.
  etymology: "De ὑπό et μένω : « rester dessous »."
  etymons: [ὑπό, μένω]
- headword: πληρόω
  rank: 674
  partOfSpeech: verb
  morphology: πληρόω, πληρώσω, ἐπλήρωσα, πεπλήρωκα, πεπλήρωμαι, ἐπληρώθην
  child: Remplir jusqu'au bord.
  senses:
    - text: remplir de
      labels: ["+ génitif"]
      quotation:
        text: Ἀχιλλέως δὲ ἀποθανόντος συμφορᾶς ἐπληρώθη τὸ στράτευμα.
        author: Pseudo-Apollodore
        passage: Épitomé, 5.5
        translation: À la mort d'Achille, l'armée fut remplie de détresse.
    - accomplir
    - pourvoir (un navire) d'un équipage
  etymology: De la famille de πλήρης, « plein ».
  etymons: [πλήρης]
- headword: σιτίον
  rank: 675
  partOfSpeech: noun
  gender: neuter
  morphology: σι_τίον, σι_τίου
  child: Un aliment, quelque chose à manger.
  senses:
    - text: aliment, vivres
      labels: ["surtout au pluriel"]
      quotation:
        text: σιτίον μέντοι οὐδὲν εὕρομεν.
        author: Lucien
        passage: Histoires vraies, 2.44
        translation: Cependant, nous ne trouvâmes aucun aliment.
  etymology: Dérivé de σῖτος, « blé ».
  etymons: [σῖτος]
- headword: δέκα
  rank: 676
  partOfSpeech: numeral
  child: Dix, comme les doigts des deux mains.
  senses:
    - dix
  etymology: Nombre indo-européen, comme le latin decem.
  descendants: [décathlon, décamètre, décade]
- headword: ἰδέα
  rank: 677
  partOfSpeech: noun
  gender: feminine
  morphology: ἰδέα, ἰδέας
  child: L'aspect d'une chose, la forme qu'elle a.
  senses:
    - aspect, forme
    - sorte, genre
    - text: idée
      labels: ["chez Platon"]
      quotation:
        text: ἐπὶ τὰ τρία ἄρα ἡ τοῦ ἀρτίου ἰδέα οὐδέποτε ἥξει.
        author: Platon
        passage: Phédon, 104e
        translation: L'idée du pair ne viendra donc jamais dans le nombre trois.
  etymology: Formé sur ἰδεῖν, « voir ».
  descendants: [idée, idéal, idéologie]
  related: [εἶδος]
- headword: δαίμων
  rank: 678
  partOfSpeech: noun
  gender: masculine
  morphology: δαίμων, δαίμονος
  child: Une divinité, un esprit invisible.
  senses:
    - divinité, puissance divine
    - destin
    - génie, démon
  etymology: "Sans doute de δαίομαι, « partager » : celui qui distribue les destins."
  descendants: [démon, démoniaque]
  related: [θεός]
- headword: συντίθημι
  rank: 679
  partOfSpeech: verb
  morphology: { parts: "συν + τίθημι, θήσω, ἔθηκα, τέθηκα/τέθεικα, τέθειμαι, ἐτέθην", hasMiddle: true }
  child: Assembler plusieurs choses.
  senses:
    - assembler, composer
    - text: convenir de, conclure un accord
      labels: ["au moyen"]
  etymology: De σύν, « ensemble », et τίθημι, « poser ».
  etymons: [σύν, τίθημι]
  descendants: [synthèse, synthétique]
- headword: φάος
  rank: 680
  partOfSpeech: noun
  gender: neuter
  morphology: { variants: [φῶς] }
  principalParts: φάεος
  child: La lumière, qui permet de voir.
  senses:
    - text: lumière, jour
      labels: ["en attique φῶς, φωτός"]
      quotation:
        text: χαίροντες, ὦ τέκνα, τόδε φάος ὁρῷτον.
        author: Euripide
        passage: Alceste, 272
        translation: Puissiez-vous, mes enfants, voir dans la joie cette lumière !
    - text: salut, joie
      labels: ["poétique"]
  etymology: De la racine *bʰeh₂-, « briller », comme φαίνω.
  descendants: [photographie, phosphore, photon]
  related: [φαίνω]
- headword: χρύσεος
  rank: 681
  partOfSpeech: adjective
  morphology: { variants: [χρυσοῦς] }
  principalParts: χρυσέα, χρύσεον
  child: Qui est en or.
  senses:
    - text: d'or, doré
      labels: ["en attique χρυσοῦς"]
      quotation:
        text: χρύσειαι δὲ θύραι πυκινὸν δόμον ἐντὸς ἔεργον
        author: Homère
        passage: Odyssée, 7.88
        translation: Des portes d'or fermaient l'intérieur de la solide demeure.
  etymology: Dérivé de χρυσός, « or ».
  etymons: [χρυσός]
- headword: περισσός
  rank: 682
  partOfSpeech: adjective
  morphology: { parts: "περισσός, περισσή, περισσόν", variants: [περιττός] }
  child: Qui est en trop.
  senses:
    - text: superflu, excessif
      quotation:
        text: περισσοὶ πάντες οὑν μέσῳ λόγοι.
        author: Euripide
        passage: Médée, 819
        translation: Tous les discours, d'ici là, sont superflus.
    - extraordinaire
    - text: impair
      labels: ["en parlant d'un nombre"]
  etymology: Dérivé de περί, au sens de « au-delà ».
  etymons: [περί]
  descendants: [périssodactyle]
- headword: γέρων
  rank: 683
  partOfSpeech: noun
  gender: masculine
  morphology: γέρων, γέροντος
  child: Un homme très âgé.
  senses:
    - text: vieillard
      quotation:
        text: γέρων ἀνὴρ ὢν οὐχ ὑγιαίνειν μοι δοκεῖς.
        author: Aristophane
        passage: Ploutos, 1066
        translation: Vieux comme tu es, tu ne me parais pas avoir toute ta tête.
    - text: les Anciens
      labels: ["οἱ γέροντες"]
  etymology: Ancien participe d'une racine signifiant « vieillir ».
  descendants: [gérontologie, gérontocratie]
  related: [γῆρας]
- headword: γάμος
  rank: 684
  partOfSpeech: noun
  gender: masculine
  morphology: γάμος, γάμου
  child: Le mariage, la fête des mariés.
  senses:
    - text: mariage, noces
      quotation:
        text: γυνή σε παύσει καὶ νέου γάμου πόθοι.
        author: Euripide
        passage: Alceste, 1087
        translation: Une femme t'apaisera, et le désir d'un nouveau mariage.
  etymology: De la famille de γαμέω, « épouser ».
  descendants: [polygame, monogame]
  related: [γαμέω]
- headword: λυπέω
  rank: 685
  partOfSpeech: verb
  morphology: λυ_πέω, λυ_πήσω, ἐλύ_πησα, λελύ_πηκα, λελύ_πημαι, ἐλυ_πήθην
  child: Faire de la peine à quelqu'un.
  senses:
    - affliger, chagriner
    - text: s'affliger
      labels: ["au passif"]
      quotation:
        text: τοὺς γὰρ θανόντας οὐχ ὁρῶ λυπουμένους.
        author: Sophocle
        passage: Électre, 1170
        translation: Car je ne vois pas que les morts s'affligent.
  etymology: Dérivé de λύπη, « chagrin ».
  etymons: [λύπη]
- headword: βάρος
  rank: 686
  partOfSpeech: noun
  gender: neuter
  morphology: βάρος, βάρους
  child: Le poids, ce qui rend une chose lourde.
  senses:
    - text: poids, fardeau
      quotation:
        text: τὸ γὰρ βάρος νὼ βασανιεῖ τῶν ῥημάτων.
        author: Aristophane
        passage: Les Grenouilles, 1367
        translation: Car c'est le poids de nos mots qui nous mettra tous deux à l'épreuve.
  etymology: De la famille de βαρύς, « lourd ».
  etymons: [βαρύς]
  descendants: [baromètre, isobare]
- headword: νεκρός
  rank: 687
  partOfSpeech: noun
  gender: masculine
  morphology: νεκρός, νεκροῦ
  child: Un mort, quelqu'un qui ne vit plus.
  senses:
    - text: mort, cadavre
      quotation:
        text: ἀριθμὸν δὲ νεκρῶν μυριάδας ὀκτὼ γενέσθαι λέγουσι.
        author: Plutarque
        passage: Vie de César, 19.5
        translation: On dit que le nombre des morts fut de quatre-vingt mille.
  etymology: De la racine *neḱ-, « périr », comme le latin nex, « meurtre ».
  descendants: [nécropole, nécrologie, nécrose]
  related: [θάνατος]
- headword: καθόλου
  rank: 688
  minLevel: 3
  partOfSpeech: adverb
  child: En général, dans l'ensemble.
  senses:
    - en général
    - text: l'universel
      labels: ["τὸ καθόλου"]
  etymology: Soudure de καθ' ὅλου, « sur l'ensemble ».
  etymons: [κατά, ὅλος]
  descendants: [catholique]
- headword: ἑπτά
  rank: 689
  partOfSpeech: numeral
  child: Sept, comme les jours de la semaine.
  senses:
    - sept
  etymology: Nombre indo-européen, comme le latin septem.
  descendants: [heptagone, heptathlon]
- headword: ἀποστέλλω
  rank: 690
  partOfSpeech: verb
  morphology: ἀπο + στέλλω, στελῶ, ἔστειλα, ἔσταλκα, ἔσταλμαι, ἐστάλην
  child: Envoyer quelqu'un en mission.
  senses:
    - text: envoyer, dépêcher
      quotation:
        text: εἰδέναι δέ σου πρώτιστα χρῄζω τίς σ’ ἀπέστειλεν βροτῶν.
        author: Sophocle
        passage: Électre, 668
        translation: Je désire tout d'abord savoir de toi quel mortel t'a envoyé.
  etymology: De ἀπό et στέλλω, « équiper, envoyer ».
  etymons: [ἀπό, στέλλω]
  descendants: [apôtre, apostolique]
  related: [πέμπω]
- headword: ἐπισκοπέω
  rank: 691
  minLevel: 3
  partOfSpeech: verb
  morphology: ἐπι + σκοπέω, σκέψομαι, ἐσκεψάμην, -, ἔσκεμμαι
  child: Regarder de près pour vérifier.
  senses:
    - examiner, inspecter
    - text: visiter
      quotation:
        text: ὦ Θάνατε Θάνατε, νῦν μ’ ἐπίσκεψαι μολών.
        author: Sophocle
        passage: Ajax, 854
        translation: Ô Mort, Mort, viens maintenant me visiter.
  etymology: De ἐπί, « sur », et σκοπέω, « observer ». De la même famille, ἐπίσκοπος a donné « évêque ».
  etymons: [ἐπί, σκοπέω]
- headword: ἰχθύς
  rank: 692
  partOfSpeech: noun
  gender: masculine
  morphology: { parts: "ἰχθύς, ἰχθύος", corpusLemma: ἰχθῦς }
  child: Le poisson, qui nage dans l'eau.
  senses:
    - poisson
  etymology: Apparenté au lituanien žuvis, « poisson ».
  descendants: [ichtyologie, ichtyosaure]
  related: [θάλασσα]
- headword: βαδίζω
  rank: 693
  partOfSpeech: verb
  morphology: βαδίζω, βαδιοῦμαι, ἐβάδισα, βεβάδικα
  child: Marcher, aller à pied.
  senses:
    - text: marcher, aller
      quotation:
        text: καὶ βαδιοῦνται ὀρθοὶ ἐπὶ δυοῖν σκελοῖν.
        author: Platon
        passage: Le Banquet, 190d
        translation: Et ils marcheront droits sur deux jambes.
  etymology: De βάδην, « au pas », formé sur la racine de βαίνω.
  related: [βαίνω]
- headword: ἀγγεῖον
  rank: 694
  partOfSpeech: noun
  gender: neuter
  morphology: ἀγγεῖον, ἀγγείου
  child: Un récipient, comme un pot ou un vase.
  senses:
    - récipient, vase
    - vaisseau (du corps)
  etymology: Dérivé de ἄγγος, « vase ».
  descendants: [angiologie, angiosperme]
- headword: ὄμμα
  rank: 695
  minLevel: 3
  partOfSpeech: noun
  gender: neuter
  morphology: ὄμμα, ὄμματος
  child: L'œil, dans la langue des poètes.
  senses:
    - text: œil, regard
      labels: ["surtout poétique"]
      quotation:
        text: ζῇ καὶ θανούσης ὄμμα συγκλῄσει τὸ σόν.
        author: Euripide
        passage: Hécube, 430
        translation: Il vit, et à ta mort il te fermera les yeux.
  etymology: De la racine ὀπ-, « voir », et du suffixe -μα.
  related: [ὀφθαλμός, ὄψις]
- headword: κῶνος
  rank: 696
  partOfSpeech: noun
  gender: masculine
  morphology: κῶνος, κώνου
  child: Un cône, pointu comme un cornet de glace.
  senses:
    - cône
    - pomme de pin
  etymology: Origine incertaine.
  descendants: [cône, conique]
  related: [σφαῖρα]
- headword: στρατιώτης
  rank: 697
  partOfSpeech: noun
  gender: masculine
  morphology: στρατιώτης, στρατιώτου
  child: Le soldat, qui combat dans une armée.
  senses:
    - text: soldat
      quotation:
        text: καὶ ἐνταῦθά τινες ἀπώλοντο τῶν στρατιωτῶν.
        author: Xénophon
        passage: Anabase, 4.5.11
        translation: Et là périrent quelques-uns des soldats.
  etymology: Dérivé de στρατιά, « armée ».
  etymons: [στρατιά]
  related: [στρατηγός]
- headword: νή
  rank: 698
  minLevel: 3
  partOfSpeech: particle
  child: Oui, je le jure !
  senses:
    - text: oui, par (tel dieu)
      labels: ["+ accusatif", "dans un serment"]
  etymology: Particule affirmative apparentée à ναί.
  related: [μά, ναί]
- headword: αἰσθητός
  rank: 699
  minLevel: 4
  partOfSpeech: adjective
  morphology: αἰσθητός, αἰσθητή, αἰσθητόν
  child: Que l'on peut voir, entendre ou toucher.
  senses:
    - sensible, perceptible
  etymology: Adjectif verbal de αἰσθάνομαι, « sentir ».
  etymons: [αἰσθάνομαι]
  related: [αἴσθησις]
- headword: φιλόσοφος
  rank: 700
  partOfSpeech: noun
  gender: masculine
  morphology: φιλόσοφος, φιλοσόφου
  child: Le philosophe, qui aime réfléchir et cherche la sagesse.
  senses:
    - philosophe
    - text: qui aime le savoir
      labels: ["adjectif"]
  etymology: De φίλος, « ami », et σοφός, « sage ».
  etymons: [φίλος, σοφός]
  descendants: [philosophe]
  related: [φιλοσοφία]
- headword: μέτρον
  rank: 701
  partOfSpeech: noun
  gender: neuter
  morphology: μέτρον, μέτρου
  child: La mesure, qui dit la taille d'une chose.
  senses:
    - text: mesure
      quotation:
        text: τοῦ γὰρ ἅπαξ ὑπὲρ τὸ μέτρον ὅρος οὐθείς ἐστιν.
        author: Épictète
        passage: Manuel, 39.1
        translation: Car une fois la mesure dépassée, il n'y a plus de limite.
    - mètre, vers
  etymology: De la racine *meh₁-, « mesurer », comme le latin metior.
  descendants: [mètre, thermomètre, périmètre, géométrie]
  related: [μέτριος]
- headword: συμφορά
  rank: 702
  partOfSpeech: noun
  gender: feminine
  morphology: συμφορά, συμφορᾶς
  child: Un malheur qui arrive.
  senses:
    - text: malheur
      quotation:
        text: κούφως φέρειν χρὴ θνητὸν ὄντα συμφοράς.
        author: Euripide
        passage: Médée, 1018
        translation: Quand on est mortel, il faut porter les malheurs d'un cœur léger.
    - événement, circonstance
  etymology: "Nom d'action de συμφέρω : un concours de circonstances."
  etymons: [συμφέρω]
- headword: βαίνω
  rank: 703
  partOfSpeech: verb
  morphology: βαίνω, βήσομαι, ἔβην, βέβηκα
  child: Marcher, faire un pas.
  senses:
    - text: marcher, aller
      quotation:
        text: ἔξω πόρσω βαίνετε χώρας.
        author: Sophocle
        passage: Œdipe à Colone, 226
        translation: Allez-vous-en loin, hors du pays.
    - text: se tenir, être établi
      labels: ["parfait βέβηκα"]
  etymology: De la racine *gʷem-, « venir », comme le latin venio.
  descendants: [base, acrobate, diabète]
  related: [βάσις]
- headword: ἀείδω
  rank: 704
  partOfSpeech: verb
  morphology: { parts: "ἀείδω, ἀείσομαι, ἤεισα", variants: [ᾄδω] }
  child: Chanter une chanson ou un poème.
  senses:
    - text: chanter
      labels: ["en attique ᾄδω"]
      quotation:
        text: ἦ τοι ὁ φορμίζων ἀνεβάλλετο καλὸν ἀείδειν.
        author: Homère
        passage: Odyssée, 1.155
        translation: Lui, jouant de la lyre, préludait à un beau chant.
    - célébrer
  etymology: Souvent rapproché de αὐδή, « voix ».
  descendants: [ode, aède, mélodie, rhapsodie]
- headword: πύλη
  rank: 705
  partOfSpeech: noun
  gender: feminine
  morphology: πύλη, πύλης
  child: La grande porte d'une ville.
  senses:
    - text: porte (d'une ville, d'un palais)
      labels: ["surtout au pluriel"]
    - défilé, passage
  etymology: Origine inconnue. Les Thermopyles sont les « Portes chaudes ».
  descendants: [pylône, pylore, propylée]
  related: [θύρα]
- headword: ἀναφέρω
  rank: 706
  minLevel: 3
  partOfSpeech: verb
  morphology: ἀνα + φέρω, οἴσω, ἤνεγκον (ἐνεγκ)/ἤνεγκα (ἐνεγκ), ἐνήνοχα, ἐνήνεγμαι, ἠνέχθην (ἐνεχθ)
  child: Porter vers le haut.
  senses:
    - porter en haut
    - rapporter à, imputer
  etymology: De ἀνά, « vers le haut », et φέρω, « porter ».
  etymons: [ἀνά, φέρω]
  descendants: [anaphore]
- headword: πίστις
  rank: 707
  partOfSpeech: noun
  gender: feminine
  morphology: πίστις, πίστεως
  child: La confiance que l'on a en quelqu'un.
  senses:
    - confiance, foi
    - text: garantie, preuve
      quotation:
        text: ἀναγκαῖα ἄρα μόρια πρόθεσις καὶ πίστις.
        author: Aristote
        passage: Rhétorique, 3.13.4
        translation: Les parties nécessaires sont donc l'exposé et la preuve.
  etymology: De la racine de πείθω, comme le latin fides.
  etymons: [πείθω]
  related: [πιστεύω]
- headword: ἐκτός
  rank: 708
  partOfSpeech: adverb
  child: Au-dehors, à l'extérieur.
  senses:
    - au-dehors
    - text: hors de, excepté
      labels: ["+ génitif"]
  etymology: Formé sur ἐκ, d'après ἐντός.
  etymons: [ἐκ]
  descendants: [ectoplasme]
  related: [ἐντός]
- headword: ἠδέ
  rank: 709
  minLevel: 4
  partOfSpeech: conjunction
  child: Et, dans la langue des poètes.
  senses:
    - text: et
      labels: ["poétique"]
  etymology: Soudure de ἦ et de δέ.
  etymons: [ἦ, δέ]
  related: [καί]
- headword: ὁπότε
  rank: 710
  minLevel: 3
  partOfSpeech: conjunction
  child: Quand, chaque fois que.
  senses:
    - quand, chaque fois que
    - puisque
  etymology: Du thème du relatif et de πότε, « quand ? ».
  related: [ὅτε, ὁπόταν]
- headword: πλέω
  rank: 711
  partOfSpeech: verb
  morphology: πλέω, πλεύσομαι, ἔπλευσα, πέπλευκα
  child: Voyager en bateau.
  senses:
    - text: naviguer
      quotation:
        text: ἀνὴρ πλούσιος Ἀθηναῖος μεθ’ ἑτέρων τινῶν ἔπλει.
        author: Ésope
        passage: Fables, 300
        translation: Un riche Athénien naviguait avec quelques autres.
  etymology: De la racine *pleu-, « flotter, couler », comme le latin pluit, « il pleut ».
  descendants: [périple]
  related: [ναῦς]
- headword: ἐράω
  rank: 712
  partOfSpeech: verb
  morphology: { parts: "ἐράω, -, -, -, -, ἠράσθην" }
  child: Aimer très fort, être amoureux.
  senses:
    - text: aimer d'amour
      labels: ["+ génitif"]
    - text: désirer vivement
      quotation:
        text: μακροῦ βίου γὰρ ᾐσθόμην ἐρῶντά σε.
        author: Euripide
        passage: Alceste, 715
        translation: Car je me suis aperçu que tu désires une longue vie.
  etymology: Origine inconnue. L'aoriste ἠράσθην a le sens actif.
  related: [ἔρως, φιλέω]
- headword: ὑψηλός
  rank: 713
  partOfSpeech: adjective
  morphology: { parts: "ὑψηλός, ὑψηλή, ὑψηλόν", comparative: ὑψηλότερος, superlative: ὑψηλότατος }
  child: Haut comme une montagne.
  senses:
    - text: haut, élevé
      quotation:
        text: ἔχει γὰρ ἀμφότερα, καὶ πεδία κάλλιστα καὶ ὄρη ὑψηλότατα.
        author: Xénophon
        passage: Anabase, 5.6.6
        translation: "Car ce pays a les deux : de très belles plaines et de très hautes montagnes."
    - sublime
  etymology: Dérivé de ὕψι, « en haut ».
  related: [ὕψος]
- headword: ἀναλαμβάνω
  rank: 714
  partOfSpeech: verb
  morphology: ἀνα + λαμβάνω, λήψομαι, ἔλαβον, εἴληφα, εἴλημμαι, ἐλήφθην
  child: Ramasser, prendre avec soi.
  senses:
    - text: prendre avec soi, soulever
      quotation:
        text: καὶ ἀναλαβόντες τοὺς λοιποὺς ἄνδρας εἰς τὸ στρατόπεδον ἀφικνοῦνται.
        author: Xénophon
        passage: Anabase, 6.4.26
        translation: Ils prennent avec eux le reste des hommes et arrivent au camp.
    - reprendre, réparer
  etymology: De ἀνά et λαμβάνω, « prendre ».
  etymons: [ἀνά, λαμβάνω]
  descendants: [analepse]
- headword: παραγίγνομαι
  rank: 715
  partOfSpeech: verb
  morphology: παρα + γίγνομαι, γενήσομαι, ἐγενόμην, γέγονα, γεγένημαι
  child: Arriver auprès de quelqu'un.
  senses:
    - text: arriver, survenir
      quotation:
        text: διαλύειν μέντοι τοὺς μαχομένους πᾶς ὁ παραγενόμενος κύριος.
        author: Xénophon
        passage: Constitution des Lacédémoniens, 4.6
        translation: Cependant, quiconque survient a le droit de séparer ceux qui se battent.
    - text: assister à
      labels: ["+ datif"]
  etymology: De παρά, « auprès », et γίγνομαι, « devenir ».
  etymons: [παρά, γίγνομαι]
- headword: λογισμός
  rank: 716
  partOfSpeech: noun
  gender: masculine
  morphology: λογισμός, λογισμοῦ
  child: Le calcul, que l'on fait avec des nombres.
  senses:
    - text: calcul
      quotation:
        text: ἐκέλευε δὲ καὶ λογισμοὺς μανθάνειν.
        author: Xénophon
        passage: Mémorables, 4.7.8
        translation: Il recommandait aussi d'apprendre le calcul.
    - raisonnement
  etymology: Nom d'action de λογίζομαι, « calculer ».
  etymons: [λογίζομαι]
  descendants: [syllogisme]
- headword: πλοῦτος
  rank: 717
  partOfSpeech: noun
  gender: masculine
  morphology: πλοῦτος, πλούτου
  child: La richesse, quand on a beaucoup d'argent.
  senses:
    - richesse
  etymology: Sans doute de la racine de πλέω, avec l'idée d'un flot abondant.
  descendants: [ploutocratie]
  related: [πλούσιος]
- headword: ἀργύριον
  rank: 718
  partOfSpeech: noun
  gender: neuter
  morphology: ἀργύριον, ἀργυρίου
  child: L'argent, qui sert à payer.
  senses:
    - text: argent, monnaie
      quotation:
        text: αἰτοῦσιν οὐκ ἀργύριον οἱ χρηστοί.
        author: Aristophane
        passage: Ploutos, 155
        translation: Les gens honnêtes ne demandent pas d'argent.
  etymology: Diminutif de ἄργυρος, le métal, apparenté au latin argentum.
  etymons: [ἄργυρος]
  related: [χρυσίον]
- headword: κάλλος
  rank: 719
  partOfSpeech: noun
  gender: neuter
  morphology: κάλλος, κάλλους
  child: La beauté de ce qui plaît aux yeux.
  senses:
    - text: beauté
      quotation:
        text: κάλλος δὲ ἕτερον καθ’ ἑκάστην ἡλικίαν ἐστίν.
        author: Aristote
        passage: Rhétorique, 1.5.11
        translation: La beauté est différente à chaque âge.
  etymology: De la famille de καλός, « beau ».
  etymons: [καλός]
  descendants: [calligraphie, calligramme]
- headword: ἐπιστρέφω
  rank: 720
  partOfSpeech: verb
  morphology: ἐπι + στρέφω, στρέψω, ἔστρεψα, -, ἔστραμμαι, ἐστράφην
  child: Tourner vers quelque chose, faire demi-tour.
  senses:
    - tourner vers, faire revenir
    - text: se retourner, revenir
      labels: ["intransitif"]
    - text: se soucier de
      labels: ["au passif", "+ génitif"]
  etymology: De ἐπί, « vers », et στρέφω, « tourner ».
  etymons: [ἐπί, στρέφω]
- headword: πάλαι
  rank: 721
  partOfSpeech: adverb
  child: Autrefois, il y a très longtemps.
  senses:
    - autrefois, jadis
    - depuis longtemps
  etymology: Souvent rapproché de τῆλε, « loin ».
  related: [παλαιός]
- headword: πῆχυς
  rank: 722
  partOfSpeech: noun
  gender: masculine
  morphology: πῆχυς, πήχεως
  child: L'avant-bras, du coude jusqu'à la main.
  senses:
    - text: avant-bras, bras
      quotation:
        text: ἀμφὶ δὲ παιδὶ φίλῳ βάλε πήχεε
        author: Homère
        passage: Odyssée, 24.347
        translation: Elle jeta ses deux bras autour de son cher enfant.
    - coudée (environ 45 cm)
  etymology: Nom indo-européen du bras, comme le sanskrit bāhú-.
  related: [βραχίων]
- headword: τμῆμα
  rank: 723
  minLevel: 4
  partOfSpeech: noun
  gender: neuter
  morphology: τμῆμα, τμήματος
  child: Un morceau que l'on a coupé.
  senses:
    - morceau, section
    - text: segment
      labels: ["en géométrie"]
  etymology: Dérivé de τέμνω, « couper ».
  etymons: [τέμνω]
- headword: χρῶμα
  rank: 724
  partOfSpeech: noun
  gender: neuter
  morphology: χρῶμα, χρώματος
  child: La couleur, comme le rouge ou le bleu.
  senses:
    - text: couleur
      quotation:
        text: ἑωρακὼς τὸν κύκνον ὁ κόραξ ἐζήλου τοῦ χρώματος.
        author: Ésope
        passage: Fables, 206
        translation: Le corbeau, ayant vu le cygne, lui enviait sa couleur.
    - teint
  etymology: De la famille de χρώς, « peau, teint ».
  descendants: [chrome, chromosome, polychrome]
- headword: παραλαμβάνω
  rank: 725
  partOfSpeech: verb
  morphology: παρα + λαμβάνω, λήψομαι, ἔλαβον, εἴληφα, εἴλημμαι, ἐλήφθην
  child: Recevoir ce que quelqu'un nous laisse.
  senses:
    - text: recevoir, hériter de
      quotation:
        text: μετὰ δὲ τὴν Ἀμφίονος τελευτὴν Λάιος τὴν βασιλείαν παρέλαβε.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 3.5.7
        translation: Après la mort d'Amphion, Laïos reçut la royauté.
    - prendre avec soi
  etymology: De παρά, « de la part de », et λαμβάνω, « prendre ».
  etymons: [παρά, λαμβάνω]
  related: [παραδίδωμι]
- headword: ὄρνις
  rank: 726
  partOfSpeech: noun
  gender: common
  morphology: { parts: "ὄρνι_ς, ὄρνι_θος", forms: { accusative singular: ὄρνιν/ὄρνιθα } }
  child: L'oiseau, qui a des plumes et des ailes.
  senses:
    - oiseau
    - coq, poule
    - text: présage
      quotation:
        text: δέχου τὸν ἄνδρα καὶ τὸν ὄρνιν τοῦ θεοῦ.
        author: Aristophane
        passage: Ploutos, 63
        translation: Accueille cet homme et le présage du dieu.
  etymology: Apparenté à l'allemand Aar, « aigle ».
  descendants: [ornithologie, ornithorynque]
- headword: ἐκβάλλω
  rank: 727
  partOfSpeech: verb
  morphology: ἐκ + βάλλω, βαλῶ, ἔβαλον, βέβληκα, βέβλημαι, ἐβλήθην
  child: Jeter dehors, chasser.
  senses:
    - text: jeter dehors, chasser
      quotation:
        text: στήσω δ’ ἐμαυτόν, κεῖνον ἐκβαλὼν βίᾳ.
        author: Sophocle
        passage: Œdipe à Colone, 1343
        translation: Et je m'établirai moi-même, après l'avoir chassé de force.
    - laisser échapper
  etymology: De ἐκ, « hors de », et βάλλω, « lancer ».
  etymons: [ἐκ, βάλλω]
  related: [ἐκπίπτω]
- headword: πλησίον
  rank: 728
  partOfSpeech: adverb
  child: Près, juste à côté.
  senses:
    - text: près, près de
      labels: ["+ génitif"]
    - text: le voisin, le prochain
      labels: ["ὁ πλησίον"]
  etymology: Neutre de πλησίος, de la famille de πέλας, « près ».
  related: [ἐγγύς]
- headword: φύλλον
  rank: 729
  partOfSpeech: noun
  gender: neuter
  morphology: φύλλον, φύλλου
  child: La feuille, qui pousse sur les branches.
  senses:
    - text: feuille
      quotation:
        text: οἵη περ φύλλων γενεὴ τοίη δὲ καὶ ἀνδρῶν.
        author: Homère
        passage: Iliade, 6.146
        translation: Telle la génération des feuilles, telle aussi celle des hommes.
  etymology: Apparenté au latin folium.
  descendants: [chlorophylle, phylloxéra]
  related: [δένδρον]
- headword: ἀθάνατος
  rank: 730
  partOfSpeech: adjective
  morphology: ἀθάνατος, ἀθάνατον
  child: Immortel, qui ne meurt jamais.
  senses:
    - text: immortel
      quotation:
        text: σοφία γὰρ μόνον τῶν κτημάτων ἀθάνατον.
        author: Isocrate
        passage: À Démonicos, 19
        translation: Car la sagesse est le seul des biens qui soit immortel.
    - text: les dieux
      labels: ["οἱ ἀθάνατοι"]
  etymology: De ἀ- privatif et θάνατος, « mort ».
  etymons: [θάνατος]
  related: [θνητός]
- headword: προστάσσω
  rank: 731
  partOfSpeech: verb
  morphology: προσ + τάσσω/τάττω, τάξω, ἔταξα, τέταχα, τέταγμαι, ἐτάχθην
  child: Commander à quelqu'un de faire quelque chose.
  senses:
    - text: ordonner, prescrire
      labels: ["+ datif"]
    - affecter à un poste
  etymology: De πρός et τάσσω, « ranger ».
  etymons: [πρός, τάσσω]
  related: [κελεύω]
- headword: ἕλκος
  rank: 732
  partOfSpeech: noun
  gender: neuter
  morphology: ἕλκος, ἕλκους
  child: Une blessure, une plaie.
  senses:
    - text: blessure, plaie
      quotation:
        text: ἀνίατον δὲ ἔχων τὸ ἕλκος εἰς τὸ σπήλαιον ἀπαλλάσσεται.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 2.5.4
        translation: Sa blessure étant incurable, il se retire dans sa grotte.
    - ulcère
  etymology: Mot indo-européen, comme le latin ulcus.
- headword: χολή
  rank: 733
  partOfSpeech: noun
  gender: feminine
  morphology: χολή, χολῆς
  child: La bile, un liquide amer que fabrique le foie.
  senses:
    - bile, fiel
    - colère
  etymology: D'une racine désignant le jaune et le vert, comme le latin fel.
  descendants: [mélancolie, cholestérol, choléra, colère]
  related: [ἧπαρ]
- headword: ἐκπίπτω
  rank: 734
  partOfSpeech: verb
  morphology: ἐκ + πί_πτω, πεσοῦμαι, ἔπεσον, πέπτωκα
  child: Tomber hors de quelque chose.
  senses:
    - text: tomber de
      quotation:
        text: ἵππους ἐλαύνων ἐξέπεσον νὴ τοὺς θεούς.
        author: Aristophane
        passage: Les Nuées, 1272
        translation: Je suis tombé en conduisant des chevaux, par les dieux !
    - être chassé, être banni
  etymology: De ἐκ et πίπτω, « tomber ». Il sert de passif à ἐκβάλλω.
  etymons: [ἐκ, πίπτω]
  related: [ἐκβάλλω]
- headword: ἔρως
  rank: 735
  minLevel: 3
  partOfSpeech: noun
  gender: masculine
  morphology: ἔρως, ἔρωτος
  child: L'amour, quand on est amoureux.
  senses:
    - amour, passion
    - désir
  etymology: De la famille de ἐράω, « aimer ». C'est aussi le nom du dieu Éros.
  descendants: [érotique]
  related: [ἐράω, φιλία]
- headword: ζωή
  rank: 736
  partOfSpeech: noun
  gender: feminine
  morphology: ζωή, ζωῆς
  child: La vie de tout ce qui est vivant.
  senses:
    - vie, existence
    - moyens de vivre
  etymology: Dérivé de ζώω, autre forme de ζάω, « vivre ». Le prénom Zoé en vient.
  etymons: [ζάω]
  descendants: [azote]
  related: [βίος, ζῷον]
- headword: ψευδής
  rank: 737
  partOfSpeech: adjective
  morphology: ψευδής, ψευδές
  child: Faux, qui n'est pas vrai.
  senses:
    - text: faux
      quotation:
        text: ἐπιστήμη ἐστὶν ψευδὴς καὶ ἀληθής;
        author: Platon
        passage: Gorgias, 454d
        translation: Y a-t-il une science fausse et une science vraie ?
    - menteur
  etymology: De la famille de ψεύδομαι, « mentir ».
  descendants: [pseudonyme]
  related: [ψεύδομαι, ἀληθής]
- headword: ἐπιτήδειος
  rank: 738
  partOfSpeech: adjective
  morphology: { parts: "ἐπιτήδειος, ἐπιτηδεία, ἐπιτήδειον", comparative: ἐπιτηδειότερος, superlative: ἐπιτηδειότατος }
  child: Qui convient bien, qui est juste ce qu'il faut.
  senses:
    - text: approprié, convenable
      quotation:
        text: καὶ χαλινοὶ δὲ οἱ λεῖοι ἐπιτηδειότεροι τῶν τραχέων.
        author: Xénophon
        passage: De l’art équestre, 9.9
        translation: Les mors lisses sont aussi plus appropriés que les mors rugueux.
    - text: les vivres
      labels: ["τὰ ἐπιτήδεια"]
    - text: ami intime
      labels: ["nom"]
  etymology: Dérivé de l'adverbe ἐπιτηδές, « à dessein ».
- headword: τύραννος
  rank: 739
  partOfSpeech: noun
  gender: masculine
  morphology: τύραννος, τυράννου
  child: Un chef qui a pris le pouvoir et commande tout seul.
  senses:
    - tyran, maître absolu
    - text: roi
      labels: ["dans la tragédie"]
  etymology: Sans doute emprunté à une langue d'Asie Mineure.
  descendants: [tyran, tyrannie, tyrannosaure]
  related: [βασιλεύς]
- headword: ἄτοπος
  rank: 740
  partOfSpeech: adjective
  morphology: ἄτοπος, ἄτοπον
  child: Bizarre, étrange.
  senses:
    - text: étrange
      quotation:
        text: ἄτοπον τὸ ἐνύπνιον, ὦ Σώκρατες.
        author: Platon
        passage: Criton, 44b
        translation: Quel étrange rêve, Socrate !
    - absurde
  etymology: "De ἀ- privatif et τόπος : « qui n'est pas à sa place »."
  etymons: [τόπος]
  descendants: [atopie]
- headword: φυσικός
  rank: 741
  partOfSpeech: adjective
  morphology: φυσικός, φυσική, φυσικόν
  child: Naturel, qui vient de la nature.
  senses:
    - text: naturel
      quotation:
        text: ἀναπλήρωσις γὰρ τῆς ἐνδείας ἡ φυσικὴ ἐπιθυμία.
        author: Aristote
        passage: Éthique à Nicomaque, 1118b
        translation: Car le désir naturel consiste à combler un manque.
    - qui étudie la nature
  etymology: Dérivé de φύσις, « nature ».
  etymons: [φύσις]
  descendants: [physique, physicien]
- headword: κακία
  rank: 742
  partOfSpeech: noun
  gender: feminine
  morphology: κακία, κακίας
  child: La méchanceté de celui qui fait le mal.
  senses:
    - text: vice, méchanceté
      quotation:
        text: κακίας ἄρα ψυχῆς ἀπαλλάττεται ὁ δίκην διδούς;
        author: Platon
        passage: Gorgias, 477a
        translation: Celui qui est puni est donc délivré de la méchanceté de l'âme ?
    - lâcheté
  etymology: Dérivé de κακός, « mauvais ».
  etymons: [κακός]
  related: [ἀρετή]
- headword: δίαιτα
  rank: 743
  partOfSpeech: noun
  gender: feminine
  morphology: δίαιτα, διαίτης
  child: La façon de vivre et de se nourrir.
  senses:
    - text: genre de vie, régime
      quotation:
        text: φύσιν οὐκ οἶδε μεταβάλλειν ἡ δίαιτα.
        author: Ésope
        passage: Fables, 206
        translation: Le genre de vie ne sait pas changer la nature.
    - arbitrage
  etymology: De la famille de διαιτάομαι, « suivre un genre de vie ».
  descendants: [diète, diététique]
- headword: ἔνδον
  rank: 744
  partOfSpeech: adverb
  child: Dedans, dans la maison.
  senses:
    - à l'intérieur, à la maison
  etymology: Formé sur ἐν, « dans ».
  etymons: [ἐν]
  descendants: [endoscope, endocrine, endogène]
  related: [ἔξω]
- headword: θώραξ
  rank: 745
  partOfSpeech: noun
  gender: masculine
  morphology: θώρα_ξ, θώρα_κος
  child: La cuirasse, qui protège la poitrine du soldat.
  senses:
    - text: cuirasse
      quotation:
        text: δεύτερον αὖ θώρηκα περὶ στήθεσσιν ἔδυνεν.
        author: Homère
        passage: Iliade, 19.371
        translation: En second lieu, il passa la cuirasse autour de sa poitrine.
    - tronc, poitrine
  etymology: Origine inconnue, sans doute un emprunt.
  descendants: [thorax, thoracique]
- headword: λέων
  rank: 746
  partOfSpeech: noun
  gender: masculine
  morphology: λέων, λέοντος
  child: Le lion, le grand fauve à crinière.
  senses:
    - text: lion
      quotation:
        text: ὁ δὲ λέων βληθεὶς ὥρμησε φεύγειν.
        author: Ésope
        passage: Fables, 403
        translation: Le lion, touché, s'élança pour fuir.
  etymology: Emprunté à une langue inconnue ; le latin en a tiré leo.
  descendants: [lion, léopard, caméléon]
- headword: ἴσχω
  rank: 747
  minLevel: 4
  partOfSpeech: verb
  morphology: ἴσχω
  child: Retenir, empêcher d'avancer.
  senses:
    - text: retenir, arrêter
      quotation:
        text: ἀλλ’ ἴσχε δακὼν στόμα σόν.
        author: Sophocle
        passage: Les Trachiniennes, 977
        translation: Allons, mords-toi les lèvres et retiens-toi.
    - tenir, avoir
  etymology: Présent à redoublement de la racine de ἔχω.
  etymons: [ἔχω]
  descendants: [ischémie]
- headword: θυσία
  rank: 748
  partOfSpeech: noun
  gender: feminine
  morphology: θυσία, θυσίας
  child: Un sacrifice, une offrande faite aux dieux.
  senses:
    - text: sacrifice
      quotation:
        text: ὑπακούσατε δεξάμεναι θυσίαν καὶ τοῖς ἱεροῖσι χαρεῖσαι.
        author: Aristophane
        passage: Les Nuées, 274
        translation: Écoutez-moi, acceptez le sacrifice et réjouissez-vous de ces rites.
  etymology: Dérivé de θύω, « sacrifier ».
  etymons: [θύω]
- headword: ἦκα
  rank: 749
  minLevel: 5
  partOfSpeech: adverb
  morphology: { variants: [ἥκιστα] }
  child: Doucement, sans faire de bruit.
  senses:
    - text: doucement, un peu
      labels: ["chez Homère"]
    - text: le moins, pas du tout
      labels: ["superlatif ἥκιστα"]
  etymology: On le rapproche du latin segnis, « lent ».
  related: [ἥσσων]
