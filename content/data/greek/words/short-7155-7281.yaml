- headword: διοίγνυμι
  rank: 7155
  partOfSpeech: verb
  senses:
    - ouvrir, entrouvrir
- headword: κλίσις
  rank: 7156
  partOfSpeech: noun
  gender: feminine
  principalParts: κλίσεως
  senses:
    - inclinaison
    - déclinaison, flexion (en grammaire)
- headword: συνεύχομαι
  rank: 7157
  partOfSpeech: verb
  senses:
    - prier avec, s'associer à un vœu
- headword: στήριγμα
  rank: 7159
  partOfSpeech: noun
  gender: neuter
  principalParts: στηρίγματος
  senses:
    - appui, soutien
- headword: ἀντίγραφος
  rank: 7161
  partOfSpeech: adjective
  principalParts: ἀντίγραφον
  senses:
    - copié
    - copie (au neutre)
- headword: ἀναβιόω
  rank: 7162
  partOfSpeech: verb
  senses:
    - revivre, revenir à la vie
- headword: ὑπορρέω
  rank: 7165
  partOfSpeech: verb
  senses:
    - couler dessous
    - glisser peu à peu
- headword: ἀδολεσχία
  rank: 7166
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀδολεσχίας
  senses:
    - bavardage
- headword: ἰσχιάς
  rank: 7168
  partOfSpeech: noun
  gender: feminine
  principalParts: ἰσχιάδος
  senses:
    - douleur de la hanche, sciatique
  descendants: [sciatique]
- headword: ὀστράκινος
  rank: 7169
  partOfSpeech: adjective
  principalParts: ὀστρακίνη, ὀστράκινον
  senses:
    - en terre cuite
- headword: ἐγχρίω
  rank: 7170
  partOfSpeech: verb
  senses:
    - enduire, frotter
    - piquer
- headword: ἐναιώρημα
  rank: 7171
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐναιωρήματος
  senses:
    - matière en suspension (dans l'urine)
- headword: ὑδρωπικός
  rank: 7172
  partOfSpeech: adjective
  principalParts: ὑδρωπική, ὑδρωπικόν
  senses:
    - atteint d'hydropisie
  descendants: [hydropique]
- headword: ἔκφρων
  rank: 7173
  partOfSpeech: adjective
  principalParts: ἔκφρον
  senses:
    - hors de soi, insensé
- headword: συμμύω
  rank: 7174
  partOfSpeech: verb
  senses:
    - se fermer
    - fermer les yeux
- headword: δυσπνοέω
  rank: 7175
  partOfSpeech: verb
  senses:
    - respirer difficilement
- headword: διάχυσις
  rank: 7176
  partOfSpeech: noun
  gender: feminine
  principalParts: διαχύσεως
  senses:
    - diffusion
    - détente, gaieté
- headword: στεγνόω
  rank: 7177
  partOfSpeech: verb
  senses:
    - resserrer, rendre étanche
- headword: κακοπραγία
  rank: 7179
  partOfSpeech: noun
  gender: feminine
  principalParts: κακοπραγίας
  senses:
    - échec, malheur
- headword: ὁρατικός
  rank: 7180
  partOfSpeech: adjective
  principalParts: ὁρατική, ὁρατικόν
  senses:
    - capable de voir, visuel
- headword: πρόσοικος
  rank: 7181
  partOfSpeech: adjective
  principalParts: πρόσοικον
  senses:
    - voisin
- headword: ὄφλημα
  rank: 7182
  partOfSpeech: noun
  gender: neuter
  principalParts: ὀφλήματος
  senses:
    - amende, dette
- headword: ἐπιδεικτικός
  rank: 7183
  partOfSpeech: adjective
  principalParts: ἐπιδεικτική, ἐπιδεικτικόν
  senses:
    - d'apparat, démonstratif
  descendants: [épidictique]
- headword: ἀπομιμέομαι
  rank: 7184
  partOfSpeech: verb
  senses:
    - imiter fidèlement
- headword: μεταθέω
  rank: 7185
  partOfSpeech: verb
  senses:
    - courir après, poursuivre
- headword: καταποντίζω
  rank: 7186
  partOfSpeech: verb
  senses:
    - jeter à la mer, noyer
- headword: παροινία
  rank: 7187
  partOfSpeech: noun
  gender: feminine
  principalParts: παροινίας
  senses:
    - conduite d'ivrogne
- headword: ἐκτάσσω
  rank: 7188
  partOfSpeech: verb
  senses:
    - ranger en bataille
- headword: κύμβαλον
  rank: 7189
  partOfSpeech: noun
  gender: neuter
  principalParts: κυμβάλου
  senses:
    - cymbale
  descendants: [cymbale]
- headword: νεωτερισμός
  rank: 7190
  partOfSpeech: noun
  gender: masculine
  principalParts: νεωτερισμοῦ
  senses:
    - innovation, révolution
- headword: ἐπῳάζω
  rank: 7191
  partOfSpeech: verb
  senses:
    - couver
- headword: τετράπλευρος
  rank: 7192
  partOfSpeech: adjective
  principalParts: τετράπλευρον
  senses:
    - à quatre côtés
- headword: ἐπιμιξία
  rank: 7193
  partOfSpeech: noun
  gender: feminine
  principalParts: ἐπιμιξίας
  senses:
    - relations, échanges
- headword: θηριόδηκτος
  rank: 7195
  partOfSpeech: adjective
  principalParts: θηριόδηκτον
  senses:
    - mordu par une bête venimeuse
- headword: ἐγγύθι
  rank: 7196
  partOfSpeech: adverb
  senses:
    - près
- headword: ἀνέρομαι
  rank: 7197
  partOfSpeech: verb
  senses:
    - interroger, demander
- headword: τιταίνω
  rank: 7201
  partOfSpeech: verb
  senses:
    - tendre, étendre
- headword: ἀπαυράω
  rank: 7203
  partOfSpeech: verb
  senses:
    - enlever, ravir
- headword: ἀτάσθαλος
  rank: 7204
  partOfSpeech: adjective
  principalParts: ἀτάσθαλον
  senses:
    - follement orgueilleux, insensé
- headword: αἴγειρος
  rank: 7205
  partOfSpeech: noun
  gender: feminine
  principalParts: αἰγείρου
  senses:
    - peuplier noir
- headword: αἰπεινός
  rank: 7207
  partOfSpeech: adjective
  principalParts: αἰπεινή, αἰπεινόν
  senses:
    - élevé, escarpé
- headword: ῥίμφα
  rank: 7208
  partOfSpeech: adverb
  senses:
    - vite, légèrement
- headword: ἄορ
  rank: 7209
  partOfSpeech: noun
  gender: neuter
  principalParts: ἄορος
  senses:
    - épée
- headword: χαμᾶζε
  rank: 7211
  partOfSpeech: adverb
  senses:
    - à terre, vers le sol
- headword: ἀνείργω
  rank: 7213
  partOfSpeech: verb
  senses:
    - retenir, repousser
- headword: ἀσθμαίνω
  rank: 7214
  partOfSpeech: verb
  senses:
    - haleter
- headword: διείργω
  rank: 7215
  partOfSpeech: verb
  senses:
    - séparer
- headword: ἐπιλάμπω
  rank: 7216
  partOfSpeech: verb
  senses:
    - briller sur, se mettre à briller
- headword: δάμνημι
  rank: 7217
  partOfSpeech: verb
  senses:
    - dompter, soumettre
- headword: παράβολος
  rank: 7218
  partOfSpeech: adjective
  principalParts: παράβολον
  senses:
    - téméraire
    - périlleux
- headword: πλάτη
  rank: 7219
  partOfSpeech: noun
  gender: feminine
  principalParts: πλάτης
  senses:
    - plat de la rame, rame
    - omoplate
  descendants: [omoplate]
- headword: προμήθεια
  rank: 7220
  partOfSpeech: noun
  gender: feminine
  principalParts: προμηθείας
  senses:
    - prévoyance
    - égards
- headword: βρέτας
  rank: 7221
  partOfSpeech: noun
  gender: neuter
  principalParts: βρέτεος
  senses:
    - statue de bois d'une divinité
- headword: πεντάκις
  rank: 7222
  partOfSpeech: adverb
  senses:
    - cinq fois
- headword: ἐκφανής
  rank: 7223
  partOfSpeech: adjective
  principalParts: ἐκφανές
  senses:
    - visible, manifeste
- headword: τοξικός
  rank: 7224
  partOfSpeech: adjective
  principalParts: τοξική, τοξικόν
  senses:
    - qui concerne l'arc
    - habile à l'arc
  descendants: [toxique]
- headword: συγκαλύπτω
  rank: 7225
  partOfSpeech: verb
  senses:
    - couvrir entièrement
- headword: συγκαθεύδω
  rank: 7227
  partOfSpeech: verb
  senses:
    - dormir avec
- headword: καλλίνικος
  rank: 7228
  partOfSpeech: adjective
  principalParts: καλλίνικον
  senses:
    - glorieusement vainqueur
- headword: τιμωρός
  rank: 7229
  partOfSpeech: noun
  gender: masculine
  principalParts: τιμωροῦ
  senses:
    - vengeur
    - défenseur
- headword: προσδίδωμι
  rank: 7230
  partOfSpeech: verb
  senses:
    - donner en plus
- headword: θεοσεβής
  rank: 7232
  partOfSpeech: adjective
  principalParts: θεοσεβές
  senses:
    - pieux
- headword: εἰσπέμπω
  rank: 7234
  partOfSpeech: verb
  senses:
    - envoyer dans, introduire
- headword: ὑποβλέπω
  rank: 7235
  partOfSpeech: verb
  senses:
    - regarder par en dessous, regarder de travers
- headword: πικρότης
  rank: 7236
  partOfSpeech: noun
  gender: feminine
  principalParts: πικρότητος
  senses:
    - amertume
    - dureté
- headword: χείμαρρος
  rank: 7237
  partOfSpeech: noun
  gender: masculine
  principalParts: χειμάρρου
  senses:
    - torrent
- headword: εὐνοέω
  rank: 7238
  partOfSpeech: verb
  senses:
    - être bienveillant
- headword: ἐξυβρίζω
  rank: 7240
  partOfSpeech: verb
  senses:
    - devenir insolent, se déchaîner
- headword: προσπέμπω
  rank: 7241
  partOfSpeech: verb
  senses:
    - envoyer vers
- headword: ἀπογραφή
  rank: 7242
  partOfSpeech: noun
  gender: feminine
  principalParts: ἀπογραφῆς
  senses:
    - inventaire, recensement
- headword: ἐνέχυρον
  rank: 7243
  partOfSpeech: noun
  gender: neuter
  principalParts: ἐνεχύρου
  senses:
    - gage
- headword: θηρατής
  rank: 7244
  partOfSpeech: noun
  gender: masculine
  principalParts: θηρατοῦ
  senses:
    - chasseur
- headword: ὄνειος
  rank: 7246
  partOfSpeech: adjective
  principalParts: ὄνειον
  senses:
    - d'âne
- headword: κυλινδέω
  rank: 7248
  partOfSpeech: verb
  senses:
    - rouler
- headword: ἀλαζονεύομαι
  rank: 7249
  partOfSpeech: verb
  senses:
    - se vanter, faire le fanfaron
- headword: ἐπαγωγός
  rank: 7250
  partOfSpeech: adjective
  principalParts: ἐπαγωγόν
  senses:
    - attirant, séduisant
- headword: προτρεπτικός
  rank: 7251
  partOfSpeech: adjective
  principalParts: προτρεπτική, προτρεπτικόν
  senses:
    - qui exhorte, stimulant
  descendants: [protreptique]
- headword: σταφίς
  rank: 7252
  partOfSpeech: noun
  gender: feminine
  principalParts: σταφίδος
  senses:
    - raisin sec
- headword: χλιερός
  rank: 7253
  partOfSpeech: adjective
  principalParts: χλιερή, χλιερόν
  senses:
    - tiède (forme ionienne de χλιαρός)
- headword: γαστροκνημία
  rank: 7254
  partOfSpeech: noun
  gender: feminine
  principalParts: γαστροκνημίας
  senses:
    - mollet
  descendants: [gastrocnémien]
- headword: ἡμικοτύλιον
  rank: 7255
  partOfSpeech: noun
  gender: neuter
  principalParts: ἡμικοτυλίου
  senses:
    - demi-cotyle (environ 14 cl)
- headword: στύραξ
  rank: 7258
  partOfSpeech: noun
  gender: masculine
  principalParts: στύρακος
  senses:
    - styrax (résine parfumée)
    - talon de lance (homonyme)
  descendants: [styrax]
- headword: ἀμετάβλητος
  rank: 7259
  partOfSpeech: adjective
  principalParts: ἀμετάβλητον
  senses:
    - immuable
- headword: ὀφθαλμικός
  rank: 7260
  partOfSpeech: adjective
  principalParts: ὀφθαλμική, ὀφθαλμικόν
  senses:
    - qui concerne les yeux
  descendants: [ophtalmique]
- headword: διανοίγω
  rank: 7261
  partOfSpeech: verb
  senses:
    - ouvrir
    - expliquer
- headword: συνδειπνέω
  rank: 7262
  partOfSpeech: verb
  senses:
    - dîner avec
- headword: εὑρετής
  rank: 7263
  partOfSpeech: noun
  gender: masculine
  principalParts: εὑρετοῦ
  senses:
    - inventeur
- headword: δυσχωρία
  rank: 7265
  partOfSpeech: noun
  gender: feminine
  principalParts: δυσχωρίας
  senses:
    - terrain difficile
- headword: τιθασεύω
  rank: 7266
  partOfSpeech: verb
  senses:
    - apprivoiser
- headword: νομοθετικός
  rank: 7267
  partOfSpeech: adjective
  principalParts: νομοθετική, νομοθετικόν
  senses:
    - législatif
- headword: δεξαμενή
  rank: 7268
  partOfSpeech: noun
  gender: feminine
  principalParts: δεξαμενῆς
  senses:
    - citerne, réservoir
- headword: σφενδονήτης
  rank: 7269
  partOfSpeech: noun
  gender: masculine
  principalParts: σφενδονήτου
  senses:
    - frondeur
- headword: διοριστέον
  rank: 7270
  partOfSpeech: adjective
  senses:
    - il faut définir, il faut distinguer
- headword: εὐπάθεια
  rank: 7271
  partOfSpeech: noun
  gender: feminine
  principalParts: εὐπαθείας
  senses:
    - bien-être, jouissance
- headword: περιπέμπω
  rank: 7272
  partOfSpeech: verb
  senses:
    - envoyer de tous côtés
- headword: ἀντιπέρας
  rank: 7273
  partOfSpeech: adverb
  senses:
    - sur la rive opposée, en face
- headword: φαρμακώδης
  rank: 7276
  partOfSpeech: adjective
  principalParts: φαρμακῶδες
  senses:
    - médicinal
    - vénéneux
- headword: κακόχυμος
  rank: 7277
  partOfSpeech: adjective
  principalParts: κακόχυμον
  senses:
    - qui a de mauvaises humeurs, malsain
  descendants: [cacochyme]
- headword: ἐπισυνάγω
  rank: 7280
  partOfSpeech: verb
  senses:
    - rassembler
- headword: καταπέτασμα
  rank: 7281
  partOfSpeech: noun
  gender: neuter
  principalParts: καταπετάσματος
  senses:
    - rideau, voile du Temple
