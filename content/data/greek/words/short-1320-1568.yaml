- headword: εὐδαιμονία
  rank: 1320
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐδαιμονίας
  senses:
    - bonheur, prospérité
- headword: οὐδέποτε
  rank: 1324
  partOfSpeech: adverb
  senses:
    - jamais
- headword: ἐπείγω
  rank: 1328
  partOfSpeech: verb
  senses:
    - presser
    - se hâter (au moyen)
- headword: ἀφανής
  rank: 1330
  partOfSpeech: adjective
  principalParts: ἀφανές
  senses:
    - invisible, caché
    - obscur, inconnu
- headword: διατελέω
  rank: 1335
  partOfSpeech: verb
  senses:
    - continuer, ne pas cesser de
    - achever
- headword: ἀνέρχομαι
  rank: 1336
  partOfSpeech: verb
  senses:
    - monter
    - revenir
- headword: εἰσοράω
  rank: 1337
  partOfSpeech: verb
  senses:
    - regarder, contempler
- headword: εἰκάζω
  rank: 1338
  partOfSpeech: verb
  senses:
    - conjecturer
    - comparer
    - représenter
- headword: χορός
  rank: 1343
  partOfSpeech: noun
  gender: masculine
  principalParts: χοροῦ
  senses:
    - chœur, danse
  descendants: [chœur, chorale, chorégraphie]
- headword: ἰσχύω
  rank: 1344
  partOfSpeech: verb
  senses:
    - être fort
    - pouvoir
- headword: παρατίθημι
  rank: 1345
  partOfSpeech: verb
  senses:
    - placer auprès, servir
    - citer, confier (au moyen)
- headword: ὄντως
  rank: 1347
  partOfSpeech: adverb
  senses:
    - réellement, vraiment
- headword: φρόνιμος
  rank: 1350
  partOfSpeech: adjective
  principalParts: φρόνιμον
  senses:
    - sensé, prudent
- headword: ὑγιεινός
  rank: 1351
  partOfSpeech: adjective
  principalParts: ὑγιεινή, ὑγιεινόν
  senses:
    - sain, bon pour la santé
  descendants: [hygiène]
- headword: ἀναλίσκω
  rank: 1356
  partOfSpeech: verb
  senses:
    - dépenser
    - consumer, détruire
- headword: κατορθόω
  rank: 1357
  partOfSpeech: verb
  senses:
    - réussir, mener à bien
    - redresser
- headword: διαμένω
  rank: 1358
  partOfSpeech: verb
  senses:
    - demeurer, persister
- headword: ὑπισχνέομαι
  rank: 1364
  partOfSpeech: verb
  senses:
    - promettre
- headword: ἔαρ
  rank: 1366
  partOfSpeech: noun
  gender: neuter
  principalParts: ἦρος
  senses:
    - printemps
- headword: ἑορτή
  rank: 1367
  partOfSpeech: noun
  gender: feminine
  principalParts: ἑορτῆς
  senses:
    - fête
- headword: πένης
  rank: 1370
  partOfSpeech: noun
  gender: masculine
  principalParts: πένητος
  senses:
    - pauvre, homme qui travaille pour vivre
- headword: χολώδης
  rank: 1374
  partOfSpeech: adjective
  principalParts: χολῶδες
  senses:
    - bilieux
- headword: πω
  rank: 1382
  partOfSpeech: particle
  senses:
    - encore (surtout après une négation)
- headword: διαφεύγω
  rank: 1386
  partOfSpeech: verb
  senses:
    - échapper, s'enfuir
- headword: γνήσιος
  rank: 1388
  partOfSpeech: adjective
  principalParts: γνησία, γνήσιον
  senses:
    - légitime, authentique
- headword: ἀναγράφω
  rank: 1394
  partOfSpeech: verb
  senses:
    - inscrire, enregistrer
    - décrire
- headword: αἰδώς
  rank: 1395
  partOfSpeech: noun
  gender: feminine
  principalParts: αἰδοῦς
  senses:
    - pudeur, respect
    - honte
- headword: ἐκπέμπω
  rank: 1396
  partOfSpeech: verb
  senses:
    - envoyer au-dehors, renvoyer
- headword: ὄφις
  rank: 1397
  partOfSpeech: noun
  gender: masculine
  principalParts: ὄφεως
  senses:
    - serpent
  descendants: [ophidien]
- headword: ποσός
  rank: 1398
  partOfSpeech: adjective
  principalParts: ποσή, ποσόν
  senses:
    - d'une certaine quantité
- headword: περιλαμβάνω
  rank: 1402
  partOfSpeech: verb
  senses:
    - entourer, embrasser
    - contenir
- headword: ἥρως
  rank: 1410
  partOfSpeech: noun
  gender: masculine
  principalParts: ἥρωος
  senses:
    - héros, demi-dieu
  descendants: [héros, héroïque]
- headword: ἐπίδεσις
  rank: 1412
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιδέσεως
  senses:
    - bandage, pose d'un bandage
- headword: ἐσθλός
  rank: 1413
  partOfSpeech: adjective
  principalParts: ἐσθλή, ἐσθλόν
  senses:
    - noble, brave, bon
- headword: ἑσπέρα
  rank: 1415
  partOfSpeech: noun
  gender: feminine
  principalParts: ἑσπέρας
  senses:
    - soir
    - occident
- headword: κτῆμα
  rank: 1416
  partOfSpeech: noun
  gender: neuter
  principalParts: κτήματος
  senses:
    - bien, possession
- headword: ἐπίκειμαι
  rank: 1418
  partOfSpeech: verb
  senses:
    - être placé sur
    - presser, menacer
- headword: ἐννοέω
  rank: 1419
  partOfSpeech: verb
  senses:
    - songer à, réfléchir
    - comprendre
- headword: πάμπολυς
  rank: 1420
  partOfSpeech: adjective
  principalParts: παμπόλλη, πάμπολυ
  senses:
    - très nombreux, très grand
- headword: σύστασις
  rank: 1421
  partOfSpeech: noun
  gender: feminine
  principalParts: συστάσεως
  senses:
    - composition, constitution
    - rassemblement
    - consistance
- headword: διαλείπω
  rank: 1422
  partOfSpeech: verb
  senses:
    - laisser un intervalle, s'interrompre
- headword: δειλός
  rank: 1423
  partOfSpeech: adjective
  principalParts: δειλή, δειλόν
  senses:
    - lâche, craintif
    - malheureux
- headword: τόξον
  rank: 1424
  partOfSpeech: noun
  gender: neuter
  principalParts: τόξου
  senses:
    - arc
  descendants: [toxique]
- headword: καθώς
  rank: 1427
  partOfSpeech: adverb
  senses:
    - comme, de même que
- headword: κράτος
  rank: 1428
  partOfSpeech: noun
  gender: neuter
  principalParts: κράτους
  senses:
    - force, puissance
    - pouvoir, victoire
  descendants: [démocratie, aristocratie]
- headword: ἀσπάζομαι
  rank: 1429
  partOfSpeech: verb
  senses:
    - saluer, accueillir avec joie
    - chérir
- headword: παραχρῆμα
  rank: 1431
  partOfSpeech: adverb
  senses:
    - sur-le-champ, aussitôt
- headword: δώδεκα
  rank: 1433
  partOfSpeech: numeral
  senses:
    - douze
  descendants: [dodécagone, dodécaèdre]
- headword: ἐνίστημι
  rank: 1439
  partOfSpeech: verb
  senses:
    - placer dans
    - être présent, commencer (au moyen)
    - s'opposer (au moyen)
- headword: οὗ
  rank: 1440
  partOfSpeech: pronoun
  senses:
    - de soi, de lui
- headword: κατατίθημι
  rank: 1442
  partOfSpeech: verb
  senses:
    - déposer
    - payer
    - mettre en réserve (au moyen)
- headword: συνθήκη
  rank: 1445
  partOfSpeech: noun
  gender: feminine
  principalParts: συνθήκης
  senses:
    - convention, traité
- headword: πανταχοῦ
  rank: 1451
  partOfSpeech: adverb
  senses:
    - partout
- headword: φλεγμαίνω
  rank: 1452
  partOfSpeech: verb
  senses:
    - être enflammé, enfler
- headword: ἐξελέγχω
  rank: 1453
  partOfSpeech: verb
  senses:
    - réfuter, confondre
    - prouver
- headword: ποιός
  rank: 1455
  partOfSpeech: adjective
  principalParts: ποιά, ποιόν
  senses:
    - d'une certaine qualité
- headword: σκιά
  rank: 1456
  partOfSpeech: noun
  gender: feminine
  principalParts: σκιᾶς
  senses:
    - ombre
  descendants: [écureuil, scialytique]
- headword: ἄγαν
  rank: 1457
  partOfSpeech: adverb
  senses:
    - trop
    - très
- headword: νιν
  rank: 1460
  partOfSpeech: pronoun
  senses:
    - le, la (en poésie)
- headword: περιέρχομαι
  rank: 1461
  partOfSpeech: verb
  senses:
    - faire le tour, parcourir
    - échoir à
- headword: ἄγνοια
  rank: 1463
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀγνοίας
  senses:
    - ignorance
- headword: σχολή
  rank: 1465
  partOfSpeech: noun
  gender: feminine
  principalParts: σχολῆς
  senses:
    - loisir
    - étude, école
  descendants: [école, scolaire, scolastique]
- headword: ἀποστερέω
  rank: 1467
  partOfSpeech: verb
  senses:
    - priver, dépouiller
- headword: τοῖος
  rank: 1469
  partOfSpeech: adjective
  principalParts: τοία, τοῖον
  senses:
    - tel
- headword: γέλοιος
  rank: 1470
  partOfSpeech: adjective
  principalParts: γελοία, γέλοιον
  senses:
    - risible, ridicule
- headword: φιλάνθρωπος
  rank: 1471
  partOfSpeech: adjective
  principalParts: φιλάνθρωπον
  senses:
    - humain, bienveillant
  descendants: [philanthrope]
- headword: ἀπιστέω
  rank: 1472
  partOfSpeech: verb
  senses:
    - ne pas croire, se méfier
    - désobéir
- headword: ἀμφισβητέω
  rank: 1478
  partOfSpeech: verb
  senses:
    - contester, être en désaccord
    - revendiquer
- headword: χρησμός
  rank: 1484
  partOfSpeech: noun
  gender: masculine
  principalParts: χρησμοῦ
  senses:
    - oracle, réponse d'un oracle
- headword: προσδοκάω
  rank: 1488
  partOfSpeech: verb
  senses:
    - s'attendre à, attendre
- headword: συστέλλω
  rank: 1489
  partOfSpeech: verb
  senses:
    - resserrer, contracter
    - réduire
  descendants: [systole]
- headword: γέλως
  rank: 1491
  partOfSpeech: noun
  gender: masculine
  principalParts: γέλωτος
  senses:
    - rire
    - objet de risée
- headword: ἀκίνητος
  rank: 1492
  partOfSpeech: adjective
  principalParts: ἀκίνητον
  senses:
    - immobile
    - immuable
- headword: στεφανόω
  rank: 1496
  partOfSpeech: verb
  senses:
    - couronner
- headword: ὠφέλεια
  rank: 1497
  partOfSpeech: noun
  gender: feminine
  principalParts: ὠφελείας
  senses:
    - utilité, avantage
    - secours
- headword: οὔκουν
  rank: 1498
  partOfSpeech: adverb
  senses:
    - donc… ne… pas, certainement pas
    - n'est-il donc pas vrai que
- headword: οὐδαμῶς
  rank: 1502
  partOfSpeech: adverb
  senses:
    - nullement, pas du tout
- headword: ψαύω
  rank: 1504
  partOfSpeech: verb
  senses:
    - toucher, effleurer
- headword: ἐκπλήσσω
  rank: 1506
  partOfSpeech: verb
  senses:
    - frapper de stupeur, effrayer
- headword: ὑποχόνδριος
  rank: 1507
  partOfSpeech: adjective
  principalParts: ὑποχόνδριον
  senses:
    - situé sous les côtes
  descendants: [hypocondriaque, hypocondre]
- headword: γνώρισμα
  rank: 1511
  partOfSpeech: noun
  gender: neuter
  principalParts: γνωρίσματος
  senses:
    - signe distinctif, marque de reconnaissance
- headword: ἐνδίδωμι
  rank: 1514
  partOfSpeech: verb
  senses:
    - céder
    - remettre, livrer
- headword: ποθέω
  rank: 1518
  partOfSpeech: verb
  senses:
    - désirer, regretter
- headword: λοιδορέω
  rank: 1522
  partOfSpeech: verb
  senses:
    - injurier, insulter
- headword: τηνικαῦτα
  rank: 1523
  partOfSpeech: adverb
  senses:
    - alors, à ce moment-là
- headword: ἀδίκημα
  rank: 1528
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀδικήματος
  senses:
    - injustice, tort, délit
- headword: ἐκφεύγω
  rank: 1530
  partOfSpeech: verb
  senses:
    - s'échapper, éviter
- headword: ὁμιλέω
  rank: 1535
  partOfSpeech: verb
  senses:
    - fréquenter
    - s'entretenir avec
  descendants: [homélie]
- headword: λίμνη
  rank: 1537
  partOfSpeech: noun
  gender: feminine
  principalParts: λίμνης
  senses:
    - lac, marais
  descendants: [limnologie]
- headword: μαλθακός
  rank: 1541
  partOfSpeech: adjective
  principalParts: μαλθακή, μαλθακόν
  senses:
    - mou, doux
    - lâche
- headword: προηγέομαι
  rank: 1546
  partOfSpeech: verb
  senses:
    - précéder, marcher en tête
- headword: περιγίγνομαι
  rank: 1547
  partOfSpeech: verb
  senses:
    - l'emporter sur
    - survivre
    - résulter
- headword: κένωσις
  rank: 1551
  partOfSpeech: noun
  gender: feminine
  principalParts: κενώσεως
  senses:
    - évacuation, action de vider
  descendants: [kénose]
- headword: σύνθετος
  rank: 1553
  partOfSpeech: adjective
  principalParts: σύνθετον
  senses:
    - composé
  descendants: [synthétique]
- headword: ἐπινοέω
  rank: 1560
  partOfSpeech: verb
  senses:
    - imaginer, concevoir
    - projeter
- headword: πότε
  rank: 1564
  partOfSpeech: adverb
  senses:
    - quand ?
- headword: μεθίημι
  rank: 1565
  partOfSpeech: verb
  senses:
    - lâcher, laisser aller
    - négliger
- headword: ὅπῃ
  rank: 1566
  partOfSpeech: adverb
  senses:
    - par où
    - de quelle manière
- headword: ἀσεβής
  rank: 1567
  partOfSpeech: adjective
  principalParts: ἀσεβές
  senses:
    - impie, sacrilège
- headword: περιγράφω
  rank: 1568
  partOfSpeech: verb
  senses:
    - circonscrire, délimiter
    - esquisser
