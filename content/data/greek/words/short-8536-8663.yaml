- headword: ἐνσείω
  rank: 8536
  partOfSpeech: verb
  senses:
    - lancer contre, précipiter dans
- headword: κυδώνιος
  rank: 8538
  partOfSpeech: adjective
  principalParts: κυδωνία, κυδώνιον
  senses:
    - de Kydonia, en Crète (μῆλον κυδώνιον, le coing)
  descendants: [coing]
- headword: σκίμπους
  rank: 8539
  partOfSpeech: noun
  gender: masculine
  principalParts: σκίμποδος
  senses:
    - petit lit, grabat
- headword: ἐπιστομίζω
  rank: 8540
  partOfSpeech: verb
  senses:
    - brider, fermer la bouche à
- headword: φλύκταινα
  rank: 8541
  partOfSpeech: noun
  gender: feminine
  principalParts: φλυκταίνης
  senses:
    - ampoule, cloque
  descendants: [phlyctène]
- headword: σής
  rank: 8542
  partOfSpeech: noun
  gender: masculine
  principalParts: σεός
  senses:
    - mite
- headword: μελαγχολάω
  rank: 8543
  partOfSpeech: verb
  senses:
    - avoir la bile noire, être fou
- headword: φύλαρχος
  rank: 8545
  partOfSpeech: noun
  gender: masculine
  principalParts: φυλάρχου
  senses:
    - chef de tribu
    - commandant de la cavalerie d'une tribu
  descendants: [phylarque]
- headword: ἐπικύπτω
  rank: 8546
  partOfSpeech: verb
  senses:
    - se pencher sur
- headword: ὀρίγανος
  rank: 8547
  partOfSpeech: noun
  gender: feminine
  principalParts: ὀριγάνου
  senses:
    - origan
  descendants: [origan]
- headword: θορυβώδης
  rank: 8548
  partOfSpeech: adjective
  principalParts: θορυβῶδες
  senses:
    - bruyant, tumultueux
- headword: κάκοδμος
  rank: 8549
  partOfSpeech: adjective
  principalParts: κάκοδμον
  senses:
    - malodorant
- headword: ὑποκαθαίρω
  rank: 8550
  partOfSpeech: verb
  senses:
    - purger par le bas
- headword: ἐμπλάσσω
  rank: 8551
  partOfSpeech: verb
  senses:
    - enduire, appliquer
    - obstruer
  descendants: [emplâtre]
- headword: κατώτερος
  rank: 8553
  partOfSpeech: adjective
  principalParts: κατωτέρα, κατώτερον
  senses:
    - plus bas, inférieur
- headword: λίτρον
  rank: 8554
  partOfSpeech: noun
  gender: neuter
  principalParts: λίτρου
  senses:
    - natron, soude (variante de νίτρον)
- headword: εἰλεός
  rank: 8555
  partOfSpeech: noun
  gender: masculine
  principalParts: εἰλεοῦ
  senses:
    - occlusion intestinale
  descendants: [iléus]
- headword: συγγενικός
  rank: 8556
  partOfSpeech: adjective
  principalParts: συγγενική, συγγενικόν
  senses:
    - de famille, de parenté
    - héréditaire
- headword: ἀρτέομαι
  rank: 8557
  partOfSpeech: verb
  senses:
    - se préparer (en ionien)
- headword: προΐσχω
  rank: 8558
  partOfSpeech: verb
  morphology: { corpusLemma: προίσχω }
  senses:
    - tendre devant soi
    - alléguer, proposer (au moyen)
- headword: ἐξαλλαγή
  rank: 8559
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐξαλλαγῆς
  senses:
    - changement, variation
- headword: τρίγλη
  rank: 8560
  partOfSpeech: noun
  gender: feminine
  principalParts: τρίγλης
  senses:
    - rouget
  descendants: [trigle]
- headword: κένωμα
  rank: 8562
  partOfSpeech: noun
  gender: neuter
  principalParts: κενώματος
  senses:
    - espace vide
    - évacuation
- headword: ἐπίθεμα
  rank: 8563
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐπιθέματος
  senses:
    - couvercle
    - remède appliqué sur la peau
  descendants: [épithème]
- headword: παραφυάς
  rank: 8564
  partOfSpeech: noun
  gender: feminine
  principalParts: παραφυάδος
  senses:
    - rejeton, ramification
- headword: ἐνιαχοῦ
  rank: 8565
  partOfSpeech: adverb
  senses:
    - en quelques endroits
    - parfois
- headword: χωρισμός
  rank: 8567
  partOfSpeech: noun
  gender: masculine
  principalParts: χωρισμοῦ
  senses:
    - séparation
- headword: φιληδονία
  rank: 8568
  partOfSpeech: noun
  gender: feminine
  principalParts: φιληδονίας
  senses:
    - amour du plaisir
- headword: συνάχθομαι
  rank: 8571
  partOfSpeech: verb
  senses:
    - s'affliger avec, compatir
- headword: ὑπερβαλλόντως
  rank: 8572
  partOfSpeech: adverb
  senses:
    - extrêmement
- headword: ἀνεξέταστος
  rank: 8573
  partOfSpeech: adjective
  principalParts: ἀνεξέταστον
  senses:
    - non examiné, sans examen
- headword: διοικίζω
  rank: 8574
  partOfSpeech: verb
  senses:
    - disperser les habitants
- headword: κίναιδος
  rank: 8575
  partOfSpeech: noun
  gender: masculine
  principalParts: κιναίδου
  senses:
    - débauché, efféminé (terme injurieux)
  isRestricted: true
- headword: ἐκπληκτικός
  rank: 8576
  partOfSpeech: adjective
  principalParts: ἐκπληκτική, ἐκπληκτικόν
  senses:
    - stupéfiant, effrayant
- headword: κύκλωσις
  rank: 8577
  partOfSpeech: noun
  gender: feminine
  principalParts: κυκλώσεως
  senses:
    - encerclement
- headword: αὐτοτελής
  rank: 8578
  partOfSpeech: adjective
  principalParts: αὐτοτελές
  senses:
    - complet en soi, indépendant
  descendants: [autotélique]
- headword: ἀδιάρθρωτος
  rank: 8580
  partOfSpeech: adjective
  principalParts: ἀδιάρθρωτον
  senses:
    - inarticulé, confus
- headword: εὐθηνία
  rank: 8583
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐθηνίας
  senses:
    - abondance, prospérité
- headword: γνόφος
  rank: 8584
  partOfSpeech: noun
  gender: masculine
  principalParts: γνόφου
  senses:
    - ténèbres, nuée sombre
- headword: σφαιρικός
  rank: 8585
  partOfSpeech: adjective
  principalParts: σφαιρική, σφαιρικόν
  senses:
    - sphérique
  descendants: [sphérique]
- headword: περιλάμπω
  rank: 8588
  partOfSpeech: verb
  senses:
    - briller autour, illuminer
- headword: ἐνωτίζομαι
  rank: 8590
  partOfSpeech: verb
  senses:
    - prêter l'oreille
- headword: παράπτωμα
  rank: 8591
  partOfSpeech: noun
  gender: neuter
  principalParts: παραπτώματος
  senses:
    - faute, faux pas
- headword: συνεπιλαμβάνομαι
  rank: 8595
  partOfSpeech: verb
  senses:
    - prendre part à, aider
- headword: δίγαμμον
  rank: 8597
  partOfSpeech: noun
  gender: neuter
  principalParts: διγάμμου
  senses:
    - digamma (ancienne lettre ϝ)
- headword: ἐπικλώθω
  rank: 8598
  partOfSpeech: verb
  senses:
    - filer le destin, assigner
- headword: πάρημαι
  rank: 8599
  partOfSpeech: verb
  senses:
    - être assis auprès de
- headword: εὔσκοπος
  rank: 8600
  partOfSpeech: adjective
  principalParts: εὔσκοπον
  senses:
    - à la vue perçante
    - qui vise bien
- headword: ἐϋπλόκαμος
  rank: 8601
  partOfSpeech: adjective
  principalParts: ἐϋπλόκαμον
  senses:
    - aux belles boucles
- headword: ἐρεείνω
  rank: 8602
  partOfSpeech: verb
  senses:
    - interroger
- headword: ἕδνον
  rank: 8603
  partOfSpeech: noun
  gender: neuter
  principalParts: ἕδνου
  senses:
    - présents de mariage (au pluriel)
- headword: ποθι
  rank: 8604
  partOfSpeech: adverb
  senses:
    - quelque part
    - peut-être
- headword: κερδίων
  rank: 8605
  partOfSpeech: adjective
  principalParts: κέρδιον
  senses:
    - plus avantageux
- headword: αἴσιμος
  rank: 8606
  partOfSpeech: adjective
  principalParts: αἰσίμη, αἴσιμον
  senses:
    - fixé par le destin
    - convenable
- headword: ἐϋκτίμενος
  rank: 8607
  partOfSpeech: adjective
  principalParts: ἐϋκτιμένη, ἐϋκτίμενον
  senses:
    - bien bâti
- headword: ὑακίνθινος
  rank: 8609
  partOfSpeech: adjective
  principalParts: ὑακινθίνη, ὑακίνθινον
  senses:
    - couleur de jacinthe, bleu sombre
- headword: διασχίζω
  rank: 8610
  partOfSpeech: verb
  senses:
    - fendre, déchirer
- headword: πλεκτός
  rank: 8611
  partOfSpeech: adjective
  principalParts: πλεκτή, πλεκτόν
  senses:
    - tressé
- headword: ἐξερύω
  rank: 8612
  partOfSpeech: verb
  senses:
    - tirer dehors, arracher
- headword: φιλοτήσιος
  rank: 8613
  partOfSpeech: adjective
  principalParts: φιλοτησία, φιλοτήσιον
  senses:
    - d'amitié, d'amour
- headword: αἰπόλιον
  rank: 8615
  partOfSpeech: noun
  gender: neuter
  principalParts: αἰπολίου
  senses:
    - troupeau de chèvres
- headword: οἰνόω
  rank: 8616
  partOfSpeech: verb
  senses:
    - enivrer
- headword: φλιά
  rank: 8617
  partOfSpeech: noun
  gender: feminine
  principalParts: φλιᾶς
  senses:
    - montant de porte
    - linteau
- headword: ὑπεξάγω
  rank: 8618
  partOfSpeech: verb
  senses:
    - emmener en secret
    - se retirer
- headword: πύελος
  rank: 8620
  partOfSpeech: noun
  gender: feminine
  principalParts: πυέλου
  morphology: { corpusLemma: πυέλος }
  senses:
    - baignoire, auge
  descendants: [pyélite]
- headword: αἰγλήεις
  rank: 8621
  partOfSpeech: adjective
  principalParts: αἰγλήεσσα, αἰγλῆεν
  senses:
    - resplendissant
- headword: ἐπιδέξιος
  rank: 8622
  partOfSpeech: adjective
  principalParts: ἐπιδέξιον
  senses:
    - adroit, habile
    - vers la droite
- headword: ἐπικραίνω
  rank: 8623
  partOfSpeech: verb
  senses:
    - accomplir, exaucer
- headword: νηπίαχος
  rank: 8624
  partOfSpeech: adjective
  principalParts: νηπίαχον
  senses:
    - tout petit, enfantin
- headword: ἡμιτελής
  rank: 8625
  partOfSpeech: adjective
  principalParts: ἡμιτελές
  senses:
    - à demi achevé
- headword: ἐπίορκος
  rank: 8626
  partOfSpeech: adjective
  principalParts: ἐπίορκον
  senses:
    - parjure
- headword: πελειάς
  rank: 8628
  partOfSpeech: noun
  gender: feminine
  principalParts: πελειάδος
  senses:
    - colombe, pigeon
- headword: ἐκρήγνυμι
  rank: 8629
  partOfSpeech: verb
  senses:
    - rompre
    - éclater (au passif)
- headword: χεῦμα
  rank: 8630
  partOfSpeech: noun
  gender: neuter
  principalParts: χεύματος
  senses:
    - courant, flot
- headword: εὐφρόνη
  rank: 8631
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐφρόνης
  senses:
    - nuit (littéralement, la bienveillante)
- headword: ὄρθριος
  rank: 8632
  partOfSpeech: adjective
  principalParts: ὀρθρία, ὄρθριον
  senses:
    - matinal, de l'aube
- headword: ἄγνος
  rank: 8633
  partOfSpeech: noun
  gender: feminine
  principalParts: ἄγνου
  senses:
    - gattilier (arbuste)
- headword: ἑσμός
  rank: 8634
  partOfSpeech: noun
  gender: masculine
  principalParts: ἑσμοῦ
  senses:
    - essaim
    - multitude
- headword: ἄπολις
  rank: 8637
  partOfSpeech: adjective
  principalParts: ἄπολι
  senses:
    - sans cité, banni
- headword: ἀνιάομαι
  rank: 8639
  partOfSpeech: verb
  senses:
    - s'affliger, être contrarié
- headword: τρίοδος
  rank: 8640
  partOfSpeech: noun
  gender: feminine
  principalParts: τριόδου
  senses:
    - carrefour de trois routes
- headword: πήδημα
  rank: 8642
  partOfSpeech: noun
  gender: neuter
  principalParts: πηδήματος
  senses:
    - bond, saut
- headword: δώρημα
  rank: 8643
  partOfSpeech: noun
  gender: neuter
  principalParts: δωρήματος
  senses:
    - don, présent
- headword: ταχύνω
  rank: 8644
  partOfSpeech: verb
  senses:
    - hâter, se hâter
- headword: δύσβατος
  rank: 8645
  partOfSpeech: adjective
  principalParts: δύσβατον
  senses:
    - difficile d'accès
- headword: ἀπάνθρωπος
  rank: 8646
  partOfSpeech: adjective
  principalParts: ἀπάνθρωπον
  senses:
    - inhumain, insociable
    - désert
- headword: ἀλγύνω
  rank: 8647
  partOfSpeech: verb
  senses:
    - faire souffrir, affliger
- headword: ἐξαρτύω
  rank: 8648
  partOfSpeech: verb
  senses:
    - préparer, équiper
- headword: ἐκφυσάω
  rank: 8649
  partOfSpeech: verb
  senses:
    - souffler dehors, exhaler
- headword: τρίχωμα
  rank: 8650
  partOfSpeech: noun
  gender: neuter
  principalParts: τριχώματος
  senses:
    - chevelure, pelage
  descendants: [trichome]
- headword: ἐπίχαρις
  rank: 8652
  partOfSpeech: adjective
  principalParts: ἐπίχαρι
  senses:
    - gracieux, charmant
- headword: ἐκφορά
  rank: 8653
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκφορᾶς
  senses:
    - convoi funèbre
    - action d'emporter
- headword: ἐγχρονίζω
  rank: 8655
  partOfSpeech: verb
  senses:
    - tarder
    - devenir chronique
- headword: παρηγορία
  rank: 8656
  partOfSpeech: noun
  gender: feminine
  principalParts: παρηγορίας
  senses:
    - consolation, soulagement
    - exhortation
- headword: δυσίατος
  rank: 8657
  partOfSpeech: adjective
  principalParts: δυσίατον
  senses:
    - difficile à guérir
- headword: εὐμήχανος
  rank: 8658
  partOfSpeech: adjective
  principalParts: εὐμήχανον
  senses:
    - ingénieux
- headword: μέτοχος
  rank: 8659
  partOfSpeech: noun
  gender: masculine
  principalParts: μετόχου
  senses:
    - participant, associé
- headword: ὠνή
  rank: 8661
  partOfSpeech: noun
  gender: feminine
  principalParts: ὠνῆς
  senses:
    - achat
    - prix d'achat
- headword: δρομαῖος
  rank: 8662
  partOfSpeech: adjective
  principalParts: δρομαία, δρομαῖον
  senses:
    - qui court, rapide
- headword: ἐξοικίζω
  rank: 8663
  partOfSpeech: verb
  senses:
    - chasser de sa demeure
    - dépeupler
