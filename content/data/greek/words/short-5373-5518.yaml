- headword: ἐναλλάσσω
  rank: 5373
  partOfSpeech: verb
  senses:
    - échanger, intervertir
  descendants: [énallage]
- headword: ἐπεισέρχομαι
  rank: 5374
  partOfSpeech: verb
  senses:
    - entrer ensuite, survenir
- headword: τρίβων
  rank: 5375
  partOfSpeech: noun
  gender: masculine
  principalParts: τρίβωνος
  senses:
    - manteau grossier, manteau usé
- headword: πελταστής
  rank: 5376
  partOfSpeech: noun
  gender: masculine
  principalParts: πελταστοῦ
  senses:
    - fantassin léger, peltaste
  descendants: [peltaste]
- headword: ἐπιπίνω
  rank: 5378
  partOfSpeech: verb
  senses:
    - boire ensuite, boire par-dessus
- headword: ἐμφυσάω
  rank: 5379
  partOfSpeech: verb
  senses:
    - souffler dans, gonfler
  descendants: [emphysème]
- headword: ἀνάπλεος
  rank: 5380
  partOfSpeech: adjective
  principalParts: ἀναπλέα, ἀνάπλεον
  senses:
    - plein, rempli
    - infecté
- headword: ἀμφοτέρως
  rank: 5382
  partOfSpeech: adverb
  senses:
    - des deux manières
- headword: φιλόκαλος
  rank: 5383
  partOfSpeech: adjective
  principalParts: φιλόκαλον
  senses:
    - qui aime le beau
- headword: νομοθεσία
  rank: 5384
  partOfSpeech: noun
  gender: feminine
  principalParts: νομοθεσίας
  senses:
    - législation
- headword: οἰκοδόμημα
  rank: 5385
  partOfSpeech: noun
  gender: neuter
  principalParts: οἰκοδομήματος
  senses:
    - bâtiment, édifice
- headword: συζάω
  rank: 5386
  partOfSpeech: verb
  senses:
    - vivre avec
- headword: ἀρχιστράτηγος
  rank: 5387
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀρχιστρατήγου
  senses:
    - général en chef
- headword: ῥεῖα
  rank: 5389
  partOfSpeech: adverb
  senses:
    - facilement, sans peine
- headword: δινεύω
  rank: 5390
  partOfSpeech: verb
  senses:
    - tournoyer
    - faire tourner
- headword: γενέθλη
  rank: 5391
  partOfSpeech: noun
  gender: feminine
  principalParts: γενέθλης
  senses:
    - race, origine
- headword: αἰζηός
  rank: 5392
  partOfSpeech: noun
  gender: masculine
  principalParts: αἰζηοῦ
  senses:
    - homme vigoureux
- headword: ὑπαντάω
  rank: 5398
  partOfSpeech: verb
  senses:
    - aller à la rencontre de
- headword: περιλείπομαι
  rank: 5399
  partOfSpeech: verb
  senses:
    - rester, survivre
- headword: ἀπόγονος
  rank: 5400
  partOfSpeech: adjective
  principalParts: ἀπόγονον
  senses:
    - issu de, descendant
- headword: εὐτέλεια
  rank: 5401
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐτελείας
  senses:
    - simplicité, frugalité
    - bas prix
- headword: φλεγμασία
  rank: 5403
  partOfSpeech: noun
  gender: feminine
  principalParts: φλεγμασίας
  senses:
    - inflammation
  descendants: [phlegmasie]
- headword: κολλώδης
  rank: 5404
  partOfSpeech: adjective
  principalParts: κολλῶδες
  senses:
    - collant, gluant
  descendants: [collodion]
- headword: προσαρτάω
  rank: 5405
  partOfSpeech: verb
  senses:
    - attacher à
- headword: καῦσις
  rank: 5406
  partOfSpeech: noun
  gender: feminine
  principalParts: καύσεως
  senses:
    - brûlure
    - cautérisation
- headword: ἐγρήγορσις
  rank: 5407
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐγρηγόρσεως
  senses:
    - veille, état de veille
- headword: περιπνευμονία
  rank: 5408
  partOfSpeech: noun
  gender: feminine
  principalParts: περιπνευμονίας
  senses:
    - inflammation des poumons
  descendants: [péripneumonie]
- headword: ὑγρασία
  rank: 5409
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑγρασίας
  senses:
    - humidité
- headword: ἑστίασις
  rank: 5410
  partOfSpeech: noun
  gender: feminine
  principalParts: ἑστιάσεως
  senses:
    - banquet, festin
- headword: ἀσύνθετος
  rank: 5411
  partOfSpeech: adjective
  principalParts: ἀσύνθετον
  senses:
    - simple, non composé
    - déloyal
- headword: πρωτεῖον
  rank: 5412
  partOfSpeech: noun
  gender: neuter
  principalParts: πρωτείου
  senses:
    - premier rang, premier prix
- headword: καλοκἀγαθία
  rank: 5413
  partOfSpeech: noun
  gender: feminine
  principalParts: καλοκἀγαθίας
  senses:
    - parfaite honnêteté, noblesse de caractère
- headword: παρορμάω
  rank: 5414
  partOfSpeech: verb
  senses:
    - stimuler, encourager
- headword: ἀξίωσις
  rank: 5415
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀξιώσεως
  senses:
    - estime, dignité
    - demande
- headword: σίκλος
  rank: 5417
  partOfSpeech: noun
  gender: masculine
  principalParts: σίκλου
  senses:
    - sicle (poids et monnaie d'Orient)
  descendants: [sicle]
- headword: δμωή
  rank: 5418
  partOfSpeech: noun
  gender: feminine
  principalParts: δμωῆς
  senses:
    - servante, captive
- headword: θαμβέω
  rank: 5419
  partOfSpeech: verb
  senses:
    - être stupéfait
- headword: καθύπερθε
  rank: 5422
  partOfSpeech: adverb
  senses:
    - d'en haut, au-dessus
- headword: μνηστεύω
  rank: 5424
  partOfSpeech: verb
  senses:
    - demander en mariage
    - fiancer
- headword: πετραῖος
  rank: 5429
  partOfSpeech: adjective
  principalParts: πετραία, πετραῖον
  senses:
    - rocheux
    - qui vit dans les rochers
- headword: συμπήγνυμι
  rank: 5431
  partOfSpeech: verb
  senses:
    - assembler, construire
    - coaguler
- headword: σκιρτάω
  rank: 5433
  partOfSpeech: verb
  senses:
    - bondir, gambader
- headword: μεταγιγνώσκω
  rank: 5435
  partOfSpeech: verb
  senses:
    - changer d'avis, se repentir
- headword: αἱμάσσω
  rank: 5436
  partOfSpeech: verb
  senses:
    - ensanglanter
- headword: πανσέληνος
  rank: 5437
  partOfSpeech: adjective
  principalParts: πανσέληνον
  senses:
    - de la pleine lune
    - pleine lune (comme nom féminin)
- headword: κατάρα
  rank: 5438
  partOfSpeech: noun
  gender: feminine
  principalParts: κατάρας
  senses:
    - malédiction
- headword: ἀντιδίδωμι
  rank: 5439
  partOfSpeech: verb
  senses:
    - donner en échange
  descendants: [antidote]
- headword: ἐπινίκιος
  rank: 5440
  partOfSpeech: adjective
  principalParts: ἐπινίκιον
  senses:
    - de victoire, triomphal
  descendants: [épinicie]
- headword: μαρτύρομαι
  rank: 5441
  partOfSpeech: verb
  senses:
    - prendre à témoin
    - protester
- headword: συγκόπτω
  rank: 5442
  partOfSpeech: verb
  senses:
    - briser, hacher
    - rouer de coups
  descendants: [syncope]
- headword: περίβλεπτος
  rank: 5443
  partOfSpeech: adjective
  principalParts: περίβλεπτον
  senses:
    - admiré de tous, en vue
- headword: ἐμβλέπω
  rank: 5444
  partOfSpeech: verb
  senses:
    - regarder en face
- headword: θρυλέω
  rank: 5445
  partOfSpeech: verb
  senses:
    - répéter sans cesse, rabâcher
- headword: πλάνης
  rank: 5446
  partOfSpeech: noun
  gender: masculine
  principalParts: πλάνητος
  senses:
    - vagabond
    - astre errant, planète
  descendants: [planète]
- headword: γυμνικός
  rank: 5448
  partOfSpeech: adjective
  principalParts: γυμνική, γυμνικόν
  senses:
    - athlétique, de gymnastique
  descendants: [gymnique]
- headword: ἔκπτωσις
  rank: 5449
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκπτώσεως
  senses:
    - chute, expulsion
    - luxation
- headword: παλαιόω
  rank: 5450
  partOfSpeech: verb
  senses:
    - rendre vieux
    - vieillir (au passif)
- headword: ἑλκτικός
  rank: 5451
  partOfSpeech: adjective
  principalParts: ἑλκτική, ἑλκτικόν
  senses:
    - capable d'attirer
- headword: ἐπισκοτέω
  rank: 5452
  partOfSpeech: verb
  senses:
    - obscurcir, faire de l'ombre à
- headword: εὐταξία
  rank: 5453
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐταξίας
  senses:
    - bon ordre, discipline
- headword: ἐνάργεια
  rank: 5454
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐναργείας
  senses:
    - évidence, clarté
- headword: ἀμῶς
  rank: 5455
  partOfSpeech: adverb
  senses:
    - d'une manière ou d'une autre (dans ἀμῶς γέ πως)
- headword: διελέγχω
  rank: 5456
  partOfSpeech: verb
  senses:
    - réfuter complètement
- headword: ᾠοτόκος
  rank: 5457
  partOfSpeech: adjective
  principalParts: ᾠοτόκον
  morphology: { corpusLemma: ᾠότοκος }
  senses:
    - ovipare
- headword: ἄσχετος
  rank: 5460
  partOfSpeech: adjective
  principalParts: ἄσχετον
  senses:
    - irrésistible, impossible à contenir
- headword: ἄνασσα
  rank: 5461
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀνάσσης
  senses:
    - reine, souveraine
- headword: χαροπός
  rank: 5464
  partOfSpeech: adjective
  principalParts: χαροπή, χαροπόν
  senses:
    - aux yeux brillants
    - gris-bleu
- headword: στενωπός
  rank: 5465
  partOfSpeech: noun
  gender: masculine
  principalParts: στενωποῦ
  senses:
    - passage étroit, ruelle
- headword: ἰοβόλος
  rank: 5469
  partOfSpeech: adjective
  principalParts: ἰοβόλον
  senses:
    - venimeux
    - qui lance des flèches
- headword: εὔθετος
  rank: 5470
  partOfSpeech: adjective
  principalParts: εὔθετον
  senses:
    - bien placé, approprié
- headword: προσμένω
  rank: 5471
  partOfSpeech: verb
  senses:
    - attendre
    - rester auprès de
- headword: θαμινός
  rank: 5472
  partOfSpeech: adjective
  principalParts: θαμινή, θαμινόν
  senses:
    - fréquent, serré
- headword: εὐθυμία
  rank: 5473
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐθυμίας
  senses:
    - bonne humeur, sérénité
  descendants: [euthymie]
- headword: τυφλόω
  rank: 5474
  partOfSpeech: verb
  senses:
    - aveugler
- headword: ὀθνεῖος
  rank: 5476
  partOfSpeech: adjective
  principalParts: ὀθνεία, ὀθνεῖον
  senses:
    - étranger
- headword: ἐκπηδάω
  rank: 5478
  partOfSpeech: verb
  senses:
    - bondir au-dehors
- headword: ἀγέννητος
  rank: 5479
  partOfSpeech: adjective
  principalParts: ἀγέννητον
  senses:
    - non engendré
- headword: σπάσμα
  rank: 5482
  partOfSpeech: noun
  gender: neuter
  principalParts: σπάσματος
  senses:
    - déchirure musculaire
    - convulsion
- headword: ὑπέρυθρος
  rank: 5483
  partOfSpeech: adjective
  principalParts: ὑπέρυθρον
  senses:
    - rougeâtre
- headword: ἀφωνία
  rank: 5484
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀφωνίας
  senses:
    - perte de la voix, mutisme
  descendants: [aphonie]
- headword: σαρκόω
  rank: 5485
  partOfSpeech: verb
  senses:
    - rendre charnu
    - s'incarner (au passif)
  descendants: [sarcome]
- headword: συναφή
  rank: 5487
  partOfSpeech: noun
  gender: feminine
  principalParts: συναφῆς
  senses:
    - jonction, contact
- headword: δύσπεπτος
  rank: 5488
  partOfSpeech: adjective
  principalParts: δύσπεπτον
  senses:
    - difficile à digérer
  descendants: [dyspeptique]
- headword: δορυφορέω
  rank: 5490
  partOfSpeech: verb
  senses:
    - escorter comme garde du corps
- headword: καταχράομαι
  rank: 5491
  partOfSpeech: verb
  senses:
    - se servir de
    - abuser de
  descendants: [catachrèse]
- headword: ἐπιθυμητικός
  rank: 5492
  partOfSpeech: adjective
  principalParts: ἐπιθυμητική, ἐπιθυμητικόν
  senses:
    - qui désire, qui relève du désir
- headword: προτροπή
  rank: 5493
  partOfSpeech: noun
  gender: feminine
  principalParts: προτροπῆς
  senses:
    - exhortation, encouragement
- headword: ζέφυρος
  rank: 5499
  partOfSpeech: noun
  gender: masculine
  principalParts: ζεφύρου
  senses:
    - vent d'ouest
  descendants: [zéphyr]
- headword: ἄπαυστος
  rank: 5503
  partOfSpeech: adjective
  principalParts: ἄπαυστον
  senses:
    - incessant
- headword: λόγιος
  rank: 5506
  partOfSpeech: adjective
  principalParts: λογία, λόγιον
  senses:
    - savant
    - éloquent
- headword: παιδαγωγέω
  rank: 5507
  partOfSpeech: verb
  senses:
    - éduquer, diriger un enfant
- headword: ἑλκώδης
  rank: 5508
  partOfSpeech: adjective
  principalParts: ἑλκῶδες
  senses:
    - ulcéreux
- headword: ἀναβάτης
  rank: 5511
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀναβάτου
  senses:
    - cavalier
- headword: θεσμοθέτης
  rank: 5512
  partOfSpeech: noun
  gender: masculine
  principalParts: θεσμοθέτου
  senses:
    - thesmothète, archonte athénien chargé de la justice
  descendants: [thesmothète]
- headword: στρεβλόω
  rank: 5513
  partOfSpeech: verb
  senses:
    - tordre
    - torturer
- headword: ἀνατρίβω
  rank: 5514
  partOfSpeech: verb
  senses:
    - frotter, frictionner
- headword: ἐπώδυνος
  rank: 5515
  partOfSpeech: adjective
  principalParts: ἐπώδυνον
  senses:
    - douloureux
- headword: κιθαρῳδός
  rank: 5516
  partOfSpeech: noun
  gender: masculine
  principalParts: κιθαρῳδοῦ
  senses:
    - chanteur qui s'accompagne à la cithare
  descendants: [citharède]
- headword: πυρεταίνω
  rank: 5517
  partOfSpeech: verb
  senses:
    - avoir de la fièvre
- headword: ἐπιπόλαιος
  rank: 5518
  partOfSpeech: adjective
  principalParts: ἐπιπόλαιον
  senses:
    - superficiel
    - évident
