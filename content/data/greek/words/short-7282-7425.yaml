- headword: δεκαδύο
  rank: 7282
  partOfSpeech: numeral
  senses:
    - douze
- headword: διασκορπίζω
  rank: 7283
  partOfSpeech: verb
  senses:
    - disperser, dissiper
- headword: χέρνιψ
  rank: 7287
  partOfSpeech: noun
  gender: feminine
  principalParts: χέρνιβος
  senses:
    - eau pour se purifier les mains
- headword: ἐνστάζω
  rank: 7288
  partOfSpeech: verb
  senses:
    - verser goutte à goutte
- headword: στόρνυμι
  rank: 7289
  partOfSpeech: verb
  senses:
    - étendre
    - aplanir
- headword: εὐνάζω
  rank: 7291
  partOfSpeech: verb
  senses:
    - coucher, endormir
- headword: καταδαρθάνω
  rank: 7292
  partOfSpeech: verb
  senses:
    - s'endormir
- headword: ἀπολούω
  rank: 7293
  partOfSpeech: verb
  senses:
    - laver
- headword: μαρμαρυγή
  rank: 7294
  partOfSpeech: noun
  gender: feminine
  principalParts: μαρμαρυγῆς
  senses:
    - scintillement, éclat
- headword: γάνυμαι
  rank: 7297
  partOfSpeech: verb
  senses:
    - rayonner de joie, se réjouir
- headword: ἐξόλλυμι
  rank: 7300
  partOfSpeech: verb
  senses:
    - anéantir
- headword: δρέπανον
  rank: 7301
  partOfSpeech: noun
  gender: neuter
  principalParts: δρεπάνου
  senses:
    - faucille, faux
  descendants: [drépanocytose]
- headword: εὐειδής
  rank: 7303
  partOfSpeech: adjective
  principalParts: εὐειδές
  senses:
    - beau, gracieux
- headword: τιθήνη
  rank: 7304
  partOfSpeech: noun
  gender: feminine
  principalParts: τιθήνης
  senses:
    - nourrice
- headword: εἰσκομίζω
  rank: 7307
  partOfSpeech: verb
  senses:
    - introduire, importer
- headword: ἀνέδην
  rank: 7309
  partOfSpeech: adverb
  senses:
    - sans retenue, librement
- headword: πλέως
  rank: 7311
  partOfSpeech: adjective
  principalParts: πλέα, πλέων
  senses:
    - plein
- headword: ἐκφοβέω
  rank: 7312
  partOfSpeech: verb
  senses:
    - épouvanter
- headword: εὐσταλής
  rank: 7313
  partOfSpeech: adjective
  principalParts: εὐσταλές
  senses:
    - bien équipé, léger
    - de bonne tenue
- headword: συναίτιος
  rank: 7316
  partOfSpeech: adjective
  principalParts: συναίτιον
  senses:
    - qui contribue à causer, complice
- headword: ἔρεισμα
  rank: 7317
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐρείσματος
  senses:
    - appui, soutien
- headword: νουμηνία
  rank: 7319
  partOfSpeech: noun
  gender: feminine
  principalParts: νουμηνίας
  senses:
    - nouvelle lune, premier jour du mois
  descendants: [néoménie]
- headword: πεδιάς
  rank: 7320
  partOfSpeech: noun
  gender: feminine
  principalParts: πεδιάδος
  senses:
    - plaine
- headword: ἀντιπάσχω
  rank: 7321
  partOfSpeech: verb
  senses:
    - subir en retour
    - être inversement proportionnel
- headword: δυσθυμία
  rank: 7322
  partOfSpeech: noun
  gender: feminine
  principalParts: δυσθυμίας
  senses:
    - découragement, tristesse
  descendants: [dysthymie]
- headword: ἐγκαρτερέω
  rank: 7323
  partOfSpeech: verb
  senses:
    - persévérer, supporter fermement
- headword: ἐξερημόω
  rank: 7324
  partOfSpeech: verb
  senses:
    - dépeupler, dévaster
- headword: συννοέω
  rank: 7326
  partOfSpeech: verb
  senses:
    - réfléchir, comprendre
- headword: πρόσχημα
  rank: 7328
  partOfSpeech: noun
  gender: neuter
  principalParts: προσχήματος
  senses:
    - prétexte
    - ornement
- headword: λιπαρής
  rank: 7329
  partOfSpeech: adjective
  principalParts: λιπαρές
  senses:
    - persévérant, insistant
- headword: πολλοστός
  rank: 7330
  partOfSpeech: adjective
  principalParts: πολλοστή, πολλοστόν
  senses:
    - infime, un parmi beaucoup
- headword: ἐκκλησιάζω
  rank: 7333
  partOfSpeech: verb
  senses:
    - tenir une assemblée, siéger à l'assemblée
- headword: ἡνιοχέω
  rank: 7334
  partOfSpeech: verb
  senses:
    - tenir les rênes, conduire un char
- headword: φρύγανον
  rank: 7335
  partOfSpeech: noun
  gender: neuter
  principalParts: φρυγάνου
  senses:
    - bois sec, brindille
- headword: ἐγκαταμίγνυμαι
  rank: 7336
  partOfSpeech: verb
  senses:
    - être mêlé à
- headword: οὐρητήρ
  rank: 7339
  partOfSpeech: noun
  gender: masculine
  principalParts: οὐρητῆρος
  senses:
    - conduit urinaire
  descendants: [uretère]
- headword: χολέρα
  rank: 7340
  partOfSpeech: noun
  gender: feminine
  principalParts: χολέρας
  senses:
    - maladie avec vomissements et diarrhée
  descendants: [choléra, colère]
- headword: ὑπόλευκος
  rank: 7341
  partOfSpeech: adjective
  principalParts: ὑπόλευκον
  senses:
    - blanchâtre
- headword: ἀπογεύω
  rank: 7342
  partOfSpeech: verb
  senses:
    - faire goûter
    - goûter (au moyen)
- headword: προσκολλάω
  rank: 7343
  partOfSpeech: verb
  senses:
    - coller à, attacher
- headword: ἀπότμημα
  rank: 7344
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀποτμήματος
  senses:
    - morceau coupé, segment
- headword: ἀνταπόδοσις
  rank: 7345
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀνταποδόσεως
  senses:
    - rétribution, restitution
    - correspondance
- headword: ἀορτή
  rank: 7346
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀορτῆς
  senses:
    - aorte
  descendants: [aorte]
- headword: χειρουργέω
  rank: 7347
  partOfSpeech: verb
  senses:
    - travailler de ses mains
    - opérer
- headword: ἀραιόω
  rank: 7348
  partOfSpeech: verb
  senses:
    - raréfier, rendre poreux
- headword: ἐξατμίζω
  rank: 7349
  partOfSpeech: verb
  senses:
    - faire évaporer
- headword: ἔντεχνος
  rank: 7350
  partOfSpeech: adjective
  principalParts: ἔντεχνον
  senses:
    - qui relève de l'art
    - habile
- headword: τριηραρχία
  rank: 7352
  partOfSpeech: noun
  gender: feminine
  principalParts: τριηραρχίας
  senses:
    - charge d'équiper une trière
  descendants: [triérarchie]
- headword: ἀπόβασις
  rank: 7354
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀποβάσεως
  senses:
    - débarquement
    - issue
- headword: ἀνισότης
  rank: 7355
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀνισότητος
  senses:
    - inégalité
- headword: οἰκοδομικός
  rank: 7356
  partOfSpeech: adjective
  principalParts: οἰκοδομική, οἰκοδομικόν
  senses:
    - qui concerne la construction
- headword: καταφρόνησις
  rank: 7358
  partOfSpeech: noun
  gender: feminine
  principalParts: καταφρονήσεως
  senses:
    - mépris
- headword: βάδισμα
  rank: 7359
  partOfSpeech: noun
  gender: neuter
  principalParts: βαδίσματος
  senses:
    - démarche, pas
- headword: συνυπάρχω
  rank: 7360
  partOfSpeech: verb
  senses:
    - coexister
- headword: καταπίμπρημι
  rank: 7361
  partOfSpeech: verb
  senses:
    - réduire en cendres
- headword: μίγμα
  rank: 7363
  partOfSpeech: noun
  gender: neuter
  principalParts: μίγματος
  senses:
    - mélange
- headword: φίλαυτος
  rank: 7364
  partOfSpeech: adjective
  principalParts: φίλαυτον
  senses:
    - égoïste, qui s'aime soi-même
- headword: ἑνότης
  rank: 7365
  partOfSpeech: noun
  gender: feminine
  principalParts: ἑνότητος
  senses:
    - unité
- headword: μέλλησις
  rank: 7366
  partOfSpeech: noun
  gender: feminine
  principalParts: μελλήσεως
  senses:
    - retard, hésitation
    - intention
- headword: ἡμιπήχιον
  rank: 7368
  partOfSpeech: noun
  gender: neuter
  principalParts: ἡμιπηχίου
  senses:
    - demi-coudée
- headword: ἀπείρων
  rank: 7372
  partOfSpeech: adjective
  principalParts: ἀπείρονος
  senses:
    - sans limites, immense
- headword: ὑπένερθε
  rank: 7374
  partOfSpeech: adverb
  senses:
    - en dessous
    - sous terre
- headword: κατέπεφνον
  rank: 7375
  partOfSpeech: verb
  senses:
    - tuer (aoriste poétique)
- headword: ἄγχιστος
  rank: 7376
  partOfSpeech: adjective
  principalParts: ἀγχίστη, ἄγχιστον
  senses:
    - le plus proche
- headword: ἐρεύγομαι
  rank: 7377
  partOfSpeech: verb
  senses:
    - vomir, roter
    - mugir (homonyme)
- headword: ὀπαδέω
  rank: 7378
  partOfSpeech: verb
  senses:
    - accompagner, suivre
- headword: ἐγχείη
  rank: 7379
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐγχείης
  senses:
    - lance
- headword: ἠλίβατος
  rank: 7380
  partOfSpeech: adjective
  principalParts: ἠλίβατον
  senses:
    - escarpé, très haut
- headword: ἐπαΐσσω
  rank: 7381
  partOfSpeech: verb
  senses:
    - s'élancer sur
- headword: ἀτειρής
  rank: 7382
  partOfSpeech: adjective
  principalParts: ἀτειρές
  senses:
    - inusable, indomptable
- headword: παρελαύνω
  rank: 7384
  partOfSpeech: verb
  senses:
    - passer à cheval, dépasser
- headword: ἐπαυρέω
  rank: 7385
  partOfSpeech: verb
  senses:
    - avoir part à, profiter de
    - toucher
- headword: ἀυτέω
  rank: 7386
  partOfSpeech: verb
  senses:
    - crier, appeler
- headword: βάδην
  rank: 7387
  partOfSpeech: adverb
  senses:
    - au pas
- headword: εἰκάς
  rank: 7390
  partOfSpeech: noun
  gender: feminine
  principalParts: εἰκάδος
  senses:
    - vingtième jour du mois
- headword: ζυγός
  rank: 7391
  partOfSpeech: noun
  gender: masculine
  principalParts: ζυγοῦ
  senses:
    - joug
    - balance
- headword: εὐτρεπής
  rank: 7393
  partOfSpeech: adjective
  principalParts: εὐτρεπές
  senses:
    - prêt, préparé
- headword: παραλλαγή
  rank: 7396
  partOfSpeech: noun
  gender: feminine
  principalParts: παραλλαγῆς
  senses:
    - changement, différence
- headword: εὐπατρίδης
  rank: 7397
  partOfSpeech: noun
  gender: masculine
  principalParts: εὐπατρίδου
  senses:
    - noble, aristocrate
  descendants: [eupatride]
- headword: συναρτάω
  rank: 7398
  partOfSpeech: verb
  senses:
    - attacher ensemble
- headword: ἀδοξέω
  rank: 7400
  partOfSpeech: verb
  senses:
    - avoir mauvaise réputation
    - dédaigner
- headword: συνεξέρχομαι
  rank: 7401
  partOfSpeech: verb
  senses:
    - sortir avec
- headword: βρωτός
  rank: 7403
  partOfSpeech: adjective
  principalParts: βρωτή, βρωτόν
  senses:
    - comestible
- headword: ἀκοσμία
  rank: 7404
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀκοσμίας
  senses:
    - désordre, inconduite
- headword: ὕστατος
  rank: 7405
  partOfSpeech: adjective
  principalParts: ὑστάτη, ὕστατον
  senses:
    - dernier
- headword: τελώνης
  rank: 7409
  partOfSpeech: noun
  gender: masculine
  principalParts: τελώνου
  senses:
    - percepteur d'impôts, publicain
- headword: δυσκολία
  rank: 7410
  partOfSpeech: noun
  gender: feminine
  principalParts: δυσκολίας
  senses:
    - mauvaise humeur
    - difficulté
- headword: περιζώννυμαι
  rank: 7412
  partOfSpeech: verb
  senses:
    - se ceindre
- headword: ὑπηνέμιος
  rank: 7413
  partOfSpeech: adjective
  principalParts: ὑπηνέμιον
  senses:
    - plein de vent, vain
    - non fécondé (œuf)
- headword: πνῖγος
  rank: 7414
  partOfSpeech: noun
  gender: neuter
  principalParts: πνίγους
  senses:
    - chaleur étouffante
- headword: χιτωνίσκος
  rank: 7415
  partOfSpeech: noun
  gender: masculine
  principalParts: χιτωνίσκου
  senses:
    - tunique courte
- headword: σκευοφόρος
  rank: 7416
  partOfSpeech: adjective
  principalParts: σκευοφόρον
  senses:
    - qui porte les bagages
- headword: ἱέρεια
  rank: 7418
  partOfSpeech: noun
  gender: feminine
  principalParts: ἱερείας
  morphology: { corpusLemma: ἱερεία }
  senses:
    - prêtresse
- headword: ἀποπατέω
  rank: 7419
  partOfSpeech: verb
  senses:
    - aller à la selle
- headword: φθινώδης
  rank: 7420
  partOfSpeech: adjective
  principalParts: φθινῶδες
  senses:
    - phtisique, qui dépérit
- headword: σκέμμα
  rank: 7421
  partOfSpeech: noun
  gender: neuter
  principalParts: σκέμματος
  senses:
    - sujet de réflexion, question
- headword: σιδήριον
  rank: 7422
  partOfSpeech: noun
  gender: neuter
  principalParts: σιδηρίου
  senses:
    - outil de fer
- headword: πεντεκαιδέκατος
  rank: 7423
  partOfSpeech: adjective
  principalParts: πεντεκαιδεκάτη, πεντεκαιδέκατον
  senses:
    - quinzième
- headword: νέτωπον
  rank: 7424
  partOfSpeech: noun
  gender: neuter
  principalParts: νετώπου
  senses:
    - huile d'amandes amères
- headword: ὁρκίζω
  rank: 7425
  partOfSpeech: verb
  senses:
    - faire jurer
    - adjurer
  descendants: [exorciser]
