- headword: ὑπαλλάσσω
  rank: 3265
  partOfSpeech: verb
  senses:
    - échanger, changer légèrement
  descendants: [hypallage]
- headword: καρπόω
  rank: 3266
  partOfSpeech: verb
  senses:
    - porter du fruit
    - récolter, jouir de (au moyen)
- headword: ἁρπαγή
  rank: 3267
  partOfSpeech: noun
  gender: feminine
  principalParts: ἁρπαγῆς
  senses:
    - enlèvement, pillage
    - butin
- headword: ἑλκόω
  rank: 3270
  partOfSpeech: verb
  senses:
    - blesser, ulcérer
- headword: γεωργέω
  rank: 3271
  partOfSpeech: verb
  senses:
    - cultiver la terre
- headword: χωριστός
  rank: 3277
  partOfSpeech: adjective
  principalParts: χωριστή, χωριστόν
  senses:
    - séparable, séparé
- headword: ὀρθογώνιον
  rank: 3278
  partOfSpeech: noun
  gender: neuter
  principalParts: ὀρθογωνίου
  senses:
    - rectangle
  descendants: [orthogonal]
- headword: ἐκτελέω
  rank: 3280
  partOfSpeech: verb
  senses:
    - achever, accomplir
- headword: πειθώ
  rank: 3286
  partOfSpeech: noun
  gender: feminine
  principalParts: πειθοῦς
  senses:
    - persuasion
- headword: διήκω
  rank: 3287
  partOfSpeech: verb
  senses:
    - s'étendre, traverser
- headword: ἐκποδών
  rank: 3288
  partOfSpeech: adverb
  senses:
    - à l'écart, hors du chemin
- headword: ἐγκώμιον
  rank: 3289
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐγκωμίου
  senses:
    - éloge
- headword: πάροιθε
  rank: 3292
  partOfSpeech: preposition
  senses:
    - devant
    - auparavant
- headword: ἐξαπίνης
  rank: 3296
  partOfSpeech: adverb
  senses:
    - soudain, à l'improviste
- headword: προγίγνομαι
  rank: 3297
  partOfSpeech: verb
  senses:
    - se produire avant, précéder
- headword: βούλευμα
  rank: 3298
  partOfSpeech: noun
  gender: neuter
  principalParts: βουλεύματος
  senses:
    - décision, projet
- headword: καθό
  rank: 3301
  partOfSpeech: adverb
  senses:
    - dans la mesure où, selon que
- headword: ὀργανικός
  rank: 3302
  partOfSpeech: adjective
  principalParts: ὀργανική, ὀργανικόν
  senses:
    - qui sert d'instrument
    - pourvu d'organes
  descendants: [organique]
- headword: ἡμισφαίριον
  rank: 3303
  partOfSpeech: noun
  gender: neuter
  principalParts: ἡμισφαιρίου
  senses:
    - hémisphère
  descendants: [hémisphère]
- headword: κλισία
  rank: 3305
  partOfSpeech: noun
  gender: feminine
  principalParts: κλισίας
  senses:
    - baraque, tente
    - lit de table
- headword: ὑφίημι
  rank: 3307
  partOfSpeech: verb
  senses:
    - relâcher, abaisser
    - céder (au moyen)
- headword: ἐξαγγέλλω
  rank: 3308
  partOfSpeech: verb
  senses:
    - annoncer, divulguer
- headword: ἀργία
  rank: 3310
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀργίας
  senses:
    - oisiveté, paresse
    - repos
- headword: εἰσπορεύομαι
  rank: 3311
  partOfSpeech: verb
  morphology: { corpusLemma: εἰσπορεύω }
  senses:
    - entrer
- headword: ὀξύμελι
  rank: 3312
  partOfSpeech: noun
  gender: neuter
  principalParts: ὀξυμέλιτος
  senses:
    - mélange de vinaigre et de miel
  descendants: [oxymel]
- headword: κατακτείνω
  rank: 3315
  partOfSpeech: verb
  senses:
    - tuer
- headword: ἐφέλκω
  rank: 3319
  partOfSpeech: verb
  senses:
    - traîner derrière soi
    - attirer (au moyen)
- headword: θεοφιλής
  rank: 3322
  partOfSpeech: adjective
  principalParts: θεοφιλές
  senses:
    - aimé des dieux
- headword: συγκλείω
  rank: 3323
  partOfSpeech: verb
  senses:
    - enfermer, fermer
    - serrer
- headword: κατόπιν
  rank: 3324
  partOfSpeech: adverb
  senses:
    - derrière
    - après
- headword: ἐλασσόω
  rank: 3325
  partOfSpeech: verb
  senses:
    - diminuer, amoindrir
    - avoir le dessous (au passif)
- headword: κράς
  rank: 3330
  partOfSpeech: noun
  gender: neuter
  principalParts: κρατός
  senses:
    - tête (en poésie)
    - sommet
- headword: φωράω
  rank: 3333
  partOfSpeech: verb
  senses:
    - prendre sur le fait, découvrir
- headword: διάτονος
  rank: 3339
  partOfSpeech: adjective
  principalParts: διάτονον
  senses:
    - diatonique (en musique)
  descendants: [diatonique]
- headword: πτερόεις
  rank: 3341
  partOfSpeech: adjective
  principalParts: πτερόεσσα, πτερόεν
  senses:
    - ailé
- headword: κατασκάπτω
  rank: 3347
  partOfSpeech: verb
  senses:
    - raser, détruire de fond en comble
- headword: πήγανον
  rank: 3348
  partOfSpeech: noun
  gender: neuter
  principalParts: πηγάνου
  senses:
    - rue (plante médicinale)
- headword: συστρέφω
  rank: 3349
  partOfSpeech: verb
  senses:
    - rouler ensemble, rassembler
    - condenser
- headword: λάβρος
  rank: 3353
  partOfSpeech: adjective
  principalParts: λάβρον
  senses:
    - impétueux, violent
    - vorace
- headword: ἀποδύω
  rank: 3355
  partOfSpeech: verb
  senses:
    - déshabiller, dépouiller
- headword: θυμίαμα
  rank: 3361
  partOfSpeech: noun
  gender: neuter
  principalParts: θυμιάματος
  senses:
    - encens, parfum à brûler
- headword: ἀποδημία
  rank: 3362
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀποδημίας
  senses:
    - voyage à l'étranger, absence
- headword: βαρύτης
  rank: 3364
  partOfSpeech: noun
  gender: feminine
  principalParts: βαρύτητος
  senses:
    - lourdeur, poids
    - dureté
    - gravité (d'un son)
- headword: ἐκτίνω
  rank: 3368
  partOfSpeech: verb
  senses:
    - payer, acquitter
- headword: διαρθρόω
  rank: 3370
  partOfSpeech: verb
  senses:
    - articuler
    - distinguer nettement
- headword: ἐπίσκεψις
  rank: 3371
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπισκέψεως
  senses:
    - examen, inspection
- headword: ῥομφαία
  rank: 3374
  partOfSpeech: noun
  gender: feminine
  principalParts: ῥομφαίας
  morphology: { corpusLemma: ρομφαία }
  senses:
    - grande épée, glaive
- headword: ἐγγύθεν
  rank: 3375
  partOfSpeech: adverb
  senses:
    - de près, tout près
- headword: ἔξοχος
  rank: 3377
  partOfSpeech: adjective
  principalParts: ἔξοχον
  senses:
    - éminent, supérieur
- headword: ἐκφαίνω
  rank: 3379
  partOfSpeech: verb
  senses:
    - révéler, faire paraître
- headword: καταθνῄσκω
  rank: 3385
  partOfSpeech: verb
  senses:
    - mourir
- headword: ἐξικνέομαι
  rank: 3386
  partOfSpeech: verb
  senses:
    - atteindre, parvenir à
    - suffire
- headword: μελαίνω
  rank: 3389
  partOfSpeech: verb
  senses:
    - noircir
- headword: ἐπίδηλος
  rank: 3392
  partOfSpeech: adjective
  principalParts: ἐπίδηλον
  senses:
    - visible, manifeste
- headword: ἐκκαίω
  rank: 3395
  partOfSpeech: verb
  senses:
    - enflammer, brûler
- headword: μετεωρίζω
  rank: 3396
  partOfSpeech: verb
  senses:
    - élever, soulever
    - exalter
  descendants: [météorisme]
- headword: μειόω
  rank: 3397
  partOfSpeech: verb
  senses:
    - diminuer, amoindrir
  descendants: [méiose]
- headword: συμπληρόω
  rank: 3398
  partOfSpeech: verb
  senses:
    - remplir, compléter
- headword: πολυειδής
  rank: 3400
  partOfSpeech: adjective
  principalParts: πολυειδές
  senses:
    - varié, de formes diverses
- headword: ἰσχίον
  rank: 3410
  partOfSpeech: noun
  gender: neuter
  principalParts: ἰσχίου
  morphology: { corpusLemma: ἴσχιον }
  senses:
    - hanche
  descendants: [sciatique, ischion]
- headword: πλήρωμα
  rank: 3411
  partOfSpeech: noun
  gender: neuter
  principalParts: πληρώματος
  senses:
    - équipage
    - plénitude, totalité
  descendants: [plérôme]
- headword: αἰφνίδιος
  rank: 3415
  partOfSpeech: adjective
  principalParts: αἰφνίδιον
  senses:
    - soudain, imprévu
- headword: φυσώδης
  rank: 3416
  partOfSpeech: adjective
  principalParts: φυσῶδες
  senses:
    - qui donne des gaz, flatulent
- headword: ἐπιείκεια
  rank: 3417
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιεικείας
  senses:
    - équité, modération
    - douceur, indulgence
- headword: οἴκοθεν
  rank: 3420
  partOfSpeech: adverb
  senses:
    - de chez soi
    - par ses propres moyens
- headword: ἐπίσημος
  rank: 3423
  partOfSpeech: adjective
  principalParts: ἐπίσημον
  senses:
    - remarquable, célèbre
    - marqué d'un signe
- headword: εὐεξία
  rank: 3425
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐεξίας
  senses:
    - bonne santé, vigueur
- headword: δυσεντερία
  rank: 3426
  partOfSpeech: noun
  gender: feminine
  principalParts: δυσεντερίας
  senses:
    - dysenterie
  descendants: [dysenterie]
- headword: ἀποτείνω
  rank: 3427
  partOfSpeech: verb
  senses:
    - étendre, prolonger
- headword: θυμιάω
  rank: 3429
  partOfSpeech: verb
  senses:
    - brûler des parfums, encenser
- headword: μαλακότης
  rank: 3430
  partOfSpeech: noun
  gender: feminine
  principalParts: μαλακότητος
  senses:
    - mollesse, douceur
- headword: κῆπος
  rank: 3433
  partOfSpeech: noun
  gender: masculine
  principalParts: κήπου
  senses:
    - jardin
- headword: ἀνήκεστος
  rank: 3436
  partOfSpeech: adjective
  principalParts: ἀνήκεστον
  senses:
    - incurable, irrémédiable
- headword: ἀσχολία
  rank: 3439
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀσχολίας
  senses:
    - occupation, manque de loisir
- headword: δεῖγμα
  rank: 3440
  partOfSpeech: noun
  gender: neuter
  principalParts: δείγματος
  senses:
    - échantillon, exemple
    - preuve
- headword: ἄγροικος
  rank: 3443
  partOfSpeech: adjective
  principalParts: ἄγροικον
  senses:
    - campagnard
    - grossier, rustre
- headword: ἀναπλάσσω
  rank: 3444
  partOfSpeech: verb
  senses:
    - modeler, façonner
    - imaginer
- headword: πυρώδης
  rank: 3445
  partOfSpeech: adjective
  principalParts: πυρῶδες
  senses:
    - semblable au feu, ardent
- headword: συμπλοκή
  rank: 3447
  partOfSpeech: noun
  gender: feminine
  principalParts: συμπλοκῆς
  senses:
    - entrelacement, liaison
    - mêlée
  descendants: [symploque]
- headword: ἀτρεκής
  rank: 3448
  partOfSpeech: adjective
  principalParts: ἀτρεκές
  senses:
    - exact, vrai
- headword: ἄσπετος
  rank: 3449
  partOfSpeech: adjective
  principalParts: ἄσπετον
  senses:
    - immense, indicible
- headword: τυρός
  rank: 3450
  partOfSpeech: noun
  gender: masculine
  principalParts: τυροῦ
  senses:
    - fromage
  descendants: [beurre, tyrosine]
- headword: κυρέω
  rank: 3451
  partOfSpeech: verb
  senses:
    - rencontrer, obtenir
    - se trouver être
- headword: ἀντίδικος
  rank: 3453
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀντιδίκου
  senses:
    - adversaire en justice
- headword: συναρμόζω
  rank: 3454
  partOfSpeech: verb
  senses:
    - ajuster, assembler
- headword: παραφέρω
  rank: 3455
  partOfSpeech: verb
  senses:
    - apporter, servir
    - détourner, entraîner
- headword: συνεργέω
  rank: 3457
  partOfSpeech: verb
  senses:
    - collaborer, aider
  descendants: [synergie]
- headword: καθότι
  rank: 3458
  partOfSpeech: adverb
  senses:
    - selon que, comme
    - parce que
- headword: λιχανός
  rank: 3459
  partOfSpeech: noun
  gender: common
  principalParts: λιχανοῦ
  senses:
    - index (doigt, au masculin)
    - corde de la lyre touchée par l'index (au féminin)
- headword: προγνωστικός
  rank: 3460
  partOfSpeech: adjective
  principalParts: προγνωστική, προγνωστικόν
  senses:
    - qui permet de prévoir
  descendants: [pronostic]
- headword: ὀλιγωρέω
  rank: 3461
  partOfSpeech: verb
  senses:
    - négliger, faire peu de cas de
- headword: τομεύς
  rank: 3462
  partOfSpeech: noun
  gender: masculine
  principalParts: τομέως
  senses:
    - secteur (en géométrie)
    - tranchet
    - incisive
- headword: δάϊος
  rank: 3467
  partOfSpeech: adjective
  principalParts: δαΐα, δάϊον
  senses:
    - hostile, destructeur
    - malheureux
- headword: ποτήριον
  rank: 3469
  partOfSpeech: noun
  gender: neuter
  principalParts: ποτηρίου
  senses:
    - coupe, gobelet
- headword: θερμαντικός
  rank: 3471
  partOfSpeech: adjective
  principalParts: θερμαντική, θερμαντικόν
  senses:
    - qui réchauffe
- headword: ἐγκωμιάζω
  rank: 3472
  partOfSpeech: verb
  senses:
    - faire l'éloge de, louer
- headword: ἀπλανής
  rank: 3473
  partOfSpeech: adjective
  principalParts: ἀπλανές
  senses:
    - fixe, qui n'erre pas
- headword: διαπαντός
  rank: 3474
  partOfSpeech: adverb
  senses:
    - continuellement, toujours
- headword: εἴθε
  rank: 3476
  partOfSpeech: particle
  senses:
    - si seulement !, plaise aux dieux que
- headword: εὕδω
  rank: 3478
  partOfSpeech: verb
  senses:
    - dormir
