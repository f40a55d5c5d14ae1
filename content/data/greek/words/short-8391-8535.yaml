- headword: ὑποδεής
  rank: 8391
  partOfSpeech: adjective
  principalParts: ὑποδεές
  senses:
    - inférieur, insuffisant (surtout au comparatif)
- headword: σχετλιάζω
  rank: 8392
  partOfSpeech: verb
  senses:
    - se plaindre, s'indigner
- headword: ἐπάνωθεν
  rank: 8393
  partOfSpeech: adverb
  senses:
    - d'en haut, au-dessus
- headword: παίδευμα
  rank: 8394
  partOfSpeech: noun
  gender: neuter
  principalParts: παιδεύματος
  senses:
    - enseignement
    - élève
- headword: ἐντίκτω
  rank: 8395
  partOfSpeech: verb
  senses:
    - enfanter dans, pondre dans
    - faire naître
- headword: ἐνάπτω
  rank: 8397
  partOfSpeech: verb
  senses:
    - attacher
    - allumer
- headword: ἀναφλέγω
  rank: 8398
  partOfSpeech: verb
  senses:
    - enflammer, rallumer
- headword: ἄναρθρος
  rank: 8399
  partOfSpeech: adjective
  principalParts: ἄναρθρον
  senses:
    - inarticulé
    - sans force
  descendants: [anarthrie]
- headword: ἀριστεία
  rank: 8401
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀριστείας
  senses:
    - exploit, vaillance
  descendants: [aristie]
- headword: χαλκεῖον
  rank: 8402
  partOfSpeech: noun
  gender: neuter
  principalParts: χαλκείου
  senses:
    - forge
    - vase de bronze
- headword: οὐδαμόθεν
  rank: 8403
  partOfSpeech: adverb
  senses:
    - de nulle part
- headword: ὠχριάω
  rank: 8406
  partOfSpeech: verb
  senses:
    - pâlir, être pâle
- headword: ἐπιπηδάω
  rank: 8408
  partOfSpeech: verb
  senses:
    - bondir sur
- headword: περινοστέω
  rank: 8409
  partOfSpeech: verb
  senses:
    - faire le tour, errer
- headword: προκύπτω
  rank: 8411
  partOfSpeech: verb
  senses:
    - se pencher en avant, passer la tête
- headword: λεοντέη
  rank: 8412
  partOfSpeech: noun
  gender: feminine
  principalParts: λεοντέης
  senses:
    - peau de lion
- headword: ἐπαυξάνω
  rank: 8413
  partOfSpeech: verb
  senses:
    - accroître
- headword: παραίτησις
  rank: 8415
  partOfSpeech: noun
  gender: feminine
  principalParts: παραιτήσεως
  senses:
    - prière, excuse
    - refus
- headword: ἐκπύησις
  rank: 8418
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκπυήσεως
  senses:
    - suppuration
- headword: ἐπαινέτης
  rank: 8419
  partOfSpeech: noun
  gender: masculine
  principalParts: ἐπαινέτου
  senses:
    - admirateur, celui qui loue
- headword: καρηβαρία
  rank: 8420
  partOfSpeech: noun
  gender: feminine
  principalParts: καρηβαρίας
  senses:
    - lourdeur de tête
- headword: κάτηγμα
  rank: 8421
  partOfSpeech: noun
  gender: neuter
  principalParts: κατήγματος
  morphology: { corpusLemma: κατῆγμα }
  senses:
    - fracture (forme ionienne de κάταγμα)
- headword: ἑξηκοστός
  rank: 8422
  partOfSpeech: adjective
  principalParts: ἑξηκοστή, ἑξηκοστόν
  senses:
    - soixantième
- headword: καταρχή
  rank: 8423
  partOfSpeech: noun
  gender: feminine
  principalParts: καταρχῆς
  senses:
    - commencement
- headword: ταρακτικός
  rank: 8424
  partOfSpeech: adjective
  principalParts: ταρακτική, ταρακτικόν
  senses:
    - qui trouble
- headword: πυρίκαυτος
  rank: 8426
  partOfSpeech: adjective
  principalParts: πυρίκαυτον
  senses:
    - brûlé par le feu
- headword: εὔοσμος
  rank: 8428
  partOfSpeech: adjective
  principalParts: εὔοσμον
  senses:
    - parfumé, odorant
- headword: καταπίμπλημι
  rank: 8429
  partOfSpeech: verb
  senses:
    - remplir entièrement
- headword: κυκλάμινος
  rank: 8430
  partOfSpeech: noun
  gender: common
  principalParts: κυκλαμίνου
  senses:
    - cyclamen
  descendants: [cyclamen]
- headword: συγχράομαι
  rank: 8432
  partOfSpeech: verb
  senses:
    - se servir de
    - avoir des relations avec
- headword: χήνειος
  rank: 8433
  partOfSpeech: adjective
  principalParts: χηνεία, χήνειον
  senses:
    - d'oie
- headword: θεατρικός
  rank: 8434
  partOfSpeech: adjective
  principalParts: θεατρική, θεατρικόν
  senses:
    - théâtral
- headword: διισχυρίζομαι
  rank: 8435
  partOfSpeech: verb
  senses:
    - soutenir avec force
- headword: μετασχηματίζω
  rank: 8436
  partOfSpeech: verb
  senses:
    - transformer
- headword: ἐπιβιόω
  rank: 8438
  partOfSpeech: verb
  senses:
    - survivre
- headword: ἐπικλάω
  rank: 8439
  partOfSpeech: verb
  senses:
    - fléchir, attendrir
- headword: προστιμάω
  rank: 8441
  partOfSpeech: verb
  senses:
    - infliger une peine supplémentaire
- headword: ἀναγνωρίζω
  rank: 8442
  partOfSpeech: verb
  senses:
    - reconnaître
- headword: σκηνόω
  rank: 8446
  partOfSpeech: verb
  senses:
    - camper
    - habiter
- headword: ἐπισιτίζομαι
  rank: 8447
  partOfSpeech: verb
  senses:
    - se ravitailler
- headword: ἀμφώδων
  rank: 8448
  partOfSpeech: adjective
  principalParts: ἀμφώδοντος
  senses:
    - qui a des incisives aux deux mâchoires
- headword: ἀποτομή
  rank: 8449
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀποτομῆς
  senses:
    - coupure, segment
  descendants: [apotome]
- headword: ἡμίσεια
  rank: 8450
  partOfSpeech: noun
  gender: feminine
  principalParts: ἡμισείας
  senses:
    - moitié
- headword: ἀμβλυγώνιος
  rank: 8453
  partOfSpeech: adjective
  principalParts: ἀμβλυγώνιον
  senses:
    - à angle obtus
- headword: ἀπροσδεής
  rank: 8454
  partOfSpeech: adjective
  principalParts: ἀπροσδεές
  senses:
    - qui n'a besoin de rien
- headword: ἀπερίτμητος
  rank: 8455
  partOfSpeech: adjective
  principalParts: ἀπερίτμητον
  senses:
    - incirconcis
- headword: γλωσσόκομον
  rank: 8459
  partOfSpeech: noun
  gender: neuter
  principalParts: γλωσσοκόμου
  senses:
    - coffret, cassette
- headword: ἀπέριττος
  rank: 8460
  partOfSpeech: adjective
  principalParts: ἀπέριττον
  senses:
    - simple, sans superflu
- headword: τεκμηριόω
  rank: 8462
  partOfSpeech: verb
  senses:
    - prouver
- headword: βελτιόω
  rank: 8463
  partOfSpeech: verb
  senses:
    - améliorer
- headword: προκαταρκτικός
  rank: 8465
  partOfSpeech: adjective
  principalParts: προκαταρκτική, προκαταρκτικόν
  senses:
    - initial, déclenchant (en parlant d'une cause)
- headword: ἀρτηριώδης
  rank: 8466
  partOfSpeech: adjective
  principalParts: ἀρτηριῶδες
  senses:
    - semblable à une artère
- headword: μηδόλως
  rank: 8467
  partOfSpeech: adverb
  senses:
    - pas du tout
- headword: ἐλεαίρω
  rank: 8468
  partOfSpeech: verb
  senses:
    - avoir pitié de
- headword: ἐπιλήθω
  rank: 8469
  partOfSpeech: verb
  senses:
    - faire oublier
    - oublier (au moyen)
- headword: μητιάω
  rank: 8470
  partOfSpeech: verb
  senses:
    - méditer, délibérer
- headword: ἐναίσιμος
  rank: 8473
  partOfSpeech: adjective
  principalParts: ἐναίσιμον
  senses:
    - juste, convenable
    - qui annonce le destin
- headword: μηρία
  rank: 8474
  partOfSpeech: noun
  gender: neuter
  principalParts: μηρίων
  senses:
    - cuisses des victimes brûlées sur l'autel (nom pluriel)
- headword: σπέρχω
  rank: 8476
  partOfSpeech: verb
  senses:
    - presser
    - se hâter, s'emporter (au passif)
- headword: ῥηγμίν
  rank: 8477
  partOfSpeech: noun
  gender: feminine
  principalParts: ῥηγμῖνος
  senses:
    - bord où se brisent les vagues
- headword: βιοτή
  rank: 8479
  partOfSpeech: noun
  gender: feminine
  principalParts: βιοτῆς
  senses:
    - vie, moyens de vivre
- headword: ἐπιφροσύνη
  rank: 8480
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιφροσύνης
  senses:
    - prudence, présence d'esprit
- headword: ἐπέοικε
  rank: 8481
  partOfSpeech: verb
  senses:
    - il convient
- headword: ἀπερύκω
  rank: 8483
  partOfSpeech: verb
  senses:
    - écarter, repousser
- headword: περιμήκης
  rank: 8485
  partOfSpeech: adjective
  principalParts: περίμηκες
  senses:
    - très long, très haut
- headword: ἀνάρσιος
  rank: 8486
  partOfSpeech: adjective
  principalParts: ἀνάρσιον
  senses:
    - hostile, ennemi
- headword: ἀμενηνός
  rank: 8487
  partOfSpeech: adjective
  principalParts: ἀμενηνόν
  senses:
    - sans force, inconsistant
- headword: κίνυμαι
  rank: 8488
  partOfSpeech: verb
  senses:
    - se mouvoir, s'avancer
- headword: ἀπονίναμαι
  rank: 8489
  partOfSpeech: verb
  senses:
    - profiter de, jouir de
- headword: ἑλκέω
  rank: 8490
  partOfSpeech: verb
  senses:
    - traîner, déchirer
- headword: πάντοσε
  rank: 8491
  partOfSpeech: adverb
  senses:
    - dans toutes les directions
- headword: παρακλίνω
  rank: 8493
  partOfSpeech: verb
  senses:
    - incliner de côté
    - se coucher auprès de (au passif)
- headword: καταπήγνυμι
  rank: 8499
  partOfSpeech: verb
  senses:
    - planter, enfoncer
- headword: ναρκάω
  rank: 8500
  partOfSpeech: verb
  senses:
    - être engourdi
- headword: βριαρός
  rank: 8502
  partOfSpeech: adjective
  principalParts: βριαρά, βριαρόν
  senses:
    - fort, solide
- headword: κνάω
  rank: 8503
  partOfSpeech: verb
  senses:
    - gratter, râper
- headword: ἐπικλίνω
  rank: 8504
  partOfSpeech: verb
  senses:
    - incliner vers
- headword: φιλοπόλεμος
  rank: 8505
  partOfSpeech: adjective
  principalParts: φιλοπόλεμον
  senses:
    - belliqueux
- headword: ἡσύχιος
  rank: 8506
  partOfSpeech: adjective
  principalParts: ἡσύχιον
  senses:
    - tranquille, paisible
- headword: μαινάς
  rank: 8507
  partOfSpeech: noun
  gender: feminine
  principalParts: μαινάδος
  senses:
    - ménade, femme en délire
  descendants: [ménade]
- headword: παραφαίνω
  rank: 8509
  partOfSpeech: verb
  senses:
    - laisser voir
    - apparaître (au passif)
- headword: βουκόλιον
  rank: 8511
  partOfSpeech: noun
  gender: neuter
  principalParts: βουκολίου
  senses:
    - troupeau de bœufs
- headword: ἀμηχανέω
  rank: 8512
  partOfSpeech: verb
  morphology: { corpusLemma: ἀμηχανάω }
  senses:
    - être dans l'embarras
- headword: δυσδαίμων
  rank: 8514
  partOfSpeech: adjective
  principalParts: δύσδαιμον
  senses:
    - malheureux
- headword: ὑποπτήσσω
  rank: 8515
  partOfSpeech: verb
  senses:
    - se blottir, trembler devant
- headword: σταλαγμός
  rank: 8516
  partOfSpeech: noun
  gender: masculine
  principalParts: σταλαγμοῦ
  senses:
    - goutte, écoulement goutte à goutte
  descendants: [stalagmite]
- headword: ἄφιλος
  rank: 8517
  partOfSpeech: adjective
  principalParts: ἄφιλον
  senses:
    - sans amis
    - hostile
- headword: δυσσεβής
  rank: 8518
  partOfSpeech: adjective
  principalParts: δυσσεβές
  senses:
    - impie
- headword: πλάστιγξ
  rank: 8519
  partOfSpeech: noun
  gender: feminine
  principalParts: πλάστιγγος
  senses:
    - plateau de balance
- headword: βλάβος
  rank: 8522
  partOfSpeech: noun
  gender: neuter
  principalParts: βλάβους
  senses:
    - dommage, tort
- headword: ἀφέλκω
  rank: 8523
  partOfSpeech: verb
  senses:
    - entraîner au loin, arracher
- headword: ἀρχῆθεν
  rank: 8524
  partOfSpeech: adverb
  senses:
    - dès l'origine
- headword: κακοπάθεια
  rank: 8525
  partOfSpeech: noun
  gender: feminine
  principalParts: κακοπαθείας
  senses:
    - souffrance, épreuve
- headword: συνῳδός
  rank: 8528
  partOfSpeech: adjective
  principalParts: συνῳδόν
  senses:
    - qui chante avec, en accord
- headword: τηκτός
  rank: 8529
  partOfSpeech: adjective
  principalParts: τηκτή, τηκτόν
  senses:
    - fondu
    - fusible
- headword: ἐπείσακτος
  rank: 8531
  partOfSpeech: adjective
  principalParts: ἐπείσακτον
  senses:
    - importé, étranger
- headword: ἐκνικάω
  rank: 8532
  partOfSpeech: verb
  senses:
    - l'emporter, prévaloir
- headword: οἰμώσσω
  rank: 8533
  partOfSpeech: verb
  senses:
    - gémir (forme tardive de οἰμώζω)
- headword: ὑποστορέννυμι
  rank: 8534
  partOfSpeech: verb
  morphology: { corpusLemma: ὑποστόρεννυμι }
  senses:
    - étendre dessous
- headword: σποράς
  rank: 8535
  partOfSpeech: adjective
  principalParts: σποράδος
  senses:
    - dispersé, épars
  descendants: [sporadique, Sporades]
