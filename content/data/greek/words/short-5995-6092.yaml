- headword: δύσμορος
  rank: 5995
  partOfSpeech: adjective
  principalParts: δύσμορον
  senses:
    - infortuné
- headword: στίξ
  rank: 5996
  partOfSpeech: noun
  gender: feminine
  principalParts: στιχός
  senses:
    - rang, ligne de combattants
- headword: ὑπερφίαλος
  rank: 5997
  partOfSpeech: adjective
  principalParts: ὑπερφίαλον
  senses:
    - arrogant, orgueilleux
- headword: σαίνω
  rank: 6004
  partOfSpeech: verb
  senses:
    - remuer la queue
    - flatter
- headword: ὑποτρέχω
  rank: 6006
  partOfSpeech: verb
  senses:
    - courir sous
    - s'insinuer
- headword: θήγω
  rank: 6010
  partOfSpeech: verb
  senses:
    - aiguiser
    - exciter
- headword: κύρτος
  rank: 6011
  partOfSpeech: noun
  gender: masculine
  principalParts: κύρτου
  senses:
    - nasse
- headword: θεμιτός
  rank: 6012
  partOfSpeech: adjective
  principalParts: θεμιτή, θεμιτόν
  senses:
    - permis par les dieux, licite
- headword: ἄφιξις
  rank: 6013
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀφίξεως
  senses:
    - arrivée
- headword: προσομιλέω
  rank: 6014
  partOfSpeech: verb
  senses:
    - fréquenter, s'entretenir avec
- headword: ἀποσείω
  rank: 6015
  partOfSpeech: verb
  senses:
    - faire tomber en secouant
- headword: ἀντιβαίνω
  rank: 6016
  partOfSpeech: verb
  senses:
    - résister, s'opposer
- headword: εὐπειθής
  rank: 6019
  partOfSpeech: adjective
  principalParts: εὐπειθές
  senses:
    - obéissant, docile
- headword: παραιρέω
  rank: 6020
  partOfSpeech: verb
  senses:
    - enlever, retirer
- headword: ἐκπυρόω
  rank: 6021
  partOfSpeech: verb
  senses:
    - embraser, consumer
- headword: ἀκέραιος
  rank: 6023
  partOfSpeech: adjective
  principalParts: ἀκέραιον
  senses:
    - intact, pur
- headword: τρυφερός
  rank: 6024
  partOfSpeech: adjective
  principalParts: τρυφερά, τρυφερόν
  senses:
    - délicat
    - mou, voluptueux
- headword: γλαύξ
  rank: 6025
  partOfSpeech: noun
  gender: feminine
  principalParts: γλαυκός
  senses:
    - chouette
- headword: γεωργικός
  rank: 6026
  partOfSpeech: adjective
  principalParts: γεωργική, γεωργικόν
  senses:
    - agricole
  descendants: [géorgique]
- headword: μετοικίζω
  rank: 6028
  partOfSpeech: verb
  senses:
    - faire émigrer, déporter
- headword: ἰσχνότης
  rank: 6029
  partOfSpeech: noun
  gender: feminine
  principalParts: ἰσχνότητος
  senses:
    - maigreur
    - sobriété du style
- headword: ἑπτακαιδέκατος
  rank: 6030
  partOfSpeech: adjective
  principalParts: ἑπτακαιδεκάτη, ἑπτακαιδέκατον
  senses:
    - dix-septième
- headword: προστασία
  rank: 6031
  partOfSpeech: noun
  gender: feminine
  principalParts: προστασίας
  senses:
    - direction, autorité
    - protection
- headword: κασσία
  rank: 6032
  partOfSpeech: noun
  gender: feminine
  principalParts: κασσίας
  senses:
    - cannelle, casse
  descendants: [casse]
- headword: δελεάζω
  rank: 6034
  partOfSpeech: verb
  senses:
    - appâter, séduire
- headword: ἁπλότης
  rank: 6036
  partOfSpeech: noun
  gender: feminine
  principalParts: ἁπλότητος
  senses:
    - simplicité
    - franchise
- headword: ἀπόρροια
  rank: 6037
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπορροίας
  senses:
    - écoulement, émanation
- headword: συμβουλευτικός
  rank: 6038
  partOfSpeech: adjective
  principalParts: συμβουλευτική, συμβουλευτικόν
  senses:
    - qui conseille, délibératif
- headword: τίπτε
  rank: 6042
  partOfSpeech: adverb
  senses:
    - pourquoi donc ?
- headword: ἀρείων
  rank: 6045
  partOfSpeech: adjective
  principalParts: ἄρειον
  senses:
    - meilleur, plus vaillant
- headword: βαρέω
  rank: 6046
  partOfSpeech: verb
  senses:
    - alourdir, accabler
- headword: ἠίθεος
  rank: 6047
  partOfSpeech: noun
  gender: masculine
  principalParts: ἠιθέου
  senses:
    - jeune homme non marié
- headword: κατακλάω
  rank: 6048
  partOfSpeech: verb
  senses:
    - briser
- headword: οὐτάζω
  rank: 6050
  partOfSpeech: verb
  senses:
    - blesser, frapper de près
- headword: ἐξεμέω
  rank: 6051
  partOfSpeech: verb
  senses:
    - vomir
- headword: λυπρός
  rank: 6052
  partOfSpeech: adjective
  principalParts: λυπρά, λυπρόν
  senses:
    - pauvre, misérable
    - pénible
- headword: γενετή
  rank: 6053
  partOfSpeech: noun
  gender: feminine
  principalParts: γενετῆς
  senses:
    - naissance
- headword: ἐπινέμω
  rank: 6055
  partOfSpeech: verb
  senses:
    - distribuer
    - se propager (au moyen)
- headword: ἀνακόπτω
  rank: 6056
  partOfSpeech: verb
  senses:
    - repousser, arrêter
- headword: κατηφής
  rank: 6057
  partOfSpeech: adjective
  principalParts: κατηφές
  senses:
    - abattu, qui baisse les yeux
- headword: ἄντομαι
  rank: 6058
  partOfSpeech: verb
  senses:
    - rencontrer
    - supplier
- headword: ἐξόπιθεν
  rank: 6059
  partOfSpeech: adverb
  senses:
    - par-derrière
- headword: ἔπαλξις
  rank: 6060
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπάλξεως
  senses:
    - créneau, parapet
    - défense
- headword: ἀναξηραίνω
  rank: 6061
  partOfSpeech: verb
  senses:
    - dessécher
- headword: γηραιός
  rank: 6062
  partOfSpeech: adjective
  principalParts: γηραιά, γηραιόν
  senses:
    - vieux, âgé
- headword: φόνιος
  rank: 6064
  partOfSpeech: adjective
  principalParts: φονία, φόνιον
  senses:
    - meurtrier, sanglant
- headword: χοιράς
  rank: 6065
  partOfSpeech: noun
  gender: feminine
  principalParts: χοιράδος
  senses:
    - écueil
    - écrouelles (au pluriel)
- headword: εὐσεβέω
  rank: 6066
  partOfSpeech: verb
  senses:
    - être pieux, honorer
- headword: ἐπίδοξος
  rank: 6067
  partOfSpeech: adjective
  principalParts: ἐπίδοξον
  senses:
    - probable, dont on attend que
    - illustre
- headword: ὄψιος
  rank: 6068
  partOfSpeech: adjective
  principalParts: ὀψία, ὄψιον
  senses:
    - tardif
    - du soir
- headword: εἰσπίπτω
  rank: 6070
  partOfSpeech: verb
  senses:
    - tomber dans
    - faire irruption
- headword: νοτίς
  rank: 6071
  partOfSpeech: noun
  gender: feminine
  principalParts: νοτίδος
  senses:
    - humidité
- headword: εὐάρμοστος
  rank: 6072
  partOfSpeech: adjective
  principalParts: εὐάρμοστον
  senses:
    - bien ajusté, harmonieux
- headword: ἐπίληπτος
  rank: 6073
  partOfSpeech: adjective
  principalParts: ἐπίληπτον
  senses:
    - épileptique
    - pris sur le fait
- headword: ἐπιρρώννυμι
  rank: 6074
  partOfSpeech: verb
  senses:
    - fortifier, encourager
- headword: δωροδοκία
  rank: 6075
  partOfSpeech: noun
  gender: feminine
  principalParts: δωροδοκίας
  senses:
    - corruption, vénalité
- headword: προσπταίω
  rank: 6077
  partOfSpeech: verb
  senses:
    - heurter, trébucher
    - échouer
- headword: ἐμπύημα
  rank: 6078
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐμπυήματος
  senses:
    - abcès interne
  descendants: [empyème]
- headword: σέσελις
  rank: 6079
  partOfSpeech: noun
  gender: feminine
  principalParts: σεσέλεως
  senses:
    - séséli (plante)
  descendants: [séséli]
- headword: περιελίσσω
  rank: 6080
  partOfSpeech: verb
  senses:
    - enrouler autour
- headword: πέμμα
  rank: 6082
  partOfSpeech: noun
  gender: neuter
  principalParts: πέμματος
  senses:
    - gâteau, pâtisserie
- headword: καταγωγή
  rank: 6083
  partOfSpeech: noun
  gender: feminine
  principalParts: καταγωγῆς
  senses:
    - halte, gîte
    - débarquement
- headword: ἐπιληψία
  rank: 6085
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιληψίας
  senses:
    - épilepsie
  descendants: [épilepsie]
- headword: παρίσθμιον
  rank: 6086
  partOfSpeech: noun
  gender: neuter
  principalParts: παρισθμίου
  senses:
    - amygdale
- headword: κατάσχεσις
  rank: 6088
  partOfSpeech: noun
  gender: feminine
  principalParts: κατασχέσεως
  senses:
    - possession
    - rétention
- headword: διαμαρτυρέω
  rank: 6089
  partOfSpeech: verb
  senses:
    - faire opposition par un témoignage
    - attester
- headword: φιλαργυρία
  rank: 6090
  partOfSpeech: noun
  gender: feminine
  principalParts: φιλαργυρίας
  senses:
    - amour de l'argent, avarice
- headword: ἀσχολέω
  rank: 6091
  partOfSpeech: verb
  senses:
    - occuper
    - être occupé (au passif)
- headword: ἀφοσιόω
  rank: 6092
  partOfSpeech: verb
  senses:
    - purifier
    - s'acquitter d'un devoir religieux (au moyen)
