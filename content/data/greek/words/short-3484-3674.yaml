- headword: ἀτρεμέω
  rank: 3484
  partOfSpeech: verb
  senses:
    - rester immobile, rester calme
- headword: αἰαῖ
  rank: 3485
  partOfSpeech: interjection
  senses:
    - hélas !
- headword: ἀσεβέω
  rank: 3487
  partOfSpeech: verb
  senses:
    - être impie, commettre un sacrilège
- headword: λεπτότης
  rank: 3489
  partOfSpeech: noun
  gender: feminine
  principalParts: λεπτότητος
  senses:
    - finesse, minceur
    - subtilité
- headword: ἐπιχείρημα
  rank: 3490
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐπιχειρήματος
  senses:
    - entreprise, tentative
    - argument
  descendants: [épichérème]
- headword: πολυπραγμονέω
  rank: 3491
  partOfSpeech: verb
  senses:
    - se mêler des affaires d'autrui
    - s'enquérir avec curiosité
- headword: πάροδος
  rank: 3493
  partOfSpeech: noun
  gender: feminine
  principalParts: παρόδου
  senses:
    - passage, accès
    - entrée du chœur
  descendants: [parodos]
- headword: παραφρονέω
  rank: 3499
  partOfSpeech: verb
  senses:
    - délirer, perdre la raison
- headword: διαπονέω
  rank: 3501
  partOfSpeech: verb
  senses:
    - travailler avec soin, s'exercer
- headword: ὠμότης
  rank: 3503
  partOfSpeech: noun
  gender: feminine
  principalParts: ὠμότητος
  senses:
    - cruauté
    - crudité
- headword: προφητεύω
  rank: 3504
  partOfSpeech: verb
  senses:
    - prophétiser, parler au nom d'un dieu
- headword: παραχωρέω
  rank: 3505
  partOfSpeech: verb
  senses:
    - céder la place
    - concéder
- headword: ἐπιδημέω
  rank: 3506
  partOfSpeech: verb
  senses:
    - séjourner, résider dans son pays
    - être répandu (maladie)
- headword: πεντακισχίλιοι
  rank: 3507
  partOfSpeech: numeral
  senses:
    - cinq mille
- headword: ἀνίατος
  rank: 3509
  partOfSpeech: adjective
  principalParts: ἀνίατον
  senses:
    - incurable
- headword: εἰλικρινής
  rank: 3510
  partOfSpeech: adjective
  principalParts: εἰλικρινές
  senses:
    - pur, sans mélange
- headword: κύημα
  rank: 3511
  partOfSpeech: noun
  gender: neuter
  principalParts: κυήματος
  senses:
    - embryon, fœtus
- headword: ταλαίπωρος
  rank: 3518
  partOfSpeech: adjective
  principalParts: ταλαίπωρον
  senses:
    - malheureux, misérable
- headword: εἰσπνοή
  rank: 3525
  partOfSpeech: noun
  gender: feminine
  principalParts: εἰσπνοῆς
  senses:
    - inspiration (de l'air)
- headword: ἐπανίστημι
  rank: 3527
  partOfSpeech: verb
  senses:
    - soulever contre
    - se révolter (au moyen)
- headword: μειδιάω
  rank: 3528
  partOfSpeech: verb
  senses:
    - sourire
- headword: ἀίσσω
  rank: 3530
  partOfSpeech: verb
  senses:
    - s'élancer, bondir
- headword: δυσμή
  rank: 3532
  partOfSpeech: noun
  gender: feminine
  principalParts: δυσμῆς
  senses:
    - coucher du soleil, couchant (surtout au pluriel)
- headword: καταψεύδομαι
  rank: 3534
  partOfSpeech: verb
  senses:
    - mentir contre, calomnier
- headword: δριμύτης
  rank: 3537
  partOfSpeech: noun
  gender: feminine
  principalParts: δριμύτητος
  senses:
    - âcreté
    - vivacité d'esprit
- headword: θανατώδης
  rank: 3538
  partOfSpeech: adjective
  principalParts: θανατῶδες
  senses:
    - mortel, qui annonce la mort
- headword: τεσσαρεσκαιδέκατος
  rank: 3539
  partOfSpeech: adjective
  principalParts: τεσσαρεσκαιδεκάτη, τεσσαρεσκαιδέκατον
  senses:
    - quatorzième
- headword: ἐπιπολάζω
  rank: 3540
  partOfSpeech: verb
  senses:
    - flotter à la surface
    - être répandu, prédominer
- headword: ἐπανάγω
  rank: 3542
  partOfSpeech: verb
  senses:
    - ramener
    - prendre le large
- headword: ἑνδέκατος
  rank: 3547
  partOfSpeech: adjective
  principalParts: ἑνδεκάτη, ἑνδέκατον
  senses:
    - onzième
- headword: ἠΰτε
  rank: 3551
  partOfSpeech: particle
  senses:
    - comme, de même que
- headword: ἐγγυάω
  rank: 3552
  partOfSpeech: verb
  senses:
    - promettre en mariage, donner en gage
    - se porter garant (au moyen)
- headword: πεντεκαίδεκα
  rank: 3554
  partOfSpeech: numeral
  senses:
    - quinze
- headword: ἀναπληρόω
  rank: 3556
  partOfSpeech: verb
  senses:
    - remplir, compléter
- headword: κηρωτή
  rank: 3557
  partOfSpeech: noun
  gender: feminine
  principalParts: κηρωτῆς
  senses:
    - cérat, pommade à la cire
- headword: ἀποκαθίστημι
  rank: 3558
  partOfSpeech: verb
  senses:
    - rétablir, restituer
  descendants: [apocatastase]
- headword: προσηκόντως
  rank: 3560
  partOfSpeech: adverb
  senses:
    - convenablement
- headword: κωνοειδής
  rank: 3561
  partOfSpeech: adjective
  principalParts: κωνοειδές
  senses:
    - conique
  descendants: [conoïde]
- headword: ἐγχώριος
  rank: 3564
  partOfSpeech: adjective
  principalParts: ἐγχώριον
  senses:
    - du pays, indigène
- headword: ἅμιλλα
  rank: 3565
  partOfSpeech: noun
  gender: feminine
  principalParts: ἁμίλλης
  senses:
    - lutte, rivalité, concours
- headword: καταψηφίζομαι
  rank: 3566
  partOfSpeech: verb
  senses:
    - condamner par un vote
- headword: ὑπερφυής
  rank: 3567
  partOfSpeech: adjective
  principalParts: ὑπερφυές
  senses:
    - extraordinaire, prodigieux
- headword: ὄσφρησις
  rank: 3568
  partOfSpeech: noun
  gender: feminine
  principalParts: ὀσφρήσεως
  senses:
    - odorat
- headword: προκαταλαμβάνω
  rank: 3569
  partOfSpeech: verb
  senses:
    - occuper d'avance, devancer
- headword: συνέχεια
  rank: 3572
  partOfSpeech: noun
  gender: feminine
  principalParts: συνεχείας
  senses:
    - continuité
- headword: ἐπίτριτος
  rank: 3573
  partOfSpeech: adjective
  principalParts: ἐπίτριτον
  senses:
    - plus grand d'un tiers
  descendants: [épitrite]
- headword: ἀδιάφορος
  rank: 3574
  partOfSpeech: adjective
  principalParts: ἀδιάφορον
  senses:
    - indifférent
    - sans différence
- headword: βρῶσις
  rank: 3575
  partOfSpeech: noun
  gender: feminine
  principalParts: βρώσεως
  senses:
    - nourriture
    - action de manger
- headword: ἀβλαβής
  rank: 3579
  partOfSpeech: adjective
  principalParts: ἀβλαβές
  senses:
    - indemne
    - inoffensif
- headword: κληρόω
  rank: 3580
  partOfSpeech: verb
  senses:
    - tirer au sort, attribuer par le sort
- headword: πολυτέλεια
  rank: 3584
  partOfSpeech: noun
  gender: feminine
  principalParts: πολυτελείας
  senses:
    - luxe, somptuosité
- headword: ἄλκιμος
  rank: 3585
  partOfSpeech: adjective
  principalParts: ἄλκιμον
  senses:
    - vaillant, fort
- headword: συμπράσσω
  rank: 3589
  partOfSpeech: verb
  senses:
    - aider, coopérer
- headword: διαδοχή
  rank: 3590
  partOfSpeech: noun
  gender: feminine
  principalParts: διαδοχῆς
  senses:
    - succession
    - relève
- headword: εἰσβολή
  rank: 3592
  partOfSpeech: noun
  gender: feminine
  principalParts: εἰσβολῆς
  senses:
    - invasion
    - entrée, passage
- headword: ὀλιγάκις
  rank: 3593
  partOfSpeech: adverb
  senses:
    - rarement
- headword: πρόσθεσις
  rank: 3595
  partOfSpeech: noun
  gender: feminine
  principalParts: προσθέσεως
  senses:
    - addition
    - application
  descendants: [prosthèse]
- headword: ὑπόσχεσις
  rank: 3597
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑποσχέσεως
  senses:
    - promesse
- headword: σιτέομαι
  rank: 3598
  partOfSpeech: verb
  morphology: { corpusLemma: σιτέω }
  senses:
    - se nourrir, manger
- headword: ἀπαίδευτος
  rank: 3599
  partOfSpeech: adjective
  principalParts: ἀπαίδευτον
  senses:
    - sans éducation, ignorant
- headword: συναυξάνω
  rank: 3601
  partOfSpeech: verb
  senses:
    - accroître ensemble, aider à grandir
- headword: ἐκζητέω
  rank: 3603
  partOfSpeech: verb
  senses:
    - rechercher
    - demander compte de
- headword: ἀναδέχομαι
  rank: 3610
  partOfSpeech: verb
  senses:
    - prendre sur soi, se charger de
    - recevoir
- headword: οὔτις
  rank: 3613
  partOfSpeech: pronoun
  senses:
    - personne, aucun
- headword: ἐμφερής
  rank: 3614
  partOfSpeech: adjective
  principalParts: ἐμφερές
  senses:
    - semblable, ressemblant
- headword: παιδίσκη
  rank: 3618
  partOfSpeech: noun
  gender: feminine
  principalParts: παιδίσκης
  senses:
    - jeune servante
    - jeune fille
- headword: ἀναγωγή
  rank: 3620
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀναγωγῆς
  senses:
    - action de faire monter
    - départ d'un navire
    - expectoration
  descendants: [anagogie]
- headword: εὐρυχωρία
  rank: 3621
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐρυχωρίας
  senses:
    - vaste espace, espace libre
- headword: ὕπερθεν
  rank: 3622
  partOfSpeech: adverb
  senses:
    - d'en haut, au-dessus
- headword: δεξιά
  rank: 3623
  partOfSpeech: noun
  gender: feminine
  principalParts: δεξιᾶς
  senses:
    - main droite
    - engagement, promesse
- headword: εὔκολος
  rank: 3625
  partOfSpeech: adjective
  principalParts: εὔκολον
  senses:
    - accommodant, d'humeur facile
    - facile
- headword: μοχθηρία
  rank: 3626
  partOfSpeech: noun
  gender: feminine
  principalParts: μοχθηρίας
  senses:
    - méchanceté, vice
    - mauvais état
- headword: ὑπηρεσία
  rank: 3628
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑπηρεσίας
  senses:
    - service, aide
    - équipe de rameurs
- headword: αἱματώδης
  rank: 3631
  partOfSpeech: adjective
  principalParts: αἱματῶδες
  senses:
    - sanglant, rouge sang
- headword: πότιμος
  rank: 3632
  partOfSpeech: adjective
  principalParts: πότιμον
  senses:
    - potable
    - doux
- headword: ἄγκιστρον
  rank: 3637
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀγκίστρου
  senses:
    - hameçon, crochet
- headword: ἀπαλλαγή
  rank: 3638
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπαλλαγῆς
  senses:
    - délivrance
    - départ, séparation
- headword: περιφανής
  rank: 3639
  partOfSpeech: adjective
  principalParts: περιφανές
  senses:
    - bien visible, évident
    - illustre
- headword: πολλαχῶς
  rank: 3641
  partOfSpeech: adverb
  senses:
    - de plusieurs manières
- headword: ἀφέψημα
  rank: 3642
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀφεψήματος
  senses:
    - décoction
- headword: γλυκύτης
  rank: 3644
  partOfSpeech: noun
  gender: feminine
  principalParts: γλυκύτητος
  senses:
    - douceur
- headword: πολύγωνον
  rank: 3645
  partOfSpeech: noun
  gender: neuter
  principalParts: πολυγώνου
  senses:
    - polygone
  descendants: [polygone]
- headword: αἰχμαλωσία
  rank: 3646
  partOfSpeech: noun
  gender: feminine
  principalParts: αἰχμαλωσίας
  senses:
    - captivité
    - ensemble des captifs
- headword: κέλομαι
  rank: 3648
  partOfSpeech: verb
  senses:
    - ordonner, exhorter
- headword: μελίκρητον
  rank: 3651
  partOfSpeech: noun
  gender: neuter
  principalParts: μελικρήτου
  senses:
    - eau miellée (forme ionienne de μελίκρατον)
- headword: πάρεργος
  rank: 3654
  partOfSpeech: adjective
  principalParts: πάρεργον
  senses:
    - accessoire, secondaire
- headword: ἐπιπέμπω
  rank: 3655
  partOfSpeech: verb
  senses:
    - envoyer en plus
    - envoyer contre
- headword: ποίμνιον
  rank: 3656
  partOfSpeech: noun
  gender: neuter
  principalParts: ποιμνίου
  senses:
    - troupeau
- headword: ἀποπνίγω
  rank: 3657
  partOfSpeech: verb
  senses:
    - étouffer, étrangler
    - noyer
- headword: ἀραιότης
  rank: 3659
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀραιότητος
  senses:
    - faible densité, porosité
- headword: ἐναντίωσις
  rank: 3660
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐναντιώσεως
  senses:
    - opposition, contradiction
- headword: ἐναρμόνιος
  rank: 3661
  partOfSpeech: adjective
  principalParts: ἐναρμόνιον
  senses:
    - harmonieux
    - enharmonique (en musique)
  descendants: [enharmonique]
- headword: ἄτερ
  rank: 3662
  partOfSpeech: preposition
  senses:
    - sans, loin de
- headword: ξένιος
  rank: 3663
  partOfSpeech: adjective
  principalParts: ξενία, ξένιον
  senses:
    - hospitalier, protecteur des hôtes
    - présents d'hospitalité (au neutre pluriel)
- headword: ὑβριστής
  rank: 3665
  partOfSpeech: noun
  gender: masculine
  principalParts: ὑβριστοῦ
  senses:
    - homme insolent, homme violent
- headword: διωθέω
  rank: 3668
  partOfSpeech: verb
  senses:
    - pousser à travers
    - repousser (au moyen)
- headword: ὁδοιπορία
  rank: 3670
  partOfSpeech: noun
  gender: feminine
  principalParts: ὁδοιπορίας
  senses:
    - voyage, marche
- headword: συμμαχέω
  rank: 3671
  partOfSpeech: verb
  senses:
    - être allié, combattre avec
- headword: ἐπιδέχομαι
  rank: 3673
  partOfSpeech: verb
  senses:
    - admettre, comporter
- headword: ἐξαρτάω
  rank: 3674
  partOfSpeech: verb
  senses:
    - suspendre, attacher
    - dépendre de (au passif)
