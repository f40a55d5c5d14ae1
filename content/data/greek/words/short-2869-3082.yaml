- headword: ἐπίνοια
  rank: 2869
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπινοίας
  senses:
    - idée, pensée
    - projet, invention
- headword: διαπορεύω
  rank: 2870
  partOfSpeech: verb
  senses:
    - faire passer
    - traverser (au passif)
- headword: ῥόδινος
  rank: 2871
  partOfSpeech: adjective
  principalParts: ῥοδίνη, ῥόδινον
  senses:
    - de rose, à la rose
- headword: σύντονος
  rank: 2878
  partOfSpeech: adjective
  principalParts: σύντονον
  senses:
    - tendu, intense
- headword: κολακεία
  rank: 2879
  partOfSpeech: noun
  gender: feminine
  principalParts: κολακείας
  senses:
    - flatterie
- headword: δεκτικός
  rank: 2880
  partOfSpeech: adjective
  principalParts: δεκτική, δεκτικόν
  senses:
    - capable de recevoir
- headword: ἀπειθέω
  rank: 2882
  partOfSpeech: verb
  senses:
    - désobéir
- headword: παρεμβάλλω
  rank: 2886
  partOfSpeech: verb
  senses:
    - insérer, intercaler
    - camper, ranger des troupes
- headword: διαχώρημα
  rank: 2887
  partOfSpeech: noun
  gender: neuter
  principalParts: διαχωρήματος
  senses:
    - excrément, selles
- headword: κίω
  rank: 2888
  partOfSpeech: verb
  senses:
    - aller
- headword: ἐπιλείπω
  rank: 2891
  partOfSpeech: verb
  senses:
    - manquer, faire défaut
- headword: ὑδαρής
  rank: 2893
  partOfSpeech: adjective
  principalParts: ὑδαρές
  senses:
    - aqueux, coupé d'eau
- headword: ἀτέλεια
  rank: 2895
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀτελείας
  senses:
    - exemption d'impôt
    - imperfection
  descendants: [philatélie]
- headword: ἀπόλαυσις
  rank: 2896
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπολαύσεως
  senses:
    - jouissance, profit
- headword: ὅστε
  rank: 2900
  partOfSpeech: pronoun
  senses:
    - qui, lequel (en poésie)
- headword: βραδυτής
  rank: 2902
  partOfSpeech: noun
  gender: feminine
  principalParts: βραδυτῆτος
  senses:
    - lenteur
- headword: παραλλάσσω
  rank: 2904
  partOfSpeech: verb
  senses:
    - faire alterner, changer
    - différer, s'écarter
  descendants: [parallaxe]
- headword: καταφανής
  rank: 2912
  partOfSpeech: adjective
  principalParts: καταφανές
  senses:
    - bien visible, évident
- headword: πνευματικός
  rank: 2913
  partOfSpeech: adjective
  principalParts: πνευματική, πνευματικόν
  senses:
    - du souffle, de l'air
    - spirituel
  descendants: [pneumatique, pneu]
- headword: ὁμῶς
  rank: 2915
  partOfSpeech: adverb
  senses:
    - également, pareillement
- headword: περιαιρέω
  rank: 2920
  partOfSpeech: verb
  senses:
    - enlever, ôter
- headword: ὀχεία
  rank: 2921
  partOfSpeech: noun
  gender: feminine
  principalParts: ὀχείας
  senses:
    - saillie, accouplement
  isRestricted: true
- headword: ὑπείκω
  rank: 2924
  partOfSpeech: verb
  senses:
    - céder, se retirer
- headword: πολυχρόνιος
  rank: 2926
  partOfSpeech: adjective
  principalParts: πολυχρόνιον
  senses:
    - qui dure longtemps, ancien
- headword: αἰνίσσομαι
  rank: 2927
  partOfSpeech: verb
  senses:
    - parler par énigmes, faire allusion
  descendants: [énigme]
- headword: ἀναβοάω
  rank: 2928
  partOfSpeech: verb
  senses:
    - pousser un cri, s'écrier
- headword: ἀποδημέω
  rank: 2930
  partOfSpeech: verb
  senses:
    - être en voyage, partir à l'étranger
- headword: ἀπονέμω
  rank: 2931
  partOfSpeech: verb
  senses:
    - attribuer, accorder
- headword: χορηγέω
  rank: 2932
  partOfSpeech: verb
  senses:
    - fournir, procurer
    - payer les frais d'un chœur
- headword: πολλαπλάσιος
  rank: 2933
  partOfSpeech: adjective
  principalParts: πολλαπλασία, πολλαπλάσιον
  senses:
    - multiple, plusieurs fois plus grand
- headword: ἐλλιπής
  rank: 2934
  partOfSpeech: adjective
  principalParts: ἐλλιπές
  senses:
    - incomplet, défectueux
- headword: ἀφροσύνη
  rank: 2936
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀφροσύνης
  senses:
    - folie, déraison
- headword: περιφορά
  rank: 2939
  partOfSpeech: noun
  gender: feminine
  principalParts: περιφορᾶς
  senses:
    - rotation, révolution
- headword: δεῖνα
  rank: 2940
  partOfSpeech: pronoun
  senses:
    - un tel, une telle
- headword: ἐνυπάρχω
  rank: 2941
  partOfSpeech: verb
  senses:
    - exister dans, être inhérent
- headword: ἀνατομικός
  rank: 2942
  partOfSpeech: adjective
  principalParts: ἀνατομική, ἀνατομικόν
  senses:
    - qui concerne la dissection
  descendants: [anatomique]
- headword: οἰκίον
  rank: 2943
  partOfSpeech: noun
  gender: neuter
  principalParts: οἰκίου
  senses:
    - demeure, maison (au pluriel)
- headword: στρατιωτικός
  rank: 2948
  partOfSpeech: adjective
  principalParts: στρατιωτική, στρατιωτικόν
  senses:
    - militaire, de soldat
- headword: ἐμβολή
  rank: 2952
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐμβολῆς
  senses:
    - attaque, éperonnage
    - remise en place (d'un os)
  descendants: [embolie]
- headword: προθυμέομαι
  rank: 2953
  partOfSpeech: verb
  senses:
    - s'empresser, désirer vivement
- headword: ἀκολουθία
  rank: 2955
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀκολουθίας
  senses:
    - suite, enchaînement
    - conséquence
- headword: ὑπόληψις
  rank: 2956
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑπολήψεως
  senses:
    - opinion, supposition
- headword: μέμαα
  rank: 2957
  partOfSpeech: verb
  senses:
    - désirer ardemment, être impatient de
- headword: διατάσσω
  rank: 2959
  partOfSpeech: verb
  senses:
    - disposer, mettre en ordre
    - prescrire
- headword: παχύνω
  rank: 2960
  partOfSpeech: verb
  senses:
    - épaissir, engraisser
- headword: ἐρρωμένος
  rank: 2961
  partOfSpeech: adjective
  principalParts: ἐρρωμένη, ἐρρωμένον
  senses:
    - vigoureux, robuste
- headword: ποτίζω
  rank: 2964
  partOfSpeech: verb
  senses:
    - faire boire
    - arroser
- headword: τοξεύω
  rank: 2969
  partOfSpeech: verb
  senses:
    - tirer à l'arc
- headword: περιάγω
  rank: 2973
  partOfSpeech: verb
  senses:
    - mener autour, faire tourner
    - parcourir
- headword: πρόσθιος
  rank: 2974
  partOfSpeech: adjective
  principalParts: προσθία, πρόσθιον
  senses:
    - de devant, antérieur
- headword: ὡδί
  rank: 2975
  partOfSpeech: adverb
  senses:
    - ainsi, de cette façon-ci
- headword: πιπίσκω
  rank: 2977
  partOfSpeech: verb
  senses:
    - donner à boire
- headword: ὁλοκαύτωμα
  rank: 2978
  partOfSpeech: noun
  gender: neuter
  principalParts: ὁλοκαυτώματος
  senses:
    - holocauste, victime entièrement brûlée
- headword: ἐξολοθρεύω
  rank: 2979
  partOfSpeech: verb
  senses:
    - exterminer
- headword: ἄνωγα
  rank: 2981
  partOfSpeech: verb
  senses:
    - ordonner, exhorter
- headword: προπέμπω
  rank: 2983
  partOfSpeech: verb
  senses:
    - escorter, accompagner
    - envoyer en avant
- headword: ὑποπίπτω
  rank: 2985
  partOfSpeech: verb
  senses:
    - tomber sous
    - se soumettre
- headword: ὑποζύγιον
  rank: 2986
  partOfSpeech: noun
  gender: neuter
  principalParts: ὑποζυγίου
  senses:
    - bête de somme, bête de trait
- headword: ὑποκάτω
  rank: 2989
  partOfSpeech: adverb
  senses:
    - au-dessous
- headword: μικτός
  rank: 2990
  partOfSpeech: adjective
  principalParts: μικτή, μικτόν
  senses:
    - mêlé, composé
- headword: ἐφαρμόζω
  rank: 2994
  partOfSpeech: verb
  senses:
    - adapter, ajuster
    - coïncider
- headword: μηδέπω
  rank: 2995
  partOfSpeech: adverb
  senses:
    - pas encore
- headword: θανατόω
  rank: 2997
  partOfSpeech: verb
  senses:
    - mettre à mort, condamner à mort
- headword: ποσότης
  rank: 3003
  partOfSpeech: noun
  gender: feminine
  principalParts: ποσότητος
  senses:
    - quantité
- headword: ἐγγίζω
  rank: 3004
  partOfSpeech: verb
  senses:
    - s'approcher, approcher
- headword: δούλη
  rank: 3005
  partOfSpeech: noun
  gender: feminine
  principalParts: δούλης
  senses:
    - esclave (femme), servante
- headword: παραδέχομαι
  rank: 3006
  partOfSpeech: verb
  senses:
    - recevoir, admettre
- headword: μηδέτερος
  rank: 3009
  partOfSpeech: pronoun
  senses:
    - ni l'un ni l'autre
- headword: παραμυθέομαι
  rank: 3016
  partOfSpeech: verb
  senses:
    - consoler, encourager
    - adoucir
- headword: μεταπίπτω
  rank: 3017
  partOfSpeech: verb
  senses:
    - changer, se transformer
- headword: περίεργος
  rank: 3018
  partOfSpeech: adjective
  principalParts: περίεργον
  senses:
    - indiscret, curieux
    - superflu, trop recherché
- headword: κατασπάω
  rank: 3019
  partOfSpeech: verb
  senses:
    - tirer vers le bas
- headword: συντρέχω
  rank: 3021
  partOfSpeech: verb
  senses:
    - accourir ensemble
    - concourir, coïncider
- headword: κερδαίνω
  rank: 3022
  partOfSpeech: verb
  senses:
    - gagner, tirer profit
- headword: ὀφλισκάνω
  rank: 3023
  partOfSpeech: verb
  senses:
    - être condamné à payer
    - encourir
- headword: σεμνύνω
  rank: 3024
  partOfSpeech: verb
  senses:
    - glorifier
    - se vanter (au moyen)
- headword: πραγματεύομαι
  rank: 3026
  partOfSpeech: verb
  senses:
    - s'occuper de, traiter de
    - faire des affaires
- headword: λάθρῃ
  rank: 3030
  partOfSpeech: adverb
  senses:
    - en cachette, secrètement
- headword: ἔνδειξις
  rank: 3039
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐνδείξεως
  senses:
    - indication, preuve
    - dénonciation
- headword: ἑρμηνεία
  rank: 3040
  partOfSpeech: noun
  gender: feminine
  principalParts: ἑρμηνείας
  senses:
    - interprétation
    - expression, style
- headword: ἀνάσσω
  rank: 3042
  partOfSpeech: verb
  senses:
    - régner, être le maître
- headword: προσαυδάω
  rank: 3043
  partOfSpeech: verb
  senses:
    - adresser la parole à
- headword: πρῴην
  rank: 3046
  partOfSpeech: adverb
  senses:
    - récemment
    - avant-hier
- headword: ἀπιστία
  rank: 3048
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπιστίας
  senses:
    - méfiance, incrédulité
    - déloyauté
- headword: ἐπωνυμία
  rank: 3049
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπωνυμίας
  senses:
    - surnom, dénomination
  descendants: [éponymie]
- headword: πέριξ
  rank: 3050
  partOfSpeech: adverb
  senses:
    - tout autour
- headword: ἐπιβλέπω
  rank: 3052
  partOfSpeech: verb
  senses:
    - regarder, considérer
- headword: ἐμβαδόν
  rank: 3054
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐμβαδοῦ
  senses:
    - aire, surface
- headword: ὑπονοέω
  rank: 3058
  partOfSpeech: verb
  senses:
    - soupçonner, supposer
- headword: ἀπόστημα
  rank: 3060
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀποστήματος
  senses:
    - abcès
    - distance
  descendants: [apostème]
- headword: λαμπρότης
  rank: 3062
  partOfSpeech: noun
  gender: feminine
  principalParts: λαμπρότητος
  senses:
    - éclat, splendeur
- headword: ἀναπίμπλημι
  rank: 3065
  partOfSpeech: verb
  senses:
    - remplir
    - infecter
- headword: ἀδεής
  rank: 3066
  partOfSpeech: adjective
  principalParts: ἀδεές
  senses:
    - sans crainte
- headword: διαρπάζω
  rank: 3068
  partOfSpeech: verb
  senses:
    - piller, ravager
- headword: ληρέω
  rank: 3071
  partOfSpeech: verb
  senses:
    - dire des sottises, radoter
- headword: διαπορέω
  rank: 3072
  partOfSpeech: verb
  senses:
    - être dans l'embarras
    - examiner une difficulté
- headword: διαχέω
  rank: 3075
  partOfSpeech: verb
  senses:
    - répandre, dissoudre
- headword: ὑπέρχομαι
  rank: 3076
  partOfSpeech: verb
  senses:
    - se glisser sous
    - flatter, circonvenir
- headword: ὑετός
  rank: 3081
  partOfSpeech: noun
  gender: masculine
  principalParts: ὑετοῦ
  senses:
    - pluie
- headword: ἐλευθέριος
  rank: 3082
  partOfSpeech: adjective
  principalParts: ἐλευθέριον
  senses:
    - digne d'un homme libre
    - généreux
