- headword: ἀποτρέχω
  rank: 5717
  partOfSpeech: verb
  senses:
    - partir en courant, s'en aller
- headword: εὐήθεια
  rank: 6093
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐηθείας
  senses:
    - naïveté, sottise
    - bonté naturelle
- headword: δήλωσις
  rank: 6094
  partOfSpeech: noun
  gender: feminine
  principalParts: δηλώσεως
  senses:
    - indication, explication
- headword: σφαιρίον
  rank: 6095
  partOfSpeech: noun
  gender: neuter
  principalParts: σφαιρίου
  senses:
    - petite boule
- headword: χειροήθης
  rank: 6096
  partOfSpeech: adjective
  principalParts: χειρόηθες
  senses:
    - apprivoisé, docile
- headword: καταστρατοπεδεύω
  rank: 6097
  partOfSpeech: verb
  senses:
    - faire camper, établir son camp
- headword: πλεοναχῶς
  rank: 6098
  partOfSpeech: adverb
  morphology: { corpusLemma: πλεοναχός }
  senses:
    - de plusieurs manières
- headword: σύγκριμα
  rank: 6101
  partOfSpeech: noun
  gender: neuter
  principalParts: συγκρίματος
  senses:
    - composé, assemblage
    - décision
- headword: συγκοπή
  rank: 6102
  partOfSpeech: noun
  gender: feminine
  principalParts: συγκοπῆς
  senses:
    - évanouissement
    - action de couper
    - chute d'une lettre dans un mot
  descendants: [syncope]
- headword: ἀσχαλάω
  rank: 6103
  partOfSpeech: verb
  senses:
    - s'affliger, s'irriter
- headword: ἀποπαύω
  rank: 6104
  partOfSpeech: verb
  senses:
    - faire cesser
    - cesser (au moyen)
- headword: ἐφευρίσκω
  rank: 6105
  partOfSpeech: verb
  senses:
    - découvrir, inventer
- headword: πεῖραρ
  rank: 6108
  partOfSpeech: noun
  gender: neuter
  principalParts: πείρατος
  senses:
    - limite, extrémité
- headword: ἀσπάσιος
  rank: 6109
  partOfSpeech: adjective
  principalParts: ἀσπασία, ἀσπάσιον
  senses:
    - bienvenu
    - joyeux
- headword: διανύω
  rank: 6113
  partOfSpeech: verb
  senses:
    - achever
    - parcourir
- headword: ἀποψύχω
  rank: 6114
  partOfSpeech: verb
  senses:
    - rafraîchir
    - s'évanouir, expirer
- headword: πρέμνον
  rank: 6116
  partOfSpeech: noun
  gender: neuter
  principalParts: πρέμνου
  senses:
    - souche, tronc
- headword: δραστήριος
  rank: 6118
  partOfSpeech: adjective
  principalParts: δραστήριον
  senses:
    - actif, efficace
- headword: ἐπιρροή
  rank: 6119
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιρροῆς
  senses:
    - afflux
- headword: ἀποσχίζω
  rank: 6121
  partOfSpeech: verb
  senses:
    - détacher, séparer
- headword: ἐκκομίζω
  rank: 6123
  partOfSpeech: verb
  senses:
    - emporter
    - porter en terre
- headword: παρεγγυάω
  rank: 6124
  partOfSpeech: verb
  senses:
    - transmettre un ordre
    - recommander
- headword: ἐπικαλύπτω
  rank: 6125
  partOfSpeech: verb
  senses:
    - recouvrir, cacher
- headword: ἐκλαμβάνω
  rank: 6126
  partOfSpeech: verb
  senses:
    - recevoir
    - comprendre, interpréter
- headword: ἀρεστός
  rank: 6127
  partOfSpeech: adjective
  principalParts: ἀρεστή, ἀρεστόν
  senses:
    - agréable, qui plaît
- headword: διπλασιάζω
  rank: 6129
  partOfSpeech: verb
  senses:
    - doubler
- headword: προεδρία
  rank: 6130
  partOfSpeech: noun
  gender: feminine
  principalParts: προεδρίας
  senses:
    - place d'honneur
    - présidence
  descendants: [proédrie]
- headword: εὐαγγελίζομαι
  rank: 6134
  partOfSpeech: verb
  senses:
    - annoncer une bonne nouvelle
  descendants: [évangéliser]
- headword: αἱμορροΐς
  rank: 6136
  partOfSpeech: noun
  gender: feminine
  principalParts: αἱμορροΐδος
  morphology: { corpusLemma: αἱμορροίς }
  senses:
    - hémorroïde
  descendants: [hémorroïde]
- headword: προσαγωγή
  rank: 6137
  partOfSpeech: noun
  gender: feminine
  principalParts: προσαγωγῆς
  senses:
    - approche, accès
    - introduction auprès de quelqu'un
- headword: κατακορής
  rank: 6139
  partOfSpeech: adjective
  principalParts: κατακορές
  senses:
    - saturé, foncé
    - excessif
- headword: ἄλητον
  rank: 6140
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀλήτου
  senses:
    - farine
- headword: ἀπόσιτος
  rank: 6142
  partOfSpeech: adjective
  principalParts: ἀπόσιτον
  senses:
    - sans appétit
    - à jeun
- headword: παντοίως
  rank: 6143
  partOfSpeech: adverb
  senses:
    - de toutes les façons
- headword: περίσσωσις
  rank: 6144
  partOfSpeech: noun
  gender: feminine
  principalParts: περισσώσεως
  senses:
    - surabondance
    - résidu, excrétion
- headword: ὁμαλότης
  rank: 6146
  partOfSpeech: noun
  gender: feminine
  principalParts: ὁμαλότητος
  senses:
    - égalité, régularité
- headword: ἐνισχύω
  rank: 6147
  partOfSpeech: verb
  senses:
    - fortifier
    - prendre des forces
- headword: ἀλεκτορίς
  rank: 6148
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀλεκτορίδος
  senses:
    - poule
- headword: μαλακτικός
  rank: 6150
  partOfSpeech: adjective
  principalParts: μαλακτική, μαλακτικόν
  senses:
    - émollient, qui amollit
- headword: αὐτόμολος
  rank: 6152
  partOfSpeech: noun
  gender: masculine
  principalParts: αὐτομόλου
  senses:
    - transfuge, déserteur
- headword: ἰσάριθμος
  rank: 6153
  partOfSpeech: adjective
  principalParts: ἰσάριθμον
  senses:
    - égal en nombre
- headword: κατασκηνόω
  rank: 6154
  partOfSpeech: verb
  senses:
    - camper, s'établir
- headword: συνδυάζω
  rank: 6155
  partOfSpeech: verb
  senses:
    - unir deux à deux, apparier
- headword: σχηματισμός
  rank: 6156
  partOfSpeech: noun
  gender: masculine
  principalParts: σχηματισμοῦ
  senses:
    - configuration
    - attitude
  descendants: [schématisme]
- headword: ἑταιρικός
  rank: 6157
  partOfSpeech: adjective
  principalParts: ἑταιρική, ἑταιρικόν
  senses:
    - de camarade, de compagnon
- headword: ἀχανής
  rank: 6158
  partOfSpeech: adjective
  principalParts: ἀχανές
  senses:
    - béant, immense
    - muet de stupeur
- headword: αἴνεσις
  rank: 6159
  partOfSpeech: noun
  gender: feminine
  principalParts: αἰνέσεως
  senses:
    - louange
- headword: οὐγγία
  rank: 6160
  partOfSpeech: noun
  gender: feminine
  principalParts: οὐγγίας
  senses:
    - once (poids romain)
- headword: δύσκρατος
  rank: 6161
  partOfSpeech: adjective
  principalParts: δύσκρατον
  senses:
    - mal tempéré, mal équilibré
- headword: πύματος
  rank: 6162
  partOfSpeech: adjective
  principalParts: πυμάτη, πύματον
  senses:
    - dernier, extrême
- headword: ἀλύσκω
  rank: 6164
  partOfSpeech: verb
  senses:
    - fuir, échapper à
- headword: ἀολλής
  rank: 6165
  partOfSpeech: adjective
  principalParts: ἀολλές
  senses:
    - rassemblé, en masse
- headword: λοχάω
  rank: 6166
  partOfSpeech: verb
  senses:
    - tendre une embuscade, guetter
- headword: ἀγήραος
  rank: 6167
  partOfSpeech: adjective
  principalParts: ἀγήραον
  senses:
    - qui ne vieillit pas
- headword: πραπίδες
  rank: 6168
  partOfSpeech: noun
  gender: feminine
  principalParts: πραπίδων
  senses:
    - esprit, cœur (nom pluriel)
    - diaphragme
- headword: ἀπευθύνω
  rank: 6173
  partOfSpeech: verb
  senses:
    - redresser, diriger
- headword: ἑπτάκις
  rank: 6174
  partOfSpeech: adverb
  senses:
    - sept fois
- headword: εὐμένεια
  rank: 6176
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐμενείας
  senses:
    - bienveillance, faveur
- headword: μύρτον
  rank: 6177
  partOfSpeech: noun
  gender: neuter
  principalParts: μύρτου
  senses:
    - baie de myrte
- headword: καταγράφω
  rank: 6178
  partOfSpeech: verb
  senses:
    - inscrire, enrôler
    - tracer
- headword: μνεία
  rank: 6179
  partOfSpeech: noun
  gender: feminine
  principalParts: μνείας
  senses:
    - souvenir, mention
- headword: ἀναπέτομαι
  rank: 6180
  partOfSpeech: verb
  senses:
    - s'envoler
- headword: καθυβρίζω
  rank: 6181
  partOfSpeech: verb
  senses:
    - outrager, insulter
- headword: ἅμμα
  rank: 6182
  partOfSpeech: noun
  gender: neuter
  principalParts: ἅμματος
  senses:
    - nœud, lien
- headword: χρώζω
  rank: 6183
  partOfSpeech: verb
  senses:
    - colorer, teindre
    - toucher
- headword: δυσχέρεια
  rank: 6185
  partOfSpeech: noun
  gender: feminine
  principalParts: δυσχερείας
  senses:
    - difficulté
    - désagrément, dégoût
- headword: πολύσχιστος
  rank: 6186
  partOfSpeech: adjective
  principalParts: πολύσχιστον
  senses:
    - divisé en plusieurs branches
- headword: προαγορεύω
  rank: 6190
  partOfSpeech: verb
  senses:
    - annoncer d'avance, prédire
    - proclamer
- headword: τιτθός
  rank: 6191
  partOfSpeech: noun
  gender: masculine
  principalParts: τιτθοῦ
  senses:
    - sein, mamelle
- headword: κνησμός
  rank: 6192
  partOfSpeech: noun
  gender: masculine
  principalParts: κνησμοῦ
  senses:
    - démangeaison
- headword: εὔπεπτος
  rank: 6194
  partOfSpeech: adjective
  principalParts: εὔπεπτον
  senses:
    - facile à digérer
  descendants: [eupeptique]
- headword: ἡμιτριταῖος
  rank: 6195
  partOfSpeech: adjective
  principalParts: ἡμιτριταία, ἡμιτριταῖον
  senses:
    - demi-tierce (en parlant d'une fièvre)
- headword: σκέπω
  rank: 6197
  partOfSpeech: verb
  senses:
    - couvrir, abriter
- headword: ἄτροφος
  rank: 6198
  partOfSpeech: adjective
  principalParts: ἄτροφον
  senses:
    - mal nourri
    - peu nourrissant
  descendants: [atrophie]
- headword: ἐπιτροπή
  rank: 6199
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιτροπῆς
  senses:
    - tutelle
    - arbitrage
- headword: ἔφεσις
  rank: 6200
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐφέσεως
  senses:
    - désir
    - appel (en justice)
- headword: ἀντίδοσις
  rank: 6201
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀντιδόσεως
  senses:
    - échange
    - échange de fortunes (procédure athénienne)
- headword: ἐνδελεχής
  rank: 6202
  partOfSpeech: adjective
  principalParts: ἐνδελεχές
  senses:
    - continuel, assidu
- headword: μεγαλεῖος
  rank: 6204
  partOfSpeech: adjective
  principalParts: μεγαλεία, μεγαλεῖον
  senses:
    - magnifique, grandiose
- headword: διαμονή
  rank: 6205
  partOfSpeech: noun
  gender: feminine
  principalParts: διαμονῆς
  senses:
    - permanence, durée
- headword: συμβολικός
  rank: 6206
  partOfSpeech: adjective
  principalParts: συμβολική, συμβολικόν
  senses:
    - symbolique, figuré
  descendants: [symbolique]
- headword: σωματοφύλαξ
  rank: 6207
  partOfSpeech: noun
  gender: masculine
  principalParts: σωματοφύλακος
  senses:
    - garde du corps
- headword: κειμήλιον
  rank: 6210
  partOfSpeech: noun
  gender: neuter
  principalParts: κειμηλίου
  senses:
    - trésor, objet précieux
- headword: πάσσαλος
  rank: 6211
  partOfSpeech: noun
  gender: masculine
  principalParts: πασσάλου
  senses:
    - cheville, piquet
- headword: κωκύω
  rank: 6212
  partOfSpeech: verb
  senses:
    - se lamenter, pousser des cris
  descendants: [Cocyte]
- headword: διοτρεφής
  rank: 6213
  partOfSpeech: adjective
  principalParts: διοτρεφές
  senses:
    - nourri par Zeus (épithète des rois)
- headword: διαμπερές
  rank: 6215
  partOfSpeech: adverb
  senses:
    - de part en part
    - sans cesse
- headword: δαλός
  rank: 6217
  partOfSpeech: noun
  gender: masculine
  principalParts: δαλοῦ
  senses:
    - tison, torche
- headword: ἀράχνιον
  rank: 6218
  partOfSpeech: noun
  gender: neuter
  principalParts: ἀραχνίου
  senses:
    - toile d'araignée
- headword: ἀγλαΐα
  rank: 6220
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀγλαΐας
  morphology: { corpusLemma: ἀγλαία }
  senses:
    - éclat, splendeur
    - fête
  descendants: [Aglaé]
- headword: διαρρίπτω
  rank: 6221
  partOfSpeech: verb
  senses:
    - jeter çà et là, disperser
- headword: ζάθεος
  rank: 6223
  partOfSpeech: adjective
  principalParts: ζάθεον
  senses:
    - très saint, divin
- headword: ἐρέβινθος
  rank: 6224
  partOfSpeech: noun
  gender: masculine
  principalParts: ἐρεβίνθου
  senses:
    - pois chiche
- headword: σκυλεύω
  rank: 6226
  partOfSpeech: verb
  senses:
    - dépouiller un ennemi tué, piller
- headword: στυγνός
  rank: 6227
  partOfSpeech: adjective
  principalParts: στυγνή, στυγνόν
  senses:
    - sombre, triste
    - odieux
- headword: αὐτόχειρ
  rank: 6228
  partOfSpeech: noun
  gender: common
  principalParts: αὐτόχειρος
  senses:
    - meurtrier
    - celui qui agit de sa propre main
- headword: συντυχία
  rank: 6229
  partOfSpeech: noun
  gender: feminine
  principalParts: συντυχίας
  senses:
    - événement fortuit, rencontre
- headword: θύννος
  rank: 6231
  partOfSpeech: noun
  gender: masculine
  principalParts: θύννου
  senses:
    - thon
  descendants: [thon]
- headword: ἐπιστρατεύω
  rank: 6232
  partOfSpeech: verb
  senses:
    - faire campagne contre
- headword: ὑπαίθριος
  rank: 6233
  partOfSpeech: adjective
  principalParts: ὑπαίθριον
  senses:
    - en plein air
