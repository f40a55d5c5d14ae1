- headword: πλατύνω
  rank: 5082
  partOfSpeech: verb
  senses:
    - élargir
- headword: διαφωνία
  rank: 5083
  partOfSpeech: noun
  gender: feminine
  principalParts: διαφωνίας
  senses:
    - désaccord, dissonance
  descendants: [diaphonie]
- headword: πολύμητις
  rank: 5084
  partOfSpeech: adjective
  principalParts: πολυμήτιος
  senses:
    - très rusé, ingénieux
- headword: χάλκειος
  rank: 5085
  partOfSpeech: adjective
  principalParts: χαλκεία, χάλκειον
  senses:
    - de bronze
- headword: κλαυθμός
  rank: 5086
  partOfSpeech: noun
  gender: masculine
  principalParts: κλαυθμοῦ
  senses:
    - pleurs, lamentation
- headword: ἰθύνω
  rank: 5088
  partOfSpeech: verb
  senses:
    - diriger, redresser
- headword: ὀρχηστής
  rank: 5090
  partOfSpeech: noun
  gender: masculine
  principalParts: ὀρχηστοῦ
  senses:
    - danseur
- headword: ἐκλάμπω
  rank: 5093
  partOfSpeech: verb
  senses:
    - briller, resplendir
  descendants: [éclampsie]
- headword: πιαίνω
  rank: 5094
  partOfSpeech: verb
  senses:
    - engraisser
- headword: κλῄζω
  rank: 5096
  partOfSpeech: verb
  senses:
    - célébrer
    - nommer
- headword: χαῦνος
  rank: 5098
  partOfSpeech: adjective
  principalParts: χαύνη, χαῦνον
  senses:
    - spongieux, mou
    - vaniteux
- headword: ἴξις
  rank: 5099
  partOfSpeech: noun
  gender: feminine
  principalParts: ἴξεως
  morphology: { corpusLemma: ἵξις }
  senses:
    - direction, ligne droite
- headword: ἀναπτύω
  rank: 5101
  partOfSpeech: verb
  senses:
    - cracher, expectorer
- headword: συσκευάζω
  rank: 5103
  partOfSpeech: verb
  senses:
    - faire les bagages, préparer
    - machiner
- headword: περισῴζω
  rank: 5106
  partOfSpeech: verb
  senses:
    - sauver de la mort
- headword: ἀμιγής
  rank: 5108
  partOfSpeech: adjective
  principalParts: ἀμιγές
  senses:
    - pur, sans mélange
- headword: εὐκρασία
  rank: 5109
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐκρασίας
  senses:
    - climat tempéré
    - bon équilibre des humeurs
- headword: σάφα
  rank: 5112
  partOfSpeech: adverb
  senses:
    - clairement, sûrement
- headword: ἡγεμονεύω
  rank: 5115
  partOfSpeech: verb
  senses:
    - guider
    - commander, gouverner
- headword: ἀναμείγνυμι
  rank: 5118
  partOfSpeech: verb
  senses:
    - mélanger
- headword: ἐπαρκέω
  rank: 5119
  partOfSpeech: verb
  senses:
    - secourir
    - fournir
    - suffire
- headword: κλόνος
  rank: 5120
  partOfSpeech: noun
  gender: masculine
  principalParts: κλόνου
  senses:
    - tumulte, agitation
  descendants: [clonique]
- headword: ἐπιτηρέω
  rank: 5122
  partOfSpeech: verb
  senses:
    - guetter, surveiller
- headword: ἀνέλπιστος
  rank: 5123
  partOfSpeech: adjective
  principalParts: ἀνέλπιστον
  senses:
    - inespéré, inattendu
    - désespéré
- headword: θάλπος
  rank: 5125
  partOfSpeech: noun
  gender: neuter
  principalParts: θάλπους
  senses:
    - chaleur
- headword: τραχύνω
  rank: 5126
  partOfSpeech: verb
  senses:
    - rendre rude
    - irriter
- headword: ἐπωμίς
  rank: 5127
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπωμίδος
  senses:
    - haut de l'épaule
    - épaulette d'un vêtement
- headword: ἀγύμναστος
  rank: 5130
  partOfSpeech: adjective
  principalParts: ἀγύμναστον
  senses:
    - non exercé, sans entraînement
- headword: ἀλόγιστος
  rank: 5131
  partOfSpeech: adjective
  principalParts: ἀλόγιστον
  senses:
    - irréfléchi, déraisonnable
- headword: ἀναδιδάσκω
  rank: 5132
  partOfSpeech: verb
  senses:
    - instruire, mieux renseigner
- headword: πυρετώδης
  rank: 5134
  partOfSpeech: adjective
  principalParts: πυρετῶδες
  senses:
    - fiévreux
- headword: προσχράομαι
  rank: 5135
  partOfSpeech: verb
  senses:
    - se servir en outre de, recourir à
- headword: κατάκλισις
  rank: 5136
  partOfSpeech: noun
  gender: feminine
  principalParts: κατακλίσεως
  senses:
    - action de se coucher
    - place à table
- headword: διόπτρα
  rank: 5140
  partOfSpeech: noun
  gender: feminine
  principalParts: διόπτρας
  senses:
    - instrument de visée
  descendants: [dioptre, dioptrie]
- headword: ἀναρρήγνυμι
  rank: 5143
  partOfSpeech: verb
  senses:
    - briser, faire éclater
- headword: σπαράσσω
  rank: 5146
  partOfSpeech: verb
  senses:
    - déchirer, mettre en lambeaux
- headword: ἀγνώμων
  rank: 5148
  partOfSpeech: adjective
  principalParts: ἄγνωμον
  senses:
    - irréfléchi
    - dur, ingrat
- headword: ἐνοράω
  rank: 5149
  partOfSpeech: verb
  senses:
    - voir dans, remarquer
- headword: κρόμμυον
  rank: 5150
  partOfSpeech: noun
  gender: neuter
  principalParts: κρομμύου
  senses:
    - oignon
- headword: μυριάκις
  rank: 5151
  partOfSpeech: adverb
  senses:
    - dix mille fois, d'innombrables fois
- headword: διαγράφω
  rank: 5152
  partOfSpeech: verb
  senses:
    - tracer, décrire
    - rayer
  descendants: [diagramme]
- headword: λευκότης
  rank: 5157
  partOfSpeech: noun
  gender: feminine
  principalParts: λευκότητος
  senses:
    - blancheur
- headword: συγκάμπτω
  rank: 5158
  partOfSpeech: verb
  senses:
    - plier, courber
- headword: καταφορά
  rank: 5159
  partOfSpeech: noun
  gender: feminine
  principalParts: καταφορᾶς
  senses:
    - descente, chute
    - sommeil profond
- headword: πλημμέλεια
  rank: 5161
  partOfSpeech: noun
  gender: feminine
  principalParts: πλημμελείας
  senses:
    - faute, erreur
- headword: ζηλωτής
  rank: 5163
  partOfSpeech: noun
  gender: masculine
  principalParts: ζηλωτοῦ
  senses:
    - imitateur, partisan zélé
  descendants: [zélote]
- headword: καπνώδης
  rank: 5164
  partOfSpeech: adjective
  principalParts: καπνῶδες
  senses:
    - fumeux
- headword: βεβηλόω
  rank: 5165
  partOfSpeech: verb
  senses:
    - profaner
- headword: ἀναπλέω
  rank: 5167
  partOfSpeech: verb
  senses:
    - remonter en bateau
    - prendre le large
- headword: ἐπίφθονος
  rank: 5169
  partOfSpeech: adjective
  principalParts: ἐπίφθονον
  senses:
    - qui excite l'envie, odieux
    - jaloux
- headword: τῆνος
  rank: 5170
  partOfSpeech: pronoun
  senses:
    - celui-là (en dorien)
- headword: ἐπίλοιπος
  rank: 5172
  partOfSpeech: adjective
  principalParts: ἐπίλοιπον
  senses:
    - restant
    - à venir
- headword: εὐπραγία
  rank: 5173
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐπραγίας
  senses:
    - succès, prospérité
- headword: ἀνακάμπτω
  rank: 5174
  partOfSpeech: verb
  senses:
    - revenir sur ses pas
    - recourber
- headword: ἄνυδρος
  rank: 5175
  partOfSpeech: adjective
  principalParts: ἄνυδρον
  senses:
    - sans eau, aride
  descendants: [anhydre]
- headword: ἐτήσιος
  rank: 5176
  partOfSpeech: adjective
  principalParts: ἐτήσιον
  senses:
    - annuel
  descendants: [étésien]
- headword: ἐπεισάγω
  rank: 5178
  partOfSpeech: verb
  senses:
    - introduire en plus
- headword: ἀφέψω
  rank: 5181
  partOfSpeech: verb
  senses:
    - faire bouillir, réduire par la cuisson
- headword: ὀφθαλμία
  rank: 5182
  partOfSpeech: noun
  gender: feminine
  principalParts: ὀφθαλμίας
  senses:
    - inflammation des yeux
  descendants: [ophtalmie]
- headword: ἀπροαίρετος
  rank: 5184
  partOfSpeech: adjective
  principalParts: ἀπροαίρετον
  senses:
    - involontaire
    - qui ne dépend pas du choix
- headword: ἐπανήκω
  rank: 5186
  partOfSpeech: verb
  senses:
    - être de retour
- headword: ὀλιγωρία
  rank: 5187
  partOfSpeech: noun
  gender: feminine
  principalParts: ὀλιγωρίας
  senses:
    - mépris, négligence
- headword: μαλάκια
  rank: 5188
  partOfSpeech: noun
  gender: neuter
  principalParts: μαλακίων
  senses:
    - mollusques sans coquille, céphalopodes (nom pluriel)
- headword: ἀναγραφή
  rank: 5189
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀναγραφῆς
  senses:
    - inscription, registre
    - description
- headword: κυρία
  rank: 5190
  partOfSpeech: noun
  gender: feminine
  principalParts: κυρίας
  senses:
    - maîtresse de maison
    - autorité
- headword: ἀλλοδαπός
  rank: 5193
  partOfSpeech: adjective
  principalParts: ἀλλοδαπή, ἀλλοδαπόν
  senses:
    - étranger
- headword: ἐκεῖθι
  rank: 5194
  partOfSpeech: adverb
  senses:
    - là-bas
- headword: στενάχω
  rank: 5196
  partOfSpeech: verb
  senses:
    - gémir, se lamenter
- headword: ἕκητι
  rank: 5199
  partOfSpeech: preposition
  senses:
    - par la volonté de, à cause de
- headword: ἐγκαλύπτω
  rank: 5201
  partOfSpeech: verb
  senses:
    - voiler, envelopper
