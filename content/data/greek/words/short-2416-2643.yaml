- headword: νήτη
  rank: 2416
  partOfSpeech: noun
  gender: feminine
  principalParts: νήτης
  senses:
    - nète, corde la plus aiguë de la lyre
- headword: κάματος
  rank: 2418
  partOfSpeech: noun
  gender: masculine
  principalParts: καμάτου
  senses:
    - fatigue
    - travail pénible
- headword: φεῦ
  rank: 2420
  partOfSpeech: interjection
  senses:
    - hélas !
    - ah !
- headword: ἐξανίστημι
  rank: 2421
  partOfSpeech: verb
  senses:
    - faire lever, chasser
    - se lever (au moyen)
- headword: μετανοέω
  rank: 2424
  partOfSpeech: verb
  senses:
    - changer d'avis, se repentir
- headword: γηράσκω
  rank: 2426
  partOfSpeech: verb
  senses:
    - vieillir
- headword: ὀξύτης
  rank: 2430
  partOfSpeech: noun
  gender: feminine
  principalParts: ὀξύτητος
  senses:
    - acuité, vivacité
    - acidité
    - hauteur (d'un son)
- headword: ὑποχωρέω
  rank: 2433
  partOfSpeech: verb
  senses:
    - reculer, se retirer
- headword: διατείνω
  rank: 2434
  partOfSpeech: verb
  senses:
    - tendre, s'étendre
    - s'efforcer, soutenir (au moyen)
- headword: ὑψόω
  rank: 2435
  partOfSpeech: verb
  senses:
    - élever, exalter
- headword: εὔνους
  rank: 2436
  partOfSpeech: adjective
  principalParts: εὔνουν
  senses:
    - bienveillant, dévoué
- headword: φλεγματώδης
  rank: 2438
  partOfSpeech: adjective
  principalParts: φλεγματῶδες
  senses:
    - pituiteux, plein de flegme
- headword: ἐνθύμημα
  rank: 2441
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐνθυμήματος
  senses:
    - réflexion, argument
    - enthymème (syllogisme oratoire)
  descendants: [enthymème]
- headword: ὑπόλοιπος
  rank: 2442
  partOfSpeech: adjective
  principalParts: ὑπόλοιπον
  senses:
    - restant, qui reste
- headword: ἀμέλει
  rank: 2443
  partOfSpeech: adverb
  senses:
    - assurément, bien sûr
- headword: ἀκροατής
  rank: 2444
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀκροατοῦ
  senses:
    - auditeur, disciple
- headword: προχωρέω
  rank: 2447
  partOfSpeech: verb
  senses:
    - avancer, progresser
    - réussir
- headword: ἀγεννής
  rank: 2454
  partOfSpeech: adjective
  principalParts: ἀγεννές
  senses:
    - sans noblesse, vil
- headword: ἄλυπος
  rank: 2458
  partOfSpeech: adjective
  principalParts: ἄλυπον
  senses:
    - sans chagrin
    - qui ne fait pas souffrir
- headword: κλέος
  rank: 2460
  partOfSpeech: noun
  gender: neuter
  principalParts: κλέους
  senses:
    - gloire, renommée
    - rumeur
- headword: εὐλαβέομαι
  rank: 2463
  partOfSpeech: verb
  senses:
    - prendre garde, se garder de
    - respecter
- headword: παροράω
  rank: 2464
  partOfSpeech: verb
  senses:
    - négliger, ne pas remarquer
- headword: ἀντιστρέφω
  rank: 2466
  partOfSpeech: verb
  senses:
    - retourner, inverser
    - être réciproque
  descendants: [antistrophe]
- headword: καταπαύω
  rank: 2467
  partOfSpeech: verb
  senses:
    - faire cesser, arrêter
    - se reposer
- headword: ἀκίνδυνος
  rank: 2469
  partOfSpeech: adjective
  principalParts: ἀκίνδυνον
  senses:
    - sans danger
- headword: ἔκφυσις
  rank: 2470
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκφύσεως
  senses:
    - pousse, excroissance
- headword: ἀσαφής
  rank: 2475
  partOfSpeech: adjective
  principalParts: ἀσαφές
  senses:
    - obscur, indistinct
- headword: ἀφροδίσιος
  rank: 2476
  partOfSpeech: adjective
  principalParts: ἀφροδισία, ἀφροδίσιον
  senses:
    - d'Aphrodite, amoureux
    - plaisirs de l'amour (au neutre pluriel)
  descendants: [aphrodisiaque]
  isRestricted: true
- headword: καταπίπτω
  rank: 2479
  partOfSpeech: verb
  senses:
    - tomber, s'écrouler
- headword: οὔτι
  rank: 2482
  partOfSpeech: adverb
  senses:
    - nullement, pas du tout
- headword: ἑστιάω
  rank: 2483
  partOfSpeech: verb
  senses:
    - recevoir à sa table, régaler
- headword: στερητικός
  rank: 2484
  partOfSpeech: adjective
  principalParts: στερητική, στερητικόν
  senses:
    - privatif, négatif
- headword: ὑποδείκνυμι
  rank: 2487
  partOfSpeech: verb
  senses:
    - montrer, indiquer
- headword: ὁμόνοια
  rank: 2490
  partOfSpeech: noun
  gender: feminine
  principalParts: ὁμονοίας
  senses:
    - concorde, entente
- headword: παρατάσσω
  rank: 2491
  partOfSpeech: verb
  senses:
    - ranger en bataille, ranger côte à côte
  descendants: [parataxe]
- headword: ἦχος
  rank: 2492
  partOfSpeech: noun
  gender: masculine
  principalParts: ἤχου
  senses:
    - son, bruit
- headword: ἀναφαίνω
  rank: 2494
  partOfSpeech: verb
  senses:
    - faire paraître, révéler
    - apparaître (au passif)
- headword: ἐπιπίπτω
  rank: 2496
  partOfSpeech: verb
  senses:
    - tomber sur, attaquer
- headword: ἀνακαλέω
  rank: 2501
  partOfSpeech: verb
  senses:
    - rappeler
    - invoquer
- headword: ἀφελής
  rank: 2503
  partOfSpeech: adjective
  principalParts: ἀφελές
  senses:
    - simple, sans apprêt
- headword: ἄπεπτος
  rank: 2506
  partOfSpeech: adjective
  principalParts: ἄπεπτον
  senses:
    - non digéré, cru
- headword: εὔκρατος
  rank: 2507
  partOfSpeech: adjective
  principalParts: εὔκρατον
  senses:
    - tempéré, bien mélangé
- headword: ὑγεία
  rank: 2508
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑγείας
  senses:
    - santé (forme tardive de ὑγίεια)
- headword: δωρέω
  rank: 2512
  partOfSpeech: verb
  senses:
    - offrir, faire don de (surtout au moyen)
- headword: κρίμα
  rank: 2514
  partOfSpeech: noun
  gender: neuter
  principalParts: κρίματος
  senses:
    - jugement, sentence
- headword: ἐξεργάζομαι
  rank: 2515
  partOfSpeech: verb
  senses:
    - accomplir, achever
    - cultiver
- headword: ἅμαξα
  rank: 2521
  partOfSpeech: noun
  gender: feminine
  principalParts: ἁμάξης
  morphology: { corpusLemma: ἄμαξα }
  senses:
    - chariot
    - Grande Ourse
- headword: μηδαμῶς
  rank: 2522
  partOfSpeech: adverb
  senses:
    - nullement, en aucune façon
- headword: ἀμαθής
  rank: 2525
  partOfSpeech: adjective
  principalParts: ἀμαθές
  senses:
    - ignorant
- headword: λειτουργέω
  rank: 2526
  partOfSpeech: verb
  senses:
    - assumer un service public
    - servir, célébrer un culte
  descendants: [liturgie]
- headword: χειροτονέω
  rank: 2527
  partOfSpeech: verb
  senses:
    - voter à main levée, élire
- headword: ἀόρατος
  rank: 2529
  partOfSpeech: adjective
  principalParts: ἀόρατον
  senses:
    - invisible
- headword: προίξ
  rank: 2531
  partOfSpeech: noun
  gender: feminine
  principalParts: προικός
  senses:
    - dot
    - don
- headword: ἀντιλαμβάνω
  rank: 2533
  partOfSpeech: verb
  senses:
    - recevoir en échange
    - saisir, percevoir (au moyen)
    - secourir (au moyen)
- headword: ἀσέβεια
  rank: 2536
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀσεβείας
  senses:
    - impiété
- headword: διασπείρω
  rank: 2538
  partOfSpeech: verb
  senses:
    - disperser, disséminer
  descendants: [diaspora]
- headword: καταψύχω
  rank: 2540
  partOfSpeech: verb
  senses:
    - refroidir, rafraîchir
- headword: αἰσθητήριον
  rank: 2541
  partOfSpeech: noun
  gender: neuter
  principalParts: αἰσθητηρίου
  senses:
    - organe des sens
- headword: ὀδυνάω
  rank: 2546
  partOfSpeech: verb
  senses:
    - faire souffrir
    - souffrir (au passif)
- headword: εὐμενής
  rank: 2549
  partOfSpeech: adjective
  principalParts: εὐμενές
  senses:
    - bienveillant, favorable
  descendants: [Euménides]
- headword: ἱππικός
  rank: 2550
  partOfSpeech: adjective
  principalParts: ἱππική, ἱππικόν
  senses:
    - de cheval, équestre
    - cavalerie (au neutre)
  descendants: [hippique]
- headword: εὐεργετέω
  rank: 2551
  partOfSpeech: verb
  senses:
    - faire du bien, rendre service
- headword: πυριάω
  rank: 2554
  partOfSpeech: verb
  senses:
    - chauffer à la vapeur, appliquer des compresses chaudes
- headword: γεώδης
  rank: 2555
  partOfSpeech: adjective
  principalParts: γεῶδες
  senses:
    - terreux
  descendants: [géode]
- headword: ὑποστρέφω
  rank: 2557
  partOfSpeech: verb
  senses:
    - revenir, faire demi-tour
- headword: ἀναδίδωμι
  rank: 2558
  partOfSpeech: verb
  senses:
    - produire, faire jaillir
    - distribuer
- headword: ἐκμανθάνω
  rank: 2560
  partOfSpeech: verb
  senses:
    - apprendre à fond, apprendre par cœur
- headword: ἀδυνατέω
  rank: 2562
  partOfSpeech: verb
  senses:
    - être incapable
    - être impossible
- headword: συνετός
  rank: 2567
  partOfSpeech: adjective
  principalParts: συνετή, συνετόν
  senses:
    - intelligent, avisé
    - intelligible
- headword: ἀπορρέω
  rank: 2568
  partOfSpeech: verb
  senses:
    - découler, s'écouler
    - tomber
- headword: διαλαμβάνω
  rank: 2569
  partOfSpeech: verb
  senses:
    - diviser, distinguer
    - saisir
    - examiner, juger
- headword: μιαρός
  rank: 2571
  partOfSpeech: adjective
  principalParts: μιαρά, μιαρόν
  senses:
    - souillé, impur
    - scélérat
- headword: ὁπωσοῦν
  rank: 2573
  partOfSpeech: adverb
  senses:
    - de n'importe quelle manière
- headword: κόλασις
  rank: 2574
  partOfSpeech: noun
  gender: feminine
  principalParts: κολάσεως
  senses:
    - châtiment, correction
- headword: διαστρέφω
  rank: 2578
  partOfSpeech: verb
  senses:
    - tordre, déformer
    - pervertir
- headword: κοιλότης
  rank: 2581
  partOfSpeech: noun
  gender: feminine
  principalParts: κοιλότητος
  senses:
    - creux, cavité
- headword: ὁμαλής
  rank: 2586
  partOfSpeech: adjective
  principalParts: ὁμαλές
  senses:
    - uni, égal, régulier
- headword: σύμφυτος
  rank: 2592
  partOfSpeech: adjective
  principalParts: σύμφυτον
  senses:
    - inné, naturel
    - soudé
- headword: ἀνάπαυσις
  rank: 2593
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀναπαύσεως
  senses:
    - repos, relâche
- headword: φιλονικία
  rank: 2595
  partOfSpeech: noun
  gender: feminine
  principalParts: φιλονικίας
  senses:
    - rivalité, désir de vaincre
- headword: ἐπιτρέχω
  rank: 2597
  partOfSpeech: verb
  senses:
    - courir sur, assaillir
    - parcourir
- headword: ἐγχέω
  rank: 2599
  partOfSpeech: verb
  senses:
    - verser dans
- headword: ἐπακούω
  rank: 2600
  partOfSpeech: verb
  senses:
    - écouter, entendre
    - exaucer
- headword: νόθος
  rank: 2601
  partOfSpeech: adjective
  principalParts: νόθη, νόθον
  senses:
    - bâtard, illégitime
    - inauthentique
- headword: προσάπτω
  rank: 2602
  partOfSpeech: verb
  senses:
    - attacher à, attribuer
    - toucher (au moyen)
- headword: μεσότης
  rank: 2604
  partOfSpeech: noun
  gender: feminine
  principalParts: μεσότητος
  senses:
    - juste milieu
    - moyenne
- headword: ὑπάτη
  rank: 2607
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑπάτης
  senses:
    - hypate, corde la plus grave de la lyre
- headword: ἐπιστήμων
  rank: 2617
  partOfSpeech: adjective
  principalParts: ἐπιστῆμον
  senses:
    - savant, compétent
- headword: χθές
  rank: 2618
  partOfSpeech: adverb
  senses:
    - hier
- headword: ἑῷος
  rank: 2619
  partOfSpeech: adjective
  principalParts: ἑῴα, ἑῷον
  senses:
    - matinal
    - oriental
- headword: διέξοδος
  rank: 2620
  partOfSpeech: noun
  gender: feminine
  principalParts: διεξόδου
  senses:
    - passage, issue
    - parcours
    - exposé détaillé
- headword: οἰκτρός
  rank: 2625
  partOfSpeech: adjective
  principalParts: οἰκτρά, οἰκτρόν
  senses:
    - pitoyable, lamentable
- headword: ἔσωθεν
  rank: 2629
  partOfSpeech: adverb
  senses:
    - de l'intérieur
    - au-dedans
- headword: νομοθετέω
  rank: 2631
  partOfSpeech: verb
  senses:
    - légiférer, établir par une loi
- headword: συμφυής
  rank: 2633
  partOfSpeech: adjective
  principalParts: συμφυές
  senses:
    - uni par nature, soudé
    - inné
- headword: ὀχεύω
  rank: 2637
  partOfSpeech: verb
  senses:
    - saillir, couvrir (une femelle)
  isRestricted: true
- headword: ἁγιάζω
  rank: 2638
  partOfSpeech: verb
  senses:
    - sanctifier, consacrer
- headword: ἀνάθημα
  rank: 2639
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀναθήματος
  senses:
    - offrande, ex-voto
- headword: σεμνότης
  rank: 2642
  partOfSpeech: noun
  gender: feminine
  principalParts: σεμνότητος
  senses:
    - gravité, majesté
- headword: περιποιέω
  rank: 2643
  partOfSpeech: verb
  senses:
    - sauver, conserver
    - procurer
    - acquérir (au moyen)
