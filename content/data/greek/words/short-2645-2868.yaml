- headword: ἑνόω
  rank: 2645
  partOfSpeech: verb
  senses:
    - unir, unifier
- headword: ἔναντι
  rank: 2646
  partOfSpeech: adverb
  senses:
    - devant, en présence de
- headword: ἔγκειμαι
  rank: 2649
  partOfSpeech: verb
  senses:
    - se trouver dans
    - presser, insister
- headword: κατατείνω
  rank: 2651
  partOfSpeech: verb
  senses:
    - tendre fortement, étirer
    - s'efforcer
- headword: ῥόφημα
  rank: 2653
  partOfSpeech: noun
  gender: neuter
  principalParts: ῥοφήματος
  senses:
    - bouillie, potage
- headword: ὑποτάσσω
  rank: 2654
  partOfSpeech: verb
  senses:
    - soumettre, subordonner
  descendants: [hypotaxe]
- headword: ῥητορική
  rank: 2656
  partOfSpeech: noun
  gender: feminine
  principalParts: ῥητορικῆς
  senses:
    - art oratoire, rhétorique
  descendants: [rhétorique]
- headword: ὁμοιομερής
  rank: 2657
  partOfSpeech: adjective
  principalParts: ὁμοιομερές
  senses:
    - formé de parties semblables
- headword: τῷ
  rank: 2660
  partOfSpeech: adverb
  senses:
    - c'est pourquoi, alors
- headword: καταισχύνω
  rank: 2661
  partOfSpeech: verb
  senses:
    - déshonorer, couvrir de honte
- headword: ὑπεναντίος
  rank: 2662
  partOfSpeech: adjective
  principalParts: ὑπεναντία, ὑπεναντίον
  senses:
    - opposé, contraire
    - adversaire (comme nom)
- headword: εὔπορος
  rank: 2663
  partOfSpeech: adjective
  principalParts: εὔπορον
  senses:
    - riche, plein de ressources
    - facile, praticable
- headword: παρακελεύομαι
  rank: 2664
  partOfSpeech: verb
  senses:
    - exhorter, recommander
- headword: φιλοτιμέομαι
  rank: 2665
  partOfSpeech: verb
  senses:
    - être ambitieux, mettre son honneur à
- headword: ἰσότης
  rank: 2666
  partOfSpeech: noun
  gender: feminine
  principalParts: ἰσότητος
  senses:
    - égalité
- headword: διαφερόντως
  rank: 2676
  partOfSpeech: adverb
  senses:
    - particulièrement, éminemment
    - différemment
- headword: ἀπόφυσις
  rank: 2677
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀποφύσεως
  senses:
    - excroissance, saillie d'un os
  descendants: [apophyse]
- headword: ἀνθίστημι
  rank: 2680
  partOfSpeech: verb
  senses:
    - opposer
    - résister (au moyen)
- headword: ἐκτρέπω
  rank: 2682
  partOfSpeech: verb
  senses:
    - détourner
- headword: ἀναπείθω
  rank: 2687
  partOfSpeech: verb
  senses:
    - persuader, faire changer d'avis
- headword: θορυβέω
  rank: 2688
  partOfSpeech: verb
  senses:
    - faire du bruit
    - troubler
- headword: παραφροσύνη
  rank: 2689
  partOfSpeech: noun
  gender: feminine
  principalParts: παραφροσύνης
  senses:
    - délire, démence
- headword: εἰκῇ
  rank: 2691
  partOfSpeech: adverb
  senses:
    - au hasard
    - en vain
- headword: πρόσοδος
  rank: 2693
  partOfSpeech: noun
  gender: feminine
  principalParts: προσόδου
  senses:
    - revenu
    - accès, approche
- headword: ὑφαιρέω
  rank: 2694
  partOfSpeech: verb
  senses:
    - soustraire, dérober
- headword: εὐήθης
  rank: 2695
  partOfSpeech: adjective
  principalParts: εὔηθες
  senses:
    - naïf, sot
    - d'un bon naturel
- headword: ἄδεια
  rank: 2696
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀδείας
  senses:
    - sécurité, impunité
    - permission
- headword: ἐπιζητέω
  rank: 2697
  partOfSpeech: verb
  senses:
    - rechercher, réclamer
- headword: κυέω
  rank: 2701
  partOfSpeech: verb
  senses:
    - être enceinte, porter un petit
- headword: ἐπανορθόω
  rank: 2703
  partOfSpeech: verb
  senses:
    - redresser, corriger
- headword: οἱονεί
  rank: 2704
  partOfSpeech: adverb
  senses:
    - comme si, pour ainsi dire
- headword: συνδέω
  rank: 2708
  partOfSpeech: verb
  senses:
    - lier ensemble, attacher
  descendants: [asyndète]
- headword: προτρέπω
  rank: 2709
  partOfSpeech: verb
  senses:
    - pousser à, exhorter
  descendants: [protreptique]
- headword: ἀτυχέω
  rank: 2711
  partOfSpeech: verb
  senses:
    - être malchanceux, échouer
- headword: ἐκπλέω
  rank: 2712
  partOfSpeech: verb
  senses:
    - prendre la mer, appareiller
- headword: ὁμολογία
  rank: 2714
  partOfSpeech: noun
  gender: feminine
  principalParts: ὁμολογίας
  senses:
    - accord, convention
    - aveu
  descendants: [homologie]
- headword: ἄκαιρος
  rank: 2719
  partOfSpeech: adjective
  principalParts: ἄκαιρον
  senses:
    - inopportun, déplacé
- headword: πέραν
  rank: 2724
  partOfSpeech: adverb
  senses:
    - de l'autre côté, au-delà
- headword: προσθήκη
  rank: 2727
  partOfSpeech: noun
  gender: feminine
  principalParts: προσθήκης
  senses:
    - addition, supplément
- headword: μελίκρατον
  rank: 2729
  partOfSpeech: noun
  gender: neuter
  principalParts: μελικράτου
  senses:
    - eau miellée, lait miellé
- headword: τριπλάσιος
  rank: 2730
  partOfSpeech: adjective
  principalParts: τριπλασία, τριπλάσιον
  senses:
    - triple
- headword: ἐπακολουθέω
  rank: 2731
  partOfSpeech: verb
  senses:
    - suivre de près, s'ensuivre
- headword: δέησις
  rank: 2732
  partOfSpeech: noun
  gender: feminine
  principalParts: δεήσεως
  senses:
    - prière, demande
- headword: χαλεπαίνω
  rank: 2736
  partOfSpeech: verb
  senses:
    - se fâcher, s'irriter
- headword: ἑταίρα
  rank: 2737
  partOfSpeech: noun
  gender: feminine
  principalParts: ἑταίρας
  senses:
    - courtisane
    - compagne
  descendants: [hétaïre]
  isRestricted: true
- headword: οὔποτε
  rank: 2746
  partOfSpeech: adverb
  senses:
    - jamais
- headword: σχέσις
  rank: 2747
  partOfSpeech: noun
  gender: feminine
  principalParts: σχέσεως
  senses:
    - état, disposition
    - relation
- headword: ἔφοδος
  rank: 2748
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐφόδου
  senses:
    - attaque, assaut
    - accès
    - méthode
- headword: θέρμη
  rank: 2749
  partOfSpeech: noun
  gender: feminine
  principalParts: θέρμης
  senses:
    - chaleur
    - fièvre
- headword: θρηνέω
  rank: 2754
  partOfSpeech: verb
  senses:
    - se lamenter, pleurer
- headword: ἐπιχώριος
  rank: 2759
  partOfSpeech: adjective
  principalParts: ἐπιχωρία, ἐπιχώριον
  senses:
    - du pays, local
- headword: περίπατος
  rank: 2764
  partOfSpeech: noun
  gender: masculine
  principalParts: περιπάτου
  senses:
    - promenade
    - école d'Aristote
  descendants: [péripatéticien]
- headword: ἀδιαίρετος
  rank: 2765
  partOfSpeech: adjective
  principalParts: ἀδιαίρετον
  senses:
    - indivisible, indivis
- headword: ἐκκενόω
  rank: 2770
  partOfSpeech: verb
  senses:
    - vider entièrement
- headword: ἀντιτάσσω
  rank: 2771
  partOfSpeech: verb
  senses:
    - ranger en face, opposer
- headword: κάταγμα
  rank: 2773
  partOfSpeech: noun
  gender: neuter
  principalParts: κατάγματος
  senses:
    - fracture
- headword: μεγαλοπρεπής
  rank: 2774
  partOfSpeech: adjective
  principalParts: μεγαλοπρεπές
  senses:
    - magnifique, généreux
- headword: ὁλκή
  rank: 2782
  partOfSpeech: noun
  gender: feminine
  principalParts: ὁλκῆς
  senses:
    - traction, attraction
    - poids
- headword: τραχύτης
  rank: 2783
  partOfSpeech: noun
  gender: feminine
  principalParts: τραχύτητος
  senses:
    - rudesse, rugosité
- headword: ὑποψία
  rank: 2785
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑποψίας
  senses:
    - soupçon
- headword: μίμνω
  rank: 2786
  partOfSpeech: verb
  senses:
    - rester
    - attendre
- headword: ἄλλῃ
  rank: 2787
  partOfSpeech: adverb
  senses:
    - ailleurs
    - autrement
- headword: ἀμαθία
  rank: 2791
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀμαθίας
  senses:
    - ignorance, sottise
- headword: ἡμιόλιος
  rank: 2793
  partOfSpeech: adjective
  principalParts: ἡμιολία, ἡμιόλιον
  senses:
    - une fois et demie aussi grand
  descendants: [hémiole]
- headword: ἀντίθεσις
  rank: 2795
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀντιθέσεως
  senses:
    - opposition
    - antithèse
  descendants: [antithèse]
- headword: ἀπελαύνω
  rank: 2797
  partOfSpeech: verb
  senses:
    - chasser, repousser
    - s'éloigner
- headword: ἀγένητος
  rank: 2798
  partOfSpeech: adjective
  principalParts: ἀγένητον
  senses:
    - incréé, sans commencement
    - non advenu
- headword: σιδήρεος
  rank: 2801
  partOfSpeech: adjective
  principalParts: σιδηρέα, σιδήρεον
  senses:
    - de fer
- headword: ἀγαπητός
  rank: 2802
  partOfSpeech: adjective
  principalParts: ἀγαπητή, ἀγαπητόν
  senses:
    - bien-aimé, chéri
    - dont il faut se contenter
- headword: τρισχίλιοι
  rank: 2806
  partOfSpeech: numeral
  senses:
    - trois mille
- headword: σκώπτω
  rank: 2807
  partOfSpeech: verb
  senses:
    - railler, plaisanter
- headword: νοσώδης
  rank: 2808
  partOfSpeech: adjective
  principalParts: νοσῶδες
  senses:
    - maladif
    - malsain
- headword: νευρώδης
  rank: 2809
  partOfSpeech: adjective
  principalParts: νευρῶδες
  senses:
    - tendineux, nerveux
- headword: ἱερεῖον
  rank: 2811
  partOfSpeech: noun
  gender: neuter
  principalParts: ἱερείου
  senses:
    - victime, animal de sacrifice
- headword: οἰκτίρω
  rank: 2814
  partOfSpeech: verb
  senses:
    - plaindre, avoir pitié de
- headword: περιφερής
  rank: 2816
  partOfSpeech: adjective
  principalParts: περιφερές
  senses:
    - rond, circulaire
  descendants: [périphérie]
- headword: διαδίδωμι
  rank: 2817
  partOfSpeech: verb
  senses:
    - distribuer, transmettre
    - répandre
- headword: νωτιαῖος
  rank: 2818
  partOfSpeech: adjective
  principalParts: νωτιαία, νωτιαῖον
  senses:
    - dorsal, du dos
- headword: ἐγχειρίζω
  rank: 2819
  partOfSpeech: verb
  senses:
    - remettre, confier
- headword: ἐκθλίβω
  rank: 2820
  partOfSpeech: verb
  senses:
    - faire sortir en pressant, exprimer
- headword: ἄγαμαι
  rank: 2823
  partOfSpeech: verb
  senses:
    - admirer
    - envier
- headword: ἔπειμι
  rank: 2824
  partOfSpeech: verb
  senses:
    - être sur (composé de εἰμί)
    - s'avancer, attaquer (composé de εἶμι)
- headword: αὐτόθεν
  rank: 2826
  partOfSpeech: adverb
  senses:
    - de là même
    - aussitôt
- headword: ἐκδέχομαι
  rank: 2829
  partOfSpeech: verb
  senses:
    - recevoir, succéder à
    - attendre
- headword: ὅποι
  rank: 2830
  partOfSpeech: adverb
  senses:
    - où, vers quel lieu
- headword: παραφυλάσσω
  rank: 2833
  partOfSpeech: verb
  senses:
    - surveiller, observer avec soin
- headword: ἐπιψαύω
  rank: 2838
  partOfSpeech: verb
  senses:
    - effleurer, toucher
- headword: εὐφυής
  rank: 2841
  partOfSpeech: adjective
  principalParts: εὐφυές
  senses:
    - bien doué
    - bien fait
- headword: τλήμων
  rank: 2842
  partOfSpeech: adjective
  principalParts: τλῆμον
  senses:
    - malheureux
    - endurant
    - audacieux
- headword: τετρακόσιοι
  rank: 2844
  partOfSpeech: numeral
  senses:
    - quatre cents
- headword: ἐπερωτάω
  rank: 2845
  partOfSpeech: verb
  senses:
    - interroger, consulter
- headword: προοράω
  rank: 2853
  partOfSpeech: verb
  senses:
    - prévoir
    - voir devant soi
- headword: ἀναθυμίασις
  rank: 2855
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀναθυμιάσεως
  senses:
    - exhalaison, évaporation
- headword: θυμόω
  rank: 2861
  partOfSpeech: verb
  senses:
    - irriter
    - se mettre en colère (au passif)
- headword: μεσουρανέω
  rank: 2862
  partOfSpeech: verb
  senses:
    - être au milieu du ciel, culminer
- headword: ἀνιαρός
  rank: 2863
  partOfSpeech: adjective
  principalParts: ἀνιαρά, ἀνιαρόν
  senses:
    - pénible, affligeant
- headword: βίβλος
  rank: 2865
  partOfSpeech: noun
  gender: feminine
  principalParts: βίβλου
  senses:
    - livre
    - écorce de papyrus
  descendants: [Bible]
- headword: ἀνθρώπειος
  rank: 2866
  partOfSpeech: adjective
  principalParts: ἀνθρωπεία, ἀνθρώπειον
  senses:
    - humain
- headword: ἐξαλλάσσω
  rank: 2867
  partOfSpeech: verb
  senses:
    - changer entièrement, modifier
- headword: ἀνακλάω
  rank: 2868
  partOfSpeech: verb
  senses:
    - recourber
    - réfléchir (la lumière)
