- headword: ὀκτακισχίλιοι
  rank: 6383
  partOfSpeech: numeral
  senses:
    - huit mille
- headword: προσαγγέλλω
  rank: 6384
  partOfSpeech: verb
  senses:
    - annoncer
    - dénoncer
- headword: περισσωματικός
  rank: 6385
  partOfSpeech: adjective
  principalParts: περισσωματική, περισσωματικόν
  senses:
    - qui produit des résidus, excrémentiel
- headword: ἑνδεκάκις
  rank: 6386
  partOfSpeech: adverb
  senses:
    - onze fois
- headword: ὀχυρόω
  rank: 6387
  partOfSpeech: verb
  senses:
    - fortifier
- headword: κατακρατέω
  rank: 6388
  partOfSpeech: verb
  senses:
    - dominer, l'emporter
- headword: χαριστήριος
  rank: 6389
  partOfSpeech: adjective
  principalParts: χαριστήριον
  senses:
    - de remerciement, d'action de grâces
- headword: ἀποσκευή
  rank: 6390
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀποσκευῆς
  senses:
    - bagages
- headword: ἁγίασμα
  rank: 6391
  partOfSpeech: noun
  gender: neuter
  principalParts: ἁγιάσματος
  senses:
    - sanctuaire, chose sainte
- headword: ληΐζομαι
  rank: 6393
  partOfSpeech: verb
  senses:
    - piller, emporter comme butin
- headword: ἐντύνω
  rank: 6395
  partOfSpeech: verb
  senses:
    - préparer, équiper
- headword: ἀναψύχω
  rank: 6398
  partOfSpeech: verb
  senses:
    - rafraîchir, ranimer
- headword: εὔκομος
  rank: 6400
  partOfSpeech: adjective
  principalParts: εὔκομον
  senses:
    - à la belle chevelure
- headword: πενθερός
  rank: 6401
  partOfSpeech: noun
  gender: masculine
  principalParts: πενθεροῦ
  senses:
    - beau-père
- headword: χηρεύω
  rank: 6402
  partOfSpeech: verb
  senses:
    - être veuf, être veuve
    - être privé de
- headword: θύραθεν
  rank: 6404
  partOfSpeech: adverb
  senses:
    - du dehors
- headword: τώς
  rank: 6405
  partOfSpeech: adverb
  senses:
    - ainsi
- headword: βλοσυρός
  rank: 6408
  partOfSpeech: adjective
  principalParts: βλοσυρά, βλοσυρόν
  senses:
    - farouche, terrible
    - imposant
- headword: διελαύνω
  rank: 6409
  partOfSpeech: verb
  senses:
    - traverser à cheval
    - transpercer
- headword: ὑποφεύγω
  rank: 6410
  partOfSpeech: verb
  senses:
    - s'esquiver, se dérober
- headword: ἀναθέω
  rank: 6413
  partOfSpeech: verb
  senses:
    - monter en courant
- headword: ἄχαρις
  rank: 6414
  partOfSpeech: adjective
  principalParts: ἄχαρι
  senses:
    - sans grâce, désagréable
    - ingrat
- headword: ὑπερφρονέω
  rank: 6415
  partOfSpeech: verb
  senses:
    - être orgueilleux, dédaigner
- headword: ῥυθμίζω
  rank: 6416
  partOfSpeech: verb
  senses:
    - régler, mettre en ordre
- headword: ἀπάρχομαι
  rank: 6417
  partOfSpeech: verb
  senses:
    - offrir les prémices
- headword: παροινέω
  rank: 6418
  partOfSpeech: verb
  senses:
    - se conduire en ivrogne, insulter
- headword: μεμπτός
  rank: 6419
  partOfSpeech: adjective
  principalParts: μεμπτή, μεμπτόν
  senses:
    - blâmable
- headword: ἐκπορίζω
  rank: 6420
  partOfSpeech: verb
  senses:
    - procurer, fournir
- headword: νεώριον
  rank: 6421
  partOfSpeech: noun
  gender: neuter
  principalParts: νεωρίου
  senses:
    - arsenal, chantier naval
- headword: ἀνεπιτήδειος
  rank: 6422
  partOfSpeech: adjective
  principalParts: ἀνεπιτήδειον
  senses:
    - impropre, défavorable
    - hostile
- headword: ἐπισκευάζω
  rank: 6423
  partOfSpeech: verb
  senses:
    - réparer
    - équiper
- headword: ὕειος
  rank: 6424
  partOfSpeech: adjective
  principalParts: ὑεία, ὕειον
  senses:
    - de porc
- headword: καταντλέω
  rank: 6425
  partOfSpeech: verb
  senses:
    - arroser, verser sur
- headword: συνείρω
  rank: 6426
  partOfSpeech: verb
  senses:
    - enchaîner, lier
    - parler sans s'arrêter
- headword: πίτυρον
  rank: 6427
  partOfSpeech: noun
  gender: neuter
  principalParts: πιτύρου
  senses:
    - son (du blé)
    - pellicules
  descendants: [pityriasis]
- headword: ἡπατικός
  rank: 6428
  partOfSpeech: adjective
  principalParts: ἡπατική, ἡπατικόν
  senses:
    - du foie
    - malade du foie
  descendants: [hépatique]
- headword: σιναρός
  rank: 6429
  partOfSpeech: adjective
  principalParts: σιναρά, σιναρόν
  senses:
    - blessé, endommagé
- headword: ἀνομοιότης
  rank: 6430
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀνομοιότητος
  senses:
    - dissemblance
- headword: λινοζῶστις
  rank: 6431
  partOfSpeech: noun
  gender: feminine
  principalParts: λινοζώστεως
  senses:
    - mercuriale (plante)
- headword: ὀρρώδης
  rank: 6432
  partOfSpeech: adjective
  principalParts: ὀρρῶδες
  senses:
    - séreux, semblable au petit-lait
- headword: κατασείω
  rank: 6434
  partOfSpeech: verb
  senses:
    - secouer, ébranler
    - faire signe de la main
- headword: κεστρεύς
  rank: 6436
  partOfSpeech: noun
  gender: masculine
  principalParts: κεστρέως
  senses:
    - mulet (poisson)
- headword: μάραθρον
  rank: 6438
  partOfSpeech: noun
  gender: neuter
  principalParts: μαράθρου
  senses:
    - fenouil
- headword: ὑποσημαίνω
  rank: 6439
  partOfSpeech: verb
  senses:
    - donner un signal
    - indiquer discrètement
- headword: παραγραφή
  rank: 6442
  partOfSpeech: noun
  gender: feminine
  principalParts: παραγραφῆς
  senses:
    - exception d'irrecevabilité (en justice)
    - signe en marge
- headword: θησαυρίζω
  rank: 6444
  partOfSpeech: verb
  senses:
    - amasser, mettre en réserve
  descendants: [thésauriser]
- headword: ἐπαμφοτερίζω
  rank: 6445
  partOfSpeech: verb
  senses:
    - hésiter entre deux partis
    - être ambigu
- headword: γήϊνος
  rank: 6449
  partOfSpeech: adjective
  principalParts: γηΐνη, γήϊνον
  senses:
    - de terre, terrestre
- headword: ἐπισημασία
  rank: 6450
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπισημασίας
  senses:
    - signe, symptôme
    - marque d'approbation
- headword: ἀτμώδης
  rank: 6452
  partOfSpeech: adjective
  principalParts: ἀτμῶδες
  senses:
    - vaporeux
- headword: πληρότης
  rank: 6454
  partOfSpeech: noun
  gender: feminine
  principalParts: πληρότητος
  senses:
    - plénitude
- headword: ἐποίχομαι
  rank: 6455
  partOfSpeech: verb
  senses:
    - aller vers, attaquer
    - parcourir
- headword: δίζημαι
  rank: 6456
  partOfSpeech: verb
  senses:
    - chercher
- headword: κερδαλέος
  rank: 6458
  partOfSpeech: adjective
  principalParts: κερδαλέα, κερδαλέον
  senses:
    - avantageux
    - rusé
- headword: προσπελάζω
  rank: 6459
  partOfSpeech: verb
  senses:
    - approcher
- headword: ἆσσον
  rank: 6460
  partOfSpeech: adverb
  senses:
    - plus près
- headword: ποδώκης
  rank: 6461
  partOfSpeech: adjective
  principalParts: ποδῶκες
  senses:
    - aux pieds rapides
- headword: μελάντερος
  rank: 6464
  partOfSpeech: adjective
  principalParts: μελαντέρα, μελάντερον
  senses:
    - plus noir
- headword: αὐτοφυής
  rank: 6466
  partOfSpeech: adjective
  principalParts: αὐτοφυές
  senses:
    - naturel, spontané
- headword: ἐντρέφω
  rank: 6468
  partOfSpeech: verb
  senses:
    - élever dans
- headword: ἀτιμόω
  rank: 6469
  partOfSpeech: verb
  senses:
    - déshonorer
    - priver des droits civiques
- headword: καταφθείρω
  rank: 6470
  partOfSpeech: verb
  senses:
    - détruire, ruiner
- headword: τρισμύριοι
  rank: 6471
  partOfSpeech: numeral
  senses:
    - trente mille
- headword: παραστάτης
  rank: 6472
  partOfSpeech: noun
  gender: masculine
  principalParts: παραστάτου
  senses:
    - voisin de rang, compagnon d'armes
    - défenseur
- headword: ἐπάξιος
  rank: 6473
  partOfSpeech: adjective
  principalParts: ἐπαξία, ἐπάξιον
  senses:
    - digne, mérité
- headword: συναλγέω
  rank: 6474
  partOfSpeech: verb
  senses:
    - partager la douleur de
- headword: ὑπογραφή
  rank: 6475
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑπογραφῆς
  senses:
    - esquisse, description sommaire
- headword: μεγαλοφροσύνη
  rank: 6476
  partOfSpeech: noun
  gender: feminine
  principalParts: μεγαλοφροσύνης
  senses:
    - grandeur d'âme
    - fierté
- headword: ἀγώγιμος
  rank: 6477
  partOfSpeech: adjective
  principalParts: ἀγώγιμον
  senses:
    - transportable
    - qu'on peut arrêter, saisissable
- headword: ἔνοπλος
  rank: 6478
  partOfSpeech: adjective
  principalParts: ἔνοπλον
  senses:
    - armé, en armes
- headword: ἐπεμβάλλω
  rank: 6479
  partOfSpeech: verb
  senses:
    - ajouter, insérer
- headword: δίκροτος
  rank: 6480
  partOfSpeech: adjective
  principalParts: δίκροτον
  senses:
    - à deux rangs de rames
    - à double battement (pouls)
  descendants: [dicrote]
- headword: ἐπιδρομή
  rank: 6481
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιδρομῆς
  senses:
    - incursion, attaque soudaine
- headword: ἐπίκληρος
  rank: 6482
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπικλήρου
  senses:
    - fille héritière
  descendants: [épiclère]
- headword: κατατέμνω
  rank: 6483
  partOfSpeech: verb
  senses:
    - couper en morceaux
- headword: αὐλητρίς
  rank: 6484
  partOfSpeech: noun
  gender: feminine
  principalParts: αὐλητρίδος
  senses:
    - joueuse d'aulos, flûtiste
- headword: ὑπαλείφω
  rank: 6485
  partOfSpeech: verb
  senses:
    - enduire, oindre
- headword: τριηραρχέω
  rank: 6487
  partOfSpeech: verb
  senses:
    - commander une trière
    - équiper une trière à ses frais
- headword: διαπίπτω
  rank: 6489
  partOfSpeech: verb
  senses:
    - échouer
    - s'échapper
    - se désagréger
- headword: συγκαίω
  rank: 6490
  partOfSpeech: verb
  senses:
    - brûler, échauffer
- headword: κόρυζα
  rank: 6491
  partOfSpeech: noun
  gender: feminine
  principalParts: κορύζης
  senses:
    - rhume de cerveau
    - sottise
  descendants: [coryza]
- headword: φρενῖτις
  rank: 6492
  partOfSpeech: noun
  gender: feminine
  principalParts: φρενίτιδος
  morphology: { corpusLemma: φρένιτις }
  senses:
    - délire accompagné de fièvre
  descendants: [frénésie]
- headword: λοιμώδης
  rank: 6493
  partOfSpeech: adjective
  principalParts: λοιμῶδες
  senses:
    - pestilentiel
- headword: ὀλίσθημα
  rank: 6494
  partOfSpeech: noun
  gender: neuter
  principalParts: ὀλισθήματος
  senses:
    - glissade, chute
    - luxation
- headword: κεραμεοῦς
  rank: 6495
  partOfSpeech: adjective
  principalParts: κεραμεᾶ, κεραμεοῦν
  senses:
    - d'argile, en terre cuite
- headword: δεικτικός
  rank: 6497
  partOfSpeech: adjective
  principalParts: δεικτική, δεικτικόν
  senses:
    - démonstratif
  descendants: [déictique]
- headword: ὑβριστικός
  rank: 6498
  partOfSpeech: adjective
  principalParts: ὑβριστική, ὑβριστικόν
  senses:
    - insolent, violent
- headword: παρό
  rank: 6499
  partOfSpeech: conjunction
  senses:
    - c'est pourquoi
- headword: διαγωγή
  rank: 6500
  partOfSpeech: noun
  gender: feminine
  principalParts: διαγωγῆς
  senses:
    - passe-temps
    - manière de vivre
- headword: διερευνάω
  rank: 6501
  partOfSpeech: verb
  senses:
    - explorer, examiner à fond
- headword: ἀνήκοος
  rank: 6502
  partOfSpeech: adjective
  principalParts: ἀνήκοον
  senses:
    - qui n'entend pas
    - qui ignore
- headword: παρασάγγης
  rank: 6503
  partOfSpeech: noun
  gender: masculine
  principalParts: παρασάγγου
  senses:
    - parasange (mesure perse d'environ 5,5 km)
  descendants: [parasange]
- headword: συνεδρεύω
  rank: 6506
  partOfSpeech: verb
  senses:
    - siéger ensemble, délibérer
- headword: κυλίω
  rank: 6508
  partOfSpeech: verb
  senses:
    - rouler
- headword: παχυμερής
  rank: 6509
  partOfSpeech: adjective
  principalParts: παχυμερές
  senses:
    - fait de grosses particules, épais
- headword: ταπείνωσις
  rank: 6510
  partOfSpeech: noun
  gender: feminine
  principalParts: ταπεινώσεως
  senses:
    - abaissement, humiliation
  descendants: [tapinose]
- headword: εὐαρεστέω
  rank: 6511
  partOfSpeech: verb
  senses:
    - plaire
    - être satisfait
- headword: λυχνία
  rank: 6512
  partOfSpeech: noun
  gender: feminine
  principalParts: λυχνίας
  senses:
    - chandelier, support de lampe
- headword: ῥάβδος
  rank: 6513
  partOfSpeech: noun
  gender: feminine
  principalParts: ῥάβδου
  morphology: { corpusLemma: ράβδος }
  senses:
    - baguette, bâton
  descendants: [rhabdomancie]
- headword: ἀπυρεξία
  rank: 6514
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπυρεξίας
  senses:
    - absence de fièvre
  descendants: [apyrexie]
