- headword: ἐρείδω
  rank: 2069
  partOfSpeech: verb
  senses:
    - appuyer, soutenir
- headword: δειπνέω
  rank: 2075
  partOfSpeech: verb
  senses:
    - dîner, prendre un repas
- headword: πρόσωθεν
  rank: 2076
  partOfSpeech: adverb
  senses:
    - de loin
- headword: στοχάζομαι
  rank: 2078
  partOfSpeech: verb
  senses:
    - viser
    - conjecturer
  descendants: [stochastique]
- headword: πωλέω
  rank: 2081
  partOfSpeech: verb
  senses:
    - vendre
  descendants: [monopole]
- headword: λυμαίνομαι
  rank: 2082
  partOfSpeech: verb
  senses:
    - endommager, maltraiter
- headword: ἐπιπολή
  rank: 2084
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιπολῆς
  senses:
    - surface
- headword: παράπαν
  rank: 2088
  partOfSpeech: adverb
  senses:
    - tout à fait, absolument
- headword: τελειόω
  rank: 2089
  partOfSpeech: verb
  senses:
    - achever, rendre parfait
- headword: παιδάριον
  rank: 2090
  partOfSpeech: noun
  gender: neuter
  principalParts: παιδαρίου
  senses:
    - petit enfant
    - jeune esclave
- headword: ψυχρότης
  rank: 2091
  partOfSpeech: noun
  gender: feminine
  principalParts: ψυχρότητος
  senses:
    - froid, froideur
- headword: ἀγγέλλω
  rank: 2094
  partOfSpeech: verb
  senses:
    - annoncer
- headword: χιών
  rank: 2097
  partOfSpeech: noun
  gender: feminine
  principalParts: χιόνος
  senses:
    - neige
- headword: οἷον
  rank: 2098
  partOfSpeech: adverb
  senses:
    - comme, par exemple
- headword: εἰσακούω
  rank: 2099
  partOfSpeech: verb
  senses:
    - écouter, exaucer
- headword: παραβαίνω
  rank: 2100
  partOfSpeech: verb
  senses:
    - transgresser, enfreindre
    - s'avancer
  descendants: [parabase]
- headword: πρόχειρος
  rank: 2101
  partOfSpeech: adjective
  principalParts: πρόχειρον
  senses:
    - à portée de main, prêt
    - facile
- headword: πάρος
  rank: 2104
  partOfSpeech: adverb
  senses:
    - auparavant, autrefois
- headword: ἄψυχος
  rank: 2108
  partOfSpeech: adjective
  principalParts: ἄψυχον
  senses:
    - inanimé, sans vie
- headword: ὑγραίνω
  rank: 2109
  partOfSpeech: verb
  senses:
    - mouiller, humecter
- headword: μετατίθημι
  rank: 2110
  partOfSpeech: verb
  senses:
    - déplacer, changer
  descendants: [métathèse]
- headword: παντοῖος
  rank: 2112
  partOfSpeech: adjective
  principalParts: παντοία, παντοῖον
  senses:
    - de toute sorte, varié
- headword: χαρά
  rank: 2115
  partOfSpeech: noun
  gender: feminine
  principalParts: χαρᾶς
  senses:
    - joie
- headword: ἐπιβουλή
  rank: 2117
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιβουλῆς
  senses:
    - complot, machination
- headword: πλουτέω
  rank: 2121
  partOfSpeech: verb
  senses:
    - être riche
- headword: ἐνύπνιον
  rank: 2122
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐνυπνίου
  senses:
    - rêve, songe
- headword: σύγγραμμα
  rank: 2123
  partOfSpeech: noun
  gender: neuter
  principalParts: συγγράμματος
  senses:
    - écrit, ouvrage en prose
- headword: παρεμβολή
  rank: 2124
  partOfSpeech: noun
  gender: feminine
  principalParts: παρεμβολῆς
  senses:
    - camp, armée
    - insertion
- headword: τοσόσδε
  rank: 2126
  partOfSpeech: adjective
  principalParts: τοσήδε, τοσόνδε
  senses:
    - si grand, si nombreux
- headword: νεανίας
  rank: 2128
  partOfSpeech: noun
  gender: masculine
  principalParts: νεανίου
  senses:
    - jeune homme
- headword: συμπόσιον
  rank: 2130
  partOfSpeech: noun
  gender: neuter
  principalParts: συμποσίου
  senses:
    - banquet
  descendants: [symposium]
- headword: ποτόν
  rank: 2133
  partOfSpeech: noun
  gender: neuter
  principalParts: ποτοῦ
  senses:
    - boisson
- headword: ἔναιμος
  rank: 2134
  partOfSpeech: adjective
  principalParts: ἔναιμον
  senses:
    - qui a du sang
    - saignant
- headword: καταπίνω
  rank: 2137
  partOfSpeech: verb
  senses:
    - avaler, engloutir
- headword: ἐπιτηδεύω
  rank: 2141
  partOfSpeech: verb
  senses:
    - pratiquer, s'appliquer à
- headword: ἄτεχνος
  rank: 2143
  partOfSpeech: adjective
  principalParts: ἄτεχνον
  senses:
    - sans art, inhabile
- headword: ἀνάξιος
  rank: 2146
  partOfSpeech: adjective
  principalParts: ἀνάξιον
  senses:
    - indigne
    - immérité
- headword: ἑκάστοτε
  rank: 2148
  partOfSpeech: adverb
  senses:
    - chaque fois
- headword: βοήθημα
  rank: 2149
  partOfSpeech: noun
  gender: neuter
  principalParts: βοηθήματος
  senses:
    - secours, remède
- headword: ὑπομιμνῄσκω
  rank: 2150
  partOfSpeech: verb
  senses:
    - rappeler, faire souvenir
- headword: τέως
  rank: 2151
  partOfSpeech: adverb
  senses:
    - jusque-là, pendant ce temps
- headword: ἀναίσθητος
  rank: 2152
  partOfSpeech: adjective
  principalParts: ἀναίσθητον
  senses:
    - insensible
    - stupide
    - imperceptible
  descendants: [anesthésie]
- headword: ἀρνέομαι
  rank: 2155
  partOfSpeech: verb
  senses:
    - nier, refuser
- headword: δέμας
  rank: 2158
  partOfSpeech: noun
  gender: neuter
  senses:
    - corps, stature
- headword: μέτειμι
  rank: 2159
  partOfSpeech: verb
  senses:
    - poursuivre, aller chercher (composé de εἶμι)
    - être parmi (composé de εἰμί)
- headword: ἐπιτυγχάνω
  rank: 2164
  partOfSpeech: verb
  senses:
    - rencontrer, atteindre
    - réussir
- headword: προσέτι
  rank: 2165
  partOfSpeech: adverb
  senses:
    - en outre, de plus
- headword: μεταπέμπω
  rank: 2168
  partOfSpeech: verb
  senses:
    - envoyer chercher, faire venir (surtout au moyen)
