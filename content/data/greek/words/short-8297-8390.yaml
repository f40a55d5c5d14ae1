- headword: διαβρέχω
  rank: 8297
  partOfSpeech: verb
  senses:
    - tremper, imbiber
- headword: μακρολογέω
  rank: 8298
  partOfSpeech: verb
  senses:
    - parler longuement
- headword: δυσουρία
  rank: 8299
  partOfSpeech: noun
  gender: feminine
  principalParts: δυσουρίας
  senses:
    - difficulté à uriner
  descendants: [dysurie]
- headword: ἀσυνήθης
  rank: 8300
  partOfSpeech: adjective
  principalParts: ἀσύνηθες
  senses:
    - inhabituel
    - sans expérience
- headword: ἰσχιαδικός
  rank: 8301
  partOfSpeech: adjective
  principalParts: ἰσχιαδική, ἰσχιαδικόν
  senses:
    - qui souffre de la hanche
  descendants: [sciatique]
- headword: πόλιον
  rank: 8302
  partOfSpeech: noun
  gender: neuter
  principalParts: πολίου
  senses:
    - germandrée (plante)
- headword: ἀκαιρία
  rank: 8303
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀκαιρίας
  senses:
    - moment mal choisi
    - manque de tact
- headword: ὑπερικόν
  rank: 8305
  partOfSpeech: noun
  gender: neuter
  principalParts: ὑπερικοῦ
  senses:
    - millepertuis
- headword: ἔμπλαστρος
  rank: 8307
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐμπλάστρου
  senses:
    - emplâtre
  descendants: [emplâtre]
- headword: θριδακίνη
  rank: 8308
  partOfSpeech: noun
  gender: feminine
  principalParts: θριδακίνης
  senses:
    - laitue
- headword: βραχυλογία
  rank: 8309
  partOfSpeech: noun
  gender: feminine
  principalParts: βραχυλογίας
  senses:
    - concision
  descendants: [brachylogie]
- headword: φιλοδοξία
  rank: 8310
  partOfSpeech: noun
  gender: feminine
  principalParts: φιλοδοξίας
  senses:
    - amour de la gloire
- headword: ἡττάω
  rank: 8311
  partOfSpeech: verb
  senses:
    - vaincre
    - être vaincu (au passif ἡττάομαι)
- headword: διαπυνθάνομαι
  rank: 8312
  partOfSpeech: verb
  senses:
    - s'informer avec soin
- headword: ἀπομαραίνομαι
  rank: 8313
  partOfSpeech: verb
  senses:
    - se flétrir, s'éteindre
- headword: ἀναφανδόν
  rank: 8314
  partOfSpeech: adverb
  senses:
    - ouvertement
- headword: ἀπειρόκαλος
  rank: 8316
  partOfSpeech: adjective
  principalParts: ἀπειρόκαλον
  senses:
    - sans goût, vulgaire
- headword: μανότης
  rank: 8317
  partOfSpeech: noun
  gender: feminine
  principalParts: μανότητος
  senses:
    - faible densité, porosité
- headword: δεισιδαίμων
  rank: 8318
  partOfSpeech: adjective
  principalParts: δεισίδαιμον
  senses:
    - superstitieux
    - qui craint les dieux
- headword: δικαιοπραγέω
  rank: 8320
  partOfSpeech: verb
  senses:
    - agir avec justice
- headword: αἱματικός
  rank: 8321
  partOfSpeech: adjective
  principalParts: αἱματική, αἱματικόν
  senses:
    - sanguin
  descendants: [hématique]
- headword: μηρυκάζω
  rank: 8323
  partOfSpeech: verb
  senses:
    - ruminer
- headword: παθητός
  rank: 8324
  partOfSpeech: adjective
  principalParts: παθητή, παθητόν
  senses:
    - sujet à la souffrance, sujet au changement
- headword: συναναφέρω
  rank: 8326
  partOfSpeech: verb
  senses:
    - faire monter ensemble
- headword: ἀφαίρεμα
  rank: 8331
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀφαιρέματος
  senses:
    - part prélevée, offrande
- headword: ἐκφωνέω
  rank: 8332
  partOfSpeech: verb
  senses:
    - prononcer
    - s'écrier
- headword: ἀντιτυπία
  rank: 8334
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀντιτυπίας
  senses:
    - résistance, dureté
- headword: δυσανασχετέω
  rank: 8335
  partOfSpeech: verb
  senses:
    - supporter avec peine, s'indigner
- headword: ἀναφθέγγομαι
  rank: 8336
  partOfSpeech: verb
  senses:
    - s'écrier, proclamer
- headword: τυμπάνιον
  rank: 8337
  partOfSpeech: noun
  gender: neuter
  principalParts: τυμπανίου
  senses:
    - petit tambour, petite roue
- headword: ὑποθετικός
  rank: 8338
  partOfSpeech: adjective
  principalParts: ὑποθετική, ὑποθετικόν
  senses:
    - hypothétique, conditionnel
  descendants: [hypothétique]
- headword: γραῖα
  rank: 8340
  partOfSpeech: noun
  gender: feminine
  principalParts: γραίας
  senses:
    - vieille femme
  descendants: [Grées]
- headword: εὐρύοπα
  rank: 8341
  partOfSpeech: adjective
  senses:
    - à la voix puissante, au vaste regard (épithète de Zeus)
- headword: χθιζός
  rank: 8342
  partOfSpeech: adjective
  principalParts: χθιζή, χθιζόν
  senses:
    - d'hier
- headword: ἀτέλεστος
  rank: 8343
  partOfSpeech: adjective
  principalParts: ἀτέλεστον
  senses:
    - inachevé, sans effet
    - non initié
- headword: προτέρω
  rank: 8344
  partOfSpeech: adverb
  senses:
    - plus avant
- headword: στεροπή
  rank: 8345
  partOfSpeech: noun
  gender: feminine
  principalParts: στεροπῆς
  senses:
    - éclair
    - éclat
- headword: νωλεμές
  rank: 8346
  partOfSpeech: adverb
  senses:
    - sans relâche
- headword: ξύλοχος
  rank: 8348
  partOfSpeech: noun
  gender: feminine
  principalParts: ξυλόχου
  senses:
    - fourré, taillis
- headword: διερός
  rank: 8350
  partOfSpeech: adjective
  principalParts: διερά, διερόν
  senses:
    - humide
    - vif, agile (chez Homère)
- headword: βομβέω
  rank: 8351
  partOfSpeech: verb
  senses:
    - bourdonner, résonner
- headword: ὑπεκφεύγω
  rank: 8352
  partOfSpeech: verb
  senses:
    - s'échapper, fuir en secret
- headword: ἀστερόεις
  rank: 8353
  partOfSpeech: adjective
  principalParts: ἀστερόεσσα, ἀστερόεν
  senses:
    - étoilé
- headword: ὀλέκω
  rank: 8354
  partOfSpeech: verb
  senses:
    - détruire, tuer
- headword: ἀγέρωχος
  rank: 8355
  partOfSpeech: adjective
  principalParts: ἀγέρωχον
  senses:
    - fier
    - arrogant
- headword: ἐπιτέρπομαι
  rank: 8356
  partOfSpeech: verb
  senses:
    - prendre plaisir à
- headword: ἄθυρμα
  rank: 8357
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀθύρματος
  senses:
    - jouet, amusement
- headword: ὁμοκλή
  rank: 8358
  partOfSpeech: noun
  gender: feminine
  principalParts: ὁμοκλῆς
  senses:
    - cri, menace
- headword: παρέλκω
  rank: 8359
  partOfSpeech: verb
  senses:
    - tirer de côté
    - traîner en longueur
    - être superflu
- headword: κορυθαίολος
  rank: 8363
  partOfSpeech: adjective
  principalParts: κορυθαίολον
  senses:
    - au casque étincelant
- headword: μεδέων
  rank: 8364
  partOfSpeech: noun
  gender: masculine
  principalParts: μεδέοντος
  senses:
    - maître, protecteur
- headword: ἐκκλέπτω
  rank: 8366
  partOfSpeech: verb
  senses:
    - enlever en secret, dérober
- headword: λάρναξ
  rank: 8369
  partOfSpeech: noun
  gender: feminine
  principalParts: λάρνακος
  senses:
    - coffre
    - urne funéraire
- headword: καταπτήσσω
  rank: 8370
  partOfSpeech: verb
  senses:
    - se blottir de peur
- headword: ἔργμα
  rank: 8372
  partOfSpeech: noun
  gender: neuter
  principalParts: ἔργματος
  senses:
    - acte, ouvrage
- headword: ἄοκνος
  rank: 8375
  partOfSpeech: adjective
  principalParts: ἄοκνον
  senses:
    - actif, résolu
- headword: κοῦρος
  rank: 8376
  partOfSpeech: noun
  gender: masculine
  principalParts: κούρου
  senses:
    - jeune homme, garçon
  descendants: [kouros]
- headword: ἐξοπλίζω
  rank: 8377
  partOfSpeech: verb
  senses:
    - armer complètement
- headword: εὐθαρσής
  rank: 8378
  partOfSpeech: adjective
  principalParts: εὐθαρσές
  senses:
    - confiant, hardi
- headword: συνοικία
  rank: 8379
  partOfSpeech: noun
  gender: feminine
  principalParts: συνοικίας
  senses:
    - immeuble à plusieurs logements
    - communauté
- headword: ὑπόπτερος
  rank: 8380
  partOfSpeech: adjective
  principalParts: ὑπόπτερον
  senses:
    - ailé
- headword: παράσημος
  rank: 8382
  partOfSpeech: adjective
  principalParts: παράσημον
  senses:
    - falsifié, mal frappé
    - remarquable
- headword: ὑπερτείνω
  rank: 8383
  partOfSpeech: verb
  senses:
    - étendre au-dessus
    - dépasser
- headword: παρακόπτω
  rank: 8384
  partOfSpeech: verb
  senses:
    - falsifier
    - délirer
- headword: λαμπρύνω
  rank: 8385
  partOfSpeech: verb
  senses:
    - faire briller
    - se distinguer (au moyen)
- headword: συνεφάπτομαι
  rank: 8386
  partOfSpeech: verb
  senses:
    - prendre part à, aider
- headword: ἀνδριαντοποιός
  rank: 8387
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀνδριαντοποιοῦ
  senses:
    - sculpteur, statuaire
- headword: εὐημερία
  rank: 8388
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐημερίας
  senses:
    - prospérité
    - beau temps
- headword: διακριβόω
  rank: 8389
  partOfSpeech: verb
  senses:
    - examiner avec précision
- headword: ἀβίωτος
  rank: 8390
  partOfSpeech: adjective
  principalParts: ἀβίωτον
  senses:
    - invivable, insupportable
