- headword: ἄλειμμα
  rank: 7428
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀλείμματος
  senses:
    - onguent, huile
- headword: συνεπισπάω
  rank: 7429
  partOfSpeech: verb
  senses:
    - entraîner avec soi
- headword: εὐστάθεια
  rank: 7430
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐσταθείας
  senses:
    - stabilité, fermeté
- headword: συναριθμέω
  rank: 7431
  partOfSpeech: verb
  senses:
    - compter avec
- headword: ξένη
  rank: 7433
  partOfSpeech: noun
  gender: feminine
  principalParts: ξένης
  senses:
    - étrangère
    - terre étrangère
- headword: συναγορεύω
  rank: 7434
  partOfSpeech: verb
  senses:
    - parler en faveur de, soutenir
- headword: ἀποβολή
  rank: 7435
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀποβολῆς
  senses:
    - perte, abandon
- headword: ἀντικαταλλάσσομαι
  rank: 7436
  partOfSpeech: verb
  senses:
    - échanger contre
- headword: ἀοίκητος
  rank: 7437
  partOfSpeech: adjective
  principalParts: ἀοίκητον
  senses:
    - inhabité, inhabitable
- headword: χειροτονία
  rank: 7438
  partOfSpeech: noun
  gender: feminine
  principalParts: χειροτονίας
  senses:
    - vote à main levée, élection
- headword: χειροποίητος
  rank: 7439
  partOfSpeech: adjective
  principalParts: χειροποίητον
  senses:
    - fait de main d'homme, artificiel
- headword: ἀδρανής
  rank: 7440
  partOfSpeech: adjective
  principalParts: ἀδρανές
  senses:
    - faible, inerte
- headword: θερισμός
  rank: 7441
  partOfSpeech: noun
  gender: masculine
  principalParts: θερισμοῦ
  senses:
    - moisson
- headword: τριχῶς
  rank: 7443
  partOfSpeech: adverb
  senses:
    - de trois manières
- headword: κωνικός
  rank: 7445
  partOfSpeech: adjective
  principalParts: κωνική, κωνικόν
  senses:
    - en forme de cône
  descendants: [conique]
- headword: ἵππειος
  rank: 7447
  partOfSpeech: adjective
  principalParts: ἱππεία, ἵππειον
  senses:
    - de cheval
- headword: συναγείρω
  rank: 7448
  partOfSpeech: verb
  senses:
    - rassembler
- headword: ἔκτοσθε
  rank: 7449
  partOfSpeech: adverb
  senses:
    - au-dehors
- headword: λαῖλαψ
  rank: 7450
  partOfSpeech: noun
  gender: feminine
  principalParts: λαίλαπος
  senses:
    - ouragan, bourrasque
- headword: αὐαίνω
  rank: 7451
  partOfSpeech: verb
  senses:
    - dessécher
- headword: δαΐζω
  rank: 7452
  partOfSpeech: verb
  senses:
    - déchirer, mettre en pièces
- headword: πομπεύω
  rank: 7453
  partOfSpeech: verb
  senses:
    - marcher en procession
    - escorter
- headword: ἀπονίζω
  rank: 7455
  partOfSpeech: verb
  senses:
    - laver
- headword: ὕπαρ
  rank: 7457
  partOfSpeech: noun
  gender: neuter
  senses:
    - vision réelle, état de veille
- headword: παράβασις
  rank: 7460
  partOfSpeech: noun
  gender: feminine
  principalParts: παραβάσεως
  senses:
    - transgression
    - adresse du chœur au public
  descendants: [parabase]
- headword: ἔπηλυς
  rank: 7461
  partOfSpeech: adjective
  principalParts: ἔπηλυ
  senses:
    - étranger, nouveau venu
- headword: ἐπαΐω
  rank: 7462
  partOfSpeech: verb
  senses:
    - entendre
    - comprendre, s'y connaître
- headword: γαμήλιος
  rank: 7463
  partOfSpeech: adjective
  principalParts: γαμήλιον
  senses:
    - nuptial
- headword: πρόδρομος
  rank: 7466
  partOfSpeech: adjective
  principalParts: πρόδρομον
  senses:
    - qui court devant, précurseur
  descendants: [prodrome]
- headword: σφάγιον
  rank: 7467
  partOfSpeech: noun
  gender: neuter
  principalParts: σφαγίου
  senses:
    - victime de sacrifice
- headword: σῖγα
  rank: 7468
  partOfSpeech: adverb
  senses:
    - en silence
- headword: ἀναπίπτω
  rank: 7471
  partOfSpeech: verb
  senses:
    - tomber en arrière
    - se mettre à table
- headword: τέθριππος
  rank: 7473
  partOfSpeech: adjective
  principalParts: τέθριππον
  senses:
    - attelé de quatre chevaux
- headword: ἀκρέμων
  rank: 7475
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀκρέμονος
  senses:
    - branche, rameau
- headword: δέρος
  rank: 7477
  partOfSpeech: noun
  gender: neuter
  principalParts: δέρους
  senses:
    - peau, toison
- headword: ἄταφος
  rank: 7478
  partOfSpeech: adjective
  principalParts: ἄταφον
  senses:
    - sans sépulture
- headword: εὔροος
  rank: 7479
  partOfSpeech: adjective
  principalParts: εὔροον
  senses:
    - qui coule bien
    - prospère
- headword: παράφορος
  rank: 7480
  partOfSpeech: adjective
  principalParts: παράφορον
  senses:
    - égaré, emporté
- headword: εἰσαῦθις
  rank: 7481
  partOfSpeech: adverb
  senses:
    - plus tard, une autre fois
- headword: δρομεύς
  rank: 7482
  partOfSpeech: noun
  gender: masculine
  principalParts: δρομέως
  senses:
    - coureur
- headword: εἰσρέω
  rank: 7483
  partOfSpeech: verb
  senses:
    - couler dans, affluer
- headword: λοχεῖος
  rank: 7485
  partOfSpeech: adjective
  principalParts: λοχεία, λοχεῖον
  senses:
    - de l'accouchement
  descendants: [lochies]
- headword: ἀφειδέω
  rank: 7486
  partOfSpeech: verb
  senses:
    - ne pas épargner
- headword: ἔνσπονδος
  rank: 7487
  partOfSpeech: adjective
  principalParts: ἔνσπονδον
  senses:
    - compris dans un traité, allié
- headword: ἄθροισμα
  rank: 7488
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀθροίσματος
  senses:
    - assemblage, rassemblement
- headword: ἀνακινέω
  rank: 7490
  partOfSpeech: verb
  senses:
    - remuer, réveiller
- headword: περιχαρής
  rank: 7491
  partOfSpeech: adjective
  principalParts: περιχαρές
  senses:
    - très joyeux
- headword: ὑπόνομος
  rank: 7492
  partOfSpeech: noun
  gender: masculine
  principalParts: ὑπονόμου
  senses:
    - galerie souterraine, égout
- headword: μισθοφορέω
  rank: 7494
  partOfSpeech: verb
  senses:
    - toucher un salaire, être mercenaire
- headword: καθέψω
  rank: 7497
  partOfSpeech: verb
  senses:
    - faire bien cuire
- headword: μισθωτός
  rank: 7498
  partOfSpeech: adjective
  principalParts: μισθωτή, μισθωτόν
  senses:
    - salarié, mercenaire
- headword: ἀνακεράννυμι
  rank: 7499
  partOfSpeech: verb
  senses:
    - mélanger
- headword: συγκρούω
  rank: 7500
  partOfSpeech: verb
  senses:
    - entrechoquer
    - brouiller
- headword: ἀνάντης
  rank: 7502
  partOfSpeech: adjective
  principalParts: ἄναντες
  senses:
    - montant, escarpé
- headword: χαλκῖτις
  rank: 7505
  partOfSpeech: noun
  gender: feminine
  principalParts: χαλκίτιδος
  senses:
    - minerai de cuivre
- headword: ἔγκλισις
  rank: 7506
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐγκλίσεως
  senses:
    - inclinaison
    - mode du verbe
  descendants: [enclise]
- headword: λυγμός
  rank: 7507
  partOfSpeech: noun
  gender: masculine
  principalParts: λυγμοῦ
  senses:
    - hoquet
    - sanglot
- headword: ἀναλογίζομαι
  rank: 7508
  partOfSpeech: verb
  senses:
    - calculer, réfléchir
    - récapituler
- headword: ὑφήγησις
  rank: 7509
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑφηγήσεως
  senses:
    - direction, enseignement
- headword: μεσόγαιος
  rank: 7510
  partOfSpeech: adjective
  principalParts: μεσόγαιον
  senses:
    - de l'intérieur des terres
- headword: ἀποχώρησις
  rank: 7511
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀποχωρήσεως
  senses:
    - retraite, départ
    - évacuation
- headword: δηκτικός
  rank: 7514
  partOfSpeech: adjective
  principalParts: δηκτική, δηκτικόν
  senses:
    - mordant, piquant
- headword: προπαρασκευάζω
  rank: 7516
  partOfSpeech: verb
  senses:
    - préparer d'avance
- headword: ἀποχωρίζω
  rank: 7517
  partOfSpeech: verb
  senses:
    - séparer
- headword: ἄπταιστος
  rank: 7518
  partOfSpeech: adjective
  principalParts: ἄπταιστον
  senses:
    - qui ne trébuche pas, sûr
- headword: ἀποτάσσω
  rank: 7519
  partOfSpeech: verb
  senses:
    - mettre à part, assigner
    - dire adieu, renoncer (au moyen)
- headword: γέννησις
  rank: 7520
  partOfSpeech: noun
  gender: feminine
  principalParts: γεννήσεως
  senses:
    - procréation, naissance
- headword: διαμνημονεύω
  rank: 7521
  partOfSpeech: verb
  senses:
    - garder en mémoire, rappeler
- headword: ἐπικράτεια
  rank: 7522
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπικρατείας
  senses:
    - domination
    - territoire soumis
- headword: ἡδυπάθεια
  rank: 7523
  partOfSpeech: noun
  gender: feminine
  principalParts: ἡδυπαθείας
  senses:
    - vie de plaisir, mollesse
- headword: ἀνομοιομερής
  rank: 7524
  partOfSpeech: adjective
  principalParts: ἀνομοιομερές
  senses:
    - formé de parties dissemblables
- headword: ἀντιδιαιρέω
  rank: 7525
  partOfSpeech: verb
  senses:
    - distinguer en opposant
- headword: προνομεύω
  rank: 7529
  partOfSpeech: verb
  senses:
    - fourrager, piller
- headword: ἔγκαυσις
  rank: 7530
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐγκαύσεως
  senses:
    - insolation
    - peinture à l'encaustique
- headword: καθικνέομαι
  rank: 7531
  partOfSpeech: verb
  senses:
    - atteindre, frapper
- headword: ἀνορούω
  rank: 7534
  partOfSpeech: verb
  senses:
    - se lever d'un bond
- headword: ὀϊζύς
  rank: 7535
  partOfSpeech: noun
  gender: feminine
  principalParts: ὀϊζύος
  senses:
    - misère, souffrance
- headword: ἐφέστιος
  rank: 7536
  partOfSpeech: adjective
  principalParts: ἐφέστιον
  senses:
    - du foyer, assis au foyer
- headword: ἄναλκις
  rank: 7537
  partOfSpeech: adjective
  principalParts: ἀνάλκιδος
  senses:
    - sans force, lâche
- headword: ῥιζόω
  rank: 7538
  partOfSpeech: verb
  senses:
    - enraciner
  descendants: [rhizome]
- headword: ἄυπνος
  rank: 7539
  partOfSpeech: adjective
  principalParts: ἄυπνον
  senses:
    - sans sommeil
- headword: κυκεών
  rank: 7540
  partOfSpeech: noun
  gender: masculine
  principalParts: κυκεῶνος
  senses:
    - breuvage à base de farine d'orge
  descendants: [cycéon]
- headword: καταλείβω
  rank: 7541
  partOfSpeech: verb
  senses:
    - faire couler goutte à goutte
- headword: χοίρειος
  rank: 7542
  partOfSpeech: adjective
  principalParts: χοιρεία, χοίρειον
  senses:
    - de porc
- headword: ἐναίρω
  rank: 7543
  partOfSpeech: verb
  senses:
    - tuer, abattre
- headword: ἐγχρίμπτω
  rank: 7545
  partOfSpeech: verb
  senses:
    - approcher tout près, heurter
- headword: πρεσβεῖον
  rank: 7547
  partOfSpeech: noun
  gender: neuter
  principalParts: πρεσβείου
  senses:
    - privilège de l'âge, marque d'honneur
- headword: ἐκθρῴσκω
  rank: 7548
  partOfSpeech: verb
  senses:
    - bondir hors de
- headword: ἀπεμέω
  rank: 7549
  partOfSpeech: verb
  senses:
    - vomir
- headword: χαλκεύω
  rank: 7551
  partOfSpeech: verb
  senses:
    - forger
- headword: κηδεμών
  rank: 7552
  partOfSpeech: noun
  gender: masculine
  principalParts: κηδεμόνος
  senses:
    - protecteur, celui qui prend soin
- headword: ἐπικαίω
  rank: 7554
  partOfSpeech: verb
  senses:
    - brûler à la surface, brûler sur
- headword: προσαναγκάζω
  rank: 7555
  partOfSpeech: verb
  senses:
    - contraindre
- headword: στῖφος
  rank: 7557
  partOfSpeech: noun
  gender: neuter
  principalParts: στίφους
  senses:
    - troupe serrée, masse
- headword: πλουτίζω
  rank: 7558
  partOfSpeech: verb
  senses:
    - enrichir
- headword: πότημα
  rank: 7559
  partOfSpeech: noun
  gender: neuter
  principalParts: ποτήματος
  senses:
    - boisson, potion
- headword: ἄρειος
  rank: 7560
  partOfSpeech: adjective
  principalParts: ἄρειον
  senses:
    - d'Arès, guerrier
  descendants: [aréopage]
- headword: κεῖνος
  rank: 7561
  partOfSpeech: pronoun
  senses:
    - celui-là (forme poétique de ἐκεῖνος)
- headword: ἀναρίθμητος
  rank: 7562
  partOfSpeech: adjective
  principalParts: ἀναρίθμητον
  senses:
    - innombrable
- headword: πύκτης
  rank: 7563
  partOfSpeech: noun
  gender: masculine
  principalParts: πύκτου
  senses:
    - boxeur, pugiliste
