- headword: ἀντί
  rank: 250
  partOfSpeech: preposition
  morphology: { variants: [ἀντ’, ἀνθ’] }
  child: À la place de quelqu'un ou de quelque chose.
  senses:
    - text: à la place de, en échange de
      labels: ["+ génitif"]
    - text: contre, en face
      labels: ["en composition"]
  etymology: D'un ancien nom du « front », comme le latin ante, « devant ».
  descendants: [antidote, antipode, antonyme, antipathie]
  related: [ἐναντίος]
- headword: χρῆμα
  rank: 251
  partOfSpeech: noun
  gender: neuter
  morphology: χρῆμα, χρήματος
  child: Une chose utile ; au pluriel, l'argent que l'on possède.
  senses:
    - text: argent, richesses
      labels: ["au pluriel"]
      quotation:
        text: ἐπαινούμενος γοῦν ἔχαιρε μᾶλλον ἢ χρήματα κτώμενος.
        author: Xénophon
        passage: Agésilas, 11.9
        translation: Il avait en tout cas plus de joie à être loué qu'à acquérir des richesses.
    - chose, affaire
  etymology: "De χράομαι, « se servir de » : ce dont on se sert."
  etymons: [χράομαι]
  descendants: [chrématistique]
  related: [πλοῦτος]
- headword: ἥσσων
  rank: 252
  minLevel: 3
  partOfSpeech: adjective
  morphology: { parts: "ἥσσων, ἧσσον", variants: [ἥττων, ἧττον] }
  child: Moins fort qu'un autre.
  senses:
    - text: inférieur, plus faible
      labels: ["+ génitif"]
      quotation:
        text: Διόνυσος ἥσσων οὐδενὸς θεῶν ἔφυ.
        author: Euripide
        passage: Les Bacchantes, 777
        translation: Dionysos n'est inférieur à aucun des dieux.
    - text: moins
      labels: ["ἧττον, adverbe"]
  etymology: Comparatif formé sur le radical de ἦκα, « doucement ».
  etymons: [ἦκα]
- headword: ὁδός
  rank: 253
  partOfSpeech: noun
  gender: feminine
  morphology: ὁδός, ὁδοῦ
  child: La route, le chemin où l'on marche.
  senses:
    - text: route, chemin
      quotation:
        text: οὐ γάρ ἐστ’ ἐνταῦθά τις ὁδός.
        author: Aristophane
        passage: Les Oiseaux, 21
        translation: Car il n'y a pas de chemin par ici.
    - marche, voyage
    - moyen, méthode
  etymology: Apparenté au vieux slave xodŭ, « marche ».
  descendants: [méthode, période, exode, synode]
  related: [περίοδος]
- headword: προστίθημι
  rank: 254
  partOfSpeech: verb
  morphology: { parts: "προσ + τίθημι, θήσω, ἔθηκα, τέθηκα/τέθεικα, τέθειμαι, ἐτέθην", hasMiddle: true }
  child: Ajouter, mettre en plus.
  senses:
    - ajouter
    - text: attribuer, causer
      quotation:
        text: τὰ δεινὰ γάρ τοι προστίθησ’ ὄκνον πολύν.
        author: Sophocle
        passage: Antigone, 243
        translation: Car les nouvelles terribles causent beaucoup d'hésitation.
    - text: se rallier à
      labels: ["au moyen", "+ datif"]
  etymology: De πρός, « en plus », et τίθημι, « poser ».
  etymons: [πρός, τίθημι]
  descendants: [prosthèse]
- headword: φωνή
  rank: 255
  partOfSpeech: noun
  gender: feminine
  morphology: φωνή, φωνῆς
  child: La voix, qui sert à parler et à chanter.
  senses:
    - text: voix, son
      quotation:
        text: ἀκούσας Σεύθης τὴν φωνὴν ἠρώτα τὸν οἰνοχόον τί λέγει.
        author: Xénophon
        passage: Anabase, 7.3.25
        translation: En entendant sa voix, Seuthès demanda à l'échanson ce qu'il disait.
    - langue, parler
  etymology: Sans doute de la racine de φημί, « dire ».
  descendants: [téléphone, microphone, symphonie, phonétique]
  related: [γλῶσσα]
- headword: μανθάνω
  rank: 256
  partOfSpeech: verb
  morphology: μανθάνω, μαθήσομαι, ἔμαθον, μεμάθηκα
  child: Apprendre, comme on le fait à l'école.
  senses:
    - text: apprendre, étudier
      quotation:
        text: Θησεὺς παρέστω μανθάνων τὰ δρώμενα.
        author: Sophocle
        passage: Œdipe à Colone, 1643
        translation: Que Thésée soit présent pour apprendre ce qui s'accomplit.
    - comprendre
  etymology: Présent à nasale du radical μαθ-, souvent rattaché à la racine *men-, « penser ».
  descendants: [mathématique]
  related: [διδάσκω]
- headword: πολέμιος
  rank: 257
  partOfSpeech: adjective
  morphology: πολέμιος, πολεμία, πολέμιον
  child: Ennemi, contre qui l'on fait la guerre.
  senses:
    - ennemi, hostile
    - text: les ennemis
      labels: ["οἱ πολέμιοι"]
      quotation:
        text: διώκοντες δὲ οὐδένα κατελάμβανον τῶν πολεμίων.
        author: Xénophon
        passage: Anabase, 3.3.8
        translation: Dans la poursuite, ils ne rattrapaient aucun des ennemis.
  etymology: Dérivé de πόλεμος, « guerre ».
  etymons: [πόλεμος]
  related: [ἐχθρός, σύμμαχος]
- headword: σῴζω
  rank: 258
  partOfSpeech: verb
  morphology: { parts: "σῴζω, σώσω, ἔσωσα, σέσωκα, σέσωσμαι, ἐσώθην", variants: [σώζω] }
  child: Sauver quelqu'un d'un danger.
  senses:
    - text: sauver
      quotation:
        text: πόλεις γὰρ ἔστιν ὅτε ὅλας σῴζει.
        author: Platon
        passage: Gorgias, 512b
        translation: Car il sauve parfois des cités entières.
    - conserver, garder
  etymology: Dérivé de σῶς, « sain et sauf ».
  descendants: [créosote]
  related: [σωτηρία]
- headword: ἀποθνῄσκω
  rank: 259
  partOfSpeech: verb
  morphology: { parts: "ἀπο + θνῄσκω, θανοῦμαι, ἔθανον", variants: [ἀποθνήσκω] }
  child: Mourir, cesser de vivre.
  senses:
    - text: mourir
      quotation:
        text: ἔξω τοῦ κόσμου τὸ ἀποθανὸν οὐ πίπτει.
        author: Marc Aurèle
        passage: Pensées, 8.18.1
        translation: Ce qui est mort ne tombe pas hors du monde.
    - text: être tué par
      labels: ["+ ὑπό et génitif"]
  etymology: De ἀπό et θνῄσκω. Le parfait usuel est celui du verbe simple, τέθνηκα.
  etymons: [ἀπό, θνῄσκω]
  related: [θάνατος, ἀποκτείνω]
- headword: νέος
  rank: 260
  partOfSpeech: adjective
  morphology: { parts: "νέος, νέα, νέον", comparative: νεώτερος, superlative: νεώτατος }
  child: Jeune, ou tout nouveau.
  senses:
    - text: jeune
      quotation:
        text: ἀδικεῖ δὲ καὶ τοὺς νέους διαφθείρων.
        author: Xénophon
        passage: Mémorables, 1.1.1
        translation: Il est coupable aussi de corrompre les jeunes gens.
    - nouveau, inattendu
  etymology: D'un ancien νέϝος, comme le latin novus et l'anglais new.
  descendants: [néon, néologisme, néolithique]
  related: [καινός, παλαιός]
- headword: σημεῖον
  rank: 261
  partOfSpeech: noun
  gender: neuter
  morphology: σημεῖον, σημείου
  child: Un signe, une marque qui veut dire quelque chose.
  senses:
    - text: signe, indice
      quotation:
        text: γνώσει, τέχνης σημεῖα τῆς ἐμῆς κλύων.
        author: Sophocle
        passage: Antigone, 998
        translation: Tu le sauras en écoutant les signes de mon art.
    - signal
    - text: point
      labels: ["en géométrie"]
  etymology: Dérivé de σῆμα, « signe ».
  etymons: [σῆμα]
  descendants: [sémiologie, sémiotique]
  related: [σημαίνω]
- headword: σός
  rank: 262
  partOfSpeech: adjective
  morphology: σός, σή, σόν
  child: "Ton, le tien : qui est à toi."
  senses:
    - text: ton, tien
      quotation:
        text: ἱερεῦ σὸν ἔργον, θῦε τοῖς καινοῖς θεοῖς.
        author: Aristophane
        passage: Les Oiseaux, 862
        translation: "Prêtre, c'est ton affaire : sacrifie aux nouveaux dieux."
  etymology: Formé sur σύ, « tu », comme le latin tuus sur tu.
  etymons: [σύ]
  related: [ἐμός, ὑμέτερος]
- headword: μένω
  rank: 263
  partOfSpeech: verb
  morphology: μένω, μενῶ, ἔμεινα, μεμένηκα
  child: Rester au même endroit.
  senses:
    - text: rester, demeurer
      quotation:
        text: ἐνταῦθα ἔμεινεν ἡμέρας πέντε.
        author: Xénophon
        passage: Anabase, 1.4.11
        translation: Là, il resta cinq jours.
    - text: attendre
      labels: ["+ accusatif"]
  etymology: De la racine *men-, « rester », comme le latin maneo.
  related: [ὑπομένω]
- headword: ἐνταῦθα
  rank: 264
  partOfSpeech: adverb
  child: Là, à cet endroit.
  senses:
    - là, ici
    - alors, à ce moment
  etymology: Forme renforcée de ἔνθα, « là ».
  etymons: [ἔνθα]
  related: [ἐντεῦθεν, ἐκεῖ]
- headword: ὀφθαλμός
  rank: 265
  partOfSpeech: noun
  gender: masculine
  morphology: ὀφθαλμός, ὀφθαλμοῦ
  child: L'œil, qui sert à voir.
  senses:
    - text: œil
      quotation:
        text: τὸ γὰρ ἴδον ὀφθαλμοῖσιν.
        author: Homère
        passage: Odyssée, 16.470
        translation: Car je l'ai vu de mes yeux.
    - bourgeon
  etymology: Souvent rattaché à la racine ὀπ-, « voir », celle de ὄψις.
  descendants: [ophtalmologue, ophtalmie]
  related: [ὄμμα, ὄψις]
- headword: ψυχρός
  rank: 266
  partOfSpeech: adjective
  morphology: { parts: "ψυ_χρός, ψυ_χρά, ψυ_χρόν", comparative: ψυχρότερος, superlative: ψυχρότατος }
  child: Froid, comme la neige.
  senses:
    - text: froid, frais
      quotation:
        text: καὶ τὴν πηγὴν δὲ ἴσως εἴδετε καλλίστου καὶ ψυχροτάτου ὕδατος.
        author: Lucien
        passage: Histoires vraies, 1.34
        translation: Et vous avez peut-être vu aussi la source à l'eau si belle et si fraîche.
    - insensible, fade
  etymology: De la famille de ψύχω, « rafraîchir ».
  descendants: [psychromètre]
  related: [θερμός]
- headword: μακρός
  rank: 267
  partOfSpeech: adjective
  morphology: { parts: "μακρός, μακρά, μακρόν", comparative: μακρότερος, superlative: μακρότατος }
  child: Long, comme un chemin qui n'en finit pas.
  senses:
    - text: long
      quotation:
        text: ὁ μῦθος οὐ μακρὸς μακρῶν πέρι.
        author: Euripide
        passage: Oreste, 758
        translation: Le propos n'est pas long, sur un long sujet.
    - lointain, grand
  etymology: De la racine de μῆκος, « longueur », comme le latin macer, « maigre ».
  descendants: [macroscopique, macrocosme]
  related: [μῆκος, βραχύς]
- headword: αὖ
  rank: 268
  minLevel: 3
  partOfSpeech: adverb
  child: À son tour, de nouveau.
  senses:
    - d'autre part, à son tour
    - de nouveau
  etymology: Particule indo-européenne, que l'on retrouve dans le latin aut et autem.
  related: [αὖθις]
- headword: τέλος
  rank: 269
  partOfSpeech: noun
  gender: neuter
  morphology: τέλος, τέλους
  child: La fin, le moment où tout est terminé.
  senses:
    - fin, achèvement
    - text: but
      quotation:
        text: τὸ δὲ τέλος μέγιστον ἁπάντων.
        author: Aristote
        passage: Poétique, 6.13
        translation: Or le but est ce qui importe le plus.
    - taxe, impôt
    - text: enfin
      labels: ["adverbe"]
  etymology: Origine discutée ; deux mots distincts se sont peut-être confondus.
  descendants: [téléologie]
  related: [τελέω, τέλειος, ἀρχή]
- headword: ἄνω
  rank: 270
  partOfSpeech: adverb
  child: En haut, vers le ciel.
  senses:
    - en haut, vers le haut
    - vers l'intérieur des terres
  etymology: Formé sur ἀνά, « de bas en haut ».
  etymons: [ἀνά]
  related: [κάτω, ἄνωθεν]
- headword: κάτω
  rank: 249
  partOfSpeech: adverb
  child: En bas, vers le sol.
  senses:
    - en bas, vers le bas
    - text: ceux d'en bas, les morts
      labels: ["οἱ κάτω"]
  etymology: Formé sur κατά, « de haut en bas ».
  etymons: [κατά]
  related: [ἄνω]
- headword: κεῖμαι
  rank: 271
  partOfSpeech: verb
  morphology: κεῖμαι, κείσομαι
  child: Être couché ou posé quelque part.
  senses:
    - text: être couché, être étendu
      quotation:
        text: ζῶσιν οἱ γᾶς ὑπαὶ κείμενοι.
        author: Sophocle
        passage: Électre, 1419
        translation: Ils vivent, ceux qui sont couchés sous la terre.
    - être situé
    - text: être établi
      labels: ["en parlant d'une loi"]
  etymology: De la racine *ḱei-, « être couché ». Il sert de parfait passif à τίθημι.
  related: [τίθημι, κάθημαι]
- headword: ἥλιος
  rank: 272
  partOfSpeech: noun
  gender: masculine
  morphology: ἥλιος, ἡλίου
  child: Le soleil, qui nous éclaire pendant le jour.
  senses:
    - text: soleil
      quotation:
        text: ὁ ἥλιος τὸν βορέαν ἐνίκησεν.
        author: Ésope
        passage: Fables, 82b
        translation: Le soleil vainquit le vent du nord.
    - lumière du jour
  etymology: Nom indo-européen, comme le latin sol.
  descendants: [hélium, héliotrope, héliocentrique]
  related: [σελήνη]
- headword: νόος
  rank: 273
  partOfSpeech: noun
  gender: masculine
  morphology: { variants: [νοῦς] }
  principalParts: νόου
  child: L'esprit, avec lequel on pense.
  senses:
    - text: esprit, intelligence
      labels: ["en attique νοῦς"]
      quotation:
        text: μέγιστον γὰρ ἐν ἐλαχίστῳ νοῦς ἀγαθὸς ἐν ἀνθρώπου σώματι.
        author: Isocrate
        passage: À Démonicos, 40
        translation: La plus grande chose dans la plus petite, c'est un bon esprit dans un corps d'homme.
    - pensée, intention
    - text: faire attention
      labels: ["τὸν νοῦν προσέχω"]
  etymology: Origine incertaine.
  descendants: [paranoïa, noosphère]
  related: [νοέω, διάνοια]
- headword: μέχρι
  rank: 274
  partOfSpeech: preposition
  morphology: { variants: [μέχρις] }
  child: Jusqu'à un endroit ou un moment.
  senses:
    - text: jusqu'à
      labels: ["+ génitif"]
    - text: jusqu'à ce que, tant que
      labels: ["conjonction"]
  etymology: "Peut-être formé sur le nom de la main, χείρ : « à portée de main »."
  related: [ἄχρι, ἕως]
- headword: ἔτος
  rank: 275
  partOfSpeech: noun
  gender: neuter
  morphology: ἔτος, ἔτους
  child: Une année, qui dure douze mois.
  senses:
    - text: an, année
      quotation:
        text: ἦν δὲ ὅτε ἐτελεύτα ἀμφὶ τὰ πεντήκοντα ἔτη.
        author: Xénophon
        passage: Anabase, 2.6.15
        translation: Il avait, quand il mourut, environ cinquante ans.
  etymology: D'un ancien ϝέτος, apparenté au latin vetus, « vieux ».
  descendants: [étésien]
  related: [ἐνιαυτός]
- headword: σκοπέω
  rank: 276
  partOfSpeech: verb
  morphology: { parts: "σκοπέω, σκέψομαι, ἐσκεψάμην, -, ἔσκεμμαι" }
  child: Regarder avec beaucoup d'attention.
  senses:
    - text: examiner, observer
      quotation:
        text: καὶ εὖ μάλα σκεψάμενος ἀποκρίνου.
        author: Platon
        passage: Gorgias, 496c
        translation: Et réponds après avoir très bien examiné.
    - veiller à
  etymology: De la racine de σκέπτομαι, qui lui fournit futur, aoriste et parfait ; comparer le latin specio.
  descendants: [microscope, télescope, stéthoscope]
  related: [ἐπισκοπέω]
- headword: λευκός
  rank: 277
  partOfSpeech: adjective
  morphology: { parts: "λευκός, λευκή, λευκόν", comparative: λευκότερος, superlative: λευκότατος }
  child: Blanc, comme le lait.
  senses:
    - text: blanc
      quotation:
        text: λευκότεροι χιόνος, θείειν δ’ ἀνέμοισιν ὁμοῖοι
        author: Homère
        passage: Iliade, 10.437
        translation: Ils sont plus blancs que la neige et, à la course, pareils aux vents.
    - clair, brillant
  etymology: De la racine *leuk-, « briller », comme le latin lux.
  descendants: [leucocyte, leucémie]
  related: [μέλας]
- headword: καθίστημι
  rank: 278
  partOfSpeech: verb
  morphology: { parts: "κατα + ἵστημι, στήσω, ἔστησα/ἔστην, ἕστηκα, -, ἐστάθην", hasMiddle: true }
  child: Mettre en place, installer.
  senses:
    - text: établir, instituer
      quotation:
        text: πρώτη γὰρ καὶ νόμους ἔθετο καὶ πολιτείαν κατεστήσατο.
        author: Isocrate
        passage: Panégyrique, 39
        translation: Car, la première, elle se donna des lois et établit une constitution.
    - mettre dans tel état
    - text: devenir, s'établir
      labels: ["au moyen", "aoriste κατέστην"]
  etymology: De κατά et ἵστημι, « placer ».
  etymons: [κατά, ἵστημι]
- headword: ζητέω
  rank: 279
  partOfSpeech: verb
  morphology: ζητέω, ζητήσω, ἐζήτησα, ἐζήτηκα, ἐζήτημαι, ἐζητήθην
  child: Chercher ce que l'on veut trouver.
  senses:
    - text: chercher, rechercher
      quotation:
        text: ἀλλ’ ἐὰν ζητῇς καλῶς, εὑρήσεις.
        author: Platon
        passage: Gorgias, 503d
        translation: Mais si tu cherches bien, tu trouveras.
    - text: chercher à
      labels: ["+ infinitif"]
  etymology: Apparenté à δίζημαι, « chercher », et sans doute à ζῆλος, « ardeur ».
  descendants: [zététique]
  related: [εὑρίσκω]
- headword: κρίνω
  rank: 280
  partOfSpeech: verb
  morphology: { parts: "κρί_νω, κρινῶ, ἔκρι_να, κέκρικα, κέκριμαι, ἐκρίθην", hasMiddle: true }
  child: Juger, décider qui a raison.
  senses:
    - text: juger, décider
      quotation:
        text: μένω δ’ ἀκοῦσαι πῶς ἀγὼν κριθήσεται.
        author: Eschyle
        passage: Les Euménides, 677
        translation: J'attends d'entendre comment le procès sera jugé.
    - distinguer, trier
  etymology: De la racine *krei-, « trier », comme le latin cerno.
  descendants: [critique, critère, crise]
  related: [κρίσις]
- headword: ἐργάζομαι
  rank: 281
  partOfSpeech: verb
  morphology: { parts: "ἐργάζομαι, ἐργάσομαι, εἰργασάμην (ἐργασ), -, εἴργασμαι, εἰργάσθην (ἐργασθ)", imperfect: εἰργαζόμην }
  child: Travailler, faire un ouvrage.
  senses:
    - travailler
    - text: accomplir, produire
      quotation:
        text: ὦ δεινὸν ἔργον καὶ σχέτλιον εἰργασμένος.
        author: Aristophane
        passage: Les Oiseaux, 1175
        translation: Ô toi qui as accompli un acte terrible et cruel !
  etymology: Dérivé de ἔργον, « travail ».
  etymons: [ἔργον]
- headword: καρδία
  rank: 282
  partOfSpeech: noun
  gender: feminine
  morphology: { parts: "καρδία, καρδίας", variants: [κραδίη] }
  child: Le cœur, qui bat dans la poitrine.
  senses:
    - text: cœur
      quotation:
        text: θερμὴν ἐπὶ ψυχροῖσι καρδίαν ἔχεις.
        author: Sophocle
        passage: Antigone, 88
        translation: Tu as le cœur chaud pour des choses qui glacent.
    - text: entrée de l'estomac
      labels: ["en médecine"]
  etymology: Nom indo-européen, comme le latin cor, cordis.
  descendants: [cardiaque, cardiologue, tachycardie]
  related: [θυμός]
- headword: ἡδύς
  rank: 283
  partOfSpeech: adjective
  morphology: { parts: "ἡδύς, ἡδεῖα, ἡδύ", comparative: ἡδί_ων, superlative: ἥδιστος, variants: [ἡδέως] }
  child: Agréable, qui fait plaisir.
  senses:
    - text: agréable, doux
      quotation:
        text: τὸ μέντοι πεινῶντα ἐσθίειν ἡδὺ λέγω.
        author: Platon
        passage: Gorgias, 496c
        translation: Je dis pourtant qu'il est agréable de manger quand on a faim.
    - text: avec plaisir
      labels: ["adverbe ἡδέως"]
  etymology: Adjectif indo-européen, comme le latin suavis et l'anglais sweet.
  related: [ἡδονή, γλυκύς]
- headword: που
  rank: 284
  minLevel: 3
  partOfSpeech: adverb
  child: Quelque part, on ne sait pas où.
  senses:
    - quelque part
    - sans doute, je suppose
  etymology: Forme enclitique, donc indéfinie, de l'interrogatif ποῦ.
  related: [ποῦ, δήπου]
- headword: θάνατος
  rank: 285
  partOfSpeech: noun
  gender: masculine
  morphology: θάνατος, θανάτου
  child: La mort, la fin de la vie.
  senses:
    - text: mort
      quotation:
        text: ὦ Θάνατε Θάνατε, νῦν μ’ ἐπίσκεψαι μολών.
        author: Sophocle
        passage: Ajax, 854
        translation: Ô Mort, Mort, viens maintenant me visiter.
    - peine de mort
  etymology: Formé sur le radical de θνῄσκω, « mourir ».
  descendants: [euthanasie, thanatologie]
  related: [θνῄσκω, ἀθάνατος]
- headword: ἀφαιρέω
  rank: 286
  partOfSpeech: verb
  morphology: { parts: "ἀπο + αἱρέω, αἱρήσω, εἷλον (ἑλ), ᾕρηκα, ᾕρημαι, ᾑρέθην", hasMiddle: true }
  child: Enlever quelque chose à quelqu'un.
  senses:
    - text: enlever, ôter
      quotation:
        text: αὐτὰρ ὁ τοῖσιν ἀφείλετο νόστιμον ἦμαρ.
        author: Homère
        passage: Odyssée, 1.9
        translation: Mais lui leur ôta le jour du retour.
    - text: soustraire
      labels: ["en mathématiques"]
  etymology: De ἀπό, « loin de », et αἱρέω, « prendre ».
  etymons: [ἀπό, αἱρέω]
  descendants: [aphérèse]
- headword: πρόσωπον
  rank: 287
  partOfSpeech: noun
  gender: neuter
  morphology: πρόσωπον, προσώπου
  child: Le visage, avec les yeux, le nez et la bouche.
  senses:
    - text: visage, face
      quotation:
        text: ὄρθου πρόσωπον, μὴ λίπῃς παῖδας σέθεν.
        author: Euripide
        passage: Alceste, 388
        translation: Relève ton visage, n'abandonne pas tes enfants.
    - masque, personnage
    - personne
  etymology: "De πρός et de ὤψ, « œil » : ce qui fait face au regard."
  etymons: [πρός]
  descendants: [prosopopée]
- headword: κρατέω
  rank: 288
  partOfSpeech: verb
  morphology: κρατέω, κρατήσω, ἐκράτησα, κεκράτηκα, κεκράτημαι, ἐκρατήθην
  child: Être le plus fort.
  senses:
    - text: l'emporter, être le plus fort
      quotation:
        text: κρατεῖ γὰρ ἡ φύσις.
        author: Marc Aurèle
        passage: Pensées, 9.9.3
        translation: Car la nature l'emporte.
    - text: être maître de, dominer
      labels: ["+ génitif"]
  etymology: Dérivé de κράτος, « force, pouvoir ».
  etymons: [κράτος]
  related: [νικάω]
- headword: νύξ
  rank: 289
  partOfSpeech: noun
  gender: feminine
  morphology: νύξ, νυκτός
  child: La nuit, quand il fait noir.
  senses:
    - text: nuit
      quotation:
        text: καὶ ἡ νὺξ φοβερὰ ἦν ἡ ἐπιοῦσα.
        author: Xénophon
        passage: Anabase, 5.2.23
        translation: Et la nuit qui venait était effrayante.
    - text: de nuit
      labels: ["νυκτός"]
  etymology: Nom indo-européen, comme le latin nox, noctis.
  descendants: [nyctalope, nycthémère]
  related: [ἡμέρα]
- headword: φανερός
  rank: 290
  partOfSpeech: adjective
  morphology: { parts: "φανερός, φανερά, φανερόν", comparative: φανερώτερος, superlative: φανερώτατος, variants: [φανερῶς] }
  child: Visible, qui n'est pas caché.
  senses:
    - text: visible, manifeste
      quotation:
        text: τὸ γὰρ ἀφανὲς ἐκ τοῦ φανεροῦ ταχίστην ἔχει τὴν διάγνωσιν.
        author: Isocrate
        passage: À Démonicos, 34
        translation: Car c'est à partir du visible que l'invisible se discerne le plus vite.
  etymology: Dérivé de φαίνω, « faire paraître ».
  etymons: [φαίνω]
  descendants: [phanérogame, phanère]
  related: [δῆλος]
- headword: δίκη
  rank: 291
  partOfSpeech: noun
  gender: feminine
  morphology: δίκη, δίκης
  child: La justice, qui donne à chacun ce qu'il mérite.
  senses:
    - text: justice, droit
      quotation:
        text: ἡ γὰρ δίκη κρίσις τοῦ δικαίου καὶ τοῦ ἀδίκου.
        author: Aristote
        passage: Éthique à Nicomaque, 1134a
        translation: Car la justice est le discernement du juste et de l'injuste.
    - procès, jugement
    - châtiment
  etymology: "De la racine de δείκνυμι, « montrer » : la règle que l'on indique."
  descendants: [syndic, théodicée]
  related: [δίκαιος, δικαστής]
- headword: ἕ
  rank: 292
  minLevel: 5
  partOfSpeech: pronoun
  child: Lui-même ou elle-même.
  senses:
    - text: soi, se
      labels: ["réfléchi"]
    - text: lui, elle
      labels: ["chez Homère"]
  etymology: Pronom réfléchi indo-européen, comme le latin se. Il n'a pas de nominatif singulier.
  related: [ἑαυτοῦ, σφεῖς]
- headword: γένεσις
  rank: 293
  partOfSpeech: noun
  gender: feminine
  morphology: γένεσις, γενέσεως
  child: La naissance, le moment où une chose commence à exister.
  senses:
    - text: naissance, origine
      quotation:
        text: παντὶ γὰρ ἀδύνατον χωρὶς αἰτίου γένεσιν σχεῖν.
        author: Platon
        passage: Timée, 28a
        translation: Car il est impossible que rien prenne naissance sans cause.
    - text: devenir
      labels: ["en philosophie"]
  etymology: Nom d'action de γίγνομαι, « naître ».
  etymons: [γίγνομαι]
  descendants: [genèse, parthénogenèse]
  related: [γένος]
- headword: προσήκω
  rank: 294
  minLevel: 3
  partOfSpeech: verb
  morphology: προσ + ἥκω, ἥξω
  child: Convenir, être ce qu'il faut.
  senses:
    - text: convenir à, concerner
      labels: ["+ datif"]
      quotation:
        text: προσήκειν ἡγοῦ τοῖς πονηροῖς ἀπιστεῖν
        author: Isocrate
        passage: À Démonicos, 22
        translation: Estime qu'il convient de se défier des méchants.
    - text: les proches parents
      labels: ["οἱ προσήκοντες"]
  etymology: "De πρός et ἥκω : « être arrivé jusqu'à »."
  etymons: [πρός, ἥκω]
  related: [πρέπω]
- headword: γοῦν
  rank: 295
  minLevel: 3
  partOfSpeech: particle
  child: En tout cas, au moins.
  senses:
    - du moins, en tout cas
    - par exemple
  etymology: Soudure de γε et de οὖν.
  etymons: [γε, οὖν]
- headword: ἀήρ
  rank: 296
  partOfSpeech: noun
  gender: masculine
  morphology: ἀήρ, ἀέρος
  child: L'air, que l'on respire.
  senses:
    - text: air
      quotation:
        text: γενόμενος δὲ ἀὴρ εἰς τὸν ἑαυτοῦ τόπον ἀναθεῖ.
        author: Platon
        passage: Timée, 60b
        translation: Devenu air, il s'élance vers le lieu qui est le sien.
    - text: brume
      labels: ["chez Homère"]
  etymology: Origine incertaine.
  descendants: [air, aérien, aéroport]
  related: [ἄνεμος]
- headword: στόμα
  rank: 297
  partOfSpeech: noun
  gender: neuter
  morphology: στόμα, στόματος
  child: La bouche, qui sert à manger et à parler.
  senses:
    - text: bouche, gueule
      quotation:
        text: μόλις γὰρ ἔσχον νῦν ἐλεύθερον στόμα.
        author: Sophocle
        passage: Électre, 1256
        translation: C'est à grand-peine que j'ai enfin la bouche libre.
    - embouchure, ouverture
  etymology: Mot indo-européen, apparenté à l'avestique staman-, « gueule ».
  descendants: [estomac, stomatologie, stomate]
  related: [γλῶσσα]
- headword: δῆμος
  rank: 298
  partOfSpeech: noun
  gender: masculine
  morphology: δῆμος, δήμου
  child: "Le peuple : tous les citoyens ensemble."
  senses:
    - text: peuple
      quotation:
        text: ἤκουσεν ὁ δῆμος τὰ πεπραγμένα τούτῳ.
        author: Démosthène
        passage: Contre Midias, 217
        translation: Le peuple a entendu ce que cet homme avait fait.
    - assemblée du peuple, démocratie
    - dème (circonscription de l'Attique)
  etymology: D'abord « territoire » ; sans doute de la racine de δαίομαι, « partager ».
  descendants: [démocratie, épidémie, démographie, démagogue]
  related: [λαός, πόλις]
- headword: αὖθις
  rank: 299
  partOfSpeech: adverb
  morphology: { variants: [αὖτις] }
  child: Encore une fois.
  senses:
    - de nouveau
    - plus tard, une autre fois
  etymology: Forme élargie de αὖ.
  etymons: [αὖ]
  related: [πάλιν]
- headword: ἱκανός
  rank: 300
  partOfSpeech: adjective
  morphology: { parts: "ἱκανός, ἱκανή, ἱκανόν", variants: [ἱκανῶς] }
  child: "Suffisant : il y en a assez."
  senses:
    - text: suffisant
      quotation:
        text: ἱκανὸν δέ, ἐὰν ἕκαστος ἐκπληρώσῃ τὸ ἑαυτοῦ ἔργον.
        author: Épictète
        passage: Manuel, 24.4
        translation: Il est suffisant que chacun remplisse sa propre tâche.
    - text: capable de
      labels: ["+ infinitif"]
  etymology: "De la racine de ἱκνέομαι, « arriver » : qui arrive au but."
  related: [ἀρκέω]
- headword: ἀδελφός
  rank: 301
  partOfSpeech: noun
  gender: masculine
  morphology: { parts: "ἀδελφός, ἀδελφοῦ", forms: { vocative singular: ἄδελφε/ἀδελφέ } }
  child: "Le frère : un garçon qui a les mêmes parents que moi."
  senses:
    - text: frère
      quotation:
        text: οὐ γάρ τι δοῦλος, ἀλλ’ ἀδελφὸς ὤλετο.
        author: Sophocle
        passage: Antigone, 517
        translation: Ce n'est pas un esclave, c'est un frère qui a péri.
  etymology: "De ἀ-, « même », et δελφύς, « matrice » : né de la même mère."
  descendants: [adelphe]
  related: [ἀδελφή]
- headword: σφυγμός
  rank: 302
  minLevel: 4
  partOfSpeech: noun
  gender: masculine
  morphology: σφυγμός, σφυγμοῦ
  child: Le pouls, le battement que l'on sent au poignet.
  senses:
    - pouls, pulsation
  etymology: Dérivé de σφύζω, « battre, palpiter ».
  etymons: [σφύζω]
  descendants: [sphygmomanomètre]
  related: [ἀρτηρία]
- headword: οὐρανός
  rank: 303
  partOfSpeech: noun
  gender: masculine
  morphology: οὐρανός, οὐρανοῦ
  child: Le ciel, au-dessus de nos têtes.
  senses:
    - text: ciel
      quotation:
        text: οὐρανὸς πρῶτος τοῦ παντὸς ἐδυνάστευσε κόσμου.
        author: Pseudo-Apollodore
        passage: Bibliothèque, 1.1.1
        translation: Le Ciel régna le premier sur le monde entier.
  etymology: "Origine discutée : peut-être « celui qui fait pleuvoir »."
  descendants: [uranium, uranographie]
  related: [γῆ, ἀστήρ]
- headword: ὀστέον
  rank: 304
  partOfSpeech: noun
  gender: neuter
  morphology: { parts: "ὀστέον, ὀστέου", variants: [ὀστοῦν, ὀστᾶ] }
  child: Un os, une partie dure du squelette.
  senses:
    - text: os
      labels: ["en attique ὀστοῦν"]
      quotation:
        text: λύκος καταπιὼν ὀστοῦν περιῄει ζητῶν τὸν ἰασόμενον.
        author: Ésope
        passage: Fables, 276
        translation: Un loup qui avait avalé un os allait partout, cherchant qui le guérirait.
  etymology: Nom indo-européen, comme le latin os, ossis.
  descendants: [ostéopathe, ostéoporose, périoste]
  related: [σάρξ]
- headword: ἀριθμός
  rank: 305
  partOfSpeech: noun
  gender: masculine
  morphology: ἀριθμός, ἀριθμοῦ
  child: Un nombre, qui sert à compter.
  senses:
    - text: nombre
      quotation:
        text: ἀριθμὸν δὲ νεκρῶν μυριάδας ὀκτὼ γενέσθαι λέγουσι.
        author: Plutarque
        passage: Vie de César, 19.5
        translation: On dit que le nombre des morts fut de quatre-vingt mille.
    - compte, dénombrement
  etymology: D'une racine signifiant « compter », que l'on retrouve dans νήριτος, « innombrable ».
  descendants: [arithmétique, logarithme]
- headword: λαός
  rank: 306
  partOfSpeech: noun
  gender: masculine
  morphology: { parts: "λα_ός, λα_οῦ", variants: [λεώς] }
  child: Le peuple, la foule des gens.
  senses:
    - text: peuple, foule
      quotation:
        text: οἶκτος δ’ ἕλε λαὸν ἅπαντα.
        author: Homère
        passage: Odyssée, 2.81
        translation: La pitié saisit tout le peuple.
    - text: armée, soldats
      labels: ["chez Homère"]
  etymology: D'un ancien λᾱϝός, d'origine incertaine.
  descendants: [laïc, laïcité, liturgie]
  related: [δῆμος]
- headword: ἀφικνέομαι
  rank: 307
  partOfSpeech: verb
  morphology: ἀπο + ἱκνέομαι, ἵξομαι, ἱ_κόμην (ἱκ), -, ἷγμαι
  child: Arriver au bout du chemin.
  senses:
    - text: arriver, parvenir
      quotation:
        text: καὶ ἀφικνοῦνται πρὸς τὸν Ἀράξην ποταμόν.
        author: Xénophon
        passage: Anabase, 1.4.19
        translation: Et ils arrivent au fleuve Araxe.
  etymology: De ἀπό et ἱκνέομαι, « venir ».
  etymons: [ἀπό, ἱκνέομαι]
  related: [ἥκω]
- headword: ἡδονή
  rank: 308
  partOfSpeech: noun
  gender: feminine
  morphology: ἡδονή, ἡδονῆς
  child: Le plaisir que donne une chose agréable.
  senses:
    - text: plaisir
      quotation:
        text: τελειοῖ δὲ τὴν ἐνέργειαν ἡ ἡδονή.
        author: Aristote
        passage: Éthique à Nicomaque, 1174b
        translation: Le plaisir parachève l'activité.
  etymology: Dérivé de ἥδομαι, « se réjouir ».
  etymons: [ἥδομαι]
  descendants: [hédonisme, hédoniste]
  related: [ἡδύς, λύπη]
- headword: διαφορά
  rank: 309
  partOfSpeech: noun
  gender: feminine
  morphology: διαφορά, διαφορᾶς
  child: La différence entre deux choses.
  senses:
    - text: différence
      quotation:
        text: διαφορὰ δέ τις φαίνεται τῶν τελῶν
        author: Aristote
        passage: Éthique à Nicomaque, 1094a
        translation: Mais une certaine différence apparaît entre les fins.
    - désaccord, querelle
  etymology: Nom d'action de διαφέρω, « différer ».
  etymons: [διαφέρω]
- headword: δυνατός
  rank: 310
  partOfSpeech: adjective
  morphology: { parts: "δυνατός, δυνατή, δυνατόν", comparative: δυνατώτερος, superlative: δυνατώτατος }
  child: "Possible : on peut le faire."
  senses:
    - text: possible
      quotation:
        text: ἐὰν δὲ δυνατὸν φαίνηται, ἐγχειροῦσι πράττειν.
        author: Aristote
        passage: Éthique à Nicomaque, 1112b
        translation: Si cela paraît possible, ils entreprennent d'agir.
    - capable, puissant
  etymology: Adjectif verbal de δύναμαι, « pouvoir ».
  etymons: [δύναμαι]
  related: [ἀδύνατος]
- headword: ἀκριβής
  rank: 311
  partOfSpeech: adjective
  morphology: { parts: "ἀκρι_βής, ἀκρι_βές", comparative: ἀκριβέστερος, superlative: ἀκριβέστατος, variants: [ἀκριβῶς] }
  child: Exact, sans la moindre erreur.
  senses:
    - exact, précis
    - text: exactement
      labels: ["adverbe ἀκριβῶς"]
      quotation:
        text: οὐκ οἶδ’ ἀκριβῶς τοὔνομα
        author: Aristophane
        passage: Les Nuées, 100b
        translation: Je ne sais pas exactement le nom.
  etymology: Origine incertaine.
  related: [σαφής]
- headword: ἀποδίδωμι
  rank: 312
  partOfSpeech: verb
  morphology: { parts: "ἀπο + δίδωμι, δώσω, ἔδωκα, δέδωκα, δέδομαι, ἐδόθην", hasMiddle: true }
  child: Rendre ce que l'on doit.
  senses:
    - text: rendre, payer
      quotation:
        text: ἀπόδος, ἄφες μοι, παῖ, τὰ τόξα.
        author: Sophocle
        passage: Philoctète, 981
        translation: Rends-moi, laisse-moi mon arc, mon enfant.
    - attribuer, expliquer
    - text: vendre
      labels: ["au moyen"]
  etymology: De ἀπό, « en retour », et δίδωμι, « donner ».
  etymons: [ἀπό, δίδωμι]
  descendants: [apodose]
- headword: νόσος
  rank: 313
  partOfSpeech: noun
  gender: feminine
  morphology: { parts: "νόσος, νόσου", variants: [νοῦσος] }
  child: La maladie, quand le corps va mal.
  senses:
    - text: maladie
      quotation:
        text: φανήσεταί τι τῆσδε φάρμακον νόσου.
        author: Euripide
        passage: Hippolyte, 479
        translation: Il apparaîtra bien un remède à cette maladie.
    - fléau, folie
  etymology: Origine inconnue.
  descendants: [nosocomial, nosologie]
  related: [νοσέω, νόσημα]
- headword: ἀδικέω
  rank: 314
  partOfSpeech: verb
  morphology: ἀδικέω, ἀδικήσω, ἠδίκησα, ἠδίκηκα, ἠδίκημαι, ἠδικήθην
  child: Être injuste, faire du tort à quelqu'un.
  senses:
    - commettre une injustice, être coupable
    - text: faire du tort à
      labels: ["+ accusatif"]
      quotation:
        text: ὁ ἀδικῶν ἑαυτὸν ἀδικεῖ
        author: Marc Aurèle
        passage: Pensées, 9.4.1
        translation: Celui qui commet l'injustice se fait du tort à lui-même.
  etymology: Dérivé de ἄδικος, « injuste ».
  etymons: [ἄδικος]
  related: [δίκη]
- headword: ἰσχυρός
  rank: 315
  partOfSpeech: adjective
  morphology: { parts: "ἰσχυ_ρός, ἰσχυ_ρά, ἰσχυ_ρόν", comparative: ἰσχυρότερος, superlative: ἰσχυρότατος, variants: [ἰσχυρῶς] }
  child: Fort et solide.
  senses:
    - fort, robuste
    - text: fortifié, bien défendu
      labels: ["en parlant d'un lieu"]
      quotation:
        text: πολέμιοι γὰρ ἄλλοι ἐφαίνοντο ἐπ’ ἄκροις τισὶν ἰσχυροῖς.
        author: Xénophon
        passage: Anabase, 5.2.16
        translation: Car d'autres ennemis se montraient sur des hauteurs bien défendues.
    - violent
  etymology: Dérivé de ἰσχύς, « force ».
  etymons: [ἰσχύς]
  related: [ἀσθενής]
- headword: μῦς
  rank: 316
  partOfSpeech: noun
  gender: masculine
  principalParts: μυός
  child: La souris, le petit animal qui grignote.
  senses:
    - text: souris, rat
      quotation:
        text: ἔν τινι οἰκίᾳ πολλοὶ μύες ἦσαν.
        author: Ésope
        passage: Fables, 15
        translation: Dans une maison, il y avait beaucoup de souris.
    - muscle
    - moule (coquillage)
  etymology: Nom indo-européen, comme le latin mus et l'anglais mouse.
  descendants: [myosotis, myocarde, myopathie]
- headword: καίτοι
  rank: 317
  minLevel: 3
  partOfSpeech: particle
  child: Et pourtant, malgré tout.
  senses:
    - et pourtant, cependant
    - or
  etymology: Soudure de καί et de τοι.
  etymons: [καί, τοι]
  related: [μέντοι]
- headword: δηλόω
  rank: 318
  partOfSpeech: verb
  morphology: δηλόω, δηλώσω, ἐδήλωσα, δεδήλωκα, δεδήλωμαι, ἐδηλώθην
  child: Montrer clairement, faire comprendre.
  senses:
    - text: montrer, rendre évident
      quotation:
        text: ὁ μῦθος δηλοῖ, ὅτι οὐδεὶς δύναται τὸ μέλλον ἐκφυγεῖν.
        author: Ésope
        passage: Fables, 349
        translation: La fable montre que personne ne peut échapper à ce qui doit arriver.
    - signifier
  etymology: Dérivé de δῆλος, « évident ».
  etymons: [δῆλος]
- headword: ποταμός
  rank: 319
  partOfSpeech: noun
  gender: masculine
  morphology: ποταμός, ποταμοῦ
  child: Un fleuve ou une rivière.
  senses:
    - text: fleuve, rivière
      quotation:
        text: κάμηλος ποταμὸν διέβαινεν ὀξὺ ῥέοντα.
        author: Ésope
        passage: Fables, 181
        translation: Un chameau traversait une rivière au cours rapide.
  etymology: "Souvent rattaché à la racine de πίπτω, « tomber » : l'eau qui se précipite."
  descendants: [hippopotame, potamot]
  related: [ῥέω, πηγή]
- headword: ἱερός
  rank: 320
  partOfSpeech: adjective
  morphology: ἱερός, ἱερά, ἱερόν
  child: Sacré, qui appartient à un dieu.
  senses:
    - text: sacré, consacré
      quotation:
        text: οὕτως εὖ τὴν ἱερὰν τριήρη παρεσκευάκει.
        author: Démosthène
        passage: Contre Midias, 174
        translation: Tant il avait bien équipé la trière sacrée !
    - text: le sanctuaire
      labels: ["τὸ ἱερόν"]
    - text: les sacrifices
      labels: ["τὰ ἱερά"]
  etymology: Apparenté au sanskrit iṣirá-, « vigoureux ».
  descendants: [hiéroglyphe, hiérarchie, hiératique]
  related: [ἱερεύς, ἅγιος]
- headword: δέχομαι
  rank: 321
  partOfSpeech: verb
  morphology: δέχομαι, δέξομαι, ἐδεξάμην, -, δέδεγμαι, ἐδέχθην
  child: Recevoir un cadeau ou un invité.
  senses:
    - text: recevoir, accepter
      quotation:
        text: ὁ δ’ ἐδέξατο, χαῖρε δὲ θυμῷ.
        author: Homère
        passage: Odyssée, 8.483
        translation: Il le reçut, et se réjouissait dans son cœur.
    - accueillir
    - soutenir l'attaque de
  etymology: De la racine *deḱ-, « recevoir », comme le latin decet, « il convient ».
  descendants: [synecdoque]
  related: [λαμβάνω]
- headword: πλήν
  rank: 322
  partOfSpeech: preposition
  child: Sauf, à part.
  senses:
    - text: sauf, excepté
      labels: ["+ génitif"]
    - text: si ce n'est que, toutefois
      labels: ["conjonction"]
  etymology: Ancien accusatif, sans doute de la famille de πέλας, « près ».
- headword: πρίν
  rank: 323
  partOfSpeech: conjunction
  child: Avant de faire quelque chose.
  senses:
    - text: avant de, avant que
      labels: ["+ infinitif"]
    - text: auparavant
      labels: ["adverbe"]
  etymology: De la famille de πρό, « avant », comme le latin prior.
  related: [πρό, πρότερος]
- headword: ὥρα
  rank: 324
  partOfSpeech: noun
  gender: feminine
  morphology: ὥρα, ὥρας
  child: Une saison de l'année ou une heure du jour.
  senses:
    - saison
    - text: heure, moment
      quotation:
        text: ἐννόησον τὴν ἐσχάτην ὥραν.
        author: Marc Aurèle
        passage: Pensées, 7.29.1
        translation: Songe à ta dernière heure.
    - fleur de l'âge
  etymology: Nom indo-européen, apparenté à l'anglais year, « année ».
  descendants: [heure, horloge, horoscope]
  related: [καιρός]
- headword: θνῄσκω
  rank: 325
  partOfSpeech: verb
  morphology: θνῄσκω, θανοῦμαι, ἔθανον, τέθνηκα
  child: Mourir, arriver à la fin de sa vie.
  senses:
    - text: mourir
      quotation:
        text: δεινὸν δ’ ἐστὶ θανεῖν μετὰ κύμασιν.
        author: Hésiode
        passage: Les Travaux et les Jours, 687
        translation: Il est terrible de mourir au milieu des flots.
    - text: être mort
      labels: ["parfait τέθνηκα"]
  etymology: Du radical de θάνατος. Hors du parfait, la prose emploie ἀποθνῄσκω.
  related: [θάνατος, θνητός]
- headword: παύω
  rank: 326
  partOfSpeech: verb
  morphology: { parts: "παύω, παύσω, ἔπαυσα, πέπαυκα, πέπαυμαι, ἐπαύθην", hasMiddle: true }
  child: Arrêter, faire cesser.
  senses:
    - faire cesser, arrêter
    - text: cesser
      labels: ["au moyen", "+ génitif ou participe"]
      quotation:
        text: παύσασθον ἤδη τῶν μελῶν.
        author: Aristophane
        passage: Les Grenouilles, 1364
        translation: Cessez maintenant vos chants, tous les deux.
  etymology: Origine incertaine.
  descendants: [pause, ménopause]
- headword: ἀφίημι
  rank: 327
  partOfSpeech: verb
  morphology: { parts: "ἀπο + ἵημι, ἥσω, ἧκα, εἷκα, εἷμαι, εἵθην (ἑθ)", hasMiddle: true }
  child: Laisser partir, lâcher.
  senses:
    - text: laisser aller, relâcher
      quotation:
        text: ἴσως μέντοι, ἂν δόξῃ μοι, ἀφήσω σε.
        author: Platon
        passage: Le Banquet, 189c
        translation: Peut-être pourtant, si bon me semble, te laisserai-je aller.
    - lancer
    - acquitter, pardonner
  etymology: De ἀπό, « loin de », et ἵημι, « envoyer ».
  etymons: [ἀπό, ἵημι]
- headword: ὕστερον
  rank: 328
  partOfSpeech: adverb
  child: Plus tard, après.
  senses:
    - plus tard, ensuite
    - text: après
      labels: ["+ génitif"]
  etymology: Neutre de ὕστερος, « qui vient après ».
  etymons: [ὕστερος]
  related: [ἔπειτα]
- headword: τέσσαρες
  rank: 329
  partOfSpeech: numeral
  morphology: { parts: "τέσσαρες, τέσσαρα", variants: [τέτταρες] }
  child: "Quatre : deux plus deux."
  senses:
    - quatre
  etymology: Nombre indo-européen, comme le latin quattuor. Les composés emploient τετρα-.
  descendants: [tétraèdre, tétralogie, tétrapode]
  related: [τέταρτος]
- headword: πέμπω
  rank: 330
  partOfSpeech: verb
  morphology: πέμπω, πέμψω, ἔπεμψα, πέπομφα, πέπεμμαι, ἐπέμφθην
  child: Envoyer une lettre ou un messager.
  senses:
    - text: envoyer
      quotation:
        text: καὶ πεμφθεὶς ὁ Τιμησίθεος ἧκεν ἄγων τοὺς ἄρχοντας.
        author: Xénophon
        passage: Anabase, 5.4.3
        translation: Timésithéos, qu'on avait envoyé, revint en amenant les chefs.
    - escorter, reconduire
  etymology: Origine inconnue.
  descendants: [pompe]
  related: [ἀποστέλλω]
- headword: ὀξύς
  rank: 331
  partOfSpeech: adjective
  morphology: { parts: "ὀξύς, ὀξεῖα, ὀξύ", comparative: ὀξύτερος, superlative: ὀξύτατος }
  child: Pointu, qui pique.
  senses:
    - aigu, pointu
    - acide, perçant
    - text: vif, rapide
      quotation:
        text: κάμηλος ποταμὸν διέβαινεν ὀξὺ ῥέοντα.
        author: Ésope
        passage: Fables, 181
        translation: Un chameau traversait une rivière au cours rapide.
  etymology: Souvent rattaché à la racine de ἄκρος et du latin acer, « perçant ».
  descendants: [oxygène, oxyde, oxymore, paroxysme]
  related: [βαρύς]
- headword: φάρμακον
  rank: 332
  partOfSpeech: noun
  gender: neuter
  morphology: φάρμακον, φαρμάκου
  child: Un médicament, qui sert à guérir.
  senses:
    - text: remède, médicament
      quotation:
        text: πάλαι τὸ σιγᾶν φάρμακον βλάβης ἔχω.
        author: Eschyle
        passage: Agamemnon, 548
        translation: Depuis longtemps, j'ai le silence pour remède contre le malheur.
    - poison, philtre
  etymology: Origine incertaine, peut-être antérieure au grec.
  descendants: [pharmacie, pharmacien, pharmacopée]
  related: [ἰατρός]
- headword: κόσμος
  rank: 333
  partOfSpeech: noun
  gender: masculine
  morphology: κόσμος, κόσμου
  child: Le monde entier, avec la terre et les étoiles.
  senses:
    - text: monde, univers
      quotation:
        text: ὁ κόσμος ἀλλοίωσις, ὁ βίος ὑπόληψις.
        author: Marc Aurèle
        passage: Pensées, 4.3.4
        translation: Le monde est changement, la vie est opinion.
    - ordre
    - parure, ornement
  etymology: Origine discutée. Le sens premier est « bon ordre » ; les philosophes l'ont appliqué à l'univers.
  descendants: [cosmos, cosmonaute, cosmétique, cosmopolite]
  related: [κοσμέω]
- headword: αἴσθησις
  rank: 334
  minLevel: 3
  partOfSpeech: noun
  gender: feminine
  morphology: αἴσθησις, αἰσθήσεως
  child: Ce que l'on sent par les yeux, les oreilles ou la peau.
  senses:
    - text: sensation, perception
      quotation:
        text: σώματος αἰσθήσεις, ψυχῆς ὁρμαί, νοῦ δόγματα.
        author: Marc Aurèle
        passage: Pensées, 3.16.1
        translation: Au corps les sensations, à l'âme les élans, à l'intelligence les principes.
    - sens, organe des sens
  etymology: Nom d'action de αἰσθάνομαι, « sentir ».
  etymons: [αἰσθάνομαι]
  descendants: [anesthésie, synesthésie]
- headword: σαφής
  rank: 335
  partOfSpeech: adjective
  morphology: { parts: "σαφής, σαφές", comparative: σαφέστερος, superlative: σαφέστατος, variants: [σαφῶς] }
  child: Clair, facile à comprendre.
  senses:
    - clair, certain
    - text: clairement
      labels: ["adverbe σαφῶς"]
      quotation:
        text: σαφῶς μοι φράζε πᾶν ὅσον νοεῖς.
        author: Sophocle
        passage: Les Trachiniennes, 349
        translation: Dis-moi clairement tout ce que tu penses.
  etymology: De la famille de l'adverbe σάφα, « clairement », d'origine inconnue.
  related: [δῆλος]
- headword: ὁμολογέω
  rank: 336
  partOfSpeech: verb
  morphology: ὁμολογέω, ὁμολογήσω, ὡμολόγησα, ὡμολόγηκα, ὡμολόγημαι, ὡμολογήθην
  child: Être d'accord avec quelqu'un.
  senses:
    - être d'accord, convenir de
    - text: avouer, reconnaître
      quotation:
        text: ἐπίστευσ’, ἐξηπατήθην, ἥμαρτον, ὁμολογῶ.
        author: Démosthène
        passage: Sur l’ambassade, 109
        translation: J'ai fait confiance, j'ai été trompé, j'ai eu tort, je l'avoue.
  etymology: "De ὁμός, « même », et λόγος : « dire la même chose »."
  etymons: [λόγος]
  descendants: [homologuer]
- headword: διδάσκω
  rank: 337
  partOfSpeech: verb
  morphology: { parts: "διδάσκω, διδάξω, ἐδίδαξα, δεδίδαχα, δεδίδαγμαι, ἐδιδάχθην", hasMiddle: true }
  child: Enseigner, comme le fait la maîtresse.
  senses:
    - text: enseigner, instruire
      labels: ["+ deux accusatifs"]
      quotation:
        text: καὶ σὸν διδάξω πατέρα ποῖα χρὴ λέγειν.
        author: Eschyle
        passage: Les Suppliantes, 519
        translation: Et j'enseignerai à ton père ce qu'il faut dire.
    - faire répéter une pièce de théâtre
  etymology: Présent à redoublement du radical de δαῆναι, « apprendre ».
  descendants: [didactique, autodidacte, didascalie]
  related: [μανθάνω]
- headword: ὕλη
  rank: 338
  partOfSpeech: noun
  gender: feminine
  morphology: ὕ_λη, ὕ_λης
  child: La forêt, et le bois que l'on y coupe.
  senses:
    - text: forêt, bois
      quotation:
        text: ἡ δὲ ταχέως ἔσπευδεν ἐν ταῖς ὕλαις.
        author: Ésope
        passage: Fables, 243
        translation: Et elle se hâtait vivement dans les forêts.
    - matériau
    - text: matière
      labels: ["en philosophie"]
  etymology: Origine incertaine.
  descendants: [méthylène, hylémorphisme]
  related: [ξύλον]
- headword: κοιλία
  rank: 339
  partOfSpeech: noun
  gender: feminine
  morphology: κοιλία, κοιλίας
  child: Le ventre, où va ce que l'on mange.
  senses:
    - text: ventre, estomac
      quotation:
        text: κοιλία καὶ πόδες περὶ δυνάμεως ἤριζον.
        author: Ésope
        passage: Fables, 197
        translation: Le ventre et les pieds se disputaient sur leur force.
    - cavité
  etymology: Dérivé de κοῖλος, « creux ».
  etymons: [κοῖλος]
  descendants: [cœliaque, cœlioscopie]
  related: [γαστήρ]
- headword: χαλεπός
  rank: 340
  partOfSpeech: adjective
  morphology: { parts: "χαλεπός, χαλεπή, χαλεπόν", comparative: χαλεπώτερος, superlative: χαλεπώτατος, variants: [χαλεπῶς] }
  child: Difficile, qui demande des efforts.
  senses:
    - difficile, pénible
    - text: dur, violent
      quotation:
        text: χαλεποῦ γὰρ ἐκ πνεύματος εἶσι χειμών.
        author: Eschyle
        passage: Les Suppliantes, 166
        translation: Car d'un vent violent viendra la tempête.
  etymology: Origine inconnue.
  related: [ῥᾴδιος]
- headword: θυμός
  rank: 341
  partOfSpeech: noun
  gender: masculine
  morphology: θυ_μός, θυ_μοῦ
  child: Le cœur, là où l'on sent le courage et la colère.
  senses:
    - text: cœur, ardeur
      quotation:
        text: ὁ δ’ ἐδέξατο, χαῖρε δὲ θυμῷ.
        author: Homère
        passage: Odyssée, 8.483
        translation: Il le reçut, et se réjouissait dans son cœur.
    - colère
    - text: souffle de vie
      labels: ["chez Homère"]
  etymology: Souvent rapproché du latin fumus, « fumée ».
  descendants: [cyclothymie, thymique]
  related: [ἐπιθυμία, ὀργή]
- headword: πόνος
  rank: 342
  partOfSpeech: noun
  gender: masculine
  morphology: πόνος, πόνου
  child: L'effort, le travail qui fatigue.
  senses:
    - text: peine, effort
      quotation:
        text: ὅρα, πόνου τοι χωρὶς οὐδὲν εὐτυχεῖ.
        author: Sophocle
        passage: Électre, 945
        translation: "Vois : sans effort, rien ne réussit."
    - souffrance
  etymology: Dérivé de πένομαι, « peiner ».
  etymons: [πένομαι]
  descendants: [hydroponique]
  related: [πονέω, πονηρός]
- headword: ἐάω
  rank: 343
  partOfSpeech: verb
  morphology: { parts: "ἐάω, ἐά_σω, εἴα_σα (ἐα_σ), εἴα_κα, εἴα_μαι, εἰά_θην (ἐα_θ)", imperfect: εἴων, hasPassiveFuture: false }
  child: Laisser faire, permettre.
  senses:
    - text: laisser, permettre
      quotation:
        text: οὐ γὰρ εἴα τὸ πνεῦμα.
        author: Lucien
        passage: Histoires vraies, 1.29
        translation: Car le vent ne le permettait pas.
    - laisser de côté
  etymology: Origine incertaine.
  related: [κωλύω]
- headword: γνώμη
  rank: 344
  partOfSpeech: noun
  gender: feminine
  morphology: γνώμη, γνώμης
  child: L'avis que l'on donne après avoir réfléchi.
  senses:
    - text: avis, opinion
      quotation:
        text: σκέψαι δὲ χἀτέραν ἔτι γνώμην.
        author: Aristophane
        passage: Les Nuées, 1440
        translation: Examine encore une autre opinion.
    - jugement, intelligence
    - maxime
  etymology: Formé sur la racine de γιγνώσκω, « connaître ».
  etymons: [γιγνώσκω]
  descendants: [gnomique]
- headword: θαυμάζω
  rank: 345
  partOfSpeech: verb
  morphology: θαυμάζω, θαυμάσομαι, ἐθαύμασα, τεθαύμακα, τεθαύμασμαι, ἐθαυμάσθην
  child: Admirer, ou être très étonné.
  senses:
    - text: s'étonner de
      quotation:
        text: ἡμεῖς δ’ ἑσταότες θαυμάζομεν οἷον ἐτύχθη.
        author: Homère
        passage: Iliade, 2.320
        translation: Et nous, debout, nous nous étonnions de ce qui était arrivé.
    - admirer
  etymology: Dérivé de θαῦμα, « merveille ».
  etymons: [θαῦμα]
  related: [θαυμαστός]
- headword: πυρετός
  rank: 346
  partOfSpeech: noun
  gender: masculine
  morphology: πυρετός, πυρετοῦ
  child: La fièvre, quand le corps est trop chaud.
  senses:
    - text: fièvre
      quotation:
        text: ὁ δὲ πυρετὸς οὐκ ἀνῆκεν.
        author: Plutarque
        passage: Vie d’Alexandre, 76.3
        translation: Mais la fièvre ne se relâcha pas.
  etymology: Dérivé de πῦρ, « feu ».
  etymons: [πῦρ]
  descendants: [antipyrétique]
- headword: ἔξω
  rank: 347
  partOfSpeech: adverb
  child: Dehors, à l'extérieur.
  senses:
    - dehors, à l'extérieur
    - text: hors de
      labels: ["+ génitif"]
  etymology: Formé sur ἐξ, autre forme de ἐκ.
  etymons: [ἐκ]
  descendants: [exotique, exoplanète]
  related: [ἔνδον, ἔξωθεν]
- headword: πότερος
  rank: 348
  partOfSpeech: adjective
  morphology: πότερος, ποτέρα, πότερον
  child: Lequel des deux ?
  senses:
    - text: lequel des deux
      quotation:
        text: αἴσχιον πότερον τὸ ἀδικεῖν ἢ τὸ ἀδικεῖσθαι;
        author: Platon
        passage: Gorgias, 474c
        translation: Lequel des deux est le plus laid, commettre l'injustice ou la subir ?
    - text: est-ce que... ou bien
      labels: ["πότερον... ἤ"]
  etymology: Du thème interrogatif et du suffixe -τερος, comme l'anglais whether.
  related: [ἑκάτερος]
