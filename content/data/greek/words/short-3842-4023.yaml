- headword: πάγκαλος
  rank: 3842
  partOfSpeech: adjective
  principalParts: πάγκαλον
  senses:
    - très beau, magnifique
- headword: φλέβιον
  rank: 3843
  partOfSpeech: noun
  gender: neuter
  principalParts: φλεβίου
  senses:
    - petite veine
- headword: σηπεδών
  rank: 3844
  partOfSpeech: noun
  gender: feminine
  principalParts: σηπεδόνος
  senses:
    - putréfaction, pourriture
- headword: κιννάμωμον
  rank: 3845
  partOfSpeech: noun
  gender: neuter
  principalParts: κινναμώμου
  senses:
    - cannelle
  descendants: [cinnamome]
- headword: διχῶς
  rank: 3846
  partOfSpeech: adverb
  senses:
    - de deux manières
- headword: διηνεκής
  rank: 3848
  partOfSpeech: adjective
  principalParts: διηνεκές
  senses:
    - continu, ininterrompu
- headword: καίριος
  rank: 3849
  partOfSpeech: adjective
  principalParts: καιρία, καίριον
  senses:
    - opportun
    - vital, mortel (endroit, coup)
- headword: ἀναπετάννυμι
  rank: 3851
  partOfSpeech: verb
  senses:
    - déployer, ouvrir tout grand
- headword: ἄμωμος
  rank: 3852
  partOfSpeech: adjective
  principalParts: ἄμωμον
  senses:
    - irréprochable, sans défaut
- headword: μοιχεύω
  rank: 3857
  partOfSpeech: verb
  senses:
    - commettre un adultère
  isRestricted: true
- headword: διαμάχομαι
  rank: 3858
  partOfSpeech: verb
  senses:
    - lutter avec acharnement
- headword: ἀλαζονεία
  rank: 3859
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀλαζονείας
  senses:
    - vantardise, imposture
- headword: ἀρρωστέω
  rank: 3861
  partOfSpeech: verb
  senses:
    - être malade, être faible
- headword: ἀμερής
  rank: 3862
  partOfSpeech: adjective
  principalParts: ἀμερές
  senses:
    - indivisible, sans parties
- headword: κατόρθωμα
  rank: 3864
  partOfSpeech: noun
  gender: neuter
  principalParts: κατορθώματος
  senses:
    - succès
    - action droite
- headword: ἐνταυθοῖ
  rank: 3871
  partOfSpeech: adverb
  senses:
    - ici
- headword: ἐκβολή
  rank: 3874
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκβολῆς
  senses:
    - expulsion, rejet
    - embouchure
- headword: βουλευτήριον
  rank: 3877
  partOfSpeech: noun
  gender: neuter
  principalParts: βουλευτηρίου
  senses:
    - salle du Conseil
    - conseil, sénat
  descendants: [bouleutérion]
- headword: ἐνοικέω
  rank: 3878
  partOfSpeech: verb
  senses:
    - habiter dans
- headword: τρόφιμος
  rank: 3879
  partOfSpeech: adjective
  principalParts: τρόφιμον
  senses:
    - nourrissant
    - nourrisson, élève (comme nom)
- headword: ἐμφράσσω
  rank: 3882
  partOfSpeech: verb
  senses:
    - boucher, obstruer
- headword: στυπτικός
  rank: 3883
  partOfSpeech: adjective
  principalParts: στυπτική, στυπτικόν
  senses:
    - astringent
  descendants: [styptique]
- headword: ταραχώδης
  rank: 3884
  partOfSpeech: adjective
  principalParts: ταραχῶδες
  senses:
    - agité, troublé
    - turbulent
- headword: ἀφέλεια
  rank: 3885
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀφελείας
  senses:
    - simplicité
- headword: ἀντίφασις
  rank: 3886
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀντιφάσεως
  senses:
    - contradiction
- headword: οἰκοδομή
  rank: 3888
  partOfSpeech: noun
  gender: feminine
  principalParts: οἰκοδομῆς
  senses:
    - construction, édifice
    - édification
- headword: πανταχῇ
  rank: 3891
  partOfSpeech: adverb
  senses:
    - partout
    - de toute manière
- headword: εἶεν
  rank: 3892
  partOfSpeech: interjection
  senses:
    - soit !, eh bien !
- headword: φυράω
  rank: 3893
  partOfSpeech: verb
  senses:
    - pétrir, mélanger
- headword: περίστασις
  rank: 3896
  partOfSpeech: noun
  gender: feminine
  principalParts: περιστάσεως
  senses:
    - circonstance, situation
    - situation critique
- headword: περιχέω
  rank: 3898
  partOfSpeech: verb
  senses:
    - verser autour, répandre sur
- headword: λεαίνω
  rank: 3900
  partOfSpeech: verb
  senses:
    - polir, lisser
    - broyer
- headword: διΐημι
  rank: 3901
  partOfSpeech: verb
  senses:
    - laisser passer
    - délayer
- headword: εὐλάβεια
  rank: 3906
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐλαβείας
  senses:
    - précaution, prudence
    - crainte religieuse
- headword: σύνθημα
  rank: 3907
  partOfSpeech: noun
  gender: neuter
  principalParts: συνθήματος
  senses:
    - signal convenu, mot de passe
    - convention
- headword: ἀποκαθαίρω
  rank: 3908
  partOfSpeech: verb
  senses:
    - nettoyer, purifier
- headword: ὀπίσθιος
  rank: 3909
  partOfSpeech: adjective
  principalParts: ὀπισθία, ὀπίσθιον
  senses:
    - de derrière, postérieur
- headword: παρυπάτη
  rank: 3912
  partOfSpeech: noun
  gender: feminine
  principalParts: παρυπάτης
  senses:
    - parhypate, corde voisine de la plus grave
- headword: φαεινός
  rank: 3916
  partOfSpeech: adjective
  principalParts: φαεινή, φαεινόν
  senses:
    - brillant, éclatant
- headword: ὄβριμος
  rank: 3918
  partOfSpeech: adjective
  principalParts: ὄβριμον
  senses:
    - fort, puissant
- headword: διακοσμέω
  rank: 3919
  partOfSpeech: verb
  senses:
    - mettre en ordre, organiser
- headword: ἐξαιτέω
  rank: 3925
  partOfSpeech: verb
  senses:
    - réclamer
    - obtenir la grâce de (au moyen)
- headword: ῥαθυμία
  rank: 3927
  partOfSpeech: noun
  gender: feminine
  principalParts: ῥαθυμίας
  senses:
    - insouciance, nonchalance
- headword: ῥᾴθυμος
  rank: 3928
  partOfSpeech: adjective
  principalParts: ῥᾴθυμον
  senses:
    - insouciant, nonchalant
- headword: θυμοειδής
  rank: 3930
  partOfSpeech: adjective
  principalParts: θυμοειδές
  senses:
    - ardent, fougueux
    - irascible
- headword: πτύελον
  rank: 3931
  partOfSpeech: noun
  gender: neuter
  principalParts: πτυέλου
  senses:
    - salive, crachat
- headword: πύον
  rank: 3932
  partOfSpeech: noun
  gender: neuter
  principalParts: πύου
  senses:
    - pus
  descendants: [pyorrhée]
- headword: ἴαμα
  rank: 3933
  partOfSpeech: noun
  gender: neuter
  principalParts: ἰάματος
  senses:
    - remède
    - guérison
- headword: ποικιλία
  rank: 3934
  partOfSpeech: noun
  gender: feminine
  principalParts: ποικιλίας
  senses:
    - variété
    - broderie, ornement
- headword: ἡμιτόνιον
  rank: 3936
  partOfSpeech: noun
  gender: neuter
  principalParts: ἡμιτονίου
  senses:
    - demi-ton
- headword: παρειά
  rank: 3938
  partOfSpeech: noun
  gender: feminine
  principalParts: παρειᾶς
  senses:
    - joue
- headword: μήκιστος
  rank: 3940
  partOfSpeech: adjective
  principalParts: μηκίστη, μήκιστον
  senses:
    - le plus long, très long
- headword: πετεινόν
  rank: 3941
  partOfSpeech: noun
  gender: neuter
  principalParts: πετεινοῦ
  senses:
    - oiseau
- headword: περιπλέκω
  rank: 3942
  partOfSpeech: verb
  senses:
    - enlacer, entourer
- headword: μεσημβρινός
  rank: 3946
  partOfSpeech: adjective
  principalParts: μεσημβρινή, μεσημβρινόν
  senses:
    - de midi
    - méridional
    - méridien (comme nom)
- headword: τίμημα
  rank: 3948
  partOfSpeech: noun
  gender: neuter
  principalParts: τιμήματος
  senses:
    - estimation
    - amende, peine
    - fortune imposable, cens
- headword: βλασφημέω
  rank: 3953
  partOfSpeech: verb
  senses:
    - dire du mal, calomnier
    - blasphémer
  descendants: [blasphémer, blâmer]
- headword: ὦκα
  rank: 3954
  partOfSpeech: adverb
  senses:
    - vite
- headword: συντέλεια
  rank: 3959
  partOfSpeech: noun
  gender: feminine
  principalParts: συντελείας
  senses:
    - achèvement, fin
    - contribution commune
- headword: πρόσφορος
  rank: 3960
  partOfSpeech: adjective
  principalParts: πρόσφορον
  senses:
    - utile, convenable
- headword: ἀνελεύθερος
  rank: 3961
  partOfSpeech: adjective
  principalParts: ἀνελεύθερον
  senses:
    - servile, bas
    - avare
- headword: ἀπόκειμαι
  rank: 3962
  partOfSpeech: verb
  senses:
    - être mis en réserve
- headword: πανοῦργος
  rank: 3964
  partOfSpeech: adjective
  principalParts: πανοῦργον
  morphology: { corpusLemma: πάνουργος }
  senses:
    - rusé, fourbe
  descendants: [Panurge]
- headword: σύντροφος
  rank: 3966
  partOfSpeech: adjective
  principalParts: σύντροφον
  senses:
    - élevé avec
    - familier, habituel
- headword: ἀποσφάζω
  rank: 3967
  partOfSpeech: verb
  senses:
    - égorger
- headword: προχειρίζομαι
  rank: 3968
  partOfSpeech: verb
  morphology: { corpusLemma: προχειρίζω }
  senses:
    - préparer, prendre en main
    - choisir, désigner
- headword: διαπλάσσω
  rank: 3970
  partOfSpeech: verb
  senses:
    - façonner, modeler
- headword: ἀναγορεύω
  rank: 3971
  partOfSpeech: verb
  senses:
    - proclamer
- headword: τοιγάρ
  rank: 3972
  partOfSpeech: adverb
  senses:
    - ainsi donc, c'est pourquoi
- headword: οὐλή
  rank: 3973
  partOfSpeech: noun
  gender: feminine
  principalParts: οὐλῆς
  senses:
    - cicatrice
- headword: εὐφημέω
  rank: 3974
  partOfSpeech: verb
  senses:
    - garder un silence religieux
    - acclamer, louer
  descendants: [euphémisme]
- headword: ἀναίρεσις
  rank: 3977
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀναιρέσεως
  senses:
    - destruction, meurtre
    - enlèvement des morts
    - réfutation
- headword: ταλαιπωρέω
  rank: 3978
  partOfSpeech: verb
  senses:
    - peiner, souffrir
- headword: εὐχερής
  rank: 3979
  partOfSpeech: adjective
  principalParts: εὐχερές
  senses:
    - facile
    - accommodant, peu scrupuleux
- headword: εὔκαιρος
  rank: 3980
  partOfSpeech: adjective
  principalParts: εὔκαιρον
  senses:
    - opportun, bien situé
- headword: εἰρηνικός
  rank: 3983
  partOfSpeech: adjective
  principalParts: εἰρηνική, εἰρηνικόν
  senses:
    - pacifique, paisible
  descendants: [irénique]
- headword: κουφότης
  rank: 3984
  partOfSpeech: noun
  gender: feminine
  principalParts: κουφότητος
  senses:
    - légèreté
- headword: συρρέω
  rank: 3985
  partOfSpeech: verb
  senses:
    - couler ensemble, affluer
- headword: ἰσημερινός
  rank: 3986
  partOfSpeech: adjective
  principalParts: ἰσημερινή, ἰσημερινόν
  senses:
    - de l'équinoxe
    - équateur (comme nom)
- headword: ἐπανόρθωσις
  rank: 3987
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπανορθώσεως
  senses:
    - correction, redressement
  descendants: [épanorthose]
- headword: λωΐων
  rank: 3990
  partOfSpeech: adjective
  principalParts: λώϊον
  senses:
    - meilleur, préférable
- headword: θύραζε
  rank: 3991
  partOfSpeech: adverb
  senses:
    - dehors, vers la porte
- headword: ὁδεύω
  rank: 3994
  partOfSpeech: verb
  senses:
    - faire route, voyager
- headword: ἄβατος
  rank: 3998
  partOfSpeech: adjective
  principalParts: ἄβατον
  senses:
    - inaccessible
    - interdit, sacré
- headword: μεγαλύνω
  rank: 4000
  partOfSpeech: verb
  senses:
    - agrandir
    - glorifier
- headword: συντυγχάνω
  rank: 4001
  partOfSpeech: verb
  senses:
    - rencontrer
    - arriver par hasard
- headword: εὐωχέω
  rank: 4002
  partOfSpeech: verb
  senses:
    - régaler
    - festoyer (au moyen)
- headword: περιτόναιον
  rank: 4005
  partOfSpeech: noun
  gender: neuter
  principalParts: περιτοναίου
  senses:
    - péritoine
  descendants: [péritoine]
- headword: ἀντιποιέω
  rank: 4006
  partOfSpeech: verb
  senses:
    - rendre la pareille
    - revendiquer, prétendre à (au moyen)
- headword: ἄφαρ
  rank: 4010
  partOfSpeech: adverb
  senses:
    - aussitôt
- headword: νομεύς
  rank: 4011
  partOfSpeech: noun
  gender: masculine
  principalParts: νομέως
  senses:
    - berger, pâtre
- headword: εὐκλεής
  rank: 4014
  partOfSpeech: adjective
  principalParts: εὐκλεές
  senses:
    - glorieux, illustre
- headword: ἀντισπάω
  rank: 4016
  partOfSpeech: verb
  senses:
    - tirer en sens contraire
- headword: ἔμφρων
  rank: 4017
  partOfSpeech: adjective
  principalParts: ἔμφρον
  senses:
    - sensé, raisonnable
    - conscient
- headword: προσέοικα
  rank: 4018
  partOfSpeech: verb
  senses:
    - ressembler
- headword: ἁμιλλάομαι
  rank: 4019
  partOfSpeech: verb
  senses:
    - rivaliser, lutter
- headword: ἐναλλάξ
  rank: 4020
  partOfSpeech: adverb
  senses:
    - alternativement
    - en croisant
- headword: διακονέω
  rank: 4021
  partOfSpeech: verb
  senses:
    - servir
- headword: ἀπεικάζω
  rank: 4022
  partOfSpeech: verb
  senses:
    - représenter
    - comparer
- headword: ἀποκαλέω
  rank: 4023
  partOfSpeech: verb
  senses:
    - appeler, traiter de
    - rappeler
