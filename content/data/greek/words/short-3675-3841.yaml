- headword: ἔνοπτρον
  rank: 3675
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐνόπτρου
  senses:
    - miroir
- headword: οἰκειότης
  rank: 3676
  partOfSpeech: noun
  gender: feminine
  principalParts: οἰκειότητος
  senses:
    - parenté, intimité
- headword: παρανομέω
  rank: 3677
  partOfSpeech: verb
  senses:
    - violer la loi
    - outrager
- headword: στρυφνός
  rank: 3678
  partOfSpeech: adjective
  principalParts: στρυφνή, στρυφνόν
  senses:
    - âpre, astringent
    - austère
- headword: ῥιγόω
  rank: 3680
  partOfSpeech: verb
  senses:
    - avoir froid, grelotter
- headword: τερπνός
  rank: 3683
  partOfSpeech: adjective
  principalParts: τερπνή, τερπνόν
  senses:
    - agréable, charmant
- headword: ἐκπνέω
  rank: 3684
  partOfSpeech: verb
  senses:
    - expirer, souffler
    - rendre l'âme
- headword: σκυθρωπός
  rank: 3687
  partOfSpeech: adjective
  principalParts: σκυθρωπόν
  senses:
    - sombre, maussade
- headword: διαρρέω
  rank: 3688
  partOfSpeech: verb
  senses:
    - couler à travers
    - se dissiper
- headword: πυρία
  rank: 3690
  partOfSpeech: noun
  gender: feminine
  principalParts: πυρίας
  senses:
    - bain de vapeur, compresse chaude
- headword: φλεβοτομέω
  rank: 3691
  partOfSpeech: verb
  senses:
    - pratiquer une saignée
- headword: εὔρωστος
  rank: 3694
  partOfSpeech: adjective
  principalParts: εὔρωστον
  senses:
    - robuste, vigoureux
- headword: σοφιστικός
  rank: 3695
  partOfSpeech: adjective
  principalParts: σοφιστική, σοφιστικόν
  senses:
    - de sophiste, captieux
  descendants: [sophistique, sophistiqué]
- headword: ἤπιος
  rank: 3698
  partOfSpeech: adjective
  principalParts: ἠπία, ἤπιον
  senses:
    - doux, bienveillant
    - apaisant
- headword: καταράομαι
  rank: 3702
  partOfSpeech: verb
  senses:
    - maudire
- headword: ἐπιπλήσσω
  rank: 3703
  partOfSpeech: verb
  senses:
    - réprimander, blâmer
- headword: ὁδοιπορέω
  rank: 3705
  partOfSpeech: verb
  senses:
    - voyager, cheminer
- headword: ταλαιπωρία
  rank: 3706
  partOfSpeech: noun
  gender: feminine
  principalParts: ταλαιπωρίας
  senses:
    - misère, souffrance
    - dur labeur
- headword: εὔθυνα
  rank: 3707
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐθύνης
  senses:
    - reddition de comptes (d'un magistrat)
- headword: κατακόπτω
  rank: 3708
  partOfSpeech: verb
  senses:
    - couper en morceaux, massacrer
- headword: χολόω
  rank: 3711
  partOfSpeech: verb
  senses:
    - irriter
    - se mettre en colère (au moyen)
- headword: ἀντιβολέω
  rank: 3712
  partOfSpeech: verb
  senses:
    - supplier
    - rencontrer
- headword: ἠιών
  rank: 3713
  partOfSpeech: noun
  gender: feminine
  principalParts: ἠιόνος
  senses:
    - rivage, grève
- headword: ἀνατρέχω
  rank: 3714
  partOfSpeech: verb
  senses:
    - revenir en courant, remonter
- headword: μέλεος
  rank: 3715
  partOfSpeech: adjective
  principalParts: μελέα, μέλεον
  senses:
    - malheureux
    - vain
- headword: καθάπαξ
  rank: 3717
  partOfSpeech: adverb
  senses:
    - une fois pour toutes, absolument
- headword: φονεύς
  rank: 3718
  partOfSpeech: noun
  gender: masculine
  principalParts: φονέως
  senses:
    - meurtrier
- headword: πραΰνω
  rank: 3719
  partOfSpeech: verb
  morphology: { corpusLemma: πραύνω }
  senses:
    - adoucir, apaiser
- headword: μίμημα
  rank: 3724
  partOfSpeech: noun
  gender: neuter
  principalParts: μιμήματος
  senses:
    - imitation, copie
- headword: ἔμμηνος
  rank: 3725
  partOfSpeech: adjective
  principalParts: ἔμμηνον
  senses:
    - mensuel
    - qui dure un mois
  descendants: [emménagogue]
- headword: λοιδορία
  rank: 3726
  partOfSpeech: noun
  gender: feminine
  principalParts: λοιδορίας
  senses:
    - injure, insulte
- headword: ἐπαινετός
  rank: 3729
  partOfSpeech: adjective
  principalParts: ἐπαινετή, ἐπαινετόν
  senses:
    - louable
- headword: ἑβδομαῖος
  rank: 3730
  partOfSpeech: adjective
  principalParts: ἑβδομαία, ἑβδομαῖον
  senses:
    - du septième jour
- headword: ἀμφημερινός
  rank: 3731
  partOfSpeech: adjective
  principalParts: ἀμφημερινή, ἀμφημερινόν
  senses:
    - quotidien (en parlant d'une fièvre)
- headword: ἐγκάρσιος
  rank: 3733
  partOfSpeech: adjective
  principalParts: ἐγκαρσία, ἐγκάρσιον
  senses:
    - transversal, oblique
- headword: ἀεικής
  rank: 3735
  partOfSpeech: adjective
  principalParts: ἀεικές
  senses:
    - indigne, honteux
- headword: μάρναμαι
  rank: 3736
  partOfSpeech: verb
  senses:
    - combattre
- headword: νυμφίος
  rank: 3737
  partOfSpeech: noun
  gender: masculine
  principalParts: νυμφίου
  senses:
    - jeune marié, fiancé
- headword: καταπλέω
  rank: 3738
  partOfSpeech: verb
  senses:
    - aborder, rentrer au port
- headword: φίλιος
  rank: 3740
  partOfSpeech: adjective
  principalParts: φιλία, φίλιον
  senses:
    - amical, ami
- headword: περιστέλλω
  rank: 3741
  partOfSpeech: verb
  senses:
    - envelopper
    - ensevelir
    - protéger
  descendants: [péristaltique]
- headword: μήκων
  rank: 3743
  partOfSpeech: noun
  gender: feminine
  principalParts: μήκωνος
  senses:
    - pavot
  descendants: [méconium]
- headword: παράγγελμα
  rank: 3746
  partOfSpeech: noun
  gender: neuter
  principalParts: παραγγέλματος
  senses:
    - ordre, précepte
- headword: ἐπίκαιρος
  rank: 3747
  partOfSpeech: adjective
  principalParts: ἐπίκαιρον
  senses:
    - opportun, favorable
    - important, vital
- headword: εὐφημία
  rank: 3748
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐφημίας
  senses:
    - parole de bon augure, silence religieux
    - louange
  descendants: [euphémisme]
- headword: διακωλύω
  rank: 3749
  partOfSpeech: verb
  senses:
    - empêcher
- headword: μοιχεία
  rank: 3751
  partOfSpeech: noun
  gender: feminine
  principalParts: μοιχείας
  senses:
    - adultère
  isRestricted: true
- headword: λεπτομερής
  rank: 3752
  partOfSpeech: adjective
  principalParts: λεπτομερές
  senses:
    - fait de fines particules, subtil
- headword: ὀξυγώνιος
  rank: 3754
  partOfSpeech: adjective
  principalParts: ὀξυγώνιον
  senses:
    - à angles aigus
- headword: ὑπατεία
  rank: 3756
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑπατείας
  senses:
    - consulat
- headword: ἐπιπλέω
  rank: 3757
  partOfSpeech: verb
  senses:
    - naviguer sur
    - attaquer par mer
- headword: ὑποδύω
  rank: 3759
  partOfSpeech: verb
  senses:
    - se glisser sous (surtout au moyen)
    - revêtir, assumer
- headword: ἐπέκεινα
  rank: 3764
  partOfSpeech: adverb
  senses:
    - au-delà
- headword: ἀναβλέπω
  rank: 3765
  partOfSpeech: verb
  senses:
    - lever les yeux
    - recouvrer la vue
- headword: πελιδνός
  rank: 3766
  partOfSpeech: adjective
  principalParts: πελιδνή, πελιδνόν
  senses:
    - livide
- headword: οὐρητικός
  rank: 3767
  partOfSpeech: adjective
  principalParts: οὐρητική, οὐρητικόν
  senses:
    - qui fait uriner
    - urinaire
  descendants: [diurétique]
- headword: ἀποπίπτω
  rank: 3771
  partOfSpeech: verb
  senses:
    - tomber de, se détacher
- headword: παρηγορέω
  rank: 3773
  partOfSpeech: verb
  senses:
    - consoler, apaiser
    - exhorter
  descendants: [parégorique]
- headword: ἐξαλείφω
  rank: 3775
  partOfSpeech: verb
  senses:
    - effacer, anéantir
    - enduire
- headword: ὑφηγέομαι
  rank: 3776
  partOfSpeech: verb
  senses:
    - guider, montrer le chemin
    - enseigner
- headword: αὐχμός
  rank: 3778
  partOfSpeech: noun
  gender: masculine
  principalParts: αὐχμοῦ
  senses:
    - sécheresse
    - saleté
- headword: ἀνταποδίδωμι
  rank: 3780
  partOfSpeech: verb
  senses:
    - rendre en retour
    - correspondre
- headword: διατηρέω
  rank: 3782
  partOfSpeech: verb
  senses:
    - conserver, garder avec soin
- headword: ἐπαγωγή
  rank: 3783
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπαγωγῆς
  senses:
    - induction (en logique)
    - action d'amener
- headword: ἐπάν
  rank: 3784
  partOfSpeech: conjunction
  senses:
    - lorsque, dès que
- headword: ὁπόθεν
  rank: 3785
  partOfSpeech: adverb
  senses:
    - d'où
- headword: κατάρχω
  rank: 3787
  partOfSpeech: verb
  senses:
    - commencer
    - préluder au sacrifice (au moyen)
- headword: ἐλεεινός
  rank: 3788
  partOfSpeech: adjective
  principalParts: ἐλεεινή, ἐλεεινόν
  senses:
    - pitoyable, digne de pitié
- headword: μετάφρενον
  rank: 3789
  partOfSpeech: noun
  gender: neuter
  principalParts: μεταφρένου
  senses:
    - dos, haut du dos
- headword: ἀναπέμπω
  rank: 3791
  partOfSpeech: verb
  senses:
    - envoyer en haut
    - renvoyer
- headword: εἰσηγέομαι
  rank: 3792
  partOfSpeech: verb
  senses:
    - proposer, conseiller
    - introduire
- headword: γραμματεῖον
  rank: 3793
  partOfSpeech: noun
  gender: neuter
  principalParts: γραμματείου
  senses:
    - tablette à écrire
    - registre, contrat
- headword: καταφιλέω
  rank: 3797
  partOfSpeech: verb
  senses:
    - embrasser tendrement
- headword: δειρή
  rank: 3798
  partOfSpeech: noun
  gender: feminine
  principalParts: δειρῆς
  senses:
    - cou, gorge
- headword: παραπλέω
  rank: 3802
  partOfSpeech: verb
  senses:
    - longer en bateau
- headword: φιλοφροσύνη
  rank: 3804
  partOfSpeech: noun
  gender: feminine
  principalParts: φιλοφροσύνης
  senses:
    - bienveillance, cordialité
- headword: εὐμαρής
  rank: 3806
  partOfSpeech: adjective
  principalParts: εὐμαρές
  senses:
    - facile, aisé
- headword: διαρρήγνυμι
  rank: 3807
  partOfSpeech: verb
  senses:
    - déchirer, faire éclater
- headword: σαφήνεια
  rank: 3809
  partOfSpeech: noun
  gender: feminine
  principalParts: σαφηνείας
  senses:
    - clarté
- headword: ἐξεγείρω
  rank: 3810
  partOfSpeech: verb
  senses:
    - réveiller, exciter
- headword: ᾅδης
  rank: 3811
  partOfSpeech: noun
  gender: masculine
  principalParts: ᾅδου
  senses:
    - séjour des morts, Enfers
- headword: σπασμώδης
  rank: 3813
  partOfSpeech: adjective
  principalParts: σπασμῶδες
  senses:
    - convulsif
  descendants: [spasmodique]
- headword: ἐνέδρα
  rank: 3814
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐνέδρας
  senses:
    - embuscade, piège
- headword: ἀθρέω
  rank: 3818
  partOfSpeech: verb
  senses:
    - observer, examiner
- headword: κατοικίζω
  rank: 3819
  partOfSpeech: verb
  senses:
    - établir, installer
    - coloniser
- headword: ἄφνω
  rank: 3821
  partOfSpeech: adverb
  senses:
    - soudain
- headword: φορτικός
  rank: 3822
  partOfSpeech: adjective
  principalParts: φορτική, φορτικόν
  senses:
    - grossier, vulgaire
    - importun
- headword: κύμινον
  rank: 3823
  partOfSpeech: noun
  gender: neuter
  principalParts: κυμίνου
  senses:
    - cumin
  descendants: [cumin]
- headword: ἀμετρία
  rank: 3824
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀμετρίας
  senses:
    - démesure, excès
- headword: ἐξέτασις
  rank: 3825
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐξετάσεως
  senses:
    - examen, enquête
    - revue des troupes
- headword: πρόειμι
  rank: 3826
  partOfSpeech: verb
  senses:
    - s'avancer, progresser
- headword: ὄσσε
  rank: 3828
  partOfSpeech: noun
  gender: neuter
  principalParts: ὄσσων
  senses:
    - les deux yeux (duel poétique)
- headword: συκῆ
  rank: 3830
  partOfSpeech: noun
  gender: feminine
  principalParts: συκῆς
  senses:
    - figuier
- headword: ἐρευνάω
  rank: 3833
  partOfSpeech: verb
  senses:
    - chercher, explorer
- headword: ἐγκλίνω
  rank: 3834
  partOfSpeech: verb
  senses:
    - incliner, pencher
    - plier, fuir
  descendants: [enclitique]
- headword: φωνήεις
  rank: 3835
  partOfSpeech: adjective
  principalParts: φωνήεσσα, φωνῆεν
  senses:
    - doué de voix
    - voyelle (au neutre)
- headword: στενάζω
  rank: 3837
  partOfSpeech: verb
  senses:
    - gémir, soupirer
- headword: ἀναίσχυντος
  rank: 3839
  partOfSpeech: adjective
  principalParts: ἀναίσχυντον
  senses:
    - effronté, impudent
- headword: ἐκπνοή
  rank: 3840
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκπνοῆς
  senses:
    - expiration
- headword: καθέλκω
  rank: 3841
  partOfSpeech: verb
  senses:
    - tirer à la mer, mettre à flot
    - tirer vers le bas
