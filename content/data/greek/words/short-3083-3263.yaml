- headword: εὐγένεια
  rank: 3083
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐγενείας
  senses:
    - noblesse, bonne naissance
- headword: καρτερέω
  rank: 3086
  partOfSpeech: verb
  senses:
    - tenir bon, endurer
- headword: λόγιον
  rank: 3087
  partOfSpeech: noun
  gender: neuter
  principalParts: λογίου
  senses:
    - oracle, parole divine
- headword: πολλαχοῦ
  rank: 3088
  partOfSpeech: adverb
  senses:
    - en beaucoup d'endroits
- headword: ἐπίδοσις
  rank: 3090
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιδόσεως
  senses:
    - progrès, accroissement
    - don volontaire
- headword: εὐπορία
  rank: 3091
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐπορίας
  senses:
    - abondance, ressources
    - facilité
- headword: ἐκτρέφω
  rank: 3095
  partOfSpeech: verb
  senses:
    - nourrir, élever
- headword: ἐκπορεύομαι
  rank: 3097
  partOfSpeech: verb
  morphology: { corpusLemma: ἐκπορεύω }
  senses:
    - sortir, s'en aller
    - provenir de
- headword: ἐπισημαίνω
  rank: 3098
  partOfSpeech: verb
  senses:
    - marquer, signaler
    - approuver (au moyen)
- headword: παρακρούω
  rank: 3100
  partOfSpeech: verb
  senses:
    - délirer
    - tromper (surtout au moyen)
- headword: συγκρίνω
  rank: 3101
  partOfSpeech: verb
  senses:
    - comparer
    - combiner
- headword: ἄδοξος
  rank: 3102
  partOfSpeech: adjective
  principalParts: ἄδοξον
  senses:
    - sans gloire, obscur
    - improbable
- headword: τεός
  rank: 3104
  partOfSpeech: adjective
  principalParts: τεά, τεόν
  senses:
    - ton, tien (en poésie)
- headword: ἄλλοθεν
  rank: 3105
  partOfSpeech: adverb
  senses:
    - d'un autre endroit
- headword: εὐδαιμονέω
  rank: 3106
  partOfSpeech: verb
  senses:
    - être heureux, prospérer
- headword: ὑπόνοια
  rank: 3107
  partOfSpeech: noun
  gender: feminine
  principalParts: ὑπονοίας
  senses:
    - soupçon, conjecture
    - sens caché
- headword: ἀνάπαλιν
  rank: 3108
  partOfSpeech: adverb
  senses:
    - inversement, à rebours
- headword: ὑπερβολαῖος
  rank: 3109
  partOfSpeech: adjective
  principalParts: ὑπερβολαία, ὑπερβολαῖον
  senses:
    - du tétracorde le plus aigu (en musique)
- headword: ὀτρύνω
  rank: 3110
  partOfSpeech: verb
  senses:
    - pousser, exciter
- headword: χειρόω
  rank: 3113
  partOfSpeech: verb
  senses:
    - soumettre, maîtriser (surtout au moyen)
- headword: διαιρετός
  rank: 3116
  partOfSpeech: adjective
  principalParts: διαιρετή, διαιρετόν
  senses:
    - divisible
    - divisé
- headword: μετάνοια
  rank: 3118
  partOfSpeech: noun
  gender: feminine
  principalParts: μετανοίας
  senses:
    - repentir, changement d'avis
- headword: ποθεν
  rank: 3119
  partOfSpeech: adverb
  senses:
    - de quelque part
- headword: ἐπιβολή
  rank: 3123
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιβολῆς
  senses:
    - entreprise, projet
    - application
    - amende
- headword: δημηγορέω
  rank: 3124
  partOfSpeech: verb
  senses:
    - parler devant le peuple, haranguer
- headword: σύνολος
  rank: 3127
  partOfSpeech: adjective
  principalParts: σύνολον
  senses:
    - entier, total
- headword: ἠρεμία
  rank: 3128
  partOfSpeech: noun
  gender: feminine
  principalParts: ἠρεμίας
  senses:
    - repos, calme
- headword: δεύω
  rank: 3129
  partOfSpeech: verb
  senses:
    - mouiller, tremper
- headword: ἄμεμπτος
  rank: 3132
  partOfSpeech: adjective
  principalParts: ἄμεμπτον
  senses:
    - irréprochable
- headword: δῆγμα
  rank: 3134
  partOfSpeech: noun
  gender: neuter
  principalParts: δήγματος
  senses:
    - morsure, piqûre
- headword: ἀκολασία
  rank: 3135
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀκολασίας
  senses:
    - intempérance, dérèglement
- headword: ἐξωθέω
  rank: 3136
  partOfSpeech: verb
  senses:
    - pousser dehors, expulser
- headword: ἐμμελής
  rank: 3137
  partOfSpeech: adjective
  principalParts: ἐμμελές
  senses:
    - harmonieux, juste
    - convenable
- headword: εὔτονος
  rank: 3138
  partOfSpeech: adjective
  principalParts: εὔτονον
  senses:
    - vigoureux, bien tendu
- headword: προτιμάω
  rank: 3142
  partOfSpeech: verb
  senses:
    - préférer, estimer davantage
- headword: πλησμονή
  rank: 3143
  partOfSpeech: noun
  gender: feminine
  principalParts: πλησμονῆς
  senses:
    - satiété, rassasiement
- headword: ἐπιμήνιος
  rank: 3145
  partOfSpeech: adjective
  principalParts: ἐπιμήνιον
  senses:
    - mensuel
    - règles, menstrues (au neutre pluriel)
- headword: τοκεύς
  rank: 3147
  partOfSpeech: noun
  gender: masculine
  principalParts: τοκέως
  senses:
    - père
    - parents (au pluriel)
- headword: ἀπειλή
  rank: 3150
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπειλῆς
  senses:
    - menace
- headword: ἀνευρίσκω
  rank: 3152
  partOfSpeech: verb
  senses:
    - découvrir, retrouver
- headword: ἐπίπονος
  rank: 3153
  partOfSpeech: adjective
  principalParts: ἐπίπονον
  senses:
    - pénible, laborieux
- headword: μνῆμα
  rank: 3161
  partOfSpeech: noun
  gender: neuter
  principalParts: μνήματος
  senses:
    - tombeau, monument
    - souvenir
- headword: ἐπίδειξις
  rank: 3163
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιδείξεως
  senses:
    - démonstration
    - discours d'apparat
- headword: ἔντιμος
  rank: 3164
  partOfSpeech: adjective
  principalParts: ἔντιμον
  senses:
    - honoré, estimé
- headword: ἐφέπω
  rank: 3169
  partOfSpeech: verb
  senses:
    - poursuivre
    - suivre (au moyen)
- headword: προσφύω
  rank: 3171
  partOfSpeech: verb
  senses:
    - faire croître sur
    - adhérer, s'attacher (au passif)
- headword: ἐπίπαν
  rank: 3173
  partOfSpeech: adverb
  senses:
    - en général, dans l'ensemble
- headword: ἀπειρία
  rank: 3175
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπειρίας
  senses:
    - inexpérience, ignorance
    - infinité (homonyme)
- headword: θηριώδης
  rank: 3176
  partOfSpeech: adjective
  principalParts: θηριῶδες
  senses:
    - sauvage, bestial
    - plein de bêtes sauvages
- headword: πυκνόω
  rank: 3178
  partOfSpeech: verb
  senses:
    - condenser, resserrer
- headword: κατάψυξις
  rank: 3180
  partOfSpeech: noun
  gender: feminine
  principalParts: καταψύξεως
  senses:
    - refroidissement
- headword: πλημμελέω
  rank: 3185
  partOfSpeech: verb
  senses:
    - commettre une faute
- headword: ἐρώτησις
  rank: 3188
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐρωτήσεως
  senses:
    - question, interrogation
- headword: πρωτότοκος
  rank: 3189
  partOfSpeech: adjective
  principalParts: πρωτότοκον
  senses:
    - premier-né
- headword: φωτίζω
  rank: 3190
  partOfSpeech: verb
  senses:
    - éclairer, illuminer
- headword: ἀπαρχή
  rank: 3191
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπαρχῆς
  senses:
    - prémices, première offrande
- headword: λιβανωτός
  rank: 3192
  partOfSpeech: noun
  gender: masculine
  principalParts: λιβανωτοῦ
  senses:
    - encens
- headword: τετραπλάσιος
  rank: 3193
  partOfSpeech: adjective
  principalParts: τετραπλασία, τετραπλάσιον
  senses:
    - quadruple
- headword: κέαρ
  rank: 3195
  partOfSpeech: noun
  gender: neuter
  senses:
    - cœur (en poésie)
- headword: πυρή
  rank: 3197
  partOfSpeech: noun
  gender: feminine
  principalParts: πυρῆς
  senses:
    - bûcher (forme ionienne de πυρά)
- headword: καῦσος
  rank: 3201
  partOfSpeech: noun
  gender: masculine
  principalParts: καύσου
  senses:
    - fièvre ardente
- headword: σχέτλιος
  rank: 3204
  partOfSpeech: adjective
  principalParts: σχετλία, σχέτλιον
  senses:
    - cruel, obstiné
    - malheureux
- headword: προπετής
  rank: 3208
  partOfSpeech: adjective
  principalParts: προπετές
  senses:
    - précipité, emporté
    - penché en avant
- headword: προσγράφω
  rank: 3210
  partOfSpeech: verb
  senses:
    - ajouter par écrit
- headword: δήπουθεν
  rank: 3211
  partOfSpeech: adverb
  senses:
    - sans doute, apparemment
- headword: ἀποδέω
  rank: 3212
  partOfSpeech: verb
  senses:
    - manquer de, être inférieur
- headword: κατάτασις
  rank: 3213
  partOfSpeech: noun
  gender: feminine
  principalParts: κατατάσεως
  senses:
    - extension, étirement
- headword: ἐπιμένω
  rank: 3214
  partOfSpeech: verb
  senses:
    - rester, persévérer
- headword: τέκος
  rank: 3215
  partOfSpeech: noun
  gender: neuter
  principalParts: τέκεος
  senses:
    - enfant, petit
- headword: ἀπαίρω
  rank: 3217
  partOfSpeech: verb
  senses:
    - partir, lever l'ancre
    - enlever
- headword: ὑποφέρω
  rank: 3218
  partOfSpeech: verb
  senses:
    - supporter, endurer
- headword: ἀναπηδάω
  rank: 3219
  partOfSpeech: verb
  senses:
    - bondir, se lever d'un bond
- headword: πρωτεύω
  rank: 3220
  partOfSpeech: verb
  senses:
    - être le premier
- headword: καταναλίσκω
  rank: 3222
  partOfSpeech: verb
  senses:
    - dépenser, consumer
- headword: σικύα
  rank: 3223
  partOfSpeech: noun
  gender: feminine
  principalParts: σικύας
  senses:
    - ventouse
    - courge
- headword: ἐπονομάζω
  rank: 3227
  partOfSpeech: verb
  senses:
    - nommer, surnommer
- headword: προκρίνω
  rank: 3228
  partOfSpeech: verb
  senses:
    - préférer, choisir
- headword: ἔμπυος
  rank: 3229
  partOfSpeech: adjective
  principalParts: ἔμπυον
  senses:
    - purulent, qui suppure
- headword: γύναιον
  rank: 3230
  partOfSpeech: noun
  gender: neuter
  principalParts: γυναίου
  senses:
    - petite femme, femme (familier ou méprisant)
- headword: κατακλείω
  rank: 3231
  partOfSpeech: verb
  senses:
    - enfermer
- headword: πρεσβευτής
  rank: 3232
  partOfSpeech: noun
  gender: masculine
  principalParts: πρεσβευτοῦ
  senses:
    - ambassadeur
    - légat
- headword: δίψος
  rank: 3235
  partOfSpeech: noun
  gender: neuter
  principalParts: δίψους
  senses:
    - soif
  descendants: [dipsomanie]
- headword: ταφή
  rank: 3242
  partOfSpeech: noun
  gender: feminine
  principalParts: ταφῆς
  senses:
    - sépulture, funérailles
- headword: τυραννεύω
  rank: 3245
  partOfSpeech: verb
  senses:
    - être tyran, régner en maître absolu
- headword: δυσώδης
  rank: 3246
  partOfSpeech: adjective
  principalParts: δυσῶδες
  senses:
    - malodorant, fétide
- headword: διορισμός
  rank: 3250
  partOfSpeech: noun
  gender: masculine
  principalParts: διορισμοῦ
  senses:
    - distinction, définition
- headword: γενητός
  rank: 3251
  partOfSpeech: adjective
  principalParts: γενητή, γενητόν
  senses:
    - engendré, soumis au devenir
- headword: ἐκκαθαίρω
  rank: 3256
  partOfSpeech: verb
  senses:
    - nettoyer, purifier
- headword: ἀναμίσγω
  rank: 3258
  partOfSpeech: verb
  senses:
    - mêler, mélanger
- headword: τρυφάω
  rank: 3259
  partOfSpeech: verb
  senses:
    - vivre dans le luxe
    - faire le difficile
- headword: ἀσιτία
  rank: 3260
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀσιτίας
  senses:
    - jeûne, privation de nourriture
- headword: ἀπεψία
  rank: 3263
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπεψίας
  senses:
    - indigestion
  descendants: [apepsie]
