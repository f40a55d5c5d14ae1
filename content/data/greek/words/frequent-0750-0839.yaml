- headword: ἰσχύς
  rank: 750
  partOfSpeech: noun
  gender: feminine
  morphology: ἰσχύς, ἰσχύος
  child: La force du corps.
  senses:
    - text: force, vigueur
      quotation:
        text: ὁρᾷς, Ὀδυσσεῦ, τὴν θεῶν ἰσχὺν ὅση;
        author: Sophocle
        passage: Ajax, 118
        translation: Vois-tu, Ulysse, comme est grande la force des dieux ?
  etymology: Origine incertaine.
  related: [ἰσχυρός]
- headword: μισέω
  rank: 751
  partOfSpeech: verb
  morphology: μι_σέω, μι_σήσω, ἐμί_σησα, μεμί_σηκα, μεμί_σημαι, ἐμι_σήθην
  child: Détester, ne pas aimer du tout.
  senses:
    - text: haïr, détester
      quotation:
        text: οὐδένα γὰρ οἶδα μισοῦντα τοὺς ἐπαινοῦντας.
        author: Xénophon
        passage: Mémorables, 2.6.33
        translation: Car je ne connais personne qui haïsse ceux qui le louent.
  etymology: De la famille de μῖσος, « haine », d'origine inconnue.
  descendants: [misanthrope, misogyne]
  related: [φιλέω]
- headword: πρόκειμαι
  rank: 752
  minLevel: 4
  partOfSpeech: verb
  morphology: προ + κεῖμαι, κείσομαι
  child: Être posé devant quelqu'un.
  senses:
    - être placé devant, être proposé
    - text: le sujet traité
      labels: ["τὸ προκείμενον"]
  etymology: De πρό, « devant », et κεῖμαι, « être couché ».
  etymons: [πρό, κεῖμαι]
- headword: ἐναργής
  rank: 753
  minLevel: 4
  partOfSpeech: adjective
  morphology: { parts: "ἐναργής, ἐναργές", variants: [ἐναργῶς] }
  child: Que l'on voit très clairement.
  senses:
    - visible, évident
  etymology: De ἐν et du radical de ἀργός, « brillant ».
  related: [σαφής, φανερός]
- headword: ἀγαπάω
  rank: 754
  partOfSpeech: verb
  morphology: ἀγαπάω, ἀγαπήσω, ἠγάπησα, ἠγάπηκα, ἠγάπημαι, ἠγαπήθην
  child: Aimer avec tendresse.
  senses:
    - text: aimer, chérir
      quotation:
        text: ἀγάπα τῶν ὑπαρχόντων ἀγαθῶν μὴ τὴν ὑπερβάλλουσαν κτῆσιν ἀλλὰ τὴν μετρίαν ἀπόλαυσιν.
        author: Isocrate
        passage: À Démonicos, 27
        translation: Des biens que tu as, aime non la possession excessive, mais la jouissance mesurée.
    - se contenter de
  etymology: Origine inconnue.
  descendants: [agape]
  related: [φιλέω]
- headword: προσαγορεύω
  rank: 755
  minLevel: 3
  partOfSpeech: verb
  morphology: προσ + ἀγορεύω, ἀγορεύσω, ἠγόρευσα, ἠγόρευκα, ἠγόρευμαι, ἠγορεύθην
  child: Appeler quelqu'un par son nom.
  senses:
    - appeler, nommer
    - saluer, adresser la parole à
  etymology: De πρός et ἀγορεύω, « parler en public ».
  etymons: [πρός, ἀγορεύω]
- headword: παράδειγμα
  rank: 756
  partOfSpeech: noun
  gender: neuter
  morphology: παράδειγμα, παραδείγματος
  child: Un exemple, un modèle à suivre.
  senses:
    - text: exemple, modèle
      quotation:
        text: βουλευόμενος παραδείγματα ποιοῦ τὰ παρεληλυθότα τῶν μελλόντων
        author: Isocrate
        passage: À Démonicos, 34
        translation: Quand tu délibères, prends le passé pour exemple de l'avenir.
  etymology: De παραδείκνυμι, « montrer à côté ».
  etymons: [παρά, δείκνυμι]
  descendants: [paradigme]
- headword: θεωρέω
  rank: 757
  partOfSpeech: verb
  morphology: θεωρέω, θεωρήσω, ἐθεώρησα, τεθεώρηκα, τεθεώρημαι, ἐθεωρήθην
  child: Observer, regarder pour comprendre.
  senses:
    - text: observer, contempler
      quotation:
        text: ὅλως ὧδε ἐπίστρεψον τὰς εὐχὰς καὶ θεώρει τί γίνεται.
        author: Marc Aurèle
        passage: Pensées, 9.40.1
        translation: En un mot, tourne tes prières dans ce sens et observe ce qui arrive.
    - assister à une fête
  etymology: Dérivé de θεωρός, « spectateur, envoyé à une fête ».
  descendants: [théorème, théorie]
  related: [θεάομαι]
- headword: παρακαλέω
  rank: 758
  partOfSpeech: verb
  morphology: παρα + καλέω, καλῶ, ἐκάλεσα, κέκληκα, κέκλημαι, ἐκλήθην
  child: Appeler quelqu'un près de soi.
  senses:
    - appeler auprès de soi, inviter
    - text: encourager, exhorter
      quotation:
        text: τάξις δὲ τάξιν παρεκάλει νεὼς μακρᾶς
        author: Eschyle
        passage: Les Perses, 380
        translation: Sur le vaisseau long, un rang encourageait l'autre.
    - text: consoler
      labels: ["en grec tardif"]
  etymology: De παρά, « auprès », et καλέω, « appeler ».
  etymons: [παρά, καλέω]
  descendants: [paraclet]
- headword: ῥήτωρ
  rank: 759
  partOfSpeech: noun
  gender: masculine
  morphology: ῥήτωρ, ῥήτορος
  child: L'orateur, qui fait des discours devant tout le monde.
  senses:
    - text: orateur
      quotation:
        text: ἐλάχιστον τοίνυν μοι δοκοῦσι τῶν ἐν τῇ πόλει δύνασθαι οἱ ῥήτορες.
        author: Platon
        passage: Gorgias, 466b
        translation: Eh bien, les orateurs me semblent être les moins puissants de la cité.
    - maître d'éloquence
  etymology: Nom d'agent du radical ῥη-, « dire », celui de εἴρηκα.
  descendants: [rhétorique, rhéteur]
  related: [ῥῆμα]
- headword: ἀριστερός
  rank: 760
  partOfSpeech: adjective
  morphology: ἀριστερός, ἀριστερά, ἀριστερόν
  child: Qui est du côté gauche.
  senses:
    - text: gauche
      quotation:
        text: ἡγοῦντο δ’ οἱ νεανίσκοι ἐν ἀριστερᾷ ἔχοντες τὸν ποταμόν
        author: Xénophon
        passage: Anabase, 4.3.16
        translation: Les jeunes gens les guidaient, en ayant le fleuve à leur gauche.
    - de mauvais augure
  etymology: Formé sur le radical de ἄριστος, « le meilleur », sans doute par euphémisme.
  related: [δεξιός]
- headword: προσάγω
  rank: 761
  partOfSpeech: verb
  morphology: { parts: "προσ + ἄγω, ἄξω, ἤγαγον, ἦχα, ἦγμαι, ἤχθην", hasMiddle: true }
  child: Amener, faire venir tout près.
  senses:
    - amener, approcher
    - text: attirer à soi, se concilier
      labels: ["au moyen"]
  etymology: De πρός, « vers », et ἄγω, « mener ».
  etymons: [πρός, ἄγω]
- headword: δύω
  rank: 762
  partOfSpeech: verb
  morphology: { parts: "δύω, δύ_σω/δύ_σομαι, ἔδυ_σα/ἔδυ_ν, δέδυ_κα, δέδυμαι", variants: [δύνω] }
  child: Enfoncer, ou s'enfoncer comme le soleil qui se couche.
  senses:
    - text: s'enfoncer, plonger
      labels: ["au moyen", "aoriste ἔδυν"]
      quotation:
        text: τὼ δ’ ἄμφω γαῖαν ἐδύτην.
        author: Homère
        passage: Iliade, 6.19
        translation: Tous deux s'enfoncèrent sous la terre.
    - text: se coucher
      labels: ["en parlant d'un astre"]
    - revêtir
  etymology: Origine incertaine.
- headword: ἐλεύθερος
  rank: 763
  partOfSpeech: adjective
  morphology: ἐλεύθερος, ἐλευθέρα, ἐλεύθερον
  child: Libre, qui n'a pas de maître.
  senses:
    - text: libre
      quotation:
        text: δούλη θανοῦμαι, πατρὸς οὖσ’ ἐλευθέρου.
        author: Euripide
        passage: Hécube, 420
        translation: Je mourrai esclave, moi qui suis née d'un père libre.
    - digne d'un homme libre
  etymology: Apparenté au latin liber, « libre ».
  related: [δοῦλος]
- headword: θύρα
  rank: 764
  partOfSpeech: noun
  gender: feminine
  morphology: θύρα, θύρας
  child: La porte de la maison.
  senses:
    - text: porte
      quotation:
        text: τίς ἐσθ’ ὁ κόψας τὴν θύραν;
        author: Aristophane
        passage: Les Nuées, 133
        translation: Qui est-ce qui a frappé à la porte ?
  etymology: Nom indo-européen, comme le latin fores et l'anglais door.
  descendants: [thyroïde]
  related: [πύλη]
- headword: θνητός
  rank: 765
  partOfSpeech: adjective
  morphology: θνητός, θνητή, θνητόν
  child: Mortel, qui mourra un jour.
  senses:
    - text: mortel
      quotation:
        text: οὐ καταφρονῶ ’γὼ τῶν θεῶν θνητὸς γεγώς.
        author: Euripide
        passage: Les Bacchantes, 199
        translation: Je ne méprise pas les dieux, moi qui suis né mortel.
  etymology: Adjectif verbal de θνῄσκω, « mourir ».
  etymons: [θνῄσκω]
  related: [ἀθάνατος, βροτός]
- headword: καίω
  rank: 766
  partOfSpeech: verb
  morphology: { parts: "καίω, καύσω, ἔκαυσα, κέκαυκα, κέκαυμαι, ἐκαύθην", variants: [κάω] }
  child: Brûler, mettre le feu.
  senses:
    - text: brûler, allumer
      quotation:
        text: ἐδεῖτο δὲ τὰς κώμας μὴ καίειν.
        author: Xénophon
        passage: Anabase, 7.7.19
        translation: Il demandait de ne pas brûler les villages.
    - cautériser
  etymology: D'un radical καυ-, d'origine incertaine.
  descendants: [caustique, cautériser, encre]
  related: [πῦρ]
- headword: ἐντυγχάνω
  rank: 767
  partOfSpeech: verb
  morphology: ἐν + τυγχάνω, τεύξομαι, ἔτυχον, τετύχηκα
  child: Rencontrer quelqu'un par hasard.
  senses:
    - text: rencontrer, tomber sur
      labels: ["+ datif"]
    - s'entretenir avec
    - lire (un livre)
  etymology: De ἐν et τυγχάνω, « atteindre ».
  etymons: [ἐν, τυγχάνω]
- headword: ἀθρόος
  rank: 768
  minLevel: 3
  partOfSpeech: adjective
  morphology: { parts: "ἀθρόος, ἀθρόα, ἀθρόον", variants: [ἁθρόος] }
  child: Tous ensemble, bien serrés.
  senses:
    - text: rassemblé, en masse
      quotation:
        text: νῦν δ’ ὥσπερ δεῖ ἁθρόοι πάντες ἅμα τῇ ἡμέρᾳ φαινόμεθα.
        author: Xénophon
        passage: Anabase, 7.3.41
        translation: Mais à présent, comme il le faut, nous paraissons tous rassemblés au point du jour.
    - qui arrive d'un seul coup
  etymology: De ἁ-, « ensemble », et d'un second élément obscur.
- headword: κρᾶσις
  rank: 769
  minLevel: 4
  partOfSpeech: noun
  gender: feminine
  morphology: κρᾶσις, κρά_σεως
  child: Le mélange de plusieurs choses.
  senses:
    - mélange
    - text: tempérament, température
      quotation:
        text: αἰτία δὲ ἴσως ἡ τοῦ σώματος κρᾶσις πολύθερμος οὖσα καὶ πυρώδης
        author: Plutarque
        passage: Vie d’Alexandre, 4.3
        translation: La cause en était peut-être le tempérament de son corps, très chaud et de la nature du feu.
    - text: crase
      labels: ["en grammaire"]
  etymology: Nom d'action de κεράννυμι, « mélanger ».
  etymons: [κεράννυμι]
  descendants: [crase, idiosyncrasie]
- headword: ἐντεῦθεν
  rank: 770
  partOfSpeech: adverb
  child: À partir de là.
  senses:
    - de là, d'ici
    - ensuite, par suite
  etymology: Forme renforcée de ἔνθεν, « de là ».
  etymons: [ἔνθεν]
  related: [ἐνταῦθα]
- headword: δόμος
  rank: 771
  partOfSpeech: noun
  gender: masculine
  morphology: δόμος, δόμου
  child: La demeure, dans la langue des poètes.
  senses:
    - text: demeure, maison
      labels: ["poétique", "souvent au pluriel"]
      quotation:
        text: αὐτίκ’ ἔπειτ’ ἀνστάντες ἔβαν δόμον εἰς Ὀδυσῆος.
        author: Homère
        passage: Odyssée, 4.674
        translation: Aussitôt ils se levèrent et allèrent à la demeure d'Ulysse.
    - famille
  etymology: De la racine de δέμω, « bâtir », comme le latin domus.
  related: [οἶκος]
- headword: ἀσφαλής
  rank: 772
  partOfSpeech: adjective
  morphology: { parts: "ἀσφαλής, ἀσφαλές", comparative: ἀσφαλέστερος, superlative: ἀσφαλέστατος, variants: [ἀσφαλῶς] }
  child: Sûr, sans danger.
  senses:
    - sûr, sans danger
    - ferme, solide
  etymology: De ἀ- privatif et σφάλλω, « faire tomber ».
  etymons: [σφάλλω]
  related: [βέβαιος]
- headword: βιάζομαι
  rank: 773
  partOfSpeech: verb
  morphology: { parts: "βιάζομαι, βιάσομαι, ἐβιασάμην, -, βεβίασμαι, ἐβιάσθην", corpusLemma: βιάζω, variants: [βιάζω] }
  child: Obliger quelqu'un par la force.
  senses:
    - contraindre, faire violence à
    - forcer le passage
  etymology: Dérivé de βία, « force ».
  etymons: [βία]
- headword: μαρτυρέω
  rank: 774
  partOfSpeech: verb
  morphology: μαρτυρέω, μαρτυρήσω, ἐμαρτύρησα, μεμαρτύρηκα, μεμαρτύρημαι, ἐμαρτυρήθην
  child: Dire ce que l'on a vu, comme un témoin.
  senses:
    - text: témoigner, attester
      quotation:
        text: πεύσει δ’, ὥστε μαρτυρεῖν ἐμοί.
        author: Sophocle
        passage: Les Trachiniennes, 899
        translation: Tu vas l'apprendre, de façon à témoigner pour moi.
  etymology: Dérivé de μάρτυς, « témoin ».
  etymons: [μάρτυς]
- headword: κατοικέω
  rank: 775
  partOfSpeech: verb
  morphology: κατα + οἰκέω, οἰκήσω, ᾤκησα, ᾤκηκα, ᾤκημαι, ᾠκήθην
  child: Habiter quelque part pour de bon.
  senses:
    - habiter, s'établir
  etymology: De κατά et οἰκέω, « habiter ».
  etymons: [κατά, οἰκέω]
- headword: ἀναγιγνώσκω
  rank: 776
  partOfSpeech: verb
  morphology: { parts: "ἀνα + γιγνώσκω, γνώσομαι, ἔγνων, ἔγνωκα, ἔγνωσμαι, ἐγνώσθην", variants: [ἀναγινώσκω] }
  child: Lire ce qui est écrit.
  senses:
    - text: lire
      quotation:
        text: πρότερον δ’ ἐγὼ λύσας τὴν ἐπιστολὴν ἀνεγίνωσκον τὰ γεγραμμένα.
        author: Lucien
        passage: Histoires vraies, 2.35
        translation: Mais auparavant j'ouvris la lettre et je lus ce qui était écrit.
    - text: reconnaître
      labels: ["chez Homère"]
  etymology: "De ἀνά et γιγνώσκω : lire, c'est « reconnaître » les lettres."
  etymons: [ἀνά, γιγνώσκω]
  related: [γράφω]
- headword: εἴκοσι
  rank: 777
  partOfSpeech: numeral
  morphology: { variants: [εἴκοσιν] }
  child: "Vingt : deux fois dix."
  senses:
    - vingt
  etymology: Nombre indo-européen, comme le latin viginti.
  descendants: [icosaèdre]
- headword: ἐπάγω
  rank: 778
  minLevel: 3
  partOfSpeech: verb
  morphology: { parts: "ἐπι + ἄγω, ἄξω, ἤγαγον, ἦχα, ἦγμαι, ἤχθην", hasMiddle: true }
  child: Conduire vers quelqu'un ou contre lui.
  senses:
    - amener, faire avancer
    - text: appeler à son aide
      labels: ["au moyen"]
    - text: raisonner par induction
      labels: ["en logique"]
  etymology: De ἐπί, « vers », et ἄγω, « mener ».
  etymons: [ἐπί, ἄγω]
- headword: ὀπίσω
  rank: 779
  partOfSpeech: adverb
  morphology: { variants: [ὀπίσσω] }
  child: En arrière, derrière soi.
  senses:
    - en arrière, derrière
    - text: plus tard
      labels: ["poétique"]
  etymology: Formé sur ὀπι-, variante ancienne de ἐπί.
  related: [πρόσω]
- headword: πληγή
  rank: 780
  partOfSpeech: noun
  gender: feminine
  morphology: πληγή, πληγῆς
  child: Un coup que l'on donne ou que l'on reçoit.
  senses:
    - coup, blessure
    - text: fléau
      labels: ["dans la Bible"]
  etymology: Dérivé de πλήσσω, « frapper » ; comparer le latin plaga.
  etymons: [πλήσσω]
  descendants: [hémiplégie, tétraplégie]
- headword: στρατός
  rank: 781
  partOfSpeech: noun
  gender: masculine
  morphology: στρατός, στρατοῦ
  child: "L'armée : tous les soldats ensemble."
  senses:
    - text: armée
      quotation:
        text: κῆρυξ Ἀχαιῶν χαῖρε τῶν ἀπὸ στρατοῦ.
        author: Eschyle
        passage: Agamemnon, 538
        translation: Salut, héraut des Achéens de l'armée !
  etymology: "Sans doute de la racine signifiant « étendre », comme le latin stratus : l'armée qui campe."
  descendants: [stratégie, stratège]
  related: [στρατιά, στρατηγός]
- headword: ἐλαύνω
  rank: 782
  partOfSpeech: verb
  morphology: { parts: "ἐλαύνω, -, ἤλασα (ἐλασ), ἐλήλακα, ἐλήλαμαι, ἠλάθην (ἐλαθ)", hasPassiveFuture: false, variants: [ἐλῶ] }
  child: Faire avancer un cheval ou un char.
  senses:
    - text: pousser, conduire
      quotation:
        text: ἵππους ἐλαύνων ἐξέπεσον νὴ τοὺς θεούς.
        author: Aristophane
        passage: Les Nuées, 1272
        translation: Je suis tombé en conduisant des chevaux, par les dieux !
    - chasser, expulser
    - text: aller à cheval, s'avancer
      labels: ["intransitif"]
  etymology: D'un radical ἐλα-, d'origine incertaine. Le futur attique est ἐλῶ, ἐλᾷς.
  descendants: [élastique]
- headword: δῶρον
  rank: 783
  partOfSpeech: noun
  gender: neuter
  morphology: δῶρον, δώρου
  child: Un cadeau que l'on offre.
  senses:
    - text: don, cadeau
      quotation:
        text: κοιμήσαντ’ ἄρ’ ἔπειτα καὶ ὕπνου δῶρον ἕλοντο.
        author: Homère
        passage: Iliade, 7.482
        translation: Puis ils se couchèrent et reçurent le don du sommeil.
    - text: pots-de-vin
      labels: ["au pluriel"]
  etymology: De la racine de δίδωμι. On le retrouve dans Théodore, Dorothée et Pandore.
  etymons: [δίδωμι]
  descendants: [thermidor, messidor]
- headword: βασιλεύω
  rank: 784
  partOfSpeech: verb
  morphology: βασιλεύω, βασιλεύσω, ἐβασίλευσα, βεβασίλευκα
  child: Être roi, régner sur un pays.
  senses:
    - text: régner, être roi
      labels: ["+ génitif"]
    - text: devenir roi
      labels: ["à l'aoriste"]
  etymology: Dérivé de βασιλεύς, « roi ».
  etymons: [βασιλεύς]
  related: [βασιλεία]
- headword: πόρος
  rank: 785
  partOfSpeech: noun
  gender: masculine
  morphology: πόρος, πόρου
  child: Un passage par où l'on peut traverser.
  senses:
    - passage, gué, détroit
    - conduit, pore
    - text: moyen, ressource
      quotation:
        text: δεινὸς γὰρ εὑρεῖν κἀξ ἀμηχάνων πόρον.
        author: Eschyle
        passage: Prométhée enchaîné, 59
        translation: Car il est habile à trouver un moyen de sortir même de l'inextricable.
  etymology: De la racine *per-, « traverser ».
  descendants: [pore, poreux, aporie]
  related: [πορεύομαι, ἀπορία]
- headword: ἔθος
  rank: 786
  partOfSpeech: noun
  gender: neuter
  morphology: ἔθος, ἔθους
  child: Une habitude, ce que l'on fait toujours.
  senses:
    - text: habitude, coutume
      quotation:
        text: ἐλήλυθας δὲ κατὰ τὸ ἀρχαῖον ἔθος.
        author: Marc Aurèle
        passage: Pensées, 7.17.1
        translation: Tu es venue selon ta vieille habitude.
  etymology: Formé sur le thème du pronom réfléchi, comme le latin suesco, « s'habituer ».
  related: [ἦθος, εἴωθα]
- headword: ἑτοῖμος
  rank: 787
  partOfSpeech: adjective
  morphology: { parts: "ἑτοῖμος, ἑτοίμη, ἑτοῖμον", variants: [ἕτοιμος] }
  child: "Prêt : on peut commencer."
  senses:
    - prêt, disponible
    - text: disposé à
      labels: ["+ infinitif"]
  etymology: Origine inconnue.
- headword: ἧπαρ
  rank: 788
  partOfSpeech: noun
  gender: neuter
  morphology: ἧπαρ, ἥπατος
  child: Le foie, un gros organe dans le ventre.
  senses:
    - foie
    - text: siège des passions
      labels: ["poétique"]
  etymology: Nom indo-européen, comme le latin iecur.
  descendants: [hépatite, hépatique]
  related: [χολή]
- headword: γάλα
  rank: 789
  partOfSpeech: noun
  gender: neuter
  morphology: { parts: "γάλα, γάλακτος", number: singular }
  child: Le lait, que boivent les bébés.
  senses:
    - lait
  etymology: Apparenté au latin lac, lactis.
  descendants: [galaxie, galactique]
- headword: ἀρκέω
  rank: 790
  partOfSpeech: verb
  morphology: ἀρκέω, ἀρκέσω, ἤρκεσα
  child: "Suffire : il n'en faut pas plus."
  senses:
    - suffire
    - text: protéger, secourir
      labels: ["poétique"]
      quotation:
        text: πέφυκεν ἐσθλός, ὥστ’ ἀρκεῖν φίλοις.
        author: Sophocle
        passage: Électre, 322
        translation: Il est de nature assez noble pour secourir les siens.
  etymology: Apparenté au latin arceo, « écarter ».
  descendants: [autarcie]
  related: [ἱκανός]
- headword: ναί
  rank: 791
  partOfSpeech: interjection
  child: Oui, c'est bien cela.
  senses:
    - oui, certes
  etymology: Particule affirmative, apparentée à νή et au latin ne, « assurément ».
  related: [νή, οὐ]
- headword: ποῦ
  rank: 792
  partOfSpeech: adverb
  child: Où ? À quel endroit ?
  senses:
    - où ? (sans mouvement)
  etymology: Ancien génitif du thème interrogatif πο-.
  related: [ὅπου, που]
- headword: διορίζω
  rank: 793
  minLevel: 4
  partOfSpeech: verb
  morphology: { parts: "δια + ὁρίζω, ὁριῶ, ὥρισα, ὥρικα, ὥρισμαι, ὡρίσθην", hasMiddle: true }
  child: Séparer deux choses par une limite.
  senses:
    - text: délimiter, distinguer
      quotation:
        text: τὸ διορίζειν γὰρ οὐκ ἔστι τῶν πολλῶν.
        author: Aristote
        passage: Éthique à Nicomaque, 1172b
        translation: Car faire des distinctions n'est pas le fait du grand nombre.
    - définir
  etymology: De διά et ὁρίζω, « limiter ».
  etymons: [διά, ὁρίζω]
  descendants: [diorite]
- headword: θερμαίνω
  rank: 794
  partOfSpeech: verb
  morphology: θερμαίνω, θερμανῶ, ἐθέρμηνα, -, -, ἐθερμάνθην
  child: Chauffer, rendre chaud.
  senses:
    - chauffer, échauffer
  etymology: Dérivé de θερμός, « chaud ».
  etymons: [θερμός]
- headword: μάρτυς
  rank: 795
  partOfSpeech: noun
  gender: common
  morphology: { parts: "μάρτυς, μάρτυρος", forms: { dative plural: μάρτυσι } }
  child: Le témoin, qui raconte ce qu'il a vu.
  senses:
    - text: témoin
      quotation:
        text: ἐὰν γὰρ μὴ ὁμολογῇς, μάρτυρας παρέξομαι.
        author: Platon
        passage: Le Banquet, 215b
        translation: Car si tu n'en conviens pas, je fournirai des témoins.
    - text: martyr
      labels: ["chez les chrétiens"]
  etymology: Origine discutée ; peut-être d'une racine signifiant « se souvenir ».
  descendants: [martyr]
  related: [μαρτυρέω]
- headword: θαρσέω
  rank: 796
  partOfSpeech: verb
  morphology: { parts: "θαρσέω/θαρρέω, θαρσήσω/θαρρήσω, ἐθάρσησα/ἐθάρρησα, τεθάρσηκα/τεθάρρηκα" }
  child: Avoir du courage, ne pas avoir peur.
  senses:
    - text: avoir confiance, avoir du courage
      quotation:
        text: θάρσει, τέκνον, καὶ μὴ χαλεπῶς μετάβαλλε δέμας.
        author: Euripide
        passage: Hippolyte, 203
        translation: Courage, mon enfant, ne te retourne pas si péniblement.
  etymology: Dérivé de θάρσος, « audace », apparenté à l'anglais dare.
  etymons: [θάρσος]
  related: [τολμάω]
- headword: πεδίον
  rank: 797
  partOfSpeech: noun
  gender: neuter
  morphology: πεδίον, πεδίου
  child: Une plaine, un grand terrain tout plat.
  senses:
    - text: plaine
      quotation:
        text: τετάρτῃ δ’ ἡμέρᾳ καταβαίνουσιν εἰς τὸ πεδίον.
        author: Xénophon
        passage: Anabase, 3.4.32
        translation: Le quatrième jour, ils descendent dans la plaine.
  etymology: Dérivé de πέδον, « sol », de la racine de πούς.
  etymons: [πέδον]
  related: [ὄρος]
- headword: ἄγγελος
  rank: 798
  partOfSpeech: noun
  gender: masculine
  morphology: ἄγγελος, ἀγγέλου
  child: Le messager, qui apporte les nouvelles.
  senses:
    - text: messager
      quotation:
        text: στέργει γὰρ οὐδεὶς ἄγγελον κακῶν ἐπῶν.
        author: Sophocle
        passage: Antigone, 277
        translation: Car personne n'aime le messager de paroles de malheur.
    - text: ange
      labels: ["dans la Bible"]
  etymology: Origine incertaine, peut-être un emprunt oriental.
  descendants: [ange, évangile, angélique]
  related: [ἀπαγγέλλω]
- headword: ἐπιθυμέω
  rank: 799
  partOfSpeech: verb
  morphology: ἐπι + θυ_μέω, θυ_μήσω, ἐθύ_μησα, τεθύ_μηκα
  child: Avoir très envie de quelque chose.
  senses:
    - text: désirer
      labels: ["+ génitif ou infinitif"]
      quotation:
        text: νὴ τοὺς θεοὺς ἀλλ’ ἐπιθυμῶ.
        author: Platon
        passage: Gorgias, 481b
        translation: Mais oui, par les dieux, je le désire.
  etymology: "De ἐπί et θυμός : « avoir le cœur porté vers »."
  etymons: [ἐπί, θυμός]
  related: [ἐπιθυμία]
- headword: συνάπτω
  rank: 800
  partOfSpeech: verb
  morphology: συν + ἅπτω, ἅψω, ἧψα, -, ἧμμαι, ἥφθην
  child: Attacher ensemble.
  senses:
    - attacher ensemble, joindre
    - text: engager le combat
      labels: ["μάχην συνάπτω"]
  etymology: De σύν, « ensemble », et ἅπτω, « attacher ».
  etymons: [σύν, ἅπτω]
  descendants: [synapse]
- headword: πονέω
  rank: 801
  partOfSpeech: verb
  morphology: πονέω, πονήσω, ἐπόνησα, πεπόνηκα, πεπόνημαι, ἐπονήθην
  child: Travailler dur, se donner du mal.
  senses:
    - text: peiner, travailler dur
      quotation:
        text: πᾶς ἀνὴρ αὑτῷ πονεῖ.
        author: Sophocle
        passage: Ajax, 1366
        translation: Tout homme peine pour lui-même.
    - souffrir
  etymology: De la famille de πόνος, « peine ».
  related: [πόνος, κάμνω]
- headword: ποιότης
  rank: 802
  minLevel: 4
  partOfSpeech: noun
  gender: feminine
  morphology: ποιότης, ποιότητος
  child: Ce qui dit comment est une chose.
  senses:
    - qualité
  etymology: Mot forgé par Platon sur ποῖος ; Cicéron l'a imité en créant qualitas.
  etymons: [ποῖος]
- headword: ἐρῆμος
  rank: 803
  partOfSpeech: adjective
  morphology: { parts: "ἐρῆμος, ἐρήμη, ἐρῆμον", variants: [ἔρημος] }
  child: "Désert : il n'y a personne."
  senses:
    - désert, solitaire
    - text: privé de
      labels: ["+ génitif"]
      quotation:
        text: ὥστε οὐδέποτε ἐκεῖ οἱ παῖδες ἔρημοι ἄρχοντός εἰσι.
        author: Xénophon
        passage: Constitution des Lacédémoniens, 2.11
        translation: Ainsi, là-bas, les enfants ne sont jamais privés de chef.
  etymology: Origine incertaine.
  descendants: [ermite, ermitage]
- headword: ῥῆμα
  rank: 804
  partOfSpeech: noun
  gender: neuter
  morphology: ῥῆμα, ῥήματος
  child: Un mot, une parole.
  senses:
    - text: mot, parole
      quotation:
        text: τὸ γὰρ βάρος νὼ βασανιεῖ τῶν ῥημάτων.
        author: Aristophane
        passage: Les Grenouilles, 1367
        translation: Car c'est le poids de nos mots qui nous mettra tous deux à l'épreuve.
    - text: verbe
      labels: ["en grammaire"]
  etymology: Du radical ῥη-, « dire », apparenté au latin verbum.
  descendants: [rhème]
  related: [ῥήτωρ, ὄνομα]
- headword: τάχα
  rank: 805
  partOfSpeech: adverb
  child: Bientôt, très vite.
  senses:
    - vite, bientôt
    - text: peut-être
      labels: ["souvent avec ἄν"]
  etymology: Adverbe de ταχύς, « rapide ».
  etymons: [ταχύς]
  related: [ἴσως]
- headword: κάθημαι
  rank: 806
  partOfSpeech: verb
  child: Être assis.
  senses:
    - text: être assis, siéger
      quotation:
        text: οὐ πείθομαι, ἐπεὶ δικαστὰς οὐχ ὁρῶ καθημένους.
        author: Aristophane
        passage: Les Nuées, 207b
        translation: Je n'en crois rien, puisque je ne vois pas de juges siéger.
    - rester sans rien faire
  etymology: De κατά et ἧμαι, « être assis ».
  etymons: [κατά, ἧμαι]
  related: [κεῖμαι]
- headword: ἐπιφάνεια
  rank: 807
  minLevel: 3
  partOfSpeech: noun
  gender: feminine
  morphology: ἐπιφάνεια, ἐπιφανείας
  child: La surface, ce que l'on voit du dehors.
  senses:
    - surface
    - text: apparition
      quotation:
        text: εἰσὶ δὲ οἱ λέγοντες διὰ τὴν τῶν ἀστέρων ἐπιφάνειαν Ἄνακας ὀνομάζεσθαι
        author: Plutarque
        passage: Vie de Thésée, 33.2
        translation: Certains disent qu'on les nomme Anakes à cause de l'apparition de leurs étoiles.
    - renom
  etymology: De ἐπιφανής, « visible », formé de ἐπί et φαίνω.
  etymons: [ἐπί, φαίνω]
  descendants: [épiphanie]
- headword: σφαῖρα
  rank: 808
  partOfSpeech: noun
  gender: feminine
  morphology: σφαῖρα, σφαίρας
  child: Une balle toute ronde.
  senses:
    - text: balle, ballon
      quotation:
        text: σφαῖραν ἔπειτ’ ἔρριψε μετ’ ἀμφίπολον βασίλεια
        author: Homère
        passage: Odyssée, 6.115
        translation: Puis la princesse lança la balle à une servante.
    - sphère, globe
  etymology: Origine incertaine.
  descendants: [sphère, atmosphère, hémisphère]
  related: [κύκλος]
- headword: συγχωρέω
  rank: 809
  minLevel: 3
  partOfSpeech: verb
  morphology: συν + χωρέω, χωρήσομαι/χωρήσω, ἐχώρησα, κεχώρηκα, κεχώρημαι, ἐχωρήθην
  child: Accepter ce que dit l'autre.
  senses:
    - text: concéder, admettre
      labels: ["+ datif"]
      quotation:
        text: τῇ τοιᾷδε αἰτίᾳ συγχωρεῖς;
        author: Platon
        passage: Phédon, 100c
        translation: Admets-tu une cause de ce genre ?
    - céder, permettre
  etymology: "De σύν et χωρέω : « aller ensemble »."
  etymons: [σύν, χωρέω]
- headword: συνήθης
  rank: 810
  partOfSpeech: adjective
  morphology: συνήθης, σύνηθες
  child: Habituel, que l'on connaît bien.
  senses:
    - text: habituel
      quotation:
        text: τὸ γὰρ σύνηθες ἡδὺ ἦν.
        author: Aristote
        passage: Rhétorique, 1.11.19
        translation: Car ce qui est habituel, on l'a vu, est agréable.
    - familier, intime
  etymology: "De σύν et ἦθος : « qui a les mêmes habitudes »."
  etymons: [σύν, ἦθος]
- headword: πολιτικός
  rank: 811
  partOfSpeech: adjective
  morphology: πολι_τικός, πολι_τική, πολι_τικόν
  child: Qui concerne la cité et ses habitants.
  senses:
    - politique, qui concerne la cité
    - civique
    - text: la politique
      labels: ["ἡ πολιτική"]
      quotation:
        text: μόριον γὰρ ἐδόκει τῆς πολιτικῆς εἶναι.
        author: Aristote
        passage: Éthique à Nicomaque, 1180b
        translation: Car cela semblait être une partie de la politique.
  etymology: Dérivé de πολίτης, « citoyen ».
  etymons: [πολίτης]
  descendants: [politique]
- headword: ἀγορά
  rank: 812
  partOfSpeech: noun
  gender: feminine
  morphology: ἀγορά, ἀγορᾶς
  child: La grande place de la ville, où se tient le marché.
  senses:
    - place publique, marché
    - text: assemblée
      quotation:
        text: καὶ ἐκέλευσε τὸν κήρυκα ξυλλέξαι ἀγοράν.
        author: Xénophon
        passage: Anabase, 5.7.3
        translation: Et il ordonna au héraut de réunir une assemblée.
  etymology: Dérivé de ἀγείρω, « rassembler ».
  etymons: [ἀγείρω]
  descendants: [agora, agoraphobie]
- headword: εἰσάγω
  rank: 813
  partOfSpeech: verb
  morphology: { parts: "εἰσ + ἄγω, ἄξω, ἤγαγον, ἦχα, ἦγμαι, ἤχθην", hasMiddle: true }
  child: Faire entrer quelqu'un.
  senses:
    - text: faire entrer, introduire
      quotation:
        text: κἀκεῖσε τὸν υἱὸν εἰσαγαγὼν ἐφύλαττεν.
        author: Ésope
        passage: Fables, 349
        translation: Il y fit entrer son fils et l'y gardait.
    - importer
    - traduire en justice
  etymology: De εἰς, « dans », et ἄγω, « mener ».
  etymons: [εἰς, ἄγω]
- headword: τάχος
  rank: 814
  partOfSpeech: noun
  gender: neuter
  morphology: τάχος, τάχους
  child: La vitesse de ce qui va vite.
  senses:
    - vitesse, rapidité
    - text: en hâte
      labels: ["διὰ τάχους"]
      quotation:
        text: καὶ μετὰ τῆς ἀδελφῆς διὰ τάχους ἔφυγε.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 3.14.8
        translation: Et elle s'enfuit en hâte avec sa sœur.
  etymology: De la famille de ταχύς, « rapide ».
  etymons: [ταχύς]
  descendants: [tachéomètre]
- headword: παρίστημι
  rank: 815
  minLevel: 3
  partOfSpeech: verb
  morphology: { parts: "παρα + ἵστημι, στήσω, ἔστησα/ἔστην, ἕστηκα", hasMiddle: true }
  child: Placer à côté de quelqu'un.
  senses:
    - placer auprès, présenter
    - text: se tenir auprès, assister
      labels: ["au moyen", "aoriste παρέστην"]
    - text: venir à l'esprit
      labels: ["au moyen"]
  etymology: De παρά, « auprès », et ἵστημι, « placer ».
  etymons: [παρά, ἵστημι]
- headword: φλεγμονή
  rank: 816
  minLevel: 4
  partOfSpeech: noun
  gender: feminine
  morphology: φλεγμονή, φλεγμονῆς
  child: Un endroit du corps qui devient rouge, chaud et gonflé.
  senses:
    - inflammation
  etymology: Dérivé de φλέγω, « brûler ».
  etymons: [φλέγω]
  descendants: [phlegmon]
- headword: μνημονεύω
  rank: 817
  partOfSpeech: verb
  morphology: μνημονεύω, μνημονεύσω, ἐμνημόνευσα, ἐμνημόνευκα, ἐμνημόνευμαι, ἐμνημονεύθην
  child: Se souvenir, garder en mémoire.
  senses:
    - se souvenir de
    - mentionner, rappeler
  etymology: Dérivé de μνήμων, « qui se souvient ».
  related: [μιμνῄσκω]
- headword: ἁμαρτία
  rank: 818
  partOfSpeech: noun
  gender: feminine
  morphology: ἁμαρτία, ἁμαρτίας
  child: Une faute, une erreur.
  senses:
    - text: faute, erreur
      quotation:
        text: τὴν ἁμαρτίαν αἰσχρὰν ἁμαρτὼν ἀναλαβεῖν πειράσομαι.
        author: Sophocle
        passage: Philoctète, 1248
        translation: La faute honteuse que j'ai commise, je vais essayer de la réparer.
    - text: péché
      labels: ["dans la Bible"]
  etymology: Dérivé de ἁμαρτάνω, « manquer le but ».
  etymons: [ἁμαρτάνω]
- headword: δεῦρο
  rank: 819
  partOfSpeech: adverb
  child: Ici ! Viens par ici !
  senses:
    - ici (avec mouvement)
    - jusqu'ici
  etymology: Origine incertaine.
- headword: σύμμαχος
  rank: 820
  partOfSpeech: adjective
  morphology: { parts: "σύμμαχος, σύμμαχον", variants: [ξύμμαχος] }
  child: Allié, qui combat à nos côtés.
  senses:
    - text: allié
      quotation:
        text: ὦ μέλεος, οἵαν ἄρ’ ἥβην ξυμμάχων ἀπώλεσεν.
        author: Eschyle
        passage: Les Perses, 733
        translation: Le malheureux, quelle jeunesse d'alliés il a donc perdue !
  etymology: De σύν, « avec », et μάχομαι, « combattre ».
  etymons: [σύν, μάχομαι]
  related: [πολέμιος]
- headword: στρατόπεδον
  rank: 821
  partOfSpeech: noun
  gender: neuter
  morphology: στρατόπεδον, στρατοπέδου
  child: Le camp où dorment les soldats.
  senses:
    - text: camp
      quotation:
        text: καὶ ἀναλαβόντες τοὺς λοιποὺς ἄνδρας εἰς τὸ στρατόπεδον ἀφικνοῦνται.
        author: Xénophon
        passage: Anabase, 6.4.26
        translation: Ils prennent avec eux le reste des hommes et arrivent au camp.
    - armée
  etymology: De στρατός, « armée », et πέδον, « sol ».
  etymons: [στρατός, πέδον]
- headword: ἀποστρέφω
  rank: 822
  partOfSpeech: verb
  morphology: ἀπο + στρέφω, στρέψω, ἔστρεψα, -, ἔστραμμαι, ἐστράφην
  child: Tourner de l'autre côté.
  senses:
    - détourner, faire revenir
    - text: se détourner de
      labels: ["au passif"]
  etymology: De ἀπό, « loin de », et στρέφω, « tourner ».
  etymons: [ἀπό, στρέφω]
  descendants: [apostrophe]
- headword: δόρυ
  rank: 823
  partOfSpeech: noun
  gender: neuter
  morphology: δόρυ, δόρατος
  child: La lance du guerrier.
  senses:
    - text: lance
      quotation:
        text: βάρυνε δέ μιν δόρυ μακρὸν ἑλκόμενον
        author: Homère
        passage: Iliade, 5.664
        translation: La longue lance qu'il traînait l'accablait.
    - bois, poutre
  etymology: Nom indo-européen du bois, comme l'anglais tree.
  descendants: [doryphore]
  related: [ὅπλον]
- headword: θερμότης
  rank: 824
  partOfSpeech: noun
  gender: feminine
  morphology: θερμότης, θερμότητος
  child: La chaleur, comme celle du feu.
  senses:
    - text: chaleur
      quotation:
        text: φῶς παρέχει καὶ θερμότητα
        author: Ésope
        passage: Fables, 387
        translation: Il procure lumière et chaleur.
  etymology: Dérivé de θερμός, « chaud ».
  etymons: [θερμός]
- headword: σελήνη
  rank: 825
  partOfSpeech: noun
  gender: feminine
  morphology: σελήνη, σελήνης
  child: La lune, qui brille la nuit.
  senses:
    - text: lune
      quotation:
        text: ὥστε σαφὴς ἔκλειψις τῆς σελήνης ἐγεγόνει
        author: Lucien
        passage: Histoires vraies, 1.19
        translation: Il s'était ainsi produit une véritable éclipse de lune.
  etymology: Dérivé de σέλας, « éclat ».
  etymons: [σέλας]
  descendants: [sélénium, sélénite]
  related: [ἥλιος]
- headword: ἐπίπεδος
  rank: 826
  minLevel: 3
  partOfSpeech: adjective
  morphology: ἐπίπεδος, ἐπίπεδον
  child: Plat comme le dessus d'une table.
  senses:
    - plat, plan
    - text: le plan, la surface plane
      labels: ["τὸ ἐπίπεδον"]
  etymology: De ἐπί, « sur », et πέδον, « sol ».
  etymons: [ἐπί, πέδον]
  descendants: [parallélépipède]
- headword: λύπη
  rank: 827
  partOfSpeech: noun
  gender: feminine
  morphology: λύ_πη, λύ_πης
  child: Le chagrin, quand on est triste.
  senses:
    - chagrin, peine
    - douleur
  etymology: Origine incertaine.
  related: [λυπέω, ἡδονή]
- headword: στρατιά
  rank: 828
  partOfSpeech: noun
  gender: feminine
  morphology: στρατιά, στρατιᾶς
  child: Une armée en marche.
  senses:
    - text: armée, troupes
      quotation:
        text: ὑμεῖς δὲ διαθέμενοι διάδοτε τῇ στρατιᾷ.
        author: Xénophon
        passage: Anabase, 7.7.56
        translation: Quant à vous, vendez cela et distribuez-en le prix à l'armée.
  etymology: Dérivé de στρατός, « armée ».
  etymons: [στρατός]
  related: [στρατιώτης]
- headword: διεξέρχομαι
  rank: 829
  minLevel: 3
  partOfSpeech: verb
  morphology: δια + ἐκ + ἔρχομαι, ἐλεύσομαι, ἦλθον, ἐλήλυθα
  child: Parcourir d'un bout à l'autre.
  senses:
    - parcourir jusqu'au bout
    - text: exposer en détail
      quotation:
        text: βούλομαι δ’ ἔτι τὸν τῶν μονῳδιῶν διεξελθεῖν τρόπον.
        author: Aristophane
        passage: Les Grenouilles, 1329
        translation: Je veux encore exposer en détail la manière de tes monodies.
  etymology: De διά, « à travers », et ἐξέρχομαι, « sortir ».
  etymons: [διά, ἐξέρχομαι]
- headword: σύνειμι
  rank: 830
  minLevel: 3
  partOfSpeech: verb
  morphology: συν + εἰμί, ἔσομαι
  child: Être avec quelqu'un.
  senses:
    - text: être avec, fréquenter
      labels: ["+ datif"]
    - text: les compagnons, les disciples
      labels: ["οἱ συνόντες"]
  etymology: De σύν, « avec », et εἰμί, « être ».
  etymons: [σύν, εἰμί]
- headword: ἕξις
  rank: 831
  minLevel: 4
  partOfSpeech: noun
  gender: feminine
  morphology: ἕξις, ἕξεως
  child: Une manière d'être qui dure.
  senses:
    - text: manière d'être, disposition durable
      quotation:
        text: πάθει γὰρ μᾶλλον ἔοικεν ἢ ἕξει.
        author: Aristote
        passage: Éthique à Nicomaque, 1128b
        translation: Car cela ressemble à une émotion plutôt qu'à une disposition.
    - possession
  etymology: Nom d'action de ἔχω, « avoir, se tenir ».
  etymons: [ἔχω]
  descendants: [cachexie]
  related: [διάθεσις]
- headword: πλούσιος
  rank: 832
  partOfSpeech: adjective
  morphology: { parts: "πλούσιος, πλουσία, πλούσιον", comparative: πλουσιώτερος, superlative: πλουσιώτατος }
  child: Riche, qui a beaucoup d'argent.
  senses:
    - text: riche
      quotation:
        text: ἀνὴρ πλούσιος Ἀθηναῖος μεθ’ ἑτέρων τινῶν ἔπλει.
        author: Ésope
        passage: Fables, 300
        translation: Un riche Athénien naviguait avec quelques autres.
  etymology: Dérivé de πλοῦτος, « richesse ».
  etymons: [πλοῦτος]
- headword: ἀνάγω
  rank: 833
  partOfSpeech: verb
  morphology: { parts: "ἀνα + ἄγω, ἄξω, ἤγαγον, ἦχα, ἦγμαι, ἤχθην", hasMiddle: true }
  child: Conduire vers le haut.
  senses:
    - faire monter, ramener
    - text: prendre la mer
      labels: ["au moyen"]
      quotation:
        text: ἐντεῦθεν τῇ ὑστεραίᾳ ἀναγόμενοι πνεύματι ἔπλεον καλῷ ἡμέρας δύο παρὰ γῆν.
        author: Xénophon
        passage: Anabase, 6.2.1
        translation: De là, prenant la mer le lendemain, ils naviguèrent deux jours par bon vent le long de la côte.
  etymology: De ἀνά, « vers le haut », et ἄγω, « mener ».
  etymons: [ἀνά, ἄγω]
- headword: πέτρα
  rank: 834
  partOfSpeech: noun
  gender: feminine
  morphology: πέτρα, πέτρας
  child: Un rocher, une très grosse pierre.
  senses:
    - text: rocher, roche
      quotation:
        text: ἡ δὲ κατὰ πετρῶν πεσοῦσα συνετρίβη.
        author: Ésope
        passage: Fables, 419
        translation: Elle tomba sur des rochers et se fracassa.
  etymology: Origine inconnue.
  descendants: [pierre, pétrole, pétrifier]
  related: [λίθος]
- headword: καθαίρω
  rank: 835
  partOfSpeech: verb
  morphology: καθαίρω, καθαρῶ, ἐκάθηρα, -, κεκάθαρμαι, ἐκαθάρθην
  child: Nettoyer, rendre propre.
  senses:
    - text: nettoyer, purifier
      quotation:
        text: μὴ γὰρ καθαρῶν τῶν ἄνω ὄντων μάταιον τὰ κάτω καθαίρειν.
        author: Xénophon
        passage: De l’art équestre, 5.5
        translation: Car si le haut n'est pas propre, il est vain de nettoyer le bas.
    - text: purger
      labels: ["en médecine"]
  etymology: Dérivé de καθαρός, « pur ».
  etymons: [καθαρός]
  descendants: [catharsis]
- headword: ἄγριος
  rank: 836
  partOfSpeech: adjective
  morphology: ἄγριος, ἀγρία, ἄγριον
  child: Sauvage, qui vit dans la nature.
  senses:
    - sauvage
    - farouche, cruel
  etymology: Dérivé de ἀγρός, « champ ».
  etymons: [ἀγρός]
  descendants: [onagre]
- headword: σπουδή
  rank: 837
  partOfSpeech: noun
  gender: feminine
  morphology: σπουδή, σπουδῆς
  child: La hâte de celui qui se dépêche.
  senses:
    - text: hâte, empressement
      quotation:
        text: τοσαύτῃ σπουδῇ καὶ προθυμίᾳ τότ’ ἐχώρουν.
        author: Démosthène
        passage: Sur l’ambassade, 163
        translation: Tant ils mettaient alors de hâte et d'ardeur à avancer.
    - effort, sérieux
  etymology: Dérivé de σπεύδω, « se hâter ».
  etymons: [σπεύδω]
  related: [σπουδάζω]
- headword: ἀνέχω
  rank: 838
  minLevel: 3
  partOfSpeech: verb
  morphology: { parts: "ἀνα + ἔχω, ἕξω/σχήσω, ἔσχον, ἔσχηκα", imperfect: εἶχον, forms: { imperative aorist active second singular: ἀνάσχες }, variants: [ἀνέχομαι, ἠνειχόμην, ἠνεσχόμην] }
  child: Tenir en l'air, lever.
  senses:
    - text: lever, tenir en l'air
      quotation:
        text: τὼ δ’ ἄμφω χεῖρας ἀνέσχον.
        author: Homère
        passage: Odyssée, 18.89
        translation: Tous deux levèrent les mains.
    - text: supporter
      labels: ["au moyen ἀνέχομαι"]
  etymology: "De ἀνά et ἔχω, « tenir ». Le moyen prend un double augment : ἠνεσχόμην."
  etymons: [ἀνά, ἔχω]
- headword: ὄγκος
  rank: 839
  minLevel: 3
  partOfSpeech: noun
  gender: masculine
  morphology: ὄγκος, ὄγκου
  child: La grosseur, la place que prend une chose.
  senses:
    - masse, volume
    - enflure, tumeur
    - majesté, orgueil
  etymology: Souvent rattaché à la racine de ἐνεγκεῖν, « porter ». Un homonyme signifie « crochet ».
  descendants: [oncologie, oncologue]
