- headword: εὐμορφία
  rank: 6234
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐμορφίας
  senses:
    - beauté
- headword: ἄδολος
  rank: 6236
  partOfSpeech: adjective
  principalParts: ἄδολον
  senses:
    - sans ruse, loyal
    - pur
- headword: πρεσβῦτις
  rank: 6238
  partOfSpeech: noun
  gender: feminine
  principalParts: πρεσβύτιδος
  senses:
    - vieille femme
- headword: ἀσιτέω
  rank: 6242
  partOfSpeech: verb
  senses:
    - jeûner, ne pas manger
- headword: ἐξελίσσω
  rank: 6243
  partOfSpeech: verb
  senses:
    - dérouler, déployer
- headword: βραβεύω
  rank: 6244
  partOfSpeech: verb
  senses:
    - arbitrer, juger
    - diriger
- headword: ἀξιόχρεως
  rank: 6245
  partOfSpeech: adjective
  principalParts: ἀξιόχρεων
  senses:
    - considérable, suffisant
    - digne de confiance
- headword: ἀριστεῖα
  rank: 6246
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀριστείων
  senses:
    - prix de la bravoure (nom pluriel)
- headword: ἐπιψηφίζω
  rank: 6249
  partOfSpeech: verb
  senses:
    - mettre aux voix
- headword: ἐπιδικάζω
  rank: 6250
  partOfSpeech: verb
  senses:
    - adjuger
    - revendiquer en justice (au moyen)
- headword: ἀποκρούω
  rank: 6251
  partOfSpeech: verb
  senses:
    - repousser
- headword: ἀνάρμοστος
  rank: 6252
  partOfSpeech: adjective
  principalParts: ἀνάρμοστον
  senses:
    - discordant, mal adapté
- headword: δωροδοκέω
  rank: 6254
  partOfSpeech: verb
  senses:
    - se laisser corrompre
    - corrompre par des présents
- headword: συκοφαντία
  rank: 6255
  partOfSpeech: noun
  gender: feminine
  principalParts: συκοφαντίας
  senses:
    - fausse accusation, calomnie
- headword: βάδισις
  rank: 6257
  partOfSpeech: noun
  gender: feminine
  principalParts: βαδίσεως
  senses:
    - marche
- headword: ἐπάνειμι
  rank: 6259
  partOfSpeech: verb
  senses:
    - revenir
    - reprendre un sujet
- headword: ἐπίφυσις
  rank: 6260
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιφύσεως
  senses:
    - excroissance
    - extrémité d'un os
  descendants: [épiphyse]
- headword: κατατάσσω
  rank: 6261
  partOfSpeech: verb
  senses:
    - ranger, classer
- headword: ὀδυνώδης
  rank: 6262
  partOfSpeech: adjective
  principalParts: ὀδυνῶδες
  senses:
    - douloureux
- headword: σπόνδυλος
  rank: 6263
  partOfSpeech: noun
  gender: masculine
  principalParts: σπονδύλου
  morphology: { corpusLemma: σπονδύλος }
  senses:
    - vertèbre
  descendants: [spondylite]
- headword: μυξώδης
  rank: 6264
  partOfSpeech: adjective
  principalParts: μυξῶδες
  senses:
    - muqueux, visqueux
- headword: ἐξαρθρέω
  rank: 6265
  partOfSpeech: verb
  senses:
    - se luxer, se démettre
- headword: συμβιόω
  rank: 6267
  partOfSpeech: verb
  senses:
    - vivre ensemble
  descendants: [symbiose]
- headword: συναπόλλυμι
  rank: 6268
  partOfSpeech: verb
  senses:
    - perdre en même temps
    - périr avec (au moyen)
- headword: μειρακιώδης
  rank: 6269
  partOfSpeech: adjective
  principalParts: μειρακιῶδες
  senses:
    - juvénile, puéril
- headword: ἀσύμμετρος
  rank: 6271
  partOfSpeech: adjective
  principalParts: ἀσύμμετρον
  senses:
    - incommensurable
    - disproportionné
  descendants: [asymétrique]
- headword: ἐφόδιον
  rank: 6272
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐφοδίου
  senses:
    - provisions de route, ressources
- headword: παροργίζω
  rank: 6273
  partOfSpeech: verb
  senses:
    - irriter, mettre en colère
- headword: μετάπτωσις
  rank: 6274
  partOfSpeech: noun
  gender: feminine
  principalParts: μεταπτώσεως
  senses:
    - changement
- headword: δόμα
  rank: 6275
  partOfSpeech: noun
  gender: neuter
  principalParts: δόματος
  senses:
    - don, cadeau
- headword: μακρόθεν
  rank: 6276
  partOfSpeech: adverb
  senses:
    - de loin
- headword: κραταιόω
  rank: 6277
  partOfSpeech: verb
  senses:
    - fortifier
- headword: ἀγήνωρ
  rank: 6279
  partOfSpeech: adjective
  principalParts: ἀγήνορος
  senses:
    - vaillant
    - fier, arrogant
- headword: μῆδος
  rank: 6280
  partOfSpeech: noun
  gender: neuter
  principalParts: μήδεος
  senses:
    - desseins, pensées (au pluriel)
- headword: ἐρικυδής
  rank: 6281
  partOfSpeech: adjective
  principalParts: ἐρικυδές
  senses:
    - très glorieux
- headword: ἀγχοῦ
  rank: 6282
  partOfSpeech: adverb
  senses:
    - près
- headword: ἐξαρπάζω
  rank: 6284
  partOfSpeech: verb
  senses:
    - arracher, enlever
- headword: ἀκουστός
  rank: 6287
  partOfSpeech: adjective
  principalParts: ἀκουστή, ἀκουστόν
  senses:
    - audible
- headword: ἀρχηγέτης
  rank: 6288
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀρχηγέτου
  senses:
    - fondateur, chef
  descendants: [archégète]
- headword: νεῦμα
  rank: 6289
  partOfSpeech: noun
  gender: neuter
  principalParts: νεύματος
  senses:
    - signe de tête
- headword: λιπαρέω
  rank: 6291
  partOfSpeech: verb
  senses:
    - insister, supplier
    - persévérer
- headword: μάντευμα
  rank: 6292
  partOfSpeech: noun
  gender: neuter
  principalParts: μαντεύματος
  senses:
    - oracle, prédiction
- headword: μωρία
  rank: 6293
  partOfSpeech: noun
  gender: feminine
  principalParts: μωρίας
  senses:
    - folie, sottise
- headword: ἐπιτήδευσις
  rank: 6295
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιτηδεύσεως
  senses:
    - pratique, application
- headword: ἑδραῖος
  rank: 6296
  partOfSpeech: adjective
  principalParts: ἑδραία, ἑδραῖον
  senses:
    - stable, ferme
    - sédentaire
- headword: ἑωθινός
  rank: 6299
  partOfSpeech: adjective
  principalParts: ἑωθινή, ἑωθινόν
  senses:
    - matinal
- headword: ἀλλαχοῦ
  rank: 6301
  partOfSpeech: adverb
  senses:
    - ailleurs
- headword: συμπάρειμι
  rank: 6302
  partOfSpeech: verb
  senses:
    - être présent avec, assister
- headword: εἰστρέχω
  rank: 6303
  partOfSpeech: verb
  senses:
    - entrer en courant
- headword: ἑκατοστός
  rank: 6304
  partOfSpeech: adjective
  principalParts: ἑκατοστή, ἑκατοστόν
  senses:
    - centième
- headword: μετουσία
  rank: 6306
  partOfSpeech: noun
  gender: feminine
  principalParts: μετουσίας
  senses:
    - participation
- headword: παρατηρέω
  rank: 6307
  partOfSpeech: verb
  senses:
    - observer, surveiller
- headword: διεγείρω
  rank: 6309
  partOfSpeech: verb
  senses:
    - réveiller, stimuler
- headword: πρόσφυσις
  rank: 6311
  partOfSpeech: noun
  gender: feminine
  principalParts: προσφύσεως
  senses:
    - adhérence, attache
- headword: ἀκρώμιον
  rank: 6312
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀκρωμίου
  senses:
    - pointe de l'épaule
  descendants: [acromion]
- headword: αὐθάδεια
  rank: 6313
  partOfSpeech: noun
  gender: feminine
  principalParts: αὐθαδείας
  senses:
    - arrogance, entêtement
- headword: ἀντίστροφος
  rank: 6314
  partOfSpeech: adjective
  principalParts: ἀντίστροφον
  senses:
    - correspondant, symétrique
    - inverse
- headword: ἐπιτίμησις
  rank: 6315
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιτιμήσεως
  senses:
    - reproche, critique
- headword: ἐπίλεκτος
  rank: 6316
  partOfSpeech: adjective
  principalParts: ἐπίλεκτον
  senses:
    - choisi, d'élite
- headword: ματαιότης
  rank: 6320
  partOfSpeech: noun
  gender: feminine
  principalParts: ματαιότητος
  senses:
    - vanité, futilité
- headword: ἀλληγορέω
  rank: 6321
  partOfSpeech: verb
  senses:
    - parler par allégorie, interpréter au figuré
- headword: ὑπατικός
  rank: 6322
  partOfSpeech: adjective
  principalParts: ὑπατική, ὑπατικόν
  senses:
    - consulaire
- headword: ἀποκριτικός
  rank: 6323
  partOfSpeech: adjective
  principalParts: ἀποκριτική, ἀποκριτικόν
  senses:
    - qui sépare, qui évacue
- headword: φλεγμονώδης
  rank: 6324
  partOfSpeech: adjective
  principalParts: φλεγμονῶδες
  senses:
    - inflammatoire
- headword: ἀγυιά
  rank: 6328
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀγυιᾶς
  senses:
    - rue
- headword: δάπεδον
  rank: 6330
  partOfSpeech: noun
  gender: neuter
  principalParts: δαπέδου
  senses:
    - sol, plancher
- headword: νηλής
  rank: 6331
  partOfSpeech: adjective
  principalParts: νηλές
  senses:
    - impitoyable
- headword: οὐρανόθεν
  rank: 6332
  partOfSpeech: adverb
  senses:
    - du haut du ciel
- headword: τρισκαιδέκατος
  rank: 6335
  partOfSpeech: adjective
  principalParts: τρισκαιδεκάτη, τρισκαιδέκατον
  senses:
    - treizième
- headword: κυνέη
  rank: 6338
  partOfSpeech: noun
  gender: feminine
  principalParts: κυνέης
  senses:
    - casque, bonnet de cuir
- headword: ἐξίσχω
  rank: 6339
  partOfSpeech: verb
  senses:
    - faire saillie, dépasser
- headword: εὐσταθής
  rank: 6341
  partOfSpeech: adjective
  principalParts: εὐσταθές
  senses:
    - stable, ferme
- headword: ἡμίθεος
  rank: 6342
  partOfSpeech: noun
  gender: masculine
  principalParts: ἡμιθέου
  senses:
    - demi-dieu
- headword: ἰσάζω
  rank: 6343
  partOfSpeech: verb
  senses:
    - rendre égal
    - être égal
- headword: ὁμότιμος
  rank: 6344
  partOfSpeech: adjective
  principalParts: ὁμότιμον
  senses:
    - égal en honneur
- headword: οἴαξ
  rank: 6345
  partOfSpeech: noun
  gender: masculine
  principalParts: οἴακος
  senses:
    - barre du gouvernail
- headword: σύννομος
  rank: 6351
  partOfSpeech: adjective
  principalParts: σύννομον
  senses:
    - qui paît avec
    - compagnon
- headword: ἐλινύω
  rank: 6352
  partOfSpeech: verb
  senses:
    - se reposer, chômer
- headword: ἐντέμνω
  rank: 6353
  partOfSpeech: verb
  senses:
    - entailler, graver
    - immoler
- headword: φονικός
  rank: 6354
  partOfSpeech: adjective
  principalParts: φονική, φονικόν
  senses:
    - meurtrier, sanguinaire
    - qui concerne le meurtre
- headword: λίχνος
  rank: 6356
  partOfSpeech: adjective
  principalParts: λίχνη, λίχνον
  senses:
    - gourmand
    - curieux
- headword: ἐγκύμων
  rank: 6357
  partOfSpeech: adjective
  principalParts: ἔγκυμον
  senses:
    - enceinte, pleine
- headword: διακλύζω
  rank: 6358
  partOfSpeech: verb
  senses:
    - laver, rincer
- headword: πρόσρησις
  rank: 6359
  partOfSpeech: noun
  gender: feminine
  principalParts: προσρήσεως
  senses:
    - salutation
    - appellation
- headword: ἀπορροή
  rank: 6360
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπορροῆς
  senses:
    - écoulement, émanation
- headword: διαβήτης
  rank: 6362
  partOfSpeech: noun
  gender: masculine
  principalParts: διαβήτου
  senses:
    - compas
    - siphon
    - diabète
  descendants: [diabète]
- headword: συνιστάω
  rank: 6364
  partOfSpeech: verb
  senses:
    - réunir, constituer (forme de συνίστημι)
    - recommander
- headword: φακῆ
  rank: 6365
  partOfSpeech: noun
  gender: feminine
  principalParts: φακῆς
  senses:
    - soupe de lentilles
- headword: στυπτηρία
  rank: 6368
  partOfSpeech: noun
  gender: feminine
  principalParts: στυπτηρίας
  senses:
    - alun
- headword: ἀποξηραίνω
  rank: 6369
  partOfSpeech: verb
  senses:
    - dessécher
- headword: κοπώδης
  rank: 6370
  partOfSpeech: adjective
  principalParts: κοπῶδες
  senses:
    - fatigant
    - accompagné de fatigue
- headword: σύντασις
  rank: 6372
  partOfSpeech: noun
  gender: feminine
  principalParts: συντάσεως
  senses:
    - tension, effort
- headword: μείωσις
  rank: 6373
  partOfSpeech: noun
  gender: feminine
  principalParts: μειώσεως
  senses:
    - diminution
  descendants: [méiose]
- headword: ναρκώδης
  rank: 6374
  partOfSpeech: adjective
  principalParts: ναρκῶδες
  senses:
    - engourdi
- headword: πρόσθετον
  rank: 6375
  partOfSpeech: noun
  gender: neuter
  principalParts: προσθέτου
  morphology: { corpusLemma: προσθετόν }
  senses:
    - pessaire, remède appliqué localement
- headword: εὐτονία
  rank: 6378
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐτονίας
  senses:
    - vigueur, fermeté
- headword: ὑπόδειγμα
  rank: 6379
  partOfSpeech: noun
  gender: neuter
  principalParts: ὑποδείγματος
  senses:
    - exemple, modèle
- headword: διαμαρτύρομαι
  rank: 6380
  partOfSpeech: verb
  senses:
    - protester solennellement, attester
- headword: διακελεύομαι
  rank: 6381
  partOfSpeech: verb
  senses:
    - exhorter, ordonner
- headword: χαλεπότης
  rank: 6382
  partOfSpeech: noun
  gender: feminine
  principalParts: χαλεπότητος
  senses:
    - difficulté
    - dureté, humeur pénible
