- headword: ἀτενίζω
  rank: 7564
  partOfSpeech: verb
  senses:
    - regarder fixement
- headword: ἀσέβημα
  rank: 7565
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀσεβήματος
  senses:
    - acte impie, sacrilège
- headword: φοινίσσω
  rank: 7566
  partOfSpeech: verb
  senses:
    - rougir, empourprer
- headword: προσαρμόζω
  rank: 7568
  partOfSpeech: verb
  senses:
    - adapter, ajuster
- headword: πολιά
  rank: 7569
  partOfSpeech: noun
  gender: feminine
  principalParts: πολιᾶς
  senses:
    - cheveux blancs
- headword: εὔδιος
  rank: 7570
  partOfSpeech: adjective
  principalParts: εὔδιον
  senses:
    - serein, calme
- headword: ἐξήκω
  rank: 7573
  partOfSpeech: verb
  senses:
    - être arrivé à son terme
- headword: ἀναχέω
  rank: 7574
  partOfSpeech: verb
  senses:
    - répandre
- headword: ὑπαρχή
  rank: 7575
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑπαρχῆς
  senses:
    - commencement
- headword: καταλεύω
  rank: 7579
  partOfSpeech: verb
  senses:
    - lapider
- headword: μεταχωρέω
  rank: 7583
  partOfSpeech: verb
  senses:
    - changer de lieu, se retirer
- headword: ἐτησίαι
  rank: 7584
  partOfSpeech: noun
  gender: masculine
  principalParts: ἐτησίων
  senses:
    - vents annuels de l'été (nom pluriel)
  descendants: [étésien]
- headword: ἐκπυέω
  rank: 7585
  partOfSpeech: verb
  senses:
    - suppurer
- headword: κοιλαίνω
  rank: 7586
  partOfSpeech: verb
  senses:
    - creuser
- headword: διουρητικός
  rank: 7587
  partOfSpeech: adjective
  principalParts: διουρητική, διουρητικόν
  senses:
    - qui fait uriner
  descendants: [diurétique]
- headword: Αἰγύπτιος
  rank: 7588
  partOfSpeech: adjective
  principalParts: Αἰγυπτία, Αἰγύπτιον
  morphology: { corpusLemma: αἰγύπτιος }
  senses:
    - égyptien
  descendants: [égyptien, copte]
- headword: ὑποφύω
  rank: 7589
  partOfSpeech: verb
  senses:
    - faire pousser par-dessous
- headword: καθηγέομαι
  rank: 7590
  partOfSpeech: verb
  senses:
    - guider
    - enseigner
- headword: διανόημα
  rank: 7591
  partOfSpeech: noun
  gender: neuter
  principalParts: διανοήματος
  senses:
    - pensée, idée
- headword: κατάποσις
  rank: 7592
  partOfSpeech: noun
  gender: feminine
  principalParts: καταπόσεως
  senses:
    - déglutition
- headword: ἐκτινάσσω
  rank: 7593
  partOfSpeech: verb
  senses:
    - secouer, faire tomber
- headword: φαυλότης
  rank: 7594
  partOfSpeech: noun
  gender: feminine
  principalParts: φαυλότητος
  senses:
    - médiocrité, mauvaise qualité
- headword: τάραχος
  rank: 7595
  partOfSpeech: noun
  gender: masculine
  principalParts: ταράχου
  senses:
    - trouble, agitation
- headword: καρποφορέω
  rank: 7596
  partOfSpeech: verb
  senses:
    - porter des fruits
- headword: διακούω
  rank: 7598
  partOfSpeech: verb
  senses:
    - écouter jusqu'au bout
    - suivre les leçons de
- headword: προσχέω
  rank: 7599
  partOfSpeech: verb
  senses:
    - verser sur
- headword: χυλίζω
  rank: 7601
  partOfSpeech: verb
  senses:
    - extraire le jus
- headword: μήλινος
  rank: 7602
  partOfSpeech: adjective
  principalParts: μηλίνη, μήλινον
  senses:
    - de pomme, de coing
    - jaune coing
  descendants: [mélinite]
- headword: οἴησις
  rank: 7603
  partOfSpeech: noun
  gender: feminine
  principalParts: οἰήσεως
  senses:
    - opinion
    - présomption
- headword: θυμικός
  rank: 7604
  partOfSpeech: adjective
  principalParts: θυμική, θυμικόν
  senses:
    - ardent, irascible
- headword: ἡρωϊκός
  rank: 7607
  partOfSpeech: adjective
  principalParts: ἡρωϊκή, ἡρωϊκόν
  senses:
    - héroïque
    - épique
  descendants: [héroïque]
- headword: τυφλότης
  rank: 7608
  partOfSpeech: noun
  gender: feminine
  principalParts: τυφλότητος
  senses:
    - cécité
- headword: ἐλεγκτικός
  rank: 7609
  partOfSpeech: adjective
  principalParts: ἐλεγκτική, ἐλεγκτικόν
  senses:
    - habile à réfuter
- headword: φυλακτικός
  rank: 7610
  partOfSpeech: adjective
  principalParts: φυλακτική, φυλακτικόν
  senses:
    - qui préserve
    - vigilant
  descendants: [prophylactique]
- headword: προφυλακή
  rank: 7611
  partOfSpeech: noun
  gender: feminine
  principalParts: προφυλακῆς
  senses:
    - avant-poste
    - précaution
- headword: ἀντιστροφή
  rank: 7612
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀντιστροφῆς
  senses:
    - inversion, conversion
    - antistrophe
  descendants: [antistrophe]
- headword: ἀναπόδεικτος
  rank: 7613
  partOfSpeech: adjective
  principalParts: ἀναπόδεικτον
  senses:
    - indémontrable, non démontré
- headword: ἐπεκτείνω
  rank: 7614
  partOfSpeech: verb
  senses:
    - étendre, allonger
- headword: φιλάρετος
  rank: 7615
  partOfSpeech: adjective
  principalParts: φιλάρετον
  senses:
    - qui aime la vertu
- headword: ἀτροφία
  rank: 7617
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀτροφίας
  senses:
    - manque de nourriture, dépérissement
  descendants: [atrophie]
- headword: κλίτος
  rank: 7619
  partOfSpeech: noun
  gender: neuter
  principalParts: κλίτους
  senses:
    - côté
    - pente
- headword: θυσιάζω
  rank: 7620
  partOfSpeech: verb
  senses:
    - sacrifier
- headword: παράμεσος
  rank: 7621
  partOfSpeech: adjective
  principalParts: παράμεσον
  senses:
    - voisin du milieu
    - annulaire (doigt)
- headword: κοιλιακός
  rank: 7622
  partOfSpeech: adjective
  principalParts: κοιλιακή, κοιλιακόν
  senses:
    - du ventre
    - malade des intestins
  descendants: [cœliaque]
- headword: ἀλλογενής
  rank: 7623
  partOfSpeech: adjective
  principalParts: ἀλλογενές
  senses:
    - d'un autre peuple, étranger
  descendants: [allogène]
- headword: ἑνικός
  rank: 7624
  partOfSpeech: adjective
  principalParts: ἑνική, ἑνικόν
  senses:
    - singulier (en grammaire)
- headword: χρειώδης
  rank: 7625
  partOfSpeech: adjective
  principalParts: χρειῶδες
  senses:
    - utile, nécessaire
- headword: ἀπόγνωσις
  rank: 7626
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπογνώσεως
  senses:
    - désespoir
- headword: ἀποφράς
  rank: 7627
  partOfSpeech: adjective
  principalParts: ἀποφράδος
  senses:
    - néfaste (en parlant d'un jour)
- headword: διαύγιον
  rank: 7628
  partOfSpeech: noun
  gender: neuter
  principalParts: διαυγίου
  senses:
    - petite ouverture, évent
- headword: ξεστός
  rank: 7629
  partOfSpeech: adjective
  principalParts: ξεστή, ξεστόν
  senses:
    - poli, raboté
- headword: πινυτός
  rank: 7630
  partOfSpeech: adjective
  principalParts: πινυτή, πινυτόν
  senses:
    - sage, avisé
- headword: προγενής
  rank: 7631
  partOfSpeech: adjective
  principalParts: προγενές
  senses:
    - ancien, né avant
- headword: δέμνιον
  rank: 7633
  partOfSpeech: noun
  gender: neuter
  principalParts: δεμνίου
  senses:
    - lit, couche
- headword: ἀήτης
  rank: 7634
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀήτου
  senses:
    - souffle, vent
- headword: ἅζομαι
  rank: 7636
  partOfSpeech: verb
  senses:
    - vénérer, craindre
- headword: δεκάτη
  rank: 7637
  partOfSpeech: noun
  gender: feminine
  principalParts: δεκάτης
  senses:
    - dîme, dixième partie
    - dixième jour
- headword: ἀποπέτομαι
  rank: 7638
  partOfSpeech: verb
  senses:
    - s'envoler au loin
- headword: ἑτέρωσε
  rank: 7639
  partOfSpeech: adverb
  senses:
    - de l'autre côté, ailleurs
- headword: ἄκοσμος
  rank: 7641
  partOfSpeech: adjective
  principalParts: ἄκοσμον
  senses:
    - désordonné, inconvenant
- headword: ἐπισείω
  rank: 7642
  partOfSpeech: verb
  senses:
    - agiter contre, brandir
- headword: στεφάνη
  rank: 7643
  partOfSpeech: noun
  gender: feminine
  principalParts: στεφάνης
  senses:
    - diadème
    - bordure, rebord
- headword: καταπέτομαι
  rank: 7644
  partOfSpeech: verb
  senses:
    - descendre en volant
- headword: εὐκρινής
  rank: 7645
  partOfSpeech: adjective
  principalParts: εὐκρινές
  senses:
    - distinct, bien ordonné
