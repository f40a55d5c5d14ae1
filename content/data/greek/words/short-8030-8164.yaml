- headword: φειδώ
  rank: 8030
  partOfSpeech: noun
  gender: feminine
  principalParts: φειδοῦς
  senses:
    - épargne, ménagement
- headword: γαμψῶνυξ
  rank: 8032
  partOfSpeech: adjective
  principalParts: γαμψώνυχος
  senses:
    - aux serres recourbées
- headword: ἀπατηλός
  rank: 8033
  partOfSpeech: adjective
  principalParts: ἀπατηλή, ἀπατηλόν
  senses:
    - trompeur
- headword: ἔκδηλος
  rank: 8034
  partOfSpeech: adjective
  principalParts: ἔκδηλον
  senses:
    - bien visible, évident
- headword: ὑπαντιάζω
  rank: 8035
  partOfSpeech: verb
  senses:
    - aller au-devant de
- headword: ὅλμος
  rank: 8036
  partOfSpeech: noun
  gender: masculine
  principalParts: ὅλμου
  senses:
    - mortier
    - pierre ronde
- headword: αὐγάζω
  rank: 8037
  partOfSpeech: verb
  senses:
    - éclairer
    - voir distinctement
- headword: πρυτανεύω
  rank: 8038
  partOfSpeech: verb
  senses:
    - être prytane, présider
- headword: πολύγονος
  rank: 8040
  partOfSpeech: adjective
  principalParts: πολύγονον
  senses:
    - fécond, prolifique
- headword: περίφοβος
  rank: 8041
  partOfSpeech: adjective
  principalParts: περίφοβον
  senses:
    - épouvanté
- headword: ἁρμόδιος
  rank: 8042
  partOfSpeech: adjective
  principalParts: ἁρμοδία, ἁρμόδιον
  senses:
    - bien ajusté, convenable
- headword: ἁβροδίαιτος
  rank: 8044
  partOfSpeech: adjective
  principalParts: ἁβροδίαιτον
  senses:
    - qui vit dans le luxe
- headword: νέρτερος
  rank: 8045
  partOfSpeech: adjective
  principalParts: νερτέρα, νέρτερον
  senses:
    - d'en bas, des Enfers
- headword: ὀδυρμός
  rank: 8046
  partOfSpeech: noun
  gender: masculine
  principalParts: ὀδυρμοῦ
  senses:
    - lamentation
- headword: σαφηνίζω
  rank: 8047
  partOfSpeech: verb
  senses:
    - éclaircir, expliquer
- headword: ὁμοπάτριος
  rank: 8048
  partOfSpeech: adjective
  principalParts: ὁμοπατρία, ὁμοπάτριον
  senses:
    - né du même père
- headword: ἄφετος
  rank: 8049
  partOfSpeech: adjective
  principalParts: ἄφετον
  senses:
    - laissé en liberté
- headword: ἐξωτέρω
  rank: 8052
  partOfSpeech: adverb
  senses:
    - plus à l'extérieur
- headword: ἀμνημονέω
  rank: 8053
  partOfSpeech: verb
  senses:
    - oublier
    - ne pas mentionner
- headword: ἄρνησις
  rank: 8054
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀρνήσεως
  senses:
    - négation, refus
- headword: ἄπλετος
  rank: 8055
  partOfSpeech: adjective
  principalParts: ἄπλετον
  senses:
    - immense
- headword: ἀζήμιος
  rank: 8056
  partOfSpeech: adjective
  principalParts: ἀζήμιον
  senses:
    - impuni
    - sans dommage
- headword: πέλτη
  rank: 8057
  partOfSpeech: noun
  gender: feminine
  principalParts: πέλτης
  senses:
    - petit bouclier léger
  descendants: [pelte]
- headword: πανουργέω
  rank: 8058
  partOfSpeech: verb
  senses:
    - agir en fourbe
- headword: παρακομίζω
  rank: 8059
  partOfSpeech: verb
  senses:
    - escorter, transporter
- headword: ἐμπαίζω
  rank: 8062
  partOfSpeech: verb
  senses:
    - se moquer de
- headword: ἀναταράσσω
  rank: 8063
  partOfSpeech: verb
  senses:
    - agiter, bouleverser
- headword: προδιδάσκω
  rank: 8064
  partOfSpeech: verb
  senses:
    - enseigner d'avance
- headword: παρήκω
  rank: 8065
  partOfSpeech: verb
  senses:
    - s'étendre le long de
    - être passé
- headword: περιφύομαι
  rank: 8069
  partOfSpeech: verb
  senses:
    - pousser autour, enlacer
- headword: ψωμίζω
  rank: 8071
  partOfSpeech: verb
  senses:
    - nourrir par bouchées
- headword: ἀνορύσσω
  rank: 8072
  partOfSpeech: verb
  senses:
    - déterrer
- headword: ἑπτακαίδεκα
  rank: 8073
  partOfSpeech: numeral
  senses:
    - dix-sept
- headword: ἀποπληρόω
  rank: 8074
  partOfSpeech: verb
  senses:
    - remplir, satisfaire
- headword: πέπειρος
  rank: 8075
  partOfSpeech: adjective
  principalParts: πέπειρον
  senses:
    - mûr
- headword: εὐρύτης
  rank: 8076
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐρύτητος
  senses:
    - largeur
- headword: πνιγμός
  rank: 8077
  partOfSpeech: noun
  gender: masculine
  principalParts: πνιγμοῦ
  senses:
    - étouffement
- headword: ὕπερον
  rank: 8079
  partOfSpeech: noun
  gender: neuter
  principalParts: ὑπέρου
  senses:
    - pilon
- headword: ἰχθύδιον
  rank: 8081
  partOfSpeech: noun
  gender: neuter
  principalParts: ἰχθυδίου
  senses:
    - petit poisson
- headword: ὑπόγυιος
  rank: 8082
  partOfSpeech: adjective
  principalParts: ὑπόγυιον
  senses:
    - récent
    - imminent, soudain
- headword: δίπηχυς
  rank: 8083
  partOfSpeech: adjective
  principalParts: δίπηχυ
  senses:
    - long de deux coudées
- headword: παρεισάγω
  rank: 8084
  partOfSpeech: verb
  senses:
    - introduire, introduire furtivement
- headword: ἐννόημα
  rank: 8085
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐννοήματος
  senses:
    - notion, concept
- headword: ῥαχίτης
  rank: 8086
  partOfSpeech: adjective
  principalParts: ῥαχίτου
  senses:
    - de l'épine dorsale
  descendants: [rachitique]
- headword: καθαρτήριος
  rank: 8087
  partOfSpeech: adjective
  principalParts: καθαρτήριον
  senses:
    - purificateur
    - purgatif
- headword: ἐθισμός
  rank: 8089
  partOfSpeech: noun
  gender: masculine
  principalParts: ἐθισμοῦ
  senses:
    - accoutumance, habitude
- headword: εὐρυθμία
  rank: 8090
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐρυθμίας
  senses:
    - rythme harmonieux, grâce
  descendants: [eurythmie]
- headword: βασκανία
  rank: 8091
  partOfSpeech: noun
  gender: feminine
  principalParts: βασκανίας
  senses:
    - mauvais œil
    - jalousie
- headword: μεταγράφω
  rank: 8092
  partOfSpeech: verb
  senses:
    - transcrire, traduire
    - corriger un texte
- headword: εἰσαγώγιμος
  rank: 8093
  partOfSpeech: adjective
  principalParts: εἰσαγώγιμον
  senses:
    - recevable en justice
    - importé
- headword: ἁρμοστής
  rank: 8094
  partOfSpeech: noun
  gender: masculine
  principalParts: ἁρμοστοῦ
  senses:
    - gouverneur spartiate
  descendants: [harmoste]
- headword: διστάζω
  rank: 8095
  partOfSpeech: verb
  senses:
    - douter, hésiter
- headword: ἀμέριστος
  rank: 8096
  partOfSpeech: adjective
  principalParts: ἀμέριστον
  senses:
    - indivisible
- headword: ὀνομασία
  rank: 8097
  partOfSpeech: noun
  gender: feminine
  principalParts: ὀνομασίας
  senses:
    - dénomination
  descendants: [onomasiologie]
- headword: συμφώνως
  rank: 8099
  partOfSpeech: adverb
  senses:
    - en accord, harmonieusement
- headword: σύμπρεσβυς
  rank: 8100
  partOfSpeech: noun
  gender: masculine
  principalParts: συμπρέσβεως
  senses:
    - collègue d'ambassade
- headword: ψαλτήριον
  rank: 8105
  partOfSpeech: noun
  gender: neuter
  principalParts: ψαλτηρίου
  senses:
    - harpe, instrument à cordes pincées
  descendants: [psautier, psaltérion]
- headword: ὑπερασπίζω
  rank: 8107
  partOfSpeech: verb
  senses:
    - couvrir de son bouclier, protéger
- headword: σωτήριον
  rank: 8108
  partOfSpeech: noun
  gender: neuter
  principalParts: σωτηρίου
  senses:
    - salut, délivrance
    - sacrifice d'action de grâces
- headword: γεντιανή
  rank: 8111
  partOfSpeech: noun
  gender: feminine
  principalParts: γεντιανῆς
  senses:
    - gentiane
- headword: ἀπεπτέω
  rank: 8112
  partOfSpeech: verb
  senses:
    - mal digérer
- headword: σκωληκίζω
  rank: 8113
  partOfSpeech: verb
  senses:
    - onduler comme un ver (en parlant du pouls)
- headword: τηλόθι
  rank: 8114
  partOfSpeech: adverb
  senses:
    - au loin
- headword: ἀτρύγετος
  rank: 8115
  partOfSpeech: adjective
  principalParts: ἀτρύγετον
  senses:
    - stérile (sens traditionnel d'une épithète de la mer)
- headword: περικλυτός
  rank: 8118
  partOfSpeech: adjective
  principalParts: περικλυτή, περικλυτόν
  senses:
    - très illustre
- headword: ἀναΐσσω
  rank: 8119
  partOfSpeech: verb
  morphology: { corpusLemma: ἀναίσσω }
  senses:
    - bondir, se lever vivement
- headword: ἐϋκνήμις
  rank: 8121
  partOfSpeech: adjective
  principalParts: ἐϋκνήμιδος
  senses:
    - aux belles jambières
- headword: ὀλολύζω
  rank: 8125
  partOfSpeech: verb
  senses:
    - pousser des cris aigus
- headword: ἐφετμή
  rank: 8127
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐφετμῆς
  senses:
    - ordre, recommandation
- headword: πολύτλας
  rank: 8129
  partOfSpeech: adjective
  senses:
    - très endurant, qui a beaucoup souffert
- headword: ἐπισπέρχω
  rank: 8130
  partOfSpeech: verb
  senses:
    - presser, exciter
- headword: βρυχάομαι
  rank: 8131
  partOfSpeech: verb
  senses:
    - rugir, mugir
- headword: βουκολέω
  rank: 8134
  partOfSpeech: verb
  senses:
    - garder les bœufs
    - tromper
- headword: διέκ
  rank: 8135
  partOfSpeech: preposition
  senses:
    - à travers
- headword: λάσκω
  rank: 8136
  partOfSpeech: verb
  senses:
    - retentir, crier
    - proclamer
- headword: ὑποχέω
  rank: 8137
  partOfSpeech: verb
  senses:
    - verser dessous, étendre sous
- headword: ἐκδέω
  rank: 8139
  partOfSpeech: verb
  senses:
    - attacher à
- headword: ἐμπάσσω
  rank: 8140
  partOfSpeech: verb
  senses:
    - saupoudrer
    - broder
- headword: κόρυμβος
  rank: 8141
  partOfSpeech: noun
  gender: masculine
  principalParts: κορύμβου
  senses:
    - sommet
    - grappe de lierre
  descendants: [corymbe]
- headword: ἔναυλος
  rank: 8142
  partOfSpeech: adjective
  principalParts: ἔναυλον
  senses:
    - qui résonne encore à l'oreille, présent à la mémoire
- headword: ἱππάζομαι
  rank: 8143
  partOfSpeech: verb
  senses:
    - conduire des chevaux, aller à cheval
- headword: μετοπωρινός
  rank: 8144
  partOfSpeech: adjective
  principalParts: μετοπωρινή, μετοπωρινόν
  senses:
    - d'automne
- headword: ἔμπνους
  rank: 8145
  partOfSpeech: adjective
  principalParts: ἔμπνουν
  senses:
    - qui respire, vivant
- headword: καταλάμπω
  rank: 8146
  partOfSpeech: verb
  senses:
    - éclairer, briller sur
- headword: ἀτρεμίζω
  rank: 8148
  partOfSpeech: verb
  senses:
    - rester tranquille
- headword: πόλισμα
  rank: 8149
  partOfSpeech: noun
  gender: neuter
  principalParts: πολίσματος
  senses:
    - ville, bourg
- headword: μηδαμῇ
  rank: 8150
  partOfSpeech: adverb
  senses:
    - en aucune façon
    - nulle part
- headword: θροέω
  rank: 8152
  partOfSpeech: verb
  senses:
    - crier, proclamer
    - être effrayé (au passif)
- headword: ἄκλητος
  rank: 8153
  partOfSpeech: adjective
  principalParts: ἄκλητον
  senses:
    - non invité
- headword: συμμιγής
  rank: 8154
  partOfSpeech: adjective
  principalParts: συμμιγές
  senses:
    - mêlé, confus
- headword: κάθαρμα
  rank: 8155
  partOfSpeech: noun
  gender: neuter
  principalParts: καθάρματος
  senses:
    - rebut, déchet d'une purification
    - vaurien
- headword: συναινέω
  rank: 8156
  partOfSpeech: verb
  senses:
    - consentir, approuver
- headword: ἁλουργής
  rank: 8157
  partOfSpeech: adjective
  principalParts: ἁλουργές
  senses:
    - teint de pourpre
- headword: ἀγχόνη
  rank: 8158
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀγχόνης
  senses:
    - étranglement, pendaison
    - corde
- headword: φλάω
  rank: 8159
  partOfSpeech: verb
  senses:
    - écraser, meurtrir
- headword: στορέννυμι
  rank: 8160
  partOfSpeech: verb
  morphology: { corpusLemma: στόρεννυμι }
  senses:
    - étendre
    - aplanir, calmer
- headword: ἐπίπροσθεν
  rank: 8161
  partOfSpeech: preposition
  senses:
    - devant
- headword: ἀνδρόω
  rank: 8162
  partOfSpeech: verb
  senses:
    - rendre homme
    - atteindre l'âge d'homme (au passif)
- headword: μυθεύω
  rank: 8163
  partOfSpeech: verb
  senses:
    - raconter, raconter une légende
- headword: μανιώδης
  rank: 8164
  partOfSpeech: adjective
  principalParts: μανιῶδες
  senses:
    - fou, furieux
