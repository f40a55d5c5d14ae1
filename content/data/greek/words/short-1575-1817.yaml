- headword: ἀπεργάζομαι
  rank: 1575
  partOfSpeech: verb
  senses:
    - produire, réaliser
    - rendre tel
- headword: περίειμι
  rank: 1585
  partOfSpeech: verb
  senses:
    - survivre, rester
    - être supérieur
    - être autour
- headword: διασῴζω
  rank: 1589
  partOfSpeech: verb
  senses:
    - sauver, conserver
- headword: ψῦξις
  rank: 1590
  partOfSpeech: noun
  gender: feminine
  principalParts: ψύξεως
  senses:
    - refroidissement
- headword: τίμιος
  rank: 1592
  partOfSpeech: adjective
  principalParts: τιμία, τίμιον
  senses:
    - précieux
    - honoré
- headword: λεκτέος
  rank: 1594
  partOfSpeech: adjective
  principalParts: λεκτέα, λεκτέον
  senses:
    - qu'il faut dire
- headword: νήπιος
  rank: 1596
  partOfSpeech: adjective
  principalParts: νηπία, νήπιον
  senses:
    - en bas âge
    - puéril, naïf
- headword: καίπερ
  rank: 1597
  partOfSpeech: conjunction
  senses:
    - bien que, quoique
- headword: αὐτοῦ
  rank: 1601
  partOfSpeech: adverb
  senses:
    - ici même, sur place
- headword: προσδέχομαι
  rank: 1606
  partOfSpeech: verb
  senses:
    - accueillir, admettre
    - attendre
- headword: ὑπόμνημα
  rank: 1613
  partOfSpeech: noun
  gender: neuter
  principalParts: ὑπομνήματος
  senses:
    - souvenir, rappel
    - notes, commentaire
- headword: διόπερ
  rank: 1616
  partOfSpeech: adverb
  senses:
    - c'est pourquoi
- headword: ἀραιός
  rank: 1617
  partOfSpeech: adjective
  principalParts: ἀραιά, ἀραιόν
  senses:
    - peu dense, poreux
    - mince
    - rare
- headword: ἐπιτελέω
  rank: 1621
  partOfSpeech: verb
  senses:
    - accomplir, exécuter
    - célébrer
- headword: ἐμφαίνω
  rank: 1623
  partOfSpeech: verb
  senses:
    - montrer, faire voir
- headword: ὁπότερος
  rank: 1625
  partOfSpeech: pronoun
  senses:
    - lequel des deux, celui des deux qui
- headword: παράκειμαι
  rank: 1626
  partOfSpeech: verb
  senses:
    - être placé à côté, être à portée
- headword: καθοράω
  rank: 1627
  partOfSpeech: verb
  senses:
    - voir d'en haut
    - apercevoir, observer
- headword: καταγιγνώσκω
  rank: 1629
  partOfSpeech: verb
  senses:
    - condamner
    - reprocher, blâmer
- headword: μηνύω
  rank: 1633
  partOfSpeech: verb
  senses:
    - révéler, indiquer
    - dénoncer
- headword: κώμη
  rank: 1638
  partOfSpeech: noun
  gender: feminine
  principalParts: κώμης
  senses:
    - village
- headword: ἔστε
  rank: 1639
  partOfSpeech: conjunction
  senses:
    - jusqu'à ce que
    - tant que
- headword: ἐπιτήδευμα
  rank: 1640
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐπιτηδεύματος
  senses:
    - occupation, pratique
    - genre de vie
- headword: ἄπιστος
  rank: 1642
  partOfSpeech: adjective
  principalParts: ἄπιστον
  senses:
    - incroyable
    - déloyal
    - méfiant, incrédule
- headword: ὀκνέω
  rank: 1643
  partOfSpeech: verb
  senses:
    - hésiter, craindre
- headword: ἀπολογέομαι
  rank: 1644
  partOfSpeech: verb
  senses:
    - se défendre, plaider sa cause
  descendants: [apologétique]
- headword: γλίσχρος
  rank: 1648
  partOfSpeech: adjective
  principalParts: γλίσχρα, γλίσχρον
  senses:
    - gluant, visqueux
    - mesquin
- headword: θέατρον
  rank: 1649
  partOfSpeech: noun
  gender: neuter
  principalParts: θεάτρου
  senses:
    - théâtre
    - public
  descendants: [théâtre, amphithéâtre]
- headword: σωφρονέω
  rank: 1651
  partOfSpeech: verb
  senses:
    - être sage, être modéré
- headword: ἀποβλέπω
  rank: 1652
  partOfSpeech: verb
  senses:
    - regarder vers, considérer
- headword: ἔνδεια
  rank: 1655
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐνδείας
  senses:
    - manque, besoin
- headword: μετέρχομαι
  rank: 1656
  partOfSpeech: verb
  senses:
    - poursuivre, aller chercher
    - passer ailleurs
- headword: ἐξαίφνης
  rank: 1661
  partOfSpeech: adverb
  senses:
    - soudain, tout à coup
- headword: πρόσκειμαι
  rank: 1662
  partOfSpeech: verb
  senses:
    - être attaché à, être ajouté
    - presser, harceler
- headword: ὀλέθριος
  rank: 1663
  partOfSpeech: adjective
  principalParts: ὀλέθριον
  senses:
    - funeste, mortel
- headword: τρίς
  rank: 1664
  partOfSpeech: adverb
  senses:
    - trois fois
- headword: εὐδοκιμέω
  rank: 1665
  partOfSpeech: verb
  senses:
    - avoir bonne réputation, être estimé
- headword: ἐγχωρέω
  rank: 1666
  partOfSpeech: verb
  senses:
    - permettre
    - être possible (impersonnel)
- headword: ἀλλοίωσις
  rank: 1667
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀλλοιώσεως
  senses:
    - changement, altération
- headword: ἄχθομαι
  rank: 1669
  partOfSpeech: verb
  senses:
    - être fâché, être accablé
- headword: παρίημι
  rank: 1670
  partOfSpeech: verb
  senses:
    - laisser passer, omettre
    - permettre
    - relâcher
  descendants: [parésie]
- headword: ἑκούσιος
  rank: 1671
  partOfSpeech: adjective
  principalParts: ἑκουσία, ἑκούσιον
  senses:
    - volontaire
- headword: φιλοτιμία
  rank: 1672
  partOfSpeech: noun
  gender: feminine
  principalParts: φιλοτιμίας
  senses:
    - ambition, amour des honneurs
    - générosité
- headword: ἐκκρίνω
  rank: 1673
  partOfSpeech: verb
  senses:
    - séparer, trier
    - sécréter, évacuer
- headword: τριταῖος
  rank: 1676
  partOfSpeech: adjective
  principalParts: τριταία, τριταῖον
  senses:
    - du troisième jour
    - tierce (fièvre)
- headword: ἄχρηστος
  rank: 1677
  partOfSpeech: adjective
  principalParts: ἄχρηστον
  senses:
    - inutile
- headword: τριακόσιοι
  rank: 1680
  partOfSpeech: numeral
  senses:
    - trois cents
- headword: ἀπαιτέω
  rank: 1681
  partOfSpeech: verb
  senses:
    - réclamer, exiger
- headword: ἐνδεής
  rank: 1682
  partOfSpeech: adjective
  principalParts: ἐνδεές
  senses:
    - qui manque de, dépourvu
    - insuffisant
- headword: θυσιαστήριον
  rank: 1684
  partOfSpeech: noun
  gender: neuter
  principalParts: θυσιαστηρίου
  senses:
    - autel
- headword: ὀθόνιον
  rank: 1690
  partOfSpeech: noun
  gender: neuter
  principalParts: ὀθονίου
  senses:
    - linge fin, bandelette
- headword: καταφέρω
  rank: 1692
  partOfSpeech: verb
  senses:
    - faire descendre, abattre
    - être entraîné vers le bas (au passif)
- headword: ἱερόν
  rank: 1694
  partOfSpeech: noun
  gender: neuter
  principalParts: ἱεροῦ
  senses:
    - sanctuaire, temple
    - victimes, rites (au pluriel)
- headword: πλευρόν
  rank: 1696
  partOfSpeech: noun
  gender: neuter
  principalParts: πλευροῦ
  senses:
    - côte, flanc
  descendants: [pleurote]
- headword: κάτωθεν
  rank: 1701
  partOfSpeech: adverb
  senses:
    - d'en bas, en dessous
- headword: διαστέλλω
  rank: 1704
  partOfSpeech: verb
  senses:
    - séparer, distinguer
    - dilater
    - ordonner (au moyen)
  descendants: [diastole]
- headword: νοητός
  rank: 1705
  partOfSpeech: adjective
  principalParts: νοητή, νοητόν
  senses:
    - intelligible
- headword: περιίστημι
  rank: 1709
  partOfSpeech: verb
  senses:
    - placer autour
    - entourer (au moyen)
    - tourner à, aboutir (au moyen)
- headword: μελετάω
  rank: 1711
  partOfSpeech: verb
  senses:
    - s'exercer, étudier
    - s'occuper de
- headword: ὁμοιότης
  rank: 1714
  partOfSpeech: noun
  gender: feminine
  principalParts: ὁμοιότητος
  senses:
    - ressemblance
- headword: συμμείγνυμι
  rank: 1720
  partOfSpeech: verb
  senses:
    - mêler, unir
    - rencontrer, en venir aux mains
- headword: σύνοιδα
  rank: 1721
  partOfSpeech: verb
  senses:
    - avoir conscience de
    - être dans le secret
- headword: ὑστεραῖος
  rank: 1723
  partOfSpeech: adjective
  principalParts: ὑστεραία, ὑστεραῖον
  senses:
    - du lendemain
- headword: ἐφοράω
  rank: 1731
  partOfSpeech: verb
  senses:
    - surveiller, observer
- headword: τρέχω
  rank: 1732
  partOfSpeech: verb
  senses:
    - courir
- headword: οὕνεκα
  rank: 1741
  partOfSpeech: conjunction
  senses:
    - parce que
    - à cause de
- headword: σύνεσις
  rank: 1743
  partOfSpeech: noun
  gender: feminine
  principalParts: συνέσεως
  senses:
    - intelligence, compréhension
- headword: ὑμνέω
  rank: 1745
  partOfSpeech: verb
  senses:
    - chanter, célébrer
- headword: τιμωρέω
  rank: 1746
  partOfSpeech: verb
  senses:
    - venger, secourir
    - punir, se venger de (au moyen)
- headword: νυν
  rank: 1747
  partOfSpeech: particle
  senses:
    - donc, alors
- headword: καθέζομαι
  rank: 1749
  partOfSpeech: verb
  senses:
    - s'asseoir, être assis
- headword: ἀποδιδράσκω
  rank: 1752
  partOfSpeech: verb
  senses:
    - s'enfuir, s'évader
- headword: ἐμποιέω
  rank: 1753
  partOfSpeech: verb
  senses:
    - faire naître, inspirer
- headword: τεκμαίρομαι
  rank: 1757
  partOfSpeech: verb
  senses:
    - conjecturer, juger d'après des indices
    - fixer
- headword: ἀίδιος
  rank: 1758
  partOfSpeech: adjective
  principalParts: ἀίδιον
  senses:
    - éternel
- headword: ἠρεμέω
  rank: 1760
  partOfSpeech: verb
  senses:
    - être en repos, rester calme
- headword: πορεία
  rank: 1764
  partOfSpeech: noun
  gender: feminine
  principalParts: πορείας
  senses:
    - marche, voyage
- headword: μαθητής
  rank: 1765
  partOfSpeech: noun
  gender: masculine
  principalParts: μαθητοῦ
  senses:
    - élève, disciple
- headword: διάρθρωσις
  rank: 1771
  partOfSpeech: noun
  gender: feminine
  principalParts: διαρθρώσεως
  senses:
    - articulation
  descendants: [diarthrose]
- headword: λύκος
  rank: 1773
  partOfSpeech: noun
  gender: masculine
  principalParts: λύκου
  senses:
    - loup
  descendants: [lycanthrope]
- headword: τόσος
  rank: 1778
  partOfSpeech: adjective
  principalParts: τόση, τόσον
  senses:
    - si grand, si nombreux
- headword: ἀετός
  rank: 1781
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀετοῦ
  senses:
    - aigle
    - fronton
  descendants: [gypaète, circaète]
- headword: πρωΐ
  rank: 1783
  partOfSpeech: adverb
  senses:
    - le matin, de bonne heure
- headword: ἐγκαταλείπω
  rank: 1785
  partOfSpeech: verb
  senses:
    - abandonner, laisser
- headword: ἄμετρος
  rank: 1787
  partOfSpeech: adjective
  principalParts: ἄμετρον
  senses:
    - démesuré, excessif
- headword: ἔμπαλιν
  rank: 1790
  partOfSpeech: adverb
  senses:
    - en sens inverse, au contraire
- headword: ἀσφάλεια
  rank: 1793
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀσφαλείας
  senses:
    - sécurité, sûreté
- headword: ἑφθός
  rank: 1794
  partOfSpeech: adjective
  principalParts: ἑφθή, ἑφθόν
  senses:
    - bouilli, cuit
- headword: παρακολουθέω
  rank: 1795
  partOfSpeech: verb
  senses:
    - suivre de près, accompagner
    - comprendre
- headword: ἐπισπάω
  rank: 1798
  partOfSpeech: verb
  senses:
    - tirer, attirer
- headword: ἀνόητος
  rank: 1801
  partOfSpeech: adjective
  principalParts: ἀνόητον
  senses:
    - insensé, sot
- headword: συναμφότεροι
  rank: 1804
  partOfSpeech: adjective
  principalParts: συναμφότεραι, συναμφότερα
  senses:
    - les deux ensemble
- headword: περιτίθημι
  rank: 1805
  partOfSpeech: verb
  senses:
    - mettre autour
    - attribuer, conférer
- headword: προσγίγνομαι
  rank: 1808
  partOfSpeech: verb
  senses:
    - s'ajouter, se joindre à
- headword: πανταχόθεν
  rank: 1809
  partOfSpeech: adverb
  senses:
    - de tous côtés
- headword: κρατερός
  rank: 1810
  partOfSpeech: adjective
  principalParts: κρατερά, κρατερόν
  senses:
    - fort, puissant
    - violent
- headword: πη
  rank: 1812
  partOfSpeech: adverb
  senses:
    - en quelque manière
    - quelque part
- headword: ἀπόκρισις
  rank: 1813
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀποκρίσεως
  senses:
    - réponse
    - sécrétion
- headword: περιοράω
  rank: 1815
  partOfSpeech: verb
  senses:
    - laisser faire, voir avec indifférence
- headword: σφόνδυλος
  rank: 1817
  partOfSpeech: noun
  gender: masculine
  principalParts: σφονδύλου
  senses:
    - vertèbre
    - peson de fuseau
  descendants: [spondyle]
