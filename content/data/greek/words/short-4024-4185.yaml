- headword: κάκωσις
  rank: 4024
  partOfSpeech: noun
  gender: feminine
  principalParts: κακώσεως
  senses:
    - mauvais traitement
    - souffrance
- headword: πτερύγιον
  rank: 4025
  partOfSpeech: noun
  gender: neuter
  principalParts: πτερυγίου
  senses:
    - nageoire
    - petite aile
  descendants: [ptérygion]
- headword: φιλονεικέω
  rank: 4026
  partOfSpeech: verb
  senses:
    - aimer la querelle, rivaliser
- headword: μεγαλοψυχία
  rank: 4028
  partOfSpeech: noun
  gender: feminine
  principalParts: μεγαλοψυχίας
  senses:
    - grandeur d'âme, générosité
- headword: ἀγάλλω
  rank: 4031
  partOfSpeech: verb
  senses:
    - honorer, parer
    - être fier, se réjouir (au moyen)
- headword: ἀριστεύς
  rank: 4032
  partOfSpeech: noun
  gender: masculine
  principalParts: ἀριστέως
  senses:
    - chef, guerrier d'élite
- headword: σποδός
  rank: 4033
  partOfSpeech: noun
  gender: feminine
  principalParts: σποδοῦ
  senses:
    - cendre
- headword: ὄρθρος
  rank: 4035
  partOfSpeech: noun
  gender: masculine
  principalParts: ὄρθρου
  senses:
    - aube, point du jour
- headword: εὐπετής
  rank: 4036
  partOfSpeech: adjective
  principalParts: εὐπετές
  senses:
    - facile, aisé
- headword: εὐτρεπίζω
  rank: 4037
  partOfSpeech: verb
  senses:
    - préparer, apprêter
- headword: συστρατεύω
  rank: 4038
  partOfSpeech: verb
  senses:
    - faire campagne avec
- headword: δαψιλής
  rank: 4041
  partOfSpeech: adjective
  principalParts: δαψιλές
  senses:
    - abondant
    - généreux
- headword: ἀξιόπιστος
  rank: 4044
  partOfSpeech: adjective
  principalParts: ἀξιόπιστον
  senses:
    - digne de foi
- headword: ἔμπεδος
  rank: 4046
  partOfSpeech: adjective
  principalParts: ἔμπεδον
  senses:
    - ferme, solide
    - constant
- headword: νήχω
  rank: 4049
  partOfSpeech: verb
  senses:
    - nager
- headword: ἐπινεύω
  rank: 4052
  partOfSpeech: verb
  senses:
    - faire signe que oui, consentir
- headword: βουκόλος
  rank: 4053
  partOfSpeech: noun
  gender: masculine
  principalParts: βουκόλου
  morphology: { corpusLemma: βούκολος }
  senses:
    - bouvier, gardien de bœufs
  descendants: [bucolique]
- headword: συγγιγνώσκω
  rank: 4055
  partOfSpeech: verb
  senses:
    - pardonner
    - être du même avis, reconnaître
- headword: διορθόω
  rank: 4058
  partOfSpeech: verb
  senses:
    - redresser, corriger
- headword: βήσσω
  rank: 4061
  partOfSpeech: verb
  senses:
    - tousser
- headword: διαφωνέω
  rank: 4063
  partOfSpeech: verb
  senses:
    - être en désaccord
- headword: ὄρχησις
  rank: 4064
  partOfSpeech: noun
  gender: feminine
  principalParts: ὀρχήσεως
  senses:
    - danse
- headword: κυριεύω
  rank: 4065
  partOfSpeech: verb
  senses:
    - être maître de, s'emparer de
- headword: δεισιδαιμονία
  rank: 4066
  partOfSpeech: noun
  gender: feminine
  principalParts: δεισιδαιμονίας
  senses:
    - superstition
    - crainte des dieux
- headword: ἅλλομαι
  rank: 4069
  partOfSpeech: verb
  senses:
    - sauter, bondir
- headword: συνταράσσω
  rank: 4071
  partOfSpeech: verb
  senses:
    - bouleverser, troubler
- headword: φιλόπονος
  rank: 4072
  partOfSpeech: adjective
  principalParts: φιλόπονον
  senses:
    - travailleur, laborieux
- headword: ἀπογράφω
  rank: 4073
  partOfSpeech: verb
  senses:
    - inscrire, recenser
    - copier
- headword: διαπλέω
  rank: 4074
  partOfSpeech: verb
  senses:
    - traverser en bateau
- headword: δικανικός
  rank: 4075
  partOfSpeech: adjective
  principalParts: δικανική, δικανικόν
  senses:
    - judiciaire
    - habile à plaider
- headword: ὑποθυμιάω
  rank: 4076
  partOfSpeech: verb
  senses:
    - faire une fumigation
- headword: σπερματικός
  rank: 4079
  partOfSpeech: adjective
  principalParts: σπερματική, σπερματικόν
  senses:
    - séminal, générateur
  descendants: [spermatique]
- headword: μεσηγύ
  rank: 4080
  partOfSpeech: adverb
  senses:
    - au milieu, entre
- headword: χειμέριος
  rank: 4081
  partOfSpeech: adjective
  principalParts: χειμερία, χειμέριον
  senses:
    - d'hiver
    - orageux
- headword: πεμπταῖος
  rank: 4083
  partOfSpeech: adjective
  principalParts: πεμπταία, πεμπταῖον
  senses:
    - du cinquième jour
- headword: ἀνάκειμαι
  rank: 4086
  partOfSpeech: verb
  senses:
    - être consacré
    - dépendre de
    - être à table
- headword: συναθροίζω
  rank: 4087
  partOfSpeech: verb
  senses:
    - rassembler
- headword: ἀλλόκοτος
  rank: 4088
  partOfSpeech: adjective
  principalParts: ἀλλόκοτον
  senses:
    - étrange, monstrueux
- headword: ἀγοράζω
  rank: 4089
  partOfSpeech: verb
  senses:
    - acheter
    - fréquenter l'agora
- headword: προσκρούω
  rank: 4093
  partOfSpeech: verb
  senses:
    - heurter
    - se brouiller avec
- headword: ἔμφραξις
  rank: 4094
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐμφράξεως
  senses:
    - obstruction
- headword: δωδέκατος
  rank: 4097
  partOfSpeech: adjective
  principalParts: δωδεκάτη, δωδέκατον
  senses:
    - douzième
- headword: πιστόω
  rank: 4098
  partOfSpeech: verb
  senses:
    - lier par un serment
    - garantir, confirmer (au moyen)
- headword: ἐπεγείρω
  rank: 4099
  partOfSpeech: verb
  senses:
    - réveiller, exciter
- headword: συναιρέω
  rank: 4100
  partOfSpeech: verb
  senses:
    - réunir, résumer
    - aider à détruire
  descendants: [synérèse]
- headword: ἄμουσος
  rank: 4102
  partOfSpeech: adjective
  principalParts: ἄμουσον
  senses:
    - inculte, étranger aux Muses
- headword: ἀτυχία
  rank: 4104
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀτυχίας
  senses:
    - malchance, malheur
- headword: σκῦλον
  rank: 4105
  partOfSpeech: noun
  gender: neuter
  principalParts: σκύλου
  senses:
    - dépouille, butin
- headword: ἔκκειμαι
  rank: 4106
  partOfSpeech: verb
  senses:
    - être exposé
    - être posé, être proposé
- headword: πηρόω
  rank: 4107
  partOfSpeech: verb
  senses:
    - estropier, mutiler
- headword: ἀντίληψις
  rank: 4109
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀντιλήψεως
  senses:
    - perception
    - secours
    - objection
- headword: ὑμενώδης
  rank: 4110
  partOfSpeech: adjective
  principalParts: ὑμενῶδες
  senses:
    - membraneux
- headword: σπάρτος
  rank: 4111
  partOfSpeech: noun
  gender: feminine
  principalParts: σπάρτου
  senses:
    - sparte, genêt
    - corde
  descendants: [sparte]
- headword: ἀχώριστος
  rank: 4112
  partOfSpeech: adjective
  principalParts: ἀχώριστον
  senses:
    - inséparable
- headword: ἱνατί
  rank: 4113
  partOfSpeech: adverb
  senses:
    - pourquoi ?
- headword: διάπλασις
  rank: 4115
  partOfSpeech: noun
  gender: feminine
  principalParts: διαπλάσεως
  senses:
    - formation, modelage
- headword: ἐπιμείγνυμι
  rank: 4118
  partOfSpeech: verb
  senses:
    - mêler à
    - avoir des relations avec
- headword: ἀήθης
  rank: 4120
  partOfSpeech: adjective
  principalParts: ἄηθες
  senses:
    - inhabituel
    - qui n'a pas l'habitude
- headword: συμβολή
  rank: 4121
  partOfSpeech: noun
  gender: feminine
  principalParts: συμβολῆς
  senses:
    - rencontre, jonction
    - combat
    - contribution
- headword: ἄπαις
  rank: 4122
  partOfSpeech: adjective
  principalParts: ἄπαιδος
  senses:
    - sans enfant
- headword: δῆθεν
  rank: 4123
  partOfSpeech: particle
  senses:
    - soi-disant, apparemment
- headword: ὡσπερεί
  rank: 4125
  partOfSpeech: conjunction
  senses:
    - comme si, pour ainsi dire
- headword: καλλωπίζω
  rank: 4127
  partOfSpeech: verb
  senses:
    - embellir, parer
    - faire le beau (au moyen)
- headword: πλήρωσις
  rank: 4128
  partOfSpeech: noun
  gender: feminine
  principalParts: πληρώσεως
  senses:
    - remplissage
    - satisfaction
- headword: πλευριτικός
  rank: 4129
  partOfSpeech: adjective
  principalParts: πλευριτική, πλευριτικόν
  senses:
    - atteint de pleurésie
  descendants: [pleurétique]
- headword: οἰκειόω
  rank: 4130
  partOfSpeech: verb
  senses:
    - rendre familier, adapter
    - s'approprier, se concilier (au moyen)
- headword: ζηλοτυπία
  rank: 4131
  partOfSpeech: noun
  gender: feminine
  principalParts: ζηλοτυπίας
  senses:
    - jalousie
- headword: παρακμή
  rank: 4133
  partOfSpeech: noun
  gender: feminine
  principalParts: παρακμῆς
  senses:
    - déclin
- headword: ἀπαμείβομαι
  rank: 4134
  partOfSpeech: verb
  senses:
    - répondre
- headword: χρεώ
  rank: 4135
  partOfSpeech: noun
  gender: feminine
  principalParts: χρεοῦς
  senses:
    - besoin, nécessité
- headword: προσηνής
  rank: 4141
  partOfSpeech: adjective
  principalParts: προσηνές
  senses:
    - doux, agréable
- headword: καταμένω
  rank: 4142
  partOfSpeech: verb
  senses:
    - rester, demeurer
- headword: ἀνίσχω
  rank: 4143
  partOfSpeech: verb
  senses:
    - se lever (en parlant du soleil)
    - lever
- headword: φρικώδης
  rank: 4144
  partOfSpeech: adjective
  principalParts: φρικῶδες
  senses:
    - qui fait frissonner, effrayant
    - accompagné de frissons
- headword: κήρυγμα
  rank: 4145
  partOfSpeech: noun
  gender: neuter
  principalParts: κηρύγματος
  senses:
    - proclamation
    - prédication
  descendants: [kérygme]
- headword: πταρμός
  rank: 4148
  partOfSpeech: noun
  gender: masculine
  principalParts: πταρμοῦ
  senses:
    - éternuement
- headword: πλεονάκις
  rank: 4149
  partOfSpeech: adverb
  senses:
    - plus souvent, plusieurs fois
- headword: αἱμορραγέω
  rank: 4150
  partOfSpeech: verb
  senses:
    - perdre beaucoup de sang
  descendants: [hémorragie]
- headword: ὑγιάζω
  rank: 4152
  partOfSpeech: verb
  senses:
    - guérir, rendre la santé
- headword: προπάροιθε
  rank: 4154
  partOfSpeech: preposition
  senses:
    - devant
    - auparavant
- headword: περικαλλής
  rank: 4155
  partOfSpeech: adjective
  principalParts: περικαλλές
  senses:
    - très beau
- headword: καθάπτω
  rank: 4156
  partOfSpeech: verb
  senses:
    - attacher
    - s'en prendre à, s'adresser à (au moyen)
- headword: ἀλεγεινός
  rank: 4158
  partOfSpeech: adjective
  principalParts: ἀλεγεινή, ἀλεγεινόν
  senses:
    - douloureux, pénible
- headword: ποιμαίνω
  rank: 4160
  partOfSpeech: verb
  senses:
    - faire paître, garder un troupeau
    - guider
- headword: ἐκπονέω
  rank: 4164
  partOfSpeech: verb
  senses:
    - exécuter avec soin, travailler
    - exercer
- headword: συμβόλαιον
  rank: 4165
  partOfSpeech: noun
  gender: neuter
  principalParts: συμβολαίου
  senses:
    - contrat, convention
- headword: ῥύμη
  rank: 4167
  partOfSpeech: noun
  gender: feminine
  principalParts: ῥύμης
  senses:
    - élan, impétuosité
    - rue
- headword: συγκροτέω
  rank: 4168
  partOfSpeech: verb
  senses:
    - assembler, organiser
    - battre (des mains)
- headword: κατατρέχω
  rank: 4169
  partOfSpeech: verb
  senses:
    - descendre en courant
    - ravager
- headword: διψώδης
  rank: 4170
  partOfSpeech: adjective
  principalParts: διψῶδες
  senses:
    - assoiffé
    - qui donne soif
- headword: διαιτητής
  rank: 4172
  partOfSpeech: noun
  gender: masculine
  principalParts: διαιτητοῦ
  senses:
    - arbitre
- headword: τραυματίας
  rank: 4174
  partOfSpeech: noun
  gender: masculine
  principalParts: τραυματίου
  senses:
    - blessé
- headword: ἴκελος
  rank: 4176
  partOfSpeech: adjective
  principalParts: ἰκέλη, ἴκελον
  senses:
    - semblable
- headword: ποικίλλω
  rank: 4177
  partOfSpeech: verb
  senses:
    - broder, orner
    - varier
- headword: παραυτίκα
  rank: 4179
  partOfSpeech: adverb
  senses:
    - sur-le-champ, sur le moment
- headword: μνημεῖον
  rank: 4181
  partOfSpeech: noun
  gender: neuter
  principalParts: μνημείου
  senses:
    - monument, tombeau
    - souvenir
- headword: κατορύσσω
  rank: 4182
  partOfSpeech: verb
  senses:
    - enterrer, enfouir
- headword: ἔκπωμα
  rank: 4183
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐκπώματος
  senses:
    - coupe à boire
- headword: ἐπιτολή
  rank: 4184
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιτολῆς
  senses:
    - lever d'un astre
- headword: οὐδεπώποτε
  rank: 4185
  partOfSpeech: adverb
  senses:
    - jamais encore
