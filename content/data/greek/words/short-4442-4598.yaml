- headword: πολίτευμα
  rank: 4442
  partOfSpeech: noun
  gender: neuter
  principalParts: πολιτεύματος
  senses:
    - gouvernement, acte politique
    - corps des citoyens
- headword: προαιρετικός
  rank: 4444
  partOfSpeech: adjective
  principalParts: προαιρετική, προαιρετικόν
  senses:
    - qui relève du choix, volontaire
- headword: αἰπύς
  rank: 4445
  partOfSpeech: adjective
  principalParts: αἰπεῖα, αἰπύ
  senses:
    - escarpé, élevé
- headword: δαΐφρων
  rank: 4446
  partOfSpeech: adjective
  principalParts: δαΐφρονος
  senses:
    - vaillant
    - sage, avisé
- headword: ὕψιστος
  rank: 4451
  partOfSpeech: adjective
  principalParts: ὑψίστη, ὕψιστον
  senses:
    - le plus haut, très haut
- headword: ποτάμιος
  rank: 4452
  partOfSpeech: adjective
  principalParts: ποταμία, ποτάμιον
  senses:
    - fluvial, de rivière
- headword: ἀνατρέφω
  rank: 4453
  partOfSpeech: verb
  senses:
    - élever, nourrir
- headword: μεθύσκω
  rank: 4454
  partOfSpeech: verb
  senses:
    - enivrer
    - s'enivrer (au passif)
- headword: δίειμι
  rank: 4456
  partOfSpeech: verb
  senses:
    - traverser
    - exposer en détail
- headword: κατάπλασμα
  rank: 4457
  partOfSpeech: noun
  gender: neuter
  principalParts: καταπλάσματος
  senses:
    - cataplasme, emplâtre
  descendants: [cataplasme]
- headword: διάβασις
  rank: 4458
  partOfSpeech: noun
  gender: feminine
  principalParts: διαβάσεως
  senses:
    - traversée, passage
- headword: ἑπτακόσιοι
  rank: 4459
  partOfSpeech: numeral
  senses:
    - sept cents
- headword: ἰσόπλευρος
  rank: 4460
  partOfSpeech: adjective
  principalParts: ἰσόπλευρον
  senses:
    - équilatéral
- headword: εὐθύγραμμος
  rank: 4462
  partOfSpeech: adjective
  principalParts: εὐθύγραμμον
  senses:
    - rectiligne
- headword: αἶα
  rank: 4464
  partOfSpeech: noun
  gender: feminine
  principalParts: αἴας
  senses:
    - terre, pays (en poésie)
- headword: μῆνις
  rank: 4465
  partOfSpeech: noun
  gender: feminine
  principalParts: μήνιος
  senses:
    - colère, ressentiment
- headword: ἐξορμάω
  rank: 4467
  partOfSpeech: verb
  senses:
    - lancer, exciter
    - s'élancer, partir
- headword: κακίζω
  rank: 4469
  partOfSpeech: verb
  senses:
    - blâmer, accuser de lâcheté
- headword: συρίζω
  rank: 4470
  partOfSpeech: verb
  senses:
    - siffler
    - jouer de la flûte de Pan
- headword: ἠλίθιος
  rank: 4472
  partOfSpeech: adjective
  principalParts: ἠλιθία, ἠλίθιον
  senses:
    - sot, stupide
- headword: κατείργω
  rank: 4473
  partOfSpeech: verb
  senses:
    - enfermer
    - empêcher
- headword: ἐμφύλιος
  rank: 4474
  partOfSpeech: adjective
  principalParts: ἐμφύλιον
  senses:
    - de la même race
    - civil, intestin (en parlant d'une guerre)
- headword: ἀντιτίθημι
  rank: 4475
  partOfSpeech: verb
  senses:
    - opposer, comparer
  descendants: [antithèse]
- headword: αὐχμηρός
  rank: 4477
  partOfSpeech: adjective
  principalParts: αὐχμηρά, αὐχμηρόν
  senses:
    - sec, aride
    - sale
- headword: ἀναστέλλω
  rank: 4478
  partOfSpeech: verb
  senses:
    - repousser, arrêter
    - relever
- headword: δήμαρχος
  rank: 4480
  partOfSpeech: noun
  gender: masculine
  principalParts: δημάρχου
  senses:
    - chef d'un dème
    - tribun de la plèbe
- headword: ἴκτερος
  rank: 4481
  partOfSpeech: noun
  gender: masculine
  principalParts: ἰκτέρου
  senses:
    - jaunisse
  descendants: [ictère]
- headword: ἀνάκλασις
  rank: 4483
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀνακλάσεως
  senses:
    - réflexion (de la lumière, du son)
- headword: χορηγία
  rank: 4484
  partOfSpeech: noun
  gender: feminine
  principalParts: χορηγίας
  senses:
    - chorégie, financement d'un chœur
    - ressources, fourniture
  descendants: [chorégie]
- headword: μογέω
  rank: 4487
  partOfSpeech: verb
  senses:
    - peiner, souffrir
- headword: ἔνερθε
  rank: 4490
  partOfSpeech: preposition
  senses:
    - en dessous, d'en bas
- headword: ἀσώδης
  rank: 4494
  partOfSpeech: adjective
  principalParts: ἀσῶδες
  senses:
    - accompagné de nausées
- headword: προτάσσω
  rank: 4495
  partOfSpeech: verb
  senses:
    - placer devant
- headword: ζηλωτός
  rank: 4496
  partOfSpeech: adjective
  principalParts: ζηλωτή, ζηλωτόν
  senses:
    - enviable, digne d'envie
- headword: περιτυγχάνω
  rank: 4497
  partOfSpeech: verb
  senses:
    - rencontrer par hasard
- headword: ἀμφισβήτησις
  rank: 4499
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀμφισβητήσεως
  senses:
    - contestation, controverse
- headword: ταμιεῖον
  rank: 4500
  partOfSpeech: noun
  gender: neuter
  principalParts: ταμιείου
  senses:
    - trésor, magasin
    - chambre retirée
- headword: ἑκτικός
  rank: 4501
  partOfSpeech: adjective
  principalParts: ἑκτική, ἑκτικόν
  senses:
    - habituel
    - continu (en parlant d'une fièvre)
  descendants: [hectique, étique]
- headword: ἀέκων
  rank: 4502
  partOfSpeech: adjective
  principalParts: ἀέκουσα, ἀέκον
  senses:
    - qui agit malgré soi (forme épique de ἄκων)
- headword: ἐπισεύω
  rank: 4503
  partOfSpeech: verb
  senses:
    - lancer contre
    - s'élancer (au moyen)
- headword: μέροψ
  rank: 4506
  partOfSpeech: noun
  gender: masculine
  principalParts: μέροπος
  senses:
    - mortel, humain (épithète poétique de sens obscur)
    - guêpier (oiseau)
- headword: κρουνός
  rank: 4507
  partOfSpeech: noun
  gender: masculine
  principalParts: κρουνοῦ
  senses:
    - source, jet d'eau
- headword: τόξευμα
  rank: 4511
  partOfSpeech: noun
  gender: neuter
  principalParts: τοξεύματος
  senses:
    - flèche
    - portée d'arc
- headword: ἐγχύνω
  rank: 4513
  partOfSpeech: verb
  senses:
    - verser dans (forme tardive de ἐγχέω)
- headword: ὕπαρχος
  rank: 4516
  partOfSpeech: noun
  gender: masculine
  principalParts: ὑπάρχου
  senses:
    - lieutenant, gouverneur
- headword: γλίχομαι
  rank: 4518
  partOfSpeech: verb
  senses:
    - désirer vivement, s'attacher à
- headword: ὁσημέραι
  rank: 4520
  partOfSpeech: adverb
  senses:
    - chaque jour
- headword: ἀδυναμία
  rank: 4522
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀδυναμίας
  senses:
    - impuissance, faiblesse
  descendants: [adynamie]
- headword: ἐπίδεσμον
  rank: 4523
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐπιδέσμου
  senses:
    - bandage
- headword: ἄτρεπτος
  rank: 4524
  partOfSpeech: adjective
  principalParts: ἄτρεπτον
  senses:
    - immuable, inflexible
- headword: νεώτερος
  rank: 4527
  partOfSpeech: adjective
  principalParts: νεωτέρα, νεώτερον
  senses:
    - plus jeune
    - plus récent
- headword: ἐπῳδή
  rank: 4530
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπῳδῆς
  senses:
    - incantation, formule magique
- headword: ἐκδιδάσκω
  rank: 4531
  partOfSpeech: verb
  senses:
    - enseigner à fond
- headword: κηδεστής
  rank: 4533
  partOfSpeech: noun
  gender: masculine
  principalParts: κηδεστοῦ
  senses:
    - parent par alliance (gendre, beau-père, beau-frère)
- headword: ἀριστάω
  rank: 4535
  partOfSpeech: verb
  senses:
    - déjeuner
- headword: πτέρνα
  rank: 4537
  partOfSpeech: noun
  gender: feminine
  principalParts: πτέρνης
  senses:
    - talon
- headword: δυσωπέω
  rank: 4540
  partOfSpeech: verb
  senses:
    - faire honte, intimider
    - être troublé, craindre (au passif)
- headword: παρεμπίπτω
  rank: 4541
  partOfSpeech: verb
  senses:
    - s'insinuer, survenir
- headword: ἐπιστημονικός
  rank: 4543
  partOfSpeech: adjective
  principalParts: ἐπιστημονική, ἐπιστημονικόν
  senses:
    - scientifique, capable de savoir
- headword: πλινθίον
  rank: 4544
  partOfSpeech: noun
  gender: neuter
  principalParts: πλινθίου
  senses:
    - petite brique
    - cadre, carré
- headword: ἔμπας
  rank: 4545
  partOfSpeech: adverb
  senses:
    - cependant, de toute façon
- headword: ξενίζω
  rank: 4546
  partOfSpeech: verb
  senses:
    - recevoir comme hôte
    - étonner
- headword: ἀσινής
  rank: 4547
  partOfSpeech: adjective
  principalParts: ἀσινές
  senses:
    - indemne
    - inoffensif
- headword: ἐπουράνιος
  rank: 4548
  partOfSpeech: adjective
  principalParts: ἐπουράνιον
  senses:
    - céleste
- headword: κατασβέννυμι
  rank: 4550
  partOfSpeech: verb
  senses:
    - éteindre
- headword: ὄρειος
  rank: 4551
  partOfSpeech: adjective
  principalParts: ὀρεία, ὄρειον
  senses:
    - de la montagne, montagnard
- headword: εὐδόκιμος
  rank: 4553
  partOfSpeech: adjective
  principalParts: εὐδόκιμον
  senses:
    - renommé, estimé
- headword: ἰσχναίνω
  rank: 4554
  partOfSpeech: verb
  senses:
    - dessécher, amaigrir
- headword: ἀφειδής
  rank: 4555
  partOfSpeech: adjective
  principalParts: ἀφειδές
  senses:
    - qui n'épargne pas, prodigue
    - sans ménagement
- headword: θρύπτω
  rank: 4556
  partOfSpeech: verb
  senses:
    - briser, amollir
    - faire des manières (au moyen)
- headword: διάπυρος
  rank: 4557
  partOfSpeech: adjective
  principalParts: διάπυρον
  senses:
    - enflammé, ardent
- headword: πεπαίνω
  rank: 4558
  partOfSpeech: verb
  senses:
    - faire mûrir
    - adoucir
- headword: ἀθυμία
  rank: 4559
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀθυμίας
  senses:
    - découragement
- headword: προπηλακίζω
  rank: 4562
  partOfSpeech: verb
  senses:
    - outrager, traîner dans la boue
- headword: παρακούω
  rank: 4564
  partOfSpeech: verb
  senses:
    - entendre de travers
    - désobéir
    - entendre par hasard
- headword: ἐπιφοιτάω
  rank: 4566
  partOfSpeech: verb
  senses:
    - venir souvent, visiter
- headword: ἱερωσύνη
  rank: 4567
  partOfSpeech: noun
  gender: feminine
  principalParts: ἱερωσύνης
  senses:
    - sacerdoce, prêtrise
- headword: φιλικός
  rank: 4568
  partOfSpeech: adjective
  principalParts: φιλική, φιλικόν
  senses:
    - amical
- headword: ἀθανασία
  rank: 4569
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀθανασίας
  senses:
    - immortalité
- headword: παραμυθία
  rank: 4570
  partOfSpeech: noun
  gender: feminine
  principalParts: παραμυθίας
  senses:
    - consolation, encouragement
- headword: κατάφασις
  rank: 4571
  partOfSpeech: noun
  gender: feminine
  principalParts: καταφάσεως
  senses:
    - affirmation
- headword: τραπέζιον
  rank: 4572
  partOfSpeech: noun
  gender: neuter
  principalParts: τραπεζίου
  senses:
    - trapèze
    - petite table
  descendants: [trapèze]
- headword: θρέψις
  rank: 4573
  partOfSpeech: noun
  gender: feminine
  principalParts: θρέψεως
  senses:
    - nutrition
- headword: ἑκάτερθε
  rank: 4576
  partOfSpeech: adverb
  senses:
    - de chaque côté
- headword: ἀριστεύω
  rank: 4578
  partOfSpeech: verb
  senses:
    - être le meilleur, se distinguer
- headword: ὑποχείριος
  rank: 4579
  partOfSpeech: adjective
  principalParts: ὑποχείριον
  senses:
    - soumis, au pouvoir de
- headword: πολλαχῇ
  rank: 4581
  partOfSpeech: adverb
  morphology: { corpusLemma: πολλαχῆ }
  senses:
    - de bien des manières
    - souvent
- headword: σωφρονίζω
  rank: 4582
  partOfSpeech: verb
  senses:
    - rendre sage, corriger
- headword: ἄμοιρος
  rank: 4584
  partOfSpeech: adjective
  principalParts: ἄμοιρον
  senses:
    - privé de, qui n'a pas de part
- headword: ἅλωσις
  rank: 4585
  partOfSpeech: noun
  gender: feminine
  principalParts: ἁλώσεως
  senses:
    - prise, capture
- headword: ἀναδέω
  rank: 4586
  partOfSpeech: verb
  senses:
    - couronner, ceindre
    - attacher
- headword: καταφυγή
  rank: 4587
  partOfSpeech: noun
  gender: feminine
  principalParts: καταφυγῆς
  senses:
    - refuge
- headword: ἡσυχῇ
  rank: 4588
  partOfSpeech: adverb
  senses:
    - tranquillement, doucement
- headword: φαρμακεύω
  rank: 4589
  partOfSpeech: verb
  senses:
    - donner un remède, purger
    - empoisonner, ensorceler
- headword: συνακολουθέω
  rank: 4592
  partOfSpeech: verb
  senses:
    - accompagner, suivre
- headword: θεραπαινίς
  rank: 4594
  partOfSpeech: noun
  gender: feminine
  principalParts: θεραπαινίδος
  senses:
    - jeune servante
- headword: ἀναπνευστικός
  rank: 4595
  partOfSpeech: adjective
  principalParts: ἀναπνευστική, ἀναπνευστικόν
  senses:
    - respiratoire
- headword: θριαμβεύω
  rank: 4596
  partOfSpeech: verb
  senses:
    - célébrer un triomphe
- headword: εἴδομαι
  rank: 4597
  partOfSpeech: verb
  senses:
    - paraître, sembler
    - ressembler
- headword: διόλλυμι
  rank: 4598
  partOfSpeech: verb
  senses:
    - détruire entièrement
    - périr (au moyen)
