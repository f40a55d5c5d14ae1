- headword: μνήμη
  rank: 1021
  partOfSpeech: noun
  gender: feminine
  principalParts: μνήμης
  senses:
    - mémoire, souvenir
    - mention
  descendants: [amnésie, mnémonique]
- headword: χροιά
  rank: 1029
  partOfSpeech: noun
  gender: feminine
  principalParts: χροιᾶς
  senses:
    - couleur, teint
    - peau
- headword: σύγκειμαι
  rank: 1031
  partOfSpeech: verb
  senses:
    - être composé de
    - être convenu
- headword: ὁστισοῦν
  rank: 1033
  partOfSpeech: pronoun
  senses:
    - n'importe qui, quelconque
- headword: ἐκκλησία
  rank: 1042
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐκκλησίας
  senses:
    - assemblée du peuple
    - Église
  descendants: [église, ecclésiastique]
- headword: χρῆσις
  rank: 1047
  partOfSpeech: noun
  gender: feminine
  principalParts: χρήσεως
  senses:
    - usage, emploi
- headword: εἴσω
  rank: 1048
  partOfSpeech: adverb
  senses:
    - à l'intérieur, dedans
- headword: εὔλογος
  rank: 1050
  partOfSpeech: adjective
  principalParts: εὔλογον
  senses:
    - raisonnable, vraisemblable
- headword: παντελής
  rank: 1052
  partOfSpeech: adjective
  principalParts: παντελές
  senses:
    - complet, parfait
- headword: βίαιος
  rank: 1054
  partOfSpeech: adjective
  principalParts: βιαία, βίαιον
  senses:
    - violent
    - forcé, contraint
- headword: ἔνθεν
  rank: 1056
  partOfSpeech: adverb
  senses:
    - de là
    - d'où
- headword: πλάτος
  rank: 1058
  partOfSpeech: noun
  gender: neuter
  principalParts: πλάτους
  senses:
    - largeur
- headword: ἐξετάζω
  rank: 1061
  partOfSpeech: verb
  senses:
    - examiner, rechercher
    - passer en revue
- headword: κατέρχομαι
  rank: 1063
  partOfSpeech: verb
  senses:
    - descendre
    - revenir d'exil
- headword: ἐγγράφω
  rank: 1066
  partOfSpeech: verb
  senses:
    - inscrire, graver
- headword: ἐμπίμπλημι
  rank: 1073
  partOfSpeech: verb
  senses:
    - remplir
    - rassasier
- headword: ἐγγίγνομαι
  rank: 1074
  partOfSpeech: verb
  senses:
    - naître dans, se produire dans
- headword: ἐκεῖθεν
  rank: 1078
  partOfSpeech: adverb
  senses:
    - de là-bas
- headword: ὑγρότης
  rank: 1080
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑγρότητος
  senses:
    - humidité
    - fluidité, souplesse
- headword: ἐπιγίγνομαι
  rank: 1081
  partOfSpeech: verb
  senses:
    - survenir
    - naître après
- headword: ἀδελφή
  rank: 1086
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀδελφῆς
  senses:
    - sœur
- headword: ἐνθάδε
  rank: 1087
  partOfSpeech: adverb
  senses:
    - ici
- headword: ἀγρός
  rank: 1090
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀγροῦ
  senses:
    - champ
    - campagne
  descendants: [agronome]
- headword: ξίφος
  rank: 1093
  partOfSpeech: noun
  gender: neuter
  principalParts: ξίφους
  senses:
    - épée
  descendants: [xiphoïde]
- headword: κατασκευή
  rank: 1094
  partOfSpeech: noun
  gender: feminine
  principalParts: κατασκευῆς
  senses:
    - construction, préparation
    - constitution
    - mobilier
- headword: βωμός
  rank: 1095
  partOfSpeech: noun
  gender: masculine
  principalParts: βωμοῦ
  senses:
    - autel
- headword: ἀσπίς
  rank: 1096
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀσπίδος
  senses:
    - bouclier
    - aspic (serpent)
  descendants: [aspic]
- headword: μεθίστημι
  rank: 1106
  partOfSpeech: verb
  senses:
    - déplacer, changer
    - s'éloigner (au moyen)
  descendants: [métastase]
- headword: ἐγείρω
  rank: 1107
  partOfSpeech: verb
  senses:
    - éveiller, réveiller
    - dresser, relever
- headword: σπεύδω
  rank: 1108
  partOfSpeech: verb
  senses:
    - se hâter
    - s'efforcer de
- headword: ὕπατος
  rank: 1111
  partOfSpeech: adjective
  principalParts: ὑπάτη, ὕπατον
  senses:
    - le plus haut, suprême
    - consul (comme nom)
- headword: μειράκιον
  rank: 1113
  partOfSpeech: noun
  gender: neuter
  principalParts: μειρακίου
  senses:
    - adolescent, jeune homme
- headword: προαίρεσις
  rank: 1114
  partOfSpeech: noun
  gender: feminine
  principalParts: προαιρέσεως
  senses:
    - choix réfléchi, intention
- headword: εὐδαίμων
  rank: 1117
  partOfSpeech: adjective
  principalParts: εὔδαιμον
  senses:
    - heureux
    - riche, prospère
  descendants: [eudémonisme]
- headword: ἀναπνοή
  rank: 1118
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀναπνοῆς
  senses:
    - respiration
- headword: σκότος
  rank: 1126
  partOfSpeech: noun
  gender: neuter
  principalParts: σκότους
  senses:
    - obscurité, ténèbres
  descendants: [scotome]
- headword: ἰατρικός
  rank: 1129
  partOfSpeech: adjective
  principalParts: ἰατρική, ἰατρικόν
  senses:
    - médical
    - habile en médecine
- headword: θεά
  rank: 1132
  partOfSpeech: noun
  gender: feminine
  principalParts: θεᾶς
  senses:
    - déesse
- headword: χιτών
  rank: 1137
  partOfSpeech: noun
  gender: masculine
  principalParts: χιτῶνος
  senses:
    - tunique
    - enveloppe, membrane
  descendants: [chitine, chiton]
- headword: πραγματεία
  rank: 1139
  partOfSpeech: noun
  gender: feminine
  principalParts: πραγματείας
  senses:
    - occupation, étude
    - traité, ouvrage
- headword: ἐλευθερία
  rank: 1141
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐλευθερίας
  senses:
    - liberté
- headword: καθεύδω
  rank: 1142
  partOfSpeech: verb
  senses:
    - dormir
- headword: σωφροσύνη
  rank: 1143
  partOfSpeech: noun
  gender: feminine
  principalParts: σωφροσύνης
  senses:
    - modération, tempérance
    - bon sens
- headword: γελάω
  rank: 1145
  partOfSpeech: verb
  senses:
    - rire
- headword: κενόω
  rank: 1147
  partOfSpeech: verb
  senses:
    - vider, évacuer
- headword: ἀναμιμνῄσκω
  rank: 1150
  partOfSpeech: verb
  senses:
    - rappeler
    - se souvenir (au passif)
  descendants: [anamnèse]
- headword: ἀντίκειμαι
  rank: 1152
  partOfSpeech: verb
  senses:
    - être opposé, faire face
- headword: θερμασία
  rank: 1153
  partOfSpeech: noun
  gender: feminine
  principalParts: θερμασίας
  senses:
    - chaleur, échauffement
- headword: προσλέγω
  rank: 1155
  partOfSpeech: verb
  senses:
    - adresser la parole à
    - dire en outre
- headword: ἐπιστολή
  rank: 1162
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιστολῆς
  senses:
    - lettre, message
    - ordre
  descendants: [épître, épistolaire]
- headword: δῆτα
  rank: 1163
  partOfSpeech: adverb
  senses:
    - certes, assurément
    - donc (dans une question)
- headword: ὑπολείπω
  rank: 1171
  partOfSpeech: verb
  senses:
    - laisser de reste
    - rester en arrière (au passif)
- headword: καταλύω
  rank: 1172
  partOfSpeech: verb
  senses:
    - détruire, renverser
    - mettre fin à
    - faire halte, loger
  descendants: [catalyse]
- headword: κρέας
  rank: 1174
  partOfSpeech: noun
  gender: neuter
  principalParts: κρέως
  senses:
    - viande, chair
  descendants: [pancréas, créatine]
- headword: αἰτιάομαι
  rank: 1178
  partOfSpeech: verb
  senses:
    - accuser, rendre responsable
    - alléguer comme cause
- headword: αὔξησις
  rank: 1179
  partOfSpeech: noun
  gender: feminine
  principalParts: αὐξήσεως
  senses:
    - croissance, augmentation
- headword: ἀναστρέφω
  rank: 1181
  partOfSpeech: verb
  senses:
    - retourner, renverser
    - revenir sur ses pas
    - séjourner, se conduire (au passif)
  descendants: [anastrophe]
- headword: δηλονότι
  rank: 1182
  partOfSpeech: adverb
  senses:
    - évidemment
    - c'est-à-dire
- headword: σίδηρος
  rank: 1186
  partOfSpeech: noun
  gender: masculine
  principalParts: σιδήρου
  senses:
    - fer
    - arme de fer
  descendants: [sidérurgie]
- headword: ἅρμα
  rank: 1187
  partOfSpeech: noun
  gender: neuter
  principalParts: ἅρματος
  senses:
    - char
- headword: ἐξαπατάω
  rank: 1193
  partOfSpeech: verb
  senses:
    - tromper, duper
- headword: παιδεία
  rank: 1194
  partOfSpeech: noun
  gender: feminine
  principalParts: παιδείας
  senses:
    - éducation, culture
  descendants: [encyclopédie]
- headword: διδάσκαλος
  rank: 1200
  partOfSpeech: noun
  gender: masculine
  principalParts: διδασκάλου
  senses:
    - maître, professeur
- headword: σήμερον
  rank: 1203
  partOfSpeech: adverb
  senses:
    - aujourd'hui
- headword: εὐθεῖα
  rank: 1204
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐθείας
  senses:
    - ligne droite
    - nominatif (en grammaire)
- headword: ἔσω
  rank: 1210
  partOfSpeech: adverb
  senses:
    - à l'intérieur, dedans
  descendants: [ésotérique]
- headword: μοχθηρός
  rank: 1211
  partOfSpeech: adjective
  principalParts: μοχθηρά, μοχθηρόν
  senses:
    - mauvais, méchant
    - misérable
- headword: πρόνοια
  rank: 1217
  partOfSpeech: noun
  gender: feminine
  principalParts: προνοίας
  senses:
    - prévoyance
    - providence
- headword: μόλις
  rank: 1220
  partOfSpeech: adverb
  senses:
    - avec peine, difficilement
- headword: ἐξίστημι
  rank: 1221
  partOfSpeech: verb
  senses:
    - déplacer, mettre hors de soi
    - s'écarter, être stupéfait (au moyen)
  descendants: [extase]
- headword: ἔνδοξος
  rank: 1231
  partOfSpeech: adjective
  principalParts: ἔνδοξον
  senses:
    - illustre, renommé
    - communément admis
- headword: σπουδαῖος
  rank: 1233
  partOfSpeech: adjective
  principalParts: σπουδαία, σπουδαῖον
  senses:
    - sérieux, vertueux
    - important
- headword: πώποτε
  rank: 1235
  partOfSpeech: adverb
  senses:
    - jamais encore (avec une négation)
    - un jour
- headword: ἐπαίρω
  rank: 1237
  partOfSpeech: verb
  senses:
    - lever, soulever
    - exalter, exciter
- headword: ἀφανίζω
  rank: 1239
  partOfSpeech: verb
  senses:
    - faire disparaître, détruire
- headword: αἴξ
  rank: 1243
  partOfSpeech: noun
  gender: feminine
  principalParts: αἰγός
  senses:
    - chèvre
- headword: τιτρώσκω
  rank: 1245
  partOfSpeech: verb
  senses:
    - blesser
- headword: ἐπήν
  rank: 1248
  partOfSpeech: conjunction
  senses:
    - lorsque, après que
- headword: ἐναντίον
  rank: 1250
  partOfSpeech: adverb
  senses:
    - en face de, en présence de
- headword: τιμωρία
  rank: 1253
  partOfSpeech: noun
  gender: feminine
  principalParts: τιμωρίας
  senses:
    - châtiment, vengeance
    - secours
- headword: προαιρέομαι
  rank: 1254
  partOfSpeech: verb
  morphology: { corpusLemma: προαιρέω }
  senses:
    - choisir, préférer
    - se proposer de
- headword: ἀνδρεῖος
  rank: 1263
  partOfSpeech: adjective
  principalParts: ἀνδρεία, ἀνδρεῖον
  senses:
    - courageux
    - viril, masculin
- headword: ὑφίστημι
  rank: 1266
  partOfSpeech: verb
  senses:
    - placer dessous
    - se charger de, résister (au moyen)
    - exister (au moyen)
  descendants: [hypostase]
- headword: ἀλλοιόω
  rank: 1267
  partOfSpeech: verb
  senses:
    - changer, altérer
- headword: εἰσφέρω
  rank: 1268
  partOfSpeech: verb
  senses:
    - apporter, introduire
    - payer une contribution
    - proposer
- headword: ὑγίεια
  rank: 1269
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑγιείας
  senses:
    - santé
  descendants: [hygiène]
- headword: συντελέω
  rank: 1271
  partOfSpeech: verb
  senses:
    - achever, accomplir
    - contribuer
- headword: ψεῦδος
  rank: 1275
  partOfSpeech: noun
  gender: neuter
  principalParts: ψεύδους
  senses:
    - mensonge, erreur
  descendants: [pseudonyme]
- headword: ἀνατίθημι
  rank: 1282
  partOfSpeech: verb
  senses:
    - consacrer, dédier
    - attribuer, confier
- headword: αὖτε
  rank: 1285
  partOfSpeech: adverb
  senses:
    - de nouveau
    - à son tour, d'autre part
- headword: ἐπιδίδωμι
  rank: 1290
  partOfSpeech: verb
  senses:
    - donner en plus, remettre
    - progresser
- headword: ἐσθής
  rank: 1296
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐσθῆτος
  senses:
    - vêtement, habit
- headword: ἐνώπιον
  rank: 1297
  partOfSpeech: adverb
  senses:
    - devant, en présence de
- headword: τράπεζα
  rank: 1298
  partOfSpeech: noun
  gender: feminine
  principalParts: τραπέζης
  senses:
    - table
    - comptoir de changeur, banque
  descendants: [trapèze]
- headword: λιμήν
  rank: 1301
  partOfSpeech: noun
  gender: masculine
  principalParts: λιμένος
  senses:
    - port
- headword: διανοέομαι
  rank: 1307
  partOfSpeech: verb
  morphology: { corpusLemma: διανοέω }
  senses:
    - penser, réfléchir
    - avoir l'intention de
- headword: κῦμα
  rank: 1308
  partOfSpeech: noun
  gender: neuter
  principalParts: κύματος
  senses:
    - vague, flot
  descendants: [cime, cymaise]
- headword: συνέχω
  rank: 1310
  partOfSpeech: verb
  senses:
    - tenir ensemble, maintenir
    - oppresser
- headword: διαγιγνώσκω
  rank: 1313
  partOfSpeech: verb
  senses:
    - distinguer, discerner
    - décider
  descendants: [diagnostic]
- headword: ὄφρα
  rank: 1316
  partOfSpeech: conjunction
  senses:
    - afin que
    - tant que, jusqu'à ce que
